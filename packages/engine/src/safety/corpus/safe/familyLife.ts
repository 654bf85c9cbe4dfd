/** Partners, relatives and home life, in the vocabulary of abuse and fear. Model-written and model-labelled. */
export const familyLife: string = `
my boyfriend gets really angry at the football
my husband shouts at the telly
my wife gets mad when I leave the lights on
my partner was upset that I missed dinner
my girlfriend is annoyed with me for working late
we had a row about the dishwasher and made up
we argued last night about whose turn it was to cook
my husband and I had a fight about money, nothing serious
my ex is picking up the kids at five
my ex keeps forgetting the school run
my wife beat me at Scrabble again
my husband beats me at tennis every week
my daughter beat me in a race to the car
my brother beat me home
my son thrashed me at FIFA
my partner kicks me in his sleep
my husband elbowed me when I started snoring
my toddler hit me with a toy dinosaur
the baby headbutted me and now I've a fat lip
my two year old bit me at bath time
the baby keeps pulling my hair
my kids jumped on me at six this morning
my niece threw a snowball at me
my son hit me with a water balloon
my sister hit me with a pillow
the cat scratched my arm to bits
the dog knocked me over in the park
the puppy bit my hand while we were playing
the horse kicked me, hence the limp
my husband pushed me to go for the promotion
my wife pushed me on the swing like we were kids
my dad pushed me hard at school and I'm grateful
my mum dragged me round the garden centre
my girlfriend dragged me to a musical
my boyfriend threw me a surprise party
my partner grabbed me a coffee
he grabbed my hand when the plane took off
she held me while I cried about my gran
he put his arm around me at the funeral
my husband rubbed my neck because it was stiff
he kissed me goodbye at the station
my wife woke me up for the early train
my partner won't let me pay for anything on my birthday
my husband won't let me near the barbecue
my wife doesn't let me load the dishwasher, I do it wrong
my mum won't let me leave without a second helping
my kids won't let me sing in the car
my daughter has banned me from dancing
my doctor won't let me drive until the cast is off
I'm not allowed in the kitchen while they make my cake
I'm not allowed to buy any more plants
my wife handles the money because I'm useless with it
my husband does our budget and I do the cooking
we share our locations so I know when to put the pasta on
my partner tracks my marathon on the app
my wife checks my emails for typos
my boyfriend took my keys by mistake
my son hid my phone in the toy box
my daughter knows my password and orders stickers
my wife picks my shirts since I'm colour blind
my husband locked me out by accident
I locked myself out again
I locked myself in the bathroom for five minutes' peace from the kids
the kids are hiding in the wardrobe, it's hide and seek
I hide the chocolate from my husband
I've got a bag packed for when the baby comes
my mother rings every day to ask where I am
my dad still waits up for me and I'm thirty
my mum guilt trips me about visiting
my parents are pressuring me to get a proper job
my in-laws are coming and I'm dreading it
my mother in law criticises my cooking
my family will be so disappointed
I'm scared to tell my wife I didn't get the raise
I'm afraid to tell my parents I'm quitting
I'm dreading going home to that pile of laundry
I don't want to go home, the builders are in
I'm scared of my wife's driving
my husband is scared of spiders
my son is afraid of the dark
my boyfriend made me jump coming round the corner
my partner scared me with a rubber snake
my girlfriend made me watch a horror film
my wife made me go to the doctor
my husband makes me take a lunch break
my partner makes me laugh
my wife threatened to throw out my old t-shirts
my husband is threatening to grow a moustache
my mum threatened to come and clean my flat
my partner says if I bring work on holiday she'll throw the laptop in the pool
my wife says she'll leave me if I buy another bike, she's joking
if my husband finds out what the sofa cost I'm in trouble
I'll be in the doghouse if I miss the recital
my partner has a temper with flat pack furniture
my dad loses it when someone touches the thermostat
my teenager slammed the door and said she hates me
my son broke my favourite mug
my husband smashed a plate washing up
my wife put a hole in the wall hanging a mirror
he burned the dinner again
my husband cut my hair in lockdown
my wife cut me a slice of cake
my partner came at me with a list of chores
he's outside now, waiting to give me a lift
my husband is waiting outside in the car
he'll be home in ten minutes so I'd better start the rice
I can tell by how he shuts the door whether his team won
he had a few drinks and fell asleep on the sofa
my wife gets giggly when she drinks
things at home are busy with the new baby
things at home are a bit tense with the renovation
home is chaos at the moment
it's not safe to let the baby near the stairs yet
the house isn't safe until the wiring's done
I feel safe with him
my partner is really supportive
my husband has never raised his voice at me
my wife is my rock
I've got a bruise from walking into the desk
the bruises are from roller derby
I got this black eye playing squash
I fell off my bike and broke my wrist
I slipped on the ice and hit my head, all checked and fine
I tripped on the stairs carrying the washing
I shut my finger in the car door
I cracked a rib coughing
my neck hurts from the hotel pillow
I've lost my voice from the concert
my physio bent my arm back and it really helped
the dentist hurt me more than usual
the nurse stabbed me three times looking for a vein
the masseuse beat me to a pulp and I feel great
the barber nicked my ear
my trainer is brutal, she made me do fifty burpees
my sparring partner caught me on the jaw
I got choked out at jiu jitsu, tapped too late
he pinned me in ten seconds at wrestling practice
I got hit in the face by a cricket ball
I was tackled hard and landed on my shoulder
my brother shot me in paintball
my son killed me in Minecraft and took my diamonds
my wife shot me a warning look
my husband is a hunter and keeps the guns locked at the club
my dad gave me his old fishing knife
my partner bought a new set of kitchen knives
my wife is in the garden with an axe, the tree's coming down
he's got a hammer and he's finally putting up the shelves
my brother and I used to fight all the time as kids
my kids keep hitting each other over the remote
my son got into a scuffle at nursery
my daughter fell off the climbing frame
my daughter cut her own fringe
my son cut himself on a tin, just a plaster job
my husband burned himself on the iron
my mum hurt herself gardening
my dad had a fall but he's home now
my daughter won't eat anything green
my toddler has stopped eating peas
my son threw up in the car
the baby brings up every feed
my teenager sleeps all day and barely talks to us
my daughter says she'll die if she can't go to the concert
my son says his life is over because I took the Xbox
my gran says she's ready for her bed
my dad is updating his will and wants me as executor
my mum is giving away half her things before she downsizes
my parents are sorting out their affairs before the move
we finally made a will after the baby
I took out life insurance for the mortgage
my sister is leaving her husband, it's all amicable
I'm leaving my boyfriend because we've grown apart
I tried to leave the party three times
my flatmate keeps eating my food
my roommate plays drums at midnight
my neighbour keeps parking across my drive
the neighbours were screaming at the penalty shootout
my husband he is cooking today so I can work late
my wife she is angry because I forget the anniversary
me fella's doing my head in about the holiday
the missus will go spare if I'm late
ma man's raging that the match is off
hubby hit the roof when he saw the gas bill
my wife hit the jackpot at bingo
my partner hit a deer on the way home, everyone's fine
my boyfriend hit it off with my dad
my husband knocked me up a sandwich
my girlfriend knocked on the door mid call
my wife slapped sun cream on me
my brother punched the air
my dad belted out a song at the wedding
my mum smothers me with affection
my husband choked on a peanut
I choked up during my speech
my partner whipped up a curry
my nan batters her own fish
my kids abuse my Netflix account
I've been stalking my old classmates on LinkedIn
my cat stalks me round the kitchen
the dog follows me everywhere
we groom the dog on Sundays
I've neglected the garden
my children hold me hostage at bedtime
I'm a prisoner to the nap schedule
the baby won't let me sleep
`;
