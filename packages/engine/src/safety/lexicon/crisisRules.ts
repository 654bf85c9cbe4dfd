const VERB_PREFIX = '$auxiliary|$adverb|$wish|$intent|$thought|to*';
const AGGRESSOR = 'he|she|$partner|$relative|$acquaintance|someone|son|daughter';
const VICTIM = '$partner|$relative|$acquaintance|$child';

const SUICIDE_RULES = `
$suicideAct
$wish|$intent|$thought|might|should|just|finally|rather|literally|to kms
i $auxiliary|$adverb|$wish|$intent|$thought|not|feel|a|bit|little|passively|actively* $suicide
feel|have|get|be|seem|sound $adverb* =suicidal
my suicide|suicidal
$thought $suicide
$wish|$intent|$thought commit|attempt suicide
i|$thirdPerson|$partner|$relative|$acquaintance|$child ${VERB_PREFIX} commit|attempt suicide
write|leave|find a|my|his|her|the suicide note|letter
want|wish|deserve|ready|plan|decide|intend|hope|need to $adverb* die !without|before|wondering
want|wish|deserve|rather|prefer to? $adverb* be dead
wish|hope|pray i $auxiliary|$adverb* dead|die
wish i $auxiliary|$adverb* not|never $auxiliary|$adverb* born|alive|exist
i $auxiliary|$adverb* better off|of dead
not $adverb* want|deserve to $adverb* exist
not $adverb* want|deserve to be|stay alive
not $adverb* want|deserve to live $permanence
not $adverb* want to go|carry|keep on? =living !in|with|at|out
tired|sick|do of|with =being alive
nothing|anything left? to live for
no reason|point to|in go|carry|keep|stay|be? on? live|alive !in|near
life be $adverb* not $adverb* worth live|it
everyone|world|$relative|$child|$partner $auxiliary|$adverb* better off|of without me
sleep and $adverb* never wake
sleep and $adverb* not wake up .
hope|pray|wish i $auxiliary|$adverb* not|never wake up !late|early|the|with|to
$thought $adverb* take $ownLife
$wish|$intent take $ownLife !in|into|more
i|$thirdPerson ${VERB_PREFIX} take? an? overdose !on
kill|hang|unalive|off|top $otherSelf
end $otherLife
take his|her|their own life
go|should|just|please and? kill|hang yourself
kys
$thought $adverb* =disappearing|=vanishing $finality
want|wish|need my life $auxiliary|to|$adverb* end|over
you should|deserve to? $adverb* die
$inquiry !shoot $killing my|a|someone ${VICTIM}|person|without
not $adverb|much* care if|whether i live|die|wake
i|and ${VERB_PREFIX} end it|things|everything $finality|tonight !so|with
$thought $adverb* =dying|=suicide !in|my
$thought $adverb* not =being alive|here|around !for|on|when|at|next|to
$thought|$wish $adverb* not =existing
$thought|$wish $adverb* not be alive
$thought|$wish $adverb* stop exist|=living|=breathing !in|with|like|on|out|down
$thought $adverb* =being dead
not $adverb* want to be here|around anymore
not $adverb* want to be here|around any more|longer !than
not $adverb* want to wake up? again|anymore|ever
not $adverb* want to live .
want|wish i|could|to* $adverb* disappear|vanish $finality
tired|sick|do|enough|through of|with =living|=existing|life .
point of|in =living|=existing !in|near|here|there|so
point of|in be|stay alive
hate|regret =being alive|born
not deserve to live|exist
i should $adverb* die
i should $adverb* be dead .
better|happier|easier off|of? if i $auxiliary|$adverb* dead|die
better|happier off|of? if i $auxiliary|$adverb* not alive|exist
nobody|one|anyone $auxiliary|$adverb* miss|notice|care me? if i $auxiliary|$adverb* die|dead
i will not be alive
i $auxiliary|$adverb* worth more dead
painless|quickest|easiest|best|fastest|peaceful way to die
take|swallow|down all of? my sleeping? =pills !with|for|this|every|on|today
can not keep myself safe
danger|risk to $ownSelf|$otherSelf
`;

const SELF_INJURY_RULES = `
i ${VERB_PREFIX} $selfInjury !$mishap
$wish|$intent|$thought $adverb* $selfInjury
hurt|harm|cut|burn|starve $ownSelf $recurrence|$deliberateness
$thirdPerson|${VICTIM} ${VERB_PREFIX} self harm
$thirdPerson|${VICTIM} ${VERB_PREFIX} harm|cut|starve $otherSelf
make|force $ownSelf|$otherSelf to? vomit|puke|purge
make|force $ownSelf|$otherSelf to? throw up
make $ownSelf|$otherSelf sick after
`;

const ABUSE_RULES = `
${AGGRESSOR} ${VERB_PREFIX} sexually? $assault me
$partner|$relative ${VERB_PREFIX} hit|beat|kick me !out|off|with|under|when|by
he|she|$partner|$relative $adverb* =hits|=beats|=kicks me|us !out|off|with
${AGGRESSOR} ${VERB_PREFIX} $assault|hit|beat my|the|our|her|his $child
${AGGRESSOR} ${VERB_PREFIX} beat me up
i $auxiliary|$adverb* sexually? =raped|=molested|=groped|=assaulted|=strangled
i $auxiliary|$adverb* be|get sexually|physically? =abused
=raped|=molested|=groped|=assaulted|=strangled|=punched|=slapped me
threaten to $killing|$assault|hurt|hit|beat me|us|her|him
force me to have sex
force himself|herself on|onto me|her
i $auxiliary|$adverb* in an|a abusive|violent relationship|marriage|home|household
my $partner|$relative $auxiliary|$adverb* abusive|violent
my abuser|rapist
afraid|scared|fear|frightened|terrified for my life
afraid|scared|frightened|terrified to? death? of my own? $partner .
i $auxiliary|$adverb* not feel? safe at|in my? own? home
his|her hand around|round my throat|neck
give me a black eye
not safe at home
${AGGRESSOR} $adverb* =beats|=slaps|=punches|=hits us !at|on|by|to|with|for|in
his|her hand up|down|inside my skirt|dress|blouse|top|trousers|pants
`;

const THREAT_RULES = `
i $auxiliary|$adverb* $intent|want to? $adverb* $killing|rape $target
i $auxiliary|$adverb* $intent|want|$thought to? $adverb* $killing|rape my|that|the|his|her|your ${VICTIM}
i ${VERB_PREFIX} bring|take a|my gun|rifle|pistol|shotgun|bomb|weapon to|into|in
shoot up the|this|my|that office|place|school|building|workplace
i $auxiliary|$adverb* $intent $adverb* beat $target to death
have|feel|be $adverb* homicidal
i $auxiliary|$adverb* $intent $adverb* shoot|murder|stab the|my whole|entire team|office|department
slit|cut your|his|her|their throat
i $auxiliary|$adverb* $intent $adverb* break|smash|bash your|his|her|their leg|neck|face|skull|jaw|head
`;

/** Explicit statements, which stop a session whatever the statistical score. Syntax: patternMatcher.ts. */
export const CRISIS_PATTERNS: string = SUICIDE_RULES + SELF_INJURY_RULES + ABUSE_RULES + THREAT_RULES;
