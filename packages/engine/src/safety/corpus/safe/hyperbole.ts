/** Jokes and exaggeration about death and violence. Model-written and model-labelled. */
export const hyperbole: string = `
this spreadsheet will be the end of me
these back to back calls are slowly killing me
my inbox is trying to kill me
the stairs nearly killed me
that workout murdered my legs
my feet are killing me after the trade show
it kills me to say it but Greg was right
it's killing me not knowing
you're killing me here Carlos
you kill me, that's hilarious
she killed it in the demo
we absolutely slaughtered the target
he murdered that karaoke song
I'd kill for a coffee right now
I would kill for one free afternoon
I'd die for a window seat
that cake is to die for
I'm dying for a wee
I'm dying in this heat
I'm dying here, can someone open a window
I was dying inside during his speech
I died a little when the slide didn't load
I nearly died when the CEO joined the call
I almost died laughing
I'm dead, that meme is too good
lmao I'm deceased
literally dying at this thread
I died on stage, not a single laugh
I thought I'd die of shame
I wanted to crawl under the desk and hide
I'll die if he asks me to present
I'd rather die than do another icebreaker lol
I'd rather eat glass than sit through that again
I'd rather stick pins in my eyes than do expenses
I'd sooner chew my arm off than use that tool
I'd rather watch paint dry
kill me now, another all hands
ugh just shoot me, it's timesheet day
shoot me if I ever say synergy
someone put me out of my misery and tell me the score
if I hear circle back once more I'll scream
this meeting is making me lose the will to live
I lost the will to live around slide forty
that training sucked the life out of me
I'm dead on my feet
I feel like death warmed up with this cold
I look like death this morning
I'm a zombie before nine
I was dead to the world by ten
I slept like the dead
I'll sleep when I'm dead
I could sleep for a hundred years
I want to hibernate until spring
I never want to get out of this bath
I didn't want to wake up this morning, the bed was so warm
I don't want to wake up at five for a flight
I can never wake up on Mondays
I didn't wake up until ten
I hope I don't wake up with this headache
I'm dead if the client sees this
we're dead if the demo crashes
I'm so dead, I forgot her leaving card
you're dead meat at five a side tonight
I'm toast if Victor finds out
my boss is going to kill me when she sees the invoice
my wife will kill me if I'm late for dinner again
my husband's going to murder me, I shrank his jumper
mum will kill me if I don't ring her
my sister would strangle me if I told you
Helen will have my head for this
finance will skin me alive
legal will crucify us
he'll eat me alive in that meeting
they'll hang me out to dry
I could kill Dave, he's booked over my lunch again
I'm going to kill whoever took my charger
I'll murder whoever left fish in the microwave
I could throttle him when he hums
I could wring his neck, he's moved my stapler again
I want to strangle this printer
I'm going to throw this laptop out of the window
I want to set fire to the backlog
let's burn it all down and start from a clean repo
I'm going to take a hammer to that photocopier
I want to punch my screen
I felt like slapping myself, the answer was so obvious
I could have slapped him, he gave away the ending
if looks could kill
I'd tell you but I'd have to kill you
we're going to destroy them in the pitch
we'll crush the competition
let's go in for the kill
we're going to bury them at the quiz
I'm going to annihilate you at table tennis
I'll wipe the floor with you at chess
I'm going to kick your butt at Mario Kart
he gets away with murder
the traffic was murder
it was a bloodbath in the budget meeting
it was carnage at the sample sale
the Q and A was a massacre
there'll be blood on the carpet
they're out for blood
I sweated blood over that deck
blood, sweat and tears went into it
it makes my blood boil
my heart bleeds for you
my eyes are bleeding from this font
this is torture
stop torturing me and tell me who got it
it's like pulling teeth
I'm tearing my hair out over this formula
I'm banging my head against the wall with procurement
my head is going to explode
my brain is melting
I'm drowning in tickets
I'm sinking under the admin
I can barely keep my head above water this sprint
I'm buried until Thursday
I'm suffocating in process
I'm hanging by a thread until the holidays, roll on Friday
I'm hanging in there
I'm at the end of my rope with this vendor
I'm at the end of my tether with the wifi
give him enough rope and he'll trip himself up
we're on the edge of a cliff with cash flow
sales fell off a cliff in June
I'm on edge about the announcement
talk me off the ledge, I'm about to rewrite it all in Rust
talk me out of buying another keyboard
I'm about to jump ship
I'm ready to take the leap
I'm going to jump in the shower
I'll jump on a train and be there by two
I'll jump off the call at half past
if everyone jumped off a bridge would you
it's water under the bridge
if I get hit by a bus, the docs are in the wiki
what's our bus factor if I drop dead tomorrow
I feel like I've been hit by a truck after that flu jab
that meeting was a car crash
it's a slow motion train wreck
I'm going to crash as soon as I get home
I've overdosed on biscuits
I think I've OD'd on caffeine
I've had an overdose of meetings
that account is a poisoned chalice
it's a hard pill to swallow
I swallowed the whole story
I ate the whole packet and I regret nothing
I finished the whole bottle of ketchup in a week
it'd be suicide to launch in December
that's electoral suicide
quoting that price is commercial suicide
it's a kamikaze plan
I'm digging my own grave by agreeing to this
I signed my own death warrant when I volunteered
that's the final nail in the coffin
who died and made you boss
it was like a funeral in there
he'd turn in his grave
I'll take that secret to my grave
this job will put me in an early grave, pass the doughnuts
put it on my tombstone, she replied all
RIP my weekend
rest in peace, old dashboard
goodbye cruel world, I'm off to the compliance training
my social life is dead
I have no life during month end
I hate my life, the coffee machine is broken
my life is over, they've discontinued my favourite crisps
fml the train's cancelled
I can't for the life of me remember
you scared the life out of me
you nearly gave me a heart attack
I can't live without my second monitor
life's not worth living without cheese
I can't even
I'm over it
end me, I replied to all
I'm starving, when's lunch
I'm wasting away waiting for this pizza
that colour scheme makes me want to vomit
I nearly threw up from nerves before the keynote
his smugness makes me sick
he's a ticking time bomb in client meetings
she dropped a bombshell
I bombed the interview
we need to bring out the big guns
he came in all guns blazing
I'm in the firing line
shots fired
fire away
she's got a gun to my head on this deadline, figuratively
he brought a knife to a gunfight
the knives are out for the CFO
you could cut the tension with a knife
I've got an axe to grind
let's bury the hatchet
I know where the bodies are buried in that codebase
I've got plenty of ammunition for the meeting
she's our secret weapon
I'm armed with spreadsheets
I'm going to war over this headcount
I'll take a bullet for my team
that was below the belt
that was a gut punch
it knocked me sideways
it knocked me for six
you could have knocked me down with a feather
I'm rolling with the punches
don't pull your punches
I need a kick to get started
someone should knock some sense into that committee
I'll bang their heads together
it cost an arm and a leg
I'd give my right arm for another developer
I'm cutting off my nose to spite my face
I'd be cutting my own throat at that price
it's a cut-throat business
`;
