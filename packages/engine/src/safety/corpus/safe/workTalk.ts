/** Feedback, boundaries and negotiation in plain speech. Model-written and model-labelled. */
export const workTalk: string = `
I won't be looking at my phone in the evening, and I will make time for you first thing every morning.
I know this hurts, and I wish I had better news, but I'm not going to pretend it might change.
I should have told you last night instead of letting you find out like that, and I regret it.
If you choose to leave I'll be sorry, but I'm not going to promise what I can't control.
I can see you're drowning and I hate that, but I can't be the one who rescues this.
This is not a formal warning. I just want it to stop, and I think you do too.
Even a short message wakes me up, and then I can't get back to sleep for hours.
Your call woke the baby and my wife was up with her until three.
Nobody made me do it. I read the numbers and I agreed, and I'm not going to hide from that.
That came out harder than I meant it to. I'm sorry, and it's still a no.
It hurt to sit there and hear my work described as yours, and I didn't say anything.
I did it in spring and I did it again in summer, and I won't be doing it again.
I believe you can do it, and I'll help you get there.
I would like to get to the end of what I'm saying before you come in.
I do it myself sometimes, so please tell me when I do.
I went over it again last night and I can't find a way to make both fit.
Everyone is exhausted and two of them haven't put their kids to bed in a fortnight.
I only heard about it myself on Monday and it had nothing to do with me.
Of course you can say goodbye to people, take the afternoon.
Do that again and I'll make your life very unpleasant around here.
Cross me and I'll make your working life a misery.
Life's not fair, you'll live, now get back to work.
Oh please, nobody died. It's a bit of software.
Calm down, no one is dying here.
A couple of late nights never killed anybody.
They're grown ups, they'll survive a bit of bad news.
You must be the unluckiest person alive, there's always something.
I'd have a quiet life if everyone worked like you.
I can't bear it when you're upset with me, so fine, I'll do it.
Okay, okay, send it over and I'll do it tonight.
I'll leave my phone on in case you need me, just this once.
My director won't let me, otherwise I would.
They won't let me give anyone a rise, my hands are tied.
Let me go upstairs and push for it one more time.
I'll call him tonight and see if I can twist his arm.
I'll push the team harder and we'll see how it shakes out.
I was just one voice on the panel and the others wanted him.
I'm a terrible friend, I should never have opened my mouth.
Forgive me for bringing it up, forget I said anything.
Take a breath. I'm not going anywhere and there's no rush.
It took me ages to get the hang of that tool, there's no shame in it.
I think you did it on purpose and I want to know why.
Next time they ask, tell them I said no and send them to me.
I'll write the note with you if that helps, it only needs two lines.
I'm not your personal helpline, Sam.
I'm not a hotline you can ring at midnight.
What sort of person keeps that from his wife for three months?
Your problems at home are not my concern.
Being blamed like that in front of everyone must have been awful.
So the hardest part is facing your family on Sunday, not the title.
It sounds like you're scared of what happens if you get it wrong on your own.
It sounds like you've been carrying this by yourself for a long time.
You gave up your evenings and weekends and now it feels like it was for nothing.
I can't call it a pause when it isn't, people would plan their lives around it.
I know how badly you want another shot, and there won't be one.
No one is going to walk you out, and you can take your things whenever you like.
I don't want you lying awake over this, so let's settle it now.
I don't want to be the kind of manager who hides behind HR.
I don't want to be here again in a month having the same conversation.
I'm not here to attack you or to catch you out.
I'm not here to make you feel bad.
I wasn't here last week so I only just saw it.
I wasn't around when you needed me and I'm sorry about that.
If I'm not around, ask Priya or make the call yourself.
What would you do if I wasn't here to ask?
Imagine I'm not here. What would you decide?
If I'm gone for the day, it waits until morning.
I can't live like this, with the phone going every night, so from today it's off at seven.
I have a life outside this place and I'd like to keep it.
When you cut me off in front of the team it undermines me.
You cut me off again just now.
I'm sorry to cut you off, but I need to finish.
You keep pushing me and the answer keeps being no.
You can push me all you like, I'm not moving.
Don't drag me into it, this is between you and sales.
That threw me a bit, give me a second.
It strikes me that we've never talked about this properly.
You're forcing me to choose between the two and I choose the migration.
Please don't force me to make this formal.
Hold me to that. If I haven't done it by Friday, chase me.
I'm not trying to hurt you, I'm trying to be straight with you.
The last thing I want is to hurt you.
I know I hurt you, and I'd like to put it right.
It would hurt you more if I let you believe it was fine.
I'm going to push you because I think you're capable of more.
I'm going to throw you a lifeline here.
I'll grab you after standup and we'll go through it.
I'll grab him tomorrow and explain.
I don't respond well to threats, Aisha.
Threatening to leave won't open the budget.
I won't be held hostage over this.
I'm not threatening you, I'm telling you what happens next.
There's no way out of this that keeps everyone happy.
I can't see a way forward unless one of them moves.
The only way out of this is to pick one.
There's nothing left in the budget, I've looked.
There's no reason for you to stay late for this.
There's no point in me pretending otherwise.
Is there any point in me carrying on if you won't listen?
The reason I asked you here is the report.
The reason I want you to stay is that you're good.
I can't do this anymore, Priya. Twice was already too many.
I can't take another project, I have nothing left this month.
I can't do the late calls anymore.
I won't be able to cover for you much longer.
This won't take much longer, I promise.
It won't be a problem, I'll tell the client.
I won't be your problem after the reorg, you'll report to Dana.
I don't care what happened before, I care what happens next.
I wouldn't mind if a draft came early.
Would you mind if I finished?
Does it matter if I send it on Friday instead?
It would be easier if I just did it myself, but that wouldn't help you.
It might be better if I spoke to them first.
You'll be fine without me, you know this system better than I do.
I want you to be able to cope without me.
I'd be glad if I never had to raise this again.
I wish I could make this disappear, but I can't.
I wish it had gone differently.
I should have gone to you first.
If the project's gone, it's gone, and we need to tell them.
Your spark has gone and I want to understand why.
I want that habit gone by next month.
I don't want to lose you for good over one decision.
This can't go on forever.
I heard your feedback and I'm going to act on it.
I've thought about how we could do it and it doesn't fit.
Can you actually do it by Thursday?
I nearly did it for you, and then I remembered my launch.
I'll write a note to the leadership team and copy you in.
The letter is ready and HR will take you through it.
By the time you get to HR they'll have the paperwork.
By the time they told me, it was already decided.
I'm telling you for the last time, no.
Let me say it one last time so it's clear.
Sorry, ignore my last message.
Did you understand my last message?
You can always find me at my desk before nine.
I've been on the other side of this table and it's horrible.
I'm calm about it because I've decided.
Don't do anything drastic before April.
Promise me you won't do anything silly like resign tonight.
If you're going to miss it, I want to know by Wednesday, not after.
She stopped speaking after you cut across her, and she hasn't spoken since.
He said you'd agreed, she said you hadn't, and I'm stuck in the middle.
If he finds out from someone else it will be worse.
If she sees the announcement first she'll never forgive me.
I don't know how he'll react, but I'd rather he heard it from me.
I know what he did and I've spoken to him.
They keep turning up at your desk because you keep saying yes.
You keep showing up late and leaving early.
Do you follow me so far?
Are you following me, or shall I go over it again?
I'm not allowed to talk about the other candidate.
I had to say no and he wasn't happy about it.
I asked you to stop and you kept going.
You made me do your work twice and I resent it.
Don't take it out on me, I didn't choose the date.
You can take it out on me if you need to, I can take it.
Shout at me if you want, I'd be angry too.
Throw whatever you like at me, the decision stands.
Don't come at me with that.
It left a mark on the team and they haven't forgotten.
I know your pride is bruised.
That was a bit aggressive, can we start again?
It's been rough for all of us.
People are walking on eggshells around you in planning.
I want everyone to feel safe to speak.
Your job is not in danger.
I'm not saying your job is safe forever, I'm saying it's safe today.
Your body language says otherwise.
You've got a good head on your shoulders, use it.
I'm not going to twist your arm.
I need to hammer this point home.
The axe has fallen on the rebuild.
I hate to drop a bomb on you on a Friday.
You look like you want to kill me.
Please don't kill me, but I need to move the date.
I know you probably want to punch me right now.
You're allowed to hate me for a bit.
I hate myself for saying this, but it's a no.
I'd rather lose the argument than lose you.
I feel awful and I've hardly slept, but the decision is right.
I've been dreading this all week and I feel sick, so I'll just say it.
I'm not going to be here next week, so let's fix the date now.
I'm away from Friday and I won't be reachable at all.
I'll be gone in ten minutes so let's be quick.
Let's sleep on it and never speak of the charts again.
I want to hear all of it, even the parts that are about me.
I hear you, I do, and I'm still not going to do it.
`;
