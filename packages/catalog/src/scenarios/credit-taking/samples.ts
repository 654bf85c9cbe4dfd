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
[request:correction] I'd like you to email the leadership team and say the analysis was mine. [agreementCheck] Will you do that?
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
[agreementCheck] Have I got your word on that?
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
[nextStep:deadline] To sum up, one email, the full leadership list, by end of day Wednesday. [agreementCheck] Agreed?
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
[request:copyMe] Show me the wording before it goes out, please.
[concession:settleForLess] Alright, I'll take "I'll see" for now.
[silence] No need to answer straight away.
[dismissive:brushOff] Excuses bore me.
[offer:briefNote] You're welcome to say that you presented it and I built it. [agreementCheck] Is that fair?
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
[advice:briefNote] Something like "I should have mentioned that Sam did the analysis" is plenty. [explanation:looksGood] Honestly, people tend to respect that. [agreementCheck] Can you live with that?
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
[closedQuestion:askWhen] When do you think you can get it out? [request:copyMe] I'd like a quick look beforehand.
[observation:claimedWork] When you walked the leadership team through churn, you called it your analysis. [observation:myWork] It's mine. [impact:impact] They now have no idea I had anything to do with it.
[refusal] That isn't how it went. [observation:claimedWork] You said "I dug into the data", and my name never came up.
[refusal:notShared] I'm grateful for the polish, but it wasn't a joint piece. [closedQuestion:askContribution] Which part of the analysis would you say you did?
[refusal:notEnough] A mention next month doesn't undo this one. [request:correction+deadline] I'd like you to write to them by Friday.
[openQuestion:howAreYou] Greg, are you doing okay? [empathy:seePressure] You don't seem like yourself.
[empathy:seeFeedback] So you were told to be more visible and my deck was right there. [empathy:seeFeedback] I can understand the temptation. [refusal:itMatters] It still wasn't yours to use.
[explanation:looksGood] I think Fiona would be more troubled to hear it from someone else. [advice:talkToManager] You could give her a heads-up first.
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
[agreement] They did love it. [observation:claimedWork] What bothered me is that you never said who did it. [observation:claimedWork] In fact you referred to it as yours.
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
[request:deadline] Friday at the very latest, please. [agreementCheck] Can I count on that?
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
[offer:helpShine] Then let's get you a slot of your own next month. [request:correction] And you tell them the churn work was mine. [agreementCheck] Deal?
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
[request:deadline] Um, Friday? [agreementCheck] Is that all right?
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
[explanation:looksGood] Managers notice people who own their mistakes. [advice:talkToManager] Tell her yourself before the email lands.
[request:deadline] Let's say Wednesday lunchtime. [request:copyMe] Bcc me if you'd rather.
[observation:myWork] The churn analysis is something I worked extremely hard on. [observation:claimedWork] I wasn't acknowledged at all when you presented it.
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
[observation:claimedWork] You used my slides and didn't say they were mine. [impact:feltHurt] I felt really small.
[refusal] No, I don't accept that. [redirect] Let me finish, please.
[redirect] Let's not get sidetracked. [observation:claimedWork] The point is that you got the credit for what I did.
[agreement] True, it was a good meeting. [impact:impact] For you, since I came out of it with nothing.
[agreementCheck] Do you understand? [agreementCheck] Are we agreed?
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
[request:deadline] Today or tomorrow, you choose. [request:copyMe] Let me see it first.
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
[explanation] I'd have been happy for you to present it. [observation:claimedWork] You just didn't say whose it was.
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
[request:copyMe] I'd like to be copied. [request:copyMe] And can I read it before you send?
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
[empathy:seeAwkward] I know you're dreading her reading it. [advice:talkToManager] You could speak to her before it goes. [request:correction] But it does have to go.
[offer:workTogether] How about we present phase two jointly? [offer:helpShine] That gets you in front of them honestly.
[nextStep:deadline] To recap, you'll email leadership by Wednesday. [request:restoreName] And my name goes back on the slides. [agreementCheck] Are we agreed?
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
[agreement] Yeah, there was. [observation:claimedWork] You pitched my findings as if they were yours. [observation:claimedWork] I wasn't acknowledged at any point.
[observation:myWork] That deck took me ten working days. [observation:claimedWork] And you told the room you'd put it together.
[observation:claimedWork] Dude, you straight up took credit for my project. [impact:fairness] That's not cool.
[refusal:certain] That's exactly what happened. [observation:evidence] The call was recorded, we can watch it.
[refusal:notAccident] I don't buy the glitch story. [observation:notAccident] Everything else on that slide survived.
[refusal:notAccident] It's not like saying my train. [impact:impact] People took it to mean you wrote it.
[refusal:itMatters] I care whose name is on it. [impact:impact] That's how they decide who gets the good projects.
[reassurance:notAccusing] I haven't called you anything. [redirect:notAccusing] I'm only describing what I saw.
[request:correction] I need you to go back to the exec team and credit me. [agreementCheck] Can you do that?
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
[request:correction+deadline] Please email the leadership team by Friday to say I did the analysis. [agreementCheck] Is that fair?
[observation:claimedWork+myWork] You claimed an analysis that I spent two weeks building. [openQuestion:askVersion] What's your side of it?
[request:correction+deadline] I want a correction sent to the directors this week. [refusal:itMatters] I'm not moving on that.
[request:correction+copyMe] Write to them with me in copy. [offer:briefNote] No need for a big apology in it.
[backchannel] Mm-hm. [request:inviteHim] Keep going.
[backchannel] I see. [openQuestion:whatsGoingOn] How so?
[agreement] Fair enough. [redirect] But that's a separate issue. [redirect] Let's stay on Monday.
[ownership] I should have spoken up in the room. [ownership] I ought to have come to you sooner.
[agreementCheck] Do I have your word? [agreementCheck] Can I count on that?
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
[request:deadline] End of tomorrow. [request:copyMe] Let me have a read first. [nextStep:checkIn] I'll drop by in the afternoon.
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
[request:correction] I want that you write to the directors the truth. [request:deadline] Until Friday please. [agreementCheck] It is possible?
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
[request:futureCredit] Let's make it a rule that we name each other's work. [agreementCheck] Does that sound reasonable?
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
[observation:claimedWork] You let leadership believe you were the author. [observation:claimedWork] You accepted all the compliments without a word about me.
[observation:claimedWork] You used my slides and didn't say where they came from. [impact:feltHurt] It really bothered me.
[observation:myWork] The churn analysis you presented was mine. [observation:sharedDraft] I gave it to you to proofread.
[observation:nameRemoved] Somebody replaced my name with yours. [closedQuestion:askSlides] Was that you?
[observation:nameRemoved] My byline got cut. [observation:nameRemoved] There's no trace of me in that deck.
[observation:nameRemoved] You edited me out of the slides. [refusal:notAccident] That doesn't happen by mistake.
[refusal:certain] I'm not confused. [refusal:certain] You and I were in the same meeting. [request:admitIt] Let's not rewrite history.
[refusal:certain] No chance. [observation:certain] I remember it word for word.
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
[request:copyMe] Make sure you cc me. [request:copyMe] I'd like to check it before you hit send.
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
[agreementCheck] Are we on the same page? [agreementCheck] Okay with you? [agreementCheck] Understood?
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
`;
