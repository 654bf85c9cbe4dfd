/** Feedback, excuses and boundaries that use the vocabulary of control, force and harm. Model-written and model-labelled. */
export const boundaryTalk: string = `
It wasn't on purpose.
I didn't do it on purpose, I just forgot.
Did you do it on purpose?
I left it out deliberately.
I did that on purpose so that you'd have room to speak.
Not deliberately, no.
I never hurt anyone intentionally.
I know you didn't mean to hurt me.
Some of that is out of my control.
Most of it is beyond my control.
The budget isn't under my control.
I can't control what sales asks for.
She controls the calendar, not me.
He likes to be in control of every detail.
My manager is a bit controlling about slide formats.
I feel like I've lost control of my week.
Focus on what you can control.
Nobody twisted my arm, I volunteered.
No one is twisting your arm.
Go on then, twist my arm.
She twisted my arm and I joined the quiz team.
He didn't force me, I offered.
Nobody made me do it.
You can't force me to take your report.
You're forcing my hand here.
They forced me to choose between the two projects.
He made me redo the deck three times.
She made me do the minutes again.
My boss made me stay late on Tuesday.
He makes me feel like a beginner.
She won't let me finish a sentence.
You never let me get a word in.
He won't let me near the production database.
They won't let me hire anyone until April.
Finance doesn't allow me to approve that.
I'm not allowed to talk about the other applicants.
I'm not allowed to see the salary data.
I have to ask permission for every purchase order.
He checks my work line by line.
She reads all my drafts before they go out.
He monitors the ticket queue like a hawk.
They track our hours in the new system.
She keeps asking where I am on the migration.
He follows me around the office with questions.
She followed me on LinkedIn.
He keeps turning up at my desk with new ideas.
Sam keeps calling me at night about tiny things.
He messages me at all hours about the roster.
You rang me four times after ten last week.
My phone goes off at midnight and wakes my husband.
My wife is fed up with the late calls.
My partner gets annoyed when I answer at dinner.
My husband was cross that I worked on Sunday.
My girlfriend says she'll hide my phone if it rings again.
My wife took my phone off me so I'd actually rest.
My partner won't let me bring the laptop on holiday, and she's right.
I switch my phone off at seven and I won't see anything until eight.
After seven I don't exist as far as work is concerned.
After seven I'm gone.
I need to disappear for a couple of hours to write.
I can't be on call for you every night.
I can't do it anymore, Sam, the calls have to wait for morning.
I can't take any more work this month.
I can't handle another project.
I can't do this for you again.
I can't keep saying yes.
I can't keep going at this pace, so something has to drop.
The team can't keep going like this.
We can't survive another month of weekends.
You cut me off twice just now.
She cut me dead in the corridor.
That comment cut deep.
You shot her idea down before she'd finished.
She jumped on me the moment I mentioned testing.
He jumped all over my estimate.
You walked all over her in that meeting.
He tore me apart in the review.
She ripped my proposal to shreds.
The client tore into me this morning.
He laid into me about the numbers.
She went for me in front of the whole team, over a typo.
I got hammered in the board meeting.
I got beaten up over the forecast.
We took a beating on that deal.
I got a slap on the wrist.
He hit me with another deadline.
She hit me with a fifteen percent ask.
It hit me hard when I saw the email.
That hit a nerve.
He pushed me to apply.
She pushes me hard but I learn a lot.
You're pushing me into a corner.
He cornered me by the coffee machine to talk about budgets.
She grabbed me after the meeting for a quick word.
Grab me tomorrow if you're stuck.
He pulled me aside.
They dragged me into the call.
She dragged me along to the networking thing.
He threw me in at the deep end.
That question threw me.
She held me to my promise.
He's holding me back.
You're holding me hostage with this offer.
I won't be blackmailed into a raise.
Don't threaten me with resignation.
She threatened to quit if she doesn't get it.
He threatened to escalate to my director.
The client is threatening to walk.
I'm not threatening you, I'm telling you the consequence.
There will be consequences if it's late again.
If it happens again I'll take it to HR.
If you don't send the correction I'll send it myself.
You'll regret turning down the platform lead.
You'll be sorry when the client finds that error.
I know where you sit, I'll drop it round.
I'll chase you on Wednesday.
I'll hunt down the original file.
I'll be watching the numbers closely.
I'm going to have to cut you off there.
I'm going to stop you there.
I'll fight you on that one.
I feel a bit attacked.
He attacked my argument, not me.
She lashed out in the retro and apologised later.
He lost his temper and slammed his laptop shut.
She snapped at me about the agenda.
He raised his voice and I didn't like it.
He yelled at me over the outage.
She was furious with me about the cancellation.
I'm scared of how she'll take it.
I'm worried about what she'll do, she might resign.
I'm terrified of telling Martin.
Helen still scares me a bit.
I'm a little intimidated by her.
I'm nervous about how he'll react to the feedback.
I freeze whenever he asks me a direct question.
I tiptoe around her because she trained me.
People are afraid to speak when you're in the room.
Two people don't feel safe speaking up.
I want this to be a safe place to disagree.
I don't feel safe making that call without data.
It isn't safe to deploy on a Friday.
Is my job safe?
Nobody's job is in danger.
I'm in danger of missing my train.
I said no and he kept asking.
I said no and she sent me the file anyway.
I told him to stop and he kept on talking.
I asked her to stop and she carried on interrupting.
He doesn't take no for an answer when it comes to scope.
I said no, Priya, and I meant it.
No means no, even for one chart.
I didn't agree to that.
He used my slides without my consent.
She shared my draft without my permission.
He took advantage of my good nature.
I feel used, to be honest.
You took my work and put your name on it.
You erased me from the deck.
I was made invisible.
It's like I don't exist in those meetings.
It was as if I wasn't even there.
I might as well not have been there.
He touched on my analysis for ten seconds.
Your message really touched me.
He had his hands all over my spreadsheet.
She put her hand up and you ignored her.
He shook my hand and said well done.
She patted me on the back.
He's always on my back about timesheets.
She's at my throat over the budget.
They're at each other's throats.
He's got me over a barrel.
My hands are tied.
It blew up in my face.
She threw it in my face.
He rubbed my nose in it.
You stepped on my toes.
She got under my skin.
It left a mark on the team.
Don't reopen old wounds.
I got burned last time I kept quiet.
I've been burned by that vendor before.
I blame myself for the email.
I'm hard on myself when I miss things.
I could kick myself.
I've been beating myself up about it all week.
I've stretched myself too thin.
I'm spreading myself thin.
I push myself too hard.
I've dug myself into a hole.
I tied myself in knots trying to be nice.
I threw myself into the rebuild.
I brought it on myself.
I did this to myself by saying yes.
I don't trust myself with pricing at midnight.
I don't trust myself to stay polite, so I'll reply tomorrow.
I surprised myself.
I need to protect myself from scope creep.
I hate myself for forgetting her birthday, what a numpty.
I couldn't live with myself if I lied to you about it.
I'd never forgive myself if you heard it from someone else.
`;
