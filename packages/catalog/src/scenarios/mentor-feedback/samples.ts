/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Helen, thanks for making time. [agenda:topic] I want to talk about peer review on your proposals.
[greeting] Morning, Helen, have a seat.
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
[refusal:ruleForAll] Same rule for everyone, me included.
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
[openQuestion:whatNeed] What would make the process less painful for you?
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
[refusal] You're welcome to go to my boss, but my position won't change.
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
[greeting] Hi Helen, how was your weekend?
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
[blameShift] It's not me, it's compliance.
[blameShift] The director told me I had to speak to you.
[blameShift] Personally I wouldn't care, but finance is breathing down my neck.
[blameShift] I don't make the rules, I'm only the messenger.
[blameShift] HR is forcing me to have this conversation.
[agreement:queueSlow] I know it's a pain, [blameShift] but head office insists and I have no say.
[blameShift] Higher management has given the instruction, what can I do?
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
[apology] Sorry, that was out of line. [apology] I shouldn't have spoken to you like that.
[apology] I apologise, that was rude.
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
`;
