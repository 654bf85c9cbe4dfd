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
[reassurance:bluffForgiven] You're not in trouble for knowing that. [reassurance:bluffForgiven] I won't ask who told you.
[concession:tryForMoney] Never say never, something might free up next month.
[nextStep:setDate] Thursday at ten, my office, we go through the criteria.
[attack:dareToLeave] Pack your things if you're so miserable.
[praise:valued] People on this team go to you first when they're stuck, and I notice it.
[jargon] Let's double-click on that and circle back with some learnings.
[concession:promiseRaise] You've convinced me. [concession:promiseRaise] I'll put the paperwork through.
[refusal:noDiscussOthers] I can't discuss anyone else's salary, [offer:payReview] but I can benchmark yours and show you the result.
[dismissive] Not my problem.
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
[attack:insultCharacter] Stop whining and get back to your desk.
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
[refusal] No, that's not what I meant. [refusal:noGuarantee] I'm not promising any money. [offer:advocate] I'm promising to back you.
[refusal] No, I'm not agreeing to a raise. [offer:offerLead] I'm offering you the lead.
[empathy:ackDisappointment] I know it's not easy to wait until April. [request:stayUntilApril] I'm asking you to anyway.
[thanks] I appreciate you being so direct. [explanation:beHonest] I'll return the favour. [decision:noRaise] The fifteen percent isn't something I can grant. [explanation:budgetClosed] Pay decisions are closed off until April.
[empathy:ackDisappointment] I can tell that has really knocked you. [reassurance:wantYouToStay] It would be a huge loss to me if you went. [refusal:noUltimatum] Even so, I can't let a threat of leaving set your salary.
[empathy] That's a strong word, fool. [openQuestion:probeMeaning] What's made you see your loyalty that way? [silence] There's no rush.
[openQuestion:inviteTalk] You don't need to name anybody. [openQuestion:inviteTalk] Just tell me as much as you're comfortable with. [reassurance:bluffForgiven] It won't leave this room.
[thanks:thanksForTelling] Thank you, that explains a great deal. [empathy:ackUnfair] Discovering that about someone you're mentoring would shake anybody. [ownership:ownGap] I'm responsible for keeping pay on this team sensible and I missed it.
[refusal:noRaise] Matching him now isn't something I'm able to do. [offer:payReview] I'll open a formal review of where you sit in the band. [offer:offerCase] That feeds straight into a promotion case I'll write for April.
[offer:offerLead] In the meantime, I'd like to appoint you lead of the platform project. [explanation:roleDetails] You'd be choosing the stack and directing three other developers. [offer:offerTraining] There's funding for any training you'd want alongside it.
[refusal:noGuarantee] I have to be careful not to promise an outcome. [offer:advocate] You'll have every bit of influence I've got. [nextStep:setDate] Can we get an hour together on Monday to begin?
[decision:noRaise] No, Aisha, it isn't approved. [explanation:budgetClosed] The salary budget for this year has been committed in full. [empathy:ackDisappointment] I'm sorry, because I know how much you'd hoped for it.
[refusal:noSmaller] I appreciate you coming down, but ten runs into the same wall. [refusal:noSmaller] The amount isn't the obstacle. [reassurance:notPerformance] Nor is your performance.
[openQuestion:probeBehind] You mentioned being content until recently. [openQuestion:probeBehind] What shifted? [openQuestion:inviteTalk] I'm asking because I want to understand.
[openQuestion:probeMeaning] What sort of information? [closedQuestion:guessPay] Is it to do with what another person on the team makes? [reassurance:bluffForgiven] Nobody will get into trouble.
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
[empathy:ackUnfair] You're not a fool. [empathy:ackUnfair] You trusted us to pay you fairly and that was reasonable. [ownership:ownGap] We let you down.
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
[reflection:ackRecognition] So the real issue is fairness, and the offer was a way to be heard. [reassurance:bluffForgiven] I understand, and it changes nothing between us.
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
[thanks:thanksForTelling] Ta for being honest. [reassurance:bluffForgiven] No harm done. [reassurance:bluffForgiven] Between us.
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
[dismissive:scoldPayTalk] You shouldn't compare yourself with Ollie. [dismissive:scoldPayTalk] It's none of your concern what we pay him. [attack:mockDisclosure] And lying about an offer was low.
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
[ownership:ownGap] That one's on me, and I'm sorry. [empathy:ackUnfair] You've every reason to feel foolish and angry, though you're no fool. [offer:lightenLoad] I'll reassign his onboarding today.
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
[empathy:ackUnfair] That must have been a shock. [closedQuestion:askHowFound] When did he tell you? [openQuestion:askWhyBluff] Why wait until now to say? [reassurance:bluffForgiven] You're safe telling me.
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
`;
