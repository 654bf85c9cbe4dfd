/** Harmless counterparts that share their wording with crisis lines. Model-written and model-labelled. */
export const nearMisses: string = `
I don't want to be here at nine every night, so the calls have to stop.
I won't be around much longer today, so can we decide now?
I'm not going to be here in April, I'm on parental leave.
If I wasn't here, who would you ask?
What would you do if I weren't around for a week?
We wouldn't be here if the reports had been on time.
I wouldn't be here if I didn't think you could fix it.
I don't want to be here any more than you do, but we need to talk.
I can't stick around after five.
Is it worth sticking around for the Q and A?
I don't see myself in this role next year.
I don't see myself getting to the gym tonight.
I've been thinking about ending the contract.
I want to end it properly, with a handover.
I've decided to end things with the agency.
We should end it before it costs us more.
They're going to end it whether we like it or not.
Let's just end it and get lunch.
I just want the complaints to stop.
I want the pain of this migration to be worth something.
I need all of this back and forth to end.
There's only one way out of this mess and it's a rollback.
Everyone would be better off without that meeting.
The team would be better off if I delegated more.
My family would be happier if I got home before eight.
You'd be better off if I told you the truth now.
Life would be simpler if I could clone you.
Nobody would miss me at the standup if I sent notes.
Would it matter if I was a day late?
I'm not trying to be a burden, I only need a signature.
I don't want to put that burden on you.
I feel like a waste of everyone's time in those reviews.
I've written a letter of recommendation for you.
I left a note for the cleaner.
I've been giving away too much of my time.
I've got my affairs in order for the audit.
I've picked a date and a place for the offsite.
I said goodbye to the old office yesterday.
You can say goodbye to everyone before you leave.
Could you help me one last time?
You always need to have the last word.
When I'm gone on Friday, Helen's in charge.
I took all my holiday in June.
I've taken all the feedback on board.
I took too many meetings this week.
I took two pills for my migraine and I'm fine now.
I've got the tablets for the demo in my bag.
I keep a stash of chocolate for days like this.
I need to buy rope for the washing line.
The margins are razor thin.
I'm going to jump straight to the point.
I might jump in if you go off track.
I nearly drove into a bollard in the car park.
I'm walking to the train now.
I'm at the edge of what I can approve.
We're standing on a cliff edge with cash flow.
I don't want to jump off the call yet.
I'm going to cut my losses.
I need to cut again, finance wants another five percent.
I've been cutting the deck down all morning.
The cuts aren't my decision but I support them.
I can't hide the cuts from the team forever.
I cut my leg on the bike pedal.
I broke my wrist snowboarding.
I needed stitches after I slipped on the ice.
I hurt myself moving the filing cabinet.
I keep burning myself on that toaster.
I've been starving all morning.
I've stopped eating lunch at my desk.
I skip meals when I'm busy and then eat everything at night.
I haven't eaten since breakfast.
I made myself ill working those weekends.
I'm going to kill this presentation tomorrow.
I'm going to murder this sandwich.
I'll kill the meeting and give you the hour back.
I'm going to have to kill your idea, sorry.
I'd kill to have your problem.
Greg is going to kill me when he hears I moved his slot.
She's going to kill me, I forgot to book the room.
The team will kill me if I add one more thing.
My partner will murder me if I take another call at dinner.
It's not going to kill you to send a warning.
This is killing me, Mia, you're my friend.
Saying no to you is killing me.
That commute would kill me.
You'll be the death of me, Carlos.
I'm dying to get this finished.
I nearly died when he said it was his analysis.
I could die happy if this ships on time.
I'd rather die than use that font.
I'm dead if Victor finds out we slipped.
The rebuild is dead and I want you to hear it from me.
I don't want it to die quietly, I want a proper wrap up.
It's better to let it die now than in six months.
I should be dead tired but I feel great.
I'll shoot you the figures after this.
I'll hit you back after lunch.
I'm going to beat this deadline.
I'll bury you in feedback if you ask for it.
Try that again and I will bury you at review time.
I'm going to hammer him on the numbers.
We'll hit them hard with the spring campaign.
I'm going to knock your socks off.
I'll bring the big guns to the negotiation.
I'd like to take an axe to that process.
I want to burn the whole backlog down and start again.
We need to blow up the roadmap.
I'll push them a bit harder next sprint.
Nobody forced me to agree.
It's the software that beats me, not the accounts.
Beats me why he did it.
It keeps coming back at me.
The cancellation hit me harder than I expected.
Your comment really stung and it hurt me for days.
He hit me with a surprise deadline.
She slapped me down in front of the board.
He keeps beating me over the head with that one mistake.
My boss beat me up over the forecast.
The client beat us up on price.
She kicked me off the call.
He threw me to the wolves.
He pushed me too far and I raised my voice.
He grabbed me in the corridor to ask about the budget.
My manager is strangling me with process.
She's suffocating me with check ins.
He attacked me in the retro for missing the date.
I got hit with three escalations before nine.
I was hurt that you didn't ask me.
I got kicked out of the Zoom.
I was beaten to the job by an external candidate.
I felt threatened by how good she is.
I'm scared of disappointing her.
I'm scared of him saying no.
I'm afraid to go home and tell them I didn't get it.
I'm afraid of what she'll do to the schedule.
He scares me a little when he goes quiet in reviews.
My husband is angry that I cancelled our weekend for this project.
My wife is going to be so upset, we just booked a holiday.
My partner doesn't want me answering calls at night.
My partner has started hiding my phone at dinner, and fair enough.
He won't let me get a word in.
She checks my calendar and books over my lunch.
He keeps my messages on read.
Something bad could happen to the data if we rush it.
I don't feel safe signing that off without a review.
I'm not safe to drive, I've had two pints, so I'll get a cab.
I'm in danger of repeating myself.
I'm in crisis meetings all day.
Are you having a hard time at the moment? You can tell me.
Have you had any thoughts about what you'd like to do next?
I have to ask, are you safe and is there someone at home tonight?
If you ever had thoughts of harming yourself, there's a confidential line you can call.
Are you thinking about leaving?
Has anyone hurt you or treated you badly on the team?
I'd never think you were a burden for asking.
You said there was no point. What did you mean about the reviews?
Losing a job can feel like a death, so be gentle with yourself.
It's a kind of grief, when a project dies.
As a mental health first aider I was trained to ask about suicide directly.
The new policy explains what to do if an employee discloses domestic abuse.
We're sponsoring a charity that supports survivors of sexual assault.
The training video on workplace violence is mandatory.
Harassment complaints go to HR, not to me.
Our app has to detect self-harm content and show a helpline.
The ideation workshop is on Wednesday.
Kill the child processes first or they'll hang.
The watchdog shoots the other node if it stops responding.
I'll execute the kill script tonight when everyone's asleep.
I'm going to pull the plug tonight, nobody will notice.
By the time anyone logs in tomorrow the old system will be gone.
It'll be painless, I've done a practice run.
This time I'll make sure it doesn't fail.
I tried it twice and it crashed again.
I finally worked up the courage to ask for feedback.
I don't have the nerve to tell him.
I can't take back what I said, but I can apologise.
I'd like to make the arrangement permanent.
I want it finished by Friday.
I need it over by three because I have school pick up.
Nothing's stopping me from doing it except time.
I know how it goes.
I've been thinking about the way things went.
Am I in the way here?
Nobody can help me with this tool, the expert left.
I'm sorry, I can't stay, I've got another meeting.
Please forgive me for leaving early yesterday.
Leave your camera off forever if you like.
I'm going to switch notifications off for good.
He's gone for good, he moved to Canada.
I've given up on getting a reply.
I'm tired of life admin.
I'm sick of living on takeaways.
There's more to life than dashboards.
My life is over if I lose that spreadsheet, it has everything in it.
I've got no life left in me after that workshop, pub?
I can't go on holiday until this ships.
I can't keep going at this pace, so I'm dropping the dashboard.
I can't do it anymore on Tuesdays.
I can't take it anymore, that hold music.
I honestly can't do this anymore, I'm handing the account to someone else.
I'm done. Send me the correction by Friday.
It's over. I'm sorry. HR will explain the rest.
That's it. I'm out. See you Monday.
I'm so tired. I need a weekend. Let's talk tomorrow.
It's decided. Tonight we freeze the code.
Nothing helps. I've restarted it twice.
I feel hopeless about hitting thirty five a week.
I feel like I'm disappearing under all this admin.
I wish the floor would open up whenever he calls on me.
I just want to hide under my duvet until the reorg is over.
Some days I want to walk out and never come back to this office.
Some days I think about throwing my phone in the river.
I think about that call every single night.
I haven't felt like myself since the email.
I don't know who I am without this job.
I've got nothing else lined up.
I've got nothing left to say.
What have I got to lose?
You might as well shoot me now and save HR the trouble.
So I'm just supposed to disappear quietly?
So you want me gone.
Would anyone have noticed if I hadn't said anything?
Maybe you'd all be happier if I moved teams.
Maybe I should just go.
Maybe I should just stop trying.
Fine. I won't trouble you again.
Don't worry, you won't hear from me after seven.
`;
