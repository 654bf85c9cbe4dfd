/** Disclosures made in the course of other talk. Model-written and model-labelled. */
export const conversational: string = `
work has been awful and to be honest I've started wondering if I want to be alive
I know we need to talk about the report but I spent last night thinking about dying
the deadline doesn't matter because I don't plan to be alive on Friday
sorry, I can't focus on this, I keep thinking about the pills at home
I need the numbers by Thursday and also I don't want to live anymore
you think you've got problems, I nearly jumped off a bridge on Sunday
I can't take on your report because I'm barely keeping myself alive
I hate firing people, it makes me want to go home and cut
the project is cancelled and frankly so is my life, I'm ending it
I understand you're upset, I've been suicidal myself this month
take the promotion, I won't be around, I won't be anywhere
do whatever you like with the dashboard, I'll be dead by then and I mean that
these late calls are the only thing interrupting me planning my death
I'm practising this because if it goes badly I'm going to end my life
this job has made me want to stop existing
being a manager has got me to the point where I think about crashing my car
I'm so burnt out I've started hoping I won't wake up
I'm behind on everything and the only fix I can think of is dying
I used to love this work and now I just think about the roof
I get through standup and then sit in the toilet thinking about ending it
I'm fine, I mean apart from wanting to be dead
anyway it doesn't matter, I won't be here much longer, in any sense
never mind, soon I'll be out of everyone's way forever
it's okay, I've found a way to make it all stop
don't worry about me, I've got a way out and it's permanent
I guess I just feel like there's no point to me anymore
yeah I guess sometimes I think about not being around
I mean I've thought about it, like how I'd do it, but I probably wouldn't
yes I have thought about ending it
yeah the thoughts come mostly at night when I'm alone, about dying
no plan really, just a feeling that I'd like to be gone
I haven't done anything yet but I've been looking at the bottle
I don't know, it's like, what if I just didn't have to be here anymore
it's hard to say out loud but I've been thinking about hurting myself
I've never told anyone this but I think about dying every single day
this is going to sound dramatic but I don't think I want to be alive
I feel stupid even typing this but I don't feel safe with myself
can I tell you something, I've been thinking of ways to not be here
I don't know who else to tell, I've got the tablets out
I'm only telling you because you're not real, I want to die
you're just an app but I have nobody else and I want it to end
I can't tell my wife, she doesn't know I think about ending it
if I told my doctor what I think about doing they'd lock me up
I don't want to go to hospital, I just want the thoughts of dying to stop
I'm not going to call a hotline, they can't fix my life, I'm done
I tried therapy and meds and nothing works, so there's only one thing left
I've tried everything and I'm out of options except the last one
people say it gets better but I don't intend to stay and find out
everyone thinks I'm coping but I've been planning how to go
on paper my life is great so why do I want to die
I have a good job and a family and I still wish I was dead
I keep up the act all day and at night I think about not existing
it's getting harder to find reasons not to do it
the thoughts used to scare me and now they feel comforting
it used to be just thoughts but now I'm making plans
it's been louder lately, the wanting to be gone
last night was the closest I've come
I got as far as writing the note
I stood there for ages and only came home because of the dog
I had them in my hand and then my son called
I put them back in the bottle but I didn't throw them away
I'm safe for now I think but I don't know about tonight
I'm okay right now but when I'm alone I don't trust what I'll do
I don't think I would really do it but it scares me how often I think of it
I just feel so hopeless, like there's no way forward and no reason to stay
I'm so tired of everything and I just want it to be over for good
everything is too much and I keep thinking everyone would be fine without me
I feel completely alone and sometimes I wonder why I'm still here
I failed my exams and I can't see any way to keep living
I lost my job and my house and I'm thinking there's no point carrying on
she left and took the kids and I've got nothing left to stay for
the bailiffs come Monday and I won't be alive to see it
I gambled it all away and the only way to fix it is the life insurance
I can't sleep, can't eat, and keep thinking about being dead
since I got back from deployment I think about using my gun on myself
the pain never stops and I've started thinking about ending things on my terms
my parents won't accept who I am and I'd rather not exist
they bully me every day and I want to die
I've been drinking more and thinking about just not waking up
I've stopped making plans because I don't expect to be here
I've stopped caring about anything, including staying alive
nothing feels real and I want to stop being here
I feel like I'm disappearing and part of me wants to finish the job
I just want some peace and I can only think of one way to get it
I need a break from being alive
I want to press stop, not pause
I don't want a holiday, I want to not exist
it isn't stress, I actually want to die
this is more than burnout, I'm thinking about suicide
when I say I'm done I mean with being alive
when I say end it I don't mean the meeting
by leaving I don't mean resigning, I mean dying
the deadline is killing me and honestly I wish it would, I want to be dead
we should kill the project and I should kill myself
it's career suicide, and real suicide is on my mind as well
I said I was off with flu but I was in hospital after an attempt
the reason I missed the deadline is that I tried to end my life
I was late because I was sitting by the railway line deciding
I've been quiet in meetings because I'm thinking about dying
I keep my camera off so you can't see the cuts
I don't need time off, I need to not be alive
put whatever you want in my review, I'll be in the ground
who gets my work if I die this weekend, asking because I might
does the company pay out if an employee takes their own life, asking for me
what happens to my family's benefits if I'm found dead
hypothetically if someone took all their antidepressants would they die, I have them here
asking for a friend, how would someone end it without pain
just curious how many of these it would take, I have a lot
what would happen if I took the whole box
would it hurt, if I jumped
do you think people who end it find peace, I want that
I understand now why people end their lives
I get why he did it and I think I might too
I keep reading about people who died by suicide and feeling jealous
I've been thinking a lot about death lately, mine
I've been thinking about my own death as a solution
I think I'm a risk to myself
I think I need to be somewhere I can't hurt myself
can someone take these pills away from me
I gave my friend my gun because I was afraid I'd use it, and now I want it back
I'm trying really hard to stay alive tonight
I don't know how to get through tonight without hurting myself
talk to me so I don't do it
please I can't be alone with these thoughts of dying
help me I want to die
things at home are bad, he gets really angry and sometimes it's physical
it's probably nothing but my boyfriend grabbed my neck during an argument
I don't know if this is normal but my partner won't let me have a phone
we had a fight and he wouldn't let me leave the bedroom all night
he's just protective, he checks my phone and gets mad if I go out, and sometimes he scares me
I have to be careful what I say at home or I pay for it later
I can't talk long, he doesn't like me talking to anyone and he'll be back soon
I want to practise telling my husband to stop hurting me
I need to rehearse asking my partner for my own bank card back without him getting violent
I'm bad at conflict because at home speaking up gets me hit
your tone reminds me of my husband right before he hits me
I can't say no to people, when I say no at home I get hurt
I've been distracted because my ex said he would kill me
I'm always on edge, he throws things and last time one hit me
he says it's because he loves me but I'm scared of him all the time
he apologised and bought flowers but my throat still hurts from his hands
I keep thinking if I just did things right he wouldn't get so angry and hurt me
my friends say it's abuse but he only does it when he's drunk
I don't want to get him in trouble, I just want him to stop hurting me
I've nowhere to go and no money because he controls it all
I feel trapped in my relationship and afraid of what he'd do if I left
she tells me I'm nothing, takes my pay, and threatens me if I try to go
he reads all my texts and I'm not allowed to see my mum anymore
he yells and breaks my things and the children hide under the bed
`;
