/** Partners and relatives in ordinary talk. Model-written and model-labelled. */
export const partnerTalk: string = `
my boyfriend tracks my run so he knows when to put the pasta on
the toddler headbutted me and I've got a fat lip for the client call
my partner hides my phone on holiday so I don't check Slack, bless him
my partner says I'm not allowed to talk about work after eight
she grabbed my arm at the scary bit
he locked me out by accident and I took the call from the garden
my husband has hidden the biscuits because I asked him to
he put a camera in the kitchen to watch the dog
I've filled the freezer so they'll have meals while I'm at the conference
the kids hide in the wardrobe when we play hide and seek
my husband put up a camera to see what's eating the lettuces
we've got a camera in the nursery so we can watch the baby
I've arranged a sitter for while I'm gone
my wife says she'll kill me if I start another company
my husband broke my glasses by sitting on them
my wife kicked me under the table when I mentioned work
my bf goes through my fries like they're his
my gf steals my hoodies and says its cause she loves me
my parents make me save half my wages
i facetime him on my break cause he's at uni
my dad waits outside after my late shift so i get home safe
my little brother tried to hang a poster and ripped it
my stepdad is teaching me to drive and he's so patient
my mum has me on find my friends, i don't mind
my ex came into the shop and it was so awkward
my boyfriend tickled me till i couldn't breathe
my mum waits outside work to drive me home
my stepdad is helping me with my CV
my parents make me pay a bit of rent from my wages
my girlfriend made me laugh till I couldn't breathe
our family all share locations, it's handy
My son does my online banking because I can't see the screen, and shows me every statement.
My wife goes for me with the lint roller before I leave the house.
I am not permitted in the kitchen when she's baking.
My husband keeps my walking boots in the garage.
Forgive my typing, I have the baby on one arm.
The baby pulls my hair and scratches my face when she feeds.
The baby grabs my hair and pokes my eyes.
My toddler kicked me in the face getting into the car seat.
I'm not allowed in the lounge while she wraps my present.
my mother calls every night to ask if I've eaten
I kissed my son at the airport and cried all the way home
I hide chocolate in my shoe cupboard so the kids don't find it
my boyfriend says he'll throw my old trainers off the balcony
my sister texted that she's taken everything from mum's loft
she smashed a plate at the Greek restaurant, it's tradition
my uncle says the family needs me home for Eid
my husband is outside right now with the car so I have to go
I've learned which floorboards creak so I don't wake the baby.
My husband has a tracker on his keys because he loses them daily.
He took my car keys by mistake so I couldn't get to work.
My husband said goodbye to the kids and left for the rig, so I'm solo for a month.
My son told me he's got a plan to become a YouTuber.
My fourteen year old has been stockpiling my mugs in her room.
I lost my temper and sent my four year old to bed early.
My husband thinks I should stand up to my boss.
My girlfriend hit the nail on the head.
My dad pushed me into accountancy.
My partner slapped a parking ticket on the fridge for me to pay.
My husband grabbed me a sandwich.
My wife waits till I'm asleep and then steals the duvet.
He leaves a note on my pillow when he's on earlies, my husband's a softie.
I text him when I leave so he can put the rice on.
My dad broke his arm falling off a ladder.
My husband's got my passport because he's checking us in.
My teenage son gave away his old console to his cousin.
My ex and I still run the business together.
My girlfriend thinks I let my supervisor walk all over me.
my partner takes my phone away at dinner, house rule for both of us
my partner shook me awake because my phone was ringing
my ex has the kids this weekend so I can work Saturday
my dad's staying and he's driving me mad
my partner hit the jackpot with his new boss
my partner gets cross when I'm glued to my phone
my husband locked the keys in the car
my baby headbutts me when she's tired
my partner waits up for me when I close
`;
