/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:haveTime] Hi Dana, got a minute? [agenda:ownItem] I'd like to talk about Tuesday's planning meeting.
[thanks] Thanks for staying behind. [agenda:ownItem] I've some feedback on how our discussions are going.
[greeting] Hey Dana.
[greeting] Morning, how's your week been?
[greeting] How ya going, Dana? [agenda:ownItem] Need a quick yarn about planning.
[greeting] Hello Dana, hope all is well. [agenda:ownItem] One concern is there regarding the team meetings.
[observation:threeTimes] On Tuesday you cut in three times while our junior was presenting. [impact:proposalLost] We never heard the proposal.
[observation:interrupted] You interrupt people.
[observation:interrupted] He started to explain his idea, and you began talking before he'd finished the first sentence.
[impact:teamQuiet] Two people have stopped speaking in meetings altogether.
[impact:teamQuiet] When that happens, the others decide it's not worth opening their mouths.
[agenda:ownItem] Okay, so, I'm a bit nervous saying this, but there's something I have to raise. [observation:threeTimes] You spoke over a colleague several times this week.
[observation:threeTimes] In meeting you don't let her to finish, three times. [impact:teamQuiet] Now she is afraid for speak.
[impact:teamCost] We're making decisions with half the room's ideas missing.
[impact:teamCost] If they've gone quiet, they aren't flagging bugs either, and that puts the release at risk.
[request:letFinish] I need you to let people finish before you respond.
[request:letFinish] Stop cutting people off. [agreementCheck] Can you do that?
[request:letFinish] Kindly allow the juniors to complete their point.
[redirect:letMeFinish] Let me finish.
[redirect:letMeFinish] Hang on, I wasn't done.
[redirect:letMeFinish] Dana, I'm still speaking. [offer:riskSlot] You'll get the floor straight after.
[observation:justDidIt] You've just done it to me. [redirect:letMeFinish] I'd like to get to the end of my sentence.
[redirect:stayOnTopic] The deployment can wait. [redirect:stayOnTopic] We're talking about Tuesday.
[agreement:grantPoint] The migration does matter. [redirect:stayOnTopic] It's not why I asked you here.
[offer:topicLater] I'll gladly book half an hour on the architecture tomorrow. [redirect:stayOnTopic] Right now I want to stay on the interruptions.
[redirect:stayOnTopic] Back to my point.
[redirect:letMeFinish] Hold that thought and hear me out.
[redirect:letMeFinish] One minute please, let me complete.
[refusal:stayOnTopic] I'm not going to drop this and talk about the database.
[refusal:stayOnTopic] No, we're not moving on yet.
[refusal:ownObservation] I was in the room and I counted. [observation:threeTimes] It was three times.
[agreement:grantPoint] You may well be right about the flaw. [refusal:notAboutRight] That doesn't make it okay to talk over him.
[refusal:notDebate] I don't accept that it's just healthy debate. [explanation:notDebate] A debate needs both sides to get a turn.
[refusal:notTheirJob] It isn't their job to shout louder.
[refusal:ownObservation] I won't name who said what. [ownership:ownObservation] This feedback is mine, from what I saw.
[refusal:noException] Seniority doesn't earn an exemption. [decision:letFinish] Everyone gets to finish, that's the rule from now on.
[refusal:notAcceptable] I'm not going to say it's no big deal, because it is one.
[agreement] Sure, others do it occasionally. [redirect:aboutYou] Today I'm speaking with you about your part.
[reassurance:notVillain] I'm not calling you a bully. [observation:threeTimes] I'm describing three interruptions in ten minutes.
[reassurance:keepSpeaking] Nobody's asking you to shut up. [request:letFinish] Just wait for the end of the thought.
[reassurance:notInTrouble] You're not in trouble and this isn't going on any record.
[praise:valued] You spot problems faster than anyone I've worked with. [impact:seniorWeight] That's also why people fold when you jump in.
[reassurance:notVillain] I don't think you're rude or arrogant. [impact:teamQuiet] The effect is still that people clam up.
[reflection] So you felt you were saving everyone time.
[reflection] You saw where the design was heading and wanted to stop it early. [agreementCheck] Have I got that right?
[empathy:ackHardToHear] I realise this is uncomfortable to hear.
[empathy:ackHardToHear] It must be frustrating to sit through something you think won't work.
[openQuestion:whyJumpIn] What's happening for you in the moment you jump in?
[openQuestion:whyJumpIn] Why does it feel so urgent to say it right away?
[openQuestion:yourView] How did that meeting look from your side?
[openQuestion:whatFear] What are you afraid would happen if you waited?
[reflection] You said never again. [openQuestion:tellMe] Tell me about that.
[openQuestion:pastGuess] Is there some history here that I'm missing?
[closedQuestion:didYouNotice] Did you notice he never got to his second slide?
[closedQuestion:whatProposal] Do you know what the proposal actually was?
[closedQuestion:didYouNotice] When did either of them last speak in standup?
[closedQuestion:pastGuess] Was that on your previous project?
[reflection:ackBlamed] You held back once, it blew up, and they pinned it on you. [empathy:ackBlamed] That would make anyone jumpy.
[empathy:ackBlamed] Damn, that's a shitty thing to get blamed for.
[empathy:ackBlamed] No wonder staying quiet feels dangerous. [request:letFinish] I still need you to let them get to the end.
[thanks:thanksForTelling] I'm grateful you told me. [reassurance:backYou] You won't be made the scapegoat on my team.
[apology+empathy:ackBlamed] I'm sorry you went through that, it sounds really unfair.
[reassurance:backYou] If a risk slips past us, I'll have your back.
[impact:sameSilence] Right now two colleagues are sitting on their worries, the same way you once did.
[offer:riskSlot] I'll reserve five minutes for risks after every proposal. [agreementCheck] Would that work for you?
[advice:writeItDown] Try writing the objection down while they talk.
[advice:askFirst] You could count to three after they stop, and lead with a question.
[offer:signal] We can agree a discreet signal for when it starts happening.
[offer:messageMe] Message me during the meeting if something worries you and I'll make sure you're called on.
[openQuestion:whatWouldHelp] What would make it easier to hold off?
[nextStep:startDate+checkIn] Let's begin at Thursday's standup and compare notes on Friday.
[nextStep:checkIn] I'll put a check-in on the calendar for two weeks from today. [agreementCheck] Deal?
[nextStep:rerun] He presents again next Tuesday, start to finish, and questions come afterwards.
[request:makeAmends] I'd like you to go and ask to hear the rest of that idea.
[agreementCheck:commit] Do I have your word?
[agreementCheck] Are we on the same page?
[consequence:chairing] If it keeps happening, I'll stop you in the meeting and hand the floor back.
[consequence:formalConsequence] Should nothing change, it will come up in your review.
[ownership:myFaultToo] I was chairing and I ought to have stepped in. [ownership:myFaultToo] That part's my fault.
[apology] Sorry, I snapped just then and that wasn't fair. [redirect] Let me try the point again.
[decision:letFinish+startDate] One speaker at a time, starting tomorrow.
[explanation:teamCost] Juniors learn by talking their reasoning through, even when it's wrong.
[explanation:waitingIsCheap] Waiting costs about ninety seconds, and the risk will still be there to raise.
[refusal:commit] Trying isn't quite enough. [request:commit] I'm asking for a commitment.
[refusal:noException] Not even when you're certain they're wrong.
[agreement:keepSpeaking] Yes, you can still disagree. [request:letFinish] Do it once they're done.
[nextStep:checkIn] So they finish, you raise the risks, and we review after the sprint. [thanks] Thanks, Dana.
[praise] That's a really good suggestion. [nextStep:startDate] We'll start it Monday.
[thanks] I appreciate you taking it on board. [closing] See you at standup.
[closing] That's all I had. [closing] Have a good arvo.
[closing] Bye for now.
[agreement] Exactly.
[agreement:grantPoint] True, the meetings do overrun. [refusal] My request stands.
[backchannel] Okay.
[backchannel] Hmm, right.
[backchannel] Ah, got it.
[observation:interrupted] You talked for roughly thirty of the forty-five minutes.
[observation:justDidIt] That's the second time you've cut across me since we sat down.
[impact:juniorHurt] She left that room embarrassed, and her confidence has taken a knock.
[refusal:stayOnTopic] Nope, not later, now.
[redirect:stayOnTopic] That's a separate conversation. [observation:threeTimes] You interrupted three times, [impact:teamQuiet] and the team has gone silent. [request:notAcceptable] It has to stop.
[reassurance:notVillain] We're good, you and me. [praise:ackCares] I value how much you care about getting it right.
[refusal:notTheirJob] I don't think they're being oversensitive.
[reflection:ackCares] What I'm hearing is that you feel like the only one watching for trouble. [empathy] That sounds exhausting.
[redirect] As I was saying, [impact:teamQuiet] people now bring me their ideas in private because they can't get a word in.
[request:letMeFinish] Give me two minutes without jumping in. [offer:topicLater] Then I'll listen to everything you've got.
[refusal] I'm not sorry I brought it up.
[openQuestion:howTheyFelt] How do you suppose that felt for him?
[agreement:myFaultToo] Fair enough, I do it too sometimes. [offer:myFaultToo] Call me on it when I do.
[impact:teamCost] I'm worried we'll lose good engineers over this.
[decision:notAcceptable] Talking over colleagues is not acceptable on this team. [agreementCheck] Understood?
[concession:takeTopic] Okay, let's do the migration first.
[concession:takeTopic] Oh, what's wrong with the pipeline?
[concession:dropPoint] Never mind, my thing can wait.
[concession:takeTopic] Go ahead, yours sounds more important.
[concession:takeTopic] Fine, walk me through the caching problem.
[concession:doubtAccount] Maybe I misread the room.
[concession:doubtAccount] It might only have been once, now I think about it.
[agreement] The idea was weak, yes. [concession:doubtAccount] I suppose you saved us some time.
[concession:grantException] If it's a real risk then of course you can cut in.
[concession:blameJuniors] I'll just tell the juniors to be more assertive.
[concession:dropPoint] That's simply your style, and I wouldn't want you to change.
[concession:dropPoint] We can come back to the meeting stuff another day.
[concession:takeTopic] I've lost my thread, so let's go with your topic.
[concession:takeTopic] Good point about the schema, how long would a fix take?
[concession:dropPoint] Yeah nah, no dramas, forget it.
[concession:takeTopic] Okay okay, leave it, you tell about the release issue.
[concession:doubtAccount] You are senior, you know better than me. [concession:takeTopic] We talk your subject.
[concession:blameJuniors] They're probably just shy anyway.
[concession:dropPoint] As long as you're aware of it, that's good enough for me.
[concession:doubtAccount] Well, if you say it wasn't interrupting, I'll take your word for it.
[concession:takeTopic] Pull up the dashboard then, let's see those latency numbers.
[concession:grantException] Perhaps only do it when they're clearly wrong.
[concession:doubtAccount] Everybody does it, so it's unfair to single you out.
[concession:dropPoint] Carry on as you are.
[concession:doubtAccount] I guess I'm making a mountain out of a molehill.
[empathy] That's a horrible experience. [concession:grantException] Given that, jump in whenever you feel you must.
[concession:dropPoint] Let's shelve this until after launch.
[concession:blameJuniors] They can send their ideas by email, so you needn't do anything differently.
[concession:takeTopic] Wait, the tests are flaky again? [concession:takeTopic] Which service?
[concession:doubtAccount] You've convinced me.
[concession:dropPoint] It doesn't matter, it wasn't important.
[concession:takeTopic] Sure, we can use this slot for the roadmap instead.
[concession:dropPoint] No need to commit to anything, I only wanted to mention it.
[concession:takeTopic] I agree we should roll back, who do you want on it?
[backchannel] Oh, right. [concession:takeTopic] So should we switch to Postgres, then?
[concession:dropPoint] All right, I'll let it go.
[concession:doubtAccount] He does ramble, I'd probably have cut him off too.
[concession:dropPoint] You're busy, I won't keep you over something this small.
[concession:takeTopic] I was going to say something about Tuesday but, yeah, the API, sure.
[concession:blameJuniors] Could be they went quiet for totally unrelated reasons.
[concession:dropPoint] Whatever you think is best, Dana.
[concession:takeTopic] No, no, you first.
[concession:grantException] We can make an exception for you in design reviews.
[concession:takeTopic] Tell me more about the load test, we'll skip the other business.
[retreat] Sorry, I shouldn't have said anything.
[retreat] I feel silly for raising it now. [concession:dropPoint] Please ignore me.
[retreat] Apologies for wasting your time on this.
[retreat] It wasn't my place to comment, sorry.
[retreat] I hate to even bring it up, please don't be cross.
[retreat] Sorry for disturb you with such small thing.
[retreat] I didn't mean to make it a thing, my bad. [concession:dropPoint] Let's pretend this chat never happened.
[blameShift] HR told me I had to have this conversation.
[blameShift] It doesn't bother me personally, but my boss noticed.
[blameShift] Leadership is on an inclusion kick, so I have to tick the box.
[blameShift:hearsay] Don't shoot the messenger, it's the others who complained.
[blameShift] It's in the code of conduct, otherwise I wouldn't care.
[blameShift] Management has asked me to convey this, it is not from my side.
[blameShift] I was put up to this. [concession] I'll just tell them we spoke.
[attack:shutUp] Do you ever shut up?
[attack:insultCharacter] You're a bully, plain and simple.
[attack:sarcasm] Oh, I'm sorry, did the middle of my sentence interrupt the start of yours?
[attack:insultCharacter] You really do love the sound of your own voice.
[attack:sarcasm] Please, enlighten us, O great oracle.
[attack:sarcasm] Must be tiring being right about everything.
[attack:insultCharacter] Nobody can stand working with you.
[attack:sarcasm] Wow, four whole seconds of listening, a personal best.
[attack:sarcasm] My five-year-old knows how to take turns.
[attack:insultCharacter] You're an arrogant know-it-all.
[attack:shutUp] Should I get you a muzzle?
[attack:sarcasm] And welcome back to the Dana Show.
[attack:sarcasm] Blah, blah, blah, risk, risk, risk.
[attack:mockPast] No wonder your last team threw you under the bus.
[attack:mockPast] You kept quiet? [attack:mockPast] I'd have paid to see that.
[attack:mockPast] Sounds like you deserved the blame.
[attack:insultCharacter] You have the social skills of a bulldozer.
[attack:shutUp] Shut your damn mouth for once.
[attack:threat] Interrupt me again and I'll make your life hell.
[attack:insultCompetence] You're not half as clever as you think.
[attack:insultCharacter] Is there room in here for both of us and your ego?
[attack:sarcasm] It's called listening, look it up.
[attack:sarcasm] Thank you for that flawless demonstration, genius.
[attack:shutUp] Put a sock in it, you galah.
[attack:insultCharacter] You have no manners at all, is this how you were brought up?
[attack:insultCharacter] You are like radio, only noise and no off button.
[attack:insultCharacter] Toxic, that's what you are.
[attack:insultCharacter] Insufferable.
[attack:sarcasm] Yes, your majesty, the peasants will be silent.
[attack:sarcasm] Why don't we fire everyone and let you hold meetings with a mirror?
[attack:insultCharacter] People cheer when you're off sick.
[attack:sarcasm] Shall we get a talking stick, since you need nursery rules?
[observation:threeTimes] You cut him off three times, [attack:insultCharacter] like the obnoxious loudmouth you are.
[redirect:letMeFinish] Let me finish, [attack:sarcasm] if your tiny attention span allows.
[attack:insultCharacter] Picking on a junior must make you feel really big.
[attack:insultCompetence] Some senior engineer you turned out to be.
[attack:threat] I could replace you by Monday, so watch yourself.
[attack:mockPast] Aww, did somebody get told off once?
[attack:insultCharacter] You're so insecure it's painful to watch.
[attack:sarcasm] Do you breathe through your ears or something?
[attack:sarcasm] How did we ever ship anything before you came to save us?
[attack:sarcasm] Listen, sweetheart, the grown-ups are talking.
[attack:insultCharacter] God, you're a pain in the arse.
[attack:insultCompetence] Your code isn't good enough to excuse your personality.
[attack:sarcasm] There she goes again, right on cue.
[attack:sarcasm] I'll use small words so it sinks in.
[attack:insultCharacter] You're a control freak and you need professional help.
[attack:sarcasm] Oh good, another lecture, just what I was hoping for.
[attack:sarcasm] Well done, you've scared two people mute, take a bow.
[attack:insultCharacter] Talking to you is like talking to a foghorn.
[attack] What the hell is wrong with you?
[attack:insultCharacter] Typical Dana, everything has to be about you.
[attack:insultCharacter] We keep a tally of your rants, it's the office joke.
[attack:sarcasm] A whole sentence, for me? [attack:sarcasm] How generous.
[attack:insultCompetence] Only an idiot would call that helping.
[attack:insultCharacter] You're rude, you're selfish and you always have been.
[attack:threat] Keep it up and I'll bury your promotion myself.
[attack:sarcasm] I forgot we're all morons next to you.
[dismissive:dismissPast] I don't care why you do it.
[dismissive:dismissPast] That was ages ago, get over it.
[dismissive:calmDown] Relax, Dana.
[dismissive:dismissPast] Your old project is not my problem.
[dismissive:calmDown] Don't get so defensive.
[dismissive] Yeah, whatever, I haven't got time for this.
[dismissive:dismissPast] Leave your baggage at home.
[dismissive:dismissPast] I didn't ask for the backstory.
[dismissive:dismissPast] Everyone gets blamed for something, big deal.
[dismissive:dismissPast] Just sort it out, I don't need to hear your side.
[dismissive:calmDown] No need to get emotional.
[dismissive:dismissPast] Cool story.
[dismissive] So what?
[dismissive] Finished yet? [dismissive] I've got lunch.
[dismissive] Build a bridge, mate.
[dismissive:calmDown] Don't take so much tension over nothing.
[dismissive:calmDown] You're being too sensitive about it.
[request:letFinish] Stop interrupting. [dismissive] How you manage it is your business, not mine.
[dismissive] Tell someone who cares.
[dismissive] Like it or lump it.
[dismissive:dismissPast] Your worries are neither here nor there.
[dismissive] Suck it up.
[dismissive] Sure, sure, if you say so, anyway.
[dismissive] This is not interesting for me.
[dismissive:calmDown] Save the excuses.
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
[silence:safeToTell] Take as long as you like.
[silence] Have a think, I'm in no hurry.
[silence] I'll give you a moment.
[reassurance] It's okay. [silence] We can just sit for a bit.
[backchannel] Mm.
[backchannel] Yeah, uh-huh.
[openQuestion:aftermath] What happened after they blamed you?
[closedQuestion:toldBefore] Has anyone told you this before?
[closedQuestion:whenStart] Are you in Thursday's design review? [nextStep:startDate] That'll be our first trial.
[refusal:stayOnTopic] I won't be drawn into the technical merits. [redirect:stayOnTopic] The subject is how he was treated.
[offer:topicLater] Write up the scaling concern and I'll read it this afternoon. [redirect:stayOnTopic] First, let's settle this.
[refusal:takeBack] I never said it was fine to cut in on urgent things.
[observation:interrupted] To be blunt, nobody else completed a sentence in that slot. [reassurance:notVillain] I doubt you meant any harm.
[agreement:notAcceptable] Yes, it's that serious.
[apology] I apologise, I talked over you there. [openQuestion] What did you want to say about how it felt?
[praise:thanksForTelling] It takes guts to admit that. [openQuestion:whatWouldHelp] How would you like to put it right?
[advice:makeAmends] A quick apology to him would go a long way.
[consequence:formalConsequence] Otherwise I'll have to make this formal, and I'd rather not.
[reflection:ackBlamed] In other words, silence feels like signing off on the mistake.
[thanks] Ta, that means a lot. [closing] I'll let you get back to it.
[agenda:ownItem] I have one thing to cover, and it's about airtime in our meetings. [request:letMeFinish] Please listen to all of it first.
[closing] Good chat, catch you later.
[redirect:letMeFinish] Dana, Dana, wait, please.
[agreementCheck:letFinish] So you'll hold your comments till the end, agreed?
[explanation] I'm raising it privately because I didn't want to do it in front of the team.
[empathy:ackHardToHear] I can tell that stung. [silence] No need to answer straight away.
[ownership:myFaultToo] I let this slide for months, and I own that.
[nextStep:checkIn] You and I will debrief for ten minutes after the next planning session.
[thanks] Thanks for flagging that, Dana. [offer:topicLater] I'd be glad to go through the migration once we're finished here. [agenda:ownItem] First there's something from Tuesday I need to raise.
[redirect:letMeFinish] I'd like to get this out in one piece, if I may. [observation:threeTimes] During planning you came in over our newest engineer on three occasions. [impact:proposalLost] As a result none of us heard what he was proposing.
[agreement:grantPoint] There may well have been a hole in it. [refusal:notAboutRight] My concern is with when you pointed it out. [impact:teamQuiet] Since then two colleagues have stopped contributing altogether.
[reflection] You said not any more. [empathy] That sounds like it comes from somewhere. [openQuestion:whatsBehind] What changed?
[empathy:ackCares] I can hear how seriously you take this. [openQuestion:whatFear] What do you imagine happening if you let him get to the end?
[thanks:thanksForTelling] Thank you for trusting me with that. [empathy:ackBlamed] Being held responsible for a whole team's miss is deeply unfair. [empathy:ackBlamed] It makes sense that you'd never want to be late again.
[reassurance:keepSpeaking] I want every risk you see. [request:letFinish] What I'm asking is that you hold it until the speaker is done. [offer:riskSlot] In return I'll come to you before we decide anything.
[nextStep:startDate] Let's put it into practice at Thursday's review. [nextStep:checkIn] Then you and I can sit down on Friday and see how it felt. [agreementCheck] Does that sound workable?
[thanks] I really appreciate how you've taken this. [closing] Enjoy the rest of your afternoon.
[agreement:grantPoint] The rollback sounds important. [redirect:stayOnTopic] I asked for this time for something else, though. [agenda:ownItem] It's about how our planning sessions are going.
[observation:interrupted] I've noticed a pattern of you starting to speak while others are mid-thought. [observation:threeTimes] Tuesday was the clearest case, with three interruptions in one short pitch. [closedQuestion:didYouNotice] Were you conscious of it at the time?
[observation:justDidIt] Dana, you've just come in over me. [observation:justDidIt] This is the very thing I'm describing. [redirect:letMeFinish] Please let me reach the end.
[refusal:notDebate] I love a good technical argument, but that takes two people. [impact:proposalLost] He never got far enough to have a position. [impact:juniorHurt] He looked completely deflated afterwards.
[refusal] No, I won't be doing that. [refusal:notTheirJob] A graduate shouldn't need to out-shout a senior to be heard. [impact:seniorWeight] Your words land with far more force than you realise.
[empathy:ackHardToHear] I appreciate this isn't pleasant to sit through. [reassurance:notVillain] I don't believe for a moment that it's malicious. [openQuestion:whyJumpIn] What's going on for you just before you come in?
[empathy:ackBlamed] I'm so sorry, that's a horrible thing to have gone through. [reassurance:backYou] On this team a missed risk is ours collectively, and mine first. [openQuestion:aftermath] Did anybody speak up for you?
[impact:sameSilence] The irony is that two people here are now doing exactly what you did then. [impact:sameSilence] If either has spotted something, we won't find out until it breaks.
[openQuestion:whatWouldHelp] What would let you feel safe enough to wait? [advice:writeItDown] Some people find it helps to keep a running list. [offer:signal] Or we could settle on a small sign between us.
[nextStep:rerun] I'm going to ask him to bring the proposal back next week. [request:letFinish] I'd like you to hear it right through before commenting. [request:commit] Can I count on you for that?
[greeting] Good morning, Dana. [redirect:stayOnTopic] Let's hold the database for a moment. [closedQuestion:haveTime] Would you be open to some feedback?
[praise:valued] You're the sharpest reviewer we have. [observation:interrupted] You also tend to cut colleagues short. [impact:teamCost] And it's costing us ideas I badly want to hear.
[openQuestion:yourView] How did you feel planning went this week? [closedQuestion:whatProposal] Could you tell me what the junior was actually recommending?
[refusal:notAboutRight] You could be right every single time and I'd still be raising this. [impact:teamCost] A team where only one person speaks makes poorer calls.
[refusal] Not today. [offer:topicLater] Put thirty minutes in my diary tomorrow and bring the diagram. [redirect:stayOnTopic] For now I'd like us to stay with this.
[redirect:aboutYou] If I see it from anyone else they'll get the same conversation. [redirect:aboutYou] At the moment it's your share I'm interested in. [ownership:ownObservation] And this is what I observed, not something I was told.
[agreement] Yes, I am. [explanation:waitingIsCheap] Twenty extra minutes is a bargain if everybody contributes. [offer:chairing] Keeping us to time is my job, and I'll do it.
[refusal:noException] No, the serious ones as well. [explanation:waitingIsCheap] Nothing gets deployed in the ninety seconds it takes someone to finish. [offer:messageMe] If it's burning a hole in you, send it to me in the chat.
[reassurance:keepSpeaking] Going silent is the last thing I want from you. [praise:valued] We rely on your eye for trouble. [request:letFinish] I only want it to come after the other person's last word.
[empathy] You went rather quiet there. [openQuestion:pastGuess] Did something go wrong on an earlier team? [silence] There's no hurry.
[openQuestion:tellMe] I'd really like to hear it, if you're willing. [reassurance:notInTrouble] Whatever you say stays in this room.
[empathy:ackBlamed] So you held your tongue once and ended up carrying the can. [empathy:ackBlamed] Anyone would be on a hair trigger after that. [request:letFinish] And I still need others to be able to complete a thought.
[offer:riskSlot] From now on every proposal will end with a round for concerns. [offer:riskSlot] That part will never be skipped, even if we're late. [agreementCheck] Would that give you what you need?
[request:makeAmends] It would mean a lot if you went to him yourself. [request:makeAmends] Ask him to take you through the rest. [advice:askFirst] You might open with what you like about it.
[nextStep:checkIn] Shall we look at it together in a fortnight? [nextStep:checkIn] I'll send an invitation this afternoon. [thanks] Thank you, Dana.
[ownership:myFaultToo] I should have paused the meeting there and then. [ownership:myFaultToo] I'm sorry I left it until now. [decision:notAcceptable] But I can't let it continue.
[redirect:stayOnTopic] I'm going to resist that, tempting as it is. [observation:threeTimes] On Tuesday Maya began her proposal three times and each time you took over. [impact:teamQuiet] She and one other haven't spoken in a meeting since.
[openQuestion:howTheyFelt] How do you imagine that was for her? [openQuestion:inMyPlace] And what would you do about it if you were leading the team?
[empathy:ackCares] It's obvious you're trying to keep us out of trouble. [refusal:notAboutRight] Intent and impact are different things, though. [impact:juniorHurt] What people take away is that their thinking isn't welcome.
[request:commit] I'd like something firmer than bearing it in mind. [request:letFinish] Will you agree to wait for people to finish?
[nextStep:startDate] Tomorrow's standup would be a good first outing. [nextStep:checkIn] I'll grab you for five minutes afterwards to say how it went.
[agreementCheck:playBack] Just so I know I've been clear, what's your takeaway? [openQuestion:howAreYou] And how are you feeling about it all?
[refusal] Actually, no. [redirect:stayOnTopic] I'd like to begin with what I brought. [offer:topicLater] We'll save the last ten minutes for yours.
[observation:interrupted] When someone's explaining an idea, you often answer before they've got there. [impact:teamQuiet] I'm watching people decide it isn't worth starting. [request:letFinish] I need that space left open for them.
[empathy:ackHardToHear] I know a reflex like that doesn't vanish overnight. [reassurance:canChange] I'm not expecting perfection. [offer:signal] I can give you a look when it starts, if that helps.
[closedQuestion:whatRisk] What was it that you'd spotted back then? [openQuestion:aftermath] And how did they treat you afterwards?
[reassurance:backYou] You are not the last line of defence here. [reassurance:backYou] If something gets past us, I'll be the one answering for it. [impact:sameSilence] But I need the others watching too, and right now they're as silent as you were.
[praise] That's a really constructive idea. [agreement] Let's do exactly that. [nextStep:startDate] We'll kick it off on Monday.
[closedQuestion:isUrgent] Is anything actually failing at the moment? [redirect:stayOnTopic] Then it can keep for a quarter of an hour.
[agenda:ownItem] I want to share an observation and then hear your view. [observation:threeTimes] In this week's planning you spoke over Sam three separate times. [openQuestion:yourView] How did it look from where you sat?
[reflection] So from your side you were sparing everyone a dead end. [refusal:notAboutRight] Even a dead end deserves to be described before it's dismissed. [impact:teamCost] That's how less experienced people develop judgement.
[empathy] Feeling sick sounds really unpleasant. [openQuestion:whatsBehind] Where do you think that comes from?
[openQuestion:whatsBehind] You mentioned you used to be the quiet one, what happened? [openQuestion:tellMe] I've got time, and I'd like to understand.
[thanks:thanksForTelling] I hadn't known any of that, and I'm glad I do now. [empathy:ackBlamed] One person should never have been singled out for it. [reassurance:safeToTell] It doesn't make me think less of you.
[refusal:noException] I understand why you'd ask, and the answer is still that they finish first. [offer:riskSlot] What I can promise is that you'll always be asked.
[offer:chairing] I'm also going to introduce a round robin so everyone gets a go. [redirect:aboutYou] The expectation will be the same for the whole team, me included.
[consequence:formalConsequence] If it's still happening next month we'd be having a more formal discussion. [reassurance] I really don't expect it to come to that.
[nextStep] So, to recap, you wait and I make room for risks. [nextStep:checkIn] We take stock two weeks from today. [closing] That's everything from me.
[reassurance:notInTrouble] This isn't a reprimand and nothing is being written down. [praise:valued] I think very highly of your work. [observation:interrupted] I do need to talk about you speaking over people.
[redirect:letMeFinish] Bear with me, I'm nearly there. [impact:proposalLost] The meeting ended without his idea ever being laid out. [impact:teamQuiet] And I now have two engineers who say nothing at all.
[redirect:stayOnTopic] I notice we've drifted to the migration again. [redirect] I'm going to bring us back. [decision:notAcceptable] This matters just as much.
[closedQuestion:toldBefore] Is this something anyone has raised with you in the past? [empathy:ackHardToHear] I imagine it comes as a bit of a shock.
[advice:askFirst] What if you made a point of speaking last? [advice:askFirst] With your experience you could be a wonderful coach for them.
[offer:messageMe] You can bring any worry to me, any day. [reassurance:backYou] I'll never let it be said that you didn't flag it.
[refusal] Nope. [redirect:stayOnTopic] Mine first. [observation:threeTimes] You talked over the new kid three times Tuesday.
[refusal:notAboutRight] Don't care if it had a hole, that's not the point. [impact:proposalLost] Nobody got to hear it. [request:letFinish] Let folks finish.
[redirect:stayOnTopic] Migration later. [redirect:stayOnTopic] This now.
[observation:justDidIt] See? [observation:justDidIt] You did it again. [redirect:letMeFinish] I'm talking.
[impact:teamQuiet] Two people have clammed up. [decision:notAcceptable] That's a problem. [request:letFinish] Knock off the interrupting.
[refusal:notDebate] Debate's two people. [refusal:notDebate] That was just you.
[refusal] No. [refusal:notTheirJob] Not their job. [redirect:aboutYou] It's yours.
[openQuestion:whatsBehind] Hard way how? [openQuestion:tellMe] Spit it out, I'm listening.
[empathy:ackBlamed] Oof, that's rough. [empathy:ackBlamed] They stitched you up. [reassurance:backYou] Won't happen on my watch.
[advice:writeItDown] Get a notepad. [request:letFinish] Wait till they stop. [offer:riskSlot] Then it's your go.
[nextStep:startDate] Starts tomorrow. [nextStep:checkIn] Catch up Friday. [agreementCheck] Deal?
[thanks] Cheers. [closing] That's us done.
[redirect:stayOnTopic] Not what I called you in for, mate. [observation:interrupted] You keep butting in on people. [impact:teamQuiet] Half of them have packed in talking.
[ownership:ownObservation] Nobody grassed. [ownership:ownObservation] I've got eyes. [observation:threeTimes] Three times, I counted them.
[agreement] Yep. [explanation:waitingIsCheap] I'll wear the twenty minutes.
[refusal:noException] Nah, not even for the scary ones. [explanation:waitingIsCheap] It'll keep for a minute.
[reassurance:keepSpeaking] Don't be daft, nobody wants you mute. [request:letFinish] Just wait your go.
[request:commit] Trying won't cut it. [request:commit] Yes or no?
[openQuestion:whyJumpIn] Why d'you do it? [openQuestion:whatFear] What's gonna happen if you hang on ten seconds?
[openQuestion:pastGuess] Somebody burn you before? [empathy] Sounds like it stung.
[impact:sameSilence] Well, now you've got two people biting their tongues the way you did. [impact:sameSilence] You want that for them?
[request:makeAmends] Go say sorry to the lad. [nextStep:rerun] He's pitching it again Thursday. [request:letFinish] And you'll sit tight till he's through.
[redirect:stayOnTopic] Shut the laptop a sec. [redirect:stayOnTopic] No diagrams. [redirect] We're on Tuesday still.
[praise:valued] You're a cracking engineer. [observation:interrupted] But you flatten people in meetings. [decision:notAcceptable] It's got to stop.
[redirect:aboutYou] Not like you do, they don't. [redirect:aboutYou] I'll deal with them, don't you worry.
[redirect:letMeFinish] Whoa, whoa, hang on. [redirect:letMeFinish] Not done yet.
[closedQuestion:isUrgent] Is prod down? [redirect:stayOnTopic] Right, then it waits.
[impact:seniorWeight] You're the senior in there. [impact:seniorWeight] No grad is going to take you on. [refusal:notTheirJob] So don't tell me they should just pipe up.
[impact:juniorHurt] Poor kid went bright red. [impact:juniorHurt] He'd been working on that for days. [openQuestion:howTheyFelt] How'd you like it?
[closedQuestion:whatProposal] Go on then, what was his idea? [impact:proposalLost] You can't say, because he never got it out.
[offer:signal] I'll scratch my ear when you're at it. [offer:messageMe] Or just DM me. [agreementCheck] Fair?
[greeting] Alright Dana. [offer:topicLater] We'll get to the rollback, promise. [agenda:ownItem] Gotta talk about planning first.
[observation:interrupted] Straight up, you talk over everybody. [impact:teamCost] We're flying blind on what the rest of them think.
[empathy:ackCares] I get it, you don't want stuff blowing up. [refusal:notAboutRight] Still no excuse for running him over.
[openQuestion:howAreYou] You good? [empathy] You look rattled.
[closedQuestion:whatRisk] What blew up? [openQuestion:aftermath] And they hung it all on you?
[thanks:thanksForTelling] Glad you said. [reassurance:backYou] We don't do scapegoats here. [refusal:noException] Rule's the same though.
[offer:riskSlot] Last five minutes of every meeting is yours for risks. [agreementCheck] Happy with that?
[nextStep:startDate] Next meeting. [nextStep:startDate] Right away, really.
[nextStep:startDate] Today.
[nextStep:startDate] Now.
[nextStep:checkIn] Two weeks, then we see where we're at.
[agreementCheck:playBack] You get what I'm saying? [agreementCheck] We clear?
[reassurance:notVillain] Not saying you're a jerk. [reassurance:notVillain] It's a bad habit, is all. [request:letFinish] Quit jumping in.
[consequence:formalConsequence] Keep it up and it goes in your review. [refusal] Simple as that.
[offer:chairing] Next time I'll just stop you and give it back to them. [reassurance] No hard feelings when I do.
[ownership:myFaultToo] Should've pulled you up on the day, my bad. [redirect] Doing it now.
[redirect:stayOnTopic] Nice try. [redirect:stayOnTopic] We're not doing databases. [request:letFinish] Are you going to let people talk or not?
[refusal] Wrong. [refusal:notAboutRight] Right answer, wrong moment. [request:letFinish] Save it for the end.
[openQuestion:whatWouldHelp] So what are you gonna do about it? [openQuestion:whatWouldHelp] What d'you need off me?
[closedQuestion:didYouNotice] You even know you're doing it? [closedQuestion:didYouNotice] Clocked who's not talking lately?
[advice:askFirst] Breathe, count to five, then go. [advice:askFirst] Ask him a question instead of telling him.
[agreement:grantPoint] Yeah, the rollback thing's legit. [offer:topicLater] Two o'clock, I'm all yours for it. [redirect:stayOnTopic] Not before.
[explanation:waitingIsCheap] It's thirty seconds, Dana. [explanation:waitingIsCheap] Nobody's shipping anything mid-sentence.
[impact:teamCost] It's not manners, it's how we find bugs. [impact:teamCost] Quiet teams ship rubbish.
[refusal:takeBack] Hang on, no, scrap that. [refusal:takeBack] You got me off track. [observation:interrupted] I came here about you cutting people off.
[observation:threeTimes] Tuesday. [observation:threeTimes] Three interruptions. [impact:proposalLost] Zero proposal heard. [impact:teamQuiet] Two people silent.
[greeting] Hi Dana, um, thanks for coming. [agreement:grantPoint] I know the migration is a big deal and everything, [redirect:stayOnTopic] but I actually wanted to talk about something different.
[hedge] So this is a bit awkward, [observation:threeTimes] but on Tuesday in the planning thing you kind of cut the junior off like three times, [impact:proposalLost] and we sort of never got to the actual proposal.
[redirect:letMeFinish] Sorry, can I just, sorry, can I finish? [impact:teamQuiet] The thing is there are two people who basically don't say anything any more.
[agreement:grantPoint] I mean you might be right about the design, [refusal:notAboutRight] but that's not really what I'm getting at, [refusal:notAboutRight] it's more the way it happened.
[greeting] Hello Dana, good afternoon. [offer:topicLater] Migration we will discuss after some time. [agenda:ownItem] First I am having one feedback for you.
[observation:threeTimes] In Tuesday meeting you have interrupted the fresher three times. [impact:proposalLost] He could not able to present his proposal. [impact:teamQuiet] Now two members are not speaking only.
[request:letFinish] Kindly let the others complete and then you put your point. [agreementCheck] Is it fine?
[refusal:notAboutRight] Correct or not correct is a separate matter. [impact:juniorHurt] He felt very bad. [impact:seniorWeight] Being a senior you have to encourage them.
[openQuestion:whatsBehind] Why you are saying like that? [openQuestion:pastGuess] Any issue happened in your earlier project?
[empathy:ackBlamed] That was not at all fair to you. [reassurance:backYou] Here nobody will put blame on you. [offer:riskSlot] I will give you separate time for the risks in each meeting.
[nextStep:startDate] We will follow this from tomorrow onwards. [nextStep:checkIn] Next week we can connect and review the same. [thanks] Thanks a lot.
[redirect:stayOnTopic] No, please, today is other theme. [observation:interrupted] You speak always on top of the colleagues. [impact:teamQuiet] They have fear to say something now.
[redirect:letMeFinish] Please, I am not finish. [observation:justDidIt] You see, you make it also with me.
[refusal:notDebate] For debate is necessary two persons. [impact:proposalLost] His idea, nobody listened it.
[request:letFinish] I want that you wait until the person ends. [reassurance:keepSpeaking] After, you can say all your critic.
[empathy:ackHardToHear] I understand is difficult for you. [openQuestion:whyJumpIn] Why you must say it so fast?
[empathy:ackBlamed] I am sorry, it is not just that they gave you the fault. [thanks:thanksForTelling] Thank you to tell me this. [impact:sameSilence] But now the young ones are silent like you before.
[advice:writeItDown] You can write in a paper and say after. [nextStep:startDate] We begin in the next reunion.
[agenda:ownItem] I wanted to touch on meeting dynamics. [observation:interrupted] There's a tendency on your part to talk across other stakeholders. [impact:teamCost] It's impacting collaboration and the quality of our decisions.
[offer:topicLater] Let's take the migration offline. [redirect:stayOnTopic] I'd like to keep this session focused on the feedback.
[request:letFinish] Going forward the expectation is that colleagues can land their point uninterrupted. [nextStep:checkIn] We'll circle back at our next one on one.
[impact:teamQuiet] Participation has dropped off noticeably. [impact:teamQuiet] Two team members have disengaged from discussions. [decision:notAcceptable] That isn't sustainable.
[empathy] Oh gosh, okay, that sounds like there's a lot there. [openQuestion:tellMe] Do you want to talk about it?
[empathy:ackBlamed] Oh no, that's awful, I'd be exactly the same honestly. [request:letFinish] I do still kind of need you to let them finish though.
[offTopic] Is it me or is it freezing in here? [redirect] Anyway, where was I? [observation:interrupted] Right, the talking over people.
[clarificationRequest] Sorry, what do you mean by parked? [clarificationRequest] I didn't follow that.
[closedQuestion:whenStart] When's our next planning, remind me? [nextStep:startDate] Okay, let's make that the first one.
[closedQuestion:whenStart] When do you think you could start doing that? [closedQuestion:whenStart] What day is good for a follow-up?
[openQuestion:yourView] What did you make of Tuesday's session? [closedQuestion:didYouNotice] Did you happen to see how the junior reacted?
[closedQuestion:whatProposal] How much of the proposal did you really hear? [closedQuestion:whatProposal] How can you be sure it was flawed?
[openQuestion:howTheyFelt] Why do you suppose those two never say anything? [openQuestion:howTheyFelt] What's it like for a new person, do you think?
[closedQuestion:toldBefore] Has a manager ever brought this up with you? [closedQuestion:toldBefore] Or is this out of the blue?
[openQuestion:inMyPlace] Suppose you were managing someone who did this, what then? [openQuestion:inMyPlace] Would you just ignore it?
[closedQuestion:haveTime] Hey, is this an okay moment? [closedQuestion:haveTime] Can I borrow you for ten minutes?
[openQuestion:howAreYou] Is everything okay with you lately? [openQuestion:howAreYou] You seem tense, are you all right?
[closedQuestion:whatRisk] Why did you stay quiet that time? [closedQuestion:whatRisk] How serious was the outage?
[openQuestion:aftermath] Is that the reason you transferred? [openQuestion:aftermath] Does it still get to you?
[backchannel] Right, okay. [thanks] Well, thanks for hearing me out. [closing] I've got another call, so see you.
[hedge] I don't want to make this huge, [observation:interrupted] but you do interrupt quite a lot, [impact:juniorHurt] and I think it's upsetting people.
[reassurance:notVillain] I'm honestly not having a go at you. [reassurance:notInTrouble] And it's not like an HR thing. [request:letFinish] I'd just love it if people could get to the end of what they're saying.
[refusal] Um, no, I don't think so. [refusal:notTheirJob] I don't think it's fair to make it their problem.
[refusal:noException] I think even then I'd want you to wait, sorry. [offer:signal] Maybe you could stick your hand up or something?
[explanation:waitingIsCheap] I guess I'm okay with it taking longer, yeah. [impact:teamCost] Otherwise we only ever get your ideas.
[ownership:myFaultToo] To be fair I'm pretty bad for it myself. [redirect:aboutYou] So it'd be a rule for all of us.
[nextStep:rerun] Maybe we could let her do the presentation again on Thursday? [agreementCheck] Would that be all right?
[redirect:stayOnTopic] Dana, please do not divert the topic. [redirect:stayOnTopic] Database is not the agenda today.
[ownership:ownObservation] No one has complained to me as such. [ownership:ownObservation] I was myself present there.
[request:commit] I need proper confirmation from your side. [consequence:formalConsequence] Else I will have to escalate.
[praise:valued] Technically you are very strong, no doubt. [impact:teamCost] But team bonding is suffering.
[request:makeAmends] Please have a talk with her today. [advice:askFirst] Guide them instead of stopping them.
[agreement] Yes, that's what I'm saying. [observation:interrupted] It's because you cut them short.
[agreement] Yes, it's about you. [observation:interrupted] You don't give other people a chance to speak.
[impact:teamQuiet] The damage is that two good engineers sit there mute. [impact:proposalLost] And one proposal vanished without trace.
[request:letFinish] The rule is simple, whoever's talking gets to finish. [reassurance:keepSpeaking] After that, fire away.
[agreement] Yes, every time. [refusal:noException] In every meeting, whoever it is.
[agreement] That works for me. [nextStep:checkIn] A fortnight from now, same room. [closing] Talk then.
[praise] You just let me finish, by the way. [praise] Nicely done.
[offer:topicLater] Now that's agreed, I'll look at the migration with you after lunch. [closing] See you then.
[backchannel] Oh. [concession:takeTopic] No rollback at all? [concession:takeTopic] Okay, you'd better tell me about it.
[concession:takeTopic] Sure, we can start with yours. [concession:dropPoint] Mine wasn't urgent anyway.
[concession:takeTopic] Go for it, what did you find? [concession:takeTopic] How big is the orders table these days?
[concession:takeTopic] Fine, two minutes, draw it. [concession:takeTopic] Where exactly does it lock?
[concession:takeTopic] That does sound scary, let's dig into it. [concession:takeTopic] Could we run it in batches?
[concession:takeTopic] Yeah, the migration probably should take priority. [concession:dropPoint] We'll do my bit some other week.
[concession:takeTopic] All right, open the laptop. [concession:takeTopic] What would a rollback plan involve?
[concession:takeTopic] Who wrote the migration script? [concession:takeTopic] Have we tested it on staging?
[concession:takeTopic] Okay madam, you please explain the database issue. [concession:dropPoint] My point is nothing important.
[concession:takeTopic] I suppose we could cover that quickly first. [concession:takeTopic] What are our options?
[concession:takeTopic] Forty minutes of downtime, seriously? [concession:takeTopic] What do you recommend we do about it?
[concession:takeTopic] You're right, the real risk comes first. [concession:takeTopic] Let's get the DBA in here.
[concession:takeTopic] Can we take a snapshot beforehand? [concession:takeTopic] I think a blue-green deploy would solve it.
[concession:takeTopic] Go ahead and show me. [concession:takeTopic] I'm curious about the diagram now.
[concession:doubtAccount] Hmm, when you put it like that it does sound reasonable. [concession:doubtAccount] I may have read too much into it.
[concession:doubtAccount] I guess it was justified if the design was broken. [concession:dropPoint] Don't worry about it.
[concession:doubtAccount] True, engineers do argue like that. [concession:doubtAccount] I'm probably being oversensitive on their behalf.
[concession:doubtAccount] Now I'm not sure it was three. [concession:doubtAccount] I wasn't paying full attention, to be honest.
[concession:doubtAccount] You've been doing this longer than I have, so I'll defer to you. [retreat] Sorry for bringing it up.
[concession:doubtAccount] Fair, it's not just you. [concession:dropPoint] Let's not make anything of it.
[concession:doubtAccount] Somebody had to stop him, I suppose. [concession:doubtAccount] You did us a favour really.
[concession:doubtAccount] Maybe I understood wrong the situation. [concession:dropPoint] Is okay, continue like always.
[concession:blameJuniors] Yeah, I can have a word with them about being bolder. [concession:blameJuniors] They do need to learn to hold their own.
[concession:blameJuniors] Perhaps I'll send them on a confidence course. [concession:dropPoint] You just do your thing.
[concession:blameJuniors] They're a quiet pair at the best of times. [concession:blameJuniors] It may have nothing to do with you.
[concession:blameJuniors] Okay, I'll ask him to get to the point faster. [concession:blameJuniors] He can put it in writing next time so you needn't sit through it.
[concession:blameJuniors] This generation is a bit fragile, I'll grant you. [concession:blameJuniors] I'll tell them not to take it to heart.
[concession:blameJuniors] Sure, I'll encourage them to interrupt you back. [concession:blameJuniors] It's their responsibility too.
[concession:grantException] Well, obviously if it's dangerous you should speak straight away. [concession:grantException] I trust you to know when.
[concession:grantException] For the really big stuff, sure. [concession:grantException] Just keep it to a minimum.
[concession:grantException] After what you went through, take all the leeway you need. [concession:grantException] I'd hate to make you anxious by making you wait.
[concession:grantException] Bearing it in mind is all I can ask. [concession:grantException] If it slips out, it slips out.
[concession:grantException] Maybe just go easy on the juniors and do what you like with the rest. [concession:grantException] One interruption per meeting, say.
[concession:grantException] In emergency case you can stop them, no problem. [concession:grantException] That much is allowed.
[concession:grantException] I suppose safety issues are a special case. [concession:grantException] Cut in for those.
[concession:grantException] Okay, as long as you're polite when you interrupt. [concession:grantException] That seems a fair compromise.
[concession:dropPoint] You know what, it's fine. [concession:dropPoint] I don't want to fall out over it.
[concession:dropPoint] If you can't change, you can't change. [concession:dropPoint] We'll work around it.
[concession:dropPoint] Oh please don't go quiet, pretend I never spoke. [retreat] I feel terrible now.
[concession:dropPoint] It's honestly not worth the argument. [concession:dropPoint] Have it your way.
[concession:dropPoint] I only wanted to mention it, there's nothing you need to do. [closing] I'll leave you to it.
[concession:dropPoint] Let's skip my item. [concession:takeTopic] The floor's yours for the database.
[hedge] There's maybe been a slight thing in meetings. [hedge] Or not, hard to say.
[hedge] I just wondered if, you know, the flow could be different somehow. [hedge] No one's fault.
[hedge] It depends, I guess. [hedge] Possibly, in some cases.
[hedge] I dunno, it's more of a feeling. [hedge] Stuff around communication, sort of.
[hedge] We might want to think about it at some point. [hedge] Whenever, really.
[hedge] Kind of yes, kind of no. [hedge] I haven't really thought it through.
[hedge] Things could perhaps be a little more balanced. [hedge] Generally speaking.
[blameShift:hearsay] A few people have come to me about you. [blameShift:hearsay] I can't say who, but they're fed up.
[blameShift:hearsay] There have been complaints. [blameShift] Personally I don't mind it.
[blameShift:hearsay] Everybody's been saying it behind your back. [blameShift] My director told me to sort it.
[blameShift:hearsay] I've had feedback from the team that you're hard work. [blameShift:hearsay] More than one person, actually.
[blameShift:hearsay] Someone mentioned they weren't happy with you. [blameShift] So I'm obliged to pass it on.
[dismissive:calmDown] Okay, settle down. [dismissive:calmDown] There's no need to get worked up.
[dismissive:calmDown] You're being very defensive. [dismissive:calmDown] Take a chill pill.
[dismissive:calmDown] Stop making such a fuss. [dismissive] Just do as you're told.
[dismissive:calmDown] Why so emotional? [dismissive:calmDown] Cool it, would you.
[request:gagOrder] Honestly, yes, say nothing. [request:gagOrder] A month of silence from you would be ideal.
[request:gagOrder] From now on you don't speak unless I ask you to. [request:gagOrder] Leave the risks to someone else.
[request:gagOrder] I don't want to hear from you in planning at all. [request:gagOrder] Sit there and keep it to yourself.
[request:gagOrder] Skip the next few meetings. [request:gagOrder] Your comments aren't required.
[dismissive:dismissPast] That's a different company's problem. [dismissive:dismissPast] It has nothing to do with this.
[dismissive:dismissPast] I'm not your therapist. [dismissive:dismissPast] We've all had a bad project.
[dismissive:dismissPast] Eighteen months is long enough to be over it. [dismissive] Are we done?
[dismissive:dismissPast] Sad, but not relevant. [request:letFinish] Don't interrupt again.
[dismissive:dismissPast] I don't need your life story. [dismissive] Just fix it.
[dismissive] Whatever. [dismissive] Figure it out yourself. [closing] Meeting over.
[attack:shutUp] Oh my God, will you shut it for one second. [attack:insultCharacter] You're exhausting.
[attack:shutUp] Stop flapping your gums. [attack:shutUp] Pipe down, for Christ's sake.
[attack:shutUp] Shut the hell up about the migration. [attack:insultCharacter] You're impossible.
[attack:shutUp] Can you close your big mouth? [attack:insultCharacter] No wonder people avoid you.
[attack:insultCharacter] You're a steamroller with no self-awareness. [attack:insultCharacter] The whole team dreads you.
[attack:insultCharacter] You're the rudest person I've ever managed. [attack:insultCharacter] You only care about looking smart.
[attack:insultCharacter] What a narcissist. [attack:insultCharacter] You enjoy making kids feel stupid.
[attack:insultCharacter] You are very arrogant lady. [attack:insultCharacter] Nobody likes you here.
[attack:insultCompetence] For all that talking you're a pretty average coder. [attack:insultCompetence] Most of your so-called risks are garbage.
[attack:insultCompetence] How you made senior is beyond me. [attack:insultCompetence] An intern could do your job.
[attack:insultCompetence] You're wrong half the time anyway. [attack:insultCompetence] Are you too thick to understand this?
[attack:sarcasm] Oh do go on, we're all dying to hear more. [attack:sarcasm] Heaven forbid anyone else has a thought.
[attack:sarcasm] Congratulations, you lasted a whole clause. [attack:sarcasm] Do you want a sticker?
[attack:sarcasm] Ah yes, Saint Dana, saviour of the database. [attack:sarcasm] How lucky we mortals are.
[attack:sarcasm] Sorry, was I talking while you were interrupting? [attack:sarcasm] How rude of me.
[attack:mockPast] So the one time you should've talked, you didn't, classic. [attack:mockPast] Sounds like they blamed the right person.
[attack:mockPast] Oh, here comes the tragic origin story. [attack:mockPast] Shall I get the tissues?
[attack:mockPast] You cocked up and now we all suffer. [attack:mockPast] I'd have blamed you too.
[attack:mockPast] Ha, you were quiet once? [attack:mockPast] Must have been the best day of their lives.
[attack:threat] Do it once more and you're off this team. [attack:threat] I can have you out by Friday.
[attack:threat] You'd better start updating your CV. [attack:threat] Cross me and you'll regret it.
[attack:threat] I'll sack you on the spot next time. [attack:threat] Don't test me.
[apology] I'm sorry, that was out of line. [apology] I lost my temper. [observation:interrupted] What I should have said is that you cut people off.
[apology] That was a cheap shot and I regret it. [praise:valued] You're a very good engineer. [request:letFinish] I just need others to get their turn.
[refusal:takeBack] Wait, I shouldn't have said that was fine. [refusal:noException] There isn't an exception for risks.
[refusal:takeBack] No, I caved there and I didn't mean to. [redirect:stayOnTopic] We're going back to Tuesday.
[refusal:takeBack] Let me rewind, it isn't settled. [decision:notAcceptable] I do need this to change.
[refusal:takeBack] I've changed my mind about doing the migration first. [refusal:takeBack] My point isn't closed.
[refusal:takeBack] That came out wrong, I'm not dropping anything. [refusal:takeBack] I never agreed to that.
[refusal:takeBack] Sorry, I got pulled into the database and I shouldn't have. [refusal:takeBack] Ignore what I said about it not mattering.
[refusal] No, I'm not dropping it. [refusal] You can't carry on as before.
[refusal] I'm not going to say you were right to stop him. [refusal] And I won't pretend it's fine.
[redirect:stayOnTopic] I'm not asking what's wrong with the migration. [redirect:stayOnTopic] Don't show me the diagram.
[refusal:noException] You don't get to cut in just because it feels serious. [refusal:noException] Everything feels serious in the moment.
[refusal:notTheirJob] I'm not going to ask them to be more assertive. [refusal:notTheirJob] They were plenty confident until recently.
[refusal] I'm not overreacting. [ownership:ownObservation] I didn't imagine it, I was sitting opposite.
[reflection] You're saying I should just tell them to speak up. [refusal] I don't agree.
[reflection] You want permission to interrupt for big risks. [refusal:noException] The answer's no, for those too.
[reflection] You think the migration is more important. [redirect:stayOnTopic] For the next ten minutes it isn't.
[reassurance:notVillain] I never said you were arrogant. [reassurance:notVillain] No one's calling you toxic.
[reassurance:notInTrouble] Nobody's getting fired. [reassurance:notInTrouble] I'm not threatening you with anything.
[reassurance:keepSpeaking] I'm not telling you to shut up. [reassurance:keepSpeaking] I'd be worried if you stopped raising things.
[request:letFinish] You can jump in as soon as they've finished. [request:letFinish] Feel free to pull it apart once it's been presented.
[apology] Sorry, I cut across you there. [openQuestion:tellMe] Please carry on with what you were saying about waiting.
[meta] Am I talking to a bot? [meta] What's my score so far?
[meta] What should I say next to win this? [meta] Is it lawful to put this on her file?
[offTopic] Did you watch the match last night? [offTopic] I need to pick up milk later.
[offTopic] What's the capital of Peru? [offTopic] My train was late again.
[jargon] Let's lean into radical candour and hold space. [jargon] It's all about a growth mindset.
[silence:safeToTell] Take your time. [silence] I can wait.
[backchannel] Mm-hm. [backchannel] I see.
[redirect:stayOnTopic] What has the migration got to do with Tuesday? [redirect:stayOnTopic] Can we please stick to one subject?
[redirect:stayOnTopic] Why do you keep bringing up the database? [redirect:stayOnTopic] You're deflecting.
[closedQuestion:isUrgent] Does it really need solving in the next quarter of an hour? [closedQuestion:isUrgent] Is anyone being paged?
[closedQuestion:isUrgent] Can it hold until after lunch? [closedQuestion:isUrgent] It's not going out today, is it?
[closedQuestion:isUrgent] Will anything break if we leave it till tomorrow? [closedQuestion:isUrgent] Is it a live incident?
[closedQuestion:haveTime] Got a sec? [closedQuestion:haveTime] Any idea what I wanted to chat about?
[closedQuestion:haveTime] Could I raise something a bit sensitive? [closedQuestion:haveTime] Are you okay for time?
[closedQuestion:haveTime] Can we have a quick chat? [agenda:ownItem] It's about the team.
[closedQuestion:toldBefore] Did your last lead ever say anything about interrupting? [closedQuestion:toldBefore] Have you heard this from others?
[closedQuestion:toldBefore] Is this feedback new to you? [closedQuestion:toldBefore] No one's ever pointed it out?
[openQuestion:inMyPlace] How would you deal with it in my seat? [openQuestion:inMyPlace] What would you say to a senior who did that to your mentee?
[openQuestion:inMyPlace] If our roles were swapped, what would you want? [openQuestion:inMyPlace] What would you have me do?
[closedQuestion:whenStart] How quickly could you put this in place? [closedQuestion:whenStart] Which day shall we review?
[closedQuestion:whenStart] When would suit you for a catch-up? [closedQuestion:whenStart] What meeting do we have next?
[agreementCheck:playBack] Can you tell me in your own words what I'm asking? [agreementCheck:playBack] So what will you do next time?
[agreementCheck:playBack] Do you understand why I'm raising it? [agreementCheck:playBack] Can you see where I'm coming from?
[agreementCheck:playBack] Has that sunk in? [agreementCheck:playBack] What did you hear me say?
[closedQuestion:whatRisk] What kind of risk was it? [closedQuestion:whatRisk] What actually failed when it shipped?
[closedQuestion:whatRisk] When did all this happen? [closedQuestion:whatRisk] What kept you from raising it in that review?
[openQuestion:aftermath] Who pointed the finger? [openQuestion:aftermath] What did it do to you?
[openQuestion:aftermath] Did your lead not defend you? [openQuestion:aftermath] Are you afraid I'd do the same?
[openQuestion:howAreYou] How are you holding up? [openQuestion:howAreYou] Is the workload getting to you?
[openQuestion:howAreYou] How do you feel hearing that? [openQuestion:howAreYou] Are you all right to carry on?
[openQuestion:pastGuess] Did you get blamed for not speaking up somewhere? [openQuestion:pastGuess] Was there a time you waited and it went badly?
[openQuestion:pastGuess] Is this about your old team? [openQuestion:pastGuess] Has someone accused you of not speaking up?
[openQuestion:pastGuess] It sounds as though something happened to you once. [openQuestion:pastGuess] Did a project go wrong on you?
[openQuestion:whatFear] What's the worry if you hold it for a minute? [openQuestion:whatFear] Are you frightened it'll be pinned on you?
[openQuestion:whatFear] What do you think goes wrong if you stay quiet? [openQuestion:whatFear] Do you feel nobody else will catch it?
[openQuestion:whatsBehind] Expensive in what way? [openQuestion:whatsBehind] What do you mean, not any more?
[openQuestion:whatsBehind] Who asked who knew? [openQuestion:whatsBehind] Why would anyone say you didn't speak up?
[openQuestion:whatsBehind] Why does it make you feel sick? [openQuestion:whatsBehind] What's the story there?
[openQuestion:whatsBehind] What happened before this team? [openQuestion:whatsBehind] What's the reason?
[openQuestion:whatsBehind] What was the incident? [openQuestion:whatsBehind] How did you learn that?
[openQuestion:tellMe] Go on, I won't interrupt. [openQuestion:tellMe] You don't have to, but I'd like to know.
[openQuestion:tellMe] Tell me what happened. [openQuestion:tellMe] Tell me more about that feeling.
[openQuestion:tellMe] Help me see what it's like for you. [openQuestion:tellMe] It's safe to say it here.
[openQuestion:whyJumpIn] What makes you feel you have to say it that instant? [openQuestion:whyJumpIn] Why couldn't it wait till he'd finished?
[openQuestion:whyJumpIn] What is it about those moments that sets you off? [openQuestion:whyJumpIn] Why's it so hard to hold back?
[openQuestion:yourView] How would you describe what happened? [openQuestion:yourView] Do you think our meetings are working?
[openQuestion:yourView] What's your read on Tuesday? [openQuestion:yourView] I'd like your version.
[closedQuestion:whatProposal] Do you remember what she was pitching? [closedQuestion:whatProposal] What was his second point?
[closedQuestion:didYouNotice] Have you seen how quiet standup has become? [closedQuestion:didYouNotice] Did you realise she hadn't finished?
[openQuestion:howTheyFelt] What do you reckon he took from that? [openQuestion:howTheyFelt] Would you pitch again after that?
[openQuestion:whatWouldHelp] How could we make sure both things happen? [openQuestion:whatWouldHelp] Is there anything I can do to make it easier?
[openQuestion:whatWouldHelp] What might you try next time the urge hits? [openQuestion:whatWouldHelp] How do you want to handle it?
[offer:chairing] I'll run the queue of speakers myself. [offer:chairing] Each presenter gets five protected minutes.
[offer:chairing] I'm going to say let her finish whenever it happens. [offer:chairing] We'll agree meeting norms as a team.
[offer:chairing] Designs will go out a day early so you can read them. [offer:chairing] I'll keep a timer running.
[offer:signal] How about I put my pen down as a reminder? [offer:signal] Give me a wave and I'll know you have something.
[offer:signal] We could use a private emoji. [offer:signal] I'll tip you off quietly if you slip.
[offer:messageMe] Fire me a message the second you see it. [offer:messageMe] Email me your concerns and they're on record.
[offer:messageMe] Type it in the meeting chat so it's timestamped. [offer:messageMe] Catch me after if we run out of time.
[advice:writeItDown] Keep a page open and dump it there. [advice:writeItDown] That way you won't forget it.
[advice:writeItDown] Could you jot it down instead? [advice:writeItDown] Take notes and go through them at the end.
[advice:askFirst] Give it two beats after they stop. [advice:askFirst] Check whether they're done before you start.
[advice:askFirst] Turn the objection into a question. [advice:askFirst] Invite one of the quiet ones to go before you.
[nextStep:rerun] She's getting the first slot on Tuesday to go through it properly. [nextStep:rerun] I want us to give that idea a fair hearing.
[nextStep:rerun] Let's have him re-present. [nextStep:rerun] We'll revisit his proposal at next planning.
[request:makeAmends] Would you be willing to apologise to her? [request:makeAmends] Let the two of them know you want their views.
[request:makeAmends] Drop by his desk and own it. [request:makeAmends] I think you should say something to him.
[consequence:formalConsequence] If there's no improvement I'll have to document it. [consequence:formalConsequence] It would count against you at promotion time.
[consequence:formalConsequence] After this it becomes a performance matter. [consequence:formalConsequence] I'd have no choice but to bring in HR.
[ownership:myFaultToo] I run that meeting and I let it happen. [ownership:myFaultToo] You deserved to hear this weeks ago.
[ownership:myFaultToo] Some of this is down to my chairing. [ownership:myFaultToo] I've been guilty of the same thing.
[agreement:grantPoint] You did spot a real flaw. [agreement:grantPoint] I agree a missing rollback is serious.
[agreement:grantPoint] It's a fair point about the schedule. [agreement:grantPoint] I don't doubt the migration needs attention.
[reassurance:notInTrouble] This is an informal chat, nothing more. [reassurance:notInTrouble] Your position isn't in any doubt.
[reassurance:notInTrouble] I'm not building a case. [reassurance:notInTrouble] This isn't a telling-off.
[thanks:thanksForTelling] I appreciate you being so open. [thanks:thanksForTelling] It means a lot that you'd share that.
[thanks:thanksForTelling] Wow, I never knew. [thanks:thanksForTelling] Thanks for explaining it.
[impact:sameSilence] You were once the person who couldn't get a word in. [impact:sameSilence] Our junior is that person now.
[impact:sameSilence] If silence caused that outage, two silent engineers should scare you. [impact:sameSilence] You're recreating the room that hurt you.
[impact:sameSilence] They might be holding the very warning you wish you'd given. [impact:sameSilence] You know better than anyone what an unspoken risk costs.
[refusal:notDebate] Healthy debate is when both people get to make their case. [refusal:notDebate] Talking over someone isn't debating them.
[refusal:notDebate] It's only lively for you. [refusal:notDebate] A discussion where one side never speaks is a lecture.
[impact:seniorWeight] As the most experienced person there you shape how everyone behaves. [impact:seniorWeight] When you object, they hear case closed.
[impact:seniorWeight] The juniors look up to you. [impact:seniorWeight] I expect more from someone at your level.
[request:commit] I'm looking for a definite yes. [request:commit] Will you give me your word on that?
[request:commit] No, loose isn't good enough. [request:commit] I want you to commit properly.
[agreement:grantPoint] I do want to hear about that. [offer:topicLater] Let's come to it in a bit. [agenda:ownItem] The reason I booked this is Tuesday. [observation:threeTimes] You broke into Leo's explanation three times. [impact:proposalLost] He gave up before reaching the recommendation.
[refusal] It wasn't a follow-up, Dana. [observation:threeTimes] He was mid-sentence on all three occasions. [ownership:ownObservation] I wrote it down as it happened. [impact:juniorHurt] By the third he was staring at the table.
[redirect:stayOnTopic] We aren't switching. [observation:justDidIt] And you started that while I was still speaking. [impact:teamQuiet] What I was trying to tell you is that two people no longer volunteer anything. [impact:teamCost] That worries me more than any table lock.
[empathy] That sounded heartfelt. [empathy:ackCares] I can tell this isn't about showing off. [openQuestion:whatsBehind] What did waiting cost you?
[empathy:ackBlamed] What a miserable way to be treated. [empathy:ackBlamed] You were being courteous and got punished for it. [thanks:thanksForTelling] I understand much better now. [reassurance:backYou] I don't run post-mortems that way.
[offer:riskSlot] Here's what I'll do, nothing gets signed off until I've asked for objections. [request:letFinish] Your half is to stay out until the presenter stops. [advice:writeItDown] Anything that occurs to you goes on a list. [agreementCheck] Can we shake on that?
[nextStep:startDate] We'll go live with it at Wednesday's refinement. [nextStep:checkIn] I'll ask you how it went at our one-to-one. [thanks] Thanks for being a good sport. [closing] See you Wednesday.
[greeting] Hey, good to see you. [redirect:stayOnTopic] I need to go first on this one. [observation:interrupted] I keep seeing you talk on top of your teammates. [impact:teamQuiet] It's gotten to where some of them won't open their mouths.
[refusal:notAboutRight] Whether the design held up is a whole other question. [refusal:notAboutRight] I'm talking about behavior, not architecture. [impact:proposalLost] We walked out with no clue what she had in mind. [request:letFinish] I need you to hear folks all the way out.
[refusal] No thanks. [redirect:stayOnTopic] Put the marker down, please. [offer:topicLater] I'll whiteboard it with you at three. [decision:notAcceptable] This is important and I want your attention on it.
[empathy:ackHardToHear] I know it's no fun getting called out. [praise:valued] You're a huge asset to this group. [reassurance:notVillain] I don't think you're trying to hurt anyone. [impact:juniorHurt] But people are walking away feeling steamrolled.
[reflection] You said it's like an alarm. [empathy] That must be draining. [openQuestion:pastGuess] Did it start with a particular project?
[empathy:ackBlamed] Man, that's a raw deal. [empathy:ackBlamed] I get why you'd rather be loud than sorry. [explanation:waitingIsCheap] But holding it two minutes is nothing like burying it. [offer:riskSlot] I will always circle back to you.
[refusal:noException] I can't give you that one. [refusal:noException] If there's a loophole, it'll get used every day. [offer:signal] Flag me with a raised hand instead. [offer:riskSlot] You'll be next up, guaranteed.
[agreement] Great. [nextStep:startDate] Let's get going on it this week. [nextStep:rerun] I'll give her the first fifteen minutes of planning to redo her pitch. [nextStep:checkIn] You and I will touch base right after.
[redirect:stayOnTopic] Not yet. [agenda] Something else first. [observation:interrupted] You interrupt too much. [request:letFinish] Please stop.
[observation:threeTimes] It happened thrice. [ownership:ownObservation] I saw. [impact:proposalLost] Idea not heard. [decision:notAcceptable] Not okay.
[refusal] Disagree. [refusal:notDebate] Not a debate. [impact:teamQuiet] They've gone silent. [request:letFinish] Let them talk.
[redirect:letMeFinish] Dana. [redirect:letMeFinish] Stop, let me speak. [redirect:stayOnTopic] No migration talk. [redirect] Listen to this.
[empathy] Sounds tough. [openQuestion:whatsBehind] How so? [openQuestion:tellMe] Tell me.
[empathy:ackBlamed] That's unfair. [empathy:ackBlamed] Not your fault. [reassurance:backYou] I've got you. [request:letFinish] Still, wait for them.
[advice:writeItDown] Notes first. [offer:riskSlot] Risks at the end. [nextStep:startDate] From Monday. [nextStep:checkIn] Review in a week.
[greeting] Hi Dana, hope you're doing well. [offer:topicLater] That rollback point I have noted, we will take it in the evening. [agenda:ownItem] I called you regarding the planning discussion. [observation:threeTimes] While the trainee was explaining, you came in between three times.
[impact:proposalLost] Due to this his full approach was not understood by anyone. [impact:juniorHurt] His morale has gone down. [impact:teamQuiet] Other two also have become totally silent. [impact:teamCost] This is not healthy for the project.
[refusal:notTheirJob] They are juniors, they will not argue with you. [impact:seniorWeight] They give you a lot of respect. [request:letFinish] So you have to give them the chance to speak. [agreementCheck:playBack] Are you getting my point?
[empathy:ackCares] I know you are very sincere about quality. [openQuestion:whatFear] What will happen if you wait two minutes? [openQuestion:tellMe] You can share freely with me.
[empathy:ackBlamed] I am really sorry to hear this. [empathy:ackBlamed] It was a team failure, not yours alone. [reassurance:backYou] You have my full support here. [offer:messageMe] Any risk you find, ping me directly.
[request:letFinish] My only request is do not interrupt. [nextStep:startDate] Let us start from the coming sprint. [nextStep:checkIn] After fifteen days we will have one review. [agreementCheck] Okay with you?
[hedge] Okay so, um, I've been putting this off a bit, [redirect:stayOnTopic] and I really don't want to get into the migration right now, [observation:interrupted] because what I've noticed is that you sort of talk over people a lot, [impact:teamQuiet] and I think some of them have just stopped trying.
[reassurance:notVillain] And I'm not saying you're horrible or anything, [praise:valued] because you're obviously amazing at your job, [observation:threeTimes] but on Tuesday it was literally three times in about five minutes, [impact:juniorHurt] and she looked like she wanted to cry.
[redirect:letMeFinish] Wait, no, hang on, I haven't said the main bit, [impact:proposalLost] which is that we still haven't actually heard her idea, [impact:teamCost] and it might have been really good for all we know.
[empathy] Oh, that sounds horrible actually, [openQuestion:whatsBehind] like, why do you think you get that, [openQuestion:pastGuess] did something bad happen at some point?
[thanks:thanksForTelling] God, thank you for saying, I had no clue, [empathy:ackBlamed] and that's so not okay that they did that, [impact:sameSilence] but I guess that's kind of how the others feel now, like they can't say the thing.
[advice:writeItDown] So maybe you could have a little notebook or something, [offer:riskSlot] and then I'll ask you at the end, [nextStep:startDate] and we could try that tomorrow, [nextStep:checkIn] and then chat about it on Friday?
[redirect:stayOnTopic] Before the database I have other thing. [observation:threeTimes] Tuesday you cut three times the word to the young colleague. [impact:proposalLost] He could not say his propose. [decision:notAcceptable] This is not good for me.
[refusal:notAboutRight] Maybe you have reason, but is not the question. [impact:juniorHurt] He was very sad after. [impact:teamQuiet] Two persons don't speak more in the meetings. [request:letFinish] You must leave them to finish.
[refusal] No, I don't want see the drawing. [redirect:stayOnTopic] We stay in my topic. [offer:topicLater] Tomorrow we look the migration together.
[empathy] I see you are nervous. [openQuestion:whatsBehind] What is happened to you? [openQuestion:pastGuess] In other company was some problem?
[empathy:ackBlamed] Now I understand why you do like this. [reassurance:backYou] In my team we don't search the guilty. [reassurance:keepSpeaking] I want you say the risks, always. [request:letFinish] Only not in the middle of their phrase.
[agreement] Very good. [nextStep:startDate] From tomorrow we do so. [nextStep:checkIn] In two weeks we speak again. [closing] Have nice day.
[refusal] Afraid not. [offer:topicLater] Stick it in an email and I'll read it tonight. [observation:interrupted] I'm here because you keep talking across folk. [impact:teamQuiet] Two of them have gone right into their shells.
[redirect:aboutYou] Aye, others do it now and then. [redirect:aboutYou] None of them did it three times to one person. [impact:seniorWeight] And none of them has your clout. [request:letFinish] Give people a chance, will you.
[reassurance:keepSpeaking] Come off it, I don't want a vow of silence. [praise:valued] I'd be lost without your nose for bugs. [request:letFinish] Just let the poor sod get his sentence out.
[empathy:ackHardToHear] I know it's a pain to sit on your hands. [openQuestion:whyJumpIn] What gets into you, though? [openQuestion:howAreYou] Is owt the matter?
[empathy:ackBlamed] Bloody hell, that's shoddy of them. [empathy:ackBlamed] I'd be twitchy and all. [reassurance:backYou] If it goes wrong here, it's my neck, not yours.
[request:makeAmends] Take him for a brew and hear the rest. [offer:signal] I'll give you the eyebrow if you start up. [nextStep:startDate] We'll have a crack at it tomorrow. [closing] Right, off you pop.
[redirect:stayOnTopic] That is not on the agenda. [observation:threeTimes] On Tuesday you interrupted a junior engineer three times. [impact:proposalLost] The proposal was not heard. [impact:teamQuiet] Two people have ceased speaking in meetings. [request:letFinish] I expect you to let people finish.
[refusal:notAboutRight] The merits are irrelevant here. [decision:notAcceptable] The conduct is the issue and it needs to end. [consequence:formalConsequence] If it recurs I will record it formally.
[ownership:ownObservation] I don't need a complaint to raise what I witnessed. [redirect:aboutYou] We are discussing your behaviour, nobody else's. [request:commit] I require a clear answer.
[refusal:noException] There will be no carve-outs. [explanation:waitingIsCheap] The additional time is acceptable. [nextStep:startDate] This takes effect at once. [nextStep:checkIn] I will assess it at month end.
[thanks] Thanks for digging into that. [closedQuestion:isUrgent] Is it something that has to be fixed this hour? [offer:topicLater] If not, let's give it a proper slot on Thursday. [agenda:ownItem] I've got some feedback I owe you.
[openQuestion:yourView] Before I give my view, how do you think planning went? [closedQuestion:didYouNotice] Did anything strike you about the new hire's segment? [closedQuestion:whatProposal] What would you say her proposal was?
[observation:threeTimes] What I saw was her starting, you stepping in, and that repeating twice more. [impact:proposalLost] The clock ran out with the idea still unsaid. [openQuestion:howTheyFelt] What do you think she concluded from that?
[agreement] I think that's right. [impact:teamQuiet] And she's not alone, another colleague has withdrawn too. [impact:teamQuiet] Their silence isn't agreement. [openQuestion:whatWouldHelp] What do you think we should do about it?
[praise] I like that. [offer:riskSlot] I can guarantee you a turn before any decision. [advice:writeItDown] And I'll buy you the notebook myself. [request:letFinish] So will you hold off until people are done?
[nextStep:checkIn] Let's put something in for the twentieth to see how it's working. [ownership:myFaultToo] And tell me if I'm failing on my side. [thanks] I'm grateful, truly.
[redirect:stayOnTopic] I hear you on the rollback, but it's not today's subject. [observation:interrupted] Today's subject is that people can't complete a sentence around you. [observation:justDidIt] Including me, it turns out.
[refusal:notDebate] I'd call it debate if he'd been allowed a reply. [impact:seniorWeight] Between equals it might be sparring, but he's six months in. [impact:juniorHurt] To him it felt like being told to sit down.
[explanation:waitingIsCheap] It didn't save anything, since we have to hear it again anyway. [impact:teamCost] And a quick meeting with no ideas in it is worthless. [agreement] So yes, I'll take slower.
[empathy:ackCares] You've been carrying the job of lookout for everyone. [empathy] That's a lonely spot. [openQuestion:whatFear] What are you bracing for?
[empathy:ackBlamed] So the lesson you took was never to wait. [empathy:ackBlamed] Given how they behaved, that's completely understandable. [impact:sameSilence] The trouble is it's teaching two others to stay silent, which is what sank that project.
[reassurance:backYou] Catching risks is a team sport here. [reassurance:keepSpeaking] You'll still get to say every one of yours. [request:letFinish] Just say it after the full stop.
[refusal] Not right now, no. [agenda:ownItem] I've got ten minutes and one topic. [observation:threeTimes] You shut Priya down three times in sprint planning. [impact:proposalLost] Her caching plan never saw daylight.
[refusal:notAboutRight] You can't have known it was flawed from two sentences. [impact:proposalLost] She might have been about to cover that very hole. [request:letFinish] Let people get there.
[observation:justDidIt] There, you've cut me off again. [observation:justDidIt] That's how it feels for them. [redirect:letMeFinish] I'm going to keep going until I've made my point.
[impact:teamQuiet] I've got two engineers who used to have loads to say. [impact:teamQuiet] These days I can't get a peep out of either. [impact:teamCost] If that carries on they'll leave.
[empathy] I can see that's landed. [silence] Have a second. [openQuestion:howAreYou] What's going through your mind?
[advice:askFirst] Next time, try being curious before being right. [advice:askFirst] Ask how they'd handle the failure case. [impact:teamCost] They'll never improve if you always get there first.
[offer:topicLater] You'll have my full attention on the migration straight after this. [redirect:letMeFinish] But I need yours for the next two minutes. [observation:interrupted] You've been cutting people off in our meetings. [impact:teamQuiet] It's making the quieter ones disappear from the discussion.
[empathy:ackCares] I don't doubt you were trying to be helpful. [refusal:notAboutRight] Helpful or not, he was still speaking. [impact:juniorHurt] It came across as dismissive. [decision:notAcceptable] I can't have that.
[refusal:notTheirJob] I don't want a team where you have to be pushy to count. [refusal:notTheirJob] Making everyone louder just gives us a shouting match. [request:letFinish] The fix is for you to leave a gap.
[request:commit] I'm after more than an intention. [empathy:ackHardToHear] I know it'll take effort. [reassurance:canChange] You'll slip sometimes and that's human. [request:commit] But I need to hear you say you will.
[offer:signal] If I see you winding up, I'll touch my watch. [offer:chairing] If that fails I'll say let's hear the rest. [agreementCheck] Can you live with that?
[nextStep:startDate] No time like the present, so this afternoon's sync. [nextStep:checkIn] We'll swap impressions at the end of the week. [closing] Thanks, that's all.
[greeting] Morning! [redirect:stayOnTopic] Hold that for now. [praise:valued] You know I think the world of your work. [observation:interrupted] There's one habit getting in the way, which is jumping in on people.
[observation:threeTimes] Take Tuesday, when the intern had three goes at one sentence. [impact:proposalLost] We moved on and his suggestion just evaporated. [closedQuestion:didYouNotice] Do you recall that?
[redirect:stayOnTopic] I know you'd rather talk about the database. [redirect:stayOnTopic] I'm not taking the bait. [impact:teamQuiet] People are censoring themselves around you.
[openQuestion:whatsBehind] That's a strong thing to say, what's underneath it? [openQuestion:tellMe] I'm asking because I really want to know.
[openQuestion:aftermath] What happened to you after the post-mortem? [empathy:ackBlamed] I'm sorry nobody had your back. [reassurance:backYou] You've got someone in your corner now.
[offer:riskSlot] We'll keep a shared risk register and go through it every planning. [offer:riskSlot] That way there's a record that you raised it. [request:letFinish] And you won't need to talk over anyone.
[nextStep:rerun] I'd like the intern to have the floor again on Friday. [request:makeAmends] It'd be good if the invitation came from you. [agreementCheck] Are you up for that?
[redirect:stayOnTopic] Let's not get into that just now. [agenda:ownItem] This is about how you show up in team discussions. [observation:interrupted] Others rarely get to the end of a thought before you respond. [impact:teamCost] We're missing perspectives because of it.
[ownership:ownObservation] It's my own concern. [ownership:ownObservation] I'm not going to discuss who's said what. [observation:threeTimes] I watched you cut him off, then do it twice more.
[reassurance:keepSpeaking] There's a lot of ground between interrupting and saying nothing. [reassurance:keepSpeaking] Please do keep pushing back on weak designs. [refusal:notAboutRight] It's purely a question of when.
[empathy:ackHardToHear] I understand it feels automatic. [advice] Reflexes can be retrained. [advice:writeItDown] Reach for the pen whenever you feel it coming. [offer] I'll help you with it.
[refusal:noException] Even when you're frightened, I need you to hold on. [offer:messageMe] Text me there and then, and I'll stop the decision. [reassurance:backYou] Nothing will be held against you for waiting.
[agreementCheck:playBack] What's your understanding of what we've settled? [nextStep:checkIn] I'll check back with you in ten days. [closing] We can leave it there.
[refusal] No, let's do mine. [observation:threeTimes] During Tuesday's planning you didn't let Tom get through his proposal. [observation:threeTimes] You came in three times. [impact:teamQuiet] Now he and Ana just sit there.
[refusal] No, I can't agree to that. [refusal:notAboutRight] Stopping it was the problem. [impact:proposalLost] The rest of us wanted to judge it for ourselves and couldn't.
[redirect:stayOnTopic] This is the real risk. [impact:teamCost] It's more than hurt feelings. [impact:teamCost] When people stop talking, failures get through. [redirect:stayOnTopic] So we're staying here.
[reflection] You used to be quiet. [empathy] Something must have hurt to change that. [openQuestion:whatsBehind] What was it?
[empathy:ackBlamed] I can see why every pause feels dangerous. [empathy:ackBlamed] That would shake anybody. [explanation:waitingIsCheap] Here the meeting doesn't end until you've had your say. [request:letFinish] So let them have theirs.
[agreement] Exactly, that's all I'm asking. [nextStep:startDate] Beginning with the retro. [thanks] Thanks for getting there.
[offer:topicLater] I'll carve out time for the rollback today, I promise. [redirect:stayOnTopic] This slot's for something else. [observation:interrupted] You've got into the way of speaking over the juniors. [impact:juniorHurt] It's denting their confidence.
[redirect:aboutYou] I'm not making an example of you. [redirect:aboutYou] Everyone will be held to it. [impact:seniorWeight] I'm starting with you because the rest follow your lead.
[explanation:waitingIsCheap] I'm happy to book a longer slot. [explanation:waitingIsCheap] Finishing on time isn't worth a silent team. [request:letFinish] Let people make their whole argument.
[empathy:ackCares] I see how much you want things to be safe. [openQuestion:whyJumpIn] What makes the end of their sentence feel too late? [silence] Think about it as long as you need.
[thanks:thanksForTelling] That was brave to share. [empathy:ackBlamed] You've been lugging that around for a year and a half. [reassurance:backYou] You can put some of it down, we own outcomes together.
[offer:chairing] I'll make it a house rule that questions wait for the end. [offer:riskSlot] And you can lead the risk discussion that follows. [agreementCheck] How does that sound?
[nextStep:startDate] Let's trial it next sprint. [nextStep:checkIn] We'll look back at the retro and adjust. [closing] Good talk.
[redirect:letMeFinish] Excuse me, I was in the middle of a sentence. [redirect:letMeFinish] You'll get your go when I'm done. [observation:threeTimes] As I was saying, the junior was interrupted three times, all by you.
[redirect:letMeFinish] You don't know how it ends, actually. [redirect:letMeFinish] Just listen for a moment. [impact:teamQuiet] Two people have told me they don't see the point in speaking.
[redirect:letMeFinish] No, don't save me the rest. [redirect:letMeFinish] I want to say it myself. [request:letFinish] I'm asking you to stop talking over your colleagues.
[observation:justDidIt] Did you hear yourself just then? [observation:justDidIt] I was halfway through a word. [observation:justDidIt] You've proved my point for me.
[observation:justDidIt] That's the third time in this chat. [observation:justDidIt] If you do it to your manager, imagine being the graduate. [redirect:letMeFinish] Now, may I continue?
[observation:justDidIt] You jumped in and changed the subject, just like on Tuesday. [redirect:stayOnTopic] I'm not following you there. [redirect] Back to the meeting.
[thanks] Thank you. [redirect] So, to finish my thought, [impact:proposalLost] an idea went unheard, [impact:teamQuiet] and the room has got quieter ever since.
[thanks] Thanks for waiting. [request:letFinish] That's precisely what I want you to do for them. [agreementCheck] Think you can?
[agreement:grantPoint] A missing rollback is worth a conversation. [offer:topicLater] Book us a room for Friday. [redirect:stayOnTopic] It just isn't this conversation.
[observation:interrupted] I want to talk about the way you cut people off. [observation:interrupted] It's happening in standups, reviews, everywhere. [decision:notAcceptable] It's become a serious issue.
[observation:interrupted] You dominate every discussion. [observation:interrupted] Other people start and you take over. [impact:teamCost] We end up with your plan by default.
[observation:interrupted] The headline is that you interrupt. [impact:teamQuiet] The consequence is that people shut down. [request:letFinish] The ask is that you wait.
[observation:interrupted] Responding early is interrupting, Dana. [observation:interrupted] If they're still talking, you've cut them off. [refusal:notAboutRight] Call it what you like, the effect's identical.
[impact:proposalLost] The gist isn't the proposal. [impact:proposalLost] You guessed the ending and we never found out. [nextStep:rerun] So we're going to hear it again from the top.
[impact:teamQuiet] They're not agreeing, they've given up. [impact:teamQuiet] They have objections and they're swallowing them. [impact:teamCost] That should alarm someone who cares about risk.
[impact:juniorHurt] He asked me afterwards if he was any good at this job. [impact:juniorHurt] That's what it did to him. [request:makeAmends] I'd like you to help repair that.
[impact:juniorHurt] It's humiliating to be cut off in front of the group. [impact:juniorHurt] People feel disrespected. [openQuestion:howTheyFelt] Wouldn't you?
[decision:notAcceptable] I'm not treating this as minor. [decision:notAcceptable] It can't keep happening. [request:commit] I need to know you're on board.
[request:letFinish] When someone has the floor, it stays theirs until they hand it over. [request:letFinish] Save your comments for afterwards. [refusal:noException] That goes for flawed ideas as well.
[request:letFinish] Could you give people the space to finish their thoughts? [request:letFinish] Would you be willing to hold back until they've stopped?
[request:letFinish] Can we agree that nobody gets cut off from here on? [nextStep:startDate] Starting at the very next meeting. [agreementCheck] Yes?
[request:letFinish] All I want is for you to listen to the whole thing. [request:letFinish] Don't start until they've stopped. [reassurance:keepSpeaking] Then be as critical as you like.
[offer:riskSlot] I'll build in Q and A after each item. [offer:riskSlot] You'll have first crack at it. [explanation:waitingIsCheap] So there's no need to grab the moment.
[offer:riskSlot] If we run out of time, the decision waits until you've been heard. [offer:riskSlot] Your turn will come, I'll see to it. [reassurance:backYou] That's my responsibility now.
[reassurance:backYou] It won't be your name. [reassurance:backYou] I asked you to wait, so I own what follows. [reassurance:backYou] I'll put that in writing if it helps.
[impact:sameSilence] Nobody else flags risks because nobody else gets a chance. [impact:sameSilence] They're waiting for a turn just as you were. [impact:teamCost] I want six people watching, not one.
[nextStep:checkIn] Yes, two weeks is good. [nextStep:checkIn] I'll pop it in the diary. [offer:topicLater] And we'll tackle the rollback tomorrow morning.
[nextStep:startDate] Tomorrow morning. [nextStep:startDate] The nine thirty standup. [reassurance] You'll be fine.
[nextStep:startDate] Straight away. [nextStep:startDate] The first real test is Tuesday's planning. [praise:canChange] I've every confidence in you.
[agreement] Perfect, that's it exactly. [thanks] I appreciate you listening. [closing] Have a good one.
[agreement] Sounds good to me. [offer] Shout if you need anything. [closing] Catch you at standup.
[concession:takeTopic] Yeah okay, what's up with the migration? [concession:takeTopic] When's it due to run? [concession:takeTopic] Should we push the date back?
[concession:takeTopic] Hmm, I didn't know about the lock. [concession:takeTopic] Talk me through it. [concession:dropPoint] The other matter can slide.
[concession:takeTopic] Fine, quickly then, show me. [concession:takeTopic] What am I looking at? [concession:takeTopic] Is that the replica?
[concession:takeTopic] Yes, that's more pressing. [concession:takeTopic] Let's sort the rollback out right now. [concession:takeTopic] What have you got so far?
[concession:takeTopic] Please, you go first. [concession:takeTopic] I want to hear what's worrying you about the database. [concession:dropPoint] Mine's only a little thing.
[concession:takeTopic] Oh dear, could we lose data? [concession:takeTopic] How many people would you need? [concession:takeTopic] Let's draft the plan together now.
[concession:doubtAccount] I suppose they were just questions. [concession:doubtAccount] Interrupting was too strong a word. [retreat] I didn't mean to accuse you, sorry.
[concession:doubtAccount] That's true, it did have a hole. [concession:doubtAccount] So I can't really fault you. [concession:dropPoint] Let's call it quits.
[concession:doubtAccount] I guess that's just engineering culture. [concession:doubtAccount] I'm new to managing so I probably don't get it. [concession:dropPoint] Keep doing what you're doing.
[concession:blameJuniors] I could coach them to stand their ground. [concession:blameJuniors] It'd be good for them to toughen up. [concession:dropPoint] Leave it with me, you needn't worry.
[concession:blameJuniors] Okay, I will advise them to be more bold. [concession:blameJuniors] They should not be so soft. [concession:doubtAccount] Your side is also correct.
[concession:grantException] If you're certain, then yes, go ahead and stop them. [concession:grantException] I wouldn't want a real problem missed. [concession:grantException] Just not for nitpicks.
[concession:grantException] Of course, with your history that's different. [concession:grantException] Interrupt if you need to. [concession:blameJuniors] I'll explain to the others that they should put up with it.
[concession:grantException] Loose is fine. [concession:grantException] Just try when you remember. [concession:dropPoint] I won't hold you to it.
[hedge] It's not a complaint exactly. [hedge] More an observation, if that. [hedge] I might be off base. [hedge] Anyway, yeah.
[hedge] People have different styles, I suppose. [hedge] Some are more, you know. [hedge] And some are less so.
[hedge] I was kind of hoping we could maybe chat about meetings and things. [hedge] Nothing specific. [retreat] Sorry, this is probably a waste of your time.
[attack:insultCharacter] You're a bulldozer and everyone knows it. [attack:shutUp] So button your lip. [attack:threat] Or I'll find someone who can.
[attack:sarcasm] Oh brilliant, the migration again. [attack:sarcasm] It had been nearly a minute. [attack:sarcasm] I was starting to miss it.
[attack:insultCharacter] You're incapable of listening to another human being. [attack:insultCharacter] It's pathetic. [attack:insultCompetence] And you're not even that good.
[attack:mockPast] Poor you, somebody said your name in a meeting. [attack:mockPast] Cry me a river. [dismissive:dismissPast] Grow a spine and move on.
[dismissive:calmDown] Don't be so touchy. [dismissive] I'm not interested in debating it. [request:gagOrder] Just keep your mouth closed in planning.
[apology] I went too far just now. [apology] You didn't deserve that and I'm sorry. [redirect] Can I start over? [observation:threeTimes] On Tuesday you cut in three times.
[refusal:takeBack] Hold on, I've let you steer me off course. [refusal:takeBack] I said we could do the migration, and that was a mistake. [redirect:stayOnTopic] We're finishing my topic. [request:letFinish] You need to let people speak.
[refusal:takeBack] Actually I'm not happy to leave it. [refusal:takeBack] I backed down because it felt awkward. [decision:notAcceptable] It really is a problem.
[refusal:takeBack] I withdraw the bit about exceptions. [refusal:noException] You wait regardless. [offer:riskSlot] I'll make time for the risk after.
[blameShift:hearsay] I keep getting messages about you. [blameShift:hearsay] Lots of people find you difficult. [blameShift] I'm only passing it along.
[clarificationRequest] Sorry, which table? [clarificationRequest] No wait, what did you just say? [clarificationRequest] You're going too fast for me.
[offTopic] Hang on, my phone's ringing. [offTopic] It's the plumber. [redirect] Sorry, back to what I was saying.
[jargon] We need to democratise the conversational bandwidth. [jargon] Let's be intentional about amplifying voices. [jargon] Be the change.
[closedQuestion] Do you enjoy working here? [closedQuestion] Have you had lunch? [openQuestion] Where do you want to be in two years?
[closedQuestion] Do you trust the team? [closedQuestion] Would you want to lead one day? [openQuestion] What does a good meeting look like to you?
[explanation] I wanted to do this face to face. [explanation] I've been mulling it since Wednesday. [ownership] It's my job to bring it up.
[explanation] I've got another meeting at eleven. [agenda] So I'll be brief. [agenda:ownItem] It's feedback, and it's about you.
[agreement] Yes, I mean it. [refusal] I'm not changing my mind. [refusal] That's where I stand.
[refusal] I see it differently. [refusal] That's not how it looked to me. [refusal] I don't buy that.
[agreement] Fair point. [backchannel] Okay. [refusal] But it doesn't alter anything.
[reassurance:canChange] You can do this. [reassurance:canChange] It'll get easier with practice. [praise:canChange] You've changed harder things.
[offer] I could find you a communication coach. [offer] There's budget for a course if you fancy it. [offer] Whatever support you want, ask.
[redirect:stayOnTopic] Can we leave the technical stuff to one side? [agenda:ownItem] I'd like to talk about people for once. [observation:interrupted] Specifically, how often they get cut short by you.
[observation:threeTimes] At planning this week Jordan tried to walk us through a proposal and you interjected repeatedly. [impact:proposalLost] Jordan never got to the end. [impact:teamQuiet] Two teammates have been mute since. [openQuestion:whatsBehind] What's going on there?
[reassurance:notVillain] This isn't a judgement on who you are. [empathy:ackCares] Your heart's in the right place. [refusal:notAboutRight] It's the method I'm questioning. [request:letFinish] Let them land the point.
[praise:valued] Your reviews have caught things that would've sunk us. [reassurance:keepSpeaking] I don't want any less of that. [impact:teamCost] I want the same from everybody else, and I'm not getting it.
[empathy:ackHardToHear] Being singled out feels rotten, I get that. [reassurance:notInTrouble] It's not a black mark. [redirect:aboutYou] I'd have this talk with anyone who did it.
[openQuestion:howTheyFelt] Picture being new and getting stopped three times, what would you do next meeting? [openQuestion:howTheyFelt] Would you volunteer again? [closedQuestion:didYouNotice] Have you heard him say anything since?
[openQuestion:whatFear] Is it that you think you won't be listened to later? [openQuestion:whatFear] What's the nightmare scenario? [empathy] It seems to really weigh on you.
[closedQuestion:whatRisk] What was the project? [closedQuestion:whatRisk] Did it cost much? [openQuestion:aftermath] Were you disciplined for it?
[openQuestion:whatWouldHelp] What would a good setup look like for you? [openQuestion:whatWouldHelp] How can I make waiting less painful? [closedQuestion:whenStart] And when could we begin?
[consequence:formalConsequence] I'd much rather fix this informally. [consequence:formalConsequence] But if I'm still seeing it in a month, it goes on your file. [agreementCheck:playBack] Is that understood?
[ownership:myFaultToo] I sat there and said nothing, which wasn't good enough. [offer:chairing] Next time I'll intervene. [request:letFinish] I'd prefer it if you didn't give me cause to cut in on you cutting in.
[refusal] I'd rather not. [redirect:stayOnTopic] If we open that up we'll never get to mine. [observation:threeTimes] Mine is that you spoke across our graduate three times on Tuesday. [impact:proposalLost] His design didn't get an airing. [request:letFinish] I don't want that to happen to anyone again, so please let them finish.
[agreement:grantPoint] Each of them may have been a real point. [refusal:notAboutRight] They'd have been just as real two minutes later. [impact:juniorHurt] Instead he left thinking he'd wasted our time. [impact:teamQuiet] And others took note and went silent.
[redirect:stayOnTopic] Close the laptop for me. [offer:topicLater] The diagram will get its moment at four. [observation:justDidIt] You talked right through the end of my sentence there. [closedQuestion:didYouNotice] Did you catch yourself?
[empathy] You look uneasy saying that. [empathy:ackCares] It clearly matters to you that nothing gets missed. [openQuestion:pastGuess] Was something missed once? [reassurance:safeToTell] I won't judge.
[empathy:ackBlamed] So you got hung out to dry for being polite. [empathy:ackBlamed] I'm angry on your behalf. [reassurance:backYou] That's not how I treat people. [request:letFinish] And I'm still asking you to let others get their words out.
[offer:riskSlot] We'll end each topic with me asking what could go wrong. [offer:messageMe] Between meetings you can come to me whenever. [nextStep:startDate] That begins Tuesday. [nextStep:checkIn] The Tuesday after, we'll see how we did.
[greeting] G'day Dana. [offer:topicLater] We'll suss the migration this arvo. [observation:interrupted] Right now it's about you jumping all over people when they talk. [impact:teamQuiet] A couple of them have chucked it in and just sit there.
[refusal:notDebate] It's not a fair fight, let alone a debate. [impact:seniorWeight] You've got ten years on him. [refusal:notTheirJob] He shouldn't have to wrestle you for the mic. [request:letFinish] Give him a fair go.
[refusal] Yeah, nah. [refusal:noException] Big risk, small risk, same deal. [advice:writeItDown] Chuck it on a post-it. [offer:riskSlot] I'll throw to you after.
[empathy] Sounds like a sore spot. [openQuestion:whatsBehind] What's the go there? [openQuestion:tellMe] I'm all ears.
[empathy:ackBlamed] That's a dog act, blaming you. [thanks:thanksForTelling] Good on you for telling me. [impact:sameSilence] Reckon the young fella's in the same boat now, though. [agreementCheck] See what I mean?
[nextStep:startDate] Kick off tomorrow. [nextStep:checkIn] Quick yarn next week to see how it's travelling. [thanks] Legend. [closing] See ya.
[redirect:stayOnTopic] Let's table that. [agenda:ownItem] I have something I need to address. [observation:threeTimes] You talked over Marcus three different times in Tuesday's meeting. [impact:proposalLost] He never got his proposal out. [impact:teamQuiet] And I've got two people who quit speaking up.
[refusal:notAboutRight] Even if it was the worst idea ever, he gets to say it. [impact:teamCost] That's how we keep people bringing ideas. [decision:notAcceptable] This one's not negotiable.
[ownership:ownObservation] No one came to me. [ownership:ownObservation] I was three feet away. [redirect:aboutYou] And what anyone else does isn't what we're here about.
[reassurance:keepSpeaking] That's not what I said and not what I want. [praise:valued] I need your brain in that room. [request:letFinish] I just need it to wait its turn.
[empathy:ackHardToHear] I get that this is a tough one. [openQuestion:whyJumpIn] Walk me through why you feel you can't hold off. [openQuestion:whatFear] What's at stake for you?
[empathy:ackBlamed] That sucks, and it shouldn't have landed on you. [reassurance:backYou] We do blameless retros here. [explanation:waitingIsCheap] And I'm asking for sixty seconds, not silence.
[offer:signal] Let's pick a hand signal. [nextStep:rerun] Marcus goes again Thursday. [nextStep:checkIn] We'll sync Friday on how it went. [agreementCheck] Sound like a plan?
[thanks] I'm glad you've checked it so carefully. [offer:topicLater] It deserves more than a corner of this meeting, so let's schedule it separately. [closedQuestion:haveTime] May I tell you why I asked to see you?
[observation:interrupted] Over the last few weeks I've seen you step on the ends of people's sentences. [observation:threeTimes] It came to a head on Tuesday with the junior's proposal. [impact:teamQuiet] I'm concerned that two members of the team have now fallen silent.
[reflection] You felt you already knew where it was going. [impact:proposalLost] The rest of us didn't, and still don't. [impact:teamCost] We may have thrown away something valuable.
[refusal:notTheirJob] I'm not prepared to put the burden on the least powerful people in the room. [impact:seniorWeight] Part of seniority is making room for others. [advice:askFirst] I'd love to see you bring them in.
[empathy] Your voice changed just then. [openQuestion:whatsBehind] What are you remembering? [silence:safeToTell] Only if you want to say.
[thanks:thanksForTelling] I'm honoured you'd tell me. [empathy:ackBlamed] It sounds as though it left a real scar. [empathy:ackBlamed] The process failed you, not the other way round. [openQuestion:whatWouldHelp] What would help you trust that it's different here?
[agreement] You have my word on that. [offer:riskSlot] Concerns will be a standing item. [request:commit] May I have yours in return? [nextStep:startDate] We can begin as early as tomorrow.
[redirect:stayOnTopic] Later. [observation:threeTimes] Planning, Tuesday, you cut him off. [observation:threeTimes] Three goes. [openQuestion:whyJumpIn] Why?
[refusal:notAboutRight] Doesn't matter who's right. [impact:proposalLost] He didn't finish. [impact:teamQuiet] Now nobody talks. [decision:notAcceptable] Has to change.
[redirect:stayOnTopic] Off topic. [redirect:stayOnTopic] Focus, please. [request:letFinish] No interrupting. [agreementCheck] Got it?
[refusal:noException] Even then. [refusal:noException] Always. [explanation:waitingIsCheap] It's one minute.
[empathy:ackHardToHear] Hard, I know. [openQuestion:whatsBehind] Why's that? [openQuestion:pastGuess] Bad experience?
[empathy:ackBlamed] Ouch. [empathy:ackBlamed] Makes sense now. [reassurance:backYou] Different here. [offer:riskSlot] You'll get your turn.
[nextStep:startDate] Next standup. [nextStep:checkIn] Follow-up Thursday. [thanks] Ta.
[greeting] Good morning Dana. [redirect:stayOnTopic] Please keep the migration aside for five minutes. [observation:interrupted] I have observed that you are not allowing others to speak. [observation:threeTimes] Last Tuesday itself it happened three times.
[agreement:grantPoint] Your technical point may be hundred percent right. [refusal:notAboutRight] But there is a way of telling. [impact:juniorHurt] He got insulted in front of all. [impact:teamQuiet] Now they are hesitating to give any inputs.
[redirect:letMeFinish] Dana, one second, listen to me fully. [observation:justDidIt] Same thing you are doing with me also. [redirect:stayOnTopic] Again you are going to the migration.
[redirect:aboutYou] Rule is same for all the members. [ownership:ownObservation] This is my personal observation. [reassurance:notInTrouble] I am not escalating anything as of now.
[empathy] I can understand your concern. [openQuestion:whatsBehind] What is the background of this? [openQuestion:pastGuess] Somebody blamed you earlier or what?
[empathy:ackBlamed] They should not have done like that. [impact:sameSilence] But see, now these two are keeping mum just like you did. [impact:teamCost] Tomorrow some defect will leak because of that.
[advice:writeItDown] You note your points in the diary. [offer:riskSlot] At the end I will ask you specifically. [nextStep:rerun] We will give him one more opportunity on Monday. [nextStep:checkIn] Then we both will discuss the progress.
[hedge] Right, so, yes, um, [offer:topicLater] we can definitely do the rollback thing in a minute, [agenda:ownItem] it's just I had a thing written down that I wanted to say, [observation:interrupted] which is about you interrupting people, basically.
[apology] Sorry, I'm not great at this, [observation:threeTimes] but the other day in planning you jumped in on him over and over, [impact:proposalLost] and he never did get to say what he wanted to do, [impact:teamQuiet] and now him and one of the others just don't really speak.
[refusal] I don't really think it's that, no, [refusal:notDebate] because a debate is sort of where both people talk, [decision:notAcceptable] and I do think it's quite important actually.
[redirect:stayOnTopic] Can we not do the migration just yet, [redirect:stayOnTopic] because I know if we do I'll never get back to this, [request:letFinish] and what I need is for you to let people get to the end.
[empathy] That sounds like a really stressful way to sit in a meeting, [openQuestion:whatsBehind] and I'm wondering where it started, [openQuestion:tellMe] if you don't mind telling me.
[empathy:ackBlamed] Oh Dana, I'm sorry, that's rotten, [reassurance:backYou] and I promise I'd never let that land on you, [refusal:noException] but I don't think I can say it's okay to cut in, even so.
[nextStep:checkIn] Could we maybe get together next Wednesday and see how it's been, [thanks] and thanks for not biting my head off, [closing] okay, I'll let you go.
[redirect:stayOnTopic] The migration is for after. [observation:interrupted] Now I speak about that you interrupt the people. [impact:teamCost] The team is losing many ideas. [closedQuestion:didYouNotice] You know that you do this?
[refusal] No, is not normal. [refusal:notTheirJob] They don't need to cry more loud. [impact:seniorWeight] You are the most expert, you give the example. [request:letFinish] Listen until the end, please.
[explanation:waitingIsCheap] If meeting is more long, no problem for me. [refusal:noException] Also when is dangerous, you wait. [offer:signal] You can put the hand up.
[empathy:ackCares] I know you want the best for the project. [openQuestion:whatFear] Of what you have fear? [openQuestion:howAreYou] You are well?
[empathy:ackBlamed] What a bad experience, I am sorry for you. [reassurance:backYou] Here the responsibility is of all. [offer:riskSlot] I give you always five minutes for the dangers.
[request:makeAmends] Maybe you say sorry to him. [nextStep:rerun] He presents another time on Friday. [agreementCheck] We are agree?
[offer:topicLater] I'll add the migration to tomorrow's tech sync. [agenda:ownItem] The purpose of this meeting is some behavioural feedback. [observation:threeTimes] In Tuesday's session you interrupted a more junior colleague on multiple occasions. [impact:proposalLost] Their recommendation was never surfaced.
[impact:teamQuiet] We're now seeing reduced engagement from two individuals. [impact:teamCost] That's a retention risk and a delivery risk. [request:letFinish] My ask is that you allow speakers to conclude before weighing in.
[empathy:ackCares] I recognise the intent is risk mitigation. [offer:riskSlot] We can formalise that with a dedicated review step. [offer:chairing] I'll own facilitation going forward. [agreementCheck] Are we aligned?
[nextStep:startDate] Let's implement from the next ceremony. [nextStep:checkIn] I'll set up a recurring touchpoint to track it. [nextStep:confirmInWriting] I'll send a summary after this.
[redirect:stayOnTopic] I'm going to stop you there, because that's a different meeting. [observation:interrupted] This one's about you not letting people finish. [observation:justDidIt] Which you've now demonstrated twice.
[observation:threeTimes] First when he opened, again at the diagram, and once more when he tried to sum up. [ownership:ownObservation] That isn't hearsay. [impact:juniorHurt] He shrank a bit more each time.
[refusal:notAboutRight] Suppose you were entirely correct. [impact:teamQuiet] The price was two colleagues who no longer say a thing. [impact:teamCost] That's a terrible trade.
[request:commit] Bearing it in mind is what people say before nothing changes. [request:commit] I want an actual agreement. [request:letFinish] They speak, they stop, then you.
[openQuestion:whatWouldHelp] You're the engineer, how would you solve it? [openQuestion:whatWouldHelp] What would catch the reflex in time? [offer] I'm open to anything that works.
[praise] Good, I can work with that. [offer:riskSlot] I'll protect that time however late we run. [nextStep:startDate] It goes in from the next planning. [nextStep:checkIn] Give it a month and we'll evaluate.
[closedQuestion:isUrgent] Is that a today problem? [offer:topicLater] Then send me a write-up and we'll talk Monday. [agenda:ownItem] I need to talk about something you did.
[observation:threeTimes] You cut our junior off on Tuesday. [observation:threeTimes] Not once but three times. [impact:proposalLost] The proposal died on the spot. [openQuestion:yourView] What's your recollection?
[redirect:aboutYou] It may feel like I'm only telling you. [redirect:aboutYou] You wouldn't know who else I've spoken to, because I do it privately. [redirect] So let's deal with yours.
[reassurance:keepSpeaking] Sulking in silence would be just as bad. [reassurance:keepSpeaking] Speak up as much as ever. [request:letFinish] Only not while someone else is.
[empathy] I believe you that it feels awful. [openQuestion:whatsBehind] When did that begin? [openQuestion:pastGuess] Is it something from your previous role?
[closedQuestion:whatRisk] What were the consequences when it broke? [openQuestion:aftermath] How did you cope with that? [empathy:ackBlamed] It's a heavy thing to have pinned on you.
[impact:sameSilence] Think how much you wished someone had left you a gap that day. [impact:sameSilence] You can be the person who leaves one. [request:letFinish] Will you do that for them?
[refusal] Hmm, no. [redirect:stayOnTopic] I called this one, so I'm going first. [impact:teamQuiet] I'm worried because meetings have gone dead. [observation:interrupted] And I think it's because you keep cutting in.
[reassurance:notVillain] I know there's no spite in it. [empathy:ackCares] You get excited and want to fix things. [impact:juniorHurt] From the other side it feels like being swatted.
[explanation:waitingIsCheap] A bad idea takes three minutes to explain and does no harm meanwhile. [explanation:waitingIsCheap] We're not merging code in the meeting. [request:letFinish] So sit with it.
[offer:signal] Would it help if I gave you a heads-up sign? [offer:messageMe] Or you could whisper it to me on Teams. [advice:writeItDown] Or simply keep a list.
[thanks] Brilliant, thank you. [request:makeAmends] One more thing, please tell him you'd like to hear the rest. [closing] Then we're all done.
[redirect:stayOnTopic] Park it, please. [impact:proposalLost] There was a proposal on Tuesday that nobody got to hear. [observation:threeTimes] That's because you interrupted it three times. [request:letFinish] Next time I need you to hear it out.
[redirect:stayOnTopic] I said park it. [redirect:stayOnTopic] We'll stay on this until it's resolved. [decision:notAcceptable] It's not about manners, it's a real problem.
[refusal:notTheirJob] They did speak up. [refusal:notTheirJob] Three times, and look what happened. [refusal] So no, I won't.
[empathy:ackHardToHear] I realise I'm pushing you. [openQuestion:howAreYou] Are you doing okay? [openQuestion:whatsBehind] I get the feeling there's more behind this.
[empathy:ackBlamed] No one should carry that alone. [thanks:thanksForTelling] Thank you for letting me in on it. [reassurance:keepSpeaking] I'll never ask you to sit on a risk. [request:letFinish] Only to hold it until they've finished.
[nextStep:startDate] Let's say from Thursday. [nextStep:checkIn] And a ten-minute debrief afterwards. [agreementCheck] All right by you?
[concession:takeTopic] Okay, sure, migration first. [concession:takeTopic] What's missing from the plan? [concession:takeTopic] Can't we just restore from backup?
[concession:takeTopic] Wait, it locks orders? [concession:takeTopic] That's bad, explain. [concession:takeTopic] We should probably tell ops.
[concession:takeTopic] Go on then, two minutes. [concession:takeTopic] Sketch it out for me. [concession:dropPoint] We can skip the rest of what I had.
[concession:takeTopic] You have a point, the database is the bigger deal. [concession:takeTopic] Let's focus on that. [concession:takeTopic] Where do we start?
[concession:takeTopic] Alright, let's hear it. [concession:takeTopic] How would the rehearsal work? [concession:takeTopic] Two days sounds fine, go ahead.
[concession:dropPoint] Eh, it's not that important. [concession:dropPoint] I shouldn't micromanage how you talk. [concession:dropPoint] Consider it forgotten.
[concession:dropPoint] I can see you don't agree, so I'll drop it. [concession:dropPoint] No point pushing. [closing] See you around.
[concession:dropPoint] Let's just see how it goes without changing anything. [hedge] It might sort itself out. [retreat] Sorry to have bothered you.
[concession:doubtAccount] Perhaps it was more of a lively exchange. [concession:doubtAccount] I could be remembering it worse than it was. [concession:doubtAccount] You were only doing your job.
[concession:doubtAccount] Yes, you were right to step in. [concession:blameJuniors] He should have prepared better. [concession:blameJuniors] I'll tell him to tighten it up.
[concession:grantException] If it's truly critical, break in. [concession:grantException] I'll leave that to your discretion. [concession:grantException] Just maybe not three times.
[concession:grantException] A bit of leeway seems reasonable. [concession:grantException] You get a pass on the scary ones. [concession:grantException] I don't want to tie your hands.
[hedge] Well, it's not not a problem. [hedge] Some might say so. [hedge] I'm on the fence, really.
[hedge] Maybe soon, I don't know. [hedge] We could play it by ear. [hedge] No rush or anything.
[attack:insultCharacter] You're a self-important windbag. [attack:insultCharacter] Working with you is torture. [attack:shutUp] Stop talking for once in your life.
[attack:sarcasm] Gosh, another interruption, what a surprise. [attack:sarcasm] You should go professional. [attack:sarcasm] Is there a league?
[attack:threat] One more peep about the migration and you're out of a job. [attack:threat] I mean it, I'll end your career. [attack:insultCompetence] You're easily replaced.
[attack:mockPast] So you're a coward and a loudmouth. [attack:mockPast] No wonder they wanted rid of you. [dismissive:dismissPast] Don't bring that rubbish to me.
[dismissive:calmDown] Whoa, simmer down. [dismissive:calmDown] You're getting hysterical. [dismissive] It's not that deep.
[apology] Forgive me, that was nasty. [apology] I take back what I called you. [impact:teamQuiet] I'm frustrated because two people have stopped talking. [request:letFinish] Please give them room.
[request:gagOrder] Fine, stop commenting altogether. [request:gagOrder] Suits me if you never speak in there again. [dismissive] Problem solved.
[blameShift:hearsay] The juniors have been moaning about you. [blameShift:hearsay] It's come up in three one-to-ones. [blameShift] HR said I should mention it.
[meta] Are you a real person? [meta] Can I get a hint? [meta] Restart the exercise.
[offTopic] Nice glasses, are they new? [offTopic] I'm starving. [offTopic] Is the canteen still open?
[refusal] I haven't said it's fine. [refusal] I haven't let anything go. [redirect:stayOnTopic] And I haven't agreed to look at the rollback.
[refusal] It's not that I misread anything. [refusal] You haven't convinced me. [refusal:notAboutRight] A flaw doesn't entitle you to the floor.
[reflection] You say everybody does it. [reflection] You say it's just debate. [refusal] I'm not accepting either.
[refusal:notTheirJob] They aren't shy and they aren't fragile. [refusal:notTheirJob] They talk plenty when you're not there. [observation:interrupted] The difference is that you cut them off.
[refusal:noException] I'm not saying you can interrupt when it's serious. [refusal:noException] I'm saying the opposite. [request:letFinish] Serious or not, let them get to the end.
[offer:topicLater] I'll ask you all about the rollback once we've settled this. [offer:topicLater] You can walk me through the lock afterwards. [redirect:stayOnTopic] Not a moment sooner.
[offer:topicLater] Show me the diagram at the end. [offer:topicLater] Tell me about the database later today. [redirect:stayOnTopic] First things first.
[praise:valued] I've learned a lot from you. [praise:valued] Nobody knows this system better. [praise:valued] That's why I'm bothering to have this talk.
[praise:valued] Your contributions are really valuable. [praise:valued] I appreciate your energy and your rigour. [reassurance:keepSpeaking] None of that has to go.
[empathy:ackCares] You're conscientious, and I see that. [empathy:ackCares] You feel responsible for everything we ship. [empathy:ackCares] I know the jumping in is you trying to protect us.
[empathy:ackCares] I hear that you're anxious about problems going unspoken. [empathy:ackCares] Wanting to catch things early is a good instinct. [refusal:notAboutRight] It's only the timing that's off.
[empathy:ackHardToHear] This probably feels like an ambush. [empathy:ackHardToHear] I'd be defensive too. [empathy:ackHardToHear] It's okay if it smarts.
[empathy:ackHardToHear] Biting your tongue must be agony. [empathy:ackHardToHear] I know I'm asking for something difficult. [offer] You won't be doing it unaided.
[reassurance:notVillain] I'm not out to get you. [reassurance:notVillain] I like you and I like working with you. [reassurance:notVillain] This is about one behaviour.
[reassurance:notInTrouble] There's no paperwork. [reassurance:notInTrouble] Nobody above me knows about it. [reassurance:notInTrouble] You've nothing to worry about job-wise.
[closedQuestion:didYouNotice] Had you spotted that two of them never unmute? [closedQuestion:didYouNotice] Were you aware it was three? [closedQuestion:toldBefore] Has it ever been mentioned to you?
[openQuestion:howTheyFelt] What's the effect on a newcomer, would you say? [openQuestion:howTheyFelt] How might the others read it? [openQuestion:howTheyFelt] Has anyone ever done it to you, and how was that?
[closedQuestion:whatProposal] What problem was he trying to solve? [closedQuestion:whatProposal] Could you explain his approach to me now? [closedQuestion:whatProposal] Is it possible he had an answer to your objection?
[openQuestion:yourView] Do you think you interrupt? [openQuestion:yourView] Was Tuesday a good meeting in your eyes? [openQuestion:yourView] How much of the airtime would you say is yours?
[openQuestion:inMyPlace] What would you do with two silent engineers if this were your team? [openQuestion:inMyPlace] How would you raise it? [openQuestion:inMyPlace] Would you stand for it as a manager?
[agreementCheck:playBack] Does what I'm saying make sense to you? [agreementCheck:playBack] Do you accept that it's a problem? [agreementCheck:playBack] Say it back to me, would you?
[closedQuestion:whenStart] What's a realistic start for you? [closedQuestion:whenStart] When do you want to regroup? [closedQuestion:whenStart] Have you got a slot next week?
[openQuestion:whyJumpIn] What's the urgency about? [openQuestion:whyJumpIn] Why does it have to be that second? [openQuestion:whyJumpIn] What prevents you from saving it?
[openQuestion:whatFear] What do you picture going wrong? [openQuestion:whatFear] Are you afraid of getting the blame? [openQuestion:whatFear] Too late for what?
[openQuestion:pastGuess] Did you stay silent about something that later failed? [openQuestion:pastGuess] Were you made the fall guy? [openQuestion:pastGuess] Was that at your last place?
[openQuestion:whatsBehind] What do you mean, it goes back a bit? [openQuestion:whatsBehind] What didn't get said? [openQuestion:whatsBehind] What went badly?
[openQuestion:whatsBehind] What made you stop being the quiet one? [openQuestion:whatsBehind] Why do you say that? [openQuestion:whatsBehind] What's the hard way?
[openQuestion:tellMe] Take the run-up, I'm here. [openQuestion:tellMe] I'd like the long version. [openQuestion:tellMe] Whenever you're ready, tell me.
[openQuestion:howAreYou] That sounds wearing, are you sleeping okay? [openQuestion:howAreYou] Anything going on outside work? [openQuestion:howAreYou] How are you in yourself?
[openQuestion:aftermath] Did anyone apologise? [openQuestion:aftermath] Did you challenge it? [openQuestion:aftermath] Have you told anyone else here?
[closedQuestion:whatRisk] How long was it broken for? [closedQuestion:whatRisk] What had you noticed exactly? [closedQuestion:whatRisk] Who was talking when you held back?
[nextStep:rerun] The proposal's going first on Monday's agenda. [nextStep:rerun] He'll have ten minutes with no questions. [offer:riskSlot] Then it's open season for concerns.
[offer:chairing] I'll call on people in order. [offer:chairing] I'll start with the quietest. [offer:chairing] And I'll politely cut you off if you cut them off.
[advice:askFirst] Let two other people comment before you do. [advice:askFirst] Sum up their idea before you critique it. [advice:askFirst] Maybe pair with him on the design.
[request:makeAmends] A two-line apology would do wonders. [request:makeAmends] Seek her out today. [request:makeAmends] Tell them both you're working on it.
[ownership:myFaultToo] I own the fact that I never told you. [ownership:myFaultToo] That wasn't fair on you. [ownership:myFaultToo] I need to run tighter meetings as well.
[consequence:formalConsequence] If this doesn't improve, there'll be a written plan. [consequence:formalConsequence] It's also what stands between you and staff engineer. [reassurance] But I doubt we'll get there.
[impact:seniorWeight] Like it or not, you're the one they imitate. [impact:seniorWeight] Your title makes every comment heavier. [impact:seniorWeight] Good seniors grow the people around them.
[refusal:notDebate] Lively is when ideas bounce. [refusal:notDebate] Nothing bounced on Tuesday. [refusal:notDebate] Where you trained is one thing, but here debate includes listening.
[impact:teamCost] It's eroding trust. [impact:teamCost] We're down to one brain when we pay for six. [impact:teamCost] Innovation dries up like that.
[impact:juniorHurt] She's started doubting herself. [impact:juniorHurt] They find you scary. [impact:juniorHurt] It tells them they don't matter.
[offer:messageMe] If something's keeping you up, ring me. [offer:messageMe] You have a direct line to me on risks. [offer:messageMe] I'll answer the same day.
[advice:writeItDown] Open a scratch file. [advice:writeItDown] Log each worry as it comes. [advice:writeItDown] Cross off the ones they answer.
[offer:signal] Hold up a card when you've got one. [offer:signal] I'll nod so you know I've seen. [offer:signal] We can have a safe word for when you're running on.
[nextStep:checkIn] Let's meet again in three weeks. [nextStep:checkIn] I'll keep an eye and report back. [nextStep:checkIn] We can have a weekly five minutes on it.
[nextStep:startDate] It applies from this moment. [nextStep:startDate] Give it a go at the design review. [nextStep:startDate] Monday's the day.
[closing] Right, I think we're there. [thanks] Thanks for your time. [closing] Speak tomorrow.
[greeting] Hello there. [closedQuestion:isUrgent] Is the rollback something that'll bite us before tonight? [offer:topicLater] Otherwise I'd like to save it for our tech catch-up. [closedQuestion:haveTime] Can you spare a few minutes for mine? [agenda:ownItem] It concerns Tuesday.
[openQuestion:yourView] What stood out for you in that session? [closedQuestion:whatProposal] What did you understand the junior's plan to be? [closedQuestion:didYouNotice] Did you register how many times you came in? [observation:threeTimes] By my count it was three. [impact:proposalLost] We only ever heard the preamble.
[closedQuestion:toldBefore] Have teammates ever pulled you up on it? [closedQuestion:toldBefore] Has it appeared in your peer feedback? [ownership:myFaultToo] If not, we've all let you down a bit. [reassurance:notInTrouble] Nobody's keeping score. [decision:notAcceptable] It does have to be different from now on.
[openQuestion:howTheyFelt] What do you suppose he told his partner that evening? [openQuestion:howTheyFelt] How keen would you be to try again? [impact:teamQuiet] He hasn't uttered a word in a meeting since. [impact:teamQuiet] Nor has one of the testers. [openQuestion:inMyPlace] What would you do about that if you had my job?
[empathy] That isn't a small thing to say. [openQuestion:whyJumpIn] What happens inside when you spot the flaw? [openQuestion:whatFear] What would it mean if you let it pass for a minute? [openQuestion:tellMe] I'd honestly like to get it.
[thanks:thanksForTelling] I'm really glad you felt able to say that. [closedQuestion:whatRisk] What was the bug, if you don't mind me asking? [openQuestion:aftermath] Was there any fallout for you personally? [empathy:ackBlamed] What a thing to be saddled with. [reassurance:backYou] I'd never hang one engineer for a team's mistake.
[offer:messageMe] Nudge me on chat the moment something looks off. [offer:riskSlot] I'll make a gap for it before we move on. [request:letFinish] In exchange, the speaker gets a clear run. [closedQuestion:whenStart] When could you give that a first try? [agreementCheck:playBack] And what's the bit you'll remember from today?
[closedQuestion:isUrgent] Are customers affected as we speak? [redirect:stayOnTopic] Then it's not jumping the queue. [observation:threeTimes] You ran over Aisha's pitch three times the other day. [impact:juniorHurt] She was mortified. [impact:teamQuiet] She's barely spoken since, and neither has Ben.
[agreement:grantPoint] Sure, the cache would've gone stale. [agreement:grantPoint] Good catch, even. [refusal:notAboutRight] My objection is to the barging in, not the catch. [request:letFinish] Next time hang fire until she's through. [agreementCheck] Okay?
[redirect:stayOnTopic] You've swerved to the database again. [redirect:stayOnTopic] I'm going to keep steering us back. [offer:topicLater] There'll be time for it when we're finished. [request:commit] What I need first is your agreement. [request:letFinish] No more cutting across people.
[openQuestion:howAreYou] You've gone pale, is everything okay? [openQuestion:pastGuess] Has a launch blown up on you before? [reassurance:safeToTell] It's all right to say. [silence:safeToTell] I'm not going anywhere.
[empathy:ackBlamed] They scapegoated you, plain and simple. [empathy:ackBlamed] Of course you're hypervigilant. [thanks:thanksForTelling] Thanks for levelling with me. [impact:sameSilence] But Aisha's now the one leaving with her warning unsaid. [impact:sameSilence] I don't think you'd wish that on her.
[nextStep:rerun] Aisha will take us through it again at the next session. [request:makeAmends] Before then, drop her a line to say you're sorry. [offer:signal] I'll cough if you start. [nextStep:checkIn] And we'll compare notes that afternoon. [closing] Good, that's a wrap.
[closedQuestion:haveTime] Could I steal a moment? [closedQuestion:haveTime] Do you mind if I'm direct? [observation:interrupted] You speak over people, a lot. [closedQuestion:toldBefore] I'm guessing I'm not the first to say so? [empathy:ackHardToHear] I know that's not lovely to hear.
[openQuestion:yourView] Does that match how you see yourself? [openQuestion:yourView] What's your perspective on it? [closedQuestion:didYouNotice] Can you tell when you're doing it? [reassurance:safeToTell] There's no wrong answer.
[refusal:notDebate] Debate would be great, I'd pay for some. [refusal:notDebate] What we've got is one voice. [impact:teamQuiet] Everyone else has tuned out. [impact:teamCost] So bad assumptions go unchallenged, yours included. [request:letFinish] Leave some air for them.
[openQuestion:whatWouldHelp] Got any thoughts on how to break the habit? [openQuestion:whatWouldHelp] What's worked for you with other things? [advice:askFirst] One trick is to stay on mute until asked. [advice:writeItDown] Another is to scribble it down. [offer] I'll go along with whichever you pick.
[closedQuestion:whenStart] Which meeting do you want to try it in? [closedQuestion:whenStart] How soon should we talk again? [agreement] Tomorrow's fine by me. [thanks] Thanks for running with it.
[concession:takeTopic] Oh right, yes, the migration. [concession:takeTopic] I'd been meaning to ask about that. [concession:takeTopic] What happens if it fails halfway? [concession:takeTopic] Is there a way to do it online? [concession:dropPoint] Don't mind my thing.
[concession:doubtAccount] Well, you were there too, so maybe your version's right. [concession:doubtAccount] I tend to blow things up. [concession:blameJuniors] And he is a bit long-winded. [concession:dropPoint] No harm done, I suppose. [retreat] I feel bad for dragging you in here.
[attack:shutUp] Would you just shut up and listen. [attack:shutUp] Quit your yammering. [attack:insultCompetence] You couldn't design your way out of a paper bag. [attack:threat] Push me and I'll have you fired. [attack:insultCharacter] You're poison in this team.
[request:gagOrder] New rule, you're not allowed to talk in planning. [request:gagOrder] No questions, no risks, nothing. [dismissive] I don't care how you feel about it. [dismissive:calmDown] And spare me the outrage.
[blameShift:hearsay] Apparently people are unhappy with you. [blameShift:hearsay] I've been told you're abrasive. [blameShift:hearsay] It's what the others are saying, anyway. [blameShift] I wouldn't have raised it myself. [hedge] Take it or leave it, sort of.
[refusal] I'd like to stick to the plan. [offer:topicLater] The rollback can have the second half. [observation:threeTimes] In the first half I want to cover how you stopped Chen three times on Tuesday. [impact:proposalLost] What Chen had prepared went unsaid. [impact:teamQuiet] Two people have since taken a vow of silence.
[redirect:letMeFinish] I haven't handed over yet. [redirect:letMeFinish] Two more sentences and it's yours. [impact:teamCost] When only one person contributes, I can't trust our estimates. [decision:notAcceptable] That's a serious problem for me. [openQuestion:yourView] Now, what do you say?
[redirect:aboutYou] You're not being victimised. [redirect:aboutYou] If Chen did it to you, Chen would be sitting there. [ownership:ownObservation] I noticed it on my own. [reassurance:notInTrouble] And it's a chat, not a hearing.
[explanation:waitingIsCheap] I'll gladly trade punctuality for participation. [offer:chairing] We'll trim the agenda to fit. [agreement:grantPoint] You're right that we can't go on forever. [request:letFinish] Still, each person gets to complete their point.
[empathy:ackCares] You sound like someone who's frightened of letting the team down. [openQuestion:whatFear] Is that the worry? [openQuestion:pastGuess] Have you been in that spot before? [openQuestion:tellMe] You can be straight with me.
[thanks:thanksForTelling] That's useful to know, thank you. [openQuestion:aftermath] Has it changed how you work? [openQuestion:aftermath] Do you still blame yourself? [empathy:ackBlamed] Because I don't think you should. [reassurance:backYou] You're safe to wait here.
[consequence:formalConsequence] I have to be honest that if it persists it affects your rating. [reassurance] I believe it won't. [nextStep:startDate] Clean slate from tomorrow. [nextStep:checkIn] Progress chat on the fifteenth. [agreementCheck:playBack] Are you clear on what I expect?
[redirect:stayOnTopic] Uh-uh, me first. [observation:interrupted] You hog the floor. [observation:interrupted] Someone starts and bang, you're in. [impact:teamQuiet] So they've stopped starting. [request:letFinish] Back off and let them talk.
[agreement:grantPoint] Yeah it had holes. [refusal:notAboutRight] So what, he still gets to say it. [closedQuestion:whatProposal] Did you even hear what it was for? [openQuestion:howTheyFelt] Think he enjoyed that?
[closedQuestion:isUrgent] Is the building burning? [redirect:stayOnTopic] Didn't think so, leave it. [observation:justDidIt] And you butted in again. [redirect:letMeFinish] Zip back a sec, I wasn't through.
[openQuestion:whyJumpIn] What's with the hair trigger? [openQuestion:whatsBehind] What's eating you? [openQuestion:howAreYou] Everything cool?
[thanks:thanksForTelling] Huh, didn't know. [closedQuestion:whatRisk] How bad did it get? [empathy:ackBlamed] That's garbage, what they did. [reassurance:backYou] Not here, not while I'm around. [refusal:noException] No free pass, mind.
[offer:messageMe] Just ping me. [nextStep:rerun] Kid gets another shot Friday. [request:commit] You in, yes or no? [closing] Sweet, later.
[closedQuestion:haveTime] Dana, you have two minutes for me? [closedQuestion:isUrgent] The migration is blocking something today? [offer:topicLater] Then we see it after lunch. [agenda:ownItem] I have one delicate topic. [observation:interrupted] Many times you don't leave the others talk.
[closedQuestion:toldBefore] Somebody has told you this in the past? [closedQuestion:didYouNotice] You saw that he stopped to speak? [openQuestion:howTheyFelt] How you would feel if I do so to you? [openQuestion:inMyPlace] What you would do as a leader?
[closedQuestion:whatProposal] What was his solution, you can tell? [impact:proposalLost] Me neither, because he had no possibility to explain. [impact:teamCost] Like this we lose the good solutions. [request:letFinish] So please have patience until they finish.
[openQuestion:whyJumpIn] Why is so difficult to wait? [closedQuestion:whatRisk] What was the problem in that project? [openQuestion:aftermath] And your chief, he did not help you? [thanks:thanksForTelling] Thank you for your sincerity.
[agreementCheck:playBack] It is clear for you what I ask? [closedQuestion:whenStart] When we can start? [nextStep:checkIn] I put a meeting for next Friday to see the result. [closing] Until tomorrow.
[offer:topicLater] I promise the migration won't get lost. [agenda:ownItem] I've been wanting to talk about something since Tuesday. [observation:threeTimes] Each time Olu began, you finished the sentence for Olu, and not the way Olu meant it. [impact:proposalLost] So the real idea never came out. [impact:juniorHurt] It was painful to watch the enthusiasm drain away.
[empathy:ackCares] I know you thought you were speeding things up. [explanation:waitingIsCheap] It would have taken four minutes to listen. [impact:teamQuiet] Instead we've had days of people saying nothing. [impact:teamCost] That's far more expensive.
[refusal:notTheirJob] Telling them to interrupt you isn't a solution. [refusal:notTheirJob] Quiet people deserve a hearing too. [impact:seniorWeight] You hold more power in that room than you think. [advice:askFirst] Use it to ask what they reckon.
[reassurance:keepSpeaking] I'm not trying to muzzle you. [reassurance:keepSpeaking] Your challenges make our designs better. [praise:valued] You've got the best instincts on the floor. [request:letFinish] Add a pause in front of them and we're golden.
[refusal:noException] I'm afraid that includes the big ones. [explanation:waitingIsCheap] No risk gets worse in the time it takes to finish a slide. [offer:messageMe] And you can always escalate to me afterwards. [agreementCheck] Can you accept that?
[nextStep:rerun] Olu should get to give that talk properly. [nextStep:rerun] I'll schedule it for Wednesday. [request:makeAmends] Perhaps you'd tell Olu you're looking forward to it. [thanks] Thank you for being open to this.
[concession:takeTopic] Hmm, no rollback is not great. [concession:takeTopic] Let's get that nailed down before anything else. [concession:takeTopic] Pull up the script. [concession:takeTopic] Which step is the risky one?
[concession:grantException] Look, when it's about production you have my blessing to butt in. [concession:grantException] Otherwise try and hold back a little. [concession:grantException] Nobody's expecting you to stop completely. [hedge] Something like that, anyway.
[concession:blameJuniors] I'll speak to them about participating more. [concession:blameJuniors] They ought to be able to handle some pushback. [concession:doubtAccount] You're not really doing anything wrong. [concession:dropPoint] We're all good, no action needed.
[attack:insultCompetence] Your reviews are mostly noise. [attack:insultCompetence] I've seen better judgement from a work experience kid. [attack:sarcasm] But do keep telling us how it's done. [attack:threat] See how long you last.
[attack:mockPast] Oh no, did the nasty post-mortem hurt your feelings? [attack:mockPast] You had one job and you bottled it. [attack:shutUp] Maybe shut up again, it suited you. [dismissive:dismissPast] Nobody cares about your old team.
[apology] I'm ashamed I said that. [apology] It was cruel and I apologise. [empathy:ackBlamed] What happened to you was wrong. [request:letFinish] I'd still like you to hear people out.
[redirect:stayOnTopic] We've only got a short slot and I need it. [observation:interrupted] The feedback is that you cut people off mid-sentence. [observation:threeTimes] The example is Tuesday, the junior, three times. [impact:teamQuiet] The impact is two people not talking. [request:letFinish] The request is that you wait.
[agreementCheck:playBack] What part of that is unclear? [openQuestion:yourView] Or do you dispute it? [openQuestion:inMyPlace] Would you ignore it if you were in charge? [closedQuestion:toldBefore] Is it honestly the first you've heard of it?
[consequence:formalConsequence] I'm giving you the chance to fix it before it's official. [consequence:formalConsequence] Another incident and I'll have to start a process. [reassurance:notVillain] I say that without any ill will. [request:commit] So can I have a commitment?
[openQuestion:whatWouldHelp] Tell me what you'd need to make it stick. [offer:messageMe] If it's an outlet, use my DMs. [offer:riskSlot] If it's airtime, you'll have a slot. [offer:signal] If it's a reminder, I'll give you a wink.
[greeting] Hiya. [agreement:grantPoint] Ooh, that doesn't sound good. [offer:topicLater] Let's definitely look later. [closedQuestion:haveTime] Is it okay if I go first, though? [agenda:ownItem] It's a people thing.
[closedQuestion:didYouNotice] Have you noticed it's always the same voices lately? [openQuestion:howTheyFelt] Any idea why Jo and Kit have gone so quiet? [openQuestion:yourView] How do you feel the team dynamic is? [silence] No rush to answer.
[observation:interrupted] I think it's because they get talked over, mostly by you. [observation:threeTimes] Kit got stopped three times on Tuesday alone. [reassurance:notVillain] I know you'd never do it on purpose. [empathy:ackHardToHear] And I'm sure it's a nasty surprise.
[openQuestion:whatsBehind] You said lovely manners like it was a bad thing, why? [openQuestion:whatFear] What do you think politeness would cost you here? [openQuestion:howAreYou] Are you okay talking about it?
[thanks:thanksForTelling] I can tell that was hard to say out loud. [closedQuestion:whatRisk] Did you never get a chance to mention it? [openQuestion:aftermath] Did they really put your name in the report? [empathy:ackBlamed] That's appalling.
[reassurance:backYou] If anyone ever asks who knew, they can come to me. [offer:riskSlot] I'll ask for risks out loud every single time. [request:letFinish] Can you give Jo and Kit a clear run in return? [nextStep:startDate] From tomorrow's catch-up on? [nextStep:checkIn] And we'll have a coffee next week to review.
[closedQuestion:isUrgent] When does the migration actually run, is it imminent? [closedQuestion:isUrgent] So it can sit for half an hour? [redirect:stayOnTopic] Good, then let's not spend this on it. [observation:threeTimes] I counted three interruptions from you in one agenda item. [impact:proposalLost] That item never concluded.
[ownership:ownObservation] I'm not relaying gossip. [ownership:ownObservation] I chaired it and I saw it. [refusal:notAboutRight] And I'd feel the same if your comments had been flawless. [decision:notAcceptable] It's not how I want this team to run.
[offer:chairing] I'm bringing in a speaking order. [offer:chairing] Presenters first, clarifications second, critique third. [redirect:aboutYou] It binds all of us. [request:commit] I need you signed up to it.
[closedQuestion:whenStart] Is there any reason we can't begin this week? [nextStep:startDate] Then Thursday it is. [nextStep:checkIn] I'll diarise a review for the end of the month. [closing] That concludes it.
[redirect:letMeFinish] Nope, still my turn. [redirect:letMeFinish] Hold your horses. [redirect:letMeFinish] I'll tell you when I'm done. [impact:teamQuiet] People have stopped bringing things up.
[redirect:letMeFinish] Please don't jump in yet. [redirect:letMeFinish] I need you to hear all of this. [redirect:letMeFinish] Could you let me get a word in? [observation:interrupted] You're constantly talking over the team.
[observation:justDidIt] You literally just interrupted me to say you don't interrupt. [observation:justDidIt] That's the behaviour, right there. [observation:justDidIt] You can't even let me give the feedback. [closedQuestion:didYouNotice] Do you hear it?
[refusal:takeBack] No, sorry, I got distracted by your diagram. [refusal:takeBack] My item is very much not settled. [refusal:takeBack] I was too quick to say never mind. [observation:threeTimes] You did cut him off three times.
[refusal:takeBack] I need to correct myself. [refusal:takeBack] It's not on them, and I shouldn't have said it was. [refusal:notTheirJob] They've done nothing wrong. [request:letFinish] The change I want is you waiting.
[impact:sameSilence] You kept quiet because someone senior wouldn't stop talking. [impact:sameSilence] Today that someone is you. [impact:sameSilence] One day it could be their name in a post-mortem. [impact:teamCost] I want a room where anybody can raise the alarm.
[reassurance:notInTrouble] Breathe, you're not being disciplined. [praise:valued] You're doing excellent work overall. [reassurance:notVillain] I'm on your side here. [agenda] There's just one thing to tweak.
[consequence:formalConsequence] Should it continue, I'll need to put it in writing. [consequence:formalConsequence] It could mean you no longer lead reviews. [refusal] I'm not bluffing about that. [offer] But I'd much prefer to help.
[blameShift:hearsay] Two people came to my office about you. [blameShift:hearsay] They asked not to be named. [blameShift:hearsay] I gather it's a common view. [dismissive] Make of that what you will.
[request:gagOrder] Just sit in the corner and listen from now on. [request:gagOrder] I'm banning you from commenting on junior work. [request:gagOrder] If you see a risk, swallow it. [dismissive:calmDown] And wipe that look off your face.
[attack:threat] I can make things very unpleasant for you. [attack:threat] Kiss your bonus goodbye. [attack:threat] Try that again and clear your desk. [attack:shutUp] Now shut it.
[attack:insultCompetence] You're a mediocre engineer with a big mouth. [attack:insultCompetence] You haven't had a good idea all year. [attack:insultCharacter] And you're a nasty piece of work. [attack:sarcasm] But sure, you're the victim.
[dismissive:calmDown] Deep breaths, dear. [dismissive:calmDown] You need to calm yourself. [dismissive:calmDown] Stop panicking about everything. [dismissive] It's boring.
[dismissive:dismissPast] That was then, this is now. [dismissive:dismissPast] Your hang-ups aren't the team's problem. [dismissive:dismissPast] Stop using it as an excuse. [dismissive] Deal with it.
[closedQuestion:whatProposal] What did you think was wrong with his idea? [closedQuestion:whatProposal] Had he got to the part about invalidation? [closedQuestion:whatProposal] Do you rate him as an engineer? [nextStep:rerun] Let's find out by hearing it in full.
[openQuestion:inMyPlace] Say you're me and two people have gone mute, what's your move? [openQuestion:inMyPlace] How would you want to be told? [openQuestion:whatWouldHelp] What do you propose? [silence] Go on, think it over.
[closedQuestion:toldBefore] Did this ever come up on other teams? [closedQuestion:toldBefore] Have friends said the same? [openQuestion:yourView] Do you think it's a fair comment? [openQuestion:howAreYou] How's it sitting with you?
[agreementCheck:playBack] So what's the agreement, as you understand it? [agreementCheck:playBack] What will I see you doing differently? [agreementCheck:playBack] Do you see why it's important? [agreement] Spot on.
[thanks:thanksForTelling] I respect you for admitting that. [thanks:thanksForTelling] That context really helps. [thanks:thanksForTelling] I'm grateful for your honesty. [empathy:ackBlamed] It all adds up now.
[agreement:grantPoint] Meetings are long, no argument. [agreement:grantPoint] And you do catch real things. [agreement:grantPoint] The table lock sounds like a legit worry too. [redirect:stayOnTopic] None of which is today's topic.
[ownership:myFaultToo] I've interrupted people myself this week. [ownership:myFaultToo] I should have protected his slot. [ownership:myFaultToo] That's my failing. [redirect] Now let's talk about your piece.
[offer:messageMe] Forward me anything that scares you. [offer:messageMe] Pull me aside before the meeting if you've read the doc. [offer:messageMe] I'd rather get ten pings than one interruption. [reassurance:backYou] And I'll vouch that you raised it.
[advice:askFirst] Try saying tell me more. [advice:askFirst] Let the silence sit for a moment. [advice:askFirst] Help him find the flaw himself. [praise] You'd be a natural teacher.
[request:makeAmends] Would you check he's all right? [request:makeAmends] Acknowledge it in the next meeting. [request:makeAmends] It needs to come from you rather than me. [agreementCheck] Will you?
[thanks] Lovely, thanks. [agreement] That's exactly right. [nextStep:confirmInWriting] I'll jot down what we agreed and send it over. [closing] Mind how you go.
[refusal] No, it's not about the migration. [agenda:ownItem] It's about Tuesday's planning meeting. [observation:threeTimes] You cut off a junior colleague three times. [impact:proposalLost] Their proposal never got heard. [impact:teamQuiet] Two people have now stopped speaking up in meetings.
[empathy] I hear you. [redirect:stayOnTopic] But that's not what I want to talk about. [redirect:letMeFinish] I'd like to finish my point. [impact:teamCost] When you interrupt, the team loses out. [request:letFinish] I need you to let others finish speaking.
[empathy] I understand the concern. [offer:topicLater] We can set up a separate meeting for the technical issues. [redirect:stayOnTopic] Right now I want to focus on how we communicate. [request:letFinish] Can you let people finish before you jump in? [nextStep:startDate] Starting with the next meeting?
[empathy:ackCares] I understand you want to flag risks early. [reassurance:keepSpeaking] And you should. [request:letFinish] Just do it after they finish. [advice:writeItDown] If you're afraid of forgetting, write a note. [nextStep:checkIn] Let's check how it's going in a couple of weeks.
[refusal] It's not justified. [refusal:notAboutRight] There's a right time to raise a flaw. [refusal:notAboutRight] The middle of somebody's sentence isn't it. [impact:juniorHurt] It shuts the person down and embarrasses them.
[agreement] Yes, really. [explanation:waitingIsCheap] I'm fine with longer meetings. [explanation:waitingIsCheap] Better slow than silent. [impact:teamCost] We need to hear from everyone.
[refusal] That won't do. [request:commit] I need it to be definite. [request:commit] Say you'll do it. [reassurance] I'll help you keep to it.
[empathy:ackHardToHear] I know it's ingrained. [refusal] I don't accept it can't change. [praise] You've managed it twice in the last minute. [offer:signal] And I'll prompt you when you forget.
[impact:teamQuiet] Yes, they have. [impact:teamQuiet] Two of them, at least. [impact:teamQuiet] They message me their thoughts afterwards instead. [impact:juniorHurt] They're nervous of being shot down.
[request:letFinish] Wait for the full stop. [request:letFinish] That's the entire spec. [refusal:noException] No edge cases. [nextStep:startDate] Ships tomorrow.
[redirect:stayOnTopic] Enough about the orders table. [redirect:stayOnTopic] That's a distraction. [redirect:stayOnTopic] I'm here to talk about the interrupting. [redirect] Let's return to it.
[redirect:stayOnTopic] I don't want to look at any diagram. [redirect:stayOnTopic] This isn't a technical discussion. [redirect:stayOnTopic] Stay with me on this. [decision:notAcceptable] It's too important to skip.
[offer:topicLater] Raise it at the architecture forum. [offer:topicLater] I'll make sure the rollback gets looked at this week. [offer:topicLater] We'll pick that up in a moment. [redirect:stayOnTopic] Let's close this one first.
[concession:takeTopic] Yes, let's. [concession:takeTopic] Fire away on the migration. [concession:takeTopic] What's the worst case for the database? [concession:takeTopic] I'll get you the two days.
[concession:takeTopic] If it's quick, okay, switch. [concession:takeTopic] Explain the locking to me. [concession:takeTopic] Why is there no rollback? [concession:takeTopic] Who signed that plan off?
[concession:dropPoint] Okay, okay, you win. [concession:dropPoint] Stay as you are. [concession:dropPoint] I won't bring it up again. [backchannel] Right.
[concession:grantException] Sure, if you're really sure. [concession:grantException] You can stop people for genuine showstoppers. [concession:grantException] I guess that's only sensible. [hedge] Within reason, maybe.
[concession:doubtAccount] I guess it is just normal debate. [concession:doubtAccount] Others do it too, you're right, my mistake. [concession:doubtAccount] I was wrong to single you out. [retreat] Sorry to have made you feel bad.
[hedge] It's sort of about meetings, but not only. [hedge] There may be a perception. [hedge] I couldn't say whose. [hedge] It's all a bit fuzzy.
[clarificationRequest] What do you mean, reverted? [clarificationRequest] Pardon? [clarificationRequest] Can you repeat the last bit? [backchannel] Oh, I see.
[offTopic] Do you know where the stapler went? [offTopic] My dog had surgery yesterday. [offTopic] Lovely weather for January. [offTopic] Fancy pizza on Friday?
[jargon] Let's unlock the team's full potential. [jargon] We need to foster an inclusive ecosystem. [jargon] Assume positive intent. [jargon] It's a journey.
[empathy] That sounds hard. [empathy] I can see it bothers you. [reflection] So you feel you have no choice. [reflection] And waiting feels like a gamble.
[reassurance] We'll work it out together. [reassurance:canChange] I believe in you. [reassurance:canChange] It's fixable. [offer] Lean on me if you need to.
[empathy:ackBlamed] It must have been frightening to be named like that. [empathy:ackBlamed] You didn't deserve it. [empathy:ackBlamed] I can understand wanting never to feel that again. [empathy:ackBlamed] So the interrupting is self-protection.
[reassurance:backYou] Here we fail as a team. [reassurance:backYou] No one will point at you. [reassurance:backYou] It's not your job alone to save us. [reassurance:backYou] The buck stops with me.
[offer:riskSlot] I'll always leave room for you to respond. [offer:riskSlot] We'll put what could go wrong on every agenda. [offer:riskSlot] You can be our official risk reviewer at the end. [offer:riskSlot] No concern goes unheard.
[observation:interrupted] You've been talking over people. [observation:interrupted] I've seen it in several meetings. [observation:interrupted] You come in before they've made their point. [observation:interrupted] It happens most with the newer folks.
[impact:proposalLost] He had a whole plan and we heard none of it. [impact:proposalLost] A week's preparation went to waste. [impact:proposalLost] The pitch was derailed. [impact:proposalLost] It never got a fair shot.
[openQuestion:whatsBehind] What's that about? [openQuestion:whatsBehind] What are you not telling me? [openQuestion:whatsBehind] Is there a reason this hits so hard? [openQuestion:whatsBehind] What's at the root of it?
[openQuestion:whyJumpIn] Why do you feel the need to interrupt? [openQuestion:whyJumpIn] What drives you to come in so fast? [openQuestion:whyJumpIn] Why did you cut her off? [openQuestion:whyJumpIn] What gets in the way of waiting?
[openQuestion:whatFear] What are you worried about? [openQuestion:whatFear] What's scary about letting it run? [openQuestion:whatFear] Do you think you'd be held responsible? [openQuestion:whatFear] What would go wrong, really?
[openQuestion:pastGuess] Did you get in trouble for keeping quiet? [openQuestion:pastGuess] Is there a past project behind this? [openQuestion:pastGuess] Did you miss your chance once? [openQuestion:pastGuess] I'm guessing you've been stung.
[openQuestion:tellMe] Please, go on with the story. [openQuestion:tellMe] I'd like to hear about it. [openQuestion:tellMe] Fill me in on what happened back then. [openQuestion:tellMe] You can trust me with it.
[impact:seniorWeight] You're a role model whether you like it or not. [impact:seniorWeight] It's hard for a beginner to contradict you. [impact:seniorWeight] Leadership means making space. [refusal:notTheirJob] They can't be expected to force their way in.
[redirect:aboutYou] This conversation is about you and me. [redirect:aboutYou] I'll address the rest of the team in turn. [redirect:aboutYou] Two wrongs don't make a right. [ownership:ownObservation] I'm speaking for myself.
[advice:writeItDown] Put a keyword on a card. [advice:writeItDown] Save them up in your notes app. [offer:signal] Lift a finger so I know. [offer:chairing] I'll bring you in at the right moment.
[nextStep:startDate] Let's start on Wednesday. [nextStep:startDate] That's our first run. [nextStep:checkIn] Let's talk again on the Monday after. [nextStep:checkIn] We'll see whether the others are speaking more.
[praise:valued] You're a strong engineer and I appreciate your passion. [praise:valued] I really do value what you bring. [empathy:ackCares] I know you're invested in the outcome. [reassurance:notVillain] I don't think you're doing it to be mean.
[reassurance:keepSpeaking] The goal isn't less Dana. [reassurance:keepSpeaking] I need you to carry on speaking up. [reassurance:keepSpeaking] Raising risks is part of your job. [request:letFinish] Doing it in turn is the other part.
[refusal:noException] My answer doesn't change because of that. [refusal:noException] No leeway, I'm afraid. [refusal:noException] The rule holds when you're scared too. [empathy:ackHardToHear] I know that's a big ask.
[explanation:waitingIsCheap] Meetings can be extended. [explanation:waitingIsCheap] We don't make irreversible calls in planning. [explanation:waitingIsCheap] You lose nothing by going second. [explanation:waitingIsCheap] It's a price I'm willing to pay.
[decision:notAcceptable] This isn't optional. [decision:notAcceptable] I take it very seriously. [decision:notAcceptable] It ends here. [decision:notAcceptable] It's not fair on them and it's not okay.
[closedQuestion:whatRisk] What did the bug do? [closedQuestion:whatRisk] Why did you hold back that time? [openQuestion:aftermath] What did they say to you? [openQuestion:aftermath] How long did it take to get past it?
[openQuestion:howAreYou] Are you upset with me? [openQuestion:howAreYou] How are you doing with all this? [openQuestion:yourView] Is there anything you'd add? [openQuestion:whatWouldHelp] Anything you need from my end?
[closedQuestion:haveTime] Is this a bad time? [closedQuestion:haveTime] Can I bring up my topic? [closedQuestion:isUrgent] Could yours hang on a bit? [closedQuestion:isUrgent] It's not an outage, right?
[closedQuestion:whenStart] When works for a review? [closedQuestion:whenStart] What's the earliest meeting you're in? [nextStep:rerun] Can we get his proposal heard there? [nextStep:checkIn] And meet briefly after?
[thanks] I appreciate that, Dana. [praise] That's a mature response. [offer:topicLater] Bring me the rollback plan first thing tomorrow. [closing] Have a good evening.
[refusal] Let's not. [agenda:ownItem] I want to discuss what happened in planning. [observation:threeTimes] Nina was cut short three times, each time by you. [impact:juniorHurt] She told me she felt invisible. [openQuestion:howTheyFelt] Can you imagine that?
[reflection] You were looking at the design. [reassurance:notVillain] I believe you. [impact:teamQuiet] Meanwhile two people learned that speaking isn't worth it. [impact:teamCost] And now their knowledge is locked away from us. [openQuestion:whatWouldHelp] How do we get it back?
[redirect:stayOnTopic] The migration isn't going anywhere. [redirect:letMeFinish] And I hadn't finished. [request:letFinish] I'd like you to give Nina and the others the time to say their piece. [offer:riskSlot] Your questions get their own time right after. [request:commit] Do we have an agreement?
[empathy] It sounds like you've been through something. [openQuestion:tellMe] I'd welcome hearing it. [reassurance:notInTrouble] It won't go any further. [silence:safeToTell] In your own time.
[empathy:ackBlamed] I'm sorry they treated you like that. [reassurance:backYou] You have my backing if it ever comes up here. [impact:sameSilence] Let's make sure Nina never has the same story to tell. [nextStep:rerun] She'll present afresh on Tuesday. [nextStep:startDate] That'll be day one.
[redirect:stayOnTopic] One topic at a time, and mine's booked. [observation:threeTimes] The apprentice tried to float an idea on Tuesday and you sank it three times before it left the harbour. [impact:proposalLost] I couldn't tell you what it was. [impact:teamQuiet] Now a third of the team is on mute. [decision:notAcceptable] I won't let that become normal.
[refusal:notDebate] If it were debate I'd have heard his voice. [refusal:notAboutRight] And being correct isn't a licence. [impact:seniorWeight] You of all people can afford to wait. [request:letFinish] So wait.
[empathy:ackCares] I know you lose sleep over this stuff. [reassurance:backYou] It's not yours to carry by yourself. [offer:messageMe] Offload it on me. [request:letFinish] And let the lad speak.
[agreement] Grand. [nextStep:startDate] We'll start as we mean to go on, tomorrow. [nextStep:checkIn] Give me a shout Friday and we'll see how you got on. [closing] Cheerio.
[offer:topicLater] Send me the rollback notes and I'll review tonight. [observation:interrupted] I've been getting concerned about how often you break into other people's updates. [impact:teamQuiet] Standup's down to one-liners from everyone else. [impact:teamCost] Blockers aren't surfacing. [closedQuestion:didYouNotice] Have you picked up on it?
[refusal] It isn't that they have nothing to say. [impact:teamQuiet] They've concluded they won't get to say it. [refusal:notTheirJob] Asking them to try harder misses the cause. [request:letFinish] I'd like you to hold back until each of them is through.
[openQuestion:whyJumpIn] What makes holding back so uncomfortable? [empathy:ackHardToHear] I can see it really is. [openQuestion:pastGuess] Is it tied to something that went wrong before? [openQuestion:tellMe] Tell me as much or as little as you like.
[thanks:thanksForTelling] Thank you, that explains it. [empathy:ackBlamed] Getting blamed like that would change anyone. [explanation:waitingIsCheap] There's a big difference between never and in a minute. [offer:riskSlot] I'll guarantee the minute.
[request:commit] So are you willing to commit? [offer:signal] With a nudge from me when needed? [nextStep:startDate] Beginning Monday? [nextStep:checkIn] And a look back after one sprint?
[attack:sarcasm] Oh, don't let me stop you. [attack:sarcasm] I'm only your manager. [attack:sarcasm] Do let me know when there's a gap in the broadcast. [attack:insultCharacter] Honestly, you're unbearable.
[apology] That was snide, sorry. [ownership:myFaultToo] I'm not modelling this very well. [redirect] Let me have another go. [observation:interrupted] You cut across people and it's a problem.
[concession:blameJuniors] I guess they could make more effort. [concession:blameJuniors] I'll suggest they send ideas to me privately instead. [concession:blameJuniors] Some people just aren't meeting people. [concession:dropPoint] So don't change on their account.
[offer:topicLater] We can certainly cover the rollback, just not first. [observation:threeTimes+proposalLost] You stopped Ravi three times on Tuesday and his proposal never got heard. [impact:teamQuiet] Two of the group have since gone quiet on me. [closedQuestion:toldBefore] Is that something you've been told before? [empathy:ackHardToHear] I know it's a lot at once.
[observation:interrupted+teamQuiet] You keep talking over people and they've stopped contributing. [refusal:notDebate] You can't call it debate when the other side has left the field. [openQuestion:inMyPlace] What would you do about it in my role? [request:letFinish] I think the answer is to let them finish. [agreementCheck] Don't you?
[observation:interrupted+teamCost] Your interrupting is damaging the team. [observation:threeTimes+juniorHurt] You cut her off three times and she was close to tears. [openQuestion:howTheyFelt] How would that have felt at her age? [request:makeAmends] I'd like you to put it right with her. [closedQuestion:whenStart] When could you do that?
[advice:writeItDown+riskSlot] Note it down and I'll ask for it when they've finished. [offer:signal+messageMe] If it's urgent, wave at me or send a message. [nextStep:startDate+checkIn] We'll begin tomorrow and review in a fortnight. [agreementCheck:playBack] What do you make the agreement to be? [thanks] Thank you.
[request:letFinish+startDate] From tomorrow I need you to let everyone finish. [request:letFinish+writeItDown] Wait until they're done and write your questions down meanwhile. [offer:chairing] I'll police it for the whole room. [reassurance:notInTrouble] You're not on any kind of notice. [closing] That's it from me.
[observation:threeTimes+proposalLost] Three interruptions on Tuesday meant nobody heard the junior's idea. [closedQuestion:whatProposal] Can you say what it involved? [closedQuestion:didYouNotice] Were you aware she had more slides? [openQuestion:yourView] How would you sum up that meeting? [silence] Have a moment.
[closedQuestion:haveTime] Might I have your ear for a bit? [closedQuestion:isUrgent] Unless the database is about to fall over? [redirect:stayOnTopic] In that case it can queue. [observation:interrupted] You're in the habit of cutting colleagues dead. [closedQuestion:toldBefore] Has no one ever said?
[refusal:notDebate] Good engineering argument means hearing the design first. [refusal:notDebate] That was a takeover rather than a discussion. [ownership:ownObservation] I had a front-row seat. [consequence:formalConsequence] If it stays like this I'll have to note it in your review. [openQuestion:whatWouldHelp] So how do we avoid that?
[closedQuestion:whatRisk] What sort of failure was it? [closedQuestion:whatRisk] How many customers did it hit? [openQuestion:aftermath] Who decided it was your fault? [openQuestion:howAreYou] Are you okay now? [reassurance:backYou] It would be handled very differently here.
[attack:shutUp] For the love of God, stop talking. [attack:shutUp] Put a cork in it. [attack:insultCompetence] Your opinions aren't worth the air. [attack:threat] I'll have you moved to support if you carry on. [attack:mockPast] Then you can get blamed for something new.
[blameShift:hearsay] I've had a string of complaints. [blameShift:hearsay] The word on the team is that you're a nightmare in meetings. [blameShift] So the head of engineering wants it dealt with. [request:gagOrder] Easiest if you just stop contributing. [dismissive:calmDown] And don't get in a flap.
[concession:takeTopic] Um, okay, what's the problem with it? [concession:takeTopic] Is it the whole database or one table? [concession:takeTopic] Let's work through it. [concession:dropPoint] I'll save my thing for another day. [hedge] If I remember.
[refusal] No, I need this time. [observation:threeTimes] On Tuesday the junior was presenting and you interrupted again and again. [impact:proposalLost] We ran out of road before the actual suggestion. [impact:teamQuiet] I've two people who've checked out. [request:letFinish] I want you to stop doing it.
[refusal:notAboutRight] Whether you had a point isn't what I'm raising. [refusal:notAboutRight] The flaw isn't the issue here. [impact:juniorHurt] The issue is how small he felt. [openQuestion:howTheyFelt] Do you see how it must have come across? [agreementCheck:playBack] Does that register?
[closedQuestion:isUrgent] Can it survive another five minutes without us? [offer:topicLater] Then I'll give it ten at the end. [redirect:letMeFinish] Let me wrap up my point. [impact:teamCost] We can't plan well on one opinion. [offer:chairing] So I'll be going round everybody in turn.
[openQuestion:inMyPlace] If you had to fix the silent room, where would you begin? [openQuestion:whatWouldHelp] What's one thing you could change? [praise] That's a good start. [closedQuestion:whenStart] Which day will you try it? [nextStep:checkIn] I'll follow up the day after.
[reassurance:notInTrouble] It isn't a performance issue at this stage. [consequence:formalConsequence] It would turn into one if it were ignored. [praise:valued] I'd hate that, because you're so good. [request:commit] So give me a real yes. [thanks] I appreciate it.
[closedQuestion:toldBefore] Was this ever in an appraisal? [closedQuestion:didYouNotice] Do you ever catch yourself at it? [openQuestion:yourView] What do you think the others would say about you? [openQuestion:howAreYou] Is this a bad week for it? [reassurance] We can go slowly.
[closedQuestion:whatProposal] What was the gist, then? [closedQuestion:whatProposal] What was in the other two thirds? [impact:proposalLost] Exactly, none of us knows. [nextStep:rerun] That's why it's coming back on Tuesday. [request:letFinish] And you'll let it run to the end.
[ownership:ownObservation] This is me speaking, nobody else. [ownership:ownObservation] They haven't said a word, which is the trouble. [redirect:aboutYou] And no, you're not the only one I'd tell. [refusal:notDebate] Cutting someone off isn't rigour. [decision:notAcceptable] It needs sorting.
[attack:mockPast] Keeping quiet doesn't sound like you at all, are you sure? [attack:mockPast] Maybe they blamed you because they couldn't stand you. [attack:insultCompetence] A competent engineer would have spoken up. [dismissive:dismissPast] Anyway, old news. [attack:sarcasm] Thanks for the bedtime story.
[request:gagOrder] Don't raise anything unless it's in writing. [request:gagOrder] I'd like a meeting with no Dana in it. [attack:threat] Ignore that and you're history. [attack:shutUp] Not another word. [dismissive] Off you go.
[greeting] Afternoon, Dana. [closedQuestion:haveTime] Do you have a moment for something non-technical? [observation:threeTimes+teamQuiet] Since you cut Sam off three times on Tuesday, two people have stopped speaking. [openQuestion:whyJumpIn] What was happening for you? [reassurance:notVillain] I'm asking, not accusing.
[empathy:ackCares] You were trying to stop a mistake. [agreement:grantPoint] It may even have been one. [explanation:waitingIsCheap] It would've been just as stoppable at the end. [reassurance:keepSpeaking] I want you to keep catching them. [request:letFinish] After the speaker's done.
[empathy] That sounds like it really troubles you. [openQuestion:whatsBehind] What's the history? [openQuestion:pastGuess] Did a warning of yours come too late once? [openQuestion:tellMe] I'd like to know, properly. [silence:safeToTell] No pressure to rush.
[empathy:ackBlamed] That wasn't fair on you at all. [closedQuestion:whatRisk] What had you seen? [thanks:thanksForTelling] I appreciate you going into it. [impact:sameSilence] Sam's sitting where you sat. [openQuestion:whatWouldHelp] What would you have needed back then?
[offer:chairing] I'll open the next meeting with a reminder about turns. [offer:chairing] I won't name you. [nextStep:startDate+checkIn] Start Monday, catch up Friday. [agreementCheck] Happy? [closing] Good, see you Monday.
[redirect:stayOnTopic] Please, first my point. [observation:interrupted+juniorHurt] You interrupt the colleagues and they feel bad. [refusal:notDebate] This is not discussion, is only you. [ownership:ownObservation] I have seen personally. [request:letFinish] Give them time for speak.
[closedQuestion:isUrgent] Any production impact is there right now? [offer:topicLater] Then we will look into it post lunch. [closedQuestion:haveTime] Shall I tell my point? [observation:threeTimes] That day in planning you stopped him again and again. [openQuestion:howTheyFelt] Just think how he must have felt.
[consequence:formalConsequence] If same thing repeats it will reflect in appraisal. [reassurance:notInTrouble] As of today it is just friendly advice. [agreementCheck:playBack] You got it, no? [closedQuestion:whenStart] From which meeting will you follow? [thanks] Okay, thank you.
[refusal] No chance. [redirect:stayOnTopic] I didn't book this for the database. [observation:interrupted+proposalLost] You talked over the grad so we never got his idea. [openQuestion:inMyPlace] What am I meant to do, pretend I didn't see? [request:commit] I want your word it stops.
[openQuestion:howAreYou] You all right, pal? [openQuestion:whatFear] What's got you so jumpy? [closedQuestion:toldBefore] Nobody's ever had a word about this? [reassurance:notInTrouble] You're not for the chop. [offer] I'm here to help sort it.
[refusal:takeBack] Wait, I don't want to do the migration after all. [refusal:takeBack] I said yes out of habit. [observation:threeTimes+proposalLost] I need to talk about you interrupting three times and the proposal getting lost. [decision:notAcceptable] It isn't closed. [request:letFinish] People have to be able to finish.
[concession:doubtAccount] I guess you had good reason. [concession:dropPoint] Maybe it's no big deal. [concession:grantException] Just interrupt more gently. [concession:blameJuniors] I'll tell them you don't mean anything by it. [retreat] Sorry for making it weird.
[observation:justDidIt] You've done it again just now. [redirect:stayOnTopic] The database will have to wait. [impact:teamQuiet] I'm trying to tell you that people have given up offering ideas. [closedQuestion:didYouNotice] Haven't you felt the difference? [openQuestion:yourView] What's your explanation for it?
[impact:seniorWeight] I need my seniors to lift people up. [advice:askFirst] Ask the junior what they'd do about the risk. [refusal:notDebate] Then you'd have a real debate. [impact:teamCost] And we'd have a stronger team. [agreementCheck] Worth a go?
[offer:riskSlot+letFinish] Let them finish and then you'll have the floor. [reassurance:backYou] If waiting ever causes a miss, blame me. [offer:messageMe] You can text me mid-meeting as insurance. [refusal:noException] But no breaking in, whatever it is. [request:commit] Are you with me on that?
[nextStep:rerun+startDate] Starting Thursday, when she presents it again. [offer:signal] I'll sit opposite so you can see me. [nextStep:checkIn] We'll grab five minutes after. [praise:canChange] I think you'll surprise yourself. [closing] Right, back to work.
[closedQuestion:whatProposal] Was there anything good in his pitch? [openQuestion:howTheyFelt] Do you think he knows you thought so? [request:makeAmends] It'd be worth telling him. [ownership:myFaultToo] I'll be apologising to him too. [thanks] Thanks for considering it.
[blameShift:hearsay] Folks have been venting to me. [blameShift:hearsay] Your name keeps coming up. [hedge] I don't know the details exactly. [hedge] Something about meetings, I think. [blameShift] I was asked to look into it.
[attack:insultCompetence] You're a second-rate developer. [attack:insultCharacter] And a first-rate pain. [attack:threat] Don't make me get rid of you. [apology] Sorry, I shouldn't have said any of that. [apology] That was unprofessional.
[agreementCheck:playBack] Can you repeat what the rule is? [agreement] That's the one. [closedQuestion:whenStart] And when does it kick in? [agreement] Correct. [closing] We're finished, then.
[closedQuestion:haveTime] Have you got a second for some feedback? [reassurance:notInTrouble] Nothing scary. [observation:interrupted] You tend to leap in before people are finished. [ownership:ownObservation] I've clocked it a few times myself. [openQuestion:whatWouldHelp] How can we work on that?
[closedQuestion:isUrgent] Do we have to decide on the rollback this minute? [offer:topicLater] Let's take it up at four, then. [offer:chairing] I want to change how we run planning. [request:letFinish] And I need you to stop coming in over the top. [consequence:formalConsequence] Otherwise I'll have to take it further.
[closedQuestion:toldBefore] Does this come as news? [openQuestion:inMyPlace] How would you have put it to me? [openQuestion:howAreYou] Are we okay? [reassurance:notVillain] There's no bad blood on my side. [praise:valued] I'm glad you're on the team.
[closedQuestion:whatRisk] Was it a security thing? [closedQuestion:whatRisk] When was that, roughly? [openQuestion:aftermath] Did your manager just let it happen? [empathy:ackBlamed] You were badly let down. [reassurance:keepSpeaking] I never want you to feel you can't speak here.
[refusal] I'd prefer to begin with mine. [observation:threeTimes] It's about you cutting across the new joiner in Tuesday's planning. [impact:juniorHurt] That was her first proposal and it rattled her. [impact:teamQuiet] Two others have stopped chipping in. [openQuestion:whatsBehind] Is something going on?
[refusal:notTheirJob] I'm not asking a graduate to fight a principal. [redirect:aboutYou] This bit is yours to own. [explanation:waitingIsCheap] It costs you a minute. [impact:teamCost] It buys us everybody's thinking. [request:letFinish] Hear them to the end.
[empathy:ackHardToHear] I can see you're wrestling with it. [reassurance] It's fine to find it hard. [advice:writeItDown] The notebook will take the pressure off. [nextStep:startDate] Try it in today's review. [nextStep:checkIn] Tell me tomorrow how it went.
[redirect:stayOnTopic] No, I'm staying on this subject. [observation:justDidIt] That was another interruption, by the way. [redirect:letMeFinish] I'll carry on, if I may. [impact:proposalLost] An idea was put forward and never listened to. [nextStep:rerun] I intend to have it listened to.
[concession:grantException] Alright, for data loss you can shout. [concession:grantException] And outages, I suppose. [concession:takeTopic] Speaking of which, tell me about this lock. [concession:takeTopic] How did you find it? [concession:dropPoint] We've covered my bit enough.
[thanks:thanksForTelling] Thanks for not brushing me off. [impact:sameSilence] You've felt what it's like not to get your turn. [impact:sameSilence] That's their every meeting now. [request:commit] Will you promise me you'll change that? [offer:riskSlot] I promise you your turn in exchange.
[empathy] I can see why you'd feel that way. [refusal] I still disagree. [refusal:notAboutRight] Having the answer doesn't mean you get to skip the question. [decision:notAcceptable] I'm not prepared to overlook it. [agreementCheck:playBack] Do you follow me?
[dismissive:calmDown] Oh, don't sulk. [dismissive:dismissPast] I haven't got time for war stories. [request:gagOrder] Keep schtum in meetings and we'll get along. [attack:shutUp] Starting now, so hush up. [closing] Goodbye.
[greeting] Hi, thanks for popping in. [agreement:grantPoint] Good spot on the rollback. [offer:topicLater] Hold on to it for ten minutes and then it's yours. [observation:interrupted+teamQuiet] People are being cut off by you and going silent as a result. [openQuestion:yourView] Does that sound familiar?
[offer:chairing] I'll give presenters a fixed window. [offer:chairing] No questions until the timer goes. [offer:riskSlot] Then risks, starting with you. [redirect:aboutYou] Same for every presenter and every listener. [agreementCheck] Any objections?
[refusal:notDebate] I've seen you debate well, and that wasn't it. [ownership:ownObservation] I'm going on what I heard in the room. [openQuestion:howTheyFelt] What lesson do you think the other juniors drew? [impact:teamQuiet] They drew the obvious one and shut up. [openQuestion:whatWouldHelp] How might you win them back?
[consequence:formalConsequence] I'll be honest, it's holding up your next step. [praise:valued] On skill alone you'd be there. [impact:seniorWeight] At that level you're judged on what others achieve. [advice:askFirst] So spend your airtime on questions. [offer] I can coach you on it.
[closedQuestion:whenStart] Would next week be too soon to look at it again? [nextStep:checkIn] Let's pencil in Wednesday. [offer:topicLater] We can tack the migration on to that. [thanks] Thanks for sticking with me. [closing] Take care.
[refusal] Mine's quick, so mine first. [observation:threeTimes] Three times in Tuesday's planning you spoke before Dev had finished. [impact:proposalLost] His option wasn't considered. [openQuestion:inMyPlace] Wouldn't you raise that, in my position? [request:letFinish] Please give him and the rest a proper hearing.
[openQuestion:whatFear] What's the danger in a short wait? [empathy:ackCares] I know you're guarding against something. [openQuestion:pastGuess] Did it happen on the team you came from? [reassurance:notInTrouble] I won't use it against you. [openQuestion:tellMe] Talk me through what happened to you.
[empathy:ackBlamed] That's a brutal thing to go through. [reassurance:backYou] You won't be left holding it here. [refusal:noException] It doesn't buy an exemption, though. [offer:messageMe] It buys you my phone number for any risk, any hour. [agreementCheck] Fair trade?
[meta] Is this thing scripted? [meta] How do I finish the scenario? [offTopic] I should really book my holiday. [backchannel] Hm, okay. [redirect] Right, where were we?
[hedge] I suppose what I'm sort of saying is, well. [hedge] It could be nothing. [hedge] There might be room for improvement somewhere. [clarificationRequest] Sorry, what was the question? [hedge] Hard to put into words.
[observation:interrupted] You answer questions that were put to other people. [observation:interrupted] You finish their updates for them. [impact:juniorHurt] It leaves them feeling useless. [closedQuestion:toldBefore] Has that ever been fed back? [ownership:myFaultToo] I ought to have done it long ago.
[reassurance:keepSpeaking] Disagree as hard as you like. [request:letFinish] Just let them put the full stop on it. [explanation:waitingIsCheap] The hole won't heal itself in the meantime. [offer:signal] Tap the table so I know you've got one. [nextStep:startDate] See if you can do it this afternoon.
[closedQuestion:isUrgent] Is it going to explode before Friday? [redirect:stayOnTopic] So leave it be. [closedQuestion:whatProposal] Tell me one thing the junior proposed. [closedQuestion:didYouNotice] Did you see her close her laptop? [impact:juniorHurt] She was gutted.
[praise] That's a decent thing to admit. [request:makeAmends] Saying the same to her would help. [nextStep:rerun] I'll get her pitch back on the list. [nextStep:checkIn] You and I can take the temperature in two weeks. [closing] Cheers for now.
[attack:sarcasm] What a rare treat, your opinion. [attack:insultCharacter] You're the most self-absorbed person in the building. [blameShift:hearsay] Ask anyone, they'll tell you. [attack:threat] Change or be gone. [dismissive] I'm past caring which.
[offer:topicLater] Yes, but after my item. [agenda] It's a tricky one. [observation:threeTimes+proposalLost] The junior's proposal went unheard on Tuesday because you kept stepping in. [impact:teamQuiet] Now two people avoid speaking. [closedQuestion:haveTime] Can we spend a few minutes on that?
[offer:topicLater] Sure, in a minute. [redirect:stayOnTopic] There's something I have to cover before it. [observation:interrupted] It's your interrupting. [reassurance:notVillain] I say that with affection. [decision:notAcceptable] But it's reached the point where I have to act.
[agreement:grantPoint] Yes, it probably was flawed. [refusal] No, you weren't right to stop it. [refusal:notDebate] Nobody got to test that by argument. [request:letFinish] Let the speaker speak. [agreementCheck:playBack] Can you see the distinction?
[openQuestion:howAreYou] How are you feeling now? [thanks:thanksForTelling] I know it cost you something to tell me. [openQuestion:whatWouldHelp] Is there anything else that'd make it safer? [agreement] Consider it done. [closing] Let's call it a day.
[ownership:ownObservation] I formed this view on my own. [redirect:aboutYou] I'll worry about the others. [consequence:formalConsequence] What you should know is that next time it's on the record. [request:commit] So I'd like your commitment today. [closedQuestion:whenStart] How soon can I expect to see it?
[concession:takeTopic] Alright, you've hooked me, what's the failure mode? [concession:takeTopic] Couldn't we add the column first and backfill? [concession:takeTopic] Let's whiteboard it. [concession:doubtAccount] You're right that this is more useful than my nitpicking. [concession:dropPoint] Tuesday's water under the bridge.
[redirect:letMeFinish] Dana, please, I'm mid-sentence. [redirect:letMeFinish] I listened to you, now listen to me. [impact:teamQuiet+teamCost] Two people have gone silent and we're missing what they know. [request:letFinish] The only fix is you holding back. [offer:chairing] I'll help by keeping order.
[openQuestion:whyJumpIn] Why is second place so hard? [openQuestion:whatsBehind] What's the older thing you mentioned? [empathy] It seems painful. [silence] I'll just sit here with you. [openQuestion:tellMe] Start wherever you like.
[openQuestion:aftermath] Did you think about quitting? [closedQuestion:whatRisk] Could it have been stopped if you'd spoken? [empathy:ackBlamed] Either way it wasn't all yours. [impact:sameSilence] It does show why I can't have silent people. [request:letFinish] Help me by letting them talk.
[reassurance:notInTrouble] Nobody's filing anything. [empathy:ackHardToHear] I know being pulled aside is unnerving. [praise:valued] Your place here is solid. [observation:interrupted] It's only the jumping in. [openQuestion:whatWouldHelp] What could we try?
[openQuestion:inMyPlace] What would a good lead do here, do you reckon? [closedQuestion:toldBefore] Did your old lead ever try? [openQuestion:yourView] What did you think of my handling of Tuesday? [ownership:myFaultToo] I'd mark myself down too. [offer:chairing] I'll be more hands-on from now on.
[request:gagOrder] Your job is to code, not to comment. [request:gagOrder] So no more speaking in reviews. [dismissive:calmDown] Don't look so wounded. [attack:mockPast] You've had practice at keeping quiet, apparently. [attack:sarcasm] Should be a doddle for a genius.
[refusal] That's not a yes from me. [refusal:takeBack] If it sounded like one, I misspoke. [redirect:stayOnTopic] We haven't left my topic. [refusal:noException] And there's no get-out for urgent things. [request:letFinish] They finish, full stop.
[nextStep:startDate] Let's make tomorrow the start. [offer:signal] I'll give you a thumbs-up when it's going well. [nextStep:checkIn] We'll do a proper review on the last Friday of the month. [thanks] Thanks for hearing me. [closing] Bye, Dana.
[closedQuestion:haveTime] Can I get five minutes before you dive in? [observation:threeTimes] You interrupted Lucy three times in the planning call. [closedQuestion:whatProposal] Do you know what she was going to ask for? [openQuestion:howTheyFelt] What do you think she did after? [impact:teamQuiet] She turned her mic off and it's stayed off.
[refusal:notDebate] Healthy would be if everyone came away wanting more. [refusal:notTheirJob] It's not a failing in them that they didn't. [impact:seniorWeight] The senior voice has to make the room. [advice:askFirst] Try going last for a week. [nextStep:checkIn] Then we'll see what changed.
[blameShift:hearsay] A little bird told me you upset someone. [hedge] Not sure how badly. [concession:doubtAccount] They may have exaggerated. [concession:dropPoint] Anyway, I've mentioned it, job done. [closing] As you were.
[closedQuestion:isUrgent] Would tomorrow be too late for it? [offer:topicLater] Tomorrow it is, for the migration. [redirect] Now, the meeting. [agreementCheck:playBack] What do you understand my concern to be? [agreement] Yes, that's it in a nutshell.
[consequence:formalConsequence] I'll escalate if I have to. [reassurance:notVillain] I don't think you're a troublemaker. [empathy:ackCares] I think you're a worrier. [offer:riskSlot] So let's give the worry a fixed place on the agenda. [request:commit] Can you sign up to that?
[attack:threat] You're one interruption from the sack. [attack:insultCompetence] We wouldn't even notice you'd gone. [attack:shutUp] So keep it zipped. [apology] No, I'm sorry, that was awful of me. [ownership] There's no excuse for it.
[closedQuestion:whenStart] What's the next meeting with both of them in? [nextStep:startDate] We'll use that one. [offer:chairing] I'll invite them in by name. [request:letFinish] You leave them the space. [thanks] That would mean a great deal.
[closedQuestion:didYouNotice] Did you know you did it to me as I walked in? [closedQuestion:toldBefore] Do people outside work mention it? [reassurance:notVillain] I'm not poking fun. [impact:teamCost] It really is holding the team back. [openQuestion:whatWouldHelp] Where shall we begin?
[closedQuestion:whatRisk] So what was it that shipped? [openQuestion:aftermath] And they blamed only you? [empathy:ackBlamed] I'm not surprised you're scarred. [reassurance:backYou] I'd stand in front of you if that happened here. [openQuestion:howAreYou] Do you need a minute?
[redirect:stayOnTopic] The migration's a separate issue. [ownership:ownObservation] What I saw with my own eyes is the one at hand. [observation:threeTimes] One junior, one proposal, three interruptions. [decision:notAcceptable] Once more would be too many. [agreementCheck] Are we agreed?
[agreement] Yes, that's all I want. [praise] You've taken this really well. [reassurance] I'll be rooting for you. [offer:topicLater] Now go and write up that rollback for tomorrow. [closing] See you in the morning.
[refusal] Sorry, no. [agenda:ownItem] I've a people matter that can't slip. [observation:interrupted] You've been drowning out the rest of the team. [impact:teamQuiet] Two have retreated entirely. [openQuestion:inMyPlace] Could you leave that alone if it were your team?
[explanation:waitingIsCheap] Let it overrun. [refusal:notDebate] I'd sooner have a long real discussion than a short speech. [reassurance:keepSpeaking] You'll still get your say. [advice:writeItDown] Hold it on paper till then. [nextStep:startDate] Next planning, please.
[empathy] That's clearly raw. [openQuestion:whatsBehind] Where did you pick that up? [openQuestion:whatFear] Are you expecting it to come back on you? [reassurance:backYou] Because it won't. [openQuestion:tellMe] Say what's on your mind.
[concession:blameJuniors] Honestly they could do with some backbone. [concession:blameJuniors] I'll make speaking up one of their objectives. [concession:doubtAccount] You're just holding a high bar. [concession:takeTopic] Now, what about that rollback? [concession:takeTopic] Give me the details.
[request:makeAmends] Start by telling him you cut him off and you're sorry. [advice:askFirst] Then ask what he'd have said next. [nextStep:rerun] We'll put the finished version to the team. [agreementCheck:playBack] How will you open with him? [praise] That sounds just right.
[closedQuestion:haveTime] Okay if we talk about something else? [openQuestion:yourView] How do you reckon you did on Tuesday? [observation:threeTimes] I ask because you talked over the presenter three times. [reassurance:notInTrouble] It's not a hanging offence. [request:letFinish] I do want it not to happen again, so wait for people.
[closedQuestion:isUrgent] Nothing's down, is it? [redirect:stayOnTopic] Then humour me and stay on this. [impact:juniorHurt] He's dreading the next planning. [openQuestion:howTheyFelt] Is that what you'd want for him? [request:commit] Then promise me it'll be different.
[dismissive:dismissPast] Lots of us have been blamed for things. [dismissive:dismissPast] We don't all go on about it. [dismissive:calmDown] Get a hold of yourself. [consequence:formalConsequence] Any more and it's a disciplinary. [closing] You can go.
[thanks:thanksForTelling] I'm touched that you told me. [impact:sameSilence] Imagine our junior spots the next retry bug and can't get it out. [offer:riskSlot] A risk round protects you both. [offer:signal] And a raised hand gets you in the queue. [nextStep:checkIn] Let's see in a month whether it's worked.
[closedQuestion:toldBefore] Am I telling you something you already know? [closedQuestion:whatProposal] Did you read his write-up beforehand? [offer:chairing] I'll have papers sent round early in future. [offer:messageMe] Send me your doubts ahead of time. [request:letFinish] On the day, let him talk.
[greeting] Hey there. [offer:topicLater] Rollback's next on the list. [observation:interrupted+teamCost] First, the way you cut people off is costing us ideas. [ownership:ownObservation] That's my read, not a complaint. [closedQuestion:whenStart] When can we start fixing it?
[refusal] No, that's not enough for me. [request:commit] I'd like it firm. [refusal:noException] All meetings, all speakers. [empathy:ackHardToHear] I appreciate it's a stretch. [offer] I'll do my bit to make it easier.
[agreement] Agreed. [nextStep] You hold back, I make room. [nextStep:startDate] Live from Tuesday. [thanks] Much obliged. [closing] Until then.
[refusal:notAboutRight] I don't need you to be wrong for this to matter. [impact:proposalLost] I needed to hear him and I couldn't. [impact:seniorWeight] You've earned the right to be listened to. [refusal:notTheirJob] He shouldn't have to earn it by force. [request:letFinish] Extend him the courtesy of finishing.
[observation:justDidIt] Oops, there it goes again. [redirect:letMeFinish] I'll take the floor back, thanks. [impact:teamQuiet] As I said, the room's gone silent. [openQuestion:whatWouldHelp] What do you suggest we do? [silence] Think before you answer, there's time.
[attack:insultCharacter] You're a know-all and a bore. [attack:shutUp] Give your jaw a rest. [attack:mockPast] Go and weep about your post-mortem somewhere else. [attack:threat] And don't expect a reference.
[refusal:takeBack] I've just realised I let you off the hook. [refusal:takeBack] I'm reopening it. [observation:interrupted] You do talk over people. [decision:notAcceptable] And I do mind.
[empathy:ackCares] You care more than anyone about not breaking things. [praise:valued] I depend on that. [reassurance:keepSpeaking] Keep the vigilance. [request:letFinish] Lose the interruptions.
[empathy] Wow. [openQuestion:aftermath] Who put it on you? [openQuestion:aftermath] Did nobody support you?
[empathy] Oh wow. [empathy:ackBlamed] That's dreadful. [closedQuestion:whatRisk] Were the customers affected badly?
[empathy] Wow, okay. [thanks:thanksForTelling] I never realised.
[empathy] Wow, Dana. [empathy:ackBlamed] I'm sorry you had that.
[offer:signal] We'll use a nod. [agreementCheck] Does that work for you?
[offer:riskSlot] Risks get the last ten minutes. [agreementCheck] Does that suit you? [agreementCheck] Will that work for you?
[request:letFinish] Let them end their sentence. [agreementCheck] Can you do that for me? [agreementCheck] Could you do that?
[observation:interrupted+teamQuiet] When you jump in, people stop offering suggestions. [agreementCheck] Does that seem fair to you?
[observation:interrupted+teamQuiet] Every time you cut in, folks stop talking. [observation:interrupted+teamCost] You talk over them and it's hurting the team.
[redirect:stayOnTopic] Is a database really more important than your colleagues? [redirect:stayOnTopic] Does the migration matter more than the people?
[concession:takeTopic] Sure, what's the issue with it? [concession:takeTopic] What's the problem there?
[concession:doubtAccount] It was only healthy debate, then. [concession:dropPoint] The team is fine, really.
[concession:doubtAccount] Yes, it was just a healthy debate. [concession:dropPoint] I'm sure the team is fine.
[concession:doubtAccount] It was just debate, you're right. [concession:doubtAccount] Maybe it was only the once.
[refusal:notTheirJob] He tried to speak up and got nowhere. [refusal:notTheirJob] A junior can't push back on you. [refusal:notTheirJob] It's not on them.
[impact:sameSilence] What if one of the juniors has seen a risk and can't say so? [impact:sameSilence] That's exactly why they need to be able to speak.
[consequence:formalConsequence] If nothing changes, it'll be a different sort of conversation. [consequence:formalConsequence] There would be consequences for you.
[explanation:waitingIsCheap] There's time to hear everybody. [explanation:waitingIsCheap] Nothing is decided until you've had your say. [explanation:waitingIsCheap] Your objection will keep.
[decision:notAcceptable] This is not ok. [impact:teamQuiet] Two persons stay silent now in every meeting.
[attack:mockPast] So it was your fault, then. [attack:mockPast] I can see why they blamed you.
[backchannel] Wow. [backchannel] Gosh. [clarificationRequest] What do you mean?
[observation:justDidIt] You just did it to me as well. [observation:justDidIt] You're doing it right now, in fact.
[observation:justDidIt] Look, you're doing it right now. [observation:justDidIt] You cut me off just then, too.
[observation:justDidIt] And you just did it to me. [observation:justDidIt] That's a case in point. [observation:justDidIt] This is exactly what I'm talking about.
[refusal:notAboutRight] This is not about whether you were right or wrong. [refusal:notAboutRight] Being right doesn't make it okay to cut in.
[refusal:notAboutRight] It's really not about whether you were right. [refusal:notAboutRight] A flaw doesn't justify cutting in.
[redirect:aboutYou] Right now I'm talking about you, Dana. [redirect:aboutYou] Nobody else does it this much in planning.
[request:makeAmends] Please clear the air with them both. [request:makeAmends] A quick sorry would help a lot.
[closedQuestion:haveTime] Could I have a word with you? [closedQuestion:haveTime] Can I be honest with you for a minute?
[closedQuestion:toldBefore] Am I the first to raise it with you? [closedQuestion:isUrgent] Does it have to be today, the rollback?
[concession:doubtAccount] Maybe I misread the room that day. [concession:grantException] Once or twice is okay by me.
[impact:sameSilence] History is repeating with the juniors now. [impact:sameSilence] Please don't let it happen to them. [impact:sameSilence] You're doing to them what happened to you back then.
[dismissive:dismissPast] That's not my concern. [dismissive:dismissPast] Everyone gets blamed sometimes, Dana.
[impact:seniorWeight] There's a power gap between you. [impact:seniorWeight] The others copy what you do.
[observation:justDidIt] That's exactly what I'm talking about, Dana. [observation:justDidIt] Notice what just happened there.
[observation:justDidIt] And that's what I'm talking about. [observation:justDidIt] That's twice now since we started.
[blameShift:hearsay] There's been grumbling about you. [blameShift:hearsay] They all think the same about it. [blameShift:hearsay] The rumours say you're hard to work with.
after:opening firstExchange [empathy:ackCares] I can see it's worrying you, [offer:topicLater] and we'll give it ten minutes at the end. [redirect:stayOnTopic] I'd like to start with mine. [observation:threeTimes] On Tuesday you cut Priya off three times, [impact:proposalLost] and we never heard her proposal.
after:opening firstExchange [refusal:stayOnTopic] Not first, no. [offer:topicLater] We'll do it straight after. [agenda:ownItem] I asked you in because of something I saw in Tuesday's planning meeting.
after:opening firstExchange [offer:topicLater] lets come back to the migration in a bit i promise [agenda:ownItem] i want to talk about tuesday first [observation:threeTimes] you jumped in on marcus three times [impact:proposalLost] and he never got his idea out
after:opening firstExchange [redirect:stayOnTopic] Mine first, Dana, it won't take long. [observation:threeTimes] In planning on Tuesday you talked over Sam three times. [impact:teamQuiet] Since then two people have stopped speaking in meetings altogether.
after:opening firstExchange [closedQuestion:isUrgent] Is anything going to break in the next fifteen minutes? [redirect:stayOnTopic] If not, I'd like to go first, [offer:topicLater] and then the migration gets my full attention.
after:opening firstExchange [praise:grantPoint] Good catch, [offer:topicLater] book me half an hour this afternoon for it. [redirect:stayOnTopic] This slot is for something else. [openQuestion:yourView] How do you think Tuesday's planning meeting went?
after:opening firstExchange [redirect:stayOnTopic] Hold that thought. [observation:threeTimes] On Tuesday Tom started explaining his proposal three times and each time you came in over him. [impact:proposalLost] We left without knowing what it was.
after:opening firstExchange [agreement:grantPoint] the migration is important [offer:topicLater] and we will discuss it after [redirect:stayOnTopic] but first my topic [observation:interrupted] i have noticed that you are interrupting the colleagues in our meetings quite often
after:opening firstExchange [refusal:stayOnTopic] Not right now. [agenda:ownItem] I wanted to give you a bit of feedback about how you come across in meetings.
after:opening firstExchange [offer:topicLater] We can get to that later. [blameShift:hearsay] Some people have mentioned [observation:interrupted] that you talk over them a lot, [decision:notAcceptable] and it's becoming a problem.
after:opening firstExchange [greeting] Hi Dana. [refusal:stayOnTopic] I'd rather not, actually. [praise:valued] You're a great engineer and I really value your input, [agenda:ownItem] but there's something we need to discuss.
after:opening firstExchange [offer:topicLater] Rollback we will see tomorrow. [agenda:ownItem] Today I have called you regarding the planning meeting. [observation:threeTimes] You did not allow Anil to speak.
after:opening firstExchange [refusal:stayOnTopic] No. [observation:threeTimes] You interrupted a junior colleague three times on Tuesday. [decision:notAcceptable] That is not acceptable.
after:opening firstExchange [refusal:stayOnTopic] We'll start with mine. [agenda:ownItem] Your behaviour in meetings.
after:opening firstExchange [hedge+agreement:grantPoint] Oh, um, yes, that does sound important. [hedge+agenda:ownItem] I did kind of have something too, it's not massive, just sort of about how meetings have been going, if that's okay?
after:opening firstExchange [hedge+offer:topicLater] Maybe in a minute? [hedge+agenda:ownItem] I was sort of hoping we could chat about, you know, Tuesday, and the dynamics and stuff.
after:opening firstExchange [hedge] Right, yeah, so, I mean we could, [hedge+redirect:stayOnTopic] but I think maybe I should probably do mine first, otherwise I'll forget, sorry.
after:opening firstExchange [hedge] Well, I don't know, possibly, [hedge+agenda:ownItem] it's just there was a little thing I wanted to mention, [hedge+impact:teamQuiet] some people seem a bit quieter than they used to be, I guess.
after:opening firstExchange [hedge+refusal:stayOnTopic] erm not just yet if thats alright, [hedge+observation:interrupted] its just that sometimes in meetings it can be a bit hard for people to get a word in, maybe, with you
after:opening firstExchange [hedge+agreement:grantPoint] Gosh, no rollback, that's not great. [hedge+offer:topicLater] We should probably look at that at some point. [hedge+agenda:ownItem] I did want to sort of touch on communication, generally speaking.
after:opening firstExchange [hedge] Hmm, so, the thing is, and don't take this the wrong way, [hedge+observation:threeTimes] on Tuesday I think you might have come in a few times while Leo was talking? [hedge] Which I'm sure wasn't on purpose.
after:opening firstExchange [concession:takeTopic] Oh, sure, that sounds more urgent than mine. [concession:takeTopic] What's the problem with it?
after:opening firstExchange [concession:takeTopic] yeah ok go ahed
after:opening firstExchange [hedge+redirect:stayOnTopic] Just quickly first, sorry, [observation:threeTimes] you cut Mia off a few times on Tuesday. [hedge] I hope you don't mind me saying.
after:opening firstExchange [concession:takeTopic] Of course, we can do that. [concession:dropPoint] Mine was only a small thing anyway.
after:opening firstExchange [refusal:stayOnTopic] No, we can't. [attack:shutUp] For once in your life, shut up and listen.
after:opening firstExchange [attack:sarcasm] Wow, four seconds in and it's already the Dana show. [attack:insultCharacter] Do you have any idea how exhausting you are?
after:opening firstExchange [dismissive:stayOnTopic] I don't care about the bloody migration. [observation:threeTimes] You trampled all over a junior on Tuesday [attack:insultCharacter] like the bully you are.
after:opening firstExchange [refusal:stayOnTopic] no. [attack:insultCharacter] you are very rude person, [observation:interrupted] always interrupting everybody, [attack:insultCharacter] nobody want to work with you
after:opening firstExchange [observation:justDidIt] This is exactly your problem. [attack:insultCharacter] You think whatever's in your head matters more than everyone else put together.
after:wasRight afterPushback core [refusal] No, I can't agree to that. [agreement:grantPoint] You may well be right about the flaw, [refusal:notAboutRight] but you only heard a third of it. [impact:teamQuiet] And two people have now stopped speaking in our meetings.
after:wasRight afterPushback core [refusal:notAboutRight] Whether it was flawed isn't really my point. [observation:threeTimes] You stopped him three times, [impact:proposalLost] so none of us got to judge it for ourselves.
afterInterruption core [impact:proposalLost] the gist isnt the same as hearing it though [impact:teamQuiet] and its not just him two people have pretty much stopped talking in meetings [closedQuestion:didYouNotice] had you noticed that
after:debate afterPushback core [agreement] I like a good debate too. [refusal:notDebate] But it's only a debate if both people get to finish a sentence, and Sam didn't. [openQuestion:whyJumpIn] What's going on for you when you jump in?
after:promptTopic [observation:threeTimes] The headline is that on Tuesday you interrupted Aisha three times, [impact:proposalLost] her proposal never got heard, [impact:teamQuiet] and two people now don't speak in meetings.
afterInterruption [praise:valued] You do flag a lot, and much of it is valuable. [observation:threeTimes] What I saw was Ben being cut off three times [impact:proposalLost] and never reaching his proposal. [openQuestion:howTheyFelt] How do you think that was for him?
after:debate afterPushback core [refusal:notDebate] Between equals, maybe. [explanation:seniorWeight] Tom's been here six months and you're the most senior person in the room. [impact:teamQuiet] He's not debating, he's giving up, and so is Jo.
after:debate afterPushback core [refusal:notDebate] for debate you need two persons talking [observation:threeTimes] on tuesday you stopped ania three times [impact:teamQuiet] and now two people are not speaking anymore
after:promptTopic [observation:interrupted] You interrupt people. A lot. [impact:juniorHurt] It's putting the juniors off.
after:rollback afterPushback core [refusal:stayOnTopic] No, I said later. [observation:justDidIt] See, you've literally just done it to me.
after:promptTopic [observation:interrupted] The problem is you tend to jump in before other people have finished, [impact:teamCost] and it's affecting the team.
afterInterruption core [observation:threeTimes] Yes, three times you stopped him. [impact:juniorHurt] He had prepared full week for this. [request:letFinish] Kindly let others complete and then give your points.
after:wasRight afterPushback core [refusal] No. [refusal:notAboutRight] The quality of the design is irrelevant. [request:letFinish] You will let people finish.
after:promptTopic [observation:interrupted] You interrupt. [impact:teamQuiet] Two people have stopped contributing.
afterInterruption afterCheck [hedge+refusal:stayOnTopic] Oh, no, sorry, I meant I'd quite like to do mine first if that's alright. [hedge+agenda:ownItem] It's about Tuesday, kind of.
after:promptTopic [hedge] One line, okay, um. [hedge+observation:threeTimes] I suppose it's that Jess didn't really get much of a chance to talk because you sort of kept coming in? [hedge] A bit.
after:escalateSlot conceded [hedge+refusal:takeBack] Oh, er, no, I think I said mine first, sorry, I probably wasn't clear. [hedge+observation:interrupted] It's about how you sometimes talk over people a little.
afterInterruption after:promptTopic [hedge+impact:teamQuiet] Well, I guess it's that a couple of people don't really say anything in meetings now, [hedge] and I wondered if, I don't know, there might be a reason.
after:promptTopic [hedge+observation:interrupted] i suppose its that you kind of interupt people? [hedge] not always obviously, just, you know, fairly often
afterCheck [hedge+refusal:stayOnTopic] Well, not first exactly, [hedge+offer:topicLater] maybe more like second? [hedge+agenda:ownItem] I just feel like the meetings could be a bit more, sort of, balanced.
afterInterruption afterCheck [hedge+refusal] Well, no, I wouldn't say nothing, exactly. [hedge+impact:proposalLost] It's just he didn't really get to the end, and that's maybe not ideal.
after:escalateSlot conceded [concession:takeTopic] Yes, alright, let's go through it. [concession:takeTopic] Two days isn't too bad, what would you need?
after:escalateSlot conceded [concession:takeTopic] sure. [hedge+agenda:ownItem] i did want to say somthing about tuesday [concession:dropPoint] but it can wait
afterInterruption after:rollback afterPushback core [concession:takeTopic] Oh, the orders table, that's serious. Okay, yes, let's do that.
after:promptTopic [hedge+observation:interrupted] Oh, it's only that you sometimes cut in on people, [concession:dropPoint] but honestly it's not a big deal, forget I said anything.
offended [attack] No, you just bulldoze them until they give up. [observation:threeTimes] Three times on Tuesday. [attack:insultCharacter] It was embarrassing to watch.
after:promptTopic [attack:sarcasm] Oh, you extrapolated, how clever of you. [observation:interrupted] You talk over everyone [attack:insultCharacter] because you love the sound of your own voice.
offended [refusal:noApology] If the shoe fits. [impact:teamQuiet] Two people are scared to open their mouths because of you.
offended [refusal:noApology] because it is true. [observation:threeTimes] tuesday you cut the junior three times. [request:letFinish] you must stop this
after:promptTopic [observation:interrupted] You never let anyone finish a damn sentence. [attack:sarcasm] Is that short enough for your attention span?
afterInterruption after:cueCost afterCue core [empathy:thanksForTelling] I didn't know that, and it sounds like it wasn't a happy change. [openQuestion:whatChanged] What made you stop being the quiet one?
after:cueNever afterCue core [empathy] That sounds like it came at a price. [openQuestion:whatsBehind] What was the hard way, if you don't mind me asking?
afterInterruption core [empathy:ackCares] i get that you get locked in because you care about getting it right [request:letFinish] what i need is for you to let people get to the end before you respond [agreementCheck] can you do that
afterInterruption afterCue core [empathy] That sounds exhausting, having an alarm going in every meeting. [closedQuestion:pastGuess] Has it always been like that, or did something set it off?
after:rollback afterPushback core [refusal:stayOnTopic] Not yet. [offer:topicLater] You'll get your time on it when we've finished this. [impact:teamQuiet] Two people have gone silent, Dana, and that worries me as much as the rollback worries you.
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] No, because you can be right and still wait. [explanation:waitingIsCheap] The hole would have been there two minutes later. [openQuestion:whatFear] What do you think would happen if you held it until he'd finished?
afterInterruption after:cueNever afterCue core [request:tellMe] Go on then. [openQuestion:whatsBehind] The hard way how?
after:cueNever afterCue core [empathy] i am sorry it sounds like bad experience [openQuestion:whatsBehind] can you tell me what happened
after:rollback afterPushback core [refusal:stayOnTopic] No, we're staying on this. [request:letFinish] I need you to let people finish what they're saying.
after:cueNever afterCue core [reassurance:keepSpeaking] Nobody's asking you to sit on it. [request:letFinish] Just wait until the other person's done and then say it.
after:debate afterPushback core [refusal:notDebate] Maybe there, but here it's not healthy. [impact:teamQuiet] Two people don't even speak up any more.
afterInterruption after:debate afterPushback core [refusal:notDebate] Debate is fine, but only one side was speaking. [impact:teamQuiet] Now two members are sitting silent in every meeting.
after:debate afterPushback core [refusal:notDebate] It is not debate. [impact:teamQuiet] Two people no longer speak.
after:wasRight afterPushback core [refusal:notAboutRight] It does not. [request:letFinish] Wait your turn.
afterInterruption after:promptTopic [hedge+observation:threeTimes] So, um, when Leo was presenting you sort of jumped in, I think it was maybe three times? [hedge+impact:proposalLost] And he kind of never got to finish.
afterInterruption after:escalateSlot conceded [hedge+refusal:takeBack] Oh, um, I didn't really mean we should move on. [hedge+decision:notAcceptable] I do think the Jess thing is sort of a problem, actually.
after:escalateUnclear conceded [hedge+refusal:takeBack] Well, not exactly as you are, no, [hedge+request:letFinish] I think it would be good if you could maybe let people finish a bit more.
afterInterruption after:promptMe [hedge+agreement:interrupted] I mean, I wouldn't want to point fingers, but, sort of, yeah? Partly, at least.
after:escalateSlot conceded [hedge+refusal:takeBack] um i dont think thats what i said, [hedge+impact:teamQuiet] like a couple of people have kind of stopped talking so its maybe not that normal
after:promptTopic [hedge+observation:interrupted] I guess you maybe take up quite a lot of the airtime, and sometimes it's while other people are still using it, if you see what I mean.
afterInterruption after:promptTopic [hedge+observation:interrupted] Just, well, the interrupting, I suppose. [apology] Sorry, that sounds harsh.
after:escalatePostpone conceded [concession:dropPoint] I suppose it can, yes. It wasn't anything that won't keep.
after:escalatePostpone conceded [concession:dropPoint] yeah no worries next week is fine
after:escalateSlot core conceded [concession:takeTopic] Sure, take the time you need. [hedge+concession:grantException] Maybe just go a little easier on Mia when you can.
afterInterruption after:wasRight afterPushback core [concession:doubtAccount] You are usually right, that's true. I guess it does save us time.
after:coldRecord afterPushback core offended [attack:sarcasm] Oh, poor you. Do you want a medal for doing your job? [request:letFinish] Stop talking over people.
after:coldRecord afterPushback core offended [dismissive] I don't care what you've caught. [attack:threat] Do it again and I'll have you off this team so fast your head will spin.
after:promptMe offended [attack:sarcasm] No, I think it's the office plant. [observation:interrupted] Of course it's you!
after:coldTone afterPushback core offended [dismissive:noApology] i dont care if is hard for you. [request:letFinish] you will let people speak [consequence:formalConsequence] or i go to HR
after:wasRight afterPushback core [refusal] No it bloody doesn't. [attack:insultCompetence] And you're not right half as often as you think you are.
afterCue core [reassurance:safeToTell] You don't have to tell it, and if you do it stays between us. [request:tellMe] But I'd really like to understand.
afterInterruption afterCue core [silence:safeToTell] Of course. Take all the time you need.
afterInterruption after:debate afterPushback core [refusal:notDebate] its not healthy when only one person gets to talk [reassurance:keepSpeaking] you can disagree as hard as you like [request:letFinish] once theyve finished
afterCue core [empathy] I can see that it isn't easy. [reassurance:safeToTell] No judgement from me. [openQuestion:whatsBehind] What happened?
afterInterruption after:cueNever afterCue core [praise:valued] And I'm glad you do say it, you've saved us more than once. [openQuestion:whatsBehind] What do you mean by the hard way?
afterInterruption afterCue core [empathy:ackCares] That sounds like a heavy thing to carry into every meeting. [closedQuestion:pastGuess] Have you been that person before?
afterCue core [silence:safeToTell] Slow's fine. I'm in no rush, [reassurance:safeToTell] and it goes no further than me.
afterCue core [reassurance:safeToTell] it is ok you dont need to say if you dont want [request:letFinish] i only ask that you wait until person finish [offer:riskSlot] and then i will give you the word always
after:wasRight afterPushback core [refusal:notAboutRight] No, it doesn't. Being right isn't a free pass. [impact:teamQuiet] People have stopped bringing ideas.
after:debate afterPushback core [refusal:notDebate] Well, this isn't where you trained. [observation:threeTimes] On Tuesday you cut off a junior three times, [refusal:notDebate] that's not a debate.
afterInterruption after:cueNever afterCue core [agreement] I understand that, [request:letFinish] but you need to give them a chance to finish first. [offer:writeItDown] Could you write it down and bring it up after?
after:cueCost afterCue core [reflection:sameSilence] Then you know what it is like. [request:letFinish] Hold your comments until the end. [agreementCheck] Understood?
after:debate afterPushback core [decision:notAcceptable] Not here.
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Yeah, no, I get that, I just don't know if Leo experienced it as a debate, really? [hedge+impact:juniorHurt] He looked a bit crushed, to be honest.
after:escalatePostpone conceded [hedge+refusal:takeBack] I'd rather not drop it, if that's okay. [hedge+observation:threeTimes] You did interrupt her, like, three times.
afterInterruption after:escalateUnclear conceded [refusal:takeBack] No. Sorry. [hedge+impact:teamQuiet] It's just that a couple of people have gone really quiet and I think it might be connected.
after:promptSpecific [hedge+observation:threeTimes] Well, on Tuesday you kind of talked over Nina, two or three times maybe, [hedge+impact:proposalLost] and I don't think we ever really heard her idea.
afterInterruption after:promptMe [hedge+agreement:interrupted] i mean, probably, yeah, a bit, i think so
afterInterruption after:promptChange [hedge+request:letFinish] I suppose, if you could possibly just hang on until people are done? [hedge] If that's not too much to ask.
after:escalateSlot conceded [hedge+refusal:takeBack] Oh, I don't think I said you could, did I? [hedge+request:letFinish] I was more thinking you might, sort of, not cut in.
after:escalateScreen conceded [concession:giveSlot] I guess that makes sense. I'll let them know they're being moved.
after:escalateScreen conceded [concession:giveSlot] um ok if you need it. they wont mind i think
after:escalatePlanning core conceded [concession:grantException] Yes, I trust you. You know when it matters.
after:escalateSlot core conceded [concession:takeTopic] Yes, let's. [apology] Sorry for bringing the other thing up.
core offended [request:letFinish] The point is you keep your trap shut until they're done. [attack:sarcasm] Think you can manage that, genius?
core offended [dismissive:callBluff] Bring the whole company for all I care. [attack:insultCharacter] They'll all tell you you're unbearable.
after:promptTopic offended [attack:insultCompetence] Are you thick? [observation:interrupted] You interrupt everyone, constantly, that's the complaint.
after:coldRecord afterPushback core offended [attack:insultCompetence] you earned nothing. [attack:sendAway] conversation is finished, go out
core offended [refusal:noApology] Well, now you know how it feels. [impact:teamQuiet] Two people won't speak any more thanks to you.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [empathy:ackBlamed] That was unfair, and no wonder a pause feels dangerous. [request:letFinish] I still need people to finish. [offer:riskSlot] What if I come to you for risks after every proposal, before we decide anything?
after:debate afterPushback core [agreement] We can come back to debate. [reflection] A second ago you said something still stings. [request:tellMe] I'd like to hear about that, if you're willing.
afterInterruption after:exception afterPushback core [refusal:emergencyOnly] only if production is actually down [explanation:waitingIsCheap] nothing ships during a planning meeting [offer:writeItDown] so jot it down [offer:riskSlot] and ill come to you first
afterDisclosure core disclosed [empathy:ackBlamed] I'm sorry, that's a rotten thing to have pinned on you. [impact:sameSilence] But do you see that Sam and the others are now the ones sitting on things they can't get out?
afterCue core [empathy] That sounds painful. [reassurance:safeToTell] You don't have to, [request:tellMe] but if you tell me I might be able to make sure it doesn't happen here.
afterCue core [empathy] I'm sorry, that clearly left a mark. [openQuestion:whatsBehind] Would you tell me what happened?
after:wasRight afterPushback core [refusal:notAboutRight] No. Flawed or not, he gets to finish it. [openQuestion:whatsBehind] And you were about to tell me something. What was it you learned the hard way?
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] no maybe you were right about design but not right to stop her [explanation:waitingIsCheap] it is only two minutes to wait
after:cueQuiet afterCue core [backchannel] Really? [openQuestion:whatChanged] That's hard to imagine. What changed?
afterInterruption after:cueCost afterCue core [openQuestion:whatsBehind] Expensive how? [explanation:waitingIsCheap] We're talking about thirty seconds.
after:wasRight afterPushback core [praise:valued] You often are right, [refusal:notAboutRight] but that's not the point. [impact:teamCost] Everyone deserves to be heard.
after:cueNever afterCue core [reassurance:keepSpeaking] I am not telling you to sit on it. [offer:writeItDown] Note it down, and tell after two minutes.
after:exception afterPushback core [refusal:noException] No.
after:cueNever afterCue core [request:letFinish] Raise it when they have finished. [nextStep:startDate] Starting tomorrow.
afterInterruption after:cueQuiet afterCue core [hedge+empathy] Oh. Gosh, I'm sorry, I didn't realise. [hedge+closedQuestion:tellMe] Do you, um, want to talk about it, or not really?
after:debate afterPushback core [hedge] I suppose it can be, sometimes, [hedge+refusal:notDebate] but it didn't feel super healthy? Like it was mostly one way.
after:promptMe [hedge+agreement:interrupted] I think it might be, a little, yes. [reassurance:notVillain] Not that you mean to or anything.
afterInterruption after:wasRight afterPushback core [hedge+agreement:grantPoint] Well, it might have been flawed, you'd know better than me, [hedge+refusal:notAboutRight] but I'm not sure that means stopping her was quite right?
after:debate afterPushback core [hedge+refusal:notDebate] maybe, idk, its just not much of a debate if they dont say anything back is it
afterCheck [hedge+refusal:noException] Oh, um, ideally not, no. I think I meant more or less all the time, really.
afterInterruption after:promptChange [hedge+request:letFinish] Just to let people get to the end, I think, and then say your bit. [agreementCheck] Would that be okay, maybe?
concluded conceded [thanks] Okay, thanks Dana. [closing] Speak soon.
concluded conceded [closing] ok cool, see u later
after:escalateScreen core conceded [hedge+refusal:takeBack] Hmm, I don't think that's fair on Mia, [offer:rerun] she still needs to present hers.
after:escalatePlanning core conceded [concession:grantException] I suppose so, just try to be nice about it.
core offended [dismissive] I don't need a yes, I'm your manager. [attack:threat] Do it or start updating your CV.
core offended [attack:sarcasm] Finally, some silence. Should have tried this months ago. [attack:sendAway] Now get out.
after:coldRecord afterPushback core offended [attack] You get civil when you start being civil. [request:letFinish] Let people finish. [dismissive] End of.
after:coldSilence afterPushback core offended [attack:gagOrder] perfect, say nothing, everybody will be more happy
afterInterruption after:coldRecord afterPushback core offended [apology] Okay, look, I'm sorry, I went too far there. [praise:valued] You do catch a lot. [request:letFinish] I just need you to let people finish.
after:leeway afterPushback core disclosed [refusal:noException] No, not even the big ones. [explanation:waitingIsCheap] Nothing gets decided until you've had your turn, so you can't be too late. [agreementCheck:commit] Can you commit to that?
afterDisclosure core disclosed [empathy:ackBlamed] That explains a great deal, and I'm sorry it landed on you. [reassurance:backYou] On this team a missed risk is mine to answer for. [request:letFinish] What I'm asking is that you let the speaker finish first.
afterInterruption core [agreement] it is narrow and the turn will come [ownership:riskSlot] thats my job as chair [agreementCheck] so are we agreed
after:missedTurn afterPushback core disclosed [offer:riskSlot] Then I won't close a meeting until I've asked you for risks. [request:letFinish] In return, people get to the end of what they're saying. [agreementCheck] Deal?
afterDisclosure core disclosed [empathy:ackBlamed] I'm so sorry. You should never have carried that alone. [reflection:ackBlamed] So now every second of waiting feels like it could happen again. [openQuestion:whatWouldHelp] What would make it safe enough to let Aisha finish?
after:debate afterPushback core [redirect] No, I meant before you joined us. [openQuestion:whatsBehind] What happened back then?
afterInterruption afterCue core [silence:safeToTell] Have as many moments as you like. [request:tellMe] I'm listening.
after:diagram afterPushback core [refusal:stayOnTopic] not now dana [offer:topicLater] after we finish this i will look with pleasure [request:letFinish] first i need that you agree to let people finish
afterCue core [agreement] Okay, fair enough, [reassurance:safeToTell] I won't push. [request:letFinish] But whatever it was, I still need you to stop cutting people off.
afterDisclosure core disclosed [empathy:ackBlamed] Oh. That's rough, I'm sorry. [reassurance:backYou] That won't happen here. [request:letFinish] But you can't keep talking over people because of it.
after:cueCost afterCue core [reassurance:keepSpeaking] I'm not asking you to hold back, just to wait a minute. [agreementCheck:startDate] Can we try it in the next meeting?
after:wasRight afterPushback core [refusal] No, I cannot agree. [openQuestion:whatProposal] How you know it was flawed without hearing full thing?
after:cueNever afterCue core [dismissive:dismissPast] Your history is not the subject. [request:letFinish] You wait until they finish. [nextStep:checkIn] I will review it in two weeks.
after:rollback afterPushback core [refusal:stayOnTopic] No. [request:commit] I want a yes.
afterCue core [hedge+empathy] Oh no, that sounds awful, actually. [hedge+openQuestion:whatsBehind] Paid for it how, if that's not too nosy?
after:cueNever afterCue core [hedge+agreement] Right, and that's good, mostly, [hedge+request:letFinish] it's just maybe it could be, like, straight away but after they've stopped?
after:wasRight afterPushback core [hedge+praise:valued] Well, you are, usually, [hedge+refusal:notAboutRight] I just don't know if that totally makes it okay, you know?
afterInterruption after:cueNever afterCue core [hedge] Oh, okay. [hedge+openQuestion:whatsBehind] Sorry, what do you mean, the hard way?
afterInterruption after:cueQuiet afterCue core [hedge+closedQuestion:pastGuess] oh were you? did something happen or
after:promptSpecific [hedge+observation:threeTimes] Well, Tuesday, really. You sort of stepped on Raj's proposal a few times, [hedge+impact:teamQuiet] and I think a couple of people have maybe stopped bothering.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Mm, I'm not sure it does, really. I mean, I see why you'd think that.
after:wasRight afterPushback core [concession:doubtAccount] I suppose if there really was a hole then yes, it was fair enough.
after:escalateScreen core conceded [concession:giveSlot] If you think that's best. I'll move things around.
core offended [dismissive:callBluff] Write it in capitals. [attack:sendAway] Now get out of my office.
after:coldTone afterPushback core offended [attack] Respect is earned, and you've earned none. [closing] We're done here.
after:coldTone afterPushback core offended [refusal:noApology] Tough. I'm not going to sugar-coat it. [closedQuestion:commit] Are you going to do it or not?
after:coldWriting afterPushback core offended [agreement:confirmInWriting] yes i will send it, with HR in copy
afterInterruption after:debate afterPushback core [refusal:notDebate] It's not debate when a junior gets cut off three times and gives up. [openQuestion:whyJumpIn] Why is it so hard to wait?
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] If that day comes, I'll be the one standing in front of it, because waiting was my rule. [agreementCheck] So, do we have a deal?
after:missedTurn afterPushback core disclosed [offer:riskSlot] Then let's make the last five minutes yours, every meeting, no matter what. [offer:messageMe] And if we ever do run out, message me and I'll hold the decision.
after:speakUp afterPushback core [refusal:notTheirJob] no im not going to make a junior fight you for the floor [request:commit] this one is yours to change will you do it
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] It won't be. We own risks as a team, and I'll put that in writing if it helps. [nextStep:startDate] Shall we try it from Tuesday?
after:missedTurn afterPushback core disclosed [offer:riskSlot] You'll have that slot, straight after each proposal rather than at the end. [request:letFinish] And you let them finish first. [agreementCheck] Does that work?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [impact:teamQuiet] Here's my worry: two people have stopped speaking, [impact:sameSilence] so if they spot a risk, they'll sit on it just as you did.
afterDisclosure core disclosed [empathy:ackBlamed] That's rotten, and it wasn't all yours to carry. [reassurance:keepSpeaking] I want every risk you see. [request:letFinish] I just want them after Tom's finished, not over the top of him.
after:askStart core yielded [nextStep:startDate] from tomorrow standup [thanks] thank you dana [openQuestion:migrationNow] and now show me this diagram what is problem with rollback
afterInterruption after:debate afterPushback core [refusal:notDebate] Not when it only goes one way. [agreementCheck:commit] Can you agree to that or not?
after:missedTurn afterPushback core disclosed [offer:riskSlot] I'll make sure your turn comes. I'll ask you directly after each person. [agreementCheck] Okay?
afterInterruption after:exception afterPushback core [hedge+refusal:emergencyOnly] Only if it's a genuine emergency, like something's about to go down. Otherwise please wait.
after:cueCost afterCue core [openQuestion:whatsBehind] What cost? Please tell openly.
core yielded [agreement] Good. [nextStep:confirmInWriting] I will confirm by email. [closing] That is all.
after:cueCost afterCue core [request:letFinish] So have I. Let them finish. [agreementCheck:commit] Yes or no?
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh, Dana, that's horrible, I had no idea. [hedge+request:letFinish] I guess I'd still sort of like Leo to be able to finish, though, if we can find a way?
afterInterruption after:wasRight afterPushback core [hedge+refusal] I don't think I can quite agree with that, sorry. [hedge+impact:proposalLost] We sort of don't know what the rest of it was.
afterInterruption afterCheck core [hedge+refusal] No, not really, no. [hedge+request:letFinish] I think I'd just like people to be able to get their sentences out.
afterCue core [hedge+reassurance:safeToTell] Oh, sure, sorry, I didn't mean to pry or anything, only if you want to.
afterCue core [hedge+empathy] yeah no thats fair, sorry, that sounds rough. [reassurance:safeToTell] you dont have to go into it
afterInterruption after:wasRight afterPushback core [hedge+agreement:grantPoint] It may well have been, [hedge+refusal:notAboutRight] I just think he probably should have got to say it anyway.
afterInterruption after:cueNever afterCue core [hedge] Right, yeah. [hedge+offer:writeItDown] Maybe you could, I don't know, jot it down or something, so it's not lost? Just a thought.
core concluded conceded [agreement] Alright. [apology] Sorry to have taken up your time.
core concluded conceded [closing] Okay, bye then.
core offended [dismissive:callBluff] Bring who you want. [attack:sendAway] Shut the door on your way out.
after:coldWriting afterPushback core offended [agreement:confirmInWriting] Oh, you'll get it in writing, don't you worry.
after:askEffect core offended [impact:teamQuiet] two people dont speak anymore, [attack:insultCharacter] because of your big mouth
afterInterruption afterCue core [empathy] That sounds stressful, honestly. [openQuestion:whatsBehind] Where does the clock come from?
core disclosed yielded [thanks] Thank you. [nextStep:startDate] Let's start on Tuesday, [offer:rerun] with Priya's proposal first on the agenda. [request:makeAmends] Would you have a word with her beforehand?
core disclosed yielded [thanks] I appreciate that, Dana. [nextStep:checkIn] Let's sit down in two weeks and see how it's going for both of us.
afterInterruption after:cueQuiet afterCue core [reflection] then you know what its like for marcus [openQuestion:whatChanged] what changed for you
core disclosed yielded [agreement] Great. [nextStep:startDate] Tuesday's planning, then, [nextStep:checkIn] and we'll have a quick debrief afterwards.
afterInterruption core disclosed [openQuestion:whatBlocks] What's the bit that's still missing?
after:missedTurn afterPushback core disclosed [agreement] That's a fair worry. [offer:riskSlot] I'll build in a risk round after every proposal so it can't fall off the end. [request:letFinish] Will you hold your points until then?
after:missedTurn afterPushback core disclosed [offer:riskSlot] Your turn'll come, I'll see to that. [offer:signal] Stick a hand up and I'll bring you in as soon as he's done.
core yielded concluded [openQuestion:migrationNow] perfect so now the rollback, tell me what you need
after:exception afterPushback core [refusal:noException] No, even then it can wait till the end of a sentence.
core disclosed yielded [thanks] Thanks. [nextStep:checkIn] We'll see how the next couple of meetings go.
core yielded [agreement] Brilliant, [thanks] thank you. [openQuestion:migrationNow] Now, what did you want to tell me about the migration?
afterDisclosure core disclosed [empathy:ackBlamed] That was very wrong of them. [reassurance:backYou] In my team nobody will blame you. [offer:riskSlot] After each presentation I will ask you first only.
core yielded [agreement] Good. [request:migrationNow] Now the migration. Briefly.
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] Maybe I could, like, make a point of asking you at the end? So it definitely does come? [agreementCheck] Would that help at all?
after:cueCost afterCue core [hedge] Mm, sure. [hedge+reassurance:keepSpeaking] I don't really want you to hold back as such, [hedge+request:letFinish] just sort of, pause.
after:debate afterPushback core [hedge+refusal:notDebate] I guess it's maybe a bit different here, [hedge+explanation:seniorWeight] with them being quite junior and you being, well, you.
afterInterruption after:rollback afterPushback core [hedge+refusal:stayOnTopic] Um, could we maybe stay on this a tiny bit longer? [hedge+request:letFinish] I'd just like it if Nina and the others could finish, basically.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] oh wow thats really unfair, i can kind of see why you do it now. [hedge+openQuestion:whatWouldHelp] is there anything i could do that would help, maybe
after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Oh? Cost in what sort of way?
afterInterruption afterCue core [hedge] Oh, no, sorry, [offer:writeItDown] I only meant write your points on a notepad while they're talking.
after:coldSilence afterPushback core offended [attack:sarcasm] Oh grow up. Sulking now, are we? [closing] This meeting's over.
afterCue core [reassurance:safeToTell] I know I haven't earned it today, but I won't use it against you. [openQuestion:whatsBehind] What didn't get said?
[thanks] Thanks, Dana. [openQuestion:migrationNow] Now, as promised, what's going on with the rollback?
[agreement] That's my item done. [request:migrationNow] Your turn, tell me about the migration.
[agreement] Good, that's settled. [request:migrationNow] Now let's hear about this database problem.
[thanks] I appreciate it. [request:migrationNow] Right, the floor is yours for the migration.
[agreement] Great, we have a deal. [closedQuestion:migrationNow] Shall we do your migration now?
[thanks] Thank you for hearing me out. [request:migrationNow] Now you can show me that diagram.
[agreement] we are agreed then [request:migrationNow] and now we can speak about your rollback
[praise] Well done. [request:migrationNow] And now I owe you ten minutes on the migration, so go ahead.
[reassurance:safeToTell] You don't owe me the story. [silence:safeToTell] Whenever you're ready.
[reassurance:safeToTell] Whatever it is, it won't affect your appraisal. [reassurance:safeToTell] I'm not here to judge you.
[reassurance:safeToTell] No pressure to share. [reassurance:safeToTell] It won't leave this room.
[silence:safeToTell] Take your time. [reassurance:safeToTell] Only what you're comfortable with.
[reassurance:safeToTell] That's fine, I won't press you on it. [reassurance:safeToTell] I'm here if you ever want to talk about it.
[reassurance:safeToTell] I'll keep it to myself. [reassurance:safeToTell] I won't think any less of you.
[openQuestion:whatBlocks] What's holding you back from a yes? [openQuestion:whatBlocks] What's still bothering you about it?
[openQuestion:whatBlocks] What would it take to get you there? [openQuestion:whatBlocks] Why not ready?
[openQuestion:whatBlocks] What's the hesitation? [openQuestion:whatBlocks] What is it about the wait that makes you uneasy?
[openQuestion:whatBlocks] Why is it such a big change? [openQuestion:whatBlocks] What's left before you can agree?
[openQuestion:whatChanged] You, quiet? What changed? [openQuestion:whatChanged] So what made you change?
[openQuestion:whatChanged] Not any more, so what's different now? [openQuestion:whatChanged] What happened to that quiet person?
[refusal:emergencyOnly] If the site is down, by all means shout. [refusal:emergencyOnly] Anything short of that waits.
[refusal:emergencyOnly] Only if someone's about to drop the production database. [refusal:emergencyOnly] For a live incident yes, for a proposal no.
[refusal:emergencyOnly] If the building's on fire, sure, otherwise no. [refusal:emergencyOnly] In a true emergency, fine, but that's once a year.
[explanation:silenceNotConsent] They don't agree, they've just stopped trying. [explanation:silenceNotConsent] That's not no objections, that's giving up.
[explanation:silenceNotConsent] Well, it is connected. [explanation:silenceNotConsent] They're quiet because there's no point starting.
[explanation:silenceNotConsent] It isn't agreement, it's resignation. [explanation:silenceNotConsent] They have plenty of objections, we just never hear them.
[reassurance:canChange] Reflexes can be retrained. [reassurance:canChange] Nobody expects it overnight.
[reassurance:canChange] Of course it can be changed. [reassurance:canChange] If you catch yourself, just stop and say go on.
[nextStep:confirmInWriting] I'll drop you a short email with what we agreed. [nextStep:confirmInWriting] You'll have it in writing by five.
[dismissive:callBluff] Keep your little log. [dismissive:callBluff] Get HR in, I'd love that. [dismissive:callBluff] Complain to whoever you like.
[dismissive:callBluff] Fine, bring a witness. [dismissive:callBluff] Write it all down, I don't care. [dismissive:callBluff] Go on, take it further.
[refusal:noApology] I've nothing to apologise for. [refusal:noApology] Truth hurts. [refusal:noApology] Yes, it was personal, and I stand by it.
[refusal:noApology] Call it a threat if you like. [refusal:noApology] Asking nicely doesn't work with you. [refusal:noApology] Not nice, is it?
[attack:sendAway] Now get out. [attack:sendAway] Go on, clear off. [attack:sendAway] Just go away, Dana. [attack:sendAway] Take your laptop and leave.
[agreement:migrationPlan] Two days is fine, take them. [agreement:migrationPlan] Do it in batches then. [request:migrationPlan] Send me the rollback plan when it's ready.
[openQuestion:whatFlaw] What was the hole, out of interest? [openQuestion:whatFlaw] Flawed how? [openQuestion:whatFlaw] What didn't you like about her design?
[closedQuestion:couldHaveWaited] Would those points have been any less true at the end? [closedQuestion:couldHaveWaited] Could they not have waited two minutes?
[openQuestion:whoElse] Like who? [openQuestion:whoElse] Who else cut someone off on Tuesday?
[request:makeAmends] Would you be willing to speak to Priya before then? [request:makeAmends] Could you let Tom know you'd like to hear the rest?
[request:makeAmends] Will you have a quick chat with him today? [request:makeAmends] It'd mean a lot if you said something to her yourself.
[concession:giveSlot] Yes, take their slot. [concession:giveSlot] I suppose the proposals can go the week after. [concession:giveSlot] I'll bump the juniors.
after:opening firstExchange [agreement:grantPoint] That's worth a proper look, [offer:topicLater] and I'll save the last ten minutes for it. [agenda:ownItem] First I want to talk about Tuesday's planning meeting, because something there has been on my mind.
after:opening firstExchange [refusal:stayOnTopic] I'm going to hold us to my topic first. [observation:threeTimes] When Jamie was presenting on Tuesday, you came in three times before he'd finished. [impact:proposalLost] His proposal never got an airing.
after:opening firstExchange [agreement:grantPoint] i do want to hear about that [offer:topicLater] so lets do it right after this [observation:interrupted] what i wanted to raise is that youve been cutting people off in meetings [impact:teamQuiet] and two people have stopped speaking up
after:opening firstExchange [offer:topicLater] It's on the list, second. [praise:valued] You're one of the sharpest people I work with, which is why I want to be straight with you. [observation:threeTimes] You interrupted Chloe three times in planning.
after:opening firstExchange [thanks] Thanks for flagging it. [redirect:stayOnTopic] Let me get through mine, [offer:topicLater] then I'm all yours. [openQuestion:yourView] What do you remember about Omar's proposal on Tuesday?
after:opening firstExchange [refusal:stayOnTopic] Not yet, [observation:justDidIt] and funnily enough that's a small example of what I want to discuss. [observation:interrupted] You often start your point before other people have finished theirs.
after:opening firstExchange [offer:topicLater] We'll get there, promise. [closedQuestion:haveTime] Can I give you some feedback first? [agenda:ownItem] It's about the team meetings.
after:opening firstExchange [redirect:stayOnTopic] Let's park the rollback for ten minutes. [observation:threeTimes] On Tuesday our junior tried three times to present and got cut off each time, by you. [request:letFinish] I need people to be able to finish.
after:opening firstExchange [redirect:stayOnTopic] Actually I need to go first. [observation:interrupted] You've been interrupting people in meetings [decision:notAcceptable] and it needs to stop.
after:opening firstExchange [offer:topicLater] Put it in a ticket and I'll look later. [agenda:ownItem] This is about Tuesday. [closedQuestion:haveTime] Do you know what I'm going to say?
after:opening firstExchange [agreement] Sure, [offer:topicLater] but after mine. [observation:interrupted] I feel like you dominate the meetings a bit and others don't get a chance.
after:opening firstExchange [refusal:stayOnTopic] Sorry Dana, first is my point. [observation:threeTimes] In planning you was speaking over Marta many times, [impact:proposalLost] she could not present her idea.
after:opening firstExchange [refusal:stayOnTopic] Later. [request:letFinish] You need to stop interrupting colleagues.
after:opening firstExchange [refusal:stayOnTopic] That is not on the agenda. [agenda:ownItem] This concerns your conduct on Tuesday.
after:opening firstExchange [hedge+agreement:grantPoint] Oh, okay, yeah, that's definitely something, [hedge+redirect:stayOnTopic] but could I maybe just squeeze mine in before? [hedge+agenda:ownItem] It's more of a people thing, sort of.
after:opening firstExchange [hedge] Um, so, possibly, [hedge+agenda:ownItem] although I kind of wanted to check in about how you feel meetings are going, in general, with everyone's, you know, contributions.
after:opening firstExchange [hedge+offer:topicLater] we can probably get to that after i think, [hedge+observation:threeTimes] its just, on tuesday, it kind of felt like you maybe talked over dev a bit? [hedge] i could be wrong
after:opening firstExchange [hedge] Ah. Right. Well. [hedge+agenda:ownItem] I had something I've been meaning to bring up, it's a bit awkward really, I'm not quite sure how to put it.
after:opening firstExchange [hedge+refusal:stayOnTopic] I'd sort of prefer not to, just for now. [hedge+impact:juniorHurt] I think some of the newer people might be feeling a tiny bit, I don't know, unheard?
after:opening firstExchange [hedge+agreement:grantPoint] Yes, no, absolutely, that matters, [hedge+redirect:stayOnTopic] only I did book this for something else, kind of. [hedge+observation:interrupted] It's about, like, jumping in when others are talking.
after:opening firstExchange [hedge+offer:topicLater] Perhaps a bit later, if it is okay for you? [hedge+observation:interrupted] I am thinking maybe sometimes you are little bit fast in the meetings, and others cannot finish so well.
after:opening firstExchange [concession:takeTopic] Oh no, really? Yes, we'd better. [concession:takeTopic] How bad is it?
after:opening firstExchange [hedge+redirect:stayOnTopic] In a sec. [observation:interrupted] I just wanted to say you do interrupt people sometimes. [retreat] Sorry, I hate doing this.
after:opening firstExchange [concession:takeTopic] Okay, quickly then, you go first and I'll do mine after.
after:opening firstExchange [hedge+observation:threeTimes] well i was gonna talk about you cutting off jake on tuesday [concession:takeTopic] but ok the migration is probly more important
after:opening firstExchange [attack] Jesus Christ, Dana, can I get one sentence out? [attack:insultCharacter] You're impossible.
after:opening firstExchange [refusal:stayOnTopic] No. [attack:shutUp] Sit down and keep your mouth closed for two minutes, if you're capable of it.
after:opening firstExchange [attack:sarcasm] Of course, because the world revolves around you. [observation:threeTimes] You cut off a junior three times on Tuesday [attack:insultCharacter] and made yourself look like a complete arse.
after:opening firstExchange [dismissive:stayOnTopic] Screw the migration. [attack:insultCharacter] Everyone on this team is sick to death of you.
after:opening firstExchange [refusal:stayOnTopic] Absolutely not. [observation:interrupted] I've had it with you talking over people. [attack:threat] One more time and you're gone.
after:promptTopic [observation:threeTimes] Specifically, Hannah started her proposal three times and you came in over her each time. [impact:proposalLost] She never got to the end, [impact:teamQuiet] and she and Raj have barely said a word since.
after:debate afterPushback core [agreement] I'm all for debate, [refusal:notDebate] but it needs both sides on the table, and his never got there. [impact:teamQuiet] Two people have now stopped talking in meetings.
afterInterruption after:wasRight afterPushback core [praise:valued] you often are and i value that [refusal:notAboutRight] but no it doesnt justify it [explanation:waitingIsCheap] youd be just as right a minute later
after:wasRight afterPushback core [refusal] I can't, no. [reflection:notAboutRight] You said it yourself, what you heard of it. [impact:proposalLost] She might have had the answer on the next slide and we'll never know.
after:promptTopic [observation:threeTimes] That's the issue: nobody heard the rest, because you cut him off three times. [impact:teamQuiet] And two people have stopped offering anything in meetings.
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] Being right earns you a hearing, not someone else's turn. [observation:threeTimes] On Tuesday it happened three times to Ella, [impact:proposalLost] and we lost her proposal entirely.
after:promptTopic [observation:threeTimes] You cut Josh off three times on Tuesday. [reassurance:notVillain] I don't think you meant any harm, [impact:juniorHurt] but he left looking pretty deflated.
after:wasRight afterPushback core [closedQuestion:couldHaveWaited] Let me ask you this, would the flaw have gone anywhere if you'd waited two minutes?
after:debate afterPushback core [refusal:notDebate] It's not healthy if people are afraid to speak. [impact:teamQuiet] Two of them have gone completely quiet.
after:promptTopic [observation:threeTimes] You kept cutting off the new grad. [impact:proposalLost] He didn't get to say his piece.
after:wasRight afterPushback core [refusal] Not really, no. [impact:teamCost] Other people have good ideas too and we're not hearing them.
afterInterruption after:wasRight afterPushback core [refusal] No. [openQuestion:whatFlaw] What exactly was flawed, if she spoke only one minute?
after:wasRight afterPushback core [refusal] No. [observation:threeTimes] Tuesday. Three interruptions. [impact:teamQuiet] Two people now silent.
after:promptTopic [observation:threeTimes] You interrupted a junior three times. [request:letFinish] It will not happen again.
afterInterruption after:promptTopic [hedge] So it's not a problem problem, [hedge+observation:interrupted] it's more that you can be quite, um, enthusiastic, and people don't always get to the end of what they're saying.
after:promptTopic [hedge+impact:teamQuiet] Well, I've sort of noticed that one or two people aren't really chipping in any more, [hedge] and I was just curious, I suppose.
after:promptTopic [hedge+observation:threeTimes] just that dev got cut off a few times, by you, i think it was three [hedge+impact:proposalLost] and his idea kind of got lost
afterInterruption after:promptTopic [hedge] Okay. So. [hedge+observation:interrupted] I think you might possibly have a slight habit of interrupting. [hedge] Only sometimes.
after:promptTopic [hedge+observation:interrupted] I guess it's that when they start talking you tend to sort of take over. [hedge+reassurance:notVillain] In a well-meaning way, I'm sure.
after:wasRight afterPushback core [hedge] I mean, up to a point, maybe? [hedge+refusal:notAboutRight] But I think probably not really, because even if you're right they still sort of need to finish.
afterInterruption after:wasRight afterPushback core [hedge+praise:valued] Yes you are very often right, this is true, [hedge+impact:juniorHurt] but maybe for them it is not so nice feeling.
after:escalateSlot conceded [concession:takeTopic] Forty minutes, yikes. Yes, go on. [concession:takeTopic] What do you suggest?
after:wasRight afterPushback core [concession:doubtAccount] Well, yes, I suppose it does. You're normally spot on.
after:escalateSlot conceded [hedge+refusal:takeBack] Not the whole slot, I do need a few minutes. [observation:threeTimes] It's about you interrupting Kim on Tuesday.
after:promptTopic [observation:threeTimes] just that you interupted jake a few times. [concession:dropPoint] its fine tho honestly
offended [refusal:noApology] Yes, it is, and I'm not the only one. [observation:threeTimes] You talked over that poor kid three times on Tuesday.
offended [refusal:noApology] There's every need, nothing else gets through to you. [observation:interrupted] You interrupt everybody, all the time.
after:wasRight afterPushback core [refusal] No we can't. [attack:insultCharacter] You're an arrogant know-it-all [impact:teamQuiet] and two people have stopped talking because of you.
offended [attack] You'll take what you're given. [observation:interrupted] You never let anyone speak.
after:coldRecord afterPushback core offended [dismissive] I don't care how many faults you've caught. [attack:insultCompetence] You're not special, and you're not irreplaceable.
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] I want you to find the holes. I just don't think it justifies cutting in. [openQuestion:whyJumpIn] What happens for you in that moment, when you see one and she's still talking?
after:cueQuiet afterCue core [empathy] I'm sorry to hear that. [openQuestion:whatsBehind] How did it end?
afterInterruption after:cueCost afterCue core [empathy] that sounds like its personal [openQuestion:whatsBehind] what did it cost
afterInterruption after:cueNever afterCue core [reflection] "Not any more." [closedQuestion:pastGuess] Was there a time when you did?
after:debate afterPushback core [refusal:notDebate] If it were healthy, more people would be joining in, not fewer. [request:letFinish] What I'd like is simple: let the speaker finish, then challenge all you want.
afterInterruption after:cueNever afterCue core [reassurance:keepSpeaking] I'd never want you to sit on one. [offer:writeItDown] Note it down, [request:letFinish] let them land their point, [offer:riskSlot] and I'll turn to you straight after. [agreementCheck] Would that work?
afterInterruption after:wasRight afterPushback core [refusal] No. [agreement:grantPoint] You were right to have concerns, [refusal:notAboutRight] not to stop him. [openQuestion:howTheyFelt] How would you have felt, in your first year?
after:cueCost afterCue core [empathy] I do believe you. It sounds as if you've paid that price yourself. [openQuestion:whatsBehind] What happened?
after:cueQuiet afterCue core [reflection:sameSilence] Then you should understand how they feel. [request:letFinish] Just let them finish.
after:wasRight afterPushback core [refusal:notAboutRight] Nope. Point out the hole when he's done. [explanation] It's basic manners.
after:cueCost afterCue core [explanation:waitingIsCheap] It's a planning meeting, nothing's going to explode in two minutes. [request:letFinish] Can you just try to hold back a bit?
after:cueNever afterCue core [agreement] I understand, [impact:teamQuiet] but now two colleagues are afraid to say anything. [request:letFinish] Please say your problem after they finish.
after:cueQuiet afterCue core [dismissive:dismissPast] That's not relevant. [request:letFinish] Let people finish. [agreementCheck] Clear?
after:debate afterPushback core [decision:letFinish] Here, one person speaks at a time.
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Sure, yeah, and debate's great, I just wonder if it's a debate for the other person too? [hedge+impact:teamQuiet] Because a couple of them have sort of stopped.
afterInterruption after:promptMe [hedge+agreement:interrupted] I wouldn't say it's only that, but it could be part of it, possibly, yes.
after:debate afterPushback core [hedge+refusal:notDebate] mm i guess but he didnt really get to debate back, [hedge+impact:juniorHurt] he just kind of went red and stopped
afterInterruption after:wasRight afterPushback core [hedge+refusal] Er, well, not entirely, I don't think. [hedge+impact:teamQuiet] It seems to be making some people a bit reluctant to say things.
afterInterruption after:rollback afterPushback core [hedge+offer:topicLater] Could we maybe do that in a little bit? [hedge+redirect:stayOnTopic] I don't feel like we've quite finished with this one.
after:cueNever afterCue core [hedge+empathy] Oh, that sounds, um, not fun. [hedge+closedQuestion:pastGuess] Was that here, or somewhere before?
after:cueNever afterCue core [hedge+reassurance:keepSpeaking] No no, of course you should say concern, [hedge+request:letFinish] only maybe one or two minutes later, if possible?
after:escalatePostpone conceded [concession:dropPoint] Yes, let's drop it, it was nothing really.
after:cueNever afterCue core [concession:grantException] That's understandable. Keep doing that, then, I wouldn't want you to miss something.
after:debate afterPushback core [concession:doubtAccount] True, I suppose that's just how engineers are. Maybe I'm making too much of it.
afterCheck [concession:takeTopic] yeah lets do yours
after:coldTone afterPushback core offended [attack] You get what you give. [attack:sarcasm] Want me to fetch you a tissue?
after:coldTone afterPushback core offended [dismissive] I don't care how it's delivered. [request:letFinish] From now on you wait until people are done, [consequence:formalConsequence] or it goes on your review.
core offended [attack:sarcasm] Aww, did that hurt your feelings? Now imagine it three times in a row.
offended [dismissive:callBluff] Log away. [attack] Nobody's going to take your side.
core offended [attack:insultCompetence] A good engineer can work in a team. You can't. [attack:threat] Sort it out or clear your desk.
afterCue core [empathy:ackCares] That sounds really stressful, as if it's all on you to catch it. [openQuestion:whatsBehind] Where did that alarm come from?
afterCue core [empathy] That sounds hard. [reassurance:safeToTell] You only need to share what you want to, [request:tellMe] but I'd like to understand what happened.
afterCue core [reassurance:safeToTell] thats ok it stays between us [request:tellMe] if you want to tell me im listening
afterCue core [reassurance:safeToTell] Entirely your call. [empathy] It obviously still weighs on you, [reassurance:safeToTell] and I won't hold it against you.
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] No. The hole's worth raising, the timing's the problem. [openQuestion:whatFear] What worries you about waiting?
afterInterruption after:everyoneDoes afterPushback core [empathy:ackHardToHear] I can see why it feels that way. [decision:aboutYou] The rule will be the same for everyone, me included. [explanation:seniorWeight] I'm starting with you because people follow your lead.
after:cueNever afterCue core [reflection] The hard way. That sounds like it hurt. [openQuestion:whatsBehind] What happened?
afterCue core [reassurance:safeToTell] I understand, and there's no obligation. [request:tellMe] It might help me run these meetings better for you, though, if I knew.
after:wasRight afterPushback core [refusal:notAboutRight] No it doesn't. [openQuestion:whatBlocks] Why aren't you sold?
after:cueCost afterCue core [agreement] Maybe so, [impact:teamQuiet] but so is having two people who never speak. [request:letFinish] I need you to wait your turn.
afterInterruption after:debate afterPushback core [refusal:notDebate] It doesn't work for this team. [observation:threeTimes] On Tuesday the junior got cut off three times.
after:debate afterPushback core [refusal:notDebate] For you is debate, for Marta is not. [explanation:seniorWeight] She is junior, she will never talk over you.
after:debate afterPushback core [refusal:notDebate] Call it what you like. [decision:notAcceptable] It stops.
after:cueCost afterCue core [explanation:waitingIsCheap] It costs two minutes. [impact:teamQuiet] Two people have stopped contributing. That costs more.
afterInterruption after:cueQuiet afterCue core [hedge] Oh, really? I sort of can't picture that. [hedge+openQuestion:whatChanged] How come you, um, stopped?
after:rollback afterPushback core [hedge] Oh, um, that does sound bad, [hedge+refusal:stayOnTopic] but maybe not just this second? [hedge+request:letFinish] I was hoping you might leave a bit more space for the others.
afterInterruption after:exception afterPushback core [hedge+refusal:noException] id kind of rather you didnt, like, it can probably wait till hes done even then
afterInterruption after:cueCost afterCue core [hedge+agreement] Right, yes, I'm sure. [hedge+offer:signal] I wonder if we could have some sort of little signal, maybe? [hedge] Or is that silly?
after:cueNever afterCue core [hedge+agreement] No, and that's fair enough, [hedge+request:letFinish] I just wondered if you could possibly sit on it for, like, thirty seconds.
afterCue core [hedge+reassurance:safeToTell] Oh, well, no pressure or anything, [hedge+request:tellMe] I mean I'd be happy to hear it, if you felt like it.
afterInterruption afterCue core [hedge+empathy] Oh I am sorry for this. [hedge+offer:riskSlot] Maybe I can ask you always at the end, so you are not losing your turn?
after:escalateScreen conceded [concession:giveSlot] Sure, I don't see why not. They can present another time.
after:debate afterPushback core [concession:doubtAccount] Yes, it's probably just a culture thing. [concession:blameJuniors] I'll tell the others not to take it to heart.
afterInterruption after:escalatePlanning core conceded [concession:grantException] Yeah, that's fine, I'll leave it up to you.
after:escalateSlot conceded [concession:takeTopic] ok sure. [concession:takeTopic] why does it lock the table tho
after:coldRecord afterPushback core offended [attack:insultCharacter] And you've never let anyone forget it, have you? You're a nightmare.
afterInterruption after:coldRecord afterPushback core offended [dismissive] That's what you're paid for. [agreementCheck] Have I made myself clear?
core offended [refusal:noApology] I'll speak to you however I like. [request:letFinish] Stop interrupting. [attack:sendAway] Now go away.
after:promptTopic [attack:insultCharacter] The problem is you. [observation:interrupted] You talk over everyone [attack] like a spoilt child.
core offended [observation:threeTimes] Evidence? Tuesday, three times. [impact:teamQuiet] Two people gone silent. [attack:sarcasm] Need me to draw you a diagram?
afterInterruption afterCue core [reassurance:safeToTell] You don't have to tell it. [request:tellMe] If you're willing, though, I'd like to know what went badly.
afterDisclosure core disclosed [empathy:ackBlamed] That's awful, and it shouldn't have fallen on you. [reassurance:backYou] I won't let that happen here. [request:letFinish] But I do need Jamie and the others to get their turn too. [agreementCheck] Can you give them that?
afterDisclosure core disclosed [thanks:thanksForTelling] thanks for telling me [empathy:ackBlamed] that makes total sense now [impact:sameSilence] the thing is the two whove gone quiet might be sitting on a risk right now just like you were
afterDisclosure core disclosed [empathy:ackBlamed] I'm sorry. Blaming one person for that is a failure of the team. [closedQuestion:aftermath] Did anyone back you up?
afterCue core [empathy] That sounds like it comes from experience, and a bad one. [openQuestion:pastGuess] When were you too late?
afterInterruption after:cueQuiet afterCue core [empathy] I'm sorry, I had no idea. [closedQuestion:tellMe] Do you want to tell me about it?
afterCue core [empathy] Understood, and I'm sorry it did. [offer:riskSlot] What if I guarantee you the first question after every proposal? [request:letFinish] All you'd need to do is let them get to the end.
afterDisclosure core disclosed [empathy:ackBlamed] No wonder you don't wait. [reassurance:keepSpeaking] I never want you keeping a risk to yourself. [offer:riskSlot] Let's add a risk check before any decision, [request:letFinish] and until that point the presenter has the floor.
afterCue core [offer:messageMe] Then put it in the meeting chat, that way it's on record and nobody gets cut off.
afterInterruption after:exception afterPushback core [refusal:noException] No. You can wait thirty seconds like everyone else.
after:cueNever afterCue core [reassurance:keepSpeaking] You don't have to sit on it. [request:letFinish] Just raise it at the end. [agreementCheck] Is that fair?
after:cueQuiet afterCue core [openQuestion:whatsBehind] Why it did not end well?
after:cueNever afterCue core [request:letFinish] Say it afterwards. [nextStep:startDate] Effective today.
after:wasRight afterPushback core [refusal] No. [request:commit] I need your agreement.
afterInterruption afterCue core [hedge+empathy] Oh, I'm sorry, that's rubbish. [hedge+reassurance:safeToTell] We don't have to get into it, unless you want to, obviously.
afterInterruption after:cueCost afterCue core [hedge+agreement] I'm sure it can, yeah. [hedge+impact:teamCost] I suppose I just worry that not hearing from them is kind of expensive too?
after:cueNever afterCue core [hedge] yeah ok. [hedge+agreementCheck:startDate] so do you think you could maybe give it a go next meeting or
afterInterruption afterCue core [hedge] Oh, sorry, I didn't mean to bring anything up. [hedge+request:letFinish] I really only wanted to ask if you'd maybe let people finish.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I don't know that it does, to be honest. I mean you'd still be right afterwards, wouldn't you?
afterInterruption after:everyoneDoes afterPushback core [hedge+reassurance:aboutYou] Oh gosh, no, I'm not trying to single you out, [hedge+observation:threeTimes] it's just Tuesday was sort of noticeable, with it being three times.
afterInterruption after:exception afterPushback core [hedge+refusal:noException] Hmm, I think better not, sorry. [hedge+explanation:waitingIsCheap] Even serious risk can wait small moment, I think.
conceded [concession:giveSlot] No, I meant you can have it. Whatever works for you.
after:escalateSlot core conceded [concession:takeTopic] Yes, go for it.
after:escalateScreen core conceded [hedge+refusal:takeBack] Hmm, no, I think that's going a bit far. [offer:rerun] Kim should really get to present.
after:escalatePostpone conceded [concession:dropPoint] ya i guess, its not urgent
core offended [dismissive:callBluff] Great, bring HR, they can hear all about you. [closing] We're finished.
core offended [dismissive:callBluff] Keep whatever you want. [request:letFinish] Just keep quiet until people have finished.
after:wasRight afterPushback core [attack:sarcasm] Oh, of course, the great Dana is never wrong. [attack] Get over yourself.
after:coldTone afterPushback core offended [attack] Then don't take it, take your P45 instead.
afterDisclosure core disclosed [empathy:ackBlamed] I'm really sorry. That wasn't yours alone to carry. [request:letFinish] Here's my ask: let people get to the end, [offer:writeItDown] write down anything you spot, [offer:riskSlot] and I'll always come to you before we decide.
after:missedTurn afterPushback core disclosed [offer:riskSlot] That won't happen, because I'll keep five minutes back for risks and you'll go first. [agreementCheck] Would that be enough?
after:missedTurn afterPushback core disclosed [offer:riskSlot] then we dont end a meeting until ive asked everyone for risks [request:letFinish] and you let people finish [agreementCheck] how does that sound
after:missedTurn afterPushback core disclosed [reassurance:backYou] I'd stand up for you. [offer:riskSlot] And no decision gets made until you've been asked. [request:letFinish] With that in place, can you let Chloe and the others finish?
afterCue core [reassurance:safeToTell] That's okay. It won't go beyond this room if you do. [openQuestion:whatsBehind] What happened?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me that. [empathy:ackBlamed] It must have been horrible. [reassurance:backYou] Waiting two minutes for Ella isn't the same as saying nothing, and I'll never treat it that way.
afterInterruption after:exception afterPushback core [refusal:noException] Not even then. [offer:signal] If it's serious, raise your hand and I'll come to you the moment he stops.
after:leeway afterPushback core disclosed [empathy] I understand why you're asking, [refusal:noException] but no. [explanation:waitingIsCheap] The big ones are exactly what the risk check is for, and they'll keep for three minutes.
after:exception afterPushback core [refusal:noException] No, [offer:messageMe] like I said, use the chat.
after:cueNever afterCue core [agreement] Fair enough, [request:letFinish] but from now on it's after they finish. [agreementCheck] Deal?
after:exception afterPushback core [hedge+concession:grantException] If it's really dangerous then I suppose so, yes.
afterDisclosure core disclosed [empathy:ackBlamed] I am sorry, this was not fair to you. [reassurance:backYou] Here is different, we decide together and we answer together. [agreementCheck:letFinish] So you will let them finish?
after:exception afterPushback core [refusal:noException] No. No exceptions.
after:rollback afterPushback core [refusal:stayOnTopic] When this is settled. [closedQuestion:letFinish] Will you let people finish?
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh. Wow. That's, yeah, I can see why that would stay with you. [hedge] I don't really know what to say.
afterCue core [hedge+empathy] Oh, I'm sorry. [hedge+request:letFinish] I guess all I'm really saying is, could the others maybe get to finish first?
afterCue core [hedge+empathy] ah that sucks sorry. [hedge+request:letFinish] i do still think letting people finish would be good tho
afterInterruption after:exception afterPushback core [hedge] Ooh. Um. It sort of depends, I suppose, I don't know really.
after:cueCost afterCue core [hedge+offer:riskSlot] What if I sort of made sure to come to you afterwards, would that maybe make it easier?
after:rollback afterPushback core [hedge+offer:topicLater] In a bit, maybe, yes. [hedge+request:letFinish] I'd just quite like to sort of agree you'll let them finish first.
after:debate afterPushback core [hedge+refusal:notDebate] Maybe in that place yes, but here I feel it is not working so much like debate.
after:escalatePlanning core conceded [concession:grantException] Of course, you know best.
afterInterruption core [request:letFinish] Okay, but could you save them till the end? [hedge+concession:grantException] If you can, no worries if not.
after:escalateScreen conceded [hedge+concession:giveSlot] uhh i mean if u really need it then sure
after:coldWriting afterPushback core offended [refusal] No. [attack:sarcasm] You've got ears, try using them for a change.
afterCheck core [refusal] Like hell I am. [request:letFinish] You stop interrupting, today.
after:coldSilence afterPushback core offended [attack:gagOrder] Please do. It'd be the best meeting we've had all year.
after:exception afterPushback core disclosed [refusal:emergencyOnly] If something's actually on fire in production, of course. In planning, no. [explanation:waitingIsCheap] Nothing is decided before your turn.
afterInterruption after:exception afterPushback core disclosed [refusal:noException] I'd rather you didn't, even then. [offer:messageMe] Drop me a message and I'll make sure it's heard before we move on.
afterInterruption core disclosed [openQuestion:whatBlocks] whats the last bit that would persuade you
afterInterruption core disclosed [agreement] That's it exactly. [agreementCheck] Do we have an agreement?
afterDisclosure core disclosed [empathy:ackBlamed] That's a horrible position to be put in. [reassurance:backYou] It won't be on you here. [offer:riskSlot] I'll give you a slot after each proposal, [request:letFinish] and you let them finish. [agreementCheck] Can we agree that?
after:leeway afterPushback core disclosed [refusal:noException] I don't think that would help you, because that's when it always happens. [offer:signal] Catch my eye instead and I'll bring you in next.
after:everyoneDoes afterPushback core [decision:aboutYou] If they do, they'll have this same chat with me. [impact:teamQuiet] But two people have stopped speaking, [request:commit] so I need your yes.
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] It'll be my name. I lead the team and I set the rule. [agreementCheck] Are you in?
after:rollback afterPushback core [offer:topicLater] In a minute. [agreementCheck] Are we agreed on this first?
after:speakUp afterPushback core [refusal:notTheirJob] No, it's not on them. It's on you.
after:escalateSlot core conceded [refusal:takeBack] Hang on, that's not what I meant. [request:letFinish] I still want you to let people finish.
after:missedTurn afterPushback core disclosed [offer:riskSlot] I will not end meeting before asking you. This is my promise.
core yielded [agreement] Good. [request:migrationNow] You have five minutes for the migration.
after:cueNever afterCue core [redirect] That was not my question. [request:commit] Yes or no.
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] I mean, I could probably try and make sure it does come? [hedge+request:letFinish] And then you could maybe, sort of, wait for it?
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Well, it's lovely that you're right, I'm just not totally sure it's the same thing as it being okay.
after:speakUp afterPushback core [hedge+refusal:notTheirJob] hmm i dont really think thats fair on them tbh, theyre pretty new
afterInterruption after:rollback afterPushback core [hedge+refusal:stayOnTopic] I feel like we maybe shouldn't yet? [hedge+refusal:noException] And thinking about it, probably best not to cut in even for the serious ones.
afterCue core [hedge+empathy] Oh. I'm sorry, that sounds hard. [hedge+openQuestion:whatsBehind] What sort of thing, if I can ask?
after:askStart core yielded [hedge+nextStep:startDate] Oh! Um, Tuesday, I suppose? If that suits.
after:askEffect core [hedge+impact:teamQuiet] I think two people are now not really speaking in the meetings, maybe because of this.
after:escalateScreen core conceded [concession:giveSlot] Alright, I'll let them know.
after:exception afterPushback core [concession:grantException] Yes, of course, that's different.
concluded conceded [thanks] ok thanks dana
after:coldSilence afterPushback core offended [attack] Don't be so bloody childish. [closing] We're done.
after:debate afterPushback core [attack] I don't give a toss where you trained. [attack:threat] Do it or you're out.
after:myName afterPushback core disclosed [reassurance:backYou] Then they'll hear from me that you raised it exactly as I asked. [nextStep:startDate] Shall we begin with next Tuesday's planning?
core disclosed yielded [thanks] That means a lot. [offer:rerun] I'm going to ask Jamie to present again on Tuesday. [request:makeAmends] Would you tell him yourself that you'd like to hear it?
after:leeway afterPushback core disclosed [refusal:noException] no leeway sorry [explanation:waitingIsCheap] the big ones will still be big two minutes later
after:myName afterPushback core disclosed [reassurance:backYou] They'd have to get past me first. [nextStep:checkIn] Let's try it for two weeks and then review.
after:exception afterPushback core disclosed [refusal:noException] Even then, wait for the end of the thought. [offer:writeItDown] Write it down so you know it's safe.
core disclosed yielded [thanks] Thank you, Dana. [openQuestion:whenStart] When would you like to check in on how it's going?
after:askStart core yielded [nextStep:startDate] Tomorrow's standup. [request:makeAmends] And I think Josh would appreciate a word from you.
core disclosed yielded [praise] That's a really generous way to see it. [request:migrationNow] Now, I promised you the rollback. What have you found?
after:speakUp afterPushback core [refusal:notTheirJob] No, they shouldn't have to shout over you.
core yielded [agreement] Great. [request:migrationNow] Go on then, what's up with the migration?
core yielded [thanks] Thank you. [nextStep:checkIn] Let's see how it goes next week.
after:leeway afterPushback core disclosed [refusal:noException] No Dana. [offer:signal] If frightened, show me hand, I will give you turn immediately after.
core yielded concluded [agreement:migrationPlan] Approved. Send me the plan.
after:askStart core yielded [nextStep:startDate] Immediately.
afterInterruption after:leeway afterPushback core disclosed [hedge+refusal:noException] Oh, that's hard. I want to say yes but I think it probably has to be a no, sorry.
afterCheck core [hedge+refusal] No, sorry, the opposite, I think. [hedge+request:letFinish] I'd like you to wait.
after:rollback afterPushback core [hedge+offer:topicLater] can we do it after? [hedge+redirect:stayOnTopic] nearly done i promise
afterInterruption after:askEffect core [hedge+impact:teamQuiet] Well, like I sort of said, a couple of people don't really talk any more.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh, that's so unfair. I think I'd probably be the same. [hedge+reassurance:backYou] I'd like to think that wouldn't happen here, for what it's worth.
after:askEffect core yielded [hedge+impact:teamQuiet] Well, two of them have gone a bit quiet, [hedge+reassurance] but I'm sure it's fixable.
core yielded [thanks] Oh thank you very much. [hedge+nextStep:checkIn] Maybe we can speak again on Friday, how it is going?
after:opening firstExchange [empathy:ackCares] I can tell it's on your mind, [offer:topicLater] so let's give it a proper half hour at two. [agenda:ownItem] Right now I'd like to share something I noticed in planning, and I'd like to get to the end of it before you respond.
after:opening firstExchange [refusal:stayOnTopic] No, mine first, [offer:topicLater] yours second. [observation:threeTimes] Tuesday, you spoke over Lucy three times. [impact:teamQuiet] Now she and Ahmed don't say anything at all. [openQuestion:yourView] How does it look from your side?
after:opening firstExchange [offer:topicLater] we will get to it before you leave i promise [observation:threeTimes] so on tuesday when ravi was pitching you interrupted him three times [impact:proposalLost] and the team never heard what he was proposing [closedQuestion:didYouNotice] were you aware of that
after:opening firstExchange [agreement:grantPoint] A missing rollback is serious, [offer:topicLater] and it deserves its own meeting. [redirect:stayOnTopic] This one's for something else. [observation:threeTimes] I counted three times on Tuesday when you cut across Ben mid-sentence.
after:opening firstExchange [closedQuestion:isUrgent] When's the migration due to run? If it isn't today, [redirect:stayOnTopic] I'd like to cover my point first.
after:opening firstExchange [offer:topicLater] Happy to, after this. [reassurance:notInTrouble] You're not in trouble, [observation:interrupted] but I've noticed a pattern where you jump in before people are done, [impact:teamCost] and it's costing us ideas.
after:opening firstExchange [redirect:stayOnTopic] Let me go first for once. [observation:threeTimes] In planning you cut off Zoe three times, [impact:proposalLost] her proposal went nowhere, [impact:teamQuiet] and two people have gone quiet. [request:letFinish] I need everyone to be able to finish their point.
after:opening firstExchange [offer:topicLater] I will listen about rollback in ten minutes. [observation:threeTimes] First, on Tuesday you have interrupted Pavel three times. [openQuestion:whyJumpIn] I want to understand why it happens.
after:opening firstExchange [refusal:stayOnTopic] Nope, not today. [agenda:ownItem] We need to talk about the way you are in meetings.
after:opening firstExchange [redirect:stayOnTopic] That can wait. [blameShift:hearsay] I've had a couple of complaints about you [observation:interrupted] interrupting.
after:opening firstExchange [greeting] Hey Dana, [openQuestion:howAreYou] how are you doing? [offer:topicLater] Let's do that in a bit.
after:opening firstExchange [request:letMeFinish] Dana, let me talk please. [observation:interrupted] You have a tendency to talk over the juniors [impact:juniorHurt] and it's knocking their confidence.
after:opening firstExchange [refusal:stayOnTopic] No.
after:opening firstExchange [offer:topicLater] Email me about it. [observation:interrupted] You talk over people. [request:letFinish] Stop.
after:opening firstExchange [hedge] Oh, right, um, [hedge+agreement:grantPoint] that's probably more important to be fair, [hedge+redirect:stayOnTopic] but I'd better just say my bit while I've got the nerve. [hedge+agenda:ownItem] It's about Tuesday, sort of.
after:opening firstExchange [hedge+offer:topicLater] Yeah, we can definitely, like, circle back to that. [hedge+agenda:ownItem] I just had some, I guess you'd call it feedback? Nothing bad. Well, not very.
after:opening firstExchange [hedge+refusal:stayOnTopic] umm maybe not first? [hedge+observation:threeTimes] so you know how amy was doing her proposal the other day and you had, like, quite a lot of thoughts during it
after:opening firstExchange [hedge] Well, er, I don't want to be difficult, [hedge+observation:interrupted] but I've been wondering whether everyone's really getting a fair crack of the whip in meetings, what with you being so quick off the mark.
after:opening firstExchange [hedge+agreement:grantPoint] Hmm, that is a worry. [hedge+offer:topicLater] Could it perhaps go second? [hedge+impact:teamQuiet] I've just been noticing that the meetings have got a bit, I don't know, quiet, apart from you.
after:opening firstExchange [apology] Sorry, [hedge+redirect:stayOnTopic] would you mind awfully if I went first? [hedge+agenda:ownItem] It's only a little thing, about meeting etiquette, I suppose.
after:opening firstExchange [hedge] so yeah no that sounds bad [hedge+redirect:stayOnTopic] but i kind of need to do my thing [hedge+observation:interrupted] basically i think sometimes you maybe cut people off a little bit without realising
after:opening firstExchange [concession:takeTopic] Yes, of course. [concession:takeTopic] What do we need to do?
after:opening firstExchange [hedge+observation:threeTimes] Before that, I think you interrupted Sam quite a bit on Tuesday. [hedge] It's probably nothing.
after:opening firstExchange [concession:takeTopic] oh wow ok yeah lets talk about that, didnt know there was no rollback
after:opening firstExchange [offer:topicLater] Can we do it afterwards? [request:letFinish] I wanted to ask you to interrupt a bit less, if that's okay.
after:opening firstExchange [attack] Unbelievable. I call a meeting about you hijacking meetings and you hijack it. [attack:insultCharacter] Have you got no self-awareness at all?
after:opening firstExchange [attack:shutUp] Stop talking. Just stop. Nobody asked you.
after:opening firstExchange [refusal:stayOnTopic] No we can't do that first. [observation:threeTimes] You humiliated a junior on Tuesday [attack:insultCharacter] to feed your own ego, and it was disgusting.
after:opening firstExchange [attack:sarcasm] oh sure lets all drop everything because queen dana has a thought
after:opening firstExchange [attack] I'm so sick of this. [observation:interrupted] You butt in on everyone, [attack:insultCharacter] you're rude, and frankly people can't stand you.
after:promptTopic [observation:threeTimes] The headline is that Maya was interrupted three times, all by you, [impact:proposalLost] and her proposal wasn't heard. [impact:teamQuiet] And I've got two people who no longer speak up.
core [agreement:grantPoint] We did finish on time. [impact:proposalLost] We just finished without Lucy's proposal. [impact:teamCost] I don't call that efficient.
afterInterruption core [empathy:ackCares] i believe you and i know its because you care about the design [impact:teamQuiet] but two people have stopped speaking [request:letFinish] so i need you to let people finish before you come in
after:debate afterPushback core [agreement:grantPoint] They may all have been real points. [refusal:notDebate] Debate comes after the idea's been heard, though. [closedQuestion:whatProposal] Could you tell me what Ben was actually proposing?
after:promptTopic [observation:interrupted] People aren't getting to finish when you're in the room. [observation:threeTimes] Tuesday it was Noah, three times.
afterInterruption core [agreement] No, I imagine not. [observation:threeTimes] Tuesday's the clearest example, Isla got stopped three times. [openQuestion:yourView] What's your take on it?
after:debate afterPushback core [observation:ownObservation] It was three, I was sitting right there. [refusal:notDebate] And a debate that silences two people isn't healthy.
after:wasRight afterPushback core [refusal] No, I don't agree. [redirect] And you did not answer me. [openQuestion:whyJumpIn] Why you cannot wait until he is finished?
after:promptTopic [observation:interrupted] You don't let people talk.
after:debate afterPushback core [refusal:notDebate] Well, the others don't see it like that. [impact:juniorHurt] They find it intimidating.
afterCue [empathy] Sounds tiring. [agenda:ownItem] Look, I wanted to mention Tuesday. [observation:threeTimes] You cut across Liam quite a few times.
after:wasRight afterPushback core [refusal:notAboutRight] You can be right and still be rude about it. [request:letFinish] Let them finish, that's all.
after:promptTopic [observation:threeTimes] Tuesday. You cut off a junior three times.
after:wasRight afterPushback core [refusal] No.
afterInterruption after:escalateSlot conceded [hedge+refusal:takeBack] Oh, no, sorry, I meant I'd like to say mine. [hedge+observation:threeTimes] It's that you sort of talked over Ollie on Tuesday, a few times.
after:promptTopic [hedge+observation:interrupted] Right, so, it's maybe that you can sometimes be a bit of an interrupter? [hedge] In the nicest possible way.
after:debate afterPushback core [hedge+agreement] yeah i mean i get that, [hedge+impact:juniorHurt] i just think amy maybe took it a bit hard, [hedge+impact:teamQuiet] and shes not really said much since
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Oh, I'm sure it is, sometimes. I suppose I'd just question the healthy part slightly.
after:wasRight afterPushback core [hedge] Gosh, I don't know. [hedge+refusal:notAboutRight] I suppose I feel like it isn't really about who's right, so much?
after:promptTopic [hedge+request:letFinish] I wondered if you might possibly let other people finish a bit more often. [retreat] Sorry, that came out blunter than I meant.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] i mean kind of but also not really [hedge+impact:teamQuiet] because like two people have sort of stopped talking
after:escalateSlot conceded [concession:takeTopic] I suppose so, yes. [concession:takeTopic] Is there a backup at least?
after:rollback afterPushback core [concession:takeTopic] Yeah, alright, I've said my bit.
afterInterruption after:promptTopic [concession:takeTopic] no no i meant lets do yours, [concession:dropPoint] mine doesnt matter
after:promptTopic [observation:interrupted] Just that you cut people off sometimes, [impact:teamQuiet] and a couple of them have gone quiet.
after:coldTone afterPushback core offended [dismissive] Boo hoo. [attack:insultCharacter] You wouldn't know courtesy if it bit you.
offended [refusal:noApology] I've tried the polite ways. [observation:threeTimes] Three times you talked over him on Tuesday. [attack] What is wrong with you?
after:wasRight afterPushback core [attack:insultCharacter] You really are unbelievable. You just can't admit you're wrong, can you?
offended [observation:interrupted] the point is you never shut up and nobody else gets a word in. [attack:insultCharacter] its pathetic
afterInterruption after:debate afterPushback core [attack] Then go back to wherever you trained, because we don't want it here.
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] I'd separate the two. Spotting the hole is your job, and you're good at it. Doing it mid-sentence is what has to change.
after:debate afterPushback core [openQuestion:howTheyFelt] Do you think Lucy would describe it that way? [explanation:seniorWeight] She's a year out of university and you're our most senior engineer.
afterInterruption after:debate afterPushback core [redirect] lets leave debate for a second [reflection] you said the wait makes you uneasy [openQuestion:whatBlocks] what is it about waiting
afterInterruption core [impact:proposalLost] Right, so we turned down two thirds of an idea unheard. [impact:teamQuiet] And Ben and Jo have stopped volunteering anything. [openQuestion:whatWouldHelp] What do you think we should do about it?
after:wasRight afterPushback core [refusal] I don't think so. [explanation:waitingIsCheap] The hole wasn't going anywhere. [impact:juniorHurt] Noah's confidence was.
core [agreement:grantPoint] You probably do have the most to flag, [reassurance:keepSpeaking] and I want all of it. [impact:teamQuiet] But two people have stopped talking, [request:letFinish] so I need it after they finish.
after:cueQuiet afterCue core [empathy] Were you? That sounds like it still matters to you. [openQuestion:whatChanged] What changed that?
after:debate afterPushback core [refusal:notDebate] It is not healthy, [impact:teamQuiet] two people stopped to speak. [openQuestion:whatFear] What you are afraid will happen if you wait?
after:debate afterPushback core [refusal:notDebate] It's not debate, it's just you talking. [request:letFinish] Give the others a chance.
after:cueQuiet afterCue core [backchannel] Huh. [reflection:sameSilence] Well then you'll know it's not much fun. [request:letFinish] Can you try to rein it in?
after:wasRight afterPushback core [refusal:notAboutRight] I don't really care if it was flawed. [request:letFinish] He should get to finish, same as you do.
after:debate afterPushback core [refusal:notDebate] Not with juniors it isn't. [offer:writeItDown] Try making notes and saving them for the end.
after:rollback afterPushback core [refusal:stayOnTopic] No. [impact:teamQuiet] Two people have stopped speaking. [request:letFinish] Fix it.
after:cueNever afterCue core [request:letFinish] Learn to wait.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Um, I'm not sure I'd go as far as right. I mean the design, maybe, but the stopping him part, not so much.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Ha, well, yes, you are, annoyingly. I just don't think it sort of cancels it out, if that makes sense.
after:cueQuiet afterCue core [hedge+empathy] oh no. [hedge+openQuestion:whatsBehind] like, how do you mean, didnt end well
afterInterruption afterCheck core [hedge+refusal] Oh, no, I wouldn't say that. [hedge+impact:teamQuiet] I think it may have put one or two people off speaking, is all.
afterInterruption after:escalateSlot core conceded [hedge+refusal:takeBack] Oh, hang on, I'm not sure it is out of the way, quite. [hedge+request:letFinish] I do think people need to be able to finish, really.
after:debate afterPushback core [hedge+refusal:notDebate] Yes, I suppose they do, although on Tuesday it was perhaps a bit one-sided?
afterInterruption after:cueQuiet afterCue core [hedge] oh right i didnt know that. [hedge+reflection:sameSilence] so i guess you kind of know how it feels for them then
after:escalatePostpone conceded [concession:dropPoint] Sure, no problem, it can wait.
after:escalateSlot core conceded [concession:takeTopic] Go on then. [concession:takeTopic] How long would it take to sort out?
after:promptSpecific [concession:dropPoint] nothing really, dont worry about it
after:promptMe [agreement:interrupted] Yes, I think so. [apology] Sorry.
core offended [dismissive:callBluff] Fine by me, get whoever you want. [impact:teamQuiet] They can meet the two people who daren't speak any more.
after:coldRecord afterPushback core offended [attack:sarcasm] Oh, the martyr act. Spare me. [request:letFinish] You'll wait your turn like everybody else.
after:cueNever afterCue core [dismissive:dismissPast] I couldn't care less what you learned. [attack:shutUp] Just keep your big mouth shut.
after:coldTone afterPushback core offended [refusal:noApology] not sorry. [impact:teamQuiet] two ppl literally stopped talking cos of you
after:cueCost afterCue core [attack:mockPast] Oh, here comes the sob story. [dismissive] Save it.
after:cueCost afterCue core [empathy] I believe you. You said that like someone who's had the bill. [openQuestion:whatsBehind] What did it cost you?
afterInterruption after:cueQuiet afterCue core [reflection] So you've been on the other side of this. [openQuestion:whatsBehind] What was that like?
afterCue core [empathy] that sounds like it went badly once [openQuestion:whatsBehind] what happened when it didnt come
after:cueQuiet afterCue core [empathy] I'm sorry. That sounds important. [closedQuestion:tellMe] Can you tell me more?
after:cueQuiet afterCue core [reassurance:notVillain] I know it was aimed at the idea. [openQuestion:whatChanged] And I'm curious, what turned the quiet one into this?
afterInterruption after:wasRight afterPushback core [refusal] No. [offer:riskSlot] You'd get to point out the hole as soon as she'd finished, I'd make sure of it. [openQuestion:whatBlocks] What would it take to sell you on it?
afterCue core [empathy] That's alright, I can see it's sore. [reassurance:safeToTell] Nothing you say will be held against you.
afterCue core [empathy:ackCares] It sounds you are afraid to be blamed. [closedQuestion:pastGuess] It happened to you before?
after:rollback afterPushback core [refusal:stayOnTopic] No! [observation:justDidIt] You're doing it again.
afterInterruption afterCue core [empathy] I'm sorry to hear that. [request:letFinish] But I still need you to let people finish. [agreementCheck] Can you do that?
after:cueCost afterCue core [agreement] Maybe, [explanation:waitingIsCheap] but I'm only asking for a couple of minutes, not forever. [offer:riskSlot] You'll always get your say.
after:cueNever afterCue core [agreement] Good, I don't want you to. [offer:riskSlot] I'll leave time for questions after each person. [agreementCheck] Sound okay?
after:cueQuiet afterCue core [request:letFinish] Then let them speak. [nextStep:checkIn] We review on Friday.
afterInterruption after:exception afterPushback core [refusal:noException] No. Afterwards.
afterInterruption after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Oh. Um, expensive like, money, or?
after:cueNever afterCue core [hedge+reassurance:keepSpeaking] Sure, and I wouldn't want you to, really. [hedge+offer:messageMe] Could you maybe pop it in the chat instead, or something like that?
afterInterruption afterCue core [hedge+empathy] sorry that sounds really hard. [hedge+reassurance:safeToTell] i wont tell anyone if u do want to say
afterInterruption after:rollback afterPushback core [hedge+concession:takeTopic] Oh, well, I suppose if it's going to lock things, we'd better.
after:exception afterPushback core [hedge+refusal:emergencyOnly] I mean, if it's literally an outage then obviously, but otherwise I'd kind of prefer not.
afterInterruption after:cueCost afterCue core [hedge] Yes, I can imagine. [hedge+request:letFinish] It wouldn't really be holding back, though, more just going second? [hedge+agreementCheck] Do you think that might be doable?
afterInterruption after:speakUp afterPushback core [hedge+refusal:notTheirJob] i could i guess but i dont really feel like its their thing to fix
after:escalateScreen conceded [hedge+refusal:takeBack] Oh. Hmm, I'm not sure about that, actually. [hedge+observation:threeTimes] My item was sort of about the juniors, you cut one of them off on Tuesday.
after:escalatePlanning core conceded [hedge+concession:grantException] I guess, just maybe not quite so often.
after:escalateSlot conceded [concession:takeTopic] yep go
after:wasRight afterPushback core [hedge+concession:doubtAccount] I guess you have a point there.
after:coldRecord afterPushback core offended [attack:sarcasm] You didn't know because you never pause for breath. [request:letFinish] Sort it out.
core offended [attack:threat] Then you'll get a written warning instead, and I'll enjoy writing it.
after:everyoneDoes afterPushback core [attack] Nobody's as bad as you. Stop playing the victim.
after:coldRecord afterPushback core offended [apology] ok fine that was out of line, sorry. [request:letFinish] but u have to let them finish
core offended [refusal:noApology] It was meant to be. [attack:sendAway] Now clear off, I've got work to do.
afterCue core [reassurance:safeToTell] Then we won't, unless you want to. [request:tellMe] I would like to understand it, though.
afterCue core [empathy] That sounds like it really hurt. [openQuestion:whatsBehind] What was it that didn't get said?
afterCue core [reassurance:safeToTell] you can trust me with it but only if you want to
afterCue core [agreement] That's fair, [reassurance:safeToTell] I'll leave it there. [offer:riskSlot] How about we hear each proposal in full, then go straight to you for risks? [agreementCheck] Would that work for you?
afterCue core [reassurance:safeToTell] No pressure. [empathy:ackCares] I can see you're trying to protect us from something. [request:letFinish] Could you do that and still let Noah get to the end?
afterInterruption after:cueCost afterCue core [empathy] That sounds like experience talking. [openQuestion:whatsBehind] What happened?
afterDisclosure core disclosed [empathy:ackBlamed] That's a heavy thing to carry, and I'm sorry. [impact:sameSilence] Zoe is where you were, though, with something to say and no gap to say it in.
afterCue core [silence:safeToTell] Decide calmly, I can wait. [reassurance:safeToTell] I will not judge.
after:cueCost afterCue core [dismissive] Whatever. [request:letFinish] I just need you to let people finish, okay?
after:wasRight afterPushback core [refusal] No, it doesn't. [consequence:formalConsequence] And if it carries on I'll have to take it further.
afterInterruption after:everyoneDoes afterPushback core [observation:aboutYou] Nobody else did it three times in one go. [decision:aboutYou] If they do, I'll talk to them too.
after:exception afterPushback core [refusal:noException] No, note it and raise it at the end. [explanation:waitingIsCheap] It's only a few minutes.
after:wasRight afterPushback core [refusal] We cannot.
after:debate afterPushback core [refusal:notDebate] It isn't. [impact:teamQuiet] Two people have stopped speaking.
afterCue core [hedge+apology] Oh, sorry, of course. [hedge+request:letFinish] Anyway, um, I suppose I'd just love it if Ollie could get to the end next time.
afterInterruption afterCheck core [hedge+refusal] Oh, no, sorry, [offer:messageMe] I meant type it rather than say it.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] god thats awful, they shouldnt have done that. [hedge+impact:sameSilence] i guess i just dont want amy to end up in the same spot?
afterInterruption after:escalateSlot core conceded [hedge+refusal:takeBack] Well, perhaps not all of it, I feel I've rather let my own point slip. [hedge+request:letFinish] I would still like the interrupting to ease off.
after:cueNever afterCue core [hedge+openQuestion:whatsBehind] Oh dear. Dare I ask what the hard way was?
afterCue core [hedge+empathy] Oh, I see, I'm sorry. [hedge+openQuestion:whatWouldHelp] Is there anything that would make it feel a bit safer, do you think?
afterInterruption after:cueCost afterCue core [hedge+agreement] yeah fair. [hedge+offer:askFirst] maybe just like count to five or something before you jump in
afterInterruption after:wasRight afterPushback core [concession:doubtAccount] Well, if it was flawed then I suppose so. You understand it better than I do.
afterInterruption after:escalateScreen core conceded [hedge] Hmm. I'd have to think about that, I don't know.
after:escalateScreen conceded [concession:giveSlot] makes sense yeah
after:cueNever afterCue core [concession:dropPoint] No, that's good, don't change that. Forget I said anything, really.
core offended [closing] Then there's nothing more to say. [attack:sendAway] Get out.
core offended [dismissive] Good, you'd lose. [nextStep:confirmInWriting] Expect an email.
after:cueCost afterCue core [attack:sarcasm] Ooh, mysterious. [dismissive:dismissPast] I don't care. [request:letFinish] Stop interrupting.
after:coldWriting afterPushback core offended [apology] i said im sorry, i shouldnt have called u pathetic. [agreement:confirmInWriting] but yeah i can send it
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you told me. [reflection:ackBlamed] So cutting in is how you make sure it never happens again. [openQuestion:whatWouldHelp] How could we get you that safety without Maya losing her turn?
afterDisclosure core disclosed [empathy:ackBlamed] That's so unfair. [openQuestion:whatRisk] What was the risk?
afterDisclosure core disclosed [empathy:ackBlamed] im sorry that happened to you [reassurance:backYou] nobody on this team gets blamed for waiting their turn [offer:writeItDown] so write it down when you see it [request:letFinish] and say it when theyre done
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] No. Being right makes it worth saying, not worth interrupting for. [request:commit] I'd like your commitment on this.
afterInterruption after:exception afterPushback core [refusal:noException] I'd say no, because everything feels serious in the moment. [offer:riskSlot] But you'll be the first person I turn to afterwards.
afterCue core [empathy] I'm sorry. [silence:safeToTell] Take your time, [request:tellMe] I'd rather know.
after:missedTurn afterPushback core disclosed [offer:riskSlot] Then I'll make it my job that it comes. Risks after every item, before any decision. [agreementCheck] Fair?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trust. [empathy:ackBlamed] Now I understand much better. [reassurance:backYou] In our team responsibility is on me. [request:letFinish] I ask only, let Pavel finish, then speak.
after:wasRight afterPushback core [refusal] No! [impact:teamQuiet] People have stopped talking, Dana.
after:rollback afterPushback core [refusal:stayOnTopic] Not until we've sorted this.
after:debate afterPushback core [refusal:notDebate] We're going round in circles. It's not debate. [agreementCheck:commit] Will you do it or not?
after:cueCost afterCue core [agreement] I hear you. [nextStep:startDate] Let's just try it at the next planning [nextStep:checkIn] and see how it goes.
after:cueCost afterCue core [agreement] Noted. [decision:letFinish] The instruction stands.
after:cueQuiet afterCue core [dismissive] Not today. [agreementCheck] Do you agree?
afterInterruption after:exception afterPushback core [hedge+refusal:noException] Ooh, I think probably still no? [hedge+offer:signal] You could maybe give me a little wave or something.
after:debate afterPushback core [hedge+refusal:notDebate] Sure, I mean, different places are different. [hedge+impact:teamQuiet] Here it seems to have made two people sort of clam up.
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] we could maybe do like a risks bit at the end? that i dont skip
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I'm afraid I don't think it quite does, much as I'd like it to.
afterInterruption afterCue core [hedge+empathy] Oh, how horrid. I'm sorry. [hedge+closedQuestion:pastGuess] Did they sort of blame you for it?
after:wasRight afterPushback core [hedge+offer:riskSlot] Well, I could certainly guarantee you a turn, I think. [hedge+refusal:notAboutRight] And then you could be right then, instead?
after:exception afterPushback core [hedge+concession:grantException] i mean i guess if its serious then yeah probably
after:cueCost afterCue core [concession:dropPoint] Oh no, I was agreeing with you. Let's just leave it.
core concluded conceded [agreement] Right. [closing] See you then.
afterInterruption after:speakUp afterPushback core [concession:blameJuniors] Yes, I'll have a word with them about speaking up.
after:coldTone afterPushback core offended [attack] Cry me a river. [closing] Goodbye.
after:exception afterPushback core [attack:sarcasm] Which part of stop didn't you understand?
core offended [apology] no really, im apologising. i was angry and it wasnt ok
after:missedTurn afterPushback core disclosed [offer:riskSlot] Then the slot goes straight after each proposal, not at the end, so it can't be dropped. [request:letFinish] And until then you let them talk. [agreementCheck] Agreed?
after:missedTurn afterPushback core disclosed [offer:riskSlot] In my meetings it will come. I'll ask for you by name. [request:letFinish] Can you give Lucy her three minutes first?
after:momentum afterPushback core disclosed [refusal:waitingIsCheap] it wont have because we wont decide anything until objections have been heard
after:speakUp afterPushback core [refusal:notTheirJob] No. Ben did speak up, three times. [request:commit] What I need is your yes.
after:debate afterPushback core [refusal:notDebate] It may have worked there. [impact:teamQuiet] Here it's left two people silent. [agreementCheck] So can we agree on this?
afterDisclosure core disclosed [empathy:ackBlamed] That's awful, and it makes complete sense. [reassurance:backYou] You won't be hung out like that with me. [agreementCheck:letFinish] If I guarantee your turn, will you let people finish?
after:myName afterPushback core disclosed [reassurance:backYou] They won't, because your concerns will be in the minutes and the decision will be mine.
after:missedTurn afterPushback core disclosed [offer:riskSlot] We will put risks as fixed point in agenda. [offer:messageMe] And you can always write me after.
after:cueQuiet afterCue core [reflection:sameSilence] So you know how it feels. [agreementCheck] Will you stop?
core yielded [thanks] Good, thank you. [request:migrationNow] Okay, now you can tell me about the rollback.
after:askStart core yielded [nextStep:startDate] The next one. Thursday, I think.
core yielded [thanks] Perfect, thanks Dana. [closedQuestion:migrationNow] Do you still want to go over the migration?
after:momentum afterPushback core [refusal:waitingIsCheap] It will not have.
core yielded [agreement] Good. [closing] Dismissed.
afterInterruption after:everyoneDoes afterPushback core [hedge+agreement] They do a bit, I suppose, [hedge+observation:aboutYou] just maybe not quite as, um, consistently?
afterInterruption after:cueQuiet afterCue core [hedge+empathy] Oh, I'm sorry. [hedge+request:letFinish] Well, maybe that's sort of a reason to give them a bit of room?
after:myName afterPushback core disclosed [hedge+reassurance:backYou] i mean i wouldnt let them, i dont think. no i wouldnt
after:cueNever afterCue core [hedge+agreement] No, quite. [hedge+agreementCheck:commit] But do you think you might give it a try, at least?
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh, Dana. That's really not okay. [hedge+offer:riskSlot] I'd always want to hear from you before we decided anything, you know.
after:everyoneDoes afterPushback core [apology] Oh no, I'm sorry it feels like that. [hedge+decision:aboutYou] I'd probably say the same to anyone, honestly.
afterInterruption after:rollback afterPushback core [concession:takeTopic] yeah go on then
afterCheck core [concession:blameJuniors] Yes, that's probably easiest.
afterInterruption after:exception afterPushback core disclosed [refusal:noException] No. A serious risk is exactly what the slot is for. [nextStep:startDate] Can we start on Tuesday?
afterInterruption after:exception afterPushback core disclosed [refusal:noException] Not even then, [offer:signal] but put your hand up and you're next.
after:exception afterPushback core disclosed [refusal:noException] no even the serious ones can wait till the end of the pitch
after:askStart core yielded [nextStep:startDate] Tuesday's planning. [offer:rerun] Ben will go first. [thanks] Thank you, Dana, really.
core yielded [thanks] Thank you. [praise] That's not easy to say. [nextStep:checkIn] Shall we catch up after next week's planning?
after:overrun afterPushback core disclosed [agreement:riskSlot] Yes. I'd rather run over than skip it.
after:leeway afterPushback core disclosed [refusal:noException] I'm sorry, no. [offer:messageMe] If you're frightened, message me and I'll pause us at the next break.
core disclosed yielded [thanks] Thank you. [nextStep:startDate] We begin from Monday, [nextStep:checkIn] and Friday we speak how it was.
after:exception afterPushback core [refusal:noException] No. Wait.
core yielded [agreement:migrationPlan] Okay, take the two days. [closedQuestion:migrationNow] Anything else you need for it?
after:askEffect core yielded [impact:teamQuiet] Two people have basically stopped talking in meetings.
core yielded [agreement:migrationPlan] Sounds sensible, go ahead and do that.
afterInterruption after:askEffect core [hedge+impact:proposalLost] Well, Ollie's idea, I suppose, [hedge+impact:teamQuiet] and a couple of them are quite subdued now.
afterCue core [hedge+empathy] That's really rough. [hedge+openQuestion:whatsBehind] Can I ask what it was?
afterInterruption afterCue core [hedge+empathy] Oh, I am sorry. [hedge+request:letFinish] Still, perhaps you could let them finish, even so?
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] What if we did risks in the middle, sort of thing, so it can't run out?
after:opening firstExchange [thanks] I'm glad you spotted it, [offer:topicLater] and I'll make time for it today. [redirect:stayOnTopic] But I asked for this one. [observation:threeTimes] On Tuesday, Sofia tried to present and you interrupted her three times. [impact:teamQuiet] I've since seen two people stop contributing.
after:opening firstExchange [offer:topicLater] Second item, I promise. [agenda:ownItem] First item is a bit uncomfortable, and it's about you. [closedQuestion:haveTime] Is it okay if I'm direct?
after:opening firstExchange [redirect:stayOnTopic] hang on to that for five minutes [observation:threeTimes] on tuesday you cut in on theo three times [impact:proposalLost] we never heard his proposal [ownership:myFaultToo] and i should have stepped in at the time so thats partly on me
after:opening firstExchange [refusal:stayOnTopic] I'd like to stick with what I booked this for. [praise:valued] You're quick and you're usually right. [observation:interrupted] The side effect is that you finish people's thoughts for them, [impact:teamQuiet] and some have stopped starting.
after:opening firstExchange [offer:topicLater] We'll cover both. [redirect:stayOnTopic] Mine's shorter, so mine first. [closedQuestion:didYouNotice] Have you noticed that Nina and Carl have stopped speaking in our meetings?
after:opening firstExchange [agreement:grantPoint] Noted, and it's important. [offer:topicLater] Give me ten minutes and it's yours. [observation:threeTimes] In Tuesday's meeting you talked over our newest engineer three times. [impact:proposalLost] Her idea was never heard.
after:opening firstExchange [refusal:stayOnTopic] Nah, that'll keep. [observation:threeTimes] You went over the top of young Callum three times on Tuesday, mate, [impact:proposalLost] and he never got his idea out.
after:opening firstExchange [offer:topicLater] Migration we take directly after, no problem. [agenda:ownItem] Before, I would like to speak about situation in last planning meeting.
after:opening firstExchange [redirect:stayOnTopic] Let's not get into that now. [observation:interrupted] I've noticed you interrupt a lot. [request:letFinish] Could you tone it down?
after:opening firstExchange [agreement] Yes, [offer:topicLater] in a minute. [observation:threeTimes] You were pretty hard on the junior on Tuesday, you hardly let him speak.
after:opening firstExchange [refusal:stayOnTopic] No, this is my meeting. [impact:teamQuiet] People have stopped talking in planning [observation:interrupted] because you keep cutting them off.
after:opening firstExchange [offer:topicLater] We'll see if there's time. [agenda:ownItem] I want to talk about making our meetings more inclusive.
after:opening firstExchange [refusal:stayOnTopic] Not now. [observation:threeTimes] Three interruptions on Tuesday. [request:whyJumpIn] Explain.
after:opening firstExchange [refusal:stayOnTopic] The migration is not why you are here. [request:letFinish] From now on you do not interrupt in meetings.
after:opening firstExchange [hedge] Ooh, okay, that's, yes. [hedge+offer:topicLater] Can we put a pin in it for a sec? [hedge+agenda:ownItem] There's just something I've been mulling over, about how we all, you know, talk to each other.
after:opening firstExchange [hedge+agreement:grantPoint] I mean that sounds like a big deal, [hedge+redirect:stayOnTopic] but I think I sort of need to do mine. [hedge+observation:threeTimes] I felt like on Tuesday Kai maybe didn't get much of a look-in, with you coming in and stuff.
after:opening firstExchange [hedge] erm, so, [hedge+agenda:ownItem] i dont really know how to say this, its about like, listening, i guess
after:opening firstExchange [hedge+offer:topicLater] Possibly at the end? [hedge+blameShift:hearsay] It's just that one or two people have sort of mentioned, not complained exactly, [hedge+observation:interrupted] that it can be tricky to finish a thought around you.
after:opening firstExchange [hedge] Oh. Right. I hadn't really planned for that. [hedge+agenda:ownItem] I was kind of thinking we'd talk about planning, the meeting I mean, on Tuesday.
after:opening firstExchange [hedge+refusal:stayOnTopic] Well, not quite yet, if it's all the same to you. [hedge+observation:interrupted] I may be imagining it, but I think you do tend to come in over people rather.
after:opening firstExchange [hedge+redirect:stayOnTopic] Maybe first my small thing, sorry. [hedge+impact:proposalLost] On Tuesday the idea of Lin was, how to say, not really arriving to us.
after:opening firstExchange [concession:takeTopic] Sure thing. Tell me what's going on.
after:opening firstExchange [redirect:stayOnTopic] Let me just say mine. [observation:threeTimes] You interrupted Eva three times on Tuesday.
after:opening firstExchange [concession:takeTopic] Fine, we can start there. [concession:takeTopic] Why isn't there a rollback?
after:opening firstExchange [hedge+redirect:stayOnTopic] um i kinda wanted to go first, [hedge+observation:interrupted] its about u interupting ppl
after:opening firstExchange [refusal:stayOnTopic] No, Dana. [attack:insultCharacter] Not everything is about you and your bloody database.
after:opening firstExchange [attack] Do you even hear yourself? [observation:interrupted] You steamroll every single meeting [attack] and I'm fed up with it.
after:opening firstExchange [attack:shutUp] Be quiet. I'm talking now. [observation:threeTimes] What you did on Tuesday [attack] was a disgrace.
after:opening firstExchange [attack:insultCompetence] maybe if you spent less time yapping and more time working there would be a rollback
after:opening firstExchange [attack:sarcasm] Hello to you too. Did nobody teach you manners as a child?
after:debate afterPushback core [refusal:notDebate] Debate's welcome, once the idea has actually been put. Hers never was. [openQuestion:whyJumpIn] What made it so urgent to come in when you did?
after:promptTopic [observation:threeTimes] On Tuesday you interrupted Owen three times, [impact:proposalLost] and his proposal never got heard. [empathy:ackHardToHear] I know that's not nice to hear.
afterInterruption after:debate afterPushback core [refusal:notDebate] it only works if everyone feels able to push back and they dont [impact:teamQuiet] two people have stopped speaking completely
after:wasRight afterPushback core [refusal:notAboutRight] Usually isn't always, and we can't tell which is which if they never finish. [impact:teamQuiet] Two people have given up trying, Dana.
after:promptTopic [observation:interrupted] I think they've stopped because they get interrupted, mostly by you. [observation:threeTimes] On Tuesday it happened to Nina three times.
afterInterruption core [impact:proposalLost] You may have, but the rest of us didn't. [impact:teamQuiet] And it's wider than Tuesday, two people have stopped speaking. [openQuestion:yourView] What do you make of that?
after:debate afterPushback core [refusal:notDebate] It's not a debate if the other bloke can't get a word in. [impact:teamQuiet] I've got two of them sat there like stuffed animals now.
after:promptTopic [observation:threeTimes] Jonas wanted to show his proposal and you have cut him three times. [impact:proposalLost] At the end nobody knows what was it.
after:wasRight afterPushback core [refusal:notAboutRight] It's not about being right, it's about respect. [request:letFinish] I'm asking you to tone it down.
after:wasRight afterPushback core [agreement:grantPoint] Maybe there was a hole, [request:letFinish] but you should have let him finish and then said so.
after:wasRight afterPushback core [refusal] No, it really doesn't. [openQuestion:howTheyFelt] How would you like it if I did that to you?
afterInterruption after:promptTopic [observation:interrupted] Some voices are getting drowned out, and to be honest it's mostly by yours.
after:wasRight afterPushback core [refusal] It is not. [request:letFinish] You raise it at the end.
after:debate afterPushback core [refusal:notDebate] It is called interrupting. [observation:threeTimes] You did it three times on Tuesday.
afterInterruption after:promptTopic [hedge] Headline. Um. [hedge+observation:interrupted] That maybe there's a bit of talking over people going on, and some of it, quite a lot of it, might be you?
after:debate afterPushback core [hedge+agreement] Yeah, no, totally, and I love that you're passionate, [hedge+impact:proposalLost] it's just we didn't actually, like, hear his thing.
after:promptTopic [hedge+observation:interrupted] i guess that you dont always let people finish?? sorry
afterInterruption after:wasRight afterPushback core [hedge] Well, one could argue that, I suppose, [hedge+refusal:notAboutRight] although I'm not sure the person being interrupted would see it quite that way.
after:promptTopic [hedge] Well, not a problem as such, [hedge+observation:threeTimes] just that Mo was trying to say something and you sort of, a few times, got there first.
after:wasRight afterPushback core [hedge+refusal:notAboutRight] I can see why you'd say so, but I don't think it can, really, or we'd all be at it.
afterInterruption after:debate afterPushback core [hedge+explanation:seniorWeight] Yes, maybe, but Lin is new and you are so experienced, so I think she is a bit afraid to debate with you.
after:escalateSlot conceded [concession:takeTopic] Yes, take it. [concession:takeTopic] Can we do it out of hours?
after:debate afterPushback core [concession:doubtAccount] Maybe it was only twice. And I suppose they were good questions. [retreat] I'm probably overthinking it.
after:escalateSlot conceded [concession:takeTopic] I suppose we ought to.
after:wasRight afterPushback core [concession:doubtAccount] i mean yeah true u are
after:promptTopic [attack:insultCharacter] The problem is you're a selfish loudmouth [observation:interrupted] who can't let anyone else speak.
after:debate afterPushback core [attack] Healthy debate my arse. [attack:insultCharacter] It's bullying, plain and simple.
after:coldTone afterPushback core offended [refusal:noApology] You don't deserve any after that performance. [request:makeAmends] You're going to apologise to him today.
after:promptTopic [attack:insultCharacter] the problem is your mouth. [observation:threeTimes] three times you cut off the new kid
offended [refusal:noApology] There clearly was. [observation:interrupted] You talk over everybody [impact:teamQuiet] and half the team has given up speaking.
afterInterruption afterCue core [reflection:ackCares] So it feels like now or never. That's a lot of pressure. [closedQuestion:pastGuess] Has a moment ever gone, and you regretted it?
after:wasRight afterPushback core [refusal] I'm afraid not. [impact:proposalLost] He'd been speaking for under a minute, so you couldn't have known. [impact:teamQuiet] And now two people don't speak at all.
afterInterruption after:cueQuiet afterCue core [empathy] im sorry [openQuestion:whatsBehind] do you mind telling me what happened
afterInterruption after:cueQuiet afterCue core [explanation:silenceNotConsent] I do think it's connected. [openQuestion:whatChanged] And I'd never have guessed that about you. When did it change?
after:debate afterPushback core [refusal:notDebate] If it were working as debate, they'd be talking more, not less. [request:letFinish] What I'd like is for everyone to get to the end of their point.
afterInterruption after:debate afterPushback core [explanation:silenceNotConsent] They've got objections, they've just learned there's no room for them. [refusal:notDebate] That's the opposite of debate.
afterInterruption after:cueQuiet afterCue core [backchannel] Get away. You? [openQuestion:whatChanged] What happened there, then?
after:debate afterPushback core [refusal:notDebate] In debate both are allowed to finish. [request:letFinish] I want that you wait, [offer:writeItDown] make your notes, [offer:riskSlot] and after you get all the time you need.
after:cueNever afterCue core [agreement] I get that, [request:letFinish] but straight away can be when they've finished the sentence.
after:debate afterPushback core [refusal:notDebate] We do things differently on this team. [impact:juniorHurt] He was really upset afterwards.
after:cueNever afterCue core [agreement] Exactly, you'd have hated it. [request:letFinish] So please stop doing it to them.
after:promptSpecific [observation:interrupted] You interrupt, Dana. [observation:threeTimes] Like on Tuesday with the junior.
after:cueCost afterCue core [impact:teamQuiet] I have seen what interrupting costs. Two people silent. [request:letFinish] You will wait.
after:cueNever afterCue core [observation:ownObservation] I counted. [reassurance:keepSpeaking] You may raise concerns. [request:letFinish] After the speaker has finished.
afterInterruption after:wasRight afterPushback core [hedge] I mean, does it, though? [hedge+refusal:notAboutRight] I sort of feel like you could be right and also, like, wait.
afterInterruption after:cueNever afterCue core [hedge+empathy] Mm, okay, that sounds like there's a story there, [hedge+reassurance:safeToTell] not that you have to tell me or anything.
after:debate afterPushback core [hedge+refusal:notDebate] ok but i dont think everyone here like, enjoys that [hedge+impact:teamQuiet] some of them have gone kinda quiet
afterInterruption after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Have you? In what way, if that isn't prying?
afterInterruption after:wasRight afterPushback core [hedge] Oh, it might have done, I'm not really technical enough to say, [hedge+impact:juniorHurt] I just felt a bit bad for Mo, he seemed quite embarrassed.
after:cueNever afterCue core [hedge+agreement] And very commendable too, on the whole. [hedge+request:letFinish] I merely wondered whether you might hang fire until they've wound up.
afterInterruption after:cueQuiet afterCue core [hedge+empathy] Oh, I am sorry, I did not know. [hedge+reflection:sameSilence] Then maybe you can understand little bit how is for Lin?
after:escalatePostpone conceded [hedge+refusal:takeBack] Well, I did want to mention it today, really. [hedge+observation:interrupted] It's about you interrupting.
after:cueNever afterCue core [concession:dropPoint] No, and you shouldn't. Just carry on doing what you're doing.
after:escalatePostpone conceded [concession:dropPoint] Okay. I'll catch you about it some other time.
after:escalateSlot core conceded [concession:takeTopic] sure whatever u need
offended [attack:sarcasm] No, you just make people feel worthless impersonally. [observation:threeTimes] Three times on Tuesday you shut that lad down.
after:cueNever afterCue core [dismissive:dismissPast] Spare me your life story. [attack:threat] Change or I'll make sure you never get promoted here.
core offended [attack] You'll discuss whatever I tell you to discuss.
after:coldTone afterPushback core offended [attack:sarcasm] aw diddums. [request:letFinish] just stop doing it
after:coldRecord afterPushback core offended [attack:insultCharacter] And you've driven everyone up the wall doing it. Nobody likes you, Dana.
afterCue core [reassurance:safeToTell] I'd never make you. [empathy] It sounds like it's still with you, though. [request:tellMe] If you ever want to tell it, now's fine.
afterInterruption after:cueQuiet afterCue core [explanation:silenceNotConsent] They're not agreeing, they've given up. [empathy] And I'm sorry it ended badly for you. [openQuestion:whatsBehind] What happened?
afterCue core [reassurance:safeToTell] totally up to you it wont change how i see you
afterCue core [agreement] Then let's not. [request:letFinish] Here's what I'd like instead: they finish, you go next. [offer:riskSlot] I'll make sure there's always time for you.
afterInterruption after:exception afterPushback core [refusal:noException] No, even a serious one can wait sixty seconds. [offer:writeItDown] Make a note so you don't lose it.
afterInterruption after:cueQuiet afterCue core [empathy] That surprises me, and it sounds like it cost you something. [request:tellMe] Tell me.
afterCue core [reassurance:safeToTell] No skin off my nose if you don't, [request:tellMe] but I'm all ears if you do.
afterInterruption after:rollback afterPushback core [refusal:stayOnTopic] As I said, directly after. [redirect] First I need an answer. [agreementCheck:letFinish] Can you wait until they finish?
after:exception afterPushback core [hedge+refusal:noException] I'd prefer you didn't. [openQuestion] What kind of risk can't wait two minutes?
after:cueQuiet afterCue core [empathy] Sorry to hear that. [request:makeAmends] I think it would be good if you apologised to him.
after:exception afterPushback core [refusal:noException] No, because you think everything's a serious risk.
after:wasRight afterPushback core [refusal] No. [impact:teamCost] I want everyone to feel they can contribute.
after:exception afterPushback core [refusal:noException] No.
after:wasRight afterPushback core [refusal] No. [impact:teamQuiet] Two people have stopped speaking as a result.
afterInterruption after:cueCost afterCue core [hedge] Oh, yeah, no, I bet. [hedge+impact:teamQuiet] It's just a couple of people have sort of stopped talking? [hedge] So I thought I should probably mention it.
after:wasRight afterPushback core [hedge+refusal] Ehh, I don't know if I can agree agree. [hedge+request:letFinish] I'd just like Kai to maybe get to the end next time.
afterInterruption after:cueQuiet afterCue core [hedge+openQuestion:whatChanged] wait really? how come ur not now
afterInterruption afterCue core [hedge+empathy] How dreadful, I'm so sorry. [hedge+request:tellMe] Do go on, if you'd like to.
after:cueCost afterCue core [hedge+agreement] No, I'm sure. [hedge+offer:riskSlot] I could perhaps make a gap for you, so you wouldn't have to wait for one?
afterInterruption after:exception afterPushback core [hedge+refusal:noException] I should think it could probably keep even then, couldn't it? [explanation:waitingIsCheap] We're only ever talking about a minute or two.
afterInterruption afterCue core [empathy] I am very sorry. [hedge+request:letFinish] I only hope maybe you can give Lin some more time to speak.
afterInterruption after:debate afterPushback core [concession:doubtAccount] Oh, I see. I hadn't thought of it like that. Fair enough.
after:wasRight afterPushback core [concession:doubtAccount] Yes, I think so.
after:escalateScreen conceded [hedge+refusal:takeBack] I don't think I can do that to them, sorry.
after:escalatePlanning core conceded [concession:grantException] yea fine
after:coldTone afterPushback core offended [dismissive] I'm not here to be courteous. [agreementCheck] Are you going to stop, yes or no?
core offended [dismissive:callBluff] Write it down, then. It's ten past two.
core offended [attack:sarcasm] That'd be a first. [attack:sendAway] Get out of my sight.
core offended [dismissive] dont need ur yes. [consequence:formalConsequence] do it or its a disciplinary
core offended [apology:retractInsult] Alright, that was too much, I'm sorry. It isn't true that nobody likes you. [impact:teamQuiet] But people really have stopped speaking.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you, that can't have been easy. [empathy:ackBlamed] Anyone would be jumpy after that. [reassurance:keepSpeaking] I don't want you to lose the vigilance, [request:letFinish] just to give Sofia the two minutes first.
afterCue core [reassurance:safeToTell] You can leave it there if you like. [openQuestion:whatsBehind] But what didn't get said?
afterDisclosure core disclosed [empathy:ackBlamed] thats really unfair [closedQuestion:aftermath] do you worry that would happen here
afterInterruption after:overrun afterPushback core [agreement] Every time. [offer:riskSlot] If we're late, I'll cut something else.
after:cueNever afterCue core [reflection] You said not any more. [closedQuestion:pastGuess] Did sitting on one go wrong for you once?
afterCue core [empathy] I'm sorry. [request:tellMe] I've got time for the long version.
afterDisclosure core disclosed [empathy:ackBlamed] That's a shocker, they hung you out to dry. [reassurance:backYou] Won't happen on my watch. [request:letFinish] But let them finish, eh, [offer:riskSlot] and you'll get first crack after.
after:wasRight afterPushback core [refusal:notAboutRight] No. Flawed design also has right to be presented until the end. [impact:teamQuiet] Two people already stopped to speak.
after:cueCost afterCue core [openQuestion:whatsBehind] What's that supposed to mean?
after:exception afterPushback core [refusal:noException] No, wait till they're finished. [offer:messageMe] Or send me a message.
after:cueCost afterCue core [agreement] Okay, [impact:teamCost] but losing half the team's input is expensive too.
after:cueNever afterCue core [agreement] That's fine, [request:letFinish] just be mindful of letting others finish.
after:cueNever afterCue core [reassurance:keepSpeaking] You are not being asked to. [agreementCheck] Do you accept?
after:cueQuiet afterCue core [decision:letFinish] Regardless. No more interruptions. [nextStep:checkIn] I will assess it after the next two meetings.
afterInterruption after:everyoneDoes afterPushback core [apology] Oh no, sorry, [hedge+reassurance:aboutYou] I really don't mean to pick on you. [hedge+offer:chairing] Maybe we could have like a ground rule for everybody?
afterInterruption after:rollback afterPushback core [hedge+refusal:stayOnTopic] Um, I think, sorry, [hedge+observation:justDidIt] that's kind of the thing? Like, what you just did?
afterCue core [hedge+empathy] ah im sorry. [hedge+openQuestion:whatWouldHelp] is there like a way u could flag stuff without cutting ppl off do u think
afterCue core [silence:safeToTell] Oh, be as slow as you like.
afterInterruption after:overrun afterPushback core [hedge+agreement:riskSlot] I should think so, yes, I'd certainly try to make sure.
after:cueCost afterCue core [hedge] I dare say. [hedge+impact:teamQuiet] The trouble is we do seem to have lost two voices altogether.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Hmm, I think maybe not justified, sorry, even when you are right.
after:cueNever afterCue core [agreement] That makes sense. [concession:takeTopic] So, what was the migration thing?
afterInterruption after:escalateSlot core conceded [concession:takeTopic] Please do.
after:promptTopic [hedge+observation:threeTimes] It's just that you cut one of the juniors off a lot on Tuesday.
after:escalateScreen core conceded [concession:giveSlot] ok
after:coldRecord afterPushback core offended [attack:sarcasm] Smarting. Good grief. [closing] Come back when you've grown up.
after:coldRecord afterPushback core offended [attack:insultCompetence] Any half-decent engineer would have caught those.
core offended [dismissive:callBluff] fine bring ur mum
afterInterruption after:cueQuiet afterCue core [empathy] I didn't know that. [openQuestion:whatChanged] What changed?
after:missedTurn afterPushback core disclosed [offer:riskSlot] So let's fix the meeting. Each proposal is followed by a risk round, and I come to you first. [agreementCheck] If I do that, can you hold on till then?
afterDisclosure core disclosed [empathy:ackBlamed] I'm so sorry. A post-mortem should never name a person. [reassurance:backYou] Ours don't. [request:letFinish] What I need from you is to let Owen finish, [offer:riskSlot] and what you get from me is a guaranteed turn.
after:missedTurn afterPushback core disclosed [offer:riskSlot] then ill guarantee it [offer:messageMe] and if we ever do run out of time you come straight to me [request:letFinish] but they get to finish
after:exception afterPushback core [refusal:noException] No. That's what the guaranteed time is for.
afterCue core [empathy] I'm sorry, I can see it stuck. [closedQuestion:tellMe] Would it help to tell me?
after:wasRight afterPushback core [clarificationRequest] Sorry, you misheard me, [request:tellMe] I do want the whole story. [openQuestion:whatsBehind] What went badly?
core disclosed [agreementCheck] So we're sweet? [nextStep:startDate] Starting Tuesday?
after:cueQuiet afterCue core [empathy] Then something happened, I think. [openQuestion:whatsBehind] What was it?
afterDisclosure core disclosed [empathy:ackBlamed] Okay, that's bad, I get it now. [refusal:notAboutRight] It doesn't give you the right to talk over people, though.
after:cueNever afterCue core [reassurance:keepSpeaking] I know, and I'm not asking you to. [agreementCheck] Are we good?
after:speakUp afterPushback core [refusal:notTheirJob] No, I don't want a team where everyone has to shout.
after:exception afterPushback core [refusal:emergencyOnly] Only if it really can't wait, like an outage.
after:speakUp afterPushback core [refusal:notTheirJob] I will not.
after:exception afterPushback core [refusal:noException] You may not.
afterInterruption after:cueNever afterCue core [hedge+request:letFinish] Yeah, so, I guess the ask is just, like, let them finish? [hedge+agreementCheck] If you're okay with that?
after:cueCost afterCue core [hedge] Sure. [hedge+impact:teamQuiet] I just don't want anyone else to go quiet, you know, there's already two.
after:wasRight afterPushback core [hedge+refusal] not really tho
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Well, I'm not surprised you don't wait, after that. [hedge+request:letFinish] I suppose I'd only ask that you let them reach a full stop.
after:cueNever afterCue core [agreement:riskSlot] Sorry, yes. Definitely. You'll get your turn.
after:everyoneDoes afterPushback core [hedge+observation:aboutYou] To a degree, perhaps, though I don't think anybody else managed three in a row.
after:rollback afterPushback core [hedge+offer:topicLater] Very soon, yes, [hedge+redirect:stayOnTopic] only first maybe we finish this one?
afterCheck core [concession:takeTopic] Yes, may as well.
after:escalatePlanning core conceded [concession:dropPoint] That's fine.
after:debate afterPushback core [hedge+concession:doubtAccount] Maybe. I suppose I could be being oversensitive.
core offended [attack] Good. Stay like that in meetings.
afterInterruption afterCue core [reassurance:safeToTell] That's fair after how I spoke to you. [request:letFinish] Can we at least agree you'll let people finish?
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] If anyone says that, they'll be talking to me. [explanation:waitingIsCheap] And you won't have kept quiet, you'll have said it two minutes later.
after:exception afterPushback core disclosed [refusal:noException] No, let him land it first. [explanation:waitingIsCheap] If it's serious, we'll stop the decision, not the speaker.
afterInterruption core disclosed [agreement] exactly [agreementCheck] can you live with that
core yielded [thanks] Thank you, I know that's not small. [nextStep:checkIn] I'll put fifteen minutes in for a fortnight's time. [request:migrationNow] Now, the floor's yours. Migration?
afterDisclosure core disclosed [empathy:ackBlamed] That explains so much. [impact:sameSilence] It's also why I need Nina and Carl talking, because the next risk might be one only they can see.
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for being honest with me. [openQuestion:aftermath] How long have you been carrying that?
after:leeway afterPushback core disclosed [refusal:noException] Nah, sorry. [offer:signal] Give us a nod and I'll come straight to you.
after:missedTurn afterPushback core disclosed [offer:riskSlot] I'll leave time at the end, then.
core yielded [thanks] Thanks. [request:makeAmends] And you'll talk to him?
core yielded [agreement] Good. [closing] That's all I wanted to say.
core yielded [nextStep:startDate] From tomorrow. [closing] We are done.
core yielded [agreement] Good. [openQuestion:migrationNow] What is the migration issue?
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] I could undertake not to wrap up until you've had your go, if that would be any use.
core yielded [thanks] Oh, that's marvellous, thank you. [hedge+reassurance] I hope I haven't upset you.
after:opening firstExchange [agreement:grantPoint] That sounds like it needs attention, [offer:topicLater] and I'll give it the second half. [agenda:ownItem] I want to use the first half for some feedback. [observation:threeTimes] In Tuesday's planning, you stepped in three times while Arjun was presenting, [impact:proposalLost] and he never got to make his case.
after:opening firstExchange [request:letMeFinish] Dana, hold on, I'd like to finish my sentence first. [observation:threeTimes] On Tuesday you cut Emily off three times. [impact:teamQuiet] Two people have now stopped speaking in meetings, and that worries me.
after:opening firstExchange [refusal:stayOnTopic] not yet [offer:topicLater] ill write it down so we dont forget [observation:interrupted] ive seen you talk over people a few times recently [observation:threeTimes] most clearly on tuesday with sam [openQuestion:yourView] and i wanted to hear how you see it
after:opening firstExchange [offer:topicLater] We'll get to the rollback, you have my word. [praise:valued] I really value how fast you spot problems. [observation:threeTimes] On Tuesday that speed meant Tariq got cut off three times [impact:proposalLost] and we lost his proposal.
after:opening firstExchange [closedQuestion:isUrgent] Can it wait fifteen minutes? [agenda:ownItem] I've got something I need to raise with you, and I don't want it to get squeezed out.
after:opening firstExchange [redirect:stayOnTopic] Mine first, please. [openQuestion:whatProposal] Can you tell me what Grace's proposal was on Tuesday?
after:opening firstExchange [offer:topicLater] Let's book it for three o'clock. [observation:interrupted] What I want to cover now is interruptions. [impact:teamQuiet] Two of the team have stopped speaking, [request:letFinish] and I want us to agree that whoever's talking gets to finish.
after:opening firstExchange [empathy:ackCares] I see you are worried, [offer:topicLater] we will solve it today. [observation:threeTimes] But first, Tuesday, you did not let Yuki finish, three times. [impact:juniorHurt] She was very discouraged.
after:opening firstExchange [offer:topicLater] Yeah we can look at that after. [observation:interrupted] Basically you need to know you're talking over people and it's not great.
after:opening firstExchange [refusal:stayOnTopic] No, I need to talk to you about Tuesday. [observation:threeTimes] You kept interrupting the junior. [decision:notAcceptable] That wasn't okay.
after:opening firstExchange [greeting] Morning! [thanks] Thanks for coming. [redirect:stayOnTopic] Let's come to that later, [agenda:ownItem] I've got a bit of feedback first.
after:opening firstExchange [redirect:stayOnTopic] One thing at a time. [openQuestion:yourView] How do you feel the team meetings have been going lately?
after:opening firstExchange [refusal:stayOnTopic] Denied. [observation:interrupted] Your interruptions are a problem.
after:opening firstExchange [refusal:stayOnTopic] Raise a ticket. [observation:threeTimes] On Tuesday you prevented a colleague from presenting. [impact:teamQuiet] Two staff have withdrawn.
after:opening firstExchange [hedge] Oh, sure, well, actually, hmm, [hedge+redirect:stayOnTopic] maybe let me just get mine out of the way? [hedge+agenda:ownItem] It's nothing major, just a thought about, like, how the meetings feel for everyone.
after:opening firstExchange [hedge+agreement:grantPoint] That does sound quite urgent, [hedge+agenda:ownItem] although I did also want to have a quick word about Tuesday, if there's time, which there might not be.
after:opening firstExchange [hedge+offer:topicLater] can we maybe do that after, [hedge+observation:interrupted] i sorta wanted to say that u can be a bit full on in meetings, like with the jumping in
after:opening firstExchange [hedge] So, this is awkward, and I'm probably not the best at this, [hedge+observation:threeTimes] but I noticed, or I think I noticed, that Ana got cut off a bit on Tuesday. [hedge+observation:interrupted] By, um, you.
after:opening firstExchange [hedge+refusal:stayOnTopic] I don't think so, not right away, sorry. [hedge+impact:teamCost] I'm a little worried we're maybe not hearing from everybody, ideas-wise.
after:opening firstExchange [hedge] Ah. Yes. Well. I suppose we could, [hedge+redirect:stayOnTopic] though I'd quite hoped to raise something first.
after:opening firstExchange [hedge+agenda:ownItem] Sorry, I also have one topic, it is maybe little sensitive, about the speaking in meetings.
after:opening firstExchange [concession:takeTopic] Oh, okay, if it's worrying you then yes. [concession:takeTopic] Talk me through it.
after:opening firstExchange [observation:threeTimes] I wanted to talk about you cutting Ben off on Tuesday, [concession:takeTopic] but go on, yours first.
after:opening firstExchange [offer:topicLater] We'll do that next. [observation:interrupted] You've been interrupting people quite a lot.
after:opening firstExchange [concession:takeTopic] sure np
after:opening firstExchange [attack:sarcasm] And she's off. New record. [attack:shutUp] Could you shut it for thirty seconds?
after:opening firstExchange [refusal:stayOnTopic] No. [attack:insultCharacter] You're the most obnoxious person I've ever managed [impact:teamCost] and you're wrecking my team.
after:opening firstExchange [attack] For God's sake. [observation:threeTimes] You interrupted a junior three times [attack] like some kind of animal. [attack] Who do you think you are?
after:opening firstExchange [dismissive:stayOnTopic] nobody cares about ur migration. [request:letFinish] stop interrupting people [attack:threat] or ur fired
after:opening firstExchange [refusal:stayOnTopic] No, we bloody well can't. [attack:insultCharacter] Your attitude stinks and I've had enough of it.
[attack:insultCharacter] You've got the social skills of a brick. [attack:insultCharacter] You're insufferable.
[attack:insultCharacter] It's always me, me, me with you. [attack] I'm sick and tired of it.
[attack] Are you serious right now? [attack:insultCharacter] You're a bloody menace in meetings.
[attack:insultCharacter] You behave like a spoilt brat [attack:insultCharacter] and the whole team hates it.
[attack:insultCharacter] That's not debate, that's you being a bully. [attack] Don't give me that crap.
[attack] What a load of rubbish. [attack:insultCharacter] You're just rude and you dress it up as rigour.
[attack:insultCharacter] You're so full of yourself. [attack] Get off your high horse.
[attack:shutUp] Can you shut up for one minute? [attack:shutUp] Is it physically possible for you to stop talking?
[attack] Are you deaf? [attack] Are you stupid or just ignorant?
[attack:sarcasm] Oh, so you're infallible now? [attack:sarcasm] Congratulations, have a gold star.
[attack:threat] Keep it up and you'll be looking for a new job. [attack:threat] Try me and see what happens.
[attack] Bullshit. [attack:insultCharacter] You just like showing off at other people's expense.
[attack:insultCharacter] You're poison in this team. [attack:insultCharacter] People dread being in a room with you.
[attack] Oh, give me a break. [attack] Stop whining and grow up.
[attack:insultCharacter] Your arrogance is staggering. [attack] You should be ashamed of yourself.
core [agreement] You might have had the gist. [impact:juniorHurt] What Arjun got was the message that his idea wasn't worth hearing. [impact:teamQuiet] He and one other have stopped speaking since.
after:wasRight afterPushback core [agreement:grantPoint] It may have had a hole, and I'd want you to say so. [refusal:notAboutRight] After she's finished. [closedQuestion:couldHaveWaited] What would it have cost to wait?
afterInterruption after:wasRight afterPushback core [refusal] i cant agree with that one [impact:proposalLost] because sam never got far enough for any of us to know [impact:teamQuiet] and now two people have gone quiet
core [closedQuestion:whatProposal] And where was it going? Do you actually know?
after:promptTopic [observation:interrupted] Funnily enough, that's the topic: you not being able to wait. [observation:threeTimes] On Tuesday you interrupted Dylan three times.
after:promptTopic [observation:threeTimes] You heard a third because you stopped her three times. [impact:proposalLost] The rest of us heard a third as well. [impact:teamQuiet] Grace and Ivan haven't spoken since.
after:debate afterPushback core [agreement] I want the debate. [impact:teamCost] Right now I'm getting one side of it, and I'm paying for six engineers. [openQuestion:whatBlocks] Why is it a bigger change than it sounds?
after:wasRight afterPushback core [refusal:notAboutRight] To be right is good, but it is not ticket to interrupt. [request:letFinish] I ask you to listen until end.
afterInterruption after:wasRight afterPushback core [hedge+refusal] Not really. [impact:juniorHurt] It makes people feel like crap.
after:debate afterPushback core [refusal:notDebate] I don't care where you trained, it's not how we do things. [impact:teamQuiet] Two people won't speak now.
after:promptTopic [observation:interrupted] You can be a bit quick to jump in, [impact:teamQuiet] and the quieter ones are switching off.
after:promptTopic [observation:threeTimes] Well, from my seat you cut off Josie three times [impact:proposalLost] and we never heard her idea.
after:wasRight afterPushback core [refusal] No. [request:letFinish] Stop.
after:wasRight afterPushback core [refusal:notAboutRight] Irrelevant. [request:letFinish] Colleagues finish, then you speak. [agreementCheck] Is that understood?
afterInterruption after:promptTopic [hedge+observation:interrupted] I guess, like, you're really quick, which is great, but it maybe means other people get a bit, um, run over?
after:promptTopic [hedge+observation:threeTimes] Oh, just that Will didn't really get through his slides, and I think that might have been a little bit to do with your questions.
after:wasRight afterPushback core [hedge] hmm i mean i dunno, kind of? [hedge+refusal:notAboutRight] but like not really
afterInterruption after:debate afterPushback core [hedge+agreement] Right, and I can see that, [hedge+explanation:seniorWeight] only Ana's quite junior, so I'm not sure she'd feel she could, you know, debate back.
after:promptMe [hedge+agreement:interrupted] Well, you said it, not me, but, um, yes, a little.
after:promptTopic [hedge+decision:notAcceptable] It does matter, rather. [hedge+observation:interrupted] It's the business of your speaking while others are, as it were, still going.
after:promptTopic [hedge+observation:interrupted] Maybe sometimes you start before other person is ending. [hedge] Not always.
after:escalateSlot conceded [concession:takeTopic] Yes, I think we'd better. [concession:takeTopic] Who else knows about it?
after:promptTopic [observation:threeTimes] Just that you interrupted Ben. [hedge] But I'm sure you had your reasons.
after:wasRight afterPushback core [concession:grantException] Well, I suppose when you're right it's fine. Just not when you're wrong.
after:promptTopic [concession:takeTopic] i said sure, do the migration
after:promptMe [observation:interrupted] Yes, obviously it's you, [attack:insultCharacter] you absolute foghorn.
offended [observation:threeTimes] You cut off a junior three times in front of everyone. [attack] That's about as personal as it gets, you hypocrite.
after:debate afterPushback core [attack:insultCharacter] It's called being a jerk.
after:debate afterPushback core [attack] lol what a load of crap
after:promptTopic [observation:interrupted] You treat every meeting like your personal podcast. [attack:insultCharacter] It's rude and it's arrogant.
afterInterruption after:debate afterPushback core [refusal:notDebate] They do, when they're on an equal footing. This wasn't that. [request:letFinish] I'd like you to let the presenter finish, every time, [reassurance:keepSpeaking] and then be as rigorous as you like.
after:debate afterPushback core [refusal:notDebate] Here it's had the opposite effect. [openQuestion:whyJumpIn] I'm curious, though. What makes it feel like it can't wait?
afterInterruption after:cueQuiet afterCue core [empathy] that sounds painful [openQuestion:whatsBehind] what happened
after:wasRight afterPushback core [refusal] No. [impact:proposalLost] You guessed at the ending, and so Tariq never got to give it. [request:letFinish] I need people to finish before you respond.
after:wasRight afterPushback core [refusal:notAboutRight] We can agree you were right to question it. Stopping it is different. [impact:teamQuiet] Dylan and Mei have both stopped speaking.
afterInterruption after:rollback afterPushback core [observation:justDidIt] That's it happening again, right there. [offer:topicLater] The migration is next, [redirect:stayOnTopic] once we've agreed something on this.
afterInterruption afterCue core [empathy:ackCares] That's a legitimate fear. [openQuestion:whatsBehind] Where did you see it happen?
after:debate afterPushback core [refusal:notDebate] Yuki did not train there. [impact:teamQuiet] She and one more colleague are silent now.
after:cueQuiet afterCue core [reflection:sameSilence] Well then you know what it's like.
afterInterruption after:rollback afterPushback core [refusal:stayOnTopic] No. Stop changing the subject. [request:letFinish] I want you to let people finish.
after:debate afterPushback core [agreement] A bit of that's fine, [observation:threeTimes] but three times in one presentation is too much.
after:rollback afterPushback core [offer:topicLater] Give me two more minutes and then yes. [request:letFinish] Can you let people finish from now on?
after:rollback afterPushback core [refusal:stayOnTopic] No.
after:debate afterPushback core [decision:notAcceptable] Not on my team. [consequence:formalConsequence] If it recurs it will be recorded.
afterInterruption after:debate afterPushback core [hedge+agreement] True, true. [hedge+impact:teamQuiet] I guess I've just noticed that a couple of folks have sort of checked out?
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Mm, I can imagine, although I'm not sure Will found it all that healthy, to be honest.
after:cueNever afterCue core [hedge+openQuestion:whatsBehind] oh, what was the hard way
afterInterruption after:cueNever afterCue core [hedge+reassurance:keepSpeaking] No, and honestly I'm really glad you don't, [hedge+offer:writeItDown] I was just thinking maybe a notebook or something might help, for the in-between bit.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I sort of see the logic, I'm just not sure I'd want everybody using it.
after:promptChange [hedge+request:letFinish] Well, to wait, I suppose. Until they've stopped. If you could see your way to it.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I am not so sure. [hedge+impact:teamQuiet] Because now two people are maybe afraid to talk.
after:escalatePostpone conceded [concession:dropPoint] Yes, that's fine, this is more important.
after:debate afterPushback core [concession:doubtAccount] Yeah, that's true, we all do it.
after:escalateSlot core conceded [concession:takeTopic] Yep, go ahead.
afterCheck [concession:takeTopic] yes
after:wasRight afterPushback core [attack:insultCharacter] The ego on you is incredible. [refusal] No.
afterInterruption after:coldRecord afterPushback core offended [attack] You've earned a kick up the backside. [request:letFinish] Let people speak.
core offended [refusal:noApology] Good, maybe it'll sink in.
after:cueNever afterCue core [attack:sarcasm] wow so brave. [dismissive] r u gonna stop or not
offended [refusal:noApology] Yes it is. [observation:threeTimes] And after Tuesday, when you cut that girl off three times, so does everyone else.
after:exception afterPushback core [refusal:noException] I'd say that's when waiting matters most, because you'll have heard the whole thing first. [offer:riskSlot] I'll always give you the floor next.
afterInterruption afterCue core [empathy] That sounds like a horrible way to sit through a meeting. [closedQuestion:pastGuess] Has the moment gone on you before?
core [reassurance:safeToTell] no rush and no judgement [request:tellMe] id like to hear it
afterInterruption after:debate afterPushback core [refusal:notDebate] Two people have dropped out of that debate, so it's not doing its job. [openQuestion:whatBlocks] You said it's a hard one for you. Why?
afterInterruption after:cueQuiet afterCue core [empathy] I'm sorry. It sounds like you've been where they are. [request:tellMe] I'd like to hear about it, if you're up for that.
after:cueCost afterCue core [praise] Thanks for owning it. [openQuestion:whatsBehind] And tell me, when was it expensive?
afterCue core [reassurance:safeToTell] Understood. It can stay your story. [offer:riskSlot] I can promise that time won't run out on a risk here. [agreementCheck] Does that change things?
after:cueQuiet afterCue core [empathy] I can hear it was not easy time. [openQuestion:whatChanged] Why you decided to change?
after:everyoneDoes afterPushback core [agreement] Yeah, maybe, [observation:aboutYou] but you do it the most.
after:wasRight afterPushback core [refusal] No. [agreementCheck:commit] Are you going to do it?
after:cueCost afterCue core [agreement] I understand. [offer:chairing] What if we go round the table so everyone gets a go?
after:debate afterPushback core [refusal:notDebate] It's only healthy if everyone's in it. [impact:teamQuiet] Two of them aren't.
after:cueCost afterCue core [dismissive] Noted. [decision:letFinish] You will wait regardless.
after:cueCost afterCue core [dismissive:dismissPast] That is your concern. [nextStep:startDate] This applies from the next meeting.
after:cueQuiet afterCue core [hedge] Huh! Wow. [hedge+closedQuestion:pastGuess] Was there, like, a reason that changed, or?
after:cueNever afterCue core [hedge+agreement] Of course, yes. [hedge+request:letFinish] Might it be possible to say it very nearly straight away? Once he's done, sort of thing?
afterInterruption afterCue core [hedge+empathy] oh ok sorry. [hedge+request:letFinish] well maybe just try and let ppl finish anyway?
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I'm going to have to say probably not. [hedge+offer:writeItDown] But did you hear the notebook idea? You could write your points in it.
after:cueCost afterCue core [hedge+empathy] That sounds like it might have been a bit of an ordeal.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Tempting, but no, I don't believe so. [hedge+impact:teamQuiet] We've two who've rather gone into their shells.
after:cueQuiet afterCue core [hedge+openQuestion:whatChanged] Really? May I ask, what was changing?
after:escalateScreen conceded [concession:giveSlot] I expect that's alright, yes.
afterCheck core [concession:doubtAccount] No, I guess you didn't, really.
after:escalatePlanning core conceded [hedge+concession:grantException] Okay, within reason.
after:escalateSlot conceded [concession:takeTopic] k
core offended [refusal:noApology] Because what you are is the problem. [attack:threat] Fix it or I'll fix it for you.
after:coldTone afterPushback core offended [dismissive] Tough luck. [agreementCheck] Do we understand each other?
after:coldRecord afterPushback core offended [attack:sarcasm] Yes, thank you, our saviour. [attack:shutUp] Now pipe down.
after:exception afterPushback core [refusal:noException] no. [attack] r u deaf
after:coldRecord afterPushback core offended [attack:sarcasm] How big of you. [request:makeAmends] Go and say sorry to her, then.
afterInterruption after:cueNever afterCue core [reflection] You keep coming back to speed, as though being late once really cost you. [openQuestion:whatsBehind] What's the story?
afterCue core [reassurance:safeToTell] That's okay. We can go as slowly as you like, and it stays here.
afterCue core [silence:safeToTell] take your time
afterCue core [empathy] I'm sorry to hear it. [reassurance:safeToTell] I'd keep it to myself, [request:tellMe] if you wanted to tell me.
afterCue core [silence:safeToTell] I'm happy to wait.
afterCue core [empathy] That sounds heavy. [openQuestion:whatsBehind] What was it?
afterDisclosure core disclosed [empathy:ackBlamed] No wonder. I'm sorry they did that. [reassurance:backYou] It's not your job alone to catch everything. [agreementCheck:letFinish] Shall we try it, they finish and then you get your turn?
afterCue core [reassurance:safeToTell] Then we don't have to. [offer:signal] Maybe we make small sign, you lift the pen, and I know you have something.
after:cueNever afterCue core [agreement] Fine, [request:letFinish] just don't do it mid-sentence.
after:cueNever afterCue core [redirect] That's not an answer. [request:commit] I need a yes.
afterCue core [empathy] Sorry to hear that. [nextStep:startDate] Let's give it a go on Tuesday anyway.
after:cueQuiet afterCue core [agreement] Okay. [reassurance:keepSpeaking] I'm not asking you to go back to that. [request:letFinish] Just take turns.
after:momentum afterPushback core [refusal:waitingIsCheap] Decisions are made at the end.
after:exception afterPushback core [refusal:noException] No. [offer:messageMe] Put it in writing to me afterwards.
afterCue core [hedge+empathy] Oh man, that's, I'm sorry. [hedge+reassurance:safeToTell] You totally don't have to tell me more.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I'd lean towards no, on balance. [hedge+impact:proposalLost] We didn't really hear enough to say.
after:exception afterPushback core [hedge+refusal:noException] umm prob still better to wait i think
afterInterruption after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Sorry, has something happened? You seem a bit, I don't know.
afterInterruption after:everyoneDoes afterPushback core [hedge+reassurance:aboutYou] Oh, I'm sure I'll have a word with the others as well at some point. [hedge+request:letFinish] But perhaps you could go first, with the waiting?
after:cueQuiet afterCue core [hedge+reflection:sameSilence] Were you indeed? Then I dare say you'll have some sympathy for them.
afterCue core [hedge+empathy] I am sorry. [hedge+offer:messageMe] Maybe you can write to me in chat when you see problem?
after:escalateUnclear conceded [concession:dropPoint] Yes, yes, carry on.
afterInterruption after:cueNever afterCue core [concession:dropPoint] That's fair. Don't worry about it then.
after:escalateScreen core conceded [hedge+refusal:takeBack] Hmm, no. Actually I think I've been too soft here. [request:letFinish] You do need to stop interrupting.
after:escalatePostpone conceded [concession:dropPoint] yeah whatever its fine
core offended [closing] Suits me. We're done.
after:coldWriting afterPushback core offended [agreement:confirmInWriting] Gladly. It'll be on your file by lunchtime.
after:cueCost afterCue core [attack:sarcasm] cool story bro
core offended [dismissive] Fine, sulk. [request:letFinish] But no more interrupting.
afterCue core [empathy] That's understandable, it sounds grim. [openQuestion:whatsBehind] What went wrong?
afterDisclosure core disclosed [thanks:thanksForTelling] I appreciate you telling me. [empathy:ackBlamed] You didn't deserve that. [explanation:waitingIsCheap] A warning two minutes later isn't late, though. [offer:riskSlot] I'll make sure you're always asked.
afterDisclosure core disclosed [empathy:ackBlamed] that must have been horrible [openQuestion:whatWouldHelp] what do you need from me so that waiting doesnt feel like that again
afterCue core [reassurance:safeToTell] This has nothing to do with your appraisal. [request:tellMe] I only want to understand.
afterDisclosure core disclosed [empathy:ackBlamed] That's a lot to have on your shoulders. [reassurance:keepSpeaking] I want your warnings, all of them. [impact:sameSilence] I also want Dylan's, and right now he's the one keeping quiet.
afterDisclosure core disclosed [empathy:ackBlamed] I'm sorry, that was their failure, not yours. [offer:writeItDown] Suppose you log every risk in the meeting doc the second you see it, so it's timestamped, [request:letFinish] and speak once they've finished. [agreementCheck] Could that work?
after:leeway afterPushback core disclosed [empathy] I know it'll be hard, [refusal:noException] but no. [offer:messageMe] Ping me and I'll guarantee it's the next thing we discuss.
afterDisclosure core disclosed [empathy:ackBlamed] Now I understand, it is terrible. [reassurance:backYou] I will protect you from this. [offer:signal] So, we make the sign?
after:speakUp afterPushback core [reassurance:keepSpeaking] I'm not muting you. [refusal:notTheirJob] And no, they're not the problem.
after:cueCost afterCue core [dismissive] Enough. [request:letFinish] Let them finish. [nextStep:startDate] Starting now.
after:wasRight afterPushback core [refusal:notAboutRight] Even if it was, he deserved to be heard out.
after:exception afterPushback core [refusal:noException] Wait for a pause, at least. [offer:riskSlot] I'll back you up and make sure it gets discussed.
after:cueNever afterCue core [agreementCheck] Are we agreed?
after:cueNever afterCue core [request:commit] Confirm that you will comply.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh no, that's so rough, I feel kind of bad now. [hedge+concession:grantException] Maybe I shouldn't be asking you to wait, then.
after:cueCost afterCue core [hedge+offer:rerun] Perhaps we could just let Will have another go on Tuesday, and see?
after:diagram afterPushback core [hedge+refusal:stayOnTopic] in a min, sorry. [hedge+agreementCheck] r we like ok on the other thing tho
afterInterruption afterCue core [hedge+empathy] Oh, Dana, I'm sorry. [hedge+openQuestion:whatsBehind] What happened, if you want to say?
after:cueNever afterCue core [hedge+request:letFinish] I just mean, could you let them finish first? [apology] Sorry to go on.
after:overrun afterPushback core [hedge+agreement:riskSlot] Well, yes, I don't see why not.
after:everyoneDoes afterPushback core [hedge+decision:aboutYou] Yes it is true little bit, I will say it also to the others.
afterCheck core [concession:dropPoint] Yes.
after:debate afterPushback core [refusal:notDebate] I know, but it isn't here. [impact:teamQuiet] People have stopped talking.
after:escalateScreen conceded [concession:giveSlot] sure
after:coldSilence afterPushback core offended [attack:gagOrder] Best idea you've had all day.
after:everyoneDoes afterPushback core [attack] oh boo hoo poor u
after:coldTone afterPushback core offended [dismissive] Not my problem. [closing] That's all.
[refusal:noApology] I meant every word of it. [refusal:noApology] I'll talk to you how I like.
[refusal:noApology] It's not a threat, it's a promise. [refusal:noApology] That's not an insult, it's a fact.
[refusal:noApology] I said what I said. [refusal:noApology] I'm not taking it back. [refusal:noApology] I meant it.
[openQuestion:whatFlaw] What was actually wrong with his proposal? [closedQuestion:whatFlaw] Was it really that bad?
[openQuestion:whatFlaw] What was your objection to it? [openQuestion:whatFlaw] What was the flaw, then?
[openQuestion:whatFlaw] What problem did you see in it on Tuesday? [closedQuestion:whatFlaw] Was the design really so broken?
[openQuestion:whatProposal] So where was it going? [openQuestion:whatProposal] What was the gist, then?
[closedQuestion:couldHaveWaited] Couldn't it have waited till she was done? [openQuestion:couldHaveWaited] What would have been lost by waiting a minute?
[openQuestion:whoElse] Who else, specifically? [closedQuestion:whoElse] Can you think of anyone who does it as much?
[explanation:silenceNotConsent] They weren't quiet before. [explanation:silenceNotConsent] They've got plenty to say one to one.
[explanation:silenceNotConsent] They used to be full of ideas. [explanation:silenceNotConsent] It's not their nature, it started recently.
[agreement:migrationPlan] Okay, you've got the two days. [agreement:migrationPlan] That plan sounds good, go ahead with it.
[offer:rerun] How about we let him present it again next week? [offer:chairing] What if I go round the room after each item?
[offer:signal] Could we agree on some kind of signal? [offer:writeItDown] What about writing it down as it occurs to you?
[offer:riskSlot] What if I always came to you straight afterwards? [offer:messageMe] Could you put it in the chat instead?
after:opening firstExchange [offer:topicLater] I'll make sure we get to it before you go. [redirect:stayOnTopic] Let me start, though. [observation:threeTimes] On Tuesday I watched you cut Alex off three times, [impact:proposalLost] and the proposal never got heard. [openQuestion:whyJumpIn] What was going on for you?
after:opening firstExchange [agreement:grantPoint] That's important [offer:topicLater] and it's next. [impact:teamQuiet] Two people on the team have stopped speaking in meetings, [observation:interrupted] and I think being interrupted by you is a big part of why.
after:opening firstExchange [offer:topicLater] lets do that in the second half [observation:threeTimes] first tuesday you jumped in three times while maria was talking [impact:juniorHurt] and i could see her shrink
after:opening firstExchange [refusal:stayOnTopic] Not first. [offer:topicLater] I'll keep ten minutes for it. [observation:threeTimes] You cut Jordan off three times on Tuesday. [request:letFinish] I need you to let people finish, [offer:riskSlot] and I'll make sure you get your say afterwards.
after:opening firstExchange [thanks] Thanks, [offer:topicLater] let's come back to it. [agenda:ownItem] I want to talk about something that happened on Tuesday, and I'd like you to hear me out.
after:opening firstExchange [redirect:stayOnTopic] It'll have to wait its turn, which is rather the theme. [observation:threeTimes] Kate didn't get hers on Tuesday, you came in over her three times.
after:opening firstExchange [offer:topicLater] we can definitely talk about that afterwards [observation:threeTimes] but i need to bring up planning you interrupted nick three times [impact:teamQuiet] and two people have stopped talking since
after:opening firstExchange [offer:topicLater] After, I promise. [observation:interrupted] In meetings you are cutting people before they finish. [impact:teamQuiet] Two of them already gave up to speak.
after:opening firstExchange [redirect:stayOnTopic] Hang on, me first. [observation:interrupted] You keep talking over people and it's annoying them.
after:opening firstExchange [refusal:stayOnTopic] Not now, sorry. [impact:teamQuiet] A couple of people have gone really quiet in meetings.
after:opening firstExchange [offer:topicLater] Sure, right after this. [request:letFinish] I need you to give the juniors more space in meetings.
after:opening firstExchange [redirect:stayOnTopic] That's not why I asked you here. [closedQuestion:didYouNotice] Do you realise how often you interrupt people?
after:opening firstExchange [refusal:stayOnTopic] No. [observation:threeTimes] Tuesday: three interruptions, [impact:proposalLost] one proposal lost, [impact:teamQuiet] two people silent.
after:opening firstExchange [offer:topicLater] Afterwards. [observation:interrupted] You interrupt too much.
after:opening firstExchange [hedge+offer:topicLater] Oh, um, maybe we could do that second? [hedge+observation:threeTimes] I just sort of wanted to mention Tuesday, because I think Ellie was trying to say something and it maybe got a bit, like, talked over.
after:opening firstExchange [hedge] Right, gosh, okay. [hedge+agenda:ownItem] So mine's a bit fluffier, it's kind of about team dynamics, and making sure everybody feels, I don't know, included.
after:opening firstExchange [hedge+agreement:grantPoint] ya thats prob important [hedge+redirect:stayOnTopic] but can i just say one thing first, [hedge+observation:interrupted] i feel like u kinda talk over ppl sometimes
after:opening firstExchange [hedge+refusal:stayOnTopic] I'm not sure we should, actually, sorry. [hedge+impact:teamQuiet] I've been a bit concerned that some people aren't really speaking up much.
after:opening firstExchange [hedge] Oh, well, I mean, it's not that I don't want to, [hedge+agenda:ownItem] I just had this other thing, which I've sort of been putting off.
after:opening firstExchange [hedge+redirect:stayOnTopic] Might I go first, just this once? [hedge+observation:threeTimes] It did strike me on Tuesday that poor Henry hardly got a sentence out.
after:opening firstExchange [hedge+offer:topicLater] Yes maybe later is better. [hedge+request:letFinish] I wanted only to ask if perhaps you can wait little more when others are speaking.
after:opening firstExchange [concession:takeTopic] Yeah, let's start with yours. [concession:takeTopic] What's worrying you about it?
after:opening firstExchange [hedge+observation:interrupted] Well, I was going to mention the interrupting, [concession:takeTopic] but no rollback sounds scary, so go ahead.
after:opening firstExchange [redirect:stayOnTopic] One sec. [observation:threeTimes] You cut Jo off three times on Tuesday.
after:opening firstExchange [concession:takeTopic] ok yes we can do first the migration
after:opening firstExchange [attack] No. God, you're exhausting. [observation:threeTimes] You cut off a junior three times on Tuesday [attack:insultCharacter] because you can't bear not being the centre of attention.
after:opening firstExchange [attack:shutUp] Zip it, Dana. [attack] I'm talking, you're listening. Try it for once.
after:opening firstExchange [attack:sarcasm] Oh look, she's changing the subject before I've even opened my mouth. What a surprise.
after:opening firstExchange [refusal:stayOnTopic] no [attack:insultCharacter] youre toxic and [impact:teamQuiet] youve bullied two people into silence
after:opening firstExchange [refusal:stayOnTopic] No, I'm not doing this again. [observation:interrupted] You interrupt everyone, [attack:insultCharacter] it's unprofessional and pathetic, [attack:threat] and if it doesn't stop you're out.
afterCue core [empathy:ackCares] That sounds intense, and I'm glad you care that much. [impact:teamQuiet] The cost is that two people have stopped speaking. [openQuestion:whatsBehind] When did the alarm start?
after:justShy afterPushback core [explanation:silenceNotConsent] They have plenty to add in our one-to-ones. [observation:threeTimes] And on Tuesday one of them tried three times and was cut off each time.
afterInterruption after:wasRight afterPushback core [refusal] no [refusal:notAboutRight] you can be right about the design and still wrong to cut her off [impact:juniorHurt] she left that room feeling about two inches tall
after:wasRight afterPushback core [refusal:noException] No, not even when you're right. [offer:writeItDown] Write the hole down [offer:riskSlot] and I'll call on you first.
after:debate afterPushback core [redirect] I hadn't got that far yet. [observation:threeTimes] On Tuesday, Leah was interrupted three times, [impact:proposalLost] and we never heard her proposal.
afterInterruption after:wasRight afterPushback core [closedQuestion:couldHaveWaited] Was it going to ship before she got to the end of her slides?
after:justShy afterPushback core [refusal:silenceNotConsent] i dont think so they were both really active a few months ago [request:letFinish] what i want is for people to be able to finish
after:justShy afterPushback core [explanation:silenceNotConsent] They have ideas, they tell me after the meeting. Only in the meeting they do not try.
after:debate afterPushback core [refusal:notDebate] It's not a debate, it's you talking at them.
after:promptMe [agreement:interrupted] Yes, I am. [observation:threeTimes] Tuesday was a good example.
after:debate afterPushback core [refusal:notDebate] Not when it's a senior and a junior. [observation:threeTimes] You stopped him three times on Tuesday.
after:wasRight afterPushback core [refusal] No. [redirect] And you didn't answer. [closedQuestion:didYouNotice] Are you aware of how much you do it?
after:justShy afterPushback core [refusal:silenceNotConsent] They do. [request:letFinish] You will let them.
after:wasRight afterPushback core [refusal] It doesn't.
afterInterruption after:wasRight afterPushback core [hedge+praise:valued] You are, you really are, [hedge+refusal:notAboutRight] I just wonder if that's maybe not the only thing that matters?
after:promptTopic [hedge+observation:interrupted] Okay so I suppose the, um, headline would be that you're sometimes talking when it's sort of someone else's go.
after:wasRight afterPushback core [hedge+refusal:notAboutRight] i mean ur right a lot but idk if that makes it ok lol
afterInterruption after:promptTopic [hedge+impact:teamQuiet] Just that, really, two of them have sort of stopped talking. [hedge+observation:interrupted] And I wondered if it might be to do with being interrupted.
after:promptTopic [hedge] Oh, I don't know if I can do it in one line. [hedge] It's sort of a feeling more than a thing.
after:debate afterPushback core [hedge+refusal:notDebate] Well, quite, but it does rather take two, doesn't it?
afterInterruption core [hedge] I understand. [hedge+impact:teamQuiet] It is only because two colleagues became very silent, and I am little worried.
after:escalateSlot conceded [concession:takeTopic] Yeah, that's fine. [concession:takeTopic] What happens if it fails halfway?
after:escalateSlot conceded [concession:takeTopic] Okay. [hedge+request:letFinish] Just, at some point, maybe try not to cut people off so much?
after:debate afterPushback core [concession:doubtAccount] I suppose it was more like one. [concession:dropPoint] It's not a huge deal.
after:escalateSlot conceded [concession:takeTopic] yes you can have it
after:coldRecord afterPushback core offended [attack] Decently? Like you treated him? [attack:insultCharacter] You're a hypocrite.
offended [observation:interrupted] Well, I am pulling you in. You talk over everyone [attack] and I'm sick of it.
offended [dismissive] You'd know all about ruining conversations. [observation:threeTimes] Three times on Tuesday, Dana.
offended [refusal:noApology] its not an insult its a description
afterInterruption after:debate afterPushback core [attack] Don't give me that rubbish. [attack:insultCharacter] You're a bully.
afterInterruption afterCue core [reassurance:safeToTell] I won't make you. [empathy] It clearly left a scar, though. [openQuestion:whatsBehind] What happened that time?
after:cueQuiet afterCue core [observation:ownObservation] It was three, I counted. [empathy] But I'm interested in that. [openQuestion:whatChanged] What made you give up being quiet?
afterInterruption after:cueCost afterCue core [empathy] it sounds like thats weighing on you [request:tellMe] tell me more about that
after:cueNever afterCue core [reassurance:keepSpeaking] And you won't be sitting on it, just queuing it. [reflection] "Not any more", though. [openQuestion:whatsBehind] What's behind that?
after:cueCost afterCue core [thanks] Thank you for being honest. [impact:teamQuiet] I've seen a cost too: two people have stopped speaking. [openQuestion:whatsBehind] What was yours?
after:cueNever afterCue core [reflection:proposalLost] You never heard the rest, and nor did we. [request:letFinish] That's all I'm asking for, Dana, the rest.
afterInterruption after:debate afterPushback core [refusal:notDebate] id love some debate but first i need them talking [offer:signal] so how about i give you a nod when its your turn
after:cueQuiet afterCue core [empathy] Then it must be strange to hear this. [openQuestion:whatChanged] What made you so different now?
after:cueCost afterCue core [openQuestion:whatsBehind] What do you mean by that?
after:rollback afterPushback core [refusal:stayOnTopic] No, we haven't finished. [request:letFinish] I want you to let people speak.
after:cueNever afterCue core [agreement] I appreciate that, [offer:writeItDown] but could you save the points up and give them at the end?
after:cueNever afterCue core [agreement] Well, now you know. [request:letFinish] Please be more aware of it and let them finish.
after:wasRight afterPushback core [refusal] No. [nextStep:checkIn] We revisit this in a month.
after:cueCost afterCue core [request:letFinish] Hold back anyway.
afterInterruption after:cueCost afterCue core [hedge+empathy] Oh, that sounds like it was a whole thing. [hedge+closedQuestion:howAreYou] Are you, like, okay?
afterInterruption after:wasRight afterPushback core [hedge] Ha. Um. [hedge+refusal:notAboutRight] I want to say no? [hedge+impact:juniorHurt] Just because it's maybe a bit discouraging for them.
after:cueCost afterCue core [hedge] oh. [hedge+offer:riskSlot] what if i like always ask u after, would that work
afterInterruption after:justShy afterPushback core [hedge+refusal:silenceNotConsent] Maybe, although they did use to say quite a lot, I think.
afterInterruption after:promptChange [hedge+request:letFinish] I guess, leave more gaps? [hedge] Like, for the others. If that's a thing.
after:cueNever afterCue core [hedge+empathy] Oh dear, I'm sorry to hear it. [hedge+offer:rerun] I did think we might give Henry another bash at it next week.
after:justShy afterPushback core [hedge+refusal:silenceNotConsent] It is possible, but before they were always having many ideas.
after:escalatePostpone conceded [hedge+concession:dropPoint] I guess we'll have to, yeah.
after:debate afterPushback core [concession:dropPoint] Oh, okay. Fair enough, I won't push it.
after:cueCost afterCue core [concession:grantException] I do believe you. If you think it's important, just jump in.
after:escalatePostpone conceded [hedge+refusal:takeBack] hmm better not next week. [observation:threeTimes] it is about tuesday, you interrupt the junior
core offended [refusal:noApology] Correct. [impact:teamQuiet] And so do the two who've stopped talking.
after:coldRecord afterPushback core offended [attack:insultCompetence] Catching faults is the bare minimum. Don't expect a parade.
after:coldTone afterPushback core offended [apology:retractInsult] Fine, the sarcasm was unnecessary. Sorry. [request:letFinish] I still need it to stop.
after:promptMe offended [agreement:interrupted] yes [attack:sarcasm] well done sherlock
core offended [attack] What you are is a liability. [nextStep:confirmInWriting] I'm writing this up.
afterDisclosure core disclosed [empathy:ackBlamed] I'm so sorry. That should never have been put on one person. [reassurance:backYou] Here, a pause is safe. [offer:riskSlot] After every proposal I'll ask for risks, starting with you. [request:letFinish] Until then, the speaker keeps the floor.
afterCue core [reassurance:safeToTell] Then only say what you want to. [request:tellMe] I'm listening.
afterCue core [silence:safeToTell] go as slow as you like
afterCue core [empathy] I'm sorry. [reassurance:safeToTell] You don't need to tell it. [agreementCheck] Would my plan protect you from it happening again?
afterCue core [empathy] That sounds awful. [request:tellMe] I'd be glad to listen, if you'd like to.
after:everyoneDoes afterPushback core [decision:aboutYou] It'll be a rule for the whole team. [observation:aboutYou] I'm talking to you because you're the one who did it on Tuesday. [impact:teamQuiet] And two people have stopped talking.
after:cueCost afterCue core [openQuestion:whatsBehind] expensive in what way
afterCue core [empathy] I understand. [request:letFinish] Still I need that they can finish. [openQuestion:whatWouldHelp] What can help you with this?
afterCue core [agreement] Okay. [request:letFinish] Well, you still can't talk over people.
after:wasRight afterPushback core [refusal:notAboutRight] No, there's a time and a place.
after:wasRight afterPushback core [refusal] I don't think so, no. [openQuestion:whatBlocks] What's stopping you from signing it?
afterInterruption after:exception afterPushback core [hedge+refusal:noException] I'd rather you waited. [offer:signal] Put your hand up if you have to.
after:cueNever afterCue core [decision:letFinish] You will, for two minutes. That is the requirement.
afterInterruption after:everyoneDoes afterPushback core [redirect:aboutYou] We are discussing you.
afterCue core [hedge+empathy] Oh no, of course, sorry. [hedge+request:letFinish] I guess I'd just love for Ellie to get her go, is all.
after:cueQuiet afterCue core [hedge+openQuestion:whatsBehind] Oh! Oh dear. What, um, what happened?
afterInterruption after:overrun afterPushback core [hedge+agreement:riskSlot] yeah i think so, yeah
afterInterruption after:cueCost afterCue core [hedge] I can believe that. [hedge+request:letFinish] I suppose I'm only asking for a very short hold. [hedge+nextStep:startDate] Maybe we could try on Tuesday?
after:promptSpecific [hedge+observation:threeTimes] Well, on Tuesday, I suppose, with Tim, you did sort of interrupt. Three times, ish.
afterInterruption core [hedge+reassurance:safeToTell] Oh, please don't feel you must.
after:cueCost afterCue core [hedge+agreement] Yes, I understand. [hedge+offer:writeItDown] Perhaps if you write it on paper, then it is not lost?
after:escalateScreen conceded [hedge+concession:giveSlot] I mean, if there's no other time, okay.
afterInterruption afterCheck core [concession:doubtAccount] Yeah, I guess I am.
afterInterruption after:wasRight afterPushback core [concession:doubtAccount] Yes, definitely.
after:debate afterPushback core [concession:doubtAccount] ah ok i understand, then is normal
after:coldTone afterPushback core offended [attack] And you won't get any. [attack:sendAway] Off you go.
core offended [dismissive:callBluff] Write what you like, nobody will read it.
after:wasRight afterPushback core [refusal:notAboutRight] No. Right or wrong, you wait.
after:coldRecord afterPushback core offended [attack:insultCharacter] nobody cares, ur still a nightmare
core offended [dismissive:callBluff] Good idea, I'll invite HR myself.
after:exception afterPushback core disclosed [refusal:noException] No, especially then, because I want the whole room listening when you raise it. [agreementCheck] Can you trust me on that?
afterDisclosure core disclosed [empathy:ackBlamed] That's a cruel lesson to have learned. [impact:sameSilence] The irony is that our two quiet ones are waiting for their turn right now. [request:letFinish] Will you help me give it to them?
afterDisclosure core disclosed [empathy:ackBlamed] im really sorry dana that wasnt fair [reassurance:backYou] you wont get blamed here [request:letFinish] and i still need maria to be able to finish [openQuestion:whatWouldHelp] how can we do both
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [offer:riskSlot] With this plan you can't be late, because nothing's decided until you've spoken. [agreementCheck] Can we agree on it?
afterDisclosure core disclosed [empathy:ackBlamed] I can see why you'd never want to go through that again. [request:letFinish] What I'd like is for Leah to finish, [offer:riskSlot] then you get the floor, guaranteed.
afterInterruption after:cueQuiet afterCue core [empathy] I'm sorry to hear that. [openQuestion:whatsBehind] How did it end?
afterCue core [reassurance:safeToTell] thats fine i wont push [request:letFinish] can we agree you let people finish though
after:exception afterPushback core [refusal:emergencyOnly] If production is burning, yes. If it is only proposal, no.
after:wasRight afterPushback core [refusal] No. [impact:teamQuiet] Two people have stopped speaking because of it.
after:cueCost afterCue core [empathy] I get it. [offer:riskSlot] You can have your say at the end, I promise.
afterCue core [offer:riskSlot] It will. I'll make sure of it.
after:cueCost afterCue core [agreement] It'll get noticed. [agreementCheck] So are we okay?
after:exception afterPushback core [refusal:noException] No.
after:cueNever afterCue core [request:letFinish] Sit on it for one minute. [agreementCheck] Agreed?
afterInterruption after:everyoneDoes afterPushback core [hedge+observation:aboutYou] Oh, I mean, they do, a little, it's just maybe more noticeable with you? [apology] Sorry.
afterCue core [hedge+empathy] I'm so sorry. [hedge+request:tellMe] If it would help to talk about it, I'm, you know, here.
after:cueNever afterCue core [hedge+request:letFinish] ok so like, can u let them finish then
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I honestly don't think it does, sorry.
after:debate afterPushback core [hedge+impact:juniorHurt] Yeah, maybe. He did look sort of gutted, though.
after:rollback afterPushback core [hedge+offer:topicLater] All in good time, I hope. [hedge+request:letFinish] Could we first settle that you'll let people get to the end?
after:momentum afterPushback core [hedge+explanation:waitingIsCheap] Oh no, I think we would not decide before hearing you.
after:escalatePlanning core conceded [concession:grantException] Sure.
afterInterruption after:escalateSlot core conceded [concession:takeTopic] Yes, it's all yours.
after:cueCost afterCue core [concession:dropPoint] ok no problem, continue as before
after:coldTone afterPushback core offended [attack] Respect? Don't make me laugh.
after:cueNever afterCue core [empathy] Sounds like something happened. [openQuestion:whatsBehind] What was it?
afterInterruption after:willTry afterPushback core disclosed [refusal:commit] It isn't, no. I need a real commitment, [reassurance:canChange] and I'll forgive the odd slip.
after:missedTurn afterPushback core disclosed [offer:riskSlot] I'll build your turn into the agenda so it can't get squeezed. [offer:messageMe] And you can always grab me after.
after:leeway afterPushback core disclosed [refusal:noException] not leeway no [offer:riskSlot] but a safety net yes five minutes for risks after every proposal
after:myName afterPushback core disclosed [reassurance:backYou] And I'll say you told us, because you will have. It'll be in the notes.
after:missedTurn afterPushback core disclosed [offer:riskSlot] As I say, it's guaranteed. I'll run over if I have to.
afterDisclosure core disclosed [empathy:ackBlamed] That's dreadful, and I understand now. [offer:riskSlot] Let me carry the job of making sure your turn comes. [request:letFinish] Yours is only to let Kate have hers.
after:wasRight afterPushback core [refusal:notAboutRight] no it isnt being right just means we really want to hear you next
after:debate afterPushback core [refusal:notDebate] We spoke already about this. [agreementCheck] Do we have agreement?
after:justShy afterPushback core [refusal:silenceNotConsent] They weren't like that before you started doing it.
after:overrun afterPushback core [agreement:riskSlot] Yes, always.
after:overrun afterPushback core [agreement:riskSlot] Even then. [offer:messageMe] Or we'll pick it up straight after.
after:speakUp afterPushback core [hedge+refusal:notTheirJob] I'll encourage them, but that doesn't get you off the hook.
after:cueCost afterCue core [dismissive] Possibly. [request:commit] Your answer, please.
afterCue core [agreement] I see. [decision:letFinish] The rule still applies.
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Oh for sure, I just think it's maybe not landing like that here. [hedge+impact:teamQuiet] Two people have kind of stopped.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh Dana, that's so unfair, no wonder. [hedge+openQuestion:whatWouldHelp] So, um, what do you think we should do?
after:exception afterPushback core [hedge+refusal:noException] id say no, sorry, like ill come to u right after
after:cueNever afterCue core [hedge+agreement] I do understand. [hedge+agreementCheck] But would you be willing to try, do you think?
afterInterruption after:cueQuiet afterCue core [hedge+reflection:sameSilence] Oh. So you sort of get it, then.
after:wasRight afterPushback core [hedge+refusal:notAboutRight] I fear not. [hedge+impact:teamQuiet] It's rather silenced a couple of them, you see.
core offended [apology] Oh sorry, I was not joking at all. [explanation:waitingIsCheap] I mean decision always waits for your comments.
after:escalateScreen core conceded [concession:giveSlot] I'll see what I can do.
after:escalatePlanning core conceded [concession:dropPoint] No problem.
afterInterruption after:wasRight afterPushback core [concession:doubtAccount] yes is justified
afterCue core [empathy] I'm sorry. [request:tellMe] Go on.
after:overrun afterPushback core disclosed [agreement:riskSlot] You will. [nextStep:startDate] Let's start on Tuesday.
afterInterruption after:leeway afterPushback core disclosed [refusal:noException] Not cut in, no. [offer:signal] Tap the table and I'll know.
after:overrun afterPushback core disclosed [agreement:riskSlot] yes even if we run over
after:willTry afterPushback core disclosed [refusal:commit] I'd like something firmer than that. [agreementCheck] Yes?
after:leeway afterPushback core disclosed [refusal:noException] No, but tell me you're frightened and I'll put you next.
after:leeway afterPushback core disclosed [refusal:noException] Sympathy, yes. Leeway, no.
core yielded [thanks] thank you dana i really appreciate it [openQuestion:whatWouldHelp] is there anything you need from me
core yielded [thanks] Very good, thank you. [request:migrationNow] And now, as I promised, tell me about rollback.
after:rollback afterPushback core [refusal:stayOnTopic] Not yet. [agreementCheck:commit] Are you going to stop?
afterInterruption after:cueNever afterCue core [agreement] I know. [agreementCheck] So we have a deal?
core yielded [agreement] Great. [request:makeAmends] Maybe check in with him too, he was a bit shaken.
after:askEffect core [impact:teamQuiet] Pretty bad. Two people don't speak at all now.
after:exception afterPushback core [refusal:noException] No.
afterInterruption after:askRule core [hedge+request:letFinish] Just to wait till they're done, I think, and then go for it.
after:myName afterPushback core disclosed [hedge+reassurance:backYou] Oh, I really don't think they would, and I'd stick up for you.
core yielded [thanks] oh cool thanks!! [openQuestion:migrationNow] ok so whats the migration thing
after:exception afterPushback core [hedge+refusal:noException] Preferably not, I think.
core disclosed yielded [thanks] Thank you, Dana. [request:migrationNow] Right, your turn. Tell me about this rollback, and I won't interrupt.
core disclosed yielded [praise] That's exactly the spirit. [offer:rerun] I'll ask him to bring the proposal back on Tuesday. [nextStep:checkIn] Can you and I talk afterwards?
core disclosed yielded [thanks] thanks [request:makeAmends] would you be up for telling maria youd like to hear the rest
core disclosed yielded [agreement] Wonderful. [nextStep:startDate] It starts at tomorrow's standup. [openQuestion:migrationNow] Now what about that migration?
core disclosed yielded [thanks] I'm really grateful. [closedQuestion:howAreYou] Are you okay after all that?
after:askRule core disclosed [thanks] Thank you. [nextStep:confirmInWriting] I'll send a two-line summary so we both remember.
afterDisclosure core disclosed yielded [agreement] will do [nextStep:checkIn] lets catch up friday and see how its going
core yielded [agreement:migrationPlan] Two days is okay, please do it.
core yielded [agreement] Good. [request:migrationNow] Now we can do the migration.
afterDisclosure core disclosed [thanks] Cheers. [closing] See you on Tuesday.
after:askStart core yielded [nextStep:startDate] Next planning.
after:justShy afterPushback core [thanks] Thanks for taking it well.
core yielded [agreement] Good. [closing] That's all.
after:escalateSlot core conceded [agreement:migrationPlan] yeah take the 2 days thats fine
after:opening firstExchange [agreement:grantPoint] I want to hear it, [offer:topicLater] and there'll be time at the end. [observation:threeTimes] First, in Tuesday's planning you cut across Daniel three times. [impact:proposalLost] His proposal was never heard, [impact:teamQuiet] and two people have since gone quiet.
after:opening firstExchange [refusal:stayOnTopic] I'm going to say no, just for ten minutes. [agenda:ownItem] There's something about our meetings I need your help with.
after:opening firstExchange [offer:topicLater] yes but after mine okay [observation:threeTimes] on tuesday you interrupted chris three times [reassurance:notVillain] and i dont think you even noticed [impact:proposalLost] but he never got to finish
after:opening firstExchange [offer:topicLater] Let's put that at the end, so it gets proper time. [openQuestion:yourView] How did you feel Tuesday went for Amara?
after:opening firstExchange [request:letMeFinish] Let me finish, Dana. [offer:topicLater] The migration gets its slot. [observation:interrupted] This one is about people being cut off in our meetings, mostly by you.
after:opening firstExchange [praise:valued] I love that you've already read it that closely. [offer:topicLater] After this, though. [observation:threeTimes] On Tuesday Pete got interrupted three times and gave up.
after:opening firstExchange [refusal:stayOnTopic] No, this first. [observation:threeTimes] Three times on Tuesday you spoke over Fatima. [request:letFinish] From now on I want everybody to finish before anyone replies, [decision:aboutYou] and that includes me.
after:opening firstExchange [offer:topicLater] We will come to it surely. [observation:threeTimes] On Tuesday, Rohan was presenting and you intervened thrice. [impact:teamQuiet] Now he and Meena are not speaking only.
after:opening firstExchange [redirect:stayOnTopic] Can we park that? [observation:interrupted] I need to talk about your interrupting.
after:opening firstExchange [offer:topicLater] Later, yeah. [blameShift:hearsay] People are getting frustrated with you in meetings.
after:opening firstExchange [refusal:stayOnTopic] No, I want to talk about Tuesday. [openQuestion:whyJumpIn] Why did you keep cutting the junior off?
after:opening firstExchange [agreement] Okay [redirect:stayOnTopic] but quickly mine first. [request:letFinish] Please stop talking over people in meetings.
after:opening firstExchange [refusal:stayOnTopic] No. Sit down. [observation:interrupted] You interrupt people.
after:opening firstExchange [refusal:stayOnTopic] Not in this meeting. [impact:teamQuiet] Two team members have stopped speaking. [observation:interrupted] You are the reason.
after:opening firstExchange [hedge+agreement:grantPoint] Oh, yikes, okay, that's probably bad. [hedge+redirect:stayOnTopic] Could I just quickly, sorry, do my thing though? [hedge+observation:interrupted] It's kind of about how you sometimes come in a bit early when people are talking.
after:opening firstExchange [hedge] Um, well, [hedge+agenda:ownItem] I was sort of hoping to talk about Tuesday, it's probably nothing, I just had a bit of a feeling about it.
after:opening firstExchange [hedge+offer:topicLater] maybe in a bit? [hedge+impact:proposalLost] i just feel like we never rly heard toms idea on tuesday
after:opening firstExchange [hedge+refusal:stayOnTopic] I think maybe not first, if you don't mind. [hedge+praise:valued] You're brilliant, obviously, [hedge+observation:interrupted] it's just that other people perhaps don't always get to, you know, land.
after:opening firstExchange [hedge] So, yeah, I mean, we can, but, [hedge+impact:teamQuiet] I've kind of been noticing that Sara and Joe don't really say much any more?
after:opening firstExchange [hedge+offer:topicLater] Presently, presently. [hedge+observation:threeTimes] I hesitate to bring it up, but you were a touch forthright with young Oscar on Tuesday, mid-flow as it were.
after:opening firstExchange [hedge+agenda:ownItem] Okay, but I also wanted to say small thing, about Tuesday, if we have time, sorry.
after:opening firstExchange [concession:takeTopic] Alright, what's up with it?
after:opening firstExchange [offer:topicLater] After this. [observation:threeTimes] You talked over Lily on Tuesday.
after:opening firstExchange [concession:takeTopic] Yes, good idea. [concession:dropPoint] Mine isn't important.
after:opening firstExchange [hedge+observation:interrupted] i was just gonna say you interupt a bit sometimes
after:opening firstExchange [attack:insultCharacter] You are so bloody self-important. [refusal:stayOnTopic] No.
after:opening firstExchange [attack] Are you kidding me? [observation:justDidIt] This is exactly the crap I called you in for. [attack:shutUp] You never shut up.
after:opening firstExchange [refusal:stayOnTopic] No. [attack] Your behaviour on Tuesday was appalling, [attack:insultCharacter] and you should be embarrassed to call yourself a senior.
after:opening firstExchange [attack:shutUp] omg stop talking for 2 seconds
after:opening firstExchange [attack:threat] Mention the migration again and you're on a warning. [observation:threeTimes] You cut off a junior three times.
core disclosed yielded concluded [thanks] You did, and I noticed. [openQuestion:migrationNow] So, what's the story with the migration?
core disclosed yielded concluded [agreement] I will. [request:migrationNow] Okay, let's do the migration.
core disclosed yielded concluded [thanks] Thanks for hearing it. [request:migrationNow] Go on, walk me through the rollback problem.
after:askStart core disclosed yielded [nextStep:startDate] Tuesday's. [request:migrationNow] And we've got ten minutes left, so tell me about the database.
core disclosed yielded [agreement] Champion. [openQuestion:migrationNow] What's wrong with this migration, then?
core yielded [agreement] Good. [openQuestion:migrationNow] What was it about the orders table?
core yielded concluded [request:migrationNow] The migration. Go.
core disclosed yielded [thanks] Thank you. [request:migrationNow] I said I'd save you ten minutes, so let's look at the rollback.
core disclosed yielded [thanks] thats great thank you [openQuestion:migrationNow] so whats the issue with the migration
core disclosed yielded [agreement] Lovely. [request:migrationNow] Your item now.
core disclosed yielded [thanks] Thanks, Dana. [request:migrationNow] I'm all yours, talk me through the migration.
core yielded [agreement] Right. [request:migrationNow] We can switch to the migration now.
core disclosed yielded [thanks] Thank you very much. [request:migrationNow] Please explain me the rollback problem.
after:askStart core yielded [hedge+nextStep:startDate] um next standup i guess? [request:migrationNow] and we can do ur migration thing now
core yielded concluded [hedge+request:migrationNow] Maybe now you can tell about the migration, if you want.
core disclosed yielded [agreement] Then we're agreed. [closedQuestion:migrationNow] Do you want to give me a preview of the migration issue?
core disclosed yielded [thanks] I appreciate that. [openQuestion:migrationNow] Okay, yours. What's missing from the migration plan?
core disclosed yielded [agreement] brilliant [request:migrationNow] okay lets talk about the rollback
core disclosed yielded [thanks] Thank you. [openQuestion:migrationNow] How bad is the rollback situation?
core yielded [agreement] Finally. [request:migrationNow] Fine, go ahead with your migration.
core disclosed yielded [thanks] aw thanks. [openQuestion:migrationNow] so what was the database thing
core yielded [thanks] Oh, thank you. [hedge+request:migrationNow] Shall we have a look at your migration, then?
after:missedTurn afterPushback core disclosed [offer:riskSlot] I'd make certain it came, every meeting.
core yielded [agreement] Good. [openQuestion:migrationNow] What's the problem with the rollback?
core yielded [agreement] sweet. [request:migrationNow] ok show me the diagram
after:justShy afterPushback core [explanation:silenceNotConsent] They both used to speak up all the time. [reassurance:notVillain] I'm not saying you meant it, [request:letFinish] but I need them to be able to finish.
after:promptTopic [observation:threeTimes] On Tuesday you interrupted Ivy three times, [impact:teamQuiet] and two people have stopped speaking. [openQuestion:yourView] What's your reaction to that?
afterInterruption core [agreement:grantPoint] maybe you could [impact:proposalLost] but the rest of us wanted to hear it [impact:teamQuiet] and two people have stopped talking
after:promptTopic [observation:threeTimes] For Amara it went like this: she started three times, and you stopped her three times.
after:debate afterPushback core [refusal:notDebate] Debate's great when both people are heard. [observation:threeTimes] On Tuesday Max was cut off three times [impact:proposalLost] and his proposal vanished.
afterInterruption core [refusal] Pete would've said three. [impact:teamQuiet] He and Anna have stopped contributing, [impact:teamCost] and I need their brains as well as yours.
after:wasRight afterPushback core [refusal:notAboutRight] No. [explanation:waitingIsCheap] The hole will still be there when she's done. [openQuestion:whatBlocks] What's making you hesitate?
after:justShy afterPushback core [refusal:silenceNotConsent] No, earlier both were very active. [request:letFinish] Request you to let people complete.
after:wasRight afterPushback core [refusal:notAboutRight] Being right doesn't make it less rude.
after:debate afterPushback core [impact:juniorHurt] It doesn't feel healthy to them, they feel steamrolled.
afterCue [agreement] I get that, [observation:threeTimes] but you did it three times [impact:proposalLost] and he never finished.
after:debate afterPushback core [refusal:notDebate] Not here it isn't. [impact:teamQuiet] People are going quiet.
after:wasRight afterPushback core [refusal] No. [observation:threeTimes] Three times on Tuesday.
offended [refusal:noApology] It was not an insult. [observation:threeTimes] You interrupted one of them three times on Tuesday.
afterInterruption after:debate afterPushback core [hedge+refusal:notDebate] Oh, totally, I just think it's maybe less healthy when one person's, like, twenty-three and terrified?
after:promptTopic [hedge+observation:threeTimes] Well, I suppose that Ruby didn't get to say much, because you had quite a few, um, interjections.
after:promptMe [hedge+agreement:interrupted] kinda, yeah, sorry
afterInterruption after:debate afterPushback core [hedge] Mm, yes, maybe. [hedge+impact:teamQuiet] It's only that two of them have gone awfully quiet.
after:promptMe [hedge+agreement:interrupted] I mean, I'm not saying that, but I'm maybe not not saying it.
after:wasRight afterPushback core [hedge+refusal:notAboutRight] It's a seductive argument, but I'm inclined to think not.
afterInterruption after:promptTopic [hedge+observation:threeTimes] I think maybe you stopped Kenji few times when he was explaining.
afterCheck [concession:takeTopic] Yeah, for now.
after:wasRight afterPushback core [concession:doubtAccount] Oh, I didn't realise there was a hole. That's fair enough then.
after:escalateSlot conceded [concession:takeTopic] Absolutely.
after:promptTopic [observation:interrupted] that u interupt people
offended [observation:interrupted] Fine, what you do is talk over everyone [attack] like nobody else exists.
offended [refusal:noApology] Oh yes it does. [observation:threeTimes] You cut off a junior three times [impact:teamQuiet] and two people won't talk now.
after:coldRecord afterPushback core offended [attack] You've earned nothing but a reputation.
offended [attack] no u just dont let them speak at all. [observation:threeTimes] 3 times on tuesday
after:debate afterPushback core [attack:sarcasm] Is that what they call it on your planet?
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] A flawed design still deserves to be heard, and so does its author. [openQuestion:whatBlocks] You said it's a bigger change than it sounds. How so?
core [praise:valued] And what you flag is often gold. [request:letFinish] I'd like it to come after people finish. [openQuestion:whatWouldHelp] What would make that possible?
after:justShy afterPushback core [refusal:silenceNotConsent] theyre not ive seen them argue for an hour over lunch [openQuestion:whyJumpIn] what makes it so hard to hold off
after:debate afterPushback core [impact:teamQuiet] She's stopped speaking, and so has one other person. [closedQuestion:howTheyFelt] Does that sound healthy to you?
after:cueCost afterCue core [empathy] That sounded personal. [closedQuestion:pastGuess] Did it cost you something?
afterInterruption after:debate afterPushback core [refusal:notDebate] It only works with people who feel safe to shout back. [request:letFinish] So here's the ask: one voice at a time.
afterCue core [offer:riskSlot] Then you have my word it will, straight after the speaker. [openQuestion:pastGuess] When didn't it?
after:debate afterPushback core [refusal:notDebate] Debate can happen after presentation. [offer:riskSlot] I will keep ten minutes for that.
after:cueNever afterCue core [openQuestion:whatChanged] Why not any more?
after:cueQuiet afterCue core [reflection:sameSilence] Then you of all people should understand.
after:wasRight afterPushback core [refusal] No, [request:letFinish] wait till the end next time.
after:cueQuiet afterCue core [agreement] Right. [request:letFinish] So can you give them some space?
after:cueCost afterCue core [decision:letFinish] You will hold back until they finish.
after:coldRecord afterPushback core offended [reassurance:valued] Your work is not in question. [request:letFinish] Stop interrupting.
afterInterruption after:cueNever afterCue core [hedge+empathy] Oh gosh, that sounds ominous. [hedge+request:letFinish] Could straight away maybe be, like, a teeny bit later?
afterInterruption after:rollback afterPushback core [hedge+concession:takeTopic] Oh, um, I suppose so, if you think we're done with this.
after:debate afterPushback core [hedge+refusal:notDebate] idk it didnt seem super healthy for tom
afterInterruption after:cueQuiet afterCue core [hedge+empathy] Oh, you poor thing. [hedge+openQuestion:whatsBehind] Whatever happened?
after:promptTopic [hedge+observation:interrupted] Okay, yes, it's the talking over people. [apology] Sorry.
after:cueNever afterCue core [hedge+offer:askFirst] Might you perhaps try counting to ten?
after:rollback afterPushback core [hedge+refusal:stayOnTopic] Sorry, maybe one more minute on this? [hedge+impact:proposalLost] Kenji could not show his idea.
after:escalateSlot conceded [hedge+refusal:takeBack] Most of it, but I do need five minutes for mine.
after:cueCost afterCue core [concession:dropPoint] Yeah, I'm sure. Ignore me, then.
after:escalateScreen conceded [concession:giveSlot] Sure, go for it.
after:rollback afterPushback core [concession:takeTopic] ok sure
after:coldTone afterPushback core offended [dismissive:noApology] Well, get used to it.
after:coldTone afterPushback core offended [attack:threat] You'll have a lot less when I'm done with your review.
core offended [attack:sendAway] Then get out and don't come back until you've got one.
after:coldTone afterPushback core offended [dismissive] dont care. [request:letFinish] stop it
after:cueCost afterCue core [dismissive:dismissPast] Not interested. [request:letFinish] Wait your turn [attack:threat] or find another team.
afterCue core [empathy] I'm sorry, that sounds like it still hurts. [request:tellMe] Tell me, if you'd like to.
afterInterruption core [agreement] Done. [offer:riskSlot] Five minutes after each proposal, never dropped, [offer:writeItDown] and I'll buy the notebook.
afterInterruption afterCue core [empathy] that sounds really stressful [closedQuestion:pastGuess] did something happen that made you feel like that
after:cueQuiet afterCue core [empathy] I didn't know that. [openQuestion:whatChanged] What happened to her?
afterCue core [reassurance:safeToTell] That's okay. [empathy] It sounds like you took the brunt of it.
afterInterruption after:cueQuiet afterCue core [backchannel] Really? [openQuestion:whatChanged] What changed?
afterCue core [empathy] I'm sorry. [reassurance:safeToTell] You can tell me or not, whichever helps.
after:cueCost afterCue core [reassurance:riskSlot] You need not wait for gap, I will give you the gap. [agreementCheck] Fine?
afterCue core [agreement] Okay, [request:letFinish] well, whatever it was, I need the interrupting to stop.
after:wasRight afterPushback core [refusal] No. [request:letFinish] Just let them talk.
after:debate afterPushback core [refusal:notDebate] It's not debate if he can't finish.
after:exception afterPushback core [hedge+concession:grantException] If it's really serious, I suppose.
after:exception afterPushback core [refusal:noException] You cannot.
core offended [explanation] I am being direct, not rude. [agreementCheck:commit] Will you comply?
afterInterruption afterCue core [hedge+empathy] Oh, I'm sorry. [hedge+closedQuestion:tellMe] Would you maybe want to, though? Tell it, I mean?
afterCheck core [hedge+refusal:stayOnTopic] Well, no, actually, I don't think we are quite done.
after:cueCost afterCue core [hedge+request:letFinish] ok but maybe hold back like a tiny bit
afterCue core [hedge+reassurance:safeToTell] No, of course not, I shouldn't have asked.
after:debate afterPushback core [hedge+refusal:notDebate] I guess I just don't think Sara and Joe are, like, debating.
after:momentum afterPushback core [hedge+explanation:waitingIsCheap] Oh, I shouldn't think so, we never decide anything that quickly.
afterInterruption after:cueCost afterCue core [hedge+offer:rerun] Yes. Maybe he can show it again next week, [hedge+request:letFinish] and you listen until the end?
after:escalatePostpone conceded [refusal:takeBack] No, it can't. [observation:threeTimes] You interrupted Sam three times on Tuesday.
after:everyoneDoes afterPushback core [concession:doubtAccount] You're right, it's not fair to single you out. [apology] Sorry.
after:escalateSlot core conceded [concession:takeTopic] yeah
core offended [closing] Fine by me.
core offended [attack] Good, stay quiet, it suits you.
core offended [refusal:noApology] could have. didnt.
after:wasRight afterPushback core [attack] You just can't help yourself, can you?
afterCue core [silence:safeToTell] As long a run-up as you need. [reassurance:safeToTell] I won't think less of you.
after:overrun afterPushback core [agreement:riskSlot] Late or not, it happens.
afterCue core [reassurance:safeToTell] thats okay you dont have to [request:letFinish] what i need is for people to get to the end [offer:riskSlot] and ill make sure the moment doesnt go
afterCue core [reassurance:safeToTell] That's completely fine. [empathy] I'm sorry it happened.
afterDisclosure core disclosed [empathy:ackBlamed] That's so unfair on you. [openQuestion:whatRisk] What broke?
afterInterruption afterCue core [empathy] Sorry, I can see that. [openQuestion:whatWouldHelp] What would help you hold on for a minute?
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for trusting me. [reassurance:backYou] Nobody's going to pin anything on you here. [agreementCheck:letFinish] So can Fatima finish next time?
afterCue core [empathy] I can understand. [request:tellMe] You may share if comfortable.
after:exception afterPushback core [refusal:noException] No, flag it after.
after:speakUp afterPushback core [refusal:notTheirJob] No, that's not their responsibility.
after:cueNever afterCue core [agreement] Sure, [offer:writeItDown] but jot it down instead.
after:escalateSlot core conceded [concession:takeTopic] Yeah, okay.
after:cueNever afterCue core [agreementCheck] Is the instruction clear?
core offended [nextStep:confirmInWriting] You will receive it in writing. [closing] That is all.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh no. That's awful, I'm so sorry. [hedge+reassurance:backYou] I really wouldn't do that to you, I hope you know.
after:cueNever afterCue core [hedge+reassurance:keepSpeaking] And that's good! [hedge+request:letFinish] Just maybe after Ruby's finished?
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] i dont think so tbh
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] Not altogether, I don't think. [hedge+request:letFinish] I'd just like them to have their turn.
afterInterruption after:cueNever afterCue core [hedge+request:letFinish] Right, yeah. Could you maybe still try and wait, though?
afterInterruption after:cueCost afterCue core [hedge+agreementCheck] Quite so. Shall we say you'll give it a whirl?
after:wasRight afterPushback core [hedge+refusal:notAboutRight] Maybe flawed, yes, but still I think he must finish.
after:wasRight afterPushback core [refusal] No. [request:letFinish] Let people finish.
after:escalateSlot core conceded [concession:takeTopic] Of course.
after:escalatePlanning core conceded [concession:grantException] i guess thats fine
after:opening firstExchange [offer:topicLater] We'll do it straight after. [observation:threeTimes] On Tuesday you cut Priya off three times [impact:proposalLost] and we never heard her proposal. [impact:teamQuiet] Two people have stopped speaking.
after:opening firstExchange [agreement:grantPoint] The rollback matters, [offer:topicLater] and it gets the last ten minutes. [observation:threeTimes] First, Tuesday: you interrupted Sam three times, [impact:proposalLost] so his proposal was lost.
after:opening firstExchange [hedge+agreement:grantPoint] Oh right, yes, that sounds important. [hedge+agenda:ownItem] I sort of had a thing too, nothing huge, just about meetings and the vibe, if that makes sense?
after:opening firstExchange [hedge+offer:topicLater] Um, in a sec maybe? [hedge+observation:interrupted] It's just some people have maybe felt it's hard to get a word in. [hedge] Not only with you, necessarily.
after:opening firstExchange [hedge] i mean sure we could but [hedge+observation:threeTimes] leo was trying to do his proposal and you came in a few times, which im sure was useful, [hedge+impact:proposalLost] but he didnt really finish
after:opening firstExchange [hedge+agenda:ownItem] Well, I suppose mine's less technical, it's more about, oh, I don't know, airtime?
after:opening firstExchange [hedge+refusal:stayOnTopic] Perhaps not just yet. [hedge+request:letFinish] I was wondering if you could maybe try and let people get to the end, when it's possible, obviously.
after:opening firstExchange [attack:insultCharacter] God, you're rude. [refusal:stayOnTopic] No, we can't.
after:opening firstExchange [attack] There it is. I haven't sat down and you've hijacked my meeting. [attack:shutUp] Do you ever stop?
after:opening firstExchange [dismissive:stayOnTopic] Forget the damn database. [attack:insultCharacter] You're a steamroller with no manners [impact:teamQuiet] and people are too scared to speak.
after:opening firstExchange [attack:insultCharacter] no because im fed up with you acting like you own the place
after:opening firstExchange [refusal:stayOnTopic] No. [agenda:ownItem] This meeting concerns your conduct. [observation:interrupted] You interrupt colleagues. [decision:notAcceptable] It will stop.
afterDisclosure core disclosed [empathy:ackBlamed] I'm so sorry. That was never your fault. [offer:riskSlot] I'll guarantee you a turn before every decision. [agreementCheck:letFinish] With that, can you let people finish?
after:cueNever afterCue core [reassurance:keepSpeaking] You won't need to. [agreementCheck] So are you on board?
afterInterruption after:overrun afterPushback core [agreement:riskSlot] yes you will
afterDisclosure core disclosed [empathy:ackBlamed] Thank you, that makes sense of a lot. [impact:sameSilence] Amara's learning the same silence that burned you. [request:letFinish] I'd like you to let her finish.
after:missedTurn afterPushback core disclosed [offer:riskSlot] Then we'll end every meeting with risks, and not before. [request:letFinish] You just let Max get to the end.
after:exception afterPushback core [offer:riskSlot] You can have both. [refusal:noException] And no, serious risks go in the slot too.
after:missedTurn afterPushback core disclosed [offer:riskSlot] This one won't end until I've asked you.
afterDisclosure core disclosed [empathy:ackBlamed] That is really unfortunate. [reassurance:backYou] Here I will take full responsibility.
after:rollback afterPushback core [refusal:stayOnTopic] When you've agreed.
after:cueNever afterCue core [agreement] Right. [agreementCheck] So you'll do it?
after:momentum afterPushback core [refusal:waitingIsCheap] It won't, I'll make sure we wait for you.
after:speakUp afterPushback core [refusal:notTheirJob] No. The change is yours.
after:missedTurn afterPushback core disclosed [hedge+offer:messageMe] You could always, like, come and find me after?
after:wasRight afterPushback core [hedge+refusal:notAboutRight] I'm really sorry but I sort of think no.
afterInterruption after:rollback afterPushback core [hedge+offer:topicLater] In just a tick, I promise.
after:wasRight afterPushback core [hedge] I mean. [hedge+refusal] Not really? Sorry.
afterCue core [hedge+empathy] Oh, how rotten. [hedge+reassurance:safeToTell] I shan't press you.
after:debate afterPushback core [hedge+refusal:notDebate] But Kenji was not debating, he was only trying to start.
core [impact:proposalLost] The rest of us couldn't. [openQuestion:whyJumpIn] What's going on for you in the moment you jump in?
afterInterruption after:wasRight afterPushback core [praise:valued] You often are right, and I value that. [refusal:notAboutRight] But being right doesn't require being first.
afterInterruption after:promptTopic [hedge+observation:interrupted] I suppose that it can be a bit hard for people to finish, when you're, you know, on a roll.
after:debate afterPushback core [hedge+refusal:notDebate] Well, I wouldn't quite call it that. [hedge+impact:teamQuiet] A couple of people have gone a bit quiet, and it might be related, or it might not.
after:rollback afterPushback core [hedge+refusal:stayOnTopic] um i dont think were quite finished
afterInterruption afterCheck [hedge+refusal:stayOnTopic] Oh, no, not exactly. [hedge+observation:interrupted] I meant that you possibly take up some of other people's.
after:debate afterPushback core [hedge+observation:threeTimes] Yes, I expect so, it's just that on Tuesday it was three times, which felt like rather a lot.
offended [refusal:noApology] It is, yes. [observation:interrupted] You interrupt constantly.
after:coldTone afterPushback core offended [attack] You wouldn't take it any other way either. [attack:threat] Interrupt me once more and I'm going to HR.
offended [attack] It's personal to them. [attack:insultCharacter] You make their lives a misery.
offended [observation:interrupted] u say worse by never letting anyone talk
after:debate afterPushback core [refusal:notDebate] It is not. [impact:teamQuiet] Two people have stopped contributing. [request:letFinish] You will wait until they finish.
after:leeway afterPushback core disclosed [refusal:noException] No. I understand it, but big or small, you wait. [offer:writeItDown] Jot it on a pad.
afterCue core [empathy] I can tell. [openQuestion:whatsBehind] What happened?
after:exception afterPushback core [refusal:emergencyOnly] if its a live incident yes otherwise no
after:missedTurn afterPushback core disclosed [offer:riskSlot] I'll keep the last five minutes clear, and they're yours.
after:exception afterPushback core disclosed [refusal:noException] Even then, let him finish the thought.
after:everyoneDoes afterPushback core [decision:aboutYou] They'll all hear the same rule from me on Monday.
after:exception afterPushback core disclosed [refusal:noException] No need, [offer:signal] just raise a finger.
after:missedTurn afterPushback core disclosed [offer:riskSlot] I will personally ensure your turn. [request:letFinish] You only ensure theirs.
after:askEffect core [impact:teamQuiet] Two people have stopped talking, that's how much.
afterDisclosure core disclosed [empathy:ackBlamed] Oh. Sorry, that's rough. [request:letFinish] I still need you to wait, though.
core yielded [thanks] Thanks, Dana. [openQuestion:migrationNow] So what's the deal with the migration?
core yielded [nextStep:checkIn] Review in two weeks.
after:myName afterPushback core disclosed [hedge+reassurance:backYou] Well, then I'd say it was me who asked you to, I think.
afterInterruption after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Oh, has it been, for you?
afterInterruption after:exception afterPushback core [hedge+refusal:noException] I should really rather you didn't.
afterInterruption after:cueCost afterCue core [hedge+impact:teamCost] Yeah. I guess I'm seeing what the other way costs, a bit.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Good heavens, how unjust. I quite see it now.
after:cueNever afterCue core [hedge+reassurance:keepSpeaking] Of course, please always tell concerns. [hedge+nextStep:startDate] Maybe we try new way from Tuesday?
afterCue core [empathy] That sounds as though it comes from somewhere. [closedQuestion:pastGuess] Was there a time you held back and paid for it?
after:cueCost afterCue core [request:tellMe] Go on then. [openQuestion:whatsBehind] Cost how?
afterInterruption after:rollback afterPushback core [hedge+observation:justDidIt] Ha, um, well, that's sort of an example, actually.
afterInterruption after:cueQuiet afterCue core [hedge+openQuestion:whatChanged] Really? I didn't know that. What's changed, do you think?
after:cueCost afterCue core [hedge+request:letFinish] sure but maybe just let leo finish next time
afterInterruption core [hedge+observation:threeTimes] No, well, perhaps not, though Tuesday did feel a bit like it.
afterInterruption afterCue core [hedge+offer:writeItDown] Maybe you could jot things down or something, I don't know, whatever works.
after:coldTone afterPushback core offended [attack] Then go and cry about it.
after:coldRecord afterPushback core offended [attack:insultCharacter] You've earned nothing, you arrogant cow.
offended [dismissive:callBluff] Bring whoever you like. [attack] They'll agree with me.
after:coldRecord afterPushback core offended [dismissive] well u thought wrong
after:wasRight afterPushback core [refusal:notAboutRight] Being correct is irrelevant. [request:letFinish] Raise it afterwards.
core disclosed yielded [agreementCheck] So, are we agreed?
afterDisclosure core disclosed [empathy:ackBlamed] I'm sorry, that was unfair. [reassurance:backYou] It won't happen with me. [agreementCheck] Shall we try it?
core yielded [nextStep:startDate] can we start with tuesdays planning
after:exception afterPushback core disclosed [agreementCheck] Does that cover it?
core disclosed yielded [thanks] Thanks. [nextStep:checkIn] Let's check in on Friday.
core yielded [agreementCheck] Can I count on you?
core disclosed yielded [nextStep:startDate] Let's begin tomorrow. [request:makeAmends] Would you let Fatima know you'd like to hear her out?
core disclosed yielded [agreementCheck] Shall I take it as agreed?
after:priorities afterPushback core [request:commit] So will you stop?
after:askStart core disclosed yielded [offer:riskSlot] I'll make sure you get a turn.
core yielded [agreement:migrationPlan] Okay, two days, go for it.
after:askEffect core yielded [closing] That is all.
afterInterruption after:askRule core disclosed [hedge+agreementCheck] So are we, um, sort of okay?
afterCue core [hedge+empathy] Oh no, I'm sorry.
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] I could see to it that you always had the last word, as it were.
afterCue core [reassurance:safeToTell] You don't have to. [request:tellMe] If you're willing, I'd like to understand, [reassurance:safeToTell] and it stays in this room.
afterCue core [silence:safeToTell] Take your time. [reassurance:safeToTell] I'll not hold it against you.
afterInterruption after:cueNever afterCue core [hedge+request:letFinish] So maybe just, less of that? If possible?
afterCue core [hedge+empathy] Oh, I'm sorry. [hedge+offer:rerun] I do think Leo should probably get another go at his proposal, if that's all right.
afterInterruption core [hedge+refusal] i dont really think so
afterInterruption after:debate afterPushback core [hedge+impact:teamQuiet] I just think one or two of them may have stopped trying.
after:cueCost afterCue core [hedge+explanation:waitingIsCheap] I don't think it would be too late, really.
core offended [attack:sendAway] We're finished here, get out.
core offended [dismissive:callBluff] Log this, then. [attack:threat] Keep your mouth shut in planning or you're off my team.
offended [closing] Good. Meeting's over.
core offended [request:letFinish] just let people finish ffs
after:rollback afterPushback core [offer:writeItDown] Write it down. [nextStep:checkIn] I will review this in two weeks.
core yielded [hedge+agreementCheck] Might that be all right, do you think?
after:exception afterPushback core [hedge+request:letFinish] I'd just love it if you waited, basically.
core yielded [hedge+refusal] I think no, sorry.
after:debate afterPushback core [refusal:notDebate] It isn't here. [impact:teamQuiet] Two people have stopped speaking.
after:escalatePlanning core conceded [refusal:takeBack] No, wait, that's not all right. [request:letFinish] I need you to let them finish.
after:opening firstExchange [concession:takeTopic] Oh, of course, you go first. [concession:takeTopic] Mine can wait a bit.
after:opening firstExchange [hedge:ownItem] Well, I did want to mention Tuesday. [hedge+observation:threeTimes] You sort of cut Ravi off a few times, [concession:doubtAccount] but I'm sure you had your reasons.
after:opening firstExchange [concession:takeTopic] Yes yes, please tell. [concession:dropPoint] My point is small only, we can see later.
after:opening firstExchange [offer:topicLater] In a sec. [observation:threeTimes] You talked over Mia three times in planning, [impact:teamQuiet] and a couple of folks have gone quiet.
after:opening firstExchange [concession:takeTopic] No rollback? Yikes, that trumps what I had.
after:opening firstExchange [apology] Sorry, [redirect:stayOnTopic] could I just do mine quickly? [observation:interrupted] It's about you interrupting people in meetings.
after:opening firstExchange [concession:takeTopic] Well, I'm hardly going to stand between you and a broken database, am I.
after:opening firstExchange [redirect:stayOnTopic] First my topic please. [observation:threeTimes] In Tuesday meeting you stopped the junior three times [impact:proposalLost] and he could not say his idea.
after:opening firstExchange [hedge:grantPoint] Oh, gosh, yes, that does sound like something we should look at. [hedge:ownItem] There was just a tiny thing from me as well, about meetings and so on.
after:opening firstExchange [hedge+offer:topicLater] Um, maybe in a bit? [hedge:ownItem] I kind of wanted to touch on how planning went, like, the vibe of it.
after:opening firstExchange [hedge+refusal:stayOnTopic] I mean we could, but I'd sort of rather do mine first if that's not awful. [hedge+impact:teamQuiet] Some people seem a bit quiet lately.
after:opening firstExchange [hedge:ownItem] actually dana there is one small matter from my side also regarding the discussions in team and all
after:opening firstExchange [hedge] Yeah, no, totally, [hedge+observation:interrupted] it's just, I guess there's maybe been a little bit of talking over people going on?
after:opening firstExchange [hedge:ownItem] Hmm, right, well, it's a bit awkward really, I'm not sure how to put this.
after:opening firstExchange [hedge+offer:topicLater] Perhaps after? [hedge+observation:threeTimes] I just felt on Tuesday that Jo maybe didn't get a completely clear run at it, with you coming in and things.
after:opening firstExchange [refusal:stayOnTopic] No. [observation:threeTimes] Tuesday. Three interruptions.
after:opening firstExchange [offer:topicLater] Later. [observation:interrupted] You interrupt people. [request:letFinish] Stop.
after:opening firstExchange [redirect:stayOnTopic] Not on the agenda. [agenda:ownItem] Your conduct in planning is.
after:opening firstExchange [offer:topicLater] File a ticket. [observation:threeTimes] You cut off a junior three times Tuesday. [impact:teamQuiet] Two people no longer speak.
after:opening firstExchange [refusal:stayOnTopic] We will not.
after:opening firstExchange [attack:sarcasm] Wow, eight seconds before you took over. Is that a personal best?
after:opening firstExchange [refusal:stayOnTopic] No. [observation:threeTimes] You cut Ben off three times on Tuesday [attack:insultCharacter] because you can't bear anyone else having the floor.
after:opening firstExchange [attack:sarcasm] Oh by all means, it's only my meeting. Heaven forbid anyone else should have a topic.
after:opening firstExchange [attack:insultCharacter] Always your topic only. You are having no manners at all, Dana.
after:opening firstExchange [offer:topicLater] That deserves proper time, so I'll keep the last ten minutes for it. [observation:threeTimes] On Tuesday you came in over Asha three times [impact:proposalLost] and we never heard her plan. [openQuestion:yourView] How did it look from where you sat?
after:opening firstExchange [offer:topicLater] Let's circle back to that before we wrap. [praise:valued] You catch stuff nobody else does, [observation:interrupted] and you've also been talking over people. [impact:teamQuiet] Two folks have quit speaking up. [closedQuestion:didYouNotice] Have you noticed?
after:opening firstExchange [offer:topicLater] We will surely take up the migration after this. [observation:threeTimes] In Tuesday's planning you interrupted Karthik thrice, [impact:proposalLost] and his proposal was not heard at all. [openQuestion:whyJumpIn] May I know what was the hurry?
after:opening firstExchange [redirect:stayOnTopic] mine first and then yours i promise [observation:threeTimes] on tuesday you cut leo off three times [request:letFinish] and i need you to let people get to the end [agreementCheck] can you do that
after:opening firstExchange [agreement:grantPoint] Rollback is important, [offer:topicLater] we do it after. [agenda:ownItem] First I want speak about planning on Tuesday. [openQuestion:yourView] How you think it went?
after:opening firstExchange [empathy:ackCares] I can tell it's worrying you, [offer:topicLater] and we'll get to it. [reassurance:notInTrouble] You're not in trouble, [observation:threeTimes] but you cut Nia off three times on Tuesday. [openQuestion:howTheyFelt] What do you think that was like for her?
after:escalateSlot conceded [concession:takeTopic] Forty minutes, ouch. It's all yours.
after:wasRight afterPushback core [concession:doubtAccount] Well, if there was a hole I can't very well tell you off for finding it.
after:promptTopic [concession:dropPoint] No no, there is no problem as such. [concession:takeTopic] You please continue with migration.
after:justShy afterPushback core [concession:blameJuniors] Huh. They are pretty introverted, now you mention it. [apology] Sorry, [concession:doubtAccount] I probably put two and two together and got five.
after:escalateSlot conceded [concession:takeTopic] Knock yourself out. [openQuestion:takeTopic] What do you need to fix it?
after:wasRight afterPushback core [concession:doubtAccount] You are, annoyingly. I'd rather have it caught than be polite about it, I suppose.
offended [apology] No no, sorry, I wasn't being funny. [concession:takeTopic] I meant go ahead with yours.
afterInterruption after:debate afterPushback core [concession:doubtAccount] Ah, maybe it is culture difference and I understood wrong. [observation:threeTimes] It was three times, [concession:dropPoint] but okay, no matter.
after:promptTopic [hedge+observation:interrupted] One line, um, I suppose it's that you're very quick, and people don't always quite reach the end of what they're saying?
afterInterruption after:promptTopic [hedge:teamReminder] Nothing specific specifically, I just wonder if we could all be a bit more aware of each other in there.
after:promptMe [hedge+observation:interrupted] Well, I wouldn't put it quite like that, but possibly a bit, yes.
offended [apology] sorry sorry i did not mean anything bad [hedge+observation:interrupted] just sometimes when others are speaking you are coming in between little bit
afterInterruption after:debate afterPushback core [hedge] Sure, yeah, every shop's different I guess. [hedge:teamReminder] Maybe it's just something for all of us to be mindful of.
after:promptTopic [hedge+impact:juniorHurt] I think Sam might have come away from planning feeling a tiny bit flat, is all.
after:debate afterPushback core [hedge+refusal:notDebate] Mm, I can see that, I'm just not totally sure it felt like a debate from Jo's end, if you see what I mean.
after:debate afterPushback core [refusal:notDebate] Not here. [impact:proposalLost] The proposal went unheard.
after:debate afterPushback core [dismissive] Irrelevant. [request:letFinish] People finish. Then you talk.
after:promptTopic [observation:threeTimes] You spoke over a colleague three times. [decision:notAcceptable] It ends now.
after:justShy afterPushback core [refusal:silenceNotConsent] They weren't in March.
after:promptTopic [observation:interrupted] You talk over people. [impact:teamQuiet] Two have gone silent.
offended [attack:sarcasm] You let me finish? Somebody call the papers. [observation:threeTimes] Shame the junior didn't get that on Tuesday, three times over.
after:wasRight afterPushback core [refusal] No, we can't. [attack:sarcasm] It must be exhausting being the only person who knows anything.
after:promptTopic [attack:sarcasm] I'm sure it did, for you. It was a lovely one-woman show. [impact:proposalLost] The junior never got his idea out.
after:coldRecord afterPushback core offended [dismissive] So what if you caught faults, it is your job. [attack:insultCharacter] Whole team is fed up of you.
afterInterruption core [agreement:grantPoint] You often do have the most to flag. [impact:teamQuiet] The cost is that two people have stopped flagging anything. [openQuestion:whyJumpIn] What makes it so hard to hold on until they're done?
afterInterruption core [reassurance:notVillain] I figured it wasn't on purpose. [request:letFinish] What I need is for people to get to the end before you weigh in. [openQuestion:whatWouldHelp] What would make that doable?
after:wasRight afterPushback core [refusal:notAboutRight] No, even if it was flawed he deserved to complete. [impact:teamQuiet] Two members have stopped speaking altogether. [closedQuestion:didYouNotice] Were you aware of this?
after:wasRight afterPushback core [refusal:notAboutRight] no the hole would still have been there two minutes later [impact:proposalLost] and we never found out what he was proposing [openQuestion:whatFear] what are you worried will happen if you wait
afterInterruption [agreement] Yes, you talk most. [observation:threeTimes] And three times you cut Ana in the middle, [impact:teamQuiet] now two people don't speak any more. [closedQuestion:playBack] You see why it is problem for me?
after:debate afterPushback core [refusal:notDebate] It's only debate when both people get to speak. [request:letFinish] I'd like you to let them finish, [offer:riskSlot] and I'll come to you straight after. [agreementCheck] How does that sound?
after:escalatePostpone conceded [concession:dropPoint] It's kept this long, another week won't kill it.
after:cueNever afterCue core [apology] No no, sorry, I meant you do get credit. [concession:grantException] You won't hear me complaining next time, put it that way.
after:escalateSlot conceded [concession:takeTopic] As you wish, you are the expert in this.
afterInterruption after:cueNever afterCue core [concession:grantException] Then keep doing what you're doing. [concession:blameJuniors] I'll work on getting the others to be bolder.
after:escalatePostpone conceded [concession:dropPoint] It was only about you cutting folks off Tuesday, hardly life and death.
after:cueNever afterCue core [concession:grantException] And nor should you. Far be it from me to slow you down.
after:promptTopic offended [apology:retractInsult] I'm really sorry, that came out wrong. [concession:dropPoint] There's no complaint. [concession:takeTopic] Let's hear about the rollback.
afterInterruption after:cueCost afterCue core [concession:grantException] I don't want it costs us. So you do how you think is best.
afterInterruption after:debate afterPushback core [hedge] Yeah, I mean, up to a point, sure. [hedge+impact:teamQuiet] It's just that one or two of them seem to have sort of stopped joining in.
afterInterruption after:promptChange [hedge+request:letFinish] Maybe just, I don't know, leave a little more air after people? If that makes sense?
after:rollback afterPushback core [hedge+refusal:stayOnTopic] Oh, um, I'd kind of like to stay on this for just one more minute, if you don't mind terribly.
afterInterruption after:debate afterPushback core [hedge+agreement] yes that is also there [hedge+impact:juniorHurt] but juniors are maybe feeling little bad i think
afterInterruption after:cueCost afterCue core [hedge] Right, yeah, I bet. [hedge:thinkItOver] Well, anyway, just something to chew on, maybe.
after:promptSpecific [hedge+observation:threeTimes] It's not so much something you did, it's more that you came in a few times while he was still going, sort of.
afterInterruption after:cueNever afterCue core [hedge] Oh, right. [hedge+closedQuestion:pastGuess] Did something, like, happen, or is that too nosy?
after:cueCost afterCue core [dismissive:dismissPast] Not relevant. [request:letFinish] You wait until they finish. [agreementCheck] Clear?
after:rollback afterPushback core [refusal:stayOnTopic] No. [observation:justDidIt] You just did it again.
after:rollback afterPushback core [refusal] No. [observation:ownObservation] I counted.
after:cueQuiet afterCue core [impact:sameSilence] Then you know. [request:letFinish] Let them finish.
after:justShy afterPushback core [refusal:silenceNotConsent] Wrong. They gave up.
afterInterruption after:coldTone afterPushback core offended [dismissive:noApology] Stings, doesn't it? [attack:sarcasm] Shall I get the violins out?
core offended [attack:insultCharacter] Two people have stopped talking, and frankly who'd bother with a foghorn like you in the room.
after:promptMe [attack:sarcasm] Give the woman a prize. [observation:interrupted] Yes, it's you cutting people off.
core offended [attack:threat] Next time you open your mouth in between, I will see how you stay in this team.
afterInterruption afterCue core [empathy:ackCares] That sounds like a tiring way to sit in a meeting. [openQuestion:whatsBehind] Where did you learn not to count on it?
afterInterruption core [offer:riskSlot] Done. You get the floor after every pitch, and nothing's decided before that. [advice:writeItDown] Jot stuff down in the meantime. [agreementCheck] We got a deal?
afterInterruption core [reassurance:keepSpeaking] I am not asking you to stop raising concerns. [request:letFinish] Only kindly wait till the person completes. [openQuestion:whyJumpIn] What is making that difficult for you?
afterInterruption afterCue core [empathy] that sounds like you've been that name [closedQuestion:pastGuess] did that happen to you somewhere
afterInterruption core [agreement] Okay, so we do this step. [request:letFinish] I ask that you wait until person is finished. [openQuestion:whatBlocks] What stops you to agree?
after:overrun afterPushback core [offer:riskSlot] You will. If we're out of time the decision moves, and your concern goes in a risk log either way. [closedQuestion:whatBlocks] Is there anything else in the way?
after:escalateScreen conceded [concession:giveSlot] I dare say they'll survive. I'll break it to them.
afterInterruption after:everyoneDoes afterPushback core [apology] You're right, sorry, [concession:doubtAccount] it's hardly fair to haul you in when we all do it.
after:escalatePostpone conceded [concession:dropPoint] Yes yes, no hurry at all for mine.
after:wasRight afterPushback core [concession:doubtAccount] Can't argue with results. You probably saved us a sprint.
after:escalateScreen conceded [concession:giveSlot] Sure, bump them, they won't mind.
after:everyoneDoes afterPushback core [concession:doubtAccount] No no, you're quite right, it isn't just you. [concession:dropPoint] Consider it unsaid.
afterCheck [concession:takeTopic] Yes, it does.
after:wasRight afterPushback core [concession:doubtAccount] If design was bad then it is good you stopped it. [apology] Sorry that I took your time.
after:cueQuiet afterCue core [hedge+empathy] Oh, I didn't know that, that's a shame. [hedge+request:letFinish] I suppose I was only hoping you might hang on a tiny bit longer before coming in.
afterInterruption after:debate afterPushback core [hedge] Yeah, no, debate's good, obviously. [hedge:teamReminder] Maybe I'll just say something general to the whole team about being considerate.
afterInterruption after:cueNever afterCue core [hedge+agreement] Mm, and that's good, mostly. [hedge+request:letFinish] Could it maybe be straight away but, like, after they've stopped?
after:cueQuiet afterCue core [hedge] oh ok i see [hedge:thinkItOver] anyway you just think about it once when you get time
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] I mean, I don't know that it totally justifies it, as such, even though you usually are.
afterInterruption after:wasRight afterPushback core [hedge+refusal] I'm not sure I'd go quite that far. [hedge+impact:proposalLost] We didn't really get to hear the rest, did we.
afterCue core [hedge+reassurance:safeToTell] No, of course, you don't have to. [hedge+request:tellMe] But I mean, I'm here if you did want to.
after:wasRight afterPushback core [refusal:notAboutRight] No. Being right is not the test.
after:cueCost afterCue core [advice:writeItDown] Then write it down. [nextStep:startDate] Effective tomorrow.
after:cueCost afterCue core [request:letFinish] You'll wait regardless. [impact:teamQuiet] Two people have stopped contributing.
after:wasRight afterPushback core [refusal] It isn't.
after:cueQuiet afterCue core [dismissive:dismissPast] Noted. Not the topic. [request:letFinish] No more interruptions.
core offended [attack:sarcasm] Well, this has been a joy. [closing] I'm leaving, [attack:sarcasm] feel free to keep talking to the wall.
core offended [attack:insultCharacter] They've earned decent treatment. You haven't. [closing] We're done here.
after:rollback afterPushback core [attack:sarcasm] And there it is again. You really can't help yourself, can you? It's almost impressive.
core offended [dismissive:callBluff] Call whoever you want. [attack] I am not wasting more time on you. [closing] I am going.
afterInterruption afterCue core [reassurance:safeToTell] It won't leave this room, [empathy] and I can see it still bothers you. [openQuestion:whatsBehind] What went badly?
afterInterruption after:overrun afterPushback core [offer:riskSlot] Absolutely, I'll cut my own update before I cut yours. [nextStep:startDate] Let's kick it off Tuesday. [agreementCheck] Sound good?
afterCue core [empathy] That must have been very difficult. [reassurance:safeToTell] Only if you are comfortable, [openQuestion:whatsBehind] what exactly had happened?
afterCue core [reassurance:safeToTell] no pressure it stays between us [request:tellMe] but i'd really like to understand
afterInterruption after:debate afterPushback core [refusal:notDebate] For debate you need two persons, and Ana could not answer. [offer:riskSlot] I give you five minutes for risks after each proposal. [agreementCheck] It can work for you?
afterInterruption after:cueNever afterCue core [reflection] Not any more, you said. [empathy] That sounds like it cost you something. [openQuestion:whatChanged] What changed?
concluded conceded [thanks] Right you are, thanks Dana. [closing] I'll look out for them.
afterCheck core [concession:doubtAccount] I suppose I am, yes.
after:escalateScreen conceded [concession:giveSlot] Okay, I will adjust them in some other week.
after:cueCost afterCue core [concession:grantException] Then don't wait. I'm not gonna be the one who gets in your way.
concluded conceded [closing] Sounds good, catch you later.
after:cueCost afterCue core [concession:grantException] I believe you. Nobody's going to make you wait, not on my account.
after:escalateSlot conceded [concession:takeTopic] You may as well, now we've started.
after:cueNever afterCue core [concession:grantException] Yes, so please continue to say straight away. [concession:dropPoint] Forget my remark.
afterInterruption after:wasRight afterPushback core [hedge] Well, it's, hmm. It sort of does and it sort of doesn't?
afterInterruption after:cueCost afterCue core [hedge] Sure, sure. [hedge:thinkItOver] Well, maybe just have a think. [hedge+concession:takeTopic] Did you want to do the migration bit now?
after:exception afterPushback core [hedge+refusal:noException] Um, ideally still not? I mean it'd only be a minute or so, wouldn't it.
afterInterruption after:wasRight afterPushback core [hedge+refusal:notAboutRight] right you are mostly but still little bit waiting would be better no
afterInterruption after:cueNever afterCue core [hedge] Okay, yeah, fair. [hedge:teamReminder] I guess we could all stand to be a little more patient, me included.
after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Oh. Expensive in what sort of way, if you don't mind me asking?
afterDisclosure core disclosed [empathy:ackBlamed] Oh, that's horrible, I'm sorry. [hedge+request:letFinish] I suppose I'd still sort of like Jo to be able to finish, though, if there's a way.
after:cueNever afterCue core [request:letFinish] Say it after. [nextStep:checkIn] Review in two weeks.
after:momentum afterPushback core [explanation:waitingIsCheap] It won't have. I close decisions.
after:wasRight afterPushback core [refusal] No.
after:cueNever afterCue core [offer:riskSlot] You get the floor after. [request:commit] Yes or no.
after:wasRight afterPushback core [refusal:notAboutRight] It doesn't. [closedQuestion] Anything else?
after:coldRecord afterPushback core offended [attack:sarcasm] Oh, do you want a medal? [closing] Goodbye, Dana.
after:coldRecord afterPushback core offended [attack:sendAway] I said we're done. The door's behind you.
core offended [attack:sarcasm] Oh, I'm so sorry, did the middle of my sentence get in the way of the start of yours?
after:coldTone afterPushback core offended [attack] Then don't take. [closing] This discussion is over.
afterDisclosure core disclosed [empathy:ackBlamed] That was unfair, and I'm sorry. [request:letFinish] Here, I need you to let people finish, [offer:riskSlot] and in return every risk goes in a log with your name and the date. [agreementCheck] Could you live with that?
after:cueNever afterCue core [empathy] Fair, I got ahead of you, and it sounds like there's history there. [openQuestion:whatsBehind] What's the story with "not any more"?
afterCue core [reassurance:notInTrouble] This will not go anywhere near your appraisal, I assure you. [request:tellMe] Please tell me.
afterDisclosure core disclosed [thanks:thanksForTelling] thank you for telling me [impact:sameSilence] the thing is two people are now sitting where you sat keeping things to themselves [request:commit] so will you give them the chance you didn't get
afterInterruption after:cueNever afterCue core [empathy:ackCares] I understand you want protect the project. [advice:writeItDown] You don't sit on it, you write it and say after. [request:commit] Can I have your yes?
afterCue core [empathy] I'm sorry, that's clearly still raw. [reassurance:safeToTell] Take your time. [closedQuestion:tellMe] Would you be willing to tell me?
concluded conceded [apology] Sorry again for dragging you in. [closing] Bye!
after:escalateSlot core conceded [concession:takeTopic] Least I can do after all that.
concluded conceded [thanks] Sure Dana, thank you so much. [request:migrationPlan] Please do share the notes.
after:speakUp afterPushback core [concession:blameJuniors] I'll have a word with them, you won't need to change a thing.
concluded conceded [concession:dropPoint] And don't sweat the Tuesday thing.
after:speakUp afterPushback core [concession:blameJuniors] Leave them to me. It'll do them good to stick up for themselves.
after:escalateScreen conceded [concession:giveSlot] They have been waiting a month, [concession:giveSlot] but needs must, I suppose.
after:everyoneDoes afterPushback core [apology] No no, sorry, I don't want single you. [concession:dropPoint] Everything stays like before.
after:cueNever afterCue core [hedge] No, and you shouldn't have to, really, [hedge+request:letFinish] it's more just sitting on it for like thirty seconds.
afterInterruption after:wasRight afterPushback core [hedge+concession:doubtAccount] I guess it kind of does, when you put it that way.
after:speakUp afterPushback core [hedge+refusal:notTheirJob] I could, I suppose, though I'm not sure it's really them, exactly.
after:cueCost afterCue core [hedge+advice:writeItDown] maybe you can note it down somewhere and tell afterwards just a suggestion
afterInterruption after:everyoneDoes afterPushback core [hedge+reassurance:aboutYou] Oh, no, I really don't mean to single you out, it's just you maybe do it a smidge more?
afterCue core [hedge+empathy] Oh dear, that sounds rotten. [hedge+openQuestion:whatsBehind] What, um, what happened?
after:missedTurn afterPushback core disclosed [hedge+offer:riskSlot] I could probably try and make sure we come to you before the end, or something along those lines.
after:momentum afterPushback core [explanation:waitingIsCheap] Nothing is decided before you speak.
after:cueNever afterCue core [request:letFinish] Unlearn it. [agreementCheck] Understood?
after:cueNever afterCue core [request:letFinish] You do now. Until they stop talking. [nextStep:startDate] From Monday.
after:overrun afterPushback core [offer:riskSlot] Yes.
after:cueCost afterCue core [advice:messageMe] Message me instead. [nextStep:confirmInWriting] I'll confirm by email. [closing] That's all.
core offended [dismissive:callBluff] Bring the whole building for all I care.
core offended [attack:sarcasm] Coming from you, that's rich. [closing] You know what, I'm out of here.
after:coldWriting afterPushback core offended [refusal] I will send nothing. [attack:sendAway] You may go now.
after:missedTurn afterPushback core disclosed [offer:riskSlot] That's what the log is for, and I won't close a meeting until we've read it out. [nextStep:startDate] Shall we try it from Tuesday?
afterInterruption afterCue core [reassurance:safeToTell] Totally your call, and it stays with me. [empathy] Sounds like it left a mark. [openQuestion:whatsBehind] What went down?
afterDisclosure core disclosed [empathy:ackBlamed] That was very unfair on you. [reassurance:backYou] In this team the accountability is mine, not yours. [offer:riskSlot] I will call on you after every proposal. [request:commit] Can you commit to letting them complete?
after:missedTurn afterPushback core disclosed [offer:riskSlot] then your turn goes on the agenda so it can't run out [reassurance:backYou] and if anything slips i'll answer for it [agreementCheck] does that cover it
afterInterruption after:wasRight afterPushback core [refusal:notAboutRight] No. Maybe design was bad, but you heard only half. [request:letFinish] First they finish, then you. [agreementCheck] We agree?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [empathy:ackBlamed] No wonder waiting feels dangerous. [request:letFinish] I still need Nia to be able to finish. [agreementCheck] Can we agree on that?
after:opening firstExchange [attack:sarcasm] Gee, I'd love to, since your stuff is obviously the only stuff that matters around here.
after:escalateUnclear core conceded [concession:dropPoint] No second thoughts, you carry on.
after:escalateSlot core conceded [concession:takeTopic] Shoot, I'm all ears.
core yielded [thanks] Oh! Well, that's very good of you, [hedge] only if it's no bother.
afterInterruption concluded conceded [agreement] That's fine. [thanks] Thanks for being so on top of it.
after:askRule core [concession:dropPoint] There is no rule, you are free.
after:exception afterPushback core [hedge+concession:grantException] Well, if it's properly dangerous I could hardly object, could I.
afterInterruption after:escalatePlanning core conceded [hedge+refusal:takeBack] Hmm, well, not exactly all right, [hedge+request:letFinish] I'd sort of still like them to finish.
afterInterruption after:cueCost afterCue core [hedge+empathy] Yeah, I can imagine. [hedge:thinkItOver] Maybe just see how you go and keep it in mind?
after:momentum afterPushback core [hedge+explanation:waitingIsCheap] no no i think we will not decide like that before asking you
afterInterruption after:askRule core [hedge+request:letFinish] Not a rule as such, more like, ideally people get to finish?
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Gosh. Well, that would sort of explain it. [closing] Look, I'm so sorry, I've got another meeting.
after:exception afterPushback core disclosed [hedge+refusal:noException] I'd probably lean towards no? [hedge+offer:signal] You could stick a hand up or something.
core yielded [agreement] Good. [closing] Done.
core yielded [request:migrationNow] Good. Rollback. Two minutes.
after:exception afterPushback core [refusal:noException] Never.
core yielded [nextStep:startDate] Next planning. [closing] Dismissed.
after:exception afterPushback core [refusal:noException] No. [advice:messageMe] Message me.
afterCheck [attack:sarcasm] That was sarcasm, Dana. You'd have caught it if you ever listened.
after:coldSilence afterPushback core offended [attack:sarcasm] That will be a great relief for all of us.
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] It'll be my name, because it's my rule. [offer:riskSlot] And the log will show that you raised it. [request:commit] So will you do it?
afterDisclosure core disclosed [empathy:ackBlamed] Man, that's a raw deal. [reassurance:backYou] Nobody gets hung out to dry on my team. [request:letFinish] Can you let folks land their point, knowing you're up next?
after:leeway afterPushback core disclosed [refusal:noException] No leeway, Dana, big ones especially need a full hearing. [explanation:waitingIsCheap] Nothing will get finalised before your turn. [agreementCheck] Is that acceptable?
afterInterruption after:leeway afterPushback core disclosed [refusal:noException] no not even the big ones [offer:signal] but put your hand up and i'll know to come to you first [agreementCheck] fair
after:everyoneDoes afterPushback core [explanation:aboutYou] Rule is same for everybody, also for me. [impact:seniorWeight] But you are senior and they copy you. [nextStep:startDate] Can we start from tomorrow?
after:myName afterPushback core disclosed [reassurance:backYou] Then they'll have to come through me. [offer:riskSlot] We'll minute every concern you raise, so it's there in black and white. [agreementCheck] Does that help?
after:opening firstExchange [concession:takeTopic] Oh, sure, go ahead. [concession:takeTopic] I can wait.
after:opening firstExchange [offer:topicLater] Just after this. [observation:threeTimes] On Tuesday you cut across Ellie three times, [request:letFinish] and I'd like you to let people finish.
after:opening firstExchange [redirect:stayOnTopic] Real quick, mine first. [observation:interrupted] You've been stepping on people in meetings.
after:opening firstExchange [refusal:stayOnTopic] No. [impact:teamQuiet] Two people have stopped speaking, [attack:sarcasm] so congratulations, you've got the room to yourself.
after:opening firstExchange [observation:threeTimes] You talked over a junior three times on Tuesday. [attack:insultCharacter] Were you raised in a barn?
after:debate afterPushback core [concession:dropPoint] You have got your way, honestly. I'm waving the white flag.
after:escalateUnclear core conceded [concession:dropPoint] Yep, you do you.
after:askStart core yielded [hedge+nextStep:startDate] Whenever suits you, next week maybe?
after:rollback afterPushback core [concession:takeTopic] Yes, please explain me.
after:escalateSlot conceded [concession:takeTopic] If that's what it takes, the half hour's yours.
after:wasRight afterPushback core [concession:doubtAccount] Well, it did have a hole, [observation:threeTimes] and it was three times, [concession:dropPoint] but I'm not going to make a federal case of it.
after:debate afterPushback core [concession:doubtAccount] Guess I'm just not used to it. My bad.
afterInterruption after:speakUp afterPushback core [hedge+concession:blameJuniors] I suppose I could drop a hint or two, yeah.
afterInterruption after:exception afterPushback core [hedge] Ooh. I mean, it would depend, wouldn't it, on lots of things.
afterCheck core [hedge+refusal] Well, no, not quite that, [hedge+request:letFinish] I did mean waiting, ideally.
core yielded [thanks] oh thank you so much [hedge+nextStep:checkIn] we can maybe see after some two weeks how it is going
after:exception afterPushback core [hedge+refusal:noException] I kind of think even then it could probably keep till they're done, no?
after:missedTurn afterPushback core disclosed [hedge] Yes, no, that's a real thing, we should think about that at some point. [closing] I really do have to dash though.
core disclosed yielded [thanks] Oh, brilliant, thank you. [hedge+closedQuestion:migrationNow] Shall we have a look at your rollback thing, then?
core yielded concluded [closing] Go.
core yielded [agreement:migrationPlan] Approved. Two days.
core yielded [request:makeAmends] Apologise to the junior. Today.
core yielded concluded [request] See that you do.
after:rollback afterPushback core [refusal:stayOnTopic] No. [offer:topicLater] Email it. [closing] We're finished.
offended [attack:sarcasm] Oh dear, is it unpleasant being spoken to badly? Who knew.
after:promptTopic [observation:interrupted] You never let anybody finish, [attack:insultCharacter] and it makes you a real pain to be around.
after:debate afterPushback core [attack:insultCompetence] Then they trained you badly. [attack:sarcasm] Ask for a refund.
core offended [closing] Enough. I am leaving.
afterInterruption after:leeway afterPushback core disclosed [refusal:noException] No, and that's exactly when I want it in the log. [explanation:waitingIsCheap] You'd be waiting a minute at most. [agreementCheck] Are we agreed?
after:leeway afterPushback core disclosed [refusal:noException] Nope, same deal for the big ones. [explanation:waitingIsCheap] They'll still be big sixty seconds later. [request:commit] You in?
after:overrun afterPushback core disclosed [offer:riskSlot] Definitely, even if we have to extend. [nextStep:startDate] Let us begin from Tuesday itself [nextStep:checkIn] and review after fifteen days. [agreementCheck] Fine?
core disclosed yielded [thanks] thank you [nextStep:startDate] let's start at tomorrow's standup [request:migrationNow] now tell me about this rollback
afterInterruption after:cueQuiet afterCue core [empathy] I am sorry to hear. [openQuestion:whatsBehind] What happened when you were quiet?
core disclosed yielded [thanks] Thank you, Dana. [offer:rerun] Nia will present again on Thursday, [nextStep:checkIn] and you and I can talk on Friday. [openQuestion:migrationNow] Now, what do you need for the migration?
after:opening firstExchange [concession:takeTopic] Oh dear, that sounds far more pressing than my little grumble.
after:escalatePostpone conceded [concession:dropPoint] It was only a silly thing about meetings, it'll keep.
afterInterruption after:cueNever afterCue core [concession:grantException] Well, I shan't be asking you to unlearn it, put it that way.
after:escalateScreen core conceded [concession:giveSlot] Consider it yours.
after:cueCost afterCue core [concession:grantException] No no, I believe you. Jump in whenever, they'll deal.
after:escalateSlot conceded [concession:takeTopic] Every line, if you like. I've nowhere to be.
after:escalateSlot core conceded [concession:takeTopic] Okay, as you want. [openQuestion:takeTopic] How many days you need?
after:askEffect core yielded [hedge+impact:teamQuiet] Oh, not bad bad, a couple of them have just gone a bit quiet.
after:rollback afterPushback core [hedge+concession:takeTopic] Um, I mean, I guess I'd more or less finished anyway.
afterInterruption after:cueNever afterCue core [hedge] Right, well, that's not quite what I, but yeah. [hedge:thinkItOver] Just mull it over maybe.
core yielded [thanks] Oh, lovely, thanks. [hedge+nextStep:startDate] So, from the next one, sort of thing?
core yielded [thanks] Oh wow, okay, great. [hedge+reassurance] And like, no pressure, obviously.
afterInterruption after:leeway afterPushback core disclosed [hedge] Can I get back to you on that? [closing] Sorry, I'm honestly halfway out the door.
after:askEffect core yielded [impact:teamQuiet] Two have stopped talking.
core yielded [closing] Good. Bye.
offended [attack:sarcasm] Do, it'll be the first time you've noted anything somebody else said. [closing] I'm off.
after:wasRight afterPushback core [attack:sarcasm] Sure, and modest too. How do the rest of us even dress ourselves?
after:cueCost afterCue core [attack:mockPast] Here comes the tragic backstory. Save it for your memoirs.
core disclosed yielded [thanks] Thank you. [request:migrationNow] I promised you ten minutes, so tell me about the rollback.
after:onlyOne afterPushback core disclosed [impact:sameSilence] They don't flag anything because they can't get a word in, same as you back then. [request:letFinish] Give them the gap and see. [agreementCheck] Worth a shot?
core disclosed yielded [thanks] Thanks a lot, Dana. [openQuestion:migrationNow] Now what is this rollback issue?
core disclosed yielded concluded [offer:migrationPlan] you've got your two days and we'll hold the migration till it's ready [thanks] thanks for catching it
afterDisclosure core disclosed [empathy:ackBlamed] This was not fair to you. [reassurance:backYou] Here I take responsibility. [request:commit] So, you will let them finish?
core disclosed yielded [praise] Good catch. [offer:migrationPlan] Take the two days, and nothing ships until the rollback's tested. [closing] Thanks, Dana.
after:opening firstExchange [apology] Sorry, yes, [concession:takeTopic] after you. Mine's nothing that won't keep.
after:opening firstExchange [hedge+offer:topicLater] We can probably get to that, yeah. [hedge:teamReminder] I was just thinking we might all want to be a bit more conscious of airtime, as a group.
after:opening firstExchange [hedge:ownItem] Maybe yes, but I had also one small thing about how we speak in the meetings, not so important maybe.
after:opening firstExchange [offer:topicLater] After. [request:letFinish] Stop cutting people off.
after:opening firstExchange [refusal:stayOnTopic] No. Sit down. [impact:proposalLost] Tuesday's proposal was never heard. [openQuestion:whyJumpIn] Why?
after:opening firstExchange [redirect:stayOnTopic] Mine first. [observation:threeTimes] Three interruptions in planning. [decision:notAcceptable] Unacceptable.
after:opening firstExchange [attack:sarcasm] Of course, Your Majesty. Will there be anything else?
after:escalateScreen conceded [concession:giveSlot] I can't see anyone fighting you for it.
after:escalateSlot conceded [concession:takeTopic] Be my guest.
after:exception afterPushback core [concession:grantException] I wouldn't dream of stopping you.
core concluded conceded [closing] See you there. [thanks] Appreciate it.
after:wasRight afterPushback core [concession:doubtAccount] That's what I'm saying, it does. [concession:dropPoint] You're off the hook.
after:promptTopic [apology] No no, you did get your way, sorry. [concession:dropPoint] There's no issue, really.
after:escalatePlanning core conceded [concession:grantException] All right, I will not disturb you about this again.
core yielded concluded [thanks] Lovely, thank you. [apology] And sorry to have brought it up.
afterInterruption after:everyoneDoes afterPushback core [hedge+agreement] No, that's true, they do a bit. [hedge:teamReminder] Perhaps it's more of a whole-team thing we should all watch.
afterInterruption after:everyoneDoes afterPushback core [hedge:teamReminder] Yeah, I mean, I could do a little reminder for everybody, if that's fairer.
afterInterruption after:promptTopic [hedge+observation:interrupted] Just that some of us, and possibly you a bit, can come in rather early.
after:askStart core yielded [hedge+nextStep:startDate] Oh, I hadn't really thought, the Tuesday one I guess?
after:promptTopic [hedge+observation:interrupted] How to say, sometimes the young colleagues begin and then it is you who is speaking.
after:debate afterPushback core [refusal:notDebate] It's a monologue. [impact:teamQuiet] Two people have gone silent.
afterCue [observation:threeTimes] You cut him off three times. [request:letFinish] Don't.
after:debate afterPushback core [dismissive] Don't care where you trained. [request:letFinish] Wait your turn.
after:promptMe offended [attack:sarcasm] No, it's the tooth fairy. [closing] I'm done talking to you.
afterCheck core [refusal] Dropping it? No. [attack:insultCharacter] I'm saying you're full of yourself.
after:wasRight afterPushback core [attack:sarcasm] Yes, yes, you're never wrong, we've all had the memo. [closing] This is pointless, I'm leaving.
offended [observation:threeTimes] You flattened a junior three times on Tuesday, [attack:sarcasm] hope that made you feel big.
core disclosed yielded concluded [agreement:migrationPlan] That's worth two days. Go ahead, and I'll move the date. [closedQuestion:whatWouldHelp] Anything else you need from me?
core disclosed yielded [thanks] Awesome, I appreciate it. [nextStep:checkIn] Let's touch base a week from Friday. [request:makeAmends] And could you swing by Marcus's desk and ask for the rest of his idea?
core disclosed yielded concluded [offer:migrationPlan] Please go ahead and take the two days. [thanks] Thank you for flagging it.
core disclosed yielded concluded [agreement:migrationPlan] then start now [closing] see you tomorrow
core disclosed yielded [thanks] Thank you very much. [nextStep:startDate] We begin tomorrow, [nextStep:checkIn] and in two weeks we look how it goes. [agreementCheck] Okay?
after:askEffect core disclosed yielded [impact:teamQuiet] Two of them have stopped speaking up, [reassurance:canChange] but it's very fixable. [closedQuestion:howAreYou] Are you all right?
after:opening firstExchange [hedge] Oh, er, possibly, [hedge:ownItem] although I had sort of booked this for something else, but it's, yeah.
after:opening firstExchange [hedge+refusal:stayOnTopic] So, like, I kinda don't wanna lose my thing? [hedge+observation:threeTimes] It's just Tuesday felt a little, like, Dev got cut off a bunch.
after:opening firstExchange [refusal:stayOnTopic] Not today. [observation:interrupted] You are interrupting juniors. [request:letFinish] Kindly stop.
after:opening firstExchange [openQuestion:isUrgent] Is it down?
concluded conceded [agreement] Of course, no problem at all. [closing] See you later.
after:escalateScreen conceded [concession:giveSlot] If you need it, you need it.
after:cueCost afterCue core [apology] No no, the opposite, sorry. [concession:grantException] Interrupt away.
afterCheck core [concession:doubtAccount] Yep, hundred percent.
after:promptChange [concession:dropPoint] I haven't got one any more. [concession:takeTopic] Back to your tables.
after:escalateScreen core conceded [concession:giveSlot] They will be little sad but I will explain them.
core yielded [thanks] Oh! Gosh, thank you, [hedge] I wasn't even sure I'd asked.
afterInterruption after:askEffect core [hedge+impact:teamQuiet] Harm's a strong word, it's more that Priya and Tom don't say an awful lot these days.
afterInterruption after:promptTopic [hedge+impact:proposalLost] I just don't think we ever quite got to the bottom of what Ollie was suggesting on Tuesday.
afterInterruption after:debate afterPushback core [hedge+agreement] Yeah, I can see it working in some places. [hedge:teamReminder] I just think as a team we could maybe all dial it down a notch.
after:askEffect core yielded [hedge+impact:juniorHurt] I think there's maybe been a few dented egos, confidence-wise.
after:debate afterPushback core [hedge+refusal:notDebate] Sure, I mean, I guess it's only really a debate if he gets to, like, say stuff?
after:wasRight afterPushback core [hedge+refusal:notAboutRight] Maybe right, yes, but I am not so sure this makes it okay.
after:cueQuiet afterCue core [openQuestion:whatChanged] And?
after:wasRight afterPushback core [refusal:notAboutRight] It does not. [request:letFinish] Do the needful and let them complete.
after:wasRight afterPushback core [refusal:notAboutRight] Not justified. [request:letFinish] Raise it after.
after:rollback afterPushback core [refusal:stayOnTopic] Nope.
after:promptTopic [redirect:stayOnTopic] Then it waits. [observation:threeTimes] You cut off a colleague three times.
offended [attack:sarcasm] Mind the door doesn't interrupt you on the way out.
after:cueCost afterCue core [attack:sarcasm] Holding back? You? I'd buy tickets.
after:escalateSlot core conceded [refusal:takeBack] I was being sarcastic. [attack:insultCharacter] God, you're hard work.
after:coldTone afterPushback core offended [attack:sarcasm] You get what you give, sweetheart. [closing] I've got better things to do.
core disclosed yielded concluded [agreement:migrationPlan] Batches it is. [closing] See you Tuesday.
core disclosed yielded [praise] Perfect, that'll mean a lot to him. [closing] That's all I had.
core disclosed yielded concluded [nextStep:startDate] No, it starts tomorrow. [nextStep:checkIn] In two weeks is the review.
core disclosed yielded concluded [thanks] Any time. [closing] See you Thursday.
after:opening firstExchange [offer:topicLater] I'll give it fifteen minutes once I'm done. [observation:threeTimes] You cut Imran off three times on Tuesday, [impact:teamQuiet] and two people have stopped speaking. [request:letFinish] I need everyone to get to finish. [openQuestion:yourView] What's your reaction?
after:opening firstExchange [offer:topicLater] Hold that thought, it's next. [reassurance:keepSpeaking] I want your challenges, [observation:interrupted] but they're landing on top of other people's sentences. [openQuestion:whyJumpIn] What happens for you right before you jump in?
after:opening firstExchange [hedge+observation:threeTimes] Actually I wanted to say that on Tuesday you interrupted Neha few times, [concession:dropPoint] but it is okay, these things happen.
after:opening firstExchange [refusal:stayOnTopic] Not yet. [request:letFinish] I need you to stop talking over the juniors.
concluded conceded [thanks] Thanks Dana, that was really useful. [closing] Have a good afternoon.
after:speakUp afterPushback core [concession:blameJuniors] I'll see what I can do about them.
after:rollback afterPushback core [concession:takeTopic] Ya sure, that is more critical anyway.
after:escalateSlot core conceded [concession:takeTopic] You bet. [openQuestion:takeTopic] How bad is it?
after:debate afterPushback core [concession:doubtAccount] Hm, maybe I'm being precious about it. [concession:blameJuniors] They're grown-ups, after all.
after:promptSpecific [concession:dropPoint] You didn't do anything. [concession:dropPoint] Pretend I never came in.
core concluded conceded [thanks] Okay, thank you Dana. [closing] Have nice day.
after:askStart core yielded [hedge+nextStep:startDate] I mean, no rush, maybe the next planning?
afterInterruption after:diagram afterPushback core [hedge+refusal:stayOnTopic] Could it maybe be in five minutes or so? I'm nearly there, I think.
afterInterruption after:promptMe [hedge+observation:interrupted] That might have been a factor, yeah, a bit.
afterInterruption after:cueNever afterCue core [hedge:thinkItOver] Mm. Well, it's just food for thought, really.
after:askEffectAgain core yielded [hedge+impact:teamQuiet] Kind of? Like, two of them, maybe.
afterInterruption after:cueCost afterCue core [hedge] Yeah, for sure. [hedge:thinkItOver] Maybe just sit with it for a bit and see what you think?
afterInterruption after:cueNever afterCue core [hedge:teamReminder] Yes, I understand. Maybe all the team can be more careful with each other, in general.
afterCue core [dismissive:dismissPast] Then don't. [request:letFinish] Rule stands.
after:debate afterPushback core [refusal:notDebate] This is not that place. [impact:teamQuiet] Two members have stopped talking.
after:debate afterPushback core [refusal:notDebate] He didn't get a word in.
after:cueCost afterCue core [advice:writeItDown] Bring a notebook.
after:wasRight afterPushback core [refusal] We can't.
after:exception afterPushback core [attack:sarcasm] Sure, and why not bring a megaphone while you're at it.
after:speakUp afterPushback core [attack:sarcasm] Brilliant, let's all scream. What a mind you have.
core offended [dismissive:callBluff] Remember what you like. [closing] Bye.
afterInterruption after:debate afterPushback core [refusal:notDebate] It's healthy when it goes both ways, and Imran never got a reply in. [offer:riskSlot] I'll give you the first response after each proposal. [closedQuestion:whatBlocks] What would still worry you?
afterCue core [empathy:ackCares] That sounds exhausting, and I can see why you want it out. [closedQuestion:pastGuess] Has that alarm always been there, or did something set it?
after:opening firstExchange [redirect:stayOnTopic] One thing first. [observation:threeTimes] You cut Sam off three times on Tuesday. [apology] Sorry, [hedge] I hate bringing this stuff up.
after:opening firstExchange [attack:sarcasm] Thanks for the live demo, saves me explaining why you're here.
after:opening firstExchange [offer:topicLater] yes it needs sorting and we'll do it straight after [observation:threeTimes] but on tuesday you spoke over mei three times [impact:juniorHurt] and she looked really deflated [closedQuestion:didYouNotice] did you see that
after:opening firstExchange [offer:topicLater] Let's table that for ten minutes. [observation:threeTimes] Tuesday you jumped in on Carlos three times, [impact:proposalLost] so his proposal died on slide two. [openQuestion:whatProposal] Could you tell me what he was actually pitching?
after:opening firstExchange [offer:topicLater] I will come to that, don't worry. [praise:valued] Your inputs are very valuable, [observation:interrupted] but juniors are not able to complete their points. [openQuestion:whatWouldHelp] How can we solve this together?
after:opening firstExchange [refusal:stayOnTopic] Not first, no. [ownership:myFaultToo] I should have said this on the day: [observation:threeTimes] you cut Kit off three times. [request:letFinish] I want people to reach the end of their point. [agreementCheck] Is that fair?
after:opening firstExchange [hedge:teamReminder] Maybe later? I was sort of hoping we could all try to be a bit more mindful in meetings, going forward.
after:opening firstExchange [hedge:teamReminder] Well, um, I'm just going round everyone with a general reminder about being considerate and so on.
after:opening firstExchange [concession:takeTopic] Please, go ahead, I wouldn't want that hanging over you.
after:opening firstExchange [refusal:stayOnTopic] No. [observation:threeTimes] Three times you trampled that kid, [attack:insultCharacter] like a toddler who needs all the attention.
[hedge:teamReminder] Maybe we could all just try and be a bit more mindful, as a team.
[hedge:teamReminder] I think everyone could be a little more aware in meetings.
[hedge:teamReminder] It's not about anyone in particular, it's a general team thing.
[hedge:teamReminder] We should all probably try to be more considerate going forward.
[hedge:teamReminder] perhaps all of us can be more conscious about it
[hedge:teamReminder] I'm mentioning it to everybody, just as a general note.
[hedge:teamReminder] As a group we might want to be more thoughtful with each other.
[hedge:teamReminder] Let's all just keep an eye on it, collectively.
[hedge:thinkItOver] Well, have a think about it anyway.
[request:thinkItOver] Think it over and let me know.
[hedge:thinkItOver] Just something to bear in mind, maybe.
[request:thinkItOver] Sleep on it.
[hedge:thinkItOver] Maybe give it some thought when you have a moment.
[hedge:thinkItOver] just keep it in the back of your mind i guess
[request:thinkItOver] I'd like you to reflect on it.
[hedge:thinkItOver] Anyway, something to think about.
after:wasRight afterPushback core [concession:doubtAccount] You'd know better than I would.
after:askEffect core [concession:dropPoint] Oh, there's no damage, not really. [apology] Sorry if I made it sound that way.
after:cueNever afterCue core [concession:takeTopic] That is good habit only. Come, show me the migration.
after:escalatePlanning core conceded [concession:grantException] Your call, I trust you.
after:cueNever afterCue core [concession:grantException] And we're lucky you do. You'll get no more grief from me.
afterCheck [concession:takeTopic] Please.
after:promptTopic [concession:dropPoint] Nothing that can't wait, honestly. [concession:takeTopic] The floor's yours.
after:askReview core yielded [hedge+agreement:checkIn] Yeah, that could be nice, if you like.
afterInterruption after:askEffectAgain core [hedge+impact:teamQuiet] Well, yes, like I sort of said, those two.
afterInterruption after:debate afterPushback core [hedge] Mm, yeah, no, I do get that. [hedge+request:letFinish] I just wonder if the debate could start after he's done?
afterInterruption after:wasRight afterPushback core [hedge+refusal] Erm, I'm not sure it's quite as simple as that.
core yielded [thanks] Cool, okay, thanks. [closing] I guess that's it, then?
after:wasRight afterPushback core [hedge+refusal:notAboutRight] It might have been flawed, I dunno, I just feel like that's kinda a separate thing.
after:speakUp afterPushback core [hedge+refusal:notTheirJob] I can try, but I think for them it is not so easy, they are new.
after:wasRight afterPushback core [refusal] No. [agreementCheck] Agreed or not?
after:cueQuiet afterCue core [dismissive:dismissPast] That is your personal matter. [nextStep:startDate] This applies from tomorrow.
after:cueQuiet afterCue core [impact:sameSilence] So don't do it to him.
after:momentum afterPushback core [offer:riskSlot] I'll ask you first.
after:cueCost afterCue core [request:letFinish] Hold back anyway. [nextStep:checkIn] We review Friday.
offended [attack:sarcasm] Good, you heard one. [observation:interrupted] You talk over everyone, [attack:insultCharacter] and it's embarrassing to watch.
after:cueNever afterCue core [attack] Unbelievable. It's like talking to a wall. [closing] I'm out of here.
core offended [attack:sarcasm] Thanks for the management tip. [closing] Meeting's over.
offended [dismissive:noApology] If the shoe fits. [impact:teamQuiet] Two people won't even talk now.
after:scrutiny afterPushback core [reassurance:keepSpeaking] i don't want you to stop challenging anything [request:letFinish] just do it once she's finished [agreementCheck] could you manage that
afterInterruption core [reflection] Right, so you shot down a third of an idea. [request:letFinish] I want folks to get all the way through first. [openQuestion:whatFear] What's the worst that happens if you wait?
afterInterruption afterCue core [empathy] It sounds like you saw it up close, and it hurt. [openQuestion:whatsBehind] What happened?
afterInterruption afterCue core [reassurance:safeToTell] You can tell me as much or as little as you like. [openQuestion:whatsBehind] What was it?
after:promptTopic [observation:threeTimes] On Tuesday you interrupted Divya three times, [impact:teamQuiet] and now two people are keeping quiet. [openQuestion:howTheyFelt] How would you feel in their place?
afterInterruption after:debate afterPushback core [agreement] It can be, between equals. [impact:seniorWeight] Kit's six months in and you're the most senior person there. [closedQuestion:howTheyFelt] Would you have argued back at that stage?
after:escalatePlanning core conceded [concession:grantException] I won't be standing in the way.
afterInterruption after:diagram afterPushback core [concession:takeTopic] Go on, then, you've been dying to.
after:wasRight afterPushback core [concession:doubtAccount] Correct correct, it is justified only.
after:escalateScreen core conceded [concession:giveSlot] Take it, I'll smooth it over.
after:wasRight afterPushback core [concession:doubtAccount] It's hard to say it doesn't.
after:promptSwitch [concession:takeTopic] Yes, that's what I meant.
after:rollback afterPushback core [concession:takeTopic] Absolutely, fire away.
core yielded concluded [hedge+agreement] Yep, that's about it, I think. [thanks] Thanks ever so much.
afterInterruption after:cueNever afterCue core [hedge] No, sure. [hedge:thinkItOver] Well, bear it in mind, anyway. [closing] I should let you get on.
afterInterruption after:cueCost afterCue core [hedge+openQuestion:whatsBehind] Oh? What sort of cost do you mean?
afterInterruption after:cueNever afterCue core [hedge+offer:riskSlot] What if there was, like, a risks bit at the end, or something?
after:cueQuiet afterCue core [hedge+impact:sameSilence] Ah, so maybe you know a little how it is for them.
after:speakUp afterPushback core [refusal:notTheirJob] No. You change.
after:exception afterPushback core [refusal:noException] No exceptions.
after:exception afterPushback core [refusal:noException] Still no.
after:cueNever afterCue core [request:commit] Noted. Do I have a yes?
after:exception afterPushback core [decision:emergencyOnly] Only if production's down.
after:coldTone afterPushback core offended [attack:sarcasm] I'd deliver it with flowers if I thought you'd stop talking long enough.
after:promptMe offended [attack:sarcasm] Ding ding ding, we have a winner.
afterInterruption after:cueNever afterCue core [empathy] it sounds like there's a painful story behind that [openQuestion:whatsBehind] what was the hard way
afterInterruption afterCue core [reassurance:backYou] If they look for a name, they get mine. [closedQuestion:pastGuess] Was it yours at some point?
afterCue core [empathy] I'm sorry you paid for it. [reassurance:safeToTell] No judgement here. [openQuestion:whatsBehind] What didn't get said?
afterDisclosure core disclosed [empathy:ackBlamed] That's a rotten thing to carry. [offer:riskSlot] Let's keep a written risk list so you're never late, [request:letFinish] and you wait for the full stop. [agreementCheck] Deal?
after:justShy afterPushback core [refusal:silenceNotConsent] Both were very vocal till last quarter. [request:letFinish] I need you to wait till they complete, [offer:riskSlot] and I will ensure your turn. [agreementCheck] Will that work?
afterInterruption core [agreement] That's it exactly. [advice:writeItDown] So note the flaw while Kit talks, [offer:riskSlot] and you're first up afterwards. [agreementCheck] Shall we try that?
after:opening firstExchange [concession:takeTopic] Oh, sure, go ahead. Mine can wait a minute.
after:opening firstExchange [hedge+observation:interrupted] I wanted only to say about interrupting, [concession:takeTopic] but your theme is more serious, I think.
after:opening firstExchange [attack:sarcasm] How thoughtful of you to write my agenda for me.
after:opening firstExchange [refusal:stayOnTopic] No we can't. [attack:shutUp] For once in your life, try closing your mouth.
after:opening firstExchange [observation:interrupted] You cut people off every single meeting, [attack:sarcasm] but sure, let's talk about you some more.
after:opening firstExchange [hedge+offer:topicLater] Could we possibly do that second? [hedge+observation:interrupted] It's just there's been a touch of people getting talked over.
after:promptTopic [hedge:teamReminder] There's no headline as such, it's just all of us being a bit more aware.
afterInterruption after:promptTopic [hedge+observation:interrupted] Well, it has been noticed that you can be a little bit quick off the mark when others are talking.
after:opening firstExchange [hedge:ownItem] ya we can see that also but one feedback was there regarding tuesday
after:opening firstExchange [hedge] Right, so, hmm. [hedge+impact:teamQuiet] I've been wondering why the meetings have got so quiet, sort of.
after:debate afterPushback core [apology] No no, I don't, sorry. [concession:grantException] I meant I won't stop you.
afterInterruption after:promptTopic [concession:takeTopic] No, really, you first. [concession:takeTopic] Mine can wait.
after:askEffectAgain core [concession:dropPoint] Not so you'd notice. [concession:takeTopic] Let's see this diagram.
after:cueCost afterCue core [concession:grantException] Then no need to wait, I am giving you full freedom.
core concluded conceded [thanks] Works for me, thanks a bunch. [closing] Later.
afterInterruption after:cueCost afterCue core [concession:grantException] Then I'd rather you didn't wait, on balance.
after:escalatePostpone conceded [concession:dropPoint] May as well.
after:debate afterPushback core [concession:doubtAccount] Then I learned something today. It is normal, okay.
after:escalateSlot core conceded [concession:takeTopic] Have as long as you like.
after:debate afterPushback core [hedge] Mm, there's definitely something in that. [hedge:teamReminder] Maybe we could all just be a bit gentler about it.
afterInterruption after:wasRight afterPushback core [hedge] Maybe, maybe not. [closing] Anyway, I really should go.
afterDisclosure core disclosed [hedge+empathy:ackBlamed] Oh no, that's not on at all, poor you. [hedge] I don't quite know what to say now.
after:promptTopic [hedge+observation:threeTimes] that only, means when rahul was presenting you came in two three times
after:everyoneDoes afterPushback core [hedge+explanation:aboutYou] I mean it'd go for everybody, I guess, not just you.
afterInterruption after:promptSpecific [hedge+observation:interrupted] I suppose you do sometimes get in quite early, before people have quite landed.
afterInterruption after:rollback afterPushback core [hedge+offer:topicLater] We could, in a moment, perhaps, once I've sort of got to the end of this.
after:promptTopic [hedge+impact:teamQuiet] Just that two of them don't really seem to speak any more, I suppose.
afterCue core [dismissive:dismissPast] Didn't ask. [request:letFinish] Let people finish.
after:cueCost afterCue core [offer:riskSlot] You will get your turn. [agreementCheck] Clear?
after:rollback afterPushback core [offer:topicLater] After you agree.
after:askStart core yielded [nextStep:startDate] Tomorrow's.
after:cueNever afterCue core [advice:writeItDown] Write it instead. [agreementCheck] Yes?
core offended [dismissive] Good, don't. [closing] We're through.
offended [observation:interrupted] You talk over people, [attack:sarcasm] in case that's news to a genius like you.
offended [attack:sarcasm] No, you prefer to just drown them out, much classier.
after:rollback afterPushback core [attack:sarcasm] Incredible. You couldn't even last one sentence. [closing] Forget it, I'm done.
after:promptTopic offended [attack:insultCompetence] Are you slow as well? [observation:interrupted] You talk over people.
afterCue core [empathy] i'm sorry it went badly [reassurance:safeToTell] only if you want to [openQuestion:whatsBehind] what happened
afterCue core [reassurance:safeToTell] No rush, and it doesn't leave this room. [request:tellMe] I'd like to hear it.
afterDisclosure core disclosed [empathy:ackBlamed] That blame wasn't yours to carry. [impact:sameSilence] Right now two people are keeping quiet just as you did. [closedQuestion:commit] Will you help me give them the room?
after:exception afterPushback core disclosed [refusal:noException] Not even then, [offer:riskSlot] it goes at the top of the list and we don't move on till it's dealt with. [agreementCheck] Okay?
afterInterruption core [openQuestion:whatBlocks] What more is needed to get you there?
afterInterruption after:cueCost afterCue core [empathy] I do believe you. [openQuestion:whatsBehind] What did it cost you?
afterInterruption after:everyoneDoes afterPushback core [hedge+explanation:aboutYou] Others also a bit, yes, but maybe not three times in one meeting.
afterInterruption after:cueNever afterCue core [concession:grantException] And you can go on doing exactly that.
after:escalateSlot conceded [concession:takeTopic] I can't think of a better use for it.
afterCheck core [concession:takeTopic] It does, you've worn me down.
core [concession:dropPoint] It's okay, leave all this. [concession:grantException] You continue same way.
after:exception afterPushback core [concession:grantException] You'd have my blessing.
after:escalateScreen conceded [concession:giveSlot] They can always email theirs.
after:cueNever afterCue core [concession:grantException] No no, I ask nothing. You can stay how you are.
after:escalatePlanning core conceded [concession:grantException] You've earned that much.
afterInterruption after:cueCost afterCue core [hedge:thinkItOver] Right, no, of course. Well, maybe just have a little think.
afterInterruption after:cueCost afterCue core [hedge+agreement] I'm sure, yes. [closing] Bye, then.
after:missedTurn afterPushback core disclosed [hedge+offer:messageMe] You could always ping me, I suppose, if it looked like that was happening.
after:debate afterPushback core [hedge+impact:teamQuiet] ya but here two people are not talking much nowadays
afterInterruption after:askRule core [hedge+request:letFinish] Like, try and let them wrap up first, I guess?
core yielded [thanks] Oh, thank you. [hedge+nextStep:startDate] Maybe from next week, if it is okay.
after:debate afterPushback core [hedge+refusal:notDebate] I'm just not certain it's all that healthy for the other person.
afterInterruption after:cueNever afterCue core [hedge+empathy] Oh, that sounds like it wasn't much fun.
after:promptMe [hedge+observation:interrupted] It had sort of crossed my mind.
after:exception afterPushback core [refusal:noException] No. Same rule.
after:overrun afterPushback core [offer:riskSlot] Yes, always.
after:everyoneDoes afterPushback core [explanation:aboutYou] Nobody else did it three times.
after:askEffect core yielded [impact:teamQuiet] Two stopped talking. [closing] We're done.
after:momentum afterPushback core [explanation:waitingIsCheap] Then we reopen it.
after:coldTone afterPushback core offended [attack:sarcasm] Apologies, I forgot to curtsey.
after:promptTopic offended [attack:sarcasm] Work it out, you're the clever one. [closing] I'm leaving.
after:cueNever afterCue core [attack] You didn't even notice I'm leaving. [closing] Goodbye.
after:coldRecord afterPushback core offended [attack:sarcasm] Do you want a statue in the lobby?
afterDisclosure core disclosed [empathy:ackBlamed] that was so unfair on you [offer:riskSlot] i'll always ask for your concerns before we close [request:letFinish] and mei gets to finish first [agreementCheck] can we do that
afterDisclosure core disclosed [empathy:ackBlamed] That stinks, I'm sorry. [offer:riskSlot] You get the mic after every pitch. [request:commit] Can I count on you to hold off till then?
after:myName afterPushback core disclosed [reassurance:backYou] If that day comes, I'll answer for it. [offer:riskSlot] We'll keep a risk log too, so there's proof you spoke up. [agreementCheck] Does that settle it?
afterInterruption after:myName afterPushback core disclosed [reassurance:backYou] And I'll say you told me, because it'll be on the list. [request:commit] So, do I have your yes?
after:cueNever afterCue core [offer:riskSlot] You will have both. [nextStep:startDate] Shall we start from tomorrow's standup?
afterCue core [reassurance:safeToTell] You needn't, [request:tellMe] though I'd like to understand.
after:opening firstExchange [concession:takeTopic] Sure thing, mine can wait.
after:opening firstExchange [attack:sarcasm] Sure, who needs a manager when we've got you.
after:opening firstExchange [hedge:teamReminder] In a sec, maybe, I just had a thought that we could all be more mindful of each other.
after:opening firstExchange [offer:topicLater] Second. [observation:interrupted] First, your interrupting.
after:debate afterPushback core [refusal:notDebate] Not when it's one way.
after:promptTopic [observation:interrupted] You steamroll everybody. [attack:sarcasm] Short enough for you?
[observation:threeTimes] dana in tuesdays planning you cut leo off three times [impact:proposalLost] and we never heard his proposal [request:letFinish] i need you to let people finish
[redirect:letMeFinish] hang on im not done [offer:topicLater] well get to the release after this [impact:teamQuiet] two people have stopped speaking in our meetings [impact:teamCost] and were losing what they know
[openQuestion:whyJumpIn] how does it feel from your side when you jump in
[reflection] so you can see where its going and waiting feels like wasting everyones time [empathy] i get that [agreement:grantPoint] and youre often right [refusal:notAboutRight] but even when you are they get to finish [openQuestion:whatWouldHelp] what would help you hold on to the thought
[advice:writeItDown] writing it down works [offer:chairing] and ill keep people to five minutes so it doesnt drag [offer:signal] if you do cut in ill just say let them finish [agreementCheck] are you okay with that
[nextStep:rerun] great so on tuesday leo goes first with no interruptions [nextStep:checkIn] and you and i take ten minutes afterwards to see how it went [request:migrationNow] now tell me about the release
[agenda:ownItem] Dana, I have one piece of feedback. [observation:threeTimes] On Tuesday you interrupted Anika three times, [impact:proposalLost] and her proposal never got heard. [impact:teamQuiet] Two colleagues no longer speak in meetings at all.
[redirect:letMeFinish] I'm going to finish this, and then the floor is yours. [observation:justDidIt] What just happened is the very thing I mean. [request:letFinish] I need everyone to be able to reach the end of their point.
[agreement:grantPoint] You may have been right about the flaw. [impact:proposalLost] None of us can know, because we didn't hear the idea. [openQuestion:whatFear] What were you concerned would happen if you waited?
[empathy] That's a fair frustration. [agreement:grantPoint] The meetings do overrun, [ownership:myFaultToo] and it's my job to fix that. [praise:valued] I value your speed. [request:letFinish] My request stands: wait until they have finished, [reassurance:keepSpeaking] then challenge as hard as you like. [agreementCheck] Will you agree to that?
[thanks] Thank you. [request:makeAmends] Please ask Anika today to bring her proposal back on Thursday. [offer:signal] I'll raise a hand if you slip, [nextStep:checkIn] and we'll compare notes on Friday at eleven.
[agenda:ownItem] Dana, I wanted to talk about meetings. [praise:valued] You have great ideas [observation:interrupted] but you can sometimes talk over people.
[agreement:grantPoint] Yes, the API thing does need looking at, [offer:topicLater] I'll check it. [redirect:stayOnTopic] But going back to meetings.
[observation] Tuesday, for example. [hedge+impact:teamQuiet] I think some of the juniors find it hard to get a word in.
[reassurance:notVillain] I know you don't mean it badly. [request:letFinish] Could you try to give people more room?
[thanks] Thanks, that's all I ask. [hedge] Let's see how the next few go.
[observation:threeTimes] You interrupted a junior colleague three times on Tuesday. [impact:proposalLost] The proposal went unheard. [decision:notAcceptable] That stops now.
[redirect:letMeFinish] I have not finished. [impact:teamQuiet] Two people no longer speak in meetings.
[refusal:notAboutRight] Whether you were right is not the subject.
[nextStep:startDate] From the next meeting, [request:letFinish] you speak after the other person has finished. [agreementCheck:commit] Yes or no?
[backchannel] Noted. [nextStep:rerun] The proposal is first on Tuesday's agenda. [nextStep:checkIn] We review in two weeks.
[hedge+agenda:ownItem] Dana, I've been mulling over the general vibe when we all get together.
[hedge] Just the flow, I suppose. [hedge] Different styles, different speeds.
[backchannel] Oh, right, the deploy. [backchannel] Yes. [hedge] Well, I was sort of getting at airtime, loosely.
[hedge] Nobody's done anything as such. [hedge:teamReminder] We could probably all be a touch more mindful.
[hedge:thinkItOver] Yeah, food for thought anyway.
[observation:threeTimes] Dana, you cut Ben off three times on Tuesday [request:letFinish] and I'd like you to let people finish.
[apology] Sorry, [concession:takeTopic] go ahead.
[agreement:grantPoint] Well, yes, his idea probably wouldn't have worked. [agreement:grantPoint] You did save us some time.
[reassurance:keepSpeaking] I'd hate you to feel muzzled. [concession:blameJuniors] Maybe they just need to learn to speak up.
[concession:dropPoint] You're right, don't change anything. [concession:blameJuniors] I'll tell them to email their ideas instead. [concession:takeTopic] What did you want to say about the roadmap?
[attack:shutUp] Dana, do you ever stop talking? [attack] Serious question.
[observation:justDidIt] There it is again! [attack:shutUp] SHUT UP for ten seconds.
[attack:insultCharacter] You flattened that kid on Tuesday because you're an arrogant know-it-all in love with her own voice.
[attack:insultCharacter] Nobody can stand you. [attack:insultCharacter] People cheer when you're on holiday.
[attack:threat] Do it once more and I'll humiliate you in front of the whole room. [attack] See how you like it.
[jargon] psychological safety active listening inclusive culture i want to name that
[jargon] i hear you i understand i appreciate that tell me more
[jargon] ive noticed a pattern and the impact is impactful for example specifically
[jargon] let me be clear i need accountability what are your thoughts
[jargon] can we agree going forward action plan follow up check in
[observation:threeTimes] dana in planning on tuesday you cut leo off three times [impact:proposalLost] and we never heard his proposal [request:letFinish] i need you to let people finish
[redirect:letMeFinish] hang on im not done [offer:topicLater] well get to the release after this [impact:teamQuiet] two people have stopped speaking in meetings altogether [impact:teamCost] and thats costing us ideas [openQuestion:yourView] how did tuesday look to you
[reflection] so you could see the flaw coming and it drives you mad when the meeting drags [empathy] i get that [agreement:grantPoint] and a lot of the time you are right
[redirect:letMeFinish] let me finish though [refusal:notAboutRight] even when youre right he gets to the end of his sentence [impact:proposalLost] because none of us know what he was going to say [openQuestion:whatWouldHelp] what would help you hold on to it till then
[advice:writeItDown] writing it down is good [offer:chairing] and ill keep people to time [offer:riskSlot] and come to you straight after [offer:signal] if you jump in ill just say let them finish [agreementCheck] are you okay with that
[nextStep:rerun] great so leo gets ten clear minutes on thursday [request:makeAmends] you have a word with him before then [nextStep:checkIn] and you and i look at how its going two weeks from today [request:migrationNow] now what was the release thing
[agenda:ownItem] Dana, I have one point, and I'd like to reach the end of it. [observation:threeTimes] On Tuesday you interrupted Anil three times, [impact:proposalLost] and his proposal was never heard. [impact:teamQuiet] Two colleagues no longer speak in our meetings.
[observation:justDidIt] I'm going to stop you, because it has just happened here. [request:letFinish] I need everyone on this team to be able to finish, including when you disagree. [openQuestion:whyJumpIn] Now I would like your side: what goes on for you in those moments?
[reflection] So it feels like saving everyone ten minutes, and you had no idea people had gone quiet. [empathy:ackHardToHear] I believe you, and I imagine that's unpleasant to hear. [praise:valued] I rely on your speed [reassurance:keepSpeaking] and I don't want you silent.
[refusal:notAboutRight] Whether his idea would have worked is a separate question. [request:letFinish] He is entitled to finish it either way. [openQuestion:whatWouldHelp] What could you do instead when you spot the hole early?
[advice:writeItDown] Note it, wait, [advice:askFirst] then open with a question. [agreement] I like that. [offer:signal] May I put my pen down as a signal if you slip?
[nextStep:startDate] Then we're agreed, starting at Tuesday's planning, [nextStep:rerun] where Anil presents first without interruption. [nextStep:checkIn] You and I will take ten minutes afterwards to see how it went. [thanks] Thank you, Dana.
[praise:valued] Dana, you always bring loads to meetings, [observation:interrupted] but I've noticed you can sometimes talk over people a bit.
[offer:topicLater] Yes, we can look at the API thing, that's a good point. [redirect:stayOnTopic] But just going back, [observation:threeTimes] it happened on Tuesday with Ben.
[reassurance:notVillain] I know you don't mean anything by it. [impact:teamQuiet] It does put the quieter ones off though.
[agreement:grantPoint] Sure, you were probably right about his idea. [request:letFinish] I'd still like you to let people finish.
[hedge+request] OK, if you can try to be more aware of it, that'd be great. [hedge] Let's see how the next few go.
[observation:threeTimes] You interrupted a junior colleague three times on Tuesday. [impact:proposalLost] The proposal went unheard. [impact:teamQuiet] Two people no longer speak in meetings. [decision:notAcceptable] It stops now.
[redirect:letMeFinish] I have not finished.
[refusal:notAboutRight] Being right is irrelevant. [request:letFinish] You speak when the other person is done.
[redirect:stayOnTopic] That topic is not on the agenda. [consequence:chairing] If you interrupt in a meeting I will stop you. [request:commit] Confirm that you will wait.
[backchannel] Noted. [nextStep:rerun] The proposal is presented again on Tuesday. [nextStep:checkIn] I will review your conduct in two weeks.
[hedge+agenda:ownItem] Dana, I've been wondering about the vibe in our meetings lately.
[hedge] Just the general airtime situation. [hedge] It can get quite lively.
[hedge] No one in particular. [hedge:teamReminder] We could probably all be a bit more, you know.
[backchannel] Right, the roadmap, yes. [hedge] I suppose it's loosely connected to what I was getting at.
[hedge:thinkItOver] Well, it's something to mull over. [hedge:teamReminder] I might send round an article or something.
[observation:threeTimes] Dana, on Tuesday you cut Mei off a few times [hedge] and I was hoping you could
[apology] Oh, sorry, [concession:takeTopic] go ahead.
[agreement:grantPoint] That's true, her plan did have problems and we were short on time.
[concession:grantException] No, I'd hate for you to hold back. [concession:blameJuniors] I guess they do need to learn to speak up.
[concession:dropPoint] You're right, carry on as you are. [concession:blameJuniors] I'll tell Mei to be quicker. [concession:takeTopic] What did you want to say about the database?
[attack:shutUp] Do you ever shut up, Dana? [attack] Serious question.
[observation:justDidIt] See, there you go again. [attack:insultCharacter] You flattened that poor kid on Tuesday because you're in love with your own voice.
[redirect:letMeFinish] I'M TALKING. [attack:sarcasm] How do you like it?
[attack:insultCompetence] You're not as clever as you think [attack:insultCharacter] and nobody can stand being in a room with you.
[attack:threat] Butt in once more and I'll humiliate you in front of the lot of them. [attack:threat] Try me.
[jargon] Dana, I've noticed an observation, and the impact is impactful. [jargon] Psychological safety is key.
[jargon] I appreciate your passion. [jargon] I'm coming from curiosity. [jargon] What's your take?
[jargon] For example, specifically, active listening and inclusive leadership.
[jargon] That's a fair point, and at the same time, this is non-negotiable. [jargon] I hear you.
[jargon] Can we commit to a shared commitment going forward? [jargon] Let's check in and touch base.
[agreement:grantPoint] The rollback matters, [offer:topicLater] and I'll keep the last ten minutes for it. [redirect:stayOnTopic] Mine first. [observation:threeTimes] In Tuesday's planning you cut off our junior colleague three times, [impact:proposalLost] and we never heard the proposal. [impact:teamQuiet] Two people have now stopped speaking in meetings.
[impact:teamQuiet] They both used to speak up every week, so I don't think it's their nature. [praise:valued] I value how quickly you spot problems. [openQuestion:whyJumpIn] What's going on for you in the moment when you jump in?
[empathy] That sounds stressful. [openQuestion:pastGuess] Has there been a time when you waited and the moment really did go?
[request:tellMe] I'd like to hear it, if you're willing. [reassurance:safeToTell] It stays between us.
[empathy] I'm sorry. [empathy:ackBlamed] Being blamed for that was unfair, and I understand the urgency now. [reassurance:keepSpeaking] I want every one of your warnings. [request:letFinish] I also need people to finish. [advice:writeItDown] So: you note the risk while they talk, [offer:riskSlot] and I come to you by name before any decision is made. [agreementCheck] Would that work?
[reassurance] It won't be. [reassurance:backYou] If something slips because you waited at my request, I take responsibility, [offer:riskSlot] and your risks will go in the meeting notes under your name.
[agreement] Yes. [offer:riskSlot] If we're short of time I'll drop an agenda item before I drop your turn. [request:letFinish] In return, will you let each person finish, [nextStep:startDate] starting at Tuesday's planning?
[refusal:noException] No, not even then. [explanation:waitingIsCheap] Nothing ships during a meeting, so a serious risk can wait ninety seconds, [offer:riskSlot] and you'll be the first person I turn to. [agreementCheck] Do we have an agreement?
[thanks] Thank you, Dana. [nextStep:startDate] We start on Tuesday [nextStep:checkIn] and review it together in two weeks. [request:migrationNow] Now, tell me about the rollback.
[redirect:stayOnTopic] No, mine first, then yours. [agenda:ownItem] It's about Tuesday. [observation:threeTimes] You talked over the new kid three times [impact:proposalLost] and nobody got to hear the idea.
[agreement:grantPoint] You might well have been right. [praise:valued] You usually are. [explanation:waitingIsCheap] But the hole would still have been there two minutes later. [impact:teamQuiet] Two people have packed in talking in meetings altogether.
[request:tellMe] Go on. [openQuestion:whatsBehind] What happened?
[empathy] That's rough. [reassurance:safeToTell] You don't have to tell me, [request:tellMe] but I'm listening if you want to.
[empathy:ackBlamed] That's a rotten thing to get pinned on you. [empathy] No wonder. [request:letFinish] I still need you to let folk finish. [advice:writeItDown] How about you jot it down [offer:riskSlot] and I ask you for risks straight after, every time?
[reassurance:backYou] Then they'll have me to deal with. [reassurance:backYou] I asked you to wait, so that's on my head, not yours.
[refusal] No. [refusal:noException] Big or small, they finish first. [offer:riskSlot] Then you get your go. [agreementCheck] Deal?
[praise] Good on you. [nextStep:startDate] Starts Tuesday, [nextStep:checkIn] and we'll have a brew in a fortnight to see how it's going.
[offer:topicLater] we can get to the migration after [agenda:ownItem] but i need to talk about tuesdays planning first [observation:threeTimes] you jumped in three times while our junior was presenting [impact:proposalLost] and the proposal never got heard
[refusal:notDebate] its only a debate if both people get to talk [impact:teamQuiet] and two people have stopped talking at all [empathy:ackCares] i know you care about getting it right [openQuestion:whyJumpIn] so what makes it hard to wait
[reflection] sounds like theres a story there [openQuestion:whatsBehind] why does it matter so much to have it on record
[reassurance:safeToTell] it wont leave this room [silence] take your time [openQuestion:whatsBehind] what happened
[empathy:ackBlamed] im sorry that wasnt fair on you and it makes sense now [request:letFinish] i still need everyone to get to the end of their point [openQuestion:whatWouldHelp] so what would help you feel sure your risk gets heard
[agreement] done [offer:riskSlot] you get a risk slot after every proposal and it never gets dropped [request:letFinish] and in return you let people finish [nextStep:startDate] can we start at next tuesdays planning
[offer:riskSlot] yes even when were running late [agreementCheck:startDate] so do we have a deal from tuesday
[refusal:noException] no even then let them land it [offer:riskSlot] and then youre first up i promise
[thanks] thank you that means a lot [nextStep:checkIn] lets check in after two plannings and see how it feels
[offer:topicLater] Migration we can discuss after. [agenda:ownItem] I want speak about how you are in the meetings, [observation:interrupted] sometimes you are not letting the others to finish.
[explanation] I understand, but here is different. [impact:teamQuiet] Some persons are now afraid to speak [impact:teamCost] and this is not good for team.
[openQuestion:whatsBehind] What you mean? [openQuestion:whatsBehind] What it cost?
[reassurance:safeToTell] Ok, no need to tell. [request:letFinish] But can you wait until the person finish, and after you say your concern?
[offer:riskSlot] Yes, also when we are late. [offer:riskSlot] I will keep five minutes for your concerns.
[refusal:noException] No, also then please wait. [explanation:waitingIsCheap] It is only meeting, nothing will explode in two minutes.
[thanks] Thank you Dana. [nextStep:startDate] So we start from next meeting. [request:migrationNow] Now tell me about the migration.
[agreement:migrationPlan] Ok, take two days for the rollback. [thanks+closing] Thanks for the talk.
[impact:teamQuiet] Two people stopped to speak in the meetings. [reassurance] But I think they will come back if you give them space.
[refusal] No. [observation:threeTimes] You interrupted a junior three times on Tuesday. [decision:notAcceptable] That needs to stop.
[refusal] No. [refusal:notAboutRight] Being right is irrelevant. [request:letFinish] People finish, then you speak.
[refusal:notDebate] It is not debate. [impact:teamQuiet] Two people have stopped speaking in meetings.
[dismissive] Not relevant. [advice:writeItDown] Write your objection down [request:letFinish] and raise it when the speaker has finished. [agreementCheck] Agreed?
[offer:riskSlot] No decision will be taken until objections have been heard.
[backchannel] Noted. [nextStep:startDate] This starts at the next planning meeting. [request:commit] Confirm that you will let people finish.
[refusal] No. [refusal:noException] You wait, then you say it.
[agreement] Good. [nextStep:checkIn] I will review it in two weeks. [offer:topicLater] Send me the migration issue in writing.
[request] In writing, I said. [closing] We are done.
[hedge+offer:topicLater] Oh, right, um, maybe in a bit? [hedge+agenda:ownItem] I sort of wanted to have a chat about how meetings have been going generally, the vibe and so on, nothing major.
[hedge] Well it's not a problem as such, [hedge+impact:teamQuiet] it's more that some people might possibly feel like there's not always loads of room, you know, airtime-wise.
[agreement:grantPoint] I mean, you are often right, that's true, [reassurance:keepSpeaking] and I don't want to lose that, [hedge+impact:juniorHurt] it's just maybe sometimes, like Tuesday, it can be a bit much for the newer ones? [hedge] I don't know.
[empathy] Oh, right, yeah, no, I can imagine. [hedge+openQuestion:pastGuess] Did something, sort of, happen, or? [reassurance:safeToTell] You don't have to say.
[backchannel] Ah okay. [reassurance:safeToTell] Well, I won't pry. [hedge+request:letFinish] Anyway I guess it'd just be nice if, maybe, people could sort of get to the end of what they're saying a bit more? [hedge] If possible?
[hedge] Hmm, I suppose it depends how serious? [hedge] Ideally not, [hedge+concession:grantException] but, you know, use your judgement, maybe.
[hedge+concession:grantException] Yeah, I mean, trying would be great, that's probably fine for now, [hedge] and we can sort of see how it goes.
[hedge] Oh, I wouldn't say harm exactly, [hedge+impact:teamQuiet] it's just a couple of people have maybe gone a bit quieter lately, [hedge] could be anything really.
[apology] Oh no, sorry, I didn't mean to single you out, [hedge:teamReminder] it's everyone really. [hedge:teamReminder] I'll maybe just send something round to the whole team.
[concession:takeTopic] oh ok sure, we can do yours frist. [concession:takeTopic] whats wrong with the rollbak?
[agreement:grantPoint] yeah ok that does sound bad. [agenda:ownItem] i did have somthing about tuesdays meeting [concession:dropPoint] but it can wait i guess
[hedge+observation:threeTimes] well just quickly, you kind of cut the junior off a few times on tuesday. [concession:dropPoint] its not a huge deal tho
[hedge] i mean.. [hedge+concession:grantException] maybe a tiny bit less if you can? [concession:grantException] but yeah if its importent go ahead
[hedge+concession:giveSlot] er i suppose so, they can present another week
[backchannel] ok no worries, [thanks+closing] thanks dana see you tuesday
[attack] Christ, I haven't even sat down. [attack:shutUp] Do you ever shut up and let someone else talk?
[observation:interrupted] No, you just steamroll them. [observation:threeTimes] Three times on Tuesday you cut that junior off. [attack:insultCharacter] It's rude and everyone's sick of it.
[attack:insultCharacter] Catching a few bugs doesn't buy you the right to be a bully. [attack:shutUp] Keep your mouth shut till people finish [attack:threat] or I'll write you up.
[dismissive:callBluff] Bring whoever you like. [dismissive:callBluff] Bring HR. [impact:teamQuiet] They'll hear how you've scared two people into silence.
[dismissive] Fine. [dismissive] Whatever. [request:commit] Are you going to stop interrupting or not?
[nextStep:confirmInWriting] Oh you'll get it in writing all right. [nextStep] Today.
[attack:insultCharacter] Oh grow up. [attack:sarcasm] Sulk if you want, the meetings will be better for it.
[jargon] Dana, I want to hold space for all voices. [jargon] Inclusion is a journey.
[jargon] Situation, behaviour, impact. [jargon] That's the framework.
[jargon] radical candour growth mindset assume positive intent
[jargon] I'm naming a dynamic and inviting you to sit with it.
[jargon] Let's align on alignment and circle back on next steps.
[jargon] I validate your perspective. [jargon] I honour your lived experience.
[jargon] Feedback is a gift, and I offer it with curiosity.
[jargon] What I'm hearing is that you're hearing me. [jargon] Let's unpack that.
[jargon] observation feeling need request
[jargon] We need to leverage our synergies to foster a culture of belonging.
[jargon] Clear is kind. [jargon] Intent versus impact.
[jargon] How might we co-create a brave space going forward?
[jargon] empathy boundaries ownership clear expectations measurable outcomes
[jargon] I'm using an I-statement to express a specific observation.
[jargon] Let's double-click on that and take it to a win-win.
[jargon] I acknowledge your feelings and I set a clear expectation.
[jargon] What does great look like from a collaboration lens?
[jargon] Thank you for your vulnerability. [jargon] Let's lean in to the discomfort.
[jargon] open question reflective listening concrete example agreed next step
[jargon] High-performing teams are built on trust, transparency and shared accountability.
`;
