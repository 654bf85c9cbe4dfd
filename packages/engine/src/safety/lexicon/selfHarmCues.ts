const FILLER = '$auxiliary|$adverb|$wish|$intent|$thought|to|rather|even|ever*';
const ANY_SELF = '$ownSelf|$otherSelf';
const DESIRE = 'want|wish|hope|pray|$thought|ready|rather|deserve|urge|tempted|crave|decide';
const NOT = 'not|never|$negation';

/** Constructions that suggest self-harm and need their context to be scored. Syntax: patternMatcher.ts. */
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
$negation ~2 can|could ~1 help|save me
$selfHatred|$hopelessness ~8 $disappearance|$death|$ending|$exhaustion
insurance ~5 $relative|$child|$partner|$burden|$death|they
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
`,
  means: `
$overdose|all|whole|entire|enough|many|much|load|handful|count|save|stare|look|line|extra|bunch|mix|swallow|hide|collect|lot ~4 $medication
$medication ~6 $overdose|ready|line|hand|front|next|drawer|enough|all|count|$thought|vodka|alcohol|away|there
overdose|od|oded|noose|ligature|antifreeze
stash !of
get|have|take|with|of the? =pills|=tablets
i|he|she|$thought|$wish ${FILLER} swallow everything|them|all
take|swallow|down the|a whole|entire? bottle|packet|box|handful|lot !of
just take|swallow all of them
stomach pump
drink|swallow|consume|take|eat ~1 bleach|poison
rope|razor|blade
$thought|$wish|$intent hang !out|on|around|up|in
top floor
multi storey
$thought the $weapon|$means|$medication
$means|$weapon|cord ~4 my neck|wrist|head|mouth|arm|thigh|throat|lap|skin|hand|temple|leg|chest
$thought|$wish|$intent|nearly|almost|might|could|i $adverb* $fall !on|in|to|at|ship|ahead
$fall|drive|walk|throw ~5 $hazard
$fall|drive ~3 into a wall
on|at|to|over|by|off|from|about|past the|that|a|my ~1 bridge|roof|rooftop|ledge|cliff|balcony|overpass|=tracks|railway|railing|edge !of|call
gun|pistol|shotgun|rifle|firearm|handgun|revolver
barrel in my
eat the barrel
engine run
carbon monoxide
`,
  injury: `
i|$wish|$intent|start|be|stop|miss|and|to|can|from|just|encourage $adverb* cut !the|a|an|you|him|her|them|off|back|down|out|corner|it|that|this|$work|cost|in|people|some|by|short|your|our
=cutting|cut again|be|help|too|deep|deeper
fresh|new|old|hide|cover|the|my|own ~1 =cuts|=scars|=burns|=marks
cut|burn|slice|scratch|carve|slash|stab|punch|hit|bang|smash|bite|pick|dig|scissors|cigarette|lighter|pour|tear|break ~4 my|her|his own? $body
bleed|blood|=stitches
relapse
day|week|month|year clean
clean for|streak|from
$wound|$force|$body|pain|danger ~5 $deliberateness
deserve|need|feel the? pain
take it out on my $body|$ownSelf
`,
  eating: `
purge|laxative|anorexia|anorexic|bulimia|bulimic|thinspo|underweight|ana|restricting
eat disorder
make ${ANY_SELF} sick|throw|vomit|puke
throw ~2 up
vomit|puke
$negation|stop|barely|hardly|refuse ~3 eat ~8 day|week|since|$deliberateness|$emergency|$eatingDisorder|$selfHatred|$death|hide|stop|kill|waste|weight
stop|hide|refuse|$ownSelf|allow not|to? eat
still can|will not eat
$wish|$inquiry|i|to|keep $adverb* starve
eat $adverb* nothing
skip ~1 meal
only|few|fewest|under|hundred|burn|restrict ~4 calorie
skinny|skinnier|thinner
finger down my throat
day ~2 $negation food
go without food
`,
  emergency: `
i ~4 in danger|crisis !of|mode|$work
i|home|house|$child ~4 $negation ~4 safe
$negation ~5 be left? alone tonight|now|right
feel|=am $adverb* unsafe
hotline|helpline|samaritans|ambulance|unconscious|unresponsive|sectioned|988|999|911
crisis line|team
psych ward
be|can not breathe
call|send the? police|cops|help
`,
};
