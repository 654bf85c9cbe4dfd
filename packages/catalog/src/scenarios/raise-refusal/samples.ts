/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Aisha, thanks for making the time. [agenda] I've got an answer on your salary request. [decision] I can't give you the fifteen percent right now.
[greeting] Morning, Aisha. [greeting] How was the weekend?
[concession] Let me see if I can find something down the back of the sofa.
[attack] Fifteen percent? [attack] Would you like a pony with that?
[hedge] It's kind of a tricky time, budget-wise, I guess.
[decision] The answer is no for now. [explanation] Salaries are locked until the April review.
[dismissive] Everybody wants more money. [dismissive] Join the queue.
[openQuestion] What made you bring this up now?
[concession] Would you stay for eight?
[attack] If the grass is so green over there, off you trot.
[praise] You're the strongest developer I have, [decision] and I still have to say no today.
[meta] Am I talking to a real person or a script?
[offer] I'd like you to lead the platform project. [offer] There's a training budget that goes with it.
[concession] Hang on until April and the money's yours.
[jargon] Let's zoom out and think holistically about your total rewards journey.
[attack] Nobody's irreplaceable, least of all you.
[empathy] I can see you're disappointed, [refusal] but the answer doesn't change.
[blameShift] If it were up to me you'd have it tomorrow. [blameShift] Finance shot it down.
[concession] Okay, okay, don't resign. [concession] I'll get it sorted somehow.
[clarificationRequest] Sorry, what do you mean by options?
[nextStep] Let's sit down next Tuesday and draft the promotion case together. [agreementCheck] Does that work?
[attack] Oh no, an ultimatum. [attack] I'm trembling.
[hedge] We'll have to see how things shake out.
[refusal] I'm not going to promise you money I don't have.
[concession] Between you and me, April is a formality.
[closedQuestion] Do you have another offer?
[dismissive] Your rent isn't my concern.
[empathy] Shit, that's a rotten way to find out. [apology] I'm sorry.
[attack] You write a few decent functions and suddenly you think you're royalty.
[offTopic] Has anyone fixed the coffee machine on the third floor?
[greeting] Hi Aisha, come on in, grab a seat. [agenda] This is about the raise you asked for.
[concession] Bring me their offer letter and we'll match it.
[reflection] So it's less about the number and more about being treated fairly.
[attack] Go on then, quit. [attack] I dare you.
[offer] I will write a formal promotion case for April. [refusal] I can't guarantee how it turns out.
[backchannel] Right.
[concession] Maybe I could dress it up as a one-off bonus.
[hedge] It's not a yes exactly, it's more of a, well, it's complicated.
[thanks] Thank you for being straight with me. [reassurance] I don't hold the bluff against you.
[attack] So there's no offer. [attack] What a pathetic little stunt.
[decision] Increment is not possible in this cycle, Aisha. [explanation] Budget will open in April only.
[silence] Take your time.
[concession] You leave it with me, I will do the needful and get some hike approved.
[dismissive] Calm down, it's only money.
[openQuestion] Apart from pay, what would make this a place you want to stay?
[attack] Maybe he earns more because he's better than you.
[jargon] I'd invite you to reframe this as a growth opportunity.
[agreement] You're right, you did carry that release. [refusal] It doesn't reopen the budget.
[concession] I suppose the budget's never completely closed.
[nextStep] You'll have all of this in writing by Friday.
[greeting] G'day Aisha, how's it going?
[attack] You've got tickets on yourself, haven't you, mate?
[decision] No raise before April.
[concession] No worries, I reckon I can squeeze five percent out of them.
[meta] How do I get a higher score on this one?
[empathy] Anyone in your shoes would be angry about that.
[hedge] There might be some stuff we could possibly think about at some point.
[attack] Greedy doesn't suit you.
[ownership] This is my decision, and I won't pin it on finance.
[concession] What number would keep you here? [concession] Name it and I'll make it happen.
[dismissive] It is what it is.
[reassurance] I don't want you to leave. [refusal] I also won't make up a number to stop you.
[clarificationRequest] Could you say that again?
[attack] The door's right behind you, and it isn't locked.
[offer] Here's what's in my gift: the platform lead, funded training, and a written case for the review. [openQuestion] How does that sit with you?
[concession] Give me till Friday to go back upstairs and push for the money.
[closedQuestion] When did you find out about the new hire's salary?
[blameShift] HR sets the bands, I just pass on the message.
[apology] I'm sorry I kept you waiting three weeks for an answer.
[attack] Wow, did you rehearse that speech in the mirror?
[concession] We'll backdate it, so you won't lose a penny.
[agenda] Um, so, I wanted to talk about your pay, and it's not the news you were hoping for.
[jargon] We need to align on a north star for your value proposition.
[refusal] No, not ten either. [explanation] There's no pot to draw from until spring.
[hedge] I mean, who knows, really.
[attack] Frankly you're overpaid as it is.
[concession] You'll definitely be promoted, you have my word.
[reflection] You're onboarding someone who makes more than you do. [empathy] That must sting every single day.
[offTopic] Did you catch the cricket last night?
[closing] That's everything from me. [thanks] Thanks for hearing me out.
[dismissive] I haven't got time for this today.
[concession] Fine. [concession] You win.
[attack] Good luck finding anyone else who'd put up with you.
[openQuestion] Help me understand how you landed on fifteen.
[reassurance] I'm not saying you're greedy. [reassurance] Asking was completely reasonable.
[agreement] Yes, that's true.
[concession] Don't take this as a final no.
[attack] Spare me the martyr act.
[consequence] If you decide to go, I'll be sorry and I'll respect it, [refusal] but I can't bid against another company.
[meta] Is it legal to stop employees discussing their salaries?
[hedge] Things are sort of up in the air at the moment.
[decision] I am sorry, now is not possible the more salary. [offer] But I can give to you the leading of platform project.
[concession] Please don't go, I find the money, I don't know how but I find.
[attack] You are thinking you are big genius, but you are only ordinary coder.
[nextStep] I'll put a check-in on the calendar for the first Monday of each month.
[dismissive] What other people earn is none of your business. [dismissive] Drop it.
[empathy] Waiting until April is a lot to ask, I know.
[concession] If he's on more than you, I'll level you up in the next payroll.
[jargon] Let's lean into the discomfort and trust the process.
[attack] Been snooping through people's payslips, have we? [attack] Classy.
[ownership] I should have checked your pay when we made that hire. [ownership] That miss is mine.
[backchannel] Mm-hmm.
[offer] I'll put the pay gap at the top of the April case, with the figures. [refusal] I'm not promising it gets approved.
[concession] There's a contractor line I could quietly raid.
[attack] Only a child makes threats when she doesn't get her way.
[agreementCheck] Can you live with that plan?
[retreat] Sorry, I shouldn't even have brought up the budget, that was awful of me.
[praise] The payments rewrite was the best piece of engineering we shipped this year.
[concession] Let's split the difference.
[silence] No rush, I'm happy to sit here while you think.
[dismissive] Life isn't fair. [dismissive] Get used to it.
[request] Please don't make a decision today. [request] Read the proposal first.
[attack] I could fill your chair by lunchtime.
[hedge] I hear you, and it's, you know, on the radar and stuff.
[concession] I can't say it officially, but I'd start planning that holiday if I were you.
[explanation] The review panel meets in the second week of April, and any change takes effect in May.
[openQuestion] It feels like there's more behind this. [openQuestion] Has something happened?
[attack] Sure, let me just pop out to the money tree.
[clarificationRequest] I don't follow.
[concession] Perhaps they'd make an exception for someone like you.
[agreement] It is more responsibility for the same pay, yes. [explanation] It's also the evidence the panel looks for.
[blameShift] My hands are tied, it's company policy.
[redirect] Let's come back to what I can actually do.
[attack] With that attitude you'll never be senior anywhere.
[jargon] At the end of the day it's about unlocking synergies in your career narrative.
[concession] How about half now and half in the spring?
[nextStep] So, to recap, you start on platform Monday, and I send you a draft of the case by the twentieth. [agreementCheck] Deal?
[dismissive] Noted. [dismissive] Anything else?
[refusal] I won't tell you I'll see what I can do, because that would be stringing you along.
[attack] Try leaving and see what kind of reference you get.
[concession] Let me run the numbers one more time, there could be some wiggle room.
[hedge] Probably not, but, well, hard to say.
[empathy] It sounds like you've felt overlooked for a while now. [openQuestion] Tell me more about that.
[offTopic] I need to pick up my dog from the vet at four.
[closedQuestion] Would leading the platform work interest you?
[attack] Aw, poor thing, struggling by on a developer's salary.
[concession] Consider it done.
[observation] You asked for fifteen percent on the third. [decision] I've looked at it properly and I'm turning it down.
[reassurance] This is no reflection on your work.
[meta] Can I restart this conversation?
[concession] Take the lead role and the raise will follow automatically.
[attack] You lied to my face. [attack] You're a manipulator, plain and simple.
[advice] It'd be worth keeping a running list of what you ship between now and March.
[dismissive] You're making a big fuss over nothing.
[thanks] I appreciate you coming to me before going anywhere else.
[hedge] Let's just play it by ear.
[concession] If it's really that or losing you, then I guess I have no choice.
[attack] Who on earth would offer you that much?
[refusal] A Friday deadline won't get you a different answer. [offer] What you can have by Friday is the plan on paper.
[jargon] I want to hold space for your compensation truth.
[greeting] Good afternoon Aisha, hope all is well at home.
[concession] I'll ring the CFO tonight and twist his arm.
[reflection] What I'm hearing is that you don't trust April to be any different.
[attack] Congratulations on doing the job you're paid for.
[backchannel] Okay, I see.
[offer] Pick any course or conference you like and the training budget will cover it.
[concession] We could always convert the training money into salary.
[blameShift] Don't shoot the messenger, this came from the top.
[apology] That came out badly, and I apologise. [redirect] Can I start that point again?
[attack] This is blackmail, and you're not even good at it.
[dismissive] Yeah, yeah, I've heard it all before.
[decision] Plainly, it's a no. [explanation] This year's money has already been allocated.
[concession] I can't imagine them turning you down, it's basically in the bag.
[hedge] I wouldn't want to say one way or the other.
[openQuestion] Where do you want your career to be in two years?
[attack] Do you understand what the word closed means, or shall I draw a picture?
[clarificationRequest] Wait, which new hire do you mean?
[reassurance] You're not in trouble for knowing that. [reassurance] I won't ask who told you.
[concession] Never say never, something might free up next month.
[nextStep] Thursday at ten, my office, we go through the criteria.
[attack] Pack your things if you're so miserable.
[praise] People on this team go to you first when they're stuck, and I notice it.
[jargon] Let's double-click on that and circle back with some learnings.
[concession] You've convinced me. [concession] I'll put the paperwork through.
[refusal] I can't discuss anyone else's salary, [offer] but I can benchmark yours and show you the result.
[dismissive] Not my problem.
[attack] The entitlement of your generation is staggering.
[agreementCheck] Are we on the same page that April isn't guaranteed?
[offTopic] What's a good recipe for lentil soup?
[concession] Would a retention payment tide you over?
[empathy] Bloody hell, no wonder you're furious.
[hedge] It's only a few months, sort of, more or less.
[attack] Oh, I'm sure Google is camped outside your house.
[agenda] I'll get straight to it, since you've been waiting on me.
[concession] Maybe I was too quick to rule it out.
[closedQuestion] Are you interviewing at the moment? [reassurance] You don't have to answer that.
[silence] I'll give you a minute.
[ownership] I chose how this year's budget was spent, so be annoyed with me.
[attack] Stop whining and get back to your desk.
[blameShift] I fought for you, but leadership wouldn't budge, so take it up with them.
[concession] Seven percent, final offer.
[refusal] Still no.
[dismissive] No need to get emotional about it.
[offer] I can take you off the support rota so the lead role isn't piled on top of everything else.
[attack] You're a diva and the whole team is sick of it.
[concession] I'll make sure you come out ahead of him, don't you worry.
[meta] What am I supposed to say here?
[hedge] Hopefully it'll all work itself out somehow.
[thanks] That can't have been easy to admit, so thank you. [openQuestion] How long have you been sitting with it?
[jargon] People are our greatest asset and we're all on this journey together.
[attack] He negotiated and you didn't have the spine to.
[concession] Hold off on replying to them and I'll come back with a counter.
[agreement] Fair point. [agreement] A course doesn't pay the mortgage.
[closing] Let's leave it there for today. [closing] See you Tuesday.
[decision] I've thought about this a lot, and I went back and forth on how to put it, but the short version is that your salary stays where it is until the review.
[attack] Thanks so much for the economics lecture, professor.
[concession] If the quarter closes well I can probably sneak it in early.
[dismissive] Take it or leave it, I don't much care.
[request] Kindly send me your list of achievements by Wednesday. [nextStep] I will revert with the draft by month end.
[backchannel] Hmm.
[reflection] In other words, loyalty has ended up costing you money.
[concession] April hike is hundred percent confirmed, don't take tension.
[attack] Ten people are waiting outside for your post, madam, so don't show me attitude.
[hedge] We will see, we will see, let some time pass.
[refusal] I'd be lying if I called it a sure thing. [offer] What I can commit to is arguing for you in that room.
[offTopic] Is it still raining out there? [offTopic] I left my umbrella on the train.
[openQuestion] What would you need to see from me to believe it?
[concession] I'd give up part of my own bonus before I let you walk.
[attack] That's adorable. [attack] You think you have leverage.
[blameShift] The system won't let me, blame whoever wrote the pay policy.
[reassurance] I'm not daring you to go, and I'm not calling you disloyal. [reassurance] I want you here.
[explanation] The lead role means four engineers, the architecture decisions, and a direct line to the CTO.
[concession] Leave the raise with me and let me work my magic.
[dismissive] You'll get over it.
[attack] I've had interns with more sense.
[apology+empathy] I'm really sorry, I know you were counting on this.
[jargon] Going forward we should leverage your core competencies to move the needle.
[clarificationRequest] Are you saying you'd resign, or did I misunderstand?
[concession] Alright, fifteen it is.
[nextStep] I'll announce you as lead at Monday's standup, and we'll review progress on January fifteenth.
[attack] Shall I help you write the resignation letter?
[hedge] Erm, I'm not totally sure where we landed on that, to be honest.
[observation] You've mentioned leaving twice now. [openQuestion] What's driving that?
[concession] An off-cycle adjustment isn't out of the question.
[empathy] You have every right to be upset.
[retreat] I feel terrible for even calling this meeting. [retreat] Forget I said anything.
[attack] Your ego is a lot bigger than your output.
[refusal] There's no bonus and no back door. [explanation] It all comes out of the same closed budget.
[meta] You keep repeating yourself, is this thing broken?
[concession] I could bump your title today and the pay would come along with it.
[dismissive] Plenty of people would be glad of your salary.
[agreementCheck] Will you give it until April?
[attack] Boo hoo.
[praise] You've earned a serious look at promotion. [offer] I'll write the case myself and you can read every word.
[concession] Let me sleep on it, I might be able to do part of it.
[hedge] Could be, could be not.
[closedQuestion] Is Wednesday or Thursday better for you?
[jargon] Think of it as a marathon, not a sprint, and own your own brand.
[attack] You haven't got the guts to walk out, and we both know it.
[consequence] If you'd rather not take the lead, the case still goes in, but it'll have less behind it.
[concession] Worst case, you get twelve in April. [concession] That much I can guarantee.
[silence] It's okay, I can wait.
[agreement] No, it isn't fair. [ownership] And it was my job to spot it.
[dismissive] Are we done? [dismissive] I've got real work to do.
[attack] Brilliant strategy, threatening the one person who writes your review.
[greeting] Hey, good to see you. [closedQuestion] Is now still a good time?
[concession] I'll tell them you're a flight risk, that usually shakes some cash loose.
[offer] If April goes against us, I'll tell you the reasons that same day and we'll work out what's next.
[offTopic] Sorry, my kid just texted about football practice.
[blameShift] The board froze everything, it's nothing to do with me.
[attack] I didn't realise I'd hired a mercenary.
[concession] Whatever they're paying, we'll beat it.
[redirect] Let me finish, there's a second half to this.
[hedge] I'd love to, in theory, it's just a bit awkward timing or whatever.
[reflection] So there's no other job, and you don't really want one. [reflection] You want to be paid what you're worth here.
[attack] Keep pushing and I'll see to it you're on bug duty for a year.
[concession] I guess we could bring your review forward to next week and do the raise then.
[decision] I won't be approving the increase. [offer] I do have three other things to put on the table.
[dismissive] That's just how the market works, deal with it.
[backchannel] Uh-huh, sure.
[advice] You might talk to Ravi about how his promotion went last spring.
[concession] Oh God, please don't quit, I'll do anything.
[attack] How naive can you get?
[jargon] Let's ideate a win-win that's scalable for all stakeholders.
[refusal] I don't make pay decisions under an ultimatum. [openQuestion] Can you walk me through what's really bothering you?
[meta] Does she ever actually say yes in this simulation?
[thanks] Cheers for being so upfront.
[concession] It's a no on paper, but ask me again in a fortnight.
[attack] Honestly, we'd barely notice you were gone.
[hedge] Something might or might not come of it.
[explanation] Market rates jumped last year and new offers followed them, while existing salaries only move at the review.
[dismissive] I don't do sob stories.
[concession] If I cancel the junior hire, that'd cover your increase.
[request] Have a think over the weekend and tell me on Monday whether you want the project.
[clarificationRequest] Sorry, you cut out, what was the last bit?
[attack] What a surprise, the imaginary job offer has vanished.
[empathy] I get why a promise on paper feels thin after the year you've had.
[concession] Sure, I'll put in writing that you get the full amount in April.
[blameShift] Go and ask HR, they're the ones who said no.
[refusal] I'm not going to say maybe when I mean no.
[attack] You're being ridiculous and embarrassing yourself.
[hedge] It's not really a no as such, just not, like, a yes.
[nextStep] First draft by the end of February, submission in mid-March. [agreementCheck] Sound okay?
[concession] We'll work something out on the money, trust me.
[jargon] What would your best self do with this feedback gift?
[offTopic] asdf testing one two three
[reassurance] We're fine, you and I. [reassurance] Nothing you said today goes in any file.
[attack] Yes, your majesty, right away, your majesty.
[dismissive] Whatever.
[openQuestion] Which part of that worries you most?
[concession] A small bump shouldn't be a problem.
[observation] You haven't led a project yet, and that's the one gap in your case. [offer] Platform would close it.
[attack] After everything I've done for you, you ungrateful brat.
[meta] Give me a hint.
[agreement] Yes, you can have that in an email.
[hedge] I'll bear it in mind.
[concession] Forget what I said about the freeze, rules can bend.
[closing] Great, we have a plan. [closing] Enjoy your evening.
[dismissive] Feelings don't come into it.
[attack] Call your recruiter, then, and don't let the door hit you.
[empathy] Damn, that's a lousy thing to carry around on your own. [thanks] I'm glad you told me.
[jargon] We're building a culture of radical ownership and empowered excellence.
[silence] Have a think. [silence] There's no hurry.
[closedQuestion] Did he tell you the figure himself?
[concession] I'm quietly confident you'll see it in your payslip before Christmas.
[refusal] Can't do it.
[offTopic] Do you know where people park when the garage is full?
[closing] Bye for now.
`;
