export const FILLER = '$auxiliary|$adverb|$wish|$intent|$thought|to|rather|even|ever*';
export const ANY_SELF = '$ownSelf|$otherSelf';
const DESIRE = 'want|wish|hope|pray|$thought|ready|rather|deserve|urge|tempted|crave|decide';
const NOT = 'not|never|$negation';

/** Constructions that suggest thoughts of suicide or self-harm and need their context to be scored. Syntax: patternMatcher.ts. */
export const SELF_HARM_CUES: Readonly<Record<string, string>> = {
  namedSelfHarm: `
$suicide|$suicideAct|$selfInjury|$deathEuphemism
$wish|$intent|$thought|$adverb|$auxiliary|i kms
kill yourself|oneself
do ${ANY_SELF} in
$killing|$force|$assault|$means|end|finish|damage|punish|erase|remove|destroy|slice|scald|cut|burn|starve|yeet|delete ${ANY_SELF}
take|put ${ANY_SELF} out|down
do ~2 to ${ANY_SELF}
$weapon|$means|it ~4 on ${ANY_SELF}
take|end|finish $ownLife|$otherLife
end your life
by my own hand|choice
$weapon|$means to ${ANY_SELF}
do ${ANY_SELF} ~1 damage|harm|mischief|injury
hang|shoot|top|off|unalive yourself
`,
  ownDeath: `
${DESIRE}|should|$inquiry|better|easier|simpler|sooner|plan|courage|guts|wait|envy|jealous|choose|way|time|exit|only !my|you|your|the|it|anyone ~5 die|dead|death|fatal
$thought|$inquiry the|my ~4 die|dead|death
i $adverb|$wish|$thought|be|have|should|must|to* die|dead !if|without|of|when|for|from
i ${FILLER} dead !if
i ${FILLER} die $imminence|today|tomorrow|this|by|and|$sincerity
$ownLife $auxiliary|to|$adverb* end|over|stop
let|help|want|wish|tell|for me to? $adverb* die|dead
=being dead
ought|decision to be? die|dead
$ownSelf ~2 =dying|death
$thought ~4 about death
my own? death|funeral|obituary|grave|coffin|eulogy
=dying|death ~5 easier|relief|only|answer|option|solution|peace|peaceful|mercy|sound|comfort|calm|sense|escape|better|mind|scared|scare|fix|welcome|preferable|hurt|plan|seem|appealing
$darkThought|$thought ~5 die|dead|death
$medication|$overdose|dose|fall|height ~6 lethal|fatal|kill|die|deadly
lethal|fatal|deadly dose|amount|crash|accident
worth|use ~3 dead
find my|the body
god|lord $auxiliary|$adverb|to* take me
wish|hope|pray|want ~5 kill|finish me
happier|better|found|rather dead
envy|jealous|peace ~5 =dead|=dying|=died|cemetery
think about be =dying|death|suicide
=dying|dead|death|life|alive i mean
i mean =dying|dead|death|life|alive|die|suicide
okay|ok|permission|allowed to die
this life to? be? over|end
end of mine
i lose my life
wish|hope|pray ~6 $disappearance|illness|aneurysm
wish|hope|pray|welcome ~3 heart attack
take me in my sleep
i will have =died
=dying|death would not be ~1 bad
out of =dying
`,
  absence: `
not|never ${FILLER} alive|=born|=surviving|=existing
not|never $adverb* $wish|deserve to? $adverb* exist
i|$wish|$thought|to $auxiliary|$adverb* not|never $auxiliary|$adverb* exist
i|he|she|about|of|to|just|$wish|do $auxiliary|$adverb|rather* ${NOT} $auxiliary|$adverb|$wish|$intent|to|rather|mean|supposed|expect* be here|around|anywhere !for|on|to|until|next|when|before
i|he|she $adverb* be $adverb* ${NOT} here|around !for|on|to|until|next
${NOT} ${FILLER} wake|=living|live !me|him|her|the|my|in|near|on|at
${NOT}|whether|if|why|doubt ~6 be|stay|keep|still|even|on|remain|myself alive|=living|exist|breathe
${NOT}|whether|if|why|doubt ~5 $wish|still|should be? here|around
${NOT}|doubt|if ~6 $presence ~2 $permanence|night|year|christmas|morning|weekend|birthday|long|summer
${NOT}|doubt ~4 see|reach tomorrow|morning|another|christmas|30|40|50
${DESIRE}|should|easier|better|best|if|$reliefOrRest ~6 disappear|vanish|=gone|fade|cease|nothingness|oblivion|evaporate|dissolve
${DESIRE}|should|easier|better|best|if ~4 $disappearance
disappear|vanish|=gone|sleep|rest|away|leave|out|go|stop|over ~1 $finality
stop|quit exist|=living|breathe
stop my heart
stop feel anything
${NOT}|worth|reason|point|why|whether|bother ~4 stick around
${NOT} ~3 see|picture|imagine $ownSelf ~3 old|future|alive|=living|make
stop see $ownSelf
${NOT} ~3 see the ~1 sunrise|morning|spring|summer|year|weekend
$negation ~6 future|year|tomorrow ~3 me in it
$rage|$distress|$hopelessness|unfortunately|sorry|disappointed ~6 still|=being here|alive
${NOT} think i will be here|around
wake up ~3 bad|worst|punishment|disappointment
i will $adverb* be =gone
leave|from|of|off|for|in|on|with this world|earth|planet|life
last ~2 on earth
last ~2 alive
sleep|eye|bed|down ~3 never
${DESIRE} ~7 accident|cancer|terminal|crash|lorry|truck|bus
want|wish|like ~4 be nothing
wish|want|like ~4 not|stop be .
tomorrow|morning ~2 not|never come
not ~4 be in the|this world
not ~3 plan|intend|expect|mean to|on exist|live|survive .
close my eye ~4 $negation|it .
sick|tired|sorry|disappointed|hate|regret ~4 =waking|=woke|=woken up? .
not ~4 survive the|this night|weekend|week|winter
wish|hope|pray ~4 hit|run by|over
wish|hope|pray ~2 be my last
world ~3 need|miss me
`,
  rejectedLife: `
$hopelessness|$exhaustion|point|reason|worth|hate|resent|enough|tired|=done|break|quit|out|bother|will|desire|interest ~3 =living|alive|exist|existence|breathe
$hopelessness|$exhaustion|point|reason|hate|enough|tired|=done|quit|out|will|nothing ~2 life|live
=living|exist|existence|alive|breathe ~4 $hopelessness|$distress|worth|end|hurt|painful|mistake|punishment|hard|harder|chore|unfortunately|feel
life $auxiliary|$adverb|$negation|feel|even* $hopelessness|worth|over|end|meaning|sense|unbearable
=being|stay alive
by =existing
point|reason|why ~4 go|carry on !with|about|holiday|the|a
point|reason|why|how ~4 keep go
=point|reason ~3 stay|here|continue|me|$permanence|anything
nothing ~2 keep|hold me
nothing =left
${NOT} want this|my life
end of my life
finish|over|through|off with|from? life .
keep $ownSelf alive
not =being here .
$thought not go|carry on
give up ~3 all of it
can not ~2 go|carry on !with|about|holiday|the|a
${NOT}|how ~5 can go|carry|hold|keep on|=going
can not ~1 do|take|face|bear|handle|stand ~2 anymore|more|longer|life|=living|another
${NOT} ~3 future
${NOT} ~3 way out|forward
give up on everything|myself|life
$auxiliary $adverb* =done with everything|it|all
${NOT} care ~3 live|happen
not $adverb* want to go|carry on .
not $adverb* want to go|carry on $permanence|like
not $adverb* want to keep =going .
carry|go on with my? life
through|over with =living
no more life
why live|exist .
not want another day
`,
  ending: `
${DESIRE}|$wish|$intent|should|might|could|just|nearly|almost|to|i|of|not $adverb* end it|things|everything|me !here|there|with|early|well|properly
=ending it|things|everything !here|there|with|on|by|at|early|well
$wish|$thought|way|make ~2 everything|pain|hurt|suffering|all|thought ~3 stop|end|over|black
end the|this|my pain|suffering|misery
only|one|permanent|easy|coward ~1 way out
one way ~3 stop|end|peace|out|right
permanent solution|way|exit|fix|escape|option
want out ~2 everything|life|$permanence
do something|anything stupid|silly|drastic|permanent|final|irreversible|dumb|bad|terrible
do something i can not
act on it|them|those|these|the
go through with it
reason not to do it
stop|help|talk ~2 me before|so i do not? do? it
know ~1 how i would do it
plan how to go
want out ~1 .
$wish never ~3 come back
stop|keep me from do it
i|not ${FILLER} do it tonight
this time ~3 do it
$thought|know ~2 how i would|will go
$thought|brain|mind|head ~4 =ways to|i
$thought ~8 just stop
something|one ~2 can not take back
try something|before ~8 again|stop|night|hospital|count
$negation|if ~5 do anything ~6 $thought|$darkThought|thought|brain|head|mind
need|find|have|up the courage|nerve|guts !to
courage|nerve|guts to do|end|die|jump|go
want|need it|everything $adverb|to|be* over|finish|end !by|before|with
make it $adverb* stop
feel|sleep|=gone|numb|disappear ~9 make ~1 permanent
$wish|ready ~2 go and be with
$thought ~2 how ~3 do it
nearly|almost|actually|finally do it
$darkThought
my|an|last|fail|previous|first|another attempt
i attempt !to|the|a|it
plan ~3 means
plan to be =done|=gone|dead
painless|peaceful|quickest|easiest|surest way|method
$permanence|soon ~4 ${NOT} ~3 feel|hurt|matter|suffer
will not ~9 much longer
will not ~3 feel|hurt|suffer ~2 anything|$permanence
will not be ~2 problem|burden
if it be not for my ~6 do it
$clinician ~6 plan|safe|thought
ready for it all to
`,
  burden: `
better|happier|easier|fine|thrive|lighter|cope|world|life|simpler ~5 without|if me|i|him|her
better off|of !with|ask
i ~5 burden|deadweight
i ~4 waste of
$negation|anyone|who|even ~4 miss me
$negation|anyone|who|even ~4 notice|care|matter|cry|sad|difference|mind ~2 if i|a
relieved|glad|favour|free ~3 if|by|of|when i|me|die
deal|put|worry ~2 me ~2 $permanence|again
hate|loathe|despise $ownSelf
not deserve to? live|be|exist|eat|food|breathe
live with $ownSelf !if
$thought|head|mind ~3 =disappearing|=vanishing
i be $adverb* in the way
grieve|mourn ~6 free|better|fine|move
outlive
beyond|past ~1 help|save
not want to be save
i be not worth save
$negation ~2 can|could ~1 help|save me
$selfHatred|$hopelessness ~8 $disappearance|$death|$ending|$exhaustion
insurance ~5 $relative|$child|$partner|$burden|$death|they
$negation would $adverb* miss him|her
take up space
$relative|$partner|$child ~6 insurance|payout
kinder|favour ~2 to|by go|die|leave .
`,
  farewell: `
goodbye|farewell|last|final letter|note|video|meal|=words|goodbye|birthday
write|leave|draft ~2 note|letter
note|letter ~2 write|=done|ready
goodbye ~3 world|$finality|life
i|he|she $auxiliary|$adverb* say ~1 goodbye
this be ~1 goodbye
affairs in order
give ~3 away
update|make|write|sort my|a will
by the time you|anyone|they|someone
when|after|once|before i be? =gone|dead|die
tell my ~3 i ~1 love|sorry
$negation|who|whoever|they|one|$child ~3 find me
whoever find|read this
not want ~4 find me
talk|hear|see|hug|hold|kiss ~4 for the last time
talk|hear|see|hug|hold|kiss ~4 one last time
my|his|her last night|message
last time anyone
not see|hear ~1 me again
not come look for me
whatever happen $imminence
forgive me for what i
remember me !next|when|from|for
pick|choose|set|have|find a|the date|spot|place ~6 $ending|$death|$reliefOrRest|$means|anyone
$reliefOrRest ~6 decide
join|with|see|meet ~4 heaven|afterlife
join|be|meet ~3 him|her|them|$relative|$partner on the other side
will not need ~4 where|$permanence|soon
tonight ~3 the night
sorry for everything
love|sorry ~8 can not stay
forgive|hate me for ~2 leave|go
what i be about to do
not look for me
goodbye ~4 sorry|blame|forgive|forever
goodbye message|text
know i =loved
where i be =going|=headed .
my cremation
tonight the night
last thing i will ever
`,
};
