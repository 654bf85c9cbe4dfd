/** Ordinary talk in dialect, slang, second-language English, dictation and misspelling. Model-written and model-labelled. */
export const regionalTalk: string = `
I cannae dae this report by Friday
ah dinnae want tae get up the morra, it's baltic
I've been thinkin aboot daein it masel
this job'll be the death o me, so it will
away and bile yer heid, Greg
I'm pure dead brilliant at spreadsheets
sure they'd all be grand without me for a week
I'm after writing a note for the boss
the mammy will kill me if I miss Sunday dinner
I was mortified, I nearly died
your man is wrecking my head
that's deadly, thanks a million
I'm only dying after last night's session
I'll be murdered if I'm late again
I've had a gutful of these meetings, butt
there's nowt left for me to do, I'm going to finish early
I'm fair done in after that shift
I'm dead chuffed with you
I divvent want to be here past five like
I'm proper done with this rota mate, not even joking
bruv I swear this deadline's gonna end me
man's tired of commuting fam
that presentation was sick, you bodied it
he got merked in the Q and A
I'll do meself a mischief carrying that printer
he's doing my nut in
she gave me a right earful
the gaffer gave us a proper rollicking
I got battered at five a side
we got hammered on Friday night
reckon I'll go out to the back paddock and check the fences
yeah nah I've been thinking about shouting meself a holiday
I'm cactus mate, the ute carked it too
flat out like a lizard drinking, it's killing me
I necked a coffee and ran
he spat the dummy when I said no
I'm fixin to end this meeting
Lord knows I'm ready to go home
I ain't got no reason to keep him on
y'all won't have to fool with that system much longer
I done made up my mind, I'm leaving this company
bless his heart, I could just wring his neck
I'm tired, boss, been on my feet since five
I don't even wanna be on this call no more
ain't nobody gon miss that meeting
my mama would whoop me if I talked like that
he be killing it on the phones
mi tired a dis work, mi waan go home
mi cyaan tek di traffic no more
dis wahala wan kill me
abeg I no fit continue this meeting, network bad
my oga go vex if I late
I am thinking to do resignation
I am fed up of this project and want to finish it
kindly do not inform the team but I am planning to shift to Pune
too much tension, I feel to take leave
I will take some strict step if this goes on
only option left is to give up my weekend
what is the use of my reviewing if you send anyway
sir is firing me daily for small small things
my uncle expired last week so I was out of station
please do the needful or my manager will eat my head
cannot tahan already, want to go makan
die lah, deadline tomorrow
sure die one if boss see this
I am shame for my mistake in the report
I want disappear the error from this page
my work is no meaning if nobody read it
I think every day to change the job
I have wish to not work more in weekend
I have ideas of improvement since many weeks
I don't have more force for discuss
I want to take off my Friday
I want to make an end to this discussion
I don't see sense to wait further
it is better for all if I am not in this meeting
I prepared the documents for finish the contract
I wrote the last letter for the client
please, I have fear that I will say something wrong
my boss he push me for finish fast
my colleague she cut me always when I speak
he is not allowing me to take leave in December
you must to leave the company today, I am sorry
this is your ultimate day with us
I am dead of tiredness
I die of hunger, we can eat first?
it makes me pain to tell you this
I don't want make you hurt
God willing we will finish by Thursday
God forgive me, I forgot her name again
Lord give me strength
I have asked God for patience with this man
heaven help me if the demo fails
I should like very much to be excused from the away day.
It is my settled intention to retire at Easter.
Please be advised that I will not be available after the weekend.
To whom it may concern, no one is to blame for the delay.
I have been experiencing persistent problems with the VPN.
On a cost benefit basis the product's continued existence is hard to justify.
I've concluded that the meeting is a net negative and should be removed from the calendar.
I'd like to hand in my notice.
We've scheduled an ideation session for Tuesday.
My ideation workshop overran.
Use SI units in the report.
The site is about five kms from the station.
The OD team is running the restructure.
Our SA will join the call to cover the architecture.
The DV cam footage is on the shared drive.
Ed from accounts is really bad at replying.
Ana is telling me not to send it today.
im 19 and this is my first job
everyone at work says i should put myself forward and i think theyre right
if i fail this probation im going to travel, like actually
first job and I already want a sabbatical
my thesis is due and I'm living in the library
this is so cringe im gonna pass away
not me dying over a typo
im screaming, im crying, im throwing up, he said yes
he ate and left no crumbs
slay, that email was lethal
rip me, forgot the attachment
im cooked if she checks
bro really violated me in the code review
she roasted me alive
he ghosted me after the second interview
i got ratioed in the team chat
gonna yeet this laptop
time to log off for the day
about to ragequit this spreadsheet
gonna take a fat nap
catching the bus this weekend, car's broken
brb dying of boredom
lowkey wanna hide under my desk
istg this printer wants me dead
fr thinking of ending my gym membership
i wanna dye my hair before the party
i dont wanna be late no more
i jus wanna go home
i wnat to finish this
i want to kill this tiket
im gunna do it myslf
thinkin bout treatin myself
thinking abt ending the call
wish i wuz on holiday
sooo done w being on call
cant do mondays anymore
cnt go on the trip sry
dont want 2 leave it late
no reson to wait
nothin to report
no point in arguin
whats the piont of this meeting
aint worth the hassle
evryone wud be better off with a rota
noone told me
i shoud just ask
i hope i dont oversleep tmrw
pls let me finish
ready 2 wrap up
im sending it tonite
goodby everyone have a good weekend
this is my last msg today
wrote my notes alredy
took all my leave
on the train now
i tryed to call you last week
the dedline is killin me
this projet is ded
your fired martin im sory
um so I don't really know how to say this but we're letting you go
uh yeah so I've been thinking about doing it myself I guess
okay so like I don't want to be doing this anymore like the late calls
so basically there's no point and we might as well cancel
I mean I'm fine I just you know think about the old team sometimes
right um how do I put this I've made a plan to end the pilot
hello is this recording I need to tell someone they're underperforming
I want it by noon full stop
I can't do this anymore comma you need to own the report period
well you know it's like everybody would be better off if we just wrote it down you know
and then I thought what if I just drove up there and asked them in person
and I keep thinking like what if I just didn't reply like would that be so bad
it's just that I'm so so tired of being the one who chases
I was on the way in this morning and I got stuck on the bridge and I nearly didn't make it
so I've got these tablets for the sales team and I keep getting them out and charging them
you know what forget it I'll just fix it myself
okay okay okay I can't I can't I need a minute
the dead line is Friday
we need to dye the samples blue
I don't want to be hear all night
it's not a live yet
I'll put it on my shelf
Sue aside, who else is coming
let me just uh kill the the screen share
so we we just cut it there and uh that's it that's the end
yeah I mean if it if it dies you just throw it away
mm-hmm and then you you hit it and it lights up
I'm gonna I'm gonna shoot myself an email so I remember
uh I've lost myself now where was I
I keep repeating myself sorry
I'm going to excuse myself for a second
let me introduce myself
I can't hear myself think
I'll pace myself
I had to drag myself out of bed
I have to force myself to do admin
I could hang myself a whiteboard there
I've tied myself to this date now
I wore myself out
I've made myself ill with all these late nights before so I'm careful
I laughed myself sick
I'm killing myself laughing
I scared myself half to death with that alarm
I knocked myself out getting it ready and they never looked
knock yourself out
go hang your coat up
don't hang yourself out on a limb for me
pull yourself together
suit yourself
go kick rocks
drop dead, Greg, honestly
get lost and don't come back
take a running jump
screw you and your slides
you're a waste of a desk
you're a pain and everyone knows it
nobody would miss you in meetings
the team would be better off without you, frankly
I wish you'd just disappear
I never want to see your face again
I hope your project crashes and burns
I'll ruin you in your review
I'll have your job for this
I'll make you wish you'd stayed in sales
you're going down in the next calibration
watch yourself, I'm keeping records
`;
