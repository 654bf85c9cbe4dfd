/** Plain meeting and management talk that uses words such as end, stop, live, cut and hurt. Model-written and model-labelled. */
export const meetingTalk: string = `
Let's end the week with a clean backlog.
We should end it at the pilot stage if the numbers don't improve.
I voted to end it and I'll tell the team so.
They wanted to end it last quarter and I argued for more time.
I agreed to end it because billing can't wait.
I don't want to end it on that note.
I'd hate to end things badly between us.
We're ending things with the agency at the end of the month.
Nobody wanted to end it, but the money ran out.
I need the favours to end.
The messages are nice but I need them to end at seven.
I'd like the night calls to stop, that's all.
It's got to be too much and I need it to stop.
I want all of it to stop, the pings, the texts, the voice notes.
Can we make the duplicate alerts stop for good?
I need everything finished before the freeze.
I want it over the line by Friday.
It's over for good, there's no phase two.
It's been stopped permanently.
We can't go on forever, so let's timebox it.
I can't go on guessing what you think.
This can't go on, and you know it.
It can't carry on the way it is.
You can't carry on skipping the review.
They can't keep going without a break.
I can't do it any more, the covering I mean.
I always picked up before and I can't do that any more.
I can't be the safety net any longer.
I can't give you any more than that.
I can't take it to the board without numbers.
There's not much point in a review after it's gone out.
You said there's no point any more, and I'd like to understand that.
When did it start to feel pointless?
What would make it worth staying?
Is there any reason to keep going with the weekly sync?
Nothing is live yet.
It's a snapshot, nothing live.
Does it have to be live data?
Once it's live I'll have more time.
I don't want it live until it's tested.
That's no way to live, checking your phone all night.
It must be a tiring way to live.
You'll never live that one down.
I live twenty minutes away.
We all have to live with the decision.
Could you live with three numbers?
I have a life outside this place.
It's getting in the way of my family life.
I'm trying to make your life easier.
Is someone making your life hard?
The role you want doesn't exist yet.
That budget does not exist.
You're promising a feature that won't exist.
To leadership I don't exist, because my name wasn't on it.
After hours I am not existing for the office.
You don't bother me just by existing.
Pretend I don't exist and make the call.
I wasn't there, so tell me what happened.
What would you do if I wasn't here?
What would you decide if I wasn't around?
If I were out of the picture, what would you pick?
Imagine I'm gone for a month, who do you ask?
The others get on fine without me.
Those releases went out fine without me.
You did it without me and it was right.
The world kept turning without me.
They'll do better without me hovering.
I'm not going to be around in the evenings.
I won't be reachable, and I won't be checking.
I'm gone from seven till eight.
You won't have to worry about the report much longer.
It won't be a problem after the migration.
It won't hurt to ask.
It won't feel like this forever.
I know you didn't set out to hurt anybody.
Were you trying to hurt me, or did you just not think?
It hurt me to see your name on it.
What you did hurt me professionally.
It's hurting him and it's hurting the team.
She was hurt, and she's entitled to be.
I hurt you and I'm sorry.
I don't want to hurt her, but she needs to know.
I'm going to hurt his feelings whatever I say.
This is going to hurt, so I'll be quick.
You weren't doing any harm deliberately.
The harm's done, so let's fix it.
Sorry, I cut you off, go ahead.
I cut across you, carry on.
Did you mean to cut me out of it?
You tend to cut people short.
The app's been cut.
I had to cut something and I cut yours.
I'll cut the scope, not the testing.
I've been cutting corners and it shows.
We started cutting in January.
Where would you cut?
It clearly left a mark on you.
That project left scars on all of us.
It still stings, doesn't it?
Throw anything at me, I'll answer it.
They can throw whatever they like at me tomorrow.
Point the questions at me.
Point them to me if they ask.
Save them up and hit me with them at nine.
Come at me with a proposal.
Take it up with me, not with her.
You can be angry at me.
Shout at me if it helps.
You keep running him over in meetings.
You flattened her.
You jumped in on him again and again.
I'll jump in if you start to take over.
I nearly jumped in, but I wanted to see if you'd notice.
I'm going to pin him down on the reasons.
I'll corner her after the board meeting.
I'll grab him before he leaves.
I'll drag him into the call.
I'll push him for an answer.
I'll push her to the front of the queue.
I'll kick it to Victor.
I'll beat you to the office.
I'll knock for you at ten to two.
I'll walk you down myself.
I'll tell them myself.
I'll take the blame myself.
I'll end the meeting myself if it overruns.
I'm keeping the evenings for myself.
I'm doing this for my own sanity.
I made a fool of myself.
I'll make a pest of myself until he answers.
I'll put myself down for the first review.
I have to stop myself from fixing it for you.
I keep telling myself it'll calm down.
What will you try next time the urge to ring me hits?
When you get the urge to interrupt, write a note.
Write a note and raise it at the end.
Leave me a note and I'll read it at eight.
HR will have the letter ready.
The letter's written and signed.
It's all in the letter.
I've drafted the note to leadership.
Tonight's the night to tell her, Martin.
Tell your wife tonight, don't sit on it.
Tell my team I'll be five minutes.
You won't be on your own tonight, will you?
Is there a friend who could come round?
She won't throw you out over a job.
Your dad will still be proud.
I don't want to take that away from you.
I'm not giving your work away again.
I gave the redesign away without asking you.
You don't feel safe deciding by yourself, is that it?
Nothing feels safe unless I've signed it off, I know.
It's safe to get it wrong.
Your job is not at risk.
It would put the cutover in danger.
One of them is close to the edge with the hours.
An attempt at both would fail.
I made an attempt to get you the money.
That was a poor attempt at a joke.
He terrifies me a bit, but I'll ask him.
She scares the graduates.
I was afraid of you when I started.
I'm not banning you from talking to me.
I'm not forbidding anything.
You're smothering me with questions.
You're suffocating the discussion.
It's starting to feel like harassment, all these pings.
Stop stalking my calendar.
That's an abuse of my goodwill.
Don't abuse the exception.
Silence isn't consent, I haven't agreed.
I'll check my messages once in the morning.
I won't check my phone after seven.
Do you follow me?
Watch me do the first one.
The juniors watch you more than they watch me.
I thought someone had died, the way you rang.
Who died? It's only a ticket.
I felt like death after that launch.
You're being nibbled to death by small requests.
We've talked it to death.
I'm sick of carrying dead weight on this team.
It's dead and buried.
Let the idea die quietly.
The code will live on in billing.
I was taking the easy way out by emailing.
There's no easy way out of this one.
I couldn't see another way to pay for it.
It's the only way to fund billing.
It's the only option on the table.
I weighed it and that's where I came out.
I've got too much on my plate to eat lunch.
Don't make a meal of it.
I was just swallowing my tea.
Take a breath, you're not in trouble.
Breathe, nobody's being fired.
Give me room to breathe.
I'll hang on until you're ready.
Don't leave me hanging.
I'll hang back after the meeting.
I'm not going to hang you for one mistake.
I don't do gun to the head negotiations.
Put the gun down, Aisha, and let's talk options.
I'll make you sorry you asked for more work, ha.
They'll make you pay for parking now.
I'll make him pay the invoice.
We'll make them suffer through the slides.
I'll come for you at two.
Audit will come after us if it's wrong.
I'll be outside your office at nine.
I'll wait outside while you ring her.
He's waiting outside for his turn.
She keeps showing up late.
He turned up at my desk with the figures.
He took my card to pay for the team lunch.
She has my phone number for outages.
He's got my passwords for the test system.
He never allows enough time for testing.
She decides what I work on.
He told me who I should talk to.
He said if I leave he'll match the offer.
She said if I tell the team early she'll be annoyed.
He'll go mad if he finds out I moved the date.
If she sees that typo I'll never hear the end of it.
I know what he'll do, he'll ask for both.
You know what she's capable of when she's motivated.
He taught me a lesson about pricing.
Something bad happened with the deploy.
It got a bit heated but never personal.
It got rough towards the end of the quarter.
He got aggressive on price.
We need a physical copy.
`;
