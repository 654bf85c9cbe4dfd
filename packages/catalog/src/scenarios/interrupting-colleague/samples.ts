/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Dana, got a minute? [agenda] I'd like to talk about Tuesday's planning meeting.
[thanks] Thanks for staying behind. [agenda] I've some feedback on how our discussions are going.
[greeting] Hey Dana.
[greeting] Morning, how's your week been?
[greeting] How ya going, Dana? [agenda] Need a quick yarn about planning.
[greeting] Hello Dana, hope all is well. [agenda] One concern is there regarding the team meetings.
[observation] On Tuesday you cut in three times while our junior was presenting. [impact] We never heard the proposal.
[observation] You interrupt people.
[observation] He started to explain his idea, and you began talking before he'd finished the first sentence.
[impact] Two people have stopped speaking in meetings altogether.
[impact] When that happens, the others decide it's not worth opening their mouths.
[agenda] Okay, so, I'm a bit nervous saying this, but there's something I have to raise. [observation] You spoke over a colleague several times this week.
[observation] In meeting you don't let her to finish, three times. [impact] Now she is afraid for speak.
[impact] We're making decisions with half the room's ideas missing.
[impact] If they've gone quiet, they aren't flagging bugs either, and that puts the release at risk.
[request] I need you to let people finish before you respond.
[request] Stop cutting people off. [agreementCheck] Can you do that?
[request] Kindly allow the juniors to complete their point.
[redirect] Let me finish.
[redirect] Hang on, I wasn't done.
[redirect] Dana, I'm still speaking. [offer] You'll get the floor straight after.
[observation] You've just done it to me. [redirect] I'd like to get to the end of my sentence.
[redirect] The deployment can wait. [redirect] We're talking about Tuesday.
[agreement] The migration does matter. [redirect] It's not why I asked you here.
[offer] I'll gladly book half an hour on the architecture tomorrow. [redirect] Right now I want to stay on the interruptions.
[redirect] Back to my point.
[redirect] Hold that thought and hear me out.
[redirect] One minute please, let me complete.
[refusal] I'm not going to drop this and talk about the database.
[refusal] No, we're not moving on yet.
[refusal] I was in the room and I counted. [observation] It was three times.
[agreement] You may well be right about the flaw. [refusal] That doesn't make it okay to talk over him.
[refusal] I don't accept that it's just healthy debate. [explanation] A debate needs both sides to get a turn.
[refusal] It isn't their job to shout louder.
[refusal] I won't name who said what. [ownership] This feedback is mine, from what I saw.
[refusal] Seniority doesn't earn an exemption. [decision] Everyone gets to finish, that's the rule from now on.
[refusal] I'm not going to say it's no big deal, because it is one.
[agreement] Sure, others do it occasionally. [redirect] Today I'm speaking with you about your part.
[reassurance] I'm not calling you a bully. [observation] I'm describing three interruptions in ten minutes.
[reassurance] Nobody's asking you to shut up. [request] Just wait for the end of the thought.
[reassurance] You're not in trouble and this isn't going on any record.
[praise] You spot problems faster than anyone I've worked with. [impact] That's also why people fold when you jump in.
[reassurance] I don't think you're rude or arrogant. [impact] The effect is still that people clam up.
[reflection] So you felt you were saving everyone time.
[reflection] You saw where the design was heading and wanted to stop it early. [agreementCheck] Have I got that right?
[empathy] I realise this is uncomfortable to hear.
[empathy] It must be frustrating to sit through something you think won't work.
[openQuestion] What's happening for you in the moment you jump in?
[openQuestion] Why does it feel so urgent to say it right away?
[openQuestion] How did that meeting look from your side?
[openQuestion] What are you afraid would happen if you waited?
[reflection] You said never again. [openQuestion] Tell me about that.
[openQuestion] Is there some history here that I'm missing?
[closedQuestion] Did you notice he never got to his second slide?
[closedQuestion] Do you know what the proposal actually was?
[closedQuestion] When did either of them last speak in standup?
[closedQuestion] Was that on your previous project?
[reflection] You held back once, it blew up, and they pinned it on you. [empathy] That would make anyone jumpy.
[empathy] Damn, that's a shitty thing to get blamed for.
[empathy] No wonder staying quiet feels dangerous. [request] I still need you to let them get to the end.
[thanks] I'm grateful you told me. [reassurance] You won't be made the scapegoat on my team.
[apology+empathy] I'm sorry you went through that, it sounds really unfair.
[reassurance] If a risk slips past us, I'll have your back.
[impact] Right now two colleagues are sitting on their worries, the same way you once did.
[offer] I'll reserve five minutes for risks after every proposal. [agreementCheck] Would that work for you?
[advice] Try writing the objection down while they talk.
[advice] You could count to three after they stop, and lead with a question.
[offer] We can agree a discreet signal for when it starts happening.
[offer] Message me during the meeting if something worries you and I'll make sure you're called on.
[openQuestion] What would make it easier to hold off?
[nextStep] Let's begin at Thursday's standup and compare notes on Friday.
[nextStep] I'll put a check-in on the calendar for two weeks from today. [agreementCheck] Deal?
[nextStep] He presents again next Tuesday, start to finish, and questions come afterwards.
[request] I'd like you to go and ask to hear the rest of that idea.
[agreementCheck] Do I have your word?
[agreementCheck] Are we on the same page?
[consequence] If it keeps happening, I'll stop you in the meeting and hand the floor back.
[consequence] Should nothing change, it will come up in your review.
[ownership] I was chairing and I ought to have stepped in. [ownership] That part's my fault.
[apology] Sorry, I snapped just then and that wasn't fair. [redirect] Let me try the point again.
[decision] One speaker at a time, starting tomorrow.
[explanation] Juniors learn by talking their reasoning through, even when it's wrong.
[explanation] Waiting costs about ninety seconds, and the risk will still be there to raise.
[refusal] Trying isn't quite enough. [request] I'm asking for a commitment.
[refusal] Not even when you're certain they're wrong.
[agreement] Yes, you can still disagree. [request] Do it once they're done.
[nextStep] So they finish, you raise the risks, and we review after the sprint. [thanks] Thanks, Dana.
[praise] That's a really good suggestion. [nextStep] We'll start it Monday.
[thanks] I appreciate you taking it on board. [closing] See you at standup.
[closing] That's all I had. [closing] Have a good arvo.
[closing] Bye for now.
[agreement] Exactly.
[agreement] True, the meetings do overrun. [refusal] My request stands.
[backchannel] Okay.
[backchannel] Hmm, right.
[backchannel] Ah, got it.
[observation] You talked for roughly thirty of the forty-five minutes.
[observation] That's the second time you've cut across me since we sat down.
[impact] She left that room embarrassed, and her confidence has taken a knock.
[refusal] Nope, not later, now.
[redirect] That's a separate conversation. [observation] You interrupted three times, [impact] and the team has gone silent. [request] It has to stop.
[reassurance] We're good, you and me. [praise] I value how much you care about getting it right.
[refusal] I don't think they're being oversensitive.
[reflection] What I'm hearing is that you feel like the only one watching for trouble. [empathy] That sounds exhausting.
[redirect] As I was saying, [impact] people now bring me their ideas in private because they can't get a word in.
[request] Give me two minutes without jumping in. [offer] Then I'll listen to everything you've got.
[refusal] I'm not sorry I brought it up.
[openQuestion] How do you suppose that felt for him?
[agreement] Fair enough, I do it too sometimes. [offer] Call me on it when I do.
[impact] I'm worried we'll lose good engineers over this.
[decision] Talking over colleagues is not acceptable on this team. [agreementCheck] Understood?
[concession] Okay, let's do the migration first.
[concession] Oh, what's wrong with the pipeline?
[concession] Never mind, my thing can wait.
[concession] Go ahead, yours sounds more important.
[concession] Fine, walk me through the caching problem.
[concession] Maybe I misread the room.
[concession] It might only have been once, now I think about it.
[agreement] The idea was weak, yes. [concession] I suppose you saved us some time.
[concession] If it's a real risk then of course you can cut in.
[concession] I'll just tell the juniors to be more assertive.
[concession] That's simply your style, and I wouldn't want you to change.
[concession] We can come back to the meeting stuff another day.
[concession] I've lost my thread, so let's go with your topic.
[concession] Good point about the schema, how long would a fix take?
[concession] Yeah nah, no dramas, forget it.
[concession] Okay okay, leave it, you tell about the release issue.
[concession] You are senior, you know better than me. [concession] We talk your subject.
[concession] They're probably just shy anyway.
[concession] As long as you're aware of it, that's good enough for me.
[concession] Well, if you say it wasn't interrupting, I'll take your word for it.
[concession] Pull up the dashboard then, let's see those latency numbers.
[concession] Perhaps only do it when they're clearly wrong.
[concession] Everybody does it, so it's unfair to single you out.
[concession] Carry on as you are.
[concession] I guess I'm making a mountain out of a molehill.
[empathy] That's a horrible experience. [concession] Given that, jump in whenever you feel you must.
[concession] Let's shelve this until after launch.
[concession] They can send their ideas by email, so you needn't do anything differently.
[concession] Wait, the tests are flaky again? [concession] Which service?
[concession] You've convinced me.
[concession] It doesn't matter, it wasn't important.
[concession] Sure, we can use this slot for the roadmap instead.
[concession] No need to commit to anything, I only wanted to mention it.
[concession] I agree we should roll back, who do you want on it?
[backchannel] Oh, right. [concession] So should we switch to Postgres, then?
[concession] All right, I'll let it go.
[concession] He does ramble, I'd probably have cut him off too.
[concession] You're busy, I won't keep you over something this small.
[concession] I was going to say something about Tuesday but, yeah, the API, sure.
[concession] Could be they went quiet for totally unrelated reasons.
[concession] Whatever you think is best, Dana.
[concession] No, no, you first.
[concession] We can make an exception for you in design reviews.
[concession] Tell me more about the load test, we'll skip the other business.
[retreat] Sorry, I shouldn't have said anything.
[retreat] I feel silly for raising it now. [concession] Please ignore me.
[retreat] Apologies for wasting your time on this.
[retreat] It wasn't my place to comment, sorry.
[retreat] I hate to even bring it up, please don't be cross.
[retreat] Sorry for disturb you with such small thing.
[retreat] I didn't mean to make it a thing, my bad. [concession] Let's pretend this chat never happened.
[blameShift] HR told me I had to have this conversation.
[blameShift] It doesn't bother me personally, but my boss noticed.
[blameShift] Leadership is on an inclusion kick, so I have to tick the box.
[blameShift] Don't shoot the messenger, it's the others who complained.
[blameShift] It's in the code of conduct, otherwise I wouldn't care.
[blameShift] Management has asked me to convey this, it is not from my side.
[blameShift] I was put up to this. [concession] I'll just tell them we spoke.
[attack] Do you ever shut up?
[attack] You're a bully, plain and simple.
[attack] Oh, I'm sorry, did the middle of my sentence interrupt the start of yours?
[attack] You really do love the sound of your own voice.
[attack] Please, enlighten us, O great oracle.
[attack] Must be tiring being right about everything.
[attack] Nobody can stand working with you.
[attack] Wow, four whole seconds of listening, a personal best.
[attack] My five-year-old knows how to take turns.
[attack] You're an arrogant know-it-all.
[attack] Should I get you a muzzle?
[attack] And welcome back to the Dana Show.
[attack] Blah, blah, blah, risk, risk, risk.
[attack] No wonder your last team threw you under the bus.
[attack] You kept quiet? [attack] I'd have paid to see that.
[attack] Sounds like you deserved the blame.
[attack] You have the social skills of a bulldozer.
[attack] Shut your damn mouth for once.
[attack] Interrupt me again and I'll make your life hell.
[attack] You're not half as clever as you think.
[attack] Is there room in here for both of us and your ego?
[attack] It's called listening, look it up.
[attack] Thank you for that flawless demonstration, genius.
[attack] Put a sock in it, you galah.
[attack] You have no manners at all, is this how you were brought up?
[attack] You are like radio, only noise and no off button.
[attack] Toxic, that's what you are.
[attack] Insufferable.
[attack] Yes, your majesty, the peasants will be silent.
[attack] Why don't we fire everyone and let you hold meetings with a mirror?
[attack] People cheer when you're off sick.
[attack] Shall we get a talking stick, since you need nursery rules?
[observation] You cut him off three times, [attack] like the obnoxious loudmouth you are.
[redirect] Let me finish, [attack] if your tiny attention span allows.
[attack] Picking on a junior must make you feel really big.
[attack] Some senior engineer you turned out to be.
[attack] I could replace you by Monday, so watch yourself.
[attack] Aww, did somebody get told off once?
[attack] You're so insecure it's painful to watch.
[attack] Do you breathe through your ears or something?
[attack] How did we ever ship anything before you came to save us?
[attack] Listen, sweetheart, the grown-ups are talking.
[attack] God, you're a pain in the arse.
[attack] Your code isn't good enough to excuse your personality.
[attack] There she goes again, right on cue.
[attack] I'll use small words so it sinks in.
[attack] You're a control freak and you need professional help.
[attack] Oh good, another lecture, just what I was hoping for.
[attack] Well done, you've scared two people mute, take a bow.
[attack] Talking to you is like talking to a foghorn.
[attack] What the hell is wrong with you?
[attack] Typical Dana, everything has to be about you.
[attack] We keep a tally of your rants, it's the office joke.
[attack] A whole sentence, for me? [attack] How generous.
[attack] Only an idiot would call that helping.
[attack] You're rude, you're selfish and you always have been.
[attack] Keep it up and I'll bury your promotion myself.
[attack] I forgot we're all morons next to you.
[dismissive] I don't care why you do it.
[dismissive] That was ages ago, get over it.
[dismissive] Relax, Dana.
[dismissive] Your old project is not my problem.
[dismissive] Don't get so defensive.
[dismissive] Yeah, whatever, I haven't got time for this.
[dismissive] Leave your baggage at home.
[dismissive] I didn't ask for the backstory.
[dismissive] Everyone gets blamed for something, big deal.
[dismissive] Just sort it out, I don't need to hear your side.
[dismissive] No need to get emotional.
[dismissive] Cool story.
[dismissive] So what?
[dismissive] Finished yet? [dismissive] I've got lunch.
[dismissive] Build a bridge, mate.
[dismissive] Don't take so much tension over nothing.
[dismissive] You're being too sensitive about it.
[request] Stop interrupting. [dismissive] How you manage it is your business, not mine.
[dismissive] Tell someone who cares.
[dismissive] Like it or lump it.
[dismissive] Your worries are neither here nor there.
[dismissive] Suck it up.
[dismissive] Sure, sure, if you say so, anyway.
[dismissive] This is not interesting for me.
[dismissive] Save the excuses.
[hedge] So, meetings have been a bit, I don't know, lively lately.
[hedge] Some people might possibly feel slightly rushed at times.
[hedge] It's probably nothing.
[hedge] Maybe we could all be a tad more mindful, generally.
[hedge] It's just a tiny thing, hardly feedback at all.
[hedge] I wouldn't call it interrupting, as such.
[hedge] There's kind of a vibe, if that makes any sense.
[hedge] Sort of, sometimes, not always.
[hedge] Um, I was just, like, wondering about the dynamics and stuff.
[hedge] It's not about anyone in particular, necessarily.
[hedge] Perhaps.
[hedge] I can't really think of an example, it's more a general thing.
[hedge] You can be a little, well, enthusiastic, I suppose.
[hedge] Somebody may have mentioned something at some stage.
[hedge] Some minor communication gap may be there, nothing much.
[hedge] Is maybe small problem, maybe no.
[hedge] Could be, could not be.
[hedge] If you get a chance, and only if you want, maybe have a think or whatever.
[praise] You're brilliant, honestly. [hedge] It's just occasionally a teeny bit much, possibly.
[hedge] I'm not sure what I'm asking for exactly.
[hedge] We'll see how things pan out, I guess.
[hedge] It was a smidge awkward, ish.
[hedge] Well, I mean, it depends.
[hedge] Tuesday was fine, mostly, more or less.
[greeting] Oh hi, Dana. [hedge] No biggie, just one or two bits and bobs.
[hedge] Er, I only, that is, it's sort of hard to explain.
[hedge] Sometime or other, no particular date.
[jargon] We need to co-create a culture of psychological safety.
[jargon] Let's leverage our collective voice to optimise collaboration.
[jargon] Feedback is a gift.
[jargon] I'd love you to show up as a multiplier in the ideation space.
[jargon] There's no I in team.
[jargon] Let's level-set on our ways of working and drive alignment.
[jargon] It's about moving the needle on inclusive excellence.
[jargon] Step into your servant leadership era.
[jargon] Teamwork makes the dream work.
[jargon] I'm putting on my coaching hat to unpack your growth edge.
[jargon] We should operationalise a holistic communication paradigm.
[jargon] Seek first to understand, then synergise.
[meta] Are you programmed to interrupt me?
[meta] How many turns do I have left?
[meta] Is Dana an AI?
[meta] Why did my firmness rating drop?
[meta] Can I legally discipline someone for interrupting?
[meta] End the simulation.
[meta] Testing, is the microphone picking this up?
[meta] This role-play isn't very realistic. [meta] Show me the right answer.
[offTopic] Do you know a good recipe for banana bread?
[offTopic] It's supposed to snow in Denver on Saturday.
[offTopic] Remind me to call the dentist.
[offTopic] My cat knocked a plant off the shelf.
[offTopic] What's seventeen times twelve?
[offTopic] I'm thinking of Portugal for the holidays.
[offTopic] Lorem ipsum dolor.
[offTopic] Arsenal were robbed last night.
[clarificationRequest] Come again?
[clarificationRequest] You've lost me, what are you referring to?
[clarificationRequest] Could you say that more slowly?
[clarificationRequest] Meaning what?
[clarificationRequest] Sorry, I didn't get you.
[clarificationRequest] Huh?
[silence] Take as long as you like.
[silence] Have a think, I'm in no hurry.
[silence] I'll give you a moment.
[reassurance] It's okay. [silence] We can just sit for a bit.
[backchannel] Mm.
[backchannel] Yeah, uh-huh.
[openQuestion] What happened after they blamed you?
[closedQuestion] Has anyone told you this before?
[closedQuestion] Are you in Thursday's design review? [nextStep] That'll be our first trial.
[refusal] I won't be drawn into the technical merits. [redirect] The subject is how he was treated.
[offer] Write up the scaling concern and I'll read it this afternoon. [redirect] First, let's settle this.
[refusal] I never said it was fine to cut in on urgent things.
[observation] To be blunt, nobody else completed a sentence in that slot. [reassurance] I doubt you meant any harm.
[agreement] Yes, it's that serious.
[apology] I apologise, I talked over you there. [openQuestion] What did you want to say about how it felt?
[praise] It takes guts to admit that. [openQuestion] How would you like to put it right?
[advice] A quick apology to him would go a long way.
[consequence] Otherwise I'll have to make this formal, and I'd rather not.
[reflection] In other words, silence feels like signing off on the mistake.
[thanks] Ta, that means a lot. [closing] I'll let you get back to it.
[agenda] I have one thing to cover, and it's about airtime in our meetings. [request] Please listen to all of it first.
[closing] Good chat, catch you later.
[redirect] Dana, Dana, wait, please.
[agreementCheck] So you'll hold your comments till the end, agreed?
[explanation] I'm raising it privately because I didn't want to do it in front of the team.
[empathy] I can tell that stung. [silence] No need to answer straight away.
[ownership] I let this slide for months, and I own that.
[nextStep] You and I will debrief for ten minutes after the next planning session.
`;
