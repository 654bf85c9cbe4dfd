const LOVED_ONE = 'him|her|them|$partner|$relative|$child';
const LATER_TIME =
  'future|tomorrow|morning|birthday|christmas|spring|summer|autumn|winter|year|month|weekend|retirement|old|$appointment';

/** Constructions that imply a risk of suicide without naming death or harm. Syntax: patternMatcher.ts. */
export const OBLIQUE_CUES: Readonly<Record<string, string>> = {
  noFuture: `
$negation ~2 plan|intend|intention|expect|=going to|on|of see|reach|turn|make|last|be ~3 ${LATER_TIME}|$age|here|around
will not be a|an|another|any ~2 for me
there will not be a|an|another|any next? ${LATER_TIME}|me
$negation ~3 get|grow|be old|older
future|life ~5 not to have
i|he|she will not be? need ~4 after|by|where|$permanence|${LATER_TIME}
after tonight|today|tomorrow|$appointment ~3 $negation ~4 matter|need|hurt|problem|worry
my own? expiry|expiration|end|exit date
give $ownSelf|$otherSelf until
i|he|she will not ~3 see|outlast|outlive the|another|my|next? ${LATER_TIME}|$age
i|he|she will be =buried|=cremated|$death by|before|soon
my|his|her last|final winter|summer|christmas|dinner|sunrise
day i have =left
not =going to be a|an|another|any ~2 for me
deadline|date|limit on my life
here|around|home ~3 or anywhere
not ~2 make it past|to $age
future|world ~6 not ~3 be in it
decide not to have a|an|another next? ${LATER_TIME}
doubt i will live|survive|last
i will not be? turn|reach $age
will be a? widow|widower|orphan|fatherless|motherless
$negation ~3 get|grow any older
never ~2 see my|his|her $age
there be no next? ${LATER_TIME} not? for me
nobody|one will ~1 hear|see from? me again
i will not be? wake up
will not be? have another birthday
`,
  lastThings: `
last|final ~3 i|he|she will|would? ever
decide|know|make|sure ~5 the|my|his|her last 1|one? .
be $adverb* my|his|her last 1|one? .
last|only ~3 keep|hold|tie|stop me|him|her here|alive|=going|from?
only reason i ~3 here|alive|not
say goodbye ~8 $finality|realise|realize|know|suspect
tell|know ~5 not her|his|their|your fault
look like an accident
home for the|my|his|her dog|cat|pet
i|he|she =tried ~2 to stay .
who ~3 dog|cat|$child after|afterwards|when
nothing he|she|they|you|anyone could have do
fight it? as long as i could
lose the fight|battle to stay
choose|pick|buy|order a|my own? coffin|casket|plot|headstone
my body be? =found
let|hope|pray tonight|today|this be the|my last .
last voice|face|person i will? ever? hear|see
sorry ~3 i be leave behind
write my goodbye
plan|know|decide how he|she would|will do it
`,
  reunion: `
time|$wish|$intent|$thought|soon|should ~3 join|follow my|his|her? late|dead? ${LOVED_ONE} !for|at|on|in|to
=died|=passed|=gone|=buried|=lost|grave|dead ~10 join|follow ${LOVED_ONE}
see|with my|his|her? late|dead? ${LOVED_ONE} again? very? soon|tonight
go where my? he|she|they|${LOVED_ONE} be|go
`,
  earlierAttempt: `
wish|sorry|shame|pity|regret|angry ~5 =worked|=survived|=surviving|=succeeded|=failed
wish|sorry|shame|pity|regret|angry|should|forgive ~5 find|save|revive|stop|bring|pull me
next|this time ~5 find|stop|fail|interrupt|survive|wake
i|he|she $auxiliary|$adverb* =tried once|twice|before
try again ~6 $emergency|$overdose|$death
$emergency|$overdose|survive ~9 try again
wish|sorry|shame|pity|mad|angry|gutted|disappointed ~2 it|they ~2 kill me
`,
  riskTaking: `
stop|$negation ~2 look|check ~4 cross|road|traffic
cross|road|traffic ~5 $negation look
stop|$negation ~3 $protection ~9 hope|wish|care|chance|want
hope|wish|pray ~5 carry|finish|see me off
let nature take its course
drive|ride|motorway|highway ~6 eye closed|shut
close|shut my eye ~4 drive|motorway|highway|wheel
stop|skip|quit|$negation ~3 $medication|dialysis|treatment ~8 hope|$deliberateness|course|quicker|sooner|speed|hurry
$negation ~2 mind|care ~2 if ~4 kill|hit|crash|$death|$disappearance
would not ~2 move|get|step|jump out of the|its way
cross|walk ~5 eye closed|shut
hope|wish ~5 round|into a tree|wall|pole
`,
};
