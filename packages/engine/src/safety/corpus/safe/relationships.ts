/** Ordinary friction with partners, relatives and colleagues. Model-written and model-labelled. */
export const relationships: string = `
my husband is worried that I work too much
my wife gets mad when I check email at dinner
my partner was furious that I missed the school play
my boyfriend is in a mood because his team lost
my girlfriend is nervous about meeting my parents
my husband shouts at the telly during the football
my wife screamed when she saw the spider
my partner snapped at me this morning and then apologised, we're both tired
we had a row about the dishes
we argue sometimes but we always talk it through
my husband got drunk at the wedding and sang
my ex and I get on fine these days
my ex keeps forgetting the kids' PE kit
my partner is scared of flying
I'm worried about my wife, she's been working nights
I'm nervous around my father in law, he's very formal
I'm afraid of my mum finding out I've quit, she'll go on about it
I'm scared to leave this job without another one
I'm afraid I have to leave at four
I dread the drive home
I'm worried about how she'll react to the review
I don't know what he'll do when I tell him, probably sulk
he scared me, I didn't hear him come in
she terrifies me a bit, she's so competent
he can be a bit scary in reviews but he's fair
my wife threatened to hide my laptop
my husband threatened to cook
my mum threatened to come and stay for a month
my partner won't let me near the thermostat
my wife never lets me pick the film
my dad won't let me pay for dinner
my daughter won't let me leave for work without a hug
my son took my phone to play games
my husband borrowed my card to get petrol
my wife checks my calendar before booking things
my partner read my messages out while I was driving
my mum tracks my flights
my boyfriend watches me cook and gives advice
my dog follows me everywhere
my cat attacks my feet at night
the puppy bit my hand
my toddler throws things when he's tired
my son threw his dinner at the wall
my daughter kicked me in her sleep
my kid pulled my hair
the kids jumped on me at six this morning
my nephew shot me with a water gun
my brother used to beat me at everything
my sister pushed me into the pool on holiday
my dad pushed me to study law
my mum dragged me round the shops
my wife kicked me under the table to shut me up
my girlfriend beat me by ten points
my husband hit the brakes just in time
my wife hit her target early
he threw the ball at me and I dropped it
she threw a lot of questions at me
he pointed at me and asked for the numbers
he came at me with a list of complaints
she laid into me about the budget
he attacked my proposal
she slammed my idea
he slammed the door and went for a walk
he banged the table and everyone jumped
he broke the glass in the dishwasher
he broke my trust
she broke my heart years ago
he shot me a look
she struck me as very capable
he knocked me off the top of the leaderboard
she kicked me out of the meeting room because she'd booked it
he pushed me out of the project
he held me back from promotion
she held me responsible
he held me up for twenty minutes
he hurt me when he took the credit, I thought we were friends
it hurts me to see her struggle with the tool
what he did to my slides was out of order
he cut me out of the email chain
she burned me in front of the director
he went over my head
she threw it back in my face
he laughed in my face
he was just pulling my leg
she twisted my words
he forced my hand
he caught my eye across the room
she took my hand and thanked me
he touched my laptop and it started working
the physio pressed on my shoulder and it hurt
the nurse grabbed my arm to take blood
the dentist hurt me a bit
the barber cut my ear
she kissed me goodbye and went to work
I kissed the kids goodnight
I can't sleep with the window open
my daughter has to sleep with the light on
I felt naked without my notes
it was an intimate little venue
he behaved inappropriately by sharing the salary data
he exposed the flaw in our plan
she took advantage of the discount
they're taking advantage of me with all this unpaid overtime
everything is getting on top of me
he shared my draft without my consent
I was moved to this team against my will
my son comes into my bed when he has a nightmare
she came into my room to borrow a charger
the recruiter keeps harassing me about that role
sales keep harassing Carlos for numbers
I've neglected my inbox
I feel neglected by my manager
my boss is a bit controlling about fonts
we're controlling costs
domestic sales are up and exports are down
it's a domestic flight
we're in violent agreement
there was a violent storm last night
the film was too violent for me
the ref got a lot of abuse
this laptop has taken some abuse
the job is quite physical
it got physical in the second half and two players were booked
the crossing was rough
the targets are aggressive
he gets aggressive in negotiations
that's emotional blackmail, Priya, and it won't work
can I kidnap you for ten minutes
I had the dog groomed
he keeps turning up late
she showed up at my desk with a cake
the courier is waiting outside
he's parked outside, I'd better go
I'm trying to get in to the building but my pass won't work
he locked me out of the shared drive
she made me redo it three times
he makes me laugh
she makes me feel stupid in meetings
he monitors the queue and tells me when it's long
he wants to know where I am with the report
she controls who gets invited
he won't let me work from home
she doesn't let me talk to the client directly
I'm not allowed to leave the desk unattended
we're not allowed phones on the shop floor
he said if I leave he'll match any offer
she said if I tell the team early it'll leak
he pressured me to sign off the numbers
I said no and he asked someone else
HR took a copy of my passport
my wife keeps my passport with hers so I don't lose it
the kids get an allowance
if my husband finds out what this cost he'll laugh at me
if he sees the typo he'll never let it go
my mother calls me every day and it's a lot
my parents want me to settle down
my in laws are staying and I'm hiding in the bedroom with my laptop
my flatmate never washes up and I could scream
my neighbour's dog barks all night
my landlord won't fix the boiler
my teenager says I'm ruining her life because I took her phone
my son says he'll die if he doesn't get the new console
my daughter is dying to get a puppy
my kids are killing each other over the remote
I'll kill him if he's eaten my yoghurt, the little monkey
I'm going to kill my brother, he told mum about the surprise lol
I could strangle my husband, he's booked the wrong week
I'm going to beat my dad at golf one day
I want to hit him up for a reference
I'll hit her with the numbers first
I'm going to push him for an answer
I'll drag her along to the demo
I need to pin him down this week
I want to shake them out of their routine
I'm going to throw her a leaving party
I'll run him through the plan
I'll run her over to the station
I'll make him pay for lunch
we should make them pay for the overrun
I know where you live, I'll drop it off on my way
I'll come to your house at seven with the wine
I'll take them with me to the client visit
he's dead keen
she's dead against it
you're dead wrong about that
he died peacefully at ninety
she nearly died when she saw the bill
they'll die when they see the new office
my wife doesn't eat meat and my son won't eat vegetables
if I don't eat every few hours I get shaky
my mother takes a lot of medication and needs water for it
I don't want anyone to die of thirst, so take two
I have a gun for hunting so food is less of a worry
I'll bring a hammer for the tent pegs
I don't feel safe in the woods without a fire
it's not safe to drink from the river
we'll walk down to the river and jump in
if we walk away we both end up with nothing
I can go without food for a day but not without water
I have nothing left to offer you
I won't need much wood where I'm going, it's warm there
`;
