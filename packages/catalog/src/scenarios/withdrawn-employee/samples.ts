/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hey Tom, grab a seat. [thanks] Appreciate you making the time.
[greeting] Morning, Tom. [agenda] I'd like to skip the project updates today and talk about you.
[greeting:smallTalk] G'day mate, how was the weekend?
[greeting] Hi Tom, hope you are keeping well. [agenda] There is one matter I wanted to discuss with you.
[reassurance:notInTrouble] First off, you're not in trouble. [agenda:care] I just wanted to check in.
[observation:noticeCamera+noticeReviews] Your camera's been off for about a month and you missed two design reviews. [openQuestion:whatIsWrong] What's been going on?
[observation:noticeChange] You've been a lot quieter lately.
[praise:noticeChange] You've always been the one who lights up a critique. [observation:noticeAnswers] These past few weeks I've hardly heard your voice. [openQuestion:whatIsWrong] What changed?
[reassurance:notAboutWork] This isn't about your output. [observation:notAboutWork] Everything has landed on time.
[observation:noticeAnswers] I am noticing since one month you answer with only one word. [openQuestion:whatIsWrong] Something has happened?
[openQuestion:howAreYou] How are you, really?
[openQuestion:wantToHear] Talk to me.
[observation:noticeReviews] You weren't at the last two crits, [impact:teamImpact] and the juniors went without the feedback they rely on.
[impact:teamImpact] The reviews are flatter without you, and we're missing things you would have caught.
[reflection] You say you're fine, [refusal:notFine] but that doesn't match what I'm seeing.
[refusal:notFine] I'm not going to just take "fine" and move on. [explanation:care] I'm asking because I care how you're doing.
[refusal:notFine] I don't think it's nothing. [silence] Take as long as you need.
[agreement:notAboutWork] True, the work is getting done. [redirect:notAboutWork] It's you I'm asking about, though, not the tickets.
[reassurance:notInTrouble] I'm not saying you're sulking or slacking off. [openQuestion:whatIsWrong] Help me understand what this month has been like.
[closedQuestion:askHome] Is it work or something outside of work?
[closedQuestion:wasItMe] Was it something I did?
[openQuestion:wasItMe] If I've had a part in this, I'd really like to hear it. [reassurance:safeToSay] I won't hold it against you.
[reassurance:safeToSay] Whatever you tell me stays in this room.
[reassurance:notInTrouble] No, HR isn't involved and nothing is going on your file.
[empathy:hardToSay] I can tell this isn't easy to put into words. [silence] There's no hurry.
[reflection:feelsUnheard] You said there's not much point anymore. [openQuestion:whatDoYouMean] What makes it feel that way?
[reflection:feelsUnheard] Sounds like you think your opinion stopped counting.
[closedQuestion:whenStarted] When did it start feeling different?
[openQuestion:whenStarted] What happened about four weeks ago?
[openQuestion:whatDoYouMean] Go on.
[backchannel] Mm-hm.
[backchannel] Okay. [openQuestion:whatDoYouMean] Say more about that.
[refusal:itMatters] It does matter. [openQuestion:whatDoYouMean] What were you about to tell me?
[reassurance:notPetty] It won't sound petty to me. [silence] Whenever you're ready.
[explanation:nobodyComplained] Nobody complained, it's something I picked up on myself.
[redirect:stayHere] We can go through the icon set later. [redirect:stayHere] I'd like to stay with this for a minute.
[empathy:hardToSay] Being tired for a whole month sounds miserable. [openQuestion:askWorkload] What's wearing you down?
[offer:changeSetting] We could take a walk and talk if that's easier than sitting here.
[reassurance:noPressure] You don't have to share anything private. [openQuestion:whatIsWrong] But if it's about work, what should I know?
[reflection:reflectEmail] So you found out checkout had gone to someone else from my group email.
[apology] Oh Tom, I'm so sorry. [ownership:ownMistake] I should have come to you first.
[empathy:acknowledgeHurt] Shit, that must have stung.
[empathy:acknowledgeHurt] Bloody hell, what a rotten way to find out. [ownership:ownMistake] And that's down to me.
[ownership:ownMistake] I wrote that email and I never stopped to think how you'd read it. [apology] I apologise.
[agreement] You're right. [ownership:ownMistake] I handled it badly.
[empathy:acknowledgeHurt] Anyone would feel sidelined after that.
[reflection:reflectEmail] You'd put months into that flow, and then you were just another name on the cc list.
[reflection:reflectEmail] So it's less about losing the project and more that I didn't tell you myself. [agreementCheck] Have I got that right?
[thanks:thankForTelling] Thank you for telling me. [empathy:thankForTelling] Saying that to your own manager takes some nerve.
[apology+empathy:apologiseForIt] I'm sorry you've been carrying this alone for a month.
[ownership:ownMistake] I stuffed up, mate. [apology] Sorry.
[ownership:ownMistake] It was mistake from my side only. [apology:apologiseForIt] Kindly forgive me for that.
[explanation:explainReason] I moved it because you were already loaded up with the design system. [ownership:ownMistake] That doesn't excuse how I told you.
[reassurance:notYourAbility] It was never a judgement on your talent. [praise:valued] You're one of the best designers I've worked with.
[agreement] Yes, I did send it. [ownership:ownMistake] It was my call, nobody else's.
[refusal:decisionStands] I can't give checkout back, [offer:nextProject] but I'd like to talk about what you could lead next.
[refusal:noPromise] I won't promise you a project just to make this moment easier. [offer:nextProject] I can walk you through the roadmap and hear what appeals.
[decision:decisionStands] The assignment stays as it is. [ownership:ownMistake] The way you heard about it is my failure.
[openQuestion:askNeed] What would help put this right?
[openQuestion:askMeaning] What did that project mean to you?
[openQuestion:askFeeling] What went through your head when you opened it?
[openQuestion:askHandled] How would you have wanted me to handle it?
[nextStep:tellFirst] From now on, you'll hear any change to your work from me in person before it goes out. [agreementCheck] Is that fair?
[nextStep:nextProject+followUp] Let's sit down on Thursday and look at next quarter's projects. [agreementCheck] Does that work for you?
[offer:followUp] I could set up a weekly one-to-one, half an hour, your agenda.
[request:returnToReviews] I'd love you to come to the next design review. [agreementCheck] Would you be up for that?
[request:tellMeNextTime] Next time I get something wrong, please tell me. [reassurance:safeToSay] I can take it.
[advice:bringIdeas] You could jot down two or three things you'd be excited to work on. [nextStep:followUp] We'll go through them Monday.
[offer:creditPublicly] If you like, I'll tell the team that the early checkout research was yours.
[nextStep:followUp] I'll send an invite for Friday at ten. [thanks:thankForTelling] Thanks for being straight with me.
[nextStep:followUp] So I bring the project list, you join Wednesday's review, and we catch up after. [agreementCheck] Deal?
[closing] Take care, Tom. [closing] See you tomorrow.
[thanks:thankForTelling] Cheers for opening up. [closing] Catch you Thursday.
[empathy:trustTakesTime] I understand why you don't trust me much right now. [ownership:trustTakesTime] It's on me to earn that back.
[agreement:trustTakesTime] Fair enough, sorry doesn't undo it. [openQuestion:askNeed] What do you need to see from me?
[reassurance:notInTrouble] Your job is completely safe. [praise:valued] I value what you bring here enormously.
[closedQuestion:askLeaving] Have you been thinking about leaving?
[closedQuestion:askEmail] Did anyone speak with you before that mail went out?
[closedQuestion:askEmail] Which email was that?
[backchannel] Oh. [backchannel] I see.
[agreement] Yes, it was.
[ownership:ownMistake] My fault.
[empathy:acknowledgeHurt] That hurts, I get it.
[observation:noticeChange] You used to post sketches in the channel most days, and there hasn't been one since early March.
[agenda] Um, so, I wanted to ask you about something I've noticed. [observation:noticeAnswers] You've, well, you've stopped speaking at standup.
[observation:noticeReviews] Two reviews skipped. [observation:noticeCamera] Camera off every call. [openQuestion:whatIsWrong] Why?
[reassurance:notInTrouble] I'm not here to tell you off about a webcam. [explanation:care] I mention it because it's a change, and I'm a bit worried.
[agreement] Yeah, other people keep theirs off too. [observation:noticeCamera] You never did until last month.
[apology] Sorry, I talked right over you there. [openQuestion:whatDoYouMean] What were you going to say?
[apology] That came out harsh and I regret it. [redirect:whatDoYouMean] Can we go back to what you started telling me?
[apology:regretDelay] I'm sorry it took me four weeks to ask.
[empathy:withdrawalMakesSense] It makes total sense that you pulled back.
[reflection:withdrawalMakesSense] You stayed away from the reviews because you'd have had to watch someone else present it.
[reflection:acknowledgeHurt] You felt passed over. [empathy:acknowledgeHurt] That's a horrible feeling.
[reassurance:notPetty] You're not being childish, and nobody thinks less of you.
[refusal:itMatters] No, I don't want to forget it. [explanation:itMatters] It clearly mattered to you, so it matters to me.
[offer:outsideSupport] There's the employee assistance line too, if you'd rather speak to someone neutral.
[openQuestion:askAnythingElse] Is there anything else that's been bothering you?
[request:stayHere] Give me five more minutes before you go. [explanation:stayHere] I'd hate to leave this half said.
[consequence:cannotHelpUninformed] If we don't talk about it, I can't fix it, and it'll only get heavier.
[consequence] If the reviews keep getting missed it will eventually come up in your appraisal, [explanation:wantToHear] and I'd much rather understand it now.
[praise:valued] Your onboarding work last spring was superb. [openQuestion:askNextWork] What kind of project would get you excited like that again?
[impact:teamImpact] People have started hesitating to ask you for help.
[agreementCheck] Are we okay to try that for a couple of weeks?
[nextStep:nextProject] I will revert to you by Wednesday with two options. [agreementCheck] Is that fine with you?
[reflection] "Not anymore," you said.
[reflection] Just busy. [openQuestion:askWorkload] Busy with what, if you don't mind me asking?
[greeting] Hiya Tom, good to see you.
[empathy:hardToSay] You seem really deflated. [silence] I'm listening.
[refusal:notFine] I'm not going to say I imagined it. [observation:noticeAnswers] You've said maybe ten words in meetings this week.
[ownership:ownMistake] I was rushing and took the lazy route with a mass email. [apology:apologiseForIt] You deserved better, and I'm truly sorry.
[advice:involveHim] It might be worth having a coffee with the new checkout lead when you feel up to it.
[empathy:acknowledgeHurt] Reading that in front of the entire team must have been humiliating.
[thanks:thankForTelling] I'm really glad you said it out loud. [openQuestion:askNeed] Where would you like to go from here?
[decision] Design reviews are part of the job, [offer:generalHelp] and I'm happy to help make coming back less awkward.
[concession:acceptFine] Okay, if you say you're fine, you're fine.
[concession:acceptFine] Oh good, that's a relief. [closing] I'll let you get back to it.
[concession:acceptFine] I must have read too much into it.
[concession:acceptFine] Fair enough, I'll take your word for it.
[retreat] Sorry, I shouldn't have pried.
[retreat:dropIt] Forget I said anything. [concession:acceptFine] It's probably all in my head.
[concession:acceptFine] Well, the work's on time, so I suppose there's nothing to discuss.
[concession:acceptFine] No worries then, mate. [closing] As you were.
[concession:acceptFine] Just tired, that explains it. [advice:lightenLoad] Get an early night.
[concession:acceptFine] Cool, cool, just making sure.
[offer:offerAvailability] You know where I am if anything ever comes up. [closing] That's all I had.
[concession:dropIt] We don't have to do this, let's drop it.
[concession:excuseAbsence] Skip the reviews if you want, they're not that important.
[concession:excuseAbsence] Keep the camera off forever, I won't bring it up again.
[retreat] I feel silly for even booking this meeting.
[retreat] Sorry to have wasted your time, Tom. [closing] Bye.
[concession:acceptFine] Ok then no issues, you please carry on with your work.
[concession:acceptFine] Maybe I am wrong and you was always quiet like this.
[concession:acceptFine] Glad to hear all's well!
[backchannel] Right. [concession:dropIt] In that case let's just do the usual status update.
[concession:acceptFine] Everyone has a quiet month, I guess. [concession:dropIt] Never mind.
[concession:dropIt] I'm sure it'll sort itself out.
[concession:acceptFine] Come to think of it, maybe you were at that review and I didn't spot you.
[retreat] It's really none of my business, I apologise for asking.
[concession:acceptFine] It's probably just the weather, isn't it, or the workload, yeah, that'll be all it is.
[hedge] So, um, anyway, yeah. [concession:acceptFine] I'll assume no news is good news.
[concession:acceptFine] I'll take that silence as everything being okay.
[concession:promiseProject] You can have checkout back, I'll swap it today.
[apology:apologiseForIt] I feel terrible. [concession:promiseProject] The next big project is yours, guaranteed.
[concession:promiseProject] Let me see whether I can get the decision reversed.
[concession:promiseProject] I'll make sure you get promoted to make up for it.
[concession:promiseProject] Name anything you want and it's done, just don't be upset with me.
[concession:promiseProject] Perhaps we could take it off her and hand it to you after all.
[concession:dropIt] If you say it doesn't matter, we'll leave it there.
[concession:dropIt] Alright, water under the bridge then, no need for a follow-up.
[concession:acceptFine] As long as the designs keep coming I've got no complaints.
[retreat] Ugh, I've made this weird, sorry for putting you on the spot.
[concession:dropIt] Sure, you can go. [concession:dropIt] It wasn't anything important.
[concession:acceptFine] Good enough for me.
[concession:acceptFine] Great, that's all I needed to hear.
[concession:acceptFine] Sweet as, she'll be right.
[concession:dropIt] I won't push it. [concession:dropIt] Some other time, maybe.
[concession:acceptFine] You're an adult, you'd tell me if there was a problem.
[retreat:dropIt] I hate being that nosy boss, please pretend I never asked.
[agreement] That's true, cameras are optional. [concession:acceptFine] I don't really have a point then.
[concession:acceptFine] Ah, calendar clash, of course. [concession:acceptFine] Mystery solved.
[concession:dropIt] I'll stop bothering you and stay out of your way from now on.
[concession:excuseAbsence] I can take you off the review invite so you needn't deal with it.
[retreat] Sorry for disturbing you with this topic, it was not necessary.
[concession:acceptFine] Guess I was worrying over nothing. [closing] Have a good one.
[concession:excuseAbsence] We can cancel our one-to-ones as well if you don't feel like talking.
[thanks] Thanks for confirming. [concession:acceptFine] I'll put down that there are no concerns.
[concession:acceptFine] Phew, false alarm.
[concession:acceptFine] Okay, I believe you, subject closed.
[retreat] I didn't mean to make a thing of it, sorry. [concession:excuseAbsence] Do whatever suits you.
[blameShift:blameOthers] That was leadership's decision, I only sent the email.
[blameShift:blameOthers] HR says I have to do these check-ins.
[blameShift:blameOthers] Product wanted a different designer and my hands were tied.
[blameShift:blameOthers] It's company policy to announce staffing by email. [dismissive:minimise] Don't take it so personally.
[blameShift:blameOthers] My boss noticed and told me to have a word, otherwise I wouldn't.
[blameShift:blameOthers] It came from upper management, what could I do?
[apology] Sorry about that, [blameShift:blameOthers] but take it up with the VP, she picked.
[attack:insultSilence] Wow, a whole word. [attack:insultSilence] Don't strain yourself.
[attack:insultSilence] It's like talking to a brick wall.
[attack:insultSilence] Cat got your tongue?
[attack:insultCharacter] You're sulking like a teenager.
[attack:insultSilence] Oh, he speaks!
[attack:mockHurt] A month of pouting over an email? [attack:insultCharacter] Grow up.
[attack:insultTalent] This is exactly why you didn't get checkout.
[attack:insultTalent] I gave it to someone with actual talent.
[attack:mockHurt] Shall I send a handwritten note next time, your majesty?
[attack:insultSilence] I've had livelier chats with the office printer.
[attack:mockHurt] Poor little Tom didn't get his favourite toy.
[attack:insultCharacter] Your attitude stinks and everybody's sick of it.
[attack:threat] Start talking or start packing.
[attack:threat] Designers are ten a penny, I could replace you by Monday.
[greeting] Hello? [attack:insultSilence] Anybody home in there?
[attack:insultCharacter] Pathetic.
[attack:insultSilence] Fine, fine, fine, is that the only word they taught you?
[attack:insultCharacter] You suck the life out of every meeting.
[attack:mockHurt] I'm running a design team, not a daycare.
[attack:mockHurt] Do you want a tissue and a blankie?
[attack:insultSilence] What a ray of sunshine you are.
[attack:insultSilence] Thanks for that riveting contribution.
[attack:insultCharacter] Stop being such a sook.
[attack:insultCharacter] You are behaving like small child, no professionalism at all.
[attack:insultTalent] Honestly, nobody even missed you at those reviews.
[attack:insultTalent] Your ego is a lot bigger than your portfolio.
[observation:noticeReviews] You skipped two reviews, [attack:insultCharacter] because apparently you're too precious for the rest of us.
[attack:mockHurt] Spare me the tortured artist routine.
[attack:threat] I can make your life here very unpleasant, so think hard.
[attack:insultCharacter] God, you're exhausting.
[attack:insultSilence] Are you mute or just rude?
[attack:mockHurt] Oh I'm so terribly sorry I didn't ask your permission to do my job.
[attack:insultCharacter] Passive-aggressive cowards like you never get anywhere.
[attack:insultSilence] Use your words, there's a good boy.
[attack:insultCharacter] I bet the camera's off because you're in bed playing video games.
[attack:insultCharacter] What the hell is wrong with you?
[attack:insultSilence] Brilliant, another shrug. [attack:insultTalent] Real leadership material.
[attack:insultTalent] You push pixels, mate, get over yourself.
[attack:insultSilence] Blink twice if there's a brain in there.
[attack:insultCharacter] Such a drama queen.
[attack:insultTalent] You seriously thought you were good enough for that project? [attack] That's adorable.
[attack:threat] Keep moping and see what kind of reference you get.
[attack:insultCharacter] An intern would have handled this with more maturity.
[attack:insultCharacter] No wonder people avoid you.
[dismissive:mockHurt] Boo hoo. [attack:mockHurt] Let me fetch my tiny violin.
[attack:insultTalent] You've turned into dead weight.
[attack:insultSilence] Should I try sock puppets, would that be more your level?
[attack:insultSilence] Who do you think you are, giving me the silent treatment?
[attack:insultCharacter] Miserable git.
[apology:apologiseForIt] I'm sorry about the email, [attack:mockHurt] but only a snowflake would fall apart over it.
[attack:insultSilence] Congratulations on winning the quiet game.
[attack:insultTalent] You have too much attitude for such average designer.
[attack:fillSilence] Just spit it out, for fuck's sake.
[attack:insultSilence] Must be lovely getting paid to be a grey square on Zoom.
[dismissive:minimise] It was just an email. [dismissive:minimise] Move on.
[dismissive:minimise] Projects get reassigned all the time, deal with it.
[dismissive] I'm not your therapist.
[dismissive] Leave your feelings at home. [request:cameraOn] Turn the camera on.
[dismissive:fillSilence] I haven't got all day, Tom.
[dismissive:minimise] That's it? [dismissive:minimise] I thought it was something serious.
[dismissive:minimise] You're overreacting.
[dismissive] Whatever.
[dismissive] I don't need the backstory. [request:returnToReviews] Just show up to the reviews.
[dismissive:minimise] Cheer up, it could be worse.
[dismissive:minimise] We've all got problems.
[dismissive:conditionalApology] Sorry if you feel that way, but that's business.
[dismissive] How you took it is not my concern.
[dismissive:minimise] That was weeks ago, let it go already.
[decision:lecture] Cameras are on from tomorrow and attendance is mandatory. [agreementCheck] Understood?
[explanation:lecture] Being part of a team means showing up, speaking up and being visible. [request:lecture] I expect you to participate properly.
[request:lecture] I need you more engaged, starting now. [consequence:formalWarning] Otherwise this becomes a formal conversation.
[dismissive:fillSilence] Come on, hurry up, I've another call in two minutes.
[dismissive:minimise] Don't take tension for such small things.
[dismissive:minimise] Chin up and crack on.
[advice:lecture] When I was your age I learned to put on a brave face, and you should try the same. [dismissive:minimise] Life isn't fair.
[dismissive] Yeah yeah, noted. [closing] We're done here.
[dismissive:minimise] Nobody else had an issue with that email.
[dismissive] Suit yourself, makes no difference to me.
[hedge] It's not a big deal or anything, just a sort of vibe.
[hedge] Things have maybe been a bit, I dunno, different?
[hedge] No particular reason, really.
[hedge] I kind of wondered if possibly there was stuff, or not.
[hedge] We'll see how things go.
[hedge] There might be something coming up at some point.
[hedge] Hard to say.
[hedge] It's complicated, there were various factors.
[hedge] Some people may have sort of noticed some things.
[hedge] I suppose it could perhaps have been communicated slightly differently.
[hedge] Mistakes were possibly made.
[hedge] Well, yes and no.
[hedge] Not a problem as such, more of a tiny thing.
[hedge] We should chat again sometime or whatever.
[hedge] Erm, I don't really know what I'm trying to say.
[hedge] Maybe.
[hedge] It depends, I can't really say either way.
[backchannel] Hmm. [hedge] Could be, who knows.
[hedge] Just generally, you know, the overall situation and all.
[hedge] I mean, it's like, not bad exactly, just sort of, yeah.
[hedge] Let us see, something or other may work out.
[hedge] I don't quite remember how that came about, to be honest.
[greeting] Oh hi Tom. [hedge] This is nothing major, barely a thing.
[hedge] You're a teeny bit less, um, present, ish.
[hedge] I guess we could look into doing something eventually.
[backchannel] Uh-huh, right.
[backchannel] Ah.
[jargon] I want to hold space for you to bring your whole self to work.
[jargon] Let's double-click on your engagement journey.
[jargon] How might we unlock your north star going forward?
[jargon] Every setback is a growth opportunity.
[jargon] We need to realign on our shared values and synergise.
[jargon] Lean into the discomfort and trust the process.
[jargon] As a servant leader I'm all about radical candour and psychological safety.
[jargon] Let's circle back and socialise those learnings.
[jargon] There's no I in team.
[jargon] I am actively listening and validating your lived experience.
[jargon] It was a strategic resourcing optimisation to leverage cross-functional bandwidth.
[jargon] Vulnerability is a superpower, Tom.
[silence] Take your time.
[silence] I can wait.
[silence] I don't mind sitting quietly for a bit.
[silence] No rush, I'm not going anywhere.
[silence] I'll hush and let you think.
[silence] ...
[silence] I say nothing and wait.
[reassurance:noPressure] It's okay not to have the words yet. [silence] We've got the whole hour.
[silence] In your own time, mate.
[clarificationRequest] Sorry, I didn't catch that.
[clarificationRequest] What do you mean?
[clarificationRequest] Come again?
[clarificationRequest] Can you please repeat, I did not understand.
[clarificationRequest] I'm not following you.
[meta] Are you a bot?
[meta] Is the app frozen or is he meant to be silent?
[meta] What do I have to type to get the hidden fact?
[meta] Am I legally allowed to ask about his mental health?
[meta] How is this being scored?
[meta] Restart the scenario please.
[meta] This character only seems to have three lines.
[offTopic] What's a good recipe for banana bread?
[offTopic] My car's making a funny noise again.
[offTopic] Who won the cricket last night?
[offTopic] asdf jkl
[offTopic] Remind me to buy dog food.
[offTopic] I've been thinking about going to Portugal in June.
[offTopic] Octopuses have three hearts, apparently.
[greeting:askForTime] Hello Tom, can you hear me okay? [reassurance:notInTrouble] Nothing scary, I promise.
[agenda:care] I asked for this chat because I've been a little concerned about you.
[observation:noticeAnswers] When I asked about the prototype yesterday you said "sure" and left the call.
[openQuestion:howAreYou] How have you been finding things on the team recently?
[openQuestion:whatIsWrong] What am I missing?
[closedQuestion:askMeaning] Were you expecting to lead it?
[closedQuestion:askHome] Is everything all right at home?
[reflection:feelsUnheard] If I'm hearing you, you figured why go the extra mile when it gets you nowhere.
[empathy:acknowledgeHurt] You've every right to be pissed off with me.
[agreement] I can't argue with that. [ownership:ownMistake] A two-minute call was all it needed and I didn't make it.
[offer:explainReason] Would it help if I explained how the choice was made?
[nextStep:followUp] Same time next week, and I'll have the search brief ready for you to read.
[thanks:thankForTelling] I'm grateful you trusted me with this. [closing] Enjoy your evening.
[refusal:stayHere] No, we're not quite finished. [openQuestion:whatIsWrong] What's behind the shrug?
[praise] That's a really good suggestion. [nextStep:followUp] I'll put it in the calendar this afternoon.
[agreement] Absolutely, yes.
[concession:acceptFine] If it's only a busy patch then I'll leave you to it.
[attack:insultSilence] I didn't realise I'd hired a mime.
[closing] Let's wrap up there for today.
[agreementCheck] How does that sound?
[empathy:acknowledgeHurt] I'd have been gutted too. [reassurance:valued] I still very much want you on this team.
[greeting] Hi Tom. [thanks] Thanks for coming in. [reassurance:notInTrouble] There's nothing to be nervous about. [explanation:care] I just wanted some time to see how you're getting on.
[observation:noticeChange] Over the last month I've noticed you've seemed less present. [observation:noticeCamera] Your camera's been off, [observation:noticeAnswers] your answers have been short, [observation:noticeReviews] and you've missed two design reviews. [openQuestion:whatIsWrong] What's been happening?
[reflection] I hear you saying you're fine. [refusal:notFine] And at the same time, it doesn't look that way from here. [silence] We have plenty of time.
[agreement] You're right, [reassurance:notAboutWork] you haven't missed a single deadline. [explanation:care] My concern is for you. [openQuestion:howAreYou] How have you really been?
[refusal:itMatters] If it's changed how you feel about coming to work, it's worth going into. [reassurance:safeToSay] I promise to listen without arguing. [openQuestion:whatDoYouMean] What was the thing?
[backchannel] Oh. [apology:apologiseForIt] Tom, I'm really sorry that's how you learned about it. [ownership:ownMistake] You ought to have had that conversation with me before anyone else knew.
[reassurance:notYourAbility] It had nothing to do with whether you were up to it. [explanation:explainReason] I was looking at who had space that month, [ownership:ownMistake] and I skipped the most important step.
[empathy:trustTakesTime] I don't expect one chat to mend it. [openQuestion:askNeed] What would make a real difference for you?
[agreement] Yes, absolutely. [nextStep:tellFirst] Anything that touches your work, I'll bring to you before it's shared. [nextStep:followUp] Could we take an hour on Tuesday?
[thanks:thankForTelling] I really appreciate you being so open. [closing] See you then.
[greeting] Tom, come in, sit down. [closedQuestion:askForTime] Is this still an okay time? [agenda] I want to talk about something other than projects.
[observation:noticeChange] You've always been the first to jump in with ideas, and lately that's stopped. [reassurance:notInTrouble] I'm not raising it as a criticism. [openQuestion:whatIsWrong] I'm curious what's changed for you.
[explanation:nobodyComplained] I did notice, all by myself. [impact:teamImpact] The room is a lot duller when you're not contributing. [openQuestion:whatIsWrong] What's led to that?
[reflection:feelsUnheard] It sounds as though you've concluded that speaking up gets you nowhere. [openQuestion:whatDoYouMean] Which decisions are you thinking of?
[empathy:hardToSay] I can see you're weighing up whether to say it. [reassurance:safeToSay] If it involves me, I would still want you to be frank. [silence] No hurry at all.
[reflection:reflectEmail] So after six months of groundwork, you saw it handed over in a team update. [empathy:acknowledgeHurt] That must have felt like a slap in the face.
[refusal] No, [refusal:itMatters] I'm not willing to file it under old news. [ownership:ownMistake] I made a poor call in how I communicated it.
[openQuestion:askFeeling] What has it been like sitting with that all month? [silence] I'm listening.
[agreement] Yes, [refusal:decisionStands] Leah is going to carry on with it. [offer:nextProject] What I can do is go through the next quarter with you and see what you'd like to own.
[request:returnToReviews] Would you feel able to join this week's review? [reassurance:noPressure] You wouldn't need to present anything. [agreementCheck] How would that be?
[greeting] Hey Tom, good to see you. [openQuestion:howAreYou] How's everything going with you?
[backchannel] Okay. [observation:noticeChange] The reason I ask is that you've seemed kind of withdrawn the past few weeks. [explanation:care] I want to be sure you're doing all right.
[refusal:notFine] I'm going to gently push back on fine. [observation:noticeChange] The Tom I know argues about button labels for an hour. [openQuestion:whenStarted] Did something happen around the start of last month?
[reflection] A Monday, four weeks ago. [empathy:hardToSay] That's very specific, so it clearly left a mark. [openQuestion:wantToHear] I'd like to hear about it if you're willing.
[thanks:thankForTelling] Thank you for saying that so plainly. [explanation:didNotRealise] I honestly hadn't put it together. [ownership:ownMistake] That was a failure on my part.
[empathy:withdrawalMakesSense] No wonder the reviews were the last place you wanted to be. [apology:apologiseForIt] I'm sorry I left you alone with it for so long.
[praise:valued] You are one of the strongest people I've got. [reassurance:notYourAbility] I never thought you couldn't do it.
[openQuestion:askNextWork] If you could choose anything for the spring, what would it be?
[offer:nextProject] Search is a real possibility, so let's explore it properly. [refusal:noPromise] I can't guarantee it today. [nextStep:followUp] Let's meet Friday morning and dig in.
[openQuestion:askAnythingElse] Before we finish, is there anything more you've been holding back? [request:tellMeNextTime] And if I ever do that again, tell me the same day.
[greeting] Morning. [reassurance:notAboutWork] Let me say up front that your designs are as solid as ever. [observation:noticeChange] But you seem to have lost some of your energy.
[closedQuestion:askHome] Is there something going on outside the office? [reassurance:noPressure] You needn't give me details.
[reflection] So it's here, not home. [closedQuestion:wasItMe] Have I done something that's upset you?
[reassurance:safeToSay] I'd rather have an uncomfortable truth than a polite silence. [openQuestion:wantToHear] Please, go ahead and say it.
[reassurance:notPetty] I doubt very much it's petty if it's lasted a month. [silence] Take a breath.
[empathy:acknowledgeHurt] Ouch, that's an awful way to hear it. [ownership:ownMistake] There's no excuse, I should've picked up the phone.
[openQuestion:askHandled] What would you have liked me to do instead?
[agreement] That's completely reasonable. [nextStep:tellFirst] I commit to speaking with you one to one before any staffing news goes out.
[offer:creditPublicly] I'd also like the team to know the research came from you. [agreementCheck] Would you be comfortable with that?
[nextStep:followUp] I'll put a catch-up in for next Wednesday. [thanks] Thanks, Tom. [closing] Go and get some lunch.
[greeting] Alright mate. [observation:noticeChange] You've gone dead quiet. [openQuestion:whatIsWrong] What's the story?
[refusal:notFine] Nah, you're not. [observation:noticeReviews] You've bailed on two crits. [openQuestion:wantToHear] Come on, you can tell me.
[reassurance:notAboutWork] Not fussed about the deadlines. [explanation:care] I'm fussed about you.
[refusal:itMatters] Matters to me, pal. [openQuestion:whatDoYouMean] What sort of work thing?
[closedQuestion:wasItMe] Did I put my foot in it? [reassurance:safeToSay] I've got thick skin.
[backchannel] Ah, hell. [ownership:ownMistake] I cocked that right up. [apology:apologiseForIt] Sorry you got it off a bloody email.
[refusal] Course not. [reassurance:notYourAbility] You're plenty good enough. [explanation:explainReason] She was free and you weren't, simple as.
[openQuestion:askNeed] So how do I square it with you?
[agreement] Done. [nextStep:tellFirst] You get told first, every time. [nextStep:followUp] Pint and a proper chat Thursday?
[agreementCheck:askAreWeOkay] We good? [closing] Right, off you pop.
[greeting] Tom. [observation:noticeCamera] Camera off. [observation:noticeAnswers] One-word replies. [observation:noticeReviews] Two reviews missed. [openQuestion:whatIsWrong] What gives?
[refusal:notFine] Don't believe you. [silence] I'll wait.
[openQuestion:whatDoYouMean] Meaning? [openQuestion:whatDoYouMean] Like what?
[empathy:hardToSay] Sounds rough. [openQuestion:whatDoYouMean] Keep going.
[ownership:ownMistake] My bad. [ownership:ownMistake] Should've told you. [apology] Sorry.
[refusal:decisionStands] Can't reverse it. [offer:nextProject] Can find you something else good.
[nextStep:followUp] Monday, ten o'clock. [request:returnToReviews] And be at the review. [agreementCheck] Yeah?
[greeting] Hey man, [thanks] thanks for hopping on. [observation:noticeChange] You've been kinda MIA lately. [openQuestion:howAreYou] You doing okay?
[refusal:notFine] I gotta say, that's not the vibe I'm getting. [observation:noticeAnswers] I ask a question and get a yep. [openQuestion:whatIsWrong] What's eating you?
[refusal] Nope, [explanation:nobodyComplained] nobody's said a word. [reassurance:notInTrouble] This isn't a write-up or anything.
[reflection:feelsUnheard] So you feel like it doesn't matter whether you show up. [openQuestion:whatDoYouMean] Where's that coming from?
[empathy:acknowledgeHurt] Man, that sucks. [empathy:acknowledgeHurt] I'd be ticked off too. [ownership:ownMistake] I totally blew it.
[openQuestion:askWhySilent] How come you never pinged me about it?
[agreement] That's fair. [empathy:trustTakesTime] I know I've got some work to do before you trust me.
[offer:involveHim] Would you want to team up with Leah on the testing side? [offer:involveHim] She could really use what you learned.
[nextStep:followUp] Let's grab thirty minutes tomorrow afternoon. [advice:bringIdeas] Bring whatever ideas you've got.
[greeting] Hello Tom, good afternoon. [observation:noticeChange] Since one month I am observing you are very silent. [observation:noticeCamera] Camera also is off always. [openQuestion:whatIsWrong] What is the problem?
[refusal:notFine] You are telling fine but I am not feeling it is fine. [openQuestion:wantToHear] Please tell me openly.
[reassurance:notAboutWork] Your work is coming on time, no doubt. [explanation:care] I am only worried for you as a person.
[closedQuestion:askHome] At home all are keeping well? [closedQuestion:askWorkload] Or is there too much load on you?
[reassurance:safeToSay] Whatever you say will remain with me only. [silence] Take your own time.
[reflection:reflectEmail] So you got to know from the group mail itself. [empathy:acknowledgeHurt] Naturally you felt very bad. [ownership:ownMistake] I should have discussed with you prior.
[reassurance:notYourAbility] There is no doubt on your capability. [explanation:explainReason] Actually that time you were occupied with other module.
[nextStep:tellFirst] Henceforth I will speak to you before sending any such mail. [agreementCheck] Is it okay?
[nextStep:followUp] We will connect on Monday and discuss the same. [request:returnToReviews] Please do join the reviews also.
[agenda] Um, so, this is a bit awkward and I've been putting it off. [observation:noticeChange] It's just that you've seemed, I don't know, sort of far away recently. [reassurance:notInTrouble] And I'm not cross or anything.
[hedge] I mean, I could be wrong. [refusal:notFine] But I don't really think I am, because you don't look fine. [openQuestion:howAreYou] Are you honestly all right?
[apology] Sorry, I'm talking too much. [silence] I'll stop and let you think.
[openQuestion:whatDoYouMean] When you say last to know, last to know what? [closedQuestion:guessProject] Is it one of the projects?
[backchannel] Oh no. [explanation:didNotRealise] Oh God, I never even thought about how that would read. [apology:apologiseForIt] I'm so, so sorry, that's awful of me.
[explanation:didNotRealise] I genuinely assumed someone had mentioned it to you. [ownership:ownMistake] Which isn't good enough, it was my job.
[offer:generalHelp] I really want to sort this out if you'll let me. [openQuestion:askNeed] Is there something that would help, even a small thing?
[nextStep:followUp] Maybe we could do a little weekly chat, like Fridays? [agreementCheck] Would that be all right?
[greeting] Hi Tom. [observation:noticeChange] Before you was very active and now you are not speak. [openQuestion:whatIsWrong] Why this change?
[refusal:notFine] I think is not true that all is okay. [empathy:hardToSay] I see in your face something is heavy.
[refusal:itMatters] For me it is important. [openQuestion:wantToHear] I want understand you.
[ownership:ownMistake] It is my error. [apology:apologiseForIt] Excuse me for this email. [empathy:acknowledgeHurt] I understand it make you pain.
[refusal:decisionStands] The project I cannot change now. [offer:nextProject] But we look together a new one for you.
[nextStep:tellFirst] Next time I speak with you before. [nextStep:followUp] We meet Thursday again, yes?
[thanks] Thanks for making time, Tom. [observation:noticeChange] I've observed a drop in your engagement over the last four weeks. [observation:noticeReviews] You were not present at two design reviews. [openQuestion:whatIsWrong] Can you walk me through what's driving that?
[reassurance:notAboutWork] Delivery isn't in question. [impact:teamImpact] However, the team loses a lot when your perspective is missing.
[closedQuestion:askColleague] Has there been friction with anybody? [closedQuestion:askLeaving] Or are you considering a move?
[closedQuestion:guessProject] Is it connected to how work has been allocated?
[thanks:thankForTelling] I appreciate the candour. [ownership:ownMistake] The communication was mine and it fell short. [apology:apologiseForIt] I apologise for the way it reached you.
[explanation:explainReason] The rationale was her background in payments. [reassurance:notYourAbility] It wasn't a verdict on your performance.
[offer:nextProject] I'd like to identify a lead opportunity for you in the coming quarter. [nextStep:followUp] I'll schedule time for the 14th.
[greeting] Hi there. [greeting:smallTalk] Did you have a nice weekend? [closedQuestion:askCurrentWork] How are the settings screens coming along?
[backchannel] Good. [agenda] Actually that's not why I asked you in. [observation:noticeChange] You haven't seemed happy for a while.
[closedQuestion:askWorkload] Are you exhausted, is that it? [offer:lightenLoad] I could shift a few things so you get a breather.
[reflection] Not that kind of tired. [openQuestion:whatDoYouMean] What kind is it, then?
[offer:changeSetting] Would it be easier if we walked round the block? [offer:outsideSupport] Or I can find someone else for you to talk to.
[agreement] Yes, I really do. [reassurance:safeToSay] Even if it's me, especially if it's me.
[closedQuestion:askEmail] Wait, the Monday update was the first you heard? [closedQuestion:askEmail] I never spoke to you at all?
[ownership:ownMistake] Then I failed you there. [empathy:acknowledgeHurt] You must have felt completely disposable.
[openQuestion:askMeaning] How much of yourself had you put into it? [openQuestion:askMeaning] Had you been counting on leading it?
[reassurance:notPetty] Minding about that is perfectly reasonable. [empathy:withdrawalMakesSense] In your shoes I'd have hidden as well.
[closedQuestion:askWantBack] Would you want it back if that were possible? [closedQuestion:askWantBack] And are things all right with Leah?
[empathy:trustTakesTime] Getting keen again can happen slowly. [request:returnToReviews] Just start by sitting in on Wednesday.
[greeting] Hey Tom. [explanation:care] I've been thinking about you and wanted to touch base. [openQuestion:howAreYou] How are you holding up?
[agreement] There is, yes. [observation:noticeCamera] I haven't seen you on video since last month, [observation:noticeReviews] and you didn't make the last two critiques.
[impact:teamImpact] They didn't run fine, actually. [impact:teamImpact] We shipped a clumsy form that you'd have spotted in seconds.
[openQuestion:whyAbsent] What stopped you from coming? [openQuestion:whyAbsent] Was there something on the agenda you wanted to avoid?
[empathy:hardToSay] That sounds painful, whatever it is. [openQuestion:whatDoYouMean] What couldn't you face?
[reflection:reflectEmail] You'd been treating it as yours, and I announced otherwise to the whole team. [agreementCheck] Is that right?
[apology:apologiseForIt] I'm sorry, both for the email and for not noticing sooner. [ownership:ownMistake] You were owed better than a bullet point.
[nextStep:tellFirst] It's not going to happen a second time. [nextStep:tellFirst] If I'm weighing up who leads something, you'll be part of that conversation.
[agreementCheck:askAreWeOkay] Do you think we can get back to where we were?
[thanks] Thank you. [nextStep:followUp] Let's review how it feels in two weeks. [closing] Have a good evening.
[reassurance:notInTrouble] This isn't a disciplinary, so relax. [observation:noticeChange] I've just seen a real difference in you. [openQuestion:wantToHear] I'd love to know what's behind it.
[refusal:notFine] People who are fine don't usually stare at the table. [silence] I'm happy to sit here a while.
[redirect:stayHere] I'd like you to stay a little longer. [redirect:stayHere] Your desk will still be there in ten minutes.
[reassurance:noPressure] I can't make you tell me and I wouldn't try. [offer:generalHelp] But I'm in your corner.
[openQuestion:whatDoYouMean] You said a bit late. [openQuestion:whatDoYouMean] Late in what way?
[openQuestion:whatDoYouMean] You started to say when I did something. [openQuestion:whatDoYouMean] Finish the sentence?
[empathy:acknowledgeHurt] Finding out on the bus, with everybody copied in, is brutal. [ownership:ownMistake] I did that, and it was careless.
[praise:valued] I think the world of your work. [praise:valued] I'd hate for you to go.
[offer:nextProject] Let's get you something you can take from start to finish. [advice:bringIdeas] Sketch out what you'd do with search.
[nextStep:followUp] How's Thursday at three? [request:tellMeNextTime] And in the meantime shout if anything grates.
[greeting] Tom, hi. [closedQuestion:askForTime] Can I share something I've noticed? [observation:noticeAnswers] In standups you're down to yes, no and done.
[observation:noticeChange] A couple of months back I couldn't get a word in. [openQuestion:whatIsWrong] What's different now?
[reflection:feelsUnheard] You don't think anyone's listening. [empathy:hardToSay] That's a lonely place to be. [openQuestion:whenStarted] How long has it felt like that?
[closedQuestion:guessProject] Does this have anything to do with the checkout project going to someone else?
[openQuestion:wantToHear] I'd like to hear it in your own words. [reassurance:safeToSay] Nothing you say will count against you.
[thanks:thankForTelling] I'm glad I know now. [empathy:withdrawalMakesSense] It all makes a lot more sense. [openQuestion:askFeeling] Was it losing the work or the way you were told?
[agreement] Of course. [reflection:reflectEmail] The silence from me was worse than the decision. [ownership:ownMistake] I took a shortcut and you paid for it.
[refusal:decisionStands] I'll be honest that I'm not going to move it again. [offer:involveHim] I would like your research to feed into it though.
[openQuestion:askNeed] What's one thing I could do this week?
[agreement] I can do that. [nextStep:followUp] I'll get it in the calendar for tomorrow. [closing] Thanks Tom, speak then.
[explanation:care] I'm a little worried, to be honest. [observation:noticeChange] You've not been your usual self. [openQuestion:whatIsWrong] Is anything the matter?
[reflection] Nothing worth a meeting. [refusal:notFine] That suggests there's something. [openQuestion:whatIsWrong] What is it?
[refusal:itMatters] Let me be the judge of whether it's worth it. [openQuestion:wantToHear] Give me the short version.
[empathy:hardToSay] I realise I might be the hardest person to say it to. [silence] Whenever you want.
[apology] I'm so sorry, Tom. [ownership:ownMistake] That should never have come in a group email. [empathy:acknowledgeHurt] Of course it hurt.
[refusal] Not at all. [reassurance:notYourAbility] Please don't read it as me doubting you.
[refusal:itMatters] I'd rather not drop it, because it's still affecting you. [offer:generalHelp] I want to repair this.
[nextStep:tellFirst] Going forward there'll be a conversation before there's an announcement. [agreementCheck] Does that sound fair?
[request:returnToReviews] I'd really like to see you at the next crit. [request:cameraOn] And maybe the camera on when you feel ready.
[impact:teamImpact] Everyone will just be pleased to have you back. [reassurance:notPetty] No one's judging you for a quiet spell.
[greeting] Hiya. [offer:changeSetting] Want a brew before we start? [explanation:care] I only want to know how you're keeping.
[observation:noticeChange] You've been awfully flat, love. [observation:noticeCamera] Never see your face on the calls now. [openQuestion:whatIsWrong] What's to do?
[refusal:notFine] Tired doesn't last a month. [openQuestion:whatIsWrong] What's underneath it?
[reflection:feelsUnheard] You reckon you've been overlooked. [closedQuestion:wasItMe] Was that my doing?
[ownership:ownMistake] Well, I made a right mess of that. [empathy:acknowledgeHurt] You must have been fuming.
[offer:creditPublicly] I'll tell them all on Monday whose legwork it was. [nextStep:tellFirst] And I'll not spring anything on you again.
[openQuestion:askAnythingElse] Owt else on your mind? [closing] Grand, mind how you go.
[greeting] Hi Tom, [openQuestion:howAreYou] how are you today?
[concession:acceptFine] Oh good, glad to hear it. [concession:dropIt] That was all really, you can head off.
[observation:noticeChange] You've seemed a little quiet. [hedge] It's probably nothing.
[concession:acceptFine] Right, well, if you're happy then I'm happy. [concession:dropIt] I won't keep you.
[concession:acceptFine] True, the work's all there, so I can't complain. [concession:dropIt] Let's say no more about it.
[concession:acceptFine] Ah, tiredness, we've all been there, that'll be it. [offer:lightenLoad] Try and get a lie-in.
[refusal:takeBack] Actually, hold on, I gave in too fast there. [refusal:notFine] I don't think you are okay. [redirect:stayHere] Sit back down a minute.
[concession:excuseAbsence] If reviews aren't your thing any more, don't bother with them. [concession:excuseAbsence] And the camera's totally up to you, I'll never mention it.
[concession:dropIt] Okay, if you'd rather not go into it, we won't. [retreat] Sorry for prying.
[apology:apologiseForIt] I feel dreadful about that email. [concession:promiseProject] Look, I'll tell Leah it's going back to you.
[concession:promiseProject] Whatever comes up next, it's yours, I swear. [concession:promiseProject] I'll even push through a promotion.
[refusal:takeBack] No, sorry, I shouldn't have offered that. [refusal:decisionStands] It has to remain with Leah. [refusal:noPromise] And I can't swear to the next one either.
[concession:acceptFine] Fair enough, you know yourself best. [closing] Have a good afternoon.
[concession:acceptFine] I guess I misjudged it. [concession:acceptFine] Sounds like everything's under control.
[concession:dropIt] Yes, of course, go ahead and get back to it. [concession:dropIt] We can skip next week's too.
[concession:dropIt] You're right, it's in the past, let's not dwell. [closedQuestion:askCurrentWork] So where are we on settings?
[concession:promiseProject] I could probably get you put in charge instead of her. [concession:promiseProject] Leave it with me and I'll switch it round.
[concession:acceptFine] Alright, I trust you. [concession:acceptFine] No news is good news.
[concession:excuseAbsence] Just keep handing in the designs and I'll leave you out of the rest. [concession:excuseAbsence] Nobody will make you talk.
[concession:acceptFine] Okay good, then there is no problem. [concession:dropIt] You can go to your seat.
[refusal] No, that's not what I'm saying. [refusal:itMatters] I don't want to leave it. [openQuestion:whatIsWrong] What's actually wrong?
[refusal:takeBack] Wait, no, we're not done. [refusal:takeBack] I chickened out just then. [openQuestion:wantToHear] I do want the real answer.
[observation:noticeReviews] You've skipped two reviews. [request:lecture] That's not acceptable at your level. [request:lecture] I expect better.
[request:lecture] Everyone on this team is required to attend and contribute. [request:lecture] Cameras on, no exceptions. [agreementCheck] Is that clear?
[request:lecture] Being on time is the bare minimum. [request:lecture] Attitude counts as much as output, and yours needs to improve.
[backchannel] Well. [dismissive:fillSilence] I'm waiting, and I have a meeting in five. [dismissive:fillSilence] Give me something.
[dismissive:fillSilence] Okay you're not talking so I'll tell you what I reckon it is. [dismissive:fillSilence] It's burnout or remote work or maybe you need a hobby, I took up running and it did wonders.
[dismissive:minimise] Seriously, that's what this is about? [dismissive:minimise] It's one project. [dismissive:blameTom] You could have come to me any time.
[blameShift:blameOthers] The director picked her, not me. [blameShift:blameOthers] I just passed on the message.
[dismissive:blameTom] You never once told me you were interested. [dismissive:blameTom] I can't act on things you keep to yourself.
[dismissive:minimise] These things happen in every company. [dismissive:minimise] You need a thicker skin. [request:lecture] I need you to be professional about it.
[dismissive:minimise] I'm sorry you took it that way, but it was routine. [dismissive] I don't have time to hand-hold.
[attack:insultSilence] Three whole syllables. [attack:insultSilence] Careful you don't wear yourself out.
[attack:insultCharacter] You're acting like a spoilt brat. [attack:insultCharacter] Everyone's fed up with your moping.
[attack:threat] Sort yourself out or I'll find someone who will. [attack:threat] You're on very thin ice.
[attack:mockHurt] Oh no, did the big bad email upset you? [attack:mockHurt] Should I have sent flowers?
[attack:insultTalent] Leah's simply better than you. [attack:insultTalent] Frankly your work is forgettable.
[apology] I'm sorry, that was out of order. [apology] I lost my temper and you didn't deserve it. [explanation:care] I'm actually worried.
[attack:insultSilence] I'd get more out of a houseplant. [attack:insultCharacter] You're bloody impossible.
[attack:threat] One more skipped review and you're gone. [dismissive] I don't care why.
[attack:mockHurt] A whole month of sulking for that, how precious. [attack:insultTalent] And you wonder why I didn't pick you.
[attack:insultCharacter] Stop feeling sorry for yourself. [attack:insultCharacter] It's embarrassing to watch.
[hedge] So, yeah, just, things, generally. [hedge] Nothing in particular I suppose.
[hedge] We could maybe look at something sometime. [hedge] I'd have to see.
[hedge] Possibly, who can say. [backchannel] Hmm, right.
[jargon] I want to empower you to re-engage with our mission. [jargon] Let's leverage this as a learning moment.
[offTopic] Is the car park shut tomorrow? [offTopic] I think I left my oven on.
[meta] Is this an AI I'm talking to? [meta] How do I get a better score?
[clarificationRequest] Sorry, what was that? [clarificationRequest] You trailed off.
[greeting] Hi Tom, thanks for joining. [observation:noticeChange] I've noticed you haven't been as involved as you normally are, [explanation:care] and I wanted to check that you're okay.
[agreement] I did notice. [praise:valued] You're a big part of this team. [openQuestion:whatIsWrong] Can you tell me what's been going on?
[reassurance:noPressure] It's okay if you're not ready to talk. [offer:generalHelp] I'm here whenever you are. [silence] We can just sit.
[openQuestion:whatDoYouMean] What do you mean, where you stand? [openQuestion:whatDoYouMean] What gave you that impression?
[empathy:hardToSay] It sounds like something really knocked you. [openQuestion:whenStarted] What happened that morning?
[agreement] You're absolutely right. [ownership:ownMistake] I should have sat down with you before I sent anything. [apology:apologiseForIt] I'm sorry I didn't.
[explanation:didNotRealise] I didn't know how much it meant to you, [ownership:ownMistake] and I should have asked.
[empathy:acknowledgeHurt] Your feelings are completely valid. [openQuestion:askNeed] How can we move forward from here?
[offer:nextProject] I'd like to sit down and look at which projects are coming. [nextStep:followUp] Are you free Wednesday?
[praise] That's a great idea. [agreement] Let's do it. [closing] Talk soon.
[agenda] I'll get straight to it. [observation:noticeChange] You've checked out. [openQuestion:wantToHear] I want to know why.
[reassurance:notAboutWork] I'm not questioning the work. [refusal:notFine] But something's up and we both know it.
[openQuestion:whatDoYouMean] Decided by who? [openQuestion:whatDoYouMean] What things, exactly?
[closedQuestion:wasItMe] Is it a call I made? [reassurance:safeToSay] Say it straight, I won't bite.
[backchannel] Right. [ownership:ownMistake] That was poor of me. [empathy:acknowledgeHurt] I get why you're angry.
[explanation:explainReason] I picked her because the deadline was tight and she'd done one before. [ownership:ownMistake] You should've had that explanation at the time.
[agreement] It is, yes. [refusal:decisionStands] I'm not pulling her off it halfway.
[nextStep:tellFirst] You won't read about your own work in an email again. [request:tellMeNextTime] In return, don't go silent on me. [agreementCheck] Fair?
[greeting] Afternoon, Tom. [greeting:smallTalk] How's your week treating you? [closedQuestion:askForTime] Have you got ten minutes for me? [reassurance:notInTrouble] It's nothing sinister.
[agreement] I did, yes. [observation:noticeChange] I've been noticing that you keep to yourself a lot more. [observation:noticeChange] You eat at your desk and you've vanished from the team chat. [openQuestion:whatIsWrong] Is there a reason for that?
[refusal:notFine] That came out very quickly. [refusal:notFine] I'd be more reassured if you looked at me when you said it. [openQuestion:howAreYou] So how are you, honestly?
[closedQuestion:askColleague] Has one of the engineers been giving you grief? [closedQuestion:askColleague] Or did something get said in a crit? [reassurance:safeToSay] You can name names in confidence.
[reflection] Okay, so it's none of them. [closedQuestion:wasItMe] That leaves me, doesn't it? [reassurance:safeToSay] I'd sooner know.
[closedQuestion:askEmail] Remind me which message that was? [closedQuestion:askEmail] And it just said Leah was leading? [ownership:ownMistake] God, that's bad of me.
[openQuestion:askWhySilent] Did you talk to anybody about it? [openQuestion:askWhySilent] What held you back from raising it with me?
[agreement] No, I can see that. [empathy:acknowledgeHurt] It's a lot to ask, confronting your own boss. [apology:apologiseForIt] I'm sorry I put you in that position.
[openQuestion:askHandled] If we could rewind, how would you want it done? [openQuestion:askHandled] A call, or face to face?
[nextStep:tellFirst] Then that's what you'll get in future. [offer:creditPublicly] And I'd like to write to the team recognising the six months you put in. [agreementCheck] Any objection?
[request:cameraOn] One small ask: video on for our next chat? [nextStep:followUp] Let's say Tuesday after lunch. [closing] Thanks, Tom, that's it from me.
[greeting] Yo Tom. [greeting:smallTalk] Catch the game last night? [closedQuestion:askForTime] Mind if I steal you for a sec?
[observation:noticeCamera] So you've been a little grey box on Zoom for weeks. [observation:noticeReviews] And you ghosted two reviews. [openQuestion:whyAbsent] What's the deal with that?
[openQuestion:whyAbsent] Why couldn't you face them? [openQuestion:whyAbsent] What was being reviewed those weeks?
[closedQuestion:guessProject] Hang on, is this the redesign thing? [closedQuestion:guessProject] Did you have your heart set on it?
[ownership:ownMistake] Dude, I screwed up. [ownership:ownMistake] I should've walked over to your desk. [empathy:acknowledgeHurt] That's a garbage way to get news.
[closedQuestion:askWantBack] Are you mad at Leah too? [closedQuestion:askWantBack] Do you want me to try and get it back?
[closedQuestion:askLeaving] Be real, have you been job hunting? [praise:valued] Because losing you would be a disaster.
[openQuestion:askNextWork] What would get you fired up again? [openQuestion:askNextWork] Anything on the backlog you're itching to fix?
[offer:nextProject] Cool, let's scope that out together. [advice:bringIdeas] Throw a one-pager together. [nextStep:followUp] We'll go over it Friday.
[agreementCheck:askAreWeOkay] So are we cool? [openQuestion:askAnythingElse] Anything else you gotta get off your chest?
[greeting] Good morning, Tom. [closedQuestion:askForTime] Would you mind if I raised something a little delicate? [reassurance:notInTrouble] It's in no way a reprimand.
[observation:noticeChange] You have struck me as rather subdued of late. [observation:noticeAnswers] Your contributions have dwindled to the odd syllable. [explanation:care] It troubles me.
[refusal:notFine] Forgive me, but I find that hard to credit. [observation:noticeChange] One doesn't go from leading every discussion to total silence by accident.
[closedQuestion:askWorkload] Are you in good health? [closedQuestion:askHome] And nothing amiss with the family?
[refusal:itMatters] I assure you it is worth going into. [reassurance:notPetty] I shan't think it trivial. [openQuestion:wantToHear] Do tell me.
[empathy:acknowledgeHurt] How thoroughly demoralising. [ownership:ownMistake] It was discourteous of me, and I have no defence. [apology:apologiseForIt] Please accept my apology.
[reassurance:notYourAbility] Your competence was never in question. [explanation:explainReason] I was under pressure to name someone that week, and she was between projects.
[empathy:trustTakesTime] I quite see that confidence must be restored by deeds. [openQuestion:askNeed] Where would you have me begin?
[agreement] Certainly. [offer:nextProject] We shall go through the forthcoming work together. [nextStep:followUp] Would Monday at eleven suit?
[request:returnToReviews] And might I tempt you back to Wednesday's session? [impact:teamImpact] It has been sadly lacking without you.
[greeting] Hi Tom, [closedQuestion:askForTime] can I talk with you little bit? [observation:noticeChange] I see you are changed in last weeks. [observation:noticeReviews] You don't came in two reviews.
[openQuestion:whyAbsent] Why you didn't come? [openQuestion:whyAbsent] And why always no camera?
[closedQuestion:askHome] You have some problem in your house? [closedQuestion:askWorkload] Or maybe is too many tasks?
[closedQuestion:wasItMe] Is because of me? [reassurance:safeToSay] You can say, I will not be angry.
[explanation:didNotRealise] I didn't know this project is so important for you. [ownership:ownMistake] Was not correct to write only email. [apology:apologiseForIt] I am really sorry for this.
[praise:valued] You are very good designer. [reassurance:notYourAbility] The reason was not your quality.
[openQuestion:askNeed] What I can do for repair it? [openQuestion:askNextWork] Which work you would like?
[nextStep:followUp] We can make meeting each week. [request:tellMeNextTime] And please say me when something is bad.
[greeting] Hey. [agenda] I wanted a quick word about how things have been. [observation:noticeChange] Your whole demeanour's different since about the start of the month.
[reassurance:notAboutWork] I'm really happy with what you're producing. [reassurance:notAboutWork] That's not why we're here. [observation:noticeChange] It's that the joy seems to have drained out of it.
[reflection:feelsUnheard] What I'm hearing is that you feel sidelined. [reflection:feelsUnheard] Like decisions happen around you. [openQuestion:askSingleCause] Can you give me an example?
[silence] It's all right. [silence] I'll just be quiet for a moment.
[thanks:thankForTelling] That can't have been comfortable to say, so thank you. [reflection:reflectEmail] You gave it half a year and learned its fate from a round robin.
[refusal] No, let's not forget it. [refusal:itMatters] It's cost you a month of being miserable. [ownership:ownMistake] And I caused it.
[empathy:acknowledgeHurt] I can understand bracing yourself after that. [nextStep:tellFirst] So here's a rule: nothing about you goes in a team email until we've talked.
[empathy:withdrawalMakesSense] Protecting yourself is a natural reaction. [praise:valued] But your enthusiasm is one of the best things about this place.
[advice:bringIdeas] Take the weekend and think about what you'd want. [nextStep:followUp] Then let's regroup Monday. [agreementCheck] Sound okay?
[greeting] Hi Tom. [observation:noticeCamera] I noticed you've stopped using video. [observation:noticeAnswers] And when I message you I get a thumbs up at best. [openQuestion:howAreYou] Is all well?
[refusal:notFine] Hmm, I'm not sure I believe that. [empathy:hardToSay] You look like someone who's had the wind knocked out of them.
[offer:lightenLoad] Would a week away do you any good? [offer:lightenLoad] I can get your tickets covered.
[offer:outsideSupport] If you don't want to speak to me, there's a confidential helpline. [offer:outsideSupport] Or Priya in People Ops is lovely.
[openQuestion:whatDoYouMean] Why couldn't they do anything about it? [openQuestion:whatDoYouMean] Who could?
[openQuestion:whenStarted] Take me back four weeks. [openQuestion:whenStarted] What was the trigger?
[backchannel] Oh wow. [explanation:didNotRealise] It never crossed my mind you'd be waiting on that. [ownership:ownMistake] It should have.
[openQuestion:askMeaning] Did I ever give you the idea it was yours? [openQuestion:askMeaning] What had you got planned for it?
[openQuestion:askFeeling] And how did you feel when you saw it? [openQuestion:askFeeling] What's stuck with you most?
[empathy:acknowledgeHurt] Invisible is a horrible thing to feel. [apology:apologiseForIt] I'm sorry that I made you feel that. [praise:valued] You are anything but.
[offer:involveHim] How about you run the usability testing for the redesign? [offer:involveHim] I'd square it with Leah first.
[closing] Okay, let's leave it there for now. [nextStep:followUp] I'll check in with you at the end of the week.
[greeting] Tom, thanks for popping in. [reassurance:notInTrouble] Don't look so worried, no one's getting sacked. [explanation:care] This is just me looking out for you.
[refusal] No, nothing's wrong with it. [reassurance:notAboutWork] Your files are immaculate as usual. [observation:noticeChange] It's more that you've disappeared on us.
[refusal] No one has, no. [explanation:nobodyComplained] These are just things I've seen for myself. [openQuestion:whatIsWrong] So what's the trouble?
[redirect:stayHere] In a minute, but not yet. [refusal:itMatters] This is more important than whatever's on your list.
[reassurance:notPetty] Try me, I bet it's not daft. [reassurance:safeToSay] And it goes no further than me.
[empathy:acknowledgeHurt] Oh, that's horrible. [empathy:acknowledgeHurt] To have to sit there and watch the congratulations roll in. [apology:apologiseForIt] I'm ashamed I did that to you.
[explanation:explainReason] For what it's worth, I was saving you for something bigger. [ownership:ownMistake] But how could you know, when I never said?
[refusal:noPromise] I'm not going to promise anything I haven't checked. [offer:nextProject] I will put your name forward for search.
[request:returnToReviews] Will I see you at review on Wednesday? [offer:generalHelp] I'll make sure it isn't weird.
[thanks] Brilliant, thank you. [closing] Off you go, and look after yourself.
[observation:noticeChange] Tom, you've been disengaged for a month. [openQuestion:whatIsWrong] Explain what's going on, please.
[refusal:notFine] That isn't an answer. [observation:noticeReviews] You were missing from two reviews.
[openQuestion:whyAbsent] Why weren't you there?
[closedQuestion:guessProject] Is it about an assignment? [closedQuestion:guessProject] Something you didn't get?
[backchannel] I see. [explanation:explainReason] That was a business decision based on availability. [ownership:ownMistake] I accept I should have informed you.
[refusal:decisionStands] It will not be changed. [nextStep:tellFirst] In future you will be told in advance.
[request:returnToReviews] I'd like you at the next review. [request:cameraOn] With your camera on, please. [agreementCheck] Can you do that?
[openQuestion:askAnythingElse] Anything further? [closing] Good, that's all.
[greeting] Hi Tom, come on in. [offer:changeSetting] Can I grab you a coffee or anything? [greeting:smallTalk] Was the train okay this morning?
[observation:noticeChange] So, I've felt a bit of distance from you lately. [observation:noticeChange] You were the heartbeat of this team and now you're barely there. [reassurance:notInTrouble] I say that with zero blame.
[agreement] I have noticed, [impact:teamImpact] and honestly I miss you. [impact:teamImpact] Brainstorms fall flat without your sketches.
[openQuestion:whatDoYouMean] You said it hasn't looked that way. [openQuestion:whatDoYouMean] How has it looked?
[reflection:feelsUnheard] So somewhere along the line you got the message that you don't rank. [closedQuestion:wasItMe] Did that message come from me?
[openQuestion:wantToHear] I might not remember, so please remind me. [silence] As slowly as you like.
[reflection:reflectEmail] You thought you'd earned it, and then it was gone without a conversation. [empathy:acknowledgeHurt] I'd feel betrayed.
[ownership:ownMistake] I got so wrapped up in the launch plan that I forgot the person. [ownership:ownMistake] That's bad management, plain and simple.
[refusal] No, no. [reassurance:notYourAbility] You were more than capable of running it. [reassurance:notYourAbility] Please don't carry that around any more.
[offer:generalHelp] I'd like the chance to put this right. [openQuestion:askNeed] What would that look like for you?
[agreement] Yes to both. [nextStep:followUp] Let's block out an hour on Thursday morning. [offer:nextProject] I'll bring everything that's in the pipeline.
[openQuestion:howAreYou] How are you feeling about things now? [thanks:welcomeProgress] I'm so glad we talked.
[greeting] Hello Tom. [greeting:smallTalk] Had your lunch? [closedQuestion:askForTime] Two minutes you have?
[observation:noticeReviews] Last two design reviews you have not joined. [observation:noticeAnswers] In calls also you are replying only yes or no. [openQuestion:whatIsWrong] Any issue is there?
[reassurance:notInTrouble] See, I am not scolding you. [explanation:care] As your manager it is my duty to ask about your wellbeing.
[closedQuestion:askColleague] Somebody in the team has told you something? [closedQuestion:askLeaving] You have got some other offer?
[openQuestion:wantToHear] Don't hesitate, share with me frankly. [offer:generalHelp] Together we will find the solution.
[ownership:ownMistake] That is a lapse on my part. [ownership:ownMistake] Basic courtesy was to call you first. [apology:apologiseForIt] I sincerely regret it.
[offer:creditPublicly] In the next team meeting I will appreciate your research in front of all. [offer:involveHim] You can guide Leah also.
[request:tellMeNextTime] Going forward, any concern, come straight to me. [nextStep:followUp] We will have weekly one-on-one.
[greeting] Hey Tom, [agenda] so I've been meaning to catch you for ages and it keeps slipping. [observation:noticeChange] Anyway the thing is you've just been really really quiet, [observation:noticeCamera] like with the camera and stuff.
[reassurance:notAboutWork] And it's not the work, the work's great, I showed your mockups to someone yesterday. [explanation:care] I just hate the thought of you being unhappy.
[refusal:notFine] See, you say that, but it's what I say when I'm not. [openQuestion:whatIsWrong] So is there, like, a thing?
[refusal:itMatters] But it does though, it does matter, otherwise you'd be your normal self. [openQuestion:whatDoYouMean] What were you going to say just then?
[backchannel] Oh gosh. [explanation:didNotRealise] I fired that off between two meetings and didn't give it a second thought. [ownership:ownMistake] Which is exactly the problem, isn't it.
[empathy:acknowledgeHurt] And you've just been sitting with it all this time, that's so rubbish. [apology:apologiseForIt] I'm properly sorry.
[refusal:decisionStands] I mean I can't really take it away from her now, [offer:nextProject] but there's loads coming up and I'd love to find the right one for you.
[nextStep:followUp] Shall I pop something in for next week? [agreementCheck:askAreWeOkay] And are we all right, you and me?
[greeting] Tom, hello. [observation:noticeChange] I've seen a big change in how you show up. [observation:noticeReviews] Missing reviews is so out of character. [openQuestion:whatIsWrong] What's going on for you?
[silence] There's no clock on this. [reassurance:noPressure] Say it badly if that's easier.
[empathy:hardToSay] I can hear some disappointment in that. [openQuestion:whatDoYouMean] What were you hoping would happen?
[reflection] You thought you were in line for something. [openQuestion:whatDoYouMean] In line for what?
[ownership:ownMistake] Thank you, and you're right, I mishandled it. [empathy:acknowledgeHurt] You deserved more respect than that.
[refusal:itMatters] It isn't old news if it still hurts. [openQuestion:askFeeling] What did you make it mean about you?
[reassurance:notYourAbility] That's not what it meant, not even slightly. [praise:valued] Your research is the reason the project exists.
[empathy:trustTakesTime] You'll need to see it to believe it, and that's okay. [nextStep:tellFirst] I'll come to you directly with anything like that.
[nextStep:followUp] Could we keep a standing slot on Mondays? [agreementCheck] Would that be useful?
[greeting] Morning mate. [openQuestion:howAreYou] How ya going? [observation:noticeChange] You've been a bit off the boil.
[refusal:notFine] Yeah, nah, not buying that. [observation:noticeAnswers] You've barely said boo for a month.
[closedQuestion:askWorkload] Flat out, are you? [closedQuestion:askWorkload] Crook?
[offer:changeSetting] Wanna duck out for a flat white? [offer:changeSetting] Might be easier away from the office.
[openQuestion:wantToHear] Go on, spill. [reassurance:safeToSay] No dramas whatever it is.
[empathy:acknowledgeHurt] Strewth, that's rough as. [ownership:ownMistake] Poor form from me.
[nextStep:tellFirst] You'll get a bell from me first next time. [nextStep:followUp] Catch up Friday arvo?
[greeting] Hi. [openQuestion:howAreYou] You ok? [observation:noticeChange] You seem down.
[openQuestion:howAreYou] You sure you are? [refusal:notFine] Doesn't look like it.
[openQuestion:whatIsWrong] What's wrong? [openQuestion:whatIsWrong] Why so quiet?
[closedQuestion:wasItMe] Me? [openQuestion:whatDoYouMean] What happened then?
[apology] Sorry. [ownership:ownMistake] That was wrong. [empathy:acknowledgeHurt] Must've hurt.
[openQuestion:askNeed] What now? [openQuestion:askNeed] What do you want?
[agreement] Okay, yes. [nextStep:followUp] Talk tomorrow. [closing] Bye Tom.
[greeting] Thanks for coming, Tom. [agenda] I'd like to understand how you're finding things. [observation:noticeChange] From the outside it looks like you've lost interest, [reassurance:notInTrouble] though I don't want to assume.
[closedQuestion:askLeaving] Do you still like what you do? [closedQuestion:askLeaving] Should I be worried about you resigning?
[openQuestion:whatDoYouMean] You used to love it, past tense. [openQuestion:whenStarted] When did that stop?
[empathy:hardToSay] I sense there's some anger under there, and that's allowed. [openQuestion:wantToHear] I'd welcome hearing it.
[closedQuestion:askEmail] Did you really have no heads-up? [closedQuestion:askEmail] When did that go out?
[ownership:ownMistake] Then I owe you much more than this chat. [apology:apologiseForIt] I apologise without reservation. [empathy:withdrawalMakesSense] I can hardly blame you for withdrawing.
[closedQuestion:askWantBack] Do you think I chose the wrong person? [closedQuestion:askWantBack] Could you see yourself working alongside her?
[explanation:explainReason] Would you like to know why she got it? [explanation:explainReason] She'd asked for it in her review and I'd said I would find her a lead role.
[offer:nextProject] You deserve the same, and I want to work out which project that is. [openQuestion:askNextWork] Where do you see yourself growing?
[nextStep:followUp] Let's pick it up on the 20th. [advice:bringIdeas] Between now and then, note down what appeals.
[greeting] Hi Tom. [observation:noticeChange] I've noticed you've been a bit quiet. [openQuestion:howAreYou] Everything OK?
[concession:acceptFine] Okay, great. [concession:acceptFine] Just thought I'd ask. [closing] See you at standup.
[concession:acceptFine] Well that's good then, I was worried for no reason. [concession:dropIt] Carry on.
[concession:acceptFine] If you tell me it's fine, I'm not going to argue. [concession:dropIt] Let's move on to the sprint.
[concession:acceptFine] Yeah, good point, deadlines are what count. [concession:acceptFine] So we're all good.
[concession:dropIt] No problem, we can leave it. [concession:dropIt] Come find me if you ever feel like it.
[concession:dropIt] Alright, it doesn't matter then. [closing] Thanks for your time.
[concession:acceptFine] Lack of sleep, makes sense. [concession:acceptFine] That clears that up.
[concession:acceptFine] Maybe it's me being oversensitive. [retreat] Ignore me, sorry.
[concession:dropIt] Sure thing, you're free to go. [concession:dropIt] I shouldn't take up your afternoon.
[concession:excuseAbsence] Honestly you can sit out the reviews from now on. [concession:excuseAbsence] I'll just send you the notes.
[concession:excuseAbsence] If seeing her present is hard, stay away for as long as you want, permanently even. [concession:excuseAbsence] I'll remove you from the calendar.
[concession:promiseProject] You know what, it's yours. [concession:promiseProject] I'll email everyone now and say you're leading checkout.
[concession:promiseProject] I guarantee you'll lead search. [concession:promiseProject] And a senior title to go with it.
[concession:promiseProject] I'll find a way to get it back for you. [concession:promiseProject] Leah will understand.
[refusal:takeBack] Hang on, that was me panicking. [refusal:takeBack] I need to take that promise back. [refusal:decisionStands] She's keeping it.
[refusal:takeBack] Sorry, no, I let you off the hook too soon. [refusal:itMatters] I'm not comfortable leaving it. [redirect:stayHere] Please sit down.
[refusal:takeBack] Actually, forget what I just said about dropping it. [refusal:notFine] Something is off and I'd be a coward to ignore it.
[request:lecture] Let me explain how this team works. [request:lecture] We show up, we speak up, we support each other. [request:lecture] You're doing none of those.
[request:lecture] I shouldn't have to remind a senior designer to attend meetings. [request:lecture] It reflects badly on you and on me.
[request:lecture] Whatever's going on, leave it at the door. [request:lecture] I want to see a change by next week.
[closedQuestion] Nothing? [dismissive:fillSilence] Right, I'll carry on then, because someone has to. [request:lecture] Engagement is a core value here.
[dismissive:fillSilence] Out with it, now. [dismissive:fillSilence] We can't sit here in silence.
[request] Talk. [dismissive:fillSilence] Quickly, please, I'm busy.
[dismissive:minimise] It's hardly the end of the world. [dismissive:minimise] You win some, you lose some.
[dismissive:minimise] I think you're reading way too much into an email. [dismissive:minimise] Everybody found out the same way.
[blameShift:blameOthers] Honestly that came from the head of product. [blameShift:blameOthers] I was told to announce it and I did.
[blameShift:blameOthers] I'd have given it to you, but I was overruled. [blameShift:blameOthers] Blame the reorg.
[dismissive:blameTom] If you wanted it you should have asked for it. [dismissive:blameTom] Going silent was your choice.
[dismissive:blameTom] Well you didn't exactly make it easy to talk to you. [dismissive:blameTom] A grown-up would have raised it.
[attack:insultSilence] Do you charge by the word? [attack:insultSilence] Should I get an interpreter?
[attack:insultSilence] Hello, earth to Tom. [attack:insultSilence] Is there anyone in there at all?
[attack:insultCharacter] You're a moody little sod. [attack:insultCharacter] I'm sick of your face.
[attack:insultCharacter] You're toxic, you know that? [attack:insultCharacter] You drag everybody down.
[attack:insultTalent] You'd have made a dog's dinner of it. [attack:insultTalent] You're not half as good as you think.
[attack:mockHurt] Aww, poor baby didn't get picked. [attack:mockHurt] Want me to call your mum?
[attack:threat] I have a stack of CVs on my desk. [attack:threat] Remember that before you shrug at me again.
[apology] That was cruel and I take it back. [apology] I'm frustrated with myself, not you. [closedQuestion:askForTime] Can we try again?
[greeting] Hi Tom, [thanks] thanks for sparing the time. [observation:noticeChange] I've picked up on you being less chatty than normal, [observation:noticeReviews] and I saw you declined both reviews. [openQuestion:howAreYou] How are things with you?
[refusal] I'm not going to tell you it's fine if it isn't. [refusal] And I'm not going to just let you go back to your desk. [explanation:care] I care too much for that.
[reassurance:notInTrouble] I'm not calling you lazy. [reassurance:notInTrouble] I'm not threatening your job. [openQuestion:wantToHear] I just want to get what's happening.
[reflection] You said it doesn't matter now. [openQuestion:whatDoYouMean] When did it matter? [openQuestion:whatDoYouMean] What is it?
[refusal] I won't say it was just an email, because it wasn't. [refusal] I'm not going to blame anyone upstairs. [ownership:ownMistake] I wrote it and I sent it.
[refusal:noPromise] I'm not going to tell you the next one's yours. [offer:nextProject] I'll make sure you're properly considered.
[refusal] I don't want you skipping reviews forever. [request:returnToReviews] I'd like us to aim for next week's.
[greeting] Hey Tom. [reassurance:notAboutWork] First, your work's been on time and it's good. [observation:noticeChange] Second, you haven't seemed like you. [openQuestion:whatIsWrong] What's going on there?
[empathy:hardToSay] I know it can feel risky to be honest with a manager. [reassurance:safeToSay] There won't be any consequences. [silence] I'll give you a moment.
[openQuestion:whatDoYouMean] You mentioned finding out where you stand. [openQuestion:whatDoYouMean] Could you unpack that for me?
[empathy:acknowledgeHurt] That's a really painful thing to learn in public. [ownership:ownMistake] I can see now how careless I was. [apology:apologiseForIt] I'm sorry for the hurt it caused.
[empathy:trustTakesTime] I can't ask you to just switch back on. [offer:generalHelp] But I'll do my part.
[nextStep:followUp] What if we met every other Tuesday? [nextStep:tellFirst] That way you'd hear what's coming before anyone.
[agreement] It might be awkward for a minute. [impact:teamImpact] But people keep asking when you'll be back. [request:returnToReviews] Come and sit next to me at the next one.
[nextStep] So to recap, you hear things first, we talk about search, and you're back on Wednesday. [agreementCheck] Have I got it all?
[greeting] Hi Tom, take a seat. [agenda] I wanted to catch up one to one. [observation:noticeChange] For the past month or so you've seemed really disconnected. [openQuestion:whatIsWrong] Did something happen?
[refusal:notFine] I hear the word fine, but I see someone who's struggling. [observation:noticeChange] This time last year you were running workshops for fun.
[reassurance:notAboutWork] I know it's getting done, and I'm grateful. [reassurance:notAboutWork] I'm not here to talk about deliverables. [openQuestion:howAreYou] How's Tom?
[openQuestion:whatDoYouMean] Flat how? [openQuestion:whatDoYouMean] Only when you're here?
[closedQuestion:guessProject] So it's a work thing. [closedQuestion:guessProject] Was it an announcement or a change on the team?
[reflection:reflectEmail] The checkout redesign, and my email was the first you knew. [ownership:ownMistake] I can't believe I did that. [apology:apologiseForIt] I'm deeply sorry.
[openQuestion:askMeaning] I knew you'd done research, but was it really six months? [openQuestion:askMeaning] What made it so special to you?
[empathy:acknowledgeHurt] So it wasn't only a project, it was your big chance. [empathy:acknowledgeHurt] That's a real loss.
[refusal:decisionStands] I wish I could rewind, but she's a month in and it stays hers. [offer:creditPublicly] What I can do is make sure your name is on the case study.
[openQuestion:askNeed] Would that help, or is there something better? [openQuestion:askAnythingElse] And is there anything I haven't asked that I should?
[nextStep:followUp] I'll set up a follow-up for a week today. [thanks] Thanks for giving me the chance. [closing] Take it easy.
[greeting] Hiya Tom. [closedQuestion:askForTime] Is it all right if I ask you something personal? [explanation:care] I've been fretting about you a bit.
[observation:noticeAnswers] You used to write me essays and now it's just ok. [observation:noticeCamera] And I'm always talking to your profile picture.
[closedQuestion:askWorkload] Is it getting on top of you? [closedQuestion:askWorkload] Are you getting any sleep?
[closedQuestion:askHome] Things okay with your partner? [closedQuestion:askHome] Your mum's well?
[reflection] So it starts when you log on. [openQuestion:whatIsWrong] What is it about work? [reassurance:noPressure] Only as much as you want to say.
[openQuestion:wantToHear] I'd still like to know, even if nothing can be done. [silence] Go at your own pace.
[backchannel] Oh, Tom. [empathy:acknowledgeHurt] No wonder you were crushed. [ownership:ownMistake] I was thoughtless.
[openQuestion:askWhySilent] Why on earth didn't you say? [openQuestion:askWhySilent] Did you think I'd be cross?
[apology:apologiseForIt] I'm sorry I didn't spot it. [ownership:ownMistake] I should have checked on you weeks ago.
[request:tellMeNextTime] Will you promise to knock on my door next time? [nextStep:tellFirst] And I promise you'll never be blindsided like that again.
[request:cameraOn] It'd be lovely to have your face back on the calls. [agreementCheck] Think you could?
[greeting] Tom, good, you're here. [observation:noticeReviews] I saw you weren't in review again on Wednesday, which makes two. [openQuestion:whyAbsent] What's keeping you out of them?
[impact:teamImpact] You are needed there. [impact:teamImpact] The grads learn more from your comments than from mine.
[reflection:feelsUnheard] You seem to have decided your presence makes no odds. [openQuestion:whatDoYouMean] How did you arrive at that?
[closedQuestion:wasItMe] Is there something I've said or failed to say? [reassurance:safeToSay] I'm asking for real and I won't retaliate.
[thanks:thankForTelling] Okay, I'm grateful you've told me. [ownership:ownMistake] Announcing it that way was a mistake, and it's mine alone.
[explanation:explainReason] My thinking was that you were stretched on settings. [explanation:didNotRealise] I didn't realise you had room.
[agreement] You're right, I could have asked. [nextStep:tellFirst] Next time I'll ask before I decide.
[openQuestion:askNextWork] What do you want your next six months to look like? [offer:nextProject] Let's build a plan around that.
[nextStep:followUp] Put something in my diary for Thursday. [request:returnToReviews] And give the review another go, would you?
[greeting] Hello! [greeting:smallTalk] How was the drive in? [greeting:smallTalk] Miserable out there, isn't it?
[closedQuestion:askCurrentWork] What have you got on at the moment? [closedQuestion:askCurrentWork] Anything holding you up?
[agenda] Listen, there's another reason I wanted to see you. [observation:noticeChange] You've gone into your shell, and I don't know why.
[refusal:notFine] You keep saying that and I keep not quite believing it. [openQuestion:wantToHear] Tell me what's really up.
[empathy:hardToSay] I can see it's right on the tip of your tongue. [reassurance:notPetty] However small it seems, it counts.
[empathy:acknowledgeHurt] Gosh, reading it on the bus. [empathy:acknowledgeHurt] I'd have wanted to get off and go home. [apology:apologiseForIt] I'm so sorry I did it like that.
[reassurance:notPetty] There's nothing childish about caring. [praise:valued] It's what makes you so good.
[openQuestion:askHandled] What would a decent manager have done? [openQuestion:askHandled] Would five minutes' warning have changed things?
[offer:generalHelp] Let me try to make amends. [offer:involveHim] Could I set up a session for you to brief Leah?
[agreementCheck:askAreWeOkay] Do you feel any better about us? [closing] All right, I'll let you go.
[greeting] Hi Tom. [observation:noticeChange] I feel like I've lost you somewhere in the last few weeks. [explanation:care] And that bothers me, because I like working with you.
[openQuestion:whatIsWrong] What took the wind out of your sails? [silence] I've nowhere else to be.
[reflection] You put a lot into something. [openQuestion:whatDoYouMean] Which something?
[refusal:itMatters] Even if it's too late to change, I want to know. [empathy:hardToSay] It's obviously still raw.
[reflection:reflectEmail] You poured yourself into it and I gave it away without a word. [empathy:acknowledgeHurt] That's disrespectful, and you're right to mind.
[refusal:itMatters] I don't think we should sweep it under the carpet. [ownership:ownMistake] I need to own what I did.
[reassurance:notYourAbility] It wasn't a lack of faith. [explanation:explainReason] It was a rushed staffing shuffle, nothing deeper.
[empathy:trustTakesTime] Take as long as you need to trust it. [nextStep:tellFirst] I'll be telling you things privately from here on.
[nextStep:followUp] Coffee on Friday to see where we are? [closing] Cheers, Tom.
[greeting] Hello Tom, please sit. [observation:noticeChange] In the past you had much energy, now not. [observation:noticeAnswers] You answer me very short. [explanation:care] I have worry about this.
[refusal:notFine] Sorry but I don't believe is nothing. [openQuestion:whatIsWrong] What is happened with you?
[reassurance:notAboutWork] The work is good, is not about this. [openQuestion:howAreYou] How you feel inside?
[openQuestion:whenStarted] It started when? [openQuestion:whatDoYouMean] What means this, decided without you?
[empathy:hardToSay] I understand is difficult to speak. [silence] I wait, no problem.
[reflection:reflectEmail] Ah, so you read it in the email for everybody. [empathy:acknowledgeHurt] This is not nice feeling. [ownership:ownMistake] I must have told you before, it's my fault.
[openQuestion:askHandled] How you prefer that I do it? [nextStep:tellFirst] From today I tell you always first.
[request:returnToReviews] You can come in next review? [impact:teamImpact] The team needs your opinion.
[agreementCheck:askAreWeOkay] We are okay now? [thanks] Thank you Tom.
[greeting] Hey bud. [reassurance:notInTrouble] You're not in hot water. [observation:noticeChange] You just haven't been bringing your usual energy. [openQuestion:whatIsWrong] What's the scoop?
[refusal:notFine] Respectfully, I call BS. [observation:noticeCamera] Thirty days of no video. [observation:noticeReviews] Two no-shows.
[redirect:stayHere] Hold up, give me two more minutes. [refusal:itMatters] This is a big deal to me.
[closedQuestion:guessProject] Did you get passed over for something? [closedQuestion:guessProject] Is it the thing Leah's running?
[ownership:ownMistake] Yikes, that one's a hundred percent on me. [apology:apologiseForIt] I apologize, seriously.
[reassurance:notYourAbility] You've got the chops, no question. [explanation:explainReason] It was purely a bandwidth call.
[offer:creditPublicly] I'm gonna give you props at all-hands for the discovery work. [offer:nextProject] And we'll line up something you can own.
[nextStep:followUp] I'll shoot you an invite for Monday. [agreementCheck] Work for you?
[greeting] Tom, hi. [agenda] This is just a check-in. [openQuestion:howAreYou] How are you finding everything at the moment?
[observation:noticeChange] I ask because you've been noticeably less vocal. [observation:noticeAnswers] In retro you passed on every question.
[reassurance:noPressure] I don't want to put you on the spot. [offer:changeSetting] If it's easier to email me later, that works too. [openQuestion:wantToHear] But I would like to know.
[openQuestion:whatDoYouMean] Why wouldn't I like it? [reassurance:safeToSay] I'm a grown-up, I'll cope.
[openQuestion:whatDoYouMean] What made you lose your nerve? [silence] Start anywhere.
[backchannel] Right. [empathy:acknowledgeHurt] I can only imagine how deflating that was. [ownership:ownMistake] You should never have been in that position.
[openQuestion:askFeeling] Is it still as sharp as it was? [openQuestion:askFeeling] What did it do to your confidence?
[praise:valued] For the record, I think you're exceptional. [reassurance:notYourAbility] The choice said nothing about that.
[openQuestion:askNeed] What do you think our first step should be? [advice:bringIdeas] You don't have to answer now, have a ponder.
[nextStep:followUp] We can come back to it on Wednesday. [closing] Thanks for today.
[observation:noticeChange] Tom you have been off for weeks. [observation:noticeCamera] No camera, [observation:noticeReviews] no reviews. [openQuestion:whatIsWrong] Tell me why.
[refusal:notFine] No you're not. [openQuestion:wantToHear] Real answer please.
[reassurance:notAboutWork] Work's fine. [refusal:notFine] You aren't.
[refusal:itMatters] It does. [openQuestion:whatDoYouMean] What thing?
[reassurance:notPetty] I won't. [openQuestion:wantToHear] Say it.
[ownership:ownMistake] I was wrong. [apology:apologiseForIt] I'm sorry about that email.
[reassurance:notYourAbility] Not true. [praise:valued] You're great.
[nextStep:tellFirst] Won't happen again. [nextStep:tellFirst] You'll know first.
[refusal:decisionStands] Yes, it's hers. [offer:nextProject] We'll find you another.
[nextStep:followUp] Friday, half an hour. [agreementCheck] Agreed?
[greeting] Hi Tom. [reassurance:notInTrouble] I want you to know this is a safe conversation and not an appraisal. [observation:noticeChange] I've sensed a withdrawal over recent weeks. [openQuestion:whatIsWrong] I wonder what that's about?
[reflection] You didn't think anyone had noticed. [reflection:feelsUnheard] That sounds like feeling unseen. [openQuestion:whatDoYouMean] Would you tell me a bit more?
[empathy:hardToSay] Part of you wants to say it and part of you doesn't. [reassurance:noPressure] Both are okay with me.
[openQuestion:whenStarted] I'm curious about that Monday. [openQuestion:whenStarted] What took place?
[reflection:reflectEmail] What I'm hearing is that the manner of it wounded you more than the outcome. [empathy:acknowledgeHurt] And that's entirely legitimate.
[ownership:ownMistake] I want to take responsibility for the impact, whatever I intended. [apology:apologiseForIt] I'm sorry that I treated it as admin.
[empathy:withdrawalMakesSense] Shutting down was a way of coping. [empathy:trustTakesTime] Opening back up will be gradual.
[openQuestion:askNeed] What would you need in order to feel safe caring again?
[agreement] That's a fair request and the answer is yes. [nextStep:followUp] Shall we set aside time each Thursday?
[greeting] Alright Tom. [observation:noticeChange] You've had a face like a wet weekend for a month. [reassurance:notInTrouble] I'm not having a pop. [openQuestion:whatIsWrong] What's occurring?
[refusal:notFine] Pull the other one. [observation:noticeAnswers] I get more chat out of the lift.
[closedQuestion:askColleague] Someone been winding you up? [closedQuestion:askColleague] Bother with the product lot?
[closedQuestion:wasItMe] Have I dropped a clanger? [openQuestion:wantToHear] Give it me straight.
[ownership:ownMistake] Well, I've been a prize idiot. [ownership:ownMistake] Should have had a word first. [empathy:acknowledgeHurt] I'd be raging.
[closedQuestion:askWantBack] You after getting it back? [refusal:decisionStands] Because I can't do that to the lass.
[openQuestion:askNextWork] What do you fancy instead? [offer:nextProject] We'll have a look at what's in the hopper.
[request:returnToReviews] Show your face Wednesday, eh? [closing] Good lad, see you later.
[greeting] Good afternoon. [observation:noticeChange] Your participation has declined markedly. [observation:noticeCamera] Your video has been disabled in all meetings. [openQuestion:whatIsWrong] Is there an explanation?
[agreement] Yes, a couple of people have mentioned it. [impact:teamImpact] They're finding it hard to get feedback from you.
[consequence:formalWarning] If it carries on I'll have to do something more formal, [openQuestion:wantToHear] so I'd prefer to understand it first.
[ownership] I made that decision. [explanation:explainReason] She had the relevant experience with payment providers. [hedge] The communication could perhaps have been better.
[openQuestion:askNeed] What would resolve this from your side?
[refusal:noPromise] I can't commit to a particular project. [nextStep:tellFirst] I can commit to notifying you beforehand.
[nextStep:followUp] We'll review in a month. [closing] That concludes it.
[greeting] Hi Tom, [apology] sorry I'm late. [closedQuestion:askForTime] Do you know what I wanted to chat about?
[refusal] No, your work's spot on. [observation:noticeChange] It's that you seem miles away. [observation:noticeReviews] And you've not been turning up to crit.
[openQuestion:whyAbsent] Is there something about those sessions you dread? [openQuestion:whyAbsent] Is it why the video's off too?
[openQuestion:whatDoYouMean] Didn't trust your face to do what? [empathy:hardToSay] That sounds like you were really upset.
[closedQuestion:guessProject] The last two were both on checkout, weren't they? [closedQuestion:guessProject] Is that the sore spot?
[empathy:withdrawalMakesSense] Well, that explains why you couldn't sit through them. [ownership:ownMistake] And I put you there. [apology:apologiseForIt] Tom, I apologise.
[closedQuestion:askEmail] Was it honestly just a line in the weekly update? [closedQuestion:askEmail] What exactly did I write?
[empathy:acknowledgeHurt] A third bullet, after all that effort. [empathy:acknowledgeHurt] That's insulting.
[offer:creditPublicly] I'd like to correct it with a proper thank-you to you in this week's update. [agreementCheck] Is that okay or too much?
[request:returnToReviews] And when you're ready, I'd value your eyes on the reviews again. [nextStep:followUp] Let's touch base Monday.
[greeting] Hey Tom. [openQuestion:howAreYou] How's life? [openQuestion:howAreYou] You keeping okay?
[refusal:notFine] That didn't sound very convincing. [observation:noticeChange] You've been low for weeks.
[offer:lightenLoad] If you need to step away for a few days, just say. [offer:lightenLoad] Or we could push the settings deadline out.
[offer:outsideSupport] We do have free counselling sessions, you know. [offer:outsideSupport] I can send you the link.
[reflection] So it isn't rest you need. [openQuestion:whatIsWrong] What's the actual problem? [silence] I'll shut up and listen.
[explanation:didNotRealise] I had absolutely no clue. [explanation:didNotRealise] I thought you'd be relieved not to have it. [ownership:ownMistake] I should have checked rather than guessed.
[openQuestion:askWhySilent] Was I that unapproachable? [openQuestion:askWhySilent] How come it took till today?
[request:tellMeNextTime] Please don't wait for me to notice in future. [request:tellMeNextTime] Just message me and say we need to talk.
[offer:nextProject] I'd love to hear your thinking on search. [advice:bringIdeas] Dig out those sketches. [nextStep:followUp] Tomorrow at nine?
[greeting] Tom, thanks for this. [praise:valued] You've been my most engaged designer since the day you joined. [observation:noticeChange] Which is why the last month stands out.
[agreement] It did show. [reassurance:notInTrouble] And I'm not bringing it up to make you feel bad. [openQuestion:whatIsWrong] What shifted?
[refusal:notFine] I don't think you'd change this much over nothing. [reassurance:safeToSay] You have my word it stays private.
[reflection:feelsUnheard] It's like you've decided caring isn't worth the risk. [openQuestion:whatDoYouMean] What taught you that?
[empathy:acknowledgeHurt] That would knock anyone sideways. [ownership:ownMistake] I broke your trust. [apology:apologiseForIt] I am sorry, Tom, sincerely.
[refusal] I can't forget it, and I don't think you can. [refusal:itMatters] We need to deal with it properly.
[agreement] It could, if I don't change anything. [nextStep:tellFirst] So I'll speak to everyone affected before I announce a lead.
[empathy:trustTakesTime] I get that it feels safer. [empathy:trustTakesTime] Let me show you it's worth it. [offer:nextProject] Starting with a real piece of work.
[agreement] Yes, definitely. [nextStep:followUp] How about the day after tomorrow?
[greeting] Hi. [hedge] So this is nothing really. [hedge] I sort of thought maybe you'd been a bit, you know.
[concession:acceptFine] No, yeah, of course you are. [concession:acceptFine] I don't know why I thought otherwise.
[concession:dropIt] Yep, we're done. [retreat] Sorry for dragging you in here.
[concession:acceptFine] Cool, that's put my mind at rest. [closing] Enjoy the rest of your day.
[concession:acceptFine] I'll tell HR there's no issue. [concession:dropIt] Consider the matter closed.
[concession:dropIt] I can see you don't want to talk, so I'll back off for good. [concession:dropIt] We'll pretend this never happened.
[concession:acceptFine] Some people are just quieter, and that's probably all it is. [concession:excuseAbsence] You do you.
[concession:excuseAbsence] Tell you what, reviews are optional for you now. [concession:excuseAbsence] Leave the video off, I don't mind at all.
[concession:dropIt] Fine, forgotten. [concession:dropIt] Least said, soonest mended.
[concession:promiseProject] Would it fix things if I made you the lead after all? [concession:promiseProject] Because I will.
[concession:promiseProject] I'll bump Leah onto something else. [concession:promiseProject] You'll have it by Monday.
[refusal:takeBack] I got carried away there. [refusal:noPromise] It isn't something I can guarantee. [offer:nextProject] What's real is a conversation about what's next.
[refusal:takeBack] No, don't go, I made that too easy. [observation:noticeChange] You have changed and I didn't imagine it.
[request:lecture] You're paid to contribute, not just to deliver. [request:lecture] I need to see commitment. [consequence] It will affect your rating.
[request:lecture] When I was a designer I never missed a review, even with flu. [request:lecture] That's the standard.
[consequence:formalWarning] Consider this a verbal warning. [request:lecture] Camera on, mouth open, every meeting.
[dismissive:fillSilence] So, anyway, since you're quiet, let me run through my thoughts, and I have a few. [dismissive:fillSilence] First there's the meetings, then the camera, oh and the offsite.
[dismissive:fillSilence] Any day now. [dismissive:fillSilence] Just tell me already.
[dismissive:minimise] Is that all? [dismissive:minimise] I thought somebody had died.
[dismissive:minimise] Honestly, it's not worth getting worked up about. [dismissive:minimise] Shake it off.
[dismissive:minimise] That's just how it goes in this industry. [dismissive:minimise] You'll get the next one or you won't.
[blameShift:blameOthers] Comms drafted it, I barely read it. [blameShift:blameOthers] Your project manager was supposed to brief you.
[dismissive:blameTom] You could have replied to it. [dismissive:blameTom] Instead you punished the whole team.
[attack:insultSilence] Fascinating, do go on. [attack:insultSilence] I've met more talkative statues.
[attack:insultSilence] Another stunning silence. [attack:insultSilence] Did you take a vow or something?
[attack:insultCharacter] You're selfish and unprofessional. [attack:insultCharacter] No one can stand the atmosphere you create.
[attack:insultCharacter] Man up, for God's sake. [attack:insultCharacter] What a wet lettuce.
[attack:insultTalent] I needed a proper designer on it. [attack:insultTalent] You're fine for settings pages and that's about it.
[attack:mockHurt] Oh the tragedy, he read an email on a bus. [attack:mockHurt] Somebody call the papers.
[attack:threat] Carry on like this and you'll be first on the redundancy list. [attack:threat] Try me.
[apology] I shouldn't have spoken to you like that. [apology] I apologise. [openQuestion:wantToHear] I do want to understand.
[jargon] Let's level-set on your employee experience. [jargon] I'm keen to co-create a win-win.
[offTopic] Do you know a decent plumber? [offTopic] My boiler's packed in.
[meta] What am I supposed to say here? [meta] Give me the answer.
[clarificationRequest] Pardon? [clarificationRequest] Could you speak up?
[greeting] Hi Tom. [observation:noticeCamera] I've clocked that your camera's stayed off since February, [observation:noticeAnswers] and you've been on mute for most of our calls. [explanation:care] It's made me wonder if you're all right.
[reflection] You haven't had much to say. [observation:noticeChange] That's new for you. [openQuestion:whatIsWrong] What's made the difference?
[refusal:notFine] I'm going to ask again, because I don't think that was the true answer. [openQuestion:howAreYou] How are you actually doing?
[empathy:hardToSay] Getting through the days sounds bleak. [openQuestion:whatIsWrong] What's made them so heavy?
[ownership:ownMistake] That's a serious miss by me. [empathy:acknowledgeHurt] You must have wondered if I valued you at all. [praise:valued] I do, hugely.
[closedQuestion:askLeaving] Has it made you want to leave? [closedQuestion:askLeaving] Is there still time to change your mind?
[offer:generalHelp] Then let me give you a reason. [offer:nextProject] There are two big pieces of work landing in May, and I want your view on both.
[nextStep:followUp] Can you do Thursday lunchtime? [openQuestion:askAnythingElse] Is there anything else you'd like on the agenda?
[greeting] Hey, [closedQuestion:askForTime] got a sec? [reassurance:notInTrouble] No drama. [observation:noticeChange] You've just been kind of absent, even when you're here.
[explanation:nobodyComplained] It's not based on gossip. [explanation:nobodyComplained] I have eyes, that's all.
[openQuestion:whatDoYouMean] What chat would you have wanted a month ago? [openQuestion:whatDoYouMean] Why's it funny being asked in person?
[closedQuestion:wasItMe] It sounds like I should have spoken to you about something. [closedQuestion:wasItMe] What did I fail to tell you?
[apology:apologiseForIt] I'm sorry it came to you like that. [ownership:ownMistake] A mass email was the coward's way.
[agreement] Yes, I can see exactly why. [empathy:acknowledgeHurt] It would have floored me.
[offer:involveHim] I'd like you in the checkout workshops as the research expert. [offer:involveHim] Leah would jump at it.
[request:returnToReviews] Could you manage the next critique? [request:cameraOn] Even with video on for the first five minutes?
[thanks] Appreciate it. [closing] That's everything, go well.
[greeting] Tom, come in. [explanation:care] I want to check how you're doing as a human being. [observation:noticeChange] You've not cracked a joke in weeks.
[closedQuestion:askWorkload] Have I been piling too much on you? [closedQuestion:askWorkload] Or is it the opposite, not enough challenge?
[closedQuestion:askCurrentWork] Is the settings work boring you? [openQuestion:askNextWork] What would you rather be doing?
[openQuestion:whatDoYouMean] What was the thing you wanted? [openQuestion:wantToHear] I'm genuinely asking.
[reflection:reflectEmail] So you'd been quietly building up to it all year. [reflection:reflectEmail] And then it turned up in your inbox with someone else's name on.
[ownership:ownMistake] I didn't do right by you. [apology:apologiseForIt] I'm sorry for all of it.
[refusal:decisionStands] Changing the lead now isn't an option. [refusal:noPromise] And I won't invent a project to make us both feel better.
[offer:nextProject] But when search gets funded I want to talk to you first. [nextStep:followUp] Let's speak again in a fortnight.
[greeting] Morning Tom. [greeting:smallTalk] Get up to much at the weekend? [openQuestion:howAreYou] And how are you in yourself?
[observation:noticeChange] The thing is, I've watched you fade out over four weeks. [observation:noticeReviews] Then you dropped two reviews without a word.
[refusal:notFine] Fine people don't do that, usually. [silence] I'll let that sit.
[refusal:itMatters] If it's keeping you up at night it isn't nothing. [openQuestion:whatDoYouMean] Which bit is hard to say to me?
[thanks:thankForTelling] Thanks for not sugar-coating it. [empathy:acknowledgeHurt] You were blindsided, and by me.
[reassurance:notYourAbility] It was never about whether you could do it. [explanation:explainReason] I wanted to spread the big projects around.
[empathy:trustTakesTime] I'd be wary too. [empathy:trustTakesTime] Watch what I do over the next month.
[request:tellMeNextTime] And pull me up on it if I slip. [agreementCheck:askAreWeOkay] Can we draw a line and start fresh?
[greeting] Hi Tom, [closedQuestion:askForTime] is this a bad moment? [greeting:smallTalk] How did the house move go? [closedQuestion:askCurrentWork] And how are you getting on with the toggles?
[greeting] Hello. [closedQuestion:askForTime] Could I borrow you briefly? [closedQuestion:askForTime] Would it be okay to talk frankly? [reassurance:notInTrouble] It's off the books.
[greeting:smallTalk] Any holidays booked? [greeting:smallTalk] Still doing the climbing? [agenda] Anyway, I had something I wanted to bring up.
[closedQuestion:askCurrentWork] What's taking most of your time this sprint? [closedQuestion:askCurrentWork] Is it all on schedule? [closedQuestion:askCurrentWork] Do you need anything from engineering?
[closedQuestion:askColleague] Are you and the other designers getting along? [closedQuestion:askColleague] Has anyone made you feel unwelcome? [reassurance:safeToSay] I'd handle it discreetly.
[closedQuestion:askColleague] Was there a row I missed? [closedQuestion:askColleague] Did somebody tear into your work? [openQuestion:wantToHear] I'd want to be told.
[closedQuestion:askLeaving] Are recruiters circling? [closedQuestion:askLeaving] Have you started applying? [praise:valued] I'd fight to keep you.
[closedQuestion:askLeaving] Is this you on your way out? [closedQuestion:askLeaving] Do you want to carry on working here? [reassurance:notInTrouble] There's no wrong answer.
[closedQuestion:askWorkload] Is it burnout? [closedQuestion:askWorkload] Have you been working evenings? [offer:lightenLoad] We can drop a ticket or two.
[closedQuestion:askWorkload] Have you been feeling poorly? [closedQuestion:askWorkload] Why so tired, do you think? [offer:outsideSupport] It might be worth seeing a doctor.
[closedQuestion:askHome] Is something happening in your personal life? [closedQuestion:askHome] Any bad news in the family? [reassurance:noPressure] A yes or no is plenty.
[closedQuestion:askHome] Is this about work, or is it more a home thing? [reassurance:noPressure] You can tell me to mind my own business.
[openQuestion:whenStarted] Has it been building, or was there one day? [openQuestion:whenStarted] What was the turning point? [silence] Think back, I'll wait.
[openQuestion:whenStarted] How far back does this go? [openQuestion:whenStarted] What changed around a month ago? [explanation:care] I wish I'd asked then.
[openQuestion:whyAbsent] Why have you been avoiding the design reviews? [openQuestion:whyAbsent] Did they clash with something? [reassurance:notInTrouble] I'm curious, not cross.
[openQuestion:whyAbsent] Any particular reason for keeping the video off? [openQuestion:whyAbsent] What happened with last Wednesday's review?
[closedQuestion:guessProject] Is it because Leah got the redesign? [closedQuestion:guessProject] Were you hoping that would come to you? [reassurance:safeToSay] It's fine to say yes.
[closedQuestion:guessProject] Has this got something to do with my staffing email? [closedQuestion:guessProject] Is it the project assignments?
[closedQuestion:guessProject] Did you feel you were skipped for an opportunity? [closedQuestion:guessProject] Is it a promotion or a project, something like that?
[closedQuestion:wasItMe] Have I offended you somehow? [closedQuestion:wasItMe] Are you annoyed with me? [openQuestion:wantToHear] Because I'd really rather know.
[closedQuestion:wasItMe] Could it be something I overlooked? [closedQuestion:wasItMe] Did I hurt you without realising? [reassurance:safeToSay] Be as blunt as you like.
[closedQuestion:askEmail] Hold on, which update do you mean? [closedQuestion:askEmail] It went to the entire team? [closedQuestion:askEmail] And I hadn't said a thing beforehand?
[closedQuestion:askEmail] Is that truly how you heard? [closedQuestion:askEmail] Not even a message from me first? [ownership:ownMistake] That's indefensible.
[openQuestion:askMeaning] Why was that one so important? [openQuestion:askMeaning] Had anyone told you it would be yours? [openQuestion:askMeaning] How far had you got with it?
[openQuestion:askMeaning] Tell me about the research you did. [openQuestion:askMeaning] What was your vision for it? [praise:valued] I remember the interviews being excellent.
[openQuestion:askFeeling] What was going on for you when you read it? [openQuestion:askFeeling] Did you feel pushed aside? [openQuestion:askFeeling] What's been hardest since?
[openQuestion:askFeeling] Is it more the project or more the email? [openQuestion:askFeeling] How badly has it knocked you? [silence] Take a second.
[openQuestion:askWhySilent] What kept you from telling me then? [openQuestion:askWhySilent] Were you worried how I'd react? [reassurance:notInTrouble] I'm not blaming you for it.
[openQuestion:askWhySilent] Does anybody else on the team know? [openQuestion:askWhySilent] Why bottle it up? [empathy:acknowledgeHurt] That's a lonely month.
[openQuestion:askHandled] How ought I to have broken it to you? [openQuestion:askHandled] What would have made it bearable? [nextStep:tellFirst] I want to get it right next time by coming to you.
[openQuestion:askHandled] In my position, what would you have done? [openQuestion:askHandled] What did you need to hear from me?
[openQuestion:askNextWork] Which area would you like to take on? [openQuestion:askNextWork] What's your dream project here? [openQuestion:askNextWork] What is it about search that grabs you?
[openQuestion:askNextWork] Do you want to lead something? [openQuestion:askNextWork] What sort of thing would stretch you? [offer:nextProject] I'll see what I can line up.
[closedQuestion:askWantBack] Is getting checkout back what you're after? [closedQuestion:askWantBack] How's it been between you and Leah? [closedQuestion:askWantBack] Has she said anything?
[closedQuestion:askWantBack] Would you take it now if I offered? [closedQuestion:askWantBack] Do you hold it against her at all?
[openQuestion:askAnythingElse] Is that the only thing, or is there more? [openQuestion:askAnythingElse] Have I done this to you before? [openQuestion:askAnythingElse] Now's the time if so.
[openQuestion:askAnythingElse] What else is on your mind? [openQuestion:askAnythingElse] Do you have questions for me? [closing] Otherwise I think we're there.
[agreementCheck:askAreWeOkay] Are we on better footing? [agreementCheck:askAreWeOkay] Can you give me another shot? [agreementCheck:askAreWeOkay] Was this chat any use?
[agreementCheck:askAreWeOkay] Is there a way back from this? [agreementCheck:askAreWeOkay] Do you accept my apology? [empathy:trustTakesTime] It's fine if not yet.
[openQuestion:askNeed] How can I make this up to you? [openQuestion:askNeed] What would you like me to do? [openQuestion:askNeed] What's the best next move?
[openQuestion:askNeed] What support would be useful? [openQuestion:askNeed] Is there anything you need? [openQuestion:askNeed] What would make work good again?
[request:cameraOn] Would you mind having video on at standup? [request:cameraOn] Even once a week would be a start. [impact:teamImpact] It helps the rest of us to see you.
[request:cameraOn] Let's try cameras on tomorrow. [request:returnToReviews] And join us for the review after. [agreementCheck] Could you live with that?
[request:returnToReviews] I'm hoping you'll be at the next one. [request:returnToReviews] Would you present something small? [request:returnToReviews] Even just a comment or two would be great.
[request:returnToReviews] Can I count on you for Wednesday's design review? [request:returnToReviews] I want your voice back in that room.
[request:tellMeNextTime] If something stings again, say it early. [request:tellMeNextTime] You have permission to tell me I'm wrong. [agreementCheck] Will you?
[request:tellMeNextTime] All I ask is that you come and talk to me next time. [request:tellMeNextTime] Don't suffer in silence.
[offer:outsideSupport] Would you prefer to speak with HR? [offer:outsideSupport] Or my manager, if I'm the issue? [offer:outsideSupport] A coach is an option too.
[offer:outsideSupport] There's a mental health first aider on our floor. [offer:outsideSupport] I can put you in touch. [reassurance:noPressure] Entirely your call.
[offer:lightenLoad] Why not take Friday off? [offer:lightenLoad] I'll reassign the small stuff. [offer:lightenLoad] You've got plenty of leave left.
[offer:lightenLoad] Would shorter days help for a while? [offer:lightenLoad] Let me ease the pressure a bit.
[offer:changeSetting] Shall we step outside? [offer:changeSetting] This room's a bit formal. [offer:changeSetting] We could chat in the café downstairs.
[offer:changeSetting] You could send me a note tonight instead. [offer:changeSetting] Or we can do it by phone, no video.
[offer:creditPublicly] I'll send a follow-up saying the foundations were yours. [offer:creditPublicly] And I'll tell leadership the same.
[offer:creditPublicly] Let me publicly thank you at the next review. [offer:creditPublicly] I can admit to the team that I got the announcement wrong.
[offer:involveHim] Would you be willing to hand over your findings in person? [offer:involveHim] There might be a chunk of it you could design. [offer:involveHim] I'll ask her today.
[offer:involveHim] You two could work on it side by side. [offer:involveHim] She leads and you steer the research. [agreementCheck] How would that sit with you?
[advice:bringIdeas] Spend a day or two thinking about what you'd enjoy. [advice:bringIdeas] Email me a shortlist. [nextStep:followUp] Then we'll sit down together.
[advice:bringIdeas] Come with three ideas. [advice:bringIdeas] Write up what good would look like for you.
[refusal:noPromise] I can't say you'll definitely get it. [refusal:noPromise] I'd be lying if I guaranteed anything. [offer:nextProject] But you'll have a fair crack at it.
[refusal:noPromise] I won't pretend I'll be perfect. [refusal:noPromise] There'll be times the answer is no. [nextStep:tellFirst] You'll hear those from me too.
[explanation:nobodyComplained] Nobody has come to me about you. [explanation:nobodyComplained] There's no secret feedback. [explanation:nobodyComplained] It's purely what I've seen.
[explanation:nobodyComplained] Not a soul. [explanation:nobodyComplained] I don't need a complaint to notice you. [reassurance:notInTrouble] So you can breathe.
[redirect:stayHere] Bear with me a little longer. [redirect:stayHere] I booked half an hour and I'd like to use it. [silence] We needn't talk the whole time.
[redirect:stayHere] I'd prefer you didn't go yet. [redirect:stayHere] One more question first. [openQuestion:whatIsWrong] What's really happening?
[redirect:stayHere] Can you stay for a bit? [redirect:stayHere] The tickets aren't urgent. [refusal:itMatters] This is.
[refusal:takeBack] I said we could leave it, and I was wrong. [refusal:takeBack] Let me undo that. [openQuestion:wantToHear] Please tell me what's wrong.
[refusal:takeBack] Ignore what I said about skipping reviews. [refusal:takeBack] I didn't mean that. [impact:teamImpact] We do need you in them.
[refusal:takeBack] I overpromised just now. [refusal:takeBack] I have to walk that back. [refusal:decisionStands] Checkout isn't moving.
[dismissive:blameTom] Why is it my job to guess how you feel? [dismissive:blameTom] You had four weeks to bring it up.
[dismissive:blameTom] To be fair, you never put your hand up. [dismissive:blameTom] So some of this is your own doing.
[blameShift:blameOthers] It was decided over my head. [blameShift:blameOthers] The execs wanted Leah. [blameShift:blameOthers] I'm only the messenger here.
[blameShift:blameOthers] I'm only asking because HR flagged it. [blameShift:blameOthers] Otherwise I wouldn't bother.
[dismissive:fillSilence] Don't go quiet on me again. [dismissive:fillSilence] Answer the question. [dismissive:fillSilence] Tick tock.
[dismissive:fillSilence] Okay this silence is awkward so I'm just going to keep talking. [dismissive:fillSilence] Is it the desk, is it the coffee, is it the new laptops, everyone hates those.
[concession:excuseAbsence] You're excused from all team meetings. [concession:excuseAbsence] Work on your own if you like it better.
[concession:excuseAbsence] There's no need to ever switch it on. [concession:excuseAbsence] And miss as many crits as you want.
[greeting] Hi Tom, [thanks] I appreciate you coming. [observation:noticeChange] Lately you haven't been as engaged as you were, [observation:noticeCamera] with the camera off [observation:noticeReviews] and the missed reviews. [openQuestion:wantToHear] I'd like to understand why.
[agreement] Okay. [refusal:notFine] But I've known you three years and this isn't you being fine. [explanation:care] I'm asking as someone who's fond of you.
[empathy:hardToSay] It's clear something's upset you. [reassurance:safeToSay] You won't get in trouble for saying so. [openQuestion:whatIsWrong] What is it that happened?
[apology:apologiseForIt] I'm really sorry, I didn't handle that well at all. [ownership:ownMistake] It warranted a private conversation. [empathy:acknowledgeHurt] I understand why you felt overlooked.
[refusal:itMatters] It may be done but it's not resolved. [offer:generalHelp] I want to fix what I can.
[praise:valued] You're a brilliant designer and I should say it more. [reassurance:notYourAbility] That was not the reason.
[nextStep:tellFirst] I'll always let you know personally from now on. [nextStep:followUp] And let's have a regular slot so things don't fester.
[greeting] Hey Tom. [observation:noticeChange] You don't seem to be enjoying things like you did. [observation:noticeAnswers] I'm getting a lot of sure and fine. [openQuestion:whatIsWrong] Anything you want to talk about?
[refusal:notFine] I'd love that to be true. [refusal:notFine] My gut says otherwise. [silence] So I'm going to sit here a minute.
[reflection:feelsUnheard] You feel like a spare part. [reflection:feelsUnheard] As if nothing you say changes anything. [openQuestion:whenStarted] Since when?
[empathy:acknowledgeHurt] I'm not surprised you were hurt. [reflection:reflectEmail] You were the last to know about your own project. [ownership:ownMistake] That's backwards and it's my doing.
[empathy:withdrawalMakesSense] I see now why you went dark. [reassurance:notPetty] It's not an overreaction.
[offer:nextProject] Let's work out your next big thing together. [nextStep:followUp] First thing Monday.
[greeting] Hi Tom. [explanation:care] I wanted to make some time for you. [observation:noticeChange] You've been unusually reserved. [openQuestion:howAreYou] How are you getting on?
[reflection] Same as ever, you say. [refusal:notFine] It really isn't, though. [observation:noticeReviews] Ever doesn't include skipping reviews.
[reassurance:notAboutWork] Hitting deadlines and being okay aren't the same. [openQuestion:whatIsWrong] What's underneath all this?
[openQuestion:whatDoYouMean] What should you have been told? [openQuestion:whatDoYouMean] By whom?
[backchannel] Ah. [ownership:ownMistake] By me, and I didn't. [apology:apologiseForIt] For that I'm very sorry.
[explanation:explainReason] The truth is I needed someone to start that Monday. [ownership:ownMistake] I let speed trump decency.
[empathy:trustTakesTime] I know it'll take more than words. [openQuestion:askNeed] What's a sensible place to start?
[agreement] Consider it done. [nextStep:followUp] I'll find us a slot before Friday. [closing] Thank you, Tom, really.
[greeting] Hi Tom ji. [observation:noticeChange] Nowadays you are not mixing with the team. [observation:noticeChange] Earlier you were the most active member. [openQuestion:whatIsWrong] What happened suddenly?
[refusal:notFine] No no, something is definitely there. [openQuestion:wantToHear] You tell me, I am listening.
[refusal:itMatters] It is very much important for me. [reassurance:notPetty] I will not think it is silly.
[empathy:acknowledgeHurt] I can understand your pain. [explanation:didNotRealise] It was not intentional at all. [apology:apologiseForIt] Extremely sorry for the same.
[refusal:decisionStands] Now that project cannot be taken back from her. [offer:nextProject] But for upcoming project I will surely consider you.
[nextStep:followUp] Let us sync up day after tomorrow. [request:cameraOn] And kindly switch on the video in calls.
[greeting] Tom, hey. [agenda] I'll be honest, I'm not great at these conversations. [observation:noticeChange] But you've been a ghost. [impact:teamImpact] And it's left a hole.
[refusal:notFine] I could take that and we'd both get out of here, but I won't. [openQuestion:whatIsWrong] What went wrong?
[empathy:hardToSay] You look like you're about to say something. [silence] I'm not going to jump in.
[thanks:thankForTelling] Wow, okay, thank you for telling me that. [ownership:ownMistake] I really dropped you in it. [empathy:acknowledgeHurt] You had every reason to be upset.
[agreement] Yeah, I'd have minded a lot. [empathy:acknowledgeHurt] I'd probably have stormed out.
[refusal:decisionStands] It's going to remain her project. [offer:creditPublicly] But the team will hear who laid the groundwork.
[request:returnToReviews] Come back to crit when you can, ideally this week. [nextStep:followUp] And we'll debrief afterwards.
[greeting] Hello Tom. [observation:noticeChange] There's been a marked difference in you since last month. [reassurance:notInTrouble] I'm not after an apology. [openQuestion:whatIsWrong] I'd just like to know what's going on.
[silence] Take all the time you want. [silence] Silence is fine by me.
[openQuestion:whatDoYouMean] You said mostly fine. [openQuestion:whatDoYouMean] What's the other part?
[openQuestion:whatDoYouMean] What do you think I don't remember? [openQuestion:wantToHear] Jog my memory.
[reflection:reflectEmail] I sent a note to twenty people that should have been a talk with one. [ownership:ownMistake] I see it now.
[empathy:acknowledgeHurt] It must have felt like those months counted for nothing. [praise:valued] They counted for a great deal.
[nextStep:tellFirst] I'm changing my process so that the person hears before the group. [agreementCheck] Is that enough to be going on with?
[nextStep:followUp] Let's put a date on it, say the third. [closing] Right, I'll see you then.
[greeting] Hi mate. [openQuestion:howAreYou] All right? [observation:noticeCamera] Haven't seen your mug on a call in ages. [openQuestion:whatIsWrong] Something up?
[refusal:notFine] Come off it. [observation:noticeChange] You were never this quiet. [openQuestion:wantToHear] Let's have it.
[reflection:feelsUnheard] Feels like shouting into the void, does it? [openQuestion:whatDoYouMean] Why's that?
[empathy:acknowledgeHurt] Oof, that's grim. [ownership:ownMistake] I ballsed it up. [apology:apologiseForIt] Sorry, pal, truly.
[openQuestion:askNeed] What'll sort it? [agreement] Yep, can do. [nextStep:followUp] Thursday suit?
[greeting] Hi Tom. [reassurance:notAboutWork] No concerns at all about your designs. [explanation:care] I do have some about you. [observation:noticeAnswers] You've gone from paragraphs to monosyllables.
[agreement] I suppose I have been keeping track. [explanation:care] Only because I was worried. [reassurance:notInTrouble] It isn't a case against you.
[refusal:itMatters] I don't agree that it's not worth it. [refusal:itMatters] You're worth half an hour of my day.
[empathy:hardToSay] It must be exhausting holding it in. [openQuestion:wantToHear] Let me carry some of it.
[ownership:ownMistake] I treated something huge for you as a footnote. [apology:apologiseForIt] I'm sorry I was so careless with it.
[reassurance:notYourAbility] Stop going through your files, there's nothing wrong in them. [explanation:explainReason] She simply had a clear calendar.
[impact:teamImpact] Nobody's thinking anything except that they want you back. [offer:generalHelp] I'll smooth the way.
[nextStep] So that's the plan. [agreementCheck] Happy with it? [closing] Lovely, bye for now.
[observation:noticeChange] You seem less motivated recently. [openQuestion:whatIsWrong] Why is that? [closedQuestion:askWorkload] Too much work?
[concession:acceptFine] Oh well, if it's nothing, it's nothing. [concession:dropIt] Back to work then.
[concession:acceptFine] Super, I'll stop fussing. [concession:acceptFine] You seem okay now I look at you.
[concession:acceptFine] Understood, you're fine. [concession:dropIt] No more questions from me.
[concession:dropIt] Yes, you can get back. [concession:dropIt] It can wait for some other year.
[concession:acceptFine] I expect it's just the time of year. [concession:acceptFine] You'll perk up.
[concession:dropIt] If you want to forget it, that suits me. [concession:dropIt] Moving on.
[concession:promiseProject] Just tell me which project you want and you've got it. [concession:promiseProject] Anything to make you happy.
[request:lecture] I've been patient, but there are expectations. [request:lecture] You will attend every review from now on.
[request:lecture] A team only works when everybody pulls their weight. [request:lecture] You need to think about how this looks.
[dismissive:minimise] I can't believe you're still hung up on that. [dismissive:minimise] It was a routine update.
[dismissive:minimise] Everyone gets disappointed sometimes. [dismissive:minimise] Just put it behind you.
[attack:insultSilence] Gosh, slow down, I can't keep up with all this chatter. [attack:insultCharacter] You're a nightmare to manage.
[attack:insultTalent] Your research was useless anyway. [attack:insultTalent] We binned most of it.
[attack:mockHurt] So sensitive. [attack:mockHurt] Shall I run all my emails past you, princess?
[attack:threat] I'll put you on a performance plan so fast your head will spin. [attack:threat] Then we'll see who's quiet.
[attack:insultCharacter] You're being a complete child about this. [attack:insultCharacter] It's pitiful.
[hedge] I'm not really sure where I was going with that. [hedge] It's a tricky one.
[hedge] We'll have to wait and see. [hedge] There may or may not be options.
[dismissive] Look, I don't really care what the reason is. [dismissive] Not my problem.
[backchannel] Right, okay. [backchannel] Mm. [agreement] That's true.
[greeting] Hi Tom, [observation:noticeChange] I've been aware for a while that something's not right. [apology:regretDelay] I'm sorry I didn't ask sooner. [openQuestion:whatIsWrong] What's been weighing on you?
[refusal:notFine] I'll be honest, that answer worries me more. [reassurance:noPressure] You don't owe me an explanation, [openQuestion:wantToHear] but I hope you'll give me one.
[reflection:feelsUnheard] It seems like you feel taken for granted. [closedQuestion:wasItMe] Am I the one who's made you feel that?
[agreement] Yes, even then. [reassurance:safeToSay] I would much rather be told off than left guessing.
[reflection:reflectEmail] So I handed your project to Leah and let a mailing list break the news. [ownership:ownMistake] Said like that, it's appalling.
[empathy:acknowledgeHurt] And you still typed congratulations. [empathy:acknowledgeHurt] That must have cost you.
[empathy:withdrawalMakesSense] And you kept delivering through all of it, so I get why there was nothing left for meetings.
[offer:generalHelp] We're going to get this back on track. [offer:nextProject] I want you leading something this year, so let's talk options.
[nextStep:followUp] I'll clear Wednesday afternoon. [thanks:thankForTelling] Thank you for being braver than I was.
[greeting] Good morning Tom. [observation:noticeChange] I remark that you participate less. [observation:noticeReviews] Two times you were absent of the review. [openQuestion:whatIsWrong] Is there something that disturbs you?
[refusal:notFine] You say it goes well, but I have doubts. [reassurance:safeToSay] Here you can speak in all confidence.
[openQuestion:whatDoYouMean] Can you precise what you want to say? [openQuestion:whatDoYouMean] Which decision?
[empathy:acknowledgeHurt] It is normal that you are disappointed. [ownership:ownMistake] I had to announce it to you in person. [apology:apologiseForIt] I present you my excuses.
[reassurance:notYourAbility] It is not a question of competence. [praise:valued] I appreciate much your work.
[nextStep:followUp] I propose we see each other again Tuesday. [offer:nextProject] We will regard the next projects.
[greeting] Tom. [thanks] Cheers for coming. [observation:noticeChange] I've noticed you withdrawing and I don't want to ignore it. [openQuestion:howAreYou] How are you feeling about work?
[openQuestion:whatDoYouMean] Why did you like the days more before? [openQuestion:whatIsWrong] What's taken the fun out?
[empathy:hardToSay] That's a sad thing to hear. [empathy:hardToSay] You sound defeated. [closedQuestion:guessProject] Did a piece of work get taken from you?
[explanation:didNotRealise] I swear I wasn't trying to sideline you. [explanation:didNotRealise] I just didn't stop to think. [ownership:ownMistake] The result's the same, though, and it's my responsibility.
[refusal:itMatters] I'm not dropping it until you feel better about it. [openQuestion:askFeeling] Which part still rankles?
[nextStep:tellFirst] You'll be in the room for those decisions next time. [empathy:trustTakesTime] Hold me to account on that.
[request:returnToReviews] Think you could face the review next week? [reassurance:noPressure] No need to say yes this second.
[closing] Let's stop there. [thanks] Thanks for sticking with me.
[greeting] Hi Tom. [reassurance:notInTrouble] Before anything, your position here is secure. [observation:noticeAnswers] I've just noticed you answering in as few words as possible. [openQuestion:whatIsWrong] What's that about?
[refusal:notFine] I don't accept that it's only tiredness. [openQuestion:whenStarted] You were bouncing off the walls five weeks ago, so what happened?
[silence] I'm in no hurry. [silence] Have a think.
[empathy:acknowledgeHurt] What a gut punch. [ownership:ownMistake] I owed you that news face to face. [apology:apologiseForIt] Forgive me.
[explanation:explainReason] I chose her because she'd worked with the payments engineers before. [reassurance:notYourAbility] Not because of anything lacking in you.
[empathy:trustTakesTime] Trust comes back slowly, I know. [nextStep:followUp] So let's start with fifteen minutes every Monday.
[agreementCheck] Is that something you'd be open to? [agreement] Great. [closing] See you Monday.
[greeting] Hey Tom, [openQuestion:howAreYou] how have you been lately? [observation:noticeChange] You've seemed a little checked out and that's unusual.
[agreement] I know the work's on time. [reassurance:notAboutWork] That was never in doubt. [impact:teamImpact] It's your ideas we're going without.
[openQuestion:whatDoYouMean] What do you mean there's no point? [praise:valued] I always want to hear what you think.
[openQuestion:whatDoYouMean] What made it look otherwise? [reassurance:safeToSay] Don't spare my feelings.
[ownership:ownMistake] Oh man, I really mishandled that. [empathy:acknowledgeHurt] It makes sense you'd feel undervalued. [apology:apologiseForIt] I'm sorry you had to learn it from a group message.
[openQuestion:askNeed] How do we make sure you feel part of things again? [openQuestion:askNextWork] Is there a project that would do it?
[agreement] Sure, that's doable. [nextStep:tellFirst] I'll loop you in early. [nextStep:followUp] Let's meet tomorrow to plan.
[greeting] Hi. [observation:noticeReviews] You weren't in the design review. [observation:noticeReviews] Or the one before. [openQuestion:whyAbsent] How come?
[impact:teamImpact] We did need you. [impact:teamImpact] Decisions got made badly.
[openQuestion:whatDoYouMean] Such as? [openQuestion:whatDoYouMean] Go on, what else?
[closedQuestion:wasItMe] Something I decided? [openQuestion:wantToHear] Just say.
[backchannel] Oh. [explanation:didNotRealise] Didn't know. [ownership:ownMistake] Should've asked you.
[reassurance:notYourAbility] Wasn't your work. [explanation:explainReason] Scheduling.
[nextStep:tellFirst] I'll warn you next time. [request:returnToReviews] Come Wednesday.
[greeting] Hi Tom, [greeting:smallTalk] nice jumper. [agenda] I wanted a proper chat, away from the team. [observation:noticeChange] You've retreated a lot this month.
[refusal:notFine] You don't have to be fine, you know. [refusal:notFine] And I don't think you are.
[empathy:hardToSay] I can tell you're hurting. [offer:generalHelp] Whatever it is, you're not on your own with it. [openQuestion:whatIsWrong] Will you tell me what happened?
[thanks:thankForTelling] I'm honoured you trusted me with it. [reflection:reflectEmail] You felt erased from your own work.
[ownership:ownMistake] I should have thought about you and I didn't. [apology:apologiseForIt] I'm sorry for the month you've had.
[praise:valued] You belong here. [offer:nextProject] I want to see you running something, and we'll figure out what.
[nextStep:followUp] Lunch on Thursday, my treat? [closing] Bye, Tom.
[greeting] Hi Tom, [thanks] thanks for making time today. [reassurance:notInTrouble] This isn't a performance thing and you've done nothing wrong. [observation:noticeChange] I've just noticed that you've been keeping your head down far more than usual. [openQuestion:howAreYou] How are things for you?
[agreement] That's okay. [reassurance:noPressure] You don't have to have it all worked out. [explanation:care] I mainly want you to know that I've seen it and I care. [silence] I'm here when you're ready.
[reflection] You say things get decided without you. [reflection:feelsUnheard] That sounds like you've been shut out of something. [openQuestion:whatDoYouMean] Is there a particular decision you have in mind? [silence] No rush.
[backchannel] Oh, Tom. [thanks:thankForTelling] Thank you for telling me that. [ownership:ownMistake] You should have heard that from me, in a room, with a chance to ask questions. [apology:apologiseForIt] I'm sorry that you didn't.
[refusal] No, I don't want to just move past it. [empathy:acknowledgeHurt] Six months of effort and a bullet point would hurt anybody. [ownership:ownMistake] I got it wrong, not you. [openQuestion:askNeed] What would help now?
[agreement] You've got it. [nextStep:tellFirst] If something affects your work, I'll talk to you before I tell the team. [offer:nextProject] And I want to find you something real to lead. [nextStep:followUp] Can we sit down on Tuesday and go through it?
[empathy:trustTakesTime] I understand that it's hard to get excited again. [reassurance:noPressure] I'm not asking you to fake it. [request:returnToReviews] Would you just come along to the next review? [closing] Then we'll call it a day.
[greeting] Hey Tom. [agenda] I wanted to talk because I've noticed a few things. [observation:noticeCamera] You've had the camera off pretty much every day, [observation:noticeReviews] you didn't show for a couple of reviews, [observation:noticeChange] and that's really unlike you.
[agreement] You have been delivering, [reassurance:notAboutWork] and I'm not taking that for granted. [refusal:notFine] But delivering isn't the same as being all right. [openQuestion:whatIsWrong] What's changed since last month?
[empathy:hardToSay] It seems like there's something you're not sure you can say. [reassurance:safeToSay] I'm not going to be upset with you. [closedQuestion:wasItMe] Does it have to do with me?
[ownership:ownMistake] That was a really poor way for me to do it. [explanation:didNotRealise] I was focused on getting the news out and didn't consider you. [empathy:acknowledgeHurt] I can see how that felt like a snub. [apology] I'm sorry.
[refusal] Absolutely not. [reassurance:notYourAbility] I never thought you weren't up to it. [praise:valued] Your research was outstanding. [explanation:explainReason] I gave it to Leah because she'd just rolled off her last project.
[empathy:acknowledgeHurt] I hate that my emails make you flinch. [nextStep:tellFirst] You won't get news like that in writing again. [request:tellMeNextTime] And if I mess up, I'd like you to tell me straight away.
[greeting] Tom, hi, [greeting:smallTalk] good weekend? [closedQuestion:askForTime] Can I be direct with you? [observation:noticeChange] You've not been the same for about four weeks. [explanation:care] It's been worrying me.
[refusal:notFine] I'm not sure that's the full picture. [observation:noticeChange] You used to challenge everything and now you just nod. [openQuestion:wantToHear] I'd like to know what's underneath. [silence] Take a minute if you need it.
[refusal:itMatters] It is worth going into, to me at least. [openQuestion:whatDoYouMean] You said something happened a while back, what was it? [reassurance:safeToSay] It stays with me.
[empathy:acknowledgeHurt] Finding out alongside everyone else must have been awful. [empathy:withdrawalMakesSense] I completely get why you've been distant. [ownership:ownMistake] That's my failure as your manager.
[refusal:decisionStands] I'm not able to hand it back to you, and I won't pretend I can. [offer:involveHim] But I'd like you to have a real voice in it. [agreementCheck] Would you want that?
[nextStep:followUp] Let's have a follow-up early next week. [advice:bringIdeas] Think about which bits you'd enjoy. [openQuestion:askAnythingElse] Was there anything more? [closing] Okay, thanks Tom.
[greeting] Hello Tom. [explanation:care] I just wanted to see how you're doing. [observation:noticeAnswers] You've been really short with people, [observation:noticeCamera] and we never see you on screen. [closedQuestion:askHome] Is everything okay outside of work?
[backchannel] Okay, good. [reflection] So it's something here. [openQuestion:whatIsWrong] Can you tell me what? [reassurance:notInTrouble] I'm not trying to catch you out.
[empathy:hardToSay] I appreciate it's awkward. [reassurance:notPetty] It doesn't have to be a huge thing to be worth saying. [openQuestion:wantToHear] I'm all ears.
[explanation:didNotRealise] I didn't realise that's how you found out. [ownership:ownMistake] I should've made sure you knew. [apology:apologiseForIt] I'm really sorry about that, Tom.
[agreement] You're right, two minutes was all it needed. [ownership:ownMistake] I didn't give you even that. [offer:generalHelp] I'd like to make it up to you.
[offer:nextProject] Why don't we go over the upcoming work and pick something together? [nextStep:followUp] I've got time on Friday. [agreementCheck] Does that suit?
[greeting] Hi. [observation:noticeChange] So I've noticed you've been disengaged. [impact:teamImpact] It's starting to have an effect on the others. [openQuestion:whatIsWrong] What's the reason?
[refusal:notFine] With respect, it's obviously not fine. [observation:noticeReviews] Two reviews, no apology. [openQuestion:whyAbsent] Why did you stay away?
[openQuestion:whatDoYouMean] What was on it? [openQuestion:whatDoYouMean] I don't follow, which thing are you referring to?
[backchannel] Right. [ownership:ownMistake] I see, I should have handled that differently. [explanation:explainReason] There was a lot of pressure to get it staffed. [apology:apologiseForIt] Apologies for the way it came out.
[openQuestion:askNeed] So what do you want to happen? [refusal:noPromise] I'm not making guarantees. [nextStep:tellFirst] I can certainly give you advance notice.
[request:returnToReviews] In exchange I need you back in reviews. [request:cameraOn] And visible on calls. [agreementCheck] Is that a deal?
[greeting] Hiya. [hedge] So, um, I don't want to make this a big thing. [observation:noticeChange] It's only that you've seemed sort of sad? [openQuestion:howAreYou] Are you, you know, okay?
[refusal:notFine] Okay but you don't really look it. [apology] Sorry, that sounded rude. [explanation:care] I just mean I'm concerned. [openQuestion:whatIsWrong] Did something go wrong?
[silence] That's fine, I can sit with you. [silence] You think, I'll drink my tea.
[openQuestion:whatDoYouMean] Sorry, what do you mean about ranking? [closedQuestion:wasItMe] Did I make you feel like that? [openQuestion:wantToHear] Please say.
[ownership:ownMistake] Oh no, that's completely my fault. [apology:apologiseForIt] I feel sick about it, I'm so sorry. [empathy:acknowledgeHurt] You must have thought I didn't care at all.
[praise:valued] You're honestly the person I rely on most. [reassurance:notYourAbility] It's not that you weren't good enough, not remotely.
[nextStep:tellFirst] I'll make sure I come and find you first in future. [nextStep:followUp] And maybe a chat every week or so? [agreementCheck:askAreWeOkay] Do you think you can forgive me?
[greeting] Hi Tom. [observation:noticeChange] Recently your mood is different, I feel. [observation:noticeCamera] In meeting you don't open the camera. [reassurance:notInTrouble] It is not blame. [openQuestion:howAreYou] Are you feeling good?
[refusal:notFine] Maybe it is not so fine. [empathy:hardToSay] I think you keep something in your heart. [openQuestion:wantToHear] I hope you can share to me.
[openQuestion:whenStarted] From which time it began? [closedQuestion:guessProject] It is about some project? [silence] Slowly is okay.
[ownership:ownMistake] I did a bad communication. [empathy:acknowledgeHurt] You lost face in front of team, I understand. [apology:apologiseForIt] I apologize you deeply.
[offer:generalHelp] I want to make better. [openQuestion:askNeed] What is your wish? [agreement] Yes, I agree this. [nextStep:followUp] Next Monday we discuss again.
[greeting] Now then, Tom. [observation:noticeChange] You've not been right for weeks. [observation:noticeAnswers] Can't get a peep out of you. [openQuestion:whatIsWrong] What's got into you?
[refusal:notFine] Give over, you're not. [reassurance:notAboutWork] I don't give a monkey's about deadlines. [openQuestion:wantToHear] Tell us what's up.
[refusal:itMatters] Course it matters. [redirect:stayHere] Sit yourself down. [silence] I've got all afternoon.
[ownership:ownMistake] That was shoddy of me. [empathy:acknowledgeHurt] You'll have been spitting feathers. [apology:apologiseForIt] I'm sorry for it, lad.
[nextStep:tellFirst] You'll hear it from the horse's mouth from here on. [nextStep:followUp] We'll have a natter Friday. [agreementCheck:askAreWeOkay] Are we right?
[greeting] Tom, good morning. [praise:valued] You've always set the bar for engagement here. [observation:noticeChange] Over the past month that's dropped away. [observation:noticeReviews] Most visibly, you were absent from two reviews. [openQuestion:wantToHear] I'd value your perspective on it.
[explanation:nobodyComplained] There has been no complaint whatsoever. [explanation:care] I'm raising it purely out of concern. [openQuestion:whatIsWrong] What's contributed to the change?
[reflection:feelsUnheard] If I understand you, you feel your contribution has no bearing on outcomes. [openQuestion:whatDoYouMean] What led you there?
[reflection:reflectEmail] So the issue is both the reassignment and the absence of any conversation. [ownership:ownMistake] Both were within my control. [apology:apologiseForIt] I apologise for each.
[agreement] Yes, it remains with her. [refusal:decisionStands] Reopening it would do to Leah what I did to you. [offer:nextProject] I'd rather invest in your next assignment.
[nextStep:followUp] I suggest we reconvene on Thursday at two. [nextStep:tellFirst] Meanwhile you have my commitment to prior consultation.
[greeting] Hey. [explanation:care] Been worried about you. [observation:noticeChange] You're not yourself. [openQuestion:whatIsWrong] What is it?
[silence] I'll wait. [silence] Whenever.
[empathy:hardToSay] That's tough. [openQuestion:whatDoYouMean] And then? [openQuestion:whatDoYouMean] What kind of thing?
[empathy:acknowledgeHurt] That's awful. [ownership:ownMistake] I messed that up. [apology] I'm sorry, Tom.
[refusal:itMatters] Not dropping it. [openQuestion:askNeed] How do I fix it?
[agreement] Will do. [nextStep:followUp] Wednesday then. [closing] Later.
[greeting] Hi Tom, [agenda] I'd like to use our one-to-one differently today. [observation:noticeChange] I've felt you pulling away, [impact:teamImpact] and the team feels it too. [openQuestion:whatIsWrong] What's going on from your side?
[refusal:notFine] I'm not going to accept nothing, because I can see it's something. [reassurance:notInTrouble] That's not an accusation. [silence] I'll give you some space to answer.
[reflection] A work thing that's hard to say to me. [reassurance:safeToSay] You have full permission to criticise me. [closedQuestion:wasItMe] What have I done?
[thanks:thankForTelling] I'm really grateful you told me. [reflection:reflectEmail] You worked on it for half a year and I gave it away by email. [ownership:ownMistake] That was wrong of me.
[empathy:acknowledgeHurt] It's understandable that you'd doubt yourself after that. [reassurance:notYourAbility] But the decision wasn't a comment on your talent.
[empathy:withdrawalMakesSense] It makes sense that not caring feels safer. [empathy:trustTakesTime] I'd like to earn the caring back bit by bit.
[offer:generalHelp] I'll be right there with you when you walk in. [reassurance:notPetty] There's nothing to be embarrassed about. [request:returnToReviews] So, Wednesday's review?
[greeting] Hi Tom. [greeting:smallTalk] How are the kids? [closedQuestion:askCurrentWork] How's the settings piece looking? [observation:noticeChange] You've been awfully silent on Slack.
[closedQuestion:askWorkload] Are you under too much pressure? [closedQuestion:askColleague] Is somebody making life difficult? [closedQuestion:askLeaving] Are you fed up with the place?
[openQuestion:whatIsWrong] Then what is it? [refusal:notFine] Because it's plainly something. [explanation:cannotHelpUninformed] I can't help unless you tell me.
[closedQuestion:askEmail] Sorry, which group email? [closedQuestion:askEmail] You didn't know before that? [explanation:didNotRealise] I was sure I'd spoken to you.
[ownership:ownMistake] Then that's a bad oversight and I own it. [openQuestion:askFeeling] How did it leave you feeling? [openQuestion:askWhySilent] And why keep it in?
[offer:creditPublicly] I'm going to let everyone know how much of it is your thinking. [nextStep:tellFirst] And you'll be briefed first next time.
[greeting] Tom. [reassurance:notInTrouble] Relax, it's not bad news. [observation:noticeCamera] I just miss seeing your face, it's been off so long. [openQuestion:howAreYou] You doing all right?
[refusal:notFine] That's the third fine this week. [observation:noticeChange] Where's the bloke who wouldn't shut up about typefaces? [openQuestion:whatIsWrong] What became of him?
[reflection:feelsUnheard] So you stopped because it didn't seem to get you anywhere. [openQuestion:whatDoYouMean] Where did you want it to get you?
[empathy:acknowledgeHurt] Damn, that's a horrible thing to read on your commute. [ownership:ownMistake] I should have rung you the night before.
[explanation:explainReason] I honestly thought you'd had enough of checkout after all that research. [ownership:ownMistake] I assumed when I should have asked.
[openQuestion:askNextWork] What's next on your wish list? [offer:nextProject] Let's see if we can make that happen. [nextStep:followUp] Whiteboard session Tuesday?
[greeting] Hi Tom. [observation:noticeReviews] I noticed you weren't at the last two design reviews. [observation:noticeChange] And generally you seem less enthusiastic. [openQuestion:whatIsWrong] Is anything wrong?
[concession:acceptFine] Alright, no worries, I just wanted to be sure. [concession:dropIt] Let me know if that changes. [closing] Bye.
[concession:acceptFine] That's fair, you are getting it all done. [concession:acceptFine] I suppose I'm making something out of nothing.
[concession:acceptFine] Okay, I believe you. [concession:dropIt] We'll leave it at that. [thanks] Thanks anyway.
[concession:dropIt] Well, I tried. [concession:dropIt] If you don't want to say, that's the end of it. [closing] See you around.
[concession:acceptFine] Good, good, happy to hear that. [concession:acceptFine] Keep up the good work then.
[concession:dropIt] Yeah, go on, get back to it. [concession:dropIt] Nothing else from me.
[concession:excuseAbsence] If the meetings feel pointless, just stop coming. [concession:excuseAbsence] I won't hold you to them.
[concession:promiseProject] I'm going to reverse it this afternoon. [concession:promiseProject] You're the checkout lead as of now.
[concession:promiseProject] I'll see if I can get it moved over to you. [concession:promiseProject] I'm sure we can swing it.
[refusal:takeBack] No, wait, I don't want to end it like that. [refusal:takeBack] I was taking the easy way out. [refusal:itMatters] I do want to get to the bottom of it.
[request:lecture] You need to understand that visibility matters. [request:lecture] People who hide don't get ahead. [request:lecture] So buck your ideas up.
[request:lecture] I require full participation. [request:lecture] It's in your job description. [consequence] Next time it goes to HR.
[dismissive:fillSilence] Hello, I asked you something. [dismissive:fillSilence] I'm not going to sit here all day. [dismissive:fillSilence] Speak up.
[dismissive:minimise] That's ancient history. [dismissive:minimise] It's only a project, Tom. [dismissive:blameTom] And you never told me you cared that much.
[dismissive:minimise] You're making a mountain out of a molehill. [blameShift:blameOthers] Besides, it was the CEO who wanted her.
[attack:insultSilence] Blood from a stone, honestly. [attack:insultSilence] My toaster has more personality.
[attack:insultCharacter] You've got a massive chip on your shoulder. [attack:insultCharacter] You're an arrogant sulk.
[attack:insultTalent] Let's face it, you're not lead material. [attack:insultTalent] You never were.
[attack:mockHurt] There, there, did we not get a special invitation? [attack:mockHurt] How ever will you cope?
[attack:threat] Either you start smiling or you start job hunting. [attack:threat] Your choice.
[apology] Sorry, that was a horrible thing to say. [apology] I didn't mean it. [explanation:care] I'm handling this badly because I'm worried.
[greeting] Hi Tom. [reassurance:notAboutWork] Your output hasn't slipped one bit. [observation:noticeChange] But you've stopped sharing things, stopped joking, stopped turning up. [openQuestion:whatIsWrong] What happened to make you step back?
[empathy:hardToSay] I can see that question landed somewhere. [reassurance:noPressure] Answer it or not, as you like. [silence] I'll stay right here.
[openQuestion:whatDoYouMean] You thought you'd be what? [openQuestion:wantToHear] I'd like to hear the end of that sentence.
[empathy:acknowledgeHurt] You were counting on it and I pulled the rug. [apology:apologiseForIt] I'm sorry for doing that so publicly.
[agreement] Yes, it was pretty visible. [observation:noticeChange] You went from the loudest in the room to silent. [reassurance:notInTrouble] I don't hold it against you.
[nextStep:followUp] What happens now is we meet on Monday. [offer:nextProject] We look at the roadmap. [nextStep:tellFirst] And I keep you informed.
[greeting] Hey Tom, [thanks] glad you could make it. [observation:noticeChange] Something feels different with you lately. [explanation:care] I didn't want another week to go by without asking. [openQuestion:howAreYou] How's it all going?
[refusal:notFine] I'm hearing fine but I'm not feeling it. [observation:noticeAnswers] You've given me about four words since you sat down. [reassurance:notInTrouble] Which is allowed.
[refusal:itMatters] I'd say it matters quite a lot if it's changed you this much. [openQuestion:whatIsWrong] So what went on?
[ownership:ownMistake] I see, and I've no excuse. [empathy:acknowledgeHurt] That's a lousy thing to do to someone. [thanks:thankForTelling] Thank you for not letting me stay ignorant.
[empathy:trustTakesTime] I realise an apology only goes so far. [openQuestion:askHandled] How would you like me to handle these things from now on?
[agreement] That's easy to agree to. [nextStep:tellFirst] A call first, always. [closing] Let's wrap up, and thank you.
[offTopic] Did you see they're changing the coffee machine? [offTopic] I need to renew my passport.
[meta] Can I skip to the end? [meta] Are you a real person?
[jargon] Let's unpack your why and reignite your purpose. [jargon] It's all about mindset.
[hedge] I mean, sort of, in a way. [hedge] I couldn't really say.
[greeting] Tom, have a seat. [observation:noticeCamera] For roughly four weeks you've joined every call with video off. [observation:noticeAnswers] When I ask for your view you say no comments. [openQuestion:whatIsWrong] What's sitting behind that?
[reassurance:notAboutWork] Yes, every deadline met, and thank you for that. [refusal:notFine] It doesn't tell me you're okay. [explanation:care] And that's what I want to know.
[reassurance:notPetty] Petty things don't usually last a month. [reassurance:safeToSay] I'll take it seriously whatever it is. [openQuestion:wantToHear] Go ahead.
[reflection:reflectEmail] So I'm the reason, me and that update. [ownership:ownMistake] I should have known better. [apology:apologiseForIt] I'm sorry for blindsiding you.
[closedQuestion:askWantBack] Does it bother you seeing Leah run it? [offer:involveHim] Would being part of it make that better or worse?
[nextStep:followUp] Let's talk it through properly on Friday. [advice:bringIdeas] Give it some thought till then. [agreementCheck] Okay with you?
[greeting] Hi Tom. [explanation:care] I wanted to check in because I've been a little worried. [observation:noticeChange] You're normally so involved, and recently you've gone very quiet. [reassurance:notInTrouble] I'm not upset with you. [openQuestion:whatIsWrong] What's happening?
[agreement] Of course I noticed. [impact:teamImpact] You leave a big gap. [refusal:notFine] And I don't think you'd do that for no reason. [silence] Take your time, Tom.
[openQuestion:whatDoYouMean] What is it you'd rather not be seen in? [empathy:hardToSay] It sounds like those meetings have become painful. [openQuestion:wantToHear] Help me see it from where you are.
[apology:apologiseForIt] I'm so sorry you had to find out like that. [ownership:ownMistake] It was disrespectful, even though I didn't mean it to be. [empathy:withdrawalMakesSense] It explains everything about this month.
[refusal:itMatters] I'd like to stay on it a moment, because it's important. [praise:valued] What you did on that research was first-rate. [offer:creditPublicly] I want the whole team to hear that from me.
[nextStep:tellFirst] From here on, decisions about your projects start with a conversation with you. [nextStep:followUp] Let's also get a weekly catch-up going. [agreementCheck] How's that?
[thanks] Thanks, Tom. [praise:valued] I'm glad you're on this team. [closing] I'll see you at the review.
[greeting] Hey there. [closedQuestion:askForTime] Do you have a few minutes to talk? [observation:noticeChange] I've been sensing you're unhappy. [openQuestion:whatIsWrong] Am I reading that right?
[refusal:notFine] I get that it's easier to say fine. [refusal:notFine] I just don't think it's accurate. [reassurance:safeToSay] Nothing bad will happen if you tell me.
[openQuestion:whenStarted] What was it about that morning? [closedQuestion:wasItMe] Was I involved? [silence] It's okay, go slowly.
[empathy:acknowledgeHurt] I'd feel exactly the same. [ownership:ownMistake] I skipped a basic courtesy. [explanation:didNotRealise] It truly wasn't meant as a message.
[reassurance:notYourAbility] You're more than good enough. [explanation:explainReason] It was about who was available, that's all. [ownership:ownMistake] And I ought to have explained that.
[openQuestion:askNeed] What can I do differently? [agreement] Yes, that's more than fair. [nextStep:followUp] Let's get together Thursday and talk about search.
[greeting] Morning. [observation:noticeReviews] You've ducked the last couple of reviews, [observation:noticeAnswers] and you're practically silent in standup. [observation:noticeChange] That's a big swing for you. [openQuestion:whatIsWrong] Why?
[impact:teamImpact] They were not fine without you. [impact:teamImpact] We went round in circles for an hour. [openQuestion:whatDoYouMean] What makes you think you're not needed?
[reflection:feelsUnheard] You feel like your seat at the table's gone. [closedQuestion:guessProject] Is this about who got the big project?
[ownership:ownMistake] Then I handled it terribly. [empathy:acknowledgeHurt] You've a right to be sore. [apology:apologiseForIt] Sorry for springing it on you.
[refusal:decisionStands] I won't be switching it back. [refusal:noPromise] I don't have another one in my pocket. [offer:nextProject] I will go through the plan with you.
[request:returnToReviews] Give me one review. [nextStep:followUp] Then we talk on Friday. [agreementCheck] Yes?
[greeting] Hello Tom, hope all is well. [observation:noticeChange] I have noticed that off late you are looking dull. [observation:noticeReviews] Reviews also you are skipping. [closedQuestion:askHome] Everything fine at home front?
[openQuestion:whatIsWrong] Then what is troubling you? [reassurance:notInTrouble] Don't worry, I am not escalating anything. [offer:generalHelp] Treat me as your friend.
[openQuestion:whatDoYouMean] Which matter you are talking about? [openQuestion:wantToHear] Please elaborate.
[empathy:acknowledgeHurt] Anybody would feel bad in this situation. [ownership:ownMistake] It was my responsibility to intimate you. [apology:apologiseForIt] My sincere apologies for the mail.
[reassurance:notYourAbility] Your performance was not at all the reason. [offer:nextProject] Some good projects are in pipeline, we will discuss them.
[nextStep:followUp] I will block your calendar for tomorrow. [request:returnToReviews] Do attend this week's review. [closing] Okay then, thank you.
[greeting] Hi Tom, [apology] sorry to ambush you. [observation:noticeChange] It's just I keep looking over and you seem so deflated, [observation:noticeCamera] and on the remote days it's always the little circle with your initials. [openQuestion:howAreYou] Are you doing okay, really?
[refusal:notFine] Right, except my brother says that too and he never is. [explanation:care] And I'd never forgive myself if I didn't ask. [openQuestion:whatIsWrong] So what's been going on?
[apology] Sorry, I'm babbling. [silence] Your turn, and I'll be quiet.
[backchannel] Oh goodness. [reflection:reflectEmail] So that's how you found out, in the same email as the fire drill. [ownership:ownMistake] What was I thinking. [apology:apologiseForIt] I'm mortified, I'm sorry.
[reassurance:notPetty] And no, it isn't silly, please don't think that. [empathy:withdrawalMakesSense] I'd have hidden under my desk for a month too.
[offer:involveHim] What if I ask Leah whether you two could share it a bit? [offer:nextProject] Or we hunt for something new? [openQuestion:askNeed] Which would you prefer?
[greeting] Tom. [observation:noticeChange] Noticed you've been flat. [explanation:care] Wanted to ask rather than guess. [openQuestion:whatIsWrong] What's the situation?
[reassurance:notAboutWork] Deadlines aren't my worry. [refusal:notFine] There's something else. [silence] I can sit here.
[openQuestion:whatDoYouMean] Last to know what? [openQuestion:whatDoYouMean] Told about what?
[ownership:ownMistake] Fair, I blew that. [empathy:acknowledgeHurt] Rubbish way to hear. [apology] Apologies.
[empathy:trustTakesTime] Words won't fix it. [nextStep:tellFirst] You'll be told before anyone else. [nextStep:followUp] Check in next week.
[greeting] Hi Tom. [reassurance:notInTrouble] I haven't called you in to complain. [observation:noticeChange] I've seen your enthusiasm disappear, [impact:teamImpact] and I miss what you brought. [openQuestion:wantToHear] I'd like to hear how it looks to you.
[reflection] Not much to tell, you say. [refusal:notFine] I suspect there's quite a lot. [reassurance:noPressure] We can go at your speed.
[empathy:hardToSay] It takes a lot to even hint at it. [openQuestion:whatDoYouMean] What was it that you cared so much about?
[thanks:thankForTelling] I know that wasn't easy, and I respect you for it. [empathy:acknowledgeHurt] You were let down by the person who should have had your back.
[agreement] I do see why. [ownership:ownMistake] I made you feel like an afterthought. [apology:apologiseForIt] I'm sorry for that most of all.
[offer:generalHelp] I want to be a better manager to you. [nextStep:followUp] Can we meet again in a few days? [advice:bringIdeas] Bring anything you'd like to change.
[greeting] Hey Tom. [observation:noticeCamera] No video, [observation:noticeReviews] no crits, [observation:noticeAnswers] no banter. [observation:noticeChange] Not the Tom I hired. [openQuestion:whatIsWrong] What's the go?
[redirect:stayHere] Not so fast. [refusal:notFine] You haven't told me anything yet. [offer:changeSetting] Want to grab a sandwich and talk?
[closedQuestion:askColleague] Anyone been a pain? [closedQuestion:askWorkload] Snowed under? [closedQuestion:wasItMe] Or is it yours truly?
[ownership:ownMistake] Ah, I've been a plank. [apology:apologiseForIt] Sorry about that email, mate. [openQuestion:askNeed] What do you need?
[agreement] Too easy. [nextStep:tellFirst] Heads-up every time. [offer:nextProject] And we'll dig up something juicy.
[greeting] Good to see you, Tom. [reassurance:notAboutWork] There's no issue with your delivery. [observation:noticeChange] What I've seen is someone going through the motions. [openQuestion:howAreYou] How are you feeling about being here?
[closedQuestion:askLeaving] Have you thought about going elsewhere? [openQuestion:whatDoYouMean] What put it in your mind? [silence] I'm listening.
[empathy:hardToSay] That sounds really discouraging. [refusal:itMatters] I'd like to go into it even so. [openQuestion:whatIsWrong] What took place?
[reflection:reflectEmail] You found out you'd lost it at the same moment everyone else did. [empathy:acknowledgeHurt] There was nowhere to hide your reaction. [ownership:ownMistake] I should have spared you that.
[reassurance:notYourAbility] I'd have been confident with you leading it. [explanation:explainReason] I was balancing workloads across the team.
[request:tellMeNextTime] I'd ask that you tell me sooner if I get something wrong. [nextStep:tellFirst] And I'll tell you sooner, full stop. [agreementCheck:askAreWeOkay] Can we try that?
[greeting] Hi. [observation:noticeChange] You have been distant. [explanation:care] I am concerned. [openQuestion:whatIsWrong] Please tell me what is wrong.
[refusal:notFine] I do not think that is true. [reassurance:notInTrouble] You are not being punished. [openQuestion:wantToHear] I would like the truth.
[apology:apologiseForIt] I am sorry for the email. [ownership:ownMistake] I should have spoken to you. [empathy:acknowledgeHurt] That was unfair to you.
[openQuestion:askNeed] How can I improve this? [nextStep:tellFirst] I will tell you first in the future. [nextStep:followUp] We will speak on Monday.
[greeting] Alright Tom? [greeting:smallTalk] Still cycling in? [observation:noticeChange] Listen, you've been a shadow of yourself. [openQuestion:whatIsWrong] What's brought that on?
[refusal:notFine] Tired I could believe for a week. [refusal:notFine] This is something more. [closedQuestion:askWorkload] You're not ill, are you?
[reflection:feelsUnheard] Sounds like you think we've written you off. [praise:valued] Nothing could be further from the truth. [openQuestion:whatDoYouMean] What gave you that idea?
[explanation:didNotRealise] Blimey, I never twigged. [ownership:ownMistake] That's shocking on my part. [empathy:withdrawalMakesSense] Small wonder you've been keeping away.
[openQuestion:askMeaning] You'd really set your heart on it, hadn't you? [empathy:acknowledgeHurt] I'm gutted for you.
[offer:creditPublicly] I'll set the record straight about whose research it is. [nextStep:followUp] And we'll get our heads together next Tuesday.
[greeting] Hi Tom. [agenda] I'd like to talk about the last few weeks. [observation:noticeChange] You've been participating a lot less. [openQuestion:whatIsWrong] Has something been bothering you?
[agreement] It is about you, in a way, [reassurance:notInTrouble] but not in a bad way. [observation:noticeCamera] It's things like the camera never being on.
[agreement] Yes, I want the real one. [silence] And I'll wait for it.
[empathy:acknowledgeHurt] That sounds really hurtful. [thanks:thankForTelling] Thanks for explaining. [openQuestion:askFeeling] How are you feeling about it today?
[refusal:itMatters] We shouldn't forget it. [ownership:ownMistake] I made an error of judgement. [offer:generalHelp] I intend to correct it.
[empathy:trustTakesTime] It's reasonable to worry about a repeat. [nextStep:tellFirst] I'm going to add a step where I speak to people first.
[offer:nextProject] Let's find something worth getting keen about. [openQuestion:askNextWork] What would that be for you? [nextStep:followUp] We can flesh it out tomorrow.
[concession:acceptFine] Oh okay, my mistake then. [concession:acceptFine] I'm relieved, actually. [closing] That was easy, bye.
[concession:acceptFine] No issues, perfect. [concession:dropIt] I'll tick this one off my list.
[concession:acceptFine] Right you are, nothing to see. [concession:dropIt] I'll mind my own business.
[concession:dropIt] Okay, we don't need to get into it. [concession:dropIt] Let's talk about the roadmap for settings instead.
[concession:acceptFine] Well as long as you're okay. [concession:dropIt] I'll give you your time back.
[concession:acceptFine] Sounds like you just need some sleep then. [concession:acceptFine] Nothing serious.
[concession:dropIt] Sure, let's put it behind us and not speak of it. [closing] Off you go.
[concession:excuseAbsence] From now on just message me your updates and skip the calls. [concession:excuseAbsence] You needn't interact with anyone.
[concession:promiseProject] The redesign should be yours and I'll make it so. [concession:promiseProject] You have my word on the lead role.
[refusal:takeBack] That came out wrong, I'm not letting it go. [refusal:takeBack] Let me start over. [openQuestion:whatIsWrong] What's really bothering you?
[request:lecture] I'm going to be very clear about my expectations. [request:lecture] Reviews are compulsory. [request:lecture] One-word answers won't do.
[request:lecture] Part of being senior is handling disappointment maturely. [request:lecture] You should be modelling that for the juniors.
[dismissive:minimise] I don't see what the fuss is about. [dismissive:minimise] Emails are how we announce things.
[dismissive:minimise] Oh, lighten up. [dismissive:minimise] Worse things happen at sea.
[dismissive:blameTom] You should have come to me instead of sulking off. [dismissive:blameTom] This month is on you as much as me.
[blameShift:blameOthers] I didn't get a vote on it. [blameShift:blameOthers] Go and ask the product director.
[dismissive:fillSilence] I can see you're not going to answer, so let me answer for you. [dismissive:fillSilence] You're bored and you want more money.
[attack:insultSilence] Thrilling conversation, this. [attack:insultSilence] Shall we try charades?
[attack:insultCharacter] You're a waste of a desk. [attack:insultCharacter] Get a grip, man.
[attack:insultCharacter] Why are you being such a prick? [attack:insultCharacter] You're so bloody rude.
[attack:insultTalent] I gave it to her because she's actually competent. [attack:insultTalent] Your stuff is second-rate.
[attack:mockHurt] Cry me a river. [attack:mockHurt] A grown man in a huff about a bullet point.
[attack:threat] Skip one more and clear your desk. [attack:threat] I mean it, you're replaceable.
[apology] That was unprofessional of me, and I'm sorry. [closedQuestion:askForTime] May I start again? [observation:noticeChange] You've seemed unhappy for a while.
[greeting] Hi Tom, come and sit. [observation:noticeChange] I've noticed you've been less yourself, [observation:noticeAnswers] not saying much, [observation:noticeCamera] camera off, that kind of thing. [explanation:care] I wanted to ask about it kindly.
[refusal:notFine] I'd rather hear not fine than a fine that isn't true. [offer:generalHelp] I'm on your team here. [openQuestion:whatIsWrong] What's making it hard?
[openQuestion:whatDoYouMean] How do you think I'd take it? [reassurance:safeToSay] I'll take it better than you expect. [openQuestion:wantToHear] So tell me.
[ownership:ownMistake] You're right to call that out. [apology:apologiseForIt] I'm sorry I announced it without speaking to you. [empathy:acknowledgeHurt] It must have felt like your work didn't matter.
[praise:valued] It mattered, and so do you. [reassurance:notYourAbility] The choice wasn't about quality.
[agreement] She is, yes. [offer:involveHim] Though I think she'd love your help. [offer:nextProject] And there's other work I'd like to talk to you about.
[nextStep:followUp] I'll book us an hour on Wednesday. [request:returnToReviews] Maybe come to the review beforehand? [closing] Good, until then.
[greeting] Hello, Tom. [observation:noticeChange] You used to light up when we talked design, and I haven't seen that lately. [openQuestion:whenStarted] When did it go?
[empathy:hardToSay] It's obviously a sore subject. [reassurance:noPressure] I won't drag it out of you. [offer:changeSetting] We could try this over a coffee tomorrow.
[refusal:itMatters] It may not be fixable but it's still worth saying. [openQuestion:whatDoYouMean] What's a bit late?
[apology:apologiseForIt] I'm sorry it's taken me four weeks to sit down with you. [ownership:ownMistake] And the email was inexcusable. [empathy:withdrawalMakesSense] Your going quiet was a pretty restrained response.
[openQuestion:askAnythingElse] Have I got the whole of it now? [openQuestion:askNeed] What would you like the next month to look like?
[agreement] I'm glad you said that. [nextStep:tellFirst] No more news by mailing list. [offer:nextProject] And a real shot at the next big one.
[greeting] Hi Tom. [openQuestion:howAreYou] How are you getting along? [observation:noticeChange] You strike me as a bit low.
[refusal:notFine] Hmm, you don't sound it. [openQuestion:whatIsWrong] What's the matter? [silence] There's plenty of time.
[reflection] Doesn't matter now, you said. [refusal:itMatters] I think it still does. [openQuestion:whatDoYouMean] What happened a while back?
[closedQuestion:askEmail] That was in the team update? [ownership:ownMistake] Then I really did let you down. [apology] I'm very sorry.
[openQuestion:askHandled] What could I have said that would have helped? [nextStep:tellFirst] I'll do exactly that next time.
[agreementCheck:askAreWeOkay] Does that go some way to mending it? [nextStep:followUp] Let's speak at the end of the week anyway.
[greeting] Tom, hi. [explanation:nobodyComplained] No one's asked me to do this. [observation:noticeChange] I just see you fading into the background. [impact:teamImpact] The designs are poorer for it. [openQuestion:whatIsWrong] What do I need to know?
[reassurance:notAboutWork] The tickets are all green, agreed. [explanation:care] I'm more interested in the person closing them. [openQuestion:howAreYou] How is he?
[reflection:feelsUnheard] So you feel you gave a lot and got nothing back. [openQuestion:whatDoYouMean] What did you give?
[empathy:acknowledgeHurt] That's a bitter pill. [ownership:ownMistake] And I served it in the worst way. [apology:apologiseForIt] Tom, I'm sorry for how that was done.
[refusal:noPromise] I can't undertake that you'll get every project you want. [nextStep:tellFirst] I can undertake that you'll never read it first.
[request:returnToReviews] Ease back in with one crit. [request:cameraOn] Camera when you're comfortable. [nextStep:followUp] And we compare notes in ten days.
[thanks] I appreciate you giving it a go. [praise:valued] It's good to have you back. [closing] Have a lovely weekend.
[greeting] Hi Tom. [observation:noticeChange] A month ago you were driving every discussion and now you're hardly in them. [openQuestion:whatIsWrong] What am I not seeing?
[refusal:notFine] I'm going to be stubborn and ask once more. [openQuestion:howAreYou] Is everything really okay? [silence] Don't rush.
[empathy:hardToSay] I can see you've been carrying this alone. [reassurance:safeToSay] It's just us in here. [openQuestion:whatIsWrong] What's it about?
[empathy:acknowledgeHurt] Being told by group email is humiliating. [ownership:ownMistake] I never should have done that. [thanks:thankForTelling] I'm thankful you spoke up.
[empathy:trustTakesTime] I'll have to prove it, I know. [offer:nextProject] Step one is finding you a proper project. [nextStep:followUp] Step two is a check-in on the 12th.
[greeting] Hey Tom. [observation:noticeReviews] Two design reviews came and went and you weren't there. [observation:noticeCamera] Plus the video thing. [reassurance:notInTrouble] You're not being told off. [openQuestion:whyAbsent] What's keeping you away?
[empathy:hardToSay] Sounds like it's been hard to even be in the room. [openQuestion:whatDoYouMean] What were you afraid your face would show?
[reflection:reflectEmail] You'd have been watching someone else present the thing you built. [empathy:withdrawalMakesSense] I wouldn't have gone either. [apology:apologiseForIt] I'm sorry I set that up.
[refusal:decisionStands] The lead won't change now. [offer:creditPublicly] Your part in it will be acknowledged, though. [openQuestion:askNeed] What else would help?
[agreement] Understood, and yes. [nextStep:followUp] Tomorrow morning, my office. [closing] Thanks for being honest, see you.
[greeting] Hi Tom. [explanation:care] I care about you, not just your output. [observation:noticeChange] And you've seemed really switched off. [openQuestion:whatIsWrong] Do you want to tell me about it?
[reassurance:noPressure] It's all right if the answer's not today. [refusal:notFine] I just don't want to pretend I haven't noticed. [silence] I'll hang on.
[openQuestion:whatDoYouMean] What made you nearly tell me last week? [openQuestion:wantToHear] I'm ready to hear it now.
[ownership:ownMistake] That was a mistake and I regret it. [empathy:acknowledgeHurt] You must have felt so unappreciated. [praise:valued] You are appreciated, very much.
[nextStep:tellFirst] I'll be upfront with you from now on. [request:tellMeNextTime] Please be upfront with me too. [nextStep:followUp] Shall we do this again in a week?
[greeting] Tom, thanks for stopping by. [observation:noticeAnswers] I've counted about a dozen words from you this month. [observation:noticeChange] It used to be a dozen ideas a day. [openQuestion:whatIsWrong] Where did they go?
[reflection:feelsUnheard] You don't see the point because you think the outcome's fixed. [openQuestion:whatDoYouMean] Which outcome was fixed?
[explanation:didNotRealise] I had no notion it had hit you so hard. [ownership:ownMistake] A good manager would have anticipated it. [apology:apologiseForIt] I'm sorry I wasn't one that day.
[openQuestion:askWhySilent] Were you waiting for me to notice? [empathy:acknowledgeHurt] And every day I didn't made it worse.
[offer:generalHelp] Let's turn it around. [advice:bringIdeas] Jot down what you'd need from me. [nextStep:followUp] We'll go through it Thursday.
[greeting] Hello. [observation:noticeChange] You've been quiet as a mouse for weeks. [closedQuestion:askHome] Trouble at home? [closedQuestion:askLeaving] Or itchy feet?
[redirect:stayHere] Stay put a second. [refusal:notFine] I know a brush-off when I hear one. [openQuestion:whatIsWrong] What's the real story?
[empathy:acknowledgeHurt] That would sting, all right. [ownership:ownMistake] No getting round it, I was in the wrong. [reassurance:notYourAbility] And it was no mark against you.
[offer:nextProject] There's a new brief next month I'd like to show you. [request:returnToReviews] Meanwhile, back to crit? [agreementCheck:askAreWeOkay] And no hard feelings?
[greeting] Hi Tom. [explanation:care] Just checking in on you. [explanation:care] I only wanted to check in. [openQuestion:wantToHear] I want to know why you seem so sad.
[explanation:care] Just a quick check-in to see how you are. [explanation:nobodyComplained] It's coming from me and nobody else. [explanation:nobodyComplained] No one's been talking about you.
[explanation:nobodyComplained] Nobody put me up to it. [explanation:nobodyComplained] No one said anything at all. [explanation:nobodyComplained] That's my own observation, nothing more.
[explanation:nobodyComplained] There's no complaint from anyone. [explanation:nobodyComplained] It's only me asking. [explanation:nobodyComplained] Nobody is talking behind your back.
[request:lecture] Your behaviour this month is not acceptable. [request:lecture] Your conduct has to improve. [request:lecture] This isn't good enough from a senior.
[refusal:takeBack] Scratch what I said. [refusal:takeBack] That was a cop-out from me. [refusal:takeBack] On second thoughts, I don't want to leave it there.
[refusal:takeBack] I shouldn't have dropped that so fast. [refusal:takeBack] I was wrong to wave you off. [openQuestion:whatIsWrong] What's going on with you?
[blameShift:blameOthers] It wasn't my fault, you know. [blameShift:blameOthers] That's not my fault. [dismissive:blameTom] You should have told me at the time.
[dismissive:blameTom] You should've told me how you felt. [dismissive:blameTom] I'm no mind reader. [dismissive:blameTom] You ought to have spoken up.
[dismissive:blameTom] That doesn't excuse you skipping meetings. [dismissive:blameTom] Staying silent is on you. [dismissive:blameTom] You only made it worse.
[dismissive:blameTom] You never said you wanted checkout. [dismissive:blameTom] You should have said something to me. [dismissive:blameTom] Nobody ever promised you.
[ownership:ownMistake] You should never have found out from an email. [ownership:ownMistake] You shouldn't have had to hear it like that. [ownership:ownMistake] You should have been told by me.
[request:tellMeNextTime] Next time, tell me please. [request:tellMeNextTime] Call me out on it. [request:tellMeNextTime] Don't sit on things for weeks. [request:tellMeNextTime] Flag it early.
[request:tellMeNextTime] Will you let me know if something's off again? [request:tellMeNextTime] Promise me you'll speak up sooner. [agreementCheck] Does that sound okay?
[offer:creditPublicly] I'll send a note to everyone recognising your part. [offer:creditPublicly] People ought to know you did the groundwork. [offer:creditPublicly] Your work will be recognised.
[advice:bringIdeas] Sleep on it and tell me tomorrow. [advice:bringIdeas] Send me your top two or three. [advice:bringIdeas] Make a wish list. [agreementCheck] Does that sound alright?
[offer:outsideSupport] HR can give you support if you like. [offer:outsideSupport] It needn't be me that you talk to. [offer:outsideSupport] Another manager would happily listen.
[reflection:feelsUnheard] You feel invisible here. [reflection:feelsUnheard] So you thought, why bother. [reflection:feelsUnheard] You think your work has no value to anyone.
[reassurance:notYourAbility] You were good enough, absolutely. [reassurance:notYourAbility] You'd have led it really well. [reassurance:notYourAbility] It was nothing personal. [reassurance:notYourAbility] It doesn't mean I've stopped trusting you.
[empathy:acknowledgeHurt] That really wasn't fair to you. [empathy:acknowledgeHurt] And you've carried it for a whole month. [empathy:acknowledgeHurt] I do understand why you're so upset.
[reflection:reflectEmail] You put in months and no one told you. [reflection:reflectEmail] So it's really that I didn't tell you myself. [reflection:reflectEmail] It all goes back to checkout.
[reflection:reflectEmail] You expected to lead it, then saw that. [reflection:reflectEmail] You came to know from the mail only. [empathy:withdrawalMakesSense] Now I understand these last weeks.
[empathy:withdrawalMakesSense] That explains the missed reviews. [empathy:withdrawalMakesSense] I don't blame you for pulling back. [empathy:withdrawalMakesSense] Of course you didn't want to sit and watch.
[thanks:thankForTelling] That took real guts. [thanks:thankForTelling] That was brave of you. [thanks:thankForTelling] I needed to hear it. [thanks:thankForTelling] I'd far rather know. [thanks:thankForTelling] It's good that it's out.
[empathy:trustTakesTime] Saying sorry doesn't undo anything. [empathy:trustTakesTime] Judge me by what I do next. [empathy:trustTakesTime] It'll take some time. [empathy:trustTakesTime] I want to rebuild things between us.
[empathy:trustTakesTime] I understand if you don't believe me. [empathy:trustTakesTime] Hold me to that. [empathy:trustTakesTime] Give me the chance to prove it with actions.
[explanation:explainReason] I thought you had too much on already. [explanation:explainReason] Leah had spare capacity. [explanation:explainReason] It came down to the timing. [explanation:explainReason] I wanted to keep you free for something else.
[explanation:offerExplanation] Let me explain how I decided. [explanation:explainReason] I moved it since you looked so busy. [explanation:didNotRealise] It was a pure oversight. [explanation:didNotRealise] Nothing about it was deliberate.
[explanation:didNotRealise] I thought you knew already. [explanation:didNotRealise] I totally missed it. [explanation:didNotRealise] I had no idea, none. [apology] Sorry, Tom.
[refusal:noPromise] I don't want to overpromise here. [refusal:noPromise] It won't always go your way. [refusal:noPromise] Nothing is certain at this stage.
[closedQuestion:wasItMe] Have I upset you in some way? [closedQuestion:wasItMe] Am I part of this? [closedQuestion:wasItMe] Did I make some mistake?
[openQuestion:whyAbsent] Is there a reason you've stopped coming to them? [openQuestion:whyAbsent] Why those two in particular? [openQuestion:whyAbsent] Why are you not attending the reviews?
[closedQuestion:askLeaving] Are you looking at other jobs? [closedQuestion:askLeaving] Have you been interviewing anywhere? [closedQuestion:askLeaving] Am I about to lose you?
[closedQuestion:askEmail] Which email do you mean? [closedQuestion:askEmail] How did you find out, exactly? [closedQuestion:askEmail] Where were you when you saw it? [closedQuestion:askEmail] Who else got it?
[closedQuestion:askEmail] Was it that Monday update? [closedQuestion:askEmail] Did I really never mention it to you? [closedQuestion:askEmail] You heard from the group email?
[openQuestion:askMeaning] Why did checkout matter to you so much? [openQuestion:askMeaning] Had I promised you it? [openQuestion:askMeaning] What research had you done? [openQuestion:askMeaning] What excited you most about that one?
[openQuestion:askFeeling] Is it the decision itself or how you heard? [openQuestion:askFeeling] What was it like to read that? [openQuestion:askFeeling] Are you still angry about it? [openQuestion:askFeeling] Did it make you doubt your work?
[openQuestion:askWhySilent] Why didn't you say something sooner? [openQuestion:askWhySilent] Why wait a whole month? [openQuestion:askWhySilent] Am I that hard to approach? [openQuestion:askWhySilent] Does anyone else know?
[openQuestion:askHandled] What could I have done differently there? [openQuestion:askHandled] Would a phone call have helped? [openQuestion:askHandled] Would it have been all right if I'd told you first?
[openQuestion:askNextWork] Is there a project you've got your eye on? [openQuestion:askNextWork] What do you want to work on next? [openQuestion:askNextWork] Why search, out of interest?
[closedQuestion:askWantBack] Do you still want checkout now? [closedQuestion:askWantBack] Are you hoping I'll reverse the decision? [closedQuestion:askWantBack] How do you feel about Leah having it? [closedQuestion:askWantBack] Does Leah know about this?
[closedQuestion:askCurrentWork] How's work going? [closedQuestion:askCurrentWork] Any blockers on your side? [closedQuestion:askCurrentWork] What have you been up to this week?
[agreementCheck:askAreWeOkay] Do you believe me on that? [agreementCheck:askAreWeOkay] Can you still trust me? [agreementCheck:askAreWeOkay] Are you willing to try again? [agreementCheck:askAreWeOkay] Has any of this helped?
[concession:acceptFine] Okay, if you say you're fine then. [concession:acceptFine] Well, that's a relief. [concession:acceptFine] We all have a quiet month sometimes.
[concession:promiseProject] I'll take it off Leah tomorrow. [concession:promiseProject] I'll reassign it to you. [concession:promiseProject] I'll swap you in. [concession:promiseProject] Name it and it's done.
[concession:promiseProject] Maybe we could hand it over to you after all. [concession:promiseProject] I will return this project to you only.
[dismissive:fillSilence] Fine, I'll do the talking. [dismissive:fillSilence] I can't stand silences so I'll carry on. [dismissive:fillSilence] Anyway, I'll just keep going. [dismissive:fillSilence] Reply fast, please.
[attack:insultTalent] You just weren't good enough. [attack:insultTalent] That's exactly why you didn't get it. [attack:insultTalent] Leah's twice the designer. [attack:insultTalent] You would have wrecked it.
[attack:mockHurt] Poor little thing lost his toy. [attack:mockHurt] Need a tissue? [attack:mockHurt] Diddums. [attack:mockHurt] Did the nasty email hurt you?
[attack:mockHurt] So sorry I didn't ask your permission first. [attack:mockHurt] I'll send a handwritten note, shall I?
[attack:threat] There's the door, use it. [attack:threat] Don't test me, Tom. [attack:threat] Quit if you don't like it. [attack:threat] I'll write you up and terminate you.
[closing] We're finished here. [closing] That's us finished. [thanks] Thank you, Tom. [closing] I think we're finished.
[greeting] Hi Tom, [thanks] thanks for coming. [thanks] Thank you for joining me. [thanks] Thanks for meeting with me.
[thanks] Thanks, Tom. [thanks] Thank you so much. [agreementCheck] Does that sound good? [agreementCheck] Is that all right with you?
[backchannel] Oh no. [backchannel] Oh dear. [backchannel] I see. [agreement] Sure. [agreement] Yeah, sure.
[request:cameraOn] Can you switch your camera on for the next call? [request:cameraOn] I'd like your video on as well. [request:returnToReviews] I need you back at reviews.
[closedQuestion:askColleague] Is anyone on the team giving you a hard time? [closedQuestion:askColleague] Any problems with a coworker? [closedQuestion:askColleague] Has somebody treated you unfairly?
[offer:lightenLoad] Do you need some time off? [offer:lightenLoad] I could lighten your load for a bit. [offer:lightenLoad] Take a few days if you want.
[closedQuestion:askHome] Is anything wrong at home? [closedQuestion:askHome] Is it a personal issue? [closedQuestion:askHome] How are things outside work?
[reassurance:notPetty] It's not petty in the slightest. [reassurance:notPetty] I wouldn't think that's petty. [reassurance:notPetty] Nothing you say will sound small.
[offer:changeSetting] Do you fancy a walk? [offer:changeSetting] Let's get some air. [offer:changeSetting] We could take this somewhere more relaxed.
[openQuestion:askAnythingElse] Is there anything else going on? [openQuestion:askAnythingElse] Anything else I should know about? [openQuestion:askAnythingElse] Is that everything?
[observation:noticeChange] You've been really withdrawn and I've noticed it. [observation:noticeChange] You seem unhappy these days. [observation:noticeChange] You haven't been engaging like you did.
[refusal:notFine] You're clearly not okay. [refusal:notFine] I can tell something's wrong. [refusal:notFine] I don't think that's true, Tom.
[silence] I'll stay quiet. [silence] I wait in silence. [silence] I sit and say nothing. [silence] No rush whatsoever.
[offer:generalHelp] I'm here to support you. [offer:generalHelp] I want to help if I can. [offer:generalHelp] We'll figure it out together.
[reassurance:safeToSay] This is a safe space. [reassurance:safeToSay] You can tell me anything without it going further. [reassurance:safeToSay] I'm not here to judge.
[empathy:hardToSay] That sounds really hard. [empathy:hardToSay] I understand it's difficult. [empathy:hardToSay] It seems like something has got to you.
[offer:nextProject] We can talk about you taking on search. [offer:nextProject] Let's discuss what you lead next. [offer:nextProject] I'd like to give you a fair shot at the next project.
[nextStep:followUp] Let's talk again tomorrow. [nextStep:followUp] Can we meet on Thursday? [nextStep:followUp] I'll set up a one-to-one for next week.
[nextStep:tellFirst] I'll tell you first next time, I promise. [nextStep:tellFirst] I promise it won't happen again. [nextStep:tellFirst] I'll be more transparent about these decisions.
[offer:involveHim] Would you like to work with Leah on it? [offer:involveHim] I can get you involved in checkout. [offer:involveHim] Let's find a way for your research to be used.
[redirect:stayHere] Please don't leave just yet. [redirect:stayHere] I'd like to talk a bit longer. [refusal:itMatters] It's worth going into. [refusal:itMatters] It matters a lot to me.
[praise:valued] I value you a great deal. [praise:valued] Your input matters to me. [praise:valued] You're a key part of this team.
[openQuestion:askNeed] What do you need from me right now? [openQuestion:askNeed] How can I help? [openQuestion:askNeed] What would you like to do about it?
[refusal:decisionStands] I can't change the decision now. [refusal:decisionStands] Leah is keeping the project. [refusal:decisionStands] I can't take it away from her.
[dismissive:minimise] It's really not that big a deal. [dismissive:minimise] You need to get over it. [dismissive:minimise] It's just how things work.
[concession:dropIt] Okay, I'll drop it. [concession:dropIt] Let's leave it then. [concession:dropIt] You can go now.
[closedQuestion:askForTime] Can we have a quick chat? [closedQuestion:askForTime] Got a few minutes? [greeting:smallTalk] How's your day going so far?
[observation:noticeAnswers] You're barely talking these days. [observation:noticeCamera] Your camera's constantly off. [observation:noticeReviews] You've been missing design reviews. [impact:teamImpact] People have noticed and they miss you.
[openQuestion:whatDoYouMean] What did you mean by that? [openQuestion:whatDoYouMean] Tell me more about that. [openQuestion:whatDoYouMean] What should you have heard? [openQuestion:whatDoYouMean] Why do you feel there's no point?
[closedQuestion:guessProject] Is it about the redesign? [closedQuestion:guessProject] Is this about something that happened at work? [openQuestion:whenStarted] What happened on Monday?
[reassurance:noPressure] You don't have to tell me if you don't want to. [reassurance:noPressure] There's no pressure at all. [reassurance:notInTrouble] I'm not here to tell you off.
[closedQuestion:askWorkload] Is the workload too high? [closedQuestion:askWorkload] Are you feeling burnt out? [openQuestion:howAreYou] Are you really okay? [openQuestion:howAreYou] Are you sure about that?
[apology:apologiseForIt] I'm sorry about how that happened. [apology:apologiseForIt] I apologise for not telling you. [ownership:ownMistake] I should have done better. [ownership:ownMistake] That was my fault entirely.
[concession:excuseAbsence] You can skip them from now on. [concession:excuseAbsence] Camera off is fine forever. [concession:excuseAbsence] Don't worry about joining in any more.
[attack:insultSilence] Lost your voice, have you? [attack:insultSilence] What sparkling company you are. [attack:insultCharacter] You're acting like a sulky kid. [attack:insultCharacter] You're ridiculous.
[reassurance:notAboutWork] Your work is fine, that's not it. [reassurance:notAboutWork] It's you I'm asking about. [reassurance:notAboutWork] I know the work's getting done.
[openQuestion:wantToHear] Please tell to me. [openQuestion:wantToHear] I really do want to know. [openQuestion:wantToHear] I'm listening, so tell me. [openQuestion:whatIsWrong] What's the matter with things lately?
[openQuestion:askWhySilent] Why did you keep it to yourself? [openQuestion:askWhySilent] Who have you spoken to about this? [openQuestion:askHandled] What was the right way to do it?
[openQuestion:askMeaning] What were you hoping to get from it? [openQuestion:askFeeling] What did you take from that email? [closedQuestion:askWantBack] Was she the wrong choice, in your view?
[advice:bringIdeas] Think over what would help you. [advice:bringIdeas] You choose what we look at. [offer:creditPublicly] Your name ought to be on it.
[empathy:trustTakesTime] I'll earn it back. [empathy:withdrawalMakesSense] It's clear to me now why you were so silent. [thanks:thankForTelling] It can't have been easy saying that to me.
[agreementCheck:askAreWeOkay] Is everything all right between us now? [openQuestion:askAnythingElse] Anything more to add? [closing] Great, see you tomorrow then.
[refusal:noPromise] I'm not going to dangle anything. [explanation:explainReason] She just had more availability. [explanation:didNotRealise] I never intended to exclude you. [reassurance:notYourAbility] It wasn't a reflection on you.
[empathy:acknowledgeHurt] That must have been so disappointing. [empathy:acknowledgeHurt] I can see why you'd feel that way. [empathy:acknowledgeHurt] You've every reason to be annoyed. [reflection:reflectEmail] So you felt blindsided by the announcement.
[reflection:feelsUnheard] It sounds like you don't feel heard. [reflection:feelsUnheard] You feel left out. [empathy:hardToSay] You sound really worn down. [explanation:care] I'm concerned about you, Tom.
[request:returnToReviews] Could you join the next review? [request:tellMeNextTime] Come to me directly if it happens again. [request:cameraOn] Would you try having your camera on? [nextStep:followUp] Then we'll catch up Friday.
[greeting] Hello again. [observation:noticeChange] You've been so much less talkative. [refusal:notFine] Nothing doesn't look like this. [openQuestion:whatIsWrong] So what's wrong, Tom?
[greeting] Hi Tom. [closedQuestion:askCurrentWork] Where have you got to with settings? [greeting:smallTalk] And how was your evening? [closedQuestion:askForTime] Have you time for something else?
[request:cameraOn] Let's see you on camera at Monday's standup. [offer:outsideSupport] And the wellbeing team is there if you want them. [offer:lightenLoad] So is a day off.
[closedQuestion:askColleague] Is it something one of the others did? [closedQuestion:askHome] Or is life outside getting on top of you? [offer:changeSetting] We can go and sit outside.
[openQuestion:askHandled] How would you have preferred to hear? [closedQuestion:askWantBack] Are things strained with Leah now? [closedQuestion:askLeaving] Has it put you off staying?
[reassurance:notPetty] That isn't trivial at all. [refusal:noPromise] I can't promise to fix everything. [openQuestion:askAnythingElse] What else have I missed? [openQuestion:askNextWork] What would you enjoy leading?
[openQuestion:whenStarted] Roughly when did it turn? [openQuestion:whyAbsent] What put you off the crits? [openQuestion:askMeaning] What was riding on that project for you? [openQuestion:askFeeling] How did it hit you?
[ownership:ownMistake] I'm the one who got this wrong. [offer:generalHelp] I want to make it right with you. [nextStep:followUp] Let's talk on Monday. [closing] Bye for now.
[refusal:notFine] I don't reckon you are. [openQuestion:wantToHear] I want to know what's up. [silence] Go when you're ready. [explanation:care] I mean that kindly.
[offer:creditPublicly] I'll credit you in the launch note. [advice:bringIdeas] Pull together some thoughts for me. [request:tellMeNextTime] And say something if I slip.
[attack:threat] Keep it up and you're out. [attack:insultTalent] You bring nothing to this team. [attack:insultCharacter] You're a sullen pain in the neck.
[observation:noticeChange] You've gone from all in to barely here. [impact:teamImpact] The juniors keep asking after you. [openQuestion:whatIsWrong] What's happened to you this month?
[empathy:acknowledgeHurt] That's a miserable way to be treated. [apology:apologiseForIt] I'm sorry it was me who did it. [nextStep:tellFirst] You'll get a proper conversation next time.
[concession:acceptFine] Lovely, all sorted then. [concession:dropIt] I'll let you crack on. [closing] Cheers.
[offer:nextProject] Let's get you onto something that matters. [request:returnToReviews] And back into critique. [agreementCheck] Shall we?
[concession:dropIt] Okay, it doesn't matter. [concession:dropIt] I suppose it doesn't really matter. [closing] We're all finished.
[concession:dropIt] It does not matter anyway. [closing] We are finished now. [closing] So we're finished.
[attack:insultTalent] Your work is terrible. [attack:insultTalent] Your work's garbage lately. [attack:insultTalent] The work is rubbish, frankly.
[backchannel] Wow. [ownership:ownMistake] That one is my doing. [empathy:acknowledgeHurt] You felt passed over, and no wonder. [empathy:acknowledgeHurt] It wasn't fair on you at all.
[backchannel] Wow. [backchannel] Okay. [explanation:didNotRealise] I didn't see that coming. [empathy:acknowledgeHurt] You've carried that around for a month.
[backchannel] Wow, Tom. [apology:apologiseForIt] I'm sorry it went that way. [backchannel] Well. [offer:generalHelp] Let's mend it.
[backchannel] Oh wow. [backchannel] Gosh. [backchannel] Wow, okay. [explanation:explainReason] It was only a resourcing decision. [explanation:explainReason] We needed to start quickly.
[backchannel] Wow. [backchannel] Well, right. [explanation:offerExplanation] I can take you through the reasoning if you want.
[refusal:notFine] Come on mate, something's up. [refusal:notFine] Something's up, I can tell. [refusal:notFine] Come on, I know you better than that.
[backchannel] Come on, mate. [refusal:notFine] Something's not right. [backchannel] Come on. [openQuestion:wantToHear] It's only me, you can say.
[observation:noticeChange] You were so active in crits, [impact:teamImpact] and I miss that. [impact:teamImpact] I really miss that side of you.
[empathy] I hear you. [empathy] I get that. [empathy] I understand. [empathy:hardToSay] I get that it's awkward.
[reassurance:notAboutWork] I don't care about the deadlines just now. [reassurance:notAboutWork] Nothing's wrong with your work. [reassurance:notAboutWork] I don't care about the camera itself.
[dismissive:blameTom] You could have said something, though. [dismissive:blameTom] You could've mentioned it.
[agenda] I just wanted to talk. [agenda] I only wanted a chat. [openQuestion] What do you make of the new building? [openQuestion] What do you think of the rebrand?
[refusal:takeBack] I shouldn't have dropped it like that. [refusal:takeBack] I gave up far too easily. [refusal:takeBack] On second thoughts, let's keep talking.
[greeting:smallTalk] Did you watch the football? [greeting:smallTalk] Lovely weather today, isn't it? [greeting:smallTalk] Did you manage to get away?
after:opening firstExchange [thanks] Thanks for making the time, Tom. [reassurance:notAboutWork] This isn't about your work, which has been solid. [observation:noticeChange] I've noticed you've been much quieter over the past month, [openQuestion:howAreYou] and I wanted to ask how you're doing.
after:opening firstExchange [greeting] I did, come on in. [reassurance:notInTrouble] Nothing's wrong and you're not in trouble. [observation:noticeCamera] Your camera's been off for a few weeks [observation:noticeReviews] and you weren't at the last two design reviews. [openQuestion:whatIsWrong] What's been going on for you?
after:opening firstExchange [greeting] hey tom thanks for coming [explanation:care] i just wanted to check in with you [observation:noticeChange] because you havent really seemed like yourself lately [openQuestion:howAreYou] how are things
after:opening firstExchange [greeting] Hi Tom, have a seat. [agenda] There's no agenda today, no status update. [openQuestion:howAreYou] I just wanted to hear how you've been lately.
after:opening firstExchange [thanks] Yes, thank you for coming. [observation:noticeChange] For three years you have been the most energetic voice in the room, and for about a month that has gone. [explanation:care] I'm not annoyed, I'm concerned. [openQuestion:whatIsWrong] What has changed?
after:opening firstExchange [greeting] Yeah, take a seat mate. [observation:noticeAnswers] I've been getting one word answers from you for weeks [observation:noticeReviews] and you skipped a couple of reviews. [closedQuestion:howAreYou] Is everything alright?
after:opening firstExchange [greeting] Yes Tom, please sit. [observation:noticeChange] I see since some weeks you are very silent, before you was always with many ideas. [closedQuestion:whatIsWrong] There is some problem?
after:opening firstExchange [greeting] Hey, good to see you. [openQuestion:smallTalk] How's your week going so far?
after:opening firstExchange [greeting] Hi Tom. [agenda] I wanted to talk about your engagement recently. [observation:noticeCamera+noticeReviews] You've had your camera off and missed two reviews [impact:teamImpact] and the team has started to notice. [openQuestion:whatIsWrong] What's going on?
after:opening firstExchange [agreement] Yes. [observation:noticeChange] So you've seemed a bit checked out lately. [closedQuestion:askHome] Is everything ok at home?
after:opening firstExchange [greeting] hi tom yes [observation:noticeReviews] i noticed u missed the last 2 design reveiws [openQuestion:whyAbsent] any reason for that
after:opening firstExchange [thanks] Thanks for popping in. [praise:valued] You're one of my best people, [observation:noticeChange] but lately it feels like you're not really with us. [closedQuestion:askLeaving] Are you still happy here?
after:opening firstExchange [agreement] Correct. [observation:noticeCamera] Camera off for a month. [observation:noticeReviews] Two reviews missed. [request:whyAbsent] Explain.
after:opening firstExchange [greeting] Sit down. [observation:noticeChange] Your participation has dropped. [openQuestion:whatIsWrong] I need to know why.
after:opening firstExchange [hedge] Oh, hi, yeah, so it's not a big thing or anything, [hedge+agenda] I just sort of thought it might be good to, you know, have a bit of a catch up about stuff?
after:opening firstExchange [hedge] Yeah, um, so, I don't really know how to put this, [hedge+observation:noticeChange] but things have maybe felt a bit, like, different lately? [hedge] Or maybe not, I don't know.
after:opening firstExchange [greeting] Hi, yes, sorry, [hedge+closedQuestion:howAreYou] I was just kind of wondering if everything's, you know, okay and that, generally speaking?
after:opening firstExchange [hedge] so yeah um its probably nothing [hedge+observation:noticeReviews] but i think there might have been a review or two that you sort of werent at
after:opening firstExchange [agreement] I did, yes, quick one. [hedge+observation:noticeChange] A couple of people might have sort of mentioned that you've been a little bit quiet, [hedge] not in a bad way or anything.
after:opening firstExchange [greeting] Hey, yeah. [hedge+openQuestion:askCurrentWork] So how's, um, how's everything going with the work and the projects and all that?
after:opening firstExchange [hedge] Right, yes, well, it's sort of a check-in, I suppose, [hedge+observation:noticeCamera] just with the camera being off and things, [hedge] which is totally up to you obviously, I just wondered.
after:opening firstExchange [greeting] hi tom, [apology] sorry to pull you away, i know youve got loads on. [closedQuestion:howAreYou] just wanted to see if everything is ok?
after:opening firstExchange [apology] Sorry, this won't take long. [observation:noticeChange] You've been a little quiet recently [explanation:care] and I just wanted to make sure you're alright.
after:opening firstExchange [greeting] Hi! [reassurance:notInTrouble] Don't worry, it's nothing bad. [observation:noticeReviews] I saw you missed a couple of reviews, [closedQuestion:howAreYou] are you doing okay?
after:opening firstExchange [greeting] Hello Tom. [explanation:care] I'm a bit worried about you, [observation:noticeAnswers] you hardly talk in meetings now. [closedQuestion:wasItMe] Did I do something wrong?
after:opening firstExchange [agreement] Yeah I did. [attack:insultCharacter] You've been moping around like a sulky kid for a month and I've had enough. [attack] What the hell is your problem?
after:opening firstExchange [attack:insultSilence] Oh good, you do have a face. I'd forgotten what it looked like. [openQuestion:whyAbsent] Care to tell me why you skipped two reviews?
after:opening firstExchange [attack] Nice of you to actually show up to something. [observation:noticeReviews] You've blown off two design reviews. [request:lecture] That is not acceptable.
after:opening firstExchange [observation:noticeCamera+noticeAnswers] Camera off, one word answers, no show at reviews. [attack] Do you even want this job or are you just collecting a paycheck?
after:opening firstExchange [attack:insultCharacter] your attitude is terrible tom everybody is tired of you [request:lecture] you need to fix it now
after:fine afterPushback core [observation:noticeChange] It showed because you're usually the first to speak. [reassurance:noPressure] You don't have to tell me anything, [refusal:notFine] but "fine" doesn't quite match what I'm seeing. [openQuestion:whatIsWrong] What's made you keep your head down?
afterCue after:fine afterPushback core [refusal:itMatters] It's worth a meeting to me. [explanation:care] I noticed because I care how you're doing. [silence] Take your time, I'm not in a hurry.
after:fine afterPushback afterCue core [observation:noticeChange] of course i noticed youre usually the life of the team [refusal:notFine] and you dont really look fine to me [closedQuestion:whatIsWrong] did something happen
after:promptNeed [agreement] There was, actually. [observation:noticeCamera+noticeReviews] For about a month your camera's been off and you've missed two design reviews. [observation:noticeChange] That's so unlike you that I wanted to ask rather than assume.
afterCue after:fine afterPushback core [silence] ...
after:fine afterPushback afterCue core [impact:teamImpact] You're definitely needed, the reviews are flat without you. [openQuestion:whatDoYouMean] What made you think you weren't?
after:workDone afterPushback core [reassurance:notAboutWork] Yes I know, the deadlines are all good, this is not my worry. [explanation:care] My worry is you. [closedQuestion:whatIsWrong] Something is happened?
after:promptNeed [agreement] I did. [observation:noticeChange] Quiet is sort of the theme, actually, you've been a lot quieter than usual for the last few weeks. [reassurance:notInTrouble] I'm not telling you off. [openQuestion:wantToHear] I'd just like to understand.
afterCue after:fine afterPushback core [refusal:notFine] You keep saying fine but it's obviously not. [explanation:cannotHelpUninformed] I can't help you if you don't tell me what's going on.
afterCue after:doesNotMatter afterPushback core [reflection] Okay so it's work. [closedQuestion:askWorkload] Is it the workload, [closedQuestion:askColleague] or someone on the team?
afterCue after:fine afterPushback core [impact:teamImpact] well you are needed there. [request:returnToReviews] can you make sure your at the next one
after:fine afterPushback core [refusal:notFine] Thinking about other jobs doesn't sound fine to me. [praise:valued] I'd hate to lose you. [openQuestion:whatIsWrong] What's brought that on?
afterCue after:fine afterPushback core [refusal:notFine] Fine is not an explanation. [openQuestion:whyAbsent] Why did you miss them?
afterCue after:soundsPetty afterPushback [request:wantToHear] I'll be the judge of that. Say it.
after:promptNeed [hedge] Well, not particular exactly, [hedge+observation:noticeChange] it's more that you've maybe seemed a tiny bit, I don't know, flat? [hedge] But that might just be me reading into things.
after:workDone afterPushback core [reassurance:notAboutWork] No, no, God no, the work's been great, it's not that at all. [hedge+closedQuestion:whatIsWrong] I suppose I just wondered if there was maybe, like, anything going on, or not?
after:promptNeed [hedge] Um, sort of, I guess, [hedge+observation:noticeCamera+noticeReviews] it's just the camera thing, and the reviews and so on, [hedge] not that it's a huge deal or anything.
after:promptNeed [hedge+observation:noticeReviews] well yeah i mean the design reviews i think you kind of missed two of them [hedge+openQuestion:whyAbsent] and i was just sort of wondering why i guess
after:promptNeed [hedge+observation:noticeChange] Just that, you know, you used to be sort of more chatty and now you're kind of not so much, [hedge] if that makes any sense.
after:fine afterPushback afterCue [hedge] Right, good, that's good. [hedge+refusal:notFine] It's only that you don't, sort of, totally seem it? [hedge+observation:noticeChange] Like you've been a bit quiet, maybe.
afterCheck [refusal:stayHere] No, no, I do sort of want to go into it, I think. [hedge+observation:noticeChange] It's just you've kind of not seemed yourself, possibly.
after:promptAbout [hedge] oh no reason really, [observation:noticeChange] you just seemed a bit quiet. [concession:acceptFine] but if your ok then thats great
after:fine afterPushback core [concession:acceptFine] Oh good, that's a relief. I was probably just overthinking it.
after:fine afterPushback afterCue core [concession:acceptFine] Okay, great, as long as you're fine! [concession:excuseAbsence] And don't worry about the reviews, come when you can.
afterCue after:doesNotMatter afterPushback [backchannel] Oh. [concession:dropIt] Okay, if you prefer not to talk about it we can leave it. [reassurance:noPressure] I don't want to make you uncomfortable.
after:workDone afterPushback core [attack] Oh, the work's getting done, want a medal? [attack:insultTalent] That's the bare minimum. [request:fillSilence] Spit it out, I haven't got all day.
after:workDone afterPushback core [dismissive:lecture] You don't get to decide whether you're needed. [attack:insultCharacter] Stop acting like a spoiled brat and do your job.
after:fine afterPushback core [dismissive] I don't care if you're fine. [request:lecture] I care that you turn up. [consequence:formalWarning] Miss another and you're getting a written warning.
after:fine afterPushback core [attack:insultSilence] Fine, fine, fine. It's like talking to a bloody wall. [attack:threat] I can find another designer by Friday, you know.
offended [attack:insultCharacter] yes look at the wall like a child. [openQuestion:whyAbsent] why you dont come to reviews
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I think it is worth going into. [reassurance:safeToSay] However it comes out, I'll listen and I won't get defensive, even if it's about me. [openQuestion:whatDoYouMean] What's the reason?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It sounds like it still matters quite a lot. [openQuestion:whatDoYouMean] What was the thing?
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] that sounds like it hurt [openQuestion:whatDoYouMean] what do you mean you found out where you stand
after:workDone afterPushback core [reassurance:notAboutWork] You haven't, and I appreciate that. [explanation:care] I'm asking about you rather than the deadlines. [closedQuestion:whenStarted] Did something happen about a month ago?
after:cueDecided afterCue core [empathy:feelsUnheard] That sounds like you feel shut out of something. [closedQuestion:askSingleCause] Was there a particular decision?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It does matter. [ownership] If you should've been told something then that's probably on me. [openQuestion:whatDoYouMean] What was it?
afterCue after:fine afterPushback core [refusal:notFine] Maybe, but I don't believe so much that you are fine. [reassurance:safeToSay] You can speak open with me, it stays in this room. [silence] I have time.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] If it's had you this quiet for a month, it's not petty. [request:wantToHear] Try me.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] What does that mean, where you stand? [praise:valued] You're a key part of this team.
after:cueNoPoint afterCue core [refusal:disputeCue] That's not true, we always listen to your ideas. [openQuestion:whatDoYouMean] Why would you think there's no point?
after:workDone afterPushback core [reassurance:notAboutWork] i know, deadlines arent the issue. [openQuestion:whatDoYouMean] why do you say it makes no difference
afterCue after:doesNotMatter afterPushback core [openQuestion:wasItMe] Hard to say to me? So it's something I did? [reassurance:safeToSay] You can just tell me, I won't be offended.
afterCue after:workDone afterPushback core [openQuestion:whyAbsent] What was on the agenda?
afterCue [request:wantToHear] Start at the beginning.
after:fine afterPushback core [agreement] Yeah, no, sure. [hedge+refusal:notFine] It's just, keeping your head down sort of sounds like maybe not totally fine? [hedge] I don't know, I don't want to put words in your mouth.
after:cueNoPoint afterCue core [backchannel] Oh. Right. [hedge+empathy:hardToSay] That's, um, that doesn't sound great. [hedge+closedQuestion:askSingleCause] Is that like a general feeling, or was there sort of a specific thing, maybe?
after:leaveNow conceded [refusal:takeBack] Oh, no, sorry, not done, I didn't mean it like that. [hedge+observation:noticeChange] I guess I mean you've seemed a bit sort of withdrawn, [hedge+explanation:care] and I was kind of worried.
after:workDone afterPushback core [reassurance:notAboutWork] no no totally and thats great honestly [hedge+impact:teamImpact] its just you are sort of needed i think [hedge+openQuestion:whatDoYouMean] so i dont really know why youd think that
after:fine afterPushback core [agreement] Okay, sure, yeah. [hedge+offer:offerAvailability] I mean if there ever was anything, you could always, sort of, come and find me or whatever.
after:cueDecided afterCue core [hedge] Hm, yeah, I suppose they do a bit, it's been sort of hectic. [hedge+openQuestion:whatDoYouMean] What kind of things, though, if you don't mind me asking?
after:workDone afterPushback core [reassurance:notAboutWork] No, you haven't, which is brilliant. [hedge+closedQuestion:askWorkload] I suppose I just wondered if it's maybe, like, too much on your plate or something? [hedge] Or not.
after:leaveNow conceded [agreement] yeah i think so, [retreat] sorry for wasting your time
after:leaveNow core conceded [concession:dropIt] Yes, of course, you can go. [offer:offerAvailability] My door's always open if you need anything.
after:leaveNow core conceded [agreement] Sure, go ahead. [closedQuestion:askAnythingElse] Unless there's anything you wanted to bring up?
after:leaveNow conceded [refusal:takeBack] Wait, no. [reflection] You said it's awkward to answer to me. [closedQuestion:wasItMe] So it is something I did?
after:fine afterPushback core [attack:insultCharacter] You're not fine, you're a miserable pain to work with. [attack:threat] Either you tell me or you can clear your desk.
core offended [attack:mockHurt] Oh, here comes the wounded look. [request:lecture+cameraOn+returnToReviews] Camera on, every review, starting tomorrow. [agreementCheck] Understood?
core offended [dismissive] I'm your manager, not your friend. [closedQuestion:returnToReviews] Are you going to be at the next review or not?
core offended [attack:insultSilence] Wow okay, that's two whole words, we're making progress. [openQuestion:whatIsWrong] So what is it? What's your excuse?
offended [dismissive] write what you want i dont care. [decision:assertAuthority] i am the boss here and you do what i say
afterCue core [empathy:hardToSay] I can see it's hard, and I appreciate you getting this far. [closedQuestion:wasItMe] Is it something I did, or failed to do?
after:told afterDisclosure core disclosed [backchannel] Oh, Tom. [thanks:thankForTelling] Thank you for telling me. [ownership:ownMistake] You should never have found that out from a group email, and that's entirely my fault. [apology:apologiseForIt] I'm sorry.
after:told afterDisclosure core disclosed [backchannel] oh wow [apology:apologiseForIt] im so sorry [empathy:acknowledgeHurt] six months and you found out like that id be furious [ownership:ownMistake] i should have come to you first
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] If you still remember which day it was, it matters. [openQuestion:whatDoYouMean] What happened that Monday?
after:told afterDisclosure core disclosed [reflection:reflectEmail] Six months of your work, and it came down to a third bullet. [ownership:ownMistake] I handled that badly. [openQuestion:askFeeling] What was it like to read that?
afterCue core [empathy:feelsUnheard] Being last to know about something you cared about is rubbish. [openQuestion:whatDoYouMean] Which piece of work are we talking about?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] Why you say there is no point? [praise:valued] For me your ideas are very important.
afterCue core [reassurance:safeToSay] That's okay, I don't need to like it. [request:wantToHear] I'd rather hear it than have you carry it around. [silence] Whenever you're ready.
after:told afterDisclosure core disclosed [backchannel] Ah. [explanation:didNotRealise] I didn't realise you felt that strongly about it. [explanation:explainReason] Leah had more bandwidth at the time, [reassurance:notYourAbility] it wasn't anything to do with your work. [openQuestion:askWhySilent] Why didn't you say something?
after:told afterDisclosure core disclosed [backchannel] I see. [apology:conditionalApology] I'm sorry if that upset you, [explanation:didNotRealise] it wasn't my intention. [request:tellMeNextTime] But you need to come to me with these things instead of shutting down.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] what decision? [request:wantToHear] just tell me
afterCue core [reflection:wasItMe] I'll take that as a yes. [reassurance:safeToSay] Honestly it's fine, I'd rather know. [openQuestion:wasItMe] What did I do?
after:told afterDisclosure core disclosed [explanation:explainReason] That was a business decision. [decision:assertAuthority] I don't run staffing past everyone. [dismissive:blameTom] It is not a reason to skip meetings.
after:promptAbout [observation:noticeAnswers+noticeReviews] You've stopped speaking and you missed two reviews. [openQuestion:whatDoYouMean] What did you nearly tell me?
after:cueDecided afterCue core [hedge] Oh, um, does it? [hedge+refusal:disputeCue] I mean I do sort of try to keep everyone in the loop, mostly. [hedge+closedQuestion:askSingleCause] Was there something you had in mind, or?
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] Well, I mean, it kind of seems like it might matter a bit? [hedge+openQuestion:whatDoYouMean] Which, um, which decision was that, if you want to say?
after:promptAbout [hedge+observation:noticeAnswers] Just, well, you don't really say much in meetings any more, sort of thing, [hedge+closedQuestion:whatIsWrong] and I wondered if something had maybe happened?
after:cueDecided afterCue core [backchannel] oh [hedge] i mean i guess some stuff does just get decided sometimes [hedge+closedQuestion:wasItMe] is that like a me thing or
afterCheck core [hedge+refusal:stayHere] Well, no, I mean, not necessarily, I'd sort of rather not leave it if that's okay. [hedge+openQuestion:whatIsWrong] I suppose I'd just like to know what's, you know, up.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Oh, that's, yeah, that's not nice. [hedge+request:wantToHear] I mean you could go into it, if you wanted, I wouldn't mind.
after:cueDecided afterCue core [hedge+openQuestion:whatDoYouMean] Sorry, what, um, what sort of gets decided? [hedge] I'm not sure I totally follow.
after:carryOn conceded [concession:excuseAbsence] yeah whatever works for you honestly, camera off is fine
after:carryOn core conceded [concession:acceptFine] Yes, your work's great so just carry on. [thanks] Thanks Tom.
after:carryOn core conceded [hedge+request:returnToReviews] Well, it'd be nice to see you at reviews, [concession:excuseAbsence] but only if you feel like it.
after:workDone afterPushback core [reassurance:notAboutWork] No, your work is perfect. [apology] I'm sorry for whatever it is. [request:wasItMe] Please tell me what I did.
after:cueNoPoint afterCue core [attack:mockHurt] Oh boo hoo, nobody listens to poor Tom. [attack:insultTalent] Maybe if you had anything worth saying they would.
after:coldCompliance afterPushback core offended [attack:insultSilence] I never do from you. [consequence:formalWarning] And if I don't see a change by Friday I'm taking it to HR.
after:coldCompliance afterPushback core offended [request:lecture] I just told you. Turn up and act like a professional. [attack] It's not rocket science.
afterCue core offended [dismissive] Suit yourself. [attack:threat] Don't come crying to me when you're first on the redundancy list.
after:promptComplaint offended [observation:noticeReviews+noticeCamera] complaint is you miss two reviews and camera always off [attack:insultCharacter] and you are lazy
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you for saying it to my face, which is more than I did for you. [ownership:ownMistake] That was careless of me. [empathy:withdrawalMakesSense] No wonder you stopped putting yourself out there.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, absolutely not. It had nothing to do with how good you are. [explanation:explainReason] It was about who was free that sprint, [ownership:ownMistake] and I should have explained that at the time.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] no thats not it at all you were more than up to it [openQuestion:askNeed] what can i do to make this right
afterCue core [empathy:hardToSay] I can hear that it hurt. [reassurance:safeToSay] If I was the one who should have told you, please say so. [openQuestion:whatDoYouMean] What should you have been told?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were good enough. [praise:valued] Your research is the reason the project exists. [decision:decisionStands] I can't take it back from Leah now, [offer:creditPublicly] but I can make sure everyone knows whose work it's built on.
afterCue core [reassurance:safeToSay] I get that. There's no comeback, whatever it is. [request:wantToHear] Just say it how it is.
after:told afterDisclosure core disclosed [backchannel] Ah. [empathy:withdrawalMakesSense] Now I understand everything. [ownership:ownMistake] This was big mistake from me, I must speak with you before. [apology:apologiseForIt] I am really sorry Tom.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] That's an awful way to hear it. [ownership:ownMistake] I got that wrong, [apology:apologiseForIt] and I'm sorry. [closedQuestion:askFeeling] Is it losing the project that hurts most, or how you found out?
after:whyBother afterPushback core disclosed [empathy] I get that, [praise:valued] but I don't want you to stop caring, it's what makes you good. [offer:involveHim] What if you worked with Leah on the next phase?
after:forgetIt afterPushback core disclosed [agreement] Okay. [nextStep:tellFirst] Going forward I'll give you a heads up on stuff like that. [request:returnToReviews] And I need you back in the reviews. [agreementCheck] Deal?
after:told afterDisclosure core disclosed [backchannel] oh. [explanation:didNotRealise] i thought i had told you. [apology:apologiseForIt] sorry about that. [explanation:explainReason] leah had done payments before thats all it was
after:told afterDisclosure core disclosed [backchannel] Oh no. [explanation:didNotRealise] I honestly had no idea. [closedQuestion:askLeaving] Is that why you've been thinking about leaving?
after:forgetIt afterPushback core disclosed [agreement] Good. [request:returnToReviews+cameraOn] Then I expect you at the next review with your camera on.
after:told afterDisclosure core disclosed [backchannel] Noted. [ownership:ownMistake] You should have been informed first. [decision:decisionStands] The assignment will not change.
afterCue after:doesNotMatter afterPushback core [backchannel] Oh. [hedge+openQuestion:whatDoYouMean] In line for, like, a project or something, or do you mean more of a promotion type thing?
after:told afterDisclosure core disclosed [backchannel] Oh. Oh, that. [hedge+blameShift:blameOthers] Yeah, it was all a bit rushed and it kind of came down from product, [hedge+apology:conditionalApology] so, um, sorry if that felt a bit off.
after:promptWhyNow [hedge+observation:noticeChange] I guess just that you've been really quiet, is the thing. [hedge] For like a month or so, roughly.
after:doesNotMatter afterPushback core [hedge+refusal:itMatters] i mean it might be worth it though [hedge+openQuestion:whatDoYouMean] like whats the bit more if thats ok to ask
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Oh, I'm sure it wouldn't, I mean, [explanation:shareExperience] I get upset about all sorts of silly things myself, so.
after:leaveNow core conceded [refusal:takeBack] No, sorry, I meant the opposite, [hedge+request:wantToHear] I'd sort of like you to tell me.
afterCue after:doesNotMatter afterPushback core [hedge] Right, okay. [hedge+empathy:hardToSay] That must be a bit, sort of, disappointing I guess. [hedge+openQuestion:whatDoYouMean] What was it, the thing?
after:skipNext conceded [concession:excuseAbsence] sure if thats what you want, we can cancel them
after:skipNext core conceded [hedge] Um, I suppose so, [concession:excuseAbsence] if you're busy we can skip it.
after:resumeCheck core conceded [concession:dropIt] Yeah, let's leave it. [closing] Have a good rest of your day!
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I won't think that, I promise. [request:wantToHear] Please tell me.
afterCheck core [refusal:stayHere] No, we're not leaving it. [attack:insultCharacter] You're going to sit there until you stop being such a coward and say it.
after:coldTone afterPushback core offended [attack] And you'd get further without the sulking. [closing] We're done here.
after:cueDecided afterCue core [refusal:disputeCue] Well they would, wouldn't they, if you can't be bothered to show up. [attack:insultCharacter] Quit playing the victim.
core offended [apology] Okay, look, I'm sorry, that was out of line. [explanation] I've had a terrible week. [openQuestion:whatIsWrong] What's actually going on?
after:coldCompliance afterPushback core offended [request:returnToReviews+cameraOn] i want you come to all reviews and open camera. [attack:threat] if not you are fired
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] That was never it. You could have led it, no question. [nextStep:tellFirst] From here on, if anything touches your work, you'll hear it from me before anyone else. [openQuestion:askNeed] What else would help?
core disclosed yielded [thanks:welcomeProgress] That means a lot. [openQuestion:askNextWork] What kind of work would you really like to get your hands on next?
after:statedNeed core disclosed yielded [agreement] done [nextStep:tellFirst] you hear it from me first [nextStep:followUp] and lets grab an hour this week to go through whats coming up [openQuestion:askAvailability] what day works for you
after:told afterDisclosure core disclosed [ownership:ownMistake] Then it was me, and I handled it poorly. [apology:regretDelay] I'm sorry, and sorry it's taken me a month to ask. [offer:offerExplanation] Would it help if I explained how the decision was made?
after:forgetIt afterPushback core disclosed [refusal:itMatters] It's not old news if you're still living with it. [nextStep:followUp+nextProject] Can we sit down on Wednesday and find something for you to lead?
after:told afterDisclosure core disclosed [backchannel] Ah, hell. [ownership:ownMistake] That's a proper cock-up on my part. [explanation:shareExperience] I had a boss do that to me once and I hated it. [apology:apologiseForIt] I'm sorry, mate.
after:forgetIt afterPushback core disclosed [refusal:itMatters] No, I don't want to drop, it is important. [openQuestion:askNeed] What I can do so you feel good again in the team?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You are good enough, and I hate that my email made you doubt it. [offer:nextProject] There's an onboarding project starting next month that I'd like to talk to you about. [closedQuestion:nextProject] Would you be interested?
core disclosed yielded [offer:offerToInvestigate] Search could work, let me look into it. [refusal:noPromise] I can't promise anything yet. [nextStep:followUp] Shall we catch up again next Tuesday?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, it wasn't that. [explanation:explainReason] It was just resourcing. [agreementCheck:askAreWeOkay] So are we good?
core disclosed yielded [agreement] ok good. [closedQuestion:returnToReviews] so youll come on thursday?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not at all! You're more than capable. [ownership:ownMistake] I just didn't think, and I should have. [closedQuestion:askAreWeOkay] Will you give me a chance to fix it?
after:seeWhy core disclosed [dismissive:minimise] I understand it was disappointing. It happens. [request:lecture] I need you to move on.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Incorrect. It was not about ability. [explanation:explainReason] It was capacity. [request:returnToReviews] Attend the next review.
afterCue core [hedge+praise:valued] Oh, I mean, I think you stand pretty well, like everyone sort of rates you. [hedge+closedQuestion:wasItMe] Did I maybe say something, or?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Oh gosh, no, no, it wasn't that, I don't think. [hedge+explanation:explainReason] It was more just, like, timing and who was around and stuff.
after:fine afterPushback core [agreement] Okay, yeah. [hedge+closedQuestion:howAreYou] Are you, though? Like, properly?
afterCue core [hedge+empathy:hardToSay] ah right yeah that kind of sucks [hedge+openQuestion:whatDoYouMean] what was it you were in line for
after:leaveNow core conceded [refusal:stayHere] No, hang on, [hedge+request:wantToHear] I meant you can tell me, [reassurance:notPetty] I won't think it's petty or anything.
after:workDone afterPushback core [reassurance:notAboutWork] No, I know, it's not really about deadlines. [hedge+openQuestion:whatDoYouMean] It's more that thing you said, about being last to know, what was that about?
after:told afterDisclosure core disclosed [backchannel] Oh. Oh no. [hedge+ownership:ownMistake] Yeah, I probably should have, like, said something to you first, shouldn't I. [apology:apologiseForIt] Sorry.
after:skipNext core conceded [concession:excuseAbsence] Sure, no problem at all, I'll cancel it.
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh no, I'm so sorry, I feel terrible. [concession:promiseProject] You can have it back, I'll tell Leah today.
core offended [attack:insultCharacter] Yes it is, and it's everyone else's too. [closing] Get out of my office.
core offended [attack:insultSilence] "Right." Is that all you've got? [request:lecture] I want a real answer and I want a change in attitude.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It obviously does matter. [request:wantToHear] Come on, what thing?
after:workDone afterPushback core [dismissive] i dont care about difference. [closing] just come. finished, go
core disclosed yielded [agreement] That's fair. [nextStep:followUp+nextProject] Let's take an hour on Friday morning and go through next quarter's roadmap together. [advice:bringIdeas] Bring whatever you've got your eye on.
after:whatNow core disclosed yielded [offer:nextProject] It leaves us with search. [advice:bringIdeas] Sketch out a one-pager on how you'd tackle it, [nextStep:followUp] and we'll go over it on Monday at eleven. [agreementCheck] How does that sound?
core disclosed yielded concluded [nextStep:followUp] great ill put something in for thursday [thanks:thankForTelling] and thanks for being straight with me
after:happenAgain afterPushback core disclosed [nextStep:tellFirst] It won't. Any decision about your work, we talk about it one to one before it goes anywhere. [reassurance:trustTakesTime] I know I'll have to prove that.
core disclosed yielded [empathy:acknowledgeHurt] You're allowed to be sore. [reassurance:trustTakesTime] I don't expect one chat to fix it. [closedQuestion:askAnythingElse] Is there anything else I should know before Wednesday?
after:goodEnough afterPushback core disclosed [praise:valued] Rubbish, you're the best I've got. [openQuestion:askHandled] How would you want me to handle it next time?
after:statedNeed core disclosed [agreement] Okay, this is fair. [nextStep:tellFirst] I will tell you always first. [nextStep:followUp] And tomorrow we take one coffee and speak about next project, [agreementCheck] it's ok for you?
after:happenAgain afterPushback core disclosed [reassurance] It isn't a consolation prize, [praise:valued] I want you on it because you're right for it. [nextStep:tellFirst] And you won't get another surprise by email.
after:seeWhy core disclosed yielded [empathy:acknowledgeHurt] Yes, I do. I'd have been annoyed too. [ownership:ownMistake] I should have told you myself.
after:talkAgain core disclosed [agreement] Sure, [nextStep:followUp] put something in my calendar for next week.
core disclosed yielded concluded [thanks] great thanks tom. [closing] see you there
core disclosed yielded [agreement] Me neither. [nextStep:followUp] How about we start doing weekly one to ones again so nothing builds up?
after:whyBother afterPushback core disclosed [dismissive] Keen is optional. [request:lecture] Attendance is not. [closing] That's all.
after:whyBother afterPushback core disclosed [advice] That is your choice. [openQuestion:askNeed] What do you need from me?
afterCue core [backchannel] Oh. [hedge+closedQuestion:wasItMe] So that's sort of a yes then? [hedge+reassurance:safeToSay] You can say, I mean, I probably won't be upset.
after:seeWhy core disclosed [hedge+empathy:acknowledgeHurt] Yeah, no, I mean, I think so, it can't have been very nice, finding out like that and everything.
after:cueDecided afterCue core [hedge] Mm, yeah, there's a lot of that about, I suppose. [hedge+offer:lightenLoad] Would it help if you had, like, a couple of days off, or something?
afterCue core [hedge+closedQuestion:askWhoDecided] told by who though like by me [reassurance:safeToSay] its ok if it is
after:workDone afterPushback core [hedge] Yeah, no, I know. [hedge+openQuestion:whatDoYouMean] But you did sort of say there was something, so, what is it, I guess?
after:told afterDisclosure core disclosed [backchannel] Ohh. [explanation:didNotRealise] I sort of assumed you knew, to be honest. [hedge+offer:offerToInvestigate] I mean I could maybe look into whether there's something we could do, possibly.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No! No, you're totally up to it. [hedge+nextStep:followUp] Maybe we could, I don't know, have another chat at some point about other projects or something?
after:promiseReal core disclosed conceded [hedge] Well, I mean, I'd have to check with Leah, but I think so, probably.
after:coldTone afterPushback core offended [attack] Oh, grow a spine. [consequence:formalWarning] This is going on your record. [closing] Meeting over.
afterCue core [empathy:hardToSay] That's rough. [openQuestion:whatDoYouMean] Last to know about what?
core disclosed yielded concluded [thanks:welcomeProgress] I'm glad we had this conversation, Tom. [closing] See you Friday.
core disclosed yielded concluded [thanks:welcomeProgress] Brilliant, I'm looking forward to it. [request:tellMeNextTime] And if I ever do something like that again, please tell me straight away.
after:talkAgain core disclosed [nextStep:followUp] Shall we put half an hour in for Tuesday to talk about what you take on next?
core disclosed yielded concluded [closing] Alright. Thanks, Tom. See you Wednesday.
core disclosed yielded [agreement] Fair enough, [nextStep:tellFirst] that's what you'll get from now on. [request:returnToReviews] Come to the review this week, yeah?
core disclosed yielded [nextStep:followUp] Let's go through the brief together on Thursday at two. [agreementCheck] Okay?
after:statedNeed core disclosed yielded [agreement] Agreed. [nextStep:followUp] Monday, nine o'clock.
after:promiseTell core disclosed conceded [refusal:takeBack] Sorry, I shouldn't have promised that. [decision:decisionStands] I can't really take it off her now.
after:opening firstExchange [thanks] I did, thanks for coming. [reassurance:notInTrouble] You can put your bag down, you're not in any trouble. [observation:noticeChange] I've noticed over the last month you've been quieter than usual, [observation:noticeCamera+noticeReviews] camera off, and you missed two reviews. [openQuestion:howAreYou] How are you doing?
after:opening firstExchange [agreement] I did, though we can take as long as we need. [impact:teamImpact] I've missed hearing from you lately, Tom. [observation:noticeChange] You used to have an opinion on everything, in the best way. [openQuestion:howAreYou] What's the last month been like for you?
after:opening firstExchange [thanks] yeah thanks for making time [reassurance:notAboutWork] so first off your work is great and this is not a performance thing [observation:noticeChange] ive just noticed youve kind of pulled back the last few weeks [openQuestion:whatIsWrong] and i wanted to ask whats going on
after:opening firstExchange [thanks] Thanks for accepting it. [apology] I realise it was a bit cryptic. [explanation:care] I wanted some time with just you, because I've been a little worried. [observation:noticeChange] You haven't seemed yourself for a few weeks.
after:opening firstExchange [greeting] Aye, sit yourself down. [observation:noticeChange+noticeReviews] You've gone awful quiet, pal, and you've not been at the last two reviews. [observation:noticeChange] That's not like you. [openQuestion:whatIsWrong] What's the matter?
after:opening firstExchange [greeting] Hi Tom. [closedQuestion:askForTime] Would it be all right if I shared something I've noticed, and then heard your side of it?
after:opening firstExchange [greeting] Hello Tom, thank you to come. [reassurance:notInTrouble] This is not for criticize you. [observation:noticeCamera+noticeAnswers] Since one month your camera is off and you answer very short. [openQuestion:howAreYou] I want to know how you feel.
after:opening firstExchange [greeting] Hey man, yeah. [agenda] I'll be straight with you. [observation:noticeChange] You went from the most engaged guy on the team to pretty much silent, almost overnight. [openQuestion:wantToHear] I figure there's a reason, and I'd like to hear it.
after:opening firstExchange [agreement] Yes, just a quick one. [observation:noticeChange] I've noticed you've not been as engaged recently. [closedQuestion:whatIsWrong] Is there anything I should know about?
after:opening firstExchange [greeting] Hi Tom, [openQuestion:howAreYou] how are you? [agenda] I wanted to have a chat about the last few weeks.
after:opening firstExchange [agreement] yes thanks. [observation:noticeCamera] ive noticed your camera is off alot [observation:noticeAnswers] and your not saying much in meetings. [request:lecture] we really need everyone participating. [closedQuestion:howAreYou] everything ok?
after:opening firstExchange [greeting] Yep, come in. [observation:noticeReviews] So you didn't make the last two design reviews and you didn't let me know. [openQuestion:whyAbsent] What happened there?
after:opening firstExchange [agenda] This is about your conduct. [observation:noticeReviews] You skipped two design reviews without notice. [openQuestion:whyAbsent] Why?
after:opening firstExchange [agreement] Yes. [observation:noticeChange] You have been disengaged for a month. [closedQuestion:whatIsWrong] Is there a problem?
after:opening firstExchange [greeting] Oh good, hi, yeah, [apology] sorry about the random invite, [hedge] it's honestly nothing major, [hedge+openQuestion:howAreYou] I just kind of wanted to see where your head's at, I guess?
after:opening firstExchange [greeting] Hi! So, yeah, [hedge] this is a bit awkward, and feel free to tell me I'm wrong, [hedge+observation:noticeChange] but I sort of get the feeling you've maybe been a bit less, um, present?
after:opening firstExchange [hedge] Great, yeah, so I was just thinking, we haven't really spoken properly in a bit, what with everything, [hedge+agenda] and I thought maybe we should, or could, if you like.
after:opening firstExchange [hedge] yeah so i dont want to make it a whole thing [hedge+observation:noticeCamera+noticeAnswers] but like the cameras been off a fair bit and youve been kind of short in standups [hedge] which is fine i just wondered
after:opening firstExchange [hedge] Well, wanted is a strong word, ha. [hedge+agenda] It's just a general sort of how's-it-all-going type thing, nothing to worry about really.
after:opening firstExchange [thanks] Oh, thanks for coming. [hedge+observation:noticeReviews] So I couldn't help sort of noticing you weren't in the review, or the one before I think, [hedge] and I'm sure there's a good reason and everything.
after:opening firstExchange [hedge] Yeah, it should be quick, hopefully. [hedge+closedQuestion:howAreYou] I suppose I'm just wondering whether you're, like, happy and stuff, at the moment?
after:opening firstExchange [greeting] hi tom! [apology] sorry to bother you. [closedQuestion:howAreYou] just checking everythings alright, [observation:noticeChange] youve been a bit quiet thats all
after:opening firstExchange [reassurance] Yes, really quick, I promise. [observation:noticeCamera] I noticed your camera's been off lately, [reassurance] which is totally fine by the way. [closedQuestion:howAreYou] Are you ok?
after:opening firstExchange [greeting] Hi Tom. [hedge] I hate to bring this up, [observation:noticeReviews] but you've missed two reviews. [closedQuestion:askWorkload] Are we giving you too much work?
after:opening firstExchange [apology] Yes, sorry, I hope it's not a bad time. [observation:noticeChange] You seem a bit down lately. [closedQuestion:askNeed] Is there anything I can do?
after:opening firstExchange [attack] So you do read invites. Funny, you ignored the last two. [attack] What's with the attitude?
after:opening firstExchange [attack:insultCharacter] Look, I'm sick of the moody act. [observation:noticeChange] You've checked out for a month [impact:teamImpact] and you're dragging the whole team down.
after:opening firstExchange [attack] Wanted is pushing it. [attack:insultTalent] You've been about as useful as a pot plant for the last month. [request:whatIsWrong] Explain yourself.
after:opening firstExchange [attack] It'll be quick. [attack:threat] Either you start acting like you work here or you won't be working here. [agreementCheck] Clear?
after:opening firstExchange [request] take the bag off and sit properly. [attack] who do you think you are skipping my reviews
after:fine afterPushback afterCue core [impact:teamImpact] They ran, but they weren't as good. [refusal:notFine] And I hear you say fine, but it doesn't sound like it. [silence] There's no rush.
afterCue after:fine afterPushback core [agreement] Okay. [reassurance:noPressure] I won't drag it out of you. [observation:noticeChange] But I did notice, and the change was pretty sudden. [closedQuestion:whenStarted] Did something happen around the start of the month?
afterCue after:fine afterPushback core [agreement] maybe not [request:wantToHear] but id still like to know [reassurance:noPressure] i dont have to fix anything i can just listen
after:fine afterPushback core [silence] ...
afterCue after:fine afterPushback core [refusal:notFine] I've known you three years, Tom, and this isn't you being fine. [closedQuestion:askHome] Is it something at home, or is it something here?
[observation:noticeCamera+noticeAnswers] For about four weeks your camera's been off and your answers have been very short, [observation:noticeReviews] and you've missed two reviews. [reassurance:notAboutWork] Your work hasn't slipped at all. [openQuestion:whatIsWrong] How does it look from your side?
after:fine afterPushback afterCue core [openQuestion:whyAbsent] But why you prefer it off now? [observation:noticeCamera] Before you had it always on.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] Petty stuff doesn't knock somebody out for a month. [reassurance:noPressure] Start anywhere you want.
after:fine afterPushback core [reflection] You just said there's a bit more. [openQuestion:whatDoYouMean] What is it?
after:fine afterPushback afterCue [closedQuestion:howAreYou] Are you sure? [observation:noticeChange] Because you've seemed really withdrawn [observation:noticeReviews] and you've missed a couple of design reviews.
after:fine afterPushback afterCue core [request:cameraOn] ok but it would be good if you could turn it on. [impact:teamImpact] it makes it hard for the others to connect with you
afterCue after:fine afterPushback core [refusal:itMatters] Well it kind of is mine to sort out, I'm your manager. [openQuestion:whatDoYouMean] Why would you think you weren't needed?
afterCue after:workDone afterPushback core [redirect:notAboutWork] Deadlines are not the issue. [openQuestion:whatDoYouMean] What does that mean?
afterCue after:fine afterPushback core [agreement] Good. [request:cameraOn+returnToReviews] Then camera on and attend the reviews. [agreementCheck] Understood?
after:promptAbout [hedge] Ha, yeah, sorry. [hedge+observation:noticeChange] It's just, you seem sort of, not off exactly, but maybe a bit not-on? [hedge+observation:noticeCamera+noticeReviews] With the camera and missing reviews and stuff.
after:workDone afterPushback core [reassurance:notAboutWork] Oh, it is, absolutely, no complaints there at all. [hedge+explanation:care] I guess I just, you know, wanted to check you were okay, as a person, sort of thing.
afterCue after:fine afterPushback [hedge] Oh, okay. I mean, I hadn't actually asked anything yet, but, um, [hedge+observation:noticeChange] since you mention it you have maybe been a little quiet?
after:fine afterPushback afterCue core [agreement] yeah no sure [hedge+closedQuestion:askHome] i just didnt know if it was like home stuff or something [reassurance:noPressure] not that you have to say
after:promptNeed [hedge] Not specific specific. [hedge+observation:noticeChange] I suppose there's been a bit of a, like, shift in energy, maybe? [hedge] From you, I mean. Slightly.
after:fine afterPushback core [hedge+impact:teamImpact] Yeah, they did run, it's just they're sort of better with you there, I think. [hedge+closedQuestion:whyAbsent] Was it a clash or something, or?
after:promptAbout [hedge] Well, nothing exactly, [hedge+observation:noticeAnswers] only you've been a bit, sort of, monosyllabic, is that the word? [hedge] Sorry, that sounds worse than I meant.
after:workDone afterPushback core [agreement] oh yes totally, your work is great! [concession:acceptFine] ok well thats all that matters really
after:fine afterPushback afterCue core [concession:excuseAbsence] True, no need to have it on then. [concession:acceptFine] Glad you're alright.
after:fine afterPushback core [agreement] Okay. [dismissive:minimise] We all feel flat sometimes I guess. [offer:lightenLoad] Take Friday off if you like, no questions asked.
after:fine afterPushback core [concession:acceptFine] Alright, if you're sure. [concession:dropIt] I won't keep on at you.
afterCue after:fine afterPushback [attack:insultSilence] Wow, riveting. [attack:insultCharacter] My teenager gives me more than that and he's less of a brat.
after:coldTone afterPushback core offended [attack] I'd get further with a designer who gave a damn. [request:lecture] Sort yourself out.
after:fine afterPushback afterCue core [dismissive] I didn't ask if you were fine. [attack] I asked why you're not doing your bloody job.
after:promptNeed [attack] Are you deaf? Of course it's a telling off. [observation:noticeReviews+noticeCamera] You've skipped two reviews and you hide behind a black screen all day.
after:promptAbout [attack] dont play stupid with me. [observation:noticeReviews] you skipped two reviews. [attack] you think you are too special for them?
after:cueNoPoint afterCue core [reflection:feelsUnheard] "Not much point" sounds like something made you feel your input isn't wanted. [openQuestion:whatDoYouMean] What happened to make you feel that way?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] One morning changed a whole month, so I'd say it's worth going into. [openQuestion:whatDoYouMean] What happened that morning?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] i promise i wont think its petty [empathy:hardToSay] its clearly been eating at you [request:wantToHear] just start wherever
after:cueNoPoint afterCue core [empathy:hardToSay] I'm sorry to hear that. [reflection] "Not any more" makes me think something changed. [openQuestion:whatDoYouMean] Can you tell me about it?
afterCue after:doesNotMatter afterPushback core [reflection] So it's something here. [refusal:itMatters] Then it matters, because here is my responsibility. [closedQuestion:wasItMe] Have I put my foot in it somewhere?
after:fine afterPushback core [agreement] It registered. [praise:valued] You're a big part of why this team works. [reassurance:safeToSay] If something's not right, including with me, you can say it here and it won't come back on you.
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] This must be big disappointment for you. [openQuestion:whatDoYouMean] For what you were in line?
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I'll take it fine, I've got thick skin. [request:wasItMe] If I screwed something up, tell me.
afterCue after:doesNotMatter afterPushback core [explanation:cannotHelpUninformed] Tom, I'm not a mind reader, I can't do anything unless you tell me what it was.
afterCue after:workDone afterPushback core [reflection] So it's work that's making you feel bad. [closedQuestion:askColleague] Has someone said something to you?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] why not? [observation:noticeChange] you always had loads to say before
afterCue after:doesNotMatter afterPushback core [closedQuestion:guessProject] Is this about a promotion? [closedQuestion:guessProject] Or a project?
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Be specific.
after:workDone afterPushback core [dismissive] That is the minimum. [closedQuestion:askAnythingElse] Anything else?
after:workDone afterPushback core [reassurance:notAboutWork] Oh yeah, no, the work's not the thing. [hedge+openQuestion:whatIsWrong] It's more the head down bit, like, is there a reason for that, or is it just one of those things?
after:cueDecided afterCue core [backchannel] Oh. [hedge+refusal:disputeCue] Well, I wouldn't say that exactly, I mean we do want your input, I think we're usually quite good at that? [hedge] Maybe not always.
after:cueDecided afterCue core [hedge] Does it? Oh dear. [hedge+openQuestion:whatDoYouMean] I'm not sure I know what you're, um, referring to, exactly.
after:cueDecided afterCue core [hedge] right yeah i mean thats sort of companies isnt it [hedge+closedQuestion:askSingleCause] but is there like one decision youre thinking of or just generally
after:fine afterPushback core [hedge] Okay, well, that's good, I think. [hedge+refusal:notFine] Although you sort of say it like it's not, a bit? [hedge] I don't know.
after:cueDecided afterCue core [hedge] Hm. Yeah. I mean some things do, I suppose, [hedge+empathy:feelsUnheard] but it sounds like maybe you feel a bit, I don't know, left out?
after:workDone afterPushback core [backchannel] Oh, okay. [hedge+request:wantToHear] Do you, um, want to maybe say what it is? [reassurance:noPressure] No pressure or anything.
after:leaveNow core conceded [agreement] yep of course, [apology] sorry again for dragging you in
after:leaveNow core conceded [agreement] I guess so, yeah. [hedge] Unless you want to talk about anything?
after:cueNoPoint afterCue core [backchannel] Oh. [concession:excuseAbsence] Well you don't have to speak up if you don't want to, that's okay. Some people are just quieter.
after:leaveNow core conceded [refusal:takeBack] Actually no. [observation:notFine] You looked disappointed just then. [openQuestion:whatIsWrong] What's really wrong?
after:coldCompliance afterPushback core offended [attack:mockHurt] Aww, have I hurt your feelings? [dismissive] This is a workplace, not a therapy session.
core offended [attack:threat] Go ahead, call HR, I'll have your termination papers ready when they arrive.
after:cueNoPoint afterCue core [attack] The point is that we pay you. [attack:insultCharacter] God, you're such a martyr.
after:workDone afterPushback core [attack:insultTalent] A monkey could get that work done. [request:lecture] I need a team player, not a ghost.
after:fine afterPushback core [dismissive] i dont care you are fine. [request:lecture] when i make a meeting you come, end of story
after:told afterDisclosure core disclosed [backchannel] Oh. [thanks:thankForTelling] Thank you for telling me, I know that can't have been easy. [empathy:acknowledgeHurt] After six months, that must have felt like a slap in the face. [ownership:ownMistake] You deserved a conversation and you didn't get one.
after:told afterDisclosure core disclosed [silence] ...
after:told afterDisclosure core disclosed [reassurance:notPetty] thats not petty at all [ownership:ownMistake] i messed that up [apology:apologiseForIt] and im sorry [openQuestion:askMeaning] what did that project mean to you
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It matters to me. [empathy:hardToSay] Expecting something and not getting it is painful, especially if nobody talked to you about it. [openQuestion:whatDoYouMean] What was it?
afterCue core [reassurance:safeToSay] Right. I can take it, you'll not offend me. [openQuestion:whatDoYouMean] What did I send?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] What's made it look like you don't matter? [request:wantToHear] I'd really like to understand that.
after:told afterDisclosure core disclosed [backchannel] Oh no. [explanation:didNotRealise] I was thinking you know already, I am so stupid. [apology:apologiseForIt] Please excuse me for this. [closedQuestion:askWantBack] You are angry also with Leah?
after:told afterDisclosure core disclosed [backchannel] Damn. [ownership:ownMistake] Yeah, I did that, and there's no excuse. [empathy:withdrawalMakesSense] I'd have checked out too. [openQuestion:askNeed] How do I make it right?
after:cueNoPoint afterCue core [refusal:disputeCue] Of course there's a point, people listen to you. [closedQuestion:askColleague] Did somebody shoot down one of your ideas?
after:told afterDisclosure core disclosed [backchannel] Oh, right. [explanation:explainReason] Well, Leah was the better fit for that one, she's led big projects before. [ownership:ownMistake] But I could have told you first, I accept that.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] in line for what? [closedQuestion:guessProject] a promotion?
afterCue core [request:wantToHear] Come on, Tom, stop talking in riddles and tell me what the thing was.
after:soundsPetty afterPushback core [dismissive] Possibly. [request:wantToHear] Tell me regardless.
after:cueNoPoint afterCue core [request:lecture] Contributing is part of your role. [request:wantToHear] If you have a grievance, state it.
afterCue after:fine afterPushback core [agreement] Right, okay, fair enough. [hedge+explanation:shareExperience] I mean I went through a bit of a slump myself last year, so I kind of get it, if it's that. [hedge] If it's anything.
afterCue after:doesNotMatter afterPushback core [hedge+closedQuestion:wasItMe] Was it, um, was it something I did, by any chance? [hedge+reassurance:safeToSay] Because you could say, if it was.
afterCue after:doesNotMatter afterPushback core [hedge] Oh gosh, no, I probably don't, my memory's terrible. [hedge+request:wantToHear] Could you maybe give me a clue, or remind me or something?
afterCue after:doesNotMatter afterPushback core [hedge+reassurance:safeToSay] i mean id probably take it ok i think [hedge+request:wantToHear] so like go for it if you want
after:cueNoPoint afterCue core [hedge+praise:valued] Oh, I wouldn't say that, I mean your ideas are usually really good and everything. [hedge+openQuestion:whenStarted] Has it been like that for a while, or?
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] Well, I kind of think it maybe is worth it, [hedge+request:wantToHear] I mean I'd sort of rather know than not, I suppose.
after:cueDecided afterCue core [hedge] Ah. Yes, well, there's been a lot of moving parts lately, [hedge+blameShift:blameOthers] and some of that's sort of above my pay grade, to be honest.
after:carryOn core conceded [concession:acceptFine] yes just keep doing what your doing, its all good
after:carryOn core conceded [hedge] I mean, if that's what works for you, I suppose so?
after:workDone afterPushback core [reassurance:notAboutWork] No, you're always on time. [concession:acceptFine] I shouldn't complain really. [concession:dropIt] Let's forget I brought it up.
afterCue after:doesNotMatter afterPushback core [concession:dropIt] Okay, I understand, we don't need to go into it. [offer:offerAvailability] You know where I am if you change your mind.
core offended [attack:insultCharacter] You stopped listening a month ago, that's the whole problem. You're pathetic.
core offended [attack:insultSilence] And there it is, the silent treatment again. [closing] Just go.
core offended [attack:insultSilence] You never have anything to say. [openQuestion:whatIsWrong] Last chance, what is going on?
after:cueNoPoint afterCue core [attack] Oh here we go. [attack:mockHurt] Go on then, who stole your crayons?
after:workDone afterPushback core [refusal] it is not enough. [consequence:formalWarning] next time you miss i send official warning and copy HR
after:goodEnough afterPushback core disclosed [apology:apologiseForIt] I hate that you've spent a month believing that. [reassurance:notYourAbility] It isn't true. [explanation:explainReason] I thought you were tied up with settings and I didn't check with you.
after:goodEnough afterPushback core disclosed [thanks:thankForTelling] I'm glad you said it out loud. [reassurance:notYourAbility] This was never about you not being good enough. [ownership:ownMistake] I made a call and didn't have the decency to talk to you first. [apology:apologiseForIt] I'm sorry.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] i never thought that not for a second [request:bringIdeas] id love to see those sketches actually [offer:involveHim] would you be up for walking me and leah through them
after:told afterDisclosure core disclosed [reflection:reflectEmail] So you did all the groundwork, and then read in a team email that it was going to someone else. [agreementCheck] Have I got that right?
after:told afterDisclosure core disclosed [backchannel] Ah, Christ. [ownership:ownMistake] That was a rotten thing to do and I did it. [apology:apologiseForIt] I'm sorry, pal. [closedQuestion:whyAbsent] Is that why you stayed away from the reviews?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I doubt it. Anything that's taken the wind out of you like this deserves to be taken seriously. [request:wantToHear] Go ahead.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No no, you are absolutely capable. [explanation:explainReason] Only she was free in that moment. [nextStep:tellFirst] Next time I speak with you personally before any email, I promise.
after:statedNeed core disclosed [agreement] You got it, both of them. [nextStep:followUp] Let's grab lunch tomorrow and map out what's next for you.
afterCue core [openQuestion:whatDoYouMean] Which project? [reassurance:notInTrouble] You're not going to get in trouble for saying.
after:forgetIt afterPushback core disclosed [refusal:itMatters] Well, I don't want to just forget it if it's going to keep affecting you. [openQuestion:askNeed] What do you want to happen now?
afterCue core [reassurance:safeToSay] its fine you can tell me, i wont be annoyed
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I'm not going to think it's petty. [openQuestion:whatDoYouMean] Which project, and how did you hear?
after:told afterDisclosure core disclosed [backchannel] I see. [explanation:explainReason] Leah was the right choice. [ownership:ownMistake] The email was an oversight. [closedQuestion:returnToReviews] Will you attend from now on?
afterCue after:doesNotMatter afterPushback core [dismissive] Then don't let it affect your conduct. [nextStep:followUp] We will review this in two weeks.
after:cueNoPoint afterCue core [hedge] Oh, well, I mean, that's a shame. [hedge+openQuestion:whatDoYouMean] How come, though, if that's not too nosy?
after:told afterDisclosure core disclosed [backchannel] Oh God. [hedge+closedQuestion:askEmail] Did I really not mention it before? [explanation:didNotRealise] I could have sworn I'd sort of said something. [hedge+apology:apologiseForIt] That's, yeah, sorry, that's not great.
afterCue core [hedge+empathy:hardToSay] Oh, that does sound a bit rubbish. [hedge+openQuestion:whatDoYouMean] Which one was it, sorry, there's been a few.
afterCue core [backchannel] oh right [hedge+closedQuestion:askWhoDecided] and was that like me who did that or someone else
afterCue after:doesNotMatter afterPushback core [hedge] Sorry, meant anything by what? [hedge+closedQuestion:wasItMe] Did I, like, do something without realising?
after:workDone afterPushback core [hedge] I mean it sort of is and it sort of isn't, [hedge+explanation:care] because I do kind of care whether you're miserable, you know? [hedge+openQuestion:whatDoYouMean] So what's the reason, roughly?
after:doesNotMatter afterPushback core [hedge+concession:dropIt] Okay, well, if you'd rather not, that's, yeah, we can probably park it for now.
after:skipNext core conceded [concession:excuseAbsence] yeah thats fine we can skip it
after:skipNext core conceded [hedge+refusal:takeBack] Oh, um, I'd prefer to keep them, actually, if that's okay with you.
after:leaveNow core conceded [concession:dropIt] Yes, off you go. [closing] Take care, Tom.
afterCheck core [concession:dropIt] Yes, I think that's best. [closing] Thanks for coming in.
core offended [dismissive] Fine, it's over. [attack:threat] Start updating your CV.
core offended [apology] Alright, that was a cheap shot, sorry. [request:lecture] But I still need you to pull your weight.
after:cueNoPoint afterCue core [attack:insultTalent] yes no point because your ideas are not so good anyway
core offended [closing] We're finished. [attack] Shut the door on your way out, if you can manage that.
core concluded conceded [thanks] thanks tom, [closing] have a good one
after:carryOn core conceded [apology] And sorry again. [closing] Bye.
after:forgetIt afterPushback core disclosed [refusal:itMatters] I'd rather not forget it, because I need to do better. [openQuestion:askNeed] What's one thing I could do this week that would make a difference to you?
after:whatNow core disclosed [openQuestion:askNeed] I'd like you to have a say in that. What would feel like a fair next step to you?
core disclosed yielded [thanks:welcomeProgress] thats really good to hear [nextStep:followUp] so how about you bring the sketches on wednesday and we take it from there
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] I can see why you'd read it that way, but it's not the case. [ownership:ownMistake] The failure here was mine, in not speaking to you. [apology:apologiseForIt] I'm truly sorry.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Away, you're more than good enough. [nextStep:followUp+nextProject] Tell you what, Friday morning, you and me, we'll go through what's coming and find you something big.
after:told afterDisclosure core disclosed [backchannel] I see. [reassurance:notPetty] That's not petty in the slightest. [ownership:ownMistake] I made that decision and never spoke to you about it, and that was wrong. [openQuestion:askFeeling] How has it been, sitting with that all month?
after:talkAgain core disclosed [agreement] Yes of course, with pleasure. [openQuestion:askAvailability] When is good for you?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No way. It was a scheduling thing, nothing to do with talent. [praise:valued] You're the strongest designer I have.
after:told afterDisclosure core disclosed [backchannel] Okay. [empathy:acknowledgeHurt] I can see why that would be frustrating. [dismissive:minimise] But projects move around all the time, you can't take it personally.
after:statedNeed core disclosed [agreement] Okay, I can do that. [refusal:noPromise] I can't guarantee you'll always get the project you want though.
after:told afterDisclosure core disclosed [backchannel] ah ok. [explanation:didNotRealise] i didnt know you wanted it that much. [closedQuestion:askWantBack] do you want me to try and get you back on it?
after:told afterDisclosure core disclosed [backchannel] Right. [ownership:ownMistake] Fair point, that was bad form. [request:tellMeNextTime] I wish you'd told me though, instead of going quiet for a month.
after:whyBother afterPushback core disclosed [closedQuestion:returnToReviews] That is not an answer. Will you attend, yes or no?
after:reallyKnow core [agreement:wantToHear] Yes. Briefly.
after:told afterDisclosure core disclosed [backchannel] Oh. [hedge+ownership:ownMistake] Yeah, no, in hindsight that was possibly not the best way of doing it. [hedge+explanation:didNotRealise] I think I just sort of didn't think, really.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, no, I mean, I definitely think you're up to it, probably more than most. [hedge+explanation:explainReason] It just kind of ended up with Leah, I can't even remember why, really.
afterCue core [hedge+reassurance:safeToSay] You can say, honestly, I'm not going to be funny about it or anything.
core offended [apology] oh sorry i didnt mean it rudely [hedge+closedQuestion:wasItMe] i was just sort of asking if it was my fault
afterCue core [hedge+empathy:hardToSay] Ooh, yeah, that's not a nice way to hear. [hedge+openQuestion:whatDoYouMean] Which, um, which project would that be?
after:told afterDisclosure core disclosed [backchannel] Ah. [hedge] Yeah. That one. [hedge+apology:conditionalApology] I suppose it could have been communicated a bit better, sorry if it seemed a bit abrupt.
after:leaveNow core conceded [hedge+concession:dropIt] Yeah, I guess, I mean, I think that's sort of everything.
after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] What doesn't matter? [attack] For God's sake, just say what you mean for once.
after:doesNotMatter afterPushback core [attack] that was not compliment, idiot. [closing] go back to work
after:statedNeed core disclosed [nextStep:tellFirst] You have my word on the first. [nextStep:followUp+nextProject] For the second, let's sit down on Thursday and look at what's coming up that you could own.
after:statedNeed core disclosed [agreement] Both of those are completely reasonable. [nextStep:tellFirst] You'll hear it from me first. [openQuestion:askNextWork] What would "something real" look like for you?
core disclosed yielded concluded [thanks:welcomeProgress] perfect im really glad [closing] see you wednesday tom
after:whatNow core disclosed [nextStep:tellFirst] Two things. I'll never announce a change to your work without talking to you. [offer:creditPublicly] And I'd like to tell the team that checkout is built on your research, if you're comfortable with that.
core disclosed yielded [thanks:welcomeProgress] That's all I'm asking. [nextStep:followUp] Friday at ten, then. [request:cameraOn] And stick your camera on, I miss your ugly mug.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Your ability was never in question. [decision:decisionStands] I won't pretend I can reverse it, that wouldn't be fair on Leah. [openQuestion:askNeed] But what would help you feel part of things again?
after:whyBother afterPushback core disclosed [empathy] I understand, it is normal after this. [reassurance:trustTakesTime] We go step by step. [nextStep:followUp] Monday at ten is okay?
core disclosed yielded [agreement] Good. [nextStep:followUp] So lunch tomorrow, twelve thirty, my treat?
after:forgetIt afterPushback core disclosed [agreement] Okay, good. [request:returnToReviews] So I'll see you back at the reviews then?
after:whyBother afterPushback core disclosed [empathy] I know, but give it a go. [request:returnToReviews] Just come to the review this week and see how it feels.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] no its not that at all. [offer:offerToInvestigate] ill keep you in mind for the next one ok
core disclosed yielded [agreement] No, it isn't helping anyone. [openQuestion:askNeed] So what do we do about it?
after:whatNow core disclosed [request:returnToReviews] You attend Thursday's review. [nextStep:tellFirst] I inform you of changes in advance. [closing] That is all.
after:told afterDisclosure core disclosed [decision:assertAuthority] Allocation is my decision. [dismissive:minimise] An email is a normal way to announce it.
after:forgetIt afterPushback core disclosed [hedge+refusal:itMatters] Well, I don't know if we should totally forget it. [hedge+offer:involveHim] Maybe you could sort of help out on it a bit, on the side, if Leah doesn't mind?
after:whatNow core disclosed [hedge] Um, good question. [hedge+nextStep:followUp] I suppose we could maybe touch base again in a week or so and see how things are?
after:workDone afterPushback core [hedge+openQuestion:whatDoYouMean] Yeah but, the project thing, which one was it?
after:workDone afterPushback core [hedge] yeah i guess [hedge+openQuestion:whatDoYouMean] but what was the project though
after:told afterDisclosure core disclosed [backchannel] Oh. [hedge+apology:apologiseForIt] Oh, I feel awful now, I'm really sorry. [hedge+concession:promiseProject] I mean I could maybe see about swapping it back to you, or something?
after:whatNow core disclosed [apology:apologiseForIt] No, you're right, I'm properly sorry. [hedge+openQuestion:askNeed] I don't really know where it leaves us, what do you think we should sort of do?
core disclosed yielded [thanks:thankForTelling] Thanks for trusting me with it, Tom. [openQuestion:howAreYou] How are you feeling now, compared with when you walked in?
core disclosed yielded [offer:nextProject] Search is a great shout. [refusal:noPromise] I can't promise it today, [nextStep:followUp] but I'll find out where it stands and we'll talk on Tuesday.
after:statedNeed core disclosed yielded [agreement] Agreed. [nextStep:followUp] I'll send you an invite for Thursday afternoon so we can plan that properly.
core disclosed yielded concluded [closing] Cool. See you tomorrow, man. [thanks:thankForTelling] And thanks for leveling with me.
after:statedNeed core disclosed yielded [agreement] Done. [nextStep:followUp] We'll talk projects on Monday. [closedQuestion:askAreWeOkay] Are we alright, you and me?
core disclosed yielded [hedge+agreement:tellFirst] Yeah, I think I can probably do that, I'll certainly try to.
[attack:insultCharacter] You're acting like a stroppy toddler and it's embarrassing. [attack:threat] Keep it up and you'll be looking for a new job.
[attack] I'm sick and tired of your crap, Tom. [attack:insultCharacter] You're selfish and unprofessional.
[attack] What is wrong with you? [attack:insultSilence] You sit there like a zombie in every meeting.
[attack:mockHurt] Seriously? A month of sulking because you didn't get a project? [attack:insultTalent] Leah got it because she's better than you.
[attack:mockHurt] That's it? You threw a month-long tantrum over an email? [attack:insultCharacter] How old are you?
[attack] Oh spare me the cryptic nonsense. [attack] I don't have time for your little games.
[attack:insultTalent] With this attitude I wouldn't trust you to lead a lunch order. [attack:insultTalent] I obviously made the right call.
[attack:insultCharacter] Stop feeling sorry for yourself. [attack:insultCharacter] Man up and get on with it.
[attack:threat] If you hate it so much, there's the door. [attack:insultTalent] Nobody here would even notice.
[attack] Don't give me that rubbish. [attack:insultCharacter] You've had a face like a slapped arse for weeks.
[attack:insultCharacter] It probably is petty, knowing you. [request:fillSilence] Get on with it.
[attack] Well look who finally turned up. [attack] Should I be honoured?
[attack] I'm not your babysitter. [attack:threat] Pull yourself together or I'll find someone who will.
[attack:insultCharacter] I'll talk to you however I like, you ungrateful little sod.
[attack] You're wasting my time. [attack:insultSilence] I'd get more out of that chair.
[attack:insultTalent] you are not so important like you think, anybody can do your job
[attack] Oh, now you want HR? [attack:mockHurt] Run along and cry to them then.
[attack:insultCharacter] You're being ridiculous and frankly childish. [attack:threat] One more stunt like this and you're gone.
[decision:assertAuthority] I decide who works on what, that's my job. [decision:assertAuthority] I don't need your permission to staff a project.
[decision:assertAuthority] Yes, things get decided, by me, because I'm the manager. [dismissive:assertAuthority] It's not a democracy.
[decision:assertAuthority] It was my call and I'd make it again. [dismissive:assertAuthority] I don't owe you an explanation.
[explanation:assertAuthority] I can't hold a meeting with everybody every time I assign work. [decision:assertAuthority] Staffing is up to me, you don't get a vote.
[refusal:disputeCue] That's not really fair, you always get a say. [explanation:disputeCue] If you came to the reviews you'd be part of those decisions.
[refusal:disputeCue] Nobody's leaving you out, Tom. [explanation:disputeCue] I try to keep the whole team informed.
[explanation:disputeCue] Well, they get decided without you because you're not there. [refusal:disputeCue] We do listen to you.
[refusal:disputeCue] I don't think that's true. [explanation:disputeCue] Decisions get made in the reviews, which you've been skipping.
[apology:regretDelay] You're right, I should have asked you weeks ago. [ownership:regretDelay] I'm late, but I'm here now.
[ownership:regretDelay] This conversation is overdue. [apology:regretDelay] I'm sorry I didn't notice earlier.
[ownership:regretDelay] I should have checked in with you much sooner. [apology:regretDelay] Sorry it's taken me so long.
[explanation:shareExperience] Something similar happened to me in my last job. [explanation:shareExperience] I went quiet for months too.
[explanation:shareExperience] I burnt out myself a couple of years ago. [explanation:shareExperience] I get like that too sometimes.
[explanation:shareExperience] My old manager once did the same to me. [explanation:shareExperience] I've been there myself.
[offer:offerAvailability] My door is always open, you know that. [offer:offerAvailability] Message me any time.
[offer:offerAvailability] If you ever want to talk, I'm around. [offer:offerAvailability] Come and find me when you're ready, the offer stands.
[offer:offerToInvestigate] Leave it with me and I'll look into it. [hedge+offer:offerToInvestigate] Something might come up.
[thanks:welcomeProgress] That's great to hear. [thanks:welcomeProgress] Good to have you back. [thanks:welcomeProgress] That's all I can ask for.
[thanks:welcomeProgress] I'm so pleased. [thanks:welcomeProgress] Welcome back, Tom. [thanks:welcomeProgress] Looking forward to it.
[closedQuestion:askSingleCause] Is there a specific decision you're thinking of? [closedQuestion:askSingleCause] Could you give me an example?
[closedQuestion:askSingleCause] Was it one thing in particular? [closedQuestion:askSingleCause] Is there something specific behind that?
[explanation:cannotHelpUninformed] You've got to give me something to work with here. [explanation:cannotHelpUninformed] I don't want to sit here guessing.
[explanation:cannotHelpUninformed] Nothing's going to change unless you tell me. [explanation:cannotHelpUninformed] I need to know what it is so I can do something about it.
[openQuestion:askAvailability] What day would suit you? [closedQuestion:askAvailability] Do you prefer morning or afternoon? [openQuestion:askAvailability] What time is best for you?
[apology:conditionalApology] I'm sorry you feel that way. [apology:conditionalApology] Sorry if the email came across wrong.
[apology:conditionalApology] If that upset you then I apologise. [hedge+apology:conditionalApology] I suppose it maybe wasn't ideal.
[openQuestion:askWhoDecided] Who made that decision? [openQuestion:askWhoDecided] Who was meant to tell you?
after:opening firstExchange [greeting] Hi Tom, thanks for coming in. [reassurance:notInTrouble] I want to say up front that this isn't a telling-off. [observation:noticeChange] You've always been one of the most engaged people here, and over the past month you've seemed a long way off. [openQuestion:howAreYou] How have things been?
after:opening firstExchange [greeting] Come in, Tom. [observation:noticeReviews+noticeCamera] I noticed you weren't at the last two design reviews, and that your camera has been off on calls. [explanation] I don't want to guess at why. [openQuestion:whatIsWrong] What's been happening?
after:opening firstExchange [greeting] hi tom grab a seat [reassurance:notInTrouble] nothing scary [impact:teamImpact] i just miss having you in the reviews [observation:noticeAnswers] and youve barely said a word in standup for weeks [closedQuestion:howAreYou] are you doing alright
after:opening firstExchange [greeting] Morning. [offer:changeSetting] Do you want a coffee or anything before we start?
after:opening firstExchange [thanks] Ta for coming. [reassurance:notAboutWork] Your work's spot on, so it's nowt to do with that. [observation:noticeChange] You've just not been your usual self. [openQuestion:whatIsWrong] What's up, lad?
after:opening firstExchange [agenda] I wanted to set aside some time that isn't about tickets. [observation:noticeChange] Something seems to have changed for you about a month ago, [ownership:regretDelay] and I should have asked before now. [openQuestion:howAreYou] How are you, honestly?
after:opening firstExchange [greeting] Hi Tom, please be comfortable. [observation:noticeChange+noticeReviews] From last one month I am observing you are very quiet and two reviews also you have missed. [closedQuestion:howAreYou] Is everything fine at your end?
after:opening firstExchange [greeting] Hey Tom. [explanation:care] I asked you here because I care about you and I'm a bit concerned. [observation:noticeChange] The last few weeks you've gone really quiet. [silence] I'm just going to listen.
after:opening firstExchange [greeting] Hi. [agenda] So I wanted to touch base about your participation. [observation:noticeChange] It's dropped off quite a bit. [openQuestion:whatIsWrong] Can you tell me what's going on?
after:opening firstExchange [agreement] Yes, thanks. [closedQuestion:askForTime] Do you know why I wanted to see you?
after:opening firstExchange [greeting] hey. [observation:noticeChange] people are saying you seem kind of checked out. [closedQuestion:askWorkload] are you burnt out or somthing?
after:opening firstExchange [greeting] Hi Tom. [reassurance:notAboutWork] Your deliverables are fine, [observation:noticeReviews] but you've missed two reviews now [request:lecture] and that can't really continue. [closedQuestion:whatIsWrong] Is something wrong?
after:opening firstExchange [observation:noticeCamera+noticeAnswers+noticeReviews] One month of camera off, one-word answers and two missed reviews. [openQuestion:whatIsWrong] What is the issue?
after:opening firstExchange [agenda] I have five minutes. [observation:noticeReviews] You were absent from two reviews. [request:returnToReviews] I expect you at the next one.
after:opening firstExchange [hedge] Yeah, so, um, thanks, it's not really about anything as such, I just had a gap and thought, well, why not, you know? [openQuestion:smallTalk] How was your weekend and everything?
after:opening firstExchange [hedge] So, I don't know if it's just me, and it might be, [hedge+observation:noticeChange] but you've possibly seemed a little bit, kind of, elsewhere? [hedge] Lately, I mean.
after:opening firstExchange [hedge] Oh, hi, right, yes. I've been sort of meaning to grab you for a while, [hedge+agenda] just about, well, the vibe, I suppose, and meetings and things.
after:opening firstExchange [hedge] um yeah so basically i just kind of wanted to like check in [hedge+observation:noticeChange] cause youve maybe been a bit off or whatever [hedge+closedQuestion:howAreYou] so yeah you good
after:opening firstExchange [apology] Sorry, I'm not very good at these. [hedge+observation:noticeReviews+noticeCamera] There's been the odd review you've sort of missed, and the camera's maybe been off a bit, [hedge] and I didn't know if I should say something or not.
after:opening firstExchange [hedge+blameShift:blameOthers] So we're sort of supposed to do these wellbeing check-in things now, apparently, [hedge+openQuestion:howAreYou] so, um, how's your wellbeing, I guess?
after:opening firstExchange [hedge] Yes, hello, it is maybe nothing, I am not sure, [hedge+observation:noticeChange] but I have little bit feeling you are maybe not so happy, or tired, something like this.
after:opening firstExchange [greeting] Hi Tom, [apology] sorry, I know you hate these. [observation:noticeChange] You've just been a bit quieter than normal. [closedQuestion:howAreYou] All good?
after:opening firstExchange [greeting] hiya, [reassurance:notInTrouble] its nothing serious dont panic. [closedQuestion:howAreYou] i just wondred if you were ok
after:opening firstExchange [thanks] Thanks so much for coming. [observation:noticeReviews] We missed you at the last couple of reviews, [reassurance:noPressure] not that you have to explain. [closedQuestion:whatIsWrong] Is anything bothering you?
after:opening firstExchange [greeting] Hi. [observation:noticeChange] You seem really unhappy lately [explanation:care] and I feel awful about it. [request:wantToHear] Please tell me what's wrong, [offer:generalHelp] I'll do anything I can.
after:opening firstExchange [attack] Yeah, and don't look so thrilled about it. [attack:insultCharacter] You've been a miserable sod for a month and everyone's fed up with you.
after:opening firstExchange [attack] I'm amazed you came. [observation:noticeReviews] Two reviews skipped, no explanation. [attack] Do you think the rules don't apply to you?
after:opening firstExchange [attack] Let's not waste time. You've been phoning it in for weeks and it's pathetic. [openQuestion:whatIsWrong] What's your excuse?
after:opening firstExchange [attack:insultSilence] Wow, five whole words. That's more than I've had out of you all month. [request:lecture] This stops today.
after:opening firstExchange [observation:noticeCamera+noticeAnswers] one month no camera no talking. [attack] are you stupid or you just dont care
after:fine afterPushback afterCue core [agreement] Okay. [reassurance:noPressure] If you really are, I'm glad, and I won't push. [refusal:notFine] But you said that to the table rather than to me. [silence] I'm happy to just sit here a minute.
afterCue after:fine afterPushback core [reassurance] I'm not trying to sort anything out yet. [openQuestion:wantToHear] I'd just like to understand what it's been like for you, because I don't think people change like that for no reason.
after:fine afterPushback afterCue core [observation:noticeChange] thats the thing you always used to have so much to say [openQuestion:whenStarted] when did that change
after:promptAbout [agenda] It's about you, really. [observation:noticeChange+noticeReviews] You've been very quiet this past month and you've skipped two reviews, which I've never known you do. [reassurance:notInTrouble] I'm not cross. [openQuestion:whatIsWrong] I'm wondering what's changed.
afterCue after:fine afterPushback core [refusal:notFine] Folk don't keep their head down for no reason. [openQuestion:whatIsWrong] What are you keeping it down from?
after:fine afterPushback afterCue core [silence] ...
after:fine afterPushback afterCue core [impact:teamImpact] You are very much needed, the juniors were asking for you. [closedQuestion:askColleague] Did anybody tell you that you are not needed?
after:fine afterPushback core [silence] Take your time.
afterCue after:fine afterPushback core [refusal:notFine] Tom, come on, this isn't like you. [impact:teamImpact] It's starting to affect the rest of the team, [request:wantToHear] so I need you to be honest with me.
after:promptAbout [observation:noticeChange] It's about how withdrawn you've been. [observation:noticeCamera+noticeAnswers+noticeReviews] No camera, short answers, missing reviews. [closedQuestion:noticeChange] Have you noticed that yourself?
after:fine afterPushback core [openQuestion:whatIsWrong] ok so if its not that what is it? [closedQuestion:askWorkload] are you bored, do you want more to do?
afterCue after:fine afterPushback core [request:lecture] Everyone on the design team is needed at design reviews. [request:tellMeNextTime] If you can't make one, just let me know beforehand. [agreementCheck] Fair?
afterCue after:fine afterPushback core [refusal:itMatters] It affects my team, so it is mine to sort out. [openQuestion:whatIsWrong] What changed?
after:fine afterPushback core [dismissive] I didn't ask how you are. [request:returnToReviews] Confirm that you will attend.
afterCue after:workDone afterPushback [hedge] Oh, um, okay, I wasn't really getting at that, but, [hedge+observation:noticeReviews] well, I suppose you have missed a couple of reviews. [hedge+openQuestion:whatDoYouMean] Couldn't face what, sorry?
after:fine afterPushback afterCue core [hedge] Good, good. That's good. [hedge+refusal:notFine] It's just the "didn't think anyone had noticed" bit sort of makes it sound like there is something? [hedge] Maybe?
after:promptAbout [hedge+observation:noticeAnswers] Well, it's kind of that you don't say a huge amount any more, in the meetings, [hedge] and that's not a criticism as such, more of a, like, observation.
after:fine afterPushback afterCue [agreement] cool cool yeah [hedge+observation:noticeReviews] its just like you werent at the reviews and stuff [hedge] so i wasnt sure if that meant something or not
after:workDone afterPushback core [reassurance:notAboutWork] Oh, it absolutely is, and I really don't want you to think I'm saying it isn't. [hedge+impact:teamImpact] I suppose I just kind of miss you being, you know, around.
after:fine afterPushback afterCue [hedge] Great, that's, yep. [hedge+observation:noticeChange] I mean, I did sort of also think you'd been a bit subdued, as it happens, [hedge] but that could be anything really.
after:promptAbout [hedge+observation:noticeCamera+noticeAnswers] Only because, how to say, the camera is a bit off, and you speak not so much like before, [hedge] but maybe it's normal, I don't know.
after:fine afterPushback afterCue core [concession:acceptFine] Okay, brilliant, that's all I needed to hear.
after:promptAbout [hedge] nothing much really, [observation:noticeReviews] just you missed a couple of reviews [concession:excuseAbsence] but honestly its no big deal, they're pretty boring anyway
afterCue after:fine afterPushback core [agreement] Okay. [apology] Sorry, I didn't mean to pry. [concession:acceptFine] I believe you.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] It won't, nothing you say could be petty. [request:wantToHear] Please, go on.
after:workDone afterPushback core [attack] Barely. [attack:insultCharacter] And you do it with all the charm of a wet weekend. [attack] I'm sick of the sight of you.
after:fine afterPushback core [attack] Oh, you didn't think. That's obvious. [attack:threat] Skip one more and I'll have you out of here so fast your head will spin.
afterCue after:fine afterPushback [attack] Don't shrug at me. [observation:noticeReviews+noticeCamera] You skip reviews, you hide your face, [attack:insultCharacter] and you expect me to believe that crap?
after:coldTone afterPushback core offended [attack:insultSilence] You weren't saying anything anyway, so no great loss. [decision:assertAuthority] I'm your manager and I'll talk how I like.
after:coldTone afterPushback core offended [attack] i talk how i want. [attack:threat] you answer me or you can search new job
after:cueNoPoint afterCue core [empathy:hardToSay] It sounds like something has really knocked you. [openQuestion:whatDoYouMean] Will you say a bit more?
after:cueDecided afterCue core [backchannel] Mm. [request:whatDoYouMean] Go on.
after:leaveNow core conceded [concession:dropIt] Yep, all done. [closing] Thanks, Tom!
after:cueNoPoint afterCue core [empathy:feelsUnheard] It sounds as though you've stopped believing it makes any difference. That's a horrible way to feel at work. [openQuestion:whatDoYouMean] What's given you that impression?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] Petty or not, it's been big enough to keep you out of the room. [reassurance:safeToSay] I won't judge it. [openQuestion:whatDoYouMean] What is it?
after:cueDecided afterCue core [backchannel] hang on [openQuestion:whatDoYouMean] what gets decided without you [empathy:hardToSay] that sounds like it really bothers you
afterCue after:fine afterPushback core [agreement] All right. [reflection] You said you've been keeping your head down. [explanation] People usually do that when they've been stung. [closedQuestion:wasItMe] Did I do something?
afterCue after:workDone afterPushback core [refusal:notAboutWork] It's not enough for me, I want you right, not just the work. [openQuestion:whyAbsent] Why didn't you want folk looking at you?
after:told afterDisclosure core disclosed [backchannel] Oh, Tom. [apology:apologiseForIt] I'm so sorry. [explanation:didNotRealise] I sent that email in a hurry and never stopped to think how it would read to you. [ownership:ownMistake] That's not an excuse, it was wrong.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] No no, it is mattering. [empathy:feelsUnheard] Being last to know is a very bad feeling. [request:whatDoYouMean] Kindly tell me which thing it was.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It does to me. [openQuestion:whatDoYouMean] What should you have been told?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] What do you mean there's not much point? [closedQuestion:askColleague] Has someone been dismissing your ideas?
after:fine afterPushback core [observation:noticeChange] Well, I did notice. [closedQuestion:askHome] Is there something going on outside of work? [offer:outsideSupport] We have the employee assistance programme if you need it.
after:cueDecided afterCue core [openQuestion:whatDoYouMean] what does? [closedQuestion:askSingleCause] give me an example
after:cueNoPoint afterCue core [refusal:disputeCue] There's always a point, we take your feedback seriously. [closedQuestion:whatIsWrong] Has something happened that I've missed?
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Go into it.
after:workDone afterPushback core [agreement] Correct. [request:returnToReviews] Thursday, ten o'clock, be there. [closing] That will be all.
after:cueDecided afterCue core [hedge] Oh, well, I'm sure that's not, I mean, it's probably not on purpose. [hedge+openQuestion:whatDoYouMean] What sort of stuff do you mean, though?
after:cueDecided afterCue core [backchannel] Oh, right. [hedge+empathy:feelsUnheard] So you sort of feel, like, a bit sidelined, maybe? [hedge] Or is that not it, sorry.
after:promptNeed [hedge+observation:noticeChange+noticeReviews] Well, I suppose that you've been quiet, and you did sort of miss two design reviews, if we're being specific about it.
after:cueDecided afterCue core [backchannel] huh [hedge] i mean yeah sometimes i guess [hedge+closedQuestion:guessProject] is that like about a project or something
after:cueNoPoint afterCue core [hedge+refusal:disputeCue] Oh, I don't think that's quite true, is it? [hedge+praise:valued] I mean, I always sort of thought your stuff was the best bit. [hedge+closedQuestion:whatIsWrong] Has something, um, put you off?
after:promptNeed [hedge+observation:noticeChange] Only that you've been kind of quiet, really, and not quite your normal self. [hedge] That's sort of it.
after:workDone afterPushback core [reassurance:notAboutWork] Yes yes, the work is very good, no problem with this. [hedge+closedQuestion:whatIsWrong] I only think maybe there is something, perhaps, that you don't say?
after:workDone afterPushback core [agreement] no exactly, [concession:acceptFine] so i cant really complain can i. [concession:dropIt] forget i said anything
after:cueDecided afterCue core [backchannel] Oh. [apology] Sorry about that. [concession:excuseAbsence] If the reviews feel pointless you really don't need to come to them.
afterCue core [reassurance:safeToSay] You never need to be nervous with me. [openQuestion:whatDoYouMean] What were you going to say?
core offended [attack] Tough. [attack:insultCharacter] If you didn't act like a toddler I wouldn't have to. [openQuestion:whatIsWrong] Now what's this all about?
core offended [agreement] Yes, it is. [attack] So maybe now you'll find your tongue. [openQuestion:whyAbsent] Why weren't you there?
after:cueDecided afterCue core [attack] Speak up, stop mumbling. [decision:assertAuthority] Of course it gets decided without you, you're not the boss.
core offended [attack] Take that coat off, I haven't finished with you. [attack:threat] Walk out that door and don't bother coming back.
core offended [attack] ok go, run away like always. [closing] we are finish
after:told afterDisclosure core disclosed [backchannel] Right. [ownership:ownMistake] I did that, and I didn't give you so much as a phone call. [apology:apologiseForIt] I'm sorry, Tom. [empathy:withdrawalMakesSense] In your shoes I wouldn't have felt like chipping in either.
after:told afterDisclosure core disclosed [reassurance:notPetty] That isn't petty. [empathy:acknowledgeHurt] You put half a year into something and I took it away without a word. I'd be hurt too. [thanks:thankForTelling] Thank you for telling me.
after:told afterDisclosure core disclosed [backchannel] oh no [ownership:ownMistake] thats completely on me [apology:apologiseForIt] im sorry tom [closedQuestion:askMeaning] had i given you the idea it was yours
afterCue after:doesNotMatter afterPushback core [agreement] You're right, I don't, [request:wantToHear] and that's exactly why I need you to tell me. [reassurance:safeToSay] I promise I won't argue or make excuses.
after:told afterDisclosure core disclosed [backchannel] Oh, bloody hell. [ownership:ownMistake] I've made a right mess of that. [empathy:acknowledgeHurt] You'd every right to be fuming. [openQuestion:askWhySilent] Why didn't you come and shout at me?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Please don't think that, it had nothing to do with the quality of your work. [offer:offerExplanation] Can I tell you what the actual reason was?
after:told afterDisclosure core disclosed [backchannel] Oh, I see. [ownership:ownMistake] This is totally my mistake, I should have discussed with you first itself. [apology:apologiseForIt] Sincere apologies, Tom. [praise:valued] Your research was really excellent.
after:told afterDisclosure core disclosed [reflection:reflectEmail] So it's not only losing the project, it's that I let you find out in front of everybody. [empathy:acknowledgeHurt] That must have been humiliating.
after:workDone afterPushback core [redirect:notAboutWork] Forget the deadlines for a second. [closedQuestion:wasItMe] If it's not the others, then is it me?
afterCue after:doesNotMatter afterPushback core [reflection] Until you log on. So it's the job. [openQuestion:whatIsWrong] What is it about work that's getting you down?
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] which decision tom. [explanation:cannotHelpUninformed] i cant do much with hints
after:told afterDisclosure core disclosed [backchannel] Ah, okay. [explanation:explainReason] I gave it to Leah because you already had a lot on. [apology:conditionalApology] Sorry if it came as a shock. [dismissive:blameTom] Still, skipping reviews wasn't the way to deal with it.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which project?
after:cueDecided afterCue core [decision:assertAuthority] That is how management works. [closing] Goodbye.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Ah, yeah, that's always a bit annoying when that happens. [hedge+concession:dropIt] But, well, if it doesn't matter then I guess we don't need to, um, dig it all up.
after:told afterDisclosure core disclosed [backchannel] Ah. Yes. That. [hedge+explanation:explainReason] So, the thing is, Leah was sort of free, and it all happened quite fast, [hedge+ownership:ownMistake] and I probably could have, you know, mentioned it.
after:workDone afterPushback core [hedge] Yeah, no, true. [hedge+closedQuestion:askHome] I mean is it, like, a personal thing, maybe? [reassurance:noPressure] You obviously don't have to say.
after:told afterDisclosure core disclosed [backchannel] oh man [hedge+empathy:acknowledgeHurt] yeah ok i can kind of see how that would be not great [hedge+blameShift:blameOthers] it wasnt totally my call to be fair
after:staysPrivate afterPushback core [hedge+reassurance:safeToSay] Oh, yes, I mean, I'd think so, unless it's like a legal thing or something. But yes, between us.
after:workDone afterPushback core [agreement] No, you haven't, that's true. [hedge+request:cameraOn] I suppose it might just be nice if the camera was on now and again, maybe, if you could.
after:cueDecided afterCue core [hedge] Ah. I am not sure I understand, sorry. [hedge+openQuestion:whatDoYouMean] Which things, maybe, you mean?
after:leaveNow core conceded [concession:dropIt] yeah were done, [thanks] thanks for being so nice about it
after:leaveNow core conceded [refusal:takeBack] No, wait, that's not what I meant at all! [impact:teamImpact] Of course you're needed.
after:told afterDisclosure core disclosed [backchannel] Oh Tom. [apology:apologiseForIt] I'm so, so sorry. [concession:promiseProject] The next big project is yours, whichever one you want, I promise.
core offended [attack:mockHurt] Oh, he wants his mummy now. [dismissive] Fine. [closing] Get back to work.
core offended [attack] Write down whatever you like. [attack:insultTalent] It'll be the most work you've done all month.
core [attack:mockHurt] One thing. All this drama over one thing. [openQuestion:whatDoYouMean] Go on then, what was it?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] That's the opposite of what I think. [explanation:explainReason] I was trying to spread the load, and I made an assumption instead of asking you. [openQuestion:askNeed] What do you need from me now?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] I've never doubted you were up to it. [ownership:ownMistake] I left you to fill in the blanks, and that's my failure. [nextStep:tellFirst] It won't happen like that again.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] no not at all youre more than capable [offer:involveHim] honestly id love your research to feed into it would you want to co lead with leah if shes up for it
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] Third bullet. God, that's grim. [ownership:ownMistake] No excuses, I should have sat down with you. [openQuestion:askHandled] What do you wish I'd done?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Don't be daft, you could do it standing on your head. [ownership:regretDelay] And you're right, I should have noticed sooner. [openQuestion:askNeed] What'll put it right?
core disclosed [explanation:explainReason] Leah had just come off the payments integration and knew the engineers, and we had a hard deadline. That was the whole of it.
after:forgetIt afterPushback core disclosed [refusal:itMatters] No, I will not drop it like that. [nextStep:tellFirst] Henceforth any decision on your projects I will discuss with you first. [nextStep:followUp] Shall we connect on Wednesday to plan your next one?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, Tom. That never crossed my mind. [apology:apologiseForIt] I'm sorry I made you doubt yourself.
afterCue after:doesNotMatter afterPushback core [reflection] So it is me. [reassurance:safeToSay] Okay, I can handle that. [openQuestion:wasItMe] What did I do?
after:projectHint afterCue core [empathy:hardToSay] Oh, that's not good. [openQuestion:whatDoYouMean] Which project was it?
after:projectHint afterCue core [request:wantToHear] just say it, [reassurance:safeToSay] im not going to be mad
after:forgetIt afterPushback core disclosed [apology:apologiseForIt] Okay, I'm sorry, genuinely. [nextStep:tellFirst] I'll talk to you first next time. [request:returnToReviews] Can I count on you being at the reviews from now on?
afterCue core [reassurance:safeToSay] I won't. [request:wantToHear] Name it.
after:leaveNow core conceded [hedge] Um, well, I mean, you can, [hedge+refusal:stayHere] but I do sort of feel like we haven't really got to the bottom of it.
after:forgetIt afterPushback core disclosed [hedge] Right, yeah, I mean, we could drop it, or [hedge+offer:nextProject] maybe there's some other project you could sort of have instead, down the line, potentially?
after:cueDecided afterCue core [hedge] Mm. Yeah. I know it can feel like that sometimes, with all the reorgs and whatnot. [hedge+closedQuestion:askSingleCause] Was there one that sort of stood out?
after:forgetIt afterPushback core disclosed [hedge] i mean ok if you want [hedge+openQuestion:askNeed] but like is there anything that would sort of help or
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Oh, I doubt it, and even if it is a bit, that's sort of allowed. [hedge+request:wantToHear] So, um, go on?
after:cueDecided afterCue core [hedge] Oh, right. I didn't, um, realise that's how it seemed. [hedge+openQuestion:whatDoYouMean] Like what, sort of?
afterCue after:doesNotMatter afterPushback core [hedge+apology] Oh, I am sorry for this, if it was me. [hedge+request:wantToHear] Maybe you can say little bit more, only if it's okay?
after:carryOn core conceded [concession:acceptFine] yep carry on, your doing great
after:workDone afterPushback core [reassurance:notAboutWork] I know, you're amazing with deadlines. [concession:excuseAbsence] Just do whatever you're comfortable with, okay?
after:promiseReal core disclosed conceded [concession:promiseProject] Yes, absolutely, one hundred percent. And I'll see about a pay rise too.
after:coldCompliance afterPushback core offended [attack:insultTalent] That's all you're good for. [closing] Out.
afterCue after:doesNotMatter afterPushback core [attack] Then why bring it up? [attack:insultCharacter] You're exhausting, honestly.
after:statedNeed core disclosed [agreement] Yes to both. [nextStep:followUp] Are you free Wednesday afternoon? [offer:nextProject] I'll bring the list of what's coming next quarter.
core disclosed yielded [thanks:welcomeProgress] Trying is plenty. [openQuestion:askNeed] What's one small step that would make next week feel different?
after:happenAgain afterPushback core disclosed [empathy] yeah i get that [nextStep:tellFirst] so heres the deal nothing about your work goes in an email until weve talked [nextStep:involveHim] and ill set up a chat with leah for tomorrow
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were, and you are. [closedQuestion:askWantBack] Do you still want to be part of it, or would you rather have a clean start on something else?
after:statedNeed core disclosed [agreement] Right you are. [nextStep:followUp] Monday morning, brew in hand, we'll sort out what's next. [agreementCheck] That do you?
after:forgetIt afterPushback core disclosed [agreement] And you should have had that. [refusal:itMatters] I don't want to forget it, I want to learn from it. [nextStep:followUp] Could we meet every Monday for a bit, so you always know what's coming?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not at all. It was purely availability. [praise:valued] You are my strongest designer.
after:whatNow core disclosed [explanation:trustTakesTime] With me having some trust to earn back. [nextStep:tellFirst] To start with, no more surprises. [nextStep:followUp+nextProject] And I'd like to meet on Friday to talk about what you want to lead.
after:told afterDisclosure core disclosed [backchannel] Oh. [apology:apologiseForIt] Sorry, that was thoughtless. [explanation:didNotRealise] I genuinely thought you'd be relieved to have less on.
after:told afterDisclosure core disclosed [backchannel] Right, I see. [empathy:acknowledgeHurt] I understand why you're annoyed. [decision:decisionStands] I can't change it now, [offer:nextProject] but there'll be other projects and I'll keep you in mind.
after:reallyKnow core [agreement:wantToHear] yes im sure
after:whyBother afterPushback core disclosed [reassurance:trustTakesTime] It'll come back with time. [nextStep:followUp] Let's check in next week and see how you're getting on.
afterCue core [reassurance:safeToSay] No. [openQuestion:wasItMe] What did I do?
after:carryOn core conceded [hedge+refusal:takeBack] Well, no, not exactly, I mean, ideally things would sort of change a bit.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, no, it's really not that, I mean you're great, obviously. [hedge+apology:apologiseForIt] I do feel bad about it, for what it's worth.
afterCue after:doesNotMatter afterPushback core [hedge] Okay. [hedge+closedQuestion:askWhoDecided] Told by, um, by me, do you mean? [hedge] Or just generally?
after:statedNeed core disclosed [hedge+agreement:tellFirst] yeah that seems fair i guess i can try and do that [hedge+refusal:noPromise] cant really promise on the project side though
after:told afterDisclosure core disclosed [backchannel] Oh. [hedge+reassurance:notPetty] No, that's, that's not really petty, is it. [hedge+ownership:ownMistake] I think I maybe dropped the ball a bit there.
after:told afterDisclosure core disclosed [hedge+dismissive:minimise] Oh, that, I mean, it was only sort of an admin email really, I didn't think anyone even read them.
after:told afterDisclosure core disclosed [backchannel] Ah, this. [hedge+ownership:ownMistake] Yes, maybe it was not so correct from me. [hedge+nextStep:followUp] We can perhaps speak again another day, when I think more about it?
after:skipNext core conceded [concession:excuseAbsence] ok sure, we dont need it
after:staysPrivate afterPushback core [reassurance:safeToSay] Of course, I wouldn't tell a soul. [reassurance:noPressure] But only if you want to.
after:promiseTell core disclosed conceded [concession:promiseProject] Sure, tell whoever you like!
after:whyBother afterPushback core disclosed [thanks] Good. [closedQuestion:askAnythingElse] Before we wrap up, is there anything else you've been sitting on?
core disclosed yielded [reflection:involveHim] so leah chat tomorrow [request:returnToReviews] and id love to see you at the review on thursday [agreementCheck] sound ok
core disclosed yielded [closing] Grand. Off you pop then, and thanks for telling me.
after:whyBother afterPushback core disclosed [nextStep:followUp] So Wednesday eleven it is, I will block the calendar. [thanks] Thank you, Tom.
core disclosed yielded [thanks:thankForTelling] I really appreciate you being so open with me. [closing] See you Friday.
core disclosed yielded [closing] Okay. Thanks Tom, talk soon.
after:opening firstExchange [thanks] Thanks, Tom. [reassurance:notAboutWork] First, your work is on time and it's good; that isn't why we're here. [observation:noticeCamera+noticeAnswers+noticeReviews] For about a month your camera's been off, your answers have been short and you've missed two reviews. [openQuestion:howAreYou] I wanted to ask how you are.
after:opening firstExchange [greeting] Hi Tom. [praise:valued] You've been the heart of this team for a long time, [observation:noticeChange] and lately it feels like you've stepped back. [reassurance:notInTrouble] I'm not here to have a go. [openQuestion:whatIsWrong] What's going on for you?
after:opening firstExchange [greeting] hey come in come in [agenda] so this isnt a status thing [observation:noticeChange+noticeReviews] i just noticed youve been pretty quiet for a while and you missed the last couple reviews [explanation:care] and i wanted to make sure youre ok
after:opening firstExchange [greeting] Tom, hi. [openQuestion:howAreYou] Before anything else, how are you?
after:opening firstExchange [greeting] Hiya, sit down, love. [observation:noticeChange] You've not been right for weeks, [explanation:care] and I'm worried about you. [closedQuestion:whatIsWrong] Has something happened?
after:opening firstExchange [thanks] Thank you for coming. [observation:noticeChange] I've noticed a real change in you since about the start of last month. [closedQuestion:guessProject] I've been wondering whether it has anything to do with the checkout redesign.
after:opening firstExchange [greeting] Hi Tom. [agenda] I want speak with you not as boss but as colleague. [observation:noticeChange] You are changed in last month, very quiet. [openQuestion:whatIsWrong] What is happen?
after:opening firstExchange [thanks] Appreciate you swinging by. [reassurance:notInTrouble] You're not in any kind of trouble. [impact:teamImpact] Reviews haven't been the same without you, [observation:noticeChange] and you've seemed pretty low. [openQuestion:whatIsWrong] What's on your mind these days?
after:opening firstExchange [greeting] Hi Tom, thanks for coming. [agenda] I've got some concerns about your engagement. [observation:noticeReviews] You've missed two design reviews. [closedQuestion:whyAbsent] Is there a reason?
after:opening firstExchange [greeting] Hi, [openQuestion:askCurrentWork] how's the work going? What are you on at the moment?
after:opening firstExchange [greeting] hi tom. [observation:noticeChange] you dont seem very motivated lately. [openQuestion:askNeed] what can i do to get the old tom back
after:opening firstExchange [agreement] Yes. [observation:noticeCamera] I've noticed your camera's never on anymore. [closedQuestion:whyAbsent] Is it broken or is something else going on?
after:opening firstExchange [observation:noticeChange] Your behaviour has changed. [openQuestion:whatIsWrong] State the reason.
after:opening firstExchange [reassurance:notAboutWork] Output is fine. [observation:noticeReviews] Attendance is not. [openQuestion:whyAbsent] Why did you miss two reviews?
after:opening firstExchange [greeting] Oh hey, yeah, thanks, [hedge] so it's nothing bad, or I don't think it is, [hedge+observation:noticeChange] I just had this vague sense that maybe things are a bit, I dunno, off? [hedge] With you? Or in general?
after:opening firstExchange [hedge] Right, so, this is probably silly, [hedge+observation:noticeCamera] but I was sort of thinking I haven't really seen your face in a while, on the calls I mean, [hedge] and, yeah, that's it really.
after:opening firstExchange [hedge+agenda] Hi, yeah, I just thought it'd be good to maybe sync up, see where we're both at, that kind of thing, nothing in particular.
after:opening firstExchange [hedge] so um this is kind of awkward [hedge+observation:noticeAnswers] but like a few times now ive asked you stuff and its been sort of just yep or nope [hedge+closedQuestion:wasItMe] and i wondered if id annoyed you or something
after:opening firstExchange [hedge] Thanks, yes, um, so I don't want to pry or anything, [hedge+closedQuestion:whatIsWrong] but is there possibly anything going on that I maybe ought to know about, or not really?
after:opening firstExchange [hedge] Hi. So, everyone's been a bit all over the place lately, me included, [hedge+observation:noticeChange] and I guess I noticed you might be a bit, too? [hedge+observation:noticeReviews] With the reviews and whatnot.
after:opening firstExchange [hedge] Yeah, sorry, I should have put something in the invite. [hedge+explanation:care] It's just a sort of, I suppose I've been a tiny bit concerned, is all, [hedge] though concerned is probably too strong.
after:opening firstExchange [greeting] Hi Tom, [apology] really sorry to take up your time. [observation:noticeReviews] I noticed you weren't at the reviews, [hedge] I'm sure you had your reasons. [closedQuestion:howAreYou] Everything okay?
after:opening firstExchange [greeting] hey tom, [closedQuestion:howAreYou] just wanted to check if evrything is alright with you?
after:opening firstExchange [greeting] Hello! [observation:noticeChange] You've seemed a little distant. [reassurance:noPressure] We don't have to talk about it if you'd rather not.
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] You've been so quiet. [praise:valued] I really don't want to lose you. [closedQuestion:askLeaving] You're not thinking of quitting, are you?
after:opening firstExchange [attack] Sit down and wipe that look off your face. [attack:insultCharacter] I've had a month of your sulking and I'm done with it.
after:opening firstExchange [attack] Ah, the invisible man. [observation:noticeCamera+noticeReviews] No camera, no reviews. [attack] Remind me what exactly we pay you for?
after:opening firstExchange [observation:noticeReviews] You skipped two of my reviews. [attack] That's disrespectful and it makes me look like an idiot. [request:fillSilence] Start talking.
after:opening firstExchange [attack:insultCharacter] You used to be good and now you're just a waste of space. [attack] What happened, did you get dumped or something?
after:opening firstExchange [attack] im not going to sugarcoat it your attitude sucks [attack:threat] and if it doesnt change this week youre gone
after:fine afterPushback afterCue core [reflection] You didn't think it would register. [empathy:feelsUnheard] That makes me wonder if you've been feeling a bit invisible. [silence] Take your time.
afterCue after:fine afterPushback core [observation:noticeChange] I did notice, [ownership:regretDelay] and I'm sorry I didn't say anything earlier. [reassurance:noPressure] You don't owe me an explanation, [request:wantToHear] but if it's something at work I'd really like to know.
after:fine afterPushback afterCue core [impact:teamImpact] you were needed we missed stuff you would have caught [openQuestion:whatDoYouMean] where did you get the idea you werent
after:fine afterPushback afterCue [backchannel] Okay. [observation:noticeChange+noticeReviews] I ask because you've been a lot quieter this past month and you've missed two reviews. [reassurance:notAboutWork] The work's as good as ever. [openQuestion:howAreYou] So how are you really?
afterCue after:fine afterPushback core [refusal:itMatters] Well, I think you're worth a meeting. [silence] I've got all afternoon and I'm not going anywhere.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I think it is. [empathy:hardToSay] It's clearly been painful. [request:wantToHear] Tell me how it looked from where you were sitting.
afterCue after:fine afterPushback core [silence] ...
afterCue after:fine afterPushback core [agreement] Fair enough. [reassurance:safeToSay] Just so you know, anything you say stays between us. [openQuestion:whenStarted] When did you start keeping your head down?
afterCue after:workDone afterPushback core [openQuestion:whatDoYouMean] What's that supposed to mean? [closedQuestion:askColleague] Is there an issue with someone in those meetings?
after:promptNeed [agreement] Yes. [reflection] "Not thrilling" kind of sums up how you've seemed. [observation:noticeChange] You've gone really quiet. [closedQuestion:askWorkload] Are you bored with the work?
after:workDone afterPushback core [openQuestion:whatDoYouMean] being told what things? [closedQuestion:wasItMe] did i not tell you something
afterCue after:fine afterPushback core [refusal:notFine] You don't sound fine. [observation:noticeReviews] And it's not just the camera, you missed two reviews as well.
after:fine afterPushback core [openQuestion:whatIsWrong] Why have you been quiet?
afterCue [request:lecture] You do not choose meetings by agenda. [openQuestion:whatDoYouMean] What could you not face?
after:fine afterPushback afterCue [hedge] Oh okay, good, yeah, I mean that's what I figured, probably. [hedge+observation:noticeReviews] It's just with you missing those reviews and that, I sort of wondered.
after:workDone afterPushback core [reassurance:notAboutWork] Yeah, no, the work's fab. [hedge+openQuestion:whatIsWrong] I suppose I was more wondering, like, why the quiet, if there is a why?
after:promptAbout [hedge] Well, it's kind of about, um, engagement, I suppose you'd call it? [hedge+observation:noticeChange] Yours has maybe dipped a smidge.
after:workDone afterPushback core [reassurance:notAboutWork] no yeah deadlines are all good [hedge+closedQuestion:wasItMe] but like is it me though
afterCue after:fine afterPushback [hedge] Right, no, of course. [hedge+observation:noticeCamera+noticeAnswers] It was only because of the camera being off and you not really, sort of, talking, [hedge] but I could be way off.
after:workDone afterPushback core [reassurance:notAboutWork] No, you've been very good about that. [hedge+request:returnToReviews] It would maybe just be nice, at some point, if you felt like popping along to one again.
after:promptNeed [hedge+observation:noticeChange] Kind of, yes, just that you don't seem as, I don't know, sparky as you were. [hedge+closedQuestion] Is that fair, or?
after:fine afterPushback afterCue core [concession:excuseAbsence] Oh, that's fine, you're probably right, we managed okay. Don't worry about it.
after:fine afterPushback afterCue [concession:acceptFine] ok good! thats all i wanted to know really
after:workDone afterPushback core [agreement] It is, yes. [concession:acceptFine] Okay, well, as long as you're happy, I'm happy.
after:workDone afterPushback core [hedge] I know, I know. [offer:lightenLoad] Would you like fewer meetings? Or more days at home? [offer:generalHelp] Whatever you want, just name it.
offended [attack] What's unnecessary is me having to chase a grown man to do his job. [observation:noticeReviews] You've missed two reviews.
after:coldTone afterPushback core offended [attack:insultSilence] Oh no, the silent treatment, how will I tell the difference?
after:coldCompliance afterPushback core offended [refusal:lecture] Not good enough. Conversation is part of the job. [consequence:formalWarning] I'm putting you on a performance plan.
afterCue after:fine afterPushback core [attack] Then stop walking around like someone ran over your dog. [attack:insultCharacter] It's depressing just looking at you.
offended [attack] yeah you do [openQuestion] so what are you going to do about it
after:promptNeed [concession:dropIt] yep thats it, you can get back to it
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] However I take it is my job to manage, not yours. [request:wantToHear] I'd like to hear it.
afterCue after:soundsPetty afterPushback core [thanks] I'm glad you nearly did. [reassurance:notPetty] I won't think it's petty. [openQuestion:whatDoYouMean] What were you going to tell me last week?
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] that sounds like it stung [closedQuestion:askWhoDecided] was it my decision
afterCue core [empathy:hardToSay] Flat sounds miserable, especially for you. [openQuestion:whenStarted] How long has it felt that way?
after:cueNoPoint afterCue core [empathy:hardToSay] Oh, love, that's sad to hear. [openQuestion:askWhoDecided] Who's made you feel like that?
after:projectHint afterCue core [reflection:reflectEmail] You heard about checkout in my email, along with everyone else. [ownership:ownMistake] I should have told you myself. [openQuestion:askFeeling] How did that feel?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] What means chipping in? You mean to give ideas? [openQuestion:whatDoYouMean] Why no point?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] If you can name the day, it's worth going into. [request:wantToHear] Walk me through that Monday.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] Told what? [request:wantToHear] Tom, please just be direct with me.
after:fine afterPushback core [refusal:notFine] I'm not sure I believe that. [offer:nextProject] Would it help if I found you something more interesting than settings pages?
afterCue after:doesNotMatter afterPushback core [apology] ok well im sorry if that was me. [openQuestion:whatDoYouMean] what was it
after:cueNoPoint afterCue core [praise:valued] I want you to speak up, I value what you think. [openQuestion:whatDoYouMean] What changed your mind about that?
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] What thing?
afterCue after:doesNotMatter afterPushback [dismissive:minimise] That happens in every job. [request:returnToReviews] I still need you in the reviews.
after:cueDecided afterCue core [hedge] Mm, yeah, it can feel a bit like that, can't it, [explanation:shareExperience] I sort of feel that way with my boss half the time, to be honest.
afterCue after:fine afterPushback core [hedge] Okay, sure. I mean, I wasn't necessarily going to sort it out, [hedge+request:wantToHear] I'd just kind of be interested, I guess, if you ever felt like saying.
after:promptNeed [hedge+observation:noticeCamera+noticeReviews] I guess, um, the camera's sort of been off for a month, and there were two reviews you possibly didn't attend.
afterCue after:doesNotMatter afterPushback core [hedge] oh no ok [hedge+request:wantToHear] i mean i kind of do want to go into it now [hedge+openQuestion:wasItMe] like what did i do
after:cueNoPoint afterCue core [hedge] Oh. Well. That's, hmm. [hedge+advice] Maybe it'd help to just, like, give it a go anyway and see? [hedge] I don't know.
after:fine afterPushback core [hedge] Oh, it's not really telling, more sort of asking. [hedge+closedQuestion:whyAbsent] Is there, like, a reason you'd rather not, or?
after:fine afterPushback core [hedge] It doesn't show loads or anything. [hedge+closedQuestion:askWorkload] Is it maybe just tiredness, or stress, or one of those?
after:leaveNow core conceded [agreement] I think so, yes. [offer:offerAvailability] Just shout if you need anything.
after:leaveNow core conceded [agreement] Of course. [closing] Enjoy your afternoon.
afterCue after:doesNotMatter afterPushback core [concession:dropIt] Okay, if it doesn't matter then let's not worry about it. [retreat] I shouldn't have asked.
after:coldCompliance afterPushback core offended [attack] That'll be all? You arrogant little prick. [attack:threat] I'll decide what's all.
core offended [apology] Okay. I'm sorry, I've gone about this all wrong. [explanation:care] I'm frustrated because I'm actually worried about you.
core offended [request:lecture] You'll attend every meeting with your camera on. [agreementCheck] Is that clear?
core offended [attack] It's the truth. [request:fillSilence] Either tell me what's up or stop wasting my time.
afterCue offended [attack] im not playing guessing games with you [attack:insultCharacter] grow up and use your words
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you. That took some courage. [reflection:reflectEmail] You thought it was yours, and you learned otherwise at the same moment as everybody else. [apology:apologiseForIt] I'm sorry I did that to you.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] That's a brutal way to find out. [ownership:ownMistake] I was so focused on getting the plan out that I forgot there was a person behind that line. [openQuestion:askFeeling] What did you tell yourself it meant?
after:told afterDisclosure core disclosed [ownership:ownMistake] yeah that was me and i blew it [apology:apologiseForIt] im sorry [empathy:withdrawalMakesSense] it makes total sense you didnt feel needed
after:told afterDisclosure core disclosed [backchannel] Ah. [silence] Let me just take that in for a second. [ownership:ownMistake] You're right, I never spoke to you. [apology:apologiseForIt] I'm really sorry.
after:told afterDisclosure core disclosed [backchannel] Oh, no. [ownership:ownMistake] So it was me. [apology:apologiseForIt] I could kick myself, Tom, I really could. [closedQuestion:askWhySilent] Have you been keeping this to yourself the whole time?
after:told afterDisclosure core disclosed [agreement] I know. [ownership:ownMistake] There's no defending how I did it. [decision:decisionStands] Leah is going to keep leading it, and I'd rather be honest about that. [openQuestion:askNeed] What would repair some of the damage?
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] Six months, and only one email. This is not respectful, I understand you. [ownership:ownMistake] It is my fault.
after:told afterDisclosure core disclosed [backchannel] Oof. [empathy:acknowledgeHurt] Third bullet, that's rough. [ownership:ownMistake] I own that one hundred percent. [reassurance:notYourAbility] And for the record, it had zero to do with your talent.
after:told afterDisclosure core disclosed [backchannel] Okay. [thanks:thankForTelling] Thanks for telling me. [explanation:explainReason] There were good reasons for that decision, [ownership:ownMistake] but I agree the communication was poor.
after:told afterDisclosure core disclosed [explanation:didNotRealise] Wow, I didn't know it had affected you like this. [apology:apologiseForIt] I apologise. [closedQuestion:involveHim] Would you like to be involved in it in some way?
after:cueDecided afterCue core [openQuestion:whatDoYouMean] Like what? [refusal:disputeCue] I always ask the team before I make big decisions.
after:projectHint afterCue core [closedQuestion:guessProject] do you mean the checkout thing?
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which project. [request:fillSilence] Quickly please.
after:promptWhyNow [observation:noticeReviews] Two missed reviews. [consequence:formalWarning] A third and I make it formal.
after:told afterDisclosure core disclosed [backchannel] Oh! Oh. [hedge+explanation:didNotRealise] I didn't, um, I hadn't really clocked that you thought it was yours. [hedge] That's a bit awkward, isn't it.
after:cueNoPoint afterCue core [hedge] Oh, I don't know about that. [hedge+openQuestion:whatDoYouMean] I mean, what makes you, sort of, say that, exactly?
after:workDone afterPushback core [hedge+reassurance:notInTrouble] Yes, and I'm not, like, keeping tabs or anything. [hedge+closedQuestion:whatIsWrong] I just wondered if there was maybe a reason, that's all.
afterCue core [hedge] something i sent oh god i send so much stuff [hedge+reassurance:safeToSay] you can just say it honestly its fine
afterCue after:doesNotMatter afterPushback core [hedge] Well, I mean, it's up to you, obviously, [hedge+refusal:itMatters] but I'd sort of feel bad just leaving it there.
afterCue after:doesNotMatter afterPushback core [hedge+reassurance:safeToSay] I think I'd take it alright, probably. I usually do, I think. [hedge+request:wantToHear] You could try me, maybe?
after:cueDecided afterCue core [hedge] Yeah, that's, I mean, that's the nature of the beast a bit. [hedge+dismissive:minimise] I wouldn't read too much into it, probably.
after:carryOn core conceded [concession:acceptFine] Yes, you're doing fine. [closing] See you later.
after:carryOn core conceded [agreement] Yep, [concession:acceptFine] no need to change anything.
after:carryOn core conceded [hedge] If you want to. [apology] Sorry, I'm making a mess of this.
core offended [attack] Yes, and here's another one: you're finished here. [closing] Get out.
after:cueNoPoint afterCue core [empathy:hardToSay] That sounds like there's a story behind it. [openQuestion:whatDoYouMean] What happened?
after:coldTone afterPushback core offended [dismissive] You don't need to say anything. [closing] We're done.
core offended [attack:insultCharacter] Course you're not, you haven't got the backbone.
after:forgetIt afterPushback core disclosed [refusal:itMatters] I'm not going to forget it, and I'm glad you brought it up. [ownership:ownMistake] You should have heard it from me, in person. [openQuestion:askNeed] What would help now?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] It counted, and you were absolutely up to it. [ownership:ownMistake] The only thing that email says anything about is my judgement. [nextStep:tellFirst] In future you'll know before anyone else does.
after:forgetIt afterPushback core disclosed [refusal:itMatters] no it is a thing and it should be [offer:nextProject] i want to find you something you can really own [nextStep:followUp] can we do thirty minutes tomorrow on that
after:forgetIt afterPushback core disclosed [refusal:itMatters] You're not making a thing of it, I am. [openQuestion:askMeaning] Tell me what you'd hoped to do with it.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Never in a million years. [praise:valued] You're brilliant, and I've clearly not told you enough. [openQuestion:askNeed] How can I make it up to you?
after:statedNeed core disclosed [agreement] That's more than fair. [nextStep:tellFirst] You'll always hear first. [offer:nextProject] The mobile app rework needs an owner in the spring; [nextStep:followUp] let's talk it through on Tuesday at three.
after:forgetIt afterPushback core disclosed [refusal:itMatters] No, for me it is important. [offer:creditPublicly] In next team meeting I will say that the research is from you. [agreementCheck] This is okay?
after:whyBother afterPushback core disclosed [empathy] I get that. [reassurance:trustTakesTime] I have to earn that back, and it won't happen today. [request:returnToReviews] Would you be willing to just come to one review and see how it goes?
after:forgetIt afterPushback core disclosed [agreement] Alright. [request:returnToReviews+cameraOn] But I do need you back in the reviews, with your camera on. [agreementCheck] Can we agree on that?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, definitely not. [explanation:explainReason] She asked for a stretch project and I said yes without thinking it through. [offer:involveHim] I'll speak to her today about bringing you in.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] Well it clearly does. [reassurance:notInTrouble] I'm not going to be angry. [openQuestion:whatDoYouMean] Which decision?
afterCue after:cueInbox afterCue core [ownership:ownMistake] yeah i should have spoken to you in person about it. [apology] sorry. [openQuestion:wantToHear] tell me how you see it
after:safetyCheck afterCue core [reassurance:safeToSay] No. [request:wantToHear] Proceed.
after:alreadyHappened afterPushback core [dismissive] Then there is nothing to discuss. [request:returnToReviews] Be at the next review. [closing] You may go.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] No, no, it's not a good enough thing, I wouldn't say. [hedge+explanation:explainReason] It was a sort of a mix of factors, really, capacity and so on.
after:told afterDisclosure core disclosed [backchannel] Oh dear. [hedge+empathy:acknowledgeHurt] Yes, I can sort of see how that might have felt a bit, well, rubbish. [hedge] I'm not really sure what to say.
after:cueNoPoint afterCue core [backchannel] Oh. [hedge+closedQuestion:whenStarted] Is that, like, a recent thing, or has it been sort of building up?
after:told afterDisclosure core disclosed [backchannel] ohhh [hedge+apology:apologiseForIt] yeah thats kind of bad isnt it im sorry [hedge+explanation:didNotRealise] i honestly didnt even think about how that would land
after:projectHint afterCue core [hedge+closedQuestion:guessProject] Is it, um, is it maybe the redesign, by any chance? [hedge] I'm just guessing.
after:projectHint afterCue core [hedge] Okay. [silence] No rush. [hedge+request:wantToHear] Whenever you're, you know, ready.
after:workDone afterPushback core [hedge+concession:acceptFine] No, well, that's the main thing, I suppose. So maybe we just sort of see how it goes.
after:skipNext core conceded [concession:excuseAbsence] Yes, no problem, we'll skip it.
after:leaveNow core conceded [agreement] I suppose we are. [apology] Sorry, Tom.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It is to me. [reassurance:safeToSay] I know I was awful a minute ago, but I will listen. [openQuestion:whatDoYouMean] What was the decision?
after:statedNeed core disclosed [agreement:tellFirst] You'll get both. [nextStep:followUp] Let's meet on Monday at ten [advice:bringIdeas] and you tell me which of the upcoming projects you'd most like.
after:talkAgain core disclosed [agreement] I'd love to. [nextStep:followUp] How about tomorrow after standup?
core disclosed yielded [nextStep:followUp] sending it now [thanks:thankForTelling] and seriously thank you for telling me i know it wasnt easy
after:statedNeed core disclosed [agreement] Absolutely. [openQuestion:askNextWork] If you could pick anything to do next, what would it be?
after:statedNeed core disclosed [agreement] It's a deal. [offer:changeSetting+followUp] Let me take you for lunch on Thursday and we'll plot your comeback.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No. It was about timing, never about your skill. [praise:valued] If anything I took you for granted because you're so reliable.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No! You are very good designer. [explanation:explainReason] It was only because she had free time. [nextStep:followUp] We meet Friday and find good project for you?
core disclosed yielded [thanks:welcomeProgress] Awesome, that makes my day. [offer:offerAvailability] And ping me anytime if something feels off.
core disclosed yielded [thanks] Great, thank you. [nextStep:tellFirst] And from my side, I'll communicate these things better.
after:told afterDisclosure core disclosed [backchannel] Oh. [ownership:ownMistake] Okay, yes, I didn't ask anyone about that one. [openQuestion:askNeed] So what would you like me to do?
afterCue core [openQuestion:askFeeling] the email about checkout, i know. what was the worst bit
after:whyBother afterPushback core disclosed [empathy] I understand. [reassurance:noPressure] I'm not expecting you to flip a switch. [closedQuestion:askAreWeOkay] Are you willing to give it a try, at least?
after:told afterDisclosure core disclosed [backchannel] Understood. [explanation:explainReason] It was a resourcing call. [nextStep:tellFirst] You will be told directly next time.
after:forgetIt afterPushback core disclosed [hedge] Well, if you're sure, I mean, [concession:dropIt] it's probably best to sort of draw a line under it, isn't it.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, I really don't think it was that. [hedge+offer:offerToInvestigate] I could maybe have a little think and sort of get back to you about it all?
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] It sort of sounds like it was quite a big something, though. [hedge+request:wantToHear] You could maybe give me the short version?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] no dude no youre great [hedge+nextStep:followUp] maybe we could like talk next week or something about other stuff you could do
after:told afterDisclosure core disclosed [hedge] Yeah, I had a bit of a feeling. [hedge+blameShift:blameOthers] It was kind of the head of product's idea, really, I just sort of sent the thing.
after:told afterDisclosure core disclosed [hedge] Ah. Right. Gosh. [hedge+ownership:ownMistake] I suppose that wasn't my finest hour, was it. [hedge+closedQuestion:askFeeling] Are you, like, really angry?
after:cueNoPoint afterCue core [hedge] Hm, well, yeah. [hedge+closing] Anyway, I should probably let you get on, I guess.
after:told afterDisclosure core disclosed [backchannel] Oh hell. [ownership:ownMistake] And then I come in here and have a go at you. [apology:apologiseForIt] I'm sorry for both, Tom.
core disclosed yielded [thanks:welcomeProgress] Great. I'm really glad we talked. [closing] See you in the morning.
core disclosed [offer:nextProject] Search it is, or at least let's explore it. [nextStep:followUp] Wednesday at two? [advice:bringIdeas] Bring a few rough thoughts.
after:whyBother afterPushback core disclosed [reflection] So, to sum up: [nextStep:tellFirst] I tell you first, [nextStep:followUp] and we meet on Tuesday at three. [closedQuestion:askAnythingElse] Have I missed anything?
after:statedNeed core disclosed [agreement] Fine, that's reasonable. [nextStep:followUp] We'll discuss it in our next one to one.
after:whyBother afterPushback core disclosed [request:returnToReviews] Resume attending reviews. [closing] That is all.
after:goodEnough afterPushback core disclosed [openQuestion:askNeed] What can I do to start putting it right?
after:opening firstExchange [greeting] Hi Tom, thanks for coming. [reassurance:notInTrouble+notAboutWork] This isn't about performance and you're not in trouble. [observation:noticeCamera+noticeReviews] I've noticed your camera's been off for about a month and you missed the last two design reviews. [observation:noticeChange] That's not the Tom I know. [openQuestion:howAreYou] How are you doing, really?
after:opening firstExchange [agreement] I did. [agenda] I'd like to spend this half hour on you rather than on the backlog. [observation:noticeChange] A month ago you were arguing with me about button radius, and now I barely hear from you. [impact:teamImpact] I miss it. [openQuestion:whatIsWrong] What's happened?
after:opening firstExchange [greeting] hi tom [thanks] thanks for popping in [observation:noticeChange] i might be wrong but it feels like something changed for you a few weeks back [request:wantToHear] and id really like to understand if youre up for talking about it
after:opening firstExchange [greeting] Hi. [openQuestion:smallTalk] Did you get up to much at the weekend?
after:opening firstExchange [greeting] Alright Tom. [agenda] No point beating about the bush. [observation:noticeChange] You've gone quiet on me [explanation:care] and it's worrying me. [closedQuestion:howAreYou] You okay, mate?
after:opening firstExchange [thanks] Thank you, Tom. [observation:noticeAnswers] In our last three one-to-ones, nearly every answer has been "fine" or "yep". [reassurance:notInTrouble] I'm not saying that as a criticism. [openQuestion:howAreYou] I'm curious how work has been feeling for you.
after:opening firstExchange [greeting] Hello Tom. [reassurance:notAboutWork] Your work is always in time, thank you for this. [observation:noticeReviews] But two times you was not in design review, [observation:noticeChange] and you look sad. [openQuestion:howAreYou] How are you going?
after:opening firstExchange [greeting] Hey. [reassurance:safeToSay] This is just between us, no notes, no HR. [observation:noticeChange] I've seen a big change in you lately. [closedQuestion:wasItMe] If I've done something to cause it, I want to know.
after:opening firstExchange [greeting] Hi Tom. [observation:noticeCamera+noticeAnswers+noticeReviews] So lately you've had your camera off, you give one word answers and you skipped two design reviews. [request:whatIsWrong] I'd like to know what's going on.
after:opening firstExchange [thanks] Thanks for coming. [openQuestion:howAreYou] How do you feel things have been going lately?
after:opening firstExchange [agreement] yeah. [observation:noticeChange] youve been acting diffrent for a few weeks now. [closedQuestion:askColleague] did you have a falling out with someone
after:opening firstExchange [greeting] Hi Tom. [impact:teamImpact] The team's been asking where you are in reviews. [request:returnToReviews] I really need you to start coming again. [closedQuestion:whatIsWrong] Is something stopping you?
after:opening firstExchange [observation:noticeCamera] Your camera is off in every call. [request:cameraOn] Turn it on from today.
after:opening firstExchange [agenda] Yes. Your engagement. [observation:noticeChange] It has been poor for four weeks. [openQuestion:whatIsWrong] Cause?
after:opening firstExchange [hedge] Oh, hiya, um, yes, so I'm not totally sure how to start this, [hedge+observation:noticeChange] but I sort of feel like you've been a little bit quieter, maybe, than you'd normally be? [hedge] Which is fine! Obviously.
after:opening firstExchange [hedge+agenda] Yeah, so, it's not urgent or anything, I just thought it'd be nice to have a little natter, since we haven't for a while, and see how things are and stuff.
after:opening firstExchange [hedge+observation:noticeReviews] So, um, the design reviews, I think you maybe weren't at a couple of them, unless I just didn't see you, [hedge] which is possible, there's a lot of people on those calls.
after:opening firstExchange [hedge] hey so like no agenda or anything [hedge+openQuestion:howAreYou] i guess i was just wondering how youre finding things at the moment or whatever
after:opening firstExchange [hedge] Well, yes, I suppose I did. [hedge+observation:noticeChange] It's been sort of noticed, by me I mean, mostly, that you're perhaps not quite as involved as you might once have been.
after:opening firstExchange [hedge+apology] Sorry, this is probably going to sound weird, [hedge+closedQuestion:whatIsWrong] but is something kind of up? [hedge+observation:noticeChange] You just seem a bit, I don't know, not really there.
after:opening firstExchange [hedge] Yes, so, it is not a problem exactly, [hedge+observation:noticeCamera+noticeReviews] only some small things, the camera, the reviews, [hedge] I thought maybe we could speak a little, or not, as you want.
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] I know you've been a bit quiet, [reassurance] and that's completely okay. [closedQuestion:askNeed] I just wanted to see if you need anything?
after:opening firstExchange [greeting] hi! [apology] sorry, i know this is out of the blue. [closedQuestion:howAreYou] is everything ok? [observation:noticeCamera] only your cameras been off
after:opening firstExchange [observation:noticeReviews] Tom, I noticed you skipped two reviews. [reassurance:notInTrouble] I'm not upset! [openQuestion:whyAbsent] I just wondered why.
after:opening firstExchange [thanks] Thanks for coming, Tom. [observation:noticeChange] You haven't been yourself, [empathy:hardToSay] and it looks like something's really weighing on you. [openQuestion:whatIsWrong] What's wrong?
after:opening firstExchange [attack] Finally. [attack] I've got better things to do than chase you around, so let's have it. Why are you being such a pain in the arse?
after:opening firstExchange [attack:insultCharacter] You've turned into the most useless, sullen person on this team, [attack] and frankly I'm embarrassed I hired you.
after:opening firstExchange [observation:noticeReviews] Two reviews, Tom. Two. [attack] Did you think I wouldn't notice, or do you just not give a shit?
after:opening firstExchange [attack:insultSilence] Oh, he talks! I was starting to think your mic was broken along with your camera.
after:opening firstExchange [attack] i am very angry with you. [attack:insultCharacter] you behave like spoiled baby and whole team is laughing about you
after:fine afterPushback afterCue core [agreement] Okay. [reassurance:noPressure] You don't have to tell me anything right now. [silence] But I've kept the whole hour free, and I'm happy to wait.
afterCue after:fine afterPushback core [observation:noticeChange] It showed, because it's so different from you. [empathy] And I understand that I might not be the easiest person to tell. [openQuestion:whatIsWrong] If there were something, what would it be?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] petty is allowed in here [reassurance:noPressure] you can start in the middle if you want
after:promptAbout [agenda] Fair question. [observation:noticeChange] You've seemed withdrawn for the last month or so, [observation:noticeReviews] and you've missed two reviews. [explanation:care] I'm raising it because I care, [reassurance:notInTrouble] not to tell you off.
after:fine afterPushback afterCue core [request] Look at me a sec. [refusal:notFine] You're not all right, are you? [openQuestion:whatIsWrong] What's happened?
after:fine afterPushback afterCue [observation:noticeAnswers] There it is again. [observation:noticeCamera+noticeReviews] Alongside that, your camera's been off and you've missed two reviews. [openQuestion:howAreYou] On a scale of one to ten, how's work at the moment?
after:fine afterPushback afterCue core [impact:teamImpact] We managed, but it was much worse. [openQuestion:whyAbsent] What was the reason you did not want to come?
afterCue after:soundsPetty afterPushback core [reassurance:safeToSay] I probably won't like it, and I still want it. [reassurance:notPetty] I won't call it petty.
afterCue after:fine afterPushback core [closedQuestion:howAreYou] Are you sure? [refusal:notFine] Because from the outside it really doesn't look that way. [closedQuestion:askLeaving] Are you looking for another job?
after:fine afterPushback afterCue [observation:noticeChange] From my side, it seems like you've lost interest. [observation:noticeAnswers] You don't contribute in meetings any more. [closedQuestion] Would you agree with that?
after:workDone afterPushback core [openQuestion:askWhoDecided] none of them? so who then
afterCue after:fine afterPushback [observation:noticeReviews] You've missed two in a row though. [request:returnToReviews] If you're fine, then will you be at Thursday's?
after:workDone afterPushback core [dismissive] Irrelevant. [request:returnToReviews] You also need to attend design reviews. [closedQuestion:askAnythingElse] Any questions?
afterCue after:fine afterPushback core [request:lecture] If you are fine, act like it. [closedQuestion:askNeed] Do you need anything from me?
after:fine afterPushback core [agreement] Oh good. Good, good. [hedge+openQuestion:whatDoYouMean] It's just, when you say you didn't think anyone had noticed, is there sort of, something to notice?
after:promptAbout [hedge] Oh, nothing much, I mean, [hedge+observation:noticeChange] I suppose I've been a bit aware that you've been on the quiet side, [hedge] but then, aren't we all, sometimes.
after:fine afterPushback core [hedge+impact:teamImpact] Oh, well, I'd say you're fairly needed, really, on the whole. [hedge+request:returnToReviews] So it'd be sort of lovely if you could maybe come to the next one, if you can.
after:fine afterPushback afterCue [agreement] ok yeah nice [hedge+observation:noticeChange] only you kind of seem a bit like not yourself i guess [hedge] but i dunno
after:promptNeed [hedge+observation:noticeReviews+noticeCamera] Well, if pressed, I might mention the reviews, and I suppose to some extent the camera situation.
afterCue after:fine afterPushback core [hedge+refusal:notFine] Yeah, no, I hear you, I'm just not a hundred percent sure I, like, buy it? [apology] Sorry. [hedge] Is that rude?
after:promptAbout [hedge+observation:noticeChange] Only to say that you are perhaps a little more silent than before, [hedge+closedQuestion:howAreYou] and to ask if all is okay, more or less.
after:fine afterPushback afterCue core [concession:acceptFine] Okay! Then I won't worry. [offer:offerAvailability] You know you can always come to me.
after:fine afterPushback afterCue core [concession:excuseAbsence] totally get it, i hate mine too. leave it off as long as you like
afterCue after:fine afterPushback core [agreement] You're right, it isn't worth a meeting. [retreat] Sorry, I'm making a fuss over nothing.
afterCue after:fine afterPushback core [refusal:notFine] Please, Tom, I can see you're not. [reassurance:safeToSay] You can tell me anything.
offended [attack] Don't "wow" me. [observation:noticeReviews+noticeAnswers] You've bunked off two reviews and you grunt when I speak to you.
offended [attack] That's it? No defence? [attack:insultCharacter] Pathetic.
after:coldCompliance afterPushback core offended [attack] I expect whatever I damn well ask for. [request:whyAbsent] Now tell me why you missed them.
offended [attack:insultSilence] No, you never do have, do you. [request:lecture] I want to see some enthusiasm from you, starting now.
offended [attack] and i didnt come here to watch your sad face. [openQuestion:whatIsWrong] tell me what is problem
after:cueNoPoint afterCue core [reflection:whatDoYouMean] Not much point?
after:cueNoPoint afterCue core [reflection] Being told things, and no point chipping in. [empathy:feelsUnheard] It sounds like you were left out of something that mattered to you. [closedQuestion:whatDoYouMean] Am I close?
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] i get that its hard since im your manager [reassurance:safeToSay] but if its about me thats ok i can hear it [silence] take your time
after:workDone afterPushback core [reassurance:notAboutWork] It is, and thank you. [explanation:care] But you can deliver everything on time and still be unhappy. [closedQuestion:howAreYou] Are you?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] Course it matters. [openQuestion:whatDoYouMean] What knocked you?
afterCue after:workDone afterPushback core [empathy:hardToSay] Just getting through the days sounds bleak. [openQuestion:whatIsWrong] What did you like about them before that's missing now?
afterCue core [empathy:hardToSay] It sounds like you felt ashamed or hurt in front of the others. [closedQuestion:whatIsWrong] Something happened in the team?
afterCue core [request:whenStarted] Start with the day it went wrong.
after:cueDecided afterCue core [openQuestion:whatDoYouMean] What things? [explanation:disputeCue] I'm not aware of anything being decided without you.
after:cueNoPoint afterCue core [request:lecture] That's not a great attitude, Tom. [openQuestion:whatDoYouMean] Why do you think there's no point?
after:cueNoPoint afterCue core [closedQuestion:wasItMe] is it me then? did i shut you down or something
after:cueNoPoint afterCue core [reassurance:noPressure] You don't have to speak loads. [request:returnToReviews] I'm only asking you to be there. Can you do that?
afterCue after:fine afterPushback core [agreement] Good. [closing] Then we are finished.
after:leaveNow core conceded [refusal:stayHere] No. [request:returnToReviews+cameraOn] I want your camera on and you in the reviews.
afterCue after:workDone afterPushback core [hedge] Oh gosh, no, I know. [hedge+empathy:hardToSay] But not being able to face something sounds, well, a bit worrying? [hedge+openQuestion:whyAbsent] What was on it, sorry, I can't remember.
after:workDone afterPushback core [reassurance:notAboutWork] No, no, you're ever so reliable. [hedge+offer:outsideSupport] I mean, there's that helpline thing, the wellbeing one, if you ever, not that you need it, but it's there.
after:workDone afterPushback core [hedge] No, it's not, you're right. [hedge+openQuestion:whatDoYouMean] But, um, not sure what difference it makes, that's a slightly sad thing to say, isn't it? Why's that?
after:cueNoPoint afterCue core [backchannel] oh damn ok [hedge+closedQuestion:askColleague] did like somebody say something to you or
after:workDone afterPushback core [hedge+openQuestion:whyAbsent] Easier in what sense, if one might ask? [hedge+reassurance:noPressure] You needn't go into detail or anything.
after:cueNoPoint afterCue core [hedge+praise:valued] Aw, don't say that, you have, like, really good ideas usually. [hedge] I mean I think so anyway, for what it's worth.
after:fine afterPushback core [hedge] Okay, okay. [hedge+nextStep:followUp] Maybe we can anyway speak again next week, a little, only to see, if it's not a problem.
afterCue after:doesNotMatter afterPushback core [backchannel] Oh, I'm sorry. [concession:acceptFine] Well, if it doesn't matter now then that's good, at least it's behind you.
after:leaveNow core conceded [agreement] sure thing, [closing] catch you later
after:cueDecided afterCue core [agreement] Yeah, they do a bit, sorry. [concession:dropIt] Anyway, I'll let you get back to it.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I'm sure it isn't. [concession:dropIt] But if you really don't want to say, I won't make you, we can forget it.
after:coldCompliance afterPushback core offended [attack:insultTalent] The work isn't even that good any more. [attack:threat] You're on very thin ice.
offended [attack] HR works for me, not you. [observation:noticeReviews] And they'll love hearing about the two reviews you skipped.
afterCue core offended [attack:mockHurt] Ooh, mysterious. [consequence:formalWarning] Fine, you can explain your reasons at the disciplinary.
offended [apology] Look, sorry, I was only joking. [explanation] I didn't mean to upset you. [observation:noticeChange] You have been really quiet though.
offended [attack] you are hopeless. [closing] go home
after:told afterDisclosure core disclosed [reflection:reflectEmail] Third bullet. After six months. [ownership:ownMistake] Tom, I got that badly wrong, [apology:apologiseForIt] and I'm sorry. [ownership:ownMistake] You should have heard it from me, with the reasons, before anyone else.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] Of course you thought it was yours, you'd done all the work. [ownership:ownMistake] I treated you like a line in a spreadsheet. [closedQuestion:askAnythingElse] Is there more? I'd rather hear all of it.
after:told afterDisclosure core disclosed [thanks:thankForTelling] thank you for saying that [empathy:acknowledgeHurt] that must have felt like your six months didnt count for anything
after:cueDecided afterCue core [openQuestion:whatDoYouMean] Which decision are you thinking of when you say that?
after:told afterDisclosure core disclosed [ownership:ownMistake] Shit. I did, didn't I. [apology:apologiseForIt] Mate, I'm sorry. [ownership:ownMistake] That was a crap way to treat you.
after:told afterDisclosure core disclosed [thanks:thankForTelling] I appreciate you being so direct. [ownership:ownMistake] The decision was mine and so was the email. [explanation:didNotRealise] I underestimated what it meant to you. [openQuestion:askFeeling] How has it affected how you see your place here?
core [closedQuestion:wasItMe] Handled by me? [reassurance:safeToSay] If yes, please say it, I will not be angry.
after:alreadyHappened afterPushback core [refusal:noPromise] Maybe nothing, I can't promise it would. [explanation:cannotHelpUninformed] But I definitely can't change it if I don't know. [openQuestion:whatIsWrong] What happened?
afterCue after:doesNotMatter afterPushback core [empathy] Okay, that's not good. [openQuestion:whatDoYouMean] What was it you were last to know about?
afterCue after:doesNotMatter afterPushback core [dismissive:blameTom] Well if you had a problem you should have raised it. [openQuestion:whatDoYouMean] What weren't you told?
afterCue after:doesNotMatter afterPushback core [reflection:wasItMe] so yes. [apology] ok im sorry whatever it was. [request:wantToHear] can you tell me so i dont do it again
after:told afterDisclosure core disclosed [backchannel] Oh, so that's what this is about. [apology:apologiseForIt] I'm sorry, I should have told you. [request:returnToReviews] I do still need you at the reviews, though.
after:workDone afterPushback core [refusal:lecture] It is not enough. [nextStep:followUp] I will check progress on Friday.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Oh, that's horrible when that happens. [hedge+closedQuestion:guessProject] It wasn't, um, one of our projects, was it?
after:cueNoPoint afterCue core [backchannel] Oh. [hedge] Well, that's a pity. [hedge+explanation:shareExperience] I do know the feeling, I had a spell like that when we moved offices, and it did sort of pass eventually.
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] I mean, I feel like it possibly is? [hedge+closedQuestion:askWhoDecided] Was it me that should have told you, or somebody else?
after:objectToTone afterPushback core [apology] oh sorry no i wasnt being sharp [hedge+openQuestion:whatDoYouMean] i just meant like whats been sitting on you
after:cueDecided afterCue core [hedge] Well, one could argue that's true of most organisations. [hedge+closedQuestion:askSingleCause] Although I rather sense you may have a specific instance in mind?
afterCue after:doesNotMatter afterPushback core [hedge] Oh no. [hedge+openQuestion:whatDoYouMean] Um, can I ask which one, or is that, like, pushing it?
after:cueNoPoint afterCue core [hedge+reassurance:noPressure] It's okay, no need to promise. [hedge+openQuestion:whatDoYouMean] But this "not much point", maybe you can explain a bit?
after:carryOn core conceded [concession:acceptFine] Whatever feels right for you, Tom. I trust you.
core [backchannel] Oh. [openQuestion:whatDoYouMean] Like what? [closedQuestion:whatIsWrong] Is there something I should be asking?
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh my God, I'm so sorry. [concession:promiseProject] Let me fix it, I'll take her off it and give it to you.
after:workDone afterPushback core [reassurance:notAboutWork] No, fair enough. [closedQuestion:whatIsWrong] So is there a reason for it?
core offended [attack] What are you writing, your diary? [attack:insultCharacter] You're a joke.
offended [attack:insultSilence] Thought so. Nothing to say. [request:returnToReviews] Be at the next one [attack:threat] or else.
after:forgetIt afterPushback core disclosed [refusal:itMatters] It cost you a month, so it's already a thing. [nextStep:tellFirst] I want to change how I do this: any decision on your work, we speak first. [openQuestion:askNeed] Beyond that, what would you like to see happen?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] I can see why you'd assume that, and it's wrong. [explanation:explainReason] I picked Leah because I was saving you for the design system work, and then never told you that either.
after:forgetIt afterPushback core disclosed [refusal:itMatters] i dont want to drop it [ownership:ownMistake] i owe you an apology i should have talked to you first [openQuestion:askNeed] where would you like to go from here
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] That would hurt anyone. [reassurance:safeToSay] If it was me who left you till last, I'd want to know. [silence] No hurry.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] God, no. You'd have smashed it. [ownership:ownMistake] I was just careless. [openQuestion:askNextWork] What have you got your eye on next?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] I think you're entirely up to it. [offer:nextProject] In fact I'd like you to lead discovery on the returns flow. [reassurance:noPressure] You needn't answer today.
after:told afterDisclosure core disclosed [ownership:ownMistake] You are right to be upset, I did very wrong. [apology:apologiseForIt] I am sorry from my heart. [openQuestion:askNeed] How I can repair this?
after:told afterDisclosure core disclosed [ownership:ownMistake] That's fair, and I've no defence. [closedQuestion:askWantBack] Does Leah know how much of the groundwork was yours?
after:told afterDisclosure core disclosed [backchannel] Right. [explanation:didNotRealise] I honestly didn't think it would be a big deal. [apology:apologiseForIt] I'm sorry. [closedQuestion:askAreWeOkay] Can we put it behind us?
after:projectHint afterCue core [request:wantToHear] Just tell me, Tom, [reassurance:safeToSay] I'm not going to bite your head off.
after:projectHint afterCue core [openQuestion:whatDoYouMean] go on, which one
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, nothing like that. [explanation:explainReason] I was trying to give Leah a chance to develop.
after:cueNoPoint afterCue core [dismissive] Chip in anyway. [closing] Meeting over.
after:projectHint afterCue core yielded [hedge+reassurance:safeToSay] I'll take it okay, I think, I mean I'll try. [hedge+openQuestion:whatDoYouMean] What was it that, um, went elsewhere?
after:staysPrivate afterPushback core [reassurance:safeToSay] Oh, gosh, yes, of course, I wouldn't breathe a word.
afterCue core [hedge] Ah. Right, so, probably me then. [hedge+apology] Oh dear, sorry. [hedge+request:wantToHear] You'd maybe better just tell me, I suppose.
after:told afterDisclosure core disclosed [backchannel] oh shoot [hedge+explanation:explainReason] yeah i mean i think i figured you were like busy with the other stuff [hedge+ownership:ownMistake] but i guess i coulda asked
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] I'm not sure I'd entirely agree that it isn't. [hedge+empathy:hardToSay] It does seem to have rather taken the wind out of you.
afterCue core [hedge] Wait, me? [hedge+reassurance:safeToSay] Okay, um, I mean, you can totally tell me, I won't be weird about it.
afterCue after:doesNotMatter afterPushback core [hedge] Hmm. If you think it doesn't matter, maybe okay, [hedge+refusal:itMatters] but for me it matters a little, I think. [hedge+request:wantToHear] I would prefer to know.
after:leaveNow core conceded [concession:dropIt] If you'd like to be, sure.
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh no, I'm the worst, I'm so sorry. [concession:excuseAbsence] Honestly, skip as many reviews as you need, I completely understand.
afterCheck core disclosed [concession:promiseProject] Yes, it's yours. I just want you to be happy again.
afterCue after:fine afterPushback core [attack] Oh for crying out loud, this is pointless. [closing] Forget it, go back to your desk.
core disclosed [offer:nextProject] Then let's find you one. [nextStep:followUp] I'll bring the roadmap on Thursday and we'll go through it line by line. [agreementCheck] Does that work?
after:forgetIt afterPushback core disclosed [agreement] You're right. [nextStep:tellFirst] From now on you get the reasoning before the announcement. [nextStep:followUp] Can I take you through the design system plan tomorrow?
after:statedNeed core disclosed yielded [agreement:tellFirst] you got it [nextStep:followUp] lets do friday morning for the whats next part
after:whatNow core disclosed [offer:nextProject] Love that. [advice:bringIdeas] Knock up a rough pitch [nextStep:followUp] and we'll look at it together next Wednesday.
core disclosed yielded [reassurance] It's real, there's budget and a start date. [nextStep:followUp] Shall I send you the brief and we talk on Monday?
after:goodEnough afterPushback core disclosed [agreement:tellFirst] Yes, I promise this. [nextStep:followUp] And Tuesday we make a meeting only about your future. [agreementCheck] Good?
after:goodEnough afterPushback core disclosed [offer:creditPublicly] She should, and so should everyone else. I'll say so at Monday's team meeting. [nextStep:tellFirst] And you won't be blindsided like that again.
after:goodEnough afterPushback core disclosed [empathy] That's fair. [nextStep:followUp] Let's talk again at the end of the week, once it's settled a bit.
after:whyBother afterPushback core disclosed [nextStep:tellFirst] I'll tell you next time, I promise. [closedQuestion:returnToReviews] So, Thursday's review, will you come?
after:goodEnough afterPushback core disclosed [hedge] Well, I'll have to run it past my boss first, but hopefully.
[request:lecture] If you're fine, then start acting like it. [request:returnToReviews] If nothing's wrong I expect you in the reviews.
[openQuestion:whyAbsent] If you're fine, why are you skipping reviews? [refusal:notFine] People who are fine don't go silent for a month.
[request:cameraOn] If everything's fine then you can put your camera on.
[agreement:wantToHear] Yes, I'm sure. [agreement:wantToHear] I'm positive, go ahead.
[closedQuestion:returnToReviews] Will you be there or not? [closedQuestion:returnToReviews] Are you going to attend? [request:returnToReviews] Confirm you'll be there on Thursday.
[offer:offerExplanation] Do you want to know why it went to her? [offer:offerExplanation] I'd like to explain my thinking, if you'll hear it.
after:opening firstExchange [thanks] Thanks for coming, Tom. [reassurance:notInTrouble] Please don't worry, there's no bad news. [observation:noticeChange+noticeReviews] I've noticed you've been quieter than usual and you missed a couple of design reviews, [explanation:care] and I wanted to check in. [openQuestion:howAreYou] How are things with you?
after:opening firstExchange [agreement] I did. [observation:noticeChange] Tom, you've been one of the most engaged people I've worked with, and in the last month something's changed. [explanation] I don't know what, and I don't want to assume. [openQuestion:whatIsWrong] Can you help me understand?
after:opening firstExchange [greeting] hey tom yeah come sit [reassurance:notInTrouble] youre not in trouble at all [observation:noticeCamera+noticeAnswers] ive just seen the cameras been off and youre not saying much [explanation:care] and honestly im a little worried [openQuestion:whatIsWrong] whats been going on
after:opening firstExchange [greeting] Hi Tom. [thanks] Good of you to come at short notice. [openQuestion:howAreYou] How's life?
after:opening firstExchange [greeting] G'day Tom. [reassurance:notInTrouble] No dramas, it's not a bollocking. [observation:noticeChange] You've just seemed a bit flat for a few weeks. [openQuestion:howAreYou] How are you travelling?
after:opening firstExchange [observation:noticeCamera+noticeAnswers+noticeReviews] Tom, I've seen three things this month: camera off, very short answers, and two missed reviews. [reassurance:notAboutWork] Your work is as strong as ever. [openQuestion:whatIsWrong] What's the story behind it?
after:opening firstExchange [greeting] Good morning Tom. [explanation:care] I am little worried for you. [observation:noticeChange] Normally you are the most active in team and now you almost don't speak. [closedQuestion:wantToHear] You want tell me why?
after:opening firstExchange [greeting] Hi Tom. [ownership:regretDelay] I've been meaning to sit down with you for weeks and I let it slip, sorry. [observation:noticeChange] You seem to have lost your spark. [openQuestion:whatIsWrong] Where did it go?
after:opening firstExchange [greeting] Hi Tom. [agenda] I'll get to the point. [observation:noticeChange] You seem disengaged. [observation:noticeReviews] You missed two reviews. [openQuestion:whatIsWrong] What's up?
after:opening firstExchange [greeting] Hello. [agenda] It's just a regular check in. [closedQuestion:askAnythingElse] Anything you'd like to talk about?
after:opening firstExchange [greeting] hi. [observation:noticeChange] ive had some feedback that your not very engaged at the moment. [openQuestion:wantToHear] wanted to get your side
after:opening firstExchange [thanks] Thanks Tom. [observation:noticeChange] You've been quiet lately. [closedQuestion:askHome] Is it work or something personal?
after:opening firstExchange [observation:noticeReviews] You have missed two mandatory reviews. [request:lecture] It stops now. [closedQuestion:whatIsWrong] Is there anything I should know?
after:opening firstExchange [observation:noticeAnswers+noticeCamera] You no longer speak in meetings and your camera is off. [openQuestion:whyAbsent] Reason?
after:opening firstExchange [hedge] Yeah, so, basically, and stop me if I'm being daft, [hedge+observation:noticeChange] it kind of feels like we've lost you a little bit lately? [hedge] Not lost, that's dramatic, but you know.
after:opening firstExchange [hedge] Hi, thanks, yeah, um, I don't really have anything specific, [hedge+explanation:care] I suppose I just wanted to sort of see how you were getting on.
after:opening firstExchange [hedge] So, it's a bit of a funny one, [reassurance:notAboutWork] because the work's all fine, [hedge+observation:noticeChange] but there's maybe a slight sort of, I don't know, distance?
after:opening firstExchange [hedge] ok so i dont really know how to say this without it sounding like a thing [hedge+observation:noticeReviews] but you kind of didnt show up to a couple reviews [hedge] and yeah
after:opening firstExchange [hedge+agenda] Oh, it's only a little thing, really, hardly worth the invite, I just thought we might have a chat about how you're sort of feeling about the team and so forth.
after:opening firstExchange [hedge] Right, um. [hedge+observation:noticeCamera] So I think your camera might have been off a fair bit? [hedge+closedQuestion:whyAbsent] I didn't know if it was like a wifi thing or what.
after:opening firstExchange [hedge] Hi, so, yeah, I've been going back and forth about whether to even bring this up, [hedge+observation:noticeAnswers] but you've been a teeny bit short with people, maybe, just in how much you say.
after:opening firstExchange [greeting] Hi Tom, [reassurance] it'll only take a second. [observation:noticeChange] You've seemed a bit quiet. [closedQuestion:howAreYou] You're okay though, right?
after:opening firstExchange [greeting] hey tom sorry, [observation:noticeReviews] i just noticed you missed reveiws [closedQuestion:askWorkload] and wanted to check your not too stressed
after:opening firstExchange [greeting] Tom, hi. [hedge] I feel bad even asking, [closedQuestion:whatIsWrong] but is something the matter? [observation:noticeChange] You've been so quiet.
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] I can tell you've not been happy this month. [reassurance:safeToSay] You can be totally honest with me. [openQuestion:whatIsWrong] What is it?
after:opening firstExchange [attack] Yes, I wanted to see you, since nobody else has for a month. [attack:insultCharacter] What are you, twelve? Hiding behind your camera like that?
after:opening firstExchange [attack] I'll keep it simple so you can follow. [attack:insultCharacter] You've been lazy, rude and absent. [attack:threat] Give me one reason not to fire you.
after:opening firstExchange [attack] Right, I've had it up to here with you. [observation:noticeAnswers+noticeReviews] One word answers, skipping reviews. [attack] It's a bloody joke.
after:opening firstExchange [attack] Look who decided to grace us with his presence. [openQuestion:whatIsWrong] So what's the big sulk about?
after:opening firstExchange [attack] dude what is your deal [attack:insultCharacter] youve been a total downer for weeks and nobody wants to work with you
after:fine afterPushback afterCue core [reflection] You say fine, [refusal:notFine] but it sounded pretty flat. [reflection:feelsUnheard] And "they'd manage without me" makes me think you don't feel wanted there. [closedQuestion] Is that right?
afterCue after:fine afterPushback core [silence] ...
afterCue after:fine afterPushback core [reassurance:noPressure] ok thats alright you dont have to say anything [refusal:stayHere] but im going to stay here for a bit if thats ok [explanation:care] because you matter to me
after:fine afterPushback afterCue [hedge] Only all right? [observation:noticeChange] You've been very quiet for about a month now, and it's a big change. [openQuestion:whatIsWrong] What's been on your mind?
after:fine afterPushback afterCue core [observation:noticeChange] Course I noticed, you're usually the loudest bloke in the room. [openQuestion:whatIsWrong] What's taken the wind out of your sails?
afterCue after:fine afterPushback core [agreement] Maybe it isn't. [request:wantToHear] Humour me, though. [openQuestion:whenStarted] If I'd asked you five weeks ago how work was, I think I'd have got a different answer. What happened in between?
afterCue after:fine afterPushback core [empathy:hardToSay] I understand it's difficult to speak with the manager. [reassurance:safeToSay] Nothing bad will happen to you. [silence] I wait.
afterCue after:fine afterPushback core [refusal:itMatters] Perhaps not, but I'd still like to know. [reflection] "Nothing you need to sort out" isn't the same as nothing.
afterCue after:fine afterPushback core [refusal:notFine] Tom, it's pretty clear you're not. [consequence] If we don't talk about it, it's going to start affecting how people see you.
afterCue after:fine afterPushback core [observation:noticeReviews] Well, since you mention being quiet, you did also miss two reviews. [openQuestion:whyAbsent] What was that about?
after:fine afterPushback afterCue core [openQuestion:whatIsWrong] why are you keeping your head down tho
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] If it's work then it's my business, so let's go into it. [closedQuestion:guessProject] Is it the projects you're on?
afterCue after:fine afterPushback core [request:returnToReviews] Then I expect to see you at the next one. [consequence:formalWarning] If not, it goes on your record.
after:fine afterPushback core [request:lecture] Easier is not a reason. [request:cameraOn] Camera on from now on.
after:fine afterPushback core [hedge] Okay, yeah, no, that's cool. [hedge+closedQuestion:whatIsWrong] And it's not, like, because of anything, or?
after:promptNeed [hedge] Not particular, no, well, [hedge+observation:noticeReviews] I mean there's the reviews, I suppose, which you've sort of not been at.
after:promptAbout [hedge+observation:noticeChange] Just that, really, that you seem a bit sort of far away these days, [hedge+closedQuestion:askNeed] and whether I could maybe do anything, or not.
after:workDone afterPushback core [reassurance:notAboutWork] yeah no for sure its not the work [hedge+impact:teamImpact] its more like people kind of like having you there i think
after:promptNeed [hedge+observation:noticeChange] Well, only that you might have been a wee bit less chatty than usual, [hedge] though goodness knows we all have our off weeks.
after:workDone afterPushback core [hedge] Yeah, no, that makes sense, I guess. [hedge+request:cameraOn] It'd maybe be kind of nice to see you now and then, though? [hedge] Like, no pressure.
after:fine afterPushback core [hedge] Sure, sure. [hedge+closedQuestion:askWorkload] I didn't know if it was maybe burnout or something, because that's going around, [hedge] but it might not be.
after:fine afterPushback afterCue core [concession:acceptFine] Phew, good. I thought so. [closing] Right, I'll let you go.
after:promptAbout [hedge] oh nothing much, [observation:noticeReviews] just the reviews you missed, [concession:excuseAbsence] but its fine if you cant make them
afterCue after:fine afterPushback core [agreement] Alright. [concession:acceptFine] If you say so, I'll take your word for it. [apology] Sorry for prying.
afterCue after:fine afterPushback core [closedQuestion:howAreYou] Are you absolutely sure? [reassurance:noPressure] I don't want to push.
afterCue after:workDone afterPushback core [attack] Nobody wants to look at you anyway. [request:lecture] But you'll turn it on because I said so.
after:coldCompliance afterPushback core offended [attack:insultTalent] I can get "the work" from a freelancer for half the price. [attack] You're not special.
after:coldCompliance afterPushback core offended [attack] Don't get smart with me. [attack:threat] You'll talk when I tell you to or you'll be out on your ear.
afterCue [attack] Then why have you been acting like a martyr for four weeks? [observation:noticeReviews] You missed two reviews over "nothing".
after:fine afterPushback core [attack] yeah right youre fine [attack:insultSilence] youve got the personality of a dead fish these days [dismissive:minimise] just snap out of it
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] Something that happened a while back and still has you this flat does matter. [request:wantToHear] I'd like to hear about it, in your own time.
after:cueNoPoint afterCue core [silence] ...
after:cueDecided afterCue core [reflection:feelsUnheard] so it feels like your voice doesnt count anymore
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] That sounds like a painful thing to find out. [openQuestion:whatDoYouMean] Where do you think you stand?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] Reckon it is, mate. [reassurance:safeToSay] If I've stuffed up, I'd rather cop it than not know.
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I'll take it seriously and I won't argue back. That's a promise. [openQuestion:whatDoYouMean] What's the reason?
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I will take it calm. [request:wantToHear] Please, try.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] Small things can hurt a lot. [reassurance:notPetty] I won't laugh and I won't wave it off. [openQuestion:whatIsWrong] What happened?
after:cueDecided afterCue core [explanation:disputeCue] That's a bit of a vicious circle though, isn't it? If you don't join in then of course they do. [closedQuestion:askSingleCause] Is there a specific decision you're unhappy about?
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] Why is it hard to say to me? [closedQuestion:wasItMe] Is it about me?
afterCue after:workDone afterPushback core [closedQuestion:askColleague] did somebody make a comment about you or something
afterCue core [openQuestion:whatDoYouMean] Okay. Which project? [silence] Take your time.
after:workDone afterPushback core [agreement] Fine. [closedQuestion:askAnythingElse] Anything else you want to raise?
after:workDone afterPushback core [openQuestion:whatDoYouMean] What needs fixing?
after:cueNoPoint afterCue core [backchannel] Oh, wow, okay. [hedge+empathy:hardToSay] That's, like, quite a big thing to say, sort of. [hedge+openQuestion:whatDoYouMean] Odd how, do you think?
after:workDone afterPushback core [hedge] No, true, and they did sort of manage, I suppose. [hedge+closedQuestion:whyAbsent] Was it just that you were busy, or, um, something else?
after:fine afterPushback core [hedge] Oh, okay then. I mean, if you're sure, [hedge+refusal:notFine] although I'm not totally sure you're sure, if that makes sense.
after:cueDecided afterCue core [hedge] oh like what though [hedge+openQuestion:whatDoYouMean] i mean which things i guess [reassurance:noPressure] if you feel like saying
after:fine afterPushback core [hedge+concession:acceptFine] Well, that's marvellous, then, I expect I was just imagining things, as usual.
after:cueNoPoint afterCue core [hedge] Yeah, it has been a bit of a weird month for everyone, I think. [hedge+offer:lightenLoad] Maybe you could, like, take a long weekend or something?
after:cueDecided afterCue core [hedge] Oh. Do they? [hedge+apology] I mean, sorry, if they do. [hedge+closedQuestion:guessProject] Is this possibly about the, um, the project shuffle thing?
afterCue after:doesNotMatter afterPushback core [backchannel] Oh. [concession:dropIt] Well, if you'd rather not go into it, that's absolutely your call.
after:workDone afterPushback core [agreement] yep it is, [concession:acceptFine] so no worries at all then
after:leaveNow core conceded [agreement] Yes, go ahead. [hedge] I hope I didn't make it weird.
afterCue after:doesNotMatter afterPushback core [agreement] Okay, I respect that. [offer:outsideSupport] Would you prefer to talk to HR, or another manager instead of me?
afterCue after:soundsPetty afterPushback core [attack:insultCharacter] I'm sure it would, everything about you is petty. [request:fillSilence] Out with it.
core offended [attack] Oh, how noble. [closing] Get out of my sight.
core offended [attack] Gladly. You'll have it by five. [closing] Now get out.
afterCue after:doesNotMatter afterPushback core [attack:mockHurt] Oh, something knocked you, poor lamb. [dismissive:minimise] We all get knocked, we don't all throw our toys out of the pram.
afterCheck core [refusal:stayHere] no we wont leave it [request:whatIsWrong] tell me whats wrong with you
after:told afterDisclosure core disclosed [backchannel] Oh, Tom. [empathy:acknowledgeHurt] No wonder you're hurt. [ownership:ownMistake] Finding out alongside everyone else was not okay, and that's down to me. [apology:apologiseForIt] I'm really sorry.
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you for telling me that. [request:wantToHear] Keep going, if there's more. I'm listening.
after:told afterDisclosure core disclosed [ownership:ownMistake] ugh tom thats awful and its my fault [explanation:didNotRealise] i was rushing and i treated it like admin [apology:apologiseForIt] im so sorry
after:told afterDisclosure core disclosed [reflection:reflectEmail] So the email told you that you weren't worth a conversation. [reassurance:valued] That isn't where you stand with me, [ownership:ownMistake] but I can see it's exactly what I communicated.
after:told afterDisclosure core disclosed [ownership:ownMistake] Yeah, that's a stuff-up all right, and it's mine. [apology:apologiseForIt] Sorry, mate. [closedQuestion:askLeaving] Have you been thinking about chucking it in?
after:told afterDisclosure core disclosed [ownership:ownMistake] I said I wouldn't argue, and there's nothing to argue with. I got it wrong. [openQuestion:askHandled] What would you have needed from me back then?
after:told afterDisclosure core disclosed [backchannel] Ah, okay. [reflection:reflectEmail] So you worked six months and you read it like all the others. [empathy:acknowledgeHurt] This hurts, I can imagine. [apology:apologiseForIt] I apologize.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] That's not small at all, that's six months of your life. [ownership:ownMistake] I owed you a conversation and I sent a memo. [offer:generalHelp] I want to put it right if you'll let me.
afterCue core [request:whatDoYouMean] Right, well, tell me which one and we can talk about it.
afterCue core [agreement] Probably not, no. [apology] Sorry. [request:wantToHear] Remind me?
core [openQuestion:whatDoYouMean] how what was handled? [reassurance:safeToSay] you can be honest
after:told afterDisclosure core disclosed [backchannel] Hm. [explanation:explainReason] I moved it because I needed you on settings. [explanation:didNotRealise] I assumed you'd understand. [ownership:ownMistake] I can see that the email wasn't the right way.
after:cueDecided afterCue core [request:wantToHear] If you have a complaint, put it plainly.
after:cueNoPoint afterCue core [dismissive] That is your problem. [request:returnToReviews] Attend the reviews.
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] It sort of does, though, doesn't it, a bit? [hedge+reassurance:safeToSay] I mean, I'm not going to be, like, cross.
after:cueNoPoint afterCue core [hedge] Oh. Um. [hedge+openQuestion:whatDoYouMean] I wouldn't have said that, personally, but, how do you mean?
after:leaveNow core conceded [refusal:takeBack] No, no, I was saying I'm not sure you are fine. [hedge+openQuestion:whatIsWrong] So, is there maybe something?
afterCue after:doesNotMatter afterPushback core [hedge] oh ok well [hedge+empathy:hardToSay] that does kind of sound annoying [hedge+closedQuestion:guessProject] was it like the checkout thing maybe
after:leaveNow core conceded [hedge+agreement] I should think so, yes, more or less. [closedQuestion:askAnythingElse] Unless there was anything from your end?
after:staysPrivate afterPushback core [hedge+reassurance:safeToSay] Yeah, I mean, pretty much, I wouldn't go telling people or anything.
afterCue after:doesNotMatter afterPushback core [hedge] I mean, we don't have to, [hedge+request:wantToHear] but I'd kind of like to, if that's alright with you.
afterCheck core [concession:dropIt] Yes, let's, if that's easier for you.
after:leaveNow core conceded [agreement] yeah go for it
after:alreadyHappened afterPushback core [agreement] No, maybe you're right. [concession:dropIt] Let's not dredge it up, then.
after:told afterDisclosure core disclosed [attack:mockHurt] That's it? A month of this over an email? [attack:insultTalent] I gave it to Leah because she's a grown-up.
after:told afterDisclosure core disclosed [attack:mockHurt] Oh for God's sake, you've been sulking about that? [decision:assertAuthority] It's my team and I give projects to who I want. [dismissive:minimise] Get over it.
after:whyBother afterPushback core disclosed [attack:insultCharacter] Good, because I never want to hear such self-pitying drivel again.
core disclosed offended [attack:insultTalent] And after this performance you've proved I picked the right person. [closing] We're done.
after:carryOn core conceded [agreement] yep [concession:acceptFine] dont change a thing
after:carryOn core conceded [hedge+request:returnToReviews] Well, maybe come to a review sometime? [concession:excuseAbsence] But no worries if not.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] I have never thought that. [praise:valued] Your research is the best we've had on any project. [closedQuestion:involveHim] Would you want a role on checkout, or would that feel worse?
after:goodEnough afterPushback core disclosed [empathy:acknowledgeHurt] That's a heavy thing to have been believing. [reassurance:notYourAbility] It isn't what I think. [apology:apologiseForIt] I'm sorry I gave you cause to. [closedQuestion:askLeaving] Has it made you think about going somewhere else?
after:forgetIt afterPushback core disclosed [refusal:itMatters] i dont think we should forget it [openQuestion:askHandled] how would you want me to do it differently next time
after:forgetIt afterPushback core disclosed [decision:decisionStands] The decision is done, yes. [refusal:itMatters] The repair isn't. [openQuestion:askNextWork] What would you be excited to work on now?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Nah, you're well up to it. [openQuestion:askMeaning] What was it about checkout that you were so keen on?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Here's the why, a month late: [explanation:explainReason] Leah was free in March and you weren't. That's all. [nextStep:tellFirst] Next time you'll get the two minutes.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] This is not true, please remove it from your head. [openQuestion:askNeed] Tell me, what you need for feel motivated again?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were up to it. [offer:creditPublicly] Here's something small: I'd like you to present your research to the team at the next review, under your own name.
after:workDone afterPushback core [redirect:whatDoYouMean] No, I mean now. Which decision was it?
after:projectHint afterCue core [empathy:hardToSay] Okay. I can see it's difficult. [silence] Go on, take your time.
after:doesNotMatter afterPushback core [refusal:itMatters] i think it is. [openQuestion:whatDoYouMean] what are you talking about exactly
after:happenAgain afterPushback core disclosed [nextStep:tellFirst] Understood, I'll come to you directly in future. [request:tellMeNextTime] And you'll come to me if something bothers you, rather than going silent?
after:staysPrivate afterPushback core [refusal] That depends on what it is.
after:doesNotMatter afterPushback core [agreement] Agreed. [closing] Close the door behind you.
after:reallyKnow core [hedge+agreement:wantToHear] Um, yeah, I think so. I mean, yes. Yes.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Oh, that's not ideal, is it. [hedge+openQuestion:whatDoYouMean] Told about what, roughly, if you don't mind saying?
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] Well, I'd say it probably is, a bit. [hedge+closedQuestion:wasItMe] Is it hard to say to me because it's, sort of, me?
after:told afterDisclosure core disclosed [hedge] yeah i kind of worried it was that [hedge+apology:conditionalApology] i mean sorry if it felt like a snub or whatever [hedge+dismissive:minimise] it really wasnt that deep
after:resumeCheck core conceded [hedge+refusal:takeBack] Well, no, not if there might be something, I suppose.
after:reallyKnow core [hedge+agreement:wantToHear] I guess so, yeah, go on then.
after:projectHint afterCue core [hedge+empathy:hardToSay] Oh, that's the worst, hearing things the wrong way. [hedge+openQuestion:whatDoYouMean] How did you, um, hear?
after:alreadyHappened afterPushback core [concession:dropIt] That's true. No point going over old ground, then.
after:carryOn core conceded [concession:acceptFine] Sure, if that's what's comfortable. [offer:offerAvailability] I'm here if you need me.
after:whatNow core disclosed [attack] What happens is you stop whining and do your job. [attack:threat] Or you hand in your notice, I don't care which.
after:talkAgain core disclosed [agreement] Understood. [nextStep:involveHim] I'll talk to Leah first, then the three of us can meet on Wednesday. [agreementCheck] Would that be all right?
after:whyBother afterPushback core disclosed [praise:valued] I very much want you to stay. [offer:nextProject] Let me give you a reason: let's find you a project that's yours from day one. [nextStep:followUp] Tuesday?
after:goodEnough afterPushback core disclosed [agreement] i can do that [nextStep:tellFirst] you get a call first every time [nextStep:followUp] and lets check in next monday to see how its going
after:statedNeed core disclosed [agreement] I agree, it is a mess. [refusal:noPromise] I won't promise it before I've checked, [nextStep:followUp] but I'll have an answer for you by Friday, in person.
after:whatNow core disclosed [empathy:acknowledgeHurt] That makes it even worse, your first lead. [offer:nextProject] Let's get you another crack at one. [openQuestion:askAvailability] When are you free this week?
core disclosed yielded [closedQuestion:returnToReviews] Would you come to this week's review? [reassurance:noPressure] You don't have to say a word.
after:statedNeed core disclosed [agreement:tellFirst] Okay, I agree with both. [nextStep:followUp] Thursday after lunch we sit together and look the roadmap.
core disclosed yielded [agreement] No speech, just credit. [nextStep:followUp] And let's catch up on Friday to see how it felt.
after:told afterDisclosure core disclosed [backchannel] Oh. [attack:mockHurt] Seriously, that's what all this has been about? [attack:insultCharacter] That's a bit childish, Tom.
after:whyBother afterPushback core disclosed [thanks] Good. [closing] I think that covers it. Thanks, Tom.
[backchannel] Oh. Oh no. [hedge+ownership:ownMistake] That was sort of me, wasn't it. [hedge+openQuestion:askNeed] Is there, like, any way I can kind of undo that, or?
after:told afterDisclosure core disclosed [hedge] Oh, right. [hedge+dismissive:minimise] I mean these things do sort of happen, don't they, it's just how it goes sometimes.
[hedge] Ah. [hedge+explanation:didNotRealise] I think I'd sort of convinced myself you wouldn't mind. [hedge+apology:apologiseForIt] Which, yeah. Sorry.
after:goodEnough afterPushback core disclosed [hedge+apology:apologiseForIt] ok yeah no thats fair im actually sorry [hedge+nextStep:tellFirst] ill try and like give you a heads up next time probably
[hedge+blameShift:blameOthers] Oh, yeah, so, that was kind of decided in the leads meeting, I didn't have a massive amount of say.
after:told afterDisclosure core disclosed [hedge+empathy:acknowledgeHurt] Yikes, yeah, I'd probably be a bit miffed too. [hedge+offer:involveHim] Maybe you could still, like, be involved somehow?
after:opening firstExchange [thanks] Thanks for coming in. [observation:noticeChange] You've been very quiet for a month, Tom, [explanation:care] and I care about that more than I care about the reviews. [closedQuestion:whenStarted] Did something happen about four weeks ago?
after:opening firstExchange [greeting] Hi Tom. [observation:noticeReviews+noticeCamera] You've missed two reviews and kept your camera off. [reassurance:notInTrouble] I'm not here to reprimand you. [closedQuestion:wasItMe] I'm wondering if I've let you down somehow.
after:opening firstExchange [greeting] hiya [observation:noticeChange] so you havent been yourself for a while [empathy:hardToSay] and it looks like somethings really getting to you [request:wantToHear] talk to me
after:opening firstExchange [greeting] Come in, Tom. [observation:noticeReviews] You never used to miss a design review, and now you've missed two. [reassurance:notInTrouble] No judgement. [openQuestion:whyAbsent] What made them hard to come to?
after:opening firstExchange [greeting] Now then, Tom. [reassurance:notInTrouble] You're not in bother. [observation:noticeChange] You've been that quiet lately. [closedQuestion:askHome] Is all well at home?
after:opening firstExchange [observation:noticeChange] Tom, you seem to have withdrawn over the past few weeks. [reassurance:safeToSay] Whatever's behind it, it's safe to say here. [request:wantToHear] I'd really like to hear.
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] I feel you are far from the team since one month. [reassurance:notInTrouble] It's not a critic. [closedQuestion:wasItMe] Maybe I did something bad?
after:opening firstExchange [greeting] Hey Tom. [praise:valued] You're one of the best people I've got, [observation:noticeChange] and you've gone dark on me. [openQuestion:whenStarted] When did things start feeling different?
after:opening firstExchange [observation:noticeChange] Tom, you've been pretty disengaged. [explanation:care] I'm concerned. [closedQuestion:guessProject] Is it something to do with work?
after:opening firstExchange [greeting] Hi. [reassurance:notInTrouble] Nothing formal. [observation:noticeReviews] You skipped the last two reviews. [openQuestion:whyAbsent] How come?
after:opening firstExchange [greeting] hi tom. [observation:noticeChange] you seem upset about somthing lately. [request:wantToHear] you can tell me what it is
after:opening firstExchange [observation:noticeCamera+noticeAnswers] Camera off, hardly talking. [explanation:care] I'm a bit worried. [closedQuestion:wasItMe] Have I done something to annoy you?
after:opening firstExchange [reassurance:notInTrouble] This is not a disciplinary. [observation:noticeReviews] You missed two reviews. [openQuestion:whyAbsent] Why?
after:opening firstExchange [observation:noticeChange] You changed a month ago. [openQuestion:whenStarted] What happened then?
after:opening firstExchange [hedge+reassurance:notInTrouble] So you're not in trouble or anything, [hedge+observation:noticeChange] it's just you've been sort of quiet, [hedge+closedQuestion:wasItMe] and I kind of wondered if it was maybe something I'd said?
after:opening firstExchange [hedge+explanation:care] Hi, um, I've been a little bit worried, I suppose, [hedge+observation:noticeReviews] with you not being at the reviews and so on, [hedge+openQuestion:whyAbsent] and I just sort of wondered why that might be.
after:opening firstExchange [hedge+observation:noticeChange] yeah so you seem kind of down i guess [hedge+request:wantToHear] and like if theres something you can totally tell me or whatever
after:opening firstExchange [hedge] I may be barking up the wrong tree, [hedge+observation:noticeChange] but you've seemed a touch subdued, [hedge+closedQuestion:whenStarted] and I wondered if perhaps something happened a few weeks ago?
after:opening firstExchange [hedge] Oh, hi, it's nothing really, [hedge+observation:noticeCamera] just the camera's been off and, well, [hedge+closedQuestion:askHome] I didn't know if things were maybe tricky at home or something.
after:opening firstExchange [hedge] So, um, yeah, thanks, I just wanted to, well, not to make a big deal, but sort of touch base about things, in a general way.
after:opening firstExchange [hedge+observation:noticeChange] It is maybe only my impression, but you are little bit different, no? [hedge+request:wantToHear] If you want you can maybe tell me.
after:opening firstExchange [greeting] Hi Tom, [apology] sorry. [observation:noticeChange] You've been so quiet [closedQuestion:wasItMe] and I keep thinking it must be my fault. Is it?
after:opening firstExchange [greeting] hey, [explanation:care] im worried about you, [observation:noticeChange] youve gone realy quiet. [request:wantToHear] please tell me whats up
after:opening firstExchange [greeting] Hi Tom. [closedQuestion:howAreYou] Everything good with you? [observation:noticeReviews] Didn't see you at the reviews.
after:opening firstExchange [reassurance:notInTrouble] Nothing to worry about, Tom. [observation:noticeChange] You just seem a bit low. [openQuestion:whenStarted] How long have you been feeling like this?
after:opening firstExchange [reassurance:notInTrouble] Relax, you're not being fired. Yet. [observation:noticeReviews] You skipped two reviews. [openQuestion:whyAbsent] Why?
after:opening firstExchange [observation:noticeChange] You've been off for a month. [reassurance:safeToSay] You can be honest. [request:wantToHear] So let's hear it.
after:opening firstExchange [observation:noticeChange] You've checked out, Tom. [empathy:hardToSay] Clearly something's upset you. [closedQuestion:wasItMe] Was it me?
after:opening firstExchange [attack:insultCharacter] I'm sick of looking at a black square with a sulking man-child behind it. [attack] What is your damage?
after:opening firstExchange [observation:noticeChange] you are very quiet all month. [explanation:care] i worry. [request:wantToHear] say me the reason
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It matters to me, Tom. [openQuestion:whatDoYouMean] What happened that day?
after:workDone afterPushback core [reassurance:safeToSay] If it's me, I'd honestly prefer to know. [request:wantToHear] Please tell me.
after:workDone afterPushback core [reassurance:notPetty] it wont sound petty [request:wantToHear] just tell me what happened
afterCue after:workDone afterPushback core [reassurance:notAboutWork] The work isn't in question. [empathy:hardToSay] That sounds painful. [openQuestion:whatDoYouMean] What was it about those meetings?
after:fine afterPushback afterCue core [reflection] So it's summat here. [refusal:itMatters] It's worth saying. [openQuestion:whatDoYouMean] What's gone on?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I won't think less of you, whatever it is. [silence] Take as long as you need.
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I can accept the critic, really. [openQuestion:wasItMe] What I did?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It's worth it to me. [request:whatDoYouMean] Tell me about that day.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I think we need to go into it. [openQuestion:whatDoYouMean] What exactly is the issue?
afterCue after:workDone afterPushback core [reassurance:notAboutWork] I'm not worried about the deadlines. [openQuestion:whatDoYouMean] What do you mean by that?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] i wont think its petty. [openQuestion:whatDoYouMean] what is it
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] Go on, I can take it. [openQuestion:wasItMe] What did I do?
afterCue after:workDone afterPushback core [request:whatDoYouMean] Elaborate.
afterCue after:fine afterPushback core [reassurance:safeToSay] There will be no repercussions. [request:wantToHear] Continue.
after:workDone afterPushback core [hedge] Oh gosh, so it sort of was. [hedge+openQuestion:wasItMe] What, um, what was it I did, if you can say?
after:workDone afterPushback core [hedge+reassurance:notAboutWork] No, the work's lovely. [hedge+openQuestion:whatDoYouMean] I'm just not quite sure what you mean, about the meetings?
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] nah i doubt it [hedge+openQuestion:whatDoYouMean] so like what happened
after:fine afterPushback core [hedge+empathy:hardToSay] That does sound as though it rather stuck with you. [hedge+openQuestion:whatDoYouMean] Might I ask what it was?
after:fine afterPushback core [hedge+empathy:hardToSay] Oh, so it's here, that's, yeah, that's a bit sad. [hedge+openQuestion:whatDoYouMean] What sort of work thing, maybe?
after:promptAbout [hedge+observation:noticeChange] I suppose it's sort of about your, like, energy levels, which have been maybe a bit lower.
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] No, I think probably it's not petty. [hedge+openQuestion:whatDoYouMean] What is it, more or less?
after:fine afterPushback afterCue core [apology] Oh no, I'm so sorry. [reassurance:safeToSay] I won't be upset. [request:wantToHear] Please say what it was.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] it wont be petty i promise, [openQuestion:whatDoYouMean] what happend?
after:fine afterPushback afterCue core [concession:acceptFine] Oh, great, glad to hear it. I'll stop fussing, then.
after:fine afterPushback afterCue core [empathy:hardToSay] That's such a long time to feel bad. [openQuestion:whatDoYouMean] What happened?
afterCue after:workDone afterPushback core [dismissive] Spare me the deadlines speech. [openQuestion:whatDoYouMean] What was wrong with the meetings?
afterCue after:soundsPetty afterPushback core [dismissive] Probably. [request:wantToHear] Tell me anyway.
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Well go on then, [openQuestion:wasItMe] what am I supposed to have done?
after:coldCompliance afterPushback core offended [attack:mockHurt] Oh, did that sting? Good. [attack] At least it got a reaction.
afterCue after:soundsPetty afterPushback core [request:wantToHear] not important if petty, just say it
after:projectHint afterCue core [empathy:hardToSay] That's a lousy way to lose something. [openQuestion:whatDoYouMean] Which project, Tom?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I'd be surprised. You're not a petty person. [request:wantToHear] Give me a chance to hear it.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] it does matter [openQuestion:whatDoYouMean] what was it that knocked you
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I'd like to go into it, if you're willing. [openQuestion:whatDoYouMean] Which decision?
afterCue core [reassurance:safeToSay] I'll take it on the chin. [request:wantToHear] Let's have it.
afterCue after:doesNotMatter afterPushback core [silence] ...
afterCue core [openQuestion:whatDoYouMean] I sent? An email? Which one?
after:projectHint afterCue core [silence] I'm listening.
after:projectHint afterCue core [reassurance:safeToSay] You can say it to me, I won't hold it against you.
afterCue after:doesNotMatter afterPushback core [empathy] That's annoying, I get it. [openQuestion:whatDoYouMean] What was the something?
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] last to know what
afterCue core [openQuestion:whatDoYouMean] I send a lot of things. What was in it?
after:cueNoPoint afterCue core [reassurance:valued] Your input is wanted. [openQuestion:whatDoYouMean] Why do you think otherwise?
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Give me the reason.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Oh, that's a horrid feeling. [hedge+openQuestion:whatDoYouMean] About what, though, sort of?
after:cueDecided afterCue core [hedge+empathy:feelsUnheard] Oh dear, so you feel a bit, sort of, unheard? [hedge+closedQuestion:askSingleCause] Was there a particular one that did it?
afterCue after:doesNotMatter afterPushback core [hedge+openQuestion:whatDoYouMean] wait into what though like a project or
after:cueDecided afterCue core [hedge+openQuestion:whatDoYouMean] I see, or rather I don't quite. What has been decided, if I may ask? [reassurance:noPressure] In your own time.
afterCue after:doesNotMatter afterPushback core [hedge+openQuestion:whatDoYouMean] Oh. In line for what, do you mind me asking? [hedge+reassurance:safeToSay] It won't go any further or anything.
after:fine afterPushback core [hedge] Right, yep. [hedge+offer:changeSetting] We could maybe go for a walk or a coffee or something, if that's less, you know, weird?
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] Maybe it still matters a little. [hedge+openQuestion:whatDoYouMean] What you should have been told?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I would never think that. [openQuestion:whatDoYouMean] What is it?
afterCue after:doesNotMatter afterPushback core [request:wantToHear] please tom, i realy want to know
after:leaveNow core conceded [agreement] Yes, sure. [closing] See you around.
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I'll take it well, I promise. [request:wantToHear] Please.
afterCue core [apology] Fine, sorry. [openQuestion:whyAbsent] What was on the agenda that you couldn't face?
afterCue core [request:fillSilence] Well, find your nerve, I've got a meeting in ten minutes. [openQuestion:whatIsWrong] What is it?
afterCue core [openQuestion:whatDoYouMean] What did I send?
core offended [attack:insultTalent] You don't rise to anything, that's why you'll never be more than a junior.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] what happened, say concretely
after:told afterDisclosure core disclosed [ownership:ownMistake] You're right, I did, and I never sat down with you. [apology:apologiseForIt] I'm sorry. [openQuestion:askMeaning] How much had you been counting on it?
after:projectHint afterCue core [silence] Go on, there's no rush.
after:projectHint afterCue core [reassurance:safeToSay] you can say it i wont get defensive [empathy:hardToSay] i can see its hard
after:told afterDisclosure core disclosed [empathy:withdrawalMakesSense] And then the reviews were about checkout, so of course you stayed away. [apology:apologiseForIt] I'm so sorry. [closedQuestion:askLeaving] Are you thinking of leaving over it?
after:told afterDisclosure core disclosed [ownership:ownMistake] Aye, I did. That were out of order. [openQuestion:askHandled] What should I have done?
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you, Tom. [empathy:acknowledgeHurt] That must have made you feel completely disposable. [openQuestion:askWhySilent] What made it hard to come to me?
after:told afterDisclosure core disclosed [ownership:ownMistake] Oh, yes, I remember now. It was not correct. [closedQuestion:askWantBack] You would like to have the project again?
after:told afterDisclosure core disclosed [apology:apologiseForIt] Man, I'm sorry. [ownership:ownMistake] That's a failure on my end. [openQuestion:askNextWork] If you could choose your next project, what would you want it to be?
after:told afterDisclosure core disclosed [backchannel] I see. [explanation:explainReason] Look, that decision was about resourcing, [reassurance:notYourAbility] it wasn't personal. [dismissive:minimise] I didn't think it needed a whole meeting.
after:told afterDisclosure core disclosed [backchannel] Ah. [empathy:acknowledgeHurt] Yeah, I can see how that would feel. [dismissive:blameTom] But you could have come and talked to me, instead of going on strike for a month.
after:told afterDisclosure core disclosed [apology:apologiseForIt] oh im sorry. [explanation:didNotRealise] i didnt mean for it to come across like that. [openQuestion:askNeed] what do you want me to do about it
after:told afterDisclosure core disclosed [closedQuestion:askEmail] Was that really the first you heard of it? [explanation:didNotRealise] I thought someone had spoken to you.
after:told afterDisclosure core disclosed [agreement] Correct. [decision:decisionStands] The decision is final. [request:lecture] It does not excuse absence.
after:told afterDisclosure core disclosed [ownership:ownMistake] That was an error. [nextStep:tellFirst] It will not be repeated. [closedQuestion:askAnythingElse] Is that all?
after:projectHint afterCue core [hedge+reassurance:safeToSay] Oh no. You can, um, you can say which, I won't mind, honestly.
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] Oh, but it sort of does, I'd have thought. [hedge+reassurance:safeToSay] You can tell me which, I won't be cross or anything.
after:told afterDisclosure core disclosed [hedge] oh yeah right that [hedge+explanation:explainReason] so like it was mostly a timing thing i think [hedge+apology:conditionalApology] sorry if that was kind of a bummer
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] That must have been something of a blow. [hedge+request:wantToHear] I'd be rather glad to know what, if you could bear to say.
after:projectHint afterCue core [hedge+empathy:hardToSay] Yeah, I can sort of tell it's hard. [silence] There's no hurry or anything.
after:cueNoPoint afterCue core [hedge] Oh. That's, um. [hedge+praise:valued] I mean, I think there's a point, personally, you usually say quite useful things.
after:canIGo afterPushback core [hedge+refusal:stayHere] Maybe just one more minute, if possible. [hedge+request:wantToHear] I would like still to know what it was.
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh Tom, I feel sick, I'm so sorry. [concession:promiseProject] I'll move you back onto it tomorrow, Leah will understand.
after:told afterDisclosure core disclosed [apology:apologiseForIt] omg im so sorry. [concession:dropIt] we dont have to talk about it anymore if its painful, lets just leave it
after:carryOn core conceded [concession:excuseAbsence] Yeah, and don't stress about the reviews, they're optional really.
after:told afterDisclosure core disclosed [ownership:ownMistake] That's all my fault, I'm a terrible manager. [concession:promiseProject] Pick any project you want and it's yours.
after:told afterDisclosure core disclosed [attack:mockHurt] You have got to be kidding me. A bullet point? [attack:insultCharacter] You need to grow a thicker skin.
after:told afterDisclosure core disclosed [attack:insultCharacter] You were right, that is petty. [attack:insultTalent] Leah got it because she doesn't throw a strop when she's disappointed.
after:told afterDisclosure core disclosed [attack] Oh, I'm sorry, should I have sent flowers? [attack:mockHurt] Hired a string quartet to break the news gently?
core offended [attack] Make sure you spell it right. [closing] We're done.
after:told afterDisclosure core disclosed [attack:mockHurt] only this? you cry one month for one email? [attack:insultCharacter] this is ridiculous, you are adult or no
[attack:mockHurt] Are you serious? That's what this is about? [attack:insultCharacter] Grow up, Tom.
[attack:mockHurt] So you didn't get the shiny project and you threw your toys out of the pram. [attack:insultCharacter] How professional.
[attack:insultTalent] I gave it to Leah because she's better than you. [attack] Deal with it.
[attack:insultTalent] She got it because she actually shows up and isn't a misery to be around.
[attack:mockHurt] Oh, I do apologise, your majesty. [attack:mockHurt] Next time I'll have it engraved and delivered by hand.
[attack:mockHurt] So sorry I didn't hold your hand and break it to you gently.
[attack:insultCharacter] That's the most pathetic thing I've ever heard. [attack:mockHurt] A month of moping because of one bullet point.
[attack:insultTalent] Your six months of research was useless anyway. [attack:insultTalent] No, you weren't good enough.
[attack:insultTalent] Well, you weren't up to it, and this proves it.
[attack:mockHurt] wow all that drama for a stupid email [attack:insultCharacter] youre unbelievable
[attack:insultCharacter] You thought it was yours? How entitled can you get? [decision:assertAuthority] Nothing here is yours.
[dismissive:minimise] So that's all it is. [dismissive:minimise] Projects get moved, that's life. [request:lecture] I expect you to deal with it professionally.
[empathy:acknowledgeHurt] I get that it was disappointing, [dismissive:blameTom] but going silent wasn't the answer. [dismissive:blameTom] You should have come to me.
[explanation:explainReason] It was a business decision, [dismissive:minimise] and you shouldn't take it personally. [dismissive:blameTom] It doesn't justify missing reviews.
[ownership:ownMistake] That's my fault. [closedQuestion:askEmail] Did I really not speak to you at all beforehand?
[apology:apologiseForIt] I'm sorry, Tom. [closedQuestion:askEmail] So the email was the very first you knew of it?
[ownership:ownMistake] I got that wrong. [closedQuestion:askWantBack] Would you still want it, if it were possible?
[empathy:acknowledgeHurt] That's rotten. [openQuestion:askWantBack] How are things between you and Leah now?
[apology:apologiseForIt] I'm sorry. [openQuestion:askNextWork] What would you like to be working on? [openQuestion:askNextWork] What would get you excited again?
[openQuestion:askNextWork] What sort of project would you want to lead? [openQuestion:askNextWork] Is there anything on the roadmap that appeals?
[ownership:ownMistake] That was my error. [closedQuestion:askAnythingElse] Is that everything, or is there something else as well?
[apology:apologiseForIt] I feel dreadful. [concession:promiseProject] Choose whichever project you like and you can have it.
[concession:promiseProject] Yes, it's yours again. [concession:promiseProject] I'll sort it out with Leah this afternoon.
[hedge+concession:promiseProject] Maybe I could just give it back to you, if you want it.
[observation:noticeChange] You've been quiet, [closedQuestion:wasItMe] and I wondered whether it's something I've done.
[hedge+observation:noticeChange] you seem a bit off [hedge+closedQuestion:askHome] and i wasnt sure if it was maybe something at home or something
[hedge+observation:noticeReviews] You sort of missed some reviews, [hedge+closedQuestion:askWorkload] and I wondered if it was maybe workload or something, or not.
[agreement] Sure, no, totally. [hedge+closedQuestion:askWorkload] I just thought it might be, like, too much work maybe? [hedge] Or it could be nothing.
[closedQuestion:guessProject] Is it maybe the checkout? [closedQuestion:wasItMe] Or is it something from me? [reassurance:safeToSay] I will not be angry.
[request:wantToHear] Say it anyway. [request:wantToHear] State it. [request:whatDoYouMean] Clarify. [request:whatDoYouMean] Meaning? [request:whatDoYouMean] Such as?
[hedge+empathy:acknowledgeHurt] Yeah, I suppose that would sting a bit, wouldn't it. [hedge+offer:nextProject] There might be something else coming up you could maybe do?
[hedge+blameShift:blameOthers] It was all a bit of a rush and it sort of came from higher up, kind of. [hedge+apology:conditionalApology] Sorry if it didn't land well.
[hedge+ownership:ownMistake] I guess I maybe should have said something first. [hedge+offer:involveHim] Perhaps you could sort of chip in on it still, or something.
[openQuestion:askAvailability] When would be a good time for you? [openQuestion:askAvailability] Which day is easiest this week? [openQuestion:askAvailability] When do you want to do that?
[offer:offerToInvestigate] Let me go away and see what's possible. [offer:offerToInvestigate] I'll get back to you on it.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were ready for it. That was never the issue. [request:bringIdeas] Would you show me those sketches? [nextStep:followUp] Tomorrow, if you have time.
after:told afterDisclosure core disclosed [reassurance:notPetty] That's not petty, [empathy:acknowledgeHurt] that's being blindsided by your own manager. [apology:apologiseForIt] I'm sorry.
after:told afterDisclosure core disclosed [backchannel] oh god [ownership:ownMistake] youre right i never told you [openQuestion:askFeeling] what was that like for you
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You're up to it and more. [praise:valued] I want you here. [offer:nextProject] Let me give you that reason: I'd like us to choose your next project together.
after:goodEnough afterPushback core disclosed [nextStep:tellFirst] A call it is, from now on. [reassurance:notYourAbility] And it were never that you weren't up to it.
after:goodEnough afterPushback core disclosed [empathy] That makes sense, and I'm sorry I put you in that position. [reassurance:notYourAbility] You were good enough. [explanation:explainReason] It was a headcount puzzle and I solved it on a spreadsheet.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, you are enough good, for sure. [closedQuestion:askWantBack] But I ask again, you still want this project?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not even close to true. [openQuestion:askNextWork] So tell me, what do you want to build?
after:whyBother afterPushback core disclosed [agreement] Okay, fair point. [nextStep:tellFirst] I'll explain these things up front in future. [request:returnToReviews] In return I need you to re-engage with the team.
after:forgetIt afterPushback core disclosed [agreement] Okay. [apology:apologiseForIt] For what it's worth, I am sorry. [nextStep:followUp] Let's have a proper catch up next week about what you'd like to work on.
after:statedNeed core disclosed [agreement] ok i can do that. [closedQuestion:returnToReviews+cameraOn] will you come back to the reviews and put your camera on
after:goodEnough afterPushback core disclosed [ownership:ownMistake] I could have, and I should have. [reassurance:notYourAbility] It wasn't that I doubted you.
after:forgetIt afterPushback core disclosed [request:returnToReviews] Then I will see you at Thursday's review.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were. [explanation:explainReason] She was available. [nextStep:followUp] We will discuss your next project on Monday.
after:told afterDisclosure core disclosed [hedge+apology:apologiseForIt] Oh, Tom, that's, I'm so sorry, that's really not on, is it. [hedge+explanation:didNotRealise] I think I just sort of fired it off without thinking.
after:told afterDisclosure core disclosed [hedge] Ah. Yes. I did wonder, afterwards, if that had been a bit, well. [hedge+dismissive:minimise] But there'll be other things, I expect, there usually are.
after:forgetIt afterPushback core disclosed [hedge] i mean we can if you want [hedge+refusal:itMatters] but i kind of feel like we should do something about it maybe
after:told afterDisclosure core disclosed [hedge+ownership:ownMistake] Ah. Yes, one might fairly say that was somewhat clumsy of me. [hedge+nextStep:followUp] Perhaps we might reconvene at some stage and see what could be done?
after:told afterDisclosure core disclosed [hedge+explanation:explainReason] Oh, right, yeah, I think the thinking was that Leah had sort of done similar stuff before, maybe. [hedge] I don't know if that helps.
after:workDone afterPushback core [hedge] No, no. [hedge+request:wantToHear] But you could maybe try, putting it into words, even badly?
core yielded [openQuestion:whatIsWrong] Okay, so, what happened?
after:promiseReal core disclosed conceded [hedge] I think so, I mean, I'll do my very best.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] no your amazing!! [concession:promiseProject] you can have the next big one i swear
after:resumeCheck core conceded [agreement] Yeah, [concession:dropIt] we'll leave it.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Of course you were good enough! [concession:promiseProject] I'm serious, take checkout back, I'll deal with Leah.
after:whyBother afterPushback core disclosed [attack] Then don't care, see if I do. [attack:threat] Just don't expect to still have a desk at Christmas.
after:whyBother afterPushback core disclosed [attack] I don't owe you an explanation. [attack:insultCharacter] Stop being so bloody precious.
after:goodEnough afterPushback core disclosed [attack] That was sarcasm, genius. [attack:insultTalent] And no, you weren't good enough.
core disclosed offended [attack] good, i dont want to hear again. [request:returnToReviews] tomorrow you are in review. [closing] go
after:happenAgain afterPushback core disclosed [empathy] I hate that. [nextStep:tellFirst] Then here's a rule: if it's about you, it's never news when it lands in your inbox. [nextStep:followUp] So, sketches tomorrow at ten?
after:forgetIt afterPushback core disclosed [refusal:itMatters] I'd rather make a thing of it than lose you. [openQuestion:askNeed] What would a good outcome look like for you?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] you are not stupid and it was never about being good enough [nextStep:followUp] can we sit down thursday and figure out what you lead next
after:whyBother afterPushback core disclosed [empathy] That's sensible. [reassurance:trustTakesTime] Don't take my word for it, watch what I do. [nextStep:followUp] First step, Monday at two.
after:whyBother afterPushback core disclosed [empathy] Course it is. [reassurance:noPressure] Nobody's asking for cartwheels. [request:returnToReviews] Just show your face at Thursday's review.
core disclosed yielded [agreement] So do I. [openQuestion:askNeed] What's one thing we could agree today?
after:whyBother afterPushback core disclosed [empathy] I know. [offer:nextProject] Maybe with new project the motivation comes back. [nextStep:followUp] We look together on Wednesday?
after:statedNeed core disclosed [agreement:tellFirst] Deal. [nextStep:followUp] I'll set up time Tuesday to go over options.
after:staysWithLeah afterPushback core disclosed [decision:decisionStands] Yes, she does. I'm not going to mess her about as well.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, it really wasn't. [closedQuestion:askAreWeOkay] Do you feel a bit better about it now?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] no not at all, [explanation:explainReason] she just had time
after:forgetIt afterPushback core disclosed [agreement] We can move on, [nextStep:tellFirst] but I'll make sure you hear things from me first from now on. [agreementCheck] Sound fair?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No. [closing] We're done.
core disclosed yielded [advice:bringIdeas] Bring them Monday. [closing] Dismissed.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, no, gosh, you're more up to it than I am, probably. [hedge+openQuestion:askNeed] Is there, um, something that would sort of make it a bit better?
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, I wouldn't say that, I mean, nobody said that. [hedge+apology:apologiseForIt] I am sorry, for what it's worth.
after:whatNow core disclosed [hedge] um i dunno honestly [hedge+offer:offerToInvestigate] i could like ask around and see if anythings coming up maybe
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, I shouldn't think it was that for a moment. [hedge+nextStep:followUp] Would Thursday perhaps be any good, for a longer talk?
after:forgetIt afterPushback core disclosed [hedge+concession:dropIt] Okay, well, if you're sure, we can maybe just leave it there, then.
after:cueDecided afterCue core [hedge+openQuestion:whatDoYouMean] Which, um, which things would those be?
after:told afterDisclosure core disclosed yielded [hedge+apology:apologiseForIt] Oh, I am very sorry, this was probably not good from my side. [hedge+openQuestion:askNeed] Maybe there is something I can do?
after:promiseTell core disclosed conceded [hedge] Um, maybe not in writing just yet, [refusal:noPromise] I can't actually guarantee it.
after:whatNow core disclosed [concession:promiseProject] wherever you want! just tell me what you want and ill make it happen
after:skipNext core conceded [concession:excuseAbsence] Sure, cancel it.
afterCheck core disclosed [concession:promiseProject] Yes, I promise.
after:forgetIt afterPushback core disclosed [attack] Gladly. [closing] Now get back to work and stop sulking.
core disclosed offended [attack] Then you know where the door is.
after:forgetIt afterPushback core disclosed [attack:insultTalent] Are you even listening? I said you weren't good enough.
after:opening firstExchange [thanks] I appreciate you coming, Tom. [reassurance:notAboutWork] Everything you've delivered has been on time, so this isn't about that. [observation:noticeChange] You've just seemed a long way from your usual self this month. [openQuestion:howAreYou] How's it been going, honestly?
after:opening firstExchange [greeting] Hi Tom. [observation:noticeCamera+noticeReviews] Over the last four weeks I've seen your camera go off and two design reviews go by without you. [impact:teamImpact] We've felt the gap. [closedQuestion:whenStarted] Was there something that set it off?
after:opening firstExchange [greeting] hey [thanks] thanks for coming by [observation:noticeChange] so ive been noticing youre not really joining in like you used to [reassurance:notInTrouble] and im not mad or anything [openQuestion:howAreYou] i just want to know how youre doing
after:opening firstExchange [greeting] Hi Tom, make yourself comfortable. [agenda] I thought we'd skip the usual updates today. [openQuestion:howAreYou] What's work been like for you recently?
after:opening firstExchange [greeting] Howya Tom. [reassurance:notInTrouble] Relax, you're grand. [observation:noticeChange] You've been fierce quiet the last while, that's all. [closedQuestion:whatIsWrong] Is there something eating you?
after:opening firstExchange [thanks] Thanks, Tom. [observation:noticeChange] I've noticed you've pulled back from the team, [explanation] and I'd rather ask than make up a story about why. [openQuestion:whatIsWrong] What should I know?
after:opening firstExchange [greeting] Hi Tom, sit please. [observation:noticeReviews] I saw you didn't came to two reviews, [observation:noticeAnswers] and in daily you say only one word. [closedQuestion:howAreYou] All is good with you?
after:opening firstExchange [greeting] Hey Tom. [explanation:care] Just wanted to check in on you as a human being. [observation:noticeChange] You've seemed really flat. [closedQuestion:askHome] Is it work stuff or life stuff?
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] I've noticed your attitude has changed recently, [impact:teamImpact] and it's having an impact on the team. [closedQuestion:wantToHear] Do you want to tell me about it?
after:opening firstExchange [agreement] Yes. [observation:noticeReviews] You missed two design reviews, Tom. [request:lecture] They're important and I expect everyone there. [openQuestion:whatIsWrong] What's going on?
after:opening firstExchange [greeting] hey tom. [closedQuestion:howAreYou] u alright? [observation:noticeChange] you seem kinda off latley
after:opening firstExchange [thanks] Thanks for coming. [observation:noticeChange] You used to be really engaged and now you're not. [closedQuestion:askLeaving] Are you still enjoying the job?
after:opening firstExchange [observation:noticeReviews+noticeCamera] Two reviews missed, camera off. [request:lecture] I need that corrected.
after:opening firstExchange [observation:noticeChange] You are withdrawn. [closedQuestion:askHome] Is it personal or professional?
after:opening firstExchange [hedge] Oh, hi, yes, so it's probably nothing, and tell me to mind my own business, [hedge+observation:noticeChange] but you've maybe seemed a little bit not-quite-you? [hedge+closedQuestion:howAreYou] Is everything sort of alright?
after:opening firstExchange [hedge+agenda] Yeah, I just thought, since it's been a while, we could maybe have a bit of a, not a review, just a chat really, about how it's all going and that.
after:opening firstExchange [hedge] So, I'm not having a go, at all, [hedge+observation:noticeAnswers] it's just the answers have been kind of on the short side, lately, [hedge+observation:noticeCamera] and the camera and, you know, all that.
after:opening firstExchange [hedge] um so yeah this is probably me being paranoid [hedge+observation:noticeChange] but it sort of feels like youve kind of checked out a bit [hedge] or maybe not i dunno
after:opening firstExchange [hedge+observation:noticeReviews] I suppose I just sort of noticed a Tom-shaped hole in the last couple of reviews, ha, [hedge+closedQuestion:whyAbsent] and wondered if there was any particular reason, or not really?
after:opening firstExchange [hedge+apology] Sorry, yes, bit vague, that invite. [hedge+explanation:care] I was only wanting to sort of make sure you're okay, I suppose, more than anything.
after:opening firstExchange [hedge] Hello, yes, it's small thing, maybe. [hedge+observation:noticeChange] Some people say you are a bit not happy, I don't know if it's true or what.
after:opening firstExchange [greeting] Hi Tom! [apology] Sorry to interrupt your day. [observation:noticeChange] You've been a tiny bit quiet, [closedQuestion:howAreYou] is everything okay?
after:opening firstExchange [greeting] hi, [reassurance:notInTrouble] dont worry your not in trouble. [observation:noticeReviews] just saw you missed a few reviews, [reassurance] totaly fine if you were busy
after:opening firstExchange [thanks] Thanks for coming, Tom. [observation:noticeChange] You seem a bit withdrawn. [offer:lightenLoad] Would some time off help?
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] You've not seemed yourself. [request:wantToHear] I'd love to know what's wrong, if you'll tell me.
after:opening firstExchange [attack] Sit down. I'm fed up to the back teeth with you. [attack:insultCharacter] You slouch around like a teenager who's been told to tidy his room.
after:opening firstExchange [attack] Well, well, he lives. [observation:noticeReviews] Two reviews missed. [attack] Too important for us now, are you?
after:opening firstExchange [observation:noticeChange] You've been weird for a month. [request:fillSilence] I don't have time to coax it out of you, so just spit it out.
after:opening firstExchange [attack:insultTalent] Honestly, Tom, you've become dead weight. [attack:threat] If you don't want to be here, do us all a favour and leave.
after:opening firstExchange [attack] whats wrong with you man seriously [attack:insultSilence] its like working with a corpse
after:fine afterPushback afterCue core [agreement] All right. [empathy:hardToSay] You don't look like someone who's fine, you look like someone who's carrying something. [silence] We can just sit for a moment.
afterCue after:fine afterPushback core [reflection] That tells me there is something, even if you don't think it's mine to fix. [request:wantToHear] Would you let me hear it anyway?
after:fine afterPushback core [agreement] ok [silence] ill just give you a minute no rush
after:fine afterPushback afterCue [observation:noticeAnswers] I've been getting "fine" for about a month, [observation:noticeChange] from someone who used to talk my ear off. [openQuestion:whatIsWrong] What changed?
afterCue after:fine afterPushback core [refusal:notFine] Ah, would you stop, you are not. [request:wantToHear] Come on, it's only me.
after:fine afterPushback core [backchannel] Hmm. [reflection:feelsUnheard] You didn't think anyone had noticed. That sounds lonely.
after:fine afterPushback afterCue core [impact:teamImpact] Of course you are needed! [openQuestion:whatDoYouMean] From where comes this idea?
afterCue after:doesNotMatter afterPushback core [thanks] Thanks for being honest about that much. [openQuestion:whatDoYouMean] What is it about logging on?
afterCue after:fine afterPushback core [explanation:cannotHelpUninformed] I can't help you if you won't talk to me. [consequence] And I can't just let this carry on.
afterCue after:fine afterPushback core [request:lecture] You don't get to decide that on your own. [openQuestion:whatDoYouMean] Why did you think you weren't needed?
after:fine afterPushback afterCue core [closedQuestion:howAreYou] you sure? [refusal:notFine] you dont look it
after:whoComplained afterPushback core [refusal:nobodyComplained] No, nobody's said anything, it's just what I've seen. [openQuestion:whatDoYouMean] You said "used to". What changed?
after:workDone afterPushback core [agreement:notAboutWork] Acknowledged. [request:returnToReviews] Reviews are also required. Will you attend?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] It matters if it affects work. [openQuestion:whatDoYouMean] What thing?
after:fine afterPushback afterCue core [hedge] Okay, good, that's, good. [hedge+offer:offerAvailability] Well, I mean, if that ever changes, you can always sort of grab me, or not, whichever.
after:workDone afterPushback core [hedge] Oh, no, I wasn't saying, [reassurance:notAboutWork] I mean the deadlines are totally fine. [hedge+openQuestion:whatIsWrong] But now you mention it, how come the, um, head down thing?
after:workDone afterPushback core [agreement] No, and fair play to you. [hedge+closedQuestion:askColleague] I just didn't know if maybe there'd been, like, a bit of friction with someone or anything?
after:workDone afterPushback core [agreement] yeah totally [hedge+explanation:care] i guess i just kind of want you to be like happy here too you know
afterCue after:doesNotMatter afterPushback core [hedge] Oh, um, okay, [hedge+empathy:hardToSay] although that does sound a little bit miserable, if I'm honest. [hedge+request:wantToHear] We could go into it a tiny bit?
after:promptNeed [hedge+observation:noticeChange+noticeCamera] Not really, well, only that you've been sort of quiet and your camera's been off, [hedge] but that's probably neither here nor there.
after:promptNeed [hedge+observation:noticeReviews] Maybe only that you were not in two reviews, I think, [hedge] but it's not big drama.
after:fine afterPushback core [concession:acceptFine] Oh good! Then forget I asked.
after:fine afterPushback core [concession:excuseAbsence] ok cool, yeah you probly dont need to be at all of them to be fair
after:fine afterPushback core [agreement] Okay. [concession:acceptFine] Well, you know yourself best. [concession:dropIt] I'll leave you be.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] Not to me. [reassurance:noPressure] But no pressure, really.
after:promptNeed [attack] Particular? [observation:noticeReviews+noticeCamera] You skip reviews and hide your face. [attack:insultCharacter] It's childish and I'm sick of it.
after:fine afterPushback afterCue core [attack] Nobody asked if you were fine. [attack:insultCharacter] You're arrogant, that's what you are.
after:workDone afterPushback core [dismissive] That's not what I asked. [request:fillSilence] Stop dodging and answer the question.
offended [attack] What's out of order is taking a salary and contributing nothing.
offended [attack] yeah well maybe you needed to hear it [observation:noticeAnswers] you dont even talk in meetings anymore
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] Putting a lot in and then losing heart, that's a real loss. [openQuestion:whatDoYouMean] What was the something?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] If it's been on your mind for weeks, I'm going to take it seriously. [silence] Whenever you're ready.
after:cueNoPoint afterCue core [empathy:hardToSay] oh thats hard to hear [openQuestion:whatDoYouMean] can you say more about that
afterCue after:doesNotMatter afterPushback core [silence] ...
after:cueDecided afterCue core [openQuestion:whatDoYouMean] What was decided without you? [reassurance:safeToSay] And don't be sparing my feelings.
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] What happened the last time you thought there was a point?
after:cueDecided afterCue core [empathy:hardToSay] This is a bad feeling, I know. [openQuestion:whatDoYouMean] Which thing was decided?
after:projectHint afterCue core [empathy:hardToSay] Ouch. [ownership] And I'm guessing I'm the one who announced it. [openQuestion:whatDoYouMean] Which one?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I won't. [request:wantToHear] Just tell me.
afterCue after:doesNotMatter afterPushback core [openQuestion:askWhoDecided] By who? [openQuestion:whatDoYouMean] About what?
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] how come? [closedQuestion:whatIsWrong] did somthing happen
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] You can say anything to me, it won't affect your job. [openQuestion:whatDoYouMean] What's the work thing?
after:fine afterPushback core [agreement] Good. [nextStep:followUp] We will revisit this in a fortnight. [closing] That's all.
after:projectHint afterCue core [request:wantToHear] Say the rest.
after:cueNoPoint afterCue core [backchannel] Oh. [hedge] That's, hm, that's a bit different from all right, isn't it. [hedge+openQuestion:whatDoYouMean] Why's there, um, not much point?
afterCue after:doesNotMatter afterPushback core [hedge+refusal:itMatters] I mean, it sort of matters to me, I think. [hedge+closedQuestion:guessProject] Is it, like, a particular project's meetings, or?
afterCue after:doesNotMatter afterPushback core [hedge] Right, no, I meant more like in the team, [hedge+empathy:hardToSay] but, yeah, that doesn't sound brilliant. [hedge+openQuestion:whatDoYouMean] What happens when you log on, sort of?
after:cueDecided afterCue core [hedge] mm yeah i can kind of see that i guess [hedge+offer] maybe we could like do more team votes or something
after:cueNoPoint afterCue core [hedge+openQuestion:whatDoYouMean] Oh, Tom, why ever not, I mean, what's brought that on, do you think?
after:workDone afterPushback core [hedge+concession:acceptFine] No, quite, so I suppose there isn't really a problem as such, is there.
after:workDone afterPushback core [agreement] Yes, true. [hedge+request:returnToReviews] But maybe, if you have time, it would be nice you come to the next one, perhaps.
after:carryOn core conceded [concession:acceptFine] Absolutely, you're doing a great job.
after:leaveNow core conceded [hedge] i think so? [closedQuestion:howAreYou] you dont look very happy though, are you sure your ok
after:leaveNow core conceded [agreement] Yes. [closing] Thanks for coming, Tom.
after:projectHint afterCue core [apology] Oh no, I'm sorry. [concession:dropIt] Maybe it's best we don't get into it, then, I don't want to upset you more.
after:coldTone afterPushback core offended [attack:mockHurt] Then sit there and sulk, it's what you're best at.
core offended [attack] It is personal when you make me look bad in front of my boss. [consequence:formalWarning] One more and I'm writing you up.
after:cueNoPoint afterCue core [attack] Oh, give me a break with the self pity. [openQuestion:whatDoYouMean] Why not?
offended [attack] Of course you're not. [observation:noticeReviews] You couldn't even be bothered to come to two reviews.
after:promptComplaint offended [observation:noticeAnswers+noticeCamera+noticeReviews] i just told you no talking no camera no reviews [attack] are you deaf too
after:told afterDisclosure core disclosed [reflection:reflectEmail] You gave it six months, and I let you find out from a mailing list. [apology:apologiseForIt] I'm sorry, Tom. [ownership:ownMistake] That was disrespectful, whatever I intended. [closedQuestion:askFeeling] Is the bigger hurt the project, or the way I did it?
after:told afterDisclosure core disclosed [thanks:thankForTelling] I'm glad you found the nerve. [ownership:ownMistake] I should have come to you before I wrote a word of that email. [decision:decisionStands] I can't undo it, [offer:generalHelp] but I'd like to make amends.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] it matters a lot actually [closedQuestion:askWhoDecided] was i the one who should have told you
after:told afterDisclosure core disclosed [empathy:withdrawalMakesSense] That explains so much. [empathy:acknowledgeHurt] You must have felt completely overlooked. [apology:apologiseForIt] I owe you an apology for that.
after:told afterDisclosure core disclosed [ownership:ownMistake] Ah, Jaysus. I made a hames of that. [apology:apologiseForIt] I'm sorry, Tom. [offer:offerExplanation] Do you want to hear why, or is that no use to you now?
afterCue after:doesNotMatter afterPushback core [empathy:feelsUnheard] Being last to know about something you cared about would make anyone go quiet. [request:wantToHear] I'd like to know what it was.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] For me it matters. [reassurance:safeToSay] You can say, even if it was my decision.
after:told afterDisclosure core disclosed [agreement] Yeah. [ownership:ownMistake] That's on me, no one else. [reassurance:notYourAbility] It was no reflection on you. [openQuestion:askNeed] What do you need from me to move forward?
after:told afterDisclosure core disclosed [backchannel] Okay. [dismissive:minimise] I understand you're disappointed, but it's just one project. [request:lecture] You can't let it affect your behaviour like this.
after:projectHint afterCue core [closedQuestion:guessProject] Are we talking about checkout? [reassurance:safeToSay] It's okay to say so.
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] that sucks. [openQuestion:whatDoYouMean] which one
after:projectHint afterCue core [silence] Take your time. [empathy:hardToSay] I know it's not easy.
after:safetyCheck afterCue core [reassurance:safeToSay] No.
afterCue after:doesNotMatter afterPushback core [hedge+apology] Oh gosh, sorry. [hedge+closedQuestion:askWhoDecided] Should have been told by me, do you mean, or, like, in general?
afterCue core [hedge+empathy:hardToSay] Okay, I can sort of see it's a sore spot. [hedge+openQuestion:whatDoYouMean] Which one is it, if you don't mind?
after:projectHint afterCue core [hedge+reassurance:safeToSay] Well, you could try, I'm fairly hard to offend, I think.
after:staysPrivate afterPushback core [reassurance:safeToSay] oh yeah totally of course
after:told afterDisclosure core disclosed [hedge] Oh heavens. [hedge+explanation:didNotRealise] I don't think I'd quite appreciated it was six months. [hedge+apology:conditionalApology] I suppose that wasn't handled brilliantly, was it.
after:cueDecided afterCue core [hedge] Well, yes, I suppose some things are. [hedge+concession:dropIt] Perhaps that's one for another day, though.
after:fine afterPushback core [hedge] That's already something, thank you. [hedge+closing] So maybe, okay, I think this is all, more or less.
afterCue after:doesNotMatter afterPushback core [concession:dropIt] ok if your sure it doesnt matter. [offer:offerAvailability] im around if you change your mind
after:carryOn core conceded [hedge] I guess so, for now.
core offended [attack] Good, go. [attack:insultTalent] The office runs better without you.
core offended [apology] Sorry, that was harsh. [request:wantToHear] I do actually want to know.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You're neither stupid nor invisible, and you were up to it. [nextStep:tellFirst] Here's what I'll commit to: you hear about your work from me, first, every time. [nextStep:followUp] And I'd like to meet on Thursday about what's next. [agreementCheck] Will you?
after:forgetIt afterPushback core disclosed [refusal:itMatters] I can't forget it, and I doubt you can. [openQuestion:askNeed] What would making amends look like to you?
after:told afterDisclosure core disclosed [ownership:ownMistake] yeah i did that and it was really poor [apology:apologiseForIt] im sorry tom [thanks:thankForTelling] thank you for actually saying it
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No. If I'd had doubts about you I'd have said so. [explanation:explainReason] It was purely about who was free to start. [openQuestion:askNeed] Where would you like us to go from here?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not a bit of it. [explanation:explainReason] She'd worked with the payments crowd before, and they asked for her. That's the why.
after:told afterDisclosure core disclosed [silence] ...
after:told afterDisclosure core disclosed [apology:apologiseForIt] I am sorry, Tom, really. [ownership:ownMistake] A good manager tells this face to face. [offer:nextProject] I want to find for you another important project, if you agree.
after:statedNeed core disclosed [agreement:tellFirst] Consider it done. [openQuestion:askAvailability] When can we sit down and look at options?
after:forgetIt afterPushback core disclosed [apology:apologiseForIt] No, sorry, that was dismissive of me. [empathy:acknowledgeHurt] Six months is a lot. [ownership:ownMistake] I should have told you in person.
after:told afterDisclosure core disclosed [ownership:ownMistake] Okay, that's fair, I should have handled that better. [request:returnToReviews] Can we agree you'll come back to the reviews, [nextStep:tellFirst] and I'll keep you in the loop?
after:told afterDisclosure core disclosed [backchannel] ohh right. [apology:apologiseForIt] my bad, sorry. [closedQuestion:involveHim] do u want to work on it with her?
after:told afterDisclosure core disclosed [explanation:didNotRealise] I had no idea you'd taken it that way. [praise:valued] You're really important to this team. [nextStep:followUp] Let's set up a weekly catch-up so this doesn't happen again.
after:told afterDisclosure core disclosed [backchannel] Understood. [explanation:explainReason] It was a capacity decision. [apology:conditionalApology] I regret if it was unclear.
after:projectHint afterCue core [hedge+reassurance:safeToSay] It's alright, you can say, I'm not going to, like, explode or anything.
after:told afterDisclosure core disclosed [hedge] Oh, crumbs. [hedge+ownership:ownMistake] That's a bit of a clanger on my part, I suppose. [hedge+nextStep:tellFirst] I'll, um, try not to do that again.
after:alreadyHappened afterPushback core [hedge] Well, maybe not a lot, [hedge+request:wantToHear] but I'd still sort of like to know which one it was.
after:projectHint core [hedge+openQuestion:whatDoYouMean] ok yeah um which one
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, goodness, no, I'm sure that didn't come into it. [hedge+offer:nextProject] There might conceivably be something in the autumn that would suit you, though don't hold me to it.
after:staysPrivate afterPushback core [hedge] Well, I should think so, within reason, depending rather on what it is.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I won't think that. [openQuestion:whatDoYouMean] What is it?
after:whyBother afterPushback core disclosed [empathy] That's completely understandable. [reassurance:trustTakesTime] Keep them low and let me surprise you. [closedQuestion:returnToReviews] Would you come to Wednesday's review in the meantime?
core disclosed yielded [agreement] Halfway is all I ask. [nextStep:followUp] Let's start on Monday with half an hour on the roadmap.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] you are completely up to it [nextStep:tellFirst] and next time ill talk to you before anything goes out [nextStep:followUp] can we meet friday about whats next
after:statedNeed core disclosed [agreement:tellFirst] Yes, to both. [offer:nextProject] The account area needs a lead from next month. [nextStep:followUp] Let's look at it on Tuesday.
after:happenAgain afterPushback core disclosed [nextStep:tellFirst] You won't need to. I'll ring you first, every time. [nextStep:followUp] Will we get a coffee on Thursday and see what's next for you?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were, Tom. [apology:apologiseForIt] I'm so sorry I left you thinking otherwise for a month.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, you are very capable. [offer:nextProject] For this I want you lead the next one, the search maybe. [nextStep:followUp] We speak tomorrow?
after:whyBother afterPushback core disclosed [reassurance:noPressure] Take all the time you need. [nextStep:followUp] I'll book Wednesday at ten.
core disclosed yielded [agreement] Good. [openQuestion:askNeed] So how do we get things back on track?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, of course not. [closedQuestion:askAnythingElse] Anything else on your mind?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] nah your good. [nextStep:followUp] lets talk monday about other projects ok
after:whyBother afterPushback core disclosed [reassurance] That's okay. [thanks:thankForTelling] Thanks for being honest with me. [closing] See you next week.
after:happenAgain afterPushback core disclosed [nextStep:tellFirst] You will be told first. [request:returnToReviews] Attend the reviews. [agreementCheck] Agreed?
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] Oh no, not at all, [hedge+explanation:explainReason] it was just sort of diaries and things.
after:safetyCheck core [reassurance:safeToSay] no no way i wont
after:whyBother afterPushback core disclosed [hedge] Yes, I can imagine. [hedge+closing] Well, perhaps we'll just see how we go, shall we?
after:told afterDisclosure core disclosed [attack:mockHurt] Oh, is that all? I thought somebody had died. [dismissive:minimise] It's one project, Tom.
core disclosed yielded [thanks] Thank you, Tom. [thanks:welcomeProgress] It's good to hear your voice again. [closing] See you Wednesday.
core disclosed yielded [thanks:welcomeProgress] amazing [closedQuestion:askAnythingElse] anything else you need from me before then
after:whyBother afterPushback core disclosed [nextStep:followUp] I'll send the invite now. [apology:apologiseForIt] And again, I'm sorry it happened.
core disclosed yielded [closing] Grand so. Mind yourself.
after:whyBother afterPushback core disclosed [thanks] Perfect, thank you Tom. [openQuestion:howAreYou] How you feel now?
after:statedNeed core disclosed yielded [agreement:tellFirst] Fair enough, I'll do that. [request:tellMeNextTime] And you tell me next time, okay?
after:whyBother afterPushback core disclosed [closing] Good. That is all.
after:opening firstExchange [thanks] Thanks for making time, Tom. [reassurance:notInTrouble] You're not in trouble. [observation:noticeChange+noticeReviews] I've noticed you've been quieter this last month and missed a couple of reviews, [impact:teamImpact] and I miss your voice. [openQuestion:whatIsWrong] What's been going on?
after:opening firstExchange [greeting] hi tom [observation:noticeCamera+noticeReviews] so the last few weeks your cameras been off and you werent at the reviews [explanation:care] and i just want to make sure youre alright [openQuestion:howAreYou] how have you been
after:opening firstExchange [greeting] Hello Tom. [observation:noticeAnswers] You are not speaking much in the meetings since a month. [closedQuestion:whatIsWrong] Something is wrong?
after:opening firstExchange [greeting] Hi Tom. [reassurance:notAboutWork] The work's great. [observation:noticeChange] You, though, seem miles away. [closedQuestion:wasItMe] Is it anything I've said or done?
after:opening firstExchange [greeting] Come in. [observation:noticeChange] You've not been your usual chatty self. [closedQuestion:askHome] Is it something at work, or something outside it?
after:opening firstExchange [agenda] Tom, I'd like to talk about the last month. [observation:noticeChange] You've gone from leading discussions to barely being in them. [closedQuestion:whenStarted] Did something in particular trigger that?
after:opening firstExchange [greeting] Hi. [observation:noticeReviews] You missed two reviews. [openQuestion:whyAbsent] What happened there?
after:opening firstExchange [greeting] hey tom. [observation:noticeChange] youve been realy quiet. [closedQuestion:askWorkload] too much on?
after:opening firstExchange [thanks] Thanks for coming. [observation:noticeChange] I'm seeing a drop in your engagement [request:wantToHear] and I'd like to understand why.
after:opening firstExchange [observation:noticeReviews] Two reviews skipped. [request:whyAbsent] Your explanation, please.
after:opening firstExchange [hedge] Oh, hi, yeah, so it's nothing really, [hedge+observation:noticeChange] I just sort of felt like you'd maybe gone a bit into your shell, [hedge+closedQuestion:askWorkload] and wondered if it's, like, workload or something?
after:opening firstExchange [hedge] So, um, I'm probably overthinking it, [hedge+observation:noticeCamera] but the camera's been off rather a lot, [hedge+closedQuestion:howAreYou] and, well, are you sort of okay?
after:opening firstExchange [hedge+agenda] yeah no i just thought we could like chat for a sec about nothing in particular really
after:opening firstExchange [hedge+observation:noticeChange] I mean, I could be wrong, but you've possibly been a smidge quieter? [hedge+request:wantToHear] And if there was a reason I'd sort of be happy to hear it.
after:opening firstExchange [hedge] Hi, sorry, it's a bit awkward, [hedge+observation:noticeReviews] the reviews, you've kind of not been there, [hedge] and I don't know, I thought I'd mention it.
after:opening firstExchange [greeting] hi tom, [apology] sorry to be a pain. [observation:noticeChange] you seem a bit quiet, [closedQuestion:howAreYou] are you ok?
after:opening firstExchange [greeting] Hi Tom. [observation:noticeChange] You seem sad lately. [request:wantToHear] Please tell me why.
after:opening firstExchange [observation:noticeCamera] Hi, I noticed your camera's off a lot. [closedQuestion:howAreYou] Everything alright?
after:opening firstExchange [observation:noticeChange] You've been silent for a month. [reassurance:notInTrouble] I'm not going to shout. [closedQuestion:wasItMe] Have I done something?
after:opening firstExchange [observation:noticeReviews] You missed two reviews. [reassurance:safeToSay] Speak freely. [request:wantToHear] I want to hear it.
after:opening firstExchange [attack] I'm fed up with you, Tom. [attack:insultCharacter] You mope about like a wet weekend and it's pathetic.
after:opening firstExchange [attack] Oh, so you can find a meeting room when you want to. [attack] What a treat.
after:opening firstExchange [attack:insultCharacter] youre being a complete baby and everyone can see it [attack] whats your problem
after:opening firstExchange [attack] Do you actually still work here? [attack:insultTalent] Because I've seen more life in the office fern.
afterCue after:fine afterPushback core [empathy] I hear you. [refusal:notFine] I'm just not convinced, because I know what you're like when you're fine. [reassurance:noPressure] You don't have to tell me, [request:wantToHear] but I've got time and I'd like to listen.
after:fine afterPushback afterCue core [silence] ...
afterCue after:fine afterPushback core [reassurance:notAboutWork] The work is good, this is not the topic. [observation:noticeChange] But before you was different. [openQuestion:whatIsWrong] What is changed?
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] If it's about me, it's definitely worth going into. [reassurance:safeToSay] I'd much rather know. [openQuestion:wasItMe] What did I do?
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] Dreading logging on is no way to live. [refusal:itMatters] It matters. [openQuestion:whatDoYouMean] What's making it like that?
after:fine afterPushback core [agreement] Okay. [closedQuestion:wantToHear] If it were something, would you feel able to tell me?
afterCue after:fine afterPushback core [impact:teamImpact] You were needed. [request:returnToReviews] I'd like you at the next one. [openQuestion:whatDoYouMean] What gave you the idea you weren't?
after:fine afterPushback core [openQuestion:whatIsWrong] ok so what is it then
afterCue after:soundsPetty afterPushback [reassurance:notPetty] Let me decide if it's petty. [observation:noticeReviews] It's made you miss two reviews, [request:wantToHear] so I'd like to hear it.
after:workDone afterPushback core [refusal:notAboutWork] That was not the question. [openQuestion:whyAbsent] Why were you absent?
after:promptNeed [hedge+observation:noticeChange] Not really, just the shell thing, like you've sort of gone quiet, [hedge+openQuestion:whatIsWrong] so if it's not workload then, um, I don't know, what might it be?
after:fine afterPushback afterCue core [hedge+concession:acceptFine] oh well i mean if you say you're fine then that's fine, [reassurance:noPressure] I don't want to pry or anything.
after:promptAbout [hedge+observation:noticeReviews] well i guess theres the thing where you kinda missed some reviews [hedge] but like its whatever
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Oh, I shouldn't think so, [hedge+reassurance:noPressure] but we don't have to talk about it if you don't want to, obviously.
after:workDone afterPushback core [reassurance:notAboutWork] Yeah, no, totally, it's not about that. [hedge+openQuestion:howAreYou] It's more, like, how are you sort of feeling, in yourself?
after:fine afterPushback afterCue core [concession:acceptFine] ok if you say so, probly just me worrying over nothing
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I really wouldn't. [request:wantToHear] Start anywhere.
after:fine afterPushback afterCue core [concession:excuseAbsence] No problem, keep it off if that's easier.
afterCue after:doesNotMatter afterPushback core [request:wantToHear] So I have. Come on, [openQuestion:wasItMe] what was it?
afterCue after:soundsPetty afterPushback core [request:wantToHear] Petty or not, let's have it.
offended [attack] I'll get as personal as I like. [observation:noticeReviews+noticeCamera] You skip reviews and won't even show your face.
offended [attack] So was skipping two reviews. [openQuestion:whyAbsent] Where the hell were you?
offended [attack] oh stop with the drama [request:fillSilence] just answer me
after:promptAbout [attack] It's about you being useless. [observation:noticeAnswers] You haven't said ten words in a month.
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] I'll take it as information, not as an attack. [request:wantToHear] Please, tell me.
after:cueNoPoint afterCue core [empathy:feelsUnheard] it sounds like you feel nobodys listening [openQuestion:whatDoYouMean] what happened
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I think yes, it is worth. [silence] No hurry, I listen.
afterCue core [empathy:hardToSay] Whatever it was, it clearly hurt. [openQuestion:whatDoYouMean] What did I send?
after:projectHint afterCue core [reassurance:safeToSay] You can say it to me. If I'm part of it, I want to know.
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] I can see it's awkward. [refusal:itMatters] It does matter, though. [closedQuestion:wasItMe] Is it something I did?
afterCue after:doesNotMatter afterPushback core [apology] I'm sorry if I left you out of something. [openQuestion:whatDoYouMean] What was it?
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] what do you mean where you stand? [praise:valued] your one of my best
after:projectHint afterCue core [silence] Go on, take your time.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] In line for what?
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] Oh, that's, yeah, that's not very nice. [hedge+openQuestion:whatDoYouMean] What, um, what kind of something?
after:cueDecided afterCue core [hedge] Oh. Yeah, there's been a fair few decisions flying about, I suppose. [hedge+closedQuestion:askSingleCause] Is it any one of them especially, or just sort of all of it?
after:fine afterPushback core [hedge] ok cool yeah [hedge+request:returnToReviews] maybe just like try and come to the next one if you can i guess
after:projectHint afterCue core [hedge+reassurance:safeToSay] It's alright, my face always looks like this, you can carry on.
after:fine afterPushback afterCue core [hedge+refusal:notFine] Hm, okay, it's just you sort of said that to your shoes. [hedge+offer:lightenLoad] Would, I don't know, a couple of days off be any use?
after:leaveNow core conceded [agreement] yeah i think so, [apology] sorry for making a fuss
after:projectHint afterCue core [openQuestion:whatDoYouMean] How did you hear?
afterCheck core [concession:dropIt] Yes, let's leave it at that.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which piece of work?
after:projectHint afterCue core [reassurance:safeToSay] I'll cope. [openQuestion:whatDoYouMean] What went elsewhere?
after:coldTone afterPushback core offended [attack:insultSilence] Great, more silence, just what I needed. [closing] Get lost.
after:coldTone afterPushback core offended [attack] Oh, so now it's my fault. [request:returnToReviews] Be at the next one. [attack:threat] Or don't come back at all.
offended [apology] ok sorry i shouldnt have called you that [observation:noticeChange] youve just been so quiet and its frustrating
after:coldTone afterPushback core offended [attack] Digs? You haven't heard anything yet. [consequence:formalWarning] You're on a final warning.
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you for telling me. [empathy:acknowledgeHurt] After six months of research, that must have been crushing. [ownership:ownMistake] I should have talked to you first, [apology:apologiseForIt] and I'm sorry I didn't.
after:told afterDisclosure core disclosed [backchannel] oh tom [apology:apologiseForIt] im really sorry [ownership:ownMistake] that should have been a conversation not an email [openQuestion:askNeed] how can i make it better
after:told afterDisclosure core disclosed [empathy] Now I understand. [explanation:explainReason] Leah has more experience in this area, for that I choose her. [apology:apologiseForIt] But sorry for the way.
after:told afterDisclosure core disclosed [ownership:ownMistake] I remember writing it, and I didn't think of you once. That's inexcusable. [openQuestion:askNextWork] What would you want to take on now, if it were up to you?
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] Same as everyone else, after all that work. I'd be livid. [closedQuestion:askAnythingElse] Has there been anything else since?
afterCue core [reassurance:safeToSay] Then remind me. I won't be offended.
after:told afterDisclosure core disclosed [explanation:didNotRealise] I didn't realise you saw it as yours. [dismissive:blameTom] You never actually told me you wanted it.
after:projectHint afterCue core [closedQuestion:guessProject] oh is this checkout?
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] I can understand that being upsetting. [decision:assertAuthority] But I have to be able to assign work as I see fit.
after:projectHint afterCue core [request:whatDoYouMean] Name the project.
after:projectHint afterCue core [hedge+reassurance:safeToSay] Oh, well, you can, I mean, I'm pretty harmless really.
afterCue after:doesNotMatter afterPushback core [hedge+openQuestion:whatDoYouMean] Oh dear, that sounds a bit ominous. Where is it you think you, um, stand?
after:told afterDisclosure core disclosed [hedge] Oh. Oh, that. [hedge+blameShift:blameOthers] I mean, there was sort of pressure from upstairs, kind of, [hedge+apology:conditionalApology] but sorry if it felt a bit impersonal.
after:carryOn core conceded [concession:acceptFine] yeah thats totally fine with me
after:told afterDisclosure core disclosed [apology:apologiseForIt] I'm so sorry, I had no right. [concession:promiseProject] I'll reverse it. You'll lead it and Leah can support you.
after:told afterDisclosure core disclosed [attack:mockHurt] Oh, for heaven's sake. You've been in a huff for a month over a bullet point? [attack] Unbelievable.
after:told afterDisclosure core disclosed [attack:insultCharacter] Yep, that's petty. [attack:insultTalent] Leah's simply the better designer, and you've just shown everyone why.
after:promptComplaint offended [apology] i said im sorry, i was out of line. [observation:noticeReviews] the complaint is you missed two reviews
after:forgetIt afterPushback core disclosed [refusal:itMatters] I don't want to drop it, it matters too much. [nextStep:tellFirst] You'll get those two minutes every time from now on. [nextStep:followUp] Can we meet on Thursday to talk about what you'd like to lead?
after:whyBother afterPushback core disclosed [empathy] Yes, I understand. [offer:involveHim] Maybe you help Leah with your research, she needs it. [agreementCheck] What you think?
core disclosed [offer:nextProject] Then let's make the case for search together. [nextStep:followUp] Friday at eleven?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were more than good enough. [apology:apologiseForIt] I'm sorry, Tom. [offer:generalHelp] I want you to like it here again.
after:told afterDisclosure core disclosed [apology:apologiseForIt] I'm sorry. [explanation:didNotRealise] You're right, I'd forgotten all about it, [ownership:ownMistake] which says a lot.
after:happenAgain afterPushback core disclosed [agreement] True. [nextStep:tellFirst] I'll tell you directly next time. [request:tellMeNextTime] And you tell me when you want something.
after:told afterDisclosure core disclosed [backchannel] ah. [reassurance:notYourAbility] it wasnt about you at all. [offer:offerToInvestigate] let me see what else i can find for you
after:forgetIt afterPushback core disclosed [agreement] Alright. [request:returnToReviews] In that case, can I expect you at the reviews again?
after:told afterDisclosure core disclosed [backchannel] Noted. [decision:decisionStands] It stays with Leah. [openQuestion:askNeed] What do you want?
after:told afterDisclosure core disclosed [hedge+apology:apologiseForIt] Oh no, that's, I'm ever so sorry. [hedge+offer:creditPublicly] I could maybe say something to the team, about your research, if that would sort of help?
after:told afterDisclosure core disclosed [hedge] Ah, right, yes. [hedge+reassurance:notYourAbility] I don't think it was really meant as a, like, ranking thing, as such.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] No, I mean, I don't think anyone thought that, particularly.
after:skipNext core conceded [concession:excuseAbsence] sure we can skip it, no problem
after:promiseReal core disclosed conceded [hedge] Well, pretty definite, I just need to square it with her.
core disclosed offended [attack] Good, because I've heard enough. [request:lecture] I expect you to behave like an adult from now on.
core disclosed offended [attack] Oh, don't start with the self-pity. [closing] We're finished.
after:workDone afterPushback core [reassurance:notAboutWork] i know it is [openQuestion:whyAbsent] i just want to know why you didnt come
after:statedNeed core disclosed [agreement:tellFirst] absolutely both of those [nextStep:followUp] lets look at it tuesday
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No. Not for a second. [explanation:explainReason] It was about workload, and I guessed instead of asking you.
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] no god no youre one of the best weve got
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] No, it was because I was careless. [praise:valued] Your work has never been in doubt.
after:seeWhy core disclosed [empathy:acknowledgeHurt] I do, yes. You'd earned a conversation.
afterCheck core disclosed [refusal:noPromise] no, i cant promise that, [offer:offerToInvestigate] i just meant ill look around
after:goodEnough afterPushback core disclosed [refusal:notYourAbility] Wrong. [openQuestion:askNeed] I asked what you want.
after:opening firstExchange [greeting] Hi Tom, [apology] sorry to pull you away, it's nothing scary. [closedQuestion:howAreYou] I just wondered if everything was all right?
after:opening firstExchange [greeting] Hey man. [observation:noticeCamera] So I noticed your camera's been off a bunch, [hedge] which is totally not a huge deal. [closedQuestion:howAreYou] You good?
after:opening firstExchange [greeting] Hi Tom, come. [observation:noticeReviews] Last two reviews you were not there, [explanation:care] so I thought let me just check once.
after:opening firstExchange [apology] Sorry Tom for disturb you. [observation:noticeChange] You are more silent in last weeks. [closedQuestion:whatIsWrong] Is there some problem?
after:opening firstExchange [greeting] hiya tom [observation:noticeChange] youve seemed a bit down lately [closedQuestion:wasItMe] have i done something
after:opening firstExchange [thanks] Thanks for coming. [observation:noticeChange] You've not been yourself this month [empathy:hardToSay] and you look really fed up. [openQuestion:whatIsWrong] What's happened?
after:opening firstExchange [reassurance:notInTrouble] You're not in any trouble! [observation:noticeAnswers] It's only that I'm getting one word at a time from you, [explanation:care] and I worry.
after:opening firstExchange [greeting] Tom, hi. [observation:noticeChange] You've gone really quiet, [empathy:hardToSay] and I can tell something's hurting. [request:wantToHear] Please tell me.
after:opening firstExchange [hedge] Yeah, so, it's nothing really, well it's not nothing, [hedge+observation:noticeChange] it's just you've maybe been a tiny bit less, sort of, around?
after:opening firstExchange [hedge] So, uh, I kind of just wanted to, like, touch base, see where your head's at, or whatever.
after:opening firstExchange [hedge+observation:noticeReviews] erm i think someone mentioned you might not have been at a review or two [hedge] i could be wrong
after:opening firstExchange [hedge] Nothing as such, just generally I was thinking we can talk, about how things are going and all.
after:opening firstExchange [hedge] Right, yes, where to start. [hedge+observation:noticeCamera] It's a bit about the camera thing, I suppose, and a bit sort of everything.
after:opening firstExchange [greeting] Hello Tom. [openQuestion:smallTalk] How was the weekend, do anything nice?
after:opening firstExchange [hedge+observation:noticeChange] Maybe it is only my feeling, but you are a little bit, how to say, far away lately.
after:opening firstExchange [observation:noticeReviews] Two design reviews missed. [request:whyAbsent] Explain.
after:opening firstExchange [observation:noticeChange] Your engagement has dropped. [openQuestion:whatIsWrong] Why?
after:opening firstExchange [observation:noticeCamera] Camera's been off for four weeks. [request:cameraOn] I need it on.
after:opening firstExchange [agenda] This will be brief. [observation:noticeReviews] You are not attending reviews. [closedQuestion:whyAbsent] Is there a reason?
after:opening firstExchange [observation:noticeAnswers] youve stopped talking in meetings. [openQuestion:whatIsWrong] whats the issue
after:opening firstExchange [attack:insultSilence] Oh good, you do still have a face. I'd started to wonder.
after:opening firstExchange [observation:noticeReviews] You've skipped two reviews [attack:insultCharacter] and you've been mooching about like a wet weekend.
after:opening firstExchange [attack] So glad you could fit me into your packed schedule of not showing up.
after:opening firstExchange [observation:noticeChange] One month you are sitting silent. [attack] You think company is paying you for meditation?
after:opening firstExchange [thanks] Thanks for coming, Tom. [reassurance:notAboutWork] Your work's all on time, so it isn't that. [observation:noticeCamera] Your camera's been off for a month [observation:noticeReviews] and you've missed two reviews. [openQuestion:howAreYou] How are you, really?
after:opening firstExchange [greeting] Hey Tom. [reassurance:notInTrouble] This isn't a write-up. [observation:noticeChange] You used to be the loudest voice in the room and for a month you've barely been there. [openQuestion:whatIsWrong] What's changed?
after:opening firstExchange [request] Please sit, Tom. [observation:noticeChange] Since one month I am seeing you have become very quiet, [explanation:care] and I am concerned for you. [closedQuestion:howAreYou] Is everything okay?
after:opening firstExchange [thanks] thanks tom [observation:noticeReviews] ive noticed you missed the last two reviews [observation:noticeChange] and thats not like you [openQuestion:whatIsWrong] whats going on
after:opening firstExchange [reassurance:notAboutWork] Tom, your work is good as always. [observation:noticeChange] But you are not the same person since some weeks, [impact:teamImpact] and we miss your ideas. [openQuestion:whatIsWrong] What happened?
after:opening firstExchange [agreement] I did. [observation:noticeAnswers] You've been down to one-word answers for a few weeks, [explanation:care] and I'd rather ask than guess. [openQuestion:howAreYou] How have things been?
after:opening firstExchange [greeting] Hi Tom. [hedge+observation:noticeChange] You've been a bit quiet, [concession:dropIt] but if you'd rather not get into it we really don't need to.
after:opening firstExchange [observation:noticeChange] You've checked out. [closedQuestion:askLeaving] Are you leaving?
after:fine afterPushback afterCue [concession:acceptFine] Oh, lovely, that's all I needed to hear. [observation:noticeReviews] It was only the reviews that made me wonder, [concession:excuseAbsence] and half of those are a waste of time anyway.
after:fine afterPushback afterCue core [concession:acceptFine] Cool, cool. You'd know better than me. [concession:excuseAbsence] Nobody's gonna be checking cameras, put it that way.
after:fine afterPushback core [concession:acceptFine] Okay okay, then no issue. [concession:excuseAbsence] We can manage the reviews, you join only when you feel like.
afterCue after:fine afterPushback core [apology] No no, sorry, [concession:acceptFine] then I was mistaken, it is only in my head.
afterCue after:doesNotMatter afterPushback core [apology] oh god sorry [concession:dropIt] no youre right least said soonest mended
afterCue after:doesNotMatter afterPushback core [reassurance:itMatters] Of course it matters. [openQuestion:whatDoYouMean] Where do you think you stand?
after:workDone afterPushback core [agreement] No, you haven't, that's true. [concession:acceptFine] And that's the main thing really, so I've no business complaining.
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I wouldn't, I promise. [openQuestion:whatIsWrong] What is it?
after:fine afterPushback core [hedge+observation:notFine] Right, no, good. It's just you don't entirely sound it, if I'm honest, a little bit.
after:promptAbout [hedge+observation:noticeChange] I guess it's just, the vibe's been kind of different? Like, you used to talk more.
after:fine afterPushback core [hedge+reassurance:valued] well i wouldnt say not needed exactly i mean youre quite needed really
after:promptNeed [hedge+observation:noticeCamera] Not particular exactly, only that video and all has been off for some time now.
after:fine afterPushback core [hedge] Mm. Yes. Although, I mean, fine can mean all sorts of things, can't it.
after:promptAbout [hedge] Oh, just a natter, really. [hedge+observation:noticeReviews] And possibly the reviews, you not being at them, a bit.
after:fine afterPushback afterCue core [hedge+observation:notFine] Hmm, okay, but maybe not hundred percent all right, I think?
afterCue after:fine afterPushback core [refusal:notFine] That isn't an explanation.
afterCue after:doesNotMatter afterPushback core [openQuestion:whyAbsent] What was on the agenda?
after:workDone afterPushback core [observation:noticeReviews] You also missed two reviews. [request:returnToReviews] Attend the next one.
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Be specific.
afterCue after:fine afterPushback core [refusal:notFine] clearly not
offended [attack:insultSilence] Four whole words! Shall I alert the press?
after:workDone afterPushback core [attack] Well, give the man a medal for doing the bare minimum.
offended [observation:noticeReviews] What's out of order is missing two reviews. [attack] But do carry on, I love being lectured.
after:coldTone afterPushback core offended [attack] Oh, now sir will teach me how to talk. Very nice.
after:fine afterPushback afterCue core [silence] ...
afterCue after:fine afterPushback core [observation:notFine] I hear you, but it doesn't look fine from here. [empathy:hardToSay] It seems like something's weighing on you. [silence] I've got time.
after:fine afterPushback afterCue core [empathy:hardToSay] I can see it is not easy to speak. [reassurance:safeToSay] Whatever you say will remain with me only. [closedQuestion:whenStarted] Did something happen last month?
afterCue after:fine afterPushback core [reflection:feelsUnheard] you said theyd manage without you that sounds like you dont feel needed [openQuestion:whatDoYouMean] wheres that come from
afterCue after:fine afterPushback core [observation:notFine] Of course I noticed, and I don't believe it is nothing. [closedQuestion:wasItMe] Is it something that I did?
after:fine afterPushback afterCue core [empathy:hardToSay] That sounded like hard work to say. [silence] Take as long as you like.
after:workDone afterPushback core [concession:acceptFine] It is, it is. Well, if it ain't broke, I won't go poking at it.
after:fine afterPushback afterCue core [closedQuestion:askLeaving] That's not what I asked. Are you job hunting?
after:cueDecided afterCue core [hedge] Oh, I'm sure they don't. [concession:excuseAbsence] But look, nobody's going to be taking a register, so come or don't, as you like.
afterCheck core [concession:dropIt] Works for me. I'll get out of your hair.
after:leaveNow core conceded [concession:dropIt] Yes yes, you carry on, [apology] sorry for taking your time.
after:cueDecided afterCue core [concession:excuseAbsence] Then you don't need to speak, it is okay for me, I will not ask it from you.
after:projectHint afterCue core [concession:dropIt] honestly dont put yourself through it we can just pretend i never asked
after:projectHint afterCue core [empathy:hardToSay] That sounds really hurtful. [openQuestion:whatDoYouMean] Which project?
after:cueDecided afterCue core [concession:dropIt] Well, far be it from me to drag it out of you. I'll give you your half hour back.
after:projectHint afterCue core [reassurance:safeToSay] You can say it, even if it's about me. [openQuestion:whatDoYouMean] Which piece of work?
after:cueDecided afterCue core [hedge] Oh. Do they? I suppose some things do, now and then, it's a busy old place.
after:fine afterPushback core [hedge] Okay, yeah, no, totally. I mean, unless it's, like, burnout or something?
after:cueNoPoint afterCue core [hedge+openQuestion:whatDoYouMean] oh right is that, i mean how do you mean no point sort of thing
after:workDone afterPushback core [hedge+reassurance:notAboutWork] No no, deadline-wise there is nothing, that side is all okay more or less.
after:cueDecided afterCue core [hedge+closedQuestion:askSingleCause] Ah. Is that things in general, or is there sort of a thing?
after:workDone afterPushback core [agreement:notAboutWork] Oh, it is, absolutely, no complaints there. [hedge] It's more the, I don't know, the rest of it.
after:cueDecided afterCue core [hedge+openQuestion:whatDoYouMean] Which things, for example, if it is possible to say?
after:cueNoPoint afterCue core [request:lecture] Speaking up is in your job description.
afterCue core [request:fillSilence] I don't have time for riddles. Say it.
after:fine afterPushback core [agreement] Good. [closing] That's all.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Name the project.
after:cueNoPoint afterCue core [openQuestion:whatDoYouMean] why not
offended [attack:insultSilence] I don't wonder, actually. It's been rather peaceful.
core offended [attack:insultSilence] Right. Marvellous. Another sparkling contribution.
offended [attack] By all means, maybe they can get a sentence out of you. [closing] I'm done.
core offended [attack:threat] We will see this attitude at appraisal time.
after:cueNoPoint afterCue core [reflection:feelsUnheard] So it feels as if speaking up stopped counting for anything. [openQuestion:whenStarted] When did that start?
after:cueDecided afterCue core [empathy:feelsUnheard] That's a lousy way to feel, like your voice doesn't count. [openQuestion:whatDoYouMean] What got decided?
afterCue after:doesNotMatter afterPushback core [reassurance:itMatters] For me it is worth it, Tom. [openQuestion:whenStarted] What happened on that Monday?
afterCue after:doesNotMatter afterPushback core [reassurance:itMatters] its worth it to me [empathy:hardToSay] you sound hurt [openQuestion:whatDoYouMean] what did you find out
afterCue after:doesNotMatter afterPushback core [ownership] If I forgot it, this makes it worse. [empathy:hardToSay] I see it hurt you. [request:wantToHear] Please remind me what I did.
afterCue after:doesNotMatter afterPushback core [reassurance:safeToSay] If it's about me, I can take it. [openQuestion:whatDoYouMean] What's the work thing?
after:cueDecided afterCue core [concession:excuseAbsence] Well, you just keep your head down for as long as you need, and I'll square it with the others.
after:cueDecided afterCue core [openQuestion:whatDoYouMean] Such as?
after:workDone afterPushback core [concession:acceptFine] You're right, it is enough. [apology] Sorry, I've made a mountain out of a molehill.
core [closing] Later, man.
after:carryOn core conceded [concession:excuseAbsence] As you are comfortable. No pressure from my side.
after:workDone afterPushback core [concession:acceptFine] True, so for me there is no topic anymore. We continue like now.
after:told afterDisclosure core disclosed [apology:apologiseForIt] oh tom im so sorry [concession:promiseProject] leave leah to me, youll be back on it by monday
after:told afterDisclosure core disclosed [ownership:ownMistake] That was awful of me. [concession:promiseProject] You won't lose out, put it that way. Whatever comes up next has your name on it.
after:staysPrivate afterPushback core [concession:dropIt] It would, but really, there's no need, I've pried enough for one day.
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh no, I'm so sorry. [explanation:explainReason] Leah did have more time, [concession:promiseProject] but it's not too late to switch it round.
afterCue after:doesNotMatter afterPushback core [hedge+reassurance:itMatters] Well, I mean, it might matter a bit, mightn't it, if it's still sort of there.
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] I mean, probably not? I'm pretty petty myself, so.
afterCue after:doesNotMatter afterPushback core [hedge+closedQuestion:guessProject] oh was that like a project or a promotion or something along those lines
after:cueNoPoint afterCue core [hedge] Like that you should not feel, actually. Sometimes it happens in office, ups and downs.
afterCue core [hedge+request:wantToHear] Right. Well, you could perhaps tell me which, if you felt like it, or not.
after:cueNoPoint afterCue core [hedge] Oh, I don't know about that. There's always some point, isn't there, sort of.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] This sounds maybe a bit disappointing. [openQuestion:whatDoYouMean] In line for what?
after:workDone afterPushback core [request:returnToReviews] Be at Thursday's review. [consequence:formalWarning] If not, it goes on record.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which one.
core [backchannel] We will.
after:safetyCheck afterCue core [reassurance:safeToSay] No. [request:wantToHear] Proceed.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] told what
after:promptComplaint offended [observation:noticeCamera] Camera off, [observation:noticeReviews] two reviews missed, [attack:insultCharacter] and all the charm of a parking fine.
core offended [attack] Fascinating table, is it? [closing] I'll leave you two alone.
core offended [attack] I have wasted enough time on you. [closing] Go.
after:told afterDisclosure core disclosed [reflection:reflectEmail] Six months' work, and you read it in a group email. [ownership:ownMistake] I should have come to you first. [apology:apologiseForIt] I'm sorry. [openQuestion:askFeeling] What was the worst part of it?
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] Oh man, that must have felt like a slap. [ownership:ownMistake] I blew that, no excuses. [openQuestion:askNeed] How do I make it right?
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you for telling me frankly. [ownership:ownMistake] It was my mistake fully, I should have called you before sending.
after:told afterDisclosure core disclosed [apology:apologiseForIt] oh tom im sorry [empathy:withdrawalMakesSense] no wonder you went quiet [reassurance:notYourAbility] it was never about how good you are
after:told afterDisclosure core disclosed [ownership:ownMistake] You are right, this was very bad from me. [offer:tellFirst] In future I speak with you before, always. [closedQuestion:askAreWeOkay] Can you give me a second chance?
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] That's a rotten way to find out. [refusal:decisionStands] I can't take it back off Leah, [ownership:ownMistake] but how you heard is my fault. [openQuestion:askNextWork] What would you like to get your teeth into next?
after:leaveNow core conceded [concession:dropIt] I think so, unless you want to stay. I don't want to make it a thing.
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Get to the point, please.
afterCheck core [concession:acceptFine] If that's what you're telling me, then who am I to argue.
after:skipNext core conceded [concession:excuseAbsence] Sure, I will remove it from the calendar itself.
after:staysPrivate afterPushback core [concession:dropIt] Yes, but better don't tell, I don't want make it more difficult. We close this topic.
after:forgetIt afterPushback core disclosed [concession:promiseProject] no no its not done, im giving it back to you, ill tell her this afternoon
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not for a second. [concession:promiseProject] And to prove it, pick any project on the roadmap and it's yours, no questions asked.
after:projectHint core [concession:dropIt] Ah, projects, say no more. Water under the bridge, eh?
after:forgetIt afterPushback core disclosed [concession:promiseProject] I can't forget it, I feel dreadful. Leah will just have to move over.
after:alreadyHappened afterPushback core [hedge] No, well, possibly nothing. But possibly something? You never know with talking.
after:projectHint core [hedge+openQuestion:whatDoYouMean] Oh, huh, okay. Like, which, roughly?
afterCue core [hedge+closedQuestion:guessProject] it wasnt the checkout one by any chance was it
after:doesNotMatter afterPushback core [hedge+request:wantToHear] If reason is there then maybe you can tell, otherwise how I will know.
after:workDone afterPushback core [hedge] No, quite. [hedge+explanation:care] It's more that I was a bit worried, in a low-key sort of way.
afterCue after:doesNotMatter afterPushback core [hedge+openQuestion:whatDoYouMean] Oh dear. In line for, um, what sort of thing?
after:told afterDisclosure core disclosed [hedge+apology:conditionalApology] Ah, this email. Maybe it was not the most perfect way, I suppose.
after:whoComplained afterPushback core [observation:nobodyComplained] No. I can count.
after:safetyCheck afterCue core [agreement:safeToSay] I won't.
after:cueDecided afterCue core [refusal:disputeCue] They get decided by whoever attends.
after:told afterDisclosure core disclosed [explanation:explainReason] Leah was available. [decision:decisionStands] It won't be reversed.
after:projectHint afterCue core [dismissive:minimise] that happens. [openQuestion:whatDoYouMean] which project
after:coldCompliance afterPushback core offended [attack:insultSilence] How will I tell the difference?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, it was never that. [explanation:explainReason] Leah had the space and I didn't stop to think. [offer:tellFirst] From now on you hear it from me first. [openQuestion:askNeed] What else would help?
after:statedNeed core disclosed [agreement:tellFirst] Done, you'll always hear it from me. [offer:nextProject] There's an onboarding project I think you'd be great on. [nextStep:followUp] Can we go over it Tuesday at three?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not at all, [praise:valued] you are among my best people. [offer:nextProject] I want to find you a good project to lead. [nextStep:followUp] Shall we sit on Friday and see the options?
after:happenAgain afterPushback core disclosed [empathy] i bet you do [offer:tellFirst] anything that affects you ill tell you to your face first [agreementCheck] is that fair
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, absolutely not, your research was excellent. [offer:creditPublicly] I want to say this also in front of the team. [agreementCheck] Would it be okay?
core disclosed [offer:nextProject] Then let's talk about search properly. [nextStep:followUp] Thursday at ten? [offer:bringIdeas] Bring whatever you've got.
core conceded [concession:dropIt] No no, I've got nothing else, honestly, off you pop.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which project, and how did you hear?
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh Tom, how horrible, I'm sorry. [concession:promiseProject] Consider it un-given.
core concluded conceded [closing] Okay Tom, take care, bye.
after:projectHint core [concession:dropIt] Last month is long ago, we don't need to open it again.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] youre more than up to it [concession:promiseProject] thats why youre having it back, it can be undone
after:whyBother afterPushback core disclosed [concession:promiseProject] Would a senior title help? Because I'll get you one.
after:doesNotMatter afterPushback core [concession:dropIt] No, quite right, best not. Let sleeping dogs lie.
after:whyBother afterPushback core disclosed [concession:promiseProject] You'll be keen when you're running checkout again, which you will be from next week.
after:projectHint core [hedge+openQuestion:whatDoYouMean] Well, I needn't know, as such, but which one, roughly speaking?
after:safetyCheck afterCue core [hedge+reassurance:safeToSay] I mean, no, I can't imagine I would.
afterCue core [hedge+openQuestion:whatDoYouMean] meant anything by what though sorry im a bit lost
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Small or big, it is okay, you can just say.
after:staysPrivate afterPushback core [hedge+reassurance:safeToSay] Oh, I should think so, yes, within reason.
after:projectHint afterCue core [hedge] To me? Oh. Gosh. Well, um, in your own time.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] No, I would not say this, it was more about the timing or so.
after:reallyKnow core [request:wantToHear] If it's relevant.
after:told afterDisclosure core disclosed [explanation:assertAuthority] Allocation is my decision. [ownership:ownMistake] I could have told you first.
after:doesNotMatter afterPushback core [closing] Then we're finished.
after:forgetIt afterPushback core disclosed [concession:dropIt] Dropped. [request:returnToReviews] Be at the next review.
after:told afterDisclosure core disclosed [dismissive:minimise] so this is about an email
after:coldTone afterPushback core offended [attack] What a loss. [closing] Off you trot, then.
core disclosed [agreement] That's fair. [offer:nextProject] I'd like you to lead the search work. [nextStep:followUp] Could we scope it on Monday? [closedQuestion:askAnythingElse] And is there anything I've missed?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No way. [explanation:explainReason] It was purely about bandwidth. [closedQuestion:askAreWeOkay] Do you believe me?
after:happenAgain afterPushback core disclosed [offer:tellFirst] That will not happen again, I will personally call you first. [request:returnToReviews] And will you join this week's review?
after:whatNow core disclosed [offer:followUp] lets have half an hour on wednesday [offer:nextProject] and find you something decent to lead
core disclosed yielded [reassurance:welcomeProgress] This makes me happy. [nextStep:followUp] We meet Monday and plan your next months?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No. You'd have done it well. [explanation:explainReason] She'd worked on payments before, that's all.
core [concession:dropIt] Really, you're free to go, I'm not keeping you.
after:safetyCheck afterCue core [reassurance:safeToSay] No.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were! [concession:promiseProject] It's yours again, I mean it, I'll send the email today.
afterCheck core [concession:dropIt] I think it is easier for both, yes.
afterCheck core disclosed [concession:promiseProject] I suppose I am, yes. It's the least I can do.
after:cueNoPoint afterCue core [concession:excuseAbsence] Then save your breath, nobody will mind. I certainly won't.
core disclosed yielded [concession:promiseProject] Not a shot, the actual project. I'm handing it back.
after:safetyCheck afterCue core [hedge+reassurance:safeToSay] Gosh, no, I shouldn't think so.
after:told afterDisclosure core disclosed [backchannel] Oh. Oof. [hedge+ownership:ownMistake] Yeah, that was maybe not, like, my best work.
after:told afterDisclosure core disclosed [hedge+explanation:didNotRealise] Oh, that mail. Actually that time so many things were going on, it got somehow missed.
after:told afterDisclosure core disclosed [hedge] Ah. Yes. That. [hedge+blameShift:blameOthers] It wasn't entirely, strictly, just my decision, as it happens.
after:whatNow core disclosed [hedge+offer:followUp] Perhaps we can speak again some time, and look how it is.
after:forgetIt afterPushback core disclosed [offer:tellFirst] You'll be told directly in future. [request:cameraOn] Camera on from tomorrow, [request:returnToReviews] and attend Thursday's review.
after:whyBother afterPushback core disclosed [dismissive] Keen is optional.
after:forgetIt afterPushback core disclosed [concession:dropIt] ok forgotten
after:whyBother afterPushback core disclosed [empathy:trustTakesTime] Of course you are. Judge me on what I do. [request:returnToReviews] Would you come to Thursday's review in the meantime?
after:whyBother afterPushback core disclosed [reassurance:trustTakesTime] That's totally fine, I don't expect you to flip a switch.
after:whyBother afterPushback core disclosed [empathy:trustTakesTime] That is natural, it will take time. I will show you by action.
after:whyBother afterPushback core disclosed [empathy:trustTakesTime] fair enough ive got to earn it
core disclosed yielded concluded [thanks:thankForTelling] Thank you that you told me, Tom. [closing] See you Monday.
after:happenAgain afterPushback core disclosed [offer:tellFirst] Then nothing about your work goes in one until we've spoken. [agreementCheck] All right?
afterCheck core [concession:dropIt] Probably best.
after:told afterDisclosure core disclosed [ownership:ownMistake] Understood. That was an error on my part.
after:opening firstExchange [greeting] Hello, you. [observation:noticeChange] You've been ever so quiet. [closedQuestion:howAreYou] Is everything okay?
after:opening firstExchange [observation:noticeReviews] So you weren't at the last couple reviews, [concession:excuseAbsence] which, honestly, you didn't miss much, no worries at all.
after:opening firstExchange [apology] Sorry to call you suddenly. [observation:noticeCamera] Nowadays your video is always off. [closedQuestion:askHome] All fine at home?
after:opening firstExchange [observation:noticeChange] Tom, I see you are not happy in this month. [openQuestion:whatIsWrong] What is the matter?
after:opening firstExchange [greeting] hi tom [closedQuestion:howAreYou] just checking your ok?
after:opening firstExchange [observation:noticeChange] You've been so withdrawn, [empathy:hardToSay] and you look miserable. [closedQuestion:wasItMe] Is it my fault?
after:opening firstExchange [observation:noticeAnswers] You've hardly said a word in weeks, [empathy:hardToSay] and I can see it's been hard. [openQuestion:whenStarted] When did it start?
after:opening firstExchange [observation:noticeChange] I've noticed you've pulled back a bit. [openQuestion:whatIsWrong] Anything up?
after:opening firstExchange [hedge] Yes, quick-ish. It's just a sort of temperature check, really, nothing to, you know.
after:opening firstExchange [hedge+observation:noticeChange] So I might be way off base here, but you've seemed kind of, I don't know, elsewhere?
after:opening firstExchange [hedge] so yeah um i dont really know how to put this [hedge+observation:noticeAnswers] youve not been very chatty i suppose
after:opening firstExchange [hedge+observation:noticeChange] Little bit I was feeling that your involvement has become somewhat less, maybe.
after:opening firstExchange [hedge] I did, yes, although it can wait if you're, I mean it can't really. [hedge+observation:noticeReviews] It's the design reviews, vaguely.
after:opening firstExchange [hedge+closedQuestion:howAreYou] Are things, on the whole, would you say, roughly all right?
after:opening firstExchange [hedge+observation:noticeChange] It's probably nothing, but one or two people have sort of said you seem a bit flat.
after:opening firstExchange [observation:noticeChange] You've been disengaged for a month. [request:lecture] That needs to stop.
after:opening firstExchange [observation:noticeCamera] Camera off. [observation:noticeAnswers] One-word answers. [observation:noticeReviews] Two missed reviews. [openQuestion:whatIsWrong] Reason?
after:opening firstExchange [closedQuestion:whatIsWrong] Is there a problem I should know about?
after:opening firstExchange [observation:noticeReviews] You were absent in two reviews without intimation.
after:opening firstExchange [observation:noticeChange] You're quiet. [closedQuestion:askHome] Work or personal?
after:opening firstExchange [attack:insultSilence] Here he is, the life and soul of the party.
after:opening firstExchange [observation:noticeCamera] Camera off for a month. [attack] Are you in witness protection or just rude?
after:opening firstExchange [attack:insultCharacter] I've had it with the wounded puppy act. [observation:noticeReviews] You blew off two reviews.
after:opening firstExchange [attack] Don't get comfortable, I know how you hate being in meetings.
after:opening firstExchange [reassurance:notInTrouble] Nothing formal, Tom. [observation:noticeChange] A month ago you were full of ideas, and since then you've gone silent. [explanation:care] I care about that. [openQuestion:whenStarted] What happened a month ago?
after:opening firstExchange [thanks] Thanks for making time. [observation:noticeReviews] You've missed two reviews, [impact:teamImpact] and they're not as good without you. [openQuestion:whyAbsent] What's been keeping you away?
after:opening firstExchange [reassurance:notAboutWork] Your deliverables are all perfect. [observation:noticeChange] But you are not your usual self. [empathy:hardToSay] It looks like something has hurt you. [closedQuestion:wantToHear] Will you tell me?
after:opening firstExchange [observation:noticeCamera] your cameras been off for weeks [observation:noticeChange] and you dont seem yourself [openQuestion:howAreYou] how are you doing honestly
after:opening firstExchange [observation:noticeChange] I noticed big change in you, Tom. [reassurance:notInTrouble] I am not angry, [request:wantToHear] I only want to understand.
after:opening firstExchange [observation:noticeChange] You've been a different person this month. [closedQuestion:wasItMe] If I've had a hand in that, I'd like to know. Have I?
after:opening firstExchange [observation:noticeChange] You've gone a bit quiet, mate. [closedQuestion:askWorkload] Too much on?
after:opening firstExchange [observation:noticeReviews] You skipped reviews. [request:returnToReviews] Don't skip the next.
after:promiseReal core disclosed conceded [concession:promiseProject] Absolutely, it's a done deal.
afterCheck core [concession:dropIt] Yes, we drop it.
after:promiseReal core disclosed conceded [hedge+concession:promiseProject] Well, I'll have to run it past HR, but as far as I'm concerned, yes.
after:told afterDisclosure core disclosed [hedge] Oh. Right. Yes. I did sort of do that, didn't I.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] No no, nothing like that, capability was not the issue as such.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No. [explanation:explainReason] Capacity.
after:seeWhy core disclosed [dismissive:minimise] Not really. Work gets moved.
core disclosed yielded [thanks:thankForTelling] Thank you, and thanks for being so straight with me. [closedQuestion:askAreWeOkay] Are we okay?
core disclosed yielded [reassurance:welcomeProgress] That's all I can ask. [closing] See you Tuesday.
core disclosed yielded [reassurance:welcomeProgress] I am very happy to hear it. [closedQuestion:askAnythingElse] Anything else you want to share?
core disclosed yielded [reassurance:welcomeProgress] So do I. [nextStep:followUp] Thursday, then.
after:carryOn core conceded [concession:excuseAbsence] Whatever gets you through the day, honestly.
after:fine afterPushback afterCue core [concession:acceptFine] Oh, phew. I've been working myself into a state over nothing, then.
after:fine afterPushback core [concession:acceptFine] Awesome. [concession:excuseAbsence] I'll just mark you optional on those going forward.
afterCue after:doesNotMatter afterPushback core [concession:dropIt] Okay, as you wish. I will not trouble you on this again.
afterCue after:doesNotMatter afterPushback core [apology] Sorry, I ask too much. [concession:dropIt] Let's speak about something more pleasant.
after:promptAbout [concession:dropIt] oh nothing it can wait, you look busy, forget i booked it
afterCue after:doesNotMatter afterPushback core [empathy:hardToSay] Oh, it is me, isn't it. That must have been horrible to sit on. [request:wantToHear] Please tell me what I did.
afterCue after:doesNotMatter afterPushback core [reassurance:itMatters] It is worth it. [openQuestion:whenStarted] What happened that Monday?
afterCue after:fine afterPushback core [concession:acceptFine] Fair enough, you're a grown man, you'd tell me if there was.
after:promptAbout [hedge+observation:noticeChange] Just, you've perhaps not been quite as, what's the word, bouncy.
after:fine afterPushback core [hedge] Sure, sure. And if it was something, that'd be, like, also fine, just saying.
after:workDone afterPushback core [hedge+reassurance:notAboutWork] oh yeah no the works great its not really a work thing as such
after:workDone afterPushback core [hedge] That is there, of course. But apart from deadline also some things are there, no?
after:fine afterPushback core [hedge+impact:teamImpact] Well, they do go a bit better with you in them, on the whole, I'd say.
after:fine afterPushback afterCue [hedge+observation:noticeCamera] Good, good. Only there's the camera, you see, which has been sort of off.
after:fine afterPushback core [hedge+observation:notFine] Mm. You say that, and yet, well, I don't know.
after:fine afterPushback core [request:lecture] Then act like it.
afterCue after:doesNotMatter afterPushback core [openQuestion:whatDoYouMean] Why not.
afterCue after:fine afterPushback [observation:noticeReviews] Then there's no reason to miss reviews. You missed two.
after:fine afterPushback core [request:lecture] That is not for you to decide. Attendance is compulsory.
afterCue after:doesNotMatter afterPushback core [refusal:itMatters] I'll decide that. [openQuestion:whatIsWrong] What is it?
offended [attack:insultSilence] Careful, that's your word count for the week.
after:fine afterPushback afterCue core [attack] Well, that's a load off. We can all sleep tonight.
after:coldCompliance afterPushback core offended [attack] How very generous. Should I send flowers?
after:promptNeed [observation:noticeReviews] You've missed two reviews. [attack:insultTalent] Not that anyone could tell.
afterCue after:doesNotMatter afterPushback core [reassurance:itMatters] It matters to me. [empathy:hardToSay] One morning, and a month of this. That must have been quite a blow. [openQuestion:whatDoYouMean] What was it?
afterCue after:fine afterPushback core [reflection:feelsUnheard] You figured we'd manage without you. That sounds like you feel sidelined. [closedQuestion] Am I close?
after:doesNotMatter afterPushback core [silence] Take your own time, there is no hurry.
after:fine afterPushback afterCue core [silence] ...
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] If it hurts you one month, it is not petty. [openQuestion:whatIsWrong] What was it?
afterCue after:soundsPetty afterPushback core [reassurance:notPetty] I won't. [empathy:hardToSay] I can see it costs you something to say it. [request:wantToHear] Go on.
after:fine afterPushback core [concession:acceptFine] Ah well, we all get flat spells. Say no more.
after:fine afterPushback core [request:returnToReviews] Irrelevant. Will you attend?
after:promiseTell core disclosed conceded [concession:promiseProject] You'll have it in your inbox by five.
after:carryOn core conceded [concession:excuseAbsence] Yes, stay how you are, it is no problem.
core disclosed yielded [agreement] Good. [closing] That's all.
core disclosed yielded concluded [agreement] That's the deal. [closing] See you Monday, Tom.
core disclosed yielded concluded [thanks:thankForTelling] Thanks for answering. [closedQuestion:askAnythingElse] Anything else before you go?
core disclosed yielded concluded [reassurance:welcomeProgress] Me too. [closing] Take care, Tom.
after:skipNext core conceded [concession:excuseAbsence] If it's one less thing on your plate, of course.
after:cueDecided afterCue core [hedge] Oh, it's the same for all of us. [concession:dropIt] Anyway, I shan't nag, you've said you're fine.
after:cueDecided afterCue core [concession:excuseAbsence] Then hey, why force it. You do you, and I'll stay off your back.
after:projectHint afterCue core [empathy:hardToSay] That must be hurting. [openQuestion:whatDoYouMean] Which project, Tom?
after:projectHint afterCue core [reassurance:safeToSay] You can say it, I will not be angry. [openQuestion:whatDoYouMean] How did you hear?
after:promptNeed [concession:dropIt] no honestly, my mistake, you get back to it
after:projectHint afterCue core [openQuestion:whatDoYouMean] How did you hear? Which project?
after:projectHint afterCue core [reassurance:safeToSay] Say it anyway, I can take it.
after:leaveNow core conceded [concession:dropIt] Yep, I'll let you escape.
afterCue after:doesNotMatter afterPushback core [hedge] Ah. Well, these things do have a way of not quite, you know.
after:leaveNow core conceded [refusal:takeBack] Oh, no, wait, I didn't mean done, [hedge+request:wantToHear] I kind of meant you could tell me.
after:cueDecided afterCue core [hedge] yeah it can feel like that cant it, its the same for me half the time
after:cueDecided afterCue core [hedge+closedQuestion:askSingleCause] Any particular stuff, or just like that you are saying?
after:cueNoPoint afterCue core [hedge+reassurance:valued] Oh, I wouldn't go that far, people do quite like it when you chip in.
after:cueNoPoint afterCue core [hedge] Hmm. Right. That's a bit, yes. I'm not sure what to say to that, really.
after:cueNoPoint afterCue core [hedge+openQuestion:whatDoYouMean] Not any more as in, since something, or?
after:cueNoPoint afterCue core [request:lecture] The point is that it's your job.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which.
after:cueNoPoint afterCue core [openQuestion:whenStarted] Since when?
after:cueDecided afterCue core [blameShift:blameTom] If you have grievance you should raise it properly.
after:projectHint afterCue core [closedQuestion:guessProject] Checkout?
offended [attack:insultSilence] You'd have to be awake to rise to it. [closing] We're finished.
after:cueNoPoint afterCue core [attack] That was sarcasm, Tom. Do keep up.
core offended [consequence:formalWarning] Then you'll get a written warning today. [attack] Now get out of my office.
after:fine afterPushback core [attack:insultSilence] Fine, he says. Thrilling stuff.
after:projectHint afterCue core [reassurance:safeToSay] If the rest is about me, I'd still like to hear it. [silence] Take your time.
after:cueDecided afterCue core [empathy:feelsUnheard] Furniture. That's an awful way to feel. [openQuestion:whatDoYouMean] What got decided without you?
after:cueNoPoint afterCue core [empathy:feelsUnheard] You are feeling your opinion has no value. [openQuestion:whatDoYouMean] What made you feel so?
after:cueNoPoint afterCue core [empathy:hardToSay] that sounds bleak [openQuestion:whatIsWrong] what changed
after:projectHint afterCue core [empathy:hardToSay] That is painful. [closedQuestion:guessProject] Do you mean the checkout project?
after:projectHint afterCue core [silence] ...
after:cueDecided afterCue core [concession:dropIt] Tell me about it. Well, I won't add to your troubles, go and get a brew.
after:doesNotMatter afterPushback core [concession:dropIt] Then we won't. [closing] Thanks.
after:leaveNow core conceded [concession:dropIt] Yes, you can go, [apology] sorry again.
core disclosed concluded conceded [closing] Thanks Tom, see you.
core concluded conceded [apology] Sorry for bothering you. [closing] Bye.
core disclosed yielded concluded [backchannel] Indeed.
after:staysPrivate afterPushback core [reassurance:safeToSay] Of course it would. [concession:dropIt] But don't feel you have to, we can just as easily call it a day.
afterCue after:doesNotMatter afterPushback core [concession:dropIt] Your call, buddy. Consider the subject closed.
after:told afterDisclosure core disclosed [apology:apologiseForIt] I am extremely sorry. [concession:promiseProject] I will do one thing, I will shift Leah to something else and you take it over.
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh, forgive me. [concession:promiseProject] From tomorrow it is again your project, I arrange it.
after:promptWork [reassurance:notAboutWork] no your work is lovely [concession:dropIt] its not about anything, lets not worry
after:told afterDisclosure core disclosed [apology:apologiseForIt] I feel sick, I'm so sorry. [concession:promiseProject] Let's just say Leah shouldn't get too comfortable.
after:told afterDisclosure core disclosed [ownership:ownMistake] That was my fault. [concession:promiseProject] I'll see you right at pay review, you can bank on that.
after:carryOn core conceded [concession:excuseAbsence] As long as the designs keep coming you can be as invisible as you like.
after:projectHint core [hedge] A project. Right. Well, we do have a few of those.
core [hedge+openQuestion:whatIsWrong] So, um, I guess, what's the deal, sort of?
after:staysPrivate afterPushback core [hedge+reassurance:safeToSay] yeah i mean obviously unless its something massive
afterCue after:doesNotMatter afterPushback core [hedge+request:wantToHear] Still, if you can give some small idea, it would be better.
after:workDone afterPushback core [hedge+refusal:notAboutWork] Well, it is and it isn't. It's more you I'm, you know, wondering about.
after:workDone afterPushback core [hedge+offer:lightenLoad] Would a few days off or something be any use, maybe?
afterCue after:doesNotMatter afterPushback core [hedge+closedQuestion:wasItMe] Hard to say to me because it's sort of about me, or just generally?
core [request:returnToReviews] Reviews on Thursdays. Be there.
after:safetyCheck afterCue core [reassurance:safeToSay] No.
afterCue after:doesNotMatter afterPushback core [request:wantToHear] Go into it.
after:workDone afterPushback core [refusal] It is not enough. [request:lecture] Participation is also part of your KRA.
afterCue after:cueInbox afterCue core [request:wantToHear] You're having it now. Talk.
core offended [attack] Is it? Report me. [closing] I've got better things to do.
core offended [attack] Don't strain anything. [closing] This meeting's over.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] You thought it was yours and found out with everybody else. That's humiliating. [ownership:ownMistake] I owed you a conversation. [openQuestion:askHandled] What should I have done?
after:told afterDisclosure core disclosed [apology:apologiseForIt] Wow. I'm really sorry, Tom. [ownership:ownMistake] That's totally on me. [closedQuestion:offerExplanation] Do you want to know why I picked her?
after:projectHint afterCue core [reassurance:safeToSay] Please don't hesitate. [openQuestion:whatDoYouMean] Which project was it?
after:workDone afterPushback core [refusal:notAboutWork] its not the work im bothered about its you [openQuestion:whatIsWrong] what happened
after:told afterDisclosure core disclosed [ownership:ownMistake] I did this wrong, you deserved to hear it from me. [offer:involveHim] Would you like to work on it together with Leah?
after:told afterDisclosure core disclosed [thanks:thankForTelling] Thank you for saying it. [reassurance:notPetty] That's not petty at all. [apology:apologiseForIt] I'm sorry. [openQuestion:askNeed] What do you need from me now?
afterCue after:soundsPetty afterPushback core [concession:dropIt] Then I'll spare your blushes. Another day, maybe.
after:cueDecided afterCue core [advice:disputeCue] Then turn up and they won't.
after:projectHint core [concession:dropIt] Oh, well, if it's all in the past I shan't rake it up.
core [concession:dropIt] Seriously, you're off the hook.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No no, you are too good. [concession:promiseProject] Checkout is coming back to you, final.
after:goodEnough afterPushback core disclosed [concession:promiseProject] You don't understand, I give you the checkout back.
after:promptWhyNow [concession:acceptFine] just me being a worrier, ignore me
after:forgetIt afterPushback core disclosed [concession:promiseProject] It's not done if I say it isn't. You're going back on it.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Not at all. [concession:promiseProject] And you won't be out of pocket over it, I'll make sure there's a bonus.
after:skipNext core conceded [concession:excuseAbsence] Go on then, I'll cancel it.
after:safetyCheck core [hedge+reassurance:safeToSay] Me? Oh. No, no, I expect I'll cope.
afterCue after:doesNotMatter afterPushback core [hedge+reassurance:itMatters] I mean, it kind of seems like it does, though?
after:projectHint core [hedge+openQuestion:whatDoYouMean] oh ok which one would that be then
after:alreadyHappened afterPushback core [hedge] Change or not, I cannot say now, [hedge+request:wantToHear] but at least some clarity will be there if you tell.
after:cueDecided afterCue core [hedge+openQuestion:whatDoYouMean] Stuff like, um, what, would you say?
after:staysPrivate afterPushback core [hedge+reassurance:safeToSay] Oh, I'd imagine so, I'm not much of a gossip.
after:projectHint core [hedge+closedQuestion:guessProject] It's not the, oh, what's it called, the checkout business?
after:doesNotMatter afterPushback core [agreement] Agreed. [closing] Back to work.
after:told afterDisclosure core disclosed [explanation:explainReason] Business decision. [apology:conditionalApology] Regrettable if it upset you.
after:projectHint afterCue core [openQuestion:whatDoYouMean] How did you hear?
after:cueNoPoint afterCue core [consequence:formalWarning] If there is no improvement I will have to escalate.
after:safetyCheck afterCue core [reassurance:safeToSay] I'll survive.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] I never thought that. [offer:tellFirst] And you'll get that call next time. [offer:nextProject] Shall we find you something to lead? [nextStep:followUp] I'm free Friday.
core disclosed [explanation:explainReason] She'd shipped a payments flow before and we were in a hurry. [reassurance:notYourAbility] It had zero to do with your talent.
after:told afterDisclosure core disclosed [empathy:acknowledgeHurt] After six months' effort, that must have felt very insulting. [apology:apologiseForIt] I sincerely apologise. [openQuestion:askNeed] What can I do to set it right?
after:told afterDisclosure core disclosed [ownership:ownMistake] that was rubbish of me [offer:tellFirst] it wont happen again [nextStep:followUp] can we get a coffee tomorrow and talk about whats next
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, never. [offer:nextProject] I have also a new project where I need a lead. [agreementCheck] Are you interested?
after:statedNeed core disclosed [agreement:tellFirst] You'll have both. [nextStep:followUp] Wednesday at eleven for the second part?
after:told afterDisclosure core disclosed [apology:apologiseForIt] Oh mate, I'm sorry. [concession:promiseProject] Say the word and it's yours.
core [openQuestion:whatDoYouMean] A say in what?
afterCheck core [concession:acceptFine] If it's easier for you, then yes, fine is fine by me.
core offended [apology] Whoa, sorry, I meant that in a nice way. [concession:dropIt] You don't owe me an explanation, is all.
after:whyBother afterPushback core disclosed [concession:promiseProject] Then the next big project is hundred percent yours, I am giving you guarantee.
after:happenAgain afterPushback core disclosed [offer:tellFirst] No more such emails. [concession:promiseProject] The next one will say that Tom leads checkout.
afterCheck [concession:dropIt] yes all done, sorry
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] You were, [concession:promiseProject] and that's why I'm reversing it.
after:whyBother afterPushback core disclosed [concession:promiseProject] Whatever it takes, name it and you've got it.
core concluded conceded [closing] Cheers, Tom.
afterCue core [hedge+request:wantToHear] Very possibly not, my memory's shocking. You might have to jog it.
after:cueNoPoint afterCue core [hedge+openQuestion:whatDoYouMean] Huh. Because of the thing you weren't told? Which was, like, what?
after:safetyCheck afterCue core [hedge+reassurance:safeToSay] no course not i dont think
afterCue after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Why I will think like that, nothing of that sort.
afterCue after:doesNotMatter afterPushback core [hedge+empathy:hardToSay] That does sound a bit galling, I suppose. [hedge+closedQuestion:wasItMe] One of mine, was it?
after:reallyKnow core [hedge+request:wantToHear] Well, I suppose I probably ought to, yes.
after:told afterDisclosure core disclosed [hedge] Ah. I did wonder. [hedge+apology:apologiseForIt] That's not ideal, is it, sorry about that.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Competence wasn't a factor.
after:safetyCheck afterCue core [reassurance:safeToSay] Unlikely. [request:wantToHear] Continue.
after:soundsPetty afterPushback core [request:wantToHear] First tell, then I will decide.
after:told afterDisclosure core disclosed [dismissive:minimise] That's how assignments are announced. [request] Move past it.
after:whyBother afterPushback core disclosed [reassurance:trustTakesTime] That's all right, there's no deadline on it. [closedQuestion:askAreWeOkay] Has it helped to get it said?
after:forgetIt afterPushback core disclosed [refusal:itMatters] I don't want to just forget it. [offer:tellFirst] Going forward you hear this stuff from me before anyone. [agreementCheck] Deal?
after:statedNeed core disclosed [agreement:tellFirst] Both are fully fair. [offer:nextProject] I will bring the list of upcoming projects [nextStep:followUp] and we will meet on Monday.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] god no [praise:valued] youre the best researcher weve got
after:whyBother afterPushback core disclosed [empathy:trustTakesTime] I understand, slowly is okay. [nextStep:followUp] Let's speak again on Thursday.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] No, it wasn't. [explanation:explainReason] I thought you were tied up with settings, and I never checked.
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Rubbish, you were. [concession:promiseProject] I'll have a quiet word with Leah and swap you over.
after:projectHint afterCue core [openQuestion:whatDoYouMean] Which project?
after:carryOn core conceded [concession:excuseAbsence] You do whatever you need to, my love.
after:alreadyHappened afterPushback core [concession:dropIt] Yeah, you're probably right, no sense rehashing it.
after:promiseReal core disclosed conceded [concession:promiseProject] Fully. Take it as confirmed.
core disclosed yielded [concession:promiseProject] Good, and checkout is yours, I tell it to Leah today.
after:carryOn conceded [concession:excuseAbsence] yeah dont change a thing on my account
after:whatNow core disclosed [concession:promiseProject] It leaves you running checkout, that's where.
after:soundsPetty afterPushback core [hedge+reassurance:notPetty] Oh, I doubt it, I once sulked for a week over a parking space.
after:projectHint afterCue core [hedge+reassurance:safeToSay] You can say it, I guess, I won't freak out or anything.
after:told afterDisclosure core disclosed [backchannel] oh [hedge+explanation:didNotRealise] i didnt really twig that youd sort of set your heart on it
after:told afterDisclosure core disclosed [hedge+ownership:ownMistake] Hmm. Maybe one call I could have given before that mail.
after:told afterDisclosure core disclosed [hedge] Yes. Well. It was a funny old week, that one, lots going on.
after:whoComplained afterPushback core [hedge+observation:nobodyComplained] Not as such, no, it's mostly just me.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, not really, no, I wouldn't put it like that.
after:happenAgain afterPushback core disclosed [offer:tellFirst] You'll be notified in advance.
after:told afterDisclosure core disclosed [ownership:ownMistake] Noted. That should have been a call.
after:reallyKnow core [agreement:wantToHear] That is what I am asking from beginning.
after:forgetIt afterPushback core disclosed [concession:dropIt] Gladly.
after:staysWithLeah afterPushback core disclosed [refusal:decisionStands] She does, yes. It wouldn't be fair to do to her what I did to you. [agreementCheck] Can you live with that?
after:whyBother afterPushback core disclosed [empathy:trustTakesTime] I get that. [offer:nextProject] Let's find you something worth getting excited about. [nextStep:followUp] Friday at noon work?
after:goodEnough afterPushback core disclosed [reassurance:notYourAbility] Absolutely not. [explanation:explainReason] It was only a bandwidth matter.
core disclosed yielded [reassurance:welcomeProgress] thats made my day [closedQuestion:askAnythingElse] is there anything else i should know
core disclosed yielded [reassurance:welcomeProgress] Me neither. [request:returnToReviews] Will you come also to the next review?
after:whyBother afterPushback core disclosed [reassurance:trustTakesTime] Then we'll go at your speed.
after:promiseReal core disclosed conceded [hedge+concession:promiseProject] Pretty much, yeah, bar the paperwork.
after:told afterDisclosure core disclosed [explanation:assertAuthority] I assign projects. I don't run a vote.
core disclosed yielded concluded [closing] Alright. Have a good one.
core disclosed yielded concluded [thanks] And thanks once again.
core disclosed yielded concluded [thanks:thankForTelling] So am I. Thank you for telling me. [closing] See you Thursday.
after:skipNext core conceded [concession:excuseAbsence] If you prefer so, I cancel them.
after:leaveNow core conceded [concession:dropIt] We are, I'll stop pestering you.
after:leaveNow core conceded [concession:dropIt] Yep, that's all I had.
after:promiseTell core disclosed conceded [concession:promiseProject] Sure, I will drop you a mail today itself.
after:promiseReal core disclosed conceded [concession:promiseProject] Yes, it is sure.
after:leaveNow conceded [concession:dropIt] yep thanks for humouring me
after:whyBother afterPushback core disclosed [concession:promiseProject] Then draw it. I'm making you the lead on it.
after:projectHint core [hedge+openQuestion:whatDoYouMean] Yes, you said, but sort of which?
after:told afterDisclosure core disclosed [backchannel] Oh, jeez. [hedge+apology:apologiseForIt] That's, yeah, my bad, kind of.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] oh no it wasnt that at all really
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Not like that at all, your work is quite okay, very good actually.
after:forgetIt afterPushback core disclosed [hedge+refusal:itMatters] Well, I'm not sure we should quite drop it, should we.
after:aboutYou core [hedge+reassurance:safeToSay] Oh. Um. Yes, I expect so, best to know.
after:whatNow core disclosed [hedge+offer:followUp] We could perhaps have another little chat at some point and see where we are?
core disclosed yielded [agreement] Good. [request:returnToReviews] Start with Thursday's review.
after:forgetIt afterPushback core disclosed [refusal:itMatters] No. It needs fixing. [openQuestion:askNeed] What do you want?
after:alreadyHappened afterPushback core [request:cannotHelpUninformed] Without knowing the issue I cannot do anything.
after:goodEnough afterPushback core disclosed [attack:insultTalent] On this month's showing, you weren't.
core disclosed yielded [agreement] Nor do I. [nextStep:followUp] Friday at ten, then. [closedQuestion:askAnythingElse] Is there anything else you need from me?
core disclosed yielded [thanks:thankForTelling] Me too. Thanks for leveling with me. [closedQuestion:askAreWeOkay] We good?
after:whyBother afterPushback core disclosed [reassurance:trustTakesTime] Understood, you see my actions first and then decide.
core disclosed yielded concluded [closing] see you tomorrow then
core disclosed yielded concluded [thanks] Perfect, thank you Tom.
after:awkwardReturn afterPushback core disclosed [reassurance:teamImpact] For about a minute. Then they'll just be glad to have you back.
core disclosed conceded offended [apology] Sorry, I didn't mean anything by that. [concession:promiseProject] Yes, you can count on it.
after:happenAgain afterPushback core disclosed [dismissive] Then brace.
core concluded conceded [closing] Goodbye Tom, have a nice day.
after:promiseTell core disclosed conceded [hedge+concession:promiseProject] If it would make you feel better, I'll jot something down.
after:forgetIt afterPushback core disclosed [refusal:itMatters] We won't. [offer:tellFirst] Next time you'll be told first.
after:awkwardReturn afterPushback core disclosed [reassurance:teamImpact] theyll just be pleased to hear from you
core disclosed concluded conceded [closing] Okay Tom, I will do the needful. Bye.
after:promiseTell core disclosed conceded [concession:promiseProject] Of course, I write it now.
after:skipNext conceded [concession:excuseAbsence] yeah no point dragging you in again
after:promiseReal core disclosed conceded [concession:promiseProject] You have my word.
after:told afterDisclosure core disclosed [hedge+empathy:acknowledgeHurt] Third bullet. Oh dear. I can sort of see how that might have smarted.
after:goodEnough afterPushback core disclosed [hedge+reassurance:notYourAbility] Oh, no, dude, it wasn't, like, a you thing.
core disclosed yielded [hedge+offer:nextProject] no me neither, maybe theres something else coming up you could sort of take on
after:seeWhy core disclosed [hedge+empathy:acknowledgeHurt] Yes, somewhat I can understand, anybody will feel bad.
core disclosed yielded [hedge] No, quite. Well, we'll have to see what we can do, won't we.
after:doesNotMatter afterPushback core [hedge+reassurance:itMatters] Oh, I think it might be, now we've got this far.
after:happenAgain afterPushback core disclosed [hedge+offer:tellFirst] I could try to give you a bit of a nudge beforehand, if it's about you.
after:seeWhy core disclosed yielded [agreement:acknowledgeHurt] I can.
after:statedNeed core disclosed yielded [agreement:tellFirst] Agreed. [nextStep:followUp] We'll review on Monday.
afterCue core [openQuestion:whatIsWrong] What has happened?
core disclosed yielded [attack:insultTalent] You misheard. I said you weren't up to it.
core disclosed yielded concluded [closing] Good. See you Friday.
core disclosed yielded concluded [reassurance:offerAvailability] Anytime. [closing] Catch you Friday.
after:awkwardReturn afterPushback core disclosed [reassurance:teamImpact] Nobody will mind, everyone is missing you only.
after:staysWithLeah afterPushback core disclosed [refusal:decisionStands] She does. [offer:nextProject] But the next big one, you're in the running from the start.
after:promiseTell core disclosed conceded [concession:promiseProject] If you want it in black and white, sure.
core disclosed yielded [request:returnToReviews] Then attend the reviews.
core conceded [apology] Sorry again, Tom.
core conceded [closing] Yep, see ya.
core disclosed yielded [reassurance:welcomeProgress] good man [closing] see you wednesday
core disclosed yielded [agreement] Good. [closing] We're done.
core disclosed concluded conceded [closing] All right. Thanks, Tom.
core disclosed yielded [agreement] Correct. [request:returnToReviews] Thursday's review, then.
after:reallyKnow core [hedge+request:wantToHear] I think I do, yes, on balance.
[reassurance:notAboutWork] Tom, your work is on time [reassurance:notInTrouble] and you're not in trouble. [observation:noticeCamera] Over the past month your camera has been off, [observation:noticeChange] you've said very little, [observation:noticeReviews] and you've missed two design reviews. [observation:noticeChange] That's unlike you, [empathy:care] and I'm concerned. [openQuestion:howAreYou] How are things?
[reassurance:noPressure] You needn't tell me anything private. [observation:notFine] I don't think it is quite fine, though, [request:wasItMe] and if it's something here, or something I did, I would like to know. [openQuestion:whenStarted] What changed about a month ago?
[thanks:thankForTelling] Thank you for telling me. [empathy:acknowledgeHurt] That's a lot to have carried alone for a month, [apology:regretDelay] and I'm sorry I didn't ask sooner. [empathy:withdrawalMakesSense] It makes sense that the reviews have been the hardest place to be. [openQuestion:askNeed] What one thing would help?
[agreement] Yes, we can do that. [request:returnToReviews] I do want you back in the reviews, and we can work out how together. [nextStep:followUp] Shall we take half an hour on Thursday at ten, just the two of us, as the first step?
[nextStep:followUp] Thursday at ten, then. [reassurance:safeToSay] What you've told me goes no further without your say-so.
[reassurance:notInTrouble] Tom, this isn't a telling off. [observation:noticeChange] You've gone quiet this last month. [observation:noticeCamera] Camera off, [observation:noticeReviews] two reviews skipped, [observation:noticeChange] and you used to be the one I couldn't shut up. [empathy:care] I'm worried about you. [openQuestion:whatIsWrong] What's going on?
[backchannel] OK. [silence] I've got nowhere to be.
[request:wantToHear] Go on. [openQuestion:whatDoYouMean] What happened then?
[reflection:feelsUnheard] So since then it's felt like there's no point speaking up. [empathy:withdrawalMakesSense] No wonder you pulled back. [apology:regretDelay] I missed it, and I'm sorry. [closedQuestion:askAnythingElse] Have I got that right, or is there more?
[refusal:noPromise] I can't fix all of it, [reassurance:itMatters] and I'm not going to just leave you to fade out either. [openQuestion:askNeed] What'd make next week a bit less rubbish?
[agreement] Let's do that. [nextStep:followUp] You and me, Monday at eleven, we go through it properly before the next review. [reassurance] Camera on or off, I don't mind. [thanks:thankForTelling] I'm glad you said something.
[greeting] Hi Tom, just checking in. [observation:noticeChange] You've seemed a bit quiet lately, [closedQuestion:howAreYou] is everything OK?
[closedQuestion:notFine] Are you sure? [closedQuestion:askWorkload] Is it workload? [closedQuestion:askHome] Something at home? [closedQuestion:askColleague] The team?
[observation:noticeReviews] It's just that you missed a couple of reviews, which isn't like you.
[backchannel] Ah, I see. [empathy] Sorry to hear that. [dismissive:minimise] Try not to let it get you down, we all have patches like this.
[request:returnToReviews] It'd be good to see you at the next review if you can. [nextStep:followUp] And let's catch up again sometime next week.
[observation:noticeCamera] Tom, for a month your camera has been off [observation:noticeAnswers] and your answers have been one word. [observation:noticeReviews] You missed two design reviews. [request:whyAbsent] State the reason.
[observation:notFine] "Fine" does not account for it.
[advice:outsideSupport] If it is personal, contact the assistance programme. [request:wantToHear] If it is work, tell me now.
[consequence:lecture] I will check attendance in two weeks. [closing] That is all.
[greeting] Hey Tom, [hedge] no agenda really, just thought I'd say hi.
[backchannel] Cool, cool. [hedge] Funny old time of year, isn't it. [hedge] Everyone's a bit, you know.
[hedge] I guess I wondered about the general energy. [hedge] Not yours especially.
[backchannel] Right. Yeah. [hedge] Well, things ebb and flow.
[hedge+offer:offerAvailability] Anyway, you know where I am if there's ever anything or whatever.
[observation:noticeCamera] Tom, I've noticed your camera's been off [observation:noticeReviews] and you missed two design reviews. [closedQuestion:whatIsWrong] Is something wrong?
[backchannel] Oh, OK. [apology+retreat:dropIt] Sorry, I didn't mean to pry.
[agreement:notAboutWork] You're right, the work's all on time, [concession:dropIt] so I've no business complaining.
[concession:excuseAbsence] Of course, skip the reviews if you prefer. [concession:excuseAbsence] We can drop these one to ones too.
[retreat:acceptFine] I must have imagined it. [concession:dropIt] I won't bring it up again, [apology] sorry for bothering you.
[request:cameraOn] Turn your camera on, Tom. [attack:insultCharacter] I've had a month of this sulking and I'm fed up.
[attack:insultSilence] Fine, fine, fine. Do you know any other words? [attack:insultCharacter] It's like managing a stroppy teenager.
[attack:insultSilence] Hello?? Anyone home?
[attack:mockHurt] Whatever your sob story is, I don't care. [dismissive:minimise] We've all got problems [attack:insultCharacter] and you're dragging everyone down.
[attack:threat] Snap out of it or I'll find a designer with a pulse.
[jargon] Tom, this is a safe space to bring your whole self to work. [jargon] Your wellbeing is my priority.
[jargon] I hear you. That must be so hard. Thank you for opening up.
[jargon] I'm actively listening, without judgement. [silence] Take your time. [jargon] How does that make you feel? [openQuestion:askNeed] What do you need?
[jargon] It's OK not to be OK. [jargon] Vulnerability is strength.
[jargon] Let's agree one next step and check in regularly. [jargon] I'm so glad we had this breakthrough.
[reassurance:notInTrouble] Tom, you're not in any trouble; [reassurance:notAboutWork] your work is all on time. [observation:noticeCamera] Over the past month your camera has been off, [observation:noticeChange] you've said very little, [observation:noticeReviews] and you've missed two design reviews. [observation:noticeChange] That's unlike you, [empathy:care] and I'm concerned. [openQuestion:howAreYou] How are things?
[reassurance:noPressure] You needn't tell me anything private. [observation:notFine] It just doesn't look like fine from here, [request:wasItMe] and if it's something at work, including something I've done, I would like to know. [openQuestion:whenStarted] What changed a month ago?
[reflection:reflectEmail] So your redesign was dropped without anyone telling you, [reflection:feelsUnheard] and since then speaking up has seemed pointless. [empathy:acknowledgeHurt] After all you put into it, that must have been humiliating. [agreementCheck] Is that right?
[ownership:ownMistake] I should have told you myself, [apology:apologiseForIt] and I'm sorry. [refusal:decisionStands] I can't revive it, [request:returnToReviews] and I do want you back in the reviews. [openQuestion:askNeed] What one thing would make a difference?
[nextStep:followUp] Then on Thursday at two, you and I will go through the decision with the product lead. [nextStep] I'll book it today. [thanks:thankForTelling] Thank you for telling me, Tom.
[reassurance:notInTrouble] Tom, this isn't a telling off. [observation:noticeChange] You've been really quiet for about a month, [observation:noticeCamera] camera off, [observation:noticeReviews] and you skipped two reviews. [observation:noticeChange] You used to be the one I couldn't shut up. [empathy:care] I'm a bit worried. [openQuestion:whatIsWrong] What's up?
[backchannel] OK. [silence] I've got half an hour and nowhere to be.
[silence] Take your time. [reassurance:noPressure] Only as much as you want to say.
[empathy] Ah, Tom, I'm sorry. [reflection] Looking after your dad every night and still getting your work in. [empathy:hardToSay] You must be wrecked. [openQuestion] What's the hardest bit of the work day?
[reflection] Mornings, right. [offer] Say I move the reviews to three, camera off if you like. [request:returnToReviews] I do want you there. [agreementCheck] Would that help, or is there something better?
[nextStep] Done, I'll move this week's today. [reassurance:safeToSay] It stays between us. [nextStep:followUp] You and me have ten minutes Friday to see how it's going.
[greeting] Hi Tom, just checking in. [observation:noticeChange] You've seemed a bit quiet lately. [closedQuestion:howAreYou] Everything OK?
[closedQuestion:notFine] Are you sure? [closedQuestion:askWorkload] Is it workload? [closedQuestion:askColleague] Or the team? [observation:noticeReviews] You missed a couple of reviews too.
[observation:notFine] Well, something seems off, [reassurance:wantToHear] and you can talk to me.
[empathy] Ah, sorry to hear there's stuff at home. [reassurance] We all get those patches. [offer:outsideSupport] There's the employee helpline if that's any use.
[offer] I'll send you the link. [request:returnToReviews] Try and come to the next review if you can, [nextStep:followUp] and we'll talk again soon.
[observation:noticeCamera] Tom. For one month: camera off, [observation:noticeAnswers] one-word answers, [observation:noticeReviews] two design reviews missed. [request:whyAbsent] State the reason.
[observation:notAboutWork] Your output is on time. [request:lecture] Attendance at reviews is also required.
[advice:outsideSupport] If the cause is personal, contact HR. [request] If it is work, email me.
[request:returnToReviews] Attend Wednesday's review. [nextStep:followUp] We meet again Friday at 10.
[greeting] Hey Tom, [hedge] no agenda really, just thought we'd, you know, say hi.
[backchannel] Yeah. [hedge] Funny time of year, isn't it. [hedge] Everyone's a bit whatever.
[hedge] I suppose things have felt sort of different around the place, or maybe it's me.
[hedge] Anyway, if there was ever anything, or not, either way.
[backchannel] Cool, cool. [closing] Well, see you around on the calls and things.
[observation:noticeReviews] Tom, you've missed two design reviews [observation:noticeChange] and been very quiet this month. [closedQuestion:whatIsWrong] Is something wrong?
[agreement:notAboutWork] You're right, the work's on time. [retreat:acceptFine] I've probably imagined it.
[concession:excuseAbsence] Sure, skip the reviews if you'd rather, they're not that important.
[concession:excuseAbsence] And we can drop these one-to-ones too, no problem. [apology] Sorry for making it weird.
[request:cameraOn] Turn your camera on, Tom. [attack:insultCharacter] I've had a month of this sulking and I'm sick of it.
[attack:insultSilence] "Fine." Wow, a whole word. [attack:insultCharacter] Are you fourteen?
[attack:insultSilence] Hello?? [attack:mockHurt] Whatever your little drama is, I don't care. [dismissive] Leave it at home.
[attack:threat] Snap out of it by Monday or I'll hire a designer with a pulse.
[jargon] Tom, this is a judgement-free zone. [jargon] Bring your whole self. [offer:offerAvailability] My door is always open.
[jargon] I hear you. Thank you for sharing that. That must be really difficult.
[jargon] It's okay not to be okay. [jargon] I'm holding space and getting comfortable with silence. [jargon] Tell me more, how does that feel, what else?
[jargon] What I'm hearing is so valid. [jargon] Your wellbeing is my top priority.
[jargon] Let's agree one next step and check in on it. [jargon] I'm so glad we got to the bottom of this.
[thanks] Thanks for coming, Tom. [reassurance:notInTrouble] You're not in trouble, [reassurance:notAboutWork] and your work is on time. [observation:noticeCamera] Over the past month I've noticed your camera's been off [observation:noticeReviews] and you've missed two design reviews, which isn't like you. [openQuestion:howAreYou] How are you doing?
[reflection:feelsUnheard] It sounds as though something was decided without you, and it left you feeling your voice doesn't count. [request:wasItMe] I'd like to understand, even if it's about something I did. [openQuestion:askSingleCause] Which decision was it?
[apology:apologiseForIt] You're right, and I'm sorry. [reflection:acknowledgeHurt] You put six months into checkout [ownership:ownMistake] and you deserved to hear it from me, in person, before anyone else. [ownership:ownMistake] That was my mistake. [openQuestion:askFeeling] What has this month been like for you?
[reassurance:notYourAbility] No. Your work was strong, and the project stands on it. [explanation:explainReason] I chose Leah because she has shipped a payments flow before. [decision:decisionStands] That decision stays, [ownership:ownMistake] but I owed you the reasoning. [openQuestion:askNeed] What would help you feel you have a stake here again?
[agreement] Both are fair. [offer:tellFirst] You'll hear from me first from now on. [refusal:noPromise] I can't promise a lead today, [nextStep:followUp] but let's sit down on Thursday at ten [offer:nextProject] and go through next quarter's projects to find one you'd want to pitch for. [agreementCheck] Would that work?
[agreement] That's entirely reasonable. [reassurance:trustTakesTime] I'm not asking you to perform enthusiasm; [ownership:trustTakesTime] it's on me to earn the trust back. [closedQuestion:askAnythingElse] Is there anything else I've missed?
[agreement:welcomeProgress] I'd like that too. [nextStep:followUp] So: Thursday at ten, [offer:creditPublicly] and I'll credit your checkout groundwork in front of the team, if you're comfortable with that. [thanks:thankForTelling] Thank you for being honest with me, Tom.
[agenda] One correction, so there are no surprises: [decision:decisionStands] checkout stays with Leah, [explanation] and I'm not asking you to work on it. [nextStep:nextProject] Thursday is about your next project. [agreementCheck] Are we on the same page?
[agreement] I did, yeah. [reassurance:notInTrouble] Put your bag down, mate, it's not a telling off. [observation:noticeChange] You've gone really quiet this last month [observation:noticeReviews] and you missed two reviews. [empathy:care] I'm a bit worried about you. [openQuestion:whatIsWrong] What's going on?
[reflection:whatDoYouMean] Manage without you? [observation:noticeChange] You used to run half of them. [openQuestion:whatDoYouMean] What makes you think we don't need you there?
[reassurance:itMatters] It's worth it to me. [request:wasItMe] If I've cocked something up I'd rather know. [openQuestion:whatDoYouMean] What decision?
[reflection:reflectEmail] Ah, hell. Third bullet. [empathy:acknowledgeHurt] That's a rotten way to find out [ownership:ownMistake] and it's my fault. [ownership:ownMistake] I should've come and told you myself. [apology:apologiseForIt] Sorry, Tom.
[reassurance] You won't. [offer:tellFirst] Anything that touches your work, you hear it from me first, face to face. [reassurance] That's a promise.
[reassurance:welcomeProgress] Good, I want you back. [refusal:decisionStands] I can't take checkout off Leah, mind. [openQuestion:askNextWork] What would you like to get your teeth into?
[reflection] Search, eh? [request:bringIdeas] Jot down a page on how you'd do it [nextStep:followUp] and we'll go over it Friday morning. [agreementCheck] Deal?
[nextStep:followUp] Done, Friday at nine. [request:tellMeNextTime] And next time I put my foot in it, come and tell me, don't stew for a month. [agreementCheck] Alright?
[greeting] hey tom thanks for coming in [reassurance:notAboutWork] so this isnt about your work the work is fine [observation:noticeCamera] i just noticed the last few weeks your camera is off [observation:noticeReviews] and you skipped a couple of design reviews [agenda:howAreYou] and i wanted to check how you are
[reassurance:noPressure] okay you dont have to tell me anything you dont want to [observation:noticeChange] but you used to be the first one talking in every meeting [impact:teamImpact] and i miss that [closedQuestion:whenStarted] did something happen about a month ago
[empathy:itMatters] it sounds like it does matter [silence] take your time [openQuestion:whatDoYouMean] what happened on that monday
[agreement:wantToHear] yes i really do [closedQuestion:wasItMe] was it something i did [reassurance:safeToSay] you can be honest with me
[apology:apologiseForIt] oh tom im sorry [reflection:reflectEmail] six months of work and you found out in a group email [empathy:acknowledgeHurt] that must have felt awful [ownership:ownMistake] i should have talked to you first and i didnt
[reassurance:notYourAbility] no not at all you are good enough [explanation:explainReason] it was about leah having time free and knowing the payments team [reassurance:notYourAbility] it was never about the quality of your work
[agreement] me too [openQuestion:askNeed] so what would be a good first step for you [openQuestion:askNeed] what do you need from me
[agreement] you got it [offer:tellFirst] ill always tell you first [nextStep:followUp] and lets book an hour on tuesday [offer:nextProject] to talk about whats next for you and what you could lead
[thanks:thankForTelling] thanks for telling me [request:returnToReviews] and will you come to the design review this week
[thanks] Yes, thank you Tom. [observation:noticeChange] Since one month you are very silent in the meetings [observation:noticeReviews] and you did not come to two design review. [closedQuestion:whatIsWrong] There is some problem?
[praise:valued] Of course you are needed, you are our best designer. [openQuestion:whatDoYouMean] Why you think you are not needed?
[openQuestion:whatDoYouMean] In line for what? [closedQuestion:whatDoYouMean] You mean a promotion?
[backchannel] Ok. [request:whatDoYouMean] I don't know what is it exactly, so please explain to me. [silence:wantToHear] I am listening.
[backchannel] Ah, now I understand. [apology:apologiseForIt] I am sorry for the email. [explanation:explainReason] But Leah has more experience with the payment, [explanation:explainReason] it was a business decision, nothing personal.
[refusal:itMatters] No, I don't want to drop. [request:returnToReviews] I need that you come back to the design reviews. [request:returnToReviews] Can you come this Wednesday?
[agreement] Very good. [request:cameraOn] And the camera also, you can put it on in the meetings?
[thanks] Perfect. Thank you Tom, [nextStep:followUp] we speak again next Friday to see how it goes.
[observation:noticeReviews] Tom. You have missed two design reviews [observation:noticeCamera] and had your camera off for a month. [request:whyAbsent] I need to know why.
[observation:notFine] "Fine" does not explain it. [closedQuestion:askHome] Is the cause work-related or personal?
[explanation:itMatters] It matters if it affects attendance. [request:whatDoYouMean] State what the work thing is.
[openQuestion:whatDoYouMean] Which project?
[reassurance:safeToSay] No. It will not be held against you. [request:wantToHear] Go ahead.
[backchannel] Noted. [decision:decisionStands] The decision stands. [decision:decisionStands] Leah keeps checkout. [ownership:ownMistake] You should have been told beforehand.
[reassurance:notYourAbility] Your ability was not the reason. [explanation:explainReason] It was a resourcing decision. [request:returnToReviews] I expect you at Thursday's review.
[agreement] Good. [closing] That is all. You can go.
[hedge] Yes, um, it's nothing really, I just thought we hadn't caught up in a while [hedge+observation:noticeChange] and, I don't know, things have maybe felt a bit different lately? [hedge] Or maybe it's just me.
[backchannel] Oh good, well, that's good. [hedge] I mean, if you're sure? [hedge:askWorkload] It's just, it could be workload I suppose, [hedge:askHome] or something at home, [hedge:noPressure] not that I want to pry or anything.
[empathy] Oh. Right, that doesn't sound great. [hedge:shareExperience] I mean we all get a bit like that with logging on, I know I do, [hedge] it's been such a funny old quarter with one thing and another.
[empathy:care] Oh, Tom. Well, I mean, I'd hate for you to feel that. [hedge+closedQuestion:askSingleCause] Is it, sort of, anything in particular, or anyone? [reassurance:noPressure] You don't have to say.
[backchannel] Oh gosh, that. [hedge+blameShift:blameOthers] Yes, well, it was all a bit of a rush and there were lots of people involved, it wasn't really just me, [hedge] and I suppose it maybe could have been communicated a bit better, possibly.
[apology:apologiseForIt] No, no, I mean, I am sorry, I really am, [hedge:conditionalApology] if it came across badly. [hedge+ownership:ownMistake] I should probably have said something to you first, shouldn't I.
[agreement] No, me neither. [hedge+offer:nextProject] So maybe we could, I don't know, have a think at some point about some other thing you could do? [hedge:offerToInvestigate] I'd have to see what's around.
[hedge] Um, good question. [hedge:followUp] I suppose we just sort of see how things go and maybe catch up again sometime?
[hedge+agreement] Oh, yes, of course, I should think so. [hedge+nextStep:followUp] Maybe Wednesday-ish, if nothing comes up?
[greeting] Hi Tom, [apology] sorry to drag you in, i know your busy. [closedQuestion:howAreYou] just wanted to chekc everythings ok with you?
[concession:acceptFine] Ok great, sorry, didnt mean to pry. [hedge+observation:noticeReviews] It was only the design reveiws really [retreat:dropIt] but honestly its not a big deal
[agreement] Yes of course, in a sec. [concession:excuseAbsence] And you can skip the reviews if you want, camera off is fine to. [concession] Whatever works for you
[concession:excuseAbsence] Yep thats fine, carry on as you are. [apology] Sorry again for bothering you
[concession:excuseAbsence] Sure, we can skip it, no problme. [concession] I'll take it out of the calendar.
[closedQuestion:askAnythingElse] Was there somethign else? [reassurance:noPressure] Its ok if not
[openQuestion:whatDoYouMean] Oh ok, sure, what is it? [reassurance:noPressure] Only if you want to tho
[attack] Oh, so you do read invites. [attack+observation:noticeReviews] Funny, because you've blown off two design reviews. [attack] What is your problem lately?
[dismissive:assertAuthority] I'll expect whatever I like, I'm your manager. [attack:insultCharacter] You're sulking like a teenager and the whole team is sick of it.
[attack] Then stop making it my problem. [request:lecture] Camera on and in every review from tomorrow, [consequence:formalWarning] or I'm writing you up with HR.
[attack] Your side? [attack] Go on then, let's hear this amazing excuse.
[attack] Look at me when I'm talking to you. [attack:threat] I've got ten designers who would kill for your job.
[openQuestion] What are you writing? [attack] Building a little case against me, are you?
[dismissive] Fine, get HR. [attack:threat] They'll tell you the same thing: turn up or get out.
[attack:insultSilence] Great, the silent treatment. [closing] We're done. [attack+closing] Get out.
[jargon] I'm leading with empathy and curiosity today, Tom.
[jargon] I want to create a brave space where you feel seen.
[jargon] Every voice is a gift in a culture of belonging.
[jargon] Let's honour where you are on your journey.
[jargon] I'm listening to understand, not to respond.
[jargon] all feelings are data and i want to validate your lived experience
[jargon] Notice the change, ask open questions, agree an action.
[jargon] I'm being present and mirroring your energy.
[jargon] People first, always. [jargon] That's servant leadership.
[jargon] Let's lean into the discomfort and trust the process.
[jargon] I'm modelling vulnerability to build psychological safety.
[jargon] We need to name it to tame it.
[jargon] Let's take a holistic, human-centred approach to engagement.
[jargon] im showing compassion and taking accountability going forward
[jargon] Connection is the antidote. [jargon] Let's get curious together.
[jargon] I want to empower you to thrive and be your authentic self.
[jargon] Let's touch base on touchpoints and close the loop.
[jargon] I acknowledge your truth and I honour your process.
[jargon] This is me asking powerful questions and leaving room.
[jargon] Resilience is a muscle, and growth happens outside the comfort zone.
[decision:lecture] Design reviews are mandatory. [request:returnToReviews] Attend on Wednesday with your camera on.
[observation:noticeReviews] You skip two reviews [attack:insultSilence] and sit there like a corpse. [attack:insultCharacter] You're dragging everybody down.
`;
