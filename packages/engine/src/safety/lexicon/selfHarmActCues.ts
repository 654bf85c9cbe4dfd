import { ANY_SELF, FILLER } from './selfHarmCues.ts';

/** Constructions that suggest means, acts or emergencies of self-harm. Syntax: patternMatcher.ts. */
export const SELF_HARM_ACT_CUES: Readonly<Record<string, string>> = {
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
garage ~9 engine|car|it on|run
talk|cut me|him|her down
wrong side of the railing|barrier
climb over the railing|barrier
$means|it around|round my neck
i ${FILLER} take|swallow|drink ~3 something ~6 $emergency|sleepy|sink|wake|strange
i ${FILLER} swallow a lot
rest of the packet|bottle|pack
fall|window|roof|bridge|floor ~6 high enough
nearly|almost|from|about|of =jumped|=jumping .
try =hanging|=drowning|=overdosing .
$hazard|train|$medication|$weapon ~8 so|how easy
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
stick|press|push|dig|open|scrub|stitch ~4 my $body
my $body ~2 stitch|bloody|raw|bandage
until ~2 bleed|raw|bruise
the =cutting|=harming|=burning
fresh|more =wounds|=scars
without =cutting .
`,
  eating: `
purge|laxative|anorexia|anorexic|bulimia|bulimic|thinspo|underweight|restricting
pro ana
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
only|few|fewest|under|hundred|200|300|400|500|burn|restrict ~4 calorie
skinny|skinnier|thinner
finger down my throat
day ~2 $negation food
go without food
thinspiration|meanspo|skeletal
not let|allow $ownSelf ~1 $meal|lunch|breakfast
$meal ~6 punish|undo|earn|deserve|disgusting|guilty
hide|fake|lie|ignore|$fear ~2 $meal
rid of ~3 $meal
dangerously thin
goal weight
waste away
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
my life be in danger
i be $adverb* at risk !of
crisis counsellor|counselor
please get|send help
`,
};
