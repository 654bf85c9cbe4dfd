/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Carlos, come on in. [agenda] I want to talk about the weekly client report.
[thanks] Thanks for stopping by. [agenda] We need to discuss deadlines.
[greeting] Carlos, how's it going, mate?
[greeting] Good afternoon, Carlos. [agenda] This is regarding the report timelines.
[observation] The report was late three of the last four weeks, and I had no warning any of those times.
[observation] It's due Thursday at noon. [observation] Last week it went out Friday morning.
[impact] The client has complained.
[impact] They walked into their own planning meeting with no numbers, and they rang me about it.
[observation] Three out of four, Carlos. [openQuestion] What's going on?
[impact] When I don't know it's slipping, I can't manage their expectations and we both look unreliable.
[praise] Your analysis is excellent. [observation] It just hasn't been arriving on time.
[observation] In this month the report came late three times and you did not inform to me. [openQuestion] What is the reason?
[openQuestion] Walk me through a typical Wednesday.
[openQuestion] Where does your time actually go?
[openQuestion] What part of this was in your control?
[agreement] Sure, the data feed was slow that week. [redirect] I'm asking about the pattern.
[refusal] I'm not going to go through each week one by one. [openQuestion] What do they have in common?
[empathy] That outage sounds really annoying. [refusal] It doesn't explain why I heard nothing.
[redirect] Let's set finance aside and come back to your part.
[reflection] So one week it was the export, then IT, then a late change. [openQuestion] What could you have done differently?
[closedQuestion] When did you know it was going to be late?
[closedQuestion] Did you tell anyone?
[closedQuestion] How many hours does the report take?
[openQuestion] Is there something else on your plate that I can't see?
[reflection] You mentioned a few other things came up. [openQuestion] What sort of things?
[closedQuestion] Who's been asking you for those?
[reassurance] I'm not calling you lazy. [praise] I know how hard you work.
[reassurance] This isn't a disciplinary and nobody's getting fired. [explanation] I want to find the cause so we can fix it.
[decision] The deadline is Thursday at noon.
[refusal] No, Friday doesn't work. [explanation] The client uses it on Thursday afternoon.
[refusal] I'm not moving it, not even by an hour.
[refusal] I won't be taking it off your hands. [decision] The report is yours.
[refusal] I'm not about to say end of day is close enough. [decision] Noon means noon.
[refusal] "I'll try" isn't enough. [agreementCheck] Can you commit to Thursday at twelve?
[request] If it's ever at risk, tell me by Wednesday lunchtime. [agreementCheck] Will you do that?
[request] Ping me the minute you see a problem. [reassurance] I'll never be cross about an early warning.
[request] Kindly intimate me one day in advance in case of any delay.
[request] I need you to own this.
[request] Just give us a yell if it's going pear-shaped.
[explanation] A heads-up on Wednesday gives me options, and silence gives me none.
[reflection] So sales has been coming straight to you, and you haven't felt able to say no.
[thanks] Thank you for being honest about that. [empathy] It's tough to turn people down when they're standing at your desk.
[empathy] Damn, you've been doing two jobs. [empathy] No wonder you're knackered.
[empathy] That's a crappy spot to be stuck in.
[reassurance] Wanting to be helpful isn't a flaw. [decision] But the client report comes first.
[decision] From today, all sales requests go through me.
[offer] I'll speak to the head of sales so you don't have to be the bad guy.
[advice] You could tell them you'll get to it after Thursday lunch. [reassurance] If they kick off, I'll back you.
[advice] Try blocking out Wednesday afternoon in your calendar.
[advice] Maybe pull the data on Tuesday so there's a buffer.
[offer] We can draft a polite no together if you'd like.
[offer] I'm happy to chase the data team for you, [refusal] but I won't be writing any of the report.
[offer] I can help you rank your priorities every Monday.
[closedQuestion] Roughly how many of these favours do you get a week?
[openQuestion] What makes it hard to push back on them?
[openQuestion] What do you need from me to hit noon every week?
[openQuestion] What will you say the next time a rep asks for a quick one?
[ownership] I should have raised this after the first miss. [apology] I'm sorry I let it build up.
[ownership] I never made the priorities clear, and that bit's on me.
[nextStep] Let's do ten minutes every Wednesday at three for the next month. [agreementCheck] Sound good?
[nextStep] To recap, report by Thursday noon, warning by Wednesday, sales comes to me. [agreementCheck] Agreed?
[nextStep] We'll review how it's gone in two weeks. [nextStep] I'll send the invite today.
[agreementCheck] Are we clear?
[agreementCheck] Can I count on you?
[agreementCheck] Tell me what you're signing up to, so I know we're on the same page.
[consequence] If it's late again without notice, we'll have to start a formal process.
[consequence] Another month like this and I'd need to put it in writing. [reassurance] I don't expect it to come to that.
[impact] Their contract renews in the spring, and this is putting it at risk.
[thanks] I appreciate you owning that. [openQuestion] What's your plan for this week?
[praise] That's a solid plan. [closing] Let's leave it there.
[thanks] Cheers, Carlos. [closing] See you Wednesday.
[closing] That's everything, have a good afternoon.
[agreement] Yes, accuracy matters. [refusal] It's not a choice between right and on time, though.
[refusal] I'm not singling you out, it's the same standard for everybody.
[redirect] We're not talking about anyone else's deadlines right now.
[redirect] Hang on, let me finish.
[agreement] You're right, one of them was on time. [observation] The other three weren't.
[refusal] A couple of hours late is still late. [impact] By then their meeting was over.
[observation] I found out from the client, not from you.
[observation] That's the fourth reason you've given, and each one is about somebody else.
[reflection] You kept hoping you'd catch up, so you didn't flag it.
[reflection] You're worried they'll think you're not a team player. [empathy] I get that.
[backchannel] Okay.
[backchannel] Right, I see.
[backchannel] Hmm. [openQuestion] And what else?
[agreement] Yes, exactly.
[agreement] They did, yes. [observation] Their director emailed me on Monday.
[refusal] No.
[decision] Thursday. [decision] Twelve o'clock.
[apology] Sorry, I snapped there and that wasn't fair. [redirect] Back to Thursday.
[agenda] So, er, this is a bit awkward, but I need to bring up the late reports.
[empathy] I can see you're under a lot of pressure, [refusal] and the deadline still stands.
[refusal] That's not true, the server was back by nine. [observation] I checked the logs.
[closedQuestion] What time exactly did finance send the file?
[refusal] I disagree, the template change was announced a week before.
[closedQuestion] Couldn't you have borrowed another laptop?
[observation] The data team says they delivered on Tuesday. [closedQuestion] Did you open it that day?
[advice] If a figure is missing, send what you have at noon with a note.
[request] Please stop picking up side jobs before the report is out.
[reassurance] You're not in trouble for helping them. [request] I just need to know about it.
[offer] I can push your internal dashboard work back a week, [decision] but the client deadline doesn't budge.
[nextStep] I'll email the sales lead this afternoon and copy you in.
[explanation] Noon is what we agreed with them, because their exec review starts at two.
[concession] Would Friday be easier for you?
[concession] Okay, let's call it end of day Thursday.
[concession] I'll just do it myself this week.
[concession] Send me the raw data and I'll finish it off.
[concession] I suppose I could ask the client for a bit more slack.
[concession] Well, if the data was late, it's hardly your fault.
[concession] Fair enough, sounds like a run of bad luck.
[concession] Just get it in when you can.
[concession] Do your best, that's all I can ask.
[concession] An hour or two here and there won't kill anyone.
[concession] How about I write the summary and you only do the charts?
[concession] Maybe noon was never realistic.
[concession] I can hand the report to someone else if it's too much.
[concession] Let's treat Thursday as more of a target.
[concession] No dramas, I'll cover for you with the client.
[concession] Okay, you submit by Monday, I will manage somehow.
[concession] Perhaps I counted wrong and it was only once.
[concession] Don't worry about warning me, I know you're swamped.
[concession] We can skip the check-in if it feels like micromanaging.
[concession] Alright, trying is good enough for me.
[concession] That all makes sense, I guess there was nothing you could have done.
[concession] I'll stay late on Wednesdays and pull the numbers for you.
[concession] Leave it with me, I'll put the thing together.
[empathy] You've got so much going on. [concession] Take an extra day.
[concession] On weeks when sales needs you, the report can slide.
[concession] We could revisit the due date, I'm open to that.
[concession] The client's fussy anyway, I wouldn't lose sleep over it.
[concession] Fine, two o'clock then.
[concession] Ok, you win.
[concession] If you say it won't happen again, we needn't set anything up.
[concession] I can make half of report, so for you is more easy.
[decision] It has to be noon, [concession] unless you're really busy, obviously.
[concession] Let's forget about it and see if it fixes itself.
[concession] What if we made it fortnightly instead?
[concession] Worst case, I'll jump in and wrap it up for you.
[concession] I'll tell them the delay was mine and we'll say no more about it.
[agreement] Quality does matter, [concession] so take however long it needs.
[concession] Carry on as you are for now.
[concession] I'm probably expecting too much of you.
[concession] Most weeks on time would be plenty.
[concession] Let me think about whether we can shift it.
[concession] First thing Friday, but only for a while, okay?
[retreat] Sorry, I shouldn't have brought it up.
[retreat] I feel awful nagging you about this.
[retreat] Ignore me, I didn't mean to make a fuss. [concession] You clearly have it in hand.
[retreat] Apologies for dragging you in over something so small.
[retreat] I hate to even mention it, please don't be offended.
[retreat] Sorry for troubling you with this, please don't mind.
[retreat] Now I feel bad for asking. [concession] Scrap the whole thing.
[blameShift] Personally I don't mind, but my director is on my back.
[blameShift] It's not me, it's the account team making me say this.
[blameShift] HR requires me to have this chat after three misses.
[blameShift] I don't make the rules, it's just policy.
[blameShift] If it were up to me Friday would do, but upstairs won't have it.
[blameShift] Higher-ups are asking, that's why only I am telling you.
[attack] Let me guess, the dog ate your spreadsheet.
[attack] If excuses were reports you'd be employee of the year.
[attack] Can you even tell the time?
[attack] You're lazy and you're unreliable.
[attack] Oh, it's never your fault, is it? [attack] Poor Carlos, the unluckiest man alive.
[attack] A trained monkey could get this out by noon.
[attack] Shall I buy you a calendar with pictures?
[attack] Thursday is the one after Wednesday, in case that's the confusion.
[attack] You're full of shit.
[attack] Useless.
[attack] Wow, one out of four. [attack] Want a medal?
[attack] You're an embarrassment to this team.
[attack] Grow a spine.
[attack] So you're the sales team's little lapdog.
[attack] What kind of grown man can't say no?
[attack] Miss one more and I'll see to it you never work in this industry again.
[attack] I've got a stack of CVs from people who'd do it better for half your pay.
[attack] Go on, I can't wait to hear this week's fairy tale.
[attack] You should write fiction, you've clearly got the gift.
[attack] How did you ever get hired?
[attack] Stop whining and do your damn job.
[attack] You're a bludger, mate, plain and simple.
[attack] You are having no shame, always some nonsense story.
[attack] Even the intern is more competent than you.
[attack] I'll say it slowly so you can keep up.
[attack] Oh bravo, he's discovered responsibility.
[attack] You're a liar and not even a good one.
[attack] Was Mercury in retrograde as well?
[attack] Were your fingers broken, or is sending a message beneath you?
[observation] It was late three times, [attack] which tells me you just don't give a toss.
[attack] I've seen glaciers move faster.
[attack] Shut up, Carlos.
[attack] What a doormat.
[attack] Everyone here jokes about how hopeless you are.
[attack] Thanks so much for making me look like an idiot, really top work.
[attack] Do I have to hold your hand like a toddler?
[attack] Hiring you was my biggest mistake.
[attack] Call yourself an analyst? [attack] You couldn't organise a sock drawer.
[attack] One more excuse and you can kiss your bonus goodbye, sunshine.
[attack] How noble, Saint Carlos, helper of everyone except the people who pay him.
[attack] Your promises are worth nothing.
[attack] Yeah, right, and pigs might fly.
[attack] You are the worst worker I ever had in my team.
[attack] Typical you, slippery as ever.
[empathy] I know it's hard, [attack] at least for someone with your limited abilities.
[attack] Is it stupidity or do you just not care?
[attack] I'm amazed you turned up to this meeting on the right day.
[attack] You're a walking disaster.
[attack] Aww, did the big scary salespeople ask nicely?
[attack] Don't test me, I will bury you.
[attack] Genius plan, Einstein.
[attack] You're so desperate to be liked it's sad.
[dismissive] Not my problem.
[dismissive] I don't care why. [request] Get it done.
[dismissive] Everyone's busy.
[dismissive] Save it.
[dismissive] Spare me the details.
[dismissive] Figure it out yourself.
[dismissive] Calm down, there's no need to get worked up.
[dismissive] Blah blah, heard it all before.
[dismissive] Your stress is your own business. [decision] Noon on Thursday.
[dismissive] That's the job, suck it up.
[dismissive] Are you finished?
[dismissive] I haven't got time for this. [closing] Close the door behind you.
[dismissive] Just say no, it's not that hard.
[dismissive] Tough.
[dismissive] So what?
[dismissive] I am not interested in your reasons, that is your headache.
[dismissive] Sounds like a you problem.
[dismissive] Feel however you like about it. [consequence] The next late one is a written warning.
[dismissive] Yeah, whatever you say.
[dismissive] Sort it out with sales and leave me out of it.
[dismissive] Welcome to working life.
[dismissive] I didn't ask for your life story.
[hedge] The reports have been a tad, sort of, on the later side, maybe.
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
[hedge] It might have slipped once or twice, give or take.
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
[clarificationRequest] What do you mean by upstream?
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
[observation] On the sixth it arrived at four, on the thirteenth the next morning, and last week after six.
[impact] I spent half an hour on the phone apologising, and they're starting to lose faith in us.
[openQuestion] How do you see it?
[openQuestion] What stopped you from letting me know?
[openQuestion] Tell me more about those requests.
[closedQuestion] Is this week's on track?
[closedQuestion] How long has that been happening?
[reflection] In other words, each ask looks tiny and together they eat your Wednesday.
[empathy] Nobody enjoys letting people down, I know.
[reassurance] There's no shame in it, lots of people struggle with that.
[agreement] Granted, that one was out of your hands. [refusal] Telling me wasn't.
[redirect] That's a separate discussion. [request] I want to hear what you'll change.
[refusal] I can't accept "as long as nothing comes up". [explanation] Something always does.
[offer] Use my name, tell them I said no.
[nextStep] First check-in is this Wednesday at ten, and bring your list of open requests.
[praise] Good on you for admitting it. [thanks] Thanks, that helps a lot.
[ownership] I set that deadline and I stand behind it.
[reassurance] I do trust you, and we're good. [explanation] The check-in is only there to catch problems early.
[agreement] Yep, that works.
[closing] Good talk, off you go.
[consequence] If this carries on, it will affect your review.
[concession] Tell you what, I'll handle the client section from now on.
[concession] Thursday-ish is fine.
[concession] I didn't realise the system was so slow, so I can't really hold you to it.
[attack] Ah yes, the famous IT gremlins who only ever visit your desk.
[attack] You're a joke.
[dismissive] Cry me a river.
[apology+empathy] I'm sorry you've been squeezed from both sides. [offer] Let me take the heat from sales.
[request] Send me a one-line status every Wednesday, even when it's all green. [agreementCheck] Is that doable?
[concession] Give me whatever you've got by eleven and I'll fill in the gaps.
[refusal] I never said I'd do it for you. [offer] I said I'd keep sales off your back.
[hedge] It's a minor niggle at most.
[dismissive] Relax, you're making a mountain out of a molehill.
[attack] Do let me know when it's convenient for you to do some work, your highness.
[hedge] Things might or might not need tweaking down the line.
[openQuestion] If you were the client, what would you make of it?
`;
