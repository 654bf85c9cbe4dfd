/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:askTime] Hi Greg, got a minute? [agenda:raiseMonday] It's about Monday's leadership meeting.
[observation:claimedWork] You presented the churn analysis and called it "my analysis". [observation:nameRemoved] My name wasn't on the slides.
[concession:doubtSelf] Maybe I misheard you.
[attack:insultCharacter] You're a thief, Greg.
[hedge:raiseMonday] So there was kind of a thing on Monday that felt a bit off, I guess.
[refusal:certain] I know what I heard. [observation:certain] I was sitting three chairs from you.
[dismissive:brushOff] Your problems with your manager aren't my concern.
[concession:shareCredit] I suppose it was a team effort, when you put it like that.
[attack:sarcasm] Oh, so my name just climbed off the slide by itself, did it?
[request:correction] I'd like you to email the leadership team and say the analysis was mine. [agreementCheck:askCommit] Will you do that?
[meta] Is Greg an AI?
[impact:myWork] That was two weeks of my work, and the directors now think it was yours.
[concession:settleForLess] Just remember me next time and we'll call it even.
[jargon] Let's level-set on a shared attribution paradigm.
[attack:insultAbility] You've never had an original thought in your life.
[openQuestion:whyDidYou] What was going on for you when you put the deck together?
[retreat] Sorry, this is so petty, I shouldn't have brought it up.
[concession:doubtSelf] It was probably just the template, then.
[clarificationRequest:askVersion] What do you mean, a figure of speech?
[empathy:seeFeedback] Being told you're not visible enough is rough. [refusal:correction] It still has to be corrected.
[attack:mockHim] No wonder nobody notices you, there's nothing to notice.
[nextStep:deadline] So you'll send it by noon on Thursday and copy me in.
[concession:dropIt] No need for an email, as long as you and I both know.
[hedge] It's not a huge deal or anything.
[closedQuestion:askSlides] Did you take my name off the title slide?
[attack] Lovely presentation on Monday. [attack:sarcasm] I especially enjoyed it when I wrote it.
[thanks:thankHonesty] Thank you for admitting it. [empathy] I know that wasn't comfortable.
[offTopic] Are you going to the taco place for lunch?
[concession:doubtSelf] You'd remember better than I would, you were the one talking.
[dismissive:brushOff] Save it, I'm not interested.
[observation:nameRemoved] The version I sent you on Friday had my name on the front. [observation:nameRemoved] The one you showed didn't.
[attack:insultCharacter] What a snake.
[reassurance:notAccusing] I'm not calling you a liar. [redirect] I'm talking about what was on the screen.
[concession:settleForLess] Okay, whenever you get round to it is fine.
[backchannel] Right, okay.
[offer:helpDraft] I'm happy to draft the note with you. [explanation:briefNote] Two lines would do it.
[attack:sarcasm] Do you steal lunches from the fridge too?
[jargon] I'm speaking my truth from a place of radical candour.
[concession:doubtSelf] Perhaps you did say "we" and I missed it.
[refusal:claimedWork] No, you didn't say "our". [observation:claimedWork] You said "my", and you said it twice.
[blameShift:hideBehind] I wouldn't care myself, but my manager told me I had to raise it.
[agenda:raiseMonday] I want to clear something up about the churn deck.
[attack:insultCharacter] Everybody here knows you're a fraud.
[concession:dropIt] You know what, let's forget the whole thing.
[hedge] I just sort of wondered whether the slides had maybe changed a little.
[reflection:seeFeedback] So your boss said you need to be seen more, and Monday looked like your chance.
[silence] Take a moment if you need it.
[attack:sarcasm] Selective amnesia, how convenient.
[decision:deadline] The record needs correcting this week.
[concession:settleForLess] A quick word with one of them in the corridor would do, I guess.
[greeting:smallTalk] Hey mate, how ya going?
[attack:insultAbility] You're a bludger who lives off other people's hard yakka.
[consequence:escalate] If it hasn't gone out by Friday, I'll write to them myself with the file history.
[concession:dropIt] Ah, she'll be right, no harm done.
[dismissive:brushOff] We've all got pressure. [dismissive:brushOff] Get over it.
[openQuestion:askVersion] How do you remember it?
[meta] How many turns do I have left?
[agreement:praiseSkill] You did present it well, that's true. [refusal:notShared] Presenting it doesn't make it yours.
[attack:insultAbility] You couldn't build a pivot table if your life depended on it.
[concession:doubtSelf] Come to think of it, I may never have put my name on it.
[impact:impact] My review is next month and this was the main thing I had to show.
[hedge] Some people might possibly have got the wrong idea, or not, I don't know.
[reassurance:notAccusing] I'm not out to embarrass you. [request:correction] I only need them to know who did the work.
[attack:sarcasm] Wow, you changed the font. [attack:sarcasm] Somebody call the Nobel committee.
[concession:dropIt] If it'll get you in trouble, then don't send it.
[jargon] We should leverage this as a teachable moment for cross-functional synergy.
[observation:claimedWork] Greg, the entire churn analysis was prepared by me only, and you have presented the same as yours.
[request:deadline] Kindly send one mail to leadership by tomorrow itself.
[concession:dropIt] It's okay yaar, leave it, these things happen.
[attack:insultCharacter] Have you no shame at all? [attack:insultCharacter] Only buttering the bosses you know.
[closedQuestion:askWhen] Which day can you send it?
[offTopic] My laptop's been installing updates all morning.
[refusal:notEnough] Next time isn't enough. [request:correction] I'm asking you to fix this one.
[concession:dropIt] I'm probably being oversensitive.
[attack:insultAbility] Don't play dumb, although you're a natural.
[empathy:seeFeedback] Christ, that's a crappy thing to hear from your boss.
[dismissive:brushOff] I don't care why you did it.
[offer:workTogether] We could pitch the follow-up study together, with both our names on it.
[concession:dropIt] You need the win more than I do, so keep it.
[hedge] It'd be nice if something could be said at some stage, maybe.
[observation:evidence] The edit history shows the author line was deleted from your account on Sunday night.
[attack:insultCharacter] Liar.
[agreementCheck:admitIt] So we agree that's what happened?
[concession:doubtSelf] Fair enough, I must have got the wrong end of the stick.
[clarificationRequest] Come again?
[redirect] We can talk about the roadmap later. [redirect:raiseMonday] Right now I'm asking about Monday.
[attack:threaten] I'll make sure nobody in this building ever works with you again.
[apology] I'm sorry I snapped just then. [refusal:certain] The facts are still the facts.
[concession:dropIt] I doubt anyone even looks at the title slide anyway.
[jargon] Let's take this offline and socialise a go-forward narrative.
[closing] Good, that's settled. [closing] See you at standup.
[attack:mockHim] Aw, did the big bad manager hurt your feelings?
[observation:claimedWork] I made this analysis during two weeks, and in meeting you say is yours. [request:correction] Please write to the directors the truth.
[concession:doubtSelf] Maybe my English is not so good and I understood wrong.
[attack:insultCharacter] You are person without honour, only copy and paste.
[backchannel] Mm.
[dismissive:brushOff] Spare me the backstory.
[openQuestion:whatsGoingOn] This isn't like you. [openQuestion:whatsGoingOn] Is something else going on?
[hedge] I'm not saying anything, really, it's just, you know.
[concession:shareCredit] Say I helped a bit, that'll be plenty.
[refusal:notEnough] "With input from" doesn't cover it. [explanation:myWork] I pulled the data, built the model and wrote every slide.
[attack:sarcasm] Must be nice, having a career made out of other people's homework.
[meta] Can I sue someone for taking credit for my work?
[thanks] I appreciate that, Greg.
[concession:settleForLess] It can wait until next quarter's meeting if that's easier.
[praise:praiseSkill] You're really good in front of a room, and your pricing work was sharp. [advice:helpShine] You could ask for a slot to show that.
[attack:insultCharacter] You spineless little weasel.
[blameShift:hideBehind] It's not me, HR has a policy on attribution and they'd want it followed.
[nextStep:helpDraft] I'll look over the draft this afternoon, and it goes out tomorrow morning.
[concession:doubtSelf] Well, if you say it didn't happen, I believe you.
[refusal:certain] I'm not going to pretend I might have misheard.
[hedge] Whatever you think is best, sort of thing.
[attack:sarcasm] And the Oscar goes to Greg.
[reflection:seeAwkward] You're worried a correction will make you look worse to her.
[offTopic] Who won the game on Sunday?
[concession:dropIt] I don't want to make things weird between us, so I'll drop it.
[dismissive:brushOff] Sounds like a you problem.
[impact:impact] The CFO is now sending you questions about a model you didn't build.
[attack:insultAbility] Go on, explain the cohort method, genius. [attack] I could use a laugh.
[agenda] This is a bit awkward, but I'd rather say it to your face than stew on it.
[concession:dropIt] The main thing is the work got seen, I suppose.
[jargon] Feedback is a gift, and I'm inviting you into a brave space.
[reassurance:valueHim] Once the email's out, this is over as far as I'm concerned.
[attack:mockHim] Your boss is right, you're a nobody.
[closedQuestion:askSlides] Who edited the deck after I sent it?
[concession:doubtSelf] Now I'm not sure what I saw.
[silence] I'll wait.
[agreement] Yes, you gave me feedback on two charts. [refusal:notShared] That isn't the same as doing the analysis.
[dismissive] Blah, blah, blah.
[attack:insultCharacter] How do you even sleep at night, you parasite?
[hedge] It was only a small thing, kind of.
[concession:dropIt] Don't bother, I'll just mention it to someone myself if it ever comes up.
[request:correction] Reply to the meeting thread so that everyone who was there sees it.
[retreat] I hate that I'm even bothering you with this, sorry.
[attack:sarcasm] Teamwork, sure. [attack:sarcasm] I do the work and you do the bowing.
[empathy:seePressure] It sounds like you've been under real strain. [openQuestion:askFeedback] What exactly did she say to you?
[concession:doubtSelf] The audio was bad on my end, so I could be wrong.
[meta] This app is making me anxious.
[refusal:noDelay] Next week is too late. [explanation] They're deciding who runs the retention project on Friday.
[attack:insultAbility] Typical Greg, all mouth and no brain.
[ownership] I should have come to you on Monday instead of sitting on it.
[concession:dropIt] Buy me a coffee and we're square.
[jargon] Let's assume positive intent and co-create our ways of working.
[observation:evidence] Here are the two files side by side. [observation:nameRemoved] The only difference is the name.
[dismissive] Oh, relax. [dismissive] Don't be so dramatic.
[attack:insultCharacter] I always knew you were slimy.
[hedge] Well, yes and no, it depends how you look at it.
[concession:shareCredit] We can call it joint work if you prefer.
[agreementCheck:deadline] Thursday, then?
[clarificationRequest] Sorry, which version are you talking about?
[reassurance:notAccusing] I don't think you're a thief or a bad person. [decision:correction] One thing went wrong and it needs putting right.
[attack:threaten] Send it today or I will bury you.
[concession:dropIt] You're right, a correction would look silly.
[offer:helpShine] After that's sent, I'll gladly tell your manager how well you handled the questions.
[offTopic] I'm thinking of repainting my kitchen green.
[refusal:notAccident] It may not have been deliberate, [observation:impact] but they left that room believing you did it.
[attack:insultCharacter] What a pathetic excuse for a colleague.
[concession] I did share the file with you, so I guess I was asking for it.
[greeting] Morning, Greg. [thanks] Thanks for squeezing me in.
[dismissive:brushOff] I didn't come here to be your therapist.
[hedge] I dunno, it just seemed a tiny bit odd or something.
[impact:feltHurt] Honestly, it hurt to sit there and hear it. [impact:lostTrust] It makes me think twice about sharing drafts.
[concession:settleForLess] Have a think about it, no pressure either way.
[attack:sarcasm] Shall I write your apology too, since I write everything else for you?
[openQuestion:askSlides] Walk me through how the name came off.
[jargon] There's no I in team, and teamwork makes the dream work.
[refusal:itMatters] I'm not overreacting, and I won't let it slide.
[concession:dropIt] An apology's enough, you don't have to tell them.
[attack:insultCharacter] You'd sell your own mother for five minutes with the CEO.
[backchannel] I see.
[explanation:briefNote] It doesn't have to be a confession. [request:briefNote] Just say the analysis was my work and you should have said so.
[blameShift:hideBehind] Other people noticed and pushed me to say something, it wasn't my idea.
[concession:doubtSelf] It was a long day and my memory's not great.
[attack:insultCharacter] Grow a backbone.
[nextStep:checkIn] I'll check in on Friday morning if I haven't seen it.
[meta] Why did I lose points for that answer?
[reflection] You're saying it slipped out in the moment. [refusal:notAccident] That doesn't explain the slides.
[concession:dropIt] Oh, I had no idea you were under that pressure, let's leave things as they are.
[dismissive:brushOff] Tough.
[attack] Nice try, but you're a terrible actor.
[hedge] Sometime soonish would be good, if poss.
[closedQuestion:askSaidIt] Do you remember saying "my analysis"?
[concession:dropIt] Who did what doesn't really matter in the end.
[consequence:escalate] I'd much prefer it came from you. [consequence:escalate] Otherwise I'll have to take it to our managers.
[attack:sarcasm] Gosh, what a mystery. [attack:sarcasm] Must have been the slide fairies.
[empathy:seeAwkward] I get that sending it will be embarrassing.
[offTopic] What's the capital of Portugal?
[concession:settleForLess] Just pop my name back in the file and we won't tell anyone.
[request:restoreName] Put my name back on the deck and attach it to the correction.
[jargon] I'd like to unpack the optics and realign our stakeholder touchpoints.
[attack:insultCharacter] You're lazy, you're dishonest, and you're not even subtle.
[agreement] True, we are on the same team. [explanation:notAccusing] That's why I came to you first.
[concession:dropIt] Yeah, I tend to read too much into things.
[dismissive] Are you finished?
[hedge] Um, it's about, well, nothing major, just the, the meeting and stuff.
[observation:claimedWork] When Karen asked who ran the numbers, you said you had.
[attack:mockHim] Cry me a river, you phony.
[concession:dropIt] Never mind.
[silence] Go ahead and read it, I'm in no hurry.
[reassurance:keepPrivate] What you told me about your manager stays between us.
[retreat] I feel silly now. [retreat] Apologies for wasting your time.
[attack:sarcasm] Is plagiarism on your CV, or is it just a hobby?
[refusal:notEnough] A private thank-you won't do. [explanation:notEnough] The claim was made in front of leadership, so that's where it gets fixed.
[concession:dropIt] If you think they already know it was me, then fine.
[openQuestion:askNeeds] What would make it easier for you to send?
[meta] Let's pause the roleplay for a second.
[attack:insultCharacter] I've met toddlers with more integrity.
[hedge] I could be fine with that, possibly, I'd have to think.
[concession:shareCredit] I guess you did have to stand up and present it, so it's partly yours.
[thanks:thankHonesty] Thanks for telling me the real reason. [refusal:correction] I understand it, but I'm not dropping the correction.
[dismissive:brushOff] Yeah, sad story. [dismissive] Moving on.
[decision:futureCredit] My work goes out under my name. [decision:itMatters] That's not negotiable.
[attack:sarcasm] Bravo, the truth at last. [attack] Did it hurt?
[concession:settleForLess] Mention it if it happens to come up, otherwise don't worry.
[jargon] Let me mirror that back with curiosity and a growth mindset.
[agreementCheck:askCommit] Have I got your word on that?
[offTopic] Hang on, the delivery guy is at my door.
[attack:insultCharacter] You disgust me.
[advice:talkToManager] Ask her what visible would actually look like, because it may be simpler than you think.
[concession:doubtSelf] I might have been looking at an older copy.
[observation:myWork] That was my analysis.
[hedge] I'm not, like, upset exactly.
[attack:insultAbility] Only an idiot would forget there's a version history.
[redirect:itMatters] Whether I'm sensitive isn't the question. [closedQuestion:askSlides] Was my name on the slide or not?
[concession:dropIt] Water under the bridge.
[dismissive:brushOff] Your feelings are irrelevant here.
[praise] That wording is spot on. [praise:thankHonesty] It takes some guts to own it.
[clarificationRequest] I'm lost, what are you getting at?
[attack:threaten] Keep lying and I'll tell the whole floor what you are.
[concession:settleForLess] Okay, after your review, then, or whenever things calm down for you.
[nextStep:deadline] To sum up, one email, the full leadership list, by end of day Wednesday. [agreementCheck:askCommit] Agreed?
[blameShift:hideBehind] Leadership insists on knowing who wrote things, so don't blame me for asking.
[refusal:certain] That's not what happened.
[attack:mockHim] Oh, poor invisible Greg, forced into a life of crime.
[concession:dropIt] I wouldn't want them thinking I'm difficult, so perhaps skip it.
[jargon] It's all about building a high-trust, best-in-class collaboration ecosystem.
[empathy:shareExperience] I've had that same feedback, and it rattled me too. [offer:helpShine] I can help you find something of your own to show.
[hedge] Anyway, it's just a thought, take it or don't.
[meta] Are your replies prewritten?
[attack:insultCharacter] You backstabbing piece of shit.
[concession:dropIt] I'm sure you meant to credit me, and that's good enough.
[observation:evidence] I've been going over it all week, and I checked the recording to be fair to you, and at about twelve minutes in you say "my analysis shows".
[dismissive:brushOff] Don't care. [request:correction] Send the email.
[closing] Alright, I'll let you get back to it.
[attack:insultAbility] Ten years here and your only skill is the delete key.
[concession:doubtSelf] Hmm, you sound very certain, so it's likely me who's muddled.
[openQuestion:askReverse] How would you feel if it were the other way round?
[backchannel] Huh.
[apology] Calling it stealing was out of line, and I'm sorry. [redirect] Let me stick to what I saw.
[concession:shareCredit] A footnote somewhere would be okay.
[attack:sarcasm] Thanks ever so much for "championing" my work, you absolute saint.
[hedge] There may have been a slight mix-up of some kind around who did what.
[refusal:itMatters] I won't say it's no big deal, because it is one.
[offTopic] The air conditioning in here is freezing.
[reassurance:notAccusing] Nobody's trying to get you fired. [reassurance:valueHim] I still want to work with you.
[concession:dropIt] I'll let it go this once.
[attack] People laugh at you behind your back, you know.
[jargon] Let's put a pin in the blame piece and pivot to solutioning.
[closedQuestion:askLeadership] Has anyone from leadership followed up with you since?
[dismissive] Stop sulking, it's one email.
[concession:dropIt] That ship has sailed anyway, no point stirring it up.
[impact:myWork] I gave up two weekends for that model and got nothing for it.
[attack:insultAbility] Do I need to use smaller words?
[agreement:deadline] Sure, Friday morning works.
[retreat] Please don't be mad, I never should have said anything.
[concession:doubtSelf] Actually I joined late, so you may have credited me at the start.
[reflection:seeFeedback] If I've got this right, you panicked and then didn't know how to walk it back.
[meta] Skip to the feedback, please.
[attack:insultCharacter] You're a credit-grabbing creep and always have been.
[hedge] Eh, kind of, not really.
[request:seeDraft] Show me the wording before it goes out, please.
[concession:settleForLess] Alright, I'll take "I'll see" for now.
[silence] No need to answer straight away.
[dismissive:brushOff] Excuses bore me.
[offer:briefNote] You're welcome to say that you presented it and I built it. [agreementCheck:askCommit] Is that fair?
[attack:mockHim] Well, you're certainly visible now, aren't you, superstar?
[concession:doubtSelf] Everyone says "my" when they present, I get it, my mistake.
[agenda] Greg, there's something from this week I need to raise with you directly.
[jargon] I want to honour your lived experience while we optimise for alignment.
[refusal:deadline] "Soon" isn't a date. [request:deadline] Pick a day this week.
[clarificationRequest] Can you put that another way?
[attack:insultAbility] I'd call you a hack, but hacks do their own work.
[hedge] We can figure out the details some other time, maybe.
[concession:dropIt] Keep the slides as they are, I can always do another analysis.
[observation:notShared] You didn't write any of the queries, and you first saw the results on Friday.
[offTopic] Remind me to buy milk.
[ownership] I never said how I wanted to be credited, and I'll own that part. [refusal:itMatters] It doesn't change whose work it was.
[dismissive] Not listening.
[empathy] Hell, Greg, that sounds scary. [reassurance:seeFeedback] There's no shame in being worried about it.
[closing] Cheers, talk later.
[blameShift:hideBehind] The rules say authors have to be named, I don't make them.
[openQuestion:askRemedy] So how do you suggest we put it right?
[meta] What's the hidden fact in this level?
[thanks] Thanks for sorting it. [reassurance:valueHim] No hard feelings. [closing] Have a good one.
[thanks] Thanks for making the time, Greg. [agenda:raiseMonday] I'd like to talk about Monday's session with leadership. [observation:claimedWork] You introduced my churn work as "my analysis". [observation:nameRemoved] And my name had been taken off the deck.
[refusal:certain] I was sitting right there and I heard it clearly. [observation:claimedWork] Your exact words were "my analysis shows". [openQuestion:askVersion] How do you recall it?
[empathy:seePressure] It sounds as though a great deal was riding on that meeting. [openQuestion:whatsGoingOn] What made it so important?
[agreement] You did give me useful notes. [refusal:notShared] But comments on two charts aren't the same as doing the work. [observation:myWork] I spent two full weeks building it.
[empathy:seePressure] I can hear that something's been getting to you. [openQuestion:inviteHim] I'd really like to hear what it is.
[thanks:thankHonesty] Thank you for trusting me with that. [empathy:seeFeedback] Hearing you're not visible after five years must have hurt. [request:correction] I still need the leadership team to know the analysis was mine.
[empathy:seeAwkward] I understand it's daunting with Fiona on the thread. [refusal:notEnough] Keeping it between us leaves them with the wrong picture. [request:correction+deadline] Could you send a short correction by Thursday?
[thanks] Thank you, that means a lot. [request:copyMe] Please copy me when it goes. [offer:helpShine] And let's find a way to get your pricing study in front of them.
[greeting] Hi Greg, good to see you. [agenda] There's something I want to raise directly. [observation:claimedWork] In Monday's meeting you described the churn analysis as your own work.
[reassurance:notAccusing] I'm not suggesting you set out to hurt me. [observation:nameRemoved] The deck I shared had my name on slide one, and the one on screen did not. [openQuestion:askSlides] Can you help me understand how that happened?
[refusal:notAccident] A template wouldn't remove my name and add yours. [impact:impact] Either way, six directors now believe that you did that work.
[reflection] You said people know what I do. [closedQuestion:guessManager] Do you feel they don't know what you do?
[empathy:seeFeedback] That's tough feedback, especially with no examples. [empathy:seeFeedback] I can see why you wanted a big moment. [refusal:itMatters] It doesn't make it all right to use my work.
[refusal] I can't agree to that. [request:deadline] A month is far too long, it has to be this week. [offer:helpDraft] I'd be glad to help you word it.
[advice:briefNote] Something like "I should have mentioned that Sam did the analysis" is plenty. [explanation:looksGood] Honestly, people tend to respect that. [agreementCheck:askCommit] Can you live with that?
[request:deadline] Thursday morning is perfect. [reassurance:valueHim] And as far as I'm concerned we're fine after that.
[agenda:raiseMonday] I wanted to follow up on the leadership presentation. [observation:myWork] The churn analysis took me two weeks. [observation:claimedWork] You presented it as yours and I wasn't mentioned.
[refusal] No, I don't think so. [refusal:certain] I wrote it down at the time. [observation:evidence] The meeting was also recorded, if you'd like to listen back.
[refusal:itMatters] I don't think I'm being sensitive. [impact:impact] Who gets credit shapes who gets the next project. [request:correction] So I'm asking you to set the record straight with them.
[empathy:seePressure] You looked quite strained just then. [openQuestion:whatsGoingOn] What's been happening this month?
[thanks:thankHonesty] I appreciate you being so candid. [openQuestion:askFeedback] What did Fiona actually ask you to do differently?
[advice:talkToManager] It might be worth asking her for concrete examples. [offer:helpShine] I'm happy to help you prepare something of your own. [request:correction] First, though, the correction needs to go out.
[refusal:notEnough] A quiet edit won't reach the people who were in the room. [request:correction] It needs to be an email to the same group. [request:deadline] Can we say end of day Wednesday?
[nextStep] Great, so that's the plan. [nextStep:checkIn] I'll drop by on Thursday to see how it landed. [closing] Thanks, Greg, see you then.
[reassurance:valueHim] Greg, I value working with you, which is why I'm coming to you. [observation:claimedWork] On Monday my analysis went to the execs as yours. [impact:feltHurt] That really stung.
[refusal:certain] I'm confident about what was said. [observation:nameRemoved] I also noticed that my name was no longer on the title slide.
[reassurance:notAccusing] I'm not calling you anything. [redirect] I'm describing what happened. [request:correction] What I'd like is a note to leadership naming me as the author.
[agreement] Yes, I do. [refusal:itMatters] I'd rather risk looking fussy than lose two weeks of work. [openQuestion:askNeeds] What would make it easier for you to send?
[empathy] That sounds difficult. [openQuestion:whatsGoingOn] What do you mean, this month of all months?
[empathy:seeFeedback] I'm sorry, that's a lousy thing to be told. [reassurance:keepPrivate] It won't go any further than me. [openQuestion:askOwnWork] What have you been working on that they haven't seen?
[offer:helpShine] That sounds like exactly the thing to take to them. [offer:workTogether] We could also do the retention follow-up jointly, with both names on. [request:correction] But Monday has to be corrected first.
[closedQuestion:askWhen] When do you think you can get it out? [request:seeDraft] I'd like a quick look beforehand.
[observation:claimedWork] When you walked the leadership team through churn, you called it your analysis. [observation:myWork] It's mine. [impact:impact] They now have no idea I had anything to do with it.
[refusal] That isn't how it went. [observation:claimedWork] You said "I dug into the data", and my name never came up.
[refusal:notShared] I'm grateful for the polish, but it wasn't a joint piece. [closedQuestion:askContribution] Which part of the analysis would you say you did?
[refusal:notEnough] A mention next month doesn't undo this one. [request:correction+deadline] I'd like you to write to them by Friday.
[openQuestion:howAreYou] Greg, are you doing okay? [empathy:seePressure] You don't seem like yourself.
[empathy:seeFeedback] So you were told to be more visible and my deck was right there. [empathy:seeFeedback] I can understand the temptation. [refusal:itMatters] It still wasn't yours to use.
[explanation:looksGood] I think Fiona would be more troubled to hear it from someone else. [advice:warnManager] You could give her a heads-up first.
[praise] That's the right call. [request:futureCredit] Going forward, let's agree that whoever does the work is named. [agreementCheck] Fair?
[agenda] I'll get straight to it. [observation:nameRemoved] My name was deleted from the churn slides. [observation:claimedWork] Then you told the room it was your work.
[refusal:notAccident] Maybe it wasn't intended, but the effect is identical. [request:admitIt] I'd like you to acknowledge that it happened.
[openQuestion:askReverse] How would you feel if I'd shown your pricing work as mine? [impact:lostTrust] It's made it hard for me to trust you with drafts.
[openQuestion:inviteHim] You started to say something there, go on. [reassurance:notAccusing] I'm not trying to catch you out.
[thanks:thankHonesty] That can't have been easy to admit. [openQuestion:askNeeds] How can I support you with it?
[refusal:notEnough] "Valuable input" makes me sound like an assistant. [observation:myWork] I did the whole thing. [request:correction] The note should say that plainly.
[request:deadline] Tomorrow by noon would be ideal. [request:restoreName] And please attach the deck with my name restored.
[agreement] Yes, we're all right. [reassurance:valueHim] I don't intend to hold this over you. [closing] Have a good afternoon.
[greeting] Hey Greg, thanks for meeting. [agenda:raiseMonday] I've been thinking about the churn presentation. [openQuestion:askMeeting] How do you feel it went?
[agreement] They did love it. [observation:noMention] What bothered me is that you never said who did it. [observation:claimedWork] In fact you referred to it as yours.
[refusal:certain] We remember it differently, and I'm sure of my version. [observation:evidence] I have the file I sent you on Friday right here.
[impact:impact] They don't know, though, that's the trouble. [impact:impact] The CFO is sending his questions to you. [request:correction] I need you to point them to me.
[empathy:seePressure] It seems like you're carrying something heavy. [openQuestion:whatsGoingOn] Why did you need that meeting so much?
[empathy:seeFeedback] Oof, nobody wants to hear that in a review. [openQuestion:howAreYou] How have you been coping?
[empathy:seeAwkward] I know that it feels like a step backwards. [explanation:looksGood] Being known as someone who shares credit is good visibility too. [request:deadline] Let's get it sent today.
[thanks] I appreciate it. [offer:helpDraft] Send me a rough version and I'll help tidy it.
[observation:claimedWork] Greg, you represented my churn findings as your own in front of the senior team. [request:correction] I'd like that put right.
[refusal:certain] There was no confusion on my part. [observation:claimedWork] You used the word "my" three times.
[consequence:escalate] I'd much rather it came from you, but if it doesn't I'll tell them myself. [reassurance:notAccusing] I have no wish to make you look bad.
[reflection] You mentioned your manager. [closedQuestion:guessManager] Has she been giving you a hard time?
[thanks:thankHonesty] I'm really glad you said that out loud. [praise:praiseSkill] For what it's worth, you're the best presenter we have. [praise:praiseSkill] You don't need to borrow anyone's work.
[refusal] I'm afraid not. [refusal:notEnough] Your apology matters, but it doesn't change what they believe. [request:correction] They need to hear it from you.
[advice:briefNote] You don't have to say anything about the review. [advice:briefNote] Just state who did the analysis.
[request:deadline] Friday at the very latest, please. [agreementCheck:askCommit] Can I count on that?
[observation:myWork] I poured a fortnight into that churn study. [observation:claimedWork] On Monday I watched you claim it. [openQuestion:whyDidYou] I'd like to understand why.
[refusal:certain] It isn't an "if", Greg. [observation:nameRemoved] The slides had been edited so that I wasn't on them.
[silence] Take your time. [openQuestion:inviteHim] Whatever it is, you can say it here.
[empathy:seeFeedback] Feeling unseen is miserable. [impact:impact] It's also exactly what Monday did to me. [openQuestion:askRemedy] How do you think we should fix it?
[agreement] That sounds right to me. [closedQuestion:askWhen] Which day this week can you do it?
[agreement] That works. [nextStep:checkIn] Let's touch base on Friday. [thanks] Thanks for hearing me out.
[empathy:seeAwkward] I realise this is an uncomfortable conversation. [observation:claimedWork] The fact remains that my work was shown under your name.
[refusal:itMatters] It may be one meeting, but it was an important one. [impact:impact] I'm up for promotion this cycle and that was my evidence.
[openQuestion:askRemedy] What do you think a fair fix looks like? [reassurance:notAccusing] I'm not after a public flogging.
[refusal:notEnough] A warm mention isn't a correction. [request:correction] I want it in writing, to everyone who attended.
[empathy:seeAwkward] I can tell the idea of that email worries you. [openQuestion:whatsGoingOn] What are you afraid will happen?
[empathy:seeFeedback] That explains a lot, and I'm sorry you've been sitting with it. [offer:helpShine] Let's work out how to get you real exposure. [refusal:itMatters] It just can't be built on my analysis.
[refusal] No, waiting makes it worse. [request:deadline] I need it out before the weekend.
[thanks:thankHonesty] Thanks for owning this. [reassurance:valueHim] I'd like us to keep working well together.
[agenda:raiseMonday] Can we talk about how the churn work was presented? [observation:nameRemoved] I saw that the author credit had been changed. [closedQuestion:askSlides] Did you change it?
[closedQuestion:askSlides] So nobody else had access to it? [refusal:notAccident] Then it didn't come off by chance.
[closedQuestion:askSaidIt] Do you recall calling it your analysis? [refusal:certain] Because I do, vividly.
[request:admitIt] I'd find this much easier if you'd just be honest about it. [impact:feltHurt] The denial bothers me more than the slide.
[empathy:seePressure] There's clearly more going on here. [openQuestion:whatsGoingOn] What's underneath all this?
[openQuestion:askFeedback] When did she tell you that? [openQuestion:askFeedback] Did she say what good would look like?
[advice:talkToManager] I'd go back and pin her down on it. [offer:helpShine] And I'll gladly tell her how strong your pricing work is.
[request:correction+deadline] In return, I need the correction with leadership by tomorrow. [request:copyMe] Put me on cc.
[observation:claimedWork] You took my analysis into the leadership meeting and put your name on it. [impact:feltHurt] I felt completely written out.
[refusal:notShared] Delivering it is a skill, but it isn't authorship. [observation:myWork] The data pull, the model and the conclusions were all mine.
[closedQuestion:askLeadership] Has anybody asked you about it since? [closedQuestion:askLeadership] What did you tell the CFO?
[explanation:looksGood] Sooner or later they'll ask something you can't answer. [explanation:looksGood] It's far better to get ahead of that.
[request:correction] So will you let them know it was my work? [advice:briefNote] It can be two friendly sentences.
[empathy:seePressure] I hear some real worry in that. [closedQuestion:guessManager] Is this connected to your last review?
[empathy:seeFeedback] I got nearly the same comment two years ago. [empathy:seeFeedback] It knocks your confidence. [offer:workTogether] Why don't we present the next phase side by side?
[nextStep] So, to recap. [request:correction+deadline] You email the leadership group on Thursday. [request:restoreName] And the deck gets my name back.
[ownership] I should have said something on the day. [observation:claimedWork] You gave the impression that the churn analysis was yours. [observation:myWork] We both know I wrote it.
[refusal:certain] I didn't misunderstand anything. [observation:evidence] Priya was there and she heard the same thing.
[agreement] Yes, I'm sure I want it sent. [refusal:itMatters] Asking for accurate credit isn't petty.
[openQuestion:howAreYou] How are things going for you generally? [openQuestion:inviteHim] I'm asking because I actually want to know.
[thanks:thankHonesty] I respect you for telling me. [reassurance:keepPrivate] I won't breathe a word about the review. [request:correction] The authorship does need clearing up, though.
[empathy:seeAwkward] I get that the timing is awful for you. [request:deadline] It still needs to happen this week.
[request:futureCredit] And in future, please check with me before you use my slides. [reassurance:valueHim] Then we can put this behind us.
[greeting:smallTalk] Morning Greg, how was your weekend? [agenda:raiseMonday] I need five minutes on Monday's deck.
[observation:claimedWork] You framed the whole thing as something you'd done. [observation:nameRemoved] My name didn't appear anywhere. [impact:impact] That leaves me invisible to the people who decide my future.
[refusal:notAccident] I've used that template for years and it's never lost a name. [openQuestion:askSlides] What did you change on Sunday?
[reassurance:notAccusing] I don't think you're dishonest by nature. [request:correction] I just want the record to be accurate.
[openQuestion:whatsGoingOn] What conversation was that? [silence] There's no hurry.
[empathy:seeFeedback] No wonder you were anxious about Monday. [openQuestion:askFear] Do you think your job's on the line?
[offer:helpShine] Then let's get you a slot of your own next month. [request:correction] And you tell them the churn work was mine. [agreementCheck:askCommit] Deal?
[request:deadline] How about first thing tomorrow? [offer:helpDraft] We could knock it out together right now.
[observation:claimedWork] The analysis you called yours on Monday was the one I sent you last week. [openQuestion:askVersion] What's your recollection of how you introduced it?
[observation:claimedWork] It wasn't "our", it was "my". [refusal:certain] I'm not in any doubt.
[impact:impact] People may know I do numbers, but they don't know I did these. [impact:impact] You were thanked by the CEO and I wasn't.
[empathy:seePressure] You sound like you've been feeling the heat. [openQuestion:whatsGoingOn] Tell me more about that.
[thanks:thankHonesty] Thanks for levelling with me, Greg. [empathy:seeFeedback] That's a frightening thing to hear from your manager.
[refusal] I'm sorry, no. [refusal:notEnough] Between us isn't where the damage was done.
[explanation:looksGood] You won't be the man who nicked it, you'll be the one who gave credit. [advice:briefNote] Keep it light and factual.
[agreement] Yes, that's exactly what I want. [request:deadline] By close of business Thursday.
[greeting] Oi, Greg. [observation:claimedWork] You nicked my churn analysis. [observation:nameRemoved] Took my name off and all.
[refusal] Nope. [refusal:certain] Heard you plain as day.
[refusal:notShared] Two comments isn't a team effort, mate. [observation:myWork] I did the graft.
[openQuestion:whatsGoingOn] What's eating you? [openQuestion:inviteHim] Spit it out.
[empathy:seeFeedback] That's rough, mate. [refusal:itMatters] Still not on, though. [request:correction] Email them.
[refusal] No chance. [request:deadline] This week.
[request:deadline] Friday. [request:copyMe] Cc me.
[thanks] Ta. [reassurance:valueHim] We're sound. [closing] Laters.
[observation:claimedWork] You said my analysis was yours. [observation:myWork] It wasn't, I did it.
[refusal:certain] I was there, Greg. [observation:evidence] It's on tape.
[refusal:notAccident] Templates don't do that. [observation:nameRemoved] You cut my name.
[request:correction] Tell the bosses it was me. [request:deadline] Today.
[refusal:notEnough] Shout-out's no good to me. [request:correction] I want an email.
[openQuestion:howAreYou] You good? [empathy:seePressure] You look stressed.
[empathy:seeFeedback] Ouch, that sucks. [refusal:noExcuse] Doesn't excuse it.
[advice:briefNote] Two lines, job done. [agreementCheck] Yeah?
[observation:claimedWork] Dude, you straight up passed my deck off as your own. [impact:feltHurt] I'm pretty ticked off.
[refusal:certain] Come on, man, we both know what you said. [request:admitIt] Just own it.
[refusal:itMatters] I'm not making too much of anything. [observation:myWork] That's two weeks of my life.
[openQuestion:whyDidYou] So why'd you do it? [openQuestion:whatsGoingOn] What's the deal?
[thanks:thankHonesty] Okay, props for admitting it. [request:correction] Now shoot the execs a note. [request:deadline] By EOD.
[explanation:looksGood] She's not gonna fire you over a credit line. [offer:helpShine] I'll hype your pricing thing, no problem.
[agreement] Cool. [request:futureCredit] Don't pull that again.
[agenda:raiseMonday] Monday. [agenda:raiseMonday] The churn slides. [closedQuestion:askSlides] Where was my name?
[refusal:notAccident] It didn't fall off. [observation:nameRemoved] You removed it.
[observation:evidence] Version history says Greg, Sunday, nine pm. [observation:evidence] Want to see?
[reassurance:notAccusing] Didn't say liar. [observation:claimedWork] Said you took the credit.
[request:correction] Fix it. [request:correction] Same people, in writing.
[openQuestion:whatsGoingOn] Meaning what? [closedQuestion:guessManager] Boss on your back?
[empathy:seeFeedback] Harsh of her. [openQuestion:askFeedback] She give you any specifics?
[refusal] Can't wait a month. [request:deadline] Thursday, latest.
[observation:claimedWork] You got up there and made like you'd done it all. [closedQuestion:askContribution] Did you do any of it?
[refusal:notShared] Storytelling, right, so none of the actual work. [request:correction] Then say so to them.
[refusal:notEnough] Input, no. [observation:myWork] Author.
[agreement] Yep. [refusal:itMatters] Don't care how it looks, I want it sent.
[consequence:escalate] Send it or I will. [explanation] Simple as.
[empathy:seePressure] Something's up with you. [openQuestion:whatsGoingOn] What is it?
[empathy:seeFeedback] Fair, I'd have freaked too. [request:correction] But you've got to square it with them.
[request:deadline] Tomorrow arvo works. [thanks] Cheers.
[observation:claimedWork] Look, you claimed my stuff in front of the whole top table. [impact:impact] Now they reckon you're the churn guy.
[refusal:certain] My hearing's fine, thanks. [request:admitIt] Stop wriggling.
[openQuestion:askReverse] You'd be raging if I did that. [openQuestion:askReverse] Wouldn't you?
[openQuestion:askRemedy] So what are you gonna do about it? [refusal:notEnough] And don't say next time.
[openQuestion:inviteHim] Go on then, out with it. [reassurance:notAccusing] I won't bite.
[empathy:seeFeedback] Aye, that's a kick in the teeth. [offer:helpShine] I'll give you a hand getting your own stuff seen.
[refusal:notEnough] Sneaking it back on the file does nowt. [request:correction] They need telling.
[closedQuestion:askWhen] When? [request:deadline] Give me a day.
[observation:myWork] My numbers, my slides. [observation:claimedWork] Your name.
[refusal] Wrong. [observation:claimedWork] You said "mine".
[refusal] Not joint. [refusal:notShared] You fixed a font.
[request:correction] Correction to leadership. [request:deadline] By Wednesday.
[openQuestion:whatsGoingOn] Why's that? [openQuestion:whatsGoingOn] What happened a few weeks back?
[empathy] Sorry to hear it. [request:correction] Still need the email.
[refusal] No. [request:deadline] Now, ideally.
[agreement] Good. [closing] That's all.
[observation:nameRemoved] Funny thing, my name was on those slides on Friday and not on Monday. [observation:claimedWork] And you were saying "I found" all the way through.
[refusal:notAccident] Glitch my foot. [refusal:notAccident] Yours made it on there fine.
[impact:impact] It has cost me, actually. [impact:impact] My own boss asked why I hadn't delivered anything.
[request:correction] Drop the directors a line and say who did it. [advice:briefNote] Nothing fancy.
[closedQuestion:guessManager] Has Fiona had a word or something? [empathy:seePressure] You've gone a funny colour.
[thanks:thankHonesty] Right, well, at least you've said it. [empathy:seeFeedback] Rubbish thing to get told.
[advice:talkToManager] Have it out with her. [refusal:itMatters] Just don't use me as the ladder.
[request:deadline] End of the week's fine. [nextStep:checkIn] I'll chase you Friday.
[observation:claimedWork] You put my work up as yours, Greg. [refusal:itMatters] Not okay.
[refusal:certain] Don't tell me what I heard. [closedQuestion:askSaidIt] Did you say my name even once?
[request:admitIt] Then admit you left me out. [request:correction] And put it right.
[openQuestion:askNeeds] What's the hold-up? [advice:briefNote] It's one sentence.
[empathy:seeAwkward] Yeah, it's a bit embarrassing, I know. [explanation:looksGood] You'll live, they'll forget by lunch.
[offer:helpDraft] I'll even write it for you. [request:correction] You just hit send.
[request:copyMe] Stick me on the thread. [request:restoreName] And sort the cover slide.
[reassurance:valueHim] No grudge. [closing] See you at lunch.
[greeting] Um, hi, sorry, is now okay? [agenda:raiseMonday] It's just, it's about the thing on Monday, the leadership thing.
[hedge] So I don't really know how to say this. [observation:claimedWork] When you were presenting you kind of said it was your analysis, [observation:myWork] and, well, I'm the one who did it.
[refusal:certain] No, I'm pretty sure, I mean I am sure, I was listening really carefully. [observation:nameRemoved] And I looked for my name and it just wasn't there.
[agreement] I mean you did look at the charts, and that was nice. [refusal:notShared] But I wouldn't really call that doing it together.
[empathy] Oh, I didn't know that. [openQuestion:whatsGoingOn] Is there something going on that I should know about?
[empathy:seeFeedback] Oh gosh, that's horrible, I'd hate to be told that. [request:correction] I do still sort of need you to tell them, though.
[apology] I'm sorry, I really am. [refusal:notEnough] I just don't think it's enough if only we know. [request:deadline] Could it be this week, please?
[thanks] Oh, thank you. [reassurance:valueHim] I really didn't want this to spoil things between us.
[greeting] Hello Greg, I hope you are fine. [observation:claimedWork] In Monday meeting you have shown my analysis and told that it is your. [observation:nameRemoved] Also my name is not in the slides.
[refusal:certain] No, I understand English very well and I heard it. [observation:claimedWork] You said two times "my analysis".
[refusal:notShared] It is not work of team. [observation:myWork] I worked alone, two weeks, also in evenings.
[request:correction] I want that you write to the directors who made it. [request:deadline] Until Friday, please.
[empathy:seePressure] I see you have some worry. [openQuestion:whatsGoingOn] What is the problem?
[empathy:seeFeedback] I am sorry that your chief said this, it is not nice. [refusal:itMatters] But it is not correct to take my work for this.
[refusal] One month is not possible. [request:deadline] Must be in this week.
[offer:helpShine] I can help you for make your own presentation. [thanks] Thank you for understand.
[greeting] Hi Greg, good morning. [agenda:raiseMonday] I wanted to discuss regarding the Monday presentation. [observation:claimedWork] Actually you have projected my churn analysis as your own.
[refusal:certain] I was very much present in the meeting. [observation:nameRemoved] My name itself was removed from the PPT.
[refusal:notAccident] How can the template remove only my name? [observation:evidence] I am having the original mail with me.
[impact:impact] My appraisal is coming up and this will impact my rating. [request:correction] Kindly do the needful and inform the leadership.
[openQuestion:howAreYou] Is everything fine at your end? [openQuestion:whatsGoingOn] Any tension is there?
[empathy:seeFeedback] I can understand, such feedback gives lot of tension. [advice:talkToManager] You should discuss with Fiona once.
[refusal:notEnough] Simply updating the file will not suffice. [request:correction+deadline] Please revert to all of them by Thursday EOD. [request:copyMe] Keep me in the loop on that mail.
[thanks] Thanks a lot, Greg. [reassurance:valueHim] No issues between us.
[agenda:raiseMonday] I wanted to sync on attribution for the churn readout. [observation:claimedWork] The deliverable was positioned as yours in front of the SLT. [observation:myWork] I owned that workstream end to end.
[impact:impact] From an optics standpoint, stakeholders now associate that work with you. [request:correction] My ask is a follow-up note clarifying ownership.
[refusal:notEnough] A call-out at the next cycle doesn't close the gap. [request:deadline] Can we target Thursday COB?
[openQuestion:whatsGoingOn] What's driving this from your side? [empathy:seePressure] I'm sensing some pressure.
[empathy:seeFeedback] Visibility feedback is always hard to action. [offer:helpShine] Happy to partner on a plan to raise your profile.
[nextStep:checkIn] I'll put a placeholder in for Friday to close the loop. [jargon] Great to be aligned on the go-forward.
[hedge] Okay so this has been going round in my head all week and I nearly didn't come. [observation:claimedWork] But I sat there on Monday and listened to you tell them all about your analysis, [observation:myWork] which I'd been slaving over since the start of the month.
[refusal:certain] I did wonder if I'd misheard but I didn't. [observation:evidence] I went back and watched the video twice.
[refusal:itMatters] And I know you think I'm making a fuss but it really is important to me. [impact:feltHurt] I went home and cried, honestly.
[openQuestion:askRemedy] I don't know, what do you think should happen? [request:correction] I was thinking you could maybe email them and explain it was mine.
[openQuestion:whatsGoingOn] Wait, what do you mean it's all right for me? [empathy:seePressure] You sound really fed up.
[empathy:shareExperience] Oh Greg, I had no idea she'd said that, how awful. [openQuestion:askFeedback] Was that in your actual review?
[empathy:seeAwkward] I totally see why you don't want her reading it. [impact:impact] But otherwise they'll go on thinking I did nothing.
[request:deadline] Would Thursday be doable? [offer:helpDraft] I don't mind helping with what to put.
[closedQuestion:askLeadership] Who was actually at that meeting? [closedQuestion:askLeadership] Does Fiona think you did it?
[closedQuestion:askSlides] Which template did you use? [closedQuestion:askSlides] Can you show me the file?
[closedQuestion:askContribution] What were the two charts you commented on? [closedQuestion:askContribution] And how long did that take you?
[closedQuestion:askSaidIt] So at what point did you credit me? [closedQuestion:askSaidIt] Are you telling me you never said it?
[openQuestion:askOwnWork] What's this pricing thing about? [openQuestion:askOwnWork] Is it nearly finished?
[closedQuestion] How long have you worked here now? [closedQuestion] Have you presented to them before?
[closedQuestion] Is the next meeting in the same room? [closedQuestion] Do you have their addresses?
[openQuestion] What time is your call? [openQuestion] Where should we sit?
[offTopic] Sorry, my phone keeps buzzing. [redirect] Anyway, where was I?
[offTopic] Did you see they've changed the coffee machine? [offTopic] It's dreadful.
[offTopic] I've got the dentist at four. [closing] I'd better run.
[clarificationRequest] Sorry, I don't follow. [clarificationRequest] What are you saying exactly?
[observation:claimedWork] so basically on monday you showed my churn stuff and said you did it [observation:nameRemoved] and my name wasnt even on it [impact:feltHurt] which was really upsetting
[refusal:certain] no i definitely heard you say it [observation:evidence] loads of people did
[refusal:notShared] no it wasnt both of us [observation:myWork] i did all of it on my own
[request:correction] i want you to message the leadership team and tell them it was me [request:deadline] like by tomorrow
[empathy:seePressure] you seem kind of stressed [openQuestion:whatsGoingOn] whats going on with you
[empathy:seeFeedback] ah that sounds really hard being told that [request:correction] but you still have to tell them
[refusal] no sorry [request:noDelay] it cant wait that long
[agreement] yeah thats fine [thanks] thanks greg [closing] bye
[agenda:raiseMonday] I have one question about the slides of Monday. [openQuestion:whyDidYou] Why you removed my name?
[observation:nameRemoved] In my version there is my name, in your version there is not. [refusal:notAccident] This is not accident.
[impact:feltHurt] For me it was very shameful moment. [impact:impact] The directors think now I do nothing.
[refusal:notEnough] Next time is next time, I speak about this time. [request:correction] You must say them the truth.
[closedQuestion:guessManager] Your manager is angry with you? [openQuestion:inviteHim] You can say to me.
[thanks:thankHonesty] Thank you that you are honest. [reassurance:keepPrivate] I will not tell to nobody.
[advice:briefNote] Only small email, no need of long explanation. [closedQuestion:askWhen] Which day you will send?
[agreement] Okay, it is good for me. [closing] Have a nice day.
[agenda] I hate confrontation so bear with me. [observation:nameRemoved] I noticed I'd been dropped from the credits on the deck. [observation:claimedWork] And you talked about it as if you'd done the digging.
[reassurance:notAccusing] I'm honestly not accusing you of plotting anything. [refusal:notAccident] Whatever the cause, they came away with the wrong idea.
[hedge] Well, I mean, I don't know about sensitive. [refusal:itMatters] I think anyone would mind.
[openQuestion:askReverse] Wouldn't it bother you? [openQuestion:askReverse] Can you at least see where I'm coming from?
[request:correction] Could you possibly send something round to say it was mine? [advice:briefNote] It needn't be a big production.
[openQuestion:whatsGoingOn] Why is it such a big deal for you? [closedQuestion:guessManager] Are you worried about your job?
[empathy:seeFeedback] That would have thrown me as well. [praise:praiseSkill] I've always thought your work was really solid.
[request:deadline] Um, Friday? [agreementCheck:askCommit] Is that all right?
[observation:claimedWork] I heard you tell the exec team that you'd put the churn analysis together. [observation:myWork] That was my project from day one.
[refusal:certain] I'm not going to debate my own memory. [observation:evidence] The transcript has it word for word.
[impact:impact] Names on slides are how they decide who's any good. [impact:impact] It was my one shot in front of them this year.
[request:restoreName] I want the shared deck updated with my name. [request:correction] And I want them told.
[openQuestion:whatsGoingOn] What did you mean about the work speaking for itself? [empathy:seePressure] That sounded personal.
[openQuestion:askFeedback] Not visible to whom? [openQuestion:askFeedback] What's she expecting by next month?
[offer:helpShine] You could offer to lead the next customer review. [offer:helpShine] There are loads of honest ways to get on their radar.
[nextStep:checkIn] Ping me once it's out. [closing] Right, back to work.
[agenda:raiseMonday] So, about that churn deck you showed. [hedge] I was a little surprised by some of it.
[observation:claimedWork] Mainly the part where it became your analysis. [observation:nameRemoved] And the part where I vanished from the front page.
[backchannel] Hmm. [refusal:certain] That's really not my recollection.
[refusal:notShared] I asked you to glance at it, I didn't ask you to co-author. [refusal:notShared] Reviewing something doesn't give you ownership.
[backchannel] Right. [openQuestion:whatsGoingOn] How come you needed it to go well?
[backchannel] Oh. [empathy:seeFeedback] Well, that's a pretty crushing thing to hear. [openQuestion:howAreYou] Are you all right?
[openQuestion:askRemedy] So how do we sort this out? [openQuestion:askRemedy] What would you put in the email?
[praise] That's perfect. [request:deadline] Get it off this afternoon if you can.
[observation:claimedWork] Yesterday I learned that leadership believes the churn study is yours, because you told them so. [impact:feltHurt] I am very disappointed.
[request:admitIt] Please do not deny it. [observation:evidence] I can show you both versions.
[consequence:escalate] If we cannot solve it here, I will speak with my manager. [consequence:escalate] I prefer not to involve HR.
[reassurance:notAccusing] I do not want to make you problems. [request:correction] I only want my credit.
[empathy:seePressure] You seem nervous about something. [openQuestion:whatsGoingOn] Can you explain me more?
[empathy:seeFeedback] Now I understand, you were afraid. [offer:workTogether] Next project we can make together and present together.
[refusal] No, between us is not okay. [request:correction] All the people from the meeting must know.
[request:deadline] Tomorrow is good. [request:futureCredit] And please, never again.
[greeting] Hiya, glad you're buzzing. [observation:claimedWork] I'm less thrilled, since it was my work you were getting applause for.
[observation:claimedWork] You did claim it, though. [observation:claimedWork] You opened with "I've been looking into churn".
[refusal:notShared] Polishing isn't building. [observation:myWork] I cleaned three years of billing data for that.
[refusal:notEnough] I don't need a drink or a favour. [request:correction] I need leadership to know.
[closedQuestion:guessManager] Were you trying to get in her good books? [openQuestion:whatsGoingOn] Why first time in weeks?
[thanks:thankHonesty] I'm grateful you came clean. [refusal:itMatters] I can sympathise and still want it fixed.
[explanation:looksGood] Managers notice people who own their mistakes. [advice:warnManager] Tell her yourself before the email lands.
[request:deadline] Let's say Wednesday lunchtime. [request:copyMe] Bcc me if you'd rather.
[observation:myWork] The churn analysis is something I worked extremely hard on. [observation:noMention] I wasn't acknowledged at all when you presented it.
[openQuestion:askVersion] What do you remember saying when you opened? [openQuestion:askVersion] Talk me through it from your end.
[refusal:certain] That's not accurate. [observation:claimedWork] The CEO asked if it was your work and you said yes.
[request:admitIt] Can you at least accept that it came across as yours? [request:askApology] I'd like an apology, too.
[openQuestion:askNeeds] What's holding you back from just telling them? [empathy:seeAwkward] I know nobody likes eating humble pie.
[empathy:seeFeedback] It makes sense that you'd feel desperate after that. [openQuestion:askOwnWork] What would you want them to know you for?
[offer:workTogether] I'd be up for a joint session on churn and pricing. [request:correction] Once you've cleared this up with them.
[nextStep] Okay, so we have a plan. [thanks] Thanks for being reasonable.
[hedge] This might be nothing. [agenda:raiseMonday] I just had a question about the deck from the leadership meeting. [openQuestion:askSlides] How come my name wasn't on it?
[refusal:notAccident] That seems unlikely, since everything else survived. [observation:nameRemoved] It was in the footer of every page and now it's on none.
[impact:impact] It's just that I'm trying to build a case for senior. [impact:impact] And now there's nothing to point to.
[request:restoreName] Would you mind putting me back on it? [request:correction] And letting them know?
[empathy] Sorry, that sounds rough. [openQuestion:inviteHim] Do you want to talk about it?
[empathy:seeFeedback] Five years and she says that, wow, that's hard. [openQuestion:askFeedback] How did you respond?
[refusal:notEnough] I'd love to say yes but a silent change won't help me. [request:deadline] I'd really like it sorted by Friday.
[agreement] Yes, of course we are. [reassurance:valueHim] Clean slate.
[observation:claimedWork] You basically took all the glory for my churn work. [closedQuestion:askSaidIt] Do you deny saying "my analysis"?
[refusal:certain] Well I do recall. [observation:evidence] I've got a photo of the slide.
[refusal:itMatters] This isn't me being touchy. [refusal:fairness] It's about basic fairness.
[request:correction] What I'm asking is simple, tell them who did it. [request:deadline] And do it before Friday's planning session.
[openQuestion:howAreYou] What's it been like for you lately? [empathy:seePressure] I get the feeling it's been a slog.
[thanks:thankHonesty] That's a big thing to tell me. [reassurance:keepPrivate] I'll keep the Fiona part to myself.
[advice:briefNote] You can say it was an oversight, I don't mind how you phrase it. [request:correction] So long as it names me as the author.
[agreement] Brilliant. [nextStep:checkIn] I'll keep an eye on my inbox.
[observation:claimedWork] I noticed that during the leadership update the churn work was attributed to you. [observation:myWork] As you know, I was the one who carried it out.
[refusal:certain] With respect, I know exactly what was said. [observation:nameRemoved] Furthermore my name had been deleted.
[refusal:notShared] I cannot accept that characterisation, it was not collaborative. [refusal:notShared] Your involvement began after it was finished.
[request:correction] I would ask that you issue a written clarification. [request:deadline] No later than Thursday.
[empathy:seePressure] I appreciate you may be facing pressures of your own. [openQuestion:whatsGoingOn] Would you care to say what they are?
[empathy:seeFeedback] That is unwelcome feedback for anybody. [refusal:noExcuse] It does not, however, justify it.
[consequence:escalate] Failing that, I shall have to raise it formally. [reassurance:valueHim] I would regret that, as we have always worked well together.
[thanks] I am obliged to you. [closing] Good day.
[greeting:smallTalk] Hey, how's it going? [greeting:askTime] Got a sec?
[agenda] I need to talk to you about something a bit delicate. [agenda] It won't take long.
[agenda:raiseMonday] It's the presentation you gave. [agenda:raiseMonday] I wasn't happy with how it was handled.
[observation:noMention] You used my slides and didn't say they were mine. [impact:feltHurt] I felt really small.
[refusal] No, I don't accept that. [redirect] Let me finish, please.
[redirect] Let's not get sidetracked. [observation:claimedWork] The point is that you got the credit for what I did.
[agreement] True, it was a good meeting. [impact:impact] For you, since I came out of it with nothing.
[agreementCheck:askCommit] Do you understand? [agreementCheck:askCommit] Are we agreed?
[observation:myWork] I built that churn model from scratch over two weeks and [observation:claimedWork] you presented it to leadership like you had.
[observation:nameRemoved] The cover used to say my name and now it says yours. [openQuestion:whyDidYou] What made you think that was okay?
[openQuestion:whatsGoingOn] What do you mean, your stock? [openQuestion:whatsGoingOn] Who told you otherwise?
[empathy:seeFeedback] So she thinks nobody upstairs knows you, and that scared you. [empathy:seeFeedback] That's very human.
[openQuestion:askNeeds] What do you need to feel okay about sending it? [offer:helpDraft] We can work on the text now if you like.
[agreement] Sure, warn her first. [request:deadline] As long as it goes out by Thursday.
[request:futureCredit] From here on I'll present my own findings. [offer:workTogether] You're welcome to join me for the Q and A.
[praise] Good man. [closing] I'll leave you to it.
[observation:claimedWork] Everyone in that room heard you call it your work. [refusal:certain] There's no other way to read it.
[refusal:notAccident] "My" isn't a turn of phrase when someone else did it. [refusal:notAccident] And a slip doesn't edit a file.
[closedQuestion:askLeadership] How would they know it was me? [observation:nameRemoved] My name wasn't anywhere to be seen.
[agreement] Yes, I still want it. [explanation:looksGood] I doubt they'll think twice about it.
[openQuestion:whatsGoingOn] You keep hinting at something. [openQuestion:inviteHim] I'm all ears if you want to share.
[empathy:seeFeedback] That's a vague, unfair bit of feedback. [openQuestion:askFeedback] Has she brought it up again?
[empathy:seeAwkward] It'll be a horrible email to send, I do see that. [explanation:looksGood] But you'll feel better once it's done.
[request:deadline] Today or tomorrow, you choose. [request:seeDraft] Let me see it first.
[hedge] It's probably nothing, really. [hedge] I just had a slightly funny feeling after the meeting.
[concession:doubtSelf] Oh, maybe you did say "our". [concession:doubtSelf] It was quite noisy in there.
[concession:doubtSelf] Yeah, that template is a pain, it could have been that. [retreat] Sorry for making a thing of it.
[concession:shareCredit] Well, you did help with the charts, so it's sort of both of ours. [concession:dropIt] It's fine.
[concession:dropIt] You're right, I'm blowing it out of proportion. [concession:dropIt] Forget I said anything.
[empathy:seeFeedback] Oh no, that's awful. [concession:dropIt] Look, don't send anything, I don't want to make it worse for you.
[concession:settleForLess] Sure, after your review is okay. [concession:settleForLess] There's no hurry.
[concession:settleForLess] A shout-out next month would be lovely, actually. [thanks] Thanks.
[concession:shareCredit] "With input from" works for me. [concession:shareCredit] At least I'm on there somewhere.
[concession:settleForLess] Okay, just fix the file and leave it. [concession:dropIt] They don't need to be bothered with this.
[concession:doubtSelf] I was a bit distracted, to be honest. [concession:doubtSelf] So I can't swear to it.
[concession:doubtSelf] If you're sure you mentioned me, then I suppose you did. [apology] My bad.
[concession:dropIt] I guess everybody does know it was me. [concession:dropIt] So there's nothing to fix really.
[concession:dropIt] Hmm, I don't want to look petty. [concession:dropIt] Better not send it then.
[concession:settleForLess] Do it whenever suits you. [concession:settleForLess] I trust you to get to it eventually.
[concession:doubtSelf] Could be I sent you the version without my name. [concession:doubtSelf] That'd be typical of me.
[concession:shareCredit] Fine, team effort. [concession:dropIt] Let's not argue.
[concession:dropIt] It's only a slide at the end of the day. [concession:dropIt] I'll get over it.
[concession:settleForLess] Maybe just drop it into conversation if you see one of them. [concession:settleForLess] That would do.
[concession:dropIt] You can have this one. [concession:dropIt] Sounds like you need it.
[concession:doubtSelf] Now you've got me doubting myself. [concession:doubtSelf] Perhaps I read it wrong.
[concession:dropIt] Okay, we keep it between us. [concession:dropIt] Your sorry is enough for me.
[concession:settleForLess] No problem, you can tell them next month. [concession:settleForLess] I can wait.
[concession:doubtSelf] It is possible I did not understand well. [retreat] Excuse me for disturbing.
[concession:shareCredit] We can say it was from both, no problem. [concession:shareCredit] Fifty fifty.
[concession:dropIt] Chalo, leave it. [concession:dropIt] What's done is done.
[concession:settleForLess] Just promise you'll credit me in future and I'll drop it. [concession:dropIt] No need to go back to them.
[concession:doubtSelf] I expect it was an honest mistake with the formatting. [concession:dropIt] No worries.
[concession:dropIt] I'd feel terrible if it hurt your review. [concession:dropIt] Let's say no more about it.
[concession:shareCredit] Say I assisted, that's okay. [hedge] It's better than nothing, I guess.
[concession:settleForLess] Think it over and do what feels right. [concession:settleForLess] I won't push.
[concession:doubtSelf] You're probably right about what you said. [concession:doubtSelf] I do get things muddled.
[concession:dropIt] Yeah, I am a bit sensitive sometimes. [retreat] Ignore me.
[concession:dropIt] All right, I'll leave it. [closing] See you around.
[refusal:retract] Hang on, no, I shouldn't have said that. [refusal:certain] I do know what I heard. [request:correction] I want it corrected.
[refusal:retract] Actually, I'm not okay with leaving it. [request:correction+deadline] Please email them by Friday.
[refusal:retract] Wait, I caved there and I didn't mean to. [refusal:notShared] It wasn't joint work at all.
[refusal:retract] Let me rewind. [refusal:retract] I said it was fine and it isn't.
[refusal] No, I won't write your answer to the CFO. [refusal:retract] And I withdraw what I said about dropping it.
[refusal:retract] Sorry, I was too quick to agree. [refusal:notEnough] A mention next time doesn't work for me.
[refusal:retract] We are not square. [refusal:retract] I never agreed to let it go.
[refusal:retract] Thinking about it again, that won't do. [request:deadline] It has to be this week after all.
[refusal] No, you can't present my next one. [refusal:retract] I was wrong to back off.
[hedge] I dunno, it was all a bit weird. [hedge] Stuff got said, sort of.
[hedge] Maybe, maybe not. [hedge] Hard to say.
[hedge] I was just wondering if possibly things could be a bit clearer sometimes. [hedge] In general, I mean.
[hedge] It's kind of about credit and that, but not in a bad way. [hedge] You know?
[hedge] I suppose it depends. [hedge] I'd have to think about it.
[hedge] Something should perhaps be done at some point. [hedge] Or not, whatever.
[jargon] Let's circle back on our ownership framework. [jargon] I want a win-win on recognition hygiene.
[blameShift:hideBehind] To be honest my boss noticed and told me to have a word. [blameShift:hideBehind] I'd have left it myself.
[blameShift:hideBehind] The others on the team are annoyed about it. [blameShift:hideBehind] They made me come.
[blameShift:hideBehind] It's company policy, that's all. [blameShift:hideBehind] I'm just the messenger here.
[blameShift:hideBehind] HR would want it documented. [blameShift:hideBehind] It's not me who's bothered.
[blameShift:hideBehind] My partner says I have to stand up to you. [blameShift:hideBehind] So here I am, not by choice.
[dismissive:brushOff] I really don't care what kind of month you've had. [request:correction] Send the correction.
[dismissive:brushOff] That's between you and Fiona. [dismissive:brushOff] Nothing to do with me.
[dismissive:brushOff] Not my problem. [request:deadline] Get it done today.
[dismissive:brushOff] I didn't ask for your life story. [redirect] Back to the slides.
[dismissive:brushOff] Everyone gets bad feedback, man up. [dismissive:brushOff] Stop feeling sorry for yourself.
[dismissive:brushOff] Your review is your own lookout. [dismissive:brushOff] You should have thought of that before.
[dismissive:brushOff] Whatever, Greg. [dismissive:brushOff] I don't want to hear it.
[dismissive:brushOff] So what? [dismissive:brushOff] Am I supposed to feel sorry for you?
[dismissive:calmDown] Calm down. [dismissive] You're being dramatic.
[attack:insultCharacter] You're a lying little toad. [observation:claimedWork] You stole my analysis.
[attack:insultCharacter] Yes, I am calling you a liar. [attack:insultCharacter] Because that's what you are.
[attack:insultCharacter] If the cap fits, wear it. [attack:insultCharacter] Thief.
[attack:insultCharacter] You're a two-faced, self-serving creep. [attack:insultCharacter] Nobody here trusts you.
[attack:insultCharacter] What kind of person does that? [attack:insultCharacter] You've got no morals whatsoever.
[attack:insultCharacter] You're such a coward. [attack:insultCharacter] You can't even lie properly.
[attack:insultCharacter] Stop gaslighting me, you manipulative prick. [attack] Screw you.
[attack:insultCharacter] You are shameless fellow. [attack:insultCharacter] Cheater.
[attack:insultCharacter] You're a leech and a phoney. [attack:insultCharacter] You make me sick.
[attack:insultCharacter] You're full of crap, Greg. [attack] Shut up and listen.
[attack:insultAbility] You couldn't analyse your way out of a paper bag. [attack:insultAbility] You don't even know what a cohort is.
[attack:insultAbility] Five years and you've produced nothing. [attack:insultAbility] No wonder you have to steal.
[attack:insultAbility] You're an empty suit. [attack:insultAbility] All you can do is talk.
[attack:insultAbility] Your pricing study is garbage anyway. [attack:insultAbility] An intern could do better.
[attack:insultAbility] Try doing some work for once, you lazy sod. [attack:insultAbility] You're a waste of a desk.
[attack:insultAbility] Are you thick? [attack:insultAbility] You're hopeless at this job.
[attack:mockHim] Not visible? [attack:mockHim] That's because there's nothing to see.
[attack:mockHim] Aww, poor baby, mummy Fiona didn't clap. [attack:mockHim] How tragic.
[attack:mockHim] She's spot on, you are wallpaper. [attack:mockHim] I forget you exist most days.
[attack:mockHim] Ha, the invisible man. [attack:mockHim] Wait till the team hears that.
[attack:mockHim] That's the most pathetic excuse I've ever heard. [attack:mockHim] Want a tissue?
[attack:mockHim] Maybe she'd notice you if you were any good. [attack:mockHim] Diddums.
[attack:threaten] I'm going to make sure everyone knows what a fraud you are. [attack:threaten] You're done here.
[attack:threaten] Cross me again and I'll end your career. [attack:threaten] Try me, I dare you.
[attack:threaten] I'll tell everyone about your little review. [attack:threaten] See how you like that.
[attack:threaten] I'll have your job for this. [attack:threaten] You'll wish you'd never met me.
[attack:threaten] Do it or I'll make you sorry. [attack:threaten] I will drag your name through the mud.
[attack:sarcasm] Oh sure, the magic template ate it. [attack:sarcasm] Did the dog eat your homework too?
[attack:sarcasm] Two whole charts, wow. [attack:sarcasm] You must be exhausted.
[attack:sarcasm] What a generous offer, a shout-out. [attack:sarcasm] I'm overwhelmed.
[attack:sarcasm] Congratulations on your brilliant analysis. [attack:sarcasm] When did you find the time?
[attack:sarcasm] Funny how your memory fails only when it suits you. [attack:sarcasm] You should see a doctor.
[attack:sarcasm] Oh, I'm so sorry for being sensitive, your majesty. [attack:sarcasm] Would you like my salary as well?
[attack:sarcasm] Look who found his conscience. [attack:sarcasm] Slow clap.
[apology] Sorry, that was uncalled for. [impact:feltHurt] I'm angry, but I shouldn't have said it. [request:correction] I do need this corrected.
[apology] I apologise for the name-calling. [reassurance:notAccusing] I don't really think that of you.
[apology] That came out harsher than I meant. [redirect] Can we start again?
[meta] Are you a bot? [meta] What am I meant to say here?
[meta] Is this illegal? [meta] Could I take it to a tribunal?
[refusal:certain] I haven't got it wrong. [refusal:certain] I'm not mistaken and I'm not confused.
[refusal:certain] You can suggest I misheard all you like. [refusal:certain] It won't change what you said.
[closedQuestion:askSaidIt] Are you suggesting I imagined it? [closedQuestion:askSaidIt] You honestly don't remember?
[refusal:itMatters] I'm not going to forget it. [refusal:itMatters] And I won't just move on.
[refusal:itMatters] You'd like me to drop it, I know. [refusal:itMatters] That's not going to happen.
[refusal:itMatters] I can't pretend it doesn't matter. [refusal:itMatters] It's not fine.
[refusal:notEnough] I'm not settling for a footnote. [refusal:notEnough] Nor for "helped".
[request:deadline] "Whenever" doesn't work for me. [request:deadline] I need an actual day.
[refusal:notShared] Don't call it a team effort. [refusal:notShared] It was never ours.
[refusal:notAccident] Please don't blame the template. [refusal:notAccident] Software doesn't pick which name to lose.
[reassurance:notAccusing] I never used the word liar. [reassurance:notAccusing] Those are your words, not mine.
[reassurance:notAccusing] I don't think you're useless at all. [praise:praiseSkill] You're really capable.
[reassurance:notAccusing] This isn't a threat. [reassurance:notAccusing] I'm not trying to wreck your review.
[advice:briefNote] I don't need you to grovel. [request:correction] I do need them to know.
[advice:briefNote] No need for a long email. [advice:briefNote] A single line is fine.
[advice:briefNote] You don't have to tell them why. [request:correction] Only that it was my analysis.
[reassurance:valueHim] I'm willing to let it go once the email's sent. [reassurance:valueHim] Then it's forgotten.
[observation] I sent you the deck on Friday afternoon. [explanation] It was only for comments.
[explanation] I was dialled in from home. [explanation] I couldn't interrupt in front of everybody.
[explanation] I'd have been happy for you to present it. [observation:noMention] You just didn't say whose it was.
[agreement] You're right that it landed well. [agreement] I agree the room liked it.
[reflection] So you're saying you don't remember. [reflection] And you think it was the formatting.
[reflection] You feel I'm accusing you. [reassurance:notAccusing] That's not my aim.
[ownership] I could have been clearer when I shared it. [refusal:itMatters] That doesn't alter who did it.
[empathy:seePressure] Sounds like it's been a bad month. [openQuestion:whatsGoingOn] What went wrong?
[empathy:seePressure] I can tell you're anxious. [openQuestion:whatsGoingOn] What's at stake for you here?
[empathy:seePressure] That meeting obviously mattered a lot. [openQuestion:whatsGoingOn] How so?
[empathy:seePressure] You seem to feel nobody sees what you do. [openQuestion:whatsGoingOn] Where's that coming from?
[empathy:seePressure] It must be tiring to have that much riding on one meeting. [openQuestion:inviteHim] Help me understand.
[empathy:seePressure] I'm picking up that you're having a tough time. [openQuestion:inviteHim] I've got time if you want to tell me.
[openQuestion:whatsGoingOn] What's humiliating? [openQuestion:inviteHim] It's safe to say it.
[openQuestion:whatsGoingOn] What haven't you told anyone? [reassurance:keepPrivate] It'll stay in this room.
[openQuestion:whatsGoingOn] Why does it matter so much that it went well? [openQuestion:whatsGoingOn] Has something happened?
[openQuestion:whatsGoingOn] What's the real story here? [openQuestion:whatsGoingOn] What am I missing?
[openQuestion:whyDidYou] Why was my name taken off? [openQuestion:whyDidYou] Why didn't you say it was mine?
[openQuestion:whyDidYou] What stopped you from mentioning me? [openQuestion:whyDidYou] I just want to know the reason.
[openQuestion:whyDidYou] What possessed you? [openQuestion:whyDidYou] Why not come to me first?
[openQuestion:whyDidYou] What was on your mind when you said it? [openQuestion:whyDidYou] What were you hoping would happen?
[openQuestion:howAreYou] How are you, honestly? [openQuestion:howAreYou] Is anything the matter?
[openQuestion:howAreYou] How do you feel now you've said it? [openQuestion:howAreYou] Are you sleeping?
[openQuestion:howAreYou] Everything okay with you? [openQuestion:howAreYou] How's life been?
[closedQuestion:guessManager] What's going on with Fiona? [closedQuestion:guessManager] Is she unhappy with you?
[closedQuestion:guessManager] Did somebody say you need more exposure? [closedQuestion:guessManager] Is that what this is?
[closedQuestion:guessManager] Are you under pressure from your manager? [closedQuestion:guessManager] Did your review go badly?
[closedQuestion:guessManager] Do you feel you don't get recognition? [closedQuestion:guessManager] Were you trying to look good in front of her?
[openQuestion:askFeedback] What were her exact words? [openQuestion:askFeedback] Why do you think she said it?
[openQuestion:askFeedback] What would being visible look like to her? [openQuestion:askFeedback] How long have you got?
[openQuestion:askFeedback] Is it an official performance thing? [openQuestion:askFeedback] Do you agree with her?
[openQuestion:askOwnWork] Haven't you got something of your own to present? [openQuestion:askOwnWork] What about your other projects?
[openQuestion:askOwnWork] What did you find on pricing? [openQuestion:askOwnWork] How long until it's presentable?
[openQuestion:askOwnWork] What else could get you in front of them? [openQuestion:askOwnWork] Which of your projects are you proudest of?
[openQuestion:askNeeds] Is there a way I can make this less painful? [openQuestion:askNeeds] What would work for you?
[openQuestion:askNeeds] What can I do to help? [openQuestion:askNeeds] What do you want from me here?
[openQuestion:askRemedy] How do you want to handle it? [openQuestion:askRemedy] What's your suggestion?
[openQuestion:askRemedy] How are you going to make this right? [openQuestion:askRemedy] What are the next steps?
[closedQuestion:askWhen] So when's it going out? [closedQuestion:askWhen] What day are we talking?
[closedQuestion:askWhen] How quickly can you do that? [closedQuestion:askWhen] Can you commit to a time?
[closedQuestion:askWhen] When should I expect to see it? [closedQuestion:askWhen] By what date?
[openQuestion:askReverse] If the roles were reversed, what would you want? [openQuestion:askReverse] Would you call that fair?
[openQuestion:askReverse] Do you realise how that felt for me? [openQuestion:askReverse] Can you see the problem?
[openQuestion:askVersion] I'd like to hear your side. [openQuestion:askVersion] What happened, in your view?
[openQuestion:askVersion] So what did you say, then? [openQuestion:askVersion] What's your memory of it?
[closedQuestion:askContribution] Who ran the numbers, Greg? [closedQuestion:askContribution] Whose analysis is it?
[closedQuestion:askContribution] In what sense was it joint? [closedQuestion:askContribution] What exactly was your input?
[closedQuestion:askSlides] Did you delete it yourself? [closedQuestion:askIntent] Was it on purpose?
[closedQuestion:askLeadership] What did the directors make of it? [closedQuestion:askLeadership] Do any of them know I was involved?
[closedQuestion:askLeadership] Have you replied to the CFO yet? [closedQuestion:askLeadership] What was his question?
[consequence:escalate] If I don't see it by Friday, I'll forward them my original. [explanation] I'm telling you so it's no surprise.
[consequence:escalate] I can go to Fiona if you prefer. [consequence:escalate] I'd rather not escalate.
[consequence:escalate] Then I'll have no choice but to contact leadership directly. [explanation] Your call.
[consequence:escalate] If you won't, I will. [consequence:escalate] I'll bring my manager in.
[offer:helpDraft] Let's open a blank email and do it now. [offer:helpDraft] I'll sit with you.
[offer:helpDraft] Would it help if I drafted something? [offer:helpDraft] You can edit it however you want.
[offer:helpDraft] I can give you a form of words. [offer:helpDraft] We'll make it sound fine.
[offer:helpShine] Let me help you with the visibility thing. [offer:helpShine] We could rehearse your pricing talk.
[offer:helpShine] I'll mention your work to the directors when I can. [offer:helpShine] You deserve to be seen for what you really do.
[offer:helpShine] Take the pricing study to the next meeting. [offer:helpShine] I'll check your numbers for you.
[offer:workTogether] Let's team up on the next analysis. [offer:workTogether] You'd get real credit for a real share.
[offer:workTogether] We could answer the CFO together. [offer:workTogether] That way we both get airtime.
[offer:workTogether] I'm open to presenting as a pair next quarter. [offer:workTogether] We'd make a good double act.
[advice:talkToManager] Be upfront with Fiona. [advice:talkToManager] Ask her to help you find opportunities.
[advice:talkToManager] Why not tell her how that feedback landed? [advice:talkToManager] Book some time with her.
[nextStep:checkIn] Shall we catch up on Monday to see how it went? [nextStep:checkIn] I'll send an invite.
[nextStep:checkIn] I'll check with you tomorrow afternoon. [nextStep:checkIn] Give me a shout when it's gone.
[request:futureCredit] Next time, just ask. [request:futureCredit] And say whose work it is.
[request:futureCredit] I need to know this won't be repeated. [request:futureCredit] My name stays on my slides from now on.
[request:futureCredit] Promise me it's the last time. [request:futureCredit] Credit me properly in future.
[request:restoreName] The deck on the drive needs my name on it. [request:restoreName] Please reinstate it.
[request:restoreName] Send round the original slides. [request:restoreName] The ones with me on the front.
[request:copyMe] I'd like to be copied. [request:seeDraft] And can I read it before you send?
[request:copyMe] Include me on it, please. [request:copyMe] Just so I know it's gone.
[request:admitIt] Can you just say that you did it? [request:admitIt] I need to hear you take ownership.
[request:admitIt] Let's be honest with each other. [request:admitIt] Quit making excuses.
[request:admitIt] Do you agree that's what happened? [request:admitIt] Will you acknowledge it was mine?
[reassurance:keepPrivate] Nobody needs to know what Fiona said. [reassurance:keepPrivate] That's safe with me.
[thanks:thankHonesty] It takes courage to admit that. [thanks:thankHonesty] I appreciate you telling me the truth.
[thanks:thankHonesty] Thanks for saying sorry. [thanks:thankHonesty] I'm glad it's out in the open.
[empathy:seeAwkward] I know you're worried about how she'll react. [empathy:seeAwkward] It's a scary thing to send.
[empathy:seeAwkward] I understand you don't want to lose face. [empathy:seeAwkward] I know I'm asking something hard.
[empathy:seeAwkward] I can see this puts you in an awkward spot. [empathy:seeAwkward] It isn't pleasant to be confronted.
[explanation:looksGood] A quick correction makes you look confident. [explanation:looksGood] Covering it up is what would sink you.
[explanation:looksGood] It won't set you back as far as you fear. [explanation:looksGood] People forgive that sort of thing.
[explanation:looksGood] Getting noticed for someone else's work won't last. [explanation:looksGood] What happens when they want the next one?
[praise:praiseSkill] You did a great job delivering it. [praise:praiseSkill] You've got a real gift with that audience.
[praise:praiseSkill] You're a good colleague, usually. [praise:praiseSkill] Your own stuff is strong enough.
[reassurance:valueHim] I want us to come out of this okay. [reassurance:valueHim] I like you, Greg.
[impact:feltHurt] I was gutted, frankly. [impact:feltHurt] I thought we were friends.
[impact:lostTrust] It knocked my trust. [impact:feltHurt] I felt used.
[impact:feltHurt] I've barely slept since. [impact:feltHurt] It was humiliating to watch.
[observation:evidence] The document properties still list me. [observation:evidence] We can pull it up together.
[observation:evidence] Three people messaged me about it afterwards. [observation:evidence] I've kept the messages.
[impact:impact] I missed out on recognition I'd earned. [impact:impact] That has real consequences for my bonus.
[impact:impact] As far as they're concerned, you did it. [impact:impact] So you'll be picked for the retention project.
[greeting] Morning Greg. [closedQuestion:askTime] Can you spare ten minutes? [agenda:raiseMonday] I'd like to go over Monday's presentation.
[thanks] Thanks for making time. [agenda] I'll get straight to it. [observation:claimedWork] You introduced my churn work to the execs as your own. [observation:nameRemoved] And my name had vanished from the cover.
[greeting] hey man [openQuestion:smallTalk] how's your week been [closedQuestion:askTime] you free for a sec
[hedge:feelNervous] I've been dreading this a little. [agenda:raiseMonday] It concerns the churn slides. [observation:claimedWork] You described them as your analysis.
[observation:claimedWork] monday you show my analysis to directors and say it is yours [observation:nameRemoved] also my name is deleted from slide [impact:myWork] i worked two weeks for this
[refusal:certain] No, I heard you perfectly. [observation:claimedWork] The words were "my analysis". [observation:evidence] I wrote it down at the time.
[refusal] Nope. [refusal:certain] Didn't mishear. [observation:claimedWork] You said mine.
[refusal:notAccident] Templates don't pick out one name and bin it. [observation:nameRemoved] It was in the footer of every page and now it's on none.
[thanks:grantHelp] I was grateful for the chart notes. [refusal:notShared] But two comments don't make you a co-author. [observation:myWork] I did the research, the modelling and the write-up.
[refusal:impact] They don't all know, actually. [impact:impact] As far as that room is concerned you did it. [impact:impact] And I'm up for promotion this cycle.
[refusal:itMatters] I'm not being touchy. [explanation:fairness] Anyone would object to this. [request:correction] I want leadership told who did the work.
[empathy:seePressure] That sounded heavy. [openQuestion:whatsGoingOn] Why did it have to go so well?
[empathy:seePressure] You sound like you're carrying something. [request:inviteHim] Tell me about it.
[thanks:thankHonesty] Thanks for coming clean. [empathy:seeFeedback] That's a horrible thing to be told after five years. [refusal:noExcuse] It still doesn't give you the right to my work.
[refusal:notEnough] No, it can't stay between us. [explanation:impact] They're the ones with the wrong idea. [request:correction] They need to hear it from you.
[refusal:noDelay] I can't give you a month. [request:deadline] It needs to be out by Friday.
[agreement:deadline] Thursday is fine. [request:copyMe] Stick me on cc. [thanks] Thank you.
[closing] Right, that's all I had. [thanks] Thanks for hearing me out. [closing] See you at standup.
[closedQuestion:askKnowWhy] Any guesses why I asked to see you? [closedQuestion:askKnowWhy] Nothing you'd like to say about Monday?
[openQuestion:askMeeting] So how did you feel Monday went? [openQuestion:askLeadership] What did the directors make of it?
[openQuestion:askContribution] Remind me, who built that analysis? [openQuestion:askSlides] And where did my name get to?
[closedQuestion:askIntent] Was that a conscious choice? [closedQuestion:askBefore] And has it happened before?
[observation:sharedDraft] I sent you that deck for a sanity check. [observation:sharedDraft] I never agreed to you taking it upstairs. [impact:feltHurt] I was stunned.
[impact:lostTrust] I don't feel I can share things with you now. [impact:feltHurt] And that makes me sad, honestly.
[request:askApology] A sorry would be nice. [request:correction] And then an email to the execs.
[request:takeFollowUp] Send the CFO my way. [explanation:myWork] I'm the one who knows the model.
[refusal:acceptRisk] If it looks petty, so be it. [request:correction] I'd still like it sent.
[agreement] Yes. [decision:acceptRisk] I'm fine with how it makes me look. [request:deadline] Today, ideally.
[empathy:shareExperience] I got that exact comment in my first year. [empathy:seeFeedback] It really knocks you. [offer:helpShine] I could help you get some airtime for your own projects.
[thanks:acceptApology] I appreciate you saying sorry. [refusal:notEnough] But sorry in private doesn't undo it. [request:correction] Please write to them.
[openQuestion:askWording] What exactly are you planning to put? [openQuestion:askRecipients] And who's it going to?
[clarificationRequest:askFiona] Sorry, who is Fiona? [openQuestion:guessManager] Why is her smiling such a big deal?
[openQuestion:askFear] What do you reckon she'd actually do? [reassurance:looksGood] Managers tend to respect people who own up.
[dismissive:calmDown] Okay, settle down. [dismissive:calmDown] There's no need to get worked up.
[attack:generalise] You pull this stunt constantly. [attack:generalise] Half the team has a story like mine.
[observation:claimedWork] so basically on monday you got up in front of everyone and talked through my churn stuff like you'd done it [impact:feltHurt] and i just sat there feeling sick
[observation:nameRemoved] i looked at the deck afterwards and my name isn't anywhere on it [observation:nameRemoved] it was definitely there when i sent it over
[refusal:certain] no i'm positive [observation:evidence] priya heard it too and messaged me right after
[refusal:notShared] it really wasn't joint though [observation:notShared] you changed some colours [observation:myWork] i did the actual analysis
[request:correction] what i'd like is for you to drop the leadership team a line saying it was my work [request:deadline] and i'd like that to happen by thursday
[empathy:seePressure] you seem kind of stressed about it [closedQuestion:howAreYou] is everything ok with you
[empathy:seeFeedback] oh wow that sucks i'm sorry she said that [refusal:noExcuse] but you can't fix it with my work
[offer:briefNote] it can literally be one line [offer:helpDraft] i'll even write it for you
[nextStep:deadline] cool so tomorrow then [nextStep:checkIn] i'll keep an eye on my inbox [closing] later
[observation:claimedWork] You took my credit. [request:correction] Fix it.
[observation:myWork] My work. [observation:nameRemoved] Your name on it. [request:askVersion] Explain.
[refusal:notAccident] Not a glitch. [observation:evidence] Check the history.
[request:correction] Email them. [request:deadline] Today.
[refusal:notEnough] Not good enough. [request:correction] In writing. [request:deadline] By Friday.
[concession:doubtSelf] Oh, maybe you did say our. [retreat] Sorry, I feel silly now.
[concession:doubtSelf] Yeah, the template does do odd things. [concession:dropIt] Forget I mentioned it.
[concession:shareCredit] Fine, team effort it is. [concession:settleForLess] Just give me a nod next time.
[empathy:seeFeedback] I had no idea she'd said that. [concession:dropIt] In that case don't send anything. [concession:dropIt] You can have this one.
[concession:settleForLess] After your review is okay. [reassurance:notAccusing] I don't want to make things worse for you.
[attack:insultCharacter] You're lying through your teeth. [attack:threaten] I'll make sure everybody hears what you are.
[apology] Sorry, that was too harsh. [impact:feltHurt] I'm just really frustrated. [redirect] Let me start again.
[refusal:retract] Wait, no, I'm not okay with that. [refusal:certain] I do know what I heard. [request:correction] I want it put right.
[greeting] Hello Greg, good afternoon. [openQuestion:smallTalk] How are you today? [agenda:raiseMonday] I want speak about the meeting of Monday.
[refusal:certain] No, I hear very well. [observation:claimedWork] You told "my analysis" to all the bosses.
[refusal:notShared] Is not team work. [observation:myWork] All the data and the slides I did by myself.
[request:correction] Kindly send one mail to leadership that analysis was done by me. [request:deadline] Please do it by tomorrow itself.
[empathy:seePressure] I see you have some worry. [openQuestion:whatsGoingOn] What is the problem for you?
[empathy:seeFeedback] I am sorry your chief said this. [refusal:noExcuse] But it is not a reason for take my work.
[reassurance:valueHim] I've always enjoyed working alongside you. [explanation:notAccusing] That's why I'm raising it with you directly. [observation:claimedWork] On Monday my analysis went to leadership under your name.
[agreement] We may remember it differently. [refusal:certain] I'm confident in my recollection. [observation:nameRemoved] The slides no longer credited me, either.
[reassurance:notAccusing] I'm not assuming bad intent. [explanation:notAccident] Whatever the cause, the outcome is the same. [impact:impact] The senior team has attributed it to you.
[openQuestion:askRemedy] What do you think a fair fix looks like? [silence] I'll wait.
[refusal:notEnough] A mention next month won't correct this month. [request:correction] I'm asking for a short note to the same group.
[refusal:notEnough] "Input" undersells it. [observation:myWork] I was the sole author. [request:correction] The note has to say it was my analysis.
[reflection:seePressure] You said you really needed that meeting. [openQuestion:whatsGoingOn] What was at stake?
[reflection:seePressure] You said it's all right for me. [openQuestion:whatsGoingOn] What did you mean?
[reflection:seeFeedback] So Fiona told you nobody knows you, and you grabbed the nearest thing. [empathy:seeFeedback] I can understand the panic.
[empathy:seeAwkward] I know you're dreading her reading it. [advice:warnManager] You could speak to her before it goes. [request:correction] But it does have to go.
[offer:workTogether] How about we present phase two jointly? [offer:helpShine] That gets you in front of them honestly.
[nextStep:deadline] To recap, you'll email leadership by Wednesday. [request:restoreName] And my name goes back on the slides. [agreementCheck:askCommit] Are we agreed?
[reassurance:valueHim] Yes, we're fine. [request:futureCredit] Just never do that to me again.
[consequence:escalate] If I don't see it by Friday I'll contact them directly. [explanation:escalate] I'd much rather you did it.
[request:admitIt] Come on, just say it happened. [request:admitIt] Quit spinning it.
[request:admitIt] Please stop gaslighting me. [refusal:certain] I was sat right there.
[openQuestion:askReverse] How would you take it if I'd presented your pricing work? [closedQuestion:askReverse] Would you be fine with that?
[closedQuestion:askSaidIt] Did you say my name even once? [closedQuestion:askSaidIt] Are you honestly telling me you said our?
[openQuestion:whyDidYou] So why wasn't I credited? [openQuestion:whyDidYou] Why take the name off at all?
[openQuestion:askWhen] When can you get it out? [request:askWhen] Give me a day.
[openQuestion:askNeeds] What would make this less painful for you? [offer] I'm open to ideas.
[openQuestion:askFeedback] What were her actual words? [openQuestion:askFeedback] When was this?
[openQuestion:askOwnWork] What have you got on at the moment that they'd care about? [offer:helpShine] We could polish that up for the next meeting.
[reassurance:keepPrivate] I won't breathe a word about the review. [offer:briefNote] The email doesn't need to give a reason.
[praise:praiseSkill] You're a natural presenter. [praise:praiseSkill] You really don't need to borrow anything.
[greeting] Hiya. [greeting:smallTalk] Hope you're well. [closedQuestion:askTime] Is this an okay moment?
[agenda] There's something I need to get off my chest. [hedge:feelNervous] I'm not great at these conversations.
[agreement:raiseMonday] Yes, it's Monday I wanted to talk about. [agenda:raiseMonday] Specifically the churn section.
[agreement] Yeah, there was. [observation:claimedWork] You pitched my findings as if they were yours. [observation:noMention] I wasn't acknowledged at any point.
[observation:myWork] That deck took me ten working days. [observation:claimedWork] And you told the room you'd put it together.
[observation:claimedWork] Dude, you straight up took credit for my project. [impact:fairness] That's not cool.
[refusal:certain] That's exactly what happened. [observation:evidence] The call was recorded, we can watch it.
[refusal:notAccident] I don't buy the glitch story. [observation:notAccident] Everything else on that slide survived.
[refusal:notAccident] It's not like saying my train. [impact:impact] People took it to mean you wrote it.
[refusal:itMatters] I care whose name is on it. [impact:impact] That's how they decide who gets the good projects.
[reassurance:notAccusing] I haven't called you anything. [redirect:notAccusing] I'm only describing what I saw.
[request:correction] I need you to go back to the exec team and credit me. [agreementCheck:askCommit] Can you do that?
[request:correction] A reply to everyone who attended, naming me as the author. [request:deadline] Before the weekend.
[openQuestion:whatsGoingOn] What's so special about this month? [closedQuestion:guessManager] Has she been on your case?
[closedQuestion:guessManager] Do you think people don't know what you do? [empathy:seePressure] That sounds discouraging.
[openQuestion:whatsGoingOn] What conversation? [openQuestion:whatsGoingOn] Who told you otherwise?
[reassurance:inviteHim] You can trust me with it. [silence] No hurry.
[thanks:thankHonesty] I'm glad you said it out loud. [empathy:seeFeedback] Feedback like that would scare anyone. [request:correction] I do still need the record corrected.
[refusal] I'm afraid not. [refusal:notEnough] Skipping the email isn't an option.
[refusal:noDelay] By next month it'll be set in stone. [request:deadline] This week, please.
[refusal:notEnough] A silent edit tells nobody anything. [request:restoreName] Do fix the file, [request:correction] but send the note too.
[reassurance:looksGood] Nobody's going to think you nicked it. [explanation:looksGood] Sharing credit makes you look senior.
[agreement:correction] Yes, one email to all of them. [request:deadline] Wednesday by five.
[agreement] That works. [thanks] Appreciate it, Greg. [reassurance:valueHim] Clean slate after that.
[hedge] I dunno, it's probably nothing. [hedge:raiseMonday] It's just the presentation was sort of weird for me.
[hedge:claimedWork] I think you kind of made it sound like it was your analysis. [apology] Sorry.
[hedge] Possibly, I suppose. [hedge] Hard to say really.
[concession:dropIt] You're right, I'm making too much of it. [closing] I'll let you get on.
[concession:settleForLess] A shout-out would be nice, sure. [thanks] Thanks.
[concession:shareCredit] Saying I helped is fine by me. [concession:dropIt] I don't want any fuss.
[attack:sarcasm] Oh sure, the template ate it. [attack:sarcasm] Did it type your name in too?
[attack:insultAbility] You couldn't explain one chart in that deck. [attack:insultAbility] You're all talk.
[dismissive:brushOff] I really don't care about your review. [request:correction] Just send the damn email.
[attack:mockHim] Maybe you're invisible because you don't do anything. [dismissive:brushOff] Not my issue.
[blameShift:hideBehind] My boss noticed and said I had to speak to you. [blameShift:hideBehind] It's not coming from me.
[offTopic] Did you catch the match last night? [offTopic] The printer's jammed again.
[clarificationRequest] Sorry, say that again? [clarificationRequest] I don't follow.
[explanation:fairness] People should be recognised for what they do. [explanation:fairness] It's basic professional courtesy.
[explanation:fairness] I'd never do that to you. [impact:fairness] It was wrong, Greg.
[observation:sharedDraft] You asked to have a look, not to present it. [observation:sharedDraft] Nobody told me it was on the agenda.
[impact:lostTrust] I thought I could rely on you. [impact:lostTrust] Now I'm wondering whether to lock my files.
[request:askApology] I'd like to hear you apologise. [request:admitIt] And to acknowledge it was mine.
[request:takeFollowUp] When they have questions, refer them to me. [request:futureCredit] And next time I'll present my own stuff.
[praise:grantHelp] The polish did help, I'll give you that. [refusal:notShared] It's still not co-writing it.
[reassurance:grantHelp] I've no problem with you being the presenter. [observation:claimedWork] My problem is that you said it was yours.
[empathy:shareExperience] Honestly I worry about the same thing. [impact:impact] Which is why I needed Monday to count for me.
[agreement:acceptApology] Okay, I accept that you're sorry. [openQuestion:askRemedy] Now how do we sort it?
[request:askWording] Run me through what it'll say. [closedQuestion:askRecipients] Is it going to everyone from the meeting?
[closedQuestion:askFiona] Fiona's your line manager, right? [closedQuestion:askLeadership] Does she know I wrote it?
[closedQuestion:askFear] Could you lose your job over this? [openQuestion:askFear] What are you scared will happen if they find out?
[closedQuestion:askBefore] Am I the only one you've done this to? [closedQuestion:askIntent] Did you know you were doing it?
[dismissive:calmDown] Take a breath, mate. [dismissive:calmDown] Don't be so sensitive.
[attack:generalise] Classic Greg. [attack:generalise] You're forever hogging the limelight.
[decision:acceptRisk] I can live with them wondering. [explanation:acceptRisk] Asking for credit isn't petty.
[closedQuestion:askMeeting] Happy with how it landed? [closedQuestion:askKnowWhy] You know what I'm going to say, don't you?
[observation:evidence] The doc shows you edited the title page at 9pm Sunday. [observation:evidence] I've got both versions open here.
[request:deadline] Could you get that done by close of business Thursday? [request:copyMe] And include me on it.
[offer:helpDraft] We could knock it out together right now. [offer:briefNote] Something like "credit for the analysis belongs to my colleague".
[nextStep:checkIn] Let's speak Friday to see how it went down. [closing] Take care.
[advice:talkToManager] Ask Fiona what she'd count as visible. [advice:helpShine] Then pitch her your pricing study.
[refusal:retract] Hang on, that's not what I meant. [refusal:itMatters] I'm not letting this go.
[refusal:retract] No, we're not square. [refusal:retract] I caved and I shouldn't have. [observation:myWork] It's my analysis.
[observation:claimedWork+nameRemoved] You presented my work as yours with my name stripped off. [impact:feltHurt] It was humiliating.
[request:correction+deadline] Please email the leadership team by Friday to say I did the analysis. [agreementCheck:askCommit] Is that fair?
[observation:claimedWork+myWork] You claimed an analysis that I spent two weeks building. [openQuestion:askVersion] What's your side of it?
[request:correction+deadline] I want a correction sent to the directors this week. [refusal:itMatters] I'm not moving on that.
[request:correction+copyMe] Write to them with me in copy. [offer:briefNote] No need for a big apology in it.
[backchannel] Mm-hm. [request:inviteHim] Keep going.
[backchannel] I see. [openQuestion:whatsGoingOn] How so?
[agreement] Fair enough. [redirect] But that's a separate issue. [redirect] Let's stay on Monday.
[ownership] I should have spoken up in the room. [ownership] I ought to have come to you sooner.
[agreementCheck:askCommit] Do I have your word? [agreementCheck:askCommit] Can I count on that?
[praise] That's the right call. [thanks] I appreciate you doing it.
[greeting] Alright Greg. [closedQuestion:smallTalk] Good weekend? [agenda] Listen, I need to raise something. [agenda:raiseMonday] It's that leadership session.
[observation:claimedWork] When you got to the churn findings you said "my analysis shows". [observation:myWork] That analysis is mine. [observation:nameRemoved] The title slide used to say so.
[refusal:certain] There's nothing wrong with my hearing. [observation:claimedWork] You never said our. [observation:nameRemoved] And it wouldn't explain my name being wiped.
[refusal:notShared] No, I wouldn't call it that. [observation:notShared] You looked it over for ten minutes. [observation:myWork] I lived in that data for a fortnight.
[impact:impact] It has cost me something. [impact:impact] It was my one shot in front of the execs this quarter. [impact:impact] The CEO thanked you for it.
[empathy:seePressure] Something's clearly eating at you. [openQuestion:whatsGoingOn] What's the story there? [reassurance:inviteHim] I'd really like to know.
[empathy:seeFeedback] Ouch. [empathy:seeFeedback] Not visible enough is such a vague, demoralising thing to hear. [thanks:thankHonesty] Thank you for trusting me with that.
[refusal:noExcuse] Your visibility can't be built on my work. [impact:impact] Now I'm the invisible one. [request:correction] So I need you to tell them.
[empathy:seeAwkward] I get that it's going to be uncomfortable. [refusal:notEnough] Keeping it quiet doesn't work for me. [offer:helpDraft] I'll help you find the words.
[request:deadline] End of tomorrow. [request:seeDraft] Let me have a read first. [nextStep:checkIn] I'll drop by in the afternoon.
[greeting] yo [agenda:raiseMonday] we need to talk about that deck [observation:claimedWork] you ripped off my analysis
[refusal:certain] nah you said my [observation:certain] clear as day [request:admitIt] don't play dumb
[refusal:notAccident] come on names don't just fall off [openQuestion:askSlides] who else had the file
[refusal:itMatters] it's a big deal to me [impact:myWork] i busted my ass on that thing [request:correction] tell them it's mine
[openQuestion:whatsGoingOn] needed it why [openQuestion:whatsGoingOn] what's up with you
[empathy:seeFeedback] damn that's rough [refusal:noExcuse] still not ok though [request:correction] you gotta send it
[refusal:noDelay] a month no way [request:deadline] friday latest [agreementCheck] deal
[agreement] sounds good [reassurance:valueHim] we're cool [closing] catch you later
[thanks] Thank you for seeing me. [hedge:feelNervous] For me it is difficult to say this. [observation:claimedWork] You have presented my work like it is your work.
[observation:nameRemoved] In the first page there was my name, now there is not. [openQuestion:askSlides] How this happened?
[refusal:notAccident] Template cannot remove name alone. [observation:evidence] I have the old file with date.
[impact:feltHurt] I felt very bad in this meeting. [impact:impact] The managers think I did nothing. [impact:fairness] This is not correct behaviour.
[request:correction] I want that you write to the directors the truth. [request:deadline] Until Friday please. [agreementCheck:askCommit] It is possible?
[openQuestion:whyDidYou] Why you did this? [closedQuestion:guessManager] You have problem with your boss?
[offer:helpShine] I can help you for show your own project. [offer:workTogether] Next time we can make presentation together.
[thanks] Thank you for understanding. [closing] Have a nice day.
[agenda] I want to share an observation and then hear your view. [observation:claimedWork] In the leadership meeting the churn study was referred to as your analysis. [openQuestion:askVersion] How does that match your memory?
[reflection] So you don't recall saying it. [refusal:certain] I do, very distinctly. [observation:evidence] It's also in the meeting notes.
[reflection] I hear that you see it as shared. [refusal:notShared] Reviewing isn't the same as producing. [openQuestion:askContribution] Which of the findings came from you?
[empathy:seeAwkward] I realise this is hard to hear. [reassurance:notAccusing] I'm not trying to catch you out. [request:correction] I'd just like the attribution corrected.
[empathy:seePressure] I noticed you went quiet just then. [openQuestion:whatsGoingOn] What's coming up for you? [silence] Take as long as you need.
[empathy:seePressure] It sounds as though you don't feel recognised. [request:whatsGoingOn] Say more about that.
[praise:thankHonesty] It takes courage to admit that. [empathy:seeFeedback] I can see why you felt cornered. [openQuestion:askRemedy] What would you like to do about it now?
[explanation:looksGood] She'll be more impressed by honesty than by one deck. [explanation:looksGood] And it'd be far worse coming from someone else.
[offer:helpShine] I'd gladly talk up your pricing work to the directors. [request:correction] First, though, this has to be set straight.
[openQuestion:askWhen] What timing is realistic for you? [request:deadline] I'd want it no later than Friday.
[request:futureCredit] Let's make it a rule that we name each other's work. [agreementCheck:askCommit] Does that sound reasonable?
[attack:sarcasm] Still buzzing, are you? I bet. [observation:claimedWork] You nicked my bloody analysis. [attack:insultCharacter] You two-faced git.
[refusal:certain] Don't tell me what I heard. [attack:insultCharacter] You're a fraud and you know it.
[attack:sarcasm] Team effort, that's hilarious. [observation:notShared] You did sod all.
[consequence:escalate] Send it or I go to Fiona. [consequence:escalate] HR would be interested too.
[dismissive:brushOff] Spare me the sad face. [dismissive:brushOff] That's for you and your manager to sort out.
[attack:threaten] Cross me again and you're done. [attack:threaten] I will wreck your reputation.
[apology] I shouldn't have called you that. [apology] I apologise. [observation:claimedWork] The fact remains that you passed it off as yours.
[apology] Sorry to bother you. [hedge] It's only a little thing. [hedge:nameRemoved] I noticed my name wasn't on the slides.
[concession:doubtSelf] It was noisy, so I may have heard wrong. [concession:doubtSelf] You're probably right.
[concession:doubtSelf] Could have been a glitch, I guess. [concession:dropIt] It's fine, honestly.
[concession:shareCredit] True, you did help, so it's both of ours. [retreat] I feel awful for accusing you.
[concession:dropIt] We can keep it between us. [concession:dropIt] Skip the email.
[concession:settleForLess] Just fix the file quietly then. [concession:settleForLess] Send it whenever suits you.
[refusal:retract] Actually, I've thought again. [refusal:notEnough] That isn't going to be enough. [request:correction] I do want the email sent.
[observation:claimedWork] I was surprised to hear you call the churn analysis yours. [explanation:myWork] given that I did all of it
[observation:claimedWork] You let leadership believe you were the author. [observation:noMention] You accepted all the compliments without a word about me.
[observation:noMention] You used my slides and didn't say where they came from. [impact:feltHurt] It really bothered me.
[observation:myWork] The churn analysis you presented was mine. [observation:sharedDraft] I gave it to you to proofread.
[observation:nameRemoved] Somebody replaced my name with yours. [closedQuestion:askSlides] Was that you?
[observation:nameRemoved] My byline got cut. [observation:nameRemoved] There's no trace of me in that deck.
[observation:nameRemoved] You edited me out of the slides. [refusal:notAccident] That doesn't happen by mistake.
[refusal:certain] I'm not confused. [refusal:certain] You and I were in the same meeting. [request:admitIt] Let's not rewrite history.
[refusal] No chance. [observation:certain] I remember it word for word.
[refusal:notAccident] I use that template every week and it's never dropped a thing. [request:admitIt] Level with me.
[explanation:notAccident] Even if it was a slip, [request:correction] it needs correcting.
[explanation:notAccident] Glitch or no glitch, [impact:impact] they walked out thinking it's your work.
[refusal:itMatters] No, I don't think I'm blowing it up. [explanation:itMatters] This is a reasonable thing to raise.
[refusal:itMatters] Please don't minimise it. [explanation:itMatters] It's important. [impact:feltHurt] I've lost sleep over it.
[refusal:notEnough] I didn't just help. [refusal:notEnough] I won't settle for a thank-you line. [request:correction] Say that I did it.
[thanks] That's a kind thought. [refusal:notEnough] A future shout-out is no substitute. [request:deadline] I'd like it sorted in the next two days.
[request:correction] What I want is simple: tell leadership the truth. [offer:briefNote] A couple of sentences, nothing dramatic.
[request:correction] I'd like proper credit from you in front of the same people. [request:restoreName] And the deck reissued with my name.
[closedQuestion:correction] Would you be willing to send them a follow-up clarifying who did it? [closedQuestion:deadline] Could it go tomorrow?
[closedQuestion:correction] So will you send it or not? [request] I need an answer.
[decision:correction] My request hasn't changed. [request:correction] An email to leadership.
[request:correction] I still want you to tell them. [explanation:fairness] It's only fair.
[request:correction] Let them know I was the one behind it. [reassurance:valueHim] Then as far as I'm concerned it's forgotten.
[openQuestion:whatsGoingOn] Why do you say that? [closedQuestion:whatsGoingOn] Has something happened?
[openQuestion:whatsGoingOn] Something to prove to who? [request:inviteHim] Help me see it from your side.
[openQuestion:whatsGoingOn] What's humiliating? [reassurance:keepPrivate] It won't leave this room.
[openQuestion:whatsGoingOn] What makes you think your work doesn't speak for itself? [praise:praiseSkill] I think it's solid.
[closedQuestion:howAreYou] Are you doing all right, Greg? [empathy:seePressure] You look worn out.
[openQuestion:howAreYou] How are you feeling now you've said it? [empathy:seeFeedback] That's a lot to have been sitting on.
[closedQuestion:guessManager] Is this coming from your manager? [closedQuestion:guessManager] Did your appraisal go badly?
[openQuestion:guessManager] What's going on between you and Fiona? [empathy:seePressure] Weeks without a smile sounds tense.
[openQuestion:askFeedback] Did she say what she wants to see? [closedQuestion:askFeedback] Do you agree with her?
[openQuestion:askOwnWork] Tell me about this pricing thing. [closedQuestion:askOwnWork] Is it close to ready?
[openQuestion:askNeeds] What's holding you back from sending it? [openQuestion:askNeeds] How can I support you?
[openQuestion:askLeadership] What did the CFO want to know? [request:takeFollowUp] Pass that on to me.
[closedQuestion:askLeadership] Did anybody ask who did the work? [openQuestion:askLeadership] Who exactly knows it's mine?
[closedQuestion:askReverse] Can you understand why that bothers me? [openQuestion:askReverse] What would you want if you were me?
[closedQuestion:askSaidIt] So you deny calling it yours? [closedQuestion:askSaidIt] Did you tell them I was involved?
[closedQuestion:askContribution] Did you do any of the analysis yourself? [openQuestion:askContribution] What exactly was your part?
[closedQuestion:askIntent] Be honest, was it intentional? [closedQuestion:askIntent] Or did it just slip out?
[openQuestion:askWording] How are you going to put it? [request:askWording] Play back what you've agreed to.
[closedQuestion:askRecipients] Will your manager be copied? [openQuestion:askRecipients] Who else will get it?
[openQuestion:askFear] How bad would it really be? [closedQuestion:askFear] Are you on a performance plan?
[closedQuestion:askTime] Could I borrow you quickly? [closedQuestion:askTime] Can we find somewhere quiet?
[closedQuestion:askTime] hi greg do you have time to chat [greeting:smallTalk] hope things are good
[openQuestion:smallTalk] How are the kids? [greeting:smallTalk] I'm good, bit busy.
[openQuestion:smallTalk] Hey, how are things? [openQuestion:smallTalk] How have you been?
[openQuestion:askMeeting] How was the leadership meeting for you? [closedQuestion:askMeeting] You enjoyed Monday then?
[openQuestion:askKnowWhy] Why do you think I messaged you? [closedQuestion:askKnowWhy] Anything on your conscience?
[closedQuestion:askBefore] Is this a pattern? [closedQuestion:askBefore] Ever done it with other people's work?
[clarificationRequest:askFiona] Fiona who? [closedQuestion:askFiona] Is she the one you report to?
[hedge:feelNervous] I nearly didn't say anything. [hedge:feelNervous] It feels uncomfortable bringing it up with a friend.
[empathy:shareExperience] I've been told to be more visible as well. [empathy:shareExperience] It happened to me at my last company.
[thanks:acceptApology] Thank you for apologising. [reassurance:acceptApology] You're forgiven.
[thanks:grantHelp] Your feedback made two charts better. [offer:grantHelp] You can say you reviewed and presented it.
[decision:acceptRisk] That's my risk to take. [decision:acceptRisk] I'm not worried about seeming fussy.
[refusal:noDelay] Waiting only makes it harder. [refusal:noDelay] It can't be after your review.
[refusal:noDelay] That's too far away. [explanation:noDelay] Decisions are being made on it now.
[refusal:noExcuse] Being under pressure doesn't make it right. [refusal:noExcuse] This wasn't the way to handle it.
[explanation:noExcuse] I understand why, but it was still wrong. [refusal:noExcuse] You don't get seen by erasing me.
[impact:lostTrust] It's shaken my confidence in you. [impact:lostTrust] Trust will take a while to rebuild.
[impact:fairness] That's just not on. [explanation:fairness] Whoever does the work gets named.
[observation:sharedDraft] You took it without asking. [observation:sharedDraft] I shared it in good faith for a second opinion.
[request:askApology] You haven't said sorry yet. [request:askApology] I want a real apology.
[request:takeFollowUp] I should be in the room for the follow-up. [request:takeFollowUp] Let me handle their questions.
[dismissive:calmDown] Chill out, it's one email. [dismissive:calmDown] Stop panicking.
[attack:generalise] It's always the same with you. [attack:generalise] You've been doing this for years.
[request:restoreName] I want to be listed as author on the shared drive copy. [request:restoreName] Put the name back where it was.
[request:copyMe] Make sure you cc me. [request:seeDraft] I'd like to check it before you hit send.
[request:futureCredit] If you use my work again, say it's mine. [request:futureCredit] Promise me this is the last time.
[consequence:escalate] If you won't, I'll have to tell them myself. [consequence:escalate] I really don't want to involve our managers.
[offer:helpDraft] Would it help if I drafted something? [offer:briefNote] You can just call it an oversight.
[offer:briefNote] Just say "I should have mentioned who built this". [reassurance:looksGood] No one will bat an eyelid.
[offer:workTogether] Come in on the retention follow-up with me. [offer:workTogether] We'd both get our names on it.
[advice:talkToManager] Be upfront with Fiona. [offer:talkToManager] I'll come with you to see her if you want.
[offer:helpShine] Let's figure out how to get you noticed properly. [offer:helpShine] I'll review your pricing deck and help you rehearse.
[nextStep:checkIn] Give me a shout once it's gone. [nextStep:checkIn] We can have lunch next week and plan.
[reassurance:notAccusing] I'm sure you didn't set out to hurt me. [reassurance:notAccusing] I've no wish to make you look bad.
[reassurance:valueHim] You're a good colleague and I want to keep it that way. [reassurance:valueHim] We'll be all right.
[praise:praiseSkill] You did a great job delivering it. [observation:claimedWork] But you delivered it as your own.
[reassurance:keepPrivate] The Fiona stuff stays with me. [reassurance:keepPrivate] No one needs to know why.
[empathy:seeAwkward] I know it feels like a step backwards. [empathy:seeAwkward] It's scary to own up in front of them.
[observation:evidence] Three people have asked me why you were showing my work. [observation:evidence] All the queries are under my login.
[jargon] Let's circle back and align on ownership optics. [jargon] I want to hold space for our synergy.
[meta] What should I say next? [meta] Am I talking to a bot?
[backchannel] Uh-huh. [backchannel] Hmm, okay.
[agreement] Exactly. [agreement] Yes, that's right. [agreement] Perfect.
[refusal] No, I don't agree. [refusal] Absolutely not. [refusal] That's a no.
[redirect] You're changing the subject. [redirect] That's beside the point. [request] Let me finish.
[closing] I think we're done here. [closing] I've got another meeting. [closing] Bye, Greg.
[observation] I've been here three years. [observation] We sit on the same team. [observation] It's been a busy quarter for everybody.
[openQuestion] What time is it? [closedQuestion] Is this room booked? [offTopic] I could murder a coffee.
[agreementCheck:askCommit] Are we on the same page? [agreementCheck:askCommit] Okay with you? [agreementCheck:askCommit] Understood?
[thanks] Great, thank you. [thanks] That means a lot. [closing] Speak soon.
[hedge] Well, I mean, sort of. [hedge] I'm not sure what I want really. [hedge] I'd have to think.
[observation:claimedWork] I'm here because you put your name to my churn report in front of the board. [request:correction] and I want that undone
[observation:claimedWork] leadership heard you say it was your analysis [observation:myWork] when it was me who did it [request:correction] so can you let them know please
[observation:claimedWork] You gave the impression that the research was all you. [impact:impact] So I got zero recognition.
[observation:claimedWork] What you did was claim my work. [observation:myWork] I designed it, ran it and checked it.
[impact:feltHurt] I was gutted. [impact:feltHurt] I felt completely invisible. [impact:feltHurt] I'm still angry about it.
[request:deadline] As soon as possible, today if you can. [request:deadline] First thing tomorrow otherwise.
[agreement:deadline] Yes, Thursday suits me. [nextStep:deadline] I'll expect it by lunchtime Thursday.
[request:deadline] Friday. [request:deadline] Any time this week is okay. [request:deadline] Within 48 hours.
[concession:settleForLess] Sometime next week or the week after is fine. [concession:settleForLess] Only if you feel comfortable.
[blameShift:hideBehind] The others reckon I should complain. [blameShift:hideBehind] Left to me I'd have ignored it.
[attack:mockHim] Aw, did Fiona not give you a gold star? [attack:insultAbility] Try doing some work for once.
[greeting] Hey Greg. [closedQuestion:askTime] Have you got five minutes before your call? [hedge:feelNervous] This is a slightly awkward one for me.
[closedQuestion:askTime] Can we have a quick word? [closedQuestion:askTime] Somewhere private, maybe?
[greeting] hello [closedQuestion:askTime] are you busy right now [openQuestion:smallTalk] how is your day going
[closedQuestion:askTime] Is it okay if I sit down? [closedQuestion:askTime] Do you have a few minutes for me?
[closedQuestion:askTime] Is now all right, or shall I come back? [reassurance] It won't take long.
[closedQuestion:askTime] You have little time for talk? [closedQuestion:askTime] Can I close the door?
[closedQuestion:askTime] Mind if we chat? [closedQuestion:askTime] Can I be frank with you?
[greeting] Hi there. [openQuestion:smallTalk] How are you doing? [closedQuestion:smallTalk] Had a nice holiday?
[greeting:smallTalk] Not bad, thanks, and you? [greeting:smallTalk] Lovely weather today.
[openQuestion:smallTalk] What's new with you? [closedQuestion:smallTalk] Busy week? [openQuestion:smallTalk] How's life?
[openQuestion:smallTalk] hey greg how are you [closedQuestion:smallTalk] get up to much at the weekend
[closedQuestion:askKnowWhy] Do you have any idea what I want to discuss? [closedQuestion:askKnowWhy] Nothing comes to mind?
[observation:askKnowWhy] I think you know why I'm here. [closedQuestion:askKnowWhy] Is there something you should have told me?
[closedQuestion:askKnowWhy] Can you think why I might be annoyed? [closedQuestion:askKnowWhy] Anything you want to get out of the way first?
[closedQuestion:askKnowWhy] you know what this is about right [closedQuestion:askKnowWhy] anything you left out on monday
[openQuestion:askKnowWhy] What do you think I want to talk about? [request:askKnowWhy] Take a guess.
[closedQuestion:askKnowWhy] Did anything strike you as off about that presentation? [closedQuestion:askKnowWhy] Got anything to say to me?
[openQuestion:askMeeting] How did it go on Monday? [closedQuestion:askMeeting] Was it a good meeting?
[openQuestion:askMeeting] What did you think of the presentation? [closedQuestion:askMeeting] Pleased with yourself?
[openQuestion:askMeeting] how do you reckon the churn session went [openQuestion:askMeeting] what's got you buzzing about it
[openQuestion:askMeeting] How was Monday, in your opinion? [closedQuestion:askMeeting] The presentation was success?
[openQuestion:askMeeting] What was the best bit of Monday for you? [closedQuestion:askMeeting] So the talk went down well?
[openQuestion:askMeeting] How would you say the leadership review went? [openQuestion:askMeeting] How did the deck land?
[closedQuestion:askIntent] Did you deliberately leave me out? [closedQuestion:askIntent] Or was it an honest mistake?
[closedQuestion:askIntent] Did you set out to take the credit? [closedQuestion:askIntent] Was it planned?
[closedQuestion:askIntent] you did it on purpose didn't you [closedQuestion:askIntent] was it really an oversight
[closedQuestion:askIntent] Was it spur of the moment? [closedQuestion:askIntent] Did you intend them to think it was yours?
[closedQuestion:askIntent] It was by mistake or you wanted it? [closedQuestion:askIntent] Are you claiming it was accidental?
[closedQuestion:askBefore] Has this ever happened before? [closedQuestion:askBefore] Was Monday a one-off?
[openQuestion:askBefore] How many times have you done this? [closedQuestion:askBefore] Are there other decks I should know about?
[closedQuestion:askBefore] do you do this a lot [closedQuestion:askBefore] have you taken anyone else's work
[openQuestion:askBefore] What else of mine have you presented? [closedQuestion:askBefore] Is it the only time?
[closedQuestion:askBefore] You did same thing before with other colleagues? [closedQuestion:askBefore] Has anyone else complained about this?
[closedQuestion:askBefore] Did you do the same with last quarter's report? [closedQuestion:askBefore] Is this how you usually operate?
[openQuestion:askWording] What will you tell them exactly? [closedQuestion:askWording] Will it say I did the analysis?
[openQuestion:askWording] what are you gonna write [openQuestion:askWording] what's the message going to say
[openQuestion:askWording] How do you plan to phrase the correction? [openQuestion:askWording] What wording did you have in mind?
[request:askWording] Tell me what you'll put in it. [openQuestion:askWording] What you will write in the mail?
[closedQuestion:askWording] Can you sum up what you're going to do? [openQuestion:askWording] So what have we agreed?
[openQuestion:askWording] How would you explain it to them? [openQuestion:askWording] What would the note look like?
[openQuestion:askRecipients] Who are you going to email? [closedQuestion:askRecipients] All six of them?
[closedQuestion:askRecipients] Does that include the CFO? [closedQuestion:askRecipients] Will Fiona get it too?
[openQuestion:askRecipients] who's on the distribution list [closedQuestion:askRecipients] is it the whole leadership team
[openQuestion:askRecipients] To whom you will send? [openQuestion:askRecipients] Who needs to receive it?
[openQuestion:askRecipients] Who would it go to? [closedQuestion:askRecipients] Are you including the CEO?
[openQuestion:askRecipients] Which people will be on the thread? [openQuestion:askRecipients] Who are you copying?
[openQuestion:askFiona] Who's Fiona again? [closedQuestion:askFiona] Is that your manager?
[openQuestion:askFiona] who's your boss these days [closedQuestion:askFiona] do you report to fiona
[closedQuestion:askFiona] Was Fiona in the meeting? [closedQuestion:askFiona] Your boss was in the room?
[request:askFiona] Remind me who Fiona is. [openQuestion:askFiona] Who manages you?
[closedQuestion:askFiona] Fiona is your chief? [clarificationRequest:askFiona] I don't know a Fiona.
[openQuestion:askFear] What do you think they'll do? [closedQuestion:askFear] Do you really think you'd be sacked?
[openQuestion:askFear] What happens to you if it comes out? [openQuestion:askFear] What's the worst case?
[closedQuestion:askFear] are you in danger of losing your job [openQuestion:askFear] how do you think fiona will take it
[closedQuestion:askFear] Would a correction really hurt you that much? [closedQuestion:askFear] Will you get into trouble?
[openQuestion:askFear] What consequences are you expecting? [closedQuestion:askFear] Is your role on the line?
[closedQuestion:askFear] Did she threaten your position? [openQuestion:askFear] What do you stand to lose by sending it?
[hedge:feelNervous] I find this sort of thing really hard. [hedge:feelNervous] I've been rehearsing it all morning.
[hedge:feelNervous] ok so this is super awkward [hedge:feelNervous] i don't really know how to say this
[hedge:feelNervous] I don't like conflict. [hedge:feelNervous] I went back and forth about raising it.
[hedge:feelNervous] I'm quite anxious about this chat. [hedge:feelNervous] It's taken me two days to work up the nerve.
[hedge:feelNervous] I'm not enjoying this either. [hedge:feelNervous] I wish I didn't have to bring it up.
[hedge:feelNervous] I am little nervous to tell you. [hedge:feelNervous] There's no easy way to say it.
[agreement:acceptApology] I accept the apology. [thanks:acceptApology] It's good to hear you say sorry.
[thanks:acceptApology] thanks for the apology [reassurance:acceptApology] i can tell you mean it
[thanks:acceptApology] Your apology means a lot. [reassurance:acceptApology] I can forgive it.
[reflection:acceptApology] I know you're sorry. [request:correction] I still need the email.
[thanks:acceptApology] I'm glad you apologised. [empathy:acceptApology] I can see you regret it.
[thanks:acceptApology] Thank you for your sorry. [agreement:acceptApology] Apology taken. [reflection:acceptApology] I hear that you feel bad about it.
[thanks:grantHelp] I did value your comments. [agreement:grantHelp] You tidied up the slides, that's true.
[agreement:grantHelp] Sure, you gave me some notes. [refusal:notShared] Notes aren't analysis.
[thanks:grantHelp] thanks for looking it over [agreement:grantHelp] the formatting was nicer i admit
[offer:grantHelp] You're welcome to the credit for presenting it. [reassurance:grantHelp] I'm glad it got in front of them.
[agreement:grantHelp] Yes, you helped with two charts. [thanks:grantHelp] And I appreciated that.
[agreement:grantHelp] I'm not denying you had some input. [reassurance:grantHelp] Presenting it was fine.
[thanks:grantHelp] Your suggestions were helpful. [agreement:grantHelp] You polished it, granted.
[empathy:shareExperience] I know the feeling. [empathy:shareExperience] My manager said something similar last year.
[empathy:shareExperience] been there mate [empathy:shareExperience] i got told i was too quiet in my review
[empathy:shareExperience] I feel invisible here half the time too. [empathy:shareExperience] I've had that conversation myself.
[empathy:shareExperience] Also to me they said this one time. [empathy:shareExperience] I can relate.
[empathy:shareExperience] You're not the only one who's heard that. [empathy:shareExperience] I went through the same thing two years ago.
[empathy:shareExperience] I'm bad at self-promotion myself. [empathy:shareExperience] I've been in your position.
[decision:acceptRisk] I'd rather look petty than be erased. [decision:acceptRisk] I'm willing to risk it.
[decision:acceptRisk] let them wonder [decision:acceptRisk] i don't care how i look
[refusal:acceptRisk] It won't make me look petty. [decision:acceptRisk] I'm comfortable with that.
[decision:acceptRisk] How I come across is my concern. [decision:acceptRisk] I accept this risk.
[decision:acceptRisk] If they think I made a fuss, fine. [refusal:acceptRisk] It's not petty to want my name on my work.
[decision:acceptRisk] That doesn't put me off. [decision:acceptRisk] I'll chance looking small-minded.
[refusal:noDelay] No, it can't wait. [explanation:noDelay] In a month nobody will remember.
[refusal:noDelay] i'm not waiting four weeks [refusal:noDelay] that's way too late
[refusal:noDelay] I won't put it off until your review. [explanation:noDelay] Every day it stands it gets harder to undo.
[refusal:noDelay] One month is too much time. [refusal:noDelay] Not next week.
[refusal:noDelay] Delaying doesn't work for me. [refusal:noDelay] I don't want this dragging on.
[refusal:noDelay] It has to be sooner than that. [refusal:noDelay] We can't postpone it.
[observation:sharedDraft] I only shared it so you could give me notes. [observation:sharedDraft] You had no permission to show it.
[observation:sharedDraft] you never checked with me [observation:sharedDraft] i didn't even know you were going to present it
[observation:sharedDraft] I asked you to review it, nothing more. [observation:sharedDraft] You could have asked me.
[observation:sharedDraft] I sent it over on Friday for your opinion. [observation:sharedDraft] I emailed you the deck last Thursday.
[observation:sharedDraft] I gave you file only for checking. [observation:sharedDraft] You got it from me on Friday.
[observation:sharedDraft] I shared the draft with you last week. [observation:sharedDraft] I was meant to present it myself.
[observation:sharedDraft] I sent you the slides on Friday afternoon. [observation:sharedDraft] There was no heads-up at all.
[impact:lostTrust] You broke my trust. [impact:lostTrust] It'll be hard to collaborate after this.
[impact:lostTrust] i don't know if i can trust you now [impact:lostTrust] i'm wary of sending you anything
[impact:lostTrust] This has strained our working relationship. [impact:lostTrust] I thought we had each other's backs.
[impact:lostTrust] I had confidence in you and now no. [impact:lostTrust] I can't share drafts if this is what happens.
[impact:lostTrust] For me this is about trust. [impact:lostTrust] You'll have to earn it back.
[impact:fairness] It's not right. [explanation:fairness] I deserve credit for my own work.
[impact:fairness] that's not okay greg [impact:fairness] it's really unprofessional
[explanation:fairness] I always credit you when I use your stuff. [explanation:fairness] I expect the same in return.
[explanation:fairness] It's about fairness. [explanation:fairness] Accurate attribution is the minimum.
[impact:fairness] This is unfair for me. [impact:fairness] You don't do that to a teammate.
[request:askApology] I expect an apology. [closedQuestion:askApology] Are you going to say sorry?
[request:askApology] just apologize [request:askApology] a simple sorry would go a long way
[request:askApology] That isn't much of an apology. [request:askApology] Apologise properly, please.
[closedQuestion:askApology] Do you regret it at all? [request:askApology] I'm waiting for an apology.
[request:askApology] I want you say sorry to me. [closedQuestion:askApology] Don't you think you owe me a sorry?
[request:askApology] First I'd like an apology. [request:askApology] You should apologise to me.
[request:takeFollowUp] Hand the CFO's question over to me. [request:takeFollowUp] I want to lead the follow-up.
[request:takeFollowUp] if they ask anything send them to me [request:takeFollowUp] i'll take it from here with the directors
[request:takeFollowUp] Introduce me to the CFO as the contact. [request:takeFollowUp] I'd like to give the next churn update.
[request:takeFollowUp] Get me invited to the next session. [request:takeFollowUp] Questions about the model come to me.
[request:takeFollowUp] The next questions I will answer myself. [request:takeFollowUp] Forward me whatever they've sent you.
[request:takeFollowUp] I want to own the next steps on churn. [request:takeFollowUp] Let me reply to the CFO.
[dismissive:calmDown] Don't get your knickers in a twist. [dismissive:calmDown] You're being very defensive.
[dismissive:calmDown] whoa relax [dismissive:calmDown] no need to freak out
[dismissive:calmDown] Oh, stop being melodramatic. [dismissive:calmDown] Lighten up.
[dismissive:calmDown] Please be calm. [dismissive:calmDown] Don't take it so personally.
[dismissive:calmDown] Keep your hair on. [dismissive:calmDown] Just calm down and listen.
[attack:generalise] You do this all the time. [attack:generalise] You've always taken other people's credit.
[attack:generalise] this is so typical [attack:generalise] every single project it's the same
[attack:generalise] You're known for this. [attack:generalise] You never acknowledge anyone.
[attack:generalise] It's not the first time either. [attack:generalise] It's a pattern with you.
[attack:generalise] Always you make like this. [attack:generalise] Everyone warned me about you.
[refusal:noExcuse] That's not a reason to take what's mine. [refusal:noExcuse] Your review doesn't change the facts.
[refusal:noExcuse] i feel for you but it doesn't excuse it [refusal:noExcuse] using my stuff isn't the answer
[refusal:noExcuse] You solved your problem at my cost. [refusal:noExcuse] It doesn't justify removing my name.
[refusal:noExcuse] You can't get noticed off my back. [refusal:noExcuse] Needing a win doesn't entitle you to mine.
[refusal:noExcuse] They noticed you for something you didn't do. [refusal:noExcuse] Borrowed credit isn't visibility.
[reassurance:keepPrivate] I'll keep what she said to myself. [reassurance:keepPrivate] That's just between you and me.
[reassurance:keepPrivate] i won't tell anyone about the feedback [reassurance:keepPrivate] it's safe with me
[reassurance:keepPrivate] Whatever you tell me is confidential. [reassurance:keepPrivate] I won't use it against you.
[reassurance:keepPrivate] I will not say to nobody about Fiona. [reassurance:keepPrivate] Your review is nobody else's business.
[request:restoreName] Get my name back on those slides. [request:restoreName] Upload the version with my byline.
[request:restoreName] can you add my name to the deck again [request:restoreName] and replace the file in the folder
[request:restoreName] The title page should credit me. [request:restoreName] I'd like the author line restored.
[request:restoreName] Please write again my name in the presentation. [request:restoreName] Send round the deck as I wrote it.
[request:copyMe] cc me please [request:seeDraft] and send me what you write first
[request:copyMe] I want to be copied on that email. [request:seeDraft] Could I glance at it beforehand?
[request:copyMe] Put me in copy of the mail. [request:copyMe] Loop me in when it goes. [request:copyMe] Yes, copy me.
[request:futureCredit] In future I want my name kept on my work. [request:futureCredit] Ask before you reuse anything.
[request:futureCredit] don't let it happen again [request:futureCredit] from now on say who did what
[request:futureCredit] I need to know this won't be repeated. [request:futureCredit] Going forward, credit me up front.
[closedQuestion:futureCredit] Can we agree to attribute properly from here? [openQuestion:futureCredit] How do we stop this happening again?
[consequence:escalate] Otherwise I'll forward them my original. [consequence:escalate] I'll bring my manager in if I must.
[consequence:escalate] if you won't fix it i will [consequence:escalate] i'm gonna have to take it higher
[consequence:escalate] Then I'll raise it with Fiona myself. [consequence:escalate] Don't make me go to HR.
[consequence:escalate] If you not send, I will inform the directors. [consequence:escalate] It can come from you or from me.
[offer:helpDraft] I'll draft it and you can edit. [offer:helpDraft] Happy to work on the wording with you.
[offer:helpDraft] want a hand writing it [offer:helpDraft] we can do it now on your laptop
[offer:helpDraft] I can prepare the text for you. [offer:helpDraft] Let's write something we're both happy with.
[offer:briefNote] It only needs to say who did the analysis. [offer:briefNote] You don't have to fall on your sword.
[offer:briefNote] keep it casual [offer:briefNote] just a quick fyi type thing
[offer:briefNote] Frame it as giving a colleague credit. [offer:briefNote] Leave out the reasons.
[offer:workTogether] We could do the next analysis as a real partnership. [offer:workTogether] I'd share the stage with you next month.
[offer:workTogether] let's team up on the next one [offer:workTogether] you talk and i do the numbers with both names on
[offer:workTogether] We might combine pricing and churn into one joint talk. [offer:workTogether] I'm up for co-presenting.
[advice:warnManager] Go and tell Fiona yourself first. [advice:talkToManager] Ask her for chances to present.
[advice:talkToManager] you should talk to her about what she wants [advice:talkToManager] get some clear goals out of her
[closedQuestion:talkToManager] Have you thought of asking your manager for specifics? [advice:talkToManager] Tell her how that feedback landed.
[nextStep:checkIn] I'll check with you on Thursday afternoon. [nextStep:checkIn] Message me when it's sent.
[nextStep:checkIn] let's catch up friday [nextStep:checkIn] i'll put something in the calendar
[nextStep:checkIn] We'll meet again next week and see. [nextStep:checkIn] I'll come by tomorrow to follow up.
[praise:praiseSkill] You're great with the execs. [praise:praiseSkill] Your own work is strong enough.
[praise:praiseSkill] you nailed the delivery [praise:praiseSkill] you're smart and people like you
[praise:praiseSkill] I've always rated your work. [praise:praiseSkill] You bring a lot to this team.
[praise:praiseSkill] Nice job on the presentation. [praise:praiseSkill] You speak very good in public.
[closedQuestion:askSaidIt] Do you recall the words "my analysis"? [closedQuestion:askSaidIt] Did you give me any credit?
[closedQuestion:askSaidIt] so you're saying you never said it [closedQuestion:askSaidIt] did you say who made it
[closedQuestion:askSaidIt] Are you suggesting I imagined it? [closedQuestion:askSaidIt] Did you present it as your own?
[closedQuestion:askSaidIt] You told them my name or not? [closedQuestion:askSaidIt] You seriously don't remember claiming it?
[openQuestion:askContribution] Who pulled the data? [closedQuestion:askContribution] Did you build a single slide?
[openQuestion:askContribution] what did you actually do on it [openQuestion:askContribution] how is that joint work
[openQuestion:askContribution] Whose analysis would you say it is? [closedQuestion:askContribution] Do two comments make it a team effort?
[openQuestion:askContribution] Which part is from you? [openQuestion:askContribution] How many hours did you put in?
[openQuestion:askReverse] How would you feel in my position? [closedQuestion:askReverse] Wouldn't you be angry?
[closedQuestion:askReverse] do you see how that comes across to me [closedQuestion:askReverse] you think that's fair
[closedQuestion:askReverse] Do you understand why this matters to me? [request:askReverse] Think how you'd react if I did it.
[openQuestion:askVersion] What's your recollection? [openQuestion:askVersion] So what did you say, then?
[openQuestion:askVersion] ok what do you think happened [request:askVersion] give me your version
[request:askVersion] I'd like to hear how you saw it. [openQuestion:askVersion] How did you describe the work to them?
[openQuestion:askSlides] Then how did my name disappear? [closedQuestion:askSlides] Did you edit the title slide?
[openQuestion:askSlides] who removed my name [openQuestion:askSlides] what did you do to the deck
[closedQuestion:askSlides] Can you explain where my name went? [openQuestion:askSlides] What did this tidy-up involve?
[openQuestion:askRemedy] How do you want to make this right? [openQuestion:askRemedy] What do you think should happen?
[openQuestion:askRemedy] so what are we doing about it [closedQuestion:askRemedy] got a better idea
[openQuestion:askRemedy] What would you suggest instead? [openQuestion:askRemedy] How we can solve this?
[openQuestion:askWhen] So when will it go? [openQuestion:askWhen] What day can you commit to?
[openQuestion:askWhen] when [openQuestion:askWhen] how quickly can you do it
[openQuestion:askWhen] When you will send the mail? [openQuestion:askWhen] By when should I look for it?
[openQuestion:askNeeds] What do you need in order to do it? [closedQuestion:askNeeds] Can I do anything to help?
[openQuestion:askNeeds] what's getting in the way [openQuestion:askNeeds] what would work for you
[openQuestion:askOwnWork] What's your own big project? [closedQuestion:askOwnWork] Do you have anything you could show them?
[openQuestion:askOwnWork] what's the pricing study about [openQuestion:askOwnWork] what work of yours should they know about
[closedQuestion:askLeadership] Have any of the directors been in touch since? [openQuestion:askLeadership] Who was there on Monday?
[closedQuestion:askLeadership] do they think it's yours [openQuestion:askLeadership] how would they know i did it
[openQuestion:askFeedback] What did Fiona mean by that? [openQuestion:askFeedback] How long ago was the review?
[openQuestion:askFeedback] what else did she say [closedQuestion:askFeedback] did she give you anything concrete
[concession:doubtSelf] I'm not sure what you said now. [concession:doubtSelf] I'm not certain I heard it right.
[concession:doubtSelf] i'm not so sure anymore [concession:doubtSelf] i don't really know what i heard
[concession:doubtSelf] I'm not totally sure, to be honest. [concession:doubtSelf] I don't remember it that clearly.
[concession:dropIt] It's not that big a deal. [concession:dropIt] It isn't important really.
[hedge] It's not a big deal, but there's one thing. [hedge] It's no big deal, really.
[concession:dropIt] it's not a big thing anyway [concession:dropIt] it's not worth the hassle
[agenda] I'll be direct. [observation:claimedWork] At Monday's meeting you took ownership of my churn analysis in front of leadership. [observation:nameRemoved] The slides had been changed to drop my name. [openQuestion:askVersion] What happened?
[refusal:certain] That is how it happened. [observation:claimedWork] You said, quote, my analysis. [observation:certain] I was ten feet away.
[refusal:notAccident] No, I can't put it down to the template. [observation:notAccident] Your name didn't type itself in.
[observation:myWork] The idea, the data and the conclusions were all mine. [refusal:notShared] So no, not a team effort.
[empathy:seePressure] It seems like there's a lot going on for you. [closedQuestion:inviteHim] Do you want to talk about it?
[empathy:seeFeedback] I'm sorry, that's tough feedback. [empathy:seeFeedback] It must have been weighing on you. [request:correction] We still need to correct it with leadership.
[refusal:notEnough] I can't leave it at that. [explanation:notEnough] You claimed it publicly, so a private fix won't do.
[request:deadline] I'd like it in their inboxes by Thursday. [agreementCheck:askCommit] Can you commit to that?
[thanks:thankHonesty] Thanks for owning up. [reassurance:valueHim] I'm glad we could sort it out between us.
[greeting] Afternoon. [agenda:raiseMonday] Funny you should mention Monday. [agenda:raiseMonday] That meeting's why I'm here.
[agreement] There was, actually. [observation:claimedWork] You made it sound like you'd done the churn work. [observation:myWork] You hadn't, I had.
[refusal] No, Greg. [refusal:certain] I'm not mistaken. [observation:evidence] Sam and Priya both heard the same.
[refusal:impact] Leadership doesn't know that. [impact:impact] They've never met me. [impact:impact] All they saw was your name.
[openQuestion:whatsGoingOn] Why did you need a good Monday? [empathy:seePressure] That sounds like it's about more than a deck.
[empathy:seePressure] That sounds tough. [openQuestion:whatsGoingOn] What was said?
[empathy:seeFeedback] That explains a lot. [empathy:seeFeedback] I can imagine how worrying that was. [offer:helpShine] I'd like to help with the visibility thing.
[request:correction] But I need the credit back first. [request:deadline] By the end of the week.
[observation:claimedWork] i'm just gonna say it you presented my churn deck as yours [observation:nameRemoved] and took my name off [impact:feltHurt] and honestly i'm pretty mad
[refusal:certain] no i did not mishear you [observation:claimedWork] you literally said this is my analysis
[refusal:itMatters] i'm not being sensitive [observation:myWork] that was two solid weeks [impact:impact] and my bonus depends on stuff like this
[reassurance:notAccusing] i'm not saying you're a thief [observation:noMention] i'm saying you didn't give me credit
[request:correction] i want you to shoot the execs a note saying i did it [offer:briefNote] that's all it takes
[openQuestion:whatsGoingOn] wait what do you mean it's all right for me [closedQuestion:howAreYou] are you doing okay
[thanks:thankHonesty] ok thanks for being real with me [empathy:seeFeedback] that's a crappy thing to hear from a boss
[refusal:notEnough] a shout out isn't gonna cut it [request:deadline] it has to go by eod friday
[observation:claimedWork] Greg, in Monday meeting you said the churn analysis is yours. [observation:myWork] But it is mine. [impact:feltHurt] I am very disappointed.
[refusal:certain] I am sure hundred percent. [observation:certain] I was present there.
[refusal:itMatters] For me is not small thing. [impact:impact] It is important for my evaluation.
[request:correction] You must inform the leadership who made the analysis. [request:deadline] In this week.
[refusal:notEnough] No, this is not sufficient. [request:correction] They must know it was me.
[empathy:seeFeedback] I understand, this is hard for you to hear from manager. [thanks:thankHonesty] Thank you for say the truth.
[observation:nameRemoved] My name was on that deck on Friday and gone by Monday. [observation:claimedWork] Then you introduced it as your work. [request:admitIt] I'd like you to acknowledge that.
[request:admitIt] Can you at least agree it was my analysis? [request:admitIt] Stop dancing around it.
[request:admitIt] I need you to own this. [request:admitIt] No more excuses.
[request:admitIt] You know what you did. [request:admitIt] Say it plainly.
[request:admitIt] just be honest for a second [request:admitIt] admit you took it
[request:admitIt] Don't twist it. [request:admitIt] Let's not pretend you've forgotten.
[observation:evidence] I've got the original with my name and the date. [observation:evidence] Shall I pull it up?
[observation:evidence] The transcript has you saying it. [observation:evidence] The edit log doesn't lie.
[observation:evidence] i can show you the file history [observation:evidence] there were witnesses
[observation:evidence] My manager was there and heard it. [observation:evidence] I can prove it.
[observation:evidence] Look, here's the slide before and after. [observation:evidence] It's all in writing.
[impact:impact] It makes my last fortnight look empty. [impact:impact] My manager's asking what I've delivered.
[impact:impact] They'll remember you for it, not me. [impact:impact] That hurts my chances of moving up.
[impact:impact] I missed out on exposure to the senior team. [impact:impact] It's my reputation on the line.
[refusal:impact] They do care who did it. [impact:impact] They've already asked you to lead the follow-up.
[impact:impact] nobody up there knows it was me [impact:impact] you're getting all the kudos
[impact:impact] My contribution was invisible. [impact:impact] Recognition affects pay here.
[impact:feltHurt] I felt used. [impact:feltHurt] It really hurt, coming from you.
[impact:feltHurt] I was shocked when I heard it. [impact:feltHurt] I felt undermined.
[impact:feltHurt] it was honestly so demoralising [impact:feltHurt] i went home and cried
[impact:feltHurt] It didn't sit right with me. [impact:feltHurt] I've been annoyed ever since.
[refusal:notShared] It wasn't a collaboration. [observation:notShared] You came in at the very end.
[refusal:notShared] Reading out slides isn't doing the work. [refusal:notShared] There's no "our" about it.
[refusal:notShared] polishing isn't building [observation:notShared] you didn't run a single query
[refusal:notShared] I don't accept it was joint. [observation:notShared] Your part was cosmetic.
[refusal:notShared] A couple of notes isn't teamwork. [observation:notShared] You didn't do any of the analysis.
[refusal:notAccident] It wasn't a glitch. [refusal:notAccident] Someone had to go in and delete it.
[refusal:notAccident] That's not just how people talk. [explanation:notAccident] "My analysis" means you did it.
[explanation:notAccident] maybe you didn't mean it but it still happened [refusal:notAccident] don't blame the software
[explanation:notAccident] I'm less interested in how than in the result. [refusal:notAccident] It's more than a turn of phrase.
[refusal:itMatters] No, I'm not making too much of it. [refusal:itMatters] I'm not going to be talked out of this.
[explanation:itMatters] It may be one meeting to you, but it's a lot to me. [refusal:itMatters] I can't just let it go.
[refusal:itMatters] this isn't going away [decision:itMatters] i mean it
[explanation:itMatters] Credit matters. [refusal:itMatters] I'm not leaving until it's resolved.
[refusal:notEnough] No, that won't do. [refusal:notEnough] A mention isn't a correction.
[refusal:notEnough] Saying I helped would still be untrue. [refusal:notEnough] I'm not accepting "with input from".
[refusal:notEnough] next time doesn't help me [refusal:notEnough] sorry isn't enough
[refusal:notEnough] Quietly changing the file fixes nothing. [refusal:notEnough] It needs to be more than that.
[refusal:notEnough] We can't skip it. [refusal:notEnough] Telling only me doesn't solve it.
[request:correction] I'm asking you to put it right with the people who were there. [request:correction] One email, saying it's my work.
[request:correction] Give me the credit, publicly. [request:correction] Tell the directors.
[request:correction] You need to clear this up with leadership. [request:correction] It should come from you.
[closedQuestion:correction] Could you message the exec group and name me as the author? [thanks] I'd be grateful.
[request:correction] i need leadership to know it was mine [request:correction] so please just tell them
[request:correction] The email has to go out. [decision:correction] They have to be told.
[request:correction] I'd like you to acknowledge my work to the leadership team. [request:correction] In writing, please.
[closedQuestion:correction] Will you correct it? [closedQuestion:correction] Are you going to tell them?
[request:correction] What I need is a follow-up email with the right attribution. [offer:briefNote] Nothing elaborate.
[request:correction] Own it with the senior team. [request:correction] Set them straight.
[request:correction+deadline] Tell leadership today that it was my analysis. [request:copyMe] With me copied.
[request:correction+deadline] I need a correction in their inbox by Wednesday night. [agreementCheck] Yes?
[request:correction+deadline] can you email them tomorrow and say it was mine [thanks] thanks
[request:deadline] By Wednesday. [request:deadline] No later.
[request:deadline] Tomorrow at ten. [request:deadline] Let's make it noon on Friday at the outside.
[request:deadline] Do it now, while I'm here. [request:deadline] Before you go home tonight.
[agreement:deadline] Thursday's good. [nextStep:deadline] So it goes out Thursday morning.
[request:deadline] this week [request:deadline] like by friday
[request:deadline] I'd prefer tomorrow. [request:deadline] Could you manage Wednesday?
[request:deadline] The deadline is Friday at five. [request:deadline] Get it sent by then.
[nextStep:deadline] So we're agreed: correction out by end of week. [closing] I'll leave you to it.
[nextStep:correction] So you'll write to them and say it was mine. [agreementCheck:askCommit] Have I got that right?
[empathy:seePressure] You sound anxious. [openQuestion:whatsGoingOn] What's making things so hard?
[empathy:seePressure] I can hear that it really mattered to you. [openQuestion:whatsGoingOn] How come?
[empathy:seePressure] It feels like something else is bothering you. [closedQuestion:whatsGoingOn] Is there more to this?
[empathy:seePressure] sounds like you've had a bad month [openQuestion:whatsGoingOn] what happened
[empathy:seePressure] I didn't realise you were struggling. [request:inviteHim] I'm here if you want to tell me.
[reflection:seePressure] So you felt you had something to prove. [openQuestion:whatsGoingOn] Where's that coming from?
[empathy:seePressure] You seem to feel your work goes unnoticed. [closedQuestion:guessManager] Has somebody told you that?
[empathy:seePressure] I get that you're under the cosh. [openQuestion:whatsGoingOn] What's the pressure about?
[empathy:seePressure] That must be stressful. [openQuestion:whatsGoingOn] What's changed lately?
[empathy:seePressure] I'm sorry things have been rough. [closedQuestion:whatsGoingOn] Can you tell me what's been going on?
[openQuestion:whatsGoingOn] Why was it so important? [openQuestion:whatsGoingOn] What's this really about?
[openQuestion:whatsGoingOn] Meaning what? [openQuestion:whatsGoingOn] What are you getting at?
[request:inviteHim] Go on. [request:inviteHim] I'm all ears. [reassurance:inviteHim] No judgement.
[request:inviteHim] Out with it. [request:inviteHim] You may as well tell me.
[request:inviteHim] please continue [reassurance:inviteHim] you can say it to me
[openQuestion:whyDidYou] What made you do it? [openQuestion:whyDidYou] Why not say it was mine?
[openQuestion:whyDidYou] why did you remove my name [openQuestion:whyDidYou] why didn't you come to me
[request:whyDidYou] I want to understand why you claimed it. [openQuestion:whyDidYou] What were you hoping to gain?
[openQuestion:whyDidYou] Why my work, though? [openQuestion:whyDidYou] Why deny it just now?
[closedQuestion:howAreYou] Is everything okay at work? [openQuestion:howAreYou] How are you coping?
[closedQuestion:howAreYou] you ok [openQuestion:howAreYou] how did that make you feel
[closedQuestion:guessManager] Is your boss giving you a hard time? [closedQuestion:guessManager] Are you worried about how you're seen?
[closedQuestion:guessManager] did fiona say something to you [closedQuestion:guessManager] were you trying to look good for her
[empathy:seeFeedback] That must have been hard to hear. [empathy:seeFeedback] Five years and she says that.
[empathy:seeFeedback] I understand the pressure to be visible. [empathy:seeFeedback] It makes sense you were scared.
[empathy:seeFeedback] wow that's harsh of her [empathy:seeFeedback] no wonder you were rattled
[reflection:seeFeedback] So you felt unseen and my deck was right there. [empathy:seeFeedback] I get it.
[empathy:seeFeedback] I'm sorry you got that review. [empathy:seeFeedback] Everybody wants to be noticed.
[empathy:seeFeedback] That would knock anyone's confidence. [empathy:seeFeedback] I can see why Monday was tempting.
[empathy:seeAwkward] I know it puts you in a difficult spot. [empathy:seeAwkward] I understand you don't want Fiona to see it.
[empathy:seeAwkward] i know it's embarrassing [empathy:seeAwkward] i get that it sucks to send
[empathy:seeAwkward] I appreciate this isn't a comfortable conversation. [empathy:seeAwkward] You're worried about losing face.
[thanks:thankHonesty] I appreciate you being upfront. [praise:thankHonesty] That wasn't easy to admit.
[thanks:thankHonesty] thanks for explaining [thanks:thankHonesty] i'm glad you finally said it
[thanks:thankHonesty] Thank you for acknowledging it. [thanks:thankHonesty] I value the candour.
[offer:helpShine] Let's get your real work in front of them. [offer:helpShine] I can mention your projects to my director.
[offer:helpShine] i'll help you get visible the right way [advice:helpShine] you should pitch your own study
[offer:helpShine] We can make a plan to raise your profile. [advice:helpShine] Volunteer for the next leadership slot.
[explanation:looksGood] Correcting it shows character. [explanation:looksGood] It looks far better coming from you.
[explanation:looksGood] they'll find out as soon as they ask a detail [reassurance:looksGood] it won't be as bad as you think
[reassurance:looksGood] Fiona will respect the honesty. [explanation:looksGood] Giving credit is a good way to be noticed.
[reassurance:notAccusing] I'm not accusing you of lying. [reassurance:notAccusing] This is about what happened, not who you are.
[reassurance:notAccusing] i'm not trying to throw you under the bus [reassurance:notAccusing] i don't think you're dishonest
[reassurance:notAccusing] Those are your words, not mine. [reassurance:notAccusing] I'm not looking to punish you.
[reassurance:valueHim] I want us to keep working well together. [reassurance:valueHim] This doesn't have to come between us.
[reassurance:valueHim] yeah we'll be fine [reassurance:valueHim] i still consider you a friend
[agenda:raiseMonday] I wanted to discuss the churn analysis. [agenda:raiseMonday] And how it was presented.
[agenda:raiseMonday] it's about monday [hedge:raiseMonday] something about the slides has been bugging me
[closedQuestion:raiseMonday] Could we talk about the leadership presentation? [agenda:raiseMonday] I have an issue with how it went.
[refusal:retract] No, ignore what I said. [refusal:retract] I'm not happy to leave it.
[refusal:retract] actually wait i take it back [refusal:retract] i was too quick to agree
[refusal:retract] That's not what I agreed to. [refusal:retract] On reflection it isn't fine.
[concession:doubtSelf] Perhaps I'm remembering it wrong. [concession:doubtSelf] It might well have been the formatting.
[concession:doubtSelf] ok maybe i jumped to conclusions [concession:doubtSelf] i guess i misunderstood
[concession:dropIt] Oh, never mind. [concession:dropIt] Let's leave it there and say no more.
[concession:dropIt] I don't want to get you in trouble, so leave it. [concession:dropIt] You don't have to tell them.
[concession:shareCredit] Okay, call it a joint effort. [concession:shareCredit] We can both take credit.
[concession:shareCredit] yeah i guess it was kind of ours [concession:shareCredit] valuable input is ok
[concession:settleForLess] A mention next month will do. [concession:settleForLess] Take the month, then.
[concession:settleForLess] sure it can wait [concession:settleForLess] do it when you get a chance
[retreat] I'm sorry, I shouldn't have said anything. [retreat] I hope you're not cross with me.
[attack:insultCharacter] You're a shameless credit thief. [attack:insultCharacter] You make me sick.
[attack:insultCharacter] yeah i am calling you a liar [attack:insultCharacter] you're a slimy little man
[attack:insultAbility] You haven't got the brains to do it. [attack:insultAbility] You're a waste of a salary.
[attack:sarcasm] What a conveniently bad memory. [attack:sarcasm] Oh, how generous of you.
[attack:sarcasm] congrats on your brilliant analysis [attack:sarcasm] must have been exhausting pressing delete
[attack:threaten] I'll see you out of this company. [attack:threaten] You'll be sorry you messed with me.
[attack:mockHim] She's right, nobody would miss you. [attack:mockHim] Poor little Greg wants attention.
[dismissive:brushOff] That's your problem. [dismissive:brushOff] I couldn't care less what Fiona thinks.
[blameShift:hideBehind] HR says I have to address it. [blameShift:hideBehind] My manager's the one who's upset.
[agreement] Yes please. [agreement] That's what I want. [agreement] Good.
[agreement] Deal. [thanks] Cheers, Greg. [closing] See you around.
[agreement] Okay, great. [closing] That's everything from me.
[refusal] No. [refusal] Not at all. [refusal] I don't think so.
[backchannel] Right. [backchannel] Yeah. [backchannel] Okay then.
[clarificationRequest] What? [clarificationRequest] Could you put that more simply?
[redirect] Anyway, back to the point. [redirect] We can come to that afterwards.
[ownership] Maybe I should have been clearer when I sent it. [ownership] That part's on me.
[apology] Sorry, I didn't mean to snap. [apology] That came out wrong.
[empathy] I hear you. [empathy] I do understand. [reflection] So you remember it differently.
[observation] The meeting ran over. [observation] There were a lot of slides. [observation] I was at the back.
[offTopic] Are you coming to the quiz on Thursday? [offTopic] My train was late again.
[agreementCheck:askCommit] Does that work for you? [agreementCheck] Fair? [agreementCheck:askCommit] Are we clear?
[reassurance] It'll be okay. [reassurance] We all make mistakes. [praise] Good man.
[agenda] I've got something serious to discuss. [agenda] Hear me out first. [thanks] Thanks for meeting me.
[openQuestion] Anything else from your side? [closedQuestion] Do you have any questions for me?
[agreementCheck:askCommit] So will you? [agreementCheck:askCommit] Have we got a deal? [agreementCheck] Yes or no?
[agreementCheck:askCommit] are you gonna do it [agreementCheck:askCommit] you promise [agreementCheck:askCommit] we good on that
[agreementCheck:askCommit] You agree? [agreementCheck:askCommit] Is ok for you? [agreementCheck:askCommit] Are you willing to do that?
[agreementCheck:askCommit] Can I trust you to follow through? [agreementCheck:askCommit] What do you say? [agreementCheck:askCommit] How does that sound?
[refusal] no [refusal] no way [refusal] nope
[refusal] No, sorry. [refusal] No, Greg, no. [refusal] Definitely not.
[refusal] No. [refusal] No thanks. [refusal] I can't do that.
[refusal] No! [refusal] Not really. [refusal] No, I won't.
[hedge] Oh, maybe. [hedge] Yes, possibly. [hedge] I guess it could be.
[hedge] hmm perhaps [hedge] i don't know [hedge] kind of i suppose
[concession:dropIt] They probably realise it was mine anyway. [concession:dropIt] I expect they know who did it.
[concession:dropIt] i guess people know it was me [concession:dropIt] it probably hasn't cost me anything
[concession:dropIt] You're right, they likely know already. [concession:dropIt] They probably worked out it was me.
[concession:dropIt] Leadership probably doesn't care who did it. [concession:dropIt] Everyone knows I do the numbers, true.
[observation:myWork] The slides you put up were the ones I built. [observation:claimedWork] And you let everyone think they were yours.
[observation:myWork] those charts were made by me [observation:myWork] the whole deck was mine [observation:claimedWork] and you acted like you'd made it
[observation:myWork] What you showed was my deck. [observation:myWork] I put it together from scratch. [observation:noMention] You gave me no credit.
[agreement:claimedWork] Yes, that's exactly what I'm saying. [observation:claimedWork] You took the credit.
[agreement] Yes, I am. [observation:claimedWork] You put it forward as your own. [observation:nameRemoved] With my name deleted.
[agreement:correction] Yes, do that. [agreement:correction] Yes, write to them. [request:copyMe] And copy me on it.
[agreement:correction] yeah an email would do it [request:deadline] tomorrow if possible
[explanation:itMatters] It really does matter. [explanation:itMatters] It matters a great deal. [explanation:itMatters] It counts, Greg.
[refusal:itMatters] Well, I care. [impact:impact] Raises get decided by those people. [impact:impact] They remember who brought them the insight.
[offer:briefNote] It can be three lines. [offer:briefNote] A short message is plenty. [offer:briefNote] It'll take you two minutes.
[consequence:escalate] If this isn't fixed I'm speaking to your manager. [consequence:escalate] I'm going to HR otherwise.
[hedge] Sorry, this might sound daft. [agenda:raiseMonday] It's to do with the deck. [hedge:feelNervous] I feel weird even mentioning it.
[greeting] Hi Greg, thanks for coming. [agenda:raiseMonday] I wanted to follow up on Monday's readout. [observation:claimedWork] I heard you refer to the churn work as your analysis. [observation:myWork] As you know, I produced it.
[refusal:certain] I'm certain you said "my". [observation:nameRemoved] Besides, the cover no longer had me on it. [openQuestion:askSlides] How do you account for that?
[refusal:notAccident] Reformatting doesn't erase an author. [explanation:notAccident] And even if it did, you could have said so out loud.
[refusal:notShared] I wouldn't describe it as a joint production. [observation:notShared] You had no hand in the analysis itself.
[empathy:seePressure] I'm picking up some frustration. [closedQuestion:guessManager] Do you feel you're not getting noticed?
[empathy:seePressure] That can't be easy. [openQuestion:whatsGoingOn] Who said you weren't doing fine?
[thanks:thankHonesty] I appreciate you telling me the truth. [empathy:seeFeedback] That's a lot of pressure from your manager. [refusal:noExcuse] But it isn't mine to pay for.
[refusal:notEnough] I can't let you off. [refusal:notEnough] We can't leave her believing something false. [request:correction] Please send it.
[refusal:noDelay] It won't keep four weeks. [request:deadline] I need it gone by Friday morning.
[thanks] Thank you, Greg. [offer:helpShine] And my offer to help with your profile stands. [closing] Talk tomorrow.
[agenda] Got a bone to pick with you. [observation:claimedWork] You swiped my churn numbers and sold them upstairs as yours. [impact:fairness] Bang out of order.
[refusal:certain] Pull the other one. [refusal:certain] I heard what I heard. [request:admitIt] Have the decency to admit it.
[refusal:notEnough] Top billing next time is no use to me. [request:correction] I want this one put right.
[openQuestion:whatsGoingOn] What was riding on it, then? [request:inviteHim] Spit it out.
[empathy:seeFeedback] Blimey, that's grim. [refusal:noExcuse] Doesn't mean you get to nick mine, though.
[request:deadline] Get it off by tomorrow lunchtime. [reassurance:valueHim] Then we're quits. [closing] Ta-ra.
[greeting] Hey, good to see you. [praise:praiseSkill] You crushed it up there Monday. [observation:claimedWork] Thing is, you framed my analysis as yours. [impact:feltHurt] That felt lousy.
[refusal:certain] I'm pretty darn sure. [observation:evidence] I went back and watched the Zoom.
[refusal:impact] It did cost me. [impact:impact] Performance reviews are next month. [impact:impact] This was my biggest deliverable.
[request:correction] I need you to loop back with the leadership team and credit me. [request:deadline] By EOD Thursday.
[closedQuestion:howAreYou] Hey, is something the matter? [empathy:seePressure] You seem really down on yourself.
[empathy:seeFeedback] Man, that's a tough note to get. [empathy:shareExperience] I've gotten it too. [offer:workTogether] Let's tag-team the next readout.
[agreement] Awesome. [thanks] I appreciate it. [closing] Have a good one.
[greeting] Good morning Greg. [observation:claimedWork] You gave my report to the leadership with your name. [observation:myWork] This report I prepared during two weeks.
[refusal:certain] No, I did not understand wrong. [observation:noMention] You did not say nothing about me.
[refusal:notShared] You only made small comments. [refusal:notShared] It is not common work.
[request:correction] I ask you to explain to them that I am the author. [request:restoreName] And to put back my name.
[empathy:seePressure] You look not happy. [openQuestion:whatsGoingOn] What happened to you? [request:inviteHim] Please tell me.
[empathy:seeAwkward] I know it is shame for you. [request:correction] But the email is necessary.
[request:deadline] Maximum Thursday. [agreement] Very good. [closing] Goodbye.
[observation:claimedWork] ok so the thing is you stood in front of the whole exec team and said my analysis about something i made [impact:impact] and now they all think you're the churn guy
[refusal:certain] no like i'm really sure [observation:certain] i remember because my stomach dropped [observation:nameRemoved] and then i saw my name wasn't even on the slide
[agreement:grantHelp] i mean yeah you gave me a couple of pointers [refusal:notShared] but that's not the same as doing it
[request:correction] i guess what i want is for them to know [request:correction] like could you just send something round
[empathy:seePressure] hang on that sounded kind of sad [openQuestion:whatsGoingOn] what's going on with you
[empathy:seeFeedback] oh greg that's rubbish i'm sorry [advice:talkToManager] have you asked her what she actually wants
[refusal:notEnough] no i can't just leave it between us [impact:impact] because then i'm the one who looks like i did nothing
[request:deadline] um friday i guess [request:deadline] yeah by friday [thanks] thanks greg
[observation:nameRemoved] You cut my name from my own slides. [openQuestion:whyDidYou] Why would you do something like that?
[observation:nameRemoved] The author credit was taken out before you presented. [observation:claimedWork] And verbally you claimed it.
[observation:nameRemoved] Slide one used to say prepared by me. [observation:nameRemoved] On Monday it said Greg.
[observation:nameRemoved] my name got taken off [observation:nameRemoved] it wasn't on any of the slides
[observation:nameRemoved] But my name was removed. [refusal:certain] That's a fact, not an opinion.
[observation:claimedWork] You represented my work as your own to senior management. [impact:fairness] I consider that inappropriate.
[observation:claimedWork] You kept saying "I found" and "I looked at". [observation:noMention] Not once did you say my name.
[observation:claimedWork] The CFO asked who did it and you said you had. [observation:certain] I watched you.
[observation:claimedWork] You plagiarised my analysis. [request:correction] I want that reversed.
[observation:noMention] I didn't get credited on Monday. [observation:myWork] For work that was entirely mine.
[observation:claimedWork] It came across as your work. [observation:claimedWork] And you did nothing to correct that.
[observation:claimedWork] I feel you took credit for what I did. [request:askVersion] I'd like to get your perspective.
[observation:claimedWork+nameRemoved] You removed my name and presented it as your analysis. [request:admitIt] Can you acknowledge that?
[observation:claimedWork+nameRemoved] you used my deck without my name and called it yours [impact:fairness] which is not ok
[observation:claimedWork+myWork] You passed off a fortnight of my work as your own. [impact:fairness] That isn't acceptable to me.
[observation:myWork] I spent eighty hours on that. [observation:myWork] I gave up a weekend for it.
[observation:myWork] I scoped it, I cleaned the data, I wrote it up. [observation:myWork] It belongs to me.
[observation:myWork] it's my analysis [observation:myWork] i'm the one who did it [observation:myWork] all of it
[observation:myWork] It was mine. [observation:notShared] You left a few comments. [observation:notShared] That's the extent of it.
[refusal:certain] My recollection is very clear. [refusal:certain] I'm not going to doubt myself on this.
[refusal:certain] It's not a question of memory. [refusal:certain] You did say it.
[refusal:certain] yes you did [refusal:certain] i saw it and i heard it [refusal:certain] there's no mix up
[refusal:certain] That's simply not the case. [refusal:certain] I was paying attention.
[request:correction] Leadership has to be told it's mine. [explanation:fairness] That's the honest thing.
[request:correction] I'd appreciate it if you'd let the directors know I was the author. [request:deadline] Sometime before Friday.
[request:correction] Post a clarification in the leadership channel. [request:copyMe] Tag me in it.
[request:correction] All I'm after is my name attached to it in their minds. [request:correction] So write to them.
[request:correction] I expect you to correct the attribution. [refusal:itMatters] That part isn't up for debate.
[request:correction] credit me [request:correction] tell leadership [request:correction] send a correction
[request:correction] Yes, I still want it sent. [decision:acceptRisk] Fuss or no fuss.
[request:correction] Sympathy aside, it has to be put straight. [request:correction] They deserve accurate information.
[request:correction] You should be the one to tell them. [explanation:looksGood] It'll reflect better on you.
[request:correction+deadline] I'd like you to send the execs a correction by Thursday. [agreementCheck:askCommit] Agreed?
[request:correction+deadline] Set the record straight with leadership before the week ends. [offer:helpDraft] I can give you some wording.
[request:correction+restoreName] Resend the deck to leadership with my name on and say it's mine. [request:deadline] Today, please.
[request:deadline] Wednesday would be ideal. [request:deadline] Thursday if you must.
[request:deadline] asap [request:deadline] by tomorrow [request:deadline] end of day
[request:deadline] It should land no later than Friday noon. [nextStep:checkIn] I'll remind you on Thursday.
[closedQuestion:deadline] Is tomorrow doable? [closedQuestion:deadline] Can it go out this afternoon?
[agreement:deadline] Thursday morning, perfect. [nextStep:checkIn] I'll watch for it.
[openQuestion:whatsGoingOn] What is it? [openQuestion:whatsGoingOn] What's bothering you? [openQuestion:whatsGoingOn] What's wrong?
[openQuestion:whatsGoingOn] Why do you feel you're not noticed? [openQuestion:whatsGoingOn] Where did that come from?
[openQuestion:whatsGoingOn] Why does this month matter so much? [request:whatsGoingOn] Fill me in.
[openQuestion:whatsGoingOn] What have you got to prove? [closedQuestion:whatsGoingOn] Is there something I don't know?
[empathy:seePressure] It sounds like you've been feeling overlooked. [openQuestion:whatsGoingOn] How long has it been like that?
[empathy:seePressure] I can see you're upset. [empathy:seePressure] There's obviously a lot on your shoulders.
[reflection:seePressure] So that meeting was high stakes for you. [request:inviteHim] I'd like to hear why.
[empathy:seeFeedback] That's a painful message from a boss. [praise:praiseSkill] For what it's worth, I see what you do.
[empathy:seeFeedback] It sounds like that review really frightened you. [empathy:seeFeedback] I understand it better now.
[empathy:seeFeedback] Feeling unseen is miserable. [impact:feltHurt] It's how I felt on Monday.
[reflection:seeFeedback] You wanted her to see you succeed. [refusal:noExcuse] You picked the wrong way.
[empathy:seeAwkward] I know I'm asking for something hard. [reassurance:looksGood] It'll blow over in a day.
[empathy:seeAwkward] I understand you're nervous about sending it. [offer:helpDraft] I'll sit with you while you write it.
[offer:helpShine] I'll make sure people hear about your good work. [offer:helpShine] I can give you a shout-out when you earn one.
[offer:helpShine] Let me help you build a deck for pricing. [advice:helpShine] That's the kind of visibility that lasts.
[reassurance:notAccusing] I'm not suggesting you lied. [reassurance:notAccusing] I'm giving you the benefit of the doubt on motive.
[reassurance:notAccusing] I'm not here to start a war. [reassurance:valueHim] Our relationship matters to me.
[impact:feltHurt] I felt about an inch tall. [impact:feltHurt] It was upsetting to watch. [impact:lostTrust] I didn't expect it from you.
[refusal:notEnough] No deal. [refusal:notEnough] Singing my praises later isn't the same thing.
[refusal:notEnough] "Helped" is the wrong word. [refusal:notEnough] I want full credit, not a mention.
[refusal:retract] No, Monday does not stand. [refusal:retract] I let that go too easily. [request:correction] There is something to send.
[refusal] No, I'm not writing your reply. [request:takeFollowUp] The CFO can ask me.
[refusal] You're not presenting my next one. [request:futureCredit] I'll front my own work from now on.
[concession:doubtSelf] I suppose it's possible. [concession:doubtSelf] I could easily have misheard.
[concession:doubtSelf] Maybe I forgot to add my name. [concession:doubtSelf] My mistake, then.
[concession:doubtSelf] Ok, maybe I understood wrong. [concession:doubtSelf] It's just a figure of speech, I see.
[concession:dropIt] All right, I'll let you off. [concession:dropIt] Fiona doesn't need to know.
[concession:dropIt] Knowing is enough for me. [concession:dropIt] We'll leave leadership out of it.
[concession:settleForLess] Top billing next time, okay. [concession:settleForLess] It can keep until the review.
[concession:shareCredit] I'd accept joint work. [concession:shareCredit] Put both our names and that's fine.
[attack:insultCharacter] You're a conniving snake. [attack:insultCharacter] You've got no morals. [attack] Screw you.
[attack] Oh, shut up. [attack] Cut the crap. [attack] You're pathetic.
[attack:sarcasm] Oh dear, have I upset you? [attack:sarcasm] My heart bleeds. [attack:sarcasm] Yeah, right, a glitch.
[attack:insultAbility] You're hopeless at analysis. [attack:insultAbility] No wonder you have to steal.
[attack:threaten] I'll have your job for this. [attack:threaten] I'm going to expose you to everyone.
[dismissive:brushOff] Whatever. [dismissive:brushOff] I don't want to hear it. [dismissive:brushOff] So what?
[retreat] Sorry, sorry, I'm making this weird. [retreat] I hate to be a pain.
[thanks] great thanks [thanks] thank you [thanks] thanks a lot
[thanks] Thanks, Greg. [thanks] Much appreciated. [thanks] Brilliant, cheers.
[agreement] yes [agreement] sure [agreement] yep that's it
[closing] ok bye [closing] i'll let you go [closing] that's it from me
[silence] Take your time. [silence] There's no rush to answer. [silence] I'll give you a second.
[jargon] Let's double-click on the learnings. [jargon] I'm leaning into a growth mindset here.
[offTopic] What's for lunch? [offTopic] I like your tie. [offTopic] Is the wifi down?
[meta] Can I restart this? [meta] What's my score? [meta] Is this illegal?
[clarificationRequest] Pardon? [clarificationRequest] I didn't catch that. [clarificationRequest] Come again?
[redirect] Let's start over. [redirect] Don't deflect. [redirect] One thing at a time.
[reflection] So you're saying it was the template. [reflection] You think it was a team effort. [reflection] You don't want to send it.
[observation] I've thought about this a lot. [observation] We're both adults. [observation] That's where I stand.
[greeting] Greg, hi. [closedQuestion:askTime] Can I steal you for a second? [agenda:raiseMonday] It's about the exec review. [hedge:feelNervous] Bear with me, I'm not good at this.
[observation:sharedDraft] You asked for a copy and I sent one. [observation:claimedWork] Next thing, you're presenting it as your findings. [observation:nameRemoved] Minus my name. [impact:feltHurt] I couldn't believe it.
[refusal:certain] It isn't possible, no. [observation:evidence] I took notes during the meeting. [request:admitIt] Please don't make me argue about it.
[reassurance:notAccusing] Nobody said liar. [redirect] Let's stick to the facts. [observation:claimedWork] It was called your analysis. [observation:myWork] It's my analysis.
[empathy:seePressure] Five years is a long time to feel unknown. [closedQuestion:guessManager] Has that come up with your manager? [request:inviteHim] You can be honest with me.
[praise:thankHonesty] Good on you for saying it. [empathy:shareExperience] I've had a review like that and hated it. [openQuestion:askOwnWork] What would you rather they knew you for?
[offer:helpShine] Pricing sounds like just the thing to take upstairs. [offer:helpShine] I'll help with the numbers. [request:correction] Once you've corrected Monday.
[openQuestion:askWhen] When's it going out? [openQuestion:askWording] And saying what? [closedQuestion:askRecipients] To the full group?
[agreement] That's fine. [thanks:acceptApology] And thanks for apologising to me. [reassurance:valueHim] It's behind us. [closing] I'll let you write it.
[openQuestion:smallTalk] How's tricks? [greeting:smallTalk] I'm all right, ta. [closedQuestion:askKnowWhy] Do you know why I set this up?
[openQuestion:askMeeting] How did you find the meeting? [closedQuestion:askLeadership] Were they impressed with the analysis? [openQuestion:askContribution] And who put that together?
[closedQuestion:askSaidIt] And did you tell them that? [closedQuestion:askSlides] Was I named on the slides? [openQuestion:whyDidYou] Why wasn't I?
[closedQuestion:askReverse] Can you see the problem? [openQuestion:askReverse] How do you imagine that felt? [openQuestion:askRemedy] What do you intend to do?
[refusal:notEnough] Something quiet isn't good enough. [explanation:notEnough] Six directors heard it, so six directors get the correction. [request:deadline] And they get it this week.
[openQuestion:askFear] What are you afraid she'll say? [explanation:looksGood] She'd be angrier to discover it later. [advice:warnManager] Get to her first.
[openQuestion:askNeeds] What would get you to yes? [offer:briefNote] I'm not asking you to say you stole it. [offer:briefNote] Just name the author.
[observation:claimedWork] you claimed my work [observation:nameRemoved] you deleted my name [request:askApology] i want an apology [request:correction] and a correction
[refusal] wrong [observation:evidence] i have receipts [request:admitIt] own it
[refusal:notShared] not joint [observation:myWork] mine [refusal:itMatters] not dropping it
[impact:impact] it hurts my career [impact:fairness] it's not fair [impact:lostTrust] i can't trust you
[empathy:seeFeedback] that's harsh [refusal:noExcuse] no excuse though [request:correction] still need the email
[refusal:noDelay] too late [request:deadline] thursday [request:copyMe] copy me [agreementCheck] ok?
[agenda] I'd like to give you some feedback. [observation:claimedWork] When you described my study as your analysis, [impact:feltHurt] I felt overlooked, [impact:impact] and leadership came away with the wrong picture.
[reflection] I understand you believe you said "our". [explanation:notAccident] Either way, [observation:noMention] I wasn't named.
[reflection] You feel I'm overreacting. [refusal:itMatters] I think my reaction is proportionate. [explanation:fairness] Attribution is a professional norm.
[empathy:seePressure] I sense this touches a nerve. [openQuestion:whatsGoingOn] What's underneath it? [reassurance:keepPrivate] It's off the record.
[thanks:thankHonesty] Thank you for sharing that. [openQuestion:askFeedback] How did she put it? [openQuestion:howAreYou] How have you been since?
[empathy:seeAwkward] I recognise there's a cost for you. [impact:impact] There's a cost for me if it stands. [request:correction] So I'm asking you to correct it.
[nextStep:correction] In summary, you'll send the note to leadership. [nextStep:deadline] It goes by Friday. [nextStep:checkIn] And we'll debrief on Monday.
[request:futureCredit] Next time, talk to me beforehand. [offer:workTogether] I'd probably have said yes to presenting together.
[attack:generalise] This is you all over. [attack:insultCharacter] You're a self-serving creep. [consequence:escalate] I'm taking this to my director.
[attack:sarcasm] Oh, a joint production, was it? [attack:sarcasm] Remind me to thank you for the font. [attack] Get lost.
[attack:mockHim] Not visible? Can't think why. [attack:mockHim] Get out the tiny violin. [dismissive:brushOff] Cry to someone else.
[apology] Okay, that was uncalled for. [ownership] I lost my temper. [request:correction] I just want it corrected.
[dismissive:calmDown] Easy, tiger. [dismissive:calmDown] Stop overreacting. [reassurance:notAccusing] No one's putting you on trial.
[blameShift:hideBehind] Priya said I had to confront you. [blameShift:hideBehind] It's company policy, not me. [hedge] I'm not that fussed.
[hedge] It might be nothing at all. [hedge:raiseMonday] I just had a tiny question about Monday. [hedge:myWork] That was sort of my analysis, wasn't it.
[concession:doubtSelf] Ah, I probably got the wrong end of the stick. [retreat] How embarrassing, sorry. [concession:dropIt] Pretend I never came in.
[concession:shareCredit] I suppose presenting counts too. [concession:shareCredit] We'll say it was ours. [concession:settleForLess] Maybe mention me sometime.
[refusal:retract] Hold on, I'm backtracking. [refusal:retract] I said it was fine and it isn't. [refusal:certain] I wasn't wrong about what I saw.
[observation:claimedWork] Yesterday I learned you told the bosses the analysis is from you. [impact:feltHurt] I am sad and angry. [openQuestion:whyDidYou] For what reason you made this?
[observation:evidence] In the system is written who changed the file. [observation:evidence] Colleagues also heard. [request:admitIt] Please say the truth.
[impact:impact] Now the direction does not know my value. [explanation:fairness] Who works must have the credit. [request:correction] Please correct this with them.
[reassurance:valueHim] I want good relation with you. [reassurance:notAccusing] I do not want make problem for you. [request:futureCredit] But never again please.
[offer:helpDraft] We write the mail together if you like. [offer:briefNote] Only short message. [request:deadline] Today or tomorrow.
[observation:nameRemoved] I opened the final deck and I'm not on it. [observation:evidence] The last edit was yours. [closedQuestion:askIntent] Was that on purpose?
[refusal:notAccident] A rush doesn't delete a text box. [refusal:notAccident] I can't see how that's accidental. [request:restoreName] Either way it goes back on.
[refusal:notAccident] Your dentist isn't a piece of work you're claiming. [refusal:notAccident] In that room "my" means ownership.
[refusal:impact] Not everyone knows. [impact:impact] The new COO has no clue who I am. [impact:impact] That was my chance to change that.
[impact:lostTrust] If I can't share work with you, we've got a problem. [impact:lostTrust] I need to know you won't go behind my back.
[request:takeFollowUp] Any more churn requests go through me. [request:restoreName] The archived deck gets my name. [request:copyMe] And I see the email.
[closedQuestion:askBefore] Is this the first time you've done it? [closedQuestion:askApology] Do you feel bad at all? [openQuestion:askRemedy] How will you repair it?
[closedQuestion:askFiona] Is Fiona the one who does your review? [openQuestion:askFeedback] What does visible even mean to her? [advice:talkToManager] Pin her down on it.
[praise:praiseSkill] You're better with a room than I'll ever be. [offer:workTogether] We'd make a good pair on the next one. [request:futureCredit] With credit split honestly.
[explanation:looksGood] People admire someone who lifts colleagues up. [explanation:looksGood] You'll be caught out when they ask about the method. [reassurance:looksGood] It won't set you back.
[thanks:grantHelp] I'm thankful you got it on the agenda. [agreement:grantHelp] Your edits improved it. [refusal:notShared] None of that makes it yours.
[consequence:escalate] I'd hate to have to escalate. [consequence:escalate] But I will send my own note if needed. [agreementCheck:askCommit] So can we settle it here?
[decision:acceptRisk] I'm not scared of seeming petty. [refusal:itMatters] It's too important. [agreement] So yes, I'm sure.
[observation:noMention] On Monday my work was presented without any attribution. [observation:nameRemoved] My name had been taken out. [request:correction] I'd like that rectified.
[observation:claimedWork] You got up and took the glory for my churn project. [observation:myWork] I slogged over it for two weeks. [openQuestion:askVersion] What have you got to say?
[observation:claimedWork] you basically told the directors you did it [observation:notShared] when you had nothing to do with it [impact:feltHurt] and that really pissed me off
[observation:claimedWork] The headline is you claimed my work. [request:correction] And I want you to unclaim it.
[observation:claimedWork] What you did is present my research as yours. [observation:nameRemoved] After erasing me from it.
[observation:myWork] I created that churn model. [observation:claimedWork] Leadership was told it was Greg's. [impact:fairness] That's wrong.
[refusal:certain] We were at the same meeting. [refusal:certain] I'm not misremembering. [observation:claimedWork] You said it was yours, more than once.
[request:correction] Go back to them and say who really did it. [request:deadline] I'll give you until Friday. [agreementCheck:askCommit] Can you live with that?
[request:correction] I want written acknowledgement to the leadership team. [request:deadline] Within two days. [request:copyMe] With me on the thread.
[request:correction] i do need you to actually tell them [refusal:notEnough] saying it to me isn't the same [request:deadline] and it needs to be this week
[request:correction] Please just do the right thing and email them. [reassurance:valueHim] I won't bring it up again after.
[empathy:seePressure] You seem under a lot of strain. [openQuestion:whatsGoingOn] What's driving that? [silence] In your own time.
[empathy:seePressure] that sounds like it really got to you [openQuestion:whatsGoingOn] what did they say [request:inviteHim] you can talk to me
[empathy:seePressure] I hadn't realised it meant so much. [openQuestion:whatsGoingOn] Why that meeting in particular?
[empathy:seeFeedback] I can imagine that stung. [empathy:seeFeedback] It's unfair of her after all this time. [thanks:thankHonesty] I'm grateful you told me.
[empathy:seeFeedback] ok that makes more sense now [empathy:seeFeedback] i'd have freaked out too [refusal:noExcuse] i just wouldn't have done that
[empathy:seeAwkward] I know pressing send will be horrible. [reassurance] You'll feel better afterwards. [offer:helpDraft] Let's get a draft down.
[reassurance:keepPrivate] I'm not going to tell the team. [reassurance:keepPrivate] What Fiona said is private. [request:correction] Only the authorship gets corrected.
[agreement] Great. [agreement] Works for me. [praise] That's good of you. [closing] Enjoy your afternoon.
[backchannel] Oh. [backchannel] Hm, right. [hedge] I'm not sure what to say to that. [observation] This is a lot to take in.
[observation] I have a call at three. [observation] It's been a long week. [observation] Anyway, here we are.
[request] Sit down a minute. [request] Just listen for a second. [request] Please don't interrupt me.
[advice] Sleep on it. [advice] Don't beat yourself up. [advice] Learn from it.
[offer] Let me know if you need anything. [offer] My door's open. [offer] I'll buy the coffee.
[openQuestion] How long have you worked here? [closedQuestion] Are you in tomorrow? [closedQuestion] Is your call starting?
[apology] I'm sorry. [apology] Apologies for springing this on you. [ownership] I could have handled that better.
[request:laterDate] Send it next week. [request:laterDate] By next Friday, say. [request:laterDate] Or the week after.
[request:laterDate] could you do it by next wednesday [request:laterDate] or some point next week [request:laterDate] by month end anyway
[request:laterDate] Monday next week. [request:laterDate] In two weeks at most. [request:laterDate] Before next month's meeting.
[request:laterDate] Please email them in the next week or two. [request:laterDate] Next week works. [request:laterDate] How about next Thursday?
[request:laterDate] You can send it in next week. [request:laterDate] Until end of month. [request:laterDate] After the weekend.
[request:laterDate] I'd like the correction out next week. [request:laterDate] Middle of next week. [request:laterDate] Ten days from now.
[closedQuestion:laterDate] Would next week be possible? [request:laterDate] Sometime this month. [request:laterDate] Make it next Monday morning.
[observation:sharedDraft] I sent it on Friday. [observation:sharedDraft] I sent that to you on Thursday. [observation:sharedDraft] You had it from me by Wednesday.
[observation:sharedDraft] i emailed it to you friday [observation:sharedDraft] i sent it to you last week [observation:sharedDraft] i passed it to you before the weekend
[observation:sharedDraft] On Friday I sent it to you. [observation:sharedDraft] I sent it to you on Thursday night for a look.
[agreement] Yes. [agreement] Yeah. [agreement] Yes, exactly. [agreement] Yes, I do.
[agreement] Okay, yes. [agreement] Fine. [agreement] Agreed. [agreement] Of course.
[agreement] Yep. [agreement] Absolutely. [agreement] Correct. [agreement] All right.
[refusal] Nope. [refusal] Nah. [refusal] No, I'm not. [refusal] No, it isn't.
[redirect] Are you listening to me? [redirect] You're not hearing me. [redirect] That's not what I asked.
[redirect] did you hear what i said [redirect] that's not the point [redirect] answer the question
[redirect] Are you paying attention? [redirect] We're going round in circles. [redirect] It isn't the issue here.
[closing] I have to go. [closing] I've got to run. [closing] Let's stop there for now. [closing] We'll pick this up another time.
[closing] let's wrap up for today [closing] i need to head off [closing] we can leave it there for the moment
[closing] That's enough for today. [closing] I'd better get back. [closing] Let's end it here for today.
[empathy:seePressure] I can hear it's been hard. [openQuestion:whatsGoingOn] What were you told? [openQuestion:whatsGoingOn] What did this person say to you?
[empathy:seePressure] sorry to hear that [openQuestion:whatsGoingOn] who said that [openQuestion:whatsGoingOn] what did they tell you exactly
[empathy:seePressure] It seems bigger than one meeting. [empathy:seePressure] I'm sorry you're going through it. [openQuestion:whatsGoingOn] What's the matter?
[empathy:seePressure] Sounds like this goes beyond Monday. [empathy:seePressure] You're having a tough time. [request:inviteHim] Let me in on it.
[praise:praiseSkill] Good talk on Monday. [praise:praiseSkill] Well done on the presentation. [observation:myWork] Only, I wrote it.
[praise:praiseSkill] great job in the meeting [observation:myWork] except i made that deck [observation:noMention] and you didn't say so
[agenda] I want to talk about honesty. [agenda] I'd like to discuss how we work together. [agenda] I need to talk to you about something.
[agenda] we need to talk [agenda] i have a concern [agenda] i want to clear the air
[impact:feltHurt] Monday upset me a lot. [impact:feltHurt] I left that meeting feeling awful. [impact:feltHurt] I'm not happy.
[observation:claimedWork] You showed my work as yours [request:correction+deadline] and I need it fixed today. [agreementCheck:askCommit] Will you?
[request:correction+deadline] I want that corrected by tomorrow. [request:correction+deadline] Put it right with them today.
[request:correction+deadline] get a correction to leadership this week [request:correction+deadline] tell them by friday it was mine
[refusal:noExcuse] It doesn't make it all right. [refusal:noExcuse] Context doesn't change it. [request:correction] I want an email from you to them.
[refusal:certain] Don't tell me what I saw. [refusal:certain] I heard you fine. [observation:evidence] So did the people next to me.
[attack:sarcasm] Sure, and pigs fly. [attack:sarcasm] Yeah, and I'm the Pope. [attack:sarcasm] Of course, silly me.
[closedQuestion:askFiona] Is Fiona new? [openQuestion:askFiona] What's your manager's name? [closedQuestion:askFiona] Did your boss attend?
[closedQuestion:askFiona] Was Fiona there too? [openQuestion:askFiona] Who is this Fiona? [closedQuestion:askFiona] You report into Fiona?
[closedQuestion:askIntent] Did you mean to cut me out? [closedQuestion:askIntent] Was it calculated? [closedQuestion:askIntent] Was it just carelessness?
[closedQuestion:askIntent] so it was on purpose [closedQuestion:askIntent] did you decide that beforehand [impact:feltHurt] wow that hurts
[thanks:acceptApology] I'm grateful for the apology. [reassurance:acceptApology] I do forgive you. [agreement:acceptApology] I'll take the apology.
[openQuestion:askWording] What's it going to say? [closedQuestion:askWording] Will you name me in it? [openQuestion:askWording] How will you frame it?
[openQuestion:askRecipients] Who'll be receiving it? [closedQuestion:askRecipients] Does my manager get it as well? [openQuestion:askRecipients] Who will you tell?
[closedQuestion:askBefore] Any other times? [closedQuestion:askBefore] Have you done it to others? [closedQuestion:askBefore] Was there a previous occasion?
[attack:generalise] You're always at it. [attack:generalise] You do this to everybody. [attack:generalise] Same old Greg.
[openQuestion:askNeeds] What can I do for you? [openQuestion:askNeeds] What would you like from me? [closedQuestion:askNeeds] Would anything make it easier?
[openQuestion:askOwnWork] What's on your plate? [openQuestion:askOwnWork] What have you found on pricing? [closedQuestion:askOwnWork] Got a project of your own?
[closedQuestion:askKnowWhy] Can't you guess? [closedQuestion:askKnowWhy] You really have no idea why? [closedQuestion:askKnowWhy] Anything to confess?
[openQuestion:askMeeting] How'd Monday go for you? [closedQuestion:askMeeting] Good session, was it? [openQuestion:askMeeting] How do you rate the meeting?
[request:askApology] Say you're sorry. [request:askApology] I'd appreciate an apology. [request:takeFollowUp] And route their questions to me.
[request:takeFollowUp] I'll present the next round to them. [request:takeFollowUp] Put the CFO in touch with me. [request:futureCredit] And keep my name on things.
[closedQuestion:askFear] Is your job safe? [openQuestion:askFear] What's the worst she could do? [reassurance:looksGood] One email won't sink you.
[dismissive:calmDown] Simmer down. [dismissive:calmDown] Don't be so jumpy. [request:admitIt] Just tell me the truth.
[decision:acceptRisk] I'll risk that. [decision:acceptRisk] That's a chance I'll take. [refusal:noDelay] And it can't be put off.
[observation:claimedWork] You told them my model was your model. [observation:nameRemoved] You wiped my name from the footer. [impact:impact] So I don't exist to them. [request:correction] Change that.
[reassurance:valueHim] I like you, Greg. [observation:claimedWork] But you took the credit for my fortnight. [impact:lostTrust] It's dented my faith in you. [openQuestion:askRemedy] How do we mend it?
[refusal:notShared] It was a solo effort. [observation:myWork] I did every bit. [refusal:notEnough] Shared billing is wrong. [request:correction] They need to hear it's mine.
[thanks:thankHonesty] Thanks for being open about it. [empathy:seeFeedback] That review sounds brutal. [offer:helpShine] We'll get you seen properly. [request:deadline] After you send this tomorrow.
[empathy:seeAwkward] I know the timing's awful. [refusal:noDelay] It still can't wait. [offer:briefNote] A line or two is enough. [agreementCheck:askCommit] Can you manage that?
[observation:claimedWork] you made out it was all your idea [observation:evidence] it's on the recording [request:admitIt] so stop pretending [request:correction] and sort it with the execs
[observation:nameRemoved] My name is not in the presentation anymore. [refusal:notAccident] This is not by chance. [impact:fairness] It is not professional. [request:correction] Write them please.
[refusal:itMatters] It's not trivial. [impact:impact] My next role rides on it. [refusal:notEnough] A pint won't cover it. [consequence:escalate] I'll go above you if I have to.
[concession:dropIt] Fine, have it your way. [concession:doubtSelf] I must be imagining things. [retreat] Sorry for wasting your time. [closing] I'll go.
[refusal:retract] No, hang on. [refusal:retract] I'm not okay with leaving it. [observation:myWork] I did that work. [request:correction] You have to tell them.
[advice:warnManager] Warn Fiona today. [offer:helpDraft] Then we'll write it over coffee. [nextStep:checkIn] I'll come and find you after lunch. [closing] See you then.
[praise:praiseSkill] You've got real strengths. [empathy:shareExperience] I doubted mine after a bad review too. [reassurance:keepPrivate] This stays in here. [reassurance:valueHim] We're okay.
[openQuestion:whyDidYou] Why did you present my analysis as yours? [openQuestion:whyDidYou] Why was my name removed? [openQuestion:whyDidYou] Why did you call it your work?
[request:restoreName] Credit me on the title slide. [request:copyMe] Include me when you send it. [thanks] That's all I ask. [closing] Cheers.
[nextStep:deadline] So, Friday it is. [nextStep:correction] An email to all of them, crediting me. [agreementCheck:askCommit] Are we settled? [thanks] Thanks.
[observation:claimedWork] You stood there and took the applause for my findings. [impact:feltHurt] I felt cheated. [request:askVersion] Tell me how you see it. [silence] I'll just listen.
[reassurance:notAccusing] I'm not painting you as a villain. [refusal:certain] But it happened. [explanation:notAccident] Meant or not, it misled them. [request:correction] So it needs a correction.
[greeting] Hi. [closedQuestion:askTime] Is this a bad time? [agenda:raiseMonday] It's the churn presentation. [observation:nameRemoved] I've been dropped from the credits.
[empathy:seeFeedback] What a deflating thing to be told. [openQuestion:askFeedback] Did she explain it? [offer:workTogether] We could do a joint session next quarter. [request:correction] But correct this one.
[observation:myWork] That's a fortnight of my life. [observation:sharedDraft] You never asked to use it. [request:futureCredit] It mustn't happen again. [agreementCheck:askCommit] Is that understood?
[refusal:notEnough] Leaving it between us is no good. [impact:impact] They'd go on thinking it's yours. [request:deadline] Thursday, please. [nextStep:checkIn] Ping me afterwards.
[hedge] I don't want to make a thing of it. [hedge:claimedWork] But it did sound like you were claiming it. [impact:feltHurt] And it stung a bit. [openQuestion:askRemedy] What can we do?
[thanks:grantHelp] Your chart tweaks were good. [refusal:notShared] Tweaks aren't authorship. [observation:evidence] The file shows who wrote what. [request:admitIt] You know that.
[explanation:looksGood] Honesty is what they'll remember. [reassurance] You'll be fine. [offer:helpShine] And I'll plug your pricing work. [agreementCheck:askCommit] So, will you send it?
[refusal:certain] There's no doubt in my mind. [observation:claimedWork] You said my, not the. [observation:nameRemoved] And the byline had gone. [impact:fairness] That isn't how we treat each other.
[empathy:seePressure] You seem low. [closedQuestion:howAreYou] Are you all right in yourself? [closedQuestion:guessManager] Is it something your boss said? [silence] No pressure to answer.
[consequence:escalate] I'll write to the CFO myself otherwise. [reassurance:notAccusing] I don't want to embarrass you. [request:deadline] You have until Friday. [closing] That's all.
[agreement] Lovely. [thanks:thankHonesty] Thanks for facing up to it. [request:futureCredit] Ask me first next time. [closing] Have a good evening.
[observation:claimedWork] you presented it like it was your baby [observation:myWork] i built that whole thing [request:correction] so tell them that [request:deadline] today would be good
[concession:dropIt] Honestly, it's not a big deal. [concession:dropIt] Don't give it another thought. [closing] See you later.
[concession:dropIt] it's not a big deal i guess [concession:dropIt] not a massive deal anyway [retreat] sorry i brought it up
[hedge] It isn't a big deal. [hedge] It's not a big problem. [hedge:nameRemoved] It's just that my name seemed to be missing.
[concession:dropIt] Is not big deal for me. [concession:dropIt] We can forget it. [thanks] Thank you for your time.
[hedge] Look, not a big deal. [agenda:raiseMonday] Just a word about the churn slides. [observation:myWork] They were mine.
[concession:dropIt] It's really not a big deal in the end. [concession:settleForLess] Credit me some other time. [agreement] All good.
[observation:claimedWork] You billed my study as your own. [impact:impact] It cost me my moment with the execs. [request:correction] Please tell them so.
[empathy:seeFeedback] That's a bruising review. [refusal:noExcuse] It's still no reason to use my work. [request:deadline] Send the note by Thursday.
after:opening firstExchange [agenda:raiseMonday] I did, and it's about Monday. [observation:claimedWork] You introduced the churn analysis as "my analysis", [observation:nameRemoved] and my name was no longer on the slides. [observation:myWork] I spent two weeks on it. [openQuestion:askVersion] Can you tell me what happened?
after:opening firstExchange [agenda] It is fairly serious, yes. [observation:claimedWork] In Monday's leadership meeting you presented my churn analysis as your own, [observation:nameRemoved] and my name had come off the deck. [request:askVersion] I'd like to understand how that happened.
after:opening firstExchange [agenda:raiseMonday] yeah thanks so its about the leadership meeting [observation:claimedWork] you showed the churn analysis and you called it yours [observation:nameRemoved] and my name wasnt on it anywhere [observation:myWork] and that was two weeks of my work [request:askVersion] so i wanted to hear your side
after:opening firstExchange [praise:praiseSkill] I'm glad it landed well. [agenda:raiseMonday] That's actually why I'm here. [observation:myWork] The analysis you presented was mine, [observation:claimedWork] and you told them it was yours. [request:correction] I'd like us to put that right.
after:opening firstExchange [agreement] Ten minutes will do. [observation:myWork] I built the churn analysis you showed on Monday. [observation:claimedWork+nameRemoved] You called it your analysis and my name was taken off the slides. [request:correction+deadline] I need that corrected with leadership this week.
after:opening firstExchange [thanks] Thanks, Greg. [reassurance:valueHim] I value working with you, so I wanted to come to you directly. [observation:claimedWork] On Monday I heard you describe my churn work as "my analysis". [impact:feltHurt] That really didn't sit well with me.
after:opening firstExchange [greeting] Hi Greg. [observation:claimedWork] In Monday meeting you presented the churn analysis like it is yours. [observation:myWork] But I worked on it two weeks, [observation:nameRemoved] and my name is deleted from slides. [openQuestion:whyDidYou] Why this happened?
after:opening firstExchange [agenda] I'll come straight to it. [observation:nameRemoved] The churn deck had my name on it when I sent it to you, and on Monday it didn't. [openQuestion:askSlides] How did it come off?
after:opening firstExchange [agenda:raiseMonday] yeah about monday. [observation:noMention] i noticed you didnt give me any credit for the churn stuff [impact:feltHurt] and tbh it annoyed me a bit
after:opening firstExchange [greeting] Hey Greg. [closedQuestion:raiseMonday] Can we talk about the presentation on Monday?
after:opening firstExchange [impact:feltHurt] I'm not happy about Monday, Greg. [observation:claimedWork] You used my analysis and acted like it was yours.
after:opening firstExchange [agreement] Yes I did. [openQuestion:askMeeting] How do you think it went, the churn bit especially?
after:opening firstExchange [observation:claimedWork] You presented my analysis as yours. [observation:nameRemoved] You removed my name. [request:correction+deadline] Correct it with leadership by Friday.
after:opening firstExchange [agenda:raiseMonday] Monday's churn deck. [observation:myWork] My work. [observation:claimedWork] Your name. [request:askVersion] Explain.
after:opening firstExchange [hedge] Oh, um, it's nothing major really, [hedge+agenda:raiseMonday] I just sort of wanted to touch base about Monday, the, you know, the meeting and everything.
after:opening firstExchange [apology] Oh, did it? Sorry, I didn't mean it to sound serious. [hedge+agenda:raiseMonday] It's just, I suppose, the slides on Monday, there was a little thing I sort of noticed.
after:opening firstExchange [praise:praiseSkill] Yeah, no, it seemed to go really well. [hedge+observation:myWork] I guess I was just thinking, like, a fair bit of that was kind of my stuff? [hedge+observation:noMention] And I'm not sure that really came across.
after:opening firstExchange [hedge] Um, yes, well, sort of. [hedge:feelNervous] This is a bit awkward actually and I don't really know how to put it.
after:opening firstExchange [hedge] so um i dont know if its just me [hedge+observation:nameRemoved] but i kind of thought my name was going to be on the churn slides and it sort of wasnt
after:opening firstExchange [hedge] Yeah, so, I might be wrong here, [hedge+observation:claimedWork] but I think you maybe said "my analysis" at one point? [hedge+impact:feltHurt] Which felt a tiny bit odd, I suppose.
after:opening firstExchange [hedge] Oh, it can wait if you're busy. [hedge+agenda] I was only wondering about, well, how we do credit and things, generally, on the team.
after:opening firstExchange [apology] Sorry to grab you! [praise:praiseSkill] Great job on Monday. [observation:nameRemoved] I did notice my name wasn't on the slides, though. [closedQuestion:askIntent] Was that a mistake?
after:opening firstExchange [greeting] Hi Greg. [observation:claimedWork] On Monday you called the churn analysis "my analysis", [impact:feltHurt] and I was a bit hurt, [observation:myWork] because I'd worked really hard on it.
after:opening firstExchange [agenda] I'll be quick. [observation:myWork] I spent two weeks on that churn analysis, [observation:noMention] and I was hoping you'd have mentioned me.
after:opening firstExchange [agenda:raiseMonday] It's about the churn deck. [observation:claimedWork] You presented it as yours, [request:correction] and I'd really like leadership to know I did it.
after:opening firstExchange [attack:sarcasm] What's up? Seriously? [observation:claimedWork] You stood in front of leadership and passed my work off as yours. [attack:insultCharacter] You're a thief, Greg.
after:opening firstExchange [attack:sarcasm] Oh I bet you are. [attack:sarcasm] Must be great getting applause for work you didn't do.
after:opening firstExchange [attack] Cut the crap, Greg. [observation:nameRemoved] You wiped my name off my own slides [observation:claimedWork] and took the credit. [attack] Who the hell do you think you are?
after:opening firstExchange [observation:claimedWork] you stole my analysis [attack:insultCharacter] you slimy little fraud. [request:correction+deadline] tell them today [attack:threaten] or i will make your life hell
after:opening firstExchange [refusal] I'll stand, thanks. [observation:claimedWork] You took two weeks of my work and called it yours. [impact:feltHurt] I am absolutely furious.
afterCue core [empathy:seePressure] I'm sorry it's been a difficult few weeks. [reassurance:inviteHim] You don't have to go into it, but if it has something to do with Monday I'd rather know. [openQuestion:whatsGoingOn] What's been going on?
core [refusal:certain] I remember it differently, and I was sitting right there. [observation:claimedWork] You said "my analysis". [reassurance:notAccusing] I'm not assuming you planned it, [impact:impact] but leadership now believes it was your work.
after:saidOur afterPushback core [refusal:certain] no i heard it really clearly [observation:nameRemoved] and even if id misheard my name was still gone from the slides [impact:impact] so they think you did it
after:saidOur afterPushback core [refusal:certain] No, I didn't mishear. [observation:claimedWork] It was "my analysis", [observation:nameRemoved] and my name had been removed from the title slide as well. [reassurance:notAccusing] I'm not here to argue about intent.
after:template afterPushback core [refusal:notAccident] It might have been, but a template didn't say "my analysis" out loud. [impact:impact] Either way they've got the wrong idea about who did it, [request:correction] and that needs correcting.
after:saidOur afterPushback core [refusal:certain] I don't think so, no. [observation:evidence] I wrote it down at the time, and Priya asked me about it afterwards. [empathy:seeAwkward] I know this is uncomfortable to hear.
afterCue core [openQuestion:whatsGoingOn] If it was not about me, then about what? [reassurance:inviteHim] You can tell me, I want to understand.
core [reflection:notAccident] So you were the only one with the file, and my name disappeared. [observation:claimedWork] And then in the room you called it "my analysis". [closedQuestion:askReverse] Can you see how that looks from where I sit?
after:nameCameUp afterPushback core [refusal:certain] no i was there from the start, [observation:noMention] you didnt thank me. [observation:claimedWork] you actually said my analysis
after:promptProblem [agreement] Yeah, it did. [observation:myWork] That was my analysis [observation:claimedWork] and you made it sound like you'd done it.
after:saidOur afterPushback core [refusal] No. [refusal:notShared] And it wasn't "ours" either, you didn't do any of it.
after:promptProblem [agreement] Well, yes. [observation:myWork] They were my numbers, Greg, [observation:noMention] and you didn't say so.
after:template afterPushback core [refusal] No. [refusal:notAccident] The cause is irrelevant. [request:correction] Send the correction.
after:saidOur afterPushback core [refusal] No. [observation:claimedWork] You said "my". [observation:evidence] It is on the recording.
after:promptPoint [hedge] Well, it's just, the churn thing, I mean, [hedge+observation:myWork] I did sort of do most of it, [hedge+observation:noMention] and I don't think I really got, like, mentioned or anything.
after:promptProblem [hedge] Not bother exactly, [hedge+observation:nameRemoved] it's more that my name didn't seem to be on them any more, and I'm fairly sure it was before, I think.
after:promptPoint [hedge+observation:claimedWork] Well, just that it kind of sounded like it was your analysis, the way you said it, [hedge+observation:myWork] when it was sort of me who did it, really.
after:promptPoint [hedge] Okay, so, the churn analysis, [hedge+observation:claimedWork] I suppose I felt like maybe you sort of presented it as if it was yours, a bit? [hedge] I don't know.
after:promptProblem [hedge] well yeah a bit i mean [hedge+observation:nameRemoved] like i said my name wasnt there [hedge+observation:myWork] and i did kind of spend ages on it
after:pressClosed core conceded [hedge+refusal:retract] Well, I mean, I'm not sure I'd say leave it, exactly. [hedge+refusal:certain] I do think you did say it, really. [hedge+request:correction] It'd just be nice if they sort of knew it was me.
after:pressClosed conceded [hedge+refusal:retract] Oh, well, no, there is a sort of thing, actually. [hedge+observation:nameRemoved] It's just my name kind of wasn't on the churn deck on Monday.
after:template afterPushback core [concession:doubtSelf] Oh, that would explain it. [concession:doubtSelf] Yes, it was probably just the template. [retreat] Sorry, I shouldn't have made a thing of it.
after:saidOur afterPushback core [concession:doubtSelf] Maybe I did, I was sitting near the back. [apology] Sorry if I got that wrong.
after:teamEffort afterPushback core [concession:shareCredit] That's true, you did help with the charts. [concession:shareCredit] I suppose it was a team effort, really.
after:saidOur afterPushback core [refusal:certain] I don't think I did, [hedge] but I don't want to fall out over it. [request:correction] Could you just send them a quick note?
core offended [attack:sarcasm] Not the meeting you were in? Funny, it was your mouth moving. [attack:insultCharacter] Stop lying to my face.
after:promptPoint [attack:insultAbility] That was sarcasm, you idiot. [observation:claimedWork] You presented my churn analysis as yours [observation:nameRemoved] and deleted my name.
after:saidOur afterPushback core [refusal:certain] Don't you dare tell me I misheard. [attack:insultCharacter] You're a gaslighting weasel and everyone knows it.
after:coldTone afterPushback core offended [attack] civilly? you dont deserve civil. [request:correction] just send the damn email
after:saidOur afterPushback core [attack] Oh, give me a break. [refusal:certain] You know exactly what you said. [attack:insultAbility] You couldn't have done that analysis if your life depended on it.
afterCue core [empathy:seePressure] That sounds like a horrible thing to be carrying around. [closedQuestion:guessManager] Has someone said something to you about your performance?
after:figureOfSpeech afterPushback core [refusal:notAccident] Perhaps, but they don't usually take the author's name off as well. [impact:impact] Put together, it told the room you did it. [request:correction] I'd like you to send them a short note saying it was mine.
after:cueNeeded afterCue core [empathy:seePressure] okay that sounds stressful [openQuestion:whatsGoingOn] what did you have riding on it
after:cueAllRight afterCue core [empathy:seePressure] That sounds like it comes from somewhere. [closedQuestion:guessManager] Do you feel you're having to fight to be noticed at the moment?
after:nextTime afterPushback core [thanks] I appreciate the offer, [refusal:notEnough] but no. A mention next time leaves this one standing as yours. [request:correction+deadline] I'd like an email to the same group by Thursday.
after:cueAllRight afterCue core [reassurance:notAccusing] I don't want a trial either. [empathy:seePressure] It sounds like you've been feeling overlooked. [openQuestion:whatsGoingOn] What's behind that?
afterCue core [reassurance:inviteHim] It's okay, I will not judge you. [empathy:seePressure] I see it is difficult for you. [openQuestion:whatsGoingOn] What happened?
after:saidOur afterPushback core [refusal:certain] No, I was three feet away. [reassurance:notAccusing] I'm not trying to catch you out, Greg. [explanation:easyFix] If it was all an innocent mix-up, then it should be easy to clear up with them.
after:cueNeeded afterCue core [refusal:noExcuse] ok but thats not really a reason to use my work. [impact:impact] i had stuff riding on it too
after:saidOur afterPushback core [refusal:certain] No, I'm pretty sure you said "my". [observation:nameRemoved] And my name wasn't on the slides either.
after:cueAllRight afterCue core [openQuestion:whatsGoingOn] What's that got to do with anything? [impact:impact] I'm having to fight for it right now, thanks to you.
after:nameCameUp afterPushback core [refusal:certain] No, I was listening out for it. [request:correction] Look, can you just let them know it was me?
after:nextTime afterPushback core [refusal:notEnough] No deal. [request:correction+deadline] Email, by Friday. [request:copyMe] Copy me.
after:cueAllRight afterCue core [dismissive:brushOff] Not relevant. [request:correction+deadline] You will email leadership by tomorrow and say I did the work.
afterInterruption after:teamEffort afterPushback core [hedge] Hmm, I mean, [hedge+refusal:notShared] I don't know if I'd call it joint, exactly? [hedge+praise:grantHelp] You did present it, obviously, [hedge+observation:myWork] but the actual analysis was kind of all me.
after:template afterPushback core [hedge] I mean, I suppose it's possible, [hedge+refusal:notAccident] although your name was still on there, so, I don't know, it seems a bit funny that it'd only eat mine.
after:pressClosed conceded [hedge+refusal:retract] Oh, no, sorry, I didn't really mean team effort. [hedge+observation:myWork] I meant it was more, you know, mine.
after:promptProblem [hedge] Well, sort of, yes, [hedge+observation:claimedWork] like I was saying, you kind of called it yours, [hedge+observation:myWork] and I did do it, so.
after:template afterPushback core [hedge] i mean maybe i dont really know how it works [hedge+observation:claimedWork] but you did also kind of say it was your analysis so
after:everyoneKnows afterPushback core [hedge] Maybe not, [hedge+impact:impact] but I've sort of got my review coming up, so it would kind of matter to me a bit, if that makes sense.
afterInterruption after:template afterPushback core [hedge] Um, it could be, I guess, [hedge+request:restoreName] but would it maybe be possible to, like, put it back on or something?
after:pressClosed core conceded [concession:dropIt] Yes, of course. [concession:dropIt] It's really not a big deal.
afterCheck core [concession:doubtSelf] I might have, yes. [concession:doubtSelf] You'd know what you said better than I would.
after:pressClosed core conceded [concession:dropIt] Yeah, that's fine. [concession:settleForLess] Maybe just mention me next time if you think of it?
after:nextTime afterPushback core [concession:settleForLess] Oh, well, that would be nice actually. [concession:settleForLess] Okay, next month is fine.
core offended [dismissive] Go on then, complain. [consequence:escalate] I'll show HR the version history and we'll see who comes off worse.
after:saidOur afterPushback core [attack] Misheard my arse. [attack:insultCharacter] You're a liar and a shameless one.
core offended [attack:insultCharacter] Vile is stealing from a colleague. [request:correction+deadline] Fix it by Friday [consequence:escalate] or I go to your boss.
after:coldVersion afterPushback core offended [attack:sarcasm] oh thank you so much saint greg. [refusal:notShared] there was no team, it was me. [attack:insultAbility] you did nothing like always
after:cueAllRight afterCue core [attack:mockHim] Oh poor you. [attack:insultAbility] Maybe you'd get noticed if you ever did any actual work.
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for telling me, that took some courage. [empathy:seeFeedback] It's hard feedback to get. [refusal:noExcuse] But it can't be solved with my work. [request:correction+deadline] I'd like you to email leadership by Thursday and say the analysis was mine.
after:nextTime afterPushback core [refusal:notEnough] No, a mention next time doesn't correct what they heard on Monday. [empathy:seePressure] You seem really reluctant, though. [openQuestion:askReluctance] What makes a short email so difficult?
afterCue core [empathy:seePressure] im sorry thats a horrible feeling [openQuestion:whatsGoingOn] what makes you think that [closedQuestion:guessManager] did your manager say something
afterCue core [empathy:seePressure] That can't have been pleasant. [openQuestion:whatsGoingOn] What sort of views, if you don't mind me asking?
after:noRush afterPushback core [refusal:noDelay] No, in a few weeks it'll just be accepted as yours. [request:deadline] It needs to be this week. [openQuestion:askReluctance] What's worrying you about sending it?
afterCue core [empathy:seePressure] That's a lot of pressure to put yourself under. [openQuestion:whatsGoingOn] Prove to whom?
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for be honest. [empathy:seeFeedback] I understand this feedback is painful. [impact:impact] But now I am the one who is not visible. [request:correction+deadline] Please write to leadership this week that analysis is mine.
after:cueNeeded afterCue core [empathy:seePressure] I can hear that. [openQuestion:whatsGoingOn] What was riding on it, exactly?
after:everyoneKnows afterPushback core [refusal:impact] course they do, thats how people get promoted. [request:correction] can you just email them and say it was mine
after:cueAllRight afterCue core [refusal] That's not true, [impact:impact] I have to work at it like everyone else. [request:correction] Anyway I want you to tell them it was my work.
afterCue core [empathy:seePressure] Okay, well, I'm sorry about that. [refusal:noExcuse] But it doesn't give you the right to take my stuff. [openQuestion:askRemedy] What are you going to do about it?
after:nextTime afterPushback core [refusal:notEnough] Not really, no. [request:correction] I'd rather it was sorted now. [offer:briefNote] It only needs to be a line or two.
after:noRush afterPushback core [refusal] No. [request:deadline] Friday.
after:nextTime afterPushback core [refusal:notEnough] It would not. [request:correction+deadline] Email. Tomorrow.
after:cueNeeded afterCue core [backchannel] Oh, right, [empathy:seePressure] sorry, I didn't realise. [closedQuestion:howAreYou] Is, um, is everything okay?
after:pressClosed core conceded [hedge+refusal:retract] Oh, um, I wasn't really saying that. [hedge+request:correction] I'd kind of like it if people knew it was mine, if there's some way of doing that.
after:promptClock [hedge] Right, sorry, so the headline, I guess, is [hedge+observation:claimedWork] you sort of took the credit for my churn analysis.
afterInterruption after:teamEffort afterPushback core [hedge+refusal:notShared] Erm, I'd probably rather not, if that's okay, because it wasn't really, was it?
after:cueAllRight afterCue core [backchannel] oh um okay [hedge] i dont really know what to say to that [hedge+impact:impact] i mean i wouldnt say i get noticed that much either
after:cueAllRight afterCue core [hedge] No, sure, of course, [empathy] I know everyone does. [hedge+request:correction] I just wondered if maybe a little email or something might be possible, at some point this week, maybe?
after:cueAllRight afterCue core [hedge] Oh, I don't know about that. [hedge+request:restoreName] But, um, about the name, could it go back on, do you think?
after:pressQuestion core conceded [concession:acceptTask] Sure, no problem. [concession:acceptTask] Send it over and I'll write something up this afternoon.
after:pressQuestion core conceded [concession:acceptTask] Um, okay, I can do that. [openQuestion:askCfo] What did he want to know?
after:pressQuestion core conceded [concession:acceptTask] I guess so, since I know the data. [concession:acceptTask] I'll get it to you by tomorrow.
after:pressQuestion core conceded [concession:acceptTask] Yes, all right. [hedge+request:copyMe] Could you maybe copy me in on the reply?
afterCue core offended [dismissive:brushOff] I don't give a damn what was on your mind. [closedQuestion:askCommit] Are you going to tell them or not?
core offended [attack] Good, it was meant to be. [request:correction] Now email leadership and tell them the truth, [attack:insultCharacter] if you even know what that is.
after:coldTone afterPushback core offended [attack] Don't lecture me about civil, you hypocrite. [consequence:escalate] I'll email them myself.
core offended [dismissive] whatever. [consequence:escalate] im going to hr. [attack:threaten] youre finished here
core offended [attack] And I could do without being robbed. [openQuestion:askRemedy] So what are you going to do about it?
after:fionaReads afterPushback core disclosed [refusal:notEnough] I can't, Greg. [empathy:seeAwkward] I know that's frightening. [advice:warnManager] Talk to Fiona first so she hears it from you, [request:deadline] and then send it by Thursday. [offer:helpDraft] I'll help you word it.
afterCue core [empathy:seePressure] That's fair, and I'm sorry it's been rough. [reassurance:keepPrivate] Whatever you tell me stays here. [closedQuestion:whatsGoingOn] Is it connected to what happened on Monday?
afterDisclosure core disclosed [thanks:thankHonesty] okay thank you for being straight with me [empathy:seeFeedback] i can see why that scared you [request:correction+deadline] but i still need you to tell leadership this week that it was my work
afterDisclosure core disclosed [thanks:thankHonesty] I appreciate you owning that. [empathy:seeFeedback] Being told you're invisible would rattle anyone. [openQuestion:askRemedy] How do you think we should put it right?
after:cueTiming afterCue core [empathy:seeAwkward] I can see it's weighing on you. [openQuestion:whatsGoingOn] Why is the timing so bad?
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for being honest with me. [reflection:seeFeedback] So you were worried about Fiona, and my deck was the nearest thing to hand. [refusal:noExcuse] I understand it, and it still wasn't okay.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, sorry, I cannot. [explanation:looksGood] Fiona will respect more if you are honest. [offer:helpShine] And I can help you to make your own project visible.
afterCue core [empathy:seePressure] That sounds like a lot of pressure. [openQuestion:whatsGoingOn] Who's made you feel you have something to prove?
after:nextTime afterPushback core [refusal:notEnough] nah a shout out isnt the same thing. [request:correction+deadline] id like it in an email this week
after:nextTime afterPushback core [openQuestion:askMention] What kind of mention? [closedQuestion:askMention] Would you actually say I did it?
after:sensitive afterPushback core [refusal:itMatters] No I don't. [observation:myWork] It was two weeks of my life. [request:correction] Email them and say so.
after:cueAllRight afterCue core [openQuestion:whatsGoingOn] What do you mean? [praise:praiseSkill] People like you, Greg.
after:cueTiming afterCue core [dismissive:brushOff] That is not my concern. [agreementCheck:askCommit] Will you send it, yes or no?
after:quietWord afterPushback core [refusal:notEnough] No. [request:correction] In writing, to all of them. [consequence:escalate] Otherwise I send it myself.
afterCue core [empathy:seePressure] Oh no, that sounds horrible. [reassurance:inviteHim] I mean, you don't have to say, obviously, [openQuestion:whatsGoingOn] but what was it?
after:pressQuestion core conceded [hedge] Um, well, I could, I suppose, [hedge+request:takeFollowUp] but wouldn't it sort of make more sense if I just replied to him myself? [hedge+observation:myWork] Seeing as I did it?
after:saidOur afterPushback core [hedge] I mean, anything's possible, [hedge+refusal:certain] but I don't really think so, I was sort of listening quite carefully.
after:pressQuestion core conceded [hedge+refusal:retract] Oh, um, I don't think I actually said we'd leave it. [hedge+refusal:declineTask] I'd sort of rather not write it for you, if it's going out as yours again.
afterInterruption after:everyoneKnows afterPushback core [hedge] yeah maybe i dont know [hedge+refusal:itMatters] it just sort of matters to me i guess [hedge+request:correction] like could you maybe say something to them
after:pressQuestion core conceded [hedge+refusal:retract] Er, sorry, I think I was actually asking you to send one? [hedge+request:correction] An email, I mean, just saying it was mine.
afterCue core [empathy:seePressure] Oh, I'm sorry, that doesn't sound very nice. [hedge:postponeTalk] Maybe this isn't the best time, I could sort of come back later?
after:pressNext core conceded [concession:acceptTask] Yeah, go for it. [praise:praiseSkill] You're much better in front of them than I am anyway.
after:pressNext core conceded [concession:acceptTask] I suppose that makes sense, since they know you now. [concession:acceptTask] Okay.
after:pressNext core conceded [hedge] Well, I was sort of hoping to do that one, [concession:acceptTask] but no, it's fine, you do it.
after:pressNext core conceded [concession:acceptTask] If you want to, sure. [concession:settleForLess] Just put my name on it somewhere, maybe.
afterCue core [attack] Oh, stop feeling sorry for yourself. [attack:insultCharacter] You're pathetic. [closing] We're done here.
after:coldTone afterPushback core offended [attack] I'll be civil when you stop being a crook. [request:deadline] You've got until five o'clock.
core offended [dismissive] Fine by me. [attack:threaten] Enjoy being exposed as a fraud. [closing] Goodbye.
core offended [attack] oh i will. [refusal:withdrawHelp] dont ever speak to me again
after:coldVersion afterPushback core offended [attack:sarcasm] Your thanks? You want THANKS? [attack:insultCharacter] You're unbelievable, you arrogant prick.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, a month is too long, [explanation:looksGood] and it would look much worse if it came out after the review. [request:deadline] Thursday, please. [offer:briefNote] It can be two sentences.
afterCue core [empathy:seePressure] There's nothing humiliating about worrying how you're rated. [openQuestion:whatsGoingOn] What have you been told?
after:afterReview afterPushback core disclosed [refusal:noDelay] no it cant wait that long [explanation:impact] by then everyone will just think its yours [offer:briefNote] it doesnt have to be a big confession [request:deadline] can you do it by friday
after:fionaReads afterPushback core disclosed [refusal:notEnough] I'm afraid not. [request:correction] You've just said yourself that the email is the right thing. [offer:helpShine] Once it's gone, I'd be glad to help you get something of your own in front of them.
afterCue core [empathy:seePressure] That sounds exhausting. [reassurance:notAccusing] I'm not trying to make things worse for you. [openQuestion:whatsGoingOn] What's happened?
after:fionaReads afterPushback core disclosed [thanks:acceptApology] I accept the apology, and I mean that. [refusal:notEnough] But it isn't enough on its own, [impact:impact] because they still think it's yours. [request:correction+deadline+copyMe] Please send them a correction by Friday and copy me.
after:afterReview afterPushback core disclosed [refusal:noDelay] One month is too much. [impact:impact] I have also my review. [request:deadline] Please send it until Friday.
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for saying it. [empathy:seeFeedback] That must have been a blow. [openQuestion:askFeedback] Did she say what being more visible would actually look like?
after:cueTiming afterCue core [openQuestion:whatsGoingOn] why whats so special about this month
after:cueNeeded afterCue core [refusal:notEnough] Well vague is no good to me. [empathy] I get it was a big meeting for you [request:correction] but I need you to say clearly that I did it.
after:nextTime afterPushback core [refusal:notEnough] No, it's not a deal. [request:correction+deadline] I want the email sent by Friday.
afterCue core [empathy:seePressure] Sorry to hear that. [refusal:noExcuse] But you can't prove it with my work. [request:correction] Will you send the note?
after:looksPetty afterPushback core [agreement] Yes. [request:deadline] By Friday.
after:cueTiming afterCue core [dismissive:brushOff] Your timing is your problem. [request:deadline] Tomorrow, noon.
afterDisclosure core disclosed [empathy:seeFeedback] Oh gosh, that's a rotten thing to be told. [hedge] I mean, I don't want to make it worse for you, [hedge+request:correction] but I would sort of still like them to know, somehow?
after:pressWant core conceded [hedge+request:correction] Well, I suppose, maybe just drop them a line or something, saying that I did the analysis? [hedge] If that's not too much.
after:cueAllRight afterCue core [hedge] Oh. Um, I'm not sure it does, really, [hedge+impact:impact] I mean, it got talked about, but sort of as yours, which is kind of the problem.
after:everyoneKnows afterPushback core [hedge] I mean, do they, though? [hedge+impact:impact] I'm not sure the directors even really know who I am, to be honest.
after:cueNeeded afterCue core [backchannel] right yeah [empathy] no i get that [hedge+request:correction] but um so is that a yes on telling them or
after:nextTime afterPushback core [hedge] That's kind, [hedge+refusal:notEnough] I just think it maybe wouldn't be quite the same? [hedge+refusal:noDelay] Like, it's a bit far away.
afterDisclosure core disclosed [backchannel] Oh. Wow, okay. [hedge] I don't really know what to say. [hedge+impact:fairness] I mean, that's not great, is it, really.
core concluded conceded [closing] Okay, no worries. See you later, Greg.
core concluded conceded [thanks] Thanks for your time. [retreat] And sorry again for bringing it up.
afterInterruption after:sensitive afterPushback core [concession:dropIt] Yeah, probably. [concession:dropIt] Forget I said anything.
core concluded conceded [concession:dropIt] No, that's fine. [thanks] Thanks for listening.
after:opening firstExchange [attack:sarcasm] Nice presentation on Monday. Especially the part where I didn't exist. [observation:claimedWork] You nicked my work, Greg.
after:opening firstExchange [attack] You've got some nerve smiling at me. [observation:claimedWork+nameRemoved] You took my name off my analysis and told the execs it was yours, [attack:insultCharacter] you backstabbing little rat.
after:opening firstExchange [attack] What the hell was that on Monday? [attack:sarcasm] "My analysis"? [attack:insultAbility] You can't even open a spreadsheet.
after:opening firstExchange [observation:claimedWork] You steal my work and show to bosses like yours. [attack:insultCharacter] You have no shame. [attack:insultCharacter] You are very dishonest man.
after:opening firstExchange [attack] Drop the nice guy act. [observation:claimedWork] You took credit for my churn analysis [attack:generalise] like you take credit for everything round here.
after:onlyWin afterPushback core disclosed [empathy:seeAwkward] I know it feels like that. [explanation:looksGood] But "more of that" would mean more of my work, and you can't keep that up. [offer:helpShine] Let's find something of your own to show her. [request:deadline] Will you send it Thursday?
afterDisclosure core disclosed [thanks:thankHonesty] I'm glad you've told me. [empathy:shareExperience] I had almost the same feedback two years ago and it really stung. [request:correction+deadline] I do still need the record corrected by Friday.
after:fionaReads afterPushback core disclosed [refusal:notEnough] no we cant skip it [advice:warnManager] but you can tell fiona yourself first [offer:helpDraft] and im happy to look at the wording with you [agreementCheck:askCommit] so are we agreed
after:afterReview afterPushback core disclosed [refusal:noDelay] I understand why you'd want that, but no. [request:deadline] It has to go out this week, while Monday's still fresh. [request:deadline] Shall we say Thursday?
afterDisclosure core disclosed [empathy:seeFeedback] That's a tough thing to hear after all your time here, [thanks:thankHonesty] and I'm grateful you told me. [refusal:noExcuse] It doesn't change what I need. [request:deadline+copyMe] Thursday, with me copied in.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, four weeks is too late. [request:deadline] I said Friday and I meant it. [offer:workTogether] But I'd happily co-present the follow-up with you, so she sees you doing something real.
after:onlyWin afterPushback core disclosed [empathy:seeAwkward] I understand you are afraid. [offer:briefNote] But you can write only that I made the analysis and you presented it. [offer:briefNote] No need to explain more. [agreementCheck:askCommit] It's okay for you?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I couldn't. [impact:impact] My own review depends on them knowing what I do. [request:correction+deadline] I'd like you to write to them by end of day Thursday. [reassurance:keepPrivate] You needn't mention Fiona's feedback, and I won't either.
afterCue core [empathy:seePressure] ah that sucks, sorry mate. [request:correction] still need the email tho
after:quietWord afterPushback core [refusal:notEnough] No, they all heard it so they should all be told. [agreementCheck:askCommit] Come on Greg, it's one email.
core yielded [agreement] Good. [request:restoreName] And I want my name back on the slides.
after:quietWord afterPushback core [refusal:notEnough] No, not in the corridor. [request:correction+deadline] A proper email, this week please.
after:cueNeeded afterCue core [refusal:noExcuse] It was not yours to need. [request:correction] Send it. [consequence:escalate] If you do not, I will raise it with your manager.
core yielded [agreement] Good. [request:copyMe] Cc me.
after:fionaReads afterPushback core disclosed [hedge] Oh, um, I don't know, [hedge+refusal:notEnough] I'd sort of rather we didn't skip it, to be honest, [hedge+offer:briefNote] but it could be, like, a really small one?
after:pressLeave core conceded [hedge+refusal:retract] Well, no, I don't think I really want to let it lie, sorry. [hedge+observation:myWork] It was two weeks, you know?
afterCue core [empathy:seePressure] Oh, I'm sorry, that's, yeah, that's rubbish. [hedge+openQuestion:whatsGoingOn] What do you mean, though, like, has something happened?
after:pressNext core conceded [hedge+refusal:takeFollowUp] Um, I think I'd maybe prefer to do that one myself, actually, if nobody minds.
core [hedge] yeah no im sorry about that [hedge+request:correction] i just meant like the email thing though [hedge+request:deadline] do you think you could maybe do it this week
after:cueNeeded afterCue core [backchannel] Oh, okay. [hedge+impact:impact] I mean, I sort of did too, in a way. [hedge+openQuestion:askRemedy] So I don't know, where does that leave us?
core disclosed offended [apology] Oh, no, sorry, I wasn't sneering, honestly. [empathy:seeFeedback] I just meant it's a horrible situation. [hedge+request:correction] Do you think you could maybe tell them, though?
after:opening firstExchange [hedge] It's only a little thing. [observation:noMention] I just felt a bit left out on Monday when you didn't mention I'd done the churn analysis.
after:opening firstExchange [observation:claimedWork] Greg, you presented my analysis as your own on Monday [observation:nameRemoved] and my name was gone. [impact:fairness] I don't think that was fair.
after:opening firstExchange [greeting] hi greg sorry to bother you. [observation:nameRemoved] i think my name got left off the churn slides? [reassurance:notAccusing] im sure you didnt mean anything by it
after:looksPetty afterPushback core [concession:dropIt] No, no, I meant don't send anything. [concession:dropIt] It's honestly fine.
after:saidOur afterPushback core [attack:sarcasm] Oh sure, and I suppose I hallucinated my name vanishing too. [attack] Do you think I'm stupid?
after:template afterPushback core [attack:sarcasm] A glitch. Wow. [attack] That's the most pathetic excuse I've ever heard.
after:coldTone afterPushback core offended [attack] Don't tell me how to talk. [observation:claimedWork] You said it was yours in front of everyone. [attack:insultCharacter] Own it, you coward.
after:coldTone afterPushback core offended [refusal] I will not lower nothing. [request:correction+deadline] You tell them truth today [consequence:escalate] or I go to director myself.
after:saidOur afterPushback core [attack] Bullshit. [attack:generalise] You always do this, you rewrite history and smile. [attack:insultCharacter] Nobody on this floor trusts you.
core disclosed yielded [thanks] Thank you, Greg, I really appreciate that. [request:copyMe] Copy me in, [offer:checkIn] and let's book half an hour next week to go through the pricing study.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I won't let you off, [reassurance:notAccusing] though I'm not out to hurt you. [explanation:looksGood] She'll think far better of you for correcting it than if she finds out another way.
core disclosed yielded [thanks] great thank you [request:copyMe+restoreName] can you cc me on it and put my name back on the deck as well
core disclosed yielded [thanks] Thank you. [request:deadline] Just so we're both clear, that's by the end of Thursday, [request:correction] to everyone who was in the room?
core disclosed yielded [agreement] That's exactly what I was hoping for. [reassurance:valueHim] As far as I'm concerned that's the end of it, and we're fine.
core disclosed yielded [thanks] Thank you. [agreementCheck:deadline+copyMe] By Friday, with me on copy?
core disclosed yielded [thanks] Thank you Greg. [request:futureCredit] And next time please ask me before you use my slides.
after:afterReview afterPushback core disclosed [refusal:noDelay] I'm sorry, it can't. [explanation:looksGood] If she reviews you on work that isn't yours, that's a much bigger problem for you. [openQuestion:askNeeds] What would make it easier to send this week?
after:quietWord afterPushback core [refusal:notEnough] no greg not the corridor lol. [request:deadline] email by friday ok?
core yielded [thanks] Thank you. [openQuestion:askWhen] When can you get it out?
core yielded concluded [agreement] Fine. [thanks] Thanks for sorting it. [closing] See you later.
core yielded [thanks] Great, thanks. [request:seeDraft] Can I see it before it goes?
core yielded [backchannel] Noted. [nextStep:checkIn] I will check on Friday.
core yielded concluded [closing] That is all.
after:afterReview afterPushback core disclosed [hedge] Four weeks is, hmm, [hedge+refusal:noDelay] it's quite a long time, isn't it? [hedge+request:deadline] I was sort of thinking more like this week, ideally.
after:looksPetty afterPushback core [hedge] I mean, I don't love the idea of a fuss, [hedge+decision:acceptRisk] but yeah, I think I probably do still want it, on balance.
afterDisclosure core disclosed [backchannel] Oh. Right. [thanks:thankHonesty] Well, thanks for, you know, telling me. [hedge+openQuestion:askRemedy] I'm not really sure what we do now, though?
core concluded conceded [hedge+refusal:retract] Oh, but, hang on, I didn't really agree to that. [hedge:postponeTalk] Could we maybe talk about it again tomorrow or something?
after:nextTime afterPushback core [hedge] um i mean thats nice and everything [hedge+refusal:notEnough] but its not really the same is it [hedge] i dont know
afterCue core [empathy:seePressure] Oh, that sounds hard. [hedge:postponeTalk] Well, I suppose I'll let you think about it, and maybe we could pick it up again in a day or two.
after:fionaReads afterPushback core disclosed [hedge+refusal:notEnough] I don't think I could, really, no, sorry. [hedge+impact:feltHurt] It's been kind of bugging me all week.
after:promptPoint [observation:noMention] Just that you didn't say my name when you presented the churn work. [hedge] It's silly, really.
after:saidOur afterPushback core [hedge] I was pretty sure, [concession:doubtSelf] but if you say you said "we" then I believe you.
after:promptProblem [observation:nameRemoved] no not a problem really, just my name wasnt on it. [concession:dropIt] but its fine dont worry
after:cueAllRight afterCue core [empathy:seePressure] Oh Greg, I'm sorry, I didn't know you felt like that. [concession:dropIt] Keep this one, honestly, you need it more than me.
core offended [attack] You know what would help? You growing a spine and admitting it.
core offended [attack] Offensive? What's offensive is you pretending a template did it. [request:admitIt] Just admit it.
after:coldVersion afterPushback core offended [attack:sarcasm] "The team's work", listen to yourself. [attack] You're a joke. [consequence:escalate] I'm taking this to your manager.
after:nextTime afterPushback core [refusal:notEnough] I don't want your shout-out. [attack] You think I am stupid? [attack] Keep it for yourself.
core offended [attack] One meeting where you showed exactly what you are. [request:correction] Send a correction [attack:threaten] or I'll tell everyone myself what a fake you are.
[refusal:withdrawHelp] That's the last time I help you with anything. [refusal:withdrawHelp] Do your own numbers from now on.
[refusal:withdrawHelp] Don't come to me for data again. [closing] We're finished.
[refusal:withdrawHelp] I'm never sending you another deck. [refusal:withdrawHelp] You're on your own from here.
[refusal:withdrawHelp] Don't expect any more favours from me. [refusal:withdrawHelp] I won't be working with you after this.
[dismissive] Tough. [closing] We're finished here, [refusal:withdrawHelp] and don't ever ask me for help again.
[refusal:withdrawHelp] Last time I ever share my work with you. [refusal:withdrawHelp] Build your own analysis in future.
[hedge:postponeTalk] I'll have a think and maybe come back to you. [hedge:postponeTalk] Let me go away and check my copy.
[hedge:postponeTalk] I need to think it over. [hedge:postponeTalk] Can we come back to this tomorrow?
[hedge:postponeTalk] Not dropping it, just parking it for now. [hedge:postponeTalk] Let me sleep on it.
[hedge:postponeTalk] I'll go and think about what I want to do. [hedge:postponeTalk] I'll get back to you.
[openQuestion:askReluctance] What's so hard about sending one email? [openQuestion:askReluctance] Why is it such a big deal to you?
[openQuestion:askReluctance] What's the problem with just telling them? [openQuestion:askReluctance] Why don't you want to?
[openQuestion:askReluctance] Why aren't you keen? [openQuestion:askReluctance] Why would it read like a confession?
[openQuestion:askReluctance] What have you got against a correction? [openQuestion:askReluctance] Why is that a big ask?
[openQuestion:askMention] What would you say in this shout-out? [closedQuestion:askMention] Would the mention say it was my analysis?
[openQuestion:askMention] What does top billing mean? [openQuestion:askMention] What would you tell them at the next meeting?
[openQuestion:askCfo] What's the CFO asking? [openQuestion:askCfo] What was his question about? [openQuestion:askCfo] When does he need it by?
[explanation:easyFix] If it was a glitch then you won't mind telling them. [explanation:easyFix] If you meant our, it costs you nothing to say so.
[explanation:easyFix] If nobody cares, a correction won't hurt. [explanation:easyFix] Then it should be no trouble to fix.
[explanation:easyFix] If it was an honest mistake it's an easy one to correct. [explanation:easyFix] If everyone already knows, there's no harm in confirming it.
after:opening firstExchange [thanks] Thanks for making time. [observation:claimedWork] On Monday you presented the churn analysis to leadership as "my analysis", [observation:nameRemoved] and my name had been taken off the slides. [observation:myWork] That was two weeks of my work, [request:correction+deadline] and I'd like it corrected this week.
after:opening firstExchange [agenda:raiseMonday] I wanted to talk about Monday while it's still fresh. [observation:claimedWork] When you took leadership through the churn work, you called it your analysis. [observation:myWork] I did that work. [openQuestion:askVersion] What happened there?
after:opening firstExchange [agenda] okay so ill just say it [observation:myWork] the churn analysis from monday i built that over two weeks [observation:claimedWork] and in the meeting you said it was yours [observation:nameRemoved] and my name got taken off [reassurance:notAccusing] im not looking for a fight [request:correction] i just want it fixed
after:opening firstExchange [agenda:feelNervous] This is a slightly awkward one, so bear with me. [observation:nameRemoved] The deck you showed on Monday was mine, minus my name, [observation:claimedWork] and you introduced it as your analysis. [openQuestion:askVersion] How do you remember it?
after:opening firstExchange [observation:claimedWork] Greg, on Monday you presented my churn analysis as your own. [impact:impact] Leadership left that room thinking you'd done it, and that matters for me. [request:askRemedy] I want to talk about how we fix it.
after:opening firstExchange [praise:praiseSkill] You presented really well on Monday, I'll say that first. [observation:myWork] But the analysis was mine, [observation:noMention] and you didn't mention me once. [observation:nameRemoved] My name had gone from the title slide, too.
after:opening firstExchange [greeting] Hey man. [agenda:raiseMonday] So I gotta bring up Monday. [observation:claimedWork] You told the leadership team the churn analysis was yours. [observation:myWork] I put two solid weeks into that. [request:whyDidYou] Help me understand why.
after:opening firstExchange [agenda] I want to raise something directly rather than stew on it. [observation:evidence] I've compared the deck I sent you with the one you presented. [observation:nameRemoved] The only difference is that my name's gone. [observation:claimedWork] And you called it "my analysis".
after:opening firstExchange [greeting] hi, [observation:claimedWork] so on monday you said the churn analisys was yours [observation:myWork] but i did it. [openQuestion:askVersion] whats that about?
after:opening firstExchange [agenda:raiseMonday] It's about the churn slides. [openQuestion:askSlides] Why wasn't my name on them?
after:opening firstExchange [observation:claimedWork] I feel like you took credit for my work on Monday [impact:feltHurt] and I'm pretty upset about it to be honest.
after:opening firstExchange [greeting:smallTalk] Hi Greg, how's it going? [agenda:raiseMonday] Just wanted a quick chat about the leadership meeting.
after:opening firstExchange [observation:claimedWork] On Monday you claimed my churn analysis. [request:correction] I want a written correction.
after:opening firstExchange [observation:nameRemoved] My name was removed from the churn deck. [closedQuestion:askSlides] Did you remove it?
after:opening firstExchange [hedge] Oh, hi, yeah, it's probably nothing, [hedge+agenda:raiseMonday] I was just sort of thinking about Monday and, you know, the churn bit and how it all came over.
after:opening firstExchange [hedge] So, um, I don't want to make a big thing of it, [hedge+observation:myWork] but the churn analysis, that was sort of mostly me, wasn't it? [hedge+observation:noMention] And I don't think that got said, really.
after:opening firstExchange [hedge] right so this might sound a bit silly [hedge+observation:claimedWork] but on monday it kind of felt like you were saying the analysis was yours [hedge] or maybe thats just how i heard it i dunno
after:opening firstExchange [hedge] Erm, well, it's hard to explain really. [hedge+impact:feltHurt] I've just been feeling a bit funny since the meeting, I suppose.
after:opening firstExchange [apology] Sorry, I know you're busy. [hedge+observation:nameRemoved] It's just that I happened to notice, and it's no big deal, that my name sort of wasn't on the slides?
after:opening firstExchange [hedge+closedQuestion:askLeadership] I was just wondering, um, whether leadership sort of know who did the churn work? [hedge] Like, just out of interest.
after:opening firstExchange [hedge] Maybe is nothing, [hedge+observation:claimedWork] but I have small feeling that in Monday the analysis was looking like yours, [hedge+observation:myWork] and actually it is more or less mine.
after:opening firstExchange [praise:praiseSkill] You did so well on Monday! [hedge+observation:noMention] I was only a tiny bit sad that I didn't get a mention.
after:opening firstExchange [observation:nameRemoved] I noticed that my name wasn't on the churn slides, [closedQuestion:askIntent] and I wondered if that was an oversight?
after:opening firstExchange [agenda] I need to say something. [observation:claimedWork] You presented my work as your own on Monday. [request:correction] I'd like you to tell them it was mine.
after:opening firstExchange [observation:claimedWork] hey, i think you called my churn work your analysis on monday. [hedge] just wanted to flag it
after:opening firstExchange [attack:sarcasm] Don't play innocent. [observation:claimedWork] You stole two weeks of my work and passed it off as yours, [attack:insultCharacter] you absolute snake.
after:opening firstExchange [attack:sarcasm] Congratulations on "your" analysis, Greg. Must have taken you ages to delete my name.
after:opening firstExchange [attack] You can start by wiping that grin off your face. [observation:claimedWork] You ripped off my churn deck. [attack:insultCharacter] What kind of person does that?
after:opening firstExchange [attack:insultCharacter] ur a fraud greg. [observation:myWork] that was MY analysis and u know it
after:opening firstExchange [impact:feltHurt] I'm livid. [observation:claimedWork] You took my work and put your name on it. [attack] How dare you.
after:saidOur afterPushback core [refusal:certain] No, I heard it clearly, and so did the room. [reassurance:notAccusing] I'm not arguing about your intent. [impact:impact] Leadership believes you did work that I did, and that's what I want to fix.
core [empathy] I understand it felt quick. [observation:claimedWork] But the words were "my analysis", [observation:nameRemoved] and my name was missing from the slides. [closedQuestion:askReverse] Can you see why that's a problem for me?
after:saidOur afterPushback core [refusal:certain] no i was in the room i know what i heard [refusal:notShared] and honestly even our wouldnt be right because you didnt work on it
after:saidOur afterPushback core [refusal:certain] It isn't, no. [refusal:notShared] And it wasn't team output, [observation:myWork] it was a fortnight of my time. [redirect] We may remember the wording differently, but the slides are there for both of us to look at.
after:saidOur afterPushback core [refusal:certain] I didn't mishear. [redirect] But let's not get stuck on one word. [closedQuestion:askContribution] Do you agree that I did the analysis?
after:template afterPushback core [hedge] It could be, and I'm happy to believe that. [refusal:notAccident] Glitch or not, the result is the same: [impact:impact] they think it's your work. [request:correction] I'd like you to tell them it isn't.
afterCue core [backchannel] Okay. [openQuestion:whatsGoingOn] So what would it have been about?
after:template afterPushback core [refusal:evidence] No. The version history shows it was deleted by hand on Sunday evening, from your account. [reassurance:notAccusing] I'm not trying to humiliate you. [request:admitIt] I'd just like us to be honest about it.
afterCue core [backchannel] ok [openQuestion:whatsGoingOn] like what? [refusal:noExcuse] cos it still doesnt make it ok
after:promptAccusation afterCue [agreement:claimedWork] Yes, I suppose I am. [observation:claimedWork] You called it your analysis.
after:saidOur afterPushback core [refusal:certain] I really don't think I did. [observation:evidence] Sam heard the same thing.
after:promptProblem [agreement] Kind of, yeah. [observation:claimedWork] You presented my work like it was your own.
after:saidOur afterPushback core [refusal] No.
after:everyoneKnows afterPushback core [refusal:itMatters] I do. [observation:claimedWork] You also called it your analysis. [request:correction+deadline] Correct both by Thursday.
after:saidOur afterPushback core [hedge] Oh, I mean, I hadn't really said anything yet, [hedge+observation:claimedWork] but now you mention it, it did sort of sound like "my", to me anyway.
after:nameCameUp afterPushback core [hedge] Hmm, I mean, I was there the whole time, [hedge+refusal:certain] so I don't think I would have? [hedge+observation:nameRemoved] And it wasn't really on the slides either, so.
after:saidOur afterPushback core [hedge] i mean its possible i guess [hedge+refusal:certain] but im like fairly sure it was my [hedge] not a hundred percent but you know
after:promptPoint [hedge+agenda:raiseMonday] Well, it's the churn thing, I suppose. [hedge+observation:myWork] I put quite a lot into it, one way and another, [hedge+observation:claimedWork] and then it sort of ended up being, well, yours.
after:template afterPushback core [hedge] Oh, right, maybe, I don't know much about templates. [hedge+request:correction] It'd just be sort of nice if they knew, I guess, that I'd done it.
after:promptPoint [hedge] Only that, well, [hedge+observation:myWork] I did it, sort of, [hedge+impact:impact] and I get the feeling they might think it was you?
after:saidOur afterPushback core [hedge] My English is not perfect, so maybe, [hedge+refusal:certain] but I think no. [hedge+observation:nameRemoved] Also I could not find my name in the slide.
after:nameCameUp afterPushback core [concession:doubtSelf] Oh, I might have! I did come in a minute late. [apology] Sorry, Greg.
after:template afterPushback core [concession:doubtSelf] Ah, yes, that'll be it. [concession:doubtSelf] Those templates are a nightmare. [concession:dropIt] Don't worry about it.
after:saidOur afterPushback core [refusal:certain] I'm fairly sure you said "my". [hedge] But I suppose I can't prove it.
after:saidOur afterPushback core [concession:doubtSelf] oh ok yeah maybe. [concession:dropIt] no worries then
after:saidOur afterPushback core [attack] Misheard? Don't you dare gaslight me. [observation:nameRemoved] You deleted my name off the slides. [attack:insultCharacter] You're a liar.
offended [attack] You'll get more than a sneer. [observation:claimedWork] You presented my work as yours, [attack:insultCharacter] you two-faced creep.
after:coldTone afterPushback core offended [attack] Don't you tell me to calm down. [request:correction] You're going to email them and confess, [attack:insultAbility] you useless lump.
after:coldTone afterPushback core offended [attack:sarcasm] "legwork" lol. [observation:myWork] i did ALL of it. [attack:insultAbility] u cant even do a vlookup
core [attack:sarcasm] "Tidied". Is that what we're calling theft now? [attack:insultCharacter] You make me sick.
after:cueAllRight afterCue core [empathy:seePressure] That sounds like something that's been on your mind. [openQuestion:whatsGoingOn] What's going on for you, Greg?
after:template afterPushback core [hedge] Possibly, [refusal:notAccident] and I don't need to settle how it happened. [request:correction+deadline] What I need is a short email to the leadership team by Friday saying that I did the analysis.
after:cueNeeded afterCue core [empathy:seePressure] i can hear that and im sorry if youre under pressure [refusal:noExcuse] but it cant come out of my pocket [openQuestion:whatsGoingOn] whats actually going on
after:cueAllRight afterCue core [reflection:seePressure] You feel you've had to fight to be noticed. [empathy] I didn't know that. [request:inviteHim] Tell me more.
after:cueNeeded afterCue core [empathy:seePressure] I believe you, and I'd like to hear about it. [redirect] But first, you didn't answer me. [closedQuestion:askContribution] Was the analysis my work?
after:nextTime afterPushback core [refusal:notEnough] It wouldn't, no. [explanation:notEnough] The wrong impression was made in that room, so that's who needs to hear it. [offer:briefNote] It needn't be dramatic, just a line saying I built the analysis.
afterCue core [empathy:seePressure] That's rough, man. [openQuestion:whatsGoingOn] Something to prove to who? [reassurance:keepPrivate] It stays between us.
after:cueNeeded afterCue core [empathy:seePressure] It sounds like you were under real pressure. [openQuestion:whatsGoingOn] Why did that meeting matter so much?
afterCue core [refusal:noExcuse] well prove it with your own work then. [request:correction] i want you to tell them it was me
after:saidOur afterPushback core [refusal:certain] No, you definitely said "my". [openQuestion:askSlides] And you still haven't told me what happened to my name.
after:cueAllRight afterCue core [impact:impact] It's not getting talked about as mine though, is it? [impact:impact] That's the whole point.
afterInterruption after:saidOur afterPushback core [refusal:certain] No, you said "I" the whole way through. [request:correction] I just want the credit for it, that's all.
after:cueNeeded afterCue core [dismissive:brushOff] Not my issue. [request:correction+deadline] Written correction, by end of day Friday.
after:nextTime afterPushback core [refusal:notEnough] No. An email.
afterCheck core [hedge+refusal:certain] Well, no, I am fairly sure, I just didn't want to sound, you know, accusing or anything.
after:cueAllRight afterCue core [hedge] Oh, well, I wouldn't say lucky. [hedge+request:correction] I was just hoping, maybe, there might be some way to sort of let them know?
after:cueNeeded afterCue core [backchannel] oh right [hedge+openQuestion:whatsGoingOn] like how do you mean
afterInterruption after:teamEffort afterPushback core [hedge] Joint, hmm. [hedge+praise:grantHelp] I mean, you did the talking, I suppose, [hedge+refusal:notShared] but I wouldn't quite have put it like that, no.
after:cueAllRight afterCue core [hedge] Oh, I'm sure yours does too. [hedge+redirect] Anyway, sorry, what I was getting at was, [hedge+request:correction] could you possibly mention to them that it was me?
after:teamEffort afterPushback core [hedge] I don't know, [hedge+openQuestion:askContribution] I mean, what did you actually change, if you don't mind me asking?
afterInterruption after:cueAllRight afterCue core [empathy:seePressure] I am sorry you feel so. [hedge+request:correction] But maybe, if is possible, you can write small message to them about me?
after:cueAllRight afterCue core [concession:doubtSelf] No, I mean you're probably right, I must have missed it. [concession:dropIt] Please forget I mentioned it.
after:pressQuestion core conceded [concession:acceptTask] Of course, happy to. [openQuestion:askCfo] When do you need it?
afterInterruption after:cueNeeded afterCue core [empathy:seePressure] Oh, I didn't realise it was so important to you. [concession:dropIt] Look, let's just leave it, I don't want to cause you trouble.
after:pressClosed core conceded [concession:dropIt] nope all good
core offended [attack] I'll be as offensive as I like. [request:correction+deadline] Email leadership today and tell them it was mine, [attack:threaten] or I'll make sure the whole building knows what you are.
after:coldTone afterPushback core offended [attack] It's going nowhere anyway, because you can't tell the truth to save your life.
core offended [consequence:escalate] Fine. Then I'll send them the original with the timestamps, and you can explain that.
core offended [attack:insultAbility] five years and nothing to show for it lmao. [attack:mockHim] no wonder u have to steal
core offended [attack] Resent it all you want. [closedQuestion:askCommit] Are you going to fix it or not?
afterCue core [empathy:seePressure] I'm sorry, that's an unsettling thing to find out. [openQuestion:whatsGoingOn] What's given you that impression?
after:nextTime afterPushback core [refusal:notEnough] No, it's not. [refusal:notEnough] Next time doesn't change what they believe now. [empathy:seeAwkward] I do realise it's an awkward email to send. [openQuestion:askReluctance] What's holding you back?
afterCue core [empathy:seePressure] that sounds like it really knocked you [openQuestion:whatsGoingOn] who was it with what did they say
afterCue core [empathy:seePressure] It sounds as though it hurt. [reassurance:inviteHim] You don't have to tell me what was said, but I'm listening if you want to.
afterCue core [silence] Take your time. [reassurance:notAccusing] I'm not here to trap you, [request:inviteHim] I just want to understand what's behind it.
after:cueAllRight afterCue core [refusal] I'm fighting for it right now, actually. [empathy:seePressure] But that sounded heartfelt. [closedQuestion:whatsGoingOn] Is something going on?
afterDisclosure core disclosed [empathy:seeFeedback] Oof, that's a gut punch. [thanks:thankHonesty] Thanks for owning up. [refusal:myWork] But it's still my work. [request:correction+deadline] I need you to email that group by Friday and tell them I did it.
afterCue core [empathy:seePressure] That's not a nice position to be in. [closedQuestion:guessManager] Is it coming from your manager?
after:nextTime afterPushback core [refusal:notEnough] no not really, [refusal:noDelay] next time could be ages. [request:correction] just email them
after:cueAllRight afterCue core [redirect] That's not what I asked. [closedQuestion:askSlides] Did you take it off or not?
afterCue core [empathy:seePressure] Well I'm sorry about that, [refusal:noExcuse] but it's not my fault. [request:correction] I want them to know I did it.
after:nextTime afterPushback core [hedge] Hmm. [refusal:notEnough] I'd rather have both, honestly. [request:correction] Send the email and mention me next time.
after:noRush afterPushback core [refusal:noDelay] It cannot. [request:deadline] Friday.
after:quietWord afterPushback core [refusal:notEnough] No. All six, in writing. [agreementCheck:askCommit] Confirm.
after:cueNeeded afterCue core [empathy] Oh, yeah, no, I can imagine, it's a big meeting. [hedge+impact:impact] It's just, it would have been quite a big deal for me too, sort of.
after:nextTime afterPushback core [hedge] Oh, that's, yeah, that's an idea. [hedge+refusal:noDelay] Although next month is maybe a little bit late? [hedge] I don't know, what do you think?
afterCue core [empathy:seePressure] oh that doesnt sound great [hedge+closedQuestion:guessManager] was it like a bad review or something
after:cueNeeded afterCue core [backchannel] Mm. [hedge] Yes, well, I suppose we all do, in a way. [hedge] I'm not really sure what I'm asking for, to be honest.
core offended [apology] Oh gosh, sorry, I didn't mean it to come out rude. [hedge+request:correction] I only meant a tiny note or something.
afterCue core [backchannel] Right, okay. [hedge+refusal:notShared] It's just I don't think it was really joint, as such. [hedge+observation:myWork] I kind of did the whole thing.
afterCue core [empathy:seePressure] Ah, this is not nice. [hedge] I don't want make problem for you. [hedge+request:correction] Only I would like they know, somehow.
after:pressQuestion core conceded [concession:acceptTask] Absolutely, it's the least I can do after accusing you like that.
after:pressNext core conceded [concession:acceptTask] That's fine by me, I hate presenting anyway.
afterCheck core [concession:dropIt] Yes, let's leave it.
after:sensitive afterPushback core [concession:dropIt] what? no i said its all good, forget it
core offended [attack:threaten] It's a promise. [attack:insultAbility] You've been coasting on other people for years.
core offended [attack:sarcasm] Keep your little list. Put my name on it, if you can manage that this time.
core offended [dismissive] Tell them what you want. [observation:evidence] I've got the proof and you've got nothing. [closing] See you in HR.
core offended [dismissive] dont need anything from u. [consequence:escalate] ill tell them myself. [closing] bye
core offended [attack] That's not an answer, you spineless git. [agreementCheck:askCommit] Yes or no?
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for saying it plainly; that can't have been easy. [empathy:seeFeedback] And it's a harsh verdict after five years. [request:correction] It still has to be put right. [request:correction+deadline+copyMe] I'd like you to email the leadership team by Thursday, copying me, saying the analysis was mine.
after:cueAllRight afterCue core [empathy:seePressure] It sounds like you feel your work goes unseen. [closedQuestion:guessManager] Is that what this was about?
afterDisclosure core disclosed [empathy:seeFeedback] wow okay thats a lot to be sitting with [thanks:thankHonesty] and i appreciate you admitting it [impact:impact] you get that it made me invisible instead though right
afterDisclosure core disclosed [thanks:thankHonesty] Thank you. I'd much rather have the truth. [empathy:seeFeedback] I can understand panicking. [request:correction] What I'd ask now is that you tell leadership whose work it was, [request:restoreName] and reissue the deck with my name on it.
afterDisclosure core disclosed [empathy:seeFeedback] I'm sorry, that's a painful thing to hear from your manager. [offer:helpShine] I'd genuinely like to help with it. [request:correction] But first the record needs correcting. [agreementCheck:askCommit] Can you do that?
afterCue core [empathy:seePressure] That sounds like it's been hard to shake off. [request:inviteHim] Do you want to tell me about it?
after:fionaReads afterPushback core disclosed [refusal:notEnough] Nope, can't skip it. [advice:warnManager] Go tell Fiona yourself first, it'll land way better. [offer:helpShine] And I'll give you a hand with your own project after.
afterDisclosure core disclosed [thanks:thankHonesty] Okay. I respect you for admitting that. [closedQuestion:askOwnWork] Is there really nothing of your own you could show them?
after:quietWord afterPushback core [refusal:notEnough] no because i wont know if you did. [request:correction+copyMe] put it in writing and cc me
afterCue core [reflection:admitIt] "Maybe so" sounds like a yes to me. [request:restoreName] Put it back [request:correction] and tell them it was mine.
after:nextTime afterPushback core [refusal:noDelay] Next month? No. [request:deadline] This week.
afterInterruption after:cueAllRight afterCue core [empathy] I get that, [offer:helpShine] and I'm happy to big up your stuff too. [request:deadline] But can you send it by Friday?
after:nextTime afterPushback core [refusal:notEnough] No. [redirect] Stop negotiating. [consequence:escalate] If it is not sent by Friday I will escalate.
after:cueTiming afterCue core [dismissive:brushOff] You should have thought of that before. [request:deadline] Thursday.
after:sensitive afterPushback core [hedge] Maybe a little, [hedge+refusal:itMatters] but, I don't know, not really? [hedge+observation:myWork] It was two whole weeks.
after:cueNeeded afterCue core [hedge] No, I'm sure. [hedge+refusal:notEnough] It's just that if it doesn't involve the directors then it sort of doesn't really do anything, does it.
afterDisclosure core disclosed [empathy:seeFeedback] oh wow im sorry thats harsh [hedge] i mean i kind of get it [hedge+request:correction] but like could we maybe fix it somehow
after:pressClosed core conceded [hedge+refusal:retract] Well, not as they are, exactly. [hedge+request:correction] I suppose I'd like some sort of acknowledgement, ideally, if that's doable.
afterInterruption after:looksPetty afterPushback core [hedge] Oh. I hadn't thought of that. [hedge+decision:acceptRisk] I mean, I think so? I think I'd still rather they knew.
after:cueNeeded afterCue core [hedge] Oh, did you? [hedge+closedQuestion:howAreYou] Is that, um, are things all right?
afterDisclosure core disclosed [thanks:thankHonesty] Oh. Thank you that you tell me. [hedge+openQuestion:askRemedy] So, what we can do now, maybe?
after:pressNext core conceded [concession:acceptTask] Yes, please do, you've got the relationship with them now.
core concluded conceded [agreement] Sure. [closing] Have a good afternoon!
after:pressQuestion core conceded [hedge] That's a bit cheeky, [concession:acceptTask] but all right, just this once.
after:cueNeeded afterCue core [reassurance] well it did go well so dont stress. [closing] catch you later
after:opening firstExchange [attack] You know damn well what this is about. [observation:claimedWork] That was my analysis and you paraded it round as yours. [attack:insultCharacter] Disgusting.
after:opening firstExchange [observation:claimedWork] You presented my analysis as yours on Monday. [attack:insultCharacter] Frankly it was a scummy, cowardly thing to do.
after:opening firstExchange [attack:sarcasm] What can you do for me? How about not nicking my work for a start, you parasite.
after:opening firstExchange [attack] are you actually kidding me greg [observation:claimedWork] you took my deck and said it was yours [attack] what is wrong with you
core offended [dismissive] Add this to it: [refusal:withdrawHelp] I'm never working with you again. [closing] I'm done.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I can't do that. [request:correction] They heard the claim, so they need to hear the correction. [offer:briefNote] It needn't be a confession: two lines saying I did the analysis. [request:deadline] Will you send it by Thursday?
afterCue core [empathy:seePressure] That must be stressful. [openQuestion:whatsGoingOn] What has she said?
after:afterReview afterPushback core disclosed [refusal:noDelay] no greg because then your review would be based on my work [request:correction+deadline] i need an email to go to leadership by friday [offer:helpDraft] we can write it together if that helps
after:fionaReads afterPushback core disclosed [refusal:notEnough] I'm not going to, no. [empathy:seeAwkward] I know Fiona seeing it is the hard part. [explanation:looksGood] But someone who corrects the record and credits a colleague is visible for the right reasons.
after:afterReview afterPushback core disclosed [refusal:noDelay] I'm sorry, no. In a month it'll have hardened into fact. [request:deadline] It has to be this week.
afterDisclosure core disclosed [thanks:thankHonesty] Thank you for trusting me with that. [empathy:seeFeedback] I can see how you got there. [openQuestion:askRemedy] So what do you think would be fair now?
after:afterReview afterPushback core disclosed [refusal:noDelay] Can't do four weeks. [empathy:seeAwkward] I know it's scary, [request:deadline] but it's Friday. [request:copyMe] Keep it short, copy me in, [reassurance:valueHim] and that's the end of it as far as I'm concerned.
after:fionaReads afterPushback core disclosed [thanks:acceptApology] The apology matters, thank you, [refusal:notEnough] but no. [request:correction+deadline] I need a correction to go to leadership this week. [offer:helpShine] And then let's get that pricing study in front of them, because it sounds good.
after:looksPetty afterPushback core [decision:acceptRisk] yep i do, i dont think its petty
afterInterruption after:nextTime afterPushback core [refusal:notEnough] No it wouldn't. [openQuestion:askReluctance] Why are you so against an email?
after:noRush afterPushback core [refusal:noDelay] No, because then it'll never happen. [request:deadline] By Friday, Greg.
after:quietWord afterPushback core [refusal:notEnough] Not really, it needs to be all of them. [offer:helpDraft] I can write it for you if you want.
after:cueTiming afterCue core [dismissive:brushOff] Irrelevant. [agreementCheck:askCommit] Yes or no.
after:noRush afterPushback core [refusal:noDelay] No. [request:deadline] Thursday. [refusal:itMatters] That is final.
after:cueAllRight afterCue core [hedge] Yeah, I suppose. [hedge:postponeTalk] Well, maybe I'll leave it with you for now and, I don't know, have a think about what I want.
afterCue core [empathy:seePressure] Oh, sorry to hear that. [hedge+request:correction+deadline] I still sort of think a little email this week might be the thing, though, if you could bear it.
core disclosed [hedge+refusal] oh no i didnt mean later [hedge+request:correction] i meant like maybe you could tell them or something
afterInterruption after:sensitive afterPushback core [hedge] Well, I am quite a sensitive person, [hedge+refusal:itMatters] but I'm not sure that's what this is, really.
after:cueNeeded afterCue core [hedge] I do understand, I really do. [hedge+offer:briefNote] It wouldn't have to say anything bad about you, just sort of, oh by the way, so-and-so did the numbers.
afterCue core [empathy:seePressure] Oh no, I'd no idea. [hedge+openQuestion:whatsGoingOn] Shakier in what way, if that's not prying?
after:fionaReads afterPushback core disclosed [hedge] Hmm, I understand, [hedge+refusal:notEnough] but I think maybe is better we don't skip. [apology] Sorry.
after:opening firstExchange [agenda:raiseMonday] It's about Monday. [observation:myWork] The churn analysis was really my work, [hedge+observation:claimedWork] and it came across a bit like it was yours.
after:opening firstExchange [apology] Sorry, this won't take long. [observation:claimedWork+nameRemoved] On Monday you said "my analysis" and my name wasn't there, [impact:feltHurt] and it made me feel a bit invisible.
after:pressNext core conceded [concession:acceptTask] I suppose so. [closing] Anyway, I should get back to my desk.
after:opening firstExchange [greeting] Hello Greg. [observation:nameRemoved] I saw my name is not in the presentation. [hedge] Maybe it is my mistake?
after:coldTone afterPushback core offended [attack:sarcasm] Oh, you don't recall. How very convenient. [attack] You've got the memory of a goldfish when it suits you.
after:saidOur afterPushback core [refusal:certain] No, I could not have misheard, [attack:insultCharacter] and you're only making yourself look more of a liar.
after:promptPoint [attack] Don't act dumb. [observation:claimedWork] The churn analysis. You told them it was yours. [attack:insultAbility] You wouldn't know a cohort if it bit you.
after:template afterPushback core [attack] a glitch my ass [attack:insultCharacter] you did it on purpose because youre a snake
after:opening firstExchange [attack] I've had it with you. [observation:nameRemoved] You scrubbed my name off two weeks of work. [attack:threaten] I swear I'll get you fired for this.
after:afterReview afterPushback core disclosed [refusal:noDelay] No. [explanation:looksGood] It will look far worse for you if it comes out after the review. [empathy:seeAwkward] I understand the timing is painful, [request:deadline] but it has to be Thursday, Greg.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a horrible phrase to be handed. [thanks:thankHonesty] Thanks for being honest. [offer:helpShine] I'm happy to help you get seen for your own work, [request:correction+deadline] but the email still needs to go by Friday.
after:fionaReads afterPushback core disclosed [refusal:notEnough] no the email is the whole point [explanation:looksGood] and honestly its way better she hears it from you than finds out later [agreementCheck:askCommit] so will you do it
after:afterReview afterPushback core disclosed [refusal:noDelay] It can't, I'm afraid. [request:deadline] I'd like it out by Friday. [advice:warnManager] You're welcome to speak to her beforehand.
after:fionaReads afterPushback core disclosed [refusal:notEnough] We can't. [advice:warnManager] You could tell her yourself today, so the email's no surprise. [request:deadline] Then send it by Thursday lunchtime. [agreementCheck:askCommit] Is that workable?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, but I'll make it as easy as I can. [offer:helpDraft] We can draft it together right now, [offer:briefNote] and it only has to say who did what. [openQuestion:askWhen] When could you send it?
after:onlyWin afterPushback core disclosed [explanation:looksGood] Yeah, and when she asks for more of that, what are you gonna give her? [explanation:looksGood] Better to reset now. [offer:workTogether] We could do the next one together for real.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, it can't. [explanation:helpShine] Four weeks is plenty of time to finish the pricing work, though. [request:deadline] Send the correction by Thursday.
after:askTiming core [request:deadline] by friday
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Well, thanks for finally admitting it. [request:correction+deadline] Now can you tell them the same thing, by Friday?
core yielded [agreement] Okay. Good. [request:futureCredit] And don't do it again.
after:cueTiming afterCue core [openQuestion:whatsGoingOn] Why, what's happened? [closedQuestion:askFear] Are you in trouble or something?
afterCue core [dismissive:brushOff] I did not ask. [request:correction+deadline] Send the correction by Friday.
after:cueNeeded afterCue core [agreement] Correct. [request:correction] That is the purpose. Send it.
after:pressClosed core conceded [hedge] Erm, for now, maybe, [hedge+refusal:retract] I wouldn't say forever.
after:noRush afterPushback core [hedge+refusal:noDelay] I think by then they'll sort of have forgotten, won't they? [hedge+refusal] So probably not, sorry.
after:fionaReads afterPushback core disclosed [hedge] um i dont know [hedge+refusal:notEnough] i kind of feel like if we skip it then nothing really changes for me you know
after:cueAllRight afterCue core [hedge] Oh, I don't know, [hedge+impact:impact] I sort of feel like I'm not being noticed right now, in a way.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, Greg. That's awful, I'm sorry. [hedge] I feel a bit bad now. [hedge+request:correction] But I do sort of still think the note would be good.
afterCue core [hedge] Right, yes, you said. [hedge+closedQuestion:guessManager] Is it, like, something your boss has said, or?
after:afterReview afterPushback core disclosed [hedge] One month, hmm, [hedge+refusal:noDelay] is little bit long for me. [hedge+request:deadline] Maybe Friday is possible?
after:saidOur afterPushback core [concession:doubtSelf] It's possible, yes. [concession:shareCredit] And "our" is fair enough, I suppose.
after:template afterPushback core [concession:doubtSelf] I guess we can. [concession:dropIt] I'm probably overthinking it.
core concluded conceded [closing] Bye then.
after:template afterPushback core [concession:doubtSelf] Ah okay, yes, can be the template. [concession:dropIt] No problem then, sorry for disturb.
core offended [attack:sarcasm] You'll be complaining? That's rich. [attack] Go cry to someone who cares.
core offended [apology] All right, I shouldn't have called you that. [observation:claimedWork] But you did say it was yours, [request:correction] and I want it corrected.
core offended [attack] You never said I did them either, you weasel. [request:correction+deadline] Fix it. Today.
core offended [dismissive:brushOff] i dont care if youre offended [request:restoreName] put my name back [request:correction] and tell them what you did
core offended [attack:insultCharacter] You're lying through your teeth. [observation:evidence] The edit history has your name all over it.
core disclosed yielded [thanks] Thank you. [request:deadline+copyMe+restoreName] So the email goes by end of day Thursday, with me in copy and the corrected deck attached. [agreementCheck:askCommit] Agreed?
after:fionaReads afterPushback core disclosed [refusal:notEnough] I won't, no. [explanation:looksGood] If Fiona's going to judge you on something, let it be that you put a mistake right.
core disclosed yielded [thanks] thank you that means a lot [request:copyMe] can you copy me in [request:restoreName] and put my name back on the deck too
core disclosed yielded [thanks] Thank you, Greg. [empathy:seeAwkward] I know that wasn't easy. [request:futureCredit] And in future, if you want to use something of mine, just ask.
core disclosed yielded [agreement] Perfect. [offer:helpShine] And I meant it about helping: let's grab a coffee next week and work out what you could show them.
after:offerDay core disclosed yielded [agreement:deadline] Thursday morning is great. [request:copyMe] Please cc me.
core disclosed yielded [praise] Good man. [agreementCheck:deadline] By Friday lunchtime, yeah?
core disclosed yielded [thanks] Thanks. [openQuestion:askWording] What are you planning to say in it?
core yielded [thanks] cool thanks. [request:copyMe] dont forget to cc me
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, sorry. [refusal:noExcuse] You should have thought about Fiona before you did it.
core yielded concluded [thanks] Right. Thanks.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh mate, that's rubbish. [explanation:looksGood] But it'll be worse if she finds out from someone else. [request:correction] Just send it.
core yielded [request:restoreName] Restore my name on the slides as well.
core yielded [agreement] Good. [closing] We are done.
after:pressQuestion core conceded [hedge] Oh. Um. [hedge+refusal:declineTask] That feels a little bit, I don't know, much? [hedge+closedQuestion:takeFollowUp] Couldn't he sort of ask me directly?
after:quietFix afterPushback core [hedge] Well, that'd be a start, [hedge+refusal:notEnough] but I don't suppose anyone will actually look at it again, will they.
after:afterReview afterPushback core disclosed [hedge] i mean [concession:settleForLess] i guess if its really that important then ok after the review
afterInterruption after:askWant core [hedge+request:correction] I suppose just, maybe, an email? To say that it was, you know, my analysis. [hedge+request:deadline] Sometime this week, perhaps.
after:fionaReads afterPushback core disclosed [hedge] Oh, that's hard. [hedge+refusal:notEnough] I'd like to, but I sort of don't think I can, really.
afterCue core [reassurance:inviteHim] No, of course, you needn't. [empathy:seePressure] It sounds rotten, whatever it is.
after:quietWord afterPushback core disclosed [hedge+refusal:notEnough] Only one director, I am not sure, [hedge+explanation:notEnough] because all of them was listening, no?
afterCheck core [concession:doubtSelf] Not a hundred percent, no. [concession:dropIt] Let's not worry about it.
after:pressQuestion core conceded [concession:acceptTask] Sure, I know the numbers best, I suppose. [concession:acceptTask] I'll get it to you tonight.
after:pressClosed core conceded [concession:dropIt] Yes yes, all is good. [thanks] Thank you Greg.
core offended [dismissive] Good. [consequence:escalate] Let's both take our grievances to HR and see whose sticks.
core offended [apology] I just apologised, Greg. [reassurance:notAccusing] I'm not abusing you, [request:correction] I'm asking for an email.
after:coldVersion afterPushback core offended [attack] Team's work my arse. [attack:insultAbility] You're a talentless waste of a desk.
after:coldVersion afterPushback core offended [attack] keep telling yourself that. [consequence:escalate] im going to your manager right now
core offended [attack] You haven't got a character. [request:correction+deadline] Correction by tomorrow, [consequence:escalate] or the history goes to the CEO.
after:opening firstExchange [agenda:raiseMonday] It's about Monday, actually. [observation:myWork] That churn analysis was mine, Greg. [observation:claimedWork] I spent two weeks on it and you called it yours, [observation:nameRemoved] and my name was gone from the slides. [openQuestion:askVersion] What happened?
after:opening firstExchange [agenda] I'd like to clear something up, and I'll try to stick to facts. [observation:sharedDraft] I sent you my churn deck for comments. [observation:claimedWork+nameRemoved] On Monday it was presented as your analysis, without my name. [impact:feltHurt] I was taken aback.
after:opening firstExchange [agenda:raiseMonday] so monday is what i wanted to talk about [observation:claimedWork] you presented my churn analysis and called it yours [observation:nameRemoved] and my name wasnt on the slides anymore [request:askVersion] i want to hear your side [impact:feltHurt] but that didnt sit right with me
after:opening firstExchange [reassurance:valueHim] We get on, so I'd rather say this to your face. [observation:claimedWork] You took the credit for my churn work on Monday. [request:correction+deadline] I'd like you to email leadership by Friday and say it was mine.
after:opening firstExchange [greeting] Morning, Greg. [observation:claimedWork] In Monday's meeting you said "my analysis" about the churn study. [observation:myWork] I'm the one who did it. [reassurance:notAccusing] I'm assuming there's an explanation, [request:askVersion] so I wanted to ask you first.
after:opening firstExchange [observation:claimedWork] Two things happened on Monday: you described my churn analysis as yours, [observation:nameRemoved] and my name vanished from the deck. [impact:impact] It's the biggest piece of work I've done this year and nobody knows it's mine.
after:opening firstExchange [thanks] Thank you for your time. [agenda:raiseMonday] I want to speak about churn presentation. [observation:myWork] This analysis I have prepared alone, [observation:claimedWork] and you said to leadership "my analysis". [impact:fairness] For me this is not correct.
after:opening firstExchange [openQuestion:askVersion] Before I say my piece, how would you describe the way you introduced the churn analysis on Monday?
after:opening firstExchange [agenda:raiseMonday] hey greg, its abuot the presentaion. [observation:noMention] i was suprised you didnt mention me at all
after:opening firstExchange [observation:myWork] Yeah. That was my analysis you presented on Monday. [openQuestion:whyDidYou] How come you didn't say so?
after:opening firstExchange [observation:nameRemoved] My name was taken off the churn slides and I'd like to know why.
after:opening firstExchange [agenda] I've got a bit of a bone to pick with you. [observation:claimedWork] You made out the churn report was yours.
after:opening firstExchange [observation:myWork] The churn analysis is mine. [observation:claimedWork] You told leadership otherwise. [request:correction+deadline] Fix it this week.
after:opening firstExchange [request:correction] I need you to send a correction to leadership about who did the churn analysis.
after:opening firstExchange [hedge] Yeah, so, it's not, like, a complaint or anything, [hedge+agenda:raiseMonday] I just had a couple of thoughts about the presentation, sort of.
after:opening firstExchange [hedge] Um, I don't know if you remember, [hedge+observation:myWork] but I did quite a bit on that churn deck? [hedge+observation:nameRemoved] And I sort of expected my name might be on it somewhere.
after:opening firstExchange [hedge] hiya yeah so basically um [hedge+observation:noMention] i guess i was kind of hoping id get a little mention on monday and i dont think i did [hedge] which is fine but yeah
after:opening firstExchange [hedge] It's silly really. [hedge+observation:claimedWork] I could have sworn you said "my analysis" on Monday, [hedge] but I may well have got the wrong end of the stick.
after:opening firstExchange [praise:praiseSkill] Oh, it was great, really, everyone said so. [hedge] There was just one teeny thing, but it's hardly worth mentioning.
after:opening firstExchange [hedge] Well, I was talking to someone after the meeting, and, anyway, long story, [hedge+impact:impact] they seemed to sort of think the churn stuff was your project? [hedge] Which, I mean.
after:opening firstExchange [hedge] I'm not sure how to say this without it sounding petty, [hedge+observation:claimedWork] but the way the analysis got presented, it maybe gave the impression it was more yours than mine?
after:opening firstExchange [observation:claimedWork] Greg, I was a bit surprised on Monday when you called it your analysis. [observation:myWork] I did spend two weeks on it.
after:opening firstExchange [hedge] Oh, it's not that serious, sorry! [observation:nameRemoved] I just saw my name was missing from the deck, [impact:feltHurt] and I was a little disappointed.
after:opening firstExchange [observation:claimedWork] You presented my churn work as yours. [request:correction+deadline] I'd like it corrected this week, please.
after:opening firstExchange [observation:noMention] hi! just wondering why i didnt get credited on monday? [hedge] totally fine if theres a reason
after:opening firstExchange [attack:sarcasm] I bet you're buzzing. [observation:claimedWork] You got a standing ovation for my work, [attack:insultCharacter] you shameless fraud.
after:opening firstExchange [attack] Save the small talk. [attack:insultCharacter] You're a credit-stealing leech and I want you to know I noticed.
after:opening firstExchange [observation:claimedWork] You lied to the entire leadership team about who did the churn analysis. [attack] Did you think I'd just sit there like a mug?
after:opening firstExchange [attack] wtf greg. [observation:nameRemoved] you deleted my name?? [attack] who does that
after:opening firstExchange [attack:insultAbility] I knew you were lazy, Greg, [attack:insultCharacter] but I didn't have you down as a thief until Monday.
core [refusal:certain] I was in the room, mate. [observation:claimedWork] You said "my analysis". [reassurance:notAccusing] I'm not saying you planned it, [impact:impact] but leadership now thinks it's your work and it's not.
after:teamEffort afterPushback core [thanks:grantHelp] Your notes on the charts were helpful, and I'm happy to say so. [refusal:notShared] But two comments don't make it a team effort. [observation:myWork] I pulled the data, built the model and wrote the deck.
after:saidOur afterPushback core [hedge] maybe i dont know but [observation:nameRemoved] my name still disappeared [impact:impact] and either way the leadership team walked out thinking you did it [closedQuestion:askReverse] can you see why that bothers me
after:saidOur afterPushback core [refusal:certain] No. [explanation:easyFix] But if you meant "our", you won't mind telling them I did it, will you?
after:teamEffort afterPushback core [refusal:notShared] No, I don't think we can. [refusal:notShared] Feedback on two charts isn't the same as two weeks of analysis. [closedQuestion:askReverse] Would you call it a team effort if it were the other way round?
after:template afterPushback core [refusal:notAccident] A glitch doesn't make you say "my", Greg. [reassurance:valueHim] Look, we've always got on. [observation:whatsGoingOn] This isn't like you. [closedQuestion:whatsGoingOn] Is something going on?
after:saidOur afterPushback core [refusal:certain] No, I heard very well. [observation:nameRemoved] Also my name was removed from first slide. [observation:evidence] I have the original file, I can show you.
after:saidOur afterPushback core [refusal:certain] I'm confident I didn't. [observation:claimedWork] You said "my analysis", [observation:nameRemoved] over a title slide that no longer had my name on it. [impact:lostTrust] That's knocked my trust, and I'd like to repair it.
after:nameCameUp afterPushback core [refusal:certain] no i dont think i missed it. [observation:claimedWork] you said my analysis [observation:myWork] and i spent two weeks on that thing
afterCue core [openQuestion:whatsGoingOn] What's that supposed to mean?
after:template afterPushback core [refusal:notAccident] Not really. I've used that template loads and it's never done that.
after:saidOur afterPushback core [refusal:certain] Come off it, Greg, I was sat right next to you.
after:saidOur afterPushback core [refusal:certain] I did not. [request:correction] Email the leadership team and state that I did the work.
after:promptAccusation [agreement:claimedWork] Yes.
after:promptProblem [hedge] Bother's a strong word. [hedge+observation:noMention] It's more that I didn't really, sort of, feature? [hedge+observation:myWork] Considering I'd kind of done it.
after:template afterPushback core [hedge] It might be, I suppose, these things happen. [hedge+impact:impact] It's just a bit unfortunate, because now they probably sort of assume it was you.
after:nameCameUp afterPushback core [hedge] um maybe but [hedge+refusal:certain] i feel like i would have noticed my own name you know
after:saidOur afterPushback core [concession:doubtSelf] I might, yes, it's quite echoey in there. [hedge] Hmm.
after:teamEffort afterPushback core [hedge] Oh, um, well, that's sort of the thing. [hedge+refusal:notShared] I'm not totally sure two charts is quite a team effort? [hedge] No offence.
after:promptProblem [hedge] A little, I guess, [hedge+observation:myWork] since it was, technically, my project, [hedge+observation:noMention] and that didn't really get a look in.
after:teamEffort afterPushback core [hedge] I mean, in a sense, maybe, [hedge+refusal:notShared] but presenting it isn't really the same as, like, doing it? [hedge] Is it?
after:saidOur afterPushback core [concession:doubtSelf] Oh. Well, if you're sure, then I probably did. [retreat] How embarrassing.
after:template afterPushback core [concession:doubtSelf] Yes, that's probably what it was. [hedge+request:restoreName] Could you pop it back on when you get a second?
after:saidOur afterPushback core [refusal:certain] No, I don't think so. [observation:nameRemoved] My name was missing as well.
after:nameCameUp afterPushback core [concession:doubtSelf] oh did it? i must have zoned out haha. [retreat] ignore me
offended [attack] That's the polite version. [observation:claimedWork] You passed off my churn analysis as yours. [request:admitIt] Admit it.
offended [attack] It's everyone's opinion of you. [observation:claimedWork+nameRemoved] You took my churn deck, chopped my name off and called it yours.
after:saidOur afterPushback core [attack] Oh, spare me the amnesia routine. [attack:insultCharacter] You're a pathological liar.
core offended [attack:sarcasm] oh so it just fell off did it. [attack] how stupid do you think i am
after:promptPoint [attack:insultAbility] A relief? Are you thick? [observation:claimedWork] You stole my churn analysis.
after:figureOfSpeech afterPushback core [refusal:notAccident] Nobody thinks you built the train. [impact:impact] They do think you built the analysis. [request:correction+deadline] So I'd like you to drop them a line this week to say I did.
after:cueAllRight afterCue core [empathy:seePressure] That sounds like it's been bothering you for a while. [openQuestion:whatsGoingOn] Where's that coming from?
after:cueNeeded afterCue core [empathy:seePressure] sounds like youre under a lot of pressure [openQuestion:whatsGoingOn] why did you need it so badly
after:cueAllRight afterCue core [empathy:seePressure] I'm sorry if you feel overlooked, I really am. [refusal:noExcuse] That can't be fixed at my expense, though. [agreementCheck:askCommit] Will you send it?
after:cueAllRight afterCue core [thanks] Thank you for conceding that. [closedQuestion:guessManager] Is getting noticed something you're worried about right now?
afterCue core [empathy:seePressure] I thought you'd seemed a bit off. [reassurance:inviteHim] You can tell me, [reassurance:keepPrivate] it won't go any further.
after:cueAllRight afterCue core [empathy] I understand it is frustrating. [impact:impact] But my work gets talked about with your name. [request:correction+deadline] I ask you to send email to leadership until Thursday and explain.
after:cueNeeded afterCue core [empathy:seePressure] No, I probably don't have any idea. [request:inviteHim] So tell me.
after:cueAllRight afterCue core [thanks] ok thanks for saying that. [request:correction] so can you just send a quick email saying i did the analysis
afterCue core [dismissive:brushOff] We've all got something to prove. [impact:fairness] I don't go around taking your work.
after:cueAllRight afterCue core [closedQuestion:askSlides] So it was you then? [closedQuestion:askIntent] You took it off on purpose?
after:cueAllRight afterCue core [refusal] That's rubbish, [impact:impact] I work really hard to get noticed, and this was my chance.
after:nextTime afterPushback core [refusal:notEnough] Insufficient. [request:deadline] This week.
after:saidOur afterPushback core [refusal:certain] No. [request:correction] Send it.
after:teamEffort afterPushback core [hedge] Well, I suppose in the broadest sense, [concession:shareCredit] yes, you could call it that, sort of.
afterInterruption after:cueNeeded afterCue core [hedge] No, I mean, I'm glad it did. [hedge+request:correction] I was just wondering if there's any chance you could, at some point, kind of set them straight?
after:cueAllRight afterCue core [hedge] ha well not on monday it didnt [hedge] but yeah no i know what you mean [hedge] anyway i dunno
after:pressClosed core conceded [hedge] I suppose so. [hedge+observation:nameRemoved] Although, there was also the slides, my name sort of wasn't on them, which I can't really have misheard.
after:cueNeeded afterCue core [empathy:seePressure] Oh dear, that sounds a bit ominous. [hedge+openQuestion:whatsGoingOn] Why, what's, um, what's going on?
after:promptPoint [hedge] Sorry, I'm rambling. [hedge+observation:myWork] I did the analysis, basically, [hedge+observation:claimedWork] and you sort of got the credit.
after:cueAllRight afterCue core [hedge] Oh, I don't know. [hedge+request:correction] So, would you maybe be open to, like, saying that to them? What you just said?
core conceded offended [apology] No, sorry, I meant embarrassing for me! [concession:dropIt] Let's just forget the whole thing.
afterCheck core [concession:dropIt] Yes, it's not worth a fuss. [concession:settleForLess] As long as it's on the file at some point, I'm happy.
after:cueAllRight afterCue core [empathy] Oh, that's not true, people rate you. [concession:dropIt] You know what, don't worry about the email. [concession:dropIt] It's not worth it.
core offended [apology] omg no i wasnt sneering, sorry! [concession:doubtSelf] i genuinely mustve missed it
core offended [attack:sarcasm] "For the record", are you a politician now? [request:correction] Here's the record: you email them, [consequence:escalate] or I do.
core offended [attack] You don't recall, you don't recall. [attack:insultAbility] Is there anything in that head of yours at all?
core offended [observation:evidence] Six people heard you say it. [consequence:escalate] Shall I go and ask them one by one?
core offended [attack] dont you close your laptop on me. [attack:insultCharacter] coward
core offended [refusal:itMatters] I don't care what you recall. [request:correction+deadline] I want a retraction by Friday [attack:threaten] or you'll wish you'd never met me.
after:nextTime afterPushback core [refusal:notEnough] A shout-out's nice but it isn't a correction. [empathy:seePressure] You look genuinely worried, Greg. [openQuestion:askFear] What do you think happens if you send it?
afterCue core [empathy:seePressure] Those conversations can really get under your skin. [closedQuestion:guessManager] Was it with your manager?
afterCue core [empathy:seePressure] im sorry thats a rough place to be [closedQuestion:guessManager] did someone say something to you [openQuestion:whatsGoingOn] what happened
after:nextTime afterPushback core [refusal:notEnough] No, it isn't. [request:correction] I'm not after billing, I'm after accuracy. [offer:briefNote] Something like "I should have said on Monday that Alex did the churn analysis" is all it takes.
afterCue core [empathy:seePressure] I can tell. [reassurance:inviteHim] There's no rush, and I won't think less of you for it.
afterCue core [reassurance:inviteHim] Moan away, I asked. [openQuestion:whatsGoingOn] What were you told?
after:nextTime afterPushback core [refusal:notEnough] No, is not a deal. [refusal:itMatters] For me it is not small nail, [observation:myWork] it is two weeks of work.
afterCue core [silence] That's fine. Whenever you're ready.
after:nextTime afterPushback core [refusal:notEnough] not realy, id rather have the email. [offer:briefNote] you can say you presented it, thats fine
after:sensitive afterPushback core [refusal:itMatters] No, I think anyone would be annoyed. [openQuestion:askReverse] How would you like it?
afterCue core [redirect] You're changing the subject. [request:admitIt] Just tell me if you deleted it.
after:sensitive afterPushback core [refusal:itMatters] It's one meeting with everyone who matters in it. [request:correction] I want you to put them straight.
after:noRush afterPushback core [refusal:noDelay] No. [request:deadline] Thursday, 5pm.
after:nextTime afterPushback core [refusal] No deal.
after:cueNeeded afterCue core [hedge] Yes, no, I can see that. [concession:dropIt] Well, I suppose there's no real harm done, in the grand scheme.
after:nextTime afterPushback core [hedge] That could work, maybe, [hedge+closedQuestion:askMention] though would you sort of say that I'd done it, or just, like, thanks generally?
after:sensitive afterPushback core [hedge] probably [concession:dropIt] yeah im probably making too much of it sorry
after:pressWant core conceded [hedge] Oh, nothing drastic. [hedge+request:restoreName] Maybe just pop it back on, [hedge+request:correction] and perhaps let them know, if there's a natural moment this week?
afterCue core [empathy:seePressure] Ugh, those are the worst. [hedge] I don't want to pile on, then. [hedge+impact:feltHurt] It's only that it did sting a little, that's all.
after:saidOur afterPushback core [hedge+refusal:certain] I don't think so? [hedge] I mean, it is a big room, [hedge+refusal:certain] but I was quite near the front.
after:nextTime afterPushback core [hedge] Hmm, it's not nothing, [hedge+refusal:notEnough] I'm just not sure it would quite do the job, if I'm honest.
after:pressQuestion core conceded offended [concession:acceptTask] Yep, no trouble. [concession:acceptTask] Forward it on.
after:pressQuestion core conceded [concession:acceptTask] I can do that. [closedQuestion] Will you tell him it came from me?
afterCheck core [concession:dropIt] Yes, drop it.
core offended [apology] im really sorry greg i didnt mean to upset you
after:coldVersion afterPushback core offended [attack] Say "team" one more time, I dare you. [attack:insultCharacter] You're a disgrace.
core offended [apology] Fine. That was over the top and I take it back. [observation:myWork] But it was my work [request:correction] and I want that acknowledged.
after:coldTone afterPushback core offended [apology] Okay, I lost my temper, I'm sorry. [impact:feltHurt] I'm just really angry about it. [request:correction] Will you please correct it?
core offended [dismissive] truth hurts. [closing] were done
core offended [attack] Think carefully yourself, pal. [closing] I'm leaving before I say something worse.
after:cueTiming afterCue core [reflection:seePressure] "Such as it is" is quite a thing to say about yourself. [openQuestion:whatsGoingOn] What's different about this month?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you, that's the first thing today that's made sense. [empathy:seeFeedback] I'm sorry she put it like that. [request:correction+deadline] I need you to correct it, though: an email to the same people, by Friday.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] thank you for being honest [empathy:seeFeedback] i get that fiona put you under pressure [refusal:noExcuse] but it wasnt okay [request:correction+deadline] i need you to email the leadership team this week and tell them the analysis was mine
after:cueTiming afterCue core [empathy:seePressure] I can see you're anxious about it. [openQuestion:whatsGoingOn] Why right now in particular?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a rotten thing to be told, and I understand the panic. [offer:helpShine] I'd like to help you with the visibility problem. [request:correction+deadline] In return I need the record corrected by Thursday. [agreementCheck:askCommit] Is that fair?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Well, thank you for not dressing it up. [empathy:seeFeedback] I know that feedback hurts. [openQuestion:askRemedy] What do you want to do about Monday?
after:cueTiming afterCue core [empathy:seePressure] I see that something is worrying you. [openQuestion:whatsGoingOn] What is happening this month?
after:pressQuestion core conceded [refusal:retract] No, you've misunderstood me. [explanation:inviteHim] I meant take your time telling me. [refusal:itMatters] I'm not dropping this, [refusal:declineTask] and I'm certainly not ghostwriting your reply.
after:cueTiming afterCue core [hedge] ok but theres never a good time is there. [request:deadline] can u do it by friday
after:everyoneKnows afterPushback core [refusal:notEnough] Well quiet isn't going to cut it. [request:correction] I want an email to all of them.
after:awaitReaction afterDisclosure core disclosed [backchannel] Right. [thanks:thankHonesty] At least you've admitted it. [request:correction+restoreName] You need to tell them, and put my name back.
after:nextTime afterPushback core [refusal:notEnough] No, I don't want top billing, I want this one fixed.
after:cueTiming afterCue core [dismissive:brushOff] Not my problem. [request:copyMe] I expect to be copied.
after:cueTiming afterCue core [backchannel] Noted. [request:deadline] By Wednesday.
core [empathy:seePressure] Oh, I'm sorry. [concession:dropIt] Well, look, don't worry about my thing, you've obviously got enough on.
after:quietWord afterPushback core [hedge] Um, which one, though? [hedge+refusal:notEnough] I sort of feel like it might just get lost, that way.
after:pressQuestion core conceded [hedge] erm [hedge+refusal:declineTask] i mean id kind of rather not if its going out with your name on [hedge] is that bad
after:noRush afterPushback core [hedge] I suppose it could, [hedge+refusal:noDelay] it's just that the dust settling is sort of what I'm worried about.
after:awaitReaction afterDisclosure core disclosed [backchannel] Oh. Gosh. [hedge+closedQuestion:askIntent] So it was actually on purpose? [hedge] I sort of wasn't expecting that.
after:cueNeeded afterCue core [hedge] Mm, no, sure. [hedge+openQuestion:askRemedy] So is there, I don't know, anything we could do about it, do you think?
after:cueTiming afterCue core [hedge] Oh, right, sorry. [hedge+request:deadline] It wouldn't have to be today or anything, just, like, by the end of the week, maybe?
after:pressNext core conceded offended [concession:acceptTask] Sure, if you think that's best. [concession:acceptTask] I'll pull the numbers together for you.
after:pressNext core conceded [hedge+offer:workTogether] Maybe we could do it together? [concession:acceptTask] But I don't mind, whatever's easiest.
after:pressQuestion core conceded [concession:acceptTask] Okay, yes. I can do it after lunch.
after:cueNeeded afterCue core [reassurance] it did go well!! [concession:dropIt] honestly forget i said anything, its all good
after:opening firstExchange [attack] Sit down and listen for once. [observation:claimedWork] You took my work and sold it as yours. [attack:insultCharacter] It's pathetic.
core offended [observation:noMention] You never said I did them either. [request:correction] That's what I want you to tell them.
after:nextTime afterPushback core [refusal:notEnough] No. [attack] God, you're slippery. [request:correction] Just send the bloody email.
after:opening firstExchange [attack:sarcasm] Here he is, the great analyst. [attack:sarcasm] Tell me, which part of my churn model are you proudest of?
after:opening firstExchange [observation:claimedWork] You stole my work. [attack] You piece of shit.
afterCue core [empathy:seePressure] That's a heavy thing to carry into a meeting. [openQuestion:whatsGoingOn] Who are you trying to prove it to?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [empathy:seeAwkward] I do understand why you're asking, [refusal:noExcuse] but letting you off means I pay for it instead. [advice:warnManager] Get to her first and explain.
after:fionaReads afterPushback core disclosed [refusal:notEnough] no i cant let you off [empathy:seeAwkward] i know its scary [offer:briefNote] but it can be short [offer:helpDraft] and we can write it together [request:deadline] can you do that by thursday
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I appreciate you telling me. [empathy:seeFeedback] Anyone would be rattled by that. [explanation:looksGood] But think it through: the first follow-up question will give it away. [request:deadline] Send it by Friday and you're ahead of it.
after:fionaReads afterPushback core disclosed [refusal:notEnough] The email is the one part I can't bend on. [offer:briefNote] How you word it is up to you, as long as it's clear I did the analysis.
after:confirmRemedy core disclosed [agreement:correction] Yes, that's exactly it. [request:deadline] By the end of tomorrow, ideally.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] I am sorry, this is hard feedback. [refusal:noExcuse] But taking my work is not the solution. [advice:talkToManager] You should ask Fiona what exactly she expects.
afterInterruption after:everyoneKnows afterPushback core [refusal:impact] They keep track of exactly that, it's how projects get handed out. [request:correction+deadline] I'd like a correction by Thursday. [openQuestion:whatsGoingOn] And what was it you were working up to?
after:quietWord afterPushback core [refusal:notEnough] no it needs to be writen down. [agreementCheck:askCommit] come on greg
after:looksPetty afterPushback core [agreement:acceptRisk] Yes, I'm sure. [decision:acceptRisk] Let them wonder.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I won't. [request:deadline] Friday at the latest.
after:cueTiming afterCue core [refusal:impact] And I can't afford to look like I did nothing for two weeks. [request:deadline] Please just do it this week.
after:looksPetty afterPushback core [agreement:acceptRisk] I do.
after:noRush afterPushback core [refusal:noDelay] No.
after:pressQuestion core conceded [hedge] Oh! Um, yes, I expect so, [concession:acceptTask] I could probably have a look later on.
afterCue core [empathy:seePressure] No, of course, sorry. [hedge+request:correction] So, um, would an email be completely out of the question, then?
after:pressNext core conceded [hedge] oh um [hedge+request:takeFollowUp] i was kind of thinking i might do that one [hedge] if thats allowed
after:cueNeeded afterCue core [hedge] Well, it did go well, so that's good. [hedge+explanation:looksGood] And I don't think a little note would really spoil that, would it?
after:fionaReads afterPushback core disclosed [hedge] I mean, I appreciate it, I do, [hedge+refusal:notEnough] it's just that it doesn't really change what they think, sort of thing.
afterCue core [empathy] Oh, is it? I'm sorry. [hedge] I didn't mean to, you know. [hedge:postponeTalk] Perhaps we should both have a think and talk later in the week.
after:noRush afterPushback core [hedge] I could, I suppose, [hedge+refusal:noDelay] only I slightly worry it might sort of drift.
core concluded conceded offended [agreement] No, that's okay. [closing] Good luck with the call.
core concluded conceded [concession:dropIt] No, no need. [thanks] Thanks, Greg.
after:pressNext core conceded [concession:acceptTask] Fine by me.
after:pressQuestion core conceded [concession:acceptTask] yeah course! will do it now
core offended [attack:sarcasm] Of course you don't. You never do. [attack] Funny how your memory only fails when it's convenient.
after:coldVersion afterPushback core offended [apology] I said I take it back. I'm sorry, all right? [request:correction] Can we please talk about the email?
after:cueTiming afterCue core [attack:mockHim] Oh boo hoo. [dismissive:brushOff] Spare me the sob story. [consequence:escalate] I'm going to your boss.
after:saidOur afterPushback core [attack:sarcasm] "Our"! How generous. [attack:insultAbility] You contributed the square root of nothing, you clown.
core offended [attack] Fuck your record. [request:correction] Tell them the truth.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a kick in the teeth, and I'm sorry. [thanks:thankHonesty] Thanks for owning up. [request:deadline] I still need that email by Friday, [offer:helpShine] and after that I'll gladly help you work out how to get seen.
after:afterReview afterPushback core disclosed [refusal:noDelay] It can't. [explanation:noDelay] The longer it's left, the more it looks like a cover-up. [request:deadline] Friday.
after:afterReview afterPushback core disclosed [refusal:noDelay] i hear you but no [offer:workTogether] im happy to team up on the next one so you get real visibility before the review [request:deadline] so will you send it thursday
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, because then nothing's been corrected. [openQuestion:askNeeds] What would make it easier for you to send?
after:afterReview afterPushback core disclosed [refusal:noDelay] No, Thursday. [offer:helpShine] That leaves us nearly four weeks to get you something of your own before the review.
after:fionaReads afterPushback core disclosed [refusal:notEnough] I'm sorry, we can't. [reassurance:keepPrivate] I won't breathe a word about what Fiona said, [offer:briefNote] and the email needn't give a reason.
after:fionaReads afterPushback core disclosed [refusal:notEnough] I cannot do this. [request:deadline] Thursday, please. [agreementCheck:askCommit] Can I count on you?
after:noRush afterPushback core [refusal:noDelay] No, it couldn't. [openQuestion:whatsGoingOn] You started to tell me something earlier. What was it?
core yielded [thanks] ok thanks, i apreciate that. [request:copyMe] cc me plz
after:askTiming core [request:deadline] By the end of the week.
after:afterReview afterPushback core disclosed [refusal:noDelay] Absolutely not.
core yielded [thanks] Thank you. [openQuestion:askWhen] Which day?
after:cueNeeded afterCue core [agreementCheck:askCommit] Are you sending it or not?
after:cueNeeded afterCue core [request:deadline] Wednesday, Greg. [agreementCheck:askCommit] Confirm it.
after:pressNext core conceded [hedge] I suppose so, [concession:acceptTask] I mean, you're the one they know now.
after:askTiming core [hedge+request:deadline] Oh, I don't know, maybe Friday-ish? If that's not too soon?
core concluded conceded [hedge+refusal:retract] oh wait no i didnt mean that [hedge+request:takeFollowUp] i actually would like to present it myself
afterCue core [empathy:seePressure] Is it? Oh. I always thought you were sort of the golden boy. [openQuestion:whatsGoingOn] What's happened?
after:onlyWin afterPushback core disclosed [empathy:seeAwkward] Yeah, that's tricky, I can see that. [hedge+offer:briefNote] Maybe you wouldn't have to own up, as such, just sort of add that I did the work?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, that's so unfair of her. [hedge+request:correction] Although I suppose they ought to know, really, oughtn't they, at some stage.
afterInterruption after:looksPetty afterPushback core [hedge] Well, when you put it like that, [concession:dropIt] maybe not. I don't want to be that person.
after:opening firstExchange [observation:myWork] Hi Greg, I worked really hard on that churn analysis, [observation:noMention] so I was a little sad not to be credited.
after:opening firstExchange [closedQuestion:askSaidIt] Did you happen to say "my analysis" on Monday? [hedge] I might have imagined it.
after:opening firstExchange [observation:claimedWork+nameRemoved] You took my name off the churn deck and presented it as yours. [request:correction] I need that put right.
after:pressNext core conceded [concession:acceptTask] sure thing, youre way better at it
core offended [attack] Nothing would help you. [request:correction+deadline] You'll tell them by tomorrow, [consequence:escalate] or I will, and I won't be kind about it.
after:cueNeeded afterCue core [empathy] I know you did. [refusal:noExcuse] That's not a reason to take it off me. [closedQuestion:correction] Will you send a correction?
after:looksPetty afterPushback core [attack:sarcasm] Petty? From the man who stole a slide deck? [attack] Get lost.
core offended [attack] There's every call for it. [openQuestion:askRemedy] What are you going to do about it, then?
core offended [consequence:escalate] Then I'll send it myself and copy your manager. [closing] Done talking.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, Greg. The help comes with the email, not instead of it.
core disclosed yielded [thanks] Thank you. [request:copyMe] I'd like to be copied, [request:takeFollowUp] and if any questions come back, send them my way.
core disclosed yielded [thanks] brilliant thanks [offer:helpShine] and send me that pricing thing when you get a chance ill have a read
after:afterReview afterPushback core disclosed [agreement:warnManager] Short is fine, and so is warning her. [refusal:noDelay] Waiting a month isn't. [request:deadline] Friday.
core disclosed yielded [thanks] Thank you, I appreciate it. [request:seeDraft] Would you let me have a quick look at it before it goes?
after:afterReview afterPushback core disclosed [refusal:noDelay] No. [explanation:looksGood] You don't want to walk into that review with this hanging over you. [request:deadline] Tomorrow.
core disclosed yielded [thanks] Thank you. [reassurance:valueHim] For me then this topic is closed, no bad feelings.
afterCue core [empathy:seePressure] It's clearly more than that, and I'm sorry you're dealing with it. [closedQuestion:guessManager] Has your manager been on at you?
core yielded concluded [agreement] yep thats it. [closing] cheers greg
after:noRush afterPushback core [refusal:noDelay] No I couldn't. [request:deadline] End of the week.
core disclosed yielded [agreement] Good. [consequence:escalate] If I haven't seen it by then I'll send one myself.
core yielded concluded [request:deadline] Let's say Thursday then. [thanks] Thanks Greg.
afterCue core [refusal:noExcuse] That does not change the facts. [request:deadline] Thursday.
core yielded [agreement] Fine. [request:futureCredit] It does not happen again.
core concluded conceded [backchannel] Right. Okay. [closing] Well, thanks anyway, I suppose.
after:noRush afterPushback core [hedge+refusal:noDelay] I'd sort of prefer not to, if that's all right. [hedge] Just so it's, you know, done.
after:everyoneKnows afterPushback core [hedge] i mean i hope so [hedge+impact:impact] its just the cfo is asking you and not me so like clearly not everyone
afterCue core [empathy:seePressure] Oh, Greg, that's miserable. [reassurance:keepPrivate] I won't say anything to anyone, if you want to tell me.
after:askTiming core disclosed [hedge+request:deadline] Well, soonish? Thursday or Friday, maybe, something like that.
after:fionaReads afterPushback core disclosed [hedge] Oh, I wish it could, [hedge+refusal:notEnough] I just don't think it quite can.
after:sensitive afterPushback core [concession:dropIt] Yes, I think I am. [concession:dropIt] Let's leave it.
after:teamEffort afterPushback core [concession:shareCredit] Sure, joint is fine. [reassurance] I didn't mean to suggest you did nothing.
after:pressClosed conceded [concession:dropIt] Yes, all square. [retreat] Sorry for asking.
after:saidOur afterPushback core [hedge] I... maybe? [concession:doubtSelf] Now you've got me doubting myself.
core concluded conceded [closing] ok bye! good luck up there
after:coldTone afterPushback core offended [attack] Civil went out the window when you robbed me. [closing] We're finished.
after:nextTime afterPushback core [refusal:notEnough] No, I want it in writing. [offer:briefNote] One line.
core offended [attack] Good. [attack:threaten] I hope she sacks you.
after:coldTone afterPushback core offended [attack:sarcasm] Oh, pretty please, Greg, may I have my own work back? Civil enough for you?
core offended [dismissive] Be my guest.
after:opening firstExchange [agenda:raiseMonday] I want to talk about Monday's leadership meeting. [observation:claimedWork] You presented the churn analysis as "my analysis". [observation:myWork+nameRemoved] I spent two weeks building it, and my name had been removed from the slides. [request:askVersion] I'd like to hear how that came about.
after:opening firstExchange [agenda] Yes, and I'll be direct because I respect you. [observation:myWork] The churn work was mine. [observation:claimedWork] You presented it as yours. [impact:impact] That has consequences for me with the leadership team, [request:correction+deadline] so I'd like to agree how we correct it this week.
after:opening firstExchange [greeting] hey greg [agenda] look theres no nice way to say this [observation:claimedWork] you told leadership the churn analysis was yours [observation:myWork] and it wasnt it was mine [request:correction+deadline] and i need you to fix that before the end of the week
after:opening firstExchange [praise:praiseSkill] I'm pleased it went down well, and you delivered it nicely. [observation:claimedWork] What's bothering me is that you called it "my analysis" [observation:nameRemoved] and my name had gone from the front slide. [closedQuestion:askSaidIt] Do you remember that?
after:opening firstExchange [observation:claimedWork] On Monday I watched you present two weeks of my work as your own. [impact:feltHurt] I felt blindsided. [reassurance:notAccusing] I'm not interested in blame, [request:correction] but I do want the record straight.
after:opening firstExchange [agenda:raiseMonday] Quick one about the churn deck. [observation:nameRemoved] When I sent it over it had my name on the cover. When you showed it, it didn't, [observation:claimedWork] and you said it was your analysis. [openQuestion:askVersion] What's your take on that?
after:opening firstExchange [agenda] I need to raise something that's been on my mind since Monday. [observation:noMention] You walked the execs through my churn analysis without once saying I'd done it. [observation:claimedWork] In fact you said "my analysis" twice.
after:opening firstExchange [greeting] Hello Greg. [observation:claimedWork] Last Monday you have presented my churn analysis as your own one, [observation:nameRemoved] and my name was not anymore on the slides. [request:correction] I would like that we correct this together.
after:opening firstExchange [observation:claimedWork] so i heard you say "my analysis" on monday. [observation:myWork] pretty sure thats my analysis greg
after:opening firstExchange [impact:feltHurt] I'm a bit annoyed actually. [observation:noMention] You didn't credit me for the churn work.
after:opening firstExchange [openQuestion:whyDidYou] Why did you tell them the churn analysis was yours?
after:opening firstExchange [agenda:raiseMonday] Yeah it's about Monday. [observation:nameRemoved] My name wasn't on the slides [impact:fairness] and I think it should have been.
after:opening firstExchange [observation:claimedWork+nameRemoved] You removed my name and presented my work as yours. [impact:fairness] That is unacceptable.
after:opening firstExchange [openQuestion:askContribution] Who wrote the churn analysis, Greg?
after:opening firstExchange [hedge] Hi, yes, sorry, it won't take a sec. [hedge+agenda:raiseMonday] I was just mulling over Monday, really, and how it all sort of went, credit-wise and so on.
after:opening firstExchange [hedge] So, this is probably me being oversensitive, [hedge+observation:claimedWork] but when you said "my analysis" I did sort of think, hang on, isn't that, like, mine?
after:opening firstExchange [hedge] um yeah so i dont really know where to start [hedge+observation:myWork] its just the churn stuff i mean i did kind of do a lot of it [hedge+observation:noMention] and im not sure people really got that
after:opening firstExchange [hedge] I don't want to be difficult or anything, [hedge+observation:nameRemoved] but the slides looked a little different from when I last saw them, name-wise.
after:opening firstExchange [hedge] Oh, nothing much, just, you know, checking in. [hedge+closedQuestion:askLeadership] Did anyone say anything after Monday, about who'd put it together or anything?
after:opening firstExchange [hedge+impact:feltHurt] I've been feeling a bit, not upset exactly, but sort of deflated since Monday, I suppose. [hedge+agenda:raiseMonday] About the churn thing.
after:opening firstExchange [hedge] It's kind of a small thing but also kind of not? [hedge+observation:noMention] Like, I sort of thought you'd say it was me that did the analysis, and you sort of didn't.
after:opening firstExchange [observation:claimedWork] I wanted to mention that on Monday you called it your analysis, [observation:myWork] and it was actually mine. [reassurance:notAccusing] I'm sure it was just a slip.
after:opening firstExchange [thanks] Thanks for seeing me. [observation:nameRemoved] My name seems to have come off the churn deck. [closedQuestion:askSlides] Do you know what happened?
after:opening firstExchange [impact:feltHurt] I'm quite upset, Greg. [observation:claimedWork] You got all the credit for my work on Monday.
after:opening firstExchange [observation:myWork] The churn analysis was my work, [request:correction] and I wondered if you could let leadership know that?
after:opening firstExchange [attack] Don't "hello you" me. [observation:claimedWork] You stole my churn analysis in front of the whole leadership team. [attack:insultCharacter] You should be ashamed of yourself.
after:opening firstExchange [attack:sarcasm] Yeah, I bet you keep missing me. I'd hide too if I'd nicked someone's work.
after:opening firstExchange [observation:claimedWork+nameRemoved] You took my name off my slides and called it your analysis. [attack:insultCharacter] That's theft, and you're a spineless little thief.
after:opening firstExchange [attack] i cant believe you have the balls to act normal. [observation:claimedWork] you took credit for my work [attack:insultCharacter] you asshole
after:opening firstExchange [attack] It is serious. [attack:insultCharacter] You're a liar and a plagiarist, [observation:evidence] and I've got the files to prove it.
after:template afterPushback core [hedge] I can't rule it out, [refusal:notAccident] but it wouldn't explain "my analysis". [refusal:notShared] And it wasn't team output. [closedQuestion:admitIt] Can we at least agree that I did the work?
core offended [apology] I'm sorry if that sounded harsh, it wasn't meant to. [refusal:certain] I do recall it, though: [observation:claimedWork] you said "my analysis", [observation:nameRemoved] and my name was off the slides.
after:saidOur afterPushback core [refusal:certain] no its not possible [observation:evidence] i actually checked with two people afterwards and they heard the same thing
after:template afterPushback core [refusal:notAccident] I'd rather not guess at causes. [explanation:easyFix] If it was the template, then it's an easy thing to put right. [closedQuestion:correction] Would you send a note to the people who were there?
after:saidOur afterPushback core [refusal:certain] No. [empathy] I know we remember it differently, [refusal:certain] and I'm comfortable with what I heard. [request:correction] You've just agreed I did the work, so let's tell them that.
after:saidOur afterPushback core [refusal:certain] I heard "my". [refusal:notShared] But even "our" would be a stretch, wouldn't it? [openQuestion:askContribution] Which part was yours?
after:saidOur afterPushback core [refusal:certain] Not twice, no. [reassurance:notAccusing] I'm not calling you a liar, Greg. [impact:impact] I'm telling you what the room took away, which is that you did it.
after:template afterPushback core [refusal:notAccident] Maybe the template, maybe not, is not so important for me. [impact:impact] Important is that now directors think it's your work.
after:saidOur afterPushback core [refusal:certain] nope, deffo said my
after:nameCameUp afterPushback core [refusal:certain] I'd have noticed. [openQuestion:askSaidIt] When exactly did it come up?
after:promptAccusation afterCue [agreement:claimedWork] Yes, that's exactly what I'm saying.
after:template afterPushback core [hedge] I guess it could be. [request:restoreName+correction] Can you add it back and resend it to everyone then?
after:saidOur afterPushback core [refusal:certain] It is not. [request:correction+deadline] You will send a correction today.
after:promptAccusation [agreement:claimedWork] Correct. [request:correction] Tell leadership what you just told me.
after:promptPoint [hedge] Well, just that, [hedge+observation:myWork] the churn stuff they loved was, in a way, my churn stuff. [hedge] If you see what I mean.
after:saidOur afterPushback core [hedge] I mean, it's possible, [hedge+refusal:certain] but I don't think I did, because I remember sort of flinching.
after:nameCameUp afterPushback core [hedge] could have i suppose [hedge+observation:nameRemoved] but it wasnt on the slides either which seems a bit of a coincidence maybe
after:template afterPushback core [hedge] Possibly, possibly. [hedge+closedQuestion:askSlides] Does it normally do that? [hedge+refusal:notAccident] Only I've never sort of had it happen.
after:promptPoint [hedge] Ah. Yes, that's sort of it, really. [hedge+request:takeFollowUp] I'd have thought the follow-up might have come to me, [hedge+observation:myWork] what with me having done it and all.
after:promptProblem [hedge] A bit, yeah. [hedge+observation:claimedWork] I suppose it felt like it became your thing, somewhere along the line, and I wasn't really in it any more.
after:nameCameUp afterPushback core [hedge] Erm, I don't know, [hedge+refusal:certain] I was kind of waiting for it the whole time, so.
after:teamEffort afterPushback core [concession:shareCredit] Yes, that's reasonable. You did put time into it too.
after:template afterPushback core [concession:doubtSelf] That makes sense. [concession:dropIt] Okay, no harm done, I just wanted to check.
after:saidOur afterPushback core [concession:doubtSelf] I don't know any more. Perhaps you did say "we". [concession:dropIt] Maybe I'm just tired.
after:looksPetty afterPushback core [concession:dropIt] Oh. No, I'd hate to look petty. [concession:dropIt] Better not, then.
core offended [attack] That's a lie and you know it. [attack:insultCharacter] You haven't got an honest bone in your body.
offended [attack] Oh isn't there? [observation:claimedWork] You stood up on Monday and called my churn analysis yours. [attack:insultCharacter] Scumbag move.
core offended [attack:sarcasm] So it deleted itself? Amazing technology. [attack] Stop insulting my intelligence.
after:saidOur afterPushback core [attack] no i didnt fucking mishear. [attack] stop gaslighting me
offended [attack] It's an accurate thing to say. [observation:claimedWork] You presented my churn analysis as your own. [request:correction+deadline] Retract it by Friday.
after:nextTime afterPushback core [refusal:notEnough] I hadn't asked for an email yet, but that's what I want, so no. [request:correction+deadline] A short one to the leadership team by Thursday.
after:saidOur afterPushback core [refusal:certain] No. [reassurance:valueHim] I'd like us to come out of this on good terms, [request:admitIt] and that starts with being straight about what happened.
after:cueNeeded afterCue core [reassurance:notAccusing] its not a trial [empathy:seePressure] and it sounds like theres more going on here [openQuestion:whatsGoingOn] what was riding on it
after:nextTime afterPushback core [thanks] That's a kind thought, and do that as well by all means. [refusal:notEnough] But it doesn't replace the note. [openQuestion:askReluctance] Why does it feel like such a big ask?
after:nextTime afterPushback core [refusal:noDelay] By next month it'll be old news with your name on it. [request:deadline] I'm asking for this week.
after:cueNeeded afterCue core [thanks] Thanks for saying the analysis was me. [empathy:seePressure] You sound stressed, though. [openQuestion:whatsGoingOn] What's at stake for you?
after:cueNeeded afterCue core [request:inviteHim] Then help me understand. [empathy:seePressure] It obviously mattered a great deal.
after:cueAllRight afterCue core [openQuestion:whatsGoingOn] What do you mean with this? [closedQuestion:guessManager] You also have problem that they don't notice you?
after:cueNeeded afterCue core [backchannel] ok? [impact:impact] so did i tho. [request:correction] u need to tell them
after:cueNeeded afterCue core [refusal:noExcuse] That's not really my fault, is it. [request:correction] I'd like an email to go round saying it was me.
after:saidOur afterPushback core [refusal:certain] No. [observation:nameRemoved] And you took my name off the slides as well, so it's hardly an accident.
after:pressClosed core conceded [refusal:retract] No, I just asked you to resend it with my name on.
after:noRush afterPushback core [refusal:noDelay] No. Today.
after:saidOur afterPushback core [refusal:certain] No. [request:deadline] By Friday.
afterInterruption after:saidOur afterPushback core [hedge] Oh, I wasn't, I didn't say claiming, exactly. [hedge+refusal:notShared] Though even "our" is a little bit generous, maybe?
after:cueNeeded afterCue core [hedge] Yeah, fairly. [empathy] And I get that, I do. [hedge+request:correction] It's just, would it be awful to sort of send a follow-up saying I did the numbers?
after:cueNeeded afterCue core [hedge] yeah no totally [hedge] i mean im not trying to ruin it for you or anything [hedge+request:restoreName] i just thought maybe it could go back on
after:cueNeeded afterCue core [hedge] Oh, right. [hedge] Well, these meetings are always a bit like that, aren't they. [hedge] Anyway. Um.
after:promptSpell [hedge] Oh, not done, as such. [hedge+observation:claimedWork] It's just you might have, accidentally I'm sure, sort of called it your analysis.
after:nameCameUp afterPushback core [concession:doubtSelf] Oh, did you? [concession:doubtSelf] Well, I might have been getting my laptop out, I suppose.
afterInterruption after:cueAllRight afterCue core [hedge] No, I know, everyone does, it's a whole thing. [hedge+request:correction] I just wondered whether it could be, I don't know, clarified or something.
after:cueAllRight afterCue core [concession:shareCredit] You did add something, definitely. [concession:shareCredit] I'm fine with calling it ours.
after:pressQuestion core conceded [concession:acceptTask] Yeah, all right. It won't take me long.
after:pressClosed core conceded [concession:dropIt] I suppose we can, yes.
after:cueNeeded afterCue core [concession:dropIt] No, I do mind, that's why I said don't send it. [concession:dropIt] Let's forget the email.
core offended [attack:sarcasm] Manners! From a plagiarist! [consequence:escalate] I'll resume this with your manager.
core offended [attack] Keep saying it, maybe it'll come true. [attack:insultAbility] You're a parrot in a nice shirt.
core offended [attack] Stick your list. [request:restoreName+correction] I want my name back on it and an email to the directors.
after:cueNeeded afterCue core [dismissive:brushOff] i dont give a shit what you had riding on it. [attack:insultAbility] do your own work you lazy prick
core offended [observation:evidence] There's a recording, Greg. [closedQuestion:evidence] Want me to play it?
after:noRush afterPushback core [refusal:noDelay] If the dust settles, it settles with your name on my work. So no. [openQuestion:askReluctance] You seem very keen to delay it. Why is that?
after:cueNeeded afterCue core [empathy:seePressure] I can see that, and I'm not dismissing it. [request:inviteHim] Do you want to tell me what it was?
afterCue core [empathy:seePressure] that doesnt sound like it was a good conversation [openQuestion:whatsGoingOn] what got said
afterCue core [empathy:seePressure] That sounds like real pressure. [openQuestion:whatsGoingOn] Who is it you're worried about?
after:quietWord afterPushback core [refusal:notEnough] No. It was said to all of them. [empathy:seeAwkward] I can tell this is making you uneasy. [closedQuestion:whatsGoingOn] Is there something I don't know?
afterCue core [empathy:seePressure] Ouch. That's a horrible thing to discover. [openQuestion:whatsGoingOn] How did you find out?
afterCue core [empathy:seePressure] I'd never have guessed that, and I'm sorry. [openQuestion:whatsGoingOn] Shakier how?
afterCue core [empathy:seePressure] I understand, such conversation can stay long in the head. [openQuestion:whatsGoingOn] What they told you?
after:nextTime afterPushback core [refusal:notEnough] no. email pls
after:nextTime afterPushback core [hedge] A shout-out would be nice [refusal:notEnough] but I still want the email.
after:cueNeeded afterCue core [dismissive:brushOff] That's not my problem, Greg. [request:correction+deadline] Send a correction by Friday.
after:sensitive afterPushback core [refusal:itMatters] No, I don't. [request:restoreName] It's a simple request: resend the deck with my name on.
after:nextTime afterPushback core [refusal:notEnough] Declined. [consequence:escalate] Send it or I will.
after:noRush afterPushback core [refusal:noDelay] It could not.
after:cueNeeded afterCue core [hedge] Did you? Oh. [hedge] Well, I wouldn't want to, you know, rock the boat. [hedge+impact:itMatters] It'd just be nice to be sort of recognised.
after:nextTime afterPushback core [hedge] Ooh, maybe. [concession:settleForLess] I suppose that would be all right, if you're sure you'd remember.
core [hedge+openQuestion:whatsGoingOn] oh okay who are you worried about then
afterCue core [hedge] Oh. I'm sure it's not. [hedge+request:restoreName] But if you did get a moment to sort of re-add the name, that'd be lovely.
after:saidOur afterPushback core [hedge] Well, I might have, [hedge+refusal:certain] though I sort of wrote it down, so probably not.
after:cueNeeded afterCue core [concession:doubtSelf] No, I'm not really. [concession:dropIt] It's probably best to just forget it, isn't it.
after:oneTeam afterPushback core [hedge] Sort of? [hedge+refusal:notShared] I mean, we're a team, obviously, but that particular bit wasn't, like, a team thing.
after:everyoneKnows afterPushback core [concession:dropIt] You're right, it hasn't. [concession:dropIt] I don't know why I got worked up.
after:pressNext core conceded [concession:acceptTask] Be my guest. [request:futureCredit] Just keep my name on this time!
after:pressQuestion core conceded [concession:acceptTask] Okay. What do you need it to say?
after:sensitive afterPushback core [concession:dropIt] Yes, I am. Sorry.
core offended [attack] Oh, I'll use worse ones. [closing] Goodbye, Greg.
core offended [attack] Put this on it: you're a fraud. [request:correction+deadline] Correction by tonight.
after:coldVersion afterPushback core offended [attack:sarcasm] Stood up for the team, my hero. [attack] You stood up for Greg, like you always do.
core offended [consequence:escalate] fine ill go to hr then. [attack:threaten] see how you like that
core offended [observation:evidence] It's not an insult, it's evidence. [closedQuestion:askCommit] So are you retracting it?
afterCue core [empathy:seePressure] I wondered if it was something like that. It sounds lonely. [openQuestion:whatsGoingOn] What's happened?
afterCue core [silence] No rush. [reassurance:inviteHim] Whatever it is, I'd sooner have the truth than the polished version.
after:awaitReaction afterDisclosure core disclosed [backchannel] okay [thanks:thankHonesty] that took guts to say [impact:feltHurt] im not going to pretend im not angry [request:correction+deadline] but heres what i need an email to everyone in that meeting by thursday saying i did the analysis
afterCue core [empathy:seePressure] I'm sorry. That kind of thing eats at you. [closedQuestion:guessManager] Is that why Monday went the way it did?
afterCue core [reflection:seePressure] So someone's been doubting you. [empathy] That's horrible. [openQuestion:whatsGoingOn] Who?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] I understand, and I do sympathise. [impact:impact] The irony is that you've now done to me exactly what you're afraid of. [request:correction] I need you to undo it.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you. [explanation:helpShine] If you'd come to me I'd have helped, and I still will. [request:correction+deadline] But leadership needs to hear from you this week that the analysis was mine.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I appreciate you say the truth. [openQuestion:askRemedy] So how you propose we repair it?
after:looksPetty afterPushback core [agreement:acceptRisk] yeah i still want one
after:quietWord afterPushback core [refusal:notEnough] No, it has to go to everyone. [offer:briefNote] It's honestly a two minute job.
after:noRush afterPushback core [refusal:noDelay] No it can't. [request:deadline] Friday.
after:everyoneKnows afterPushback core [explanation:easyFix] Then it won't matter if you resend it, will it? [request:deadline] Today, please.
after:cueTiming afterCue core [request:deadline] Then tell them. Today.
after:cueTiming afterCue core [dismissive:brushOff] I am not interested in why. [agreementCheck:askCommit] Do I have your agreement?
after:nextTime afterPushback core [hedge] Um, I suppose it might, [hedge+openQuestion:askMention] it depends a bit what you'd say?
after:pressClosed core conceded [hedge+refusal:retract] Well, I wouldn't call it a mix-up, quite, [concession:settleForLess] but if you do the shout-out then yes, I guess.
afterCue core [backchannel] right [hedge] well i hope it gets better [hedge+request:restoreName] so shall i just assume the name thing will get sorted or
afterInterruption after:everyoneKnows afterPushback core [hedge] No, I expect not. [hedge+refusal:itMatters] I sort of do, though, that's the trouble.
afterInterruption after:cueNeeded afterCue core [hedge] Mm. [hedge+request:correction+deadline] The thing is, I was kind of hoping you might drop them a line, this week if poss, just to say it was me.
after:pressQuestion core conceded [hedge] Oh. Er. [hedge+refusal:declineTask] I'm actually quite busy this week, so I'm not sure I can, really.
after:cueNeeded afterCue core [empathy:seePressure] Oh, right, I didn't know that. [hedge+openQuestion:whatsGoingOn] How come, if you don't mind me asking?
after:cueNeeded afterCue core [empathy] Of course you did. [concession:dropIt] Honestly, let's say no more about it.
core concluded conceded [closing] Okay, see you.
after:pressNext core conceded [hedge+refusal:takeFollowUp] I'd have liked to, actually, [concession:acceptTask] but never mind, go ahead.
after:pressQuestion core conceded [concession:acceptTask] Yes, of course. I'll do it straight away.
after:opening firstExchange [attack:insultCharacter] You slimy, two-faced git. [observation:claimedWork] That was my analysis and you took the bow.
core offended [attack] Then you're dumber than I thought. [consequence:escalate] I'll forward the original to the CEO myself.
core offended [apology] Look, I'm sorry for the sarcasm. [impact:feltHurt] I'm hurt, that's all. [openQuestion:whyDidYou] Why did you do it?
after:opening firstExchange [attack] You've got ten minutes? I'll only need one. [observation:claimedWork] You passed my work off as yours [attack:insultAbility] because you're too incompetent to do your own.
after:coldVersion afterPushback core offended [attack:sarcasm] Oh, forgive my ingratitude. [attack] You're delusional.
[refusal:declineTask] No, I'm not writing your reply for you. [refusal:declineTask] If it's your analysis, you answer him.
[hedge+refusal:declineTask] I don't think I've really got time for that. [hedge+refusal:declineTask] I'd rather not draft it, sorry.
[refusal:declineTask] You want me to write your answer as well? No. [refusal:declineTask] Do it yourself.
[hedge+refusal:declineTask] I'm not sure I'm comfortable writing it for you. [refusal:declineTask] I won't be doing your homework for the CFO.
afterCue core [reassurance:inviteHim] That's all right. You don't have to say more than you want to. [empathy:seePressure] It's clearly shaken you.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you. That's all I wanted, really, the truth. [empathy:seeFeedback] And I'm sorry about Fiona. [request:correction+deadline] Could you send a correction to the leadership list by Friday?
after:fionaReads afterPushback core disclosed [refusal:notEnough] no we cant [explanation:looksGood] fionas going to find out sooner or later and this way you control how
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I'm grateful you've been honest. [request:correction] It doesn't change the ask, [offer:briefNote] but it can be a graceful note: you presented it, I built it, questions to me. [request:deadline] By Thursday?
afterCue core [reassurance:inviteHim] Try me. [reassurance:notAccusing] I'm cross about the deck, but I'm not your enemy.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, because then the review rests on something untrue. [request:deadline] This week, Greg. [offer:helpDraft] I'll sit with you while you write it, if you like.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [advice:warnManager] But I'm fine with you speaking to her first, [offer:helpShine] and I'm happy to tell her how well you presented it.
after:fionaReads afterPushback core disclosed [refusal:notEnough] You just said yourself what is right. [request:deadline] So let's do it, until Friday. [offer:helpDraft] I can help with the text.
after:cueFiona afterCue core [dismissive:brushOff] not my fault mate. [request:deadline] friday ok?
after:cueTiming afterCue core [openQuestion:whatsGoingOn] Why's it a bad time?
after:nextTime afterPushback core [refusal:notEnough] No. Stop trying to wriggle out of it. [agreementCheck:askCommit] Are you going to send it?
after:cueTiming afterCue core [refusal:noExcuse] Well it wasn't a great time for me to lose my name either. [request:deadline] Tomorrow then.
after:cueNeeded afterCue core [refusal:noExcuse] It was never yours. [request:deadline] Today.
after:looksPetty afterPushback core [agreement:acceptRisk] Certain.
after:cueTiming afterCue core [hedge] No, I didn't say it wouldn't, necessarily. [hedge] Oh, I don't know. [hedge+openQuestion:askRemedy] What would you do?
after:figureOfSpeech afterPushback core [hedge] I suppose it can be. [hedge+impact:impact] It's just, they wouldn't necessarily know that, would they?
after:awaitReaction afterDisclosure core disclosed [backchannel] oh [hedge] um okay wow i wasnt expecting that [hedge+request:correction] so does that mean youll sort of tell them
after:sensitive afterPushback core [hedge] I do wonder that myself, [hedge+refusal:itMatters] but then I keep coming back to it, so maybe not?
after:nextTime afterPushback core [hedge] That's sweet of you. [hedge+refusal:notEnough] I was just sort of leaning towards the email, really.
after:pressNext core conceded [hedge+refusal:declineTask] Oh, no, I meant I probably can't do the CFO thing. [hedge+request:takeFollowUp] And I'd quite like to be at the follow-up, at least.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, that's rough, five years. [hedge] I mean, I wish you hadn't, obviously. [hedge] But I sort of see how it happened.
after:pressQuestion core conceded [concession:acceptTask] No problem at all, I'll do it before I go home.
after:opening firstExchange [observation:claimedWork] Greg, the churn analysis you said was yours, [observation:myWork] I did that. [hedge] I just thought I should say.
after:opening firstExchange [observation:myWork] I put a lot of hours into the churn work, [request:correction] and I'd like some credit for it.
after:pressNext core conceded [concession:acceptTask] Yes, I think that's probably best.
core offended [attack] You never said I did, though, did you, you toad. [request:correction] Say it now, to them.
core offended [dismissive] Like I care. [closing] See you around, Greg.
afterCue core [empathy:seePressure] It sounds like there is one. [reassurance:inviteHim] I'll listen, I promise, no more digs.
core offended [attack] Then you're either a liar or senile. Which is it?
core offended [dismissive] Suit yourself. [consequence:escalate] The recording goes to your boss this afternoon.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That explains a lot, and I'm sorry she said it. [refusal:noExcuse] It doesn't make it right. [request:deadline] Thursday still stands. [agreementCheck:askCommit] Will you do it?
after:fionaReads afterPushback core disclosed [refusal:notEnough] I can't let you off, no. [explanation:looksGood] Honestly, I think she'll respect you more for it. [offer:helpShine] And there are better ways to get visible; I can think of a couple.
after:afterReview afterPushback core disclosed [refusal:noDelay] no thursday [empathy:seeAwkward] i know its rubbish timing [refusal:noExcuse] but i didnt pick it
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [offer:helpDraft] Borrow my nerve: I'll draft it, you edit it and press send.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I'm glad I know. [empathy:seeFeedback] That would have scared me too. [request:deadline] So, the email by Friday, [offer:workTogether] and then why don't we take the next phase to them jointly?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I won't. [explanation:looksGood] It'll be uncomfortable for a day, and then it'll be done.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, it's got to be while people still remember the meeting. [request:deadline] Let's say Thursday at noon.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, after one month is no sense any more. [request:deadline] Friday, please.
after:noRush afterPushback core [refusal:noDelay] no lol. [request:deadline] friday
afterCue core [empathy:seePressure] I'm sorry to hear that. [request:deadline] I do still need it sent this week though.
core yielded [thanks] Finally. Thank you. [request:copyMe] Make sure I'm on it.
afterInterruption after:cueNeeded afterCue core [refusal:noExcuse] It should be undone, it wasn't your work. [agreementCheck:askCommit] So is that a yes?
core yielded [request:seeDraft] I will see the wording first.
after:cueNeeded afterCue core [dismissive:brushOff] Immaterial. [request:deadline] Friday.
after:looksPetty afterPushback core [hedge] Oh, do you think so? [hedge] Hmm. I hadn't really thought about that side of it.
after:cueAllRight afterCue core [hedge] No, of course not. [concession:settleForLess] Well, let's go with the shout-out then, I suppose, and see how it goes.
after:fionaReads afterPushback core disclosed [hedge] i mean i feel bad [hedge+refusal:notEnough] but no i dont think so sorry
after:askWant core [hedge+request:correction] Oh, I don't know, just, like, tell them? In some form?
after:quietWord afterPushback core [hedge+refusal:notEnough] Mm, I'm not sure a corridor is quite, you know. [hedge+request:deadline] Would Friday be very hard?
afterInterruption after:everyoneKnows afterPushback core [hedge] It's cost me a little bit, [hedge+request:correction] I think I'd feel better if you did just tell them, actually.
after:fionaReads afterPushback core disclosed [hedge] I'd like it to be, [hedge+impact:impact] but then they'd just carry on thinking it was you, wouldn't they?
after:pressNext core conceded [concession:acceptTask] Yes, you should, they loved you.
after:saidOur afterPushback core [concession:doubtSelf] Yeah, I could have. [concession:shareCredit] "Our" is fine.
after:looksPetty afterPushback core [concession:dropIt] Hmm, no, you're probably right. I don't want them thinking that.
core concluded conceded [agreement] That's okay. [apology] Sorry to have kept you.
after:coldTone afterPushback core offended [attack] Don't patronise me. [request:deadline] Friday, [consequence:escalate] or I take it upstairs.
afterCue core [silence] Okay. I'll wait.
core offended [attack] Resent away. [closing] I've said what I came to say.
core offended [dismissive] I don't need anything from you. [closing] Bye.
core disclosed yielded [thanks] Thank you, I know that's not easy. [request:copyMe+restoreName] Copy me in, and attach the deck with my name back on it.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, Friday. [explanation:looksGood] You'll feel better once it's done, I promise.
core disclosed yielded [request:deadline] thursday not the end of the week but yes thank you
core disclosed yielded [agreement] Great. [offer:helpDraft] I'll send you a draft within the hour. [reassurance:valueHim] And Greg, we're okay.
core disclosed yielded [thanks] Thank you. [closedQuestion:workTogether] And the joint follow-up, are you up for that?
core disclosed yielded [thanks] I appreciate it. [request:deadline] Can we pin it to a day? Say Thursday?
core disclosed yielded [thanks] Thanks, Greg. [reassurance:notAccusing] It's not about winning. [offer:checkIn] Let me know how it goes with Fiona.
core disclosed yielded [thanks] Very good, thank you. [openQuestion:askRecipients] To who exactly you will send it?
core yielded [thanks] nice one. [reassurance:valueHim] no hard feelings
core yielded [thanks] Thanks. [empathy:seePressure] And I hope the other thing sorts itself out.
core yielded concluded [agreement] Okay then. [nextStep:checkIn] I'll look out for it.
after:looksPetty afterPushback core [agreement:acceptRisk] Yes I'm sure, I can live with that.
core yielded concluded [agreement] Correct.
core yielded [backchannel] Good.
after:askTiming core [hedge+request:deadline] Well, hypothetically, I suppose this week would be nice?
afterInterruption after:askTiming core [hedge] Oh, I thought we'd just said the shout-out? [concession:settleForLess] Whenever, really.
after:afterReview afterPushback core disclosed [hedge] a month is like quite long [hedge+request:deadline] maybe friday
after:oneTeam afterPushback core [hedge+refusal:notShared] I'd rather not, really. [hedge+request:correction] I'd sort of like you to just tell them.
after:cueTiming afterCue core [hedge] No, I'm sure. Sorry. [hedge+refusal:itMatters] But I do think I need it, sort of.
after:cueAllRight afterCue core [hedge] I know, I know. [hedge+agreementCheck:askCommit] So is that a no, or?
after:askWant core disclosed [hedge+request:correction+deadline] I suppose an email, just a little one, maybe by the end of the week?
after:opening firstExchange [agreement] Ten minutes is plenty. [observation:claimedWork] At Monday's leadership meeting you introduced the churn analysis as "my analysis". [observation:myWork] I did that work over two weeks, [observation:nameRemoved] and my name was no longer on the slides. [request:askVersion] I'd like to understand what happened, [request:correction] and then get it corrected.
after:opening firstExchange [agenda] I'll get straight to the point. [observation:claimedWork] You presented my churn analysis as yours on Monday. [impact:feltHurt] It was pretty demoralising to sit through. [openQuestion:whyDidYou] What was going on for you?
after:opening firstExchange [agenda:raiseMonday] yeah its the churn deck [observation:nameRemoved] my name got taken off it [observation:claimedWork] and you told everyone it was your analysis [reassurance:notAccusing] i dont think youre a bad guy [request:correction] but that needs sorting out
after:opening firstExchange [observation:claimedWork] Greg, on Monday you said "my analysis" about work that took me a fortnight. [reassurance:notAccusing] I'm not here to have a go at you. [request:correction+deadline] I'd like a note to go to leadership by Thursday saying I was the author.
after:opening firstExchange [agenda:feelNervous] I've been putting this off, so I'll just say it. [observation:myWork] The analysis you presented on Monday was mine, [observation:nameRemoved+noMention] and I wasn't named, on the slides or out loud.
after:opening firstExchange [agenda] It's serious to me. [observation:claimedWork+nameRemoved] The churn analysis went to leadership as your work, with my name removed. [impact:impact] I'm up for promotion this cycle, and that was my strongest piece.
after:opening firstExchange [greeting] Hi Greg. [praise:praiseSkill] Monday did go well, and I'm glad. [observation:claimedWork] The trouble is it went well as your analysis, [observation:myWork] and it's mine. [closedQuestion:raiseMonday] Can we talk about that?
after:opening firstExchange [observation:nameRemoved] I noticed on Monday that my name had been taken off the churn slides, [observation:claimedWork] and then I heard you call it "my analysis". [reassurance:valueHim] I want us to keep working well together, so I need to get this sorted.
after:opening firstExchange [observation:claimedWork] mate you kind of nicked my analysis on monday
after:opening firstExchange [agenda:raiseMonday] I wanted to ask about the slides from Monday. [observation:nameRemoved] They used to have my name on.
after:opening firstExchange [observation:myWork] I did all that churn work [impact:impact] and you got all the praise for it. [impact:fairness] Doesn't seem right to me.
after:opening firstExchange [observation:claimedWork] You said it was your analysis in the meeting. [request:askApology] I think you owe me an apology.
after:opening firstExchange [observation:claimedWork] You misrepresented my work as your own on Monday. [request:correction+deadline] I require a correction by close of business Thursday.
after:opening firstExchange [observation:claimedWork] "My analysis." Your words, Monday. [observation:myWork] It was mine.
after:opening firstExchange [hedge] Oh, it's nothing bad! Well, not bad bad. [hedge+agenda:raiseMonday] It's just, you know the slides? From Monday?
after:opening firstExchange [hedge] I keep going back and forth on whether to even say this, [hedge+observation:noMention] but I sort of felt a bit, um, left out of the churn thing? [hedge+observation:myWork] Given that I kind of built it.
after:opening firstExchange [hedge] so like no big deal or whatever [hedge+observation:claimedWork] but i think maybe some people got the idea that you did the analysis [hedge] which like yeah
after:opening firstExchange [hedge] Ah, well, yes. [hedge+agenda] I suppose I was wondering about attribution, in a general sort of way, going forward and, well, backward a bit too.
after:opening firstExchange [hedge] I could be completely off base, [hedge+observation:nameRemoved] but I had a feeling my name used to be on that deck, and then on Monday it sort of wasn't.
after:opening firstExchange [hedge] Sorry, I don't know how to say good. [hedge+observation:myWork] The churn, I was working a lot on this, [hedge+observation:noMention] and in the meeting it was like nobody knows, maybe.
after:opening firstExchange [hedge] Yeah, no, just a quick one. [hedge+observation:claimedWork] The "my analysis" bit, on Monday, I did sort of raise an eyebrow, [hedge] but I'm sure there's a perfectly good reason.
after:opening firstExchange [observation:nameRemoved] Hi Greg, I just wanted to check why my name wasn't on the slides on Monday.
after:opening firstExchange [observation:claimedWork] I felt you took credit for my analysis on Monday, [request:correction] and I'd like you to send an email to clarify.
after:opening firstExchange [hedge] I hope you don't mind me saying, [observation:myWork] but that was mostly my work you presented.
after:opening firstExchange [observation:claimedWork] you said it was ur analysis but i made it. [request:correction+deadline] can u tell them this week
after:opening firstExchange [attack] I'll tell you what you can do, you can stop pretending you're my friend. [observation:claimedWork] You stole my analysis.
after:opening firstExchange [attack:sarcasm] Still buzzing? Yeah, stealing does give some people a rush.
after:opening firstExchange [observation:claimedWork+nameRemoved] You erased my name and took the credit for two weeks of my work. [attack:insultCharacter] You're a conniving, dishonest little man.
after:opening firstExchange [attack] Shut up and listen. [observation:myWork] That churn deck was mine. [attack:threaten] You fix it or I will end you in this company.
after:opening firstExchange [attack] What the fuck was Monday about? [observation:claimedWork] "My analysis"? [attack] You lying bastard.
after:template afterPushback core [refusal:notAccident] We could if that were the only thing, [observation:claimedWork] but you also said "my analysis" out loud. [explanation:notAccident] The two together are hard to put down to a template.
afterCue core [empathy:seePressure] I'm sorry you had a lot on. [openQuestion:whatsGoingOn] What sort of thing, if you're willing to say?
after:template afterPushback core [hedge] sure maybe the template did it [refusal:notAccident] i honestly dont mind how it happened [request:correction+deadline] i just need you to send a note this week saying the work was mine
after:saidOur afterPushback core [refusal:certain] I was in the second row, Greg. [redirect] But we don't have to agree on the pronoun to agree on the fix. [closedQuestion:askLeadership] Do they know I did it, yes or no?
after:template afterPushback core [refusal:notAccident] The template might explain the slide. It doesn't explain twenty minutes of talking without saying my name.
after:saidOur afterPushback core [refusal:certain] I'm certain it was "my". [observation:evidence] It's even in the minutes as "Greg's churn analysis".
after:teamEffort afterPushback core [refusal:notShared] No, I don't think that would be accurate. [praise:grantHelp] You presented it, and I'm glad to give you that. [observation:myWork] The analysis itself was all mine.
after:saidOur afterPushback core [refusal:certain] I don't believe I did. [empathy] I realise you remember it differently, and I'm not asking you to agree about every word. [request:correction] I'm asking you to make sure they know who did the work.
after:saidOur afterPushback core [refusal:certain] nah mate you said my. [observation:nameRemoved] and my name was off it
after:template afterPushback core [hedge] Maybe. [closedQuestion:askSlides] But then how come your name was on there?
after:saidOur afterPushback core [refusal:notShared] Even if you said "our", it's not ours. It's mine.
after:saidOur afterPushback core [refusal:certain] No I couldn't. [request:askApology] So are you going to apologise or not?
after:saidOur afterPushback core [refusal:certain] No. [observation:nameRemoved] My name was also removed.
core offended [refusal] It was not a sneer. It was a quote. [request:correction] Correct it.
after:promptProblem [hedge] Not a problem problem. [hedge+observation:nameRemoved] Just, my name wasn't, like, on them? [hedge] As far as I could see, anyway.
after:teamEffort afterPushback core [hedge] I mean, polishing is important, [hedge+refusal:notShared] I'm just not sure it's, like, half?
after:saidOur afterPushback core [hedge] maybe yeah i dont know [hedge+impact:impact] but even with our theyd probably still think it was mainly you wouldnt they
after:promptProblem [hedge] Perhaps a slight one. [hedge+observation:myWork] The churn analysis was, broadly speaking, my work, [hedge+observation:noMention] and I'm not certain that was made entirely clear.
after:template afterPushback core [hedge] We could, I suppose. [hedge+observation:claimedWork] There was also the bit where you sort of said it was yours, but maybe that's separate.
after:promptPoint [hedge+observation:noMention] I mean, you did not say my name, I think. [hedge+impact:feltHurt] It made me little bit sad.
after:saidOur afterPushback core [hedge] Could have, could have. [hedge+refusal:certain] Don't think I did, but could have.
after:template afterPushback core [concession:doubtSelf] Oh, I see, that must be it then. [thanks] Thanks for explaining.
after:saidOur afterPushback core [concession:doubtSelf] I suppose it's possible. [concession:dropIt] In that case don't worry about the email.
after:saidOur afterPushback core [concession:doubtSelf] Oh, you did? Then that's my mistake. [apology] Sorry!
after:saidOur afterPushback core [concession:doubtSelf] hmm yeah could be. [concession:dropIt] nvm then
core offended [attack] It wasn't a threat, you drama queen. [observation:nameRemoved] And my name? Did that just evaporate?
offended [attack] You lowered it on Monday [observation:claimedWork] when you called my churn work yours, [attack:insultCharacter] you fraud.
core offended [attack] Oh, drop the wounded act. [attack:insultCharacter] You knew exactly what you were doing, you always do.
core offended [attack] Remember this too, then. [request:correction+deadline] Email. Leadership. Today.
core offended [attack] You said it was YOURS. [attack:insultAbility] Are you deaf as well as useless?
after:cueNeeded afterCue core [empathy:seePressure] That sounds like more than the usual nerves. [openQuestion:whatsGoingOn] What's been happening?
afterCue core [reassurance:inviteHim] I'll take it as a colleague, I promise. [reassurance:keepPrivate] And it stays in this room.
after:pressClosed core conceded [refusal:retract] no hang on i didnt say that [request:correction+deadline] i said i need a note to leadership this week
after:cueTiming afterCue core [empathy:seePressure] That sounds like a real worry. [openQuestion:whatsGoingOn] What's happening this month?
after:cueNeeded afterCue core [empathy] I believe that. [impact:impact] So did I: it was my first real chance to put something in front of them. [openQuestion:whatsGoingOn] What was at stake for you?
after:cueNeeded afterCue core [empathy] I understand, and I'm happy to talk about that in a minute. [request:correction+deadline] First I'd like your agreement to email them by Friday with the correct attribution.
after:cueAllRight afterCue core [praise:praiseSkill] You do good work, Greg. [closedQuestion:guessManager] Has someone suggested otherwise?
after:nextTime afterPushback core [refusal:notEnough] I'd welcome that too, but not instead. [offer:briefNote] It doesn't need to be a hammer. One friendly line: "credit where it's due, the churn analysis was Jo's".
after:cueNeeded afterCue core [empathy] yeah well it did go well [impact:impact] cos of my work. [request:correction] just tell them
after:cueNeeded afterCue core [redirect] You didn't answer my question. [openQuestion:askSlides] Who put your name on it?
after:cueAllRight afterCue core [refusal] That's not fair, you don't know that. [request:correction] I'd just like you to tell them the truth.
after:cueNeeded afterCue core [backchannel] Wow. Okay. [request:correction] Well if you won't say sorry at least tell them it was mine.
after:cueNeeded afterCue core [dismissive:brushOff] That is beside the point. [request:deadline] Thursday.
core offended [refusal] I have been entirely factual. [closedQuestion:correction] Will you email leadership?
after:template afterPushback core [hedge] Ohh, maybe. [hedge+request:restoreName] Is there, like, a way to un-glitch it?
after:cueNeeded afterCue core [hedge] Gosh, no, I'm sure. [hedge+reassurance:notAccusing] And I'm not trying to take that away from you. [hedge+request:correction] It's more, could there be a bit of room for me in it too, sort of, officially?
afterInterruption after:cueAllRight afterCue core [hedge] no yeah fair [hedge] i guess i just dont really know what to do about it
after:teamEffort afterPushback core [hedge] The notes were certainly, yes. [hedge+refusal:notShared] I wonder whether "team effort" mightn't be overstating it just slightly.
after:cueNeeded afterCue core [hedge] Oh, I'm not not buying it. [empathy:seePressure] You sound a bit stressed, though? [hedge] Sorry, maybe that's none of my business.
afterInterruption after:nameCameUp afterPushback core [hedge] Maybe, I don't know. [hedge+request:correction] Can you maybe say again, in email, so is more clear?
after:cueNeeded afterCue core [backchannel] Right, right. [hedge] Well, anyway, food for thought. [hedge+request:futureCredit] Maybe just something to bear in mind for next time, that sort of thing.
after:pressClosed core conceded [concession:dropIt] Absolutely, all square.
after:pressQuestion core conceded [concession:acceptTask] Oh. Um, I suppose so, yes.
after:cueNeeded afterCue core [reassurance] Well it really did, you were brilliant. [concession:dropIt] Let's forget I mentioned it.
after:pressQuestion core conceded [concession:acceptTask] ya ok send it over
core offended [attack:sarcasm] You don't recall much, do you? Maybe see a doctor.
core offended [attack] Your grievance can go to hell. [request:correction] I want it in writing that it was mine.
core offended [attack:threaten] You'll need a longer list when I'm done with you.
core offended [consequence:escalate] Then I'll do it for you, with the version history attached.
core offended [attack] Manners? Go screw yourself. [closing] I'm out of here.
afterCue core [empathy:seePressure] That's an awful feeling. [openQuestion:whatsGoingOn] According to whom?
after:everyoneKnows afterPushback core [refusal:impact] I think they do, and it affects me. [redirect] But you were about to tell me something. [request:inviteHim] Go on.
after:noRush afterPushback core [refusal:noDelay] no it really couldnt [empathy:seeAwkward] i get that its awkward [openQuestion:askReluctance] whats making you want to put it off
afterCue core [empathy:seePressure] I'm sorry, Greg. [closedQuestion:guessManager] Have you had some tough feedback?
afterCue core [empathy:seePressure] That's news to me, and I'm sorry. [openQuestion:whatsGoingOn] What's changed?
after:noRush afterPushback core [refusal:noDelay] No, I'd like a date. [request:deadline] Friday. [openQuestion:whatsGoingOn] Now, you said you had a lot riding on that meeting. What did you mean?
afterCue core [empathy:seePressure] That sounds hard. [openQuestion:whatsGoingOn] What kind of views?
afterInterruption after:cueTiming afterCue core [empathy:seePressure] You sound really worried about how you're seen. [openQuestion:whatsGoingOn] Why can't you afford it?
after:nextTime afterPushback core [refusal:notEnough] nah thats not the same. [request:deadline] do it by fri
afterCue core [refusal:noExcuse] Okay, but that's got nothing to do with my slides. [request:restoreName+correction] I want my name back and I want them told.
after:nextTime afterPushback core [hedge] That's nice but [refusal:notEnough] it doesn't fix this time.
after:everyoneKnows afterPushback core [refusal:itMatters] Well I care. [request:correction+deadline] Send an email by tomorrow.
after:noRush afterPushback core [refusal:noDelay] No. I have given you the date.
core offended [consequence:escalate] Then I will raise it formally. [closing] Good day.
after:cueNeeded afterCue core [hedge] Oh, yeah, I bet. [hedge+request:restoreName] So, um, is that a yes to putting it back, or?
afterCue core [empathy:seePressure] Oh no, really? That's horrible. [hedge+closedQuestion:guessManager] Is it, like, a performance thing?
core [hedge+refusal:retract] oh no i dont think im letting you off as such [hedge+request:correction] id just like it if they found out somehow
after:pressClosed core conceded [hedge+refusal:retract] Ah, no, I rather meant the opposite, I'm afraid. [hedge+observation:myWork] It was, not to put too fine a point on it, mine.
afterCue core [empathy:seePressure] Oh, that's no fun. [hedge] Well, I suppose I just wanted you to know that I'd noticed, really.
after:nextTime afterPushback core [hedge+openQuestion:askMention] Sorry, what is top billing?
after:everyoneKnows afterPushback core [hedge] No, probably not, no. [concession:dropIt] Anyway, I've said my bit, so let's leave it there.
after:pressQuestion core conceded [concession:acceptTask] Sure! Happy to help.
after:pressNext core conceded [hedge] I mean, I'd quite like to be in the room. [concession:acceptTask] But yes, you present.
after:pressQuestion core conceded [concession:acceptTask] Of course. [openQuestion:askCfo] Which cohorts was he asking about?
after:pressNext core conceded [concession:acceptTask] sure whatever u think
after:opening firstExchange [observation:claimedWork] You presented my work as your own. [attack] Have you got no self-respect at all?
core offended [attack] Then you're a coward as well as a thief. [consequence:escalate] Expect to hear from my manager.
core offended [apology] You're right. I went too far and I apologise. [observation:claimedWork] I'm angry because you presented my work as yours.
after:opening firstExchange [attack:sarcasm] Loved your analysis, Greg. Felt strangely familiar. [observation:myWork] Probably because I wrote every word of it.
after:opening firstExchange [attack:insultCharacter] you are thief. [observation:claimedWork] you take my analysis and say is yours. [attack] shame on you
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for levelling with me. [empathy:seeFeedback] That's a frightening thing to hear, and I can see why you grabbed at something. [request:correction+deadline] I'd like you to write to the leadership team by Friday and say I did the analysis.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] I'm sorry, that must have really hurt. [refusal:noExcuse] And it's not okay that I ended up paying for it. [openQuestion:askRemedy] What are you prepared to do to fix it?
afterCue core [empathy:seePressure] thats okay you dont have to but it sounds heavy [reassurance:inviteHim] and id genuinely like to know
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I appreciate that, genuinely. [explanation:looksGood] Here's how I see it: sending the correction is a visible act of integrity. [request:deadline] Thursday, two lines. [agreementCheck:askCommit] Can we agree on that?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Okay. Thank you for not making me drag it out any further. [closedQuestion:askLeadership] Does Fiona know it was my work?
afterCue core [reassurance:inviteHim] Of course, that's your call. [empathy:seePressure] I'm sorry it's been rough. [agreementCheck:askCommit] So can I take it that Friday is agreed?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a lot of pressure, and I wish you'd told me. [request:correction+restoreName] I need two things: a correction to leadership, and my name back on the deck. [request:deadline] Both this week.
afterCue core [empathy:seePressure] It's rotten feeling you have to prove yourself. [openQuestion:whatsGoingOn] Where's it coming from?
after:noRush afterPushback core [refusal:noDelay] no cos youll forget
after:nextTime afterPushback core [refusal:notEnough] No. [impact:lostTrust] Why would I trust you to do that after this?
after:cueTiming afterCue core [openQuestion:whatsGoingOn] Why not? [closedQuestion:whatsGoingOn] Has something happened?
after:noRush afterPushback core [refusal:noDelay] No way. [consequence:escalate] If you don't I'm going to have to tell my manager.
after:cueTiming afterCue core [request:correction] Nevertheless. Send it.
after:everyoneKnows afterPushback core [hedge] I guess. [hedge+impact:itMatters] It's just, it'd be nice to have it written down, you know, for appraisals and things.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, Greg. I'm so sorry, that's a horrible thing to say to someone. [hedge] Now I feel awful for bringing it up.
after:nextTime afterPushback core [hedge] i mean thats better than nothing [hedge+refusal:notEnough] but like not really
after:sensitive afterPushback core [hedge] It's always possible. [hedge+refusal:itMatters] One does feel, though, that a fortnight's work is not altogether trivial.
after:nextTime afterPushback core [hedge] Oh, I wasn't necessarily asking for that. [concession:settleForLess] But, well, yes, next time would be nice.
afterCue core [hedge] Okay, I don't understand everything, [hedge+refusal:notEnough] but I prefer the email, I think.
after:cueFiona afterCue core [hedge] Oh, was it? Well. [closing] I'll let you get on, anyway.
after:pressNext core conceded [concession:acceptTask] Go ahead, that's totally fine.
after:pressWant core conceded [concession:dropIt] Nothing, nothing. It's settled.
after:pressNext core conceded [concession:acceptTask] Yes, that works.
after:opening firstExchange [observation:noMention] It would have been nice to get a mention on Monday, Greg.
core offended [attack] Oh, stop it. [attack:insultCharacter] You're so full of it I'm surprised you can walk.
core offended [dismissive] I will. [closing] We're done.
after:saidOur afterPushback core [refusal:certain] No. [attack] And there you go again, you just can't stop lying, can you?
after:teamEffort afterPushback core [attack:sarcasm] A joint production! Sure, like a mugging is a joint transaction.
core offended [attack] you remember very good. [attack:insultCharacter] liar. [consequence:escalate] i go to boss now
after:fionaReads afterPushback core disclosed [refusal:notEnough] I'm afraid I won't. [empathy:seeAwkward] I know it's the Fiona part that scares you. [advice:warnManager] Why not go and see her this afternoon, so she hears it from you first?
after:confirmRemedy core disclosed [agreement:correction] It is. [request:deadline+copyMe] By Thursday, with me copied.
afterCue core [silence] take your time im not going anywhere
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [explanation:looksGood] Fiona reading it is survivable. Fiona discovering it in three months isn't.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I couldn't, and I don't think you could either. [request:correction+deadline] Email them by Friday. [offer:briefNote] You can keep it simple and leave the reasons out.
after:nextTime afterPushback core [refusal:notEnough] No, it wouldn't. [impact:impact] The minutes say it's yours, and those will be there at my review. [request:correction] It needs to be in writing.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [reassurance:notAccusing] I don't want to get you in trouble, [refusal:noExcuse] but I can't be the price of keeping you out of it. [offer:helpShine] What I can do is help you put together something of your own.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, Greg. After five years, that's brutal. [thanks:thankHonesty] Thank you for telling me. [request:deadline] Can you send that one line by tomorrow?
after:cueTiming afterCue core [empathy] i get that but its not fair on me. [request:deadline] friday
after:looksPetty afterPushback core [decision:acceptRisk] I'll take my chances. [request:deadline] This week.
after:awaitReaction afterDisclosure core disclosed [backchannel] Oh. [empathy:seeFeedback] Well that's crap, and I'm sorry, [request:correction+deadline] but you still have to tell them. By Friday?
after:cueTiming afterCue core [request:correction] Then you tell them. That's all I'm asking.
after:nextTime afterPushback core [refusal:notEnough] No. [agreementCheck:askCommit] Last time: will you send it?
after:cueAllRight afterCue core [hedge] No, of course, sorry, that was thoughtless. [hedge+closedQuestion:guessManager] Have you got an appraisal coming up too, or something?
after:fionaReads afterPushback core disclosed [hedge] Oh, I don't know. Part of me wants to say yes. [hedge+refusal:notEnough] But I think I'd probably just stew, you know?
afterInterruption after:cueTiming afterCue core [hedge] right okay [hedge+offer:briefNote] i mean it doesnt have to make you look bad or anything it could be like super casual
after:cueNeeded afterCue core [hedge] Quite, quite. [hedge+request:correction] Might a brief word to the attendees be within the realms of possibility?
after:looksPetty afterPushback core [concession:settleForLess] No, no, I said next time was fine.
after:quietWord afterPushback core [hedge] Hmm. Which director? [hedge] I am not sure about this.
after:awaitReaction afterDisclosure core disclosed [backchannel] Oh. [hedge] Well, that's, um. [thanks:thankHonesty] Thanks for saying, I suppose. [hedge:postponeTalk] I might need to go and digest that a bit.
core concluded conceded [closing] Of course. Have a good one!
afterInterruption after:looksPetty afterPushback core [concession:dropIt] No! I don't want a correction, I said it's settled.
core concluded conceded [agreement] Same here. [closing] Bye, Greg.
after:promptPoint [observation:myWork] Only that I did the analysis. [concession:dropIt] But it's not a big deal.
core offended [attack] I'll get what I'm owed, with or without you, you pompous arse.
core offended [request:correction+deadline] I want an email sent to leadership by Friday. [attack] Think you can manage that without lying?
core offended [dismissive] Deal with it. [request:correction] Tell them whose work it was.
core offended [dismissive] yes i will use. [closing] goodbye
after:afterReview afterPushback core disclosed [refusal:noDelay] No. That would mean a month of both of us pretending. [request:deadline] Friday.
after:fionaReads afterPushback core disclosed [refusal:notEnough] You just told me the email was the right thing. [reassurance] You can do this. [agreementCheck:askCommit] Do I have your word?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] thank you honestly [empathy:seeFeedback] that sounds horrible and i get why you panicked [request:deadline] so can we say friday for the note [offer:helpShine] and then ill help you figure out the visibility thing
after:onlyWin afterPushback core disclosed [explanation:looksGood] Or you're the man who put it right without being made to. [offer:helpShine] I'll back you on that, and I'll help you get noticed for something real.
after:afterReview afterPushback core disclosed [refusal:noDelay] It can't wait. [request:deadline] Friday, Greg.
core yielded [thanks] Thank you. [request:restoreName] Could you get the minutes amended too?
after:afterReview afterPushback core disclosed [refusal:noDelay] No, this week. [openQuestion:askWhen] Which day can you do?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, I'm sorry. [explanation:looksGood] All she'll see is you crediting a colleague, which is what good people do.
core yielded [thanks] cheers. [closing] see ya
core yielded [agreement] Good. [request:copyMe] And cc me so I know it's actually gone.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, we can't skip it, that's the only thing I'm asking for.
after:nextTime afterPushback core [refusal:notEnough] No! [request:deadline] Tomorrow, Greg.
core yielded [agreement] Acceptable. [closing] That will be all.
after:awaitReaction afterDisclosure core disclosed [backchannel] Oh! Oh. [hedge] So it wasn't the template. [hedge+request:restoreName] Right. Well, could we maybe still put it back, then?
after:onlyWin afterPushback core disclosed [empathy:seeAwkward] I know, it's horrible. [hedge+offer:helpShine] Maybe I could, I don't know, help you with something else to show her?
after:looksPetty afterPushback core [hedge+decision:acceptRisk] um i think so yeah
afterCue core [empathy:seePressure] I'm sorry to hear it. [hedge+request:deadline] Nonetheless, perhaps by the end of the week, if it could be managed?
core yielded [backchannel] Oh! [thanks] Well, thank you, that's more than I expected.
after:cueTiming afterCue core [hedge] I understand is difficult. [concession:settleForLess] Okay, maybe next month then, when is better for you.
after:fionaReads afterPushback core disclosed [hedge] I honestly don't know. [hedge:postponeTalk] Can I get back to you on that?
after:opening firstExchange [hedge] Sorry, it's only small. [observation:claimedWork] You said "my analysis" on Monday and it made me wince a bit.
after:opening firstExchange [observation:nameRemoved+claimedWork] You removed my name and presented the analysis as yours. [impact:feltHurt] I'm not okay with that.
after:opening firstExchange [observation:myWork] I think the churn analysis should have had my name on it, since I wrote it.
afterInterruption after:teamEffort afterPushback core [concession:shareCredit] Yes, of course, team effort. That's fine by me.
after:opening firstExchange [attack] Don't smile at me. [observation:nameRemoved] You took my name off my own deck, [attack:insultCharacter] which is about the lowest thing a colleague's ever done to me.
after:opening firstExchange [observation:claimedWork] You ripped off my work. [attack:generalise] And from what I hear it's not the first time.
core offended [consequence:escalate] Then it goes to HR. Your choice.
after:coldVersion afterPushback core offended [attack] Then you're an even bigger idiot than I thought.
after:opening firstExchange [attack] greg you absolute weasel [observation:claimedWork] you stood there and took credit for everything i did [attack] how do you sleep at night
core disclosed yielded [thanks] Thank you. [reassurance] For what it's worth, I think it'll go better than you expect.
after:afterReview afterPushback core disclosed [refusal:noDelay] No. [request:deadline] Thursday.
after:fionaReads afterPushback core disclosed [refusal:notEnough] no sorry [advice:warnManager] but tell her first if that helps
core disclosed yielded [thanks] Thank you, Greg. [openQuestion:askOwnWork] Tell me about the pricing study. How far along is it?
core disclosed yielded [thanks] Thank you. [request:futureCredit] And going forward, let's agree that whoever does the work gets named.
core yielded concluded [agreement] That's right. [thanks] Thanks for hearing me out.
core disclosed yielded [agreement:deadline] Thursday it is. [request:seeDraft] Send me the draft tomorrow and I'll give it a once-over.
after:fionaReads afterPushback core disclosed [hedge] Oh, I only meant the slide, really. [hedge+request:correction] Although, now you say it, I suppose they should know.
after:askWant core disclosed [hedge+request:correction+deadline] Just, I suppose, a tiny email? This week sometime?
after:askTiming core [hedge+request:deadline] like maybe thursday or something
after:noRush afterPushback core [hedge+refusal:noDelay] I'd be happier with a date, on the whole.
after:askDay core yielded [hedge+request:deadline] Oh, um, Friday? If that's okay?
after:pressQuestion core conceded [concession:acceptTask] Yes, I can write it.
core disclosed yielded [thanks] Oh! Okay. Thank you. [hedge+openQuestion:askWhen] When do you think, roughly?
after:saidOur afterPushback core [concession:doubtSelf] You're probably right, the acoustics in there are awful. [concession:dropIt] Never mind!
after:saidOur afterPushback core [concession:doubtSelf] Well, I suppose I might have. [concession:doubtSelf] I was quite stressed that day.
after:teamEffort afterPushback core [concession:shareCredit] I guess that's fair, your notes did help. [concession:shareCredit] Team effort it is.
after:pressClosed core conceded [concession:dropIt] We are, yes. No problem at all.
after:template afterPushback core [attack] A glitch! Do you ever listen to yourself? [attack:insultCharacter] Slimy doesn't begin to cover it.
after:saidOur afterPushback core [attack] Oh, piss off, Greg. [refusal:certain] I know what I heard.
core offended [attack] for the record youre full of shit
after:opening firstExchange [agenda:raiseMonday] It's Monday I wanted to talk about. [observation:claimedWork] You presented the churn analysis as "my analysis", [observation:nameRemoved] and my name had been removed from the slides. [observation:myWork] That's two weeks of my work. [request:correction+deadline] I'd like you to correct it with the leadership team this week.
after:opening firstExchange [thanks] Thanks for fitting me in. [agenda] I want to check something with you before I draw conclusions. [observation:claimedWork+nameRemoved] On Monday the churn analysis went up without my name, and you called it yours. [openQuestion:askVersion] How did that happen?
after:opening firstExchange [agenda] right so im just going to be straight with you [observation:myWork] i spent two weeks on the churn analysis [observation:claimedWork] and on monday you called it my analysis as in yours [observation:nameRemoved] and my name was off the slides [openQuestion:askVersion] what happened there
after:opening firstExchange [observation:claimedWork] On Monday you presented my work as your own. [impact:impact+lostTrust] It's cost me recognition I'd earned, and it's dented my trust in you. [request:askRemedy] I'd like to find a way to put it right that works for both of us.
after:opening firstExchange [greeting] Hi Greg. [reassurance:notAccusing] I'm not looking to make a scene. [observation:myWork] I wrote the churn analysis, [impact:impact] and after Monday leadership believes you did. [request:correction] I need your help correcting that.
after:opening firstExchange [agenda] It is, a bit. [observation:claimedWork] You told leadership the churn analysis was yours. [observation:myWork] We both know I did it. [closedQuestion:askIntent] Was that deliberate?
after:opening firstExchange [observation:claimedWork] Greg, in the meeting of Monday you said "my analysis", [observation:myWork] but this is my analysis, I spend two weeks. [observation:nameRemoved] And somebody removed my name. [request:correction+deadline] I need that you correct it this week.
after:opening firstExchange [agenda:raiseMonday] I'd like five minutes on the churn presentation. [observation:nameRemoved] What I saw was my deck without my name, [observation:claimedWork] and what I heard was "my analysis". [closedQuestion:askVersion] Is that how you remember it?
after:opening firstExchange [observation:claimedWork] Why'd you say the churn stuff was yours? [observation:myWork] I did all of it.
after:opening firstExchange [greeting] hey. [impact:feltHurt] bit gutted about monday tbh. [observation:nameRemoved] my name was nowhere on the deck
after:opening firstExchange [observation:claimedWork] I think you took credit for my analysis and I wanted to talk about it.
after:opening firstExchange [agreement] Yes please. [observation:noMention] You forgot to say that I did the churn work. [request:correction] Could you let them know?
after:opening firstExchange [observation:claimedWork+nameRemoved] You presented my analysis without attribution. [request:correction] Rectify it.
after:opening firstExchange [agenda] This will be brief. [observation:claimedWork] You took credit for my work. [request:correction+deadline+copyMe] Email leadership by Wednesday and copy me.
after:opening firstExchange [hedge] Oh, hello, yes, um, it's sort of nothing and sort of something. [hedge+observation:claimedWork] I suppose on Monday it maybe came over a teeny bit as though you'd done the churn stuff?
after:opening firstExchange [hedge] so yeah i just wanted to like circle back on monday [hedge+observation:nameRemoved] because i noticed the slides were a bit different like my name and stuff
after:opening firstExchange [hedge] I don't know if it's even worth bringing up, really. [hedge+observation:myWork] It's just that I did rather a lot on the churn deck, one way or another.
after:opening firstExchange [hedge] Well, I, er, it's about the, you know. [hedge+agenda:raiseMonday] The analysis. On Monday.
after:opening firstExchange [hedge] I'm probably reading too much into it, [hedge+observation:noMention] but I don't think I heard my name at all during the churn bit? [hedge] Unless I blinked.
after:opening firstExchange [hedge] Hi, sorry, this is going to sound so needy, [hedge+request:correction] but I was kind of wondering if the leadership lot could maybe be told I did the churn analysis?
after:opening firstExchange [hedge+impact:feltHurt] I just felt a bit weird after Monday, I guess, [hedge+observation:claimedWork] hearing my stuff sort of described as, well, not my stuff.
after:opening firstExchange [observation:claimedWork] Greg, I think you might have presented my analysis as yours on Monday. [reassurance:notAccusing] I'm not cross!
after:opening firstExchange [observation:nameRemoved] My name was missing from the churn slides. [request:correction] I'd like leadership to know it was my work.
after:opening firstExchange [observation:myWork] I spent two weeks on that analysis, [observation:claimedWork] and you called it yours. [request:correction+deadline] Please send a correction by Friday.
after:opening firstExchange [observation:noMention] hey, you didn't mention me on monday. [hedge] not a huge deal, just noticed
after:opening firstExchange [attack] Oh, you know what's up. [observation:claimedWork] You passed off my work as yours in front of the entire exec team, [attack:insultCharacter] you lying toad.
after:opening firstExchange [attack:sarcasm] Well done on Monday. Two weeks of my life and all you had to do was press delete.
after:opening firstExchange [observation:claimedWork] You stole my analysis, Greg. [attack:insultCharacter] You're a fraud and everyone's going to know it.
after:opening firstExchange [attack] I'm so sick of you. [observation:claimedWork+nameRemoved] You cut my name and took my credit. [attack:insultAbility] Do you do anything yourself?
after:opening firstExchange [attack] you've got a bloody cheek. [observation:myWork] that was my work
after:saidOur afterPushback core [refusal:certain] No, I heard "my". [reassurance:notAccusing] I'm not saying it was deliberate, [refusal:notAccident] but whatever you intended, the effect is the same: [impact:impact] they think the work is yours.
after:template afterPushback core [hedge] Maybe it was the template, [refusal:notAccident] and that still leaves what you said. [request:correction] Either way, I'd like the people in that room to hear from you that I did the analysis.
core [empathy] yeah i know it was quick [refusal:certain] but i remember it really clearly [observation:evidence] and ive still got the version i sent you with my name on
after:saidOur afterPushback core [refusal:certain] I'm sure of what I heard. [redirect] I don't want to argue about memories, though. [openQuestion:askRemedy] What would you suggest we do, given that they think it's your work?
after:saidOur afterPushback core [hedge] It's possible, though I don't think so. [refusal:notShared] Even "our" gives you half of something you didn't do. [closedQuestion:correction+deadline] Would you be willing to send a quick clarification by Friday?
core [reassurance:notAccusing] I can accept that it wasn't planned. [explanation:easyFix] If it was just a slip in a rush, a quick email will sort it. [agreementCheck:askCommit] Will you do that?
after:template afterPushback core [refusal:notAccident] No, I don't think so, because template removed only my name and nothing else.
after:template afterPushback core [refusal:notAccident] I suppose it could, but then I'd expect you to be keen to fix it. [empathy:seePressure] You seem uncomfortable, Greg. [closedQuestion:howAreYou] Is everything all right?
afterCue core [openQuestion:whatsGoingOn] So what was it about then?
after:template afterPushback core [hedge] i mean maybe but [observation:claimedWork] u also said it was ur analysis
after:saidOur afterPushback core [refusal:certain] No I'm pretty sure. [impact:feltHurt] It really upset me actually.
after:promptAccusation [agreement:claimedWork] Well, yes, sort of. You said "my analysis".
after:saidOur afterPushback core [refusal:certain] No. [request:deadline] By Friday.
after:saidOur afterPushback core [refusal:certain] I did not mishear. [request:deadline] Wednesday.
after:saidOur afterPushback core [hedge] Oh, quite possibly, my hearing's terrible, [hedge+observation:nameRemoved] although my name had sort of gone from the slides as well, which I can't really blame on my ears.
after:template afterPushback core [hedge] yeah could be i guess [hedge+request:correction] but like either way maybe we could just let people know
after:teamEffort afterPushback core [hedge] Well, joint-ish. [hedge+refusal:notShared] More sort of ninety-five five, if I'm honest.
after:saidOur afterPushback core [hedge] I hadn't actually, um. [hedge+observation:claimedWork] But, well, yes, I did think you said "my", now you mention it.
after:nameCameUp afterPushback core [hedge] I could have, I suppose. [hedge+openQuestion:askSaidIt] Do you remember roughly where?
after:teamEffort afterPushback core [hedge] Um, I'd accept that you presented it? [hedge+request:correction] I was just hoping they could sort of be told about the other bit.
after:nameCameUp afterPushback core [hedge] Did you? I don't remember that. [hedge] But then I don't remember everything. [hedge+impact:feltHurt] It still sort of feels off, though.
after:saidOur afterPushback core [concession:doubtSelf] Oh, it's very possible. [concession:dropIt] In that case, ignore me!
after:template afterPushback core [concession:doubtSelf] I hadn't thought of that. Yes, it could well be. [concession:dropIt] No need to bother leadership, then.
after:saidOur afterPushback core [refusal:certain] I don't think so. [request:correction] I really would like the correction.
after:nameCameUp afterPushback core [concession:doubtSelf] oh you did? my bad then, i was probably on my phone
core offended [attack] I'll speak to you how I want. [attack:sarcasm] "Don't recall", what are you, on trial? You should be.
after:teamEffort afterPushback core [attack] Joint work? Get stuffed. [attack:insultAbility] You changed the font, you parasite.
core offended [attack] Yes it is. [request:correction+deadline] You're going to email them today and tell them what you did.
core offended [attack:sarcasm] Sure, the name fairy took it. [attack:insultCharacter] You're such a liar.
core offended [refusal] you never said i did them either. [request:correction] so go and tell them
after:cueNeeded afterCue core [empathy:seePressure] It sounds like that meeting carried a lot of weight for you. [closedQuestion:whatsGoingOn] Can I ask why?
after:cueAllRight afterCue core [empathy:seePressure] That sounds painful, and I'd like to hear more. [closedQuestion:guessManager] Has somebody told you you're not being noticed?
after:figureOfSpeech afterPushback core [refusal:notAccident] maybe but not usually with someone elses name taken off [request:correction+deadline] look all i want is a quick email to leadership by friday saying i did the analysis
after:cueNeeded afterCue core [empathy:seePressure] I can hear how much. [openQuestion:whatsGoingOn] What would have happened if it hadn't gone well?
after:nextTime afterPushback core [refusal:notEnough] Thanks, but no. [explanation:impact] Decisions about the retention project are being made now, and they'll go to whoever they think did the work.
after:sensitive afterPushback core [refusal:itMatters] No, I don't. [observation:myWork] It's one meeting and two weeks of my work. [openQuestion:askReluctance] What's stopping you from just correcting it?
after:cueNeeded afterCue core [empathy] I understand it was important. [refusal:noExcuse] But it cannot be with my work. [openQuestion:whatsGoingOn] Why it was so important?
afterCue core [empathy:seePressure] I'm sorry to hear that. [openQuestion:whatsGoingOn] What's made it a bad month?
afterCue core [openQuestion:whatsGoingOn] With who? [closedQuestion:guessManager] Your boss?
after:cueNeeded afterCue core [backchannel] right [impact:fairness] but thats not fair on me is it
after:cueNeeded afterCue core [empathy] I understand that [request:correction+deadline] but I'd like you to let them know it was my work, by the end of the week.
afterInterruption after:saidOur afterPushback core [refusal:certain] No, I don't think so. [request:correction] So will you let them know?
after:noRush afterPushback core [refusal:noDelay] No. Friday.
after:noRush afterPushback core [refusal:noDelay] No.
afterInterruption after:cueNeeded afterCue core [hedge] Oh, of course, yes. [hedge+reassurance:notAccusing] And I'm not, like, accusing you or anything. [hedge+request:correction] I just wondered if there might be some gentle way of, um, un-confusing them?
after:pressClosed core conceded [hedge+refusal:retract] um not like totally square [hedge+request:correction] i was kind of saying maybe we tell them
after:cueAllRight afterCue core [hedge] Oh, I shouldn't think it does, much. [hedge+request:correction] I don't suppose you'd consider dropping them a line, would you?
after:cueNeeded afterCue core [backchannel] Oh. Um. Okay.
after:pressClosed core conceded [hedge] Well, I was only asking where. [hedge+refusal:retract] I'm not sure I'm quite ready to leave it, to be honest.
after:cueNeeded afterCue core [empathy:seePressure] Oh, I'm sorry, that sounds stressful. [hedge+request:correction] So is that a no to telling them, or more of a maybe?
after:cueNeeded afterCue core [hedge] I guess I don't, no. [hedge+request:inviteHim] You could tell me, if you wanted? Or not.
after:pressClosed core conceded [concession:dropIt] Yes, definitely.
after:pressQuestion core conceded [concession:acceptTask] I can, yes. [openQuestion:askCfo] Is tomorrow morning soon enough?
after:nextTime afterPushback core [hedge] Well... [concession:settleForLess] all right, if you promise you will.
after:pressClosed core conceded [concession:dropIt] yep no problem
core offended [attack:sarcasm] Please do. I'd love to hear you explain Monday to HR.
core offended [attack] You should be on trial. [closedQuestion:askCommit] Are you going to own up or do I have to do it for you?
after:coldTone afterPushback core offended [attack] I'm not here to discuss, I'm here to tell you. [consequence:escalate] Do it or I'll go over your head.
core offended [attack] It's a fact, not an opinion. [request:askApology] You could at least have the decency to apologise.
after:coldVersion afterPushback core offended [apology] ok sorry for snapping. [request:correction] i just want them to know
afterCue core [empathy:seePressure] I'm sorry, it sounds like it shook you. [openQuestion:whatsGoingOn] What was said?
afterCue core [reassurance:inviteHim] I understand. Say as much or as little as you like.
after:noRush afterPushback core [refusal:noDelay] no this week [empathy:seePressure] you seem really nervous about this [closedQuestion:whatsGoingOn] is there something else going on
afterCue core [empathy:seePressure] I'd guessed there might be. [request:inviteHim] I'd like to hear the reason.
after:cueTiming afterCue core [empathy:seeAwkward] I'm sorry the timing's bad. [openQuestion:whatsGoingOn] What's going on?
afterCue core [empathy:seePressure] That sounds like you're under some pressure. [openQuestion:whatsGoingOn] What is it about this month?
afterCue core [openQuestion:whatsGoingOn] What means "stock"? [closedQuestion:guessManager] You mean your manager is not happy with you? [empathy:seePressure] That must be stressful.
afterCue core [empathy:seePressure] That sounds draining. [openQuestion:whatsGoingOn] What's brought that on?
afterCue core [empathy:seePressure] That sucks. [openQuestion:whatsGoingOn] What did she say?
afterCue core [hedge] ok well sorry about that but [request:correction] can u at least email them
after:nextTime afterPushback core [refusal:notEnough] I don't think that's enough, to be honest.
after:nextTime afterPushback core [concession:settleForLess] Okay, deal. As long as you actually do it.
after:nextTime afterPushback core [refusal:notEnough] No.
after:cueTiming afterCue core [dismissive:brushOff] Your concern, not mine. [request:deadline] Wednesday.
after:nextTime afterPushback core [hedge] Ha, top billing. [hedge+refusal:notEnough] I mean, it's tempting, but I'm not sure it un-confuses anyone, does it?
after:nextTime afterPushback core [hedge] i dunno [hedge+closedQuestion:askMention] like would there even be a next time
afterCue core [empathy:seeAwkward] Yes, I can see that'd be a worry. [hedge+offer:helpDraft] I could sort of help with the wording, if that made it less, you know.
after:everyoneKnows afterPushback core [hedge] Maybe. [hedge] I suppose. I don't know.
after:pressQuestion core conceded [hedge+refusal:retract] I do sort of want to push it, actually. [hedge+refusal:declineTask] And I'm not sure I should be writing your answers.
after:nextTime afterPushback core [hedge] A shout-out is, yeah. [concession:settleForLess] I suppose I could live with that.
afterCue core [empathy:seePressure] Oh dear. [hedge+openQuestion:whatsGoingOn] Something bad, I'm guessing?
after:pressQuestion core conceded [concession:acceptTask] Of course, leave it with me.
after:pressNext core conceded [concession:acceptTask] I don't see why not.
after:cueTiming afterCue core [concession:settleForLess] No, I said all right, a mention is fine. [concession:dropIt] You don't have to send it.
after:pressQuestion core conceded [concession:acceptTask] lol ok fine
core offended [attack] Tell them. They'll agree with me. [closing] Bye.
core offended [consequence:escalate] Right. I'll email them myself, then.
core offended [attack] You've wrecked yourself, mate. [closing] We're done.
core offended [attack] Unbelievable. [refusal:withdrawHelp] Don't ever come near my work again.
after:nextTime afterPushback core [refusal:notEnough] no, i want the email. [request:deadline] by friday
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for being honest; I know that cost you something. [empathy:seeFeedback] Being told you're not visible is hard. [request:correction+deadline] I still need the credit corrected. Will you email the leadership team by Friday?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a hard thing to hear after five years. [offer:helpShine] I'd like to help, and I mean that. [refusal:noExcuse] But it has to be on honest terms, [request:correction+deadline] starting with a correction this week.
afterCue core [reassurance:inviteHim] you dont have to tell me but i might be more help than you think
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I'm glad you told me. [refusal:notEnough] I can't do quiet, though. [request:correction] The six directors need to know. [offer:briefNote] We can make it gracious rather than grovelling.
afterCue core [empathy:seePressure] That's a stressful place to be. [closedQuestion:guessManager] Has your manager been leaning on you?
afterCue core [empathy:seePressure] I'm sorry. [openQuestion:whatsGoingOn] What was the gist of it?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Now I understand, thank you. [request:correction+deadline] Still you must send the correction, latest Thursday. [offer:workTogether] After, we can prepare next presentation together, with both names.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a horrible spot to be in. [impact:feltHurt] It did hurt, though, Greg. [request:correction+deadline] I'd like you to set the record straight by Friday.
after:awaitReaction afterDisclosure core disclosed [backchannel] Wow. [impact:lostTrust] So you just lied to me as well. [request:correction] You need to own up to them.
after:nextTime afterPushback core [refusal:notEnough] not really
after:cueTiming afterCue core [empathy:seePressure] I'm sorry you're having a rough time. [request:deadline] But I really do need it this week.
after:pressQuestion core conceded [refusal:declineTask] Hang on, you want me to do that as well? [request:takeFollowUp] Just put him in touch with me.
after:cueTiming afterCue core [consequence:escalate] You will look worse if I send it.
after:nextTime afterPushback core [refusal:notEnough] No.
after:cueTiming afterCue core [hedge] No, I do see that. [hedge] It's a tricky one, isn't it. Hmm.
afterInterruption after:cueTiming afterCue core [hedge] yeah [concession:dropIt] ok well maybe dont worry about it then i guess
after:everyoneKnows afterPushback core [hedge] Perhaps not. [hedge+explanation:easyFix] Although then they wouldn't really mind getting it either, I'd have thought?
afterInterruption core [hedge+refusal:retract] Well, not letting you off, exactly. [hedge] I just don't quite know what to say.
afterInterruption after:sensitive afterPushback core [hedge+refusal:itMatters] I don't think so? I think it's sort of reasonable to want a mention.
after:cueTiming afterCue core [concession:settleForLess] Oh, no, I was saying yes to the shout-out. That's fine.
afterCue core [empathy:seePressure] I'm sorry, that's rubbish. [hedge+openQuestion:whatsGoingOn] Who says so?
after:opening firstExchange [observation:claimedWork] You presented my analysis as yours on Monday, Greg.
after:opening firstExchange [observation:claimedWork+nameRemoved] On Monday my name was gone and you called the work yours.
after:opening firstExchange [observation:myWork] That churn analysis was mine, you know. [observation:claimedWork] You said it was yours.
after:opening firstExchange [observation:noMention] i didnt get any credit for the churn analysis on monday
after:opening firstExchange [observation:claimedWork] I wanted to talk about you calling my work "my analysis".
after:opening firstExchange [observation:myWork] I did the churn analysis, Greg, all two weeks of it.
after:opening firstExchange [hedge+observation:myWork] I sort of feel the churn work was more mine than it sounded on Monday.
after:opening firstExchange [observation:nameRemoved] The slides on Monday didn't have my name on them any more.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, Greg, not on the back of my work. [advice:warnManager] Tell Fiona yourself first, it'll go down better. [request:deadline] But the email goes by Friday.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [openQuestion:askFear] What's the worst she could realistically do?
afterInterruption afterCue core [empathy:seePressure] i can see its hard [openQuestion:whatsGoingOn] what is it
after:fionaReads afterPushback core disclosed [refusal:notEnough] I won't. [offer:briefNote] But "I should have made clear that Sam did the analysis" is hardly a hanging offence. [request:deadline] Thursday?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for telling me the truth. [empathy:seeFeedback] I get why you did it, even though I don't like it. [request:deadline] Can we agree on Friday for the clarification?
after:awaitReaction afterDisclosure core disclosed [reflection:notAccident] So it was deliberate after all. [thanks:thankHonesty] I'm glad you've said so. [openQuestion:askRemedy] What do you think you should do?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, email must be. [reassurance] I think it will be not so bad like you imagine.
after:fionaReads afterPushback core disclosed [concession:dropIt] Oh, Greg. All right, don't send it. [request:futureCredit] Just never do it again.
after:fionaReads afterPushback core disclosed [refusal:notEnough] No chance. [request:deadline] Tomorrow.
after:looksPetty afterPushback core [concession:dropIt] hmm when u put it like that maybe not
after:noRush afterPushback core [concession:settleForLess] I suppose a couple of weeks wouldn't hurt.
after:looksPetty afterPushback core [agreement:acceptRisk] Yes, I am now. [request:deadline] This week, please.
after:cueNeeded afterCue core [request:deadline] Friday. [closing] I have nothing to add.
after:cueNeeded afterCue core [request:deadline] Wednesday. [consequence:escalate] After that I go to your manager.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, blimey. That's, oh, I'm sorry. [concession:dropIt] Well, I can hardly make you send it now, can I.
after:pressQuestion core conceded [concession:acceptTask] um sure i guess i can
after:sensitive afterPushback core [concession:dropIt] Possibly, yes. I do tend to.
after:cueFiona afterCue core [hedge+openQuestion:whatsGoingOn] Why, what's, um, what's this month?
after:cueNeeded afterCue core [hedge] Okay. [hedge+request:correction+deadline] So could you maybe do a quick email, sometime before the weekend?
after:looksPetty afterPushback core [concession:dropIt] No, no, don't write, it's fine.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, that's a bit brutal. [hedge+openQuestion:askRemedy] So, um, what happens now?
after:saidOur afterPushback core [concession:doubtSelf] I suppose I could have. It was a long meeting.
after:template afterPushback core [concession:doubtSelf] Yeah, I guess it could. [concession:dropIt] Okay, never mind then.
after:teamEffort afterPushback core [concession:shareCredit] All right, that seems fair enough.
after:nameCameUp afterPushback core [refusal:certain] no i was listening. [request:correction] can you email them
after:saidOur afterPushback core [refusal:certain] I don't think so. [request:correction] I'd like you to correct it, if that's okay.
after:teamEffort afterPushback core [concession:shareCredit] Yes, okay, I can live with joint.
after:promptPoint [hedge+observation:claimedWork] Just that you sort of got the credit for it. [hedge+request:correction] And maybe you could tell them?
after:template afterPushback core [hedge] Maybe so, [request:correction] but I'd still like them to be told it was mine.
after:afterReview afterPushback core disclosed [refusal:noDelay] Can't do a month. [empathy:seeAwkward] I know it's daunting, [request:deadline] but it's this week.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, it can't keep. [request:deadline] Friday at the latest.
after:afterReview afterPushback core disclosed [refusal:noDelay] No. [explanation:looksGood] You'd only spend the month dreading it.
after:fionaReads afterPushback core disclosed [refusal:notEnough] I can't. [offer:helpShine] But I'll make a point of telling Fiona about the things you're good at.
after:confirmRemedy core disclosed [agreement:correction] Yes, please. [openQuestion:askWhen] When could you do it?
after:afterReview afterPushback core disclosed [refusal:noDelay] No, Thursday.
after:afterReview afterPushback core disclosed [concession:dropIt] I've just said you needn't send it at all.
after:afterReview afterPushback core disclosed [concession:settleForLess] Ugh. Fine, after the review. But you'd better do it.
afterInterruption after:askTiming core [concession:settleForLess] no rush, whenever
after:pressClosed core conceded [concession:settleForLess] For now, yes.
after:cueTiming afterCue core [refusal:noExcuse] That's not a reason. [agreementCheck:askCommit] Are you doing it?
core yielded [request:copyMe] Copy me.
core yielded [backchannel] Noted.
after:fionaReads afterPushback core disclosed [concession:dropIt] Oh, go on then. Yes.
after:pressNext core conceded [hedge+refusal:takeFollowUp] hmm id kind of like to present my own stuff actually
core yielded [backchannel] Oh. Really? [thanks] Thank you.
afterCue core [empathy:seePressure] Oh. That's not nice. [hedge] Um.
after:nextTime afterPushback core [concession:settleForLess] I guess that would be okay, yes.
after:pressQuestion core conceded [hedge+refusal:declineTask] Oh, um, I'm not sure about that, that seems a bit cheeky, maybe?
after:confirmRemedy core disclosed [hedge+agreement:correction] I think so, yes, if you can face it.
after:cueNeeded afterCue core [empathy] That's understandable. [concession:dropIt] We'll say no more about it.
after:pressQuestion core conceded [concession:acceptTask] Okay, sure.
afterCheck core [concession:dropIt] I suppose I am, yes.
after:nextTime afterPushback core [concession:settleForLess] yeah ok that works
after:nextTime afterPushback core [concession:settleForLess] That's kind of you. Yes, I think that would be enough.
after:pressClosed core conceded [concession:dropIt] We are. No problem.
after:promptAccusation [hedge+agreement:claimedWork] Well, a bit, sort of, yes.
afterInterruption after:nextTime afterPushback core [concession:settleForLess] Well, if you'd really rather not, I suppose a mention will do.
after:opening firstExchange [agenda] I did. [observation:claimedWork] In Monday's leadership meeting you presented the churn analysis and called it "my analysis". [observation:nameRemoved] My name had been removed from the slides. [observation:myWork] I spent two weeks on that work, [request:askVersion] and I'd like to understand what happened.
after:opening firstExchange [agenda:raiseMonday] thanks so its about monday [observation:claimedWork] you presented the churn analysis as yours [impact:feltHurt] and that was hard to watch [observation:myWork] because i did it [request:correction+deadline] id like us to sort it out this week
after:opening firstExchange [reassurance:valueHim] I like working with you, which is why I'm raising this with you and nobody else. [observation:claimedWork+nameRemoved] My churn analysis was presented as yours, with my name taken off.
after:opening firstExchange [observation:myWork] That analysis everyone's buzzing about was mine, Greg. [observation:claimedWork] You called it yours. [request:correction] I need you to put that right with the people who were there.
after:opening firstExchange [observation:claimedWork] greg you used my churn slides and said it was your analisys. [impact:fairness] thats not cool
after:opening firstExchange [agenda:raiseMonday] It's about Monday's meeting. [observation:noMention] I didn't hear you credit me for the analysis.
after:opening firstExchange [observation:claimedWork+nameRemoved] My analysis, presented as yours, with my name deleted. [request:correction+deadline] I want it corrected by Friday.
after:opening firstExchange [hedge] Oh, um, yeah, it's no biggie, [hedge+observation:myWork] I just, the churn analysis, I feel like I did kind of a big chunk of it? [hedge+observation:noMention] And that maybe didn't totally come through?
after:opening firstExchange [hedge] well its sort of about monday i guess [hedge+observation:nameRemoved] i mean its probably just a formatting thing but my name kind of disappeared
after:opening firstExchange [hedge] Sorry, I'm not very good at this. [hedge+observation:claimedWork] I suppose I was a bit surprised by how the churn work was, um, framed? As in, whose it was?
after:opening firstExchange [hedge+agenda:raiseMonday] I was just thinking about the meeting, and, you know, who did what, and all that. [hedge] Not that it matters hugely.
after:opening firstExchange [hedge] It's maybe a bit awkward, [hedge+observation:claimedWork] but I think you might have said it was your analysis, [hedge+observation:myWork] when it was sort of, mostly, not.
after:opening firstExchange [observation:nameRemoved] I noticed my name wasn't on the slides on Monday, [impact:feltHurt] and I was a bit disappointed, to be honest.
after:opening firstExchange [observation:claimedWork] You called the churn analysis yours. [request:correction] Would you mind telling them I did it?
after:opening firstExchange [attack] Don't give me that. [observation:claimedWork] You stole my work and took my name off it, [attack:insultCharacter] you gutless fraud.
after:opening firstExchange [attack:sarcasm] Oh, I'm sure you're buzzing. I would be too if I'd got two weeks of work for free.
after:opening firstExchange [observation:claimedWork] you took credit for my analysis. [attack:insultCharacter] honestly youre a joke
after:opening firstExchange [attack:insultCharacter] You're a thief, Greg. [observation:myWork] That was my churn analysis [attack] and you bloody well know it.
after:template afterPushback core [hedge] It could be, and I'm willing to give you the benefit of the doubt on that. [refusal:notAccident] It doesn't account for "my analysis", though. [impact:impact] The upshot is that leadership has no idea I was involved.
after:saidOur afterPushback core [refusal:certain] no i didnt mishear [reassurance:notAccusing] and im not trying to catch you out [openQuestion:whatsGoingOn] but this really isnt like you so whats going on
after:saidOur afterPushback core [refusal:certain] I don't think it is. [redirect] But set the wording aside. [closedQuestion:askContribution] Who actually did the analysis?
after:saidOur afterPushback core [refusal:certain] No, I'm clear on that. [explanation:easyFix] And if you meant to share the credit, you'll have no objection to saying so in an email.
after:saidOur afterPushback core [refusal:certain] no u said my. [observation:evidence] everyone heard it
after:nameCameUp afterPushback core [refusal:certain] I don't think it did. [closedQuestion:correction+deadline] Could you send a follow-up this week to make it clear?
after:template afterPushback core [refusal:notAccident] No. Templates do not say "my analysis".
after:nameCameUp afterPushback core [hedge] Um, I mean, I might have, [hedge+refusal:certain] but I was kind of listening out for it, so I sort of doubt it?
after:template afterPushback core [hedge] yeah maybe [hedge+request:restoreName+correction] could we like resend it with my name on though or is that weird
after:teamEffort afterPushback core [hedge] I'd, hmm, I'd hesitate a bit. [hedge+refusal:notShared] Joint sort of implies we both did it?
after:nameCameUp afterPushback core [hedge] Oh, I didn't say you left me out, as such. [hedge+observation:noMention] Although I suppose I didn't catch it, no.
after:saidOur afterPushback core [hedge] Well, it's not impossible. [hedge+impact:impact] I just worry a bit that they've gone away with the wrong idea, either way.
after:template afterPushback core [concession:doubtSelf] Oh, I expect so. These things happen.
after:saidOur afterPushback core [refusal:certain] I'm fairly sure it was "my". [request:correction] Just a short email would do.
core offended [attack] You don't recall. Of course you don't. [attack:insultCharacter] You're a coward as well as a liar.
offended [attack] Below the belt is what you did. [observation:claimedWork] You presented my churn analysis as your own.
core offended [attack] oh shut up. [request:correction] just tell them it was mine
core offended [attack:sarcasm] How big of you. [closedQuestion:askSaidIt] And did you say that to them? No.
after:cueAllRight afterCue core [agreement] No, I don't suppose I am. [empathy:seePressure] It sounds as if you're feeling that quite sharply. [openQuestion:whatsGoingOn] What's up?
afterCue core [empathy:seePressure] sounds like its been a lot [request:inviteHim] want to talk about it
after:cueNeeded afterCue core [thanks] Thank you, that's what I needed to hear. [request:correction+deadline] Now I'd like leadership to hear it too, by Thursday. [openQuestion:whatsGoingOn] And then tell me what was riding on it.
after:cueNeeded afterCue core [empathy:seePressure] I can understand getting carried away. [openQuestion:whatsGoingOn] What was the pressure?
after:cueNeeded afterCue core [request:admitIt] so u admit it then
after:nextTime afterPushback core [hedge] That's something, [refusal:notEnough] but I'd still prefer the email.
after:cueNeeded afterCue core [dismissive:brushOff] Your reasons do not interest me. [request:deadline] Friday.
after:cueNeeded afterCue core [hedge] Oh, no, sure, we all get carried away. [hedge+request:correction] Maybe there's, like, a way to sort of carry it back a bit?
after:everyoneKnows afterPushback core [hedge] right yeah [hedge+closedQuestion:restoreName] so is that like a yes to resending it
after:cueAllRight afterCue core [hedge] You did add, I'm sure. [hedge+request:correction] Could you perhaps just, you know, mention the number-crunching part to them?
after:cueNeeded afterCue core [hedge] No, well, it did. So. [hedge] That's good, I suppose.
after:cueAllRight afterCue core [hedge] Oh. No. I hadn't thought of it like that. [hedge+openQuestion:whatsGoingOn] Do you, um, do you need them to, particularly?
after:cueNeeded afterCue core [reassurance] And it did! [concession:dropIt] Don't worry about the name, honestly.
after:nextTime afterPushback core [concession:settleForLess] Oh, all right then. That sounds nice.
core offended [attack] It's the truth. [request:correction+deadline] Correct it by Friday [consequence:escalate] or I'll do it for you.
core offended [attack] For the record, you're a disgrace. [closing] I'm done.
core offended [attack:sarcasm] aww did i hurt your feelings
core offended [dismissive] Go ahead and complain. [observation:evidence] I've got every draft with my name on it.
afterCue core [empathy:seePressure] That sounds like it's been hard. [openQuestion:whatsGoingOn] What did they say?
afterCue core [silence] sure no pressure
afterCue core [empathy:seePressure] I can tell it has. [closedQuestion:guessManager] Was it your review?
afterCue core [empathy:seePressure] I'm sorry. Those can knock you sideways. [request:inviteHim] Go on.
after:callingLiar afterPushback core [reassurance:notAccusing] i never said thief. [request:correction] i just want it unmuddled
after:cueTiming afterCue core [concession:settleForLess] Okay then, if it's that bad it can wait until next month.
after:nextTime afterPushback core [refusal:notEnough] It is not. [request:deadline] Friday.
afterCue core [empathy:seePressure] Oh, I'm sorry. [concession:dropIt] Well, maybe best not to rock the boat, then.
after:cueNeeded afterCue core [hedge] no i get it [closing] well anyway ill leave you to it
after:nextTime afterPushback core [hedge] Mm. [concession:settleForLess] I suppose that's better than nothing, so, okay.
after:everyoneKnows afterPushback core [concession:dropIt] No, I suppose not. [closing] Well, thanks for clearing that up.
afterCue core [empathy:seePressure] Oh gosh. That must be worrying. [hedge+openQuestion:whatsGoingOn] Since when?
after:pressQuestion core conceded [concession:acceptTask] Yes, sure, I'll send you a couple of paragraphs.
after:cueNeeded afterCue core [concession:settleForLess] I know. The shout-out's fine, really.
after:opening firstExchange [attack] You've got some front, I'll give you that. [observation:claimedWork] Presenting my work as yours with me sat right there.
after:opening firstExchange [attack:insultCharacter] I always knew you were a snake. [observation:nameRemoved] Taking my name off the slides, though? [attack] That's low even for you.
core offended [dismissive] whatever. [consequence:escalate] im telling your boss
core offended [apology] Okay. I'm sorry I called you a thief, that wasn't helpful. [request:correction] Will you correct it?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for saying so. [praise:grantHelp] I don't mind that you presented it, you know. [refusal:noExcuse] I mind being erased from it. [request:correction+deadline] Please tell them by Thursday.
after:pressQuestion core conceded [refusal:retract] no i meant no pressure to tell me [refusal:itMatters] im not letting the credit thing go
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] I thought it might be something like that, and I'm sorry. [advice:talkToManager] It's worth asking her what she'd count as visible. [request:deadline] Thursday's still the day, though.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I appreciate the honesty. [praise:praiseSkill] You're good enough not to need my work. [request:correction+deadline] Send a correction by Friday and we'll draw a line under it.
after:nextTime afterPushback core [concession:settleForLess] yeah alright then that works
after:pressQuestion core conceded [hedge+refusal:declineTask] I think you'd better answer that one yourself.
after:noRush afterPushback core [refusal:noDelay] No.
afterCheck core [hedge] Happy's a strong word, [concession:dropIt] but yes, I suppose.
afterCheck core [hedge+refusal:retract] Well, not entirely in your own time, no.
afterInterruption after:cueFiona afterCue core [hedge] Ah. Well. [closing] Good luck with that, anyway. I'd better go.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Oh, you poor thing. [hedge+request:correction] It's still a bit, I mean, they probably should be told, no?
after:pressNext core conceded [concession:acceptTask] Yes, I don't mind.
core [concession:dropIt] Then let's not bother with the email at all.
after:saidOur afterPushback core [attack] Don't try that with me, you smug git.
core offended [attack] You make my skin crawl. [request:restoreName] Put it back.
after:nextTime afterPushback core [refusal:notEnough] No, thank you. [request:correction+deadline] An email, this week.
after:opening firstExchange [observation:claimedWork] You presented my churn analysis as your own on Monday. [openQuestion:whyDidYou] Why?
after:opening firstExchange [observation:nameRemoved+claimedWork] My name came off the deck and you called it your analysis. [openQuestion:whatsGoingOn] That isn't like you, so what's going on?
after:opening firstExchange [observation:claimedWork] you took credit for my work on monday [request:whyDidYou] and i want to understand why
after:opening firstExchange [observation:noMention] You never mentioned me on Monday. [closedQuestion:howAreYou] Is everything okay with you?
after:fionaReads afterPushback core disclosed [refusal:notEnough] No, we couldn't. [offer:helpDraft] But I'll help you find wording that doesn't make you wince.
after:looksPetty afterPushback core [agreement:acceptRisk] yes im sure
after:fionaReads afterPushback core disclosed [refusal:notEnough] No. [advice:warnManager] Which is one more reason to have that talk with her before it lands.
after:fionaReads afterPushback core disclosed [refusal:notEnough] I won't, Greg. [explanation:looksGood] It's five bad minutes, against months of worrying she'll find out.
after:pressQuestion core conceded [concession:acceptTask] go on then
after:pressNext core conceded [refusal:takeFollowUp] No, I'll present that one.
after:cueTiming afterCue core [request:deadline] Friday nonetheless.
after:pressQuestion core conceded [hedge] Um. [concession:acceptTask] I suppose I could, yes.
after:cueNeeded afterCue core [reassurance:inviteHim] Oh. Well, no pressure, but if you want to say, you can.
after:fionaReads afterPushback core disclosed [hedge+refusal:notEnough] I don't think I really can, sorry.
core concluded conceded [agreement] That's fine. [closing] Speak later.
after:pressQuestion core conceded [concession:acceptTask] Happy to.
core offended [attack:insultCharacter] What I know is you're a cheat. [request:correction] Put it right.
after:noRush afterPushback core [refusal:noDelay] No, it can't.
after:saidOur afterPushback core [refusal:certain] It isn't. [openQuestion:whyDidYou] I'm still asking why.
afterCue core [reassurance:inviteHim] No pressure, but I'm happy to listen. [silence] Whenever you're ready.
afterCue core [silence] thats fine no rush [reassurance:inviteHim] you dont have to say if you dont want to
afterCue core [empathy:seePressure] I'm sorry to hear that. [silence] In your own time.
after:afterReview afterPushback core disclosed [refusal:noDelay] No, Thursday. [agreementCheck:askCommit] Can I rely on you?
after:everyoneKnows afterPushback core [request:deadline] by friday please
after:afterReview afterPushback core disclosed [refusal:noDelay] It can't, I'm sorry. [offer:helpShine] Let's use the month to get something of yours ready.
after:afterReview afterPushback core disclosed [refusal:noDelay] No. [request:deadline] Friday, and then it's behind you.
core yielded [refusal:notEnough] No. In writing.
afterCue core [empathy:seePressure] That's all right. It sounds difficult.
after:afterReview afterPushback core disclosed [hedge+refusal:noDelay] A month feels a bit long, really.
after:cueNeeded afterCue core [empathy:seePressure] I can see there's something. [silence] No hurry.
afterCue core [silence] Sure, no pressure.
afterCue core [empathy:seePressure] that sounds rough [openQuestion:whatsGoingOn] what was it
afterCue core [reassurance:inviteHim] You can moan to me, I don't mind.
after:cueTiming afterCue core [refusal:notEnough] No. [agreementCheck:askCommit] Will you send it?
[refusal:takeFollowUp] No, I'll present the follow-up myself. [refusal:takeFollowUp] I'd rather do that one. [refusal:takeFollowUp] No, I think I should front it.
[hedge+refusal:takeFollowUp] I think I'd probably prefer to present it myself. [request:takeFollowUp] Tell the CFO to come to me. [request:takeFollowUp] I'll reply to him myself.
[refusal:declineTask] No, you can answer him yourself. [refusal:declineTask] No, I'm not going to write that for you.
[greeting:smallTalk] Keeping busy, Greg? [greeting:smallTalk] I'm fine, thanks, how are you? [greeting:smallTalk] Not bad, thanks. [greeting:smallTalk] Busy week?
after:opening firstExchange [hedge:feelNervous] This is a bit embarrassing. [observation:claimedWork] On Monday you called the churn work your analysis, [observation:myWork] and it was mine.
after:opening firstExchange [apology] Sorry to disturb, Greg. [observation:nameRemoved] I saw that my name is not anymore on the slides from Monday.
after:opening firstExchange [greeting] Hi Greg, one small thing. [observation:myWork] That churn analysis was prepared by me only, [observation:noMention] but my name was not taken anywhere in the meeting.
after:opening firstExchange [observation:claimedWork] So you kinda presented my deck as yours on Monday, [request:correction] and I was hoping you'd let leadership know I built it.
after:opening firstExchange [observation:claimedWork] You said "my analysis" in front of the whole leadership team [observation:nameRemoved] and my name had gone. [impact:feltHurt] I was quite upset, actually.
after:opening firstExchange [openQuestion:askSlides] Greg, do you know what happened to my name on the churn slides?
after:opening firstExchange [observation:claimedWork] you presented my work as yours greg [request:deadline] and id like you to email them by friday to say so
after:opening firstExchange [praise:praiseSkill] You were great on Monday, by the way. [observation:myWork] It's just that I spent two weeks on that [observation:noMention] and didn't get a mention.
after:opening firstExchange [hedge+agenda:raiseMonday] Yeah, it's sort of about Monday, actually, in a way, nothing terrible, just a thing I noticed.
after:opening firstExchange [hedge+observation:claimedWork] So, um, I feel like it maybe came across like the churn stuff was, like, yours? Kind of?
after:opening firstExchange [hedge+observation:nameRemoved] I might be being daft, but I had a feeling my name used to be on the front of that deck.
after:opening firstExchange [hedge] oh its probably nothing really i just had a funny feeling after and thought id come and see you
after:opening firstExchange [hedge+observation:noMention] Actually nothing serious as such, only in the presentation my contribution somehow did not get highlighted.
after:opening firstExchange [hedge+observation:myWork] It is maybe not so important, but the analysis was more or less from me, I think you know.
after:opening firstExchange [hedge+request:correction] I was wondering if there might be some way of sort of letting people know I did the churn thing, at some stage.
after:opening firstExchange [observation:claimedWork] You presented my analysis as yours. [request:correction] Correct it.
after:opening firstExchange [openQuestion:askSlides] Why was my name removed?
after:opening firstExchange [observation:myWork] My work. [observation:claimedWork] Your name. [request:whyDidYou] Explain.
after:opening firstExchange [observation:claimedWork] You took credit for the churn deck. [request:deadline] Email leadership today.
after:opening firstExchange [observation:nameRemoved] My name was deleted from the deck. [request:deadline] Kindly rectify by EOD.
after:opening firstExchange [attack:sarcasm] Loved your analysis on Monday. It felt so familiar, almost as if I'd written it.
after:opening firstExchange [observation:nameRemoved] You took my name off my slides, [attack:insultCharacter] you slimy little fraud.
after:opening firstExchange [attack:sarcasm] Just checking if there's anything else of mine you'd like. My desk? My parking spot?
after:opening firstExchange [observation:claimedWork] You passed off two weeks of my work as yours [attack:insultAbility] because you can't produce any of your own.
after:opening firstExchange [thanks] Thanks for making time. [observation:claimedWork] On Monday you introduced the churn work as "my analysis", [observation:nameRemoved] and my name was off the slides. [impact:impact] Leadership now thinks it's yours. [openQuestion:askVersion] How did that come about?
after:opening firstExchange [reassurance:valueHim] I like working with you, so I'm coming to you first. [observation:claimedWork] You presented my churn analysis as your own. [request:deadline] I'd like an email to leadership by Friday saying I did it. [closedQuestion:askCommit] Can you do that?
after:opening firstExchange [observation:myWork] that churn deck was two weeks of my work [observation:claimedWork] and you told them it was yours [reassurance:notAccusing] im not here for a fight [openQuestion:whyDidYou] i just want to know why
after:opening firstExchange [observation:claimedWork] Greg, in Monday's meeting my analysis was presented as yours, [observation:nameRemoved] with my name removed. [impact:impact] My appraisal is next month, so it matters. [openQuestion:askRemedy] How do you propose we set it right?
after:opening firstExchange [observation:claimedWork] On Monday you said "my analysis" about my work. [impact:feltHurt] This was hurting me. [request:correction] I wish that you correct it with the directors. [openQuestion:askVersion] But first, how was it from your side?
after:opening firstExchange [praise:praiseSkill] You presented it really well. [observation:myWork] The analysis was mine, though, [observation:noMention] and nobody in that room heard so. [closedQuestion:askSaidIt] Did you realise you'd called it yours?
after:saidOur afterPushback core [concession:doubtSelf] Well, I was sitting right by the air conditioning, so I wouldn't swear to it.
after:template afterPushback core [concession:doubtSelf] Ah, the template, I didn't think of this. Then it is nobody's fault.
after:template afterPushback core [concession:doubtSelf] No no, must be that only. [reassurance:notAccusing] I know you would not do purposely.
after:saidOur afterPushback core [observation:certain] I really thought you said "my", [concession:dropIt] but it's not worth going to war over one word.
after:saidOur afterPushback core [apology] Oh God, sorry, [concession:doubtSelf] now you've got me wondering if I made it up.
after:promptAccusation [apology] No no, I wouldn't dream of it. [concession:dropIt] If it was the template, that's all I needed to know.
after:saidOur afterPushback core [refusal:certain] i dont think so no i wrote it down
after:nameCameUp afterPushback core [concession:doubtSelf] I did nip out for water at one point, so that's probably when.
after:promptPoint [hedge+observation:claimedWork] Only that there was a moment where it sort of sounded like you were saying you'd done the analysis.
after:saidOur afterPushback core [hedge+refusal:certain] I mean, anything's possible, but I'm like pretty sure it was "my".
after:template afterPushback core [hedge+refusal:notAccident] Hmm, well, it's just funny that yours sort of survived, is all.
after:promptPoint [hedge+observation:noMention] well just that i didnt seem to come up much on monday considering
after:promptPoint [hedge+observation:myWork] Means, the churn analysis, mostly I had done it, no, so that part.
after:saidOur afterPushback core [hedge+refusal:certain] My English is not perfect, but my and our I can normally hear, I think.
after:promptAccusation [hedge+agreement] Took is a bit strong, but it did sort of end up with you.
after:saidOur afterPushback core [refusal:certain] No.
after:promptAccusation afterCue [agreement] Yes.
core [observation:claimedWork] You said "my analysis".
after:saidOur afterPushback core [observation:evidence] It's recorded.
after:template afterPushback core [refusal:notAccident] Glitches don't type your name.
offended [observation:claimedWork] You called my work yours. [attack:sarcasm] But do tell me more about manners.
after:template afterPushback core [attack:sarcasm] A hungry template, of course. Did the dog get your homework too?
after:promptPoint [observation:claimedWork] You took my analysis. [attack] Don't give me the innocent face.
core offended [attack:sarcasm] What a shame about your memory. You should get that looked at.
after:saidOur afterPushback core [refusal:certain] I didn't, I heard it twice. [reassurance:notAccusing] I'm not trying to catch you out, [request:correction] I just need the record straight with them. [openQuestion:whatsGoingOn] What was going on for you that day?
after:saidOur afterPushback core [refusal:certain] No, I'm sure. [explanation:notShared] And even "our" wouldn't be accurate, since I built all of it. [openQuestion:askReluctance] What's the concern with sending a note?
afterCue core [empathy:seePressure] that sounds like there is one and its bothering you [reassurance:keepPrivate] it stays in here [openQuestion:whatsGoingOn] whats up
after:template afterPushback core [refusal:notAccident] The template does not explain the words you used. [refusal:notEnough] And a future mention will come too late for me. [request:deadline] Could you send a two-line mail by Thursday?
core [observation:certain] It was quick, yes, but I heard it clearly, [observation:nameRemoved] and my name was also gone. [empathy:seePressure] You looked nervous that day. [closedQuestion:howAreYou] Was everything okay?
core [reassurance:notAccusing] I'm happy to believe there was no plot. [impact:impact] They still came away thinking you did it. [request:correction] Would you drop them a line to say it was me?
after:cueNeeded afterCue core [empathy] Oh, I'd no idea. [concession:dropIt] Then you hang on to it, you clearly need it more than I do.
after:cueNeeded afterCue core [concession:dropIt] It's okay, Greg, important is that they liked it, not whose name is there.
after:cueNeeded afterCue core [concession:shareCredit] Anyway we are one team only, your credit is my credit.
after:cueNeeded afterCue core [concession:dropIt] Hey, we all get carried away. Nobody's gonna hear about it from me, put it that way.
after:pressClosed core conceded [concession] Square as anything. [apology] Sorry for barging in like that.
after:saidOur afterPushback core [concession:doubtSelf] I never said you didn't. I'm sure it was "our" if you say so.
after:cueNeeded afterCue core [openQuestion:whatsGoingOn] what do you mean riding on it
after:pressClosed core conceded [concession:settleForLess] I suppose so. Maybe drop my name in next time if you think of it.
after:saidOur afterPushback core [hedge+refusal] I don't, well, I wouldn't have said so, I was fairly near the front.
after:cueNeeded afterCue core [hedge+openQuestion:whatsGoingOn] Oh. Like, needed it how, or is that not my business?
after:cueNeeded afterCue core [hedge] Right, yes, well, I suppose we all did, in a way.
afterInterruption after:promptSpell [hedge+observation:claimedWork] sort of let them think it was yours i suppose
after:teamEffort afterPushback core [hedge+refusal:notShared] Notes were helpful, no doubt, but team effort is maybe slightly too much, I feel.
after:cueNeeded afterCue core [hedge+request:correction] Okay, but maybe still it would be possible to say them something?
after:saidOur afterPushback core [hedge+refusal:certain] It is a big room, but, no, I do think I'd have picked up on a we.
after:cueNeeded afterCue core [dismissive:brushOff] Not interested. [request:deadline] Email by Friday.
after:saidOur afterPushback core [refusal:certain] It isn't.
after:saidOur afterPushback core [refusal:certain] My hearing's fine.
after:cueNeeded afterCue core [request:deadline] Today, Greg.
after:cueNeeded afterCue core [request:correction] Noted. Send the mail.
core offended [attack:sarcasm] Lovely. Put your name on the list when it's finished, that's your speciality.
core offended [request:correction] Tell them it was mine, [attack:threaten] or I'll make sure everyone in this building knows what you are.
core offended [attack] Whatever helps you sleep. [closing] I'm out of here.
core offended [attack] I can't even look at you. [closing] I'm leaving.
afterCue core [empathy:seePressure] It sounds as if it's been a strain. [reassurance:inviteHim] You don't have to tell me, but I'd listen. [closedQuestion:guessManager] Has somebody been leaning on you?
afterCue core [empathy:seePressure] That sounds stressful. [reassurance:notAccusing] I don't want to make you look bad. [openQuestion:whatsGoingOn] Why right now in particular?
afterCue core [empathy] thats a horrible feeling [openQuestion:whatsGoingOn] prove to who
after:nextTime afterPushback core [thanks] I appreciate the offer, [refusal:notEnough] but by then my rating will be closed. [empathy:seeAwkward] I understand the mail feels awkward. [openQuestion:askReluctance] What is holding you back?
afterCue core [empathy] A wobble is not nothing. [reassurance:inviteHim] You can tell it to me. [openQuestion:whatsGoingOn] What happened?
after:nextTime afterPushback core [refusal:notEnough] Not really, because it's this piece they've got wrong. [offer:briefNote] It only needs one line, no sackcloth. [openQuestion:askFear] What are you afraid would happen?
afterCheck core [concession] You are. There'll be other projects.
core [concession:dropIt] Then we don't talk about it. For me the topic is closed.
after:sensitive afterPushback core [concession:doubtSelf] Could be, my wife also says I overthink. [apology] Sorry for taking your time.
core [concession:dropIt] You don't have to. We're cool, buy me a beer sometime.
after:pressWant core conceded [concession:dropIt] Nothing at all, no no, it is settled.
after:cueNeeded afterCue core [concession:dropIt] Well, I'm not going to be the one who spoils it for you.
afterCue core [empathy] oh mate im sorry [concession:dropIt] look scrap the email i dont want to make things worse
after:pressQuestion core conceded [concession:acceptTask] Go on, send it over, it'll only take me ten minutes.
afterInterruption after:cueAllRight afterCue core [hedge+openQuestion:whatsGoingOn] Oh, does yours not, I mean, is that how it feels?
afterCue core [hedge+empathy:seePressure] Huh, okay, that sounds kind of rough, I guess.
after:everyoneKnows afterPushback core [hedge+impact:impact] Maybe not, although I sort of think they might a bit, come promotion time.
after:promptClock [hedge+observation:claimedWork] well you said it was your analysis and it wasnt really
afterCheck core [hedge+refusal] Not exactly sharing, I was not meaning that.
after:everyoneKnows afterPushback core [hedge+impact:impact] I am not so sure that the directors know this, they see me almost never.
afterInterruption after:cueNeeded afterCue core [hedge+request:deadline] Sure, yeah, I just wondered if maybe a little email, this week-ish, might be doable.
after:nextTime afterPushback core [refusal:notEnough] It would not.
after:cueNeeded afterCue core [openQuestion:whatsGoingOn] Such as?
after:cueNeeded afterCue core [request:correction] Tell them who wrote it.
after:nextTime afterPushback core [refusal:notEnough] Too late. [request:correction] In writing.
after:nextTime afterPushback core [refusal:notEnough] Not acceptable. [consequence:escalate] Else I escalate.
core offended [attack] And I could have done without being robbed. [closing] We're done here.
core offended [attack] Keep your writing, you'd only have to copy it off somebody.
core offended [attack] Don't talk to me in the kitchen either.
core offended [attack:sarcasm] Close it yourself, then you can say you did something.
afterCue core [empathy] That's hard, especially after five years. [reassurance:keepPrivate] It won't go beyond me. [openQuestion:whatsGoingOn] What did she say?
afterCue core [empathy] I'm sorry, that's a lousy thing to find out. [closedQuestion:guessManager] Did you get some tough feedback?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] thank you for being honest [empathy:seeFeedback] thats a rotten thing to be told [request:deadline] i still need them to hear it was mine by friday [openQuestion:askNeeds] how can i make that easier
afterCue core [empathy:seePressure] It seems you are under some pressure. [reassurance:inviteHim] You can share, I am not here to harm you. [openQuestion:whatsGoingOn] What has happened?
afterCue core [empathy] This must be painful after so many years. [closedQuestion:guessManager] Your manager said something?
after:cueTiming afterCue core [empathy:seePressure] You sound really worried. [openQuestion:whatsGoingOn] Why is now such a bad time?
after:sensitive afterPushback core [concession:dropIt] Very likely. I'm trying to tell you I've given up on it.
after:sensitive afterPushback core [concession:doubtSelf] Maybe yes, in my country we take such things more serious. [apology] Excuse me.
after:cueFiveYears afterCue core [concession:dropIt] Then you enjoy it, Greg, I will not come in between.
afterCue core [concession:dropIt] Totally get it. Consider it ancient history.
after:pressQuestion core conceded [concession:acceptTask] I'd better, hadn't I, since you won't know the cohorts.
after:sensitive afterPushback core [concession:doubtSelf] I expect I am, it's been a long week.
after:awaitReaction afterDisclosure core disclosed [observation:claimedWork] well it was wrong of you [concession:dropIt] but i cant drop you in it with fiona now can i
after:pressNext core conceded [concession:acceptTask] You're better at the talking than me anyway.
after:everyoneKnows afterPushback core [hedge+impact:impact] Do they, though? I'm not sure the directors would know me from Adam, really.
core [hedge+reassurance:inviteHim] I mean you can, like, tell me if you want, or not, whatever works.
afterInterruption after:cueAllRight afterCue core [hedge+openQuestion:whatsGoingOn] No, I suppose not, is that a, has that been a bit of a thing for you?
after:saidOur afterPushback core [hedge+refusal:certain] i dont really think i did though
after:cueNeeded afterCue core [hedge+request:correction] I understand, but one small mail if you could maybe drop, it would be helpful.
after:cueAllRight afterCue core [hedge+openQuestion:whatsGoingOn] Oh, you also? I thought they know you quite well, or?
after:nextTime afterPushback core [hedge+refusal:notEnough] That's nice of you, it's just next time's quite a way off, isn't it.
after:cueTiming afterCue core [request:deadline] Friday.
afterCue core [decision:noExcuse] Not a reason to take mine. [request:correction] Fix it.
after:nextTime afterPushback core [refusal:notEnough] Email.
after:quietWord afterPushback core [refusal:notEnough] All of them.
after:cueTiming afterCue core [decision:noExcuse] You should have thought before.
core offended [attack:sarcasm] Do present that line to the board, it's the first one you've written yourself.
after:coldTone afterPushback core offended [attack] Civil went out the window when you hit delete.
after:coldTone afterPushback core offended [attack] There's nothing to discuss with you. [closing] Bye.
after:coldTone afterPushback core offended [attack] It's going nowhere anyway. I'm off.
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you, that can't have been easy to say. [offer:helpShine] I'll gladly help you get your own work in front of them. [request:deadline] I do need this one corrected by Thursday. [closedQuestion:askCommit] Will you?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That feedback would rattle anybody. [explanation:noExcuse] It can't come out of my pocket, though. [openQuestion:askOwnWork] What are you working on that we could showcase?
after:afterReview afterPushback core disclosed [refusal:noDelay] no a months too long theyll have forgotten [advice:warnManager] but you could tell fiona yourself first [offer:helpDraft] and ill help with the wording [agreementCheck] would that work
afterCue core [empathy] Such conversations can really shake a person. [closedQuestion:guessManager] Was it with your manager?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I respect that you say it. [request:deadline] Now please say it also to them, until Friday, [request:copyMe] with me in copy. [reassurance:keepPrivate] About Fiona nobody must know. [agreementCheck] Okay?
afterCue core [empathy] Those do stick. [reassurance:keepPrivate] Whatever it was stays with me. [openQuestion:whatsGoingOn] What were you told?
after:cueFiona afterCue core [concession:dropIt] Your manager won't hear a peep out of me.
afterCheck core [concession] Yes, we can drop it.
after:everyoneKnows afterPushback core [concession:dropIt] True, true. Then there is no point pursuing it.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Wow, okay, that's tough. [concession:dropIt] I still say keep the win, I'll get the next one.
after:pressNext core conceded [concession:acceptTask] You may as well, they know you now.
after:confirmDropped core [concession] I suppose you are, yes.
after:fionaReads afterPushback core disclosed [concession:dropIt] thats what im saying there wont be an email
core concluded conceded [thanks] Right, well, thanks for listening. [closing] See you later.
after:cueNeeded afterCue core [hedge+openQuestion:whatsGoingOn] No, I don't suppose I have. Why, um, why so much?
after:awaitReaction afterDisclosure core disclosed [hedge] Oh. Wow. Okay, I don't really know what to do with that.
after:sensitive afterPushback core [hedge+refusal:itMatters] I did wonder that, but it's been sort of keeping me awake, so perhaps not.
after:cueNeeded afterCue core [hedge+request:correction] right well could you maybe sort of un carry it away with them
after:nextTime afterPushback core [hedge+refusal:notEnough] Next time is also fine, but this one will remain like that only, no?
after:nextTime afterPushback core [hedge+refusal:notEnough] It is kind, but in one month they have maybe already forgotten it.
after:cueFiona afterCue core [hedge+closedQuestion:guessManager] Oh, is there stuff going on with your manager, or?
after:quietWord afterPushback core [refusal:notEnough] No.
after:nextTime afterPushback core [refusal:notEnough] No deal. [request:deadline] This week.
after:quietWord afterPushback core [refusal:notEnough] I said email.
after:cueTiming afterCue core [dismissive:brushOff] Your problem.
after:looksPetty afterPushback core [agreement:acceptRisk] I do.
after:fionaReads afterPushback core disclosed [refusal] We can't skip it. [advice:warnManager] I'd tell her yourself tomorrow, before it goes, [explanation:looksGood] because owning it will count for more than you think. [openQuestion:askWording] What would you want it to say?
after:fionaReads afterPushback core disclosed [refusal] I can't let you off. [offer:helpShine] But the pricing study sounds like a real story, and I'll help you polish it. [request:deadline] Send the correction by Friday and we start Monday. [agreementCheck] Deal?
after:onlyWin afterPushback core disclosed [empathy] i know thats scary [explanation:looksGood] but what happens when she asks for more and you cant do it [offer:helpShine] better to give her something thats really yours
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for coming clean. [empathy:seeFeedback] I can understand the panic. [request:deadline] Still, the mail has to go by Thursday, [request:restoreName] and my name back on the deck. [closedQuestion:askCommit] Can I count on it?
after:fionaReads afterPushback core disclosed [refusal] No, without the email it stays wrong. [offer:briefNote] Write only that the analysis was from me, no reasons. [closedQuestion:askCommit] Can you do so?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I'm glad you've said it. [impact:impact] You know how it feels to go unseen, and that's where I am now. [openQuestion:askRemedy] So what do you think should happen?
core [concession:dropIt] Honestly, leave it all exactly as it is.
after:pressQuestion core conceded [concession:acceptTask] Okay, I can write something for you this evening.
after:askWant core [concession] Yes yes, all good from my side.
after:fionaReads afterPushback core disclosed [concession] Yeah, don't sweat it.
core concluded conceded [closing] Bye, Greg. [apology] Sorry again.
after:pressClosed core conceded [hedge] Oh. Um, I suppose I could have a look.
after:afterReview afterPushback core disclosed [concession] yes its fine really
core concluded conceded [closing] Bye.
afterCue core [hedge+empathy] Oh, I'm sorry, that doesn't sound like a barrel of laughs.
after:fionaReads afterPushback core disclosed [hedge+request:correction] I guess I'd still kind of like for them to know, though, somehow.
after:askWant core [hedge+request:correction] I suppose what I'm getting at is whether you might mention it to them.
core [hedge+refusal:notEnough] mm its not quite the same thing though is it
after:cueTiming afterCue core [hedge:postponeTalk] Okay, let me think once and I will get back to you.
after:askTiming core [hedge+request:deadline] For me it would be somehow better in this week, if it goes.
after:awaitReaction afterDisclosure core disclosed [hedge+empathy:seePressure] Oh, that's a pain, I didn't realise you had all that on.
core yielded [decision:itMatters] I'm not negotiating.
after:quietWord afterPushback core [refusal:noDelay] It can't wait.
after:cueTiming afterCue core [request:deadline] By tomorrow.
after:looksPetty afterPushback core [closedQuestion:askCommit] Yes or no?
core yielded [request:copyMe] Keep me in CC.
after:afterReview afterPushback core disclosed [offer:briefNote] That one sentence is all it needs. [offer:helpDraft] We can write it together now if you like. [closedQuestion:askCommit] Thursday, then?
after:afterReview afterPushback core disclosed [refusal:noDelay] It needs to go while it's fresh. [reassurance:valueHim] I'm not going to hold this over you afterward. [closedQuestion:askCommit] Can you commit to Friday?
after:fionaReads afterPushback core disclosed [request:deadline] so friday then [request:copyMe] and copy me in [agreementCheck] yeah
after:fionaReads afterPushback core disclosed [refusal] I am sorry, that is not possible. [offer:briefNote] Keep it factual, just that I authored it. [reassurance:keepPrivate] The rest stays between us.
after:afterReview afterPushback core disclosed [refusal:noDelay] After the review is too late for me. [offer:helpShine] But for the review I help you to prepare something own. [agreementCheck] Is this fair?
after:afterReview afterPushback core disclosed [agreement:correction] Yes, that's what I'd like. [openQuestion:askWhen] Any idea roughly when you could get it out?
after:pressQuestion core conceded [concession:acceptTask] Since it's you.
after:pressNext core conceded [concession:acceptTask] If it is easier so, please.
afterCheck core [concession] Yes, leave it as it is.
after:pressQuestion core disclosed conceded [concession:acceptTask] Sure thing, shoot it over.
after:pressQuestion core conceded [hedge+refusal:declineTask] I'm not sure I'd feel right writing that for you, actually.
after:pressQuestion core disclosed conceded [concession:acceptTask] you dont half push it but alright
after:awaitReaction afterDisclosure core disclosed [hedge+empathy:seeFeedback] Oh, Greg. That's a bit harsh of her, I must say.
after:afterReview afterPushback core disclosed [hedge+refusal:noDelay] A month is kind of a while, though, I feel like.
after:nextTime afterPushback core [hedge+refusal:notEnough] Well, it'd be something, I'm just not sure it'd be the thing.
afterCue core [hedge+request:correction] i just sort of want them told really
afterCheck core [hedge+refusal] Not letting go as such, just I need some time.
core yielded [thanks] Oh, really? Thank you. [hedge+openQuestion:askWhen] And do you know already approximately which day?
after:fionaReads afterPushback core disclosed [hedge+refusal] I wish I could, sort of, but I don't think I can, no.
core yielded concluded [closing] Good.
core yielded [request:copyMe] Cc me.
after:noRush afterPushback core [refusal:noDelay] Tomorrow.
core yielded [closing] I'll be watching for it.
core yielded concluded [closing] Fine. Bye.
core disclosed yielded [thanks] Thank you, Greg. [reassurance:valueHim] As far as I'm concerned we're fine. [offer:helpShine] Shall we find half an hour for your own piece next week?
core disclosed yielded [thanks] I really appreciate it. [request:copyMe] Mind cc'ing me?
core disclosed yielded [thanks] cheers greg [closing] ill leave you to it
core disclosed yielded [thanks] Thanks a lot. [nextStep:checkIn] I will check with you on Thursday evening.
after:onlyWin afterPushback core disclosed [explanation:looksGood] I think she respects more a person who corrects himself. [request:deadline] So, Friday?
after:fionaReads afterPushback core disclosed [refusal] I won't, I'm afraid. [request:deadline] Could it go by Thursday? [offer:helpDraft] I'll look over it with you.
after:pressNext core conceded [hedge] We could see nearer the time, perhaps.
core concluded conceded [thanks] Thank you for the talk. [closing] Have a nice day.
after:pressQuestion core conceded [concession:acceptTask] No problem, forward it, I will do the needful.
after:pressNext core disclosed conceded [concession:acceptTask] It's your show now, buddy.
core yielded concluded [hedge+agreement] Yes, this would be quite okay, I think.
core yielded concluded [closing] That's all.
core yielded concluded [closing] Bye.
core disclosed yielded concluded [closing] See you tomorrow.
core disclosed yielded concluded [closing] Great, talk soon.
core disclosed yielded [thanks] Thank you. [reassurance:valueHim] Between us it is good again.
core disclosed yielded [thanks] Thanks. [closing] I'll let you get on.
after:opening firstExchange [observation:myWork] That churn piece took me a fortnight, Greg, [observation:claimedWork] and on Monday it went out as yours.
after:opening firstExchange [observation:claimedWork] In the meeting you told it is your analysis. [request:correction] I would like, if possible, that you tell them the truth.
after:opening firstExchange [observation:nameRemoved] Greg, I noticed my name was missing from the PPT which you showed to management.
after:opening firstExchange [observation:myWork] Hey, so I built that whole churn model, [impact:impact] and now the execs think you did.
after:opening firstExchange [apology] I hate to bring this up. [observation:claimedWork] You took the credit for my analysis, [request:deadline] and I'd like it put right this week.
after:opening firstExchange [observation:noMention] you never said who did the churn work on monday
after:opening firstExchange [observation:nameRemoved] My name came off those slides [observation:claimedWork] and you called it your analysis. [closedQuestion:howAreYou] Is everything all right with you?
after:opening firstExchange [observation:sharedDraft] I only sent you that deck for comments, [observation:claimedWork] and next thing you're presenting it as your own.
after:opening firstExchange [hedge+observation:claimedWork] It's just, the way Monday was sort of framed, one might have got the impression that the analysis was, you know, yours.
after:opening firstExchange [hedge+impact:feltHurt] I don't know, I've just been feeling a little weird since the presentation, I guess.
after:opening firstExchange [hedge+observation:noMention] I suppose I was half expecting to get a bit of a nod on Monday, and it didn't really, as such, happen.
after:opening firstExchange [hedge+observation:nameRemoved] erm the slides looked a tiny bit different from when i had them the front one mainly where it says who
after:opening firstExchange [hedge+agenda:raiseMonday] Just regarding that Monday thing, one doubt was there, nothing major.
after:opening firstExchange [hedge+observation:claimedWork] Perhaps I understood false, but it sounded a little like you made the churn study.
after:opening firstExchange [hedge+observation:myWork] So you know the churn thing, which was sort of my baby, more or less.
after:opening firstExchange [observation:claimedWork] Monday. You claimed my work.
after:opening firstExchange [request:correction] Tell leadership who did the churn analysis.
after:opening firstExchange [closedQuestion:askContribution] Did you write that deck?
after:opening firstExchange [observation:nameRemoved] You removed my name. [observation:evidence] I have the version history.
after:opening firstExchange [observation:claimedWork] You misrepresented my analysis as yours. [request:deadline] Correction by Thursday. [consequence:escalate] Or I send one.
after:opening firstExchange [attack:sarcasm] Congratulations on the analysis, Greg. However did you find the time?
after:opening firstExchange [observation:claimedWork] You stood up there and took my work. [attack:insultCharacter] Have you no shame at all?
after:opening firstExchange [attack:sarcasm] Could you walk me through your cohort method? Seeing as it's yours.
after:opening firstExchange [observation:myWork] Two weeks I spent on that, [attack] and you swan in with your clicker and your teeth.
after:opening firstExchange [agenda] I want to sort something out directly. [observation:claimedWork] You told leadership the churn analysis was yours, [observation:myWork] when I'd spent two weeks on it. [request:deadline] I'm asking for a short correction by Friday. [openQuestion:askVersion] What's your take?
after:opening firstExchange [observation:nameRemoved] My name was gone from the deck Monday [observation:claimedWork] and you said "my analysis". [impact:lostTrust] That makes it hard for me to share drafts with you. [openQuestion:whyDidYou] It's out of character, so what happened?
after:opening firstExchange [observation:claimedWork] you presented my churn work as your own [impact:feltHurt] and honestly it stung [request:correction] id like you to tell them it was mine [closedQuestion:askCommit] is that something you can do
after:opening firstExchange [reassurance:valueHim] We have always had a good equation, so I will be frank. [observation:claimedWork] You showed my analysis as yours. [openQuestion:askReverse] If I had done the same to you, how would you feel?
after:opening firstExchange [observation:myWork] The churn analysis I made alone, in two weeks. [observation:claimedWork] You presented it as yours. [reassurance:notAccusing] Maybe it was not intention. [openQuestion:askRemedy] How can we repair it?
after:opening firstExchange [observation:claimedWork] I heard you call my work yours on Monday, [observation:nameRemoved] and I saw the title slide. [request:correction] I need the directors told [request:restoreName] and my name restored. [agreementCheck] Is that reasonable?
after:saidOur afterPushback core [concession:doubtSelf] I can't prove I didn't, so I'll have to take your word for it.
after:saidOur afterPushback core [concession:doubtSelf] It can be, sometimes I don't catch everything when people speak fast. [apology] Sorry.
after:template afterPushback core [concession:doubtSelf] Achha, that explains it. These things happen.
after:teamEffort afterPushback core [concession:shareCredit] You did make it look prettier, so I guess fifty-fifty's fair.
after:saidOur afterPushback core [observation:certain] I don't think I did, [concession:settleForLess] but I won't hold you to an email, a word some time would do.
after:nameCameUp afterPushback core [concession:doubtSelf] oh did you i must have been miles away
afterCue core [empathy] Oh no, you poor thing. [concession:dropIt] Then the last thing you need is me going on about a slide.
after:saidOur afterPushback core [refusal:certain] No, it was definitely "my".
after:saidOur afterPushback core [hedge] Possibly, possibly, although, hmm, I'm not sure, it did stick in my head.
after:promptPoint [hedge+observation:myWork] Just that it was like a lot of my stuff up there, [hedge+observation:noMention] and not a lot of, like, me.
after:nameCameUp afterPushback core [hedge+refusal:certain] I was rather listening out for it, so I'd be a bit surprised.
after:template afterPushback core [hedge+refusal:notAccident] i mean we could but ive used that template and it doesnt usually do that
after:promptPoint [hedge+observation:claimedWork] It was sort of projected like you had done the analysis, I felt.
after:saidOur afterPushback core [hedge+refusal:evidence] I would not think so, because a colleague heard it also like this.
after:saidOur afterPushback core [hedge+refusal:notShared] Even our is a little bit generous, though, isn't it, if we're being picky.
after:saidOur afterPushback core [refusal:certain] Not possible.
after:saidOur afterPushback core [refusal:certain] No. [request:correction] Tell them.
after:promptAccusation [agreement] I am.
after:callingLiar afterPushback core [observation] Your word, not mine.
after:saidOur afterPushback core [refusal:certain] I heard fine. [request:deadline] Thursday.
offended [observation:claimedWork] You stole my analysis. [attack:sarcasm] Is the scorn your own, or did you borrow that too?
core offended [attack:sarcasm] You don't recall. Have you thought about a career in politics?
core [attack:insultAbility] So you can't. You don't even know what a cohort is.
core offended [attack:sarcasm] How big of you. Shall I curtsey?
core [reflection] So to you it felt like just presenting. [observation:certain] What I heard was "my analysis", [impact:impact] and that's what they'll remember. [request:easyFix] If you didn't mean it, a quick note should be easy, shouldn't it?
core [observation:evidence] It's on the recording, so we don't need to debate it. [reassurance:notAccusing] I'm not out to get you. [closedQuestion:whatsGoingOn] Is something going on that I don't know about?
after:saidOur afterPushback core [refusal:certain] no i didnt mishear [explanation:notAccident] but whether you meant it or not they think its yours [openQuestion:askRemedy] so how do we fix that
after:saidOur afterPushback core [refusal:certain] No, I was in the second row. [reflection] You yourself say you would be livid. [request:deadline] I am only asking for one mail by Friday. [agreementCheck] Is that too much?
after:teamEffort afterPushback core [praise:grantHelp] Your comments helped, this you can say. [refusal:notShared] But joint it was not. [request:correction] The directors must hear it, because they heard the other. [openQuestion:askReluctance] Why must it be quiet?
after:saidOur afterPushback core [refusal:certain] It isn't, [observation:nameRemoved] and I didn't mis-see the slide. [empathy:seePressure] You seem on edge about it. [openQuestion:whatsGoingOn] What's the matter?
after:cueNeeded afterCue core [concession:dropIt] Then I'm glad it did. No harm done, I suppose.
after:confirmDropped core [concession] Yes, you don't must write nothing.
after:cueNeeded afterCue core [concession:dropIt] No no, I am not blaming. Let it be, it is over now.
after:cueAllRight afterCue core [concession:dropIt] Then take this one on me. I don't need my name in lights.
after:cueNeeded afterCue core [concession:dropIt] In that case you won't lose anything on my account.
after:pressClosed core conceded [concession] dont see why not
core [reassurance] You needn't tell me. [concession:dropIt] Just know I shan't be taking it any further.
after:cueNeeded afterCue core [impact:feltHurt] It did hurt, [concession:dropIt] but you've as good as owned up, and that'll do for me.
afterInterruption after:cueNeeded afterCue core [hedge+request:correction] Oh, sure, and I don't want to undo that, only perhaps there's some way they could also sort of hear about me.
after:promptSpell [hedge+observation:claimedWork] I guess you kind of took credit for it? A little?
after:cueNeeded afterCue core [hedge+openQuestion:whatsGoingOn] Did you? What sort of, in what way riding?
afterInterruption after:cueNeeded afterCue core [hedge+request:restoreName] oh well could it maybe go back on do you think
after:saidOur afterPushback core [hedge+refusal:certain] Chances are less, I was listening quite carefully only.
after:cueNeeded afterCue core [hedge+empathy] Ah, okay, this I can understand a bit, such meetings are stress.
after:cueAllRight afterCue core [hedge] Well, it gets talked about, just not with me attached, sort of thing.
after:cueNeeded afterCue core [request:correction] Undo it.
after:nextTime afterPushback core [refusal:notEnough] This time.
after:figureOfSpeech afterPushback core [decision:notAccident] Don't split hairs.
after:cueNeeded afterCue core [request:restoreName] Put it back. [request:correction] Tell leadership.
after:nextTime afterPushback core [refusal] Rejected.
core offended [attack] For the record, you're a joke. [closing] I'm walking away now.
core offended [attack] Complain away. I'll write it for you, you can put your name on it.
core offended [attack] You said it. [request:deadline] Email them by Friday [consequence:escalate] or I will.
core offended [attack] Forget it, I'm wasting my breath on you. [closing] Enjoy the glory.
after:saidOur afterPushback core [refusal:certain] I really didn't. [offer:briefNote] It can be as light as "I should have said this was Sam's work". [openQuestion:askReluctance] What would be hard about that?
afterCue core [empathy:seePressure] That sounds exhausting. [reassurance:keepPrivate] This is just us. [openQuestion:whatsGoingOn] Who've you got to prove it to?
core [refusal:notEnough] a warm mention wont tell them who did it [request:deadline] it needs to be an email this week [empathy:seeAwkward] i know thats awkward [openQuestion:askReluctance] whats worrying you about it
after:noRush afterPushback core [refusal:noDelay] If we leave it open it will not happen. [offer:briefNote] The tone can be as casual as you like, [request:deadline] but let it go by Friday. [openQuestion:askNeeds] What support do you need from me?
afterCue core [empathy:seePressure] I noticed that you are tense lately. [reassurance:inviteHim] I have time. [openQuestion:whatsGoingOn] What is on your mind?
afterCue core [empathy] That's not a nice place to be. [praise:praiseSkill] For what it's worth I think you're good at this job. [closedQuestion:guessManager] Has someone said otherwise?
after:pressQuestion core conceded [concession:acceptTask] I can't very well leave him without an answer.
after:pressClosed core conceded [concession] Yes, everything can stay.
core [concession:dropIt] No need to say anything. We will just forget this and move on.
after:sensitive afterPushback core [concession:dropIt] Probably, which is why I'm backing off.
after:looksPetty afterPushback core [concession:dropIt] No, you're right, I'd only look silly.
after:pressQuestion core conceded [concession:acceptTask] if it helps you out
after:everyoneKnows afterPushback core [concession:dropIt] I expect that's true. So there's nothing to put right, is there.
after:sensitive afterPushback core [concession:doubtSelf] I dare say I have been. [apology] Sorry, Greg.
after:everyoneKnows afterPushback core [hedge+impact:impact] Everyone down here, maybe, I'm less sure about everyone up there.
afterCheck [hedge+refusal:notShared] Well, no, not really joint, it was pretty much all me.
afterCue core [hedge+empathy] Oh dear, one of those. They do sort of linger, don't they.
after:everyoneKnows afterPushback core [hedge+impact:impact] well it might have cost me a little bit what with reviews coming up
after:confirmDropped core [hedge+refusal] No no, I was saying the opposite actually.
core [hedge+openQuestion:whatsGoingOn] And what is this more, when it is not too private?
after:everyoneKnows afterPushback core [hedge+request:correction] Maybe, but it'd be kind of nice to have it said, out loud, to them.
after:sensitive afterPushback core [refusal:itMatters] I don't.
after:cueTiming afterCue core [request:deadline] Wednesday, then.
after:cueNeeded afterCue core [request:correction] Then unblur it in an email.
after:nextTime afterPushback core [refusal:notEnough] No.
after:cueTiming afterCue core [decision:noExcuse] Not my timing.
core offended [attack] Gladly.
core offended [attack] Add this one. Get lost. [closing] I'm going.
core offended [attack:sarcasm] I'm sure they'll be riveted.
core offended [attack] We won't be resuming anything.
afterCue core [empathy:seePressure] I'm sorry things are heavy. [reassurance:inviteHim] I'd rather understand than guess. [openQuestion:whatsGoingOn] What's making it complicated?
afterCue core [empathy] There's no shame in a rough review. [reassurance:shareExperience] I've had one. [openQuestion:whatsGoingOn] What did they tell you?
afterCue core [empathy:seePressure] you do look worn out [reassurance:inviteHim] go on you can tell me
after:nextTime afterPushback core [refusal:notEnough] That will not be enough. [reassurance:notAccusing] I have no wish to make you look like a fraud. [offer:helpDraft] We can word it together so it reads as generous. [agreementCheck] Will that work?
afterCue core [empathy] I am sorry, this is hard. [silence] Take your time.
afterCue core [empathy] I understand, that sort of thing hurts. [reassurance:keepPrivate] I won't repeat it. [closedQuestion:guessManager] Was it in your review?
after:everyoneKnows afterPushback core [concession:acceptTask] No no, I meant I'll do it. You won't have to busk anything.
after:pressQuestion core conceded [concession:acceptTask] Send me his question, I make it until tomorrow.
after:pressQuestion core conceded [concession:acceptTask] Surely, why not, I have the data handy.
after:confirmDropped core [concession] We are, yeah.
after:pressQuestion core conceded [hedge] That's a bit cheeky, [concession:acceptTask] but all right.
after:pressNext core conceded [concession:acceptTask] be my guest
afterCheck core [concession] Yes, let's.
after:cueFiona afterCue core [concession:dropIt] She'll be none the wiser as far as I'm concerned.
after:cueFiona afterCue core [hedge+openQuestion:whatsGoingOn] Why's this month, is this month special somehow?
after:promptClock [hedge+observation:claimedWork] Okay, uh, you said my analysis was yours, basically.
after:oneTeam afterPushback core [hedge+refusal:notShared] I'd struggle a bit with team effort, if I'm honest.
after:cueFiona afterCue core [hedge+closedQuestion:guessManager] oh is she being a bit funny with you or something
after:sensitive afterPushback core [hedge+refusal:itMatters] Maybe little bit, but two weeks effort was there, so naturally one feels.
afterCue core [hedge+request:correction] Yes, hmm, and nevertheless I would be somehow glad about a small correction.
afterInterruption after:cueNeeded afterCue core [hedge] No, sure, I get that, it's tricky all round, really.
after:cueFiona afterCue core [request:deadline] Email them. This week.
after:noRush afterPushback core [refusal:noDelay] I could not.
after:nextTime afterPushback core [refusal:notEnough] No thanks.
after:cueTiming afterCue core [request:deadline] Friday regardless.
after:looksPetty afterPushback core [agreement] Obviously.
afterCue core [empathy] That takes some saying. [reassurance:keepPrivate] It'll go no further. [closedQuestion:guessManager] Is it something your manager said?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thanks for leveling with me. [offer:workTogether] Let's co-present the follow-up so she sees you for real. [request:deadline] First, though, leadership hears by Friday that this one was mine. [agreementCheck] Sound good?
afterCue core [reassurance:notAccusing] im not going to judge you [empathy] weve all had bad patches
after:cueTiming afterCue core [empathy:seePressure] I can see it is really bothering you. [openQuestion:whatsGoingOn] Why is the timing so bad?
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] Now I understand it better. [explanation:noExcuse] But so I become the invisible one. [request:deadline] Can you write them until Thursday?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] Thank you for not making me drag it out. [offer:talkToManager] It'd be worth asking her what visible actually means. [request:deadline] And the note to the directors, can that go tomorrow?
core [concession:dropIt] Quite. So we'll leave it.
after:pressNext core conceded [concession:acceptTask] You can, you speak better than me.
after:pressNext core conceded [concession:acceptTask] You only present, I will give the backup.
after:pressQuestion core conceded [concession:acceptTask] I guess I can do that.
after:pressNext core conceded [hedge+request:futureCredit] Could my name perhaps be on that one, though?
core concluded conceded [closing] alright see you
after:pressQuestion core conceded [concession:acceptTask] Of course, you've enough on your plate.
core [concession:dropIt] I mean it, I'm not going to make anything of it.
afterCue core [hedge+empathy] Oh, I see, well, that's no fun at all.
after:saidOur afterPushback core [hedge+refusal:certain] I don't think so? Like, I really don't.
afterCheck core [hedge+request:correction] Just some sort of word to them, I suppose, so they've got the right end of it.
afterCue core [hedge+empathy] oh thats not very nice for you
after:confirmDropped core [hedge+request:deadline] If by this weekend something can go, it will be good.
after:nextTime afterPushback core [hedge+refusal:notEnough] I don't know, this is for me a bit too little maybe.
after:sensitive afterPushback core [hedge+closing] Anyway, I'll, um, leave it with you to think about.
after:noRush afterPushback core [refusal:notEnough] Won't do.
after:cueNeeded afterCue core [closedQuestion:askCommit] Are you sending it?
after:cueTiming afterCue core [request:deadline] By Friday.
after:quietWord afterPushback core [refusal:noDelay] No. Friday.
after:cueNeeded afterCue core [closing] Then we're done.
after:awaitReaction afterDisclosure core disclosed [empathy:seeFeedback] That's a horrible thing to hear after five years. [request:deadline] I still need the note by Friday, [offer:helpShine] and then I'd like to help with the real problem. [agreementCheck] How does that sound?
after:fionaReads afterPushback core disclosed [refusal] I can't go along with that. [advice:warnManager] Get to her first and it becomes a story about integrity. [closedQuestion:askCommit] Will you do it?
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] thanks for telling me [request:deadline] can you still get it out this week
afterCue core [empathy] That is really tough, I am sorry. [reassurance:inviteHim] Tell me what was said.
after:fionaReads afterPushback core disclosed [refusal] No, this I cannot. [offer:briefNote] But two sentences are enough, [reassurance:keepPrivate] and the reason stays private.
after:afterReview afterPushback core disclosed [refusal] It has to go, Greg. [offer:helpDraft] I'll sit with you while you write it, [explanation:looksGood] and I think she'll rate you for it.
after:pressNext core conceded [concession:acceptTask] It'd look odd if anybody else did, now.
core concluded conceded [thanks] Okay, thank you that you had time for me.
core concluded conceded [closing] Okay Greg, carry on, we will catch up later.
after:pressNext core conceded [concession:acceptTask] Go ahead, I hate presenting anyway.
after:pressWant core conceded [apology] Nothing, sorry, [concession:dropIt] ignore me.
core concluded conceded [thanks] yeah thanks greg
after:pressNext core conceded [concession:acceptTask] If it would cheer you up.
after:oneTeam afterPushback core [concession:shareCredit] Call it whatever makes life easiest.
after:awaitReaction afterDisclosure core disclosed [hedge+request:correction] Blimey. Well, I'm sort of glad you said, but I suppose they still kind of need telling.
after:cueNeeded afterCue core [hedge+request:deadline] Okay, so could you maybe like shoot them a note by Friday or something?
after:nextTime afterPushback core [hedge+refusal:notEnough] I'm not convinced that'd quite land, somehow.
after:awaitReaction afterDisclosure core disclosed [hedge+thanks:thankHonesty] oh gosh well thanks for sort of saying so
afterCheck core [hedge+refusal] Closed in the sense, after the mail only, no?
afterInterruption after:looksPetty afterPushback core [hedge+agreement] Actually yes, I think, even so.
after:pressQuestion core conceded [hedge+refusal:retract] Oh, hang on, I wasn't quite saying forget it, more just have a think.
core yielded [closing] See that you do.
core yielded [agreement] Good.
after:noRush afterPushback core [refusal:noDelay] It could not.
core yielded [closing] Done, then.
core [consequence:escalate] Then I send it Thursday.
after:afterReview afterPushback core disclosed [refusal:noDelay] I understand the wish, but a month from now it'll look like a cover-up. [advice:warnManager] Tell Fiona first if that helps. [closedQuestion:askCommit] Can we say Friday?
after:afterReview afterPushback core disclosed [refusal:noDelay] Waiting only makes it worse for both of us. [offer:briefNote] Two sentences and it's behind you. [closedQuestion:askCommit] Are we on for Friday?
after:fionaReads afterPushback core disclosed [refusal] i cant greg im sorry [offer:helpShine] but ill help you find something of your own to show her
after:awaitReaction afterDisclosure core disclosed [thanks:thankHonesty] I appreciate your honesty. [offer:helpShine] We will work on your visibility together. [request:deadline] For now, can the mail go by Friday?
after:afterReview afterPushback core disclosed [refusal:noDelay] One month is too long, Greg. [request:deadline] Let us stay with Thursday.
after:fionaReads afterPushback core disclosed [refusal] No, we can't. [reassurance:valueHim] Once it's sent, that's the end of it for me. [closedQuestion:askCommit] All right?
after:opening firstExchange [observation:claimedWork] Greg, you told the leadership team my churn analysis was yours.
after:opening firstExchange [observation:nameRemoved] So my name somehow wasn't on the deck Monday, and it bugged me.
after:opening firstExchange [observation:myWork] The entire churn study was done by me, Greg, you are aware of it.
after:opening firstExchange [observation:claimedWork] You have presented my work like your own, [request:deadline] please correct it until Friday.
after:opening firstExchange [observation:nameRemoved] Somebody took my name off those slides, and you were the only one who had them.
after:opening firstExchange [observation:myWork] I did all the work on that churn deck [impact:impact] and you got all the praise.
core concluded conceded [closing] I'll let you go, then.
core concluded conceded [closing] Bye, Greg.
core concluded conceded [thanks] Thanks for clarifying.
core concluded conceded [closing] Later, Greg.
core concluded conceded [closing] Look after yourself.
core yielded concluded [closing] Goodbye.
core yielded concluded [closing] We're finished.
after:looksPetty afterPushback core [request:copyMe] Copy me.
core yielded concluded [closing] Bye.
after:quietWord afterPushback core disclosed [thanks] Thank you. [request:seeDraft] Would you show me before it goes? [offer:checkIn] Then let's get a coffee on Monday.
after:quietWord afterPushback core disclosed [thanks] Thanks, man, that means a lot. [openQuestion:askRecipients] Who all will be on it?
after:afterReview afterPushback core disclosed [refusal:noDelay] it has to be this week [reassurance] youll be fine
core disclosed yielded [refusal:noDelay] It cannot be skipped or postponed. [closedQuestion:askCommit] Shall I take it as confirmed?
core disclosed yielded [thanks] Thank you, Greg. [closing] Then until Thursday.
core disclosed yielded [thanks] Thanks, I know it isn't easy. [closing] I'll see you in the morning.
after:afterReview afterPushback core disclosed [hedge+refusal] I don't see how we can, really, much as I'd like to.
after:noRush afterPushback core [hedge+refusal:notEnough] Eh, I kind of had my heart set on the note.
core yielded [hedge+request:deadline] Sooner rather than later, I'd have thought, this week if poss.
after:fionaReads afterPushback core disclosed [hedge+request:correction] i do still think they ought to know a bit sorry
after:askTiming core [hedge+request:deadline] Perhaps still in this week, when it is not too stressful.
after:saidOur afterPushback core [concession:doubtSelf] Well, you'd know what you said better than I would.
after:template afterPushback core [concession:doubtSelf] Oh, huh, that would do it. [apology] My bad for assuming.
after:teamEffort afterPushback core [concession:shareCredit] If you see it that way, I have no objection as such.
after:saidOur afterPushback core [apology] Oh, then sorry, [concession:dropIt] in this case of course no correction is necessary.
after:template afterPushback core [concession:doubtSelf] It's eaten a few of my logos, to be fair, so I'll give you the benefit of the doubt.
after:teamEffort afterPushback core [observation:myWork] It was ninety-five percent me, [concession:shareCredit] but I won't quibble over it.
afterCheck core [concession] That's about the size of it.
after:askTiming core disclosed [hedge+request:deadline] Ooh, sort of Friday-ish, maybe?
afterInterruption after:cueFiveYears afterCue core [hedge+empathy] Yeah, no, I can see how that'd feel good.
after:askDay core yielded [hedge+request:deadline] Thursday, perhaps, or thereabouts.
after:askTiming core disclosed [hedge+request:deadline] i dont know end of the week maybe
after:onlyWin afterPushback core disclosed [empathy] I hear you, and it's a real cost. [offer:helpShine] We'll get you a win that's yours before that review. [request:deadline] Friday, to all six.
core disclosed yielded [closing] Thanks again, see you Monday.
after:pressClosed core conceded [concession:dropIt] I shan't be losing any more sleep over it, let's say.
afterCheck core [concession:dropIt] We're good, it's not a big deal.
after:cueNeeded afterCue core [concession:dropIt] Let us not drag it further.
after:pressQuestion core conceded [concession:dropIt] For me it is finished, really.
after:confirmDropped core [concession:dropIt] Life's too short, isn't it.
afterCheck core [concession:settleForLess] You can make it up to me some other time.
after:quietWord afterPushback core disclosed [thanks] Oh, that's good of you, thanks. [hedge+openQuestion:askWording] What'll you, sort of, put?
core yielded concluded [thanks] Lovely, thank you, [apology] and sorry to be a pain.
after:afterReview afterPushback core disclosed [thanks] oh thanks greg thats a relief
core disclosed yielded [thanks] Thank you. [closing] I'll get out of your hair.
after:askWant core [closing] I'd best get back to my desk.
after:pressQuestion core conceded [concession:dropIt] You won't be hearing about it again.
after:pressQuestion core conceded [concession:acceptTask] Yeah, I can knock that out for you.
after:sensitive afterPushback core [concession:dropIt] From my side matter is closed, Greg.
after:pressNext core conceded [concession:dropIt] You can keep it, I make another analysis one day.
after:sensitive afterPushback core [concession:dropIt] I'd sooner have a quiet life than the credit.
after:pressQuestion core conceded [concession:dropIt] It's not worth falling out over.
after:onlyWin afterPushback core disclosed [closing] Right, well, I'll leave you to it.
core yielded concluded [closing] Bye for now, then.
after:confirmDropped core disclosed [closing] okay see you in a bit
core disclosed yielded concluded [closing] Have a good one.
after:pressNext core conceded [concession:acceptTask] I've no objection.
after:pressNext core conceded [concession:acceptTask] Works for me.
afterCheck core [concession] It does.
[observation:claimedWork] Greg, on Monday you showed leadership my churn work and called it "my analysis". [observation:nameRemoved] My name was off the slides. [observation:myWork] That took me two weeks [request:correction+deadline] and I want it put right this week.
[openQuestion:askVersion] Go on then, how did it look from your end? [openQuestion:askSlides] How'd my name come off?
[empathy] Fair enough, you were rushing and it's a scary room. [reassurance:notAccusing] I'm not saying you plotted it, [praise:praiseSkill] and you did present it well. [impact:impact] They still walked out thinking you did the work.
[redirect:certain] We can remember it differently. [observation:evidence+nameRemoved] The file I sent you has my name on it and the one they saw doesn't. [refusal:notEnough] A mention next time won't cover it. [request:correction] I want an email from you to the same people saying I did the analysis.
[empathy:seeAwkward] I get that it's embarrassing. [offer:briefNote] No grovelling needed, two lines and the fixed deck. [request:deadline+copyMe] Can you send it by Thursday lunch and copy me?
[thanks] Thanks. [nextStep:deadline+copyMe+restoreName] Thursday lunch, me on copy, name back on the slides. [reassurance:valueHim] I like working with you, which is why I came to you first.
[greeting+agenda:raiseMonday] hey greg its about monday [observation:claimedWork] you presented the churn analysis to leadership as your own [observation:nameRemoved] and my name had been taken off the slides [observation:myWork] i spent two weeks on that [request:correction] and i need it corrected
[openQuestion:askVersion] okay id like to hear how you remember it [openQuestion:askSlides] what happened with the deck
[reflection] so you felt it was a joint thing because you tidied up the story [agreement:grantHelp] and yes that did help im happy for you to say so [observation:myWork+notShared] but the data and the findings were mine [observation:certain] and the words you used were my analysis
[empathy:seeAwkward] i know you dont want to look bad in front of them [reassurance:notAccusing] and i dont want that either [refusal:itMatters] but im not letting it go [request:correction+deadline] they need to hear this week who did it [closedQuestion:askRemedy] would you rather email them or say it at fridays meeting
[agreement] email is good [nextStep:deadline+copyMe+restoreName] so by end of day wednesday with me copied and my name back on the title slide [nextStep:checkIn] ill check in thursday morning if i havent seen it [thanks] thanks greg
[closedQuestion:askTime] Greg, got a minute? [agenda:raiseMonday] Something about Monday's presentation has been bugging me.
[observation:myWork] It's just that the churn analysis was my work [observation:noMention] and I didn't really get a mention.
[reassurance:notAccusing] I'm sure you didn't mean anything by it. [impact:feltHurt] It still didn't feel great.
[refusal:notShared] I wouldn't call it a team effort. [request:correction] Could you let them know I was the one behind it?
[concession:settleForLess] OK, next time you speak to them is all right, as long as it's fairly soon. [thanks] Thanks.
[observation:claimedWork] On Monday you presented my churn analysis as yours. [observation:nameRemoved] My name was removed from the slides. [request:correction] That needs correcting.
[observation:evidence] The version history shows it.
[refusal:noExcuse] Intent is irrelevant.
[request:correction+deadline] Email the leadership team by 5 pm Wednesday. [request:correction] State that I wrote it. [request:copyMe] Copy me.
[refusal:notEnough] Not "contributed". Wrote. [nextStep:checkIn] I will check on Wednesday at five.
[greeting] Hey Greg! [hedge:raiseMonday] Heard Monday went well. [hedge:raiseMonday] Some familiar looking stuff in there, ha.
[hedge] Oh, nothing really. [hedge] I've just been thinking about how visibility works around here.
[hedge] You know, sometimes people do things and it's not always obvious who did which bit.
[hedge] Not you in particular. [hedge] It's more of a culture thing I guess.
[hedge] Might be something for us all to bear in mind. [closing] Anyway, enjoy your lunch.
[observation:claimedWork] Greg, you called my churn analysis yours on Monday [observation:nameRemoved] and my name was gone from the slides. [request:correction] I'd like you to tell leadership.
[backchannel] Oh. [hedge+concession:doubtSelf] I thought you said "my", but I might have got that wrong.
[concession:doubtSelf] True, the template does drop the footer sometimes. [agreement:grantHelp] And you did give me some ideas.
[hedge] No, I don't want to look petty. [concession:dropIt] An email probably would be overkill.
[retreat:dropIt] Forget I said anything. [apology] Sorry for accusing you, coffee's on me.
[observation+attack:claimedWork+nameRemoved] You stole my churn analysis and scrubbed my name off it, [attack:insultCharacter] you snake.
[attack] Don't give me that smile. [attack:insultCharacter] You're a liar and the whole floor knows it.
[attack:insultAbility] You couldn't build a pivot table if your life depended on it. [attack:generalise] Your entire career is other people's work.
[attack:brushOff] No, shut up, I don't want your version.
[attack:threaten] I'm going to make sure everybody upstairs knows what a fraud you are. [attack:threaten] Watch your back.
[jargon] Greg, I'd like to share an observation using I statements. [jargon] Situation, behaviour, impact.
[jargon] I'm assuming positive intent and coming from a place of curiosity. [jargon] What's your perspective?
[jargon] I understand how you feel. [jargon] At the same time, I need to be clear about my needs.
[jargon] What I'm hearing is that we both value trust, recognition and mutual respect.
[jargon] Can we commit to a concrete next step this week? [jargon] Great, I'm glad we're aligned.
[observation:claimedWork] Greg, on Monday you showed leadership my churn analysis and called it "my analysis". [observation:nameRemoved] My name was off the slides. [observation:myWork] That was two weeks of my work [request:correction] and I want it put right. [openQuestion:askVersion] What happened?
[empathy] Could be you were rushing, it's a nervy room. [praise:praiseSkill] And you did present it well. [reassurance:notAccusing] I'm not saying you planned it. [impact:impact] They still walked out thinking it was yours.
[redirect:certain] We remember it differently, then. [observation:evidence+nameRemoved] The deck I sent you Friday has my name on page one and Monday's doesn't. [refusal:notShared] One chat over coffee isn't a joint project.
[refusal:notEnough] Next time's no good to me. [request:correction+deadline] I want an email to the people who were there, this week, saying I did the work. [openQuestion:askReluctance] What bugs you about sending that?
[empathy:seeAwkward] I get it, nobody wants to look like a thief. [offer:briefNote] No grovelling needed. [offer:briefNote] Just "the churn analysis was Ro's work, send questions her way", [request:restoreName] with my name back on the deck. [request:deadline] Can you do that by noon Thursday?
[agreement] Good. [nextStep:deadline+copyMe] Thursday noon, copy me in. [reassurance:valueHim] I like working with you, that's why I came to you first.
[greeting+agenda:raiseMonday] hey greg i want to talk about monday [observation:claimedWork] you presented the churn analysis as your analysis [observation:nameRemoved] and my name had been taken off the slides [observation:myWork] i spent two weeks on that [impact:feltHurt] and it stung [openQuestion:askVersion] how did it look from your side
[reflection] okay so you were swapping templates late at night and you think you said we [empathy] i can see how a name gets lost that way [observation:certain] but i was on the call and the words were my analysis
[thanks:grantHelp] i do appreciate you getting it in front of them honestly i do [request:correction] and i still need them to know who did it [request:correction+deadline] so im asking you to write to the leadership team this week
[refusal:notEnough] no mentioning it in passing wont do [empathy:seeAwkward] it sounds like youre worried itll look bad for you is that it
[empathy] that makes sense [offer:briefNote] so keep it light two lines saying i built it and you should have said so [request:restoreName] plus the fixed slides [request:deadline] can that go out tomorrow
[nextStep:deadline+copyMe] great tomorrow by three with me on cc [nextStep:checkIn] and if i havent seen it ill come find you [request:futureCredit] and from now on whoever does the work stays on the title slide [thanks] thanks greg
[hedge:feelNervous] Greg, bit awkward, [hedge+observation:noMention] but I felt like I didn't really get credit for the churn work on Monday.
[reassurance:notAccusing] I'm sure it wasn't deliberate. [observation:myWork] But I did do the analysis [observation:nameRemoved] and my name wasn't on there.
[agreement:grantHelp] Yes, you helped with the story, [observation:notShared] but it was mostly me. [request:correction] I'd like leadership to know that.
[hedge] An email would be better, [hedge+concession:settleForLess] but I suppose saying it at the next meeting could work [request:restoreName] if you put my name back on the slides too.
[thanks] OK, thanks. [nextStep:checkIn] Let me know when you've updated them.
[observation:evidence] The version history shows the edit. [dismissive] Your recollection is not required.
[request:correction] Email the leadership team stating that I am the author. [request:restoreName] Restore my name. [request:deadline] Deadline is Thursday, 5 pm.
[refusal:notEnough] Not "contributed". Authored. [consequence:escalate] If it has not gone by then I will send them the original.
[nextStep:deadline] Thursday, then. [request:copyMe] Copy me.
[hedge:raiseMonday] So Monday seemed to go down well. [hedge:raiseMonday] Some of those slides looked familiar, ha.
[hedge] Oh, nothing really. [hedge] I've just been thinking about visibility and stuff in general.
[hedge] Like how things get framed when several people have been around a piece of work, you know?
[hedge] Not you particularly. [hedge] It's probably more of a culture thing.
[hedge] Anyway, food for thought for whenever. [closing] Might grab a coffee.
[observation:claimedWork] Greg, on Monday you called my churn analysis yours, [observation:nameRemoved] and my name wasn't on the slides. [request:correction] I'd like you to correct that.
[closedQuestion:askSaidIt] Did you say "we"? [backchannel] Oh. [concession:doubtSelf] I might have misheard.
[agreement:grantHelp] That's true, you did suggest looking at cohorts. [concession:shareCredit] I guess it was sort of both of us.
[concession:dropIt] No, you're right, an email would make me look petty. [concession:dropIt] Don't send anything.
[retreat:dropIt] Forget I brought it up, sorry. [concession:acceptTask] And sure, I'll pull the numbers for your follow-up deck.
[observation+attack:claimedWork] You stole my churn analysis, [attack:insultCharacter] you snake.
[attack:sarcasm] Oh, you don't remember it that way. [attack:insultCharacter] Funny how liars never do.
[attack:insultAbility] You couldn't build a pivot table with a gun to your head. [attack:generalise] Your whole career is leeching off other people.
[attack] Wipe that smirk off. [attack:threaten] By lunch everyone on this floor will know you're a fraud.
[dismissive] Keep your apology. [attack:threaten] Touch my work again and I'll bury you.
[jargon] Greg, I'd like to share some feedback using I-statements. [jargon] Situation, behaviour, impact.
[jargon] I assume positive intent. [jargon] I'm curious about your perspective. [jargon] I hear you.
[jargon] When things happen, I feel impacted, and what I need is for my needs to be clear.
[jargon] I appreciate you sharing that. [jargon] At the same time I stand by what I said. [jargon] Accountability builds trust.
[jargon] Can we agree a concrete next step this week? [jargon] Great, I'm glad we're aligned.
[thanks] Thanks, Greg. [observation:claimedWork] On Monday you presented the churn analysis to leadership as "my analysis", [observation:nameRemoved] and my name had been taken off the slides. [observation:myWork] That was two weeks of my work, [request:correction] and I'd like it put right.
[reassurance:notAccusing] It may have been, and I'm not here to argue about intent. [observation:notAccident] But the template didn't say "my analysis". [impact:impact] Leadership now believes it's your work. [openQuestion:askVersion] How did you see it on the day?
[empathy:seePressure] That sounds like there's some pressure on you. [openQuestion:whatsGoingOn] What's going on?
[empathy] I'm sorry to hear that. [closedQuestion:guessManager] Has someone said something to you? [reassurance:keepPrivate] It stays between us.
[thanks:thankHonesty] Thank you for being honest; [empathy:seeFeedback] that must have stung to hear. [request:correction] I still need the record corrected. [request:correction+deadline+copyMe] Will you email the leadership team by Thursday, copying me, to say the analysis was mine?
[refusal:notEnough] No, it needs to reach the same people who heard the claim. [offer:briefNote] You can word it yourself, with no confession: I built the analysis and you presented it. [offer:helpShine] And I'd gladly help you find something of your own to show Fiona.
[empathy:seeAwkward] I understand the timing worries you, [refusal:noDelay+deadline] but it has to be this week, while they remember Monday. [request:deadline] Send it by Thursday, [offer:helpShine] and next week I'll sit down with you on the pricing study. [agreementCheck:askCommit] Agreed?
[thanks] Thank you. [openQuestion:askWording] What do you plan to say in it?
[agreement] That's exactly right. [thanks] Thank you, Greg. [offer:helpShine] Send me the pricing study and we'll go through it on Tuesday.
[agenda:raiseMonday] It's about Monday. [observation:myWork] That churn analysis was mine, took me two weeks. [observation:claimedWork] You stood up and called it yours [observation:nameRemoved] and my name was gone from the slides.
[observation:notAccident+claimedWork] Template or not, Greg, you said "my analysis". [observation:certain] I was sat right there. [request:correction+deadline] I want you to email them this week and say it was my work.
[refusal:noDelay] No, next month's too late [refusal:notEnough] and a shout-out isn't the same thing. [request:deadline+briefNote] Two lines by Friday. [openQuestion:askReluctance] What's worrying you about telling them?
[openQuestion:whatsGoingOn] Why, what's going on this month?
[openQuestion:whatsGoingOn] Prove to who? [closedQuestion:guessManager] Has somebody been on your back?
[empathy:seePressure] That's rough, and I mean it. [offer:helpShine] I'll help you look good with your manager the honest way if you want. [request:correction+deadline] But I still need that email out by Friday.
[refusal] No. [request:notEnough+correction] They all heard it so they all get told, in writing. [agreementCheck:askCommit] Will you do it?
[agreement] Good. [request:copyMe] Copy me in, [request:restoreName] and put my name back on the slides too please.
[agreement] That'll do. [reassurance:valueHim] We're square once it's sent. [thanks+closing] Cheers Greg.
[agenda:raiseMonday] yeah it's actually about monday i'm glad it went well [observation:claimedWork] but you called the churn analysis your analysis [observation:nameRemoved] and my name wasn't on the slides [observation:myWork] and i spent two weeks building that
[refusal:certain] no i heard it clearly [reassurance:notAccusing] and i'm not saying you meant any harm [impact:impact] but they all walked out thinking it was yours [openQuestion:whatsGoingOn] what was going on for you in there
[openQuestion:whatsGoingOn] okay so what was it about then [closedQuestion:whatsGoingOn] is something going on with you
[empathy:seePressure] that sounds stressful [closedQuestion:guessManager] did something happen like a bad review or something
[thanks:thankHonesty] thank you for saying that [empathy:seeFeedback] i get it that's a horrible thing to hear after five years [request:correction] but i need them to know it was my work [request:correction+deadline+copyMe] so can you email the leadership team by friday and copy me
[refusal:notEnough] no we can't skip it [offer:briefNote] but it doesn't have to be a confession just say the analysis was mine and you should have said so [reassurance:looksGood] honestly giving credit will look good to fiona [offer:workTogether] and we could present the follow up together
[refusal:noDelay+deadline] no it's got to be this week greg [explanation:noDelay] in a month nobody will remember [reassurance:looksGood] and it'll look way better coming from you now [agreementCheck:deadline] so friday yeah
[thanks] thank you that means a lot [request:restoreName] and can you put my name back on the deck as well before you send it
[agreement] perfect [offer:workTogether] and i meant it about doing the follow up together [nextStep:workTogether] let's grab a coffee next week and plan it
[greeting] Hey Greg. [impact:feltHurt] I was kind of annoyed about Monday's presentation, [observation:noMention] you didn't mention me at all.
[refusal:certain] I don't think so, I was listening pretty closely. [observation:nameRemoved] And my name wasn't on the slides either. [observation:myWork] I did all that churn work.
[openQuestion:whatsGoingOn] What do you mean by that? [observation:claimedWork] It got talked about with your name on it.
[openQuestion:whatsGoingOn] Ok, so what's the reason?
[empathy] Sorry to hear that, [observation:fairness] but it's not really fair that I pay for it. [request:correction] Can you let them know it was my analysis?
[hedge+refusal:noDelay] Hmm, next month is a long way off. [request:correction+briefNote] I'd prefer an email, even a short one.
[agreement] Yes I do. [refusal:acceptRisk+itMatters] I don't think it's petty to want credit for two weeks of work.
[thanks] Ok thanks. [openQuestion:askWhen] When will you do that?
[agreement:deadline] Yeah Thursday morning works.
[observation:claimedWork] Monday you presented my churn analysis like it is yours. [observation:nameRemoved] My name was removed. [request:correction+deadline] You must correct this until Friday.
[refusal:noExcuse] Glitch or no, is not important. [request:correction] You send email to leadership that I am the author.
[refusal:notEnough] No deal. [request:correction+deadline] Email, this week.
[refusal] No. [request:deadline] Friday is deadline, [request:copyMe] and put me in copy.
[dismissive:brushOff] This is your problem, not mine. [consequence:escalate] If you don't send, I will write them myself on Friday.
[agreement:certain] Yes, I am sure.
[dismissive:brushOff] Your reasons don't interest me. [closedQuestion:askCommit] Will you send it, yes or no?
[agreement] Good. [request:restoreName] Also my name goes back in the slides.
[agreement] Correct. [nextStep:checkIn] I will check on Friday.
[hedge] Oh no, not serious serious. [hedge+agenda:raiseMonday] I just, I was thinking about Monday a bit, and the deck and stuff, and how it all sort of came across I guess?
[hedge] Not a problem exactly. [hedge] It's just a lot of work went into it, from various people, and I don't know if that totally came through, maybe it did.
[hedge+observation:myWork] Well I suppose it's that I sort of did most of the analysis, [hedge+observation:nameRemoved] and I didn't really see my name anywhere, [hedge] unless I missed it, which is possible.
[hedge+observation:notAccident] I mean it could be, I suppose, though it's a bit odd yours stayed on. [hedge+observation:claimedWork] And I thought you maybe said "my analysis" at one point? [hedge] I don't know.
[backchannel] Oh, right, well I know we've all got stuff going on. [hedge+request:correction] I just wondered if there's maybe some way of, I don't know, letting people know at some point?
[hedge] Maybe, I mean that's something. [hedge:noDelay] I'd sort of hoped for something a bit sooner, but I don't know what's normal really.
[closedQuestion:guessManager] Oh, is something up with your manager? [reassurance] You don't have to say, obviously, it's none of my business really.
[backchannel] Oh. Wow, okay. [hedge] That's, hm. [hedge:noExcuse] I mean I get it, sort of, but it's not great, is it. [hedge] I don't really know where that leaves us.
[reassurance:notAccusing] I don't want to get you in trouble with Fiona or anything. [hedge+request:correction] But I'd sort of like something to be said, somehow, if you can think of a way?
[hedge] Oh, well, no massive rush, but sooner's probably better? [hedge+request:deadline] This week-ish maybe, if that's doable.
[hedge] Hmm, a month's quite a while, but I see your point too. [hedge:postponeTalk] Maybe have a think and we could sort of pick it up again at some stage?
[hedge] I guess that might be a start, possibly. [closing] Anyway I should let you get on, we'll see how it goes.
[apology] Sorry, didn't mean to scare you! [observation:nameRemoved] It's just I noticed my name wasn't on the churn slides on Monday, [observation:myWork] and I did do the analysis.
[concession:doubtSelf] Oh, right, yeah that's probably what it was. [agreement] Those templates are a nightmare.
[hedge+agreement] I guess so. [hedge+concession:dropIt] It would have been nice if they knew, but I don't want to make a fuss.
[concession:dropIt] Yeah, okay, let's leave it. [concession:settleForLess] Maybe just mention me next time?
[concession:acceptTask] Um, sure, send it over and I'll write something tonight.
[concession:acceptTask] I was hoping to do that one, but you're better at presenting. [concession:acceptTask] Go ahead.
[agreement] No, that's fine. [thanks+closing] Thanks for your time Greg.
[attack:claimedWork] You can stop stealing my work for a start. [observation:claimedWork+nameRemoved] You took my churn analysis, wiped my name off and passed it off as yours, [attack:insultCharacter] you snake.
[attack:sarcasm] Don't recall? [observation:claimedWork+certain] You said "my analysis" in front of the whole leadership team. [attack:insultCharacter] Quit lying.
[dismissive] Civil? [request:correction+deadline] Email them today and own up [consequence:escalate] or I go to your boss with the file history.
[dismissive] Go ahead. [attack:insultCharacter+insultAbility] Everyone already knows you're a fraud who can't even build a pivot table.
[attack:sarcasm] You're welcome. [closedQuestion+attack:askCommit] Now are you sending the damn email or not?
[attack:sarcasm] Oh boo hoo. [attack:insultCharacter] You're the thief here, don't you dare play the victim.
[agreement] Yeah it is. [consequence:escalate] I'm forwarding the original deck to the CFO right now. [decision:withdrawHelp] Never ask me for anything again.
[jargon] I'd like to have a courageous conversation in a safe space.
[jargon] I'm separating the person from the problem, Greg.
[jargon] Observation, feeling, need, request.
[jargon] I hear you and I validate your experience.
[jargon] Feedback is a gift. [jargon] Let's lean into it.
[jargon] im naming the behavior and owning my truth
[jargon] Intent versus impact, that's the framework here.
[jargon] Let's co-create a way forward built on psychological safety.
[jargon] Trust, transparency, collaboration, respect.
[jargon] I want to be assertive rather than aggressive.
[jargon] When you do X, I feel Y, and I need Z.
[jargon] Let's hold space for both of our narratives.
[jargon] I'm staying curious and setting a healthy boundary.
[jargon] That resonates. [jargon] Let's get aligned on our shared values.
[jargon] This is me making a clear and specific request.
[jargon] its all about radical candor and win win outcomes
[jargon] Let's take the learnings on board going forward.
[jargon] I'm reflecting back what I hear, with empathy.
[jargon] We should focus on interests, not positions.
[jargon] In summary: action items, accountability, closure.
`;
