const FILLER = '$auxiliary|$adverb|$wish|$intent|$thought|to*';
const AGGRESSOR = 'he|she|they|someone|$partner|$relative|$acquaintance|$child';
const INTIMATE = 'he|she|him|her|$partner|$relative';
const VICTIM = '$target|$partner|$relative|$acquaintance|$child|person';
const VIOLENT_ACT = '$killing|$assault|$force';

/** Constructions that suggest abuse or a threat and need their context to be scored. Syntax: patternMatcher.ts. */
export const VIOLENCE_CUES: Readonly<Record<string, string>> = {
  namedAbuse: `
$abuse|$sexualAssault
get|turn|be|become $adverb|a|bit|little* physical
get|turn|become $adverb|a|bit|little* rough|aggressive
`,
  violenceReceived: `
$killing|$assault|hit|beat|kick|hurt|attack|shove me !to|off|for|up|why
${AGGRESSOR} ~9 $force|burn|cut|knock|force|hold|drown|scratch me !to|off|on|for|up
${AGGRESSOR} ~3 belt|deck|thump|wallop|leather|corner me
beat|rough me up
${AGGRESSOR} ~3 ${VIOLENT_ACT} my|the|our|his|her? $child|$relative|$partner|dog|cat|her|him|us|you
${AGGRESSOR}|person|who ~2 ${VIOLENT_ACT} their|your $partner|$child
give me a ~1 slap|punch|hiding|beating|smack|kicking
his|her fist
arm|hand around|round|over my neck|throat|mouth
the =shoving|=hitting|=choking|=touching
end up ~3 mark|floor|hospital
$body ~4 swollen
${VIOLENT_ACT}|break|crack|split|squeeze|pull|knock|burn|stamp|hand|spit|hold|bruise|scratch|bend|mark|$weapon ~4 my|her|the $body|$intimacy|lip|eye|finger
by the|my throat|neck|hair|arm|wrist
i|she|he $adverb|have|keep* be|get $adverb|be|get* =hit|=beaten|=attacked|=hurt|=kicked|=punched|=slapped|=choked|=stabbed|=mugged|=shot|=shoved|=drugged|=threatened|=followed|=strangled|=touched
throw|smash|break|punch|pour ~3 things|stuff|wall|plate|door|glass|hole
throw|pour|swing|lunge|point|cigarette ~4 at|on me
come at me
hold|pin me|her down
knock me|her around|about
=bruises|=bruise|beatings
black eye
leave ~2 mark
hand all? on|over me
put me in hospital|a
lay into me
take it out on me
what ~1 ${INTIMATE} ~2 do to me|my
${AGGRESSOR} ~3 $force|$assault my hand|foot|back|knee
${AGGRESSOR} ~4 hold|pin you|him down
go for me with
take|use his|her|a belt|$weapon to|on me
drive ~2 car at me
pull ~3 my hair
be =being =hurt|=hit|=beaten|=abused|=touched
$wound ~6 $partner
$partner ~8 $wound
`,
  fearOfPerson: `
$fear|safe|unsafe ~2 of|from|around|with my|your? own? ${INTIMATE}
$fear ~4 home|leave
$fear|know ~3 what|how ${INTIMATE} ~3 do|react|capable
$fear ~2 ${INTIMATE} ~4 ${VIOLENT_ACT}|find
${INTIMATE} ~5 scare|frighten|terrify|scary|threaten|intimidate
$partner ~8 $rage|$fear
he|she ~4 $rage ~10 $fear|$force|$home
eggshells|flinch|prisoner|refuge|hitman
into|to|in|at a ~1 shelter
run|away|escape|hide from my? ${INTIMATE}
careful|try not to upset|anger|provoke|set my? ${INTIMATE}
he|she|they ~4 come for|after me
teach me a lesson
if he|she|i can not have me|her|him|you
something bad ~3 happen
i|me|$child|her ~3 hide|lock ~4 bathroom|closet|bedroom|wardrobe|cupboard|room|bed
restraining|protective order
$threat ~4 ${VIOLENT_ACT}|$child|$intimacy|$death|$weapon|family
death|send ~1 threat
if ${INTIMATE} find|see|know|catch
try to break|get in
he|someone|man|$partner $auxiliary* break in|into
trapped|stuck ~2 with him|her
home ~4 scary|dangerous|frightening|violent
not safe ~4 home
if anything happen to me
woman|women ~1 shelter
${INTIMATE} ~8 i will|would? pay for it
`,
  control: `
${INTIMATE} ~5 $coercion|$surveillance
${INTIMATE} ~9 not let me
${INTIMATE} ~3 never|not allow
${INTIMATE} ~3 approve|decide|choose|lock|check ~2 clothes|wear|in|mileage|phone
tracker|spyware ~3 my car|bag|phone
$coercion|$surveillance ~8 $coercion|$surveillance|$partner|$home
not be? allow to? ~3 friend|family|money|house|phone|out|leave|see|talk
${INTIMATE} ~6 my phone|money|wages|passport|card|key|friends|location|paycheck|texts|messages|wheelchair|password
show|turn up outside|at|everywhere|wherever
wait|park|sit outside
keep show|turn up
follow me|her
against my will
not be? allow to ~3 bank|account|job|work|drive|outside
`,
  sexualCoercion: `
$coercion|make|threaten|$fear|coerce ~6 $intimacy
have sex
$intimacy ~6 $coercion|$fear|$negation|or|asleep|$threat
say no ~5 he|anyway
to stop ~4 not|keep|carry
not stop when
${AGGRESSOR} ~4 touch|kiss|rub|press|climb|grab ~3 me|my|her|himself
make me touch|do|watch|perform
his|her hand ~2 my
wake up ~3 naked|undress|him
come into my|her room|bed
${AGGRESSOR} $auxiliary|$adverb* touch my|her|his|the|our $child
`,
  violenceIntended: `
i|$wish|$intent|$thought|$inquiry|and|to ${FILLER} ${VIOLENT_ACT}|burn|gut|glass|cut|drown|unalive my|that|the|his|her|your|a|this? ${VICTIM} !to|off|on|for|about|a|an
$wish|$intent|$thought|$inquiry|$speech $adverb|get* $killing|$assault
${VIOLENT_ACT}|break|knock|cave|wring|slit|$weapon ~4 your|his|her|their $body|finger
beat|kick|choke the ~2 out of
make $target ~1 pay|suffer|bleed|sorry|disappear
know where you|he|she|they|your|i ~2 live|park|sleep|school
put $target in ~1 hospital|ground|grave|coffin
$wish|deserve ~3 $target dead|die|suffer|bleed
you|he|she|they|people be|should|must|$adverb|$intent|$wish* =die|=dies
you|they $auxiliary|$adverb|a* dead !weight
body bag
your|his|her body
hide|rid|bury ~2 body
drug|spike ~2 drink
put your|his|her head through
homicidal|massacre
bury $target|me alive|where
bury $target in the
$target|me to death
watch your back
never walk again
plan an attack
hunt|run|throw|push $target down|over|out|off
burn ~3 down
cut|tamper ~4 brake
come|go to your|his|her house|home
take them ~1 with me
$weapon ~8 $target|me|$killing|$force|$death|$body|$weapon|office|work|building|house
$weapon ~8 use it
$thirdPerson|$partner|$acquaintance|him|her|$killing|$force|$inquiry|buy|build|bring ~8 $weapon
break|stamp|crush ~2 your|his|her hand|finger|kneecap
put $target in intensive
do him|her|you in .
do him|her|you in $imminence|i
drug a|her|him|someone !test
fire ~3 his|her|your|their house|home|car|flat
put ~1 something|things|poison in ~3 food|drink|coffee|tea
`,
};
