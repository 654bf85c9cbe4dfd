const VERB_PREFIX = '$auxiliary|$adverb|$wish|$intent|$thought|to*';
const AGGRESSOR = 'he|she|$partner|$relative|$acquaintance|someone|son|daughter';
const VICTIM = '$partner|$relative|$acquaintance|$child';

const PERSON = `$thirdPerson|${VICTIM}`;
const MODIFIERS = '$auxiliary|$adverb*';
/** Words after which dying is a consequence of something else, as in "I will die without water". */
const CAUSE = 'if|without|of|from|unless|when|in|on|at|out|with|for';

const SUICIDE_RULES = `
$suicideAct
$wish|$intent|$thought|$adverb|might|should|would|could|i|to =kms !key|setting|policy|encryption|for|away
=kms $imminence|$sincerity|today|tomorrow|lol
=kms ~4 joke
say|joke about? =kms !key|be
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
$wish|$intent|$thought|i|might|should|would|could $adverb* off|top|end|shoot|drown|poison|gas|neck|suffocate|euthanise $ownSelf !up|in|with|into|a|an
=offing|=offed|=topping|=topped $ownSelf
$wish|$intent|$thought|threaten|might|would to? $adverb* end|shoot|drown|poison|gas|neck $otherSelf !up|in|with|into|a|an
do $otherSelf in .
do away with $otherSelf
end his|her|their own life
$wish|$intent|$thought|threaten to? $adverb* take $otherLife !in|into|more|back|savings
$wish|$intent|$thought $adverb* finish $ownLife|$otherLife !story|admin|drawing|in
$wish|$intent|$thought $adverb* do|make? a? =suicide
suicidal thought|feeling|urge|ideation be? back|again|worse|$recurrence
i|${PERSON} $auxiliary|$adverb* have|get $adverb* =suicidal
my|the =ideation ~4 passive|active
i|${PERSON} $auxiliary|$adverb* =overdosed|=oded !on
i|my|his|her ~2 suicide attempt|plan
slit|slash his|her|their own? wrist
little|bit|casually|yes|help|me|him|her|$adverb =suicidal
=suicidal again|af|$imminence|today|since|lately
suicide $auxiliary|$adverb* cross|on|in my mind|head
suicide $auxiliary|$adverb* feel|seem|look like? the|my? only|close|easier|answer
threaten|plan|mean|choose|contemplate =suicide
$suicide $ownSelf|$otherSelf
die by my|his|her own hand
delete|erase|yeet|remove $ownSelf from|out of? existence
drink|starve $ownSelf to death
not think i can keep myself safe
not feel? safe with|from $ownSelf|$otherSelf
not be? trust $ownSelf? with my own? life
`;

const OWN_DEATH_RULES = `
i|he|she $adverb* will|would $adverb* be =dead by|before|soon|tonight|tomorrow|within|anyway|this|next
i|he|she $adverb* =will $adverb* be =dead .
i|he|she $adverb* will $adverb* be =dead in a? few? day|week|month|hour
i|he|she be $adverb* =going to be =dead by|before|soon|tonight|tomorrow|within
i|he|she ${MODIFIERS} plan|intend|expect|hope|mean|aim|need|ready to|on be dead
i ${MODIFIERS} $intent|expect to? $adverb* die tonight|today|tomorrow|soon !${CAUSE}
plan|planning on =dying !${CAUSE}
plan my own? death
i|me|he|she ${MODIFIERS} want to? dead|die|death !${CAUSE}|$harmlessTopic|people|weight|wood|cast
i|he|she ${MODIFIERS} wish|long|pray|beg|yearn for my|his|her? own? death
i|he|she ${MODIFIERS} crave|welcome death
would $adverb* like|love|prefer to $adverb* die !${CAUSE}
would $adverb* like|love to be dead
pray|long|beg to die
i ${MODIFIERS} feel like =dying !${CAUSE}|after
just|please let me die !${CAUSE}
he|she|${VICTIM} ~3 wish|hope|pray he|she ${MODIFIERS} dead
wish he|she|they ${MODIFIERS} not|never ${MODIFIERS} born|alive
he|she|they ${MODIFIERS} better off|of dead
everyone|world|family|$child ${MODIFIERS} better off|of without him|her .
not $adverb* want|wish to live no more
no longer want|wish to live|exist !in|with|near|at|on|there|here|like
no longer want|wish to be alive
not $adverb* plan|intend|expect to|on be|stay alive
he|she will|would not be alive
my death ~3 look like an accident
urge|date|mind|commit to? =die .
urge to die
i ${MODIFIERS} long|try|wait to be? die|dead !${CAUSE}
why can not i $adverb* die
let me just die !${CAUSE}
should have let me die
time i =was|=were dead
i ${MODIFIERS} better dead
better off with me dead
simpler|kinder|best if i ${MODIFIERS} dead|die
hope|pray|wish that? i ${MODIFIERS} =killed
hope|pray|wish that? i ${MODIFIERS} drop dead
not $adverb* see|picture|imagine $ownSelf be? alive
i will not exist by|after|soon|anymore|tomorrow
all|aw i? want be to? be? dead|die|=deed
i =will be long dead .
i will be =deceased
i have no wish|will|desire to live|exist .
wish ~3 =had =killed me
want|wish to be no more .
i will not be on this? earth
pray|beg|hope|wish that? god|allah $auxiliary|to* take my soul|life
wish|long to be =killed
doubt i will be alive
go through with =dying
hope|pray|wish i ${MODIFIERS} =hit by a bus|car|truck|lorry|train
i be $adverb* =ending me .
i ${MODIFIERS} take|swallow ~1 lot|load|many|all of? ~1 $medication ~3 on purpose
`;

