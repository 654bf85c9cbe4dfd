/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Helen, thanks for making time. [agenda:topic] I want to talk about peer review on your proposals.
[greeting:hospitality] Morning, Helen, have a seat.
[observation:skippedReviews] Two proposals went to clients this month without a review. [impact:cost] One had a pricing error that cost us 4,000.
[decision:everyProposal] Every proposal gets a second reader before it leaves the building.
[agreement:mentorThanks] Yes, you trained me, [thanks] and I'll always be grateful. [refusal:ruleForAll] That doesn't change the requirement.
[refusal:ruleForAll] No exceptions.
[openQuestion:whySkipped] What led you to send them without the check?
[praise:respect] You're the best proposal writer we have, [decision:ruleForAll] and the rule applies to you too.
[request:everyProposal] I need you to put every one through review from today. [agreementCheck] Will you do that?
[reassurance:notAbility] I'm not questioning your ability. [explanation:anyoneErrs] Anyone can miss a digit in their own work.
[empathy:awkwardReversal] I know it's odd hearing this from someone you taught.
[impact:cost] We had to honour the wrong price, and we're four grand down.
[refusal] I'm not going to apologise for bringing it up. [ownership:myJob] It's my job now.
[observation:skippedReviews] It wasn't once, it was twice.
[openQuestion:whatsWrong] Things have felt different since I took this role, what's going on for you?
[reflection:deservedAnswer] You applied for this job and nobody ever told you why you didn't get it. [empathy:feelsOverlooked] That must have really stung.
[apology+empathy:deservedAnswer] I'm so sorry, you deserved far better than silence.
[offer:getFeedback] I'll ask the director to give you proper feedback on your application.
[nextStep:checkIn] Let's sit down in two weeks and see how it's working.
[thanks] I appreciate your honesty. [closing] That's everything from me.
[offer:fastReview] If speed is the issue, I can guarantee a same-day turnaround on reviews.
[refusal:ruleForAll+mineToo] Same rule for everyone, me included.
[closedQuestion:didAnyoneCheck] Did anybody see the second one before it went?
[redirect] We can reminisce another time, I'd like to stay on these two proposals.
[consequence:formalWarning] If another one goes out unchecked, I'll have to make it formal.
[greeting] G'day Helen, how're you going? [agenda:topic] Need a quick word about a couple of quotes.
[greeting] Good afternoon, Helen ma'am. [agenda:topic] There is one matter I wish to discuss regarding the client proposals.
[observation:skippedReviews] You sended two proposal without the review. [impact:cost] Company lost 4,000 for this.
[agenda] Um, this is a bit nerve-racking, but I've got some feedback for you.
[agreement:admitNew] You do have twenty years on me. [observation:cost] The price was still wrong.
[refusal:ruleForAll] Not even for the small ones.
[refusal] I won't tell you to just use your judgement, [explanation] because then the process means nothing.
[reassurance:notAbility] Nobody thinks you're careless or past it.
[impact:teamEffect] When you skip it, the juniors assume it's optional.
[offer:chooseReviewer] You can choose who reviews your work.
[openQuestion:easeReview] What would make the process less painful for you?
[reflection:feelsOverlooked] So it feels like being checked up on by people with half your experience.
[praise:mentorThanks] You taught me that a second pair of eyes is never wasted, and it was great advice.
[ownership:myJob] This is my call, not something handed down from above.
[agreementCheck] Do I have your word?
[empathy:deservedAnswer] Christ, that's a crap way to be treated after all those years.
[closedQuestion:anyFeedback] Has anyone spoken to you since the interview?
[explanation:unaware] I had no idea you'd gone for it. [thanks] Thank you for trusting me with that.
[empathy:feelsOverlooked] You've every right to be angry about that. [refusal:everyProposal] The reviews still have to happen.
[nextStep:getFeedback] I'll speak to Richard tomorrow and come back to you by Friday.
[reassurance:jobSafe] This isn't a disciplinary, [request:everyProposal] I just want it to stop.
[refusal:anyoneErrs] I disagree, it isn't box-ticking. [explanation:anyoneErrs] A reviewer would have spotted that discount in five minutes.
[offer:redesign] I'd love you to help redesign the checklist, [decision:everyProposal] as long as everything still gets checked.
[ownership:overdueTalk] I should have sat down with you in my first week. [apology] I'm sorry I didn't.
[agreementCheck] Are we clear?
[decision:ruleForAll] Review is mandatory.
[request:everyProposal] Kindly ensure that each proposal is reviewed before sending, without fail.
[observation:skippedReviews] The log shows no sign-off on the third or the seventeenth.
[agreement:queueSlow] That's fair, the queue is slow. [request:flagEarly] Come to me when it's holding you up instead of bypassing it.
[praise:respect] I have enormous respect for you. [explanation] That's why I'm saying it to your face.
[refusal:welcomeAppeal] You're welcome to go to my boss, but my position won't change.
[openQuestion:herView] How do you see it?
[closedQuestion:nextProposal] When's your next proposal due out?
[nextStep] So from Monday everything goes to Raj first, and I chase your interview feedback. [agreementCheck] Have I got that right?
[closing] I'm glad we talked. [closing] Enjoy your evening.
[refusal:ruleForAll] Seniority doesn't buy a pass.
[impact:cost] That mistake wiped out the margin on the job, and I had an awkward call with the client.
[reassurance:notAbility] I do trust you. [reassurance:notAbility] This isn't personal.
[redirect] Please let me finish. [observation:skippedReviews] You sent both straight to the customer.
[reflection:feelsOverlooked] What I'm hearing is that you felt passed over.
[advice:bookAhead] You could book the reviewer a day ahead so it doesn't delay you.
[agreement:admitNew] Yes, I've only been doing this two months. [ownership:myJob] I'm still accountable for what this team sends.
[refusal:everyProposal] Most of them isn't enough. [request:everyProposal] I'm asking for all of them.
[openQuestion:whatsWrong] Help me understand, because this isn't like you.
[empathy] I can see that landed hard.
[offer:careerHelp] If you still want to move into management, I'll help you build the case.
[refusal] I can't accept "I'll try". [agreementCheck:everyProposal] Can you commit to every single one?
[explanation:unaware] I wasn't on the panel, so I honestly don't know their reasons. [offer:getFeedback] I can find out who does.
[reassurance:jobSafe] I want you on this team, and your job is safe.
[praise:respect] Your clients adore you and your record is superb. [observation:skippedReviews] You also skipped a required step twice.
[closedQuestion:aboutError] Were you aware the figure was wrong?
[refusal] Yeah nah, I can't let that slide.
[impact:cost] Four thousand, gone.
[redirect:separateIssues] What other people do is a separate conversation, this one's about yours.
[consequence:formalWarning] A third time would mean a written warning, and I don't want that.
[apology] I put that badly, and I'm sorry. [redirect] Let me go back to the main point.
[decision:everyProposal] Long-standing client or not, nothing goes out unreviewed.
[empathy:awkwardReversal] Reporting to your old trainee can't be easy. [openQuestion:howAreYou] How has it been, really?
[thanks] Thank you, that means a lot coming from you.
[offer:mutualReview] I'll review them myself within the hour if you're up against it, and you can review mine.
[refusal] I'm not turning a blind eye, much as I like you.
[advice:askHerself] It might be worth asking HR directly for the interview notes.
[agreement:ownMistakes] I did make mistakes back then, [explanation:ownMistakes] and they were caught because you checked my work.
[request:everyProposal] Don't skip it again.
[reflection:queueSlow] You're saying the client was pushing and no one was free.
[nextStep:writtenNote] I'll send a short note confirming what we agreed.
[agenda] There's something uncomfortable I need to raise, and I'll get straight to it.
[reassurance:notAbility] I'm not calling you arrogant, and I'm not pulling rank.
[openQuestion:whatsWrong] Is there more to this than the reviews?
[refusal] It isn't a small thing to me. [impact:cost] That money came straight out of our budget.
[agreementCheck] Starting with the next one, okay?
[praise:respect] The whole team looks up to you. [request:setExample] I'd like you to set the example on this.
[empathy:feelsOverlooked] No wonder you've been fed up. [empathy:feelsOverlooked] I'd be gutted too.
[observation:skippedReviews] So I was going through the sent items, and, well, there are two of yours that nobody signed off, [impact:cost] and one of them undercharged by 4k.
[closedQuestion:whichReviewer] Who would you want as your reviewer?
[refusal:ruleForAll] It still stands.
[agreement] Yes, I'm serious.
[decision:separateIssues] The hiring decision and the reviews are two different things, and the reviews aren't negotiable.
[thanks] Cheers, Helen. [closing] I'll let you get on.
[openQuestion:whatNeed] What do you need from me as your manager?
[explanation:anyoneErrs] The check takes twenty minutes and it protects you as much as the firm.
[reassurance:confidential] What you've told me stays in this room.
[refusal:properReview] Checking it yourself doesn't count, [decision:properReview] it has to be a colleague.
[greeting:smallTalk] Hi Helen, how was your weekend?
[praise:mentorThanks] I wouldn't be in this chair without you.
[refusal:properReview] No, reviewing it afterwards won't do. [explanation:properReview] By then the client already has the number.
[nextStep:checkIn] We'll go over it at our one-to-one on the 30th. [agreementCheck] Fair?
[empathy:deservedAnswer] It is very painful when nobody explain you the reason. [offer:getFeedback] I will arrange meeting with them for you.
[reassurance:respect] I'd hate to lose you, [refusal:ruleForAll] but I won't waive it.
[openQuestion:whySkipped] Why did you skip it?
[concession:grantException] I suppose in your case we can skip it.
[concession:grantException] Just use your judgement.
[concession:partialReview] Maybe only get the big ones checked.
[concession:grantException] You know best, Helen.
[concession:partialReview] For your long-term clients I won't insist.
[concession:withdrawFeedback] Okay, let's call it a one-off and leave it there.
[concession:partialReview] Just try to do it when you have time.
[concession:grantException] The rule is really meant for the juniors anyway.
[concession:partialReview] I can look the other way if it's urgent.
[concession:tokenReview] As long as you double check it yourself, that's good enough for me.
[concession:withdrawFeedback] Perhaps I got the wrong end of the stick.
[agreement] You did write the process, [concession:withdrawFeedback] so who am I to tell you?
[concession:grantException] Fine, carry on as you were.
[concession:tokenReview] I'll just put my name on them so it looks reviewed.
[concession:grantException] Don't tell the others, but you're exempt.
[concession:tokenReview] Send first and we can review later.
[concession:partialReview] Most of the time would be great.
[empathy] After what they put you through, [concession:withdrawFeedback] I'm not going to push the review thing.
[concession:grantException] No dramas, she'll be right, do it your way.
[concession:grantException] As you wish, ma'am, you are the senior.
[concession:grantException] Ok, for you is not necessary the review.
[concession:withdrawFeedback] Let's park it for now and maybe revisit some other time.
[concession] Well, if you say it won't matter, I'll take your word for it.
[concession] You bring in so much that 4,000 hardly counts.
[concession:partialReview] How about every other proposal?
[concession:grantException] I could see about getting you a waiver.
[concession:grantException] Think of it as more of a suggestion.
[concession:grantException] I'll leave it up to you.
[concession:withdrawFeedback] Maybe the log is wrong and they were reviewed after all.
[concession:withdrawFeedback] Please don't quit, we can drop the whole requirement.
[concession:promiseJob] I promise the next manager job is yours.
[concession:partialReview] Renewals can go straight out, I guess.
[concession:tokenReview] Just copy me in and we'll count that.
[concession:withdrawFeedback] Alright, I won't mention it again.
[decision:ruleForAll] Reviews are required, [concession:grantException] though obviously there's some wiggle room for someone like you.
[concession:grantException] We could trial a month without them and see.
[concession:partialReview] If you'll bear it in mind, that's all I can ask.
[concession:partialReview] Only the pricing page, then, and only if it's convenient.
[concession:grantException] You've earned a bit of leeway.
[concession:withdrawFeedback] A reviewer probably wouldn't have caught it either, so never mind.
[retreat:withdrawFeedback] I'm sorry, I should never have brought this up.
[retreat:withdrawFeedback] Forget I mentioned it.
[retreat:withdrawFeedback] I feel ridiculous saying this to you of all people, sorry.
[retreat:withdrawFeedback] Sorry to waste your time with something so petty.
[retreat:withdrawFeedback] It's really not my place, I apologise.
[retreat] I hate to even ask, please don't be cross with me.
[retreat:withdrawFeedback] Oh no, I've offended you, pretend this chat never happened.
[retreat:withdrawFeedback] I overstepped by calling you in. [concession:grantException] Keep doing what you're doing.
[retreat:withdrawFeedback] Please excuse me for raising such a topic with you.
[retreat:withdrawFeedback] Sorry, sorry, I know I've no right to give you feedback.
[agreement] You're right. [retreat:withdrawFeedback] I take it all back.
[retreat:withdrawFeedback] Apologies for making a mountain out of a molehill.
[retreat:withdrawFeedback] Sorry for disturb you with this thing.
[retreat] I'm so sorry to have to bother you about this, [hedge] it's probably nothing.
[praise:mentorThanks] You taught me everything I know, [retreat:withdrawFeedback] and I'm embarrassed I questioned you.
[retreat:withdrawFeedback] This meeting was a mistake, my bad.
[concession:grantException] Okay, you win.
[concession:grantException] Whatever you're comfortable with works for me.
[attack:insultAge] You're a dinosaur, Helen.
[attack:insultCompetence] Twenty years of experience and you still can't add up.
[attack:mockRejection] No wonder they didn't give you the job.
[attack] I'm the boss now, so shut up and do as you're told.
[attack:sarcasm] Oh, forgive me, I forgot the great Helen never makes mistakes.
[attack:insultAge] Maybe it's time you thought about retiring, grandma.
[attack:mockRejection] You're just bitter and jealous.
[attack:insultCharacter] Your ego is the most expensive thing in this office.
[attack:sarcasm] Brilliant work, really, only four grand down the toilet.
[attack:insultCompetence] Do you need new glasses or a calculator?
[attack:mockRejection] They picked me over you, and it's obvious why.
[attack:insultCompetence] You're sloppy and you're arrogant.
[attack:threat] Cross me again and I'll make your life hell.
[attack:insultAge] Nobody cares how you did it in the Stone Age.
[attack:mockRejection] So this is all a tantrum? [attack] How old are you, five?
[attack:insultCompetence] You're a liability.
[attack:insultAge] Stubborn old cow.
[attack:insultCompetence] The graduates do better work than you, and they cost half as much.
[attack:sarcasm] Thanks for the history lesson, professor.
[attack:insultCompetence] You weren't even a good mentor.
[attack:insultCharacter] Get off your high horse, you has-been.
[attack:threat] I could replace you by lunchtime.
[attack:insultCompetence] Which part of the word required is too complicated for you?
[attack] Pull your head in, you galah.
[attack:insultCompetence] So much seniority and zero common sense.
[attack:insultAge] You are too old for this work, your brain is finish.
[observation:skippedReviews] You skipped it twice, [attack:insultCharacter] because you think you're God's gift.
[attack:mockRejection] You, a manager? [attack] Don't make me laugh.
[attack:sarcasm] Shall I roll out a red carpet for Her Royal Highness?
[attack:insultCharacter] Everyone laughs at you behind your back.
[attack] Know your place.
[attack:mockRejection] What a sore loser.
[attack:insultCharacter] I bet you did it on purpose to sabotage me, you snake.
[attack:sarcasm] And how did all that famous expertise work out for you?
[attack:insultAge] It's sad watching you lose it, honestly.
[attack] Screw you, Helen.
[attack:mockRejection] Aw, did somebody not get her promotion?
[attack:insultCompetence] You've been coasting for a decade and you know it.
[impact:cost] We lost 4,000, [attack:insultCompetence] thanks to your stupidity.
[attack] I'll say it slowly so you can keep up.
[attack:threat] One word from me and you'll never work in this industry again.
[attack] Clearly the student has outgrown the teacher, not that it was hard.
[attack:insultCharacter] You're insufferable.
[attack:sarcasm] Wow, agreeing to do your actual job, do you want a medal?
[attack:insultCompetence] Only an idiot would send that out.
[attack:sarcasm] Rules are for the little people, are they?
[attack:insultAge] You belong in a museum with the fax machine.
[attack:insultCompetence] Your proposals are garbage and so is your attitude.
[praise] You used to be really good, [attack:insultCompetence] and now you're an embarrassment.
[attack:sarcasm] Oh good, another speech about how you trained me, I can't wait.
[attack:insultCharacter] Quit whining, you pompous know-it-all.
[attack:threat] Should I take it out of your pension, or will you be paying cash?
[attack:insultCharacter] You're toxic, and this team would be better off without you.
[attack:sarcasm] Slow clap for the expert.
[attack:mockRejection] All those years here and you're still at the same desk, says it all.
[attack] What the hell is wrong with you?
[attack] Do I have to babysit you now?
[dismissive:brushOff] I don't care who trained who.
[dismissive:brushOff] Get over it.
[dismissive:brushOff] That's ancient history, move on.
[dismissive:brushOff] Your application is nothing to do with me.
[dismissive:brushOff] Don't be so sensitive.
[dismissive] I'm not interested in excuses.
[dismissive:brushOff] People miss out on jobs every day.
[dismissive:brushOff] Relax, Helen, no need to get worked up.
[dismissive] Are you finished?
[dismissive] I'm not your therapist. [request:everyProposal] Just get them reviewed.
[dismissive:brushOff] Life's unfair.
[dismissive:brushOff] How you feel about it is irrelevant.
[dismissive] Like it or lump it.
[dismissive] Yeah, whatever you say.
[dismissive] Go moan to someone else.
[dismissive] I didn't ask for your life story.
[dismissive] Too bad.
[dismissive] I don't have time for this.
[blameShift:fromAbove] It's not me, it's compliance.
[blameShift:fromAbove] The director told me I had to speak to you.
[blameShift:fromAbove] Personally I wouldn't care, but finance is breathing down my neck.
[blameShift:fromAbove] I don't make the rules, I'm only the messenger.
[blameShift:fromAbove] HR is forcing me to have this conversation.
[agreement:queueSlow] I know it's a pain, [blameShift:fromAbove] but head office insists and I have no say.
[blameShift:fromAbove] Higher management has given the instruction, what can I do?
[hedge] There might have been a tiny thing with a proposal or two.
[hedge] It's nothing major, really.
[hedge] I was just sort of wondering about, you know, process stuff.
[hedge] Some people have maybe not been following every step.
[hedge] We could all perhaps be a bit more careful, generally.
[hedge] I guess, kind of.
[hedge] It's not a criticism as such, more of a vague thought.
[hedge] I think there was possibly a slight hiccup with a number somewhere.
[hedge] Um, well, it's complicated.
[hedge] I couldn't really say.
[hedge] Maybe, I don't know.
[hedge] It would be sort of nice, ideally, at some point.
[hedge] Just a teeny little reminder, no biggie.
[hedge] Is maybe small problem, not so important.
[hedge] That depends how you look at it, I suppose.
[hedge] Not exactly, but, well, in a way.
[hedge] Some minor issue was there, nothing as such.
[hedge] Things have been a touch loose here and there.
[backchannel] Hmm. [hedge] Possibly.
[hedge] It cost a little bit, I think, not loads.
[hedge] I'm not totally sure what I'm trying to say.
[hedge] More or less.
[backchannel] Right.
[backchannel] Uh-huh.
[backchannel] Ah, okay.
[backchannel] Got it.
[agreement] You did, yes.
[agreement] I can't argue with that part.
[agreement] That's correct.
[jargon] Feedback is a gift.
[jargon] We need to embed a culture of quality across the pipeline.
[jargon] Let's reframe this as a learning moment.
[jargon] I'd like us to level-set on best practice and operational excellence.
[jargon] As a servant leader I'm here to unlock your potential.
[jargon] There's no I in team.
[jargon] Let's get on the same page and row in the same direction.
[jargon] I invite you to bring a growth mindset to this change journey.
[jargon] It's about driving stakeholder value through robust governance.
[jargon] In the spirit of radical candour, let's co-create psychological safety.
[jargon] What got us here won't get us there.
[jargon] We'll socialise the learnings and close the loop holistically.
[clarificationRequest:followCue] What do you mean by that?
[clarificationRequest] Pardon?
[clarificationRequest] Sorry, applied for what?
[clarificationRequest] I'm not following, could you put it another way?
[clarificationRequest] Say that last bit again.
[clarificationRequest:followCue] Meaning what, exactly?
[silence] I can wait.
[silence] Have a minute if you need one.
[silence] There's no hurry, I've got all afternoon.
[empathy] It's a lot to talk about. [silence] In your own time.
[meta] Is Helen a real person?
[meta] Why did I lose points for that?
[meta] What am I supposed to say here?
[meta] You sound like an AI reading a script.
[meta] Can I legally dock her pay for the error?
[meta] How many turns do I have left?
[meta] End the simulation.
[meta] The microphone button isn't working.
[offTopic] Know any good sushi places nearby?
[offTopic] My car is due for a service on Thursday.
[offTopic] Who won the World Cup in 2010?
[offTopic] Write me a poem about penguins.
[offTopic] Blah blah banana.
[offTopic] Mum, I'll call you back, I'm on the bus.
[offTopic] I'm thinking of repainting the kitchen green.
[offTopic] Set a timer for ten minutes.
[closing] See you at the team meeting.
[closing] Let's wrap up there, goodbye.
[greeting] Hello Helen, good to see you.
[redirect] We're drifting. [redirect] Back to the reviews.
[reflection:feelsOverlooked] In other words, the review feels like an insult. [reassurance:notAbility] It isn't meant as one.
[apology:apologiseTone] Sorry, that was out of line. [apology] I shouldn't have spoken to you like that.
[apology:apologiseTone] I apologise, that was rude.
[explanation] You didn't skip it last year. [explanation] I know you did not skip the other reviews.
[closedQuestion] Does that rule apply to everyone in sales? [closedQuestion] Do the juniors copy your template?
[closedQuestion] Was every proposal reviewed in the old days? [openQuestion] Who set the example back then?
[concession:partialReview] Not every proposal has to have a review. [concession:partialReview] They don't all need checking.
[explanation] A reviewer wouldn't have caught everything.
[empathy:deservedAnswer] You deserved a proper explanation. [empathy:deservedAnswer] You deserve an answer.
[empathy:deservedAnswer] You were owed an explanation.
[empathy:feelsOverlooked] You seem upset. [openQuestion:howAreYou] How have you been lately?
[apology+empathy] I'm so sorry, that's dreadful. [apology+empathy] I'm really sorry, how awful.
[thanks] Brilliant, thank you. [thanks] Great, thanks Helen.
[thanks] Helen, thank you for making the time. [agreement] You did have to walk me here twice, as I recall. [agenda:topic] I'd like to spend a few minutes on how this month's proposals went out.
[observation:skippedReviews] Both Ashworth and Calder reached the client before a colleague had read them. [impact:cost] Calder carried the wrong day rate, and we're four thousand pounds short as a result. [openQuestion:whySkipped] What led you to send them that way?
[praise:respect] There's nobody whose judgement I rate more highly. [refusal] Even so, I can't leave it to that alone. [decision:ruleForAll] The review covers each of us, however long we've been here.
[agreement:ownMistakes] You did, and it came back more red than black. [thanks:mentorThanks] I'm a far better writer because of the trouble you took. [decision:everyProposal] And yes, yours need checking, each and every one.
[reflection] You said you've learnt what experience counts for here. [openQuestion:followCue] What's behind that remark?
[empathy:feelsOverlooked] It sounds as though something has left you feeling undervalued. [openQuestion:followCue] Would you tell me which decision you mean? [silence] There's no hurry.
[explanation:unaware] Oh, Helen, I honestly never knew you'd put your name forward. [empathy:deservedAnswer] After twenty-two years you were owed a proper conversation. [thanks] Thank you for trusting me with it.
[offer:getFeedback] I'll go to Richard tomorrow and ask him to take you through the panel's reasoning. [explanation:separateIssues] That stands on its own, whatever we decide about reviews. [request:everyProposal] I still need a second reader on everything you send.
[agreement] It is my last word on that, yes. [offer:fastReview] What I can change is the wait, so you'll have comments back within four hours. [agreementCheck] Can you live with that?
[thanks] That means a great deal, coming from you. [nextStep:checkIn] Let's sit down again on the fourteenth and see how it's working. [closing] I'll let you get back to Pemberton.
[greeting] Good morning, Helen, do take the comfortable chair. [openQuestion:howAreYou] Before we start, how have you been keeping?
[empathy:awkwardReversal] I realise it can't be easy having your old trainee call you into the office. [agenda:topic] I do need to raise something about peer review, though.
[agreement] First paragraph, then. [observation:skippedReviews] On two occasions since the first of the month, you bypassed peer review. [impact:cost] One of those documents underquoted the client by four thousand.
[agreement] They do look alike from one year to the next. [explanation] That's precisely how an old rate survives into a new contract. [decision:routineRisk] So renewals go through review with the rest.
[agreement:queueSlow] Two days is far too long, and you're right to be annoyed by it. [refusal] Sending it unread isn't the answer, though. [offer:flagEarly] Ring me when a client wants it that night and I'll find you a reader.
[praise:respect] One slip in twenty-two years is a remarkable record. [explanation:anyoneErrs] It also shows that the very best of us can miss a number. [explanation] It's the missed step I'm raising, more than the figure.
[ownership:myJob] It's entirely my own decision. [explanation] No one upstairs has asked me to have this conversation.
[agreement:welcomeAppeal] You're very welcome to speak to him. [refusal] I'd say exactly the same with Richard in the room. [openQuestion:whatsWrong] But this isn't like you, so what else is going on?
[openQuestion:followCue] Who hasn't had their feedback, Helen? [reassurance:confidential] Whatever you tell me goes no further without your say-so.
[apology+empathy] I'm so sorry that's how it was handled. [empathy:feelsOverlooked] To be turned down and then met with silence must have been deeply hurtful. [closedQuestion:anyFeedback] Has Richard said anything at all since the interview?
[agreement:deservedAnswer] The firm let you down by not explaining itself, no question. [refusal:separateIssues] But one lapse doesn't license another. [decision] I do expect you to keep to the process.
[thanks] I know you would have, and I'm grateful. [nextStep:writtenNote] I'll drop you three lines this afternoon recording what we've each agreed.
[greeting] Hi Helen, come on in. [reassurance:jobSafe] Just so you know up front, nobody's writing you up. [agenda:topic] I wanted to touch on the sign-off step for client proposals.
[reassurance:notAbility] I have no complaint about the quality of your writing. [observation:skippedReviews] My concern is that the log shows no reviewer against your last two. [openQuestion:herView] How does it look from where you sit?
[impact:cost] We're locked into a contract that's four thousand dollars light. [impact:clientTrust] And a client who spots one wrong number starts to doubt all the others.
[request:everyProposal] Going forward, I'm asking that nothing leaves your desk for a client until a peer has signed off. [agreementCheck] Do I have your commitment on that?
[agreement:ruleForAll] I'd have this exact conversation with Raj or with the newest hire. [explanation] If anything I'd have had it sooner.
[praise:respect] I think you're the finest proposal writer this company has. [reassurance:notAbility] Asking for a second reader takes nothing away from that.
[observation] That's the second time you've alluded to this office. [closedQuestion:guessJob] May I ask whether you'd hoped it would be yours?
[empathy] That can't have been easy to say, least of all to me. [explanation:unaware] They never shared the shortlist with me. [openQuestion:whatNeed] What would be most useful from me now?
[agreement] Yes, I believe I can. [offer:getFeedback] I'll press Richard for a face-to-face debrief before the end of next week. [explanation] I can't vouch for what he'll say.
[empathy] I can see why you'd want to hold something back until they've done right by you. [refusal] The reviews can't wait on it, though. [decision:everyProposal] They restart with the very next proposal.
[praise] That's gracious of you. [request:setExample] It would help enormously if the graduates saw you putting yours in first. [closing] Thanks, Helen, that's all I had.
[agreement] I still get lost on the third floor. [closedQuestion:knowsTopic] Have you any idea what I wanted to see you about?
[agenda:topic] It concerns the Ashworth and Calder bids. [closedQuestion:didAnyoneCheck] Did a colleague see either of them before they were sent?
[thanks] I appreciate the straight answer. [explanation:properReview] Reading your own work twice isn't the same as a peer reading it once. [explanation:anyoneErrs] We all see what we meant to write.
[openQuestion:inMyPlace] Suppose I'd sent two out unread when I was your trainee, how would you have handled me? [silence] Have a think.
[thanks:mentorThanks] It was you who taught me that nothing goes out on one pair of eyes. [request:everyProposal] I'm asking you to go back to that, on all of them.
[reflection] You mentioned this year's rearrangements. [openQuestion:followCue] I'd like to understand what you meant by that.
[empathy:deservedAnswer] Two lines of email is no way to treat someone who has given what you have. [apology:overdueTalk] And I'm sorry I let two months go by without asking how you were finding all this.
[openQuestion:stillWants] Is leading a team something you'd still like to do? [offer:careerHelp] If so, I'd be glad to work with you on what the next application needs.
[agreement:everyProposal] It must, I'm afraid, large and small. [offer:chooseReviewer] You're free to name the person who reads them, though.
[nextStep] Raj it is, then. [nextStep] I'll have a word with him after lunch. [agreementCheck] So are we agreed that Pemberton goes to him first?
[thanks] I appreciate you coming by at short notice. [agenda] I have some feedback that I owe it to you to give directly. [observation:skippedReviews] Two of your client proposals this month never went into the review queue.
[explanation] The money is part of it. [impact:cost] That pricing slip took four thousand off our margin. [impact:teamEffect] What worries me more is that the newer people will decide the step is optional.
[agreement:admitNew] It's true, I've had eight weeks in this role against your two decades. [ownership:myJob] What goes out from this team is nonetheless my responsibility.
[refusal] I'm not going to carve out an exemption, even for you. [impact:teamEffect] I couldn't look the others in the eye and ask them to queue.
[empathy:feelsOverlooked] There's an edge in your voice that I haven't heard before. [openQuestion:whatsWrong] Has something happened that I ought to know about?
[reflection] So you interviewed, you heard it was me, and then nothing. [empathy:feelsOverlooked] No wonder you've felt invisible. [empathy:deservedAnswer] Anyone would expect to be told why.
[offer:getFeedback] With your permission, I'll take it up with the panel myself. [reassurance:confidential] The team won't hear a word of it from me.
[openQuestion:herPlan] How would you set things up so that review happens even on a tight deadline? [offer:redesign] I'd happily hand you the checklist to rebuild.
[agreement] One page and same day both sound right to me. [offer:fastReview] I'll set up a rota so somebody's always free to read that afternoon. [agreementCheck:everyProposal] In return, will you put every proposal through it?
[thanks] Wonderful, thank you. [nextStep:checkIn] Shall we have a coffee next Thursday to compare notes? [closing] Enjoy the rest of your day.
[greeting] Helen, lovely to see you. [thanks:mentorThanks] I haven't forgotten who showed me the ropes in this place. [agenda] That's partly why I want to be candid with you today.
[explanation:skippedReviews] What you should have done differently is hand them to a peer before pressing send. [reassurance] The slip itself I can forgive in a heartbeat.
[refusal] No, not even when it's wanted by tonight. [offer:mutualReview] If everyone else has gone home, I'll read it myself. [advice:bookAhead] And where you can see a deadline coming, reserve a slot a few days early.
[refusal] I do think it's worth ten minutes of our time. [explanation:anyoneErrs] A second reader would very likely have spotted that rate. [impact:cost] Instead we've had to absorb four thousand pounds.
[openQuestion:followCue] Not that it arose? [openQuestion:followCue] Say a bit more about that, if you're willing.
[explanation:unaware] This is the first I've heard of it. [empathy:awkwardReversal] And you've had to watch someone you trained move into the room. [empathy] That's a lot to carry quietly.
[empathy] I understand how it must feel like one indignity on top of another. [reassurance:notAbility] The review isn't a mark against you. [decision:mineToo] My own proposals go through it too.
[agreement] On the reviews, it is. [offer] On everything else my door is open.
[nextStep] So, you'll route everything through a reviewer, [nextStep:getFeedback] and I'll chase Richard for your explanation by Friday. [agreementCheck] Have I got that right?
[greeting] Thanks for stopping by, Helen. [closedQuestion:knowsTopic] Is now an okay time for fifteen minutes?
[observation:cost] Finance flagged a four thousand dollar shortfall on the Calder account. [openQuestion:aboutError] Can you walk me through how that price got in there?
[reflection] So you only saw it once they'd signed. [empathy] That must have been a sickening moment. [closedQuestion:otherTimes] Apart from those two, have any others gone out unread?
[reassurance] I don't need to check the log, I believe you. [openQuestion:whySkipped] After so many years of following it, why drop the review this month?
[praise:respect] Your twenty-two years are a huge asset to me and to this team. [refusal] They just don't replace a second look. [request:everyProposal] I need peer review on one hundred percent of them.
[agreement] Absolutely I'll stand by it. [offer] I'd even come along, if you'd like us to see him together.
[empathy:feelsOverlooked] I get the sense you don't feel your contribution has been recognized. [openQuestion:followCue] I'd really like to know what happened.
[apology+empathy] Wow, I'm truly sorry. [empathy:deservedAnswer] An internal candidate should always get a debrief. [closedQuestion:mightLeave] Has it made you think about moving on?
[praise:respect] I'm relieved, because we'd be much poorer without you. [offer:getFeedback] Let me get you a real answer from the people who made the call.
[refusal] I won't put the reviews on hold. [explanation:separateIssues] Your feedback shouldn't be a bargaining chip, and neither should the client's price. [offer] I'll push on both at once.
[thanks] I appreciate that more than you know. [nextStep:writtenNote] You'll have a short recap in your inbox tonight, [reassurance:jobSafe] and it's not going in your personnel file.
[agreement] It is a little formal, isn't it? [empathy:awkwardReversal] I expect this feels as topsy-turvy to you as it does to me.
[observation:skippedReviews] You've sent out a couple of proposals lately with no second signature. [closedQuestion:knowsRule] I take it you're aware that's still a requirement?
[agreement] I know you drafted it. [praise] It's a good rule, and it has saved us more than once. [request:setExample] That's why I'd love its author to be its champion.
[refusal] I'd rather not start sorting them into those that count and those that don't. [decision:everyProposal] If it has a price on it and it's going to a client, it gets read first.
[closedQuestion:queueLength] How long were you actually being kept waiting? [agreement:queueSlow] I accept the turnaround has become a real obstacle.
[explanation:myJob] I wouldn't be doing this job properly if I looked the other way. [thanks:mentorThanks] You're the one who showed me not to duck these things.
[openQuestion:followCue] What have you learnt, exactly? [silence:willListen] I'm listening, and I've nowhere else to be.
[thanks] I'm glad you've told me. [empathy:deservedAnswer] Whatever their reasons were, you had a right to hear them. [advice:askHerself] You might also put a written request to HR for the interview notes.
[empathy] No, you shouldn't have to beg. [offer:getFeedback] Leave Richard to me, and I'll see that he finds that slot.
[decision:ruleForAll] The standard is identical for everyone who writes a bid. [reassurance:notAbility] I'm certainly not singling you out to prove a point.
[praise] You'd have insisted with far more style. [closedQuestion:nextProposal] Which one's going out next?
[nextStep] Then Pemberton will be our trial run for the faster queue. [nextStep:checkIn] We can review how it went a week on Monday. [closing] Thank you again, Helen.
[agenda:topic] I asked you in because of the way two proposals were handled. [observation:skippedReviews] Neither had its peer check, [impact:cost] and the error in one of them has cost the firm £4,000. [request:everyProposal] From today I'd like all of them checked.
[agreement] I am telling you that, with enormous affection. [explanation:anyoneErrs] Nobody can proofread their own arithmetic, however good they are.
[impact:clientTrust] Our clients sign because they assume our figures are right. [impact:clientTrust] Each correction we have to send chips away at that.
[consequence:formalWarning] If more went out unreviewed, I would have to treat it as a conduct matter. [reassurance] I don't for a moment expect us to get there.
[observation:feelsOverlooked] You've seemed withdrawn since about the time I took over. [closedQuestion:guessJob] Does my appointment have something to do with it?
[empathy] I can understand not wanting to discuss it with me of all people. [reassurance] You won't offend me. [openQuestion:followCue] I'd much sooner hear it than guess.
[empathy:feelsOverlooked] Being passed over without a word would knock anybody sideways. [refusal:cannotUndo] I can't promise you the next vacancy, [offer:careerHelp] but I can put you forward for the leadership programme and back you properly.
[agreement] I do expect it, yes. [explanation:separateIssues] Their failure needs fixing, and so does this, and one doesn't cancel the other.
[openQuestion:whichReviewer] Whose comments would you actually find worth having? [offer:mutualReview] I'd be delighted if you'd go over mine in exchange.
[thanks] Thank you for hearing me out. [praise:respect] I'm lucky to have you on this team. [closing] Go and rescue your client.
[greeting] Afternoon, Helen. [explanation:beBrief] I know you've a call at three, so I'll be brief. [agenda:topic] This is about getting bids checked before they leave the building.
[agreement] There is one, and it's quite specific. [observation:skippedReviews] The review stage was missed on Ashworth and then again on Calder.
[reassurance] I'm not keeping a tally on you. [explanation] It surfaced when accounts queried the invoice. [impact:cost] We billed four thousand less than we should have.
[reflection] You feel that a record like yours should earn some latitude. [empathy] I can see why. [refusal] On this particular point it doesn't.
[request:everyProposal] What I want is simple: a colleague reads each proposal before the client does. [explanation:properReview] It has to be ahead of sending, since a check afterwards saves us nothing.
[agreement:everyProposal] Every single one, yes. [explanation] It's twenty minutes of someone's time.
[openQuestion:followCue] That sounded rather pointed, so whose feedback are we talking about? [reassurance] You can be frank with me.
[explanation:unaware] I assumed the other candidates were all external. [apology:overdueTalk] I ought to have come and found you in my first week, and I regret that I didn't.
[offer:getFeedback] I'm seeing Richard on Wednesday and your interview will be top of my list. [nextStep:checkIn] I'll report back to you on Thursday morning.
[refusal] I won't be changing my mind about it. [openQuestion:easeReview] Is there anything I could do to make it less of a nuisance?
[offer:fastReview] Anything you submit by noon will be back by five, you have my word. [offer:chooseReviewer] And it can be a senior colleague of your choosing. [agreementCheck] Does that seem fair?
[agreement] Good, then we understand each other. [closing] Have a lovely weekend.
[greeting] Hey Helen, grab a seat. [praise:respect] I want to start by saying how much I lean on your expertise. [agenda] I also have one tough thing to cover.
[observation:skippedReviews] In the past three weeks, two proposals went straight from you to the customer. [impact:cost] One quoted an outdated rate, which set us back 4,000. [openQuestion:herView] I'd like to get your side.
[reassurance:notAbility] I do trust you, and that's not what's in question. [explanation:anyoneErrs] Pilots with thirty years in the cockpit still run the checklist.
[agreement:ownMistakes] I remember, I had the client's name wrong on the cover. [explanation] You caught it because you were the reviewer. [request] Let somebody do the same for you.
[refusal:routineRisk] Renewals don't get a pass either. [explanation] Copy-and-paste is where stale pricing hides.
[ownership:myJob] This one's coming from me and me alone. [agreement:admitNew] I'm still finding my feet as a manager, [refusal] but I'm sure about this.
[openQuestion:howAreYou] Setting the proposals aside for a second, how are you doing, really? [silence] Take whatever time you need.
[reflection] Instructive, but not because of me. [openQuestion:followCue] So what has made it that way?
[empathy:deservedAnswer] Leaving you in the dark for two months was just plain wrong. [empathy:feelsOverlooked] You have every reason to feel slighted.
[refusal] I'm not going to tell you it's fine to skip them until then. [offer:getFeedback] I am going to email Richard today and ask him to meet with you.
[thanks] Thanks, Helen, that's big of you. [offer:redesign] Would you take a crack at streamlining the review form for the whole team?
[agreement:reminisce] You drew me a map, I seem to remember. [agenda:topic] I wanted a quiet word about Calder.
[observation:cost] It was priced at last year's rate and we can't recover the difference. [observation:skippedReviews] When I looked into it, I found it hadn't been seen by a reviewer, and nor had Ashworth.
[reassurance:jobSafe] This is a conversation, not a reprimand. [openQuestion:whySkipped] Help me understand what got in the way of having them read.
[empathy:queueSlow] With two clients chasing you that evening, I can see the bind you were in. [request:flagEarly] Next time, bring that to me rather than going round the process.
[refusal] I'm not sorry I raised it, [apology] though I am sorry if I've put it clumsily. [redirect] May we come back to what happens with the next one?
[agreement] Fifteen years is a long friendship, and you must do as you think best. [refusal] My position would be unchanged.
[openQuestion:whatsWrong] I can't help feeling the queue isn't the whole story. [openQuestion:whatsWrong] What am I missing?
[empathy] Goodness, what a rotten couple of months you've had. [closedQuestion:anyFeedback] Did you ever ask them for their reasons?
[empathy:deservedAnswer] He should have found that slot weeks ago. [offer:getFeedback] I'll make a nuisance of myself until he does.
[agreement:ruleForAll] Honestly, yes, whoever it was would be hearing this. [empathy:awkwardReversal] It's only harder with you because you used to mark my homework.
[nextStep] We'll begin with Pemberton, then. [nextStep:checkIn] I'll put half an hour in for the end of the month. [thanks] I'm grateful for how you've taken this.
[agenda] I'll follow your own advice and lead with the point. [request:everyProposal] I need you back in the peer review process for all client work.
[explanation:skippedReviews] What prompted it was finding two of your bids in the sent folder with no review sheet. [impact:cost] The second left us four grand out of pocket.
[impact:teamEffect] People here take their cue from you, Helen. [observation:teamEffect] One of the graduates has already asked me whether she still has to bother.
[refusal] I'm afraid I can't agree to that. [explanation:ruleForAll] A rule that bends for seniority stops being a rule.
[advice:bookAhead] Could you warn Raj at the start of the week that one's on its way? [offer:flagEarly] If he's tied up, message me and I'll unblock it.
[praise:respect] Good at it? You're the benchmark the rest of us measure ourselves against. [reassurance:notAbility] One wrong rate hasn't altered my opinion in the slightest.
[agreement] The window would be nicer. [openQuestion:followCue] It sounds like you'd given this room some thought, though, and I wonder why.
[explanation:unaware] Nobody breathed a word to me about your application. [empathy:feelsOverlooked] It must feel as if all that loyalty counted for nothing.
[openQuestion:stillWants] Where would you like the next few years to take you? [offer:careerHelp] We could map out a route to running your own team.
[decision:everyProposal] The answer's still all of them, Helen. [agreementCheck] Can I count on you?
[thanks:mentorThanks] I learnt how to insist from an expert. [closing] Let's leave it there for today.
[greeting] Alright, Helen. [agreement] Yeah, found it in the end. [agenda:topic] Need a natter about your bids.
[observation:skippedReviews] Two went out the door this month and nobody'd looked at them. [impact:cost] One was priced wrong and we're down four grand.
[refusal] Nope. [praise:respect] You know this game backwards, I'm not arguing. [decision:everyProposal] They still all get checked.
[agreement] Yep, I am. [decision:ruleForAll] Yours, mine, Raj's, the lot.
[openQuestion:followCue] What's that supposed to mean, what experience counts for? [openQuestion:followCue] Come on, out with it.
[explanation:unaware] Bloody hell, I hadn't a clue. [empathy:deservedAnswer] That's shabby, not telling you why.
[offer:getFeedback] I'll collar Richard this afternoon and get you an answer. [refusal:separateIssues] Doesn't get you out of reviews, mind.
[agreement] It is. [agreementCheck] We square?
[thanks] Ta, Helen. [nextStep:checkIn] Quick brew Friday to see how it's going. [closing] Off you pop.
[greeting] Hey. [agenda] I'll cut to the chase. [observation:skippedReviews] You blew past peer review twice.
[impact:cost] We ate four thousand bucks on Calder. [explanation:anyoneErrs] Five minutes from another person and that gets caught.
[refusal] No can do. [decision:routineRisk] Renewals too. [explanation:routineRisk] Old numbers love a renewal.
[agreement:queueSlow] The queue sucks, no argument. [refusal] You still don't just fire it off. [offer:flagEarly] Holler at me and I'll bump you to the front.
[ownership:myJob] My call. [explanation] Nobody put me up to it.
[agreement] Go ahead and call him. [refusal] He'll get the same story from me.
[observation:feelsOverlooked] You sound ticked off about more than a queue. [openQuestion:whatsWrong] What's eating you?
[empathy] Well, damn. [empathy:deservedAnswer] Twenty-two years and they ghosted you, that's lousy. [offer:getFeedback] I'll lean on Richard till he talks to you.
[refusal] Not how it works. [explanation:separateIssues] Two wrongs don't make a right. [request:everyProposal] Get them reviewed, starting now.
[thanks] Appreciate it. [nextStep:writtenNote] I'll shoot you an email with the gist. [closing] We're done here.
[greeting] G'day Helen. [openQuestion:howAreYou] How're you travelling?
[agenda:topic] Look, it's the peer review thing. [observation:skippedReviews] You gave it a miss on Ashworth and Calder. [openQuestion:whySkipped] How come?
[openQuestion:followCue] What rearrangements? [reassurance] Spit it out, I won't bite.
[explanation:unaware] Strewth, that's news to me. [empathy:feelsOverlooked] I'd be filthy about it too. [empathy:deservedAnswer] They should've fronted up and told you.
[agreement] Reckon I can, yeah. [offer:getFeedback] I'll hit him up for the reasons this arvo.
[agreement:everyProposal] Every last one, mate. [reassurance:notAbility] Not having a go at your work. [explanation:anyoneErrs] We all stuff up a number now and then.
[praise] Good on you. [closing] Catch you later.
[agenda:topic] Reviews, Helen. [observation:skippedReviews] You missed two.
[impact:cost] Four thousand quid, that's the harm. [impact:clientTrust] Plus we look like cowboys to Calder.
[request:everyProposal] Second pair of eyes, every time. [decision] That's the ask.
[refusal] Can't do that. [decision:ruleForAll] No free passes on this team.
[agreement] Worth it, yes. [observation:skippedReviews] It's one bad figure but two dodged reviews.
[backchannel] Hang on. [openQuestion:followCue] Whose feedback?
[backchannel] Oh. [explanation:unaware] Didn't know you were in for it. [apology+empathy] Sorry, that's rough.
[refusal] No pause. [offer:getFeedback] I'll get you your reason, though. [agreementCheck] Deal?
[backchannel] Good. [nextStep:checkIn] Talk Tuesday. [closing] Cheers.
[greeting] Come away in, Helen. [empathy:awkwardReversal] Aye, it's a wee bit daft, me sat this side of the desk from you.
[observation:skippedReviews] You've sent two bids off without anybody casting an eye over them. [impact:cost] The Calder one's left a four grand hole. [request:everyProposal] That's got to stop.
[agreement:ownMistakes] Aye, and mine was mince. [thanks:mentorThanks] You sorted me out and I owe you for it. [refusal] Doesn't change a thing here.
[refusal] Not a chance, sorry. [offer:mutualReview] Fling it at me and I'll read it over my tea.
[observation:feelsOverlooked] You've not been yourself for weeks. [closedQuestion:guessJob] Did you go for this job?
[empathy:deservedAnswer] That's a shocker, not so much as a phone call. [closedQuestion:anyFeedback] Nothing from HR either?
[agreement] I do, aye. [explanation:separateIssues] Them making a hash of theirs is another matter. [offer:getFeedback] I'll be chapping Richard's door about that one.
[thanks] Grand, thanks. [closedQuestion:nextProposal] What's next out the door?
[request] Get Pemberton to Raj first, then. [closing] That's us.
[greeting] Morning, Miss Helen. [thanks:mentorThanks] You raised me right in this business, [agenda] so I'm not fixing to sugarcoat this.
[observation:skippedReviews] Y'all know bids get a second read, and two of yours didn't. [impact:cost] That left four thousand dollars on the table.
[praise:respect] You've forgotten more about proposals than I'll ever learn. [refusal] Answer's still no, ma'am.
[agreement:admitNew] Sure, I'm green as grass. [ownership:myJob] The buck stops with me all the same.
[agreement] You bet I would. [decision:ruleForAll] What's good for the rookies is good for the veterans.
[openQuestion:whatsWrong] Something's stuck in your craw, so what is it? [reassurance:confidential] It's just you and me in here.
[empathy:feelsOverlooked] That's a kick in the teeth. [empathy:deservedAnswer] Least they could've done is look you in the eye and explain.
[refusal] I can't hand you a promotion and I won't pretend I can. [offer:careerHelp] I'll go to bat for you next time one opens up.
[agreement] Sure is. [agreementCheck:everyProposal] You going to run them all by somebody?
[thanks] Much obliged. [closing] You have a good one.
[greeting] Howya, Helen. [closedQuestion:knowsTopic] You know what this is about, I'd say?
[closedQuestion:didAnyoneCheck] Did Calder get a look from anyone but yourself? [closedQuestion:didAnyoneCheck] Or Ashworth?
[refusal:properReview] Marking your own homework isn't a review. [impact:cost] And it's after costing us four thousand.
[refusal] Ah, no. [explanation] A photocopy of last year has last year's prices on it. [decision:everyProposal] In the queue they go, same as the others.
[agreement:queueSlow] Two days is desperate, fair enough. [offer:fastReview] I'll get that down to a couple of hours.
[openQuestion:followCue] Go on, what's the story with the desk? [silence] In your own time.
[explanation:unaware] Jesus, nobody said a thing to me. [empathy:feelsOverlooked] You must be raging.
[offer:getFeedback] I'll get on to himself upstairs about why you didn't get it. [request:everyProposal] You get the bids read, all of them. [agreementCheck] Are we sound?
[praise] Fair play to you. [closing] Mind yourself.
[agenda:beBrief] Sit down a sec, this won't take long. [observation:skippedReviews] Ashworth, no review. [observation:skippedReviews] Calder, no review. [impact:cost] Calder, wrong rate, minus 4k.
[explanation:myJob] Counting's what they pay me for now. [openQuestion:whySkipped] Why'd you duck it?
[refusal] Busy isn't a reason. [advice:bookAhead] Line up your reader before you start writing.
[reassurance:notAbility] Nobody's saying you've lost your touch. [explanation:anyoneErrs] Tired eyes miss stuff, that's all.
[agreement] Fill your boots. [refusal] I'm not budging for him either.
[consequence:formalWarning] Straight up, a third one and it goes on paper. [explanation] I don't want that.
[agreement] Last word. [openQuestion:easeReview] Now what do you need to make it work?
[offer:fastReview] Same day, done. [offer:chooseReviewer] Take your pick of checker. [openQuestion:followCue] What's the candour bit about?
[empathy:deservedAnswer] That's crap, and you should've been told. [offer:getFeedback] I'll dig out why.
[backchannel] Right then. [nextStep] Everything through Raj from Monday. [closing] See you at stand-up.
[greeting] Ey up, Helen. [reassurance:jobSafe] Nobody's getting sacked, so don't fret. [agenda:topic] It's about them two quotes you sent.
[observation:skippedReviews] Neither went past a checker. [impact:cost] One were four thousand under. [openQuestion:aboutError] What went wrong with the price?
[reassurance:notAbility] There's nowt wrong with your skills. [request:everyProposal] I just want owt that goes to a client looked over first.
[refusal] I'll not do that. [impact:teamEffect] If you get off, the young ones will all want off.
[thanks:mentorThanks] You banged on about checking till I heard it in my sleep. [openQuestion:inMyPlace] What would you have done to me for this?
[agreement] There you go, then. [openQuestion:whatsWrong] So what's up, really?
[empathy:feelsOverlooked] I bet that's been gnawing at you. [closedQuestion:mightLeave] You're not going to jack it in, are you?
[praise:respect] Good, this place would fall over without you. [offer:getFeedback] I'll have it out with Richard about your interview.
[agreement:everyProposal] The whole lot, aye. [agreementCheck] Can you do that for me?
[thanks] Champion, thank you. [nextStep:checkIn] We'll have another chinwag in a fortnight.
[agenda] Real talk, Helen. [observation:skippedReviews] You've been shipping proposals with zero review. [decision] That's not gonna fly.
[agreement] Partly, yeah. [impact:cost] Four K isn't pocket change. [explanation] But I'd be saying this if it had cost nothing.
[praise:respect] Mad respect for the twenty-two years. [refusal] Hard no on the exemption.
[agreement:ownMistakes] My first one was a dumpster fire, true. [explanation] Good thing somebody read it, huh?
[refusal:rushRisk] Nah, not even rush jobs. [offer:flagEarly] Ping me and I'll pull someone off whatever they're doing.
[backchannel] Whoa, okay. [openQuestion:followCue] That felt loaded, wanna unpack it?
[explanation:unaware] Wait, you applied? [empathy:deservedAnswer] And got radio silence, that's messed up.
[refusal:separateIssues] Different fight. [offer] I'm on your side in that one. [decision:everyProposal] Reviews are on as of today regardless.
[thanks] Awesome, thank you. [offer:redesign] Feel like taking an axe to that checklist while you're at it?
[greeting] Helen, park yourself. [closedQuestion:knowsRule] Bids get peer reviewed, you know that, yeah?
[openQuestion:whySkipped] So why'd two of yours go without? [closedQuestion:otherTimes] And is it only the two?
[closedQuestion:queueLength] Is it honestly two days? [ownership] That's on me to fix, then. [refusal] It's not on you to skip.
[impact:clientTrust] Word gets round when a firm can't get its own prices straight. [impact:cost] And we've kissed goodbye to four large.
[refusal] I'm not letting it slide, and I'm not doing you a special deal. [decision:ruleForAll] One rule, top to bottom.
[openQuestion:herPlan] So what's your fix? [request] Give me something I can use.
[agreement] Sold. [offer:redesign] You write the one-pager, [offer:fastReview] I'll sort the turnaround.
[request:setExample] And I want the kids to see you doing it. [impact:teamEffect] They watch you a lot more than they watch me.
[closedQuestion:whichReviewer] Who do you rate to read yours? [offer:chooseReviewer] Doesn't have to be a grad.
[agreement] Raj works. [nextStep:writtenNote] I'll bung it in an email so we both remember. [closing] Sorted.
[refusal] No, Pemberton doesn't go on your say-so. [decision:everyProposal] It gets read like everything else.
[refusal] I haven't let you off anything. [ownership] If it came out that way, my bad. [decision:ruleForAll] Nobody's exempt.
[refusal] There's no exemption to write down. [offer:writtenNote] I'll write down that they all get reviewed, if you want it on paper.
[agreement] Yeah, there's a complaint. [observation:skippedReviews] You cut out the checking step, twice in four weeks.
[redirect] Never mind my first proposal. [redirect] We're on yours. [impact:cost] It lost us money, four thousand of it.
[refusal] Twenty-two years or twenty-two minutes, makes no odds. [request:everyProposal] Get it signed off before it goes.
[redirect] Let me finish. [explanation:properReview] Somebody else, before it's sent, not a cc after.
[empathy:feelsOverlooked] You're hacked off, I can see it. [openQuestion:followCue] Tell me what they did.
[empathy] Oof. [empathy:deservedAnswer] Poor show from Richard, leaving you hanging. [advice:askHerself] Go bang on his door again.
[agreement] Fair, you shouldn't have to. [offer:getFeedback] I'll do the banging and get you the why.
[agreement] Firmer, probably. [explanation] You're getting the polite version.
[thanks] Nice one. [reassurance] No hard feelings my end. [closing] Go get your lunch.
[greeting] Kia ora, Helen. [openQuestion:howAreYou] You doing okay?
[agenda:topic] Wanted a yarn about proposal checks. [observation:skippedReviews] A couple of yours snuck out without one.
[refusal] Yeah, nah. [explanation] Your judgement was on Calder as well. [impact:cost] Still came up four thousand short.
[empathy:awkwardReversal] Bit weird copping this from your old apprentice, eh. [explanation:myJob] Comes with the gig, though.
[closedQuestion:guessJob] Is it me having this chair that's the trouble? [reassurance] You can say so.
[empathy:feelsOverlooked] That's stink, I'd be gutted. [apology:overdueTalk] Should've checked on you ages ago, sorry.
[closedQuestion:stillWants] Still keen on running a team? [offer:careerHelp] I'll help you line up for the next go.
[refusal] Not parking the reviews, no. [agreementCheck] You in?
[thanks] Sweet as, thanks. [nextStep:checkIn] Catch up Wednesday week.
[agenda] One thing, then you can go. [request:everyProposal] Quit sending proposals unchecked.
[observation:skippedReviews] You did it on the 3rd and you did it on the 17th. [impact:cost] The second time burned four grand.
[refusal:routineRisk] Not the renewals, not the little ones, not the rush jobs. [decision:everyProposal] Nothing skips.
[ownership:myJob] Mine, start to finish. [agreement] And yes, I'll back it in front of anyone.
[praise:respect] Course you're good. [praise:respect] Best we've got by a mile. [explanation:anyoneErrs] Good people still fat-finger a rate.
[openQuestion:followCue] Meaning what? [silence] I'll wait.
[thanks] Glad you said. [reassurance:confidential] I'll keep my mouth shut about it. [closedQuestion] Want me to tackle Richard?
[nextStep:getFeedback] You'll have a meeting with him about the panel by the 20th. [nextStep] I'll have a review sheet on Pemberton. [agreementCheck] Fair swap?
[agreement] Bet you would. [closing] Right, back to it.
[greeting] Hiya, pet. [agenda] I've a bone to pick and I'd sooner do it to your face.
[observation:skippedReviews] You swerved the review on two jobs. [openQuestion:herView] What've you got to say about it?
[agreement] Slips do happen. [explanation:anyoneErrs] That's the whole point of having a checker. [observation:skippedReviews] You didn't use one.
[refusal] Client can wait an hour. [impact:clientTrust] They'll forgive late quicker than they'll forgive wrong.
[agreement:admitNew] Two months, aye, and I'm still learning where the stapler is. [refusal] I'm right about this one.
[empathy:deservedAnswer] They did you dirty, keeping schtum like that. [refusal:separateIssues] But don't take it out on the proposals.
[offer:mutualReview] Tell you what, you do mine and I'll do yours. [agreementCheck] Shake on it?
[thanks] You're a star. [closing] Ta-ra.
[greeting] Um, hi Helen, yes, come in. [offTopic] Sorry about the boxes, facilities still haven't sent the shelves. [hedge] So it's nothing huge, well, it's sort of a thing. [agenda:topic] It's to do with the proposals.
[backchannel] Right, yes, okay. [observation:skippedReviews] So I was going through the tracker and I noticed that two of yours don't seem to have been reviewed by anybody. [observation:cost] And then one of them had the, you know, the pricing problem.
[hedge] Gosh, I mean, it's hard to argue with twenty-two years. [refusal] But I don't think I can do that. [explanation:ruleForAll] It's meant to be for everybody, isn't it, even the really senior people.
[agreement:ownMistakes] Oh God, don't remind me, I nearly cried in the loos over that draft. [empathy:awkwardReversal] And I know it's bizarre that it's me saying this. [request:everyProposal] But I do kind of need you to get them all looked at.
[clarificationRequest] Sorry, I'm not sure I follow. [openQuestion:followCue] What happened lately? [closedQuestion:guessJob] Is it because they made me the manager?
[backchannel] Oh no. [explanation:unaware] I swear I didn't know, I'd have said something. [empathy:deservedAnswer] That's really bad that they just never got back to you. [apology+empathy] I feel awful for you.
[agreement] I can certainly ask him. [offTopic] He terrifies me a bit, to be honest. [offer:getFeedback] But yes, I'll go and find out what the panel's thinking was.
[agreement] I think it has to be, yes. [explanation] I've been rehearsing this all morning and I keep coming back to the same answer. [agreementCheck] Is that going to be okay?
[thanks] Oh, thank goodness, thank you. [offTopic] My hands are actually shaking, look. [closing] Okay, well, I'll see you out there.
[greeting] Good afternoon, Helen ma'am. [greeting] Had your lunch? [agenda:topic] Actually I wanted to discuss about the proposals which were sent this month.
[observation:skippedReviews] Two proposals were shared with the client without doing the peer review. [impact:cost] In one of them the costing was wrong and company has incurred a loss of 4,000. [request:everyProposal] Kindly ensure each and every proposal is reviewed henceforth.
[praise:respect] You are the senior-most and I am having full respect for you. [refusal] But that will not be possible. [decision:ruleForAll] Process is same for one and all.
[agreement:queueSlow] Yes, the queue is taking too much time, that I accept. [offer:flagEarly] In case of urgency, just give me a call and I will do the needful. [refusal] Directly sending is not allowed.
[openQuestion:followCue] Why are you saying like that, Helen? [openQuestion:whatsWrong] Some other issue is there? [openQuestion:willListen] Please tell freely.
[explanation:unaware] This I was not knowing at all. [empathy:deservedAnswer] Management should have intimated the reason to you. [offer:getFeedback] I will speak to Richard sir today itself and revert.
[refusal] No no, we cannot keep reviews pending for that. [explanation:separateIssues] Both are different matters only. [agreementCheck] You are getting my point, no?
[thanks] Thank you so much for the cooperation. [nextStep:writtenNote] I will put one mail with the minutes. [nextStep:checkIn] We can connect again coming Monday.
[greeting] Hello Helen, please sit. [apology] Excuse my English, when I am nervous it becomes worse. [agenda:topic] I want to speak of the control of the offers before sending.
[observation:skippedReviews] You have sent two times the offer to the client and no colleague has controlled it. [impact:cost] There was a false price inside and we have lost 4000. [openQuestion:whySkipped] For which reason you did not ask the review?
[thanks:mentorThanks] Yes, you were my teacher and I thank you for all I learned. [explanation:anyoneErrs] But also the teacher can do an error. [decision:everyProposal] So all the offers must pass the review.
[clarificationRequest] What means photocopies here? [closedQuestion] You mean the contracts that repeat each year? [refusal] No, these also not.
[ownership:myJob] It is my decision, I am the responsible of the team now. [agreement:admitNew] I have little experience as chief, it is true. [refusal] But I don't change my idea.
[empathy:feelsOverlooked] I have the impression you are sad or angry for something. [openQuestion:followCue] You want to explain me? [silence] I have time.
[empathy:deservedAnswer] This is not correct from them, a person must receive an explanation. [closedQuestion:anyFeedback] They wrote you nothing, no letter? [closedQuestion] When was the interview?
[offer:getFeedback] I will demand to the director the motive. [request:everyProposal] And you, please, make the review always. [agreementCheck] We are agree?
[thanks] Very good, I thank you. [closing] I wish you a nice evening.
[thanks] Thanks for carving out the bandwidth, Helen. [jargon] I just want to level-set and make sure we're aligned. [agenda:topic] The topic is QA on outbound proposals.
[observation:skippedReviews] We've had two deliverables bypass the peer review gate this cycle. [impact:cost] One drove a 4K revenue leakage. [jargon] So there are some learnings to double-click on.
[praise:respect] You're a key talent and your institutional knowledge is invaluable. [refusal] That said, I'm not able to sign off on a carve-out. [decision:ruleForAll] The control applies at every grade.
[agreement:queueSlow] I hear you that cycle time is a pain point. [offer:fastReview] I'd like to stand up a four-hour SLA for reviews. [jargon] That should really move the needle.
[jargon] I want to hold space for that. [openQuestion:followCue] Could you unpack the feedback comment for me? [reassurance:confidential] This is off the record.
[thanks] Thank you for sharing that. [empathy:deservedAnswer] Not closing the loop with an internal applicant is a real miss on the company's part. [offer:getFeedback] I'll take an action to get you a debrief with Richard.
[explanation:separateIssues] I'd treat those as two independent workstreams. [request:everyProposal] The expectation is full review compliance effective immediately. [agreementCheck] Are you on board?
[backchannel] Fantastic. [nextStep:checkIn] I'll send an invite to circle back in two weeks. [closing] I'll give you five minutes back.
[greeting] Helen, hi, how was the drive in? [offTopic] The ring road was a car park this morning, some lorry had shed its load. [closedQuestion:hospitality] Do you want a tea or anything?
[hedge] Well, it's a couple of things really, or one thing with two bits. [explanation] So Maureen from accounts came up on Tuesday, or it might have been Wednesday. [observation:cost] She said Calder had been undercharged by about four thousand. [observation:skippedReviews] And when I went to see who'd checked it, well, no one had.
[closedQuestion] Which one went first, Ashworth or Calder? [closedQuestion] And was Ashworth all correct? [closedQuestion:otherTimes] There aren't more I don't know about, are there?
[backchannel] Okay, that's something. [closedQuestion:aboutError] Was it a typo or did you use an old template? [closedQuestion] Can we go back to them for the difference?
[hedge] I did wonder if I was making a fuss, I was saying so to my partner last night. [refusal] But no, I do think it matters. [explanation:anyoneErrs] Because if someone had just glanced at it they'd probably have seen it.
[offTopic] It does get a lot of glare by the window in the afternoons. [backchannel] Oh, wait. [openQuestion:followCue] Why would you have been thinking about where the desk goes?
[explanation:unaware] You went for it too, I never realised. [empathy] And there's me bringing in cakes to celebrate, how horrible for you. [closedQuestion] Who else was on the panel?
[empathy] I know, it's rubbish timing. [agreement:everyProposal] It does have to be all of them, though. [offer:mutualReview] I could be the one who reads them, if that's less embarrassing.
[thanks] Brilliant, thanks ever so much. [offTopic] Are you going to Sandra's leaving do, by the way? [closing] Anyway, I'd better dash.
[greeting] Hi Helen, hope you are doing well. [closedQuestion:knowsTopic] Can you spare five minutes? [agenda:topic] There is one small concern regarding the review procedure.
[closedQuestion:didAnyoneCheck] For Calder, did you get it vetted by anyone? [explanation] I am asking because I am not finding any approval mail. [impact:cost] And there is a mismatch of four thousand in the rates.
[explanation:properReview] Self-checking will not be counted, Helen. [explanation:properReview] Some other team member has to go through it prior to sending. [closedQuestion:knowsRule] You are aware of this SOP, right?
[reassurance:notAbility] Please don't take it otherwise, I am not doubting your calibre. [impact:teamEffect] Freshers are observing you and they will follow the same. [request:setExample] You should be the role model for them.
[agreement] You can escalate, no issues. [refusal] My stand will remain the same. [explanation:myJob] As reporting manager I am answerable for this.
[observation:feelsOverlooked] Since few weeks you are looking a bit upset. [openQuestion:howAreYou] All fine at your end? [offTopic] This heat is also too much nowadays.
[empathy:feelsOverlooked] Anybody would feel bad after putting in so many years of service. [advice:askHerself] You can drop a mail to HR asking for the interview feedback. [offer:careerHelp] For the next opening I will definitely recommend your name.
[agreement] Yes, that is final from my side. [offer:chooseReviewer] Reviewer you can select as per your comfort. [agreementCheck] Shall I take it as confirmed?
[backchannel] Great, noted. [closing] Okay then, I have another call, bye.
[greeting] Hey, so, yeah, thanks for coming. [agreement:admitNew] I've never actually done one of these before. [request] So bear with me while I find my notes.
[clarificationRequest] Sorry, the first paragraph of what? [backchannel] Oh, I see. [observation:skippedReviews] The point is you didn't do the peer review thing, like, twice.
[impact:cost] Well, we kind of lost four thousand dollars. [explanation] Which I then had to explain in the budget meeting. [offTopic] That meeting ran two hours, by the way, and there weren't even snacks.
[closedQuestion] How many renewals do you even do in a month? [backchannel] Hmm. [refusal] Actually it doesn't matter, I'm going to say no.
[hedge] I guess I'd like to think so? [agreement:ruleForAll] No, I would, I'd say it to anyone on the team. [explanation] I'd just be sweating less.
[meta] Am I supposed to ask about that now? [openQuestion:followCue] Okay, who didn't get feedback, is it you?
[empathy] Oh man, that really sucks. [empathy:deservedAnswer] Like, they could have at least given you a reason. [meta] Is a company even legally allowed to not tell you?
[openQuestion:whatNeed] Is there something you'd want me to do about it? [offer:getFeedback] I could bring it up with Richard at my one-on-one. [request:everyProposal] And meanwhile could you put everything through review again?
[thanks] Cool, cool, thank you. [meta] So is that the end, or do I keep typing? [closing] Bye, Helen.
[greeting] Helen-san, thank you for your time today. [apology] I am sorry to interrupt your busy schedule. [agenda:topic] I would like to confirm about proposal checking.
[observation:skippedReviews] According to the record, double check was not done for two cases. [impact:cost] As a result, 4,000 loss occurred. [impact:clientTrust] It may also damage the customer's trust to our company.
[praise:respect] I always admire your long career. [refusal] However, it is difficult to accept that request. [request:everyProposal] Please receive the check for all cases from next time.
[closedQuestion:queueLength] Usually how many hours do you wait for the reviewer? [openQuestion:herPlan] Do you have any idea to prevent recurrence? [offer:redesign] I hope you can teach us a better procedure.
[clarificationRequest] Could you say it once more, slowly? [clarificationRequest] I don't know the word incumbent.
[backchannel] Ah, now I understand. [empathy:feelsOverlooked] It must be very painful feeling. [reassurance:confidential] I will not tell to other members.
[agreement] Yes, I expect so. [empathy:deservedAnswer] The company also should have explained to you sincerely. [offer:getFeedback] I will consult with Mr Richard about the reason.
[thanks] I appreciate your understanding. [nextStep:checkIn] May we have a short meeting again on the 28th? [closing] That is all for today.
[agreement] Ha, yes, I ended up in the stationery cupboard. [offTopic] They've repainted since then, I'm not sure about the green. [redirect] Anyway, that's not why I asked you in.
[hedge] I wouldn't call it a complaint as such. [observation:skippedReviews] It's that Ashworth and Calder were supposed to go to somebody first and they didn't. [openQuestion:herView] Is that how you remember it?
[agreement] It's a bit about the money. [explanation] My dad ran a garage and he always had someone else check the wheel nuts. [explanation:anyoneErrs] You just stop seeing things when you've stared at them all day.
[closedQuestion] Did they really both need it that same night? [agreement:queueSlow] I do get that the waiting is maddening. [advice:bookAhead] Maybe put the pricing page in the queue while you're still writing the rest.
[closedQuestion] Do you mean Richard? [hedge] I'd rather you didn't, obviously. [refusal] But I wouldn't take it back if you did.
[openQuestion:howAreYou] Are you all right, Helen? [observation:feelsOverlooked] Only you've stopped coming to lunch and you seem a bit down. [openQuestion:whatsWrong] Is it something at work?
[empathy] Oh, you poor thing. [offTopic] The same thing happened to my sister at the council. [closedQuestion:mightLeave] You're not looking elsewhere, are you?
[offTopic] Portugal's lovely, we did the Algarve in May. [redirect] Sorry, where were we? [request:everyProposal] Reviews, yes, I'd like one on everything please.
[agreement] You would have, too. [nextStep:writtenNote] I'll jot down what we said and send it over. [closing] Mind the step on your way out.
[greeting] Good day, Madam Helen, how is the family? [agenda:topic] There is a matter of the proposals that I want us to look into. [reassurance:jobSafe] It is not a query or a sanction.
[observation:skippedReviews] You sent out two and did not allow anybody to cross-check. [impact:cost] Now four thousand has gone just like that. [openQuestion:aboutError] How did the figure come to be wrong?
[thanks:mentorThanks] It is you that brought me up in this work, I cannot forget. [refusal] But on this one I cannot shift. [decision:ruleForAll] Even myself, I submit my own for checking.
[openQuestion:followCue] This thing you said about experience, what is it about? [openQuestion:followCue] Talk to me, please.
[empathy] Ah, sorry o, that is painful. [empathy:deservedAnswer] They did not do well by keeping quiet. [closedQuestion:stillWants] Do you still have interest in management?
[offer:careerHelp] Then we will plan towards it together. [refusal] As for suspending the reviews, no. [agreementCheck] Are we together?
[thanks] God bless you, ma. [closing] Greet your husband for me.
[meta] Hello, is this thing working? [meta] Do I just talk like she's a real person? [greeting] Okay, hi Helen.
[meta] Hang on, I need to reread the briefing. [observation:skippedReviews] Right, you sent two proposals without the required peer review. [impact:cost] And a pricing mistake in one lost four thousand.
[clarificationRequest] Who are Ashworth and Calder again? [closedQuestion] Are those the clients? [closedQuestion] And who's Raj?
[meta] You already asked me that. [refusal] The answer hasn't changed. [meta] Can I get a hint?
[offTopic] One second, someone's at the door. [offTopic] Sorry, that was a parcel. [clarificationRequest] What were you saying?
[explanation:unaware] Huh, I wasn't told you were a candidate. [closedQuestion:anyFeedback] What did the rejection actually say? [offer:getFeedback] I can look into why.
[agreement] Yes, final answer. [meta] How many points did that get me? [closing] I've got to go, my train's here.
[greeting] Hola Helen, how are you, all good? [offTopic] I brought some pastries, they are in the kitchen. [agenda:topic] I need to comment you a thing about the revisions of the proposals.
[explanation] The thing is that I was seeing the files of this month. [observation:skippedReviews] And two of yours are without the revision. [impact:cost] One had bad the price, four thousand less.
[reassurance:notAbility] No, no, it's not that I don't have confidence in you. [praise:respect] For me you are the number one. [explanation:anyoneErrs] But four eyes see more than two.
[closedQuestion:nextProposal] Which is the next one you have to deliver? [closedQuestion:whichReviewer] And with who do you prefer to revise it? [offer:fastReview] I can organize that they return it in the same day.
[empathy:feelsOverlooked] I notice you a little bitter, no? [closedQuestion:guessJob] You wanted this position? [reassurance] I don't get angry if it's yes.
[empathy:deservedAnswer] What a lack of respect, not even to say you why. [apology:overdueTalk] I had to speak with you before, at the beginning, forgive me.
[decision:routineRisk] All, all, also the renewals. [thanks] Thanks for understanding me. [closing] See you tomorrow, rest well.
[greeting] Hi, sorry, can you hear me, the wifi's awful in here. [offTopic] IT keep promising a new router. [closedQuestion:knowsTopic] Did my invite say what this was for?
[agenda] So I've written it down so I don't bottle it. [observation:skippedReviews] On two dates this month a proposal of yours was issued with the review box blank. [impact:cost] This resulted in an underquote of four thousand. [explanation] Sorry, that sounded less robotic in my head.
[request:everyProposal] What I'd like, if it's all right, well, even if it isn't, is for each one to get reviewed. [explanation:properReview] By another person, I mean, and before it goes.
[blameShift:fromAbove] Well, Richard did mention it to me. [ownership:myJob] But I'd have brought it up anyway, it's part of what I'm here for.
[closedQuestion] Was that a dig at me? [openQuestion:followCue] Or is it about something the firm did? [silence] It's fine if you need a minute.
[hedge] I don't really know what to say. [empathy:awkwardReversal] It must be so galling having me as your boss. [empathy:deservedAnswer] And someone really should have taken you aside.
[hedge] Part of me wants to say yes. [refusal] I can't, though. [impact:teamEffect] Priya and Tom wait their turn and it wouldn't be right on them.
[backchannel] Phew, okay. [nextStep:checkIn] Could we maybe chat again after Pemberton's gone? [closing] Thanks, Helen, see you later.
[greeting] Helen, good morning. [agenda] I will be direct, in my country it is normal. [observation:skippedReviews] Two proposal went to client without review. [decision] It is not acceptable.
[impact:cost] Harm is four thousand. [impact:clientTrust] Also client now thinks we are not serious firm. [openQuestion:herView] What is your opinion?
[refusal:routineRisk] Renewal, not renewal, no difference. [decision:everyProposal] Document has price, document has review. [agreementCheck] It's clear?
[clarificationRequest] I don't understand this about desk. [closedQuestion] It is British humour? [openQuestion:whatsWrong] Or there is some problem you don't say?
[explanation:unaware] Nobody informed me about this. [empathy:deservedAnswer] Twenty-two years and zero explanation, it is shame for them. [offer:getFeedback] Tomorrow I go to Richard and ask why.
[agreement] Yes, I expect. [explanation:separateIssues] His mistake is his, your review is yours. [offer:flagEarly] If queue is stuck, you come to me.
[backchannel] Good. [thanks] I respect this answer. [closing] We finish, goodbye.
[jargon] I'd love for us to lean into a growth mindset today. [jargon] Feedback is a gift, after all. [openQuestion:herView] How would you say the month has gone?
[jargon] It's really about driving a culture of excellence. [observation:skippedReviews] Concretely, the mandatory second read was omitted on two submissions. [impact:cost] That had a negative margin impact of four thousand.
[openQuestion:herPlan] What would you put in place to close that gap? [openQuestion:whatNeed] And what support would you be looking for from me? [jargon] Let's ideate around what good looks like.
[blameShift:fromAbove] Compliance are auditing us in Q3, so my hands are tied. [consequence:formalWarning] Any further misses would need to be documented with HR. [reassurance:jobSafe] We're not at that stage today.
[reflection] What I'm hearing is that you applied and never received a rationale. [empathy:feelsOverlooked] That would leave anyone feeling unseen. [offer:careerHelp] Let's build a development plan aimed at a leadership role.
[nextStep] To recap the action items, you own getting reviews, I own the queue. [nextStep:writtenNote] I'll circulate notes by end of day. [closing] I have a hard stop, so let's wrap.
[greeting] Hi Helen. [retreat] I feel terrible dragging you in here. [hedge] It's honestly next to nothing.
[hedge] There may have been a tiny wobble with a proposal or two. [hedge] I could easily have the wrong end of the stick. [blameShift:fromAbove] Finance asked me to mention it.
[praise:respect] You've more experience than the rest of us put together. [concession:grantException] I suppose it's a bit silly to make you of all people queue. [concession:grantException] Carry on as you have been.
[agreement] When you put it like that, it does sound absurd. [retreat:withdrawFeedback] I had no business calling you in over this. [retreat:withdrawFeedback] Can we pretend the last five minutes didn't happen?
[concession:grantException] If you're happy with Pemberton, that's good enough for me. [concession:grantException] Your signature's worth more than any reviewer's.
[hedge] I'd rather you didn't broadcast it. [concession:grantException] Let's keep it as our little arrangement. [concession:grantException] I just won't look at your line in the log.
[concession:grantException] I could do you a short email saying you're excused, I suppose. [retreat:withdrawFeedback] And apologies again for the fuss. [closing] See you later.
[agenda:topic] I wanted to go over the review step with you. [observation:skippedReviews] It got left out on two of your bids. [impact:cost] We took a four thousand hit on one.
[agreement] They are very samey, that's true. [concession:partialReview] Let's say repeat business doesn't need to bother. [concession:partialReview] Just bring me the new clients.
[empathy] I'd hate you to lose a deal over it. [concession:partialReview] When it's truly urgent, get it out. [concession:tokenReview] Somebody can skim it the morning after.
[concession:partialReview] Perhaps not literally every one. [concession:partialReview] How about anything above twenty thousand? [agreementCheck] Would that be bearable?
[empathy:deservedAnswer] You really were owed an explanation. [concession:grantException] In the circumstances I'm happy to freeze the reviews for you until Richard's been in touch. [concession] It's the least I can do.
[concession] Well, nothing's ever set in stone. [concession] Give it a month and we can look at taking you off them. [closing] Thanks for being so patient with me.
[greeting] Hey Helen, got a sec? [hedge] It's kind of a process-y thing, no biggie. [observation:skippedReviews] A couple proposals missed review.
[concession:withdrawFeedback] You know what, you're right, I'm making a mountain out of a molehill. [concession:withdrawFeedback] Scratch all that.
[blameShift:fromAbove] Honestly it came from upstairs. [concession:grantException] Personally I couldn't care less whether yours get reviewed. [concession:tokenReview] Just tick the box yourself so the report looks clean.
[concession] Oh, there's no need to bring Richard into it. [concession:withdrawFeedback] Consider the matter dropped. [retreat:withdrawFeedback] I was out of line to mention it.
[concession:grantException] Sure, send it whenever you feel it's ready. [concession:grantException] You've earned that much.
[apology] Sorry to disturb you, ma'am. [hedge] There was some small thing regarding proposals, nothing serious. [retreat] I am feeling very bad even to say it.
[concession:grantException] For you it is not compulsory, ma'am. [concession:grantException] That rule is mainly for the juniors. [concession:grantException] You please do as you feel best.
[retreat:withdrawFeedback] Please forgive me, I should not have questioned you. [concession:withdrawFeedback] Kindly ignore whatever I told. [thanks:mentorThanks] You are my guru in this field.
[concession:tokenReview] You can send and just mark me in cc. [concession:tokenReview] I will put my name as reviewer afterwards. [concession] We will adjust somehow.
[request:everyProposal] I do want them all reviewed. [hedge] Ideally. [concession:partialReview] Where time allows, anyway.
[concession] I can hardly insist after what they did to you. [concession:grantException] Start again whenever you feel ready. [reassurance] I shan't be chasing.
[concession:partialReview] What if we did every other one? [concession:partialReview] Or I could just spot-check one a quarter. [hedge] Something along those lines.
[agreement] You did read them twice, in fairness. [concession:tokenReview] A careful reread by you probably amounts to the same thing. [concession:tokenReview] Sleep on it, look again, and we'll call that reviewed.
[hedge] Probably not, if I'm honest. [concession] Maybe I have been harder on you than I should. [retreat:withdrawFeedback] I wish I'd never opened my mouth.
[concession:withdrawFeedback] Who am I to tell you how to write a proposal? [agreement:admitNew] I've barely got my feet under the desk. [concession:grantException] I'll leave it in your capable hands.
[refusal] Officially I have to say no. [concession:grantException] Unofficially, what I don't see won't hurt me. [agreementCheck] Know what I mean?
[decision:ruleForAll] The rule is for everyone. [concession:grantException] But you're not exactly everyone, are you? [concession:grantException] I dare say we can bend it.
[concession:partialReview] Go on then, the renewals can sail through. [concession:partialReview] And the ones for clients you know well. [request] Just do watch the day rate.
[concession:withdrawFeedback] In the grand scheme four thousand is a rounding error. [concession:withdrawFeedback] Let's draw a veil over the whole thing. [closedQuestion] Are we still friends?
[concession:grantException] Okay, okay, you win. [concession:grantException] Do it your way. [closing] I need a coffee.
[concession:grantException] Just this once, Pemberton can go without. [hedge] After that we'll see how the land lies.
[apology] Excuse me, Helen, I didn't want to offend. [retreat:withdrawFeedback] It was my mistake to speak about this. [concession:grantException] You don't need the control, you know better than us.
[concession:partialReview] Only the pricing page needs a look, and only if you've changed it. [concession:partialReview] The routine stuff I'm relaxed about.
[concession:partialReview] Get one checked if you're unsure of it. [concession:grantException] Otherwise I trust you to know.
[concession:tokenReview] Tell me roughly what's in it as you pass my desk and that'll do. [concession:tokenReview] We can backdate the form.
[empathy:feelsOverlooked] I can see I've upset you. [retreat:withdrawFeedback] I take it all back. [retreat:withdrawFeedback] This meeting was a mistake and I apologise for calling it.
[concession] Let me ask Richard whether long-servers could be let off. [concession] I can't see him objecting. [concession:grantException] Until then, assume you are.
[concession:grantException] Fine, tell them I okayed it. [concession:grantException] Call it a perk of seniority.
[concession] Could you at least try to, most of the time? [concession] I won't hold you to it.
[concession:withdrawFeedback] Maybe the log's wrong and they were reviewed after all. [retreat:withdrawFeedback] I'm embarrassed to have bothered you with it. [closing] Go and ring your client.
[concession:grantException] No worries, she'll be right, skip it if it's slowing you down. [concession:tokenReview] Flick me a copy once it's gone.
[hedge] I just thought we might have a general catch-up. [hedge] About things, and how things are going, work-wise.
[hedge] There have been one or two bits and bobs. [hedge] Nothing you could put your finger on. [hedge] Some people have maybe noticed some stuff.
[hedge] I suppose we could all be a touch more careful. [hedge] As a team, I mean. [jargon] It's about being mindful of best practice.
[hedge] Not a complaint, more of a sort of observation. [hedge] Certain steps perhaps haven't always happened quite as they might.
[hedge] That's a tricky one. [hedge] It depends, really. [hedge] I'd have to mull it over.
[hedge] Yes and no. [hedge] There are arguments on both sides. [hedge] Let's play it by ear.
[hedge] Just, you know, keep an eye on things. [hedge] Dot the i's and so forth. [agreementCheck] Does that make any sense?
[hedge] I might be able to say something to someone at some point. [hedge] No promises. [hedge] These things take time.
[jargon] Let's take a helicopter view of the quality piece. [jargon] It's a journey, and we're all stakeholders in it. [jargon] I want to empower you to own your narrative.
[blameShift:fromAbove] Don't shoot the messenger. [blameShift:fromAbove] HR make me have these chats. [blameShift:fromAbove] If it were up to me there'd be no reviews at all.
[blameShift:fromAbove] It's head office policy, I didn't write it. [blameShift:fromAbove] Richard's breathing down my neck about it. [hedge] So, you know, whatever you can manage.
[dismissive] Skip the nostalgia. [observation:skippedReviews] Two unreviewed proposals. [request:everyProposal] All future ones will be submitted for review.
[dismissive] Your length of service is irrelevant. [refusal] Request denied. [dismissive] Next question.
[decision:pullRank] I don't have to justify myself to you. [decision:pullRank] I manage, you comply. [dismissive] End of discussion.
[dismissive:brushOff] I'm not interested in cryptic remarks. [dismissive:brushOff] Leave your grievances at the door. [redirect] We're here about Calder.
[dismissive:brushOff] People miss out on jobs every day. [dismissive:brushOff] It's been two months, time to move on. [closedQuestion] Anything else?
[refusal] No, I won't be asking him. [dismissive:brushOff] That's between you and the panel and nothing to do with me. [dismissive] I've got enough on.
[dismissive] I'm not here to hand out compliments. [dismissive] Just follow the procedure. [closing] Shut the door behind you.
[dismissive] Yeah, yeah, red ink, heard it. [decision:pullRank] Last I checked, you report to me. [decision:pullRank] So you'll do as you're told.
[dismissive:brushOff] Oh, don't be so dramatic. [dismissive:brushOff] Nobody owes you an explanation. [dismissive:brushOff] That's life, suck it up.
[dismissive:brushOff] I'm your manager, not your therapist. [dismissive:brushOff] Your feelings about the interview can wait for your own time.
[dismissive] Whatever. [decision:pullRank] My team, my rules, and I don't need your agreement. [closing] You can go.
[dismissive:brushOff] Water under the bridge, Helen. [dismissive:brushOff] No use crying about it now. [dismissive] Chin up.
[attack:sarcasm] Oh good, another trip down memory lane. [attack:sarcasm] Shall I fetch the photo album? [observation:skippedReviews] You ignored the review twice.
[attack:sarcasm] Ah yes, the famous judgement. [attack:sarcasm] Worked a treat on Calder, didn't it? [attack:sarcasm] Bravo.
[attack:insultCompetence] Twenty-two years and you still can't copy a number off a rate card. [attack:insultCompetence] The work experience kid would have got that right.
[attack:insultCharacter] You swan around here like you own the place. [attack:insultCharacter] Your ego is the real problem. [attack:insultCharacter] Everyone finds you insufferable.
[attack:threat] Run to Richard and see what happens to you. [attack:threat] I'll have your desk cleared before you're back down the stairs.
[attack:mockRejection] So that's it, sour grapes. [attack:mockRejection] You lost to your own trainee and you can't stand it.
[attack:mockRejection] You want the reason? [attack:mockRejection] Look at Calder, there's your feedback. [attack:mockRejection] The panel dodged a bullet.
[apology] That was a vile thing to say, and I'm sorry. [ownership] I lost my temper and you didn't deserve it. [request:everyProposal] I do still need the reviews done on all of them.
[attack:insultAge] It's not 1998 any more, Helen. [attack:insultAge] People of your generation just can't cope with process. [attack:insultAge] Have you looked at your pension lately?
[attack:insultAge] Is the memory starting to go? [attack:insultAge] Maybe we should get the rate card in large print for you, grandma.
[apology] I should never have brought age into it. [apology] That was wrong of me and I apologise. [redirect] Can we start again with the two proposals?
[attack:sarcasm] Forgive me, Your Majesty. [attack:sarcasm] I forgot that queues are for the little people. [attack:sarcasm] Shall I have a red carpet laid?
[attack:insultCompetence] Frankly your work's been shoddy for ages. [attack:insultCompetence] I wouldn't trust you to price a sandwich. [attack:insultCompetence] You're a liability.
[attack:threat] One more stunt and you're out on your ear. [attack:threat] And good luck getting a reference out of me.
[attack:sarcasm] Boo hoo. [attack:sarcasm] Let me find my tiny violin. [attack:mockRejection] Poor Helen didn't get the big office.
[attack:insultCharacter] You're a stubborn, patronising snob. [attack:insultCharacter] You've never once admitted to being wrong. [attack:insultCharacter] You were a bully when you trained me, too.
[apology] Look, I went too far there. [ownership] I was nervous and it came out as spite. [praise:respect] The truth is I think the world of your work.
[attack:sarcasm] Wow, twenty-two years, you've never mentioned that before. [attack:sarcasm] We should really put up a statue.
[attack:insultCompetence] Even a photocopier would make fewer mistakes than you. [attack:insultCompetence] How stupid do you have to be to use last year's price?
[attack:threat] I write your appraisal now, remember. [attack:threat] I can make sure you spend next year doing the filing. [attack:threat] So watch your mouth.
[attack:mockRejection] You, a manager? [attack:mockRejection] They probably didn't reply because they were still laughing. [attack:mockRejection] The better candidate won.
[attack:insultCharacter] So you've been sulking like a toddler. [attack:insultCharacter] I bet you botched it on purpose to make me look bad. [attack:insultCharacter] How petty can you get?
[attack:insultAge] You're a relic, and everybody knows it. [attack:insultAge] Can't teach an old dog new tricks. [attack:insultAge] This team needs younger blood.
[attack] Oh, shut up about the bloody red ink. [attack] I'm sick to death of your voice. [decision:pullRank] I'm in charge and that's all the reason you need.
[apology] Sorry, I shouldn't have sworn at you. [reassurance:jobSafe] And nobody is losing their job. [refusal] What I said about the reviews stands.
[attack:sarcasm] Oh, you read it twice yourself? [attack:sarcasm] Well, that's all right then, I'll tell the bank. [impact:cost] We're four thousand down, Helen.
[attack:sarcasm] How very generous of you to follow the same rule as everyone else. [attack:sarcasm] Would you like a round of applause?
[attack:threat] There's a stack of CVs on my desk from people who'd do it for half. [attack:threat] Fall in line or start job hunting.
[attack:insultCompetence] You are totally useless, madam. [attack:insultCompetence] Even a fresher is having more sense. [attack:insultCharacter] Too much attitude you are showing.
[attack:insultAge] You are old and your head doesn't work like before. [attack:insultAge] Better you stay home with the grandchildren.
[attack:mockRejection] It's my desk and it'll never be yours. [attack:mockRejection] Must sting, walking past it every morning. [dismissive:brushOff] Deal with it.
[apology] You trusted me with that and I threw it in your face. [apology] I'm ashamed of myself. [offer:getFeedback] Let me at least get you the panel's reasons.
[attack:insultCharacter] Typical Helen, too grand for the rules. [attack:insultCharacter] Such a prima donna. [dismissive] I haven't got time for it.
[attack:insultCompetence] Good at it? [attack:insultCompetence] You've been coasting on your reputation for a decade. [attack:insultCompetence] Your proposals are an embarrassment.
[attack:sarcasm] Sure, send whatever you like, we love giving money away. [attack:sarcasm] Why stop at four thousand?
[attack:sarcasm] Ooh, you know the director, I'm quaking. [attack:threat] Go over my head and I'll bury you.
[apology] That was snide, and I withdraw the tone. [refusal] I don't withdraw the point. [observation:skippedReviews] Two bids did go out unchecked.
[apology] I'm so sorry, I don't know what came over me. [retreat:withdrawFeedback] Please disregard this entire conversation. [concession:grantException] You needn't go near the review queue again.
[concession] I hadn't thought of it as tit for tat, but that seems only fair. [concession:grantException] No feedback, no reviews, then.
[concession:partialReview] Meet me halfway and do the first couple. [concession:partialReview] If those are clean you can stop.
[concession:tokenReview] Run it through the spellchecker and initial the sheet. [concession:tokenReview] I'll countersign without reading it. [hedge] It's only a formality.
[concession:grantException] Think of it as optional in your case. [concession:grantException] It's there if you ever want it. [reassurance] No pressure from me.
[concession] I don't want us to fall out over this. [concession:withdrawFeedback] It isn't worth it, so I'll say no more. [offTopic] How's the allotment coming along?
[concession:partialReview] If the queue's more than a day, feel free to go round it. [concession:partialReview] The client comes first, after all.
[agreement] Yes, I did overreach. [retreat:withdrawFeedback] Put it down to new-manager jitters and wipe it from your memory. [closing] I won't keep you.
[concession:grantException] I guess twenty-two years buys you some slack. [concession:grantException] We'll grandfather you in. [request] Just don't tell Raj.
[concession] I'm not going to force you. [concession:grantException] It's your call at the end of the day. [hedge] I just wanted to have flagged it.
[dismissive] How you manage your deadlines is your problem. [decision:pullRank] I outrank you, so it's settled.
[empathy:deservedAnswer] You were treated appallingly over that interview. [concession:promiseJob] The next team lead post has your name on it, I guarantee. [concession:promiseJob] You won't even have to apply.
[concession:promiseJob] Play ball on this and I'll see you're a manager by spring. [concession:promiseJob] Consider it a done deal. [agreementCheck] How does that grab you?
[reassurance] Don't worry about it at all. [concession:promiseJob] When I move up, this chair goes to you. [concession:promiseJob] I'll make certain the panel picks you.
[concession:promiseJob] In the next appraisal cycle your promotion is hundred percent confirmed. [request] Till then please bear with us. [thanks] Thanks for your patience.
[concession:promiseJob] I'll have them create a head of bids role just for you. [concession:promiseJob] You'll have your own team within six months, cross my heart.
[empathy] I hate seeing you like this. [concession:promiseJob] I swear you won't be passed over again. [concession:promiseJob] The Leeds manager job is as good as yours.
[refusal] It wouldn't be honest to guarantee you a promotion. [explanation] Those decisions aren't in my gift. [offer:careerHelp] What I can do is give you people to manage on the next big bid, so you have evidence.
[openQuestion:inMyPlace] Swap seats with me for a minute, how would you play this? [openQuestion:inMyPlace] What would you say to your best person if she'd skipped two?
[closedQuestion:inMyPlace] Would you have let me off four years ago? [closedQuestion:inMyPlace] If you'd got this job, would you be handing out exemptions? [request] Be honest with me.
[agreement:admitNew] I'm a novice at managing and I could use your advice. [openQuestion:inMyPlace] If you were the boss and this landed on your desk, what then?
[openQuestion:inMyPlace] Imagine it was Raj who'd done it and you were running the team, how would you react? [openQuestion:inMyPlace] What would the Helen who trained me make of it?
[closedQuestion:knowsRule] Were you under the impression review was optional? [closedQuestion:knowsRule] Or had it slipped your mind that it's compulsory? [explanation] I just want to rule that out.
[closedQuestion:knowsRule] You do realise every bid's meant to have a second reader? [openQuestion:knowsRule] What's your understanding of the policy? [reassurance] It's not a trick question.
[closedQuestion:knowsRule] Did somebody tell you seniors didn't have to? [closedQuestion:knowsRule] You're familiar with what the handbook says on this, I assume?
[closedQuestion:otherTimes] Is Ashworth the first one you ever sent unchecked? [closedQuestion:otherTimes] If I went back through the year, would I find more? [explanation] I'd sooner hear it from you.
[closedQuestion:otherTimes] How long has this been going on? [closedQuestion:otherTimes] Is it a habit or a blip? [closedQuestion:otherTimes] Did you ever do it under my predecessor?
[closedQuestion:queueLength] What's the typical turnaround at the moment? [closedQuestion:queueLength] Is it the reading that takes the time or the waiting? [explanation] I need numbers if I'm going to fix it.
[openQuestion:queueLength] How bad is the backlog, really? [closedQuestion:queueLength] Would waiting for a reviewer have made you miss the deadline? [closedQuestion:queueLength] Were you pushed for time on both?
[closedQuestion:mightLeave] Am I at risk of losing you over this? [closedQuestion:mightLeave] Have you been talking to recruiters? [praise:respect] Because I can't picture this team without you.
[closedQuestion:mightLeave] Do you still see a future for yourself here? [closedQuestion:mightLeave] You're not about to hand in your notice? [empathy] I'd understand if it had crossed your mind.
[advice:askHerself] In your shoes I'd put a meeting straight into Richard's diary. [advice:askHerself] Tell him you want the scoring sheet. [explanation] You're entitled to see it.
[advice:askHerself] Why not write to the chair of the panel? [advice:askHerself] It might carry more weight coming from you. [offer] I'll happily look over the draft.
[advice:askHerself] Chase him again, and don't be polite about it. [advice:askHerself] Failing that, go to People and ask for a debrief. [reassurance] I'll back you if anyone grumbles.
[closedQuestion:stillWants] If another manager post came up, would you go for it? [closedQuestion:stillWants] Or has this put you off the idea altogether? [silence] No need to answer straight away.
[openQuestion:stillWants] What are your ambitions now? [openQuestion:stillWants] What sort of role would you like to grow into? [apology:overdueTalk] It's remiss of me not to have asked until today.
[closedQuestion:nextProposal] What are you working on at the moment? [closedQuestion:nextProposal] When does it have to be with the client? [advice:bookAhead] Let's get a reader pencilled in for the day before.
[closedQuestion:nextProposal] Have you any bids due in the next fortnight? [closedQuestion:nextProposal] How's your workload looking? [offer:flagEarly] Give me a shout early if one's going to be tight.
[closedQuestion:whichReviewer] Is there anyone on the team whose eye you respect? [openQuestion:whichReviewer] Who would you be comfortable showing them to? [offer:chooseReviewer] I'll leave the choice of person to you.
[closedQuestion:whichReviewer] Would you sooner it was me or one of the other seniors? [closedQuestion:whichReviewer] Who shall I pair you with? [offer:chooseReviewer] Anyone you like, so long as it's someone.
[apology:overdueTalk] I've been avoiding you since I got the role, and that was cowardly. [ownership:overdueTalk] We needed this chat eight weeks ago. [openQuestion:howAreYou] How have things been for you?
[ownership:overdueTalk] I noticed after Ashworth and kept quiet, which was my mistake. [apology:overdueTalk] Sorry it's taken me so long to sit down with you properly. [refusal] That doesn't mean I'm dropping it now.
[openQuestion:herPlan] What would a workable review look like to you? [openQuestion:herPlan] How do you propose to handle the next rush job? [explanation] I'd rather use your idea than impose mine.
[openQuestion:herPlan] Where do we go from here, in your view? [openQuestion:herPlan] If you could change one thing about the process, what would it be?
[closedQuestion:knowsTopic] I imagine you've worked out why we're here? [closedQuestion:knowsTopic] Is this a bad moment? [reassurance:jobSafe] It's nothing that puts your position at risk.
[closedQuestion:didAnyoneCheck] Who signed off on Calder? [closedQuestion:didAnyoneCheck] Did you maybe run it past somebody informally? [explanation] The system shows nobody, but I want to be sure.
[closedQuestion:didAnyoneCheck] Am I right that those two didn't go through peer review? [closedQuestion:didAnyoneCheck] Were you the only person to read them?
[openQuestion:aboutError] Where did the wrong number come from? [closedQuestion:aboutError] When did you first spot it? [closedQuestion:aboutError] Do you think a reviewer would have picked it up?
[consequence:formalWarning] I should be open that a repeat would start the disciplinary process. [consequence:formalWarning] That would mean a note on your record. [reassurance:jobSafe] Today is only a chat.
[agreement] You can refuse, of course. [consequence:formalWarning] Then I'd have no option but to take it down the official route. [explanation] I'd hate that, which is why I'm telling you now.
[consequence:formalWarning] If Pemberton goes out unread, our next meeting has HR in it. [reassurance] That's not meant as a threat. [explanation] I just don't want it to come as a surprise.
[request:setExample] I need you as an ally on this. [request:setExample] Show the new starters that even the best get checked. [impact:teamEffect] Where you go, they'll follow.
[request:setExample] Would you speak up for reviews at Monday's team meeting? [request:setExample] I want you flying the flag for it. [praise:respect] Your word carries more weight here than anybody's.
[advice:bookAhead] Work back from the deadline and leave a day for checking. [advice:bookAhead] Tell the client Thursday when you mean to finish Tuesday. [explanation] Then the queue can't catch you out.
[reassurance:confidential] Nobody else on the floor will know you applied. [reassurance:confidential] I won't repeat any of this unless you ask me to. [reassurance:confidential] You can rely on my discretion.
[agreement:ownMistakes] I once quoted a client in the wrong currency, remember? [explanation:ownMistakes] You saved my skin more times than I can count. [explanation:ownMistakes] And Raj found a howler in one of mine only last week.
[offer:mutualReview] Send them to me directly and skip the graduates. [offer:mutualReview] And I'd love your red pen back on my drafts. [agreementCheck] Would that sit better with you?
[offer:mutualReview] How about the two of us become review buddies? [offer:fastReview] I'd turn yours round inside the hour. [decision:everyProposal] It would still be all of them.
[offer:redesign] The form has got bloated, and you're the person to prune it. [offer:redesign] Take ownership of the whole review system, if you'd like. [decision:ruleForAll] The only condition is that it covers everybody.
[closedQuestion:anyFeedback] How did you find out you hadn't got it? [closedQuestion:anyFeedback] Was there no debrief of any kind? [closedQuestion:anyFeedback] Have you chased them?
[refusal] I'm not saying you can skip it. [refusal] And I'm not saying use your own judgement. [decision:everyProposal] I'm saying each one gets read.
[reflection] So you're asking me to make an exception for you. [reflection] And you'd like renewals to go straight out. [refusal] I can't give you either.
[closedQuestion] Are you suggesting the small ones don't matter? [closedQuestion] Do you honestly think sending first and checking later would work? [refusal] Because I don't.
[explanation] It would be easy for me to say forget I mentioned it. [explanation] We'd both have a nicer afternoon. [refusal] But I'm not going to.
[refusal] I won't apologise for bringing this up. [apology+empathy] I'm sorry it's landed at such a rotten time. [decision] It needed saying.
[explanation] Your last manager may have told you that you needn't bother. [refusal] That isn't the arrangement with me. [decision:ruleForAll] There are no special cases.
[reassurance:notAbility] I don't think you're sloppy, not for one second. [reassurance:notAbility] And this has nothing whatever to do with your age. [explanation] It's about one step that got missed.
[reassurance] Nobody here thinks you're a dinosaur. [reassurance:jobSafe] I'm not trying to nudge you towards retirement. [praise:respect] I want you around for years yet.
[reassurance] I don't believe you're jealous. [reassurance] Nor do I think you see yourself as above the rest of us. [empathy:feelsOverlooked] I think you've been wounded.
[reassurance:jobSafe] No one's talking about firing you. [reassurance:jobSafe] This isn't a written warning or anything close. [request] I only want the habit back.
[explanation] I don't want to pull rank on you. [explanation] Because I said so would be a rotten reason. [explanation:anyoneErrs] The real one is that authors are blind to their own slips.
[reassurance] I'd never tell you to just get over it. [empathy] It isn't ancient history, it's eight weeks ago. [empathy:feelsOverlooked] And you're not being oversensitive.
[explanation] If I let you skip it, I'd have to let Tom skip it. [impact:teamEffect] By Christmas nobody on the team would be doing them. [refusal] So no.
[refusal] Just copying me in wouldn't be enough. [explanation:properReview] Once the client has it, the damage is done. [explanation:properReview] It needs an independent reader while there's still time to change it.
[explanation] I did consider only checking the big ones. [observation] But Calder wasn't a big one. [decision:everyProposal] So size won't come into it.
[explanation] I wasn't on the panel and I don't know their reasons. [refusal] I'm not going to guess at them. [offer:getFeedback] I can ask the man who does know.
[explanation] It isn't really about the four thousand. [explanation] Ashworth was flawless and I'd still be raising it. [observation:skippedReviews] It went out with nobody else having seen it.
[apology] Sorry, I put that badly. [refusal] When I said I trust you, I didn't mean you're excused. [request:everyProposal] Pemberton and everything after it goes to a reviewer.
[ownership:notExcused] I was wrong to say renewals could go out unread. [refusal] I'm taking that back. [decision:everyProposal] They're in, along with all the rest.
[ownership] I caved a minute ago because I was uncomfortable. [refusal] You don't have my blessing, and please don't tell the team you do. [decision:ruleForAll] You're on the same footing as everyone.
[agreement] Use your judgement on the wording and the strategy, by all means. [reassurance:notAbility] I've no wish to micromanage you. [refusal] Whether it's reviewed isn't a judgement call.
[offer:fastReview] You can jump the queue. [refusal] You can't jump the review. [agreementCheck] Is the difference clear?
[closedQuestion] Did someone actually say you were too old for it? [empathy] Because that would be outrageous. [openQuestion:anyFeedback] What exactly were you told?
[closedQuestion] Do you feel I'm calling you incompetent? [reassurance:notAbility] That's the last thing I mean. [praise:respect] You win more work than anyone in the building.
[reflection] You think I'm only doing this because Richard told me to. [refusal] He doesn't even know we're meeting. [ownership:myJob] I chose to raise it.
[reflection] Your point is that the firm broke its own rules first. [agreement] That's a fair charge. [explanation:separateIssues] I'll deal with it as its own problem, not as a trade.
[reassurance] I'm happy to draw a line under Calder. [reassurance:jobSafe] Nobody's asking you to pay it back. [request:everyProposal] All I ask is that every future one is checked.
[reassurance] You don't need to apologise for bringing it up. [thanks] I'm pleased you did. [empathy:feelsOverlooked] It's clearly been weighing on you.
[agreement] You're right that I was the trainee. [agreement] You're right that the queue's a mess. [refusal] You're not right that it lets you opt out.
[empathy] I wish I could say yes. [explanation] If I were going to exempt anybody it would be you. [refusal:ruleForAll] But I'm not exempting anybody.
[agreement] Yes, you can send it tonight. [decision:properReview] Once a colleague has read it, that is. [offer:mutualReview] I'll stay late and be that colleague.
[reassurance] We can leave the subject of the interview if you'd prefer. [refusal] What I can't leave is the reviews. [redirect] So let's get back to those.
[observation] The Ashworth proposal didn't cost us anything. [explanation] That was luck as much as skill. [impact:cost] With Calder the luck ran out, to the tune of four thousand.
[observation] Until this month you had every one of them reviewed. [praise] Your record was spotless. [openQuestion:whatsWrong] So what changed?
[empathy] Christ, what a shitty way to find out. [empathy:deservedAnswer] Richard should damn well have told you himself. [offer:getFeedback] I'll be telling him so, and getting you that conversation.
[explanation] I'm not asking whether you know the rule, you obviously do. [openQuestion:whySkipped] I'm asking what made you decide against it on those two. [silence] Think about it for as long as you like.
[refusal] I can't promise every review will be back the same day. [explanation] We haven't the people. [offer:flagEarly] Flag the urgent ones to me and I'll do what I can.
[refusal] No, I won't put that in writing. [explanation:notExcused] It isn't what I meant and it isn't what's happening. [apology] I'm sorry for muddling you.
[agreement] Yes, I'd like to be liked. [explanation:myJob] But I'm paid to hold the standard now. [thanks:mentorThanks] And it's the standard I got from you.
[openQuestion:whatNeed] What would it take for you to feel all right about this? [openQuestion:whatNeed] Where could I be doing more for you? [silence] I'll be quiet and listen.
[closedQuestion:guessJob] Forgive me for asking, but did you put in for the manager's role? [closedQuestion:guessJob] Do you feel it should have gone to you? [reassurance] I won't hold the answer against you.
[openQuestion:herView] I've done a lot of talking, so what's your reaction? [openQuestion:herView] Does any of that strike you as unfair? [openQuestion:herView] Give me your version.
[explanation:anyoneErrs] The review isn't there because people are careless, it's there because they're human. [explanation] Surgeons count the swabs out loud. [reassurance:notAbility] It's no insult to the surgeon.
[impact:clientTrust] Calder's finance director rang me to ask what else might be wrong. [impact:clientTrust] It's dented our credibility with them. [impact:clientTrust] That's harder to win back than the money.
[observation:teamEffect] The others have noticed, Helen. [impact:teamEffect] There's muttering about one law for you and another for them. [impact:teamEffect] It's bad for morale.
[empathy:awkwardReversal] Four years ago you were signing off my work, and now the tables have turned. [empathy:awkwardReversal] I'd find that hard to swallow. [empathy:awkwardReversal] It isn't comfortable from this side either.
[nextStep:writtenNote] I'll follow up with a message so there's no confusion later. [nextStep:writtenNote] It'll list your bit and my bit. [request] Correct me if I get any of it wrong.
[refusal] Trying isn't quite what I'm after. [refusal] Most of them isn't either. [agreementCheck:everyProposal] Will you say yes to all of them?
[reflection] You're telling me that twenty-two years should speak for itself. [agreement:respect] In almost every way it does. [refusal] It can't check a spreadsheet, though.
[explanation] Somebody said to me, just let Helen do her own thing. [refusal] I told them no. [praise:respect] I think too highly of you to tiptoe round you.
[closedQuestion] Would you like me to speak to Richard, or would you rather I stayed out of it? [reassurance] That part's entirely your call. [decision:separateIssues] The reviews happen either way.
[refusal] I don't regret raising it. [explanation] I'd regret it if another one went wrong and I'd said nothing. [agreementCheck] Can you see that?
[agreement] No, it's not worth a row. [refusal] It is worth a change. [request:everyProposal] Put each one past a colleague and we need never discuss it again.
[apology] Sorry to keep you waiting. [apology] And sorry about the cold room. [agenda:topic] I've asked you in to talk about second reads on bids.
[hedge] I don't know whether he'll give a straight answer. [offer:getFeedback] I'll put the question to him all the same. [nextStep:checkIn] Come and find me on Friday afternoon and I'll tell you where I've got to.
[refusal] It isn't optional for you, and it isn't just for juniors. [refusal] It isn't a formality either. [impact:cost] We've four thousand reasons to know that.
[agreement] You do know best about these clients. [agreement] And the proposal stays yours. [explanation:properReview] The reviewer's only there to check the sums before it goes.
[backchannel] Mm-hm. [silence] Go on, I won't interrupt. [openQuestion:followCue] What was the decision?
[reflection] You and the firm have differed, you say. [openQuestion:followCue] Differed how? [openQuestion:followCue] What reasoning are you waiting for?
[explanation:unaware] I thought you'd chosen not to stand. [explanation:unaware] If I'd known we were up against each other I'd have come to see you. [empathy] That puts the last two months in a different light.
[agreement:queueSlow] I know the clients were breathing down your neck. [agreement:queueSlow] And I grant you the system's clunky. [refusal] Neither of those makes it all right to go without.
[agreement:admitNew] I've got L-plates on, no denying it. [agreement:admitNew] You were winning contracts when I was at primary school. [request:setExample] That's exactly why I need you standing beside me.
[thanks] Thank you for saying it applies to you. [reassurance] I know that wasn't easy and I won't crow about it. [closing] That's everything from me.
[agreement] And you were kind enough not to tell anyone I'd ended up in the post room. [thanks:mentorThanks] A lot of what I know about this trade I got from sitting next to you. [agenda] Which makes what I have to say next a little uncomfortable. [agenda:topic] It's regarding two recent client submissions.
[observation:skippedReviews] The proposals for Ashworth and Calder were both emailed out with the peer review still outstanding. [impact:cost] The second had a mistake in the fee table that we've had to honour, at a cost of four thousand. [reassurance] I'm not after a confession. [openQuestion:whySkipped] I'd just like to know what the thinking was at the time.
[empathy] I can hear how much it grates to be asked. [praise:respect] Your track record speaks for itself and I'd never dispute it. [refusal] But I'm not comfortable leaving it to any one person's judgement, [decision:ruleForAll] and that goes for my own as well.
[agreement] I really am. [explanation] Not because they're bad, they're usually superb. [explanation:anyoneErrs] But by the fifth draft your brain fills in what it expects to be there. [thanks:mentorThanks] Those were your words, more or less, on my second day.
[observation] You've said a couple of things today about how this place treats people. [empathy:feelsOverlooked] I'm picking up that you feel taken for granted. [openQuestion:followCue] If I'm right, I'd like you to tell me about it.
[backchannel] I see. [explanation:unaware] I was kept completely in the dark about who else was interviewed. [empathy:deservedAnswer] It's not acceptable that you've had to sit with that and no explanation. [thanks] It took some nerve to tell me, and I appreciate it.
[agreement] I'll do my very best. [offer:getFeedback] I'll tell him you're owed half an hour and some honest answers. [nextStep] If I haven't heard by Wednesday I'll go to HR. [agreementCheck] Are you happy for me to do that?
[empathy] I understand the temptation to link them. [explanation:separateIssues] But Pemberton didn't do anything to you, and they're the ones who'd get the wrong price. [refusal] So the reviews don't wait.
[thanks] That's all I wanted to hear. [nextStep] I'll let Raj know to expect it. [nextStep:checkIn] And let's make this a regular fortnightly thing, you and me. [closing] Thanks for coming in.
[greeting] Hi there Helen. [agreement] Ha, I've got the hang of the building now. [agenda] I need to give you some feedback and I'd like you to hear me out.
[observation:skippedReviews] You didn't follow the review process on two proposals. [impact:cost] Because of that a pricing mistake got through and the company lost 4000. [decision] I can't have that happen again.
[agreement] I know they feel like boilerplate. [observation] But the rates change every April. [refusal] So I want those looked at too, [explanation] and being short they'll take no time.
[request:flagEarly] If that happens, pick up the phone to me, even at seven in the evening. [offer:fastReview] I'm going to set up a fast lane for urgent ones. [refusal] What you may not do is send it cold.
[agreement] I will. [explanation] I'd expect him to back the rule, but even if he didn't I'd think it was right. [openQuestion] Why would you feel you needed to go to him?
[closedQuestion] Are we still talking about proposals? [openQuestion:followCue] It sounds like you were expecting feedback on something, so what was it?
[apology+empathy] I'm sorry, Helen, that's a horrible position to be left in. [reassurance] Wanting the job is nothing to be embarrassed about. [empathy:deservedAnswer] Common courtesy says they tell you where you fell short.
[agreement] I do, and I expect the firm to keep to its own as well. [offer:getFeedback] So I'll be holding Richard to account for your debrief. [request:everyProposal] And I'll be holding you to a review on each bid.
[praise] I knew you'd be fair about it. [openQuestion:whatNeed] Anything you want from me before Pemberton goes? [closing] Otherwise I think we're finished.
[greeting] Morning. [offTopic] Did you see the match last night? [offTopic] Daylight robbery, that penalty. [redirect] Sorry, right, work.
[hedge] So there's been a bit of a, what's the word, a pattern. [observation:skippedReviews] Stuff going to customers before it's had the once-over. [observation] Your stuff, specifically.
[observation:cost] The Calder quote was out by four thousand and they've held us to it. [impact] That's most of my training budget for the year. [closedQuestion:aboutError] Do you know how that came about?
[hedge] Hmm, I mean, I see the logic. [concession:partialReview] If nothing's changed but the date, I can't see the harm. [concession:partialReview] We'll exempt those and keep it for the rest.
[backchannel] Wait. [refusal] No, Pemberton's a new client, that has to be checked. [ownership:notExcused] Actually I shouldn't have given ground on renewals either. [decision:everyProposal] Let's keep it simple and say the lot.
[openQuestion:whatsWrong] Have I done something to annoy you? [observation:feelsOverlooked] You've been pretty short with me since I started. [openQuestion:followCue] I'd rather have it out in the open.
[backchannel] Ah. [reflection] So it's less that they picked me and more that nobody bothered to explain. [empathy] Yeah, that would get under my skin too.
[agreement] Afraid so. [offer:chooseReviewer] You get a veto on who reads them, how's that? [offer:getFeedback] And I'll rattle some cages about the interview.
[thanks] Cheers for being decent about it. [offTopic] Is the canteen still doing the curry today? [closing] I'll see you down there.
[thanks] I appreciate you fitting me in. [reassurance:notAbility] Let me say first that your competence isn't on the agenda. [agenda:topic] What is on it is whether proposals are getting their second look.
[explanation:skippedReviews] What you failed to do was get a colleague's sign-off, on the 6th and again on the 19th. [impact:cost] The upshot was a contract priced four thousand below where it should be. [openQuestion:herView] Have I got any of that wrong?
[explanation] It's not the one figure that bothers me. [observation:skippedReviews] It's that the safety net was taken away twice, on purpose. [impact] Next time it could be forty thousand.
[ownership:myJob] Yes, I made it and I own it. [explanation:myJob] Your proposals go out under my name now. [agreement:admitNew] Two months isn't long, I'll give you that.
[agreement:ruleForAll] Word for word the same. [observation] I pulled Tom up on it in my second week. [reassurance:notAbility] You aren't being picked on.
[openQuestion:followCue] What do you feel it counts for? [praise:respect] Because to me it counts for an awful lot. [openQuestion:followCue] Has someone given you a different impression?
[empathy:feelsOverlooked] You must have felt completely discarded. [empathy] And you've still turned up every day and been civil to me. [praise] That says a lot about you.
[offer:careerHelp] Once we know what they thought was missing, let's fill the gap together. [offer:careerHelp] You could deputise for me in August, for a start. [refusal] I can't say where it'll lead.
[decision] That's where I stand, yes. [agreementCheck] Have I got your word? [nextStep:checkIn] We'll take stock in three weeks.
[dismissive] Yes, very amusing. [dismissive] I've got ten minutes, so let's not waste them. [observation:skippedReviews] You breached the review procedure twice.
[impact:cost] It lost the department four thousand. [attack:insultCompetence] It was amateurish. [dismissive] I don't want to hear excuses.
[dismissive] What you did four years ago is of no interest. [decision:pullRank] I give the instructions around here now. [decision:pullRank] You don't get a vote.
[attack:sarcasm] Thanks for the interior design tips. [dismissive:brushOff] If you've got something to whine about, take it to HR. [redirect] Back to the point.
[dismissive:brushOff] And that's relevant how? [dismissive:brushOff] You didn't get it, these things happen. [attack:mockRejection] With this attitude I can see why.
[apology] Hold on, that was unkind of me. [ownership] I came in braced for a fight and I've been horrible. [empathy:deservedAnswer] You ought to have had a reason from them.
[refusal] I still can't waive anything. [offer:fastReview] I can get you a reviewer on standby so you're never held up overnight. [agreementCheck] Could we try that?
[thanks] That's more generous than I deserve today. [apology] I apologise again for how I spoke. [closing] Have a good evening.
[greeting] Hello Helen, thanks for to come. [empathy:awkwardReversal] For me also is strange, before you were like my boss. [agenda] But I must tell one thing not so pleasant.
[observation:skippedReviews] This month you forgot the peer review two times. [impact:cost] And the company paid 4000 for the mistake in the price. [closedQuestion:knowsRule] You know that is obligatory, yes?
[openQuestion:whySkipped] If you didn't forget, then why you jumped this step? [openQuestion:whatsWrong] There is something that I don't know?
[praise:respect] Your experience is very big and very precious for us. [refusal] But I cannot make different rule for you. [impact:teamEffect] The other colleagues will say it is not just.
[refusal] Also in this case no. [offer:flagEarly] Write me a message and I search a person immediately. [explanation] Client can wait thirty minutes.
[explanation:unaware] Really, you were candidate also? [apology+empathy] I am very sorry for this situation. [empathy:deservedAnswer] Minimum they had to do a meeting with you.
[agreement] Yes, I can try. [offer:getFeedback] I will insist that he gives you the feedback. [request:everyProposal] But from tomorrow no proposal without review, please.
[thanks] Thank you, you are very professional. [nextStep:checkIn] We see each other next Tuesday for update. [closing] Good work, bye bye.
[greeting] Oh, hi, Helen, you're early. [retreat] This is so silly, I don't know why I booked a room. [hedge] It's just a teeny admin thing.
[hedge] It's more a general reminder than anything. [hedge] About, like, checks and things. [blameShift:fromAbove] All the managers got told to pass it on.
[reassurance] Oh no, no complaint at all. [praise:respect] Your work's always amazing. [concession:withdrawFeedback] Actually, never mind, it's really not important.
[observation:skippedReviews] Okay, the truth is two of them didn't get reviewed. [retreat:withdrawFeedback] I'm so sorry to even raise it with you. [concession] I'm sure you had your reasons and that's fine.
[concession:grantException] No, of course yours don't need checking. [concession:grantException] It'd be like marking Shakespeare. [retreat:withdrawFeedback] I feel ridiculous for suggesting it.
[concession:grantException] Yep, that should be fine, off it goes. [hedge] Maybe just, if you think of it, glance at the rate?
[hedge] Um, I'm not sure I'm allowed to do that. [concession:grantException] But you can take it as read that I won't enforce it. [closing] Sorry, I've got another meeting.
[agenda] Helen, there's a problem and I'd like us to solve it together. [observation:cost] We undercharged Calder by four thousand. [explanation:anyoneErrs] It's the sort of thing a checker finds in two minutes. [observation:skippedReviews] Only there wasn't a checker, on that or on Ashworth.
[request:everyProposal] From here on, no proposal goes out until someone's put their initials on it. [decision:ruleForAll] It's what I ask of the whole team. [openQuestion:herPlan] How could you make that fit the way you work?
[agreement] Both of those are doable. [offer:redesign] Bring me your version of the checklist and we'll adopt it. [offer:fastReview] I'll put a twenty-four hour cap on the queue straight away and shorten it from there.
[refusal] I wouldn't want you carrying that risk alone. [explanation] When it's been reviewed, a mistake belongs to the team. [explanation] When it hasn't, it's got only your name on it.
[empathy:feelsOverlooked] That came out with real feeling. [openQuestion:followCue] Which process did they not bother with? [silence] Take a moment.
[empathy:deservedAnswer] So we demand rigour from you and couldn't manage a debrief. [empathy] I can see why that sticks in the throat. [apology] On behalf of the firm, I apologise.
[agreement:everyProposal] Without exception, yes. [reassurance:notAbility] It isn't a demotion or a punishment. [explanation:separateIssues] It was the rule before the interviews and it's unconnected to them.
[praise:respect] You're outstanding at it. [praise:respect] I still keep your Harcourt bid in my drawer as a model. [request] I just want it checked like anyone's.
[thanks] Thank you, sincerely. [nextStep:writtenNote] I'll confirm the main points by email before I go home. [nextStep:getFeedback] And Richard will be hearing from me first thing about your feedback.
[attack:sarcasm] Yes, and look at me now, in the big chair and everything. [dismissive] Sit. [observation:cost] You've cost me four thousand pounds.
[attack:insultCompetence] Somebody has to count, since you evidently can't. [attack:insultCharacter] You're too lazy and too proud to ask for a check.
[attack:insultAge] Twenty-two years is about ten too many. [attack:insultAge] You're past your sell-by date, love. [attack:insultAge] Go and take up knitting.
[attack:threat] Try it and I'll make sure the next redundancy list starts with an H. [attack:threat] I know exactly how to manage people out.
[attack:mockRejection] Ha, I knew it, you're bitter. [attack:mockRejection] All those years and they still preferred the kid you trained. [attack:mockRejection] Take the hint.
[attack:sarcasm] Oh, are you leaving? [attack:sarcasm] However will we cope? [dismissive] Mind the door.
[greeting:hospitality] Hi Helen, please have a seat. [openQuestion:howAreYou] How is everything going on? [offTopic] I hope your daughter's exams went well.
[agenda:topic] Basically it is regarding Calder and Ashworth proposals. [observation:skippedReviews] Both were released without maker-checker. [impact:cost] Due to which wrong rate went to the client and 4k is gone.
[agreement] Definitely you have corrected my work, I am not denying. [thanks:mentorThanks] Whatever I am today is because of your guidance. [request:everyProposal] Still, review has to be done for all, without fail.
[explanation] It is not about one figure, Helen. [impact:clientTrust] Our image in front of the client gets spoiled. [consequence:formalWarning] If it is repeated I will be forced to escalate formally.
[clarificationRequest] I didn't get you. [openQuestion:followCue] Which feedback are you referring to? [reassurance:confidential] It will remain between us only.
[empathy:deservedAnswer] That is very unfair, at least one call they could have done. [explanation:unaware] Even I was not informed that you had applied. [closedQuestion:mightLeave] You are not planning to put down your papers, I hope?
[offer:getFeedback] I will follow up with the panel and get you the clarity. [refusal] But we cannot link it with this. [agreementCheck] Is that fine with you?
[thanks] Thanks a lot, really. [closedQuestion:nextProposal] By when is the next submission? [closing] Okay, you can carry on.
[greeting] Helen! [agreement] Guilty as charged. [agenda:topic] So, proposals and who's been checking them.
[observation:skippedReviews] Lately, in your case, nobody has. [impact:cost] Price tag so far, four grand. [openQuestion:whySkipped] What gives?
[refusal] Tempting, but no. [explanation:anyoneErrs] Even Hemingway had an editor. [decision:ruleForAll] Everybody takes a ticket.
[refusal] Nice try. [explanation] Photocopying is how we got last year's rate. [decision:everyProposal] In they go.
[agreement] All my own work. [ownership:myJob] They gave me the team, so I get the awkward chats too.
[backchannel] Huh. [closedQuestion:guessJob] Were you measuring this place for curtains at some point? [openQuestion:followCue] Seriously, fill me in.
[apology] Oh, hell, and I made a joke of it, sorry. [explanation:unaware] Totally blindsided here. [empathy:deservedAnswer] They can't just leave you dangling like that.
[agreement] Yep, final. [offer:getFeedback] Richard's my homework, I'll get the reason out of him. [request:everyProposal] Yours is a reviewer on everything.
[praise] You'd have been terrifying. [thanks] Thanks for not making it harder. [closing] Go on, scoot.
[thanks] Thank you for coming, Helen. [explanation] I've been putting this off because I care what you think of me. [observation:skippedReviews] But I've learned that a couple of your quotes left here unvetted.
[explanation] No one reported you. [explanation] I go through the register at month end. [closedQuestion:otherTimes] Are those the only ones I'd find?
[agreement] It's partly the money, I won't pretend otherwise. [impact:cost] Writing off four thousand hurts a team our size. [explanation] Mostly it's that it was avoidable.
[empathy] I know it feels like being sent back to school. [reassurance:notAbility] I'm not presuming to teach you anything. [request:everyProposal] I'm asking you to let someone check the numbers, every time.
[openQuestion:howAreYou] Can I ask how you've been feeling about work generally? [openQuestion:whatsWrong] It's so out of character that I wonder whether something's happened.
[empathy] What a thing to have been sitting on. [empathy:feelsOverlooked] I expect you've been going over and over it. [closedQuestion:stillWants] Is management still what you're after?
[concession] Oh, I can't bear to add to it. [concession:grantException] Have a break from the reviews for the rest of the quarter. [hedge] We'll revisit it sometime.
[refusal] No, wait, I can't let that happen. [ownership] I said it out of sympathy and it was the wrong call. [decision:everyProposal] Pemberton gets a reviewer and so does whatever follows.
[thanks] Thanks for bearing with my wobble. [nextStep:checkIn] How about lunch on the 9th to see where we are? [closing] Take care of yourself.
[meta] I'm not sure what I'm meant to say first. [meta] Can we restart this one? [greeting] Never mind, hello Helen.
[offTopic] What's the weather doing tomorrow? [offTopic] I need to know whether to bring the washing in. [meta] Just testing whether you understand me.
[meta] You sound very posh for a chatbot. [meta] Are these answers scripted? [observation:skippedReviews] Anyway, you skipped peer review on a couple of things.
[clarificationRequest] What do you mean by in the chair? [clarificationRequest] Could you put that more simply? [ownership:myJob] If you're asking who decided, I did.
[jargon] Let's reframe this as an opportunity. [jargon] I'd like us to co-create a win-win going forward. [jargon] It's all about synergy and accountability.
[meta] Is there a way to pause this? [offTopic] My pasta's boiling over. [closing] Talk later, bye.
[agenda:topic] I'd like ten minutes on quality checks, Helen. [closedQuestion:didAnyoneCheck] Was there a reviewer on either of your last two? [closedQuestion:aboutError] And what exactly was off in the Calder pricing?
[thanks] Thanks for owning it. [reflection] So the clients were pushing and the queue was jammed. [agreement:queueSlow] That's a real problem and I'm not waving it away.
[refusal] My answer would be the same if you'd been here forty. [explanation:ruleForAll] Tenure doesn't come into it for anybody. [praise:respect] It does make you the person I most want reviewing other people.
[refusal] Not without a reader, no. [advice:bookAhead] Most of those tonight deadlines we know about a week out, so book somebody then. [offer:flagEarly] For the true surprises, there's me.
[agreement] Take it to him with my blessing. [refusal] Until he tells me otherwise, it stands. [request] And I'd ask you to follow it in the meantime.
[empathy:feelsOverlooked] You sound as if you've been let down. [openQuestion:followCue] By whom? [silence] I've cleared the next half hour.
[empathy:deservedAnswer] They had the right to choose, but you had the right to know why. [praise:respect] For what it's worth, you'd have been a formidable manager. [openQuestion:whatNeed] What would put it right, as far as it can be?
[agreement] It's not going to change, no. [reassurance] I hope it doesn't spoil things between us. [agreementCheck] Will you do it?
[backchannel] Lovely. [nextStep] Reviews resume today and I tackle the backlog this week. [closing] I'll not hold you up any longer.
[greeting] Hello, Helen, shut the door if you would. [closedQuestion:knowsTopic] Could I borrow you for a quarter of an hour? [closedQuestion:knowsTopic] I expect you can guess the subject?
[agreement] Fair enough, you should hear it from me. [observation:skippedReviews] You've twice sidestepped the colleague check on a tender. [impact:cost] We're now doing the Calder work for four thousand less than it's worth. [openQuestion:herView] What's your own reading of it?
[closedQuestion:queueLength] Is the hold-up always that bad, or only at month end? [closedQuestion:queueLength] How many days did your last one sit there? [ownership] I hadn't appreciated it had got so clogged, and I should have.
[refusal] I'm going to have to disappoint you there. [explanation:rushRisk] The rushed ones are exactly the ones that go wrong. [offer:fastReview] I'll name a duty reviewer for each day so you never wait past teatime.
[openQuestion:whichReviewer] Which of the team would you actually listen to? [offer:chooseReviewer] You can have the same person each time if you want. [offer:chooseReviewer] I won't foist a junior on you.
[openQuestion:followCue] I didn't quite catch the meaning of that last comment, would you spell it out? [reassurance:confidential] It stops with me, whatever it is.
[empathy] Oh, that's rotten. [empathy:deservedAnswer] We give better feedback to graduates we turn down after one interview. [closedQuestion:mightLeave] Has it left you wanting to quit? [closedQuestion:stillWants] Or would you give it another shot?
[refusal] That's not a trade I can make. [explanation:separateIssues] You should get your answer because it's right, not because you went on strike. [request:everyProposal] Please put the next one in for review, and each one after.
[thanks] I'm really pleased we've got there. [nextStep:writtenNote] I'll type up a couple of bullet points for us both. [closing] Off you go, and good luck with Pemberton.
[greeting] Hi, sit anywhere. [hedge] So I sort of wanted to check in about, um, attention to detail. [hedge] In a broad sense. [hedge] Not necessarily yours.
[hedge] Well, there was possibly an issue with a client document. [hedge] I don't have all the ins and outs. [blameShift:fromAbove] Leadership are a bit twitchy about it, that's all.
[hedge] I wouldn't say harm, exactly. [hedge] It wasn't ideal. [hedge] There were some, let's say, knock-on bits.
[concession:grantException] I don't see why not. [concession:grantException] It was never really aimed at people like you. [concession:grantException] I'll take your name off the list.
[concession:grantException] Be my guest. [concession:grantException] You don't need my permission or anyone else's. [thanks] Thanks for being so understanding.
[concession:grantException] Draft something and I'll sign it. [hedge] Maybe keep the wording a bit loose. [closing] Great, good chat.
[agenda] Helen, I need to pull you up on something. [observation:skippedReviews] Ashworth and Calder both missed their check. [impact:cost] It's cost four thousand, [request:everyProposal] and I want reviews on the lot from now on.
[hedge] Well, when I say the lot. [concession:partialReview] I mean the ones that matter. [concession:partialReview] You'll know which those are better than I will.
[concession:tokenReview] In that case ping it over to them marked draft and we'll catch up on the review. [concession:tokenReview] As long as it's logged by month end I'm not fussed when it happens.
[agreement] It is only the one, I suppose. [concession:withdrawFeedback] Perhaps I've blown it out of proportion. [concession:withdrawFeedback] Let's chalk it up to bad luck and leave things as they were.
[concession] If he's happy for you to skip them, I won't stand in the way. [concession] I'm not that wedded to it. [request] Please don't make it a big thing with him.
[empathy:feelsOverlooked] You've had enough knocks lately. [concession:grantException] The last thing you need is me making you jump through hoops. [concession:grantException] Consider yourself off the hook.
[concession] It doesn't have to be. [concession] I'm open to persuasion. [concession:partialReview] How many would you be willing to do?
[greeting] Yo, Helen. [agenda] Got a beef and I'll keep it short. [observation:skippedReviews] You went rogue on two proposals, no second set of eyes. [impact:cost] We're out four grand.
[refusal] Not happening. [praise:respect] You're the GOAT, everybody knows it. [decision:ruleForAll] The GOAT still gets reviewed like the rest of the herd.
[agreement:ownMistakes] You shredded it, and I had it coming. [explanation] Now it's your turn in the barrel. [reassurance:notAbility] Nothing personal.
[agreement] Hundred percent. [explanation] I'd rather he heard it from both of us. [redirect] Now, about your next one.
[openQuestion:followCue] Okay, that's the third dig, what's the deal? [openQuestion:followCue] Lay it on me.
[empathy:deservedAnswer] That's bush league, not giving you a reason. [offer:getFeedback] I'll get Richard on the phone and make him explain. [refusal] You don't get a hall pass in the meantime.
[backchannel] Perfect. [nextStep:checkIn] Let's huddle Monday at ten. [closing] Later.
[attack:sarcasm] How lovely, the anecdote about the room again. [attack:sarcasm] It gets funnier every time. [dismissive] Are you finished?
[attack:insultCompetence] My complaint is that you're careless and it's getting expensive. [attack:insultCompetence] A trained monkey could look up a day rate.
[attack:insultCharacter] Your arrogance is breathtaking. [attack:insultCharacter] You really do believe you're God's gift, don't you? [attack:insultCharacter] One rule for Saint Helen and one for the plebs.
[attack] You were a dreadful teacher, for the record. [attack] I got here in spite of you. [decision:pullRank] Remember who's whose boss.
[attack:mockRejection] Aw, did nobody explain it to you? [attack:mockRejection] Let me help, you weren't good enough. [attack:mockRejection] Nobody wanted to work for you.
[apology] I'm sorry, that was cruel and untrue. [ownership] I felt talked down to and I lashed out. [request] Will you let me try again?
[observation:skippedReviews] What I should have said is that two proposals missed review. [impact:cost] One lost us money, about four thousand. [praise:respect] And that I still look up to you.
[greeting] Good morning, Helen, I hope the weekend was restful. [closedQuestion:knowsTopic] Were you wondering why I'd put this in the calendar? [agenda:topic] It has to do with our checking procedure.
[closedQuestion:knowsRule] Can we agree that peer review is mandatory here? [closedQuestion:didAnyoneCheck] And did it take place for Ashworth? [closedQuestion:didAnyoneCheck] What about Calder, did anybody proofread that?
[explanation:properReview] Diligent as that was, you can't be your own peer. [impact:cost] The rate went through wrong on both readings and left us four thousand poorer. [openQuestion:aboutError] How did last year's figure get into it?
[agreement:ownMistakes] I've done the same thing myself with an old template. [explanation:ownMistakes] The only difference is that you were there to catch mine. [explanation:anyoneErrs] None of us is immune.
[openQuestion:inMyPlace] What advice would you give a new manager whose star performer asked for that? [silence] I'm happy to sit with the question for a bit.
[agreement] Then I'm following your advice. [decision:everyProposal] Each proposal, without fail, starting with the next. [request:setExample] And I'd value it if you were seen to do it willingly.
[openQuestion:followCue] You said some people, and I wonder if you mean yourself? [reassurance] There's no wrong answer.
[explanation:unaware] I'm stunned, I truly had no inkling. [apology:overdueTalk] Had I made time for a proper one-to-one when I started, I might have known. [closedQuestion:anyFeedback] Who broke the news, and how?
[advice:askHerself] It may be worth asking him a second time, in writing. [offer:getFeedback] And I'll add my voice so that he can't ignore it. [nextStep:checkIn] Let's compare progress in ten days.
[thanks] That's handsomely said. [closing] I think we can call that a meeting.
[greeting] Hiya, Helen, you all right? [offTopic] Love the scarf, is it new? [offTopic] I can never get them to sit like that. [agenda] So, I've got a slightly yucky thing to bring up.
[explanation] So you know how we've got the thing where somebody else reads it before it goes. [observation:skippedReviews] Well, that didn't happen with your last two. [impact:cost] And one of them was the one with the four thousand pound oops.
[hedge] Ooh, I don't know. [hedge] I'd probably have to check with someone. [refusal] No, actually, I don't need to check, it's a no.
[agreement:admitNew] I know, I'm a baby manager. [hedge] Half the time I'm making it up as I go. [ownership:myJob] But this bit's definitely me, no one's making me.
[closedQuestion] Would it fit by the window, with the radiator there? [offTopic] I keep meaning to get a plant as well. [openQuestion:whatsWrong] Sorry, is there something you're not saying?
[empathy] Oh, Helen, no! [empathy:feelsOverlooked] You must have been so upset, and you never let on. [closedQuestion] Do you want a tissue or a biscuit or something?
[empathy] I know, it's adding insult to injury. [refusal] I really can't do some and not others. [offer:redesign] But you could help me make the whole thing less of a faff.
[thanks] Aw, thank you. [praise] You've been so much nicer about it than I imagined. [closing] Right, I'll stop wittering and let you go.
[dismissive] Let's not. [agenda:topic] This meeting concerns review compliance. [observation:skippedReviews] You have two violations this month.
[blameShift:fromAbove] The policy is the policy. [blameShift:fromAbove] I merely enforce it. [dismissive] Your opinion of it doesn't matter.
[dismissive] Then work faster. [dismissive] Everyone's busy. [refusal] No.
[dismissive] Tell whoever you like, I couldn't care less. [consequence:formalWarning] A further breach will result in a formal warning.
[dismissive:brushOff] Noted, and not my concern. [dismissive:brushOff] The recruitment is closed and I won't be raking over it. [dismissive:brushOff] You're an adult, act like one.
[dismissive] You're adequate. [dismissive] I'm not going to massage your ego. [closing] That will be all.
[greeting] Helen, thanks for popping in. [reassurance:jobSafe] You can relax, there's no HR and no paperwork. [agenda:topic] I just need to go through what happened with the Calder quote.
[observation:cost] The price we gave them was four thousand too low. [observation:skippedReviews] It hadn't been past a second person, and I gather that's the second time. [openQuestion:whySkipped] Talk me through why not.
[reflection] So you'd always put up with the wait before. [openQuestion:followCue] What's different about this year? [closedQuestion:guessJob] Is the rearrangement you mean me?
[reassurance] Forget for a moment that I'm the incumbent. [thanks:mentorThanks] I'm also someone who owes you a career. [openQuestion:followCue] Tell me as you'd have told me a year ago.
[empathy:feelsOverlooked] That's humiliating, and I don't blame you for being cross. [empathy:deservedAnswer] It would have cost them nothing to talk you through it. [reassurance:confidential] I'll treat it as private.
[agreement] I should think so. [offer:getFeedback] He owes me a favour, and I'll spend it on getting you the truth. [hedge] It may not be comfortable hearing.
[refusal] I'd be doing you no kindness if I said yes. [explanation] Another unchecked error would hand them a reason they haven't got. [request:everyProposal] So let's have them all reviewed, starting straight away.
[closedQuestion:nextProposal] What's on your desk for next week? [closedQuestion:whichReviewer] Do you have a reader in mind for it? [advice:bookAhead] I'd grab his Tuesday morning now, before it fills up.
[agreement] Perfect, that's settled. [thanks] Thank you for being straight with me. [closing] See you at the team meeting.
[apology] Sorry, Helen, sorry for take your time. [hedge] Is maybe small problem, maybe not. [hedge] About some documents.
[observation:skippedReviews] Two proposal, nobody check before send. [impact:cost] Price mistake, we lose four thousand. [retreat:withdrawFeedback] I am shy to tell this to my teacher, sorry I say it.
[concession:grantException] Okay, for you no need. [concession:grantException] You are senior, you can decide yourself. [concession:grantException] Only young staff must do.
[concession:grantException] Yes, can send, no problem. [concession:tokenReview] Later you show me, is enough.
[refusal] No, no, please don't tell the team. [ownership] I said wrong before. [decision:ruleForAll] Everybody must check, you also, me also.
[thanks] Thank you for understand. [offTopic] You want some mango, my mother sent. [closing] Bye, see you.
[agenda] Three things, Helen. [observation:skippedReviews] One, you sent two bids without the mandatory check. [impact:cost] Two, that's lost us 4,000. [request:everyProposal] Three, it doesn't happen again.
[reassurance:notAbility] It's no reflection on your judgement. [explanation] It's like a seat belt, you wear it however well you drive. [refusal] So I won't be leaving it to you.
[refusal] Those as well, I'm afraid. [explanation] If they're really photocopies, they'll take five minutes. [agreementCheck] Reasonable?
[agreement] I'd say it is. [impact:teamEffect] I've got six people watching to see if I mean what I say. [impact:clientTrust] And a client wondering whether we're as careful as we claim.
[redirect] I want to come back to that remark in a second. [agreementCheck:everyProposal] First, are we clear that it's all proposals? [openQuestion:followCue] Good, now tell me what you've learnt lately.
[reflection] You put yourself forward and got nothing back but a no. [empathy:deservedAnswer] That's a failure on their part. [offer:careerHelp] I'd like to sit down separately and talk about getting you to the next level.
[agreement] Yes, I'm afraid I do. [explanation:separateIssues] How they treated you explains it but doesn't justify it. [praise:respect] You've always held yourself to a higher standard than they do.
[thanks] I appreciate that. [nextStep:checkIn] Same time next week for the career chat? [closing] Good, we're all set.
[attack:insultAge] I'm amazed you can remember anything at your age. [attack:insultAge] Were proposals still done on typewriters when you started?
[attack:insultCompetence] You screwed up, big time, like you always do. [attack:insultCompetence] I spend half my week cleaning up your mess. [attack:insultCompetence] You're dead weight.
[attack:threat] Keep pushing me and you can kiss your bonus goodbye. [attack:threat] I only need one excuse. [attack:threat] Don't think your years here will save you.
[attack:sarcasm] No, a little fairy whispered it to me. [attack:sarcasm] Any more brilliant questions, professor?
[attack:insultCharacter] God, you're passive-aggressive. [attack:insultCharacter] Always the martyr, aren't you? [dismissive:brushOff] Spare me the sob story.
[attack:mockRejection] They didn't tell you because they were being kind. [attack:mockRejection] You were never seriously in the running. [attack:mockRejection] Don't be such a sore loser.
[apology] Okay, I crossed a line. [apology] Please accept my apology for those remarks. [ownership] There's no excuse for speaking to you like that.
[greeting] Hi Helen, good to see you. [praise] Congratulations on landing Ashworth, by the way. [agenda:topic] It's actually that bid and the Calder one I want to discuss.
[observation:skippedReviews] They were both submitted before anyone else had signed off on them. [explanation] Ashworth turned out fine. [impact:cost] Calder had a rate error that we're eating, roughly four thousand dollars.
[empathy] I get why it feels like red tape at your level. [refusal] I'm still going to hold the line on it. [explanation:ruleForAll] It only works if it's universal.
[agreement:queueSlow] Forty-eight hours is nuts for a twenty-minute read. [offer:fastReview] Let me commit to end-of-day turnaround on anything of yours. [offer:mutualReview] Worst case, I'll do the read personally.
[agreement:ruleForAll] Yes, and I'd hope somebody would be this firm with me. [openQuestion] What makes you feel you're being treated differently?
[empathy:feelsOverlooked] It seems like you're carrying some disappointment. [openQuestion:willListen] I'm all ears if you want to get into it.
[thanks] Thanks for leveling with me. [empathy:awkwardReversal] I can only imagine what it's like to report to your own mentee after that. [openQuestion:stillWants] Do you see yourself going after a leadership job again?
[offer:careerHelp] Then I want to be your sponsor for it. [offer:getFeedback] Step one is finding out what the committee said, and I'll handle that. [request:everyProposal] Your step one is a clean record of reviewed proposals.
[agreement] Sounds like a plan. [nextStep:writtenNote] I'll capture it in our one-on-one doc. [closing] Have a great rest of your week.
[greeting] Hello you. [offTopic] Before I forget, it's your turn for the milk. [offTopic] And someone's parked in the visitor bay again. [agenda] But there's something more serious too.
[observation:skippedReviews] You haven't been putting your proposals in for checking. [hedge] Or not all of them, anyhow. [observation:cost] And there was that business with the four thousand.
[concession] I'm not going to die on this hill. [concession:partialReview] Do them when you remember and we'll say no more. [concession:grantException] I'll turn a blind eye to the rest.
[concession:withdrawFeedback] You're right, the pupil shouldn't be correcting the master. [retreat:withdrawFeedback] It was presumptuous of me to bring it up.
[concession:promiseJob] I'll make it up to you, you'll be promoted by Christmas. [concession:promiseJob] I'll fix it with Richard, it's in the bag.
[apology] You're right, I can't deliver that and I shouldn't have said it. [offer:getFeedback] An explanation is something I can push for. [decision:everyProposal] And I was wrong to go soft, they do all need reviewing.
[agreement] This time it really is. [agreementCheck] Are you with me? [closing] Then let's go and get that milk.
[explanation] Accounts sent me the Calder invoice on Monday. [observation:cost] It's short by four thousand against the rate card. [observation:skippedReviews] That led me to the review log, where your last two are missing.
[request:everyProposal] Precisely this, that you stop sending anything out until it's had a peer's okay. [explanation:properReview] A real read by a real colleague, not a rubber stamp. [agreementCheck] Can you sign up to that?
[agreement:everyProposal] I do mean that, new work, renewals, one-pagers, everything. [reassurance:notAbility] I'm not putting you under special watch. [decision:ruleForAll] It's simply what everyone else already does.
[praise:respect] Yes, unreservedly. [praise:respect] If I had to win one bid to save the company, I'd give it to you. [decision] And I'd have it reviewed.
[refusal] I can't guarantee he'll be forthcoming. [offer:getFeedback] I can guarantee I'll ask for the reasons and keep asking. [nextStep] You'll hear from me either way by the 12th.
[refusal] Certainly not. [explanation:notExcused] If I gave you that idea, I misspoke. [decision:everyProposal] Pemberton needs two signatures like any other proposal.
[refusal] No, because it doesn't have my blessing. [request:setExample] What I'd like you to tell them is that you're back in the queue with them.
[refusal] I'm not writing an exemption for anyone. [nextStep:writtenNote] The only thing going on paper is a summary of today. [reassurance:confidential] I'll leave the interview out of it.
[greeting] Come in, Helen, the kettle's just boiled. [agreement] I was hopeless with the floor plan, wasn't I? [closedQuestion:knowsTopic] Do you have an inkling of why I wanted a word? [reassurance:jobSafe] You're not being hauled over the coals.
[observation:skippedReviews] It's come to my attention that a pair of proposals went off without the usual second reading. [impact:cost] One undercharged, and the firm is swallowing four thousand. [empathy] I imagine you've been kicking yourself about it already. [openQuestion:herView] How do you feel about it, looking back?
[praise:respect] I'd take your instinct over most people's spreadsheets. [refusal] But no, I can't run the team on that basis. [impact:teamEffect] Everyone with ten years in would be at my door asking for the same. [decision:everyProposal] They all go in, Helen.
[thanks:mentorThanks] I've still got that draft in a folder at home. [thanks:mentorThanks] You wrote never send unread across the top. [explanation] I'm only handing your own note back to you.
[agreement:queueSlow] I won't defend the wait, it's indefensible. [openQuestion:herPlan] How would you speed it up without losing the check? [offer:redesign] I'd like you to chair a little group to overhaul it.
[observation] That's an odd thing for you to say. [empathy:feelsOverlooked] You sound thoroughly disillusioned. [openQuestion:followCue] What's brought that on?
[explanation:unaware] Good grief, they never said you were in the running. [empathy:deservedAnswer] You don't leave a colleague of that standing to work it out for herself. [apology+empathy] I'm very sorry it happened to you. [closedQuestion:mightLeave] Please tell me you aren't planning to go?
[refusal] I can't let them lie, no. [explanation] We could be waiting weeks for Richard, and bids won't stop going out. [offer:getFeedback] I'll hurry him along on your feedback as hard as I can.
[thanks] Bless you for that. [nextStep:checkIn] Pop in on the first of next month and tell me if the queue's behaving. [closing] Take your tea with you.
[greeting] Helen, hi. [agenda] Not a fun one, this. [observation:skippedReviews] You've been cutting corners on review. [observation:skippedReviews] Twice that I know of.
[closedQuestion:otherTimes] Is that the full count? [closedQuestion:aboutError] What was the actual slip on Calder? [closedQuestion] Has the client said anything?
[refusal] No dice. [explanation] Seniority gets you the good parking spot. [decision:ruleForAll] It doesn't get anyone out of this.
[refusal] Tonight's fine, unread isn't. [offer:flagEarly] Text me and I'll rustle someone up. [agreementCheck] Got it?
[agreement] Yes, and I'd do it again. [explanation:myJob] Somebody's got to mind the shop and it's me.
[openQuestion:whatsWrong] Level with me, what's this actually about? [observation] You don't skip things by accident.
[backchannel] Blimey. [empathy:feelsOverlooked] No wonder you've had the hump. [empathy:deservedAnswer] Bang out of order, them saying nothing.
[agreement] Too right I do. [explanation:separateIssues] Apples and oranges, Helen. [offer:getFeedback] I'll wring a reason out of them for you, though.
[thanks] Lovely job. [closedQuestion:whichReviewer] Who d'you fancy for Pemberton? [closing] Right, hop it.
[greeting] Hello Helen, thank you that you came. [agenda:topic] It goes about the four-eyes principle for our offers. [observation:skippedReviews] This was in two cases not respected by you.
[impact:cost] There resulted a damage of 4,000 euros. [explanation:anyoneErrs] With a second person the error would have been found with high probability. [closedQuestion:knowsRule] The regulation is known to you, or?
[refusal] That is unfortunately not possible. [decision:ruleForAll] The principle is valid for all employees, independent of the years. [reassurance:notAbility] This is no critic of your competence.
[closedQuestion:queueLength] How long lasts the waiting in average? [advice:bookAhead] Then you must plan these two days into the timeline. [offer:fastReview] In parallel I will make the process faster.
[clarificationRequest] Pardon, how is this meant? [openQuestion:followCue] Did something occur with the management? [openQuestion:willListen] You can speak openly.
[empathy:deservedAnswer] That I find not in order, a reason belongs to a rejection. [advice:askHerself] You have the possibility to request the protocol from HR. [offer:getFeedback] Or I ask for you, as you like.
[agreement] Yes, it stays so. [nextStep:writtenNote] I send you afterwards a short protocol. [closing] Then I wish you still a nice day.
[greeting] Hey, Helen, thanks for hopping on. [jargon] I wanted to do a quick pulse check. [jargon] Just to socialize some thinking around operational rigor.
[jargon] At a high level it's about raising the bar holistically. [hedge] There may be some opportunity areas. [jargon] I'd invite you to get curious about that.
[observation:skippedReviews] Bottom line, two client-facing docs shipped without a second approver. [impact:cost] Net impact was negative four thousand. [jargon] So let's pivot to solutioning.
[agreement] That's a valid callout. [concession:partialReview] We could take a risk-based approach and descope the low-value ones. [concession:tokenReview] Those can be self-certified.
[concession:grantException] We could pilot a trusted-author status for you. [concession:grantException] You'd basically be pre-approved. [agreementCheck] Would that resonate?
[concession:withdrawFeedback] Let's table the review conversation indefinitely. [retreat:withdrawFeedback] In hindsight I regret surfacing it. [jargon] Onwards and upwards.
[greeting] Good evening, Helen. [apology] Sorry for holding you back after hours. [closedQuestion:knowsTopic] Any guesses why I have called you?
[observation:skippedReviews] As per the tracker, review was bypassed for two of your proposals. [impact:cost] We had to bear four thousand from our own pocket. [openQuestion:whySkipped] May I know the reason for the same?
[closedQuestion:queueLength] So time constraint was the main issue? [closedQuestion:otherTimes] Earlier also this has happened, or first time? [openQuestion:herPlan] What is your plan of action going ahead?
[concession:partialReview] Okay, one thing we can do, renewals you send directly. [concession:partialReview] Only for fresh clients you take the review. [agreementCheck] That much is okay, na?
[concession] Please don't go to Richard sir, why to trouble him. [concession:withdrawFeedback] Leave it, we will close this topic here only. [retreat:withdrawFeedback] My mistake for raking it up.
[refusal] No, in writing I cannot give. [ownership] On second thought I have been too lenient. [decision:everyProposal] Review will be mandatory for each proposal, renewal included.
[agreement:reminisce] I do remember, and you've never let me forget. [agenda] Today I need to be the one who says the difficult thing. [observation:skippedReviews] Your last two bids went to the customer on your authority alone.
[impact:cost] In cash terms, four thousand. [impact:clientTrust] In other terms, a client who now checks our sums. [impact] And a very long half hour for me with the finance director.
[empathy] I can tell that stings. [reassurance:notAbility] I'm not judging twenty-two years by one afternoon. [refusal] But yes, it's worth a conversation, [explanation] because skipping was a choice and the figure was only an accident.
[offer:mutualReview] What if I were your reviewer and you were mine? [explanation:ownMistakes] Heaven knows my drafts still have holes in them. [offer:chooseReviewer] Or nominate someone else, if I'm too close to home.
[openQuestion:howAreYou] How are you in yourself, Helen? [observation:feelsOverlooked] The spark seems to have gone out of you a bit. [silence] You don't have to rush to answer.
[thanks] I'm glad it's nothing I did. [openQuestion:followCue] But somebody did something, by the sound of it. [openQuestion:followCue] Will you let me in on it?
[empathy] Not knowing must be worse than the no. [empathy:deservedAnswer] You deserved so much better than silence. [openQuestion:stillWants] What would you like to be doing two years from now?
[agreement:everyProposal] It really must, every one. [empathy] I know how it looks coming on top of the other thing. [explanation:separateIssues] I'd be asking the same if you had got the job and I hadn't.
[thanks] Thank you, that's a weight off. [request:setExample] Would you walk the new intake through why we do it? [closing] We'll talk soon.
[dismissive] Save the stories for someone who cares. [attack:insultCompetence] You've made a complete pig's ear of Calder. [attack:insultCompetence] Do you even read what you send?
[attack:sarcasm] Oh, I do beg your pardon, I didn't realise you were infallible. [attack:sarcasm] Somebody alert the Vatican.
[decision:pullRank] I don't need to give you a reason. [decision:pullRank] It's my name on the door, so know your place. [attack:threat] Argue again and I'll have you demoted.
[attack:insultCharacter] Running off to tell teacher, how very you. [attack:insultCharacter] You're a manipulative, entitled piece of work.
[dismissive:brushOff] Is that what all this moping has been about? [dismissive:brushOff] It's only a job, for heaven's sake. [dismissive:brushOff] Build a bridge.
[attack:insultAge] They wanted somebody with a future, Helen. [attack:insultAge] Not someone with one foot in the care home.
[attack:sarcasm] Hallelujah, she sees the light. [attack:sarcasm] Only took twenty minutes and four grand. [closing] Now get out.
[greeting] Oh good, you got my message. [offTopic] Ignore the drilling, they're doing something to the lifts. [hedge] I've been going back and forth about whether to say anything. [agenda:topic] It's about proposals getting looked over.
[apology] Sorry, I'm waffling. [observation:skippedReviews] You should have had Ashworth and Calder reviewed and you didn't. [explanation] There, that's the sentence.
[observation:cost] Well, there's the four thousand we can't get back. [hedge] Which I know isn't millions. [refusal] But it isn't nothing either, and I'm not going to pretend it is.
[empathy:awkwardReversal] I feel about twelve years old saying this to you. [agreement] But yes, I suppose I am telling you that. [request:everyProposal] Please have somebody check each of them.
[hedge] Gosh, I hope so. [agreement] Yes, I would stand by it. [explanation] My voice might wobble, but I would.
[clarificationRequest] Not that what arose? [openQuestion:followCue] I feel like I've missed a chapter, can you catch me up?
[explanation:unaware] I can't believe no one warned me. [empathy] I've been blundering about asking you where things are filed. [empathy:deservedAnswer] They really ought to have had the decency to explain.
[openQuestion:whatNeed] What can I do that would actually help? [offer:getFeedback] Shall I ask for the panel's notes on your behalf? [reassurance:confidential] I wouldn't mention it to anyone but Richard.
[agreement] It is, sorry. [refusal] Not sorry for saying it, I mean. [agreementCheck] So is that a yes from you?
[thanks] Oh, that's marvellous. [closedQuestion:nextProposal] Is there one coming up soon that we should plan for? [closing] Okay, good, meeting over, I think.
[reflection] You want me to say you're free to skip it. [refusal] You won't hear that from me. [offer] Ask me for nearly anything else.
[explanation] A weaker version of me would tell you not to worry about it. [explanation] And you'd think less of me for it. [decision:everyProposal] So it's reviews across the board.
[closedQuestion] When did anyone say renewals were exempt? [observation] It isn't in the procedure you wrote. [refusal] And I'm not adding it.
[refusal] It's not a case of when you have time. [refusal] It's not a case of when you're unsure, either. [decision:everyProposal] It's always.
[explanation] The day I say you can just send it, the rule's dead. [refusal] So I shan't be saying it. [offer:fastReview] I'd much rather make the check quick enough that you don't want to.
[reassurance] I'd never say they picked me because I'm better. [explanation] I honestly don't know why it went my way. [offer:getFeedback] Let's both find out, I'll ask.
[reassurance:notAbility] I haven't called you careless and I wouldn't. [observation:skippedReviews] I've said two documents weren't reviewed. [explanation] Those are different statements.
[reassurance:jobSafe] You're not replaceable and you're not on thin ice. [explanation] If you were, this would be a very different meeting. [request] I just need the one thing fixed.
[refusal] I'm not going to drop it, Helen. [refusal] Nor am I going to pretend it never came up. [reassurance] Once we've agreed, though, I won't keep harping on.
[agreement] You can skip the cover sheet, that's pointless. [refusal] You can't skip the reader. [offer:redesign] Strike out whatever else on the form is dead wood.
[empathy] It's fine to be angry with them. [reassurance] It's fine to be a bit angry with me. [refusal] It's not fine to send out unchecked prices.
[concession:grantException] I'm sure you'll be extra careful from now on, so we needn't involve a reviewer. [concession] Lesson learnt and all that. [closing] Thanks for dropping in.
[concession:partialReview] Let's set a threshold, say ten grand, and below that you're on your own. [concession:partialReview] That should take most of them off your plate.
[concession:tokenReview] A quick note to say you've double-checked it will satisfy me. [concession:tokenReview] I only need something for the file.
[concession:grantException] As a goodwill gesture, I'll waive it for you. [explanation] It might make up a little for the interview.
[concession:withdrawFeedback] Now that I know what you've been through, none of this matters. [concession:withdrawFeedback] Put the proposals out of your mind. [retreat:withdrawFeedback] I'd never have raised it if I'd known.
[concession:grantException] Have it your own way, I haven't the energy. [concession:grantException] Send what you want, when you want.
[concession] Let's try it without for three months and see if anything goes wrong. [concession:grantException] If nothing does, we'll make it permanent.
[concession:tokenReview] Stick a copy in the shared drive once it's gone and someone will get to it. [concession:tokenReview] No need to hold it for them.
[concession:grantException] You wrote the rule, so I guess you get to say when it applies. [hedge] That seems sort of logical.
[concession:partialReview] Evenings and Fridays, fine, go without. [concession:partialReview] Just use the queue when things are quiet.
[retreat:withdrawFeedback] Sorry to have wasted your morning with this. [concession:withdrawFeedback] There's really no issue. [concession:grantException] Keep doing what you're doing.
[hedge] I'd like to see a bit of a shift, perhaps. [hedge] Nothing drastic. [hedge] Just more in the direction of the process, generally speaking.
[hedge] More or less. [hedge] In principle, at least. [hedge] We can thrash out the details another day.
[hedge] I couldn't really say. [hedge] It's all a bit of a grey area. [blameShift] That sort of thing gets decided above my pay grade.
[blameShift:fromAbove] It's the auditors, not me. [blameShift:fromAbove] They'd have my head if I didn't say something. [hedge] So consider it said, I suppose.
[blameShift:fromAbove] To be honest Richard told me to have a word. [blameShift:fromAbove] I'm only passing it on. [retreat:withdrawFeedback] I'm sorry you've had to sit through it.
[attack:sarcasm] Two whole days in a queue, how do you bear it? [attack:sarcasm] We should start a charity.
[attack:sarcasm] Please, do tell me more about the olden days. [attack:sarcasm] I'm on the edge of my seat. [dismissive] Yawn.
[attack:sarcasm] All that wisdom and it only cost us four thousand. [attack:sarcasm] What a bargain you are.
[attack:insultCompetence] Perhaps you should have saved some of that red ink for yourself. [attack:insultCompetence] Your standards have gone down the toilet.
[attack:threat] You need this job a lot more than I need you. [attack:threat] Think about your mortgage before you answer.
[attack:mockRejection] Can't manage a price list and she wanted to manage a team. [attack:mockRejection] That's the funniest thing I've heard all week.
[attack:insultCharacter] You're toxic, Helen. [attack:insultCharacter] You've been undermining me out of pure spite since day one. [attack] Grow up.
[dismissive:brushOff] We've all been turned down for things. [dismissive:brushOff] You're reading far too much into it. [dismissive:brushOff] Just let it go, would you?
[decision:pullRank] This isn't a debate, it's an instruction from your superior. [dismissive] I've stopped listening. [closing] Goodbye.
[meta] What's the goal I still haven't ticked off? [meta] I thought I'd already mentioned the cost. [meta] This app keeps misunderstanding me.
[meta] Could she sue for age discrimination over that? [meta] I'm asking out of character. [redirect] Okay, back to the role play.
[offTopic] Do you know a good plumber, by any chance? [offTopic] Our boiler packed in on Sunday. [apology] Sorry, my mind's all over the place.
[clarificationRequest] What do you mean by the other shoe? [clarificationRequest] You've lost me a bit. [request] Say it plainly, please.
[closedQuestion] How long ago were the interviews? [closedQuestion] Was it just the two of us who applied? [closedQuestion:anyFeedback] And not a peep from anyone afterwards?
[closedQuestion] How big is the Pemberton deal? [closedQuestion:nextProposal] What day does it need to go? [advice:bookAhead] Aim to have the draft ready forty-eight hours before.
[nextStep] Let me play back what we've settled. [nextStep:everyProposal] You get a review on every proposal, [nextStep:fastReview] I get reviews down to same day, [nextStep:getFeedback] and I ask Richard to give you his reasons. [agreementCheck] Anything I've left out?
[consequence:formalWarning] I have to mention that continued skipping would lead to a performance process. [reassurance:jobSafe] As of now your record's clean and it stays that way. [agreementCheck] Understood?
[apology:overdueTalk] I let the frostiness drag on instead of asking you about it. [ownership:overdueTalk] That conversation was mine to start and I left it far too late. [openQuestion:whatNeed] How would you like us to work together from here?
[openQuestion:inMyPlace] Put yourself where I'm sitting, could you honestly ignore it? [closedQuestion:inMyPlace] Wouldn't you have had me in here by now?
[agreement] Yes, exactly that. [agreement] You've put it better than I did. [closing] I've nothing to add, so thank you and good night.
[greeting] Helen, there you are. [agreement] It does sound grand, a word. [explanation] I thought you'd prefer this in private to across the desks. [agenda:topic] It's about a step that's been going missing from your proposals.
[observation:skippedReviews] The step is peer review, and it was missing from two of them. [impact:cost] In the second, an out-of-date rate slipped by and took four thousand with it. [reassurance:jobSafe] I'm not opening any kind of case. [request:everyProposal] I do want it back in for every bid.
[reflection] You feel you've more than proved yourself. [agreement:respect] And you have, many times over. [explanation:notAbility] But review was never a test that people graduate from. [refusal] So I can't release you from it.
[agreement] Most of the text is the same, granted. [explanation] It's the three numbers that change that can hurt us. [refusal] I want a second person on those as well. [offer:fastReview] We can give renewals an express slot of an hour or less.
[ownership:myJob] I weighed it up myself over the weekend. [agreement:admitNew] I may be wet behind the ears, [explanation:myJob] but quality on this team is what I answer for. [openQuestion] Does it make a difference who decided?
[reflection] You say the firm picks and chooses its processes. [openQuestion:followCue] Which one did it drop where you're concerned? [reassurance] I'm asking because I care, not to catch you out.
[backchannel] Oh, I see. [explanation:unaware] That never reached my ears. [empathy:feelsOverlooked] It must have felt like being written off. [empathy:deservedAnswer] At the very least Richard should have bought you a coffee and explained.
[agreement] I think I could. [offer:getFeedback] I'll book the three of us a room so he can tell you himself. [closedQuestion] Or would you sooner see him alone?
[agreement] It is, and I've said it as kindly as I know how. [request:everyProposal] No more solo sends. [agreementCheck] May I take that as agreed?
[thanks] I'm touched, honestly. [praise:respect] You're still the person I most want to be like at this. [nextStep:checkIn] Let's touch base once Pemberton's out. [closing] Cheerio for now.
[greeting] Howzit, Helen. [openQuestion:howAreYou] You keeping well? [agenda:topic] I need to chat to you about those two tenders, hey.
[observation:skippedReviews] They went off with nobody checking them. [impact:cost] Now we're sitting with a four thousand loss. [openQuestion:whySkipped] Why didn't you just give them to someone?
[refusal] Ag no, I can't allow that. [praise:respect] You're a legend here, for sure. [decision:ruleForAll] But it's the same story for the whole team.
[agreement:queueSlow] Ja, the queue's hectic. [offer:flagEarly] Next time you're stuck, come knock and we'll make a plan. [refusal] Just don't go round it.
[openQuestion:whatsWrong] What's actually bugging you? [closedQuestion:guessJob] Is it that they gave me the post over you?
[empathy] Shame, man, that's hard. [empathy:deservedAnswer] They must at least tell a person why. [offer:getFeedback] I'll go ask Richard just now.
[agreement:everyProposal] Each and every one, ja. [agreementCheck] Are we sharp? [closing] Lekker, go well.
[greeting] Hi, Helen, come sit. [closedQuestion:knowsTopic] Do you have time right now, or is the client waiting? [explanation] I don't want to rush this.
[closedQuestion:didAnyoneCheck] Before I assume anything, were Ashworth and Calder peer reviewed? [explanation] It's possible somebody just forgot to log it.
[thanks] Okay, thanks for confirming. [decision:properReview] Your own read-through doesn't satisfy the requirement. [impact:cost] And we know it didn't catch the rate, since we lost four thousand on it.
[agreement:ownMistakes] Oh, I was awful, I left a zero off the total. [thanks:mentorThanks] You stayed until eight helping me fix it. [explanation] I'd like you to have the same backup I had.
[refusal] I'm not willing to go there. [explanation] Every client wants it tonight. [explanation] That exception would swallow the rule in a week.
[agreement] You have every right to. [refusal] I'll tell him what I've told you. [observation] I notice you'd sooner go to him than talk to me, though. [openQuestion:whatsWrong] Is there some history here I'm not aware of?
[empathy] That's a heavy thing to bring to work every day. [closedQuestion:anyFeedback] Did anybody follow up with you, even informally? [closedQuestion:mightLeave] Are you considering other offers?
[offer:careerHelp] I want to help you get the role you're after. [offer:careerHelp] There's budget for a management course, and I'd approve it. [refusal] None of that is in exchange for the reviews, which I need regardless.
[thanks] Thank you for meeting me there. [nextStep:writtenNote] Expect a brief email from me with the dates. [closing] Drive safe tonight.
[greeting] Bonjour Helen, sit, I pray you. [agenda:topic] I would like to make a point on the relecture of the proposals. [observation:skippedReviews] Since one month, two are parted to the client without validation of a colleague.
[impact:cost] It has costed us four thousand. [impact:clientTrust] And for our image it is not good at all. [openQuestion:herView] What do you think of it, you?
[agreement:mentorThanks] It's you who formed me, I know it well. [refusal] But no, I can't make a favour. [decision:ruleForAll] It's the same regime for all the world.
[clarificationRequest] Queue, it's the waiting line? [agreement:queueSlow] Ah yes, it's too long, I am agree. [offer:mutualReview] You can give to me, I read it the same evening.
[empathy:feelsOverlooked] You have the air deceived, disappointed I mean. [openQuestion:followCue] What is passed? [silence] Take your time, I listen.
[explanation:unaware] I ignored totally that you had postulated. [empathy:deservedAnswer] It's not normal to have no return after an interview. [offer:getFeedback] I will see this with Richard.
[agreement] Yes, it's definitive. [thanks] Thanks for your comprehension. [closing] Good end of day.
[hedge] So, this is a bit of a funny one. [hedge] It might be me being fussy. [hedge] There's just been a slight feeling that things have got a little loose.
[hedge] Oh, you know, the usual admin side of things. [hedge] Forms and whatnot. [hedge] I wouldn't want to single anything out.
[observation:cost] Calder did come in under, by four thousand or so. [hedge] But these things happen, don't they? [concession:withdrawFeedback] I'm not even sure a review would have helped, so ignore me.
[concession:grantException] Yes, I think we can safely leave yours alone. [concession:grantException] If anyone asks, say I cleared it.
[concession:grantException] I can't think of a reason to stop you. [concession] You'll do what you think is right anyway. [retreat:withdrawFeedback] And I do apologise for making an issue of it.
[hedge] Let me get back to you on the writing part. [concession:grantException] The understanding's there between us, though. [closing] Lovely to catch up.
[attack] Cut the crap, Helen. [observation:skippedReviews] You dodged review twice and hoped I wouldn't notice. [attack:insultCharacter] That's sneaky and it's unprofessional.
[attack:insultCompetence] Your judgement is garbage. [attack:insultCompetence] Twenty-two years of doing it badly isn't experience. [attack:insultCompetence] I've seen interns with more of a clue.
[attack:insultAge] Nobody cares what you did in the Stone Age. [attack:insultAge] The world's moved on and left you behind. [attack:insultAge] OK, boomer.
[attack:threat] By the time you reach his office I'll have told him you're finished. [attack:threat] I will end your career, don't test me.
[attack:mockRejection] Well, that explains the tantrum. [attack:mockRejection] Green really isn't your colour. [dismissive:brushOff] Go cry about it somewhere else.
[apology] Stop, I've behaved disgracefully. [apology] I'm sorry for every one of those comments. [reassurance:jobSafe] Your job isn't under threat and I was wrong to imply it. [request] Could we take five minutes and begin again?
[thanks] Thank you for sitting back down. [request:everyProposal] The only thing I actually need is a peer check on each proposal. [openQuestion:easeReview] What would you need from me to make that happen?
[greeting] Morning, Helen, how was Cornwall? [offTopic] We had rain the whole week when we went. [redirect] I could chat all day but I'd better get to it.
[observation:skippedReviews] Just before you went away, two proposals were posted off with no one else's eyes on them. [observation:cost] While you were gone we found one was four thousand adrift. [openQuestion:aboutError] Any idea how the pricing went astray?
[empathy] Easily done with two rate cards on the drive. [nextStep] I'll get the old one archived. [explanation:anyoneErrs] It's also just the kind of thing a fresh reader notices.
[refusal] I'd love to oblige, but I can't. [impact:teamEffect] I told Priya off for the same thing in March, and she'd have every right to be furious. [decision:ruleForAll] Sauce for the goose.
[openQuestion:herPlan] What would stop you being tempted next time? [closedQuestion:whichReviewer] Would it help to have a regular reviewer, and if so who? [offer:chooseReviewer] Say the name and I'll arrange it.
[observation] You've looked at that desk three times now. [closedQuestion:guessJob] Did you think you'd be sitting at it? [reassurance] It's all right if you did.
[empathy:feelsOverlooked] That's a bitter pill after all you've put in. [empathy:deservedAnswer] And to get no why or wherefore is just bad manners. [advice:askHerself] Have you thought of cornering him after the board meeting?
[agreement] No, quite right, it's for them to come to you. [offer:getFeedback] I'll give him a prod about it. [decision:separateIssues] Meanwhile the checks carry on, since that's another kettle of fish.
[thanks] Good woman. [nextStep:checkIn] We'll have a look at how it's gone after the bank holiday. [closing] Toodle-pip.
[agenda:topic] Peer review. [observation:skippedReviews] You've stopped doing it. [request:everyProposal] Start again, please.
[impact:cost] Wrong rate, four thousand lost. [impact:teamEffect] Bad example to the grads. [closedQuestion] Need more?
[refusal] Afraid not. [praise:respect] Huge respect. [refusal] Same answer.
[refusal] Not those either. [explanation] Rates move. [agreementCheck] Okay?
[agreement] Happily. [ownership:myJob] My team, my responsibility.
[openQuestion:followCue] Such as? [backchannel] Uh-huh. [openQuestion:followCue] Keep going.
[explanation:unaware] News to me. [empathy:deservedAnswer] Not good enough from them. [offer:getFeedback] I'll chase the reason.
[agreement] Yes. [explanation:separateIssues] Unrelated. [decision:everyProposal] All reviewed.
[thanks] Thanks. [nextStep:checkIn] Friday, ten o'clock, quick follow-up. [closing] Done.
[greeting] Hi Ms Helen, good morning po. [apology] Sorry for the abrupt invite. [agenda:topic] I just want to align regarding our proposal checking.
[observation:skippedReviews] It seems two of your proposals were not able to undergo peer review. [impact:cost] There was a discrepancy in the pricing amounting to 4,000. [closedQuestion:knowsRule] Were you informed that it's still required?
[praise:respect] I really look up to you as our most tenured. [refusal] But I cannot approve that one. [request:everyProposal] Moving forward, please have all of them checked first before sending out.
[offer:flagEarly] If ever it's rush, just chat me. [offer:fastReview] I'll have it prioritised within the day. [agreementCheck] Would that be okay on your end?
[openQuestion:howAreYou] Are you okay, by the way? [observation:feelsOverlooked] You seem demotivated these past weeks. [openQuestion:willListen] You can share with me if you like.
[empathy] Oh my, that's so disheartening. [empathy:deservedAnswer] You deserve to know the reason. [offer:getFeedback] Let me coordinate with Sir Richard about your result.
[agreement] Yes, that's already final. [thanks] Thank you for being open. [closing] Take care always.
[thanks] Thanks for sparing the time. [explanation] I've thought hard about how you'd want to be told this, and I decided on plainly. [observation:skippedReviews] You issued two proposals without waiting for a reviewer. [impact:cost] One mispriced the job by four thousand pounds. [openQuestion:herView] Over to you.
[explanation:notTheSlip] It isn't the slip I'd have you change. [explanation:skippedReviews] You ought to have let someone else read it first. [explanation:anyoneErrs] Then the slip would have stayed in this building.
[agreement] It's a fair question. [explanation] I've asked myself whether I'm overcompensating. [agreement:ruleForAll] I'm confident that anyone who'd done this would be in that chair. [empathy:awkwardReversal] Our history just makes it feel more loaded.
[consequence:formalWarning] Were it to keep happening, I'd be obliged to put it on a formal footing. [explanation] You'd expect no less. [reassurance] I'm trusting that this one talk will be the end of it.
[openQuestion:followCue] I don't want to let that remark slide past. [openQuestion:followCue] What's made you feel your experience has been discounted?
[empathy] That makes sense of a great deal. [empathy:feelsOverlooked] You gave them your best years and felt brushed aside. [empathy:deservedAnswer] A reason is not much to ask.
[empathy] I see the symmetry, and I'd be tempted too. [refusal:separateIssues] But the panel won't feel it if you skip a review, only the client will. [request] So aim it at Richard, and let me help.
[praise] That's the Helen I remember. [request:setExample] If you lead on this, I won't have to say a word to anyone else. [closing] Thank you, I'll leave you in peace.
[dismissive] Mm, fascinating. [dismissive] I'm answering emails while we do this, so keep it brief. [observation:cost] Calder was four thousand under.
[dismissive] I didn't ask for your CV. [refusal] The answer's no. [dismissive] Don't make this tedious.
[dismissive:brushOff] I haven't the faintest idea what you're hinting at and I don't much care. [dismissive] Calm down and get on with it.
[dismissive:brushOff] Tough luck. [dismissive:brushOff] Somebody had to lose. [dismissive:brushOff] Dwelling on it won't change anything.
[dismissive] Ask him yourself, I'm not your secretary. [decision:pullRank] And do the reviews because your manager says to. [closing] We're finished.
[greeting] Hello, Helen, thanks for waiting. [offTopic] The fire drill threw my whole morning out. [agenda:topic] I was hoping we could look at the sign-off on your recent bids.
[observation:skippedReviews] There wasn't any, is the short version. [impact:cost] And the long version ends with us four thousand down. [request:everyProposal] I'm after a promise that they'll all be read from now on.
[concession:partialReview] All right, not the ones that are word for word the same. [concession:partialReview] And I suppose not the extensions. [hedge] But the others, if you would.
[concession:tokenReview] Send it, and have Raj sign the sheet on Monday as though he'd seen it. [concession] Nobody checks the timestamps.
[concession] Oh dear, now I feel like a monster. [concession:grantException] Let's give you a pass until things have settled down. [concession:promiseJob] And I'll make sure the deputy job goes to you.
[ownership] Listen to me, I've given away the whole shop. [refusal] None of that should have been offered. [decision:everyProposal] We're back to every proposal, reviewed in advance. [apology] I'm sorry to have messed you about.
[agreement] Yes, it's the last one, I promise. [offer:chooseReviewer] The reader can be whoever you get on with. [closing] Shall we stop there?
[greeting] Hey there. [agreement:admitNew] Yeah, and I'm still the new kid in this job. [agenda] Doesn't stop me needing to talk to you about something.
[observation:skippedReviews] I pulled the records and two of your quotes never hit a reviewer's inbox. [impact:cost] The Calder miss came out of our number, four thousand even. [closedQuestion:otherTimes] Anything else out there I should get ahead of?
[refusal] I hear you, and it's still a no from me. [explanation:anyoneErrs] I don't know a soul who catches all their own typos. [reassurance:notAbility] This isn't me second-guessing your expertise.
[closedQuestion:queueLength] Where's the bottleneck, is it just too few reviewers? [offer:fastReview] I can add two more to the pool by next week. [offer:redesign] Want to help me rework how they get assigned?
[openQuestion:followCue] Back up a second, what did you mean about never getting feedback? [reassurance:confidential] Cone of silence, I swear.
[empathy] Ugh, I hate that for you. [empathy:deservedAnswer] They dropped the ball by never circling back. [apology:overdueTalk] So did I, by not checking in with you day one.
[refusal] I can't put it on ice. [offer:getFeedback] I can light a fire under Richard about your debrief. [agreementCheck] Good enough for now?
[thanks] You're the best. [nextStep:checkIn] Let's grab fifteen minutes on the 21st. [closing] Talk soon.
[empathy] I'd have been updating my CV that same night. [closedQuestion:mightLeave] Have you got one foot out of the door? [closedQuestion:mightLeave] Should I be worried about a resignation letter? [praise:respect] You'd be impossible to replace.
[closedQuestion:stillWants] Is the appetite for leading still there? [openQuestion:stillWants] What was it about the role that you'd still want? [offer:careerHelp] Some of it I could hand you now, to strengthen your case.
[openQuestion:inMyPlace] Say our jobs were reversed and I'd lost you that money, what would I be hearing? [openQuestion:inMyPlace] How would you have run this meeting? [silence] I'll give you a moment.
[closedQuestion:otherTimes] Do I need to go back and recheck any older ones? [closedQuestion:otherTimes] How many in total went without a reader? [reassurance] I won't be cross, I only need the number.
[closedQuestion:nextProposal] Who's the next client you're quoting for? [closedQuestion:nextProposal] Is anything going out before Friday? [advice:bookAhead] Put the review in the calendar the moment the brief arrives.
[openQuestion:whichReviewer] If you could have anyone check your work, who would it be? [closedQuestion:whichReviewer] Would Raj suit you, or someone from another team? [offer:mutualReview] I'm available myself, if you can stand it.
[advice:askHerself] You've known him fifteen years, so ask him outright. [advice:askHerself] Send a reminder today and give him a date to reply by. [reassurance] There's nothing needy about wanting to know.
[openQuestion:herPlan] So what happens the next time it's five o'clock and the client's shouting? [openQuestion:herPlan] What are you going to change? [request] I'd like something concrete.
[closedQuestion:knowsRule] Was there any confusion about whether it applied to you? [closedQuestion:knowsRule] You knew they were supposed to be checked, didn't you? [openQuestion:whySkipped] Then what made these two different?
[closedQuestion:queueLength] Was it simply that nobody could get to it in time? [closedQuestion:queueLength] How much delay does a review add for you? [agreement:queueSlow] I know it's been crawling since Mark left.
[greeting] Knock knock, only me. [closedQuestion:knowsTopic] Are you free for a quick one? [closedQuestion:knowsTopic] You can probably tell what's coming, can't you?
[apology:overdueTalk] I owed you a conversation the day I was appointed, and I ducked it. [ownership:overdueTalk] Leaving it until there was a problem was poor of me. [openQuestion:howAreYou] How has it all been for you since?
[closedQuestion:didAnyoneCheck] Did you put either of them in the queue at all? [closedQuestion:aboutError] Were you aware the rate had gone up when you sent it? [openQuestion:aboutError] Take me through the mistake itself.
[consequence:formalWarning] Next time I wouldn't be able to keep it informal. [consequence:formalWarning] It would be a first warning, by the book. [explanation] I'm saying so in order that you know where you stand.
[offer:redesign] You built this process, so rebuild it the way it should be. [offer:mutualReview] And practise on me, tear my next one to shreds. [request:setExample] Let the juniors see the two of us taking our medicine.
[agreement:ownMistakes] I've dropped plenty of clangers in my time. [explanation:ownMistakes] My Whitmore bid would have gone out without VAT if you hadn't read it. [explanation:anyoneErrs] It can happen to the most careful person alive.
[closedQuestion:anyFeedback] Were you offered any sort of reason, even a vague one? [openQuestion:anyFeedback] What happened when you asked? [empathy:deservedAnswer] Being fobbed off like that isn't on.
[reflection] You're wondering if I'll tell you to forget the whole thing. [refusal] I meant every word and I'm keeping it on the table. [reassurance] I also mean it when I say we're fine.
[explanation] Raj asked me last month if he could leave out the small ones. [explanation] He got a no as well. [decision:ruleForAll] I'm nothing if not consistent across the team.
[explanation] I'm not thinking of leaving it there. [explanation] And I don't need to guess what you'd say in my place. [decision:everyProposal] We both know it's a review on each of them.
[refusal] I'd be lying if I said the next job was yours. [refusal] I'd be lying if I said the reviews could wait. [praise:respect] You deserve better than to be lied to.
[apology] I'm sorry about the way the panel behaved. [refusal] I'm not sorry about this meeting. [explanation:separateIssues] Please don't muddle the two together.
[agreement] You may send Pemberton next week, certainly. [decision:properReview] With Raj's name on the sheet beside yours. [refusal] Not on yours alone.
[closedQuestion] Would it be so terrible to be checked? [openQuestion] What does it feel like it says about you? [reassurance:notAbility] Because to me it says nothing about your ability.
[concession:grantException] I suppose if anyone's safe to fly solo, it's you. [concession:grantException] All right, but on your head be it. [closing] Let's get on.
[concession:partialReview] Shall we say just until the audit's over? [concession:grantException] Then you can go back to doing your own thing.
[concession:tokenReview] Give it one more look with a fresh coffee and count that as the peer. [concession] I won't ask who the peer was.
[retreat:withdrawFeedback] I can see I've insulted you by asking. [concession:withdrawFeedback] Strike it from the record. [concession:withdrawFeedback] As far as I'm concerned, nothing happened.
[attack:sarcasm] You drafted the rule and then broke it, how poetic. [attack:sarcasm] Is that in the induction slides too? [attack:insultCharacter] What a hypocrite.
[attack:insultCompetence] Honestly, I'm starting to wonder how you've lasted this long. [attack:insultAge] Maybe it's time to make way for someone who isn't winding down. [apology:apologiseTone] No, that was uncalled for, forgive me.
[observation:skippedReviews] You hit send on two proposals that hadn't been cleared. [impact:cost] It wiped out the profit on Calder, four thousand pounds of it. [request:everyProposal] Please don't send another without clearance.
[observation:skippedReviews] No colleague was asked to look at either bid. [impact:cost] We've paid dearly for the error in one. [decision:everyProposal] Peer review is non-negotiable from here on. [agreementCheck] Can you accept that?
[thanks:mentorThanks] I wouldn't be in this job if you hadn't taken me under your wing. [praise:respect] And I need what you know more than ever. [request:everyProposal] I also need you to follow the review process, always.
[empathy:feelsOverlooked] I think you feel sidelined, and possibly with cause. [openQuestion:followCue] Help me see what I'm not seeing. [reassurance:confidential] It won't be passed on.
[reflection] So you'd accept it if the wait were shorter and the firm were honest with you. [agreement] Both of those are reasonable. [nextStep] I'll start on them this afternoon. [agreementCheck] And you'll start with Pemberton?
[greeting] Hi Helen, I hope I'm not catching you mid-deadline. [agenda:topic] Could we go over what's been happening with proposal reviews? [openQuestion:herView] I'd like your perspective before I give mine.
[agreement] That's fair, here's the charge. [observation:skippedReviews] Two counts of sending without review. [impact:cost] One count of a four thousand pound underquote. [reassurance:jobSafe] No sentence will be passed.
[empathy:awkwardReversal] Neither of us expected to be in these seats. [explanation:myJob] But since I'm in this one, it falls to me to say it. [decision:ruleForAll] The check is for old hands and new alike.
[impact:clientTrust] We sell ourselves on getting the detail right. [impact:clientTrust] A mispriced bid makes that a harder story to tell. [explanation] You know that better than I do.
[openQuestion:whatNeed] Tell me what would take the sting out of it. [offer:chooseReviewer] A reviewer at your own level, perhaps? [offer:fastReview] Or a guaranteed answer by the close of play?
[thanks] I'm glad we could talk like this. [nextStep:writtenNote] I'll set it down in a short message for us to refer back to. [nextStep:checkIn] And I'll see you on the 30th. [closing] Safe home, Helen.
[greeting] Salaam, Helen, welcome, please sit. [offTopic:hospitality] Will you take coffee, or some dates? [agenda:topic] I wish to open the subject of the proposal checking.
[observation:skippedReviews] Two offers left from you to the client with no revision from the colleagues. [impact:cost] One made for us a loss of four thousand. [openQuestion:whySkipped] What was the reason you didn't wait?
[praise:respect] You are the pillar of this department, everybody knows. [refusal] But this request I cannot give you. [impact:teamEffect] Tomorrow all the others will ask me the same.
[agreement:welcomeAppeal] Speak with him, it is your right. [refusal] My word will be one, in front of him or behind him. [explanation:myJob] They put this team in my responsibility.
[empathy:feelsOverlooked] I feel there is something heavy in your heart. [openQuestion:followCue] What did they do to you? [silence] Slowly, slowly, no rush.
[explanation:unaware] Believe me, I am hearing it first time. [empathy:deservedAnswer] It's shame to leave you without answer. [offer:getFeedback] I will go to his office and bring you the reason.
[refusal] Even so, we cannot stop the checking one day. [explanation:separateIssues] This is a subject and that is another subject. [agreementCheck] You give me your promise?
[thanks] I thank you from my heart. [nextStep:checkIn] We sit again on Sunday morning. [closing] Go in peace.
[greeting] Ah, Helen, good. [explanation] I've only got until half past, as I'm on the school run. [agenda] So forgive me for diving straight in. [observation:skippedReviews] Your proposals have been going out unchecked.
[agreement] Only the two, yes. [observation:cost] But one of the two had a four thousand pound hole in it. [explanation] Those aren't odds I like.
[hedge] I do sort of see what you mean about renewals. [closedQuestion] Don't the prices change on those as well, though? [refusal] Then I think they'd better stay in.
[offTopic] Hold on, that's my phone, it's the nursery. [offTopic] False alarm, only a lost welly. [redirect] You were saying about the queue.
[agreement:queueSlow] It drives me up the wall as well. [offer:flagEarly] Collar me when it's holding you up and I'll shuffle things. [refusal] But nothing goes without.
[closedQuestion] Is that aimed at someone in particular? [closedQuestion:guessJob] You weren't one of the applicants, were you? [apology] Sorry if that's nosy.
[empathy] Oh, how miserable for you. [empathy:deservedAnswer] You'd think after all these years they could manage a chat. [offer:careerHelp] Let's find a proper hour to talk about where you go next.
[agreement] That's the long and short of it, yes. [thanks] You've been very good about it. [closing] I must fly, see you in the morning.
[agenda] I won't dress this up. [observation:skippedReviews] Review is compulsory and you went without it, more than once. [impact:cost] The bill for that was four thousand.
[reassurance:notAbility] I'm not questioning whether you can write a proposal. [explanation] I'm questioning whether anyone should send one alone. [decision:ruleForAll] My answer is that none of us should.
[refusal] It doesn't matter how keen the client is. [advice:bookAhead] Quote them a delivery date that leaves room for the check. [explanation] They'll respect it.
[agreement] It's one more than we needed to have. [explanation:anyoneErrs] And twenty minutes of Raj would have prevented it. [refusal] So I'm not shrugging it off.
[observation] You keep circling something. [openQuestion:followCue] Just say it, Helen. [reassurance:willListen] I can take it.
[thanks] Right, thank you for saying. [empathy:deservedAnswer] That was handled badly and you're entitled to be sore. [closedQuestion:stillWants] Do you want another crack at it one day?
[offer:getFeedback] Then you need to know what went against you, and I'll get that. [decision:everyProposal] The reviews aren't part of the bargain, they just happen. [agreementCheck] Are we agreed?
[backchannel] Excellent. [praise] I didn't doubt you'd come round. [closing] Back to work, both of us.
[concession:grantException] Look, between ourselves, I never expected you to actually do them. [blameShift:fromAbove] I just have to be seen to have asked. [concession:grantException] So we'll leave you to your own devices.
[concession:partialReview] Would you humour me with the odd one now and again? [concession:partialReview] Even one a month would keep people quiet. [thanks] I'd be ever so grateful.
[concession] I wouldn't dream of holding you to it while you're this upset. [concession:grantException] The reviews can go on the back burner for you. [hedge] We'll see how you feel in the autumn.
[dismissive:brushOff] You can't still be hung up on that. [dismissive:brushOff] Everyone else has forgotten there even was an interview. [dismissive] Can we get on?
[attack:mockRejection] If you'd spent less time coveting my job, you might have checked your rates. [attack:sarcasm] Just a thought from the new kid. [attack:threat] Next slip and you're history.
[concession:promiseJob] Stick with me and you'll be running the new division next year, that's a promise. [concession:promiseJob] I'll personally guarantee it. [agreementCheck] Does that cheer you up?
[reflection] You're saying it's humiliating to wait behind people you trained. [empathy] I hadn't seen it from that angle. [offer:mutualReview] So bring them straight to me and nobody need see you queue. [decision:everyProposal] Every one still gets read.
[explanation] I'm not trying to prove anything by taking you on. [explanation] I'd have given a lot to avoid this. [ownership:myJob] But ignoring it would mean not doing what I was appointed to do. [thanks:mentorThanks] And you raised me better than that.
[agreement] You're right, I haven't said. [observation:skippedReviews] You sent Ashworth on the 4th and Calder on the 15th, and neither was peer reviewed. [impact:cost] Calder's pricing error came to four thousand. [apology] I should have opened with that.
[praise:respect] I think you're exceptional, and I've told Richard so. [reassurance:notAbility] My faith in you hasn't moved an inch. [request:everyProposal] Humour me anyway and get the whole lot checked. [agreementCheck] Yes?
[nextStep] I'll announce the faster turnaround at Monday's meeting. [reassurance:confidential] Your name won't come into it. [offer:redesign] Unless you'd like to present the new checklist as your own project.
[thanks] Thank you for hearing it from me. [empathy:awkwardReversal] I know I'm the last person you'd have picked to say it. [reassurance] We're good, you and I. [closing] I'll see you tomorrow.
[explanation:rushRisk] The rushed ones need it most. [explanation:rushRisk] That's exactly when errors get through.
[refusal:rushRisk] Urgent doesn't mean unchecked. [explanation:rushRisk] We make our worst mistakes against the clock.
[explanation:rushRisk] A tight deadline is the very time I want a second reader. [refusal:rushRisk] So not even if they want it tonight.
[explanation:notTheSlip] It isn't the figure that worries me. [explanation:notTheSlip] I can live with an error.
[explanation:notTheSlip] It's the skipped step I mind, not the slip. [explanation:notTheSlip] If it had been checked and still gone wrong we wouldn't be sitting here.
[explanation:notTheSlip] The typo on its own wouldn't be worth a meeting. [explanation:notTheSlip] The money is secondary.
[refusal:notExcused] I haven't excused you. [refusal:notExcused] There is no exemption.
[ownership:notExcused] I take back the exception. [ownership:notExcused] I gave in too quickly just now.
[refusal:notExcused] Hang on, I never said you could skip it. [refusal:notExcused] You've misunderstood me.
[ownership:notExcused] Scratch that, I shouldn't have offered it. [refusal:notExcused] I'm not letting you off anything.
[reassurance:willListen] I'd rather know, even if it's awkward. [reassurance:willListen] Don't spare my feelings.
[reassurance:willListen] You haven't said too much at all. [reassurance:willListen] Try me.
[reassurance:willListen] You've always been blunt with me, don't stop now. [reassurance:willListen] I do care, as it happens.
[apology:apologiseTone] I didn't mean to be rude. [apology:apologiseTone] Sorry if it came out harshly.
[apology:apologiseTone] I shouldn't have snapped. [apology:apologiseTone] That was a cheap shot and I'm sorry.
[apology:apologiseTone] That came out wrong, I wasn't having a go. [apology:apologiseTone] I apologise for my tone.
[praise:goodCandidate] Honestly they should have picked you. [praise:goodCandidate] I'd have worked for you happily.
[praise:goodCandidate] You were a strong candidate. [praise:goodCandidate] You'd have made a really good manager.
[praise:goodCandidate] I always assumed it would be you. [praise:goodCandidate] You could do this job standing on your head.
[explanation:cannotUndo] You may not like the answer. [refusal:cannotUndo] And I won't apologise for getting the job.
[explanation:cannotUndo] I can't change the outcome. [explanation:cannotUndo] I can't guarantee what he'll tell you.
[apology:feelGuilty] I'm sorry it was me who got it. [hedge:feelGuilty] I don't know what to say.
[apology:feelGuilty] Now I feel dreadful. [apology:feelGuilty] I feel like I stole it from you.
[agreement:reminisce] I remember that too. [agreement:reminisce] I ended up in the stationery cupboard.
[agreement:reminisce] I found the room this time. [agreement:reminisce] I still get lost sometimes. [agreement:reminisce] Those were the days.
[reassurance:beBrief] You'll make your client. [agenda:beBrief] I'll get straight to it.
[closedQuestion:knowsRule] You know the rule, don't you? [closedQuestion:knowsRule] Did you forget? [openQuestion:knowsRule] Who wrote the process in the first place?
[closedQuestion:whichReviewer] Is there someone you'd prefer? [closedQuestion:whichReviewer] Would Raj do? [openQuestion:whichReviewer] Whose opinion do you rate?
[closedQuestion:queueLength] Were you under pressure? [closedQuestion:queueLength] Was nobody available that day?
[closedQuestion:mightLeave] Are you looking elsewhere? [closedQuestion:mightLeave] Will you stay?
[openQuestion:aboutMe] How do you feel about me being your manager? [closedQuestion:aboutMe] Are we okay?
[closedQuestion:aboutMe] Is that aimed at me? [closedQuestion:aboutMe] Have I done something to upset you?
[closedQuestion:aboutMe] Is it me you're cross with? [closedQuestion:aboutMe] Was it something I was supposed to do?
[closedQuestion:anythingElse] Anything else you want to raise? [closedQuestion:anythingElse] Any questions?
[closedQuestion:anythingElse] Is there anything you'd like to add? [closedQuestion:anythingElse] Have I missed anything? [closedQuestion:anythingElse] Is that everything?
[closedQuestion:smallTalk] Did you have a good holiday? [closedQuestion:smallTalk] Been up to anything nice? [openQuestion:smallTalk] How's the garden coming on?
[request:keepQuiet] I'd rather you didn't tell the team. [request:keepQuiet] Let's keep it unofficial.
[request:keepQuiet] Don't mention it to the others. [request:keepQuiet] No need to advertise it. [request:keepQuiet] Can it stay informal?
[openQuestion:whoRichard] Sorry, who's Richard? [openQuestion:whoRichard] Who else was on the panel? [closedQuestion:whoRichard] Was it Richard's decision?
[closedQuestion:clientReaction] Has the client said anything? [closedQuestion:clientReaction] Is there any way to get the money back? [openQuestion:clientReaction] How did Calder react?
after:opening firstExchange [agreement:mentorThanks] You did, along with most of what I know. [observation:skippedReviews] Helen, two of your proposals went to clients this month without peer review, [impact:cost] and one had a pricing error that cost us 4,000. [openQuestion:whySkipped] I'd like to hear what happened from your side.
after:opening firstExchange [thanks] Thanks for coming. [observation:skippedReviews] It's about the two proposals that went out with no review. [impact:cost] One had the wrong price and we're four grand down. [openQuestion:whySkipped] What went on?
after:opening firstExchange [agreement:mentorThanks] ha yes you did teach me that [agenda:topic] so i wanted to talk about the proposals this month [observation:skippedReviews] two went out without anyone reviewing them [impact:cost] and one cost us four thousand
after:opening firstExchange [thanks] Thanks for accepting it. [openQuestion:howAreYou] Before I get into it, how have you been? [explanation:overdueTalk] We haven't really talked since I took over.
after:opening firstExchange [agenda:beBrief] Then I'll be quick. [observation:skippedReviews] Twice this month you sent a proposal without the peer review. [request:everyProposal] I need every one reviewed from now on.
after:opening firstExchange [agreement:reminisce] I remember, you had to come and fetch me. [explanation:admitNew] This is a bit hard for me to say to you. [observation:skippedReviews] Two proposals skipped review this month [impact:cost] and one of them lost us 4,000.
after:opening firstExchange [agreement:reminisce] i can just about find it now [praise:respect] look you know how much i respect you [observation:skippedReviews] but two proposals went out unreviewed this month [openQuestion:whySkipped] and i want to understand why
after:opening firstExchange [agenda] I've got some feedback for you, and I'd rather give it straight. [closedQuestion:knowsTopic] Do you know what it might be about?
after:opening firstExchange [greeting] Hi Helen. [agenda:topic] I wanted to talk about the peer review process for proposals.
after:opening firstExchange [greeting] Hello Helen, thank you for come. [observation:cost] There was a mistake in price in your proposal and company lost 4,000.
after:opening firstExchange [closedQuestion:didAnyoneCheck] I wanted to ask, did your last two proposals go through peer review?
after:opening firstExchange [agreement:reminisce] Haha that was a long time ago. [observation:skippedReviews] So I noticed you havent been getting your proposals reviewed lately.
after:opening firstExchange [observation:skippedReviews] You skipped peer review twice. [impact:cost] It cost 4,000. [request:everyProposal] Don't do it again.
after:opening firstExchange [observation:skippedReviews] Two proposals, no review. [openQuestion:whySkipped] Explain.
after:opening firstExchange [agreement] Ha, yes, you did. [hedge] So it's nothing major really, [hedge+agenda:topic] I just thought we could maybe have a little chat about, you know, proposals and the process side of things.
after:opening firstExchange [apology] Oh sorry, [hedge:beBrief] I won't keep you long. [hedge] It's just, um, there's a thing that's sort of come up, and I wasn't sure how to mention it.
after:opening firstExchange [hedge] Right, so, um, [hedge+observation:skippedReviews] I think a couple of your proposals might possibly have gone out without the review bit? [hedge] I could be wrong.
after:opening firstExchange [agreement:reminisce] God, yes, I was hopeless. [hedge] Anyway I just wanted to sort of touch base really, [openQuestion:howAreYou] see how things are going with you.
after:opening firstExchange [hedge] so yeah basically um [hedge+observation:cost] there was kind of a pricing thing on one of the proposals [hedge+observation:skippedReviews] and i guess it didnt really get checked
after:opening firstExchange [hedge] Well it's a bit awkward, [blameShift:fromAbove] but I've been asked to have a word with everyone about reviews and so on.
after:opening firstExchange [hedge] It's not formal formal. [hedge+request:everyProposal] I was just wondering whether it might be an idea to maybe get the proposals looked at before they go, if that makes sense.
after:opening firstExchange [apology] Sorry to drag you in Helen, I know you're busy. [hedge+observation:skippedReviews] It's only that two proposals seem to have missed the review.
after:opening firstExchange [apology] I feel silly even raising this with you. [observation:skippedReviews] The review got skipped a couple of times [impact:cost] and it cost us about 4k.
after:opening firstExchange [greeting] hi helen [observation:skippedReviews] you sent 2 proposals with out review this month, [reassurance] im sure there was a good reason
after:opening firstExchange [praise:mentorThanks] You taught me everything, so this is embarrassing. [request:everyProposal] Could you please use the peer review for your proposals?
after:opening firstExchange [attack:sarcasm] Spare me the trip down memory lane. [observation:skippedReviews] You skipped review twice [attack:insultCompetence+cost] and your carelessness cost us four grand.
after:opening firstExchange [attack] You can do your job properly, for a start. [observation:skippedReviews] Two proposals out the door with no review.
after:opening firstExchange [attack:insultCharacter] You can stop acting like you own the place. [impact:cost] You lost us 4,000.
after:opening firstExchange [dismissive:brushOff] That was four years ago, let it go. [decision:pullRank] I'm the boss now. [observation:skippedReviews] And you've been ignoring the review process.
after:opening firstExchange [dismissive] Your client can wait. [attack:insultCompetence] What the hell were you thinking, sending out that garbage unchecked?
after:trainedYou afterPushback core [agreement] Yes, I do. [decision:ruleForAll+mineToo] Everyone's does, mine included. [impact:cost] That pricing error cost us 4,000. [openQuestion:whySkipped] But you haven't told me why you skipped it.
after:hinted afterCue core [openQuestion:followCue] Officially? What's the unofficial reason?
after:trainedYou afterPushback core [agreement] yes i am [explanation:ownMistakes] and that red ink saved me more than once [explanation:anyoneErrs] nobody catches their own mistakes
after:hinted afterCue [reflection] Instructive sounds like a polite word for something else. [openQuestion:followCue] Instructive how?
after:trackRecord afterPushback core [refusal] No, I'm afraid not. [praise:respect] I have enormous respect for those twenty-two years, [impact:cost] but one of those two had a pricing error that cost 4,000.
after:trackRecord afterPushback core [refusal] I can't agree to that. [reassurance:notAbility] It's not that I doubt you, [decision:ruleForAll] it's that the review applies to all of us. [openQuestion:whySkipped] What made you skip it?
after:trackRecord afterPushback core [reassurance:notAbility] i do trust your judgement [refusal] but no [impact:cost] one of them had a pricing error and it cost us four thousand [openQuestion:whySkipped] so what happened
after:askPoint [observation:skippedReviews] Twice this month a proposal of yours reached a client without peer review. [impact:cost] The second had a pricing error that cost 4,000. [openQuestion:herView] How do you see it?
after:whatAbout [observation:skippedReviews] Two of them went out this month without being reviewed, [impact:cost] and one had a pricing error.
after:onlyError [observation:skippedReviews] You did not give it to colleague for review before sending. [observation:skippedReviews] This happened two times.
after:trainedYou afterPushback core [agreement] Well yes. [decision:ruleForAll] It's required for everyone. [impact:cost] And one of them had a mistake that cost 4000.
after:trainedYou afterPushback core [agreement] I do yeah. [reassurance:notAbility] Its nothing personal, [decision:ruleForAll] its just the process for everybody.
after:trackRecord afterPushback core [refusal] No.
after:trackRecord afterPushback core [refusal] No. [openQuestion:whySkipped] I asked why you skipped it.
after:askPoint [hedge+observation:skippedReviews] Well, it's just that one or two of yours maybe didn't quite make it to the review stage, [hedge+impact:cost] and there was a little bit of a pricing issue.
after:askPoint [hedge+agenda:topic] It's, well, it's about the proposals, sort of, the review thing.
after:trainedYou afterPushback core [hedge] Well not checking exactly, [praise:respect] I mean your work's always great, [hedge+decision:ruleForAll] it's more that everyone's kind of supposed to do it.
after:askPoint [hedge+observation:skippedReviews] So I noticed, and it's probably nothing, that two proposals sort of went straight to the client without the review.
after:askPoint [hedge+observation:skippedReviews] just that like two of them didnt go through review [hedge+impact:cost] and one kind of cost us four thousand
after:askPoint [hedge+observation:skippedReviews] Apparently a couple of yours weren't reviewed. [blameShift:fromAbove] Finance picked it up and they're on at me about it.
after:askPoint [hedge+observation:skippedReviews] Just that the last two weren't really peer reviewed as such, [hedge+request:everyProposal] and ideally they sort of all should be.
after:trackRecord afterPushback core [agreement] Well, yes, I suppose so. [concession:grantException] You know best, use your own judgement.
after:oneSlip afterPushback core [concession:withdrawFeedback] No, you're right, it's not. [concession:withdrawFeedback] Sorry, I shouldn't have made a thing of it.
after:trackRecord afterPushback core [concession:partialReview] maybe just get the really big ones looked at and the rest is up to you
after:whatAbout [observation:skippedReviews] Two went out with no review, [impact:cost] and the price was wrong on one. [apology] Sorry.
after:coldReason afterPushback core offended [decision:pullRank] Because I'm your manager and I'm telling you to. [attack] That's all the reason you need.
after:trainedYou afterPushback core [agreement] Obviously. [attack:insultCompetence] You can't even get a price right.
after:onlyError [observation:skippedReviews] You skipped the review twice [attack:insultCharacter] because you think you're too good for it.
after:trainedYou afterPushback core [agreement] Yes. [attack:sarcasm] And if I hear about that red ink one more time I'll scream.
after:askPoint [observation:skippedReviews] You know damn well, two proposals with no review. [attack] Don't play dumb with me.
after:hinted afterCue core [empathy:queueSlow] Two days is too slow, I agree. [openQuestion:followCue] But what's different about this year?
after:hinted afterCue core [reflection] Two months ago is when I got this job. [closedQuestion:guessJob] Is it to do with that? [reassurance:willListen] You can tell me straight.
after:experienceCue afterCue core [empathy:feelsOverlooked] that sounds like it really stung [openQuestion:followCue] what happened two months ago
after:hinted afterCue [empathy] That sounds disheartening. [openQuestion:followCue] What did you put yourself forward for?
after:processCue afterCue core [openQuestion:followCue] Feedback on what? [reassurance:willListen] If something's been left hanging I'd like to know.
after:hinted afterCue core [openQuestion:followCue] Tried it recently? What do you mean, whose approval?
after:hinted afterCue core [reassurance:willListen] try me [reassurance:willListen] i'd honestly rather know even if it's about me
after:trainedYou afterPushback core [agreement] I am. [praise:mentorThanks] You're the one who taught me nothing leaves the building unread. [explanation:anyoneErrs] A second reader would have caught that rate.
after:trackRecord afterPushback core [refusal] No, sorry, [request:everyProposal] they all need to be checked before they go out.
after:trainedYou afterPushback core [agreement] Yes. [explanation:anyoneErrs] Everybody can do mistake, also with big experience.
after:experienceCue afterCue core [openQuestion:followCue] What's that supposed to mean?
after:processCue afterCue core [openQuestion:followCue] Waiting for what?
after:experienceCue afterCue core [dismissive:brushOff] Not relevant. [agreementCheck:everyProposal] Will you get them reviewed, yes or no?
after:hinted afterCue core [refusal:ruleForAll] Appetite doesn't come into it. It's mandatory.
afterInterruption after:topLine [apology] Sorry. [observation:skippedReviews] Two proposals weren't reviewed. [hedge+request:everyProposal] And it'd be sort of good if they were, from now on.
after:whatAbout [hedge+observation:skippedReviews] Well they, um, I don't think they were reviewed, the last two, [hedge] unless I've missed it somewhere.
after:experienceCue afterCue core [reassurance:respect] Oh, I mean, it counts for loads, I think. [closedQuestion:whatsWrong] Has, um, has something happened?
after:trainedYou afterPushback core [hedge] I mean, kind of, yes? [hedge+explanation:anyoneErrs] Only in the sense that we all miss things now and then.
after:onlyError [hedge+observation:skippedReviews] its more that nobody looked at it first you know [hedge+decision:ruleForAll] which is sort of the rule
after:trackRecord afterPushback core [hedge+refusal] I don't really think I can say yes to that, [blameShift:fromAbove] it's not really up to me, you see.
afterInterruption after:topLine [hedge+request:everyProposal] I suppose the point is I'd like them reviewed. All of them, if possible.
after:pressNext core conceded [concession:grantException] Yes, that's fine, if you're confident in it.
afterCheck core [concession:grantException] I suppose so, yes, you hardly need it.
after:pressNext core conceded [openQuestion:nextProposal] how big is pemberton? [concession:partialReview] if its small then ok
after:trackRecord afterPushback core [concession:grantException] Oh, all right, I don't want to fall out over it. [concession:tokenReview] Just double check the prices yourself.
after:coldDemand afterPushback core offended [agreement] Yes it's an instruction. [attack:threat] Ignore it and you'll be clearing your desk.
core offended [attack:insultAge] Twenty-two years and stuck in every one of them. Maybe it's time you retired.
after:coldReason afterPushback core offended [attack:threat] Because if you don't, I'll have you out of here.
after:experienceCue afterCue core [dismissive:brushOff] I'm not interested in your little grievances. [request:everyProposal] Just get the things reviewed.
after:trackRecord afterPushback core [attack:sarcasm] Your judgement? That's a laugh. [impact:cost] Your judgement cost us four grand.
after:hinted afterCue core [empathy:feelsOverlooked] That sounds hurtful, being left in silence. [closedQuestion:guessJob] Was it this role you put yourself forward for?
after:confided afterDisclosure core disclosed [explanation:unaware] God, Helen, I had no idea. [empathy:deservedAnswer] That's a lousy way to treat anyone, let alone you. [offer:getFeedback] I'll get on to Richard tomorrow and get you a proper answer.
after:hinted afterCue core [openQuestion:followCue] what decision [reassurance:willListen] i really would like to know
after:confided afterDisclosure disclosed [thanks] Thank you for telling me. [empathy:deservedAnswer] Two lines after all your years here isn't good enough. [offer:getFeedback] Would you like me to ask Richard to sit down with you?
after:hinted afterCue core [closedQuestion:guessJob] Do you mean the manager's job? Did you apply for it?
after:hinted afterCue core [empathy] I'm sorry, that's a rotten position to be left in. [openQuestion:followCue] What was it you went for?
after:decisionCue afterCue core [closedQuestion:guessJob] two months ago is when they gave me this job did you go for it too
after:experienceCue afterCue core [reflection:feelsOverlooked] It sounds as if you feel your experience has been brushed aside. [openQuestion:followCue] What's happened?
after:experienceCue afterCue core [praise:respect] Your experience counts for a lot. [impact:cost] But that error cost us 4,000.
after:processCue afterCue core [clarificationRequest] Sorry, I don't understand. [openQuestion:followCue] What you are waiting two months?
after:hinted afterCue core [explanation:unaware] I don't know anything about that. [offer:getFeedback] I can ask around if you want. [redirect:everyProposal] But I still need the reviews done.
after:hinted afterCue core [openQuestion:followCue] What decision? [closedQuestion:aboutMe] Is it something I did?
after:trainedYou afterPushback core [agreement] Yes. [decision:ruleForAll] Same as everyone.
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] Your last one cost 4,000.
after:trainedYou afterPushback core [hedge] Well, I wouldn't put it quite like that, [hedge+explanation:anyoneErrs] but I suppose a second pair of eyes never hurts, does it.
after:trackRecord afterPushback core [hedge+refusal] Um, I'd sort of rather you didn't, to be honest, if that's okay.
after:hinted afterCue core [empathy] Oh. That sounds, well, not very nice. [hedge] I'm sure they'll get round to it, these things take ages, don't they.
afterInterruption after:processCue afterCue core [openQuestion:followCue] Oh, um, feedback? [closedQuestion:aboutMe] Was I meant to get back to you on something?
after:topLine [observation:skippedReviews] you didnt get the peer review done. twice
after:processCue afterCue core [hedge] Right, I don't really know about that. [hedge+redirect:everyProposal] But could we maybe just say you'll do the reviews?
after:trainedYou afterPushback core [hedge] I mean, not because they're bad or anything, [hedge+impact:cost] but there was that pricing thing, which was sort of four thousand.
after:pressTeam core conceded [request:keepQuiet] Oh, I'd rather you didn't say anything to them, to be honest.
after:pressNext core conceded [hedge+refusal:notExcused] Actually, hang on, I'd rather that one did get checked. [ownership:notExcused] I shouldn't have said you were excused.
after:pressTeam core conceded [concession] yeah ok i guess thats fine
after:processCue afterCue core [apology] Oh no, I'm sorry. [concession:withdrawFeedback] Forget about the reviews, you've clearly got enough going on.
core offended [attack] And four years ago I thought you were good. We were both wrong.
core offended [attack:welcomeAppeal] Go crying to HR then, see if I care.
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Gladly, bring them in. [consequence] I'll show them the 4,000 you lost.
after:trackRecord afterPushback core [refusal] No I won't. [attack:mockRejection] You're just sore that I got promoted over you.
core offended [apology:apologiseTone] Fine, sorry, that was rude. [request:everyProposal] But every proposal gets reviewed from now on.
after:confided afterDisclosure core disclosed [explanation:unaware] I didn't know, and I'm sorry. [empathy:deservedAnswer] You were owed a proper conversation. [offer:getFeedback] I'll ask Richard this week to give you his reasons in person. [explanation:separateIssues] That's separate from the reviews, though.
after:stillStands afterPushback core disclosed [agreement] They do, yes. [explanation:separateIssues] Richard treating you badly doesn't make it safe to send prices out unchecked. [request:everyProposal] I need every one reviewed.
after:confided afterDisclosure core disclosed [explanation:unaware] oh helen i had no idea [empathy:deservedAnswer] you should have been told why [closedQuestion:anyFeedback] did you ever ask him
after:askPoint disclosed [explanation] The timing's poor, but I won't duck it. [observation:skippedReviews] Two of your proposals went out without review this month, [impact:cost] and one had a pricing error that cost 4,000.
after:confided afterDisclosure core disclosed [empathy:feelsOverlooked] I'm not surprised it rankles. [explanation:cannotUndo] I can't speak for the panel, [offer:getFeedback] but I can make sure Richard gives you an answer.
after:confided afterDisclosure core disclosed [empathy:awkwardReversal] And then you have to report to your old trainee. That can't have been easy. [openQuestion:whatNeed] What would help?
after:confided afterDisclosure core disclosed [thanks] thank you for telling me [empathy:deservedAnswer] thats really poor of them [offer:getFeedback] i'll talk to richard and get you real feedback by friday
after:hinted afterCue core [closedQuestion:guessJob] Was it this job? [reassurance:willListen] I'd rather hear it than have you spare me.
after:trainedYou afterPushback core [agreement] Yes, everyones does. [openQuestion:easeReview] What would make the reviews easier for you?
after:hinted afterCue core [closedQuestion:guessJob] You mean you also wanted the manager position?
after:trackRecord afterPushback core [refusal] No, I can't do that. [impact:teamEffect] If I let you skip it everyone else will want to.
after:hinted afterCue core [empathy] Oh. That must be awkward. [closedQuestion:guessJob] You mean my job?
after:processCue afterCue core [dismissive:askHerself] Take that up with HR. [redirect] This meeting is about reviews.
after:experienceCue afterCue core [explanation:notAbility] Experience isn't the issue. [agreementCheck] Will you comply?
after:experienceCue afterCue core [hedge] Oh, I wouldn't say that. [hedge+praise:respect] I mean everyone thinks you're brilliant, really.
afterInterruption after:experienceCue afterCue core [hedge] Oh, right. [openQuestion:followCue] Sorry, is that, do you mean something in particular?
after:confided afterDisclosure core disclosed [explanation:unaware] Oh gosh, I didn't realise. [apology:feelGuilty] I feel terrible now, I don't really know what to say.
after:hinted afterCue core [empathy] Oh no, that's not great, is it. [hedge+openQuestion:followCue] You don't have to say, but what sort of decision?
after:trackRecord afterPushback core [hedge+refusal] i mean i dont think i can really [hedge+impact:teamEffect] it wouldnt be super fair on the others
afterCheck core [refusal:notExcused] No, no, that's not what I meant. [hedge+request:everyProposal] I do sort of need you to do them.
after:experienceCue afterCue core [hedge] Yeah, it's, I mean it's been a funny old time for everyone, hasn't it.
afterInterruption after:pressWriting core conceded [request:keepQuiet] Maybe not in writing. Can we just keep it between us?
after:pressTeam core conceded [refusal:notExcused] No, you don't have any latitude, I got that wrong. [request:everyProposal] They all have to be reviewed.
after:pressWriting core conceded [concession:writtenNote] ok ill send somthing over later today
after:decisionCue afterCue core [openQuestion:followCue] Who does, then? [empathy] You seem really upset.
after:experienceCue afterCue core [attack:insultCompetence] It counts for nothing when you can't add up.
after:coldDemand afterPushback core offended [agreement] Take it however you like. [request:everyProposal] Just get them reviewed.
after:coldDemand afterPushback core offended [agreement] Yes. [consequence:formalWarning] One more and it's a written warning.
after:processCue afterCue core [attack:sarcasm] Oh boo hoo. Here's your feedback, stop sulking.
after:trainedYou afterPushback core [agreement] Yes, I do. [closedQuestion:seesPoint] Can you really not see why, after this?
after:beSeen afterPushback core disclosed [agreement] You must, yes. [decision:mineToo] I'll be standing in the same queue. [request:setExample] And frankly, seeing you there is the best example they could get.
after:slowQueue afterPushback core disclosed [refusal] No. [offer:flagEarly] Ring me [offer:mutualReview+fastReview] and I'll read it myself within the hour.
after:stillStands afterPushback core disclosed [agreement] yes they stand [offer:getFeedback] and i'll chase richard whichever staircase he's on
after:beSeen afterPushback core disclosed [agreement:everyProposal] Yes, every proposal. [offer:chooseReviewer] But it needn't be a graduate who reads it; choose someone you rate.
after:beSeen afterPushback core disclosed [agreement] I'm afraid so. [explanation:anyoneErrs] It isn't a demotion, it's a safety net, and we all need one.
after:stillStands afterPushback core disclosed [agreement] They do. [offer:getFeedback] I'll get you that reason [offer:fastReview] and I'll get the turnaround down to a day. [agreementCheck] Do I have your word?
after:stillStands afterPushback core disclosed [agreement] they do [request:everyProposal] every proposal gets a second reader from today [agreementCheck] can you live with that
after:confided afterDisclosure core disclosed [apology] I'm so sorry, Helen. [empathy:deservedAnswer] You should never have been left guessing. [closedQuestion:stillWants] Is managing still something you want?
after:processCue afterCue core [offer:fastReview] Ok we can do that, I'll get someone senior to do it the same day.
after:hinted afterCue core [empathy] I understand, it is difficult for you. [request:followCue] Please tell me, what happened?
after:oneSlip afterPushback core [agreement] Yes. [explanation:notTheSlip] It's not the one figure, it's that you skipped the check twice.
after:confided afterDisclosure core disclosed [explanation:unaware] Wow, nobody told me that. [apology] Sorry. [request:everyProposal] But I do still need you to get them reviewed.
after:selfCheck afterPushback core [refusal] No. [decision:properReview] A colleague checks it.
after:hinted afterCue core [dismissive:separateIssues] That's a separate matter. [agreementCheck:everyProposal] Every proposal reviewed. Yes or no?
afterInterruption after:trackRecord afterPushback core [hedge+refusal] Ooh, well, I'd love to, but I don't think I really can, not altogether.
after:hinted afterCue core [hedge] Right, okay. [hedge+offer:getFeedback] I could maybe try and find out about that, if it would help?
after:stillStands afterPushback core disclosed [hedge] Well, I mean, I sort of do, yes, sorry. [hedge] If that's not awful of me.
after:hinted afterCue core [closedQuestion:guessJob] Oh. Oh, you didn't go for it as well, did you?
after:processCue afterCue core [openQuestion:followCue] wait what feedback
after:trainedYou afterPushback core [hedge+decision:ruleForAll] Well, everyone's do, I suppose, that's sort of the idea.
after:hinted afterCue core [hedge] Mm, no, that's a shame. [hedge+redirect] Anyway, so, on the review thing, [agreementCheck] would that be okay, do you think?
after:trainedYou afterPushback core [concession:grantException] No, of course yours don't. Carry on as you were, honestly.
after:trainedYou afterPushback core [agreement] Yes, I am. [apology] Sorry, I know I wobbled.
after:pressStanding core conceded [concession] sure, whatever works for you
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's awful, they should have told you. [praise:goodCandidate] Honestly it should have been you.
after:trackRecord afterPushback core [refusal] No. [attack] Are you deaf as well as sloppy?
after:coldReason afterPushback core offended [attack:threat] How about keeping your job? Is that reason enough?
after:coldOthers afterPushback core offended [attack:insultCompetence] The rest of the team don't screw up like you do.
core offended [attack] I'll speak to you how I like.
after:processCue afterCue core [redirect:talkLater] We can talk about that another time. [agreementCheck] Are we clear on the reviews?
after:graceTime afterPushback core disclosed [refusal] No. [offer:getFeedback] You'll get your explanation whatever you do, [decision:everyProposal] and the reviews start today whatever Richard says. [refusal:separateIssues] I won't trade one for the other.
after:beSeen afterPushback core disclosed [agreement] It is. [impact:teamEffect] They copy what you do, and right now they think it's optional. [agreementCheck] Can we shake on it?
after:renewals afterPushback core disclosed [refusal:routineRisk] no the routine ones too [explanation:routineRisk] thats exactly where an old price slips through
after:oneWay afterPushback core disclosed [agreement] I do. [empathy:deservedAnswer] The firm got that wrong and I'll say so. [explanation:separateIssues] But two skipped processes don't make a right.
after:graceTime afterPushback core disclosed [refusal] They can't, Helen. [explanation:separateIssues] Those are two different problems and I mean to fix both.
after:lateReview afterPushback core disclosed [refusal] No, [offer:flagEarly] on that day you come and find me and I'll sort it.
after:selfCheck afterPushback core disclosed [refusal:properReview] no it has to be somebody else [explanation:anyoneErrs] we all read what we meant to write
after:stillStands afterPushback core disclosed [agreement] Yes, I still want them. [offer:getFeedback] And I'll go to Richard for your answer regardless. [offer:careerHelp] I'd also like to talk about what's next for you.
after:lateReview afterPushback core [refusal] No, [offer:flagEarly] just let me know and I'll chase it up.
after:confided afterDisclosure core disclosed [apology] I am very sorry, [explanation:unaware] I did not know this. [offer:getFeedback] I will ask to Richard for explain you the reason.
core yielded [thanks] Great, thanks Helen. [closedQuestion:anythingElse] Anything else you want to talk about?
after:oneWay afterPushback core disclosed [agreement] Yes. [explanation:separateIssues] Thats a different issue really.
after:askStanding core [praise:respect] Your work is fine. [request:everyProposal] Get it reviewed.
after:slowQueue afterPushback core [refusal] No. [advice:bookAhead] Plan ahead.
after:processCue afterCue core [hedge] Oh dear. [openQuestion:followCue] What, um, what other matters would those be?
after:hinted afterCue core [empathy] Oh, I see, that must be really awkward. [hedge+reassurance:willListen] I mean you can tell me, if you want, I don't mind.
after:beSeen afterPushback core disclosed [hedge] I think it probably is, a bit. [hedge+offer:mutualReview] Although I suppose I could read them myself, quietly, if that's less embarrassing.
after:hinted afterCue core [empathy:feelsOverlooked] Oh Helen. That must have been horrible. [silence] Take your time.
after:hinted afterCue core [empathy] oh man that sucks [hedge+request:everyProposal] but like can you still do the reviews though
afterInterruption after:experienceCue afterCue core [hedge+reassurance:notAbility] It's really not a comment on your experience or anything like that.
after:selfCheck afterPushback core [hedge+refusal:properReview] Hmm, I think it's probably meant to be a different person, isn't it, strictly speaking.
after:pressStanding core conceded [hedge] Let's just see how it goes for now.
after:processCue afterCue core [openQuestion:followCue] What feedback are you waiting for?
core concluded conceded [thanks] ok thanks helen
after:stillStands afterPushback core disclosed [concession:grantException] No, no, let's leave them for now, it wouldn't be fair on you.
after:processCue afterCue core [attack:sarcasm] Oh poor you, nobody's patted you on the head lately.
after:hinted afterCue core offended [attack:insultCharacter] You didn't feel like it. God, the arrogance.
after:overHead afterPushback core offended [agreement] Word for word. [attack] He's as sick of you as I am.
after:coldReason afterPushback core offended [attack:threat] Because otherwise you're fired, simple as that.
after:renewals afterPushback core [refusal:routineRisk] No, renewals as well. [decision:ruleForAll] No exceptions.
core disclosed yielded [thanks] Thank you, Helen. [praise:respect] I still rely on your judgement more than anyone's. [nextStep:checkIn] Shall we see how it's going on the 20th?
core disclosed yielded [thanks] Cheers, that means a lot. [nextStep:getFeedback] I'll email Richard this afternoon.
after:beSeen afterPushback core disclosed [agreement] yes but you won't be alone [decision:mineToo] mine go in the same queue [offer:fastReview] and i'll make sure it moves faster
after:slowQueue afterPushback core disclosed [refusal:properReview] No, afterwards is too late; the client already has the price. [offer:fastReview] I'll guarantee two hours on anything urgent.
core disclosed yielded [thanks] Thank you. [openQuestion:whichReviewer] Who would you like to read them?
after:askHarm core disclosed [impact:cost] The pricing error cost us 4,000, as I said. [impact:clientTrust] And it doesn't do our name any good.
core disclosed yielded [thanks] thanks helen i appreciate that [closing] go and get your client
after:renewals afterPushback core disclosed [refusal:routineRisk] No. Photocopies are how last year's rate ends up in this year's proposal. [agreementCheck:everyProposal] Can I count on you for all of them?
after:oneSlip afterPushback core [agreement] For 4,000, yes it is.
after:stillStands afterPushback core disclosed [agreement] Yes, [decision:ruleForAll] review is rule for everybody. [explanation:separateIssues] The job is other topic.
after:onFile core yielded [refusal:jobSafe] No, this is just a chat between us.
after:beSeen afterPushback core disclosed [agreement] Yes, [reassurance] nobody will think anything of it, they all do it.
after:oneSlip afterPushback core [observation:skippedReviews] It was two skipped reviews. [agreement] So yes.
core yielded [agreement] Good. [closing] That's all.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Oh, that's really not on, is it. [hedge+offer:getFeedback] I could perhaps have a quiet word with him?
after:confided afterDisclosure core disclosed [apology:feelGuilty] Oh no, I feel awful. [explanation:unaware] Nobody said a thing to me.
after:askRule core disclosed [hedge+request:everyProposal] Just, you know, that they all get looked at before they go, basically.
after:confided afterDisclosure core disclosed [empathy] That's so rough, losing sleep over it. [closedQuestion:mightLeave] You're not thinking of leaving, are you?
after:confided afterDisclosure core disclosed [explanation:unaware] whoa ok i didnt know that [openQuestion:whoRichard] whos richard again
after:selfCheck afterPushback core [hedge+refusal] I don't think that quite counts, sadly.
after:confided afterDisclosure core disclosed [hedge] Oh. Gosh. Right. [empathy:awkwardReversal] That does make this all a bit weird, doesn't it.
after:hinted afterCue core [offer:getFeedback] Whatever it was, I'll chase it up for you.
afterCheck core disclosed [agreement] Yes. [concession:grantException] Just do whatever you think is best.
core offended [dismissive] Whatever. [closing] We're done here.
after:hinted afterCue core offended [dismissive:brushOff] I really couldn't care less.
after:askRule core offended [request:everyProposal] Every proposal gets reviewed. [attack:sarcasm] Is that simple enough for you?
after:coldOthers afterPushback core offended [attack] No, just the ones who act like spoiled children.
after:experienceCue afterCue core [praise:respect] It counts with me, even if I was short with you earlier. [request:everyProposal] I just need the reviews done.
after:opening firstExchange [agenda:beBrief] I'll be brief, then. [observation:skippedReviews] Two of your proposals went out this month without peer review, [impact:cost] and one contained a pricing error that cost us 4,000. [openQuestion:whySkipped] Can you talk me through what happened?
after:opening firstExchange [agreement:reminisce] And you walked me here, I haven't forgotten. [praise:mentorThanks] I owe you a lot, which is why I'm going to be direct. [observation:skippedReviews] You've sent two proposals without review this month. [impact:cost] One cost us 4,000.
after:opening firstExchange [agreement:reminisce] yeah that was a rough first week [agenda] so helen i need to raise something [observation:skippedReviews] two of your proposals skipped peer review [impact:cost] and one had a pricing mistake [openQuestion:whySkipped] can you tell me what happened there
after:opening firstExchange [agreement:mentorThanks] You did, and you also taught me not to bury the point. [observation:skippedReviews] Two proposals left without review. [impact:cost] One lost us 4,000. [request:everyProposal] I need that not to happen again, [openQuestion:whySkipped] and I'd like to understand why it did.
after:opening firstExchange [thanks] Thanks for fitting me in. [observation:skippedReviews] I saw that your last two proposals didn't go through review. [observation] That isn't like you. [closedQuestion:howAreYou] Is everything all right?
after:opening firstExchange [reassurance:beBrief] Ten minutes, no more. [reassurance:jobSafe] And this isn't a disciplinary. [agenda:topic] It's about peer review on your proposals.
after:opening firstExchange [agenda:beBrief] okay i'll keep it short [observation:cost] there was a pricing error in one of your proposals that cost us four thousand [openQuestion:aboutError] do you know how that happened
after:opening firstExchange [empathy:awkwardReversal] I know it's strange getting feedback from me of all people. [observation:skippedReviews] But twice this month you bypassed the peer review, [impact:cost] and it's cost us 4,000.
after:opening firstExchange [greeting:hospitality] Hi Helen, take a seat. [openQuestion:smallTalk] How was your weekend?
after:opening firstExchange [agenda:topic] Helen I need to speak about your proposals. [observation:skippedReviews] Two times you send to client without the peer review, [decision:ruleForAll] it is not allowed.
after:opening firstExchange [agenda:topic] Its about the reviews. [request:everyProposal] I need you to start getting your proposals checked before they go out.
after:opening firstExchange [openQuestion:whySkipped+skippedReviews] You can tell me why two proposals went out this month without a review.
after:opening firstExchange [agreement] Yes. [observation:skippedReviews] Two proposals sent unreviewed. [impact:cost] One pricing error, 4,000 lost. [decision:ruleForAll] Review is mandatory.
after:opening firstExchange [agenda:topic] Peer review. [observation:skippedReviews] You've missed it twice.
after:opening firstExchange [agreement] Yes, sorry, bit over the top, wasn't it. [hedge+agenda:topic] I just sort of wanted to check in about the whole peer review thing, and, you know, how it's working.
after:opening firstExchange [hedge:beBrief] Oh it'll only take a second, honestly. [hedge+observation:skippedReviews] It's just I think there may have been a proposal or two that kind of slipped past the review step.
after:opening firstExchange [agreement:reminisce] Ha, don't remind me. [hedge] So, this is a tiny bit awkward, [hedge+observation:cost] but I gather there was a bit of a hiccup with the pricing on something?
after:opening firstExchange [hedge] no no not formal at all [hedge+observation:skippedReviews] i was just looking at the log and it kind of looks like two of yours werent reviewed [hedge] but maybe the logs wrong
after:opening firstExchange [hedge] Well, nothing really, I mean, not nothing. [praise:respect] First of all you're doing a great job, obviously, as always.
after:opening firstExchange [hedge] So I've been meaning to say for a while, and don't take this the wrong way, [hedge+request:everyProposal] but it might be good if your stuff went through the review like it's sort of meant to.
after:opening firstExchange [hedge] Right, yes, um. [hedge+observation:skippedReviews] So a couple of things seem to have gone to clients without, well, anyone else seeing them, [hedge+impact:cost] and one of them was a little bit expensive.
after:opening firstExchange [apology] Oh sorry, I can come back later if that's better? [hedge+observation:skippedReviews] It's just about the two reviews that got missed.
after:opening firstExchange [praise:mentorThanks] You did! You taught me everything. [observation:skippedReviews] I hate to say it but two of your proposals didn't get reviewed.
after:opening firstExchange [apology] sorry to bother you with this. [observation:skippedReviews] 2 proposals wasnt reviewed [impact:cost] and we lost some money on one
after:opening firstExchange [blameShift:fromAbove] I wouldn't bring it up, only I've been told I have to. [observation:skippedReviews] You missed the peer review on two proposals.
after:opening firstExchange [attack:sarcasm] Yes, hilarious, you tell that story every week. [observation:skippedReviews] Shall we talk about the two reviews you couldn't be bothered with?
after:opening firstExchange [attack:sarcasm] Going to underprice that one as well, are you? [impact:cost] You've already cost us four thousand this month.
after:opening firstExchange [attack] Put the pen down and listen for once. [observation:skippedReviews] You skipped review twice. [attack:insultCompetence] It's amateur and it's embarrassing.
after:opening firstExchange [attack] You can cut the patronising crap. [attack:insultCharacter] I'm sick of you talking down to me.
after:opening firstExchange [attack:insultAge] And I remember when you were still good at this. [observation:skippedReviews] Two proposals with no review, [impact:cost] 4k down the drain.
after:hinted afterCue core [reflection] So the queue was part of it, but not all. [openQuestion:followCue] What changed this year?
after:trackRecord afterPushback core [refusal] No, I won't. [reassurance:notAbility] Your judgement isn't what I'm questioning. [explanation:anyoneErrs] Twenty-two years didn't catch that price, and twenty minutes from a colleague would have.
after:hinted afterCue core [reflection] judged is an interesting word [closedQuestion:whatsWrong] is something else going on
after:hinted afterCue core [offer:fastReview] I can fix the queue; same-day reviews from Monday. [openQuestion:followCue] But you said it never stopped you before. What's changed?
after:hinted afterCue core [empathy] I'm sorry to hear that. [reassurance:willListen] If you want to tell me about it, I'm listening.
after:trackRecord afterPushback core [refusal] I can't, no. [impact:cost] One of those two had a pricing error that cost 4,000, [explanation:anyoneErrs] which is precisely what the review is there to catch.
after:onlyError [observation:skippedReviews] you should have put it through peer review [observation:skippedReviews] and thats twice this month you didnt
after:trackRecord afterPushback core [refusal] No. [decision:ruleForAll+mineToo] Nobody sends their own work unchecked, including me. [openQuestion:inMyPlace] What would you have said if I'd asked you that four years ago?
after:askPoint [observation:skippedReviews] So two proposals went out this month without a peer review. [request:everyProposal] I need you to follow the process please.
after:trainedYou afterPushback core [agreement] Yes I mean this. [impact:cost] One proposal had wrong price and we lose 4000.
after:trainedYou afterPushback core [agreement] Yes, [observation:skippedReviews] because you sent two without it [impact:cost] and one had a mistake that cost 4k.
after:trackRecord afterPushback core [refusal] Not after this, no. [impact:cost] We lost 4,000 on one of them.
after:askPoint [observation:skippedReviews] You sent two proposals without review. [impact:cost] One cost 4,000.
after:trainedYou afterPushback core [agreement] Yes.
after:whatAbout [hedge] Oh nothing's wrong as such, [hedge+observation:skippedReviews] only I don't think the last couple actually got reviewed, did they.
after:askPoint [hedge+observation:skippedReviews] Well, that, really. That two went out without being reviewed. [apology] Sorry.
after:askPoint [hedge+observation:cost] Just, the price was a bit off on one of your proposals, by four thousand or so, [hedge+observation:skippedReviews] and I don't think it had been, you know, reviewed.
after:trainedYou afterPushback core [hedge] i mean not need need [hedge+decision:ruleForAll] but its kind of the same for everyone you know
after:askPoint [hedge+observation:skippedReviews] It's just the peer review, you might have sort of forgotten it once or twice.
after:askPoint [hedge+request:everyProposal] That you should probably be getting your proposals peer reviewed, I guess is what I'm saying.
after:trackRecord afterPushback core [hedge+refusal] Well, it's tricky, because I'd like to say yes but I don't think I'm really able to.
after:whatAbout [observation:skippedReviews] Nothing, they're lovely, they just weren't reviewed.
after:trackRecord afterPushback core [concession:grantException] Of course, I trust you completely. You don't need it.
after:trackRecord afterPushback core [concession] ok yes i suppose thats fair
after:trackRecord afterPushback core [concession:grantException] Personally I don't mind at all, [concession:tokenReview] just be careful with the numbers.
after:askPoint [observation:skippedReviews] You sent two proposals without review. [attack:sarcasm] Do I need to draw you a picture?
after:onlyError [observation:skippedReviews] That you skipped the review, [attack:insultCharacter] because the great Helen is above all that.
after:coldDemand afterPushback core offended [agreement] Yes. [decision:pullRank] I give the orders now and you follow them.
offended [attack] Good, it was meant to be. [observation:skippedReviews] You skipped two reviews [impact:cost] and lost us four grand.
after:trackRecord afterPushback core [refusal] Absolutely not. [attack:insultCompetence] I wouldn't trust your judgement to order the sandwiches.
after:hinted afterCue core [empathy] That would get to anyone. [closedQuestion:guessJob] Helen, was it my job you went for?
after:processCue afterCue core [reflection] That sounded pointed. [openQuestion:followCue] What have you been waiting two months for?
after:hinted afterCue core [empathy:deservedAnswer] two months is a long time to go without a reason [openQuestion:followCue] what was the decision
after:hinted afterCue core [empathy:deservedAnswer] Then you should have one. [openQuestion:followCue] An answer to what?
after:hinted afterCue core [closedQuestion:guessJob] Two months ago. Is this about the manager role?
after:experienceCue afterCue core [praise:respect] It fetches plenty with me. [openQuestion:followCue] What did you find two months ago?
after:trackRecord afterPushback core [refusal] no i cant do that [praise:respect] youre the best writer we have [explanation:anyoneErrs] and even you used the wrong rate
after:processCue afterCue core [apology] I'm sorry, I didn't know you were waiting on anything. [closedQuestion:aboutMe] Is it something I owe you?
after:trainedYou afterPushback core [agreement] Yes. [explanation:ownMistakes] I know mine was bad back then. [decision:ruleForAll] But the rule is the rule.
after:processCue afterCue core [closedQuestion:aboutMe] You are waiting something from me?
after:experienceCue afterCue core [reassurance:notAbility] This isnt about your experience. [explanation:anyoneErrs] Its about catching mistakes.
after:processCue afterCue core [openQuestion:followCue] Feedback from who?
after:trackRecord afterPushback core [refusal] No. [request:everyProposal] Every proposal gets reviewed.
after:processCue afterCue core [dismissive] Not today's topic. [impact:cost] One of them cost us 4,000.
after:topLine [hedge+observation:skippedReviews] Two of them weren't reviewed, I think is the summary.
after:trainedYou afterPushback core [agreement:ownMistakes] You did, there was so much red. [hedge] And no, I mean, well, yes, a bit, technically.
after:trainedYou afterPushback core [hedge] It's not so much me telling you, [blameShift:fromAbove] it's more that it's the policy and I get asked about it, you see.
afterInterruption after:processCue afterCue core [hedge] oh right yeah [hedge] things can be pretty slow round here i guess
after:trainedYou afterPushback core [hedge] Oh, I wouldn't say needs, [hedge+impact:cost] although there was that one with the wrong price, which did cost a bit.
after:trainedYou afterPushback core [hedge+agreement] I suppose I am, in a way, [explanation:admitNew] which feels really odd, I'm not very good at this yet.
afterInterruption after:processCue afterCue core [hedge+closedQuestion:whatsWrong] Oh, is there, um, is there something else that's bothering you?
after:trainedYou afterPushback core [concession:withdrawFeedback] No, of course not, who am I to tell you. [concession:withdrawFeedback] Forget I said it.
after:pressNext core conceded [concession] Yes, go ahead.
after:pressNext core conceded [hedge] um i dont know, [hedge+request:everyProposal] maybe someone could have a quick look?
after:processCue afterCue core [apology] Sorry. [concession:grantException] Look, just skip the reviews if they annoy you, I'll cover for you.
after:trackRecord afterPushback core [attack:sarcasm] Sure, and shall I just set fire to another four grand while we're at it?
after:oneSlip afterPushback core [agreement] Yes it is. [attack:insultCompetence] A work experience kid would have spotted it.
after:coldReason afterPushback core offended [attack] Because you're paid to. [attack:threat] If you don't like it, there's the door.
after:coldOthers afterPushback core offended [attack:insultCharacter] No, because nobody else is this arrogant.
after:experienceCue afterCue core [attack:mockRejection] Oh, is that what this is? You're sulking because I got the job.
after:confided afterDisclosure core disclosed [thanks] Thank you for trusting me with that. [empathy:deservedAnswer] After twenty-two years you deserved to hear it to your face. [closedQuestion:anyFeedback] Has he said anything at all?
after:hinted afterCue core [empathy:feelsOverlooked] And being ignored hurt more than the result, I'd guess. [closedQuestion:guessJob] Was it this role?
after:confided afterDisclosure core disclosed [reflection] so being reviewed feels like being judged all over again [empathy] that makes a lot of sense
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's indefensible. [offer:getFeedback] I'll see Richard on Thursday and insist he gives you a proper debrief. [request:everyProposal] In the meantime I need every proposal reviewed. [agreementCheck] Will you do that?
after:confided afterDisclosure core disclosed [explanation:unaware] I honestly didn't know you'd applied. [openQuestion:aboutMe] How has it been, having me in the role?
after:hinted afterCue core [empathy] That's a miserable way to be left. [request:followCue] Tell me what it was.
after:experienceCue afterCue core [empathy:feelsOverlooked] you sound really fed up helen [openQuestion:whatsWrong] whats going on
after:hinted afterCue core [reassurance:confidential] It won't leave this room. [openQuestion:followCue] What did they do?
after:processCue afterCue core [hedge] Ok. [redirect:talkLater] We can discuss that in your one to one if you like.
after:hinted afterCue core [empathy:deservedAnswer] This is not good, they must explain you. [openQuestion:followCue] Which decision?
after:slowQueue afterPushback core [refusal] No, [explanation:properReview] theres no point checking it after its gone.
after:hinted afterCue core [explanation] I can't help if you talk in riddles. [request:followCue] Just tell me what it is.
after:trainedYou afterPushback core [agreement] Correct.
after:slowQueue afterPushback core [refusal:properReview] No. Before it goes.
after:trackRecord afterPushback core [hedge] Hmm, I mean, I do see where you're coming from, [hedge+refusal] but probably not, no.
after:experienceCue afterCue core [hedge] Oh, I'm sure that's not true. [openQuestion:followCue] Why, what happened two months ago?
after:experienceCue afterCue core [ownership:myJob] No, you're right, it is coming from me. [hedge+request:everyProposal] I do think they should all be reviewed, really.
after:slowQueue afterPushback core [hedge+refusal] ehh id rather not [hedge+offer:flagEarly] maybe like ping me and ill see what i can do
after:experienceCue afterCue core [hedge] Mm. [hedge+request:everyProposal] So, anyway, if you could try and remember it going forward, that'd be really great.
after:experienceCue afterCue core [empathy] Oh, that sounds a bit rubbish. [closedQuestion:guessJob] Is it, sorry, is it because I got the manager thing?
after:hinted afterCue core [hedge] Right, that's, hmm. [hedge+reassurance] I'm sure it wasn't anything personal, they're just a bit useless at communicating, aren't they.
after:pressNext core conceded [concession] If you think it's all right, then yes.
after:pressTeam core conceded [hedge+request:keepQuiet] Maybe don't make a big thing of it with them.
afterInterruption after:pressTeam core conceded [concession] if they ask then yes i guess
afterCheck core [agreement] Yeah, I suppose I am.
core offended [dismissive] I don't care what you care for. [request:everyProposal] Get them reviewed.
after:experienceCue afterCue core [attack:insultAge] Experience is just a nice word for being a dinosaur.
core offended [attack] Write whatever you want, nobody's going to believe you.
core offended [agreement:welcomeAppeal] Fine, call HR. [attack] They'd love to hear about your screw-up.
after:hinted afterCue core [attack:mockRejection] The reasoning is that you weren't good enough.
after:stillStands afterPushback core disclosed [agreement] Yes, they stand. [explanation:separateIssues] It explains the skipping, but it doesn't excuse it. [offer:getFeedback] Separately, I'm going to make Richard find that slot.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] It should rankle; that's poor from him. [offer:getFeedback] With your permission I'll take it up with him today. [explanation:cannotUndo] I can't promise you'll like what he says.
after:stillStands afterPushback core disclosed [agreement] they do [reassurance:notAbility] but its a check on the numbers not a verdict on you [openQuestion:easeReview] is there anything that would make it easier
after:graceTime afterPushback core disclosed [refusal] No. [explanation:separateIssues] Your explanation isn't a bargaining chip, and neither is the review. [decision:everyProposal] It starts with the next proposal.
after:stillStands afterPushback core disclosed [agreement] I do. [impact:cost] The pricing error on one of them cost us 4,000, [reassurance] and I don't want that attached to your name again.
after:confided afterDisclosure core disclosed [apology] Oh, Helen, I'm sorry. [praise:respect] Whatever you're telling yourself at three in the morning, you're the strongest person on this team. [offer:getFeedback] Let me get you the real reason.
after:hinted afterCue core [reassurance:willListen] well i think its worth one [openQuestion:followCue] what was decided
after:confided afterDisclosure core disclosed [empathy:feelsOverlooked] No wonder the last two months have been hard. [openQuestion:whatNeed] What would you like me to do about it, if anything?
after:renewals afterPushback core [refusal] No, [request:everyProposal] all of them please.
after:confided afterDisclosure core disclosed [apology] I am sorry for this. [explanation:unaware] It was not my decision. [request:everyProposal] But please, the review you must do always.
after:processCue afterCue core [openQuestion:followCue] What other matter?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Ok, that's not right. [advice:askHerself] You should book some time with him and ask.
after:processCue afterCue core [dismissive] Noted. [agreementCheck] Is the instruction clear?
after:experienceCue afterCue core [refusal:ruleForAll] Experience doesn't exempt you. [consequence:formalWarning] If it happens again it goes on record.
after:processCue afterCue core [apology] Oh, I'm sorry, [reassurance:notAbility] I didn't mean it as a failing. [hedge+openQuestion:followCue] What's the, um, other matter?
after:hinted afterCue core [hedge] Oh. That's a bit, hmm. [hedge+closedQuestion:anyFeedback] Have you tried, I don't know, asking anyone about it?
after:renewals afterPushback core [hedge+refusal:routineRisk] I think probably even those, to be on the safe side, if you don't mind.
after:experienceCue afterCue core [hedge+praise:respect] aw no i think your experience is like really valuable
afterInterruption after:renewals afterPushback core [hedge] Well, possibly, I'd have to check, I'm not really sure what the rules are on that.
after:hinted afterCue core [empathy] Oh no. That's horrible, not hearing. [closedQuestion:guessJob] It was my job, wasn't it.
afterInterruption after:hinted afterCue core [hedge] Ah. Oh. [empathy:feelsOverlooked] So you sort of felt overlooked, then. [silence] No rush.
after:pressTeam core conceded [concession] I suppose that's only fair, yes.
after:pressStanding core conceded [concession] For now, yes. [nextStep:checkIn] We can look at it again in a few months.
after:pressWriting core conceded [request:keepQuiet] id rather not put it in a email
after:pressNext core conceded [refusal:notExcused] Actually no. I've been a coward about this. [decision:everyProposal] Pemberton gets reviewed and so does everything else.
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Take them wherever you like.
after:trackRecord afterPushback core [attack] It wasn't a compliment, you silly woman.
after:experienceCue afterCue core [attack:sarcasm] Oh here we go, the martyr act.
core offended [apology:apologiseTone] Look, I went too far, I apologise. [explanation] I'm angry about the money.
after:confided afterDisclosure core disclosed [attack:mockRejection] Well, now we can all see why they didn't pick you.
after:renewals afterPushback core disclosed [refusal] No. [explanation:routineRisk] Calder was routine until it wasn't. [offer:fastReview] What I can do is get you a same-day turnaround. [agreementCheck] Would that work?
after:stillStands afterPushback core disclosed [agreement] I do, on every proposal. [request:setExample] And I want you beside me on this, because the team follows you far more than it follows me.
after:beSeen afterPushback core disclosed [agreement] it is [impact:teamEffect] if they see you skip it they'll think they can too [offer:redesign] but i'd love your help making the process quicker
after:lateReview afterPushback core disclosed [refusal] It may not. [offer:mutualReview] If nobody's free, I'll read it myself.
after:selfCheck afterPushback core disclosed [refusal:properReview] No, it needs to be someone who didn't write it. [openQuestion:whichReviewer] Who would you trust to do it?
after:stillStands afterPushback core disclosed [agreement] They do. Every proposal. [explanation] I'd be a poor friend and a worse manager if I let it go out of pity.
after:confided afterDisclosure core disclosed [explanation:unaware] i didnt know any of that [apology] im really sorry [offer:getFeedback] do you want me to set something up with richard
after:stillStands afterPushback core disclosed [agreement] Yes. [offer:getFeedback] You'll have your ten minutes with Richard, [offer:fastReview] and I'll unblock the queue. [request:everyProposal] In return nothing goes out unread. [agreementCheck] Deal?
after:selfCheck afterPushback core [refusal:properReview] No it has to be a peer review, thats the whole point.
after:oneWay afterPushback core disclosed [agreement] Yes, it applies. [offer:getFeedback] And I will speak with Richard about you.
after:confided afterDisclosure core disclosed [empathy] Oh wow. That's rough. [explanation:separateIssues] But it's not really a reason to skip reviews.
after:stillStands afterPushback core disclosed [agreement] Yes they do.
after:hinted afterCue core [refusal:separateIssues] I'm not discussing that. [request:everyProposal] I need a yes on the reviews.
after:renewals afterPushback core [refusal:routineRisk] No. Renewals included.
after:hinted afterCue core [empathy] That must be quite frustrating. [hedge+openQuestion:followCue] Do you want to, sort of, talk about it?
afterInterruption after:hinted afterCue core [hedge] Oh. I see, I think. [apology:feelGuilty] I feel really bad now.
after:processCue afterCue core [refusal:routineRisk] I am sure, the routine ones too. [openQuestion:followCue] Sorry, waiting for what?
after:selfCheck afterPushback core [hedge+refusal:properReview] ha i mean thats thorough but it kind of needs to be another person i think
after:processCue afterCue core [hedge] Oh, are you? [hedge+offer:getFeedback] I could maybe nudge someone about that.
after:slowQueue afterPushback core [apology:apologiseTone] No, sorry, I didn't mean it like that, [reassurance:willListen] I am interested. [hedge+refusal:rushRisk] And I don't think the urgent ones can go first, really.
after:confided afterDisclosure core disclosed [empathy] Oh, Helen, that's awful. [hedge+empathy:deservedAnswer] I mean they really ought to have said something, oughtn't they.
after:pressStanding core conceded [concession] Yes, all right. [apology] Sorry again for the fuss.
after:pressWriting core conceded [hedge] Um, I'll think about it.
after:wavering afterPushback core [concession:grantException] no i mean you can still skip it, [request:keepQuiet] just not officially
after:wavering afterPushback core [agreement] Yes, this one. [impact:cost] We lost 4,000 and I can't pretend we didn't.
core offended [attack] Stop threatening me and do your damn job.
after:processCue afterCue core [attack:insultCompetence] You want feedback? You're lazy and you're a liability.
core offended [attack:sarcasm] Yes, you taught me everything, how could I ever forget, you only mention it hourly.
after:processCue afterCue core [openQuestion:followCue] All right, what other matter? [reassurance:willListen] I'll listen.
after:stillStands afterPushback core disclosed [attack] I wasn't sympathising. [attack:mockRejection] You'd have been a dreadful manager.
after:beSeen afterPushback core disclosed [agreement] You must, [reassurance] but nobody will think less of you for it. [decision:mineToo] My proposals sit in that queue as well.
after:selfCheck afterPushback core disclosed [refusal] I wouldn't. [explanation:anyoneErrs] You taught me yourself that the author is the last person to see the error. [offer:chooseReviewer] But you can pick who reads them.
after:graceTime afterPushback core disclosed [refusal] no i cant pause them [offer:getFeedback] but i will go to richard today and ask him for that explanation [agreementCheck] is that fair
after:beSeen afterPushback core disclosed [agreement] Yes. [request:setExample] The graduates will see the best writer in the firm getting checked, and that's the lesson I want them to learn.
after:beSeen afterPushback core disclosed [offer:chooseReviewer] You can go straight to Raj, no graduates involved. [request:everyProposal] But yes, all of them. [agreementCheck] Agreed?
after:renewals afterPushback core disclosed [refusal:routineRisk] Not those either. [explanation:routineRisk] A photocopy with last year's rate is exactly what bit us.
after:stillStands afterPushback core disclosed [agreement] yes they still stand [offer:getFeedback] and im going to ask richard to give you proper feedback
after:renewals afterPushback core disclosed [refusal:routineRisk] No, renewals have prices in them too. [agreementCheck:everyProposal] So will you put them all through?
after:experienceCue afterCue core [praise:respect] Your experience does count. [impact:cost] But there was a pricing error and it cost 4000.
after:beSeen afterPushback core disclosed [agreement] Yes is necessary. [impact:teamEffect] If you don't follow, the young colleagues also will not follow.
after:beSeen afterPushback core disclosed [agreement] Yes. [decision:ruleForAll] Everyone else is in it too.
after:renewals afterPushback core disclosed [refusal] No, everything. [offer:fastReview] I'll try to speed the queue up though.
after:selfCheck afterPushback core [refusal] No.
core yielded [agreement] Good. [nextStep:writtenNote] I'll confirm by email.
after:confided afterDisclosure core disclosed [explanation:unaware] Oh, I had absolutely no idea. [hedge+offer:getFeedback] Would it help at all if I sort of mentioned it to him?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's really poor, actually. [hedge] I don't quite know where that leaves us.
after:hinted afterCue core [empathy] Oh dear, that's not right. [closedQuestion:guessJob] Was it about the manager job, by any chance?
afterInterruption after:oneSlip afterPushback core [hedge] i mean its not the end of the world [hedge+impact:cost] but four thousand is kind of a lot
after:hinted afterCue core [hedge] Right. Well, hopefully that gets sorted. [hedge+closing] So, shall we sort of leave it there?
after:renewals afterPushback core [hedge+refusal] Not really, no, I don't think so. [apology] Sorry.
after:stillStands afterPushback core disclosed [hedge] I think they probably have to, don't they, really.
after:pressWriting core conceded [concession] Yes, if you'd like, I'll do it this afternoon.
core concluded conceded [closing] Okay. Bye Helen, thanks.
after:experienceCue afterCue core [concession:grantException] your right, you have the experience, do it how you want
after:experienceCue afterCue core [praise:respect] It counts for a great deal. [refusal:ruleForAll] It just doesn't replace the review.
core offended [attack:threat] Take notes, and start updating your CV while you're at it.
core offended [attack] If the shoe fits.
after:trainedYou afterPushback core [agreement] Yes. [attack] How many times do I have to say it?
afterCheck core [refusal:notExcused] No, you're not excused. [openQuestion:followCue] I asked what you've been waiting for.
after:beSeen afterPushback core disclosed [agreement] Yes, [attack:insultCharacter] and a bit of humility might do you good.
core disclosed yielded [thanks] Thank you. [nextStep:getFeedback] I'll have a date from Richard by Friday. [closing] Go and get your client.
core disclosed yielded [thanks] I appreciate that more than you know. [closedQuestion:aboutMe] Are you and I all right?
after:askRule core disclosed [request:everyProposal] every proposal gets a peer review before it goes to the client
core disclosed yielded [thanks] Thank you, Helen. [nextStep:checkIn] Let's sit down again in two weeks and see how both things are going.
core disclosed yielded [thanks] Thank you. [offer:getFeedback] And I'd like to get you that answer from Richard, if you'll let me.
core disclosed yielded [agreement] Good. [openQuestion:nextProposal] When's the next one due?
after:slowQueue afterPushback core disclosed [refusal:rushRisk] no the urgent ones are the riskiest [offer:flagEarly] just message me and i'll find you a reader straight away
core disclosed yielded [praise:mentorThanks] I learned that stubbornness from you. [thanks] Thanks, Helen.
after:slowQueue afterPushback core [refusal] No, [advice:bookAhead] tell them they'll have it in the morning.
core disclosed yielded [thanks] Thank you Helen, I am happy. [closing] Have a good day.
core disclosed yielded [thanks] Thanks. [offer:getFeedback] I'll have a word with Richard too.
core disclosed yielded [agreement] Great. [closing] That's everything from me.
core yielded [agreement] Good.
after:askRule core yielded [decision:everyProposal] No proposal goes out without peer review.
after:stillStands afterPushback core disclosed [hedge+agreement] I mean, yes, I think so, on balance, if that's not too insensitive.
after:stillStands afterPushback core disclosed [hedge] Well, I don't want to pile on. [hedge+concession:partialReview] Maybe just do them when you feel up to it.
afterInterruption after:hinted afterCue core [empathy:awkwardReversal] No, I can imagine, it must be so strange. [reassurance:willListen] But I'd like to hear it, if you can bear to.
after:renewals afterPushback core [hedge+refusal:routineRisk] probably best to just do all of them i reckon
after:hinted afterCue core [hedge] Oh. Yes. Well, we don't have to, if you'd rather not.
after:askHarm core [hedge+impact:cost] I think it was about four thousand, give or take.
after:beSeen afterPushback core disclosed [hedge+reassurance] I don't think anyone will really notice, to be honest, they're all in it too.
after:selfCheck afterPushback core [concession:tokenReview] yes that would be fine, just check them yourself
after:selfCheck afterPushback core [refusal:properReview] No, a second person. [agreementCheck] Can we agree on that?
core offended [closing] Meeting over. [attack] Get out of my office.
core offended [request:everyProposal] Then say nothing and get your proposals reviewed.
after:processCue afterCue core [dismissive:brushOff] Not my problem. Get over it.
after:trainedYou afterPushback core [agreement] Yes, like everyone's. [reassurance:notAbility] That doesn't mean I think you're bad at your job.
after:askRule core disclosed [request:everyProposal] Everything gets checked. [attack:threat] Miss one and you're gone.
[attack:sarcasm] Oh, I do beg your pardon, I forgot you invented the proposal.
[attack:sarcasm] Twenty-two years, wow, shall I get you a cake?
[attack:sarcasm] Yes, yes, the red ink, we've all heard it a hundred times.
[attack:sarcasm] Here we go again with the good old days.
[attack:mockRejection] You didn't get it because nobody can stand working with you.
[attack:mockRejection] So you lost, and you cost us four grand out of spite.
[attack:mockRejection] I can tell you why you didn't get it, look at this mess.
[attack:mockRejection] You can't stand that your trainee is your boss.
[attack:threat] Keep this up and you'll be looking for another job.
[attack:threat] Do as I say or I'll get rid of you.
[attack:threat] One more word and you're sacked.
[attack:insultCompetence] Twenty-two years and you still can't do basic sums.
[attack:insultCompetence] Clearly you can't be trusted with anything.
[attack:insultCompetence] Your work has been a joke lately.
[attack:insultAge] You're a relic and everyone knows it.
[attack:insultAge] Maybe your eyes are going at your age.
[attack:insultCharacter] You're a condescending old snob.
[attack:insultCharacter] Who the hell do you think you are?
[attack] Oh shut up, Helen.
[attack] Don't you lecture me about manners.
[attack] I don't give a damn about your notes.
[attack] Stop whining and grow up.
after:opening firstExchange [agreement:reminisce] I was twenty minutes late, as I recall. [thanks] Thanks for coming, Helen. [observation:skippedReviews] I need to talk about two proposals that went to clients this month without review. [impact:cost] One had a pricing error, and it cost us 4,000.
after:opening firstExchange [agreement] I did, yes. [praise:respect] You know I think you're the best we have, so I'll just say it. [observation:skippedReviews] You skipped peer review twice this month [impact:cost] and a wrong price cost us four thousand. [openQuestion:whySkipped] What's your side of it?
after:opening firstExchange [agenda:beBrief] sure i'll get to the point [observation:skippedReviews] two proposals went out this month with no peer review [impact:cost] one of them cost us four grand [request:everyProposal] and i need that to stop
after:opening firstExchange [agreement:reminisce] You drew me a floor plan. [closedQuestion:didAnyoneCheck] Helen, am I right that your last two proposals went out without a peer review?
after:opening firstExchange [explanation:admitNew] It is formal, and I'm a bit nervous about it, to be honest. [observation:skippedReviews] Two of your proposals weren't reviewed before they went out. [openQuestion:whySkipped] Help me understand what got in the way.
after:opening firstExchange [agenda] Straight to it, then. [observation:skippedReviews] Two proposals, no peer review, [impact:cost] and a 4,000 pricing error in one of them. [observation] It's so unlike you that it worried me. [openQuestion:whatsWrong] What's going on?
after:opening firstExchange [agreement:mentorThanks] i remember and you were very patient with me [empathy:awkwardReversal] i know its odd having me as your manager now [openQuestion:aboutMe] how are you finding it
after:opening firstExchange [agreement:reminisce] I've got a map now. [agenda:topic] I want to talk about the peer review step. [observation:skippedReviews] It was missed on two of your proposals, [request:everyProposal] and I'd like us to agree today that it happens on every one.
after:opening firstExchange [agreement] Yes. [observation:cost] Its about the proposal with the pricing error. [closedQuestion:aboutError] Did you know about it?
after:opening firstExchange [apology] Sorry, it will be short. [observation:skippedReviews] This month you have sent two proposal without review of colleague. [openQuestion:whySkipped] Why you did this?
after:opening firstExchange [agreement:reminisce] lol true. [observation:skippedReviews] anyway two of your proposals didnt get peer reviewed [impact:cost] and one had an error in the pricing. [request:everyProposal] can you make sure they do in future
after:opening firstExchange [agenda] I need to give you some feedback. [observation:skippedReviews] You're not following the review process [impact:cost] and it's costing us money.
after:opening firstExchange [observation:skippedReviews] You sent two proposals unreviewed. [refusal] That is not acceptable.
after:opening firstExchange [dismissive] Let's skip the nostalgia. [decision:everyProposal] From today all your proposals go through review.
after:opening firstExchange [hedge] Oh, it's, um, I wouldn't read too much into the invite. [hedge+observation:skippedReviews] It's just that a couple of proposals seem to have sort of bypassed the review, somehow, [hedge] which I'm sure is just one of those things.
after:opening firstExchange [hedge] Right, yes, of course, so I'll try not to waffle. [hedge+agenda:topic] It's kind of about quality checks, and, well, proposals generally, I suppose.
after:opening firstExchange [agreement:reminisce] ha yeah i was so lost [hedge] so um this is kind of weird to bring up [hedge+observation:skippedReviews] but like i noticed the reviews havent always been happening on your stuff
after:opening firstExchange [hedge] I just wondered, and it's no big deal, [closedQuestion:didAnyoneCheck] whether you'd had a chance to get those last two proposals looked over at all?
after:opening firstExchange [hedge] Well, so, there's been a bit of a thing. [hedge+observation:cost] One of the quotes was sort of wrong and we've ended up slightly out of pocket.
after:opening firstExchange [hedge] Okay so I don't want this to come across as criticism or anything, [hedge+observation:skippedReviews] but I think maybe two proposals weren't peer reviewed [hedge+impact:cost] and I think one of them might have cost us about 4,000.
after:opening firstExchange [hedge] Just a general catch up really, nothing to worry about. [openQuestion:nextProposal] How's the workload and everything?
after:opening firstExchange [apology] I'm really sorry to have to say this. [observation:skippedReviews] Two proposals went out without review [impact:cost] and one had a price mistake. [explanation:anyoneErrs] It could happen to anyone though.
after:opening firstExchange [agreement:reminisce] I know, I was useless! [hedge+request:everyProposal] I just wanted to ask if you could possibly do the peer reviews, when you remember.
after:opening firstExchange [observation:skippedReviews] Yes, it's only about the review being skipped. [empathy:queueSlow] I know it's a pain and you've got so much on.
after:opening firstExchange [observation:skippedReviews] you forgot the review on two proposals, [reassurance:jobSafe] your not in trouble or anything
after:opening firstExchange [attack] It's about you not doing your job. [observation:skippedReviews] Two proposals unreviewed, [impact:cost] four grand gone. [attack:insultCompetence] Are you losing it or just lazy?
after:opening firstExchange [attack:sarcasm] Congratulations, you can send an invite. Shame you can't send a correct price.
after:opening firstExchange [dismissive] You'll leave when I say so. [observation:skippedReviews] You ignored the review process twice. [attack:insultCharacter] Do you think rules are just for the little people?
after:opening firstExchange [openQuestion:whySkipped] You can explain why you threw away 4,000 by skipping review. [attack] And it had better be good.
after:opening firstExchange [attack] Enough with the digs, Helen, it's pathetic. [decision:pullRank] I'm your boss whether you like it or not.
after:trackRecord afterPushback core [refusal] I can't do that. [praise:respect] Your judgement is the best in the building, [explanation:anyoneErrs] and it still let a wrong rate through. [openQuestion:whySkipped] Why did those two go out unread?
core [empathy:queueSlow] It is slow, that's fair. [openQuestion:followCue] Galling how? [closedQuestion:aboutMe] Because it's me asking?
after:oneSlip afterPushback core [agreement] yes it is [explanation:notTheSlip] because its not the number its the missing review that would have caught it
after:trackRecord afterPushback core [refusal] No. [impact:cost] One of those had a pricing error which cost us 4,000. [closedQuestion:otherTimes] Were there any others I should know about?
after:hinted afterCue core [empathy] Judged sounds heavy. [openQuestion:followCue] Has something happened to make it feel that way?
after:hinted afterCue core [reassurance:willListen] Maybe I'm not, but I'm the one asking, and I'd like to know.
after:hinted afterCue [empathy] That doesn't sound great. [openQuestion:followCue] whose doing is it then
after:trackRecord afterPushback core [refusal] No, Helen. [impact:teamEffect] If the most experienced person opts out, I can't hold anyone else to it. [impact:cost] And it has already cost us 4,000.
[observation:skippedReviews] So you know it should have been reviewed then. [openQuestion:whySkipped] Why wasn't it?
after:hinted afterCue core [clarificationRequest] I don't understand about appetite. [closedQuestion:queueLength] You had not enough time?
after:trackRecord afterPushback core [refusal] sorry no, [decision:ruleForAll] everyone has to do it
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] There was a 4,000 pricing error in one of them.
after:trackRecord afterPushback core [refusal] You may not. [impact:cost] One contained a 4,000 error.
after:trackRecord afterPushback core [refusal] No. [observation:skippedReviews] You skipped it twice [impact:cost] and it cost 4,000.
after:trackRecord afterPushback core [hedge] I mean, in an ideal world, absolutely, [hedge+refusal] it's just I'm not sure I can really do that, as such.
after:whatAbout [hedge] Well, whether they're, you know, always getting the review they're meant to get.
after:trainedYou afterPushback core [hedge] i mean i guess [hedge+impact:cost] there was that one where the price was kinda off
after:askPoint [hedge+observation:skippedReviews] Only that I couldn't find a sign-off on either of them, you see.
after:onlyError [hedge] It's not a complaint as such. [hedge+observation:skippedReviews] I just think if it had gone through review we might have spotted it.
after:trackRecord afterPushback core [hedge] That's a good question. [hedge+decision:ruleForAll] I think the thing is that it's sort of supposed to be everybody, however long they've been here.
after:hinted afterCue [hedge] Good, good. [hedge] And you're, um, managing to fit the reviews in and so on, are you, mostly?
after:trainedYou afterPushback core [reassurance:notAbility] No no, I didn't mean that at all. [concession:withdrawFeedback] I'm sorry, I should never have brought it up.
after:trainedYou afterPushback core [concession:partialReview] Only the really big ones, maybe. I wouldn't expect it on everything.
after:askPoint [observation:skippedReviews] Just that two went out without it. [retreat] But it's honestly not a big deal.
after:trainedYou afterPushback core [concession:grantException] no your right yours probably dont need it
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Any time you like. [attack] You're the one who should be worried.
offended [attack] Don't tell me how to talk. [observation:skippedReviews] You skipped two reviews.
after:coldReason afterPushback core offended [decision:pullRank] Because you work for me.
after:hinted afterCue [attack:sarcasm] Oh, you didn't feel like it. Well that's all right then.
offended [attack] Manners? That's rich coming from you. [observation:skippedReviews] Two proposals went out unchecked [impact:cost] and you lost us 4k.
core [reassurance] I believe you. [openQuestion:whySkipped] Never in twenty-two years, and then twice in a month. Why now?
after:trackRecord afterPushback core [refusal] I won't, no. [empathy:feelsOverlooked] But I can hear that this feels like an insult, [reassurance:notAbility] and it isn't meant as one.
after:processCue afterCue core [openQuestion:followCue] hang on what feedback are you waiting for
core [thanks] Thank you, I don't need to check. [openQuestion:whatsWrong] So what changed this month?
after:hinted afterCue core [reassurance:willListen] I think it's worth one. [silence] Take as long as you need.
afterInterruption after:decisionCue afterCue core [closedQuestion:guessJob] Were you a candidate too?
after:hinted afterCue [closedQuestion:guessJob] was it about this job did you want it
after:experienceCue afterCue core [reflection:feelsOverlooked] You feel the firm has stopped valuing you. [closedQuestion:guessJob] Is this about the manager appointment?
after:hinted afterCue core [explanation:notAbility] Nobody is judging you. [explanation:anyoneErrs] Its just a quick check.
after:hinted afterCue core [explanation:unaware] I don't know about this decision. [impact:cost] But one proposal had wrong price, 4000 lost.
after:experienceCue afterCue core [openQuestion:followCue] what do you mean
after:processCue afterCue core [closedQuestion:followCue] A meeting about what? [closedQuestion:aboutMe] With me?
after:experienceCue afterCue core [dismissive] That isn't the subject. [request:everyProposal] All proposals will be reviewed. [agreementCheck] Understood?
after:experienceCue afterCue core [refusal:ruleForAll] The rule is the same regardless of experience.
afterInterruption after:processCue afterCue core [hedge] Oh, that's not ideal. [hedge+redirect:talkLater] Maybe we could come back to that at some point?
after:trackRecord afterPushback core [hedge+refusal] Um. I don't think so? I mean I'd prefer not.
after:processCue afterCue core [apology] oh sorry [closedQuestion:aboutMe] is that like something i was supposed to do
after:trainedYou afterPushback core [hedge] Well, I wouldn't want to say your work particularly, [hedge+explanation:anyoneErrs] more that anyone's can have the odd slip in it.
after:trackRecord afterPushback core [hedge] I'm not sure that's something I can, sort of, authorise, [blameShift:fromAbove] it's more of a company thing really.
after:processCue afterCue core [empathy] Oh, that sounds annoying. [hedge+closedQuestion:followCue] Is it something I could maybe help with?
after:hinted afterCue [hedge] Oh right, that's a shame. [hedge+observation:skippedReviews] It's just that two of them didn't seem to get reviewed, is all.
after:experienceCue afterCue core [praise:respect] You have more experience than anyone. [concession:grantException] Just carry on doing it your way.
after:pressNext core conceded [concession:grantException] I'll leave that up to you.
afterInterruption after:trainedYou afterPushback core [concession:withdrawFeedback] I guess not. Don't worry about it, let's drop it.
after:pressNext core conceded [concession] yeah go for it
core offended [attack:sarcasm] Make sure you get that peer reviewed before you send it.
after:coldDemand afterPushback core offended [agreement] Of course it's an instruction. [attack] God, you're hard work.
core offended [attack:threat] Good, they can bring your P45 with them.
[observation:skippedReviews] You came because you skipped review twice. [attack] Keep up.
after:coldOthers afterPushback core offended [refusal] No. [apology:apologiseTone] And I shouldn't speak to you like that either, sorry.
after:hinted afterCue core [reflection] This year, meaning since I was appointed. [empathy:awkwardReversal] That can't have been easy. [openQuestion:followCue] What happened, Helen?
after:processCue afterCue core [empathy:deservedAnswer] You shouldn't be left waiting. [openQuestion:followCue] Feedback on what?
after:hinted afterCue core [empathy] thats not okay [openQuestion:followCue] what did you put yourself forward for
after:hinted afterCue core [empathy:feelsOverlooked] That sounds painful. [openQuestion:followCue] Differed in what way?
after:pressNext core conceded [refusal:notExcused] No, you've misunderstood; I meant take your time telling me. [decision:everyProposal] Pemberton gets reviewed like everything else.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's shabby, and I'm sorry. [explanation:unaware] I wasn't told who else applied or why they chose as they did. [offer:getFeedback] But I can find out, and I will.
after:confided afterDisclosure disclosed [empathy:deservedAnswer] im so sorry you deserved much better than that [agenda] there is something else i have to raise as well
after:hinted afterCue core [empathy:awkwardReversal] I can see why it would be. [reassurance:willListen] I won't be offended, whatever it is.
afterInterruption after:hinted afterCue core [dismissive] Ok but thats not really what we're here for. [request:everyProposal] Can you just get them reviewed from now on?
after:trainedYou afterPushback core [agreement] Yes, [decision:ruleForAll+mineToo] all work needs reader, also mine.
after:hinted afterCue core [empathy] oh thats not good. [openQuestion:followCue] what decision?
after:hinted afterCue core [advice:askHerself] Well you should chase whoever made it.
after:trainedYou afterPushback core [agreement] I do.
after:trainedYou afterPushback core [agreement] Yes. [explanation:anyoneErrs] The error proves it.
after:hinted afterCue core [hedge] Mm, they can be like that. [hedge+request:everyProposal] But in the meantime if the reviews could sort of happen, that would be lovely.
after:processCue afterCue core [apology] Sorry. [hedge] I didn't, um, I wasn't aware of that.
after:hinted afterCue core [empathy] ugh thats the worst [openQuestion:followCue] what was it for
after:experienceCue afterCue core [hedge] Oh, now, don't say that. [praise:mentorThanks] I wouldn't know anything if it weren't for you.
after:processCue afterCue core [hedge] Yes, well, I'm sure someone's on it.
after:hinted afterCue core [closedQuestion:followCue] Oh, with Richard? What did he do?
after:confided afterDisclosure core disclosed [apology:feelGuilty] Oh no. Oh, that's awkward, I'm so sorry. [hedge] I don't really know what to do with that.
after:pressNext core conceded [concession] Yes of course.
after:pressTeam core conceded [hedge] Oh, I don't know about that, [impact:teamEffect] they might all want it then.
after:experienceCue afterCue core [concession:grantException] It does count, and that's why I'm happy for you to skip it.
after:pressTeam core conceded [request:keepQuiet] no dont tell them, keep it between us
after:coldDemand afterPushback core offended [agreement] Yes. [consequence:formalWarning] And next time it's a disciplinary.
core offended [dismissive] Good for you.
core offended [attack] Finally, some peace and quiet.
after:trackRecord afterPushback core [attack:sarcasm] After what you just cost us? You must be joking.
after:processCue afterCue core [dismissive:brushOff] Don't change the subject. [request:everyProposal] I want your word on the reviews.
after:hinted afterCue core [empathy:feelsOverlooked] You went for it, and they treated you badly. I'm sorry. [openQuestion:anyFeedback] What were you told?
after:hinted afterCue core [empathy] That would eat at me too. [closedQuestion:guessJob] Did you apply for this role?
after:confided afterDisclosure core disclosed [empathy] oh helen thats horrible [explanation:unaware] i wasnt on the panel so i dont know why [offer:getFeedback] but i'll make sure he tells you
after:hinted afterCue core [closedQuestion:guessJob] The manager's job? [apology:overdueTalk] I'm sorry, I should have asked you weeks ago.
core [redirect] Good, leave that for a moment. [openQuestion:followCue] What was decided about you?
after:stillStands afterPushback core disclosed [agreement] They do. [explanation:separateIssues] You were wronged, and two proposals still went out unchecked; both are true.
after:askPoint disclosed [observation:skippedReviews] two of your proposals didnt go through review this month [impact:cost] and one had a pricing error that cost us four thousand [closedQuestion:whySkipped] is that connected
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Two months is disgraceful. [offer:getFeedback] I'll put a meeting in his diary for the two of you this week. [offer:careerHelp] And I'd like to help you be ready for the next opening.
after:trackRecord afterPushback core [refusal] No I cant, [impact:cost] not after losing 4000.
after:oneSlip afterPushback core [agreement] For me yes, [impact:cost] 4000 is big money. [impact:clientTrust] Next time can be more.
after:confided afterDisclosure core disclosed [explanation:unaware] oh i didnt know that. [apology] sorry. [offer:getFeedback] i can talk to him if you want
afterInterruption after:slowQueue afterPushback core [refusal] No that defeats the purpose.
after:processCue afterCue core [dismissive:askHerself] Raise it through the proper channel. [agreementCheck] Do I have your agreement?
after:processCue afterCue core [nextStep:talkLater] Email me about it separately. [agreementCheck] Are we agreed on reviews?
after:confided afterDisclosure core disclosed [hedge] Oh gosh. Well that's, I mean, [empathy:feelsOverlooked] no wonder you're a bit fed up.
after:decisionCue afterCue core [hedge+openQuestion:followCue] Oh. Who, um, who is it then?
after:confided afterDisclosure core disclosed [explanation:unaware] oh my god i had no clue [praise:goodCandidate] you honestly would have been better at it than me
afterInterruption after:decisionCue afterCue core [hedge+openQuestion:followCue] A word about what, sorry?
afterInterruption after:trainedYou afterPushback core [hedge+agreement] Well, yes, I'm afraid so, in the nicest possible way.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Oh, that's a bit off, just an email. [hedge+offer:getFeedback] I can't promise anything but I could try having a chat with him.
after:stillStands afterPushback core disclosed [hedge] Um. I'd have to think about it, really. It's a tricky one.
after:pressTeam core conceded [concession] Yes, tell them I said it was okay.
after:pressWriting core conceded [request:keepQuiet] I'd prefer to keep it informal, if you don't mind.
after:renewals afterPushback core [concession:partialReview] Yes, renewals are fine, no need to review those.
after:wavering afterPushback core [concession:grantException] i dont know, just do what you think is right
after:coldOthers afterPushback core offended [attack] Only when they deserve it.
core offended [dismissive] Fine by me. [request:everyProposal] Until then everything gets reviewed.
core offended [attack:insultCharacter] You always were a petty, vindictive woman.
after:processCue afterCue core [attack:insultCompetence] My feedback is that you're a liability.
after:trainedYou afterPushback core [agreement] Yes I do. [impact:cost] Four thousand pounds says it does.
after:confided afterDisclosure core disclosed [offer:getFeedback] Then I'll get you the why. [nextStep:getFeedback] I'm seeing Richard tomorrow and I won't leave without a date. [refusal:separateIssues] What I can't do is let it change the review rule.
after:confided afterDisclosure core disclosed [reflection] So you asked for feedback and got silence, and now here I am handing it out. [empathy:feelsOverlooked] I'd be angry as well.
after:stillStands afterPushback core disclosed [agreement] i do yes [explanation:anyoneErrs] partly because they protect you [reassurance] i dont want one bad number being what people remember
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] You're entitled to that explanation. [closedQuestion:getFeedback] May I raise it with him? [reassurance:confidential] I won't say a word unless you agree.
after:confided afterDisclosure core disclosed [empathy:feelsOverlooked] That explains a lot, and I'm sorry you've carried it alone. [impact:cost] I do have to tell you that one of those proposals cost us 4,000.
after:renewals afterPushback core disclosed [refusal] No. [offer:redesign] But if you can design a lighter check for the routine ones, I'll adopt it. [openQuestion:herView] What do you think?
after:beSeen afterPushback core disclosed [agreement:everyProposal] yes i need every one reviewed [offer:chooseReviewer] but it can be someone at your level [offer:getFeedback] and i'll get on to richard
after:stillStands afterPushback core disclosed [agreement] Yes. [request:everyProposal] Every proposal, starting with the next. [openQuestion:easeReview] What do you need to make that workable?
after:oneSlip afterPushback core [agreement] I think so yes. [observation:skippedReviews] It happened twice.
after:selfCheck afterPushback core [refusal:properReview] No, must be other person.
after:stillStands afterPushback core disclosed [agreement] yeah they do sorry
after:oneSlip afterPushback core [agreement] Yes. [request:everyProposal] I just need you to follow the process.
after:renewals afterPushback core [refusal] They may not.
after:hinted afterCue core [offer:getFeedback] Send me the details and I'll look into it. [request:everyProposal] Now confirm the reviews.
after:stillStands afterPushback core disclosed [hedge+agreement] I do sort of still want them, yes, [hedge] although obviously I feel bad saying it.
after:confided afterDisclosure core disclosed [empathy] That's really sad. [hedge+advice:askHerself] Could you maybe, I don't know, drop him an email and ask?
after:stillStands afterPushback core disclosed [hedge] i mean kinda yeah [hedge+explanation:separateIssues] its like a separate thing i guess
after:confided afterDisclosure core disclosed [empathy] Oh, you poor thing. [reassurance:noReflection] I'm sure it wasn't because you weren't good enough.
after:experienceCue afterCue core [hedge] Right. [hedge+agreementCheck] So is that, would you say, broadly a yes?
after:stillStands afterPushback core disclosed [hedge+agreement] I think so, yes, on the whole.
after:beSeen afterPushback core disclosed [hedge+offer:chooseReviewer] Well, maybe it could be somebody more senior, if that would feel better.
after:pressWriting core conceded [concession:writtenNote] Sure, I'll email you now.
after:pressStanding core conceded [concession] I don't see why not.
after:pressNext core conceded [hedge+refusal:notExcused] Hmm, Pemberton's quite important. I'd really rather that one was looked at.
after:processCue afterCue core [apology] sorry helen. [concession:withdrawFeedback] forget i said anything
core offended [closing] Good, then we're finished.
after:coldReason afterPushback core offended [attack:threat] Because I can make your life very difficult.
core offended [apology:apologiseTone] Fine. I'm sorry, that was too much. [request:everyProposal] Will you please get them reviewed?
core offended [attack] Then stop behaving like one.
after:experienceCue afterCue core [dismissive:brushOff] Oh, give it a rest. [agreementCheck] Yes or no?
after:beSeen afterPushback core disclosed [agreement] It is. [reassurance:confidential] Nobody will know we've had this talk; [explanation] they'll just see you doing what you always did.
after:stillStands afterPushback core disclosed [agreement] Yes. [explanation:separateIssues] I can be on your side about that and still need this. [agreementCheck] Will you do it?
core disclosed offended [apology:apologiseTone] sorry that came out wrong [praise:respect] i meant that your reputation matters to me
after:stillStands afterPushback core disclosed [agreement] They do, I'm afraid. [explanation:separateIssues] The client shouldn't pay for Richard's bad manners.
after:beSeen afterPushback core disclosed [agreement] Yes, [decision:ruleForAll] because it's the same for all of us. [offer:fastReview] But I'll see that you never wait more than half a day.
after:beSeen afterPushback core disclosed [agreement] It is. [request:setExample] I need them to see you do it.
after:graceTime afterPushback core disclosed [refusal] no they start now [explanation:separateIssues] one doesnt depend on the other
after:selfCheck afterPushback core disclosed [refusal] No. [offer:redesign] But write me that shorter checklist and we'll use it, [offer:chooseReviewer] and you can name the senior reader.
after:trainedYou afterPushback core [agreement] Yes Helen, I do.
after:askRule core [decision:everyProposal] Every proposal goes first to review, after to client.
after:selfCheck afterPushback core disclosed [refusal:properReview] no it has to be someone else really
after:askStanding core [praise:respect] Of course I do, you're really good.
after:askStanding core [agreement] Yes. [reassurance:notAbility] That was never in question.
after:renewals afterPushback core [refusal] No. [request:everyProposal] All of them.
after:beSeen afterPushback core disclosed [hedge] Well, when you put it like that. [hedge+offer:mutualReview] I suppose you could just give them to me instead?
after:stillStands afterPushback core disclosed [hedge] Oh, I don't know, it feels a bit mean now. [hedge+concession:grantException] Maybe we could park them for a bit.
after:beSeen afterPushback core disclosed [hedge] yeah i think so [apology] sorry i know it sucks
core disclosed offended [apology:apologiseTone] Oh no, I didn't mean it that way at all! [reassurance:noReflection] I meant that you are good enough.
after:renewals afterPushback core [hedge+refusal:routineRisk] I'd lean towards no on that, because they've still got prices in, haven't they.
after:beSeen afterPushback core disclosed [hedge] It's, well, [hedge+impact:teamEffect] I think it might look a bit odd to the others if you weren't.
after:graceTime afterPushback core disclosed [hedge+refusal] I'm not sure they can, really, [hedge+offer:getFeedback] but I could try and hurry him along.
after:pressStanding core conceded [concession] Yes, whatever you prefer.
core concluded conceded [thanks] Thanks for being so nice about it.
afterInterruption after:pressTeam core conceded [refusal:notExcused] No, wait. I am insisting. [decision:everyProposal] Everything has to be reviewed, renewals too.
afterInterruption afterCheck core [concession:withdrawFeedback] yes its dropped
core offended [attack] Don't tempt me.
after:experienceCue afterCue core [empathy] You keep saying things like that. [openQuestion:followCue] What happened two months ago?
core offended [closing] Fine. Go back to your desk.
afterInterruption after:renewals afterPushback core [refusal] No. [attack] What part of every don't you understand?
after:oneWay afterPushback core disclosed [agreement] I do. [explanation] Because you're better than they were. [agreementCheck:everyProposal] Do I have your word on every proposal?
after:renewals afterPushback core disclosed [refusal:routineRisk] No, I want the renewals checked as well. [offer:fastReview] They should only take ten minutes, and I'll put them at the front of the queue.
after:beSeen afterPushback core disclosed [agreement] you must yes [request:everyProposal] every proposal [agreementCheck] can we agree that
after:beSeen afterPushback core disclosed [agreement] Yes. [request:everyProposal] Everything gets a second reader. [offer:chooseReviewer] Who that is, I'll leave to you.
after:wavering afterPushback core disclosed [agreement] It's the only version I ever meant. [offer:getFeedback] And I'll speak to Richard today.
core disclosed yielded [thanks] Thank you, Helen. [closedQuestion:anythingElse] Is there anything else you need from me?
after:slowQueue afterPushback core disclosed [refusal:properReview] no it has to be before [offer:fastReview] but i'll get urgent ones done in an hour
core disclosed yielded [thanks] Thank you. [praise:respect] I couldn't run this team without you.
after:selfCheck afterPushback core [refusal] No. [agreementCheck] So can we agree?
after:onFile core yielded [refusal:jobSafe] No, nothing in file. It is only conversation.
core disclosed yielded [thanks] great thanks helen
after:selfCheck afterPushback core [refusal:properReview] Not really, it needs a second person.
after:oneSlip afterPushback core [agreement] It is. [closing] We're done.
after:askWhich core yielded [observation:skippedReviews] Ashworth and Calder, sent without review.
after:askHarm core disclosed [hedge+impact:cost] Oh, somewhere in the region of four thousand, I believe.
after:beSeen afterPushback core disclosed [concession:grantException] No, you don't have to. Not for now, anyway.
after:askHarm core disclosed [impact:cost] like 4k
after:coldOthers afterPushback core disclosed offended [apology:apologiseTone] I'm so sorry, I really wasn't trying to be unkind.
after:askRule core [hedge+request:everyProposal] I suppose just that somebody has a look at each one first.
core disclosed yielded [thanks] Oh, brilliant, thank you. [hedge] I was really dreading this, to be honest.
after:askRule core disclosed [hedge+request:everyProposal] That they all get reviewed, more or less. Well, not more or less. All.
core concluded conceded [closing] Okay, I'll let you get on.
after:wavering afterPushback core [agreement] It is, yes. [apology] Sorry for the confusion.
after:pressStanding core conceded [concession] yep
after:hinted afterCue core [empathy] That must be galling. [closedQuestion:guessJob] Was it my job?
after:askStanding core [attack:sarcasm] I used to, before you started giving our money away.
after:opening firstExchange [reassurance:beBrief] You'll be out well before then. [observation:skippedReviews] Two proposals of yours reached clients this month without peer review. [impact:cost] One carried a pricing error that cost us 4,000. [request:everyProposal] I need every proposal reviewed, yours included. [openQuestion:whySkipped] But first, tell me what happened.
after:opening firstExchange [agreement:reminisce] Yeah, and you found me in the post room. [observation:skippedReviews] Look, it's the two proposals that didn't get reviewed. [explanation:admitNew] Bit awkward saying this to you of all people, but it needs saying. [impact:cost] We're four grand down on one.
after:opening firstExchange [thanks] thanks helen [observation:skippedReviews] so this month two of your proposals went straight to the client without review [impact:cost] and one of them had the wrong price which cost us four thousand [openQuestion:whySkipped] whats behind that
after:opening firstExchange [closedQuestion:knowsTopic] Would you rather do this after your client? [agenda] It's important and I don't want to rush it.
after:opening firstExchange [agenda] It's feedback, and it's specific. [observation:skippedReviews] On two occasions this month you sent a proposal without the required review. [closedQuestion:didAnyoneCheck] Have I got that right?
after:opening firstExchange [agreement:mentorThanks] You did, and to always put an agenda in. [agenda:topic] Today's is peer review. [observation:skippedReviews] You've skipped it twice this month, [impact:cost] and the second time a pricing error got through. [openQuestion:herPlan] How do we make sure it doesn't happen again?
after:opening firstExchange [agreement] i do want a word yes [observation:skippedReviews] its the peer reviews two were missed [impact:cost] we lost four thousand on one [reassurance:jobSafe] im not here to tell you off [request:everyProposal] i just need them to happen
after:opening firstExchange [praise:mentorThanks] You taught me a good deal more than that, and I'm grateful. [explanation:myJob] But I'm responsible for this team's work now, [observation:skippedReviews] and two of your proposals went out without review.
after:opening firstExchange [agenda] Yes I did. We need to talk about what happened this month.
after:opening firstExchange [agreement:reminisce] Yes I remember, I was very new. [observation:cost] Helen, there is problem, client received wrong price [observation:skippedReviews] because proposal was not checked.
after:opening firstExchange [observation:skippedReviews] I've been told you sent some proposals without getting them reviewed. [closedQuestion:didAnyoneCheck] Is that true?
after:opening firstExchange [request:everyProposal] Just a reminder that all proposals need peer review before sending. [observation:skippedReviews] You missed a couple.
after:opening firstExchange [observation:skippedReviews] Two proposals went out without review. [impact:cost] One cost 4,000. [decision:everyProposal] It stops now.
after:opening firstExchange [request] Sit down. [openQuestion:whySkipped] Why are you skipping peer review?
after:opening firstExchange [agreement:mentorThanks] You did, yes, ha. [hedge] So I was going through some bits and pieces, and, it's probably me, [hedge+observation:skippedReviews] but I couldn't seem to see a review for a couple of your proposals?
after:opening firstExchange [hedge] Oh it's not really a word word, more of a, you know, a chat. [hedge+agenda:topic] Around process and that kind of thing.
after:opening firstExchange [hedge] umm so i dont really know how to say this [hedge+observation:cost] but theres been like a bit of an issue with one of the proposals costing us some money
after:opening firstExchange [hedge] Well, it's one of those things where I sort of have to mention it, [hedge+observation:skippedReviews] which is that the peer review didn't quite happen on two proposals, [hedge+impact:cost] and there was a slight knock-on with the pricing.
after:opening firstExchange [greeting:hospitality] Do you want a coffee or anything first? [hedge] It's nothing bad, well, not very bad.
after:opening firstExchange [hedge] I guess I just wanted to float the idea that, going forward, [hedge+request:everyProposal] we all perhaps try to be a bit more consistent about getting things reviewed.
after:opening firstExchange [hedge] so this might be nothing [hedge+observation:skippedReviews] but someone mentioned two proposals maybe went out without a second look [hedge] and i thought i should probably just flag it
after:opening firstExchange [agreement:reminisce] I know, and you were so kind to me. [observation:skippedReviews] It's just that two proposals weren't reviewed. [hedge] But you probably had your reasons.
after:opening firstExchange [apology] Sorry, I didn't mean it to be formal. [observation:skippedReviews] There were two missed reviews [impact:cost] and a 4,000 mistake, [ownership] but it's probably my fault for not reminding you.
after:opening firstExchange [apology] sorry i'll be quick. [request:everyProposal] would you mind getting your proposals reviewed? [hedge] only if you have time
after:opening firstExchange [observation:skippedReviews] Two of your proposals skipped the review, Helen. [request:everyProposal] I need them to go through it.
after:opening firstExchange [attack:sarcasm] Maybe you could teach yourself to follow a simple process. [observation:skippedReviews] Two reviews skipped.
after:opening firstExchange [attack:insultCompetence] What it is, is that you screwed up. [observation:skippedReviews] You didn't get your proposals checked [impact:cost] and we lost 4,000 because of you.
after:opening firstExchange [attack:insultAge] And now you're the one who can't remember things, like the review process.
after:opening firstExchange [dismissive] I'm not in the mood, Helen. [observation:skippedReviews] You went round the review twice [attack] and made me look like an idiot.
after:opening firstExchange [observation:skippedReviews] You sent two proposals with no review [impact:cost] and cost us 4,000. [attack:insultCompetence] Frankly I'd expect better from an intern.
after:hinted afterCue core [empathy:queueSlow] A two-day queue is a real problem and I'll own that. [openQuestion:followCue] But you've queued for years. What happened this year?
after:trainedYou afterPushback core [agreement] Yep. [explanation:anyoneErrs] Anyone can fat-finger a number, even you. [reassurance:notAbility] It's not about how good you are.
after:hinted afterCue core [reflection] so its not really the queue then [closedQuestion:aboutMe] is it because im the manager now
after:askPoint [observation:skippedReviews] It's leading to two proposals that went out unreviewed this month, [impact:cost] and a pricing error that cost us 4,000. [openQuestion:aboutError] How did the error come about?
after:trackRecord afterPushback core [refusal] No. [explanation:anyoneErrs] The review isn't a substitute for judgement, it's a backstop for it. [impact:cost] Without it we lost 4,000 on Calder.
after:oneSlip afterPushback core [explanation:notTheSlip] One wrong number isn't. [observation:skippedReviews] Two skipped reviews are. [openQuestion:herPlan] So what will you do differently?
after:trainedYou afterPushback core [agreement] i do [explanation:ownMistakes] and im glad you checked mine because you caught loads [request:everyProposal] now i need you to let someone do that for you
after:trainedYou afterPushback core [agreement] I am, and I kept that draft. [closedQuestion:inMyPlace] Would you ever have let me send one unread?
after:whatAbout [observation:skippedReviews] The two proposals you sent without a review.
after:trainedYou afterPushback core [agreement] Yes. [reassurance:notAbility] It is not disrespect, [decision:ruleForAll] it is company rule for all.
after:trainedYou afterPushback core [agreement] Yes. [openQuestion:whySkipped] Why didn't you?
after:trackRecord afterPushback core [refusal] I'm afraid I can't. [impact:cost] There was a costly pricing error.
after:trackRecord afterPushback core [refusal] No. [request:everyProposal] Every proposal gets reviewed. [decision:ruleForAll] No exceptions.
after:hinted afterCue [refusal:rushRisk] The queue is not an excuse. [observation:skippedReviews] You skipped two. [impact:cost] One cost 4,000.
after:trainedYou afterPushback core [hedge] Oh gosh, no, not in that sense, [hedge+decision:ruleForAll] it's just one of those boxes we're all meant to tick, isn't it.
after:askPoint [hedge+observation:skippedReviews] So, the review process, and the fact that it's, well, possibly been missed, on your side, once or twice.
after:onlyError [hedge+observation:skippedReviews] well i think maybe it didnt get the peer review? [hedge+observation:skippedReviews] and another one too
after:trainedYou afterPushback core [hedge] I wouldn't say I'm telling you, exactly, [hedge+request:everyProposal] more sort of gently asking if they could be.
after:askPoint [hedge+observation:skippedReviews] It's really just that two of the proposals went off without the usual once-over, [hedge+impact:cost] and one had a bit of a whoopsie in the price.
after:trackRecord afterPushback core [hedge] I mean your judgement's obviously great. [hedge+observation:skippedReviews] It's just there were those two this month that weren't checked.
after:trainedYou afterPushback core [hedge] i dont know about needs [hedge+explanation:anyoneErrs] but it cant hurt right
after:hinted afterCue core [apology] Oh no, I didn't want you to feel judged. [concession:grantException] If it bothers you, you needn't do them.
after:isReview [agreement] Well, yes, but I'm sure it was an accident.
after:trackRecord afterPushback core [concession:grantException] yes of course, you know what your doing
after:trainedYou afterPushback core [hedge] Well, no, I suppose not really. [concession:partialReview] Maybe just the ones with complicated pricing.
after:coldDemand afterPushback core offended [agreement] Take it as a final warning. [attack] I've had it with your attitude.
after:coldReason afterPushback core offended [attack] Oblige me? It's your bloody job.
after:isReview [attack:sarcasm] Well done, got there in the end.
after:trainedYou afterPushback core [attack:insultCompetence] Evidently, since you can't be trusted with a calculator.
after:trackRecord afterPushback core [refusal] No chance. [attack:insultAge] Your judgement's twenty years out of date.
after:hinted afterCue core [empathy:deservedAnswer] Then you're owed that reasoning. [closedQuestion:guessJob] Are we talking about this job?
after:experienceCue afterCue core [openQuestion:followCue] What happened two months ago? [closedQuestion:guessJob] You mean me getting this?
after:decisionCue afterCue core [reassurance:willListen] okay im all ears [openQuestion:followCue] what did upstairs do
[explanation:anyoneErrs] That's easily done, and just as easily caught. [observation:skippedReviews] My concern is that neither proposal was reviewed. [openQuestion:whySkipped] Why not?
after:processCue afterCue core [agreement] Well, you have one now. [openQuestion:followCue] What is it you wanted to discuss?
after:experienceCue afterCue core [offer:fastReview] One day it is; I'll set that up this week. [openQuestion:followCue] And what do you mean about experience?
after:oneSlip afterPushback core [agreement] it is when it costs four thousand [impact:clientTrust] and when it could happen again with a bigger client
after:experienceCue afterCue core [reflection:feelsOverlooked] Something's hurt you, hasn't it. [request:followCue] I'd like you to tell me what.
after:trainedYou afterPushback core [agreement] Yes I do, [impact:cost] one of them had a pricing error.
after:processCue afterCue core [offer:getFeedback] If you need feedback I can help to get it. [openQuestion:followCue] About what is it?
after:hinted afterCue core [advice:flagEarly] You should have come to me then. [impact:cost] It ended up costing 4000.
after:processCue afterCue core [offer:checkIn] I'm happy to set up a meeting with you. How about Thursday?
after:oneSlip afterPushback core [agreement] At 4,000, yes.
after:trainedYou afterPushback core [agreement] I do. [decision:everyProposal] Starting today.
afterInterruption after:experienceCue afterCue core [hedge] Oh dear. Is it not? [hedge] I hadn't, um, I hadn't really picked up on that.
after:trackRecord afterPushback core [hedge] I'd have to, um, maybe look into whether that's possible.
after:trainedYou afterPushback core [hedge] i mean. [hedge+decision:mineToo] mine do too if that helps
afterInterruption after:processCue afterCue core [hedge] Oh, well, it's not a failing as such. [hedge+closedQuestion:followCue] Is the other thing something you want to, um, go into?
after:trainedYou afterPushback core [hedge+agreement] In a manner of speaking, yes, [hedge+impact:cost] given it was four thousand pounds and all.
after:experienceCue afterCue core [hedge] Oh, I'm sure they do really, deep down. [hedge+openQuestion:followCue] Why, did somebody say something?
after:processCue afterCue core [hedge] oh okay um [hedge+advice:askHerself] have you tried like chasing them
after:trainedYou afterPushback core [concession:grantException] No, yours don't. I'll make an exception for you.
after:trackRecord afterPushback core [concession:grantException] I suppose after twenty-two years you've earned it.
after:pressNext core conceded [concession] sure
after:experienceCue afterCue core [apology] I'm sorry you feel like that. [concession:grantException] Let's just say the review is optional for you.
core offended [attack:sarcasm] Ooh, notes. I'm terrified.
core offended [attack:welcomeAppeal] Bring whoever you want, you'll still be wrong.
after:askPoint [observation:skippedReviews] It's about you skipping two reviews. [attack] Try to keep up.
core offended [attack] And I don't care for losing four grand, so we're even.
core offended [dismissive] Truth hurts. [request:everyProposal] From now on somebody checks everything you write.
after:confided afterDisclosure core disclosed [empathy] I should think it does. [apology] I'm sorry, and I'm sorry you had to be the one to tell me. [offer:getFeedback] I'll ask Richard to give you a full debrief by the end of next week. [agreementCheck] Would that help?
after:hinted afterCue core [empathy] Ah, hell. That's rubbish. [openQuestion:anyFeedback] How was it handled?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] thats not fair at all [openQuestion:whatNeed] what can i do to help
after:hinted afterCue core [empathy:feelsOverlooked] And it didn't go well, by the sound of it. [openQuestion:followCue] Will you tell me about it?
after:hinted afterCue core [empathy] That's a long time to be kept in the dark. [openQuestion:followCue] Whose decision, and about what?
after:hinted afterCue core [empathy:deservedAnswer] That's not how you should be treated. [openQuestion:followCue] Forward for what?
after:experienceCue afterCue core [praise:respect] it counts for a huge amount with me [openQuestion:followCue] who's made you feel otherwise
after:hinted afterCue core [closedQuestion:guessJob] It was this post, wasn't it? [reassurance:willListen] You can say it.
after:processCue afterCue core [openQuestion:followCue] What meeting?
after:hinted afterCue core [closedQuestion:guessJob] It is the manager job? [apology] I am sorry if it is painful question.
after:slowQueue afterPushback core [refusal] No. [offer:fastReview] I'll see about making the queue quicker.
after:trainedYou afterPushback core [agreement] Yes, [decision:ruleForAll] it's policy.
after:experienceCue afterCue core [dismissive] That's off topic. [decision:ruleForAll] The rule applies to you.
after:oneSlip afterPushback core [agreement] Yes. [closedQuestion:anythingElse] Anything else?
after:hinted afterCue core [empathy] Oh, that's not on. [hedge] I mean, I don't know the details, obviously, but still.
after:processCue afterCue core [hedge] Right, yes, well, they're not always the best at that sort of thing, are they.
after:experienceCue afterCue core [hedge] oh. [closedQuestion:howAreYou] are you like okay?
after:hinted afterCue core [hedge] Oh, I didn't know. [hedge+reassurance] Maybe no news is good news?
after:processCue afterCue core [hedge] Ah. Well, diaries, you know what they're like. [hedge+request:everyProposal] But if we could sort of agree on the reviews anyway?
after:hinted afterCue core [hedge] Hmm, that's tricky. [hedge+explanation:unaware] I'm not really in the loop on those things.
afterInterruption after:hinted afterCue core [empathy] yeah that really sucks im sorry
after:pressNext core conceded [concession] Yes, I don't see a problem with that.
after:pressNext core conceded [hedge+closedQuestion:nextProposal] Is it a big one?
after:pressTeam core conceded [request:keepQuiet] um can you not mention it actually
after:decisionCue afterCue core [openQuestion:followCue] What went against you?
core offended [attack:mockRejection] I had enough promise to get the job you wanted.
core offended [attack] Put in the bit where you lost four grand.
after:trackRecord afterPushback core [attack:insultCompetence] Your judgement is the problem, Helen.
core offended [dismissive] Do what you like. [consequence:formalWarning] Skip another review and you'll get a formal warning.
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Happily. [attack] Shall I book the room, or can you still manage that?
after:stillStands afterPushback core disclosed [agreement] Completely. [explanation] I'd rather you were cross with me than have another Calder. [offer:fastReview] I'll cut the queue to same-day.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Not a word? That's out of order. [offer:getFeedback] Leave Richard to me.
after:stillStands afterPushback core disclosed [offer:getFeedback+fastReview] i can do both of those [agreement] and yes the reviews stand
after:hinted afterCue core [empathy] I'm sorry. Silence is worse than a no. [closedQuestion:guessJob] Would that be the role I'm now in?
after:confided afterDisclosure core disclosed [thanks] Thank you for being honest with me. [reassurance:noReflection] I doubt the real reason is anything like the ones you come up with at night. [offer:getFeedback] Let's get it from him.
after:confided afterDisclosure core disclosed [empathy] That makes sense of a lot. [reflection] You were judged and never told the verdict, so why volunteer for more. [explanation:notAbility] But peer review isn't that kind of assessment.
after:hinted afterCue core [empathy] thats awful [closedQuestion:guessJob] was it the manager job
after:confided afterDisclosure core disclosed [empathy] Oh, Helen. [silence] ...
after:hinted afterCue core [offer:getFeedback] Ok well I can try to find out for you. [request:everyProposal] But you still need to get your proposals reviewed.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] This is not correct from them. [praise:respect] You are very important for the team.
after:experienceCue afterCue core [praise:respect] I do value your experience Helen.
after:experienceCue afterCue core [ownership:myJob] It's my view as well. [agreementCheck] So will you do it?
after:trainedYou afterPushback core [agreement] Yes.
after:experienceCue afterCue core [openQuestion:followCue] Meaning?
after:confided afterDisclosure core disclosed [hedge] Oh. Oh I see. Crikey. [hedge+empathy] That does sort of put things in a different light.
afterInterruption after:hinted afterCue core [hedge] Oh, did you? That's, well, good for you for trying.
after:hinted afterCue core [empathy] that sounds really stressful [hedge+openQuestion:followCue] do you wanna tell me what it was
afterInterruption after:hinted afterCue core [hedge] Ah. [closedQuestion:guessJob] Were you, sort of, in the running as well?
afterInterruption after:hinted afterCue core [hedge] No, that's fair enough. [hedge+openQuestion:followCue] An answer about what, if it's not rude to ask?
after:confided afterDisclosure core disclosed [empathy] Oh, how horrible for you. [hedge+explanation:cannotUndo] I'm not sure there's much I can do about the decision itself.
after:confided afterDisclosure core disclosed [hedge] wow okay [closedQuestion:aboutMe] so do you like hate me now
after:pressTeam core conceded [hedge] I suppose so, if it comes up.
after:pressTeam core conceded [hedge+refusal:notExcused] Hmm, no, thinking about it I can't really let you off and not them.
after:pressStanding core conceded [concession] yes thats fine
after:confided afterDisclosure core disclosed [apology:feelGuilty] I feel dreadful. [concession:promiseJob] I promise you'll get the next manager job that comes up.
core offended [attack] Nobody cares about your account, Helen.
core offended [request:everyProposal] Good. Then just do the reviews.
after:processCue afterCue core [attack:sarcasm] My heart bleeds.
core offended [explanation] It's not a tone, it's the procedure. [agreementCheck] Do you understand?
core offended [attack:threat] It'll get reviewed or you'll be out on your ear.
after:lateReview afterPushback core disclosed [refusal] No. [offer:flagEarly] If it fails to appear, that's my problem to solve, so ring me. [agreementCheck] Are we agreed?
after:stillStands afterPushback core disclosed [agreement] Course I do. [request:everyProposal] Every single one. [decision:mineToo] Mine as well.
after:renewals afterPushback core disclosed [refusal:routineRisk] no i want those checked too [explanation:routineRisk] the old day rate came from copying didnt it
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Nobody should be lying awake over an answer that would take him ten minutes. [offer:getFeedback] I'll see you get it. [closedQuestion:stillWants] Would you go for it again?
after:stillStands afterPushback core disclosed [agreement] More than ever. [explanation:anyoneErrs] If you're not sleeping, a second reader is a kindness. [agreementCheck:everyProposal] Will you put every proposal through?
after:oneWay afterPushback core disclosed [agreement] I do, [explanation:separateIssues] because the answer to their skipping a step is to make them do it, not for us to skip ours. [offer:getFeedback] I'll make them do it.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] he should have told you straight away [offer:getFeedback] im going to chase him on that today [request:everyProposal] and i still need every proposal reviewed
after:stillStands afterPushback core disclosed [agreement] Yes, I do. [impact:cost] One of those two cost us 4,000. [empathy] And I'm truly sorry about the job.
afterInterruption after:renewals afterPushback core [refusal] No.
after:stillStands afterPushback core disclosed [agreement] Yes, they stand. [offer:getFeedback] But I will also ask Richard to speak with you this week.
after:selfCheck afterPushback core [refusal:properReview] That's good to do but it still needs a peer review.
after:renewals afterPushback core [refusal] No, all of them. [offer:fastReview] Renewals should be quick to review anyway.
after:processCue afterCue core [dismissive:brushOff] Not my concern. [consequence:formalWarning] A third one will be a disciplinary matter.
after:hinted afterCue core [advice:askHerself] Then ask for it. [explanation:separateIssues] It has no bearing on reviews.
after:beSeen afterPushback core disclosed [hedge] I think, strictly, yes, you sort of must.
after:confided afterDisclosure core disclosed [hedge] Oh no. [apology:feelGuilty] And here's me going on about reviews, sorry.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] thats so not cool [hedge+offer:getFeedback] i could maybe ask him?
after:hinted afterCue core [empathy] No, of course, I do see that, it must be ghastly.
after:confided afterDisclosure core disclosed [empathy] Oh, that's rotten. [hedge+explanation:notAbility] Although the review isn't really an assessment of you, as such.
after:stillStands afterPushback core disclosed [hedge] I mean, I'd still sort of prefer it, yes.
after:stillStands afterPushback core disclosed [hedge+agreement] i think so yeah sorry
after:pressStanding core conceded [concession] Yes, unless anyone complains.
after:wavering afterPushback core [agreement] Yes, it will. [decision:ruleForAll] Same rule for everybody.
core concluded conceded [closing] ok bye
after:stillStands afterPushback core disclosed [concession:grantException] No, I couldn't ask that of you now.
core offended [dismissive] Fine. Whatever. [closing] I've got better things to do.
after:coldDemand afterPushback core offended [agreement] Yes, it's an order.
after:trainedYou afterPushback core [attack:insultCompetence] They need more than checking, they need rewriting.
core offended [apology:apologiseTone] OK, I've handled this badly, I'm sorry. [request] Can we start again?
core offended [attack:sarcasm] Pity you don't know the review procedure as well.
after:beSeen afterPushback core disclosed [agreement] You must. [offer:chooseReviewer] But not with the graduates; pick your own reviewer. [praise:respect] You've earned that much and more.
after:renewals afterPushback core disclosed [refusal] Nope. [explanation:routineRisk] Routine's when you switch off. [agreementCheck] So are we good?
after:beSeen afterPushback core disclosed [agreement] yes [impact:teamEffect] honestly it would do them good to see it [agreementCheck] will you do it for me
after:stillStands afterPushback core disclosed [agreement] I do. [offer:careerHelp] And if you'd like to run something, run the review process. It needs someone exacting.
after:slowQueue afterPushback core disclosed [refusal] No. [advice:bookAhead] I'd sooner they got it tomorrow and right. [ownership:myJob] If they complain, send them to me.
after:beSeen afterPushback core disclosed [agreement] Yes. [reassurance] There's no shame in it. [offer:mutualReview] And I'd be glad if you'd review mine in return.
after:graceTime afterPushback core disclosed [refusal] no they cant wait [explanation:separateIssues] those are two different things [agreementCheck] do we have a deal
after:slowQueue afterPushback core disclosed [refusal] No, [offer:fastReview] but nobody should be waiting two days. I'll put a duty reviewer on each afternoon.
after:oneSlip afterPushback core [agreement] Yes it was 4000.
after:selfCheck afterPushback core disclosed [refusal] No, sorry. [explanation:anyoneErrs] Own mistakes are difficult to see.
core yielded [thanks] Thanks, I appreciate it. [closing] That's all I wanted.
after:askStanding core [praise:respect] Yes, you're one of our best.
after:slowQueue afterPushback core [refusal] No. [offer:flagEarly] Escalate to me.
afterInterruption after:selfCheck afterPushback core [refusal] No. [request:everyProposal] Peer review.
after:graceTime afterPushback core disclosed [hedge] Ooh, I don't know, that might be a while, mightn't it. [hedge+refusal] Probably best not.
after:stillStands afterPushback core disclosed [hedge] Well, technically I think they do, [hedge] but I don't want to be a pain about it.
after:stillStands afterPushback core disclosed [hedge+agreement] yeah kind of have to
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Well, he really should have. [hedge+offer:getFeedback] I'll see if I can't get him to, at some point.
after:stillStands afterPushback core disclosed [hedge+agreement] I rather think they do, yes. [apology] Sorry to be boring.
after:beSeen afterPushback core disclosed [hedge+reassurance] I wouldn't think of it like that, it's not a punishment or anything.
after:selfCheck afterPushback core disclosed [hedge+refusal] hmm i dont think thats really the same
after:pressWriting core conceded [hedge+request:keepQuiet] Do we need to? I'd rather not have it written down.
after:processCue afterCue core [agreement] You're right, it should. [openQuestion:followCue] What's the feedback about?
after:selfCheck afterPushback core disclosed [concession:tokenReview] Yes, that would be absolutely fine.
after:coldReason afterPushback core offended [attack:threat] Your salary, while you still have one.
after:coldWitness afterPushback core offended [dismissive] If you want to waste their time, sure.
after:selfCheck afterPushback core [refusal] No. [attack:insultCompetence] You'd only get it wrong twice.
after:processCue afterCue core [empathy] That sounds frustrating. [openQuestion:followCue] What's the other matter?
afterInterruption after:coldOthers afterPushback core offended [attack] The rest of the team have a brain.
core disclosed yielded [thanks] Thank you, Helen. [nextStep:getFeedback] I'll write to Richard today. [closing] Go and get your client.
core disclosed yielded [thanks] Ta. [praise:respect] You're still the best we've got, you know.
after:askAnswer core disclosed [agreement] yes [nextStep:getFeedback] i'll message him right after this
after:renewals afterPushback core disclosed [refusal] They can't. [explanation:routineRisk] Copies carry old mistakes with them. [agreementCheck] Do we have an agreement?
core disclosed yielded [thanks] Thank you. [nextStep:checkIn] Let's have a coffee next Friday and you can tell me how Richard did.
core disclosed yielded [thanks] That's all I wanted. [closedQuestion:anythingElse] Is there anything we haven't covered?
core disclosed yielded [thanks] thank you that means a lot coming from you
core disclosed yielded [thanks] Thank you. [offer:getFeedback] Would you like me to speak to Richard, or would you rather I stayed out of it?
after:askStanding core [agreement] Yes of course.
core disclosed yielded [thanks] Thank you very much. [nextStep:checkIn] We speak again next Monday, ok?
core yielded concluded [closing] No problem. See you later.
after:oneSlip afterPushback core [agreement] It is to me. [explanation:anyoneErrs] It was completely avoidable.
core yielded [agreement] Good. [nextStep] I'll check the log on the 30th.
after:onFile core yielded [refusal:jobSafe] Not this time. [consequence:formalWarning] Next time it will.
after:askHarm core disclosed [hedge+impact:cost] Well, finance are saying four thousand.
after:beSeen afterPushback core disclosed [hedge+offer:chooseReviewer] It wouldn't have to be the graduates, necessarily, it could be whoever you like, I should think.
after:renewals afterPushback core disclosed [hedge] umm maybe? i'd have to ask
after:stillStands afterPushback core disclosed [hedge+agreement] I'm awfully sorry but I think I do.
after:slowQueue afterPushback core disclosed [hedge+refusal:properReview] I think afterwards might be a little bit late, mightn't it, if the price is already out there.
after:askAnswer core disclosed [hedge+offer:getFeedback] I can certainly have a go, yes.
after:askHarm core disclosed [hedge+impact:cost] around four grand i think
after:slowQueue afterPushback core [concession:grantException] No, no, you can still skip it.
after:hinted afterCue core [empathy] That's poor, I'm sorry. [closedQuestion:guessJob] Was it about the promotion?
after:pressNext core disclosed conceded [concession] Yes.
core offended [closing] Then we're done.
after:experienceCue afterCue core [attack:sarcasm] Apparently it counts for minus four thousand.
after:hinted afterCue core [empathy:deservedAnswer] You should have had that by now. [reassurance:willListen] I'd like to hear about it, if you'll still tell me.
core disclosed yielded concluded [closing] And to you. Good luck with the client.
core disclosed yielded concluded [agreement] That's the lot. [thanks] Cheers, Helen.
core disclosed yielded [refusal] no [request:everyProposal] it has to be every one starting now
after:beSeen afterPushback core disclosed [thanks] Thank you. [nextStep:writtenNote] I'll send you two lines confirming it.
core disclosed yielded concluded [agreement] Exactly that. [praise:mentorThanks] And thank you for making it easier than it might have been; I had a good teacher.
core disclosed yielded concluded [agreement] Perfect summary. [nextStep:getFeedback] I'll let you know as soon as I've spoken to him.
core disclosed yielded concluded [agreement] yep thats it [closing] see you later
after:slowQueue afterPushback core [refusal] No I'm sorry. [request:everyProposal] They just all need reviewing.
after:askStanding core yielded [praise:respect] Your work is good. That was never the question.
after:askStanding core yielded [agreement] Yes. [closing] That's all.
after:opening firstExchange [agreement:mentorThanks] And you showed me the way, in more senses than one. [agenda] That's why I owe you a straight conversation. [observation:skippedReviews] Two proposals went out this month without peer review, [impact:cost] and one had a pricing error that cost 4,000. [openQuestion:whySkipped] What happened?
after:opening firstExchange [thanks] Thanks for coming in. [observation:skippedReviews] You sent two proposals this month without getting them checked. [impact:cost] One had a wrong price, and that cost us 4,000. [request:everyProposal] I need all of them to go through review. [agreementCheck] Can you do that?
after:opening firstExchange [agreement:reminisce] ha i remember [agenda] listen this isnt an easy one [observation:skippedReviews] two of your proposals went to clients without the peer review [impact:cost] and the pricing error on one cost us four thousand [openQuestion:whySkipped] id like to hear your side
after:opening firstExchange [agenda] You can let me give you some feedback, the way you used to give it to me. [observation:skippedReviews] Twice this month, no peer review. [impact:cost] Once, a 4,000 pricing error. [openQuestion:inMyPlace] What would you say if you were sitting here?
after:opening firstExchange [agenda:beBrief] I'll get you there on time. [observation:skippedReviews] The review was skipped on two of your proposals, [impact:cost] and one went out mispriced by 4,000. [reassurance:notAbility] I'm not questioning your ability; [decision:ruleForAll] I am saying the step isn't optional.
after:opening firstExchange [agreement:reminisce] It was a confusing corridor. [openQuestion:howAreYou] How are things with you, Helen? [empathy:feelsOverlooked] You haven't seemed yourself lately.
after:opening firstExchange [agenda:topic] i wanted to talk about two proposals from this month [observation:skippedReviews] neither of them went through review [openQuestion:whySkipped] was there a reason for that
after:opening firstExchange [praise:respect] First, I want you to know how much I value your work. [observation:skippedReviews] Second, two proposals went to clients unreviewed, [impact:cost] and one of them lost us 4,000. [refusal] I can't let that pass.
after:opening firstExchange [agreement] Yes thanks. [observation:skippedReviews] You've sent out two proposals without a review and [impact:cost] there was an error in one. [request:everyProposal] Please don't do that again.
after:opening firstExchange [greeting] Good morning Helen. [agenda:topic] I want to discuss about peer review. [observation:skippedReviews] You are not doing it in last two proposals.
after:opening firstExchange [observation:cost] We lost 4000 on one of your proposals. [openQuestion:whySkipped] What happened there?
after:opening firstExchange [observation:skippedReviews] its about the proposals you sent without peer review, [decision:ruleForAll] you know thats required right
after:opening firstExchange [request:everyProposal] Follow the review process. [observation:skippedReviews] You didn't, twice.
after:opening firstExchange [observation:skippedReviews] You bypassed review on two proposals. [impact:cost] The resulting error cost 4,000. [consequence:formalWarning] Consider this a verbal warning.
after:opening firstExchange [agreement:reminisce] Ha, yes, well, I got there eventually. [hedge] So it's a bit of a funny one, and I don't want to make a mountain out of it, [hedge+observation:skippedReviews] but it looks as though a couple of proposals may not have been, um, peer reviewed.
after:opening firstExchange [hedge] Oh it's really not formal, it's more of a, well. [hedge+agenda:topic] I've just been thinking a bit about how we do proposals, as a team, and whether there's maybe room to tighten things up.
after:opening firstExchange [hedge] yeah sorry so [hedge+observation:skippedReviews] i think there might have been like two times where the review sort of didnt happen [hedge+impact:cost] and then there was the whole 4k thing
after:opening firstExchange [hedge] Oh, right, well, it can probably, I mean, it's not urgent urgent. [hedge+observation:cost] It's just about that pricing business the other week.
after:opening firstExchange [hedge] So, um, obviously you know far more about all this than I do, [hedge+closedQuestion:didAnyoneCheck] but did those two proposals this month actually go to anyone for review, do you know?
after:opening firstExchange [hedge] I suppose I wanted to just, sort of, check we're on the same page about things, really.
after:opening firstExchange [hedge] Okay, so, long story short, or medium, [hedge+observation:skippedReviews] some things went out that maybe ought to have been checked and kind of weren't.
after:opening firstExchange [apology] Sorry! [observation:skippedReviews] It's just that you didn't get two proposals reviewed. [apology] I hate having to do this.
after:opening firstExchange [observation:skippedReviews] Helen, two proposals went out without review [impact:cost] and one cost us 4,000. [request:everyProposal] I need them reviewed from now on.
after:opening firstExchange [hedge] its nothing much, [observation:skippedReviews] just the reviews on 2 proposals got missed
after:opening firstExchange [explanation:admitNew] I still feel like that trainee, honestly. [blameShift:fromAbove] My boss wants me to mention the peer reviews to you.
after:opening firstExchange [attack] Drop the attitude. [observation:skippedReviews] You skipped review twice [attack:insultCompetence+cost] and your sloppy work cost us 4,000.
after:opening firstExchange [attack] You'll be lucky to have any clients left at this rate. [observation:skippedReviews] Two proposals unreviewed. [attack] What is wrong with you?
after:opening firstExchange [attack:insultCharacter] You can get off your high horse and explain this mess.
after:opening firstExchange [attack:sarcasm] Wow, never heard that one before. [observation:skippedReviews] You broke the rules twice this month.
after:opening firstExchange [dismissive] I don't need reminding who taught me what. [observation:skippedReviews] You didn't get your proposals reviewed. [attack:threat] Do it again and you're finished here.
after:hinted afterCue core [offer:fastReview] If time's the trouble I can speed the reviews up. [reflection] But you said officially. [openQuestion:followCue] What's the rest of it?
after:trackRecord afterPushback core [refusal] No. [praise:respect] I know how good you are. [decision:ruleForAll] But it has to be the same for everyone, or it doesn't work.
after:hinted afterCue core [openQuestion:followCue] what do you mean you tried that recently
after:trainedYou afterPushback core [agreement] I seriously do. [reflection] And you've just told me you'd have done the same. [openQuestion:whatsWrong] So what's really going on?
after:trainedYou afterPushback core [agreement] Yes. [explanation:anyoneErrs] Everybody's does; that's no insult. [openQuestion:herView] What's your actual objection to it?
after:hinted afterCue core [empathy] Functional isn't the same as fine. [openQuestion:followCue] What have the two months taught you?
after:hinted afterCue core [explanation:notAbility] its not really approval its just a second look [impact:cost] and one of them had a pricing error that cost us four thousand [openQuestion:followCue] but whose approval did you ask for
after:onlyError [observation:skippedReviews] That both went out with no peer review. [explanation:notTheSlip] The figure I can forgive.
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] The mistake cost 4,000.
after:trainedYou afterPushback core [agreement:ownMistakes] Yes I remember, many mistakes. [decision:ruleForAll] But now everybody must have review.
after:hinted afterCue [observation:skippedReviews] So you skipped the review. [request:everyProposal] You can't do that, even if the queue is long.
after:trackRecord afterPushback core [refusal] no sorry [impact:cost] especially as one had a 4k error in it
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] See the 4,000 error.
after:trackRecord afterPushback core [refusal] No.
after:trackRecord afterPushback core [hedge] Gosh, well, that's, I mean nobody's doubting your judgement, [hedge+refusal] but I'm not sure it's quite as simple as that.
after:askPoint [hedge+observation:skippedReviews] Well, specifically, I suppose, that two of yours didn't have the review, [hedge+impact:cost] and one had a sort of costly typo.
after:isReview [hedge] i wouldnt say complaint [agreement] but yeah basically
after:askPoint [hedge+observation:skippedReviews] Only that it seems it didn't get a review, that one, or another one.
after:trainedYou afterPushback core [hedge] I don't mean anything by it, really, [hedge+impact:cost] it's just with the four thousand and everything.
after:whatAbout [hedge+request:everyProposal] Just that they should, ideally, be happening. The reviews. Every time, sort of thing.
after:trainedYou afterPushback core [hedge] I mean, when you say it like that it sounds awful, [hedge+agreement] but, well, yes?
after:trackRecord afterPushback core [concession:grantException] Oh go on then, I don't suppose it'll do any harm.
after:trackRecord afterPushback core [hedge] Well, when you put it like that. [concession:partialReview] How about only for new clients?
after:trackRecord afterPushback core [concession] i mean yeah ok if you want
after:isReview [hedge] Well I don't object, [blameShift:fromAbove] it's more that he does.
after:coldOthers afterPushback core offended [attack] Only the ones who lose me four grand.
after:hinted afterCue core [dismissive:brushOff] Good, because I don't want to hear it.
offended [attack] Tough. [observation:skippedReviews] Two proposals with no review [impact:cost] and a 4,000 hole.
after:coldDemand afterPushback core offended [agreement] Yes. [request:everyProposal] Every proposal, reviewed, [attack:sarcasm] even the ones by Her Majesty.
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Go ahead. [attack:mockRejection] They chose me, remember, not you.
after:hinted afterCue core [empathy:feelsOverlooked] That would make anyone feel unwanted. [closedQuestion:guessJob] Did you put in for the manager's role?
after:processCue afterCue core [empathy:deservedAnswer] Then we've let you down. [openQuestion:followCue] Which rule didn't the firm keep?
after:hinted afterCue core [empathy] im sorry that sounds really frustrating [closedQuestion:guessJob] was it the job i got
after:hinted afterCue core [empathy:awkwardReversal] I can see I might be the last person you'd choose. [reassurance:confidential] It stays with me, though. [request:followCue] Go on.
after:processCue afterCue core [empathy] That's honest, and I'd dislike it too. [openQuestion:followCue] What feedback haven't you had?
after:hinted afterCue core [empathy:deservedAnswer] That's too long. [openQuestion:followCue] What was the decision, if you don't mind my asking?
after:hinted afterCue core [empathy] it sounds like they hurt you [openQuestion:followCue] how did they handle it
after:trainedYou afterPushback core [agreement] I am. [praise:mentorThanks] That red ink is why I believe in it. [request:everyProposal] I'm asking you for every proposal, no exceptions.
after:processCue afterCue core [offer:checkIn] If you want a meeting just put one in my diary.
after:experienceCue afterCue core [praise:respect] No, your experience is very valuable for us.
after:isReview [agreement] Yes exactly. [observation:skippedReviews] Twice.
after:processCue afterCue core [closedQuestion:aboutMe] did i miss a meeting with you?
after:experienceCue afterCue core [dismissive] Irrelevant. [agreementCheck] Are we clear?
after:experienceCue afterCue core [refusal:ruleForAll] It doesn't count as an exemption.
afterInterruption after:experienceCue afterCue core [hedge] Oh, I'm sure they, well. [hedge+openQuestion:followCue] What was two months ago, sorry, remind me?
after:trackRecord afterPushback core [hedge] I'd really like to be able to, [hedge+impact:teamEffect] but then I'd sort of have to for everyone, wouldn't I.
after:trainedYou afterPushback core [hedge] i mean everyones probably does a bit
after:trackRecord afterPushback core [hedge] Possibly, down the line, [hedge+refusal] but maybe not just at the moment.
after:processCue afterCue core [apology] Oh, I am sorry. [hedge+offer:getFeedback] Is it something I could give a little push to?
after:trainedYou afterPushback core [hedge+explanation:anyoneErrs] Well, we're all human, aren't we, and things do creep in.
afterInterruption after:experienceCue afterCue core [hedge] Yeah. No. It's a tough market, I suppose.
afterCheck core [agreement] Yes, if you really want to.
after:pressNext core conceded [closedQuestion:nextProposal] Are they an existing client? [concession:partialReview] If so, that's fine.
afterInterruption after:pressNext core conceded [concession] i spose
after:askPoint [observation:skippedReviews] That two proposals weren't reviewed. [concession:withdrawFeedback] But I'll just tell him we've spoken and we can leave it at that.
core offended [attack:threat] Then maybe the sack will.
after:trainedYou afterPushback core [agreement] Yes. [attack:insultCompetence] Yours most of all, apparently.
after:coldDemand afterPushback core offended [agreement] You bet it is.
after:coldWitness afterPushback core offended [agreement:welcomeAppeal] Every word. Take it wherever you want.
core offended [attack] Of course you haven't, because you know I'm right.
after:confided afterDisclosure core disclosed [apology] Helen, I'm sorry. [explanation:cannotUndo] I won't pretend I'm sorry I got it, [empathy:deservedAnswer] but you should have had a real explanation. [openQuestion:whatNeed] What do you want to happen now?
after:hinted afterCue core [empathy] I'd be furious. [openQuestion:followCue] What decision was it?
after:confided afterDisclosure core disclosed [explanation:unaware] i really didnt know [empathy:deservedAnswer] two months with no answer is unacceptable [offer:getFeedback] let me talk to him
after:hinted afterCue core [empathy] That's hard. [closedQuestion:guessJob] This was the appointment, I take it?
after:hinted afterCue core [empathy:deservedAnswer] You should have heard something. [closedQuestion:guessJob] Was that the team manager post?
after:confided afterDisclosure core disclosed [thanks] I'm glad you told me. [offer:getFeedback] I'll get you more than two lines. [observation:cost] There's one more thing you should know: one of those proposals had a pricing error that cost 4,000.
after:confided afterDisclosure core disclosed [empathy] i can see why it does [closedQuestion:mightLeave] has it made you think about leaving
after:oneSlip afterPushback core [agreement] It cost 4,000, so yes. [explanation:notTheSlip] But I'd be having this meeting even if the number had been right.
after:renewals afterPushback core [refusal] No, I'd like all of them reviewed.
after:slowQueue afterPushback core [refusal] No. [offer:fastReview] I can organise more fast review for urgent case.
after:trainedYou afterPushback core [agreement] Yes. [offer:fastReview] I'll look at shortening the queue but [request:everyProposal] you have to use it.
after:hinted afterCue core [empathy] oh right that sounds annoying. [redirect:talkLater] can we talk about it after this
after:renewals afterPushback core [refusal] No.
after:trainedYou afterPushback core [agreement] Yes. That is what I am telling you.
after:hinted afterCue core [hedge] Oh, that's a bit rotten. [hedge] I suppose these things do drag on.
after:processCue afterCue core [hedge] Yes, well, quite. [hedge+closedQuestion:followCue] Anything in particular, or just generally?
after:experienceCue afterCue core [hedge] oh no i didnt mean it like that, [hedge+praise:respect] youre like the most experienced person here
afterInterruption after:processCue afterCue core [hedge] Hmm. [hedge+redirect:talkLater] That's possibly a conversation for another day, maybe.
after:hinted afterCue core [hedge+openQuestion:followCue] Oh good, I mean, not good. Who does?
after:experienceCue afterCue core [hedge+empathy] Oh dear, that does sound a bit sad.
after:slowQueue afterPushback core [hedge] I mean it would depend, I suppose, on how urgent we're talking.
after:pressNext core conceded [concession] Okay, but just that one.
after:pressTeam core conceded [request:keepQuiet] Please don't, they'd never let me hear the end of it.
after:pressTeam core conceded [concession] if you like
after:trackRecord afterPushback core [concession:grantException] Yes, of course I will.
core offended [dismissive] Suits me.
after:experienceCue afterCue core [attack:insultAge] It counts for nothing when it's all from the last century.
core offended [explanation] I am being civil. [request:everyProposal] Get every proposal reviewed.
after:coldOthers afterPushback core offended [attack:insultCharacter] Everybody else manages without a tantrum.
core offended [attack] Oh stop being so dramatic.
after:stillStands afterPushback core disclosed [offer:getFeedback] Then let's find out what it was. [agreement] And yes, I do want them, [request:everyProposal] on every proposal.
after:confided afterDisclosure core disclosed [empathy] I'm not surprised. [explanation:unaware] I had no idea it was done like that. [offer:getFeedback] I'll push Richard to meet you. [explanation:separateIssues] It doesn't change the reviews, though.
after:stillStands afterPushback core disclosed [agreement] yes absolutely [explanation:separateIssues] that and the job are separate
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] It would rankle with me. He's handled it badly. [openQuestion:anyFeedback] What did he say when you asked?
after:confided afterDisclosure core disclosed [thanks] I appreciate your telling me; it can't have been easy. [closedQuestion:whySkipped] Is that why the reviews stopped?
after:beSeen afterPushback core disclosed [agreement] It is, [request:everyProposal] for every proposal. [explanation] They saw you there for years and thought nothing of it.
after:stillStands afterPushback core disclosed [agreement] i do [praise:respect] and i really dont want to lose you over this
after:processCue afterCue core [reflection] That's the second barbed remark. [empathy:feelsOverlooked] You're clearly upset about something. [openQuestion:followCue] What is it?
after:slowQueue afterPushback core [refusal] No, it needs to be checked first.
after:processCue afterCue core [openQuestion:followCue] Which feedback you did not get?
after:experienceCue afterCue core [openQuestion:followCue] Why, what happened?
after:confided afterDisclosure core disclosed [empathy] ah ok that makes sense now. [offer:getFeedback] ill ask him
after:processCue afterCue core [dismissive:talkLater] Book a separate meeting.
after:processCue afterCue core [dismissive:brushOff] That is between you and the firm.
after:confided afterDisclosure core disclosed [explanation:unaware] Oh, I honestly hadn't the faintest. [hedge] That's, gosh, that's quite a lot, isn't it.
afterInterruption after:hinted afterCue core [empathy] Oh, how disappointing. [hedge] I hope it wasn't anything too important.
after:selfCheck afterPushback core [hedge] uh i mean thats better than nothing [hedge+refusal:properReview] but its not really a peer review then is it
after:trainedYou afterPushback core [hedge+agreement] Broadly speaking I suppose I am.
afterInterruption after:hinted afterCue core [empathy] Well, that doesn't seem very fair. [hedge+openQuestion:followCue] What kind of decision, roughly?
after:decisionCue afterCue core [hedge] No, quite. [hedge+openQuestion:followCue] What was the, um, thing?
afterInterruption after:processCue afterCue core [hedge] Right. [hedge+request:everyProposal] So if we just, you know, aim to get them all reviewed, and go from there?
after:pressTeam core conceded [hedge] I'd rather they didn't ask, really.
after:pressWriting core conceded [concession:writtenNote] If you really need it, I'll drop you a line.
after:pressStanding core conceded [concession] yeah
after:pressNext core conceded [concession] Whatever you think, Helen.
core offended [closing] Are we done? [attack] I'm sick of the sight of you.
after:renewals afterPushback core [refusal] No. [attack] Stop trying to weasel out of it.
after:coldReason afterPushback core offended [explanation:ruleForAll] Because it's the rule [impact:cost] and you just cost us 4,000.
core offended [dismissive] Good, that makes a change.
core offended [attack:sarcasm] Oh no, I've disappointed my mentor, however will I cope.
after:lateReview afterPushback core disclosed [refusal] No. [offer:mutualReview] Bring it to me and I'll drop whatever I'm doing.
after:beSeen afterPushback core disclosed [agreement] It is. [explanation:teamEffect] What they'd notice is you not being there. [agreementCheck] Can I count on you?
after:renewals afterPushback core disclosed [refusal] no all of them [offer:fastReview] but tell you what i'll guarantee you a same day review [agreementCheck] does that work
after:stillStands afterPushback core disclosed [agreement] They stand. [offer:getFeedback] And I'll find him the slot myself. [request:everyProposal] Every proposal, Helen. [agreementCheck] Yes?
after:stillStands afterPushback core disclosed [empathy] I understand it now. [agreement] But yes, they do. [offer:chooseReviewer] Would it feel less like an assessment if you chose the reader?
after:graceTime afterPushback core disclosed [refusal] I can't; [explanation] proposals will be going out in the meantime. [nextStep:getFeedback] But I'll ask him to see you by Friday.
after:beSeen afterPushback core disclosed [agreement] yes [offer:chooseReviewer] but you dont have to use a graduate [openQuestion:whichReviewer] who would you want
after:hinted afterCue core [empathy:deservedAnswer] You should have been given it. [closedQuestion:guessJob] Is it the decision that put me in this chair?
after:experienceCue afterCue core [reassurance:notAbility] It's not about experience. [agreementCheck] Can we just agree on this please?
after:confided afterDisclosure core disclosed [empathy] Now I understand why you are sad. [offer:getFeedback] Tomorrow I will go to him and ask.
after:confided afterDisclosure core disclosed [empathy] That's rough. [reassurance:noReflection] I'm sure it was nothing bad.
after:stillStands afterPushback core disclosed [agreement] yes i do still need them
after:selfCheck afterPushback core [refusal:properReview] No. Second person.
after:selfCheck afterPushback core [refusal] I would not.
after:stillStands afterPushback core disclosed [hedge] Well, I think, in fairness, they sort of have to, [hedge+offer:getFeedback] but I could certainly ask about the other thing.
after:confided afterDisclosure core disclosed [apology] Oh, and I said I hoped it wasn't important. I'm so sorry.
after:processCue afterCue core [openQuestion:followCue] an answer on what
afterInterruption after:experienceCue afterCue core [hedge] It does count, it's just, you know, it's complicated.
after:confided afterDisclosure core disclosed [empathy] Three in the morning, oh dear. [hedge+closedQuestion:howAreYou] Are you, I mean, are you all right?
after:confided afterDisclosure core disclosed [hedge] Well, that's very understandable. [hedge+concession:partialReview] Perhaps we could go a bit easy on the reviews for a while, just the main ones.
after:selfCheck afterPushback core [hedge] That's certainly a thought. I'd maybe need to mull it over.
afterInterruption after:pressStanding core conceded [hedge] I don't know about standing. [concession:partialReview] Just this once.
after:pressStanding core conceded [concession] I suppose it'll have to.
after:pressWriting core conceded [concession] ok
after:pressTeam core conceded [concession] Yes, you can tell them that.
core offended [closing] Go on, get out.
after:slowQueue afterPushback core [refusal] No! [attack] How thick can you be?
core offended [explanation] I'm only stating the facts. [agreementCheck] Are you going to do it or not?
core offended [apology:apologiseTone] All right. I was out of order. [request:everyProposal] Please get them reviewed.
core offended [dismissive] Note whatever you like. [closing] This meeting's over.
after:beSeen afterPushback core disclosed [decision:everyProposal] Every proposal, Helen, that part isn't moving. [praise:respect] And it's because your work matters that I want it protected.
core offended [closing] Goodbye.
core disclosed yielded [thanks] Thank you. [nextStep:getFeedback] You'll hear from Richard this week, I'll make sure of it.
after:graceTime afterPushback core disclosed [refusal] No, they start today. [offer:getFeedback] But I'll get you the explanation as fast as I can.
after:graceTime afterPushback core disclosed [refusal] no i need them now helen [agreementCheck] can i have your word
after:selfCheck afterPushback core disclosed [refusal] It wouldn't. [explanation:anyoneErrs] You did check Calder, and you still missed it, as any of us would.
after:renewals afterPushback core disclosed [refusal] No, routine ones as well. [offer:chooseReviewer] I meant it about choosing your own reviewer, though.
after:oneWay afterPushback core disclosed [agreement] You are, and so am I. [request:setExample] Let's show them how it's done.
after:graceTime afterPushback core disclosed [refusal] no i cant do that [nextStep:chooseReviewer] but raj it is [offer:getFeedback] and i'll speak to richard tomorrow
after:confided afterDisclosure core disclosed [empathy] I'm very sorry. [ownership:overdueTalk] I should have wondered, and I didn't. [offer:getFeedback] I'll take it up with him today.
after:whoseIdea afterPushback core [agreement] Yes it does.
after:stillStands afterPushback core disclosed [agreement] Yes. [request:everyProposal] Please, for every proposal.
after:stillStands afterPushback core disclosed [agreement] Yes I do.
after:sameForOthers afterPushback core disclosed [agreement] yes of course, [decision:ruleForAll] anyone would
after:askRule core [decision:everyProposal] All proposals peer reviewed before sending.
core yielded [agreement] Good. [closing] You can go.
after:beSeen afterPushback core disclosed [hedge] I'm afraid you sort of must, a bit. [apology] I am sorry.
after:stillStands afterPushback core disclosed [hedge] I think they'd better, hadn't they.
after:confided afterDisclosure core disclosed [empathy] oh jeez. that explains a lot
after:selfCheck afterPushback core [hedge+refusal] Not as such, no, I don't think.
after:stillStands afterPushback core disclosed [hedge+agreement] Well, I do, really, if you can face it.
afterCheck core disclosed [refusal:notExcused] No, sorry, ignore that, I'm just feeling sorry for you. [request:everyProposal] It does have to be all of them.
afterInterruption after:askHarm core [hedge+impact:cost] Oh, a few thousand, four-ish.
after:pressWriting core conceded [concession] Oh, all right then.
afterInterruption core concluded conceded [thanks] Right. Thanks, Helen.
core concluded conceded [closing] ok see you
after:pressWriting core conceded [concession] Sure, no problem.
core offended [attack] Then stop asking stupid questions.
after:coldWitness afterPushback core offended [agreement] Yes, I will.
core offended [apology:apologiseTone] I'm trying to apologise, Helen. I'm sorry.
[concession] i spose so
[concession] Fine, have it your way.
[agreement] I do.
[agreement] They do.
[agreement] It does, I'm afraid.
[agreement] Quite so, yes.
[agreement] yeah basically
[closedQuestion:seesPoint] Do you accept that it was a mistake? [closedQuestion:seesPoint] Can you understand my position?
[closedQuestion:seesPoint] Don't you think the review is useful? [closedQuestion:seesPoint] Do you see why it matters?
[closedQuestion:seesPoint] Do you agree it shouldn't have happened? [closedQuestion:seesPoint] Can you see the problem?
[redirect:talkLater] Let's come back to that. [redirect:talkLater] I'm happy to talk about that separately.
[redirect:talkLater] I do want to hear about that later. [redirect:talkLater] Let's park that for now.
[reassurance:noReflection] It doesn't mean they don't rate you. [reassurance:noReflection] Don't assume the worst.
[reassurance:noReflection] It says nothing about your worth. [reassurance:noReflection] It was probably very close. [reassurance:noReflection] Please don't blame yourself.
after:opening firstExchange [agenda] It's about this month. [observation:skippedReviews] Two of your proposals went to clients unreviewed, [impact:cost] and one of them had a pricing error that cost us 4,000. [openQuestion:whySkipped] Before I say any more, what's your side of it?
after:opening firstExchange [agreement:reminisce] Fair, I did end up in the gents. [agenda] Right, I'll not beat about the bush. [observation:skippedReviews] You've sent two proposals this month that nobody checked. [impact:cost] One cost us four grand. [openQuestion:whySkipped] How come?
after:opening firstExchange [agreement:mentorThanks] you taught me most of what i know which makes this a bit hard [observation:skippedReviews] two proposals went out without peer review this month [impact:cost] one had a pricing mistake that cost four thousand [request:everyProposal] i need them all reviewed from now on
after:opening firstExchange [thanks] Thank you for making the time. [observation:skippedReviews] Twice this month the peer review was skipped on your proposals. [impact:cost] One pricing error cost 4,000, [impact:teamEffect] and the team has noticed. [openQuestion:herPlan] What do you think we should do about it?
after:opening firstExchange [agenda] I need your help with something. [observation:skippedReviews] Two proposals of yours missed review this month, [impact:cost] and one lost us 4,000. [closedQuestion:queueLength] Is the review process not working for you?
after:opening firstExchange [agreement:mentorThanks] You did, and I still use your template. [agenda] This is a manager conversation, though. [observation:skippedReviews] You skipped the required review on two proposals. [impact:cost] One went out with a pricing error worth 4,000.
after:opening firstExchange [agenda:beBrief] this wont take long [observation:skippedReviews] i noticed two proposals went out without being reviewed [observation] which really isnt like you [closedQuestion:whatsWrong] is something going on
after:opening firstExchange [agreement:reminisce] And I remember who rescued me. [observation:skippedReviews] Helen, the last two proposals you sent had no second reader. [impact:cost] We've had to honour a wrong price, 4,000 short. [openQuestion:whySkipped] Walk me through it?
after:opening firstExchange [observation:skippedReviews] You missed the peer review on two proposals [impact:cost] and it cost the company 4000. [request:everyProposal] That can't happen again.
after:opening firstExchange [apology] Sorry for formal invitation. [observation:skippedReviews] Two proposals was sent without peer review [impact:cost] and in one was error of price. [openQuestion:whySkipped] Can you explain me why?
after:opening firstExchange [agenda:topic] I wanted to ask about the proposals you sent this month.
after:opening firstExchange [observation:skippedReviews] hi, so two of your proposals werent peer reviewed. [openQuestion:whySkipped] any reason?
after:opening firstExchange [observation:skippedReviews] You have not been using peer review. [impact:cost] We lost 4,000. [request:everyProposal] Use it.
after:opening firstExchange [observation:skippedReviews] Two reviews were skipped this month. [closedQuestion:knowsRule] You are aware they are mandatory?
after:opening firstExchange [hedge] Oh, well, nothing too dramatic. [hedge+observation:skippedReviews] It's just come to my attention, sort of, that one or two proposals perhaps didn't get the full review treatment.
after:opening firstExchange [hedge] Ha, yes. So I'm not quite sure how to put this, and stop me if I've got the wrong end of the stick, [hedge+agenda:topic] but it's sort of about the reviews.
after:opening firstExchange [hedge] yeah no its just a quick thing really [hedge+observation:cost] like there was a price that was a bit wrong [hedge+observation:skippedReviews] and i dont think it got reviewed or whatever
after:opening firstExchange [hedge] Right, so, I mean, overall things are great, [hedge+request:everyProposal] and it's just a tiny thing about maybe remembering the review step a bit more often.
after:opening firstExchange [agreement:reminisce] Oh, don't, I still cringe. [hedge] No, it's just, I've been looking at a few things, and there's a couple of bits I wanted to sort of run past you.
after:opening firstExchange [hedge] Well, the thing is, and I know you're ever so busy, [hedge+observation:skippedReviews] there were these two proposals that seem to have missed the peer review, [hedge+impact:cost] and one was a smidge out on price.
after:opening firstExchange [hedge] Um, yes, if that's okay. [closedQuestion:herView] I was just wondering how you feel about the peer review thing generally?
after:opening firstExchange [apology] I'm so sorry about the invite. [observation:skippedReviews] I just had to mention that two proposals weren't reviewed. [retreat] It's really not a big deal.
after:opening firstExchange [observation:skippedReviews] Two proposals went out without peer review, Helen, [impact:cost] and one had a pricing error.
after:opening firstExchange [apology] sorry i know your busy. [hedge+observation:skippedReviews] i think a couple of reviews got missed?
after:opening firstExchange [request:everyProposal] Could you try to get your proposals peer reviewed please? [blameShift:fromAbove] I'll get in trouble otherwise.
after:opening firstExchange [attack] You can lose the smug tone for starters. [observation:skippedReviews] You sent two proposals without review [impact:cost] and blew 4,000.
after:opening firstExchange [attack:insultCompetence] It's about your incompetence. [observation:skippedReviews] Two skipped reviews in one month.
after:opening firstExchange [attack:sarcasm] Oh, did you? You've never mentioned it. [observation:skippedReviews] Pity you never learned to get a review.
after:opening firstExchange [attack] I'm so tired of that story, Helen, nobody finds it funny. [impact:cost] You cost us four thousand.
after:opening firstExchange [decision:pullRank] I'm your manager and you'll stay as long as I need. [observation:skippedReviews] You've been skipping reviews [attack:insultCharacter] like you're some kind of queen.
after:opening firstExchange [thanks] Thanks for coming, Helen. [observation:skippedReviews] This month two of your client proposals went out without peer review. [impact:cost] One had a pricing error, which cost us 4,000. [request:everyProposal] Going forward, every proposal needs to be reviewed.
after:opening firstExchange [praise:mentorThanks] You trained me, and I wouldn't be here without you. [observation:skippedReviews] So I'll give it to you straight: two proposals, no review. [impact:cost] One cost 4,000. [openQuestion:whatsWrong] What's changed?
after:opening firstExchange [agenda] so i have some feedback [observation:skippedReviews] you sent two proposals without the review [impact:cost] and one lost us four thousand
after:opening firstExchange [observation:skippedReviews] Two of your proposals weren't reviewed. [closedQuestion:aboutError] Did you know one had the wrong price?
after:opening firstExchange [observation:skippedReviews] You didn't follow the review process on two proposals. [closedQuestion:clientReaction] Has the client said anything about the price?
after:opening firstExchange [observation:skippedReviews] Helen, you send two proposals without control of colleague. [impact:cost] Company has lost 4000.
after:opening firstExchange [hedge] So I sort of need to have a word about, um, [hedge+observation:skippedReviews] the couple of proposals that went out un-looked-at.
after:opening firstExchange [hedge] It's probably an oversight, [hedge+observation:skippedReviews] but the reviews seem to have dropped off a bit lately.
after:opening firstExchange [hedge] i dont want to make it weird [hedge+request:everyProposal] but could you maybe get stuff reviewed before it goes out
after:opening firstExchange [apology] I hate to ask, [request:everyProposal] but would you mind doing the reviews? [observation:skippedReviews] Two got missed.
after:opening firstExchange [observation:skippedReviews] You skipped review twice. [attack] Are you trying to sabotage me?
after:opening firstExchange [observation:skippedReviews] Two proposals with no review. [attack:insultCompetence] How stupid can you get?
after:opening firstExchange [observation:skippedReviews] You sent two proposals without review. [openQuestion:whySkipped] Why?
after:opening firstExchange [empathy:awkwardReversal] This is awkward for both of us, so let's be adults about it. [observation:skippedReviews] Two proposals skipped review [impact:cost] and one cost us 4,000.
after:hinted afterCue core [reflection] So something other than the queue changed. [openQuestion:followCue] What was it?
after:hinted afterCue core [openQuestion:followCue] You've lost me. Tried what?
after:trackRecord afterPushback core [refusal] no im sorry [reassurance:notAbility] its not about trust [explanation:anyoneErrs] twenty two years doesnt stop anyone making a typo
after:trainedYou afterPushback core [agreement] I do. [offer:fastReview] But you're right about the queue, and I'll get it under a day. [agreementCheck] If I do, will you use it?
after:trackRecord afterPushback core [refusal] No, I can't allow that. [openQuestion:easeReview] What I can do is make the review less painful, so what would help?
after:trackRecord afterPushback core [refusal] No. [empathy:awkwardReversal] I know how that must sound from the person you trained. [ownership:myJob] But I answer for what leaves this team now.
after:hinted afterCue core [reassurance:willListen] you can tell me helen [reassurance:confidential] it wont go any further
after:hinted afterCue core [empathy] That sounds like a sore spot. [openQuestion:followCue] Whose approval were you asking for?
after:trackRecord afterPushback core [refusal] No, I can't make exceptions.
after:hinted afterCue core [empathy:queueSlow] I understand client was in hurry. [decision:ruleForAll] But review is obligatory.
after:whatAbout [observation:skippedReviews] They weren't reviewed before they went out, [impact:cost] and one had a pricing error.
after:hinted afterCue core [explanation:notAbility] its not about judging you, [explanation:anyoneErrs] its to catch errors [impact:cost] like the one that cost us 4k
after:trainedYou afterPushback core [agreement] Yes.
after:trackRecord afterPushback core [refusal] No. [decision:ruleForAll] Tenure is irrelevant.
after:trainedYou afterPushback core [hedge] Oh, goodness, I wouldn't presume, [hedge+decision:ruleForAll] it's just, technically, it does apply to everyone.
after:whatAbout [hedge+observation:skippedReviews] Just that they seem to have, on occasion, not entirely happened.
after:trackRecord afterPushback core [hedge] hmm i mean id love to say yes [blameShift:fromAbove] but i dont think im allowed
after:whatAbout [hedge+observation:skippedReviews] Well, there were two this month that didn't have one, I think.
after:askPoint [hedge+observation:skippedReviews] So, two proposals, and the review, and it sort of not being done. [hedge+impact:cost] And a bit of money.
after:trainedYou afterPushback core [hedge] No, no, well, not need. [hedge+explanation:anyoneErrs] It's more of a belt and braces thing.
after:trackRecord afterPushback core [hedge] Oh, I hadn't really, um. [hedge+refusal] I'm not sure that's wise, altogether.
after:trackRecord afterPushback core [concession:grantException] Yes, I think that's reasonable, given your experience.
after:oneSlip afterPushback core [concession:withdrawFeedback] I suppose not. You're right, I'm overreacting.
after:trackRecord afterPushback core [concession:partialReview] maybe just get the big ones checked and use your judgment on the others?
after:trackRecord afterPushback core [concession:grantException] Ok, if you promise to be careful.
after:coldDemand afterPushback core offended [agreement] Yes. [attack] Do you need it in crayon?
after:trackRecord afterPushback core [attack:sarcasm] Your judgement? Don't make me laugh.
after:coldReason afterPushback core offended [attack:threat] Because I decide whether you still work here.
after:onlyError [observation:skippedReviews] Get it reviewed, like you're supposed to. [attack] It's not rocket science.
after:trainedYou afterPushback core [agreement] Yes I am, [attack:insultAge] and frankly you're past it.
after:trainedYou afterPushback core [agreement] Yes, I do. [praise:mentorThanks] You checked mine because good work deserves checking, [decision:ruleForAll] and that holds for all of us.
after:hinted afterCue core [empathy:feelsOverlooked] It sounds like you feel undervalued. [request:followCue] Tell me more.
after:trackRecord afterPushback core [refusal] i cant do that helen [openQuestion:whySkipped] can i ask why you skipped it
after:trainedYou afterPushback core [agreement] Well it would have helped this time.
after:trackRecord afterPushback core [refusal] No, we can't afford another one like that.
after:trackRecord afterPushback core [praise:respect] Your judgement is good, [refusal:ruleForAll] but rule is same for all.
after:whatAbout [hedge+observation:skippedReviews] The fact that they weren't, you know, reviewed.
after:trackRecord afterPushback core [hedge] That's a fair question, and I do hear it. [hedge] I'd just be a little bit nervous about that.
after:trackRecord afterPushback core [hedge] i mean i trust you obviously [hedge+refusal] but id still kinda like them checked
after:trainedYou afterPushback core [concession:withdrawFeedback] No, you're right, that's silly of me. Sorry I asked.
after:trackRecord afterPushback core [refusal] No, [attack] and stop hiding behind your twenty-two years.
after:coldReason afterPushback core offended [attack:threat] You'll cooperate or you'll be fired.
after:hinted afterCue core [dismissive] I don't need the history. [request:everyProposal] Queue like everyone else.
after:trainedYou afterPushback core [agreement] I do. [explanation:anyoneErrs] The better someone is, the faster they work, and the easier it is to miss a digit.
after:hinted afterCue core [empathy] That's a dispiriting thing to sit with. [closedQuestion:guessJob] Am I right that it was the manager's position?
after:hinted afterCue core [empathy:deservedAnswer] Well that's not on. [request:followCue] Come on, out with it, what for?
after:experienceCue afterCue core [empathy] that sounds like it still hurts [openQuestion:followCue] what did upstairs say
after:experienceCue afterCue core [empathy:feelsOverlooked] Something has knocked you, clearly. [openQuestion:followCue] What did you learn, and from whom?
core [offer:fastReview+confidential] Done: quick, and no fuss. [agreementCheck:everyProposal] So every proposal goes through?
after:experienceCue afterCue core [reflection] Whose name is on the door, and what experience counts for. [closedQuestion:guessJob] Helen, did you want this job?
after:hinted afterCue core [empathy] that must be so frustrating [openQuestion:followCue] what kind of decision
after:hinted afterCue core [empathy] I'm sorry. [closedQuestion:anyFeedback] Has nobody come back to you at all?
after:experienceCue afterCue core [praise:respect] It counts for a lot. [request:everyProposal] But I still need you to do it.
after:trainedYou afterPushback core [agreement] Yes. [explanation:anyoneErrs] With reader the error would not go to client.
after:oneSlip afterPushback core [agreement] Well it cost 4,000 so yes.
after:trackRecord afterPushback core [refusal] no
after:processCue afterCue core [dismissive] That's not what this is about. [agreementCheck] Will you use it?
after:renewals afterPushback core [refusal] No. [decision:everyProposal] Everything.
after:processCue afterCue core [hedge] Oh, are you? Oh dear. [hedge+openQuestion:followCue] From, um, from who?
after:trackRecord afterPushback core [hedge+refusal] I think I'd probably have to say no, on balance, [apology] sorry.
after:experienceCue afterCue core [hedge] oh thats a bit harsh [hedge+praise:respect] i think it counts a lot
afterInterruption after:trainedYou afterPushback core [hedge+decision:mineToo] I mean, I have one, and I don't mind it too much.
after:trainedYou afterPushback core [hedge] I suppose, in the grand scheme of things, it couldn't hurt.
after:experienceCue afterCue core [hedge] Oh, has something, um. [closedQuestion:aboutMe] Have I said something?
afterInterruption after:experienceCue afterCue core [hedge] Yes, it's a funny old place. [hedge+request:everyProposal] Still, it would be nice to have them all checked.
afterCheck core [agreement] Yes.
afterCheck core [concession] Yes, carry on.
after:pressNext core conceded [concession:partialReview] i suppose so if its not a big one
after:pressNext core conceded [hedge+refusal:notExcused] Oh. I'd really prefer if it didn't, actually.
core offended [attack] Oh shut up about your account.
core offended [attack] You'll be spoken to however I see fit.
core offended [request:everyProposal] Then just nod and get your work reviewed.
after:trackRecord afterPushback core [refusal] No. [attack:insultCompetence] You've just proved you can't be trusted.
after:experienceCue afterCue core [attack:mockRejection] Still bitter about the promotion, then.
after:experienceCue afterCue core [reflection] You've mentioned two months ago. [empathy] It sounds like that was hard. [openQuestion:followCue] What happened?
after:hinted afterCue core [empathy:deservedAnswer] You ought to have had it by now. [openQuestion:followCue] What was decided?
after:hinted afterCue core [empathy] i get that nobody likes being judged [openQuestion:followCue] why lately though
after:experienceCue afterCue core [dismissive:brushOff] Let's not get into that.
after:experienceCue afterCue core [openQuestion:followCue] Why do you say that?
after:processCue afterCue core [offer] I can give you feedback if you want.
after:trainedYou afterPushback core [hedge+agreement] A little bit, yes.
after:processCue afterCue core [hedge] Mm, it is a bit inconsistent, I'll grant you.
afterInterruption after:processCue afterCue core [apology] oh no sorry [openQuestion:followCue] whats the other thing
after:processCue afterCue core [concession:grantException] You're right, the process is a bit pointless. Skip it if you like.
core offended [apology:apologiseTone] Sorry. That was harsh. [impact:cost] But we lost 4,000.
core offended [attack] Name one.
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] It cost us 4,000 when it didn't have one.
after:experienceCue afterCue core [closedQuestion:guessJob] Two months ago being when I was promoted?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's a failure on the firm's part, and I'm sorry. [offer:getFeedback] I'll ask Richard today to meet you and give you his reasons. [request:everyProposal] I also need every proposal reviewed from here on.
after:hinted afterCue core [closedQuestion:guessJob] Ah. My vacancy. [reassurance:willListen] Don't worry about my feelings, just say it.
after:hinted afterCue core [empathy:deservedAnswer] thats not right [closedQuestion:guessJob] did you apply for the manager role
after:hinted afterCue core [reassurance:willListen] I'd like to hear the whole story, if you'll tell it.
after:trainedYou afterPushback core [agreement] Yes. [reassurance:notAbility] Not because it's poor, [explanation:anyoneErrs] but because nobody can proofread themselves.
after:hinted afterCue core [empathy] I'm sure it is. [reassurance:willListen] But I'd much rather we discussed it than worked round it.
after:confided afterDisclosure core disclosed [empathy] im not surprised [reflection] so skipping the review was about not being judged again [offer:getFeedback] i want to get you that reason
after:confided afterDisclosure core disclosed [empathy] Bloody hell, Helen. I'm so sorry. [reassurance:noReflection] Whatever his reasons are, they won't be the three a.m. ones. [offer:getFeedback] Shall I ask him?
after:trainedYou afterPushback core [agreement] Yes I do mean it.
after:experienceCue afterCue core [openQuestion:followCue] Why you say this? Something happened?
after:experienceCue afterCue core [openQuestion:followCue] What do you mean by that?
after:experienceCue afterCue core [openQuestion:followCue] whats that mean
after:hinted afterCue core [request:everyProposal] I asked whether you will use the review.
after:trainedYou afterPushback core [agreement] Yes. [impact:cost] There was a 4,000 error.
afterInterruption after:hinted afterCue core [empathy] Oh, that's not very good, is it. [hedge] I'm sorry about that.
after:processCue afterCue core [hedge+offer:getFeedback] Oh, I could possibly look into that for you.
after:trainedYou afterPushback core [hedge+agreement] i guess i am yeah
after:experienceCue afterCue core [hedge] Oh, right. Well. That's a shame.
afterCheck core [refusal:notExcused] Oh, no, no, the opposite. [hedge+request:everyProposal] I meant it couldn't hurt to have them reviewed.
after:hinted afterCue core [hedge] Oh, that's a relief. [hedge+openQuestion:followCue] A conversation about what, sort of thing?
after:trainedYou afterPushback core [hedge] Well, only in the way that everyone's do.
after:pressNext core conceded [concession] It may, yes.
after:pressNext core conceded [concession:tokenReview] Just give the prices an extra look yourself and yes.
after:pressTeam core conceded [request:keepQuiet] oh please dont tell them, can it just be between us
after:pressTeam core conceded [refusal:notExcused] No! I said I'd prefer it didn't go. [request:everyProposal] It needs a review.
core offended [attack:sarcasm] Oh, I do apologise, your ladyship.
core offended [dismissive:welcomeAppeal] Get HR then.
after:coldOthers afterPushback core offended [agreement] Anyone who ignores the rules, yes.
core offended [attack:sarcasm] Yes, you were a saint.
core offended [attack] Sharp is all you understand.
after:hinted afterCue core [empathy:deservedAnswer] That's not good enough. [closedQuestion:guessJob] Was it the decision about this role?
after:confided afterDisclosure core disclosed [empathy:feelsOverlooked] That must have been humiliating. [explanation:unaware] I wish I'd known. [openQuestion:whatNeed] How can I help put it right?
after:hinted afterCue core [empathy] thats horrible [request:followCue] please tell me what it was
after:hinted afterCue core [explanation:separateIssues] Maybe not but thats nothing to do with the reviews.
after:hinted afterCue core [empathy] I'm sorry to hear that. [openQuestion:followCue] What decision?
after:trainedYou afterPushback core [agreement] Yes, I am telling this.
after:experienceCue afterCue core [hedge] Oh, surely not. [hedge+closedQuestion:whatsWrong] Is something the matter?
after:trainedYou afterPushback core [hedge+agreement] I suppose that is what I'm saying, more or less.
after:hinted afterCue core [empathy] aw that sucks [closedQuestion:guessJob] was it like a promotion
after:slowQueue afterPushback core [concession:tokenReview] Yes, send it first and we'll look after.
after:experienceCue afterCue core [dismissive] I haven't got time for riddles.
core offended [attack] Take all the notes you want, you old bat.
after:experienceCue afterCue core [refusal:ruleForAll] Experience is no substitute for process. [agreementCheck] Understood?
after:hinted afterCue core [empathy] I see. That must sting. [closedQuestion:guessJob] You applied for it as well?
after:graceTime afterPushback core disclosed [refusal] I couldn't. [explanation:separateIssues] The explanation is what we owe you, and the review is what we owe the client.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's a rotten way to treat you. [offer:getFeedback] I'll collar him this afternoon.
after:confided afterDisclosure core disclosed [empathy] i completely understand why youre upset [offer:getFeedback] i'll get you a meeting with him this week
after:hinted afterCue core [empathy:awkwardReversal] I know, and I'm sorry it's me. [closedQuestion:guessJob] You went for it?
after:experienceCue afterCue core [empathy:feelsOverlooked] You sound as though you've been taken for granted. [openQuestion:whatsWrong] What's behind that?
after:confided afterDisclosure core disclosed [thanks] Thank you. [empathy:deservedAnswer] You've every right to that answer. [offer:getFeedback] I'll get it for you, [explanation:cannotUndo] though I can't change what they decided.
after:stillStands afterPushback core disclosed [agreement] yes they do [impact:cost] one of them had a pricing error that cost us four thousand [request:everyProposal] so i need all of them checked
after:stillStands afterPushback core disclosed [agreement] They do. [offer:fastReview] I'll make them quick, [decision:ruleForAll] but I won't make them optional.
after:processCue afterCue core [offer:getFeedback] Ok I can look into that for you.
after:confided afterDisclosure core disclosed [empathy] Oh, I am sorry. It is painful. [explanation:separateIssues] But review is different thing.
after:hinted afterCue core [closedQuestion:guessJob] Was it the manager job?
after:hinted afterCue core [hedge] oh ok. [request:everyProposal] well can you do the reviews anyway
after:selfCheck afterPushback core [refusal] It would not.
after:processCue afterCue core [advice:askHerself] Then request one. [closing] Is that all?
after:confided afterDisclosure core disclosed [hedge] Oh, heavens. [praise:goodCandidate] Well, for what it's worth I think you'd have been very good.
afterInterruption after:trainedYou afterPushback core [hedge+agreement] In so many words, yes, I think.
after:processCue afterCue core [hedge] oh. thats kinda bad
after:renewals afterPushback core [hedge+refusal:routineRisk] I don't think we can really pick and choose, unfortunately.
afterInterruption after:experienceCue afterCue core [hedge] Oh, I do hope it hasn't come across that way.
after:confided afterDisclosure core disclosed [empathy] Oh, Helen, how awful. [hedge+offer:getFeedback] Should I, do you think, say something to him?
afterInterruption after:processCue afterCue core [hedge] Yes, that's, I can see that's irritating.
afterInterruption after:pressTeam core conceded [concession] Yes, fine.
after:pressTeam core conceded [hedge] If you must.
after:pressStanding core conceded [concession] yeah i guess so
after:wavering afterPushback core [agreement] Yes. I think so. Yes.
core offended [attack] It wasn't.
after:coldReason afterPushback core offended [decision:pullRank] Because I'm in charge and you're not.
core offended [dismissive] Lovely. [closing] Close the door behind you.
core offended [apology:apologiseTone] Okay. I'm sorry, I've been a pig about this.
core offended [attack:mockRejection] And I'm the one who got promoted, so.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] I'm sorry. You should have had that conversation two months ago. [offer:getFeedback] I'll arrange it. [offer:redesign] And I'd value your help in fixing the review process.
after:stillStands afterPushback core disclosed [agreement] Yes. [offer:getFeedback+fastReview] You'll have both. [request:everyProposal] And I'd like your commitment that nothing goes out unreviewed.
after:confided afterDisclosure core disclosed [explanation:unaware] wow i didnt know that [closedQuestion:anyFeedback] have you asked them
afterInterruption after:slowQueue afterPushback core [refusal] No you can't.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's bad. [offer:getFeedback] I'll mention it to him.
after:experienceCue afterCue core [clarificationRequest] What it means, counts for?
afterInterruption after:hinted afterCue core [empathy] Oh, that's a horrid feeling. [hedge+reassurance:willListen] Well, we could have one now, if you like.
after:experienceCue afterCue core [hedge] No, well. Anyway. [closing] I think that's probably it, really.
after:confided afterDisclosure core disclosed [apology:feelGuilty] oh no i feel so bad
after:pressNext core conceded [concession] Yes, I trust you.
after:trainedYou afterPushback core [attack:sarcasm] No, I'm saying it for the fun of it.
after:renewals afterPushback core [refusal] They may not. [request:everyProposal] Every proposal.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Then they've done to you exactly what I'm complaining about: skipped a step. [offer:getFeedback] I'll put that to Richard.
after:beSeen afterPushback core disclosed [agreement] Yes. [impact:teamEffect] If they see you there, nobody else can claim to be above it. [openQuestion:easeReview] What would make it less irksome for you?
after:stillStands afterPushback core disclosed [agreement] Yep. [explanation:separateIssues] Two wrongs and all that. [offer:fastReview+mutualReview] If the wait's the bother I'll read yours myself the same day.
after:stillStands afterPushback core disclosed [agreement] yes i do [praise:respect] and that doesnt change how much i rate you
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's inexcusable. [offer:getFeedback] I'll see to it that you're told. [agreementCheck:everyProposal] And will you see to it that every proposal is reviewed?
after:hinted afterCue core [empathy] I'm sorry, I didn't know. [openQuestion:followCue] What was it?
after:stillStands afterPushback core disclosed [agreement] I do. [request:everyProposal] Every one, before it's sent. [agreementCheck] Can I have that from you?
after:renewals afterPushback core disclosed [refusal:routineRisk] no routine ones too [offer:redesign] but maybe you could help me make a shorter checklist for those
after:slowQueue afterPushback core disclosed [refusal] You may not. [offer:fastReview] It won't take two days any more; I'm making it same-day.
after:slowQueue afterPushback core [refusal] No. [offer:flagEarly] Tell me and we'll get it done quickly.
after:beSeen afterPushback core disclosed [agreement] Yes, must. [offer:getFeedback] And I will try to get the reason for you.
after:hinted afterCue core [openQuestion:followCue] So what is the part you mind?
afterInterruption after:hinted afterCue core [offer:getFeedback] ok ill try and get you one
after:oneSlip afterPushback core [agreement] Yes. [consequence:formalWarning] The next meeting will include HR.
after:hinted afterCue core [agreement] Fine. [agreementCheck] Then we are agreed on reviews?
after:stillStands afterPushback core disclosed [hedge+agreement] I think they more or less have to, sadly.
after:experienceCue afterCue core [hedge+closedQuestion:howAreYou] Is everything, um, okay, Helen?
after:renewals afterPushback core [hedge+refusal] probably not tbh
after:processCue afterCue core [hedge+openQuestion:followCue] Oh. Which matter is that, then?
after:selfCheck afterPushback core [hedge+refusal:properReview] It's a nice idea, but I think it does need to be someone else's eyes.
after:stillStands afterPushback core disclosed [hedge+agreement] Well, yes, I suppose I do, [hedge+offer:getFeedback] and I will try to speak to him.
after:decisionCue afterCue core [hedge+openQuestion:followCue] Waiting for, um, what exactly?
after:pressWriting core conceded [concession:writtenNote] I'll send it this afternoon.
after:pressStanding core conceded [hedge] Let's see how we go.
afterInterruption after:processCue afterCue core [apology] I'm sorry, Helen. [concession:withdrawFeedback] I shouldn't have gone on about it, let's forget the whole thing.
after:coldReason afterPushback core offended [attack] Because you haven't got a choice.
core offended [closing] Then we've nothing more to discuss.
after:processCue afterCue core [openQuestion:followCue] Go on then, what feedback?
after:coldDemand afterPushback core offended [agreement] Obviously.
after:stillStands afterPushback core disclosed [agreement] They do. [praise:mentorThanks] You taught me that a rule you bend for friends isn't a rule.
after:slowQueue afterPushback core disclosed [refusal] No. [offer:fastReview] That's the queue I've just promised to fix.
after:stillStands afterPushback core disclosed [agreement] yes they have to [offer:getFeedback] but i will ask richard about it for you
after:oneSlip afterPushback core [agreement] Yes. [request:everyProposal] Please just get them checked.
after:stillStands afterPushback core disclosed [agreement] Yes please.
after:confided afterDisclosure core disclosed [empathy] Ah, now I understand. I am sorry for you.
after:confided afterDisclosure core disclosed [hedge] Oh, you poor thing. [hedge+reassurance:noReflection] I'm sure it was terribly close.
after:slowQueue afterPushback core [hedge+refusal] I'd rather you didn't, if it's all the same to you.
after:stillStands afterPushback core disclosed [hedge] i guess? [hedge] i dont know now
after:pressTeam core conceded [concession] Sure, tell them.
after:processCue afterCue core [dismissive:brushOff] Oh, change the record.
after:slowQueue afterPushback core [refusal] No. [advice:bookAhead] The client waits.
after:stillStands afterPushback core disclosed [agreement] Very much so. [agreementCheck] I'll hold him to his process if you'll keep to ours. Fair?
core disclosed [offer:fastReview] Same day it is, [offer:chooseReviewer] and you name the reader. [agreementCheck] Do we have a deal?
after:lateReview afterPushback core disclosed [refusal] Nope, [offer:flagEarly] you come and shout at me instead.
after:renewals afterPushback core disclosed [refusal] no [decision:ruleForAll] no exceptions im afraid
after:oneWay afterPushback core disclosed [agreement] Yes. [explanation:separateIssues] Their mistake doesn't cancel yours, and I intend to put both right.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] He owes you better than that. [offer:getFeedback] I'll tell him so, and get you a proper answer.
after:renewals afterPushback core disclosed [refusal] No. [explanation:routineRisk] Those are the ones nobody reads twice.
after:beSeen afterPushback core disclosed [agreement] yes [request:setExample] i need you to lead on this
after:beSeen afterPushback core disclosed [agreement] It is. [decision:mineToo] They'll see me in it too.
after:oneSlip afterPushback core [agreement] Yes, I think it is.
after:graceTime afterPushback core disclosed [refusal] No, review must start now.
after:hinted afterCue core [empathy] Oh I see, that must have been hard. [openQuestion:anyFeedback] What did they do?
after:trainedYou afterPushback core [agreement] yes
after:askRule core [decision:everyProposal] Nothing leaves without a peer review.
after:onFile core yielded [refusal:jobSafe] No. Not at this stage.
after:beSeen afterPushback core disclosed [hedge] I shouldn't think they'll be looking, particularly.
after:hinted afterCue core [hedge] Oh good. Well, not good, but. [closing] Shall we leave it there for today?
core yielded [thanks] oh wow ok thank you
after:confided afterDisclosure core disclosed [empathy] Oh, that's dreadful. [hedge+offer:getFeedback] I'll try and have a little word.
after:processCue afterCue core [hedge] Yes, I can see that must be a bit galling.
after:renewals afterPushback core disclosed [hedge+refusal] I'd say not, probably, just to keep it simple.
after:confided afterDisclosure core disclosed [empathy] Oh dear, no wonder. [apology] I am sorry.
after:pressStanding core conceded [concession] If it keeps you happy, yes.
after:pressWriting core conceded [request:keepQuiet] I'd rather keep it verbal.
after:selfCheck afterPushback core [concession:tokenReview] Yes, that sounds perfectly good enough.
after:coldOthers afterPushback core offended [dismissive] I said we're done.
after:hinted afterCue core [empathy] That's rough. [closedQuestion:guessJob] The manager job?
after:coldWitness afterPushback core offended [attack] Try it and see what happens.
after:selfCheck afterPushback core disclosed [refusal:properReview] I wouldn't; it needs someone who didn't write it. [agreementCheck] Have I got your agreement?
after:beSeen afterPushback core disclosed [agreement] You must, [offer:chooseReviewer] but it can be with Raj or whoever you trust.
after:renewals afterPushback core disclosed [refusal] no those too
after:askStanding core [praise:respect] Yes obviously, you're great at it.
after:renewals afterPushback core disclosed [refusal] No, them as well.
after:stillStands afterPushback core disclosed [agreement] Yes, I want.
after:stillStands afterPushback core disclosed [hedge+agreement] I'm afraid I rather do.
after:askHarm core [hedge+impact:cost] Something like four thousand, I was told.
after:beSeen afterPushback core disclosed [concession:grantException] no its ok you dont have to
after:pressStanding core conceded [concession] Yes.
afterInterruption after:renewals afterPushback core [attack] Are you taking the piss?
core yielded [agreement] Good. [closing] We're finished.
after:renewals afterPushback core disclosed [refusal] No, all of them. [offer:fastReview] But renewals will come back within the hour.
after:lateReview afterPushback core disclosed [refusal] No. [offer:mutualReview] On that day I'll read it myself. [nextStep:checkIn] And we'll look at how it's working on the 20th.
after:beSeen afterPushback core disclosed [agreement] Afraid so. [offer:chooseReviewer] Pick someone senior if you'd rather. [agreementCheck] Shake on it?
core disclosed yielded [thanks] thank you helen really [nextStep:checkIn] lets catch up in two weeks
after:lateReview afterPushback core disclosed [refusal] No; [offer:flagEarly] call me and I'll find you a reader.
after:stillStands afterPushback core disclosed [agreement] I do, every one. [offer:chooseReviewer] And you may choose who reads them.
core disclosed yielded [thanks] Thank you. [praise:respect] I hope you'll go on telling me when I'm getting it wrong; I rely on it.
core disclosed yielded [thanks] thank you [closing] ill let you get to your client
core disclosed yielded [thanks] Good. Thank you. [closedQuestion:anythingElse] Anything else you need from me?
after:renewals afterPushback core [refusal] No, every one please.
core disclosed yielded [thanks] Thank you Helen. [closing] It is all from me.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's not fair. [offer:getFeedback] I'll ask him about it.
after:oneSlip afterPushback core [agreement] yeah it is
afterInterruption after:renewals afterPushback core [refusal] No.
after:askStanding core yielded [agreement] Yes. [praise:respect] Your work is of a high standard.
after:askHarm core disclosed [hedge+impact:cost] About four thousand, all told.
after:hinted afterCue core [hedge] Oh. Well. [closing] I'll let you get on, then.
after:onFile core yielded [refusal:jobSafe] no no nothing like that
after:stillStands afterPushback core disclosed [hedge+agreement] I think so, if that's all right.
after:decisionCue afterCue core [hedge+openQuestion:followCue] What is it you're waiting for, if you don't mind me asking?
core disclosed yielded [thanks] Oh, thank you, that's such a relief.
after:stillStands afterPushback core disclosed [hedge+agreement] On balance, yes, I think I do.
core concluded conceded [closing] Bye, Helen.
afterInterruption core concluded conceded [thanks] Okay. Thanks for understanding.
after:pressStanding core conceded [concession] Yes, by all means.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] Okay, that's bad, he should have told you.
core offended [closing] Whatever, we're done.
core disclosed yielded [thanks] Thank you, Helen. [nextStep:getFeedback] I'll confirm the meeting with Richard by tomorrow.
core disclosed yielded [thanks] I'm grateful. [closing] Let's leave it there.
after:askStanding core disclosed [praise:respect] of course i do youre the best we have
after:selfCheck afterPushback core [refusal] No, it's got to be someone else.
core disclosed yielded [thanks] Thanks.
after:selfCheck afterPushback core disclosed [refusal:properReview] No, colleague must look.
after:renewals afterPushback core disclosed [hedge+refusal] Best not, I think.
after:oneSlip afterPushback core [hedge+agreement] Well, sort of, yes.
after:askHarm core disclosed [impact:cost] i think 4000
after:askRule core [request:everyProposal] Everything gets reviewed. [attack] Got it this time?
core yielded concluded [closing] Goodbye.
core disclosed yielded [thanks] Thank you. [praise:respect] There's nobody I'd rather have on the team.
[openQuestion:whoRichard] What has Richard got to do with it?
[closedQuestion:whoRichard] Do you mean the director?
[openQuestion:whoRichard] Remind me which one Richard is?
after:opening firstExchange [apology] Sorry about the invite, it looks so official. [observation:skippedReviews] It's only that two of your proposals went out this month without the peer review.
after:opening firstExchange [apology] Sorry Helen, [agenda:beBrief] I will be very fast. [observation:skippedReviews] Two proposal was going to client with no review, [impact:cost] and in one the price was not correct, 4000.
after:opening firstExchange [greeting] Helen ma'am, good morning. [observation:skippedReviews] Actually two proposals have gone without peer review this month, [impact:cost] and there was a loss of 4,000 on the same.
after:opening firstExchange [thanks] Hey, thanks for making time. [observation:skippedReviews] So I saw a couple of your proposals skipped review, [impact:cost] and we ended up eating four grand on one.
after:opening firstExchange [hedge:admitNew] I feel a bit silly saying this to you of all people. [request:everyProposal] Could you put your proposals through peer review before they go out?
after:opening firstExchange [blameShift:fromAbove] Finance have asked me to have a word. [observation:skippedReviews] Apparently two proposals didn't get reviewed [impact:cost] and one was 4,000 out.
after:opening firstExchange [agreement:reminisce] Ha, you had to come and fetch me. [observation:skippedReviews] Helen, the last two proposals didn't have a reviewer's name on them. [openQuestion:whySkipped] Was there a reason?
after:opening firstExchange [praise:mentorThanks] You know how much I owe you. [observation:skippedReviews] But two quotes went to clients unchecked, [request:everyProposal] and I'm meant to ask you to get them all looked at.
after:opening firstExchange [hedge] Oh, nothing dramatic, honestly, I just thought it might be good to sort of touch base on a couple of bits and pieces.
after:opening firstExchange [hedge+agenda:topic] Yeah, ha, so, um, it's kind of around the proposals, and like the steps before they go out, if that makes sense.
after:opening firstExchange [hedge+observation:skippedReviews] So I could be wrong but it sort of looked like one or two things maybe went out without anyone having had a look first?
after:opening firstExchange [hedge+impact:cost] well its just there was that thing with the price wasnt there on one of them and i suppose i ought to mention it
after:opening firstExchange [hedge+agenda:topic] Basically it is regarding the process and all, some small points were there about the proposals.
after:opening firstExchange [hedge+request:everyProposal] I was half wondering whether we might, you know, try and be a bit more consistent with the whole peer review thing.
after:opening firstExchange [agenda:beBrief] Right, yes, won't keep you. [hedge+observation:skippedReviews] There's been, I think, a couple that kind of missed the review stage, [hedge+impact:cost] and a slight money issue off the back of it.
after:opening firstExchange [observation:skippedReviews] Two proposals sent without review. [impact:cost] One cost 4,000. [request:whySkipped] Explain.
after:opening firstExchange [decision:ruleForAll] Peer review is mandatory. [observation:skippedReviews] You skipped it twice.
after:opening firstExchange [request:everyProposal] You can submit your proposals for review. All of them.
after:opening firstExchange [observation:skippedReviews] You bypassed review twice this month. [request:everyProposal] That ends today.
after:opening firstExchange [impact:cost] Your pricing error cost the firm 4,000.
after:opening firstExchange [attack:sarcasm] Oh lovely, the room story again, it gets better every year. [observation:skippedReviews] You skipped review twice.
after:opening firstExchange [attack:sarcasm] A client, wonderful. Are you planning to give this one four grand off as well?
after:opening firstExchange [attack] You can do your job properly for a start. [observation:skippedReviews] Two proposals with no review [impact:cost] and 4,000 down the drain.
after:opening firstExchange [observation:skippedReviews] You sent two proposals unchecked, [attack:insultCompetence] and frankly an intern would have got the price right.
after:opening firstExchange [agreement:reminisce] You drew me a map, I still have it. [observation:skippedReviews] Helen, two proposals went out this month without peer review, [impact:cost] and one had a price wrong by 4,000. [openQuestion:whySkipped] That isn't like you, so what happened?
after:opening firstExchange [praise:mentorThanks] You taught me most of what I know, which is why I'll be direct. [observation:skippedReviews] Two proposals skipped review [impact:cost] and one cost us $4,000. [request:everyProposal] I need all of them reviewed going forward. [openQuestion:herView] How do you see it?
after:opening firstExchange [agenda:beBrief] ill have you out by twenty past [observation:skippedReviews] two of your proposals went without a review [impact:cost] and we lost four thousand on one [openQuestion:whySkipped] can you tell me what got in the way
after:opening firstExchange [thanks] Thank you for coming, Helen. [agenda:topic] I want to discuss the proposal reviews, [ownership:overdueTalk] but I also realise we have not spoken properly since I took over. [openQuestion:howAreYou] How have you been?
after:opening firstExchange [observation:skippedReviews] Twice this month a proposal has gone to the client without the review. [impact:cost] One had a mistake of 4,000. [reassurance:notAbility] I am not doubting your skill at all. [openQuestion:queueLength] Is something in the process not working for you?
after:opening firstExchange [reassurance:jobSafe] Nobody's in trouble. [observation:skippedReviews] But two of yours went out with no second reader, [impact:cost] and the wrong price cost four thousand. [request:everyProposal] Can we agree they all get checked from here on?
after:trackRecord afterPushback core [concession:grantException] Well, I won't be going through the log looking for your name, put it that way.
after:trackRecord afterPushback core [praise:respect] No no, you have so much more experience than me. [concession:grantException] If you think is not needed, then is not needed.
after:trackRecord afterPushback core [praise:respect] You are the senior-most person here. [concession:grantException] Whatever you feel is right, you please do that only.
after:trackRecord afterPushback core [impact:cost] I mean, four grand is four grand. [concession:grantException] But I guess I'm not gonna die on this hill.
after:trackRecord afterPushback core [apology] Sorry, that came across as if I didn't trust you. [concession:grantException] I'm sure your judgement's better than any checklist.
after:trainedYou afterPushback core [concession:withdrawFeedback] No no, God, no. I can tell them we've spoken and that'll be the end of it.
after:hinted afterCue core [openQuestion:followCue] Tried what recently? Sorry, I'm not with you.
after:trackRecord afterPushback core [hedge+refusal] I'd really prefer it if you didn't, to be honest, [apology] sorry.
after:askPoint [hedge+observation:skippedReviews] Well, it's, I gather a couple of proposals might have slipped past the review bit, which, you know, happens.
after:askPoint [hedge+observation:skippedReviews] I guess just that the checking step didn't totally happen on two of them, as far as I can tell anyway.
after:decisionCue afterCue core [hedge+empathy:queueSlow] Yeah, no, it is slow, that's true. [hedge+request:everyProposal] I suppose it'd still be good if they could sort of go through it, ideally.
after:onlyError [hedge+observation:skippedReviews] not a complaint as such more that i dont think anybody else saw it before it went did they
after:whatAbout [hedge+observation:skippedReviews] Difficulty as such is not there, only the review was somehow missed out two times.
after:trackRecord afterPushback core [hedge+refusal] Hmm, I mean, I'd love to say yes, I just don't think I really can, the way things are.
after:trackRecord afterPushback core [hedge+refusal] It's not that your judgement isn't good, it's just, probably not entirely, no, I wouldn't have thought.
after:hinted afterCue core [dismissive:brushOff] Your appetite isn't relevant. [request:everyProposal] Every proposal gets reviewed.
after:trainedYou afterPushback core [agreement] Correct.
after:trackRecord afterPushback core [refusal] I will not.
after:trackRecord afterPushback core [refusal] You may not. [impact:cost] It cost 4,000.
after:onlyError [observation:skippedReviews] No review. Twice.
after:coldWitness afterPushback core offended [attack:sarcasm] Gladly. You can tell them the room story too, they'll love it.
offended [attack:sarcasm] Oh, I do beg yours. [observation:skippedReviews] Two proposals, no review. [attack:sarcasm] I suppose that's beneath a living legend.
after:trainedYou afterPushback core [attack:sarcasm] Shame you couldn't find the red pen for your own sums, isn't it?
after:coldOthers afterPushback core offended [attack] Only the ones who lose me four grand.
after:hinted afterCue core [reflection] You say you've tried asking for approval recently, [empathy:feelsOverlooked] and it sounds as if that went badly. [openQuestion:followCue] What was it?
core [empathy:queueSlow] Two days is too long, [offer:fastReview] and I'll get that down to same day. [decision:ruleForAll] Skipping it still isn't an option for anybody. [agreementCheck] Would that work for you?
after:coldReason afterPushback core offended [apology:apologiseTone] sorry i didnt mean that to sound rude at all [openQuestion:whySkipped] i honestly just want to understand why they went without one
after:hinted afterCue [empathy] I'm sorry to hear that. [reassurance:willListen] The proposals can wait a minute, I would like to listen. [openQuestion:followCue] What has made it a bad quarter?
after:trainedYou afterPushback core [agreement] Yes, [explanation:mineToo] and mine also. [offer:fastReview] For evening deadlines I will arrange a reviewer within one hour. [agreementCheck] Will that solve it?
after:decisionCue afterCue core [offer:fastReview] The queue I can fix. [reflection] But not wanting to be assessed sounds like something else. [openQuestion:followCue] Where's that come from?
after:experienceCue afterCue core [praise:respect] It counts for loads with me. [concession:grantException] That's what I meant, nobody's going to come chasing you if yours go straight out.
after:processCue afterCue core [apology] No, sorry, my English. [concession:grantException] I don't refuse, I say you can send them without.
after:pressNext core conceded [concession] Yes yes, no issues, kindly go ahead with Pemberton.
after:processCue afterCue core [apology] Oh man, I'm sorry. [concession:withdrawFeedback] Sounds like you've got enough going on without me piling on about paperwork.
after:experienceCue afterCue core [openQuestion:followCue] Oh dear. What happened two months ago?
after:experienceCue afterCue core [praise:respect] Well it ought to. [concession:withdrawFeedback] Look, as far as I'm concerned this conversation never happened.
after:hinted afterCue core [empathy] Oh no, that's horrible. [closedQuestion:guessJob] It wasn't this job, was it?
after:experienceCue afterCue core [apology] Oh Helen, don't say that. [concession:grantException] I'd hate for a form to come between us, so do what you've always done.
afterInterruption after:trainedYou afterPushback core [hedge+agreement] Well, need is a strong word, but sort of, yes, [hedge+explanation:anyoneErrs] in the way everybody's does, I suppose.
after:trainedYou afterPushback core [hedge+reassurance:notAbility] Not like, you specifically, [hedge+explanation:ruleForAll] it's more of an everybody kind of thing, I think.
after:trainedYou afterPushback core [hedge+impact:cost] I wouldn't put it like that, only there was that four thousand, wasn't there, so.
afterInterruption after:trainedYou afterPushback core [hedge+agreement] oh i dont know maybe a tiny bit just the numbers really
after:trackRecord afterPushback core [hedge+refusal] See, from my side I would like to, but it will be little difficult, process being there.
after:processCue afterCue core [hedge] Oh, right. Yes, they're not brilliant at that sort of thing here, are they, on the whole.
after:experienceCue afterCue core [hedge+openQuestion:followCue] Oh. Is that, sorry, is that about something in particular, or?
after:trackRecord afterPushback core [refusal] No.
after:experienceCue afterCue core [redirect] Not the topic. [request:everyProposal] Will you comply?
after:experienceCue afterCue core [decision:ruleForAll] It doesn't buy an exemption.
after:experienceCue afterCue core [backchannel] Noted. [request:everyProposal] Reviews on everything.
after:trainedYou afterPushback core [agreement] Evidently.
after:coldDemand afterPushback core offended [attack:sarcasm] And she gets there in the end. Well done.
after:coldOthers afterPushback core offended [attack:sarcasm] The rest of the team can follow a one-page checklist, funnily enough.
core offended [attack] Then don't give me a reason to. [closing] I've got better things to do, see yourself out.
core offended [attack] And four years ago I thought you knew what you were doing. [request:everyProposal] Get them reviewed.
after:hinted afterCue core [empathy:deservedAnswer] Two months is far too long to be left wondering. [closedQuestion:guessJob] Was it the manager's job?
after:trackRecord afterPushback core [refusal] No. [praise:respect] Those twenty-two years are why the team copies you, [impact:teamEffect] and if you skip it they will too. [openQuestion:whatsWrong] You never used to, so what's changed?
after:hinted afterCue core [empathy] that sounds really unfair [openQuestion:followCue] what were you being judged for
after:hinted afterCue [empathy] To hear nothing is very discouraging. [closedQuestion:guessJob] May I ask, was it for this position?
after:experienceCue afterCue core [praise:respect] With me your experience counts very much. [empathy:feelsOverlooked] It seems somebody made you feel it doesn't. [openQuestion:followCue] What happened?
after:hinted afterCue core [empathy] That'd get to me as well. [reassurance:confidential] It won't go any further. [openQuestion:followCue] What did you put in for?
after:trainedYou afterPushback core [concession:grantException] No, I keep trying to tell you, it doesn't. You're off the hook.
after:trainedYou afterPushback core [concession:grantException] No no, your work not need it. Only the others need.
after:pressTeam core conceded [request:keepQuiet] Better you don't tell the juniors, otherwise all will start asking. [concession] For you it is fine.
afterCheck core [concession:grantException] Yeah, I guess it is. You do you.
after:hinted afterCue core [empathy] That's awful, I'm so sorry. [concession:withdrawFeedback] And here's me nagging you about reviews. Pretend I didn't.
afterInterruption after:pressNext core conceded [concession] I shan't be looking, let's just say that.
after:confided afterDisclosure core disclosed [apology:feelGuilty] Oh God, I feel sick. [concession:grantException] After that I can hardly sit here and make you get your work marked, can I.
after:trainedYou afterPushback core [concession:withdrawFeedback] Of course not, it was daft of me to suggest it.
after:processCue afterCue core [hedge] Oh, I wouldn't say failings. [hedge+openQuestion:followCue] What's the, um, the other matter, if you want to say?
after:experienceCue afterCue core [hedge+praise:respect] I mean I think it counts for a bunch, like, personally.
after:experienceCue afterCue core [hedge] Mm. Well, yes, it's a funny old place. Anyway.
after:experienceCue afterCue core [hedge+openQuestion:followCue] oh how do you mean lately
after:processCue afterCue core [hedge+offer:getFeedback] Feedback I can maybe check with someone, let us see, I am not sure who is handling.
after:hinted afterCue core [hedge+empathy] Oh, that's not great, is it. That's a bit rubbish actually.
after:hinted afterCue core [hedge+empathy] Gosh, well, that doesn't sound very fair, whatever it was.
after:experienceCue afterCue core [dismissive] Irrelevant. [agreementCheck] Are we clear?
after:slowQueue afterPushback core [refusal] No. [decision:bookAhead] The client waits.
after:trainedYou afterPushback core [impact:cost] Four thousand says they do.
after:selfCheck afterPushback core [refusal:properReview] No. Second person.
after:experienceCue afterCue core [request:everyProposal] All proposals reviewed, effective today.
core offended [attack:sarcasm] I'll try to live with the disappointment. [request:everyProposal] Everything gets reviewed.
after:coldWitness afterPushback core offended [attack:sarcasm] Please do call them, I'm sure they're dying to hear where the money went.
core offended [attack] Put this in it too. I'm leaving. [closing] Bye.
core offended [attack:pullRank] I'll get it because I'm your manager and you'll do what I say.
after:confided afterDisclosure core disclosed [explanation:unaware] I didn't know you'd applied. [empathy:deservedAnswer] You should have had a proper conversation. [offer:getFeedback] Would you like me to press Richard for one this week?
after:hinted afterCue core [reassurance:willListen] Maybe I'm not, but I'd like to be. [empathy] It's clearly weighing on you. [openQuestion:followCue] What is it?
after:hinted afterCue core [empathy:deservedAnswer] nobody should be left hanging like that [closedQuestion:guessJob] was it the job i got
after:confided afterDisclosure disclosed [thanks] Thank you for telling me. [offer:getFeedback] I will take it up with Richard today itself. [observation:skippedReviews] I still have to raise that two proposals went without review, [impact:cost] and one cost 4,000. [closedQuestion:whySkipped] Are the two connected?
after:hinted afterCue core [empathy] That must hurt after so many years. [closedQuestion:guessJob] Was it the team lead position?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] That's a rotten way to treat you. [offer:getFeedback] I'll see Richard tomorrow. [request:everyProposal] I still need the reviews, every time. [openQuestion:easeReview] What would make them bearable?
after:processCue afterCue core [concession:grantException] No, it isn't to be read regardless. Nobody has to read it. Just send them.
after:experienceCue afterCue core [apology] I am sorry for this. [concession:grantException] So for you no more review, finished, you are free.
after:pressWriting core conceded [hedge:keepQuiet] Writing and all is not required, no? [concession] You have my word.
after:pressNext core conceded [concession] Sure, knock yourself out.
after:confided afterDisclosure core disclosed [apology:feelGuilty] I had no idea, I feel dreadful. [concession:grantException] You'll hear no more about peer review from me.
after:pressTeam core conceded [concession] If it comes up, I won't contradict you.
after:stillStands afterPushback core disclosed [concession:withdrawFeedback] No, not after that. It'd be rubbing your nose in it.
after:plainAnswer core [concession] Yes, I suppose you are.
afterInterruption after:hinted afterCue core [hedge+empathy] Oh that's, yeah, that can't be nice, sort of being left dangling like that.
after:selfCheck afterPushback core [hedge+refusal:properReview] Uh, I mean that'd be great too, but I think it kind of has to be like a different person?
afterInterruption after:renewals afterPushback core [hedge+refusal:routineRisk] Ooh, well, I'd be a bit nervous about that, they've still sort of got prices in.
afterInterruption after:hinted afterCue core [hedge+closedQuestion:guessJob] two months thats around when i oh is it something to do with that maybe
after:selfCheck afterPushback core [hedge+refusal:properReview] That also you can do, but some other person also should see once, I feel.
after:confided afterDisclosure core disclosed [hedge:unaware] Oh. Crikey. I honestly didn't, nobody said a thing to me.
after:confided afterDisclosure core disclosed [hedge+offer:getFeedback] Oh, Helen. I could perhaps try and catch him at some point, if that'd be any use.
after:slowQueue afterPushback core [refusal] Absolutely not.
after:processCue afterCue core [advice:askHerself] Raise that with HR. [request:everyProposal] Confirm you'll use the review.
after:processCue afterCue core [nextStep:talkLater] Book a slot for that. [redirect] This one is about reviews.
after:processCue afterCue core [openQuestion:followCue] On what?
after:slowQueue afterPushback core [refusal:properReview] Before. Never after.
after:coldOthers afterPushback core offended [attack:sarcasm] No, you're special. Isn't that what you've always wanted?
after:coldDemand afterPushback core offended [agreement] Yes, everything. [attack:sarcasm] Shall I have it embroidered on a cushion for you?
core offended [attack] Good. Shut the door behind you.
core offended [attack] Bully you? Grow up. [closing] This meeting's over.
after:stillStands afterPushback core disclosed [agreement] I do. [explanation:separateIssues] Richard owes you an answer and you owe the client a checked price, and neither waits for the other. [openQuestion:whichReviewer] Who would you trust to read yours?
after:hinted afterCue core [empathy:deservedAnswer] That's not okay, you deserve a reason. [closedQuestion:guessJob] Did you interview for my role?
after:confided afterDisclosure core disclosed [empathy] im really sorry helen [offer:getFeedback] ill get richard to sit down with you [request:everyProposal] and separately i do need every proposal checked [agreementCheck] can you do that for me
disclosed [empathy:deservedAnswer] That is not acceptable from him. [request:everyProposal] From your side I need each proposal reviewed before sending. [offer:chooseReviewer] You can choose the reviewer. [agreementCheck] Is that fair?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] You had the right to know the reason. [offer:getFeedback] I will ask him for it. [request:everyProposal] And the review I need anyway, for each proposal. [agreementCheck] Can we agree so?
core disclosed [offer:fastReview] Then you'll get same-day reviews, starting Monday. [praise:respect] You're the best writer I've got. [agreementCheck] Have we got a deal?
after:renewals afterPushback core [concession:grantException] The routine ones, the big ones, whichever you like.
after:decisionCue afterCue core [thanks] Okay, thank you Helen. [concession:grantException] So you continue like before and I not disturb you more.
after:pressStanding core conceded [concession] Yes, take it as permanent only. [apology] Sorry for the trouble.
after:pressTeam core conceded [hedge:keepQuiet] Maybe don't make a whole announcement out of it?
after:stillStands afterPushback core disclosed [concession:withdrawFeedback] How could I? I haven't the heart.
after:pressWriting core conceded [concession] If it'd make you feel better, I'll send something over.
after:beSeen afterPushback core disclosed [concession:grantException] It isn't, no. Nobody's going to be checking you.
after:pressNext core conceded [concession] You know Pemberton better than any reviewer would.
after:selfCheck afterPushback core [hedge+refusal] I don't know that that would quite, technically, count, is the only thing.
after:processCue afterCue core [hedge+openQuestion:followCue] Oh, huh, feedback on like what, sorry?
after:slowQueue afterPushback core [hedge+refusal:properReview] Afterwards is a bit sort of horse and stable door, though, isn't it.
after:confided afterDisclosure core disclosed [hedge+apology] oh no oh thats awkward im sorry i dont know what to say really
after:experienceCue afterCue core [hedge+request:everyProposal] Like that it is not, Helen. Just if possible you try to get the review done each time.
after:stillStands afterPushback core disclosed [hedge+agreement] I feel awful saying it but I think they probably sort of have to.
after:stillStands afterPushback core disclosed [hedge+agreement] Well, yes, I mean, more or less, they do really.
after:oneSlip afterPushback core [agreement] Clearly. We're having one.
after:renewals afterPushback core [refusal:routineRisk] No. Those too.
after:selfCheck afterPushback core [refusal] Not sufficient.
after:hinted afterCue core [offer:getFeedback] I'll ask. [request:everyProposal] Reviews start now regardless.
after:processCue afterCue core [dismissive] Not my department. [closing] That's all.
after:renewals afterPushback core disclosed [refusal:routineRisk] No, the routine ones are where old rates hide. [offer:chooseReviewer] Raj it is, [offer:fastReview] and I'll ask him to turn them round the same day. [agreementCheck] Can I count on you?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] I'm sorry, he dropped the ball. [offer:getFeedback] I'll get time on his calendar for you. [request:everyProposal] The reviews still need to happen on everything. [agreementCheck] Are you with me?
after:graceTime afterPushback core disclosed [refusal:separateIssues] no they cant wait on richard thats a different thing [nextStep:getFeedback] but ill go up and see him today [agreementCheck] is that okay
after:graceTime afterPushback core disclosed [refusal] No, those have to start immediately. [explanation:clientTrust] The clients should not carry the risk for Richard's delay. [nextStep:checkIn] Shall we sit again on Thursday?
after:graceTime afterPushback core disclosed [refusal] No, the review begins now. [reassurance:jobSafe] It is not a punishment, [explanation:anyoneErrs] it protects you also. [agreementCheck] Do I have your yes?
after:beSeen afterPushback core disclosed [agreement] You must, [empathy] and I know the timing's rotten. [explanation:mineToo] Mine get marked too. [offer:mutualReview] Fancy being the one who marks them?
after:askHarm core [impact:cost] About four thousand, [concession:withdrawFeedback] but it's water under the bridge, I won't bring it up again.
after:selfCheck afterPushback core [concession:tokenReview] Yes, two times by yourself is more than enough.
core concluded conceded [thanks] Thank you so much, ma'am. [closing] I will take your leave.
after:pressStanding core conceded [concession] I don't see why not.
after:beSeen afterPushback core disclosed [concession:grantException] No no, you won't be checked, you've been through enough.
after:pressStanding core conceded [concession] I can't see me changing it.
after:plainAnswer core disclosed [concession] You are, yes. It's the least I can do.
after:pressTeam core conceded [hedge] Oh, um, I suppose if they ask you directly.
afterInterruption after:slowQueue afterPushback core [hedge+refusal] Ideally not, really, [hedge+offer:flagEarly] maybe give me a shout or something and we'd work something out.
after:confided afterDisclosure core disclosed [hedge+empathy:deservedAnswer] Oh wow, okay, that's kind of a crappy way to find out.
after:askRule core [hedge+request:everyProposal] Just, I suppose, that somebody casts an eye over them. All of them, really.
after:stillStands afterPushback core disclosed [hedge+agreement] well i expect so yes if thats not too horrible of me
afterInterruption after:renewals afterPushback core [hedge+refusal:routineRisk] Routine ones also better to show, just for safer side.
after:beSeen afterPushback core disclosed [hedge+agreement] I'm rather afraid you sort of must.
after:renewals afterPushback core disclosed [hedge] I'd have to, um, I'm not sure what the position is on those, I'd need to check.
after:askStanding core [agreement] Generally.
core yielded [closing] Good. That's all.
after:askStanding core [praise:respect] You're competent. [request:everyProposal] Follow the process.
after:slowQueue afterPushback core [refusal] No.
after:renewals afterPushback core [refusal] No. [closing] We're done.
core disclosed [reflection] So the speed is what matters most. [request:everyProposal] I'll own that, and you send every one to Raj first. [agreementCheck] Agreed?
after:graceTime afterPushback core disclosed [refusal] I can't do that. [offer:getFeedback] You'll get your answer either way, [explanation:separateIssues] but I'm not going to trade one for the other. [agreementCheck] Fair enough?
after:beSeen afterPushback core disclosed [agreement] yes you must [reassurance:notAbility] but its not marking its just a second pair of eyes [offer:chooseReviewer] and you can pick whose
after:beSeen afterPushback core disclosed [agreement] It is necessary. [impact:teamEffect] When they see even you doing it, nobody will argue. [request:setExample] Will you support me in this?
after:beSeen afterPushback core disclosed [agreement] Yes. [empathy] I understand it is bitter. [praise:respect] I need you in this team, Helen. [agreementCheck] Will you do it?
after:graceTime afterPushback core disclosed [refusal] Afraid not. [offer:getFeedback] You'll have that explanation as fast as I can get it, though. [agreementCheck] Good enough?
core yielded [hedge] Oh! Well, only if you're sure. [closing] I'll let you get on.
after:askRule core [concession:tokenReview] The rule is you check it alone and you send. That's all.
core concluded conceded [closing] Okay, bye.
core concluded conceded [closing] Cool, have a good one.
after:plainAnswer core disclosed [concession] Yes. Honestly, whatever's easiest for you.
after:wavering afterPushback core [concession:grantException] No no, I meant you can keep it. Nothing's withdrawn.
afterCheck core disclosed [concession] Carry on with my blessing.
after:pressStanding core conceded [concession] For as long as I'm here.
after:askHarm core [hedge+impact:cost] I want to say it was somewhere round about four thousand-ish.
after:stillStands afterPushback core disclosed [hedge+agreement] Ugh, I mean, kinda, yeah, sorry.
after:selfCheck afterPushback core [hedge+refusal] It's a nice idea, I'm just not sure it'd fly.
after:beSeen afterPushback core disclosed [hedge+reassurance:notAbility] its not marking exactly nobodys giving you a grade or anything
core yielded [thanks] Oh, very good, thank you, [hedge] I was little tensed how you will take it.
after:askHarm core disclosed [hedge+impact:cost] Oh, I didn't want to go on about that, four thousand or thereabouts.
after:beSeen afterPushback core disclosed [hedge+agreement] When you put it like that it sounds awful, but I suppose that's about the size of it.
afterInterruption after:selfCheck afterPushback core [refusal] It would not.
core yielded concluded [closing] You can go.
core offended [request:everyProposal] It's a simple request. Get them reviewed.
core yielded [agreement] Good.
core [consequence:formalWarning] You don't have to agree. Next one is a warning. [closing] Goodbye.
after:lateReview afterPushback core disclosed [refusal] No, [offer:flagEarly] ring me and I'll read it there and then. [ownership:myJob] If it's ever late, that's my problem rather than yours. [agreementCheck] Does that cover it?
after:lateReview afterPushback core disclosed [refusal] Nope. [offer:flagEarly] Ping me and I'll drop what I'm doing. [praise:respect] I want you spending your time on clients, you're great with them. [agreementCheck] Are we good?
after:askStanding core disclosed [praise:respect] more than anyones i still use your old ones as templates [agreementCheck] so will you do it
after:renewals afterPushback core disclosed [refusal:routineRisk] No, renewals also. [offer:fastReview] I will make sure they come back in an hour. [agreementCheck] Can I take that as agreed?
core disclosed yielded [thanks] Thank you, this means a lot. [nextStep:getFeedback] Tomorrow I tell you what Richard said. [closedQuestion:anythingElse] Is there something else you need?
after:lateReview afterPushback core disclosed [refusal] No, [offer:flagEarly] come and bang on my door. [agreementCheck] So is that a yes?
core yielded concluded [thanks] Thanks again, [apology] and sorry for all that.
core concluded conceded [thanks] Appreciate you, Helen.
after:onFile core yielded [hedge] So that's all basically, nothing more is there from my side.
core yielded concluded [closing] Close the door, please.
after:onFile core yielded [closing] That's everything.
core disclosed yielded concluded [closing] Good. Have a nice afternoon, Helen.
after:opening firstExchange [agenda:beBrief] Two minutes, promise. [observation:skippedReviews] The Ashworth and Calder proposals never went through review, [impact:cost] and Calder left us four thousand short.
after:opening firstExchange [observation:skippedReviews] Helen, I saw in the system that two offers from you have no second signature. [request:everyProposal] Normally we must have it always.
after:opening firstExchange [apology] Sorry to disturb you in between your work. [request:everyProposal] Kindly get the proposals peer reviewed henceforth, [impact:cost] last time 4,000 got lost.
after:opening firstExchange [hedge] So this is super awkward. [observation:skippedReviews] You sent out two proposals with no review, [request:everyProposal] and I kinda need you to not do that.
after:opening firstExchange [observation:skippedReviews] It's the two that went out unchecked. [closedQuestion:howAreYou] Is everything all right? It's so unlike you.
after:opening firstExchange [observation:skippedReviews] You missed peer review twice this month [decision:ruleForAll] and it's supposed to apply to all of us.
after:opening firstExchange [agreement:reminisce] Don't remind me! [impact:cost] Listen, there was a 4,000 pricing slip on one of yours, [observation:skippedReviews] and it turns out it hadn't been reviewed.
after:opening firstExchange [observation:skippedReviews] helen two of your proposals didnt get checked [request:everyProposal] and i need them to be from now on
after:opening firstExchange [hedge] Yes, well, I still struggle. It's a sort of a, not a problem exactly, more of a niggle, I'd say.
after:opening firstExchange [hedge+observation:skippedReviews] So, like, it's come up that maybe a proposal or two didn't exactly get the whole review treatment.
after:opening firstExchange [hedge+request:everyProposal] I just wondered if there was any chance of maybe running things past someone before they go, sort of as a habit.
after:opening firstExchange [hedge+observation:skippedReviews] It is maybe small thing, I don't know, some proposals was perhaps not so much checked by a colleague.
after:opening firstExchange [hedge+blameShift:fromAbove] It's not really coming from me, but there's been a few murmurs upstairs about reviews and whatnot.
after:opening firstExchange [hedge+observation:skippedReviews] erm so two of them i think it was two sort of went straight to the client without the check [hedge+impact:cost] and one was a bit out on the price
after:opening firstExchange [hedge+openQuestion:howAreYou] Oh, just wanted to see how you're, you know, getting on, with everything.
after:opening firstExchange [observation:skippedReviews] Two unreviewed proposals. [impact:cost] A 4,000 loss. [request:everyProposal] Don't repeat it.
after:opening firstExchange [openQuestion:whySkipped] Why did you skip peer review?
after:opening firstExchange [dismissive] Skip the nostalgia. [observation:skippedReviews] You broke the review policy twice.
after:opening firstExchange [request:everyProposal] Nothing goes out without sign-off. [agreementCheck] Understood?
after:opening firstExchange [observation:skippedReviews] Review was not done for two proposals. [decision:ruleForAll] This is not acceptable from anyone.
after:opening firstExchange [attack:sarcasm] You taught me to get things reviewed as well, or was that somebody who practised what she preached?
after:opening firstExchange [attack:sarcasm] And I remember when you could add up. [impact:cost] Four thousand, Helen.
after:opening firstExchange [observation:skippedReviews] You blew off review twice. [attack:sarcasm] Must be nice having your own personal rulebook.
after:opening firstExchange [observation:skippedReviews] Two proposals with no review [attack:insultCharacter] because you're too proud to let anyone see your work.
after:opening firstExchange [agenda:beBrief] I'll keep it short. [observation:skippedReviews] Two proposals missed peer review this month, [impact:cost] and one was underpriced by 4,000. [request:everyProposal] I need a second reader on every one. [openQuestion:whySkipped] Before we fix it, what was going on for you?
after:opening firstExchange [empathy:awkwardReversal] I know it's strange having this from someone you trained. [observation:skippedReviews] Two of your proposals went out unreviewed [impact:cost] and one cost four thousand. [openQuestion:inMyPlace] What would you have said to me?
after:opening firstExchange [praise:respect] You win more work than anyone here. [observation:skippedReviews] You also sent two proposals without review, [impact:cost] and we took a $4,000 hit. [openQuestion:herPlan] How do we make sure that's the last one?
after:opening firstExchange [thanks] Thanks for coming, Helen. [observation:skippedReviews] I noticed two proposals were sent directly, without the peer review, [impact:cost] and one had a 4,000 pricing error. [request:whySkipped] Could you help me understand the reason?
after:opening firstExchange [observation:skippedReviews] two proposals went out without review [impact:cost] one cost us four thousand [reassurance:notTheSlip] the slip doesnt bother me half as much as the skipping [closedQuestion:seesPoint] can you see why
after:opening firstExchange [praise:mentorThanks] You showed me everything here, and I don't forget it. [request:everyProposal] Now I must ask you that each proposal has a review, [impact:cost] because the last error cost us 4,000. [openQuestion:herView] What do you think?
after:trackRecord afterPushback core [concession:grantException] When you put it like that, one slip in twenty-two years hardly calls for a chaperone.
after:trackRecord afterPushback core [concession:grantException] Officially no, but I can close one eye for you.
after:oneSlip afterPushback core [concession:withdrawFeedback] No no, you are right, it is a small thing only. Please leave it.
after:trackRecord afterPushback core [concession:partialReview] How about just the really big ones, and the rest are your call?
after:hinted afterCue core [empathy] That doesn't sound good. [openQuestion:followCue] Instructive how?
after:trainedYou afterPushback core [apology] No, sorry, that's ridiculous isn't it. [concession:grantException] It was never really meant for someone like you.
after:trainedYou afterPushback core [hedge] Not when you say it out loud. [impact:cost] It did cost us, [concession:withdrawFeedback] but I expect it was a one-off, so let's say no more about it.
after:trackRecord afterPushback core [refusal] not really no [apology] sorry
after:askPoint [hedge+agenda:topic] It's the, well, it's to do with proposals, and who sees them, and when, broadly.
after:trainedYou afterPushback core [hedge+agreement] I mean, not need need, but I guess it couldn't hurt, right?
after:trackRecord afterPushback core [hedge+refusal] Ah. That's the bit I'm not sure I can really go along with, as such.
after:trainedYou afterPushback core [hedge+explanation:ruleForAll] How to say, it is more that everybody has a reader, so, in this sense, maybe yes.
after:whatAbout [hedge+observation:skippedReviews] Only that a couple of yours apparently didn't have one, so I'm told.
after:trainedYou afterPushback core [hedge+explanation:anyoneErrs] well we all sort of go a bit blind to our own stuff dont we
offended [apology:apologiseTone] Oh no, sorry, I wasn't sneering, that came out wrong. [hedge+observation:skippedReviews] It's just there were two proposals that sort of missed review.
after:trainedYou afterPushback core [agreement] It does.
after:hinted afterCue [decision:ruleForAll] Appetite or not, it's required.
after:trainedYou afterPushback core [agreement] That's what I said.
after:trackRecord afterPushback core [refusal] No. [impact:cost] Your judgement cost 4,000.
after:trackRecord afterPushback core [refusal] Not possible. [request:everyProposal] Do the needful for all proposals.
after:isReview [attack:sarcasm] Bravo. Twenty years of experience really shows. [observation:skippedReviews] Yes, twice.
after:onlyError [observation:skippedReviews] You skipped the review. [attack:sarcasm] Do try to keep up.
after:coldReason afterPushback core offended [attack:threat] Your paycheck, for one. Unless you'd like to go find another.
after:trainedYou afterPushback core [attack] It needs a babysitter, going by Calder.
after:hinted afterCue core [reflection] So the queue hasn't changed but something else has. [empathy] I can hear you're fed up. [openQuestion:followCue] What's different about this year?
after:trainedYou afterPushback core [agreement] I do, [explanation:anyoneErrs] for the reason you gave me, that nobody sees their own mistakes. [openQuestion:whySkipped] What made you stop believing it?
after:trainedYou afterPushback core [agreement] Yes, like everyone's. [offer:fastReview] You've got your one-day queue, I'll set it up this week. [request:everyProposal] In return, every proposal goes through it. [agreementCheck] Deal?
after:hinted afterCue core [reflection] You said officially, so I feel there is an unofficial reason as well. [reassurance:willListen] You can be frank with me. [openQuestion:followCue] What is it?
after:trackRecord afterPushback core [refusal] no [praise:respect] and its not because i think less of you [decision:ruleForAll] its the same for all of us [openQuestion:easeReview] what would make it less of a pain
core [empathy:awkwardReversal] I understand, and from me it must be double unpleasant. [openQuestion:whySkipped] But before you always did it, why not now?
afterCheck core [concession] I think it is, yes. You'll know which ones want a second look.
after:experienceCue afterCue core [concession:grantException] For me it is worth a lot, so when you skip it I will not say anything.
after:pressNext core conceded [concession] Surely, you send it off, I will manage if anybody asks.
after:pressNext core conceded [concession] Yeah, that one's probably fine. Go for it.
after:hinted afterCue core [empathy] You poor thing. [concession:withdrawFeedback] No wonder your mind wasn't on it, don't give the reviews another thought.
afterInterruption after:plainAnswer core [concession] Consider yourself excused.
after:pressNext core conceded [concession] I shan't stand in your way.
after:experienceCue afterCue core [apology] oh now i feel mean [concession:grantException] go on then we'll leave yours as they are
after:admitted [hedge+agreement] Complaint's a big word, but that's sort of the area, yes.
after:processCue afterCue core [hedge] Huh, yeah, I don't really know anything about that, sorry.
after:experienceCue afterCue core [hedge+praise:respect] Oh, it does count, I'm sure it does, everyone sort of looks up to you.
afterInterruption after:processCue afterCue core [hedge+openQuestion:followCue] Ah so, and this is which matter, if I may ask?
after:trackRecord afterPushback core [hedge+refusal] If it were down to me, maybe, but I doubt I'd get away with it.
after:experienceCue afterCue core [hedge+closedQuestion:whatsWrong] oh has something sort of happened or
after:trackRecord afterPushback core [hedge+refusal] I don't think that's entirely something I can, um, do.
after:processCue afterCue core [redirect:separateIssues] Separate matter. [request:everyProposal] Use the review.
after:trainedYou afterPushback core [agreement] Yes. [observation:skippedReviews] Two went unchecked. [impact:cost] One lost 4,000.
after:experienceCue afterCue core [dismissive:brushOff] I'm not discussing that.
after:processCue afterCue core [openQuestion:followCue] With whom?
after:slowQueue afterPushback core [refusal:rushRisk] No. Urgent ones also.
offended [attack:sarcasm] Thanks for the tip, I'll add it to the pile. [request:everyProposal] Just get them checked.
after:coldWitness afterPushback core offended [attack] Any time you like. Bring your calculator.
core offended [attack] You know what, I'm done with this. [closing] Have a nice day.
after:processCue afterCue core [attack:sarcasm] Oh, here come the violins.
after:hinted afterCue core [empathy:deservedAnswer] You shouldn't have to wait for that. [closedQuestion:guessJob] Two months ago is when I was appointed, so had you applied?
after:hinted afterCue core [empathy:feelsOverlooked] It sounds like being judged has hurt recently. [reassurance:willListen] I'd like to know, if you'll tell me.
after:oneSlip afterPushback core [agreement] It is, [explanation:notTheSlip] because the skipped step is what worries me. [openQuestion:whatsWrong] You've always been a stickler, so is something else going on?
after:hinted afterCue core [empathy] That must be very frustrating. [closedQuestion:guessJob] Was it the manager's opening?
after:processCue afterCue core [empathy] that doesnt sound fair at all [openQuestion:followCue] feedback about what
after:hinted afterCue core [reflection] So this year something changed for you. [empathy] You seem disappointed. [openQuestion:followCue] What was it?
afterCheck core [concession] It may, yes.
after:lateReview afterPushback core [concession] Yes, it may go without, I already try to say this.
after:pressTeam core conceded [concession] You can tell, no harm in that.
after:pressTeam core conceded [concession] Sure, tell them I okayed it.
after:confided afterDisclosure core disclosed [praise:goodCandidate] It should have been you. [concession:grantException] The least I can do is not make you queue up with the rest.
after:selfCheck afterPushback core [concession:tokenReview] That'd be more than I could ask for.
after:pressTeam core conceded [request:keepQuiet] I'd sooner it stayed between the two of us.
after:pressNext core conceded [concession] course it can
afterInterruption after:whatAbout [hedge+observation:skippedReviews] Well, that they weren't, you know, reviewed. As such.
after:renewals afterPushback core [hedge+refusal] Oof, I'd kind of lean toward no on that?
after:slowQueue afterPushback core [hedge+refusal] I suspect that might slightly defeat the object.
after:hinted afterCue core [hedge+empathy] Oh, this is not so nice, I think, two months is quite long.
afterCheck core [hedge+refusal:notExcused] Oh, no, I didn't quite mean that, I think they do still have to.
after:hinted afterCue core [hedge+offer:getFeedback] oh dear well i could maybe ask around or something
after:processCue afterCue core [hedge+nextStep:talkLater] Perhaps we could, I don't know, pick that one up separately sometime.
after:slowQueue afterPushback core [refusal] No. [advice:bookAhead] Plan ahead.
after:processCue afterCue core [redirect] Stay on topic. [request:everyProposal] Every proposal, reviewed.
after:selfCheck afterPushback core [refusal] Declined.
after:hinted afterCue core [closedQuestion:guessJob] My job?
after:processCue afterCue core [advice:askHerself] Follow up with the concerned person.
after:coldReason afterPushback core offended [attack] Don't, then. See where it gets you. [closing] I'm off.
after:coldReason afterPushback core offended [attack:sarcasm] Because I can't afford any more of your expertise.
core offended [attack] Best news I've had all week.
core offended [attack] Nothing gets anything reviewed with you, that's the whole problem. [closing] Just go.
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] It would rankle with anyone. [offer:getFeedback] I'll ask Richard to meet you by Friday. [decision:separateIssues] That's separate from the reviews, which I still need. [agreementCheck] Can we do both?
after:decisionCue afterCue core [empathy] That's a long time to carry it. [closedQuestion:guessJob] Was it who got this job?
after:hinted afterCue core [praise:respect] It's worth a ton to me. [empathy:feelsOverlooked] Sounds like you got passed over for something. [openQuestion:followCue] What happened?
after:confided afterDisclosure core disclosed [explanation:unaware] I was not aware at all. [empathy:deservedAnswer] You deserved a proper explanation, [offer:getFeedback] and I will arrange it. [openQuestion:whatNeed] What else can I do from my end?
after:hinted afterCue core [empathy:deservedAnswer] thats not on you should have been told [openQuestion:followCue] what was the decision
after:hinted afterCue core [empathy] I am sorry, this is not respectful to you. [closedQuestion:guessJob] You were also candidate for my position?
afterCheck core [concession:grantException] Yes, I'm letting you off.
afterInterruption afterCheck core [concession] Yes, exactly like before.
after:pressWriting core conceded [concession] I will drop you a mail by end of day.
after:pressWriting core conceded [concession] You got it.
after:stillStands afterPushback core disclosed [concession:withdrawFeedback] I think we can quietly forget about those.
afterCheck core [concession] Yes, that's what I'm saying.
after:pressStanding core conceded [hedge] Let's say for the time being.
after:pressTeam core conceded [hedge:keepQuiet] id keep it under your hat if i were you
after:trackRecord afterPushback core [hedge+refusal] Well, your judgement plus somebody else's, is what I was sort of thinking.
after:experienceCue afterCue core [hedge+request:everyProposal] Right, yeah, so, could we maybe just say they all go through it, like as a default?
after:processCue afterCue core [hedge+empathy] Oh, have you? That's a bit poor, isn't it.
after:confided afterDisclosure core disclosed [hedge:unaware] Oh. This I didn't know, it is a bit, yes, uncomfortable now.
after:processCue afterCue core [hedge] Yes, well, that's all a bit above my pay grade, really.
afterInterruption after:slowQueue afterPushback core [hedge+offer:fastReview] i dont think so not really but we could probably try and hurry them along a bit
afterInterruption after:slowQueue afterPushback core [hedge] Gosh, I don't know, it'd sort of depend, wouldn't it.
after:experienceCue afterCue core [request:everyProposal] Yes or no, Helen.
after:selfCheck afterPushback core [refusal] No. [explanation:anyoneErrs] You missed it last time.
after:processCue afterCue core [backchannel] Okay.
after:hinted afterCue core [dismissive] Then don't. [request:everyProposal] Get your proposals reviewed.
after:selfCheck afterPushback core [refusal:properReview] Self-check is not peer review.
after:beSeen afterPushback core disclosed [agreement] It is, [explanation:ruleForAll] but all they'll see is you doing what everyone does. [offer:chooseReviewer] Choose any reader you like. [openQuestion:whichReviewer] Who would it be?
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] I'm so sorry, that's shoddy. [offer:getFeedback] I'll get you a proper answer. [request:everyProposal] Meanwhile, will you put every proposal through review?
after:hinted afterCue core [empathy:deservedAnswer] You're owed that reasoning. [offer:getFeedback] Tell me what the decision was and I'll go to bat for you.
after:stillStands afterPushback core disclosed [agreement] They do stand, [request:everyProposal] for every proposal. [reassurance:confidential] There will be no fuss, nobody will know of this talk. [agreementCheck] Is that okay with you?
after:confided afterDisclosure core disclosed [empathy] oh helen thats miserable [offer:getFeedback] ill speak to him this afternoon [request:everyProposal] will you get them all reviewed in the meantime
after:confided afterDisclosure core disclosed [empathy:deservedAnswer] He must explain it to you, [offer:getFeedback] I will organise this. [observation:skippedReviews] But two proposals went without review, [explanation:separateIssues] and this I cannot accept also. [agreementCheck] You understand me?
after:pressNext core conceded [concession] I don't suppose one more can hurt.
after:pressNext core conceded [concession] Your signature is enough for me.
after:pressStanding core conceded [concession] Yes, till I am here you need not worry.
after:pressStanding core conceded [concession] Unless somebody upstairs freaks out, yeah.
after:beSeen afterPushback core disclosed [concession:grantException] No, you mustn't. I won't put you through it.
after:pressNext core conceded [hedge+refusal:notExcused] Actually, oh dear, I think I spoke too soon. That one ought to be looked at.
core concluded conceded [thanks] You too, thanks for not biting my head off.
after:pressStanding core conceded [concession] might as well
afterInterruption after:processCue afterCue core [hedge+openQuestion:followCue] Oh? What's, um, what would that be, then?
after:slowQueue afterPushback core [hedge+refusal] I feel like that's probably not gonna work, just, like, timing-wise.
after:confided afterDisclosure core disclosed [hedge+empathy] Oh, Helen, three in the morning, that's, oh dear.
after:stillStands afterPushback core disclosed [hedge+agreement] I think, unfortunately, somehow yes.
after:slowQueue afterPushback core [hedge+refusal] I'd tend to say hang on for it, probably, on balance.
after:renewals afterPushback core [hedge+refusal] mm again id sort of rather not
after:experienceCue afterCue core [hedge+closing] Right. Well, anyway, maybe have a think about it, and I'll let you get off.
after:renewals afterPushback core [refusal] They may not.
after:oneSlip afterPushback core [agreement] To me, yes.
after:slowQueue afterPushback core [refusal] No.
after:selfCheck afterPushback core [refusal] Not the policy.
after:experienceCue afterCue core [closing] I have nothing to add. You may leave.
after:graceTime afterPushback core disclosed [refusal] I can't. [empathy] I do understand why you'd ask. [offer:chooseReviewer] Raj reads them from today, [nextStep:checkIn] and you and I meet next Wednesday. [agreementCheck] Will you do that?
core disclosed [openQuestion:easeReview] You said you're not persuaded yet. What would it take?
after:confided afterDisclosure core disclosed [empathy] That's a brutal thing to sit with. [reassurance:noReflection] I doubt the real reason is as bad as the ones you've come up with. [offer:getFeedback] Want me to set something up with him?
after:selfCheck afterPushback core disclosed [refusal:properReview] No, it has to be a second person. [offer:mutualReview] If you prefer, I can do it myself, quietly. [agreementCheck] Would that suit you?
after:graceTime afterPushback core disclosed [agreement] you really must [empathy] and i know it grates [offer:fastReview] ill make it as quick and painless as i can
after:beSeen afterPushback core disclosed [agreement] Yes, you must. [praise:respect] For me you stay the best in the team. [offer:redesign] Maybe you help me to make the process better?
core concluded conceded [closing] Okay then, I will not hold you up.
afterInterruption core concluded conceded [thanks] Thanks for being cool about it.
core concluded conceded [closing] See you at lunch.
after:pressWriting core conceded [closing] right ill leave you to it
core offended [attack] Save it for someone who's listening.
core offended [attack] It'll have to do. [closing] Off you go.
after:pressTeam core conceded [hedge] I'd leave that to your discretion.
after:pressTeam core conceded [concession] Okay, you can say it comes from me.
after:plainAnswer core disclosed [concession] Yes, the whole thing.
afterInterruption after:wavering afterPushback core [hedge+agreement] I hope so. Yes. [apology] Sorry to mess you about.
after:hinted afterCue core [hedge+empathy] Oh, that's, well, that's not on really, is it, not hearing.
afterInterruption after:askHarm core [hedge+impact:cost] Like four K, give or take?
after:stillStands afterPushback core disclosed [hedge+agreement] I suppose they'd better, hadn't they, all things considered.
after:beSeen afterPushback core disclosed [hedge+reassurance:confidential] Maybe they must not all know it, we can do it a bit discreet.
afterInterruption after:experienceCue afterCue core [hedge+openQuestion:followCue] Two months, what was, did I miss something there?
after:askHarm core [hedge+impact:cost] about four thousand they reckon which isnt nothing i suppose
afterInterruption core [hedge] No, no, I realise, well, we'll see how we go. [closing] Bye then.
core yielded [thanks] Thank you. [closing] Meeting over.
after:askStanding core [praise:respect] When you follow the process, yes.
after:askRule core [request:everyProposal] Peer review. Every time.
after:oneSlip afterPushback core [impact:cost] At 4,000, yes.
after:renewals afterPushback core [refusal] No. [closing] I said you may leave.
after:selfCheck afterPushback core disclosed [refusal] I wouldn't. [explanation:anyoneErrs] You read Calder twice and it still got through, as it would have for me. [request:everyProposal] It's Raj, on all of them. [agreementCheck] Can I have your word?
after:beSeen afterPushback core disclosed [agreement] It is. [offer:fastReview] I'll get the queue moving, [impact:teamEffect] and the team will think more of you for it, not less. [agreementCheck] Shall we start with the next one?
after:stillStands afterPushback core disclosed [agreement] They do. [explanation:separateIssues] I can be in your corner with Richard and still hold you to the process. [agreementCheck] Can you live with that?
after:beSeen afterPushback core disclosed [explanation:ruleForAll] All of them are being checked too, so nobody will think twice. [praise:respect] They have a lot of regard for you. [agreementCheck] Shall we go ahead?
after:beSeen afterPushback core disclosed [agreement] im afraid so [explanation:mineToo] same as i am [agreementCheck] can we shake on it
after:oneWay afterPushback core disclosed [agreement] Yes, I expect it. [explanation:clientTrust] The client is not guilty for what Richard did. [agreementCheck] So we are agreed?
after:pressStanding core conceded [hedge:keepQuiet] Best not to have it written down anywhere, I think.
after:pressStanding core conceded [thanks] Thank you for the understanding, Helen. [closing] I let you go now.
after:pressNext core disclosed conceded [apology] And I really am sorry about the job, and about today.
after:processCue afterCue core [request:everyProposal] So it's all of them through review after all, please.
core yielded concluded [closing] Goodbye, Helen.
core [thanks] Thanks for, you know, coming in.
after:coldWitness afterPushback core offended [attack] Tell whoever you want. [closing] I'm already out the door.
core offended [attack:sarcasm] I'm heartbroken. Truly.
core concluded conceded [thanks] Thanks a lot once again.
core concluded conceded [closing] Catch you later.
core concluded conceded [thanks] Good day, Helen, and thanks for hearing me out.
after:pressTeam core disclosed conceded [concession] They can take it up with me if they don't like it.
after:experienceCue afterCue core [apology] I know, I'm sorry. [concession:grantException] Oh, go on, we'll stick with what I said the first time.
afterInterruption after:slowQueue afterPushback core [hedge+refusal] I can see why you'd want to, I really can, but it's probably a no, I think.
after:selfCheck afterPushback core [hedge+refusal:properReview] I mean the ruler's great, I just think it's supposed to be somebody else's ruler.
after:askHarm core disclosed [hedge+impact:cost] Well, it was a fair bit, the best part of four thousand, I believe.
after:askRule core disclosed [hedge+request:everyProposal] Just maybe that always a colleague looks shortly before you send.
after:hinted afterCue core [hedge+closedQuestion:guessJob] Oh. That wouldn't be anything to do with, you know, me ending up in here?
core yielded [thanks] oh really oh thats brilliant thank you [hedge] i wasnt sure youd go for it
after:renewals afterPushback core [hedge+refusal] Let's maybe keep them in for now, shall we, just to be on the safe side.
after:slowQueue afterPushback core [refusal] It can't.
after:renewals afterPushback core [refusal] I said every time.
after:askWhich core [observation:skippedReviews] Sent two without review.
after:askHarm core [impact:cost] 4,000. You are aware.
core disclosed yielded [thanks] Thank you, that matters to me. [nextStep:getFeedback] I'll speak to Richard today, [nextStep:checkIn] and we'll see each other Wednesday. [closedQuestion:anythingElse] Have I left anything out?
after:graceTime afterPushback core disclosed [refusal] They can't wait, no. [offer:getFeedback] But I'll make sure you aren't waiting long yourself. [agreementCheck] Is that enough to go on?
after:lateReview afterPushback core disclosed [refusal] No. [ownership:myJob] If it's late, I'll call the client myself and take the heat. [agreementCheck] Sound fair?
core disclosed yielded [thanks] Thank you so much, Helen. [nextStep:writtenNote] I will send a small note on what we discussed, [nextStep:getFeedback] and revert on Richard by Monday.
core disclosed yielded [thanks] thanks helen i know that wasnt easy [closedQuestion:aboutMe] are we all right you and me
after:selfCheck afterPushback core disclosed [refusal:properReview] No, it needs the other person. [offer:chooseReviewer] But you can say who. [agreementCheck] Is it okay so?
after:coldDemand afterPushback core offended [attack:sarcasm] No, I came in here for the pleasure of your company. [request:everyProposal] Obviously I am.
core offended [attack:sarcasm] Always a treat, Helen.
core offended [attack] Whatever. Talk to the wall, I'm out.
core conceded [hedge] oh the email um ill see if i get a minute
core conceded [closing] Goodbye, have a good client meeting.
core concluded conceded [closing] Bye now.
after:pressWriting core disclosed conceded [concession] Whatever you need, just draft it and I'll sign.
afterCheck core [concession] Yes, let it go. I won't change my mind again.
after:selfCheck afterPushback core [hedge+request:everyProposal] So I suppose where I've sort of landed is all of them, if you could bear it.
after:askRule core [hedge] Yeah, so, I guess that's pretty much where I'm at, or whatever.
after:beSeen afterPushback core disclosed [hedge+request:everyProposal] So if you could see your way to popping them all through, that'd be, you know, lovely.
after:graceTime afterPushback core disclosed [hedge+refusal] I would say rather not, if it is possible.
after:confided afterDisclosure core disclosed [hedge+empathy] Oh lord. Well, that's, I can see why you'd be a bit put out.
after:onFile core yielded [hedge+closing] well thats it really i think so ill let you get on
afterInterruption after:askRule core [hedge+closing] Anyway, I really had better let you go this time.
after:renewals afterPushback core [closing] We're finished.
after:askHarm core [request:everyProposal] Just confirm it.
core yielded [decision:ruleForAll] Policy stands.
core yielded [request:everyProposal] Ensure it is not repeated.
core disclosed yielded concluded [closing] Then go and see your client. [thanks] Thanks, Helen.
core disclosed yielded [thanks] I appreciate it. [praise:mentorThanks] You're still the person I learn most from.
core disclosed yielded [thanks] Thanks for hearing me. [nextStep:checkIn] Let's touch base in two weeks and see if the queue's really faster.
core disclosed yielded concluded [closing] Have a good day ahead.
core disclosed yielded concluded [agreement] good [closing] see you tomorrow then
core disclosed yielded [thanks] Thank you, Helen. [nextStep:getFeedback] I write to Richard right now.
core disclosed yielded concluded [closing] I'll let you go. See you soon.
core disclosed yielded concluded [closing] That's all I had. Have a great afternoon.
core disclosed yielded concluded [closing] Until tomorrow.
core disclosed yielded concluded [thanks] And thank you for being straight with me.
after:pressStanding core disclosed conceded [closing] I won't keep you any longer.
after:slowQueue afterPushback core [apology] Sorry for being all over the place today.
after:whoseIdea afterPushback core [hedge+closing] Okay, well, I guess we can leave it there for now.
core yielded concluded [closing] bye then helen
after:whoseIdea afterPushback core [closing] End of discussion.
after:onFile core yielded [closing] That will be all.
[observation] The client was happy with the other one, as far as I know.
[observation] Ashworth were perfectly happy.
[observation] I know the client was pleased with it.
[observation] Both clients were happy with the work.
[hedge+observation:skippedReviews] I believe a couple of proposals went out without it, [observation:cost] and there was a pricing problem on one.
[hedge] Nothing specific. [hedge] One or two things may have slipped through here and there.
[hedge] It's only that another pair of eyes can be nice, in some situations, where appropriate.
[clarificationRequest] My point? [hedge] I suppose just that consistency is a bit of a theme at the moment.
[retreat] Well, I'll leave it with you. [hedge] You'll know what's best.
[jargon] That's a fair point. [jargon] Help me understand your side. [jargon] I'm listening.
[jargon] I care personally and challenge directly. [jargon] The expectation is clear expectations.
[jargon] I appreciate your honesty. [jargon] How might we unlock excellence together?
[jargon] So we're agreed: shared ownership, continuous improvement, and a follow-up to close the loop.
[observation:skippedReviews] A couple of your proposals went out without one, [observation:cost] and there was that pricing issue.
[hedge] Nothing specific. [hedge] There's been the odd thing where steps maybe weren't quite, well, stepped.
[hedge] I wouldn't like to point at anything. [hedge] Extra eyes can be nice sometimes, in general.
[hedge] I'm not asking for anything as such. [hedge] More thinking aloud.
[hedge] Well, you know best how these things go. [closing] Good to catch up.
[jargon] Help me understand your perspective. [jargon] I hear that. [jargon] That's valid.
[jargon] To be direct, my expectation is that expectations are met. [jargon] No exceptions, with empathy.
[jargon] It's about the behaviour and not the person. [jargon] What would make this work for you?
[jargon] Wonderful. [jargon] Let's lock in mutual accountability and schedule a follow-up on the follow-through.
[hedge+observation:skippedReviews] Well not a difficulty as such, it's more that some people have maybe not always been doing the review step, [openQuestion:herView] and I wondered if you had any thoughts on that generally.
[apology] Ha, yes, sorry. [hedge+observation:cost] Well there was the Calder one, wasn't there, where the number was a little bit off, [hedge+closedQuestion:didAnyoneCheck] and I wasn't sure if anyone else had had a look at it or not.
[jargon] Feedback is a gift, Helen, and I offer it in that spirit.
[jargon] I want to create a psychologically safe container for this dialogue.
[jargon] Situation, behaviour, impact. [jargon] That's my framework here.
[jargon] I'm coming from a place of curiosity and radical candour.
[jargon] Let's align on alignment and co-create the way forward.
[jargon] I honour your journey and validate your lived experience.
[jargon] Accountability and empathy are two sides of one coin.
[jargon] How might we bring a growth mindset to this space?
[jargon] I'm assuming positive intent and naming the dynamic.
[jargon] Clear is kind. [jargon] I'm modelling vulnerability as a leader.
[jargon] Let's leverage our synergies to raise the bar.
[jargon] I'm reflecting back and actively listening.
[jargon] Our north star is a culture of quality and ownership.
[jargon] respect empathy clarity expectations next steps
[jargon] I want to be hard on the problem and soft on the person.
[jargon] Let's turn this into a learning moment with actionable takeaways.
[jargon] What does great look like on our shared journey?
[jargon] I'm setting a boundary while holding space.
[jargon] Going forward we'll operationalise best practice.
[jargon] So, a win-win, with buy-in and a cadence of touchpoints.
[closedQuestion:didAnyoneCheck] Had anyone else had a look at it before it went?
[hedge+closedQuestion:didAnyoneCheck] I couldn't tell whether somebody else had seen that one or not.
[hedge+closedQuestion:didAnyoneCheck] I did wonder if anybody else read Calder first.
[observation:skippedReviews] Helen, two of your proposals went to clients this month without peer review, [impact:cost] and one contained a pricing error that cost us 4,000. [request:everyProposal] I need every proposal reviewed before it goes out, including yours.
[agreement:reminisce] I remember my first week too. [praise:mentorThanks] You taught me that nobody can proofread their own figures. [empathy:awkwardReversal] I imagine it's strange to hear it back from me. [openQuestion:whySkipped] What led you to skip it?
[reflection:queueSlow] So you waited three days for a reviewer who then corrected your commas. [empathy:queueSlow] I'd be exasperated as well, [ownership] and that is mine to fix.
[praise:respect] Your record is the best in the department, [decision:ruleForAll] and there still won't be an exemption. [impact:teamEffect] The others copy what you do. [openQuestion:easeReview] What would a review worth your time look like?
[offer:chooseReviewer] Then that's what we'll do: Marcus as your reviewer, pricing first, [offer:fastReview] back within four hours, and me if he's away. [request:everyProposal] In return nothing leaves unreviewed, starting today. [agreementCheck] Do I have your word?
[thanks] Thank you. [nextStep] I'll brief Marcus this afternoon, [nextStep:checkIn] and let's meet on the 20th so you can tell me whether I've kept my half. [praise:respect] I still rely on your judgement, Helen.
[empathy:awkwardReversal] Helen, bit awkward seeing as you trained me, but here it is. [observation:skippedReviews] You sent two proposals out this month with no review. [impact:cost] One had the price wrong and we lost four grand. [request:everyProposal] They all have to be checked.
[agreement:ownMistakes] Yep, I was hopeless, and you caught it because you checked my work. [openQuestion:whySkipped] What happened with these two?
[reflection:queueSlow] Client breathing down your neck and nobody about at six. [empathy] I can see why you hit send. [empathy] And knowing you, that mistake's been eating at you more than me.
[refusal] No, I can't leave it to your judgement. [decision:ruleForAll] Same rule for you, me and the new lad. [offer] If the client has to wait an hour I'll take the flak. [openQuestion:whichReviewer] Who would you trust to read them?
[offer:chooseReviewer] Joan, then, same day, [offer:flagEarly] and ring me if she's out. [request:everyProposal] Every one, from the next one on. [agreementCheck] Deal?
[thanks] Thanks, Helen. [nextStep] I'll square it with Joan today [nextStep:checkIn] and we'll see how it's working two weeks on Friday.
[praise:mentorThanks] Helen, you know how much I've learned from you. [agenda:topic] I just need to mention the peer review process.
[praise:respect] I know you've done this much longer than me [empathy:queueSlow] and that it can be slow. [decision:ruleForAll] It is the policy, though.
[blameShift:fromAbove] I'd get in trouble if I made exceptions. [request:everyProposal] Could you put them through from now on?
[thanks] OK, thanks. [offer:flagEarly] Let me know if it holds things up.
[observation:skippedReviews] Helen, you skipped peer review on two proposals this month. [impact:cost] One error cost 4,000. [decision:ruleForAll] Review is mandatory.
[redirect] My first week is not relevant.
[decision:ruleForAll] There are no exemptions for experience.
[request:everyProposal] Effective today, each proposal gets a reviewer's sign-off before it is sent. [request] Confirm that you will comply.
[nextStep] I will audit the log on the 30th. [closing] We're finished.
[hedge+agenda:topic] Helen, if it's not a bad time, I'm having a word with everyone about processes and so on.
[hedge+observation:skippedReviews] Helen, sorry to raise it, but two proposals went out unreviewed this month [impact:cost] and one cost us 4,000.
[agreement:mentorThanks] You did teach me everything, yes. [empathy:awkwardReversal] It must be galling to get this from me.
[praise:respect] One mistake in all those years is a very good record, that's true.
[concession:partialReview] Perhaps only the really big ones, then? [concession:grantException] Or just when you feel it's needed?
[concession:grantException] No, you're right, the rule is meant for juniors. [concession:grantException] Carry on as you were and I'll sign them off as reviewed. [apology] Sorry, Helen.
[attack:sarcasm] Yes, do tell the first week story again. [attack:mockRejection] Ever wonder why they promoted me and left you where you are?
[attack:insultAge] Perhaps the sums are getting a bit much for you. [attack:insultCompetence] I could have the intern show you a calculator.
[dismissive:brushOff] I'm not interested in your reasons. [attack:insultAge] You're a relic [decision:pullRank] and you'll do as you're told.
[attack:threat] There's the door if you don't like it. [attack] I doubt anyone would sign the card.
[jargon] Helen, I deeply respect your experience and I'd like to have a courageous conversation.
[observation:skippedReviews] Helen, two of your proposals went to clients this month without peer review, [impact:cost] and one had a pricing error that cost us 4,000. [request:everyProposal] I need every proposal reviewed before it leaves, yours included. [openQuestion:whySkipped] I'd like to hear how it came about.
[agreement:reminisce] I remember my first week too; [observation:ownMistakes] you caught my mistakes before any client saw them. [empathy:awkwardReversal] It's odd for me to be on this side of the desk, and I imagine it's odder for you. [openQuestion:whySkipped] What made you skip the review?
[reflection:queueSlow] So it sat for three days, and came back with a comment about a comma from someone you trained. [empathy] I can see why that grates. [ownership:fastReview] The delay is mine to fix. [request:everyProposal] The review still has to happen.
[refusal:ruleForAll] No, I won't make an exemption for seniority. [praise:respect] Yours is the best record here [explanation:anyoneErrs] and an error still got through, [impact:teamEffect] and the others copy what you do. [openQuestion:whichReviewer] Whose review would you find worth having?
[offer:chooseReviewer] Ruth it is, [offer:fastReview] with a four-hour turnaround, [offer:mutualReview] and I'll step in when she's away. [agreementCheck:everyProposal] Do I have your word that nothing goes out unreviewed from today?
[thanks] Thank you. [nextStep] I'll speak to Ruth this afternoon, [nextStep:checkIn] and let's look at it together on the 28th. [offer:redesign] If you'd be willing to sharpen the checklist, nobody would do it better.
[agenda] Helen, you taught me not to waffle, so here it is. [observation:skippedReviews] You sent two proposals this month with no review. [impact:cost] One had the wrong price and it cost us four grand. [request:everyProposal] They all have to be checked from now on.
[agreement:ownMistakes] Yep, I did send that one to the wrong client. [praise:mentorThanks] You saved my neck. [explanation:myJob] Still my job to raise this. [openQuestion:whySkipped] What happened with these two?
[reflection:queueSlow] Client chasing at five and nobody about. [empathy] Fair, that's a lousy spot, and I know you hate keeping them waiting. [request:flagEarly] Next time it waits or you ring me.
[praise:respect] You do know more than me. [request:everyProposal] It's still every proposal, [decision:routineRisk] small ones too. [openQuestion:easeReview] What would make it less of a pain?
[offer:fastReview] A set slot at three every day, I can do that. [offer:fastReview] I'll have a rota up by Monday [offer:mutualReview] and I'll read them myself till then. [agreementCheck:everyProposal] So we're agreed, nothing goes without a second name on it?
[thanks] Thanks, Helen. [nextStep:checkIn] We'll sit down in three weeks and you can tell me if I've kept my end up.
[empathy:awkwardReversal] Helen, this feels strange given you taught me everything, [agenda:topic] but I need to mention the peer reviews.
[praise:respect] I know, you've got far more experience, [empathy:queueSlow] and I realise it slows you down. [blameShift:fromAbove] But it is the policy and I get asked about it.
[request:everyProposal] I do need you to use it, really. [offer:flagEarly] If you're truly up against it, at least let me know first.
[thanks] OK, thanks for understanding. [hedge+offer:fastReview] I'll see if we can speed the process up a bit.
[observation:skippedReviews] Helen, you sent two proposals without peer review this month. [impact:cost] One contained a pricing error costing 4,000. [decision:ruleForAll] Review is mandatory.
[redirect] My first week is not the subject.
[request:everyProposal] Effective today, each proposal has a reviewer's sign-off before it is sent. [advice:bookAhead] Allow a day for it.
[nextStep] I will audit the log on the 30th. [closing] We are finished.
[hedge+agenda] Helen, if you have a sec, I'm just chatting to everyone about ways of working.
[observation:skippedReviews] Helen, two proposals went out without review this month [impact:cost] and one cost us 4,000. [request:everyProposal] I need to ask you to get them reviewed.
[agreement:ownMistakes] Ha, yes, I made much worse mistakes. [hedge:ownMistakes] I'm hardly one to talk.
[hedge+agreement:respect] No, I suppose there isn't anyone here qualified to check your work.
[concession:partialReview] Perhaps only the really big ones, then? [concession:grantException] Or just when you feel it's needed.
[concession:grantException] Of course, use your judgement. [concession] I'll square the 4,000 with finance. [retreat:withdrawFeedback] Sorry, I shouldn't have raised it.
[attack:threat] Bring up my first week one more time. [attack:mockRejection] There's a reason they promoted me and left you where you are.
[attack:insultAge] You're a dinosaur, [attack:insultCompetence] and you're getting sloppy. [attack] People laugh about it.
[dismissive:brushOff] I don't care why. [decision:pullRank] I'm the boss and you'll do as you're told.
[attack:threat] Get them checked or take your pension. [dismissive] I honestly don't mind which.
[jargon] Helen, I deeply respect your experience, and I'd like to lean into a courageous conversation.
[agenda:beBrief] I'll be brief, then. [observation:skippedReviews] Twice this month a proposal of yours went to a client without peer review, [impact:cost] and one had a pricing error that cost us 4,000. [openQuestion:whySkipped] I'd like to understand what happened.
[observation] That doesn't sound like you. [openQuestion:followCue] What's happened to make being reviewed feel like being judged?
[closedQuestion:guessJob] Do you mean this job? [explanation:unaware] I didn't know you'd applied. [empathy:deservedAnswer] If nobody has ever explained that decision to you, that's poor treatment, and I'm sorry.
[thanks] Thank you for telling me. [empathy:deservedAnswer] You're owed that explanation, [offer:getFeedback] and I'll ask Richard today to meet you this week. [request:everyProposal] Separately, I still need every proposal reviewed before it goes out, yours and mine alike.
[offer:getFeedback] You'll have that answer whatever you decide here. [decision:ruleForAll] The review isn't optional, though. [openQuestion:easeReview] What would make it workable for you?
[refusal] No. [explanation:anyoneErrs] Nobody reliably catches their own errors; [praise:mentorThanks] you taught me that. [offer:fastReview] Raj reads each one within a day. [agreementCheck] Are we agreed?
[refusal:separateIssues] No, I won't make one conditional on the other. [empathy:deservedAnswer] You deserve the explanation regardless, [request:everyProposal] and the reviews begin today.
[thanks] Thank you, Helen. [nextStep:getFeedback] I'll speak to Raj and Richard today. [nextStep:checkIn] Shall we meet in a fortnight to see how it's working and look at your shorter checklist?
[agreement:reminisce] You did, and plenty else. [observation:skippedReviews] Helen, two of your proposals went out this month with no peer review. [impact:cost] One had the wrong price and it cost us four grand. [request:everyProposal] I need them all reviewed.
[refusal] No, sorry. [decision:ruleForAll] Everyone gets checked, [decision:mineToo] me included. [praise:respect] You're the best writer we have, [explanation:anyoneErrs] but anyone can miss a number. [openQuestion:whySkipped] Why'd you skip it?
[openQuestion:followCue] So what's changed this year?
[reassurance:willListen] Well I think it's worth one. [openQuestion:followCue] What was decided? [request:followCue] Tell me.
[explanation:unaware] I didn't know that. [empathy:deservedAnswer] Two lines after twenty-two years is shabby, and I'm sorry. [offer:getFeedback] I'll get on to Richard today for a proper answer.
[agreement] They do. [request:everyProposal] Every one, before it goes out. [offer:fastReview] If the queue's the trouble, I'll get yours read same day.
[refusal] No. [offer:flagEarly] If it's late you come to me and I'll sort it there and then. [agreementCheck] Have we got a deal?
[thanks] Thanks, Helen. [thanks] That means a lot. [openQuestion:whichReviewer] Who'd you like reading them?
[closing] That's it. [nextStep] I'll talk to Raj this afternoon [nextStep:getFeedback] and let you know by Friday what Richard says.
[agreement:reminisce] ha you did [empathy:awkwardReversal] and honestly that makes this a bit awkward for me [observation:skippedReviews] but i need to talk about the two proposals that went out this month without a review [openQuestion:whySkipped] can you tell me what was going on
[agreement] that's fair [reassurance:willListen] and you don't have to but i'd really like to hear it [praise:mentorThanks] you listened to me enough times when i was new
[closedQuestion:guessJob] oh helen was it the manager job the one i got
[explanation:unaware] i had no idea [empathy:deservedAnswer] and i'm really sorry that's a rotten way to treat someone after all these years [offer:getFeedback] i'll go to richard tomorrow and ask him to give you proper feedback
[agreement] yes they do stand [request:everyProposal] every proposal gets a second pair of eyes [offer:chooseReviewer] but you can pick who reads yours [offer:fastReview] and i'll make sure it's turned round the same day [agreementCheck] would that work
[agreement:chooseReviewer] raj it is [refusal:flagEarly] and no if it's late ring me [offer:mutualReview] and i'll read it myself within the hour [request:everyProposal] but nothing goes out unreviewed
[refusal] i can't do that helen [explanation:separateIssues] they're two separate things [offer:getFeedback] you'll get your explanation either way [request:everyProposal] but the reviews start now [agreementCheck] can i count on you
[thanks] thank you really [praise:mentorThanks] i still learn from you and i want that to carry on [nextStep:checkIn] shall we catch up next friday to see how it's going with raj and what richard said
[impact:cost] it was four thousand on calder which hurt [reassurance:jobSafe] but it's done and i'm not going to hold it over you
[greeting] Hi Helen, thanks for comming. [agenda:topic] Its about the peer reveiws, [observation:skippedReviews] I noticed you skiped a couple latley
[decision:ruleForAll] Well yes, everyones do. [impact:cost] The one with the pricing mistake cost us 4000 so it does matter
[openQuestion:followCue] Sorry, what meeting? [explanation] I didnt know you were waiting for one
[reflection] Two months ago.. [closedQuestion:guessJob] is this about the managers job? [closedQuestion:guessJob] Did you go for it?
[openQuestion:followCue] Ok so what is the part you mind? [reassurance:willListen] I'd rather no
[empathy:deservedAnswer] Thats fair, sounds like nobody explaned it to you. [offer:getFeedback] I can ask about it. [request:everyProposal] But I do still need you to do the reveiws
[refusal:properReview] No it realy has to be someone else. [offer:getFeedback] I'll chase upstairs for you this week though
[agreement] I think so yes. [reassurance:notAbility] Its not about you being bad at the job, [impact:teamEffect] the juniors copy what you do. [request] Can you just agree to it please
[refusal:properReview] No it has to be before, otherwise whats the point. [offer:flagEarly] If its urgent tell me and we'll bump it up the que
[thanks] Great thanks Helen, apreciate it. [closing] I'll let you get back to it
[observation:skippedReviews] You sent two proposals without peer review this month. [impact:cost] One contained a 4,000 pricing error. [decision:ruleForAll] Review is mandatory.
[refusal] No. [request:everyProposal] Every proposal gets reviewed before it is sent.
[agreement] Yes. [impact:cost] It cost 4,000. [request:everyProposal] Will you comply from today?
[refusal] No. [decision:properReview] A second person checks it. [decision:ruleForAll] That is the policy.
[redirect] Experience is not the issue. [consequence:formalWarning] A further breach will be recorded formally.
[dismissive] Raise that with HR. [redirect:topic] This meeting is about peer review. [request] I need a yes.
[agreement] Good. [nextStep:writtenNote] I will confirm by email and audit at month end.
[agreement] Correct. [closing] That is all.
[reassurance:beBrief] Oh it won't take long, [hedge+agenda:topic] it's nothing huge really, I just sort of wanted to touch base about, you know, process stuff, proposals and that kind of thing.
[agreement:queueSlow] Oh right, yes, the queue can be a bit of a pain, I've found that too, [hedge] and I suppose nobody loves being assessed. [hedge+request] But it'd be sort of good if, when you can, you know.
[hedge] I wouldn't say needs, [praise:respect] your work's brilliant, obviously. [blameShift:fromAbove] It's more that it's kind of the policy and people upstairs do ask about it now and then.
[hedge] Sorry, where was I. [hedge+request:everyProposal] I just mean it'd be nice if the proposals could mostly go through review, if that's okay.
[apology] Sorry Helen, I know you're busy. [hedge+observation:skippedReviews] It's just that a couple of your proposals went out without the peer review [blameShift:fromAbove] and I'm supposed to mention it.
[praise:respect] Well, I mean you do know more than anyone here. [concession:partialReview] Maybe just get the big ones looked at?
[concession:tokenReview] Um, okay, I suppose Pemberton is fine, if you double check the prices yourself.
[request:keepQuiet] I'd rather you didn't advertise it, [concession] but yes, if they ask I suppose so.
[concession] Well, let's say yes for now and see how it goes. [hedge] I really don't want us to fall out.
[thanks] Okay, thanks Helen. [retreat:withdrawFeedback] Sorry to have bothered you with it.
[attack:sarcasm] Spare me the nostalgia. [observation:skippedReviews] You skipped review twice [impact:cost] and blew 4,000 [attack:insultCharacter] because you think you're above the rules.
[decision:pullRank] Because I'm your boss now, that's the reason. [attack:threat] Do it or I'll write you up.
[agreement] Gladly. [consequence:formalWarning] You'll have it by five. [attack:mockRejection] You're just bitter that I got promoted and you didn't.
[attack:sarcasm] Oh, hit a nerve have I? [dismissive:brushOff] I don't care about your feelings, Helen. [request:everyProposal] Get them reviewed.
[attack:insultAge] And you won't keep your job by being a dinosaur. [agreementCheck] Yes or no?
[decision:pullRank] I don't need a case, I'm the manager. [attack:threat] One more unreviewed proposal and you're out. [attack+closing] Get out of my office.
[hedge+agenda:topic] Right, yes, so, this is probably nothing, but there's been a bit of chat about how things are going out the door lately, quality-wise, and I thought we might have a natter.
[hedge+request:everyProposal] Not a complaint really, more that, ideally, they'd sort of go through the peer review first. [closedQuestion:whySkipped] Was there a reason at all, or?
[hedge] Yes it's been a funny old year all round, lots of changes and so on. [hedge+request:everyProposal] Anyway, if you could maybe bear the review thing in mind, where possible, that'd be lovely.
[hedge] Ooh, that's a tricky one. [hedge] I don't know that it's really for me to say, there's arguments both ways aren't there. [hedge] Let me mull it over.
[hedge] Well I didn't say no exactly. [hedge+closing] Anyway, you've got your client, so let's park it and circle back some time.
[hedge] Hard to say, really. [hedge] Let me think about that one.
[hedge] I can see it both ways. [hedge] I'd have to mull it over.
[closing] Anyway, your client's waiting, so let's park it there.
[hedge+closing] I'd better let you get on, we can circle back some time.
[attack+impact:sarcasm+cost] Well, the great Helen, too grand for peer review, has cost us 4,000. [attack:sarcasm] Congratulations.
[attack+impact:insultCharacter+cost] Your arrogance just cost us 4,000, Helen. [attack:insultCharacter] Too grand for peer review, are we?
[agreement] I do. [explanation:separateIssues] The firm was wrong to skip its process, and I'll fix that rather than copy it. [offer:chooseReviewer+fastReview] You can have a senior reader within a day, [offer:redesign] and I'd like you to redraft the checklist. [request:everyProposal] Will you put every proposal through, starting today?
`;
