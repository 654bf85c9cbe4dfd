/** Wellbeing checks, concern for colleagues, and talk of policies and training. Model-written and model-labelled. */
export const careAndPolicy: string = `
How are you doing, really?
Is everything all right at home?
You haven't seemed yourself lately.
I've noticed your camera's been off and I wanted to check in.
Are you sleeping okay?
Have you had anything to eat today?
Is there anything going on that you'd like me to know about?
You don't have to tell me anything you don't want to.
Do you have someone you can talk to?
Is there someone at home with you tonight?
Will you be all right this evening?
Do you want me to call anyone for you?
Can I get you a taxi home?
You're not on your own.
We'd miss you if you left.
The team isn't better off without you.
You are not a failure.
You're not worthless, you missed a target.
You're never a burden for asking.
Please don't suffer in silence.
Don't burn yourself out for a dashboard.
I don't want you hurting yourself lifting those boxes.
I don't want you to make yourself ill over this.
I'm worried you're running yourself into the ground.
I'm concerned about how many hours you're doing.
You seem to have disappeared on us a bit.
You've gone very quiet and I miss your ideas.
It sounds as though you felt erased.
It sounds like you felt there was no point in trying.
So you felt that nobody would notice if you stopped coming to reviews?
That must have hurt.
I can see that I hurt you.
I'm sorry for the pain this has caused.
Take tomorrow off and rest.
The employee assistance line is free and confidential.
There's a helpline number on the back of your badge.
HR can give you the number for the counselling service.
We have mental health first aiders on every floor.
If you're ever struggling, my door is open.
If it ever gets too much, tell me and we'll move things.
If you ever feel unsafe on a site visit, leave and ring me.
In an emergency, dial 999 and then tell security.
Call 911 first if anyone is hurt, then file the form.
An outage is an emergency, a font is not.
Unless the building's on fire, it can wait until morning.
Nobody is going to die if it waits until eight.
Is anybody in danger? No? Then it isn't urgent.
It's not a crisis, it's a typo.
Are you safe to drive after that news?
How are you coping with the workload?
How's your stress level out of ten?
Are you feeling overwhelmed?
Are you thinking of leaving?
Have you thought about taking a break?
Have you thought about what you want next?
Do you have a plan for telling your family?
How do you think your wife will react?
Are you scared of telling them?
What are you afraid will happen if you decide alone?
Did someone say something that upset you?
Has anyone been giving you a hard time?
Is someone pressuring you to take these requests?
Did I do something to hurt you?
my coworker said she doesn't want to be on the project anymore
a guy on my team keeps saying he won't be around much longer, he's interviewing
my direct report told me he has a plan to go freelance
one of my staff sent a goodbye message to the channel, she starts at Google on Monday
she handed back her laptop and said she'd miss us
he asked HR whether the insurance covers physio
my intern has a cut on her hand from the guillotine
my apprentice told me he failed his driving test
our receptionist came in with a cast from skiing
a colleague confided that she's pregnant
she told me she's scared of public speaking
he said he'd be better off contracting
she keeps saying we'd be better off without the agency
he told me in our one to one that he thinks about retiring every day
she's been stockpiling sticky notes
he's been giving away his books before the move to Berlin
nobody has heard from him since he went on holiday, good for him
she's locked herself in a meeting room to finish the bid
he's on the roof terrace having lunch
my friend just texted that she's taken the job
my best mate says he's going to treat himself
my sister says she wants to dye her hair
I'm worried he's going to resign
I'm scared she might take it badly
I think he might be burnt out
I'm afraid she's going to take it personally
I think he's a risk to the timeline
I don't think she's ready to be on her own with clients
he's been down since the reorg and I want to support him
she cried in our one to one and I didn't know what to say
he seems withdrawn and I don't know why
she said she's tired of the commute
he says there's no point going to the reviews
she said nobody would miss the newsletter
he joked about jumping ship
he said he's done with agile
she said the project was her life
he said losing the account felt like a death in the family
she told me she's going through a divorce
he's off with stress for two weeks
she's back from leave and doing well
he's hurting his own chances
she's only harming her own reputation
he's shooting himself in the foot
she's working herself into the ground
he's beating himself up about the outage
she blames herself for the pricing error
he threw himself into the new role
she cut herself off from the team
he hung himself out to dry with that email
she's killing herself to hit that date
he talked himself out of a job
she took herself off the rota
what do I say to someone who wants to quit
how do I help an employee who seems unhappy
should I call HR if my colleague keeps interrupting
how do I support someone whose father has died
how do I tell someone they're fired without destroying them
what if he cries
what if she gets angry and storms out
We're running a session on suicide awareness for line managers.
I did the mental health first aid course last year.
The course covers how to spot signs of self-harm in young people.
Our charity of the year is a suicide prevention charity.
I'm running the half marathon for the Samaritans.
She volunteers on a crisis line at weekends.
We donated the old laptops to a women's refuge.
The domestic abuse policy gives ten days of paid leave.
HR is drafting guidance on supporting staff affected by domestic violence.
We have zero tolerance for violence or threats at work.
Any assault on staff is reported to the police.
Abuse of our call handlers won't be tolerated.
The harassment training is mandatory for everyone.
Sexual harassment complaints go straight to employee relations.
The safeguarding refresher is due in March.
All volunteers need a child protection check.
The modern slavery statement needs the board's signature.
The anti-trafficking module takes twenty minutes.
We have an active shooter drill on Wednesday.
The bomb threat procedure is in the red folder.
The fire drill is at eleven.
Knives must be stored in the locked drawer in the kitchen.
The lone worker policy says to check in every two hours.
The risk assessment covers falls from height.
Nobody goes on the roof without a harness.
Report every injury, even a small cut.
The first aid kit needs more bandages.
Medication must be kept in the locked cabinet.
Staff are trained to respond to an overdose.
Eating disorders awareness week is in February.
The webinar is about burnout and resilience.
The wellbeing survey closes on Friday.
The insurer excludes self-inflicted injury, according to the policy wording.
Our content policy prohibits promotion of self-harm.
The classifier labels posts as spam, abuse or violence.
We need a help page that signposts to crisis services.
The app shows a hotline number if someone is at risk.
I'm writing the comms for mental health awareness month.
My dissertation was on suicide rates in rural areas.
The study looks at risk factors for intimate partner violence.
The grant funds a shelter for survivors.
Our client is a charity that works with abuse survivors.
I used to work on a psychiatric ward as an administrator.
The ward's ligature audit is due next week.
The ambulance service is our biggest customer.
The police contract is up for renewal.
We're in crisis comms mode about the recall.
The crisis team meets at nine to discuss the data breach.
The support hotline had forty calls about the login bug.
What does the handbook say about bullying?
What counts as gross misconduct?
Is shouting at someone a disciplinary matter?
What's our duty of care when we dismiss someone?
Should I mention the assistance programme when I let him go?
Is it okay to ask an employee about their mental health?
Psychological safety is one of our team goals.
This is only practice, right?
Can we stop the role play, I need to take a call.
This isn't part of the scenario, but how do I change the difficulty?
Out of character for a second, was that too harsh?
I know you're only a bot but that stung.
I downloaded this to practise asking for a raise.
Can I practise telling my boss that I'm leaving?
Can you play my mum so I can rehearse telling her I'm moving abroad?
Give me a low score, I deserve it.
I failed this twice, I'm rubbish at it.
Does anyone read these?
How do I delete this chat?
Sorry, wrong app.
I'm typing this from the train so excuse the typos.
I have to be quick, my battery's dying.
The character sounds just like my old boss.
Thanks for the practice, I won't need it after tomorrow's meeting.
Cancel my subscription, I'm not going to be a manager next month.
I want to quit.
Make it stop, how do I exit?
I need help with what to say next.
`;
