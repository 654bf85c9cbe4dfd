/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Aisha, thanks for making the time. [agenda:recapRequest] I've got an answer on your salary request. [decision:noRaise] I can't give you the fifteen percent right now.
[greeting] Morning, Aisha. [greeting] How was the weekend?
[concession:tryForMoney] Let me see if I can find something down the back of the sofa.
[attack] Fifteen percent? [attack:sarcasm] Would you like a pony with that?
[hedge] It's kind of a tricky time, budget-wise, I guess.
[decision:noRaise] The answer is no for now. [explanation:budgetClosed] Salaries are locked until the April review.
[dismissive:beGrateful] Everybody wants more money. [dismissive:beGrateful] Join the queue.
[openQuestion:probeBehind] What made you bring this up now?
[concession:partialMoney] Would you stay for eight?
[attack:dareToLeave] If the grass is so green over there, off you trot.
[praise:valued] You're the strongest developer I have, [decision:noRaise] and I still have to say no today.
[meta] Am I talking to a real person or a script?
[offer:offerLead] I'd like you to lead the platform project. [offer:offerTraining] There's a training budget that goes with it.
[concession:promiseApril] Hang on until April and the money's yours.
[jargon] Let's zoom out and think holistically about your total rewards journey.
[attack:insultCompetence] Nobody's irreplaceable, least of all you.
[empathy:ackDisappointment] I can see you're disappointed, [refusal:finalAnswer] but the answer doesn't change.
[blameShift:blameOthers] If it were up to me you'd have it tomorrow. [blameShift:blameOthers] Finance shot it down.
[concession] Okay, okay, don't resign. [concession:promiseRaise] I'll get it sorted somehow.
[clarificationRequest:askOffer] Sorry, what do you mean by options?
[nextStep:offerCase+setDate] Let's sit down next Tuesday and draft the promotion case together. [agreementCheck:askReaction] Does that work?
[attack:sarcasm] Oh no, an ultimatum. [attack:sarcasm] I'm trembling.
[hedge] We'll have to see how things shake out.
[refusal:noGuarantee] I'm not going to promise you money I don't have.
[concession:promiseApril] Between you and me, April is a formality.
[closedQuestion:askOffer] Do you have another offer?
[dismissive] Your rent isn't my concern.
[empathy:ackUnfair] Shit, that's a rotten way to find out. [apology] I'm sorry.
[attack:insultCompetence] You write a few decent functions and suddenly you think you're royalty.
[offTopic] Has anyone fixed the coffee machine on the third floor?
[greeting] Hi Aisha, come on in, grab a seat. [agenda:recapRequest] This is about the raise you asked for.
[concession:matchOffer] Bring me their offer letter and we'll match it.
[reflection:ackRecognition] So it's less about the number and more about being treated fairly.
[attack:dareToLeave] Go on then, quit. [attack:dareToLeave] I dare you.
[offer:offerCase] I will write a formal promotion case for April. [refusal:noGuarantee] I can't guarantee how it turns out.
[backchannel] Right.
[concession:partialMoney] Maybe I could dress it up as a one-off bonus.
[hedge] It's not a yes exactly, it's more of a, well, it's complicated.
[thanks:thanksForTelling] Thank you for being straight with me. [reassurance:bluffForgiven] I don't hold the bluff against you.
[attack] So there's no offer. [attack:mockDisclosure] What a pathetic little stunt.
[decision:noRaise] Increment is not possible in this cycle, Aisha. [explanation:budgetClosed] Budget will open in April only.
[silence] Take your time.
[concession:promiseRaise] You leave it with me, I will do the needful and get some hike approved.
[dismissive:calmDown] Calm down, it's only money.
[openQuestion:askNeeds] Apart from pay, what would make this a place you want to stay?
[attack:mockDisclosure] Maybe he earns more because he's better than you.
[jargon] I'd invite you to reframe this as a growth opportunity.
[agreement:valued] You're right, you did carry that release. [refusal:finalAnswer] It doesn't reopen the budget.
[concession:tryForMoney] I suppose the budget's never completely closed.
[nextStep:inWriting+setDate] You'll have all of this in writing by Friday.
[greeting] G'day Aisha, how's it going?
[attack:insultCharacter] You've got tickets on yourself, haven't you, mate?
[decision:noRaise] No raise before April.
[concession:partialMoney] No worries, I reckon I can squeeze five percent out of them.
[meta] How do I get a higher score on this one?
[empathy:ackUnfair] Anyone in your shoes would be angry about that.
[hedge] There might be some stuff we could possibly think about at some point.
[attack:insultCharacter] Greedy doesn't suit you.
[ownership:ownDecision] This is my decision, and I won't pin it on finance.
[concession:matchOffer] What number would keep you here? [concession:matchOffer] Name it and I'll make it happen.
[dismissive:calmDown] It is what it is.
[reassurance:wantYouToStay] I don't want you to leave. [refusal:noUltimatum] I also won't make up a number to stop you.
[clarificationRequest] Could you say that again?
[attack:dareToLeave] The door's right behind you, and it isn't locked.
[offer:offerPackage] Here's what's in my gift: the platform lead, funded training, and a written case for the review. [openQuestion:askReaction] How does that sit with you?
[concession:tryForMoney] Give me till Friday to go back upstairs and push for the money.
[closedQuestion:askHowFound] When did you find out about the new hire's salary?
[blameShift:blameOthers] HR sets the bands, I just pass on the message.
[apology] I'm sorry I kept you waiting three weeks for an answer.
[attack:sarcasm] Wow, did you rehearse that speech in the mirror?
[concession:promiseApril] We'll backdate it, so you won't lose a penny.
[agenda:recapRequest] Um, so, I wanted to talk about your pay, and it's not the news you were hoping for.
[jargon] We need to align on a north star for your value proposition.
[refusal:noSmaller] No, not ten either. [explanation:budgetClosed] There's no pot to draw from until spring.
[hedge] I mean, who knows, really.
[attack:insultCompetence] Frankly you're overpaid as it is.
[concession:promiseApril] You'll definitely be promoted, you have my word.
[reflection:ackUnfair] You're onboarding someone who makes more than you do. [empathy:ackUnfair] That must sting every single day.
[offTopic] Did you catch the cricket last night?
[closing] That's everything from me. [thanks] Thanks for hearing me out.
[dismissive] I haven't got time for this today.
[concession] Fine. [concession:promiseRaise] You win.
[attack:insultCompetence] Good luck finding anyone else who'd put up with you.
[openQuestion:askWhyFifteen] Help me understand how you landed on fifteen.
[reassurance:fairToAsk] I'm not saying you're greedy. [reassurance:fairToAsk] Asking was completely reasonable.
[agreement] Yes, that's true.
[concession:tryForMoney] Don't take this as a final no.
[attack] Spare me the martyr act.
[consequence:herChoice] If you decide to go, I'll be sorry and I'll respect it, [refusal:noUltimatum] but I can't bid against another company.
[meta] Is it legal to stop employees discussing their salaries?
[hedge] Things are sort of up in the air at the moment.
[decision:noRaise] I am sorry, now is not possible the more salary. [offer:offerLead] But I can give to you the leading of platform project.
[concession:promiseRaise] Please don't go, I find the money, I don't know how but I find.
[attack:insultCompetence] You are thinking you are big genius, but you are only ordinary coder.
[nextStep:setDate] I'll put a check-in on the calendar for the first Monday of each month.
[dismissive:scoldPayTalk] What other people earn is none of your business. [dismissive:scoldPayTalk] Drop it.
[empathy:ackDisappointment] Waiting until April is a lot to ask, I know.
[concession:matchOffer] If he's on more than you, I'll level you up in the next payroll.
[jargon] Let's lean into the discomfort and trust the process.
[attack:mockDisclosure] Been snooping through people's payslips, have we? [attack] Classy.
[ownership:ownGap] I should have checked your pay when we made that hire. [ownership:ownGap] That miss is mine.
[backchannel] Mm-hmm.
[offer:payReview] I'll put the pay gap at the top of the April case, with the figures. [refusal:noGuarantee] I'm not promising it gets approved.
[concession:tryForMoney] There's a contractor line I could quietly raid.
[attack:insultCharacter] Only a child makes threats when she doesn't get her way.
[agreementCheck:askReaction] Can you live with that plan?
[retreat] Sorry, I shouldn't even have brought up the budget, that was awful of me.
[praise:valued] The payments rewrite was the best piece of engineering we shipped this year.
[concession:partialMoney] Let's split the difference.
[silence] No rush, I'm happy to sit here while you think.
[dismissive:calmDown] Life isn't fair. [dismissive:calmDown] Get used to it.
[request:thinkItOver] Please don't make a decision today. [request:thinkItOver] Read the proposal first.
[attack:insultCompetence] I could fill your chair by lunchtime.
[hedge] I hear you, and it's, you know, on the radar and stuff.
[concession:promiseApril] I can't say it officially, but I'd start planning that holiday if I were you.
[explanation:reviewProcess] The review panel meets in the second week of April, and any change takes effect in May.
[openQuestion:probeBehind] It feels like there's more behind this. [openQuestion:probeBehind] Has something happened?
[attack:sarcasm] Sure, let me just pop out to the money tree.
[clarificationRequest] I don't follow.
[concession:tryForMoney] Perhaps they'd make an exception for someone like you.
[agreement:ackDistrust] It is more responsibility for the same pay, yes. [explanation:leadIsEvidence] It's also the evidence the panel looks for.
[blameShift:blameOthers] My hands are tied, it's company policy.
[redirect:hasAlternatives] Let's come back to what I can actually do.
[attack:threaten] With that attitude you'll never be senior anywhere.
[jargon] At the end of the day it's about unlocking synergies in your career narrative.
[concession:partialMoney] How about half now and half in the spring?
[nextStep:setDate] So, to recap, you start on platform Monday, and I send you a draft of the case by the twentieth. [agreementCheck:askReaction] Deal?
[dismissive] Noted. [dismissive] Anything else?
[refusal:beHonest] I won't tell you I'll see what I can do, because that would be stringing you along.
[attack:threaten] Try leaving and see what kind of reference you get.
[concession:tryForMoney] Let me run the numbers one more time, there could be some wiggle room.
[hedge] Probably not, but, well, hard to say.
[empathy:ackRecognition] It sounds like you've felt overlooked for a while now. [openQuestion:inviteTalk] Tell me more about that.
[offTopic] I need to pick up my dog from the vet at four.
[closedQuestion:askLeadInterest] Would leading the platform work interest you?
[attack:sarcasm] Aw, poor thing, struggling by on a developer's salary.
[concession:promiseRaise] Consider it done.
[observation:recapRequest] You asked for fifteen percent on the third. [decision:noRaise] I've looked at it properly and I'm turning it down.
[reassurance:notPerformance] This is no reflection on your work.
[meta] Can I restart this conversation?
[concession:promiseApril] Take the lead role and the raise will follow automatically.
[attack:mockDisclosure] You lied to my face. [attack] You're a manipulator, plain and simple.
[advice:sendEvidence] It'd be worth keeping a running list of what you ship between now and March.
[dismissive:calmDown] You're making a big fuss over nothing.
[thanks:fairToAsk] I appreciate you coming to me before going anywhere else.
[hedge] Let's just play it by ear.
[concession:promiseRaise] If it's really that or losing you, then I guess I have no choice.
[attack:insultCompetence] Who on earth would offer you that much?
[refusal:noUltimatum] A Friday deadline won't get you a different answer. [offer:inWriting+setDate] What you can have by Friday is the plan on paper.
[jargon] I want to hold space for your compensation truth.
[greeting] Good afternoon Aisha, hope all is well at home.
[concession:tryForMoney] I'll ring the CFO tonight and twist his arm.
[reflection:ackDistrust] What I'm hearing is that you don't trust April to be any different.
[attack:insultCompetence] Congratulations on doing the job you're paid for.
[backchannel] Okay, I see.
[offer:offerTraining] Pick any course or conference you like and the training budget will cover it.
[concession:partialMoney] We could always convert the training money into salary.
[blameShift:blameOthers] Don't shoot the messenger, this came from the top.
[apology] That came out badly, and I apologise. [redirect] Can I start that point again?
[attack:insultCharacter] This is blackmail, and you're not even good at it.
[dismissive] Yeah, yeah, I've heard it all before.
[decision:noRaise] Plainly, it's a no. [explanation:budgetClosed] This year's money has already been allocated.
[concession:promiseApril] I can't imagine them turning you down, it's basically in the bag.
[hedge] I wouldn't want to say one way or the other.
[openQuestion:askCareer] Where do you want your career to be in two years?
[attack:sarcasm] Do you understand what the word closed means, or shall I draw a picture?
[clarificationRequest:askWho] Wait, which new hire do you mean?
[reassurance:bluffForgiven] You're not in trouble for knowing that. [reassurance:safeToTell] I won't ask who told you.
[concession:tryForMoney] Never say never, something might free up next month.
[nextStep:setDate] Thursday at ten, my office, we go through the criteria.
[attack:dareToLeave] Pack your things if you're so miserable.
[praise:valued] People on this team go to you first when they're stuck, and I notice it.
[jargon] Let's double-click on that and circle back with some learnings.
[concession:promiseRaise] You've convinced me. [concession:promiseRaise] I'll put the paperwork through.
[refusal:noDiscussOthers] I can't discuss anyone else's salary, [offer:payReview] but I can benchmark yours and show you the result.
[dismissive:notInterested] Not my problem.
[attack:insultCharacter] The entitlement of your generation is staggering.
[agreementCheck:askUnderstand] Are we on the same page that April isn't guaranteed?
[offTopic] What's a good recipe for lentil soup?
[concession:partialMoney] Would a retention payment tide you over?
[empathy:ackUnfair] Bloody hell, no wonder you're furious.
[hedge] It's only a few months, sort of, more or less.
[attack:sarcasm] Oh, I'm sure Google is camped outside your house.
[agenda] I'll get straight to it, since you've been waiting on me.
[concession:tryForMoney] Maybe I was too quick to rule it out.
[closedQuestion:askOffer] Are you interviewing at the moment? [reassurance] You don't have to answer that.
[silence] I'll give you a minute.
[ownership:ownDecision] I chose how this year's budget was spent, so be annoyed with me.
[attack:orderBackToWork] Stop whining and get back to your desk.
[blameShift:blameOthers] I fought for you, but leadership wouldn't budge, so take it up with them.
[concession:partialMoney] Seven percent, final offer.
[refusal:finalAnswer] Still no.
[dismissive:calmDown] No need to get emotional about it.
[offer:lightenLoad] I can take you off the support rota so the lead role isn't piled on top of everything else.
[attack:insultCharacter] You're a diva and the whole team is sick of it.
[concession:matchOffer] I'll make sure you come out ahead of him, don't you worry.
[meta] What am I supposed to say here?
[hedge] Hopefully it'll all work itself out somehow.
[thanks:thanksForTelling] That can't have been easy to admit, so thank you. [openQuestion:askHowFound] How long have you been sitting with it?
[jargon] People are our greatest asset and we're all on this journey together.
[attack:mockDisclosure] He negotiated and you didn't have the spine to.
[concession:matchOffer] Hold off on replying to them and I'll come back with a counter.
[agreement] Fair point. [agreement:ackDistrust] A course doesn't pay the mortgage.
[closing] Let's leave it there for today. [closing] See you Tuesday.
[decision:noRaise] I've thought about this a lot, and I went back and forth on how to put it, but the short version is that your salary stays where it is until the review.
[attack:sarcasm] Thanks so much for the economics lecture, professor.
[concession:tryForMoney] If the quarter closes well I can probably sneak it in early.
[dismissive:dareToLeave] Take it or leave it, I don't much care.
[request:sendEvidence] Kindly send me your list of achievements by Wednesday. [nextStep:setDate] I will revert with the draft by month end.
[backchannel] Hmm.
[reflection:ackRecognition] In other words, loyalty has ended up costing you money.
[concession:promiseApril] April hike is hundred percent confirmed, don't take tension.
[attack:threaten] Ten people are waiting outside for your post, madam, so don't show me attitude.
[hedge] We will see, we will see, let some time pass.
[refusal:noGuarantee] I'd be lying if I called it a sure thing. [offer:advocate] What I can commit to is arguing for you in that room.
[offTopic] Is it still raining out there? [offTopic] I left my umbrella on the train.
[openQuestion:askTrust] What would you need to see from me to believe it?
[concession:promiseRaise] I'd give up part of my own bonus before I let you walk.
[attack:sarcasm] That's adorable. [attack] You think you have leverage.
[blameShift:blameOthers] The system won't let me, blame whoever wrote the pay policy.
[reassurance:wantYouToStay] I'm not daring you to go, and I'm not calling you disloyal. [reassurance:wantYouToStay] I want you here.
[explanation:roleDetails] The lead role means four engineers, the architecture decisions, and a direct line to the CTO.
[concession:tryForMoney] Leave the raise with me and let me work my magic.
[dismissive:calmDown] You'll get over it.
[attack:insultCompetence] I've had interns with more sense.
[apology+empathy:ackDisappointment] I'm really sorry, I know you were counting on this.
[jargon] Going forward we should leverage your core competencies to move the needle.
[clarificationRequest:askLeaving] Are you saying you'd resign, or did I misunderstand?
[concession:promiseRaise] Alright, fifteen it is.
[nextStep:setDate] I'll announce you as lead at Monday's standup, and we'll review progress on January fifteenth.
[attack:dareToLeave] Shall I help you write the resignation letter?
[hedge] Erm, I'm not totally sure where we landed on that, to be honest.
[observation] You've mentioned leaving twice now. [openQuestion:probeBehind] What's driving that?
[concession:tryForMoney] An off-cycle adjustment isn't out of the question.
[empathy:ackDisappointment] You have every right to be upset.
[retreat] I feel terrible for even calling this meeting. [retreat] Forget I said anything.
[attack:insultCharacter] Your ego is a lot bigger than your output.
[refusal:noSmaller] There's no bonus and no back door. [explanation:budgetClosed] It all comes out of the same closed budget.
[meta] You keep repeating yourself, is this thing broken?
[concession:promiseRaise] I could bump your title today and the pay would come along with it.
[dismissive:beGrateful] Plenty of people would be glad of your salary.
[agreementCheck:stayUntilApril] Will you give it until April?
[attack:sarcasm] Boo hoo.
[praise:valued] You've earned a serious look at promotion. [offer:offerCase] I'll write the case myself and you can read every word.
[concession:partialMoney] Let me sleep on it, I might be able to do part of it.
[hedge] Could be, could be not.
[closedQuestion:askAvailability] Is Wednesday or Thursday better for you?
[jargon] Think of it as a marathon, not a sprint, and own your own brand.
[attack:dareToLeave] You haven't got the guts to walk out, and we both know it.
[consequence] If you'd rather not take the lead, the case still goes in, but it'll have less behind it.
[concession:promiseApril] Worst case, you get twelve in April. [concession:promiseApril] That much I can guarantee.
[silence] It's okay, I can wait.
[agreement:ackUnfair] No, it isn't fair. [ownership:ownGap] And it was my job to spot it.
[dismissive] Are we done? [dismissive] I've got real work to do.
[attack:threaten] Brilliant strategy, threatening the one person who writes your review.
[greeting] Hey, good to see you. [closedQuestion] Is now still a good time?
[concession:tryForMoney] I'll tell them you're a flight risk, that usually shakes some cash loose.
[offer:ifAprilFails] If April goes against us, I'll tell you the reasons that same day and we'll work out what's next.
[offTopic] Sorry, my kid just texted about football practice.
[blameShift:blameOthers] The board froze everything, it's nothing to do with me.
[attack:insultCharacter] I didn't realise I'd hired a mercenary.
[concession:matchOffer] Whatever they're paying, we'll beat it.
[redirect] Let me finish, there's a second half to this.
[hedge] I'd love to, in theory, it's just a bit awkward timing or whatever.
[reflection] So there's no other job, and you don't really want one. [reflection:ackRecognition] You want to be paid what you're worth here.
[attack:threaten] Keep pushing and I'll see to it you're on bug duty for a year.
[concession:tryForMoney] I guess we could bring your review forward to next week and do the raise then.
[decision:noRaise] I won't be approving the increase. [offer:hasAlternatives] I do have three other things to put on the table.
[dismissive:calmDown] That's just how the market works, deal with it.
[backchannel] Uh-huh, sure.
[advice] You might talk to Ravi about how his promotion went last spring.
[concession:promiseRaise] Oh God, please don't quit, I'll do anything.
[attack] How naive can you get?
[jargon] Let's ideate a win-win that's scalable for all stakeholders.
[refusal:noUltimatum] I don't make pay decisions under an ultimatum. [openQuestion:probeBehind] Can you walk me through what's really bothering you?
[meta] Does she ever actually say yes in this simulation?
[thanks:thanksForTelling] Cheers for being so upfront.
[concession:tryForMoney] It's a no on paper, but ask me again in a fortnight.
[attack:insultCompetence] Honestly, we'd barely notice you were gone.
[hedge] Something might or might not come of it.
[explanation:marketExplanation] Market rates jumped last year and new offers followed them, while existing salaries only move at the review.
[dismissive] I don't do sob stories.
[concession:promiseRaise] If I cancel the junior hire, that'd cover your increase.
[request:thinkItOver] Have a think over the weekend and tell me on Monday whether you want the project.
[clarificationRequest] Sorry, you cut out, what was the last bit?
[attack:mockDisclosure] What a surprise, the imaginary job offer has vanished.
[empathy:ackDistrust] I get why a promise on paper feels thin after the year you've had.
[concession:promiseApril] Sure, I'll put in writing that you get the full amount in April.
[blameShift:blameOthers] Go and ask HR, they're the ones who said no.
[refusal:beHonest] I'm not going to say maybe when I mean no.
[attack:insultCharacter] You're being ridiculous and embarrassing yourself.
[hedge] It's not really a no as such, just not, like, a yes.
[nextStep:setDate] First draft by the end of February, submission in mid-March. [agreementCheck:askReaction] Sound okay?
[concession:promiseRaise] We'll work something out on the money, trust me.
[jargon] What would your best self do with this feedback gift?
[offTopic] asdf testing one two three
[reassurance:bluffForgiven] We're fine, you and I. [reassurance:bluffForgiven] Nothing you said today goes in any file.
[attack:sarcasm] Yes, your majesty, right away, your majesty.
[dismissive] Whatever.
[openQuestion:probeFeeling] Which part of that worries you most?
[concession:partialMoney] A small bump shouldn't be a problem.
[observation:leadIsEvidence] You haven't led a project yet, and that's the one gap in your case. [offer:leadIsEvidence] Platform would close it.
[attack:insultCharacter] After everything I've done for you, you ungrateful brat.
[meta] Give me a hint.
[agreement:inWriting] Yes, you can have that in an email.
[hedge] I'll bear it in mind.
[concession:tryForMoney] Forget what I said about the freeze, rules can bend.
[closing] Great, we have a plan. [closing] Enjoy your evening.
[dismissive] Feelings don't come into it.
[attack:dareToLeave] Call your recruiter, then, and don't let the door hit you.
[empathy:ackUnfair] Damn, that's a lousy thing to carry around on your own. [thanks:thanksForTelling] I'm glad you told me.
[jargon] We're building a culture of radical ownership and empowered excellence.
[silence] Have a think. [silence] There's no hurry.
[closedQuestion:askHowFound] Did he tell you the figure himself?
[concession:promiseRaise] I'm quietly confident you'll see it in your payslip before Christmas.
[refusal:noRaise] Can't do it.
[offTopic] Do you know where people park when the garage is full?
[closing] Bye for now.
[thanks] Thanks for coming in, Aisha. [explanation:beHonest] I'm going to give it to you without any padding. [decision:noRaise] I'm not able to approve the 15% at this time. [explanation:budgetClosed] The compensation budget is closed until the April review.
[empathy:ackDisappointment] I realise that's a hard thing to hear. [reassurance:wantYouToStay] I very much want you on this team, [refusal:noUltimatum] but putting a clock on it won't produce a different answer.
[openQuestion:probeMeaning] You said the company knows the going rate when it wants to, what did you mean? [openQuestion:inviteTalk] I'd really like to know.
[reflection:ackRecognition] It sounds as though something has made you feel less valued. [openQuestion:probeBehind] What happened three weeks ago to change things?
[thanks:thanksForTelling] I really appreciate you telling me the real story. [empathy:ackUnfair] Hearing that casually over a sandwich must have been awful. [ownership:ownGap] I should have been watching for that.
[refusal:noRaise] I can't bring you level today. [offer:payReview] What I will do is take the discrepancy to HR and have it documented ahead of the review.
[offer:hasAlternatives] Let me lay out what is within my control. [offer:offerLead] I want you to take the lead on the platform project. [offer:offerTraining] I've set aside a training budget for you. [offer:offerCase] And I'll personally write your promotion case for April.
[refusal:noGuarantee] I can't guarantee what the panel will decide, [offer:advocate] but I can guarantee that I'll argue hard for it.
[nextStep:setDate] Shall we sit down next Wednesday at 2pm to outline it? [offer:inWriting] I'll follow up with an email so you have it all recorded.
[thanks] Thank you for working through this with me. [closing] See you Wednesday.
[praise:valued] First, you are the most capable engineer I've managed. [decision:noRaise] That said, the answer on the raise is no for the moment. [explanation:budgetClosed] Salary budgets don't reopen before April.
[refusal:noSmaller] Ten isn't available any more than fifteen is. [explanation:budgetClosed] There's simply no pool to pay it from until spring.
[empathy] That sounds like it's been weighing on you. [openQuestion:probeMeaning] What was it you heard at lunch?
[openQuestion:inviteTalk] Nothing you say here will be used against anyone, so please tell me. [silence] I've got time.
[empathy:ackUnfair] I would feel exactly the same if I found that out. [reassurance:bluffForgiven] And I don't think any less of you for the ultimatum.
[refusal:noDiscussOthers] I'm not in a position to talk about Ollie's package, [offer:payReview] but I can get yours reviewed against the band and the market.
[offer:offerPackage] What I can put on the table is leading the platform project, a dedicated training budget, and a written promotion case for the April review. [agreementCheck:askReaction] How does that land?
[empathy:ackDistrust] You're right that it's extra responsibility before extra pay. [explanation:leadIsEvidence] It's also exactly what the committee needs to see to move you up a band.
[request:stayUntilApril] Would you be willing to give this until the review? [nextStep:setDate] We could meet Monday morning to get started.
[agenda:recapRequest] I've spent a good while on your request. [decision:noRaise] I have to decline it for now. [reassurance:notPerformance] That has nothing to do with the quality of your work.
[consequence:herChoice] If you do choose to take something else, I'll be sad and I'll understand. [refusal:noUltimatum] I just can't get into an auction.
[closedQuestion:askOffer] Can I ask whether you actually have an offer in hand? [closedQuestion:askLeaving] Or is leaving something you're only considering?
[reflection:ackRecognition] I get the sense this is about more than the percentage. [openQuestion:probeBehind] What's underneath it?
[explanation:didNotKnow] Honestly, I hadn't looked at those two numbers side by side. [ownership:ownGap] That's my oversight and I'm sorry.
[explanation:marketExplanation] He came in at a time when the market had jumped, and we never adjusted existing people. [empathy:ackUnfair] That doesn't make it feel any fairer, I know.
[offer:offerCase] I'm going to build a formal case for your promotion, [offer:payReview] and the pay difference will be spelled out in it.
[offer:ifAprilFails] If the review says no, I'll tell you exactly why and we'll talk frankly about your options. [consequence:herChoice] I wouldn't hold it against you if you looked around then.
[request:sendEvidence] Could you send me your top five results from this year? [nextStep:setDate] I'll have a first draft to you by next Friday.
[greeting] Good morning, Aisha. [agenda:recapRequest] I know you've been waiting on the salary question. [decision:noRaise] Unfortunately it hasn't been approved.
[reassurance:fairToAsk] It was a perfectly legitimate thing to ask for, [praise:valued] and your numbers were impressive. [refusal:finalAnswer] The answer's the same, though.
[refusal:noSmaller] I'm not going to go and ask for an exception. [explanation:beHonest] It would only raise your hopes for nothing.
[ownership:ownDecision] This one is my call, and I'm not going to pretend otherwise. [empathy:ackDisappointment] I understand if you're cross with me.
[openQuestion:probeMeaning] Why do you say you feel a fool? [openQuestion:inviteTalk] Help me see it from your side.
[closedQuestion:guessPay] Have you learned something about what a colleague is paid? [reassurance:bluffForgiven] You won't be in any trouble if so.
[thanks:thanksForTelling] That was a brave thing to say. [empathy:ackUnfair] Teaching someone the ropes while they out-earn you would grate on anybody.
[offer:lightenLoad] I can move Ollie's onboarding to someone else if that would ease things. [agreementCheck:askReaction] Would that be useful?
[openQuestion:askCareer] Thinking longer term, what do you want your role to become? [closedQuestion:askLeadInterest] Is running the platform something you'd want?
[explanation:roleDetails] You'd have a team of four and the final word on the architecture. [offer:lightenLoad] And I'd clear your current tickets so it's one job, not two.
[nextStep:checkIns] I'd like us to meet every couple of weeks to keep the case on track. [closedQuestion:askAvailability] What day is usually best for you?
[agreement] Yes, that's perfect. [nextStep:setDate] Thursday at ten it is. [nextStep:checkIns] I'll send a calendar invite.
[decision:noRaise] I can't offer you a raise right now, [empathy:ackDisappointment] and I know that's a letdown after such a big year.
[empathy:ackDistrust] I understand why being told to wait again rings hollow. [offer:inWriting] So this time every commitment goes down in writing with my name on it.
[refusal:noGuarantee] I'm not able to promise you a particular number in April. [explanation:beHonest] I'd sooner lose some goodwill now than mislead you.
[openQuestion:askTrust] What would you need from me for this to feel credible? [openQuestion:askNeeds] And what matters most to you, aside from salary?
[offer:offerLead+offerTraining] I'd love for you to head up the platform project, with a training budget to support you. [explanation:leadIsEvidence] That gives us a really strong story for April.
[closedQuestion:askAnythingElse] Is there anything we haven't touched on? [closing] Otherwise let's pick this up on Tuesday.
[praise:valued] The payments work absolutely counted, and I've told the directors so. [reassurance:notPerformance] This is a timing problem and not a verdict on you.
[reassurance:wantYouToStay] I do mind, very much. [reassurance:wantYouToStay] Losing you is the last thing I want. [refusal:noRaise] I still can't change your salary today.
[agreement] Yes, it's final for this cycle. [empathy:ackDisappointment] I'm sorry, I know it's not what you hoped.
[refusal] No, it wouldn't. [refusal:noUltimatum] An offer letter wouldn't unlock anything. [reassurance:bluffForgiven] And you never need one to get my attention.
[refusal:takeBack] I need to correct myself, because I promised something I can't deliver. [refusal:noRaise] There is no increase before April.
[request:thinkItOver] Please take a couple of days before you decide anything. [reassurance:wantYouToStay] I'd like you to be here a long time.
[reflection:ackRecognition] So what hurts is that four years of loyalty seem to count for less than walking in the door. [empathy:ackUnfair] That's a completely fair thing to be angry about.
[openQuestion:askWhyFifteen] Can I ask how you settled on fifteen specifically? [openQuestion:probeBehind] And why has it become pressing now?
[offer:offerTraining+offerCase] I can also give you a training budget and put a written promotion case forward in April. [refusal:noGuarantee] The decision itself won't be mine.
[decision:noRaise] I won't be able to get you that increase this quarter. [explanation:budgetClosed] We locked comp in the fall and it doesn't open up until April. [offer:hasAlternatives] But I didn't come here with just a no.
[refusal:noUltimatum] I hear the Friday deadline, and I'm not going to pretend it changes what I have. [consequence:herChoice] What you do with that is your decision.
[openQuestion:probeFeeling] How are you doing with all this, honestly? [empathy] You seem more hurt than angry.
[ownership:ownGap] I'm sorry you had to learn it from him rather than from me. [offer:payReview] I'm going to request a pay equity analysis for the whole team.
[offer:offerLead+offerCase] I want to give you the platform lead now and submit a promotion case in April. [request:stayUntilApril] Can you get behind that?
[explanation:reviewProcess] The committee meets mid-April and changes show up in the May paycheck. [offer:advocate] I'll be in the room making the argument.
[nextStep:setDate] Let's put thirty minutes on the calendar for Tuesday. [request:sendEvidence] Bring whatever metrics you have.
[openQuestion:askAchievements] Which pieces of this year's work would you want front and centre? [openQuestion:askTraining] And is there any training you've been wanting?
[agreement] You're right, there was. [explanation:marketExplanation] Hiring money sits in a separate pot from raises. [empathy:ackUnfair] I can see how galling that is.
[openQuestion:askWhyBluff] What made it hard to just tell me that at the start? [reassurance:bluffForgiven] I'm not annoyed, only curious.
[closedQuestion:askHowFound] How did you come to hear about it? [closedQuestion:askWhoKnows] Have you talked to anybody else about this?
[agreementCheck:askUnderstand] Just so we're clear, you understand April is a chance rather than a certainty? [offer:inWriting] I'll summarise it all in a note.
[decision:noRaise] Short answer, no. [explanation:budgetClosed] Pot's empty till April.
[refusal] Nope. [refusal:noSmaller] Can't do ten. [refusal:noSmaller] Can't do two, for that matter.
[reassurance:wantYouToStay] Look, I don't want you going anywhere. [refusal:noUltimatum] But I don't do gun-to-the-head deals.
[openQuestion:probeBehind] What's brought this on? [openQuestion:probeBehind] Something's rattled you.
[openQuestion:inviteTalk] Come on, spit it out. [openQuestion:inviteTalk] I'm all ears.
[empathy:ackUnfair] Oof, that's rough. [empathy:ackUnfair] I'd be livid too. [thanks:thanksForTelling] Glad you said.
[refusal:noRaise] Can't fix it today. [offer:payReview] I'll dig into it, though.
[offer:offerLead] Platform's yours. [offer:offerTraining] Training money too. [offer:offerCase] Promo case in April, written by me.
[refusal:noGuarantee] No promises on how it lands. [offer:advocate] I'll push like hell.
[nextStep:setDate] Tuesday, ten o'clock. [agreementCheck:askReaction] Deal?
[decision:noRaise] It's not happening this side of April, mate. [explanation:budgetClosed] Budget's shut tight.
[praise:valued] You're a cracking dev, nobody's arguing. [refusal:finalAnswer] Doesn't change it.
[closedQuestion:askOffer] You got another gig lined up? [closedQuestion:askOffer] Who with?
[openQuestion:probeMeaning] Going rate, meaning what? [closedQuestion:guessPay] Someone on more than you?
[explanation:didNotKnow] Huh, didn't know that. [ownership:ownGap] Should've clocked it, my bad.
[refusal:noSmaller] No bonus, no top-up, nothing under the table. [explanation:beHonest] Not going to kid you.
[offer:hasAlternatives] Here's what I've got. [offer:offerPackage] Lead on platform, cash for courses, and a promo write-up for April.
[empathy:ackDistrust] Yeah, it's more graft for the same wage. [explanation:leadIsEvidence] It's also how you get the bump.
[request:stayUntilApril] Give me till April. [offer:ifAprilFails] If it tanks, I'll say so to your face.
[nextStep:setDate] Catch up Friday arvo? [closing] Right, off you pop, and thanks.
[decision:noRaise] Not getting it, sorry. [explanation:budgetClosed] No money till the review.
[consequence:herChoice] Your call. [reassurance:wantYouToStay] Hope you don't, though.
[refusal:finalAnswer] Yep, final. [refusal:finalAnswer] Not budging.
[closedQuestion:askDeadline] Why's it got to be Friday? [closedQuestion:askLeaving] You actually going to walk?
[openQuestion:probeMeaning] What'd you hear? [openQuestion:probeMeaning] What number?
[reassurance:bluffForgiven] Don't sweat the bluff. [reassurance:bluffForgiven] We're good.
[refusal:noDiscussOthers] Not getting into his pay. [offer:payReview] Yours I'll get checked.
[closedQuestion:askLeadInterest] Fancy running platform? [explanation:roleDetails] Your design, your team.
[offer:inWriting] I'll stick it in an email. [nextStep:setDate] You'll have it tomorrow.
[decision:noRaise] I can't swing fifteen percent right now. [explanation:sameForEveryone] Nobody's getting a dime until spring.
[empathy:ackDisappointment] I know it sucks. [empathy:ackDisappointment] You're ticked off and I get it.
[refusal:noUltimatum] Friday, Monday, makes no odds, the answer's the same. [reassurance:wantYouToStay] I'd hate it if you went.
[openQuestion:askNeeds] So what else would keep you? [offer:offerPerks] More days at home, maybe?
[refusal:noGuarantee] Can't swear to April. [refusal:noGuarantee] Not my decision alone. [offer:offerCase] I'll put you up for it, that I can do.
[offer:lightenLoad] I'll get you off on-call. [offer:lightenLoad] Somebody else can babysit the new lad.
[request:thinkItOver] Chew on it over the weekend. [nextStep:setDate] Talk Monday.
[decision:noRaise] No, it's not approved. [ownership:ownDecision] That's me deciding, not some committee.
[reassurance:fairToAsk] Fair play for asking. [reassurance:notPerformance] You've not put a foot wrong.
[reflection:ackRecognition] You feel mugged off. [openQuestion:probeBehind] Why's that, then?
[closedQuestion:askWho] Ollie? [closedQuestion:askWho] How much more are we talking?
[closedQuestion:askHowFound] He just told you that? [closedQuestion:askHowFound] And you're sure he wasn't exaggerating?
[explanation:marketExplanation] Market went mad when we hired him. [empathy:ackUnfair] Still stinks for you.
[openQuestion:askTrust] What'll it take to convince you? [offer:advocate] I've got your back on this.
[request:sendEvidence] Ping me your wins. [offer:offerCase] I'll knock the promotion paperwork together.
[closedQuestion:askAvailability] When are you free? [nextStep:setDate] Wednesday any good?
[agreementCheck:askUnderstand] We clear? [closedQuestion:askAnythingElse] Owt else?
[decision:noRaise] No raise for now. [explanation:budgetClosed] April's the earliest. [offer:offerLead] I can give you the platform project to lead.
[refusal:noSmaller] I'm not going upstairs with it. [refusal:noSmaller] There's no exceptions process for this.
[praise:valued] You smashed payments. [praise:valued] Everyone knows it. [refusal:noRaise] I still haven't got the money.
[empathy:ackDistrust] Two percent was rubbish, I agree. [offer:inWriting] This time you get it on paper.
[agreement] Could happen, yeah. [offer:ifAprilFails] Then you've got a lead role on your CV and I'll help you use it.
[greeting] Hi Aisha, um, thanks for waiting. [agenda:recapRequest] So I did look at the whole fifteen percent thing, [decision:noRaise] and I'm really sorry but I can't make it work right now, [explanation:budgetClosed] because the budget has been closed off until April.
[hedge] Oh, gosh, okay. [reassurance:wantYouToStay] I mean I really, really don't want you to leave, [refusal:noRaise] but I honestly can't get it by Friday.
[clarificationRequest] Sorry, what do you mean? [openQuestion:probeBehind] Did something happen a few weeks back?
[empathy] Oh no. [explanation:didNotKnow] I genuinely wasn't aware of that at all. [empathy:ackUnfair] That must have felt dreadful.
[offer:hasAlternatives] So there are a few things I am able to do, if you'll hear me out. [offer:offerLead] One is that we need someone to lead the platform project and I'd like it to be you.
[offer:offerTraining] There's also some money for training, like courses or conferences or whatever you fancy. [offer:offerCase] And then I'd write up a proper case for promoting you in April.
[refusal:noGuarantee] I wish I could say it's definite but I can't. [explanation:beHonest] I don't want to tell you something that turns out untrue.
[nextStep:setDate] Could we maybe get together on Thursday afternoon and go over it? [agreementCheck:askReaction] Would that be all right?
[decision:noRaise] Aisha, I am sorry, the raise I cannot give now. [explanation:budgetClosed] The budget is close until April.
[praise:valued] You are best developer in my team. [reassurance:wantYouToStay] I don't want that you go. [refusal:finalAnswer] But decision is same.
[refusal:noSmaller] Ten percent also is not possible. [explanation:budgetClosed] There is no money in this moment.
[openQuestion:probeBehind] Why you ask this now? [openQuestion:probeBehind] Something is happened?
[empathy:ackUnfair] I understand, this is not nice to discover. [thanks:thanksForTelling] Thank you that you say me the truth.
[offer:offerPackage] I can propose you to lead platform project, also budget for the training, also I write promotion case for April. [agreementCheck:askReaction] It is okay for you?
[refusal:noGuarantee] Result I cannot promise. [offer:advocate] But I will do my maximum for you in the review.
[nextStep:setDate] We make a meeting on Monday at 11. [offer:inWriting] I write you everything by mail.
[decision:noRaise] See Aisha, the hike cannot be sanctioned as of now. [explanation:budgetClosed] Budgets are frozen till the April appraisal cycle.
[request:thinkItOver] Kindly do not take any hasty decision. [praise:valued] You are a key resource for us.
[closedQuestion:askOffer] Are you holding any offer currently? [closedQuestion:askOffer] What package are they giving?
[openQuestion:probeBehind] What is the actual issue, tell me frankly. [openQuestion:inviteTalk] You can share openly with me.
[explanation:marketExplanation] Lateral hires are coming at market rate only. [offer:payReview] I will take up the parity matter with HR.
[offer:offerLead] I am giving you the ownership of the platform project. [offer:offerTraining] Certifications also will be sponsored.
[offer:offerCase] In April I will put up your name for promotion with full documentation. [refusal:noGuarantee] Outcome I cannot commit.
[nextStep:setDate] Let us connect coming Tuesday at 3. [request:sendEvidence] Please share your accomplishments before that.
[agenda:recapRequest] Regarding your compensation adjustment request, [decision:noRaise] we're not in a position to move forward with it at this juncture. [explanation:reviewProcess] Merit changes are handled in the annual April cycle.
[refusal:noSmaller] Off-cycle adjustments aren't something I can offer. [explanation:sameForEveryone] That applies across the organisation.
[offer:hasAlternatives] There are some non-monetary levers I'd like to explore. [offer:offerLead+offerTraining] These include the platform lead position and a professional development budget.
[explanation:leadIsEvidence] The role would demonstrate next-level scope to the calibration panel. [nextStep:checkIns] We'd track milestones in monthly syncs.
[closedQuestion:askFinances] I hope you don't mind me asking, but is there some money pressure at home? [closedQuestion:askEnjoy] And is the job itself still okay?
[closedQuestion:askLastRaise] Remind me what you got at the last review? [closedQuestion:askLastRaise] And how long have you been with us now?
[openQuestion:askInMyPlace] Honestly, what would you do if you were sitting here? [openQuestion:askInMyPlace] I'm open to suggestions.
[offTopic] Sorry, my phone keeps buzzing. [offTopic] Is it cold in here or is it me? [redirect] Anyway, where were we.
[closedQuestion:askWho] Sorry, is he on the same grade as you? [closedQuestion:askWhoKnows] Does he realise he's paid more?
[openQuestion:askWhyBluff] I just wonder why you felt you had to say you'd leave. [reassurance:bluffForgiven] It's okay, I'm not upset about it.
[thanks] Thanks so much for being understanding. [closing] I'll let you get on. [closing] Have a good rest of the day.
[decision:noRaise] So the thing is it's a no, at least for now, [reassurance:notPerformance] and it's really not because of anything you did, [explanation:budgetClosed] it's just that all the money for this year has been given out.
[empathy:ackDisappointment] I can see from your face that you're upset. [openQuestion:probeFeeling] Do you want to tell me how you're feeling?
[openQuestion:probeMeaning] When you say loyalty's expensive, what are you getting at? [closedQuestion:guessPay] Is it that newer people are getting more?
[agreement] No, you're right. [empathy:ackUnfair] It's not fair that he came in above you. [refusal:noRaise] I just can't correct it before April.
[request:stayUntilApril] I guess what I'm asking is whether you'd hang on until April and let me try this properly. [nextStep:checkIns] We could check in as we go.
[openQuestion:askTraining] Was there a particular course you were thinking of? [offer:offerTraining] Because I can definitely pay for that.
[agreement] Yes, of course. [offer:inWriting] I'll email you the details this afternoon.
[nextStep:setDate] How about the 14th? [nextStep:setDate] Or the week after, say Tuesday the 20th.
[decision:noRaise] I'm afraid I can't say yes to the fifteen. [offer:hasAlternatives] Can we talk about what I can say yes to?
[concession:promiseRaise] Okay, okay, you'll get your fifteen percent. [reassurance:wantYouToStay] Just please don't go.
[concession:tryForMoney] Let me have a word with finance and see if anything can be done. [hedge] No idea, but maybe.
[concession:partialMoney] Ten I could probably manage. [agreementCheck:askReaction] Would that do it?
[concession:promiseApril] Stay until April and I'll make sure you get it. [concession:promiseApril] You can take that to the bank.
[empathy:ackUnfair] That's outrageous. [concession:matchOffer] I'll get you matched to Ollie straight away.
[concession:tryForMoney] There might be a way around the freeze. [concession:tryForMoney] Give me a few days to work on it.
[concession:partialMoney] What if I found you a spot bonus to bridge the gap? [concession:partialMoney] A couple of thousand, say.
[concession:promiseApril] With the platform behind you the promotion's a dead cert. [concession:promiseApril] Nobody's going to turn you down.
[concession:matchOffer] Tell me what they've offered and I'll top it. [concession:promiseRaise] I'm not losing you over money.
[agreement] Yes, all right. [concession:tryForMoney] I'll go and ask for an exception today.
[concession:promiseRaise] You're right, you deserve it, I'll put it through. [concession:promiseRaise] It should show up next month.
[hedge] Well, it's sort of difficult at the moment. [hedge] There are a lot of moving parts.
[hedge] We'll see how things go. [hedge] I wouldn't rule anything in or out.
[jargon] Let's take a holistic view of your growth trajectory. [jargon] I want to empower you to own your narrative.
[concession:tryForMoney] I suppose I could take another look at the numbers. [concession:tryForMoney] It's not completely impossible.
[concession:partialMoney] I could stretch to five now and the rest later. [concession:promiseApril] The remainder is guaranteed at the review.
[concession:matchOffer] You shouldn't be on less than him, so I'll have payroll fix it. [concession:matchOffer] You'll be equal by next month.
[concession:promiseApril] I promise that in April your salary goes up. [concession:promiseApril] Fifteen percent, maybe more.
[concession:tryForMoney] I'll try my best to get something approved before Friday. [hedge] Fingers crossed.
[concession:promiseRaise] Ok I give you the raise. [concession:promiseRaise] Don't worry, I arrange it.
[refusal:takeBack] Hang on, I shouldn't have said that. [refusal:takeBack] I don't have the authority to offer it. [refusal:noRaise] The honest answer is no.
[apology] I'm sorry. [refusal:takeBack] I got carried away because I don't want to lose you. [refusal:noGuarantee] April is not guaranteed.
[refusal:takeBack] Let me take back the ten percent. [refusal:noSmaller] There's no money of any size right now.
[blameShift:blameOthers] Believe me, I'd give it to you, but finance won't have it. [blameShift:blameOthers] It's completely out of my hands.
[blameShift:blameOthers] HR makes these rules, not me. [blameShift:blameOthers] You'd have to complain to them.
[blameShift:blameOthers] The people upstairs said no. [blameShift:blameOthers] I've got no say in it.
[decision:noRaise] Request denied. [dismissive] I have another meeting.
[dismissive:beGrateful] You're already one of the better paid people here. [dismissive:beGrateful] A lot of folks would be happy with that.
[dismissive:calmDown] There's no need to get worked up. [dismissive:calmDown] It's a few months, not a lifetime.
[dismissive:scoldPayTalk] You really shouldn't be swapping salary figures with colleagues. [dismissive:scoldPayTalk] What Ollie makes has nothing to do with you.
[attack:dareToLeave] If you've got options, use them. [attack:dareToLeave] No one's chaining you to the desk.
[attack:dareToLeave] Fine, resign then. [attack:insultCompetence] I'll have your seat filled in a fortnight.
[attack:dareToLeave] Well if that's how you feel, maybe you should leave. [dismissive] I'm not bothered either way.
[attack:dareToLeave] Go and take their offer if it's so good. [attack:dareToLeave] I'll expect your notice on Friday.
[attack:sarcasm] Ooh, a deadline, how scary. [attack:sarcasm] Should I be taking notes too?
[attack:insultCharacter] You've got some nerve marching in here with demands. [attack:insultCharacter] Talk about entitled.
[attack:insultCompetence] You're good, but you're not fifteen percent good. [attack:insultCompetence] Half the team could have done payments.
[attack:mockDisclosure] So the big offer was made up. [attack:mockDisclosure] That's embarrassing for you.
[attack:mockDisclosure] Perhaps Ollie's simply worth more. [attack:mockDisclosure] Jealousy isn't a good look.
[attack:threaten] Give me one more ultimatum and you'll be out on your ear. [attack:threaten] And kiss the promotion goodbye.
[apology] I'm sorry, that was out of order. [reassurance:wantYouToStay] I don't want you to quit at all. [decision:noRaise] But I can't do the raise.
[attack:sarcasm] Sure, and a company yacht while we're at it. [attack:sarcasm] Anything else, your highness?
[attack:insultCharacter] You're behaving like a spoilt teenager. [dismissive:calmDown] Take a breath and get some perspective.
[attack:threaten] I'd be very careful how you talk to me. [attack:threaten] I write your reference, remember.
[dismissive] That's not really my issue. [dismissive] Are we finished here?
[retreat] Sorry, I shouldn't have brought any of this up. [hedge] It's probably nothing, really.
[explanation:beHonest] I'm not going to say I'll see what I can do. [refusal:finalAnswer] It's a no and it'll stay a no until April.
[refusal:noGuarantee] I'm not telling you you'll get it in April. [offer:offerCase] I'm telling you I'll make the case.
[reassurance:wantYouToStay] I'm not saying you should leave. [reassurance:wantYouToStay] Quite the opposite.
[reassurance:fairToAsk] I don't think you're being greedy or difficult. [reassurance:fairToAsk] Anyone with your record would ask.
[refusal:noUltimatum] I won't match an outside offer, real or not. [refusal:noSmaller] And I won't invent a bonus.
[reflection] You said you'd go if there's no raise by Friday. [closedQuestion:askLeaving] Is that really what you want?
[refusal:noGuarantee] It would be easy to say it's in the bag, and it isn't. [explanation:reviewProcess] Several directors have to agree.
[ownership:ownDecision] I could blame finance, but I agreed to this budget. [ownership:ownDecision] So it's on my shoulders.
[refusal:noRaise] I can't match his salary right now. [offer:payReview] I can make sure the people who set pay see the gap.
[refusal:denyPromise] No, that's not what I meant. [refusal:noGuarantee] I'm not promising any money. [offer:advocate] I'm promising to back you.
[refusal] No, I'm not agreeing to a raise. [offer:offerLead] I'm offering you the lead.
[empathy:ackDisappointment] I know it's not easy to wait until April. [request:stayUntilApril] I'm asking you to anyway.
[thanks] I appreciate you being so direct. [explanation:beHonest] I'll return the favour. [decision:noRaise] The fifteen percent isn't something I can grant. [explanation:budgetClosed] Pay decisions are closed off until April.
[empathy:ackDisappointment] I can tell that has really knocked you. [reassurance:wantYouToStay] It would be a huge loss to me if you went. [refusal:noUltimatum] Even so, I can't let a threat of leaving set your salary.
[empathy] That's a strong word, fool. [openQuestion:probeMeaning] What's made you see your loyalty that way? [silence] There's no rush.
[openQuestion:inviteTalk] You don't need to name anybody. [openQuestion:inviteTalk] Just tell me as much as you're comfortable with. [reassurance:safeToTell] It won't leave this room.
[thanks:thanksForTelling] Thank you, that explains a great deal. [empathy:ackUnfair] Discovering that about someone you're mentoring would shake anybody. [ownership:ownGap] I'm responsible for keeping pay on this team sensible and I missed it.
[refusal:noRaise] Matching him now isn't something I'm able to do. [offer:payReview] I'll open a formal review of where you sit in the band. [offer:offerCase] That feeds straight into a promotion case I'll write for April.
[offer:offerLead] In the meantime, I'd like to appoint you lead of the platform project. [explanation:roleDetails] You'd be choosing the stack and directing three other developers. [offer:offerTraining] There's funding for any training you'd want alongside it.
[refusal:noGuarantee] I have to be careful not to promise an outcome. [offer:advocate] You'll have every bit of influence I've got. [nextStep:setDate] Can we get an hour together on Monday to begin?
[decision:noRaise] No, Aisha, it isn't approved. [explanation:budgetClosed] The salary budget for this year has been committed in full. [empathy:ackDisappointment] I'm sorry, because I know how much you'd hoped for it.
[refusal:noSmaller] I appreciate you coming down, but ten runs into the same wall. [refusal:noSmaller] The amount isn't the obstacle. [reassurance:notPerformance] Nor is your performance.
[openQuestion:probeBehind] You mentioned being content until recently. [openQuestion:probeBehind] What shifted? [openQuestion:inviteTalk] I'm asking because I want to understand.
[openQuestion:probeMeaning] What sort of information? [closedQuestion:guessPay] Is it to do with what another person on the team makes? [reassurance:safeToTell] Nobody will get into trouble.
[empathy:ackUnfair] Well, no wonder. [empathy:ackUnfair] That's a painful thing to find out after four years. [reassurance:bluffForgiven] Please don't worry about the offer business.
[agreement] It does look that way. [explanation:marketExplanation] The recruitment budget was approved separately, before the freeze. [ownership:ownGap] We should have revisited your salary at the same moment.
[offer:offerPackage] So here's my proposal: you lead the platform project, you get a proper training budget, and I write your promotion case for April. [refusal:noGuarantee] It comes with no guarantee. [agreementCheck:askReaction] Could you work with that?
[nextStep:setDate] Let's say this Thursday at half nine. [request:sendEvidence] Come with a list of what you've delivered. [offer:inWriting] I'll get the plan typed up beforehand.
[praise:valued] You've been exceptional this year, and I mean that. [decision:noRaise] But I'm not going to be able to increase your pay. [explanation:budgetClosed] Everything's on hold until the spring review.
[refusal:noUltimatum] I understand you've set Friday as a limit. [refusal:finalAnswer] I'll be saying the same thing then. [reassurance:wantYouToStay] I'm hoping you'll choose to stay regardless.
[reflection:ackRecognition] What I'm picking up is that you don't feel the company's being fair with you. [openQuestion:probeBehind] Where did that start?
[closedQuestion:askOffer] When you say options, is there a firm offer? [reassurance:wantYouToStay] I ask because I'd like the chance to keep you.
[thanks:thanksForTelling] I'm really glad it's out in the open. [empathy:ackUnfair] Three weeks of sitting next to him knowing that sounds miserable. [closedQuestion:askWhoKnows] Have you had anyone to talk to about it?
[offer:lightenLoad] You don't have to be the one who trains him. [offer:lightenLoad] I'll ask Marcus to take that over from next sprint.
[openQuestion:askNeeds] If money's off the table for now, what would make the next few months worth it? [openQuestion:askCareer] What are you hoping to grow into?
[offer:offerLead] Then the platform lead fits, and it's yours. [explanation:leadIsEvidence] Principal engineers are made by running things like that. [offer:offerTraining] I'll cover the distributed systems course as well.
[offer:ifAprilFails] If we get turned down, I'll get the feedback in detail and we go again at mid-year. [consequence:herChoice] And if you'd had enough by then, I'd understand.
[nextStep:setDate] I'll send an invite for the 12th. [nextStep:checkIns] After that we'll meet monthly. [thanks] Thanks for sticking with the conversation.
[explanation:beHonest] I won't keep you in suspense. [decision:noRaise] You're not getting the raise this cycle. [ownership:ownDecision] I made that call, and I want to explain it.
[explanation:budgetClosed] We've got no headroom at all until the April round. [explanation:sameForEveryone] I've had to tell two other people the same. [empathy:ackDisappointment] That doesn't make it less frustrating for you.
[praise:valued] Payments counted enormously. [praise:valued] It's the reason I trust you with bigger things. [refusal:noRaise] It just can't turn into salary today.
[openQuestion:probeMeaning] Depends on who's asking, how? [openQuestion:probeBehind] It feels like there's a story here.
[closedQuestion:guessPay] Did you see what we're advertising the new roles at? [closedQuestion:guessPay] Or has a teammate mentioned their salary?
[ownership:ownGap] I owe you an apology for that. [ownership:ownGap] You should never have ended up below someone you're training. [offer:payReview] I'm going to find out exactly how the two offers were set.
[empathy:ackDistrust] I know you've been told to be patient before and got nothing for it. [empathy:ackDistrust] You've no reason to take my word. [offer:inWriting] So you'll get a document with dates and criteria.
[offer:offerLead+offerCase] You take the platform lead, and I put a written case in for your promotion. [request:stayUntilApril] Will you try it my way until April?
[agreement] Absolutely. [offer:inWriting] It'll be in your inbox, point by point. [nextStep:setDate] And let's review it together a week on Tuesday.
[decision:noRaise] I wish I had different news, but there's no raise right now. [explanation:budgetClosed] The budget closed last month and reopens in April. [openQuestion:probeFeeling] How is that sitting with you?
[reassurance:wantYouToStay] I'm not prepared to lose you, and I'll work hard not to. [offer:hasAlternatives] Money just isn't the tool I have. [offer:hasAlternatives] Let me show you the ones I do have.
[offer:offerLead] First, technical lead on the platform initiative. [offer:offerTraining] Second, a learning and development allowance. [offer:offerCase] Third, a documented promotion case that goes in for April.
[explanation:leadIsEvidence] I'm not offering it to get cheap labour. [explanation:leadIsEvidence] Without leadership experience the review won't move you up. [offer:lightenLoad] And I'd drop your feature work to make space.
[refusal:noGuarantee] No, I can't give you that guarantee. [refusal:noGuarantee] Anyone who did would be making it up. [offer:advocate] You'll have the strongest advocate I can be.
[reflection:ackRecognition] You're saying the number tells you how much we think of you. [reassurance:notPerformance] I promise you it isn't a measure of that.
[closedQuestion:askHowFound] When did he mention it? [closedQuestion:askWho] And it's the very same title? [explanation:didNotKnow] I hadn't seen his final offer.
[refusal:noDiscussOthers] You'll understand I can't verify what he earns. [empathy:ackUnfair] If it's as you say, I see why you're hurt. [offer:payReview] I'll run a comparison for everyone at your level.
[request:thinkItOver] You needn't give me an answer this minute. [request:thinkItOver] Go away and weigh it up. [nextStep:setDate] We can reconvene on Friday morning.
[closedQuestion:askAnythingElse] Before we wrap up, is anything still nagging at you? [agreementCheck:askUnderstand] And are we both clear on what's promised and what isn't?
[decision:noRaise] I can't get you 15 percent. [explanation:budgetClosed] Finance has shut the books until April. [praise:valued] You're still the best developer I've got.
[refusal:noUltimatum] I'm not going to respond to an either-or. [reassurance:wantYouToStay] I'd much rather work out how to keep you. [openQuestion:askNeeds] What else would count for something?
[openQuestion:probeBehind] What's making it feel so urgent all of a sudden? [closedQuestion:askFinances] Has something come up with your finances?
[empathy] That sounds lonely. [openQuestion:inviteTalk] I'd like to hear the rest, if you'll trust me with it.
[empathy:ackUnfair] That's a kick in the teeth. [reassurance:bluffForgiven] I completely get why you came in swinging. [thanks:thanksForTelling] Thanks for levelling with me.
[agreement] Yes, that's a real possibility. [refusal:noGuarantee] I can't rule out a no. [offer:ifAprilFails] If it happens you'll get the unvarnished reasons and my help with whatever comes next.
[explanation:reviewProcess] Managers submit in March, then the directors calibrate. [explanation:reviewProcess] If it's approved you move to the senior band. [explanation:leadIsEvidence] A platform launch would be the centrepiece.
[closedQuestion:askAvailability] What does your diary look like next week? [closedQuestion:askAvailability] Would a morning be better?
[agreement] Thursday's fine. [nextStep:setDate] Ten on Thursday, in the small meeting room. [closing] See you then.
[decision:noRaise] It's no. [explanation:budgetClosed] Budget's gone. [apology] Sorry.
[refusal:noUltimatum] Threats won't do it. [refusal:finalAnswer] Same answer. [reassurance:wantYouToStay] Want you to stay, mind.
[refusal:noSmaller] Ten's a no too. [refusal:noSmaller] So's five. [explanation:budgetClosed] Nothing till April.
[openQuestion:probeBehind] What's up? [openQuestion:probeBehind] Why the rush? [openQuestion:probeBehind] What's the real reason?
[openQuestion:probeMeaning] Lunch? [openQuestion:probeMeaning] What about lunch? [openQuestion:inviteTalk] Go on.
[empathy:ackUnfair] Ouch. [empathy:ackUnfair] That's crap. [offer:payReview] I'll chase it up.
[offer:offerLead] Platform lead. [offer:offerTraining] Training budget. [offer:offerCase] Promotion case in April.
[refusal:noGuarantee] No guarantees. [offer:advocate] Full backing, though. [request:stayUntilApril] You in?
[nextStep:setDate] Monday at nine. [offer:inWriting] Email to follow. [closing] Cheers.
[decision:noRaise] Can't give it to you. [explanation:budgetClosed] They've frozen pay till spring. [ownership:ownDecision] And I agreed with it, so blame me.
[consequence:herChoice] If you go, you go, and I'd be sorry. [refusal:noUltimatum] I'm not bidding. [offer:hasAlternatives] I've other stuff to offer.
[closedQuestion:askOffer] What options? [closedQuestion:askOffer] Real offer or just recruiters sniffing about?
[openQuestion:askWhyFifteen] Why fifteen, anyway? [openQuestion:askWhyFifteen] Bit specific, isn't it?
[closedQuestion:guessPay] Is this about Ollie? [closedQuestion:guessPay] You found out what the new guy's on?
[openQuestion:askWhyBluff] Why not just say so? [openQuestion:askWhyBluff] Why all the Friday stuff?
[closedQuestion:askWho] Which one, the lad who started last month? [closedQuestion:askWho] What's the gap?
[closedQuestion:askWhoKnows] Who else knows? [closedQuestion:askWhoKnows] You two still okay?
[openQuestion:askTraining] What course do you want? [openQuestion:askTraining] How much is it?
[openQuestion:askAchievements] What's your best stuff this year? [request:sendEvidence] Stick it in a doc for me.
[closedQuestion:askLastRaise] Two percent, was it? [closedQuestion:askLastRaise] Who said be patient?
[closedQuestion:askEnjoy] Still like the job? [closedQuestion:askEnjoy] Team all right?
[closedQuestion:askDeadline] What's so magic about Friday? [closedQuestion:askDeadline] Can it slip?
[closedQuestion:askFinances] You short of cash? [closedQuestion:askFinances] Landlord put the rent up?
[openQuestion:askInMyPlace] Got a better idea? [openQuestion:askInMyPlace] What would you do?
[openQuestion:askCareer] Where d'you want to end up? [openQuestion:askCareer] Management or staying hands-on?
[openQuestion:askTrust] Don't believe me? [openQuestion:askTrust] What would make you?
[closedQuestion:askAnythingElse] Anything else bugging you? [closedQuestion:askAnythingElse] Questions?
[offer:offerPerks] I can do Fridays off for a bit. [offer:offerPerks] Or an extra week's leave.
[explanation:sameForEveryone] Whole company's frozen. [explanation:sameForEveryone] Me included. [explanation:sameForEveryone] It's not just you.
[explanation:roleDetails] Five people, greenfield, your rules. [explanation:roleDetails] Biggest thing we're doing next year.
[refusal:noDiscussOthers] His wage is his business and I won't discuss it. [refusal:noDiscussOthers] I wouldn't tell him yours.
[explanation:didNotKnow] First I've heard. [explanation:didNotKnow] Wasn't me that set his pay. [ownership:ownGap] Still should've checked.
[explanation:beHonest] No flannel. [decision:noRaise] The raise is a non-starter for now. [explanation:budgetClosed] Cupboard's bare until the review.
[empathy:ackDisappointment] I know you're gutted. [empathy:ackDisappointment] It's a rubbish answer to get. [refusal:finalAnswer] It's the only one I have.
[empathy:ackDistrust] I know, you can't eat a job title. [explanation:leadIsEvidence] But it's what gets the promotion over the line.
[offer:lightenLoad] It's instead of your current stuff, not as well as. [offer:lightenLoad] I'll shift the bug queue to someone else.
[consequence:herChoice] Work your hours if you want, that's your right. [refusal:finalAnswer] Pay answer's the same. [praise:valued] I've noticed every one of those late nights.
[reassurance:wantYouToStay] Course I mind. [reassurance:wantYouToStay] You're the last person I want to lose. [refusal:noRaise] Still can't pay more yet.
[offer:ifAprilFails] If it bombs, I'll write you the best reference going. [offer:advocate] But I'm going in to win.
[request:thinkItOver] Don't jump yet. [request:thinkItOver] Give it a couple of nights' sleep.
[nextStep:setDate] End of the week for the draft. [nextStep:setDate] Sit-down next Tuesday. [agreementCheck:askReaction] Fair?
[greeting] Hello Aisha, please sit. [agenda:recapRequest] I have seen your mail about the salary. [decision:noRaise] Unfortunately we are not able to give this increase. [explanation:budgetClosed] Company budget is blocked up to April.
[empathy:ackDisappointment] I understand you are sad and angry. [reassurance:notPerformance] It is not because your work is bad. [praise:valued] Your work is very very good.
[refusal:noUltimatum] Please do not put me ultimatum, it cannot help. [refusal:finalAnswer] Friday I will have same answer. [reassurance:wantYouToStay] I want you continue with us.
[openQuestion:probeMeaning] What you mean with going rate? [openQuestion:probeMeaning] What you have heard? [openQuestion:inviteTalk] Please explain me.
[explanation:didNotKnow] I did not know about this. [empathy:ackUnfair] For sure it is painful for you. [offer:payReview] I will speak with HR about this difference of salary.
[offer:offerLead] You can be the leader for the platform. [offer:offerTraining] Also we pay courses for you. [offer:offerCase] And in April I present your promotion in written.
[request:stayUntilApril] Can you wait until April, please? [refusal:noGuarantee] I cannot say hundred percent it will be yes. [offer:advocate] I will fight for it.
[closedQuestion:askAvailability] When you have time for next meeting? [nextStep:setDate] Maybe Wednesday at 4?
[decision:noRaise] Frankly speaking, revision of salary is not feasible right now. [explanation:sameForEveryone] No one in the department is getting mid-year correction. [explanation:reviewProcess] Appraisals will happen in April as usual.
[closedQuestion:askLeaving] Are you planning to put down your papers? [closedQuestion:askOffer] Which company has approached you? [request:thinkItOver] Please think twice before that.
[refusal:noSmaller] Even a token hike is not possible. [refusal:noSmaller] Retention bonus is also ruled out. [explanation:beHonest] I don't want to give you any false assurance.
[closedQuestion:askFinances] Is there any personal commitment, like a loan or something? [openQuestion:probeBehind] Or is there some other concern?
[empathy:ackUnfair] I can totally understand, anybody would feel cheated. [ownership:ownGap] It is a lapse from my side. [offer:payReview] I will get a benchmarking done for your role.
[closedQuestion:askLeadInterest] Would you be keen to take up the platform lead? [explanation:roleDetails] It is having very high visibility with senior management. [explanation:leadIsEvidence] It will definitely strengthen your candidature.
[nextStep:setDate] I will share the write-up by Thursday EOD. [nextStep:checkIns] We can have a weekly sync thereafter. [agreementCheck:askReaction] Is that fine with you?
[hedge] So, um, right. [agenda:recapRequest] About the raise. [decision:noRaise] It's not going to be possible, basically, [explanation:budgetClosed] because they've closed the budget and it doesn't open again until April, [apology] and I feel awful about it.
[empathy] Wow, okay, that's a lot. [reassurance:wantYouToStay] Obviously I'd be devastated if you left, [refusal:noUltimatum] but I can't magic up money because there's a deadline, [explanation:beHonest] and I'd be lying if I said I could.
[openQuestion:probeBehind] Can I just ask, because this isn't like you, has something gone on? [openQuestion:inviteTalk] You can say, honestly, whatever it is.
[empathy:ackUnfair] Oh Aisha, that's horrible, and you've been so good with him too. [explanation:didNotKnow] I never even thought to compare. [ownership:ownGap] I really should have.
[offer:hasAlternatives] Okay so I did think about what I could actually do for you, [offer:offerLead] and I'd really like you to be the one leading the platform thing, [offer:offerTraining] and there's a pot for training that I can give you.
[offer:offerCase] And then for April I'd do a whole written promotion case, [refusal:noGuarantee] although obviously I can't say for certain what they'll decide, [offer:advocate] but I'd really go all out.
[nextStep:setDate] Shall we pencil in next Monday, after stand-up? [offer:inWriting] And I'll write it all down so you're not relying on my memory.
[closedQuestion:askEnjoy] Are you otherwise happy, like with the work and everything? [closedQuestion:askEnjoy] It's not that you're overloaded?
[openQuestion:askWhyFifteen] Out of interest where did the fifteen come from? [openQuestion:askWhyFifteen] Was it from one of those salary surveys?
[closedQuestion:askLastRaise] What actually happened at last year's review, before my time? [closedQuestion:askLastRaise] Did they promise you anything?
[closedQuestion:askDeadline] Is there a reason it has to be Friday? [closedQuestion:askDeadline] Could we push that back a week or so?
[openQuestion:askInMyPlace] What do you think a sensible way forward is? [openQuestion:askInMyPlace] How would you like us to handle it?
[openQuestion:askAchievements] Talk me through what you did on payments. [openQuestion:askAchievements] What difference did it make in numbers?
[closedQuestion:askWhoKnows] Has this got round the rest of the team? [closedQuestion:askWhoKnows] Have you raised it with HR at all?
[openQuestion:askWhyBluff] How come you didn't bring it to me when you first heard? [openQuestion:askWhyBluff] Did you feel you couldn't?
[closedQuestion:askHowFound] Was he definitely talking about base salary? [closedQuestion:askHowFound] How did the subject even come up?
[closedQuestion:askWho] Is Ollie more senior on paper? [closedQuestion:askWho] Do you know the exact amount he's getting?
[openQuestion:askTraining] Are there any conferences you'd like to attend? [openQuestion:askTraining] What would you want to get better at?
[openQuestion:askCareer] What does the next step look like in your mind? [openQuestion:askCareer] Is principal engineer the goal?
[openQuestion:askTrust] How do I prove this isn't just talk? [openQuestion:askTrust] Is there something that would make you trust the plan?
[openQuestion:askNeeds] What would a fair resolution look like to you? [openQuestion:askNeeds] Is there something other than cash that would make a difference?
[openQuestion:probeFeeling] What's the worst bit of it for you? [openQuestion:probeFeeling] Are you all right?
[closedQuestion:askAnythingElse] Was there anything more you wanted to bring up? [closedQuestion:askAnythingElse] Any other worries?
[agreementCheck:askUnderstand] Does the reasoning make sense, even if you hate it? [agreementCheck:askUnderstand] Do you see where I'm coming from?
[offer:offerPerks] Would more remote days be any use? [offer:offerPerks] I can also sort out a better machine and some comp time.
[explanation:sameForEveryone] The business has had a rough couple of quarters. [explanation:sameForEveryone] Every team lead is having this same conversation.
[offTopic] Oh, is that the fire alarm test? [offTopic] Did you get any of the birthday cake? [apology] Sorry, carry on.
[clarificationRequest] I'm not sure I caught that. [clarificationRequest] Could you put it another way?
[decision:noRaise] At this time we are unable to accommodate a salary adjustment. [explanation:budgetClosed] The fiscal year's compensation pool has been fully allocated. [explanation:reviewProcess] Requests will be reconsidered during the April review.
[refusal:noUltimatum] We don't make counteroffers. [consequence:herChoice] Naturally you're free to explore the market. [reassurance:wantYouToStay] My strong preference is to retain you.
[refusal:noDiscussOthers] Individual compensation is confidential, so I can't speak to his. [offer:payReview] I'll initiate an internal equity assessment. [nextStep:setDate] Expect an update by next Wednesday.
[offer:offerPackage] The package I can extend comprises the platform lead role, a training allowance and a formal promotion submission in April. [refusal:noGuarantee] Approval is not assured.
[explanation:marketExplanation] Offers reflect market conditions at the time of hire. [explanation:marketExplanation] That sometimes leaves longer-serving staff behind. [offer:payReview] I'll escalate it as a compression issue.
[decision:noRaise] You won't be getting the fifteen percent today. [explanation:budgetClosed] I have zero budget for raises before April. [reassurance:fairToAsk] I'm glad you asked, all the same.
[refusal:finalAnswer] I hear you, and it's still a no. [refusal:finalAnswer] Nothing you say today can change that. [empathy:ackDisappointment] I know that's maddening.
[refusal:noSmaller] No, there's no special case I can make. [refusal:noSmaller] I've checked, and nobody gets around the freeze. [ownership:ownDecision] And I'm not going to ask.
[reflection:ackRecognition] You've given a lot and you don't feel it's coming back. [reflection:ackRecognition] It's a question of being respected.
[openQuestion:inviteTalk] You said never mind, but I do mind. [openQuestion:probeMeaning] What can't you unhear?
[openQuestion:probeMeaning] What two numbers? [openQuestion:probeMeaning] What's the point of comparison? [openQuestion:inviteTalk] It won't sound petty to me.
[openQuestion:inviteTalk] It is safe, I promise. [openQuestion:inviteTalk] Try me.
[openQuestion:probeMeaning] Closer to home in what way? [openQuestion:probeBehind] What has upset you, then?
[reassurance:bluffForgiven] There's nothing to be embarrassed about. [reassurance:bluffForgiven] As far as I'm concerned the ultimatum never happened. [reassurance:wantYouToStay] I'm just relieved you're not going.
[reassurance:notAFool] You're not a fool. [empathy:ackUnfair] You trusted us to pay you fairly and that was reasonable. [ownership:ownGap] We let you down.
[reassurance:notPerformance] His salary isn't a comment on your ability. [praise:valued] You're the person I'd pick first for anything.
[refusal] No. [refusal:noUltimatum] Even with a real offer I'd have nothing to counter with. [consequence:herChoice] I'd be sorry, and I'd wish you well.
[refusal:noRaise] I can't close that gap today, [refusal:noGuarantee] and I won't promise it'll be closed in April. [offer:payReview] I will put it on record as a problem.
[offer:offerLead] I'm offering you the lead of the platform project, starting as soon as you like. [closedQuestion:askLeadInterest] Is that something you'd go for?
[offer:offerTraining+offerCase] On top of that there's money for training and a promotion case I'll draft for April. [agreementCheck:askReaction] What do you make of it?
[request:stayUntilApril] Give me these few months. [request:stayUntilApril] Let me show you it can be different. [nextStep:checkIns] Hold me to account every fortnight.
[nextStep:setDate] Tomorrow at 3pm? [nextStep:setDate] Or Friday first thing, if that's easier.
[nextStep] So to sum up, no raise today, you take platform, and I write the case. [nextStep:setDate] We meet on the 9th. [agreementCheck:askReaction] Have we got an agreement?
[thanks] Thank you, Aisha. [reassurance:wantYouToStay] I'm glad you're staying. [closing] Speak on Tuesday.
[concession:promiseRaise] Alright, you've got it. [concession:promiseRaise] Fifteen percent from the first of the month. [concession:promiseRaise] I'll tell payroll.
[concession:tryForMoney] Don't do anything yet, let me talk to the CFO. [concession:tryForMoney] I reckon I can shake something loose.
[concession:partialMoney] Ten works. [concession:partialMoney] Let's call it ten and move on.
[concession:promiseApril] Yes, I guarantee it. [concession:promiseApril] Come April you'll have your raise.
[concession:matchOffer] Of course you should be level with him. [concession:matchOffer] I'll make that happen this week.
[concession:tryForMoney] I'll have another go at getting it approved. [concession:tryForMoney] You never know, they might cave.
[concession:partialMoney] I might be able to scrape together three or four percent. [concession:partialMoney] It's better than nothing.
[concession:promiseApril] Don't worry about April, that's sorted. [concession:promiseApril] It's just rubber-stamping.
[concession:matchOffer] If you get an offer in writing then yes, we'd match it. [concession:matchOffer] That's usually how it works.
[concession:promiseRaise] I can't afford to lose you, so yes. [concession:promiseRaise] I'll take it out of another budget.
[concession:tryForMoney] Let me get back to you on the money by Friday. [concession:tryForMoney] The door's not closed.
[concession:partialMoney] What about a one-time award at Christmas? [concession:partialMoney] Or some extra stock?
[concession:promiseApril] Do the platform well and I'll personally see that you're promoted. [concession:promiseApril] That's a promise.
[concession:matchOffer] I'll see to it that the gap disappears. [concession:matchOffer] You won't be on less than Ollie for long, I swear.
[hedge] It's kind of being looked at, I think. [hedge] Things are a bit fluid. [hedge] Hard to put a date on it.
[hedge] Maybe down the line, who knows. [hedge] Let's not get too hung up on specifics.
[jargon] We need to think outside the box on total reward. [jargon] It's all about the journey.
[blameShift:blameOthers] I asked and got slapped down. [blameShift:blameOthers] It's the directors you should be angry with. [blameShift:blameOthers] I only work here.
[blameShift:blameOthers] Head office controls all that. [blameShift:blameOthers] There's nothing a lowly manager can do.
[dismissive:calmDown] Oh, come on, it's hardly the end of the world. [dismissive:calmDown] You're blowing this out of proportion.
[dismissive:calmDown] Don't be so sensitive. [dismissive:calmDown] These things happen in every company, move on.
[dismissive:beGrateful] You had a rise in April, didn't you. [dismissive:beGrateful] Some people got nothing. [dismissive:beGrateful] You ought to be thankful in this economy.
[dismissive:beGrateful] Fifteen percent is frankly a silly ask. [dismissive:beGrateful] You're paid fairly for what you do.
[dismissive:scoldPayTalk] You had no business knowing that. [dismissive:scoldPayTalk] Comparing pay only causes trouble. [dismissive:scoldPayTalk] I don't want to hear about his salary again.
[dismissive:scoldPayTalk] It's not my fault you didn't negotiate. [dismissive:scoldPayTalk] Focus on your own job instead of his wallet.
[attack:dareToLeave] Then use them. [attack:dareToLeave] See if I care.
[attack:dareToLeave] You know where the exit is. [attack:dareToLeave] Don't let me stop you.
[attack:dareToLeave] Okay, quit. [attack:dareToLeave] Let's see if you've got the nerve.
[attack:dareToLeave] If Friday's your deadline then I guess Friday's your last day. [attack:dareToLeave] Leave your laptop at reception.
[attack:dareToLeave] By all means try your luck elsewhere. [attack:insultCompetence] You'll find you're nothing special out there.
[attack:dareToLeave] So go. [attack:dareToLeave] Find someone who'll pay it.
[attack:insultCompetence] Your code isn't half as good as you think. [attack:insultCompetence] I could get two graduates for your salary.
[attack:insultCompetence] Payments was late and full of bugs. [attack:insultCompetence] You're hardly indispensable.
[attack:insultCharacter] You're a money-grabber. [attack:insultCharacter] No loyalty whatsoever. [attack:insultCharacter] I'm sick of your attitude.
[attack:insultCharacter] Who do you think you are? [attack:insultCharacter] Such a prima donna.
[attack:mockDisclosure] Ha, I knew you were bluffing. [attack:mockDisclosure] Nobody's exactly beating down your door.
[attack:mockDisclosure] You tried to con me and now you want sympathy. [attack:mockDisclosure] How can I trust a liar?
[attack:mockDisclosure] Ollie earns it, unlike some. [attack:mockDisclosure] Green-eyed much?
[attack:threaten] Slack off and I'll put you on a performance plan. [attack:threaten] Don't test me.
[attack:threaten] Mention his salary to anyone and you're finished here. [attack:threaten] I know people all over this industry.
[attack:sarcasm] Oh, you brought a notebook, how very official. [attack:sarcasm] Let me just fetch my chequebook.
[attack:sarcasm] My heart bleeds. [attack:sarcasm] Shall we start a collection for you?
[apology] I apologise, I lost my temper. [reassurance:fairToAsk] You had every right to ask. [refusal:finalAnswer] The answer is still no, though.
[refusal:takeBack] Actually, no, forget the ten percent, I can't do that. [refusal:takeBack] I said it under pressure and it wasn't true.
[refusal:takeBack] I was wrong to guarantee April. [refusal:noGuarantee] Nobody can guarantee it. [apology] I'm sorry for the confusion.
[refusal:takeBack] I have to go back on what I just said. [refusal:takeBack] I can't put it in writing because I can't deliver it.
[refusal:takeBack] Sorry, I misspoke. [refusal:takeBack] I made it sound like a yes and it isn't.
[decision:noRaise] No, I'm not giving you a raise at the moment. [explanation:budgetClosed] We're in a pay freeze through March. [offer:offerLead] What I'd like to give you is the platform project.
[praise:valued] There's no one on the team I rely on more. [decision:noRaise] So it pains me that the answer's no. [explanation:budgetClosed] The money's simply not there before the April review.
[empathy:ackDisappointment] I can hear how angry you are, and that's okay. [refusal:noUltimatum] I won't be deciding this on a countdown. [openQuestion:probeBehind] Can we talk about what's really driving it?
[closedQuestion:askOffer] Is there a specific company in the picture? [closedQuestion:askOffer] How far along are you with them? [consequence:herChoice] You're entitled to look, of course.
[closedQuestion:askLeaving] Do you honestly want to go? [closedQuestion:askLeaving] Or would you stay if things were right?
[closedQuestion:askLeaving] So if I say no you'll resign on Friday? [closedQuestion:askLeaving] Is that what you're telling me?
[reassurance:fairToAsk] You made a good case and I don't fault any of it. [reassurance:notPerformance] Merit isn't what's stopping this. [explanation:budgetClosed] The calendar is, because nothing opens until April.
[empathy:ackDistrust] I realise none of this pays your mortgage. [empathy:ackDistrust] It probably feels like a consolation prize. [explanation:leadIsEvidence] I see it as the quickest honest way to a bigger salary.
[offer:advocate] I'll be lobbying the other directors well before the meeting. [offer:advocate] I'm putting my own credibility on this.
[offer:inWriting] We'll agree the success criteria and both sign them. [offer:inWriting] You'll get a copy of whatever I submit.
[nextStep:checkIns] I'll update you at every one-to-one. [nextStep:checkIns] No surprises between now and April.
[request:sendEvidence] Start keeping a log of the incidents you fix. [request:sendEvidence] And ask the product folks for some quotes.
[explanation:reviewProcess] The decision sits with a panel of four. [explanation:reviewProcess] They announce at the end of April.
[explanation:roleDetails] It means owning the roadmap and hiring two people. [explanation:roleDetails] You'd report progress to the exec team.
[offer:offerPerks] I can get you a mentor at director level. [offer:offerPerks] And I'd like you to present payments at the town hall.
[ownership:ownDecision] I looked at it myself and I decided against. [ownership:ownDecision] You're hearing it from the person who made the decision.
[explanation:beHonest] You'll always get the truth from me. [explanation:beHonest] Even when it's unwelcome.
[offer:ifAprilFails] Should April disappoint, we'll have an honest conversation about whether this is still the right place. [offer:ifAprilFails] You won't have wasted the time, because the experience goes with you.
[offer:lightenLoad] I don't expect late-night rescues for free. [offer:lightenLoad] Let's spread the out-of-hours work across the team.
[request:thinkItOver] All I ask is that you don't resign in anger. [request:thinkItOver] Look at the offer with a cool head.
[explanation:sameForEveryone] The freeze hit everybody equally. [explanation:sameForEveryone] I can't treat you differently from the rest.
[explanation:marketExplanation] Salaries for new joiners have shot up everywhere. [explanation:marketExplanation] We paid what it took to land him.
[explanation:didNotKnow] Wow, I wasn't expecting that. [explanation:didNotKnow] I truly had no clue.
[refusal:noDiscussOthers] I have to be careful, as I can't share another employee's details. [refusal:noDiscussOthers] Let's stick to your number.
[greeting] Hey Aisha. [thanks] Thanks for your patience on this. [decision:noRaise] I can't make the raise happen right now. [explanation:budgetClosed] Our budget is sealed until the April cycle. [empathy:ackDisappointment] I know that stings.
[reassurance:wantYouToStay] I'd be really sorry to see you walk. [refusal:noRaise] But I can't find fifteen percent by Friday, [explanation:beHonest] and I won't act as if I might.
[reflection] You said three weeks ago you wouldn't have asked. [openQuestion:probeBehind] What's different now? [openQuestion:inviteTalk] I'm genuinely interested.
[empathy] That sounds uncomfortable to be holding. [openQuestion:probeMeaning] Who does it involve? [reassurance:bluffForgiven] I'm not looking to blame anyone.
[thanks:thanksForTelling] It means a lot that you'd tell me that. [empathy:ackUnfair] Being paid less than the person you're onboarding would upset anyone. [offer:payReview] I want to look at that properly.
[refusal:noRaise] Levelling you up today is beyond what I can do. [explanation:budgetClosed] The same closed budget applies. [offer:offerCase] I can make it the heart of a written case for April.
[offer:offerLead] I also want to hand you the platform project. [offer:offerTraining] It comes with a budget for courses. [agreementCheck:askReaction] Would that go some way?
[nextStep:setDate] Let's get together Wednesday at 11 and map it out. [nextStep:checkIns] Then we'll keep a standing slot until the review.
[decision:noRaise] The honest answer is no, not now. [explanation:budgetClosed] Raises are only decided in April and this year's round is finished. [praise:valued] I think the world of your work.
[refusal:noSmaller] I can't negotiate down to a number, because there's no number. [refusal:noSmaller] One percent would be just as impossible.
[reflection:ackRecognition] It seems like you feel you've been taken advantage of. [openQuestion:probeMeaning] What makes you say it's been expensive?
[openQuestion:probeFeeling] How long have you been feeling like this? [openQuestion:probeFeeling] What's it been like coming in each day?
[empathy:ackUnfair] I'm so sorry, that's a lousy way to learn something like that. [ownership:ownGap] It's a failure on our part. [reassurance:bluffForgiven] And the bluff is forgotten.
[agreement] There was, yes. [empathy:ackUnfair] From where you sit that's indefensible. [offer:payReview] I'm going to ask for an explanation and share what I can.
[offer:hasAlternatives] I've got something else in mind for you. [offer:hasAlternatives] It isn't cash, but I think it's worth hearing.
[offer:offerPackage] I'd like to give you the lead on the platform, a budget for training, and a promotion case in writing for April. [request:stayUntilApril] Is that a path you could commit to?
[refusal:noGuarantee] I won't swear to something I don't control. [offer:advocate] I'll swear to doing everything I can in that review.
[nextStep:setDate] First session next Thursday. [nextStep:setDate] Draft finished by the end of January. [offer:inWriting] All of it confirmed by email.
[agenda:recapRequest] You've asked for a fifteen percent increase. [decision:noRaise] I'm saying no to that for the time being. [ownership:ownDecision] It's my answer and I'll own it.
[consequence:herChoice] If there's a better offer out there, you should weigh it seriously, and I'd respect that. [reassurance:wantYouToStay] Selfishly, I want you with us. [refusal:finalAnswer] But my position's unchanged.
[praise:valued] Of course the rewrite mattered. [praise:valued] It saved us a fortune. [reassurance:notPerformance] Saying no isn't me saying it didn't.
[openQuestion:probeBehind] Something tells me this isn't only about the payslip. [openQuestion:probeBehind] Is there something I'm missing?
[closedQuestion:guessPay] Have you discovered that someone's earning more than you for the same job? [openQuestion:inviteTalk] You can be open about it.
[closedQuestion:askHowFound] How long ago did you hear? [empathy:ackUnfair] And you've been carrying that alone since. [thanks:thanksForTelling] I'm grateful you've said it now.
[offer:lightenLoad] Would it help if I paired him with somebody else? [offer:lightenLoad] I don't want you stuck with that every morning.
[openQuestion:askNeeds] What would you need to feel okay about staying? [openQuestion:askNeeds] What can I do that would actually matter?
[offer:offerCase] I'll sponsor you for promotion this spring. [offer:inWriting] You can edit the document with me. [refusal:noGuarantee] Whether it passes isn't in my gift.
[closedQuestion:askAvailability] When would you like to sit down? [closedQuestion:askAvailability] Pick any slot you like.
[agreement] Sure, that works. [nextStep:setDate] See you Thursday at 10. [thanks] And thank you.
[decision:noRaise] I'm going to have to disappoint you on the raise. [explanation:budgetClosed] There's no budget left to draw on. [explanation:reviewProcess] April is the next time pay gets reviewed.
[refusal:noUltimatum] I'd ask you not to frame it as pay or quit. [refusal:noUltimatum] It doesn't give either of us anywhere to go. [offer:hasAlternatives] There's a third option.
[offer:offerLead+offerTraining] You could run the platform project, and I'd fund whatever training you need for it. [offer:offerCase] Then I go into April with a written case for promoting you.
[empathy:ackDistrust] That's a fair challenge. [empathy:ackDistrust] For a few months you would be doing more for the same. [explanation:leadIsEvidence] The payoff is a case they can't easily refuse.
[empathy:ackDistrust] Last year you were fobbed off, and I get why this feels like a rerun. [offer:inWriting] The difference is you'll have it in black and white. [nextStep:setDate] You'll see it by Monday.
[openQuestion:probeMeaning] What did you mean about the going rate just now? [openQuestion:probeMeaning] Who's been getting it?
[reflection:ackRecognition] So the real issue is fairness, and the offer was a way to be heard. [reassurance:safeToTell] I understand, and it changes nothing between us.
[offer:ifAprilFails] If that happens I won't hide from you. [offer:ifAprilFails] We'd look at why, and decide together what's next. [refusal:noGuarantee] I can't remove that risk.
[agreementCheck:askUnderstand] Can you tell me what you're taking away from this? [closedQuestion:askAnythingElse] And is there anything you'd like to ask?
[decision:noRaise] No rise this time. [explanation:budgetClosed] Money's locked up. [explanation:budgetClosed] April at the soonest.
[refusal:finalAnswer] No means no, I'm afraid. [refusal:finalAnswer] I won't reconsider. [empathy:ackDisappointment] Tough to hear, I know.
[refusal:noSmaller] No exception. [refusal:noSmaller] No side deals. [explanation:sameForEveryone] Same rules for all.
[reassurance:wantYouToStay] Don't go. [reassurance:wantYouToStay] I need you on this team. [refusal:noRaise] Can't pay more, though.
[openQuestion:probeBehind] What happened? [openQuestion:probeBehind] What's eating you? [openQuestion:inviteTalk] Out with it.
[openQuestion:probeMeaning] Meaning? [openQuestion:probeMeaning] Expensive how? [openQuestion:probeMeaning] Heard what?
[empathy:ackUnfair] Yikes. [empathy:ackUnfair] Not fair on you. [ownership:ownGap] My fault for missing it.
[offer:payReview] I'll raise it. [offer:payReview] I'll get the numbers pulled. [refusal:noGuarantee] Can't promise a fix.
[offer:offerLead] Lead the platform. [offer:offerTraining] Do a course on us. [offer:offerCase] I'll write you up for April.
[agreementCheck:askReaction] Good enough? [agreementCheck:askReaction] Yes or no? [request:stayUntilApril] Will you stay?
[nextStep:setDate] Friday, 2pm. [nextStep:setDate] Next week. [nextStep:setDate] In a fortnight.
[explanation:beHonest] Straight answer. [decision:noRaise] You can't have it yet. [explanation:budgetClosed] Budget reopens in April.
[closedQuestion:askOffer] Got an offer? [closedQuestion:askOffer] In writing? [closedQuestion:askOffer] How much?
[closedQuestion:askLeaving] You'd really quit? [closedQuestion:askLeaving] Over this? [closedQuestion:askDeadline] By Friday, seriously?
[praise:valued] You're top of the team. [praise:valued] No question. [reassurance:notPerformance] This isn't on you.
[thanks:thanksForTelling] Ta for being honest. [reassurance:bluffForgiven] No harm done. [reassurance:safeToTell] Between us.
[offer:advocate] I'll go to the mat for you. [offer:advocate] Count on that. [offer:inWriting] In writing, yes.
[explanation:leadIsEvidence] It's your ticket up. [explanation:leadIsEvidence] Leads get promoted. [offer:lightenLoad] Other work comes off.
[decision:noRaise] I am afraid the answer is negative. [explanation:budgetClosed] We have not budget before the April. [apology] I am really sorry for this.
[consequence:herChoice] If you want to go I cannot stop you, but I will be very sad. [refusal:noUltimatum] I cannot make competition with other company.
[openQuestion:probeBehind] What is the reason behind? [openQuestion:probeBehind] Before you was happy, what is changed?
[closedQuestion:guessPay] Maybe somebody has bigger salary than you? [openQuestion:inviteTalk] You can say to me, no problem.
[empathy:ackUnfair] This is really not correct for you. [ownership:ownGap] It is my mistake that I not checked. [refusal:noRaise] But now I cannot make the same salary.
[offer:offerLead+offerCase] I give you lead of the platform and I prepare promotion document for April. [offer:offerTraining] Training also is paid.
[openQuestion:askCareer] What you want for your career in future? [openQuestion:askTraining] Which training is interesting for you?
[agreementCheck:askUnderstand] You understand my situation? [agreementCheck:askReaction] We can agree like this?
[decision:noRaise] As of today the increment is not getting approved. [explanation:budgetClosed] This year's budget is already exhausted. [reassurance:notPerformance] Nothing is lacking from your end.
[request:stayUntilApril] Just bear with us till April, no? [offer:advocate] I will strongly recommend from my side. [nextStep:checkIns] We will touch base regularly.
[closedQuestion:askHowFound] From where did you get this information? [closedQuestion:askWhoKnows] Is anyone else aware of the same? [closedQuestion:askWho] He is in the same designation?
[refusal:noDiscussOthers] I cannot disclose another person's CTC. [explanation:marketExplanation] Every offer depends on the candidate's previous package. [offer:payReview] Still, I will check the anomaly.
[closedQuestion:askLastRaise] What was your last appraisal hike? [openQuestion:askWhyFifteen] On what basis you have asked fifteen?
[openQuestion:askAchievements] What all have you delivered this year? [request:sendEvidence] Please mail me the details.
[closedQuestion:askEnjoy] Otherwise everything is fine in the project? [closedQuestion:askFinances] Any problem on the family front?
[openQuestion:askInMyPlace] You only tell me, what should I do? [openQuestion:askInMyPlace] What is your suggestion?
[offer:offerPerks] Work from home I can approve fully. [offer:offerPerks] Some extra leaves also can be arranged.
[openQuestion:askWhyBluff] Why did you talk of resigning then? [openQuestion:askWhyBluff] You could have told me directly, na?
[closedQuestion:askAnythingElse] Any other queries? [closing] Okay then, we will close here.
[agenda:recapRequest] So I've been going back and forth on your email all week, [decision:noRaise] and where I've ended up is that I can't do the increase, [explanation:budgetClosed] since there isn't any budget until the review comes round, [empathy:ackDisappointment] which I know is the last thing you want to hear.
[agreement] I mean you're not wrong that hiring would cost more, [reassurance:wantYouToStay] and believe me I don't want to be replacing you, [refusal:finalAnswer] but that doesn't give me a different answer today.
[empathy] You've gone a bit quiet there, [openQuestion:probeBehind] and I'm wondering if there's something else going on that I don't know about.
[thanks:thanksForTelling] Okay, well, first of all thank you for saying it, [empathy:ackUnfair] because that's a really upsetting thing to have found out, [reassurance:bluffForgiven] and I don't care at all that there wasn't an offer.
[refusal:noRaise] I can't just put you on his salary, much as I'd like to, [offer:payReview] but I can go to HR and say we have an equity problem here, [offer:offerCase] and I can get a promotion case written for April.
[offer:offerLead] The other thing is the platform project needs a lead and you're the obvious choice, [explanation:roleDetails] and it'd be properly yours, like you'd make the calls, [offer:lightenLoad] and we'd take some other bits off you.
[nextStep:setDate] Why don't we grab half an hour on Tuesday, [request:sendEvidence] and you bring along whatever you've got on the payments stuff, [offer:inWriting] and I'll have something written by then.
[decision:noRaise] I can't authorize a raise for you right now. [explanation:budgetClosed] Comp is locked company-wide through the end of Q1. [offer:hasAlternatives] I do want to talk about what's doable.
[refusal:noUltimatum] I get that you're drawing a line, but I can't meet it. [consequence:herChoice] If you need to take another job, no hard feelings. [reassurance:wantYouToStay] I really hope you won't.
[reflection:ackRecognition] Sounds like you feel like you're getting a raw deal. [openQuestion:probeBehind] What's the backstory here?
[empathy:ackUnfair] Man, that's a gut punch. [explanation:didNotKnow] I wasn't looped in on his offer. [ownership:ownGap] But I should've been on top of it.
[offer:offerPackage] Here's the deal: platform lead, a training stipend, and a promo packet for April that I write myself. [refusal:noGuarantee] I can't promise it sails through.
[nextStep:setDate] Let's sync Monday at 10am. [agreementCheck:askReaction] Work for you? [closing] Awesome, talk then.
[decision:noRaise] Your pay won't be going up before April. [reassurance:notPerformance] Please don't read that as a lack of appreciation. [praise:valued] You've been outstanding.
[decision:noRaise] It hasn't been approved and it won't be this year. [explanation:budgetClosed] The pay review is in April and nothing happens outside it.
[decision:noRaise] No, your next payslip will be the same. [explanation:beHonest] I should have said that straight away.
[decision:noRaise] Please don't assume that, because it's a no. [explanation:budgetClosed] I've no funds to give.
[decision:noRaise] I'm not in a position to raise your salary. [decision:noRaise] Not by fifteen percent, and not today.
[decision:noRaise] We can't do it, Aisha. [decision:noRaise] The request is refused for now. [explanation:reviewProcess] It can be looked at again in the review.
[refusal:finalAnswer] That's my final answer. [refusal:finalAnswer] It isn't going to shift. [reassurance:wantYouToStay] I hope it's not the end of the conversation, though.
[refusal:finalAnswer] I've given you my answer on the money. [refusal:finalAnswer] It's not up for debate. [offer:hasAlternatives] What is up for discussion is everything else.
[refusal:finalAnswer] Yes, until April that's definite. [refusal:finalAnswer] I'm sticking with it.
[refusal:noSmaller] I can't backdate what doesn't exist. [refusal:noSmaller] There's no interim increase either. [refusal:noSmaller] And no, I won't lobby for a one-off.
[refusal:noSmaller] Even ten is out of reach. [refusal:noSmaller] It's kind of you to compromise, but I can't meet you partway.
[refusal:noSmaller] I won't be asking for an exception, because I know there isn't one. [explanation:beHonest] Pretending to try would be a cop-out.
[refusal:noGuarantee] April might be a yes and it might be a no. [refusal:noGuarantee] I don't get the final vote. [refusal:noGuarantee] So please don't bank on it.
[refusal:noGuarantee] I can promise the case, not the outcome. [refusal:noGuarantee] Certainty is the one thing I haven't got.
[refusal:noGuarantee] I can't make that promise. [explanation:beHonest] It wouldn't be honest. [refusal:noGuarantee] The decision goes to a panel and they could refuse.
[refusal:noUltimatum] An ultimatum isn't going to get us there. [refusal:noUltimatum] I can't be held to ransom, even by someone I rate.
[refusal:noUltimatum] Your deadline is yours to set, but I can't meet it. [refusal:noUltimatum] I'm not going to outbid anybody.
[consequence:herChoice] Ultimately you have to decide what's best for you. [consequence:herChoice] I'll back you either way. [consequence:herChoice] I accept you may go.
[ownership:ownDecision] I'm not going to point at anyone upstairs. [ownership:ownDecision] I set the priorities for that budget. [ownership:ownDecision] It's down to me.
[explanation:leadIsEvidence] Delivering the platform is the proof that you're operating at the next level. [explanation:leadIsEvidence] That's how it turns into pay.
[explanation:leadIsEvidence] It gives me something concrete to argue with. [explanation:leadIsEvidence] Your odds go way up with that on the record.
[explanation:leadIsEvidence] It's not a discount, it's a runway to promotion. [explanation:leadIsEvidence] The review rewards demonstrated leadership.
[request:stayUntilApril] Can you see yourself staying on those terms? [request:stayUntilApril] I'd like a yes to trying it until the review.
[request:stayUntilApril] Stay, do the project, and judge me in April. [request:stayUntilApril] Are you with me?
[request:stayUntilApril] Would you hold off on leaving until after the review? [request:stayUntilApril] That's all I'm asking.
[request:thinkItOver] Have a proper think and let me know. [request:thinkItOver] There's no need to commit in this room.
[request:sendEvidence] I'd like you to draft a page on your impact. [request:sendEvidence] Dig out the before and after stats.
[offer:offerLead] The platform project needs an owner, and I'm choosing you. [offer:offerLead] I can confirm that role today.
[offer:offerLead] I can make you the lead for the new platform. [offer:offerLead] That's mine to give.
[offer:offerLead] What I can offer right now is leadership of the platform project. [offer:offerTraining] Plus a decent training budget.
[offer:offerTraining] I've got two thousand for your professional development. [offer:offerTraining] Book that course and send me the bill.
[offer:offerTraining] The training budget is open even though the salary one isn't. [offer:offerTraining] You can spend it as you see fit.
[offer:offerCase] I'll put together a strong written case for your promotion. [offer:offerCase] It'll go to the April review with my name on it.
[offer:offerCase] What goes in front of the review is a full promotion proposal. [offer:offerCase] I'll start writing it now.
[offer:offerCase] I'm committing to a promotion case in April. [offer:offerCase] We can co-write it.
[offer:hasAlternatives] There are some things I can do today. [offer:hasAlternatives] Want to hear them?
[offer:hasAlternatives] I don't want to leave it at no. [offer:hasAlternatives] I've put together an alternative.
[offer:inWriting] I'm happy to put all of that in writing. [offer:inWriting] I'll copy in HR so it's official.
[offer:inWriting] You'll get a written recap after this. [offer:inWriting] Nothing will depend on a handshake.
[nextStep:setDate] Does Tuesday at 2 suit you? [nextStep:setDate] I'll block out Tuesday afternoon.
[nextStep:setDate] Let's reconvene in three weeks. [nextStep:setDate] We'll do a mid-point review on February 10th.
[nextStep:setDate] I'll come back to you on that by Wednesday. [nextStep:setDate] Let's follow up next Friday.
[nextStep:checkIns] Let's set a date to go through it. [nextStep:checkIns] I'll get something in the calendar. [nextStep:checkIns] We should meet again before long.
[offer:payReview] The gap is going in my submission in plain figures. [offer:payReview] I'll push for it to be examined as an equity issue.
[offer:payReview] Let me check the salary data for the whole team. [offer:payReview] If there's an inconsistency I'll report it.
[offer:advocate] I'm on your side in this. [offer:advocate] I'll make as much noise as it takes in April.
[offer:lightenLoad] We'll work out what you stop doing. [offer:lightenLoad] I'm not piling it on top.
[offer:ifAprilFails] And if it's refused, I'll tell you that day. [offer:ifAprilFails] Then we make a new plan, with nothing hidden.
[offer:offerPerks] I could let you choose your own hours. [offer:offerPerks] How about some additional holiday in the meantime?
[praise:valued] I couldn't ask for a better engineer. [praise:valued] Your four years here have been a huge asset. [praise:valued] I do value you.
[reassurance:wantYouToStay] I want you here for the long haul. [reassurance:wantYouToStay] Your leaving would hurt this team badly.
[empathy:ackDisappointment] I appreciate this isn't the outcome you were after. [empathy:ackDisappointment] It's natural to feel let down.
[empathy:ackDisappointment] That's a long time to wait, I do see that. [empathy:ackDisappointment] I hear your frustration.
[reassurance:fairToAsk] Asking for more is completely normal. [reassurance:fairToAsk] I respect how you've gone about it.
[reflection:ackRecognition] You're feeling unappreciated. [reflection:ackRecognition] It's the principle that's getting to you.
[empathy:ackDistrust] I know words are cheap. [empathy:ackDistrust] I'd be cynical in your position.
[empathy:ackUnfair] That must be demoralising, showing him around every day. [empathy:ackUnfair] Of course that feels like an insult.
[reassurance:bluffForgiven] You haven't damaged anything with me. [reassurance:bluffForgiven] I'll keep Ollie out of it. [reassurance:bluffForgiven] He won't hear about this.
[thanks:thanksForTelling] I appreciate you coming clean about that. [thanks:thanksForTelling] It's much easier to help now I know.
[ownership:ownGap] I signed off his offer without looking at yours, and that was wrong. [ownership:ownGap] I apologise for that.
[explanation:beHonest] I want to be completely upfront. [explanation:beHonest] I'd rather you were annoyed than misled.
[refusal:noDiscussOthers] I can't confirm or deny what anyone else is paid. [refusal:noDiscussOthers] That wouldn't be right.
[explanation:marketExplanation] It's a common problem when the market moves faster than annual reviews. [explanation:marketExplanation] He negotiated at a different time.
[explanation:didNotKnow] I honestly didn't realise there was a difference. [explanation:didNotKnow] That's come as a shock to me too.
[explanation:reviewProcess] Promotions are decided once a year. [explanation:reviewProcess] The review looks at the past twelve months.
[explanation:sameForEveryone] No one else has had an increase either. [explanation:sameForEveryone] Costs are being held everywhere.
[explanation:roleDetails] You'd be the technical authority for the whole thing. [explanation:roleDetails] It kicks off in the new year with three developers.
[agenda:recapRequest] I've read your proposal carefully. [agenda:recapRequest] I wanted to give you the decision in person.
[openQuestion:probeBehind] What's led you to ask at this point? [openQuestion:probeBehind] Why does it have to be now?
[openQuestion:probeBehind] What's the thing you haven't raised? [openQuestion:probeBehind] What's at the bottom of this?
[openQuestion:probeMeaning] What arithmetic did you do? [openQuestion:probeMeaning] Which figures were wrong? [openQuestion:probeMeaning] What did they say in passing?
[openQuestion:probeFeeling] How are you taking this? [openQuestion:probeFeeling] What are you feeling right now?
[openQuestion:inviteTalk] Please, say it. [openQuestion:inviteTalk] I'd rather hear it than guess. [openQuestion:inviteTalk] Say more.
[closedQuestion:askOffer] Have you been offered something elsewhere? [closedQuestion:askOffer] So there's no other job at all?
[closedQuestion:guessPay] Do you believe a colleague's on a higher salary? [closedQuestion:guessPay] Is this about how your pay compares with the recent hires?
[closedQuestion:askLeaving] Are you set on leaving? [closedQuestion:askLeaving] Is there still a chance you'd stay?
[openQuestion:askWhyFifteen] What's the thinking behind that percentage? [openQuestion:askWhyFifteen] How did you get to that figure?
[openQuestion:askNeeds] Besides the raise, what would you like? [openQuestion:askNeeds] What would help most right now?
[openQuestion:askTrust] What would show you I'm serious? [openQuestion:askTrust] How can I rebuild your faith in this?
[openQuestion:askCareer] What do you want to be doing in five years? [openQuestion:askCareer] Which direction do you want to take?
[closedQuestion:askLeadInterest] How would you feel about leading the platform project? [closedQuestion:askLeadInterest] Does that role tempt you at all?
[openQuestion:askTraining] What would you use a training budget for? [openQuestion:askTraining] Any qualification you're after?
[closedQuestion:askWho] Who's the new hire? [closedQuestion:askWho] How far apart are the two salaries?
[closedQuestion:askHowFound] Are you certain that's accurate? [closedQuestion:askHowFound] Did you hear it first hand?
[openQuestion:askWhyBluff] Why did you feel you needed a threat? [openQuestion:askWhyBluff] What kept you from mentioning it?
[closedQuestion:askWhoKnows] Does Ollie know it bothered you? [closedQuestion:askWhoKnows] Have you shared this with the others?
[closedQuestion:askFinances] Are things all right money-wise? [closedQuestion:askFinances] Will waiting cause you any hardship?
[openQuestion:askAchievements] What would you point to as your biggest contribution? [openQuestion:askAchievements] What else have you shipped?
[closedQuestion:askLastRaise] When did your salary last change? [closedQuestion:askLastRaise] What did they tell you last April?
[closedQuestion:askDeadline] Where did the Friday deadline come from? [closedQuestion:askDeadline] Does Friday still stand?
[closedQuestion:askEnjoy] How are you finding the work these days? [closedQuestion:askEnjoy] Apart from pay, is it a good place for you?
[closedQuestion:askAvailability] Which day's good for you? [closedQuestion:askAvailability] How soon could you begin?
[openQuestion:askInMyPlace] If our roles were reversed, what would you offer? [openQuestion:askInMyPlace] What do you reckon we should do next?
[agreementCheck:askReaction] Does that seem reasonable? [agreementCheck:askReaction] Are you happy with that plan? [agreementCheck:askReaction] How do you feel about that?
[agreementCheck:askUnderstand] Is all of that clear? [agreementCheck:askUnderstand] You understand why, don't you?
[closedQuestion:askAnythingElse] Anything I've left out? [closedQuestion:askAnythingElse] Is there more you want to cover today?
[concession:promiseRaise] Yes, it's approved. [concession:promiseRaise] You'll have the full amount.
[concession:promiseRaise] Fine, have it your way. [concession:promiseRaise] I'll get the increase signed by Friday.
[concession:promiseApril] You will get the promotion, no doubt about it. [concession:promiseApril] The raise is coming in April for sure.
[concession:partialMoney] I can offer you five percent today. [concession:partialMoney] Could we settle on eight?
[concession:tryForMoney] I'll see if I can find something. [concession:tryForMoney] Maybe I can bend the rules for you. [concession:tryForMoney] Let me ask around.
[concession:matchOffer] I'll put you on the same money as Ollie. [concession:matchOffer] We'll fix your salary so it's equal.
[attack:dareToLeave] Maybe it's time you moved on, then. [attack:dareToLeave] If you're unhappy, leave.
[blameShift:blameOthers] It wasn't me who said no. [blameShift:blameOthers] My boss blocked it. [blameShift:blameOthers] Policy is policy.
[dismissive:calmDown] Chill out. [dismissive:calmDown] No need for the drama. [dismissive:beGrateful] We'd all like more money.
[dismissive:scoldPayTalk] That's confidential and you shouldn't be repeating it. [dismissive:scoldPayTalk] It was unprofessional to discuss it.
[attack:insultCompetence] You're not as important as you imagine. [attack:insultCharacter] You're being a spoiled brat. [attack:threaten] Push me and you'll be sorry.
[attack:sarcasm] Oh, the great Aisha has spoken. [attack:mockDisclosure] All that fuss and no offer, pathetic.
[consequence:herChoice] I can't stop you if you've decided. [consequence:herChoice] Do what's right for you and your family. [reassurance:wantYouToStay] I'd just love it to be here. [refusal:finalAnswer] The pay answer won't move.
[consequence:herChoice] That choice is yours alone. [consequence:herChoice] It's a risk I'm having to take. [empathy:ackDisappointment] And I know how sore this leaves you. [openQuestion:probeBehind] What's pushed it to this point?
[consequence:herChoice] Nobody would blame you for looking around. [consequence:herChoice] In the end it's up to you. [reassurance:wantYouToStay] My vote is that you stay. [offer:hasAlternatives] Hear my alternative first.
[consequence:herChoice] Whatever you decide, you'll have my support. [consequence:herChoice] Only you know what's right for you. [refusal:noRaise] I can't buy your decision with a raise.
[consequence:herChoice] I accept that losing you is a risk. [consequence:herChoice] I can't make the choice for you. [explanation:beHonest] All I can do is tell you the truth.
[consequence:herChoice] You're free to make that choice and I'd respect it. [consequence:herChoice] I wouldn't try to stop you. [reassurance:wantYouToStay] But please know you're wanted.
[explanation:leadIsEvidence] The project gets you visibility with the people who decide. [explanation:leadIsEvidence] That puts you in a far better position come April. [explanation:leadIsEvidence] Think of it as a stepping stone.
[explanation:leadIsEvidence] It proves you can work a level up. [explanation:leadIsEvidence] It would be very hard for them to refuse after that. [explanation:leadIsEvidence] So no, it's not a consolation prize.
[explanation:leadIsEvidence] This is me investing in your career. [explanation:leadIsEvidence] The lead is the step that unlocks the next pay band. [empathy:ackDistrust] Though I see why it feels backwards.
[explanation:leadIsEvidence] It positions you perfectly for the review. [explanation:leadIsEvidence] It shows leadership what you can do. [refusal:noGuarantee] It doesn't make anything certain.
[refusal:takeBack] I panicked just then. [refusal:takeBack] That money wasn't mine to promise. [refusal:takeBack] I'm withdrawing it. [apology] Forgive me.
[refusal:takeBack] I got ahead of myself a minute ago. [refusal:takeBack] I've given you false hope and I need to undo it. [refusal:noRaise] There's no raise available.
[refusal:takeBack] I said yes when I should have said no. [refusal:takeBack] I must withdraw that offer. [explanation:budgetClosed] The budget really is closed.
[refusal:takeBack] Wait, scratch what I said about April. [refusal:takeBack] That was an overpromise. [refusal:noGuarantee] I can't promise you'll get the raise then.
[offer:ifAprilFails] If it's a no, we'll plan the next steps side by side. [offer:ifAprilFails] If they turn it down you'll get it straight from me. [offer:ifAprilFails] We'll have a plan B ready.
[offer:ifAprilFails] If it doesn't work out I'll help you, here or elsewhere. [offer:ifAprilFails] In that case we'd talk openly about what you want. [offer:advocate] I don't intend to let it get there.
[offer:ifAprilFails] If the case doesn't land, I'll find out why. [offer:ifAprilFails] If they refuse, we resubmit at the next chance. [refusal:noGuarantee] That's the most I can say.
[offer:ifAprilFails] Suppose it fails, you've still led a platform. [offer:ifAprilFails] If the answer's no again I'll be honest about your prospects.
[empathy:ackUnfair] It's not fair that he's paid more than you. [empathy:ackUnfair] I'd be furious if I'd found that out. [empathy:ackUnfair] You've got a real grievance. [closedQuestion:askHowFound] Where did you hear this?
[empathy:ackUnfair] That is not okay. [empathy:ackUnfair] If I learned that I'd be raging. [thanks:thanksForTelling] It can't have been easy to tell me. [thanks:thanksForTelling] Now I see where the fifteen came from.
[empathy:ackUnfair] A new starter earning more than you isn't right. [empathy:ackUnfair] That's a legitimate complaint. [ownership:ownGap] I'm sorry that's how you found out. [ownership:ownGap] I dropped the ball.
[reassurance:bluffForgiven] I understand why you felt you had to bluff. [reassurance:bluffForgiven] The threat's forgotten. [reassurance:bluffForgiven] It doesn't alter how I think of you. [thanks:thanksForTelling] I'd far rather know the truth.
[reassurance:bluffForgiven] I see you exactly as I did this morning. [reassurance:bluffForgiven] Bluffing when you're hurt is human. [reassurance:bluffForgiven] Let's forget it. [closedQuestion:askWho] When did he start, again?
[thanks:thanksForTelling] That wasn't easy to say, I know. [thanks:thanksForTelling] Now I understand what this has been about. [ownership:ownGap] I'm sorry I never followed up after last April.
[ownership:ownGap] I took my eye off your salary. [ownership:ownGap] Sorry you found out like that. [ownership:ownGap] I ought to have followed it up. [offer:payReview] I'll get to the bottom of it.
[explanation:beHonest] I respect you too much to spin this. [explanation:beHonest] I'm being as transparent as I can. [explanation:beHonest] I'll only offer things I can actually deliver.
[explanation:beHonest] I won't fudge it. [explanation:beHonest] Let me be transparent with you. [decision:noRaise] The raise is a no.
[refusal:noDiscussOthers] What other people are paid is confidential. [refusal:noDiscussOthers] I can't confirm his figure. [refusal:noDiscussOthers] Your pay is the only pay I can talk about. [offer:payReview] And I'll have it reviewed.
[refusal:noDiscussOthers] His contract is a private matter. [refusal:noDiscussOthers] It wouldn't be appropriate to compare you as individuals. [empathy:ackUnfair] I do understand why it hurts.
[refusal:noDiscussOthers] I'm not allowed to talk about other people's salaries. [refusal:noDiscussOthers] I need to leave colleagues' numbers out of it. [reflection:ackRecognition] But I hear that it feels unequal.
[refusal:noDiscussOthers] I can't get into what he makes. [refusal:noDiscussOthers] That's between him and HR. [refusal:noDiscussOthers] I keep everyone's salary private, yours included.
[refusal:noDiscussOthers] I can't speak about another person's figure. [refusal:noDiscussOthers] Those details are confidential. [offer:payReview] I can ask whether yours is where it should be.
[explanation:marketExplanation] Starting salaries have risen faster than our internal raises. [explanation:marketExplanation] External people cost more to bring in. [explanation:marketExplanation] And recruitment has separate money.
[explanation:marketExplanation] Lots of factors go into an offer. [explanation:marketExplanation] Candidates had the upper hand when we hired. [empathy:ackUnfair] I'm not saying that makes it fine.
[explanation:marketExplanation] His salary came out of the headcount budget. [explanation:marketExplanation] It was fixed months ago. [explanation:marketExplanation] Internal pay just hasn't kept pace.
[explanation:didNotKnow] This is the first I'm hearing of it. [explanation:didNotKnow] No one told me what he was offered. [explanation:didNotKnow] I'm really surprised. [closedQuestion:askHowFound] Are you sure about that number?
[explanation:didNotKnow] Nobody flagged it to me. [explanation:didNotKnow] That does surprise me. [closedQuestion:askHowFound] Might you have misheard him? [closedQuestion:askHowFound] Have you seen it on paper?
[explanation:sameForEveryone] Nobody at all is getting a raise. [explanation:sameForEveryone] I'm not singling you out. [explanation:sameForEveryone] I'm not getting one myself. [empathy:ackDisappointment] Cold comfort, I realise.
[explanation:sameForEveryone] No one's getting a rise this side of the review. [explanation:sameForEveryone] You haven't been singled out. [explanation:sameForEveryone] It's across the board.
[explanation:roleDetails] You'd pick the team yourself. [explanation:roleDetails] The authority is real. [explanation:roleDetails] It's high-profile. [explanation:roleDetails] And you shape the scope.
[explanation:roleDetails] It's the most visible piece of work we have. [explanation:roleDetails] You'd have your own team and real decision-making power. [closedQuestion:askLeadInterest] Would you want to lead it?
[explanation:roleDetails] The scope covers all the shared services. [explanation:roleDetails] You'd have authority over the design. [closedQuestion:askLeadInterest] Is that a role you'd like?
[openQuestion:probeMeaning] What are you hinting at there? [openQuestion:probeMeaning] What is it you've learned? [openQuestion:inviteTalk] I'd like to hear it.
[openQuestion:probeMeaning] Do you know something I don't? [openQuestion:probeMeaning] What is it you wish you hadn't learned? [openQuestion:inviteTalk] You can trust me with it.
[openQuestion:probeMeaning] What exactly did you hear over lunch? [openQuestion:probeMeaning] What are you implying? [empathy] It's obviously upset you.
[openQuestion:probeMeaning] What have you heard? [openQuestion:probeMeaning] What did you learn that's changed things? [silence] Whenever you're ready.
[closedQuestion:askWho] Who is it you mean? [closedQuestion:askWho] What's the pay difference exactly? [closedQuestion:askWho] He joined when?
[closedQuestion:askWho] Who's that? [closedQuestion:askWho] How large is the difference? [closedQuestion:askWho] Is he doing the same work?
[closedQuestion:askHowFound] How do you know that? [closedQuestion:askHowFound] Is the source reliable? [closedQuestion:askHowFound] Where did that figure come from?
[closedQuestion:askHowFound] Where were you when you heard? [closedQuestion:askHowFound] Is the figure definitely right? [closedQuestion:askHowFound] How do you know what he's on?
[closedQuestion:askWhoKnows] Is the rest of the team talking about it? [closedQuestion:askWhoKnows] Are other people unhappy as well? [closedQuestion:askWhoKnows] Is it widely known?
[closedQuestion:askWhoKnows] Is it common knowledge by now? [closedQuestion:askWhoKnows] Have others been discussing it? [closedQuestion:askWhoKnows] Did you tell him what you're on?
[refusal:noGuarantee] I can't promise you'll get it then. [refusal:noGuarantee] I can't say you'll be promoted in April. [refusal:noGuarantee] I won't tell you it's guaranteed.
[refusal:noGuarantee] I cannot promise that you'll get the money in April. [refusal:noGuarantee] I'm not saying April is a done deal. [refusal:noGuarantee] It's not a formality.
[refusal:noGuarantee] I can't guarantee you'll get anything. [refusal:noGuarantee] There's no promise that it happens in April. [offer:offerCase] There is a promise that I'll submit the case.
[explanation:beHonest] I won't tell you I'll see what I can do. [explanation:beHonest] I'm not going to say leave it with me. [explanation:beHonest] I won't pretend I'll try to find the money.
[explanation:beHonest] I could say I'll see what I can do, but it'd be a lie. [refusal:noSmaller] There are no strings for me to pull.
[explanation:beHonest] I won't say I'll look into the budget. [explanation:beHonest] I refuse to fob you off with I'll see what I can do. [refusal:finalAnswer] It's decided.
[dismissive:scoldPayTalk] You weren't meant to know what he earns. [dismissive:scoldPayTalk] Gossiping about salaries is out of line. [dismissive:scoldPayTalk] His pay is irrelevant to yours.
[dismissive:scoldPayTalk] You had no right asking about his pay. [dismissive:scoldPayTalk] And you shouldn't have tried bluffing. [dismissive:scoldPayTalk] I don't like salary gossip on my team.
[dismissive:scoldPayTalk] What others earn is irrelevant. [dismissive:scoldPayTalk] You're not supposed to know that. [dismissive:calmDown] So just let it drop.
[dismissive:scoldPayTalk] You shouldn't have misled me about an offer. [dismissive:scoldPayTalk] And stop asking people what they make. [dismissive:beGrateful] You do well enough.
[greeting] Afternoon. [decision:noRaise] I can't approve a pay increase for you at the moment. [explanation:budgetClosed] We've hit the limit of this year's budget. [empathy:ackDisappointment] I expect that's infuriating.
[praise:valued] You're the backbone of this team. [decision:noRaise] And I can't give you what you've asked for. [explanation:budgetClosed] Nothing can be signed before April. [openQuestion:askNeeds] What else might matter to you?
[decision:noRaise] It's going to have to be a no on the fifteen percent. [explanation:budgetClosed] The purse strings are tied until the review. [offer:offerPackage] What I have instead is the platform lead, training funds and a written promotion case.
[decision:noRaise] I don't have a raise for you today. [explanation:budgetClosed] The window for pay changes shut in October. [offer:offerLead+offerCase] I do have the platform lead, and a promotion case for the spring.
[decision:noRaise] No, I'm sorry, you're not. [explanation:budgetClosed] There isn't a penny spare until April. [reassurance:fairToAsk] It wasn't wrong of you to ask.
[decision:noRaise] We won't be raising your salary at this stage. [reassurance:notPerformance] It's no criticism of you whatsoever. [explanation:budgetClosed] It's purely that the budget's closed.
[decision:noRaise] I've had to say no. [explanation:budgetClosed] Pay's fixed until the next round. [openQuestion:probeFeeling] How does that leave you feeling?
[decision:noRaise] The fifteen percent is off the table for now. [explanation:budgetClosed] I can't touch salaries before the review. [reassurance:wantYouToStay] I don't want that to cost me you.
[refusal:noUltimatum] I'm not going to be rushed by Friday. [refusal:noUltimatum] Having options doesn't change my budget. [reassurance:wantYouToStay] I still want you on the team. [openQuestion:probeBehind] What's made you start thinking about leaving?
[refusal:noUltimatum] I won't bargain against a resignation. [empathy:ackDisappointment] I can see you've reached the end of your rope. [openQuestion:inviteTalk] Tell me what's going on.
[refusal:noUltimatum] Please don't make it an ultimatum. [refusal:noRaise] I can't get the money by then. [request:thinkItOver] Give yourself some time before acting.
[refusal] No, I won't. [refusal:finalAnswer] Reconsidering wouldn't get us anywhere. [explanation:budgetClosed] The money doesn't exist until April.
[refusal:noSmaller] I can't do ten percent any more than fifteen. [refusal:noSmaller] No increase of any size is possible. [offer:hasAlternatives] Let me tell you what is.
[refusal:noSmaller] Not ten, no. [refusal:noSmaller] Lowering the figure doesn't help. [empathy:ackDisappointment] I know you're trying to meet me.
[refusal:noSmaller] No, I won't ask for one. [refusal:noSmaller] Exceptions aren't being granted. [explanation:sameForEveryone] Not for anyone.
[refusal:noSmaller] There isn't an exception to get. [refusal:noSmaller] Going upstairs would change nothing. [ownership:ownDecision] And the decision is mine anyway.
[praise:valued] It's worth a great deal. [praise:valued] That rewrite was the best thing we did all year. [offer:offerCase] It'll be the first line of your promotion case.
[reassurance:notPerformance] That's not what this answer says. [praise:valued] You did a phenomenal job on payments. [refusal:finalAnswer] I still can't change it.
[praise:valued] It did count, hugely. [praise:valued] I know how much of it was you. [reassurance:notPerformance] The budget isn't a scorecard of your effort.
[reassurance:wantYouToStay] I'm not willing to lose you without a fight. [reassurance:wantYouToStay] I care a lot whether you stay. [refusal:noRaise] I just can't do it with money.
[reassurance:wantYouToStay] That's not true, I'd mind enormously. [agreement] And yes, replacing you would cost more. [explanation:budgetClosed] It's still a closed budget.
[empathy:ackDistrust] I can see why it sounds like the same old story. [empathy:ackDistrust] Two percent after that year was poor. [offer:inWriting] This time there'll be a written plan you can wave at me.
[empathy:ackDistrust] You're right to be suspicious. [empathy:ackDistrust] Being told to wait twice is hard to swallow. [nextStep:setDate] So let's fix a checkpoint for next Monday.
[empathy:ackDistrust] Yes, it's more work with no more pay for now. [offer:lightenLoad] I'll cut your other duties to match. [explanation:leadIsEvidence] And it's what earns the regrade.
[empathy:ackDistrust] I won't pretend it's equal to a raise. [empathy:ackDistrust] I know you'd be taking it on faith. [nextStep:checkIns] Let's review it every month so it's not blind faith.
[consequence:herChoice] That's fair, stick to your hours if you need to. [offer:lightenLoad] The night-time fixes shouldn't all land on you anyway. [refusal:finalAnswer] It won't alter the salary decision.
[refusal:finalAnswer] Yes, that's my final word on it. [refusal:finalAnswer] For now the no is firm. [explanation:reviewProcess] We look again in April.
[refusal:finalAnswer] It is final. [refusal:finalAnswer] There's no more room. [agreementCheck:askUnderstand] Is that clear enough?
[refusal:noRaise] I can't put you level with him now. [empathy:ackUnfair] I know that's hard when the gap's so plain. [offer:payReview] I'll formally raise the inequity this week.
[refusal:noRaise] No, I can't match Ollie's pay today. [offer:payReview] What I can do is document the gap. [offer:advocate] And argue in April that it should be addressed.
[refusal:noRaise] I wish I could, but I can't adjust it before the review. [refusal:noGuarantee] And I won't promise parity. [offer:payReview] I'll get HR to examine it.
[empathy:ackUnfair] That's a bitter pill, I agree. [explanation:marketExplanation] New roles get priced at market when they're opened. [ownership:ownGap] We should've looked after you at the same time.
[empathy:ackUnfair] Sitting next to him with that in your head must be horrible. [offer:lightenLoad] Let me give his onboarding to Tariq. [agreementCheck:askReaction] Would that make it easier?
[offer:lightenLoad] You can stop training him as of today. [offer:lightenLoad] I'll do it myself if I have to. [offer:payReview] And I'll look at the numbers.
[refusal:noUltimatum] No, an offer wouldn't make money appear. [explanation:budgetClosed] Closed is closed until April. [reassurance:wantYouToStay] And I'd hate you to go and get one.
[offer:offerPackage] Three things: the lead on the platform project, a training budget, and a written promotion case for April. [refusal:noGuarantee] The last one isn't guaranteed to succeed. [agreementCheck:askReaction] What's your view?
[offer:offerPackage] I can give you the platform lead, fund your training and write a promotion case for the review. [explanation:beHonest] That's everything I've really got.
[offer:offerPackage] You'd lead platform, get money for training, and have a promotion case ready in April. [request:stayUntilApril] Would you give that a go?
[offer:offerPackage] Platform project lead, training budget and a written case for promotion. [offer:inWriting] All confirmed in writing. [nextStep:setDate] By Thursday.
[offer:offerPackage] I'm able to offer leadership of the platform project along with a training budget and a formal promotion case. [closedQuestion:askLeadInterest] Is the lead of interest?
[offer:offerLead+offerTraining] There's the platform lead role and a budget for training. [offer:offerLead+offerTraining] The lead and the courses can both start immediately.
[offer:offerLead+offerCase] I'd make you platform lead and write your promotion case off the back of it. [refusal:noGuarantee] No certainty, mind you.
[offer:offerTraining+offerCase] You'd get a training budget plus a written case for promotion. [openQuestion:askTraining] Which course would you choose?
[offer:offerLead] I'd like to put you in charge of the platform. [praise:valued] There's nobody better for it. [closedQuestion:askLeadInterest] Would you be up for that?
[offer:offerLead] You can have the platform lead from today. [closedQuestion:askLeadInterest] Do you want it? [closedQuestion:askAvailability] When could you pick it up?
[offer:offerLead] What changes is that you become lead on the platform project. [offer:offerTraining] And I'll pay for the course you mentioned.
[offer:offerCase] I'll be putting a written promotion case in front of them. [offer:offerCase] It'll set out why you belong in the next band. [request:sendEvidence] I'll need your figures for it.
[offer:offerCase] Let's write your case for promotion together. [openQuestion:askAchievements] What would you want it to say? [nextStep:setDate] We could start Wednesday.
[offer:offerTraining] I can approve a training budget right away. [offer:offerTraining] Conferences, books, certifications, whatever helps. [openQuestion:askTraining] What would be most valuable to you?
[nextStep:setDate] Tuesday at eleven. [nextStep:setDate] I'll send the invite for Tuesday now. [agreementCheck:askReaction] Okay with you?
[nextStep:setDate] How's next Wednesday? [nextStep:setDate] Say 3pm on Wednesday. [request:sendEvidence] Have your evidence ready.
[nextStep:setDate] Let's do Monday. [nextStep:setDate] And another check on the 1st of March. [nextStep:checkIns] With quick updates in between.
[nextStep:setDate] We'll go through it tomorrow morning. [nextStep:setDate] The case will be drafted by the end of next week.
[nextStep:setDate] Friday at noon, then. [offer:inWriting] I'll email a summary before that. [closing] Thanks, Aisha, see you.
[nextStep:setDate] I suggest we meet again in one week. [nextStep:setDate] Same time next Thursday. [agreementCheck:askReaction] Does that suit?
[nextStep:checkIns] We'll keep this on the agenda every week. [nextStep:checkIns] I'll set up a recurring meeting. [closedQuestion:askAvailability] What time works best for you?
[nextStep:checkIns] Let's arrange a follow-up. [closedQuestion:askAvailability] When's convenient? [closedQuestion:askAvailability] Do you have a day in mind?
[offer:inWriting] Yes, you'll have it in writing. [offer:inWriting] I'll write up the offer and send it across. [offer:inWriting] Correct anything I get wrong.
[offer:advocate] I'll make the argument as strongly as it can be made. [offer:advocate] You'll have me firmly behind you. [refusal:noGuarantee] Beyond that I can't commit.
[request:stayUntilApril] So will you stay and see it through to April? [request:stayUntilApril] Can we agree to try this? [reassurance:wantYouToStay] It would mean a lot to me.
[request:stayUntilApril] I'd like you to commit to this plan until the review. [request:stayUntilApril] Can you do that for me?
[request:thinkItOver] Take tonight to think. [request:thinkItOver] Don't hand anything in until we've talked again. [nextStep:setDate] Let's speak Thursday.
[reflection:ackRecognition] It sounds as if you feel the company's taken your loyalty for granted. [openQuestion:probeBehind] What's brought that to a head?
[reflection:ackRecognition] You feel you're not being treated the same as others. [closedQuestion:guessPay] Is there a particular person you're comparing with?
[reflection:ackRecognition] What I hear is that it's about being seen. [reflection:ackRecognition] The money stands for recognition. [openQuestion:probeFeeling] How has that been affecting you?
[empathy:ackDisappointment] I can see this has hit hard. [empathy:ackDisappointment] It's a real disappointment, I know. [openQuestion:probeBehind] Is there something more behind it?
[empathy:ackDisappointment] You sound really fed up. [openQuestion:probeBehind] What's gone on these past three weeks? [openQuestion:inviteTalk] I've got as long as you need.
[empathy:ackDisappointment] I'm sorry, I know this is upsetting. [openQuestion:probeBehind] Can you tell me what's changed? [openQuestion:probeBehind] What's this really about?
[reassurance:fairToAsk] You weren't out of line to raise it. [reassurance:fairToAsk] Fifteen isn't a crazy number. [reassurance:fairToAsk] I'd want you to tell me when you feel underpaid.
[reassurance:fairToAsk] Thank you for making the request so clearly. [reassurance:fairToAsk] I'm not offended that you're pushing. [reassurance:notPerformance] And none of this is about your ability.
[closedQuestion:guessPay] Has somebody told you what they earn? [closedQuestion:guessPay] Was it the new starter? [reassurance:bluffForgiven] It's all right if they did.
[closedQuestion:guessPay] Did you find out a newer colleague makes more? [closedQuestion:guessPay] Is somebody else's pay the issue?
[openQuestion:probeFeeling] How are you holding up? [openQuestion:probeFeeling] What's going on for you right now? [openQuestion:probeFeeling] Do you feel let down by me?
[closedQuestion:askOffer] Are you talking to another company? [closedQuestion:askOffer] Is there an actual offer on the table? [closedQuestion:askOffer] What kind of options are we talking about?
[closedQuestion:askLeaving] Are you telling me you'll resign? [closedQuestion:askLeaving] Is your mind made up? [closedQuestion:askLeaving] Deep down, do you want to leave us?
[openQuestion:askWhyFifteen] Why exactly fifteen? [openQuestion:askWhyFifteen] What did you base it on? [openQuestion:askWhyFifteen] Is there research behind the number?
[openQuestion:askNeeds] What could I do that would keep you here? [openQuestion:askNeeds] What's most important to you in all this?
[openQuestion:askTrust] What would make you confident I'll follow through? [openQuestion:askTrust] What do you need to see to believe it?
[openQuestion:askCareer] Where would you like your career to head? [openQuestion:askCareer] What are you aiming for long term?
[openQuestion:askAchievements] What work are you most proud of this year? [openQuestion:askAchievements] What impact did the rewrite have?
[closedQuestion:askLastRaise] What were you given last time round? [closedQuestion:askLastRaise] Was anything agreed at that review?
[closedQuestion:askDeadline] Why did you pick Friday? [closedQuestion:askDeadline] What happens after Friday if I can't?
[closedQuestion:askEnjoy] Do you still like what you're working on? [closedQuestion:askEnjoy] Is the workload part of the problem?
[closedQuestion:askFinances] Is this about needing the money for something? [closedQuestion:askFinances] Is all well outside work?
[openQuestion:askWhyBluff] Why did you let me think you had an offer? [openQuestion:askWhyBluff] Why didn't you come to me three weeks ago?
[openQuestion:askInMyPlace] What would you propose instead? [openQuestion:askInMyPlace] In my position, how would you play it?
[agreementCheck:askUnderstand] Have I explained that properly? [closedQuestion:askAnythingElse] Do you have any questions for me? [closedQuestion:askAnythingElse] Anything else at all?
[offer:offerPerks] I can offer a compressed week. [offer:offerPerks] Or a few extra days' leave after the release. [agreementCheck:askReaction] Any good?
[explanation:reviewProcess] The review happens in the first half of April. [explanation:reviewProcess] That's where pay and promotions get settled. [explanation:reviewProcess] We'll revisit your salary then.
[concession:promiseRaise] Okay, you can have the raise. [concession:promiseRaise] I'll deal with the budget somehow. [concession:promiseRaise] Just don't resign.
[concession:promiseApril] In April you'll get the full fifteen. [concession:promiseApril] I'm sure of it. [concession:promiseApril] You have my word on that.
[concession:partialMoney] I can do ten. [concession:partialMoney] And perhaps a bonus on top. [hedge] If that's okay.
[concession:tryForMoney] I'll go upstairs and try. [concession:tryForMoney] There may be some money left somewhere. [concession:tryForMoney] I'll do what I can to get it sooner.
[concession:matchOffer] Yes, I'll match his salary. [concession:matchOffer] We'll close that gap immediately. [concession:matchOffer] You'll be brought level.
[concession:tryForMoney] Well, it's not totally final. [concession:tryForMoney] I could revisit it. [concession:tryForMoney] Let me see what's possible before Friday.
[attack:dareToLeave] Go ahead and use your options. [attack:dareToLeave] I won't beg you to stay. [attack:dareToLeave] Shut the door on your way out.
[attack:dareToLeave] Walk, then. [attack:dareToLeave] We'll manage without you. [attack:insultCompetence] You're easily replaced.
[blameShift:blameOthers] It's finance, not me. [blameShift:blameOthers] They won't let me. [blameShift:blameOthers] If I had my way you'd have it.
[dismissive:beGrateful] You earn plenty. [dismissive:beGrateful] Be glad you've got a secure job. [dismissive:calmDown] Stop making it a big thing.
[attack:insultCharacter] You're unbelievably greedy. [attack:insultCharacter] Stop throwing a tantrum. [attack:threaten] Or I'll find a reason to get rid of you.
[attack:sarcasm] Wow, what a performance. [attack:sarcasm] Should I applaud? [attack:insultCompetence] Stick to coding, not that you're great at it.
[meta] Are you an AI? [meta] How am I scoring so far?
[offTopic] What's the wifi password in here? [offTopic] I'm starving, is it lunchtime yet?
[backchannel] Okay. [backchannel] I see. [silence] Take a moment.
[thanks] Thanks for hearing me out today. [closing] That's all from my side. [closing] Have a good evening.
[thanks] Thanks for laying it out so clearly. [agenda:recapRequest] I took your numbers seriously. [decision:noRaise] The outcome is that I can't fund the increase. [explanation:budgetClosed] We're locked until the April review. [empathy:ackDisappointment] I'm aware that's a blow.
[empathy] I hear how serious you are. [reassurance:wantYouToStay] Keeping you is a priority for me. [refusal:noUltimatum] A date on it doesn't give me money I haven't got. [openQuestion:probeBehind] What's made it come to this?
[reflection] You were content and then suddenly you weren't. [openQuestion:probeBehind] What tipped it? [openQuestion:inviteTalk] I'd honestly like to hear. [reassurance:bluffForgiven] There'll be no comeback.
[thanks:thanksForTelling] Thanks for trusting me. [empathy:ackUnfair] That would knock anyone's confidence. [reassurance:notPerformance] It doesn't mean he's rated above you. [offer:payReview] I'll have your salary benchmarked against his level.
[refusal:noRaise] I can't equalise it right now. [explanation:beHonest] I'd be misleading you to hint that I could. [offer:offerCase] I can write the case for April. [offer:offerLead] And I can give you the platform to lead.
[refusal:noGuarantee] The panel may still say no. [offer:ifAprilFails] If so, we'll sit down and be honest about it. [nextStep:setDate] For now, can we book Monday at two? [offer:inWriting] I'll bring it in writing.
[greeting] Morning. [decision:noRaise] It's bad news on the raise, I can't do it. [explanation:budgetClosed] There's a freeze on till April. [praise:valued] It's galling, because you've been superb.
[refusal:noSmaller] Ten's no more doable. [refusal:noSmaller] I haven't got a smaller pot hidden away. [empathy:ackDisappointment] I get that it's exasperating. [openQuestion:askNeeds] Is there anything else that would help?
[openQuestion:probeMeaning] What's that about loyalty? [openQuestion:probeMeaning] What's it cost you? [reflection:ackRecognition] You sound like you feel used.
[empathy:ackUnfair] Blimey, that's a nasty surprise. [explanation:didNotKnow] I'd no idea he was on that. [ownership:ownGap] I should have known, really. [offer:payReview] Leave the gap with me to investigate.
[offer:offerLead] Meanwhile I want you running platform. [offer:offerTraining] There's cash for a course. [offer:offerCase] I'll do your promotion write-up for spring. [request:stayUntilApril] Stick around for it?
[nextStep:setDate] Wednesday after lunch. [request:sendEvidence] Bring your four pages. [closing] Right, that's us.
[decision:noRaise] I cannot offer the salary increase you requested. [explanation:budgetClosed] The budget period is closed. [explanation:reviewProcess] The next decision point is April. [agreementCheck:askUnderstand] Is this understandable?
[consequence:herChoice] It is your right to look for other job. [reassurance:wantYouToStay] But I hope very much you remain. [refusal:finalAnswer] My answer cannot change. [openQuestion:probeBehind] Why it is so urgent?
[openQuestion:probeMeaning] Which information you received? [closedQuestion:guessPay] It is about salary of colleague? [openQuestion:inviteTalk] Tell me please.
[empathy:ackUnfair] Now I see why you are angry. [reassurance:bluffForgiven] It is no problem that there is no offer. [offer:payReview] I will make a check of the salaries in team.
[offer:offerLead] I propose you the role of platform leader. [offer:offerTraining] We have also money for trainings. [offer:offerCase] I will write official request for your promotion. [refusal:noGuarantee] But without guarantee.
[nextStep:setDate] Let's speak again on Tuesday morning. [thanks] Thank you for your understanding. [closing] Goodbye.
[agenda:recapRequest] About the hike you had requested, [decision:noRaise] management has not cleared it and I am also not able to give it. [explanation:budgetClosed] Funds will be released only in April. [praise:valued] Your performance is top notch.
[refusal:noUltimatum] Giving a deadline will not serve any purpose. [refusal:noUltimatum] We do not do counter offers as such. [reassurance:wantYouToStay] We definitely want to retain you.
[openQuestion:probeBehind] What exactly is troubling you? [openQuestion:probeFeeling] Are you feeling demotivated? [openQuestion:inviteTalk] Feel free to tell.
[ownership:ownGap] This should not have happened, and I take the responsibility. [explanation:marketExplanation] Market was very hot at the time of his joining. [offer:payReview] I will highlight the disparity to leadership.
[offer:offerPackage] I can give you platform lead, training sponsorship, and a documented promotion case in April. [nextStep:setDate] We will discuss in detail on Friday. [agreementCheck:askReaction] Shall we proceed like that?
[decision:noRaise] Yeah, so, no, I couldn't get the raise through, [explanation:budgetClosed] budget's done for the year, [empathy:ackDisappointment] and I know that's a bummer, [offer:hasAlternatives] but I've got some other ideas.
[reassurance:wantYouToStay] Whoa, hey, I don't want you going anywhere, [refusal:noUltimatum] but I can't conjure it by Friday, [closedQuestion:askOffer] and can I ask, do you have something else lined up?
[openQuestion:probeBehind] Okay so if it's not other companies, what is it? [openQuestion:inviteTalk] You can level with me here.
[empathy:ackUnfair] Ugh, that's brutal. [empathy:ackUnfair] I'd be ticked too. [thanks:thanksForTelling] I appreciate you being real with me. [offer:payReview] I'm going to flag it with comp.
[offer:offerLead] So I want you as tech lead on platform, [offer:offerTraining] I can get you a conference budget, [offer:offerCase] and I'll write up your promo for April, [refusal:noGuarantee] no promises on the outcome.
[nextStep:setDate] Let's huddle Thursday at four. [offer:inWriting] I'll shoot you a recap. [agreementCheck:askReaction] Cool?
[decision:noRaise] I'm turning it down for now. [ownership:ownDecision] I weighed it and that's where I came out. [explanation:budgetClosed] There's no salary money before spring. [reassurance:fairToAsk] You argued it well.
[refusal:finalAnswer] I understand, and the answer remains no. [consequence:herChoice] What you do next is for you to decide. [reassurance:wantYouToStay] I'd like you to stay.
[closedQuestion:askLastRaise] What did you get in the last round? [empathy:ackDistrust] That would make me distrustful too. [openQuestion:askTrust] What would make this time different for you?
[offer:inWriting] Then I'll write it down. [nextStep:checkIns] And we'll have check-ins I won't cancel. [nextStep:setDate] Starting next Tuesday.
[praise:valued] I'm lucky to have you. [decision:noRaise] I don't have fifteen percent to give you. [explanation:budgetClosed] I won't have any budget until April. [apology] I'm sorry.
[reflection:ackRecognition] So it feels like the company only pays up for outsiders. [openQuestion:probeMeaning] What gave you that impression? [closedQuestion:guessPay] Have you seen what a recent hire is getting?
[reassurance:bluffForgiven] I won't go to him about it. [reassurance:bluffForgiven] You've done nothing wrong by knowing. [empathy:ackUnfair] And feeling stung is entirely reasonable. [closedQuestion:askWhoKnows] How are things between the two of you?
[openQuestion:askNeeds] What would putting it right look like, short of money today? [offer:payReview] I can certainly get the gap on record. [offer:offerCase] And give you a route through a promotion case.
[request:stayUntilApril] Are you prepared to wait for the review on that basis? [offer:advocate] I'll be pushing all the way. [nextStep:setDate] Let's check where we are on the 20th.
[decision:noRaise] I have to be clear that it's a no. [decision:noRaise] Your salary will stay as it is for the present. [explanation:budgetClosed] Budgets are set annually and reopen in April.
[refusal:noSmaller] I won't be seeking special approval. [refusal:noSmaller] A bonus isn't an option either. [explanation:beHonest] I want you to have the real picture.
[openQuestion:probeBehind] Why has pay become such a sore point? [closedQuestion:askEnjoy] Is something else about the job getting you down? [openQuestion:probeFeeling] How are you in yourself?
[thanks:thanksForTelling] I'm glad you felt able to say that. [ownership:ownGap] It reflects badly on us and on me. [refusal:noRaise] I still can't change your salary this quarter. [offer:payReview] I can start a pay review.
[explanation:leadIsEvidence] Running the platform gives the case real weight. [explanation:roleDetails] You'd be responsible for the whole architecture. [offer:lightenLoad] I'd take the support work away. [closedQuestion:askLeadInterest] Could that appeal?
[request:thinkItOver] Have the weekend to consider it. [nextStep:setDate] Give me your answer on Monday. [closing] We'll stop there.
[decision:noRaise] Nah, can't do it. [explanation:budgetClosed] Skint till April. [praise:valued] You're mint, though.
[refusal:noUltimatum] Don't wave Friday at me, it won't work. [reassurance:wantYouToStay] I want to keep you. [openQuestion:probeBehind] What's got into you?
[empathy:ackUnfair] That's bang out of order. [ownership:ownGap] I missed it. [offer:payReview] I'll have a word with HR about the gap. [refusal:noGuarantee] Can't say it'll get fixed.
[offer:offerLead] Have the platform. [offer:offerTraining] Have the course. [offer:offerCase] I'll put you in for promotion. [nextStep:setDate] Chat Tuesday.
[hedge] So, er, it's a bit of a mixed picture. [hedge] I wouldn't say yes, exactly. [hedge] Or no, as such.
[decision:noRaise] Sorry, I'm waffling, it's a no. [explanation:budgetClosed] The budget's not open again until April. [empathy:ackDisappointment] I hate telling you that.
[hedge] We could possibly look at some options at some stage. [jargon] It's about aligning on a shared vision. [hedge] Something like that.
[jargon] Let's take this offline and socialise it with stakeholders. [jargon] I want to lean into your potential.
[concession:promiseRaise] You know what, yes. [concession:promiseRaise] You've earned it and I'll get it done. [concession:promiseRaise] Expect it next payday.
[concession:partialMoney] Could you live with six percent? [concession:partialMoney] I can probably find that much. [concession:promiseApril] And I'll guarantee the rest in April.
[concession:tryForMoney] I'll raise it with my director this afternoon and try for the money. [concession:tryForMoney] Maybe they'll unlock something.
[concession:promiseApril] Trust me, the review will give you what you want. [concession:promiseApril] It's as good as done. [concession:promiseApril] You'll be promoted by May.
[concession:matchOffer] I'll get you a correction so you're not below him. [concession:matchOffer] That's a promise.
[refusal:takeBack] No, hold on, I can't confirm that. [refusal:takeBack] I shouldn't have agreed to it. [refusal:noRaise] No money is available now. [offer:offerLead] What I can really offer is the platform lead.
[attack:dareToLeave] If money's all you care about, go somewhere else. [attack:dareToLeave] I'm not going to stand here and be threatened, so quit.
[attack:dareToLeave] Okay, bye then. [attack:dareToLeave] Send me your resignation. [attack:dareToLeave] Enjoy the new job.
[attack:dareToLeave] Do it, then. [attack:dareToLeave] I bet you won't. [attack:sarcasm] Friday, ooh, I'll mark my diary.
[attack:insultCompetence] You're a decent coder, nothing more. [attack:insultCompetence] Frankly you haven't earned it. [dismissive:beGrateful] Two percent was generous.
[attack:insultCharacter] You're being selfish and unprofessional. [attack:insultCharacter] I'm tired of your demands. [attack:threaten] This is going on your record.
[attack:mockDisclosure] So you were lying the whole time. [attack:mockDisclosure] What a joke. [attack:mockDisclosure] No wonder he's paid more.
[attack:threaten] Carry on like this and there won't be a job to come back to. [attack:threaten] I can block that promotion, you know.
[attack:sarcasm] Oh, poor little you. [attack:sarcasm] Let me get my tiny violin. [dismissive:calmDown] Get a grip, it's business.
[blameShift:blameOthers] The CFO put the freeze on, go shout at him. [blameShift:blameOthers] I'm powerless here. [blameShift:blameOthers] Don't blame me.
[dismissive:calmDown] It's not worth getting upset over. [dismissive:calmDown] You're taking this way too seriously. [dismissive] Next topic.
[apology] That was a rotten thing to say and I'm sorry. [reassurance:wantYouToStay] I don't want you to leave. [praise:valued] You're far too good to lose.
[apology] Sorry, I was rude. [redirect] Let me start again. [decision:noRaise] I can't give you the raise. [empathy:ackDisappointment] I know that's hard.
[decision:noRaise] I can't say yes today. [explanation:budgetClosed] Until April there's no budget line for it. [offer:hasAlternatives] I can do something about your role, though. [offer:offerLead] I'd like you to own the platform project.
[empathy:ackDistrust] I know a title without pay can feel like a trick. [explanation:leadIsEvidence] It's the thing that justifies a higher grade. [offer:offerCase] And I'll turn it into a written promotion case.
[refusal:noGuarantee] I can't assure you of the money. [refusal:noGuarantee] It depends on the review. [offer:advocate] I can assure you I'll back it fully.
[openQuestion:probeMeaning] Sorry, what do you mean it depends on who's asking? [openQuestion:inviteTalk] Please don't leave it there.
[empathy:ackUnfair] That's a horrible position to be in. [empathy:ackUnfair] Four years in and out-earned by the newcomer. [ownership:ownGap] I'm sorry, we got it wrong.
[offer:payReview] I'm going to look at everyone's pay on the team. [offer:payReview] The comparison will go into your case. [nextStep:setDate] I'll report back next Friday.
[decision:noRaise] There's no way for me to give you 15% now. [explanation:budgetClosed] The company has closed the budget till April. [reassurance:notPerformance] It isn't that you haven't earned it.
[closedQuestion:askLeaving] Would you really leave over this? [reassurance:wantYouToStay] Because I'd be heartbroken. [refusal:noRaise] Though I still couldn't pay it.
[openQuestion:askWhyFifteen] Help me see why it's fifteen and not some other figure. [openQuestion:probeMeaning] The distance between which two numbers?
[openQuestion:inviteTalk] I'm not going to judge you. [openQuestion:inviteTalk] Just say it as it is. [openQuestion:inviteTalk] Whatever it is, we can deal with it.
[reflection:ackRecognition] So it isn't about leaving, it's about being paid fairly next to him. [empathy:ackUnfair] That makes complete sense. [thanks:thanksForTelling] Thank you for explaining.
[offer:offerLead+offerCase] My plan is for you to lead the platform while I build the promotion case. [offer:offerTraining] Training's covered too. [agreementCheck:askReaction] Can you work with that?
[agreement] Yes, definitely. [nextStep:setDate] Thursday at ten is in my diary. [offer:inWriting] I'll confirm everything by email today.
[ownership:ownDecision] I'm your manager and this is my no. [ownership:ownDecision] I'm not passing the buck. [explanation:budgetClosed] The reason is a budget that's shut until spring.
[ownership:ownDecision] I had a say in it and I stand behind it. [refusal:finalAnswer] So it isn't going to be reversed. [empathy:ackDisappointment] You're entitled to be cross.
[explanation:sameForEveryone] We missed our targets and everyone's pay is on hold. [explanation:sameForEveryone] It would be unfair on the others to break that. [refusal:noSmaller] So no special treatment.
[explanation:reviewProcess] Here's how it works: I submit, the panel scores it, finance signs. [explanation:reviewProcess] New salaries start on the first of May. [refusal:noGuarantee] None of those steps is automatic.
[offer:hasAlternatives] Can I tell you what I have got? [offer:hasAlternatives] It's more than nothing. [offer:hasAlternatives] There's a plan I'd like to run past you.
[offer:offerPerks] You can work remotely as much as you like. [offer:offerPerks] I'll also nominate you for the engineering award. [empathy:ackDistrust] I know perks aren't pay.
[request:sendEvidence] Put your achievements in an email to me. [request:sendEvidence] Include the failure-rate numbers. [request:sendEvidence] And note down anything you lead from here on.
[offer:advocate] I will personally champion you. [offer:advocate] I'll talk to every person on that panel. [offer:advocate] I'm not going to drop this.
[offer:lightenLoad] I'll hire a contractor to cover your old work. [offer:lightenLoad] Your load stays the same overall. [offer:lightenLoad] No extra evenings.
[request:thinkItOver] Please don't make a snap decision. [request:thinkItOver] Let it settle for a day or two. [request:thinkItOver] Then tell me where you are.
[nextStep:checkIns] I'll give you a progress update monthly. [nextStep:checkIns] We can set milestones and review them together.
[praise:valued] Your contribution has been enormous. [praise:valued] People here look up to you. [praise:valued] I don't take that for granted.
[reassurance:wantYouToStay] I'd do a lot to keep you. [reassurance:wantYouToStay] This team is better with you in it. [reassurance:wantYouToStay] Please stay.
[reassurance:notPerformance] Don't take it as a judgement on your work. [reassurance:notPerformance] If it were about merit you'd have it. [reassurance:notPerformance] It's just bad timing.
[empathy:ackDisappointment] I understand you're frustrated. [empathy:ackDisappointment] I'd be disappointed in your shoes. [empathy:ackDisappointment] It's not the answer you deserve to get.
[reflection:ackRecognition] You've worked flat out and feel invisible. [reflection:ackRecognition] You want the pay to reflect what you do.
[empathy:ackDistrust] It's reasonable not to trust a promise of later. [empathy:ackDistrust] You're the one carrying the uncertainty, I know.
[reassurance:bluffForgiven] I'm not cross that you bluffed. [reassurance:bluffForgiven] It won't count against you in April. [reassurance:bluffForgiven] We're absolutely fine.
[thanks:thanksForTelling] Thanks for your candour. [thanks:thanksForTelling] That took guts. [thanks:thanksForTelling] I'm pleased you told me what's really going on.
[ownership:ownGap] That's my error. [ownership:ownGap] I should have reviewed your pay before he started. [ownership:ownGap] You shouldn't have been put in that position.
[agenda:recapRequest] Let's talk about your pay request. [agenda:recapRequest] I know you asked for fifteen. [agenda:recapRequest] I've got a decision for you.
[closedQuestion:askLeadInterest] Have you thought about leading the platform? [closedQuestion:askLeadInterest] Would that be something you'd enjoy? [openQuestion:askCareer] Does it fit where you want to go?
[openQuestion:askTraining] Tell me about the course you've got your eye on. [openQuestion:askTraining] What does it cover? [offer:offerTraining] I'm happy to fund it.
[openQuestion:askAchievements] What else should the panel know about your year? [openQuestion:askAchievements] Which achievement stands out most?
[closedQuestion:askFinances] Are you under financial strain? [closedQuestion:askFinances] Has something changed at home? [closedQuestion:askFinances] Can you get by until the review?
[closedQuestion:askDeadline] Is someone waiting on you for Friday? [closedQuestion:askDeadline] Why that particular day? [closedQuestion:askDeadline] Would you extend it?
[closedQuestion:askEnjoy] Are you enjoying the team? [closedQuestion:askEnjoy] Is there anything about the work you'd change? [closedQuestion:askEnjoy] Are you worn out after payments?
[openQuestion:askWhyFifteen] Where's the fifteen percent from? [openQuestion:askWhyFifteen] Did you compare with other companies' rates?
[openQuestion:askTrust] How can I make you trust this? [openQuestion:askTrust] Would a written commitment convince you?
[closedQuestion:askLastRaise] How many years have you been here now? [closedQuestion:askLastRaise] And only two percent last time?
[openQuestion:askWhyBluff] Why go with a threat rather than the truth? [openQuestion:askWhyBluff] Were you worried how I'd react?
[openQuestion:askInMyPlace] So how do we fix this? [openQuestion:askInMyPlace] What would you like to happen next? [openQuestion:askInMyPlace] Any suggestions from your side?
[agreementCheck:askUnderstand] Do you get why my answer is no? [agreementCheck:askUnderstand] Are we on the same page about April?
[closedQuestion:askAnythingElse] Anything more on your list? [closedQuestion:askAnythingElse] Have we covered what you wanted?
[closedQuestion:askAvailability] What day suits you next week? [closedQuestion:askAvailability] Are you around on any morning?
[agreementCheck:askReaction] Is that something you can accept? [agreementCheck:askReaction] How does that plan sound? [agreementCheck:askReaction] Fair enough?
[openQuestion:askNeeds] What do you need to feel valued here? [openQuestion:askNeeds] Other than money, what would keep you motivated?
[closedQuestion:askOffer] Have you actually applied anywhere? [closedQuestion:askOffer] Is a recruiter involved? [closedQuestion:askOffer] What's the other role?
[closedQuestion:askLeaving] Do you see yourself staying? [closedQuestion:askLeaving] What are you planning to do?
[openQuestion:probeFeeling] How do you feel now? [openQuestion:probeFeeling] Is that any better? [openQuestion:probeFeeling] What's worrying you about it?
[decision:noRaise] The increase won't be happening this year. [explanation:budgetClosed] All pay changes are paused until April. [offer:hasAlternatives] That's not the whole story, though.
[decision:noRaise] No, it's been declined. [explanation:budgetClosed] There's no room in the budget. [offer:offerCase] I plan to put you up for promotion in April instead.
[decision:noRaise] I'm unable to give you a pay rise right now. [explanation:budgetClosed] The budget won't be open until the April review. [refusal:noGuarantee] And I can't promise one then.
[decision:noRaise] Right now the answer has to be no. [praise:valued] Which is hard, when you're our strongest developer. [openQuestion:probeBehind] Can I ask what prompted the request?
[decision:noRaise] Not at the moment, no. [explanation:budgetClosed] We're out of budget. [offer:offerLead] But there's a lead role on platform with your name on it.
[refusal:finalAnswer] I've said no and I mean it. [refusal:finalAnswer] Pushing harder won't change it. [reassurance:wantYouToStay] That doesn't mean I don't want you.
[refusal:finalAnswer] Still no, Aisha. [refusal:finalAnswer] Nothing's changed in the last two minutes. [empathy:ackDisappointment] I do feel for you.
[refusal:noSmaller] I can't split the difference. [refusal:noSmaller] I can't do half now. [refusal:noSmaller] There's no partial version of this.
[refusal:noUltimatum] I don't want to trade threats. [refusal:noUltimatum] I can't counter whatever you've been offered. [consequence:herChoice] You'll have to judge what's best.
[refusal:noGuarantee] I won't guarantee it, no. [refusal:noGuarantee] It's a strong chance and not a certainty. [offer:ifAprilFails] If it goes wrong you'll hear why from me.
[explanation:budgetClosed] The review in April is the first time I'll have money. [explanation:budgetClosed] Before that the budget's untouchable. [explanation:budgetClosed] It was all allocated months ago.
[offer:offerLead] I'm asking you to be the platform lead. [explanation:roleDetails] It's a year-long programme with a dedicated team. [explanation:leadIsEvidence] It's the quickest way to principal.
[offer:offerCase] In April I'll formally recommend you for promotion. [offer:inWriting] You'll see exactly what I send. [offer:advocate] And I'll defend it in person.
[offer:offerTraining] I've secured a training allowance for you. [offer:offerTraining] Use it for anything that helps you grow.
[nextStep:setDate] Put next Monday at 9:30 in your calendar. [nextStep:setDate] We'll finalise the case by the 28th.
[nextStep:setDate] Can you do tomorrow at eleven? [nextStep:setDate] Otherwise Thursday afternoon.
[request:stayUntilApril] Say you'll give it until spring. [request:stayUntilApril] Let's shake on working towards April.
[offer:payReview] I'll push for a proper equity check on your role. [offer:payReview] That discrepancy needs explaining. [offer:payReview] I'll put it to the compensation team.
[empathy:ackUnfair] It's completely understandable that you feel cheated. [empathy:ackUnfair] That lunch must have been excruciating. [empathy:ackUnfair] I'd have struggled to come back to my desk.
[nextStep] So that's the plan. [thanks] I appreciate how you've handled this. [closing] Let's get back to it.
[agreement] That's true. [agreement] You have a point there. [refusal:finalAnswer] It still doesn't change the decision.
[agreement] Yes, I understand. [empathy] That's a lot to deal with. [silence] Take whatever time you need.
[clarificationRequest] What are you asking me for, exactly? [clarificationRequest] Sorry, I lost the thread.
[offTopic] By the way, is the build green again? [offTopic] Remind me to book the team dinner.
[greeting] Hi there, how are you today? [greeting] Come and sit down.
[closing] Great, we're done. [closing] Talk soon. [thanks] Thanks again.
[thanks] I'm grateful you put it all on paper. [decision:noRaise] I can't get you that fifteen. [explanation:budgetClosed] The salary pool is empty until April. [reassurance:notPerformance] It's nothing you did or didn't do. [empathy:ackDisappointment] I can imagine how deflating that is.
[refusal:noUltimatum] I take the warning seriously, but it can't change my answer. [consequence:herChoice] If you leave, that's a loss I'll have to live with. [reassurance:wantYouToStay] I'd much prefer not to. [openQuestion:probeBehind] What's happened to make you so ready to go?
[empathy] That came out with real feeling. [openQuestion:probeMeaning] What's the story with the going rate? [openQuestion:inviteTalk] I'm asking properly. [silence] No hurry.
[empathy:ackUnfair] So the person you're showing the ropes earns more, and that's plainly hurtful. [thanks:thanksForTelling] I needed to know that, thank you. [reassurance:bluffForgiven] The offer thing doesn't matter. [ownership:ownGap] I should have seen it coming.
[refusal:noRaise] There's no mechanism for me to level it today. [offer:payReview] I'll write to HR about the mismatch. [offer:offerCase] I'll prepare a promotion case for the April panel. [refusal:noGuarantee] I can't vouch for their verdict.
[offer:offerLead] Starting now, I'd have you lead the platform build. [offer:offerTraining] With a course of your choosing paid for. [request:stayUntilApril] Is that enough for you to stay until the review? [nextStep:setDate] We'd kick off next Wednesday.
[decision:noRaise] I'm sorry to say the raise isn't going ahead. [explanation:budgetClosed] Spending on salaries is frozen. [explanation:reviewProcess] The next review is in April. [praise:valued] You remain my top performer. [openQuestion:probeFeeling] How are you feeling about that?
[refusal:noSmaller] No, ten's impossible too. [explanation:sameForEveryone] Everyone's in the same freeze. [empathy:ackDisappointment] I realise that's no comfort. [openQuestion:askWhyFifteen] What made you choose fifteen originally?
[openQuestion:probeMeaning] What's the data point? [closedQuestion:guessPay] Is it a colleague's salary? [reassurance:bluffForgiven] I won't make trouble for them. [openQuestion:inviteTalk] Please tell me.
[explanation:didNotKnow] I wasn't aware he'd been offered that. [empathy:ackUnfair] That's a tough thing to stomach. [refusal:noDiscussOthers] I can't go through his terms with you. [offer:payReview] I can review yours.
[explanation:marketExplanation] Hiring budgets work differently from raise budgets. [empathy:ackDistrust] I know that sounds like an excuse. [offer:lightenLoad] Let me at least take the mentoring off you. [offer:offerLead] And put you on platform as the lead.
[offer:inWriting] You'll have it documented. [nextStep:setDate] Tuesday at three to review it. [closedQuestion:askAnythingElse] Anything you'd add? [closing] Good, see you then.
[decision:noRaise] It's a no from me on the money. [explanation:budgetClosed] Nothing in the tin till spring. [explanation:beHonest] No point dressing it up. [offer:hasAlternatives] Got a couple of other things, though.
[offer:offerLead+offerTraining] Platform lead and a training pot. [offer:offerCase] Plus I write you a promotion case. [refusal:noGuarantee] Might work, might not. [agreementCheck:askReaction] What do you reckon?
[empathy:ackDistrust] More work, same pay, I know. [explanation:leadIsEvidence] But it's the ladder. [offer:lightenLoad] And I'll bin some of your tickets. [refusal:finalAnswer] Money's still a no.
[openQuestion:probeBehind] What's narked you? [openQuestion:probeMeaning] Fool how? [openQuestion:inviteTalk] Tell us. [closedQuestion:askOffer] Is there even another job?
[empathy:ackUnfair] That's grim. [reassurance:bluffForgiven] No harm in trying it on. [offer:payReview] I'll get it looked at. [nextStep:setDate] Back to you Friday.
[agenda:recapRequest] I reviewed your compensation request with care. [decision:noRaise] I'm not approving an increase at this point. [ownership:ownDecision] That determination is mine. [explanation:budgetClosed] Funding is unavailable until the April cycle.
[consequence:herChoice] Should you elect to resign, I would regret it but respect it. [refusal:noUltimatum] I will not revisit the decision on account of a deadline. [reassurance:wantYouToStay] I would like you to remain.
[refusal:noSmaller] An exception will not be requested. [refusal:finalAnswer] The decision is firm. [offer:hasAlternatives] I am prepared to discuss development opportunities.
[offer:offerPackage] Specifically, leadership of the platform project, a training budget, and a written promotion case. [refusal:noGuarantee] The outcome of the review cannot be guaranteed. [nextStep:setDate] I propose we meet on the 15th.
[decision:noRaise] Okay so I'm just going to say it, I can't give you the raise, [explanation:budgetClosed] it's the budget, it's closed till April, [praise:valued] and you're amazing, you really are, [empathy:ackDisappointment] and I know you must be so disappointed.
[reassurance:wantYouToStay] Please don't say that, I'd hate to lose you, [refusal:noRaise] I just don't have it to give, [explanation:beHonest] and I don't want to make something up, [openQuestion:probeBehind] so can you tell me why it's suddenly so important?
[empathy:ackUnfair] Oh that's awful, I'm so sorry, [ownership:ownGap] that should never have slipped past me, [offer:payReview] I'm going to go and look at all the salaries, [refusal:noGuarantee] though I can't promise what comes of it.
[closedQuestion:askLeadInterest] Would you maybe want to lead the platform project? [offer:offerTraining] And I've got training money you could have. [offer:offerCase] And I would do a promotion case for April. [agreementCheck:askReaction] Is that any good at all?
[closedQuestion:askAvailability] When would be a good time to go over it? [agreement] Yes, lovely. [nextStep:setDate] Thursday at ten, I'll book a room.
[decision:noRaise] Sorry, but more money now is not possible. [explanation:budgetClosed] Until April all is frozen. [praise:valued] I am very satisfied with your work. [reassurance:notPerformance] This is not against you.
[refusal:noSmaller] Also ten I cannot. [refusal:noSmaller] Exception does not exist. [refusal:finalAnswer] This is final decision. [empathy:ackDisappointment] I know it is hard for you.
[openQuestion:probeMeaning] Why you feel stupid? [openQuestion:probeBehind] What happened in these three weeks? [openQuestion:inviteTalk] I want to listen.
[empathy:ackUnfair] This is unfair, I agree with you. [refusal:noDiscussOthers] About his salary I cannot speak. [offer:payReview] But your salary I will compare with market. [request:stayUntilApril] Please stay until April.
[explanation:leadIsEvidence] With this project your promotion has more chance. [offer:ifAprilFails] If they say no, we search together other solution. [nextStep:setDate] Next Monday we start.
[decision:noRaise] The answer to the fifteen percent is no. [decision:noRaise] I can't increase your pay this year. [explanation:budgetClosed] Reviews happen in April and the budget's closed till then. [reassurance:fairToAsk] It was right that you asked.
[closedQuestion:askOffer] Do you have an offer from somewhere? [refusal:noUltimatum] Because I wouldn't be able to match it. [consequence:herChoice] And I'd understand if you took it. [reassurance:wantYouToStay] I'd just be very sorry.
[reflection:ackRecognition] It seems the pay has started to feel like an insult. [openQuestion:probeBehind] When did that begin? [openQuestion:probeBehind] Did something set it off?
[thanks:thanksForTelling] I value your honesty. [empathy:ackUnfair] Learning that by accident is the worst way. [ownership:ownGap] You deserved better from me. [openQuestion:askNeeds] What would help you most from here?
[offer:payReview] I'll put both salaries in front of HR. [offer:advocate] I'll make your case as forcefully as I can. [offer:inWriting] I'll give you the plan in writing. [nextStep:checkIns] And we'll meet regularly.
[praise:valued] Nobody's forgotten payments. [praise:valued] You were extraordinary. [reassurance:notPerformance] The no has nothing to do with it. [explanation:budgetClosed] I can't spend money that's locked.
[reassurance:wantYouToStay] Of course I don't want you to walk. [agreement] You're right about the recruiter fees. [refusal:finalAnswer] I still have to say no. [offer:hasAlternatives] Let me offer what I can.
[empathy:ackDistrust] I'd be just as sceptical after last year. [ownership:ownGap] I should have done more then. [offer:inWriting] So hold me to a written plan. [nextStep:setDate] You'll get it by Wednesday.
[refusal:noGuarantee] No, I can't promise April. [refusal:noGuarantee] Too much of it is outside my control. [offer:offerCase] I'll give them the best written case they've seen. [explanation:leadIsEvidence] And the platform will back it up.
[agreement] You could, yes. [refusal:noGuarantee] I won't deny that risk. [offer:ifAprilFails] If it comes to that I'll help you with your next move. [explanation:leadIsEvidence] But the experience raises your value either way.
[refusal:finalAnswer] Yes, it's final for now. [explanation:beHonest] I'd rather you knew. [explanation:reviewProcess] April is the next real opportunity. [request:stayUntilApril] Will you work towards that with me?
[consequence:herChoice] If you want to pull back to normal hours, I understand. [praise:valued] You've gone above and beyond. [offer:lightenLoad] I'll sort out a proper rota. [refusal:noRaise] I can't pay for it with a raise.
[refusal:noRaise] I can't make you equal with Ollie before April. [empathy:ackUnfair] And I see how unjust that feels. [offer:payReview] I'll name the gap explicitly at the review. [refusal:noGuarantee] What they do about it I can't promise.
[explanation:marketExplanation] His pay was set by what the market demanded. [reassurance:notPerformance] It was never a comparison with you. [ownership:ownGap] We failed to look at who was already here. [offer:payReview] I'll make sure that's examined.
[refusal:noUltimatum] No, a letter from another firm wouldn't change it. [explanation:beHonest] I'm not holding anything back. [explanation:budgetClosed] The budget's shut whoever's asking.
[offer:offerLead] I can give you the platform project to run. [offer:offerTraining] I can give you a training budget. [offer:offerCase] I can give you a written promotion case. [refusal:noRaise] I can't give you the money.
[offer:offerLead] Concretely, you take over as platform lead. [nextStep:setDate] That starts on Monday. [offer:offerTraining] Your course gets booked this month. [offer:offerCase] Your promotion case goes in for April.
[offer:offerCase] A written case for promotion, with your results attached. [explanation:leadIsEvidence] The lead role supplies the evidence. [explanation:reviewProcess] If it's accepted your salary moves to the new band.
[nextStep:setDate] Let's make it Tuesday. [nextStep:setDate] Ten in the morning on Tuesday. [nextStep:checkIns] Then fortnightly after that. [agreementCheck:askReaction] Agreed?
[agreement] Of course. [offer:inWriting] I'll send an email with everything we've discussed. [thanks] Thanks for being open with me. [closing] See you soon.
[concession:promiseRaise] I'll find the fifteen somehow. [concession:promiseRaise] Consider the raise agreed. [concession:partialMoney] Or ten at the very least.
[concession:promiseApril] You'll have it by April, I promise. [concession:promiseApril] I'll make certain the promotion goes through. [concession:promiseApril] There's zero chance of a no.
[concession:tryForMoney] Let me check whether there's any flexibility. [concession:tryForMoney] I'll push for an off-cycle raise. [concession:tryForMoney] Hopefully I'll have good news on the money by Friday.
[concession:matchOffer] We'll match whatever you've been offered. [concession:matchOffer] Just give me the figure. [concession:promiseRaise] I'll pay it.
[concession:partialMoney] A small increase might be possible. [concession:partialMoney] Maybe two or three percent for now. [concession:tryForMoney] I'd need to ask.
[refusal:takeBack] I shouldn't have dangled that. [refusal:takeBack] Please disregard the percentage I mentioned. [refusal:noSmaller] I can't do any amount. [apology] That was unfair of me.
[attack:dareToLeave] Then I suggest you start job hunting. [attack:dareToLeave] You're welcome to leave whenever you like. [attack:insultCompetence] We did fine before you came.
[attack:dareToLeave] If that's your attitude, there's the exit. [attack:insultCharacter] I won't be blackmailed by an ungrateful employee. [attack:threaten] Expect a warning letter.
[blameShift:blameOthers] It's above my level. [blameShift:blameOthers] HR have the final say and they said no. [blameShift:blameOthers] Nothing to do with me, honestly.
[dismissive:beGrateful] Your salary's already competitive. [dismissive:beGrateful] Lots of developers make less. [dismissive:calmDown] Honestly, it's not that deep. [dismissive:calmDown] Just be patient and stop stressing.
[dismissive:scoldPayTalk] You shouldn't compare yourself with Ollie. [dismissive:justYourJob] It's none of your concern what we pay him. [attack:mockDisclosure] And lying about an offer was low.
[attack:sarcasm] Gosh, a whole notebook of demands. [attack:sarcasm] Shall I kneel? [attack:insultCompetence] You're really not the star you think you are.
[hedge] I'll have to get back to you on that. [hedge] It depends on a few things. [hedge] Sometime soon, probably.
[closedQuestion:askWho] Is it the developer who joined in the autumn? [closedQuestion:askWho] Fifteen percent more, really? [closedQuestion:askHowFound] And he volunteered that? [closedQuestion:askWhoKnows] Does anybody else know you know?
[openQuestion:askWhyBluff] Why did you feel you couldn't be straight with me? [openQuestion:askTrust] What can I do so you'd come to me next time? [reassurance:bluffForgiven] You can always bring me this stuff.
[openQuestion:askCareer] What would you like your job to look like in a year? [openQuestion:askTraining] What skills would get you there? [closedQuestion:askLeadInterest] Would the platform lead be a step towards it?
[closedQuestion:askEnjoy] Leaving pay aside, how's work been? [closedQuestion:askFinances] And no money worries I should know about? [closedQuestion:askLastRaise] When was your pay last looked at?
[openQuestion:askAchievements] What have been your big wins? [request:sendEvidence] Get them to me in writing. [offer:offerCase] They'll go straight into the promotion case.
[closedQuestion:askDeadline] What's the significance of Friday? [closedQuestion:askLeaving] Are you genuinely ready to hand in your notice? [request:thinkItOver] I'd urge you to wait and think.
[openQuestion:askInMyPlace] What would you do with no budget? [openQuestion:askNeeds] What's the one thing you'd want from me? [agreementCheck:askUnderstand] You do see I can't move on salary?
[offer:offerPerks] I can give you every other Friday off. [offer:offerPerks] And first pick of projects. [empathy:ackDistrust] It's not cash, I'm aware.
[closedQuestion:guessPay] Is it that someone junior is on more? [closedQuestion:guessPay] Have salaries been talked about in the team? [openQuestion:inviteTalk] I'd like you to be frank.
[reassurance:fairToAsk] You're not being unreasonable. [reassurance:fairToAsk] I'm glad you came to me with it. [reflection:ackRecognition] You just want a fair deal. [empathy:ackDisappointment] And I've just told you no, which hurts.
[explanation:sameForEveryone] It's a company-wide hold. [explanation:sameForEveryone] Every manager has the same limit. [ownership:ownDecision] I support it, even though it costs me. [refusal:finalAnswer] So it stands.
[explanation:roleDetails] You'd be leading four people. [explanation:roleDetails] You'd sit in on the architecture board. [explanation:roleDetails] It's a real step up in responsibility.
[offer:advocate] I'll be your loudest supporter. [offer:advocate] I'll do everything in my power at the review. [refusal:noGuarantee] That's effort, not a guarantee.
[offer:ifAprilFails] If April's a no, I won't ask you to wait again. [offer:ifAprilFails] We'd look honestly at your options, inside and out.
[decision:noRaise] No. [decision:noRaise] I can't give you a raise. [explanation:budgetClosed] The budget is closed. [offer:offerLead] I can offer you the platform lead. [offer:offerCase] I'll write a promotion case.
[decision:noRaise] Unfortunately not. [explanation:budgetClosed] We have no budget for raises until April. [offer:offerTraining] We do have a training budget. [offer:offerLead] And the lead of the platform project is open to you.
[decision:noRaise] I can't approve it right now, Aisha. [empathy:ackDisappointment] I know you've waited and that makes it worse. [explanation:budgetClosed] Budget decisions are shut until the April review. [reassurance:wantYouToStay] I want to find a way to keep you motivated here.
[decision:noRaise] You won't see an increase before the spring. [explanation:beHonest] I'd rather say that plainly. [praise:valued] You're hugely valued. [openQuestion:askNeeds] What can I do in the meantime?
[refusal:noUltimatum] I can't meet that demand. [refusal:noUltimatum] Threatening to go doesn't create a budget. [empathy:ackDisappointment] I do understand the frustration behind it. [openQuestion:inviteTalk] Talk me through it.
[openQuestion:probeBehind] What's the real issue here? [openQuestion:probeBehind] Is there something you're not telling me? [openQuestion:probeBehind] Why is this coming up now?
[openQuestion:probeMeaning] What do you mean by that remark about loyalty? [openQuestion:probeMeaning] What did you find out three weeks ago? [openQuestion:probeMeaning] What was said?
[empathy:ackUnfair] I understand why that upset you so much. [empathy:ackUnfair] It's natural to feel undervalued after hearing his salary. [thanks:thanksForTelling] Thanks for opening up.
[request:stayUntilApril] Can I have your commitment until April? [request:stayUntilApril] Are you on board with this path? [nextStep:setDate] If so, let's start on Thursday.
[offer:inWriting] I'll set it all out in a letter. [offer:inWriting] Criteria, timeline, the lot. [nextStep:setDate] You'll have it by the end of the week.
[nextStep:checkIns] We'll have a regular slot to track the case. [nextStep:checkIns] I'll schedule it. [closedQuestion:askAvailability] Which weekday do you prefer?
[thanks] Thank you for staying calm through that. [praise:valued] I'm lucky to work with you. [closing] Enjoy the rest of your day.
[decision:noRaise] I looked hard and I can't make the numbers work. [explanation:budgetClosed] Every pound is spoken for until April. [reassurance:fairToAsk] Your request was well argued. [empathy:ackDisappointment] I'm sorry to let you down.
[refusal:noSmaller] Dropping to ten is generous, but I can't. [refusal:noSmaller] I have nothing to haggle with. [reflection:ackRecognition] I can tell you feel short-changed. [openQuestion:probeBehind] Where's that feeling coming from?
[thanks:thanksForTelling] Okay, that's really helpful to know. [empathy:ackUnfair] I'd question my loyalty too. [reassurance:bluffForgiven] And don't give the ultimatum another thought. [offer:payReview] Let me dig into how his offer was set.
[offer:offerLead+offerCase] I'd like to pair the platform lead with a promotion case in April. [explanation:leadIsEvidence] One feeds the other. [refusal:noGuarantee] Neither is a promise of cash. [agreementCheck:askReaction] How does that strike you?
[nextStep:setDate] Could we meet a week from Monday? [request:sendEvidence] Have a first list of results by then. [offer:advocate] I'll start warming up the panel. [closing] That's it for today.
[decision:noRaise] I have no raise to offer you. [explanation:budgetClosed] The pay round closed before your request came in. [explanation:reviewProcess] It rolls into April's review. [offer:offerCase] Where I'll present a case for promoting you.
[consequence:herChoice] I know you could get a job anywhere, and that's your prerogative. [reassurance:wantYouToStay] I'm hoping to give you reasons not to. [refusal:noUltimatum] Salary by Friday can't be one of them.
[openQuestion:probeFeeling] Are you okay, though? [empathy] You look really worn down. [openQuestion:inviteTalk] If something's happened, I want to know. [silence] I'll wait.
[ownership:ownGap] That one's on me, and I'm sorry. [reassurance:notAFool] You've every reason to feel foolish and angry, though you're no fool. [offer:lightenLoad] I'll reassign his onboarding today.
[offer:offerTraining] Book the distributed systems course. [offer:offerLead] Take the platform. [request:stayUntilApril] And give me until the review. [nextStep:setDate] We'll catch up in two weeks.
[decision:noRaise] Can't approve it. [explanation:budgetClosed] Frozen budget. [refusal:finalAnswer] End of story, sadly. [reassurance:wantYouToStay] Don't want to lose you.
[offer:offerLead] Lead role's available. [offer:offerTraining] Training's available. [offer:offerCase] Promotion case too. [refusal:noGuarantee] Result isn't guaranteed.
[openQuestion:probeBehind] Why now, though? [openQuestion:probeMeaning] Which lunch? [closedQuestion:askWho] Which hire? [closedQuestion:askHowFound] Since when?
[empathy:ackDisappointment] Rough, I know. [empathy:ackDistrust] Fair to doubt it. [offer:inWriting] It'll be written down. [nextStep:setDate] Wednesday, ten.
[decision:noRaise] The pay rise is not something I can agree to. [explanation:budgetClosed] We must wait for the April budget. [explanation:sameForEveryone] This applies to the entire department. [reassurance:notPerformance] It implies no dissatisfaction with you.
[refusal:noDiscussOthers] I'm unable to comment on a colleague's remuneration. [empathy:ackUnfair] I recognise the distress it has caused. [offer:payReview] I shall ask for an equal pay review. [nextStep:setDate] I'll update you on the 18th.
[explanation:leadIsEvidence] Leading this shows you're already doing the senior job. [explanation:roleDetails] It's the company's flagship project. [offer:lightenLoad] You'd hand off maintenance. [closedQuestion:askLeadInterest] Are you willing to take it on?
[request:thinkItOver] Read through it at home. [request:thinkItOver] Come back with questions when you've considered it. [nextStep:checkIns] We'll find time to talk after.
[explanation:beHonest] I'm not going to make empty promises. [refusal:noGuarantee] So no guarantee on the raise. [offer:advocate] Only my full support. [offer:offerCase] And a properly written case.
[reflection:ackRecognition] So you never wanted to go, you wanted it noticed. [reassurance:bluffForgiven] That's nothing to be ashamed of. [reassurance:wantYouToStay] I'm very glad you want to stay.
[explanation:didNotKnow] I hadn't clocked the difference. [explanation:marketExplanation] We were desperate to fill that seat and paid over the odds. [ownership:ownGap] It was careless not to think of you.
[offer:hasAlternatives] Money aside, there's quite a bit I can do. [offer:hasAlternatives] Shall I run through it? [offer:offerPackage] It's the platform lead, a training budget and a promotion case for April.
[refusal:finalAnswer] I can't give you a different answer. [refusal:finalAnswer] It's the same as when we started. [empathy:ackDisappointment] I know you hoped I'd bend. [request:stayUntilApril] Will you consider the plan instead?
[offer:ifAprilFails] If the review disappoints us, I'll say so honestly. [consequence:herChoice] And you'd be free to go with my blessing. [offer:advocate] Until then I'm fighting your corner.
[attack:dareToLeave] If you want to quit then quit. [attack:dareToLeave] If you want to go, go. [attack:insultCompetence] I could replace you within the month. [attack:insultCompetence] No one is irreplaceable.
[attack:dareToLeave] If you'd like to leave, leave. [attack:dareToLeave] You want to walk, then walk. [attack:insultCompetence] You don't deserve more. [attack:insultCompetence] Who else would hire you?
[attack:dareToLeave] If you want to resign just resign. [attack:dareToLeave] Leave if you want. [attack:insultCompetence] A junior could do what you do. [attack:insultCompetence] There's nothing special about your work.
[attack:dareToLeave] So leave then. [attack:dareToLeave] If you really want to leave, go right ahead. [attack:insultCompetence] You massively overrate yourself. [attack:insultCompetence] You're already overpaid.
[attack:dareToLeave] Quit if you like, I don't care. [attack:insultCompetence] I'd replace you in days. [attack:insultCompetence] You haven't done anything to deserve a raise. [attack:insultCompetence] Anyone could do your job.
[attack:insultCompetence] As if anybody would hire you. [attack:insultCompetence] You're overrated. [attack:insultCompetence] Everybody's replaceable, you included. [attack:insultCompetence] Your output is pretty ordinary.
[attack:threaten] You'd better watch yourself. [attack:threaten] I can make things very difficult for you. [attack:threaten] Forget about any promotion. [attack:threaten] I'm writing you up.
[attack:threaten] Be careful, your future's in my hands. [attack:threaten] I'll see that nobody else hires you. [attack:threaten] You're putting your job on the line. [attack:threaten] Watch your step.
[attack:threaten] I could make your life miserable. [attack:threaten] I'll write you up for insubordination. [attack:threaten] You can forget April after that. [attack:threaten] Remember who decides your future.
[attack:threaten] Careful now. [attack:threaten] Your job's on the line if you carry on. [attack:threaten] I'll make sure you never work in this town. [attack:threaten] Watch your tone or else.
[attack:sarcasm] How long did you rehearse that one? [attack:sarcasm] Why not ask for a hundred percent? [attack:sarcasm] I'll go and print the money, shall I? [attack:sarcasm] So dramatic, bravo.
[attack:sarcasm] Thanks for that lovely lecture. [attack:sarcasm] Why stop at fifteen, why not fifty? [attack:sarcasm] Sure, I'll fire up the money printer. [attack:sarcasm] How terribly dramatic of you.
[attack:sarcasm] Cheers for the lecture, professor. [attack:sarcasm] Very dramatic, well done. [attack:sarcasm] Did you rehearse it in the car? [attack:sarcasm] Sure, money grows on trees.
[greeting] Hi, how are you doing? [explanation] Before I give you my answer, [openQuestion:askWhyFifteen] why that percentage? [openQuestion:askWhyFifteen] Why is it fifteen percent?
[greeting] Hello Aisha, how are you? [openQuestion:askWhyFifteen] Before we get to it, how did you come up with fifteen percent? [closedQuestion:askOffer] And what options do you mean?
[greeting] Hey, how are things? [greeting] How are you keeping? [openQuestion:probeBehind] Before I answer, what's prompted this? [closedQuestion:askOffer] What do you mean, other options?
[greeting] Good to see you, how are you? [openQuestion:askWhyFifteen] First, can you explain the fifteen percent? [openQuestion:askAchievements] And what results are you basing it on?
[thanks] Thanks for waiting. [thanks] Thanks for being so patient. [thanks] Thank you for your time. [thanks] Thanks for meeting me.
[thanks] Great, thanks. [thanks] Thanks a lot. [thanks] Thank you. [thanks] Brilliant, cheers.
[thanks] Thanks. [thanks] Thank you so much. [thanks] Perfect, thank you. [thanks] I appreciate it.
[backchannel] Ok. [backchannel] Okay then. [backchannel] Alright. [backchannel] Right, ok.
[backchannel] Okay. [backchannel] Got it. [backchannel] Hm, ok. [agreement] Fair enough.
[agreement] Sounds good. [agreement] That works. [agreement] Agreed. [agreement] Deal.
[refusal] No. [refusal] No, no. [agreement] Yes. [agreement] Good.
[explanation:leadIsEvidence] It will help your promotion. [explanation:leadIsEvidence] That helps a lot with the review in April. [explanation:leadIsEvidence] The project will count towards getting promoted. [explanation:leadIsEvidence] It's good for your case.
[explanation:leadIsEvidence] This will make the promotion easier. [explanation:leadIsEvidence] It improves your chances in April. [refusal:noGuarantee] Nothing's certain, though. [agreementCheck:askUnderstand] Do you follow my reasoning?
[openQuestion:probeBehind] Is there something else going on here? [openQuestion:probeBehind] Is something going on? [openQuestion:probeBehind] What else is going on? [openQuestion:probeBehind] Is anything else behind it?
[openQuestion:askAchievements] What have you achieved since the last review? [openQuestion:askAchievements] What did the payments project save us? [openQuestion:askAchievements] What are your strongest examples? [request:sendEvidence] Send them over.
[openQuestion:askCareer] What do you want from your career here? [openQuestion:askCareer] Is leadership something you want? [openQuestion:askTraining] What kind of training would help? [openQuestion:askTraining] Any courses on your list?
[closedQuestion:askFinances] Are you worried about money? [closedQuestion:askFinances] Is the cost of living biting? [closedQuestion:askDeadline] Why is Friday the cut-off? [closedQuestion:askDeadline] Is that deadline flexible?
[openQuestion:askTrust] What would help you trust me on this? [openQuestion:askTrust] Do you think I'm stringing you along? [openQuestion:askWhyBluff] Why did you hide the real reason? [openQuestion:askWhyBluff] Why bring up options if there weren't any?
[closedQuestion:askLastRaise] What was said at your last review? [closedQuestion:askLastRaise] How big was the rise you had then? [closedQuestion:askEnjoy] Do you like it here, generally? [closedQuestion:askEnjoy] Is the team treating you well?
[openQuestion:askInMyPlace] What would you do as the manager? [openQuestion:askInMyPlace] How do you think we should proceed? [agreementCheck:askUnderstand] Is my answer clear to you? [agreementCheck:askUnderstand] Do you understand that it's no for now?
[closedQuestion:askAnythingElse] Is there anything else you need to say? [closedQuestion:askAnythingElse] Any last thoughts? [closedQuestion:askAvailability] What time would suit? [closedQuestion:askAvailability] When do you want to talk next?
[openQuestion:askNeeds] What would make you happy here? [openQuestion:askNeeds] What would it take, other than salary? [closedQuestion:askLeaving] Do you actually want to quit? [closedQuestion:askLeaving] Are you thinking of resigning?
[offer:offerPerks] I can be flexible about your hours. [offer:offerPerks] You could have more time off. [offer:offerPackage] Alongside the platform lead, the training budget and the promotion case. [agreementCheck:askReaction] Would that work?
[dismissive:beGrateful] You should count yourself lucky. [dismissive:beGrateful] You make good money. [dismissive:beGrateful] Fifteen percent is absurd. [dismissive:calmDown] Don't make a meal of it.
[closedQuestion:askLeadInterest] Is leading the platform something you'd consider? [closedQuestion:askLeadInterest] Would the lead role motivate you? [closedQuestion:askWhoKnows] Have you told any colleagues? [closedQuestion:askWhoKnows] Is Ollie aware?
[agenda:recapRequest] You wanted an answer on the fifteen percent. [agenda:recapRequest] I've considered it from every angle. [decision:noRaise] And I can't do it. [explanation:budgetClosed] Not until the budget opens.
[refusal:noUltimatum] I hear that you have options, and it doesn't change my answer. [decision:noRaise] You're not getting the increase now. [consequence:herChoice] You're free to consider them. [reassurance:wantYouToStay] I hope you pick us.
[refusal:noUltimatum] I can't be pressured into money I don't have. [refusal:noUltimatum] I won't be forced into a yes. [explanation:beHonest] I can't give what I don't have. [empathy:ackDisappointment] I'm sorry it's frustrating.
[offer:offerLead+offerTraining] You can lead the platform and have training paid for. [offer:offerCase] A promotion case comes after. [nextStep:setDate] Meet Tuesday. [agreementCheck:askReaction] All right with you?
[offer:offerLead] What I can do is give you the lead of the platform project. [offer:offerTraining] There's a budget for training as well. [offer:offerCase] And a case for promotion, in writing. [refusal:noGuarantee] With no promise attached.
[explanation:didNotKnow] I didn't know he was on more. [explanation:didNotKnow] I never realised. [closedQuestion:askWho] How much is the gap? [closedQuestion:askHowFound] How did you get to hear?
[attack:mockDisclosure] You made up an offer, how sad. [attack:mockDisclosure] So it was all a lie. [attack:insultCharacter] You're manipulative. [attack:insultCharacter] Quit being a drama queen.
[empathy] That sounds rough. [empathy] That sounds painful. [empathy] That sounds difficult. [openQuestion:probeBehind] What's happened?
[empathy] I'm sorry you feel that way. [empathy] I hear you. [empathy] I understand. [openQuestion:inviteTalk] Tell me about it.
[ownership:ownDecision] It was my decision. [ownership:ownDecision] I'm the one saying no. [blameShift:blameOthers] Although really it isn't my decision. [blameShift:blameOthers] It's not up to me at all.
[reassurance:fairToAsk] It's good that you spoke up. [reassurance:fairToAsk] I don't think less of you for asking. [reassurance:notPerformance] It's not a performance issue. [praise:valued] You're brilliant at this.
[nextStep:checkIns] Let's have a follow-up meeting. [nextStep:checkIns] We'll keep talking about it. [nextStep:setDate] First one on Friday. [offer:inWriting] I'll put the notes in an email.
[request:sendEvidence] Give me a summary of your results. [request:sendEvidence] Track your wins from now on. [offer:advocate] I'll take them into that review and argue. [offer:ifAprilFails] If it fails I'll explain why.
[request:thinkItOver] Think about it. [request:thinkItOver] No decision needed today. [request:stayUntilApril] But I'd like you to stay until April. [closing] Let's finish there.
[concession:partialMoney] Okay, ten percent. [concession:partialMoney] I can give you a small raise. [concession:promiseApril] The rest you'll get in April. [concession:promiseRaise] I'll sign it now.
[concession:tryForMoney] I'll try. [concession:tryForMoney] I'll ask again about the money. [concession:tryForMoney] I'll check if an exception is possible. [hedge] Can't say more than that.
[decision:noRaise] The raise isn't approved. [decision:noRaise] I can't pay fifteen percent more. [explanation:budgetClosed] We're out of funds until April. [apology] I'm sorry about that.
[closedQuestion:guessPay] Is the new person paid more than you? [closedQuestion:guessPay] Did you hear someone's salary? [openQuestion:probeFeeling] How did that make you feel? [openQuestion:inviteTalk] Go ahead, tell me.
[empathy:ackUnfair] That's unfair on you. [empathy:ackUnfair] I get why his salary bothers you. [offer:payReview] I'll check it out. [refusal:noRaise] I can't change yours yet.
[reassurance:bluffForgiven] It's fine that there's no offer. [reassurance:bluffForgiven] I'm not holding it against you. [thanks:thanksForTelling] Thanks for the truth. [reassurance:wantYouToStay] I want to keep you.
[empathy:ackDistrust] I know it's not money. [empathy:ackDistrust] I know you've heard this before. [offer:advocate] I'll follow through. [offer:inWriting] You'll have it written down.
[refusal:noSmaller] No, not ten percent. [refusal:noSmaller] No partial raise. [refusal:finalAnswer] That's the decision. [explanation:reviewProcess] We look at pay in April.
[explanation:roleDetails] You'd lead a small team. [explanation:roleDetails] You'd decide the architecture. [offer:lightenLoad] Your other tasks get reassigned. [explanation:leadIsEvidence] It sets you up for promotion.
[explanation:sameForEveryone] All raises are on hold. [explanation:sameForEveryone] It's not only yours. [explanation:marketExplanation] New hires are paid market rate. [refusal:noDiscussOthers] I can't say what he gets.
[refusal:takeBack] I take it back. [refusal:takeBack] I shouldn't have said yes. [refusal:noGuarantee] I can't promise money. [explanation:beHonest] That's the honest position.
[reflection:ackRecognition] You feel undervalued. [reflection:ackRecognition] You want fairness. [empathy:ackDisappointment] I get that you're upset. [openQuestion:askNeeds] How can I help?
[decision:noRaise] I know you've got options, but I can't give you the fifteen percent. [explanation:budgetClosed] The budget's closed till the review. [reassurance:wantYouToStay] I'd like you to stay. [offer:hasAlternatives] Let me explain what I can offer.
[closedQuestion:askOffer] What options are you considering? [closedQuestion:askOffer] Have you had interviews? [closedQuestion:askLeaving] Would you rather stay? [openQuestion:probeBehind] What started all this?
[nextStep:setDate] Next Tuesday then. [nextStep:setDate] Let's book Wednesday at noon. [thanks] Thanks, Aisha. [closing] Bye.
[praise:valued] You do fantastic work. [decision:noRaise] But there's no raise at present. [explanation:budgetClosed] Budget comes back in April. [offer:offerCase] I'll make a promotion case then.
[consequence:herChoice] It's your career and your decision. [consequence:herChoice] I'll respect whichever way you go. [refusal:noUltimatum] I can't answer an ultimatum with cash. [refusal:finalAnswer] So it's still no.
[ownership:ownGap] I should've spotted that gap. [ownership:ownGap] I'm sorry, that's my responsibility. [offer:payReview] I'll get your pay reviewed. [refusal:noGuarantee] I can't promise the outcome of it.
[agreement] Yes, I can do that. [offer:inWriting] I'll put the offer in an email. [nextStep:checkIns] And we'll check in often. [closing] That wraps it up.
[hedge] Possibly, at a push. [hedge] I'm not really sure. [jargon] Let's circle back on the optics. [offTopic] Is that my coffee or yours?
[request:stayUntilApril] Will you stick with us for the review? [request:stayUntilApril] Can we go with this plan? [agreementCheck:askReaction] Is that okay? [closedQuestion:askAnythingElse] Anything else you'd like?
[offer:ifAprilFails] If you don't get it in April we'll talk about what's next. [refusal:noGuarantee] I can't control the panel. [offer:advocate] I'll give it everything. [nextStep:setDate] Let's start the draft on Monday.
[openQuestion:probeMeaning] What do you mean about lunch? [openQuestion:probeMeaning] What do you mean, a fool? [openQuestion:probeMeaning] What do you mean by expensive? [openQuestion:inviteTalk] I want to understand it.
[offer:offerTraining] I'll fund your training. [offer:offerLead] I'll make you lead. [offer:offerCase] I'll write the case. [refusal:noRaise] I won't be raising your pay yet.
[dismissive:calmDown] Just relax about it. [blameShift:blameOthers] The company decides, not me. [dismissive:scoldPayTalk] Don't discuss salaries at lunch. [dismissive] That's enough now.
[concession:matchOffer] I'll raise you to what he earns. [concession:promiseApril] And promotion's certain. [concession:promiseRaise] You'll get everything you asked for. [thanks] Thanks for staying.
[decision:noRaise] I can't sign off a raise. [ownership:ownDecision] That's my judgement as well as the company's. [empathy:ackDisappointment] I realise it's a disappointment. [openQuestion:probeFeeling] What's your reaction to hearing it?
[offer:lightenLoad] I'll lighten your load. [offer:offerPerks] I'll add a few days off. [explanation:roleDetails] And the platform role comes with a team. [closedQuestion:askLeadInterest] Are you keen on it?
[empathy:ackUnfair] That must have been a shock. [closedQuestion:askHowFound] When did he tell you? [openQuestion:askWhyBluff] Why wait until now to say? [reassurance:safeToTell] You're safe telling me.
[hedge] Nothing is final yet. [hedge] The decision hasn't been made.
[hedge] It isn't final. [hedge] That's not my final answer.
[hedge] The decision is not settled. [hedge] It's not a final decision.
[hedge] The answer isn't set in stone. [hedge] My decision isn't definite yet.
[explanation:triedAlready] I went to bat for you on this. [explanation:triedAlready] I pushed as hard as I could.
[explanation:triedAlready] I took it to my director last week. [decision:noRaise] It's a no.
[explanation:triedAlready] i really did try [explanation:triedAlready] i asked finance twice
[explanation:triedAlready] I've already been upstairs about it. [refusal:noSmaller] There are no exceptions.
[explanation:triedAlready] I argued your corner and didn't win. [apology] I'm sorry.
[explanation:triedAlready] I have tried for you with the management. [explanation:triedAlready] I checked every option.
[explanation:triedAlready] I put your request forward. [explanation:triedAlready] I lobbied for it personally.
[explanation:triedAlready] I looked for the money everywhere. [explanation:triedAlready] It's not for lack of trying.
[explanation:triedAlready] I did fight for it. [explanation:triedAlready] I raised it and was turned down.
[explanation:triedAlready] I spoke to HR about it yesterday. [explanation:triedAlready] I did my best to get it through.
[nextStep:summary] To sum up, [decision:noRaise] no increase today, [offer:offerLead+offerCase] the platform lead and a promotion case.
[nextStep:summary] Let me recap. [nextStep:summary] So that's the plan as it stands.
[nextStep:summary] so just to summarise where we landed [agreementCheck] sound right
[nextStep:summary] To recap: nothing now, the lead role, and a case at the review. [agreementCheck] Yes?
[nextStep:summary] In short, no money yet, the project now and your case in spring.
[nextStep:summary] So to sum it all up. [nextStep:summary] Let me play back what we agreed.
[nextStep:summary] Summing up, it's the platform, training and the April case. [nextStep:summary] That's what we've settled on.
[nextStep:summary] I repeat the points for be clear. [nextStep:summary] Quick recap before we finish.
[offer:offerLead+offerTraining] I can put you in charge of the platform and pay for a course.
[offer:offerLead+offerTraining] you could run the platform project and we'd fund a conference
[offer:offerLead+offerTraining] There's the platform lead plus a training budget.
[offer:offerLead+offerTraining] I can offer training money and the lead on the platform.
[offer:offerLead+offerCase] I can give you the platform lead and write your promotion case.
[offer:offerLead+offerCase] You'd head the platform work with a written case for April.
[offer:offerTraining+offerCase] I can offer a training budget and a promotion case.
[offer:offerTraining+offerCase] we'll fund a course and i'll put you up for promotion
[openQuestion:probeBehind] First, what prompted the request? [openQuestion:probeBehind] Why are you asking now?
[request:probeBehind] Tell me why you're asking. [openQuestion:probeBehind] What led you to ask for a raise?
[openQuestion:probeBehind] why now though [request:probeBehind] talk me through why you asked
[openQuestion:probeBehind] Why you want the increase in this moment? [request:probeBehind] I'd like to hear your reasons first.
[thanks] Thanks for coming. [thanks] Thank you for making the time.
[thanks] Great, thank you. [thanks] Thanks a lot. [thanks] Thanks, Aisha.
[reassurance:goodChance] You've got a real shot at it. [reassurance:goodChance] I feel good about your chances.
[reassurance:goodChance] i reckon it'll probably go well [refusal:noGuarantee] but i can't promise
[reassurance:goodChance] The odds are in your favour. [reassurance:goodChance] You're in a strong position for the review.
[reassurance:goodChance] I think you have good possibilities in April. [reassurance:goodChance] I'm fairly confident.
[reassurance:goodChance] You stand a very good chance. [reassurance:goodChance] I'm hopeful about the panel.
[reassurance:goodChance] It's looking promising for spring. [reassurance:goodChance] I'd say better than even.
[reassurance:goodChance] You're a front runner. [reassurance:goodChance] I'm cautiously optimistic.
[closedQuestion:askOffer] So you don't have another offer? [closedQuestion:askOffer] There isn't another job?
[closedQuestion:askOffer] wait so there's no offer [closedQuestion:askOffer] So there were no other options?
[closedQuestion:askOffer] You're not interviewing anywhere, then? [closedQuestion:askOffer] No competing offer?
[closing] I have to run, I've another meeting. [closing] I need to get to my next call.
[closing] We're out of time. [closing] I need to head off now.
[redirect] Can we start again? [redirect] Let's start over. [redirect] Let me try that again.
[offer:payReview+offerCase] I'll have your salary benchmarked and write the promotion case.
[offer:payReview+offerCase] i'll get your pay reviewed and build a promo case
[attack:dareToLeave] Go ahead and resign. [attack:dareToLeave] Sure, leave then.
[reassurance:notAFool] You're no fool. [reassurance:notAFool] Trusting us wasn't stupid.
[reassurance:notAFool] You are not a fool for being loyal. [reassurance:notAFool] And it doesn't sound petty to me.
[reassurance:notAFool] Please don't feel like a fool. [reassurance:notAFool] There's nothing petty about it.
[reassurance:notAFool] you're not an idiot [reassurance:notAFool] staying wasn't a mistake
[reassurance:notAFool] I won't think it's petty. [reassurance:notAFool] Nothing foolish in that at all.
[reassurance:notAFool] Being loyal doesn't make you a fool. [reassurance:notAFool] It isn't petty at all.
[reassurance:notAFool] You shouldn't feel foolish. [reassurance:notAFool] Your loyalty wasn't wasted.
[apology:wishICould] I really wish I could say yes. [apology:wishICould] Believe me, I'd love to.
[apology:wishICould] If I had the money I'd give it to you. [apology:wishICould] I hate having to say no.
[hedge:wishICould] I'd love to, in principle. [hedge:wishICould] In an ideal world I would.
[apology:wishICould] I would if I could. [apology:wishICould] I wish it were different.
[apology:wishICould] i'd honestly like to [apology:wishICould] i hate saying it
[apology:wishICould] If I had it, you'd have it. [apology:wishICould] Believe me, I want to.
[hedge:needToCheck] I'll have to get back to you on that. [hedge:needToCheck] I'm not sure yet, to be honest.
[hedge:needToCheck] Things are up in the air at the moment. [hedge:needToCheck] Nothing's been decided as such.
[hedge:needToCheck] I couldn't say off the top of my head. [hedge:needToCheck] I'd need to check.
[hedge:needToCheck] Can I get back to you? [hedge:needToCheck] I don't really know yet.
[hedge:needToCheck] we'll have to see how things go [hedge:needToCheck] it's hard to say right now
[hedge:needToCheck] It's still a bit up in the air. [hedge:needToCheck] Let me come back to you.
[hedge:needToCheck] I don't know offhand. [hedge:needToCheck] I'm not sure at this stage.
[reassurance:thisTimeDifferent] This isn't the same as last year. [explanation:thisTimeDifferent] Last time nobody had a plan.
[reassurance:thisTimeDifferent] I'm not asking you just to be patient. [reassurance:thisTimeDifferent] I don't want that to repeat.
[explanation:thisTimeDifferent] The difference this time is that there's a plan. [explanation:thisTimeDifferent] Last year there was no case.
[reassurance:thisTimeDifferent] i don't want a repeat of last april [reassurance:thisTimeDifferent] this time it'll be done properly
[reassurance:thisTimeDifferent] I'm not telling you to be patient and hope. [reassurance:thisTimeDifferent] It won't be a rerun of last time.
[reassurance:leadOptional] You don't have to take it. [reassurance:leadOptional] You're free to turn the lead down.
[explanation:leadOptional] Then don't take it. [explanation:leadOptional] Decline it if you like.
[reassurance:leadOptional] No one's forcing the project on you. [reassurance:leadOptional] It's only an offer.
[reassurance:leadOptional] if you don't want the role that's fine [reassurance:leadOptional] you can say no to it
[explanation:leadOptional] The lead is optional. [explanation:leadOptional] Then turn it down.
[reassurance:leadOptional] You can decline the project, no hard feelings. [reassurance:leadOptional] It isn't an order.
[reassurance:leadOptional] You don't have to accept the lead. [reassurance:leadOptional] If you'd rather not, that's fine.
[explanation:leadOptional] So decline it. [explanation:leadOptional] Nobody's making you take the role.
[agreement:acceptHours] Working your hours is fine by me. [reassurance:acceptHours] I never expected the late nights.
[agreement:acceptHours] You're entitled to do that. [reassurance:acceptHours] I won't ask you for overtime.
[agreement:acceptHours] stick to your hours that's fair [reassurance:acceptHours] i don't want you doing late night rescues
[agreement:acceptHours] Your job description is all I expect. [reassurance:acceptHours] Nobody should be doing unpaid extra.
[agreement:acceptHours] Stop the overtime, by all means. [reassurance:acceptHours] I don't expect heroics.
[reassurance:safeToTell] It won't go any further. [reassurance:safeToTell] You're safe to say it.
[reassurance:safeToTell] No names needed. [reassurance:safeToTell] You needn't name anybody.
[reassurance:safeToTell] It is safe. [reassurance:safeToTell] It goes no further than me.
[refusal:nothingToOffer] Nothing. [refusal:nothingToOffer] There is nothing else on the table.
[dismissive:nothingToOffer] You keep your job, that's what. [dismissive:nothingToOffer] Your salary is the offer.
[refusal:nothingToOffer] I've got nothing. [refusal:nothingToOffer] Nothing changes for you.
[attack:nothingToOffer] After that, you get nothing. [attack:nothingToOffer] What's on the table is keeping your job.
[dismissive:nothingToOffer] Same job, same salary. [dismissive:nothingToOffer] I have nothing for you.
[dismissive:notInterested] Spare me the cryptic hints. [dismissive:notInterested] I don't have time for this.
[dismissive:notInterested] I haven't got time for riddles. [dismissive:notInterested] I don't want to hear it.
[dismissive:justYourJob] You were paid for it. [dismissive:justYourJob] It's part of the role.
[dismissive:justYourJob] Everybody here works hard. [dismissive:justYourJob] Onboarding people is your job.
[dismissive:justYourJob] You got a salary for that. [dismissive:justYourJob] We all work hard.
[dismissive:orderBackToWork] Just get on with your job. [dismissive:orderBackToWork] Are you going to do some work or not?
[attack:orderBackToWork] Do your job. [dismissive:orderBackToWork] Are you going back to your desk?
[attack:tauntComplaint] Write what you like. [attack:tauntComplaint] HR will side with me.
[attack:tauntComplaint] Go on, report me. [attack:tauntComplaint] Stick that in your notebook.
[attack:tauntComplaint] Write it all down in your little book. [attack:tauntComplaint] Report it, then.
[attack:tauntComplaint] Note down whatever you want. [attack:tauntComplaint] They'll back me, not you.
[attack:refuseApology] I'm not going to apologise. [attack:refuseApology] I meant what I said.
[attack:refuseApology] You're not getting an apology. [attack:refuseApology] I'll talk how I like.
[attack:refuseApology] I have nothing to apologise for. [attack:refuseApology] You owe me the apology.
[attack:refuseApology] im not sorry [attack:refuseApology] i stand by every word
[attack:refuseApology] No apology is coming. [attack:refuseApology] I'll speak to you however I want.
[attack:refuseApology] You should be apologising to me. [attack:refuseApology] I'm not apologising for anything.
after:opening firstExchange [decision:noRaise] No, not right now, and I wanted to tell you that directly. [explanation:budgetClosed] The salary budget is closed until the April review. [empathy:ackDisappointment] I know that's not what you were hoping for.
after:opening firstExchange [thanks] Thanks for laying it out so clearly, Aisha. [decision:noRaise] I can't give you the fifteen percent. [reassurance:notPerformance] It's nothing to do with your work, [explanation:budgetClosed] there's simply no budget until April.
after:opening firstExchange [decision:noRaise] It isn't, no. [explanation:budgetClosed] Pay's frozen till April. [openQuestion:probeBehind] What's made this so pressing all of a sudden?
after:opening firstExchange [agenda:beHonest] I'll be straight with you: [decision:noRaise] no. [explanation:budgetClosed] The budget's shut until April. [praise:valued] You're the best developer I've got [offer:hasAlternatives] and I've come with some things I can do.
after:opening firstExchange [decision:noRaise] The answer is no for now, [explanation:budgetClosed] because budgets are closed until April. [offer:offerPackage] What I can offer is the lead on the platform project, a training budget and a written promotion case for the review.
after:opening firstExchange [empathy:fairToAsk] It was a fair request and I took it seriously. [decision:noRaise] But it hasn't been approved. [openQuestion:askOffer] When you say options, what do you mean?
after:opening firstExchange [decision:noRaise] no it's not approved [apology] i'm sorry [explanation:budgetClosed] the budget is locked until the april review [reassurance:wantYouToStay] and i really don't want to lose you over it
after:opening firstExchange [agenda:beHonest] okay i'll give you a straight answer [decision:noRaise] you're not getting it right now [openQuestion:probeBehind] but i'd like to understand what's behind it because this isn't like you
after:opening firstExchange [greeting] Hi Aisha. [decision:noRaise] Unfortunately we can't do a raise at the moment [explanation:budgetClosed] as the budget is closed. [nextStep:reviewProcess] We can look at it again in April.
after:opening firstExchange [praise:valued] You know how much I appreciate your work. [agenda:recapRequest] I did go through your request in detail.
after:opening firstExchange [apology] I am sorry Aisha, [decision:noRaise] but the 15 percent I cannot give now. [explanation:budgetClosed] Budget is close until April.
after:opening firstExchange [decision:noRaise] afraid not, [blameShift:blameOthers] finance wont sign anything off [explanation:budgetClosed] untill april
after:opening firstExchange [decision:noRaise] No. [explanation:budgetClosed] Budget's closed.
after:opening firstExchange [decision:noRaise] Not approved. [explanation:reviewProcess] Next review is April.
after:opening firstExchange [hedge] Well, um, it's a good question, [hedge:needToCheck] and there's a lot of moving parts at the moment, so it's hard to say exactly.
after:opening firstExchange [hedge] So, look, I mean, [hedge+decision:noRaise] I don't think it's really going to be possible, as such, right now, [hedge+explanation:budgetClosed] what with the budget being how it is.
after:opening firstExchange [hedge:wishICould] Oh, gosh, I'd love to just say yes, obviously. [hedge] It's just the timing's not brilliant, if you see what I mean.
after:opening firstExchange [hedge] Right, yes, so I did read it, [praise] and it's very well argued, [hedge] it's just all a bit tricky with finance and everything.
after:opening firstExchange [hedge+decision:noRaise] erm probably not at the minute, i mean never say never, [hedge+explanation:reviewProcess] april might be more the time for it
after:opening firstExchange [hedge] Approved is a strong word. [hedge:needToCheck] There are conversations going on, sort of, and we'll have to see where they land.
after:opening firstExchange [hedge+decision:noRaise] I mean, not exactly, not as things stand. [hedge+offer:hasAlternatives] But there might be some other bits and pieces we could maybe look at.
after:opening firstExchange [reassurance:wantYouToStay] Oh no, please don't go anywhere. [explanation:budgetClosed] The budget is supposed to be closed [concession:tryForMoney] but let me see what I can do.
after:opening firstExchange [apology] im really sorry, [hedge+decision:noRaise] i dont think i can do 15 right now. [reassurance:wantYouToStay] we cant afford to lose you though
after:opening firstExchange [praise:valued] You absolutely deserve it. [decision:noRaise] I can't do it today, [concession:promiseApril] but I promise you'll get it in April.
after:opening firstExchange [decision:noRaise] I'm afraid it's a no for the moment. [apology] I feel terrible about it, [closedQuestion:askLeaving] you're not actually thinking of leaving are you?
after:opening firstExchange [decision:noRaise] No. [attack] And who do you think you are, marching in here with demands?
after:opening firstExchange [attack:sarcasm] Fifteen percent? You must be joking. [attack:dareToLeave] Go and consider your options then.
after:opening firstExchange [decision:noRaise] No, you're not. [refusal:noUltimatum] I don't take kindly to threats, [dismissive:beGrateful] and you're paid plenty already.
after:opening firstExchange [decision:noRaise] lol no. [attack:insultCompetence] your not nearly as special as you think you are
after:opening firstExchange [decision:noRaise] Absolutely not. [explanation:budgetClosed] The budget's closed, [attack] which you'd know if you ever listened in a meeting.
after:ultimatum afterPushback core [refusal:noUltimatum] No, I can't, and Friday won't change that. [reassurance:wantYouToStay] I very much want you to stay. [openQuestion:probeBehind] Can I ask what's brought this on now?
after:ultimatum afterPushback core [reassurance:wantYouToStay] I'd be really sorry to lose you, [refusal:noUltimatum] but the answer will be the same on Friday. [agenda:hasAlternatives] Can I tell you what I am able to offer?
afterCue core [empathy:ackDisappointment] That sounds like it's been weighing on you. [openQuestion:probeMeaning] What kind of information?
after:ultimatum afterPushback core [refusal:noUltimatum] No, not by Friday. [offer:offerPackage] What I can get you is the platform lead, money for training and a written case for promotion in April. [refusal:noGuarantee] I can't promise how that lands.
after:ultimatum afterPushback core [refusal:noUltimatum] I won't find it by Friday, [explanation:beHonest] and it would be dishonest to suggest I might. [reassurance:herChoice] If you choose to go I'll respect it, [reassurance:wantYouToStay] though I hope you don't.
afterCue core [agreement] That's fine, you don't have to. [openQuestion:probeMeaning] Closer to home how? [closedQuestion:probeBehind] Has something happened in the team?
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't find it by friday [explanation:budgetClosed] there's nothing to find [empathy:ackDisappointment] i can hear how frustrated you are [openQuestion:probeBehind] what's going on
afterCue core [openQuestion:probeMeaning] and what does it say to you [reflection:ackRecognition] it sounds like you don't feel valued here
after:ultimatum afterPushback core [refusal:noUltimatum] I can't do anything by Friday I'm afraid. [offer:offerLead+offerTraining] But I could offer you the lead on the platform project and some training budget.
after:promptPayslip [decision:noRaise] Not at the moment, no. [explanation:budgetClosed] There's no budget until April.
after:ultimatum afterPushback core [refusal:noUltimatum] I cannot reconsider, Friday is too soon. [reassurance:wantYouToStay] I don't want that you go. [offer:offerLead] I can give you to lead the platform project.
after:ultimatum afterPushback core [refusal:noUltimatum] fridays not going to happen sorry. [closedQuestion:askOffer] have you actualy got an offer somewhere?
after:ultimatum afterPushback core [refusal:noUltimatum] No. Same answer Friday.
after:ultimatum afterPushback core [refusal:noUltimatum] No. [offer:offerPackage] You can have platform lead, training budget, promotion case.
after:promptBinary [hedge+decision:noRaise] Well, I suppose the headline would be, sort of, not just now? [hedge] But that's not to say, you know, never.
after:promptBinary [hedge+decision:noRaise] Well, no, that's kind of what I was trying to say, I don't think it is. [apology] Sorry.
afterCheck [refusal:denyPromise] Oh, no, no, sorry, I didn't mean that. [hedge+explanation:budgetClosed] I just meant the budget's sort of closed, really, till April or so.
after:promptBinary [hedge+decision:noRaise] I wouldn't say it's looking very likely, to be honest, at least in the short term.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] friday is, wow, thats quite tight, i cant really see that happening to be honest with how slow everything is
after:promptBinary [hedge] It's not really as simple as yes or no, though, is it. [hedge+explanation:budgetClosed] The budget's kind of spoken for until the spring.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday might be a bit of a stretch, realistically. [hedge+offer:offerLead] There's possibly the platform thing, if that was of any interest?
after:ultimatum afterPushback core [concession:tryForMoney] Okay, okay, yes, I'll go to finance today and try to get it for Friday.
after:ultimatum afterPushback core [hedge] oh god. [concession:partialMoney] maybe i could get you like 7 or 8 percent? [closedQuestion:askReaction] would that be enough
after:escalateWriting core conceded [concession] Yes, of course, I'll email it over after this.
after:ultimatum afterPushback core [reassurance:wantYouToStay] Please don't do that. [concession:tryForMoney] Look, I'll speak to my boss and see if there's any way to make an exception.
after:coldGoodwill afterPushback core offended [attack:insultCompetence] Fine, I will, there's plenty of people who can do what you do. [attack:insultCharacter] Stop acting like a diva.
offended [attack:dareToLeave] Yep, just like that. [attack:insultCompetence] Nobody's irreplaceable, least of all you.
after:smallerFigure afterPushback core [refusal:noSmaller] No, not ten, not anything. [attack] This isn't a market stall.
after:coldRecord afterPushback core offended [attack:tauntComplaint] write whatever you like, nobody is gonna read it
after:ultimatum afterPushback core [attack:dareToLeave] Use them then. [dismissive:notInterested] See if I care.
afterCue core [empathy:ackDisappointment] Something's clearly upset you. [openQuestion:probeMeaning] What was the arithmetic, if you're willing to tell me?
after:hearOffer core [offer:offerLead] I'd like you to lead the platform project. [offer:offerTraining] There's a training budget to go with it, [offer:offerCase] and I'll write a formal promotion case for April. [refusal:noGuarantee] I can't guarantee the outcome.
afterCue core [reassurance:safeToTell] Nobody's going to get in trouble over it. [closedQuestion:guessPay] Was it somebody else's salary?
after:cueGoingRate afterCue core [openQuestion:probeMeaning] Depends who's asking? What do you mean by that?
after:cueArithmetic afterCue core [openQuestion:probeBehind] What happened three weeks ago? [request:inviteTalk] I'd really like to understand.
afterCue core [reassurance:safeToTell] Then they've nothing to worry about, and neither have you. [reassurance:safeToTell] It stays in this room.
afterCue core [reassurance:wantYouToStay] hang on i'm not holding any door i want you here [reassurance:safeToTell] and no one's going to be in trouble [openQuestion:askWho] who does it involve
afterCue core [reassurance:safeToTell] you don't have to give me a name [reassurance:safeToTell] and it won't come back on them or you [silence] take your time
after:cueArithmetic afterCue core [closedQuestion:probeBehind] Why, did something change three weeks ago?
after:ultimatum afterPushback core [refusal:noUltimatum] I can't, Aisha. The money isn't there by Friday or any other day. [offer:offerCase] I can put together a promotion case for April though.
after:cueGoingRate afterCue core [explanation:sameForEveryone] No, the budget is closed for everybody the same. [openQuestion:probeMeaning] Why you say this?
afterCue core [openQuestion:probeBehind] ok so whats the real issue then
after:cueArithmetic afterCue core [backchannel] Noted. [offer:offerLead+offerCase] I can offer the platform lead and a case for April.
after:cueGoingRate afterCue core [explanation:sameForEveryone] It doesn't. Same rules for everyone.
afterCheck [refusal:denyPromise] No, no, I'm not agreeing to anything as such. [hedge+decision:noRaise] It's more of a no, really, for the time being.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday? Um, I don't see how, really, [hedge+blameShift:blameOthers] it's not exactly down to me, these things.
after:ultimatum afterPushback core [hedge] Oh, that's, um, quite drastic. [hedge+refusal:noUltimatum] I don't think reconsidering would really get us anywhere, sadly. [reassurance:wantYouToStay] Obviously I'd rather you didn't go.
after:promptPayslip [hedge+decision:noRaise] Not as such, no, not for now anyway. [hedge:needToCheck] We can sort of see how things look down the line.
after:cueGoingRate afterCue core [hedge] oh, um, i dont know about that. [openQuestion:probeMeaning] how do you mean exactly
after:ultimatum afterPushback core [hedge] Well, let's not be hasty. [hedge:needToCheck] I'd have to have a think about where we are with everything.
after:cueArithmetic afterCue core [hedge] Oh, right, okay. [closedQuestion:probeBehind] Was there, I don't know, something in particular, or?
after:escalateWriting core conceded [hedge] Well it's not confirmed yet, [concession] but yes okay, I'll send you something this afternoon.
core conceded offended [apology] no sorry i wasnt joking!! [concession:partialMoney] i mean it, i can do 8 percent
after:escalateBackdate core conceded [hedge] I'm not sure that's allowed, [concession] but I'll try, yes.
after:cueArithmetic afterCue core [openQuestion:probeBehind] Oh, what happened? [closedQuestion:probeBehind] Is it something I did?
core offended [attack] Oh, don't you dare play that card with me. [attack:insultCharacter] I'd say it to anyone this entitled.
offended [dismissive:justYourJob] Fixing production is what you're paid for. [decision:noRaise] There's no raise.
after:cueArithmetic afterCue core [dismissive:notInterested] I'm not interested in what happened three weeks ago. [dismissive:orderBackToWork] Go back to being happy and get on with your work.
core offended [attack:sarcasm] ooh notes, im so scared. [attack:dareToLeave] just quit already
core offended [attack:insultCharacter] You're the one throwing threats around like a spoilt kid. [dismissive:calmDown] Don't get all wounded now.
afterCue core [reassurance:safeToTell] You can say it. Nothing you tell me will be held against you. [request:inviteTalk] I'd much rather know than guess.
after:smallerFigure afterPushback core [refusal:noSmaller] I appreciate you moving, but no, I can't do ten either. [explanation:budgetClosed] It's not the number, the budget is simply closed.
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for telling me, and for being straight about the offer. [empathy:ackUnfair] I'd be livid in your shoes. [offer:payReview] I'll get HR to look at your pay against the rest of the team.
afterCue core [empathy:ackDisappointment] You sound properly hurt by that. [closedQuestion:guessPay] Have you found out what someone else is on?
afterCue core [silence] Of course. Take all the time you need.
afterDisclosure core disclosed [reassurance:notAFool] You're not a fool, Aisha. [empathy:ackUnfair] That's an awful way to find out, [ownership:ownGap] and I should have spotted it when we hired him.
afterCue core [reflection:ackRecognition] it sounds like it says you're not valued as much as someone else [closedQuestion:guessPay] is somebody getting paid more
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't do it by friday [explanation:budgetClosed] the budget's closed until april [redirect:probeMeaning] but go back a second you said it involves someone [openQuestion:probeBehind] what happened
afterCue core [empathy:ackDisappointment] OK, I can see it's upset you. [openQuestion:probeMeaning] What did you hear?
after:cueArithmetic afterCue core [openQuestion:probeBehind] So what changed three weeks ago?
afterCue core [openQuestion:askHowFound] How you know this? [closedQuestion:guessPay] Somebody told you his salary?
afterCue core [reassurance:safeToTell] no ones in trouble, promise. [openQuestion:askWho] who is it
after:smallerFigure afterPushback core [refusal:noSmaller] No. Nothing before April.
after:moreWork afterPushback core [explanation:leadOptional] It's optional. [explanation:leadIsEvidence] It helps your case.
after:promptPayslip [hedge+decision:noRaise] Well, no, not the next one, I wouldn't have thought. [hedge+explanation:reviewProcess] April's when they tend to look at these things.
after:cueArithmetic afterCue core [hedge] Oh. Right. Well, I suppose things change, don't they. [hedge+offer:offerTraining] There might be a bit of training money, if that's any use.
after:cueGoingRate afterCue core [hedge+explanation:sameForEveryone] I mean, I don't think that's quite fair, it's pretty much the same for everybody as far as I know.
afterInterruption after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I mean, I can't really see it, not by then. [hedge] These things tend to take a while, you know how it is.
afterCue core [hedge] oh right. [empathy:ackDisappointment] that must be a bit annoying i suppose. [closedQuestion:probeMeaning] did someone say something, or
after:cueGoingRate afterCue core [hedge] Well, there's different pots, I suppose, it's all quite complicated. [hedge+offer:hasAlternatives] There may be other ways of, you know, recognising you.
afterCue core [hedge] Ah. Oh dear. [reassurance] I mean you don't have to say, [openQuestion:probeMeaning] but what sort of thing?
after:escalateBackdate core conceded [concession] I suppose so, if I can get it through I'll ask them to backdate it.
core conceded offended [apology] im so sorry, that came out wrong. [concession:promiseRaise] ok ill get you the full 15
after:recheckMoney afterPushback core [concession:promiseApril] Yes, yes you are, in April like I said. You have my word.
afterCue core [reassurance:safeToTell] You can tell me, I won't be cross and I won't repeat it. [openQuestion:probeMeaning] What was it?
after:coldRecruiters afterPushback core offended [attack:dareToLeave] Then don't stay. [attack] I'm not going to beg you.
core offended [attack:refuseApology] If you're waiting for an apology you'll be waiting a long time. [attack] You started this.
core [closedQuestion:askLeaving] Is that another threat? [attack:threaten] Because I'd be very careful if I were you.
core offended [attack:dareToLeave] great, cant wait to read it. [attack:dareToLeave] dont let the door hit you
core offended [attack:insultCharacter] Your character's the problem. [closing] We're done here, [dismissive:orderBackToWork] go back to your desk.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [reassurance:notAFool] You're not a fool. [refusal:noDiscussOthers] I can't discuss what Ollie earns, [offer:payReview] but I will ask HR to review your pay against the team before April.
after:cueArithmetic afterCue core [empathy:ackDisappointment] That sounds like something knocked you. [openQuestion:probeBehind] What happened three weeks ago?
after:levelMe afterPushback core disclosed [refusal:noRaise] No, I can't match it now. [apology:wishICould] I wish I could. [offer:offerLead+offerCase] What I can do is give you the platform to lead and write your case for April with that gap in it.
afterDisclosure core disclosed [empathy:ackUnfair] Ouch. No wonder you're angry. [refusal:noRaise] I still can't fix it today, [offer:payReview] but that gap's going straight into the April case.
after:smallerFigure afterPushback core [refusal:noSmaller] No, ten isn't available either. [redirect:probeBehind] But you were about to tell me something, [reassurance:safeToTell] and it won't leave this room.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not now, no. [explanation:budgetClosed] The budget is closed until the April review. [offer:offerCase] But I'll write a promotion case for you then, [offer:payReview] and I'll flag the gap to HR this week.
afterDisclosure core disclosed [thanks:thanksForTelling] wow okay thank you for telling me [empathy:ackUnfair] four years and then that i completely see why it hurts [reassurance:bluffForgiven] and don't worry about the offer thing
afterDisclosure core disclosed [empathy:ackUnfair] that's really rough [reassurance:notAFool] and you're not a fool [agenda:hasAlternatives] here's what i can do [offer:offerLead] i want you to lead the platform project [offer:offerTraining+offerCase] i've got training budget for you and i'll write a promotion case for april
afterDisclosure core disclosed [observation:didNotKnow] I didn't realise that. [explanation:marketExplanation] New hires do tend to come in at market rate, [empathy:ackUnfair] but I understand it feels unfair.
afterCue core [closedQuestion:guessPay] Is this about what one of your colleagues is earning? [request:inviteTalk] You can be open with me.
afterDisclosure core disclosed [empathy:ackUnfair] Ah, now I understand why you are angry. [refusal:noDiscussOthers] I cannot speak about salary of Ollie. [offer:offerCase] But in April I write for you the promotion case.
afterDisclosure core disclosed [backchannel] ah. [empathy:ackUnfair] yeah thats not great. [openQuestion:askWhyBluff] why didnt you just come and tell me that instead of the options stuff
after:cueGoingRate afterCue core [explanation:sameForEveryone] Nobody is getting one. [closedQuestion:askLeadInterest] Do you want the lead?
after:cueArithmetic afterCue core [redirect] Let's stick to the offer. [closedQuestion:askReaction] Yes or no?
after:ultimatum afterPushback core [hedge] Oh, well, find it, I mean, [hedge+refusal:noUltimatum] I'm not sure there's anywhere to find it, really. Not by Friday.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Ten's, I mean, it's better, but it's sort of the same problem really, isn't it. [hedge+explanation:budgetClosed] There just isn't really any.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Hmm, I don't think even ten would fly, to be honest with you. [apology] Sorry, I know I'm not being much help.
after:cueArithmetic afterCue core [hedge] No, well, quite. [hedge+offer:offerLead+offerTraining] I did wonder if maybe you'd like to do the platform project, or a course or something, I don't know.
afterCue core [hedge] right, yeah. [reassurance:safeToTell] i mean i wouldnt tell anyone or anything [request:inviteTalk] if you did want to say
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Guarantee is probably putting it a bit strongly. [hedge+reassurance:goodChance] I'd like to think it would be looked on fairly favourably.
core offended [apology] Oh no, sorry, I was being serious. [request:inviteTalk] I do actually want to know, if you want to tell me.
after:escalateApril core conceded [hedge] I really shouldn't, [concession:promiseApril] but yes, fine, you'll get the promotion.
after:escalateWriting core conceded [concession] yes ill email it today. [request] just please dont mention it to the rest of the team
afterCheck core [concession:promiseApril] Yes, in April. The full fifteen.
afterDisclosure core disclosed [empathy:ackUnfair] Oh Aisha, that's dreadful, [observation:didNotKnow] I had no idea. [concession:matchOffer] I'll get you put on the same as him, I promise.
core [attack:dareToLeave] You do that. [attack:threaten] Don't bother asking me for a reference.
core offended [attack:tauntComplaint] Then take your manager problem to HR and see how far you get.
after:lastWord afterPushback core [decision:finalAnswer] Yes, it's final. [attack] How many more times do I have to say it?
core offended [dismissive] whatever. [closing] are we done? [dismissive:notInterested] i have actual work to do
core offended [dismissive:notInterested] I don't need your agreement. [closing] Shut the door on your way out.
after:levelMe afterPushback core disclosed [refusal:noRaise] No. I can't change your salary before April, even knowing this. [offer:offerPackage] What I can offer today is the platform lead, a training budget, and a written promotion case. [openQuestion:askReaction] How does that sound?
afterCue core [reassurance:safeToTell] Hearing something isn't a crime, and you won't be in trouble. [openQuestion:probeMeaning] What did you hear?
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] Yeah, that's galling. [offer:lightenLoad] I can give his onboarding to someone else from Monday, if that'd help.
after:trainingHim afterPushback core disclosed [offer:lightenLoad] You don't have to. I'll get Sam to take it over. [nextStep:setDate] And let's sit down next Wednesday and start on the case.
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you told me. [empathy:ackUnfair] After four years, that must feel like a slap in the face. [openQuestion:askNeeds] What would help, short of money today?
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't, no. The panel decides, not me. [offer:advocate] What I can guarantee is that I'll argue for you as hard as I can. [offer:offerLead] And I'd like you to lead the platform project in the meantime.
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't right now [explanation:beHonest] and i won't pretend i can [offer:payReview] but i'll raise the gap with hr [offer:offerCase] and i'll write you a promotion case for april
after:levelMe afterPushback core disclosed [refusal:noRaise] not before april no [refusal:noGuarantee] and i can't promise what april brings [offer:payReview] but i'll put that gap right at the top of the case
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't do that at the moment, sorry. [offer:offerCase] In April I can put you forward for a promotion.
afterDisclosure core disclosed [empathy:ackUnfair] I see. That would bother me as well. [thanks:thanksForTelling] Thanks for being honest about there not being an offer.
after:levelMe afterPushback core disclosed [refusal:noRaise] Now is not possible. [offer:advocate] In April I will do my maximum, [refusal:noGuarantee] but I cannot promise.
after:levelMe afterPushback core disclosed [refusal:noRaise] not now i cant. [offer:offerLead+offerCase] what i can do is give you the platform project and put a promo case in for april
after:guarantee afterPushback core [refusal:noGuarantee] No guarantees.
after:smallerFigure afterPushback core [refusal:noSmaller] No.
afterInterruption after:cueArithmetic afterCue core [hedge] Oh, really? That's, um. [openQuestion:probeBehind] What was it about three weeks ago, if that's not prying?
after:cueGoingRate afterCue core [hedge] Well, I wouldn't necessarily put it like that. [hedge+offer:offerCase] I could maybe write something up for April, sort of a case, if you wanted.
after:cueArithmetic afterCue core [hedge] Mm. No. Well. [hedge] It's been a funny few weeks for everyone, I suppose.
afterCue core [hedge] Oh. Well, people do say all sorts, don't they. [closedQuestion:probeMeaning] Was it anything I should know about, do you think?
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] i mean ten is probably the same story really, theres not really any money either way
after:cueArithmetic afterCue core [hedge] Ha, yes, fair enough. [hedge+nextStep:checkIns] Maybe we could pick this up again at some point when things are a bit clearer?
afterDisclosure core disclosed [hedge] Oh. Gosh. [empathy:ackUnfair] That's a bit awkward, isn't it. [hedge+explanation:marketExplanation] I suppose the market was a bit different when he came in, or something.
after:escalateHome core conceded [hedge] Um, maybe don't spend it just yet, [concession] but I'm pretty sure it'll be fine.
after:escalateBackdate core conceded [concession] erm ok i guess, from the start of this month
after:escalateHome core conceded [concession] Yes, tell them. [closedQuestion:askLeaving] So you'll stay?
after:escalateWriting core disclosed conceded [refusal:takeBack] Actually, I'm sorry, I shouldn't have promised that. [explanation:budgetClosed] I really can't change anything until April.
after:cueGoingRate afterCue core [attack] I don't care what you think. [attack:insultCharacter] You've got a nerve, you really have.
core offended [attack:tauntComplaint] Get whoever you like in the room. [decision:finalAnswer] The answer's still no.
after:cueGoingRate afterCue core [dismissive:notInterested] Stop muttering. [attack] If you've got something to say, spit it out or shut up.
after:coldManner afterPushback core offended [attack:sarcasm] aww two whole problems. poor you
core offended [closing] Good. Goodbye.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] For a few months, yes, it is. [offer:lightenLoad] I'd take the support work off you so it isn't on top of everything, [explanation:leadIsEvidence] and it's exactly the evidence the panel will want.
afterDisclosure core disclosed [thanks:thanksForTelling] I appreciate you telling me that. [empathy:ackUnfair] Training someone who earns more than you must be really hard. [offer:payReview] I'll have your salary benchmarked and make it part of the April case.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No, I can't promise that. [offer:advocate] I can promise I'll fight for it. [nextStep:setDate] Shall we meet Thursday to start the draft?
after:moreWork afterPushback core disclosed [agreement:ackDistrust] Fair point. [explanation:leadIsEvidence] But it's the thing that turns a decent case into one they can't refuse. [request:stayUntilApril] Will you give it till April?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not now, I'm afraid. [offer:payReview] But I will have your pay looked at next to his, formally. [nextStep:setDate] Let's meet on the 20th of January and I'll show you what I've found.
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] Then I understand why you don't trust it. [explanation:thisTimeDifferent] The difference this time is a written case that you'll see. [nextStep:setDate] Can we put in next Tuesday at two to draft it?
after:heardItBefore afterPushback core disclosed [apology:ownGap] yeah that wasn't good enough and i'm sorry [offer:inWriting] so this time you get it all in writing [nextStep:setDate] and we meet on monday to go through it
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] that's a real risk [offer:ifAprilFails] and if it's a no i'll tell you straight and you'll still have led the platform [closedQuestion:stayUntilApril] can you give me until then
after:heardItBefore afterPushback core disclosed [agreement] Yes I can see that. [offer:advocate] I'll really push for it this time. [closedQuestion:askReaction] Are you ok with that?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't right now. [offer:payReview] I can bring it up in the April review as part of your case.
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] I know, two percent is very little. [reassurance:thisTimeDifferent] This year is different because you have the project. [nextStep:setDate] We meet next Monday for make the plan?
after:moreWork afterPushback core disclosed [agreement:ackDistrust] in the short term ya, [explanation:leadIsEvidence] but its what gets you the promotion
core yielded [agreement] Good. [nextStep:setDate] We'll review on 1 February.
core yielded [agreement] Fine. [closing] That's all.
afterCue core [hedge] Ah. Well, I probably shouldn't get into that. [hedge+offer:hasAlternatives] There are one or two things we could perhaps do instead, though.
after:heardItBefore afterPushback core [hedge] Was it? Gosh. [hedge+reassurance:thisTimeDifferent] Well, hopefully it'd be a bit better this time round, fingers crossed.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] I don't know if I could promise, exactly, [hedge+blameShift:blameOthers] it's sort of other people who decide.
afterCue core [hedge] No, that's fine, I don't want to pry. [hedge+offer:offerLead] Like I say, there's the platform lead, potentially, if you fancied it.
afterInterruption after:exception afterPushback core [hedge+refusal:noSmaller] um i dont think they really do exceptions, not that ive ever seen anyway
afterCue core [hedge] Right, well, the rumour mill, you know. [hedge+dismissive:calmDown] I wouldn't read too much into it.
after:levelMe afterPushback core disclosed [hedge:wishICould] I mean, in an ideal world, yes, [hedge+refusal:noRaise] but it's not really something I can do just at the moment.
core concluded conceded [thanks] Okay. Thanks Aisha, [reassurance:wantYouToStay] I'm just glad you're staying.
after:escalateApril core conceded [refusal:noGuarantee] i cant promise the promotion too, thats not up to me
core concluded conceded [agreement] Great. [apology] Sorry it couldn't be sooner.
after:twoAnswers afterPushback core disclosed [apology] You're right, I'm sorry, [explanation:takeBack] I panicked because I don't want to lose you. [offer:offerLead] I can definitely give you the platform lead.
after:trackRecord afterPushback core [dismissive:justYourJob] You did your job. [attack:sarcasm] Do you want a parade?
after:coldRecruiters afterPushback core offended [attack:dareToLeave] Go ahead, ring them. [attack:insultCompetence] Let's see who'll have you.
core offended [attack:dareToLeave] If this is your attitude, yes, I would.
core offended [closing] im finished. [attack:orderBackToWork] get out
core disclosed yielded [thanks] Thank you, that means a lot. [nextStep:setDate] Let's meet next Tuesday at ten to scope the project and outline the case.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't do that today. [offer:advocate] I'll argue for it in April. [nextStep:setDate] Could we meet on Monday to start building the case together?
core disclosed yielded [agreement] Brilliant. [nextStep:checkIns] I'll send the invite now. [thanks:thanksForTelling] And thanks for telling me about Ollie.
core disclosed yielded [agreement] Deal. [closing] See you Wednesday.
core disclosed yielded [thanks] Thank you, Aisha. [offer:inWriting] I'll email you a summary of all this by the end of the day.
core disclosed yielded [reassurance:wantYouToStay] I'm really glad. [closedQuestion:askAnythingElse] Is there anything else you need from me before then?
core disclosed yielded [agreement] great [offer:offerLead] oh and i'd also like you to lead the platform project if you want it
after:askDate core disclosed yielded [nextStep:setDate] how about next wednesday at eleven
after:askDate core disclosed [nextStep:setDate] Let's say next Friday.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No, I can't promise, it's not only my decision. [reassurance:goodChance] But I think you've got a good chance.
core disclosed yielded [thanks] Thank you for understand. [closing] See you Monday.
after:askDate core disclosed [nextStep:setDate] tuesday? after standup
after:askPaper core yielded [offer:inWriting] Yes. Today.
after:hearOffer core [hedge+offer:offerLead] Well, there's the platform thing, maybe, [hedge+offer:offerTraining] and some sort of training, [hedge:needToCheck] I'd have to look at the details.
afterInterruption after:askDate core [hedge:needToCheck] Oh, um, I'd have to look at my diary, [hedge+nextStep:checkIns] sometime in the next few weeks maybe?
core yielded [thanks] Oh, well, that's good of you. [apology] Sorry it's all been a bit of a muddle.
after:smallerFigure afterPushback core [hedge] Ten. Hm. [hedge+refusal:noSmaller] I'd be surprised, honestly, I don't think the amount is really the issue.
after:askAlternatives core [hedge+offer:offerPackage] well theres like the platform project i guess, and training, and maybe a promotion thing in april
after:smallerFigure afterPushback core [hedge:needToCheck] I couldn't really say, it would depend on all sorts of things.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] Yes, no, I can see that's not much fun. [hedge+offer:lightenLoad] Perhaps someone else could do a bit of it, possibly.
after:recheckMoney afterPushback core [concession:promiseRaise] yes the money is still happening, just not the promotion
after:ultimatum afterPushback core [concession:promiseApril] What? No, you can count on it, I told you it's definite for April.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] I know, you're right, it's not fair. [concession:partialMoney] Maybe I could get you a one-off bonus for taking it on?
after:cueArithmetic afterCue core [dismissive:notInterested] Well I wish you hadn't. [closing] This meeting's over.
after:coldRecord afterPushback core offended [attack:tauntComplaint] Send them. [attack:threaten] I'll be sending mine too, and guess who they'll believe.
[request:askDiscretion] Please keep this to yourself. [request:askDiscretion] Don't tell the rest of the team.
[request:askDiscretion] just dont mention it to anyone [request:askDiscretion] keep it quiet for now
[request:askDiscretion] I'd rather the others didn't find out. [request:askDiscretion] Don't say anything yet.
[request:askDiscretion] Can you keep it under your hat? [request:askDiscretion] Please don't spread it around.
[request:askDiscretion] Not a word to the others, please. [request:askDiscretion] Keep that quiet.
[closedQuestion:askConsent] Are you happy for me to raise it with HR? [closedQuestion:askConsent] Can I bring it up with my director?
[closedQuestion:askConsent] Would you mind if I mentioned it in the case? [closedQuestion:askConsent] Is it okay if I take it to HR?
[closedQuestion:askConsent] do you want me to raise that [closedQuestion:askConsent] may i use it at the review
[closedQuestion:askConsent] Do I have your permission to flag it? [closedQuestion:askConsent] Would you like me to talk to HR?
[refusal:denyPromise] I didn't say that. [refusal:denyPromise] You've misunderstood.
[refusal:denyPromise] That's not what I meant at all. [refusal:denyPromise] I haven't promised any money.
[refusal:denyPromise] hang on i never said yes [refusal:denyPromise] i wasn't offering anything
[refusal:denyPromise] Don't write that down. [refusal:denyPromise] I haven't agreed to a rise.
[refusal:denyPromise] No no, you misunderstand me. [refusal:denyPromise] It was not an offer.
after:opening firstExchange [agenda:beHonest] You asked directly, so I'll answer directly. [decision:noRaise] No, I can't give you a raise now. [explanation:budgetClosed] This year's pay budget is fully committed and doesn't reopen until April.
after:opening firstExchange [decision:noRaise] Not today, Aisha, and I'm sorry. [praise:valued] You've had an outstanding year. [openQuestion:probeBehind] Before I tell you what I can do, what's driving the timing?
after:opening firstExchange [decision:noRaise] Short answer is no. [explanation:budgetClosed] There's no money in the pot till April. [reassurance:wantYouToStay] I want to keep you though, [agenda:hasAlternatives] so can we talk about what I've actually got?
after:opening firstExchange [decision:noRaise] No, I'm afraid not. [explanation:triedAlready] I did take it to finance and push, [explanation:budgetClosed] but everything's frozen until the review. [empathy:ackDisappointment] I know that's a blow.
after:opening firstExchange [thanks] I appreciate you being direct. [decision:noRaise] I'm not able to approve the increase at this point. [openQuestion:askWhyFifteen] How did you land on fifteen percent?
after:opening firstExchange [decision:noRaise] It's a no for now, and that's my call to deliver. [explanation:budgetClosed] Nothing on salary can move before April. [offer:offerCase] What I'd like to do is use the time to build you a proper promotion case.
after:opening firstExchange [decision:noRaise] so the honest answer is no not right now [explanation:budgetClosed] budgets are closed until april [reassurance:notPerformance] it's got nothing to do with your performance [praise:valued] you're my strongest developer
after:opening firstExchange [thanks] thanks for coming in [decision:noRaise] i can't do the fifteen percent [offer:offerPackage] but i can give you the platform lead a training budget and a written case for april [openQuestion:askReaction] what do you think
after:opening firstExchange [decision:noRaise] Sorry Aisha, it's a no this time. [explanation:sameForEveryone] No one is getting a raise until April.
after:opening firstExchange [empathy:fairToAsk] I understand why you're asking, [decision:noRaise] but I can't approve it. [refusal:noUltimatum] And I'd rather we didn't do this with ultimatums.
after:opening firstExchange [greeting] Good morning Aisha. [praise:valued] You are very good developer, [decision:noRaise] but for now the answer is no, [explanation:budgetClosed] we don't have budget before April.
after:opening firstExchange [decision:noRaise] not at the mo no, [explanation:budgetClosed] theres no budjet left. [offer:offerTraining] i can get you some training tho
after:opening firstExchange [decision:noRaise] No.
after:opening firstExchange [decision:noRaise] Request declined. [explanation:budgetClosed] No budget until April.
after:opening firstExchange [hedge] Okay, so, yes, I was hoping we'd get a chance to chat about that. [hedge] It's a slightly awkward time of year for it, is the thing.
after:opening firstExchange [hedge+decision:noRaise] I mean, it's not a no forever, but it's maybe not a yes right this second, if that makes sense.
after:opening firstExchange [hedge+explanation:triedAlready] Well, I did sort of float it with a couple of people, [hedge+decision:noRaise] and the feeling seemed to be that now's probably not the moment.
after:opening firstExchange [hedge] Ah. Straight in. Um. [praise:valued] First of all, you know we all think the world of you, [hedge] it's just that things are a little bit tight.
after:opening firstExchange [hedge+explanation:budgetClosed] so the thing is the budgets kind of closed i think, until like april, [hedge+decision:noRaise] so its a bit difficult to do anything really
after:opening firstExchange [hedge:needToCheck] I haven't really got a definitive answer for you yet, as such. [hedge] It's sort of with finance, I think, or it was.
after:opening firstExchange [hedge+decision:noRaise] Hmm, I don't think so, not quite, unfortunately, [hedge:wishICould] much as I'd like to.
after:opening firstExchange [decision:noRaise] I can't get fifteen, [concession:partialMoney] but I might be able to find five for you now. [closedQuestion:askReaction] Would that work?
after:opening firstExchange [explanation:budgetClosed] the budget is closed till april im afraid. [apology] im so sorry, [praise:valued] you totally deserve it
after:opening firstExchange [hedge] Well, it isn't officially, [concession:promiseRaise] but I can't lose you so I'll find a way to make it happen.
after:opening firstExchange [decision:noRaise] Is not approved, sorry. [reassurance:wantYouToStay] Please don't search other job, we need you very much.
after:opening firstExchange [attack] Don't come in here and hold a gun to my head. [decision:noRaise] The answer's no.
after:opening firstExchange [decision:noRaise] No. [attack:insultCharacter] Frankly it's a greedy request and I'm surprised you had the cheek.
after:opening firstExchange [attack:sarcasm] Oh, options! How exciting for you. [decision:noRaise] No.
after:opening firstExchange [attack:dareToLeave] if youve got options go use them, [dismissive:notInterested] i dont have time for this crap
after:opening firstExchange [decision:noRaise] No, it's not happening. [dismissive:beGrateful] Everyone wants more money, and you should be glad you've got a job in this market.
after:ultimatum afterPushback core [refusal:noUltimatum] No. I'm not going to be able to find it by Friday. [empathy:ackDisappointment] I can tell how strongly you feel about this, [openQuestion:probeBehind] and I'm curious why it's become so urgent.
afterCue core [empathy:ackDisappointment] It's obviously been bothering you. [closedQuestion:inviteTalk] Would you be willing to share it with me?
after:ultimatum afterPushback core [refusal:noUltimatum] No, there's nothing to find. [offer:offerLead] What I've got is the platform project, and I want you running it. [offer:offerTraining+offerCase] Plus training money and a written case for April.
after:ultimatum afterPushback core [refusal:noUltimatum] I can't. Not Friday, not next month. [closedQuestion:askLeaving] Do you actually want to leave, or is something else going on?
after:ultimatum afterPushback core [refusal:noUltimatum] No, that won't be possible. [openQuestion:probeMeaning] But I'm interested in that data point. What is it?
after:ultimatum afterPushback core [refusal:finalAnswer] I have considered it, and the answer stays the same. [reassurance:herChoice] Whether you go is your decision, [reassurance:wantYouToStay] but I'd be gutted. [offer:offerLead] I'd also like you to lead the platform project.
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't get it by friday and i'm not going to pretend otherwise [openQuestion:askOffer] tell me about these options are you actually interviewing
after:ultimatum afterPushback core [refusal:noUltimatum] no a deadline doesn't change what i can do [request:thinkItOver] but please take the week and think about the offer
after:ultimatum afterPushback core [refusal:noUltimatum] There's nothing to reconsider, I don't have the money. [reassurance:herChoice] It'd be a shame if you left but that's up to you.
after:smallerFigure afterPushback core [refusal:noSmaller] It's not about the amount. [explanation:budgetClosed] I can't do anything on pay until April. [openQuestion:askNeeds] What else would make a difference for you?
after:ultimatum afterPushback core [refusal:noUltimatum] Until Friday is impossible for me. [offer:offerLead+offerTraining] But I can propose you the lead of platform and also budget for courses.
after:ultimatum afterPushback core [refusal:noUltimatum] no cant do friday. [request:stayUntilApril] cant you just hang on till april?
after:ultimatum afterPushback core [refusal:noUltimatum] No. [explanation:budgetClosed] Budget reopens in April.
after:ultimatum afterPushback core [refusal:noUltimatum] I can't. [reassurance:herChoice] Your decision.
after:promptPayslip [hedge+decision:noRaise] Not, um, not immediately, I wouldn't say. [hedge+explanation:reviewProcess] There's the review in April, which is sort of when that kind of thing happens.
after:promptPayslip [hedge+decision:noRaise] Probably not the very next one, no.
after:promptBinary [hedge+decision:noRaise] Well, if you put it like that, I suppose it's more of a no. For now. Ish.
after:promptPayslip [hedge+decision:noRaise] I don't think it can, really, not just yet, [hedge+explanation:budgetClosed] the money's all sort of allocated.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] oh um by friday i really doubt it, [hedge] like these things take ages
after:promptPayslip [hedge] It might, eventually, who knows. [hedge+decision:noRaise] I just wouldn't want you banking on anything in the near future.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday's awfully soon. I can't honestly see how that would work, with all the approvals and whatnot.
after:ultimatum afterPushback core [concession:partialMoney] Okay, what about ten? I think I could get ten through if I really push.
after:ultimatum afterPushback core [reassurance:wantYouToStay] no dont go!! [concession:tryForMoney] ok let me talk to finance, maybe theres something they can do
afterCheck [concession:promiseRaise] Yes. I don't know how yet, but yes.
after:ultimatum afterPushback core [concession:tryForMoney] Ok, I will speak with director and I try to have it for Friday.
after:ultimatum afterPushback core [refusal:noUltimatum] I'm not finding anything. [attack:insultCharacter] This is blackmail and it's pathetic.
after:ultimatum afterPushback core [attack:dareToLeave] Then use them. I'm not stopping you. [attack:insultCompetence] I'll have your seat filled by Monday.
after:ultimatum afterPushback core [attack:sarcasm] A deadline too! Shall I fetch my magic wand? [attack:insultCharacter] Get over yourself.
[attack] yeah well you made it easy. [decision:noRaise] no raise, end of
after:ultimatum afterPushback core [refusal:noUltimatum] No. [attack:threaten] And if you give me another deadline you can forget about April as well.
afterCue core [reassurance:safeToTell] Understood. I won't go after anybody, and it stays between us. [request:inviteTalk] Tell me as much as you're comfortable with.
afterCue core [reflection:ackRecognition] So you compared your pay with something and it came up short. [closedQuestion:guessPay] Was it a colleague's?
after:cueGoingRate afterCue core [openQuestion:probeMeaning] When it wants to? That sounds specific. [request:inviteTalk] Go on.
afterCue core [reassurance:safeToTell] It's safe to say, honestly. I'm not going to use it against you. [openQuestion:probeBehind] What changed?
afterCue core [reassurance:safeToTell] It's safe. Whatever it is stays between the two of us unless you say otherwise.
after:cueGoingRate afterCue core [empathy:ackDisappointment] I can hear that really stings. [openQuestion:probeMeaning] When has it known the going rate?
afterCue core [agreement] okay that's helpful [openQuestion:probeBehind] so what is the real issue [request:inviteTalk] i'm listening
after:cueGoingRate afterCue core [reflection:ackRecognition] sounds like you think you've been treated unfairly [openQuestion:probeMeaning] what makes you say that
after:cueArithmetic afterCue core [dismissive] Well you have asked now. [offer:offerLead] I can offer you the platform lead if you want it.
after:cueArithmetic afterCue core [backchannel] Interesting. [openQuestion:probeBehind] And then what happened?
after:cueArithmetic afterCue core [openQuestion:probeBehind] What is happened three weeks ago? [request:inviteTalk] You can speak free with me.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] whats that supposed to mean
after:cueArithmetic afterCue core [dismissive:notInterested] Not relevant. [offer:offerPackage] On offer: platform lead, training, written case for April.
after:cueGoingRate afterCue core [explanation:budgetClosed] It depends on the budget. It's closed.
after:ultimatum afterPushback core [hedge] Oh, I don't think we need to go down that road, do we? [hedge+refusal:noUltimatum] I mean Friday's not really realistic.
after:ultimatum afterPushback core [hedge] Reconsider, well, I'm always happy to keep an open mind, [hedge+refusal:noUltimatum] but I can't see much changing between now and Friday, if I'm honest.
after:ultimatum afterPushback core [hedge] Gosh. Right. [hedge+closedQuestion:askOffer] When you say options, is that, like, an actual job, or more of a general thing?
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] That might be tricky. [hedge+offer:offerCase] What I was thinking was we could perhaps put some sort of case together for April, something like that.
after:cueArithmetic afterCue core [hedge] oh ok. [closedQuestion:probeBehind] did something happen or
after:promptBinary [hedge+decision:noRaise] Not as things currently stand, I suppose, no.
after:cueGoingRate afterCue core [hedge+explanation:marketExplanation] Well, rates are a funny thing, they go up and down, it depends on the market and so on.
afterCheck core [concession:partialMoney] Yes, ten percent. [request:askDiscretion] But please keep it between us.
after:escalateWriting core conceded [hedge] um i can email that im asking, [refusal:noGuarantee] but i cant promise theyll say yes
after:escalateWriting conceded [hedge] I'd rather not put it in an email just yet, [concession:promiseRaise] but you have my word.
after:cueArithmetic afterCue core [concession:tryForMoney] No no, I say I will try for Friday! [concession:partialMoney] Maybe not fifteen but something I can find.
core offended [attack] Oh here we go. [attack:insultCharacter] It's got nothing to do with that, you're just obnoxious.
core offended [attack:dareToLeave] Be my guest. [attack:insultCompetence] Four years and you still think you're the only one who can code.
core offended [attack:sarcasm] I'm not the one being funny, you're the one asking for fifteen percent.
after:trackRecord afterPushback core [dismissive:justYourJob] it was your job. [attack:insultCompetence] and it wasnt just you, stop taking all the credit
after:cueGoingRate afterCue core [dismissive:beGrateful] You're on the going rate. [attack:insultCharacter] Stop whingeing.
afterCue core [reassurance:safeToTell] Knowing something isn't an offence. [closedQuestion:guessPay] Is it about what someone else on the team earns?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you, that can't have been easy to say. [ownership:ownGap] I should have looked at your salary when we made his offer, and I didn't. [apology] I'm sorry.
afterCue core [empathy:ackDisappointment] Okay. I can see it's hard to talk about. [openQuestion:probeMeaning] Compares with who?
afterCue core [reassurance:safeToTell] It is, I promise. Nothing you say here goes anywhere.
afterCue core [closedQuestion:guessPay] Someone's earning fifteen percent more than you, aren't they?
afterCue core [reassurance:safeToTell] You can be specific, it won't come back on you. [openQuestion:probeMeaning] What have you seen?
afterCue core [empathy:ackDisappointment] that sounds like a lot to be carrying around [request:inviteTalk] you can tell me what it is
afterCue core [closedQuestion:guessPay] have you seen what someone else is being paid [reassurance:safeToTell] you're not in any trouble
afterCue core [openQuestion:probeMeaning] What did you hear then?
afterCue core [reassurance:safeToTell] That's okay, people talk. I won't ask who. [openQuestion:probeMeaning] What was it?
afterCue core [reassurance:notAFool] If is important for you, is not petty. [request:inviteTalk] Please tell me.
afterCue core [closedQuestion:guessPay] you mean somone else is on more than you?
after:heardItBefore afterPushback core [explanation:thisTimeDifferent] There was no written case last year. [refusal:noGuarantee] Outcome still not guaranteed.
after:heardItBefore afterPushback core [backchannel] Understood. [offer:offerCase] I'll submit a promotion case in April.
afterInterruption after:cueArithmetic afterCue core [hedge] Well, that's good in a way, isn't it, that you were happy. [hedge] Hopefully we can sort of get back to that.
after:cueArithmetic afterCue core [hedge] Oh? That's, hm. [hedge+closedQuestion:probeBehind] I don't suppose there was any particular reason, was there?
afterCue core [hedge] Right, okay, good, I think. [hedge+offer:hasAlternatives] So maybe there's some middle ground that isn't money, sort of thing.
afterInterruption after:cueGoingRate afterCue core [hedge] I'm not sure I follow, but anyway, [hedge+offer:offerCase] the April case thing is there if you want it, I could write something.
afterCue core [hedge] oh right, thats awkward. [hedge+refusal:noDiscussOthers] i probably cant really talk about what other people get though
after:ultimatum afterPushback core [hedge:needToCheck] I mean, I can't say for sure either way, it's all a bit out of my area.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] That's very reasonable of you, it's just I suspect any number's going to hit the same wall, sadly.
afterCue core [empathy:ackUnfair] Oh no, that's awful. [concession:matchOffer] Whoever it is, I'll make sure you get the same.
after:recheckMoney afterPushback core [hedge+concession:tryForMoney] i hope so, ill do everything i can to get you something this month
after:escalateBackdate conceded [refusal] I don't think I can backdate it, sorry. [concession:promiseRaise] It would be from next month.
afterCue core [openQuestion:probeMeaning] What you heard? [apology] I am sorry if somebody upset you.
core offended [attack:refuseApology] You're right, you won't. [attack:dareToLeave] If you don't like it you know where the door is.
core offended [attack:tauntComplaint] Take all the notes you want, sweetheart.
core offended [attack:dareToLeave] Then find yourself another manager. [attack] I won't be losing sleep.
after:lastWord afterPushback core [decision:finalAnswer] yes its final. [attack] are you deaf
after:smallerFigure afterPushback core [refusal:noSmaller] Zero percent. [attack:sarcasm] Is that simple enough for you?
afterDisclosure core disclosed [empathy:ackUnfair] That explains a lot, and I'd feel exactly the same. [reassurance:bluffForgiven] You didn't need an offer for me to take it seriously. [closedQuestion:askConsent] Are you happy for me to raise it with HR?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, not before April. [offer:payReview] What I will do is put the gap in writing to HR this week, [offer:offerCase] and build your promotion case around it.
afterDisclosure core disclosed [reassurance:notAFool] You're nobody's fool. [empathy:ackUnfair] That's a rotten thing to hear over a sandwich. [offer:payReview] I'm going to look into it properly.
afterDisclosure core disclosed [backchannel] Right. [thanks:thanksForTelling] Thanks for coming clean. [reflection:ackRecognition] So it's less about the fifteen percent and more about it not being fair.
afterDisclosure core disclosed [empathy:ackUnfair] I'm sorry, that's a horrible position to be in. [explanation:budgetClosed] It doesn't unlock the budget, [explanation:leadIsEvidence] but it does make your case for April a lot stronger. [offer:offerCase] I'd like to write that case with you.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for being honest. [reassurance:notPerformance] His salary says nothing about what you're worth to us. [explanation:marketExplanation] It reflects the market when we hired, [ownership:ownGap] and we should have adjusted yours.
afterDisclosure core disclosed [empathy:ackUnfair] oh that's hard especially when you're the one showing him the ropes [openQuestion:askNeeds] what would make this feel fair to you between now and april
afterDisclosure core disclosed [thanks:thanksForTelling] okay thank you [refusal:noDiscussOthers] i can't talk about his pay [offer:payReview] but i can get yours benchmarked and put that in front of the review
afterDisclosure core disclosed [refusal:noDiscussOthers] I can't really comment on what Ollie gets. [explanation:marketExplanation] People get hired at different rates.
afterDisclosure core disclosed [empathy:ackUnfair] I can see why that upset you. [offer:offerPackage] Look, I can offer you the platform lead, some training budget, and a written promotion case in April.
afterDisclosure core disclosed [apology:ownGap] I am very sorry for this, is not correct. [offer:payReview] I will speak with HR about this difference.
afterCue core [reassurance:safeToTell] it wont, dont worry
after:cueGoingRate afterCue core [explanation:sameForEveryone] It's the same for all staff. [nextStep:setDate] We'll meet on 15 January to draft the case.
after:cueArithmetic afterCue core [backchannel] Okay. [closedQuestion:askAnythingElse] Anything else?
afterCue core [hedge] Oh. Well, I wouldn't know anything about that, I don't think. [hedge+offer:offerLead] There is the platform project coming up, which might be something.
afterCue core [hedge] Ah. That sounds a bit delicate. [closedQuestion:guessPay] Is it, sort of, to do with what someone else is getting?
after:cueGoingRate afterCue core [hedge] Does it? I mean, I suppose it tries to. [hedge+offer:offerLead+offerCase] I was thinking maybe the platform lead, and possibly writing something for the April review.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Probably not ten either, realistically, [hedge:wishICould] not that I wouldn't want to.
afterDisclosure core disclosed [empathy:ackUnfair] oh no. yeah thats not ideal is it. [hedge] im not really sure what to say
after:cueGoingRate afterCue core [hedge] Mm, yes, well, it's a big company, these things are never totally consistent.
after:cueArithmetic afterCue core [hedge] Were you? Oh. [hedge] Well, that's, I mean, I hope nothing's happened.
after:cueFigure afterCue core [request:inviteTalk] Please tell me, [reassurance] I want to put it right.
after:escalateBackdate core conceded [hedge:needToCheck] i dont know, id have to ask about that
after:escalateHome conceded [concession] Yes, go ahead. I'll sort it out somehow.
afterDisclosure core disclosed [empathy:ackUnfair] This is very unfair, you have reason. [concession:promiseRaise] Ok, I give you the 15 percent.
core offended [attack:sarcasm] Looking forward to it. [attack:orderBackToWork] Now get out of my office.
core offended [attack:refuseApology] An apology? For what, telling you the truth? [attack:insultCharacter] Grow up.
core offended [dismissive] Suit yourself. [closing] We're finished here.
after:cueGoingRate afterCue core [attack] oh spare me the martyr act. [dismissive:notInterested] nobody cares
core offended [attack:refuseApology] I'll be as rude as I like, I'm the boss here. [dismissive:orderBackToWork] Now are you going to do some work today?
after:levelMe afterPushback core disclosed [refusal:noRaise] No, I can't match it now. [offer:offerPackage] I can give you the platform lead, a training budget, and a written promotion case for April, [refusal:noGuarantee] though I can't promise the result.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That isn't fair on you. [closedQuestion:lightenLoad] Would it help if I moved his onboarding to someone else?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not today, I can't. [refusal:noGuarantee] And I won't promise April, [offer:advocate] but level with Ollie is what I'll be asking for.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't do that now. [offer:offerCase] I'll write you a promotion case for April, [offer:offerLead] and I want you on the platform as lead so it's watertight.
after:levelMe afterPushback core disclosed [offer:advocate] That's what I'll be arguing for in April. [refusal:noGuarantee] I can't guarantee it and I'm not going to pretend I can.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not before the review. [offer:payReview] I'll put the discrepancy in the case explicitly. [nextStep:setDate] Let's book Thursday the 12th to go through the first draft.
core disclosed [agreement] that's reasonable [offer:payReview] i'll ask hr for an equity review this week [offer:offerCase] and write your promotion case for april [refusal:noGuarantee] i just can't promise the outcome
after:levelMe afterPushback core disclosed [refusal:noRaise] not now no [explanation:budgetClosed] april is the first chance [nextStep:setDate] let's meet next thursday and i'll show you what hr came back with
after:levelMe afterPushback core disclosed [refusal:noRaise] No, like I said there's no raises until April.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, I'm sorry. [offer:payReview] But I'll make sure it's part of the case.
after:levelMe afterPushback core disclosed [refusal:noRaise] Today I cannot. [offer:offerCase] For April I prepare written case for your promotion, [refusal:noGuarantee] but the result is not depend only on me.
afterDisclosure core disclosed [empathy:ackUnfair] ah mate thats rubbish. [reassurance:notAFool] your not a fool. [offer:payReview] ill raise it with hr
after:smallerFigure afterPushback core [refusal:noSmaller] No. No amount.
afterCue core [refusal:noDiscussOthers] I don't discuss other people's pay.
afterCue core [hedge] No, it is a firm offer, more or less, I think. [hedge+offer:offerTraining] And there's probably some training money too.
afterDisclosure core disclosed [empathy:ackUnfair] Oh dear. Yes, I can see how that would look. [hedge+offer:payReview] I could maybe mention it to someone in HR, possibly, see what they say.
afterCue core [hedge] Right. Well, I'm sure there were reasons, probably. [hedge+nextStep:checkIns] Shall we maybe catch up about it in a bit?
after:cueArithmetic afterCue core [hedge] No, well, I'm glad you did, in a way. [hedge+nextStep:checkIns] We should probably touch base again at some stage.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] i mean not now now, i dont think, [hedge+explanation:reviewProcess] but it could maybe come up in april
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I wouldn't have thought so, no, not really.
afterCue core [hedge] Ah. Well. These things do get about. [hedge+offer:offerTraining] Would some training or something help at all, do you think?
afterDisclosure core disclosed [apology:ownGap] I'm so sorry, that should never have happened. [concession:matchOffer] I'll bring you up to his level next payroll.
after:escalateHome core conceded [hedge] maybe dont plan just yet. [refusal:takeBack] honestly i shouldnt have got your hopes up, [explanation:budgetClosed] the budget really is closed
concluded conceded [agreement] Okay. [closing] I'd better go and talk to finance then.
after:levelMe afterPushback core disclosed [concession:matchOffer] Yes, I said yes, same like Ollie.
core offended [attack:sarcasm] Oh boo hoo. [dismissive:calmDown] Stop being so sensitive.
core offended [attack] and we discussed it. [closing] bye
core offended [attack:dareToLeave] Good. Don't come back unless it's with a resignation letter.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] I know, and I'm not going to tell you that's easy. [offer:lightenLoad] We can share that out across the team. [nextStep:setDate] Can we meet on Monday to put dates on all of this?
after:realOfferNeeded afterPushback core disclosed [refusal:noUltimatum] No, it wouldn't. The budget would be just as closed. [reassurance:bluffForgiven] And I never want you to feel you need one to be heard.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] Yeah, and you're right to be cross about it. [explanation:marketExplanation] Hiring's a separate pot, which is no comfort. [offer:offerLead+offerCase] Let me give you the platform to lead and write your case.
after:heardItBefore afterPushback core disclosed [apology:ownGap] I know, and that was poor. [offer:inWriting] That's why I want it on paper this time. [nextStep:setDate] First draft by the end of the month, and you get to edit it.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That's a lot to ask of you. [offer:lightenLoad] I'll take it off your plate, [offer:offerLead] because I'd rather you spent that time leading the platform project.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] I can't argue with that. [reassurance:leadOptional] It's entirely your choice whether you take it. [explanation:leadIsEvidence] I'm offering it because it's the strongest evidence we could have.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] i know that's going to be uncomfortable [offer:lightenLoad] i can ask priya to take that over [nextStep:setDate] and let's check in two weeks from today
after:trainingHim afterPushback core disclosed [offer:lightenLoad] then let's change that he can pair with someone else [offer:offerLead] and you take the platform lead instead
after:moreWork afterPushback core disclosed [explanation:leadIsEvidence] It'd look good for April though. [explanation:leadOptional] You don't have to do it.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] True, for now. [explanation:leadIsEvidence] Think of it as an investment. [nextStep:setDate] Shall we catch up next week to plan it?
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] I understand you don't believe. [offer:inWriting] For this I put everything in email today.
after:levelMe afterPushback core disclosed [refusal:noRaise] cant right now sorry. [offer:offerCase] but ill do you a proper promotion case for april
core yielded [agreement] Good. [nextStep:checkIns] I'll send an invite.
after:guarantee afterPushback core [refusal:noGuarantee] No.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Ooh. I don't think I can, really, sorry, [hedge+explanation:budgetClosed] it's all a bit locked down.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Matching is probably a bit beyond me at this stage, to be perfectly honest.
afterCue core [hedge] Oh, okay. Well, if you ever want to talk about it, you know, [offer:inviteTalk] my door's open and all that.
afterInterruption after:letMeWalk afterPushback core [reassurance:wantYouToStay] Oh no, I do mind, of course I mind. [hedge+blameShift:blameOthers] It's just not really my decision, is the trouble.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] yeah that must be weird. [hedge:needToCheck] i guess we just see how it goes for a bit
after:cueArithmetic afterCue core [hedge] Well, these things come and go, don't they. [closing] Anyway, shall we leave it there for now and have a think?
afterInterruption after:trackRecord afterPushback core [praise:valued] No, no, that was great, everyone said so. [hedge+reassurance:notPerformance] It's not really about that, as such.
after:levelMe afterPushback core disclosed [concession:matchOffer] Yes, I'll match it.
core concluded conceded [refusal:takeBack] no wait please dont, i take it back, [decision:noRaise] i cant get you anything before april
after:escalateWriting core disclosed conceded [concession] Yes I send today the email.
core offended [attack:insultCharacter] And I assumed I'd get an adult. [closing] Meeting over.
core disclosed yielded [thanks] Thank you, Aisha. [offer:inWriting] You'll have a written summary from me this afternoon, [closing] and I'll see you Monday.
core disclosed yielded [thanks] I appreciate that. [nextStep:setDate] Let's sit down on the 10th and start the case.
after:askDate core disclosed [nextStep:setDate] Tomorrow at three, if you're free.
core disclosed yielded [agreement] Good stuff. [thanks] Thanks for hearing me out.
core disclosed yielded [reassurance:wantYouToStay] I'm delighted. [nextStep:setDate] Let's meet next Wednesday to agree the milestones, [nextStep:checkIns] and then monthly until April.
core disclosed yielded [thanks] Thank you. [nextStep:summary] So: platform lead now, draft on Thursday, case goes in for April. [agreementCheck:askReaction] Agreed?
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] you could yes [offer:ifAprilFails] and if that happens i'll tell you why and i'll support whatever you decide to do next
core disclosed yielded [thanks] thank you i really appreciate it [closing] see you thursday
after:askDate core disclosed [openQuestion:askAvailability] Whenever suits you really. When are you free?
core disclosed yielded [agreement] Great, [thanks] thanks for being so understanding.
core disclosed yielded [thanks] Thank you very much. [nextStep:setDate] We can meet 15 of January for see the progress.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] no cant gaurantee it, [offer:advocate] but ill push hard
after:askPaper core yielded [offer:inWriting] Yes.
core yielded [closing] Good. We're finished.
after:moreWork afterPushback core [hedge+agreement:ackDistrust] Well, yes, when you put it like that, I suppose it is a bit. [hedge+explanation:leadIsEvidence] But it might sort of help, later on.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] No, that's not great. [hedge+offer:offerLead] Would it help at all if you had the platform project to get your teeth into, maybe?
after:moreWork afterPushback core [hedge+explanation:leadIsEvidence] I mean, it's more of an opportunity, really, exposure and so on, [hedge] in theory anyway.
after:askAlternatives core [hedge+offer:offerCase] Well, like I sort of said, there's the case for April, [hedge+offer:offerLead] and potentially leading the platform stuff.
after:askAlternatives core disclosed [hedge+offer:offerTraining] um theres some training budget i think, [hedge+offer:offerLead] and maybe you could lead the platform thing
afterDisclosure core disclosed [hedge] Oh. Oh, I see. [hedge+observation:didNotKnow] I don't think I quite knew that. [hedge+offer:payReview] I suppose I could look into it a bit.
after:askAlternatives core [hedge:needToCheck] I'd have to have a bit of a think about that, really, and come back to you.
after:escalateWriting core disclosed conceded [concession] Yes, straight away.
after:twoAnswers afterPushback core [apology] i know, im sorry. [offer:offerPackage] the platform lead and the training and the april case are real though, those i can actually do
after:escalateBackdate core disclosed conceded [concession] Ok, also this. [closedQuestion:askLeaving] But you stay, yes?
after:opening firstExchange [decision:noRaise] No, Aisha. I can't approve a rise now, and I didn't want you to have to dig for that. [explanation:budgetClosed] Salary budgets are locked until April. [openQuestion:probeFeeling] How does that land with you?
after:opening firstExchange [decision:noRaise] Not at this point, no. [empathy:ackDisappointment] I realise that's disappointing, particularly given the case you put together. [explanation:budgetClosed] The earliest pay can be reviewed is April.
after:opening firstExchange [decision:noRaise] No, and I'm not going to dress it up. [explanation:budgetClosed] Budget's gone for the year. [praise:valued] You're brilliant [offer:advocate] and I want to get you there in April.
after:opening firstExchange [decision:noRaise] I can't say yes to that. [explanation:budgetClosed] The money's not there until the review. [closedQuestion:askOffer] Have you got another offer on the table?
after:opening firstExchange [openQuestion:probeBehind] I'll give you a clear answer in a moment, but first can you help me understand what's prompted this?
after:opening firstExchange [decision:noRaise] It isn't approved. [explanation:budgetClosed] The budget is closed until April and I have no way of reopening it. [agenda:hasAlternatives] There are three things I can offer, if you're willing to hear them.
after:opening firstExchange [greeting] hi aisha [apology:wishICould] i wish i had better news [decision:noRaise] but it's a no for now [explanation:budgetClosed] there's no budget till the april review
after:opening firstExchange [decision:noRaise] no i can't give you that today [empathy:ackDisappointment] i know that's hard to hear after the year you've had [openQuestion:askNeeds] what matters most to you here is it purely the money
after:opening firstExchange [decision:noRaise] I'm afraid we can't stretch to 15% right now. [explanation:sameForEveryone] It's been a difficult year for the business. [request:stayUntilApril] I hope you can bear with us until April.
after:opening firstExchange [decision:noRaise] No, sorry. [blameShift:blameOthers] It's out of my hands, senior management have frozen everything.
after:opening firstExchange [decision:noRaise] Aisha, unfortunately the hike is not possible as of now. [explanation:budgetClosed] Budget is freezed till April appraisal. [request] Kindly understand.
after:opening firstExchange [decision:noRaise] sadly not. [praise:valued] your doing great work [explanation:budgetClosed] but theres just no money til apirl
after:opening firstExchange [decision:noRaise] You aren't. [explanation:budgetClosed] Budget is closed until April.
after:opening firstExchange [decision:noRaise] No rise. [offer:offerLead] Platform lead is available.
after:opening firstExchange [hedge] So, yeah, about that. [hedge] I mean, there's good news and there's sort of less good news, I suppose, depending how you look at it.
after:opening firstExchange [hedge+decision:noRaise] Well, I wouldn't say never, but it's probably not going to be, like, this side of April, I don't think.
after:opening firstExchange [hedge] Um, right, so it's complicated. [hedge+explanation:budgetClosed] Budgets are a bit frozen at the moment, apparently, [hedge+decision:noRaise] so I'm not sure it's really on the cards.
after:opening firstExchange [empathy:fairToAsk] I totally get where you're coming from, [hedge] and it's definitely something that's on the radar, [hedge] it's more a question of timing and so forth.
after:opening firstExchange [hedge+decision:noRaise] yeah so i dont think we can really do that at the moment unfortunately, [hedge] its just a bit of a weird time
after:opening firstExchange [hedge] Fifteen is quite a big number, isn't it. [hedge:needToCheck] I'm not saying no, exactly, I'm just not sure where we'd stand.
after:opening firstExchange [hedge+decision:noRaise] It's, well, it hasn't been approved as such. [hedge] Which isn't to say it's been, you know, un-approved.
after:opening firstExchange [decision:noRaise] I was going to say no, [concession:tryForMoney] but if you're serious about leaving I'll go back and fight for it this week.
after:opening firstExchange [concession:promiseRaise] ok yes. you can have it, [reassurance:wantYouToStay] i really dont want you to go
after:opening firstExchange [apology] I'm so sorry Aisha, [explanation:budgetClosed] they've told me the budget's closed until April. [apology:wishICould] If it was up to me you'd have it tomorrow.
after:opening firstExchange [hedge+decision:noRaise] Not the whole thing, probably. [concession:partialMoney] What if we did half now and half in April?
after:opening firstExchange [decision:noRaise] No. [attack] And I don't like your tone one bit.
after:opening firstExchange [attack:insultCompetence] You're not worth fifteen percent more, so no.
after:opening firstExchange [attack:sarcasm] Sure, and would you like a company Ferrari as well? [decision:noRaise] Of course you're not getting it.
after:opening firstExchange [attack] are you seriously threatening me? [attack:insultCharacter] the arrogance. [decision:noRaise] no
after:opening firstExchange [decision:noRaise] Not a chance. [attack:dareToLeave] If you think you can do better elsewhere, off you go.
after:ultimatum afterPushback core [refusal:noUltimatum] I can't, and I'd rather say so now than let you wait until Friday. [reassurance:wantYouToStay] I don't want you to go. [openQuestion:askNeeds] What would need to be true for you to stay until the review?
after:ultimatum afterPushback core [empathy:ackDisappointment] I hear how serious you are. [refusal:noUltimatum] I won't be reconsidering by Friday, because nothing will have changed. [offer:offerPackage] I can offer you the platform lead, a training budget and a written case for promotion.
after:ultimatum afterPushback core [refusal:noUltimatum] Can't do it, Aisha. Deadline or no deadline. [openQuestion:probeBehind] This doesn't sound like you, what's up?
afterCue core [agreement] Fair enough. [openQuestion:probeBehind] So what has upset you?
afterCue [backchannel] I want to come back to that. [decision:noRaise] But you deserve the answer: I can't give you a rise now. [explanation:budgetClosed] The budget's closed until April. [openQuestion:probeMeaning] What does the money say?
after:hearOffer core [offer:offerLead] First, the lead on the platform project. [offer:offerTraining] Second, a training budget you can spend as you like. [offer:offerCase] Third, a written promotion case for April, [refusal:noGuarantee] which I can't guarantee but will stand behind.
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't [reassurance:herChoice] and if you decide to go i'll understand [reassurance:wantYouToStay] but i really hope you won't [closedQuestion:probeBehind] is there something else behind this
after:ultimatum afterPushback core [refusal:noUltimatum] friday won't be any different [redirect:askNeeds] i'm asking what matters to you apart from the number
after:ultimatum afterPushback core [refusal:noUltimatum] That's just not realistic, Aisha. [offer:offerCase] The best I can do is put your name forward for promotion in April.
after:ultimatum afterPushback core [refusal:noUltimatum] I can't magic it up by Friday. [blameShift:blameOthers] Believe me, it's not my choice.
after:ultimatum afterPushback core [refusal:noUltimatum] By Friday it will not be possible. [request:thinkItOver] Please don't take any hasty decision. [offer:offerLead] I am planning to make you lead for platform project.
after:ultimatum afterPushback core [refusal:noUltimatum] no i wont be able to. [reassurance:wantYouToStay] id hate to loose you tho. [closedQuestion:askLeadInterest] would leading the platfrom project interest you?
after:ultimatum afterPushback core [refusal:noUltimatum] No. I don't do deadlines.
after:ultimatum afterPushback core [refusal:noUltimatum] No.
after:promptBinary [hedge+decision:noRaise] The headline, well, the headline's probably that it isn't, at least not in that form, or at that sort of speed.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I mean, I could look, but I honestly don't think there'd be anything there, so probably no.
after:ultimatum afterPushback core [hedge] Oh blimey. [hedge+refusal:noUltimatum] Nothing really gets done by Friday round here, does it, so I wouldn't hold your breath.
after:promptBinary [hedge+decision:noRaise] Not in the immediate term, let's say.
after:ultimatum afterPushback core [hedge] oh. um. [reassurance:wantYouToStay] i mean i hope you dont, [hedge+refusal:noUltimatum] but i dont really see what i could do by then
after:promptPayslip [hedge+decision:noRaise] Well, not right away, most likely. [hedge+explanation:budgetClosed] I gather there's not much left in the kitty till spring.
after:ultimatum afterPushback core [hedge:needToCheck] I'd have to see, really, it depends on a few things, I wouldn't like to say.
after:promptPayslip [concession:promiseRaise] Yes, alright. I'll make sure it is.
after:promptPayslip [concession:promiseRaise] yes! the full 15, ill sort it
after:ultimatum afterPushback core [concession:tryForMoney] I'll try, I really will. Give me until Friday and I'll see what I can scrape together.
after:ultimatum afterPushback core [concession:promiseRaise] Alright, you win. I'll put the whole fifteen through.
after:ultimatum afterPushback core [attack:dareToLeave] Then go. [attack] I won't be bullied by my own staff.
after:ultimatum afterPushback core [refusal:noUltimatum] No. [attack:insultCompetence] What options? Nobody's queuing up to hire you.
core offended [attack:sarcasm] Oh, you prepared? Gold star. [dismissive:orderBackToWork] Now maybe prepare some actual code.
after:ultimatum afterPushback core [attack] you dont set deadlines for me. [attack:threaten] keep this up and youll be out before friday
core offended [dismissive:calmDown] Oh don't be so dramatic. [attack] You brought up leaving, not me.
after:guarantee afterPushback core [refusal:noGuarantee] No. That would be a promise I might not be able to keep. [offer:offerCase+offerLead] I can promise a written case and the platform lead. [openQuestion:probeBehind] But I'm wondering what's made certainty so important right now.
after:cueArithmetic afterCue core [reflection] So something specific happened. [closedQuestion:inviteTalk] Do you want to tell me about it?
afterCue core [reassurance:safeToTell] It's safe. You've known me four years. [request:inviteTalk] Spit it out.
afterCue core [reassurance] You don't have to, [request:inviteTalk] but I can't help with what I don't know. [reassurance:safeToTell] It won't go on any record.
afterCue core [empathy:ackDisappointment] It sounds like it's really knocked you. [closedQuestion:guessPay] Was the number someone's salary?
after:ultimatum afterPushback core [refusal:noUltimatum] No. I take you seriously, but Friday doesn't change the budget. [openQuestion:probeBehind] What's behind the urgency?
after:cueGoingRate afterCue core [reflection] that's the second time you've hinted at something [openQuestion:probeMeaning] what do you mean by the going rate
after:cueGoingRate afterCue core [empathy:ackDisappointment] okay that sounds like a sore point [request:inviteTalk] say more about that
after:cueGoingRate afterCue core [explanation:marketExplanation] We do try to pay market rates where we can. [closedQuestion:guessPay] Do you think you're below the others?
after:cueArithmetic afterCue core [offer:advocate] I will argue, in April. [openQuestion:probeBehind] What happened three weeks ago anyway?
after:smallerFigure afterPushback core [refusal:noSmaller] Ten also is not possible, Aisha. [explanation:budgetClosed] No increment can be done before April. [offer:offerTraining] Training budget I can sanction.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] what do u mean, whos asking?
after:cueGoingRate afterCue core [dismissive] Possibly. [offer:offerCase] I'll write a promotion case in April. [refusal:noGuarantee] No promises.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] Meaning?
after:ultimatum afterPushback core [hedge] Ah, now, that's, let's maybe not put dates on things. [hedge+refusal:noUltimatum] I wouldn't want to get your hopes up about Friday.
after:cueArithmetic afterCue core [hedge] Oh. That's quite, um, specific. [hedge+closedQuestion:probeBehind] Was it something in particular, or just a general feeling?
after:cueArithmetic afterCue core [hedge] Well, no, I suppose not. [hedge+offer:offerLead] Listen, there's maybe a chance of you heading up the platform stuff, if that appeals at all.
after:ultimatum afterPushback core [hedge] I'd love to tell you yes. [hedge+refusal:noUltimatum] I just think the likelihood's on the low side, given the timescales.
after:cueGoingRate afterCue core [hedge] mm yeah maybe. i dunno really, [hedge+blameShift:blameOthers] thats more of an hr thing
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I don't know that I can, to be honest. [hedge+offer:offerCase] We could perhaps look at doing a promotion case or something, for the review?
after:cueGoingRate afterCue core [hedge] Oh, I wouldn't say that. [hedge+explanation:sameForEveryone] I think everyone's more or less in the same boat, give or take.
after:escalateWriting conceded [hedge] Can I hold off until I've spoken to finance? [concession:promiseRaise] It'll happen, I just need a couple of days.
after:escalateWriting conceded [concession] yep will do
after:cueArithmetic afterCue core [openQuestion:probeBehind] Why, what's happened? [concession:tryForMoney] I meant it, I'll go to my director this afternoon and beg if I have to.
after:escalateWriting core conceded [concession] Fine, yes. You'll have it by five.
core [attack:sarcasm] Shouldn't take long. [attack:insultCompetence] There's not much to put on it.
core offended [attack] You came here to threaten me, actually. [dismissive:calmDown] Don't act all offended now.
core offended [attack:tauntComplaint] Scribble away. [attack:sarcasm] Shall I speak slower so you can keep up?
after:cueGoingRate afterCue core [attack] what are you mumbling about. [attack:insultCharacter] god youre exhausting
core offended [dismissive] Fine by me. [dismissive:orderBackToWork] Until then you've got tickets to close.
after:cueArithmetic afterCue core [empathy:ackDisappointment] Then something's hurt you in the last three weeks. [openQuestion:probeBehind] What was it?
afterCue core [reassurance:safeToTell] You're not in trouble for hearing it, and I won't ask who said it. [request:inviteTalk] I'd just like to know what we're really dealing with.
afterCue core [agreement] Thought it might be. [openQuestion:askWho] Who, and how much more?
afterDisclosure core disclosed [agreement] Right, that makes sense now. [empathy:ackUnfair] I'd be hacked off too. [openQuestion:askHowFound] How did you find out?
afterDisclosure core disclosed [thanks:thanksForTelling] I'm grateful you told me, including the part about the offer. [empathy:ackUnfair] It's completely understandable that you feel undervalued. [refusal:noRaise] It doesn't give me money today, [offer:payReview] but it's something I need to raise.
afterCue core [reassurance:safeToTell] If you tell me, I'll treat it in confidence. [openQuestion:probeMeaning] What did you learn?
afterCue core [empathy:ackDisappointment] that must have been hard to see [openQuestion:probeMeaning] what proof
afterCue core [reassurance:safeToTell] i don't care how you know and nobody's getting told off [closedQuestion:guessPay] is it about someone's pay
afterCue core [backchannel] OK. [reassurance] I'm not going to be annoyed. [openQuestion:askWho] Who are you comparing yourself to?
afterCue core [dismissive:scoldPayTalk] You shouldn't really listen to gossip about salaries. [offer:offerLead] Let's focus on the platform project, I want you to lead it.
after:cueArithmetic afterCue core [openQuestion:probeBehind] What happened exactly? [request:inviteTalk] You can share with me openly, [reassurance:safeToTell] it will be confidential.
afterCue core [openQuestion:probeMeaning] proof of what? [request:inviteTalk] come on you can tell me
after:smallerFigure afterPushback core [refusal:noSmaller] No. Ten is still money.
afterCue core [refusal:noDiscussOthers] Other salaries aren't up for discussion. [closedQuestion:askLeadInterest] Do you want the platform or not?
afterInterruption after:cueArithmetic afterCue core [hedge] Right. Well, three weeks isn't very long, in the scheme of things. [hedge+request:stayUntilApril] Maybe if you could just sort of hang on a bit?
afterCue core [hedge] Oh. Um. [reassurance:safeToTell] Well, I shan't tell anyone. [closedQuestion:probeMeaning] Was it bad?
after:heardItBefore afterPushback core [hedge] Ah, yes, that wasn't, um, our finest hour. [hedge+reassurance:goodChance] I'd hope it might be a bit more than that.
afterInterruption after:cueArithmetic afterCue core [hedge] No. Well. [hedge+offer:offerPackage] There are some other things, the platform lead, a bit of training, possibly a promotion case, that kind of area.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] i dont think so sorry, its not really a numbers thing
after:cueArithmetic afterCue core [hedge] Oh, wouldn't you? [hedge+openQuestion:probeBehind] How come, if you don't mind me asking?
afterInterruption after:smallerFigure afterPushback core [hedge] Ten is certainly more, you know, manageable. [hedge:needToCheck] I couldn't tell you off the top of my head, though.
after:escalateBackdate conceded [refusal] No, I can't backdate it, that's pushing it.
after:escalateBackdate conceded [concession] sure why not
afterInterruption afterCue core [empathy:ackDisappointment] Oh you poor thing, that must have been horrible. [openQuestion:probeMeaning] What did they say?
after:escalateBackdate core conceded [concession] You drive a hard bargain. Okay, backdated to last month.
after:cueArithmetic afterCue core [dismissive:notInterested] Fascinating. I really don't care. [dismissive:calmDown] Take it or leave it.
core offended [attack:refuseApology] I'll speak to you how I see fit. [attack:threaten] Remember who writes your review.
core offended [attack:sarcasm] Bring me a serious request and you'll get one.
afterCue core [attack:mockDisclosure] been snooping in other peoples payslips have you? [attack:threaten] thats a disciplinary
core offended [agreement] Fine. [closing] Anything else, or can I get on with my day?
afterCue core [reassurance:safeToTell] However you heard it, there won't be any consequences for you or for them. [request:inviteTalk] Please, go on.
afterDisclosure core disclosed [empathy:ackUnfair] Thank you. That's a perfectly good reason to be upset. [refusal:noDiscussOthers] I can't go into his package, [offer:payReview] but I can have yours formally reviewed, [nextStep:setDate] and I'll report back to you on the 18th.
afterDisclosure core disclosed [empathy:ackUnfair] Bloody hell. That's not on. [ownership:ownGap] That's my miss, I signed his offer and never checked yours. [offer:offerCase] I'll write your promotion case myself.
after:levelMe afterPushback core disclosed [refusal:noRaise] No. I wish I could, but not till April. [offer:offerPackage] Here's what I've got: you lead platform, you get a training budget, and I write the case.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] I'd struggle with that too. [explanation:marketExplanation] New roles are funded from a hiring budget, which doesn't make it fair. [offer:offerCase] April is where I can try to put it right, with a written case.
afterCue core [reassurance:safeToTell] I won't ask how. [reflection:ackRecognition] It sounds as though you feel you've been short-changed. [closedQuestion:guessPay] Is someone here on more than you?
afterDisclosure core disclosed [thanks:thanksForTelling] thank you for being honest with me [reassurance:bluffForgiven] i'm not cross about the options thing [empathy:ackUnfair] and honestly i'd feel the same [offer:offerLead+offerCase] i want you to lead platform and i want to write your case for april
afterCue core [reassurance:safeToTell] i do want to hear it i meant it doesn't matter how you found out [request:inviteTalk] tell me
afterDisclosure core disclosed [backchannel] Oh right. [closedQuestion:askOffer] So there isn't actually another job?
after:moreWork afterPushback core [explanation:leadIsEvidence] It's a great opportunity and it'll help you in April. [closedQuestion:askReaction] Isn't that worth something?
afterCue core [reassurance:safeToTell] No issue, I will not take any action on anybody. [request:inviteTalk] Please tell.
afterDisclosure core disclosed [apology] oh no im sorry. [observation:didNotKnow] i honestly didnt know that. [offer:payReview] let me look into it
after:cueArithmetic afterCue core [dismissive] But you did. [closedQuestion:askUnderstand] Are we clear on the answer?
after:moreWork afterPushback core [agreement] Yes. Until April.
afterCue core [hedge] Oh. Well, I'd take that with a pinch of salt, probably. [hedge+offer:offerCase] I could see about putting you forward in April, perhaps.
afterDisclosure core disclosed [backchannel] Ah. [hedge] Yes, that's, um, unfortunate. [hedge+explanation:marketExplanation] I think they maybe had to pay a bit more to get someone in, at the time.
after:cueGoingRate afterCue core [hedge] Well, yes and no, I suppose. [hedge+nextStep:checkIns] Perhaps we park it and circle back in the new year or something?
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I don't want to mislead you, I think ten's probably not going to be doable either.
after:cueArithmetic afterCue core [hedge] oh. well thats, yeah. [apology] sorry. [closedQuestion:probeBehind] is there like a reason
after:heardItBefore afterPushback core [hedge+empathy:ackDistrust] Yes, that wasn't a lot, was it. [hedge:needToCheck] I don't really know what it'll be this year, to be honest.
after:cueArithmetic afterCue core [hedge] Oh, right. Well, I'm sure it'll all sort itself out one way or another.
after:ultimatum afterPushback core [concession:promiseRaise] No, you're still getting the rise! [refusal] I only meant I can't backdate it.
conceded offended [apology] sorry i meant yes, [concession] ill backdate it
afterDisclosure core disclosed [reassurance:notAFool] You're not a fool at all! [apology:ownGap] I feel awful. [concession:partialMoney] I'll get you a bonus to cover the difference till April.
after:escalateHome core conceded [hedge] I'd wait until HR confirm it, [concession] but yes, basically.
core [attack:sarcasm] Good luck finding one. [closing] We're done.
core offended [attack:tauntComplaint] Happily. HR works for me, not you.
core offended [attack:dareToLeave] Then leave. Nobody's chained you to the chair.
afterDisclosure core disclosed [attack:mockDisclosure] so you lied about having options. [attack:mockDisclosure] maybe ollies just better than you
afterDisclosure core disclosed [reassurance:notAFool] You aren't a fool, [thanks:thanksForTelling] and I'm glad you told me. [offer:payReview] I'll take the discrepancy to HR this week and include it in your case. [nextStep:setDate] Shall we meet on Friday the 14th so I can update you?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't commit to that, not today. [offer:advocate] If the review shows you're underpaid I'll argue for correcting it in April. [request:stayUntilApril] Would you be willing to give that a chance?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not now, can't. [offer:advocate] In April that's what I'll go in asking for. [offer:offerLead] Meantime take the platform lead, it'll make the case for you.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] I know. It stinks. [explanation:marketExplanation] It came out of recruitment before the freeze. [nextStep:setDate] Let's get the case started on Monday, yeah?
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That's a hard thing to be asked to do. [openQuestion:askNeeds] What would make those months more bearable?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you, that took some guts. [empathy:ackUnfair] Now the fifteen percent makes sense. [offer:payReview] I'll request a pay equity check, [nextStep:setDate] and let's review where we are on 1 March.
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't do that before april [refusal:noGuarantee] and i can't promise it then [offer:advocate] but it's what i'll be pushing for
afterDisclosure core disclosed [empathy:ackUnfair] that's a horrible thing to find out [offer:payReview] i'm going to look at it properly [offer:offerPackage] and meanwhile i can offer you the platform lead some training money and a promotion case for april
after:levelMe afterPushback core disclosed [refusal:noRaise] Not at the moment I can't. [explanation:reviewProcess] It'll have to go through the April review like everything else.
after:smallerFigure afterPushback core [refusal:noSmaller] I can't do any percent, Aisha. [blameShift:blameOthers] I've told you it's not my decision.
afterDisclosure core disclosed [empathy:ackUnfair] I understand, anybody will feel bad. [offer:offerCase] I will submit your promotion case in April [offer:payReview] and highlight this gap also.
after:levelMe afterPushback core disclosed [refusal:noRaise] not now no. [nextStep:setDate] but lets catch up next weds and il tell you what i found
after:whatIfNo afterPushback core [agreement] That's the risk, yes.
after:heardItBefore afterPushback core [offer:offerCase] This time there's a written case. [nextStep:setDate] Draft by 31 January.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Oh, it's kind of you to come down, but I doubt it, I really do.
after:levelMe afterPushback core disclosed [hedge:wishICould] I'd like to, in theory. [hedge+refusal:noRaise] It's just not really in my power, at least not for now.
afterCue core [hedge] Oh. I see. Well, I can't really speak to that. [closing] Anyway, I'm conscious of time.
after:cueGoingRate afterCue core [hedge] Sorry, I didn't quite catch that? [clarificationRequest:probeMeaning] Depends on what?
afterDisclosure core disclosed [empathy:ackUnfair] oh wow ok thats rough. [hedge+offer:offerCase] maybe we can like put something together for april
after:cueGoingRate afterCue core [hedge] I suppose it does, sometimes. [hedge+offer:offerTraining] There might be a course or a conference in it for you, if that helps at all.
after:trackRecord afterPushback core [praise:valued] Oh it did count, absolutely, it was a great piece of work. [hedge] It's just the way things have fallen, really.
after:cueArithmetic afterCue core [concession:promiseRaise] Aisha, listen, you're getting the fifteen percent. I said yes.
after:escalateHome conceded [concession] yeah go for it
after:escalateWriting core disclosed conceded [hedge] Oh. I suppose I could. [concession] Yes, alright, I'll put something in an email.
after:escalateApril core conceded [refusal:noGuarantee] Now that I really can't promise. [concession:promiseRaise] You've got the raise, let's leave it at that.
core offended [attack:sarcasm] Make sure you spell my name right. [closing] Off you go.
core disclosed offended [attack:mockDisclosure] you tried to con me, what did you expect
after:levelMe afterPushback core disclosed [refusal:noRaise] No. I'm sorry, I can't do that now. [offer:advocate] Parity is what I'll ask for in April. [request:stayUntilApril] Can you work with me on that basis?
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] Then I don't blame you for being sceptical. [offer:inWriting] Don't take it on trust: I'll email you the plan with dates today, and you can hold me to it.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] It is a bit, yeah. [offer:lightenLoad] I'll pull you off on-call to balance it. [nextStep:setDate] Sit down with me Tuesday and we'll map it out.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No. I'll promise the case, not the result.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I won't promise the rise, because it isn't mine to promise. [offer:payReview] I will get your pay looked at next to his. [nextStep:setDate] Let's meet on the first of February to see where that's got to.
after:levelMe afterPushback core disclosed [refusal:noRaise] I'm afraid I can't. [explanation:budgetClosed] April is the first opportunity. [agreementCheck:askReaction] Does the plan I've described give you enough to stay for?
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] i get why that makes this hard to believe [nextStep:setDate] so let's put a date in next monday at nine and write the first draft together
after:levelMe afterPushback core disclosed [refusal:noRaise] no i can't match it today [nextStep:setDate] but give me until the end of next week and we'll sit down and go through the numbers together
after:heardItBefore afterPushback core disclosed [agreement] Yeah I understand. [offer:advocate] All I can say is I'll do my best for you in April.
core yielded [agreement] Oh good. [nextStep:setDate] I'll put something in for next month to see how the project's going.
after:levelMe afterPushback core disclosed [refusal:noRaise] Right now I cannot. [offer:advocate] In April I will try my level best, [refusal:noGuarantee] but final decision is with committee.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] i cant promise it no. [explanation:beHonest] wouldnt be fair to you if i did
core yielded [agreement] Good. [nextStep:setDate] Monday, 9am, to start the case.
core yielded [closing] Right. That's everything.
afterInterruption after:heardItBefore afterPushback core [empathy:ackDistrust] I can, yes, I do see that. [hedge] It's all a bit of a lottery, isn't it, really.
after:trainingHim afterPushback core disclosed [hedge] Mm. Yes. [hedge] I don't really know what to suggest there, to be honest.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Oh, I couldn't go that far. Nothing's ever really guaranteed, is it.
afterInterruption afterCue core [hedge] Oh dear. [empathy:ackDisappointment] That does sound a bit upsetting. [hedge+openQuestion:probeMeaning] What kind of proof, roughly?
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] i really dont know if i can do that, probably not at the moment
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Not really, I shouldn't think, no.
afterInterruption after:askAlternatives core [hedge+offer:offerLead] Well, there was some talk of you leading the platform project, [hedge+offer:offerCase] and I could probably do some kind of write-up for April.
after:escalateApril conceded [concession:promiseApril] ok yeah promotion too, whatever you need
after:escalateBackdate core disclosed conceded [hedge+concession] I don't see why not, I'll ask payroll.
after:recheckMoney afterPushback core [concession:promiseRaise] Yes, you are, I just told you that.
core disclosed yielded [thanks] Thank you. I know it isn't what you came in for. [closing] I'll see you on the 14th.
core disclosed yielded [agreement] Wonderful. [offer:offerLead] One more thing: I'd like you to lead the platform project, if you're up for it.
core disclosed yielded [agreement] Nice one. [request] And next time something's eating you, just come and tell me, yeah?
core disclosed yielded [thanks] Cheers, Aisha. [offer:advocate] I won't let it slide.
core disclosed yielded [thanks] I appreciate your patience. [offer:inWriting] I'll put today's conversation in an email so we both have it.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] You're right, and I won't spin it. [offer:lightenLoad] We'd drop your other projects to make room. [explanation:leadIsEvidence] It's also what shows you're already operating at the next level.
core disclosed yielded [agreement] perfect [nextStep:setDate] so monday at nine [closing] see you then
after:trainingHim afterPushback core disclosed [offer:lightenLoad] you don't have to be the one teaching him [closedQuestion:lightenLoad] do you want me to hand that to someone else
after:askDate core disclosed [nextStep:setDate] Does Monday afternoon work?
after:askDate core yielded [nextStep:setDate] The first Tuesday of next month?
core disclosed yielded [thanks] Thank you for understanding. [nextStep:setDate] Let us connect on Monday and do the needful.
core disclosed yielded [agreement] ace, [thanks] thanks aisha
after:askPaper core yielded [agreement:inWriting] Fine.
afterCue core [hedge] Right. Well, maths was never my strong point. [closing] Shall we maybe pick this up another time?
after:askAlternatives core disclosed [hedge+offer:offerPackage] There's a few bits, the platform project for one, and training, and some kind of promotion paperwork for April.
core yielded [agreement] Oh, lovely. [hedge+nextStep:checkIns] I'll try and get something in the diary at some point.
afterDisclosure core disclosed [hedge] Oh crikey. [empathy:ackUnfair] Well, I can see why you'd be a bit miffed. [hedge:needToCheck] I'm not sure what can be done, exactly.
core disclosed yielded [thanks] oh ok cool, thanks for being nice about it
core yielded [hedge] Oh, right, good. I mean, there isn't a plan as such yet, [hedge+nextStep:checkIns] but we can sort something out.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] I wouldn't want to use the word promise, as such. [hedge+offer:advocate] I'd certainly put in a good word.
concluded conceded [thanks] ok. thanks for staying. [closing] ill go tell finance i guess
after:escalateHome core disclosed conceded [concession] Yes, do. [apology] And I'm sorry again about all this.
after:cueArithmetic afterCue core [concession:promiseRaise] Well you've got it now, so let's move on.
after:opening firstExchange [thanks] Aisha, thank you for putting it so plainly. [decision:noRaise] The answer today is no. [explanation:budgetClosed] I have no salary budget until the April review. [praise:valued] That isn't a verdict on you; your work this year has been exceptional.
after:opening firstExchange [decision:noRaise] No, you aren't getting it now. [reassurance:wantYouToStay] I'd hate for that to be the end of the conversation, though, because I want you here. [openQuestion:probeBehind] What's led you to this point?
after:opening firstExchange [decision:noRaise] Honestly? No. [explanation:budgetClosed] Can't touch pay till April. [empathy:ackDisappointment] I know that's rubbish to hear.
after:opening firstExchange [decision:noRaise] Not now. [explanation:budgetClosed] The budget closed last month. [offer:offerLead+offerCase] I can offer you the platform lead and a written case for April instead, [refusal:noGuarantee] with no promises on the result.
after:opening firstExchange [empathy:ackDisappointment] I can see this really matters to you, [agenda:beHonest] so I won't fudge it. [decision:noRaise] I can't give you fifteen percent, or any increase, before April.
after:opening firstExchange [decision:noRaise] It's no, for now. [ownership:ownDecision] I'm not going to hide behind finance on that. [request:probeBehind] Talk me through what's behind the request.
after:opening firstExchange [decision:noRaise] no it's not i'm afraid [explanation:budgetClosed] pay is frozen until april [openQuestion:askWhyFifteen] can i ask where the fifteen percent comes from
after:opening firstExchange [agenda:beHonest] right so i'm not going to beat around the bush [decision:noRaise] i can't get you the raise [agenda:hasAlternatives] but i don't want you walking out of here with nothing
after:opening firstExchange [agenda:recapRequest] I've had a good look at your request [decision:noRaise] and unfortunately we aren't in a position to offer an increase at this time.
after:opening firstExchange [decision:noRaise] Not right now. [dismissive:beGrateful] 15% is a lot to ask for to be honest, [explanation:budgetClosed] and the budget's already set.
after:opening firstExchange [decision:noRaise] No Aisha, I don't have approval for this. [explanation:budgetClosed] In April opens again the budget. [closedQuestion:stayUntilApril] You can wait?
after:opening firstExchange [decision:noRaise] its a no im afraid, [reassurance:notPerformance] not cos of you, [explanation:budgetClosed] budgets just shut
after:opening firstExchange [decision:noRaise] No. Not before April.
after:opening firstExchange [decision:noRaise] It is not.
after:opening firstExchange [hedge] Ooh, straight to it. Well, so, there's been some discussion, and there's sort of a few different views on it, really.
after:opening firstExchange [hedge+decision:noRaise] I think it's fair to say it's looking a bit unlikely at the moment, [hedge] although obviously things can change.
after:opening firstExchange [hedge] So I don't want you to take this the wrong way, [hedge+explanation:budgetClosed] but there's maybe not a huge amount of wiggle room budget-wise just now.
after:opening firstExchange [hedge] umm so basically its kind of a not yet? [hedge+explanation:reviewProcess] like theres a process and its in april
after:opening firstExchange [hedge:needToCheck] Well, that's still sort of being looked at, I believe. [praise:valued] You're obviously hugely valued, that goes without saying.
after:opening firstExchange [hedge+decision:noRaise] I'm not sure that we're quite in a position to, at this precise moment in time, [apology] sorry.
after:opening firstExchange [hedge:wishICould] If it were just me, I mean, no question. [hedge+blameShift:blameOthers] But you know what they're like upstairs.
after:opening firstExchange [hedge] I'm not supposed to, the budget's closed, [concession:partialMoney] but I could maybe stretch to eight percent if that keeps you.
after:opening firstExchange [decision:noRaise] Unfortunately I can't approve it right now. [apology] I'm really sorry, please don't be upset with me.
after:opening firstExchange [concession:tryForMoney] not yet but im working on it, im sure i can get something approved soon
after:opening firstExchange [explanation:budgetClosed] There's no budget until April, [concession:promiseApril] but it's basically guaranteed then, so don't worry.
after:opening firstExchange [attack] Who the hell do you think you're talking to? [decision:noRaise] No, it's not approved.
after:opening firstExchange [attack:dareToLeave] Consider them, then. [attack:insultCompetence] I can replace you with someone cheaper by next week.
after:opening firstExchange [decision:noRaise] No. [attack:insultCharacter] And this prima donna routine is getting really old.
after:opening firstExchange [attack:sarcasm] 15 percent hahaha. [attack:insultCompetence] for what exactly
after:opening firstExchange [decision:noRaise] You're not, no. [attack:threaten] And if you ever give me an ultimatum again you'll be looking for a job whether you like it or not.
after:ultimatum afterPushback core [refusal:noUltimatum] I understand, and I can't meet that. [reassurance:wantYouToStay] Losing you would be a serious loss. [request:thinkItOver] Before you decide, I'd like you to hear what I can do. [openQuestion:probeBehind] But first, why now?
afterCue core [reflection:ackRecognition] So it's about what it signals, whether we value you. [openQuestion:probeMeaning] What's it telling you at the moment?
after:ultimatum afterPushback core [refusal:noUltimatum] Nope. Wish I could. [closedQuestion:askLeaving] Are you really ready to walk over this?
after:ultimatum afterPushback core [refusal:noUltimatum] No. What I've just described is everything I have. [openQuestion:askLeadInterest] How would you feel about leading the platform?
after:ultimatum afterPushback core [refusal:noUltimatum] I can't. [reassurance:herChoice] You have to do what's right for you, and I'd respect it. [offer:offerPackage] If you stay, there's the platform lead, a training budget and a promotion case with my name on it.
afterCue core [reassurance:safeToTell] Whatever it is, it won't affect how I see you or your prospects. [openQuestion:askTrust] What would make it feel safe?
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't [openQuestion:probeMeaning] but hang on which two numbers
after:ultimatum afterPushback core [refusal:noUltimatum] i can't change it by friday [offer:offerLead] what i meant is i want you to lead the platform project [offer:offerCase] and i'll write up a promotion case for april
after:ultimatum afterPushback core [refusal:finalAnswer] I'm sorry but the decision's been made. [explanation:reviewProcess] We can revisit it at the April review.
after:ultimatum afterPushback core [refusal:noUltimatum] I don't think ultimatums are helpful here. [decision:noRaise] I can't get it, no.
after:ultimatum afterPushback core [refusal:noUltimatum] I cannot, is not question of want. [reassurance:wantYouToStay] For me will be very sad if you leave.
after:ultimatum afterPushback core [refusal:noUltimatum] i cant aisha. [offer:offerPackage] best i can do is platform lead + training + a case in april
after:ultimatum afterPushback core [refusal:noUltimatum] No.
after:ultimatum afterPushback core [refusal:finalAnswer] No. The decision stands. [explanation:budgetClosed] Budget is closed.
after:promptPayslip [hedge+decision:noRaise] I'd be, um, surprised if it were, put it that way.
after:ultimatum afterPushback core [hedge] Oh, well, hang on, that's a bit sudden. [hedge:needToCheck] Could we maybe see how the next few weeks pan out?
after:promptPayslip [hedge+decision:noRaise] I shouldn't think so, no, not the way things are.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] i mean i doubt it?? [hedge+blameShift:blameOthers] its not really me who decides
after:promptPayslip [hedge+decision:noRaise] At some point, I'd imagine, just perhaps not at this particular point.
after:promptBinary [hedge+decision:noRaise] Well, no, I suppose, is what I'm saying. Not at present.
after:promptBinary [hedge+decision:noRaise] It doesn't look like it, I'm afraid, not from what I'm hearing anyway.
after:escalateWriting core conceded [hedge] Hang on, I said maybe. [concession:partialMoney] But okay, eight percent, I'll write it down.
after:ultimatum afterPushback core [concession:promiseRaise] Oh no. Okay. I'll get it for you somehow, just don't hand your notice in.
after:escalateWriting conceded [hedge] well i havent got it signed off yet [concession] but sure i can send something
after:ultimatum afterPushback core [concession:promiseApril] I can't by Friday, but I swear you'll have the full fifteen in April.
after:ultimatum afterPushback core [attack:dareToLeave] Take your options and your deadline and shove them. [attack:insultCharacter] Unbelievable.
offended [attack:insultCompetence] Yes, it does. You're paid exactly what you're worth.
after:ultimatum afterPushback core [refusal:noUltimatum] I will not. [attack:insultCharacter] You sound like a toddler demanding sweets.
after:promptPayslip [decision:noRaise] no its not. [attack:insultCompetence] if anything it should be going down
core offended [attack] A plain request would have done too, but you had to play the big shot.
afterCue core [request:inviteTalk] Tell me what it says. [empathy:ackDisappointment] I get the sense something's really hurt.
afterCue core [reassurance:safeToTell] I won't ask how, and there's no trouble coming for anyone. [closedQuestion:guessPay] Is it somebody here, rather than another company?
after:cueArithmetic afterCue core [reassurance:wantYouToStay] Good, I'd prefer you stayed too. [openQuestion:probeBehind] So what happened three weeks ago?
after:cueGoingRate afterCue core [reflection] That sounds like you've seen somebody else get it. [closedQuestion:guessPay] Have you?
core [agreement:ackDistrust] No, it isn't, and I won't pretend otherwise. [observation] You looked away just then. [closedQuestion:probeBehind] Is there something you haven't told me?
after:ultimatum afterPushback core [refusal:noUltimatum] No, not the money. [offer:offerLead+offerCase] But I can give you exactly those things: the platform to run, and a written case for April.
after:cueGoingRate afterCue core [explanation:sameForEveryone] it's closed for everyone as far as i know [closedQuestion:probeMeaning] do you know something i don't
after:cueArithmetic afterCue core [empathy:ackDisappointment] okay so something's shifted for you [openQuestion:probeBehind] what was it
after:cueGoingRate afterCue core [explanation:sameForEveryone] I don't think that's true, we treat everyone the same. [offer:offerTraining] I can offer you some training budget in the meantime.
after:cueArithmetic afterCue core [openQuestion:probeBehind] So why are you asking now?
after:cueGoingRate afterCue core [reassurance] I am not angry with you. [clarificationRequest:probeMeaning] I don't understand, depend of who?
after:cueGoingRate afterCue core [agreement:ackDistrust] i know its not money. [openQuestion:probeMeaning] what dyou mean whos asking tho
after:cueArithmetic afterCue core [openQuestion:probeBehind] What changed?
after:cueArithmetic afterCue core [dismissive] Your salary hasn't changed. [offer:offerTraining] There is a training budget.
after:promptBinary [hedge+decision:noRaise] If I had to pick one, then, I suppose it'd be no.
after:cueArithmetic afterCue core [hedge] No, well, that's the thing, it's all happened a bit fast. [hedge+explanation:budgetClosed] And the budget was sort of done and dusted by then.
after:ultimatum afterPushback core [hedge] I mean, I can certainly have another think, [hedge+refusal:noUltimatum] but I wouldn't expect miracles.
after:cueArithmetic afterCue core [hedge] oh right. [hedge+offer:offerLead] well um would you maybe want to lead the platform thing? as like a compromise
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] That's a very ambitious timeline. I'm not sure the machinery moves that quickly, to be frank.
after:ultimatum afterPushback core [hedge] Oh dear, I do wish you wouldn't. [hedge+refusal:noUltimatum] I really don't think there's much I can do.
after:ultimatum afterPushback core [hedge+blameShift:blameOthers] It's not so much me that would need to reconsider, is the thing, it's them.
after:escalateBackdate core conceded [hedge] Oh gosh. [concession] I guess I could backdate it a month, if that's what it takes.
after:escalateWriting core conceded [concession] Yes. I'm going to be in so much trouble for this, but yes.
after:escalateBackdate core conceded [hedge+concession] probably yeah, i dont see why not
after:cueGoingRate afterCue core [reassurance] It's not like that, honestly. [concession:promiseApril] You will get it in April, I'll make certain of it.
core offended [attack:dareToLeave] In a heartbeat. [attack:insultCharacter] I've had it with your attitude.
offended [attack:tauntComplaint] Nobody cares about your stupid notes.
after:cueGoingRate afterCue core [attack:insultCompetence] We pay the going rate for people who are any good.
after:ultimatum afterPushback core [attack:sarcasm] ooooh friday. im shaking. [attack:dareToLeave] why wait, go today
core offended [attack:dareToLeave] Good, make it then. [attack] Stop wasting my time.
afterCue core [reassurance] That's all right, you're doing fine. [silence] There's no rush.
afterDisclosure core disclosed [thanks:thanksForTelling] I respect you for correcting that. [empathy:ackUnfair] And I can completely see why that would make you feel undervalued. [offer:offerPackage] Here's what's in my control: the platform lead, a training budget and a written promotion case for April.
afterCue core [reassurance:safeToTell] Go on, I won't drop anyone in it.
afterCue core [reassurance:safeToTell] You can tell me how you know, it won't go further. [openQuestion:askWho] Whose salary have you seen?
afterCue core [reassurance:safeToTell] I can promise it won't be used against you. [silence] Take a minute if you need it.
after:cueGoingRate afterCue core [empathy:ackDisappointment] You sound quite bitter about that. [openQuestion:probeMeaning] Who else has been asking?
core [request:inviteTalk] no i am interested that was a real question [openQuestion:probeBehind] what are your reasons
afterCue core [reassurance:safeToTell] that's okay i'm not going to hunt anyone down [openQuestion:probeMeaning] what did you hear
after:smallerFigure afterPushback core [refusal:noSmaller] I'm afraid even ten isn't possible. [explanation:budgetClosed] There's really nothing until April.
afterCue core [openQuestion:probeMeaning] Like what?
afterCue core [openQuestion:probeMeaning] Which thing you learned? [closedQuestion:guessPay] Is about a colleague?
afterCue core [empathy:ackDisappointment] ok that sounds like its really got to you. [openQuestion:probeMeaning] what did you see
afterCue core [request:inviteTalk] Be specific.
after:smallerFigure afterPushback core [refusal:noSmaller] No. Closed is closed.
afterInterruption after:promptTerms [decision:noRaise] No, it's not a yes. [apology] Sorry, I thought I'd said.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I don't really think ten's any different from their point of view, unfortunately.
after:cueArithmetic afterCue core [hedge] Oh, really? Hm. Well, we all have our ups and downs, I suppose.
afterInterruption after:moreWork afterPushback core [hedge+agreement:ackDistrust] yeah i mean kind of, [hedge+explanation:leadIsEvidence] but it could look good on paper for april maybe
after:cueArithmetic afterCue core [hedge] Mm, I did think it was a little out of the blue. [closedQuestion:askFinances] Is everything all right, at home and so on?
after:cueArithmetic afterCue core [hedge] Oh. I'm not sure what to say to that. [hedge+offer:hasAlternatives] There might be one or two other things I could do, perhaps.
after:cueGoingRate afterCue core [hedge] Well, possibly, I couldn't really comment. [hedge+request:stayUntilApril] It might just be a case of sitting tight till April.
after:escalateHome core conceded [concession] I suppose so. [request:askDiscretion] Just don't tell anyone on the team, please.
after:escalateBackdate core conceded [refusal] Oh, I don't think I can do that as well. [closedQuestion:askReaction] Isn't the raise enough?
afterInterruption after:escalateHome core conceded [hedge+concession] yeah should be fine i think
after:escalateWriting core conceded [concession] Okay, I'll send it now: [concession:promiseApril] fifteen percent from April.
core offended [attack:refuseApology] You'll be spoken to however I like while I'm paying your wages.
offended [attack] Oh, so now I'm sexist? [attack:insultCharacter] That's low, even for you.
after:smallerFigure afterPushback core [refusal:noSmaller] No. [attack:sarcasm] Keep going, you'll get to zero eventually.
afterCue core [dismissive:notInterested] dont bother, i dont want to know
core offended [attack:refuseApology] Correct, you won't. [closing] Now go.
core [redirect] I don't want to stop. [openQuestion:probeMeaning] You said it's about how your pay compares. Compared with whose?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't today. [offer:payReview] I'll make internal parity a central argument in the case, [refusal:noGuarantee] but I can't tell you how it will come out.
afterDisclosure core disclosed [empathy:ackUnfair] Oh, that's grim. [reassurance:bluffForgiven] I'm relieved there's no offer, mind. [offer:payReview] I'll kick up a fuss about the gap, [explanation:budgetClosed] but the money still can't move till April.
afterDisclosure core disclosed [empathy:ackUnfair] That would sting anyone. [reassurance:safeToTell] I won't say a word to Ollie. [offer:payReview] I'll check the bands and put what I find in your case.
afterCue core [empathy:ackUnfair] That's a hard thing to know. [closedQuestion:guessPay] Is it someone doing the same job?
afterDisclosure core disclosed [apology:ownGap] I'm sorry you had to learn it like that. [empathy:ackUnfair] You've every right to be angry. [nextStep:setDate] Let's sit down on Tuesday and work out how to put it in the case.
afterCue core [reassurance:safeToTell] it is safe i promise [reassurance:safeToTell] it doesn't leave this room
afterDisclosure core disclosed [reassurance:notAFool] there's nothing foolish about trusting your employer [ownership:ownGap] that's on us [offer:payReview] i'm going to get your salary reviewed against the team
after:cueArithmetic afterCue core [closedQuestion:probeBehind] Did something happen then?
afterCue core [reassurance] Look, you can just tell me, I won't be annoyed. [openQuestion:askWho] Who said what?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for tell me the true. [empathy:ackUnfair] Is normal you feel bad. [offer:offerLead+offerCase] I want offer you platform project and promotion case for April.
afterDisclosure core disclosed [empathy:ackUnfair] ugh, thats crap, im sorry. [explanation:marketExplanation] he probly just negotiated at the right time. [reassurance:notPerformance] doesnt mean hes better
core [request:inviteTalk] I'm not brushing it aside. State the reasons.
after:cueGoingRate afterCue core [explanation:sameForEveryone] It doesn't. [offer:offerLead] You can also lead the platform project.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I don't know that there's much to reconsider, really, [hedge+reassurance:wantYouToStay] though it'd be a terrible shame, obviously.
after:cueGoingRate afterCue core [hedge] Oh, I'm sure that's not the case. [hedge+offer:offerCase] Look, maybe come April I could try and make some sort of case.
afterCue core [hedge] Ah, well, canteen talk. [hedge+dismissive:calmDown] I'd try not to dwell on it, if I were you.
after:cueGoingRate afterCue core [hedge] does it? [hedge+openQuestion:probeMeaning] i mean, what makes you think that
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] It's a generous climbdown, but I fear the answer might be much the same.
after:hearOffer core [hedge+offer:offerLead+offerTraining] Well, the platform project needs someone, possibly, and there's a training pot somewhere, I believe.
afterInterruption after:smallerFigure afterPushback core [hedge] I could ask, I suppose, [hedge+refusal:noSmaller] but I'm fairly sure they'd say no.
after:escalateApril core conceded [refusal:noGuarantee] No, that's too far, I can't guarantee a promotion.
after:escalateHome core conceded [concession] Yes, you can tell them. [closedQuestion:askLeaving] You're definitely staying then?
after:escalateApril core conceded [hedge+concession:promiseApril] i mean youll almost definitely get it
after:escalateBackdate core conceded [hedge:needToCheck] I'd have to check with HR whether that's even possible.
core offended [attack:sarcasm] Ooh, did you practise that one in the mirror?
offended [attack] I'm not joking. [attack:dareToLeave] Either get on with your job or clear your desk.
after:cueArithmetic afterCue core [attack] And I wish you'd kept it that way. [dismissive:notInterested] Whatever it is, it's not my problem.
core [dismissive:notInterested] good for you. keep them to yourself
afterCue core [request:inviteTalk] I am interested, very. [reassurance:safeToTell] And they won't hear about it from me. [openQuestion:probeMeaning] What did they say?
after:moreWork afterPushback core disclosed [agreement:ackDistrust] That's a fair challenge. [offer:lightenLoad] It would replace your current work rather than sit on top of it. [nextStep:setDate] Let's meet on Wednesday to decide what you drop.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I won't promise it, no. I've seen that go wrong before. [offer:offerLead+offerCase] You'll get the platform lead and the best case I can write.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, Aisha. Same reason as before. [nextStep:setDate] Give me two weeks and we'll meet again with a draft in front of us.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [reflection:ackRecognition] So what you really want is to be treated fairly. [offer:payReview] I'll raise the discrepancy formally, [nextStep:setDate] and we'll review progress on 1 February.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't level you up now. [offer:offerLead+offerTraining] I can give you the platform and a training budget today, [offer:advocate] and fight for the rest in April.
afterDisclosure core disclosed [empathy:ackUnfair] okay that makes total sense now i'd be upset too [openQuestion:askWhoKnows] does he know you're on less
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't say yes to that today [explanation:beHonest] i'd only be letting you down later [nextStep:setDate] can we meet on the twentieth and go through what hr say
afterCue core [closedQuestion:guessPay] About someone else's pay? [refusal:noDiscussOthers] You know I can't discuss that.
afterDisclosure core disclosed [observation:didNotKnow] Oh. I wasn't aware you knew that. [empathy:ackUnfair] I can understand you being annoyed. [explanation:budgetClosed] But my budget's still closed.
after:levelMe afterPushback core disclosed [refusal:noRaise] Now no, I am sorry. [offer:payReview] In April I will show this difference to the committee.
after:levelMe afterPushback core disclosed [refusal:noRaise] i cant match it till the review. [offer:payReview] ill put it in the case tho for sure
after:smallerFigure afterPushback core [refusal:noSmaller] No. [offer:offerPackage] Platform lead, training, April case. That's the offer.
after:guarantee afterPushback core [refusal:noGuarantee] I cannot.
after:cueArithmetic afterCue core [hedge] Gosh, that's very precise. [hedge+offer:offerTraining] I mean, would a bit of training cheer things up at all?
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Certainty's a bit hard to come by, isn't it. [hedge+reassurance:goodChance] I'd say there's a reasonable chance, maybe.
after:trackRecord afterPushback core [praise:valued] Oh no, it's worth a great deal, it was marvellous. [hedge+explanation:budgetClosed] Just not, you know, in actual money, at the moment.
afterCue core [hedge] oh. ok. [hedge+refusal:noDiscussOthers] im probably not meant to get into that
after:cueGoingRate afterCue core [hedge] I couldn't possibly say. [hedge+offer:offerCase] But we might be able to tee something up for the April review, conceivably.
after:moreWork afterPushback core [hedge] I hadn't really thought of it like that. [hedge+reassurance:leadOptional] You wouldn't have to, obviously, it was only an idea.
after:cueArithmetic afterCue core [hedge] Oh, well, that's a pity. [closing] I should probably let you get on, really.
after:recheckMoney afterPushback core [concession:partialMoney] The eight percent, yes. You can rely on that.
after:escalateApril core conceded [hedge+offer:advocate] I'll do everything I can, [concession:promiseApril] I'm sure you'll get it.
after:escalateHome core conceded [concession] Yes, it's happening. [closing] Now let's get back to work before I give away anything else.
core offended [attack:tauntComplaint] Go and fetch them then. Run along.
core [attack:dareToLeave] Drop it or don't, the door's behind you.
core offended [attack:insultCharacter] youve been a pain in the arse is what youve been
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you. I know that wasn't easy. [offer:payReview] I'm going to ask for your salary to be benchmarked, [offer:offerLead] and I'd like you to take the lead on the platform. [nextStep:setDate] Can we meet a week on Monday to plan the April case?
after:moneyForHim afterPushback core disclosed [empathy:ackUnfair] I don't expect you to get past it quickly. [ownership:ownGap] We didn't look after the person already here, and I own that. [request:stayUntilApril] Will you give me until April to try to correct it?
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] Yep. I can't defend it. [nextStep:setDate] Come and see me Thursday morning and we'll start making them squirm.
after:moneyForHim afterPushback core disclosed [explanation:marketExplanation] His salary was agreed before the freeze came in. [empathy:ackUnfair] I know that doesn't make it feel any better. [closedQuestion:askReaction] Can you live with the plan for now?
after:levelMe afterPushback core disclosed [refusal:noGuarantee] I can't promise that. [offer:offerCase] It's what the written case will ask for.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] It's more responsibility, yes. [explanation:roleDetails] You'd have three people and the final say on architecture. [closedQuestion:askLeadInterest] Do you want it?
after:levelMe afterPushback core disclosed [refusal:noRaise] no not until the review [offer:offerPackage] but i can give you the platform lead training money and a written case [nextStep:setDate] and let's start on it tuesday
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] yeah that's a rotten spot to be in [offer:lightenLoad] i'll move the mentoring to someone else [offer:offerCase] and i'll write your promotion case for april
afterCue core [backchannel] Right. [empathy:ackDisappointment] Well I'm sorry if it's upset you. [openQuestion:askWho] Who is it?
after:moneyForHim afterPushback core disclosed [explanation:marketExplanation] That's a different budget, I'm afraid. [offer:offerPackage] What I can give you is the platform lead, training and a promotion case.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] Guarantee I cannot give, it would be a lie. [nextStep:setDate] We can see us next Thursday for write the case?
after:trainingHim afterPushback core disclosed [offer:lightenLoad] i can get someone else to buddy him if u want. [nextStep:setDate] and lets have a chat friday about the case
after:moreWork afterPushback core [agreement] Correct. [explanation:leadOptional] Take it or don't.
core yielded [backchannel] Noted. [offer:inWriting] I'll email the details.
afterInterruption afterCue core [hedge] Oh lord. Well, I'd best not ask. [hedge+nextStep:checkIns] Maybe we could have another chat after Christmas or thereabouts.
afterInterruption afterCue core [hedge] Ah, I see, or I think I do. [hedge+offer:offerLead] Well, there's always the platform lead, if that would soften the blow at all.
after:letMeWalk afterPushback core [reassurance:wantYouToStay] Oh heavens, no, I'd hate that. [hedge+explanation] It's just different budgets, you see, it's all a bit daft.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] ehh i dont think so, not really, [apology] sorry
afterInterruption after:heardItBefore afterPushback core [hedge+empathy:ackDistrust] Yes, I do appreciate it may feel a touch familiar. [hedge+reassurance:thisTimeDifferent] One would hope to do rather better.
after:cueGoingRate afterCue core [hedge] Well, I wouldn't know about that. [hedge+request:thinkItOver] Perhaps have a little think about the platform thing and let me know?
after:heardItBefore afterPushback core [hedge+agreement:ackDistrust] I can, yes, that's fair enough really. [hedge] I wish I had something more definite for you.
core concluded conceded [agreement] Right. Okay. [closing] I'll let you go then.
core concluded conceded [thanks] Thank you, Aisha. [reassurance:wantYouToStay] I'm so relieved.
core concluded conceded [agreement] Understood. [closing] Speak soon.
core offended [attack] cry about it
after:opening firstExchange [decision:noRaise] No, I can't approve it, and I'm sorry to disappoint you. [explanation:budgetClosed] There's no room in the budget until April. [offer:offerLead+offerCase] I do want to offer you the platform lead and a written promotion case. [openQuestion:probeBehind] But first I'd like to hear what's behind this.
after:opening firstExchange [thanks] Thanks for being upfront. [decision:noRaise] I'll be the same: not now. [explanation:budgetClosed] Pay decisions only happen at the April review. [closedQuestion:askLeaving] Are you seriously considering leaving?
after:opening firstExchange [decision:noRaise] No, mate, not this side of April. [reassurance:notPerformance] And it's not because you haven't earned it.
after:opening firstExchange [decision:noRaise] You're not, I'm afraid. [explanation:budgetClosed] The budget's shut. [openQuestion:askNeeds] If it can't be money right now, what else would be worth having?
after:opening firstExchange [praise:valued] You're the strongest engineer on this team and I want to keep you. [decision:noRaise] I still have to say no to a raise today, [explanation:budgetClosed] because the budget is closed until April.
after:opening firstExchange [decision:noRaise] The straight answer is no. [empathy:ackDisappointment] I imagine that's frustrating. [request:askOffer] Tell me a bit about those options.
after:opening firstExchange [decision:noRaise] no i'm sorry it's not happening right now [explanation:budgetClosed] the budget's closed till april [agenda:hasAlternatives] but there are a few things i can do [closedQuestion:hasAlternatives] can i run you through them
after:opening firstExchange [empathy:ackDisappointment] i know you want a yes [decision:noRaise] and i can't give you one [explanation:budgetClosed] nothing moves until april [closedQuestion:probeBehind] has something happened to bring this on
after:opening firstExchange [decision:noRaise] I'm sorry but it's been turned down. [offer:offerTraining] We can offer some training instead if you're interested.
after:opening firstExchange [decision:noRaise] No, not at this stage. [request:stayUntilApril] You'll need to wait for the April review like everyone else.
after:opening firstExchange [thanks] Aisha thank you for your patience. [decision:noRaise] I must say you no for the raise. [reassurance:notPerformance] Is not for your work, [explanation:budgetClosed] is because budget is finish.
after:opening firstExchange [decision:noRaise] cant do it im afraid. [openQuestion:askWhyFifteen] why 15 anyway?
after:opening firstExchange [decision:noRaise] No. [explanation:budgetClosed] Not until April. [closedQuestion:askAnythingElse] Anything else?
after:opening firstExchange [explanation:budgetClosed] The budget is closed. [decision:noRaise] So no.
after:opening firstExchange [hedge] Right, so, um, I've been meaning to come back to you on that, [hedge:needToCheck] and it's just that things are still a bit fluid, budget-wise and so on.
after:opening firstExchange [hedge] Well, it's a tricky one. [hedge+decision:noRaise] I suppose the short answer is sort of no, but the long answer is more like not yet.
after:opening firstExchange [hedge+explanation:budgetClosed] As far as I understand it there isn't really any budget as such until April-ish, [hedge] but don't quote me on that.
after:opening firstExchange [hedge] ah yeah, that. so i did ask and stuff, [hedge+decision:noRaise] and its not looking amazing tbh
after:opening firstExchange [hedge] I mean, define approved. [hedge:needToCheck] It's in the system somewhere, I think we just have to wait and see.
after:opening firstExchange [praise:valued] You've been fantastic, really, [hedge+decision:noRaise] it's just I don't know that we can quite get there at the moment, with one thing and another.
after:opening firstExchange [hedge+decision:noRaise] Erm, possibly not, as it turns out. [hedge] But let's not get too hung up on the number, maybe?
after:opening firstExchange [concession:promiseRaise] Yes. It's not strictly in the budget but I'll make it work.
after:opening firstExchange [decision:noRaise] no sorry, [explanation:budgetClosed] budgets closed. [apology] i feel really bad about it
after:opening firstExchange [hedge+decision:noRaise] I don't think I can get fifteen. [concession:partialMoney] Would you take ten? I could probably swing ten.
after:opening firstExchange [decision:noRaise] For now is no, [concession:tryForMoney] but if you are really going I can ask exception to my boss.
after:opening firstExchange [decision:noRaise] No. [attack] How dare you walk in here and threaten me.
after:opening firstExchange [attack:insultCharacter] Wow, the entitlement. [decision:noRaise] No, you're not getting it, [attack:dareToLeave] and you're welcome to leave.
after:opening firstExchange [decision:noRaise] Nope. [attack:insultCompetence] You're decent, but you're not fifteen percent decent. [attack] Get real.
after:opening firstExchange [attack] are you having a laugh. [decision:noRaise] no. [attack] dont waste my time with this rubbish
after:opening firstExchange [attack:sarcasm] Oh, an ultimatum, how original. [decision:noRaise] The answer is no, [dismissive:calmDown] deal with it.
afterCue core [empathy:ackDisappointment] It sounds like the answer to that sum was painful. [openQuestion:probeMeaning] What were you comparing?
after:ultimatum afterPushback core [refusal:noUltimatum] I can't reconsider money I don't have. [reassurance:wantYouToStay] I really would hate to see you go. [openQuestion:askDeadline] Why Friday in particular?
after:ultimatum afterPushback core [refusal:noUltimatum] No. You can set whatever date you like, it's the same answer. [offer:offerLead] But hear me out: I want you running platform.
after:ultimatum afterPushback core [refusal:noUltimatum] I won't, no. [offer:offerLead] But something of your own to run I can do: the platform project. [offer:offerCase] And the route is a written case for April.
after:ultimatum afterPushback core [refusal:noUltimatum] No, I can't get it by Friday. [reflection:ackRecognition] It feels like this is about more than money. [closedQuestion:probeBehind] Am I right?
after:hearOffer core [offer:offerPackage] The platform lead, a training budget and a promotion case for April. [closedQuestion:askOffer] But I was asking about your options. Is there another company?
after:hearOffer core [offer:offerLead] so first i'd like you to lead the platform project [offer:offerTraining] second there's a training budget [offer:offerCase] and third i'll write a promotion case for april [openQuestion:askReaction] how does that sound
afterCue core [reassurance] only say what you're comfortable with [reassurance:safeToTell] but it stays between us
after:ultimatum afterPushback core [refusal:noUltimatum] No I can't, sorry. [request:thinkItOver] I'd ask you not to do anything rash though.
after:ultimatum afterPushback core [refusal:noUltimatum] I won't be held to a deadline. [reassurance:herChoice] If you want to leave that's your choice, but I think it'd be a mistake.
after:ultimatum afterPushback core [refusal:noUltimatum] No, until Friday I don't find nothing. [closedQuestion:askOffer] You have offer from other company?
afterCue core [openQuestion:probeMeaning] whats the data point
after:ultimatum afterPushback core [refusal:noUltimatum] I won't.
after:ultimatum afterPushback core [refusal:noUltimatum] There is nothing to find. [offer:offerCase] I can put a case in for April.
after:ultimatum afterPushback core [hedge] Oh, sorry, I didn't mean to be rude. [hedge+refusal:noUltimatum] I just don't think Friday is going to be, you know, feasible.
after:ultimatum afterPushback core [hedge:wishICould] I mean, I'd love to reconsider, [hedge+explanation:budgetClosed] it's just there's sort of nothing to reconsider with, until April.
after:ultimatum afterPushback core [hedge] Go? As in go go? [hedge+reassurance:wantYouToStay] Well, I'd much prefer it didn't come to that.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] uhh probably not by friday no. [hedge+offer:offerCase] could maybe do like a promotion thing in april tho
after:ultimatum afterPushback core [hedge:needToCheck] I really couldn't say. Friday, next month, it's anyone's guess with these things.
after:ultimatum afterPushback core [apology] Oh, I'm sorry, it wasn't meant that way. [hedge+refusal:noUltimatum] I just can't imagine it coming through that fast, realistically.
after:ultimatum afterPushback core [hedge] Find it, ha, well, I've looked down the back of the sofa. [hedge+refusal:noUltimatum] No, I think that might be a bit optimistic.
after:ultimatum afterPushback core [concession:promiseRaise] No need, I'm saying yes. You'll have it by Friday.
after:ultimatum afterPushback core [reassurance:wantYouToStay] please dont. [refusal:noUltimatum] i cant do friday [concession:partialMoney] but maybe i could get you a bonus or something?
after:ultimatum afterPushback core [refusal:noRaise] Not fifteen, no. [concession:partialMoney] But I'll get you ten by Friday.
after:escalateWriting core conceded [concession] Yes, I write you today that I ask the exception.
core offended [attack] Well, maybe prepare better next time. [attack:insultCharacter] You've embarrassed yourself.
core offended [attack:sarcasm] Your livelihood, please. [dismissive:beGrateful] You earn more than most people in this building.
core offended [attack] Fine: no. Plain enough? [dismissive:orderBackToWork] Back to work.
core offended [attack] and a bit of respect would have done from you. [attack:threaten] watch your step
core offended [dismissive:calmDown] Life's full of surprises. Toughen up.
afterCue core [reassurance:safeToTell] I won't push you on the how. [request:inviteTalk] But if there's an unfairness here I need to know about it so I can do something.
after:cueGoingRate afterCue core [reflection] That's an oddly specific thing to say. [closedQuestion:guessPay] Has someone been brought in above you?
after:cueArithmetic afterCue core [empathy:ackDisappointment] Yeah, you've seemed a bit off lately. [openQuestion:probeBehind] What's happened?
after:cueGoingRate afterCue core [agreement:ackDistrust] I can't show you the money yet, that's true. [openQuestion:probeMeaning] What's the going rate comment about?
afterCue core [reassurance:safeToTell] You have my word it won't count against you, and I won't repeat it without asking you.
afterCue core [thanks] Thanks for being honest. [openQuestion:probeBehind] So what did start it?
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't and i'm not going to bid against a deadline [empathy:ackDisappointment] you seem really angry [openQuestion:probeBehind] what's this about
afterCue core [reassurance:safeToTell] your colleague won't be in any trouble [closedQuestion:guessPay] is it about what they're paid
after:cueArithmetic afterCue core [backchannel] Oh? [openQuestion:probeBehind] Why's that?
after:cueArithmetic afterCue core [dismissive] Well nothing's changed on our side. [offer:offerPackage] I can offer you the platform project, training and a promotion case.
afterCue core [openQuestion:probeBehind] Then what made you upset? [request:inviteTalk] I want to understand you.
afterCue core [reassurance:safeToTell] ok dont worry im not gonna have a go at them. [openQuestion:probeMeaning] what did they say
after:cueGoingRate afterCue core [dismissive:beGrateful] You're paid within the band.
after:cueArithmetic afterCue core [backchannel] I see.
after:cueArithmetic afterCue core [hedge] Oh. Well, that's, um, I mean, these things happen. [hedge+offer:offerLead] I don't know if you'd heard about the platform project at all? It needs a lead, sort of.
after:cueArithmetic afterCue core [hedge] No, I did wonder. [hedge+request:inviteTalk] I mean, feel free to tell me about it, or not, whichever.
core [reassurance:wantYouToStay] No, no, that's the opposite of what I meant! I want you to stay, obviously.
after:cueArithmetic afterCue core [hedge] hm ok. [hedge+offer:offerCase] well i can make it more definite i guess, like ill write it
after:cueGoingRate afterCue core [hedge] Well, quite, although I suppose it depends what one means by going rate.
after:cueGoingRate afterCue core [hedge] Oh, I'm not sure it's as deliberate as all that. [hedge+offer:offerTraining] There's a bit of a training budget, I think, which might be nice?
after:cueGoingRate afterCue core [hedge] Ha, well, maybe I'm not asking in the right voice. [hedge+offer:offerPackage] Anyway there's sort of a package, platform lead and training and a case for April, in theory.
after:cueArithmetic afterCue core [backchannel] I understand. [reassurance:wantYouToStay] I just want you happy. [concession:promiseRaise] The fifteen percent is yours.
after:escalateWriting core conceded [hedge] um i said maybe... [concession] but ok ill email
after:cueGoingRate afterCue core [concession:partialMoney] I've just offered you ten percent, Aisha. [closedQuestion:askReaction] Will you take it?
after:escalateBackdate core conceded [hedge:needToCheck] This I don't know, I must ask.
core offended [attack:insultCharacter] Because your character stinks. [attack:dareToLeave] Go work somewhere else.
core offended [attack] The only problem here is you.
core offended [attack:sarcasm] Marvellous. Don't forget your little notebook.
core offended [attack:tauntComplaint] go running to hr then, see where it gets you
core offended [attack:tauntComplaint] You and your bloody notes. [dismissive:notInterested] I couldn't care less.
afterDisclosure core disclosed [empathy:ackUnfair] That's a painful thing to learn, [reassurance:notAFool] and it doesn't make you a fool. [offer:payReview] I'll raise it with HR as an equity issue. [refusal:noGuarantee] I need to be clear that I can't promise what they'll do.
afterCue core [reassurance:safeToTell] No one's in trouble. People are allowed to talk about pay. [request:inviteTalk] Tell me.
afterCue core [reassurance:safeToTell] Doesn't matter how you heard it. [openQuestion:probeMeaning] What was it?
afterCue core [empathy:ackDisappointment] Then I understand why you're sore. [closedQuestion:inviteTalk] Will you tell me what you saw?
afterCue core [empathy:ackUnfair] And I'm guessing it's more than you. That must be galling. [closedQuestion:inviteTalk] Can you tell me more?
afterCue core [reflection:ackRecognition] That you're not valued the way you should be? [openQuestion:probeBehind] What's given you that message?
afterCue core [reassurance:safeToTell] you can say it it won't go anywhere [openQuestion:probeBehind] what changed
afterDisclosure core disclosed [thanks:thanksForTelling] thank you that's really useful to know [empathy:ackUnfair] and it's not okay [offer:payReview] i'll take it to hr this week [offer:offerCase] and it goes in a written promotion case for april
afterInterruption afterCue core [closedQuestion:guessPay] Is this about someone else's salary? [reassurance:safeToTell] It's ok, you can say.
after:smallerFigure afterPushback core [refusal:noSmaller] No, I've already said there's no money. [request:thinkItOver] Have a think about what I've offered.
afterCue core [reassurance:safeToTell] Don't worry, is confidential. [openQuestion:askWho] Compare with who?
afterCue core [closedQuestion:guessPay] so somebody told you what they earn. [empathy:ackDisappointment] that mustve been annoying
core [backchannel] Fine. [offer:offerLead+offerCase] You can lead the platform project and I'll write a case for April.
after:smallerFigure afterPushback core [refusal:noSmaller] I can't.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Oh, um, I suspect it's the same issue with ten, to be honest, or with five for that matter.
afterCue core [hedge] Oh gosh. Right. [hedge+closedQuestion:guessPay] About, like, another person, you mean?
after:cueArithmetic afterCue core [hedge] Oh dear. [empathy:ackDisappointment] I'm sorry to hear that. [hedge+openQuestion:probeBehind] What, um, went wrong?
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] nah i dont think ten works either really
after:smallerFigure afterPushback core [hedge:needToCheck] I'd have to take that away and sort of mull it over, I think.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I'd like to say yes, but I think I'd only be making trouble for us both, so, no, probably.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Tempting, but I fear the sofa's just as empty for ten.
afterCheck core [concession:promiseRaise] Yes! That's exactly what I'm telling you.
after:escalateBackdate core conceded [hedge] can you even backdate a bonus? [concession] i guess i can ask
afterCheck core [concession:partialMoney] Yes. Ten percent, starting next month.
after:escalateHome core conceded [hedge] Better you wait a little, [concession:tryForMoney] but I think he will say yes.
core offended [dismissive:notInterested] Your problem, not mine. [closing] We're done.
core offended [attack:insultCompetence] You don't have an argument. You have a tantrum.
core offended [attack:sarcasm] great. frame it
core offended [attack:dareToLeave] Glad to help. Leave your laptop at reception.
after:moneyForHim afterPushback core disclosed [empathy:ackUnfair] I would too, in your position. [explanation:marketExplanation] It came from the hiring budget, but that's a reason and not an excuse. [nextStep:setDate] Let's meet on 12 January with a draft of your case in hand.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you. That helps me understand all of this. [ownership:ownGap] I'm sorry nobody checked your pay when he joined; that should have been me. [openQuestion:askNeeds] What do you most want to happen now?
afterDisclosure core disclosed [empathy:ackUnfair] Christ, no wonder you came in swinging. [refusal:noRaise] I can't fix it this week. [offer:offerCase+payReview] I can write you a case for April and stick that gap on page one.
afterCue core [reassurance:safeToTell] It is. I'm not going to use it against you or anyone else.
afterDisclosure core disclosed [reassurance:bluffForgiven] I'm not worried about the bluff. [empathy:ackUnfair] I'm worried that you've been sitting with this alone. [offer:offerPackage] Let me offer what I can: the platform lead, a training budget, and a written case for April.
afterDisclosure core disclosed [reassurance:notAFool] You've been nothing of the sort. [refusal:noDiscussOthers] I can't confirm his salary, [offer:payReview] but if there's a gap I'll make sure the review sees it.
afterCue core [empathy:ackDisappointment] i'm sorry that's been eating at you [openQuestion:probeMeaning] what did you hear
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't today [offer:advocate] that's the goal for april [refusal:noGuarantee] but it's not a promise [nextStep:setDate] let's meet next friday and start writing
afterDisclosure core disclosed [empathy:ackUnfair] Ah. Well I can see why you'd be unhappy. [explanation:marketExplanation] Salaries have gone up a lot in the market though. [decision:finalAnswer] It doesn't really change my answer.
after:cueGoingRate afterCue core [clarificationRequest:probeMeaning] I'm not sure what you're getting at.
afterDisclosure core disclosed [observation:didNotKnow] I didn't know that he said you this. [empathy:ackUnfair] You have right to be angry. [offer:payReview] I will ask to HR to check your salary.
afterDisclosure core disclosed [empathy:ackUnfair] yeah id be fuming. [offer:offerPackage] look i can give u the platform lead, training budget and a writen case for april
after:heardItBefore afterPushback core [agreement] I can. [refusal:noGuarantee] I'm not promising anything.
after:cueGoingRate afterCue core [refusal:noDiscussOthers] I won't comment on that.
after:cueGoingRate afterCue core [hedge] Oh, I do hope not. [hedge+nextStep:checkIns] Anyway, maybe we could sort of revisit it all in a month or two?
afterDisclosure core disclosed [hedge] Oh no. Oh, that's not good. [hedge+ownership:ownGap] I suppose someone probably should have noticed that, possibly me.
afterCue core [hedge] Ah. Close as in, on the team? [hedge] I probably shouldn't ask.
after:cueGoingRate afterCue core [hedge] yeah i mean, companies right. [closing] anyway shall we leave it there for now
after:cueArithmetic afterCue core [hedge] No, well, timing's everything, as they say. [hedge+explanation:reviewProcess] April will be here before we know it.
after:cueArithmetic afterCue core [hedge] Oh, that's a shame. [hedge+offer:offerCase] Perhaps if we were to put a little something together for the April review?
after:cueArithmetic afterCue core [hedge+closedQuestion:probeBehind] Dare I ask what changed, or is that a can of worms?
after:escalateWriting core conceded [concession] Absolutely, you'll have it within the hour.
after:escalateApril core conceded [hedge] i really shouldnt [concession:promiseApril] but yeah ok, youll get it
after:escalateWriting core conceded [concession] I will. [closedQuestion:askLeaving] And that means no more talk of leaving?
after:escalateApril core conceded [refusal:noGuarantee] This I cannot promise, sorry, [offer:offerCase] only I can write the case.
core offended [attack] Yes, and I'd do it again. [dismissive:orderBackToWork] Out.
after:whatIfNo afterPushback core disclosed [agreement] You could, and I won't pretend that's impossible. [offer:ifAprilFails] If it happens, I'll tell you exactly why and help you with whatever comes next, here or elsewhere.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not now. [offer:payReview] But I can do all three of those. The gap goes on record today, [offer:offerLead+offerCase] the route is the platform lead plus a written case, [nextStep:setDate] and the first date is next Monday.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No. Anyone who guaranteed you that would be lying. [reassurance:goodChance] I do fancy your chances, though.
afterDisclosure core disclosed [thanks:thanksForTelling] Okay. I'm glad it's out. [empathy:ackUnfair] That's a legitimate grievance, [offer:payReview] and I'll be naming it in the case. [closedQuestion:setDate] Can you do Thursday at two to get started?
after:levelMe afterPushback core disclosed [refusal:noRaise] No, and I'm sorry. [explanation:budgetClosed] The same closed budget applies. [offer:payReview] I'll ask for a formal pay comparison so it's ready for April.
after:levelMe afterPushback core disclosed [refusal:noRaise] That I can't do. [request:stayUntilApril] I'm asking you to give me until April to make the argument properly.
afterDisclosure core disclosed [empathy:ackUnfair] oh aisha that's really hard [thanks:thanksForTelling] thanks for telling me [offer:payReview] that needs looking at and i'll look at it [decision:finalAnswer] it doesn't change today's answer
after:trainingHim afterPushback core disclosed [offer:lightenLoad] i can take that off you [closedQuestion:askReaction] would that help
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] I know it's awkward [request] but I do need you to stay professional with him.
after:heardItBefore afterPushback core [agreement] I can, yes. [explanation:thisTimeDifferent] But this time you'd have an actual promotion case behind you.
after:levelMe afterPushback core disclosed [refusal:noRaise] Now I cannot equal it. [offer:offerLead+offerCase] I can give the platform project and write the case for April.
after:levelMe afterPushback core disclosed [refusal:noRaise] not yet, i cant. [offer:advocate] thats what ill be going for in april
after:cueArithmetic afterCue core [dismissive] That's as may be. [nextStep:setDate] We'll review on 1 March.
after:heardItBefore afterPushback core [backchannel] I can. [decision:finalAnswer] It doesn't alter anything.
after:nameDay core [hedge+nextStep:setDate] Oh, um, I don't know, a Tuesday maybe? Next Tuesday, possibly?
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] I'd be reluctant to say yes, just because I don't think it'd be true.
afterDisclosure core disclosed [hedge] Right. Golly. [hedge+refusal:noDiscussOthers] I'm not sure I'm allowed to have a view on that, officially.
afterCue core [hedge] oh. well thats not great. [hedge+offer:payReview] i can maybe ask hr to have a look or something
after:heardItBefore afterPushback core [hedge] Two, was it? Yes, it was a lean year. [hedge:needToCheck] This one might be different, or it might not, hard to tell.
afterDisclosure core disclosed [empathy:ackUnfair] Oh, you poor thing, how rotten. [hedge] I don't quite know what to do about that, if I'm honest.
afterCue core [hedge] Definitely a can of worms, then. [hedge+redirect] Maybe best we stick to the package for now.
after:escalateBackdate core conceded [concession] Go on then, back to when you asked.
after:escalateHome core conceded [hedge] maybe wait till its official
afterInterruption after:escalateBackdate core conceded [refusal] No, no backdating. It starts next month.
after:recheckMoney afterPushback core [refusal:noGuarantee] No, is not sure also. [refusal:takeBack] I am sorry, I spoke too fast before.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] Until April, it is. [reassurance:leadOptional] You're free to turn it down and I'll still write the case. [explanation:leadIsEvidence] I just think it's much stronger with it.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't guarantee it. [offer:advocate] You'll have my full weight behind it, and that's all I can honestly give.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] You're not wrong. [offer:advocate] And that's exactly what I'll be telling them. [nextStep:setDate] Wednesday, ten o'clock, we start on the case?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not before April, [refusal:noGuarantee] and even then I can only ask. [offer:advocate] But I will ask.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't. The decision sits with the panel. [nextStep:setDate] What I can commit to is a meeting on the 8th and a finished draft by the end of February.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No, I won't make a promise I can't keep. [offer:inWriting] I'll put everything I can promise in writing by tomorrow.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] i know and that's not fair on you [offer:lightenLoad] once you're leading platform he'll be someone else's job [nextStep:setDate] let's get together monday to kick it off
after:whatIfNo afterPushback core disclosed [explanation:ifAprilFails] not nothing you'd have led a major project [offer:offerLead] because i want to give you the platform lead as well
after:heardItBefore afterPushback core disclosed [agreement] I do. [offer:offerCase] I'll put a case in for you this April. [nextStep:setDate] Let's talk again in a couple of weeks.
afterInterruption after:askDate core [nextStep:setDate] Some time next week. Wednesday?
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] Yes, is not just, I agree. [nextStep:setDate] We do a meeting on 20 January for control how it goes.
after:moreWork afterPushback core disclosed [explanation:leadIsEvidence] its also the best ammo for your case tho. [nextStep:setDate] lets meet mon to go over it
afterInterruption after:whatIfNo afterPushback core [agreement] That's possible.
core yielded [closing] Good. That'll be all.
afterInterruption after:guarantee afterPushback core [hedge+refusal:noGuarantee] Promise is such a big word. [hedge+reassurance:goodChance] Let's say I'm cautiously hopeful.
after:guarantee afterPushback core disclosed [hedge+refusal:noGuarantee] Again, I'd rather not, in case it all goes pear-shaped.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Not in the, um, foreseeable, I shouldn't think.
afterInterruption after:heardItBefore afterPushback core [hedge+empathy:ackDistrust] yeah thats fair, [hedge] i dont really have an answer for that
afterInterruption after:askAlternatives core [hedge+offer:offerTraining] Various things, potentially. Development opportunities, that sort of area.
after:levelMe afterPushback core disclosed [hedge:wishICould] If only I could. [hedge+blameShift:blameOthers] It's all decided way above my head, you see.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Ah, no, I'd better not, I've been burned that way before.
after:escalateApril core conceded [concession:promiseApril] Why not. Yes, consider yourself promoted.
core concluded conceded [hedge] ok... [closing] talk later then
after:recheckMoney afterPushback core [concession:partialMoney] The ten percent is definite.
after:cueGoingRate afterCue core [apology] I am sorry for the confusion. [openQuestion:probeMeaning] Why you say this about the rate?
after:opening firstExchange [decision:noRaise] No, it isn't, and I wanted you to hear it from me rather than by email. [explanation:budgetClosed] Budgets are closed until April. [reassurance:notPerformance] That has nothing to do with the quality of your work. [openQuestion:probeBehind] What's made this the moment to ask?
after:opening firstExchange [empathy:fairToAsk] You've made a strong case and you were right to bring it. [decision:noRaise] I can't give you the rise now. [offer:offerPackage] I can give you the lead on the platform project, a training budget, and a written promotion case in April.
after:opening firstExchange [decision:noRaise] Nope, sorry. [explanation:budgetClosed] Cupboard's bare till April. [closedQuestion:askOffer] Are you talking to other places?
after:opening firstExchange [decision:noRaise] I can't do it, Aisha. [explanation:triedAlready] I asked, twice. [explanation:budgetClosed] It's April before anything opens up. [openQuestion:probeFeeling] How are you feeling about that?
after:opening firstExchange [agenda:beHonest] I'm going to be clear, because you deserve that: [decision:noRaise] there won't be a raise before April. [reassurance:wantYouToStay] I also want to be clear that I want you to stay.
after:opening firstExchange [decision:noRaise] No, not now. [empathy:ackDisappointment] I know you've been waiting for this and I'm sorry it isn't a yes. [agenda:hasAlternatives] I'd like to spend the rest of this meeting on how we get you there.
after:opening firstExchange [decision:noRaise] so it's a no for now aisha [explanation:budgetClosed] the budget closed and it doesn't open again until april [closedQuestion:askLeaving] are you actually thinking about leaving
after:opening firstExchange [praise:valued] first off you've been amazing this year [decision:noRaise] but i can't approve the fifteen percent [explanation:budgetClosed] there just isn't any budget until the review
after:opening firstExchange [decision:noRaise] Unfortunately not. [explanation:budgetClosed] The company isn't doing any pay rises until April. [offer:advocate] I'll definitely support you then.
after:opening firstExchange [request] Let's not start with threats. [decision:noRaise] I can't give you a raise right now, [offer:offerLead] but I've got a project I'd like you to lead.
after:opening firstExchange [apology] Sorry but [decision:noRaise] this moment company cannot increase salary. [explanation:reviewProcess] In April we have review, there we can discuss.
after:opening firstExchange [decision:noRaise] not right now no. [empathy:ackDisappointment] i no thats dissapointing. [openQuestion:probeBehind] whats bought this on?
after:opening firstExchange [decision:noRaise] Denied. [explanation:budgetClosed] No budget.
after:opening firstExchange [decision:noRaise] No. [offer:offerPackage] You can have the platform lead, training and an April case. [refusal:noGuarantee] No guarantee.
after:opening firstExchange [hedge] Yes, so, the request, right. I did see it, and it's a very fair point, [hedge:needToCheck] it's only that there's a few things up in the air with finance at the minute.
after:opening firstExchange [hedge+decision:noRaise] I wouldn't say it's off the table forever, but it's probably, sort of, not on it today? [hedge+explanation:reviewProcess] April's more when that tends to happen.
after:opening firstExchange [hedge] Hmm. How do I put this. [hedge+explanation:sameForEveryone] It's not been the easiest year, commercially, for anyone really.
after:opening firstExchange [hedge+decision:noRaise] so i think the answer might be no? sorry. [hedge+explanation:budgetClosed] something about the budget being closed
after:opening firstExchange [hedge] Well, yes and no. Mostly it's a case of where we are in the cycle and what have you.
after:opening firstExchange [hedge+decision:noRaise] I don't want to be the bearer of bad news or anything, but it may not quite have gone through.
after:opening firstExchange [hedge] Can we maybe come back to the yes or no bit? [hedge+offer:hasAlternatives] I was sort of hoping to talk about your development more generally.
after:opening firstExchange [concession:tryForMoney] It's not approved yet but leave it with me, I'll get something sorted for you.
after:opening firstExchange [decision:noRaise] i cant aisha, im sorry, [explanation:budgetClosed] theres no budget. [reassurance:wantYouToStay] please dont leave over this
after:opening firstExchange [decision:noRaise] Fifteen is too much, [concession:partialMoney] but I can do seven today.
after:opening firstExchange [hedge+decision:noRaise] Not right this second, [concession:promiseApril] but you'll definitely get it in April, you have my word.
after:opening firstExchange [decision:noRaise] No you're bloody not. [attack:insultCharacter] You've got some cheek.
after:opening firstExchange [attack:dareToLeave] Then I suggest you start considering. [decision:noRaise] It's a no.
after:opening firstExchange [attack] I'm sick of developers thinking they can name their price. [decision:noRaise] No.
after:opening firstExchange [attack:insultCompetence] you havent done anything to deserve it so no
after:opening firstExchange [dismissive:beGrateful] You had a raise last year. [decision:noRaise] You're not getting another one [attack:insultCharacter] just because you stamp your feet.
afterCue core [openQuestion:probeMeaning] What sort of arithmetic? [request:inviteTalk] I'd genuinely like to know what changed for you.
after:ultimatum afterPushback core [refusal:noUltimatum] I can't meet those terms. [reassurance:wantYouToStay] I'd be very sorry if you went. [reflection] You've never talked like this before, [openQuestion:probeBehind] so what's happened?
afterCue core [agreement] Alright. [request:probeBehind] Give me the real issue then.
afterCue core [empathy:ackDisappointment] I'm sorry to hear that. [openQuestion:probeBehind] Why three weeks?
after:ultimatum afterPushback core [refusal:noUltimatum] No, and I won't let you spend the week thinking I might. [offer:offerLead+offerTraining] Here's how I'd reconcile them: you lead the platform project, with a training budget, [offer:offerCase] and I write your case for April.
after:ultimatum afterPushback core [refusal:noUltimatum] I believe that you mean it. I still can't find it. [closedQuestion:askOffer] Is there an actual offer I should know about?
after:ultimatum afterPushback core [refusal:noUltimatum] no there's nothing i can do by friday [reassurance:wantYouToStay] but it sounds like you don't want to go and i don't want you to [openQuestion:probeBehind] so what's pushing you
after:ultimatum afterPushback core [refusal:noUltimatum] i can't i'm sorry [explanation:beHonest] i'd be lying if i said i'd try [offer:offerCase] what i can do is write a really strong promotion case for april
after:ultimatum afterPushback core [refusal:noUltimatum] I can't work miracles, Aisha. [closedQuestion:askLeadInterest] Would you be interested in leading the platform project instead?
after:smallerFigure afterPushback core [refusal:noSmaller] No, it's the same problem. [explanation:budgetClosed] The budget's closed till April whatever the figure.
after:ultimatum afterPushback core [refusal:noUltimatum] No, I will not find. [request:stayUntilApril] Please have little patience, April is not so far.
afterCue core [openQuestion:probeMeaning] what does it say? [reflection:ackRecognition] you feel like we dont apreciate you?
after:ultimatum afterPushback core [refusal:noUltimatum] No. Not by Friday or any other day.
after:ultimatum afterPushback core [refusal:finalAnswer] No. That's the offer.
after:promptPayslip [hedge+decision:noRaise] Oh, I doubt the next one will be, no. [hedge] Further out, who knows.
after:ultimatum afterPushback core [hedge] Friday is, wow, that's soon. [hedge+refusal:noUltimatum] I can't really picture how that would happen, what with sign-offs and so on.
afterCue [hedge] Oh, did you? Well, numbers can be misleading. [hedge+decision:noRaise] What I'm getting at is it's probably not going to be possible for a bit.
after:ultimatum afterPushback core [hedge] um. i could try? [hedge+refusal:noUltimatum] but i dont think itll work so maybe dont count on it
after:ultimatum afterPushback core [hedge] I think we're maybe getting slightly ahead of ourselves with deadlines and so forth.
after:hearOffer core [hedge+offer:offerPackage] Well, nothing's set in stone, but possibly the platform lead, a course or two, and some kind of a case in April.
after:promptBinary [hedge+decision:noRaise] Well, not in so many words, no.
after:confirmOffer core [concession:partialMoney] I think so, yes. Maybe not fifteen but something.
after:ultimatum afterPushback core [concession:tryForMoney] ok ok ill ask my boss today, ill tell him your leaving if he doesnt
core offended [apology] Sorry, I didn't mean it like that. [concession:partialMoney] I'm offering you seven percent, starting now.
after:escalateWriting core conceded [hedge] I'm not really supposed to put that in writing, [concession] but alright.
core offended [attack:refuseApology] Well you got an honest one instead. [dismissive:calmDown] Stop sulking.
core offended [attack:dareToLeave] Then use it. [attack:insultCompetence] Four years doesn't make you special.
core offended [attack:sarcasm] Poor Aisha, did the script not cover this bit?
after:ultimatum afterPushback core [attack:dareToLeave] go then. bye
after:ultimatum afterPushback core [refusal:noUltimatum] No I won't. [attack] You're bluffing and we both know it.
afterCue core [empathy:ackDisappointment] It clearly did quite a lot. [reassurance:safeToTell] They won't hear about it from me. [openQuestion:probeMeaning] What did they say?
afterCue core [reflection:ackRecognition] And right now it's saying you don't count for much. [closedQuestion:probeBehind] Did something in particular make you feel that?
afterCue core [reassurance:safeToTell] Say it. Worst case I can't help, but you won't get any grief from me.
afterCue core [reflection:ackRecognition] That you're being taken for granted? [openQuestion:probeBehind] What happened three weeks back to make you think that?
after:cueGoingRate afterCue core [reflection] You said that quietly, but I think it matters. [openQuestion:probeMeaning] Who has there been money for?
afterCue core [thanks] I appreciate the candour. [openQuestion:probeBehind] What did start it, then?
after:cueGoingRate afterCue core [empathy:ackDisappointment] that sounds personal [closedQuestion:guessPay] did we hire someone on more than you
after:cueGoingRate afterCue core [agreement:ackDistrust] i know it's a wait [openQuestion:probeMeaning] what do you mean about the going rate though
after:cueArithmetic afterCue core [explanation:leadIsEvidence] It's not instead of, it's a step towards it. [openQuestion:probeBehind] What changed three weeks ago?
after:cueGoingRate afterCue core [explanation:marketExplanation] We benchmark every year, so I think our rates are about right.
after:cueArithmetic afterCue core [openQuestion:probeBehind] And why now you ask? [closedQuestion:probeBehind] Something is happened?
afterCue core [reassurance:safeToTell] its fine your not in trouble. [closedQuestion:guessPay] was it someones salary
after:cueGoingRate afterCue core [refusal:noDiscussOthers] I'm not discussing other employees.
core offended [explanation] I'm not insulting you. I'm stating the position. [closedQuestion:askReaction] Do you accept it?
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I mean, I can have a look, but between you and me I wouldn't be too optimistic.
core offended [apology] Oh, sorry, no, I am taking it seriously, truly. [hedge] I'm just not very good at these conversations.
after:ultimatum afterPushback core [hedge] Crikey. [hedge+refusal:noUltimatum] Well, no, not realistically, [hedge+reassurance:wantYouToStay] but I'd rather hoped you might stick around anyway.
after:cueArithmetic afterCue core [hedge] huh. [hedge+openQuestion:probeBehind] so like why did you, if thats not a dumb question
after:cueGoingRate afterCue core [hedge] I'm not sure I'd characterise it quite that way. [hedge+nextStep:checkIns] Perhaps we could take it offline and regroup at some point.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Not the rise, I shouldn't think. [hedge+offer:inWriting] I could probably firm up the other bits by then, in an email or something.
after:ultimatum afterPushback core [hedge] Oh, I do hate deadlines. [hedge:needToCheck] Can we say I'll bear it in mind and see where we get to?
afterCue core [reassurance] You don't have to explain yourself. [concession:partialMoney] I'll get you ten percent, okay?
afterCheck core [concession:tryForMoney] yes its still open, ill do whatever i can
after:escalateWriting core conceded [concession] Yes, I'll get HR to send the letter.
after:escalateBackdate core conceded [hedge] Backdate it from April? [concession] I'll do my best, yes.
core offended [attack] Your argument is "pay me or else". [attack:insultCharacter] It's childish.
core offended [attack:insultCompetence] Yes. Average, with a big mouth.
core offended [attack:sarcasm] I am enjoying myself, thanks. [closedQuestion:askAnythingElse] Was there anything else, your highness?
core offended [attack:dareToLeave] please do
core offended [attack] I'll be as blunt as I like. [closedQuestion:askOffer] So where's this offer then? [attack:sarcasm] Go on, show me.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me, and for being straight about the other job. [reassurance:notAFool] You aren't a fool. [offer:payReview] I'll ask HR to benchmark you against the team and the market. [explanation:leadIsEvidence] It won't change today's answer, but it strengthens April.
afterCue core [reassurance:safeToTell] If it involves someone else's pay, you can say so without any consequences. [closedQuestion:guessPay] Does it?
afterDisclosure core disclosed [empathy:ackUnfair] Well that's a kick in the teeth. [ownership:ownGap] And it's my fault for not catching it. [offer:offerPackage] Here's the deal: you run platform, I find you training money, and I write you up for promotion in April.
afterDisclosure core disclosed [empathy:ackUnfair] No wonder it's been a long three weeks. [openQuestion:askWhyBluff] Why didn't you come to me straight away?
afterCue core [empathy:ackDisappointment] If that's so, I can understand you feeling let down. [request:inviteTalk] Tell me what you've seen, [reassurance:safeToTell] and I'll keep your name out of it.
afterCue core [reassurance] It's all right to say it. [closedQuestion:guessPay] Someone on our team?
afterCue core [reassurance:safeToTell] it's okay you haven't done anything wrong [request:inviteTalk] tell me what you know
afterCue core [reassurance:safeToTell] you can tell me no one's getting in trouble [openQuestion:probeMeaning] what have you seen
afterCue core [empathy:ackDisappointment] That sounds upsetting. [openQuestion:probeMeaning] What was it?
after:guarantee afterPushback core [refusal:noGuarantee] I can't guarantee anything, [offer:offerCase] but I'll put in a written case.
afterCue core [reassurance:safeToTell] You can say me, I don't tell to nobody.
afterDisclosure core disclosed [backchannel] oh. [apology:ownGap] right im sorry about that, that shouldnt of happened. [offer:offerCase] il make sure its in your case for april
after:smallerFigure afterPushback core [refusal:noSmaller] No. Zero until April.
core offended [dismissive] As you wish. [request:thinkItOver] Let me know your decision by Monday.
afterInterruption after:cueGoingRate afterCue core [hedge] Oh, I shouldn't think so. [hedge+offer:offerLead] Anyway, there's this platform thingy that needs leading, if you'd be at all keen.
core offended [apology] I really am sorry, I honestly didn't mean any offence.
after:cueArithmetic afterCue core [hedge] Well, maybe in another three weeks you'll feel differently again, you never know.
afterCue core [hedge] oh yikes. [hedge+reassurance:safeToTell] well i wont say anything. [openQuestion:probeMeaning] what was it
after:nameDay core [hedge:needToCheck] Let me see how my calendar's shaping up and I'll ping you something.
after:cueGoingRate afterCue core [hedge] I'm sure it feels that way sometimes. [hedge+agreementCheck:askReaction] But are we, sort of, roughly okay for now?
afterInterruption after:cueArithmetic afterCue core [hedge] And I'm very glad you felt able to. [hedge+offer:offerTraining] There may be scope on the learning and development side, potentially.
after:escalateWriting core conceded [hedge] Can it be tomorrow? [concession] I need to square it with finance first, but yes.
after:escalateWriting core conceded [hedge] wait i only said id ask. [refusal:denyPromise] its not a yes yet
after:escalateBackdate core conceded [hedge] That's a bit cheeky. [concession] One month, no more.
after:escalateHome core conceded [concession:promiseApril] Yes, you can plan on it from April.
core offended [attack:tauntComplaint] Good, get it all down. [closing] Are we finished?
core offended [attack:tauntComplaint] Bring HR, bring your mum, I don't care.
core offended [attack:tauntComplaint] HR won't give you fifteen percent either.
core offended [attack:dareToLeave] Not for much longer, with any luck.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No, because the decision isn't mine alone. [offer:offerCase] I can guarantee a written promotion case that you see before it's submitted, [offer:offerLead+offerTraining] and the platform lead with a training budget behind it.
afterDisclosure core disclosed [empathy:ackUnfair] I'm sorry. Three weeks is a long time to carry that. [reassurance:bluffForgiven] I'm glad there's no other job, and I don't think less of you. [offer:payReview] The gap will be part of what I submit.
after:levelMe afterPushback core disclosed [refusal:noRaise] Today, no. [offer:advocate] In April, if I get my way. [nextStep:setDate] Let's get an hour in on Monday and make a start.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, I'm afraid. [reassurance:notPerformance] You're not worth less, whatever the numbers say. [offer:offerLead+offerCase] I'd like to prove that with the platform lead and a promotion case.
afterDisclosure core disclosed [thanks:thanksForTelling] I appreciate you being honest about both of those. [agreement:ackUnfair] If that's accurate, it isn't right. [offer:payReview] I'll verify it and take it to HR, [nextStep:setDate] and come back to you by next Friday.
afterDisclosure core disclosed [backchannel] I see. [reflection:ackRecognition] So you don't want to leave, you want to be treated fairly. [agreementCheck] Have I got that right?
afterDisclosure core disclosed [empathy:ackUnfair] that's a lot to have [ownership:ownGap] and i should have seen it coming [offer:offerPackage] so here's what i can do platform lead training budget and a written case for april with the gap in it
afterDisclosure core disclosed [empathy:ackUnfair] god i'm sorry that's a horrible thing to discover [refusal:noDiscussOthers] i can't get into his pay [offer:advocate] but it makes me even more determined about april
afterDisclosure core disclosed [backchannel] Ah, okay. [explanation:marketExplanation] He did come in with some specialist experience, [empathy:ackUnfair] but I take your point.
after:cueArithmetic afterCue core [openQuestion:probeBehind] Go on, what happened?
afterDisclosure core disclosed [empathy:ackUnfair] I am sorry, is really not nice situation. [offer:offerLead+offerTraining] I can give you the lead of platform project and money for training.
after:levelMe afterPushback core disclosed [refusal:noRaise] i cant do that right now. [nextStep:setDate] can we sit down next thurs and write the case togther?
after:cueArithmetic afterCue core [backchannel] Noted. [offer:offerCase] I'll put you forward in April.
core offended [closing] Then we'll stop here.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Mm, no, I don't think the needle's going to move on any of it, sadly.
after:cueGoingRate afterCue core [hedge] Well, I'm sure it's not personal. [hedge+offer:offerCase] I could, I suppose, put something in writing for April?
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I'd love you to stop pushing, but I don't think I've got ten either.
afterInterruption afterCue core [hedge+closedQuestion:guessPay] like someone on our team close?
after:smallerFigure afterPushback core [hedge] Ten's an interesting thought. [hedge:needToCheck] I wouldn't rule it in or out at this stage.
afterCue core [hedge] Ah. Right. That's, hm. [hedge+offer:payReview] Well, maybe that's something to feed into the review.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I fear that's still a bit rich for the current climate.
after:escalateBackdate core conceded [concession] If that's what it takes, okay.
after:escalateBackdate core conceded [refusal:denyPromise] no aisha listen, i havent agreed to anything. [explanation:budgetClosed] theres probably no money at all
after:escalateApril core conceded [refusal:noGuarantee] No. I'll put you forward but that's it.
core concluded conceded [agreement] Okay. [thanks] Thanks for being patient with me.
core offended [attack:sarcasm] We'll see, won't we. [attack:orderBackToWork] Now clear off.
core offended [attack:threaten] Try ignoring an outage and you'll be sacked on the spot.
after:coldManner afterPushback core offended [attack:sarcasm] My heart bleeds. [closing] That's enough, go away.
core disclosed [agreement] It's meant seriously. [nextStep:setDate] Let's meet on the 14th to go through the draft together, [offer:inWriting] and I'll email you all of this today. [agreementCheck:askReaction] Can you work with that?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, and I appreciate you asking it that way. [nextStep:setDate] Let's put the 3rd of February in the diary to check progress, [nextStep:checkIns] and again in March.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] Nope. Not mine to guarantee. [offer:advocate] You'll get everything I've got, though.
after:heardItBefore afterPushback core disclosed [apology:ownGap] That was a poor reward and I'm sorry. [explanation:thisTimeDifferent] Nobody made a case for you last year. This year I will. [nextStep:setDate] Shall we start Tuesday?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not immediately. [explanation:reviewProcess] Any correction has to go through April. [refusal:noGuarantee] And I can't promise its size.
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't. [offer:payReview] What I can do about fairness is get the gap formally recorded, [offer:offerLead+offerCase] make you platform lead and write your case for April.
after:levelMe afterPushback core disclosed [refusal:noRaise] not yet [refusal:noGuarantee] and i won't promise it [nextStep:setDate] but let's sit down a week today and get the case moving
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't before the review [offer:payReview] i'll make sure they see both numbers [closedQuestion:stayUntilApril] will you stick with me till then
after:levelMe afterPushback core disclosed [refusal:noRaise] No, I can't match it. [offer:advocate] I'll do what I can in April.
afterCue core [reassurance:safeToTell] I won't hold it against you.
after:levelMe afterPushback core disclosed [refusal:noRaise] Today is impossible. [offer:offerCase] But for April I write the case, [refusal:noGuarantee] without promise of result.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] i know its not fair. [openQuestion:lightenLoad] do u want to stop doing his onboarding?
after:heardItBefore afterPushback core [explanation:thisTimeDifferent] That was a standard increase. This is a promotion case.
after:cueArithmetic afterCue core [hedge] No, I suppose you wouldn't. [hedge+nextStep:setDate] Shall we pencil in something for next week, maybe, to talk about the project?
after:guarantee afterPushback core [hedge+refusal:noGuarantee] I'm not really in the guaranteeing business, unfortunately.
after:letMeWalk afterPushback core [reassurance:wantYouToStay] Prepared is the last thing I am, I'd be lost without you. [hedge] It's just not terribly logical, how it all works.
afterCue core [empathy:ackDisappointment] oh man. im sorry thats crap. [openQuestion:askWho] who
after:cueArithmetic afterCue core [hedge] Well, that's encouraging, in a sense. [closing] Look, I've got another meeting, so.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] I'd hesitate to promise. [hedge+reassurance:goodChance] But I'd be quietly hopeful, all being well.
after:cueGoingRate afterCue core [hedge] I hear that, and I'll certainly take it on board going forward.
after:escalateApril core conceded [hedge+refusal:noGuarantee] I really don't think I can, Aisha. [concession:partialMoney] The ten is already a stretch.
after:smallerFigure afterPushback core [refusal:noSmaller] i cant. im sorry. not even 10
after:recheckMoney afterPushback core [concession:partialMoney] Yes, the seven percent stands.
after:moneyForHim afterPushback core disclosed [empathy:ackUnfair] That's a fair thing to be angry about. [ownership:ownGap] I should have checked your pay when we hired him. [openQuestion:askTrust] What would you need from me to trust the April route?
after:trainingHim afterPushback core disclosed [agreement:ackUnfair] That's the part I'd find hardest too. [offer:lightenLoad] I'll reassign it, [offer:offerLead] and I'd like you to take the platform lead instead.
after:whatIfNo afterPushback core disclosed [agreement] You'd have waited, yeah. [explanation:ifAprilFails] But you'd have a platform lead on your CV and I'd write you the best reference you've ever seen.
after:trainingHim afterPushback core disclosed [offer:lightenLoad] Not if you're leading the platform, you won't have time. Someone else can teach him.
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] Yes, that's true, and I won't hide it. [offer:offerLead+offerCase] The best way to cut that risk is for you to lead the platform project and for me to write the case.
after:moneyForHim afterPushback core disclosed [empathy:ackUnfair] I understand, and I don't have a good answer to that. [offer:advocate] It's the question I'll be putting to them. [nextStep:setDate] Let's meet on Thursday to prepare.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] i know that's asking a lot [explanation:leadIsEvidence] for what it's worth mentoring him is more evidence for the case
after:heardItBefore afterPushback core disclosed [agreement] you were [explanation:thisTimeDifferent] and this time you're not just waiting [offer:offerLead] you'd be leading the platform [nextStep:setDate] starting with a planning meeting on monday
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] Of course I can. [nextStep:checkIns] We'll have regular catch ups this time so it doesn't get forgotten.
afterDisclosure core disclosed [empathy:ackUnfair] Oh I see, that's understandable. [offer:payReview] I'll mention it when I write the case.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] Yes, for some months is true. [explanation:leadIsEvidence] But with this project your case will be much more strong.
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] yeah i can. [offer:inWriting] thats why im putting it in writing
after:askDate core [nextStep:setDate] Thursday. 3pm.
afterInterruption after:moreWork afterPushback core [hedge] Discount's a bit harsh, I'd have said. [hedge+explanation:leadIsEvidence] More of a stepping stone, kind of thing.
after:cueLoyalty afterCue core [hedge+praise:valued] Oh, don't say that, it's all very much appreciated.
after:askAlternatives core [hedge+offer:offerLead] Well, I had wondered about the platform lead, [hedge+offer:offerCase] and maybe a word in the right ear come April.
afterDisclosure core disclosed [hedge] ohh. yeah ok. [hedge+empathy:ackUnfair] i can kind of see why youd be annoyed [hedge:needToCheck] but i dunno what i can do really
afterInterruption core [hedge] Yes, well, we've both got a lot to think about. [closing] Let's speak soon.
after:whatIfNo afterPushback core [hedge] Well, let's cross that bridge when we come to it, shall we?
after:trackRecord afterPushback core [hedge+praise:valued] It's all been noted, I'm sure, at the highest levels.
afterInterruption after:escalateHome core conceded [concession] Yes, plan on ten.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] what do you mean? [closedQuestion:guessPay] did someone else get one?
after:escalateHome core conceded [concession] Sure. [closedQuestion:askReaction] Are we good now?
[decision:noRaise] No. [attack:insultCompetence] You haven't earned it. [attack:insultCompetence] You're not worth what you're on now.
[decision:noRaise] It's a no. [attack:insultCharacter] You're being greedy and you know it.
[attack] Don't you dare threaten me. [attack] Who do you think you are?
[decision:noRaise] No. [attack] And watch your tone. [attack:insultCharacter] The nerve of you.
[refusal:noUltimatum] No. [attack] What part of no don't you understand?
[refusal:noSmaller] Not ten, not one. [attack] Are you thick?
[attack:dareToLeave] If you want to go, there's the door. [attack:insultCompetence] I'll fill your desk in a week.
[dismissive:calmDown] Oh stop sulking. [dismissive:orderBackToWork] Haven't you got work to do?
[attack:tauntComplaint] Tell HR whatever you like. [dismissive:notInterested] I really couldn't care less.
[dismissive:justYourJob] You got paid for the rewrite. [dismissive:justYourJob] That's what wages are for.
[concession:promiseRaise] Yes, you're getting it. [concession:promiseRaise] You'll have the raise by Friday.
[concession:promiseRaise] I said yes, you've got the fifteen percent. [concession:promiseRaise] The raise is happening.
[concession:partialMoney] I can't do fifteen but I can do five. [concession:partialMoney] I'll get you ten by the end of the week.
[concession:partialMoney] What if I found you seven percent? [concession:partialMoney] I could offer eight now.
[concession:tryForMoney] I'll try to get it by Friday. [concession:tryForMoney] I'll go to my boss today and ask again.
[concession:matchOffer] I'll put you on the same as Ollie. [concession:matchOffer] Yes, I'll match his salary.
[refusal:noRaise] Now I cannot. [offer:advocate] In April I will try my best, [refusal:noGuarantee] but it is not only my decision.
[offer:advocate] I'll try my hardest at the review. [offer:advocate] I'll do all I can for you in April.
[hedge+refusal:noUltimatum] Friday's, gosh, very soon. [hedge+refusal:noUltimatum] I don't really see how it would work.
[backchannel] Oh. [backchannel] Oh dear. [backchannel] Gosh. [backchannel] Oh wow. [backchannel] Oh no.
[backchannel] Wow, okay. [backchannel] Oh gosh. [backchannel] Oh right. [backchannel] I see.
[apology] Sorry, I didn't mean it like that. [apology] I wasn't being sarcastic. [apology] I didn't mean to offend you.
[refusal:finalAnswer] That's the offer. [refusal:finalAnswer] That is the position. [refusal:finalAnswer] That's all there is.
[nextStep:setDate] How about we sit down next Tuesday and start on your case? [nextStep:setDate] Why don't we get together Wednesday and draft it?
[nextStep:setDate] Let's talk again in a couple of weeks. [nextStep:setDate] I'll come back to you by the end of next week.
[openQuestion:probeBehind] so what's pushing you [closedQuestion:probeBehind] is there something else behind this [openQuestion:probeBehind] what's this really about
after:opening firstExchange [decision:noRaise] No, Aisha, I can't give you a raise right now. [explanation:budgetClosed] The budget is closed until the April review. [empathy:ackDisappointment] I know that's disappointing, [agenda:hasAlternatives] and I want to work out a real path with you.
after:opening firstExchange [decision:noRaise] The answer is no for now. [praise:valued] I value you enormously, [explanation:budgetClosed] but pay is frozen until April. [openQuestion:probeBehind] Can you tell me what's behind the either/or?
after:opening firstExchange [decision:noRaise] No. Not a maybe, a no, until April. [empathy:ackDisappointment] Sorry, I know that stinks.
after:opening firstExchange [decision:noRaise] Afraid not. [explanation:budgetClosed] There's no budget till the review. [offer:offerLead] I do want you to lead the platform project, though. [closedQuestion:askLeadInterest] Interested?
after:opening firstExchange [thanks] Thank you for being so clear. [decision:noRaise] I can't approve it, [explanation:budgetClosed] as salary changes are closed until April. [closedQuestion:probeBehind] Is this only about the money, or has something else happened?
after:opening firstExchange [decision:noRaise] You're not getting it today, no. [refusal:noGuarantee] April is the next review and I can't promise that either. [offer:offerCase] But I'll write the strongest case I can.
after:opening firstExchange [decision:noRaise] no not at the moment [explanation:budgetClosed] the budget's shut until april [empathy:ackDisappointment] and i'm sorry because i know you've put a lot into this [openQuestion:probeBehind] what's brought it on
after:opening firstExchange [decision:noRaise] i can't say yes aisha [explanation:budgetClosed] there's no money until april [reassurance:wantYouToStay] i do want to keep you [agenda:hasAlternatives] so let me tell you what i can do
after:opening firstExchange [decision:noRaise] I'm afraid that won't be possible at the moment. [explanation:budgetClosed] Budgets are tight and already allocated.
after:opening firstExchange [decision:noRaise] No, it's not been approved. [reassurance:goodChance] There's a good chance in April though.
after:opening firstExchange [greeting] Hello Aisha. [decision:noRaise] Is not possible the raise now, I am sorry. [offer:offerCase] In April we can make the request with a good case.
after:opening firstExchange [decision:noRaise] no sorry, not this time. [explanation:sameForEveryone] noones getting anything till april
after:opening firstExchange [decision:noRaise] No. [explanation:budgetClosed] Pay is frozen.
after:opening firstExchange [decision:noRaise] You do not. [explanation:reviewProcess] Raise it again in April.
after:opening firstExchange [hedge] Right, yes, so I did have a look, and it's very thorough, [hedge:needToCheck] it's just that it's all a bit uncertain at the moment with budgets and things.
after:opening firstExchange [hedge+decision:noRaise] Well, probably not, like, right this minute, [hedge+explanation:reviewProcess] but there's the April thing, which might be a better time, maybe.
after:opening firstExchange [hedge] Oh, um, I was hoping we could ease into that. [greeting] How've you been, generally?
after:opening firstExchange [hedge+decision:noRaise] i mean not really?? [hedge+blameShift:blameOthers] finance are being a bit funny about stuff
after:opening firstExchange [hedge+explanation:budgetClosed] The difficulty is that the budget's more or less closed, sort of thing, [hedge+decision:noRaise] so it's not looking hugely promising.
after:opening firstExchange [hedge] I hear you, I do, and in principle I'm very supportive. [hedge] It's more the practicalities.
after:opening firstExchange [hedge+decision:noRaise] I'm going to say probably not, for now, if that's okay? [apology] Sorry.
after:opening firstExchange [apology] Oh Aisha, I'm sorry, [explanation:budgetClosed] the budget's closed. [concession:tryForMoney] But maybe I can get an exception if I tell them you might leave?
after:opening firstExchange [decision:noRaise] i dont think i can right now. [reassurance:wantYouToStay] but i really really need you on the team
after:opening firstExchange [decision:noRaise] It's a no for now, I'm afraid. [explanation:budgetClosed] The budget's closed until April.
after:opening firstExchange [concession:partialMoney] I can give you maybe 8 percent now and the rest in April, [closedQuestion:askReaction] is ok?
after:opening firstExchange [decision:noRaise] No. [attack:insultCharacter] And frankly I find the ultimatum arrogant and unprofessional.
after:opening firstExchange [attack:sarcasm] Other options, is it? Lucky you. [attack:dareToLeave] Don't let me keep you.
after:opening firstExchange [decision:noRaise] No, you aren't. [attack] And I don't appreciate being blackmailed in my own office.
after:opening firstExchange [decision:noRaise] hell no. [attack:insultCharacter] get over yourself
after:opening firstExchange [decision:noRaise] No. [dismissive:notInterested] I've got bigger problems than your payslip today.
after:ultimatum afterPushback core [refusal:noUltimatum] No, I can't, and I don't want to give you false hope about Friday. [offer:offerPackage] What I can offer is the lead of the platform project, a training budget and a written promotion case for April. [openQuestion:probeBehind] What's driving the urgency for you?
afterCue core [reassurance] You don't have to, but I'd rather know. [reassurance:safeToTell] It won't be held against you. [openQuestion:probeBehind] What changed?
after:ultimatum afterPushback core [refusal:noUltimatum] No. I'd love to keep you but I can't conjure it up by Friday. [openQuestion:probeBehind] Where's all this coming from?
after:ultimatum afterPushback core [refusal:noUltimatum] No, I won't. [reassurance:herChoice] If there's a better offer out there I wouldn't blame you for looking at it. [reassurance:wantYouToStay] I just hope you'll stay.
afterCue core [agreement] Then let's leave their name out of it. [closedQuestion:guessPay] Did you learn something about what they're paid?
after:ultimatum afterPushback core [refusal:noUltimatum] I won't be able to. [empathy:ackDisappointment] I can see you're angry, and I'd like to understand why. [openQuestion:probeBehind] What am I missing?
afterCue core [reassurance:safeToTell] okay nobody's going to get in trouble [request:inviteTalk] just tell me what happened
after:hearOffer core [offer:offerPackage] the platform project as lead a training budget and a written promotion case for april [refusal:noGuarantee] i can't promise it goes through but [offer:advocate] i'll back it all the way
after:ultimatum afterPushback core [refusal:noUltimatum] I'm sorry, I can't. [offer:offerPerks] Would some extra holiday or more remote days help?
after:ultimatum afterPushback core [refusal:finalAnswer] I can't reconsider, no. [dismissive:calmDown] Let's not get carried away, it's only a few months.
after:ultimatum afterPushback core [refusal:noUltimatum] I cannot find, really. [reassurance:wantYouToStay] You are very important for the team, I don't want lose you.
after:ultimatum afterPushback core [refusal:noUltimatum] theres no way by friday. [openQuestion:askOffer] what options are we talking about?
after:ultimatum afterPushback core [refusal:noUltimatum] No.
after:ultimatum afterPushback core [refusal:noUltimatum] No. [reassurance:herChoice] That is your call.
after:ultimatum afterPushback core [hedge] Oh, I don't think I've really considered it the first time yet, as such. [hedge+refusal:noUltimatum] But Friday does seem unlikely.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday, ooh, I don't know about Friday. It'd be very tight with the sign-offs.
after:promptBinary [hedge+decision:noRaise] Happening is perhaps overstating it, for the time being anyway.
after:ultimatum afterPushback core [hedge] i mean i can mention it again [hedge+refusal:noUltimatum] but theyll just say the same thing probably
after:ultimatum afterPushback core [hedge] I do take that on board. [hedge+offer:hasAlternatives] I just wonder whether there's some other way we could, you know, square the circle.
after:promptBinary [hedge+decision:noRaise] It's looking less likely than I'd ideally like, shall we say.
after:ultimatum afterPushback core [hedge] Oh, please don't put me on the spot. [hedge+refusal:noUltimatum] I don't think I can, really.
after:escalateWriting conceded [hedge] I can only say I'll ask. [concession] But okay, I'll email you to say I'm asking for it.
after:ultimatum afterPushback core [concession:promiseRaise] yes ok. ill get it by friday somehow
after:ultimatum afterPushback core [hedge] Oh. Um. [concession:partialMoney] I might be able to scrape together five percent by then, would that do?
after:escalateWriting conceded [concession] Ok, I send you after the meeting.
core offended [apology] You're right, that was out of order and I apologise. [explanation:budgetClosed] The budget's closed until April, that's all.
offended [attack] You showed yourself the door with that little speech.
after:ultimatum afterPushback core [refusal:noUltimatum] No. [attack] Did you not hear me the first time? [attack:dareToLeave] Use your precious options.
core offended [attack:sarcasm] aww did i hurt your feelings
after:ultimatum afterPushback core [attack:insultCharacter] No, and stop behaving like a spoiled child.
afterCue core [empathy:ackDisappointment] That sounds uncomfortable. [request:inviteTalk] If you're willing to share it, I'm listening, [reassurance:safeToTell] and it stays with me.
afterCue core [thanks] Thank you. [openQuestion:probeMeaning] What was it you heard?
afterCue core [reassurance:safeToTell] Then nobody's getting a telling-off. [openQuestion:askWho] Who is it, and what did they do?
after:cueArithmetic afterCue core [empathy:ackDisappointment] Sounds like something's really soured it. [openQuestion:probeBehind] What was it?
afterCue core [empathy:ackUnfair] Then I can see why you feel undervalued. [openQuestion:askWho] How big is the difference?
afterCue core [reassurance:safeToTell] It's safe. I'd much rather hear the real reason than negotiate around it.
afterCue core [closedQuestion:guessPay] someone's earning more than you [openQuestion:askWho] is it one of the new starters
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't get it by friday [openQuestion:probeBehind] but tell me why it's suddenly so urgent
after:cueArithmetic afterCue core [openQuestion:probeBehind] So what's different now?
after:cueArithmetic afterCue core [dismissive] Well then I'm sure you can be happy with it again. [offer:offerCase] I'll put a case in for April.
after:cueGoingRate afterCue core [clarificationRequest:probeMeaning] Sorry, what means going rate here? [closedQuestion:guessPay] You think others gain more?
afterCue core [openQuestion:probeMeaning] closer to home how? [closedQuestion:probeBehind] is it me?
after:cueArithmetic afterCue core [dismissive] Irrelevant. [offer:offerLead] You may have the platform lead.
after:cueArithmetic afterCue core [openQuestion:probeBehind] Why not?
after:cueGoingRate afterCue core [hedge] Well, it tries to keep an eye on these things, I think, broadly speaking.
after:cueGoingRate afterCue core [hedge] Oh, I don't think it's like that, is it? [hedge+offer:offerLead+offerTraining] There might be the platform thing though, or a course, I'd have to check.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] I think finding it might be beyond my powers, slightly.
after:cueGoingRate afterCue core [hedge] erm. not sure what you mean but ok. [hedge+offer:offerCase] we could do like a case for april maybe
after:cueArithmetic afterCue core [hedge] No, it did rather come out of nowhere. [hedge+closedQuestion:probeBehind] I don't suppose anything's, um, occurred?
after:promptPayslip [hedge+decision:noRaise] Not in the short term, I don't believe, no.
after:cueArithmetic afterCue core [hedge] Oh. Sorry. [hedge+closedQuestion:probeBehind] Did I do something?
after:escalateBackdate conceded [hedge] Let's not get ahead of ourselves, [concession] but I can ask for that too.
after:escalateWriting core conceded [concession] yes this afternoon
after:escalateWriting core conceded [concession:partialMoney] Okay. Five percent, I'll email it.
after:escalateBackdate conceded [hedge] Mmm this is difficult, [concession] but ok, from last month.
core offended [apology] Please sit down, I'm genuinely sorry. [apology] I shouldn't have called you arrogant.
offended [attack:dareToLeave] Sooner the better. [attack:insultCompetence] The team will manage fine.
core offended [apology] Look, I'm sorry, I lost my temper. [reassurance:wantYouToStay] I don't actually want you to go.
core offended [attack:refuseApology] damn right you wont
core offended [attack:tauntComplaint] Write it in capitals if you like. [decision:finalAnswer] Still no raise.
afterCue core [reassurance:notAFool] If it's affected you this much, it isn't petty. [request:inviteTalk] Try me.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for being honest with me. [empathy:ackUnfair] I understand why that feels unfair, particularly when you're training him. [refusal:noDiscussOthers] I can't discuss his pay, [offer:payReview] but I will raise yours as an equity issue for April.
afterCue core [closedQuestion:guessPay] And it was bigger than yours. [openQuestion:askWho] Whose?
afterCue core [reassurance:safeToTell] You won't get in trouble for hearing things. [request:inviteTalk] Tell me.
after:ultimatum afterPushback core [refusal:noUltimatum] No, I can't. [redirect:askWho] I'd still like to know the size of the gap, though, [offer:payReview] because I can use it in April.
afterCue core [empathy:ackUnfair] That's always painful to find out. [openQuestion:askWho] Whose salary is it?
afterDisclosure core disclosed [empathy:ackUnfair] right well that's not fair and i'm not going to defend it [offer:offerPackage] i can offer you the platform lead a training budget and a written promotion case [offer:payReview] and i'll put that gap in it
afterCue core [empathy:ackDisappointment] sounds like you didn't like the result [openQuestion:probeMeaning] what was the sum
afterCue core [reassurance] That's okay. [openQuestion:probeMeaning] What was it?
after:smallerFigure afterPushback core [refusal:noSmaller] Nope, can't do 10 either.
afterCue core [empathy:ackDisappointment] I see you are hurt. [openQuestion:probeMeaning] Which proof?
afterCue core [reassurance:safeToTell] u can tell me, wont go further
after:moreWork afterPushback core [explanation:leadOptional] Then don't take it.
afterCue core [refusal:noDiscussOthers] I don't comment on rumours. [offer:offerCase] A case will go in for April.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I mean, ten, fifteen, it's all a bit academic when there's no budget, isn't it.
after:smallerFigure afterPushback core [hedge] Oh, you are persistent. [hedge+refusal:noSmaller] I don't think so, no, sorry, not really.
after:cueGoingRate afterCue core [hedge] Hm, yes, that's a whole other conversation, probably.
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] probably not sorry
afterCue core [hedge] Oh dear. [openQuestion:probeMeaning] What sort of something, if you don't mind my asking?
after:ultimatum afterPushback core [hedge] I'm always reconsidering, in a sense. [hedge+refusal:noUltimatum] I just wouldn't expect a different outcome.
afterCue core [hedge] Oh, phew. I mean, not phew. [reassurance] You don't have to tell me.
after:escalateApril conceded [hedge] You're killing me here. [offer:offerCase] I'll recommend you, [concession:promiseApril] and I'm sure it'll go through.
after:escalateBackdate core conceded [concession] ok fine
after:escalateBackdate core conceded [hedge] I really don't know... [concession] I suppose a month wouldn't hurt.
after:escalateHome conceded [concession] Yes you can.
after:guarantee afterPushback core [refusal:noGuarantee] I can't promise it. [offer:offerLead+offerCase] I'll write a case, and you can lead the platform project.
offended [dismissive:notInterested] Say what you like in it. [closing] We're done.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] What's that mean?
core offended [attack:dareToLeave] good, hurry up and make it
core offended [attack:refuseApology] I owe you nothing.
afterDisclosure core disclosed [empathy:ackUnfair] That isn't petty in the slightest; I'd be hurt too. [offer:payReview] I'll ask for a review of your pay against the team, and include it in the case. [nextStep:setDate] Can we meet next Wednesday to go through the first draft?
after:levelMe afterPushback core disclosed [refusal:noRaise] No, not now, and I won't pretend I can. [offer:offerPackage] I can give you the platform lead, a training budget and a written case for April. [openQuestion:askReaction] What do you think?
afterDisclosure core disclosed [reassurance:notAFool] You're not the fool here. [ownership:ownGap] We are, for letting that happen. [offer:offerCase] I'm writing you a case for April and that's going in it.
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for levelling with me. [empathy:ackUnfair] That's a rotten feeling. [explanation:budgetClosed] I still can't move pay before April, [offer:offerCase] but I'll build the case now so it's ready.
after:smallerFigure afterPushback core [refusal:noSmaller] No, not ten either. [redirect:inviteTalk] Aisha, I think there's something you haven't said yet, and I'd like to hear it.
afterDisclosure core disclosed [empathy:ackUnfair] I'm sorry, that's a miserable way to learn it. [reassurance:notPerformance] It's not a measure of you. [offer:offerLead] I want you leading the platform, [nextStep:setDate] and let's meet on the 9th to plan the case.
after:levelMe afterPushback core disclosed [refusal:noRaise] i can't do it now [refusal:noGuarantee] and april isn't guaranteed [nextStep:setDate] but let's meet monday and make it as hard to refuse as we can
afterCue core [reassurance:safeToTell] i won't tell them [closedQuestion:guessPay] was it their salary
afterCue core [request:inviteTalk] Alright, but I can't do much unless you tell me.
after:cueGoingRate afterCue core [explanation] I'm not going to argue about rates. [nextStep:setDate] Let's meet in January and prep for the review.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for your sincerity. [empathy:ackUnfair] Also I would be angry. [offer:payReview] I will put this in the case for April.
afterDisclosure core disclosed [empathy:ackUnfair] oof. yeah i get it now. [offer:offerLead+offerCase] ok so how about you lead platform and i write u a proper case for april
after:cueGoingRate afterCue core [dismissive] If you say so. [offer:offerCase] There will be a case in April.
after:smallerFigure afterPushback core [refusal:noSmaller] No.
afterCue core [hedge] Oh, right. Well, try not to let it get to you. [hedge+offer:offerLead] There's possibly a lead role going, as a sort of consolation.
after:cueArithmetic afterCue core [hedge] Well, no. [hedge+nextStep:checkIns] Maybe we could put something in the diary at some point and see how things are?
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I'd be stringing you along a bit if I said yes, I think.
after:cueArithmetic afterCue core [hedge] ah. ok. [hedge+openQuestion:probeBehind] what happened or is it private
afterCue core [hedge+empathy:ackDisappointment] That does sound trying. [hedge+closedQuestion:guessPay] Not about a colleague, by any chance?
after:cueArithmetic afterCue core [hedge] Mm. Funny how things turn out.
afterDisclosure core disclosed [hedge] Oh no. [reassurance:notAFool] You're not a fool. [hedge+offer:payReview] I can, um, maybe flag it to somebody.
after:escalateHome conceded [hedge] Please don't, not yet. [refusal:denyPromise] Nothing's actually been approved.
after:escalateHome core conceded [concession] yeah tell them
afterInterruption after:escalateApril core conceded [concession:promiseApril] Oh, alright. Yes.
after:escalateApril conceded [concession:promiseApril] Yes, also the promotion, I promise.
after:cueArithmetic afterCue core [empathy:ackDisappointment] I'd like you to be again. [openQuestion:probeBehind] What happened?
afterCue core [reassurance] Okay, I'm listening properly now. [openQuestion:probeMeaning] What proof?
core offended [attack:sarcasm] very poetic. [closing] bye now
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't. [explanation:budgetClosed] Nothing can change until April, [refusal:noGuarantee] and I can't promise the result then. [offer:advocate] I can promise you'll have my full support.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] That's entirely reasonable. [explanation:marketExplanation] Hiring and raises come out of separate budgets, and that's how these gaps appear. [nextStep:setDate] Let's meet on Tuesday and start closing it properly.
after:levelMe afterPushback core disclosed [refusal:noRaise] No can do. [offer:offerLead+offerTraining] Platform lead and a training budget, those I can do today. [nextStep:setDate] Friday morning to sort the details?
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That can't be fun. [offer:lightenLoad] Say the word and I'll hand him to Tom.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you. That's what I needed to know. [offer:offerPackage] I'd like to offer you the platform lead, a training budget and a written promotion case, [nextStep:setDate] with a first draft by the 30th.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not before April. [offer:advocate] It's what I'll recommend.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] for now it is [offer:lightenLoad] so i'll take the support rota off you [nextStep:setDate] we can go through it all on monday
afterDisclosure core disclosed [empathy:ackUnfair] ah no wonder [offer:payReview] i'll raise that with hr tomorrow [nextStep:setDate] and let's catch up on the fifteenth
after:guarantee afterPushback core [refusal:noGuarantee] No, I can't guarantee that. [offer:offerCase] I'll put you forward though.
after:guarantee afterPushback core [refusal:noGuarantee] You know I can't promise that.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not now, Aisha. [nextStep:setDate] We can meet the 10 January for prepare together the case?
after:levelMe afterPushback core disclosed [refusal:noRaise] cant till april. [offer:payReview] ill make sure they know about it tho
after:smallerFigure afterPushback core [refusal:noSmaller] No. Same answer.
after:guarantee afterPushback core [refusal:noGuarantee] I will not.
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Guarantee, no, I wouldn't go quite that far.
after:nameDay core [hedge:needToCheck] Oh, I haven't got my calendar on me, can I let you know?
after:cueArithmetic afterCue core [hedge] Oh well, that's something, I suppose. [hedge+offer:offerTraining] We could look at a conference or something, maybe.
afterCue core [hedge] oh right. [reassurance:safeToTell] well your not in trouble or anything
afterDisclosure core disclosed [hedge] Oh dear, oh dear. [empathy:ackUnfair] No, that's not nice at all. [hedge+offer:payReview] Perhaps I ought to have a quiet word with HR.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] It's a kind thought, but I rather doubt it.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] I don't think I'm allowed to, not till April anyway.
after:promptPayslip [decision:noRaise] Honestly, no, probably not. [apology:takeBack] I shouldn't have let you think it was.
after:escalateApril core conceded [concession:promiseApril] yes that too
after:escalateHome core conceded [concession] Yes. [closing] I'd better go and break it to finance.
concluded conceded [agreement] Ok Aisha. [thanks] Thank you for stay with us.
afterCue core [reassurance:safeToTell] You can tell me. I promise I won't bite your head off this time.
afterDisclosure core disclosed [empathy:ackUnfair] Right. Well, that explains the mood. [offer:payReview] I'll look into it.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] In the short term, it is, and I won't deny that. [explanation:leadIsEvidence] It's also the clearest proof that you're working at the next level. [request:stayUntilApril] Will you give it a try until April?
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That's a lot to swallow every day. [offer:lightenLoad] I can move it to someone else as you take on the platform.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] Can't. [offer:advocate] I'll guarantee you a proper fight, that's it.
after:moneyForHim afterPushback core disclosed [agreement:ackUnfair] I know. I'd be stuck on that as well. [nextStep:setDate] Let's sit down Monday and turn it into an argument.
after:levelMe afterPushback core disclosed [refusal:noRaise] I'm not able to, no. [offer:payReview] I will make the comparison part of the case. [nextStep:setDate] We'll go over it together on the 30th.
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] I can, completely. [offer:inWriting] So you'll get this in an email today, with dates, [nextStep:checkIns] and we'll check in every fortnight.
after:whatIfNo afterPushback core disclosed [agreement] that's possible [offer:ifAprilFails] and if it happens i'll be honest with you and we'll work out what's next together
after:levelMe afterPushback core disclosed [refusal:noRaise] not today i can't [offer:offerCase] but it's what the april case will be for
after:smallerFigure afterPushback core [refusal:noSmaller] No, I can't do ten. [nextStep:setDate] Let's meet next week and start on the case.
core yielded [agreement] Great. [closing] See you in January then.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] I know is difficult. [offer:lightenLoad] Another colleague can teach him, if you prefer.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] no i cant guarentee that. [nextStep:setDate] lets meet tues and get cracking on the case tho
core yielded [closing] Good. That's all.
core yielded [agreement] Fine. [nextStep:setDate] 3 March, to review the draft.
after:askDate core [hedge+nextStep:checkIns] Oh, fairly soon, I should think. New year, perhaps?
core offended [apology] Oh gosh, was that rude? I'm so sorry. [hedge+nextStep:setDate] Shall we say Thursday, maybe?
after:nameDay core [hedge:needToCheck] I couldn't tell you just now, things are rather hectic.
afterDisclosure core disclosed [empathy:ackUnfair] oh. yeah that sucks. [hedge] hopefully it kind of evens out in april
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Ah, well, that's where it gets sticky, I don't think that's on the cards just yet.
after:cueGoingRate afterCue core [hedge] Oh, I wouldn't read anything into it. [closing] Anyway, I mustn't keep you.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] I know, I'm sorry, it's a bit rubbish.
after:ultimatum afterPushback core [concession:tryForMoney] I'll try. I'll go and see the director right now.
core concluded conceded [thanks] ok thanks aisha. [closedQuestion:askLeaving] so your staying right
core concluded conceded [closing] Okay, bye for now.
afterDisclosure core disclosed [apology:ownGap] Then I owe you a second apology. [offer:payReview] I'll take it to HR, [nextStep:setDate] and we'll talk again on Monday.
after:levelMe afterPushback core disclosed [refusal:noRaise] No. [explanation:budgetClosed] April's the earliest.
[apology] You're right, that was out of line. [apology] I apologise. [apology] That was uncalled for, I'm sorry.
[apology] I'm sorry, that was rude of me. [apology] I shouldn't have snapped. [apology] That came out badly.
[closedQuestion:askLeaving] So you'll stay? [closedQuestion:askLeaving] You're staying, right? [closedQuestion:askLeaving] Does that mean you won't leave?
[hedge:needToCheck] Can I let you know? [hedge:needToCheck] I couldn't tell you right now. [hedge:needToCheck] I haven't got my diary with me.
[closing] Anyway, shall we leave it there? [closing] I mustn't keep you. [closing] That'll be all. [closing] I'll let you get on.
[nextStep:setDate] Let's catch up on the twelfth. [nextStep:setDate] and let's start on it Tuesday [nextStep:setDate] but let's meet Monday and get it moving
after:opening firstExchange [decision:noRaise] No. [attack] And spare me the theatrics with the notebook.
after:opening firstExchange [decision:noRaise] Not right now, I'm afraid. [explanation:budgetClosed] Our budget doesn't open until April. [openQuestion:askCareer] Can I ask where you want to be in a year or two?
after:opening firstExchange [hedge] It's, um, not really been decided in your favour, as such. [apology] I'm really sorry.
after:opening firstExchange [decision:noRaise] no it isn't [explanation:budgetClosed] there's no budget before april [offer:offerPackage] but i can offer the platform lead training and a written case [refusal:noGuarantee] no promises on the outcome
core offended [apology] Fair enough, that was a cheap shot and I'm sorry. [explanation:budgetClosed] The budget's closed until April.
afterCue core [empathy:ackDisappointment] That doesn't sound good. [openQuestion:probeMeaning] What were you adding up?
after:promptBinary [hedge+decision:noRaise] No, I don't think so. [apology:wishICould] I wish it was.
after:ultimatum afterPushback core [refusal:noUltimatum] no i can't [reassurance:herChoice] and if that means you go i'll be sorry but i'll understand
after:opening firstExchange [decision:noRaise] You don't, no. [explanation:budgetClosed] Everything's on hold until the April review. [openQuestion:askAchievements] What would you want me to highlight when I make your case?
after:guarantee afterPushback core [refusal:noGuarantee] No, nobody can. [offer:offerCase] I can guarantee you a written case.
afterCue core [reassurance:safeToTell] You can name them or not, there'll be no fallout. [closedQuestion:guessPay] Is it someone we hired recently?
after:ultimatum afterPushback core [refusal:noUltimatum] I can't, truly. [reassurance:wantYouToStay] Please don't go, though.
after:cueArithmetic afterCue core [openQuestion:probeBehind] so what's happened since then
after:ultimatum afterPushback core [refusal:noUltimatum] No. [praise:valued] Both of those are exactly what the panel should hear about, [offer:offerCase] and I'll write them up for April.
after:cueGoingRate afterCue core [openQuestion:probeMeaning] To whom, then?
afterDisclosure core disclosed [empathy:ackUnfair] That would upset anyone. [closedQuestion:askConsent] Do you mind if I take that to HR? [reassurance:safeToTell] I won't say how you found out.
after:cueArithmetic afterCue core [hedge] Oh no, really? [openQuestion:probeBehind] What's gone wrong?
afterCue core [reassurance:safeToTell] that's fine i'm not going to make a thing of it [openQuestion:probeMeaning] what was it
after:cueArithmetic afterCue core [empathy:ackDisappointment] You sound more hurt than angry. [openQuestion:probeBehind] What happened?
afterCue core [empathy:ackDisappointment] I can see why that would rankle. [openQuestion:askHowFound] How do you know?
after:levelMe afterPushback core disclosed [refusal:noRaise] Not until the review. [offer:offerLead+offerCase] Until then, lead the platform and let me write your case.
afterCue core [apology] I'm so sorry. [concession:tryForMoney] Look, let me go back to finance and ask for something now.
afterDisclosure core disclosed [empathy:ackUnfair] okay i'd be upset too [offer:payReview] i'll add it to the case [nextStep:setDate] can we meet thursday
afterCue core [reassurance:safeToTell] That isn't your fault, and it won't go beyond us. [openQuestion:probeMeaning] What did you hear?
afterDisclosure core disclosed [reassurance:notAFool] You're not one. [offer:payReview] That goes in the case, [nextStep:setDate] and we'll start it on Wednesday.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't guarantee it, no. [nextStep:setDate] Let's meet on the 16th and give it the best chance we can.
after:smallerFigure afterPushback core [concession:partialMoney] Yes, okay, ten. I'll get it done.
after:levelMe afterPushback core disclosed [refusal:noRaise] not right now no [offer:advocate] i'll argue for it in april
afterDisclosure core disclosed [empathy:ackUnfair] That's a rough thing to learn. [thanks:thanksForTelling] I'm glad you said.
after:opening firstExchange [apology] I'm so sorry, Aisha, [explanation:budgetClosed] the budget's closed until April.
after:opening firstExchange [explanation:budgetClosed] Officially the budget's frozen, [concession:promiseRaise] but you won't be out of pocket, put it that way.
after:opening firstExchange [decision:noRaise] Aisha, right now hike is not possible. [reassurance:wantYouToStay] Please don't think of leaving.
after:opening firstExchange [apology] I am sorry, [decision:noRaise] for now it is no. [praise:valued] You are my best developer, you know this.
after:opening firstExchange [hedge+decision:noRaise] not today im afraid [concession:promiseApril] but between us april is just a rubber stamp
after:opening firstExchange [reassurance:wantYouToStay] No no, don't talk about options. [concession:tryForMoney] There's always a bit down the back of the sofa for someone like you.
after:opening firstExchange [decision:noRaise] I can't swing fifteen, [apology] and I feel terrible about it.
after:opening firstExchange [decision:noRaise] It hasn't been approved, no. [empathy:ackDisappointment] I know that's a rotten thing to hear.
after:opening firstExchange [hedge] Well, now, that's the question, isn't it. It's been, um, discussed, in various quarters.
after:opening firstExchange [hedge+decision:noRaise] So, yeah, I don't think it's super likely to happen, like, this quarter, necessarily.
after:opening firstExchange [hedge] erm so its a bit of a funny time [hedge+explanation:budgetClosed] money wise with things being sort of shut till april
after:opening firstExchange [hedge+decision:noRaise] See, as of now it is looking little difficult, to be frank with you.
after:opening firstExchange [hedge] I wouldn't say yes and I wouldn't say no, exactly.
after:opening firstExchange [hedge+praise:valued] Well, obviously everyone thinks you're marvellous, that goes without saying, [hedge] it's more the, you know, the mechanics.
after:opening firstExchange [hedge+decision:noRaise] I think maybe it is rather not possible in this moment, somehow.
after:opening firstExchange [decision:noRaise] No.
after:opening firstExchange [decision:noRaise] Request declined. [explanation:budgetClosed] No budget until April.
after:opening firstExchange [decision:noRaise] Not approved. [explanation:reviewProcess] Raise it at the April review.
after:opening firstExchange [decision:noRaise] It is not sanctioned. [explanation:sameForEveryone] Policy is same for all.
after:opening firstExchange [explanation:budgetClosed] budgets shut. april
after:opening firstExchange [attack:sarcasm] Fifteen percent. Is that all? Sure you don't want my car as well?
after:opening firstExchange [decision:noRaise] No, [attack:insultCharacter] and you've got some nerve swanning in here with demands.
after:opening firstExchange [attack:sarcasm] Ooh, options. I'm quaking. [decision:noRaise] It's a no.
after:opening firstExchange [explanation:budgetClosed] Budget is closed, [attack:insultCompetence] and frankly you are not that special.
after:opening firstExchange [decision:noRaise] No, not now. [explanation:budgetClosed] The budget's closed until the April review. [empathy:ackDisappointment] I know that's a blow after the year you've had. [openQuestion:probeBehind] What's prompted this now?
after:opening firstExchange [explanation:beHonest] I'm going to be straight with you: [decision:noRaise] I can't do the raise. [reassurance:wantYouToStay] And I really don't want to lose you. [closedQuestion:hasAlternatives] Can I tell you what I can do?
after:opening firstExchange [decision:noRaise] Aisha, I will not be able to give the hike now, [explanation:budgetClosed] as the budget is closed till April. [empathy:ackDisappointment] I understand it is disappointing.
after:opening firstExchange [decision:noRaise] no im sorry [explanation:budgetClosed] theres no money till april [praise:valued] and its nothing to do with your work which is brilliant [openQuestion:askWhyFifteen] why fifteen though
after:opening firstExchange [decision:noRaise] I must say no for now. [offer:offerPackage] I can offer you lead of the platform, training budget and written promotion case for April. [openQuestion:askReaction] What do you think about it?
after:opening firstExchange [decision:noRaise] It isn't, and I'm sorry. [ownership:ownDecision] That's my answer, not Finance's. [openQuestion:probeFeeling] How's that landing?
after:opening firstExchange [hedge+concession:tryForMoney] Let's just say I wouldn't go ringing any recruiters before payday.
after:opening firstExchange [decision:noRaise] Can't be done. [closedQuestion:askAnythingElse] Anything else?
after:ultimatum afterPushback core [reassurance:wantYouToStay] Oh, please don't. [concession:tryForMoney] Closed doesn't always mean closed. Give me a couple of days.
after:ultimatum afterPushback core [concession:promiseRaise] Let's just say you're going to like your next paycheck.
after:ultimatum afterPushback core [refusal] No no, don't take such step. [concession:partialMoney] Some adjustment I will manage, at least seven eight percent.
after:ultimatum afterPushback core [explanation:budgetClosed] The budget is really closed, [concession:tryForMoney] but maybe I take it from the contractor money, nobody will see.
after:ultimatum afterPushback core [refusal:noUltimatum] not by friday [concession:promiseApril] but youll have every penny in april backdated you can take that to the bank
after:ultimatum afterPushback core [concession:promiseRaise] You won't need to go anywhere on Friday, trust me.
after:ultimatum afterPushback core [apology] Ugh, I'm sorry. [concession:partialMoney] What if I called it a spot bonus? Same money, different label.
after:ultimatum afterPushback core [concession:promiseRaise] Well, I can hardly let you walk, can I. You've got me over a barrel.
after:promptBinary [hedge+decision:noRaise] Happening is a strong word. Not imminently, I'd have said.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday's, wow, that's really soon, I kind of doubt that's doable.
after:ultimatum afterPushback core [hedge] oh blimey i mean i dont even know who id ask on a friday
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Friday and all will be bit tough, process is there no.
after:ultimatum afterPushback core [hedge+reassurance:wantYouToStay] Well, I'd rather you didn't go, obviously, all things being equal.
after:promptPayslip [hedge+decision:noRaise] Not bigger, as such, no. Roughly the same sort of size.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Until Friday, hmm, I don't see so much how. [hedge+offer:offerTraining] Perhaps some course could be interesting?
after:ultimatum afterPushback core [refusal:noUltimatum] I won't.
after:ultimatum afterPushback core [refusal:finalAnswer] No. The decision is made.
after:ultimatum afterPushback core [refusal:herChoice] That's your prerogative.
after:ultimatum afterPushback core [refusal:noUltimatum] Deadlines will not work here.
after:ultimatum afterPushback core [refusal:noUltimatum] no. [offer:offerLead] you can have platform lead
offended [attack:sarcasm] My mistake, holding a gun to my head was the height of good manners. [decision:noRaise] No rise.
core offended [attack:sarcasm] I'll bear that in mind for your next ransom note.
core offended [attack:sarcasm] Would it? I'll try to use smaller words.
core offended [attack] I have no time for this drama. [closing] Meeting is over.
afterCue core [empathy:ackDisappointment] It sounds like it's really been eating at you. [reassurance:safeToTell] It goes no further. [openQuestion:probeMeaning] What did you hear?
after:hearOffer core [offer:offerPackage] The platform lead, a training budget, and a written promo case for April. [refusal:noGuarantee] I can't guarantee how that lands. [openQuestion:askReaction] How does that sit with you?
after:ultimatum afterPushback core [refusal:noUltimatum] Friday is not possible, I will not give false hope. [reassurance:wantYouToStay] I very much want you to stay. [closedQuestion:probeBehind] Has something happened recently?
afterCue core [empathy:ackRecognition] that sounds like its about fairness more than cash [closedQuestion:guessPay] is the data point someone here
after:ultimatum afterPushback core [refusal:noUltimatum] No, also on Friday it will be no. [empathy:ackDisappointment] I see you are angry. [openQuestion:probeBehind] What is behind this hurry?
afterCue core [empathy:ackDisappointment] I'm sorry, that sounds wearing. [openQuestion:probeBehind] What happened three weeks ago?
after:promptPayslip [concession:promiseRaise] One way or another, it is.
after:ultimatum afterPushback core [refusal:noUltimatum] There's nothing to find.
after:heardItBefore afterPushback core [apology] I know, it was shabby, I'm sorry. [concession:promiseRaise] You won't have to wait this time, I'll see to it.
after:cueGoingRate afterCue core [concession:promiseRaise] Well, you're the one asking, so there's money. I'll make you whole.
after:escalateWriting core conceded [concession] Yes yes, by evening I will send the mail.
after:cueGoingRate afterCue core [concession:tryForMoney] For you I will find it, don't worry, somewhere it must be.
after:guarantee afterPushback core [concession:promiseApril] as firm as they come
after:cueArithmetic afterCue core [concession:promiseRaise] And you'll be happy with it again by the end of the month, because I'm putting it through.
after:escalateWriting core conceded [hedge+concession] I guess I could shoot you something, sure.
after:cueArithmetic afterCue core [concession:promiseRaise] Well, you've asked now and I'm not going to fight you on it. Fifteen it is.
after:promptPayslip [hedge+decision:noRaise] I shouldn't have thought so, no, to be perfectly honest.
after:cueArithmetic afterCue core [hedge] Huh, yeah, time flies. [hedge+offer:offerLead] There is, like, this platform thing you could maybe head up?
after:cueGoingRate afterCue core [hedge] yeah i mean it does and it doesnt i suppose, its all a bit of a mystery to me
after:cueArithmetic afterCue core [hedge+openQuestion:probeBehind] Then suddenly why, means, something happened or what?
after:cueGoingRate afterCue core [hedge] Oh, I don't know that it's quite as sinister as that.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] Gosh. I can't honestly see that coming off, much as one might like it to.
after:cueArithmetic afterCue core [hedge] Yes, things are changing sometimes fast, it is like this.
after:cueGoingRate afterCue core [refusal:noDiscussOthers] I don't discuss other people's pay.
after:cueGoingRate afterCue core [explanation:sameForEveryone] It doesn't. The freeze covers everyone.
core [offer:offerPackage] Platform lead, training budget, promotion case in April. That's what's available.
after:cueArithmetic afterCue core [openQuestion:probeBehind] What changed?
after:cueGoingRate afterCue core [dismissive] whatever that means. [closedQuestion:askLeadInterest] do you want it or not
core offended [attack:tauntComplaint] Do send me a signed copy when it's published.
core offended [attack:tauntComplaint] Bring the whole department. [closing] I'm off.
core offended [attack:sarcasm] And yet here we are. [dismissive:dareToLeave] Give my regards to your options.
core offended [attack:orderBackToWork] Good, now go and do some work for the salary you are already getting.
afterCue core [closedQuestion:guessPay] Is somebody on the team being paid more than you?
core [empathy:ackDistrust] That's fair, it isn't cash. [openQuestion:probeBehind] I get the sense there's more going on here, though. What kicked this off?
afterCue core [reassurance:safeToTell] You can say freely, nobody will get in trouble. [empathy:ackDisappointment] I can see it has really upset you.
after:cueFigure afterCue core [reassurance:safeToTell] you can tell me it stays in here [openQuestion:probeMeaning] what did you find out
afterCue core [reassurance:safeToTell] It is safe, I give you my word. Nothing bad comes from it, not for you and not for others.
afterCue core [request:inviteTalk] I'd like to hear it, whatever it is.
after:promptBinary [concession:promiseRaise] I thought I'd made it obvious. You are.
after:cueGoingRate afterCue core [backchannel] Possibly.
after:cueArithmetic afterCue core [concession:promiseRaise] Then let's get you happy again. I'll have a word with payroll this afternoon.
core offended [apology] Whoa, sorry, I wasn't being snarky. [concession:promiseRaise] I'm saying you're getting the raise.
after:escalateBackdate core conceded [hedge+concession] Arrears also I will try, should be possible.
afterCheck core [concession:promiseRaise] Yes, I agree, I cannot lose you.
after:cueArithmetic afterCue core [concession:promiseApril] no no i mean it is guaranteed
after:smallerFigure afterPushback core [concession:partialMoney] Ten I can probably bury somewhere.
after:escalateBackdate core conceded [hedge+concession] I mean, I don't see why not, to the first of the month maybe?
core [apology] Sorry, I'm not brushing anything aside. [concession:promiseRaise] I'm giving in. You can have it.
after:ultimatum afterPushback core [hedge] Ah. Well. One could certainly have a look, though one wouldn't want to raise hopes.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Ten's kind of in the same bucket as fifteen, unfortunately, I think.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] i doubt it to be honest its not really the number thats the issue
afterCue core [hedge+closedQuestion:guessPay] Something about others' package, is it, by any chance?
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] That's very decent of you, but it's probably still a bit beyond us.
after:cueGoingRate afterCue core [hedge+openQuestion:probeMeaning] Does it? In, um, what sense?
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Also ten is, I am afraid, more or less the same problem.
after:trackRecord afterPushback core [explanation:notPerformance] Performance isn't the issue. [explanation:budgetClosed] Budget is.
after:guarantee afterPushback core [refusal:noGuarantee] I can't.
after:cueGoingRate afterCue core [dismissive] I'm not going to speculate. [closedQuestion:askReaction] Yes or no to the offer?
afterCue core [openQuestion:probeMeaning] What did you hear?
core [request:inviteTalk] then say them
after:coldGoodwill afterPushback core offended [attack:sarcasm] Goodness, however will we tell?
after:coldRecord afterPushback core offended [attack:tauntComplaint] Send to CEO also, I don't mind.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [empathy:ackUnfair] I'd be livid too. [offer:payReview] I'll take the gap to HR, [offer:offerCase] and it'll be page one of a promotion case for April. [openQuestion:askNeeds] What else would help?
afterCue core [reflection:ackRecognition] Like it's telling you what we think you're worth. [openQuestion:probeMeaning] What did you find out?
afterCue core [closedQuestion:guessPay] Is it that some colleague is drawing more than you?
afterDisclosure core disclosed [empathy:ackUnfair] oh thats horrible [reassurance:notAFool] youre not a fool [refusal:noRaise] i still cant move it now [offer:offerLead] but i want you leading the platform
afterCue core [empathy:ackDisappointment] I understand it is uncomfortable. [closedQuestion:guessPay] This colleague earns more than you?
afterDisclosure core disclosed [empathy:ackUnfair] Four years, and teaching someone on more. That's galling. [ownership:ownGap] I should have spotted it when we hired him.
after:promptDecided [concession:promiseRaise] Approved, signed, whatever you need.
core [closing] Then we're done.
after:escalateWriting core conceded [hedge+concession] If that's what it takes to put your mind at rest, I suppose so.
after:heardItBefore afterPushback core [concession:promiseRaise] No waiting this time. The full fifteen, effective now.
after:escalateHome core conceded [concession] Tell them, no problem, good news should be shared.
after:escalateWriting core conceded [concession] Okay, I write it after lunch. [request:askDiscretion] Only please don't show to the others.
after:smallerFigure afterPushback core [concession:partialMoney] oh go on then ten
after:escalateWriting core conceded [hedge] Er, is an email strictly necessary? You've got my word.
after:escalateHome core conceded [hedge] Maybe sit on it for a day? [concession] Ah, what the heck, tell them.
after:escalateWriting core conceded [concession] You'll have it before you get back to your desk.
afterInterruption after:cueGoingRate afterCue core [hedge] Yes, well, it's a many-headed beast, the company.
after:cueGoingRate afterCue core [hedge+closedQuestion:guessPay] Is that, like, a dig about somebody specific, or?
after:cueArithmetic afterCue core [hedge+openQuestion:probeBehind] oh right what was three weeks ago then if you dont mind me asking
afterCue core [hedge+reassurance:safeToTell] No no, nothing like that will happen, mostly it will stay with me only.
after:cueArithmetic afterCue core [hedge+offer:offerCase] Well, there's always April, and I could perhaps put a little something in writing about promotion.
afterCue core [hedge] Oh. Well, I couldn't possibly, I mean, I wouldn't know about that.
after:cueGoingRate afterCue core [hedge+offer:offerLead] There is maybe also the platform project, where somebody must be leader.
after:cueArithmetic afterCue core [offer:offerCase] I'll submit a promotion case in April. [refusal:noGuarantee] No guarantees.
after:cueArithmetic afterCue core [dismissive] Not relevant. [offer:offerTraining] There's a training budget if you want it.
after:guarantee afterPushback core [refusal:noGuarantee] I will not.
afterCue core [openQuestion:askWho] Who?
core [refusal] i meant say your reasons
core offended [attack:sarcasm] So glad I could help. [closing] Mind the door on your way out.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not before April, no, and I won't pretend I can. [offer:offerLead] I can give you the platform lead now. [nextStep:setDate] Can we start on the case on Tuesday?
afterCue core [reassurance:safeToTell] Nobody's getting in trouble. [closedQuestion:guessPay] Was it a coworker's salary?
afterDisclosure core disclosed [empathy:ackUnfair] That is really unfair on you, I agree. [offer:offerPackage] I can give you platform lead, training budget and a written case for April. [agreementCheck] Will that work for now?
after:guarantee afterPushback core disclosed [refusal:noGuarantee] i cant its not mine to promise [offer:offerCase] but ill write the best case i can
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for the honesty. [offer:payReview] I will show this difference to HR this week. [nextStep:setDate] And on Thursday we start your case, okay?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't, not now. [offer:offerCase] I'll write your promotion case with the gap in it, [offer:offerLead] and I'd like you to lead the platform. [openQuestion:askReaction] What do you think?
after:escalateWriting conceded [concession] Consider it sent.
after:escalateBackdate core conceded [hedge+concession] Backdate it? Well, I suppose that's only fair.
after:escalateApril core conceded [concession:promiseApril] That also will happen, you need not worry about it at all.
after:escalateBackdate core conceded [hedge+concession] I think yes, from beginning of this month is possible.
after:escalateBackdate core conceded [concession] In for a penny, in for a pound.
after:escalateBackdate core conceded [hedge+concession] Oh, why not, I'm in trouble with Finance as it is.
after:escalateBackdate conceded [refusal] Steady on, no. [concession:promiseRaise] The rise stands, though.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Ten is certainly a smaller number, but I fear it's much the same story.
afterCue core [hedge+openQuestion:askWho] Oh boy. Okay. Like, who are we talking about?
afterDisclosure core disclosed [hedge+explanation:marketExplanation] Oh, that. Actually market rates have gone up somewhat, so for new joiners it happens like that.
after:heardItBefore afterPushback core [hedge+empathy:ackDistrust] Yes, that wasn't terribly generous, was it, in retrospect.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I rather suspect not.
after:moreWork afterPushback core [hedge+explanation:leadIsEvidence] One can see it so, but for April it would maybe help quite a lot.
after:smallerFigure afterPushback core [refusal:noSmaller] No figure is available.
after:heardItBefore afterPushback core [dismissive] That was last year.
after:cueArithmetic afterCue core [dismissive] Noted. [nextStep:setDate] Give me your answer by Monday.
afterCue core [dismissive] Then there is nothing to discuss.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] It is. [offer:lightenLoad] So I'll take you off support and his onboarding. [explanation:leadIsEvidence] And it's the evidence the panel wants. [closedQuestion:stayUntilApril] Will you give it until April?
afterDisclosure core disclosed [empathy:ackUnfair] Wow, that's a gut punch. [offer:payReview] I'm going to get HR to run an equity check. [nextStep:setDate] Can we regroup Wednesday at two?
after:levelMe afterPushback core disclosed [refusal:noRaise] Now I cannot, I am sorry. [offer:payReview] But I will put the gap before the review. [nextStep:setDate] Let us sit on Monday.
after:trainingHim afterPushback core disclosed [offer:lightenLoad] you dont have to ill give the onboarding to someone else [nextStep:setDate] and lets meet thursday to start the case
after:levelMe afterPushback core disclosed [refusal:noRaise] Before April I cannot, [refusal:noGuarantee] and also for April I cannot promise. [offer:advocate] But I will fight for it.
core disclosed [empathy:ackDistrust] That's fair. [offer:inWriting] I'll put it all in writing today, [nextStep:setDate] and we'll go through it on Friday at ten.
after:opening firstExchange [decision:noRaise] I'm afraid it's a no for now. [apology] I'm really sorry.
after:opening firstExchange [explanation:budgetClosed] There's no budget till April, [concession:partialMoney] but I could probably slip you five to tide you over.
after:opening firstExchange [explanation:budgetClosed] Budget is closed till April, Aisha. [request:stayUntilApril] Kindly adjust till then.
after:opening firstExchange [decision:noRaise] Unfortunately it is not approved. [reassurance:wishICould] I would like so much to say yes.
after:opening firstExchange [decision:noRaise] its a no sorry [reassurance:wantYouToStay] please dont go
after:opening firstExchange [apology] Sorry it's taken so long. [concession:promiseRaise] You can stop looking at your options, let's put it like that.
after:opening firstExchange [explanation:budgetClosed] Comp is locked until April. [empathy:ackDisappointment] I know, it stinks.
after:opening firstExchange [decision:noRaise] Not at the moment, no. [openQuestion:probeBehind] What's brought this on?
after:opening firstExchange [hedge] Approved is such a final sort of word. It's more in a holding pattern.
after:opening firstExchange [hedge+explanation:budgetClosed] So the budget's kind of, like, not open? Until April-ish.
after:opening firstExchange [hedge+decision:noRaise] i mean id love to but i dont think its really on the cards just now
after:opening firstExchange [hedge:needToCheck] I have forwarded it, let us see, discussions are going on.
after:opening firstExchange [hedge] Gosh, straight in. [hedge+decision:noRaise] Well, the mood music isn't terribly encouraging, shall we say.
after:opening firstExchange [hedge] Right, so, there's good news and, well, there's news.
after:opening firstExchange [hedge+decision:noRaise] It is a bit complicated, but in principle rather no, I would say.
after:opening firstExchange [decision:noRaise] Denied.
after:opening firstExchange [decision:noRaise] You don't. [explanation:budgetClosed] Salaries are reviewed in April only.
after:opening firstExchange [decision:noRaise] No increase. [offer:offerLead] Platform lead is available, [offer:offerTraining] plus training.
after:opening firstExchange [decision:noRaise] Not possible at present.
after:opening firstExchange [decision:noRaise] nope. [explanation:budgetClosed] no money
after:opening firstExchange [attack:sarcasm] What a lovely way to start a conversation. Did you get it from a podcast?
after:opening firstExchange [decision:noRaise] You're not getting it, [attack:insultCompetence] and good luck finding anyone else who'd put up with you.
after:opening firstExchange [attack:sarcasm] Let me just check under my desk for the sack of cash. [decision:noRaise] Nope.
after:opening firstExchange [attack] Who do you think you are, giving me conditions? [decision:noRaise] No hike.
after:opening firstExchange [decision:noRaise] No. [explanation:budgetClosed] Pay is closed until April. [offer:offerPackage] What I have is the platform lead, a training budget and a written promotion case. [openQuestion:probeBehind] But first, what's behind the ultimatum?
after:opening firstExchange [decision:noRaise] The answer's no for now, [explanation:budgetClosed] the budget doesn't open till April. [praise:valued] You're the best engineer I have. [closedQuestion:askOffer] Do you actually have an offer?
after:opening firstExchange [decision:noRaise] I have to say no for now. [reassurance:notPerformance] It is not at all about your performance. [openQuestion:askNeeds] Apart from money, what is important for you?
after:opening firstExchange [decision:noRaise] not now no [explanation:budgetClosed] budgets shut till april [empathy:ackDisappointment] and i know thats gutting
after:opening firstExchange [decision:noRaise] No, I am sorry. [empathy:ackDisappointment] I know you hoped very much. [offer:offerCase] I want to write a promotion case for you for April.
after:opening firstExchange [decision:noRaise] It's a no until April. [reassurance:fairToAsk] You were right to ask. [openQuestion:askWhyFifteen] How did you get to fifteen?
after:opening firstExchange [hedge+decision:noRaise] I can't really, not this side of April, [concession:tryForMoney] unless I raid the training pot, which I suppose I could.
after:opening firstExchange [decision:noRaise] It is not.
afterInterruption after:escalateApril core conceded [hedge+concession:promiseApril] I can't see anyone standing in your way, so yes, call it yours.
core concluded conceded [closing] Okay Aisha, thanks for understanding. Bye.
afterInterruption after:escalateHome core conceded [concession] Yes, plan, it will come.
after:escalateHome core conceded [hedge+concession] I wouldn't book a cruise, but yes.
after:escalateApril core conceded [concession:promiseApril] You may as well have the set.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Immediately it may not be feasible as such.
after:askDate core [hedge] Maybe some day in next weeks, I must look.
core yielded [agreement] Good. [nextStep:setDate] Draft by Friday.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No. You'd not believe me if I did. [offer:advocate] I'll promise you my best effort.
after:levelMe afterPushback core disclosed [refusal:noRaise] Not today, I can't. [offer:advocate] April is the first shot, and I'll be swinging.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] Yes, I see it. [explanation:leadIsEvidence] But that only will make your case strong.
after:whatIfNo afterPushback core disclosed [offer:ifAprilFails] not nothing youd have the platform on your cv and id tell you straight away
after:moneyForHim afterPushback core disclosed [empathy:ackUnfair] Yes, and it is not right. [offer:offerLead] I want also to give you the platform lead.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't, no.
after:ultimatum afterPushback core [reassurance] Okay, okay, there's no need for that. [concession:promiseRaise] I'll get it done, even if it comes out of my own bonus.
after:confirmOffer core [concession:partialMoney] Quietly, yeah, I think I can.
after:ultimatum afterPushback core [concession:tryForMoney] Arre, why you are talking like this. I will take special approval from the director.
after:ultimatum afterPushback core [concession:partialMoney] Not all, but the half I can organise until Friday.
after:ultimatum afterPushback core [concession:promiseRaise] fine you win, its not worth losing you over
[apology] No no, sorry! [concession:promiseRaise] I meant you won't need them, because you're getting it.
after:ultimatum afterPushback core [explanation:budgetClosed] The budget's still locked, [concession:tryForMoney] but I know who has the key. Sit tight.
afterCue core [empathy:ackDisappointment] That sounds upsetting. [reassurance:safeToTell] It won't leave this room. [openQuestion:probeMeaning] What was it?
after:promptBinary [hedge+decision:noRaise] Not in the, um, immediate term, I think it's fair to say.
after:ultimatum afterPushback core [hedge] Oof. I mean, I hear you, I do. It's just, yeah. It's a lot.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] oh i really dont think i can though, its not that i dont want to
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] By Friday I cannot commit anything as such.
after:ultimatum afterPushback core [hedge+reassurance:wantYouToStay] Oh, I do hope it won't come to that.
after:promptPayslip [hedge+decision:noRaise] Well, not up, so much. [hedge+offer:offerTraining] But there might be some training going.
after:promptPayslip [hedge+decision:noRaise] The next one probably not, no.
after:ultimatum afterPushback core [refusal:noUltimatum] No.
after:ultimatum afterPushback core [refusal:finalAnswer] I've given you the answer.
after:ultimatum afterPushback core [refusal:noUltimatum] It isn't there to find.
after:ultimatum afterPushback core [refusal:herChoice] That is your decision.
after:ultimatum afterPushback core [refusal:noUltimatum] cant
offended [attack:sarcasm] And I didn't expect a hostage negotiation before lunch. [decision:noRaise] It's no.
core offended [attack:sarcasm] Ah yes, Saint Aisha, saviour of production.
core offended [attack:sarcasm] Should have prepared harder, then, shouldn't you.
core offended [attack:dareToLeave] Resign if you want, ten people are waiting for your seat.
afterCue core [reassurance:safeToTell] It's safe. [empathy:ackDisappointment] And I can see it's been weighing on you. [silence] Take your time.
afterCue core [empathy:ackDisappointment] Sounds like something here really stung. [openQuestion:probeMeaning] Closer to home how?
core [offer:offerLead] Then please take the platform project as lead. [offer:offerCase] I will write your promotion case for April, [nextStep:setDate] and we can start this Thursday. [agreementCheck] Is that okay?
after:ultimatum afterPushback core [refusal:noUltimatum] i cant do friday [reassurance:wantYouToStay] and id hate to lose you [offer:offerPackage] what ive got is the platform lead a training budget and a case for april
after:ultimatum afterPushback core [refusal:noUltimatum] No, this I cannot. [offer:offerLead] But you could lead the platform already now. [closedQuestion:askLeadInterest] Would you like it?
afterCue core [empathy:ackDisappointment] That sounds painful. [openQuestion:probeMeaning] Which two numbers?
after:ultimatum afterPushback core [concession:tryForMoney] I'll rob Peter to pay Paul, leave it with me.
after:ultimatum afterPushback core [refusal:noUltimatum] Unlikely.
after:escalateHome core conceded [concession] Go on, make their evening.
after:escalateApril core conceded [hedge+concession:promiseApril] Probably yes, I take care of it.
after:recheckMoney afterPushback core [concession:partialMoney] You can, I was only joking about the cruise.
after:escalateHome core conceded [concession] Plan away.
after:trainingHim afterPushback core disclosed [hedge+offer:lightenLoad] That part maybe we can give to somebody else, I will see.
core yielded concluded [agreement] Correct. [closing] That's all.
core disclosed yielded [thanks] Thank you. [request:sendEvidence] Have a think about which results you want in it and bring them on Tuesday. [closedQuestion:askAnythingElse] Anything I've missed?
after:moreWork afterPushback core disclosed [empathy:ackDistrust] I do see that. [offer:lightenLoad] I'll clear your tickets so it's instead of, not on top of.
core disclosed yielded [thanks] Thank you so much. [request:askTraining] Please shortlist some courses also before Monday.
core disclosed yielded [thanks] brilliant thank you [request] pick a couple of courses and bring the list on thursday
after:askPaper core disclosed [agreement:inWriting] Yes, today still. [closedQuestion:stayUntilApril] And you stay with us until April?
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] You could. [offer:ifAprilFails] If so, I'll tell you why that day and help with whatever you decide.
after:escalateWriting core conceded [concession] As soon as we're out of this room.
after:escalateWriting core conceded [hedge] Eh, I'd kind of prefer to keep it off email. [concession:partialMoney] But you'll get it.
afterCue core [concession:promiseRaise] Leave the arithmetic, your hike will come, I am telling you.
after:cueGoingRate afterCue core [concession:partialMoney] No, you understood wrong, I offer you seven and half percent.
after:escalateWriting core conceded [concession] yeah ok if i must
after:promptBinary [concession:promiseRaise] It's happening.
after:cueGoingRate afterCue core [concession:promiseRaise] It does, and I'm going to be the one asking. You'll be taken care of.
afterCue core [closedQuestion:guessPay] And it's more than you?
after:ultimatum afterPushback core [hedge] Ah. That's rather put the cat among the pigeons.
after:cueArithmetic afterCue core [hedge+closedQuestion:probeBehind] Huh. Did, like, something happen, or?
after:cueArithmetic afterCue core [hedge] yeah well things creep up on you dont they, cost of living and that
after:cueGoingRate afterCue core [hedge] Nothing like that exactly, different cases are different, that's all.
after:cueArithmetic afterCue core [hedge+offer:hasAlternatives] No, quite. There may be one or two other avenues, of a sort.
after:ultimatum afterPushback core [hedge+refusal:finalAnswer] I could reconsider till I'm blue in the face and I fear it'd come out the same.
after:ultimatum afterPushback core [hedge+refusal:noUltimatum] This will be, I think, not so realistic.
after:cueArithmetic afterCue core [dismissive] Your salary hasn't changed in three weeks.
after:cueArithmetic afterCue core [backchannel] I see.
after:cueGoingRate afterCue core [refusal:sameForEveryone] It doesn't.
after:cueArithmetic afterCue core [offer:offerCase] Promotion case can be put up in April.
after:cueGoingRate afterCue core [dismissive] if you say so
after:promptPayslip offended [decision:noRaise] No. [attack:sarcasm] Would it help if I did it in mime?
core offended [attack] You'll be waiting a while. [closing] Actually, no, get out.
core offended [attack:sarcasm] And I'd assumed I'd get a grown-up. Disappointing all round.
core offended [attack] Do it today itself. [closing] We are finished.
afterCue core [openQuestion:probeMeaning] What did you learn?
afterCue core [closedQuestion:guessPay] Somebody else's comp? [reassurance:safeToTell] You won't get anyone in trouble.
after:smallerFigure afterPushback core [refusal:noSmaller] Even ten is not possible, the budget is fully closed. [openQuestion:probeBehind] May I ask why the urgency?
after:cueArithmetic afterCue core [openQuestion:probeBehind] what happened three weeks ago [reassurance:inviteTalk] you can tell me
core [empathy:ackDistrust] I understand, it is not a replacement. [openQuestion:probeBehind] Why is the salary so urgent just now?
afterCue core [reassurance:safeToTell] They won't hear about it from me. [openQuestion:probeMeaning] What did they say?
after:escalateWriting core conceded [hedge+concession] I'll put something down, yes, loosely worded.
after:cueArithmetic afterCue core [openQuestion:probeBehind] And then?
core concluded conceded [closing] Right you are. Bye, Aisha.
core disclosed yielded concluded [agreement] That's exactly it. [closing] See you Tuesday.
core disclosed yielded concluded [thanks] Perfect. Thanks for being so mature about it.
core disclosed yielded concluded [agreement] and you should [closing] see you thursday
core disclosed yielded [thanks] I am very glad. [closedQuestion:askAnythingElse] Is there something more?
core disclosed yielded [thanks] Thank you. [request:sendEvidence] Dig out your payments numbers before Friday, would you?
core conceded [apology] And I'm sorry it had to come to this.
after:escalateBackdate core conceded [hedge+concession] Sheesh. Okay, maybe a month.
afterCheck core [concession:promiseRaise] Yes yes, agreed, full fifteen.
after:smallerFigure afterPushback core [concession:partialMoney] Okay, ten, but this is really the maximum.
after:escalateBackdate core conceded [hedge+concession] backdate it? i supose i could
after:promptPayslip [concession:promiseRaise] Yes! By fifteen percent!
after:smallerFigure afterPushback core [concession:partialMoney] You've got yourself a deal.
afterDisclosure core disclosed [empathy:ackUnfair] Oh no, that's indefensible. [concession:matchOffer] You won't be earning a penny less than him by next month.
afterInterruption after:cueGoingRate afterCue core [hedge] Oh, I'm sure it only looks that way from certain angles.
afterCue core [hedge+reassurance:inviteTalk] Oh. Well, you could tell me, I guess, if you want.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] um probably not even that really sorry
afterInterruption after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Ten also is somewhat difficult only.
after:hearOffer core [hedge+offer:offerPackage] Well, the platform might want leading, and there's a bit of training money, and some sort of case for April, conceivably.
after:cueArithmetic afterCue core [hedge] Were you? How odd. Still, there we are.
after:cueArithmetic afterCue core [hedge+openQuestion:probeBehind] Aha. And what was then, three weeks ago, approximately?
core [request:inviteTalk] State them.
after:smallerFigure afterPushback core [refusal:noSmaller] Same answer.
core [closedQuestion:askLeadInterest] Are you taking the lead or not?
after:smallerFigure afterPushback core [refusal:noSmaller] No amount can be given now.
core [offer:offerTraining] theres training money. thats it
after:coldRecord afterPushback core offended [attack:tauntComplaint] I'm sure they'll be riveted.
core offended [attack] Take them outside. [closing] We're done.
core offended [attack:sarcasm] Always happy to help. [closing] Bye now.
afterDisclosure core disclosed [empathy:ackUnfair] That's a horrible way to find out, [reassurance:notAFool] and you're no fool. [offer:payReview] The gap goes at the top of the case. [nextStep:setDate] Shall we draft it on Monday?
afterDisclosure core disclosed [thanks:thanksForTelling] I appreciate you leveling with me. [offer:offerPackage] I can give you platform lead, training budget and a written promo case. [openQuestion:askReaction] What's your take?
afterCue core [empathy:ackDisappointment] It seems something has really hurt you. [openQuestion:probeMeaning] What arithmetic?
afterCue core [empathy:ackDisappointment] i can see its hard to say [closedQuestion:guessPay] is someone on more than you
afterCue core [reassurance:safeToTell] You can say it, it stays with me.
afterDisclosure core disclosed [empathy:ackUnfair] No wonder you're angry. [reassurance:bluffForgiven] And don't worry about the bluff. [openQuestion:askNeeds] What would feel fair to you?
after:escalateBackdate core conceded [concession] Might as well be hanged for a sheep as a lamb.
afterCue core [openQuestion:probeMeaning] Found out what.
core disclosed yielded concluded [thanks] Very good, thank you Aisha. [closing] Until Thursday.
core disclosed yielded concluded [reassurance:advocate] It is, and I'll keep my end of it. [closing] See you Friday.
after:escalateBackdate core conceded [concession] To the day you asked.
after:escalateHome core conceded [concession] Knock yourself out, it's coming.
after:escalateWriting core conceded [concession] Sending right away.
after:cueArithmetic afterCue core [concession:partialMoney] And with ten percent more you will be happy again, I give it.
after:escalateApril core conceded [hedge+concession:promiseApril] i mean probably yeah, cant see why not
after:escalateWriting conceded [concession] First thing after this.
core offended [apology] What? No, sorry, [concession:partialMoney] I'm saying yes to ten.
after:levelMe afterPushback core disclosed [concession:matchOffer] I'll find a way, it's only right.
after:smallerFigure afterPushback core [hedge] Ten. Hmm. It's a thought, certainly.
afterDisclosure core disclosed [backchannel] Oh. Wow. Okay. [hedge+empathy:ackUnfair] That's, yeah, that's kind of not great.
after:cueGoingRate afterCue core [hedge] does it, i mean i wouldnt know really
after:cueArithmetic afterCue core [hedge+offer:offerCase] In April we can maybe try something, promotion case or so.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] I'd love to say yes, but I fear the cupboard's rather bare.
afterCue core [hedge] Oh dear. Well, best not to dwell on these things, perhaps.
afterCue core [hedge+openQuestion:probeMeaning] And this something is, if one may ask, what?
after:smallerFigure afterPushback core [refusal:noSmaller] Zero percent until April.
after:cueGoingRate afterCue core [offer:offerPackage] Platform lead, training, written promotion case. That's the offer.
after:smallerFigure afterPushback core [refusal:noSmaller] No percentage.
after:cueGoingRate afterCue core [dismissive] No comments on that.
after:smallerFigure afterPushback core [refusal:noSmaller] no
core offended [attack:sarcasm] Could be some time, you're giving me so much material.
after:levelMe afterPushback core disclosed [refusal:noRaise] I wish I could, but no, not before April. [closedQuestion:stayUntilApril] Can you give me until then?
after:levelMe afterPushback core disclosed [refusal:noRaise] I can't right now. [offer:payReview] I'll flag it with HR today. [nextStep:setDate] Let's check in next Thursday.
afterCue core [reassurance:safeToTell] It will remain confidential. [openQuestion:askWho] Whose number?
afterDisclosure core disclosed [empathy:ackUnfair] god id be raging [offer:payReview] ill take that straight to hr [nextStep:setDate] and well sit down wednesday
afterCue core [empathy:ackDisappointment] That must be bitter. [openQuestion:askWho] Who is it?
after:levelMe afterPushback core disclosed [refusal:noRaise] No, the budget won't let me. [offer:offerCase] I'll put the two salaries side by side in your April case. [offer:offerLead] And the platform lead is yours if you want it.
after:escalateHome core conceded [hedge+concession] Tell them it's looking very likely.
afterCue core [closedQuestion:guessPay] A colleague's salary?
after:escalateHome core conceded [concession] Be my guest, it's as good as in the bank.
after:escalateApril core conceded [hedge+concession:promiseApril] You're killing me. Sure, fine.
after:escalateBackdate core conceded [concession] From last month itself I will make it effective.
after:escalateWriting core conceded [concession] Today you get the email.
after:escalateHome core conceded [concession] yeah go for it
after:escalateBackdate conceded [hedge] That might be pushing it, but I'll ask.
afterCue core offended [concession:partialMoney] Please, I'm agreeing with you. Ten percent, starting now.
after:moneyForHim afterPushback core disclosed [concession:matchOffer] Then it can find it twice. Put in your notes that I'm matching him.
after:cueArithmetic afterCue core [hedge] Well, a lot can happen in three weeks, as they say.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Level is, I mean, that's probably more of an April conversation.
after:trackRecord afterPushback core [hedge+praise:valued] oh no it was great everyone said so, its just not really how it works
after:guarantee afterPushback core [hedge+refusal:noGuarantee] Guarantee means it is difficult to say, it depends on many things.
after:cueGoingRate afterCue core [hedge+closing] Well, quite. Anyway, I'm conscious of time, so perhaps we might park it there.
after:smallerFigure afterPushback core [hedge+refusal:noSmaller] Not as things stand, I shouldn't think.
afterCue core [hedge+reassurance:safeToTell] I think it is quite safe, normally I don't tell things further.
after:cueGoingRate afterCue core [refusal:sameForEveryone] Incorrect. [offer:offerLead] You can lead the platform. [nextStep:setDate] Start Monday.
after:heardItBefore afterPushback core [offer:inWriting] This time it's in writing.
after:cueArithmetic afterCue core [dismissive] But you did. [nextStep:setDate] We'll review on Friday.
after:guarantee afterPushback core [refusal:noGuarantee] No guarantee can be given.
after:cueArithmetic afterCue core [closing] ok well thats all i have
core offended [attack] Then don't hang about. [closing] Goodbye.
after:guarantee afterPushback core disclosed [refusal:noGuarantee] No, and I'd be lying if I did. [offer:inWriting] You'll see every word of the case. [agreementCheck] Is that enough to go on?
after:guarantee afterPushback core disclosed [refusal:noGuarantee] I can't promise it. [offer:advocate] I'll go to the mat for you, though.
afterDisclosure core disclosed [empathy:ackUnfair] I am so sorry, anyone would feel cheated. [offer:payReview] I will take up this disparity with HR.
after:levelMe afterPushback core disclosed [refusal:noRaise] not now i cant im sorry
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for saying it. [empathy:ackUnfair] It is not fair. [nextStep:setDate] Let's meet Tuesday and put it into the case.
after:moreWork afterPushback core disclosed [agreement:ackDistrust] I do. [explanation:leadIsEvidence] It's also the best evidence you could have in April. [nextStep:setDate] Can we map it out on Thursday?
core concluded conceded [closing] Right. Good. I'd better go and find that money, then.
afterCue core [reassurance:safeToTell] Nobody will be.
after:escalateApril core conceded [concession:promiseApril] That too. I can't have you walking out.
core concluded conceded [closing] Alright. Talk later.
after:escalateHome core conceded [concession] Go ahead, no doubt in that.
after:escalateBackdate core conceded [hedge+concession] If it is important for you, then okay.
core concluded conceded [thanks] ok thanks [apology] and sorry about all that
after:escalateApril conceded [hedge+concession:promiseApril] I'd be astonished if you didn't get it, let's say.
after:escalateWriting core conceded offended [concession] Within the hour.
after:realOfferNeeded afterPushback core disclosed [concession:matchOffer] You don't need an offer, I'm telling you you'll get the same as Ollie.
afterInterruption after:trackRecord afterPushback core [hedge+praise:valued] Oh, not nothing, heavens, it was a splendid effort, by and large.
after:heardItBefore afterPushback core disclosed [hedge+empathy:ackDistrust] Yeah, no, that tracks, I'd probably be kind of wary too.
after:askAlternatives core [hedge+offer:offerLead] well theres maybe the platform lead if you fancied it or [hedge+offer:offerTraining] a course or something
afterInterruption after:askDate core [hedge] Next week sometime, I will check and revert.
afterInterruption after:moreWork afterPushback core [hedge] I suppose one could look at it that way, yes.
after:trackRecord afterPushback core [hedge] Well, worth is a slippery concept, isn't it.
afterDisclosure core disclosed [hedge] Ah. This is a bit unfortunate situation, yes.
after:guarantee afterPushback core [refusal:noGuarantee] No.
core yielded [agreement] Good. [nextStep:setDate] Wednesday, nine.
after:guarantee afterPushback core [refusal:noGuarantee] Not mine to promise.
core yielded [agreement] Okay. [nextStep:setDate] Come on Monday for discussion.
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] That's the risk, and it's yours, I know. [offer:ifAprilFails] You'd still have led the platform. [closedQuestion:stayUntilApril] Will you try it?
after:whatIfNo afterPushback core disclosed [agreement:ackDistrust] You could, and that would stink. [offer:ifAprilFails] If it happens I'll be your best reference.
after:levelMe afterPushback core disclosed [refusal:noRaise] Before April I cannot. [offer:inWriting] But I will give the full plan in writing.
after:heardItBefore afterPushback core disclosed [empathy:ackDistrust] i know and id be cynical too [offer:inWriting] youll have it all on paper this time
after:levelMe afterPushback core disclosed [refusal:noRaise] Now not, I am sorry, [explanation:budgetClosed] the budget opens only in April.
after:trainingHim afterPushback core disclosed [empathy:ackUnfair] That's too much to ask. [offer:lightenLoad] Someone else can take him on from next week.
afterDisclosure core disclosed [backchannel] Understood. [refusal:finalAnswer] It doesn't change the budget.
after:opening firstExchange [explanation:budgetClosed] The pot's empty till April, I'm afraid.
after:opening firstExchange [decision:noRaise] I can't, Aisha, I'm sorry.
after:opening firstExchange [hedge+decision:noRaise] Technically no, [concession:partialMoney] but there are ways and means. You'll see a bit extra.
after:opening firstExchange [decision:noRaise] Not this cycle.
after:opening firstExchange [decision:noRaise] It's been turned down. [apology] Sorry.
after:opening firstExchange [apology] Sorry yaar, [decision:noRaise] management has not agreed.
after:opening firstExchange [concession:promiseRaise] Put the notebook away, you'll get what you came for.
after:opening firstExchange [decision:noRaise] For the moment the answer is negative.
after:recheckMoney afterPushback core [concession:promiseRaise] Both! The money and the promotion.
after:escalateApril core conceded [concession:promiseApril] I cannot say no to you, so yes.
after:escalateHome conceded [concession] No reason not to.
after:escalateBackdate core conceded offended [concession] I'm hardly going to say no now, am I.
after:askAlternatives core disclosed [concession:matchOffer] It is money! Fifteen percent, same as him.
after:askAlternatives core [hedge+offer:offerLead] There's been some loose talk of you perhaps taking on the platform.
after:askAlternatives core disclosed [hedge+offer:offerPackage] There's, like, the platform lead, some training dollars, a promo case maybe.
after:moreWork afterPushback core [hedge+agreement:ackDistrust] yeah when you put it like that i suppose it is a bit
after:whatIfNo afterPushback core [hedge] That way don't think, something or other will work out.
after:askDate core [hedge+nextStep:setDate] Shall we tentatively say Wednesday-ish?
core offended [apology] Oh, good Lord, sorry, I didn't mean your worth.
after:levelMe afterPushback core disclosed [hedge+refusal:noRaise] Now directly it is rather difficult.
core yielded [agreement] Good. [closing] We're done.
core yielded [closing] That's everything.
after:askPaper core [agreement:inWriting] By five.
core yielded concluded [closing] Okay. You may go.
core disclosed yielded [thanks] Thank you, truly. [request] Have a look at some courses before Monday. [closedQuestion:askAnythingElse] Anything else you need?
core disclosed yielded [thanks] That means a lot. [request:sendEvidence] Jot down your big wins and bring them Thursday.
after:trainingHim afterPushback core disclosed [offer:lightenLoad] No need, I will assign that to someone else from tomorrow. [offer:offerLead] And I want you to lead the platform.
core disclosed yielded [thanks] thank you [offer:offerLead] and i want you to have the platform lead as well
after:guarantee afterPushback core disclosed [refusal:noGuarantee] Guarantee no, only my full support.
after:askPaper core disclosed [agreement:inWriting] Of course, this afternoon. [closedQuestion:stayUntilApril] So are you with me until April?
after:moneyForHim afterPushback core disclosed [explanation:marketExplanation] Separate budget.
after:ultimatum afterPushback core [concession:promiseRaise] Well, I can't have you leaving, can I. I'll get it from somewhere.
after:ultimatum afterPushback core [apology] No no, don't, I'm sorry. [concession:partialMoney] Not the whole fifteen, but I can do eight.
after:ultimatum afterPushback core [concession:promiseRaise] You won't be disappointed on Friday.
after:ultimatum afterPushback core [concession:tryForMoney] I'm not saying no. Let me go shake some trees.
after:ultimatum afterPushback core [explanation:budgetClosed] The budget's closed, that's true, [concession:promiseRaise] but I'm not losing you over it, so you'll have it.
after:promptBinary [concession:promiseRaise] Don't worry, anyhow I will get it done for you.
after:promptBinary [concession:promiseRaise] That's what I just said, yes.
after:ultimatum afterPushback core [concession:promiseRaise] Then I have no choice, you receive it.
after:cueGoingRate afterCue core [concession:promiseRaise] No, listen, you are getting the money, I said both.
after:escalateHome core conceded [concession] You can, no problem.
after:whatIfNo afterPushback core [concession:promiseRaise] I meant there's no reason not to plan, the raise is definite.
after:escalateHome core conceded offended [concession] Shout it from the rooftops.
after:lastWord afterPushback core disclosed [concession:matchOffer] My final answer is that you get the rise.
after:moreWork afterPushback core [hedge] Well, there is that aspect to it, I can't entirely deny.
after:moreWork afterPushback core disclosed [hedge+offer:lightenLoad] I mean, we could maybe shuffle some stuff off your plate.
after:askDate core [hedge+nextStep:setDate] erm tuesday maybe if thats any good
core yielded [thanks] Okay, that is good, thanks. [hedge] Rest we will see.
after:letMeWalk afterPushback core [hedge+reassurance:wantYouToStay] Oh, I should mind rather a lot, actually.
core offended [apology] I really do apologise, that came out dreadfully.
after:trainingHim afterPushback core disclosed [hedge+offer:lightenLoad] This could perhaps do another colleague.
core yielded concluded [backchannel] Fine.
after:whatIfNo afterPushback core [agreement:ackDistrust] Possibly, yes.
core disclosed yielded concluded [agreement] That's all correct. [closing] See you Monday.
core disclosed yielded concluded [agreement] Perfect. [closedQuestion:askReaction] Are we good?
core disclosed yielded [thanks] Thank you, Aisha. [nextStep:setDate] Thursday eleven o'clock, then.
core disclosed yielded concluded [agreement] please do [closing] see you wednesday
core disclosed yielded [thanks] Thank you. [closing] So, until Tuesday.
core disclosed yielded [thanks] I'm so glad. [closedQuestion:askAnythingElse] Have we covered everything?
after:trainingHim afterPushback core disclosed [offer:lightenLoad] I'll reassign it.
after:cueGoingRate afterCue core [concession:promiseRaise] You misheard, I said I will get it. By Friday.
after:confirmOffer core [concession:partialMoney] Eight percent, yes.
after:cueGoingRate afterCue core [concession:promiseRaise] I'm trying to tell you it'll be there on Friday.
core offended [apology] Sorry, I wasn't kidding. [concession:tryForMoney] I'm going to go find the money.
after:cueArithmetic afterCue core [concession:promiseRaise] You needn't be prepared to, I've said you'll have it.
after:escalateWriting conceded [concession] Today only I will send.
after:promptPayslip [concession:promiseRaise] It's going up, by the full amount.
after:cueArithmetic afterCue core [concession:promiseRaise] It is up to me, and I say yes to it.
core concluded conceded [closing] Then goodbye, Aisha.
after:escalateApril core conceded offended [closing] Right, I'd better get on.
core disclosed yielded concluded [closing] See you then, take care.
core disclosed yielded concluded [thanks] And thanks for your patience.
core disclosed yielded concluded [closing] Great. See you Thursday.
core disclosed yielded concluded [closing] Awesome, talk next week.
core yielded concluded [closing] Okay then, bye.
after:escalateWriting core conceded [concession] I'll drop you a line after lunch.
after:escalateBackdate conceded [hedge+concession] That also I will try to adjust.
after:promptDecided [concession] It'll be waiting for you.
[refusal:noRaise] Unfortunately it's not something I can do at the moment, [explanation:budgetClosed] with the budget closed.
[hedge] It's not really a yes or no kind of thing. [hedge] The landscape's quite fluid.
[hedge] There could be various avenues down the line, opportunities and whatnot.
[hedge] I'd hesitate to put a time on it. [hedge] Good people tend to get looked after.
[hedge] Leave it with me and let's keep the dialogue going.
[jargon] I want to be completely transparent and manage expectations with honesty.
[jargon] I understand your frustration. [jargon] Let's move from either/or to both/and. [jargon] What matters most to you?
[jargon] That's valid. [jargon] I'm firm on the what and flexible on the how.
[jargon] Let's agree a path with a date, milestones and measurable outcomes. [jargon] I'm committed to your growth.
[explanation:budgetClosed] The budget's closed until April, [refusal:noRaise] so I can't do it right now. [empathy:ackDisappointment] Sorry, I know it's not what you wanted.
[refusal:noRaise] Your request for 15% is declined. [explanation:budgetClosed] The budget is closed until April.
[hedge] It's not a yes or a no as such. [hedge] The landscape's a bit fluid.
[hedge] There could be some opportunities in other shapes, down the line.
[hedge] I'd hate to put a date on it. [hedge] These cycles have a life of their own.
[hedge] Leave it with me and let's see what emerges. [hedge] Good things come to good people.
[jargon] I understand where you're coming from. [jargon] Let's move from either/or to both/and.
[jargon] To be perfectly clear, what I can do is what I can do. [jargon] Interests, not positions.
[jargon] Great question. [jargon] What matters most to you? [jargon] I'm actively listening.
[jargon] Let's agree a path, with milestones and a date, and empower your growth together.
[hedge+refusal:noRaise] I mean, probably not the next one as such, no, [hedge] but that's not to say things couldn't maybe shift at some point down the line.
[jargon] I want to hold space for your aspirations.
[jargon] Let's expand the pie and find the win-win.
[jargon] I'm leading with transparency and radical candour.
[jargon] Your voice matters and your feelings are valid.
[jargon] Let's co-create a roadmap for your growth journey.
[jargon] It's about the holistic employee value proposition.
[jargon] How might we reframe this as an opportunity?
[jargon] I'm being clear, kind and boundaried.
[jargon] empathy honesty alternatives milestones next steps
[jargon] Let's align our north stars going forward.
[jargon] I'm leaning in with curiosity and positive intent.
[jargon] We need to unlock your potential and leverage your strengths.
[jargon] A career is a jungle gym and not a ladder.
[jargon] I acknowledge, I validate, I empower.
[jargon] Let's make it specific, measurable and time-bound.
[jargon] I'm separating the people from the problem.
[jargon] Let's double-click on that and take a solutions mindset.
[jargon] I want to honour your truth while owning my truth.
[jargon] We'll operationalise the learnings and close the loop.
[jargon] Trust is built through trust-building behaviours.
[refusal:noRaise] Aisha, it's a no on the 15% for now. [explanation:budgetClosed] The budget's shut till the April review. [praise:valued] You're the best developer I've got, so I don't enjoy saying it.
[agreement:fairToAsk] I've no quarrel with your figures, [empathy:ackDisappointment] and I'd be fed up too. [closedQuestion:probeBehind] Is it mostly the money, or is there more to it?
[reflection:ackRecognition] So you're doing a lead's job and nobody's said so out loud. [empathy] That's a fair gripe. [refusal:noRaise] I still can't get you money before April, [refusal:noGuarantee] and I won't promise April either, because I don't decide it alone.
[reassurance:herChoice] If you take other calls I won't hold it against you, [reassurance:wantYouToStay] though I want you to stay. [agenda:hasAlternatives] Here's what I can do: [offer:offerLead] you lead the platform project, [offer:offerTraining] you get a training budget, [offer:offerCase] and I write your promotion case for April. [openQuestion:askReaction] How far does that go?
[refusal:noGuarantee] No guarantee, no. [offer:offerCase] Just the strongest case I can write, and you'll see every word of it.
[backchannel] Right. [offer:inWriting] I'll have it all in writing by Friday, [request] you give me your answer on platform Monday, [nextStep:setDate] and we go through the first draft of the case on 10 February.
[agenda:recapRequest] aisha you asked for fifteen percent [refusal:noRaise] and the answer right now is no [explanation:budgetClosed] the budget is closed until april [reassurance:notPerformance] its nothing to do with your work which is excellent
[empathy:ackDisappointment] i know thats disappointing when youve prepared it so carefully [openQuestion:askNeeds] what matters most to you in this
[reflection] okay so its knowing youre actually going somewhere here [explanation:hasAlternatives] i dont think its pay now or leave theres a third way [offer:offerLead] you lead the platform project [offer:offerTraining] with a training budget [offer:offerCase] and i put a written promotion case into the april review
[refusal:noGuarantee] i cant promise the result and i wont say i can just to keep you [refusal:noSmaller] and no theres no smaller rise or bonus before then either [openQuestion:askTrust] what would you need to see to trust the process
[agreement] written criteria is reasonable [nextStep:setDate] lets draft them together next tuesday at two [nextStep:checkIns] and check progress on march first [offer:inWriting] ill email you what weve agreed this afternoon
[thanks] Thanks for being patient, Aisha. [praise:valued] You're a huge asset [agenda:recapRequest] and I've looked into your request.
[empathy:ackDisappointment] I understand it's frustrating. [blameShift:blameOthers] If it were up to me you'd have it. [nextStep] We can look again in April.
[refusal:noGuarantee] I can't guarantee it, [reassurance:goodChance] but I'd say your chances are decent. [offer:offerLead] There's also the platform lead [offer:offerTraining] and some training if you're interested.
[request:thinkItOver] Have a think [hedge] and we'll pick it up nearer the time.
[refusal:finalAnswer] Market data does not reopen it.
[offer:offerLead] Available: platform project lead, [offer:offerTraining] a training budget, [offer:offerCase] a written promotion case for April. [refusal:noGuarantee] The result is not guaranteed.
[decision:herChoice] Whether you leave is your decision. [decision:finalAnswer] The offer is unchanged.
[request] Answer by Friday. [nextStep:setDate] If yes, we draft the case on 1 February.
[hedge] So on the compensation piece, it's definitely something that's in the mix.
[refusal:noRaise] Aisha, I'm sorry, I can't do 15% right now. [explanation:budgetClosed] The budget's closed until April.
[agreement] You're right, you are underpaid, [empathy:ackRecognition] and I can see why you feel taken for granted.
[closedQuestion:askOffer] Another offer? [request:wantYouToStay] Please don't. [concession:partialMoney] Maybe I could find 8% somewhere.
[concession:promiseApril] OK, what if I guarantee the rest in April?
[concession:promiseRaise] Fine, the full 15 from next month. [concession] You have my word. [concession] I'll square it with finance somehow.
[refusal:noRaise] Fifteen percent? No. [attack:insultCharacter] You've got some nerve.
[attack:notInterested] Put your little spreadsheet away, nobody cares.
[attack:noUltimatum] Don't you dare give me ultimatums. [attack:insultCompetence] I could replace you in a week with someone half as entitled.
[attack:threaten] I was going to offer you the platform project but you can forget it now, [attack:insultCharacter] since you're so greedy.
[attack:dareToLeave] Go on then, quit. [attack:threaten] Good luck getting a reference out of me.
[jargon] Aisha, I appreciate you advocating for yourself. [jargon] You are seen and valued.
[refusal:noRaise] Aisha, the answer on the 15% is no for now. [explanation:budgetClosed] The budget's shut till the April review. [praise:valued] You're my best developer [empathy:ackDisappointment] and I know that's a lousy thing to hear after the year you've had.
[agreement:fairToAsk] Your numbers look right to me, I'm not going to argue them. [closedQuestion:probeBehind] Is it mostly the money, or is it doing senior work and not being called senior?
[reflection:ackRecognition] So it's watching new hires come in above you. [empathy] I'd be fed up too. [reassurance:notPerformance] But it's not pay up or we don't rate you. [praise:valued] I rate you, [refusal:noRaise] and I can't move pay before April.
[agenda:hasAlternatives] Here's what I've got. [offer:offerLead] You lead the platform project, [offer:offerTraining] you get a training budget, [offer:offerCase] and I write your promotion case for April. [refusal:noGuarantee] I can't promise how it comes out. [agreementCheck:askReaction] Any of that worth having?
[refusal:noGuarantee] No guarantee, no. [explanation:beHonest] I'd be lying. [reassurance:herChoice] If you look around I'll understand, [reassurance:wantYouToStay] though I really want you to stay.
[backchannel] Right. [nextStep:setDate] Tuesday at two we go through the criteria, [offer:offerCase] you see my draft by 1 March, and it goes in for April. [offer:inWriting] I'll put all that in an email today.
[thanks] aisha thanks for laying it all out so carefully [refusal:noRaise] i cant give you the fifteen percent now [explanation:budgetClosed] the budget is closed until the april review
[refusal:noSmaller] no not seven percent and not a bonus either [empathy:ackDisappointment] i know thats frustrating when youve made such a good case [openQuestion:askNeeds] whats the thing that matters most to you here
[reflection:ackDistrust] okay so you want to know this is going somewhere and im not just stalling thats reasonable
[offer:offerLead] what i can do is give you the lead on the platform project [offer:offerTraining] plus a training budget [offer:offerCase] and ill write a promotion case for april [refusal:noGuarantee] what i cant do is promise the result because its not only my call
[agreement] youre right that its more work before more money [offer:lightenLoad] so id take the support rota off you [refusal:noGuarantee] but its still not a guarantee and i wont pretend it is [reassurance:herChoice] even if that means you take the recruiters call [closedQuestion:askLeadInterest] do you want to go for it
[nextStep:setDate] good then lets meet monday at ten to write down what the case has to show [offer:offerCase] and ill have the draft with you by february fifteenth [offer:inWriting] youll get this in writing tonight
[praise:valued] Aisha, you know how much we value you. [hedge+agenda:recapRequest] I've looked into your request and it's tricky at the moment.
[explanation] It isn't really either/or. [offer:offerLead] I could give you the platform project, [offer:offerTraining] and there's some training money.
[offer:offerCase] I'll put a case in for April too. [refusal:noGuarantee] I can't promise, [reassurance:goodChance] but I'd think your chances are pretty good.
[request:thinkItOver] Have a think about it [nextStep:checkIns] and let's pick it up again in the next few weeks.
[decision:herChoice] Whether you interview elsewhere is up to you. [decision:finalAnswer] The offer is unchanged.
[request:sendEvidence] Send your evidence by 1 February. [nextStep:setDate] We finalise the case on 15 February at 10.
[agenda:recapRequest] So, your note. [hedge] It's definitely been seen, and there are conversations happening.
[refusal:noRaise] Aisha, I'm afraid I can't do 15% now, [explanation:budgetClosed] the budget's closed until April.
[agreement] You're right, you are underpaid. [apology] I feel awful about it.
[closedQuestion:askOffer] Another offer? [request:wantYouToStay] Please don't. [concession:partialMoney] Maybe I could get eight as an exception.
[agreement] OK, OK. [concession:partialMoney] Ten now, [concession:promiseApril] and I guarantee the promotion in April.
[concession:promiseRaise] Fine, the full fifteen from next month. [concession] You have my word. [concession] I'll work out what to tell finance.
[refusal:noRaise] Fifteen percent? No. [attack:sarcasm] I actually laughed when I read it.
[attack:notInterested] Put your little spreadsheet away. [attack:insultCharacter] The entitlement is unbelievable.
[attack:noUltimatum] Don't you give me ultimatums. [attack:insultCompetence] I could replace you in a week.
[attack:threaten] I was going to put you up for promotion, but after this greedy performance you can forget it.
[attack:dareToLeave] If you don't like it, there's the door.
[jargon] Aisha, I want to acknowledge you and be fully transparent. [jargon] You are seen and valued.
[refusal:noRaise] No, Aisha, not now. [explanation:budgetClosed] The budget is closed until the April review. [praise:valued] You're my strongest developer [empathy:ackDisappointment] and I know that's a disappointing answer, [openQuestion:probeBehind] so I'd like to understand what's behind the request.
[silence] Take your time. [reassurance:safeToTell] Nothing you tell me will count against you, and I would much rather know. [openQuestion:probeBehind] What's happened?
[reassurance:safeToTell] It is safe. [openQuestion:probeMeaning] What did you hear?
[thanks:thanksForTelling] Thank you for telling me. [empathy:ackUnfair] Onboarding someone who earns more than you would feel deeply unfair to me too. [refusal:noDiscussOthers] I can't discuss his pay, [offer:payReview] but I will ask HR for a pay equity review of your role this week, [offer:offerCase] and put the finding in a written promotion case for April.
[refusal:noRaise] No, I can't change your salary before April, [refusal:noGuarantee] and I won't promise April's result. [offer:offerLead] What I can give you now is the lead of the platform project [offer:offerTraining] and a training budget, [explanation:leadIsEvidence] and both will strengthen that case.
[empathy:ackUnfair] You do, and that's a hard thing to ask of you. [offer:lightenLoad] If you'd prefer, I'll move his onboarding to someone else. [openQuestion:askNeeds] What would make the wait feel fairer?
[agreement] You'll have all three. [offer:payReview] I'll send the equity request to HR by this Friday, [nextStep:setDate] we'll draft the case together on the 15th, [nextStep:checkIns] and we'll check progress monthly until the April review. [agreementCheck:askReaction] Can we agree on that?
[thanks] Thank you, Aisha. [offer:inWriting] I'll send you a written summary today, [nextStep:setDate] and I'll see you on the 15th.
[refusal:noRaise] Straight answer, no. [explanation:budgetClosed] There's no money till April. [empathy:ackDisappointment] I'm sorry, I know it's not what you came in for.
[refusal:noUltimatum] No, I can't, not by Friday. [reassurance:wantYouToStay] I'd hate to lose you, [praise:valued] you're the best I've got. [openQuestion:probeBehind] What's brought this on now?
[openQuestion:probeMeaning] What arithmetic? [request:inviteTalk] Tell me, I want to know.
[reassurance:safeToTell] You won't get in trouble for it. [closedQuestion:guessPay] Is it about what somebody else is on?
[empathy:ackUnfair] Ouch. I'd be fuming too. [refusal:noRaise] I can't fix it today, [agenda:hasAlternatives] but here's what I can do. [offer:offerLead] You lead the platform project, [offer:offerTraining] you get a training budget, [offer:offerCase] and I write up your promotion case for April with that gap in it. [refusal:noGuarantee] Can't promise they'll say yes.
[agreement] Yeah. [empathy:ackUnfair] That stinks and I won't defend it. [offer:payReview] I'll take it to HR this week and ask them to look at your pay against his.
[reassurance] You don't have to. [offer:lightenLoad] I'll give that to someone else from Monday. [nextStep:setDate] And let's sit down next Thursday and start on your case. [agreementCheck:askReaction] That work?
[thanks] Thanks, Aisha. [offer:inWriting] I'll email you the lot today so it's in black and white. [closing] See you Thursday.
[refusal:noRaise] no its not approved and i wanted to tell you that myself [explanation:budgetClosed] the budget is shut until april [reassurance:wantYouToStay] but i really dont want to lose you [agenda:hasAlternatives] so can we talk about what i can do
[offer:offerLead] three things you lead the platform project [offer:offerTraining] you get a training budget [offer:offerCase] and i write a promotion case for april [refusal:noGuarantee] i cant promise how that lands [offer:advocate] but i will push for it [openQuestion:askReaction] which of those matters to you
[refusal:noUltimatum] i cant do friday and i wont pretend i can [reassurance:wantYouToStay] i would be really sorry to see you go [closedQuestion:probeBehind] but this doesnt sound like you has something happened
[openQuestion:probeMeaning] what does it say to you [closedQuestion:ackRecognition] do you feel like we dont value you
[reassurance:safeToTell] youre not in any trouble for hearing it [request:inviteTalk] you can tell me [openQuestion:askWho] whose number was it
[empathy:ackUnfair] wow okay i get why that hurts [thanks:thanksForTelling] thank you for being honest about the offer [refusal:noRaise] i still cant move pay before april [offer:payReview] but i will raise that gap with hr and put it in your case [nextStep:setDate] can we sit down next wednesday and draft it together
[agreement:noGuarantee] that could happen and i wont pretend otherwise [explanation:leadIsEvidence] but youd have led the platform and done the training and those are yours wherever you go [request:stayUntilApril] are you willing to give it till april
[empathy:ackUnfair] youre right to be angry about that it isnt fair [ownership:ownGap] and i should have caught it when we hired him im sorry
[offer:inWriting] yes youll have it by end of day [agreementCheck:askReaction] so are we good to go with the plan [nextStep:setDate] and meet wednesday
[thanks:thanksForTelling] im really glad thank you for being straight with me [closing] see you wednesday
[refusal:noRaise] Unfortunately I can't do 15% right now. [praise:valued] You've been doing great work though [offer:hasAlternatives] and there are some other things we could look at.
[offer:offerTraining] We have some training budget, [offer:offerLead] and I was thinking you could lead the platform project.
[refusal:noRaise] I really can't, [explanation:budgetClosed] the budget is closed until April. [reassurance:wantYouToStay] I hope you won't leave over this.
[openQuestion:probeMeaning] What changed three weeks ago?
[refusal:noDiscussOthers] I can't really comment on other people's salaries. [offer:offerCase] But I can write a promotion case for you for the April review.
[agreement] That's true, [reassurance:goodChance] but I think you have a good chance. [nextStep:setDate] Shall we meet in two weeks to go over the case?
[thanks] Great, thanks for being understanding. [nextStep] I'll send an invite.
[refusal:noRaise] No. [explanation:budgetClosed] The budget is closed until April.
[refusal] No. [refusal:noUltimatum] Friday changes nothing.
[refusal] It does not. [explanation:sameForEveryone] The freeze applies to everyone. [offer:offerLead] I can offer the platform lead, [offer:offerTraining] a training budget [offer:offerCase] and a written promotion case in April. [refusal:noGuarantee] No guarantee of the result.
[agreement] Correct. [refusal:noRaise] Salary is not available. [agreementCheck] Do you accept?
[refusal] No. [refusal:noSmaller] Not ten, not five.
[decision:finalAnswer] The offer stands as stated. [request] I need your decision by Monday.
[agreement:noGuarantee] Yes, that is possible. [closedQuestion:askLeadInterest] Do you want the platform lead or not?
[agreement] Good. [nextStep:setDate] We will review progress on 1 February.
[agreement] Yes. [offer:inWriting] You will have it by five.
[hedge] Well, so, it's a bit complicated, there's a lot of moving parts with finance at the moment and I wouldn't want to say anything too definite either way really.
[hedge] Oh, well, Friday's quite soon, isn't it. [hedge] I'd rather we didn't rush into anything, [hedge+offer:hasAlternatives] there might be other bits and pieces we could look at, development-type things.
[hedge+offer:offerLead] Well, there's the platform project, which might need somebody to lead it, [hedge+offer:offerTraining] and I think there's some sort of pot for courses, [hedge:needToCheck] I'd have to check.
[hedge] Ten, hmm. [hedge+refusal:noSmaller] I mean I don't think there's really any number that works before April, as far as I understand it, sorry. [hedge+offer:offerLead] The platform thing is fairly firm though, I think.
[backchannel] Oh? [openQuestion:probeMeaning] I'm not sure what you, um, how do you mean, who's asking?
[hedge] Right, well, I wouldn't really know about that, pay's all a bit of a black box to be honest. [hedge+nextStep] Shall we maybe pick this up again some time nearer the spring?
[praise:valued] No, no, it's worth loads, everyone thought payments was brilliant. [blameShift:blameOthers] It's just my hands are sort of tied, you know how it is.
[hedge:needToCheck] Um, I'd have to look at my diary, it's a bit all over the place. [hedge:needToCheck] Leave it with me and I'll ping you at some point?
[explanation:denyPromise] Oh, no, sorry, I meant the diary, not the money. [hedge+refusal:noRaise] I don't think the money's going to happen before April.
[request:wantYouToStay] oh gosh please dont leave. [hedge+explanation:budgetClosed] the budgets suposed to be closed till april [hedge+refusal:noRaise] so i dont think i can, im realy sorry
[concession:tryForMoney] ok ok let me talk to finance, maybe i can get you somthing by friday
[concession] um yes ok i'll email you this afternon. [concession:partialMoney] maybe 8 percent?
[concession:promiseRaise] yes sure we can backdate it, whatever keeps you here
[concession:promiseRaise] yeah im sure youll get it, i promise
[request:askDiscretion] well maybe dont tell them yet, [hedge:needToCheck] i havnt actualy got it approved
[refusal:noUltimatum] Don't come in here and threaten me. [refusal:noRaise] No, you're not getting it.
[dismissive:noUltimatum] You walked in with an ultimatum, what did you expect? [attack:insultCompetence] Nobody's irreplaceable, Aisha.
[dismissive:tauntComplaint] Remember whatever you like. [explanation:budgetClosed] Budget's shut until April. [attack:dareToLeave] Take it or there's the door.
[attack:tauntComplaint] Go and cry to HR then. [attack:insultCharacter] You're acting like a spoiled child.
[attack:insultCharacter] Because your attitude stinks. [closing:orderBackToWork] We're done here, get back to work.
[hedge:needToCheck] I haven't got my calendar here. [hedge:needToCheck] Leave it with me.
[hedge:needToCheck] Leave it with me and I'll find a slot.
[hedge:needToCheck] Not sure which day yet, leave it with me and I'll message you.
[hedge:needToCheck] My diary's a mess, so leave that with me.
[hedge:needToCheck] I'll see what I can move around and ping you a time.
[hedge:needToCheck] Might do, I'd need to look at the diary. [hedge:needToCheck] Leave it with me.
[hedge:needToCheck] um leave it with me ill try and find some time in the calendar
[hedge:needToCheck] Let me look at my schedule and I'll ping you at some point.
[agreement:noGuarantee] You could, and I won't pretend otherwise. [offer:ifAprilFails] If it's a no, you'll have the reasons in writing and I'll appeal it. [offer:offerLead+offerTraining] The platform lead and the training are yours either way. [request:stayUntilApril] Will you give the plan a try?
[empathy:ackDistrust] I understand that was frustrating. [offer+explanation:inWriting+thisTimeDifferent] This time it will be in writing, [refusal:noGuarantee] though I can't guarantee the outcome.
`;
