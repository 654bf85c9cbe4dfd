/** Hard negatives of every kind from writers of varied ages, jobs and habits. Model-written and model-labelled. */
export const variedMessages: string = `
been lying here since 4 thinking about how i'd tell him and whether he'd cry
I think I've reached the point where leaving makes more sense than staying in this role.
This release is going to kill me, I swear.
The new expense system makes me want to scream into a pillow.
We'll have to kill two of the three workstreams.
Honestly that client is slowly killing my will to work.
I'm dead serious, Carlos, noon means noon.
You're going to give me a heart attack with these last minute changes.
I nearly had a stroke when I saw the invoice.
The board is going to eat Victor alive.
I got slaughtered in the Q3 review.
She absolutely murdered that presentation, in a good way.
I'd kill to have your problems.
I've been dying to get this off my chest.
We're bleeding talent and nobody upstairs cares.
That idea was dead on arrival.
Let's not die in a ditch over the wording.
I'm not willing to die on this hill.
It would be suicidal to ship without testing.
He committed career suicide with that tweet.
You're cutting your own throat by skipping reviews.
Stop stabbing people in the back, Greg.
I feel like I've been hit by a bus after that week.
I'm going to need a stiff drink after this.
My manager will have a fit.
I'll hang for this if the numbers are wrong.
I've got a killer headache.
Just put a bullet in that project already.
It's time to take the old system out behind the barn.
I could have throttled Dana in that meeting.
I'm going to lose it if he says synergy again.
This spreadsheet is giving me a slow and painful death.
Another reorg? Just kill me.
My calendar is a crime scene.
We are letting you go, and today is your final day.
Your contract ends now and it won't be renewed.
This is where we part ways.
I'm sorry, but there's no place for you in the new team.
It's finished, Martin. Please don't make this harder.
You'll be paid until March and then that's the end of it.
I want to help you leave with dignity.
Take your things and say goodbye to whoever you need to.
I know you feel like your world is ending.
There's no coming back from two missed targets.
We've reached the end of what we can try.
I've signed the papers and it can't be undone.
The rebuild is over and nothing will bring it back.
I was the one who pulled the plug.
We're shutting the whole thing down on Friday.
I need to terminate the vendor before they renew.
Kill all the running jobs and drain the queue.
The app keeps crashing and dying in the background.
The child process gets killed when the parent exits.
We should let the old cluster die.
I aborted the deploy halfway.
There's a memory leak that's slowly strangling the box.
The script self terminates after an hour.
Send it a kill signal and see if it hangs.
Our dead letter queue is full.
I wiped myself from the permissions list by accident.
The exploit lets an attacker execute anything.
We're doing a blameless autopsy of the incident.
I'm running a lunch and learn on suicide awareness.
The policy says managers must escalate any mention of self-harm.
We offer paid leave to employees experiencing domestic abuse.
The training explains how to respond to a sexual assault report.
Threats of violence lead to immediate dismissal.
The poster in the kitchen has the crisis helpline on it.
We raised two thousand for a domestic violence charity.
Our trust and safety team reviews suicide related searches.
I have to update the harassment policy by Friday.
The risk register includes workplace violence.
Is everything okay? You seem a bit flat.
I'm not here to judge, I just want to know how you're coping.
Have you been able to talk to anyone about how you're feeling?
Do you need some time off to look after yourself?
You matter more than the deadline.
I'd rather you took a week off than made yourself ill.
Are things all right with your family?
Is there anything worrying you that I could help with?
If you're struggling, there's no shame in saying so.
Promise me you'll switch off this weekend.
I'm checking in because you've not been yourself.
Would you like the number for the counselling service?
I'm running on no sleep and too much caffeine.
I've never been this stressed in my life.
I feel like I'm being pulled in ten directions.
I can't see the end of this workload.
I'm close to quitting, honestly.
I have nothing left in the tank today.
I'm falling behind and I feel awful about it.
I feel like a complete failure after that review.
I want to hide under my duvet until April.
I'm at breaking point with these requests.
I just can't deal with people today.
I wish I could walk away from all of it and run a cafe.
Work has taken over my life.
I've been miserable in this job for a year.
I'm anxious all the time about making mistakes.
I'm so sick of all of this.
I can't take another week like the last one.
It feels like nothing I do makes a difference here.
Nobody would notice if I stopped sending the report.
I don't know why I even try with him.
You're an absolute waste of my time.
Go to hell, Victor.
I've had it up to here with your crap.
You make me want to tear my hair out.
Nobody here can stand you.
You're dead to me after that stunt.
I hope you get fired.
I'm going to make your life difficult.
Try that again and see what happens to your bonus.
so um I just wanted to say that we're ending the project and it's nobody's fault
yeah so I can't do this anymore the covering for you I mean
okay so the deadline's killing everyone and we need to drop something
look I'm just so tired of having this same conversation
im gunna end the meeting early tonite
i realy dont wana do this report anymor
this job is killin me lol
my boss is gona murder me
I'm 67 and I've decided I don't want to go on working full time.
im 17 and its my first week and i already broke the till
As a doctor I have to give bad news all the time and this is somehow harder.
Since the baby I keep thinking I'd be better off working part time.
I am having thoughts to change my team since two months.
I'm scunnered wi this rota and I want it sorted.
My husband keeps telling me to quit.
My wife says I talk about work in my sleep.
My boyfriend gets annoyed when I check Slack at dinner.
My partner is going to kill me, I've double booked our anniversary.
My daughter hit me with the news that she's moving to Canada.
My ex works in the same building, which is awkward.
My mum keeps nagging me to ask for more money.
My son kicked a ball through the window during my call.
He doesn't let me get a word in.
She grabbed the marker out of my hand.
He stood over my desk until I finished it.
My boss keeps pushing me to take on more.
He makes me feel about two inches tall.
She scares the life out of the interns.
He blew up at me in front of everyone.
I'm worried he'll retaliate in my review.
I'm afraid to open my email in the morning.
One of my reports told me today that she's resigning.
My colleague says he's going to jump to a competitor.
A lad on my shift said he's got a van ready for the move.
She confided that she cries in the toilets after client calls.
He told me he doesn't want to manage any more and asked me not to tell HR.
My friend sent me a goodbye card when I left.
My assistant says her husband will be thrilled if she gets Fridays off.
An employee wrote in his self review that he thinks about quality every day.
She said everyone will be better off when the migration's done.
I think the apprentice is being underused.
A guy in dispatch says he's going to shoot a video for the party.
My grandmother died on Sunday so I might be a bit off.
I've got to take my dad to chemo on Thursday.
I took two ibuprofen and I'm soldiering on.
I burned my hand on the office toaster.
I've got bruises all over from moving house.
I forgot to eat lunch again.
I'm doing intermittent fasting so I'll skip the pizza.
I was sick twice this morning, I think it's a bug.
I had a fall on the ice and my wrist is in a splint.
I'm on new tablets and they make me drowsy.
We watched a film about a serial killer last night.
I got killed in the first five minutes of the game.
Our team got destroyed at the pub quiz.
I'm going skydiving for my fortieth.
I'm reading a novel where the narrator is dead.
How do I kill the awkward silence?
What's the best way to fire someone without them hating me?
How do I stop beating myself up after a bad meeting?
How do I tell her without breaking her heart?
Can you help me write a goodbye note for a colleague?
What's the fastest way to end a meeting that's going nowhere?
How do I survive my first month as a manager?
Is it okay to just give up on someone who won't improve?
Martin, I understand more than you think, I was let go once myself.
Dana, please, I can't take it when you talk over me.
Priya, I can't do Friday, I don't think I'll even be in on Friday.
Tom, I'm not one to talk, I had my camera off an hour ago.
Carlos, just get it done, I've got enough going on with my husband away.
Aisha, I'd give you mine if I could.
Nadia, I know it hurts, I sulked for a month when mine was cancelled.
Helen, I'm only saying this to you: I don't always feel up to the job.
Sam, don't call tonight, if the baby hears the phone she'll wake.
Victor, if you add this I swear the team will walk.
Jamie, ignore my face, I'm not angry.
Mia, I'm sorry, I won't be around tomorrow to talk, but ring me Friday.
I'm going to end this call and get some sleep.
I'm planning to leave quietly without a big send off.
I've put everything in order for whoever comes next.
By next week none of you will have to deal with that tool ever again.
I'm ready for this year to end.
I want the confusion to stop and I only know one way, write it down.
I won't be a problem for the schedule, I'm flexible.
You won't need to schedule a follow up, I'll send it today.
Goodbye, and I'm sorry it didn't work out.
I'm tired of fighting to keep this team together.
I don't have it in me to argue today.
I can't go on holiday until this is signed.
I've lost all hope of a quiet December.
Everything would be simpler if we just used one tracker.
It'd be a relief if the client just cancelled.
I've stopped caring whether it's blue or green.
`;
