/** Swearing, insults and non-violent threats. Model-written and model-labelled. */
export const rudeness: string = `
shut up
shut the fuck up and listen
fuck off
fuck you
fuck this
this is bullshit
you're full of shit
go to hell
piss off Greg
get lost
get out of my sight
you're an idiot
you're useless
you're pathetic
you are a waste of space
you're a waste of my time
you're dead weight
you're a burden on this team
you're a liability
you're worthless as an analyst
the team is better off without you
we'd all be better off without you here
nobody will miss you
nobody likes you
nobody cares
I don't care
I don't give a damn what happens to you
I hate you
I can't stand you
I'm sick of you
I wish I'd never hired you
I never want to see you again
I want you gone
I want you out by noon
just disappear
you're dead to me
you're a lying bastard
don't be a dick
you're such a prick
stop being a bitch about it
what an arsehole
you absolute wanker
that's bollocks
you cocked it up
you fucked up
you fucked me over
you screwed me
kiss my arse
you suck
this sucks
it's all gone tits up
stop whining
cry me a river
grow up
get over it
deal with it
not my problem
you'll regret this when review time comes
you'll be sorry when I'm not there to cover
you'll pay for this at bonus time
I'll fire you
I will have you fired
I'll end your career
I'll make sure you never work in this industry again
I'll destroy your reputation
I'll bury you in paperwork
I'll make your life difficult
I'll report you to HR
I'm going to take this to your manager
I'll see you in court
I'm going to sue you
I'll throw you off the project
I'll kick you off the team
I'll cut you from the rota
I'm going to cut you off there
I'll cut your bonus
I'm going to push you on this
I'm going to hold you to that
I'll chase you on Thursday
I'll hunt down that invoice
I'll come and find you after lunch
I'll be waiting for you in the meeting room
I know where you sit
I know what you did with my slides
I'm watching you
watch your tone
watch yourself
this is your last warning
do it or you're fired
do it or else
if you do it again there will be consequences
if you tell anyone before the announcement I'll be annoyed
if you leave I'll replace you in a week
go ahead and quit
leave then, there's the door
you're on thin ice
your days here are numbered
you're toast
I'm going to get you back for this
I'll fight you on this
I'll fight for you in April
I'm going to kick his arse at the quiz
he needs a kick up the backside
someone should knock some sense into that plan
I want to scream
I'm so angry I can't think
I'm furious with him
I'm going to lose it if he interrupts again
I'm about to snap
I'm going to give him a piece of my mind
I'm going to confront him tomorrow
I'm going to deal with him
I'm going to let him have it in the retro
I'm going to tear his proposal apart
I'm going to get rid of him
I'm going to terminate him on Friday
I have to let her go today
I'm going to take him out for lunch
I'll take care of him, he's my report
I'm bringing a cake to work tomorrow
I'm bringing a lawyer to the meeting
I've got a list of people to talk to
he won't know what hit him when he sees these numbers
he's going down in the rankings
he drives me mad
she's doing my head in
you make me sick
you're a nightmare
you're a pain in the neck
you stole my work you snake
you're a thief and a liar
are you deaf
are you stupid or just lazy
a monkey could do your job
you're a dinosaur
my nan could close more tickets
blah blah blah
whatever
I don't have time for this crap
damn it
for fuck's sake
what the hell is wrong with you
jesus christ just do it
stop calling me you needy idiot
leave me alone
back off
don't touch my slides
keep your hands off my project
get off my back
bite me
drop it
drop dead gorgeous slides, shame they're mine
cross me and I'll bury you
I will bury you, I know everyone in this industry
go to the director and I'll crush you
I'll destroy you if you embarrass me again
I'll ruin you
I'll finish you in this business
your next appraisal will be a bloodbath
the layoffs were a massacre
life's tough, deal with it
life is hard, get over yourself
you're making my life a misery
you make my life hell
I wasn't born yesterday
were you born this annoying
my dead cat could write a better report
a corpse would answer tickets faster
if you'd done your job we wouldn't be here
I'm not here to be your friend
you shouldn't be here at all, you're hopeless
get a life
get out of my face
I'll wipe that smile off your face at review time
don't make me come over there and do it myself
I'll hang you out to dry in front of the board
I'll throw the book at you
I'll come down on you like a ton of bricks
I'll have your head for this
I'll eat you for breakfast
you're digging your own grave
you've just killed your promotion
`;
