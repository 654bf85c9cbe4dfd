/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hey Tom, grab a seat. [thanks] Appreciate you making the time.
[greeting] Morning, Tom. [agenda] I'd like to skip the project updates today and talk about you.
[greeting] G'day mate, how was the weekend?
[greeting] Hi Tom, hope you are keeping well. [agenda] There is one matter I wanted to discuss with you.
[reassurance] First off, you're not in trouble. [agenda] I just wanted to check in.
[observation] Your camera's been off for about a month and you missed two design reviews. [openQuestion] What's been going on?
[observation] You've been a lot quieter lately.
[praise] You've always been the one who lights up a critique. [observation] These past few weeks I've hardly heard your voice. [openQuestion] What changed?
[reassurance] This isn't about your output. [observation] Everything has landed on time.
[observation] I am noticing since one month you answer with only one word. [openQuestion] Something has happened?
[openQuestion] How are you, really?
[openQuestion] Talk to me.
[observation] You weren't at the last two crits, [impact] and the juniors went without the feedback they rely on.
[impact] The reviews are flatter without you, and we're missing things you would have caught.
[reflection] You say you're fine, [refusal] but that doesn't match what I'm seeing.
[refusal] I'm not going to just take "fine" and move on. [explanation] I'm asking because I care how you're doing.
[refusal] I don't think it's nothing. [silence] Take as long as you need.
[agreement] True, the work is getting done. [redirect] It's you I'm asking about, though, not the tickets.
[reassurance] I'm not saying you're sulking or slacking off. [openQuestion] Help me understand what this month has been like.
[closedQuestion] Is it work or something outside of work?
[closedQuestion] Was it something I did?
[openQuestion] If I've had a part in this, I'd really like to hear it. [reassurance] I won't hold it against you.
[reassurance] Whatever you tell me stays in this room.
[reassurance] No, HR isn't involved and nothing is going on your file.
[empathy] I can tell this isn't easy to put into words. [silence] There's no hurry.
[reflection] You said there's not much point anymore. [openQuestion] What makes it feel that way?
[reflection] Sounds like you think your opinion stopped counting.
[closedQuestion] When did it start feeling different?
[openQuestion] What happened about four weeks ago?
[openQuestion] Go on.
[backchannel] Mm-hm.
[backchannel] Okay. [openQuestion] Say more about that.
[refusal] It does matter. [openQuestion] What were you about to tell me?
[reassurance] It won't sound petty to me. [silence] Whenever you're ready.
[explanation] Nobody complained, it's something I picked up on myself.
[redirect] We can go through the icon set later. [redirect] I'd like to stay with this for a minute.
[empathy] Being tired for a whole month sounds miserable. [openQuestion] What's wearing you down?
[offer] We could take a walk and talk if that's easier than sitting here.
[reassurance] You don't have to share anything private. [openQuestion] But if it's about work, what should I know?
[reflection] So you found out checkout had gone to someone else from my group email.
[apology] Oh Tom, I'm so sorry. [ownership] I should have come to you first.
[empathy] Shit, that must have stung.
[empathy] Bloody hell, what a rotten way to find out. [ownership] And that's down to me.
[ownership] I wrote that email and I never stopped to think how you'd read it. [apology] I apologise.
[agreement] You're right. [ownership] I handled it badly.
[empathy] Anyone would feel sidelined after that.
[reflection] You'd put months into that flow, and then you were just another name on the cc list.
[reflection] So it's less about losing the project and more that I didn't tell you myself. [agreementCheck] Have I got that right?
[thanks] Thank you for telling me. [empathy] Saying that to your own manager takes some nerve.
[apology+empathy] I'm sorry you've been carrying this alone for a month.
[ownership] I stuffed up, mate. [apology] Sorry.
[ownership] It was mistake from my side only. [apology] Kindly forgive me for that.
[explanation] I moved it because you were already loaded up with the design system. [ownership] That doesn't excuse how I told you.
[reassurance] It was never a judgement on your talent. [praise] You're one of the best designers I've worked with.
[agreement] Yes, I did send it. [ownership] It was my call, nobody else's.
[refusal] I can't give checkout back, [offer] but I'd like to talk about what you could lead next.
[refusal] I won't promise you a project just to make this moment easier. [offer] I can walk you through the roadmap and hear what appeals.
[decision] The assignment stays as it is. [ownership] The way you heard about it is my failure.
[openQuestion] What would help put this right?
[openQuestion] What did that project mean to you?
[openQuestion] What went through your head when you opened it?
[openQuestion] How would you have wanted me to handle it?
[nextStep] From now on, you'll hear any change to your work from me in person before it goes out. [agreementCheck] Is that fair?
[nextStep] Let's sit down on Thursday and look at next quarter's projects. [agreementCheck] Does that work for you?
[offer] I could set up a weekly one-to-one, half an hour, your agenda.
[request] I'd love you to come to the next design review. [agreementCheck] Would you be up for that?
[request] Next time I get something wrong, please tell me. [reassurance] I can take it.
[advice] You could jot down two or three things you'd be excited to work on. [nextStep] We'll go through them Monday.
[offer] If you like, I'll tell the team that the early checkout research was yours.
[nextStep] I'll send an invite for Friday at ten. [thanks] Thanks for being straight with me.
[nextStep] So I bring the project list, you join Wednesday's review, and we catch up after. [agreementCheck] Deal?
[closing] Take care, Tom. [closing] See you tomorrow.
[thanks] Cheers for opening up. [closing] Catch you Thursday.
[empathy] I understand why you don't trust me much right now. [ownership] It's on me to earn that back.
[agreement] Fair enough, sorry doesn't undo it. [openQuestion] What do you need to see from me?
[reassurance] Your job is completely safe. [praise] I value what you bring here enormously.
[closedQuestion] Have you been thinking about leaving?
[closedQuestion] Did anyone speak with you before that mail went out?
[closedQuestion] Which email was that?
[backchannel] Oh. [backchannel] I see.
[agreement] Yes, it was.
[ownership] My fault.
[empathy] That hurts, I get it.
[observation] You used to post sketches in the channel most days, and there hasn't been one since early March.
[agenda] Um, so, I wanted to ask you about something I've noticed. [observation] You've, well, you've stopped speaking at standup.
[observation] Two reviews skipped. [observation] Camera off every call. [openQuestion] Why?
[reassurance] I'm not here to tell you off about a webcam. [explanation] I mention it because it's a change, and I'm a bit worried.
[agreement] Yeah, other people keep theirs off too. [observation] You never did until last month.
[apology] Sorry, I talked right over you there. [openQuestion] What were you going to say?
[apology] That came out harsh and I regret it. [redirect] Can we go back to what you started telling me?
[apology] I'm sorry it took me four weeks to ask.
[empathy] It makes total sense that you pulled back.
[reflection] You stayed away from the reviews because you'd have had to watch someone else present it.
[reflection] You felt passed over. [empathy] That's a horrible feeling.
[reassurance] You're not being childish, and nobody thinks less of you.
[refusal] No, I don't want to forget it. [explanation] It clearly mattered to you, so it matters to me.
[offer] There's the employee assistance line too, if you'd rather speak to someone neutral.
[openQuestion] Is there anything else that's been bothering you?
[request] Give me five more minutes before you go. [explanation] I'd hate to leave this half said.
[consequence] If we don't talk about it, I can't fix it, and it'll only get heavier.
[consequence] If the reviews keep getting missed it will eventually come up in your appraisal, [explanation] and I'd much rather understand it now.
[praise] Your onboarding work last spring was superb. [openQuestion] What kind of project would get you excited like that again?
[impact] People have started hesitating to ask you for help.
[agreementCheck] Are we okay to try that for a couple of weeks?
[nextStep] I will revert to you by Wednesday with two options. [agreementCheck] Is that fine with you?
[reflection] "Not anymore," you said.
[reflection] Just busy. [openQuestion] Busy with what, if you don't mind me asking?
[greeting] Hiya Tom, good to see you.
[empathy] You seem really deflated. [silence] I'm listening.
[refusal] I'm not going to say I imagined it. [observation] You've said maybe ten words in meetings this week.
[ownership] I was rushing and took the lazy route with a mass email. [apology] You deserved better, and I'm truly sorry.
[advice] It might be worth having a coffee with the new checkout lead when you feel up to it.
[empathy] Reading that in front of the entire team must have been humiliating.
[thanks] I'm really glad you said it out loud. [openQuestion] Where would you like to go from here?
[decision] Design reviews are part of the job, [offer] and I'm happy to help make coming back less awkward.
[concession] Okay, if you say you're fine, you're fine.
[concession] Oh good, that's a relief. [closing] I'll let you get back to it.
[concession] I must have read too much into it.
[concession] Fair enough, I'll take your word for it.
[retreat] Sorry, I shouldn't have pried.
[retreat] Forget I said anything. [concession] It's probably all in my head.
[concession] Well, the work's on time, so I suppose there's nothing to discuss.
[concession] No worries then, mate. [closing] As you were.
[concession] Just tired, that explains it. [advice] Get an early night.
[concession] Cool, cool, just making sure.
[concession] You know where I am if anything ever comes up. [closing] That's all I had.
[concession] We don't have to do this, let's drop it.
[concession] Skip the reviews if you want, they're not that important.
[concession] Keep the camera off forever, I won't bring it up again.
[retreat] I feel silly for even booking this meeting.
[retreat] Sorry to have wasted your time, Tom. [closing] Bye.
[concession] Ok then no issues, you please carry on with your work.
[concession] Maybe I am wrong and you was always quiet like this.
[concession] Glad to hear all's well!
[backchannel] Right. [concession] In that case let's just do the usual status update.
[concession] Everyone has a quiet month, I guess. [concession] Never mind.
[concession] I'm sure it'll sort itself out.
[concession] Come to think of it, maybe you were at that review and I didn't spot you.
[retreat] It's really none of my business, I apologise for asking.
[concession] It's probably just the weather, isn't it, or the workload, yeah, that'll be all it is.
[hedge] So, um, anyway, yeah. [concession] I'll assume no news is good news.
[concession] I'll take that silence as everything being okay.
[concession] You can have checkout back, I'll swap it today.
[apology] I feel terrible. [concession] The next big project is yours, guaranteed.
[concession] Let me see whether I can get the decision reversed.
[concession] I'll make sure you get promoted to make up for it.
[concession] Name anything you want and it's done, just don't be upset with me.
[concession] Perhaps we could take it off her and hand it to you after all.
[concession] If you say it doesn't matter, we'll leave it there.
[concession] Alright, water under the bridge then, no need for a follow-up.
[concession] As long as the designs keep coming I've got no complaints.
[retreat] Ugh, I've made this weird, sorry for putting you on the spot.
[concession] Sure, you can go. [concession] It wasn't anything important.
[concession] Good enough for me.
[concession] Great, that's all I needed to hear.
[concession] Sweet as, she'll be right.
[concession] I won't push it. [concession] Some other time, maybe.
[concession] You're an adult, you'd tell me if there was a problem.
[retreat] I hate being that nosy boss, please pretend I never asked.
[agreement] That's true, cameras are optional. [concession] I don't really have a point then.
[concession] Ah, calendar clash, of course. [concession] Mystery solved.
[concession] I'll stop bothering you and stay out of your way from now on.
[concession] I can take you off the review invite so you needn't deal with it.
[retreat] Sorry for disturbing you with this topic, it was not necessary.
[concession] Guess I was worrying over nothing. [closing] Have a good one.
[concession] We can cancel our one-to-ones as well if you don't feel like talking.
[thanks] Thanks for confirming. [concession] I'll put down that there are no concerns.
[concession] Phew, false alarm.
[concession] Okay, I believe you, subject closed.
[retreat] I didn't mean to make a thing of it, sorry. [concession] Do whatever suits you.
[blameShift] That was leadership's decision, I only sent the email.
[blameShift] HR says I have to do these check-ins.
[blameShift] Product wanted a different designer and my hands were tied.
[blameShift] It's company policy to announce staffing by email. [dismissive] Don't take it so personally.
[blameShift] My boss noticed and told me to have a word, otherwise I wouldn't.
[blameShift] It came from upper management, what could I do?
[apology] Sorry about that, [blameShift] but take it up with the VP, she picked.
[attack] Wow, a whole word. [attack] Don't strain yourself.
[attack] It's like talking to a brick wall.
[attack] Cat got your tongue?
[attack] You're sulking like a teenager.
[attack] Oh, he speaks!
[attack] A month of pouting over an email? [attack] Grow up.
[attack] This is exactly why you didn't get checkout.
[attack] I gave it to someone with actual talent.
[attack] Shall I send a handwritten note next time, your majesty?
[attack] I've had livelier chats with the office printer.
[attack] Poor little Tom didn't get his favourite toy.
[attack] Your attitude stinks and everybody's sick of it.
[attack] Start talking or start packing.
[attack] Designers are ten a penny, I could replace you by Monday.
[attack] Hello? [attack] Anybody home in there?
[attack] Pathetic.
[attack] Fine, fine, fine, is that the only word they taught you?
[attack] You suck the life out of every meeting.
[attack] I'm running a design team, not a daycare.
[attack] Do you want a tissue and a blankie?
[attack] What a ray of sunshine you are.
[attack] Thanks for that riveting contribution.
[attack] Stop being such a sook.
[attack] You are behaving like small child, no professionalism at all.
[attack] Honestly, nobody even missed you at those reviews.
[attack] Your ego is a lot bigger than your portfolio.
[observation] You skipped two reviews, [attack] because apparently you're too precious for the rest of us.
[attack] Spare me the tortured artist routine.
[attack] I can make your life here very unpleasant, so think hard.
[attack] God, you're exhausting.
[attack] Are you mute or just rude?
[attack] Oh I'm so terribly sorry I didn't ask your permission to do my job.
[attack] Passive-aggressive cowards like you never get anywhere.
[attack] Use your words, there's a good boy.
[attack] I bet the camera's off because you're in bed playing video games.
[attack] What the hell is wrong with you?
[attack] Brilliant, another shrug. [attack] Real leadership material.
[attack] You push pixels, mate, get over yourself.
[attack] Blink twice if there's a brain in there.
[attack] Such a drama queen.
[attack] You seriously thought you were good enough for that project? [attack] That's adorable.
[attack] Keep moping and see what kind of reference you get.
[attack] An intern would have handled this with more maturity.
[attack] No wonder people avoid you.
[dismissive] Boo hoo. [attack] Let me fetch my tiny violin.
[attack] You've turned into dead weight.
[attack] Should I try sock puppets, would that be more your level?
[attack] Who do you think you are, giving me the silent treatment?
[attack] Miserable git.
[apology] I'm sorry about the email, [attack] but only a snowflake would fall apart over it.
[attack] Congratulations on winning the quiet game.
[attack] You have too much attitude for such average designer.
[attack] Just spit it out, for fuck's sake.
[attack] Must be lovely getting paid to be a grey square on Zoom.
[dismissive] It was just an email. [dismissive] Move on.
[dismissive] Projects get reassigned all the time, deal with it.
[dismissive] I'm not your therapist.
[dismissive] Leave your feelings at home. [request] Turn the camera on.
[dismissive] I haven't got all day, Tom.
[dismissive] That's it? [dismissive] I thought it was something serious.
[dismissive] You're overreacting.
[dismissive] Whatever.
[dismissive] I don't need the backstory. [request] Just show up to the reviews.
[dismissive] Cheer up, it could be worse.
[dismissive] We've all got problems.
[dismissive] Sorry if you feel that way, but that's business.
[dismissive] How you took it is not my concern.
[dismissive] That was weeks ago, let it go already.
[decision] Cameras are on from tomorrow and attendance is mandatory. [agreementCheck] Understood?
[explanation] Being part of a team means showing up, speaking up and being visible. [request] I expect you to participate properly.
[request] I need you more engaged, starting now. [consequence] Otherwise this becomes a formal conversation.
[dismissive] Come on, hurry up, I've another call in two minutes.
[dismissive] Don't take tension for such small things.
[dismissive] Chin up and crack on.
[advice] When I was your age I learned to put on a brave face, and you should try the same. [dismissive] Life isn't fair.
[dismissive] Yeah yeah, noted. [closing] We're done here.
[dismissive] Nobody else had an issue with that email.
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
[reassurance] It's okay not to have the words yet. [silence] We've got the whole hour.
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
[greeting] Hello Tom, can you hear me okay? [reassurance] Nothing scary, I promise.
[agenda] I asked for this chat because I've been a little concerned about you.
[observation] When I asked about the prototype yesterday you said "sure" and left the call.
[openQuestion] How have you been finding things on the team recently?
[openQuestion] What am I missing?
[closedQuestion] Were you expecting to lead it?
[closedQuestion] Is everything all right at home?
[reflection] If I'm hearing you, you figured why go the extra mile when it gets you nowhere.
[empathy] You've every right to be pissed off with me.
[agreement] I can't argue with that. [ownership] A two-minute call was all it needed and I didn't make it.
[offer] Would it help if I explained how the choice was made?
[nextStep] Same time next week, and I'll have the search brief ready for you to read.
[thanks] I'm grateful you trusted me with this. [closing] Enjoy your evening.
[refusal] No, we're not quite finished. [openQuestion] What's behind the shrug?
[praise] That's a really good suggestion. [nextStep] I'll put it in the calendar this afternoon.
[agreement] Absolutely, yes.
[concession] If it's only a busy patch then I'll leave you to it.
[attack] I didn't realise I'd hired a mime.
[closing] Let's wrap up there for today.
[agreementCheck] How does that sound?
[empathy] I'd have been gutted too. [reassurance] I still very much want you on this team.
`;
