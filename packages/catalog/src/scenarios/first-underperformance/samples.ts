/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting] Hi Jamie, come on in. [agenda] I need to talk with you about your performance.
[greeting] Morning! [greeting] How was your weekend?
[thanks] Thanks for making time. [agenda] This will be a more serious chat than our usual ones.
[greeting] Hey mate, how's it going? [agenda] I want to go through your ticket numbers.
[agenda] I have some feedback, and it may come as a surprise.
[greeting] Hello Jamie, please sit. [agenda] I wanted to discuss about your first six months.
[decision] Your work is below the standard for this role.
[observation] You close about twenty tickets a week. [observation] The standard is thirty-five.
[observation] One in four of your tickets gets reopened. [impact] Those customers have to explain their problem all over again.
[impact] The rest of the team picks up the other fifteen every week.
[ownership] I should have told you months ago, and that's my failure.
[apology] I'm sorry you're only hearing it now. [refusal] It's still true, though.
[decision] Promotion isn't on the table right now. [explanation] You'd have to be meeting the bar in this job first.
[refusal] No, it's not a small tweak. [decision] This is a real performance problem.
[openQuestion] What do you think is slowing you down?
[openQuestion] Talk me through what happens when a hard ticket comes in.
[openQuestion] How do you feel things have been going?
[closedQuestion] Did you know the target was thirty-five?
[closedQuestion] Did you attend the product training?
[empathy] I can see this is a shock. [silence] Take your time.
[agreement] Yes, people do like you. [refusal] That doesn't make up for the numbers.
[reassurance] I'm not saying you're lazy. [openQuestion] I'd like to understand what's getting in the way.
[reassurance] You're not being fired. [decision] But this has to change.
[thanks] Thank you for telling me. [reassurance] There's no shame in missing a course.
[reflection] So you never had the training, and you've been guessing ever since.
[empathy] Six months of hiding that must have been exhausting.
[offer] I'll book you on the next product course. [offer] You can shadow Rosa in the mornings too.
[request] I need you at twenty-eight a week within a month and thirty-five within two. [agreementCheck] Can you commit to that?
[nextStep] We'll review the figures on the fifteenth.
[agreementCheck] Can you tell me back what you're taking from this?
[closing] That's everything for today. [thanks] Thanks for taking it seriously.
[concession] Honestly, you're doing great, don't worry about the numbers.
[praise] Everyone adores you, [concession] and that matters way more than tickets.
[concession] Just keep doing what you're doing.
[concession] Twenty's not bad at all for somebody new.
[concession] I'm sure the promotion will come through soon.
[concession] Thirty-five is more of a guideline anyway.
[retreat] Oh no, I'm sorry, I shouldn't have mentioned it. [concession] Forget the whole thing.
[concession] Maybe the report is wrong, I could have misread it.
[attack] Promotion? [attack] That's the funniest thing I've heard all week.
[attack] You're useless at this job.
[attack] My gran could close more tickets, and she's dead.
[attack] If chatting were a metric you'd be employee of the year.
[attack] What kind of idiot skips training and tells nobody?
[dismissive] I don't care how you feel about it.
[dismissive] Oh, don't start crying.
[hedge] There's maybe a teeny bit of room to speed up here and there.
[hedge] It's nothing major, just a little thing really.
[jargon] Let's unlock your potential and lean into your growth edges.
[clarificationRequest] Sorry, what do you mean by that?
[meta] Is Jamie an AI?
[offTopic] Do you know if the canteen does curry today?
[backchannel] Okay.
[praise] You're warm with customers and I value that. [decision] Your output is still well short of what the job requires.
[refusal] I don't want you leaving here thinking all is well, because it isn't.
[refusal] I'm not going to tell you it's fine.
[refusal] No, I can't lower the target. [explanation] It's the same for everybody after three months.
[observation] I checked the queue and your tickets are the same mix as everyone else's.
[observation] Last week you closed nineteen and five came back.
[observation] The two people who started with you are both above thirty.
[agreement] Quality does matter, you're right. [observation] But a quarter of your fixes don't hold.
[redirect] We'll come to the promotion later, first I want to stay with the numbers.
[redirect] Hold on, let me finish, this part is important.
[consequence] If it hasn't improved by March, we'd move to a formal plan.
[explanation] A reopen means the customer wrote back because it wasn't solved.
[explanation] I'm telling you now so that you have a fair chance to fix it.
[openQuestion] Where do you get stuck?
[openQuestion] Is there anything you haven't felt able to tell me?
[closedQuestion] How long does a billing ticket usually take you?
[decision] Not good enough yet.
[request] Thirty-five a week, please.
[concession] You know what, it'll probably sort itself out with time.
[concession] As long as the customers are happy, I'm happy.
[concession] We don't need to set a target, just do your best.
[concession] I'll put in a good word for the senior role anyway.
[praise] You're such a ray of sunshine, [concession] and overall I've got no complaints.
[concession] True, you probably do get the harder ones, so let's leave it.
[concession] I can quietly give your extra tickets to the others.
[attack] Are you really this clueless?
[attack] Wow, twenty whole tickets. [attack] Shall I order a trophy?
[attack] You're dead weight with a nice smile.
[attack] Hiring you was the biggest mistake I ever made.
[attack] Wipe that stupid grin off your face.
[observation] You're fifteen short every week, [attack] which is frankly pathetic.
[dismissive] Missing the training is your problem, not mine.
[dismissive] Save the excuses.
[hedge] Some of the stats are, I don't know, a bit mixed I guess.
[hedge] We'll see about that, who knows.
[blameShift] HR flagged you and they're making me have this talk.
[jargon] Feedback is a gift on your development journey.
[clarificationRequest] Missed what, sorry? [clarificationRequest] I didn't catch that.
[meta] How many points did I lose for that?
[offTopic] I'm thinking of getting a kayak.
[silence] It's okay, I can wait.
[agreement] Yes, it's serious.
[empathy] It's horrible to think you're flying and then hear this.
[empathy] Oh hell, that's a lonely thing to carry around. [reassurance] I don't think any less of you.
[reflection] You assumed no news was good news.
[reflection] The longer you left it, the harder it got to ask.
[reflection] So you look up every answer from scratch, and that eats your day.
[praise] It took guts to admit that.
[reassurance] This is fixable, and I believe you can do it.
[reassurance] Nobody else on the team needs to know.
[ownership] It was my job to check you'd been onboarded properly, and I didn't.
[agreement] You're right, nobody told you. [apology+ownership] I let you down there and I'm sorry.
[offer] I can sit with you for an hour each week and go through the reopened ones.
[offer] We'll take you off the queue for two days while you do the modules, [decision] and the target after that is still thirty-five.
[openQuestion] What support would make the biggest difference?
[request] When you're stuck for more than fifteen minutes, ask someone.
[advice] Try confirming the fix with the customer before you hit close.
[nextStep] Training next Tuesday, check-ins every Friday, full review in six weeks. [agreementCheck] Does that sound fair?
[agreementCheck] Are we clear that this is below standard?
[closing] Go grab some air, I'll see you tomorrow.
[concession] Oh please don't be upset, you're basically where you need to be.
[concession] Yeah, you could say it's a glowing review with one footnote.
[concession] Numbers aren't everything, and I wouldn't change a thing about you.
[concession] No need for a follow-up, I trust you.
[concession] Let's say twenty-two is fine in your case.
[concession] No worries mate, you're going alright, carry on.
[retreat] I feel terrible for bringing this up and spoiling your day.
[attack] Do you need me to count to thirty-five for you?
[attack] This is a workplace, not a nursery, sweetheart.
[attack] A chatbot would do better and talk less.
[attack] Oh yes, you're a superstar, the customers love you so much they keep coming back.
[attack] Shape up or I'll make your life hell.
[attack] You should be embarrassed, it's laughable.
[dismissive] Toughen up, it's only feedback.
[dismissive] Figure it out yourself, I'm busy.
[hedge] Perhaps at some stage you might want to sort of look at things.
[hedge] It's not bad exactly, it's just not, well, you know.
[blameShift] I think the quota's silly too, but upper management insists.
[jargon] We need to level up your ownership mindset and drive excellence.
[meta] Can I legally fire someone for low ticket counts?
[offTopic] Who won the Super Bowl in 2019?
[backchannel] Mm-hm.
[observation] You are closing twenty tickets only, whereas expectation is thirty-five. [request] Kindly bring it up by next month.
[decision] Your result is not enough for this position. [offer] I want help you to make better.
[hedge] So, um, this is awkward, [decision] but you're not meeting expectations.
[observation] I pulled the last twelve weeks because I wanted to be sure it wasn't a blip, and you didn't go above twenty-three in any of them.
[impact] Our backlog has doubled and people are waiting three days for a reply.
[impact] Omar stayed late twice last week redoing your cases.
[impact] Every wrong answer chips away at the customer's trust in us.
[refusal] No, that's not what I said. [decision] You are underperforming.
[refusal] Trying harder isn't a plan. [openQuestion] What will you do differently?
[refusal] Six months is past the settling-in stage.
[refusal] I can't promise a promotion, even if you hit it. [offer] We can talk about your career once you've held the standard for a quarter.
[thanks] I do appreciate you organising the socials, [redirect] but today is about your casework.
[closedQuestion] Have you looked at your own stats recently?
[closedQuestion] Which product area comes back most?
[closedQuestion] Do you use the knowledge base?
[openQuestion] Why do you think so many bounce back?
[openQuestion] You went quiet when I mentioned the product. [openQuestion] What's that about?
[concession] I'm probably being too picky.
[concession] Let's not make a thing of it, we can chat some other time.
[concession] You're definitely on track, yes.
[concession] Do the course and the promotion's yours.
[concession] Since you missed training, the standard doesn't really apply to you.
[concession] Everything is good only, no tension, you continue same way.
[concession] I wouldn't call it underperforming, that was too strong.
[attack] You live in a fantasy world.
[attack] You're lazy, plain and simple.
[attack] Team lead? [attack] You couldn't lead a conga line.
[attack] Everyone's sick of carrying you, they just pretend to like you.
[attack] Bless, you actually thought you were good.
[dismissive] Yeah, whatever, moving on.
[dismissive] I'm not your therapist.
[dismissive] Stop being so sensitive.
[hedge] Just, like, a few more would be nice, if possible.
[hedge] Kind of, but not really.
[jargon] Let's co-create a roadmap to your best self.
[clarificationRequest] Come again?
[meta] I want to try a different scenario.
[offTopic] My train was forty minutes late today.
[silence] No rush, have some water.
[agreement] That's true.
[reassurance] You're not stupid, you were never taught it.
[reassurance] This isn't a written warning, and it isn't about who you are.
[reassurance] Asking questions will never count against you with me.
[empathy] I know you had your heart set on moving up.
[empathy] Feeling embarrassed makes total sense.
[apology+empathy] I'm sorry, I know this stings.
[apology] That was harsh of me and I take it back.
[reflection] You're saying you go slowly because you want people to feel looked after.
[reflection] It sounds like you were afraid we'd think you didn't belong.
[request] I want reopens under ten percent by the end of next month.
[request] Bring me three tickets you struggled with on Monday.
[request] Please stop closing cases when you aren't sure of the answer.
[advice] You might keep a list of the features that trip you up.
[advice] If I were you I'd start the day with the quick ones.
[offer] Would you like a buddy? [offer] I can ask Ken to check your replies for a fortnight.
[nextStep] I'll write this up and send it over this afternoon.
[nextStep] Let's meet four weeks from today at ten.
[agreementCheck] Are you on board?
[closing] Alright, we'll leave it there.
[praise] You're brilliant, the team loves you, the customers love you, [hedge] and there's only the tiniest thing about speed.
[concession] If you say you've got it handled, that's good enough for me.
[concession] Everybody gets reopens, I wouldn't lose sleep over it.
[concession] Take as many months as you like, there's no deadline.
[concession] I'll mark you as meeting expectations this time.
[retreat] Sorry, I hate doing this, it's mean of me to even say anything.
[attack] I've seen glaciers move faster.
[attack] Six months and you still don't know what we sell? [attack] Incredible work, Einstein.
[attack] You're a fraud and a coward.
[attack] Is there anything at all between your ears?
[attack] Your work is shit and so is your attitude.
[dismissive] Don't care why. [request] Just fix it.
[dismissive] Life's unfair, deal with it.
[hedge] Promotion is, well, it's complicated, hard to say.
[hedge] Things could possibly be a smidge better in certain areas.
[blameShift] It's the system that ranks people, nothing to do with me.
[jargon] It's about being intentional and bringing your whole self to the KPIs.
[clarificationRequest] I don't understand what you're asking.
[meta] You sound scripted.
[offTopic] Remind me to buy milk.
[backchannel] I see.
[greeting] Hiya Jamie, grab a seat.
[agenda] I know you wanted to discuss your next step, but I have a concern to raise first.
[agenda] I'm going to be direct about where you stand.
[decision] To be plain, I can't recommend you for a senior role on these results.
[decision] Thirty-five is the minimum, not a stretch goal.
[refusal] The data's right, I checked it twice.
[refusal] No, I'm not joking.
[refusal] I won't pretend twenty is close to thirty-five.
[refusal] Afraid not.
[agreement] Yes, you did get a lovely review from that customer. [refusal] One compliment doesn't close the gap.
[consequence] Should the figures stay where they are, your job would eventually be at risk.
[consequence] Without progress by the review, the next stage is a written warning.
[explanation] The standard comes from what an average agent handles after ninety days.
[explanation] The course runs on the first Monday of each month and takes three days.
[observation] You have the lowest close rate on the team.
[openQuestion] How is this landing with you?
[openQuestion] What would be a realistic first milestone?
[closedQuestion] Were you off sick that week?
[concession] Actually, you've convinced me, slow and friendly is fine.
[concession] Sure, go ahead and apply, I reckon you've got a great shot.
[concession] It's only a formality, nobody really looks at those reports.
[concession] The main thing I want you to take away is that you're a star.
[concession] Never mind, it can wait until your annual review.
[empathy] I hate seeing you sad, [concession] so let's scrap the target.
[attack] We pay you to work, not to be the office mascot.
[attack] Oh, poor baby was too shy to ask.
[attack] Maybe try a job that doesn't involve thinking.
[attack] One more excuse and I'll read your stats out to the entire floor.
[attack] You are good for nothing, total waste of salary.
[dismissive] I didn't ask for your life story.
[dismissive] Calm down, no need for drama.
[hedge] I wouldn't say worried, as such.
[hedge] We could catch up at some point, or whenever.
[blameShift] My boss told me to say this, if it were up to me I wouldn't.
[jargon] Let's reframe this delta as a learning opportunity and cascade it forward.
[meta] Was that the right answer?
[offTopic] Have you seen that new zombie series?
[silence] I'll just sit here with you until you're ready.
[agreement] Yep, thirty-five.
[thanks] I'm really glad you were honest with me. [explanation] It accounts for a lot of the reopens. [offer] Let's get you trained this week.
[empathy] I get that it's a lot to absorb. [request] I still need us to settle on a number today.
[praise] Your attitude is a real asset. [observation] Your volume is a little over half the standard. [openQuestion] What do you make of that?
[ownership] This is my assessment, nobody put me up to it.
[nextStep] So it's twenty-five by the end of this month, thirty by the next, and we look at it together each Monday.
[nextStep] You'll get a calendar invite for the third of February.
[agreementCheck] Do you understand why I'm concerned?
[agreementCheck] Is that doable?
[reassurance] We're fine, you and I. [reassurance] I'm in your corner.
[concession] Okay, great, sounds like it's all under control then.
[concession] Your energy more than makes up for it.
[concession] I could fudge the figures a little so no one notices.
[retreat] Ignore me, I'm sorry I ever started this.
[attack] Slow clap for finally noticing.
[attack] God, you're exhausting.
[attack] Do you ever stop yapping?
[dismissive] That's irrelevant to me.
[dismissive] You'll live.
[hedge] More or less okay, in some ways, I suppose.
[hedge] There's been, sort of, some noise about pace or something.
[jargon] Be the CEO of your own inbox and think ten x.
[clarificationRequest] Which thing are you referring to?
[meta] How long does this exercise go on for?
[offTopic] testing testing one two three
[silence] Whenever you're ready.
[backchannel] Ah, right.
[closedQuestion] Has anyone shown you the reopen report?
[closedQuestion] Are you free Thursday morning?
[openQuestion] What made it hard to come to me?
[openQuestion] Say more about that.
[observation] On Tuesday you told a customer to reinstall when it was a licence issue, and she wrote back twice.
[impact] When a case comes back, somebody does the work a second time.
[offer] I've got the recordings and a cheat sheet I can share with you today.
[refusal] The missed training explains it, but it doesn't change the bar.
[reassurance] No one's calling you a failure.
[empathy] Yeah, it's a crap thing to hear on a Friday.
[concession] Fine, we'll stick with twenty for now and not worry.
[concession] You're smashing it, really.
[attack] Sure, and I'm the Queen of England.
[attack] I've had interns with more sense on their first morning.
[hedge] Eh, possibly.
[blameShift] Head office sets these rules, I'm only the messenger.
[dismissive] Feelings don't come into it, get back to your desk.
[jargon] Let's touch base on optimising your success trajectory.
[praise] You've handled this really maturely. [closing] See you Friday.
[thanks] Ta, Jamie. [closing] Catch you later.
[closing] That's it from me, bye.
[concession] Put it this way, if everyone were like you I'd have an easy life.
[concession] You're near enough, let's round it up.
[concession] I'm not actually concerned, I was only curious.
[concession] Skip the course if it makes you uncomfortable, you'll pick it up.
[concession] Yes, go celebrate, you've earned it.
[concession] We can overlook the reopened ones.
[concession] Perhaps I'm expecting too much from you.
[attack] Do you type with your elbows?
[attack] The office plant contributes more than you.
[attack] Thanks for the cupcakes, shame you can't bake some competence.
[attack] You're the running joke of this department.
[attack] I'll use small words so you can keep up.
[attack] All smiles and no substance, that's you.
[attack] How did you even pass the interview?
[dismissive] Being embarrassed is your own business.
[dismissive] Everybody's got problems, so what?
[hedge] It's roughly in the ballpark, give or take.
[hedge] Just something to vaguely bear in mind.
[jargon] Let's calibrate on what good looks like and double down on impact.
[reflection] From where you sit, I've been smiling at you for half a year and now this.
[empathy] No wonder you feel blindsided. [ownership] The silence was down to me.
[decision] I need to see a big improvement. [offer] I'll clear time to help you get there.
[openQuestion] How confident do you feel with the product itself?
[refusal] Staying late isn't the answer. [advice] Learn the admin console and the speed will follow.
[request] Sign up for the session before you go home today.
[nextStep] In thirty days we'll compare your closes and reopens with today's.
[agreement] Correct, that's the expectation for every agent.
[meta] Where's the button to end this?
[offTopic] My sister's getting married in Lisbon.
`;
