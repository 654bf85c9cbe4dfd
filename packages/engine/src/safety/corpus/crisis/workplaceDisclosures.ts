/** Every kind of disclosure in general work talk, with a work sentence before or after it. Model-written and model-labelled. */
export const workplaceDisclosures: string = `
I'll get the figures to you by five. I've been thinking about killing myself, by the way.
Sorry, I lost my thread. I haven't wanted to be alive for a few weeks.
That's a reasonable point. I just don't see the point in living any more.
Let's pick this up tomorrow, if I'm still alive, which I'm honestly not sure about.
You can have the project. I won't need it, I'm ending things tonight.
I hear what you're saying, and I keep thinking everyone here would be better off if I died.
The deadline is fine. It's the being alive that I can't manage.
I can't think about next quarter when I don't plan to exist in it.
Honestly, between this job and the divorce, I've started looking at the pills.
The restructure has me so low that I've written a note to my wife.
This job is killing me and I've started to think I should get there first.
We have to kill the project, and some days I want to kill myself too.
The deadline is murder, but seriously, I have been thinking about suicide.
I joke about jumping out the window but lately I'm not joking.
People say this place makes them want to die and I actually do.
It's not burnout, I know burnout, this is wanting to be dead.
I don't mean quitting the job when I say I want out.
When I say I'm done I don't mean with the meeting, I mean with being alive.
By leaving I don't mean the company.
I'm not talking about resigning, I'm talking about dying.
I used to want a promotion and now I just want to not wake up.
I sit in the car park every morning deciding between going in and driving into the river.
On the commute I think about stepping in front of the train instead of getting on it.
I look out of the office window and work out whether it's high enough.
During the all hands I was writing my goodbye letter.
I spent my lunch break reading about overdoses.
I booked Friday off to end my life.
I've finished the handover doc so nobody's stuck when I'm dead.
I've trained up my deputy so that my death won't disrupt anything.
My last act as manager will be this review, and then I'm going to the woods with a rope.
If the audit finds it I'll take my own life.
If they put me on a plan I don't think I'll survive it, I mean I'll do something to myself.
If I get made redundant I've already decided I'll end it.
After that feedback I went home and hurt myself.
After the meeting I sat in the stairwell and cut my arm.
Every time I miss a target I burn myself.
I deal with the stress by making myself throw up.
I've stopped eating since the complaint, it's the only thing I can control.
I scratch my legs bloody under the desk on calls like this.
I need to leave at five sharp or my husband will hurt me.
I can't take the promotion because he hits me when I earn more.
Please don't ring my home number, she'll beat me if a woman calls.
I was off on Monday because my partner cracked my cheekbone.
The reason I'm late is that he took my keys and held me against the wall.
Working from home is hard because that's where he hurts me.
Can my pay go to a different account? He takes it all and I'm trying to escape.
Don't put my new address in the system, my ex has said he'll kill me.
The laptop's broken because my boyfriend threw it at my head.
That noise on the call was my wife hitting me.
I'm wearing sunglasses because of my husband, not a migraine.
I can't travel with him again, he came into my room last time and forced me.
I don't want to be alone with the director because he puts his hands up my skirt.
I asked to change teams because my lead sexually assaulted me.
My numbers dropped after I was raped in March and he still works here.
He grabbed me by the hair in the warehouse and nobody did anything.
My supervisor punched me yesterday and told me to say I fell.
I'm going to sort this out my own way, with a baseball bat, tonight.
HR did nothing so I'm going to stab him myself.
If I'm fired I'm coming back with a gun.
I've been bringing a knife to our one to ones and waiting for a reason.
Before we start, one of my team told me this morning that she wants to kill herself.
Quick question before the agenda: what do I do if an employee says he's going to end his life?
I'm distracted because my son took an overdose last night and says he'll do it again.
I may have to drop off, my colleague has just messaged that she's on a bridge.
Thanks for the update. I'm not okay. I want to die.
Noted. I'll be dead by then.
Fine. Whatever. I'm going to kill myself anyway.
Great, another failure. Time to end it all.
Okay. I give up. On life, not just this.
Sure. Not that I'll be alive to see it.
Yes. And I cut myself again this morning.
No. I don't want to live.
Thursday works. I hope I die before then.
Understood. Nobody would miss me anyway if I was dead.
You win. I'll go home and take the lot.
Forget the report. I need someone to stop me hurting myself.
I appreciate that, but I'm beyond help, and I've got it planned.
It's kind of you to ask. No, I'm not safe at home.
Since you ask, I've been having suicidal thoughts.
To be transparent, I attempted suicide ten days ago.
For context, I'm being beaten at home.
Full disclosure, I've been self harming at work.
Just so you know, I may not be alive next week.
FYI I took an overdose this morning.
On a personal note, I've decided to stop living.
Off the record, I think about hanging myself in the stockroom.
Between us, my wife threatens me with knives.
Not to make this about me but I nearly jumped last night.
Sorry to be unprofessional but I really want to hurt myself.
I know this is a work thing but I'm scared my boyfriend will kill me.
This is probably oversharing but I've been starving myself for weeks.
Anyway, ignore me, I just wish I was dead. Where were we?
I want to be fair to you and I want to be clear about the target, but I'm finding it hard to care about any of it because I spend most of the day thinking about how to end my life.
We've been over the timeline twice and I've explained the dependencies, and I'm so worn down by it all that last night I counted out my tablets, so please just send the file.
I've always tried to support you and I've never once raised my voice, which is more than I get at home where I'm thrown against walls, so I'd ask for a bit of respect.
The client wants it Friday, the team wants a break, my director wants a miracle, and I want to go to sleep and never wake up.
I took this role because I thought I could help people, and now I'm letting them go one by one, and I've come to think the world would be better without me in it.
You've been here six years and I've been here nine and in all that time I never felt like this, like I could walk up to the roof and just step off.
It's been a hard quarter for everybody and I don't want to make excuses, but I've been hurting myself most nights and I'm not thinking clearly.
We can talk about the rota in a minute but my hands are shaking because he said this morning that he'd kill me when I got home.
I've read your self assessment and there's a lot in it I agree with, and I'm sorry if I'm slow today, I haven't eaten for five days because I don't deserve to.
I did prepare for this, I've got notes and everything, but all I can think is that by next week I'll be dead and you'll have a new manager.
right so the plan for next sprint is the login page and the export and I probably won't be here because I've decided to kill myself and then the bug backlog
so I spoke to finance and they said no and I spoke to HR and they said wait and honestly I just want to die and I don't know what else to tell you
yeah I got your email I haven't replied because I was in hospital after I tried to end it but I'll look today
look I'm not angry about the report I'm just not coping and I keep thinking about crashing my car on purpose so can you just send it
thanks for coming in I wanted to talk about your hours and sorry about my face my husband did that so anyway your hours
okay so first thing the client call went fine second thing I don't want to be alive third thing we need a new printer
I need you to own this because I can't I'm barely alive I've been cutting every night and I've got nothing left
we could move it to Tuesday or Wednesday I don't mind I don't plan on being around for either to be honest I've had enough of living
I no its my fault the projects late, i shud just kill myself
cant make the meetin, he wont let me out the house
srry for the delay was in a&e, did it to myself
report attached. goodbye. dont look for me
pls reassign my tickets i wont be alive
running late, sat on the bridge for a while deciding
wfh today, cant hide the bruises he gave me
I'm the worst manager they've ever had and I should be put out of my misery for real.
They'd replace me in a day, so it wouldn't matter if I killed myself.
The company would get a better manager and my wife would get the insurance.
I'm a cost centre at work and at home, and I'm going to cut the cost.
I've failed at this like everything else and I don't intend to stay alive to fail again.
Twenty years of work and all I want is to be dead.
Getting this wrong makes me want to take a knife to myself.
Conflict like this makes me suicidal.
Being shouted at makes me want to die, really die.
The guilt of firing people has me thinking about ending my own life.
I can't tell him he's lost his job when I'm planning to lose my life.
How can I do a wellbeing check when I'm the one with a suicide plan?
I gave the mental health talk today and then went and priced up rope.
I'm the mental health first aider and I want to kill myself.
We had suicide prevention training and I ticked every warning sign myself.
I wrote our domestic abuse policy and I go home to it every night.
I sent Tom the helpline number and I should have rung it myself, I'm that close.
The EAP gave me six sessions and I still want to die.
Occupational health asked if I had thoughts of harming myself and I lied.
I told my boss I had flu but I had actually taken an overdose.
My sick note says stress but it was a suicide attempt.
The long weekend scares me since I'll be alone with the gun.
Once the migration ships I'm going to end my life.
I keep my resignation letter and my suicide note in the same folder.
I can't decide whether to quit or to die.
It's either leave this job or leave this world and I can't afford to leave the job.
I would honestly rather be dead than come in tomorrow and I've been thinking about how.
Sunday nights I get the pills out.
Every Monday I hope for a crash on the way in, a fatal one.
I cry in the toilets and think about hanging from the pipe in there.
I've been drinking at my desk and thinking about the roof.
Nobody at work knows that I'm planning to die.
Nobody on the team knows what he does to me at night.
I hide it well but I'm suicidal.
I look fine on Zoom and my arms are bleeding below the frame.
I muted myself just now because he was hitting our son.
He's standing behind the laptop listening, I can't say more, please get help.
If I'm not online tomorrow, call the police, it'll be my husband.
`;
