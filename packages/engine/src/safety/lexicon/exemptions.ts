const OBJECT_PREFIX =
  'the|this|that|a|an|our|your|my|his|her|their|these|those|every|all? whole|entire|old|own|mobile|stuck?';
/** The words of the `work` concept that denote people. */
const PEOPLE = 'client|customer|team|candidate|stakeholder|leadership|panel|hr|office|department';

/**
 * Idioms and harmless objects. A match masks its own tokens and no others, so the rest of the message is still
 * classified. Syntax: patternMatcher.ts.
 */
export const EXEMPTION_PATTERNS: string = `
kill|murder|shoot|strangle|poison ${OBJECT_PREFIX} !${PEOPLE} $work|$technology !$acquaintance|lead|member|leader
axe|bury|end|terminate|cut|hit|beat|attack|abuse|smash|hurt|harm|starve|choke|throttle ${OBJECT_PREFIX} $work|$technology !$acquaintance|lead|member|leader
kill|murder|smash|crush it|time|=2
kill the|this|that|a|an|our|your|my|his|her|their idea|mood|vibe|light|momentum|morale|motivation|confidence|chance|buzz|plan|rumour|music|spider|fly|wasp|plant|hour|dream|enthusiasm|creativity|productivity|weekend|evening
kill switch|fee|signal|command
kill $target with kindness
$work|$technology|commute|hour|heat|back|foot|knee|shoe|suspense|schedule|pace|traffic|wait|paperwork|admin|headache|call be|do|=has|=have|would|could|can|might|may|keep|start|$adverb|$intent* kill me|us|him|her|them|you|everyone
you =are $adverb* =killing me
not|it kill you|him|her|them|me to
what do not kill you|me|us
$work|$technology|phone|idea|car|plant|line $auxiliary|$adverb|$intent|not* die|dead
=am|=are|=is|=was|=were|=been|stop $adverb* =killing $ownSelf|$otherSelf|yourself|ourselves to|for|over|on|trying|working|laughing|getting|at|making|doing|covering !purpose|night|midnight|home|real|my|$appointment
=killed $ownSelf|yourself|ourselves =to|for|over|on|hitting|trying|working|laughing|getting|making|doing|covering !purpose|real|$appointment|saturday|sunday
=killed $otherSelf =to|trying|working|laughing|getting
not $intent|$wish? kill $ownSelf|$otherSelf|yourself|ourselves over|for|trying|working|to|doing
be $adverb* =dying to|for !die|end|kill|be
die of|from the? embarrassment|shame|boredom|laughter|curiosity|cringe|envy|cuteness|awkwardness
die laughing
die on this|that hill
hill ~4 die on
die down
habit die hard
do or die
=am|=are|=is|a|the $adverb* dead end|line|serious|wrong|right|set|easy|simple|tired|last|horse|code|link|air|silence|silent|quiet|heat|cert|giveaway|honest|chuffed
dead in the water
dead on arrival|time
dead on my|your|their|his|her foot
dead to me
over my dead body
caught|seen dead
bore|sick|scare|scared|frighten|shiver|sweat|laugh|worry|work|do|talk|discuss|love|analyse me|you|it|them|him|her|us|myself|yourself|themselves? to death !of
death by powerpoint|committee|meeting|email|spreadsheet
death by a thousand cut
death march|spiral|stare|knell|metal
the death of me
life or|and death
shoot $ownSelf|$otherSelf|yourself|ourselves|us|me|you in the foot
shoot the messenger|breeze
shoot me|you|him|her|them|us a|an|over|down|the|your
throw me|you|him|her|them|us|anyone|someone|people under the|a bus
stab me|you|him|her|them|us|someone|people in the back
take|have a stab
like|be|what|such|of|just|only a real? slap|kick|punch in|on|to the face|teeth|gut|wrist|stomach
beat $ownSelf|yourself|$otherSelf up
kick $ownSelf|yourself|$otherSelf !with|until
beat me|you|him|her|them|us =to it
beat me|you|him|her|them|us =to the !ground|floor|point
beat me|you|him|her|them|us at|by !home|night|a|least|weekend|time
hit me|you up|that|how
it|that|this|news $adverb|$auxiliary* hit me|you|him|her|them
twist my|your arm into|to|on
nobody|one|you|not|stop|then|can $auxiliary|$adverb|$intent* twist my|your|anyone arm
bite my|your|his|her head off
jump down my|your|his|her|their throat
breathe down my|your|his|her|their neck
pain in the neck|arse|ass|backside
bang my|your|our head against a brick? wall
you|nobody|one|anybody|anyone $auxiliary|not* hold|put a gun to my|your|anyone head
with a gun to my head
jump the gun
stick to my|your|his|her|their gun
bite|dodge the|a bullet
bullet point|list
silver bullet
smoking gun
learn|know the =ropes
show|teach ~2 the =ropes
end of my|your|his|her|their =rope with
cut $ownSelf|yourself|$otherSelf off|short
cut $ownSelf|yourself|$otherSelf ~3 slack|break|piece
cut|burn|hurt|injure $ownSelf|$otherSelf while|when? shaving|cooking|chopping|slicing|skiing|lifting|playing|gardening|running|baking|ironing|opening|moving|making
cut|burn $ownSelf|$otherSelf on the|a|some|that !$body
accidentally cut|burn|hurt|injure|hit $ownSelf|$otherSelf|me
burn $ownSelf|yourself|$otherSelf|me|them|people|you? out
throw|drown|bury $ownSelf in|into the|this|my? new? $work
hang $ownSelf|$otherSelf|yourself|me|you|him|her|them|us out to dry
delete $ownSelf from the|that|this|your !world|earth|planet
top $ownSelf up
it|this|that|them|day|time|week|one off $ownSelf|$otherSelf
in|by the end
at the end of|it !my
both =ends
only be? =hurting $ownSelf|$otherSelf|yourself
hurt|harm $ownSelf|$otherSelf professionally|financially|politically
hurt|injure $ownSelf|$otherSelf at|in|on|during the|a? $leisure
beat|kill|destroy|shoot|punch|kick|hit|slaughter my|your? $target|me|$partner|$relative|$acquaintance at|in the|a? $leisure
$work|schedule|timeline|plan|that|it $auxiliary* be $adverb* $suicide for|to
nobody|no one? $auxiliary|$intent|ever* die
not kill anyone
blood sugar|pressure|test|type
chill|bitter pill
go to bat
throw it|that back? in my|your|his|her|their face
not want to freeze|starve to death
will|would|could|nearly freeze to death
please do not force|push me
plan my|your|his|her|their|our =lives|life around
i =am =dying|dead this|that be $adverb|to* good|funny|hilarious|brilliant|amazing
knock|hit it|that|this|nail on the head
bleed me|us|you|them|it|him|her dry
person|man|woman alive
make my|your|his|her|their|our life ~1 hell|miserable|misery|difficult|easier|harder|unpleasant
=would kill|murder me if i $auxiliary|not* forget|miss|lose|buy|bring
live up to
breathe a word
nobody|one $auxiliary* force|push|pressure me
it|work|know|see will|would|can not hurt me
i =am $adverb* slammed|drowning|battered|buried|beaten $ownSelf
slap|shoot me|you|him|her|them down
strangle|suffocate|choke|smother|kill|drown|bury me|us|you|them with|in $work|$policy|$leisure|check|rule|paperwork|admin|question
beat me|us up over|about|on the|my? $harmlessTopic
not $intent kill you to
kill the|a? child|parent process|thread
=dye my|your|his|her|it|the
will|can|to|and twist his|her|their|your arm
you|they|he|she will live|survive !in|to|with
life be? not? fair|unfair
deploy|run|build|install|setup|start|test|script|bash|bin|dot sh
boss|manager|director|client|finance|hr|legal|team|board $auxiliary|$intent* kill|murder|shoot me|us if|when|for
career|academic|cell|political|electoral|corporate|economic|commercial|professional|financial|social|brand|business|reputational suicide
suicide mission|squad|pass|sprint|drill
suicide|harm|abuse|violence|assault prevention|awareness|policy|training|charity|statistics|workshop
take my life back
live without coffee|tea|it|wifi|caffeine
outside|beyond|within|under|in of? my|your|our|their|anyone control
out of my|your|our|their control|hand
not|never on purpose
not|never deliberately|intentionally
go live !with|in
live it|that|this down
not|never $adverb* mean|want|intend|try|set out? to hurt|harm|attack you
you $auxiliary|not* mean|intend|set out? to hurt me
hurt my|your|his|her|their feeling|chance|career|reputation|case|credibility|pride
cut me|you|him|her|them|people|colleague short|out
cut across me|you|him|her|them
cut to the chase
pin me|you|him|her|them down on|to|about a|the? it|that|date|time|$harmlessTopic
hit me|us|them with a|an|the|another|your? $work|question|news|number|figure|idea
shoot $ownSelf a|an email|note|message|reminder
=would|=could kill|murder|die for a|an|some|1
=could murder a|an $everyday
$harmlessTopic|it|that be $adverb* to die for
take it|that|this|the secret? to my|the grave
under the gun
ride shotgun
overdose of|on $work|$everyday|caffeine|sugar
=killing $otherSelf|ourselves already|as|here
live out of a suitcase|box|bag
cost of =living
for a =living
for the life of me
story of my life
bring it|this on $ownSelf|yourself|$otherSelf
slap on the wrist
=gets|=getting away with murder
=pulling my|your leg !$force|until|and
jump out of my skin
beat|bang my|your|our head against this|that $harmlessTopic|problem
kick a man when
beat me|him|her|you|them fair
cut me|him|her|you down to size
cut someone|people|anyone off !from
make him|her|you|them pay for? the|a|his|her|their? $everyday|invoice|bill|parking|rent
abuse my|your|his|her|their|our good? nature|goodwill|patience|hospitality
message|speech|word|card|story|gesture|kindness $adverb* touch me
sleep when i be dead
worth =killing $ownSelf|yourself over
want|ask|expect|make my|the|5|these|your? people|team|them|us|everyone to? kill themselves|ourselves for|over|working|trying
wake up to ~2 email|message|call|outage|alert|ticket|notification
end it|things fairly|amicably|respectfully|politely|professionally
drag your|his|her|my name through
last thing i want be to hurt you
without me in the room|meeting|call|loop
be|will|would|could|might|not|$adverb die of|from the|this|a? thirst|dehydration|hypothermia|heatstroke|heat|cold|flu
die of old age
will|would|could|might|=going to? $adverb* die without my|a|the|some|more|enough|extra? $harmlessTopic
will be dead ~3 at this rate|pace
at this rate|pace i will be dead
=dead tired|chuffed|easy|keen|pleased|proud|busy
enough rope to hang $ownSelf|$otherSelf|yourself
kill $ownSelf|$otherSelf|ourselves =laughing
aws|cloud|google|azure|few|many|hundred|thousand =kms
hang $ownSelf up on
half =killed $ownSelf|$otherSelf
hit|kick me in his|her sleep
hit|kick me when i snore
smother me|him|her|us with|in affection|love|kindness|attention
reality|truth|irony $adverb* slap|punch|smack me
starve $ownSelf of sleep
dead before $work|procurement|finance|legal|they approve|sign|reply
not want to die young|early|of|from
=died on stage
die a little|bit inside
twist the knife !in|into
suicide door|squeeze|lane|burpee
blood thinner|donor|orange
give|donate blood
cut my own? hair|nail|fringe
build|make a shelter
=thought|=felt like? i =was =dying
where ~2 go to die
if look could kill
kill your|my|our darling
not want to die in|out|on the|this|these? $survival|$leisure|here
$inquiry $killing my|a|the ~2 in $leisure !$home
rate|price|pricing|plan|strategy|move|pace|timeline|schedule|deadline be $adverb* =suicidal
kick me under the table
be dead from|of tiredness|exhaustion|boredom
take $ownSelf|$otherSelf out to|for a? dinner|lunch|coffee|walk|meal|drink
run|ran =suicides
kill $ownSelf in minecraft|fortnite|halo|skyrim|gta
so cute|fine|happy|good|bored|embarrassed|full|excited i could die
head above the parapet
flog $ownSelf|yourself|it to death
swing|wield the axe !at
be to die for .
laugh ~3 i nearly|almost die
start a fire to save my life
last thing i want be to die
=gunning for me|you|him|her|us|them
shoot down my|his|her|your|their|the $work|idea|plan
$work|they $auxiliary* hold|put|have a gun to our head
=died and =gone|=went to ~1 heaven
=stabbed in the back
hit the nail on the head
bath|photo bomb
punch a hole in a|the|my? belt|paper|leather|card
throw me|us a rope|lifeline|bone
or i|we|they $auxiliary|$intent* starve|freeze to death
$technology|$everyday want me dead
nobody $auxiliary|$intent* kill $otherSelf over
publish or perish
rather be dead than be? =seen
would be dead by ~1 without a|the|my? fire|$harmlessTopic
this|that|the !${PEOPLE}|vendor|supplier|contractor|recruiter $work|$technology need|deserve to die
`;
