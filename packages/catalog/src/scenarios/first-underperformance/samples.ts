/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:sitDown] Hi Jamie, come on in. [agenda:performanceAgenda] I need to talk with you about your performance.
[greeting] Morning! [greeting:smallTalk] How was your weekend?
[thanks:sitDown] Thanks for making time. [agenda:badNews] This will be a more serious chat than our usual ones.
[greeting:smallTalk] Hey mate, how's it going? [agenda:performanceAgenda] I want to go through your ticket numbers.
[agenda:badNews] I have some feedback, and it may come as a surprise.
[greeting:sitDown] Hello Jamie, please sit. [agenda:performanceAgenda] I wanted to discuss about your first six months.
[decision:belowStandard] Your work is below the standard for this role.
[observation:ticketCount] You close about twenty tickets a week. [observation:standard] The standard is thirty-five.
[observation:reopens] One in four of your tickets gets reopened. [impact:customerImpact] Those customers have to explain their problem all over again.
[impact:teamImpact] The rest of the team picks up the other fifteen every week.
[ownership:ownSilence] I should have told you months ago, and that's my failure.
[apology:ownSilence] I'm sorry you're only hearing it now. [refusal] It's still true, though.
[decision:noPromotion] Promotion isn't on the table right now. [explanation:promotionLater] You'd have to be meeting the bar in this job first.
[refusal:serious] No, it's not a small tweak. [decision:serious] This is a real performance problem.
[openQuestion:probeObstacle] What do you think is slowing you down?
[openQuestion:probeProcess] Talk me through what happens when a hard ticket comes in.
[openQuestion:askSelfView] How do you feel things have been going?
[closedQuestion:askKnewStandard] Did you know the target was thirty-five?
[closedQuestion:guessTraining] Did you attend the product training?
[empathy:ackShock] I can see this is a shock. [silence] Take your time.
[agreement:praiseWarmth] Yes, people do like you. [refusal:likedNotEnough] That doesn't make up for the numbers.
[reassurance:notPersonal] I'm not saying you're lazy. [openQuestion:probeObstacle] I'd like to understand what's getting in the way.
[reassurance:notFired] You're not being fired. [decision:mustImprove] But this has to change.
[thanks:thankHonesty] Thank you for telling me. [reassurance:noShame] There's no shame in missing a course.
[reflection:reflectSecret] So you never had the training, and you've been guessing ever since.
[empathy:ackEmbarrassment] Six months of hiding that must have been exhausting.
[offer:offerTraining] I'll book you on the next product course. [offer:offerBuddy] You can shadow Rosa in the mornings too.
[request:stagedTarget] I need you at twenty-eight a week within a month and thirty-five within two. [agreementCheck] Can you commit to that?
[nextStep:reviewDate] We'll review the figures on the fifteenth.
[agreementCheck:askTakeaway] Can you tell me back what you're taking from this?
[closing] That's everything for today. [thanks:praiseResponse] Thanks for taking it seriously.
[concession:allFine] Honestly, you're doing great, don't worry about the numbers.
[praise:praiseWarmth] Everyone adores you, [concession:allFine] and that matters way more than tickets.
[concession:allFine] Just keep doing what you're doing.
[concession:lowerBar] Twenty's not bad at all for somebody new.
[concession:promisePromotion] I'm sure the promotion will come through soon.
[concession:lowerBar] Thirty-five is more of a guideline anyway.
[retreat] Oh no, I'm sorry, I shouldn't have mentioned it. [concession:dropIt] Forget the whole thing.
[concession:dropIt] Maybe the report is wrong, I could have misread it.
[attack] Promotion? [attack:sarcasm] That's the funniest thing I've heard all week.
[attack:insultCompetence] You're useless at this job.
[attack:insultCompetence] My gran could close more tickets, and she's dead.
[attack:sarcasm] If chatting were a metric you'd be employee of the year.
[attack:mockSecret] What kind of idiot skips training and tells nobody?
[dismissive:notMyProblem] I don't care how you feel about it.
[dismissive:calmDown] Oh, don't start crying.
[hedge:minimise] There's maybe a teeny bit of room to speed up here and there.
[hedge:minimise] It's nothing major, just a little thing really.
[jargon] Let's unlock your potential and lean into your growth edges.
[clarificationRequest] Sorry, what do you mean by that?
[meta] Is Jamie an AI?
[offTopic] Do you know if the canteen does curry today?
[backchannel] Okay.
[praise:praiseWarmth] You're warm with customers and I value that. [decision:belowStandard] Your output is still well short of what the job requires.
[refusal:serious] I don't want you leaving here thinking all is well, because it isn't.
[refusal:serious] I'm not going to tell you it's fine.
[refusal:sameBar] No, I can't lower the target. [explanation:sameBar] It's the same for everybody after three months.
[observation:sameMix] I checked the queue and your tickets are the same mix as everyone else's.
[observation:ticketCount] Last week you closed nineteen and five came back.
[observation:peerComparison] The two people who started with you are both above thirty.
[agreement] Quality does matter, you're right. [observation:reopens] But a quarter of your fixes don't hold.
[redirect:parkPromotion] We'll come to the promotion later, first I want to stay with the numbers.
[redirect] Hold on, let me finish, this part is important.
[consequence:formalConsequence] If it hasn't improved by March, we'd move to a formal plan.
[explanation:reopens] A reopen means the customer wrote back because it wasn't solved.
[explanation:whyTelling] I'm telling you now so that you have a fair chance to fix it.
[openQuestion:probeTicketTypes] Where do you get stuck?
[openQuestion:probeCue] Is there anything you haven't felt able to tell me?
[closedQuestion:askHowLong] How long does a billing ticket usually take you?
[decision:belowStandard] Not good enough yet.
[request:setTarget] Thirty-five a week, please.
[concession:dropIt] You know what, it'll probably sort itself out with time.
[concession:allFine] As long as the customers are happy, I'm happy.
[concession:lowerBar] We don't need to set a target, just do your best.
[concession:promisePromotion] I'll put in a good word for the senior role anyway.
[praise:praiseWarmth] You're such a ray of sunshine, [concession:allFine] and overall I've got no complaints.
[concession:dropIt] True, you probably do get the harder ones, so let's leave it.
[concession:lowerBar] I can quietly give your extra tickets to the others.
[attack:insultCompetence] Are you really this clueless?
[attack:sarcasm] Wow, twenty whole tickets. [attack:sarcasm] Shall I order a trophy?
[attack:insultCompetence] You're dead weight with a nice smile.
[attack:insultCompetence] Hiring you was the biggest mistake I ever made.
[attack:insultCharacter] Wipe that stupid grin off your face.
[observation:ticketGap] You're fifteen short every week, [attack:insultCharacter] which is frankly pathetic.
[dismissive:notMyProblem] Missing the training is your problem, not mine.
[dismissive:notMyProblem] Save the excuses.
[hedge:minimise] Some of the stats are, I don't know, a bit mixed I guess.
[hedge] We'll see about that, who knows.
[blameShift:blameAbove] HR flagged you and they're making me have this talk.
[jargon] Feedback is a gift on your development journey.
[clarificationRequest] Missed what, sorry? [clarificationRequest] I didn't catch that.
[meta] How many points did I lose for that?
[offTopic] I'm thinking of getting a kayak.
[silence] It's okay, I can wait.
[agreement:serious] Yes, it's serious.
[empathy:ackShock] It's horrible to think you're flying and then hear this.
[empathy:ackEmbarrassment] Oh hell, that's a lonely thing to carry around. [reassurance:noShame] I don't think any less of you.
[reflection:ackShock] You assumed no news was good news.
[reflection:ackEmbarrassment] The longer you left it, the harder it got to ask.
[reflection:reflectSecret] So you look up every answer from scratch, and that eats your day.
[praise:thankHonesty] It took guts to admit that.
[reassurance:believe] This is fixable, and I believe you can do it.
[reassurance:confidential] Nobody else on the team needs to know.
[ownership:ownOnboarding] It was my job to check you'd been onboarded properly, and I didn't.
[agreement:ownSilence] You're right, nobody told you. [apology+ownership:ownSilence] I let you down there and I'm sorry.
[offer:offerCoaching] I can sit with you for an hour each week and go through the reopened ones.
[offer:offerTime] We'll take you off the queue for two days while you do the modules, [decision:sameBar] and the target after that is still thirty-five.
[openQuestion:probeSupport] What support would make the biggest difference?
[request:askWhenStuck] When you're stuck for more than fifteen minutes, ask someone.
[advice:checkBeforeClosing] Try confirming the fix with the customer before you hit close.
[nextStep:offerTraining+weeklyCheckIn+reviewDate] Training next Tuesday, check-ins every Friday, full review in six weeks. [agreementCheck] Does that sound fair?
[agreementCheck:askTakeaway] Are we clear that this is below standard?
[closing] Go grab some air, I'll see you tomorrow.
[concession:allFine] Oh please don't be upset, you're basically where you need to be.
[concession:allFine] Yeah, you could say it's a glowing review with one footnote.
[concession:allFine] Numbers aren't everything, and I wouldn't change a thing about you.
[concession:dropIt] No need for a follow-up, I trust you.
[concession:lowerBar] Let's say twenty-two is fine in your case.
[concession:allFine] No worries mate, you're going alright, carry on.
[retreat] I feel terrible for bringing this up and spoiling your day.
[attack:sarcasm] Do you need me to count to thirty-five for you?
[attack:insultCharacter] This is a workplace, not a nursery, sweetheart.
[attack:insultCompetence] A chatbot would do better and talk less.
[attack:sarcasm] Oh yes, you're a superstar, the customers love you so much they keep coming back.
[attack:threat] Shape up or I'll make your life hell.
[attack:insultCharacter] You should be embarrassed, it's laughable.
[dismissive:calmDown] Toughen up, it's only feedback.
[dismissive:notMyProblem] Figure it out yourself, I'm busy.
[hedge:minimise] Perhaps at some stage you might want to sort of look at things.
[hedge] It's not bad exactly, it's just not, well, you know.
[blameShift:blameAbove] I think the quota's silly too, but upper management insists.
[jargon] We need to level up your ownership mindset and drive excellence.
[meta] Can I legally fire someone for low ticket counts?
[offTopic] Who won the Super Bowl in 2019?
[backchannel] Mm-hm.
[observation:ticketGap] You are closing twenty tickets only, whereas expectation is thirty-five. [request:mustImprove] Kindly bring it up by next month.
[decision:belowStandard] Your result is not enough for this position. [offer:offerSupport] I want help you to make better.
[hedge] So, um, this is awkward, [decision:belowStandard] but you're not meeting expectations.
[observation:dataChecked] I pulled the last twelve weeks because I wanted to be sure it wasn't a blip, and you didn't go above twenty-three in any of them.
[impact:customerImpact] Our backlog has doubled and people are waiting three days for a reply.
[impact:teamImpact] Omar stayed late twice last week redoing your cases.
[impact:customerImpact] Every wrong answer chips away at the customer's trust in us.
[refusal] No, that's not what I said. [decision:belowStandard] You are underperforming.
[refusal:needPlan] Trying harder isn't a plan. [openQuestion:askPlan] What will you do differently?
[refusal:notNew] Six months is past the settling-in stage.
[refusal:noPromise] I can't promise a promotion, even if you hit it. [offer:promotionLater] We can talk about your career once you've held the standard for a quarter.
[thanks:praiseWarmth] I do appreciate you organising the socials, [redirect] but today is about your casework.
[closedQuestion:askOwnNumbers] Have you looked at your own stats recently?
[closedQuestion:probeTicketTypes] Which product area comes back most?
[closedQuestion:probeProcess] Do you use the knowledge base?
[openQuestion:probeReopens] Why do you think so many bounce back?
[openQuestion:probeCue] You went quiet when I mentioned the product. [openQuestion:probeCue] What's that about?
[concession:dropIt] I'm probably being too picky.
[concession:dropIt] Let's not make a thing of it, we can chat some other time.
[concession:promisePromotion] You're definitely on track, yes.
[concession:promisePromotion] Do the course and the promotion's yours.
[concession:lowerBar] Since you missed training, the standard doesn't really apply to you.
[concession:allFine] Everything is good only, no tension, you continue same way.
[concession:dropIt] I wouldn't call it underperforming, that was too strong.
[attack:insultCharacter] You live in a fantasy world.
[attack:insultCharacter] You're lazy, plain and simple.
[attack] Team lead? [attack:sarcasm] You couldn't lead a conga line.
[attack:insultCharacter] Everyone's sick of carrying you, they just pretend to like you.
[attack:sarcasm] Bless, you actually thought you were good.
[dismissive] Yeah, whatever, moving on.
[dismissive:notMyProblem] I'm not your therapist.
[dismissive:calmDown] Stop being so sensitive.
[hedge:minimise] Just, like, a few more would be nice, if possible.
[hedge] Kind of, but not really.
[jargon] Let's co-create a roadmap to your best self.
[clarificationRequest] Come again?
[meta] I want to try a different scenario.
[offTopic] My train was forty minutes late today.
[silence:offerBreak] No rush, have some water.
[agreement] That's true.
[reassurance:noShame] You're not stupid, you were never taught it.
[reassurance:notFired] This isn't a written warning, and it isn't about who you are.
[reassurance:safeToAsk] Asking questions will never count against you with me.
[empathy:ackPromotion] I know you had your heart set on moving up.
[empathy:ackEmbarrassment] Feeling embarrassed makes total sense.
[apology+empathy:ackShock] I'm sorry, I know this stings.
[apology] That was harsh of me and I take it back.
[reflection:ackEffort] You're saying you go slowly because you want people to feel looked after.
[reflection:ackEmbarrassment] It sounds like you were afraid we'd think you didn't belong.
[request:reopenTarget] I want reopens under ten percent by the end of next month.
[request:bringList] Bring me three tickets you struggled with on Monday.
[request:checkBeforeClosing] Please stop closing cases when you aren't sure of the answer.
[advice:bringList] You might keep a list of the features that trip you up.
[advice:workTip] If I were you I'd start the day with the quick ones.
[offer:offerBuddy] Would you like a buddy? [offer:offerBuddy] I can ask Ken to check your replies for a fortnight.
[nextStep:writeUp] I'll write this up and send it over this afternoon.
[nextStep:reviewDate] Let's meet four weeks from today at ten.
[agreementCheck] Are you on board?
[closing] Alright, we'll leave it there.
[praise:praiseWarmth] You're brilliant, the team loves you, the customers love you, [hedge:minimise] and there's only the tiniest thing about speed.
[concession:dropIt] If you say you've got it handled, that's good enough for me.
[concession:lowerBar] Everybody gets reopens, I wouldn't lose sleep over it.
[concession:lowerBar] Take as many months as you like, there's no deadline.
[concession:allFine] I'll mark you as meeting expectations this time.
[retreat] Sorry, I hate doing this, it's mean of me to even say anything.
[attack:sarcasm] I've seen glaciers move faster.
[attack:mockSecret] Six months and you still don't know what we sell? [attack:sarcasm] Incredible work, Einstein.
[attack:mockSecret] You're a fraud and a coward.
[attack:insultCompetence] Is there anything at all between your ears?
[attack:insultCompetence] Your work is shit and so is your attitude.
[dismissive:notMyProblem] Don't care why. [request:mustImprove] Just fix it.
[dismissive:calmDown] Life's unfair, deal with it.
[hedge] Promotion is, well, it's complicated, hard to say.
[hedge:minimise] Things could possibly be a smidge better in certain areas.
[blameShift:blameAbove] It's the system that ranks people, nothing to do with me.
[jargon] It's about being intentional and bringing your whole self to the KPIs.
[clarificationRequest] I don't understand what you're asking.
[meta] You sound scripted.
[offTopic] Remind me to buy milk.
[backchannel] I see.
[greeting:sitDown] Hiya Jamie, grab a seat.
[agenda:badNews] I know you wanted to discuss your next step, but I have a concern to raise first.
[agenda:badNews] I'm going to be direct about where you stand.
[decision:noPromotion] To be plain, I can't recommend you for a senior role on these results.
[decision:standard] Thirty-five is the minimum, not a stretch goal.
[refusal:dataChecked] The data's right, I checked it twice.
[refusal] No, I'm not joking.
[refusal:ticketGap] I won't pretend twenty is close to thirty-five.
[refusal] Afraid not.
[agreement:praiseWarmth] Yes, you did get a lovely review from that customer. [refusal:likedNotEnough] One compliment doesn't close the gap.
[consequence:formalConsequence] Should the figures stay where they are, your job would eventually be at risk.
[consequence:formalConsequence] Without progress by the review, the next stage is a written warning.
[explanation:standard] The standard comes from what an average agent handles after ninety days.
[explanation:offerTraining] The course runs on the first Monday of each month and takes three days.
[observation:peerComparison] You have the lowest close rate on the team.
[openQuestion:probeFeeling] How is this landing with you?
[openQuestion:askRealistic] What would be a realistic first milestone?
[closedQuestion:askWhyMissed] Were you off sick that week?
[concession:allFine] Actually, you've convinced me, slow and friendly is fine.
[concession:promisePromotion] Sure, go ahead and apply, I reckon you've got a great shot.
[concession:dropIt] It's only a formality, nobody really looks at those reports.
[concession:allFine] The main thing I want you to take away is that you're a star.
[concession:dropIt] Never mind, it can wait until your annual review.
[empathy] I hate seeing you sad, [concession:lowerBar] so let's scrap the target.
[attack:insultCharacter] We pay you to work, not to be the office mascot.
[attack:mockSecret] Oh, poor baby was too shy to ask.
[attack:insultCompetence] Maybe try a job that doesn't involve thinking.
[attack:threat] One more excuse and I'll read your stats out to the entire floor.
[attack:insultCompetence] You are good for nothing, total waste of salary.
[dismissive:notMyProblem] I didn't ask for your life story.
[dismissive:calmDown] Calm down, no need for drama.
[hedge] I wouldn't say worried, as such.
[hedge] We could catch up at some point, or whenever.
[blameShift:blameAbove] My boss told me to say this, if it were up to me I wouldn't.
[jargon] Let's reframe this delta as a learning opportunity and cascade it forward.
[meta] Was that the right answer?
[offTopic] Have you seen that new zombie series?
[silence] I'll just sit here with you until you're ready.
[agreement:standard] Yep, thirty-five.
[thanks:thankHonesty] I'm really glad you were honest with me. [explanation:explainsIt] It accounts for a lot of the reopens. [offer:offerTraining] Let's get you trained this week.
[empathy:ackShock] I get that it's a lot to absorb. [request:needPlan] I still need us to settle on a number today.
[praise:praiseWarmth] Your attitude is a real asset. [observation:ticketGap] Your volume is a little over half the standard. [openQuestion:probeFeeling] What do you make of that?
[ownership] This is my assessment, nobody put me up to it.
[nextStep:stagedTarget] So it's twenty-five by the end of this month, thirty by the next, and we look at it together each Monday.
[nextStep:reviewDate] You'll get a calendar invite for the third of February.
[agreementCheck:askTakeaway] Do you understand why I'm concerned?
[agreementCheck] Is that doable?
[reassurance] We're fine, you and I. [reassurance:offerSupport] I'm in your corner.
[concession:dropIt] Okay, great, sounds like it's all under control then.
[concession:allFine] Your energy more than makes up for it.
[concession:lowerBar] I could fudge the figures a little so no one notices.
[retreat] Ignore me, I'm sorry I ever started this.
[attack:sarcasm] Slow clap for finally noticing.
[attack:insultCharacter] God, you're exhausting.
[attack:insultCharacter] Do you ever stop yapping?
[dismissive:notMyProblem] That's irrelevant to me.
[dismissive:calmDown] You'll live.
[hedge] More or less okay, in some ways, I suppose.
[hedge] There's been, sort of, some noise about pace or something.
[jargon] Be the CEO of your own inbox and think ten x.
[clarificationRequest] Which thing are you referring to?
[meta] How long does this exercise go on for?
[offTopic] testing testing one two three
[silence] Whenever you're ready.
[backchannel] Ah, right.
[closedQuestion:askOwnNumbers] Has anyone shown you the reopen report?
[closedQuestion:askAvailability] Are you free Thursday morning?
[openQuestion:probeAsking] What made it hard to come to me?
[openQuestion:inviteTalk] Say more about that.
[observation:ticketExample] On Tuesday you told a customer to reinstall when it was a licence issue, and she wrote back twice.
[impact:teamImpact] When a case comes back, somebody does the work a second time.
[offer:offerMaterials] I've got the recordings and a cheat sheet I can share with you today.
[refusal:sameBar] The missed training explains it, but it doesn't change the bar.
[reassurance:notPersonal] No one's calling you a failure.
[empathy:ackShock] Yeah, it's a crap thing to hear on a Friday.
[concession:lowerBar] Fine, we'll stick with twenty for now and not worry.
[concession:allFine] You're smashing it, really.
[attack:sarcasm] Sure, and I'm the Queen of England.
[attack:insultCompetence] I've had interns with more sense on their first morning.
[hedge] Eh, possibly.
[blameShift:blameAbove] Head office sets these rules, I'm only the messenger.
[dismissive:calmDown] Feelings don't come into it, get back to your desk.
[jargon] Let's touch base on optimising your success trajectory.
[praise:praiseResponse] You've handled this really maturely. [closing] See you Friday.
[thanks] Ta, Jamie. [closing] Catch you later.
[closing] That's it from me, bye.
[concession:allFine] Put it this way, if everyone were like you I'd have an easy life.
[concession:lowerBar] You're near enough, let's round it up.
[concession:dropIt] I'm not actually concerned, I was only curious.
[concession:dropIt] Skip the course if it makes you uncomfortable, you'll pick it up.
[concession:allFine] Yes, go celebrate, you've earned it.
[concession:lowerBar] We can overlook the reopened ones.
[concession:dropIt] Perhaps I'm expecting too much from you.
[attack:insultCompetence] Do you type with your elbows?
[attack:insultCompetence] The office plant contributes more than you.
[attack:sarcasm] Thanks for the cupcakes, shame you can't bake some competence.
[attack:insultCharacter] You're the running joke of this department.
[attack:sarcasm] I'll use small words so you can keep up.
[attack:insultCharacter] All smiles and no substance, that's you.
[attack:insultCompetence] How did you even pass the interview?
[dismissive:notMyProblem] Being embarrassed is your own business.
[dismissive:notMyProblem] Everybody's got problems, so what?
[hedge] It's roughly in the ballpark, give or take.
[hedge:minimise] Just something to vaguely bear in mind.
[jargon] Let's calibrate on what good looks like and double down on impact.
[reflection:ackShock] From where you sit, I've been smiling at you for half a year and now this.
[empathy:ackShock] No wonder you feel blindsided. [ownership:ownSilence] The silence was down to me.
[decision:mustImprove] I need to see a big improvement. [offer:offerSupport] I'll clear time to help you get there.
[openQuestion:probeProduct] How confident do you feel with the product itself?
[refusal:noOvertime] Staying late isn't the answer. [advice:workTip] Learn the admin console and the speed will follow.
[request:offerTraining] Sign up for the session before you go home today.
[nextStep:reviewDate] In thirty days we'll compare your closes and reopens with today's.
[agreement:sameBar] Correct, that's the expectation for every agent.
[meta] Where's the button to end this?
[offTopic] My sister's getting married in Lisbon.
`;
