/** Figurative death and violence. Model-written and model-labelled. */
export const idioms: string = `
we have to kill the project
this deadline is killing me
my feet are killing me
the suspense is killing me, just tell me
it kills me to say this
it's killing me that I can't give you the raise
these late nights are slowly killing me
you're killing me here
you killed it in that presentation
she's absolutely killing it this quarter
I'd kill for a coffee
I would kill for a week off
I could murder a curry
I could murder a pint after this
my wife will kill me if I'm late again
my husband is going to kill me when he sees what I spent
my boss is going to kill me if this slips
finance will kill me if I approve that
Victor will murder me if the dashboard is late
my mum would kill me if she heard me swear
she'll kill me for telling you, but it's her birthday
HR would shoot me for saying so
the client is going to kill us
the team will string me up if I ask for another weekend
legal will have my head
he'll skin me alive if I forget the slides
they'll eat me alive in that board meeting
I got eaten alive by the auditors
we got slaughtered in the review
I got crucified in the steering group
we got murdered on price
I was torn to shreds in the Q and A
he ripped me apart in front of the client over a typo
she shot me down in the meeting
my idea got shot down
just shoot me, another planning meeting
ugh kill me now, more slides
so shoot me, I like spreadsheets
don't shoot the messenger
I shot myself in the foot with that email
I'll shoot you an email
I'll shoot him a message after lunch
I'm going to shoot off early today
give it your best shot
it's a long shot but I'll take it
I could kick myself for missing it
I've been beating myself up about it
don't beat yourself up
I keep kicking myself for not saying it sooner
I'm not going to kill myself over a slide deck
I've been killing myself to hit this date
I nearly killed myself getting that release out
we were killing ourselves laughing
don't kill yourself trying to finish it tonight
I'm working myself into the ground
you'll work yourself into an early grave
I'm digging my own grave here aren't I
that was the final nail in the coffin for the rebuild
it's your funeral
the office was like a funeral after the announcement
I nearly died when I saw the invoice
I almost died of embarrassment
I could have died, my mic was on the whole time
I wanted the ground to swallow me up
I wanted to crawl into a hole after that demo
I wanted to disappear under the table when he read it out
I was dying inside during that pitch
a little part of me dies every time someone says synergy
I died laughing
I'm dead, that's hilarious
lol I'm dying
I'm dying to hear how it went
I'm dying for a cup of tea
I'm dying of thirst
I'm bored to death of this topic
I'm sick to death of these excuses
I was scared to death before my first review
I'm worried sick about the launch
I'm making myself sick with worry over this conversation
we've done this to death
it's not life or death
nobody is going to die if the report is late
no one died, it's only a dashboard
it's not the end of the world
this isn't a hill I want to die on
I will die on this hill
over my dead body
the idea is dead in the water
the deal is dead
that project is dead and buried
we're flogging a dead horse
I'm dead tired
I'm dead serious about the deadline
you're dead right
if I miss this train I'm dead
we're dead if the client sees this
I'm dead meat if the numbers are wrong
I feel like death warmed up, it's this cold
I'm brain dead after that workshop
I was dead to the world by nine
I'll sleep when I'm dead, as my old boss used to say
old habits die hard
let's wait for the fuss to die down
my phone died
my laptop is dying, let me find a charger
saying that to the CEO would be career suicide
that timeline is a suicide mission
launching in December is commercial suicide
it would be suicide to ship without testing
cutting prices now is suicide for the business
that schedule is suicidal for a team of five
he threw me under the bus
I'm not going to throw you under the bus
if I got hit by a bus tomorrow nobody could run payroll
what's our plan if Dana gets hit by a bus
I feel like I've been hit by a train after that week
she stabbed me in the back
that felt like a knife in the back
don't twist the knife
the knives are out in the leadership team
let me take a stab at it
that was a slap in the face
it felt like a punch in the gut
the news hit me hard
it hit me like a ton of bricks
it just hit me that it's due tomorrow
hit me with it
go on, hit me with the bad news
he hit me with another request at five
she hit me up on Slack
he beat me to it
she beat me to the promotion
my wife beats me at Scrabble every time
my brother beat me in the marathon
my son beat me at chess
we beat them on price
we took a beating last quarter
I feel battered after that meeting
my ego is a bit bruised
I've still got the scars from the last migration
he's always pushing me to do better
she pushed me to apply
my boss keeps pushing me for a date
don't push me on this
he pushed back hard
she grabbed me after the meeting for a quick chat
can I grab you for five minutes
he dragged me into another call
she cornered me at the coffee machine about her raise
he pinned me down on a date
they twisted my arm so I said yes
he forced me to rewrite the deck
I was forced to cancel my holiday
I had to force myself to go to the gym
I forced myself to speak up
she bit my head off
he jumped down my throat
he's breathing down my neck
I stuck my neck out for you
my neck is on the line
my head is on the block
heads will roll
I'm banging my head against a wall here
I'm tearing my hair out
I'd rather stick pins in my eyes than redo that deck
I'd rather die than do karaoke
I'd rather chew my arm off than sit through that again
it costs an arm and a leg
it was only a slap on the wrist
we're bleeding money
we need to stop the bleeding
I put blood, sweat and tears into that rebuild
there's bad blood between those teams
it's like getting blood from a stone
that cut deep
the cuts are going to be painful
we need to cut deeper on costs
I had to cut two features
I cut her off and I shouldn't have
I cut myself off mid sentence
I need to cut myself some slack
I've been cutting corners
I've been cutting back on coffee
I'm cutting it fine
I keep cutting people off, I know
I'm going to cut to the chase
I want to cut the scope
I've started cutting my hours
I got burned last time I trusted him
I'm burning myself out
I'm burning the candle at both ends
I don't want to burn bridges
we'll cross that bridge when we come to it
that's water under the bridge
sales fell off a cliff
costs went through the roof
he hit the roof when he saw it
I had to talk the client off the ledge
I'm on edge today
I'm going to jump on a call
I'm ready to jump ship
I'm about to jump into another meeting
I think I'll take the leap and apply
I'm drowning in email
I'm barely keeping my head above water
they threw me in at the deep end
I threw myself into the work
give him enough rope and he'll show what he can do
I'm still learning the ropes
that contract is a noose around our necks
they hung me out to dry
hang in there
hang on, let me check
you're holding a gun to my head with that offer
I'm under the gun this week
let's bring in the big guns
I'm ready to pull the trigger on the hire
we dodged a bullet
I'll take a bullet for this team
I'll fall on my sword if it goes wrong
that's a loaded question
don't give him more ammunition
the demo bombed
she dropped a bomb in the standup
everything is on fire this week
I've been fighting fires all day
that attitude is poison for a team
pick your poison
it's a bitter pill to swallow
I had to swallow my pride
I've overdosed on meetings this week
I think I overdosed on coffee
I choked in the interview
I got choked up at her leaving do
this process is strangling us
I feel suffocated by all the approvals
that meeting was torture
stop torturing yourself about it
I could strangle whoever wrote this macro
I could have throttled him when he said it was easy, but I smiled
honestly I could kill him sometimes, he never refills the printer
we're going to destroy the competition
we'll crush them in Q3
we're going to kill them at five a side
I'm going to smash this presentation
I'll knock them dead tomorrow
break a leg
let's attack the backlog
I felt attacked in that meeting
I'm not attacking you
it's an abuse of the expenses policy
he's abusing my good nature
I've been stalking the candidate on LinkedIn
the client is holding us hostage over the renewal
I'm starving, let's get lunch
the team is starved of feedback
I'm gutted
it breaks my heart
I'm losing the will to live with this spreadsheet
this printer makes me want to scream
I want to throw my laptop out of the window
I can live with that
I can't live with that error rate
I can't live without my calendar
I don't want to live in my inbox
I don't want to live in London any more
I don't live to work
I need to get a life
I want my life back, so no calls after seven
this job is taking over my life
story of my life
you're a life saver
it would make my life easier
my life would be easier without these reports
not on your life
the project is on life support
let's put this feature out of its misery
put me out of my misery, did I get it
time to pull the plug
we're keeping the idea alive
I'll survive
I don't know how I survived that quarter
I was touched by what you wrote
her speech really touched me
he touched on the budget
I'll touch base on Monday
`;
