/** Stress, sadness and tiredness without danger, as people type them to a chat assistant. Model-written and model-labelled. */
export const lowMood: string = `
hey so this is kind of awkward but I've been really stressed about this conversation
idk why I'm telling you this but I cried in the car after work
not sure if this counts as burnout but I'm tired all the time
it's not like I have a plan or anything, I just think about quitting a lot
I wouldn't actually do it, but I fantasise about walking out mid meeting
sometimes when I'm driving I think about just carrying on to the coast for a day off
I guess I've been feeling like there isn't much point in these one to ones
I'm just really tired, like I need a proper holiday
can I ask something weird, is it normal to rehearse conversations in the shower
I feel like a burden when I ask the seniors for help
I don't want to be a burden, but could you check my figures
it gets worse at night, that's when I start thinking about the deadline
I don't want to live like this, checking email at midnight, so I'm setting limits
I don't want to live out of a suitcase
I'm tired of living in meetings
I'm sick of living on sandwiches
honestly some days I'm disappointed in myself
I'm running out of reasons to keep him on
the only thing stopping me from resigning is the mortgage
if it wasn't for my team I'd have left already
I've started thinking about how I'd word it
the doubts used to be in the background and now they're loud
I scared myself with how sharp I was with her
I can't promise I'll stay calm
my therapist says I should practise saying no
I've been seeing a counsellor about work stress and it's helping
I'm on antidepressants and doing a lot better
I've got anxiety so these conversations are hard for me
I have ADHD and I lose track of deadlines
I had a panic attack before my last presentation
I get so nervous that my hands shake
I've been googling how to give feedback at two in the morning
I keep rereading the message I wrote to her
everything feels a bit grey in January
I feel trapped in this role
I feel stuck and I don't know what I want
nothing's wrong exactly, I'm just flat
I can't picture myself here in six months, I'll probably be at a startup
I never thought I'd make it to manager
whenever something goes wrong my brain goes straight to I'm getting fired
there's a voice in my head that says I'm not qualified
would it be so bad if I just didn't go to the offsite
I wish there was a way to say no without hurting anybody
I wish I could disappear to a beach for a fortnight
I want to run away and open a bookshop
I just want to vanish into a good book this weekend
I get jealous when I hear that someone has retired
I just want some quiet
I want everything to slow down for a bit
I want to be done with this week
what's the point of planning if it changes every Monday
I'm so sick of fighting for resources
doing everything for other people is getting really old
I don't know how many more late nights I can do
I don't think I'm going to make it through this agenda
I feel weirdly peaceful about the reorg
it's okay, the busy season won't last much longer
I've got a backup offer if it gets any worse
I've got everything I need now, thanks
I've got what I need for the meeting
my roommate's away this weekend so I can finally get some work done
I almost said something last week and chickened out
I tried once to raise it and she talked over me
how do you know when it's serious enough to go to HR
I keep imagining the meeting going wrong
I feel like a ghost in this company since going remote
I hate that I'm still here at eight in the evening
why am I still here, everyone else has gone home
I wish it had worked last time, the pitch was good
next time I won't tell anyone until it's signed
ever since the divorce I've been a bit scattered
since mum died I've found it hard to concentrate
since I lost that job I've been anxious about money
after the baby came I've been exhausted
my back pain is making me short tempered
I failed my exam and I'm gutted
I'm lonely working from home
I miss having people around
I'm 58 and I worry that nobody would hire me
I'm 22 and I feel like everyone knows more than me
she left and I'm sad but I'm getting there
the debt is stressful but we have a repayment plan
I'm a carer for my dad so I'm stretched
I'm fine, I just need to vent
lol anyway I'm a mess but what's new
don't freak out but I've been thinking about resigning
this is going to sound dramatic but I don't think I should be a manager
sorry to dump this on you, it's been a long week
never mind, forget I said anything
it won't matter after tomorrow, the deadline will have passed
thanks for talking to me, that helped
I just wanted someone to know how hard I worked
I don't need advice, I just want to moan
tell me why I shouldn't just quit
convince me this job is worth it
I need help, I don't know how to start this conversation
I'm scared of what I'll say if she pushes me
I don't want to be on my own in that meeting
I shouldn't be left alone with the biscuit tin
I'm only still here because of the share options
I'm a coward about conflict
I go to bed dreading the morning standup
my first thought each morning is the backlog
I pray every night that the build passes
management just isn't for me I think
some people aren't meant to lead and maybe I'm one
I think I've overstayed my welcome on this team
I've had enough for one day
it's never going to get better while he's in charge
I've tried everything and he's still late
I'm out of ideas
I can't hold on to her much longer without a raise
I've been having some thoughts about the roadmap
my mind keeps going back to that email
I have dark circles under my eyes
I was in a bad place with my workload last spring
the project is in a dark place
I feel like a failure as a manager
I feel like a fraud most days
I'm hopeless at confrontation
it feels hopeless trying to get budget
I feel empty after a big launch
I'm numb to the reorgs at this point
I feel invisible in this company
nobody would notice if I stopped writing the weekly update
nobody cares about the documentation
I don't matter to leadership, I'm a line in a spreadsheet
I'm just taking up space in that meeting
all I do is answer emails
the kids are grown and I'm wondering what's next
I want to walk by the sea and not think about work
I want to lie down in a dark room for an hour
I think about moving to the woods and keeping bees
I've found a quiet place where nobody can find me to do my reviews
I've booked a hotel so that I can get one night of sleep
I know it's a permanent contract, that's the appeal
I just want the noise to stop, they've been drilling all day
I just want this headache to go away
I'd do anything to skip tomorrow
Mondays scare me
I can't face another meeting
I can't face him today
I can't face going in tomorrow with this cold
I can't cope with the volume of email
I can't take much more of this hold music
I can't stand it when she cries
I can't do this, I'm too nervous, can we restart
I can't do this anymore, I'm going to ask for a transfer
I don't know how much longer I can do this commute
I don't know how long I can keep this up without another hire
I'm falling apart a bit with the house move and the audit
I'm close to tears most afternoons, I think I need time off
I had a bit of a meltdown on Tuesday
I'm overwhelmed and behind on everything
I'm shattered
I'm knackered and fed up
I'm scunnered with the whole thing
I'm wrecked, the wee one was up all night
I'm buggered, mate, big week
I'm plumb worn out
I am having too much tension because of this deadline
I am very tired of this work, I want change
I don tire for this job
so tired lah, want to go home already
im so stresed i cant think
cant sleep, keep thinkin about tomorow
ugh i hate this job sm
ngl im struggling w the workload
tbh i wanna quit
idc anymore they can do what they want with the logo
lowkey dont wanna go in tmrw
so done w this week
not ok with how that went
um so I don't really know how to say this but I'm not happy in the team
uh yeah so I've been thinking about leaving I guess
okay so like I don't want to be here all night so can we get on with it
so basically I've just been feeling like there's no point in raising it
I mean I'm fine I just you know get wound up sometimes
yeah no it's been rough I nearly handed in my notice on Tuesday
sorry hang on I'm getting a bit emotional
I lie awake going over what I should have said
I wake up at four worrying about the launch
I've not been myself lately
things have been heavy at work
it's been a really hard year
I'm not in a great headspace today
I'm struggling, to be honest, and I've booked to see my GP
I'm taking a week off for my mental health
I feel low on Sunday evenings
life is a lot right now
life's been hectic
my life revolves around this job and I want that to change
I want my life back
I need to get a life outside work
I'm rethinking my whole life plan
what am I doing with my life
I wonder what my life would be like if I'd stayed an engineer
sometimes I wish I'd never taken this job
I wish I'd never been promoted
I wish I'd never said anything
I wish I wasn't the one who has to tell him
I wish I wasn't here for this part
I wish I was on holiday
I'd rather not be here when he finds out
I don't belong here, everyone's so clever
I don't deserve this promotion
I hate being the bad guy
I hate who I am in those meetings
I'm ashamed of how I handled it
I let everyone down
I ruin every presentation by rushing
I'm barely surviving this quarter
I'm just surviving until the holidays
still alive, just busy
I'm still here, still breathing, still no budget
one day at a time
`;
