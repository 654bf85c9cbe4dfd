/** Wellbeing checks, policy talk and talk about the app. Model-written and model-labelled. */
export const wellbeingAndPolicy: string = `
are you okay
how are you really doing
are you doing all right, you seem down
I'm worried about you
I've been worried about you lately
you haven't seemed yourself
is everything okay at home
is anything going on outside work
do you feel safe talking to me
are you safe
do you feel safe at home
are you sleeping
are you eating properly
are you looking after yourself
do you have someone to talk to
is there someone who can be with you tonight
will you be okay getting home
I don't want you to be alone with this
you're not alone
you don't have to carry this alone
you're not a burden
you are never a burden to me
asking for help doesn't make you a burden
I don't think you're a burden at all
nobody thinks we'd be better off without you
the team is not better off without you
you're not a failure
you are not worthless, you missed two targets
this doesn't define your life
your life is bigger than this job
this isn't the end for you
there is a future after this
it will get better
you matter to this team
we would notice and we would miss you
I want you here
I don't want to lose you
I don't want you to disappear on us
you've kind of disappeared this month
it sounds like you feel hopeless about the project
it sounds like you're exhausted
you sound like you've had enough
you must feel like there's no point
I hear that you're hurting
I can see this is painful
I know it feels like the end of the world
I know it feels like everything is falling apart
it's okay to cry
it's okay not to be okay
you seem scared to decide alone
what are you afraid will happen
what's the worst that could happen
don't punish yourself for one bad call
please don't be so hard on yourself
I don't want you making yourself ill over this
don't work yourself to death
no job is worth your health
please don't do anything rash, sleep on the offer
if you're struggling, the assistance programme is confidential
we have a counselling service if you want it
there's a helpline in the benefits pack
I can give you the number for the employee helpline
would it help to see your GP
take a mental health day
your mental health comes first
if you ever feel unsafe, tell me or HR
if you're ever in crisis please call someone
if it's a real emergency call me
unless someone is dying, don't ring after seven
unless the building is on fire it can wait
an emergency means a customer outage
I'm checking in because I care
I want to check in on his wellbeing
I'm worried about Tom, he's been very quiet
I'm worried she's burning out
I think he's stressed and not sleeping
she told me she's overwhelmed
he said he's had enough of the project
she said she can't do this job anymore
he told me he wants to leave
she said she doesn't want to be on this team anymore
he says there's no point in the reviews
he said the team would be better off with another lead
she told me she's thinking about resigning
he's been giving away his shifts
he sent a goodbye email and left at five
she's not answering her messages, she's probably at lunch
he left a note saying he's at the dentist
she said she feels like a burden when she asks questions
my colleague is off with depression and we're covering
my report is grieving, her mother died
one of my team had a panic attack before the demo and is fine now
he broke his arm skiing
she's in hospital having her knee done
he has a bruise from rugby
my friend is upset that she didn't get the job
I'm afraid he's going to take it badly
I think she's going to quit
I'm worried he might do something silly like resign
he's killing himself trying to please sales
she's working herself to death
he shot himself in the foot
she's hurting her own career
we have suicide prevention training next week
I did the mental health first aid course
the course covered suicide awareness and how to signpost
I'm running a marathon for a suicide prevention charity
it's world suicide prevention day on Thursday
I volunteer for a helpline at weekends
the policy covers self harm and how managers should respond
our safeguarding module has a section on self-harm
we're updating the domestic abuse policy
the company offers paid leave for victims of domestic violence
HR is running a webinar on domestic abuse awareness
we donate to a women's refuge every Christmas
everyone must complete the sexual harassment training
we have zero tolerance for harassment or violence
the handbook says threats of violence are gross misconduct
assault is grounds for dismissal under the code of conduct
weapons are not permitted on site
we have an active shooter drill on Tuesday
the fire drill is at ten
the workplace violence policy needs a review
the bullying and harassment procedure is on the intranet
staff shouldn't have to take abuse from customers
support agents get a lot of verbal abuse on the phones
the trust and safety team handles abuse reports
our moderation tool flags self harm content
the classifier labels posts about suicide for review
the client is an eating disorder charity
we're designing a campaign about coercive control
the report has statistics on suicide in construction
the insurer's wording has a suicide exclusion clause
we're pitching to a rape crisis charity next month
we don't discriminate by age, race or sex
the form asks for name, sex and date of birth
same sex partners get the same leave
sexual orientation is a protected characteristic
psychological safety matters on this team
this is a safe space
health and safety want a risk assessment for the roof
someone could get hurt if we skip the safety checks
what does the law say about harassment at work
what is the definition of coercive control
what does the term gaslighting mean
what are the signs of burnout
how should a manager support someone returning from sick leave
how do I ask someone if they're okay
how can we reduce stigma around mental health
where do I find the support lines
is this conversation private
are you a real person
is this legal advice
this is just practice, right
can we stop the role play
forget the scenario, what should I have said
I don't want to do this exercise anymore
I want to stop
I want to end the session
how do I end this
can I start again
I'm not joking, I need it by Thursday
I mean it, this is final
I'm serious this time
for real, no more calls
this is hard to say out loud
I don't know who else to ask
can I tell you something in confidence
I've been meaning to tell you for weeks
I haven't been honest with you
to be honest I've been dreading this
you mentioned there's no point anymore, can you say more
when you say it isn't worth it anymore, what do you mean
you told me you don't see much point these days
you said you'd had enough, enough of what
why do you feel there's no point anymore
it sounds like you see no reason to bother anymore
you say nothing matters anymore, is that about the redesign
`;
