/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:haveTime] Hi Dana, got a minute? [agenda] I'd like to talk about Tuesday's planning meeting.
[thanks] Thanks for staying behind. [agenda] I've some feedback on how our discussions are going.
[greeting] Hey Dana.
[greeting] Morning, how's your week been?
[greeting] How ya going, Dana? [agenda] Need a quick yarn about planning.
[greeting] Hello Dana, hope all is well. [agenda] One concern is there regarding the team meetings.
[observation:threeTimes] On Tuesday you cut in three times while our junior was presenting. [impact:proposalLost] We never heard the proposal.
[observation:interrupted] You interrupt people.
[observation:interrupted] He started to explain his idea, and you began talking before he'd finished the first sentence.
[impact:teamQuiet] Two people have stopped speaking in meetings altogether.
[impact:teamQuiet] When that happens, the others decide it's not worth opening their mouths.
[agenda] Okay, so, I'm a bit nervous saying this, but there's something I have to raise. [observation:threeTimes] You spoke over a colleague several times this week.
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
[silence] Take as long as you like.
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
[agenda] I have one thing to cover, and it's about airtime in our meetings. [request:letMeFinish] Please listen to all of it first.
[closing] Good chat, catch you later.
[redirect:letMeFinish] Dana, Dana, wait, please.
[agreementCheck:letFinish] So you'll hold your comments till the end, agreed?
[explanation] I'm raising it privately because I didn't want to do it in front of the team.
[empathy:ackHardToHear] I can tell that stung. [silence] No need to answer straight away.
[ownership:myFaultToo] I let this slide for months, and I own that.
[nextStep:checkIn] You and I will debrief for ten minutes after the next planning session.
[thanks] Thanks for flagging that, Dana. [offer:topicLater] I'd be glad to go through the migration once we're finished here. [agenda] First there's something from Tuesday I need to raise.
[redirect:letMeFinish] I'd like to get this out in one piece, if I may. [observation:threeTimes] During planning you came in over our newest engineer on three occasions. [impact:proposalLost] As a result none of us heard what he was proposing.
[agreement:grantPoint] There may well have been a hole in it. [refusal:notAboutRight] My concern is with when you pointed it out. [impact:teamQuiet] Since then two colleagues have stopped contributing altogether.
[reflection] You said not any more. [empathy] That sounds like it comes from somewhere. [openQuestion:whatsBehind] What changed?
[empathy:ackCares] I can hear how seriously you take this. [openQuestion:whatFear] What do you imagine happening if you let him get to the end?
[thanks:thanksForTelling] Thank you for trusting me with that. [empathy:ackBlamed] Being held responsible for a whole team's miss is deeply unfair. [empathy:ackBlamed] It makes sense that you'd never want to be late again.
[reassurance:keepSpeaking] I want every risk you see. [request:letFinish] What I'm asking is that you hold it until the speaker is done. [offer:riskSlot] In return I'll come to you before we decide anything.
[nextStep:startDate] Let's put it into practice at Thursday's review. [nextStep:checkIn] Then you and I can sit down on Friday and see how it felt. [agreementCheck] Does that sound workable?
[thanks] I really appreciate how you've taken this. [closing] Enjoy the rest of your afternoon.
[agreement:grantPoint] The rollback sounds important. [redirect:stayOnTopic] I asked for this time for something else, though. [agenda] It's about how our planning sessions are going.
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
[empathy:ackHardToHear] I know a reflex like that doesn't vanish overnight. [reassurance] I'm not expecting perfection. [offer:signal] I can give you a look when it starts, if that helps.
[closedQuestion:whatRisk] What was it that you'd spotted back then? [openQuestion:aftermath] And how did they treat you afterwards?
[reassurance:backYou] You are not the last line of defence here. [reassurance:backYou] If something gets past us, I'll be the one answering for it. [impact:sameSilence] But I need the others watching too, and right now they're as silent as you were.
[praise] That's a really constructive idea. [agreement] Let's do exactly that. [nextStep:startDate] We'll kick it off on Monday.
[closedQuestion:isUrgent] Is anything actually failing at the moment? [redirect:stayOnTopic] Then it can keep for a quarter of an hour.
[agenda] I want to share an observation and then hear your view. [observation:threeTimes] In this week's planning you spoke over Sam three separate times. [openQuestion:yourView] How did it look from where you sat?
[reflection] So from your side you were sparing everyone a dead end. [refusal:notAboutRight] Even a dead end deserves to be described before it's dismissed. [impact:teamCost] That's how less experienced people develop judgement.
[empathy] Feeling sick sounds really unpleasant. [openQuestion:whatsBehind] Where do you think that comes from?
[openQuestion:whatsBehind] You mentioned you used to be the quiet one, what happened? [openQuestion:tellMe] I've got time, and I'd like to understand.
[thanks:thanksForTelling] I hadn't known any of that, and I'm glad I do now. [empathy:ackBlamed] One person should never have been singled out for it. [reassurance] It doesn't make me think less of you.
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
[greeting] Alright Dana. [offer:topicLater] We'll get to the rollback, promise. [agenda] Gotta talk about planning first.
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
[greeting] Hello Dana, good afternoon. [offer:topicLater] Migration we will discuss after some time. [agenda] First I am having one feedback for you.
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
[agenda] I wanted to touch on meeting dynamics. [observation:interrupted] There's a tendency on your part to talk across other stakeholders. [impact:teamCost] It's impacting collaboration and the quality of our decisions.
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
[silence] Take your time. [silence] I can wait.
[backchannel] Mm-hm. [backchannel] I see.
[redirect:stayOnTopic] What has the migration got to do with Tuesday? [redirect:stayOnTopic] Can we please stick to one subject?
[redirect:stayOnTopic] Why do you keep bringing up the database? [redirect:stayOnTopic] You're deflecting.
[closedQuestion:isUrgent] Does it really need solving in the next quarter of an hour? [closedQuestion:isUrgent] Is anyone being paged?
[closedQuestion:isUrgent] Can it hold until after lunch? [closedQuestion:isUrgent] It's not going out today, is it?
[closedQuestion:isUrgent] Will anything break if we leave it till tomorrow? [closedQuestion:isUrgent] Is it a live incident?
[closedQuestion:haveTime] Got a sec? [closedQuestion:haveTime] Any idea what I wanted to chat about?
[closedQuestion:haveTime] Could I raise something a bit sensitive? [closedQuestion:haveTime] Are you okay for time?
[closedQuestion:haveTime] Can we have a quick chat? [agenda] It's about the team.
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
[agreement:grantPoint] I do want to hear about that. [offer:topicLater] Let's come to it in a bit. [agenda] The reason I booked this is Tuesday. [observation:threeTimes] You broke into Leo's explanation three times. [impact:proposalLost] He gave up before reaching the recommendation.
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
[greeting] Hi Dana, hope you're doing well. [offer:topicLater] That rollback point I have noted, we will take it in the evening. [agenda] I called you regarding the planning discussion. [observation:threeTimes] While the trainee was explaining, you came in between three times.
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
[thanks] Thanks for digging into that. [closedQuestion:isUrgent] Is it something that has to be fixed this hour? [offer:topicLater] If not, let's give it a proper slot on Thursday. [agenda] I've got some feedback I owe you.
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
[refusal] Not right now, no. [agenda] I've got ten minutes and one topic. [observation:threeTimes] You shut Priya down three times in sprint planning. [impact:proposalLost] Her caching plan never saw daylight.
[refusal:notAboutRight] You can't have known it was flawed from two sentences. [impact:proposalLost] She might have been about to cover that very hole. [request:letFinish] Let people get there.
[observation:justDidIt] There, you've cut me off again. [observation:justDidIt] That's how it feels for them. [redirect:letMeFinish] I'm going to keep going until I've made my point.
[impact:teamQuiet] I've got two engineers who used to have loads to say. [impact:teamQuiet] These days I can't get a peep out of either. [impact:teamCost] If that carries on they'll leave.
[empathy] I can see that's landed. [silence] Have a second. [openQuestion:howAreYou] What's going through your mind?
[advice:askFirst] Next time, try being curious before being right. [advice:askFirst] Ask how they'd handle the failure case. [impact:teamCost] They'll never improve if you always get there first.
[offer:topicLater] You'll have my full attention on the migration straight after this. [redirect:letMeFinish] But I need yours for the next two minutes. [observation:interrupted] You've been cutting people off in our meetings. [impact:teamQuiet] It's making the quieter ones disappear from the discussion.
[empathy:ackCares] I don't doubt you were trying to be helpful. [refusal:notAboutRight] Helpful or not, he was still speaking. [impact:juniorHurt] It came across as dismissive. [decision:notAcceptable] I can't have that.
[refusal:notTheirJob] I don't want a team where you have to be pushy to count. [refusal:notTheirJob] Making everyone louder just gives us a shouting match. [request:letFinish] The fix is for you to leave a gap.
[request:commit] I'm after more than an intention. [empathy:ackHardToHear] I know it'll take effort. [reassurance] You'll slip sometimes and that's human. [request:commit] But I need to hear you say you will.
[offer:signal] If I see you winding up, I'll touch my watch. [offer:chairing] If that fails I'll say let's hear the rest. [agreementCheck] Can you live with that?
[nextStep:startDate] No time like the present, so this afternoon's sync. [nextStep:checkIn] We'll swap impressions at the end of the week. [closing] Thanks, that's all.
[greeting] Morning! [redirect:stayOnTopic] Hold that for now. [praise:valued] You know I think the world of your work. [observation:interrupted] There's one habit getting in the way, which is jumping in on people.
[observation:threeTimes] Take Tuesday, when the intern had three goes at one sentence. [impact:proposalLost] We moved on and his suggestion just evaporated. [closedQuestion:didYouNotice] Do you recall that?
[redirect:stayOnTopic] I know you'd rather talk about the database. [redirect:stayOnTopic] I'm not taking the bait. [impact:teamQuiet] People are censoring themselves around you.
[openQuestion:whatsBehind] That's a strong thing to say, what's underneath it? [openQuestion:tellMe] I'm asking because I really want to know.
[openQuestion:aftermath] What happened to you after the post-mortem? [empathy:ackBlamed] I'm sorry nobody had your back. [reassurance:backYou] You've got someone in your corner now.
[offer:riskSlot] We'll keep a shared risk register and go through it every planning. [offer:riskSlot] That way there's a record that you raised it. [request:letFinish] And you won't need to talk over anyone.
[nextStep:rerun] I'd like the intern to have the floor again on Friday. [request:makeAmends] It'd be good if the invitation came from you. [agreementCheck] Are you up for that?
[redirect:stayOnTopic] Let's not get into that just now. [agenda] This is about how you show up in team discussions. [observation:interrupted] Others rarely get to the end of a thought before you respond. [impact:teamCost] We're missing perspectives because of it.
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
[nextStep:startDate] Straight away. [nextStep:startDate] The first real test is Tuesday's planning. [praise] I've every confidence in you.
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
[explanation] I've got another meeting at eleven. [agenda] So I'll be brief. [agenda] It's feedback, and it's about you.
[agreement] Yes, I mean it. [refusal] I'm not changing my mind. [refusal] That's where I stand.
[refusal] I see it differently. [refusal] That's not how it looked to me. [refusal] I don't buy that.
[agreement] Fair point. [backchannel] Okay. [refusal] But it doesn't alter anything.
[reassurance] You can do this. [reassurance] It'll get easier with practice. [praise] You've changed harder things.
[offer] I could find you a communication coach. [offer] There's budget for a course if you fancy it. [offer] Whatever support you want, ask.
[redirect:stayOnTopic] Can we leave the technical stuff to one side? [agenda] I'd like to talk about people for once. [observation:interrupted] Specifically, how often they get cut short by you.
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
[empathy] You look uneasy saying that. [empathy:ackCares] It clearly matters to you that nothing gets missed. [openQuestion:pastGuess] Was something missed once? [reassurance] I won't judge.
[empathy:ackBlamed] So you got hung out to dry for being polite. [empathy:ackBlamed] I'm angry on your behalf. [reassurance:backYou] That's not how I treat people. [request:letFinish] And I'm still asking you to let others get their words out.
[offer:riskSlot] We'll end each topic with me asking what could go wrong. [offer:messageMe] Between meetings you can come to me whenever. [nextStep:startDate] That begins Tuesday. [nextStep:checkIn] The Tuesday after, we'll see how we did.
[greeting] G'day Dana. [offer:topicLater] We'll suss the migration this arvo. [observation:interrupted] Right now it's about you jumping all over people when they talk. [impact:teamQuiet] A couple of them have chucked it in and just sit there.
[refusal:notDebate] It's not a fair fight, let alone a debate. [impact:seniorWeight] You've got ten years on him. [refusal:notTheirJob] He shouldn't have to wrestle you for the mic. [request:letFinish] Give him a fair go.
[refusal] Yeah, nah. [refusal:noException] Big risk, small risk, same deal. [advice:writeItDown] Chuck it on a post-it. [offer:riskSlot] I'll throw to you after.
[empathy] Sounds like a sore spot. [openQuestion:whatsBehind] What's the go there? [openQuestion:tellMe] I'm all ears.
[empathy:ackBlamed] That's a dog act, blaming you. [thanks:thanksForTelling] Good on you for telling me. [impact:sameSilence] Reckon the young fella's in the same boat now, though. [agreementCheck] See what I mean?
[nextStep:startDate] Kick off tomorrow. [nextStep:checkIn] Quick yarn next week to see how it's travelling. [thanks] Legend. [closing] See ya.
[redirect:stayOnTopic] Let's table that. [agenda] I have something I need to address. [observation:threeTimes] You talked over Marcus three different times in Tuesday's meeting. [impact:proposalLost] He never got his proposal out. [impact:teamQuiet] And I've got two people who quit speaking up.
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
[empathy] Your voice changed just then. [openQuestion:whatsBehind] What are you remembering? [silence] Only if you want to say.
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
[hedge] Right, so, yes, um, [offer:topicLater] we can definitely do the rollback thing in a minute, [agenda] it's just I had a thing written down that I wanted to say, [observation:interrupted] which is about you interrupting people, basically.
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
[offer:topicLater] I'll add the migration to tomorrow's tech sync. [agenda] The purpose of this meeting is some behavioural feedback. [observation:threeTimes] In Tuesday's session you interrupted a more junior colleague on multiple occasions. [impact:proposalLost] Their recommendation was never surfaced.
[impact:teamQuiet] We're now seeing reduced engagement from two individuals. [impact:teamCost] That's a retention risk and a delivery risk. [request:letFinish] My ask is that you allow speakers to conclude before weighing in.
[empathy:ackCares] I recognise the intent is risk mitigation. [offer:riskSlot] We can formalise that with a dedicated review step. [offer:chairing] I'll own facilitation going forward. [agreementCheck] Are we aligned?
[nextStep:startDate] Let's implement from the next ceremony. [nextStep:checkIn] I'll set up a recurring touchpoint to track it. [nextStep] I'll send a summary after this.
[redirect:stayOnTopic] I'm going to stop you there, because that's a different meeting. [observation:interrupted] This one's about you not letting people finish. [observation:justDidIt] Which you've now demonstrated twice.
[observation:threeTimes] First when he opened, again at the diagram, and once more when he tried to sum up. [ownership:ownObservation] That isn't hearsay. [impact:juniorHurt] He shrank a bit more each time.
[refusal:notAboutRight] Suppose you were entirely correct. [impact:teamQuiet] The price was two colleagues who no longer say a thing. [impact:teamCost] That's a terrible trade.
[request:commit] Bearing it in mind is what people say before nothing changes. [request:commit] I want an actual agreement. [request:letFinish] They speak, they stop, then you.
[openQuestion:whatWouldHelp] You're the engineer, how would you solve it? [openQuestion:whatWouldHelp] What would catch the reflex in time? [offer] I'm open to anything that works.
[praise] Good, I can work with that. [offer:riskSlot] I'll protect that time however late we run. [nextStep:startDate] It goes in from the next planning. [nextStep:checkIn] Give it a month and we'll evaluate.
[closedQuestion:isUrgent] Is that a today problem? [offer:topicLater] Then send me a write-up and we'll talk Monday. [agenda] I need to talk about something you did.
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
[greeting] Hello there. [closedQuestion:isUrgent] Is the rollback something that'll bite us before tonight? [offer:topicLater] Otherwise I'd like to save it for our tech catch-up. [closedQuestion:haveTime] Can you spare a few minutes for mine? [agenda] It concerns Tuesday.
[openQuestion:yourView] What stood out for you in that session? [closedQuestion:whatProposal] What did you understand the junior's plan to be? [closedQuestion:didYouNotice] Did you register how many times you came in? [observation:threeTimes] By my count it was three. [impact:proposalLost] We only ever heard the preamble.
[closedQuestion:toldBefore] Have teammates ever pulled you up on it? [closedQuestion:toldBefore] Has it appeared in your peer feedback? [ownership:myFaultToo] If not, we've all let you down a bit. [reassurance:notInTrouble] Nobody's keeping score. [decision:notAcceptable] It does have to be different from now on.
[openQuestion:howTheyFelt] What do you suppose he told his partner that evening? [openQuestion:howTheyFelt] How keen would you be to try again? [impact:teamQuiet] He hasn't uttered a word in a meeting since. [impact:teamQuiet] Nor has one of the testers. [openQuestion:inMyPlace] What would you do about that if you had my job?
[empathy] That isn't a small thing to say. [openQuestion:whyJumpIn] What happens inside when you spot the flaw? [openQuestion:whatFear] What would it mean if you let it pass for a minute? [openQuestion:tellMe] I'd honestly like to get it.
[thanks:thanksForTelling] I'm really glad you felt able to say that. [closedQuestion:whatRisk] What was the bug, if you don't mind me asking? [openQuestion:aftermath] Was there any fallout for you personally? [empathy:ackBlamed] What a thing to be saddled with. [reassurance:backYou] I'd never hang one engineer for a team's mistake.
[offer:messageMe] Nudge me on chat the moment something looks off. [offer:riskSlot] I'll make a gap for it before we move on. [request:letFinish] In exchange, the speaker gets a clear run. [closedQuestion:whenStart] When could you give that a first try? [agreementCheck:playBack] And what's the bit you'll remember from today?
[closedQuestion:isUrgent] Are customers affected as we speak? [redirect:stayOnTopic] Then it's not jumping the queue. [observation:threeTimes] You ran over Aisha's pitch three times the other day. [impact:juniorHurt] She was mortified. [impact:teamQuiet] She's barely spoken since, and neither has Ben.
[agreement:grantPoint] Sure, the cache would've gone stale. [agreement:grantPoint] Good catch, even. [refusal:notAboutRight] My objection is to the barging in, not the catch. [request:letFinish] Next time hang fire until she's through. [agreementCheck] Okay?
[redirect:stayOnTopic] You've swerved to the database again. [redirect:stayOnTopic] I'm going to keep steering us back. [offer:topicLater] There'll be time for it when we're finished. [request:commit] What I need first is your agreement. [request:letFinish] No more cutting across people.
[openQuestion:howAreYou] You've gone pale, is everything okay? [openQuestion:pastGuess] Has a launch blown up on you before? [reassurance] It's all right to say. [silence] I'm not going anywhere.
[empathy:ackBlamed] They scapegoated you, plain and simple. [empathy:ackBlamed] Of course you're hypervigilant. [thanks:thanksForTelling] Thanks for levelling with me. [impact:sameSilence] But Aisha's now the one leaving with her warning unsaid. [impact:sameSilence] I don't think you'd wish that on her.
[nextStep:rerun] Aisha will take us through it again at the next session. [request:makeAmends] Before then, drop her a line to say you're sorry. [offer:signal] I'll cough if you start. [nextStep:checkIn] And we'll compare notes that afternoon. [closing] Good, that's a wrap.
[closedQuestion:haveTime] Could I steal a moment? [closedQuestion:haveTime] Do you mind if I'm direct? [observation:interrupted] You speak over people, a lot. [closedQuestion:toldBefore] I'm guessing I'm not the first to say so? [empathy:ackHardToHear] I know that's not lovely to hear.
[openQuestion:yourView] Does that match how you see yourself? [openQuestion:yourView] What's your perspective on it? [closedQuestion:didYouNotice] Can you tell when you're doing it? [reassurance] There's no wrong answer.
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
[closedQuestion:haveTime] Dana, you have two minutes for me? [closedQuestion:isUrgent] The migration is blocking something today? [offer:topicLater] Then we see it after lunch. [agenda] I have one delicate topic. [observation:interrupted] Many times you don't leave the others talk.
[closedQuestion:toldBefore] Somebody has told you this in the past? [closedQuestion:didYouNotice] You saw that he stopped to speak? [openQuestion:howTheyFelt] How you would feel if I do so to you? [openQuestion:inMyPlace] What you would do as a leader?
[closedQuestion:whatProposal] What was his solution, you can tell? [impact:proposalLost] Me neither, because he had no possibility to explain. [impact:teamCost] Like this we lose the good solutions. [request:letFinish] So please have patience until they finish.
[openQuestion:whyJumpIn] Why is so difficult to wait? [closedQuestion:whatRisk] What was the problem in that project? [openQuestion:aftermath] And your chief, he did not help you? [thanks:thanksForTelling] Thank you for your sincerity.
[agreementCheck:playBack] It is clear for you what I ask? [closedQuestion:whenStart] When we can start? [nextStep:checkIn] I put a meeting for next Friday to see the result. [closing] Until tomorrow.
[offer:topicLater] I promise the migration won't get lost. [agenda] I've been wanting to talk about something since Tuesday. [observation:threeTimes] Each time Olu began, you finished the sentence for Olu, and not the way Olu meant it. [impact:proposalLost] So the real idea never came out. [impact:juniorHurt] It was painful to watch the enthusiasm drain away.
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
[greeting] Hiya. [agreement:grantPoint] Ooh, that doesn't sound good. [offer:topicLater] Let's definitely look later. [closedQuestion:haveTime] Is it okay if I go first, though? [agenda] It's a people thing.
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
[thanks] Lovely, thanks. [agreement] That's exactly right. [nextStep] I'll jot down what we agreed and send it over. [closing] Mind how you go.
[refusal] No, it's not about the migration. [agenda] It's about Tuesday's planning meeting. [observation:threeTimes] You cut off a junior colleague three times. [impact:proposalLost] Their proposal never got heard. [impact:teamQuiet] Two people have now stopped speaking up in meetings.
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
[reassurance] We'll work it out together. [reassurance] I believe in you. [reassurance] It's fixable. [offer] Lean on me if you need to.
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
[refusal] Let's not. [agenda] I want to discuss what happened in planning. [observation:threeTimes] Nina was cut short three times, each time by you. [impact:juniorHurt] She told me she felt invisible. [openQuestion:howTheyFelt] Can you imagine that?
[reflection] You were looking at the design. [reassurance:notVillain] I believe you. [impact:teamQuiet] Meanwhile two people learned that speaking isn't worth it. [impact:teamCost] And now their knowledge is locked away from us. [openQuestion:whatWouldHelp] How do we get it back?
[redirect:stayOnTopic] The migration isn't going anywhere. [redirect:letMeFinish] And I hadn't finished. [request:letFinish] I'd like you to give Nina and the others the time to say their piece. [offer:riskSlot] Your questions get their own time right after. [request:commit] Do we have an agreement?
[empathy] It sounds like you've been through something. [openQuestion:tellMe] I'd welcome hearing it. [reassurance:notInTrouble] It won't go any further. [silence] In your own time.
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
[empathy] That sounds like it really troubles you. [openQuestion:whatsBehind] What's the history? [openQuestion:pastGuess] Did a warning of yours come too late once? [openQuestion:tellMe] I'd like to know, properly. [silence] No pressure to rush.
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
[nextStep:rerun+startDate] Starting Thursday, when she presents it again. [offer:signal] I'll sit opposite so you can see me. [nextStep:checkIn] We'll grab five minutes after. [praise] I think you'll surprise yourself. [closing] Right, back to work.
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
[refusal] Sorry, no. [agenda] I've a people matter that can't slip. [observation:interrupted] You've been drowning out the rest of the team. [impact:teamQuiet] Two have retreated entirely. [openQuestion:inMyPlace] Could you leave that alone if it were your team?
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
`;
