/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Carlos, come on in. [agenda] I want to talk about the weekly client report.
[thanks] Thanks for stopping by. [agenda] We need to discuss deadlines.
[greeting] Carlos, how's it going, mate?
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
[agreementCheck] Can I count on you?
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
[greeting] Hey there, have a seat. [greeting] Want a coffee?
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
[request:checkIn] Send me a one-line status every Wednesday, even when it's all green. [agreementCheck] Is that doable?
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
[reflection] You just said something about keeping everybody happy. [openQuestion:probeOtherWork] Who is everybody?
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
[reassurance:noShame] I promise they won't think any less of you. [offer:talkToSales] And if anyone grumbles, I'll deal with them.
[refusal:noCaveats] I need something firmer than your best. [request:commitNoon] Will it be with the client by noon on Thursday, yes or no?
[thanks:thanksForHonesty] I appreciate you taking responsibility. [request:warnEarly] The other thing I ask is a warning whenever it's in doubt. [nextStep:checkIn] We'll review things on the twentieth.
[agenda] I have a concern I want to raise directly. [decision:deadlineStands] The client report is due each Thursday at midday. [observation:threeOfFour] Three of the last four arrived after that. [openQuestion:probeCause] Can you help me understand what's happening?
[agreement] That may well be true. [redirect:pattern] I'm less interested in any single week than in what they add up to.
[redirect:sameStandard] If others are missing deadlines, that's a conversation I'll have with them. [redirect] Right now I want to focus on this report.
[openQuestion:askGoodWeek] One of the four did go out on time, so what was different about that week?
[reflection] Interesting that it worked when the building was empty. [openQuestion:probeOtherWork] Who normally comes by?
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
[praise:goodWork] I've every confidence in you. [decision:reportFirst] Just remember that the report outranks everything on a Wednesday.
[nextStep:checkIn] How about we regroup on Thursday afternoon once it's gone out? [nextStep:writeUp] I'll note down what we've agreed.
[reassurance] We're in a good place. [closing] Go and get some lunch.
[greeting] Right, Carlos, sit yourself down. [observation:threeOfFour] Report's been late three weeks in four. [impact:clientComplained] Client's kicking off.
[refusal] Nope. [observation:pattern] Once is bad luck, three's a habit.
[decision:deadlineStands] Noon Thursday, end of story. [openQuestion:probeCause] What's the actual holdup?
[empathy:ackPressure] You look done in, mate. [openQuestion:probeOtherWork] Who's pinging you?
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
[offer:talkToSales] I'll sort Brett out. [reassurance:noShame] He'll get over it.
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
[empathy:ackHardToRefuse] I'm terrible at saying no myself, so I do sympathise. [offer:routeRequests] Maybe you could send them over to me and I'll say it?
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
[closedQuestion:askSalesWho] Does their boss know they're doing this? [closedQuestion:askSalesWho] What sort of thing do they want?
[advice:blockTime] Could you maybe hide in a meeting room on Wednesdays with your chat turned off?
[request:commitNoon] Anyway the main thing is I really do need it there by twelve. [closing] Oh, I've got another meeting, I have to dash.
[observation:lateReports] so carlos the weekly report hasn't been making it out by the deadline [impact:clientComplained] and the client got in touch about it
[empathy:ackObstacles] yeah i get that the system was playing up [redirect:pattern] but i don't want to get into the weeds on each one
[empathy:ackPressure] you seem really under the cosh [openQuestion:probeOtherWork] what else have you got going on
[thanks:thanksForHonesty] okay thanks for being open about it [offer:routeRequests] just forward all of that to me from now on
[request:commitNoon] i need it done by thursday midday [request:warnEarly] and if it's not going to be then tell me wednesday
[nextStep:checkIn] let's have a chat friday morning and see how it went [agreementCheck] sound okay
[greeting] How was your weekend? [offTopic] Did you see the match?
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
[empathy:ackHardToRefuse] I know you care what they think of you. [reassurance:noShame] Having limits won't make you difficult. [offer:talkToSales] I'll explain to them that it's my decision.
[openQuestion:askOwnPart] Knowing all that, what would you say your own contribution was?
[thanks:thanksForHonesty] Thanks for owning it so plainly. [request:commitNoon] Will you commit to getting it out by noon from this week?
[request:warnEarly] Come and find me the minute you suspect it won't make it. [nextStep:checkIn] I'd like us to meet on Wednesday at four to see where it stands.
[agenda] I'll get right to the point. [observation:lateReports] The client's weekly numbers haven't been arriving when they should. [impact:impact] It's starting to hurt the relationship.
[refusal] I wouldn't call it that, no. [observation:pattern] When it happens three times, something else is going on. [openQuestion:probeCause] What's the common thread?
[refusal:deadlineStands] A later deadline would just move the problem. [openQuestion:probeCause] I'd rather find out why this one isn't working.
[empathy:ackPressure] That sigh tells me it's been wearing on you. [openQuestion:probeOtherWork] Who thinks you're incredibly fast?
[reassurance:noShame] You won't sound feeble to me. [openQuestion:probeInvite] Try me.
[empathy:ackHardToRefuse] It feels good to be the person people turn to. [decision:reportFirst] But it can't be at the cost of your core work.
[refusal] No, I don't want you staying later. [offer:prioritise] I want fewer things on your list, so let's prune it together tomorrow.
[offer:routeRequests] You don't have to resist anybody, just hand them to me. [praise:goodWork] And I'd bet on you.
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
[closedQuestion:askSalesWho] What do they usually need from you? [observation:salesUnfair] They could get that from the dashboard.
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
[openQuestion:probeInvite] That didn't look like nothing. [openQuestion:probeOtherWork] Who keeps messaging you?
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
[openQuestion:probeOtherWork] Who are you trying to keep happy? [empathy:ackPressure] It sounds like a strain.
[openQuestion:probeOtherWork] Another one of what? [empathy:ackPressure] You're obviously in demand.
[openQuestion:probeOtherWork] Can you give me an example of these odds and ends? [openQuestion:probeOtherWork] Who are they for?
[openQuestion:probeOtherWork] Who is it that stops by? [openQuestion:probeOtherWork] And what do they want?
[openQuestion:probeOtherWork] Take me through last Wednesday hour by hour. [silence] In your own time.
[openQuestion:probeOtherWork] Have you got too much on? [openQuestion:probeOtherWork] What are you producing besides the report?
[openQuestion:probeCause] If it isn't technical, what kind of problem is it? [empathy] I can tell this is awkward.
[openQuestion:probeCause] Why is there no slack? [empathy:ackPressure] You sound as if you're permanently catching up.
[openQuestion:probeCause] Setting the glitches aside, what's underneath? [empathy:ackObstacles] I'm sure they were maddening.
[openQuestion:probeCause] So what's the rest of the story? [reassurance:notInTrouble] I'm on your team here.
[openQuestion:probeCause] What makes you hesitate to promise? [empathy] You seem uneasy.
[openQuestion:probeCause] What's stopping you from getting it done? [openQuestion:askNeeds] How can I make it easier?
[openQuestion:askOwnPart] If you set Finance and the feed aside, what's left that's yours? [silence] Think about it.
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
[offer:talkToSales] If Brett sulks, that's for me to manage. [reassurance:noShame] You're not being difficult.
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
[reassurance:noShame] People respect a clear boundary. [reassurance:noShame] Brett will survive.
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
[nextStep:checkIn] Come and see me tomorrow afternoon with an update. [agreementCheck] Okay?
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
[redirect:pattern] Park the explanations for a minute. [request:ownIt] Tell me you see that it's your deadline.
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
[openQuestion] Any questions for me? [openQuestion] Anything you want to add?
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
[refusal:bothMatter] That's a false dilemma. [refusal:bothMatter] It isn't either accuracy or timing. [praise:goodWork] You can do both, I've watched you.
[empathy:ackPressure] You winced just then. [empathy:ackPressure] It looks as if you're under siege. [openQuestion:probeOtherWork] What do all these people want from you?
[openQuestion:probeInvite] I can't help with something I don't know about. [reassurance:notInTrouble] No blame attached. [openQuestion:probeCause] What's truly behind it?
[reflection:ackSalesLoad] That explains a great deal. [reflection:ackSalesLoad] Those little asks add up fast. [empathy:ackHardToRefuse] Your heart is clearly in the right place. [offer:routeRequests] Let me be the gatekeeper from here.
[reassurance:noShame] They'll respect you more for it. [reassurance:noShame] Saying no doesn't make you a bad colleague. [request:commitNoon] Now, I need Thursday noon to be certain.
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
[empathy:ackHardToRefuse] Oh, I've been there myself. [empathy:ackHardToRefuse] They can be awfully persuasive. [reassurance:noShame] Please don't beat yourself up.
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
[empathy:ackPressure] sounds like youre really slammed [openQuestion:probeOtherWork] who keeps texting you [openQuestion:probeInvite] you can be real with me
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
[closedQuestion] Is that your phone? [openQuestion:probeOtherWork] Do you need to get that, who is it? [empathy:ackPressure] You look hunted.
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
[reassurance:noShame] I don't think he'll feel that way. [offer:talkToSales] I'll tell him it was my instruction. [decision:reportFirst] You concentrate on the report.
[praise:goodWork] I believe you can do it. [offer:routeRequests] And when you wobble, point at me. [nextStep:checkIn] We'll look at how many came in on Friday.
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
[agreement:approvePlan] That's a sensible approach. [offer:talkToSales] You'll get the backing. [request:commitNoon] So is that a yes to noon?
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
[openQuestion:probeOtherWork] Who stopped you on the stairs? [openQuestion:probeOtherWork] Does that happen a lot?
[openQuestion:probeOtherWork] What sort of numbers and charts? [openQuestion:probeOtherWork] For whom?
[openQuestion:probeOtherWork] Why would you need to hide on a Wednesday? [openQuestion:probeOtherWork] Who's looking for you?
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
[observation:pattern] That's another excuse. [observation:pattern] You have one for everything.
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
[empathy:ackPressure] You're flat out like a lizard, I can see that. [openQuestion:probeOtherWork] Who's hassling you? [openQuestion:probeInvite] Give it to me straight.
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
[empathy:ackPressure] I hear some weariness in that. [openQuestion:probeOtherWork] Who else are you answering to? [reassurance:notInTrouble] You can be open, there's no penalty.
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
[empathy:ackPressure] I can see it's been a slog. [praise:goodWork] And I know you've been trying. [request:ownIt] Will you own the late ones?
[empathy:ackPressure] You've had a brutal few weeks, I do recognise that. [reassurance:notInTrouble] This isn't me piling on.
[empathy:ackPressure] That's a lot of plates to spin. [openQuestion:probeOtherWork] Which ones don't I know about?
[empathy:ackPressure] Five o'clock before you start, that's rough. [openQuestion:probeCause] How did it get like that?
[empathy:ackPressure] You can't keep everyone happy, and trying must be exhausting. [openQuestion:probeOtherWork] Who's asking the most of you?
[empathy:ackPressure] You seem anxious about that message. [openQuestion:probeOtherWork] What's it regarding?
[reflection] You said your official list. [openQuestion:probeOtherWork] Is there an unofficial one?
[reflection] So Wednesdays are the problem. [openQuestion:probeOtherWork] What's happening on them?
[reflection] Some people think you're fast. [openQuestion:probeOtherWork] Fast at what, and for who?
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
[openQuestion:askGoodWeek] How did the punctual one come about? [openQuestion:askGoodWeek] Was anything missing that week? [openQuestion:probeOtherWork] Who wasn't around?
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
[attack:threat] I'll ruin you if you embarrass me again. [attack:threat] Don't think I won't. [closing] Get out.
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
[refusal:deadlineStands] No, this week too. [request:declineSales] Tell Brett it'll be next week. [reassurance:noShame] He'll cope.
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
[observation:pattern] I'm tired of the excuses. [observation:pattern] I've had enough of your reasons.
[observation:pattern] I'm sick of hearing excuses. [observation:pattern] I'm fed up with the explanations.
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
`;
