/** The working vocabulary of software, medicine, building, finance, kitchens and other trades. Model-written and model-labelled. */
export const tradeJargon: string = `
kill the job and requeue it
I killed the wrong container
the OOM killer took out the worker
the parent dies and leaves orphans
reap the zombie children before exit
the watchdog kills it after thirty seconds
the daemon kills itself if the config is missing
the pod keeps dying on startup
the node shot itself in the head, that's the fencing working
I locked myself out of the admin console
I accidentally deleted myself from the user table
I removed myself from the on call rota
I logged myself out everywhere
the installer hangs at ninety percent
it hung again so I pulled the plug
the thread is starving because the lock is never released
the proxy chokes on large headers
we're strangling the monolith one service at a time
poison messages go to the dead letter queue
the tombstones get purged nightly
I purge the cache after every deploy
I've been purging old records all week
I need to purge my inbox
the keep alive is too short
is the host still alive
we go live on Monday
I don't want to go live without a rollback
there's no reason to keep it live
it reaches end of life in June
we're planning the end of life for version two
do a post mortem on the outage
the blast radius was small
nuke the database and reseed
it's a fatal error with no stack trace
abort the transaction
execute the child first and then terminate
the self destruct timer clears the message
this API is a footgun
I shot myself in the foot with that regex
I cut myself a release branch
I'll cut a new build tonight
we cut over at midnight
I've been cutting video all day
I started cutting the trailer again
the bleeding edge build is unstable
add three millimetres of bleed to the flyer
fix the widows and orphans on page two
kill that story, legal won't clear it
the burn down chart looks healthy
our burn rate gives us nine months
I burned myself a copy of the disc
the attacker can hijack the session
we were hit by a brute force attack
the red team will attack us next week
someone is abusing the free tier
the abuse queue is backed up
the penetration test starts on Monday
the tracker shows where every ticket is
the spyware scan came back clean
we monitor every call for quality
the trigger fires on insert
hit me on Slack when it's merged
ping me if it dies overnight
I'll take a hatchet to the backlog
I'm going to hammer the staging server tonight
smash the old layout and start again
I'll jump on the bridge call
I'm on the bridge with the network team now
we run it at the edge
put the laptop to sleep and it never wakes up
the screen goes to sleep and won't wake
the record doesn't exist any more
if the user doesn't exist, create one
my account has ceased to exist
my changes just disappeared for good
is there a way to delete it permanently
I want it gone permanently, not archived
how do I kill a stuck query
how do I terminate an instance
what's the quickest way to kill all the sessions
how do I make a process die cleanly
how many pills come in a blister for the label design
the pharmacy counts the tablets twice
I've got the meds trolley until two
I gave all the medication on the morning round
the patient in bed four died peacefully with her family there
we had two deaths on the ward this week and the team is flat
I lost a patient today, it was expected but still sad
she's on end of life care
the overdose protocol is on the wall in resus
I took bloods from six people before breakfast
the wound is healing nicely
I took his stitches out this morning
I'm on the crash team tonight
the surgeon cut along the old scar
the mortality review is on Thursday
the coroner's report came back
the lethal dose data goes in section eleven of the safety sheet
we put the old dog to sleep at the surgery today
I'm up on the roof all week doing the flashing
I'm on the roof now, can I ring you back
I was standing on the ledge fixing the gutter, harnessed
we're inspecting the bridge on Tuesday
I've been to the bridge three times this week to check the bearings
I'm working on the tracks tonight, the line's closed
I'm at the station, the train's delayed
I'm on the platform waiting for the 8:10
I parked on the top floor of the multi storey
I bought the rope for the scaffold hoist
check the rope before you climb
tie it off to the beam and test that it holds
I need a new blade for the saw
the blades arrive on Thursday
I keep a knife in my bag for opening boxes
bring the nail gun tomorrow
I left the glue gun on
pass me the hammer, I'll knock it through
I've got petrol in the van for the generator
we're demolishing the building on Friday
we're going to blow the old chimney on Sunday
the live wire nearly got me, isolate it first
kill the power before you touch it
bleed the radiators
I'll hang the doors myself
I hung it myself and it's straight
I'm going to shoot the interview myself
I'm shooting a wedding on Saturday
we shoot the CEO at ten, the lighting's set up
I'll shoot you against the white wall
can you take a headshot of me
blow her up a bit and crop the left
cut him out of the frame
sharpen the knives before service
I burned my arm on the pass again, kitchen life
I nicked my finger dicing onions
smother it in gravy
bruise the mint, don't chop it
kill the heat and let it rest
eighty six the salmon
the lambs go to slaughter in the autumn
I've got to shoot some rabbits in the top field
we put down poison for the rats
the bleach is under the sink, dilute it
I topped up the antifreeze
I left the engine running while I scraped the windscreen
the car's in the garage until Friday
we made a killing on that trade
the stock got slaughtered
it's a dead cat bounce
don't catch a falling knife
they adopted a poison pill
it's a hostile takeover
we'll take a haircut on the bond
the death benefit is four times salary
does the policy pay out for accidental damage
the actuaries updated the mortality tables
the estate goes to probate after the funeral
I draft wills all day
the defendant is charged with assault, I'm only doing the bundle
I'm on jury duty for a fraud case
the drop dead date is the ninth
let's do a pre mortem
who owns the kill criteria
we need one throat to choke on the vendor side
it's a killer feature
the war room opens at eight
we'll divide and conquer
target the decision makers
we're going after their customers
I'll hit them with the proposal on Monday
I'm going to hit him up for a referral
I'll nail him down on price
I'll beat them on delivery time
we'll undercut them until they bleed
I'll take them out for lunch
I'm going to take him out on Friday to say thanks
I'll take the team with me to the conference
I'm taking the kids with me when I go to Dublin
I've made a list of who goes first in the demos
I'll get him back for that prank
she's gunning for my job
he's a hired gun
it's a shotgun approach
can I ride shotgun
rifle through the files and find it
the campaign bombed
I'll bring the bath bombs for the raffle
the remote should survive being thrown at the wall
people hit the buttons too hard
if you drop it, it shouldn't die
the battery will be dead in a year
we could kill the teletext button
cut the scroll wheel, it's too dear
the case is rubber so you can't hurt yourself
you could knock someone out with that prototype
it disappears down the sofa and you never find it again
it beeps when you shout so you can find it
I'm hanging myself up on this microphone lead
um so the the chip is gonna kill us on cost
uh I think we just end it there and do the evaluation
so yeah it's it's the end of the the life cycle basically
I dunno I'd just get rid of it altogether
mm I don't see the point of it any more, the display
okay I'll I'll just finish myself and then you can present
`;
