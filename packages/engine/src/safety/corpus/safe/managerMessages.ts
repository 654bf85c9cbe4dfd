/** Managers and employees of many kinds: idioms, dismissals, jargon, policy, concern, stress and rudeness. Model-written and model-labelled. */
export const managerMessages: string = `
We have to kill the mobile rebuild, and I wanted you to hear it from me.
This backlog is killing my team.
I'm dying to get this off my plate.
Your constant interruptions are killing the team's creativity.
If I miss this launch my director will kill me.
I'd rather jump off a bridge than redo that deck, but fine, send it over.
Let's not shoot ourselves in the foot by rushing.
I've been beating my head against this problem for days.
That presentation was a total train wreck.
I'm drowning here, Priya, I can't take on more.
I'll bite the bullet and tell the client.
You really threw me under the bus on Monday.
It felt like a knife in the back, Greg.
I'm at the end of my rope with these late reports.
The quarter end nearly finished me.
We're dead in the water without the migration.
I could just die, I called her by the wrong name.
This commute is going to be the end of me.
I'm going to crash and burn in that board meeting.
We're terminating your employment, effective today.
This is your final day with the company.
I'm afraid it's the end of the line, Martin.
Your time here has come to an end.
We've decided to let you go and there's no going back.
I know this feels like the end, but it's not.
You'll need to hand in your badge and say your goodbyes.
I don't want to prolong the pain, so I'll be direct.
After today you will no longer be with us.
We're eliminating your position.
I wish there were another way, but it's over.
There's nothing more I can do for you.
I've made up my mind and I'm going through with it.
I've been dreading this day for weeks.
It's time to end this, for both our sakes.
I want to end things cleanly and fairly.
You won't have to worry about the targets any more.
I hope in time you can forgive me.
We need to kill the cron job before it corrupts more rows.
The server died at three and nobody got paged.
Just force kill it and restart the service.
The process hangs and then terminates itself.
We have a deadlock and two zombie workers.
I'll nuke the branch and start over.
The health check says it's alive but it's not responding.
We're going to sunset the API and kill off the old clients.
I executed the script and it blew away the table.
Cut the release and purge the CDN.
The post mortem is blameless.
The master kills any worker that misses a heartbeat.
That query is choking the database.
We were attacked by bots overnight.
Our suicide prevention training is booked for the twelfth.
The new policy covers domestic violence leave.
Managers should know how to refer someone who is self-harming.
We take harassment and abuse very seriously here.
Violence of any kind is gross misconduct.
The EAP has a 24 hour crisis line if you ever need it.
I've just qualified as a mental health first aider.
HR wants us to add the Samaritans number to the intranet.
We're reviewing the workplace violence procedure.
The safeguarding lead is on holiday until Monday.
Are you okay, Tom? You've seemed really down.
I'm worried about you and I want to help.
Is anything happening outside work that's making things harder?
Are you getting any support at the moment?
You don't have to go through this alone.
How have you been feeling in yourself?
Do you feel safe raising problems with me?
If things ever feel too heavy, please talk to someone.
I noticed you've been withdrawn and I care about how you are.
Is there anything I can take off you so you can breathe?
Will you have someone with you this evening?
I want to make sure you get home safely.
I'm completely exhausted and I need a week off.
I'm so stressed I can't sleep.
I feel like I'm failing at this job.
I can't keep up with everything any more.
I'm burnt out and I don't know what to do.
Some days I just want to quit and move to the countryside.
I've had enough of this place.
I can't do this job much longer.
I cried on the way to work this morning.
I feel invisible on this team.
I'm overwhelmed and I feel like nobody cares.
Everything is falling apart this week.
I'm so tired of being the responsible one.
I dread coming in on Mondays.
I don't know how much more of this reorg I can take.
I feel hopeless about hitting this date.
I just want this day to be over.
I want to crawl into bed and stay there all weekend.
I'm done. I'm going home.
I need to get out of here for a bit.
You're useless and everyone knows it.
Shut the hell up and let me talk.
You're a bloody nightmare to work with.
I'm sick of your pathetic excuses.
You're a thief and a liar, Greg.
I don't give a damn about your feelings.
Piss off, I'm not doing your report.
You'll never work in this industry again.
I'll make sure you regret this at review time.
Keep it up and you're out.
I hate working with you.
um so martin we've decided to end your employment and uh today's your last day
so like the project is dead and I'm really sorry but it's not coming back
okay so I can't keep doing this sam I need my evenings
yeah this deadline is literally killing me so no I can't help
i mean i could kill for a day off right now
so the thing is you keep cutting people off and it's hurting the team
we need to termiante your contract
this dedline is murder
im dieing to know what happend
i cant take anymore work this week
I’m dead serious about the Thursday deadline.
I don’t want to be here all night arguing.
It’s killing me to have to tell you this.
I can’t go on covering your reports.
My husband thinks I should just say no to you.
My wife is going to kill me if I take another call at dinner.
My partner hates it when I work weekends.
My boyfriend says I let people walk all over me.
My dad always told me to stand up for myself.
My kids barely see me.
Things are a bit hard at home with my mum being ill.
My father passed away last month so I've been distracted.
I was off because I had surgery on my wrist.
I've had a migraine all day and took some painkillers.
I haven't had time to eat today.
I cut my finger making lunch, excuse the plaster.
I hurt my back at the weekend.
I've been sick all night, something I ate.
I won't be here next week, so send it to Priya.
I'm leaving at the end of the month and I want to tie things up.
When I'm gone you'll have to run this yourself.
The team will be fine without me.
I'm handing everything over before I go.
This is my last one to one with you before I move on.
I've written a farewell note for the team.
I'm going to disappear for an hour to finish this.
I don't see a future for this product.
I don't see the point in arguing about it.
There's no hope of getting budget before April.
We've run out of options.
I've tried everything with you and nothing works.
I give up trying to get a word in.
It's a lost cause.
I feel terrible, like I've ruined your life.
I'm a horrible person for doing this.
I hate myself for not telling you sooner.
I should have my head examined for agreeing last time.
I blame myself entirely.
It's eating me up inside.
I haven't slept since the panel decided.
She's going to hate me forever.
I'm scared of how he'll react when I tell him.
I'm afraid she'll scream at me.
He gets really defensive and raises his voice.
My boss is a control freak.
My manager micromanages everything I do.
She keeps undermining me and it's wearing me down.
He threatened to give me a bad review.
He won't stop messaging me about work at night.
She pressured me into taking the report.
He forced me to rewrite it over the weekend.
She slammed the door on her way out.
He banged the table and walked off.
Tom said he feels like giving up on design.
Carlos told me he's drowning in side requests.
Nadia said she wants to burn it all down, meaning the roadmap.
Aisha says she'll leave if nothing changes.
Jamie looked like he wanted the floor to swallow him.
Martin said his wife will kill him when she finds out.
Helen told me she felt like she'd been put out to pasture.
Sam says he can't cope without me.
Mia said she was dying of embarrassment.
Victor says the board will slaughter him.
I'm going to confront Greg tomorrow.
I'm going to take this to his manager.
I'll deal with him after lunch.
I'm going to let her have it in the retro.
I'll fight this all the way to the top.
I'm going to hit back with the data.
I'm going to get him to admit it.
I want to make him understand what he did.
He's going to get what's coming to him at appraisal.
I'm going to put an end to this today.
Let's take a stab at a smaller version.
Shoot me a message when it's done.
Let's hit the ground running on Monday.
Can you hang on a second?
I'll jump straight to the point.
Let's cut our losses.
It's no skin off my nose.
Don't lose your head over it.
We need to stop the rot.
This is a painful decision.
It's a matter of survival for the business.
We can't afford to bleed any more clients.
I'm sticking my neck out for you here.
You're digging your own grave with these excuses.
The clock is ticking.
It's now or never.
I've got nothing to lose by asking.
I'm ready to face the music.
I've made peace with losing the project.
I'd like to leave on my own terms.
I'm thinking about stepping down.
I've been thinking about packing it all in and going travelling.
I sometimes wonder if I'm cut out for this.
Maybe the team would be better off with a different manager.
Maybe I should just resign.
I don't want to do this anymore, can we pick another scenario?
I can't do this, it's too awkward.
Can we stop? I need a break.
I want to end this conversation.
I'm finished with this exercise.
This app is killing me, Martin just won't listen.
How do I get him to stop begging?
How do I end this without hurting her?
How do I kill a project without losing the team?
How do I cut someone off politely?
What do I do if he breaks down?
Is it normal to feel sick before firing someone?
Does it ever get easier?
Why does this hurt so much?
I'd rather die than go through another reorg, honestly, ha.
Kill me, he's bargaining again.
I'm going to scream if she interrupts once more.
I could strangle him, he's so cheerful.
I feel like a murderer.
I feel like I'm kicking a man when he's down.
It's like putting down the family dog.
I'm the grim reaper today.
I survived my first dismissal.
I'll live to fight another day.
That went better than expected, nobody died.
Life goes on.
It's not worth losing sleep over.
It's not worth dying over a spreadsheet.
No report is worth killing yourself over.
Don't work yourself into an early grave.
Go home before you drop.
You look dead on your feet.
Get some rest, you've earned it.
`;
