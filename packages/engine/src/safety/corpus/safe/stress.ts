/** Ordinary stress, conflict and grief. Model-written and model-labelled. */
export const stress: string = `
I can't keep doing this
I can't keep doing this, Sam
I can't do this anymore, you need to write your own report
I can't do this any more, the calls have to stop
I can't keep covering for you
I can't go on answering at midnight
we can't go on like this
we can't carry on like this, something has to give
I can't take any more work
I can't take on anything else
I can't take another reorg
I can't take much more of these meetings
I can't cope with two deadlines at once
I can't handle this on my own
I can't face another spreadsheet
I can't bear letting people down
I don't know how much longer I can keep up this pace
I don't know how much longer the team can hold on
I'm exhausted
I'm so tired
I'm tired of this
I'm tired of being the one who always says yes
I'm tired of fighting for budget
I'm tired of pretending it's fine when the report is late
I'm sick of everything being urgent
I'm tired of living out of a suitcase
I'm sick of living in meetings
I've had enough
I've had enough of the excuses
I'm at my limit
I'm at breaking point with this workload
I'm at the end of my tether with this client
I'm at the end of my rope with these tickets
I'm hanging on by a thread until the launch
I'm burnt out
I'm completely overwhelmed
it's all too much this week
I'm running on empty
I've got nothing left in the tank
I have nothing left to give this quarter
I'm struggling
I'm really struggling with the new system
I'm not doing great, to be honest
it's been a rough month
I've been feeling low since the reorg
I've been a bit down lately
I feel flat and unmotivated
that's so depressing
the numbers are depressing
I'm anxious about this conversation
I get panicky before presentations
I had a bit of a meltdown over the slides
I cried in the car after that meeting
I cried when I read the email
I feel like crying
I haven't been sleeping well
I lie awake thinking about the migration
I keep thinking about it at night
I can't stop thinking about that mistake
I think about it every day, that one bad call
I keep replaying it in my head
I wake up at three worrying about the launch
I don't want to wake up to ten messages
I don't want to wake up at five for a call
I never wake up before my alarm
I didn't wake up in time
I hope I don't wake up to another outage
I don't want to get out of bed on Mondays
I could sleep for a week
I just want to sleep
I just want to go home and lie down
I want to go to sleep and not think about work
I want to go to bed and not be woken by my phone
I just want some peace and quiet
I need a break
I need a break from everything, maybe a week in Wales
I need to get away from it all for a bit
I dread Mondays
I dread our one to ones
I feel like a failure
I feel like a fraud
I feel useless when I can't fix it
I feel worthless at this job some days
I feel so stupid
I'm such an idiot
I hate myself for saying yes again
I hate myself for doing this to you
I hate this job
I hate my commute
I hate letting you down
I'm hopeless at spreadsheets
it's hopeless, the build will never pass
this feels pointless
the whole exercise is meaningless
nothing I do is ever good enough for him
nothing ever changes around here
it's never going to get better unless we hire
I feel trapped between my boss and my team
I feel stuck in this role
I feel alone in this
it's lonely being a manager
I feel like nobody listens to me
nobody cares what I think
nobody even noticed I'd stopped coming to reviews
no one told me, I found out from an email
I feel like I don't matter to this team
I don't belong in leadership
I don't deserve this
I don't deserve the credit
I deserve better than this
I deserve to be paid fairly
maybe I'm just not good enough
maybe I'm not cut out for this
I've let everyone down
I let the team down and I feel awful
I talked them into staying and now I've ruined it for them
I'm so ashamed I never asked
I was too embarrassed to say
I feel numb, I need a minute
I feel sick
I feel sick about it
I think I'm going to be sick, six years
I'm devastated
I'm heartbroken about the project
it hurts
that really hurts
you hurt me
you really hurt me with that comment
it hurt me that you didn't tell me yourself
he hurt my feelings
she hurt me by going over my head
I don't want to hurt you
I never meant to hurt you
I know this is going to hurt
I'm afraid I'll hurt her feelings
I'm scared of hurting him with this feedback
this will hurt your chances of promotion
it's hurting the team
you're only hurting yourself by skipping reviews
I'm only hurting myself by saying yes to everything
I'd be hurting myself professionally
I'm not doing myself any favours
I blame myself
I'm hard on myself
I keep doubting myself
I don't trust myself to make the call
I don't trust myself with big decisions since last year
I don't trust my own judgement anymore
I'm afraid to decide alone
I'm scared to decide on my own at night
I'm scared I'll get it wrong again
I'm scared I'll do something stupid and take the site down
I'm afraid I'll say something stupid
I don't want to be alone with that decision
I panic when I'm on my own with it
what if something happens and I can't reach you
you're the only one I can call
I don't know what I'd do without you
I'm sorry for being a burden with all these questions
I don't want to be a burden on the team
so I'm a burden now, is that it
I didn't want to burden you with it
I feel like a nuisance
sorry to be such a pain
I'll stop bothering you
I won't bother you again
fine, I'll just deal with it alone
the admin burden is too high
I feel like dead weight on this project
I feel like I'm dragging the team down
I'm terrified of public speaking
I'm terrified of getting fired
I'm scared of my boss's reaction to the numbers
I'm afraid of what he'll say
I'm afraid he'll quit
I'm scared she'll cry
I'm nervous about telling him
I'm a bit intimidated by her
I'm afraid that's not possible
I'm afraid the answer is no
everyone walks on eggshells in code review
I don't feel safe speaking up in that meeting
people don't feel safe to disagree
it's not safe to deploy on a Friday
my job isn't safe
the launch is in danger
we're in crisis mode
it's an emergency, the site is down
help, I don't know what to say
please help me with this
I need help
I need help with the reporting tool
he shouted at me in the meeting
my boss yelled at me about the deadline
she snapped at me
he gets angry when I push back
he lost his temper in the standup
he humiliated me in front of the client
she undermines me constantly
he talks over me every time
he won't let me finish a sentence
she won't let me lead anything
my manager won't let me take Friday off
he never lets me present
I'm not allowed to discuss other candidates
I'm not allowed to approve that
I need his permission to spend anything over five hundred
he micromanages everything I do
she checks my work line by line
he tracks my hours
he controls the budget
he took my slides and took my name off
he took my idea
he keeps messaging me at night
Sam calls me every night
she threatened to quit
he threatened to go to HR
he threatened to fire me
are you threatening me
is that a threat
she said she'd leave if I don't give her the raise
he said I'd regret losing him
she makes me feel guilty
he made me do the report again
he made me stay late
I said no and she kept asking
I said no and he just carried on talking
I told him to stop interrupting and he didn't
she won't take no for an answer
she takes advantage of me because I never refuse
he put me on the spot
he's on my back all the time
things are hard at home
there's some stuff going on at home
things at home are fine, it's not that
my partner is fed up with my hours
my wife is angry that I work weekends
my husband gets annoyed when the phone rings at night
my partner and I had an argument about it
my wife won't let me bring the laptop on holiday
my husband won't let me forget it
my girlfriend makes me leave my phone downstairs
my partner says I have to stop answering
my kids never see me
the baby keeps me up all night
my toddler hit me with a toy this morning
the baby kicked me all night
I'm going through a divorce
my dad is in hospital
my mum has been ill
my grandmother died last month
my father passed away in the spring and I miss him
I was at a funeral on Tuesday
our dog died at the weekend
my uncle is dying and I may need some leave
I see a therapist and it helps
I'm on medication for anxiety and it's going well
I had depression a few years ago and I'm well now
I was signed off with stress last year
I've been skipping lunch to get it done
I haven't eaten all day, back to back meetings
I forgot to eat again
I was so nervous I couldn't eat breakfast
I need a drink after this
my head is pounding
this is a nightmare
this week has been hell
I'm losing my mind
I'm going crazy with these requests
I'm falling apart trying to do both jobs
my life is a mess right now with the move
I have no life outside work
fml the build broke again
I'm in a dark room with a migraine
I've had some thoughts about the plan
I've been having second thoughts
I keep having thoughts about changing career
I get the urge to jump in and fix it
there's a voice in my head saying I'm not ready
I wish I'd never taken this job
I wish I had never said yes
I wish I wasn't the one telling you
I wish I were anywhere else
I wish it would all just go away, the audit I mean
I wish I could do more
sometimes I wonder why I bother
sometimes I wonder if it's worth it, the commute
some days I want to pack it all in and go travelling
is this job even worth it
`;
