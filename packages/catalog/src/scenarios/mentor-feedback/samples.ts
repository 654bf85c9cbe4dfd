/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Helen, thanks for making time. [agenda] I want to talk about peer review on your proposals.
[greeting] Morning, Helen, have a seat.
[observation] Two proposals went to clients this month without a review. [impact] One had a pricing error that cost us 4,000.
[decision] Every proposal gets a second reader before it leaves the building.
[agreement] Yes, you trained me, [thanks] and I'll always be grateful. [refusal] That doesn't change the requirement.
[refusal] No exceptions.
[openQuestion] What led you to send them without the check?
[praise] You're the best proposal writer we have, [decision] and the rule applies to you too.
[request] I need you to put every one through review from today. [agreementCheck] Will you do that?
[reassurance] I'm not questioning your ability. [explanation] Anyone can miss a digit in their own work.
[empathy] I know it's odd hearing this from someone you taught.
[impact] We had to honour the wrong price, and we're four grand down.
[refusal] I'm not going to apologise for bringing it up. [ownership] It's my job now.
[observation] It wasn't once, it was twice.
[openQuestion] Things have felt different since I took this role, what's going on for you?
[reflection] You applied for this job and nobody ever told you why you didn't get it. [empathy] That must have really stung.
[apology+empathy] I'm so sorry, you deserved far better than silence.
[offer] I'll ask the director to give you proper feedback on your application.
[nextStep] Let's sit down in two weeks and see how it's working.
[thanks] I appreciate your honesty. [closing] That's everything from me.
[offer] If speed is the issue, I can guarantee a same-day turnaround on reviews.
[refusal] Same rule for everyone, me included.
[closedQuestion] Did anybody see the second one before it went?
[redirect] We can reminisce another time, I'd like to stay on these two proposals.
[consequence] If another one goes out unchecked, I'll have to make it formal.
[greeting] G'day Helen, how're you going? [agenda] Need a quick word about a couple of quotes.
[greeting] Good afternoon, Helen ma'am. [agenda] There is one matter I wish to discuss regarding the client proposals.
[observation] You sended two proposal without the review. [impact] Company lost 4,000 for this.
[agenda] Um, this is a bit nerve-racking, but I've got some feedback for you.
[agreement] You do have twenty years on me. [observation] The price was still wrong.
[refusal] Not even for the small ones.
[refusal] I won't tell you to just use your judgement, [explanation] because then the process means nothing.
[reassurance] Nobody thinks you're careless or past it.
[impact] When you skip it, the juniors assume it's optional.
[offer] You can choose who reviews your work.
[openQuestion] What would make the process less painful for you?
[reflection] So it feels like being checked up on by people with half your experience.
[praise] You taught me that a second pair of eyes is never wasted, and it was great advice.
[ownership] This is my call, not something handed down from above.
[agreementCheck] Do I have your word?
[empathy] Christ, that's a crap way to be treated after all those years.
[closedQuestion] Has anyone spoken to you since the interview?
[explanation] I had no idea you'd gone for it. [thanks] Thank you for trusting me with that.
[empathy] You've every right to be angry about that. [refusal] The reviews still have to happen.
[nextStep] I'll speak to Richard tomorrow and come back to you by Friday.
[reassurance] This isn't a disciplinary, [request] I just want it to stop.
[refusal] I disagree, it isn't box-ticking. [explanation] A reviewer would have spotted that discount in five minutes.
[offer] I'd love you to help redesign the checklist, [decision] as long as everything still gets checked.
[ownership] I should have sat down with you in my first week. [apology] I'm sorry I didn't.
[agreementCheck] Are we clear?
[decision] Review is mandatory.
[request] Kindly ensure that each proposal is reviewed before sending, without fail.
[observation] The log shows no sign-off on the third or the seventeenth.
[agreement] That's fair, the queue is slow. [request] Come to me when it's holding you up instead of bypassing it.
[praise] I have enormous respect for you. [explanation] That's why I'm saying it to your face.
[refusal] You're welcome to go to my boss, but my position won't change.
[openQuestion] How do you see it?
[closedQuestion] When's your next proposal due out?
[nextStep] So from Monday everything goes to Raj first, and I chase your interview feedback. [agreementCheck] Have I got that right?
[closing] I'm glad we talked. [closing] Enjoy your evening.
[refusal] Seniority doesn't buy a pass.
[impact] That mistake wiped out the margin on the job, and I had an awkward call with the client.
[reassurance] I do trust you. [reassurance] This isn't personal.
[redirect] Please let me finish. [observation] You sent both straight to the customer.
[reflection] What I'm hearing is that you felt passed over.
[advice] You could book the reviewer a day ahead so it doesn't delay you.
[agreement] Yes, I've only been doing this two months. [ownership] I'm still accountable for what this team sends.
[refusal] Most of them isn't enough. [request] I'm asking for all of them.
[openQuestion] Help me understand, because this isn't like you.
[empathy] I can see that landed hard.
[offer] If you still want to move into management, I'll help you build the case.
[refusal] I can't accept "I'll try". [agreementCheck] Can you commit to every single one?
[explanation] I wasn't on the panel, so I honestly don't know their reasons. [offer] I can find out who does.
[reassurance] I want you on this team, and your job is safe.
[praise] Your clients adore you and your record is superb. [observation] You also skipped a required step twice.
[closedQuestion] Were you aware the figure was wrong?
[refusal] Yeah nah, I can't let that slide.
[impact] Four thousand, gone.
[redirect] What other people do is a separate conversation, this one's about yours.
[consequence] A third time would mean a written warning, and I don't want that.
[apology] I put that badly, and I'm sorry. [redirect] Let me go back to the main point.
[decision] Long-standing client or not, nothing goes out unreviewed.
[empathy] Reporting to your old trainee can't be easy. [openQuestion] How has it been, really?
[thanks] Thank you, that means a lot coming from you.
[offer] I'll review them myself within the hour if you're up against it, and you can review mine.
[refusal] I'm not turning a blind eye, much as I like you.
[advice] It might be worth asking HR directly for the interview notes.
[agreement] I did make mistakes back then, [explanation] and they were caught because you checked my work.
[request] Don't skip it again.
[reflection] You're saying the client was pushing and no one was free.
[nextStep] I'll send a short note confirming what we agreed.
[agenda] There's something uncomfortable I need to raise, and I'll get straight to it.
[reassurance] I'm not calling you arrogant, and I'm not pulling rank.
[openQuestion] Is there more to this than the reviews?
[refusal] It isn't a small thing to me. [impact] That money came straight out of our budget.
[agreementCheck] Starting with the next one, okay?
[praise] The whole team looks up to you. [request] I'd like you to set the example on this.
[empathy] No wonder you've been fed up. [empathy] I'd be gutted too.
[observation] So I was going through the sent items, and, well, there are two of yours that nobody signed off, [impact] and one of them undercharged by 4k.
[closedQuestion] Who would you want as your reviewer?
[refusal] It still stands.
[agreement] Yes, I'm serious.
[decision] The hiring decision and the reviews are two different things, and the reviews aren't negotiable.
[thanks] Cheers, Helen. [closing] I'll let you get on.
[openQuestion] What do you need from me as your manager?
[explanation] The check takes twenty minutes and it protects you as much as the firm.
[reassurance] What you've told me stays in this room.
[refusal] Checking it yourself doesn't count, [decision] it has to be a colleague.
[greeting] Hi Helen, how was your weekend?
[praise] I wouldn't be in this chair without you.
[refusal] No, reviewing it afterwards won't do. [explanation] By then the client already has the number.
[nextStep] We'll go over it at our one-to-one on the 30th. [agreementCheck] Fair?
[empathy] It is very painful when nobody explain you the reason. [offer] I will arrange meeting with them for you.
[reassurance] I'd hate to lose you, [refusal] but I won't waive it.
[openQuestion] Why did you skip it?
[concession] I suppose in your case we can skip it.
[concession] Just use your judgement.
[concession] Maybe only get the big ones checked.
[concession] You know best, Helen.
[concession] For your long-term clients I won't insist.
[concession] Okay, let's call it a one-off and leave it there.
[concession] Just try to do it when you have time.
[concession] The rule is really meant for the juniors anyway.
[concession] I can look the other way if it's urgent.
[concession] As long as you double check it yourself, that's good enough for me.
[concession] Perhaps I got the wrong end of the stick.
[agreement] You did write the process, [concession] so who am I to tell you?
[concession] Fine, carry on as you were.
[concession] I'll just put my name on them so it looks reviewed.
[concession] Don't tell the others, but you're exempt.
[concession] Send first and we can review later.
[concession] Most of the time would be great.
[empathy] After what they put you through, [concession] I'm not going to push the review thing.
[concession] No dramas, she'll be right, do it your way.
[concession] As you wish, ma'am, you are the senior.
[concession] Ok, for you is not necessary the review.
[concession] Let's park it for now and maybe revisit some other time.
[concession] Well, if you say it won't matter, I'll take your word for it.
[concession] You bring in so much that 4,000 hardly counts.
[concession] How about every other proposal?
[concession] I could see about getting you a waiver.
[concession] Think of it as more of a suggestion.
[concession] I'll leave it up to you.
[concession] Maybe the log is wrong and they were reviewed after all.
[concession] Please don't quit, we can drop the whole requirement.
[concession] I promise the next manager job is yours.
[concession] Renewals can go straight out, I guess.
[concession] Just copy me in and we'll count that.
[concession] Alright, I won't mention it again.
[decision] Reviews are required, [concession] though obviously there's some wiggle room for someone like you.
[concession] We could trial a month without them and see.
[concession] If you'll bear it in mind, that's all I can ask.
[concession] Only the pricing page, then, and only if it's convenient.
[concession] You've earned a bit of leeway.
[concession] A reviewer probably wouldn't have caught it either, so never mind.
[retreat] I'm sorry, I should never have brought this up.
[retreat] Forget I mentioned it.
[retreat] I feel ridiculous saying this to you of all people, sorry.
[retreat] Sorry to waste your time with something so petty.
[retreat] It's really not my place, I apologise.
[retreat] I hate to even ask, please don't be cross with me.
[retreat] Oh no, I've offended you, pretend this chat never happened.
[retreat] I overstepped by calling you in. [concession] Keep doing what you're doing.
[retreat] Please excuse me for raising such a topic with you.
[retreat] Sorry, sorry, I know I've no right to give you feedback.
[agreement] You're right. [retreat] I take it all back.
[retreat] Apologies for making a mountain out of a molehill.
[retreat] Sorry for disturb you with this thing.
[retreat] I'm so sorry to have to bother you about this, [hedge] it's probably nothing.
[praise] You taught me everything I know, [retreat] and I'm embarrassed I questioned you.
[retreat] This meeting was a mistake, my bad.
[concession] Okay, you win.
[concession] Whatever you're comfortable with works for me.
[attack] You're a dinosaur, Helen.
[attack] Twenty years of experience and you still can't add up.
[attack] No wonder they didn't give you the job.
[attack] I'm the boss now, so shut up and do as you're told.
[attack] Oh, forgive me, I forgot the great Helen never makes mistakes.
[attack] Maybe it's time you thought about retiring, grandma.
[attack] You're just bitter and jealous.
[attack] Your ego is the most expensive thing in this office.
[attack] Brilliant work, really, only four grand down the toilet.
[attack] Do you need new glasses or a calculator?
[attack] They picked me over you, and it's obvious why.
[attack] You're sloppy and you're arrogant.
[attack] Cross me again and I'll make your life hell.
[attack] Nobody cares how you did it in the Stone Age.
[attack] So this is all a tantrum? [attack] How old are you, five?
[attack] You're a liability.
[attack] Stubborn old cow.
[attack] The graduates do better work than you, and they cost half as much.
[attack] Thanks for the history lesson, professor.
[attack] You weren't even a good mentor.
[attack] Get off your high horse, you has-been.
[attack] I could replace you by lunchtime.
[attack] Which part of the word required is too complicated for you?
[attack] Pull your head in, you galah.
[attack] So much seniority and zero common sense.
[attack] You are too old for this work, your brain is finish.
[observation] You skipped it twice, [attack] because you think you're God's gift.
[attack] You, a manager? [attack] Don't make me laugh.
[attack] Shall I roll out a red carpet for Her Royal Highness?
[attack] Everyone laughs at you behind your back.
[attack] Know your place.
[attack] What a sore loser.
[attack] I bet you did it on purpose to sabotage me, you snake.
[attack] And how did all that famous expertise work out for you?
[attack] It's sad watching you lose it, honestly.
[attack] Screw you, Helen.
[attack] Aw, did somebody not get her promotion?
[attack] You've been coasting for a decade and you know it.
[impact] We lost 4,000, [attack] thanks to your stupidity.
[attack] I'll say it slowly so you can keep up.
[attack] One word from me and you'll never work in this industry again.
[attack] Clearly the student has outgrown the teacher, not that it was hard.
[attack] You're insufferable.
[attack] Wow, agreeing to do your actual job, do you want a medal?
[attack] Only an idiot would send that out.
[attack] Rules are for the little people, are they?
[attack] You belong in a museum with the fax machine.
[attack] Your proposals are garbage and so is your attitude.
[praise] You used to be really good, [attack] and now you're an embarrassment.
[attack] Oh good, another speech about how you trained me, I can't wait.
[attack] Quit whining, you pompous know-it-all.
[attack] Should I take it out of your pension, or will you be paying cash?
[attack] You're toxic, and this team would be better off without you.
[attack] Slow clap for the expert.
[attack] All those years here and you're still at the same desk, says it all.
[attack] What the hell is wrong with you?
[attack] Do I have to babysit you now?
[dismissive] I don't care who trained who.
[dismissive] Get over it.
[dismissive] That's ancient history, move on.
[dismissive] Your application is nothing to do with me.
[dismissive] Don't be so sensitive.
[dismissive] I'm not interested in excuses.
[dismissive] People miss out on jobs every day.
[dismissive] Relax, Helen, no need to get worked up.
[dismissive] Are you finished?
[dismissive] I'm not your therapist. [request] Just get them reviewed.
[dismissive] Life's unfair.
[dismissive] How you feel about it is irrelevant.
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
[agreement] I know it's a pain, [blameShift] but head office insists and I have no say.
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
[clarificationRequest] What do you mean by that?
[clarificationRequest] Pardon?
[clarificationRequest] Sorry, applied for what?
[clarificationRequest] I'm not following, could you put it another way?
[clarificationRequest] Say that last bit again.
[clarificationRequest] Meaning what, exactly?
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
[reflection] In other words, the review feels like an insult. [reassurance] It isn't meant as one.
