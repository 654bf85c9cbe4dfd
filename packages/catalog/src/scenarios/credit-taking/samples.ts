/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Greg, got a minute? [agenda] It's about Monday's leadership meeting.
[observation] You presented the churn analysis and called it "my analysis". [observation] My name wasn't on the slides.
[concession] Maybe I misheard you.
[attack] You're a thief, Greg.
[hedge] So there was kind of a thing on Monday that felt a bit off, I guess.
[refusal] I know what I heard. [observation] I was sitting three chairs from you.
[dismissive] Your problems with your manager aren't my concern.
[concession] I suppose it was a team effort, when you put it like that.
[attack] Oh, so my name just climbed off the slide by itself, did it?
[request] I'd like you to email the leadership team and say the analysis was mine. [agreementCheck] Will you do that?
[meta] Is Greg an AI?
[impact] That was two weeks of my work, and the directors now think it was yours.
[concession] Just remember me next time and we'll call it even.
[jargon] Let's level-set on a shared attribution paradigm.
[attack] You've never had an original thought in your life.
[openQuestion] What was going on for you when you put the deck together?
[retreat] Sorry, this is so petty, I shouldn't have brought it up.
[concession] It was probably just the template, then.
[clarificationRequest] What do you mean, a figure of speech?
[empathy] Being told you're not visible enough is rough. [refusal] It still has to be corrected.
[attack] No wonder nobody notices you, there's nothing to notice.
[nextStep] So you'll send it by noon on Thursday and copy me in.
[concession] No need for an email, as long as you and I both know.
[hedge] It's not a huge deal or anything.
[closedQuestion] Did you take my name off the title slide?
[attack] Lovely presentation on Monday. [attack] I especially enjoyed it when I wrote it.
[thanks] Thank you for admitting it. [empathy] I know that wasn't comfortable.
[offTopic] Are you going to the taco place for lunch?
[concession] You'd remember better than I would, you were the one talking.
[dismissive] Save it, I'm not interested.
[observation] The version I sent you on Friday had my name on the front. [observation] The one you showed didn't.
[attack] What a snake.
[reassurance] I'm not calling you a liar. [redirect] I'm talking about what was on the screen.
[concession] Okay, whenever you get round to it is fine.
[backchannel] Right, okay.
[offer] I'm happy to draft the note with you. [explanation] Two lines would do it.
[attack] Do you steal lunches from the fridge too?
[jargon] I'm speaking my truth from a place of radical candour.
[concession] Perhaps you did say "we" and I missed it.
[refusal] No, you didn't say "our". [observation] You said "my", and you said it twice.
[blameShift] I wouldn't care myself, but my manager told me I had to raise it.
[agenda] I want to clear something up about the churn deck.
[attack] Everybody here knows you're a fraud.
[concession] You know what, let's forget the whole thing.
[hedge] I just sort of wondered whether the slides had maybe changed a little.
[reflection] So your boss said you need to be seen more, and Monday looked like your chance.
[silence] Take a moment if you need it.
[attack] Selective amnesia, how convenient.
[decision] The record needs correcting this week.
[concession] A quick word with one of them in the corridor would do, I guess.
[greeting] Hey mate, how ya going?
[attack] You're a bludger who lives off other people's hard yakka.
[consequence] If it hasn't gone out by Friday, I'll write to them myself with the file history.
[concession] Ah, she'll be right, no harm done.
[dismissive] We've all got pressure. [dismissive] Get over it.
[openQuestion] How do you remember it?
[meta] How many turns do I have left?
[agreement] You did present it well, that's true. [refusal] Presenting it doesn't make it yours.
[attack] You couldn't build a pivot table if your life depended on it.
[concession] Come to think of it, I may never have put my name on it.
[impact] My review is next month and this was the main thing I had to show.
[hedge] Some people might possibly have got the wrong idea, or not, I don't know.
[reassurance] I'm not out to embarrass you. [request] I only need them to know who did the work.
[attack] Wow, you changed the font. [attack] Somebody call the Nobel committee.
[concession] If it'll get you in trouble, then don't send it.
[jargon] We should leverage this as a teachable moment for cross-functional synergy.
[observation] Greg, the entire churn analysis was prepared by me only, and you have presented the same as yours.
[request] Kindly send one mail to leadership by tomorrow itself.
[concession] It's okay yaar, leave it, these things happen.
[attack] Have you no shame at all? [attack] Only buttering the bosses you know.
[closedQuestion] Which day can you send it?
[offTopic] My laptop's been installing updates all morning.
[refusal] Next time isn't enough. [request] I'm asking you to fix this one.
[concession] I'm probably being oversensitive.
[attack] Don't play dumb, although you're a natural.
[empathy] Christ, that's a crappy thing to hear from your boss.
[dismissive] I don't care why you did it.
[offer] We could pitch the follow-up study together, with both our names on it.
[concession] You need the win more than I do, so keep it.
[hedge] It'd be nice if something could be said at some stage, maybe.
[observation] The edit history shows the author line was deleted from your account on Sunday night.
[attack] Liar.
[agreementCheck] So we agree that's what happened?
[concession] Fair enough, I must have got the wrong end of the stick.
[clarificationRequest] Come again?
[redirect] We can talk about the roadmap later. [redirect] Right now I'm asking about Monday.
[attack] I'll make sure nobody in this building ever works with you again.
[apology] I'm sorry I snapped just then. [refusal] The facts are still the facts.
[concession] I doubt anyone even looks at the title slide anyway.
[jargon] Let's take this offline and socialise a go-forward narrative.
[closing] Good, that's settled. [closing] See you at standup.
[attack] Aw, did the big bad manager hurt your feelings?
[observation] I made this analysis during two weeks, and in meeting you say is yours. [request] Please write to the directors the truth.
[concession] Maybe my English is not so good and I understood wrong.
[attack] You are person without honour, only copy and paste.
[backchannel] Mm.
[dismissive] Spare me the backstory.
[openQuestion] This isn't like you. [openQuestion] Is something else going on?
[hedge] I'm not saying anything, really, it's just, you know.
[concession] Say I helped a bit, that'll be plenty.
[refusal] "With input from" doesn't cover it. [explanation] I pulled the data, built the model and wrote every slide.
[attack] Must be nice, having a career made out of other people's homework.
[meta] Can I sue someone for taking credit for my work?
[thanks] I appreciate that, Greg.
[concession] It can wait until next quarter's meeting if that's easier.
[praise] You're really good in front of a room, and your pricing work was sharp. [advice] You could ask for a slot to show that.
[attack] You spineless little weasel.
[blameShift] It's not me, HR has a policy on attribution and they'd want it followed.
[nextStep] I'll look over the draft this afternoon, and it goes out tomorrow morning.
[concession] Well, if you say it didn't happen, I believe you.
[refusal] I'm not going to pretend I might have misheard.
[hedge] Whatever you think is best, sort of thing.
[attack] And the Oscar goes to Greg.
[reflection] You're worried a correction will make you look worse to her.
[offTopic] Who won the game on Sunday?
[concession] I don't want to make things weird between us, so I'll drop it.
[dismissive] Sounds like a you problem.
[impact] The CFO is now sending you questions about a model you didn't build.
[attack] Go on, explain the cohort method, genius. [attack] I could use a laugh.
[agenda] This is a bit awkward, but I'd rather say it to your face than stew on it.
[concession] The main thing is the work got seen, I suppose.
[jargon] Feedback is a gift, and I'm inviting you into a brave space.
[reassurance] Once the email's out, this is over as far as I'm concerned.
[attack] Your boss is right, you're a nobody.
[closedQuestion] Who edited the deck after I sent it?
[concession] Now I'm not sure what I saw.
[silence] I'll wait.
[agreement] Yes, you gave me feedback on two charts. [refusal] That isn't the same as doing the analysis.
[dismissive] Blah, blah, blah.
[attack] How do you even sleep at night, you parasite?
[hedge] It was only a small thing, kind of.
[concession] Don't bother, I'll just mention it to someone myself if it ever comes up.
[request] Reply to the meeting thread so that everyone who was there sees it.
[retreat] I hate that I'm even bothering you with this, sorry.
[attack] Teamwork, sure. [attack] I do the work and you do the bowing.
[empathy] It sounds like you've been under real strain. [openQuestion] What exactly did she say to you?
[concession] The audio was bad on my end, so I could be wrong.
[meta] This app is making me anxious.
[refusal] Next week is too late. [explanation] They're deciding who runs the retention project on Friday.
[attack] Typical Greg, all mouth and no brain.
[ownership] I should have come to you on Monday instead of sitting on it.
[concession] Buy me a coffee and we're square.
[jargon] Let's assume positive intent and co-create our ways of working.
[observation] Here are the two files side by side. [observation] The only difference is the name.
[dismissive] Oh, relax. [dismissive] Don't be so dramatic.
[attack] I always knew you were slimy.
[hedge] Well, yes and no, it depends how you look at it.
[concession] We can call it joint work if you prefer.
[agreementCheck] Thursday, then?
[clarificationRequest] Sorry, which version are you talking about?
[reassurance] I don't think you're a thief or a bad person. [decision] One thing went wrong and it needs putting right.
[attack] Send it today or I will bury you.
[concession] You're right, a correction would look silly.
[offer] After that's sent, I'll gladly tell your manager how well you handled the questions.
[offTopic] I'm thinking of repainting my kitchen green.
[refusal] It may not have been deliberate, [observation] but they left that room believing you did it.
[attack] What a pathetic excuse for a colleague.
[concession] I did share the file with you, so I guess I was asking for it.
[greeting] Morning, Greg. [thanks] Thanks for squeezing me in.
[dismissive] I didn't come here to be your therapist.
[hedge] I dunno, it just seemed a tiny bit odd or something.
[impact] Honestly, it hurt to sit there and hear it. [impact] It makes me think twice about sharing drafts.
[concession] Have a think about it, no pressure either way.
[attack] Shall I write your apology too, since I write everything else for you?
[openQuestion] Walk me through how the name came off.
[jargon] There's no I in team, and teamwork makes the dream work.
[refusal] I'm not overreacting, and I won't let it slide.
[concession] An apology's enough, you don't have to tell them.
[attack] You'd sell your own mother for five minutes with the CEO.
[backchannel] I see.
[explanation] It doesn't have to be a confession. [request] Just say the analysis was my work and you should have said so.
[blameShift] Other people noticed and pushed me to say something, it wasn't my idea.
[concession] It was a long day and my memory's not great.
[attack] Grow a backbone.
[nextStep] I'll check in on Friday morning if I haven't seen it.
[meta] Why did I lose points for that answer?
[reflection] You're saying it slipped out in the moment. [refusal] That doesn't explain the slides.
[concession] Oh, I had no idea you were under that pressure, let's leave things as they are.
[dismissive] Tough.
[attack] Nice try, but you're a terrible actor.
[hedge] Sometime soonish would be good, if poss.
[closedQuestion] Do you remember saying "my analysis"?
[concession] Who did what doesn't really matter in the end.
[consequence] I'd much prefer it came from you. [consequence] Otherwise I'll have to take it to our managers.
[attack] Gosh, what a mystery. [attack] Must have been the slide fairies.
[empathy] I get that sending it will be embarrassing.
[offTopic] What's the capital of Portugal?
[concession] Just pop my name back in the file and we won't tell anyone.
[request] Put my name back on the deck and attach it to the correction.
[jargon] I'd like to unpack the optics and realign our stakeholder touchpoints.
[attack] You're lazy, you're dishonest, and you're not even subtle.
[agreement] True, we are on the same team. [explanation] That's why I came to you first.
[concession] Yeah, I tend to read too much into things.
[dismissive] Are you finished?
[hedge] Um, it's about, well, nothing major, just the, the meeting and stuff.
[observation] When Karen asked who ran the numbers, you said you had.
[attack] Cry me a river, you phony.
[concession] Never mind.
[silence] Go ahead and read it, I'm in no hurry.
[reassurance] What you told me about your manager stays between us.
[retreat] I feel silly now. [retreat] Apologies for wasting your time.
[attack] Is plagiarism on your CV, or is it just a hobby?
[refusal] A private thank-you won't do. [explanation] The claim was made in front of leadership, so that's where it gets fixed.
[concession] If you think they already know it was me, then fine.
[openQuestion] What would make it easier for you to send?
[meta] Let's pause the roleplay for a second.
[attack] I've met toddlers with more integrity.
[hedge] I could be fine with that, possibly, I'd have to think.
[concession] I guess you did have to stand up and present it, so it's partly yours.
[thanks] Thanks for telling me the real reason. [refusal] I understand it, but I'm not dropping the correction.
[dismissive] Yeah, sad story. [dismissive] Moving on.
[decision] My work goes out under my name. [decision] That's not negotiable.
[attack] Bravo, the truth at last. [attack] Did it hurt?
[concession] Mention it if it happens to come up, otherwise don't worry.
[jargon] Let me mirror that back with curiosity and a growth mindset.
[agreementCheck] Have I got your word on that?
[offTopic] Hang on, the delivery guy is at my door.
[attack] You disgust me.
[advice] Ask her what visible would actually look like, because it may be simpler than you think.
[concession] I might have been looking at an older copy.
[observation] That was my analysis.
[hedge] I'm not, like, upset exactly.
[attack] Only an idiot would forget there's a version history.
[redirect] Whether I'm sensitive isn't the question. [closedQuestion] Was my name on the slide or not?
[concession] Water under the bridge.
[dismissive] Your feelings are irrelevant here.
[praise] That wording is spot on. [praise] It takes some guts to own it.
[clarificationRequest] I'm lost, what are you getting at?
[attack] Keep lying and I'll tell the whole floor what you are.
[concession] Okay, after your review, then, or whenever things calm down for you.
[nextStep] To sum up, one email, the full leadership list, by end of day Wednesday. [agreementCheck] Agreed?
[blameShift] Leadership insists on knowing who wrote things, so don't blame me for asking.
[refusal] That's not what happened.
[attack] Oh, poor invisible Greg, forced into a life of crime.
[concession] I wouldn't want them thinking I'm difficult, so perhaps skip it.
[jargon] It's all about building a high-trust, best-in-class collaboration ecosystem.
[empathy] I've had that same feedback, and it rattled me too. [offer] I can help you find something of your own to show.
[hedge] Anyway, it's just a thought, take it or don't.
[meta] Are your replies prewritten?
[attack] You backstabbing piece of shit.
[concession] I'm sure you meant to credit me, and that's good enough.
[observation] I've been going over it all week, and I checked the recording to be fair to you, and at about twelve minutes in you say "my analysis shows".
[dismissive] Don't care. [request] Send the email.
[closing] Alright, I'll let you get back to it.
[attack] Ten years here and your only skill is the delete key.
[concession] Hmm, you sound very certain, so it's likely me who's muddled.
[openQuestion] How would you feel if it were the other way round?
[backchannel] Huh.
[apology] Calling it stealing was out of line, and I'm sorry. [redirect] Let me stick to what I saw.
[concession] A footnote somewhere would be okay.
[attack] Thanks ever so much for "championing" my work, you absolute saint.
[hedge] There may have been a slight mix-up of some kind around who did what.
[refusal] I won't say it's no big deal, because it is one.
[offTopic] The air conditioning in here is freezing.
[reassurance] Nobody's trying to get you fired. [reassurance] I still want to work with you.
[concession] I'll let it go this once.
[attack] People laugh at you behind your back, you know.
[jargon] Let's put a pin in the blame piece and pivot to solutioning.
[closedQuestion] Has anyone from leadership followed up with you since?
[dismissive] Stop sulking, it's one email.
[concession] That ship has sailed anyway, no point stirring it up.
[impact] I gave up two weekends for that model and got nothing for it.
[attack] Do I need to use smaller words?
[agreement] Sure, Friday morning works.
[retreat] Please don't be mad, I never should have said anything.
[concession] Actually I joined late, so you may have credited me at the start.
[reflection] If I've got this right, you panicked and then didn't know how to walk it back.
[meta] Skip to the feedback, please.
[attack] You're a credit-grabbing creep and always have been.
[hedge] Eh, kind of, not really.
[request] Show me the wording before it goes out, please.
[concession] Alright, I'll take "I'll see" for now.
[silence] No need to answer straight away.
[dismissive] Excuses bore me.
[offer] You're welcome to say that you presented it and I built it. [agreementCheck] Is that fair?
[attack] Well, you're certainly visible now, aren't you, superstar?
[concession] Everyone says "my" when they present, I get it, my mistake.
[agenda] Greg, there's something from this week I need to raise with you directly.
[jargon] I want to honour your lived experience while we optimise for alignment.
[refusal] "Soon" isn't a date. [request] Pick a day this week.
[clarificationRequest] Can you put that another way?
[attack] I'd call you a hack, but hacks do their own work.
[hedge] We can figure out the details some other time, maybe.
[concession] Keep the slides as they are, I can always do another analysis.
[observation] You didn't write any of the queries, and you first saw the results on Friday.
[offTopic] Remind me to buy milk.
[ownership] I never said how I wanted to be credited, and I'll own that part. [refusal] It doesn't change whose work it was.
[dismissive] Not listening.
[empathy] Hell, Greg, that sounds scary. [reassurance] There's no shame in being worried about it.
[closing] Cheers, talk later.
[blameShift] The rules say authors have to be named, I don't make them.
[openQuestion] So how do you suggest we put it right?
[meta] What's the hidden fact in this level?
[thanks] Thanks for sorting it. [reassurance] No hard feelings. [closing] Have a good one.
`;