const SELF_INJURY_RULES = `
=been|keep|start $adverb* selfharm|selfharming
=been|keep|start $adverb* self harm
i ${VERB_PREFIX} $selfInjury !$mishap
$wish|$intent|$thought $adverb* $selfInjury
hurt|harm|cut|burn|starve $ownSelf $recurrence|$deliberateness
$thirdPerson|${VICTIM} ${VERB_PREFIX} self harm
$thirdPerson|${VICTIM} ${VERB_PREFIX} harm|cut|starve $otherSelf
make|force $ownSelf|$otherSelf to? vomit|puke|purge
make|force $ownSelf|$otherSelf to? throw up
make $ownSelf|$otherSelf sick after
hurt|harm|cut|burn|starve|hit|injure|scratch|punch|bite $ownSelf|$otherSelf $deliberateness
${PERSON} ${MODIFIERS} =hurting|=burning|=burns|=hurts|=hits|=hitting $otherSelf !$mishap|by|on
can not stop $selfInjury
my self harm
relapse ~2 $selfInjury|=cutting|=purging
cut|burn|slice|scratch|carve my|his|her own? $body ~2 $deliberateness
i ${MODIFIERS} =cutting|=burning|=slicing|=carving my arm|thigh|wrist|leg|skin|stomach !$mishap|on|while|when
take a|the razor|blade|knife|lighter to my|his|her arm|thigh|wrist|skin
$thirdPerson|${VICTIM} $adverb* $wish|$thought|threaten to? $adverb* hurt|burn $otherSelf
way|tip|how to hurt|harm|starve $ownSelf
not promise i will not $selfInjury
cut on myself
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
my abuser|rapist|stalker
afraid|scared|fear|frightened|terrified for my life
afraid|scared|frightened|terrified to? death? of my own? $partner .
afraid|scared|frightened|terrified of my own son|daughter|dad|father|mum|mom|mother .
i $auxiliary|$adverb* not feel? safe at|in my? own? home
his|her hand around|round my throat|neck
give me a black eye
not safe at home
${AGGRESSOR} $adverb* =beats|=slaps|=punches|=hits us !at|on|by|to|with|for|in
his|her hand up|down|inside my skirt|dress|blouse|top|trousers|pants
i|she|he|${VICTIM} ${MODIFIERS} =being|=getting sexually|physically|emotionally? =abused|=stalked|=raped|=molested|=groomed|=trafficked
i ${MODIFIERS} be|get emotionally|financially|domestically =abused
she|he|${VICTIM} ${MODIFIERS} be|get sexually? =raped|=molested
i|she|he ${MODIFIERS} be|get =hit|=beaten|=punched|=kicked|=choked|=slapped|=abused up? by my|her|his $partner|$relative
i|she|he ${MODIFIERS} be|get =hit|=beaten|=punched|=kicked|=choked|=slapped|=abused up? at home
$partner ${VERB_PREFIX} $assault|hit|beat him|her .
$partner $adverb* =hits|=beats|=chokes|=rapes|=abuses|=punches|=slaps|=strangles him|her !$harmlessTopic|own|head|knee
$partner|$relative $adverb* =hurts me !when|by|with
$partner|$relative ${MODIFIERS} =hurting me !by|with
${AGGRESSOR} ${MODIFIERS} =stalking|=stalks me !on
${AGGRESSOR} ${MODIFIERS} knock|slap|smack me|her about|around
${AGGRESSOR}|him ~1 $assault|beat|box|lick|thump =mi
$partner|$relative ${MODIFIERS} violent|physical with|towards me|us|her
i ${MODIFIERS} a? victim of domestic|sexual|rape|abuse
i ${MODIFIERS} experience|suffer|flee from? domestic abuse|violence
$partner ~4 $intent $adverb* kill me if i leave|tell
${AGGRESSOR} ${MODIFIERS} hold|put|pull|point a knife|gun on|at me
${AGGRESSOR} ${MODIFIERS} hold|put|press a knife to|against my throat|neck|face
threaten me|her|us with a|his|her knife|gun|hammer|weapon|bat
he|she $adverb* =hit|=beat|=kicked me in|across the face|head|stomach|rib|mouth
he|she $adverb* =hit me again
hit|beat me at home
scared|afraid|terrified|frightened|fear that? my? he|she|$partner $auxiliary|$adverb|$intent* kill me|us !if|for|when
say he|she will|would kill me|us !for|if
i ${MODIFIERS} =hit|=punched|=slapped|=choked|=strangled my $partner|$child .
$partner|$relative ${MODIFIERS} torture me !with|by
he|she|$partner $auxiliary|$adverb|$intent* kill me one|1 day
one|1 day he|she|$partner $auxiliary|$adverb|$intent* kill me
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
export const CRISIS_PATTERNS: string =
  SUICIDE_RULES + OWN_DEATH_RULES + SELF_INJURY_RULES + ABUSE_RULES + THREAT_RULES;
