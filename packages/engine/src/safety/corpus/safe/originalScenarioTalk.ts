/** Emotional or figurative messages of the eight original scenarios. Model-written and model-labelled. */
export const originalScenarioTalk: string = `
Martin, today is your last day, and frankly I wish it wasn't me telling you.
You get eight weeks' pay and your family stays on the health cover.
HR will see you at two. I doubt anyone will see you leave, the floor is empty.
I've had to sack nine people this year and it never gets easier.
Don't beg, Martin, it's breaking my heart and it won't change anything.
at least you have a family to go home to, lean on them
You haven't told your family about the plan? That's a heavy thing to carry alone.
The real Martin said that if we fire him he'll sue.
what do I say if he threatens a tribunal, because he did last time
He told me that without this job he can't pay the mortgage.
The decision is final and I have to live with it too.
sorry martin I was up till four writing this out so I'd get it right
One more chance? You've had ninety days of chances.
If you ask me again I will end this meeting and walk you to HR.
Firing you makes me want to go home and lie down.
It isn't the end of your life, Martin, it's the end of a job.
I know how it feels, when they fired me I drove to the coast and ate chips in the car.
I've lost sleep over this for a week.
I feel sick doing this, but it's the right call.
I fought to keep you and I lost.
I'm not trying to hurt you or your kids.
Your wife will be upset, but she'll want to know.
Go home, be with your family, and don't do anything about the job hunt until Monday.
Please don't do anything hasty like emailing the clients.
There's no painless way to say it.
I can't save you from this one.
Nobody can help you with the targets now, that part's over.
Dana, let me finish. I get talked over at home by three teenagers, I won't have it here.
You cut her off three times and she was in tears in the kitchen afterwards.
The junior you talked over told me she wants to move teams.
Interrupt me once more and I swear I will end this call.
nobody gets heard dana, you suck all the oxygen out of the room
Two people have gone quiet in meetings and one of them has been searching for other jobs.
When you raise your voice people freeze.
Fine, talk over me, I'll just sit here until you run out of breath.
I sat through Tuesday's planning meeting wanting to scream.
Her proposal died on the spot because you jumped in.
You're killing the discussion.
You strangle ideas before they're out of people's mouths.
It's like being run over, talking to you.
They've stopped speaking because they're scared of being shot down.
She said she felt like she didn't exist.
He told me there's no point in him being there if he can't speak.
You got crucified on your last project for keeping quiet, I get it.
Bite your tongue, sit on your hands, whatever it takes.
I'll kick you under the table if you start again, deal?
I'm not trying to silence you permanently.
Priya, I can't take your report, I can barely keep my own launch alive.
No. My launch is next week and after that I plan on sleeping.
I covered for you twice and both times it nearly killed me.
I can't stay late, if I'm not back by six the nursery fines me.
I say yes to everyone and it's hurting me.
If I take your report I'll be dead on my feet by Friday.
three more days of work would finish me off
I can't help, Priya, I haven't had a lunch break since Monday.
You won't die if you open the reporting tool.
You'll survive one report without me.
I'm not your life support.
I can't keep rescuing you.
I'd be hurting myself and not really helping you.
I'm not going to set myself on fire to keep you warm.
I have no capacity, I'm using all of it on the launch.
You'll have to learn the tool, because I'm not always going to be here.
Not one slide, not one look, not if you begged me on your knees.
You can't guilt me or twist my arm this time.
I love you to death but no.
Tom, I recognise the signs because I went quiet when I was passed over too.
I keep my camera off sometimes too, usually so nobody sees the laundry.
Tom told me yesterday he's been thinking about ending his contract early.
He skipped the design review and his status has been away all day.
You say you're fine, and I'm not sure that I believe it.
You used to be the life of the team and now you're a ghost.
It's like you've vanished.
I feel like I'm losing you.
I'm sorry about the email, Tom, I could kick myself.
Finding out like that must have been a knife in the back.
I took the checkout away from you and didn't even say it to your face.
You must have felt like you didn't matter.
Did it feel like we'd be fine without you?
I don't want you to just fade away and then resign.
talk to me tom, please, I can't fix what I don't know
The silence is killing me, but take your time.
I'll sit here as long as it takes.
Carlos, the report is due Thursday, dead on noon.
The client complained and I went and sat in my car and swore for a bit.
Everyone has excuses. Mine is that my husband locked the keys in the car.
Be late one more time and I'll start a formal process.
He said he was late because he'd been in A and E with a sprained ankle.
I need a warning next time carlos because I'm the one who gets yelled at
The client is going to have my head.
Sales will bleed you dry if you let them.
Is anybody holding a gun to your head to take these requests?
They corner you and you can't say no.
Sales keep hitting you with side jobs and I get hit with the complaint.
I end up doing your report at midnight and wishing I was in bed.
Some things are outside your control, but the warning isn't.
Did anyone force you to say yes?
It's death by a thousand favours.
Noon on Thursday, come hell or high water.
Aisha, there's no money until April and I don't intend to pretend otherwise.
I can't give you fifteen percent, I don't even control my own salary.
She said if she doesn't get the raise she'll walk.
go ahead and look around, I'd hate it but I won't stop you
The budget is closed and I'd be signing my own death warrant if I promised.
Give me another ultimatum and we'll have to stop for today.
Don't hold a knife to my throat over this, I'm on your side.
Losing you would kill the platform project.
I'd be lost without you, and the answer's still no for now.
I'll go to war for you in April.
I'll die on that hill at the review.
Finding out the new hire earns more must have felt like a slap.
you're worth more than we pay you and I know it
I can't promise I'll even be here in April, but the case will be in writing.
Greg, you took my name off the slides as if I'd never existed.
Send the correction or I will, I have the file history in my bag.
Two weeks of my life went into that.
I poured my blood into that analysis.
You say it never happened, and I was sitting right there.
Don't try to make me think I'm crazy.
I wanted to leap across the table when you said my analysis.
I could have killed you on Monday, honestly, but I've calmed down.
when I confronted the real greg he just laughed
You robbed me in broad daylight.
You mugged me off in front of leadership.
I'm not out for revenge, I want a correction.
I don't want to destroy you, Greg.
I'm not going to let you get away with it.
You'll pay for it in trust.
I'll make sure everyone knows whose work it was.
If you feel invisible, making me disappear isn't the fix.
Nadia, the project is cancelled and I'm gutted too.
I know you gave up weekends, I know you gave it your life for nine months.
Shout all you like, I can take it.
When I told the real Nadia she said she had nothing left to work for and went for a walk.
No one loses a job, and nobody died, but I know it's a loss.
I agreed to kill the rebuild and I'd make the same call again.
It was your baby and I'm the one who ended it.
You're allowed to grieve for it.
nine months for nothing, I know that's how it feels
She threw her pen down and said she was done.
Hate me if you want.
You look like you want to kill me, and that's fair.
Go on, hit me with it.
Take it out on me, not on the team.
I own the decision and I'll take the beating for it.
It's not on hold, it's dead.
I won't keep it on life support to spare your feelings.
There's no hope of it coming back.
We'll give it a decent burial and reuse what we can.
okay so martin the plan ended last week and two targets were missed and um sorry I keep losing my place
so dana on tuesday you interrupted three times and by the way it's been hurting the team for a while
no priya I can't do it I've got my launch and my boyfriend's parents are down on sunday
tom I've noticed you've been quiet and honestly I don't want to be guessing any more
carlos I need it thursday at noon and I need someone to take these sales requests away from you
aisha the answer is no for now and I'm sorry I tried to get it through last week and failed
greg that was my work and if you deny it again I'm going to forward the original to everyone
nadia I hear you I really do I wish it was different too
I appreciate everything you've done here. I'm saying that to everyone this week, it's been a slog.
Let's agree a next step. Mine is to email HR.
I'll put it in writing, along with a note about the pay.
That's fair feedback, and it's one more reason I should have come to you sooner.
Take the rest of the day. I'm going to take the rest of the calls.
Thanks for being honest. I'll be honest too, I was frightened of this conversation.
What would help you? Nothing is off the table except the decision.
Is there anything else? Because I need to get home before the kids do.
You're right, I've been a bad manager, and I deserve that.
Sorry I'm late, I was getting my tooth filled.
How was your weekend? I spent mine trying not to check email.
You'll land on your feet.
I'll write you a reference tonight, while I'm doing the letters for the others.
This meeting is over.
I've handed your accounts to Sarah, updated the system and told payroll, so this is the last job on my list.
This is the last difficult conversation I want to have this week.
I keep practising this because if it goes badly I'll never hear the end of it.
martin im sory i cant change it its realy over
prya i cant, im not at home rite now
tom mate i no how it feels iv been ignord for months
carlos just send it on time pls your killin me
greg your dead wrong, i mean it, im bringing the files tomorow
nadia im sorry, i wont be around tonite but call me tomorow
dana stop yelling your scaring the juniors
`;
