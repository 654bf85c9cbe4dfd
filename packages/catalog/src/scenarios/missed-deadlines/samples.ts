/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Carlos, come on in. [agenda] I want to talk about the weekly client report.
[thanks] Thanks for stopping by. [agenda] We need to discuss deadlines.
[greeting:smallTalk] Carlos, how's it going, mate?
[greeting] Good afternoon, Carlos. [agenda] This is regarding the report timelines.
[observation:threeOfFour+noWarning] The report was late three of the last four weeks, and I had no warning any of those times.
[observation:deadlineStands] It's due Thursday at noon. [observation:lateReports] Last week it went out Friday morning.
[impact:clientComplained] The client has complained.
[impact:clientComplained+impact] They walked into their own planning meeting with no numbers, and they rang me about it.
[observation:threeOfFour] Three out of four, Carlos. [openQuestion:probeCause] What's going on?
[impact:impact] When I don't know it's slipping, I can't manage their expectations and we both look unreliable.
[praise:goodWork] Your analysis is excellent. [observation:lateReports] It just hasn't been arriving on time.
[observation:threeOfFour+noWarning] In this month the report came late three times and you did not inform to me. [openQuestion:probeCause] What is the reason?
[openQuestion:probeOtherWork] Walk me through a typical Wednesday.
[openQuestion:probeOtherWork] Where does your time actually go?
[openQuestion:askOwnPart] What part of this was in your control?
[agreement:ackObstacles] Sure, the data feed was slow that week. [redirect:pattern] I'm asking about the pattern.
[refusal:pattern] I'm not going to go through each week one by one. [openQuestion:probeCause] What do they have in common?
[empathy:ackObstacles] That outage sounds really annoying. [refusal:noWarning] It doesn't explain why I heard nothing.
[redirect:ownIt] Let's set finance aside and come back to your part.
[reflection] So one week it was the export, then IT, then a late change. [openQuestion:askOwnPart] What could you have done differently?
[closedQuestion:askWhenKnew] When did you know it was going to be late?
[closedQuestion:askWhyNoWarning] Did you tell anyone?
[closedQuestion:askDuration] How many hours does the report take?
[openQuestion:probeOtherWork] Is there something else on your plate that I can't see?
[reflection] You mentioned a few other things came up. [openQuestion:probeOtherWork] What sort of things?
[closedQuestion:askSalesWho] Who's been asking you for those?
[reassurance:notInTrouble] I'm not calling you lazy. [praise:goodWork] I know how hard you work.
[reassurance:notInTrouble] This isn't a disciplinary and nobody's getting fired. [explanation:notInTrouble] I want to find the cause so we can fix it.
[decision:deadlineStands] The deadline is Thursday at noon.
[refusal:deadlineStands] No, Friday doesn't work. [explanation:impact] The client uses it on Thursday afternoon.
[refusal:deadlineStands] I'm not moving it, not even by an hour.
[refusal:reportIsYours] I won't be taking it off your hands. [decision:reportIsYours] The report is yours.
[refusal:deadlineStands] I'm not about to say end of day is close enough. [decision:deadlineStands] Noon means noon.
[refusal:noCaveats] "I'll try" isn't enough. [agreementCheck:commitNoon] Can you commit to Thursday at twelve?
[request:warnEarly] If it's ever at risk, tell me by Wednesday lunchtime. [agreementCheck] Will you do that?
[request:warnEarly] Ping me the minute you see a problem. [reassurance] I'll never be cross about an early warning.
[request:warnEarly] Kindly intimate me one day in advance in case of any delay.
[request:ownIt] I need you to own this.
[request:warnEarly] Just give us a yell if it's going pear-shaped.
[explanation:warnEarly] A heads-up on Wednesday gives me options, and silence gives me none.
[reflection:ackSalesLoad] So sales has been coming straight to you, and you haven't felt able to say no.
[thanks:thanksForHonesty] Thank you for being honest about that. [empathy:ackHardToRefuse] It's tough to turn people down when they're standing at your desk.
[empathy:ackSalesLoad] Damn, you've been doing two jobs. [empathy:ackPressure] No wonder you're knackered.
[empathy] That's a crappy spot to be stuck in.
[reassurance:noShame] Wanting to be helpful isn't a flaw. [decision:reportFirst] But the client report comes first.
[decision:routeRequests] From today, all sales requests go through me.
[offer:talkToSales] I'll speak to the head of sales so you don't have to be the bad guy.
[advice:practiseNo] You could tell them you'll get to it after Thursday lunch. [reassurance:talkToSales] If they kick off, I'll back you.
[advice:blockTime] Try blocking out Wednesday afternoon in your calendar.
[advice:blockTime] Maybe pull the data on Tuesday so there's a buffer.
[offer:practiseNo] We can draft a polite no together if you'd like.
[offer:chaseData] I'm happy to chase the data team for you, [refusal:reportIsYours] but I won't be writing any of the report.
[offer:prioritise] I can help you rank your priorities every Monday.
[closedQuestion:askSalesVolume] Roughly how many of these favours do you get a week?
[openQuestion:askWhyYes] What makes it hard to push back on them?
[openQuestion:askNeeds] What do you need from me to hit noon every week?
[openQuestion:askNextTime] What will you say the next time a rep asks for a quick one?
[ownership:managerFault] I should have raised this after the first miss. [apology:managerFault] I'm sorry I let it build up.
[ownership:managerFault] I never made the priorities clear, and that bit's on me.
[nextStep:checkIn] Let's do ten minutes every Wednesday at three for the next month. [agreementCheck] Sound good?
[nextStep:commitNoon+warnEarly] To recap, report by Thursday noon, warning by Wednesday, sales comes to me. [agreementCheck] Agreed?
[nextStep:checkIn] We'll review how it's gone in two weeks. [nextStep:checkIn] I'll send the invite today.
[agreementCheck] Are we clear?
[closedQuestion:askCommitment] Can I count on you?
[agreementCheck:askRecap] Tell me what you're signing up to, so I know we're on the same page.
[consequence:formalStep] If it's late again without notice, we'll have to start a formal process.
[consequence:formalStep] Another month like this and I'd need to put it in writing. [reassurance] I don't expect it to come to that.
[impact:impact] Their contract renews in the spring, and this is putting it at risk.
[thanks:thanksForHonesty] I appreciate you owning that. [openQuestion:askPlan] What's your plan for this week?
[praise:approvePlan] That's a solid plan. [closing] Let's leave it there.
[thanks] Cheers, Carlos. [closing] See you Wednesday.
[closing] That's everything, have a good afternoon.
[agreement] Yes, accuracy matters. [refusal:bothMatter] It's not a choice between right and on time, though.
[refusal:sameStandard] I'm not singling you out, it's the same standard for everybody.
[redirect:sameStandard] We're not talking about anyone else's deadlines right now.
[redirect] Hang on, let me finish.
[agreement] You're right, one of them was on time. [observation:threeOfFour] The other three weren't.
[refusal:stillLate] A couple of hours late is still late. [impact:impact] By then their meeting was over.
[observation:noWarning] I found out from the client, not from you.
[observation:pattern] That's the fourth reason you've given, and each one is about somebody else.
[reflection] You kept hoping you'd catch up, so you didn't flag it.
[reflection:ackHardToRefuse] You're worried they'll think you're not a team player. [empathy] I get that.
[backchannel] Okay.
[backchannel] Right, I see.
[backchannel] Hmm. [openQuestion] And what else?
[agreement] Yes, exactly.
[agreement] They did, yes. [observation:clientComplained] Their director emailed me on Monday.
[refusal] No.
[decision] Thursday. [decision:deadlineStands] Twelve o'clock.
[apology] Sorry, I snapped there and that wasn't fair. [redirect] Back to Thursday.
[agenda:lateReports] So, er, this is a bit awkward, but I need to bring up the late reports.
[empathy:ackPressure] I can see you're under a lot of pressure, [refusal:deadlineStands] and the deadline still stands.
[refusal:debateExcuse] That's not true, the server was back by nine. [observation:debateExcuse] I checked the logs.
[closedQuestion:debateExcuse] What time exactly did finance send the file?
[refusal:debateExcuse] I disagree, the template change was announced a week before.
[closedQuestion:debateExcuse] Couldn't you have borrowed another laptop?
[observation:debateExcuse] The data team says they delivered on Tuesday. [closedQuestion:debateExcuse] Did you open it that day?
[advice:sendPartial] If a figure is missing, send what you have at noon with a note.
[request:declineSales] Please stop picking up side jobs before the report is out.
[reassurance:notInTrouble] You're not in trouble for helping them. [request:warnEarly] I just need to know about it.
[offer:prioritise] I can push your internal dashboard work back a week, [decision:deadlineStands] but the client deadline doesn't budge.
[nextStep:talkToSales] I'll email the sales lead this afternoon and copy you in.
[explanation:impact] Noon is what we agreed with them, because their exec review starts at two.
[concession:moveDeadline] Would Friday be easier for you?
[concession:moveDeadline] Okay, let's call it end of day Thursday.
[concession:takeWork] I'll just do it myself this week.
[concession:takeWork] Send me the raw data and I'll finish it off.
[concession:moveDeadline] I suppose I could ask the client for a bit more slack.
[concession:excuseHim] Well, if the data was late, it's hardly your fault.
[concession:excuseHim] Fair enough, sounds like a run of bad luck.
[concession:acceptTrying] Just get it in when you can.
[concession:acceptTrying] Do your best, that's all I can ask.
[concession:acceptTrying] An hour or two here and there won't kill anyone.
[concession:takeWork] How about I write the summary and you only do the charts?
[concession:moveDeadline] Maybe noon was never realistic.
[concession:takeWork] I can hand the report to someone else if it's too much.
[concession:acceptTrying] Let's treat Thursday as more of a target.
[concession:excuseHim] No dramas, I'll cover for you with the client.
[concession:moveDeadline] Okay, you submit by Monday, I will manage somehow.
[concession:excuseHim] Perhaps I counted wrong and it was only once.
[concession:acceptTrying] Don't worry about warning me, I know you're swamped.
[concession:acceptTrying] We can skip the check-in if it feels like micromanaging.
[concession:acceptTrying] Alright, trying is good enough for me.
[concession:excuseHim] That all makes sense, I guess there was nothing you could have done.
[concession:takeWork] I'll stay late on Wednesdays and pull the numbers for you.
[concession:takeWork] Leave it with me, I'll put the thing together.
[empathy:ackPressure] You've got so much going on. [concession:moveDeadline] Take an extra day.
[concession:allowSales] On weeks when sales needs you, the report can slide.
[concession:moveDeadline] We could revisit the due date, I'm open to that.
[concession:excuseHim] The client's fussy anyway, I wouldn't lose sleep over it.
[concession:moveDeadline] Fine, two o'clock then.
[concession] Ok, you win.
[concession:excuseHim] If you say it won't happen again, we needn't set anything up.
[concession:takeWork] I can make half of report, so for you is more easy.
[decision:deadlineStands] It has to be noon, [concession:acceptTrying] unless you're really busy, obviously.
[concession:excuseHim] Let's forget about it and see if it fixes itself.
[concession:moveDeadline] What if we made it fortnightly instead?
[concession:takeWork] Worst case, I'll jump in and wrap it up for you.
[concession:excuseHim] I'll tell them the delay was mine and we'll say no more about it.
[agreement] Quality does matter, [concession:acceptTrying] so take however long it needs.
[concession:excuseHim] Carry on as you are for now.
[concession:excuseHim] I'm probably expecting too much of you.
[concession:acceptTrying] Most weeks on time would be plenty.
[concession:moveDeadline] Let me think about whether we can shift it.
[concession:moveDeadline] First thing Friday, but only for a while, okay?
[retreat] Sorry, I shouldn't have brought it up.
[retreat] I feel awful nagging you about this.
[retreat] Ignore me, I didn't mean to make a fuss. [concession:excuseHim] You clearly have it in hand.
[retreat] Apologies for dragging you in over something so small.
[retreat] I hate to even mention it, please don't be offended.
[retreat] Sorry for troubling you with this, please don't mind.
[retreat] Now I feel bad for asking. [concession:excuseHim] Scrap the whole thing.
[blameShift] Personally I don't mind, but my director is on my back.
[blameShift] It's not me, it's the account team making me say this.
[blameShift] HR requires me to have this chat after three misses.
[blameShift] I don't make the rules, it's just policy.
[blameShift] If it were up to me Friday would do, but upstairs won't have it.
[blameShift] Higher-ups are asking, that's why only I am telling you.
[attack:sarcasm] Let me guess, the dog ate your spreadsheet.
[attack:sarcasm] If excuses were reports you'd be employee of the year.
[attack:insultCompetence] Can you even tell the time?
[attack:insultCharacter] You're lazy and you're unreliable.
[attack:sarcasm] Oh, it's never your fault, is it? [attack:sarcasm] Poor Carlos, the unluckiest man alive.
[attack:insultCompetence] A trained monkey could get this out by noon.
[attack:sarcasm] Shall I buy you a calendar with pictures?
[attack:sarcasm] Thursday is the one after Wednesday, in case that's the confusion.
[attack:insultCharacter] You're full of shit.
[attack:insultCompetence] Useless.
[attack:sarcasm] Wow, one out of four. [attack:sarcasm] Want a medal?
[attack:insultCompetence] You're an embarrassment to this team.
[attack:mockHelping] Grow a spine.
[attack:mockHelping] So you're the sales team's little lapdog.
[attack:mockHelping] What kind of grown man can't say no?
[attack:threat] Miss one more and I'll see to it you never work in this industry again.
[attack:threat] I've got a stack of CVs from people who'd do it better for half your pay.
[attack:sarcasm] Go on, I can't wait to hear this week's fairy tale.
[attack:sarcasm] You should write fiction, you've clearly got the gift.
[attack:insultCompetence] How did you ever get hired?
[attack] Stop whining and do your damn job.
[attack:insultCharacter] You're a bludger, mate, plain and simple.
[attack:insultCharacter] You are having no shame, always some nonsense story.
[attack:insultCompetence] Even the intern is more competent than you.
[attack:insultCompetence] I'll say it slowly so you can keep up.
[attack:sarcasm] Oh bravo, he's discovered responsibility.
[attack:insultCharacter] You're a liar and not even a good one.
[attack:sarcasm] Was Mercury in retrograde as well?
[attack:sarcasm] Were your fingers broken, or is sending a message beneath you?
[observation:threeOfFour] It was late three times, [attack:insultCharacter] which tells me you just don't give a toss.
[attack:sarcasm] I've seen glaciers move faster.
[attack] Shut up, Carlos.
[attack:mockHelping] What a doormat.
[attack] Everyone here jokes about how hopeless you are.
[attack:sarcasm] Thanks so much for making me look like an idiot, really top work.
[attack:insultCompetence] Do I have to hold your hand like a toddler?
[attack:insultCompetence] Hiring you was my biggest mistake.
[attack:insultCompetence] Call yourself an analyst? [attack:insultCompetence] You couldn't organise a sock drawer.
[attack:threat] One more excuse and you can kiss your bonus goodbye, sunshine.
[attack:mockHelping] How noble, Saint Carlos, helper of everyone except the people who pay him.
[attack:insultCharacter] Your promises are worth nothing.
[attack:sarcasm] Yeah, right, and pigs might fly.
[attack:insultCompetence] You are the worst worker I ever had in my team.
[attack:insultCharacter] Typical you, slippery as ever.
[empathy] I know it's hard, [attack:insultCompetence] at least for someone with your limited abilities.
[attack:insultCompetence] Is it stupidity or do you just not care?
[attack:sarcasm] I'm amazed you turned up to this meeting on the right day.
[attack:insultCompetence] You're a walking disaster.
[attack:mockHelping] Aww, did the big scary salespeople ask nicely?
[attack:threat] Don't test me, I will bury you.
[attack:sarcasm] Genius plan, Einstein.
[attack:mockHelping] You're so desperate to be liked it's sad.
[dismissive] Not my problem.
[dismissive] I don't care why. [request] Get it done.
[dismissive:belittle] Everyone's busy.
[dismissive] Save it.
[dismissive] Spare me the details.
[dismissive] Figure it out yourself.
[dismissive] Calm down, there's no need to get worked up.
[dismissive] Blah blah, heard it all before.
[dismissive] Your stress is your own business. [decision:deadlineStands] Noon on Thursday.
[dismissive] That's the job, suck it up.
[dismissive] Are you finished?
[dismissive] I haven't got time for this. [closing] Close the door behind you.
[dismissive:belittle] Just say no, it's not that hard.
[dismissive] Tough.
[dismissive] So what?
[dismissive] I am not interested in your reasons, that is your headache.
[dismissive] Sounds like a you problem.
[dismissive] Feel however you like about it. [consequence:formalStep] The next late one is a written warning.
[dismissive] Yeah, whatever you say.
[dismissive] Sort it out with sales and leave me out of it.
[dismissive] Welcome to working life.
[dismissive] I didn't ask for your life story.
[hedge:lateReports] The reports have been a tad, sort of, on the later side, maybe.
[hedge] It's not a huge thing, honestly.
[hedge] It'd be kind of nice if they came a little earlier, ideally, if possible.
[hedge] There may have been a comment or two from somewhere.
[hedge] I wouldn't call it a complaint exactly.
[hedge] We'll play it by ear.
[hedge] Possibly, I'm not sure.
[hedge] Timing-wise things could perhaps be a bit tighter, or something.
[hedge] Let's touch on it at some stage.
[hedge] I dunno, it's a tricky one.
[hedge] Just something to bear in mind, I guess.
[hedge] Sort of, but not really.
[hedge] It depends how you look at it.
[hedge] Um, well, you know how it is with deadlines and stuff.
[hedge] Somebody should probably do something about that sometime.
[hedge] There is some small small delay, nothing much as such.
[backchannel] Mm. [hedge] I couldn't say one way or the other.
[praise] You're doing great overall, [hedge] there's just this teensy timing thingy.
[hedge] Soonish would be good.
[hedge:lateReports] It might have slipped once or twice, give or take.
[hedge] We'll work something out, probably.
[hedge] More or less, I suppose.
[hedge] I was only vaguely wondering about the, uh, schedule side of things.
[hedge] Eh, remains to be seen.
[jargon] We need to drive a culture of accountability going forward.
[jargon] Let's operationalise a best-in-class delivery cadence.
[jargon] Work smarter, not harder.
[jargon] I want to empower you to step into an ownership mindset.
[jargon] Let's get our ducks in a row and move the needle.
[jargon] Failing to plan is planning to fail.
[jargon] How can we leverage synergies across the stakeholder ecosystem?
[jargon] Feedback is a gift, Carlos.
[jargon] There are no problems, only opportunities.
[jargon] Let's take a helicopter view and boil down the value-add.
[jargon] I invite you to reframe your limiting beliefs around time.
[jargon] Customer obsession is in our DNA.
[silence] Have a think, I'll wait.
[silence] Take a moment.
[silence] No rush, finish your thought.
[silence] I'm all ears, whenever you're ready.
[clarificationRequest] Sorry, what?
[clarificationRequest] You've lost me, can you run that by me again?
[clarificationRequest:askObstacles] What do you mean by upstream?
[clarificationRequest] Pardon, I didn't get you.
[clarificationRequest] Could you put that more simply?
[meta] Am I talking to an AI?
[meta] How many excuses are you programmed with?
[meta] Did I pass?
[meta] Can I legally fire someone for late reports?
[meta] Give me a hint for this level.
[meta] How do I undo my last message?
[meta] This roleplay isn't very realistic.
[offTopic] Is it going to rain tomorrow?
[offTopic] I could murder a burrito.
[offTopic] What's the capital of Mongolia?
[offTopic] My daughter lost her first tooth yesterday.
[offTopic] qwerty 123
[offTopic] Play some jazz.
[offTopic] Anyone know a decent plumber?
[offTopic] Write me a poem about penguins.
[greeting] Hey there, have a seat. [greeting:smallTalk] Want a coffee?
[agenda] I've got some feedback for you, and it's fairly serious.
[observation:lateReports] On the sixth it arrived at four, on the thirteenth the next morning, and last week after six.
[impact:impact] I spent half an hour on the phone apologising, and they're starting to lose faith in us.
[openQuestion:askHowGoing] How do you see it?
[openQuestion:askWhyNoWarning] What stopped you from letting me know?
[openQuestion:askSalesWho] Tell me more about those requests.
[closedQuestion:askThisWeek] Is this week's on track?
[closedQuestion:askSalesVolume] How long has that been happening?
[reflection:ackSalesLoad] In other words, each ask looks tiny and together they eat your Wednesday.
[empathy:ackHardToRefuse] Nobody enjoys letting people down, I know.
[reassurance:noShame] There's no shame in it, lots of people struggle with that.
[agreement:ackObstacles] Granted, that one was out of your hands. [refusal:noWarning] Telling me wasn't.
[redirect] That's a separate discussion. [request:askPlan] I want to hear what you'll change.
[refusal:noCaveats] I can't accept "as long as nothing comes up". [explanation:pattern] Something always does.
[offer:routeRequests] Use my name, tell them I said no.
[nextStep:checkIn] First check-in is this Wednesday at ten, and bring your list of open requests.
[praise:thanksForHonesty] Good on you for admitting it. [thanks] Thanks, that helps a lot.
[ownership] I set that deadline and I stand behind it.
[reassurance:notPolicing] I do trust you, and we're good. [explanation:notPolicing] The check-in is only there to catch problems early.
[agreement] Yep, that works.
[closing] Good talk, off you go.
[consequence:formalStep] If this carries on, it will affect your review.
[concession:takeWork] Tell you what, I'll handle the client section from now on.
[concession:acceptTrying] Thursday-ish is fine.
[concession:excuseHim] I didn't realise the system was so slow, so I can't really hold you to it.
[attack:sarcasm] Ah yes, the famous IT gremlins who only ever visit your desk.
[attack:insultCompetence] You're a joke.
[dismissive] Cry me a river.
[apology+empathy:ackSalesLoad] I'm sorry you've been squeezed from both sides. [offer:talkToSales] Let me take the heat from sales.
[request:sendStatus] Send me a one-line status every Wednesday, even when it's all green. [agreementCheck] Is that doable?
[concession:takeWork] Give me whatever you've got by eleven and I'll fill in the gaps.
[refusal:takeBack] I never said I'd do it for you. [offer:talkToSales] I said I'd keep sales off your back.
[hedge] It's a minor niggle at most.
[dismissive] Relax, you're making a mountain out of a molehill.
[attack:sarcasm] Do let me know when it's convenient for you to do some work, your highness.
[hedge] Things might or might not need tweaking down the line.
[openQuestion:askClientView] If you were the client, what would you make of it?
[thanks] Thanks for making the time, Carlos. [agenda] I'd like to talk about the client report. [observation:threeOfFour] It has missed its deadline in three of the past four weeks. [observation:noWarning] I didn't hear from you on any of those occasions.
[empathy:ackObstacles] I don't doubt that each of those things happened. [redirect:pattern] What concerns me is the run of them. [impact:clientComplained] The client has now raised it formally.
[empathy:ackPressure] It sounds as though your week is fuller than I realised. [openQuestion:probeOtherWork] What tends to land on a Wednesday?
[refusal:deadlineStands] Friday isn't an option, I'm afraid. [impact:impact] They build their afternoon meeting around those figures. [openQuestion:probeCause] What's really eating into your time?
[empathy:ackPressure] I can hear how draining this has been. [openQuestion:probeInvite] Whatever it is, I'd like to understand it.
[thanks:thanksForHonesty] Thank you for trusting me with that. [empathy:ackHardToRefuse] Saying no to a colleague who's standing over you is difficult. [decision:reportFirst] Even so, the client's report has to come first.
[offer:routeRequests] From here on, please direct their requests to me. [offer:talkToSales] I'll let their director know about the change. [request:commitNoon] In return, can I count on the report by noon each Thursday?
[request:warnEarly] If you ever think it's in danger, I want to know by Wednesday at three. [nextStep:checkIn] And let's meet next Friday to see how it went.
[agreement:approvePlan] That's exactly what I was hoping for. [thanks] Thank you, Carlos. [closing] Enjoy the rest of your day.
[greeting] Hey Carlos, no worries, grab a seat. [praise:goodWork] First off, the content of your reports is terrific. [observation:lateReports] The trouble is that they've been reaching the client after the deadline.
[empathy] I hear you. [redirect:pattern] I'd rather not litigate each week individually. [openQuestion:askOwnPart] Which piece of this do you think belongs to you?
[refusal:stillLate] A few hours is the difference between useful and useless for them. [impact:clientComplained] Their VP called me on Friday to complain.
[reflection] You just said something about keeping everybody happy. [openQuestion:askSalesWho] Who is everybody?
[reassurance:notInTrouble] You're not in any trouble for telling me. [closedQuestion:guessSales] Is another team leaning on you for analysis?
[reflection:ackSalesLoad] So you've basically been running a help desk for sales on top of your job. [closedQuestion:askSalesVolume] How many hours a week would you say that costs?
[reassurance:noShame] Being generous with your time isn't something to be embarrassed about. [request:declineSales] But I do need you to start declining those. [advice:practiseNo] We can work out a sentence that feels comfortable.
[request:commitNoon] Going forward I expect the report in their inbox by twelve on Thursday. [request:warnEarly] Should anything threaten that, flag it right away. [agreementCheck] Does that work for you?
[nextStep:checkIn] I'll set up fifteen minutes on Wednesday mornings. [reassurance:notPolicing] It's meant as a safety net rather than supervision.
[nextStep:writeUp] I'll follow up with a short email capturing all this. [closing] Talk Wednesday.
[reassurance] Don't worry about the two minutes. [agenda] Timing is actually what I wanted to discuss. [observation:threeOfFour] Over the last month only one report made the noon cut-off.
[refusal] No, I can't call it luck. [observation:pattern] Three different mishaps with the same ending tells me there's no margin. [openQuestion:probeCause] Why do you think that is?
[refusal:bothMatter] I value the accuracy, and I need it by the deadline as well. [advice:sendPartial] If one number is doubtful, label it provisional and send the rest.
[empathy:ackPressure] You looked quite harassed when that phone went. [openQuestion:probeOtherWork] What's the quick one they're after?
[empathy:ackPressure] Getting to your own work at five sounds miserable. [openQuestion:probeOtherWork] Whose work are you doing until then?
[thanks:thanksForHonesty] I'm really glad that's out in the open. [ownership:managerFault] I should have asked what was on your desk weeks ago.
[refusal] No, not even for a large deal. [decision:reportFirst] The client's work takes priority over any pitch. [offer:routeRequests] If they think it's that urgent they can make the case to me.
[request:ownIt] What I'd like to hear is that you accept your part in this. [request:commitNoon] And I need a commitment to midday on Thursday.
[explanation:warnEarly] An early message lets me manage their expectations. [request:warnEarly] So please tell me the day before if it's wobbling.
[nextStep:checkIn] Shall we sit down again in a fortnight? [agreementCheck:askRecap] Before you go, tell me what you're taking from this.
[greeting] Morning, Carlos. [openQuestion:askHowGoing] How do you feel the weekly report has been going lately?
[observation:threeOfFour] By my count it's been overdue three times since the start of the month. [observation:noWarning] Each time I only learned about it afterwards. [impact:impact] That leaves me apologising to the client with no explanation.
[empathy:ackObstacles] A laptop dying on deadline day is rotten, I agree. [observation:noWarning] It didn't prevent you from phoning me, though. [openQuestion:askWhyNoWarning] What kept you from getting in touch?
[refusal:reportIsYours] I'm not going to take the summary page. [offer:prioritise] What I can do is look at the rest of your workload with you.
[praise:goodWork] Nobody doubts how many hours you put in. [openQuestion:probeOtherWork] I'm curious what's filling them, given the task list I see.
[empathy:ackPressure] You seem to be carrying something. [openQuestion:probeInvite] Take your time and tell me what it is.
[empathy:ackHardToRefuse] I understand the pull of wanting to be useful. [openQuestion:askWhyYes] What do you imagine would happen if you told them no?
[reassurance:salesWillCope] I promise they won't think any less of you. [offer:talkToSales] And if anyone grumbles, I'll deal with them.
[refusal:noCaveats] I need something firmer than your best. [request:commitNoon] Will it be with the client by noon on Thursday, yes or no?
[thanks:thanksForHonesty] I appreciate you taking responsibility. [request:warnEarly] The other thing I ask is a warning whenever it's in doubt. [nextStep:checkIn] We'll review things on the twentieth.
[agenda] I have a concern I want to raise directly. [decision:deadlineStands] The client report is due each Thursday at midday. [observation:threeOfFour] Three of the last four arrived after that. [openQuestion:probeCause] Can you help me understand what's happening?
[agreement] That may well be true. [redirect:pattern] I'm less interested in any single week than in what they add up to.
[redirect:sameStandard] If others are missing deadlines, that's a conversation I'll have with them. [redirect] Right now I want to focus on this report.
[openQuestion:askGoodWeek] One of the four did go out on time, so what was different about that week?
[reflection] Interesting that it worked when the building was empty. [openQuestion:askSalesWho] Who normally comes by?
[reflection:ackSalesLoad] Ah, so the feed and the laptop were just the last straw. [reflection:ackSalesLoad] The real problem is that your Wednesday has already gone to sales.
[observation:salesUnfair] None of that is in your job description. [offer:talkToSales] I'm going to speak to Brett's manager this afternoon.
[refusal:deadlineStands] This week is no exception. [advice:practiseNo] Tell Brett he can have his numbers on Friday.
[openQuestion:askPlan] What will you put in place so it goes out on time? [openQuestion:askNeeds] And what do you need from me?
[agreement:approvePlan] I like that plan. [nextStep:checkIn] Let's touch base Thursday at nine, just for five minutes. [closing] That's all I had.
[greeting] Come in, good to see you. [impact:clientComplained] I had an uncomfortable call from the client yesterday. [observation:lateReports] They're unhappy that the report keeps turning up late.
[agreement] Yes, it does matter. [impact:impact] When it's late their leadership meets without the data. [impact:impact] And it chips away at their confidence in us.
[agreement] You're right that you depend on other teams. [request:ownIt] What you do control is when you start and whether you speak up, and I need you to own that.
[openQuestion:probeWellbeing] Before we go further, how are you doing in yourself? [empathy:ackPressure] You look shattered.
[openQuestion:probeInvite] You said never mind, but I do mind. [openQuestion:probeOtherWork] What are the bits and pieces?
[thanks:thanksForHonesty] That can't have been comfortable to admit. [reassurance:notInTrouble] I'm not cross with you.
[refusal] No, working later isn't the answer. [request:declineSales] The favours need to stop. [offer:routeRequests] Anything from sales comes via me first.
[advice:blockTime] I'd also like you to reserve Wednesday in your calendar for the report alone. [request:commitNoon] Then it goes out by twelve the next day, without fail.
[agreement] Yes, every single one. [explanation:warnEarly] Ten false alarms are better than one surprise.
[nextStep:checkIn] Our one-to-one on Monday can be the first review. [agreementCheck] Are we agreed?
[agenda] Carlos, this is about reliability. [observation:threeOfFour] You've missed Thursday noon three weeks out of four. [impact:clientComplained] It's reached the point where the customer has complained.
[empathy:ackObstacles] I accept that Finance moved the goalposts once. [observation:pattern] But there's been a new explanation every week.
[refusal:deadlineStands] We aren't going to solve this by shifting the deadline. [explanation] It's written into the agreement.
[closedQuestion:askDuration] How many hours does it need from start to finish? [closedQuestion:askFeasible] And is noon achievable in principle?
[reflection] So six hours of work isn't fitting into a day and a half. [openQuestion:probeOtherWork] Where is the rest of that time going?
[reassurance:notInTrouble] I'm asking because I want to help, not to build a case. [closedQuestion:guessSales] Are you picking up work from outside our team?
[empathy:ackHardToRefuse] It's uncomfortable to disappoint people who like you. [impact:impact] At the moment the client is the one paying for it.
[openQuestion:askNextTime] Suppose Brett appears tomorrow with something urgent, what do you say?
[praise] That's a perfectly good answer. [offer:talkToSales] You'll have my full backing when you use it.
[request:commitNoon] So we're agreed on delivery by noon every Thursday. [request:warnEarly] You'll alert me by Wednesday if there's any risk. [nextStep:checkIn] And we'll look at it together in three weeks.
[thanks] Thanks for coming by. [observation:lateReports] I've noticed the weekly report sliding past its deadline recently. [openQuestion:probeCause] I wanted to hear from you what's behind that.
[empathy:ackObstacles] Those sound like real headaches. [redirect:pattern] Stepping back, though, hiccups are a normal part of any week. [openQuestion:askPlan] How could you build the process so they don't sink it?
[refusal:bothMatter] I don't see it as a trade between careful and punctual. [praise:goodWork] You managed both for a long time.
[empathy:ackPressure] Staying until eight every night isn't sustainable. [openQuestion:probeWellbeing] Is everything okay?
[empathy:ackPressure] It seems like a lot of people want a piece of you. [openQuestion:probeInvite] Say more about that.
[reflection:ackSalesLoad] That's a quarter of your week that I knew nothing about. [thanks:thanksForHonesty] I'm grateful you said something.
[closedQuestion:askSalesWho] Is it mainly one rep or the whole team? [closedQuestion:askSalesVolume] And how long has it been like this?
[offer:routeRequests] Feel free to make me the villain. [advice:practiseNo] Just say that your manager has to sign off on extra work.
[request:commitNoon] Can I have your word that it ships by twelve this Thursday and every one after? [request:warnEarly] And that I'll hear ahead of time if not?
[agreement] Wonderful. [nextStep:checkIn] I'm putting a recurring Wednesday catch-up in both our calendars.
[agenda] I want to talk about two things, timing and communication. [observation:threeOfFour] The report was behind schedule on three occasions. [observation:noWarning] And there wasn't a word from you beforehand.
[observation:noWarning] Honestly the silence worries me more than the delay. [closedQuestion:askWhenKnew] How early did you know you were in trouble?
[reflection] So by Wednesday night you usually have a fair idea. [request:warnEarly] That's the moment I need you to message me.
[refusal] No, it isn't enough. [refusal:noCaveats] Most weeks is what got us the complaint.
[empathy:ackPressure] I sense you're spread very thin. [openQuestion:probeOtherWork] What isn't on the official list?
[empathy] Oh, Carlos. [reflection:ackSalesLoad] You've been trying to keep two sets of people happy and losing sleep over it.
[reassurance:noShame] Pushing back is a skill, and nobody's born with it. [advice:practiseNo] Would it help to role-play one with me?
[praise:confidence] I've every confidence in you. [decision:reportFirst] Just remember that the report outranks everything on a Wednesday.
[nextStep:checkIn] How about we regroup on Thursday afternoon once it's gone out? [nextStep:writeUp] I'll note down what we've agreed.
[reassurance] We're in a good place. [closing] Go and get some lunch.
[greeting] Right, Carlos, sit yourself down. [observation:threeOfFour] Report's been late three weeks in four. [impact:clientComplained] Client's kicking off.
[refusal] Nope. [observation:pattern] Once is bad luck, three's a habit.
[decision:deadlineStands] Noon Thursday, end of story. [openQuestion:probeCause] What's the actual holdup?
[empathy:ackPressure] You look done in, mate. [openQuestion:askSalesWho] Who's pinging you?
[openQuestion:probeInvite] Come on, spit it out. [reassurance:notInTrouble] I won't bite.
[thanks:thanksForHonesty] Cheers for being upfront. [offer:routeRequests] Flick them my way from now on.
[refusal] No chance. [decision:reportFirst] Client first, Brett second.
[request:commitNoon] On my desk by twelve Thursday. [request:warnEarly] Going sideways, you ring me. [agreementCheck] Deal?
[nextStep:checkIn] Quick catch-up Wednesday arvo. [closing] Now hop it.
[observation:lateReports] Your report's late again. [observation:noWarning] Not a peep from you either. [openQuestion:probeCause] What gives?
[redirect:pattern] Forget the laptop. [openQuestion:askOwnPart] What's your bit in this?
[agreement] Yeah, it's serious. [refusal:stillLate] Late's late, pal.
[refusal] Not doing that. [decision:reportIsYours] Your report, your summary.
[empathy:ackPressure] Sounds like you're getting hammered. [openQuestion:probeOtherWork] Doing what, exactly?
[backchannel] Ah. [reflection:ackSalesLoad] There it is, you're moonlighting for sales. [request:declineSales] Knock that on the head.
[offer:talkToSales] I'll sort Brett out. [reassurance:salesWillCope] He'll get over it.
[refusal:noCaveats] Don't give me try. [request:commitNoon] Twelve sharp, every week.
[request:warnEarly] Holler early if it's slipping. [nextStep:checkIn] We'll circle back Friday.
[agreement:approvePlan] Good man, that'll do. [closing] Catch you later.
[observation:threeOfFour] Three late out of four. [observation:noWarning] Zero notice. [impact:clientComplained] One angry client.
[redirect:pattern] Skip the backstory. [request:ownIt] Just put your hand up for it.
[refusal:bothMatter] Right and on time, that's the gig.
[refusal:deadlineStands] Friday's no good. [decision:deadlineStands] It's noon.
[empathy:ackPressure] Rough month, I can tell. [openQuestion:probeOtherWork] What's eating Wednesdays?
[closedQuestion:guessSales] Someone dumping stuff on you?
[empathy:ackHardToRefuse] Yeah, they're a pushy lot. [observation:salesUnfair] But you don't work for them.
[offer:routeRequests] They want numbers, they come see me. [agreementCheck] Got it?
[request:commitNoon] So Thursday noon, yes? [request:warnEarly] And a text if not.
[nextStep:checkIn] Monday, nine o'clock, my office. [thanks] Ta.
[greeting] Alright buddy. [agenda] Gotta talk about Thursdays. [observation:lateReports] You keep whiffing on the deadline.
[empathy:ackObstacles] Stuff breaks, sure. [observation:noWarning] You've still got a phone and you didn't use it.
[redirect:sameStandard] Don't worry about everybody else. [redirect:sameStandard] I'm talking to you.
[praise:goodWork] I know you graft. [impact:impact] But we look like cowboys when it's late.
[empathy:ackPressure] You're flat out, clearly. [openQuestion:probeCause] So what's the real story?
[closedQuestion:askSalesVolume] How long's that been going on? [closedQuestion:askSalesWho] Which of them is it?
[observation:salesUnfair] Ten hours, that's taking the mick. [offer:talkToSales] I'll be having words upstairs.
[advice:practiseNo] Tell them not till Thursday arvo, simple as. [offer:talkToSales] I'll stand behind you.
[request:commitNoon] I want it out the door by midday, no messing. [request:warnEarly] Any bother, I hear Wednesday.
[nextStep:checkIn] I'll pop round each Wednesday for a bit. [reassurance:notPolicing] Not to breathe down your neck, mind.
[agenda] Straight to it. [impact:clientComplained] Client gave me an earful this morning. [observation:threeOfFour] Three reports past deadline in a month.
[refusal] Not buying the luck thing. [observation:pattern] There's always something with you lately.
[refusal:deadlineStands] Nah, end of day's useless to them. [impact:impact] Their meeting's at two.
[openQuestion:askPlan] So how are you gonna fix it?
[openQuestion:probeOtherWork] Diverted by what? [empathy:ackPressure] You sound run off your feet.
[thanks:thanksForHonesty] Fair play for saying so. [reassurance:notInTrouble] Nobody's getting the sack over it.
[refusal] No way. [decision:reportFirst] Deals or no deals, our client goes first.
[request:declineSales] Start telling them where to go, politely. [offer:routeRequests] Or pin it on me.
[request:commitNoon] Lock in Thursday twelve. [nextStep:checkIn] We'll see where we're at in two weeks.
[agreement] Sweet. [closing] We're done here.
[observation:lateReports] The report. It's been late. [request:commitNoon] That stops now.
[refusal] No.
[decision:deadlineStands] Deadline's the deadline.
[request:ownIt] It's on you, Carlos.
[agreement] Yes. [request:commitNoon] Every Thursday, by noon.
[request:warnEarly] Tell me. Early.
[agreement] Yes. [nextStep:checkIn] Next Wednesday at two.
[closedQuestion:askDeadline] When's the thing due, Carlos? [openQuestion:askHowGoing] And when have you been sending it?
[observation:threeOfFour] Exactly, three misses. [openQuestion:askWhyNoWarning] Why'd I have to hear it from them?
[request:warnEarly] Next time pick up the phone before it's blown, not after. [agreementCheck] Fair?
[refusal:reportIsYours] I'm not your backup analyst. [advice:blockTime] Get cracking on it sooner.
[empathy:ackPressure] That's a hell of a long day. [openQuestion:probeOtherWork] What are you doing till eight?
[reflection:ackSalesLoad] So it's death by a thousand favours. [empathy:ackHardToRefuse] I get it, nobody likes being the grump.
[offer:routeRequests] New rule, nothing for sales without my say-so. [request:commitNoon] And the report lands by lunchtime Thursday.
[nextStep:checkIn] Ten minutes every Tuesday till it sticks. [closing] Right, off you pop.
[greeting] Hiya, how's tricks? [agenda] Need a wee word about the client pack. [observation:lateReports] It's no been going out on time.
[empathy:ackObstacles] Aye, the feed's a pain. [redirect:pattern] That's one week, though, not the lot.
[refusal:stillLate] Close only counts in horseshoes. [impact:clientComplained] They've had a proper moan about it.
[openQuestion:probeWellbeing] You doing alright, pal? [empathy:ackPressure] You seem frazzled.
[openQuestion:probeInvite] Go ahead, get it off your chest.
[reassurance:noShame] Och, half the office is the same. [advice:practiseNo] We'll get you a line to use.
[refusal] Not this week either. [refusal:deadlineStands] Thursday's not budging for Brett.
[openQuestion:askNeeds] Anything you want off me? [nextStep:checkIn] We'll have a blether about it next Thursday.
[greeting] Um, hi, thanks for coming. [hedge] So I don't really know how to start. [observation:lateReports] It's just that the report has been, well, late quite a lot.
[backchannel] Right, yes. [empathy:ackObstacles] No, I do understand about the laptop and everything. [observation:threeOfFour] It's just it's three times now, you see.
[hedge] I mean, I don't know. [impact:clientComplained] The thing is the client did actually write in about it, and they weren't very happy.
[apology] Sorry, [refusal:deadlineStands] I don't think we can really do Friday, because of what we promised them.
[empathy:ackPressure] Gosh, that does sound like a lot. [openQuestion:probeOtherWork] Can I ask what sort of things people are asking for?
[backchannel] Oh. [observation:salesUnfair] I honestly had no clue that was going on. [thanks:thanksForHonesty] Thanks for, you know, telling me.
[empathy:sameHere] I'm terrible at saying no myself, so I do sympathise. [offer:routeRequests] Maybe you could send them over to me and I'll say it?
[request:commitNoon] So would you be able to get it in for twelve on Thursdays, do you think? [request:warnEarly] And sort of let me know beforehand if you can't?
[nextStep:checkIn] And maybe we could have a little catch-up next week to see. [agreementCheck] Is that all right?
[thanks] Great, thanks so much. [closing] I'll let you go.
[greeting] Hello Carlos, please sit. [agenda] I want speak about report for client. [observation:threeOfFour] In last four weeks it was three times with delay.
[empathy:ackObstacles] I understand computer can have problem. [observation:noWarning] But you didn't said me nothing. [impact:clientComplained] Client is very not satisfied.
[refusal:deadlineStands] No, Friday is not possible for us. [decision:deadlineStands] Term is Thursday twelve hours.
[empathy:ackPressure] I see you are very tired. [openQuestion:probeOtherWork] Which other works you have in Wednesday?
[openQuestion:probeInvite] You can say me the truth. [reassurance:notInTrouble] I will not punish.
[thanks:thanksForHonesty] Thank you for sincerity. [observation:salesUnfair] These tasks are not your obligation. [offer:talkToSales] I will talk with chief of sales.
[decision:reportFirst] First you make report, after you help the others. [request:commitNoon] You can promise me Thursday until twelve?
[request:warnEarly] If is some problem, write me before please. [nextStep:checkIn] We make small meeting each Wednesday.
[agreement:approvePlan] Very good, so we have agreement. [closing] Have nice day.
[greeting] Good morning Carlos, hope all is well. [agenda] Actually I wanted to discuss regarding the weekly deliverable. [observation:threeOfFour] Thrice in this month it has got delayed. [impact:clientComplained] Client has escalated the same.
[observation:pattern] See, every time some or the other reason is there. [openQuestion:probeCause] What is the actual root cause?
[observation:noWarning] No prior intimation was given from your side. [impact:impact] It is creating a very bad impression.
[refusal:deadlineStands] Timeline cannot be extended at any cost. [request:commitNoon] Kindly ensure it is shared by Thursday 12 pm sharp.
[empathy:ackPressure] I can understand you are having bandwidth issues. [closedQuestion:guessSales] Is any other team assigning you work?
[reflection:ackSalesLoad] Achha, so sales people are taking up your entire day. [closedQuestion:askSalesVolume] Since how long is this happening?
[offer:routeRequests] Henceforth ask them to route it through me only. [request:declineSales] Please do not entertain such requests directly.
[request:warnEarly] In case of any blocker, revert to me well in advance. [nextStep:checkIn] We will have a sync-up call on Tuesday.
[nextStep:writeUp] I will drop a mail with the action items. [request] Please do the needful.
[agenda] I wanted to level-set on our delivery cadence. [observation:threeOfFour] We're at a twenty-five percent on-time rate for the month. [impact:clientComplained] The stakeholder has voiced concerns.
[redirect:pattern] I want to zoom out from the individual incidents. [openQuestion:probeCause] What's the systemic blocker here?
[jargon] We need to be laser focused on execution excellence. [decision:deadlineStands] The SLA is Thursday noon and that's locked.
[empathy:ackPressure] I'm hearing that you're over capacity. [openQuestion:probeOtherWork] What competing priorities are in flight?
[reflection:ackSalesLoad] So there's a shadow backlog coming in from the commercial org. [offer:routeRequests] Let's stand up an intake process that I triage.
[offer:talkToSales] I'll align with the sales VP offline. [offer:prioritise] Then we can deprioritise anything non-essential.
[request:warnEarly] Escalate risks proactively, twenty-four hours out. [nextStep:checkIn] I'll grab time on your calendar for a weekly touchpoint.
[greeting] Oh hi, sorry, I was miles away. [offTopic] This room is always freezing, isn't it? [agenda] Anyway, the report.
[observation:threeOfFour] I was going back through my sent items and things and it turns out that three of the last four didn't go until well after lunch. [observation:noWarning] Which I didn't know, because nobody told me.
[closedQuestion:askObstacles] What actually went wrong with the feed? [closedQuestion:askObstacles] Is that sorted now?
[closedQuestion:askObstacles] And what time does the data normally come through? [closedQuestion:askDuration] So when do you get going on it?
[reflection] Hang on, so you could start Wednesday but you don't. [openQuestion:probeOtherWork] Why not until Thursday?
[offTopic] My old boss used to do that to me all the time. [empathy:ackHardToRefuse] It's so awkward when they just hover there.
[closedQuestion:askSalesKnow] Does their boss know they're doing this? [closedQuestion:probeOtherWork] What sort of thing do they want?
[advice:blockTime] Could you maybe hide in a meeting room on Wednesdays with your chat turned off?
[request:commitNoon] Anyway the main thing is I really do need it there by twelve. [closing] Oh, I've got another meeting, I have to dash.
[observation:lateReports] so carlos the weekly report hasn't been making it out by the deadline [impact:clientComplained] and the client got in touch about it
[empathy:ackObstacles] yeah i get that the system was playing up [redirect:pattern] but i don't want to get into the weeds on each one
[empathy:ackPressure] you seem really under the cosh [openQuestion:probeOtherWork] what else have you got going on
[thanks:thanksForHonesty] okay thanks for being open about it [offer:routeRequests] just forward all of that to me from now on
[request:commitNoon] i need it done by thursday midday [request:warnEarly] and if it's not going to be then tell me wednesday
[nextStep:checkIn] let's have a chat friday morning and see how it went [agreementCheck] sound okay
[greeting:smallTalk] How was your weekend? [offTopic] Did you see the match?
[openQuestion:askHowGoing] Do you have any idea why I called you in?
[agreement] Yes, that's it. [observation:lateReports] It's been coming in after the deadline far too often.
[closedQuestion] How long have you been with us now? [closedQuestion] Do you enjoy the job?
[openQuestion:askClientView] Were you aware the client had noticed? [openQuestion:askClientView] How do you suppose it comes across?
[closedQuestion:askThisWeek] Where are we with the one due this week? [offer:chaseData] Shall I give the data people a nudge?
[closedQuestion:askFeasible] Honestly, is twelve o'clock too tight? [openQuestion:askNeeds] Would anything make it easier?
[openQuestion] Where do you see yourself in a couple of years?
[consequence:formalStep] I have to be clear that a repeat would mean a formal conversation. [reassurance:notInTrouble] That isn't where I want this to go.
[greeting] Carlos, hello. [observation:lateReports] Your report is coming always not in time. [openQuestion:probeCause] Why it is so?
[refusal] It is not luck. [request:ownIt] You must take the responsibility for this.
[refusal:bothMatter] I want quality and also punctuality. [refusal:stillLate] Two hours of delay is delay anyway.
[openQuestion:probeWellbeing] You have some problem in family maybe? [empathy:ackPressure] It must be heavy for you.
[openQuestion:askWhyYes] Why you don't tell them you are busy? [reassurance:noShame] It is normal to refuse, nobody will be offended.
[openQuestion:askPlan] What you propose for next week? [agreement:approvePlan] Okay, this I like.
[hedge] Look, it's probably nothing. [hedge] The timings have been a smidge off here and there.
[concession:excuseHim] Oh, well, that explains it, no one could have planned for that.
[concession:moveDeadline] Friday morning should be okay, I expect.
[agreement] Yes, sure. [concession:excuseHim] I'll smooth things over with them, don't give it another thought.
[retreat] Sorry to have made a thing of it. [closing] I'll let you get on.
[observation:lateReports] The reports have been a bit behind. [retreat] I hate having to say it.
[concession:acceptTrying] You're right, I'd sooner have it correct, even if it's a little late.
[concession:takeWork] I could probably knock out the summary for you on Thursday mornings.
[concession:acceptTrying] As long as you're making an effort, I'm happy.
[refusal:takeBack] Actually, hold on, I shouldn't have said that. [decision:reportIsYours] The whole report needs to stay with you. [decision:deadlineStands] And noon still applies.
[empathy:ackPressure] You poor thing, you're swamped. [concession:takeWork] Why don't I get Anna to do the report for a while?
[concession:moveDeadline] Let's say three o'clock and see how we get on.
[concession:allowSales] Well, if there's revenue at stake I suppose they should go first.
[concession:allowSales] I'd hate to spoil your relationship with them, so carry on for now.
[concession:acceptTrying] Only bother telling me if it's going to be really late.
[concession:acceptTrying] We don't need a meeting about it, just see how you go.
[concession:moveDeadline] I'll sound the client out about a later slot. [hedge] No promises.
[concession:moveDeadline] Go on then, Friday, but only this week.
[concession:excuseHim] I guess it has been an unusual month. [concession:excuseHim] Let's draw a line under it.
[concession:takeWork] Ping it over half done and I'll polish it up.
[concession:acceptTrying] Somewhere around lunchtime is near enough.
[concession:excuseHim] To be honest they complain about everything. [concession:excuseHim] I wouldn't worry.
[refusal:takeBack] Wait, no, I was too quick there. [refusal:deadlineStands] Friday is off the table. [request:commitNoon] It has to reach them by noon Thursday.
[refusal:takeBack] I wasn't agreeing to an extension. [decision:deadlineStands] The time hasn't changed.
[refusal:takeBack] Let me walk that back. [refusal:reportIsYours] I won't be writing any of it.
[refusal:takeBack] No, that came out wrong. [refusal:noCaveats] Best efforts isn't what I'm asking for.
[attack:sarcasm] Late to the meeting about being late, how fitting. [observation:threeOfFour] Three of four, Carlos.
[attack:sarcasm] Oh no, not the evil laptop again. [attack:insultCharacter] Do you ever tell the truth?
[dismissive] I couldn't care less about Finance. [attack:threat] Miss it again and you're out the door.
[attack:insultCompetence] A school leaver would do a better job. [attack:insultCompetence] You're dead weight.
[attack:mockHelping] So you roll over whenever Brett whistles. [attack:mockHelping] Have some self-respect.
[apology] I'm sorry, that was out of line. [explanation] I'm frustrated because I took the call. [request:commitNoon] I just need it on time.
[refusal:debateExcuse] I spoke to the data team and the feed ran perfectly that day.
[refusal:debateExcuse] Finance's correction came in at nine, which left you three hours.
[closedQuestion:debateExcuse] How does a software update take a whole afternoon? [closedQuestion:debateExcuse] Did you even log a ticket?
[refusal:debateExcuse] There are spare machines in the cupboard. [refusal:debateExcuse] So that one doesn't hold water.
[closedQuestion:debateExcuse] Can you show me those emails? [refusal:debateExcuse] Because my timeline is different from yours.
[refusal:debateExcuse] One revised figure takes five minutes to change.
[dismissive:belittle] We're all stretched, Carlos, and the rest of us cope. [dismissive] Deal with it.
[dismissive:belittle] Honestly, it's a two-letter word, a child can say it.
[dismissive:belittle] Priya has twice your load and she's never late.
[dismissive] I don't want to hear it. [request:commitNoon] Noon Thursday or don't bother. [closing] That's all.
[dismissive] Your feelings aren't my concern. [consequence:formalStep] One more and it's a written warning.
[blameShift] Look, I'm only raising this because my boss told me to. [blameShift] I'd let it go, personally.
[blameShift] The account director is insisting, so what can I do?
[hedge] It'd be good to be a bit more, you know, on top of things. [hedge] Generally speaking.
[hedge] Maybe, we'll see. [hedge] I'd have to think.
[hedge] Well, yes and no.
[attack:sarcasm] What is it this time, a solar flare? [attack:sarcasm] Do go on, I've brought popcorn.
[attack:insultCharacter] You're bone idle and you blame everyone else. [attack] I'm sick of the sight of you.
[attack:threat] I could have your replacement here by Monday. [attack:threat] Remember who signs off your pay.
[attack:insultCompetence] Are you too thick to read a calendar? [attack] Bloody hell.
[apology] I lost my temper and I apologise. [praise:goodWork] You're better at this than I just made out. [openQuestion:probeCause] Can we start again with what's going wrong?
[attack:mockHelping] You're a wet blanket who lets anybody walk over him. [attack:sarcasm] Employee of the month, for the wrong department.
[attack:insultCharacter] That's a load of rubbish and you know it. [attack:insultCharacter] You're a weasel.
[attack:sarcasm] My heart bleeds for you. [dismissive] Moving on.
[reassurance] No problem at all, you're here now. [observation:threeOfFour] In the past four weeks the client got their report late three times. [observation:noWarning] You didn't give me advance notice once. [openQuestion:askHowGoing] I'd like your view on that.
[redirect:pattern] We could spend an hour on each of those and be no further forward. [impact:impact] From the client's chair it simply looks like we don't keep our word.
[agreement] It does, yes. [impact:clientComplained] They've told me in writing that they're dissatisfied. [decision:deadlineStands] Our commitment to them is twelve o'clock.
[empathy:ackPressure] I get the impression you're being pulled in several directions. [openQuestion:probeOtherWork] What would I see if I sat next to you on a Wednesday?
[reassurance:notInTrouble] No one is going to get into trouble. [openQuestion:probeOtherWork] Which floor are we talking about?
[reflection:ackSalesLoad] Now I understand why a one-hour glitch was enough to sink it. [thanks:thanksForHonesty] It helps enormously to know.
[empathy:ackHardToRefuse] I know you care what they think of you. [reassurance:salesWillCope] Having limits won't make you difficult. [offer:talkToSales] I'll explain to them that it's my decision.
[openQuestion:askOwnPart] Knowing all that, what would you say your own contribution was?
[thanks:thanksForHonesty] Thanks for owning it so plainly. [request:commitNoon] Will you commit to getting it out by noon from this week?
[request:warnEarly] Come and find me the minute you suspect it won't make it. [nextStep:checkIn] I'd like us to meet on Wednesday at four to see where it stands.
[agenda] I'll get right to the point. [observation:lateReports] The client's weekly numbers haven't been arriving when they should. [impact:impact] It's starting to hurt the relationship.
[refusal] I wouldn't call it that, no. [observation:pattern] When it happens three times, something else is going on. [openQuestion:probeCause] What's the common thread?
[refusal:deadlineStands] A later deadline would just move the problem. [openQuestion:probeCause] I'd rather find out why this one isn't working.
[empathy:ackPressure] That sigh tells me it's been wearing on you. [openQuestion:askSalesWho] Who thinks you're incredibly fast?
[reassurance:noShame] You won't sound feeble to me. [openQuestion:probeInvite] Try me.
[empathy:ackHardToRefuse] It feels good to be the person people turn to. [decision:reportFirst] But it can't be at the cost of your core work.
[refusal] No, I don't want you staying later. [offer:prioritise] I want fewer things on your list, so let's prune it together tomorrow.
[offer:routeRequests] You don't have to resist anybody, just hand them to me. [praise:confidence] And I'd bet on you.
[agreement] That's right, every week. [request:warnEarly] And when something does break, I want a message that same hour.
[agreement] Good idea. [nextStep:checkIn] Put us down for the fifteenth at eleven.
[greeting] Hi Carlos, how are you today? [agenda] I'd like to spend a few minutes on the Thursday report.
[praise:goodWork] The insight in it is first class. [observation:threeOfFour] However, it was delivered after the deadline three weeks out of the last four. [impact:clientComplained] And that has led to a complaint.
[empathy:ackObstacles] I appreciate that you can't control when Finance revises things. [request:warnEarly] You can control whether I know, so keep me informed when it's at risk.
[refusal] I wouldn't, actually. [refusal:bothMatter] A flawless report that misses their meeting isn't doing its job.
[empathy:ackPressure] You're clearly working very long hours. [openQuestion:probeCause] Something isn't adding up for me, so what am I missing?
[closedQuestion:guessSales] Could it be that people are coming to you directly with their own asks?
[closedQuestion:askSalesVolume] How many came in last week? [openQuestion:askWhyYes] And what goes through your head when they ask?
[empathy:ackHardToRefuse] You didn't want to be the reason a deal fell through. [observation:salesUnfair] That weight should never have been put on you.
[advice:practiseNo] How about answering, happy to, once the client report is out? [offer:talkToSales] I'll support you if they push.
[request:commitNoon] What I need from you is simple, the report by twelve each Thursday. [agreementCheck] Can you do that?
[nextStep:checkIn] Let's have a standing slot on Wednesdays until the end of February. [reassurance:notPolicing] After that I'll happily get out of your hair.
[agenda] There's something serious I need to cover. [impact:clientComplained] We received a complaint about late reporting. [observation:threeOfFour] I checked, and they're right, it's three of the last four.
[reassurance:notInTrouble] I'm not suggesting you've invented anything. [redirect:pattern] The reasons can all be true and we'd still have a problem.
[request:ownIt] I haven't yet heard the word I in any of this. [request:ownIt] Are you willing to accept that some of it is yours?
[refusal:reportIsYours] Finishing it for you wouldn't fix anything. [decision:reportIsYours] It belongs with you from start to end.
[empathy:ackPressure] It must be frustrating never to get a clear run. [openQuestion:probeOtherWork] What are the interruptions about?
[reflection:ackSalesLoad] So you've been quietly absorbing all of this for two months. [empathy] That sounds lonely.
[ownership:managerFault] I take some responsibility for not seeing it. [request:declineSales] Your side is to stop agreeing on the spot.
[refusal:deadlineStands] I can't give you until Friday, even once. [offer:talkToSales] Let me ring Brett and reset his expectations.
[agreementCheck:askRecap] Could you summarise where we've got to? [agreement:approvePlan] Yes, that's it precisely.
[thanks] I appreciate your time. [closing] See you at stand-up.
[observation:threeOfFour] Carlos, that's the third late report this month. [openQuestion:askWhyNoWarning] Was there a reason you didn't say anything?
[reflection] You thought you'd pull it off each time. [request:warnEarly] In future, tell me even if you think you might still make it.
[redirect:sameStandard] This isn't about anybody else on the team. [redirect:sameStandard] I hold them to exactly the same thing.
[reassurance:notInTrouble] I'm not questioning your commitment. [impact:impact] I'm worried because their renewal is coming up.
[empathy:ackPressure] That sounds like no way to work. [openQuestion:probeOtherWork] Tell me about the unofficial column.
[observation:salesUnfair] They have a whole operations team for that. [offer:routeRequests] I want every one of those requests copied to me.
[refusal:noCaveats] Barring surprises is the part I can't accept. [request:commitNoon] I need noon, surprises included.
[advice:blockTime] Treat Wednesday at five as your real deadline. [nextStep:checkIn] I'll check in with you then.
[agreement] Yes, it's about the timing. [observation:lateReports] It's been consistently behind.
[agreement] That's right. [observation:threeOfFour] Three times in four weeks, to be exact.
[refusal] It's not the content. [observation:lateReports] It's when it arrives.
[praise:goodWork] The numbers are spot on. [observation:lateReports] The issue is that it's not getting there by noon.
[agreement] Yes, there is. [request:commitNoon] I want the report sent on schedule.
[observation:lateReports] The headline is that you're missing deadlines. [observation:noWarning] And you aren't telling anyone.
[agreement] Yes, it matters a great deal. [impact:impact] They make spending decisions off it that same day.
[refusal:stillLate] It matters to the people waiting for it. [refusal:stillLate] Twelve-thirty would be late, never mind four.
[refusal:stillLate] It's serious whether it's an hour or a day. [impact:clientComplained] Serious enough that they complained.
[refusal:stillLate] The size of the delay isn't the point. [decision:deadlineStands] We said twelve.
[refusal:stillLate] There's no such thing as a bit late here. [impact:impact] It's about whether they can depend on us.
[refusal:stillLate] Those few hours are exactly when they need it. [refusal] So don't minimise it.
[refusal:stillLate] Five past is a miss as far as they're concerned. [agreementCheck] Understood?
[refusal:stillLate] Same afternoon is not the same as on time. [observation:pattern] And it wasn't a one-off.
[refusal:bothMatter] Nobody's asking you to skip the checks. [advice:blockTime] Leave room for them by beginning sooner.
[refusal:bothMatter] I expect accurate work delivered when it's due. [praise:goodWork] You're more than capable of that.
[refusal:bothMatter] Don't make me pick, because the client pays for both. [decision:deadlineStands] The cut-off is still midday.
[refusal:bothMatter] Error-free is great but timeliness counts just as much. [openQuestion:askPlan] How do we get the two together?
[refusal:bothMatter] It needs to be right and it needs to be punctual. [advice:sendPartial] Where you can't verify something, say so in the cover note.
[refusal:bothMatter] Those two things aren't in competition. [openQuestion:probeCause] What's stopping you doing the checks earlier?
[refusal:bothMatter] Correct but late is only half the job. [agreementCheck] Do you see that?
[refusal:reportIsYours] No, I've got my own work to do. [decision:reportIsYours] You're the analyst on this account.
[refusal:reportIsYours] I'm not going to rescue it on Thursday mornings. [offer:prioritise] I will help you clear space for it.
[decision:reportIsYours] The summary's part of the report and the report is your job. [refusal] So no.
[refusal:reportIsYours] Handing bits to me isn't the solution. [openQuestion:askPlan] What else could you try?
[refusal:reportIsYours] I won't reassign it. [praise:goodWork] You're the right person for it.
[decision:reportIsYours] This one is yours to deliver, nobody else's. [offer:talkToSales] I'll support you in other ways.
[refusal:reportIsYours] Don't send me raw tables. [request:commitNoon] Send the client a finished report by twelve.
[redirect:sameStandard] I'm not picking on you, Carlos. [impact:clientComplained] Yours is the one a client complained about.
[redirect:sameStandard] You wouldn't know if they'd been in this room. [redirect] Let's stick to your work.
[redirect:sameStandard] What other people do is between me and them. [redirect:pattern] Let's stay on the last four weeks.
[redirect:sameStandard] Everybody gets the same expectation from me. [reassurance:notInTrouble] This isn't a witch hunt.
[redirect:sameStandard] It's not selective at all. [redirect:sameStandard] I'd say this to anyone with that record.
[redirect:sameStandard] We are speaking now about you, not colleagues. [request:ownIt] Please answer for your own work.
[redirect:sameStandard] Leave the rest of the team out of it. [openQuestion:askOwnPart] What could you have done?
[refusal:takeBack] Sorry, I gave you the wrong impression. [decision:deadlineStands] There's no leeway on Thursday.
[refusal:takeBack] I need to retract what I said a moment ago. [observation:pattern] It isn't just bad luck.
[refusal:takeBack] Ignore my last answer, I caved. [decision:reportFirst] The report goes before any sales job.
[refusal:takeBack] Thinking about it, that was a mistake. [refusal:deadlineStands] We're keeping the original time.
[refusal:takeBack] No, I'm not letting you off the hook. [request:commitNoon] I still expect it at noon.
[refusal:takeBack] You've read too much into that. [refusal] Nothing is being relaxed.
[refusal:takeBack] I agreed too fast. [refusal:reportIsYours] I can't take that page after all.
[refusal:takeBack] Cancel that. [decision:deadlineStands] Twelve o'clock, as before.
[consequence:formalStep] If we're back here next month, I'll have to put you on a plan. [reassurance] I don't think we will be.
[consequence:formalStep] You should know that further misses will be documented. [agreementCheck] Is that clear?
[consequence:formalStep] Keep this up and it'll hit your rating. [request:commitNoon] So get it in on time.
[consequence:formalStep] In case it repeats I will have to inform HR. [request] Please take it seriously.
[consequence:formalStep] This is an informal chat today, but the next one wouldn't be. [reassurance:notInTrouble] I'd much rather help you.
[consequence:formalStep] Any more unannounced delays and we go down the official route. [request:warnEarly] So talk to me first.
[refusal:noCaveats] I'm not after effort, I'm after a result. [request:commitNoon] Commit to the time.
[refusal:noCaveats] An aim isn't a promise. [request:commitNoon] Will you do it?
[refusal:noCaveats] Take out the as long as and say it again. [silence] I'll wait.
[refusal:noCaveats] No, that won't do. [refusal:noCaveats] It has to be all weeks, not the easy ones.
[refusal:noCaveats] In principle isn't a yes. [request:warnEarly] Will you warn me or won't you?
[refusal:noCaveats] Lose the small print, Carlos. [request:commitNoon] Noon on Thursday, full stop.
[refusal:noCaveats] You've been trying already and here we are. [openQuestion:askPlan] What will actually be different?
[refusal:noCaveats] I need a definite answer without conditions. [agreementCheck] Do I have one?
[refusal:noCaveats] Probably doesn't cut it. [request:commitNoon] I want a guarantee on twelve o'clock.
[offer:chaseData] If the feed is unreliable, I'll take that up with engineering. [decision:deadlineStands] The deadline holds either way.
[offer:chaseData] I'll ask Finance to lock their numbers by Tuesday. [request:warnEarly] You tell me if they don't.
[offer:chaseData] Let's get IT to swap that laptop. [redirect:pattern] Then we can stop talking about it.
[offer:chaseData] Leave the upstream teams to me. [request:ownIt] You look after your end.
[offer:chaseData] I can put pressure on whoever supplies the data. [openQuestion:askNeeds] Would that help?
[offer:chaseData] I will request IT to disable the updates on Thursdays. [agreementCheck] Fine?
[offer:chaseData] Happy to escalate any late inputs for you. [explanation:warnEarly] I can only do that if I know in time.
[offer:chaseData] I'll see whether the feed can run overnight instead. [advice:blockTime] Then you could begin first thing.
[advice:sendPartial] When Finance is slow, go without their line and mention it. [decision:deadlineStands] It still leaves at twelve.
[advice:sendPartial] Get the main tables to them on time and let the appendix follow. [agreementCheck] Could that work?
[advice:sendPartial] Done is better than perfect here. [advice:sendPartial] You can always issue a correction.
[advice:sendPartial] Put draft on it and hit send. [impact:impact] They'd rather have something for the meeting.
[advice:sendPartial] Use an estimate and flag it as one. [request] Don't hold the whole thing for one cell.
[advice:sendPartial] Send whatever is ready by the deadline and top it up afterwards. [request:warnEarly] And copy me so I know.
[advice:sendPartial] If data is not complete, send without it and write a remark. [explanation] Client will understand.
[offer:prioritise] Let's lay out everything you're doing and decide what goes. [decision:reportFirst] The report stays at the top.
[offer:prioritise] I can park the quarterly deck to give you room. [request:commitNoon] But I need Thursday to hold.
[offer:prioritise] When two things collide, bring it to me and I'll choose. [explanation] That's what I'm for.
[offer:prioritise] Track your time for a week so we can both see it. [nextStep:checkIn] We'll go over it on Monday.
[offer:prioritise] Make me a list of every open ask. [offer:prioritise] We'll cross half of them off.
[offer:prioritise] I could excuse you from the Wednesday meetings. [openQuestion:askNeeds] What else would free you up?
[offer:prioritise] Let's rebalance your other tasks. [decision:reportIsYours] The report itself stays put.
[nextStep:writeUp] I'll ping you the bullet points after this. [agreementCheck] Anything I've missed?
[nextStep:writeUp] Could you email me the plan by end of today? [thanks] Thanks.
[nextStep:writeUp] So neither of us forgets, I'll type this up. [reassurance:notInTrouble] It's not going on any file.
[nextStep:writeUp] You'll have a note from me within the hour confirming it. [closing] That's us done.
[nextStep:writeUp] Let's capture the three commitments in our shared doc. [nextStep:checkIn] We'll revisit them on the first.
[nextStep:writeUp] I'm going to send over a written recap. [request] Reply to say you agree.
[nextStep:writeUp] I'll stick it all in an email. [closing] Cheers, Carlos.
[reassurance:notPolicing] This isn't me keeping tabs on you. [reassurance:notPolicing] It's so you're not alone with it.
[reassurance:notPolicing] Of course I trust you. [reassurance:notPolicing] The catch-ups will stop once it's running smoothly.
[reassurance:notPolicing] I've no wish to micromanage. [nextStep:checkIn] Five minutes on a Wednesday is all I mean.
[reassurance:notPolicing] Think of it as backup, not a test. [agreementCheck] Okay?
[reassurance:notPolicing] I won't be chasing you hourly. [request:warnEarly] Just tell me when it matters.
[reassurance:notPolicing] It's only for a few weeks. [praise:goodWork] I know you're a professional.
[reassurance:notPolicing] It is not for control you, it is for help. [reassurance] Don't worry.
[ownership:managerFault] I ought to have come to you after the first one. [apology] I'm sorry about that.
[ownership:managerFault] Part of this is my failing, I never told you that you could refuse. [reassurance:noShame] You can.
[ownership:managerFault] I dropped the ball by not asking sooner. [request:ownIt] I need you to own your half too.
[ownership:managerFault] I should've been protecting your time. [offer:routeRequests] I will be from now on.
[ownership:managerFault] That's my oversight as your manager. [offer:talkToSales] I'll put it right with their team.
[ownership:managerFault] Maybe I wasn't clear about how much noon matters. [decision:deadlineStands] So to be clear, it's a hard deadline.
[ownership:managerFault] I feel bad that I didn't pick up on it. [empathy:ackPressure] You've been struggling for a while.
[agreement:approvePlan] Brilliant, that's all I wanted. [closing] Have a good one.
[agreement:approvePlan] Now we're getting somewhere. [nextStep:checkIn] Let's see how it looks next Thursday.
[agreement:approvePlan] That sounds workable to me. [thanks] Thanks for thinking it through.
[agreement:approvePlan] Spot on, do exactly that. [reassurance] You'll be fine.
[agreement:approvePlan] Great, I'm going to hold you to it. [nextStep:writeUp] I'll send it round in writing.
[agreement:approvePlan] Music to my ears. [thanks:thanksForHonesty] And thank you for not dodging it.
[agreement:approvePlan] Excellent, we've got a way forward. [closing] Let's wrap up there.
[agreement:approvePlan] Good, I'm pleased to hear that. [openQuestion:askNeeds] Anything else you need?
[observation:salesUnfair] Sales has no business assigning you work. [offer:talkToSales] I'll tell them so.
[observation:salesUnfair] They've been getting a free analyst. [request:declineSales] That ends today.
[observation:salesUnfair] Brett isn't your boss. [offer:routeRequests] If he wants your time he asks me.
[observation:salesUnfair] Their poor planning shouldn't be your crisis. [decision:reportFirst] Your own deadline comes before theirs.
[observation:salesUnfair] It's not fair of them to lean on you like that. [reassurance:notInTrouble] I don't blame you for it.
[observation:salesUnfair] You weren't hired to build their pitches. [request:declineSales] Please hand those back.
[closedQuestion:askWhenKnew] At what stage did it become obvious last week? [openQuestion:askWhyNoWarning] And what stopped you calling me then?
[closedQuestion:askWhenKnew] Did you already know on the Wednesday? [request:warnEarly] Because that's when I want to hear.
[closedQuestion:askWhenKnew] How far ahead can you normally see a miss coming? [silence] Have a think.
[closedQuestion:askWhenKnew] Was it a last-minute thing or did you have some idea? [reassurance:notInTrouble] I'm only trying to understand.
[closedQuestion:askWhenKnew] When you understood that you will not finish? [openQuestion:askWhyNoWarning] Why you didn't write me?
[closedQuestion:askWhenKnew] Surely you knew by Thursday morning? [observation:noWarning] Yet I got nothing.
[closedQuestion:askThisWeek] Is this Thursday's going to make it? [openQuestion:askNeeds] Need anything for it?
[closedQuestion:askThisWeek] How's the current report shaping up? [request:warnEarly] Say now if it's in doubt.
[closedQuestion:askThisWeek] Have you made a start on the next one? [advice:blockTime] If not, set the template up today.
[closedQuestion:askThisWeek] What could derail it this week? [offer:prioritise] Let's clear that now.
[closedQuestion:askThisWeek] What is the status for coming Thursday? [request:commitNoon] I want no slippage.
[closedQuestion:askThisWeek] Have you promised anybody anything for this week? [openQuestion:probeInvite] Be honest.
[closedQuestion:askObstacles] What did the laptop actually do? [empathy:ackObstacles] That does sound irritating.
[closedQuestion:askObstacles] How often is the feed delayed? [offer:chaseData] I can raise it if it's regular.
[closedQuestion:askObstacles] Tell me about the Finance issue. [closedQuestion:askObstacles] How long did that hold you up?
[closedQuestion:askObstacles] What's the context you mentioned? [silence] I'm listening.
[closedQuestion:askObstacles] Who sends you the data, and when? [closedQuestion:askDuration] And how long do you need after that?
[closedQuestion:askObstacles] Are those problems likely to come back? [openQuestion:askPlan] What's your fallback?
[closedQuestion:askObstacles] What were the stories, briefly? [hedge] Just so I know.
[closedQuestion:askDeadline] What time is the client expecting it? [openQuestion:askHowGoing] And have we been hitting that?
[closedQuestion:askDeadline] You do know it's meant to go at twelve? [openQuestion:probeCause] Then why doesn't it?
[closedQuestion:askDeadline] Is there any doubt in your mind about the cut-off? [backchannel] Good.
[closedQuestion:askDeadline] Tell me when the deadline is, as you understand it. [agreement] Correct.
[closedQuestion:askDeadline] Did anyone ever tell you noon was optional? [decision:deadlineStands] It isn't.
[closedQuestion:askDeadline] By when it must be sent? [agreement] Yes, exactly so.
[closedQuestion:askFeasible] Is Thursday noon a reasonable ask? [openQuestion:probeInvite] I want your honest answer.
[closedQuestion:askFeasible] If you had no distractions, could you do it in the time? [openQuestion:probeCause] So what's the obstacle?
[closedQuestion:askFeasible] Is there actually enough time between the data and the deadline? [backchannel] I see.
[closedQuestion:askFeasible] Out of ten, how sure are you that it's doable? [openQuestion:askNeeds] What would raise that?
[closedQuestion:askFeasible] Do you feel the schedule itself is unfair? [decision:deadlineStands] Because I can't change it.
[closedQuestion:askFeasible] Without the sales stuff, would noon be a problem? [agreement:approvePlan] Good, then we know what to do.
[closedQuestion:askDuration] Roughly how big a job is the report? [closedQuestion:askDuration] Is most of it manual?
[closedQuestion:askDuration] What goes into it each week? [advice:blockTime] Could any of that be done ahead?
[closedQuestion:askDuration] What day do you normally start on it? [advice:blockTime] Bring that forward.
[closedQuestion:askDuration] How long do the checks take you? [refusal:bothMatter] Keep them, and still hit noon.
[closedQuestion:askDuration] Is it a half-day task or more? [backchannel] Right.
[openQuestion:askClientView] Put yourself in their shoes, how would it look? [openQuestion:askOwnPart] And what does that tell you about your part?
[openQuestion:askClientView] Do you get why I'm taking this seriously? [impact:impact] They're our second biggest account.
[openQuestion:askClientView] What do you think happens at their end when it doesn't arrive? [impact:impact] Six people sit there waiting.
[openQuestion:askClientView] Have they ever mentioned it to you directly? [impact:clientComplained] Well, they mentioned it to me.
[openQuestion:askClientView] Would you keep paying a supplier who did that? [impact:impact] That's the risk we're running.
[openQuestion:askClientView] Can you appreciate how that made me look? [observation:noWarning] I knew nothing when they rang.
[openQuestion:askGoodWeek] What worked in the week you made it? [openQuestion:askPlan] Can we repeat that?
[openQuestion:askGoodWeek] You were always punctual last year, what's different now? [openQuestion:probeWellbeing] Has something happened?
[openQuestion:askGoodWeek] How come the third week was fine? [reflection] So it was quieter.
[openQuestion:askGoodWeek] Think about the one that went out on time, what did you do? [backchannel] Mm-hm.
[openQuestion:askGoodWeek] Before it was always in time, what has changed? [openQuestion:probeInvite] Tell me please.
[openQuestion:askGoodWeek] Why was the conference week easier? [closedQuestion:guessSales] Was it sales who were away?
[openQuestion:askHowGoing] How would you rate your delivery this month? [observation:threeOfFour] I make it one on time in four.
[openQuestion:askHowGoing] How many of the last four met the deadline? [agreement] That's my count too.
[openQuestion:askHowGoing] What's your own read on the past few weeks? [silence] No hurry.
[openQuestion:askHowGoing] How are things going with the client report? [openQuestion:askHowGoing] Any issues with timing?
[openQuestion:askHowGoing] What time did it go out last Thursday? [refusal:stillLate] That's hours over.
[agreementCheck:askRecap] Just so we're aligned, what have you agreed to? [nextStep:writeUp] I'll write it down as you go.
[agreementCheck:askRecap] Repeat it back to me, would you? [agreement:approvePlan] Perfect, that's the deal.
[agreementCheck:askRecap] What are your takeaways from today? [thanks] Thank you.
[agreementCheck:askRecap] Give me the plan in one sentence. [praise] Nicely put.
[agreementCheck:askRecap] So remind me what happens from now on. [agreement] Correct.
[agreementCheck:askRecap] Can you list the actions for me? [closing] Then we're finished.
[openQuestion:askNextTime] What's your line when the next rep wanders over? [advice:practiseNo] Let's try it out loud.
[openQuestion:askNextTime] And when he says it'll only take five minutes? [offer:routeRequests] That's when you send him to me.
[openQuestion:askNextTime] Do you reckon you can actually turn him away? [offer:talkToSales] I'll be right behind you.
[openQuestion:askNextTime] How will you respond if they message on Wednesday? [agreement:approvePlan] That'll do nicely.
[openQuestion:askNextTime] If the feed's down again next week, what do you do? [request:warnEarly] You tell me straight away.
[openQuestion:askNextTime] Imagine they come tomorrow, what you will do? [backchannel] Okay.
[openQuestion:askWhyYes] What is it about them that makes refusing so hard? [empathy:ackHardToRefuse] I know they're charming.
[openQuestion:askWhyYes] Have you ever told one of them you're busy? [reassurance:noShame] It's allowed, you know.
[openQuestion:askWhyYes] Why does their work feel more urgent than ours? [decision:reportFirst] Because it isn't.
[openQuestion:askWhyYes] Are you worried they'll complain about you? [offer:talkToSales] If they do, it comes to me.
[openQuestion:askWhyYes] What's the worst that could happen if you declined? [silence] Take a second.
[openQuestion:askWhyYes] How come you never pushed back? [reassurance:notInTrouble] No judgement.
[closedQuestion:askSalesWho] Who's the main culprit? [offer:talkToSales] I'd like a quiet word with them.
[closedQuestion:probeOtherWork] What do they usually need from you? [observation:salesUnfair] They could get that from the dashboard.
[closedQuestion:askSalesWho] Do they email or just show up? [offer:routeRequests] Either way, redirect them to me.
[closedQuestion:askSalesWho] Are they aware it's making you late? [closedQuestion:askSalesWho] Has their head of department okayed it?
[closedQuestion:askSalesWho] Is Brett the only one? [closedQuestion:askSalesVolume] How often is he at your desk?
[closedQuestion:askSalesVolume] What does that come to over a week? [observation:salesUnfair] That's more than a full day.
[closedQuestion:askSalesVolume] When did all this begin? [openQuestion:askWhyNoWarning] Why didn't you bring it to me?
[closedQuestion:askSalesVolume] Is it a couple of things or dozens? [offer:prioritise] Write them all down for me.
[closedQuestion:askSalesVolume] How long does a typical favour take? [reflection:ackSalesLoad] So they're never really five minutes.
[concession:allowSales] If Brett really needs it, I suppose the client can hang on an hour. [hedge] Within reason.
[concession:allowSales] You can keep doing their bits as long as you're happy to stay late.
[concession:allowSales] Big deals are an exception, obviously. [concession:allowSales] Use your judgement on which goes first.
[concession:allowSales] I don't want a fight with sales, so let's leave that arrangement alone.
[concession:allowSales] Sure, try juggling both for a bit longer. [hedge] We'll see.
[concession:allowSales] You've promised him now, so do his first.
[concession:allowSales] Okay, help them when they ask, report can be after.
[concession:allowSales] They do bring in the money, so fair enough, put them ahead.
[concession:moveDeadline] Would close of business suit you better? [concession:moveDeadline] I can live with that.
[concession:moveDeadline] Let's make Friday the official day from now on.
[concession:moveDeadline] Have until four this week. [concession:excuseHim] I'll make something up for the client.
[concession:moveDeadline] I dare say they could wait until the next morning.
[concession:moveDeadline] We can stretch it by a couple of hours if that helps.
[concession:moveDeadline] Fine, we shift deadline to Monday.
[concession:moveDeadline] I'll try to renegotiate the time with them. [empathy:ackPressure] You've enough on.
[concession:moveDeadline] Pick a day that works for you and I'll sell it to them.
[concession:takeWork] Okay, I'll do the front page. [concession:takeWork] You just get me the tables.
[concession:takeWork] If you're stuck on Thursday, hand it over and I'll get it across the line.
[concession:takeWork] It's quicker if I just take it back myself.
[concession:takeWork] I'll put one of the juniors on it instead of you.
[concession:takeWork] Let me do this week's so you can catch your breath.
[concession:takeWork] I don't mind running the checks for you.
[concession:takeWork] We could alternate weeks, you and me.
[concession:excuseHim] Yeah, that is just unlucky, isn't it? [concession:excuseHim] Forget I mentioned it.
[concession:excuseHim] I can see none of it was down to you. [retreat] Sorry for doubting you.
[concession:excuseHim] With all that going wrong, anyone would have been late.
[concession:excuseHim] Okay, those are good reasons, so no harm done.
[concession:excuseHim] I'm sure it'll sort itself out. [closing] Thanks for explaining.
[concession:excuseHim] True, you can't be blamed for other people's data.
[concession:acceptTrying] Your best is all anyone can ask. [concession:acceptTrying] Just aim for noon where possible.
[concession:acceptTrying] Three weeks in four would be a fine start.
[concession:acceptTrying] I suppose a couple of hours isn't the end of the world.
[concession:acceptTrying] Yes, accuracy matters more, so don't rush it.
[concession:acceptTrying] That's good enough for me, give it a go.
[concession:acceptTrying] No, don't bother me with maybes, just send it when it's ready.
[refusal:debateExcuse] The feed was only twenty minutes behind, I looked it up. [closedQuestion:debateExcuse] So where did the other four hours go?
[refusal:debateExcuse] My laptop did the same update in ten minutes.
[refusal:debateExcuse] Finance told me they changed nothing that week.
[closedQuestion:debateExcuse] Why couldn't you just use the desktop in the corner? [refusal:debateExcuse] It has the same software.
[refusal:debateExcuse] You had the data on Wednesday, it's there in the timestamp.
[refusal:debateExcuse] IT sent three reminders about that update. [refusal:debateExcuse] You could have run it overnight.
[refusal:debateExcuse] Let's take the feed first, because I don't think that's accurate.
[refusal:debateExcuse] That story about Finance doesn't match what I was told.
[dismissive:belittle] It's six hours of work, for goodness' sake. [dismissive:belittle] Anybody could fit that in.
[dismissive:belittle] I work till eight too and you don't hear me going on about it.
[dismissive:belittle] The last analyst managed it with no fuss.
[dismissive:belittle] Oh come on, it's hardly a hardship. [dismissive] Get on with it.
[dismissive:belittle] All you have to do is refuse, what's so difficult?
[dismissive:belittle] Everybody gets interrupted, that's called having a job.
[attack:mockHelping] Do you fetch their coffee as well? [attack:mockHelping] What a good little errand boy.
[attack:mockHelping] Scared of Brett, are we? [attack:mockHelping] That's embarrassing for a grown adult.
[attack:mockHelping] You've got the backbone of a jellyfish.
[attack:mockHelping] They don't like you, they just know you're a mug.
[attack:mockHelping] Stop being such a wimp. [attack:mockHelping] It's feeble.
[attack:mockHelping] You're a yes-man and a soft touch.
[attack:threat] I will personally make sure you never get promoted.
[attack:threat] Cross me again and see what happens. [attack:threat] I can make things very unpleasant.
[attack:threat] You'd better start updating your CV.
[attack:threat] Say Finance one more time and you're finished here.
[attack:threat] I'll give you a reference that follows you for life.
[attack:threat] I'll fire you so fast your head will spin.
[attack:insultCompetence] You're clearly out of your depth. [attack:insultCompetence] I don't know what we pay you for.
[attack:insultCompetence] You couldn't hit a deadline if it stood still.
[attack:insultCompetence] This is amateur hour and you're the amateur.
[attack:insultCompetence] You are totally good for nothing.
[attack:insultCompetence] A spreadsheet macro has more sense than you.
[attack:insultCharacter] You're a born excuse-maker with no integrity.
[attack:insultCharacter] I think you sit there all day doing sod all.
[attack:insultCharacter] You've been sneaking around behind my back like a rat.
[attack:insultCharacter] You're a flake and everybody knows it.
[attack:insultCharacter] You can't be bothered, that's the truth of it.
[attack:sarcasm] Ah, the stairs, of course, those treacherous stairs.
[attack:sarcasm] Shall I ask the client to move Thursday for you?
[attack:sarcasm] Amazing how disaster only ever strikes you.
[attack:sarcasm] A whole third, how very generous of you.
[attack:sarcasm] I'll alert the Vatican, we have a martyr.
[openQuestion:probeWellbeing] Is there anything outside the office I should know about? [reassurance:notInTrouble] You needn't give details.
[openQuestion:probeWellbeing] How are you managing with all this? [empathy:ackPressure] It seems to be taking a toll.
[openQuestion:probeWellbeing] Are you sleeping all right? [empathy:ackPressure] Those hours would flatten anyone.
[openQuestion:probeWellbeing] Is everything fine with you, personally? [reassurance] I'm asking because I care.
[openQuestion:probeWellbeing] How do you feel now that you've said it? [thanks:thanksForHonesty] I'm glad you did.
[openQuestion:probeWellbeing] You don't seem yourself, is something up? [openQuestion:probeInvite] Talk to me.
[openQuestion:probeInvite] You started to say something there. [openQuestion:probeInvite] Please finish it.
[openQuestion:probeInvite] I won't forget you said that, so go on. [reassurance:notInTrouble] It's safe to say.
[openQuestion:probeInvite] That didn't look like nothing. [openQuestion:askSalesWho] Who keeps messaging you?
[openQuestion:probeInvite] Just say it however it comes out. [reassurance:noShame] I won't think badly of you.
[openQuestion:probeInvite] Give me the unofficial version. [empathy:ackPressure] I can see it's weighing on you.
[openQuestion:probeInvite] I need the whole picture, Carlos. [reassurance:notInTrouble] You're not landing anybody in it.
[openQuestion:probeInvite] There's something you're holding back. [openQuestion:probeCause] What is it?
[openQuestion:probeInvite] Keep going, I'm interested. [openQuestion:probeCause] Embarrassing how?
[closedQuestion:guessSales] Have you been doing jobs on the side for someone? [reassurance:notInTrouble] It's okay if so.
[closedQuestion:guessSales] Is it the sales guys who keep stopping by? [openQuestion:probeInvite] You can say.
[closedQuestion:guessSales] I wonder if you find it hard to turn people away. [agreementCheck] Am I close?
[closedQuestion:guessSales] Are other managers handing you things? [openQuestion:probeOtherWork] What kind?
[closedQuestion:guessSales] It sounds like you're doing favours for half the building. [closedQuestion] Is that right?
[closedQuestion:guessSales] Is marketing or somebody borrowing you? [openQuestion:askWhyNoWarning] Why haven't I heard?
[closedQuestion:guessSales] Are you taking on work that didn't come from me? [openQuestion:probeInvite] Tell me straight.
[openQuestion:probeOtherWork] What do you mean you never get a Wednesday to yourself? [empathy:ackPressure] That sounds wearing.
[openQuestion:probeOtherWork] If not your own work, then what are you doing all day? [reassurance:notInTrouble] It's a genuine question.
[openQuestion:askSalesWho] Who are you trying to keep happy? [empathy:ackPressure] It sounds like a strain.
[openQuestion:probeOtherWork] Another one of what? [empathy:ackPressure] You're obviously in demand.
[openQuestion:probeOtherWork] Can you give me an example of these odds and ends? [openQuestion:askSalesWho] Who are they for?
[openQuestion:askSalesWho] Who is it that stops by? [openQuestion:probeOtherWork] And what do they want?
[openQuestion:probeOtherWork] Take me through last Wednesday hour by hour. [silence] In your own time.
[openQuestion:probeWorkload] Have you got too much on? [openQuestion:probeOtherWork] What are you producing besides the report?
[openQuestion:probeCause] If it isn't technical, what kind of problem is it? [empathy] I can tell this is awkward.
[openQuestion:probeCause] Why is there no slack? [empathy:ackPressure] You sound as if you're permanently catching up.
[openQuestion:probeCause] Setting the glitches aside, what's underneath? [empathy:ackObstacles] I'm sure they were maddening.
[openQuestion:probeCause] So what's the rest of the story? [reassurance:notInTrouble] I'm on your team here.
[openQuestion:probeCause] What makes you hesitate to promise? [empathy] You seem uneasy.
[openQuestion:probeCause] What's stopping you from getting it done? [openQuestion:askNeeds] How can I make it easier?
[openQuestion:askOwnPart] If you set Finance and the feed aside, what's left that's yours? [silence:defer] Think about it.
[openQuestion:askOwnPart] With hindsight, is there anything you'd do another way? [backchannel] Go on.
[openQuestion:askOwnPart] What choices did you make that led here? [reassurance:notInTrouble] This isn't a trap.
[openQuestion:askOwnPart] Where do you come into it, Carlos? [observation:pattern] So far it's all been other people.
[openQuestion:askOwnPart] How much of this could you have influenced? [request:ownIt] I think it's more than a third.
[openQuestion:askPlan] What's your proposal, other than a new deadline? [decision:deadlineStands] Because that's fixed.
[openQuestion:askPlan] How do we make sure there isn't a fourth? [openQuestion:askNeeds] What can I contribute?
[openQuestion:askPlan] If you were me, how would you solve it? [silence] I'm listening.
[openQuestion:askPlan] What one change would make the biggest difference? [agreement:approvePlan] Let's go with that.
[openQuestion:askPlan] Talk me through how next week will work. [advice:blockTime] I'd put the report first thing.
[openQuestion:askNeeds] What could I do that would actually be useful? [offer] I'm happy to help.
[openQuestion:askNeeds] Is there any support that's missing? [offer] My door is always open.
[openQuestion:askNeeds] What would you need in order to say yes? [offer] Name it and I'll see what I can do.
[openQuestion:askNeeds] How do I make this easier on you? [refusal:deadlineStands] Short of changing the time, that is.
[advice:blockTime] Mark yourself as unavailable all day Wednesday. [advice:blockTime] Headphones on, status red.
[advice:blockTime] Work backwards from noon and leave half a day spare. [observation:pattern] Something always breaks.
[advice:blockTime] Why not do it from home where nobody can grab you? [agreementCheck] Worth a try?
[advice:blockTime] Have a first version ready by Wednesday evening. [nextStep:checkIn] Show it to me at five.
[advice:blockTime] Script the data pull so it runs itself. [explanation] That'd save an hour.
[advice:blockTime] Please plan some contingency into your schedule. [request:commitNoon] The report must not slip again.
[advice:practiseNo] You could say, I'm on deadline until Thursday, try me after. [reassurance:noShame] That's perfectly polite.
[advice:practiseNo] It doesn't have to be no, it can be later. [empathy:ackHardToRefuse] I know the flat refusal is the hard part.
[advice:practiseNo] Let's write a canned reply together now. [advice:practiseNo] You can paste it every time.
[advice:practiseNo] Buy yourself time by saying you need to check your priorities. [offer:routeRequests] Then ask me.
[advice:practiseNo] I can get you some training on handling requests. [agreementCheck] Interested?
[advice:practiseNo] Practise on me, I'll be Brett. [reassurance:noShame] It gets easier after the first one.
[request:declineSales] I'm telling you not to take any more of those on. [offer:routeRequests] Quote me if you like.
[request:declineSales] You'll have to go back to Brett and cancel. [refusal:deadlineStands] The report isn't waiting.
[request:declineSales] Can you agree to refuse them until it's sent? [offer:talkToSales] You'll have my support.
[request:declineSales] No sales work on Wednesdays or Thursday mornings. [agreementCheck] Clear?
[request:declineSales] You have got to stop being so available to them. [decision:reportFirst] Your own deliverable matters most.
[request:declineSales] Just tell them you can't. [reassurance:noShame] The sky won't fall.
[offer:routeRequests] Say it has to be cleared with me. [offer:talkToSales] I'll warn their lead today so it's no surprise.
[offer:routeRequests] I'll do the refusing for you. [offer:routeRequests] All you do is pass the message on.
[offer:routeRequests] We'll have them fill in a request form that I review. [agreementCheck] Would that take the pressure off?
[offer:routeRequests] Loop me in before you say yes to anything. [decision:reportFirst] And never ahead of the report.
[offer:routeRequests] Tell them to take it up with your manager. [reassurance] You don't have to handle this alone.
[offer:talkToSales] I'll go and see the sales director tomorrow. [reassurance:notInTrouble] Your name won't be mud.
[offer:talkToSales] I'm going to set some ground rules with that team. [observation:salesUnfair] They've had it too easy.
[offer:talkToSales] Would you like me to speak to them? [offer:talkToSales] I can frame it as my policy.
[offer:talkToSales] If Brett sulks, that's for me to manage. [reassurance:salesWillCope] You're not being difficult.
[offer:talkToSales] I'll be tactful with them, I promise. [offer:talkToSales] It'll come from me, not you.
[decision:reportFirst] However big the deal is, it waits until the report's gone. [impact:impact] We can't win a client by losing one.
[decision:reportFirst] Your main job is that report. [decision:reportFirst] Favours come afterwards, if at all.
[decision:reportFirst] Help them by all means, but only once it's sent. [agreementCheck] Agreed?
[decision:reportFirst] Existing customers before prospects. [refusal] So the answer's no.
[decision:reportFirst] Nothing gets in front of it on a Wednesday. [offer:routeRequests] Exceptions are my call.
[decision:reportFirst] Most important thing is report, other things are secondary. [agreementCheck] You agree?
[reflection:ackSalesLoad] So every yes to them has been a no to the client. [empathy] That's a horrible bind.
[reflection:ackSalesLoad] I see, the report gets the leftovers. [thanks:thanksForHonesty] That's helpful, thank you.
[reflection:ackSalesLoad] What I'm hearing is that sales asks and you drop everything. [agreementCheck] Have I got that right?
[reflection:ackSalesLoad] Well, that accounts for the late nights. [empathy:ackPressure] You must be exhausted.
[reflection:ackSalesLoad] So it was never really about the laptop. [reassurance:notInTrouble] I'm not annoyed, I'm relieved.
[reflection:ackSalesLoad] You've had a second, secret job. [empathy:ackHardToRefuse] And all because you hate to let people down.
[empathy:ackHardToRefuse] Refusing someone to their face takes nerve. [reassurance:noShame] Plenty of senior people can't do it.
[empathy:ackHardToRefuse] I can see it comes from kindness. [request:declineSales] It still has to change.
[empathy:ackHardToRefuse] Salespeople are professionally hard to refuse. [offer:routeRequests] So don't try, refer them.
[empathy:ackHardToRefuse] I understand you're afraid of seeming unhelpful. [reassurance:noShame] Your reputation is safe.
[empathy:ackHardToRefuse] It's natural to want to please colleagues. [decision:reportFirst] The client simply has first claim.
[reassurance:noShame] There's nothing silly about it. [reassurance:noShame] I've seen it in lots of good people.
[reassurance:noShame] Go easy on yourself. [reassurance] We can sort this out.
[reassurance:noShame] People respect a clear boundary. [reassurance:salesWillCope] Brett will survive.
[reassurance:noShame] Helping out wasn't a crime. [observation:noWarning] Hiding it was the problem.
[thanks:thanksForHonesty] It took guts to come out with that. [openQuestion:askNeeds] What would help most?
[thanks:thanksForHonesty] I value the candour. [openQuestion:askPlan] What do you think we should do about it?
[thanks:thanksForHonesty] Thanks for coming clean. [request:warnEarly] Next time tell me before it bites.
[thanks:thanksForHonesty] It means a lot to hear you say that. [nextStep:checkIn] Let's speak again on Tuesday.
[reassurance:notInTrouble] This isn't a dressing-down. [reassurance:notInTrouble] I want us to solve it together.
[reassurance:notInTrouble] Relax, you're not being fired. [request:commitNoon] I only need the thing on time.
[reassurance:notInTrouble] I never said you were idle. [praise:goodWork] You're one of the hardest workers I have.
[reassurance:notInTrouble] I'm not out to get you. [request:ownIt] I just need some accountability.
[praise:goodWork] Your attention to detail is a real strength. [observation:lateReports] The punctuality lets it down.
[praise:goodWork] The client loves the analysis itself. [impact:clientComplained] Their complaint was purely about timing.
[praise:goodWork] I can see the effort you're putting in. [openQuestion:probeOtherWork] I'm wondering where it's all going.
[praise:goodWork] You're a valued member of this team. [request:commitNoon] That's why I need Thursdays fixed.
[empathy:ackObstacles] I'm sure the slow feed was a real nuisance. [redirect:pattern] It can't account for a whole month.
[empathy:ackObstacles] Being at the end of the chain is thankless. [request:warnEarly] Which is why you should shout when inputs are late.
[empathy:ackObstacles] Fair enough, you can't help a forced restart. [observation:noWarning] You could have helped the radio silence.
[empathy:ackObstacles] I know some of those were genuinely beyond you. [openQuestion:askOwnPart] Which weren't?
[empathy:ackObstacles] Last-minute changes from Finance would annoy me too. [decision:deadlineStands] Noon is noon all the same.
[empathy:ackPressure] I do see it's been a hard month for you. [praise:goodWork] And I notice the hours.
[empathy:ackPressure] You've been stretched to breaking, and I'm sorry. [offer:prioritise] Let's lighten it.
[empathy:ackPressure] I recognise how much you've had on. [request:ownIt] I'd still like you to acknowledge your share.
[nextStep:checkIn] Yes, let's do Friday at half past nine. [closing] See you then.
[nextStep:checkIn] Same time next week? [nextStep:writeUp] I'll send the notes beforehand.
[nextStep:sendStatus] Come and see me tomorrow afternoon with an update. [agreementCheck] Okay?
[nextStep:checkIn] We'll take stock at the end of the month. [reassurance] I'm optimistic.
[nextStep:checkIn] I want a progress meeting every Wednesday at noon. [reassurance:notPolicing] Only until it's routine.
[nextStep:checkIn] Let's book a follow-up. [closedQuestion] What day suits you?
[nextStep:checkIn] Two weeks from today, in this room. [thanks] Thanks, Carlos.
[nextStep:checkIn] Straight after Thursday's goes out, we'll debrief. [agreement:approvePlan] Good stuff.
[request:warnEarly] Call me, whatever the hour. [explanation:warnEarly] I can't fix what I don't know about.
[request:warnEarly] Drop me a line by Wednesday lunchtime saying green or red. [agreementCheck] Easy enough?
[request:warnEarly] I want twenty-four hours' notice of any delay. [request:warnEarly] Never after the fact.
[request:warnEarly] Just let me know. [explanation:warnEarly] Then we can decide together what to tell them.
[request:warnEarly] Raise your hand while there's still time to act. [reassurance:notInTrouble] You'll never be told off for that.
[request:warnEarly] Bad news needs to travel fast. [request:warnEarly] Promise you won't sit on it again.
[request:warnEarly] Yes, I want to hear every time. [explanation:warnEarly] Over-communicating is fine by me.
[request:warnEarly] Can you agree to give me a heads-up in future? [observation:noWarning] I've had none so far.
[request:commitNoon] From this week it goes to the client by midday Thursday. [agreementCheck] Yes?
[request:commitNoon] I'm asking you to deliver on schedule, consistently. [openQuestion:askNeeds] What stands in the way of a yes?
[request:commitNoon] Are you able to promise me twelve o'clock? [refusal:noCaveats] Without the asterisk.
[request:commitNoon] I'd like to see four on-time reports in a row. [nextStep:checkIn] Then we'll review.
[request:commitNoon] My expectation is Thursday by twelve, no exceptions. [impact:impact] The account depends on it.
[request:commitNoon] Don't be late with it again. [request:warnEarly] And if you will be, say so beforehand.
[refusal:deadlineStands] No, we're not pushing it to the evening. [explanation] They've organised their day around it.
[refusal:deadlineStands] More time would just get swallowed as well. [decision:deadlineStands] Thursday midday is staying.
[refusal:deadlineStands] I'm not going back to the client to ask for an extension. [impact:clientComplained] Not after they've complained.
[refusal:deadlineStands] That's not on the table. [openQuestion:askPlan] What's your next idea?
[decision:deadlineStands] The contract says noon on Thursdays. [refusal] So I can't.
[redirect:pattern] I'm going to stop you there, because the details aren't the issue. [observation:threeOfFour] Three were late.
[redirect:noExcuses] Park the explanations for a minute. [request:ownIt] Tell me you see that it's your deadline.
[observation:pattern] Every time we talk there's another reason. [observation:pattern] The result never changes.
[redirect:pattern] Regardless of why, it didn't arrive. [request:commitNoon] I need that to change.
[observation:pattern] Bad luck doesn't strike three weeks in four. [openQuestion:probeCause] What's making you so vulnerable to it?
[redirect:pattern] I'm not here to argue about the feed. [redirect:pattern] I care about what happens next.
[request:ownIt] You're responsible for the report, whatever reaches you late. [request:warnEarly] That includes telling me.
[request:ownIt] Stop pointing at everyone else. [request:ownIt] The buck stops with you.
[request:ownIt] I want you to acknowledge that you let it slide. [reassurance:notInTrouble] Then we can move on.
[request:ownIt] Not all of it is outside your control. [observation:noWarning] Staying silent was a choice.
[impact:impact] I was made to look as though I don't know what my team is doing. [observation:noWarning] Because you hadn't told me.
[impact:impact] They've started asking whether we can handle the account. [request:commitNoon] We have to show them on Thursday.
[impact:impact] Other people end up scrambling when it slips. [openQuestion:askClientView] Had you thought about that?
[impact:clientComplained] Oh, they noticed. [impact:clientComplained] I got a very frosty email.
[impact:clientComplained] The customer has been on to me twice. [impact:impact] Their patience is running out.
[impact:clientComplained] They were polite to you and blunt with me. [impact:impact] It's damaging.
[observation:noWarning] Not a call, not an email, nothing. [impact:impact] That erodes trust.
[observation:noWarning] The first I knew of it was their complaint. [request:warnEarly] That can't be how I find out.
[observation:noWarning] A draft I never received is no use to me. [request:warnEarly] Send it next time.
[observation:lateReports] We've got a problem with the report going out behind time. [openQuestion:probeCause] What's up?
[observation:lateReports] I keep seeing it land on Thursday evening or Friday. [decision:deadlineStands] It's meant to be lunchtime.
[observation:lateReports] Your deadlines have been slipping lately. [openQuestion:probeWellbeing] Is all well?
[observation:lateReports] You haven't been getting the client their report when we promised. [agenda] We need to sort that out today.
[observation:threeOfFour] Four reports, and three of them missed. [observation:noWarning] All unannounced.
[observation:threeOfFour] It isn't once or twice, it's three. [refusal] So let's not round down.
[observation:threeOfFour] For three of the past four Thursdays the client was left waiting. [impact:clientComplained] Now they've objected.
[reflection] You're asking whether we can move it to Friday. [refusal] We can't.
[reflection] You'd like me to take the summary. [refusal] That's not happening.
[reflection] You're saying it's all bad luck. [refusal] I see it differently.
[reflection] You told me you'd do your best last time. [refusal:noCaveats] I need more than that now.
[explanation] I haven't spoken to HR and I don't plan to. [explanation] This is just between us.
[explanation] I'm away on Friday. [explanation] My calendar's a mess this week.
[closedQuestion] Do you want a glass of water? [closedQuestion] Is now still a good time?
[closedQuestion] Have you got any holiday booked? [closedQuestion] Who covers when you're off?
[openQuestion] What do you like most about the role? [openQuestion] What would you like to learn this year?
[closedQuestion] Do you use Excel or Python for it? [closedQuestion] Is it a PDF?
[openQuestion:askAnythingElse] Any questions for me? [openQuestion] Anything you want to add?
[redirect] Let me finish, please. [redirect] I hadn't got to my point.
[request] Put the phone away for a minute. [thanks] Thank you.
[clarificationRequest] Sorry, what do you mean by asterisk? [clarificationRequest] Plain English, please.
[empathy] That's understandable. [empathy] I'd feel the same.
[agreement] Fair point. [agreement] I'll give you that one.
[offTopic] Is that a new jacket? [offTopic] The lifts have been awful all week.
[meta] Are you an actual person? [meta] What's my score so far?
[jargon] Let's double-click on that and ideate some quick wins. [jargon] Teamwork makes the dream work.
[backchannel] Uh-huh. [backchannel] Sure, okay.
[greeting] Hello Carlos, take a chair. [agenda] I want to look at the last month with you. [observation:threeOfFour] The weekly report went out after noon on three of those four Thursdays. [observation:noWarning] No one alerted me. [impact:clientComplained] The client has since lodged a complaint.
[empathy:ackObstacles] I know systems misbehave. [redirect:pattern] I won't be drawn into the particulars. [request:ownIt] Stop blaming the tools for a moment. [openQuestion:askOwnPart] What did you do that added to it?
[refusal:bothMatter] That's a false dilemma. [refusal:bothMatter] It isn't either accuracy or timing. [praise:confidence] You can do both, I've watched you.
[empathy:ackPressure] You winced just then. [empathy:ackPressure] It looks as if you're under siege. [openQuestion:probeOtherWork] What do all these people want from you?
[openQuestion:probeInvite] I can't help with something I don't know about. [reassurance:notInTrouble] No blame attached. [openQuestion:probeCause] What's truly behind it?
[reflection:ackSalesLoad] That explains a great deal. [reflection:ackSalesLoad] Those little asks add up fast. [empathy:ackHardToRefuse] Your heart is clearly in the right place. [offer:routeRequests] Let me be the gatekeeper from here.
[reassurance:salesWillCope] They'll respect you more for it. [reassurance:noShame] Saying no doesn't make you a bad colleague. [request:commitNoon] Now, I need Thursday noon to be certain.
[request:warnEarly] Tell me by midweek if you're in any doubt. [nextStep:checkIn] We'll meet on Wednesday at half two. [agreementCheck] Happy with that?
[agreement:approvePlan] Great, let's do that, then. [agreement:approvePlan] I'm glad we agree. [closing] Mind how you go.
[greeting] Hey. [observation:threeOfFour] You're one for four on the weekly. [impact:clientComplained] The client's ticked off. [openQuestion:probeCause] What's the deal?
[refusal] Uh, no. [request:ownIt] The common factor in all three is you. [request:ownIt] Admit you dropped the ball.
[agreement] It's a big deal, yeah. [refusal:stillLate] Doesn't matter by how much. [refusal:stillLate] Anything after noon counts as late.
[empathy:ackPressure] You sound fried. [openQuestion:probeOtherWork] What's chewing up your day? [openQuestion:probeInvite] Whatever it is, I'd sooner know.
[observation:salesUnfair] Man, they're taking advantage. [observation:salesUnfair] They can pull their own figures. [request:declineSales] Quit doing their extras.
[refusal:noCaveats] No ifs, no buts. [refusal:noCaveats] I want a straight yes. [request:commitNoon] Noon on Thursday, every time.
[request:warnEarly] Shoot me a Slack if it's slipping. [nextStep:checkIn] We'll sync Wednesday. [agreement:approvePlan] Cool, we're on the same page.
[greeting] Good day Carlos. [observation:lateReports] The report is not reaching the client in the agreed time. [impact:clientComplained] They have sent a complaint mail. [openQuestion:askHowGoing] What is your take on it?
[empathy:ackObstacles] Technical issues are understandable. [observation:noWarning] But you never updated me. [request:warnEarly] At least one message you should send in advance.
[redirect:sameStandard] Other people are not the subject today. [redirect:sameStandard] The rule is equal for all. [request:ownIt] You have to accept your lapse.
[empathy:ackPressure] You seem to be having lot of tension. [openQuestion:probeOtherWork] Which additional tasks are coming? [reassurance:notInTrouble] Don't be afraid to tell.
[closedQuestion:askSalesWho] What exactly do they ask for? [closedQuestion:askSalesWho] How are they contacting you? [closedQuestion:askSalesVolume] Is it daily?
[observation:salesUnfair] They are bypassing me completely. [observation:salesUnfair] Nobody approved that work. [offer:routeRequests] Run each one past me before agreeing.
[request:commitNoon] Please confirm you will send by Thursday noon. [nextStep:checkIn] We shall review on coming Monday. [agreement:approvePlan] This is a good solution.
[hedge] So, um, this isn't easy to say. [observation:lateReports] I've been told the report's been missing its slot. [observation:noWarning] And I sort of wish you'd mentioned it.
[empathy:ackObstacles] Oh, that does sound unlucky, and I do believe you. [observation:pattern] But it does keep on happening, doesn't it. [openQuestion:probeCause] Is there maybe some other reason?
[refusal:bothMatter] Well, I don't really want to choose between them. [refusal:bothMatter] A perfect report isn't much use when it's late.
[empathy:ackPressure] You've had a rotten time of it. [openQuestion:probeInvite] Finish what you were going to say. [silence] I'm not in a hurry.
[empathy:sameHere] Oh, I've been there myself. [empathy:ackHardToRefuse] They can be awfully persuasive. [reassurance:noShame] Please don't beat yourself up.
[advice:practiseNo] I could help you find the words. [advice:practiseNo] Just say you're on a client deadline and you'll get back to them.
[request:commitNoon] And then it really has to be in for noon, please. [request:warnEarly] With a little warning if not. [nextStep:checkIn] Could we have a check-in on Tuesday?
[thanks] Thanks for joining. [decision:deadlineStands] As you know, we owe the client their report at twelve every Thursday. [observation:threeOfFour] We've failed to do that three times running, bar one week. [impact:impact] They're questioning our professionalism.
[refusal] No, I'm not able to agree with that. [observation:pattern] Luck evens out and this hasn't. [openQuestion:askGoodWeek] What made the one good week possible?
[refusal:deadlineStands] End of day would miss their meeting entirely. [decision:deadlineStands] So twelve is fixed. [advice:blockTime] The answer is to start it sooner.
[empathy:ackPressure] I'm sorry it's been so relentless. [closedQuestion:guessSales] Is somebody outside the team asking you for things? [reassurance:notInTrouble] I won't overreact.
[reflection:ackSalesLoad] So you've been doing a lot of invisible work. [reflection:ackSalesLoad] No wonder the report has slipped. [closedQuestion:askSalesVolume] Has it been getting worse over time?
[openQuestion:askWhyYes] What are you afraid they'd do? [openQuestion:askWhyYes] Do you feel obliged? [empathy:ackHardToRefuse] Wanting to help is a decent instinct.
[offer:routeRequests] I'll decide which of their jobs are worth doing. [offer:routeRequests] You can say your manager won't allow it. [agreementCheck] Could you manage that?
[request:ownIt] I'd like to hear you say that the deadline is yours. [request:commitNoon] And that it'll be met each week. [request:warnEarly] And that I'll be told early if it won't.
[nextStep:checkIn] We'll have a short review each Friday. [reassurance:notPolicing] It's a temporary thing. [reassurance:notPolicing] We'll drop it when you're back on track.
[openQuestion:askHowGoing] Have the reports been going out on time, Carlos? [openQuestion:askHowGoing] When did the last one actually leave?
[observation:threeOfFour] It's three that were late, not one or two. [impact:clientComplained] And I've had the client complaining. [openQuestion:askWhyNoWarning] How come you never flagged it?
[refusal] Optimism isn't a plan. [request:warnEarly] I want to be told at the first sign of trouble. [agreementCheck] Understood?
[refusal:reportIsYours] No, I'm not writing your summary. [advice:blockTime] Ring-fence Wednesday morning instead. [advice:blockTime] Plan your time around the report.
[empathy:ackPressure] I gather things are hectic. [openQuestion:probeOtherWork] What fills those Wednesdays? [closedQuestion:guessSales] Work for another department?
[observation:salesUnfair] Sales shouldn't be going to you at all. [request:declineSales] Stop taking requests from them. [request:declineSales] Set a boundary and keep it.
[openQuestion:askNextTime] What happens when they ask you again? [openQuestion:askNextTime] How would you word the refusal? [openQuestion:askNextTime] And if they keep insisting?
[advice:practiseNo] I'll give you a little script. [advice:practiseNo] Not now is easier than no. [reassurance:noShame] It's a skill, and you can learn it.
[agreementCheck:askRecap] So what did we decide? [agreementCheck:askRecap] Put it in your own words. [agreement:approvePlan] Good, I'll hold you to that.
[reassurance] It's fine, the lifts are terrible. [agenda] This is about Thursday deliveries. [observation:threeOfFour] Three out of the last four didn't make the deadline. [openQuestion:askHowGoing] Is that how you remember it?
[redirect:pattern] Each one may have a story, but I'm looking at the total. [impact:impact] The client doesn't hear the stories. [request:commitNoon] I need it reliably at noon.
[refusal:noCaveats] Hopefully isn't good enough. [refusal:noCaveats] I don't want caveats. [openQuestion:probeCause] What's making you hedge?
[empathy:ackPressure] It sounds like you never get a minute to yourself. [openQuestion:probeOtherWork] What are these things that aren't on any list?
[thanks:thanksForHonesty] I appreciate you being frank. [empathy:ackHardToRefuse] You were trying to do right by everybody. [reassurance:noShame] This is very fixable.
[refusal] No, urgent ones don't jump the queue. [decision:reportFirst] The report has priority, always. [offer:talkToSales] I'll make sure their manager understands.
[agreement] Yes, I do want them all. [explanation:warnEarly] I can't protect you from what I can't see. [nextStep:checkIn] Let's talk next Wednesday at nine.
[praise] You've handled this well. [thanks] Thank you for listening. [closing] That's all for today.
[impact:clientComplained] Carlos, the client's not happy with us. [observation:lateReports] The report's been turning up whenever. [openQuestion:probeCause] Care to explain?
[refusal:debateExcuse] Finance sent their file on Tuesday, I was copied in. [refusal:debateExcuse] And an update doesn't last all day. [closedQuestion:debateExcuse] What time exactly did the feed come back?
[refusal:debateExcuse] No, the rerun finished at ten. [refusal:debateExcuse] I've got the email right here.
[redirect] Okay, this is getting us nowhere. [redirect:pattern] Let's drop the forensics. [request:commitNoon] Can you get it out by twelve or not?
[dismissive:belittle] It's one little report, it's not rocket science. [dismissive:belittle] I used to do it in half the time. [dismissive:belittle] Why can't you be more like the others?
[attack:insultCharacter] You simply don't care, do you. [attack:insultCharacter] Quit lying to my face. [attack:insultCharacter] I don't believe a word of it.
[attack:mockHelping] You're such a pushover. [attack:mockHelping] They're all laughing at you up there. [attack:mockHelping] Man up, for God's sake.
[apology] That was harsh, and I'm sorry. [empathy:ackPressure] You're obviously under strain. [openQuestion:askNeeds] What can I do about it?
[hedge] There was perhaps a slight thing with the timing. [concession:excuseHim] Maybe I'm overreacting, though. [concession:excuseHim] They're a fussy client.
[concession:excuseHim] Right, so there was nothing you could really do. [concession:excuseHim] I may have got the count wrong anyway.
[concession:acceptTrying] Roughly noon would be okay. [concession:acceptTrying] Better to be right than on time. [concession:acceptTrying] Do what you can.
[concession:allowSales] If it's a big deal then the report can wait a bit. [concession:allowSales] Try to squeeze both in.
[concession:allowSales] Let's not rock the boat with sales. [concession:allowSales] Just fit the report around their stuff.
[concession:allowSales] I suppose it's fine to be late when it's for them. [concession:allowSales] The urgent ones can jump ahead.
[refusal:takeBack] On second thoughts, scratch that. [refusal:takeBack] I was wrong to give ground. [request:commitNoon] I do need it at twelve.
[refusal:takeBack] Let me correct something I said. [refusal:takeBack] I'm withdrawing that offer. [decision:reportIsYours] You keep the whole report.
[refusal:takeBack] I think you misunderstood. [refusal:deadlineStands] I'm not offering more time. [agreementCheck] Are we clear now?
[greeting] Afternoon. [praise:goodWork] You know I think highly of your work. [observation:threeOfFour] So I was surprised to see three late deliveries in four weeks. [openQuestion:probeWellbeing] Is everything alright with you?
[reflection] In demand is an interesting way to put it. [openQuestion:probeOtherWork] In demand from whom? [empathy:ackPressure] It sounds tiring.
[refusal:stillLate] Nearly on time doesn't count with this client. [impact:impact] They present it to their board. [decision:deadlineStands] Midday is a hard stop.
[reassurance:notInTrouble] Nothing you say will be held against you. [openQuestion:probeInvite] I'd just like the truth. [openQuestion:probeOtherWork] What's been taking your Wednesdays?
[reflection:ackSalesLoad] Now it all makes sense. [reflection:ackSalesLoad] You've been holding down two jobs. [ownership:managerFault] And I ought to have spotted it.
[closedQuestion:askSalesWho] Give me the names, please. [closedQuestion:askSalesVolume] How big are these jobs, typically? [closedQuestion:askSalesVolume] How much time does it all take up?
[advice:practiseNo] I can coach you on how to push back. [advice:practiseNo] There's also an assertiveness workshop next month. [reassurance:noShame] It's a really common problem.
[refusal:deadlineStands] The promise to Brett doesn't change Thursday. [request:declineSales] Don't do his work this week. [offer:talkToSales] I'll break it to him.
[request:commitNoon] Shall we agree that it's with them by noon from now on? [request:warnEarly] And you'll speak up a day ahead if it's dicey? [nextStep:checkIn] We can check how it went on the twelfth.
[observation:lateReports] hi carlos the reports been late a bunch lately [observation:noWarning] and you havent been telling me [openQuestion:probeCause] whats up with that
[refusal] no i dont think its luck [observation:pattern] its three out of four thats a trend [request:ownIt] you gotta own that
[refusal:deadlineStands] no we cant do friday [decision:deadlineStands] it has to stay thursday noon [openQuestion:askPlan] what else have you got
[empathy:ackPressure] sounds like youre really slammed [openQuestion:probePhone] who keeps texting you [openQuestion:probeInvite] you can be real with me
[thanks:thanksForHonesty] ok wow thanks for telling me that [empathy:ackHardToRefuse] i know its hard turning those guys down [offer:talkToSales] ill go talk to their boss
[request:commitNoon] so can you commit to thursday at noon [request:warnEarly] and give me a heads up if anything comes up [nextStep:checkIn] lets check in next wednesday
[agreement:approvePlan] awesome sounds like a plan [closing] see ya
[agenda] I've two minutes, so briefly. [observation:threeOfFour] Late three times. [observation:noWarning] Never flagged. [request:commitNoon] Fix it by Thursday.
[redirect:pattern] Not interested in which week was which. [decision:deadlineStands] Twelve is twelve. [consequence:formalStep] Next one goes to HR.
[refusal:reportIsYours] Not my job to finish it. [decision:reportIsYours] You own that report. [request:warnEarly] Problems, tell me by Wednesday.
[redirect:sameStandard] Nobody's picking on anybody. [redirect:sameStandard] I'll deal with others separately. [nextStep:checkIn] Review in a week.
[reassurance] I'm not saying the report was bad. [explanation] Last week's wasn't the worst one. [redirect:pattern] It's the repetition I'm worried about.
[agreement] The second one wasn't late, you're right. [agreement] That one was fine. [observation:threeOfFour] The remaining three were.
[closedQuestion] Was it late two times or three? [openQuestion:askHowGoing] How many do you count?
[openQuestion:askHowGoing] Was it really late three times? [openQuestion:askHowGoing] I'd like your version.
[agreement] You did warn me about the holiday, that's true. [explanation] That's a different matter.
[agreement] You did tell me about the laptop afterwards. [request:warnEarly] I need it before.
[openQuestion:askClientView] Has the client complained to you at all? [openQuestion:askClientView] Did they ever chase you?
[explanation] The client hasn't complained about the quality. [explanation] They haven't threatened to leave.
[explanation] The other client hasn't complained. [explanation] Their work is fine.
[concession:moveDeadline] The deadline can move a little, I guess. [concession:moveDeadline] It can shift to the afternoon.
[concession:moveDeadline] The time can change if you need it to. [concession:moveDeadline] Noon isn't set in stone.
[concession:acceptTrying] I don't need it by noon exactly. [concession:acceptTrying] A few hours here or there doesn't matter.
[concession:acceptTrying] It doesn't have to be on time every week. [concession:acceptTrying] An hour or so doesn't matter much.
[concession:acceptTrying] I don't need both, just get it right. [concession:acceptTrying] You needn't tell me each time.
[concession:allowSales] The report isn't the priority if they've got a pitch on. [concession:allowSales] It doesn't always have to come first.
[reflection] You said Friday would be easier for you. [refusal:deadlineStands] It wouldn't be for the client, so no.
[reflection] You said a later slot would help. [openQuestion:probeCause] Why would it, if the job's six hours?
[reflection] You mentioned that Friday would suit you better. [decision:deadlineStands] Thursday is what we signed up to.
[greeting] Carlos, thanks for popping in. [impact:clientComplained] I've had a note from the client saying they're fed up waiting. [observation:threeOfFour] Looking back, three of four reports were behind time. [openQuestion:probeCause] Talk to me about why.
[empathy:ackObstacles] Those are all plausible. [empathy:ackObstacles] I've had my own battles with that laptop. [redirect:pattern] It's the frequency that I can't get past.
[agreement] Yes, you rely on others. [request:ownIt] But the delivery is your responsibility and I need you to accept that. [offer:chaseData] I'll gladly chase anyone who holds you up.
[empathy:ackPressure] You say it's nothing, but you look stressed. [openQuestion:probeOtherWork] How many people are waiting on you right now?
[empathy:ackHardToRefuse] It's flattering to be wanted, and hard to give up. [openQuestion:askWhyYes] What do you get out of helping them? [reassurance:notInTrouble] I'm just curious.
[reassurance:noShame] You're entitled to say no. [offer:routeRequests] And if you can't, refer them upward to me. [decision:reportFirst] The weekly report is what you're measured on.
[request:commitNoon] I'm looking for a clear commitment to twelve noon Thursday. [request:warnEarly] Plus an early flag, by close of play Wednesday, when it's threatened.
[nextStep:checkIn] Let's pencil in Thursday at three to see how the first one went. [nextStep:writeUp] I'll confirm by email. [closing] Thanks, off you go.
[agenda] We need to discuss something that's affecting the client. [observation:lateReports] The Thursday report has become unreliable. [impact:impact] They can't plan without it.
[refusal:stillLate] Even a short delay throws off their afternoon. [impact:clientComplained] That's why they picked up the phone to me. [openQuestion:askClientView] Can you see their side?
[refusal] No, that wouldn't do. [refusal:noCaveats] Something always comes up, so that's no promise at all. [advice:blockTime] Build yourself a cushion.
[praise:goodWork] I'm not asking you to work harder. [empathy:ackPressure] I think you're doing too much already. [openQuestion:probeOtherWork] What is it all?
[reflection:ackSalesLoad] So they get your best hours and the client gets what's left. [observation:salesUnfair] That's not what I hired you for. [reassurance:notInTrouble] But I'm not angry.
[offer:talkToSales] I'll have a chat with the head of sales and agree a process. [offer:routeRequests] Meanwhile everything gets routed via my inbox. [agreementCheck] How does that sound?
[openQuestion:askOwnPart] And what do you take responsibility for? [thanks:thanksForHonesty] Thank you, I respect that answer.
[request:warnEarly] If it starts going wrong, I'm your first call. [request:commitNoon] Otherwise I'll assume it's gone by noon. [nextStep:checkIn] Let's get together in ten days.
[greeting] Hi, sorry my English. [observation:threeOfFour] From four reports, three was late. [observation:noWarning] And I receive no information from you. [impact:impact] For company it is bad image.
[observation:pattern] Always is different reason. [redirect:pattern] I don't want discuss about computer. [openQuestion:askPlan] How we can solve?
[refusal:reportIsYours] No, I cannot write it for you. [decision:reportIsYours] This is your task. [advice:blockTime] You need begin more early.
[empathy:ackPressure] I understand it is difficult period. [closedQuestion:guessSales] Maybe other colleagues ask you help? [openQuestion:probeInvite] Speak freely.
[empathy:ackHardToRefuse] I know, to say no is not comfortable. [offer:routeRequests] Say them that boss not permit. [closedQuestion:askSalesVolume] From when they do this?
[request:commitNoon] So, Thursday twelve o'clock, always. [request:warnEarly] When you see risk, you call me immediately. [nextStep:checkIn] Next Friday we speak again.
[thanks] Thanks for coming. [reassurance:notInTrouble] This isn't formal, so don't panic. [observation:threeOfFour] I've seen three missed deadlines on the client report this month. [openQuestion:askHowGoing] How does it look from your side?
[empathy] I can see why it feels unlucky. [refusal] I don't accept that it is, though. [openQuestion:askOwnPart] Is there anything in it that's down to you?
[reflection] You say you left no slack. [openQuestion:probeOtherWork] What used it up? [empathy:ackPressure] You seem to have had a mountain to get through.
[reassurance:noShame] It won't sound silly. [openQuestion:probeInvite] I'm listening, go ahead. [closedQuestion:guessSales] Is it that you don't like refusing people?
[thanks:thanksForHonesty] Well done for saying it out loud. [reflection:ackSalesLoad] So sales has been helping itself to your week. [openQuestion:askNeeds] How can I back you?
[offer:routeRequests] Done, they ask me first. [offer:talkToSales] I'll send their team a note this afternoon. [request:commitNoon] Your half of the bargain is noon on Thursday.
[request:warnEarly] Don't wait until you're certain before warning me. [nextStep:checkIn] And I'd like to see you on Wednesday afternoons for a while. [reassurance:notPolicing] Not because I distrust you.
[agreementCheck:askRecap] Give me a quick recap. [agreementCheck:askRecap] What are you taking away from this? [agreement:approvePlan] That's the one.
[observation:lateReports] The client report's been running behind, Carlos. [closedQuestion:askWhenKnew] When do you generally realise it won't be ready? [openQuestion:askWhyNoWarning] Why not tell me at that point?
[observation:noWarning] Ten seconds is all it would have taken. [observation:noWarning] Instead I got ambushed by the client. [request:warnEarly] Never let that happen again, tell me first.
[refusal:deadlineStands] I said no to Friday and it's no to end of day as well. [explanation] Their meeting won't move. [closedQuestion:askFeasible] Is there a real reason noon can't be done?
[reflection] You said it assumes the report is all you're doing. [openQuestion:probeOtherWork] So what else are you doing? [empathy:ackPressure] I can tell it's a lot.
[closedQuestion:askSalesVolume] What does it add up to in a month? [observation:salesUnfair] Good grief, that's a part-time post. [offer:talkToSales] I'm taking this to their director.
[refusal] No, you can't keep doing both. [request:declineSales] You'll need to turn some people away. [advice:practiseNo] I'll help with the phrasing.
[agreement] Exactly that. [request:commitNoon] Twelve on Thursday, week in, week out. [nextStep:checkIn] First review is Monday week.
[greeting] Morning! [offTopic] Traffic was murder. [agenda] Shall we crack on? [observation:lateReports] Your weekly report has been a bit tardy.
[hedge] I wouldn't say serious, exactly. [impact:clientComplained] Although the client did grumble. [request:commitNoon] So I'd like it punctual from now on.
[closedQuestion] Is that your phone? [openQuestion:askSalesWho] Do you need to get that, who is it? [empathy:ackPressure] You look hunted.
[closedQuestion:askSalesWho] Who's this Brett? [closedQuestion:askSalesWho] Did anybody sign off on you helping him? [observation:salesUnfair] His emergencies aren't your problem.
[offer] Let me know how I can help. [reassurance] We'll crack it. [nextStep:checkIn] Coffee on Friday to see how you got on?
[empathy:ackPressure] I know the team's short-handed and you've felt it. [observation:threeOfFour] Still, three of your last four reports were overdue. [request:commitNoon] I can't have a fourth.
[empathy:ackObstacles] The feed being down wasn't your fault. [request:ownIt] Not telling me was. [agreementCheck] Do you accept that?
[empathy:ackObstacles] Nobody could have predicted the laptop. [advice:blockTime] But a day's buffer would have covered it. [openQuestion:probeCause] Why wasn't there one?
[empathy:ackObstacles] I'm not blaming you for Finance. [request:ownIt] I'm holding you accountable for the outcome. [openQuestion:askPlan] What will you change?
[empathy:ackHardToRefuse] I understand you don't want to upset Brett. [impact:impact] But you've upset a paying customer instead. [decision:reportFirst] They have to win.
[praise:goodWork] You're a talented analyst. [impact:impact] This is hurting your own reputation as much as ours. [reassurance:notInTrouble] I'd hate to see that.
[agreement] Sales matters, of course. [decision:reportFirst] It just doesn't outrank a contractual deadline. [offer:routeRequests] Let me weigh those up, not you.
[agreement] You do work long hours. [empathy:ackPressure] And that worries me. [offer:prioritise] Let's find things you can stop doing.
[agreement] It has been error-free. [refusal:bothMatter] Quality is no excuse for lateness, though. [advice:sendPartial] Send it with a health warning if you must.
[refusal] I'm not asking for perfection. [request:warnEarly] I'm asking to be kept in the loop. [request:commitNoon] And for noon to be the norm.
[refusal] I don't agree that it's out of your hands. [request:ownIt] You decide what you work on. [openQuestion:probeOtherWork] So what have you been choosing?
[reassurance:salesWillCope] I don't think he'll feel that way. [offer:talkToSales] I'll tell him it was my instruction. [decision:reportFirst] You concentrate on the report.
[praise:confidence] I believe you can do it. [offer:routeRequests] And when you wobble, point at me. [nextStep:checkIn] We'll look at how many came in on Friday.
[advice:practiseNo] Tell them you'd love to but you're booked until Thursday lunch. [offer:routeRequests] If they push, give them my number.
[advice:practiseNo] Say, let me check and come back to you. [offer:routeRequests] Then forward it on to me.
[request:declineSales] You tell them no. [request:declineSales] Politely, but no. [offer:talkToSales] I'll take any flak.
[request:warnEarly] You pick up the phone and tell me. [advice:sendPartial] Then we send what's ready.
[request:warnEarly] Email me that night. [explanation:warnEarly] That way I can give the client notice.
[request:warnEarly] Come straight to me. [offer] We'll work it out together.
[request:warnEarly] Flag it immediately. [request:warnEarly] Don't just go quiet and hope.
[request:warnEarly] I'd want to know at once. [reassurance:notInTrouble] You won't get shouted at.
[agreement] Absolutely. [request:warnEarly] The earlier you tell me the better.
[agreement] Please do. [request:warnEarly] Wednesday by five at the latest.
[agreement] Correct, without fail. [request:warnEarly] And notice in advance if the sky falls in.
[request:commitNoon] Thursday, no later than twelve. [decision:deadlineStands] Same as it's always been.
[request:commitNoon] By midday each Thursday, starting with this one. [agreementCheck] Can you promise that?
[agreement] Definitely. [nextStep:checkIn] How's Wednesday at eleven?
[nextStep:checkIn] Let's say a fortnight on Friday. [nextStep:writeUp] I'll put the details in the invite.
[nextStep:checkIn] Weekly, on Tuesdays, for the next six weeks. [agreementCheck] Suit you?
[nextStep:checkIn] I'll schedule something for next week. [closing] Speak then.
[nextStep:checkIn] We should look at this again after a couple of reports. [closedQuestion] Are you around on the nineteenth?
[refusal] No, I don't think we need another meeting. [reassurance] I'll take your word.
[request:commitNoon] To sum up, you deliver by noon Thursdays. [request:warnEarly] You flag any risk on Wednesday. [offer:routeRequests] Extra requests come to me. [nextStep:checkIn] We meet Friday.
[decision:reportFirst] So, report before favours. [request:warnEarly] Early warning if you're behind. [nextStep:checkIn] Catch-up every Wednesday. [agreementCheck] Have I missed anything?
[request:commitNoon] Three things, on time every week. [request:warnEarly] No surprises. [nextStep:checkIn] And a review in a month.
[agenda] I'd like to hear your side of something. [impact:clientComplained] The client says they've had to chase for the report. [openQuestion:askHowGoing] Is that fair?
[observation:threeOfFour] I've got the timestamps, and three are after twelve. [observation:noWarning] I can't find a single message from you about it. [openQuestion:askWhyNoWarning] Did you let anybody know?
[reassurance:notInTrouble] I'm not trying to trip you up. [openQuestion:probeCause] I want to get to the bottom of it. [openQuestion:probeCause] What's the underlying issue?
[empathy:ackPressure] That sounds like a stressful way to live. [openQuestion:probeWellbeing] Are you coping? [openQuestion:probeInvite] I'm happy to just listen.
[thanks:thanksForHonesty] I'm pleased you felt able to tell me. [reassurance:noShame] Lots of us are people pleasers. [openQuestion:askPlan] What do you think would work?
[agreement:approvePlan] That's a sensible approach. [offer:talkToSales] You'll get the backing. [request:askCommitment] So is that a yes to noon?
[thanks:thanksForHonesty] I appreciate you stepping up. [praise:goodWork] That's the Carlos I know. [closing] Let's leave it on that note.
[attack:sarcasm] Oh, it's the room's fault now. [attack:sarcasm] Is anything ever your doing? [observation:lateReports] The report's been late, by the way.
[attack:sarcasm] Feed, Finance, laptop, it's like a nursery rhyme. [dismissive] I've stopped listening.
[attack:sarcasm] Friday, sure, why not Christmas? [refusal:deadlineStands] Obviously not.
[attack:sarcasm] Would you like me to type it for you and tuck you in too? [refusal:reportIsYours] Do your own work.
[attack:insultCompetence] Until eight and still can't finish, that's just slow. [attack:insultCompetence] You're not cut out for this.
[attack:threat] Shape up or I'll get rid of you. [attack:threat] There are plenty who'd take your seat.
[attack:mockHelping] That is pathetic and weak. [attack:mockHelping] You're Brett's poodle.
[dismissive] I don't need the sob story. [dismissive] Just sort it. [closing] Go.
[dismissive] Whatever. [dismissive] That's your lookout. [decision:deadlineStands] Noon.
[apology] I shouldn't have spoken to you like that. [reassurance:notInTrouble] I don't think that of you. [observation:lateReports] The late reports have got under my skin.
[apology] Forgive me, that was a cheap shot. [redirect] Let's get back to the report.
[blameShift] It's the client being picky, not me. [blameShift] Senior management wants something done.
[blameShift] I've been told I have to have this conversation. [retreat] Sorry, it's nothing personal, I hate doing it.
[hedge] It'd be lovely if things were a little more prompt. [hedge] No pressure or anything.
[hedge] I suppose there's the question of timings and whatnot. [hedge] It's neither here nor there really.
[hedge] Could be. [hedge] Hard to say. [hedge] Let's not get hung up on it.
[jargon] I need you to lean in and be a self-starter. [jargon] It's all about bandwidth optimisation.
[offTopic] Have you tried the new canteen? [offTopic] The soup's surprisingly good.
[offTopic] My train was cancelled this morning. [offTopic] I need more coffee.
[clarificationRequest] What do you mean, variance? [clarificationRequest] I don't follow.
[clarificationRequest] Come again? [clarificationRequest] I didn't catch that.
[silence] It's okay, there's no rush. [silence] I'll give you a minute.
[meta] Is this a chatbot? [meta] What am I supposed to say here?
[closedQuestion:askObstacles] Why was the feed slow? [closedQuestion:askObstacles] Which figure did Finance alter? [closedQuestion:askObstacles] And is the laptop working now?
[closedQuestion:askObstacles] What are these stories, then? [closedQuestion:askObstacles] How much delay did each cause?
[closedQuestion:askDuration] How do you actually produce it? [closedQuestion:askDuration] Which step is slowest? [advice:blockTime] Might that be automated?
[closedQuestion:askDeadline] Just to check, what's the agreed delivery time? [closedQuestion:askDeadline] Was that ever unclear?
[closedQuestion:askThisWeek] Will this week's be on schedule? [closedQuestion:askThisWeek] What's left to do on it?
[closedQuestion:askFeasible] Do you think the deadline's workable? [closedQuestion:askFeasible] Or are we asking the impossible?
[openQuestion:askClientView] How would you react if a supplier kept you waiting? [openQuestion:askClientView] Do you realise what's at stake?
[openQuestion:askGoodWeek] What was special about the on-time week? [openQuestion:askGoodWeek] Did you do something differently?
[openQuestion:askWhyNoWarning] Why was I the last to know? [openQuestion:askWhyNoWarning] Did you think I'd be angry?
[openQuestion:askWhyNoWarning] Why didn't you mention the sales thing earlier? [reassurance:notInTrouble] I'd have helped.
[openQuestion:askWhyNoWarning] Is there something about me that makes it hard to flag? [openQuestion:probeInvite] Be honest.
[closedQuestion:askWhenKnew] When's the earliest you could tell? [request:warnEarly] Make that the time you tell me.
[openQuestion:askNeeds] What would it take to get it out by twelve? [openQuestion:askNeeds] Is there a tool or a person you need?
[openQuestion:askPlan] What do you intend to do about it? [openQuestion:askPlan] How will this week be different?
[openQuestion:askOwnPart] Do you feel any of this is on you? [openQuestion:askOwnPart] Which part, specifically?
[openQuestion:probeWellbeing] Are you burnt out? [openQuestion:probeWellbeing] How's life outside of here?
[closedQuestion:guessSales] Are you covering for somebody? [closedQuestion:guessSales] Or doing favours I haven't heard about?
[closedQuestion:guessSales] Is that the sales floor you mean? [closedQuestion:guessSales] Are they sending you work?
[openQuestion:probeOtherWork] What's on your to-do list at the moment? [openQuestion:probeOtherWork] Anything I didn't give you?
[openQuestion:askSalesWho] Who stopped you on the stairs? [openQuestion:probeOtherWork] Does that happen a lot?
[openQuestion:probeOtherWork] What sort of numbers and charts? [openQuestion:probeOtherWork] For whom?
[openQuestion:probeOtherWork] Why would you need to hide on a Wednesday? [openQuestion:askSalesWho] Who's looking for you?
[openQuestion:probeCause] What do you mean it gets away from you? [openQuestion:probeCause] Why is that?
[openQuestion:probeCause] So why was it late, really? [openQuestion:probeCause] What's the bigger issue?
[openQuestion:probeCause] What's not the entire story? [openQuestion:probeInvite] Let's have the rest.
[openQuestion:probeInvite] Please don't brush it off. [openQuestion:probeInvite] I'd really like to know.
[openQuestion:probeInvite] You can trust me with it. [openQuestion:probeInvite] It won't leave this room.
[openQuestion:askWhyYes] Why not just tell them you're busy? [openQuestion:askWhyYes] What holds you back?
[openQuestion:askWhyYes] Do they lean on you, or do you volunteer? [openQuestion:askWhyYes] Has it always been hard?
[openQuestion:askNextTime] Could you turn Brett down if he came today? [openQuestion:askNextTime] What would you say to him?
[agreementCheck:askRecap] What's the deal we've just made? [agreementCheck:askRecap] Let me hear it from you.
[consequence:formalStep] I should be upfront that repeated misses end in a performance process. [reassurance:notInTrouble] We're nowhere near that yet.
[consequence:formalStep] If nothing improves by March, I'll need to escalate. [agreementCheck] Do you understand?
[consequence:formalStep] Treat this as an official heads-up that your appraisal is at stake. [request:commitNoon] Be on time.
[nextStep:writeUp] I'll summarise this in a message tonight. [request] Tell me if I've got anything wrong.
[nextStep:writeUp] Jot the plan down and send it to me. [thanks] Cheers.
[ownership:managerFault] I've been too hands-off, and that's my error. [nextStep:checkIn] So we'll meet weekly now.
[ownership:managerFault] I wish I'd asked you a month ago. [apology] Sorry for that.
[reassurance:notPolicing] I'm not going to be looking over your shoulder. [reassurance:notPolicing] I just want visibility.
[offer:chaseData] I'll open a ticket about the feed today. [offer:chaseData] And I'll talk to the finance controller.
[offer:chaseData] If a supplier team is slow, I'll go to bat for you. [request:warnEarly] Provided you tell me.
[advice:sendPartial] A ninety-five percent version at noon beats a perfect one at five. [advice:sendPartial] Send it and follow up.
[advice:sendPartial] Leave the doubtful chart out and say it's coming. [decision:deadlineStands] The clock doesn't stop.
[offer:prioritise] Let's do a quick audit of your week. [offer:prioritise] I'll take the internal reporting away for now.
[offer:prioritise] Show me everything that's in your queue. [offer:prioritise] I'll tell you what to drop.
[advice:blockTime] Put a recurring hold in your diary. [advice:blockTime] And switch off notifications till it's drafted.
[advice:blockTime] Try finishing a day ahead. [explanation] Then a glitch costs nothing.
[advice:blockTime] Make a checklist with times on it. [advice:blockTime] Do the prep on Tuesday.
[observation:salesUnfair] I'm annoyed with sales, frankly. [observation:salesUnfair] They should have come to me.
[observation:salesUnfair] That's way too much to be giving away. [observation:salesUnfair] It's outside your role.
[reflection:ackSalesLoad] So the issue is the extra asks, not the report. [reflection:ackSalesLoad] And you feel you can't refuse.
[reflection:ackSalesLoad] Right, so Wednesday goes to them and you cram on Thursday. [empathy] That's no fun.
[empathy:ackHardToRefuse] It's tricky when they're friendly. [empathy:ackHardToRefuse] You don't want to be the bad guy.
[empathy:ackHardToRefuse] I get that letting people down feels awful. [reassurance:noShame] It doesn't make you weak.
[reassurance:noShame] Nobody's going to hate you for it. [reassurance:noShame] It's okay to protect your time.
[thanks:thanksForHonesty] Thanks for not sugar-coating it. [thanks:thanksForHonesty] That's helpful to know.
[reassurance:notInTrouble] I'm not upset with you. [reassurance:notInTrouble] We're on the same side.
[reassurance:notInTrouble] Your job isn't on the line. [reassurance:notInTrouble] I only want to understand.
[praise:goodWork] I've never had to correct your figures. [praise:goodWork] That counts for a lot.
[empathy:ackPressure] You've clearly got your hands full. [empathy:ackPressure] That's a heavy load.
[empathy:ackPressure] I hadn't appreciated how tough it's been. [empathy] I'm sorry.
[agreement:approvePlan] That works for me. [agreement:approvePlan] We've got ourselves an agreement.
[agreement:approvePlan] Lovely, that's just what I needed to hear. [thanks] Much appreciated.
[impact:impact] If they walk, that's a fifth of our revenue. [impact:impact] That's why I'm bothered.
[impact:impact] It makes the whole department look sloppy. [impact:impact] I end up grovelling.
[impact:impact] People over there are sat waiting to do their jobs. [decision:deadlineStands] That's why it's noon.
[impact:clientComplained] They've put in a formal complaint. [impact:clientComplained] It went to my boss as well.
[impact:clientComplained] The client is getting frustrated. [impact:clientComplained] They said so on our last call.
[observation:noWarning] You went silent on me three times. [observation:noWarning] That's the part I can't accept.
[observation:noWarning] There's been no communication at all. [observation:noWarning] I shouldn't have to ask where it is.
[observation:lateReports] Deadlines have been a problem recently. [observation:lateReports] The client report in particular hasn't been on time.
[observation:lateReports] It's the lateness of the weekly report. [openQuestion:probeCause] What's been happening?
[observation:threeOfFour] You've delivered late on three of four occasions. [impact:impact] That's not a record we can defend.
[observation:threeOfFour] We've had a month with just one punctual report. [request:commitNoon] That has to turn around.
[decision:deadlineStands] Thursday at twelve is non-negotiable. [decision:deadlineStands] It's what the client pays for.
[refusal:deadlineStands] I'm keeping the deadline where it is. [refusal:deadlineStands] No extensions.
[redirect:pattern] I'm done with the reasons. [redirect:pattern] Let's talk about solutions.
[observation:noExcuses] That's another excuse. [observation:pattern] You have one for everything.
[request:ownIt] Take some ownership, please. [request:ownIt] It's your name on it.
[refusal:noCaveats] I need certainty. [refusal:noCaveats] Yes or no, Carlos.
[refusal:stillLate] Late by a little is still late. [refusal:stillLate] It counts.
[refusal:bothMatter] I want the checks and the deadline. [refusal:bothMatter] Both, please.
[redirect:sameStandard] This conversation is only about you. [redirect:sameStandard] Anyone who missed three would be in that chair.
[decision:reportIsYours] It remains your deliverable. [refusal:reportIsYours] I won't be stepping in.
[decision:reportFirst] Put the client's work at the top. [decision:reportFirst] The rest can queue.
[request:declineSales] No more doing their homework. [request:declineSales] Just decline.
[closing] Okay, I think we've covered it. [thanks] Thanks again. [closing] Have a good evening.
[closing] I'll let you get back to it. [reassurance] You've got this.
[agreement] Yes, that's fair. [backchannel] Alright. [agreement] Agreed.
[greeting] Come on through, Carlos. [agenda] I've something to raise and then I'd like your thoughts. [observation:threeOfFour] The client pack was past its deadline three weeks out of the last four. [impact:clientComplained] Yesterday they told me they're unhappy about it.
[empathy:ackObstacles] I'm sure each of those was a pain on the day. [redirect:pattern] I'd like to stay out of the individual cases. [openQuestion:probeCause] What leaves you so little room when something small goes wrong?
[empathy:ackPressure] It sounds as if the day is gone before you've begun. [openQuestion:probeOtherWork] What's the something else that comes up?
[thanks:thanksForHonesty] That's a brave thing to admit. [empathy:ackHardToRefuse] Turning away a friendly face is horrible. [offer:routeRequests] So let me be the one who does it.
[refusal] No, they can't go first. [decision:reportFirst] We look after the client we already have. [request:commitNoon] I need you to protect that Thursday slot and deliver on it.
[request:warnEarly] When it looks tight, say so on Wednesday. [nextStep:checkIn] I'll drop by at four each Wednesday to ask. [agreementCheck] Reasonable?
[greeting] G'day mate. [observation:threeOfFour] Three of the last four reports rocked up late. [observation:noWarning] Didn't hear boo from you. [openQuestion:probeCause] What's the go?
[refusal] Yeah, nah. [observation:pattern] That's a lot of dramas for one bloke. [request:ownIt] Time to cop it on the chin.
[empathy:ackPressure] You're flat out like a lizard, I can see that. [openQuestion:askSalesWho] Who's hassling you? [openQuestion:probeInvite] Give it to me straight.
[observation:salesUnfair] Cheeky sods, that lot. [offer:talkToSales] I'll have a yarn with their boss. [request:declineSales] You knock them back in the meantime.
[request:commitNoon] Report in by twelve Thursday, no dramas. [request:warnEarly] Sing out early if you're stuck. [nextStep:checkIn] Catch you Wednesday for a progress chat.
[agenda] I'm following up on a client escalation. [observation:threeOfFour] Deliveries breached the deadline in three of four cycles. [observation:noWarning] No risk was communicated. [openQuestion:askHowGoing] Do you agree with that assessment?
[redirect:pattern] The individual incidents are out of scope for today. [request:ownIt] I'm looking for accountability on your side. [openQuestion:askPlan] What's your mitigation?
[refusal:deadlineStands] Rebaselining the date isn't something I'll consider. [explanation] We made a commitment. [openQuestion:askNeeds] What resources are you missing?
[empathy:ackPressure] You appear to be carrying more than is visible. [closedQuestion:guessSales] Are there off-book requests from other functions?
[reflection:ackSalesLoad] So unplanned demand from sales is displacing planned work. [offer:routeRequests] All of it needs my sign-off going forward. [nextStep:writeUp] I'll circulate a summary.
[request:commitNoon] Please confirm Thursday twelve hundred as a firm commitment. [request:warnEarly] Notify me of any slippage a day prior. [nextStep:checkIn] We'll hold a checkpoint on the eighth.
[greeting] Oh hello, no, don't worry. [hedge] It's only a smallish thing, well, medium. [observation:threeOfFour] The report's been late, I think it's three times out of four now. [impact:clientComplained] And the client has said something.
[empathy] No, I know, I know. [redirect:pattern] But I don't think going over each one helps us much. [request:commitNoon] I just really need it to be on time from here on.
[apology] I'm sorry, [refusal:reportIsYours] I can't take the summary on, I haven't the hours. [openQuestion:askPlan] Is there another way, do you think?
[empathy:ackPressure] You do sound ever so tired. [openQuestion:probeWellbeing] Are you sure you're okay? [openQuestion:probeOtherWork] What's keeping you so busy?
[thanks:thanksForHonesty] Oh, I'm so glad you said. [reassurance:noShame] It's nothing to feel bad about. [offer:talkToSales] I could speak to them for you.
[request:warnEarly] Would you just drop me a note if it's looking iffy? [nextStep:checkIn] And we might have a quick natter on Wednesdays. [thanks] Thank you, really.
[observation:lateReports] Report keeps missing noon. [openQuestion:probeCause] Why?
[refusal] Not luck. [observation:pattern] Pattern.
[refusal:deadlineStands] No Friday. [decision:deadlineStands] Thursday, twelve.
[empathy:ackPressure] Sounds hectic. [openQuestion:probeOtherWork] What bits?
[empathy] I understand. [openQuestion:probeOtherWork] Which floor?
[thanks:thanksForHonesty] Thanks for saying. [offer:routeRequests] Through me now.
[request:commitNoon] On time from now on. [request:warnEarly] Heads-up if not. [nextStep:checkIn] Review Friday.
[thanks] Appreciate you coming. [praise:goodWork] Your write-ups are the best on the team. [observation:lateReports] They've also been landing after the cut-off. [observation:noWarning] And I've been finding out second-hand.
[refusal:bothMatter] I'd never ask you to lower the standard. [refusal:bothMatter] The standard includes the deadline. [closedQuestion:askDuration] How much time do the checks really need?
[refusal:stillLate] To you it's a few hours, to them it's a missed meeting. [impact:clientComplained] They've made their displeasure very clear.
[empathy:ackPressure] I hear some weariness in that. [openQuestion:askSalesWho] Who else are you answering to? [reassurance:notInTrouble] You can be open, there's no penalty.
[reflection:ackSalesLoad] So you're saying yes on the spot and paying for it on Thursday. [empathy:ackHardToRefuse] I can see how you slid into that. [closedQuestion:askSalesVolume] When did the first one come along?
[refusal] I wouldn't go for that, no. [empathy:ackPressure] You're already exhausted. [request:declineSales] Something has to be refused, and it's their work.
[request:ownIt] Can you say, without a but, that the late reports were yours? [thanks:thanksForHonesty] Thank you, that matters to me.
[request:commitNoon] So the report reaches them by twelve from this Thursday. [request:warnEarly] If it's in jeopardy, I hear before they do. [nextStep:checkIn] We'll reconvene on the twenty-second.
[greeting] Hi Carlos, have you had your lunch? [observation:lateReports] Report is getting delayed again and again. [impact:impact] Onsite team is facing the heat because of this.
[empathy:ackObstacles] Laptop issue I can understand. [observation:noWarning] But why no update was there, I was totally unaware. [request:warnEarly] Always keep me posted.
[refusal:deadlineStands] Friday will not be feasible. [decision:deadlineStands] Client is very particular about Thursday noon. [advice:blockTime] Try to prepone your start.
[empathy:ackPressure] You are stretching a lot, I have observed. [openQuestion:probeOtherWork] What all activities are you handling? [openQuestion:probeInvite] Feel free to share.
[observation:salesUnfair] This is not in your scope at all. [offer:talkToSales] I will take it up with their reporting manager. [reassurance:noShame] No need to feel guilty.
[request:commitNoon] Can I take it as your commitment for Thursday noon? [nextStep:checkIn] Let us connect on Wednesday EOD. [closing] Okay, carry on.
[impact:clientComplained] I got chewed out by the customer this morning. [observation:threeOfFour] Turns out we've blown the deadline three weeks of four. [observation:noWarning] News to me.
[redirect:pattern] I don't need the play-by-play. [impact:impact] Bottom line, they don't trust us right now. [openQuestion:askOwnPart] What's on you here?
[refusal:noCaveats] Best effort doesn't fly. [request:commitNoon] I need a hard yes on noon. [openQuestion:probeCause] What's in the way?
[empathy:ackPressure] You're drowning, huh. [closedQuestion:guessSales] You doing side projects for somebody? [reassurance:notInTrouble] I'm not gonna be mad.
[empathy:ackHardToRefuse] Those guys could sell ice in Alaska, I get it. [offer:routeRequests] Throw me under the bus. [offer:talkToSales] I'll run interference.
[request:warnEarly] Text me the second it looks bad. [nextStep:checkIn] Let's huddle Tuesday at eight. [agreement:approvePlan] Alright, we're good to go.
[agenda] Can we talk about how Thursdays have been? [openQuestion:askHowGoing] Would you say the report's been punctual?
[refusal] It's more than some variance. [observation:threeOfFour] It was late in week one, week two and week four. [impact:clientComplained] And it's prompted a complaint.
[redirect:sameStandard] I'm not comparing you with anyone. [redirect:sameStandard] Their deadlines are my business, and yours is what we're discussing.
[agreement] I know you're last in line. [request:warnEarly] All the more reason to alert me when the data's behind. [offer:chaseData] I'll get on to them for you.
[empathy:ackPressure] That must feel like running on a treadmill. [openQuestion:probeCause] What would you say the true cause is?
[reflection:ackSalesLoad] So it's a saying-no problem more than a time problem. [reassurance:noShame] That's one we can solve. [advice:practiseNo] Let's come up with a phrase.
[refusal:deadlineStands] No, not even one last time. [decision:reportFirst] Brett's two things come after the report. [offer:talkToSales] I'll let him know myself.
[agreement] Yes, I'd like that. [nextStep:checkIn] Next Thursday at half past twelve. [closing] Good, that's everything.
[observation:threeOfFour] okay so three out of the last four reports were late [impact:clientComplained] and now the client has complained [openQuestion:probeCause] can you tell me what's going on there
[empathy:ackObstacles] i hear you and i know those things weren't in your control [observation:noWarning] but what was in your control was letting me know and you didn't
[refusal:bothMatter] i don't want you skipping checks i want it right and by noon [openQuestion:askPlan] how can we make that happen
[empathy:ackPressure] it sounds like you've got way more on than i thought [openQuestion:probeOtherWork] what are those other things exactly
[thanks:thanksForHonesty] i really appreciate you sharing that [decision:reportFirst] but the client report has got to be number one [offer:routeRequests] so send the sales folks my way
[request:warnEarly] and if you ever think you're going to miss it just tell me ahead of time [nextStep:checkIn] let's do a quick check in on wednesdays [agreementCheck] does that work
[reassurance] Never mind the stairs. [observation:lateReports] I asked you here because the report isn't getting out when it should. [impact:impact] It's become embarrassing.
[refusal] I can't put it down to chance. [observation:pattern] Things go wrong for everybody, yet only this report is late. [openQuestion:askGoodWeek] What's changed in the last couple of months?
[reflection] You used to get more quiet Wednesdays. [openQuestion:probeOtherWork] What's made them noisy? [empathy:ackPressure] That must be maddening.
[thanks:thanksForHonesty] I'd much sooner have the truth. [closedQuestion:askSalesWho] Which reps are we talking about? [closedQuestion:askSalesVolume] And how frequently?
[request:declineSales] As of now you're not available to them. [offer:routeRequests] They can apply to me. [reassurance:noShame] That's not rudeness, it's your job.
[request:commitNoon] I'm counting on you for noon. [request:warnEarly] Forewarn me of any hitch. [nextStep:checkIn] And we'll go over it a week today.
[concession:excuseHim] Oh dear, what a month you've had. [concession:excuseHim] In that case there's nothing to discuss.
[concession:excuseHim] Yes, let's call it bad luck. [concession:excuseHim] I'm sure it won't recur.
[concession:excuseHim] Good point, it's really Finance's doing. [concession:excuseHim] You're off the hook.
[concession:moveDeadline] Sure, end of day works. [concession:moveDeadline] I'll tell them to expect it by six.
[concession:moveDeadline] Okay, Friday it is. [hedge] If that's what you need.
[concession:moveDeadline] We could trial a later time for a month. [closedQuestion] Would that do?
[concession:moveDeadline] Alright, just this once you can send it Friday. [hedge] But try not to make it a habit.
[concession:takeWork] Yes, I can do that page. [concession:takeWork] Just forward me the numbers.
[concession:takeWork] Fine, I'll wrap it up when you run out of time. [reassurance] It's no bother.
[concession:takeWork] Maybe it's best if Sam takes the report over. [concession:takeWork] Or I could share it with you.
[concession:acceptTrying] That'll do, I suppose. [concession:acceptTrying] See what you can manage.
[concession:acceptTrying] Most weeks is better than now, so okay. [concession:acceptTrying] No need to promise.
[concession:acceptTrying] Just try a bit harder, if you get the chance. [retreat] Sorry to nag.
[concession:allowSales] Go ahead and keep them sweet. [concession:allowSales] The client can wait when there's a pitch.
[concession:allowSales] Yes, carry on with both for now. [concession:acceptTrying] Just do it as fast as you can.
[refusal:takeBack] Hang on, I've just undone my own point. [refusal:takeBack] Disregard that. [decision:deadlineStands] It's still due at noon.
[refusal:takeBack] No, I didn't mean you could be late. [request:commitNoon] On time is the requirement.
[refusal:takeBack] I regret saying that. [observation:pattern] It wasn't bad luck, it's a pattern. [request:ownIt] And it's yours to fix.
[refusal:debateExcuse] The feed status page shows no outage. [closedQuestion:debateExcuse] Are you sure it was slow? [refusal:debateExcuse] Nobody else reported it.
[refusal:debateExcuse] Finance always revises on Wednesdays, you should have expected it. [refusal:debateExcuse] That's not a valid reason.
[closedQuestion:debateExcuse] Why did you click install on a Thursday morning? [refusal:debateExcuse] You can defer those updates.
[refusal:debateExcuse] An hour's delay doesn't make it five hours late. [refusal:debateExcuse] Your sums don't add up.
[dismissive:belittle] Oh, we're all tired. [dismissive:belittle] It's really not that complicated.
[dismissive:belittle] Others have kids and still hit their dates. [dismissive:belittle] You've got it easy.
[attack:sarcasm] Have you considered a career in storytelling? [attack:sarcasm] You'd make a fortune.
[attack:sarcasm] Gosh, a laptop update, call the news. [attack:sarcasm] However did you survive?
[attack:insultCompetence] You're a liability to this team. [attack:insultCompetence] I've never managed anyone so hopeless.
[attack:insultCharacter] You're a shirker, plain and simple. [attack:insultCharacter] All talk.
[attack:threat] Keep pushing and I'll have security walk you out. [dismissive] I mean it.
[attack:mockHelping] So you're too chicken to say no. [attack:mockHelping] What a sap.
[empathy:ackPressure] I can see it's been a slog. [praise:goodWork] And I know you've been trying. [request:askOwnership] Will you own the late ones?
[empathy:ackPressure] You've had a brutal few weeks, I do recognise that. [reassurance:notInTrouble] This isn't me piling on.
[empathy:ackPressure] That's a lot of plates to spin. [openQuestion:probeOtherWork] Which ones don't I know about?
[empathy:ackPressure] Five o'clock before you start, that's rough. [openQuestion:probeCause] How did it get like that?
[empathy:ackPressure] You can't keep everyone happy, and trying must be exhausting. [openQuestion:askSalesWho] Who's asking the most of you?
[empathy:ackPressure] You seem anxious about that message. [openQuestion:probeOtherWork] What's it regarding?
[reflection] You said your official list. [openQuestion:probeOtherWork] Is there an unofficial one?
[reflection] So Wednesdays are the problem. [openQuestion:probeOtherWork] What's happening on them?
[reflection] Some people think you're fast. [openQuestion:askSalesWho] Fast at what, and for who?
[empathy] That sounds awkward. [openQuestion:probeInvite] Put it any way you like. [reassurance:notInTrouble] They won't be in trouble either.
[empathy] I can tell this is uncomfortable. [openQuestion:probeInvite] I'd still like to hear it.
[thanks:thanksForHonesty] Thanks, I know that wasn't easy. [openQuestion:askWhyYes] Why is it so difficult to refuse them?
[thanks:thanksForHonesty] Good, now we can do something. [openQuestion:askPlan] How do you want to handle it?
[empathy:ackHardToRefuse] Saying no is hard, especially to pushy people. [advice:practiseNo] We can rehearse a few lines.
[empathy:ackHardToRefuse] You like being helpful, and that's a strength. [decision:reportFirst] It has to come after your own deadline.
[reflection:ackSalesLoad] Ten hours a week on their stuff would sink anybody. [reassurance:notInTrouble] I'm not going to punish you for it.
[reflection:ackSalesLoad] So that's the missing piece. [offer:talkToSales] Leave the sales side with me.
[offer:routeRequests] From today they need to come through me. [request:commitNoon] That should free you to hit noon, agreed?
[offer:routeRequests] Whenever one arrives, cc me and I'll answer it. [reassurance] You won't have to say a thing.
[offer:talkToSales] I'll tell sales you're off limits on Wednesdays. [advice:blockTime] You block the day out.
[offer:talkToSales] I won't make it sound like you complained. [offer:talkToSales] I'll say I'm reorganising the workload.
[offer:talkToSales] I'll go easy on them. [observation:salesUnfair] But they do need their own analyst.
[decision:reportFirst] If you must choose, choose the report. [offer:talkToSales] I'll defend that choice to anyone.
[request:declineSales] I need you to push back on them. [openQuestion:askNeeds] What would make that possible?
[reassurance:noShame] One no won't undo two months of yeses. [praise:goodWork] They value you for your brain.
[request:commitNoon] I'd like the report with the client before twelve each week. [refusal:noCaveats] And I'd like that without qualification.
[request:commitNoon] Will it be there this Thursday at noon? [refusal:noCaveats] Not should, will.
[request:commitNoon] What I want is consistency, Thursday noon, every time. [request:warnEarly] Failing that, notice.
[request:commitNoon] You need to start meeting the deadline. [consequence:formalStep] Otherwise this gets official.
[request:commitNoon] Let's agree that twelve on Thursday gets hit from now on. [agreementCheck] Shake on it?
[request:warnEarly] All I ask is that you don't let me be surprised. [request:warnEarly] A two-line message will do.
[request:warnEarly] Even if you think you'll make it, tell me it's close. [explanation:warnEarly] I won't mind if it turns out fine.
[request:warnEarly] Set a rule, not half done by Wednesday night means you ping me. [agreementCheck] Can you stick to that?
[request:warnEarly] I need to know about delays before the client does. [agreementCheck] Is that fair?
[request:ownIt] A third isn't enough, Carlos. [request:ownIt] I want you to own the whole deadline.
[request:ownIt] It's not about percentages. [request:ownIt] Accept that getting it out is down to you.
[request:ownIt] You chose to take those on. [request:ownIt] That's the bit I need you to recognise.
[redirect:pattern] I'm sure there's context. [redirect:pattern] It doesn't change the outcome. [impact:clientComplained] The client has still complained.
[redirect:pattern] Let's not go down that rabbit hole. [openQuestion:askPlan] What will prevent the next one?
[observation:pattern] Three separate accidents is one problem in disguise. [openQuestion:probeCause] What is it?
[observation:noWarning] Reasons or not, you didn't tell me. [impact:impact] So I couldn't warn them.
[observation:noWarning] I can forgive late more easily than silent. [request:warnEarly] Speak up next time.
[impact:impact] They've hinted they might go to a competitor. [openQuestion:askClientView] Do you see why I can't let it go?
[impact:impact] Every late report spends goodwill we don't have. [decision:deadlineStands] So noon has to hold.
[impact:clientComplained] They are watching the clock. [impact:clientComplained] They sent me all three timestamps.
[observation:lateReports] I'm unhappy with how late the report has been. [openQuestion:askHowGoing] What do you say to that?
[observation:lateReports] The concern is punctuality. [observation:lateReports] It's been going out hours after it's due.
[observation:threeOfFour] Not two and a bit, three. [observation:noWarning] With no notice for any.
[decision:deadlineStands] Lunchtime broadly isn't it, it's twelve. [agreementCheck] Clear enough?
[refusal:deadlineStands] Moving it would only reward the problem. [refusal] So no, sorry.
[refusal:deadlineStands] We'll stick with Thursday noon. [offer] I'm open to other ideas.
[refusal:reportIsYours] I'm your manager, not your co-author. [decision:reportIsYours] The report is all yours.
[nextStep:checkIn] I'd like a standing ten minutes to track this. [closedQuestion] Mornings or afternoons?
[nextStep:checkIn] Make it Thursday at nine instead. [agreementCheck] Does that clash?
[nextStep:checkIn] Let's revisit in three weeks' time. [reassurance] I expect it'll be a short meeting.
[openQuestion:askNeeds] What do you need to make that stick? [offer] I'll do what I can.
[openQuestion:askNeeds] Anything you'd like from me? [openQuestion] Or anything I've missed?
[openQuestion:askPlan] How are you going to keep Wednesday clear? [advice:blockTime] Could you book a room?
[closedQuestion:askFeasible] Is the workload realistic for one person? [openQuestion:probeInvite] Say if it isn't.
[closedQuestion:askThisWeek] How do things stand for this week? [closedQuestion:askThisWeek] Any clouds on the horizon?
[closedQuestion:askWhenKnew] Did you suspect the night before? [openQuestion:askWhyNoWarning] So why the silence?
[closedQuestion:askDeadline] When's it supposed to be with them? [openQuestion:askHowGoing] How often has that happened lately?
[closedQuestion:askDuration] How long would it take on a quiet day? [reflection] So there's plenty of time in theory.
[openQuestion:askClientView] What impression do you think they have of us? [silence] Take a moment with that.
[closedQuestion:askObstacles] What's the story with Finance? [closedQuestion:askObstacles] Do they often change things late?
[openQuestion:askNextTime] What's your move when the next quick one lands? [agreement:approvePlan] Good answer.
[agreementCheck:askRecap] Tell me the three things we've settled. [agreement] That's them.
[openQuestion:probeWellbeing] How have you been, generally? [openQuestion:probeWellbeing] Anything weighing on you?
[closedQuestion:guessSales] Have you got a second boss I don't know about? [closedQuestion:guessSales] Somebody in sales, perhaps?
[ownership:managerFault] I could have made it easier to come to me. [request:warnEarly] Please do from now on.
[offer:prioritise] Bring all of it to our next one-to-one and we'll triage. [decision:reportFirst] Report on top.
[advice:sendPartial] Late data means you send the rest and note the gap. [request:warnEarly] And you tell me.
[consequence:formalStep] Were it to continue, I'd have no choice but a formal warning. [reassurance] Let's avoid that.
[reassurance:notPolicing] You have my trust. [reassurance:notPolicing] The meetings are scaffolding, nothing more.
[nextStep:writeUp] I'll write that up so it's clear. [closing] Thanks, we're finished.
[agreement:approvePlan] Perfect, that's what I was after. [closing] See you Thursday.
[greeting] Hi there, how have you been? [agenda] I need to give you some feedback. [observation:lateReports] Your report's been consistently delayed.
[refusal] No, I don't think so. [impact:impact] It matters to the client, and so it matters to me. [request:commitNoon] Get it there for twelve.
[agreement] Of course it matters. [impact:clientComplained] Why else would they complain? [request:ownIt] Please take it seriously and own it.
[empathy] I sympathise. [refusal] But it doesn't alter anything. [decision:deadlineStands] The due time remains noon.
[agreement] That's a fair challenge. [redirect:sameStandard] I do raise it with others. [redirect] Today it's your turn.
[backchannel] I see. [reflection] So you feel it's been out of your hands. [openQuestion:askOwnPart] Was all of it?
[backchannel] Okay, noted. [redirect] Let me come back to my question. [openQuestion:askPlan] What changes this week?
[thanks] Thanks for explaining. [redirect:pattern] I'm still left with three late reports. [request:commitNoon] I need that to be zero.
[reassurance] You needn't defend yourself. [reassurance:notInTrouble] I'm here to help. [openQuestion:probeCause] Just tell me what's making it hard.
[praise:goodWork] You've never let me down on substance. [request:commitNoon] Match that on timing, please. [request:warnEarly] And talk to me when you can't.
[empathy:ackPressure] I realise I'm adding to a heavy week. [request:commitNoon] Even so, Thursday noon has to happen. [openQuestion:askNeeds] What can I take away that isn't the report?
[empathy:ackHardToRefuse] I know it'll feel mean at first. [request:declineSales] Refuse anyway. [nextStep:checkIn] Tell me how it went on Friday.
[reassurance:noShame] Nought out of forty just means you haven't had help. [offer:routeRequests] Now you've got me to hide behind.
[thanks:thanksForHonesty] Thanks for taking it on board. [request:commitNoon] I'll look out for it before noon. [closing] Cheerio.
[openQuestion] How do you feel about all that? [agreementCheck] Are you comfortable with it? [openQuestion] Any worries?
[closedQuestion] Have you spoken to anyone else about this? [closedQuestion] Does HR know?
[closedQuestion] Do you want a break? [offer] I can get us a tea.
[advice] Go home on time tonight. [advice] Get some rest.
[request] Send the client a short apology. [request] Copy me on the report each week.
[request] Please cc me when it goes out. [explanation] Then I won't need to ask.
[offer] I'll call the client and tell them we have a plan. [reassurance] They'll come round.
[ownership] It's my call, and I'm making it. [decision] That's how it's going to be.
[praise] That was well put. [praise] I'm impressed.
[backchannel] Mm-hm, go on. [backchannel] Yep.
[closing] Right, I've a call to get to. [closing] Talk later.
[greeting] Hello, Carlos. [closedQuestion:askDeadline] Can you tell me what day and hour the report is owed? [openQuestion:askHowGoing] And how have we done against that?
[closedQuestion:askDeadline] What's the deadline for the weekly? [closedQuestion:askDeadline] Are we both thinking of the same time? [backchannel] Good.
[closedQuestion:askDeadline] Did you know it was a hard noon cut-off? [ownership:managerFault] If not, that's my fault. [decision:deadlineStands] It is one.
[closedQuestion:askWhenKnew] On those three days, when did the penny drop? [openQuestion:askWhyNoWarning] What made you sit on it? [request:warnEarly] Next time share it at once.
[closedQuestion:askWhenKnew] Had you any inkling on the Wednesday? [reassurance:notInTrouble] I won't hold it against you. [explanation:warnEarly] It tells me when a warning is possible.
[closedQuestion:askWhenKnew] How many hours before the deadline did you know? [observation:noWarning] I had none at all. [agreementCheck] See the problem?
[openQuestion:askGoodWeek] How did the punctual one come about? [openQuestion:askGoodWeek] Was anything missing that week? [openQuestion:askSalesWho] Who wasn't around?
[openQuestion:askGoodWeek] This never happened in the autumn, so what's altered? [openQuestion:probeWellbeing] Is it something at home? [openQuestion:probeInvite] You can say.
[openQuestion:askGoodWeek] Tell me about the week it went well. [openQuestion:askPlan] How do we make that normal? [offer] I'll help.
[closedQuestion:askThisWeek] Is the upcoming report under control? [closedQuestion:askThisWeek] Is anything already piling up? [offer:prioritise] Let's look now.
[closedQuestion:askThisWeek] What state is this week's in? [request:warnEarly] If it's shaky I want to know today. [thanks] Thanks.
[closedQuestion:askThisWeek] Are you on course for this Thursday? [openQuestion:askNeeds] Is there something I should clear? [nextStep:checkIn] I'll ask again on Wednesday.
[closedQuestion:askFeasible] Can the job physically be done by noon? [closedQuestion:askDuration] How many hours are we talking? [reflection] So it can.
[closedQuestion:askFeasible] Is the turnaround fair, in your opinion? [decision:deadlineStands] I can't alter it. [explanation] But I'd like to know.
[closedQuestion:askFeasible] Given a clear Wednesday, is it achievable? [agreement:approvePlan] Then that's our answer. [advice:blockTime] Clear the Wednesday.
[closedQuestion:askDuration] What does making the report involve? [closedQuestion:askDuration] When do you first open it? [advice:blockTime] That needs to be earlier.
[closedQuestion:askDuration] Start to finish, what's the effort? [closedQuestion:askDuration] Has the report grown lately? [backchannel] Okay.
[openQuestion:askNextTime] Picture Brett at your desk, what comes out of your mouth? [advice:practiseNo] Try, not before Thursday. [praise] There you go.
[openQuestion:askNextTime] How will you deal with the next urgent ask? [openQuestion:askNextTime] What if it's their director? [offer:routeRequests] Same answer, see me.
[offer:chaseData] I can get Finance to commit to a cut-off. [offer:chaseData] I'll also ask IT about your machine. [request:ownIt] The rest has to come from you.
[offer:chaseData] Shall I take the feed up with its owner? [explanation] I know her quite well. [request:commitNoon] Either way I need noon.
[ownership:managerFault] I sat on this for too long. [ownership:managerFault] That wasn't fair to you. [observation:lateReports] But the reports have been late and it has to change.
[ownership:managerFault] I assumed you were fine and never checked. [apology] I'm sorry. [openQuestion:askNeeds] What do you need now?
[agreementCheck:askRecap] Before we finish, what's our agreement? [agreementCheck:askRecap] Just the headlines. [agreement:approvePlan] Yes, we're aligned.
[agreementCheck:askRecap] What will you be doing as a result of this chat? [nextStep:writeUp] Put that in an email to me. [closing] Thanks, Carlos.
[advice:sendPartial] Issue it at twelve with the known gaps listed. [advice:sendPartial] A revised copy can follow. [agreementCheck] Could you live with that?
[advice:sendPartial] Don't wait on one number. [advice:sendPartial] Write pending next to it and send. [explanation] They'd prefer that.
[openQuestion:askWhyNoWarning] What was your thinking in not telling me? [openQuestion:askWhyNoWarning] Did it cross your mind? [reassurance:notInTrouble] I'm asking, not accusing.
[openQuestion:askWhyNoWarning] Why wait for me to find out? [impact:impact] It made things far worse. [request:warnEarly] Tell me first in future.
[openQuestion:askClientView] What do you reckon the client says about us now? [openQuestion:askClientView] Does it make sense that they're cross? [request:commitNoon] Let's give them noon.
[openQuestion:askClientView] Are you aware of the knock-on effect? [impact:impact] Their whole planning session stalls. [agreementCheck] Does that land?
[attack:threat] I'll ruin you if you embarrass me again. [attack:threat] Don't think I won't. [closing:orderOut] Get out.
[attack:threat] Your days here are numbered, pal. [attack:insultCompetence] And nobody would miss you.
[consequence:formalStep] Should there be another miss without notice, I'll record it formally. [reassurance:notInTrouble] I say that so there are no surprises. [praise:goodWork] I expect you'll be fine.
[consequence:formalStep] Continued lateness will have consequences for your bonus. [explanation] That's how the scheme works. [request:commitNoon] So let's get it right.
[closedQuestion:askSalesWho] Who are the regulars? [closedQuestion:askSalesWho] What are they after, usually? [closedQuestion:askSalesVolume] How many a day?
[closedQuestion:askSalesWho] Is it coming from the sales manager or the reps? [closedQuestion:askSalesVolume] For how many weeks now? [offer:talkToSales] I'll start at the top.
[openQuestion:askWhyYes] What makes their asks so hard to resist? [openQuestion:askWhyYes] Is it fear of looking unhelpful? [empathy:ackHardToRefuse] I'd understand that.
[openQuestion:askWhyYes] Why did you agree in the first place? [openQuestion:askWhyYes] Did you think you weren't allowed to decline? [reassurance:noShame] You are.
[nextStep:writeUp] I'll send three bullet points this afternoon. [nextStep:writeUp] Just reply with a thumbs up. [closing] That's it.
[openQuestion:probeWellbeing] How's your stress level? [openQuestion:probeWellbeing] Are you getting any downtime? [empathy:ackPressure] It doesn't sound like it.
[closedQuestion:askObstacles] What time did the feed arrive that week? [closedQuestion:askObstacles] Is nine the normal time? [empathy:ackObstacles] That is annoying.
[openQuestion:askOwnPart] What would you do differently if you had the month again? [silence] Think it over. [thanks:thanksForHonesty] Thanks, that's honest.
[openQuestion:askOwnPart] Which part could you have changed? [request:ownIt] Start with that. [reassurance:notInTrouble] It isn't about blame.
[refusal:stillLate] An hour over is over. [refusal:stillLate] I'm not grading on nearly. [decision:deadlineStands] The line is noon.
[refusal:stillLate] Yes, those hours are a real problem. [impact:impact] They had to postpone a meeting. [request:commitNoon] So I need it on the dot.
[reassurance:notPolicing] I'm not trying to babysit you. [reassurance:notPolicing] It's a short-term measure. [nextStep:checkIn] Four Wednesdays and we're done.
[reassurance] The report wasn't late that week, I know. [agreement] You get credit for it. [observation:threeOfFour] It's the other three I mean.
[reassurance] Your other work wasn't late. [praise:goodWork] The monthly pack was early, in fact. [openQuestion:probeCause] So why this one?
[agreement] Okay, that report wasn't late. [explanation] I was thinking of a different one.
[agreement] You did warn me once last year. [praise] That was exactly right. [request:warnEarly] Do that again.
[agreement] You did flag the data error, and thank you. [observation:noWarning] You never flagged the delay.
[explanation] The client hasn't complained about you personally. [reassurance:notInTrouble] So don't take it to heart.
[hedge] Nobody has complained as such. [hedge] It's more of a feeling.
[openQuestion:askClientView] Has the client complained directly to you? [explanation] I wondered if you'd heard.
[openQuestion:askHowGoing] Was it late three weeks running? [openQuestion:askHowGoing] Or was there a good one in between?
[concession:moveDeadline] Well, the deadline can move if it must. [concession:moveDeadline] It could slide to two.
[concession:moveDeadline] That deadline can be moved, no problem.
[concession:acceptTrying] I don't need it by noon on the dot. [concession:acceptTrying] Early afternoon's alright.
[concession:acceptTrying] I don't really need it by twelve, between us. [blameShift] It's only the contract.
[concession:acceptTrying] A few hours doesn't matter to me. [concession:excuseHim] Don't fret about it.
[concession:acceptTrying] I don't need both speed and accuracy. [concession:acceptTrying] Accuracy will do.
[concession:allowSales] The report isn't the top priority when sales call. [concession:allowSales] See to them first.
[concession:allowSales] I suppose the report isn't the priority this week.
[reflection] You said Friday would be simpler. [refusal] I heard you, and no.
[reflection] Earlier you said Friday would be easier. [openQuestion:probeCause] What would be different by then?
[greeting] Good to see you, Carlos. [observation:lateReports] The client's report has been missing its Thursday slot. [impact:clientComplained] They've let me know they're not impressed. [openQuestion:probeCause] What can you tell me?
[empathy:ackObstacles] That's quite a run of mishaps. [redirect:pattern] I'd still like to look past them. [openQuestion:probeOtherWork] What else competes for your time?
[empathy:ackPressure] That sounds like being nibbled to death. [openQuestion:probeInvite] Tell me who and what. [reassurance:notInTrouble] No one's in trouble.
[thanks:thanksForHonesty] I'm thankful you've told me. [offer:routeRequests] We'll put me between you and them. [request:commitNoon] And you put the report out by noon.
[request:warnEarly] If there's a snag, I hear on Wednesday. [nextStep:checkIn] We'll compare notes on Friday. [closing] Good chat.
[observation:threeOfFour] Three Thursdays this month came and went with no report. [observation:noWarning] And no explanation. [openQuestion:askOwnPart] What do you make of your role in that?
[refusal] No, I can't accept that. [impact:impact] The client is paying for reliability. [request:commitNoon] I need you to provide it, by twelve each week.
[refusal:noCaveats] That's still a forecast. [refusal:noCaveats] Give me a commitment. [openQuestion:askNeeds] Or tell me what you'd need to give one.
[openQuestion:probeOtherWork] Why would you need nobody to find you? [empathy:ackPressure] That sounds pretty desperate. [closedQuestion:guessSales] Are people offloading on you?
[reflection:ackSalesLoad] So you've become their go-to numbers person. [empathy:ackHardToRefuse] And it's hard to step back from that. [offer:talkToSales] I'll reset it with them.
[request:commitNoon] Thursday noon, then, for certain. [request:warnEarly] With advance word of any trouble. [nextStep:checkIn] And a look at it in a fortnight.
[agenda] I want to clear the air about deadlines. [observation:threeOfFour] Yours have been missed three times since the first. [impact:impact] It reflects on all of us.
[redirect:sameStandard] I'm not interested in who else slips. [request:ownIt] I'm interested in you taking charge of yours. [agreementCheck] Can you do that?
[praise:goodWork] Your dedication isn't in question. [advice:blockTime] Your scheduling is, so put the report first thing. [nextStep:checkIn] We'll see on Wednesday.
[refusal:reportIsYours] I shan't be doing any of it. [offer:chaseData] I will sort out the inputs. [request:commitNoon] You get it there on time.
[reassurance:notInTrouble] Let's take the heat out of this. [empathy:ackPressure] You're under the pump and I get it. [openQuestion:askPlan] What's a fix we could both sign?
[agreement:approvePlan] I can get behind that. [request:warnEarly] Add an early heads-up and we're there. [nextStep:writeUp] I'll put it in a note.
[impact:clientComplained] We've had words from the client. [observation:lateReports] They're tired of late reports. [request:commitNoon] I've told them it'll be noon from now on, and I need you to make that true.
[empathy] I know that's hard to hear. [praise:goodWork] They do love the content. [openQuestion:probeCause] So what's holding up the sending?
[agreement] Yes, I want each and every one. [reassurance:notInTrouble] I'll never mind a false alarm. [nextStep:checkIn] Let's also meet on Monday.
[refusal:deadlineStands] No, this week too. [request:declineSales] Tell Brett it'll be next week. [reassurance:salesWillCope] He'll cope.
[decision:reportFirst] A pitch can't trump the report. [offer:routeRequests] If it's truly vital, I'll find someone else for them. [agreementCheck] Okay?
[thanks] Thanks for hearing me out. [reassurance] I feel good about this. [closing] Take care, Carlos.
[observation:threeOfFour] The record is three late, one on time. [impact:clientComplained] And one complaint. [openQuestion] Where does that leave us?
[redirect:pattern] Whatever happened upstream, the client saw a late report. [request:ownIt] That lands with you. [request:warnEarly] At minimum, tell me.
[empathy:ackPressure] You've been burning the candle at both ends. [offer:prioritise] Let's get some things off your list. [decision:deadlineStands] Thursday's time won't change, though.
[openQuestion:probeInvite] I think there's a bit you haven't said. [openQuestion:probeInvite] Now's a good moment. [silence] I can wait.
[empathy:ackHardToRefuse] It's no fun being the one who refuses. [advice:practiseNo] Offer them Friday instead. [decision:reportFirst] Just never before the report.
[request:commitNoon] Do we have an agreement on midday Thursday? [request:warnEarly] And on telling me in advance? [nextStep:checkIn] Then let's meet on the ninth.
[greeting] Hey, thanks for swinging by. [observation:lateReports] The weekly's been going out behind schedule. [observation:noWarning] I haven't had a heads-up once. [openQuestion:askHowGoing] Were you aware?
[empathy:ackObstacles] Sure, tech happens. [observation:pattern] It just seems to happen every week. [openQuestion:probeCause] Is there more to it?
[refusal:bothMatter] I'll take right and on time, thanks. [praise:goodWork] You're good enough for both. [request:commitNoon] So, noon.
[empathy:ackPressure] That's a punishing schedule. [openQuestion:probeWellbeing] Is it getting to you? [openQuestion:probeOtherWork] What's the bulk of it?
[observation:salesUnfair] That's sales' job, not yours. [request:declineSales] Hand it back. [offer:talkToSales] I'll smooth it over.
[nextStep:checkIn] Put Wednesday at three in your diary. [reassurance:notPolicing] It's only a quick pulse check. [closing] Thanks, see you.
[agenda] Let's talk about reliability. [observation:lateReports] The report hasn't been dependable this month. [impact:impact] The client needs to be able to set their watch by it.
[refusal] I don't see it that way. [request:ownIt] There were things you could have done. [openQuestion:askOwnPart] Can you name one?
[reflection] So starting late is the heart of it. [openQuestion:probeOtherWork] What delays the start? [empathy:ackPressure] I can see it's bothering you.
[thanks:thanksForHonesty] That's the most useful thing you've said. [closedQuestion:askSalesVolume] How many hours did they get last week? [observation:salesUnfair] That's far too many.
[offer:routeRequests] Make me the excuse. [request:commitNoon] Then there's nothing between you and noon on Thursday, so commit to it. [request:warnEarly] Warn me if there is.
[agreement:approvePlan] We have a plan. [nextStep:checkIn] First check is next Tuesday. [closing] Go well.
[observation:threeOfFour] Carlos, the report slipped on three of the last four Thursdays. [impact:clientComplained] The client wrote to complain. [reassurance:notInTrouble] I'm not here to tell you off. [openQuestion:probeCause] I want to know what's causing it.
[empathy:ackObstacles] I take your word on all three. [observation:noWarning] I still needed to be told. [request:warnEarly] Will you tell me from now on? [agreementCheck] Yes?
[empathy:ackPressure] You sound worn down. [praise:goodWork] You're too good to be struggling with a six-hour job. [openQuestion:probeOtherWork] So what else is there?
[reflection:ackSalesLoad] So they ask, you agree, and the report waits. [reassurance:noShame] It happens to helpful people. [offer:routeRequests] From now on they ask me. [agreementCheck] All right?
[request:commitNoon] Report out by noon. [request:warnEarly] Warning by Wednesday. [nextStep:checkIn] Review in two weeks. [thanks] Thank you.
[greeting] Hi, have a seat. [impact:clientComplained] The client's been in touch, and not happily. [observation:threeOfFour] Three of our last four reports were late. [openQuestion:askHowGoing] What's your view?
[empathy] I understand the frustration. [redirect:pattern] Let's leave the causes for a second. [openQuestion:askClientView] What do you think it's like for them? [silence] Take your time.
[refusal:deadlineStands] Friday won't fly. [refusal:reportIsYours] Nor will me doing it. [openQuestion:askPlan] What's left? [advice:blockTime] I'd suggest an earlier start.
[reassurance:notInTrouble] You won't be judged. [closedQuestion:guessSales] Is it work for a different team? [openQuestion:probeInvite] A yes or no will do. [empathy:ackPressure] I can see it's costing you.
[thanks:thanksForHonesty] Thank you, truly. [offer:talkToSales] I'll handle the conversation with sales. [decision:reportFirst] You keep the report at the front. [nextStep:checkIn] We'll speak on Friday at ten.
[decision:reportFirst] Sales doesn't come first, Carlos. [decision:reportFirst] The report can't slide for them.
[decision:reportFirst] They don't get to go first. [decision:reportFirst] The client can't wait for a pitch.
[decision:reportFirst] No, the report can't wait. [decision:reportFirst] It can't slide because of sales.
[decision:reportFirst] Brett does not come first. [decision:reportFirst] Favours never go ahead of it.
[decision:reportFirst] The report cannot slip for anybody's deal. [decision:reportFirst] Sales doesn't take priority.
[decision:reportFirst] Their requests don't come first. [request:declineSales] You can't keep helping them.
[agreement] Last week's report wasn't late. [agreement] It wasn't late in October either.
[reassurance] The monthly report wasn't late. [reassurance] That one was never delayed.
[reassurance] I know the first report wasn't late. [agreement] It was not overdue.
[reassurance] This client hasn't complained yet. [reassurance] They haven't complained before.
[reassurance] The client hasn't complained about errors. [reassurance] The customer did not complain about that.
[agreement] You did warn me, I remember now. [agreement] You did let me know that time.
[agreement] True, you did warn me about the audit. [agreement] You did mention it.
[concession:excuseHim] I suppose it isn't a pattern. [concession:excuseHim] It's not really a trend.
[concession:excuseHim] Okay, it isn't a pattern, just a blip. [concession:excuseHim] It's not a habit.
[concession:acceptTrying] A few hours doesn't matter, you're right. [concession:acceptTrying] Those hours don't matter much.
[concession:allowSales] The report isn't the priority, then. [concession:allowSales] It is not the most important thing.
[openQuestion:probeOtherWork] What do you mean, bits and pieces? [openQuestion:probeOtherWork] Why are you starting so late? [openQuestion:probeOtherWork] What keeps you in the office so late?
[closedQuestion:askDuration] What's your process for it? [closedQuestion:askDuration] What are the main steps? [closedQuestion:askDuration] How much work goes into it?
[closedQuestion:askFeasible] Is it possible to finish by noon? [closedQuestion:askFeasible] Would you call it a fair deadline? [closedQuestion:askFeasible] How confident are you about it?
[thanks] Brilliant, thanks. [thanks] Lovely, thank you.
[thanks] Good, thanks a lot. [thanks] Perfect, cheers.
[thanks] Super, thanks Carlos. [thanks] Okay, thank you very much.
[observation:noExcuses] I'm tired of the excuses. [observation:noExcuses] I've had enough of your reasons.
[observation:noExcuses] I'm sick of hearing excuses. [observation:noExcuses] I'm fed up with the explanations.
[decision:reportFirst] On Wednesday you work only on the report. [offer:talkToSales] I speak with sales.
[decision:reportFirst] You do the report and nothing else that day. [offer:talkToSales] Okay, I talk with them.
[offer:talkToSales] Fine, I'll speak with them myself. [decision:reportFirst] Wednesday is only for the report.
[openQuestion:askPlan] What do you think you could do about it? [openQuestion:askPlan] What could you try?
[openQuestion:askNextTime] If you notice it running behind, what will you do? [openQuestion:askNextTime] And if it's going to be late, what then?
[observation:noWarning] That doesn't explain the lack of warning. [observation:noWarning] None of it explains why I had no heads-up.
[observation:noWarning] The lack of notice is the real issue. [observation:noWarning] Those reasons don't cover the missing heads-up.
[agreement] The report wasn't late then. [agreement] That report wasn't late at all. [agreement] No, the report was not late.
[agreement] The report wasn't late this time. [agreement] Your report wasn't late.
[agreement] Yes, you did warn me. [agreement] In fairness you did warn me. [agreement] You did warn us.
[reassurance] The client hasn't complained so far. [reassurance] No, the client has not complained. [reassurance] The client hasn't complained this week.
[reassurance] The client hasn't complained again. [reassurance] They haven't complained. [reassurance] The customer hasn't complained.
[reassurance] The client hasn't actually complained. [reassurance] Our client has not complained at all. [reassurance] The client never complained.
[agreement] It isn't a pattern yet. [agreement] Maybe it isn't a pattern. [agreement] That is not a pattern.
[explanation] The report isn't the priority today. [explanation] That report isn't a priority. [explanation] The monthly report is not the priority.
[refusal:noOvertime] No, I don't want you staying later. [explanation:noOvertime] That's how people burn out.
[refusal:noOvertime] Working nights is not the answer. [explanation:noOvertime] You can't keep that up.
[explanation:noOvertime] I'm not asking you to work harder or longer. [explanation:noOvertime] You shouldn't need to be here till eight.
[refusal:noOvertime] no staying late isnt a fix [explanation:noOvertime] youll just burn yourself out
[refusal:noOvertime] I don't want more hours from you. [request:noOvertime] I want you going home on time.
[refusal:noOvertime] No overtime, please. [explanation:noOvertime] It is not healthy and not sustainable.
[explanation:noOvertime] Longer hours aren't the solution here. [refusal:noOvertime] I don't want your evenings.
[hedge+refusal:noOvertime] I'm not sure I'd want you staying late, really. [hedge:noOvertime] That doesn't sound very sustainable.
[explanation:noOvertime] This isn't about working harder. [refusal:noOvertime] No more late evenings.
[offer:limitSales] You can help them after the report has gone. [offer:limitSales] Thursday afternoon and Friday are theirs.
[offer:limitSales] Let's cap the sales stuff at two hours a week. [offer:limitSales] And only once your own work is finished.
[reassurance:limitSales] I'm not saying you can never help them. [offer:limitSales] Just not before Thursday noon.
[hedge+advice:limitSales] Maybe you could do a bit less of that. [hedge+advice:limitSales] Perhaps only the important ones.
[advice:limitSales] give them an hour on fridays [advice:limitSales] help them when youve got spare time
[offer:limitSales] You can help sales only when report is finished. [advice:limitSales] Maximum two or three hours.
[offer:reassignSales] I'll take those two jobs off your plate. [offer:reassignSales] Someone else can pull Brett's numbers.
[offer:reassignSales] If it's urgent I'll find someone else to do it for them. [offer:reassignSales] I'll get their requests covered.
[offer:reassignSales] Pass me what you've promised him and I'll reassign it. [offer:reassignSales] Sales can hire their own analyst.
[offer:reassignSales] ill hand bretts stuff to somebody else [offer:reassignSales] we can get another analyst on the pitch work
[offer:reassignSales] I will give sales tasks to other colleague. [offer:reassignSales] Hand those over to me today.
[reassurance:willBeTactful] I'll go gently, I promise. [reassurance:willBeTactful] It won't sound like it came from you.
[reassurance:willBeTactful] Don't worry, I'll be diplomatic. [reassurance:willBeTactful] I'll say it's my call.
[reassurance:willBeTactful] yes ill be nice about it [reassurance:willBeTactful] ill make clear its my decision not yours
[reassurance:willBeTactful] I will be polite with them. [reassurance:willBeTactful] I will not say you complained.
[reassurance:willBeTactful] I'll frame it as a new team process. [reassurance:willBeTactful] I won't drop you in it with Brett.
[reassurance:willBeTactful] I won't throw you under the bus. [reassurance:willBeTactful] I'll be gentle with them.
[reassurance:salesWillCope] Brett's a grown-up, he'll live. [reassurance:salesWillCope] He won't think you've gone off him.
[reassurance:salesWillCope] Nobody's going to think you're difficult. [reassurance:salesWillCope] They'll understand, they have deadlines too.
[nextStep:tellClient] I'll ring the client this afternoon and tell them we have a plan. [explanation:tellClient] We owe them an apology.
[request:tellClient] I'd like you to send the client a short apology. [nextStep:tellClient] I'll reassure them it's fixed.
[nextStep:tellClient] ill go back to the client and say its sorted [request:tellClient] you should apologise to them yourself
[nextStep:tellClient] I will inform the customer that problem is solved. [nextStep:tellClient] I'll let them know it won't happen again.
[request:phoneAway] Ignore that for now. [request:phoneAway] Whoever it is can wait.
[request:phoneAway] Turn that thing off. [request:phoneAway] I need your attention.
[request:phoneAway] Can you put the phone down for a minute? [request:phoneAway] The message can wait.
[request:phoneAway] Leave it. [request:phoneAway] Stop checking your messages while we talk.
[observation:lateToMeeting] You've kept me waiting ten minutes. [observation:lateToMeeting] This meeting started at two.
[observation:lateToMeeting] Well, being late is actually the topic. [observation:lateToMeeting] Funny you should be late.
[observation:lateToMeeting] Late for this as well, I see. [observation:lateToMeeting] I've been sitting here waiting.
[hedge:defer] We'll see, I suppose. [hedge:defer] Let me have a think and get back to you.
[hedge:defer] Let's park that for now. [hedge:defer] Maybe we can come back to it.
[hedge:defer] I'd have to think about that one. [hedge:defer] I'd need to check, I guess.
[hedge:defer] We could maybe look at that at some point. [hedge:defer] I'll get back to you on it.
[openQuestion:probeWorkload] How's your workload at the moment? [closedQuestion:probeWorkload] Are you overloaded?
[closedQuestion:probeWorkload] Is it a capacity thing? [closedQuestion:probeWorkload] Is there too much on your plate?
[openQuestion:probeWorkload] how busy are you right now [closedQuestion:probeWorkload] is the workload too much
[closedQuestion:probeWorkload] You have too many tasks? [openQuestion:probeWorkload] How are things going workload-wise?
[openQuestion:probeReservation] What's stopping you from just saying yes? [openQuestion:probeReservation] Why the hesitation?
[openQuestion:probeReservation] What reservations? [openQuestion:probeReservation] What's the asterisk for?
[openQuestion:probeReservation] Why does a guarantee make you twitch? [openQuestion:probeReservation] What are you nervous about promising?
[openQuestion:probeReservation] why cant you promise it [openQuestion:probeReservation] what do you mean a normal week
[concession:coverClient] I'll cover for you with them when it slips. [concession:coverClient] I don't mind taking the flak.
[concession:coverClient] I can keep the client off your back. [concession:coverClient] I'll calm them down whenever it's late.
[concession:coverClient] Sure, I can square it with them. [concession:coverClient] I'll smooth things over.
[concession:dropRecord] It doesn't need to go in your review. [concession:dropRecord] I won't put it in.
[closedQuestion:askOwnership] Do you accept that part? [closedQuestion:askOwnership] Do you own that you should have told me?
[closedQuestion:askOwnership] Can you see that's on you? [closedQuestion:askOwnership] Do you agree it was your responsibility?
[openQuestion:askWhenSuits] What time suits you? [openQuestion:askWhenSuits] When's good for you?
[closedQuestion:askSalesKnow] Do they even know you have a deadline? [closedQuestion:askSalesKnow] Did their manager ask for this?
[request:sendStatus] Send me a draft by Wednesday at five. [request:sendStatus] I want a quick update every Wednesday afternoon.
[closedQuestion:probePhone] Do you need to take that? [openQuestion:probePhone] Who's that from?
[attack:orderOut] Now get out of my office. [attack:orderOut] Just get out.
[attack:threat] Get it in on time or you're fired. [attack:threat] One more and you're out the door.
[consequence:formalStep] You'll get it in writing today. [consequence:formalStep] Fine, bring HR in.
after:opening firstExchange [thanks] Thanks for coming, Carlos. [agenda] I want to talk about the weekly client report. [observation:threeOfFour+noWarning] It's been late three of the last four weeks with no warning, [observation:clientComplained] and the client has complained. [openQuestion:probeCause] What's been happening?
after:opening firstExchange [greeting] No worries, grab a seat. [agenda] It's the client report. [observation:threeOfFour] Three out of the last four went out after Thursday noon [observation:noWarning] and I didn't get a heads up on any of them.
after:opening firstExchange [greeting] hey thats fine sit down [agenda] so i wanted to talk about the thursday report [observation:threeOfFour] its been late three times this month [observation:clientComplained] and the client has been on to me about it [openQuestion:probeCause] can you tell me whats going on
after:opening firstExchange [agreement] I did, yes. [praise:goodWork] First, your analysis is consistently good. [observation:threeOfFour] But the report has missed its Thursday noon deadline in three of the past four weeks, [observation:noWarning] and each time I found out afterwards. [request:probeCause] I'd like to understand why.
after:opening firstExchange [greeting] That's all right, you're here now. [agenda] I'll come straight to it. [observation:clientComplained] The client has complained about the weekly report, [observation:threeOfFour] because it was late three weeks out of four. [openQuestion:askHowGoing] How do you see it?
after:opening firstExchange [greeting] No problem. [closedQuestion:smallTalk] How are you doing, anyway? [closedQuestion:smallTalk] Want a coffee before we start?
after:opening firstExchange [observation:lateToMeeting] Well, funnily enough lateness is the topic. [observation:deadlineStands] The client report is due Thursday at noon [observation:threeOfFour] and it's missed that three times in four weeks. [impact:impact] It's starting to hurt our credibility with them.
after:opening firstExchange [greeting] hi carlos no problem [agenda] its about the weekly report [observation:lateReports] its been going out late [observation:noWarning] and you havent been telling me [reassurance:notInTrouble] im not here to have a go at you i just want to fix it
after:opening firstExchange [greeting] Hello Carlos, please sit. [agenda] I want to discuss about client report. [observation:threeOfFour] Three times in last month it was not on time [observation:clientComplained] and customer is complaining.
after:opening firstExchange [agreement] Yes. [observation:lateReports] So the weekly report has been late a lot recently. [openQuestion:probeCause] Why is that?
after:opening firstExchange [greeting] Its ok. [closedQuestion:askKnowsWhy] Do you know why I wanted to see you?
after:opening firstExchange [greeting] Hi Carlos. [agenda] I wanted to have a chat about the weekly client report.
after:opening firstExchange [observation:threeOfFour] The client report. Late three weeks out of four. [request:probeCause] Explain.
after:opening firstExchange [request] Sit down. [observation:lateReports] Your report keeps missing the deadline. [observation:clientComplained] The client complained. [request:commitNoon] It stops now.
after:opening firstExchange [greeting] Oh don't worry about it at all! [hedge] So, um, it's nothing major, [hedge+agenda] I just thought we could maybe have a little catch up about how things are going.
after:opening firstExchange [greeting] Ha, no, that's fine. [hedge] So this is a bit awkward, [hedge+observation:lateReports] but I think the report might have been a tiny bit late here and there?
after:opening firstExchange [hedge] Yeah, sort of, I mean it's not a big thing. [hedge+openQuestion:askHowGoing] I was just wondering how you feel the reports have been going, you know, timing wise and so on.
after:opening firstExchange [greeting] oh its fine honestly [hedge+agenda] um i guess i wanted to sort of touch base about the client stuff and like deadlines and things
after:opening firstExchange [hedge] Well, nothing too scary. [hedge+observation:clientComplained] It's just the client sort of mentioned something about the timing of the report, [hedge] and I said I'd, you know, have a word.
after:opening firstExchange [greeting] No no, it's okay, these rooms are a nightmare. [openQuestion:probeWorkload] How's, um, how's the workload been lately, generally?
after:opening firstExchange [hedge] Yes, so, I don't really know how to put this. [hedge+observation] There's maybe been a few things with Thursdays, kind of.
after:opening firstExchange [greeting] No problem at all. [hedge] I hate to even mention it, [observation:lateReports] but the client report's been late a few times [observation:clientComplained] and they've said something.
after:opening firstExchange [greeting] Oh that's totally fine! [apology] Sorry to drag you in, [empathy:ackPressure] I know how busy you are. [observation:lateReports] It's just that the report has been a bit late lately.
after:opening firstExchange [greeting] Don't worry, it happens to everyone. [observation:threeOfFour] The report was late three times this month, [hedge] but I'm sure you had good reasons.
after:opening firstExchange [greeting] Is no problem. [apology] Sorry, Carlos, [blameShift] my boss asked me to talk with you [observation:lateReports] because report is sometimes late.
after:opening firstExchange [attack:sarcasm] Not your doing. It never is, is it? [observation:threeOfFour] Three late reports in four weeks, Carlos. [attack] What the hell is wrong with you?
after:opening firstExchange [attack:sarcasm] Late again, what a surprise. [attack:insultCompetence] You can't even get to a meeting on time, never mind send a report.
after:opening firstExchange [dismissive] I don't care who stopped you. [observation:clientComplained] The client is furious about your late reports [attack] and I'm sick of covering for you.
after:opening firstExchange [observation:threeOfFour] You've blown the deadline three times this month [impact:impact] and made me look like an idiot in front of the client. [attack] It's a disgrace.
after:opening firstExchange [dismissive] save it [observation:lateReports] ur reports are always late [attack:insultCharacter] and frankly i think ur just lazy
afterCue core [reflection:ackPressure] So there's no slack left, and that sounds stressful. [openQuestion:probeOtherWork] When you say Wednesdays get away from you, what actually happens?
after:fewHours afterPushback core [agreement:stillLate] Yes, it is. [observation:clientComplained] The client's complained, [impact:impact] and they plan their afternoon around it. [openQuestion:probeCause] So what's been getting in the way?
afterCue core [empathy:ackObstacles] okay i get those things happen [openQuestion:probeOtherWork] but you said youre not starting it as early as youd like so whats stopping you starting earlier
after:threeReasons afterPushback core [refusal:pattern] Once would be bad luck; three times is a pattern. [empathy:ackObstacles] I don't doubt each of those happened. [openQuestion:probeCause] What I'm curious about is why there was no room to absorb them.
core [empathy:ackObstacles] I'm sure each had its reason. [observation:pattern] I'm less interested in the individual weeks than in the pattern. [openQuestion:askWhyNoWarning] And why didn't I hear from you beforehand?
afterCue [backchannel] Ha, good. [agenda] So listen, the reason I asked you in is the client report. [observation:threeOfFour] It's been late three out of four weeks [observation:clientComplained] and they've complained to me.
after:threeReasons afterPushback core [refusal] No, I wouldn't. [observation:pattern] Something will always go wrong, and the plan has to allow for that. [observation:noWarning] And none of those stopped you from telling me.
after:fewHours afterPushback core [agreement:stillLate] yeah it does matter [observation:clientComplained] the client actually complained last week [impact:impact] and i had nothing to tell them because i didnt know
after:accuracy afterPushback core [praise:goodWork] Yes, quality is very good, I agree. [decision:bothMatter] But we need correct and also on time. [openQuestion:askDuration] How many hours you need for this report?
afterCue core [openQuestion:probeOtherWork] What do you mean they get away from you?
after:promptSpecific [observation:threeOfFour] The report has been late 3 of the last 4 weeks [observation:noWarning] and you never told me.
after:promptSpecific [observation:lateReports] The concern is it's not getting to them on time. [observation:deadlineStands] It's supposed to be there Thursday at 12 [observation:lateReports] and lately it hasn't been.
after:accuracy afterPushback core [decision:bothMatter] I expect both. [openQuestion:probeCause] Why was it late?
after:threeReasons afterPushback core [refusal] No. [refusal:noExcuses] I'm not interested in excuses.
after:escalateThisWeek conceded [hedge+refusal] Oh, well, I didn't quite mean that. [hedge+observation:lateReports] It's actually sort of about the report being late, so probably not Friday, ideally.
after:fewHours afterPushback core [hedge] Well, I mean, not serious serious, [hedge+observation:clientComplained] but the client did kind of grumble a bit, [hedge+observation:stillLate] so I suppose it does matter somewhat.
after:promptTopic [hedge] I wouldn't say a problem as such, [hedge+observation:lateReports] it's more that it's perhaps been arriving a little after when it's meant to, a few times.
after:promptSpecific [hedge+observation:threeOfFour] um i guess just that its been kind of late like maybe three times or so [hedge] which is you know not the end of the world but yeah
after:fewHours afterPushback core [hedge] I mean, I wouldn't have thought so, personally, [hedge+observation:clientComplained] but they do seem to mind. [hedge+closedQuestion:probeCause] Is there anything, I don't know, going on at all?
afterCue [hedge+openQuestion:probeOtherWork] Oh? Unofficial how, if you don't mind me asking? [reassurance] You don't have to say.
after:promptSpecific [hedge+observation:lateReports] Just, you know, the report, and it not always being there exactly at twelve, [hedge] if that makes sense.
after:accuracy afterPushback core [agreement] Oh, of course, [concession:acceptTrying] I'd much rather it was right. [concession:acceptTrying] Please don't skip the checks, take the time you need.
after:fewHours afterPushback core [concession:acceptTrying] No, I suppose a few hours isn't the end of the world. [concession:excuseHim] You're right, I'm probably making too much of it.
after:threeReasons afterPushback core [concession:excuseHim] Yes, that does sound like bad luck. [concession:excuseHim] You can't really help any of that.
after:promptSpecific [observation:clientComplained] Client wrote that they are not happy, [observation:threeOfFour] the report came late three times. [hedge] But maybe is not so big problem.
afterCue core [attack:sarcasm] Oh, the laptop. Of course it was the laptop. [attack] Do you think I was born yesterday?
offended [attack:sarcasm] Good faith? Don't make me laugh. [observation:threeOfFour] Three out of four reports late. [attack:insultCompetence] An intern would do better.
after:accuracy afterPushback core [attack] Don't get smart with me. [decision:bothMatter] Right AND on time, that's the bloody job. [attack:threat] If you can't do it I'll find someone who can.
after:fewHours afterPushback core [attack] Is it serious? Are you actually stupid? [observation:clientComplained] The client is threatening to walk.
after:fewHours afterPushback core [agreement:stillLate] yes it matters [attack:insultCompetence] u clown. [attack:threat] do it on time or ur fired
afterCue core [reassurance:notInTrouble] You're not in trouble for helping people. [explanation:probeInvite] I just can't fix what I can't see. [openQuestion:askSalesWho] Who are the numbers and charts for?
afterCue core [empathy:ackSalesLoad] Sounds like you're getting pulled away a lot. [openQuestion:probeOtherWork] What's the something else that comes up?
afterCue core [reassurance:noShame] no need to be embarrassed [reassurance:notInTrouble] im not going to judge you [openQuestion:probeCause] if its not technical then what is it
after:cuePhone afterCue core [observation] It doesn't look like nothing; you winced. [openQuestion:askSalesVolume] How many of those quick ones do you get in a week?
core [agreement] You're right, I would have. [reassurance:notInTrouble] So I'm asking now, and not to catch you out. [openQuestion:probeOtherWork] What were you doing all Wednesday?
after:threeReasons afterPushback core [empathy:ackObstacles] Each one of those is annoying, I get it. [refusal:pattern] But no, not three in a month. [openQuestion:askGoodWeek] What was different about the week it went out on time?
after:cueWednesday afterCue core [request:probeInvite] Hang on, don't "anyway" that. [empathy] That sounds frustrating. [openQuestion:probeOtherWork] Why don't you get Wednesdays to yourself?
after:cueWednesday afterCue core [request:probeInvite] no i do mind actually [empathy:ackPressure] it sounds like youve got a lot going on [openQuestion:probeOtherWork] what are the bits and pieces
after:cueWednesday afterCue core [openQuestion:probeOtherWork] Why you don't have Wednesday for yourself? [closedQuestion:probeOtherWork] You have many meetings?
afterCue core [openQuestion:askSalesWho] Which people? [observation] I haven't given you anything extra.
after:fewHours afterPushback core [agreement] Yes its serious. [observation:clientComplained] The client complained. [request:commitNoon] I need it on time from now on.
after:accuracy afterPushback core [refusal:bothMatter] I don't think I should have to choose. [openQuestion:probeCause] What's the context you mentioned?
afterCue core [request:blockTime] Then start earlier. [request:commitNoon] Thursday noon, every week.
after:cuePhone afterCue core [request:phoneAway] Phone down. [request:warnEarly] If it's going to be late, you tell me in advance. [agreementCheck] Clear?
afterInterruption after:threeReasons afterPushback core [hedge] Hmm, maybe partly? [hedge+refusal:pattern] Though three times does seem like quite a lot of bad luck, I don't know.
after:cuePhone afterCue core [reassurance] Oh, that's okay. [hedge+closedQuestion:probePhone] Do you, um, need to get that or anything? [hedge+empathy:ackPressure] You seem kind of in demand.
after:promptSpecific [hedge+observation:lateReports] Well, lateness, I suppose, if you want the headline. [hedge+observation:threeOfFour] I think it was something like three of the last four?
afterInterruption after:promptTopic [hedge+agreement:lateReports] yeah kind of a little bit [hedge+observation:clientComplained] i mean the client wasnt super happy about it apparently
afterCue core [hedge+empathy:ackPressure] Oh right, that sounds like it might be a bit much. [hedge+openQuestion:askSalesWho] Which floor would that be, roughly, if that's okay to ask?
afterCue [backchannel] Right, right. [hedge+observation:lateReports] Because I did sort of notice the client report has been slipping a bit, [hedge+closedQuestion:probeCause] and I wondered if that was maybe connected?
after:promptTopic [hedge+agreement:lateReports] Sort of, yes, it's been a bit late. [hedge] Not always! [hedge+observation:threeOfFour] Just three or so times.
after:escalateThisWeek core conceded [concession:moveDeadline] Um, yes, I guess Friday's okay if that's what you need.
after:escalateThisWeek core conceded [hedge] It's really supposed to be Thursday, [concession:moveDeadline] but okay, just for this week then.
afterCheck core [concession:excuseHim] Yes, don't worry about it. [concession:acceptTrying] Just try to get it in when you can.
after:accuracy afterPushback core [agreement] Yes, you are right, [praise:goodWork] your reports are always perfect. [concession:takeWork] Maybe I can do some part of it for you, so you have more time.
afterCue core [attack:insultCharacter] So you were lying to me just now. [attack] Spit it out, I haven't got all day.
after:coldReasons afterPushback core offended [consequence:formalStep] Go ahead and call HR, I'll be talking to them anyway. [attack:sarcasm] It's always somebody else's fault with you.
after:cuePhone afterCue core [attack:phoneAway] Are you seriously checking your phone right now? [attack] Unbelievable. [attack:insultCharacter] You have zero respect for anyone.
after:cuePhone afterCue core [attack:insultCompetence] You hadn't thought. That's the problem, you never think. [request:phoneAway] And put that damn phone away.
core offended [attack:sarcasm] boo hoo. [dismissive] i dont care about ur feelings [request:commitNoon] just send the report on time
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for being honest. [empathy:ackHardToRefuse] It's hard to refuse someone who's standing at your desk. [openQuestion:askSalesVolume] Roughly how much of your week is it taking?
afterCue core [reflection:ackSalesLoad] And five minutes turns into the whole day. [closedQuestion:guessSales] Is it sales, by any chance?
afterDisclosure core disclosed [reflection:ackSalesLoad] wow ten hours okay that explains a lot [thanks:thanksForHonesty] thanks for telling me [offer:routeRequests] from now on just send them to me [decision:reportFirst] because the report has to come first
afterCue core [empathy:ackPressure] That's a real load to be carrying quietly. [openQuestion:askSalesWho] Who's asking, and what do they want from you?
afterCue core [reflection:ackSalesLoad] So your report day disappears into other people's requests. [empathy] That must be maddening. [openQuestion:askSalesWho] Who is it that keeps stopping by?
after:cuePhone afterCue core [openQuestion:probeOtherWork] A quick one what? [closedQuestion:guessSales] Is that the kind of thing that's been eating your Wednesdays?
afterCue core [empathy:ackHardToRefuse] I can see you like helping people. [openQuestion:askWhyYes] What stops you from telling them you're on a deadline?
afterCue core [closedQuestion:guessSales] so youre doing work for other teams [reassurance:probeInvite] its okay you can tell me [openQuestion:askSalesWho] which team is it
afterCue core [request:declineSales] If it's not in your task list, you should not do it. [decision:reportFirst] Client report is more important.
afterCue core [openQuestion:probeOtherWork] Like what? [request:probeOtherWork] Give me an example.
after:bestEffort afterPushback core [refusal:noCaveats] No, most weeks is not good enough. [request:warnEarly] If something comes up you need to let me know.
after:cueWednesday afterCue core [advice:blockTime] OK so why don't you block out Wednesday in your calendar so nobody books over it?
core [request:noCaveats] Not an aim. A requirement. [closedQuestion:askCommitment] Will you do it or not?
after:accuracy afterPushback core [refusal] No. [decision:bothMatter] Keep the checks and hit noon.
after:cueWednesday afterCue core [hedge] Oh, right, yes, Wednesdays can be like that. [hedge+openQuestion:probeOtherWork] Is it meetings, or, sort of, other stuff?
afterCue core [empathy:ackPressure] Gosh, four already, that's quite a lot. [hedge+closedQuestion:guessSales] Could that maybe be part of why the report's been, you know?
after:accuracy afterPushback core [hedge+refusal:bothMatter] Well, yes, right is good, obviously, but I suppose ideally it would be sort of both? [hedge] If that's doable.
after:threeReasons afterPushback core [hedge] i mean maybe i dunno [hedge+observation:noWarning] i guess it would have been nice to like know beforehand though
afterCue core [hedge+advice:declineSales] Maybe you could possibly tell them to wait a bit, sometimes? [hedge] Just a thought, I don't know.
after:fewHours afterPushback core [hedge+observation:clientComplained] Well, it sort of does to the client, apparently, they sent a bit of an email. [hedge] Nothing awful.
afterInterruption after:fewHours afterPushback core [hedge+observation:stillLate] I think it probably does matter a little bit, actually, sorry. [hedge+observation:clientComplained] There was a kind of complaint, I suppose you'd call it.
after:escalateClient core conceded [concession:coverClient] Sure, I can have a word with them when it happens. [concession] It's no bother.
after:escalateClient core conceded [hedge] I mean, I'd rather not have to, [concession:coverClient] but yes, I suppose I can explain it to them.
after:escalateThisWeek core conceded [concession:moveDeadline] Yeah Friday's fine, no problem.
after:escalateThisWeek core conceded [concession:moveDeadline] Ok, Friday is also good. [concession:coverClient] I will explain to client.
after:threeReasons afterPushback core [refusal] No, [attack:insultCompetence] I'd put it down to you being useless. [attack] Stop wasting my time.
after:coldEffort afterPushback core offended [attack:sarcasm] Oh, do you want a medal? [attack:insultCompetence] If you were any good you wouldn't need the evenings.
afterCue core [dismissive] I don't give a damn about your other bits. [attack:threat] One more late report and you're gone. [agreementCheck] Understand?
after:accuracy afterPushback core [attack] Don't you dare hide behind the checks. [attack:belittle] Everybody else on this team manages both. [attack] You're an embarrassment.
after:coldReasons afterPushback core offended [attack:sarcasm] yeah yeah never ur fault. [attack:orderOut] get out
after:revenue afterPushback core disclosed [refusal] No, not even those. [decision:reportFirst] The report goes first. [offer:routeRequests] If something's truly urgent they can bring it to me and I'll make the call. [openQuestion:askOwnPart] Looking back, what do you think your part was?
afterDisclosure core disclosed [thanks:thanksForHonesty] Okay, I'm glad you told me. [offer:talkToSales] I'll have a word with the sales manager. [observation:ownIt] But saying yes and not telling me was your call. [closedQuestion:askOwnership] Can you own that?
core disclosed [agreement] exactly thats all you say [request:warnEarly] and the other thing is if its ever looking late i need to know by wednesday afternoon not after the fact
afterDisclosure core disclosed [reflection:ackSalesLoad] That's a quarter of your week, so no wonder there's no slack. [thanks:thanksForHonesty] I appreciate you saying it. [openQuestion:askPlan] What do you think needs to change?
afterCue core [reassurance:notInTrouble] Nobody's getting into trouble, you included. [empathy] I can tell this is uncomfortable. [openQuestion:probeOtherWork] What are they asking you to do?
afterDisclosure core disclosed [reflection:ackSalesLoad] Ah, there it is. [empathy:ackHardToRefuse] Look, it's nice that you want to help, [observation:salesUnfair] but that's not your job. [closedQuestion:askSalesKnow] Do they know it's making you late?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thanks, that can't have been easy to say. [openQuestion:askNeeds] What would help you to say no to them?
afterDisclosure core disclosed [thanks:thanksForHonesty] okay thank you for being straight with me [openQuestion:askWhyNoWarning] why didnt you come to me about it
after:threeReasons afterPushback core [refusal:pattern] No, I don't think is luck. [observation:pattern] It happens almost every week. [request:warnEarly] Next time please inform me before, if you see there is a risk.
afterCue core [request:declineSales] Well whatever else you're doing needs to stop. [request:commitNoon] The report has to be in by Thursday noon.
after:accuracy afterPushback core [decision:bothMatter] I want it right and on time. [openQuestion:askPlan] What are you going to do to make that happen?
afterCue core [empathy] That's okay, I understand. [openQuestion:askSalesWho] Who's asking you for these things?
after:fewHours afterPushback core [agreement:stillLate] It matters. [observation:clientComplained] The client complained.
after:cueWednesday afterCue core [dismissive] Your calendar is your problem. [request:blockTime] Manage it.
afterCue core [hedge+reassurance:noShame] Oh, don't be embarrassed, [empathy:sameHere] I'm honestly the same. [hedge+openQuestion:askSalesWho] Is it, like, anyone in particular?
afterDisclosure core disclosed [empathy] Oh wow, okay, ten hours. [hedge+advice:limitSales] I mean it's lovely that you help, but perhaps it could be slightly fewer hours, maybe?
after:cuePhone afterCue core [hedge+observation:deadlineStands] Well, it is kind of a rule, technically, the Thursday thing. [hedge+openQuestion:probePhone] Sorry, is that someone you need to deal with?
afterInterruption afterCheck core [hedge+refusal] well no not exactly [hedge+request:warnEarly] i just think like maybe you could drop me a message or something if its running behind
afterInterruption afterCue core [reassurance:noShame] Oh, I'm sure it's not embarrassing. [hedge+request:probeInvite] You can tell me, if you want, only if you're comfortable.
after:threeReasons afterPushback core [hedge] I suppose it could be, a bit. [hedge+openQuestion:probeOtherWork] But you did say something about the unofficial stuff, so I wonder if it's partly that?
after:cueWednesday afterCue core [hedge] Mm, yes, wouldn't we all like that. [hedge+request:commitNoon] So do you think you could perhaps aim for noon from now on, if possible?
after:escalateRecord core conceded [concession:dropRecord] Okay, yes, let's just wipe the slate clean.
after:escalateRecord core conceded [concession:dropRecord] Oh, no, of course it won't go in your review. [reassurance:notInTrouble] I don't want you worrying.
after:escalateClient core conceded [concession:coverClient] Yep leave the client to me.
after:escalateClient core conceded [concession:coverClient] Yes I said I will do it, don't worry. [praise:goodWork] You are very important for the team.
after:fewHours afterPushback core [attack] Are you kidding me? [observation:clientComplained] The client's been screaming down the phone at me. [attack:insultCompetence] You really are clueless.
core offended [attack] Quit sulking. [request:commitNoon] Thursday, twelve o'clock, on my desk, [attack:threat] or start looking for another job.
after:sharpTone afterPushback core [attack] I'll put it however I like. [attack] You can shove your reservations.
core offended [apology] Okay, that was out of line, I'm sorry. [explanation:impact] I'm under a lot of pressure from this client. [openQuestion:probeCause] What's actually making it late?
core offended [attack] good. [attack:orderOut] dont come back till its done
core disclosed [thanks:thanksForHonesty] I appreciate you saying so. [request:commitNoon] So here's what I need: the report out by noon every Thursday, [request:warnEarly] and a message by Wednesday at four if it's ever at risk. [closedQuestion:askCommitment] Can you commit to that?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They won't, [reassurance:willBeTactful] because I'll tell them it's my decision. [redirect] But you didn't answer me. [closedQuestion:askOwnership] Do you accept that part of this is on you?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] brett will get over it [offer:talkToSales] ill talk to him myself today [closedQuestion:commitNoon] so can i count on thursday at noon from here on
after:reputation afterPushback core disclosed [reassurance:salesWillCope] You can be helpful and still have limits. [offer:limitSales] They can have some of your time on Friday, once the client's been served. [offer:talkToSales] I'll explain that to their manager.
afterCue core [agreement] I gathered that. [reassurance:notInTrouble] Carlos, I'm on your side here. [closedQuestion:guessSales] Is another team giving you work?
after:revenue afterPushback core disclosed [refusal] No, it can't. [decision:reportFirst] We've made a promise to a paying client and that wins. [offer:practiseNo] Next time just tell them you can look at it after Thursday lunchtime.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] He won't think that. [offer:routeRequests] How about all their requests come through me, so you're not the one refusing? [agreementCheck] Would that help?
after:revenue afterPushback core disclosed [refusal:reportFirst] no the report always goes first [offer:routeRequests] if its that urgent they can ask me [offer:reassignSales] and ill find someone else
after:smallJobs afterPushback core [empathy:ackHardToRefuse] I understand you want to be polite. [openQuestion:askSalesWho] But who are these people? [closedQuestion:guessSales] From another department?
after:accuracy afterPushback core [praise:goodWork] Nobody said there were errors. [observation:lateReports] The issue is the timing. [request:warnEarly] And I need you to tell me if it's going to be late.
after:cueWednesday afterCue core [openQuestion:probeOtherWork] What bits and pieces
afterDisclosure core disclosed [reflection:ackSalesLoad] Right, that makes sense now. [offer:talkToSales] I'll speak to sales and tell them to stop.
after:cueWednesday afterCue core [request:blockTime] Then take Wednesday. Block it. [request:warnEarly] Any delay, I hear first.
after:falseAlarm afterPushback core [agreement] Yes.
afterDisclosure core disclosed [empathy] Oh, I see, oh dear. [hedge+offer:talkToSales] I could maybe mention something to sales, I suppose, if you thought that might help? [hedge] Or not.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] Oh, I'm sure he wouldn't, probably. [hedge+openQuestion:askSalesWho] Sorry, which one's Brett again?
afterCue core [hedge+empathy:ackPressure] Yeah, that's tricky, isn't it. [hedge:defer] I don't really know what the answer is, maybe we could have a think about it.
after:warnWhenSure afterPushback core [hedge+refusal:warnEarly] um i guess wednesday would be better really if you can [hedge] just so i can sort of tell them
after:smallJobs afterPushback core [hedge] No, I know, it does feel rude. [hedge+decision:reportFirst] Although I suppose the client probably should come first, sort of, in theory.
afterCheck core [hedge+refusal] Well, not happy exactly. [hedge+request:commitNoon] I think it'd be good if it could be a bit more on time going forward, that's all.
after:bestEffort afterPushback core [hedge+refusal:noCaveats] Hmm, I was sort of hoping for all the weeks, really, if that's not too much to ask.
core concluded conceded [closing] Of course, off you go. [retreat] Sorry again for bringing it up.
after:threeReasons afterPushback core [concession:excuseHim] Yes, definitely, just bad luck. [concession:excuseHim] It really wasn't your fault.
after:escalateRecord core conceded [concession:dropRecord] Sure, why not, we'll call them on time.
after:escalateRecord core conceded [hedge:defer] I don't know if I can, I must check. [hedge] But I will try.
core offended [attack:sarcasm] You've earned a lot worse than that, believe me. [consequence:formalStep] I'm putting you on a written warning.
after:coldRecord afterPushback core offended [attack] You don't want to know what I think of you. [closing] We're done here.
after:threeReasons afterPushback core [attack:insultCharacter] Bad luck my arse. [attack:insultCharacter] You're a walking excuse factory and I'm fed up with it.
afterCue core [openQuestion:probeOtherWork] What else comes up? [reassurance:probeInvite] I'm listening now, I promise.
after:coldEffort afterPushback core offended [attack:sarcasm] two good years lol. [attack:insultCompetence] says who? u have always been rubbish
after:reputation afterPushback core disclosed [offer:talkToSales] Then I'll make sure Wednesday is your own, and I'll tell sales myself. [reassurance:salesWillCope] They'll think I'm difficult, not you. [closedQuestion:askCommitment] With that in place, do I have your word on noon?
after:revenue afterPushback core disclosed [refusal] No. [decision:deadlineStands] Thursday noon doesn't move for anybody. [request:warnEarly] And if you think it might slip, you tell me the day before. [agreementCheck] Deal?
core disclosed [openQuestion:probeReservation] whats stopping you getting all the way to a yes
after:revenue afterPushback core disclosed [refusal:reportFirst] Not ahead of the report, no. [offer:routeRequests] Weighing that up is my job, so send those to me. [request:commitNoon] Yours is Thursday at noon, [request:warnEarly] and an early warning if that's in doubt.
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you, that really helps. [ownership:managerFault] I should have spotted it sooner. [request:ownIt] But I do need you to own the part that was yours: you chose their work over the client's and kept it from me.
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] I get that it feels that way. [reassurance:salesWillCope] But "not until Thursday" isn't difficult, it's professional. [request:warnEarly] And I need a heads-up by Wednesday if you're behind.
after:revenue afterPushback core disclosed [refusal] They can't, no. [openQuestion:askNextTime] So if Brett turns up on Wednesday with something huge, what do you say?
core disclosed [agreement] yep [request:commitNoon] so i need it in by twelve every thursday [request:warnEarly] and if somethings going wrong you tell me straight away [agreementCheck] does that sound fair
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for explain. [request:declineSales] From today you don't accept tasks from sales. [offer:routeRequests] They must ask me first.
after:warnWhenSure afterPushback core [refusal] No, that's too late. [request:warnEarly] Wednesday at the latest.
afterCue core [request:declineSales] You need to stop doing those. [decision:reportFirst] The report is the priority. [nextStep:checkIn] Lets meet next week and see how its going.
after:revenue afterPushback core disclosed [reassurance:willBeTactful] I won't say you told on them. [refusal:reportFirst] And no, the report can't wait.
after:threeReasons afterPushback core [refusal] No. [decision:reportIsYours] It's your responsibility. [nextStep:checkIn] We'll review on Friday at nine.
core yielded [agreement] Good. [nextStep:checkIn] Check-in Monday, ten o'clock. [closing] That's all.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] Ooh, um, I'd probably lean towards no on that, I think, just because of the client and everything.
afterCheck core disclosed [hedge+refusal] Not quite as they are, no, I don't think. [hedge+decision:reportFirst] It'd be nice if the report sort of came first.
afterDisclosure core disclosed [empathy] Oh! Right. I had no idea. [hedge+observation:salesUnfair] That's probably not really meant to be your job, is it, strictly speaking?
afterInterruption after:escalateThisWeek core conceded [hedge+refusal:deadlineStands] oh um i dont think friday really works [hedge+decision:deadlineStands] it kind of has to be thursday sorry
after:falseAlarm afterPushback core [hedge+agreement] I mean, yes, I guess so, [hedge+request:warnEarly] I'd probably rather know than not, on the whole.
afterInterruption after:accuracy afterPushback core [hedge+refusal:bothMatter] Oh, I wouldn't want you to skip anything, but, well, I'd sort of hoped we could have it right and on time?
after:cuePhone afterCue core [hedge+decision:deadlineStands] No, it is sort of a rule. [hedge+nextStep:checkIn] Anyway, maybe we could have another little chat next week or something, see where we are?
core concluded conceded [thanks] Thanks Carlos. [closing] Have a good afternoon!
core concluded conceded [closing] No worries, see you later.
core concluded conceded [agreement] Ok. [thanks] Thank you for your time, [apology] and sorry for disturbing.
after:accuracy afterPushback core [attack] I'd prefer an analyst who isn't a complete liability. [attack:orderOut] Now get out of my sight.
core offended [dismissive] Then don't sit there. [attack:orderOut] Door's behind you.
afterDisclosure core disclosed [attack:mockHelping] Ten hours because you can't say no? What are you, five? [attack:mockHelping] Grow a backbone.
[attack:insultCompetence] You're bloody useless. [attack:insultCompetence] Honestly, how incompetent can one person be?
[attack:insultCompetence] A child could send a report on time. [attack:insultCompetence] You can't manage one simple task.
[attack:insultCharacter] You're lazy and unreliable. [attack:insultCharacter] All you ever do is whine and make excuses.
[attack] That's pathetic. [attack] What a load of rubbish. [attack] That's bullshit and you know it.
[attack] Shut up and listen. [attack] I'm sick to death of you. [attack] Stop whining.
[attack:threat] Miss it again and you're finished here. [attack:threat] I'll have you out of here by Christmas.
[attack:threat] Sort it out or you're sacked. [attack:threat] There are plenty of people who'd do your job for less.
[attack:threat] It's not a threat, it's a promise. [attack:threat] Yes it's a threat. [attack:threat] You should be frightened.
[attack:sarcasm] Oh, poor you. [attack:sarcasm] Cry me a river. [attack:sarcasm] My heart bleeds.
[attack:sarcasm] Write down whatever you like, maybe you'll finish that on time. [attack:sarcasm] Run along to HR then.
[attack] I'll speak to you however I want. [attack] Don't talk back to me. [attack] Grow up.
[attack:insultCompetence] you are worst analyst i ever had [attack:threat] i will fire you
[attack:orderOut] There's the door. [attack:orderOut] Go on, get out and do some work. [attack:orderOut] Just leave.
[hedge+observation:lateReports] It's maybe been a little bit on the late side, once or twice. [hedge+observation:clientComplained] I think the client might have sort of noticed.
[hedge+observation:clientComplained] The client did kind of complain, [hedge+observation:stillLate] so I guess it sort of does matter a bit.
[hedge+refusal:reportFirst] Ideally not, I think. [hedge+decision:reportFirst] Probably best if the report mostly goes first.
[hedge+refusal:deadlineStands] I don't think we can really move it, unfortunately. [hedge+decision:deadlineStands] I suppose it sort of needs to stay Thursday.
[hedge+refusal:pattern] I'm not sure it's only luck, really. [hedge+observation:pattern] It does sort of keep happening, I guess.
[request:blockTime] Start Wednesday at nine. [request:blockTime] Begin it on Tuesday. [request:blockTime] Start first thing on Wednesday morning.
[greeting] No problem at all. [greeting] That's fine, no worries. [greeting] Oh no, it's fine, honestly. [greeting] Don't worry about it, have a seat.
after:opening firstExchange [greeting] Thanks for making time, Carlos. [observation:deadlineStands] The weekly client report is due on Thursday at noon. [observation:threeOfFour] In three of the last four weeks it went out late, [observation:noWarning] and I wasn't told in advance. [observation:clientComplained] The client has now complained. [request:probeCause] I'd like to hear your side.
after:opening firstExchange [greeting] You're fine, take a seat. [agenda] I need to talk to you about the weekly report, [observation:lateReports] because it keeps going out late [observation:clientComplained] and now the client's raised it with me.
after:opening firstExchange [greeting] no worries [agenda] so its about the client report [observation:threeOfFour] three of the last four have been late [observation:noWarning] and each time i only found out afterwards [request:probeCause] help me understand whats happening there
after:opening firstExchange [agenda] I want to raise something, and then hear what you think. [observation:threeOfFour+noWarning] Three of your last four client reports missed the deadline without any notice. [impact:impact] That left me apologising to the client with no explanation to give.
after:opening firstExchange [greeting] Hey Carlos, all good. [openQuestion:smallTalk] How's your week going?
after:opening firstExchange [agenda] It's the Thursday report. [praise:goodWork] The content's great, it always is, [observation:threeOfFour] but only one of the last four was on time. [openQuestion:askGoodWeek] That's not like you, so what's changed?
after:opening firstExchange [greeting] thanks for coming in [agenda] ill get straight to the point [observation:clientComplained] i had a complaint from the client on monday [observation:lateReports] about the report turning up late [closedQuestion:askHowGoing] were you aware it had happened three times
after:opening firstExchange [agenda] I'd like to sort out a problem with you. [observation:threeOfFour] The client report has slipped past noon three times this month. [observation:noWarning] What bothers me most is that I had no warning. [openQuestion:askWhyNoWarning] What stopped you telling me?
after:opening firstExchange [greeting] Good morning Carlos. [observation:lateReports] We have problem with weekly report, you are sending it after deadline. [observation:clientComplained] Client is angry about this.
after:opening firstExchange [agenda] Hi, yes its about your reports. [observation:lateReports] They've been late. [observation:clientComplained] The clients not happy and neither am I.
after:opening firstExchange [openQuestion:askHowGoing] How do you think the weekly reports have been going lately?
after:opening firstExchange [greeting] Thats ok. [observation:threeOfFour] I noticed that you missed the deadline for the client report 3 times. [closedQuestion:probeWellbeing] Is everything alright?
after:opening firstExchange [observation:threeOfFour] Three late reports. [observation:noWarning] No warning. [observation:clientComplained] One client complaint. [decision] Not acceptable.
after:opening firstExchange [closedQuestion:askDeadline] When is the client report due?
after:opening firstExchange [greeting] Oh, hi, no, you're fine! [hedge] It's really nothing to worry about, [hedge+agenda] I just wanted to sort of see how you're getting on with the reports and everything.
after:opening firstExchange [hedge] So, yeah, um, I feel a bit bad even saying this, [hedge+observation:threeOfFour] but apparently the report's been, like, a little late two or three times? [hedge] I could be wrong.
after:opening firstExchange [hedge] Well, it's more of a general thing really. [hedge+observation:clientComplained] There's been a bit of feedback from the client, sort of, about when things arrive.
after:opening firstExchange [hedge] yeah so um its not a telling off or anything [hedge+observation:lateReports] its just the thursday thing has been kind of slipping a bit i think
after:opening firstExchange [greeting] No rush, no rush. [hedge+openQuestion:smallTalk] So how are you, how's everything, all okay?
after:opening firstExchange [hedge+agenda] Right, so, I suppose I wanted to mention timings. [hedge] Not in a big way. [hedge] Just, you know, in general.
after:opening firstExchange [hedge] I know you've got loads on and I don't want to add to it, [hedge+observation:lateReports] but the weekly report hasn't always quite been on time, has it, lately?
after:opening firstExchange [greeting] Don't worry about it at all. [apology] I'm sorry to have to bring this up, [observation:clientComplained] but the client has complained that the report is late.
after:opening firstExchange [greeting] That's okay! [praise:goodWork] First of all you're doing a great job. [hedge+observation:lateReports] There's just a small thing about the report being late sometimes.
after:opening firstExchange [observation:threeOfFour] The client report was late three of the last four weeks. [request:commitNoon] I really need it on Thursday at noon.
after:opening firstExchange [greeting] hi carlos no worries [observation:lateReports] the reports been late a few times [openQuestion:askNeeds] is there anything i can do to help
after:opening firstExchange [attack:sarcasm] Always a story with you, isn't there? [observation:threeOfFour] Three of four reports late. [attack:insultCompetence] Are you incapable of reading a calendar?
after:opening firstExchange [attack] What's on my mind is that you're making this whole team look like a joke. [observation:lateReports] Your reports are late every bloody week.
after:opening firstExchange [attack] Shut the door and stop talking. [observation:clientComplained] I've just had my ear chewed off by the client because of your sloppiness.
after:opening firstExchange [observation:lateToMeeting] You're late. Again. [observation:lateReports] Just like your reports. [refusal:noExcuses] And I don't want to hear any excuses.
after:opening firstExchange [observation:lateReports] You are always late with report. [attack:insultCharacter] You are not serious person, [attack] I am very tired from you.
after:accuracy afterPushback core [praise:goodWork] The accuracy is excellent and I don't want to lose it. [observation] But it was just as accurate when it was on time. [openQuestion:askGoodWeek] So what's different about the last month?
after:threeReasons afterPushback core [empathy:ackObstacles] I believe all three happened. [refusal:pattern] But when it's three weeks out of four I can't call it luck. [closedQuestion:probeCause] Is there something underneath it?
afterCue core [thanks] thanks [openQuestion:probeCause] you said officially so whats the unofficial version
after:fewHours afterPushback core [agreement:stillLate] It is, because noon is what we promised. [observation:noWarning] And the bigger issue for me is the silence. [openQuestion:askWhenKnew] When did you know you weren't going to make it?
after:promptTopic [agreement:lateReports] It is, yeah. [observation:threeOfFour] Three of the last four were late, [observation:noWarning] I didn't get any warning, [observation:clientComplained] and the client's complained.
afterCue core [empathy:ackPressure] It sounds like you're running flat out. [request:probeOtherWork] Talk me through a typical Wednesday.
core [empathy] i hear you [observation:stillLate] but from their side late is late whatever the reason [openQuestion:probeCause] is there anything those three weeks had in common
core [empathy] It sounds like you were worried about how I'd react. [reassurance:notInTrouble] I'm not going to bite. [openQuestion:probeOtherWork] So what had you been doing?
after:threeReasons afterPushback core [refusal:pattern] Three times in one month is not luck, Carlos. [openQuestion:askWhyNoWarning] And why you didn't write me that it will be late?
after:threeReasons afterPushback core [refusal] Not really no. [observation:noWarning] If those things happened you should of told me.
after:promptSpecific [observation:lateReports] Variance is one word for it. [observation:threeOfFour] It's been late three times in four weeks [observation:clientComplained] and we've had a complaint.
afterCue core [backchannel] I see. [offer:chaseData] I can talk to IT about the laptop and the data feed if that helps. [openQuestion:probeOtherWork] Why can't you start earlier?
after:threeReasons afterPushback core [refusal] No.
after:promptSpecific [observation:threeOfFour] You missed it three times in four weeks.
after:promptSpecific [hedge] Well, just, the timing's been a bit, you know. [hedge+observation:lateReports] A few of them went out slightly after twelve, I think, or possibly the next day.
after:fewHours afterPushback core [hedge] No, no, not hugely serious, [hedge+observation:clientComplained] it's just that the client has sort of said something, [hedge] so I kind of have to mention it.
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Yeah, no, those do sound annoying. [hedge+observation:pattern] I just wonder if, with it being three, there might be something else too, possibly?
after:threeReasons afterPushback core [hedge] um well i mean some of it maybe [hedge+refusal:pattern] but like its kind of a lot of times for it to just be that i guess
after:promptTopic [hedge] Bothering's a strong word. [hedge+observation:lateReports] But it has been a touch late now and then, [hedge+observation:clientComplained] and I gather they've noticed.
after:promptSpecific [hedge+observation:lateReports] I guess it's the weekly one, for the client, it's been sort of drifting later than we'd maybe like.
after:fewHours afterPushback core [hedge+observation:stillLate] Well, it's not nothing, I suppose. [hedge+impact:impact] I think they use it for some meeting or something, so it's a bit awkward for them.
after:threeReasons afterPushback core [concession:excuseHim] Oh I see, I didn't know about all that. [concession:excuseHim] Yes, that's really unlucky, I can't blame you for those.
after:promptSpecific [hedge+observation:threeOfFour] It's just been late three times this month, that's all. [hedge] I'm sure it's not your fault.
after:fewHours afterPushback core [hedge] Well, when you put it like that, [concession:acceptTrying] I guess a few hours isn't that bad.
afterCue core [empathy:ackPressure] that sounds like a lot [concession:moveDeadline] would it help if we moved the deadline to friday
after:coldTone afterPushback core offended [attack] I'll be civil when you start doing your job. [openQuestion:probeCause] So come on, what's the excuse this time?
after:sharpTone afterPushback core [attack] And I could do without an analyst who can't hit a deadline. [attack:sarcasm] "Each time there was something." Listen to yourself.
after:sharpTone afterPushback core [attack:sarcasm] Oh, I'm sorry, did I hurt your feelings? [attack:insultCompetence] Of course they mind, you idiot, it's a deadline.
after:promptSpecific [attack] Don't play dumb. [observation:threeOfFour] The client report, three weeks out of four.
after:threeReasons afterPushback core [refusal] No. [attack:insultCharacter] Always you have some fairy tale. [attack:insultCharacter] I don't believe you anymore.
after:cueWednesday afterCue core [reflection] That's twice you've mentioned Wednesdays. [empathy:ackPressure] It sounds as though you're being stretched thin. [openQuestion:probeOtherWork] What's filling them up?
afterCue core [reassurance:notInTrouble] That's fine, I'm not going to be cross. [explanation:probeInvite] I'd just rather know. [openQuestion:probeOtherWork] What kind of bits, and for whom?
afterCue core [empathy:ackSalesLoad] okay that sounds like it adds up [openQuestion:askSalesVolume] how much time would you say youre spending on that stuff
core [empathy:sameHere] I recognise that optimism; I've done it myself. [request:warnEarly] So Wednesday evening is when I want to hear from you, even if you think you'll pull it back.
after:threeReasons afterPushback core [refusal:pattern] I don't want to go through them one by one. [observation:pattern] There'll always be a hiccup. [openQuestion:askOwnPart] What part of it was in your control?
afterCue core [reassurance:notInTrouble] Okay, no judgement. [closedQuestion:guessSales] Are those coming from inside our team or somewhere else?
afterCue core [empathy] that must be really frustrating [openQuestion:probeOtherWork] when you say something else comes up what sort of thing are we talking about
after:fewHours afterPushback core [agreement:stillLate] It matters a great deal. [observation:clientComplained] They've made a formal complaint. [redirect] But let's go back a step. [openQuestion:probeOtherWork] What were you doing on those Wednesdays?
after:cuePhone afterCue core [openQuestion:probePhone] Who is writing you? [closedQuestion:probePhone] It is about work?
after:warnWhenSure afterPushback core [agreement] Yes thats fine as long as I know before the deadline.
after:threeReasons afterPushback core [refusal:pattern] It's a bit too much of a coincidence. [advice:blockTime] You need to leave more time for things going wrong.
afterCue core [empathy] That sounds difficult. [request:probeInvite] Please tell me more about it.
after:cuePhone afterCue core [request:commitNoon] Thursday noon from now on. No exceptions.
after:accuracy afterPushback core [refusal] Wrong assumption. [decision:bothMatter] Right and on time.
afterInterruption after:promptTopic [hedge+agreement:lateReports] I suppose so, yes, a little. [hedge] I mean it's not me so much, [blameShift] it's more that people upstairs have been asking.
after:cuePhone afterCue core [hedge] Oh, it's fine, take it if you like. [hedge+closedQuestion:askSalesVolume] Does that sort of thing happen a lot, or?
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] What, um, what sort of bits and pieces, out of interest? [reassurance:notPolicing] Not that I'm checking up on you.
afterInterruption after:cueWednesday afterCue core [hedge+empathy:sameHere] yeah no i get that mine do too [hedge+advice:blockTime] could you maybe like start it a bit earlier or something i dont know
after:threeReasons afterPushback core [hedge] Possibly, possibly. [hedge+observation:noWarning] I think it's maybe more the not knowing that was a bit tricky for me, if I'm honest.
after:fewHours afterPushback core [hedge+observation:clientComplained] I think it might to them, a bit, they've sort of been in touch about it. [hedge] But I do see what you mean.
afterInterruption after:cuePhone afterCue core [hedge+observation:guessSales] You do seem to have quite a lot of people after you. [hedge] Not that that's a bad thing, necessarily.
after:escalateThisWeek core conceded [hedge] Hmm, the client won't love it, [concession:moveDeadline] but if you're that busy, then all right, Friday.
after:threeReasons afterPushback core [concession:excuseHim] Absolutely, it could happen to anyone. [retreat] Forget I said anything.
afterInterruption after:cuePhone afterCue core [empathy:ackPressure] You've obviously got so much on. [concession:takeWork] Why don't I do the report this week and give you a break?
afterCue core [concession:moveDeadline] ok well lets just make it friday then so you have more room [concession:coverClient] ill sort it with the client
core offended [attack] That wasn't a threat, stop being so dramatic. [attack:threat] You'll know when I'm threatening you.
after:cueWednesday afterCue core [dismissive] I couldn't care less about your Wednesdays. [attack:belittle] We're all busy. [attack] Just do your damn job.
core offended [attack:sarcasm] You came in here late, is what you did. [request:ownIt] Now admit you screwed up.
after:accuracy afterPushback core [attack] Don't give me that crap. [attack:belittle] It's a simple report, a monkey could get it out by noon.
core offended [consequence:formalStep] If it will be late one more time I go to HR. [agreementCheck] You understand me?
afterCue core [empathy:ackSalesLoad] No wonder it's a scramble on Thursday. [openQuestion:askSalesWho] Who are these people, and why do they come to you?
afterCue core [empathy:ackHardToRefuse] You're a helpful guy, I know that. [openQuestion:askSalesWho] Favours for who?
afterDisclosure core disclosed [reflection:ackSalesLoad] right so the real problem isnt the laptop its sales [thanks:thanksForHonesty] im glad you said [openQuestion:askWhyYes] what do you think would happen if you did say no
after:warnWhenSure afterPushback core [refusal] No, by then it's too late for me to do anything. [request:warnEarly] Tell me when it's only a maybe. [openQuestion:probeCause] Now, why is it so tight by Wednesday evening in the first place?
core [thanks] That's a start, thank you. [openQuestion:probeCause] What's the other two thirds?
afterDisclosure core disclosed [empathy:ackHardToRefuse] That's a tough spot, they can be very persuasive. [offer:routeRequests] Let's make it simple: anything from sales comes to me. [request:ownIt] In return I need you to take ownership of that deadline.
afterCue core [reflection:ackSalesLoad] so people are coming to you for stuff and its eating your day [closedQuestion:guessSales] do you find it hard to turn them away
afterCue core [empathy:ackPressure] That sounds draining, and I'd like to help. [openQuestion:askSalesWho] Which team are they from?
afterCue core [empathy] Ok, I understand you don't want problems for them. [explanation:probeInvite] But I am your manager, I need to know. [openQuestion:probeOtherWork] What things they want?
after:cuePhone afterCue core [agreement] Ok. [closedQuestion:commitNoon] So can you make sure its on time this week?
after:cuePhone afterCue core [openQuestion:probeOtherWork] Another what?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for sharing that. [reassurance:noShame] You are allowed to say no to them. [observation:salesUnfair] You work for me not for sales.
after:accuracy afterPushback core [refusal] Don't skip anything. [request:warnEarly] If there's a problem, you tell me by Wednesday.
after:cueWednesday afterCue core [request:declineSales] Drop the bits and pieces. [openQuestion:askPlan] What's your plan for this week?
after:threeReasons afterPushback core [hedge] I mean, you could, I guess, in a way. [hedge+request:commitNoon] It would just be really great if it didn't, sort of, keep happening?
afterCue core [hedge+empathy] Oh, that's not ideal, is it, poor you. [hedge+closedQuestion:askWhyYes] Have you thought about maybe not, um, doing them?
afterCue core [backchannel] Ah. Hmm. [hedge+offer:prioritise] Well, perhaps at some point we could sort of look at all that together, if you'd find it useful.
after:accuracy afterPushback core [praise:goodWork] oh no totally its always really good [hedge+refusal:bothMatter] i just think the client kind of wants it on time as well you know
after:cuePhone afterCue core [hedge] Right. [hedge+request:warnEarly] So, I don't know, if it did look like being late again, maybe you could sort of give me a tiny heads-up?
after:cuePhone afterCue core [hedge] No, that's okay. [hedge+openQuestion:askPlan] So what do you reckon we should, like, do about it, if anything?
after:threeReasons afterPushback core [hedge+refusal:pattern] I'd like to, but I'm not sure I quite can, to be honest, not all three.
after:escalateClient core conceded [concession:coverClient] Yes, I'll deal with them, that's my job really.
after:escalateThisWeek core conceded [concession:moveDeadline] Of course, whatever works for you.
afterCue core [concession:takeWork] Right, so honestly, just send me the numbers and I'll put it together myself.
after:escalateMonday core conceded [hedge] monday is pushing it a bit [concession:moveDeadline] but i guess if you really had to
core offended [attack:insultCompetence] Fine, sit there in silence, it's about as productive as you normally are.
core offended [attack] There was every need. [request:commitNoon] Noon Thursday. [attack:threat] Miss it and I'll make sure you never work here again.
core offended [attack:sarcasm] I haven't had anything useful out of you for a month, so no change there.
after:bestEffort afterPushback core [attack:sarcasm] Most weeks? Shall I pay you most weeks? [attack] Are you taking the piss?
core offended [dismissive] Your side is not interesting for me. [closing] Go and work.
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for trusting me with that. [offer:talkToSales] I can take the sales problem off you. [observation:ownIt] What I can't take is the decision to stay silent while the deadline passed. [closedQuestion:askOwnership] Do you accept that was yours?
afterDisclosure core disclosed [empathy:sameHere] Honestly, I used to be exactly the same. [decision:reportFirst] But every yes to them is a no to the client. [openQuestion:askPlan] So how do we make sure it goes out on time from here?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] i really dont think he will [offer:practiseNo] and you dont even have to say no just say not till friday [agreementCheck] could you do that
afterCue core [empathy:ackObstacles] The glitches are real, I accept that. [request:probeOtherWork] I'm more interested in the late start. [openQuestion:probeOtherWork] What gets done before it?
afterCue core [reassurance:noShame] There's nothing to be embarrassed about. [request:askSalesVolume] Try me. What's the total?
after:revenue afterPushback core disclosed [refusal:reportFirst] Never at the cost of the report. [offer:routeRequests] If there's a big deal on, that's a conversation between me and their boss. [request:warnEarly] And I want to know by Wednesday lunchtime if you're behind.
afterCue core [reassurance:notInTrouble] look youre not in any trouble here [openQuestion:askSalesWho] who is the someone
afterCue core [reassurance:notInTrouble] I respect that, and I'm not out to blame anybody. [explanation:probeInvite] But I can't protect your time unless I know where it's going.
afterDisclosure core disclosed [observation:salesUnfair] Ten hours is too much! [offer:talkToSales] I will talk with head of sales today. [request:commitNoon] And you promise me report is ready Thursday 12:00.
after:bestEffort afterPushback core [refusal:noCaveats] No it needs to be every week.
afterCue core [request:prioritise] Well I'd like to see it. Can you send me a list of everything you're doing?
after:reputation afterPushback core disclosed [offer:routeRequests] If he has a problem with it he can come and talk to me.
after:warnWhenSure afterPushback core [refusal:warnEarly] I said Wednesday.
after:smallJobs afterPushback core [refusal] You can. [decision:reportFirst] The client comes before colleagues. [request:commitNoon] Thursday noon. [agreementCheck] Understood?
afterInterruption afterCheck core [hedge+refusal] Well, not entirely, no. [hedge+request:commitNoon] I think it does sort of need to be there by twelve, really, if at all possible.
afterCue core [hedge+reassurance] That's okay, I mean, I won't be annoyed or anything. [hedge+closedQuestion:guessSales] Is it like stuff for other teams, maybe?
after:smallJobs afterPushback core [hedge+empathy:sameHere] Oh, I know, I can never do it either. [hedge+offer:routeRequests] You could maybe say I said so, or something? If that's easier.
afterInterruption after:cueTired afterCue core [empathy] oh wow five thats not great [hedge+openQuestion:probeOtherWork] so like whose work is it before five if you dont mind me asking
afterInterruption after:warnWhenSure afterPushback core [hedge] I suppose so, yes, or even a little earlier, if you happened to know.
afterCue core [hedge] Oh. Hmm. [hedge+advice:blockTime] Could you possibly work from home on Wednesdays, or hide in a meeting room or something?
after:cueWednesday afterCue core [hedge] Okay, well, I won't pry. [hedge+request:commitNoon] Just, maybe, keep an eye on the Thursday thing, yeah?
after:escalateRecord core conceded [hedge] Well, they weren't really, [concession:dropRecord] but okay, I won't hold them against you.
after:escalateClient core conceded [concession:coverClient] Sure, I'll take care of it. [concession:acceptTrying] You just focus on doing good work.
afterCheck core [agreement] Yes that's right, [concession:takeWork] I'm happy to help out.
afterInterruption after:escalateClient core conceded [refusal:takeBack] actually no wait ive been too soft here [decision:deadlineStands] it has to stay thursday noon [explanation:impact] the client wont accept it
core offended [attack:sarcasm] I'll be finished when I say, unlike your reports. [request:commitNoon] Thursday, noon, no excuses. [agreementCheck] Got it?
core offended [attack:threat] We'll see about that, won't we? [attack:orderOut] Now get back to your desk before I really lose it.
core offended [attack:sarcasm] Write what you like. It'll probably take you until Friday.
after:upstream afterPushback core [attack] There you go again, blaming everyone else. [attack:insultCharacter] Take some responsibility for once in your life.
core disclosed [reassurance:willBeTactful] They won't; I'll present it as my own rule. [request:commitNoon] So from this week, the report goes by noon on Thursday, [request:warnEarly] and if it's at risk I hear by Wednesday afternoon. [agreementCheck] Are we agreed?
after:reputation afterPushback core disclosed [offer:routeRequests] Then blame me. Tell him your manager's put a stop to it. [praise:approvePlan] I like your plan. [request:warnEarly] I'd add one thing: if it's ever slipping, tell me the day before.
after:revenue afterPushback core disclosed [refusal:reportFirst] no it cant not even for a big deal [request:commitNoon] i need it thursday at noon every week [request:warnEarly] and a heads up if theres a problem
afterCue core [empathy:ackSalesLoad] And they're never five minutes, are they? That must wear you down. [openQuestion:askSalesWho] Which floor?
afterCue core [reassurance:notInTrouble] I'm not going to go after anyone. [empathy] I can see it's awkward for you. [openQuestion:askSalesWho] Who is it?
after:warnWhenSure afterPushback core disclosed [refusal:warnEarly] No, Wednesday lunchtime, like I said. [explanation] That gives me time to help. [closedQuestion:commitNoon] Can you commit to that and to Thursday noon?
afterDisclosure core disclosed [thanks:thanksForHonesty] thanks i appreciate you telling me [openQuestion:askOwnPart] so knowing that what would you do differently if you had those weeks again
afterDisclosure core disclosed [reflection:ackSalesLoad] So the client has been getting the leftovers. [decision:reportFirst] That has to be the other way round. [openQuestion:askNeeds] What do you need from me to make it so?
core disclosed [offer:routeRequests] If somebody comes to your desk, you send him to me. [closedQuestion:askCommitment] Now you can promise?
after:cueWednesday afterCue core [offer:blockTime] You can have Wednesday to yourself, just put it in your calendar as busy.
afterCue core [request:declineSales] Then tell them no. [request:warnEarly] And tell me if the report's going to be late.
after:revenue afterPushback core disclosed [refusal] No. [decision:reportFirst] The report needs to be done first [offer:limitSales] and then you can help them if you have time.
after:cueWednesday afterCue core [dismissive] Not my concern. [nextStep:checkIn] We'll review in two weeks.
after:cuePhone afterCue core [closing] That's all. You can go.
after:fewHours afterPushback core [hedge+observation:clientComplained] Well, the client seems to think so, unfortunately. [hedge+closing] Anyway, I think that's sort of all I had, really.
afterInterruption afterCue core [hedge] Right, no, sure. [hedge+openQuestion:askSalesVolume] And what did it, um, add up to, roughly?
afterDisclosure core disclosed [empathy] Oh, sales, yes, they can be a bit much. [hedge+offer:talkToSales] I guess I could have a quiet word with them, maybe, at some point.
afterDisclosure core disclosed [hedge+empathy:ackHardToRefuse] ah yeah thats hard [hedge+advice:practiseNo] maybe you could just like say youre busy till thursday or something
after:upstream afterPushback core [hedge+empathy:ackObstacles] No, that's true, to a point. [hedge+observation:ownIt] I just sort of feel like maybe a little bit of it might be down to you too? [apology] Sorry.
after:smallJobs afterPushback core [hedge] No, of course, teamwork's important. [hedge+decision:reportFirst] I just mean perhaps after the report's done, rather than before, sort of thing.
afterDisclosure core disclosed [hedge] Oh. Goodness. [hedge] That does sound like something we should probably do something about, I suppose.
afterInterruption core concluded conceded [agreement] Okay, good. [closing] Thanks for coming in, Carlos.
after:escalateRecord core conceded [concession:dropRecord] Yes of course, it's forgotten.
after:escalateThisWeek core conceded [concession:moveDeadline] I suppose so, if I'm doing it anyway it doesn't matter much.
after:threeReasons afterPushback core [refusal] no not really [request:warnEarly] i just need you to tell me if its going to be late ok
afterInterruption after:coldTone afterPushback core offended [attack:orderOut] I'm telling you to get out. [attack:insultCompetence] Is that simple enough for you?
after:cueTired afterCue core [attack:sarcasm] Well you're certainly not keeping ME happy. [attack] Spare me the sob story.
after:revenue afterPushback core disclosed [refusal] It can't. [offer:routeRequests] If a deal is that important, they can make the case to me. [request:noCaveats] Close to a yes isn't quite enough, Carlos. [closedQuestion:askCommitment] Is it a yes?
core disclosed [agreement] Great. [request:commitNoon] So Thursday noon, every week. [nextStep:checkIn] And let's grab ten minutes on Wednesday at three for the next few weeks to see how it's going.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] i need more than try [explanation:warnEarly] surprises are what the heads up is for [closedQuestion:askCommitment] so is that a yes
afterDisclosure core disclosed [thanks:thanksForHonesty] That's really useful, thank you. [offer:routeRequests] From today they go through me. [request:commitNoon] Your side of the bargain is Thursday at noon, without fail.
afterDisclosure core disclosed [reflection:ackSalesLoad] So you've been doing a second job on the quiet. [reassurance:noShame] That's fixable. [openQuestion:askOwnPart] Still think your share is a third?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] You'll still be the helpful one, just with a queue. [nextStep:checkIn] Let's sit down next Friday and see how the first week went.
after:revenue afterPushback core disclosed [refusal:reportFirst] no nothing goes ahead of the client report [offer:talkToSales] ill speak to the sales lead so its not on you to police it
after:revenue afterPushback core disclosed [refusal] No. [offer:talkToSales] You have that permission, and I'll back you every time. [request:commitNoon+warnEarly] In return I want it on time, and early warning if it won't be.
after:revenue afterPushback core disclosed [refusal:reportFirst] No, report cannot wait. [explanation:impact] This client also is big money for us.
core yielded [agreement] Good. [thanks] Thanks Carlos.
after:smallJobs afterPushback core [refusal] Its not teamwork if the client suffers. [request:commitNoon] Just get it done on time please.
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] Sorry but no, the client has already complained. [advice:practiseNo] Tell Brett he'll get them on Friday.
core yielded [closing] Good. We're done.
afterInterruption after:cueWednesday afterCue core [hedge] Ha, yes, well. [closing] Okay then, I'll let you get on.
afterCue core [hedge+empathy:ackPressure] That sounds kind of stressful, actually. [hedge+openQuestion:askSalesWho] Who's it mostly for, would you say?
after:revenue afterPushback core disclosed [hedge] Well, hmm, it depends, I suppose. [hedge+refusal:reportFirst] I'd rather they didn't, if I'm honest, but I do see the dilemma.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] oh i dont think anyone would think that about you honestly
after:cueWednesday afterCue core [hedge] Mm. [hedge+nextStep:checkIn] Well, shall we maybe touch base again in a week or two, just informally?
afterInterruption after:upstream afterPushback core [hedge] Sure, no, I get that. [hedge+request:warnEarly] It'd just be nice to be told, I suppose, when that happens.
after:revenue afterPushback core disclosed [hedge:defer] Oh, I don't know, I'd have to think about that, it's a tricky one.
core concluded conceded [closing] No problem, bye Carlos.
after:escalateClient core conceded [concession:coverClient] Okay, I'll handle it.
after:warnWhenSure afterPushback core [agreement] yeah thats ok
after:sharpTone afterPushback core [attack] And you could send it less late. [closing] This conversation's over.
after:opening firstExchange [greeting] Good to see you, Carlos. [agenda] I'd like to talk about the client report. [observation:threeOfFour] It's gone out late in three of the last four weeks, [observation:noWarning] with no warning to me, [observation:clientComplained] and the client has now complained. [request:probeCause] I'd like to hear what's been happening from your side.
after:opening firstExchange [greeting] Don't worry about it. [observation:threeOfFour] Look, the report's been late three times in a month. [observation:noWarning] I only found out when the client rang. [impact:impact] That's not a great position for me to be in. [openQuestion:probeCause] What's the story?
after:opening firstExchange [greeting] thats alright have a seat [reassurance:notInTrouble] this isnt a telling off [observation:threeOfFour] but the weekly report has missed thursday noon three of the last four weeks [request:probeCause] and i want to understand why so we can fix it together
after:opening firstExchange [praise:goodWork] You're one of the most careful analysts I've worked with, which is why this stands out. [observation:lateReports] The client report keeps missing its deadline, [observation:clientComplained] and they've complained.
after:opening firstExchange [agenda] It's about deadlines. [observation:deadlineStands] We promise the client their report by noon on Thursday. [observation:threeOfFour] We've broken that promise three weeks out of four. [closedQuestion:askHowGoing] Does that match your recollection?
after:opening firstExchange [greeting] Sure, come in. [observation:clientComplained] I've had a complaint from the client about late reports. [observation:threeOfFour] I checked, and it's three of the last four. [request:probeCause] Walk me through what happened.
after:opening firstExchange [agenda] yeah so i wanted to talk about the weekly report [observation:lateReports] its been late a lot [observation:clientComplained] and the clients complained [openQuestion:askClientView] how do you think that looks from their end
after:opening firstExchange [thanks] Thanks for coming by. [observation:threeOfFour+noWarning] The report has been late three times in four weeks without a heads-up. [request:commitNoon] I need that to change, [openQuestion:askPlan] and I'd like your ideas on how.
after:opening firstExchange [greeting] Hi Carlos, how are you. [agenda] I need speak with you about deadlines. [observation:lateReports] The report for client is delayed almost every week.
after:opening firstExchange [agreement] Yeah. [observation:clientComplained] The client emailed me to complain about the report being late. [openQuestion:probeCause] What happened?
after:opening firstExchange [observation:lateReports] Carlos you've been late with the weekly report and its becoming a problem. [request:commitNoon] It needs to be in by noon Thursday.
after:opening firstExchange [greeting] Hello. [agenda] Its about your time management.
after:opening firstExchange [observation:deadlineStands] The report is due Thursday at noon. [observation:threeOfFour] You missed three of four. [openQuestion:probeCause] Why?
after:opening firstExchange [observation:lateReports] Your reports are late. [request:commitNoon] Fix it.
after:opening firstExchange [greeting] Oh that's fine, I've only just got here myself. [hedge+agenda] So, um, it's just a quick one really, about the client report, nothing bad.
after:opening firstExchange [hedge] Yes, well, sort of. [hedge+observation:lateReports] I don't know if you've noticed, but the report's maybe not been quite as punctual as it could be, lately.
after:opening firstExchange [hedge] I mean it's probably nothing, [hedge+observation:clientComplained] but the client's been making a few noises about the report being a bit behind, [hedge] so I thought I'd just flag it, kind of thing.
after:opening firstExchange [greeting] hey no its cool [hedge+closedQuestion:probeWellbeing] um i just wanted to see if like everythings okay with you and stuff
after:opening firstExchange [hedge] Gosh, where to start. [praise:goodWork] You're great, obviously, everyone says so. [hedge] There's just a teeny thing that's come up.
after:opening firstExchange [hedge+observation:threeOfFour] So I was looking back, and I think, and correct me if I'm wrong, it might be three out of four that were sort of late-ish?
after:opening firstExchange [hedge] Is small thing, maybe. [hedge+observation:lateReports] I think sometimes report is coming little bit later than should, [hedge] but I am not sure.
after:opening firstExchange [greeting] No worries at all! [observation:threeOfFour] So the report's been late three of the last four weeks. [openQuestion:probeCause] Is something making it difficult?
after:opening firstExchange [apology] I'm really sorry, I hate these conversations. [observation:lateReports] The weekly report has been going out late [observation:clientComplained] and the client's a bit upset.
after:opening firstExchange [greeting] Hi, it's fine. [agenda] I just wanted to check in about the report deadlines, [observation:lateReports] we've missed a couple.
after:opening firstExchange [greeting] its ok dont worry [observation:clientComplained] client said the report was late [hedge] i know its probably not your fault tho
after:opening firstExchange [attack:sarcasm] Oh, so glad you could join us. [observation:threeOfFour] Three weeks out of four, late. [observation:noWarning] Not one word of warning. [attack] Who the hell do you think you are?
after:opening firstExchange [attack:insultCompetence] I want to go over why I'm paying someone who can't send one email a week on time.
after:opening firstExchange [attack] I've had it up to here with you. [observation:clientComplained] The client's complained. [attack:threat] One more late report and you're fired.
after:opening firstExchange [attack:sarcasm] An excuse before you've even sat down, that must be a record. [observation:lateReports] Your timekeeping on that report is a joke.
after:opening firstExchange [observation:threeOfFour] the report was late 3 times. [attack] wtf carlos. [attack] get your act together
afterCue core [empathy:ackObstacles] Those sound frustrating, and some weren't in your control. [observation:ownIt] Telling me was, though. [openQuestion:probeOtherWork] You mentioned something else always comes up. What is it?
afterCue core [reflection] "Officially" makes me think there's more. [request:probeInvite] Come on, between us. [openQuestion:probeCause] Why the late start?
afterCue core [reflection:ackSalesLoad] okay so theres no buffer and then one small thing tips it over [openQuestion:probeOtherWork] where is the time going on wednesdays
after:threeReasons afterPushback core [refusal:pattern] If it were one week, I would. [observation:noWarning] And even if it was all bad luck, you didn't let me know. [openQuestion:askWhyNoWarning] Why not?
after:threeReasons afterPushback core [empathy:ackObstacles] I don't doubt any of them. [openQuestion:askObstacles] How much time did each of those actually cost you?
afterCue core [empathy:ackPressure] That sounds like a stressful way to work. [closedQuestion:probeWorkload] Have I given you too much, or is it something else?
after:threeReasons afterPushback core [refusal] no i dont think we can [observation:pattern] its a different reason each time but the same result [openQuestion:askOwnPart] whats your part in it do you think
after:threeReasons afterPushback core [refusal:pattern] I'm not going to argue about each incident. [explanation:pattern] A good process survives a laptop update. [openQuestion:askPlan] What would you change so that it does?
after:threeReasons afterPushback core [empathy:ackObstacles] I understand technical problems can happen. [observation:clientComplained] But client doesn't care about laptop, he made complaint to me.
afterCue core [backchannel] Ok. [openQuestion:askWhyNoWarning] Why didn't you tell me about any of this?
after:threeReasons afterPushback core [refusal] No. [openQuestion:probeReservation] And what's the asterisk supposed to mean?
after:promptTopic [agreement:lateReports] Yes there is. [observation:threeOfFour] It was late 3 out of 4 weeks.
afterCue core [request:blockTime] Then start it earlier. [refusal:noExcuses] The rest is excuses.
after:threeReasons afterPushback core [refusal] No. [request:commitNoon] On time from this week.
after:promptTopic [hedge] Oh, not a problem, no. Well. [hedge+observation:lateReports] It's just been a smidge late a few times, apparently, is all.
after:threeReasons afterPushback core [hedge] Well, yes, I mean, those do sound unlucky, [hedge+observation:clientComplained] it's just the client doesn't really see it that way, I don't think.
after:threeReasons afterPushback core [hedge] Could be, could be, I wouldn't want to say it isn't. [hedge+closedQuestion:probeCause] Do you think that's, sort of, the whole of it, though?
after:promptSpecific [hedge+observation:lateReports] oh just like the weekly report and how its been a bit late sometimes [hedge] no biggie
afterCue [hedge] Oh, right, okay. [hedge+observation:lateReports] Well, I was actually going to say about the report being a bit late, [hedge+closedQuestion:guessSales] but maybe that's related?
after:threeReasons afterPushback core [hedge+refusal:pattern] Um, I sort of want to say yes, but it's happened quite a lot, hasn't it, for luck.
after:threeReasons afterPushback core [hedge] Maybe, I don't know. [hedge+request:warnEarly] But perhaps you can say me before, when is such problem? [hedge] If is possible.
after:threeReasons afterPushback core [concession:excuseHim] Yeah, that's fair enough, it does sound like a run of bad luck. [concession:excuseHim] I'm sure it'll settle down.
after:threeReasons afterPushback core [empathy] Oh you poor thing, what a month. [concession:excuseHim] Of course, none of that is your fault.
after:threeReasons afterPushback core [concession:excuseHim] I guess so. [openQuestion:moveDeadline] Would a later deadline make things easier for you?
after:promptTopic [hedge+agreement:lateReports] a bit yeah [concession:excuseHim] but honestly its fine im not really bothered
after:sharpTone afterPushback core [attack:sarcasm] Nearly done. Brilliant. I'll tell the client that, shall I? [attack] You'll get a lot more than an edge in a minute.
after:promptSpecific [attack:insultCompetence] The headline is you're useless. [observation:threeOfFour] Three late client reports in a month.
after:coldEffort afterPushback core offended [dismissive] It counts for nothing. [attack] You're only as good as your last month and yours was garbage.
offended [attack] Oh, toughen up. [observation:threeOfFour] It's been late three times [observation:noWarning] and you didn't even have the decency to tell me.
after:coldEffort afterPushback core offended [dismissive] nobody cares about 2 years ago. [openQuestion:askPlan] what are u gonna do about it
afterCue core [reassurance:notInTrouble] I'm not looking to get anyone in trouble, [empathy] and I can see this is uncomfortable. [openQuestion:probeOtherWork] What is it you're doing for them?
afterCue core [empathy:ackSalesLoad] Yeah, those five-minute jobs are killers. [closedQuestion:guessSales] Let me guess, sales?
afterInterruption afterCue core [empathy:ackPressure] that sounds exhausting honestly [openQuestion:askSalesWho] who are all these people wanting numbers
afterCue core [reflection:ackSalesLoad] So you're being interrupted constantly, and the report pays for it. [openQuestion:askSalesWho] Who needs things from you so often?
afterCue core [clarificationRequest] Most days? I meant the laptop and the feed. [openQuestion:probeOtherWork] What is it that's taking all those hours?
afterCue core [reassurance:noShame] Don't be embarrassed, I've seen worse. [openQuestion:askSalesVolume] Ballpark, how many hours a week?
core [thanks:thanksForHonesty] i appreciate that [observation:ownIt] those two things are exactly what i care about and theyre both a hundred percent yours [openQuestion:probeOtherWork] why didnt you start earlier
core [praise:approvePlan] A day early sounds right to me. [openQuestion:askSalesWho] Who isn't leaving the day alone?
after:cueWednesday afterCue core [openQuestion:probeCause] What is the entire story then? [request:probeInvite] Please be honest with me.
after:threeReasons afterPushback core [refusal] Maybe but thats not the point. [request:warnEarly] You need to communicate with me when there's a delay.
afterCue core [decision:reportFirst] Well the report has to take priority over whatever they need.
after:threeReasons afterPushback core [refusal:pattern] I dont think so. [advice:blockTime] You should plan for things like that and have it ready the day before.
after:threeReasons afterPushback core [refusal] It could not. [request:warnEarly] Next time it's at risk, I'm told in advance.
after:accuracy afterPushback core [dismissive] Not my problem how you do it. [decision:bothMatter] Correct and on time.
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Oh, those updates are the worst, aren't they. [hedge+observation:noWarning] I suppose the only thing is I didn't really hear about it until after.
after:escalateThisWeek core conceded [hedge+refusal:takeBack] Oh, um, I didn't really mean I was being flexible. [hedge+refusal:deadlineStands] I don't think Friday would go down very well, to be honest.
after:cuePhone afterCue core [hedge] Okay, if you're sure. [hedge+observation:probeInvite] It's just you did sort of pull a face there.
afterInterruption after:threeReasons afterPushback core [hedge] yeah i dunno could be [hedge+request:commitNoon] i guess just like try and get it in on time if you can
after:smallJobs afterPushback core [hedge+empathy:ackHardToRefuse] No, I'd feel the same, it's horrible saying no. [hedge+openQuestion:askSalesWho] Are they people I'd know, at all?
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Oh? Do you not, then? Get Wednesdays, I mean?
afterInterruption after:cuePhone afterCue core [hedge+closedQuestion:askSalesVolume] You have many such messages, maybe? [hedge] It's only my impression.
after:escalateThisWeek core conceded [concession:moveDeadline] Sure, Friday afternoon is okay, [concession:coverClient] I'll let the client know.
core offended [apology] Oh no, I didn't mean it like that, I'm so sorry! [concession:excuseHim] I really do think it was just bad luck.
after:escalateMonday core conceded [hedge] I'm not sure about Monday. [concession:moveDeadline] But okay, if it's only occasionally.
after:promptSpecific [retreat] no concern really forget it [concession:acceptTrying] just send it whenever its ready
core offended [attack] You'll be spoken to however I see fit. [attack] I'm your boss, in case you'd forgotten.
after:sharpTone afterPushback core [attack:sarcasm] Two and a bit? An analyst who can't count, wonderful. [attack] You're lucky an edge is all you're getting.
core offended [attack:sarcasm] Go on then, run to HR with your little notebook. [attack:threat] See who they believe.
after:coldTone afterPushback core offended [agreement] Fine. Civilly. [openQuestion:probeCause] Why was it late?
core offended [dismissive] whatever. [request:commitNoon] thursday 12 oclock [consequence:formalStep] or its a written warning
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you, that took some honesty. [empathy:ackHardToRefuse] Being helpful is a strength, [impact:impact] but it's costing us the client's trust. [offer:talkToSales] I'll speak to the head of sales this week. [openQuestion:askPlan] What will you do on your side?
core offended [apology] Sorry, I wasn't having a go. [explanation] I really was just guessing. [closedQuestion:guessSales] Is it the sales team that's been asking?
afterDisclosure core disclosed [reflection:ackSalesLoad] ten hours a week thats more than a whole day [observation:salesUnfair] they shouldnt be doing that [observation:ownIt] but you do see that saying yes was your decision right
afterCue core [reassurance:notInTrouble] I'm sure they are, and I'm not cross with them or you. [request:probeInvite] I do need the full picture, though.
afterCue core [empathy:ackPressure] That sounds relentless. [request:probeInvite] I'd rather see the total than not. [openQuestion:askSalesWho] Where's it all coming from?
core offended [apology] I'm sorry, that came out wrong, I meant it kindly. [reassurance:notInTrouble] I only want to help. [openQuestion:askSalesVolume] How much of your time is it?
afterCue core [empathy:ackPressure] most days wow thats rough [openQuestion:askSalesWho] who is it whos stopping by
afterCue core [reassurance:notInTrouble] No one's in trouble. [empathy:ackHardToRefuse] It's decent of you to protect them. [closedQuestion:guessSales] Are they asking you to do their work?
afterCue core [reassurance:noShame] I will not think you are feeble. [reassurance:probeInvite] You can say it.
after:warnWhenSure afterPushback core [refusal] No, [request:warnEarly] tell me as soon as you think it might be.
after:cuePhone afterCue core [request:phoneAway] Can you leave that till after please. [request:warnEarly] I also need you to warn me if its going to be late.
after:cueWednesday afterCue core [request:blockTime] Then do it on Tuesday.
after:warnWhenSure afterPushback core [refusal] No.
after:cueWednesday afterCue core [request:sendStatus] Send me a draft every Wednesday by five.
after:escalateThisWeek core conceded [hedge+refusal:deadlineStands] Oh, no, I don't think I can really do Friday, sorry, [hedge] that's not quite what I was getting at.
after:fewHours afterPushback core [hedge+observation:stillLate] I think for them it kind of is, yeah. [hedge+impact:impact] They get a bit twitchy and then it all lands on me, sort of.
after:friday afterPushback core [hedge+refusal:deadlineStands] Ooh, I'm not sure that's really in my gift, I think the client's quite attached to Thursday.
afterCheck core [hedge+refusal] uh not really no [hedge+decision:deadlineStands] i mean its still meant to be noon
afterCue core [reassurance:notInTrouble] It's okay, really, I won't make a fuss. [hedge+openQuestion:probeOtherWork] What kind of favours, would you say?
afterCue core [hedge+empathy] Oh, that sounds a bit of a nightmare. [hedge+openQuestion:askNeeds] Is there anything I could maybe do, or not really?
afterCue core [hedge+offer:prioritise] Maybe we can make some list together, and see what is important, if you want.
after:escalateClient core conceded [concession:coverClient] Yes, I'll take care of them, don't stress about it.
after:cueWednesday afterCue core [concession:takeWork] I could take the report off you on the busy weeks if you like, I really don't mind.
after:escalateClient core conceded [concession:coverClient] I suppose I'll have to, yes.
after:promptContent [retreat] nothing honestly its all good [apology] sorry for wasting your time
core offended [attack] Look at me when I'm talking to you. [request:commitNoon] That report is on time this week [attack:threat] or you can clear your desk.
core offended [attack] Right numbers are worthless if they turn up a day late, you muppet.
core offended [attack] And I can do without you. [attack:orderOut] Get out.
core offended [explanation] I asked you a simple question. [openQuestion:probeCause] Why was the report late?
core offended [dismissive] you do that. [closing] were done
core disclosed [offer:talkToSales] You'll have it. [praise:approvePlan] That's a good plan. [request:warnEarly] If the draft isn't done by Wednesday evening, message me that same evening. [closedQuestion:askCommitment] Will you do that?
core offended [apology] I apologise, Carlos, truly. [reassurance:notInTrouble] There's no need for HR, you're not in trouble. [openQuestion:askSalesWho] I'd just like to know who the little jobs are for.
after:revenue afterPushback core disclosed [refusal:reportFirst] no they cant [offer:routeRequests] anything urgent comes to me and i decide [request:commitNoon] your job is getting the report out by noon thursday
after:smallJobs afterPushback core [empathy:ackHardToRefuse] I understand that; nobody likes to seem unhelpful. [openQuestion:probeOtherWork] What exactly are they asking for?
afterDisclosure core disclosed [reflection:ackSalesLoad] So that's the missing day. [thanks:thanksForHonesty] I'm glad it's out. [closedQuestion:askFeasible] If sales weren't in the picture, would noon on Thursday be comfortable?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thanks for levelling with me. [openQuestion:askSalesVolume] How long has this been going on?
afterCue core [reassurance] fair enough you dont have to name anyone [empathy] i can tell you dont want to drop them in it [openQuestion:askSalesWho] just tell me which department
afterCue core [empathy:ackPressure] That must be hard to juggle. [request:probeInvite] Tell me the rest.
afterDisclosure core disclosed [empathy:ackHardToRefuse] You are kind person, I know. [decision:reportFirst] But your main job is our client, not sales team. [offer:talkToSales] I can write email to their manager. [agreementCheck] Ok?
afterInterruption after:cueWednesday afterCue core [openQuestion:probeOtherWork] What happens on wednesdays?
after:warnWhenSure afterPushback core [refusal:warnEarly] No, earlier than that.
after:fewHours afterPushback core [agreement:stillLate] Yes it matters to the client. [impact:impact] We could lose their business over this.
after:cueWednesday afterCue core [dismissive] I don't need to hear about your Wednesdays. [closedQuestion:askOwnership] Do you take responsibility for this?
after:fewHours afterPushback core [agreement:stillLate] Yes. Late is late.
after:accuracy afterPushback core [praise:goodWork] No, no, it's always spot on, nobody's saying it isn't. [hedge+request:commitNoon] It's only the when, really, that could maybe be tightened up.
afterInterruption after:cueWednesday afterCue core [hedge] Okay, never mind then. [hedge+request:warnEarly] I guess just let me know, maybe, if it's looking dicey?
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Sorry, what kind of bits, just so I've got a vague idea?
after:cuePhone afterCue core [backchannel] ok cool [hedge+closing] so yeah thats kind of it i think unless you had anything
afterDisclosure core disclosed [hedge+empathy] Oh, Carlos. That's rotten. [hedge+offer:routeRequests] Would it be weird if they sort of came to me first, or is that overkill?
afterCue core [hedge] Right, well, I don't want to be nosy. [hedge+advice:declineSales] But perhaps the ones that aren't on a list could, you know, not get done?
after:fewHours afterPushback core [hedge+observation:stillLate] For me is not so serious, but for client I think is little bit serious.
after:escalateRecord core conceded [concession:dropRecord] Ha, go on then, we won't count them.
after:escalateThisWeek core conceded [concession:moveDeadline] That's absolutely fine.
after:escalateRecord core conceded [hedge+refusal] I don't think I can do that, sorry, [explanation] it's already been noted.
after:promptPlain [refusal] no no not at all [concession:excuseHim] youre doing fine just carry on
core offended [consequence:formalStep] Good, bring HR, it'll save me booking the meeting.
core offended [agreement] Yes it is. [attack:insultCompetence] And it's a generous one.
core offended [apology] Look, I'm sorry I lost my temper. [request:commitNoon] But I do need this report on time, [request:warnEarly] and I need to be told when it won't be.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They may grumble for a week, and then they'll adapt. [redirect] Back to my question. [request:warnEarly] Will you warn me on Wednesday if it's at risk?
after:coldRecord afterPushback core [praise:goodWork] I think very highly of you, and the work is excellent. [empathy:ackPressure] I'm worried you're overstretched. [openQuestion:askSalesWho] Who's been asking for all these things?
after:reputation afterPushback core disclosed [reassurance:willBeTactful] leave that with me ill make it clear its coming from me [request:warnEarly] and if its ever at risk just ping me on wednesday [agreementCheck] can we agree on that
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you. That's a much more useful answer than the laptop. [openQuestion:askNextTime] What could you say the next time one of them appears?
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] I see why that worries you. [impact:impact] But right now the client thinks we're unreliable, and that's worse. [request:declineSales] I need you to stop taking those on.
after:revenue afterPushback core disclosed [refusal] No, it can't. [offer:limitSales] I'm happy for you to give them a couple of hours on Fridays. [decision:reportFirst] Before Thursday noon, it's the report and only the report.
afterDisclosure core disclosed [reflection:ackSalesLoad] ah okay that makes so much more sense [ownership:managerFault] and im sorry i didnt notice [openQuestion:askNeeds] how can i help you get wednesday back
afterDisclosure core disclosed [thanks:thanksForHonesty] I appreciate the candour. [agenda] Here's my proposal. [offer:routeRequests] Sales requests come to me, [advice:blockTime] Wednesday is blocked for the report, [request:warnEarly] and you flag any risk by three that afternoon. [agreementCheck] Does that work?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Is not your problem what they think. [request:commitNoon] Important is report on Thursday before 12. [request:warnEarly] And if problem, you call me.
afterCue core [advice:declineSales] Just tell them your busy. [nextStep:checkIn] I'll check in with you on Wednesday to see how its going.
after:fewHours afterPushback core [observation:clientComplained] The client has complained about it so yes.
after:cuePhone afterCue core [request:commitNoon] Please make sure its on time from now on. [nextStep:checkIn] We can have a meeting every Wednesday to check progress.
after:fewHours afterPushback core [observation:clientComplained] It matters to the client, who complained. [closedQuestion:askOwnership] Your responsibility. Yes or no?
after:cuePhone afterCue core [consequence:formalStep] Another miss and this becomes a formal matter.
afterInterruption after:cueWednesday afterCue core [hedge+offer:blockTime] Well, I suppose you could always sort of block it out, the Wednesday, if you thought people would respect that.
after:warnWhenSure afterPushback core [hedge] Um, yeah, I guess, [hedge+request:warnEarly] although a bit before you're certain might be slightly more useful, possibly.
afterCue core [hedge+empathy] Ah, they never are, though, are they. [hedge+closedQuestion:guessSales] It wouldn't be the sales lot, by any chance?
afterInterruption after:fewHours afterPushback core [hedge+observation:clientComplained] well like the client did email about it so kind of yeah
after:revenue afterPushback core disclosed [hedge] Well, I mean, I'm not sure, I can see it both ways. [hedge+refusal:reportFirst] I suppose probably not before the report, though, really.
afterDisclosure core disclosed [hedge+empathy:ackHardToRefuse] Ah. Yes, they're quite hard to say no to, that lot. [hedge+openQuestion:askPlan] What do you think you might do about it, sort of thing?
afterInterruption after:accuracy afterPushback core [hedge+refusal:bothMatter] No, please don't skip. I think maybe both is possible, right and also in time?
core concluded conceded [closing] Okay, thanks for your time, see you.
after:escalateClient core conceded [concession:coverClient] Yes, absolutely, leave them to me.
after:accuracy afterPushback core [agreement] That's true, you're right. [concession:acceptTrying] Okay, just do the best you can then.
after:promptLeave [refusal] nope [closing] all good you can go
after:coldRecord afterPushback core [praise:goodWork] Noted, and it's true, your accuracy is first rate. [openQuestion:probeReservation] Why does the guarantee worry you?
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] No, this week matters most of all. [request:practiseNo] Go and tell them today that it'll have to wait. [closedQuestion:commitNoon] Thursday at noon: can I count on it?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thanks for telling me, especially after that. [offer:routeRequests] Point them at me from now on, [request:commitNoon] and get the report out by twelve on Thursday.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] not most weeks every week [request:warnEarly] and if something does come up thats when you ping me
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] You value that friendship, I can tell. [offer:talkToSales] Would it help if you and I spoke to him together?
after:revenue afterPushback core disclosed [refusal:reportFirst] The report doesn't wait. [request:commitNoon] I'm asking for Thursday noon every week, [request:warnEarly] and a day's notice if anything threatens it.
after:reputation afterPushback core disclosed [offer:routeRequests] Tell them it's my rule. I'm happy to be the villain. [request:warnEarly] And I never want to hear about a delay from the client first again, all right?
after:revenue afterPushback core disclosed [offer:routeRequests] done they ask me first [refusal:reportFirst] and no even the urgent ones go after the report
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Brett will be fine; [offer:talkToSales] I'll talk to him myself. [redirect] You haven't said what you think of the proposal. [closedQuestion:askCommitment] Will you sign up to it?
after:alreadyPromised afterPushback core disclosed [refusal] No Carlos, [decision:deadlineStands] Friday is not possible. [request:declineSales] You cancel with sales.
after:smallJobs afterPushback core [decision:reportFirst] Its not rude, its prioritising. [agreementCheck] So are we good?
core yielded [thanks] Thank you. [nextStep:checkIn] Let's catch up again in a couple of weeks.
after:bestEffort afterPushback core [refusal:noCaveats] I need you to do it not just try.
core yielded [nextStep:writeUp] I'll confirm this by email. [closing] That's all.
core yielded [request:commitNoon] See that it does.
after:bestEffort afterPushback core [hedge] Well, that'd be a start, I suppose, [hedge+refusal:noCaveats] though I'd sort of feel better with something a little more definite.
after:cuePhone afterCue core [hedge] Right, I'll let you get to it. [hedge+nextStep:checkIn] Maybe we can chat again sometime, see how it's going.
afterCue core [hedge+reassurance:notInTrouble] No, no, nobody'd be in trouble, I shouldn't think. [hedge+request:probeInvite] I'm just curious, really.
after:cueWednesday afterCue core [hedge] yeah well anyway [closing] i guess thats it then
after:reputation afterPushback core disclosed [hedge+offer:talkToSales] I could always sort of explain it to him, I suppose, nicely.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] I doubt he would, really, would he? He seems fairly thick-skinned.
after:askIfSlipping core [hedge+request:warnEarly] Maybe just write me short message, so I know.
after:escalateRecord core conceded [concession:dropRecord] I don't see why not.
core concluded conceded [closing] Alright, thanks Carlos.
afterCue core [empathy] That does sound awkward. [openQuestion:askSalesWho] Asked by whom?
[request:warnEarly] If it's ever at risk, I hear by Wednesday afternoon. [request:warnEarly] You flag any risk by three. [request:warnEarly] And a day's notice if there's a problem.
[request:commitNoon] Report in by noon every Thursday, [request:warnEarly] and you warn me Wednesday if there's a problem. [offer:routeRequests] Sales requests come to me.
[request:commitNoon] Thursday noon, every week, [request:warnEarly] and advance warning of any delay. [advice:blockTime] Wednesdays are blocked for the report.
[closedQuestion:askCommitment] Can you commit to that? [closedQuestion:askCommitment] Will you commit to both of those? [closedQuestion:askCommitment] Can I rely on you for that?
[reassurance:noShame] Don't be embarrassed. [reassurance:noShame] You won't sound feeble. [reassurance:noShame] I promise I won't think less of you. [reassurance:noShame] It's not feeble at all.
[closedQuestion:guessSales] Let me guess, it's the sales team? [closedQuestion:guessSales] Is that part of why it's late? [closedQuestion:guessSales] Is it other people asking you for things?
[openQuestion:askPlan] What do you think we should do about it? [openQuestion:askPlan] So how are you going to fix it? [request:askPlan] I'd like to hear your ideas for fixing it.
[openQuestion:askNeeds] Is there anything I can do to help? [openQuestion:askNeeds] What would help you most? [openQuestion:askNeeds] What can I do to make that easier?
[openQuestion:askWhyNoWarning] Why didn't you let me know? [openQuestion:askWhyNoWarning] Why you did not tell me before the deadline? [openQuestion:askWhyNoWarning] So why not just send me a message?
[openQuestion:askSalesWho] Who's they? [openQuestion:askSalesWho] Who is Brett? [openQuestion:askSalesWho] What people? [openQuestion:askSalesWho] Who is taking your time?
[closing] That's all, you can go. [closing] That will be all. [closing] You can get back to work now. [closing] We're finished here.
[empathy] Oh you poor thing, that's awful. [empathy] Poor you, that sounds rough. [empathy] Oh no, what a pain for you.
after:opening firstExchange [thanks] I did, thanks for coming. [agenda] It's about the weekly client report. [observation:threeOfFour+noWarning] In three of the last four weeks it went out late with no warning to me. [observation:clientComplained] The client has now complained. [openQuestion:probeCause] What's behind it, from where you sit?
after:opening firstExchange [greeting] Yeah, grab a chair. [observation:threeOfFour] The client report's been late three weeks out of four, mate, [observation:noWarning] and I never got a heads up. [observation:clientComplained] They've called to complain. [openQuestion:probeCause] What's going on?
after:opening firstExchange [greeting] its fine dont worry [agenda] i need to talk to you about the client report [observation:deadlineStands] its due thursday at noon [observation:threeOfFour] and three of the last four weeks its been late [openQuestion:probeCause] can you walk me through what happened
after:opening firstExchange [agenda] I'll be direct, because I think you'd prefer it. [observation:threeOfFour] Three of the last four reports were late [observation:clientComplained] and the client has escalated. [reassurance:notInTrouble] I'm not here to assign blame; [explanation] I want us to leave with a plan.
after:opening firstExchange [observation:lateToMeeting] Getting held up seems to be a theme, actually. [observation:threeOfFour] The weekly report's been late three times this month. [closedQuestion:probeWellbeing] Before anything else, are you okay?
after:opening firstExchange [greeting] Hi Carlos, thanks for coming. [praise:goodWork] You do really careful work and I value it. [observation:lateReports] But we've got a problem with the report arriving late, [observation:noWarning] and with me not hearing about it.
after:opening firstExchange [greeting] hey no problem [observation:clientComplained] so the client rang me yesterday pretty annoyed [observation:threeOfFour] because the report has been late three out of four weeks [impact:impact] and i was caught completely off guard
after:opening firstExchange [agenda] I want to look at the last four Thursdays with you. [observation:threeOfFour] One report was on time and three weren't. [openQuestion:askHowGoing] What's your read on that?
after:opening firstExchange [greeting] Carlos, come in please. [observation:clientComplained] I received complaint from our client. [observation:lateReports] They say weekly report is not coming on time. [openQuestion:probeCause] What is the reason?
after:opening firstExchange [greeting] Hi. [agenda] I wanted to discuss the late reports. [observation:threeOfFour] This is the third time this month.
after:opening firstExchange [agreement] Yes I did. [observation:lateReports] Carlos the client reports keep being late [request:commitNoon] and it can't continue.
after:opening firstExchange [greeting] No problem. [openQuestion:smallTalk] How are things with you?
after:opening firstExchange [observation:threeOfFour] Three missed deadlines in four weeks. [request:probeCause] I want an explanation.
after:opening firstExchange [observation:clientComplained] The client has complained about your late reports. [openQuestion:askPlan] What do you intend to do about it?
after:opening firstExchange [greeting] Oh, honestly, don't apologise. [hedge] It's barely even a meeting, really. [hedge+openQuestion:askHowGoing] I just sort of wondered how you're finding the weekly report these days?
after:opening firstExchange [hedge] Um, so, this is probably me being fussy, [hedge+observation:lateReports] but I feel like the Thursday report has maybe been creeping a bit later? [hedge] Possibly?
after:opening firstExchange [hedge] Yeah, so, you know how it is with clients, they get funny about things, [hedge+observation:clientComplained] and, well, ours has sort of had a little moan about the report.
after:opening firstExchange [hedge+agenda] so like i dont want to make a whole thing of it but i thought we should maybe talk about the deadline situation
after:opening firstExchange [hedge] Well, I was going to send an email, but then I thought no, better in person. [hedge+observation:threeOfFour] It's just that there have been, I suppose, three-ish late ones recently.
after:opening firstExchange [greeting] Hi, hi, sit anywhere. [hedge] I'm not totally sure it's even worth raising, to be honest.
after:opening firstExchange [hedge+blameShift] So I've kind of been asked to have a chat with you, it's not really coming from me, [hedge+observation:lateReports] about the report being, you know, not on time.
after:opening firstExchange [greeting] That's no trouble. [observation:clientComplained] I'm afraid the client has complained about the report being late. [hedge] I'm sure there's a good explanation.
after:opening firstExchange [greeting] Hi Carlos! No problem at all. [observation:lateReports] I noticed the weekly report's been running late [openQuestion:probeWorkload] and I wondered if it's all a bit much?
after:opening firstExchange [observation:threeOfFour] The report has been late three times. [observation:noWarning] You didn't tell me. [request:commitNoon] I'd like it on time please.
after:opening firstExchange [apology] Sorry to take your time. [observation:lateReports] Report was late few times, [hedge] but I understand you are very busy.
after:opening firstExchange [attack:sarcasm] Late to a meeting about being late. You couldn't make it up. [attack] Do you have any idea how much trouble you've caused?
after:opening firstExchange [attack] Sit down and shut up. [observation:threeOfFour] Three late reports. [attack:insultCharacter] You're the most unreliable person I've ever managed.
after:opening firstExchange [attack] I'm furious, Carlos. [observation:clientComplained] The client complained about you [attack] and I had to grovel because you can't be bothered to do your job.
after:opening firstExchange [attack:sarcasm] Let me guess, the lift's fault this time? [observation:lateReports] I want to know why your reports are never on time.
after:opening firstExchange [attack] your reports are late all the time and im sick of it. [attack:insultCompetence] honestly ur a waste of space
afterCue core [thanks:thanksForHonesty] I appreciate you adding that last part. [redirect:pattern] Let's leave the feed and the laptop aside. [openQuestion:probeOtherWork] What's keeping you from starting when you'd like to?
afterCue core [observation:clientComplained] They were watching it, all right. [openQuestion:askDuration] When do you normally start it?
afterCue core [backchannel] mm okay [openQuestion:probeOtherWork] what kind of something else
after:threeReasons afterPushback core [empathy:ackObstacles] Those are real, and they'd irritate me too. [refusal] But I can't take "bad luck" back to the client. [openQuestion:askOwnPart] What could you have done differently on those days?
afterCue core [empathy:ackPressure] I'm sorry to hear you're tired. [openQuestion:probeOtherWork] What are they filling up with?
after:threeReasons afterPushback core [refusal:pattern] I don't think it matters much what we call it. [observation:noWarning] Any of those would have been a two-line message to me, and I got nothing. [request:warnEarly] That's the first thing I want to change.
after:threeReasons afterPushback core [observation:clientComplained] well they do mind [refusal:pattern] and no three in a month is a pattern not luck [closedQuestion:probeCause] is there something else going on that i should know about
core [reflection] So to you they feel like three separate accidents. [observation:pattern] To the client it's one pattern, [observation:clientComplained] and they've complained about it. [closedQuestion:askClientView] Can you see why?
afterCue core [clarificationRequest] Sorry, what means "no slack"? [closedQuestion:probeWorkload] You don't have enough time?
after:threeReasons afterPushback core [observation:debateExcuse] A laptop update takes ten minutes Carlos. [observation:debateExcuse] And nobody else had problems with the feed.
after:threeReasons afterPushback core [observation:pattern] There's always going to be something. [decision:reportIsYours] Its your job to get it out regardless.
after:promptTopic [agreement:lateReports] Unfortunately yes. [observation:lateReports] Its been late quite a few times now [observation:clientComplained] and the client has noticed.
after:fewHours afterPushback core [agreement] It is. [observation:clientComplained] There's been a complaint. [request:probeCause] I'm still waiting for the explanation.
afterCue core [redirect:noExcuses] I didn't ask why. [openQuestion:askPlan] I asked what you will do.
after:threeReasons afterPushback core [hedge] Oh! Well, since you mention it, yes, it has a bit. [hedge] I don't know if I'd call it luck exactly, but I'm sure it wasn't on purpose.
after:threeReasons afterPushback core [hedge] I mean, yeah, no, totally, those things happen. [hedge+observation:pattern] It's just, they seem to happen sort of most weeks?
after:promptSpecific [hedge+observation:lateReports] Just that it's, well, not always there when they expect it, I think is the gist.
after:promptTopic [hedge+agreement:lateReports] i mean sort of yeah its just been like late kind of a lot
after:threeReasons afterPushback core [hedge:defer] Hmm. I'd have to think. [hedge+openQuestion:askObstacles] What was it that Finance changed, again?
after:promptTopic [hedge] Not the report itself, the report's lovely. [hedge+observation:lateReports] It's more sort of when it turns up.
after:threeReasons afterPushback core [hedge] Personally I'd be happy to, [hedge+blameShift] but I don't think my boss would really go for that, unfortunately.
after:accuracy afterPushback core [concession:acceptTrying] Oh, definitely, accuracy is the most important thing. [concession:acceptTrying] If it needs a bit longer then so be it.
after:threeReasons afterPushback core [concession:excuseHim] Yes, let's call it that. [reassurance:notInTrouble] I don't want you to feel bad about it.
after:threeReasons afterPushback core [concession:excuseHim] Oh. I didn't realise. Okay, that makes sense, never mind then.
after:threeReasons afterPushback core [concession:excuseHim] Yes of course, is not your fault. [concession:moveDeadline] You can send it in the evening, is ok for me.
after:promptAngry [attack:sarcasm] Well done, Sherlock. [agreement:lateReports] Yes, it's the bloody report. [observation:threeOfFour] Three times late.
after:coldTone afterPushback core offended [attack] And I'd take you a lot more seriously if you weren't such a whiner.
after:coldTone afterPushback core offended [attack:sarcasm] Sorry doesn't cut it. [attack] You've had a month of civil and look where it got us.
offended [attack] I'll have as many digs as I want. [openQuestion:probeCause] Answer the question, why is it always late?
after:coldReasons afterPushback core offended [attack:insultCharacter] liar. [attack:insultCharacter] u just make stuff up to cover ur arse
afterCue core [empathy] I can hear that it's been weighing on you. [reassurance:probeInvite] Whatever the total is, I'd rather know it. [openQuestion:askSalesWho] Who are they?
after:threeReasons afterPushback core [refusal:pattern] Nah, not three times. [observation:probeOtherWork] Six hours in a whole week shouldn't be hard to find. [openQuestion:probeOtherWork] Where's the rest of it going?
afterInterruption afterCue core [reassurance:noShame] hey dont be embarrassed [empathy:sameHere] it happens to me all the time [openQuestion:askSalesWho] whos it coming from
core [agreement] I'd agree with that, [thanks:thanksForHonesty] and thank you for saying it. [openQuestion:probeOtherWork] Where did the slack go?
afterCue core [reflection:ackSalesLoad] So you're losing mornings to drop-ins nearly every day. [empathy:ackPressure] No wonder you're tired. [closedQuestion:guessSales] Is it one team in particular?
after:cueWednesday afterCue core [request:probeInvite] No, let's not skip over that. [empathy] It sounds like it's bothering you. [openQuestion:probeOtherWork] What are they?
afterCue core [empathy] that sounds really annoying [openQuestion:askSalesWho] whos the someone [openQuestion:probeOtherWork] and what do they need
core [agreement] Exactly. [empathy:ackPressure] And I don't think it's carelessness; you seem to be working flat out. [openQuestion:probeCause] So what's really making it so tight?
afterCue core [empathy] Ah, I see, this is not easy. [openQuestion:askSalesWho] For which people you are doing this?
after:cueWednesday afterCue core [observation:debateExcuse] I checked with Finance and they sent that figure on Tuesday. [observation:debateExcuse] So that doesn't add up.
after:cueWednesday afterCue core [openQuestion:askNeeds] What do you need from me to get it done on time?
after:threeReasons afterPushback core [empathy:ackObstacles] I understand those things weren't your fault. [request:warnEarly] But please let me know next time so I can warn the client.
after:cuePhone afterCue core [request:phoneAway] Not now. Put it away. [request:commitNoon] I expect the next one at noon.
afterCue core [request:declineSales] Then refuse them. [decision:reportFirst] The report doesn't wait for anyone.
afterInterruption afterCheck core [hedge+refusal] Well, I wouldn't go quite that far. [hedge+request:commitNoon] It'd be lovely if it could be sort of closer to twelve.
after:cuePhone afterCue core [hedge+empathy:ackPressure] You're popular today! [hedge+closedQuestion:guessSales] I don't suppose that's got anything to do with it, has it, all these people?
after:threeReasons afterPushback core [hedge] I suppose so, in a sense, [hedge+observation:clientComplained] although I don't think they'd be very impressed if I told them that.
afterInterruption after:threeReasons afterPushback core [hedge+refusal:pattern] ehh i mean three times though [hedge] like i dont want to be harsh but
after:cueWednesday afterCue core [hedge+observation:probeCause] Right, so only an hour each, which is, hmm, not that much really, is it? [hedge+openQuestion:probeOtherWork] What is it about Wednesdays, sort of?
after:threeReasons afterPushback core [hedge] Maybe! [hedge+observation:noWarning] I guess I just would have quite liked to know at the time, is all.
after:cueWednesday afterCue core [hedge] Yeah. [hedge+request:commitNoon] Anyway if you could just, like, try to be on time a bit more, [blameShift] then they'll get off my back.
afterCheck core [concession:acceptTrying] Yes, a little bit of leeway is fine.
afterCheck core [concession:acceptTrying] Sure, I don't want to be rigid about it.
afterInterruption after:cuePhone afterCue core [concession:excuseHim] No really it's fine, you go and get back to them. [retreat] I shouldn't have made a fuss.
after:escalateThisWeek core conceded [concession:moveDeadline] If you need it, yes, take Friday.
after:sharpTone afterPushback core [attack] And I could do without your smart mouth. [attack:insultCharacter] You think this is funny?
core offended [attack:sarcasm] Ooh, scary. [attack] Write this down then: do your job.
core offended [consequence:formalStep] You'll be seeing HR soon enough if it happens again. [request:commitNoon] Noon on Thursday. [agreementCheck] Are we clear?
offended [attack] Oh, don't sulk, it's pathetic. [request:ownIt] Just admit it's your fault.
core offended [dismissive] dont care. [attack:threat] next time ur gone
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for telling me. [empathy:ackHardToRefuse] Wanting to help is a good instinct, [offer:routeRequests] and I'll ask sales to route their requests through me. [decision:reportIsYours] But the report is yours, [observation:ownIt] and so was the choice not to warn me. [closedQuestion:askOwnership] Is that fair to say?
afterCue core [reassurance:notInTrouble] Okay, I'm not going to bite your head off. [closedQuestion:askSalesVolume] The odd chart, or a lot of charts? [openQuestion:askSalesWho] And who for?
afterDisclosure core disclosed [thanks:thanksForHonesty] thanks for telling me that [empathy:ackHardToRefuse] i get it saying no is hard [offer:routeRequests] from now on send sales to me and ill deal with them [openQuestion:askOwnPart] but what could you have done differently
afterCue core [empathy:ackHardToRefuse] I suspect you're generous with your time, and people have noticed. [closedQuestion:guessSales] Am I right that it's for another department?
afterDisclosure core disclosed [thanks:thanksForHonesty] I'm really glad you said. [closedQuestion:askSalesKnow] Has their manager ever cleared it with anyone, or do they just turn up?
afterCue core [empathy:ackSalesLoad] Losing a morning most days is a big deal. [openQuestion:askSalesWho] Who's doing the stopping by?
afterCue core [reassurance:notInTrouble] im sure theyre lovely and nobodys getting told off [closedQuestion:guessSales] is it sales
afterCue core [openQuestion:probeOtherWork] How do they get away from you? [request:probeOtherWork] Take last Wednesday as an example.
afterDisclosure core disclosed [reflection:ackSalesLoad] Ok, now I understand. [request:declineSales] You must stop these jobs for sales. [offer:talkToSales] I will speak with their manager.
after:fewHours afterPushback core [agreement:stillLate] Of course it matters! [observation:clientComplained] The client has complained. [openQuestion:probeCause] And what second factor?
after:fewHours afterPushback core [agreement] Yes. [offer:blockTime] You can work from home Wednesdays if that gets you your six hours.
after:warnWhenSure afterPushback core [request:warnEarly] I'd prefer Wednesday afternoon if possible.
after:threeReasons afterPushback core [refusal] We cannot. [request:ownIt] Stop blaming the equipment and take responsibility.
after:threeReasons afterPushback core [refusal] No. [request:commitNoon] Thursday, noon. [request:warnEarly] Warn me if not. [nextStep:checkIn] We review in a week.
after:cueWednesday afterCue core [hedge] Oh, I mean, there can be a tiny margin. [hedge+openQuestion:probeOtherWork] But what's, um, what's filling them up, would you say?
afterCue core [hedge+reassurance] Oh, I'm sure they are nice. [hedge+request:probeInvite] You could tell me, you know, if you felt like it, I wouldn't be cross.
afterCheck core [hedge+refusal] Well, not leaving it there, exactly. [hedge+request:commitNoon] I think we probably do need it to be on time from now on, ideally.
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] wait what do you mean like what kind of stuff
afterCue core [hedge+empathy] Oh, that must be so annoying. [hedge+advice:blockTime] I wonder if headphones or something might help, or one of those do not disturb things?
after:cueWednesday afterCue core [hedge] Mm, I know what you mean. [hedge+request:warnEarly] So would you mind terribly just letting me know in future, if you think of it?
afterInterruption after:bestEffort afterPushback core [hedge] I mean it's good enough for me, [hedge+refusal:noCaveats] but I think they probably want it to be every week, so, yeah.
after:escalateThisWeek core conceded [hedge] Oh. That's later than I meant, [concession:moveDeadline] but all right, since you're so busy.
after:escalateThisWeek core conceded [concession:moveDeadline] Yes, no problem, Friday it is.
after:fewHours afterPushback core [concession:acceptTrying] No, you're right, it's not. [concession:excuseHim] Let's just forget about it.
after:escalateClient core conceded [concession:coverClient] Yes I will call them and say is my mistake.
core offended [attack] You earned every word. [attack:threat] If it's late again I'll have your job.
core offended [attack:sarcasm] Good, that'll be the first time you've shut up all day.
after:coldReasons afterPushback core offended [attack:sarcasm] Still not your fault. Amazing. [attack:insultCharacter] You just can't help yourself, can you?
offended [dismissive] You don't get to decide when we stop. [request:commitNoon] I want your word it'll be on time.
core offended [attack] never have anyway. [attack:orderOut] piss off
after:revenue afterPushback core disclosed [refusal] Not even then. [decision:reportFirst] The report comes first, however big the deal. [redirect] I'd still like an answer, though. [closedQuestion:askOwnership] Do you accept that the late reports and the silence were your responsibility?
afterDisclosure core disclosed [reflection:ackSalesLoad] Well, that explains it. [offer:talkToSales] I can sort sales out. [observation:ownIt] But you said yes and you kept quiet, and that bit's on you. [agreementCheck] Fair?
core disclosed [praise:approvePlan] good thats what i wanted to hear [nextStep:blockTime] so heres the plan you block wednesday for the report [request:warnEarly] and if it looks like slipping you message me by three [agreementCheck] does that work
afterCue core [reassurance:notInTrouble] You won't be landing anyone in anything. [empathy] I understand the loyalty. [openQuestion:askSalesWho] Which department?
after:revenue afterPushback core disclosed [refusal] I'm afraid not. [explanation:reportFirst] They'll all claim to be urgent, and the client's deadline is the one we've signed up to. [openQuestion:askWhyYes] What makes it so hard to turn them down?
afterDisclosure core disclosed [empathy:ackSalesLoad] That's a lot to have been carrying on top of your own job. [observation:noWarning] I wish you'd told me. [openQuestion:askPlan] What would you like to do about it?
afterDisclosure core disclosed [thanks:thanksForHonesty] okay im glad i know [decision:declineSales] that has to stop at least on wednesdays and thursday mornings [offer:talkToSales] ill email their manager today
afterCue core [reassurance:notInTrouble] That's not what I'm after; [explanation] I just want to get you your time back. [openQuestion:probeOtherWork] What do they come to you for?
core disclosed [reassurance:willBeTactful] Don't worry, I will be polite and say it's my idea. [request:warnEarly] And if report will be late, you must write me before. [agreementCheck] It is ok for you?
afterCue core [decision:reportFirst] Then they'll have to wait won't they. [request:commitNoon] I need this sorted by Thursday.
after:cuePhone afterCue core [openQuestion:probePhone] Who was that?
after:friday afterPushback core [refusal:deadlineStands] No we can't, the client needs it Thursday.
after:smallJobs afterPushback core [decision:reportFirst] Your job is the report. Teamwork comes second. [consequence:formalStep] This will be in your review if it continues.
after:smallJobs afterPushback core [request:declineSales] Be rude.
afterInterruption afterCue core [hedge] Huh. [hedge+empathy:ackPressure] That sounds sort of tiring. [hedge+closedQuestion:askWhyYes] And you feel like you have to, or?
afterDisclosure core disclosed [empathy] Oh, bless you. [hedge+reassurance:noShame] I think you probably are allowed to say no, you know, now and again.
after:accuracy afterPushback core [hedge+agreement] Well, yes, right is important, of course. [hedge+refusal:bothMatter] I just don't know that it has to be one or the other, necessarily?
afterCue core [hedge] oh huh okay [hedge+advice:declineSales] i mean maybe dont do that so much i guess
afterDisclosure core disclosed [empathy] Ten! Goodness. [hedge+offer:talkToSales] Should I maybe, I don't know, say something to someone over there?
afterCue core [hedge] No, sure, I understand. [hedge+request:warnEarly] I just meant, if that happens, could you perhaps send me a quick note?
after:cuePhone afterCue core [hedge] Right, you're obviously busy. [hedge+closing] Shall we just leave it there for now and see how it goes?
afterInterruption after:escalateClient core conceded [concession:coverClient] I can do that, yes. [concession] I don't want you to feel stressed.
after:escalateClient core conceded [concession:coverClient] Of course, I'll speak to them. [openQuestion:askNeeds] Is there anything else that would make it easier?
after:escalateThisWeek core conceded [concession:moveDeadline] Fine.
after:escalateRecord core conceded [concession:dropRecord] Yes, I will write only good things.
core offended [attack:sarcasm] Useful? From you? That'd be a first. [closing] We're finished here.
core offended [attack:orderOut] Fine by me. Get out of my office.
core offended [attack] Nothing else seems to. [consequence:formalStep] You'll have a written warning on your desk this afternoon.
after:coldTone afterPushback core offended [agreement] Fine. No personal remarks. [request:warnEarly] If it's going to be late you tell me. [closedQuestion:askCommitment] Can you manage that?
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] I understand you value that relationship. [offer:talkToSales+willBeTactful] I'll speak to them today and make clear it's my decision. [request:commitNoon] What I need from you is Thursday at noon, starting this week. [agreementCheck] Agreed?
after:revenue afterPushback core disclosed [refusal] Nope. [decision:reportFirst] Report goes first, every week. [offer:routeRequests] If it's that big they can come see me. [openQuestion:askPlan] What are you going to do different so it's in by Thursday noon?
after:revenue afterPushback core disclosed [refusal:reportFirst] no the report cant wait even then [offer:reassignSales] if sales has something urgent ill get somebody else on it
afterDisclosure core disclosed [thanks:thanksForHonesty] There we are. Thank you. [decision:reportFirst] From now on the report gets the first of your time, not the last. [offer:practiseNo] Shall we work out a sentence you can use with them?
core disclosed [reassurance:noShame] Their deals aren't your burden to carry. [offer:routeRequests] Let me make those calls. [request:warnEarly] All I ask is that you tell me early when you're squeezed.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Reliable is a better reputation than helpful. [openQuestion:askNextTime] How would you put it to them so it feels okay?
after:reputation afterPushback core disclosed [reassurance:willBeTactful] it wont come back on you ill say i noticed it myself [request:commitNoon] so can we agree report in by noon every thursday
afterDisclosure core disclosed [thanks:thanksForHonesty] I appreciate that. [openQuestion:askOwnPart] So, with that on the table, how would you describe your own part in the late reports?
after:revenue afterPushback core disclosed [refusal:reportFirst] No. Client is always first. [nextStep:checkIn] We will meet every Wednesday at 10 to check status.
after:bestEffort afterPushback core [refusal:noCaveats] No it wouldn't. Trying isn't good enough.
afterCue core [offer:routeRequests] If people are bugging you tell them to come to me instead.
after:cueWednesday afterCue core [nextStep:checkIn] How about we have a quick check in each week? [openQuestion:askWhenSuits] What day would suit you?
after:cueWednesday afterCue core [request:blockTime] Clear them. [closedQuestion:askAnythingElse] Any questions?
after:sharpTone afterPushback core [dismissive] Noted. [closedQuestion:askCommitment] Do I have your commitment?
afterDisclosure core disclosed [hedge+empathy:ackSalesLoad] Ohh, right, that would do it. [hedge+offer:limitSales] Could you maybe do their things on a Friday instead, or would that not work?
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] Oh, I can't imagine anyone thinking you're difficult. [hedge+request:commitNoon] So, um, Thursday, then, hopefully?
after:cueWednesday afterCue core [hedge] Well, I am sort of insisting, a bit. [hedge+closedQuestion:probeOtherWork] Is Wednesday particularly bad, then?
afterInterruption after:smallJobs afterPushback core [hedge] yeah true i guess [hedge:defer] i dunno lets maybe just see how this week goes
after:reputation afterPushback core disclosed [hedge+openQuestion:askSalesWho] Is Brett the main one, then? [hedge] I don't think I know him that well.
afterDisclosure core disclosed [hedge] Oh, I didn't realise. [hedge+advice:practiseNo] Perhaps you could say something like, I don't know, "can it wait till Friday"?
afterCue core [hedge] Yeah, that's tough. [closing] Okay, well, thanks for the chat anyway.
after:escalateRecord core conceded [concession:dropRecord] I guess so, yes. [praise:goodWork] It's only been one month and your work is always so good. [concession:dropRecord] I won't put it in.
after:escalateRecord core conceded [concession:dropRecord] Ha, yes, okay, why not.
after:escalateClient core conceded [hedge] I'd rather not. [concession:coverClient] But fine, I'll talk to them.
core concluded conceded [closing] Of course, go. [thanks] Thank you Carlos.
core offended [attack:orderOut] Write them down somewhere else. Out.
core offended [attack] Good. Maybe that'll finally get through your thick skull.
core offended [explanation] I'm not attacking you, I'm asking for a heads-up. [agreementCheck] That's reasonable, isn't it?
core disclosed [openQuestion:probeReservation] What would get you from close to yes? [request:warnEarly] If it's fear of missing, just warn me by Wednesday and we'll handle it together.
core disclosed [offer:talkToSales] You've got my backing. [request:warnEarly] And if it's ever going to be late, you tell me the day before. [agreementCheck] Deal?
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] yes every single one id rather have ten false alarms than one surprise
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They won't if you offer them a time instead of a no. [offer:practiseNo] Try "I can get to that on Thursday afternoon." [request:commitNoon] And I need your commitment to noon.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] If anyone's put out, it'll be with me. [closedQuestion:commitNoon] So, can you commit to having it out by twelve on Thursdays?
after:revenue afterPushback core disclosed [refusal] No, and that's exactly the kind of thing to bring to me. [praise:approvePlan] What you just said is perfect. [nextStep:checkIn] Let's check in on Wednesday afternoon.
after:revenue afterPushback core disclosed [refusal] no it cant [openQuestion:askCommitment] so is that a yes now
core disclosed [thanks:thanksForHonesty] That's the ownership I was hoping for. [request:commitNoon+warnEarly] So: noon on Thursday, and an early flag if it's in danger. [offer:talkToSales] I'll handle sales.
after:falseAlarm afterPushback core disclosed [agreement] Yes, all of them. [explanation:warnEarly] For me false alarm is better than angry client.
after:askIfSlipping core yielded [request:warnEarly] Pick up the phone and tell me straight away.
after:smallJobs afterPushback core [decision:reportFirst] Small or not the report comes first. [nextStep:checkIn] We'll talk again Friday.
after:cuePhone afterCue core [nextStep:checkIn] Lets say Wednesdays at 2 then.
afterCue core [closing] That will be all.
core offended [explanation] It was a simple question. [closedQuestion:askCommitment] Yes or no?
after:reputation afterPushback core disclosed [hedge] Well, I wouldn't want that for you. [hedge+offer:routeRequests] You could sort of blame it on me, I suppose?
after:revenue afterPushback core disclosed [hedge] Um, maybe if it's really, really big? [hedge+refusal:reportFirst] No, actually, probably not, sorry.
afterInterruption afterCue core [hedge+empathy] Oh dear. [hedge+advice:blockTime] Maybe start on Tuesday, then, if the data's there?
after:ownPace afterPushback core [hedge+refusal] a month is maybe a bit long [hedge+nextStep:checkIn] like maybe we could talk next week
after:revenue afterPushback core disclosed [hedge] I suppose it depends on the deal, [concession:allowSales] but yes, if it's a really big one I expect the report could wait a little.
after:reputation afterPushback core disclosed [hedge] I don't think so, would they? [hedge+request:commitNoon] Anyway the main thing is just the noon bit, really.
core concluded conceded [closing] Of course. [thanks] Thanks Carlos, [retreat] and sorry for bringing it up.
afterInterruption after:escalateRecord core conceded [refusal] No, hang on, that's too much. [refusal:takeBack] I've given you too much already. [request:commitNoon] It needs to be Thursday noon.
after:alreadyPromised afterPushback core disclosed [refusal] No, not even once. [offer:reassignSales] I'll take that job off your hands today. [request:commitNoon] This Thursday is the one I most need on time.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Let them. They'll live. [nextStep:checkIn] We'll catch up Friday at ten for the next month, all right?
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] no not this week especially after the complaint [offer:talkToSales] ill tell brett myself
after:bestEffort afterPushback core disclosed [empathy] I know you'll try, [refusal:noCaveats] but I need a commitment rather than best efforts. [request:warnEarly] If there's a genuine surprise, tell me straight away.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] Not quite. [explanation:warnEarly] Surprises are covered by the early warning. [closedQuestion:askCommitment] So can I have a plain yes?
after:askExpectation core disclosed [agreement:commitNoon] Every single week. [request:warnEarly] And if that's ever in doubt, I hear about it before the client does.
core disclosed yielded [thanks:thanksForHonesty] thank you that means a lot [request:warnEarly] and just give me a shout early if its ever looking tight [nextStep:checkIn] lets catch up monday at eleven
after:revenue afterPushback core disclosed [refusal] No. [offer:routeRequests] Send that decision up to me.
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] No, this week also Thursday. [offer:talkToSales] I will cancel it with sales.
after:askCheckIn core yielded [agreement:checkIn] Yes good idea.
core yielded [agreement] Good. [thanks] Thanks for understanding.
after:bestEffort afterPushback core [refusal] Not really. [request:commitNoon] It has to be every week Carlos.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] I'd like to think I'd say no, probably.
after:askExpectation core disclosed [hedge+agreement:commitNoon] I suppose I am, yes, if that's all right.
after:smallJobs afterPushback core [hedge] No, quite. [hedge:defer] Well, have a think, anyway.
afterInterruption after:askIfSlipping core [hedge+request:warnEarly] i guess just like text me or whatever
after:askExpectation core disclosed [hedge] Well, roughly, yes, that sort of area.
after:alreadyPromised afterPushback core disclosed [hedge] Oh, gosh. [concession:moveDeadline] Well, if you've already promised, I suppose just this once wouldn't hurt.
after:askCheckIn core disclosed yielded [thanks:thanksForHonesty] Thank you, that's what I needed to hear. [nextStep:checkIn] Let's review it next Friday at two, for fifteen minutes.
core disclosed yielded [agreement] great [nextStep:checkIn] and lets do a quick ten minutes every wednesday for a month
after:askCheckIn core disclosed yielded [thanks] Thank you, Carlos. [nextStep:checkIn] I'll put a short catch-up in for two weeks' time.
core disclosed yielded concluded [agreement] perfect [closing] thanks carlos see you monday
core yielded concluded [nextStep:checkIn] Next Tuesday morning.
after:opening firstExchange [greeting] That's quite all right. [agenda] I'd like to talk about something that's concerning me. [observation:threeOfFour] The client report has missed its Thursday noon deadline three times in the past four weeks. [observation:noWarning] I had no warning on any of those occasions, [observation:clientComplained] and now the client has complained.
after:opening firstExchange [greeting] No stress. [observation:threeOfFour] So, the weekly report. Three of the last four were late [observation:clientComplained] and the client's not happy. [reassurance:notInTrouble] I'm not here to beat you up about it, [request:probeCause] I want to know what's getting in the way.
after:opening firstExchange [greeting] yeah thanks for coming [observation:threeOfFour] so the client report has gone out late three times in the last month [observation:noWarning] and i didnt hear from you beforehand [observation:clientComplained] and now the clients complained [openQuestion:probeCause] whats been going on
after:opening firstExchange [agenda] I want to talk about reliability on the weekly report. [observation:threeOfFour] It's been late three weeks in four. [closedQuestion:askClientView] Did you know the client had complained?
after:opening firstExchange [greeting] Morning, Carlos. [closedQuestion:askKnowsWhy] I suspect you can guess what this is about?
after:opening firstExchange [observation:clientComplained] The client wrote to me on Friday to say they're unhappy with how often the report is late. [observation:threeOfFour] When I looked, it was three of four. [request:probeCause] Tell me what's been happening.
after:opening firstExchange [greeting] all good sit down [praise:goodWork] first off the reports themselves are great [observation:lateReports] but theyve been landing after the deadline [observation:noWarning] and im not getting any notice [impact:impact] which makes us look bad
after:opening firstExchange [agenda] There are two things I'd like to cover. [observation:threeOfFour] One, the client report has been late three times recently. [observation:noWarning] Two, you didn't warn me. [openQuestion:askOwnPart] What do you see as your part in that?
after:opening firstExchange [greeting] Hello, no problem. [observation:threeOfFour] In last four weeks your report was three times late. [impact:impact] This is very bad for our company image.
after:opening firstExchange [agenda] We need to talk about the client report. [observation:lateReports] Its been late too many times.
after:opening firstExchange [greeting] Hey Carlos. [observation:clientComplained] So the client complained about the late reports, [openQuestion:probeCause] whats up with that?
after:opening firstExchange [thanks] Thanks for coming. [observation:lateReports] I'm concerned that you are missing deadlines. [request:commitNoon] I need you to be more punctual with the weekly report.
after:opening firstExchange [observation:threeOfFour] The client report was late three of the last four weeks. [decision:deadlineStands] The deadline is Thursday noon. [request:commitNoon] That needs to stop.
after:opening firstExchange [observation:lateToMeeting] You're late. [observation:lateReports] So is the report. Repeatedly.
after:opening firstExchange [greeting] Oh no, it's fine, honestly! [hedge] So, um, it's nothing huge, [hedge+openQuestion:probeWorkload] I just sort of wanted to check how things are going, generally, with workload and stuff?
after:opening firstExchange [hedge] Right, yes, a word, well, half a word really. [hedge+observation:lateReports] The reports have been a wee bit, how shall I put it, delayed.
after:opening firstExchange [hedge] I've been meaning to catch you for a while, actually, and I keep putting it off. [hedge+agenda] It's to do with Thursdays, kind of.
after:opening firstExchange [hedge+observation:clientComplained] umm so the client kinda said something about the report being late [hedge] idk if its a big deal or not
after:opening firstExchange [hedge] So I don't want you to take this the wrong way or anything, [hedge+observation:lateReports] but there may have been one or two occasions where the report wasn't entirely on schedule.
after:opening firstExchange [greeting] Oh, that lift, I know. [hedge+closedQuestion:askHowGoing] Anyway, I just wondered whether you felt the client report was, you know, going okay, on the whole?
after:opening firstExchange [hedge+observation:threeOfFour] Well, I suppose it's that the report's been late, sort of three times, [hedge+observation:noWarning] and I didn't necessarily know it was going to be, [hedge] which is fine, but also maybe not.
after:opening firstExchange [greeting] No problem at all. [observation:lateReports] The client report has been late a few times recently [observation:clientComplained] and they've mentioned it. [reassurance:notInTrouble] Please don't think I'm blaming you.
after:opening firstExchange [greeting] That's okay Carlos. [observation:threeOfFour] We've had three late reports this month [request:probeCause] and I wanted to ask what happened.
after:opening firstExchange [apology] Sorry, I know you're swamped, I'll be quick. [hedge+request:commitNoon] Could you try to get the report in by noon on Thursdays?
after:opening firstExchange [greeting] hi, thats ok! [observation:lateReports] its about the late reports, [hedge] i feel awful even mentioning it
after:opening firstExchange [attack] A word? I've got several, and none of them are polite. [observation:threeOfFour] Three late reports, Carlos. Three!
after:opening firstExchange [attack:insultCompetence] Do you actually know what a deadline is? [attack] Because it sure as hell doesn't look like it.
after:opening firstExchange [observation:clientComplained] The client has complained, [attack:insultCompetence] and it's entirely down to your incompetence.
after:opening firstExchange [dismissive] Spare me. [observation:threeOfFour] You were late with the report three out of four weeks. [attack] That's pathetic for someone at your level.
after:opening firstExchange [attack] i am fed up with you carlos [observation:lateReports] report late again and again [attack:insultCharacter] you dont care about this job at all
after:threeReasons afterPushback core [empathy:ackObstacles] I can see that each of those would throw you off. [observation:pattern] But three different causes with the same result tells me there's no margin. [openQuestion:probeCause] Why is it being finished so close to the wire?
after:threeReasons afterPushback core [refusal] Honestly, no. [observation:pattern] One's bad luck, three's a habit. [closedQuestion:probeCause] Is there more to it than the tech stuff?
afterCue core [agreement] yeah they noticed [observation:noWarning] and the thing is even if stuff goes wrong i need to hear about it [openQuestion:askWhyNoWarning] so what stopped you from messaging me
after:threeReasons afterPushback core [refusal:pattern] I'd rather not litigate each one. [request:ownIt] What I'm listening for is the part you'd put your hand up to.
after:promptSpecific [observation:threeOfFour] The weekly report has been late three times in four weeks, [observation:clientComplained] and the client has complained. [openQuestion:askHowGoing] What's your take on it?
afterCue core [reflection:ackSalesLoad] So other people's jobs are crowding it out. [empathy:ackPressure] That sounds like a lot to manage. [openQuestion:probeOtherWork] What sort of jobs?
afterCue core [empathy:ackObstacles] okay the tech stuff is annoying i get that [openQuestion:probeOtherWork] why havent you been able to start it early
after:fewHours afterPushback core [agreement:stillLate] It is serious, yes: [observation:clientComplained] the client has complained. [observation:ownIt] And I'd drop the "arguably". [openQuestion:probeCause] Why was there no slack?
after:threeReasons afterPushback core [refusal:pattern] One time is bad luck, but three times is not. [openQuestion:askPlan] What you will do so it not happen again?
after:threeReasons afterPushback core [hedge] Maybe once. [refusal:pattern] Not three times.
afterCue core [openQuestion:probeOtherWork] Like what? What comes up?
after:threeReasons afterPushback core [empathy:ackObstacles] I appreciate there were some issues [decision:reportIsYours] but at the end of the day its your responsibility to deliver it.
after:threeReasons afterPushback core [refusal] No. [observation:pattern] Three misses is not luck. [decision:reportIsYours] It is your report and your responsibility.
after:promptTopic [agreement:lateReports] Obviously.
after:promptTopic [hedge] Well, I wouldn't say bothering, [hedge+observation:threeOfFour] it's just maybe been on the late side, once or twice, or three times I suppose, [hedge+observation:clientComplained] and the client might have noticed.
after:threeReasons afterPushback core [hedge] I'd love to, I really would, [hedge+refusal:pattern] I'm just not a hundred percent sure that covers all of it, if you see what I mean.
after:promptAngry [reassurance:notInTrouble] Oh no, I'm not angry at all! [hedge+agreement:lateReports] But yes, it's sort of about that, it's been a bit late.
after:threeReasons afterPushback core [hedge] oh right yeah that sucks [hedge+request:warnEarly] i guess just maybe tell me next time?
after:threeReasons afterPushback core [hedge] Well, I mean, who's to say, really. [hedge+observation:clientComplained] The thing is the client's got a tiny bit cross, which puts me in a slightly awkward spot.
after:promptSpecific [hedge] Concern's too strong. [hedge+observation:threeOfFour] I just happened to see that about three of them went a bit over, time-wise.
after:threeReasons afterPushback core [hedge] Yeah, I mean, that's all understandable. [hedge+openQuestion:askOwnPart] Do you think there's anything you might have, sort of, done differently, at all?
after:threeReasons afterPushback core [concession:excuseHim] Yes, I think we can. [concession:coverClient] I'll explain to the client that it was technical problems.
afterCue core [empathy:ackObstacles] Oh that's so frustrating for you. [concession:excuseHim] Well there's not much you could have done about those, is there?
after:threeReasons afterPushback core [concession:excuseHim] Oh, absolutely, I totally understand. [concession:acceptTrying] I don't need a guarantee, just do what you can.
after:promptSpecific [observation:clientComplained] just that the client complained [observation:threeOfFour] since 3 of them were late
after:threeReasons afterPushback core [attack:sarcasm] Bad luck? The feed, Finance, the laptop. What next, the dog ate it? [attack] I'm sick to death of your excuses.
offended [attack] You earned it all right. [observation:threeOfFour] Three out of four late [observation:clientComplained] and a client threatening to leave.
after:threeReasons afterPushback core [attack:sarcasm] The only bad luck here is that I got stuck with you.
after:coldEffort afterPushback core offended [attack:sarcasm] What do you want, a gold watch? [attack] You wouldn't know how to read it.
after:promptTopic [agreement:lateReports] yes it is real issue! [attack:insultCompetence] how you can ask such stupid question
afterCue core [empathy] That would try anyone's patience. [openQuestion:askWhyYes] When someone asks, what do you usually say?
afterCue core [reassurance:probeInvite] You can be straight with me, I'd much rather know. [openQuestion:probeOtherWork] What other bits?
afterCue core [silence] take your time [reassurance:notInTrouble] whatever it is im not going to be angry
after:cueWednesday afterCue core [reflection] That sounded heartfelt. [openQuestion:askSalesWho] Who's been getting your Wednesdays?
after:threeReasons afterPushback core [refusal] I wouldn't, no. [observation:noWarning] Luck doesn't explain why I wasn't told. [request:warnEarly] From now on I want to know the moment it's at risk.
afterCue core [reassurance:notInTrouble] I won't be upset with you for helping. [openQuestion:askSalesWho] Which team sits on that floor, Carlos?
afterCue core [reflection:ackSalesLoad] right and five minutes here and there kills your whole morning [openQuestion:askSalesWho] who are you doing them for
afterCue core [empathy:ackPressure] That sounds stressful. [openQuestion:probeOtherWork] What does a Wednesday actually look like for you at the moment?
after:cuePhone afterCue core [request:phoneAway] Please, phone later. [openQuestion:askPlan] I asked, what is your plan?
after:cueWednesday afterCue core [openQuestion:probeOtherWork] Why, whats wrong with Wednesdays?
afterCue core [openQuestion:askWhyYes] Then why are you doing them?
after:cuePhone afterCue core [backchannel] Ok. [request:warnEarly] Going forward if you think its going to be late I need to know ahead of time. [agreementCheck] Can you do that?
after:cuePhone afterCue core [request:phoneAway] Put the phone away. [openQuestion:askPlan] What will you do to get it in on time this Thursday?
after:threeReasons afterPushback core [refusal] I would not. [request:blockTime] Build in a buffer.
afterInterruption after:threeReasons afterPushback core [hedge] Ooh, well, partly, perhaps. [hedge+closedQuestion:probeWorkload] You're not, sort of, snowed under or anything, are you?
after:cuePhone afterCue core [reassurance] Oh, no worries. [hedge+observation:guessSales] You do seem to get a lot of those. [hedge+closedQuestion:guessSales] Is that, like, maybe part of it at all?
after:threeReasons afterPushback core [hedge] I mean, I'm not saying it isn't. [hedge+request:commitNoon] I'd just love it if we could somehow get it a bit more reliable.
afterInterruption after:cuePhone afterCue core [hedge+openQuestion:probePhone] whos that lol
after:cuePhone afterCue core [hedge] Right, no, of course. [hedge+openQuestion:askPlan] So I suppose the question is how we, sort of, avoid it in future, if we can?
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Gosh, that is a lot. [hedge+offer:chaseData] Should I perhaps have a little word with Finance, would that do anything?
afterInterruption after:cueWednesday afterCue core [hedge+offer:blockTime] Well, maybe we could try and keep it clear somehow, put something in the calendar, I don't know.
after:cueWednesday afterCue core [empathy:ackPressure] You sound so overloaded. [concession:takeWork] I'll do the first draft for you from now on.
afterCue core [concession:moveDeadline] Why don't we just give you until Friday then, so it doesn't matter so much.
after:escalateThisWeek core conceded [concession:moveDeadline] Sure, I'll let them know it's coming Friday.
after:threeReasons afterPushback core [concession:excuseHim] yeah of course, sorry, i didnt know all that
afterCue core [attack] You should be embarrassed. [attack:insultCompetence] You're a grown man who can't manage his own diary.
after:coldTone afterPushback core offended [attack] I don't give a damn how you take it. [attack:threat] Fix it or you're out.
afterCheck core [refusal] No it bloody doesn't. [attack:insultCompetence] Are you deaf as well as slow?
core offended [dismissive] My tone is the least of your problems. [consequence:formalStep] One more and I'm starting the disciplinary process.
after:sharpTone afterPushback core [attack] my voice is not problem, you are problem. [attack:threat] i can replace you in one week
afterCue core [reassurance] No names needed. [reflection:ackHardToRefuse] It sounds as though you find it difficult to refuse them. [closedQuestion:guessSales] Is that what's really behind this?
afterCue core [empathy:ackPressure] Most days, blimey. That's got to be wearing. [openQuestion:askSalesWho] Who wants all these figures?
after:threeReasons afterPushback core [refusal] no lets not go back to that [request:probeInvite] you were about to tell me something [openQuestion:probeOtherWork] what have you taken on
afterCue core [empathy] I can see you feel protective of them. [explanation] I only need to know which function, so I can fix it at the right level. [openQuestion:askSalesWho] Which is it?
after:warnWhenSure afterPushback core [request:warnEarly] Wednesday evening at the latest, please. [explanation] By Thursday I've no options left. [openQuestion:probeCause] Why is it that you always think you'll make it and then don't?
afterDisclosure core disclosed [empathy:ackHardToRefuse] That's a very human problem, [thanks:thanksForHonesty] and I'm grateful you've told me. [offer:practiseNo] We can work on how to turn them down. [decision:deadlineStands] What can't change is Thursday noon.
afterDisclosure core disclosed [backchannel] ah okay [openQuestion:askSalesVolume] how many hours a week are we talking roughly [openQuestion:askSalesWho] and is it one person or all of them
afterCue core [reflection:ackSalesLoad] So the day you need most is the one you control least. [closedQuestion:guessSales] Are these requests from outside the team?
after:friday afterPushback core [refusal] No, [decision:deadlineStands] deadline is from client, I cannot change it. [praise:approvePlan] But draft one day early is good idea.
afterCue core [advice:blockTime] Can't you just book a meeting room and do it in there?
afterCue core [request:declineSales] You have to start saying no Carlos. [explanation:salesUnfair] That's not what you're paid for.
after:warnWhenSure afterPushback core [agreement] I suppose that's ok [request:warnEarly] as long as it's before the deadline.
after:fewHours afterPushback core [agreement] Yes. [observation:clientComplained] The client has complained. [decision:deadlineStands] Noon means noon.
after:cuePhone afterCue core [request:blockTime] Start Wednesday at nine. [request:warnEarly] If it is at risk, tell me by four. [agreementCheck] Understood?
after:cuePhone afterCue core [hedge+openQuestion:probeCause] Oh? What would the, um, rest of the story be, if there is one?
afterCue core [hedge+reassurance:notInTrouble] Oh, I wouldn't tell anyone off, I'm hopeless at that. [hedge+openQuestion:probeOtherWork] What sort of things, though, vaguely?
after:cuePhone afterCue core [hedge] Sorry, I don't mean to be negative. [hedge+request:warnEarly] Maybe if you could just keep me sort of in the loop a bit more?
afterCue core [hedge+empathy:ackPressure] oof four thats a lot [hedge+closedQuestion:guessSales] is that like why its late maybe
afterCue core [hedge] Ah. [hedge+offer:prioritise] Would it be an awful bore to jot them down for me at some point, just so I've some idea?
after:cueWednesday afterCue core [hedge] Yes, I can imagine. [hedge+closedQuestion:probeOtherWork] Is it meetings and things, or more sort of people?
after:fewHours afterPushback core [hedge+observation:stillLate] I mean, it's not a crisis, but it's not not serious, if that makes sense.
after:upstream afterPushback core [concession:excuseHim] No, of course you can't. [concession:excuseHim] It's not fair that you get the blame.
afterCheck core [agreement] Yes, [concession:moveDeadline] take the extra day.
after:escalateClient core conceded [concession:coverClient] Of course. [concession:coverClient] That's what I'm here for.
afterCheck core [concession:excuseHim] yep lets leave it
core offended [attack:sarcasm] Good faith doesn't send reports. [request:commitNoon] Noon Thursday, [attack:threat] or don't bother coming in Friday.
core offended [attack] I'm finished all right. Finished with you. [attack:orderOut] Go.
core offended [attack:sarcasm] Fine, your work. It's late, it's always late, and it's embarrassing.
core offended [explanation:formalStep] It's not a threat, it's procedure. [request:commitNoon] Just get it in on time.
core offended [dismissive] then we have nothing to discuss. [closing] goodbye
afterDisclosure core disclosed [thanks:thanksForHonesty] That's very helpful to know, and I realise it wasn't comfortable. [closedQuestion:askOwnership] Would you agree, then, that this was more within your control than it first sounded?
afterDisclosure core disclosed [empathy:ackHardToRefuse] Yeah, they're hard to shake off. [observation:salesUnfair] But you work for me, not them. [offer:routeRequests] Next time, tell them it has to go through your manager.
afterCue core [empathy] that sounds like its been stressing you out [openQuestion:askSalesWho] which people
afterDisclosure core disclosed [thanks] Thank you. [ownership:managerFault] Part of that is my failure; I should have set a boundary with sales long ago. [openQuestion:askOwnPart] Which part is yours?
afterCue core [empathy:ackPressure] It seems like you've been carrying more than I knew about. [request:probeOtherWork] Tell me about those bits.
after:revenue afterPushback core disclosed [refusal] No. [explanation:reportFirst] However valuable a pitch is, we have a client who's already paying. [openQuestion:askNextTime] What would your stock answer be?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] they might be a bit put out at first but theyll get used to it [offer:limitSales] and im not saying never just not before the reports gone
afterDisclosure core disclosed [thanks:thanksForHonesty] I'm glad you've told me. [request:declineSales] I need those to stop until the report is out each week. [closedQuestion:askFeasible] Is that realistic?
after:cueWednesday afterCue core [openQuestion:probeOtherWork] What is "bits and pieces"? [closedQuestion:guessSales] Somebody else gives you tasks?
after:sharpTone afterPushback core [apology] Sorry I didn't mean it harshly. [request:commitNoon] So will it be on time this week?
after:smallJobs afterPushback core [explanation:salesWillCope] Its not rude. They'll understand if you have a deadline.
after:cueWednesday afterCue core [offer:blockTime] I'm happy for you to keep Wednesdays free for it. [nextStep:checkIn] Lets review how its going in two weeks.
after:cueWednesday afterCue core [request:blockTime] Then block Wednesday [request:declineSales] and decline all other requests. [offer:routeRequests] Refer them to me.
after:upstream afterPushback core [dismissive] That's the job. [closedQuestion:askOwnership] Do you accept responsibility or not?
afterCue core [hedge+empathy:sameHere] Oh, I've got loads of those myself. [hedge+openQuestion:probeOtherWork] Anything, um, in particular?
afterDisclosure core disclosed [empathy] Oh gosh, ten hours, that's quite a lot. [hedge+advice:limitSales] Maybe you could try to, sort of, cut it down a bit? [hedge] If you can, I mean.
after:warnWhenSure afterPushback core [hedge+agreement] Oh, sure, whenever really, [hedge+request:warnEarly] I mean the sooner the better, but no pressure.
afterDisclosure core disclosed [hedge] ohh ok that makes sense [hedge+offer:talkToSales] i could like talk to them if u want or not
afterDisclosure core disclosed [hedge+empathy] Oh, I see, that's awkward. [hedge+decision:reportFirst] I suppose in an ideal world the report would get first go, rather than what's left.
afterCue core [hedge+reassurance] No, no, I wouldn't want you to. [hedge+empathy] It must be a bit tricky for you, though.
afterInterruption after:cuePhone afterCue core [hedge] Anyway. [hedge+closedQuestion:commitNoon] Do you think this Thursday might be all right, at least?
after:cuePhone afterCue core [reassurance] Go ahead and answer it, it's fine. [concession:acceptTrying] And don't stress about noon, whenever is okay.
after:escalateMonday core conceded [concession:moveDeadline] I guess Monday's okay too, if you really need it.
after:escalateRecord core conceded [concession:dropRecord] Oh definitely, I'd never put that in.
after:escalateThisWeek core conceded [concession:moveDeadline] ok sure
core offended [attack:insultCompetence] I never get anything useful out of you whichever way I ask.
core offended [dismissive] Write whatever you want, nobody's going to read it.
core offended [attack] Oh, stop playing the victim. [openQuestion:askPlan] What are you going to do to fix it?
core offended [apology] All right. I've been too harsh, and I apologise. [openQuestion:askNeeds] What would actually help?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] I doubt that very much. [offer:talkToSales] I'll speak with their director so it doesn't fall on you. [closedQuestion:askOwnership] But I did ask you something: do you accept this was in your control?
after:revenue afterPushback core disclosed [refusal:reportFirst] Not ahead of the client, no. [offer:routeRequests] Like I said, they go through me and I'll decide. [request:commitNoon] You just get that report out by twelve.
afterDisclosure core disclosed [thanks:thanksForHonesty] thank you i know that wasnt easy [request:ownIt] what i need now is for you to own it [request:commitNoon] and commit to thursday noon
after:reputation afterPushback core disclosed [reassurance:salesWillCope] If Brett likes you, he'll still like you on Thursday afternoon. [openQuestion:askNeeds] What would make that first conversation easier?
afterCue core [reassurance:notInTrouble] That's all right, I'm glad to know. [closedQuestion:guessSales] Would these people happen to be in sales?
core disclosed [offer:talkToSales] You'll have my full backing. [request:warnEarly] And if the draft isn't there on Wednesday evening, tell me then, not on Thursday.
after:alreadyPromised afterPushback core disclosed [refusal] sorry but no [decision:deadlineStands] the clients already upset so this week has to be on time [advice:practiseNo] tell sales theyll have it friday instead
after:reputation afterPushback core disclosed [reassurance:willBeTactful] I'll make sure they know it's my decision and not yours. [request:warnEarly] Separately, I need early warning of any delay. [agreementCheck] Fair?
afterCue core [request:declineSales] So you must tell them no. [request:commitNoon] I need report on Thursday at 12, always.
after:smallJobs afterPushback core [agreement] It is [decision:reportFirst] but not when it makes you miss your own deadline.
after:ownPace afterPushback core [refusal] No we can't wait a month, [impact:impact] we'll lose the client.
after:upstream afterPushback core [offer:chaseData] If they're late tell me and I'll chase them.
after:bestEffort afterPushback core [refusal] No. [request:noCaveats] I need a commitment. [request:commitNoon+warnEarly] Thursday noon, every week, and advance warning of any delay.
after:cueWednesday afterCue core [request:ownIt] All of it is yours. [nextStep:checkIn] We will review it next Friday at ten.
afterDisclosure core disclosed [hedge+empathy:sameHere] Oh, I'd be exactly the same, honestly. [hedge+openQuestion:askNeeds] Is there something I could sort of do, do you think?
after:reputation afterPushback core disclosed [hedge] Well, yes, there is that. [hedge+offer:talkToSales] I could perhaps have a tactful word, if it came to it.
after:cueTired afterCue core [hedge+empathy:ackPressure] Oh, that doesn't sound very good. [hedge+openQuestion:probeOtherWork] Whose work are you, um, doing until then?
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] uhh i dont think so really cos the client gets mad
after:reputation afterPushback core disclosed [hedge+advice:practiseNo] Maybe if you explained it to him nicely, like, "I'd love to but I've got the report"?
afterDisclosure core disclosed [hedge] Oh, I see. Well, that's good to know, I suppose. [hedge+openQuestion:askSalesVolume] Is it a lot, would you say?
afterCue core [hedge] Right. So that's a maybe, then. [hedge+nextStep:checkIn] I might pop by on Wednesday, if that wouldn't be annoying.
afterDisclosure core disclosed [concession:allowSales] Oh, well that's important too, you should keep helping them. [concession:allowSales] The report can fit around it.
after:escalateClient core conceded [concession:coverClient] Yes I'll make something up.
core concluded conceded [closing] Sure, don't keep them waiting. [thanks] Thanks for the chat!
after:escalateClient core conceded [hedge] um i can try
core offended [request:commitNoon] I need the report by noon on Thursday. [request:warnEarly] If it's going to be late, I need to be told.
core offended [observation:clientComplained] The fact remains that the client has complained. [openQuestion:askPlan] How do you propose to prevent it?
core offended [apology] Okay. I went too far there, I'm sorry. [request] Can we start again?
core offended [apology] I mean it, Carlos, I'm sorry. [reassurance:notInTrouble] I do want to help.
after:revenue afterPushback core disclosed [refusal] No. [offer:routeRequests] Urgent ones come to me. [request:commitNoon] I'd like us to agree on two things: the report goes by noon on Thursday, [request:warnEarly] and you warn me by Wednesday if it might not.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They'll think I'm the difficult one, and I'm fine with that. [request:warnEarly] Last thing: if it's ever looking shaky, I want a heads up.
after:revenue afterPushback core disclosed [refusal:reportFirst] no the report is always first [offer:routeRequests] if they push back send them to me
after:revenue afterPushback core disclosed [offer:routeRequests] Then that's what we'll do; they ask me first. [refusal:reportFirst] And no, nothing goes ahead of the report. [closedQuestion:commitNoon] Given that, will you commit to Thursday at noon?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you. Now we're getting somewhere. [openQuestion:askPlan] What's a sensible way to handle them from now on, in your view?
after:alreadyPromised afterPushback core disclosed [reassurance:willBeTactful] I'll be careful how I put it. [refusal:deadlineStands] But no, there's no last time; it's noon this Thursday.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] no i need a proper yes [offer:blockTime] wednesday is yours ill make sure of it
after:revenue afterPushback core disclosed [refusal] It can't, no. [nextStep:sendStatus] And for the next month, send me a quick status every Wednesday afternoon.
after:smallJobs afterPushback core [decision:reportFirst] More rude is to make client wait. [agreementCheck] Do we have agreement?
after:askIfSlipping core [request:warnEarly] Tell me! Email, Slack, anything.
after:friday afterPushback core [refusal:deadlineStands] The deadline isn't changing.
after:askExpectation core [agreement:commitNoon] Yes exactly.
after:askUnderstood core yielded [dismissive] Noted. [nextStep:checkIn] We review next Friday at ten.
after:falseAlarm afterPushback core [agreement] I do. [closing] We're finished.
after:revenue afterPushback core disclosed [hedge+offer:talkToSales] Oh, well you can definitely have that, I think. [hedge+refusal:reportFirst] As for waiting, probably better if it didn't?
after:revenue afterPushback core disclosed [hedge] Hmm, well, ideally not, I think? [hedge] I suppose it depends how big. [hedge+decision:reportFirst] Probably best if the report mostly goes first, where possible.
afterDisclosure core disclosed [hedge+empathy] Oh no. I'm sorry, I should probably have noticed. [hedge+request:declineSales] Do you think you might be able to, sort of, stop?
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] nah theyll be fine probably
after:alreadyPromised afterPushback core disclosed [hedge+refusal:deadlineStands] Oh, I'd really rather it wasn't, if at all possible, what with the client being a bit cross.
after:revenue afterPushback core disclosed [hedge] That's a good question. [hedge:defer] I might need to run that past someone.
afterInterruption after:upstream afterPushback core [hedge] No, I know, it's not all you. [hedge+closing] Well, I think we've probably covered it, more or less.
after:reputation afterPushback core disclosed [concession:allowSales] No I meant you don't have to stop! [concession:allowSales] Do the sales stuff first, I don't mind.
after:escalateRecord core conceded [concession:dropRecord] Yes let's just say they were.
after:escalateRecord core conceded [concession:dropRecord] ok i wont mention it
after:coldEffort afterPushback core offended [praise:goodWork] It does count. You've done good work here. [apology] I shouldn't have spoken to you like that.
after:coldEffort afterPushback core offended [agreement] Then do that. [consequence:formalStep] If it's late again it goes to HR.
after:cueWednesday afterCue core [openQuestion:probeOtherWork] What's taking up your Wednesdays?
after:cueWednesday afterCue core [offer:blockTime] Then let's get you one. [openQuestion:askSalesWho] Who do I need to keep away?
after:askCheckIn core disclosed yielded [agreement] Yes, let's. [nextStep:checkIn] How about Friday at two, just fifteen minutes?
after:askCheckIn core disclosed yielded [agreement:checkIn] Good shout. [openQuestion:askWhenSuits] When works for you?
after:askIfSlipping core disclosed yielded [request:warnEarly] Message me there and then, and we'll decide together what to tell the client.
after:askIfSlipping core disclosed yielded [request:warnEarly] just text me i dont care how late it is
core disclosed yielded [thanks:thanksForHonesty] Thank you for owning that. [closedQuestion:askRecap] Can you play back what we've agreed, so we're on the same page?
core yielded [praise:approvePlan] Very good. [request:warnEarly] And if is any problem you inform me immediately.
core yielded [thanks:thanksForHonesty] Thanks, I appreciate you taking responsibility. [closedQuestion:askAnythingElse] Anything else you want to talk about?
core disclosed yielded [hedge] Oh, well, don't be too hard on yourself. [thanks] But that's great, thank you.
core offended [apology] I'm trying to apologise, Carlos. [apology] I was wrong to say those things.
[apology] I shouldn't have said that. [apology] That was unfair of me. [apology] I was out of order. [apology] I didn't mean to snap at you.
[apology] I shouldn't have spoken to you that way. [apology] I've been too hard on you. [apology] I let my frustration get the better of me.
[offer:routeRequests] Tell them it has to go through me. [offer:routeRequests] They can come and see me. [offer:routeRequests] If sales has something urgent, they bring it to me.
[closedQuestion:askOwnership] Would you agree it was in your control? [closedQuestion:askOwnership] Can you take responsibility for that? [closedQuestion:askOwnership] Do you see that was your choice?
[observation:ownIt] That bit's on you. [observation:ownIt] Not warning me was your decision. [observation:ownIt] Keeping quiet was your choice. [observation:ownIt] The saying yes is your part.
[request:declineSales] I need that to stop. [request:declineSales] The side jobs have to stop. [request:declineSales] Decline all other requests. [request:declineSales] No more favours for sales.
[concession:allowSales] If it's a really big deal I suppose the report could wait. [concession:allowSales] Yes, the urgent ones can go first. [concession:allowSales] You don't have to stop helping them.
after:opening firstExchange [greeting] Thanks for coming in. [agenda] I want to talk about the weekly client report. [observation:threeOfFour] It was late in three of the last four weeks, [observation:noWarning] and I didn't hear from you before any of them. [observation:clientComplained] The client has now complained. [request:probeCause] Before I draw conclusions, I'd like to understand what's going on.
after:opening firstExchange [greeting] All right, Carlos. [observation:threeOfFour] Bit of a serious one: the client report's missed noon three times in four weeks. [impact:impact] They're starting to lose faith in us.
after:opening firstExchange [agenda] ok so i wanted to have an honest chat about deadlines [observation:lateReports] the thursday report keeps coming in late [observation:clientComplained] and the client has complained to me directly [openQuestion:askHowGoing] what are your thoughts
after:opening firstExchange [agenda] I'll keep this factual. [observation:deadlineStands] The report is due at noon on Thursdays. [observation:threeOfFour] It's been late three times this month. [closedQuestion:askFeasible] Is noon on Thursday a realistic deadline, in your view?
after:opening firstExchange [greeting] No harm done. [observation:clientComplained] I had an uncomfortable call with the client yesterday about late reports. [observation:noWarning] The worst part was that it was news to me. [openQuestion:askWhyNoWarning] How come I didn't hear it from you?
after:opening firstExchange [praise:goodWork] Carlos, I rate your work, and I want to say that first. [observation:threeOfFour] But three late reports in four weeks is a problem. [closedQuestion:probeCause] Is something getting in your way?
after:opening firstExchange [greeting] no problem at all [observation:threeOfFour] so three of the last four weekly reports were late [observation:clientComplained] and weve had a complaint [request:probeCause] i just want to get your side of it first
after:opening firstExchange [agenda] It's the client report. [observation:threeOfFour+noWarning] Late three weeks out of four, and never with a warning. [observation:clientComplained] The client's complained. [request:commitNoon] By the end of this chat I'd like us to agree how it stays on time.
after:opening firstExchange [greeting] Hi Carlos, sit please. [observation:lateReports] I am not satisfied because weekly report is always in delay. [openQuestion:probeCause] Can you explain me why?
after:opening firstExchange [observation:lateReports] So the reports have been late [observation:clientComplained] and the client is getting upset. [request] We need to do something about it.
after:opening firstExchange [greeting] Hi there. [observation:lateReports] Just wanted to talk about the missed deadlines on the client report.
after:opening firstExchange [agreement] Yes. [observation:threeOfFour] Youve missed the Thursday deadline 3 times now. [openQuestion:probeCause] Whats the problem?
after:opening firstExchange [observation:threeOfFour+noWarning] Three of your last four reports were late, without notice. [request:commitNoon] It will not happen again.
after:opening firstExchange [openQuestion:probeCause] Why are the client reports late?
after:opening firstExchange [greeting] Oh, not to worry! [hedge+observation:lateReports] So, it's only a little thing, but the report's sort of been wandering in after lunch a bit lately, I think.
after:opening firstExchange [hedge] Erm, yes. So. How do I say this. [hedge+observation:clientComplained] The client's maybe not been completely thrilled with us, timing-wise.
after:opening firstExchange [hedge] It's just a catch-up, really, nothing formal. [openQuestion:smallTalk] How have you been?
after:opening firstExchange [hedge] so yeah um this is kinda awkward [hedge+observation:threeOfFour] but i think like three of the reports were late or something
after:opening firstExchange [hedge] I suppose I wanted to sort of sound you out about the weekly report, and whether there's anything we could, I don't know, tweak.
after:opening firstExchange [hedge+observation:lateReports] Well, look, we all miss the odd deadline, I certainly do, it's just there've perhaps been a few in a row.
after:opening firstExchange [hedge] Sorry, is a little difficult for me to say. [hedge+observation:clientComplained] Client was asking few times where is report, [hedge] maybe is nothing.
after:opening firstExchange [greeting] Oh please don't apologise! [observation:threeOfFour] It's just that the client report has been late three weeks out of four.
after:opening firstExchange [greeting] Hi Carlos. [apology] I'm sorry to bother you with this, [observation:clientComplained] but we've had a complaint about late reports. [closedQuestion:probeWellbeing] Are you doing okay?
after:opening firstExchange [observation:lateReports] The report's been late a lot. [request:commitNoon] Can you make sure it's on time please?
after:opening firstExchange [greeting] no problem! [hedge+observation:lateReports] just a small thing about the report being a bit late sometimes
after:opening firstExchange [attack] You've got some nerve strolling in late. [observation:threeOfFour] That's three reports late this month. [attack:insultCompetence] Do you even own a watch?
after:opening firstExchange [observation:clientComplained] The client is livid [attack] and frankly so am I. [attack] Your performance has been a shambles.
after:opening firstExchange [attack:insultCharacter] I'm sick of your excuses and you haven't even started. [observation:lateReports] Late, late, late. Every damn week.
after:opening firstExchange [attack:sarcasm] Nothing's ever your doing, is it? [observation:threeOfFour] Three out of four reports late, [attack:sarcasm] and I bet that's not your doing either.
after:opening firstExchange [attack] why the hell is the report always late carlos. [attack] its not good enough
afterCue core [reflection] So there are the three incidents, and then there's something more constant underneath. [openQuestion:probeOtherWork] What tends to come up?
after:threeReasons afterPushback core [empathy:ackObstacles] I'd accept that each one was a pain. [observation:noWarning] What I can't accept is hearing nothing. [openQuestion:askWhenKnew] At what point did you realise you'd miss it?
after:threeReasons afterPushback core [praise:goodWork] i know its not lack of effort [refusal:pattern] but i dont buy that its just luck [closedQuestion:askFeasible] if none of that had happened would it have been on time
after:threeReasons afterPushback core [refusal] Not entirely. [redirect] And you didn't answer my question. [closedQuestion:askFeasible] Is the deadline itself achievable?
after:threeReasons afterPushback core [refusal] Let's not. [reflection] You said a warning invites questions. [openQuestion:probeCause] Which questions were you hoping to avoid?
afterCue core [empathy:ackPressure] Having no slack at all sounds miserable. [closedQuestion:probeWorkload] Is your workload heavier than I think it is?
after:threeReasons afterPushback core [empathy:ackObstacles] i can see why it feels like that [observation:pattern] but stuff like that is always going to happen [openQuestion:probeCause] so why was there no buffer
after:threeReasons afterPushback core [refusal:pattern] We could, but it wouldn't help either of us. [request:ownIt] I'd rather focus on what you can control. [openQuestion:askOwnPart] What's on that list?
afterCue core [observation:noWarning] But you never told me about these problems. [explanation] If I don't know, I cannot help.
after:threeReasons afterPushback core [observation:clientComplained] Well they do mind. [openQuestion:askPlan] How can we stop it happening again?
after:threeReasons afterPushback core [hedge] Perhaps, [observation:clientComplained] but the client has complained so I need to take it seriously.
afterCue core [advice:blockTime] Well start it earlier then.
after:threeReasons afterPushback core [refusal:noExcuses] The cause is irrelevant. [request:warnEarly] You will notify me of any delay.
afterCue [observation:threeOfFour] Three of four were late. [request:declineSales] Stop letting them catch you.
after:threeReasons afterPushback core [hedge] Oh, what a run of things. [hedge+refusal:pattern] I suppose I'd be a tiny bit nervous about calling it just luck, only because it's been a few.
after:threeReasons afterPushback core [hedge+observation:clientComplained] No, well, I think they might do, a little. [hedge] And it may well be luck, I'm really not sure.
after:promptTopic [hedge+agreement:lateReports] Well, now you mention it, the after noon part has sort of come up, yes.
after:threeReasons afterPushback core [hedge] i mean i guess some of it is [hedge+observation:clientComplained] but the client is kinda annoyed so like idk
after:promptSpecific [hedge+observation:lateReports] Oh, just whether it could perhaps go out a shade earlier, seeing as it's been a bit late.
after:promptSpecific [hedge+observation:threeOfFour] Specifically, gosh. I suppose that it's been three of the last four, roughly speaking.
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Yes, is bad situation, I understand. [hedge+request:commitNoon] But maybe we try that next one is in time?
after:threeReasons afterPushback core [concession:excuseHim] Oh goodness, yes, that's awful luck. [concession:excuseHim] I had no idea, please ignore me.
after:threeReasons afterPushback core [concession:excuseHim] Yes, I'd accept that. [concession:excuseHim] These things happen.
after:threeReasons afterPushback core [hedge] I suppose.
after:threeReasons afterPushback core [concession:excuseHim] totally, not your fault at all
after:sharpTone afterPushback core [attack] Less harshly? You're lucky you've still got a job. [refusal:noExcuses] I don't want your stories.
after:sharpTone afterPushback core [attack:insultCompetence] You didn't think, full stop. [attack] And don't tell me how to talk.
offended [observation:threeOfFour] Three of the last four reports were late. [observation:clientComplained] The client has complained. [explanation] That's why I'm angry.
after:sharpTone afterPushback core [attack:sarcasm] Aw, is the nasty manager being mean? [attack] Grow up.
afterCue [attack] thats a crap excuse and you know it
afterCue core [reassurance:noShame] There's no need to be embarrassed with me. [empathy:ackPressure] It sounds like you're being pulled in a lot of directions. [openQuestion:askSalesWho] Who is asking?
core [thanks:thanksForHonesty] That's honest, thank you. [request:warnEarly] So Wednesday evening is your cue to press send. [openQuestion:probeOtherWork] What puts you behind by then?
after:cueWednesday afterCue core [empathy] that sounds like a sore point [openQuestion:probeOtherWork] whats happening to your wednesdays
after:cuePhone afterCue core [reflection:guessSales] So the report isn't all you're doing. [reassurance:notInTrouble] That's not a crime. [openQuestion:probeOtherWork] What else is there?
after:cuePhone afterCue core [empathy:ackPressure] You look a bit besieged, Carlos. [openQuestion:askSalesVolume] How many people are you getting back to at the moment?
afterCue core [openQuestion:probeOtherWork] What's making up the difference? [reassurance:probeInvite] I'd like to know, even if it's off the books.
afterCue core [empathy:ackHardToRefuse] and youre too nice to tell them to go away [openQuestion:askSalesWho] who is it mostly
afterCue core [reflection:ackSalesLoad] Interesting. So some of your week is going to work I haven't assigned. [reassurance:notInTrouble] I'm not cross. [openQuestion:askSalesWho] Whose jobs are they?
afterInterruption afterCue core [reassurance:noShame] No, you are not weak person. [request:probeInvite] Tell me please what is it.
after:cuePhone afterCue core [backchannel] Ok. [request:commitNoon] Well stick to the plan this time please.
after:cuePhone afterCue core [reassurance] That's ok. [closedQuestion:probeWorkload] Do you have too much work on at the moment?
after:threeReasons afterPushback core [refusal] No I don't think so. [openQuestion:probeOtherWork] Why don't your Wednesdays go to plan?
after:warnWhenSure afterPushback core [refusal] No. [request:warnEarly] Twenty-four hours' notice.
after:threeReasons afterPushback core [refusal] No. [observation:ownIt] I'd put it down to poor planning.
afterInterruption afterCheck core [hedge+refusal] Oh, no, sorry, I don't think I meant that. [hedge+request:commitNoon] I think something probably does need to shift a bit.
after:cuePhone afterCue core [hedge] That's fine. [hedge+openQuestion:probeOtherWork] Another, um, another what, sorry?
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] I can see it's been a bit of a perfect storm. [hedge+request:warnEarly] I wonder if next time you could possibly drop me a line, though?
afterInterruption after:cuePhone afterCue core [hedge] no its cool [hedge+closedQuestion:probeWorkload] are you like super busy or something
after:threeReasons afterPushback core [hedge] I'm sure that's a lot of it. [hedge+advice:blockTime] Could there be a way to sort of build in a bit of wiggle room for that kind of thing?
after:threeReasons afterPushback core [hedge] Mm, well, yes and no.
after:cuePhone afterCue core [hedge] Is ok. [hedge+closedQuestion:guessSales] Maybe these people take much of your time? [hedge] I only guess.
after:cuePhone afterCue core [concession:excuseHim] No, I am convinced, honestly! [concession:excuseHim] There's no problem here.
after:cueWednesday afterCue core [empathy:ackPressure] That sounds like too much. [concession:moveDeadline] Let's push it to end of day Thursday to take the pressure off.
afterInterruption afterCheck core [concession:excuseHim] Yes I guess so.
afterCheck core [concession:excuseHim] yes! dont give it another thought
core offended [agreement] Fine. Facts only. [request:commitNoon] The report goes out at noon on Thursday. [consequence:formalStep] If it doesn't, it's a formal warning.
core offended [attack:sarcasm] Fine, let's discuss your work. [observation:threeOfFour] Three late out of four. [attack] It's pathetic.
after:coldReasons afterPushback core offended [request:probeCause] I do want them, actually. Go ahead.
core offended [dismissive] Whatever. [closedQuestion:askOwnership] Are you going to take any responsibility at all?
offended [apology] ok sorry im just stressed about the client. [openQuestion:askSalesWho] who keeps catching you
afterDisclosure core disclosed [thanks:thanksForHonesty] I'm really glad you told me. [reflection:ackSalesLoad] Ten hours is more than enough to sink a deadline. [openQuestion:askWhyNoWarning] What kept you from raising it with me sooner?
afterCue core [empathy] That would drive me up the wall. [openQuestion:askSalesWho] Are they ours, or from another team?
afterCue core [reflection:ackSalesLoad] so basically youre everyones help desk [empathy:ackPressure] that must be exhausting [openQuestion:askSalesWho] whos asking
afterCue core [empathy:ackHardToRefuse] I know how hard those are to refuse. [openQuestion:askSalesWho] Which people, Carlos?
afterCue core [reassurance:notInTrouble] You're not in trouble for it. [request:probeInvite] But I'd like the whole story now, please.
afterCue core [reassurance:notInTrouble] nobodys getting in trouble i promise [empathy] i know its awkward [openQuestion:askSalesWho] what team are they on
afterCue core [empathy] I understand that. [openQuestion:askWhyYes] Leave names out, then. Why do their jobs come before the client's?
afterDisclosure core disclosed [empathy] Ah, Carlos. [openQuestion:askWhyNoWarning] Why you didn't say before? [offer:talkToSales] I can solve this with one phone call.
after:friday afterPushback core [refusal:deadlineStands] No, it has to be Thursday.
afterCue core [openQuestion:probeOtherWork] Fuller with what?
afterCue core [request:declineSales] You need to tell them to come back later.
after:bestEffort afterPushback core [refusal:noCaveats] It would not.
after:cueWednesday afterCue core [request:commitNoon] On time this Thursday. [nextStep:checkIn] My office, Friday at nine, to confirm.
after:cueWednesday afterCue core [hedge+openQuestion:askNeeds] Is that something I could help with at all, the Wednesday thing, or would I just get in the way?
afterCue core [hedge+empathy] Oh. That doesn't sound like much fun. [hedge+openQuestion:askSalesWho] Is it our lot, or, sort of, other people?
after:warnWhenSure afterPushback core [hedge+refusal:warnEarly] Well, I think I'd maybe prefer a bit before that, if it's all the same to you.
afterCue core [hedge+reassurance:notInTrouble] oh no i wont like get anyone in trouble [openQuestion:askSalesWho] who though
afterCue core [hedge] Right, I see, I think. [hedge+decision:reportFirst] It's just the report is kind of the important one, really, isn't it?
after:cueWednesday afterCue core [hedge] Yes, they do that, don't they. [hedge+request:commitNoon] Well, as long as you're aware of it, and we can sort of move in the right direction.
afterInterruption afterCue core [hedge+empathy:sameHere] I also have this problem sometimes. [hedge+openQuestion:askSalesVolume] And how much it was, when you added?
after:fewHours afterPushback core [concession:acceptTrying] Not really, no. [concession:acceptTrying] A few hours is nothing.
after:escalateMonday core conceded [hedge+refusal] Monday might be a bit far, I think.
after:escalateThisWeek core conceded [concession:moveDeadline] If you have to.
after:escalateThisWeek core conceded [concession:moveDeadline] yeah thats fine by me
core offended [explanation:formalStep] It's necessary because you need to know where you stand. [request:warnEarly] I also expect to be told in advance about any delay.
core offended [explanation] Then let me put it plainly. [impact:impact] We could lose this account. [request:commitNoon] I need the report on time every week.
core offended [explanation] There's no need for HR. [openQuestion:probeCause] I'm asking you what the causes were.
after:coldReasons afterPushback core offended [agreement] Good. That's a start. [request:commitNoon] Now make sure it doesn't happen again.
after:promptAngry offended [agreement:lateReports] yes. [observation:threeOfFour] 3 weeks out of 4. [apology] and i did say sorry
after:revenue afterPushback core disclosed [refusal] No, it can't. [empathy] I appreciate the deals matter, [decision:reportFirst] but your first responsibility is to the client. [offer:talkToSales] I'll agree a proper process with the head of sales.
afterCue core [reassurance:notInTrouble] That's fine, nobody's being reported. [empathy:ackPressure] I can see it's put you under real strain. [openQuestion:probeOtherWork] What's the work?
afterDisclosure core disclosed [thanks:thanksForHonesty] okay thanks for being honest about it [closedQuestion:askSalesAlternative] dont they have their own analyst for that
afterDisclosure core disclosed [reflection:ackSalesLoad] So you've been absorbing ten hours a week and saying nothing. [empathy] That must have been lonely. [request:ownIt] I need you to see that the silence is the part that was yours.
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you. [agenda] Three things, then. [offer:talkToSales] I'll tell sales to stop. [request:commitNoon] You deliver by noon on Thursday. [request:warnEarly] And you warn me if you can't. [agreementCheck] How does that sound?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thanks, that makes everything clearer. [closedQuestion:askSalesAlternative] Couldn't they pull those figures themselves?
afterDisclosure core disclosed [empathy:sameHere] oh i know that feeling ive been there [offer:practiseNo] why dont we practise it [openQuestion:askNextTime] pretend im from sales what do you say to me
afterDisclosure core disclosed [thanks:thanksForHonesty] That took some guts. [observation:salesUnfair] It isn't your job and it never was. [openQuestion:askPlan] What's your proposal for this week?
after:revenue afterPushback core disclosed [refusal] No. [decision:reportFirst] First report, after sales. [request:warnEarly] And you tell me always if there is delay.
after:cueWednesday afterCue core [offer:prioritise] Maybe we should go through your tasks and see what can be dropped.
afterCue core [request:declineSales] I'd like you to stop doing those [decision:reportFirst] and focus on the report.
after:smallJobs afterPushback core [agreement] Sure but [decision:reportFirst] your own work has to be done first.
after:cuePhone afterCue core [request:phoneAway] Then ignore it. [nextStep:checkIn] We'll meet again next Thursday.
after:bestEffort afterPushback core [refusal] No.
afterCue core [hedge] Oh dear, yes. [hedge+offer:routeRequests] I could maybe be a sort of buffer, if you sent them my way or something.
afterDisclosure core disclosed [hedge] Ah, sales. Of course. [hedge+request:declineSales] I mean, I don't want to tell you what to do, but maybe a few more noes?
after:upstream afterPushback core [hedge+empathy:ackObstacles] That's very true, and it's not really fair on you. [hedge+request:warnEarly] I suppose that's sort of why the heads-up would help.
afterDisclosure core disclosed [hedge] oh wow ok [hedge+observation:salesUnfair] thats kinda not cool of them
afterInterruption after:cuePhone afterCue core [hedge+closing] Well, I can see you're needed, so I won't keep you, I think that was more or less everything.
afterCue core [hedge+empathy] Mm, that's hard. [hedge+nextStep:checkIn] Should we maybe pencil something in for next week, just to see?
afterDisclosure core disclosed [hedge+advice:limitSales] Maybe you can help them little less, for example only in Friday?
after:cueWednesday afterCue core [concession:takeWork] I'll get someone else to do the report on those weeks, then, don't worry.
after:escalateClient core conceded [concession:coverClient] Yes, okay, I can talk to them.
after:escalateClient core conceded [refusal] No, I'm not doing that.
after:escalateClient core conceded [concession:coverClient] sure i can do that
after:coldTone afterPushback core offended [explanation] I'm asking now. [closedQuestion:askCommitment] Will it be on time, yes or no?
after:coldEffort afterPushback core offended [praise:goodWork] It does count, which is why we're talking and not doing paperwork. [openQuestion:probeCause] So what went wrong this month?
core offended [reassurance:notInTrouble] I don't want to make it formal. [request:probeCause] I want to understand what happened.
core offended [nextStep:checkIn] We'll review it next week. [closing] That's all for now.
after:upstream afterPushback core [empathy:ackObstacles] ok fair. [request:warnEarly] but then u need to tell me when that happens
core disclosed [reassurance:willBeTactful] Understood, I won't blame them. [openQuestion:askOwnPart] What are you going to take responsibility for?
afterDisclosure core disclosed [thanks:thanksForHonesty] Good, now I know what we're dealing with. [offer:routeRequests] Just say "you'll have to ask my boss". [request:commitNoon] And I need Thursday noon back, every week.
after:revenue afterPushback core disclosed [refusal:reportFirst] not before the client report no [request:commitNoon] i need that out by noon thursday no matter what
after:revenue afterPushback core disclosed [refusal] No. [openQuestion:probeReservation] You said you're getting there. What's the bit you're still not sure about?
core disclosed [openQuestion:probeReservation] What makes you nervous about noon, if sales are off your back?
after:revenue afterPushback core disclosed [refusal] They couldn't, I'm afraid. [offer:reassignSales] If they need that much analysis I'll ask for someone to be assigned to them properly.
core disclosed [reassurance:noShame] theres nothing to be embarrassed about [request:warnEarly] just next time come to me early okay
after:reputation afterPushback core disclosed [offer:talkToSales] You'll have the backing. [reassurance:salesWillCope] And they'll adjust faster than you think. [request:commitNoon] So we're agreed on noon this Thursday and every Thursday after?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They are adults, they will understand. [nextStep:checkIn] Let's meet next Monday and check how it goes.
afterInterruption after:bestEffort afterPushback core [refusal:noCaveats] I'd rather have a definite yes to be honest.
after:smallJobs afterPushback core [decision:reportFirst] Yes but not at the expense of the client.
after:ownPace afterPushback core [refusal] No it needs fixing now.
after:cueWednesday afterCue core [request:blockTime] Then take it. [closing] Dismissed.
after:accuracy afterPushback core [decision:bothMatter] Accuracy is the minimum. [closing] That's all.
afterInterruption after:smallJobs afterPushback core [hedge+empathy:ackHardToRefuse] It does, I know, I hate it too. [hedge+offer:routeRequests] That's sort of why I thought I could do the sending away for you?
after:revenue afterPushback core disclosed [hedge] Oh, um. Well. [hedge+refusal:reportFirst] I don't think the client would really see it like that, would they.
after:cueWednesday afterCue core [hedge] Okay. [hedge+agreementCheck] So we're sort of all right, then, are we, more or less?
after:revenue afterPushback core disclosed [hedge:defer] ehh maybe idk id have to ask
afterCue core [hedge] Oh, is there. Right. [hedge+nextStep:checkIn] Well, perhaps we can go into that next week sometime.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] I think he will not be offended, probably.
after:escalateThisWeek core conceded [concession:moveDeadline] Yes, that's no problem at all.
after:escalateRecord core conceded [concession:dropRecord] Of course. [reassurance:notInTrouble] You're a valued member of the team.
after:accuracy afterPushback core [praise:goodWork] I know, it's very good. [concession:acceptTrying] Oh just do your best then.
after:escalateRecord core conceded [concession:dropRecord] yes obviously
core offended [agreement] Good. That's all I wanted. [closing] You can go.
afterCue core offended [apology] I understand why. I was rude, and I'm sorry. [openQuestion:probeOtherWork] What other demands?
afterCue core offended [explanation:probeInvite] I need you to, though. [openQuestion:probeOtherWork] What other demands on your time?
after:coldTone afterPushback core offended [dismissive] Don't push your luck.
after:coldRecord afterPushback core [praise:goodWork] yeah the work is good. [request:commitNoon] just needs to be on time. [agreementCheck] deal?
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] I'm afraid not; we can't be late straight after a complaint. [offer:talkToSales] I'll tell them you're unavailable. [request:warnEarly] And if anything else threatens it, I want to know the same day.
after:revenue afterPushback core disclosed [refusal] It can't. [request:warnEarly] And you warn me by Wednesday if it's at risk. [closedQuestion:askCommitment] Do we have a deal?
after:reputation afterPushback core disclosed [offer:routeRequests] just blame me say your manager wont let you [request:warnEarly] and flag it early if youre ever behind
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Brett will cope. [impact:impact] The client may not. [closedQuestion:commitNoon] Will you commit to noon on Thursday?
after:revenue afterPushback core disclosed [refusal] No. [explanation:routeRequests] If a deal's lost because I said no, that's on me, not you.
after:revenue afterPushback core disclosed [refusal:reportFirst] nope report first always
after:revenue afterPushback core disclosed [refusal] No, it can't. [closedQuestion:askCommitment] Now, are you in?
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] Yes, every one, no problem for me.
after:askIfSlipping core [request:warnEarly] Let me know and we'll figure something out.
after:ownPace afterPushback core [refusal] I don't think we have a month. [observation:clientComplained] The client's already complaining.
after:askIfSlipping core [request:warnEarly] Come and tell me obviously.
after:fewHours afterPushback core [hedge+observation:clientComplained] I think the client's a little bit bothered, unfortunately.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] I think better no.
core concluded conceded [thanks] No, thank you! [closing] Take care.
after:escalateRecord core conceded [concession:dropRecord] Fine, whatever you want.
core concluded conceded [closing] ok bye!
after:opening firstExchange [greeting] No problem, Carlos, have a seat. [agenda] I want to talk about the weekly client report. [observation:threeOfFour] It's due Thursday at noon and it's been late three of the last four weeks, [observation:noWarning] each time without a heads-up. [observation:clientComplained] The client has complained. [openQuestion:probeCause] What's been getting in the way?
after:opening firstExchange [agenda] It's a straightforward one. [observation:threeOfFour] Three late client reports in a month, [observation:clientComplained] and now a complaint. [praise:goodWork] You're better than that, [closedQuestion:probeWellbeing] so I'm wondering if something's wrong?
after:opening firstExchange [greeting] hi thanks for popping in [observation:threeOfFour] so the weekly report has been late three weeks out of four [observation:clientComplained] and the client isnt happy [request:probeCause] id really like to hear from you whats been happening
after:opening firstExchange [observation:clientComplained] The client has complained about our weekly report arriving late, [observation:threeOfFour] and they're right: three of the last four did. [impact:impact] They use it for a Thursday afternoon meeting, so a late report is a useless one.
after:opening firstExchange [greeting] Not a problem. [closedQuestion:askHowGoing] Can I ask how many of the last four client reports you think went out on time?
after:opening firstExchange [observation:threeOfFour+noWarning] Three of the last four reports went late and I wasn't warned. [ownership:managerFault] I should have raised it after the first one, so that's on me. [openQuestion:probeCause] What's going wrong?
after:opening firstExchange [agenda] right so its the client report [observation:threeOfFour] late three times out of four [observation:noWarning] no warning [observation:clientComplained] and now theyve complained [reassurance:notInTrouble] im not trying to catch you out [request] but we need to fix it
after:opening firstExchange [thanks] Thanks, Carlos. [agenda] I have some feedback that might be hard to hear. [observation:lateReports] The weekly report has become unreliable, [impact:impact] and it's putting the account at risk.
after:opening firstExchange [greeting] Hi Carlos. [agenda] I want to speak about the weekly report. [observation:lateReports] Many times this month it was sended late [observation:clientComplained] and client is not satisfied.
after:opening firstExchange [observation:clientComplained] We got a complaint about the report being late again.
after:opening firstExchange [greeting] Take a seat. [openQuestion:probeCause] Can you tell me why the weekly report keeps being late?
after:opening firstExchange [greeting] Thats alright. [observation:threeOfFour] The report has been late for 3 of the past 4 weeks. [request:commitNoon] This needs to improve.
after:opening firstExchange [observation:lateReports] You keep missing the Thursday deadline. [observation:noWarning] You never tell me.
after:opening firstExchange [observation:clientComplained] Client complaint. [observation:lateReports] Late reports. Yours.
after:opening firstExchange [hedge] Oh, nothing much, well, one thing. [hedge+observation:lateReports] I gather the report's been a bit hit and miss, time-wise? [hedge] But you'd know better than me.
after:opening firstExchange [hedge] So, I mean, overall things are great, really. [hedge+agenda] There was just maybe something around, sort of, communication and timelines.
after:opening firstExchange [hedge+observation:clientComplained] I had a slightly odd email from the client, I'm probably reading too much into it, about the report being a bit tardy.
after:opening firstExchange [greeting] haha no worries [hedge+observation:lateReports] so um the report has been like a little late a few times which is fine but also kinda not
after:opening firstExchange [hedge] I feel a bit silly calling a meeting for it. [hedge+closedQuestion:askDeadline] You do know it's meant to be Thursday at twelve, the report, don't you? I might not have said.
after:opening firstExchange [hedge+observation:threeOfFour] It's just, and stop me if this sounds unfair, it seems like maybe three of the last four didn't quite make it for noon.
after:opening firstExchange [hedge] Well, how long have you got, ha. No, it's nothing really. [hedge+agenda] Just wanted to sort of check in.
after:opening firstExchange [greeting] No problem at all. [hedge] I don't like having to say it, [observation:lateReports] but the report's been late a few times [observation:clientComplained] and the client's noticed.
after:opening firstExchange [observation:threeOfFour] Carlos, the report has been late three times this month [request:commitNoon] and I need that to stop.
after:opening firstExchange [greeting] Hiya, that's fine. [observation:clientComplained] The client's been grumbling about late reports. [hedge] I'm sure it's nothing.
after:opening firstExchange [apology] Sorry for calling you, I know you have much work. [observation:lateReports] Is about the late report.
after:opening firstExchange [attack] Unbelievable. You can't even turn up to this on time. [observation:threeOfFour] Three late reports out of four. [attack:insultCompetence] You're a liability.
after:opening firstExchange [attack:insultCharacter] You're lazy, you're disorganised, [observation:clientComplained] and now the client's complaining about it.
after:opening firstExchange [attack] I'm going to be blunt: you've been bloody useless this month. [observation:lateReports] The report's never on time.
after:opening firstExchange [attack:sarcasm] Oh good, another excuse. Add it to the pile. [attack] Sit down.
after:opening firstExchange [attack:threat] give me one reason i shouldnt fire you. [observation:threeOfFour] 3 late reports in 4 weeks
afterCue core [empathy:ackObstacles] Those three sound irritating, and I believe you. [observation] It's the last bit that interests me. [openQuestion:probeOtherWork] Why haven't you been starting it earlier?
afterCue core [reflection:ackSalesLoad] It sounds like you never get a clear run at it. [empathy] That must be frustrating. [openQuestion:probeOtherWork] What's usually the interruption?
afterCue core [backchannel] okay [openQuestion:probeOtherWork] so what is it about wednesdays [openQuestion:probeOtherWork] whats eating up the time
after:sharpTone afterPushback core [apology] I'm sorry, I didn't mean to sound sharp. [praise:goodWork] The report itself is excellent. [openQuestion:probeCause] What's been holding it up?
after:promptSpecific [observation:threeOfFour] The answer is one. [observation:clientComplained] The client has complained about the other three, [observation:noWarning] and I had no idea they'd been late.
afterCue core [redirect:pattern] Let's park the official reasons. [openQuestion:askDuration] When would you like to start it, and when do you actually start?
after:threeReasons afterPushback core [refusal] no sorry [observation:ownIt] even if it was bad luck you could still have picked up the phone [closedQuestion:askOwnership] would you agree with that
after:threeReasons afterPushback core [empathy:ackObstacles] I accept that you didn't cause those. [openQuestion:askGoodWeek] What happened in the week it did go out on time?
after:threeReasons afterPushback core [refusal] Sorry, but no. [observation:belittle] Other analysts use same data and they are on time.
after:threeReasons afterPushback core [refusal] No not really, [request:ownIt] I think you need to take some responsibility here.
afterCue core [offer:chaseData] I can get IT to look at your laptop. [openQuestion:probeOtherWork] What else comes up?
after:threeReasons afterPushback core [empathy:ackObstacles] I get that things go wrong [observation:noWarning] but you didn't tell anyone.
after:threeReasons afterPushback core [dismissive] Call it what you want. [request:commitNoon] It ends this week.
after:threeReasons afterPushback core [refusal:noExcuses] Excuses.
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Oh, technology, honestly. [hedge] I don't want to say no, exactly. [hedge+observation:clientComplained] It's only that they've sort of started asking questions.
after:promptSpecific [hedge+observation:noWarning] Well, like, when the report's late, I don't always seem to hear, sort of thing.
after:threeReasons afterPushback core [hedge] We could call it that, I suppose, [hedge+observation:pattern] although I'd worry a little that there'll be something else next week.
after:threeReasons afterPushback core [hedge] umm i mean kind of? [hedge+openQuestion:askPlan] is there like anything you could do so it doesnt happen again or
after:promptSpecific [hedge+observation:lateReports] Only that it hasn't always been quite twelve, lately, as far as I can tell.
after:threeReasons afterPushback core [hedge] That's one way of looking at it, definitely. [hedge+impact:impact] I suppose another is that it doesn't make us look terribly good.
after:promptSpecific [hedge+observation:lateReports] Oh, specifically, well, I suppose if I had to pick something it'd be the reports running a touch late.
after:threeReasons afterPushback core [concession:excuseHim] Oh, I see. Yes, that's completely understandable. [concession:excuseHim] I'd have been late too.
after:threeReasons afterPushback core [hedge] Well... [concession:excuseHim] I guess if it was all outside your control then fair enough.
after:threeReasons afterPushback core [concession:excuseHim] Yeah, course. [concession:coverClient] I'll tell them to be patient.
after:threeReasons afterPushback core [agreement] Yes, yes, bad luck. [concession:takeWork] Next time give it to me and I finish.
after:coldTone afterPushback core offended [explanation] Fine, here it is without them. [observation:clientComplained] The client has complained. [observation:noWarning] You gave me no warning.
offended [attack] It's personal because you're the person screwing up. [observation:threeOfFour] Three late reports.
after:coldReasons afterPushback core offended [openQuestion:askObstacles] What things, exactly?
after:coldReasons afterPushback core offended [attack:sarcasm] Of course they did. They always do. [observation:threeOfFour] Three reports late, Carlos.
after:threeReasons afterPushback core [attack] bad luck?? r u joking. [attack:insultCompetence] its called being crap at ur job
afterCue core [empathy:ackPressure] Most days. That's a lot of pressure to be under without telling anyone. [openQuestion:askSalesWho] Who's it usually?
afterCue core [reassurance:notInTrouble] You won't get anyone in trouble by telling me. [closedQuestion:guessSales] Is it marketing? Sales?
afterCue core [reflection:ackSalesLoad] so it sounds like people keep asking you for things [openQuestion:askSalesWho] who are they [reassurance:notInTrouble] youre not in trouble i just want to help
afterCue core [empathy:ackPressure] That sounds like a treadmill. [openQuestion:probeOtherWork] What used up the slack you had before?
after:threeReasons afterPushback core [refusal:pattern] I'd accept it for one. [openQuestion:askOwnPart] Setting aside what went wrong around you, what's your own contribution?
core [empathy] I can imagine. [openQuestion:probeOtherWork] What breaks them up?
after:cueWednesday afterCue core [openQuestion:probeOtherWork] hang on what other bits and pieces [reassurance:probeInvite] you can tell me
after:cuePhone afterCue core [reflection:ackSalesLoad] So when nobody's here to ask you for things, it's on time. [empathy:ackPressure] And you're fielding them even now. [openQuestion:askSalesWho] Who was at that conference?
after:cuePhone afterCue core [request:phoneAway] Please concentrate. [observation:stillLate] Of course timing is important for them.
after:cueWednesday afterCue core [request:prioritise] Make me a list of what's filling them up and we'll go through it.
afterCue core [advice:declineSales] You shouldn't be doing other peoples jobs when yours isn't done.
after:cuePhone afterCue core [reassurance] No problem. [request:warnEarly] Next time just send the message ok?
after:accuracy afterPushback core [decision:bothMatter] Neither comes first. Both are required.
after:cueTired afterCue core [dismissive] Not your job. [decision:reportFirst] The report is.
afterInterruption after:cueWednesday afterCue core [hedge+empathy] Oh, that sounds a bit grim. [hedge+request:probeInvite] Do you want to say any more about that, or shall I leave it?
after:threeReasons afterPushback core [hedge] Sure, I mean, probably. [hedge+request:warnEarly] It's really just the telling me bit I was wondering about, for next time.
after:cuePhone afterCue core [hedge+observation:guessSales] It does seem like you've maybe got a few extra things on the go.
afterInterruption after:cueWednesday afterCue core [hedge+offer:blockTime] i mean u could probably have wednesday to urself if u want
after:threeReasons afterPushback core [hedge] Oh, I expect so, mostly. [hedge+request:commitNoon] Still, it'd be nice to get back on track, wouldn't it?
afterCheck core [hedge+refusal] I wouldn't say happy, no. [hedge+observation:ownIt] I think there's possibly a bit that's, you know, within your power.
afterInterruption after:threeReasons afterPushback core [hedge:defer] Let me mull that over. [hedge+closedQuestion:probeWellbeing] You're all right in yourself, though, are you?
afterCheck core [concession:excuseHim] Yes, completely.
afterCheck core [concession:excuseHim] This time, yes.
afterCheck core [concession:excuseHim] Yep, we'll say no more about it.
after:escalateThisWeek core conceded [concession:moveDeadline] Friday, yes, why not.
after:coldEffort afterPushback core offended [empathy] It does count. [request:commitNoon] But I need the next one on time, and every one after it.
after:coldTone afterPushback core offended [dismissive] I shouldn't have to ask at all. [openQuestion:askPlan] How are you going to fix it?
after:coldEffort afterPushback core offended [explanation] I'm perfectly calm. [request:warnEarly] If something goes wrong, you tell me. [agreementCheck] Is that understood?
core offended [apology] All right, point taken, I'll drop the sarcasm. [observation:clientComplained] The client has complained, and I need it fixed.
core offended [attack] truth hurts. [request:commitNoon] thursday noon or else
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for telling me; that's really useful. [empathy:ackHardToRefuse] It's hard to say no to people you like. [observation:ownIt] Still, each yes was a decision that put the client last. [closedQuestion:askOwnership] Can you see that?
afterDisclosure core disclosed [reflection:ackSalesLoad] I thought it might be. [closedQuestion:askSalesKnow] Have you ever told them you've got a client deadline on Thursdays?
afterDisclosure core disclosed [thanks:thanksForHonesty] okay thank you for telling me [observation:salesUnfair] ten hours is way too much [openQuestion:askNeeds] what would make it easier to push back
afterCue core [empathy:ackHardToRefuse] You're clearly someone people rely on, and that's to your credit. [openQuestion:askSalesWho] Who are the main customers?
after:accuracy afterPushback core [praise:goodWork] I know, and I don't want you checking any less. [openQuestion:probeCause] Why did you leave yourself no slack?
afterCue core [empathy] I see. That must be wearing. [closedQuestion:guessSales] Are you finding it difficult to say no to them?
afterCue core [reassurance:noShame] you wont sound feeble [empathy:sameHere] weve all been there [request:probeInvite] go on
afterCue core [reassurance:notInTrouble] I give you my word that nobody will be in trouble. [closedQuestion:guessSales] It was the sales conference, wasn't it?
after:friday afterPushback core [refusal] No. [decision:deadlineStands] Twelve o'clock is in the contract.
after:upstream afterPushback core [observation:ownIt] Some of it might be but how you plan your week is down to you.
after:smallJobs afterPushback core [offer:limitSales] You can help them after you've finished it.
afterInterruption after:warnWhenSure afterPushback core [refusal] No, [request:warnEarly] even if you're not sure.
after:cuePhone afterCue core [request:warnEarly] And I'm to be informed of any risk beforehand.
after:upstream afterPushback core [request:warnEarly] Then escalate them.
afterCue core [silence] No rush. [hedge+reassurance:noShame] I'm sure it's not as bad as you think.
after:warnWhenSure afterPushback core [hedge] You could, I suppose. [hedge+refusal:warnEarly] Though by then it might be a bit, you know, late.
afterCue core [hedge] Oh, favours, right. [hedge+empathy:ackHardToRefuse] That's nice of you, really. [hedge+openQuestion:askSalesWho] For anyone special?
after:fewHours afterPushback core [hedge+observation:stillLate] i mean it kinda does matter tho
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Is there, um, a lot on, on a Wednesday, typically?
after:cueWednesday afterCue core [hedge+advice:declineSales] Could some of those bits perhaps go somewhere else in the week, maybe?
after:cueTired afterCue core [hedge+empathy:ackPressure] Oh, Carlos, you do look tired, actually. [hedge+openQuestion:askSalesWho] Who's everybody?
after:escalateThisWeek core conceded [concession:moveDeadline] That should be fine, I think.
after:cuePhone afterCue core [concession:acceptTrying] You don't have to guarantee it, [concession:acceptTrying] just get it in as soon as you can.
after:escalateThisWeek core conceded [concession:moveDeadline] Go on then.
after:escalateClient core conceded [concession:coverClient] No problem, I speak with them.
after:coldReasons afterPushback core offended [empathy:ackObstacles] I don't doubt it. [request:warnEarly] When they do, I expect a message.
after:coldReasons afterPushback core offended [attack:sarcasm] There it is again. Never you. [attack:threat] Stick to that plan or you're history.
after:coldTone afterPushback core offended [apology] You're right, I shouldn't have called you useless. [nextStep:checkIn] Let's meet on Friday and see how it went.
core offended [apology] I've said I'm sorry. [openQuestion:probeCause] What's really causing it?
core offended [dismissive] cry about it
after:reputation afterPushback core disclosed [thanks:thanksForHonesty] Thank you for owning that. [offer:talkToSales] Leave Brett to me; [offer:routeRequests] I'll tell him all requests come via me now. [openQuestion:askPlan] What will you do to protect the report?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] I expect he'd be embarrassed if he knew what it was costing you. [request:declineSales] From today, please don't take anything from them before the report's out.
after:reputation afterPushback core disclosed [offer:talkToSales] you have my permission and ill back you up a hundred percent [reassurance:salesWillCope] and brett will be fine
afterDisclosure core disclosed [thanks:thanksForHonesty] I appreciate you levelling with me. [openQuestion:askWhyYes] What goes through your head when they're standing there?
after:cuePhone afterCue core [empathy:ackPressure] You seem under a lot of pressure. [openQuestion:probeOtherWork] So I'll ask: what were you doing all Wednesday?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you. [reassurance:noShame] Lots of good people struggle with that. [request:commitNoon] But I need the report out by noon every Thursday, [request:warnEarly] and I need to know in advance if it won't be.
afterDisclosure core disclosed [reassurance:noShame] see that wasnt so bad [closedQuestion:askOwnership] so would you accept now that its not really about the laptop its about what you said yes to
afterCue core [empathy] I understand. [closedQuestion:guessSales] I'm asking directly, Carlos: is it sales?
after:cueWednesday afterCue core [empathy:ackPressure] I see you are very busy. [openQuestion:probeOtherWork] What other things you have on Wednesday?
after:cueTired afterCue core [openQuestion:askSalesWho] Who are you trying to keep happy?
after:ownPace afterPushback core [refusal] No I don't think so. [request:commitNoon] I want it on time starting this week.
after:upstream afterPushback core [agreement] I know. [request:warnEarly] Thats why I want you to tell me when they're holding you up.
after:warnWhenSure afterPushback core [refusal:warnEarly] The day before.
after:warnWhenSure afterPushback core [agreement] Fine.
afterDisclosure core disclosed [hedge] Oh. Well, that's not so terrible, is it. [hedge+observation:salesUnfair] Although ten hours does seem, sort of, quite a lot.
afterInterruption after:cuePhone afterCue core [hedge+closedQuestion:probePhone] You sure you don't want to get it?
afterCue core [hedge+reassurance] No, of course not, I wouldn't want that. [hedge+decision:reportFirst] Maybe just see if the report can sneak in ahead of them, then?
afterInterruption after:cuePhone afterCue core [hedge] ok. [hedge+request:commitNoon] so like thursday by 12 if u can yeah
afterCue core [hedge+empathy] Oh, how maddening. [hedge+openQuestion:askSalesWho] And would these someones be from any particular bit of the building?
afterCue core [hedge+reassurance:notInTrouble] I mean, I'm not cross or anything. [hedge+openQuestion:askSalesVolume] Does it come to much?
afterCue core [hedge] I'm sure they are. [hedge+request:probeInvite] You can say who, you know, I shan't do anything drastic.
after:escalateClient core conceded [concession:coverClient] Yes, I don't mind doing that.
after:escalateThisWeek core conceded [refusal] No, hang on, Friday is too late. [refusal:takeBack] I shouldn't have said that. [request:commitNoon] I do need it on Thursday.
after:escalateClient core conceded [concession:coverClient] Yeah I'll sweet talk them.
after:escalateRecord core conceded [concession:dropRecord] Ok, we count like on time.
core offended [explanation] I only asked you to message me. [reassurance:notInTrouble] I'm not trying to attack you.
core offended [attack:sarcasm] Suits me. [closing] We're done.
core offended [apology] That was an apology, Carlos. [nextStep:checkIn] Can we meet on Friday?
afterCue core [empathy] Okay. That sounds hard. [openQuestion:probeOtherWork] Where do they go?
after:coldEffort afterPushback core offended [attack:sarcasm] nobody asked u to. [attack:insultCompetence] maybe if u werent so slow u could go home
core disclosed [praise:approvePlan] That works for me. [request:commitNoon] So the commitment is Thursday at noon, every week, [request:warnEarly] with a warning by Wednesday afternoon if anything's at risk. [agreementCheck] Agreed?
after:evenings afterPushback core disclosed [refusal:noOvertime] No, that's what you've been doing and it's worn you out. [offer:routeRequests] Send them to me and I'll be the one who says no.
after:revenue afterPushback core disclosed [refusal] no [decision:reportFirst] client first then sales [closedQuestion:askOwnership] and do you accept that the late ones were on you
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] That's a heavy thing to feel responsible for. [reassurance:salesWillCope] But no deal hangs on one chart. [offer:limitSales] Let's give them a fixed two hours on Friday and nothing before.
afterCue core [reassurance:notInTrouble] That's nothing to hide from me. [openQuestion:askSalesWho] Who are they, and what are the numbers for?
after:revenue afterPushback core disclosed [refusal] No, it can't wait. [offer:routeRequests] Bring the big ones to me and I'll find a way.
after:revenue afterPushback core disclosed [refusal] they might but no [impact:impact] we could lose an actual client chasing possible ones [request:commitNoon] so thursday noon every week yeah
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you. [ownership:managerFault] I ought to have seen it. [openQuestion:askOwnPart] What would you say you own in all this?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for honest answer. [request:declineSales] But you need learn to say no. [offer:talkToSales] I support you in this.
afterCue core [decision:reportFirst] Ok but the client is the one you need to keep happy.
after:fewHours afterPushback core [observation:clientComplained] Yes the client complained about it.
after:cueWednesday afterCue core [advice:blockTime] Try blocking some time out. [nextStep:checkIn] And we'll have a catch up next week.
after:cueWednesday afterCue core [request:blockTime] Arrange it. [closing] That's everything.
after:cueWednesday afterCue core [request:commitNoon] Noon Thursday. Don't miss it.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] Oh, I'm sure he'd understand, if you sort of explained.
afterCue core [hedge] Ah, okay. [hedge+request:commitNoon] Well, as long as the report's more or less on time, I suppose.
after:escalateThisWeek core conceded [hedge+refusal:takeBack] Oh, sorry, I think we've got our wires crossed, I didn't mean it could be later.
after:bestEffort afterPushback core [concession:acceptTrying] yeah i guess thats fine
afterCue core [hedge+reassurance:notInTrouble] Oh heavens, no, nobody's in trouble. [hedge] I'd just quite like to know, I suppose.
afterCue core [hedge+advice:practiseNo] Hmm. Could you maybe say "not right now", or something like that?
afterDisclosure core disclosed [empathy] Oh, I did wonder. [hedge+offer:talkToSales] I know their manager a bit, I could sort of drop a hint?
after:escalateRecord core conceded [concession:dropRecord] I don't think it needs to be in there, no.
after:accuracy afterPushback core [concession:acceptTrying] Oh. No, don't skip the checks. Okay, whenever it's ready then.
after:escalateRecord core conceded [concession:dropRecord] Consider it gone.
core concluded conceded [thanks] Thank you Carlos, [closing] have nice day.
after:cueWednesday afterCue core [openQuestion:probeOtherWork] What bits and pieces are those?
after:cueWednesday afterCue core [empathy] That doesn't sound good. [request:probeOtherWork] Tell me about them.
afterCue core [dismissive] Well that's your own fault for letting them. [attack:mockHelping] Stop being such a doormat.
core offended [attack:sarcasm] go ahead. [attack:threat] ill tell them exactly how useless u are
after:revenue afterPushback core disclosed [refusal] No. [decision:reportFirst] The report comes first, whatever the size of the deal. [request:noCaveats] I know you're nervous, but I do need a clear commitment.
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] It can't be late again, no. [offer:reassignSales] Forward me Brett's two and I'll get them covered. [request:warnEarly] And tell me straight away if anything else crops up.
after:alreadyPromised afterPushback core disclosed [refusal] no not even once [request:warnEarly] and if its ever going to be late i need to hear from you on the wednesday
after:alreadyPromised afterPushback core disclosed [refusal] I'm sorry, no. [request:practiseNo] Tell Brett he'll have them on Friday. [request:commitNoon] I need this week's out by noon more than any other.
afterDisclosure core disclosed [thanks:thanksForHonesty] I'm glad that's out. [request:commitNoon] Let's agree that the report goes by noon from now on, [offer:talkToSales] and I'll deal with sales.
after:alreadyPromised afterPushback core disclosed [refusal] No. [offer:talkToSales] I'll call Brett after this. [nextStep:checkIn] And let's have a ten-minute check-in each Wednesday until it's routine.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] no i want a straight yes
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] I can see that matters to you. [openQuestion:askNextTime] What could you say to him that's kind and still a no?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] No, they will respect you more. [request:commitNoon] So we agree, every Thursday until 12?
after:smallJobs afterPushback core [advice:practiseNo] Just say you'll get back to them after Thursday.
core yielded [thanks:thanksForHonesty] Thank you for admitting that. [request:warnEarly] Just keep me updated in future.
after:others afterPushback core [explanation:sameStandard] This isn't about other people, its about you.
after:askUnderstood core yielded [dismissive] Everyone is busy.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] Hmm, I don't know that it can, really, much as I'd like to say yes.
after:upstream afterPushback core [hedge] I suppose a lot of it is, yes. [hedge+offer:chaseData] I could try and nudge them, maybe.
after:escalateClient core conceded [refusal:takeBack] No, sorry, I haven't actually cut you any slack. [hedge+request:commitNoon] It does still need to be Thursday.
after:escalateThisWeek core conceded [hedge] uh thats kinda late
afterDisclosure core disclosed [hedge+empathy:ackSalesLoad] Ah, well, that would rather explain things. [hedge+openQuestion:askPlan] What do we do about that, do you suppose?
afterInterruption afterCue core [hedge] No, I do see that. [hedge+closing] Well, something to think about, anyway.
after:revenue afterPushback core disclosed [concession:allowSales] I suppose if it's a really important one then that's fair enough.
after:accuracy afterPushback core [concession:excuseHim] No, no, you are off the hook, that's what I meant!
after:escalateClient core conceded [concession:coverClient] I suppose I can.
core concluded conceded [closing] Cheers Carlos, see you later.
afterCue core [request:declineSales] Those need to wait until the report's done. [nextStep:checkIn] We'll speak again next week.
afterCue core [reassurance:notInTrouble] I won't blow up again. [openQuestion:askSalesWho] Which people?
after:smallJobs afterPushback core [attack] Rude? What's rude is leaving a client hanging, you wet blanket.
after:alreadyPromised afterPushback core disclosed [refusal] No, there's no last time. [offer:talkToSales] I'll square it with Brett this afternoon. [closedQuestion:askCommitment] So do I have that commitment?
after:askCheckIn core disclosed yielded [agreement] I do. [nextStep:checkIn] Let's say next Wednesday at four.
after:askCheckIn core disclosed [agreement] yeah good idea [nextStep:checkIn] lets do friday at ten
after:askIfSlipping core disclosed yielded [request:warnEarly] Tell me the minute you know, so I can get ahead of it with the client.
core disclosed [reassurance:willBeTactful] I'll bear that in mind and be nice about it. [request:warnEarly] If you're worried about missing, an early warning covers you.
after:falseAlarm afterPushback core disclosed [agreement] I really do. [explanation:warnEarly] A false alarm costs me ten seconds; a surprise costs us the client.
after:askIfSlipping core disclosed yielded [request:warnEarly] you message me right then and we sort it out together
after:revenue afterPushback core disclosed [praise:approvePlan] That sentence is exactly right. [refusal:reportFirst] And it applies to big deals too. [request:commitNoon] The report goes at noon regardless.
after:askIfSlipping core disclosed [request:warnEarly] You send me message immediately.
after:askIfSlipping core [request:warnEarly] Let me know.
after:askCheckIn core yielded [agreement] Sure, [nextStep:checkIn] how about next Friday?
after:askExpectation core [agreement:commitNoon] Yes it is.
after:askCheckIn core yielded [refusal] Not necessary.
after:askIfSlipping core disclosed [hedge+request:warnEarly] Oh, just, I suppose, mention it to me, if you get a second?
after:askExpectation core [hedge+agreement:commitNoon] Well, yes, that's the idea, more or less.
after:smallJobs afterPushback core [hedge+empathy] I know, it's tricky. [hedge+closing] Anyway, I've probably kept you long enough.
afterInterruption after:escalateClient core conceded [hedge+refusal] i dont really want to do that tbh
after:reputation afterPushback core disclosed [hedge+offer:talkToSales] I could make out it was my idea, I suppose.
after:smallJobs afterPushback core [hedge] Yes, I suppose it is, in a way.
after:escalateThisWeek core disclosed conceded [hedge] Oh, I hadn't really meant this week. [hedge:defer] Let me see what I can do.
after:escalateRecord core conceded [concession:dropRecord] If it makes you feel better, yes.
core yielded [thanks:thanksForHonesty] I appreciate that. [apology] And I'm sorry for how I started this.
afterDisclosure core disclosed [reflection:ackSalesLoad] So that's it. [offer:talkToSales] I'll put a stop to it today.
afterDisclosure core disclosed [attack:mockHelping] So you've been running errands for sales like a good little lapdog. [attack] Pathetic.
core disclosed yielded [thanks] Thank you. [nextStep:checkIn] Let's check in next Thursday afternoon, once it's gone.
core disclosed yielded concluded [praise:approvePlan] That's exactly it. [thanks:thanksForHonesty] Thanks for being straight with me today, Carlos.
core disclosed yielded [praise:approvePlan] brilliant [request:commitNoon] so thursday noon every week yeah
after:askCheckIn core disclosed yielded [agreement] Yes, let's. [nextStep:checkIn] Fridays at nine, for the next four weeks.
core disclosed yielded [thanks] Good man. [reassurance:confidence] I know you can do this.
after:askAboutSales core disclosed yielded [agreement:checkIn] yeah ill send you an invite for next week
core yielded concluded [agreement] Perfect. [closing] Thanks Carlos, that's all.
after:askCheckInAgain core yielded [closing] Correct. That's all.
afterInterruption core concluded conceded [closing] Okay, speak soon.
after:opening firstExchange [attack:sarcasm] Late to a meeting about lateness. Unbelievable. [attack:insultCompetence] Can you actually tell the time?
after:opening firstExchange [observation:threeOfFour] Three reports late out of four [observation:clientComplained] and the client's screaming at me. [attack] It's pathetic.
after:opening firstExchange [attack:insultCompetence] You're useless, Carlos. [observation:lateReports] The report is late every single week.
after:opening firstExchange [attack] What the hell have you been playing at? [observation:clientComplained] The client has complained. [attack:insultCharacter] You're a lazy sod.
after:opening firstExchange [attack] Shut up about the stairs. [observation:lateReports] Your reports are late [attack:threat] and you're this close to being sacked.
after:opening firstExchange [attack:insultCompetence] I've never had such a hopeless analyst. [observation:threeOfFour] Three missed deadlines in a month.
after:opening firstExchange [attack] im sick of your bullshit carlos [observation:lateReports] the report was late again
after:opening firstExchange [attack:insultCompetence] You are very bad worker. [observation:lateReports] Report is late all the time. [attack] Shame on you.
offended [agreement] Fine, let's stick to the work. [observation:threeOfFour] The report was late three of the last four weeks.
after:coldEffort afterPushback core offended [explanation] Two good years is why you're getting a conversation. [request:commitNoon] I need it in by noon on Thursday.
after:coldReasons afterPushback core offended [request:askObstacles] Go on then, what were they?
after:coldEffort afterPushback core offended [explanation:noOvertime] I never asked for your evenings. [request:commitNoon] I asked for one report, on time.
after:coldEffort afterPushback core offended [explanation] Then I'm telling you it's serious. [observation:clientComplained] The client has complained. [openQuestion:askPlan] What are you going to change?
after:coldReasons afterPushback core offended [refusal:noExcuses] You're right, I don't. [request:warnEarly] What I want is a warning when it's going to be late.
after:coldTone afterPushback core offended [apology] fine sorry. [openQuestion:probeCause] so why was it late
after:coldTone afterPushback core offended [apology] Ok, maybe I was too strong, excuse me. [request:commitNoon] But report must be on time.
after:coldReasons afterPushback core offended [request:probeCause] Try me. What were the causes?
core offended [agreement] Good, as long as it's understood. [request:warnEarly] And tell me beforehand if there's a problem.
core offended [explanation] I'm not joking, I'm asking. [openQuestion:askObstacles] What went wrong?
core offended [agreement] Perhaps it was. [nextStep:checkIn] We'll meet next week and see where we are.
after:coldReasons afterPushback core offended [empathy:ackObstacles] Maybe they did. [observation:noWarning] You still should have told me.
after:coldEffort afterPushback core offended [agreement] It counts for something. [closedQuestion:askCommitment] So can I rely on you from here?
afterCue core [openQuestion:probeOtherWork] why not
after:coldEffort afterPushback core offended [praise:goodWork] Yes, it counts, you were good before. [apology] I am sorry for my words.
core offended [request:commitNoon] Whatever they were, I need it by Thursday noon from now on. [agreementCheck] Agreed?
after:coldReasons afterPushback core offended [nextStep:checkIn] We'll review it in two weeks. [thanks] Thank you.
afterCue core [apology] I shouldn't have called you useless. It was wrong of me.
after:coldTone afterPushback core offended [closing] That's everything. You can go.
core offended [nextStep:writeUp] I'll send you an email confirming what I expect.
after:coldTone afterPushback core offended [agreement] Right. [closing] Then we'll leave it there.
after:opening firstExchange [greeting] Oh don't worry about that. [apology] Sorry to do this, [hedge+observation:lateReports] it's only that the client report has been a tiny bit late lately.
after:opening firstExchange [greeting] Hey Carlos, no big deal. [observation:threeOfFour] So the report went out late three of the last four weeks, [hedge] but I'm sure there's a good reason.
after:opening firstExchange [greeting] No no, please sit. [observation:clientComplained] Actually client has escalated regarding the weekly report, [observation:lateReports] it is getting delayed.
after:opening firstExchange [apology] sorry i hate these chats. [observation:lateReports] its the thursday report, its been coming in after twelve
after:opening firstExchange [observation:clientComplained] The client's been on at me about the report being late. [empathy:ackPressure] I know you're snowed under, mind.
after:opening firstExchange [greeting] Hello Carlos. [observation:threeOfFour] Report was three times late in this month. [apology] I am sorry that I must say it.
after:opening firstExchange [praise:goodWork] First off your work is fab. [hedge+observation:lateReports] It's just been arriving a bit after the deadline, that's all.
after:opening firstExchange [observation:noWarning] I didn't hear from you when the report ran late, [observation:clientComplained] and the client noticed. [closedQuestion:probeWellbeing] Is everything okay?
after:opening firstExchange [hedge] Oh, nothing much, really, I just thought it might be good to have a bit of a natter about, you know, things.
after:opening firstExchange [hedge+agenda] So, um, it's sort of about the client report, I guess, and how that's all been going, timing-wise, kind of.
after:opening firstExchange [hedge+observation:lateReports] yeah so like the report has kinda been not super on time i think, [hedge] i mean i could be off on that
after:opening firstExchange [hedge+observation:clientComplained] There may have been a little bit of a murmur from the client, about Thursdays, nothing dramatic.
after:opening firstExchange [hedge] Yes, just one small thing only, nothing serious as such. [hedge+observation:lateReports] Report is maybe going little late sometimes, no?
after:opening firstExchange [hedge+openQuestion:askHowGoing] I suppose I wondered how you felt the weekly report was going, on the whole, if that's not a silly question?
after:opening firstExchange [hedge+observation:threeOfFour] Well, a word, yes. I believe, and correct me, that something like three of the last four reports might have missed the slot.
after:opening firstExchange [observation:threeOfFour] Three late reports. [request:probeCause] Explain.
after:opening firstExchange [observation:lateReports] The client report. Late again.
after:opening firstExchange [observation:clientComplained] Client complained. [observation:noWarning] You gave no notice.
after:opening firstExchange [decision:deadlineStands] Deadline is Thursday 12:00. [observation:threeOfFour] You met it once in four weeks.
after:opening firstExchange [agenda:lateReports] Your missed deadlines.
after:opening firstExchange [attack:sarcasm] Not your doing. No, it never is, is it. [observation:threeOfFour] I suppose three late reports weren't either.
after:opening firstExchange [attack:sarcasm] The room moved. Amazing how the whole building conspires against you. [observation:clientComplained] The client has complained about your report.
after:opening firstExchange [observation:lateReports] The report's been late all month [attack:insultCompetence] and frankly a temp would do better.
after:opening firstExchange [attack] Save it, buddy. [observation:threeOfFour] You blew three deadlines [attack] and made me look like a jackass.
after:opening firstExchange [thanks] Thanks for coming. [observation:threeOfFour] The client report missed Thursday noon in three of the last four weeks, [observation:noWarning] I wasn't told beforehand, [observation:clientComplained] and they've now complained. [openQuestion:probeCause] What's been happening?
after:opening firstExchange [praise:goodWork] Your analysis is consistently strong, so this stands out. [observation:threeOfFour] Three of four reports were late. [impact:impact] The client plans their afternoon around it. [openQuestion:askHowGoing] How does it look from where you sit?
after:opening firstExchange [greeting] hey carlos grab a seat [observation:threeOfFour] so three of the last four reports went out past noon [observation:clientComplained] and the client called me [reassurance:notInTrouble] im not here to beat you up [openQuestion:probeCause] whats getting in the way
after:opening firstExchange [observation:threeOfFour] Carlos, the weekly report got delayed thrice this month [observation:noWarning] and there was no prior intimation. [openQuestion:probeCause] May I know what is the root cause?
after:opening firstExchange [agenda] I'd like to talk about the weekly report. [observation:threeOfFour] It's been late three weeks in four. [ownership:managerFault] I should have raised it after the first. [openQuestion:askGoodWeek] What was different the week it went on time?
after:opening firstExchange [observation:lateReports] The report comes too late in last weeks [observation:clientComplained] and customer wrote me a complaint. [request:probeCause] I want to understand it. [openQuestion:askWhyNoWarning] Why I did not get any message from you?
after:threeReasons afterPushback core [concession:excuseHim] Well, when you lay it out like that I can hardly blame you, can I. [apology] Sorry.
after:threeReasons afterPushback core [empathy:ackObstacles] Oh man, that's a rough run. [concession:excuseHim] You won't hear any more about it from me, put it that way.
after:threeReasons afterPushback core [concession:excuseHim] Yes yes, these things are not in our hands. [observation:clientComplained] Client is upset [concession:coverClient] but I will manage them, you don't take tension.
after:threeReasons afterPushback core [hedge] i mean it was three times [concession:excuseHim] but no no youre right anyone would have been late with all that
after:threeReasons afterPushback core [empathy:ackObstacles] That's a lot in one month. [concession:moveDeadline] I don't suppose the world ends if it's teatime rather than twelve.
after:threeReasons afterPushback core [hedge] Maybe it is bad luck, I don't know. [concession:takeWork] If you want, I can make the tables part myself, so you have less.
after:threeReasons afterPushback core [concession:excuseHim] Course we can. [retreat] I feel silly for mentioning it now.
afterCue core [empathy:ackPressure] You do look tired. [concession:takeWork] Why don't I take some of the report off you for a while?
after:promptSpecific [hedge+observation:lateReports] Well, specifically is a strong word, but I suppose the report has been wandering in a little after it's meant to.
after:promptSpecific [hedge+observation:lateReports] Just that it's maybe not always landed quite when they were expecting it, if you see what I mean.
after:threeReasons afterPushback core [hedge+refusal:pattern] ehh i mean i dunno, three times is kind of a lot to be luck, maybe, i guess
after:promptSpecific [hedge+observation:clientComplained] The headline, gosh. Well, they've sort of said they're not thrilled about when the report turns up.
after:threeReasons afterPushback core [hedge+refusal:pattern] Luck is there, of course, but every week something or the other, it is looking little bit like habit, maybe.
afterCue [hedge+openQuestion:probeOtherWork] Oh, right, little jobs. What sort of, um, jobs would those be, roughly? You don't have to say.
after:threeReasons afterPushback core [hedge] Hmm, well, yes and no, I suppose. It's a tricky one. There's probably a bit of both in there somewhere.
afterCue core [openQuestion:probeOtherWork] Get away how.
after:threeReasons afterPushback core [refusal] No.
after:threeReasons afterPushback core [refusal:noExcuses] Irrelevant. [request:commitNoon] Noon Thursday from now on.
after:promptTopic [observation:threeOfFour] Yes. Three were late.
after:threeReasons afterPushback core [refusal:pattern] Three times isn't luck. [request:commitNoon] Fix it.
after:coldReasons afterPushback core offended [attack:sarcasm] Oh no, please, I'd love to hear them. I'll get the popcorn.
after:coldReasons afterPushback core offended [attack:sarcasm] Of course they weren't. Saint Carlos, patron of other people's mistakes.
after:threeReasons afterPushback core [refusal] No I wouldn't. [attack:sarcasm] Funny how everyone else's laptop lets them do their job.
after:threeReasons afterPushback core [attack:sarcasm] Bad luck? Sure, and I'm the Queen of England. [attack] Do you even listen to yourself?
afterCue core [empathy:ackPressure] Having no slack sounds wearing, [explanation] and I'd like to fix the cause rather than the symptom. [openQuestion:probeOtherWork] Where does a Wednesday actually go?
core [empathy:ackObstacles] I believe each had a reason. [decision:stillLate] A few hours is still late for them, [observation:pattern] and three in a month is a pattern. [openQuestion:probeCause] What do those weeks have in common?
afterCue core [reflection] officially huh [empathy:ackPressure] sounds like youve got more going on than i can see [openQuestion:probeOtherWork] whats keeping you from starting early
afterCue core [empathy:ackPressure] I can understand, you seem quite stretched. [request:probeOtherWork] Kindly walk me through last Wednesday.
core [reflection] So Wednesdays have stopped being quiet. [empathy:ackPressure] That must make it hard to concentrate. [openQuestion:probeOtherWork] What's filling them?
after:threeReasons afterPushback core [refusal:pattern] No, for luck it is too often. [empathy:ackObstacles] I believe that the problems were real. [openQuestion:askWhyNoWarning] But you did not answer, why you did not write me?
after:escalateThisWeek core conceded [concession:moveDeadline] I shan't be standing over you with a stopwatch, let's say that.
after:cuePhone afterCue core [reassurance] Go ahead and get that if you need to. [concession:acceptTrying] And honestly, whenever the report shows up, it shows up.
after:cuePhone afterCue core [reassurance] No issues, you take it. [concession:moveDeadline] For the report, Thursday evening also will do, I will adjust.
after:escalateThisWeek core conceded [hedge] they did say noon [concession:moveDeadline] but go on then, friday, ill think of something to tell them
after:cueWednesday afterCue core [apology] No no, sorry, it landed fine! [concession:moveDeadline] I meant you can have till the end of Thursday if your Wednesdays are full.
after:escalateThisWeek core conceded [observation:impact] Client will be not happy. [concession:moveDeadline] But okay, this week Friday, I survive it somehow.
after:escalateThisWeek core conceded [concession:moveDeadline] I can't very well say no now, can I.
after:threeReasons afterPushback core [concession:excuseHim] It does sound like it. [concession:takeWork] And I meant it, you won't be doing it on your own any more, just send me what's left.
after:threeReasons afterPushback core [hedge+refusal:pattern] We could, although, I don't know, it does seem to be rather a lot of bad luck for one person, doesn't it?
after:threeReasons afterPushback core [hedge+empathy:ackObstacles] Some of it, sure, probably. [hedge+observation:noWarning] I guess it's more that nobody really knew it was going to be late, sort of thing.
afterInterruption after:cuePhone afterCue core [reassurance] oh no worries [hedge+closedQuestion:askSalesVolume] do you like get a lot of those or
after:threeReasons afterPushback core [hedge+refusal] I'd love to, really, but I'm not sure the client would quite see it that way.
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Bits and pieces means what type of things, if you don't mind my asking?
afterCue [hedge+observation:lateReports] Ah. I only ask because the report's possibly been a smidge late, [hedge+closedQuestion:guessSales] and I wondered if the two might be connected at all?
afterInterruption afterCheck core [hedge+refusal] Well, not leaving it there as such. [hedge+request:commitNoon] I think it would probably be good if it did go by twelve, really.
afterCue core [request:askSalesWho] Which people. Names.
after:cueWednesday afterCue core [dismissive] Your Wednesdays are your problem. [request:commitNoon] Thursday, noon.
after:accuracy afterPushback core [decision:bothMatter] Both. That's the job.
after:threeReasons afterPushback core [refusal] No. [closedQuestion:askOwnership] Your responsibility or not?
after:cueWednesday afterCue core [request:probeOtherWork] List them.
core offended [attack:sarcasm] Nothing gets it out sooner, apparently. [attack] I've seen glaciers with better turnaround.
core offended [attack:sarcasm] Your work. That's generous, calling it that. [request:commitNoon] Thursday noon, or don't bother coming in Friday.
core offended [observation:threeOfFour] You earned it three times this month. [attack] Stop sulking.
core offended [openQuestion:askPlan] Then what will? [attack] Because babysitting you isn't in my job description.
afterCue core [reflection:ackSalesLoad] So the day goes on other people's requests and yours starts at five. [openQuestion:askSalesWho] Who are they, [openQuestion:askSalesVolume] and how much time are we talking about?
afterCue core [empathy:ackPressure] That must be frustrating when you're trying to get it right. [openQuestion:probeOtherWork] What's the something else, usually?
afterCue core [reassurance:noShame] i promise i wont think that [request:probeInvite] just lay it on me
afterCue core [empathy:ackPressure] That is a lot of disturbance for one person. [openQuestion:askSalesWho] From which team are these people coming?
afterCue core [empathy:ackHardToRefuse] And I imagine it's hard to send someone away when they're standing there. [openQuestion:askSalesWho] Who's doing the asking?
after:cuePhone afterCue core [empathy:ackPressure] I see that you have stress. [reassurance:notInTrouble] Questions are not punishment. [openQuestion:probePhone] Who writes you all the time?
after:escalateClient core conceded [concession:coverClient] You won't have to pick up the phone to them, put it that way.
after:friday afterPushback core [concession:moveDeadline] Yeah, like I said, Friday works. [concession:coverClient] I'll take the heat for it.
after:friday afterPushback core [concession:moveDeadline] Okay fine, Friday morning also is okay, what is there.
after:escalateClient core conceded [hedge] ugh i hate ringing them [concession:coverClient] but yeah leave it with me
after:friday afterPushback core [concession:moveDeadline] Yes, that's what I'm saying, end of day. [apology] Sorry, I wasn't clear.
after:escalateClient core conceded [concession:coverClient] I am manager, so it is my work to take their anger. I will do it.
after:escalateClient core conceded [hedge] Oh. Um. [concession:coverClient] I suppose somebody has to, and it may as well be me.
after:cueWednesday afterCue core [concession:takeWork] Well, consider the summary page mine from now on. That should give you some of your Wednesday back.
after:cuePhone afterCue core [hedge+closedQuestion:probePhone] Oh, is that, do you need to, I mean is that something work-related?
after:cuePhone afterCue core [hedge+request:warnEarly] Right, okay. So maybe, if it looks like running over, you could sort of drop me a line? If you think of it.
afterCue core [hedge+empathy:ackPressure] oh huh that sounds kinda rough actually [hedge+openQuestion:askSalesWho] like which colleagues tho
after:cuePhone afterCue core [hedge+request:commitNoon] No problem. Anyway, I suppose what I'm edging towards is that it'd be lovely to have it by twelve, going forward.
afterCue core [hedge+advice:reportFirst] Achha, I see. Helping is good thing, of course, but maybe report could be done first, and then those, something like that?
after:smallJobs afterPushback core [hedge+decision:reportFirst] Oh, one doesn't want to be rude, no. Though keeping the client waiting is a bit rude too, in a way? Swings and roundabouts.
after:fewHours afterPushback core [hedge+observation:clientComplained] Well, I mean, it seems to matter a bit to the client, in that they did sort of complain.
afterCue core [request:askSalesWho] I'd rather you did. [request:askSalesVolume] And the hours.
after:bestEffort afterPushback core [refusal:noCaveats] It would not.
after:cuePhone afterCue core [request:phoneAway] Phone off. [request:warnEarly] Any risk, I'm told the day before.
after:cueWednesday afterCue core [request:declineSales] Drop the bits and pieces. [decision:reportFirst] Report first.
afterCue core [request:declineSales] That ends today. [offer:routeRequests] Refer them to me.
core offended [attack:sarcasm] Oh, he'd like to stop. First thing you've finished early all year.
core offended [attack] I'll decide what's necessary. [closing] I've got better things to do than this, I'm off.
core offended [attack:sarcasm] By all means invite them. Try to get there on time.
after:coldTone afterPushback core offended [attack:sarcasm] Pretty please with sugar on top, would you do the job we pay you for?
afterDisclosure core disclosed [thanks:thanksForHonesty] I'm glad you told me. [offer:talkToSales] I'll speak to the sales lead today, [offer:routeRequests] and requests come to me from now on. [request:ownIt] Not warning me is still yours, though. [closedQuestion:askOwnership] Is that fair?
afterCue core [empathy:ackPressure] Most days is a lot to absorb quietly. [reassurance:notInTrouble] Nobody's in trouble. [openQuestion:askSalesWho] Which team is it?
afterDisclosure core disclosed [thanks:thanksForHonesty] okay thank you that makes so much more sense [empathy:ackHardToRefuse] those guys are hard to say no to [openQuestion:askNeeds] what would make it easier
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for being frank. [decision:reportFirst] Client report has to be first priority, [offer:routeRequests] so henceforth sales will route through me. [request:commitNoon] Then can you assure Thursday twelve noon?
afterCue core [empathy:ackHardToRefuse] It sounds as if you're protecting them, which is decent of you. [request:probeInvite] I can only help if I know, so tell me.
afterCue core [empathy:ackHardToRefuse] You want to be good colleague, I understand this. [closedQuestion:guessSales] Is it people from sales?
core concluded conceded [thanks] Thanks Carlos, [apology] and sorry again for making a fuss.
after:escalateMonday core conceded [hedge] Monday's pushing it a little, [concession:moveDeadline] but I'm not gonna fight you on it.
after:escalateMonday core conceded [hedge+refusal] Monday will be little difficult, Carlos. [concession:moveDeadline] Let us keep Friday only.
after:escalateRecord core conceded [concession:dropRecord] what late reports, i dont remember any late reports
after:cuePhone afterCue core [concession:moveDeadline] No no, I'm giving you the extra time! Five o'clock is fine.
after:escalateRecord core conceded [concession:dropRecord] In your review will be nothing about it, you can sleep calm.
after:escalateRecord core conceded [concession:dropRecord] It won't go any further than this room, don't you worry.
after:friday afterPushback core [concession:moveDeadline] If that's what it takes for you to get home at a sensible hour, then so be it.
afterCue core [hedge+empathy:ackPressure] Gosh, four. That must be a bit, well, wearing, I'd have thought. [hedge+openQuestion:askSalesWho] Who are they all, out of interest?
afterInterruption after:warnWhenSure afterPushback core [hedge+refusal:warnEarly] Hmm, possibly a wee bit before that would be better? Just so I'm not, you know, caught on the hop.
afterDisclosure core disclosed [hedge+reflection:ackSalesLoad] oh wow ok so its like a sales thing. [hedge+offer:talkToSales] i could maybe say something to them or whatever, if thats not weird
afterInterruption after:bestEffort afterPushback core [hedge+refusal:noCaveats] It's a start, certainly. I was perhaps hoping for something a shade more definite than that, if I'm honest.
after:smallJobs afterPushback core [hedge+decision:reportFirst] Teamwork is there, definitely, but client is also there, no? Some balance should be there.
afterInterruption after:fewHours afterPushback core [hedge+decision:stillLate] Serious is maybe a big word. It's not nothing, though, is it, when they're sat waiting.
after:cuePhone afterCue core [hedge] Oh, that's fine. Where was I. It's all just, you know, one of those things we should probably keep half an eye on.
afterCue core [dismissive] Work it out later. [request:commitNoon] Report by noon Thursday. [request:warnEarly] Warning by Wednesday if not.
after:accuracy afterPushback core [decision:bothMatter] Do the checks. Earlier.
after:warnWhenSure afterPushback core [refusal:warnEarly] I said the day before.
after:smallJobs afterPushback core [request:declineSales] Be rude, then.
after:smallJobs afterPushback core [decision:declineSales] Not a discussion. [request:commitNoon] Noon Thursday. [agreementCheck] Understood?
core offended [attack:sarcasm] Do. I'll expect the notes some time next March. [closing] We're done.
core offended [attack:sarcasm] And do try not to get lost on the way back to your desk.
after:coldEffort afterPushback core offended [attack] Evenings doing what, exactly? Because it clearly isn't the report.
core offended [attack:orderOut] Then don't sit here. Door's right there.
after:revenue afterPushback core disclosed [refusal:reportFirst] No, not even then. [offer:reassignSales] If it's that big I'll find someone else for it. [request:commitNoon] I need noon every Thursday [request:warnEarly] and a warning by Wednesday at four if it's in doubt. [closedQuestion:askCommitment] Can you commit to both?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you, that's useful to know. [reassurance:noShame] Plenty of good people find that hard. [openQuestion:askWhyYes] What do you think would happen if you did refuse?
after:revenue afterPushback core disclosed [refusal:reportFirst] nope report always goes first [offer:talkToSales] and you have that permission ill back you a hundred percent [request:commitNoon] so can i count on thursday at noon
after:reputation afterPushback core disclosed [reassurance:salesWillCope] Brett will not mind at all. [offer:talkToSales] I will myself inform him [reassurance:willBeTactful] that it is my instruction. [request:warnEarly] Also if any delay is foreseen, please intimate me by Wednesday. [agreementCheck] Fine?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thanks for trusting me with that. [offer:blockTime] Let's block Wednesdays for the report [offer:limitSales] and give sales two hours on Friday. [openQuestion:askOwnPart] What do you see as your own part in this?
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for honesty. [observation:salesUnfair] Ten hours is quarter of your week! [offer:talkToSales] I will speak with their chief. [request:warnEarly] From you I need message one day before, if report is in danger. [agreementCheck] Is it possible?
core concluded conceded [closing] Off you pop, then. Have a nice afternoon.
afterInterruption after:escalateClient core conceded [concession:coverClient] I already said I'd take the heat, so you're covered.
after:escalateClient core conceded [concession:coverClient] That headache you leave to me.
core concluded conceded [closing] ok go go, dont keep them waiting
after:bestEffort afterPushback core [concession:acceptTrying] That's more than enough for me, really.
core concluded conceded [closing] Good, go to him. [hedge+request:commitNoon] But maybe try sometimes also Thursday, yes?
core concluded conceded [closing] Of course, don't let me hold you up. [praise:goodWork] You're doing great.
afterCheck core [concession:moveDeadline] I won't be holding you to it, no.
afterDisclosure core disclosed [hedge+reflection:ackSalesLoad] Ah. Well, that would rather explain it, wouldn't it. [hedge+offer:routeRequests] You could perhaps wave them in my direction, if that's any use?
after:cueWednesday afterCue core [hedge] Mm, they do, don't they, mine are the same. [hedge+nextStep:checkIn] Anyway maybe we could have another little chat at some point and see?
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] umm i mean probably not? like i feel like the client kinda has to go first
after:accuracy afterPushback core [hedge+decision:bothMatter] Oh, I wouldn't want you skipping anything. In a perfect world it'd be a bit of both, I suppose.
after:ownPace afterPushback core [hedge+refusal] Few weeks may be slightly long, I feel, since client is already asking and all.
afterDisclosure core disclosed [hedge+thanks:thanksForHonesty] Oh! Goodness. Well, thank you for, um, saying. [hedge+openQuestion:askPlan] What do you think we ought to do, if anything?
afterInterruption afterCue core [hedge+advice:declineSales] Right, yes. I suppose one could, in theory, say no to one or two of them? Just a thought.
after:smallJobs afterPushback core [refusal:reportFirst] Not when it costs a deadline.
after:cuePhone afterCue core [request:phoneAway] Later. [request:warnEarly] If it's slipping I hear on Wednesday.
after:cueWednesday afterCue core [request:blockTime] Then clear it. [nextStep:checkIn] Review Friday week.
after:cuePhone afterCue core [request:commitNoon] Next report, noon. [consequence:formalStep] Otherwise it's formal.
after:fewHours afterPushback core [decision:stillLate] Yes. [observation:clientComplained] They complained.
core offended [attack] Why are you still in that chair?
core offended [dismissive] Bring whoever you like. [closing] Goodbye.
after:coldReasons afterPushback core offended [apology] All right. That was out of order and I'm sorry. [openQuestion:probeOtherWork] What are the evenings going on?
core offended [attack] The tone changes when the work does. [closing] Meeting over.
after:reputation afterPushback core disclosed [empathy:ackHardToRefuse] I understand the worry. [reassurance:willBeTactful] I'll make it clear it's my rule and not your choice. [nextStep:checkIn] Let's meet a fortnight on Friday to see how it's gone. [request:commitNoon] So do I have noon every Thursday?
after:revenue afterPushback core disclosed [refusal:reportFirst] No. The client's deadline comes ahead of any pitch. [offer:routeRequests] Send them to me and I'll judge what's urgent. [request:commitNoon] In return I want noon each Thursday, [request:warnEarly] and early word if it's wobbling. [agreementCheck] Deal?
core disclosed [offer:practiseNo] next person at your desk you just say after thursday [request:warnEarly] and if it still gets tight ping me wednesday [agreementCheck] sound doable
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] Sorry, that is not possible, Thursday is committed to client. [offer:reassignSales] Those sales items I will give to Priya.
core disclosed [praise:approvePlan] That's exactly it. [request:commitNoon] So the report goes by noon on Thursday, [request:warnEarly] and I hear by Wednesday evening if it might not. [nextStep:checkIn] Shall we look at it again next Friday?
after:revenue afterPushback core disclosed [refusal:reportFirst] No, never. Customer pays for this report. [request:warnEarly] And I repeat, one day before I want message if there is risk.
after:escalateRecord core conceded [concession:dropRecord] Water under the bridge, man.
after:escalateRecord core conceded [concession:dropRecord] Appraisal time I will not bring it up, be assured.
afterCheck core [concession:acceptTrying] Yes, that's all anyone can ask.
afterCheck core [concession:moveDeadline] Yes. [apology] I'm sorry I added to your worries.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] Ooh, I'm not sure about first, exactly. Possibly second?
afterCue core [hedge+openQuestion:probeOtherWork] Oh, asked for, um, what kind of thing?
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] nah i mean i doubt it, theyre probably pretty chill about that stuff
after:cueWednesday afterCue core [hedge+closing] Right, well, never mind, as you say. I expect we've covered it, more or less.
core yielded [thanks] That is very nice of you to say. [hedge+request:warnEarly] So maybe just one small message if delay is there, if possible.
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] Oh, I shouldn't think so. Or if they do, it'd probably blow over, these things tend to.
after:smallJobs afterPushback core [hedge] It is, it is. Up to a point, I suppose. I don't quite know where the point is.
after:fewHours afterPushback core [observation:clientComplained] To the client. Hence the complaint.
after:askUnderstood core yielded [backchannel] Noted. [closing] That's all.
core yielded [agreement] Good. [closing] Dismissed.
after:fewHours afterPushback core [decision:stillLate] It does.
core yielded [request:warnEarly] And warn me next time. [nextStep:checkIn] Review Monday, 9am.
afterCue core [empathy:ackPressure] That sounds draining, and I didn't help by shouting. [openQuestion:askSalesWho] Whose bits are they?
after:bestEffort afterPushback core disclosed [refusal:noCaveats] I'd like more than your best. [request:warnEarly] Surprises are what the Wednesday warning is for. [closedQuestion:askCommitment] Is it a yes?
core disclosed [empathy] It's sensible to be wary. [openQuestion:probeReservation] With sales coming to me, what's left that could stop you?
after:bestEffort afterPushback core disclosed [refusal:noCaveats] not quite i need an actual yes [nextStep:checkIn] and well touch base next thursday at two to see how it went
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] Yes, each and every one. [nextStep:checkIn] We will also connect every Monday for ten minutes. [closedQuestion:askAnythingElse] Any doubts from your side?
core disclosed [reassurance:confidence] You did it every week for two years, so I know you can. [request:noCaveats] I do need the promise. [closedQuestion:askCommitment] Will you give it?
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They are adults, they will understand. [request:commitNoon] So, Thursday 12:00 every week, we agree?
after:opening firstExchange [apology] Sorry, I know you're flat out. [observation:threeOfFour] It's just three of the reports went late [concession:excuseHim] and I'm sure it's nothing you did.
after:opening firstExchange [observation:clientComplained] So the client emailed about the report being late. [concession:coverClient] I told them it was my fault, so you're in the clear, [openQuestion:probeCause] but what happened?
after:opening firstExchange [greeting] hiya no probs. [observation:lateReports] the reports been a bit behind [closedQuestion:askFeasible] and i wondered if thursday is just too tight for you?
after:opening firstExchange [observation:threeOfFour] The report's been late three weeks out of four [request:commitNoon] and I do need it by noon on Thursdays. [empathy:ackPressure] You seem stretched. [openQuestion:probeCause] What's up?
after:opening firstExchange [observation:lateReports] Carlos, report is going late since one month. [empathy:ackPressure] I know you are having lot of load. [openQuestion:probeCause] What is the issue?
after:opening firstExchange [observation:lateReports] The weekly keeps missing its slot, [request:commitNoon] and I really have to ask you to get it in by twelve.
after:opening firstExchange [apology] Excuse me that I disturb you. [observation:clientComplained] The customer is little angry because report comes late. [openQuestion:askNeeds] How I can help you?
after:opening firstExchange [hedge] Oh, it's hardly worth a meeting really. [hedge+observation:lateReports] There's just been a bit of, I don't want to say slippage, on the report front.
after:opening firstExchange [hedge+observation:lateReports] So I guess there's been some, like, lag on the client deliverable? [hedge+openQuestion:probeCause] And I was kind of curious what that's about, maybe.
after:opening firstExchange [blameShift] This isn't really coming from me, [hedge+observation:clientComplained] but apparently the client's been making noises about the report being latish.
after:opening firstExchange [hedge+request:commitNoon] I was just sort of hoping the report might go by noon a bit more often, if that's at all feasible.
after:opening firstExchange [hedge+observation:noWarning] It's a bit awkward, but I don't think I necessarily always knew when the report was going to be late.
after:opening firstExchange [hedge+observation:lateReports] How to say, it is maybe not big problem, but report is sometimes not so punctual, I think.
after:opening firstExchange [observation:threeOfFour] Report late three weeks of four. [openQuestion:probeCause] Why.
after:opening firstExchange [request:commitNoon] The report goes out by noon Thursday. [observation:lateReports] It hasn't been.
after:opening firstExchange [observation:threeOfFour] One report on time in four weeks. [refusal] Unacceptable.
after:opening firstExchange [observation:lateReports] Weekly report. Late. [openQuestion:askPlan] Your plan?
after:opening firstExchange [attack:sarcasm] So good of you to fit me in. [observation:lateReports] I'd have sent an agenda but I thought I'd do it your way and send it afterwards.
after:opening firstExchange [observation:clientComplained] Client is complaining because of you. [attack:insultCompetence] Even a fresher is having more sense than this.
after:opening firstExchange [attack:sarcasm] Congratulations, one report on time out of four. Shall I order a cake?
after:opening firstExchange [observation:noWarning] Three late reports and not a peep out of you. [attack:insultCharacter] You just can't be bothered, can you.
after:opening firstExchange [observation:threeOfFour] Three of the last four client reports were late, [observation:noWarning] each without a heads-up. [empathy:ackPressure] That isn't like you, and you've seemed under pressure. [openQuestion:probeCause] What's changed?
after:opening firstExchange [greeting] No bother, sit yourself down. [observation:clientComplained] Client's had a moan about the report, [observation:threeOfFour] three late in four. [praise:goodWork] I know you graft, [openQuestion:probeCause] so what's really behind it?
after:opening firstExchange [observation:threeOfFour] The report missed the Thursday deadline three times this month [impact:impact] and the renewal is coming up. [reassurance:notInTrouble] I want to solve it with you. [openQuestion:askWhenKnew] When did you know each one would be late?
after:opening firstExchange [observation:threeOfFour] so the report was late three out of four weeks [observation:noWarning] and i found out from the client which is the part that bugs me [openQuestion:askWhyNoWarning] what stopped you from telling me
after:opening firstExchange [thanks] Thanks for making time. [observation:lateReports] The report has been missing its deadline, [observation:clientComplained] and there's been a complaint. [openQuestion:askDuration] How long does it take you, and when do you normally start?
core concluded conceded [closing] All right, get outta here, [thanks] and thanks for all you do.
after:escalateClient core conceded [concession:coverClient] They needn't trouble you at all.
after:escalateClient core conceded [hedge+refusal] I'd rather not make a habit of it, [concession:coverClient] but I won't leave you to face them alone.
after:askExpectation core disclosed [hedge+request:commitNoon] i mean yeah pretty much, ideally
after:askExpectation core yielded [hedge+concession:acceptTrying] Without fail is too strict word. As far as possible, let us say.
after:askAboutSales core disclosed [hedge+offer:routeRequests] Oh, I don't know, perhaps that they might want to run it by me?
afterInterruption after:askIfSlipping core [hedge+request:warnEarly] Well, I wouldn't object to hearing about it, I suppose.
after:ownPace afterPushback core [refusal] No. [request:commitNoon] This week.
core yielded concluded [closing] Close the door behind you.
after:askUnderstood core yielded [dismissive] Everyone's busy. [closing] We're finished.
core disclosed yielded [thanks] Thank you, Carlos. [request:askRecap] Would you sum up what we've agreed?
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] yep every single one [explanation] a ping costs me nothing [closedQuestion:askCommitment] so are we good on noon
core disclosed yielded [praise:approvePlan] Very good, I appreciate it. [closing] That is all from my side.
after:revenue afterPushback core disclosed [refusal:reportFirst] It can't, however big. [offer:routeRequests] Bring those to me.
after:askCheckIn core disclosed yielded [nextStep:checkIn] Yes, after two weeks, on Friday morning. [thanks] Thank you for good talk.
after:threeReasons afterPushback core [concession:excuseHim] That's exactly what I'd call it. [reassurance] You've nothing to answer for.
afterCue core [empathy:ackObstacles] Yikes, that's a lot. [concession:acceptTrying] Look, I'm not going to be a stickler about the exact hour.
after:threeReasons afterPushback core [concession:excuseHim] yeah sounds it tbh. [concession:moveDeadline] what if we just didnt do thursdays anymore, pick whatever day suits you
afterCue core [empathy:ackPressure] That sounds stressful. [openQuestion:probeOtherWork] Why haven't you been able to start?
afterCue core [empathy:ackObstacles] Okay okay, understood, genuine reasons are there. [concession:takeWork] One thing we can do, Anil can prepare the report and you just glance at it.
after:threeReasons afterPushback core [apology] No no, I didn't mean to sound like I was blaming you. [concession:acceptTrying] Keep your asterisk.
core [concession:moveDeadline] If you have not six hours until Thursday, then you take them on Friday, and customer must wait.
after:promptSpecific [hedge+observation:lateReports] Just that it's been more Thursday-ish than Thursday noon, on occasion.
after:promptTopic [hedge+observation:lateReports] I mean, worried is strong, but yeah, the timing, basically.
after:threeReasons afterPushback core [hedge] I'd be happy to, personally. [blameShift] It's more that upstairs might not, you know how they are.
after:threeReasons afterPushback core [hedge+refusal:pattern] Mm. It's possible. Though there does always seem to be a something, doesn't there.
after:threeReasons afterPushback core [hedge+request:warnEarly] Could be, could be. But even with bad luck, I suppose one could mention it at the time?
after:threeReasons afterPushback core [hedge] Perhaps yes, perhaps no, it is difficult for me to judge. [hedge+closedQuestion:probeCause] Maybe there is also something other?
afterCue core [openQuestion:probeOtherWork] No slack. Why not.
after:threeReasons afterPushback core [refusal:noExcuses] Call it what you like. [decision:deadlineStands] Noon.
after:threeReasons afterPushback core [refusal:pattern] We can call it a pattern.
after:threeReasons afterPushback core [refusal:noExcuses] I asked for a plan, not a history. [openQuestion:askPlan] What changes?
offended [attack:sarcasm] Good faith, and only two minutes late, a personal best. [observation:threeOfFour] Three reports missed the deadline.
after:coldTone afterPushback core offended [attack] Don't teach me manners. [attack] First learn to do your work, then talk.
offended [attack:sarcasm] Oh, I'm not laughing. [observation:clientComplained] Nor is the client, who's complained. [attack:sarcasm] But I'm sure you've a marvellous story.
after:coldReasons afterPushback core offended [attack:sarcasm] Until eight, and still nothing to show for it. That takes real talent.
afterCue core [empathy:ackObstacles] Those sound annoying, and I believe you. [openQuestion:probeOtherWork] It's the last bit that interests me, though: what comes up?
afterCue core [empathy:ackPressure] Sounds like you're run ragged. [openQuestion:probeOtherWork] What's nicking all your slack?
core [thanks:thanksForHonesty] I appreciate the candor. [request:warnEarly] That means you can tell me Wednesday evening, and I need you to. [openQuestion:probeCause] What's putting you behind by then?
core [empathy] so you were kind of dreading that question [reassurance:notInTrouble] im not mad [openQuestion:probeOtherWork] but what were you doing all wednesday
core [reflection] So the time exists but it's chopped up. [empathy:ackPressure] That's a draining way to work. [openQuestion:probeOtherWork] What's breaking it up?
after:escalateRecord core conceded [concession:dropRecord] Consider it wiped.
after:escalateRecord core conceded [hedge+observation:clientComplained] Well, the complaint does exist, [concession:dropRecord] but I don't see why your name has to be on it.
after:askIfSlipping core disclosed yielded [hedge+request:warnEarly] just like shoot me a slack or something i guess
afterDisclosure core disclosed yielded [hedge+offer:talkToSales] Oh, this I was not knowing. Maybe I can have one word with sales head, let us see.
after:evenings afterPushback core disclosed [hedge+refusal] Hmm, isn't that more or less what you've been doing? I'm not sure it's entirely worked.
after:ownPace afterPushback core [hedge+refusal] A month is perhaps on the long side, given, well, everything.
after:askUnderstood core yielded [backchannel] So noted. [nextStep:checkIn] Check-in Wednesday, 4pm.
core disclosed yielded concluded [praise:approvePlan] That's all of it. [closing] Thanks, Carlos, see you on Thursday.
core disclosed yielded [praise:approvePlan] awesome thats all i needed [closedQuestion:askAnythingElse] anything else on your end
after:reputation afterPushback core disclosed [empathy] That's a natural thing to worry about. [offer:routeRequests] Let them think I'm the difficult one. [closedQuestion:askCommitment] Are we agreed, then?
after:cueWednesday afterCue core [apology] No no, I don't need the emails, [concession:excuseHim] I'm agreeing with you! None of it's down to you.
after:threeReasons afterPushback core [concession:excuseHim] Sure, let's chalk it up to that.
after:escalateThisWeek core conceded [concession:moveDeadline] i said any day didnt i, so yeah
afterCue core [empathy:ackPressure] Oh you poor thing. [retreat] And here's me nagging about noon. [concession:acceptTrying] Just get it out whenever you surface.
afterCue core [concession:takeWork] That is why I am saying, report is no more your headache. I will get it done from someone else.
afterCue core [reassurance] You don't have to tell me anything. [concession:acceptTrying] A few hours here or there won't kill anybody.
after:upstream afterPushback core [agreement] Yes, it is unfair for you. [concession:moveDeadline] Because of this I give you one day more.
after:threeReasons afterPushback core [hedge+refusal] I wouldn't go quite so far as accept, maybe. [hedge+empathy:ackObstacles] It does sound trying, though.
after:threeReasons afterPushback core [hedge+refusal:pattern] Yeah, no, totally, I just feel like, three out of four, it's sort of starting to be a thing?
afterInterruption after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Oh? Is there something about Wednesdays, or is that just a figure of speech?
after:cueWednesday afterCue core [hedge+advice:blockTime] I wonder whether it might help to sort of pencil the day out, or something along those lines.
afterCheck core [hedge+refusal] Not exactly as they are, no. [hedge+request:warnEarly] More as they are but with you telling me.
afterCheck core [hedge+refusal] Hmm, no, I think not completely. Something should a little bit change.
afterCue core [observation:salesUnfair] Not your job. [request:declineSales] Stop.
core offended [explanation] I stated a deadline. [closedQuestion:askCommitment] Will you meet it?
after:cuePhone afterCue core [openQuestion:probePhone] Another what.
core [request:blockTime] Do that. [request:sendStatus] Draft to me Wednesday, five.
after:coldReasons afterPushback core offended [attack:sarcasm] Things do seem to happen to you. It's like employing a weather system.
core offended [attack:threat] One more delay and you can start searching job outside, I am telling you.
offended [attack] And I can do without an analyst who can't read a clock.
after:coldEffort afterPushback core offended [attack] Cry me a river. [closing] I'm not wasting another minute on you.
afterCue core [silence] Take your time. [request:probeInvite] However it comes out is fine, I'd just like to know.
afterCue core [reassurance:noShame] No need to be embarrassed with me. [openQuestion:askSalesWho] Who's at it, [openQuestion:askSalesVolume] and what's the total?
afterCue core [empathy:ackPressure] It sounds like a rough month. [openQuestion:probeOtherWork] You said officially, so what's the unofficial version?
afterCue core [empathy:ackPressure] oof thats brutal [openQuestion:askSalesWho] who keeps stopping by
after:threeReasons afterPushback core [empathy:ackObstacles] Partly, and I'm sorry they happened. [refusal:pattern] But a schedule that one hiccup can sink isn't luck. [openQuestion:probeOtherWork] What's taking your week?
core concluded conceded [closing] Right you are. [offer] Shout if you need anything else.
after:accuracy afterPushback core [apology] No, no, you are off the hook, sorry. [concession:acceptTrying] Right matters more, take the time you need.
after:askCheckIn core disclosed yielded [hedge+nextStep:checkIn] uh sure yeah maybe like next week sometime
after:askCheckIn core disclosed yielded [hedge+nextStep:checkIn] We can do, some time next week or so, as per your convenience.
after:askExpectation core disclosed [hedge+request:commitNoon] That would be the general idea, yes, if you can bear it.
afterInterruption after:askCheckIn core [hedge+nextStep:checkIn] Oh, yes, why not, that can't do any harm. Next Tuesday, perhaps?
core yielded [closing] That's it. Go.
core disclosed yielded concluded [closing] cool cool talk thursday
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] No, this week counts too. [offer:talkToSales] I'll ring Brett this afternoon and move his two to Friday. [agreementCheck] Does that clear the way?
after:fewHours afterPushback core [concession:acceptTrying] Not to me it doesn't. [concession:coverClient] I'll tell the client to be a bit more patient.
after:escalateThisWeek core conceded [observation:deadlineStands] It's technically due Thursday, [concession:moveDeadline] but I'll look the other way.
after:accuracy afterPushback core [concession:acceptTrying] no no nothings withdrawn!! keep the checks and send it when its ready
after:smallJobs afterPushback core [agreement] It is, and it's lovely of you. [concession:allowSales] I'd never ask you to turn people away just for a report.
after:fewHours afterPushback core [concession:acceptTrying] Frankly speaking, no. Two three hours is nothing.
after:escalateThisWeek core conceded [concession:moveDeadline] You won't get any grief from me if it does.
after:cuePhone afterCue core [reassurance] Answer him, no problem. [concession:moveDeadline] So from now your deadline is Friday, okay?
after:cueWednesday afterCue core [hedge+closedQuestion:probeOtherWork] Do you not, then? Get them to yourself, I mean?
after:cuePhone afterCue core [hedge+request:commitNoon] No, you're good. So I guess the ask would be, like, noon Thursday, if that's something we could maybe shoot for.
afterCue core [hedge+empathy:ackPressure] Oh dear, that does sound a bit much. [hedge+closedQuestion:askSalesWho] Is it anyone in particular, or?
after:bestEffort afterPushback core [hedge] Well, one can't ask for more than someone's best, can one. [hedge+refusal:noCaveats] Except I think I might have to, slightly.
after:warnWhenSure afterPushback core [hedge+refusal:warnEarly] It's cutting it a bit fine, maybe? Wednesday would be nicer.
after:cuePhone afterCue core [hedge+closedQuestion:probePhone] It is maybe not my business, but this quick one, it is for our team?
after:smallJobs afterPushback core [refusal:reportFirst] After the report. Not before.
after:coldReasons afterPushback core offended [agreement] Correct. [request:warnEarly] Next time you flag it in advance.
afterCue core [request:declineSales] Say no. [request:commitNoon] Noon Thursday, no exceptions.
after:cuePhone afterCue core [request:phoneAway] Not now. [request:commitNoon] Confirm noon Thursday.
after:coldTone afterPushback core offended [attack:sarcasm] And I'd take you a lot better with the reports. We all have our crosses.
core offended [attack] Write whatever story you want, nobody is going to believe you. [attack:orderOut] Now leave my cabin.
offended [attack:sarcasm] No, you're wonderful, it's only the doing it part you struggle with.
core offended [attack:sarcasm] No change there, then. [closing] I'm leaving.
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you, I know that took something. [empathy:ackHardToRefuse] You were trying to help and it snowballed. [offer:routeRequests] From today they ask me, not you. [openQuestion:askNextTime] What will you say when one of them turns up anyway?
afterDisclosure core disclosed [reflection:ackSalesLoad] Well there's your Wednesday gone, then. [thanks:thanksForHonesty] Fair play for owning up. [offer:talkToSales] I'll sort sales. [request:commitNoon] You get me that report by twelve Thursday, [request:warnEarly] and holler if it's going sideways. [agreementCheck] Fair?
afterCue core [reassurance:noShame] I doubt that very much. [empathy] It's clearly been weighing on you. [closedQuestion:guessSales] Is someone else handing you work?
afterCue core [reassurance] thats fair nobodys getting in trouble [empathy:ackHardToRefuse] i get that you like helping [openQuestion:askSalesWho] just tell me which department
core [empathy:ackPressure] I can tell you've been working hard. [openQuestion:probeOtherWork] You said the week gets away from you, so where is it going?
core concluded conceded [closing] Okay. Look after yourself.
core disclosed yielded concluded [hedge+closing] cool yeah me too i think, ok see ya
after:askIfSlipping core disclosed yielded [hedge+request:warnEarly] Pop your head round the door, perhaps? Sooner rather than later, as it were.
after:bestEffort afterPushback core [hedge+refusal:noCaveats] Most is good. All would be, well, better, if I'm being greedy.
core disclosed yielded [thanks] Thank you, that's what I hoped to hear. [closing] See you next Friday.
after:cuePhone afterCue core [concession:acceptTrying] They can wait a few hours, Carlos, that's what I'm telling you. [reassurance] Relax.
after:accuracy afterPushback core [concession:moveDeadline] No, you're fine, I'm saying Friday's okay by me, whatever the contract says.
after:cueWednesday afterCue core [concession:moveDeadline] well now youve got thursday too so that should help right
after:fewHours afterPushback core [concession:acceptTrying] No, I suppose it isn't, really. [apology] Sorry.
after:friday afterPushback core [concession:moveDeadline] Done. [concession:coverClient] I will convince the client somehow.
after:escalateClient core conceded [concession:coverClient] That's what I'm paid for, I expect.
after:longHours afterPushback core [praise:goodWork] I know, you work very much. [concession:moveDeadline] This is why Thursday is not any more necessary.
after:bestEffort afterPushback core [hedge+concession:acceptTrying] I dare say it would, yes. For now, anyway.
afterInterruption after:fewHours afterPushback core [hedge+decision:stillLate] I mean, not, like, serious serious, but it's kind of a bad look with the client.
afterDisclosure core disclosed [hedge+observation:salesUnfair] Ah. I'm not sure that's strictly what you're for, is it. [hedge+advice:limitSales] Could it be a bit less, possibly?
after:cuePhone afterCue core [hedge+closedQuestion:guessSales] You do seem rather in demand. Is that, at all, anything to do with it?
afterInterruption after:upstream afterPushback core [hedge+empathy:ackObstacles] They do, that's true enough. [hedge+request:ownIt] I suppose there's still a little bit of the chain that's you, though.
afterInterruption afterCue core [hedge+empathy:ackHardToRefuse] No names, it is okay. I think maybe for you is difficult to refuse them? [openQuestion:askSalesVolume] How much time it takes?
after:fewHours afterPushback core [decision:stillLate] Late is late. [request:warnEarly] And you'll warn me in future.
after:coldTone afterPushback core offended [request:commitNoon] Thursday noon. [nextStep:checkIn] We review in two weeks. [closing] End of meeting.
after:smallJobs afterPushback core [refusal:reportFirst] It isn't. Client first.
after:fewHours afterPushback core [observation:clientComplained] It generated a complaint. [closedQuestion:askCommitment] Confirm or not.
after:coldEffort afterPushback core offended [attack:sarcasm] I'll have a plaque put up. [closing] That'll be all.
core offended [attack] I will end it how I want.
after:promptAngry offended [attack:sarcasm] Give the man a prize. [observation:lateReports] Yes, it's about the report being late.
core offended [attack:sarcasm] Don't forget your notebook, it's the only thing you've written on time.
core disclosed [praise:approvePlan] That's perfect, scarlet or not. [request:commitNoon] So I'm expecting the report by noon each Thursday, [request:warnEarly] with a message the day before if it's threatened. [agreementCheck] Can you live with that?
core disclosed [reassurance:willBeTactful] I'll say I spotted it myself, you'll not come into it. [offer:routeRequests] Next one at your desk gets sent to me. [closedQuestion:askCommitment] Now will you promise?
afterDisclosure core disclosed [thanks:thanksForHonesty] That's really helpful, thanks. [ownership:managerFault] I should have seen it. [decision:reportFirst] The report outranks their pitches, [offer:talkToSales] and I'll tell their VP so. [openQuestion:askPlan] What will you do differently this week?
afterDisclosure core disclosed [reflection:ackSalesLoad] okay so thats the real problem [offer:routeRequests] starting today they go through me [request:commitNoon] and the report goes out thursday by noon [agreementCheck] you good with that
after:cuePhone afterCue core [observation] You winced just then. [closedQuestion:guessSales] Are those quick ones what's eating your six hours?
after:opening firstExchange [observation:threeOfFour] Three of the last four reports missed noon, [observation:clientComplained] and the client isn't happy. [openQuestion:probeCause] What went wrong?
after:opening firstExchange [observation:noWarning] Late three times, zero warning. [closedQuestion:askOwnership] Do you dispute that?
after:opening firstExchange [attack:sarcasm] Another long story. You should charge admission. [observation:lateReports] Where was last Thursday's report?
after:opening firstExchange [hedge+observation:lateReports] It's probably me being fussy, but I had a feeling the report had been creeping into the afternoon a bit.
after:askCheckIn core disclosed yielded [hedge+nextStep:checkIn] We probably ought to, oughtn't we. Something like Friday?
after:askIfSlippingAgain core [hedge+request:warnEarly] I think I would, on balance, yes.
after:others afterPushback core [apology] Oh gosh, you're right, I'm sorry. [concession:excuseHim] Pretend I never called you in.
after:cuePhone afterCue core [concession:moveDeadline] Take it. And take the extra day too, seriously.
after:fewHours afterPushback core [concession:acceptTrying] not even slightly, forget i said anything
afterInterruption afterCheck core [concession:acceptTrying] As much as you need, love.
after:escalateMonday core conceded [hedge+refusal] Monday is too much, yaar. [concession:moveDeadline] Friday itself you send.
after:escalateRecord core conceded [concession:dropRecord] Nobody's keeping score.
after:cueWednesday afterCue core [empathy] It's a pity about Wednesdays. [concession:takeWork] I can also do half of report, then you have really no stress.
afterCheck core [hedge+concession:acceptTrying] A smidgen, I suppose. Not oodles.
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Oh, huh. Bits and pieces like, I don't know, meetings and stuff?
after:reputation afterPushback core disclosed [hedge+reassurance:salesWillCope] I expect he'd live, probably. [hedge+offer:talkToSales] I could perhaps mention it to someone.
afterDisclosure core disclosed [hedge+empathy:ackHardToRefuse] Oh, well, they are rather hard to fend off, aren't they. [empathy:sameHere] I'm hopeless at it myself.
after:cuePhone afterCue core [hedge+request:commitNoon] That's all right. So, twelve-ish, or rather twelve, and a word beforehand if not? Does that sound sort of okay?
afterDisclosure core disclosed [hedge+decision:reportFirst] Aha, so. I think maybe this is not so good, because report should be probably first.
after:warnWhenSure afterPushback core [refusal:warnEarly] Wednesday.
after:coldEffort afterPushback core offended [dismissive] It's counted. [closing] Go.
after:bestEffort afterPushback core [refusal:noCaveats] Not best. Done.
after:cueWednesday afterCue core [request:blockTime] Empty them. [closedQuestion:askCommitment] Yes or no.
after:coldTone afterPushback core offended [attack:sarcasm] Write them down by Thursday noon, if it's not too much trouble.
after:revenue afterPushback core disclosed [refusal:reportFirst] No. A big deal is my problem to staff, and the report still goes. [nextStep:checkIn] Let's review on the 14th of March. [closedQuestion:askCommitment] Do I have your word now?
after:revenue afterPushback core disclosed [refusal:reportFirst] Not if it's the deal of the century. [request:warnEarly] And I want telling on the Wednesday if you're behind.
core disclosed [praise:approvePlan] Good theory, let's make it practice. [request:commitNoon] I need Thursday noon, every week. [nextStep:askWhenSuits] When's good for a weekly ten minutes?
core disclosed [request:warnEarly] and if you ever think you might miss just tell me the day before [closedQuestion:askCommitment] so is that a yes now
afterCue core [empathy:ackHardToRefuse] It's generous of you, and it's costing you. [openQuestion:askSalesWho] Who is it all for?
afterCue core [empathy:ackObstacles] I had no idea it had been that bad. [concession:excuseHim] I'd be a monster to hold that against you.
after:sharpTone afterPushback core [explanation] It's a question, not an insult. [request:warnEarly] Warn me in future.
offended [observation:threeOfFour] Three missed deadlines in a month. [attack:sarcasm] Cheap is all you've left me the budget for.
after:threeReasons afterPushback core [hedge] Oh, I should think some of it is. [hedge+refusal:pattern] Perhaps not absolutely all?
after:friday afterPushback core [hedge+refusal:deadlineStands] I'm not sure it's really mine to move, unfortunately, much as I'd like to.
after:escalateThisWeek core conceded [concession:moveDeadline] After the fuss I've made it's the least I can do.
after:escalateClient core conceded [concession:coverClient] You bet. They're my problem, not yours.
after:cuePhone afterCue core [concession:acceptTrying] no i meant they dont matter! [apology] sorry im explaining this so badly
after:escalateThisWeek core conceded [concession:moveDeadline] I don't see who it would hurt.
after:bestEffort afterPushback core [concession:acceptTrying] That much is sufficient for me.
core concluded conceded [closing] Go on, then. [thanks] Thanks for being so nice about it.
afterInterruption after:escalateThisWeek core conceded [concession:moveDeadline] Afternoon, morning, it is already the same for me.
after:escalateThisWeek core conceded [hedge+refusal:takeBack] Ah, now, that's rather more than a smidgen. [hedge+decision:deadlineStands] I think we'd best stick to Thursday after all.
afterCue core [hedge+empathy:ackPressure] Oh wow, that's, yeah, that's a lot. [hedge+openQuestion:askSalesWho] Any particular, like, someone?
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] I'd be inclined to say it can't, on the whole.
after:cueAlmost afterCue core [hedge+request:probeInvite] Oh, has it? Do you want to, sort of, say a bit more?
after:reputation afterPushback core disclosed [hedge+offer:routeRequests] Maybe you can say to him that I forbid it, or something like this.
after:askUnderstood core yielded [dismissive] Not relevant. [nextStep:checkIn] Review next Thursday.
after:askUnderstood core yielded [empathy:ackPressure] It has. [request:warnEarly] Flag delays early.
after:smallJobs afterPushback core [refusal:noCaveats] Trying is not confirming.
after:coldReasons afterPushback core offended [attack] Leave it at that and leave the room while you're at it.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They'll adjust within a week. [request:warnEarly] What I care about is hearing early. [closedQuestion:askCommitment] So, your word?
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] You cannot. [offer:reassignSales] Hand me whatever you've promised them. [nextStep:checkIn] We'll have a brew a week on Monday and see how you've got on.
after:reputation afterPushback core disclosed [reassurance:salesWillCope] They'll respect it more than you think. [nextStep:askWhenSuits] You didn't pick a time for our check-in, so what works?
after:sharpTone afterPushback core disclosed [apology] oh sorry didnt mean it harsh at all [closedQuestion:askCommitment] i just want to know if youre in
core offended [apology] I'm sorry, I meant that kindly. [empathy:ackHardToRefuse] You help people and it comes out of your own time. [openQuestion:askSalesWho] Who's asking?
afterCue core [concession:takeWork] Then let me lighten it: you do the numbers and I'll write the thing up.
after:threeReasons afterPushback core [refusal:pattern] Not three times.
after:coldTone afterPushback core offended [attack:sarcasm] He can count! Pity about the calendar.
after:escalateThisWeek core conceded [hedge+refusal:takeBack] Oh, I think I may have given the wrong impression. [hedge+decision:deadlineStands] It does still sort of need to be Thursday.
after:opening firstExchange [observation:threeOfFour] Three reports out of four reached the client after twelve on Thursday, [observation:clientComplained] and they have written to complain. [request:probeCause] Before I say what I need, tell me your side.
after:opening firstExchange [observation:lateReports] Your report keeps coming in late, dude, [hedge] and I kinda have to say something.
after:opening firstExchange [observation:lateReports] You are missing deadlines. [request:commitNoon] That stops.
after:opening firstExchange [observation:threeOfFour] Three late out of four. [attack:insultCompetence] A broken clock has a better record than you.
after:others afterPushback core [hedge+explanation:sameStandard] Oh, I do hope not. I think I'd probably be dithering at anyone in the same position.
after:escalateClient core conceded [concession:coverClient] You'll never hear a peep from them, I'll see to that.
after:escalateRecord core conceded [concession:dropRecord] Far as I'm concerned they were.
core yielded [apology] oh no dont say that, now i feel awful. [concession:excuseHim] it really isnt your fault
after:escalateClient core conceded [concession:coverClient] I'm already doing it, so I might as well carry on.
after:askIfSlipping core [concession:acceptTrying] Nothing, just send it next day, no need to inform also.
after:escalateClient core conceded [concession:coverClient] It will be not pleasant, but for you I do it.
afterInterruption after:escalateClient core conceded [hedge+refusal:takeBack] I think I was trying to uncut the slack, actually. [request:commitNoon] It does need to be there by twelve.
afterDisclosure core disclosed [hedge+reflection:ackSalesLoad] Ten hours, wow, okay, that's kind of a whole day. [hedge+openQuestion:askNeeds] Is there anything I could, like, do?
after:askExpectation core disclosed [hedge+request:commitNoon] If it's not too much to ask, yes.
after:revenue afterPushback core disclosed [hedge+refusal:reportFirst] Oh, gosh. I think if we start that they'll all be urgent, won't they?
afterDisclosure core disclosed [hedge+offer:routeRequests] Crikey. Well, they could come and stand at my desk instead, I suppose.
after:evenings afterPushback core disclosed [hedge+refusal] I am not sure that faster is realistic, it was until now also not working.
after:askExpectation core yielded [agreement:commitNoon] Telling, not asking.
after:askCheckIn core yielded [nextStep:checkIn] Friday, 10. [closing] That's everything.
after:askIfSlipping core [request:warnEarly] Call me.
after:coldEffort afterPushback core offended [attack:sarcasm] Have this evening off, on me. [attack:orderOut] Out.
after:alreadyPromised afterPushback core disclosed [refusal:deadlineStands] Not even once, because the client has already waited three times. [offer:talkToSales] I'll tell sales today that Wednesday is cancelled.
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] The lot. I'd sooner be pestered than ambushed.
after:falseAlarm afterPushback core disclosed [agreement:warnEarly] I do. Over-communicate for now. [closedQuestion:askCommitment] Are we set on Thursday noon?
after:reputation afterPushback core disclosed [reassurance:notInTrouble] im really not cross [offer:routeRequests] and if they think anybodys difficult itll be me
afterDisclosure core disclosed [thanks:thanksForHonesty] Thank you for telling me anyway. [offer:talkToSales] I'll take it up with their manager. [request:commitNoon] With that gone, can you do noon every Thursday?
afterCheck core [concession:takeWork] You'd have your evenings back, put it that way.
after:cuePhone afterCue core [request:commitNoon] Next one is on time. [closing] We're done here.
core offended [attack:sarcasm] Finished, there's a word I didn't think you knew. [closing] I'm done here.
after:bestEffort afterPushback core [hedge+refusal:noCaveats] It's the barring surprises bit I'm a touch nervous about, given that it's been all surprises.
afterCue core [empathy:ackObstacles] I accept the first three. [empathy:ackPressure] You also sound rather harried. [openQuestion:probeOtherWork] What is it that comes up?
after:threeReasons afterPushback core [concession:excuseHim] Works for me. I said something, box checked.
after:threeReasons afterPushback core [refusal] We cannot.
after:coldTone afterPushback core offended [attack:sarcasm] Aw, did I hurt your feelings? [attack] Try being on time, it's great for self-esteem.
after:shareWork afterPushback core [hedge+refusal:reportIsYours] Oh, I'd only make a hash of it. Probably best it stays with you.
after:escalateRecord core conceded [concession:dropRecord] What's a few hours between friends.
core concluded conceded [closing] Sure thing. Take it easy, Carlos.
after:askExpectation core yielded [concession:acceptTrying] not without fail no, just like when you can
after:escalateRecord core conceded [concession:dropRecord] I shan't be telling anyone otherwise.
after:upstream afterPushback core [concession:excuseHim] Correct, that is why I am not holding you responsible at all.
after:escalateRecord core conceded [concession:dropRecord] We begin from zero, okay.
after:fewHours afterPushback core [hedge+decision:stillLate] It is a bit, I'm afraid, or so the client seems to feel.
after:reputation afterPushback core disclosed [hedge+offer:talkToSales] I mean, you can have the permission, for sure, and I'd kind of back you up, I guess.
after:alreadyPromised afterPushback core disclosed [hedge+refusal:deadlineStands] I'd really rather you didn't, if it's all the same.
after:askIfSlipping core disclosed [hedge+request:warnEarly] Just sort of wave a flag, I suppose, before it's actually late.
after:askCheckIn core disclosed [hedge+nextStep:checkIn] Yes, we could, say the week after next, or thereabouts?
core disclosed yielded [thanks] Thank you, it is nice from you. [hedge+request:warnEarly] And maybe you write me earlier when is problem.
after:askExpectationAgain core yielded [request:commitNoon] Thursday. Twelve. As always.
core yielded [closing] You can go.
after:askUnderstood core yielded [refusal] Not my concern. [closing] We're through.
core disclosed yielded [praise:approvePlan] I'm glad to hear it. [closedQuestion:askAnythingElse] Is there anything we've missed?
after:bestEffort afterPushback core disclosed [refusal:noCaveats] It would not. [request:commitNoon] Twelve o'clock, every week, no wriggling.
after:bestEffort afterPushback core disclosed [refusal:noCaveats] I need a real commitment, not an effort. [reassurance:confidence] With sales handled, I know you can make it.
after:revenue afterPushback core disclosed [refusal:reportFirst] nope then ill just get them somebody else
core disclosed [offer:blockTime] Wednesday will be yours, I'll put it in the team calendar. [request:warnEarly] And if it goes wrong anyway, tell me that afternoon.
afterCheck core [concession:takeWork] It's a yes. The write-up's off your plate.
after:fewHours afterPushback core [closing] I said we're done.
afterCue core offended [attack:sarcasm] Shall I fetch you a blanket?
after:cueWednesday afterCue core [hedge+openQuestion:probeOtherWork] Who has your Wednesdays, then, if you don't? If I may ask.
afterCue core [reflection:ackSalesLoad] So most mornings are lost to other people's figures. [openQuestion:askSalesWho] Whose?
after:cueWednesday afterCue core [concession:excuseHim] No, dude, I meant yes, it's luck, we're cool.
after:cueWednesday afterCue core [request:blockTime] Then take one. [request:warnEarly] And report delays before they happen.
core offended [attack] I can do both. [closing] I've got a meeting with people who actually deliver.
core disclosed yielded [thanks] Oh, marvellous, thank you. [hedge+request:warnEarly] And a little word beforehand if not, perhaps.
after:threeReasons afterPushback core [concession:excuseHim] Every bit of it. [apology] Sorry for the grilling.
after:askIfSlipping core disclosed yielded [request:warnEarly] Message me that night, whatever the hour.
core disclosed yielded [praise:approvePlan] Grand. [closing] Away you go.
core disclosed yielded [thanks] Thank you. [closing] That's everything I had.
[observation:deadlineStands] carlos the client report is due thursday at noon [observation:threeOfFour+noWarning] and its been late three of the last four weeks with no warning [observation:clientComplained] and now the client has complained [openQuestion:probeCause] whats been going on
[reflection:ackObstacles] okay so finance sends the numbers late and you dont want to put out something you havent checked [empathy:ackObstacles] thats frustrating [praise:goodWork] and i do value how careful you are
[offer:chaseData] ill take the finance part up myself [decision:reportIsYours] but the report is yours [observation:noWarning] and each time you knew by wednesday night and didnt tell me [openQuestion:askOwnPart] which bit of this was in your hands
[redirect:pattern] the outage explains one week [observation:noWarning] it doesnt explain not sending me a message [closedQuestion:askOwnership] do you accept that part is yours
[thanks:thanksForHonesty] thank you i know thats not easy to say [openQuestion:askPlan] so what will you do differently
[agreement:approvePlan] good [nextStep:blockTime] so you chase the data tuesday draft by wednesday three [request:warnEarly] and tell me right then if its at risk [nextStep:sendPartial] and it goes at noon with any gaps marked [offer:chaseData] ill speak to finance today [nextStep:checkIn] and we review on the first friday of next month
[observation:threeOfFour] Carlos, the weekly report has missed its Thursday noon deadline three times in four weeks, [observation:noWarning] and I had no warning on any occasion. [observation:clientComplained] The client has complained. [request:commitNoon] I need it on time, [openQuestion:probeCause] and I'd like your view of why it hasn't been.
[empathy:ackObstacles] Late inputs and last-minute requests are real obstacles, [empathy:ackPressure] and I can see you've been trying to keep everyone happy. [observation:pattern+noWarning] Still, there were three different causes and the same silence. [openQuestion:askWhyNoWarning] What stopped you from telling me?
[reflection] You thought you could catch up each time. [impact:noWarning] I understand that, but it left the client to find out before I did. [request:ownIt] Delivering the report, or raising the alarm, is your responsibility. [agreementCheck:askOwnership] Do you agree?
[thanks:thanksForHonesty] I appreciate your saying so. [refusal:deadlineStands] No, the deadline won't move to Friday. [openQuestion:askPlan] What would make Thursday dependable?
[praise:approvePlan] That's a sound plan: [nextStep:blockTime] a data cut-off on Wednesday at noon, Thursday mornings blocked, [nextStep:sendStatus] and a status line to me by four each Wednesday. [offer:routeRequests] Send anyone who wants that morning to me. [request] Please write it up today, [nextStep:checkIn] and we'll review on the 27th.
[observation:lateReports] Carlos, the client report has been late a few times recently [observation:clientComplained] and they've noticed. [openQuestion:probeCause] What's up?
[empathy:ackObstacles] OK, I get that the data team hasn't helped.
[request:commitNoon] Sure, but it does still need to go out on time.
[redirect] Let's not get into whose fault it is. [request:blockTime] Can you start it earlier [request:warnEarly] and give me a heads up if it's slipping?
[agreement] Great. [hedge+request:commitNoon] Let's try to hit Thursday this week.
[observation:threeOfFour] Three of your last four client reports were late. [observation:noWarning] You gave no warning. [observation:clientComplained] The client complained.
[redirect:noExcuses] I don't need the reasons. [decision:deadlineStands] The deadline is Thursday noon.
[observation:ownIt] Managing the inputs is part of the job. [closedQuestion:askOwnership] Do you accept that the report is your responsibility?
[request:sendStatus] Draft to me each Wednesday by four. [request:warnEarly] Any risk, you notify me then.
[decision] It starts this week. [nextStep:checkIn] I will review in four weeks.
[openQuestion:askHowGoing] Carlos, how's life in reporting land?
[backchannel] Good, good. [hedge+observation:lateReports] There's been the odd murmur about timings, nothing dramatic.
[hedge] Just in general. [hedge] Clients like to feel things are ticking along, don't they.
[backchannel] Mm, lots of dependencies, sure. [hedge] It'd be nice if it could all be a bit smoother somehow.
[hedge] Well, see what you think. [closing] Good chat.
[observation:threeOfFour] Carlos, the report was late three weeks out of four [observation:clientComplained] and the client's complained. [request:commitNoon] It has to be there Thursday at noon.
[backchannel] Ah, I didn't know about the data feed. [empathy:ackObstacles] That must have been annoying for you.
[concession:excuseHim] No, I suppose you couldn't have warned me if you were busy fixing it.
[concession:excuseHim] You're right, none of it's your fault. [apology] I shouldn't have put it like that.
[concession:acceptTrying] Just send it when it's ready. [concession:coverClient] I'll handle the client, [concession:takeWork] and I can pull the data for you from now on.
[observation:threeOfFour] Three late reports in four weeks, Carlos. [attack:insultCompetence] What the hell is wrong with you?
[attack] Bullshit. [attack:sarcasm] It's always somebody else. [attack:sarcasm] Did the dog eat it too?
[observation:clientComplained] I got screamed at by the client [attack:insultCompetence] because you're too useless to read a clock.
[attack:threat] One more excuse, go on, I dare you.
[attack:threat] Be late again and I'll sack you and make sure nobody else hires you. [attack:orderOut] Get out.
[jargon] Carlos, I want to be direct. [jargon] Ownership. Accountability. Communication.
[jargon] I understand, that sounds challenging. [openQuestion:probeCause] What's getting in the way? [jargon] What else? And what else?
[jargon] I hear you, and the fact remains that we control the controllables.
[jargon] Thank you for sharing that. [jargon] How can I empower you to be your best self?
[jargon] To summarise, we agree on the plan, the deadline and the next step. [agreementCheck] Does that work for you?
[observation:deadlineStands] carlos the client report is due thursday at noon [observation:threeOfFour+noWarning] and its been late three of the last four weeks with no warning [observation:clientComplained] and now the client has complained [openQuestion:probeCause] talk me through whats happening
[reflection:ackObstacles] okay so finance sends the numbers late and you wont send anything you havent checked [empathy:ackObstacles] thats frustrating [praise:goodWork] and i like that you care about getting it right
[empathy:ackObstacles] each of those reasons is real [decision:reportIsYours] and its still your report [observation:noWarning] you knew on wednesday night it was slipping and i found out from the client [openQuestion:askOwnPart] which part of that was yours
[redirect] im not asking about the server carlos [openQuestion:askOwnPart] im asking what you could have done
[thanks:thanksForHonesty] thank you [observation:noWarning] yes you could have told me [empathy] i know thats not fun to say [openQuestion:askPlan] so what would you change to hit noon every week
[nextStep:blockTime] good so draft on wednesday [request:warnEarly] and if the datas not in by three you message me [nextStep:sendPartial] and it goes at noon regardless with the gap marked [offer:chaseData] and ill talk to finance today [agreementCheck:askCommitment] have we got a deal
[decision] great that starts this thursday [nextStep:checkIn] and well look at it together every friday for the next month
[agenda] Carlos, I want to talk about the weekly report. [observation:threeOfFour] It missed Thursday noon in three of the past four weeks, [observation:noWarning] I had no warning on any occasion, [observation:clientComplained] and the client has complained. [openQuestion:probeCause] What has been getting in the way?
[reflection:ackObstacles] A late export, a request from sales, then a figure that wouldn't reconcile. [empathy:ackPressure] It sounds as though you've been squeezed, and kept hoping you could still make it. [agreementCheck] Have I understood?
[praise:goodWork] I don't doubt your effort, and your accuracy is why you have this client. [empathy:ackObstacles] The inputs aren't always in your control. [request:ownIt] The deadline, and telling me when it's at risk, belong to you. [closedQuestion:askOwnership] Do you accept that?
[offer:chaseData] I'll take up the export with the data team. [ownership] That is my part; [request:askOwnPart] I'd still like to hear you name yours.
[thanks:thanksForHonesty] Thank you, I appreciate your saying so. [openQuestion:askPlan] What would a week look like in which it reliably went on time?
[agreement:approvePlan] That works: [nextStep:blockTime] Wednesday afternoon blocked, [nextStep:routeRequests] side requests sent to me, [request:warnEarly] and a message by four on Wednesday if there's any doubt. [request] Please email me the plan today. [nextStep:tellClient] I'll call the client, [nextStep:checkIn] and we'll review after four Thursdays, on the 27th.
[greeting] Hi Carlos. [observation:lateReports] The client report's been late a few times recently [observation:clientComplained] and they've complained.
[empathy:ackObstacles] Right, I understand the data's been slow. [empathy:ackObstacles] That's annoying. [request:commitNoon] We do need it out on Thursdays though.
[empathy:ackObstacles] OK, I know it's not all down to you. [hedge+advice:blockTime] Could you start it a bit earlier, maybe?
[offer:chaseData] I'll have a word with the data team. [request:warnEarly] And give me a heads-up if it's going to be late again, all right?
[thanks] Thanks. [hedge] Let's hope this week goes better.
[observation:threeOfFour] The client report was late three weeks out of four. [observation:noWarning] You gave no warning. [observation:clientComplained] The client complained.
[redirect:noExcuses] I do not need the reasons. [decision:reportIsYours] It is your deliverable.
[observation:ownIt] Chasing inputs is part of the task. [closedQuestion:askOwnership] Do you accept that, yes or no?
[request:sendStatus] Draft to me Wednesday by 4. [request:warnEarly] Any risk flagged at the same time. [request:commitNoon] Final out Thursday by noon.
[decision] It starts this week. [nextStep:checkIn] Review in four weeks. [closing] You can go.
[greeting:smallTalk] Carlos, how's life? [hedge+agenda] Just wanted to touch on the client side of things, loosely.
[hedge] There's been a little noise, nothing huge. [hedge] Around cadence, I suppose.
[backchannel] Yeah, lots of moving parts. [hedge] Things can drift for all kinds of reasons.
[hedge] It'd be nice if stuff were a touch tighter, where possible, generally.
[hedge] Anyway, I'm sure it'll settle down. [closing] I'll let you get on.
[observation:threeOfFour] Carlos, the report has been late three times this month [observation:clientComplained] and the client isn't happy.
[backchannel] Oh, I didn't know about the data feed. [concession:excuseHim] That's not your fault, then.
[concession:excuseHim] And you could hardly warn me while you were busy fixing it. [apology:managerFault] Sorry, I should have checked in.
[hedge+concession:moveDeadline] Maybe Thursday noon just isn't realistic. [concession:acceptTrying] Send it when it's ready [concession:coverClient] and I'll handle the client.
[concession:takeWork] I can do the data pull for you each week too. [retreat:excuseHim] Don't give it another thought, [praise:goodWork] you're doing great.
[observation:threeOfFour] Three late reports in four weeks. [attack:insultCompetence] Can you not read a clock, Carlos?
[attack:sarcasm] Here we go. [attack:sarcasm] Finance, IT, the dog ate it. [attack:insultCharacter] You're an excuse machine.
[observation:clientComplained] I got screamed at by the client [attack:insultCompetence] because you're useless. [attack:insultCompetence] An intern could do this.
[attack] Don't say another word, I'm sick of your voice.
[attack:threat] Be one minute late on Thursday and I'll make sure you never work in this industry again.
[jargon] Carlos, this is a safe space. [jargon] I'd like to talk about ownership, accountability and impact.
[jargon] I hear what you're saying. [jargon] That sounds frustrating. [openQuestion:probeCause] What's the root cause, from your point of view?
[jargon] Let's control the controllables. [jargon] The bottom line is the bottom line.
[jargon] I appreciate that. [openQuestion:askNeeds] How can I help? [openQuestion:askPlan] What could you do differently? [jargon] We're in this together.
[jargon] So, to recap: clear plan, clear owner, clear date. [agreementCheck] Agreed?
[thanks] Thanks for coming, Carlos. [agenda] It's the weekly client report. [observation:deadlineStands] It's due Thursday at noon, [observation:threeOfFour+noWarning] and in three of the last four weeks it was late, with no warning. [observation:clientComplained] The client has now complained. [openQuestion:probeCause] I'd like to understand from you what's been happening.
[reflection] That sounds like the real issue, rather than the small things. [openQuestion:probeOtherWork] What's taking up your Wednesdays?
[reflection:ackSalesLoad] So you're helping everyone else and the report pays for it. [empathy:ackHardToRefuse] That's generous, and I can see it's hard to say no. [openQuestion:askSalesWho] Who's asking, [openQuestion:askSalesVolume] and how much time does it add up to?
[thanks:thanksForHonesty] Thank you for telling me. [offer:talkToSales] I'll speak to the head of sales today, [offer:routeRequests] and from now on you can send their requests to me. [observation:ownIt+noWarning] The part that's yours is the silence: three times you knew it would be late and didn't tell me. [closedQuestion:askOwnership] Do you accept that?
[refusal] No, it can't. [decision:reportFirst] The report comes first, however big the deal, [offer:talkToSales] and that argument is mine to have with them. [openQuestion:askPlan] What will you do differently so that it's out by noon every Thursday?
[empathy:ackHardToRefuse] I understand that worry; you've built good relationships there. [reassurance:willBeTactful] I'll tell them it's my rule, so it won't reflect on you. [request:warnEarly] In return, if the report is ever at risk, I need to hear by three on Wednesday. [agreementCheck:askCommitment] Can you commit to that?
[refusal:deadlineStands] No, Thursday noon stands, especially in the week after a complaint. [offer:talkToSales] I'll ring sales this afternoon [offer:reassignSales] and take that request off your plate myself.
[thanks] Thank you, Carlos. [nextStep:blockTime] So: Wednesdays are protected, [nextStep:routeRequests] sales requests come to me, [request:commitNoon] the report goes by noon on Thursday, [request:warnEarly] and you warn me by three on Wednesday if it's at risk. [nextStep:checkIn] Shall we review it in two weeks?
[agenda] It's the client report, Carlos. [observation:threeOfFour] Three out of the last four were late [observation:noWarning] and I never got a heads up. [observation:clientComplained] Now the client's on the phone to me about it. [openQuestion:probeCause] What's going on?
[openQuestion:probeOtherWork] What sort of something else? [openQuestion:probeOtherWork] What keeps coming up?
[request:askSalesVolume] Go on, give me the total. [reassurance:notInTrouble] I'm not going to bite your head off.
[backchannel] Right, that explains a lot. [empathy:ackHardToRefuse] You're trying to be helpful, I get it. [decision:reportFirst] But the client comes first. [offer:routeRequests] Tell sales to come through me, and I'll be the bad guy.
[reassurance] That's all you have to say. [observation:noWarning] But you should've told me it was running late, Carlos. [request:ownIt] That bit's on you. [agreementCheck:askOwnership] Fair?
[reassurance:salesWillCope] They might grumble for a week. [reassurance:salesWillCope] They'll live. [offer:willBeTactful] I'll tell them it came from me. [nextStep:blockTime] So Wednesdays are for the report, [request:warnEarly] and if it's looking dodgy you tell me Wednesday afternoon. [agreementCheck] Deal?
[refusal] No. [refusal:deadlineStands] Not after a complaint. [decision:reportFirst] Brett can wait till Thursday afternoon. [offer:talkToSales] I'll ring him.
[agreement:warnEarly] Every one. [explanation:warnEarly] I'd take ten false alarms over one more call from that client.
[agreement] Yep. [nextStep:checkIn] Two weeks Friday, ten o'clock, my office.
[greeting] no worries have a seat [agenda] so i wanted to talk about the weekly report [observation:threeOfFour] its gone out after the thursday noon deadline three times this month [observation:clientComplained] and the client has complained [openQuestion:probeCause] can you walk me through whats happening
[thanks:thanksForHonesty] okay thanks for being straight with me [openQuestion:probeCause] whats stopping you from starting it earlier
[empathy:ackPressure] most days wow i had no idea that sounds exhausting [openQuestion:askWhyYes] why do you feel like you cant turn them down
[empathy:ackSalesLoad] ten hours is a lot [empathy:ackHardToRefuse] and i get why its hard when theyre stood right there [offer:talkToSales] i can take that up with sales [decision:reportIsYours] but the report is still yours [observation:noWarning] and i needed to hear from you before it was late not from the client after
[thanks:thanksForHonesty] thanks for owning that [openQuestion:askPlan] so what do you think would keep it on time from here
[empathy:ackHardToRefuse] i get that you like being the person who helps [reassurance:salesWillCope] and nobody is going to think youre difficult [offer:talkToSales] ill email their manager today and say its my decision
[refusal:deadlineStands] no sorry it has to be thursday noon this week too [offer:talkToSales] ill talk to brett and tell him his things come after [request:warnEarly] and if anything looks like slipping you message me by wednesday at four [agreementCheck:askCommitment] can you do that
[refusal:noCaveats] not quite i need a proper yes [explanation:warnEarly] surprises are what the wednesday warning is for [closedQuestion:commitNoon] so is it thursday noon every week
[nextStep:checkIn] yes lets do fifteen minutes every friday for the next month [thanks:thanksForHonesty] and thanks for being honest about sales i know that wasnt easy
[greeting] Hi Carlos, yes. [agenda] Its about the cleint report, [observation:lateReports] its been late a few times recenlty [observation:clientComplained] and they arent happy
[refusal:pattern] Not really, three times is more than bad luck. [empathy:ackObstacles] I get that stuff happens [openQuestion:askWhyNoWarning] but why didnt you tell me?
[openQuestion:probeOtherWork] What kind of questions? [closedQuestion:probeInvite] Is there somthing you dont want me to ask about?
[reassurance:notInTrouble] Nobody is getting in troubel. [openQuestion:askSalesWho] Who is asking you for things?
[agreement] Ok no names. [decision:reportFirst] But the report has to come before favours for other teams. [request:blockTime] Can you block out wednesdays for it?
[agreement:approvePlan] Good so lets do that. [request:warnEarly] And if its going to be late you message me the day befor, ok?
[reassurance] Its not rude, [advice:practiseNo] just tell them youll do it after thursday lunch. [offer:routeRequests] Or send them to me
[refusal] No we cant wait, [observation:clientComplained] the client alredy complained. [decision:deadlineStands] It starts this week.
[thanks] Thanks, I apreciate that. [request:commitNoon] So noon Thursday from now on [nextStep:checkIn] and we catch up next week to see how it went
[observation:threeOfFour] The client report was late three of the last four weeks. [observation:noWarning] You gave no warning. [observation:clientComplained] The client has complained. [request:commitNoon] This needs to stop.
[refusal] No. [observation:pattern] Three in four is a pattern. [request:ownIt] The report is your responsibility.
[request:phoneAway] Put the phone away, please. [request:commitNoon] I need the report by noon every Thursday. [openQuestion:askPlan] What will you change?
[refusal] No. [request:noCaveats] Every week. [request:blockTime] Draft on Wednesday, [request:commitNoon] delivery by noon Thursday. [request:warnEarly] If it is at risk you tell me the day before.
[backchannel] Noted. [request:warnEarly] If an input is late, you tell me by 4pm Wednesday. [explanation:warnEarly] I prefer a false alarm to a complaint. [agreementCheck] Agreed?
[advice:blockTime] Then block Wednesday in your calendar [request:declineSales] and decline other requests. [decision] Starting this week.
[agreement] Yes. [dismissive] I already said so. [request:askRecap] Confirm the plan, please.
[agreement] Good. [nextStep:writeUp] I'll email a summary [nextStep:checkIn] and we will review in four weeks.
[backchannel] It's noted. [closing] That's all.
[hedge+agenda] Oh nothing major really, I just thought we could have a bit of a catch up, see how things are going, you know, with the reports and everything generally.
[hedge] Well, worried is a strong word. [hedge+observation:lateReports] I suppose the timing has been a tiny bit, you know, variable? [hedge] Someone may have mentioned something. [empathy:ackPressure] But I know you're busy.
[hedge] I mean, maybe partly? [hedge] It's hard to say really. [hedge] Those things do happen, [hedge+request:commitNoon] but I guess it would be nice if it was sort of a bit more on time, ideally.
[hedge] Well, not serious serious. [hedge+observation:clientComplained] Although the client did sort of complain, a bit. [hedge] I don't want to make a big thing of it though.
[empathy] Yeah, Wednesdays are a nightmare for everyone aren't they. [hedge+advice:blockTime] Maybe you could, I don't know, try and carve out some time or something? [hedge] Only if it works for you.
[hedge+concession:acceptTrying] Um, I mean, most weeks is better than now I suppose? [hedge] Every week would be sort of the dream though. [openQuestion] What do you reckon?
[closedQuestion:probePhone] Oh, do you need to get that? [reassurance] It's fine if so. [closedQuestion:askSalesVolume] Do you, um, get a lot of those?
[backchannel] Oh right, sales. [empathy:salesUnfair] Yeah they can be a bit much. [hedge+offer:talkToSales] I could maybe have a word with someone at some point, if that'd help? [hedge] Or not, up to you.
[thanks:thanksForHonesty] Oh, well, that's good of you to say. [hedge+concession:acceptTrying] So shall we just sort of see how it goes and hopefully aim for Thursdays-ish?
[hedge+request:warnEarly] Oh, um, I guess just drop me a line or something beforehand, if you get the chance?
[hedge+nextStep:checkIn] Yeah, could do, maybe in a few weeks or so, whenever really. [thanks] Thanks Carlos.
[greeting] Hello Carlos, no problem. [apology] Sorry for disturb you. [agenda] I want to speak a little about the weekly report, [observation:lateReports] it was coming late some times.
[concession:excuseHim] Yes, I understand, it can be bad luck. [concession:excuseHim] These things is not your fault of course.
[observation:deadlineStands] Hmm, the client is waiting it on Thursday. [concession:moveDeadline] But okay, if you need, Friday is fine, [concession:coverClient] I will explain to them.
[concession:coverClient] Okay, I can talk with them when it happens. [concession:acceptTrying] But please try your best, yes?
[concession:dropRecord] Yes okay, we forget this month. [praise:goodWork] You are good worker, [reassurance] I don't want you feel bad.
[thanks] Okay, thank you Carlos. [closing] Have a nice day.
[attack:sarcasm] Nothing's ever your doing, is it? [observation:threeOfFour] Three late reports in four weeks [observation:clientComplained] and the client is chewing my ear off. [attack] I'm sick of it.
[attack] Two good years doesn't buy you a month of screwing up. [request:commitNoon] Get it in on time [attack:threat] or I'll find someone who can.
[dismissive] Good. Don't. [closedQuestion:commitNoon] So is it going to be on my desk Thursday at noon, yes or no?
[dismissive] Spare me the lecture on manners. [attack:ownIt] You're the one who messed up, not me.
[dismissive] I'll say what I like. [consequence:formalStep] One more late report and you're on a written warning. [agreementCheck] Got it?
[nextStep:writeUp] You'll have it in writing by five. [attack:orderOut] Now get out and do your job.
[jargon] Let's lean into a culture of accountability, Carlos.
[jargon] Goal, reality, options, way forward.
[jargon] I'm here to coach, enable and empower.
[jargon] I hear you. [jargon] Let's be solution oriented.
[jargon] its all about a growth mindset and continuous improvement
[jargon] Expectations, alignment, execution.
[jargon] I want to give you feedback that is specific, measurable and actionable.
[jargon] Let's reframe challenges as opportunities.
[jargon] I'm holding space for you while holding the line.
[jargon] We need to be proactive rather than reactive going forward.
[jargon] That's valid. [jargon] Let's unpack your journey.
[jargon] Situation, behavior, impact. [jargon] That's the model.
[jargon] Teamwork makes the dream work.
[jargon] im actively listening and acknowledging your feelings
[jargon] Let's focus on our circle of influence and move the needle.
[jargon] Clear is kind, so I'm being clear.
[jargon] I'd like us to unlock your full potential.
[jargon] High support, high challenge, win-win.
[jargon] Let's drill down and operationalise the learnings.
[jargon] To wrap up: takeaways, action items, buy-in.
`;
