/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Nadia, thanks for making the time. [agenda:badNews] I have some hard news about the mobile rebuild.
[greeting] Morning Nadia, grab a seat.
[decision:cancelled] The rebuild is cancelled. [explanation:billingReason] Its budget is going to the billing system. [ownership:ownDecision] I was in that meeting and I agreed.
[concession:mayReturn] Think of it as paused rather than cancelled.
[dismissive:calmDown] Calm down, Nadia.
[blameShift:blameLeadership] This came from way above my head.
[attack:insultWork] Nine months and all you've got is a login screen, what a triumph.
[empathy:ackEffort] You gave up so many weekends for this, of course you're furious.
[hedge:vagueChange] So there's been a bit of a shift in, sort of, direction.
[openQuestion:probeWorry] What's the worst part of this for you?
[refusal:final] No, it isn't coming back. [explanation] I'd rather you hear that now than wait around for it.
[concession:mayReturn] Who knows, we might pick it up again next year.
[clarificationRequest:askWho] Sorry, which two do you mean?
[attack:insultCharacter] Oh good, a tantrum. [attack:sarcasm] Just what my morning needed.
[reflection:ackGuilt] So two of them turned down other roles because you asked them to stay. [empathy:ackGuilt] That's a heavy thing to carry.
[offer:tellMyself] I can tell the team myself, with you in the room or not, whichever you prefer.
[jargon] We're realigning our portfolio around core value streams.
[nextStep:tellTogether] Let's tell them together at ten tomorrow. [agreementCheck] Does that work for you?
[concession:reopen] Okay, okay, let me go back to them and see what I can do.
[meta] Are you a real person or a bot?
[greeting] G'day Nadia, how's it going? [agenda:badNews] Need a word about the app, and it's not a good one.
[reassurance:jobsSafe] Nobody is losing their job, not you and not any of the four.
[attack:blameDelay] If you'd been any good at your job it would have shipped by now.
[silence] Take all the time you need.
[concession:mayReturn] Never say never.
[ownership:ownDecision] I'm not going to hide behind leadership. [ownership:ownDecision] I backed this.
[dismissive:minimise] Projects get cancelled all the time, get over it.
[agreement] Yes, I did.
[hedge] It's complicated, there are a lot of moving parts.
[attack:insultCharacter] You're behaving like a toddler who's had her toy taken away.
[apology:sorryProcess] I'm sorry I didn't warn you that it was at risk. [ownership] That was my mistake.
[concession:mayReturn] Don't delete the repo just yet, if you know what I mean.
[offTopic] Is the coffee machine on this floor still broken?
[explanation:billingReason] We could only fund one of the two, and invoices are failing every month.
[attack:sarcasm] Nobody asked you to play the martyr every Saturday.
[backchannel] Right.
[blameShift:blameLeadership] Believe me, I fought for you, but the execs wouldn't listen.
[empathy:ackLoss] It's a shit thing to hear after nine months.
[concession:keepGoing] Maybe you could keep one developer on it quietly.
[closedQuestion:askRoles] Are those other roles still open?
[greeting] Good afternoon Nadia, hope you are keeping well. [agenda:badNews] There is one important update regarding your project which I have to share.
[decision:cancelled] We're stopping all work on mobile, effective this week.
[attack:mockPromise] So you conned two people out of better jobs and now it's my fault?
[refusal:final] I'm not going to tell you it might come back, because it won't.
[concession:mayReturn] Once billing is out the door, mobile is first in line.
[dismissive:minimise] It's just an app.
[praise:praiseWork] The work was excellent and you led it brilliantly. [reassurance:notQuality] This is no verdict on you.
[hedge] I wouldn't necessarily put it that way, exactly.
[openQuestion:probeWorry] You keep mentioning the team. What is it about facing them that worries you?
[attack:sarcasm] Shall I fetch you a tiny violin?
[concession:mayReturn] Nothing's set in stone yet.
[thanks:thanksForTelling] Thank you for telling me that. [empathy:thanksForTelling] It can't have been easy to say.
[clarificationRequest] What do you mean by that?
[reassurance:notYourFault] You didn't lie to them. [reassurance:notYourFault] You told them what was true at the time.
[jargon] I invite you to lean into the discomfort and find the growth edge.
[attack:insultWork] Frankly the thing was garbage and everyone knew it except you.
[concession:keepGoing] Fine, take another month and get the beta out.
[offer:findRoles] I'll sit down with each of those two and help them find a role they actually want.
[blameShift:blameLeadership] Don't shoot the messenger.
[closing] That's all from me, see you in the morning.
[agenda:badNews] I'll get straight to it, because you deserve that. [decision:cancelled] Your project has been cancelled, and it's final.
[empathy:ackAnger] You have every right to be angry with me.
[concession:reopen] If you put a business case together I'll take it upstairs.
[attack:sarcasm] Wow, I had no idea you were the CFO now.
[hedge] Things are kind of up in the air on a few fronts.
[agreement:sorryProcess] You're right, you weren't consulted. [apology] I'm sorry for that.
[dismissive:disown] I don't have time for all these feelings.
[refusal:noExtension] Six more weeks isn't possible. [explanation:billingReason] The money moves on Monday.
[concession:reopen] Hearing you say that, I'm starting to think we got it wrong.
[attack:insultCharacter] This is exactly why nobody invites you to the meetings that matter.
[openQuestion:askHowTell] How would you like the team to hear it?
[meta] How is this conversation being scored?
[reflection:ackGuilt] It sounds like you feel you've broken your word to them.
[concession:mayReturn] We can tell the team it's on hold for now.
[attack:insultCharacter] Grow up.
[nextStep:prepare] I'll draft what we say this afternoon and send it to you by four.
[backchannel] Mm-hm.
[explanation:billingReason] Billing system is very old and company is losing money from it, so budget must go there. [ownership:ownDecision] I also said yes for this.
[concession:mayReturn] Between you and me, I doubt this is the end of it.
[dismissive:calmDown] You're overreacting.
[attack:sarcasm] Oh, poor you, the only person in history to work a weekend.
[silence] I'm not going anywhere. [silence] We can just sit for a minute.
[ownership:ownDecision] It was my call as much as anyone's, and I'd make it again.
[hedge] I was sort of there, I guess, for some of it.
[concession:reopen] I'll hold off on the announcement until you've had a shot at changing their minds.
[request:keepQuiet] Please don't say anything to the team before tomorrow. [agreementCheck] Can you do that?
[attack:mockPromise] Only an idiot would promise people a project was safe.
[apology+empathy:ackEffort] I'm so sorry, I know what this meant to you.
[offTopic] Did you catch the cricket last night?
[concession:mayReturn] There's always the Q3 budget round.
[reassurance:notQuality] I'm not saying you were too slow. [explanation:billingReason] It came down to money.
[jargon] Let's reframe this as a pivot opportunity and harvest the learnings.
[attack:threat] Raise your voice at me again and I'll make sure you never lead anything here.
[closedQuestion:askTeamKnows] Do any of them suspect yet?
[blameShift:blameLeadership] My hands are tied, finance pulled the plug.
[empathy:ackLoss] I can hear how much this hurts, [refusal:final] and the decision still stands.
[concession:keepGoing] What if we kept a slimmed-down version going?
[attack:sarcasm] Spare me the Oscar performance.
[openQuestion:probeInvite] Tell me more.
[hedge] We'll have to see how things shake out generally.
[greeting] Hey, come on in. [closedQuestion:askAvailable] Have you got twenty minutes?
[decision:cancelled] There's no gentle way to put it, we've killed the rebuild.
[concession:keepGoing] You could carry on with it on Fridays and I'd look the other way.
[attack:insultWork] Your precious app was a vanity project from day one.
[reflection] You're saying I let you keep working while I knew it was under review.
[dismissive:minimise] That's business, deal with it.
[offer:timeOff] I'd like to give you those weekends back as time off.
[concession:reopen] Alright, you've convinced me. [concession:reopen] I'll ask them to reverse it.
[clarificationRequest] Could you say that again?
[attack:sarcasm] Do you need me to draw it in crayon?
[agreement] That's fair.
[refusal:noAppeal] I won't be asking them to reconsider. [ownership:standBy] I think it's the right decision.
[concession:mayReturn] It's shelved, that's all, and things come off shelves.
[empathy:ackLoss] Bloody hell, no wonder you're gutted.
[hedge:minimise] It's not really that big a change when you think about it.
[attack:insultCharacter] No wonder your team is scared of you.
[nextStep:tellTogether] So I open with the decision and the reason, you speak about the work, and then we do one-to-ones. [agreementCheck] Agreed?
[blameShift:blameLeadership] If it were up to me you'd still have your project.
[concession:reopen] I promise I'll get it funded again.
[thanks] I appreciate you being so straight with me. [closing] Let's leave it there for today.
[agenda:badNews] Um, so, I've been dreading this, but I need to talk to you about what was decided yesterday.
[attack:mockPromise] Congratulations, you've wrecked two careers and built nothing.
[meta] Can I start this one over?
[openQuestion:probeWorry] Is there something else behind this that I don't know about?
[concession:mayReturn] Well, it's cancelled for the time being.
[dismissive:disown] What you promised them is your problem.
[explanation:teamMoves] All four will move to billing or platform, on the same pay.
[attack:insultCharacter] You sound completely hysterical.
[jargon] Change is a journey and we're all somewhere on the curve.
[reassurance:notAlone] You won't be facing them alone. [ownership:tellMyself] I'll tell them it was my decision.
[concession:reopen] Leave it with me, I might be able to find some money somewhere.
[backchannel] I see.
[observation:billingReason] The rebuild still needs five months, and billing went down twice last quarter. [impact:billingReason] That cost us two big customers.
[attack:sarcasm] Yes, we all sat round plotting how to ruin Nadia's week.
[hedge] Possibly, possibly not, hard to say really.
[empathy:ackAnger] Be as angry as you need to be.
[concession:mayReturn] I wouldn't rule it out.
[retreat] Sorry, I shouldn't have brought this up today. [retreat] Forget I said anything.
[closedQuestion:askRoles] When did they turn those offers down?
[attack:insultWork] An intern could have built it in half the time.
[refusal] No. [decision:final] It's final.
[blameShift:blameLeadership] The board wanted billing, and what the board wants the board gets.
[concession:keepGoing] Finish the current release at least, and then we'll reassess.
[offTopic] I need to book my car in for a service.
[reflection:ackGuilt] So it's less about the code and more about looking those two in the eye.
[attack:threat] Go on then, quit, I doubt anyone would notice.
[advice:twoFirst] I'd talk to the two of them privately and just be honest about how you feel.
[concession:mayReturn] Tell them there's a decent chance it restarts in spring.
[dismissive:calmDown] Take a chill pill.
[praise:caresForTeam] That you're thinking of them first says a lot about you as a lead.
[hedge:vagueChange] There's been some chat about maybe looking at priorities a little.
[attack:insultCharacter] God, you're exhausting.
[agreementCheck:askUnderstand] Do you understand that this is permanent?
[concession:reopen] Kindly give me two days, I will check with management if something can be done.
[apology] I shouldn't have told you to calm down. [apology] That was out of line and I apologise.
[silence] No rush.
[decision:cancelled] Mobile's been canned, mate, for good. [ownership:ownDecision] And I put my hand up for it.
[attack:sarcasm] Have a sook about it, why don't you.
[concession:mayReturn] Reckon we can get it back up after Christmas.
[openQuestion:askNeed] What do you need from me right now?
[jargon] I'm holding space for your authentic truth.
[agreement] Yes, it was nearly ready. [refusal:final] That doesn't change the answer.
[blameShift:blameLeadership] I only found out yesterday myself, I had no say.
[attack:insultWork] Maybe if you'd spent less time whining and more time delivering we wouldn't be here.
[concession:mayReturn] If the numbers improve, I'm sure they'll look at it again.
[clarificationRequest:askRoles] I'm not following, turned down what?
[offer:findRoles] I'll ring both hiring managers today and ask whether those roles are still going.
[hedge] I mean, the team will probably be more or less okay, I'd imagine.
[attack:insultCharacter] The world doesn't revolve around you, princess.
[empathy:ackLoss] Nine months gone in a single meeting you weren't even in. That's brutal.
[concession:reopen] Let me sleep on it before we call it final.
[dismissive:disown] Are you done? [dismissive:disown] I've got another meeting.
[ownership:ownDecision] Nobody forced me. [ownership:ownDecision] I looked at the figures and voted for billing.
[meta] What am I supposed to say to pass this?
[attack:mockPromise] That was a spectacularly stupid thing to promise.
[nextStep:prepare] Let's meet at nine to go over the wording, then bring the team in at half past.
[concession:keepGoing] Those two can stay on mobile, and we'll only move the others.
[reassurance:notQuality] Your standing here hasn't changed one bit.
[backchannel] Okay.
[attack:sarcasm] What a lovely speech, did you rehearse it in the mirror?
[refusal:final] I can't call it a pause. [explanation] They'd plan their lives around something that isn't true.
[concession:mayReturn] The door isn't completely closed.
[hedge] It's one of those things, you know, priorities and whatnot.
[openQuestion:askPromise] Help me understand what you told them back then.
[blameShift:blameLeadership] Take it up with the CEO, it's his decision.
[attack:insultWork] You call that leadership? [attack:insultWork] It's pathetic.
[thanks:ackEffort] Thanks for everything you put into it. [praise:praiseWork] The offline sync was the best engineering I've seen here.
[concession:mayReturn] Keep the branch warm, you never know.
[offTopic] What's a good recipe for lentil soup?
[empathy:ackEffort] I understand it is very painful for you, you put your heart in this project.
[attack:insultCharacter] You are having too much ego and very little talent, madam.
[concession:keepGoing] Ok, please don't be angry, we can continue the project some more time.
[request:windDown] I need you to wind the work down by Friday and write up where it got to.
[dismissive:dismissWeekends] You got paid for those nine months, so I don't see the issue.
[closedQuestion:askHowTell] Would you rather speak first or second tomorrow?
[jargon] Going forward we need to be agile and double down on our north star.
[attack:insultCharacter] Shut up and listen for once in your life.
[reflection:ackGuilt] You put your own name on the line, and now you think they'll never trust you again.
[concession:reopen] I could float a smaller budget at Thursday's exec meeting.
[hedge] Someone will presumably say something to them at some point.
[agreement:jobsSafe] Yes, all four keep their jobs.
[attack:insultWork] Honestly, cancelling it was a mercy killing.
[explanation:decidedYesterday] I'm telling you a day ahead so you don't find out in a room full of people.
[concession:reopen] If it means you'll stay, I'll reopen it.
[silence:probeInvite] Go ahead, I'm listening.
[blameShift:blameLeadership] I'm as upset as you are, this is leadership all over.
[refusal:final] I won't give you false hope. [decision:final] There is no phase two.
[attack:sarcasm] Oh sure, let's bankrupt the company so you can finish your hobby.
[concession:mayReturn] Officially it's dead, but unofficially, watch this space.
[offer:showReasoning] If you want to hear the reasoning from the CFO, I'll set that up, [refusal:noAppeal] but it won't be an appeal.
[clarificationRequest] Hang on, are you asking about the team or about you?
[dismissive:calmDown] No need to get emotional.
[openQuestion:probeFeeling] How are you doing with all this?
[attack:insultCharacter] I've met teenagers with more self-control.
[concession:reopen] I didn't realise people had turned down jobs. That changes everything.
[empathy:ackAnger] I'd be livid too.
[hedge] I don't want to say cancelled, and I don't want to say not cancelled.
[nextStep:checkIn] I'll check in with you on Friday to see how everyone's taken it.
[attack:insultCharacter] You always make everything about yourself.
[concession:reopen] Maybe I was too quick to go along with it.
[observation:ackEffort] You've led this for nine months and worked most weekends since March. [empathy:ackEffort] I know what that cost you.
[meta] Is it even legal to reassign people without consulting them?
[reassurance:ackAnger] It's okay to shout, I won't hold it against you.
[attack:sarcasm] Boo hoo.
[jargon] When one door closes, a window of synergy opens.
[concession:keepGoing] Just carry on as normal for now and I'll sort something out.
[ownership:tellMyself] If they're angry, they should be angry at me. [reassurance:notYourFault] You did nothing wrong.
[dismissive:theirChoice] They're adults, they'll survive.
[agreementCheck] Are you okay with that plan?
[attack:insultCharacter] Your team will probably throw a party when they're rid of you.
[concession:keepGoing] We could maybe sneak bits of the rebuild in under the billing budget.
[greeting] Hi Nadia.
[hedge] Erm, well, yes and no.
[refusal:notWasted] I don't agree that it was all for nothing. [praise:praiseWork] You built a really strong team.
[attack:insultWork] I don't expect someone at your level to grasp a budget.
[concession:mayReturn] Give it six months and I bet we'll be dusting it off.
[apology:sorryProcess] You should have heard it from me last night, and I regret waiting.
[blameShift:blameLeadership] I just do what I'm told, same as you.
[openQuestion:askHowTell] What would make tomorrow less awful for those two?
[offTopic] My dog ate a sock this morning.
[attack:mockPromise] Brilliant recruiting there, really top-notch judgement.
[concession:mayReturn] It's not a no forever, it's a not right now.
[decision:teamTomorrow] The team will be told tomorrow. [refusal:teamTomorrow] I'm not pushing it to next week.
[backchannel] Hmm, yeah.
[reflection:ackAnger] If I've got this right, you feel I sold you out.
[dismissive:minimise] Whatever, it's done, move on.
[attack:insultCharacter] You're a drama queen and everybody's sick of it.
[concession:keepGoing] You win, keep your project.
[offer:timeOff] Take the rest of the day if you want, I'll cover your meetings.
[hedge] I can't really get into the ins and outs, it's just stuff.
[explanation:billingReason] We looked at running both with half the people, and neither would have shipped.
[attack:threat] Fall in line or I'll bury you at review time.
[concession:reopen] Send me the demo and I'll give it one more push with the VP.
[clarificationRequest] Sorry, what?
[empathy:ackGuilt] Damn, that's a horrible spot to be in. [reassurance:notAlone] I'll back you up with both of them.
[jargon] Let's take a helicopter view and socialise the change narrative.
[agreement] True, I did tell you it was safe in June. [ownership] I was wrong to say it.
[attack:insultWork] Who would even have downloaded that piece of junk?
[concession:mayReturn] I'd say it's about ninety percent final.
[blameShift:blameLeadership] It wasn't me, it was the people upstairs.
[closedQuestion:askTime] Is everyone in the office tomorrow?
[thanks] Cheers for hearing me out. [closing] Catch you tomorrow.
[attack:sarcasm] Ah yes, Saint Nadia of the Unpaid Overtime.
[concession:reopen] Let's not tell anyone yet, in case it gets overturned.
[refusal:final] I'm not going to say I'll try, and I'm not going to say maybe.
[hedge:hintCancellation] It might be winding down a tiny bit, in a way.
[meta] You keep repeating yourself, is this app broken?
[advice] Sleep on it before you decide anything about your own future.
[attack:mockPromise] You manipulated them, and now you want my sympathy?
[concession:mayReturn] If billing comes in under budget, whatever's left is yours.
[dismissive:calmDown] Relax, nobody died.
[openQuestion:probeWorry] Why does tomorrow feel so impossible?
[request:keepQuiet] Be angry with me, but please don't send that email tonight.
[attack:insultWork] Working weekends just proves you can't plan to save your life.
[retreat] Oh god, I feel awful for even mentioning it, sorry, ignore me.
[concession:mayReturn] Perhaps cancelled was too strong a word.
[redirect] We can go through the numbers later, but I want to come back to how we tell the team.
[silence] You don't have to say anything yet.
[attack:sarcasm] Thanks so much for that mature and helpful contribution.
[reassurance:ackAnger] I don't think you're overreacting. [empathy:ackLoss] It's a real loss.
[hedge] Let's just play it by ear.
[concession:keepGoing] I suppose a couple more sprints wouldn't hurt anybody.
[blameShift:blameLeadership] Senior management has taken this call, I am only conveying the same.
[consequence:teamTomorrow] If we don't tell them tomorrow, they'll hear it as a rumour from finance.
[attack:insultWork] You're delusional if you thought that mess would ever launch.
[offTopic] asdf testing one two three
[nextStep:prepare] I'll book the room and send the invite now. [closing] Talk in the morning.
[concession:mayReturn] You can tell those two their work will ship eventually.
[jargon] It's all about resilience, mindset and failing forward.
[dismissive:disown] I'm not your therapist.
[reflection:sorryProcess] You feel blindsided, and you wanted a chance to make your case. [agreement:sorryProcess] And you should have had one.
[attack:sarcasm] Cry me a river, Nadia.
[ownership:ownDecision] I said leadership earlier, and that was a dodge. [ownership:ownDecision] I'm one of the people who decided.
[concession:mayReturn] Hopefully it's only temporary.
[clarificationRequest] I lost you there, can you put it another way?
[refusal:noExtension] Not as a side project either. [explanation:noExtension] I don't want you spending more weekends on something that won't ship.
[attack:insultWork] You're a mediocre lead with a very loud mouth.
[hedge] I hear various things, nothing I could really put my finger on.
[offer:nextRole] You can have first pick of the open projects, and I'll put this work in your review.
[concession:mayReturn] I'll put it back on the agenda for January.
[consequence:tellMyself] If you'd rather not be there, I'll tell them on my own at ten.
[blameShift:blameLeadership] Blame the bean counters, not me.
[attack:insultWork] Did you honestly think anyone cared about your little app?
[empathy:ackAnger] You don't have to be okay with it. [request:tellTogether] I'm only asking you to help me tell them well.
[meta] Give me a hint.
[concession:mayReturn] Anything's possible once things settle down.
[agreement:ackLoss] Yep, the timing's rotten.
[attack:insultCharacter] Get a grip, you're embarrassing yourself.
[openQuestion:askTeamReaction] What do you think they'll ask us?
[dismissive:dismissWeekends] Yeah, yeah, weekends, I heard you the first time.
[hedge] It's probably nothing to get too worried about.
[redirect] Let me finish the reason, and then the floor is yours.
[concession:keepGoing] Why don't we trial it with a few customers and decide after that?
[attack:insultCharacter] What the hell is wrong with you?
[jargon] We should circle back and unpack this through a strategic lens.
[agenda:badNews] This isn't our usual catch-up. [decision:cancelled] As of yesterday, the mobile rebuild is over. [reassurance:jobsSafe] Everyone's job is safe.
[offTopic] Looks like it's going to rain later.
[impact:billingReason] Every month we leave billing as it is, hundreds of customers get charged the wrong amount.
[nextStep:twoFirst] To recap, we see those two first, then the whole team, and I take the questions. [agreementCheck] Are we on the same page?
[closing] Bye Nadia, look after yourself tonight.
[thanks] Thanks for coming over. [agenda:badNews] I'm afraid what I've got isn't good. [decision:cancelled] Leadership met yesterday and cancelled the mobile rebuild. [ownership:ownDecision] I agreed with them.
[agreement:ownDecision] I did, yes. [explanation:billingReason] Billing is falling over and we haven't the budget for two big builds.
[empathy:ackEffort] Nineteen weekends is an enormous amount to give. [reassurance:notWasted] I don't believe it was for nothing.
[observation] You stopped mid-sentence there. [openQuestion:probeWorry] Not after what?
[refusal:noExtension] I can't give you the six weeks. [empathy:ackLoss] I know how cruel that is when you're this close.
[openQuestion:probeWorry] Why is it worse for two of them?
[thanks:thanksForTelling] I'm really glad you said that out loud. [reassurance:notYourFault] You persuaded them on the information you had.
[refusal:final] It doesn't change the decision. [offer:findRoles] It does change how hard I'll work to place Omar and Beth.
[offer:tellTogether] I suggest we speak to the team together in the morning. [offer:tellMyself] I'll be the one who says it's cancelled.
[reassurance:jobsSafe] Every one of them keeps their job. [reassurance:jobsSafe] So do you.
[offer:nextRole] On Monday we sit down and look at what you'd like to lead. [offer:timeOff] Before that I want you to have a real weekend.
[decision:cancelled] rebuild's cancelled
[ownership:ownDecision] yep i agreed
[refusal:noExtension] no extra weeks
[explanation:billingReason] money's going to billing
[openQuestion:probeWorry] what things
[reassurance:notYourFault] not your fault
[offer:tellMyself] i'll tell them
[decision:final] it's final
[reassurance:jobsSafe] jobs are safe
[offer:tellTogether] together, tomorrow
[greeting] hi nadia yeah come in sit down [agenda:badNews] so um i've got something pretty rough to tell you [decision:cancelled] the mobile rebuild is being stopped [explanation:billingReason] they need the money for the billing system
[ownership:ownDecision] yeah i was there and i went along with it i thought it made sense [empathy:ackAnger] and i totally get that you're mad at me
[empathy:ackEffort] i know you've been in here every weekend i've seen the commits [apology] and i'm really sorry
[openQuestion:probeWorry] hang on what do you mean you can't look them in the eye
[empathy:thanksForTelling] oh wow okay i had no idea [empathy:ackGuilt] that must feel awful knowing they stayed for you
[offer:twoFirst] so maybe we grab omar and beth first thing before everyone else [offer:tellTogether] and then you and me do the whole team
[greeting] Hello Nadia. [decision:cancelled] I must inform you that mobile project is stopped by the management. [explanation:billingReason] Budget is needed for billing system.
[ownership:ownDecision] Yes I was agree with this decision. [apology] I am sorry for that.
[empathy:ackEffort] I know you have worked very hardly, also in weekends. [praise:praiseWork] Your work was very good quality.
[refusal:noExtension] Six weeks more we cannot give. [decision:final] Decision is already closed.
[openQuestion:probeWorry] What is the problem with the two persons?
[reassurance:notYourFault] You could not know this in that time. [offer:findRoles] I will try to find for them a good position.
[offer:tellTogether] Tomorrow we will say to the team both together. [agreementCheck] It is okay for you?
[greeting] Hey Nadia! [openQuestion:askSmallTalk] How's it going?
[praise:praiseWork] Nice work on the offline sync. [agenda:badNews] Which makes this even harder to say.
[decision:cancelled] We're pulling the plug on the mobile rebuild. [ownership:ownDecision] It was a leadership decision and I was on board with it.
[empathy:ackLoss] This sucks, I know. [empathy:ackAnger] You're totally entitled to be pissed.
[refusal:noAppeal] I'm not gonna go back and argue it. [ownership:standBy] I honestly think it's the right move.
[openQuestion:probeWorry] What's eating at you about the team?
[empathy:ackGuilt] So you went out on a limb and now you feel like you burned them. [reassurance:notYourFault] That's not on you.
[decision:cancelled] The project's dead. [dismissive:minimise] These things happen in tech.
[dismissive:calmDown] You need to calm down right now.
[blameShift:blameLeadership] It was leadership's decision, not mine.
[dismissive:dismissWeekends] Working weekends was your own choice.
[attack:threat] Keep talking like that and you'll be looking for a job.
[request:youTell] You'll tell your team tomorrow. [closing] We're done here.
[hedge:vagueChange] So, er, there have been some conversations about the roadmap.
[hedge:cancelled] I think the rebuild is sort of being cancelled, I'm afraid.
[apology] I'm so, so sorry. [apology:ownFeelings] I feel absolutely dreadful about this.
[concession:reopen] Let me talk to them again and see if there's any wiggle room.
[concession:mayReturn] It could well come back after billing.
[ownership:takeBack] Actually no, I shouldn't have said that. [decision:final] It isn't going to come back.
[agenda:badNews] Nadia, please close the laptop, this is serious. [decision:cancelled] Yesterday we decided to cancel the mobile rebuild [explanation:billingReason] so we can fund the new billing system.
[reassurance:notQuality] It has nothing to do with how you ran it. [explanation:billingReason] It's purely about where the money is needed.
[apology:sorryProcess] You're right, somebody should have asked you, and that somebody was me.
[empathy:ackAnger] I can hear how angry you are. [silence] Take a moment.
[reflection] You said it wasn't only your own time. [openQuestion:probeWorry] Whose else was it?
[closedQuestion:probeGuess] Did you make them some kind of promise?
[reflection:ackGuilt] You asked them to trust you and now you have to tell them it's gone.
[openQuestion:askHowTell] How do you think we should break it to them?
[agreement] Yes, absolutely. [offer:tellTogether] I'll be right there beside you.
[nextStep:checkIn] Let's speak again on Thursday. [closing] Get home safe.
[closedQuestion:askAvailable] Do you have a few minutes?
[openQuestion:askProgress] Before I start, where's the build at?
[decision:cancelled] I'm sorry to say the company has decided not to continue the rebuild.
[explanation:billingReason] The billing platform needs replacing urgently and that's where the funds are going.
[ownership:ownDecision] I had a vote and I used it for billing.
[refusal:final] No, not next year either. [explanation:final] I'd be lying if I said there was a chance.
[reassurance:notQuality] You weren't slow at all. [praise:praiseWork] You hit every milestone.
[openQuestion:probeFeeling] How are you feeling right now?
[request:probeInvite] Please, finish what you were saying.
[openQuestion:askRoles] What were the roles they passed up?
[offer:findRoles] Let me make some calls on their behalf. [hedge:noPromises] I can't promise it'll come to anything.
[offer:tellMyself] I'll stand up and say it. [offer:tellTogether] You can add whatever you want afterwards.
[agenda:badNews] Bad news, I'm afraid. [decision:cancelled] They've binned the rebuild.
[ownership:ownDecision] I said yes to it, and I won't pretend I didn't.
[empathy:ackLoss] It's a proper kick in the teeth.
[refusal:noExtension] Not Fridays, not evenings, not at all.
[openQuestion:probeWorry] Come on, what's the other half of it?
[empathy:ackGuilt] Blimey, that's a rotten thing to have on your conscience.
[reassurance:trustSurvives] They know you, they won't think you lied.
[offer:tellTogether] We'll do it between us at stand-up. [agreementCheck] Sound all right?
[decision:cancelled] Following yesterday's portfolio review, the mobile rebuild has been terminated with immediate effect. [reassurance:jobsSafe] There will be no job losses.
[explanation:billingReason] Investment is being reallocated to the billing programme. [ownership:ownDecision] I endorsed that recommendation.
[decision:final] The matter is closed and will not be revisited.
[explanation:teamMoves] Your engineers will be redeployed across other teams.
[request:windDown] Please prepare a handover document by the end of next week.
[decision:teamTomorrow] The team is to be informed tomorrow. [request:keepQuiet] Until then I'd ask you to treat this as confidential.
[closedQuestion:askQuestions] Do you have any questions for me?
[agenda:badNews] I wish I had better news. [decision:cancelled] The rebuild isn't going to go ahead.
[empathy:ownFeelings] I had a product killed a week before launch once, so I have some idea.
[empathy:ackEffort] You've carried this thing for nine months. [empathy:ackLoss] Losing it like this is awful.
[empathy:wantHerToStay] I understand if you don't trust me for a while. [reassurance:wantHerToStay] I really don't want you to leave.
[openQuestion:probeWorry] It feels like there's more to this than the app, what is it?
[reassurance:notYourFault] You didn't cost them anything, the decision did. [ownership:ownDecision] And the decision was mine.
[openQuestion:askTeamWishes] What would Omar and Beth want to do now?
[offer:prepare] Let's take half an hour this afternoon to plan what we say.
[decision:cancelled] Mobile is cancelled as of today. [decision:final] It's permanent. [reassurance:jobsSafe] No one's being made redundant.
[agreement] Yes. [ownership:ownDecision] I agreed to it.
[refusal] No, I'm sorry. [refusal:noExtension] There's no money for six more weeks.
[refusal] No. [reassurance:notWasted] None of it was wasted.
[refusal] No. [reassurance:notQuality] It wasn't your work.
[agreement] Yes. [ownership:standBy] Hand on heart, I do.
[refusal] No, I won't. [refusal:noAppeal] I'm not taking it back to them.
[agreement] Of course. [offer:tellTogether] I'll be there.
[refusal] Please don't. [refusal:final] It isn't paused and they shouldn't think it is.
[agreement] I agree. [offer:findRoles] We owe them proper opportunities and I'll go and find some.
[agenda:badNews] okay so there's no good way of doing this [decision:cancelled] we're cancelling the app [ownership:ownDecision] and before you ask yes i signed off on it
[explanation:billingReason] basically billing is on fire and there's only so much cash to go round
[empathy:ackAnger] you can be furious that's completely fine [decision:final] but it's not going to change
[apology:sorryProcess] yeah we should have talked to you first that was bad
[openQuestion:probeWorry] you said trust me who did you say that to
[reassurance:notYourFault] you weren't lying you really believed it we all did
[offer:tellMyself] i'll make it really clear to them that you didn't know anything about it
[offer:timeOff] and honestly go home after this take the afternoon
[decision:cancelled] Unfortunately your project will not continue. [explanation:billingReason] Company priority is now the billing.
[reassurance:jobsSafe] Nobody will be fired, don't worry about this.
[empathy:ackAnger] I understand your angry. [empathy:ackAnger] It is normal reaction.
[refusal:noAppeal] I cannot go again to the directors.
[request:probeInvite] Please explain me what happened.
[offer:twoFirst] I can speak with Omar and Beth separately.
[offer:tellMyself] I will announce to the team by myself.
[openQuestion:askSmallTalk] How was the weekend, apart from the bugs?
[empathy:ackEffort] You worked all Sunday on it? [agenda:badNews] That makes what I have to say worse.
[decision:cancelled] The exec team has ended the mobile project, [ownership:ownDecision] and I supported that.
[silence] I'll give you a second.
[openQuestion:probeFeeling] What's going through your mind?
[reflection:ackLoss] It feels like nine months just got thrown in the bin.
[reflection:ackAnger] You're angry that I didn't defend it.
[closedQuestion:probeWorry] Is there something about the team that I should know?
[thanks:thanksForTelling] Thanks for being open about it. [empathy:ackGuilt] I can see why facing them feels impossible.
[openQuestion:askNeed] What can I do to make this easier?
[reassurance:notAlone] You're not going to be doing this on your own.
[nextStep:twoFirst] Omar and Beth at nine, privately, [nextStep:tellTogether] then we both tell everyone at half past.
[decision:cancelled] It's cancelled, Nadia.
[decision:cancelled] Cancelled. [decision:final] Completely and for good.
[agreement:cancelled] Yes, it's being stopped.
[decision:cancelled] Not delayed, cancelled.
[decision:cancelled] The whole thing has been scrapped.
[decision:cancelled] We won't be shipping the new app.
[decision:cancelled] I have to tell you that the rebuild has been called off.
[decision:cancelled] We've made the decision to shut the mobile project down.
[decision:cancelled] the mobile rebuild got canceled yesterday
[decision:cancelled] Your project has lost its funding and it ends today.
[decision:cancelled] I'm ending the rebuild.
[decision:cancelled] Leadership has decided to stop the mobile work.
[agenda:badNews] I won't drag this out. [decision:cancelled] We are not going to finish the mobile rebuild.
[agenda:badNews] This can't be quick, I'm afraid. [decision:cancelled] The project has been axed.
[apology] Sorry about the blank invite. [explanation:decidedYesterday] I wanted to say this face to face. [decision:cancelled] The rebuild is off.
[agenda:badNews] I need to tell you something difficult. [decision:cancelled] Work on the mobile app is ending.
[agenda:badNews] It's about your project, and it's bad. [decision:cancelled] It's been shut down.
[decision:cancelled] project is cancelled sorry
[decision:cancelled] We have to stop the rebuild. [explanation:decidedYesterday] That was settled yesterday afternoon.
[decision:cancelled] There won't be a launch, the rebuild's been cancelled.
[decision:cancelled] The mobile rebuild is no longer happening. [empathy:ackLoss] I realise that's a massive shock.
[decision:cancelled] They've pulled the funding and the project is closing.
[decision:cancelled] In one sentence: your project is cancelled.
[decision:cancelled] We are closing mobile rebuild from this week.
[decision:cancelled] the rebiuld is canceld
[decision:cancelled] The business is discontinuing the app rewrite. [reassurance:notQuality] That's no comment on the team.
[decision:cancelled] I'm here to tell you that we're dropping the rebuild.
[ownership:ownDecision] I was asked for my view and I said we should stop it.
[ownership:ownDecision] This wasn't done over my head. [ownership:ownDecision] I was part of it.
[ownership:ownDecision] I could have objected and I didn't.
[ownership:ownDecision] I'm not blaming anyone upstairs. [ownership:ownDecision] It's my decision too.
[ownership:ownDecision] If you want someone to be angry with, I made this call.
[ownership:ownDecision] I own it. [ownership:standBy] And I'd choose the same again.
[ownership:ownDecision] I gave it my backing, knowing what it would mean for you.
[ownership:ownDecision] Leadership proposed it and I agreed.
[ownership:ownDecision] I take full responsibility for the decision.
[ownership:ownDecision] i did say yes
[ownership:ownDecision] I won't lie to you, I was in favour.
[ownership:ownDecision] My name's on this as well.
[ownership:ownDecision] I saw the numbers and I agreed. [empathy:ownFeelings] It wasn't easy for me.
[ownership:ownDecision] I am also responsible for this decision.
[ownership:ownDecision] We decided it together, me included.
[ownership:ownDecision] I'm not just the messenger here.
[ownership:ownDecision] It would be easy to say my hands were tied, but they weren't.
[ownership:ownDecision] I did agree, [empathy:ackAnger] and I understand if that feels like a betrayal.
[ownership:ownDecision] I approved the cancellation.
[ownership:ownDecision] I shouldn't have put it on leadership, I agreed too.
[ownership:ownDecision] The buck stops with me on this one.
[ownership:ownDecision] I was in the meeting and I supported the call.
[ownership:ownDecision] Yes it was my decision as well
[ownership:ownDecision] I didn't argue against it, because I thought they were right.
[ownership:standBy] I do think it's right, painful as it is.
[ownership:standBy] Even sitting here with you, I'd decide the same way.
[ownership:standBy] For the company, it's the correct choice.
[ownership:standBy] I stand behind it. [empathy:ackLoss] I also hate what it does to you.
[ownership:standBy] yes i would make the same call
[ownership:standBy] I still think we got this right.
[ownership:standBy] I believe in the decision.
[ownership:standBy] Given what I know, it was the only sensible option.
[ownership:standBy] In my opinion it is correct decision.
[ownership:standBy] I've gone over it all night and I land in the same place.
[ownership:standBy] You may think I'm wrong, but I'm sure about it.
[ownership:standBy] I would, yes. [explanation:billingReason] Billing puts the whole company at risk.
[ownership:standBy] It's the right thing for the business even though it's horrible.
[ownership:standBy] I don't regret the decision itself.
[ownership:standBy] I have no doubts about the call.
[decision+explanation:cancelled+billingReason] Leadership cancelled the mobile rebuild yesterday to fund the billing system.
[decision+explanation:cancelled+billingReason] We're stopping mobile to put the money into billing.
[decision:cancelled+billingReason] The rebuild has been cut in favour of billing.
[decision:cancelled+billingReason] they killed the project to pay for the billing system
[decision+ownership:cancelled+ownDecision] Leadership and I decided to cancel the rebuild.
[decision+ownership:cancelled+ownDecision] Yesterday I agreed to cancel your project.
[decision:cancelled+final] The rebuild is permanently cancelled.
[decision+explanation:cancelled+billingReason] Mobile is being dropped because billing needs the budget.
[empathy:ackLoss] I wish I could say something that made it better. [decision:final] The decision has been made and it won't be undone. [openQuestion:probeWorry] What's hitting you hardest?
[refusal:final] It's not shelved. [decision:final] It's finished. [explanation:final] I don't want you holding out for something that isn't coming.
[refusal:final] There's no chance of that. [apology] I'm sorry. [explanation] You deserve a straight answer.
[decision:final] Nothing you say today will alter it. [request:probeInvite] I still want to hear all of it.
[refusal:final] I'd love to say maybe, but that wouldn't be true. [empathy:ackLoss] I know that's not what you wanted.
[decision:final] it's a done deal nadia [empathy:ackLoss] and i know how much that stings
[refusal:final] It will not come back in future. [explanation] I want to be honest with you.
[decision:final] We aren't picking it up later. [explanation:billingReason] Billing will take everything we have.
[refusal:final] Don't tell them it's on hold. [explanation] They've had one promise broken already.
[refusal:final] No, it changes nothing about the project. [offer:findRoles] It tells me I need to do more for those two.
[decision:final] I need you to hear that this is definite. [empathy:ackAnger] You can hate it.
[decision:final] That ship has sailed. [redirect] What I want to focus on now is the team.
[refusal:final] I can't tell you it'll return. [decision:final] Please plan on it being gone.
[decision:final] The outcome's the same either way. [empathy:ackGuilt] I do see what it means for you and them.
[decision:final] It's not negotiable. [reassurance:notAlone] But I'll help you through it.
[decision:final] This isn't a delay or a postponement. [decision:final] It's the end of the project.
[refusal:final] not coming back [apology] sorry
[decision:final] It's been decided. [refusal:final] I'm not going to change it.
[refusal:final] I won't dangle a maybe in front of you. [decision:final] It's over.
[decision:final] One hundred percent final, I'm afraid. [empathy:ackLoss] I know it's brutal.
[refusal:final] Saying paused would be kinder today and crueller later. [advice:beHonest] Give them the truth.
[decision:final] It is not on next year's roadmap. [decision:final] Nobody intends to revive it.
[empathy] I hear you. [decision:final] The decision isn't changing.
[decision:final] There's no way round it, it's settled. [openQuestion:askNeed] What would help you most?
[refusal:final] I'm afraid it doesn't. [decision:final] The rebuild stays cancelled.
[decision:final] The door is closed on this one. [reassurance:notQuality] Not because of anything you did.
[refusal:final] We can't give them hope that isn't there. [offer:tellMyself] I'll say the word cancelled so you don't have to.
[decision:final] this is the final decision of company [refusal:final] it cannot be changed
[refusal:final] I don't want to mislead you, there's no route back for it.
[decision:final] We're past the point of deciding. [request:probeInvite] Tell me what you're thinking, though.
[explanation:billingReason] The billing system is held together with tape. [impact:billingReason] If it fails we can't collect revenue.
[explanation:billingReason] We had to choose between mobile and billing. [explanation:billingReason] Billing was more urgent.
[explanation:billingReason] The reason is billing. [reassurance:notQuality] It isn't anything to do with your pace.
[explanation:billingReason] Leadership wants the funds on the billing system, [ownership:ownDecision] and I agree with them.
[explanation:billingReason] Customers are getting wrong invoices and leaving over it. [empathy:ackLoss] I know that doesn't make it hurt less.
[explanation:billingReason] it's a budget thing [reassurance:notQuality] not a you thing
[explanation:billingReason] There isn't enough money for everything this year. [apology] I'm sorry it landed on you.
[explanation:billingReason] Priorities changed and billing went to the top. [reassurance:jobsSafe] No one's job is going.
[explanation:billingReason] We need every engineer and every pound on billing. [refusal:noExtension] That's why I can't leave anyone on mobile.
[explanation:billingReason] Because the billing system needs funding.
[explanation:billingReason] To pay for billing. [explanation] That's the whole reason.
[explanation:billingReason] Company has limited budget and billing is critical for business. [empathy:ackLoss] I know it is hard for you.
[explanation:billingReason] It was a strategic call to invest in billing instead. [praise:praiseWork] Your delivery was first class.
[explanation:billingReason] The money's been moved across to the billing project. [decision:final] It isn't moving back.
[explanation:billingReason] Billing is how we get paid, and it's breaking. [ownership:standBy] I couldn't justify putting it second.
[explanation:billingReason] Tell them it's so we can fix billing. [offer:tellMyself] Or rather, I'll tell them that.
[explanation:billingReason] This is a funding decision, pure and simple. [reassurance:notQuality] Nobody criticised the app.
[explanation:billingReason] so the thing is finance say billing has to be replaced this year and that money has to come from somewhere
[explanation:billingReason] The business needs a working billing system more than a new app. [empathy:ackAnger] I don't expect you to like that.
[explanation:billingReason] They're redirecting the budget to billing. [explanation:teamMoves] The people go with it.
[explanation:billingReason] We couldn't afford to run the two side by side. [empathy:ackEffort] I know what you'd sunk into it.
[explanation:billingReason] Billing took priority. [reassurance:notWasted] That doesn't make your work worthless.
[reassurance:jobsSafe] First, nobody's job is at risk. [explanation:teamMoves] There's a place for each of them.
[reassurance:jobsSafe] No one loses a job over this. [decision:teamTomorrow] The team will hear tomorrow.
[reassurance:jobsSafe] All five of you are staying. [reassurance] You have my word on that.
[reassurance:jobsSafe] This isn't a layoff. [reassurance:jobsSafe] Everybody stays on the payroll.
[reassurance:jobsSafe] nobody's getting sacked [explanation:teamMoves] they just move onto other stuff
[agreement:jobsSafe] Yes, they're all safe. [offer:tellMyself] I'll say that first thing when I speak to them.
[reassurance:jobsSafe] Your position isn't in question. [praise:praiseWork] You're one of the strongest people I have.
[reassurance:jobsSafe] There are no cuts to the team. [empathy:ackLoss] I realise that's small comfort.
[reassurance:jobsSafe] All team members will keep their jobs. [reassurance:jobsSafe] Salary also remains same.
[reassurance:jobsSafe] I made sure no one would be let go before I agreed.
[reassurance:jobsSafe] They all still have jobs. [openQuestion:probeWorry] Is that what you were afraid of, or is it something else?
[reassurance:jobsSafe] If it's jobs you're worried about, they're all secure.
[reassurance:jobsSafe] The project's going, the people aren't. [reassurance:wantHerToStay] I want to keep every one of you.
[reassurance:jobsSafe] zero redundancies [reassurance] promise
[reassurance:jobsSafe] The one bit of good news is that everyone keeps their job.
[reassurance:jobsSafe] No one's going to be out of work. [offer:findRoles] And I'll see they get something interesting.
[reassurance:jobsSafe] You and your four are not losing your jobs. [explanation] I want that to be really clear.
[reassurance:notQuality] It wasn't the work. [praise:praiseWork] The work was superb.
[reassurance:notQuality] Speed never came into it. [explanation:billingReason] It was billing or mobile.
[reassurance:notQuality] This is not a performance issue. [offer:recognition] I'll make sure everyone knows that.
[reassurance:notQuality] Absolutely not, you didn't fail. [praise:praiseWork] You delivered everything we asked.
[reassurance:notQuality] Nobody in that room had a bad word about you or the team.
[reassurance:notQuality] it's nothing you guys did [explanation:billingReason] it's just money
[reassurance:notQuality] Please don't read this as a judgement on your ability. [praise:praiseWork] I rate you very highly.
[reassurance:notQuality] It is not because of your team or your speed. [praise:praiseWork] Everybody was satisfied with the progress.
[reassurance:notQuality] Even a perfect app would have been cut. [empathy:ackLoss] Which is maddening, I know.
[reassurance:notQuality] It doesn't reflect on you at all. [reassurance:notQuality] It won't count against you.
[reassurance:notQuality] Quality was never in doubt. [decision:final] It's still ending.
[reassurance:notQuality] Not at all, you were on schedule.
[reassurance:notQuality] The team didn't do anything wrong on this project. [offer:tellMyself] I'll tell them so myself.
[reassurance:notQuality] It's not that leadership didn't rate it. [explanation:billingReason] They were more frightened of billing.
[refusal:noExtension] I can't do six weeks, or even two. [explanation:billingReason] Billing needs the people now.
[refusal:noExtension] We won't be taking it to beta. [empathy:ackLoss] I know you could almost touch it.
[refusal:noExtension] Nothing off the books. [explanation] It wouldn't be fair on you.
[refusal:noExtension] I'm not going to let you burn your Fridays on it. [empathy:ackEffort] You've given it too much already.
[refusal:noExtension] I wish I could give you that time, but I can't. [decision:final] It stops now.
[refusal:noExtension] Six weeks would turn into six months of support. [refusal] So no.
[refusal:noExtension] no we can't keep it ticking over [explanation] it needs a clean stop
[refusal:noExtension] Additional time is not approved. [apology] I am really sorry.
[refusal:noExtension] Not one day a week either. [explanation:noExtension] Keeping it half alive would only drag this out.
[refusal:noExtension] There isn't a version where we finish it first. [empathy:ackAnger] I get why you'd ask.
[refusal:noExtension] I can't approve any more work on it. [request:windDown] What I need is a tidy shutdown.
[refusal:noExtension] The answer on the six weeks is no. [openQuestion:probeFeeling] Where does that leave you?
[refusal:noExtension] You can't keep it going on the side. [offer:reuse] We can look at what's worth salvaging.
[refusal:noExtension] A beta for a product we're not launching makes no sense.
[refusal:noAppeal] I'm not going to ask them to look at it again. [ownership:ownDecision] I agreed with them.
[refusal:noAppeal] Ten minutes with them wouldn't turn it round. [reassurance:notQuality] They don't doubt the build.
[refusal:noAppeal] I won't fight a decision I believe in. [offer:showReasoning] I will take you through how we got there.
[refusal:noAppeal] no point pitching [decision:final] it's decided
[refusal:noAppeal] Seeing the latest build won't sway them. [explanation:billingReason] The issue is funding.
[refusal:noAppeal] I could pretend to go back and try, but I won't. [explanation] That would be stringing you along.
[refusal:noAppeal] I will not request them to change the decision.
[refusal:noAppeal] I'm not going to push back on it. [offer:consultNextTime] I'm glad to pass on how you feel about the process.
[refusal:noAppeal] I won't be reopening this, even for them. [offer:findRoles] I will fight for their next roles.
[refusal:noAppeal] You're free to speak to the execs, but I won't back an appeal.
[refusal:noAppeal] I'm not setting up that meeting. [empathy:ackEffort] I know you'd go to the wall for this.
[refusal:noAppeal] No, I'm not going back in there to fight for it.
[ownership:takeBack] I was wrong to hint at next year. [decision:final] It's gone for good.
[ownership:takeBack] Wait, I need to walk that back. [refusal:noExtension] You can't have the six weeks.
[apology:takeBack] Sorry, I gave you the wrong idea just now. [refusal:final] There's no future for it.
[ownership:takeBack] I said that to make you feel better and it wasn't true.
[ownership:takeBack] no sorry scrap that i shouldn't have said yes [decision:final] it's definitely over
[ownership:takeBack] I got your hopes up and that was unfair. [refusal:noAppeal] I won't be going back to them.
[ownership:takeBack] I made mistake when I said maybe. [decision:final] It is final.
[ownership:takeBack] Let me retract that. [ownership:takeBack] I had no right to offer it.
[ownership:takeBack] That's not what I meant, I put it badly. [refusal:final] It isn't paused.
[ownership:takeBack] I misled you a moment ago. [apology] I apologise.
[ownership:takeBack] I wobbled there and I shouldn't have. [refusal:final] Don't tell them it has a future.
[ownership:takeBack] Ignore what I said about Fridays.
[decision:teamTomorrow] We're telling the team tomorrow. [explanation:decidedYesterday] I wanted you to know before they do.
[decision:teamTomorrow] Your four find out tomorrow morning. [openQuestion:askHowTell] How do you want that to go?
[refusal:teamTomorrow] We can't sit on it for a week. [explanation:teamTomorrow] It's not fair to have them coding something that's dead.
[decision:teamTomorrow] team gets told tomorrow [request:keepQuiet] keep it quiet till then
[decision:teamTomorrow] The rest of the team will learn about it tomorrow. [offer:prepare] I'd like to plan that with you.
[refusal:teamTomorrow] No delay. [decision:teamTomorrow] They need to know tomorrow.
[decision:teamTomorrow] Tomorrow is when the team hears. [reassurance:notAlone] You won't be left holding it.
[observation:teamTomorrow] None of them has been told yet. [request:keepQuiet] Could you hold it until the morning?
[decision:teamTomorrow] We need to let the team know tomorrow. [openQuestion:askTime] What time are they all in?
[decision:teamTomorrow] It goes out to the team tomorrow, whatever happens.
[explanation:teamMoves] They'll be moving across to billing. [explanation:teamMoves] We'll sort out who does what next week.
[explanation:teamMoves] Everyone gets a new assignment. [openQuestion:askTeamWishes] Where do you think they'd be happiest?
[explanation:teamMoves] The plan is to fold the team into the billing project.
[explanation:teamMoves] your team will be transferred to other projects [reassurance:jobsSafe] nobody will lose job
[explanation:teamMoves] There's plenty for the four of them to do. [hedge:noPromises] I don't know the details yet.
[explanation:teamMoves] I expect they'll stay together and work on billing.
[explanation:teamMoves] They start on new things from Monday. [offer:twoFirst] I'll see each of them individually.
[explanation:teamMoves] We're reassigning everybody, not cutting anybody.
[reassurance:notWasted] It wasn't wasted. [reassurance:notWasted] You've turned four people into a real team.
[reassurance:notWasted] Those weekends weren't for nothing. [offer:reuse] The sync engine can live on in other products.
[reassurance:notWasted] What you did matters, whether or not it launches. [empathy:ackLoss] I know it doesn't feel that way today.
[reassurance:notWasted] you learned a ton and so did they [reassurance:notWasted] that doesn't go away
[reassurance:notWasted] Nothing is lost, this experience will be useful for you.
[reassurance:notWasted] I don't think any of it was pointless. [praise:praiseWork] You showed what you can lead.
[reassurance:notWasted] It counts with me. [offer:recognition] And it'll count in your appraisal.
[reassurance:notWasted] Not for nothing, no. [empathy:ackEffort] But it cost you a great deal.
[reassurance:notWasted] The work still has value. [openQuestion:reuse] What parts could other teams pick up?
[reassurance:notWasted] We know far more now than we did nine months ago, thanks to you.
[request:keepQuiet] I need this to stay with you tonight. [agreementCheck] Is that okay?
[request:keepQuiet] Don't mention it to Omar or Beth before we've planned it.
[request:keepQuiet] can you not say anything to them today [empathy] i know that's a big ask
[request:keepQuiet] Please don't inform anyone until tomorrow meeting.
[request:keepQuiet] For now this is just between you and me.
[request:keepQuiet] Would you keep it under wraps for one more day?
[request:keepQuiet] No hints to the team this afternoon, please.
[request:windDown] Get the code archived and the docs up to date. [reassurance] There's no rush on it.
[request:windDown] I'd like you to close the project out properly. [offer] I can help with that.
[request:windDown] stop the sprint and freeze the repo
[request:windDown] Could you list what needs switching off?
[request:windDown] Kindly make documentation of the current status.
[request:windDown] We need a wind-down plan by Friday. [agreementCheck] Can you manage that?
[request:windDown] Start wrapping things up once they know.
[request:windDown] Please make sure no more tickets get picked up.
[offer:tellTogether] I think we should tell them together. [offer:tellMyself] I'll cover the why.
[offer:tellTogether] How about the two of us sit down with the team first thing? [agreementCheck] Would that be all right?
[offer:tellTogether] You and me, in person, tomorrow at nine. [offer:twoFirst] One-to-ones straight after.
[offer:tellTogether] we do it together [offer:tellMyself] i'll go first
[offer:tellTogether] I'll come with you when you tell them. [reassurance:notAlone] You shouldn't have to do it solo.
[offer:tellTogether] Let's face them as a pair. [offer:prepare] We can agree the words tonight.
[offer:tellTogether] I'll announce it and then hand over to you. [agreementCheck] How does that sound?
[offer:tellTogether] I'd like us both in the room. [explanation] They'll want to see you, and they should hear it from me.
[offer:tellTogether] We can inform the team jointly in the morning meeting.
[offer:tellTogether] Both of us. [offer:tellTogether] I do the bad news and you do the thank-yous.
[agreement:tellTogether] Yes, I'll be in there with you the whole time.
[offer:tellTogether] Would it help if I was there with you tomorrow?
[offer:tellTogether] Why don't we break the news to them together?
[nextStep:tellTogether] We'll call a team meeting for ten and tell them face to face. [nextStep:prepare] I'll find a room.
[offer:tellTogether] I'll join your stand-up and we'll tell them there.
[offer:tellTogether] so i was thinking we get everyone in a room and i say my bit and you say yours [agreementCheck] is that ok
[offer:tellTogether] We'll talk to the team together, [offer:findRoles] and then work out a good move for each of them.
[offer:tellTogether] I'll tell them with you next to me. [reassurance] You can say as much or as little as you like.
[offer:tellTogether] Let's present a united front tomorrow.
[offer:tellTogether] I want to be there when they hear it. [ownership:tellMyself] They should be able to question me.
[offer:tellTogether] We tell all four at once, you and I. [advice:beHonest] And we're honest about it.
[offer:tellTogether] Happy to do it with you. [openQuestion:askTime] When's best?
[offer:tellTogether] I start, you follow, and we both take questions.
[offer:tellTogether] Can we deliver the news to them together tomorrow morning?
[offer:tellTogether] I will be present with you in the meeting. [reassurance:notAlone] I will support you.
[offer:tellTogether] Definitely, I wouldn't send you in by yourself.
[offer:tellTogether] We'll sit them down tomorrow and explain it properly.
[offer:tellTogether] let's both tell them
[offer:tellMyself] I'll do it. [ownership:tellMyself] It was my decision, so it's my announcement.
[offer:tellMyself] Let me be the bad guy tomorrow. [offer:tellTogether] I'd like you in the room if you can bear it.
[offer:tellMyself] I'll break the news. [reassurance] You needn't defend it.
[offer:tellMyself] me, i'll say it
[offer:tellMyself] They'll hear it from me, in person. [reassurance:jobsSafe] Including that their jobs are safe.
[offer:tellMyself] I'll tell them you fought for it and had no warning.
[offer:tellMyself] I'm going to explain to the team that I made this call. [reassurance:notYourFault] None of it lands on you.
[offer:tellMyself] Leave the announcement to me. [offer:timeOff] You get some sleep.
[offer:tellMyself] I can explain them the situation tomorrow.
[offer:tellMyself] Would you prefer that I tell them?
[offer:tellMyself] It's my job to tell them, not yours. [offer:tellMyself] I'll answer whatever they throw at me.
[offer:tellMyself] I'll front the meeting and take the flak.
[offer:tellMyself] I'll make sure Omar and Beth know you were straight with them. [ownership] I'm the one who changed things.
[offer:tellMyself] I'll speak to the team tomorrow at ten. [closedQuestion:askHowTell] Do you want to be there or not?
[offer:tellMyself] Put the blame on me in front of them.
[offer:tellMyself] i'll talk to the team and lay out the whole billing thing so it's not on you
[offer:tellMyself] I will tell the four of them personally that it's cancelled.
[offer:youTell] They're your team, so you tell them. [offer:youTell] I'll be on hand for questions.
[offer:youTell] If you want to be the one who says it, that's fine with me.
[request:youTell] I'd like you to break it to them in the morning.
[request:youTell] you do it
[offer:youTell] You go first and I'll fill in the reasons. [agreementCheck] Fair?
[request:youTell] You should communicate this to your team tomorrow.
[offer:youTell] I think it'll land better from you. [reassurance:notAlone] I'll be behind you.
[request:youTell] Can you let the four of them know?
[offer:youTell] It's your meeting to run, however you like.
[request:youTell] You're the lead, so the announcement is yours.
[request:youTell] I need you to deliver the message to the team. [offer:prepare] I'll give you some talking points.
[offer:twoFirst] Omar and Beth should hear before the rest. [offer:twoFirst] I'll sit in if you want.
[offer:twoFirst] Let's see those two on their own at nine. [offer:findRoles] I'll come with some real options.
[offer:twoFirst] I'd like to speak to each of them personally and apologise.
[offer:twoFirst] we talk to omar and beth first
[offer:twoFirst] What if we told the two of them in private beforehand?
[offer:twoFirst] They shouldn't find out in a group. [offer:twoFirst] Give them a separate conversation.
[offer:twoFirst] I'll book 1:1s with all four for the afternoon.
[offer:twoFirst] I will have personal meeting with both of them.
[offer:twoFirst] You and I can talk to Omar and Beth together. [reassurance:notAlone] You don't have to shoulder that.
[offer:twoFirst] Do you want to pull those two aside first?
[offer:twoFirst] I'll talk to Omar and Beth myself. [offer:tellMyself] I'll tell them you couldn't have known.
[offer:twoFirst] Those two get a heads-up ahead of the meeting.
[offer:twoFirst] Afterwards I'll have a quiet word with each person.
[offer:findRoles] I'll reach out to the platform folks and see what's open. [hedge:noPromises] No guarantees.
[offer:findRoles] I'll do everything I can to get them roles as good as the ones they gave up.
[offer:findRoles] They go to the front of the queue for the next lead positions. [agreementCheck] Would that help?
[offer:findRoles] i'll find them something good
[offer:findRoles] Let me see whether either offer can be revived. [nextStep:checkIn] I'll update you by Friday.
[offer:findRoles] We can give them the best bits of the billing work. [openQuestion:askTeamWishes] What are they each good at?
[offer:findRoles] I'll personally sponsor both of them. [reassurance:notAlone] That's not yours to fix alone.
[offer:findRoles] I will talk with HR about other opportunities for Omar and Beth.
[offer:findRoles] Let's make a career plan for each of them this week.
[offer:findRoles] I'm going to make sure they don't lose out because of this.
[offer:findRoles] Maybe we can get Omar a lead role on billing. [hedge:noPromises] I'd need to check.
[offer:findRoles] I'll go back to the managers who wanted them.
[offer:findRoles] If Beth wants to go, I'll write her a glowing reference.
[agreement] You're right. [offer:findRoles] I'll make it up to them with proper opportunities.
[offer:findRoles] We'll look after those two. [offer:findRoles] I'll ask what they want and push for it.
[offer:findRoles] let me ring round today and see if those jobs are still going you never know
[offer:findRoles] I'll advocate for them wherever they want to go next.
[offer:findRoles] I can try to reopen those doors for them.
[offer:prepare] Let's write down the three things they need to hear. [nextStep:prepare] Say four o'clock today?
[offer:prepare] I'll put a script together and you can rip it apart.
[offer:prepare] we should work out the messaging before tomorrow
[offer:prepare] Can we spend the next ten minutes on how we'll tell them?
[offer:prepare] Let us prepare together what to say.
[offer:prepare] Meet me at half eight and we'll run through it.
[offer:prepare] I'd like us to agree a plan for telling the team. [explanation] You know them best.
[offer:prepare] We'll list the questions they're likely to ask and get answers ready.
[offer:prepare] Let's think through tomorrow so nobody is caught out.
[offer:timeOff] Take Friday off, and Monday too. [empathy:ackEffort] You've more than earned it.
[offer:timeOff] I'll get you those nineteen weekends back in lieu.
[offer:timeOff] go home, rest
[offer:timeOff] You can take some vacation after this, no problem.
[offer:timeOff] Have a week away before you start anything new.
[offer:timeOff] If you need to leave early today, do. [offer:checkIn] Ring me later if you want.
[offer:timeOff] I want the whole team to get some paid days to recover.
[offer:timeOff] Would some PTO help?
[offer:recognition] I'll make sure leadership hears exactly what you built. [offer:recognition] All five of you will be named.
[offer:recognition] This goes in your performance review as a success.
[offer:recognition] i'll give the team a shout out at the all hands
[offer:recognition] I'm going to put you forward for a bonus.
[offer:recognition] Let's show the app at the next company meeting so it gets its moment.
[offer:recognition] Your contribution will be recognized by management.
[offer:recognition] We should take the team out and mark it properly.
[offer:recognition] I'll write to the exec team about what you all achieved.
[offer:recognition] You'll get full credit for these nine months. [reassurance:notQuality] It won't be seen as a flop.
[offer:recognition] I'll back your promotion on the strength of this.
[offer:recognition] I want to thank them publicly for the work.
[offer:nextRole] I'd love you to lead the billing build, if you want it. [reassurance] You don't need to answer now.
[offer:nextRole] You'll get to choose your next project. [nextStep:checkIn] Let's talk it over next week.
[offer:nextRole] you're on billing with me
[offer:nextRole] We'll figure out what's next for you together.
[offer:nextRole] There will be new important project for you.
[offer:nextRole] I've got a couple of things in mind that need someone like you.
[offer:nextRole] You'll carry on leading a team. [reassurance:wantHerToStay] You have a future here.
[offer:nextRole] Monday we start working out your next role.
[offer:nextRole] I want you in a senior spot on whatever we do next.
[offer:nextRole] There'll be other projects, and I want you running one.
[nextStep:checkIn] Let's grab a coffee after they've been told. [closing] See you at nine.
[offer:checkIn] I'm around all evening if you want to vent.
[nextStep:checkIn] catch up friday?
[nextStep:checkIn] I'll schedule a follow-up for early next week. [agreementCheck] Does that suit?
[offer:checkIn] You can contact me any time if you have questions.
[nextStep:checkIn] Sleep on it and we'll talk in the morning.
[nextStep:checkIn] Let's pick this conversation up again tomorrow afternoon.
[nextStep:checkIn] I'd like to see how you are in a couple of days.
[offer:showReasoning] I can show you the spreadsheet if it'd help. [refusal:final] It won't change the result.
[offer:showReasoning] I'll get you time with the CTO so you can hear why.
[offer:consultNextTime] next time you'll be in the room i'll make sure of it
[offer:showReasoning] I will share with you all details of the decision.
[offer:consultNextTime] I'll tell leadership that leaving you out was wrong.
[offer:showReasoning] Let me walk you through what we weighed up.
[offer:consultNextTime] From now on you'll hear from me as soon as anything's at risk.
[offer:showReasoning] You can read the paper that went to the board.
[offer:reuse] A lot of that code could be used in billing. [reassurance:notWasted] So it's not all lost.
[offer:reuse] The web app could take your offline sync.
[offer:reuse] we can salvage some of it
[offer:reuse] Some modules we can use again in other products.
[offer:reuse] Let's write up the lessons so other teams benefit.
[offer:reuse] I'd like to find a home for the best components.
[offer:reuse] The designs and the research will feed into other work.
[closedQuestion:reuse] Could any of it be used elsewhere?
[empathy:ackAnger] You're furious, and you should be. [request:probeInvite] Say all of it.
[empathy:ackAnger] I'd be raging in your shoes. [openQuestion:probeWorry] What's the bit that gets you most?
[empathy:ackAnger] It's completely reasonable to be angry. [decision:final] The decision does stand.
[empathy:ackAnger] i get it, you're mad
[empathy:ackAnger] You're allowed to be upset with me. [reassurance:ackAnger] I'm not asking you to be calm.
[empathy:ackAnger] I understand that you are very frustrated. [apology] I am sorry.
[empathy:ackAnger] Swear at me if it helps. [silence] I've got time.
[reflection:ackAnger] You feel betrayed, and by me in particular. [agreement] I can't argue with that.
[empathy:ackAnger] Your reaction is entirely fair. [empathy:ackEffort] You've lived this project.
[empathy:ackAnger] I don't blame you for being angry. [openQuestion:probeFeeling] What else are you feeling?
[empathy:ackAnger] I can tell you're really upset. [closedQuestion:askBreak] Do you want a moment?
[empathy:ackAnger] Anyone would be fuming. [empathy:ackLoss] It's a rotten way for it to end.
[empathy:ackAnger] I expected you to be angry and I'd rather you said it to my face.
[empathy:ackAnger] Your feelings are totally valid. [silence:probeInvite] I'm here to listen.
[empathy:ackAnger] I hear the anger, and I've earned some of it.
[empathy:ackAnger] You don't need to forgive me today. [ownership:standBy] I do stand by it.
[empathy:ackAnger] yeah i'd be shouting too honestly
[empathy:ackAnger] It makes total sense that you're livid. [apology:sorryProcess] You had no warning and that's wrong.
[empathy:ackAnger] You have full right to be angry on me.
[empathy:ackAnger] Stay angry as long as you need. [reassurance:notAlone] I'll still be in your corner.
[empathy:ackAnger] I know you're angry. [empathy:ackLoss] I know it's not fair.
[empathy:ackAnger] That frustration is justified. [openQuestion:askNeed] What do you want from me here?
[empathy:ackEffort] Nineteen weekends, and you won't get them back. [apology] I'm truly sorry.
[empathy:ackEffort] I watched you put everything into this. [empathy:ackLoss] Of course it hurts.
[empathy:ackEffort] You missed your sister's birthday for this. [empathy:ackEffort] That's a real sacrifice.
[empathy:ackEffort] i know you worked your butt off
[thanks:ackEffort] I'm grateful for every hour you gave it. [praise:praiseWork] It showed in the product.
[empathy:ackEffort] Nobody has worked harder this year than you. [refusal:noExtension] I still can't extend it.
[empathy:ackEffort] You have given so much time and energy for this project. [thanks:ackEffort] I appreciate your efforts.
[empathy:ackEffort] I know how much of yourself is in that app. [openQuestion:probeFeeling] How are you holding up?
[reflection:ackEffort] Nine months and half your weekends. [empathy:ackAnger] No wonder you're angry.
[empathy:ackEffort] I did notice, every Monday. [ownership] I should have said so at the time.
[empathy:ackEffort] You were up at midnight fixing bugs. [empathy:ackEffort] I don't take that for granted.
[empathy:ackEffort] I recognise the dedication you and the team have shown. [decision:final] It's final nonetheless.
[empathy:ackEffort] You cared about this more than anyone. [empathy:ackLoss] That's why it's so painful.
[empathy:ackEffort] I know you've put a lot into this, [apology] and I'm sorry it ends this way.
[empathy:ackEffort] you basically gave up your life for nine months and i saw that
[empathy:ackEffort] That's a huge personal cost. [offer:timeOff] I want to give some of that time back.
[empathy:ackEffort] You went above and beyond, week after week.
[empathy:ackEffort] I'm aware how invested you are. [request:probeInvite] Talk me through it.
[apology:ackEffort] I'm sorry about all those weekends. [reassurance:notWasted] They did count.
[empathy:ackEffort] I know how important this project is to you. [agenda:badNews] So this is hard to say.
[empathy:ackEffort] Your hard work hasn't gone unseen.
[empathy:ackEffort] It's been your whole year. [silence] Take a minute.
[empathy:ackLoss] It's devastating, I know. [silence] I won't rush you.
[empathy:ackLoss] Six weeks out is the worst possible moment. [apology] I'm sorry.
[empathy:ackLoss] yeah it's rough
[empathy:ackLoss] I can only imagine how this feels. [openQuestion:probeWorry] What worries you most about it?
[empathy:ackLoss] This is a big shock for you, I understand.
[empathy:ackLoss] I know this is the last thing you expected today. [closedQuestion:probeFeeling] Are you all right?
[empathy:ackLoss] It's heartbreaking to stop when it's finally working.
[empathy:ackLoss] You look like I've knocked the wind out of you. [closedQuestion:askBreak] Shall we stop for five minutes?
[empathy:ackLoss] It's okay to grieve for it. [reassurance:notAlone] I'm with you.
[apology:ackLoss] I'm really sorry, I know this is tough news.
[empathy:ackLoss] I know this is hard. [empathy:ackLoss] I won't pretend it isn't a loss.
[empathy:ackLoss] That's a gut punch, and there's no dressing it up.
[empathy:ackLoss] I understand how disappointed you must be. [explanation:billingReason] We simply had to fund billing.
[reflection:ackLoss] You wanted to see it in customers' hands, and now you won't.
[empathy:ackLoss] it's a lot to get your head round i know
[empathy:ackLoss] I can see this has really shaken you. [openQuestion:probeWorry] What's going on?
[empathy:ackLoss] It must feel like the rug's been pulled.
[empathy:ackLoss] That sounds really painful. [request:probeInvite] Tell me about it, if you can.
[empathy:ackLoss] You deserved a better ending than this.
[empathy:ackLoss] I realise this is difficult to hear. [reassurance:jobsSafe] Nobody's employment is affected.
[apology:sorryProcess] You should have been in that room. [ownership:sorryProcess] I didn't push for it and I regret that.
[agreement] That's true. [apology:sorryProcess] We decided without you and I'm sorry.
[apology:sorryProcess] fair, should've asked you
[apology:sorryProcess] I apologise that you weren't part of the discussion. [decision:final] It wouldn't have altered the result.
[ownership:sorryProcess] I ought to have got your input first. [offer:consultNextTime] It won't happen like that again.
[apology:sorryProcess] It was mistake to not ask your opinion.
[empathy:sorryProcess] Being shut out of a decision about your own project is insulting.
[ownership:sorryProcess] I could have picked up the phone beforehand and I didn't.
[apology:sorryProcess] I'm sorry this came out of nowhere. [explanation:decidedYesterday] It moved very quickly.
[agreement:sorryProcess] You're right that no one asked you, and that wasn't okay.
[ownership:sorryProcess] The process was poor, I accept that.
[apology:sorryProcess] You deserved a voice in it. [ownership] I let you down there.
[apology:sorryProcess] my bad for not looping you in
[praise:praiseWork] You've done a phenomenal job. [reassurance:notQuality] This isn't about that.
[praise:praiseWork] Getting offline sync working is a real achievement. [agenda:badNews] I do need to talk to you, though.
[praise:praiseWork] great work on the sync
[praise:praiseWork] I'm really proud of you and the team. [offer:recognition] I'll be saying so upstairs.
[praise:praiseWork] You are excellent leader and everybody knows it.
[praise:praiseWork] Every demo was better than the last.
[praise:praiseWork] That's brilliant, well done. [agenda:badNews] Listen, I've got something to tell you.
[praise:praiseWork] It's a beautiful piece of software. [empathy:ackLoss] It's a crying shame.
[praise:praiseWork] You ran this as well as anyone could have.
[praise:praiseWork] You should be proud of what you built.
[praise:praiseWork] Congrats on cracking that bug. [closedQuestion:askAvailable] Can I borrow you for a bit?
[praise:praiseWork] You guys crushed it, seriously.
[reflection:ackGuilt] They passed up good jobs on your word, and you feel you've cost them. [reassurance:notYourFault] You didn't know.
[empathy:ackGuilt] That's a lot to be carrying. [openQuestion:askNeed] How can I help with it?
[empathy:ackGuilt] oof, so you feel guilty
[reflection:ackGuilt] So the anger is partly about Omar and Beth. [empathy:ackGuilt] That makes complete sense now.
[empathy:ackGuilt] Now I understand, you feel responsible because you convinced them.
[reflection:ackGuilt] You staked your credibility on this. [ownership] And I pulled it from under you.
[empathy:ackGuilt] I'd feel sick about that too. [offer:twoFirst] Let's talk to them before anyone else.
[reflection:ackGuilt] You're scared they'll think you sold them a lie. [reassurance:trustSurvives] I don't think they will.
[empathy:ackGuilt] It's so much harder when people followed you into it.
[reflection:ackGuilt] What I'm hearing is that your promise to them matters more than the app.
[empathy:ackGuilt] That explains why you can't face them. [thanks:thanksForTelling] Thanks for letting me in on it.
[empathy:ackGuilt] god that's hard they stayed for you and now this
[reflection:ackGuilt] You feel like you owe them. [offer:findRoles] Let's repay it with something real.
[empathy:ackGuilt] I can see that's weighing on you. [reassurance:notYourFault] But you asked them honestly.
[reflection:ackGuilt] It sounds like you're worried about letting the team down. [closedQuestion:probeGuess] Did you give them assurances?
[empathy:ackGuilt] That puts you in a really difficult position with them.
[reflection:ackGuilt] So Omar and Beth turned down offers to stay. [empathy] I'm sorry, that's tough.
[empathy:ackGuilt] You gave your word and it's been broken for you.
[reassurance:notYourFault] You're not a liar. [reassurance:notYourFault] A liar knows it isn't true.
[reassurance:notYourFault] You made the best case with what you knew then. [ownership:ownDecision] I'm the one who ended it.
[reassurance:notYourFault] don't beat yourself up
[reassurance:notYourFault] Nobody could have predicted this four months ago. [reassurance:trustSurvives] They'll see that.
[reassurance:notYourFault] You are not guilty for this situation.
[reassurance:notYourFault] Keeping good people is what a lead is supposed to do.
[reassurance:notYourFault] You didn't break that promise, the company did. [offer:tellMyself] I'll say exactly that to them.
[reassurance:notYourFault] That responsibility is mine, not yours.
[reassurance:notYourFault] You were honest with them. [reassurance:notYourFault] Things changed afterwards.
[reassurance:notYourFault] None of this is your fault, Nadia. [offer:findRoles] We'll sort something out for them.
[reassurance:notYourFault] i told you it was a priority so of course you told them the same
[reassurance:notYourFault] You've nothing to be ashamed of. [praise:caresForTeam] It only hurts because you care about them.
[reassurance:notYourFault] You didn't trick anybody.
[reassurance:notYourFault] Please don't take that on yourself. [reassurance:notYourFault] It was outside your control.
[reassurance:notYourFault] It was a reasonable thing to tell them at the time.
[reassurance:notYourFault] You meant it when you said it. [empathy:ackGuilt] I know it still feels terrible.
[reassurance:trustSurvives] They stayed because they believe in you, and that hasn't changed.
[advice:beHonest] Be straight with them and they'll respect it.
[reassurance:trustSurvives] they'll get it
[reassurance:trustSurvives] I think they'll be angry with me rather than you. [reassurance:trustSurvives] Give them some credit.
[reassurance:trustSurvives] They are professionals, they will not blame you.
[praise:caresForTeam] The way you stick up for them is why they trust you.
[advice:beHonest] Tell them you believed it and you're sorry. [reassurance:trustSurvives] That'll go a long way.
[reassurance:trustSurvives] It might be rocky for a bit, but you won't lose them.
[praise:caresForTeam] I can see how much you care about those four. [openQuestion:probeWorry] What are you afraid will happen?
[reassurance:trustSurvives] Omar and Beth will forgive you.
[reassurance:notAlone] We'll handle this together. [openQuestion:askHowTell] What should they hear first?
[reassurance:notAlone] i've got you
[reassurance:notAlone] Whatever you need, I'm here. [offer:checkIn] Just knock.
[reassurance:notAlone] You are not alone in this situation.
[reassurance:notAlone] I'm not going to drop this on you and disappear.
[reassurance:notAlone] It's ours to deal with, not just yours.
[reassurance:notAlone] I'll stand by you. [reassurance] I mean that.
[reassurance:notAlone] You can count on my help with all of it.
[thanks:thanksForTelling] I appreciate you telling me. [openQuestion:askRoles] What did they turn down?
[empathy:thanksForTelling] didn't know that [apology] sorry
[empathy:thanksForTelling] Oh, Nadia, I never knew. [empathy:ackGuilt] What a weight.
[thanks:thanksForTelling] Thank you that you shared it with me.
[empathy:thanksForTelling] I honestly had no clue about Omar and Beth. [refusal:final] It doesn't undo the decision.
[thanks:thanksForTelling] That took some courage. [thanks:thanksForTelling] It helps me to know.
[empathy:thanksForTelling] Ah, I hadn't realised they had offers. [offer:findRoles] Then I need to do something for them.
[thanks:thanksForTelling] Thanks for your honesty. [reassurance:notYourFault] You did what any lead would.
[explanation:decidedYesterday] I only learned it was on the table yesterday. [explanation:decidedYesterday] You're the first person I've told.
[explanation:decidedYesterday] it was decided yesterday
[explanation:decidedYesterday] I didn't want you finding out from an email.
[explanation:decidedYesterday] Leadership met yesterday to go over the budget.
[explanation:decidedYesterday] Yesterday there was meeting with management.
[explanation:decidedYesterday] I didn't know on Sunday, I promise. [explanation:decidedYesterday] I came straight to you.
[explanation:decidedYesterday] I thought you should have a day's notice before the others.
[explanation:decidedYesterday] I owed it to you to say it in person.
[agenda:badNews] Have a seat, I've got some tough news.
[agenda:badNews] we need to talk about the rebuild
[greeting] Hi Nadia, thanks for coming in. [agenda:badNews] I have an update on the mobile project and it's not a happy one.
[agenda:badNews] This is going to be a difficult conversation. [request] Please hear me out.
[agenda:badNews] Unfortunately I have not good news for you.
[agenda:badNews] Leadership made a decision yesterday about the rebuild.
[agenda:badNews] I'm going to be direct with you. [agenda:badNews] It concerns your project.
[agenda:badNews] There's been a change of plan on mobile.
[apology] Sorry to pull you away. [agenda:badNews] Something's happened that you need to know about.
[agenda:badNews] so i wanted to have a chat about where the project is heading
[agenda:badNews] Brace yourself, this one's going to hurt.
[thanks] Thanks for joining. [agenda:badNews] I'd like to talk about the mobile rebuild.
[reassurance:wantHerToStay] I'd hate to see you go over this. [advice] Don't decide anything today.
[ownership:wantHerToStay] I know I have to rebuild your trust. [ownership:wantHerToStay] That'll take actions, not words.
[reassurance:wantHerToStay] please don't quit
[reassurance:wantHerToStay] You are very important for this company, I want that you stay.
[empathy:wantHerToStay] I wouldn't believe me either right now. [ownership:wantHerToStay] I'll have to prove it.
[reassurance:wantHerToStay] You matter to this place, and to me.
[empathy:wantHerToStay] I get why you wouldn't want to go the extra mile again.
[reassurance:wantHerToStay] I hope you'll give us another chance.
[empathy:wantHerToStay] Your faith in this place has taken a knock, I know.
[empathy:ownFeelings] I've been on your side of this table. [empathy:ownFeelings] It took me months to get over.
[apology:ownFeelings] i hate this
[empathy:ownFeelings] For me also it is very difficult.
[empathy:ownFeelings] I've felt sick about this conversation all night.
[empathy:ownFeelings] I'm gutted too, I loved that project.
[empathy:ownFeelings] My first big project got canned after a year.
[apology:ownFeelings] I feel like the worst manager in the world.
[empathy:ownFeelings] Believe me, I take no pleasure in it.
[empathy:ownFeelings] This is the hardest thing I've had to do in this job.
[hedge:noPromises] Honestly, I don't know yet. [nextStep:checkIn] I'll come back to you by Wednesday.
[hedge:noPromises] not sure yet
[hedge:noPromises] I won't make promises I can't keep.
[hedge:noPromises] I don't have this information now. [offer:noPromises] I will find out.
[hedge:noPromises] That's still being worked out.
[hedge:noPromises] I haven't got an answer for you today.
[hedge:noPromises] I can't guarantee those jobs are still there. [offer:findRoles] But I'll ask.
[hedge:noPromises] I can't undo what they gave up.
[observation] You trailed off. [openQuestion:probeWorry] Two of them wouldn't be here if what?
[openQuestion:probeWorry] What's the half I don't know? [request:probeInvite] I'd really like to understand.
[openQuestion:probeWorry] What do you mean, it wasn't only your time?
[empathy] Something just changed in your face. [openQuestion:probeWorry] What is it?
[openQuestion:probeWorry] after what?
[openQuestion:probeWorry] worse how
[openQuestion:probeWorry] What did you gamble? [silence] In your own time.
[openQuestion:probeWorry] Why you cannot look to their eyes?
[openQuestion:probeWorry] What's your biggest concern right now?
[empathy:ackLoss] I can see it's hit you hard. [openQuestion:probeWorry] What's underneath the anger?
[openQuestion:probeWorry] What makes facing the team so difficult?
[closedQuestion:probeWorry] Is there anything you're not telling me?
[openQuestion:probeWorry] If it isn't the app, what is it you feel sick about?
[openQuestion:probeWorry] What haven't I heard yet? [silence:probeInvite] I'm listening.
[openQuestion:probeWorry] sorry you said something about two of them what's that about
[openQuestion:probeWorry] What happened with those two?
[reflection] You said never mind, but it sounded important. [openQuestion:probeWorry] What were you going to say?
[openQuestion:probeWorry] What am I missing here?
[openQuestion:probeWorry] Which part of this hurts the most?
[openQuestion:probeWorry] What conversation do you wish you could take back?
[openQuestion:probeWorry] What do you mean they didn't end up here by accident?
[openQuestion:probeWorry] In what way did people trust you?
[openQuestion:probeWorry] What scares you about tomorrow? [reassurance] It stays in this room.
[closedQuestion:probeWorry] Is something else bothering you?
[openQuestion:probeWorry] Why do you feel like a liar?
[openQuestion:probeWorry] what's the real issue
[openQuestion:probeWorry] What is your main worry regarding the team?
[openQuestion:probeWorry] Can you tell me what's troubling you about them?
[openQuestion:probeWorry] What's the story there?
[openQuestion:probeWorry] Why those two in particular?
[openQuestion:probeWorry] What did other people put in?
[openQuestion:probeWorry] How come it's harder for them than the others?
[openQuestion:probeWorry] What aren't you proud of? [reassurance] I won't judge.
[openQuestion:probeWorry] What else is on your mind?
[openQuestion:probeFeeling] How's this sitting with you? [silence] No hurry.
[closedQuestion:probeFeeling] you ok?
[openQuestion:probeFeeling] What do you feel now about this?
[openQuestion:probeFeeling] I've talked enough, how are you taking it?
[openQuestion:probeFeeling] What's coming up for you?
[openQuestion:probeFeeling] where's your head at
[openQuestion:probeFeeling] What are your thoughts?
[closedQuestion:probeFeeling] Are you going to be okay tonight?
[openQuestion:probeFeeling] How do you feel now that you've said it?
[request:probeFeeling] Tell me how you're feeling.
[openQuestion:probeFeeling] What do you make of all that?
[openQuestion:probeFeeling] How are you, honestly?
[request:probeInvite] Keep going. [silence:probeInvite] I want to hear the rest.
[request:probeInvite] tell me
[request:probeInvite] You can say it, whatever it is. [reassurance] You're not in trouble.
[request:probeInvite] Then tell me the other half.
[request:probeInvite] Please continue, I am listening you.
[closedQuestion:probeInvite] Do you want to talk about it?
[request:probeInvite] Out with it, Nadia.
[closedQuestion:probeInvite] Could you say a bit more about that?
[request:probeInvite] Fill me in.
[request:probeInvite] go ahead and vent i'm not going to interrupt
[request:probeInvite] Don't say never mind, I do mind.
[request:probeInvite] Tell me about the two of them.
[request:probeInvite] Walk me through what happened.
[request:probeInvite] I'd like to know, if you're willing to tell me.
[closedQuestion:probeGuess] Did you tell them it would definitely ship?
[closedQuestion:probeGuess] did they have other offers or something
[closedQuestion:probeGuess] Were they going to leave and you stopped them?
[closedQuestion:probeGuess] You promised something to them?
[closedQuestion:probeGuess] Did you convince people to join on the strength of this?
[closedQuestion:probeGuess] Do you feel you've let them down?
[closedQuestion:probeGuess] Is it because you asked them to stay?
[closedQuestion:probeGuess] Did they make sacrifices because of you?
[closedQuestion:probeGuess] Are you feeling guilty about something?
[closedQuestion:probeGuess] Did you vouch for the project to them?
[openQuestion:askHowTell] How do you want to handle telling them? [reassurance] I'll follow your lead.
[openQuestion:askHowTell] how do we tell the team
[openQuestion:askHowTell] What would be the kindest way for them to find out?
[closedQuestion:askHowTell] Should it come from you, from me, or from both of us?
[openQuestion:askHowTell] You know them best, so what do you suggest for tomorrow?
[openQuestion:askHowTell] What is best way to communicate this to team?
[openQuestion:askHowTell] What do you want me to say to them?
[openQuestion:askHowTell] How should the meeting run?
[closedQuestion:askHowTell] Would you like to tell them yourself, or would you rather I did?
[openQuestion:askHowTell] How would you like to approach it with Omar and Beth?
[redirect] Let's turn to tomorrow. [openQuestion:askHowTell] What would a good version of that conversation look like?
[openQuestion:askHowTell] so thinking about the morning how do you wanna play it
[openQuestion:askHowTell] Who do you think should do the talking?
[openQuestion:askHowTell] What matters to you about how they're told?
[closedQuestion:askHowTell] All together or individually?
[openQuestion:askHowTell] Any thoughts on how we announce it?
[openQuestion:askNeed] What would you like me to do?
[openQuestion:askNeed] what do you need
[openQuestion:askNeed] How I can support you in this moment?
[closedQuestion:askNeed] Is there anything that would make it less awful?
[openQuestion:askNeed] Short of reversing it, what can I offer you?
[openQuestion:askNeed] What would be most useful from me this week?
[openQuestion:askNeed] So what is it you want?
[openQuestion:askNeed] How can I make this right with you?
[closedQuestion:askNeed] Can I do anything for you today?
[openQuestion:askNeed] What does support look like for you?
[closedQuestion:askTeamKnows] Has anyone on the team got wind of it?
[closedQuestion:askTeamKnows] heard any rumours?
[closedQuestion:askTeamKnows] Did you have any inkling?
[closedQuestion:askTeamKnows] Team is knowing something already?
[closedQuestion:askTeamKnows] Have you heard about the budget review?
[closedQuestion:askTeamKnows] Is this a total surprise to you?
[openQuestion:askTeamKnows] How much do they know?
[closedQuestion:askTeamKnows] Has anybody said anything to you about billing?
[openQuestion:askTeamReaction] How do you expect the four of them to take it?
[closedQuestion:askTeamReaction] will they quit
[openQuestion:askTeamReaction] What will be reaction of the team?
[closedQuestion:askTeamReaction] Are we at risk of losing Beth?
[openQuestion:askTeamReaction] How's Omar likely to respond?
[openQuestion:askTeamReaction] Who's going to struggle most with this?
[openQuestion:askTeamReaction] How's the team at the moment?
[closedQuestion:askTeamReaction] Do you think they'll be upset with you?
[openQuestion:askTeamReaction] What do you imagine they'll say?
[openQuestion:askWho] who?
[openQuestion:askWho] Which two are we talking about?
[openQuestion:askWho] Who are these two persons?
[closedQuestion:askWho] Do you mean Omar and Beth?
[openQuestion:askWho] Who is it worse for?
[closedQuestion:askWho] Is it only those two?
[openQuestion:askWho] Who did you say that to?
[openQuestion:askWho] Which people?
[openQuestion:askRoles] What were the offers?
[closedQuestion:askRoles] any chance those jobs are still there
[openQuestion:askRoles] Which positions they refused?
[openQuestion:askRoles] How long ago was that?
[closedQuestion:askRoles] Were the roles here or outside the company?
[openQuestion:askRoles] Where would they have gone?
[closedQuestion:askRoles] Do you know if either post has been filled?
[closedQuestion:askRoles] Could they go back to those teams?
[openQuestion:askPromise] What did you say to them?
[openQuestion:askPromise] what did you promise
[openQuestion:askPromise] What exactly you said to them that time?
[openQuestion:askPromise] How did you talk them round?
[openQuestion:askPromise] What did you tell the team that you regret?
[closedQuestion:askPromise] Did you think it was true when you said it?
[openQuestion:askPromise] What assurances did you give?
[openQuestion:askPromise] What were the things you said?
[openQuestion:askTeamWishes] What would a good outcome be for those two?
[openQuestion:askTeamWishes] what do they want
[openQuestion:askTeamWishes] What we can offer to Omar and Beth?
[openQuestion:askTeamWishes] What sort of role would excite Beth?
[closedQuestion:askTeamWishes] Would Omar fancy leading part of billing?
[openQuestion:askTeamWishes] How do we do right by them?
[openQuestion:askTeamWishes] What do you think they'll need from us?
[openQuestion:askTeamWishes] How can I best support the team?
[openQuestion:askProgress] How's the project coming along?
[openQuestion:askProgress] how's the app
[openQuestion:askProgress] What is current status of rebuild?
[closedQuestion:askProgress] So sync is really working now?
[openQuestion:askProgress] How much was there still to build?
[closedQuestion:askProgress] Was it really only six weeks away?
[request:askProgress] Give me a quick update on where things stand.
[openQuestion:askProgress] Which bit are you most pleased with?
[closedQuestion:askWeekends] Was it really nineteen weekends?
[closedQuestion:askWeekends] you worked sunday again?
[openQuestion:askWeekends] How much extra hours you did?
[openQuestion:askWeekends] What did you miss because of it?
[closedQuestion:askWeekends] Have the others been doing those hours too?
[openQuestion:askWeekends] Why didn't you tell me you were working that much?
[openQuestion:askWeekends] What toll has it taken on you?
[openQuestion:askWeekends] When was your last free Saturday?
[openQuestion:askHerFuture] What would you like to do after this?
[closedQuestion:askHerFuture] you're not going to leave are you
[openQuestion:askHerFuture] Which project you want next?
[closedQuestion:askHerFuture] Would billing interest you at all?
[closedQuestion:askHerFuture] Are you saying you'll resign?
[openQuestion:askHerFuture] What do you want for yourself?
[openQuestion:askHerFuture] What kind of work would get you excited again?
[closedQuestion:askHerFuture] Can you see yourself staying?
[openQuestion:askHerFuture] What do you want to be doing on Monday?
[openQuestion:askMyPlace] What would you have done with one budget and two projects?
[openQuestion:askMyPlace] what was i supposed to do
[openQuestion:askMyPlace] If you are in my position what you do?
[closedQuestion:askMyPlace] Would you really have let billing fail?
[openQuestion:askMyPlace] How could I have done this better?
[openQuestion:askMyPlace] What would you have said if you'd been in the room?
[closedQuestion:askMyPlace] Have you got a better idea?
[openQuestion:askMyPlace] Where else would you find the money?
[agreementCheck:askUnderstand] Do you accept that it's over?
[agreementCheck:askUnderstand] understood?
[agreementCheck:askUnderstand] Is it clear for you that decision is final?
[agreementCheck:askUnderstand] Can you support this in front of the team?
[agreementCheck:askUnderstand] You do see that it won't be restarted?
[agreementCheck:askUnderstand] Do you understand why we did it?
[agreementCheck:askUnderstand] Are you able to go along with the decision?
[agreementCheck:askUnderstand] Have I been clear enough about that?
[openQuestion:askQuestions] What would you like to ask me?
[closedQuestion:askQuestions] questions?
[closedQuestion:askQuestions] You have some question for me?
[closedQuestion:askQuestions] Is there anything else you want to go over?
[closedQuestion:askQuestions] Do you want to hear the reasoning?
[openQuestion:askQuestions] What haven't I answered?
[closedQuestion:askQuestions] Anything more before we wrap up?
[request:askQuestions] Ask me anything you like.
[openQuestion:askTime] When's a good time to get them together?
[openQuestion:askTime] what time is standup
[openQuestion:askTime] At which hour team is coming tomorrow?
[closedQuestion:askTime] Are all four around in the morning?
[openQuestion:askTime] Where's best to hold it?
[closedQuestion:askTime] Before or after lunch?
[closedQuestion:askTime] Is anybody working from home?
[openQuestion:askTime] When would you like to do it?
[closedQuestion:askBreak] Would you like a few minutes on your own?
[closedQuestion:askBreak] need a break?
[closedQuestion:askBreak] You want some water or coffee?
[closedQuestion:askBreak] Shall we step outside for a bit?
[closedQuestion:askBreak] Are you all right to carry on?
[closedQuestion:askBreak] Would you rather finish this later today?
[closedQuestion:askBreak] Do you need some time to digest it?
[offer:askBreak] We can pause here if you want.
[greeting] Morning! [openQuestion:askSmallTalk] How are you today?
[greeting] hey [openQuestion:askSmallTalk] how's things
[greeting] Hello Nadia, [openQuestion:askSmallTalk] how are you?
[closedQuestion:askSmallTalk] Good weekend?
[openQuestion:askSmallTalk] How is your family?
[closedQuestion:askSmallTalk] Are you getting any sleep these days?
[greeting] Good to see you. [openQuestion:askSmallTalk] How's your day been?
[openQuestion:askSmallTalk] How's life outside work?
[greeting] Hi. [closedQuestion:askAvailable] Got a sec?
[closedQuestion:askAvailable] Is this an okay moment to talk?
[closedQuestion:askAvailable] You have some time now?
[request:askAvailable] Can you put the laptop down for a minute?
[request:askAvailable] I'll need more than five minutes of your time.
[closedQuestion:askAvailable] Could we have a word in private?
[request:askAvailable] Shut the door and give me your full attention, please.
[concession:mayReturn] Maybe next year, who can say.
[concession:mayReturn] possibly after billing yeah
[concession:mayReturn] It is possible that we continue it later.
[empathy:ackLoss] I know it hurts. [concession:mayReturn] We may be able to revive it down the line.
[concession:mayReturn] Sure, tell them it's paused.
[concession:mayReturn] It's just parked until the budget frees up.
[concession:mayReturn] I'm sure we'll get back to it some day.
[concession:mayReturn] We're putting the rebuild on hold for a while.
[concession:mayReturn] There might be a chance in the future.
[concession:reopen] ok i'll ask them again
[concession:reopen] I can try to convince the management one more time.
[concession:reopen] I'll get you ten minutes with them to make your case.
[apology] I'm so sorry. [concession:reopen] Let me see if I can save it.
[concession:reopen] Given that, I'll raise it with leadership again.
[concession:reopen] Perhaps we should reconsider.
[concession:reopen] I'll show them the new build and see if they budge.
[concession:keepGoing] fine have the six weeks
[concession:keepGoing] Okay, you can finish until beta.
[concession:keepGoing] Go on then, Fridays only, and don't tell anyone.
[concession:keepGoing] I could probably get you three weeks.
[concession:keepGoing] What you do in your spare time is up to you, keep it alive.
[concession:keepGoing] All right, let's not cancel it.
[concession:keepGoing] Get it to customers and I'll cover for you.
[dismissive:calmDown] calm down ok
[dismissive:calmDown] Please don't be so emotional, we are in office.
[dismissive:calmDown] Let's take the temperature down a notch.
[dismissive:calmDown] I won't continue until you've composed yourself.
[dismissive:calmDown] Getting angry won't help anything.
[dismissive:calmDown] Watch your tone. [decision:final] It's decided.
[dismissive:calmDown] Deep breaths, Nadia, keep it together.
[dismissive:calmDown] Try to be professional about this.
[dismissive:calmDown] Can you just settle down for a second?
[dismissive:calmDown] whoa whoa easy no need to yell
[empathy] I understand, [dismissive:calmDown] but I need you to stay calm.
[blameShift:blameLeadership] not my call
[blameShift:blameLeadership] It is decision of top management, I can do nothing.
[blameShift:blameLeadership] I argued against it and lost.
[blameShift:blameLeadership] Honestly I think they're making a mistake, but what can I do?
[blameShift:blameLeadership] They'd made their minds up before I walked in.
[apology] I'm sorry, [blameShift:blameLeadership] it's out of my hands.
[blameShift:blameLeadership] Don't be angry with me, I didn't cancel it.
[blameShift:blameLeadership] You know what the execs are like, they don't get it.
[blameShift:blameLeadership] I had to agree, they didn't give me an option.
[blameShift:blameLeadership] That's above my pay grade.
[blameShift:blameLeadership] I wanted to keep it but leadership said no.
[dismissive:minimise] it's only work
[dismissive:minimise] This is normal in every company, no big problem.
[dismissive:minimise] You'll have forgotten about it in a month.
[dismissive:minimise] At least you've still got a job, so cheer up.
[dismissive:theirChoice] They chose to stay, that's their lookout.
[dismissive:dismissWeekends] Everyone works weekends sometimes.
[dismissive:minimise] Welcome to corporate life. [redirect] Next topic.
[dismissive:minimise] You win some, you lose some.
[dismissive:disown] I don't really care what you told them.
[attack:mockPromise] Well, you shouldn't have promised, should you, that was dumb.
[attack:mockPromise] so yeah you did lie to them
[attack:mockPromise] You ruined their career by your big mouth.
[attack:mockPromise] That was reckless and it's entirely on you.
[attack:mockPromise] Who gave you the right to mess with their careers?
[attack:mockPromise] You dug that hole yourself.
[attack:mockPromise] I wouldn't trust you again if I were them.
[attack:threat] accept it or you're out
[attack:threat] If you continue like this I will give you warning.
[attack:threat] This attitude is going on your record.
[attack:threat] There are plenty of people who'd take your job.
[attack:threat] Go over my head and you're finished here.
[attack:threat] Push me and there will be one redundancy after all.
[attack:blameDelay] yeah you were too slow frankly
[attack:insultWork] The app was full of bugs and you know it.
[attack:sarcasm] Nineteen whole weekends, someone call the Pope.
[attack:insultCharacter] stop being such a baby
[thanks] I appreciate you breaking off for this. [agenda:badNews] I've got news that's going to be upsetting. [decision:cancelled] The mobile rebuild was cancelled yesterday. [ownership:ownDecision] I was involved in that and I agreed.
[empathy:ackEffort] Nine months of your life, yes. [empathy:ackAnger] I'd be amazed if you weren't furious. [silence] I'll stop talking for a moment.
[refusal:noExtension] I can't offer you those weeks. [explanation:billingReason] The funding transfers to billing straight away. [empathy:ackLoss] I know how near the end you were.
[reflection] You mentioned things you said. [closedQuestion:probeInvite] Would you be willing to tell me about them?
[agreement] You're right about that. [apology:sorryProcess] I should have come to you before the meeting. [openQuestion:askMyPlace] What would you have wanted them to know?
[reflection] That's the second time you've brought up those two. [openQuestion:probeWorry] What's going on with them?
[thanks:thanksForTelling] Thank you for trusting me with that. [reflection:ackGuilt] You feel they paid for believing you. [reassurance:notYourFault] You gave them your honest view.
[refusal:final] No, and I don't want to leave any doubt about it. [offer:findRoles] What I can do is help both of them into roles they'd be proud of.
[openQuestion:askHowTell] How do you picture tomorrow going? [openQuestion:askHowTell] What part do you want to play?
[agreement] That sounds right to me. [nextStep:twoFirst] We'll see Omar and Beth first. [nextStep:tellTogether] Then we tell the group together.
[thanks] Thanks for sticking with this conversation. [offer:checkIn] Text me tonight if anything comes up. [closing] See you tomorrow.
[greeting] Alright Nadia. [agenda:badNews] I'm not going to sugar-coat this. [decision:cancelled] The rebuild's getting the chop.
[agreement] I am serious. [explanation:billingReason] Billing's in a state and it needs the cash. [apology] I'm sorry, mate.
[agreement] Yeah, I did. [ownership:ownDecision] I stuck my hand up with the rest of them.
[refusal] Course not. [reassurance:notWasted] None of that graft was for nothing. [praise:praiseWork] It's cracking work.
[openQuestion:probeWorry] What's up? [observation] You've gone white.
[empathy:thanksForTelling] Ah, hell, I didn't know. [empathy:ackGuilt] No wonder you're in bits about it.
[reassurance:notYourFault] You weren't to know, were you. [reassurance:trustSurvives] They're sound, they'll see that.
[offer:tellMyself] I'll do the talking tomorrow. [offer:tellTogether] You just be there. [agreementCheck] Deal?
[offer:timeOff] Now knock off early. [closing] See you in the morning.
[greeting] hey thanks for coming [apology] sorry i know you're slammed [agenda:badNews] um this isn't great news [decision:cancelled] so leadership decided yesterday to cancel the rebuild
[empathy:ackLoss] i know i know it's horrible [explanation:billingReason] it's because the billing system needs the funding [reassurance:jobsSafe] and just so you know nobody's losing their job or anything
[refusal:noExtension] i really can't do six weeks nadia i'm sorry [explanation] if i could i would
[openQuestion:probeWorry] wait what's that about two of them [request:probeInvite] you can tell me it's fine
[ownership:ownDecision] um yeah i did agree to it [explanation] i looked at it for a long time [ownership:standBy] and i do think it was right
[empathy:ackGuilt] oh no so they could have gone somewhere else and you talked them round [empathy] that's really hard
[offer:findRoles] okay so what i can do is chat to the other leads and see if there's anything going for them [hedge:noPromises] i mean i can't swear to it
[openQuestion:askHowTell] so how do you want to do the team thing tomorrow like do you want me to start
[agreement] yeah yeah that works [nextStep:prepare] i'll jot down some notes and ping them over [closing] okay speak later
[greeting] Dear Nadia, good morning. [agenda:badNews] I have to give you a bad information. [decision:cancelled] The mobile rebuild is cancelled since yesterday.
[empathy:ackLoss] I know this makes you very sad. [explanation:billingReason] But the money must go for billing system. [reassurance:notQuality] It is not about you.
[agreement] Yes. [ownership:ownDecision] I was in this meeting and I accepted. [ownership:ownDecision] I take the responsibility.
[refusal:final] No, it is not possible to restart. [decision:final] It is finished forever.
[observation] You look worried. [openQuestion:probeWorry] What is making you worry? [request:probeInvite] You can share with me.
[empathy:ackGuilt] This is heavy situation for you. [reassurance:notYourFault] But you did not make anything wrong.
[openQuestion:askRoles] These other jobs are still available? [offer:findRoles] I can ask for them.
[nextStep:tellTogether] Tomorrow at 10 we make meeting with the team, you and me. [offer:tellMyself] I will say the decision.
[thanks] Thank you for understanding. [closing] Have a good evening.
[decision:cancelled] Mobile's dead. [explanation:billingReason] Billing gets the budget. [reassurance:jobsSafe] No layoffs.
[agreement] Yep. [ownership:ownDecision] My call too.
[refusal] Can't. [decision:final] Decision's made.
[empathy:ackEffort] I know. Lot of weekends.
[request:probeInvite] Explain.
[empathy:ackGuilt] Tough spot. [reassurance:notYourFault] Not on you.
[offer:findRoles] I'll place them well. [offer:tellTogether] We tell them at ten.
[offer:nextRole] Billing lead, if you want. [closing] That's it.
[greeting] Hey, thanks for hopping in. [agenda:badNews] I'm going to rip the Band-Aid off. [decision:cancelled] We're sunsetting the mobile rebuild. [explanation:billingReason] Those dollars are going to billing.
[empathy:ackAnger] You're pissed, and I totally get it. [empathy:ackEffort] You busted your ass on this.
[ownership:ownDecision] I'm not gonna throw leadership under the bus. [ownership:ownDecision] I was a yes.
[refusal:noAppeal] I'm not going to run it back up the chain. [explanation] I'd just be wasting your energy.
[closedQuestion:probeGuess] Did you make some commitments to folks? [reassurance] You can be real with me.
[empathy:ackGuilt] Man, that's a tough one to sit with. [reassurance:notYourFault] You recruited them in good faith.
[offer:findRoles] I'll go to the mat to get them great next gigs. [offer:twoFirst] And I'll do one-on-ones with both.
[offer:tellTogether] Let's tag-team the announcement. [agreementCheck] Sound good?
[closing] Alright, hang in there. [offer:checkIn] Slack me if you need anything.
[apology] Sorry, I know you're busy. [hedge:vagueChange] It's just, there's been some thinking about where mobile sits.
[hedge] Well, it's not exactly great. [hedge] It's a bit hard to explain.
[agreement:cancelled] Yes, I'm afraid it's cancelled. [apology] I'm so sorry. [apology:ownFeelings] I've been dreading telling you.
[hedge+ownership:ownDecision] I mean, I didn't exactly disagree. [blameShift:blameLeadership] It was really their idea, though.
[apology] Please don't hate me. [concession:reopen] I could have another word with them, maybe.
[agreement] Um, yes, okay. [concession:mayReturn] You can say it isn't dead.
[ownership:takeBack] Hang on, I'm making this worse by saying things I can't deliver. [decision:final] The truth is it's over. [apology] Sorry.
[retreat] Maybe we should just do this another day. [retreat] I'm handling it terribly.
[agenda] Sit down and listen. [decision:cancelled] The rebuild is finished as of now. [dismissive:calmDown] And I don't want a scene.
[ownership:ownDecision] Yes, I agreed, and I don't need your permission. [dismissive:minimise] That's how companies work.
[refusal:noExtension] You're not getting another day. [dismissive] Stop asking.
[dismissive] I'm not interested in riddles. [request:windDown] Shut it down by Friday.
[attack:insultCharacter] You're being completely ridiculous. [attack:threat] Carry on and I'll get HR involved.
[apology] Okay, that was too harsh. [apology] I'm sorry I spoke to you like that. [empathy:ackAnger] You've a right to be upset.
[request:youTell] Tell your people in the morning. [closing] I have to go.
[greeting] Nadia, come in. [praise:praiseWork] That's fantastic about the sync. [agenda:badNews] I'm afraid I'm about to ruin your day. [decision:cancelled] The project has been cancelled.
[explanation:billingReason] The leadership team needed to free up money for the billing system. [ownership:ownDecision] They asked me and I said I agreed. [decision:final] It's a final decision.
[reassurance:notQuality] They did rate it. [reassurance:notQuality] Your work had no bearing on this. [explanation:billingReason] Billing was just the bigger need.
[empathy] You seem to be thinking about something else. [closedQuestion:probeWorry] Is it the team?
[reflection:ackGuilt] It sounds as though you made them a promise and it's eating you up. [request:probeInvite] Tell me what happened.
[backchannel] I see. [openQuestion:askRoles] What jobs were they offered? [openQuestion:askRoles] And when?
[ownership] If I'd known, I'd have handled it differently. [ownership:standBy] I would still have made the same choice.
[offer:tellMyself] I'll explain that you had no idea this was coming. [advice:beHonest] Then you can speak from the heart.
[nextStep] So to sum up. [decision:cancelled] The rebuild stops, [reassurance:jobsSafe] everyone keeps their job, [nextStep:tellTogether] and we tell them together tomorrow. [agreementCheck] Have I got that right?
[openQuestion:askSmallTalk] How are you keeping? [observation] You look shattered.
[closedQuestion:askWeekends] Have you been working every weekend? [openQuestion:askWeekends] For how long?
[closedQuestion:askTeamKnows] Has anyone mentioned yesterday's leadership meeting to you?
[agenda:badNews] Right, then I'd better just say it. [decision:cancelled] They've decided to stop the rebuild. [ownership:ownDecision] I should say we, because I agreed.
[silence] Take whatever time you need with that. [closedQuestion:askBreak] Can I get you a glass of water?
[refusal:final] There's no later for it, I'm afraid. [explanation] I'd rather be blunt than have you waiting.
[openQuestion:probeWorry] Who else's time was it? [silence:probeInvite] I'm all ears.
[empathy:ackGuilt] You've been holding that since I said the word cancelled. [reassurance:notAlone] Let me take half of it.
[openQuestion:askTeamReaction] How do you think those two will react? [openQuestion:askTeamWishes] What might soften it for them?
[agreement] Consider it done. [nextStep] I'll start this afternoon.
[decision:cancelled+billingReason] I'm sorry, but the mobile rebuild has been cancelled so the company can fund billing. [reassurance:jobsSafe] No one is going to lose their job. [decision:teamTomorrow] Your team will hear about it tomorrow.
[empathy:ackAnger] I understand you're upset. [empathy:ackEffort] You've worked really hard on this. [decision:final] Unfortunately the decision has been made.
[agreement:ownDecision] Yes, I agreed with it. [ownership:standBy] I think it's best for the company.
[refusal:noExtension] I'm afraid six weeks isn't an option. [explanation:billingReason] We need to start on billing right away.
[openQuestion:probeWorry] What do you mean it's worse for them?
[empathy] I'm sorry to hear that. [reassurance:notYourFault] You didn't know this would happen. [offer:findRoles] We can look at other roles for them.
[offer:tellTogether] We can tell them together if you like. [offer:tellMyself] Or I can do it.
[agreement] Sounds good. [thanks] Thank you, Nadia. [closing] Talk tomorrow.
[agenda] Two things, and then I want to hear from you. [decision:cancelled] First, the rebuild is being wound up. [reassurance:jobsSafe] Second, every job is protected.
[openQuestion:probeFeeling] What's your first reaction? [empathy:ackAnger] You don't have to be polite about it.
[reflection] So it's the timing as much as anything. [empathy:ackLoss] Being stopped in sight of the line is awful.
[reflection:sorryProcess] And you're hurt that it was decided behind your back. [agreement] I would be too.
[refusal:noAppeal] I'm not prepared to lobby for it. [ownership:ownDecision] I helped make this decision.
[openQuestion:probeWorry] When you think about tomorrow, what do you dread?
[reflection:ackGuilt] You feel you spent their trust. [reassurance:trustSurvives] How you handle tomorrow can win it back.
[offer:prepare] Let's sketch the message now. [advice] Decision first, then reason, then jobs.
[offer:youTell] You can open if you'd like. [offer:tellMyself] I'll handle the why and the questions.
[closedQuestion:askQuestions] Is there anything I've left out? [nextStep:checkIn] We'll review how it went on Friday.
[decision:cancelled] so the app's been cancelled [apology] sorry to just drop it on you
[empathy:ackLoss] i know its crap [explanation:billingReason] billing needed the money more
[ownership:ownDecision] i did yeah [explanation] wasnt an easy one
[refusal:final] nah its not coming back [decision:final] its done
[openQuestion:probeWorry] whats wrong [closedQuestion:probeGuess] did u tell them it was a sure thing
[empathy] ah thats rough [reassurance:notYourFault] u couldnt have known tho
[offer:twoFirst] ill speak to them both [offer:findRoles] and try get them something decent
[offer:tellTogether] lets tell em together tmrw [agreementCheck] ok?
[greeting] Hi Nadia, please be seated. [decision:cancelled] Actually the thing is that mobile project has been scrapped. [explanation:billingReason] Funds are being diverted towards billing.
[empathy:ackEffort] I am well aware of the efforts you have put. [praise:praiseWork] You have done a commendable job. [decision:final] However the decision is final only.
[ownership:ownDecision] I have also given my consent for the same. [ownership:standBy] It is in the best interest of organisation.
[refusal:noExtension] Extension will not be feasible. [request] Request you to understand.
[openQuestion:probeWorry] What exactly is the concern with these two members?
[reassurance:notYourFault] You need not feel bad, your intention was good. [offer:findRoles] We will accommodate them in suitable roles.
[nextStep:tellTogether] We shall address the team together tomorrow first half. [request:keepQuiet] Till then please keep it with yourself.
[closedQuestion:askQuestions] Any other queries? [closing] Okay, we will connect tomorrow.
[agenda:badNews] I want to be upfront because I respect you. [decision:cancelled] We've stopped the mobile rebuild. [ownership:ownDecision] That's a decision I share. [empathy:ackEffort] I know what you've poured in.
[empathy:ackAnger] Go ahead and be angry. [reassurance:ackAnger] I'm not going to ask you to tone it down.
[reassurance:notWasted] I won't tell you it was all worth it, but it wasn't nothing. [empathy:ackEffort] Those were real weekends out of your real life.
[refusal:noExtension] A Friday project would just be a slower death. [decision:final] It has to end cleanly.
[reflection] You said you told them to trust you. [openQuestion:probeWorry] Trust you about what?
[empathy:ackGuilt] So this isn't only your loss, it's theirs, and you feel you caused it. [ownership] That part belongs to me.
[refusal:final] Please don't tell them it could return. [explanation] They'd stay for it a second time.
[offer:findRoles] By Friday I'll have two concrete options for each of them. [offer:twoFirst] And we'll tell them privately, ahead of the rest.
[openQuestion:askHerFuture] And what about you, what would you want next? [reassurance] No need to answer today.
[jargon] We're pivoting to optimise our strategic bandwidth. [jargon] It's about synergies going forward.
[apology] Sorry, plain English. [decision:cancelled] The mobile project is being closed down.
[jargon] I want to honour your lived experience. [jargon] Let's sit in the learning.
[dismissive:minimise] Try to see it as an opportunity. [dismissive:minimise] Everything happens for a reason.
[apology] That came out wrong. [empathy:ackLoss] This is a real blow and I shouldn't have brushed it off.
[clarificationRequest] I don't follow. [clarificationRequest] What are you asking me?
[redirect] Can we get back to the team? [decision:teamTomorrow] They have to be told tomorrow.
[advice] Don't make any big decisions tonight. [advice] Talk to someone at home. [offer:checkIn] We'll speak first thing.
[decision:cancelled] The steering group has withdrawn approval for the rebuild. [decision:cancelled] In other words, it's cancelled. [decision:final] That's not going to be reviewed.
[explanation:billingReason] We lose money every month on billing errors. [impact:billingReason] The auditors have flagged it twice. [explanation:billingReason] It couldn't wait another year.
[ownership:ownDecision] I recommended it, in fact. [empathy:ackAnger] I realise that may make you angrier.
[refusal:noAppeal] Leadership has heard all the arguments already. [offer:showReasoning] I can send you the analysis.
[reassurance:jobsSafe] Nobody's contract changes. [explanation:teamMoves] Two will go to billing and two to the web team, probably.
[closedQuestion:probeWorry] Is there some context I'm lacking? [request:probeInvite] Please tell me.
[thanks:thanksForTelling] That's useful to know, thank you. [ownership] It wasn't on my radar and it should have been.
[offer:findRoles] I'll speak to the head of platform about Omar today. [offer:findRoles] For Beth I'll look at a promotion.
[request:tellTogether] I'd like you beside me when I announce it. [agreementCheck] Are you comfortable with that?
[request:windDown] After that we'll need to decommission the test environment. [reassurance] That can wait till next week.
[agenda:badNews] nadia can you sit for a sec i need to tell you something and you're going to hate it [decision:cancelled] they've cancelled mobile
[agreement] yeah the whole thing [empathy:ackLoss] i know it's the worst timing [apology] i'm so sorry
[refusal] no no not at all [reassurance:notQuality] it's got nothing to do with how fast you were going [praise:praiseWork] you've been amazing
[ownership:ownDecision] i'm not going to pretend i fought it because i didn't [explanation:billingReason] billing really does need it more
[silence] it's okay take your time [request:probeInvite] just say whatever it is
[reflection:ackGuilt] right so you kind of put yourself on the line for it [reassurance:notYourFault] but you did that because you believed in it
[reassurance:notAlone] we'll figure it out together okay [offer:findRoles] i'm not going to let them end up worse off
[nextStep:tellTogether] so half nine tomorrow both of us [nextStep:checkIn] and then you and i catch up after lunch
[decision:cancelled] Nadia, the rebuild's been stopped. [ownership:ownDecision] I said yes to stopping it. [openQuestion:probeFeeling] How does that land?
[empathy:ackAnger] Furious is fair. [openQuestion:probeWorry] And the sick part, what's that about?
[refusal:final] It's not shelved, it's cancelled. [empathy:ackLoss] I wish that were a softer word.
[openQuestion:askWho] Which two people? [openQuestion:probeWorry] Why them?
[reassurance:notYourFault] You didn't mislead them on purpose. [offer:tellMyself] I'll make that plain to everyone.
[agreement] They do deserve more. [openQuestion:askTeamWishes] What would mean the most to each of them?
[agreement] I will. [offer:findRoles] They'll both get a real choice of what to do next.
[agreement] Yes, I can do that. [offer:tellTogether] We'll stand up there together.
[praise] You've handled this better than I would have. [closing] Go and get some air.
[apology] I'm sorry to do this mid-sprint. [decision:cancelled] The company is no longer going to build the new mobile app. [explanation:billingReason] The investment is going into billing.
[empathy:ackEffort] I know about the midnights. [empathy:ackEffort] I know about the Sundays. [apology] I'm sorry they end here.
[refusal:noAppeal] I won't ask, because I'd be arguing for something I don't believe. [empathy:ackAnger] Hate me for that if you need to.
[openQuestion:probeWorry] Why can't you face them? [closedQuestion:probeGuess] Did you sell it to them hard?
[empathy:thanksForTelling] That's the first I've heard of it. [openQuestion:askPromise] What did you say to keep them?
[reassurance:notYourFault] All of that was true four months ago. [ownership] I'd have said the same in your place.
[refusal:final] Knowing it doesn't bring the project back. [offer:findRoles] It does put them top of my list.
[offer:tellMyself] I'll give the news and the reason. [offer:twoFirst] Then each of them gets half an hour with me.
[hedge:noPromises] I haven't worked out Monday yet. [offer:nextRole] Whatever it is, you'll help choose it.
[greeting] Hiya. [closedQuestion:askAvailable] Can you spare half an hour? [agenda:badNews] It's important and it's not nice.
[agreement] It is, yes. [decision:cancelled] It's more than trouble, it's been cancelled.
[explanation:decidedYesterday] The call was made at yesterday's planning session. [explanation:billingReason] They need to pay for a new billing system. [ownership:ownDecision] I went with it.
[empathy:wantHerToStay] I can see why you'd feel like giving up on us. [reassurance:wantHerToStay] I'd like the chance to change your mind.
[openQuestion:probeWorry] What's the bit you're not saying? [reassurance] I won't be cross.
[empathy:ackGuilt] Oh, love, what a thing to have hanging over you. [reassurance:trustSurvives] They think the world of you.
[advice:beHonest] Just be open with them about how bad you feel. [reassurance:notAlone] I'll be right behind you.
[openQuestion:askTime] What time do they get in? [nextStep:prepare] I'll reserve the small meeting room.
[thanks] Thanks for being so decent about it. [closing] Take care of yourself.
[decision:cancelled] We've decided not to proceed with the rebuild. [dismissive:calmDown] Now, before you blow up, take a breath.
[dismissive:calmDown] There's no call for that language. [explanation:billingReason] It's a simple matter of budget.
[blameShift:blameLeadership] I don't make these decisions. [blameShift:blameLeadership] I just get told.
[dismissive:minimise] We've all had projects cancelled. [advice] You need a thicker skin.
[apology] Look, I've got off on the wrong foot. [ownership:ownDecision] The truth is I did agree to it. [empathy:ackAnger] And you're allowed to be livid.
[request] Can we start again? [openQuestion:probeFeeling] How are you feeling about all of it?
[apology] I shouldn't have said that about your work. [praise:praiseWork] It was really good and I know it.
[apology] I was rude and I take it back. [request:probeInvite] Carry on with what you were telling me.
[agenda:badNews] I called you because there is a decision about your project. [decision:cancelled] We stop it. [explanation:billingReason] Billing has more priority.
[empathy:ackEffort] Nine months is long time, and you gave also your free days. [thanks:ackEffort] For this I thank you.
[refusal] No. [reassurance:notWasted] It was not for nothing, you learned many things. [offer:reuse] Maybe some code is useful for billing.
[refusal:noExtension] Also on Fridays no. [explanation] You must rest.
[clarificationRequest] Sorry, I don't understand. [openQuestion:probeWorry] What happened with two of them?
[backchannel] Ah, okay. [reflection:ackGuilt] They refused other work because you asked, and now you feel bad.
[reassurance:trustSurvives] I think they will understand you. [offer:tellMyself] I will tell them it is my decision, not your.
[closedQuestion:askHowTell] You prefer I speak or you speak?
[agreement] Okay, we do like this. [closing] See you tomorrow, Nadia.
[agenda:badNews] You might want to put that down. [decision:cancelled] Yesterday the exec killed the mobile rebuild. [ownership:ownDecision] With my agreement.
[empathy:ackLoss] It's a brutal thing to hear. [reassurance] I'm not going to try to spin it.
[ownership:standBy] Yes, I'd sign it again today. [empathy:ownFeelings] And I'd feel just as lousy about it.
[apology:sorryProcess] Leaving you out was a mistake. [offer:consultNextTime] I'm going to tell them so. [decision:final] The answer would be the same.
[reflection] You keep looking over at their desks. [openQuestion:probeWorry] What are you thinking about them?
[reflection:ackGuilt] They bet on you, and you think you lost their bet. [reassurance:notYourFault] You weren't the one who moved the goalposts.
[offer:recognition] I'll put on record what each of them contributed. [offer:findRoles] And I'll use it to get them good moves.
[refusal:teamTomorrow] We're not waiting a week. [consequence:teamTomorrow] The longer we leave it, the more likely it leaks.
[offer:tellTogether] I'll be in the room, start to finish. [reassurance] You can hold me to that.
[greeting] Hi there. [openQuestion:askProgress] How's the beta shaping up?
[praise:praiseWork] You've done wonders with it. [agenda:badNews] That's why I hate what comes next. [decision:cancelled] We're not going to release it, the project's cancelled.
[explanation:billingReason] It lost out to billing in the budget round. [reassurance:notQuality] Not on merit.
[refusal:final] I can't say there's a chance, because there isn't. [empathy:ackLoss] I know you wanted something to hold on to.
[closedQuestion:probeWorry] Is this about more than the weekends? [silence] There's no rush to answer.
[thanks:thanksForTelling] I'm grateful you told me before tomorrow. [closedQuestion:askWho] Does it affect Luka or Jin too?
[offer:twoFirst] Then those two deserve to be told separately. [agreementCheck] Do you agree?
[offer:youTell] You could tell them yourself, with me there. [reassurance] Only if you want to.
[offer:timeOff] And then please book some holiday. [closing] That's everything from me.
[decision:cancelled] the project is over nadia [ownership:ownDecision] i agreed to end it [explanation:billingReason] we need the money for billing
[empathy:ackAnger] be angry thats fine [decision:final] still final
[reassurance:notQuality] no your work was fine [explanation:billingReason] just budget
[refusal:noAppeal] not going back to them
[openQuestion:probeWorry] half of what
[backchannel] oh [empathy:ackGuilt] that sucks for you and them
[refusal:final] doesnt change it [offer:findRoles] ill help them though
[offer:tellMyself] i will, at standup [offer:tellTogether] you come too
[agenda:badNews] I've been trying to think how to say this since last night and I haven't found a good way, [decision:cancelled] so here it is, the rebuild has been cancelled, [explanation:billingReason] because the billing system is in a worse state than any of us realised and there's only one pot of money, [ownership:ownDecision] and when they asked me I said yes.
[empathy:ackEffort] I remember you dialling in from your sister's party, [empathy:ackEffort] I remember the week you practically slept here, [empathy:ackLoss] and I know none of that makes this any easier to hear.
[refusal:noExtension] I did ask myself whether we could squeeze the beta out, and we can't, [explanation:noExtension] because a beta means users and users mean support and there's nobody to do it.
[observation] You were shouting a minute ago and now you've gone very quiet, [openQuestion:probeWorry] so I'm wondering what it is that's just occurred to you?
[empathy:ownFeelings] I once talked a friend into joining a startup that folded in six months, [empathy:ackGuilt] so I know that particular kind of guilt, [reassurance:trustSurvives] and people are more forgiving than you'd think.
[offer:tellTogether] What I'd suggest, and tell me if it's wrong, is that we get them in a room first thing and tell them between us, [offer:twoFirst] and then take them one by one.
[decision:cancelled] The mobile rebuild is not going to continue. [decision:final] It's a firm decision. [offer:prepare] I want to use this time to plan how we tell your team.
[apology] You're right, I'm rushing you. [silence] Let's slow down. [request:probeInvite] Say what you want to say.
[agreement] I know. [empathy:ackEffort] You gave more than anyone had a right to ask.
[agreement] You're not wrong. [ownership:sorryProcess] I should have insisted you were consulted.
[openQuestion:probeWorry] What's the worst that could happen with the team?
[reassurance:notYourFault] That isn't lying, that's being wrong about the future. [empathy:ackGuilt] It still hurts, I know.
[openQuestion:askNeed] What would you need from me to face them? [reassurance:notAlone] I'll do whatever helps.
[agreement] Done. [offer:tellMyself] I'll tell them you didn't know. [offer:findRoles] And I'll find them something worthwhile.
[agreementCheck] Are we agreed? [closing] Then let's stop there.
[greeting] Afternoon. [openQuestion:askSmallTalk] How's everything with you? [closedQuestion:askSmallTalk] Had lunch yet?
[offTopic] The traffic was murder this morning. [offTopic] They've dug up the ring road again.
[agenda] Anyway, to business. [agenda:badNews] There's a problem with the project's funding.
[decision:cancelled] The third one, cancelled. [apology] I'm sorry.
[explanation:billingReason] Finance wants it all on billing. [ownership:ownDecision] And having seen why, so do I.
[closedQuestion] Have you got anything booked with customers? [closedQuestion] Are there contractors we need to pay off?
[openQuestion] Who else needs to know? [openQuestion] What about the design agency?
[closedQuestion:askHerFuture] Is this going to make you look elsewhere? [reassurance:wantHerToStay] Because I want you to stay.
[nextStep] I'll send a note confirming all this. [closing] Thanks for your time.
[empathy:ackEffort] Before anything else, I know how hard you've pushed on this. [decision:cancelled] The rebuild has been cancelled. [ownership:ownDecision] I backed the decision, and I wanted you to hear that from me.
[empathy:ackAnger] Your hands are shaking, you're that angry. [silence] We can just sit here.
[refusal:final] It isn't on ice. [refusal:final] It's not going to be picked up after billing.
[reassurance:notQuality] Being faster wouldn't have made any difference. [praise:praiseWork] I couldn't have asked for a better lead.
[reflection] You said you stuck your neck out. [openQuestion:probeWorry] How so?
[empathy:ackGuilt] That's a painful thing to have to own up to them. [ownership] I encouraged you to hold on to them, so I share it.
[offer:findRoles] Let's see if the platform job is still open. [offer:findRoles] If not, we'll create something.
[offer:tellTogether] We go in together. [offer:tellMyself] I own the decision out loud. [offer:youTell] You tell them what their work meant.
[closedQuestion:probeFeeling] Are you feeling any better about it? [offer:checkIn] Let's have ten minutes afterwards to debrief.
[decision:cancelled] We're killing the app. [attack:insultWork] It was never going to be any good.
[attack:sarcasm] Oh no, not your precious weekends. [dismissive:minimise] You'll live.
[attack:insultCharacter] You're impossible to talk to. [dismissive:calmDown] Come back when you've cooled off.
[attack:mockPromise] You really messed that up, didn't you. [dismissive:disown] Not my problem.
[attack:threat] Breathe a word of this and you're fired. [closing] Now get out.
[attack:sarcasm] Sure, I'll just print some more money. [refusal:noExtension] No six weeks.
[attack:threat] You want to think very carefully about your future here.
[attack:mockPromise] What kind of manager makes promises like that?
[attack:mockPromise] They'd have been better off never listening to you.
[attack:threat] Either you toe the line tomorrow or I find a lead who will.
[dismissive] Yeah, whatever. [dismissive] Can we wrap this up?
[dismissive] I don't need the details. [dismissive:minimise] It's hardly a tragedy.
[decision:cancelled] Sadly the rebuild has been pulled. [concession:mayReturn] For the moment, at least.
[empathy:ackLoss] I can't stand seeing you like this. [concession:keepGoing] Take the six weeks and I'll square it somehow.
[agreement] Yes, next quarter. [concession:mayReturn] I'll put it in an email that we'll restart.
[refusal] No, I can't put that in writing. [ownership:takeBack] I should never have implied it. [decision:final] It's cancelled permanently.
[apology:takeBack] I'm sorry I raised your hopes. [ownership] I was trying to dodge your anger.
[refusal] No, that isn't what I'm saying. [decision:final] The decision is closed.
[refusal] No, you misunderstood me. [decision:final] The project doesn't continue. [offer:findRoles] I meant I'd ask about their roles.
[ownership:takeBack] I overpromised just then. [refusal:final] There's no next quarter.
[ownership:takeBack] I need to correct what I said before. [refusal:noExtension] No work carries on, not even quietly.
[ownership:takeBack] Maybe was the wrong word. [refusal:final] The honest answer is no.
[greeting] Hello. [decision:cancelled] I regret to tell you the mobile rebuild has been discontinued. [praise:praiseWork] You've led it superbly.
[explanation:billingReason] The board has prioritised the billing overhaul. [ownership:ownDecision] I concurred.
[empathy:ackLoss] I appreciate that this is bitterly disappointing. [reassurance:notWasted] The capability you've built will serve us for years.
[refusal:noExtension] I'm unable to authorise further development. [refusal:noAppeal] Nor will I seek a review.
[closedQuestion:probeWorry] May I ask what's troubling you? [reassurance] You may speak freely.
[reassurance:notYourFault] You behaved entirely properly. [offer:findRoles] I shall see that neither is disadvantaged.
[offer:tellTogether] I propose that we brief the team jointly at half past nine. [agreementCheck] Is that acceptable?
[thanks] I'm grateful for your professionalism. [closing] Good afternoon.
[agenda:badNews] okay so this is about mobile and it's not what you want to hear [decision:cancelled] it's being shut down [reassurance:jobsSafe] everyone's keeping their jobs though
[empathy:ackAnger] yeah i'd be fuming as well [empathy:ackEffort] you've put your whole self into it
[refusal:noAppeal] i don't think showing them the build is going to do anything honestly and i'm not going to ask
[openQuestion:probeWorry] what do you mean gambled like what did you do
[empathy:thanksForTelling] okay wow i'm glad i know that now [reassurance:notYourFault] and it really isn't your fault
[refusal:final] no i don't think we should say paused because it isn't [advice:beHonest] i think we just have to be honest with them
[offer:tellMyself] i can be the one who says it if that's easier [offer:tellTogether] or we both do it
[offer:nextRole] for you i was thinking maybe a chunk of billing but only if you're up for it
[thanks] okay thank you for not throwing anything at me [closing] see you tomorrow
[decision:cancelled] The rebuild won't be going any further. [explanation:decidedYesterday] I found out for certain last night. [request:keepQuiet] It's not public yet, so please keep it quiet.
[closedQuestion:askTeamKnows] Had you heard any whispers? [openQuestion:askTeamReaction] How badly will the team take it?
[openQuestion:probeWorry] Why will two take it harder? [request:probeInvite] I need the full picture.
[closedQuestion:askRoles] Is Beth's offer still on the table? [closedQuestion:askTeamReaction] Would she take it?
[openQuestion:askTeamWishes] What would persuade her to stay? [offer:findRoles] I could give her the hardest piece of billing.
[openQuestion:askProgress] How much of it is actually done? [offer:reuse] I'd like to lift the sync into the web product.
[agreementCheck:askUnderstand] You do understand it's not a reprieve? [decision:final] The app itself is gone.
[openQuestion:askHowTell] What order should we do things in tomorrow? [openQuestion:askTime] And at what time?
[agreement] Good plan. [nextStep] I'll clear my morning. [closing] Until then.
[decision:cancelled] It's the rebuild, it's been canned. [empathy:ackLoss] I know that's a hell of a thing to walk into.
[ownership:ownDecision] I did say yes, and I'm looking at you while I say so. [explanation:billingReason] I couldn't see another way to pay for billing.
[empathy:ackEffort] Nineteen. [empathy:ackEffort] I hadn't counted, and I should have. [offer:timeOff] You're owed that time and you'll get it.
[ownership:wantHerToStay] I called it a priority and then I cut it, so I've lost some credibility with you.
[request:probeInvite] Don't stop there. [openQuestion:probeWorry] If what?
[reflection:ackGuilt] So you feel personally on the hook for their careers.
[reassurance:notYourFault] It doesn't make you a liar. [offer:tellMyself] If anyone has to answer to them, it's me, and I will.
[offer:tellTogether] Us, together, no email. [agreementCheck] Okay with you?
[meta] Is this a simulation? [meta] How many turns do I have left?
[meta] What's my score so far?
[meta] Are you ChatGPT?
[clarificationRequest] Pardon? [clarificationRequest] I missed that last bit.
[backchannel] Uh-huh. [backchannel] Sure.
[offTopic] Are you going to the summer party? [offTopic] I hear there's a band.
[silence] I'll wait. [silence] Whenever you're ready.
[redirect] We're going round in circles. [redirect] Let's talk about what happens next.
[consequence] If we keep both going, both will fail. [explanation] That's the bind we were in.
[consequence] If you tell them it's paused, they'll wait for it. [impact] And they'll be hurt twice.
[request] I need you to stay with me on this. [request] I need your help.
[request] Please don't badmouth the decision to the team. [reassurance] You can tell them you disagree.
[advice] Go for a walk before you go back to your desk. [advice] Write down what you want to say.
[reassurance] It's going to be all right. [reassurance] We'll get through it.
[praise] You're a fighter and I like that about you. [praise] It's why I hired you.
[agreement] Fair enough. [agreement] I deserve that.
[agreement] Exactly. [agreement] That's what I was thinking.
[refusal] I'm afraid not. [refusal] I can't do that.
[hedge] I'd have to see. [hedge] It depends on a few things.
[agenda:badNews] I left the agenda off on purpose, because this is sensitive. [decision:cancelled] The mobile rebuild is ending. [explanation:billingReason] The company's putting that money into the billing system instead.
[agreement] We are. [empathy:ackLoss] And six weeks from beta makes it so much worse. [openQuestion:probeFeeling] How are you doing?
[refusal:noExtension] I have to say no to the beta. [empathy:ackAnger] I know that's infuriating.
[empathy] That sounded like it came from somewhere deeper. [openQuestion:probeWorry] What's behind it?
[apology:sorryProcess] You ought to have been asked. [ownership] I'll own that. [decision:final] It doesn't reopen anything.
[closedQuestion:probeGuess] Did they pass something up to be here? [silence] Take a second.
[empathy:ackGuilt] That's such a hard thing to be sitting with. [praise:caresForTeam] It shows what kind of lead you are that it bothers you.
[offer:twoFirst] Shall we meet Omar and Beth at nine, just the four of us? [offer:tellTogether] The wider team can hear from us both at ten.
[agreement:jobsSafe] Every job, yes. [reassurance] I checked before I came in.
[greeting] Hey. [agenda:badNews] Not a fun one, sorry. [decision:cancelled] Mobile rebuild is getting cut.
[explanation:billingReason] Billing won. [ownership:ownDecision] I agreed it should.
[reassurance:notWasted] Not wasted. [empathy:ackEffort] Costly, though.
[refusal:final] No chance. [apology] Sorry.
[openQuestion:probeWorry] Meaning what?
[thanks:thanksForTelling] Glad you said. [offer:findRoles] I'll sort them out with something.
[offer:tellTogether] You and me. [nextStep] Nine thirty.
[agenda:badNews] Nadia, I have sad news about mobile. [decision:cancelled] Directors decided to finish the project, it will not be released. [ownership:ownDecision] And I supported them.
[empathy:ackAnger] I see you are very angry and I respect it. [empathy:ackLoss] In your place I also feel terrible.
[refusal:noAppeal] New discussion with leadership will not happen. [decision:final] They will not change the mind.
[reassurance:notQuality] Your team was not slow. [explanation:billingReason] Only reason is billing.
[request:probeInvite] Tell me please everything. [openQuestion:probeWorry] Why it is worse for two people?
[thanks:thanksForTelling] I did not know about this. [reassurance:notYourFault] You was honest with them.
[openQuestion:askHowTell] How you want to inform them? [reassurance:notAlone] I will be with you.
[request:windDown] After, please close all tasks and save the code. [offer:timeOff] Then take few days free.
[thanks] Thanks for dropping everything. [decision:cancelled+billingReason] The rebuild is being cancelled to free up money for billing. [ownership:ownDecision+standBy] I agreed, and I think it's the right decision.
[empathy:ackAnger] You can be as cross with me as you like. [empathy:ackEffort] You've earned that with nine months of your life.
[refusal:final] I won't say next year just to get out of this room. [decision:final] It's ended.
[openQuestion:probeWorry] What's the part that you'll lie awake over?
[reflection] So you sold it to people you like. [openQuestion:probeWorry] And what did that cost them?
[reflection:ackGuilt] Two people changed their plans because they believed you. [empathy:ackGuilt] Of course that's the worst of it.
[offer:findRoles] I'll take their next roles on as my job. [nextStep:checkIn] Chase me on Wednesday if you've heard nothing.
[offer:tellMyself] I'd like to be the one who tells them. [agreementCheck] Any objection?
[offer:recognition] And I'll be naming what they achieved at the town hall. [closing] Okay, go home.
[decision:cancelled] basically the rebuild's not happening any more [explanation:decidedYesterday] that got decided at the exec meeting yesterday
[empathy:ackLoss] yeah it's a massive shock i know [silence] just take a sec
[blameShift:blameLeadership] i mean it wasn't really up to me [ownership:ownDecision] well no that's not fair i did agree
[apology:sorryProcess] you're right you should've been there and i didn't even think to ask
[openQuestion:probeWorry] so what's the thing with the team that you keep nearly saying
[reassurance:notYourFault] hey you can't blame yourself for that you had no idea [reassurance:trustSurvives] and they know you wouldn't lie to them
[offer:prepare] why don't we sit down later and work out exactly what we're going to say [offer:tellTogether] and then do it together in the morning
[request:keepQuiet] and just don't say anything to them tonight if you can help it [thanks] thank you
[agenda:badNews] I've got a decision to share that you won't like. [decision:cancelled] We're halting the mobile rebuild. [decision:final] For good, not for a quarter.
[explanation:billingReason] Our billing can't cope with the number of customers we have. [explanation:billingReason] Fixing it takes your whole budget.
[ownership:ownDecision] I was one of the yes votes. [reassurance] I'd never let you find that out from someone else.
[refusal:noExtension] No skeleton team, no spare-time version. [empathy:ackLoss] I know letting go is the hard part.
[openQuestion:probeWorry] What does it mean for the team that I'm not seeing?
[empathy:thanksForTelling] I wish I'd known. [apology] I'm sorry you were put in that position.
[reassurance:trustSurvives] They might be sore for a week. [reassurance:trustSurvives] They won't decide you're dishonest.
[offer:youTell] You know them, so you open and I'll back you up. [offer:prepare] We can rehearse at nine.
[offer:nextRole] As for you, there are two teams I'd be glad to see you run. [nextStep:checkIn] We'll go through them on Tuesday.
[greeting] Morning, Nadia. [closedQuestion:askSmallTalk] Did you manage any time off this weekend? [closedQuestion:askAvailable] Is now okay for a proper talk?
[greeting] Hi, hi, come in. [openQuestion:askSmallTalk] How's your morning going? [closedQuestion:askAvailable] Are you free for a bit?
[openQuestion:askSmallTalk] how you doing today [closedQuestion:askAvailable] have you got ten minutes
[closedQuestion:askSmallTalk] Everything is fine with you? [request:askAvailable] Please give me few minutes.
[openQuestion:askSmallTalk] What's new with you? [request:askAvailable] Can the build wait a little while?
[closedQuestion:askSmallTalk] Keeping well? [closedQuestion:askAvailable] Mind if I close the door?
[openQuestion:askProgress] What's still outstanding before beta? [closedQuestion:askProgress] Is it stable?
[openQuestion:askProgress] How did the sync work go? [openQuestion:askProgress] When were you planning to ship?
[openQuestion:askProgress] where are you up to with it [closedQuestion:askProgress] is it nearly there
[openQuestion:askProgress] How many percent is completed? [openQuestion:askProgress] What are you working on this week?
[closedQuestion:askWeekends] Did you really spend all of Sunday on it? [openQuestion:askWeekends] How often does that happen?
[openQuestion:askWeekends] How has your family coped with the hours? [closedQuestion:askWeekends] Are you exhausted?
[openQuestion:askWeekends] how many weekends was it in the end [closedQuestion:askWeekends] did anyone make you do them
[closedQuestion:askWeekends] Did you log all that overtime? [offer:timeOff] I'd like to turn it into leave.
[openQuestion:askHerFuture] Where would you like to go from here? [closedQuestion:askHerFuture] Is there a team you've had your eye on?
[closedQuestion:askHerFuture] are you gonna hand in your notice [reassurance:wantHerToStay] i really hope not
[closedQuestion:askHerFuture] Would you be open to leading billing? [reassurance] Just think about it.
[openQuestion:askHerFuture] What would make you want to stay? [reassurance:wantHerToStay] Losing you would be worse than losing the app.
[openQuestion:askMyPlace] Put yourself in my chair, which one goes? [explanation:billingReason] We could pay for only one.
[closedQuestion:askMyPlace] Would you have voted the other way? [closedQuestion:askMyPlace] Don't you think billing needs fixing?
[openQuestion:askMyPlace] How would you have liked it to be handled? [ownership] I want to learn from it.
[openQuestion:askMyPlace] what else could we have cut [openQuestion:askMyPlace] what's your alternative
[agreementCheck:askUnderstand] I need to know you've heard that it's final. [agreementCheck:askUnderstand] Have you?
[agreementCheck:askUnderstand] Can you accept it, even without agreeing? [empathy:ackAnger] You can stay angry.
[agreementCheck:askUnderstand] do you get why we had to [agreementCheck:askUnderstand] does that make sense
[agreementCheck:askUnderstand] Are we clear there's no more work on it? [agreementCheck:askUnderstand] Can I rely on you to hold that line?
[openQuestion:askQuestions] What else do you want to know? [reassurance] I'll answer honestly.
[closedQuestion:askQuestions] Is any of that confusing? [closedQuestion:askQuestions] Can I clarify anything?
[closedQuestion:askQuestions] anything you wanna ask [closedQuestion:askQuestions] or is that everything
[observation:askQuestions] You must have a lot of questions. [request:askQuestions] Fire away.
[closedQuestion:askTime] Does nine work, or is ten better? [closedQuestion:askTime] Will Omar be in by then?
[openQuestion:askTime] When's the whole team next together? [openQuestion:askTime] Which room should I book?
[openQuestion:askTime] what time suits tomorrow [closedQuestion:askTime] is anyone on leave
[closedQuestion:askBreak] Do you want to get some fresh air first? [reassurance] We can pick this up in ten minutes.
[closedQuestion:askBreak] want a tissue or a tea or anything [closedQuestion:askBreak] do you need a sec
[closedQuestion:askBreak] Should we make small pause? [closedQuestion:askBreak] Or you can continue?
[closedQuestion:askBreak] Would you like me to leave you alone for a bit?
[closedQuestion:askTeamKnows] Do the others have any idea? [closedQuestion:askTeamKnows] Has it got out at all?
[closedQuestion:askTeamKnows] did you suspect [closedQuestion:askTeamKnows] has anyone been talking
[closedQuestion:askTeamKnows] Were you expecting something like this? [openQuestion:askTeamKnows] What's the team heard?
[closedQuestion:askTeamKnows] Are Omar and Beth aware of any of it? [closedQuestion:askTeamKnows] Do you know why I asked you here?
[closedQuestion:askTeamReaction] Will they cope? [openQuestion:askTeamReaction] What questions should I be ready for?
[openQuestion:askTeamReaction] how are they gonna take it [closedQuestion:askTeamReaction] is anyone going to walk
[openQuestion:askTeamReaction] What's the mood in the team? [closedQuestion:askTeamReaction] Are they likely to blame me?
[openQuestion:askWho] Who specifically? [closedQuestion:askWho] Is one of them Beth?
[openQuestion:askWho] which ones [openQuestion:askWho] who are you thinking of
[request:askWho] Give me their names. [openQuestion:askWho] Who else is on the team?
[openQuestion:askWho] Who was it you had those conversations with? [closedQuestion:askWho] Just the two?
[openQuestion:askRoles] What was Omar offered? [closedQuestion:askRoles] Was Beth's more money?
[openQuestion:askRoles] what roles [closedQuestion:askRoles] can they still take them
[openQuestion:askPromise] What did you tell them would happen? [closedQuestion:askPromise] Did you put anything in writing?
[openQuestion:askPromise] how did you put it to them [openQuestion:askPromise] why did you want them to stay
[openQuestion:askPromise] What are they expecting, based on what you said? [openQuestion:askPromise] How strongly did you put it?
[openQuestion:askTeamWishes] What are Omar's ambitions? [openQuestion:askTeamWishes] What does Beth enjoy most?
[openQuestion:askTeamWishes] what can i do for those two [closedQuestion:askTeamWishes] would they want to stay together
[closedQuestion:probeGuess] Did you stop someone from taking another job? [closedQuestion:probeGuess] Is that what this is?
[closedQuestion:probeGuess] have you told them it was guaranteed [reassurance] it's ok if you did
[closedQuestion:probeGuess] Are you afraid they'll hold you responsible? [closedQuestion:probeGuess] Did you push them to work weekends?
[closedQuestion:probeGuess] They stayed because of you? [closedQuestion:probeGuess] You gave them your word?
[request:keepQuiet] Keep this close until the morning. [explanation] I want them all to hear it the same way.
[request:keepQuiet] Promise me you won't tell them before I do. [empathy] I know it'll be a long afternoon.
[request:keepQuiet] don't leak it [request:keepQuiet] nothing in the team chat
[request:keepQuiet] I have to ask you not to share this yet. [request:keepQuiet] Not even with Beth.
[request:windDown] Would you write a short closing report? [request:windDown] And tag the last build.
[request:windDown] I need the licences cancelled and the backlog closed. [agreementCheck] Is a week enough?
[request:windDown] wrap it up and hand over what there is [request:windDown] no new commits after today
[request:windDown] Your next job is to bring it to an orderly close.
[offer:reuse] We should harvest the useful bits. [offer:reuse] The login module would save billing weeks.
[offer:reuse] The code isn't going in the bin, other teams can borrow from it. [decision:final] The app itself is finished.
[offer:reuse] maybe the sync stuff can go in another product [offer:reuse] let's make a list of what's reusable
[offer:reuse] I'd like you to present what you learned to engineering.
[offer:showReasoning] You're welcome to see the figures. [offer:showReasoning] I'll answer anything about how we decided.
[offer:consultNextTime] I'll push for leads to be in these reviews from now on. [offer:consultNextTime] And I'll feed back what you've said.
[offer:showReasoning] i can explain the whole reasoning if you want [offer:showReasoning] or get the cfo to
[offer:nextRole] You won't be sitting idle, I have real work for you. [offer:nextRole] Something that will ship.
[offer:nextRole] we'll find you a new project [offer:nextRole] you get first dibs
[offer:nextRole] I need your skills on the billing system. [praise] Nobody else could run it as well.
[offer:recognition] People will know how good this was. [offer:recognition] I'll see it's reflected in everyone's reviews.
[offer:recognition] let's do a proper celebration for the team [offer:recognition] they deserve the credit
[offer:youTell] I'll leave it to you to tell them. [offer:checkIn] Let me know how it goes.
[request:youTell] you tell the team tomorrow ok [offer:youTell] i'll sit at the back
[offer:youTell] They'd want to hear it from you first. [offer:youTell] So you take the lead.
[explanation:teamMoves] The four of them will be absorbed into other squads. [explanation:teamMoves] They'll be asked what they prefer.
[explanation:teamMoves] they all go to billing [explanation:teamMoves] same desks different project
[explanation:teamMoves] We've got other work lined up for everyone. [reassurance:jobsSafe] No one's surplus.
[decision:teamTomorrow] I'm planning for the team to be told in the morning. [explanation:decidedYesterday] You're getting it a day early.
[decision:teamTomorrow] Tomorrow the team must know. [refusal:teamTomorrow] We cannot postpone this.
[hedge:noPromises] I can't tell you what they'll end up doing. [hedge:noPromises] Nothing's been decided on that.
[hedge:noPromises] no idea yet tbh [offer:noPromises] i'll find out and let you know
[hedge:noPromises] I don't want to promise something and let you down again. [hedge:noPromises] I need to check first.
[empathy:ownFeelings] It broke my heart to agree to it. [empathy:ownFeelings] I didn't sleep.
[empathy:ownFeelings] i've been there myself a couple of years back [empathy:ownFeelings] i was a wreck
[apology:ownFeelings] I feel so bad about all this. [apology] I really am sorry.
[reassurance:wantHerToStay] I need you here, Nadia. [ownership:wantHerToStay] Let me earn back some trust.
[reassurance:wantHerToStay] don't walk out over this [reassurance:wantHerToStay] you're too valuable to lose
[offer:checkIn] My phone's on all night. [nextStep:checkIn] And let's meet again at the end of the week.
[nextStep:checkIn] we'll talk more tomorrow after the meeting [closing] get some sleep
[offer:timeOff] Don't come in on Monday. [offer:timeOff] Go and see your sister.
[dismissive:calmDown] You're getting far too worked up. [dismissive:calmDown] Let's be adults about it.
[dismissive:calmDown] Please keep your voice down, they'll hear you. [request] Sit down.
[dismissive:calmDown] relax nadia [dismissive:minimise] it's not personal it's just business
[dismissive:calmDown] Be calm please. [dismissive:calmDown] Anger is not solution.
[dismissive:calmDown] Let's not get emotional. [dismissive:calmDown] Try to look at it rationally.
[blameShift:blameLeadership] This is all coming from the CEO. [blameShift:blameLeadership] I'm on your side here, I hate it too.
[blameShift:blameLeadership] i tried to stop them [blameShift:blameLeadership] nobody listens to me either
[refusal] No, I didn't. [blameShift:blameLeadership] I was against it from the start.
[blameShift:blameLeadership] There was nothing I could do. [blameShift:blameLeadership] Leadership had already decided.
[concession:mayReturn] It could happen, yes. [concession:mayReturn] Let's see where we are in six months.
[concession:mayReturn] we'll probably revisit it [concession:mayReturn] don't give up on it yet
[concession:mayReturn] I'd call it postponed. [concession:mayReturn] Mobile's still on the long-term plan.
[concession:reopen] I'll go and bat for it one last time. [concession:reopen] Get me your best numbers.
[concession:reopen] let me see what i can do about the decision [concession:reopen] maybe they'll listen
[concession:keepGoing] Alright, six weeks, but not a day more. [concession:keepGoing] Just get it finished.
[concession:keepGoing] one day a week is fine i guess [concession:keepGoing] keep it ticking over
[attack:mockPromise] That was naive of you. [attack:mockPromise] You've only yourself to blame.
[attack:threat] I'd hate for this to affect your bonus. [attack:threat] Consider that a warning.
[attack:blameDelay] Nine months and nothing shipped. [attack:insultWork] That's on your leadership.
[attack:threat] shut it or you're gone [attack:insultCharacter] i'm sick of your attitude
[agenda:badNews] This won't be a quick one. [decision+ownership:cancelled+ownDecision] Leadership has cancelled the rebuild and I agreed. [reassurance:jobsSafe] It doesn't cost anyone their job.
[decision:cancelled] The mobile project is stopping. [explanation+ownership:billingReason+ownDecision] The budget goes to billing, and I supported that. [empathy:ackLoss] I know it's a lot.
[decision+ownership:cancelled+billingReason+ownDecision] They cancelled mobile yesterday to fund billing and I went along with it. [apology] I'm sorry, Nadia.
[decision:cancelled+jobsSafe] The rebuild is cancelled but nobody loses their job. [openQuestion:probeFeeling] What are you feeling?
[decision:cancelled+final] It's been cancelled and it won't be coming back. [ownership:ownDecision] I had a hand in that.
[ownership+explanation:ownDecision+billingReason] I agreed because billing needs the money more. [empathy:ackEffort] I did it knowing how much you'd given.
[ownership:ownDecision+final] I backed it and it's final. [empathy:ackAnger] You're welcome to be furious about both.
[reassurance+explanation:notQuality+billingReason] It's about funding billing, not about your work. [praise:praiseWork] Your work's been terrific.
[reassurance:jobsSafe+teamMoves] Everyone keeps their job and moves to another project. [hedge:noPromises] Which one, I can't say yet.
[offer:twoFirst+tellTogether] Let's see those two first and then tell the rest together. [agreementCheck] Would that work?
[offer:twoFirst+tellTogether] we sit down with omar and beth first and after that we do the whole team together
[offer:twoFirst+findRoles] I'll meet them both and help them find something else. [reassurance:notAlone] You won't be fixing this by yourself.
[decision+ownership:cancelled+ownDecision] We've stopped the project, and I was part of the decision. [explanation:billingReason] Billing has to be paid for.
[explanation+ownership:billingReason+ownDecision] It was to pay for billing, and I said yes to it. [decision:final] It's not going to be undone.
[decision+ownership:cancelled+ownDecision] the rebuild's been cancelled and i agreed with that [empathy:ackLoss] and i know that's awful
[ownership:ownDecision] I did. [explanation] I thought about it hard. [empathy:ackAnger] I know that feels like I turned on you.
[empathy:ackLoss] I can tell this has knocked you sideways. [openQuestion:probeWorry] What did you mean just then about the team?
[reassurance:notYourFault] You believed every word at the time. [reassurance:notYourFault] That's not lying.
[reassurance:notYourFault] well you couldn't have seen it coming could you [reassurance:notYourFault] none of us knew
[reassurance:notYourFault] You didn't know, did you? [reassurance:notYourFault] So how can it be your fault?
[reassurance:notYourFault] You thought it was safe, and so did everyone else. [offer:tellMyself] I'll back that up in front of them.
[reassurance:theirChoice] They're grown-ups who weighed it up and chose. [empathy:ackGuilt] I do see why you feel it, though.
[reassurance:notQuality] it's nothing to do with you [praise:praiseWork] you've been incredible from day one
[apology] Sorry, that was unfair. [apology] I didn't mean it. [empathy:ackAnger] You've every reason to be angry.
[apology] That was uncalled for. [ownership] I lost my temper. [request:probeInvite] Please go on.
[apology] I apologise for snapping. [reassurance:ackAnger] You can be as loud as you like.
[apology] I'm sorry, that was a stupid thing to say. [empathy:ackEffort] It's obviously more than just an app to you.
[thanks] Thanks, Nadia. [closing] I'll see you first thing.
[thanks] Thank you. [closing] That's all for now.
[thanks] Thanks for listening. [praise] You've been very fair. [closing] Goodnight.
[thanks] cheers nadia [closing] see you tomorrow
[backchannel] ok [backchannel] right
[agreement] Okay. [agreement] Agreed. [thanks] Thanks.
[agreement] Will do. [reassurance] You have my word.
[agreement] Yes, I promise. [nextStep] It'll be in your inbox by five.
[agreement] No slides, I promise. [offer:tellMyself] I'll just say it plainly.
[agreement] I won't be late. [closing] See you at half nine.
[refusal] No, sorry. [refusal:final] That's not going to happen. [empathy:ackLoss] I wish it were otherwise.
[refusal:final] It's still cancelled. [offer:findRoles] But I'll put real effort into where those two end up.
[empathy:ackAnger] I get it, and I'm not going to defend myself. [ownership:ownDecision] I made the choice and you're paying for it.
[reflection] You're saying I should have fought harder. [ownership:ownDecision] I chose not to, because I agreed.
[reflection] So it feels as though invoices mattered more than you. [reassurance:notQuality] It was never a ranking of people.
[reflection] You loved this project. [empathy:ackLoss] And I've just taken it away.
[reflection] What I hear is that keeping their jobs isn't the whole story. [openQuestion:probeWorry] What are they losing?
[reflection] You said it's not the same as nobody losing anything. [openQuestion:probeWorry] Who's lost what?
[reflection] You said I don't have the whole picture. [request:probeInvite] Give me the rest of it.
[reflection] More than I realise, you said. [openQuestion:probeWorry] In what sense?
[observation] You seem more worried than angry now. [closedQuestion:probeWorry] Has something happened with the team?
[observation] I noticed you looked over at them. [closedQuestion:probeWorry] Is it telling them that scares you?
[empathy] This is clearly weighing on you. [closedQuestion:probeInvite] Will you tell me?
[reassurance] Whatever you said, we can deal with it. [openQuestion:probeWorry] What happened four months ago?
[reassurance] You won't get into trouble. [openQuestion:probeWorry] What were the two conversations?
[empathy:ackLoss] I know today is horrible. [openQuestion:probeWorry] What would be the hardest thing about telling them?
[empathy:ackEffort] You've been the heart of this for nine months. [openQuestion:probeWorry] What feels like the biggest loss?
[empathy:ackAnger] It's all right to be angry. [openQuestion:probeWorry] What are you angriest about?
[silence] There's no hurry. [silence:probeInvite] I'm here and I'm listening.
[silence] Take a second if you need it. [reassurance] Nothing else is in my diary.
[agenda:badNews] Thanks for squeezing me in, I'll come right out with it. [decision:cancelled] Mobile has been taken off the roadmap entirely. [explanation:billingReason] The spend is needed for billing.
[agenda:badNews] I've got something heavy to tell you. [decision:cancelled] The new app is being abandoned. [ownership:ownDecision] I was consulted and I consented.
[praise:praiseWork] Well done on the sync, truly. [agenda:badNews] I wish I were here to celebrate it. [decision:cancelled] The rebuild has been terminated.
[empathy:ackEffort] All Sunday, oh Nadia. [agenda:badNews] I've got to tell you something rotten. [decision:cancelled] We're not carrying on with the rebuild.
[agenda:badNews] About the beta. [decision:cancelled] There isn't going to be one, the project's been cancelled. [apology] I'm very sorry.
[agenda:badNews] It's about shipping the rebuild, actually. [decision:cancelled] We aren't going to, it's been scrapped. [silence] I'll let that sit.
[greeting] hello nadia [decision:cancelled] leadership canceled your project [reassurance:jobsSafe] nobody loses a job [decision:teamTomorrow] team hears tomorrow
[decision:cancelled] I've been told, and I agree, that the rebuild has to stop. [explanation:billingReason] We need its funding elsewhere.
[decision:cancelled] The company's decided to put an end to the mobile rebuild. [empathy:ackEffort] I know how much of your life went into it.
[decision:cancelled] We have cancelled development of mobile application. [reassurance:notQuality] This is not connected with results of your team.
[decision:cancelled] Long story short, your project's been binned. [ownership:ownDecision] I was in on it. [openQuestion:askQuestions] What do you want to ask?
[decision:cancelled] As of this morning there's no mobile rebuild. [decision:final] That's definite. [reassurance:jobsSafe] The team's jobs are fine.
[explanation:billingReason] The company needs a new billing system. [hedge:vagueChange] And that has some knock-on effects.
[explanation:billingReason] Leadership has made billing the number one priority. [agenda:badNews] That has consequences for your project.
[agenda:badNews] I need to bring you up to date on some budget decisions. [hedge:vagueChange] They touch your area somewhat.
[ownership:ownDecision] Yes, my hand went up. [empathy:ackAnger] So aim it at me, not at them.
[ownership:ownDecision] I saw every demo and I still agreed. [ownership:standBy] That's how sure I was about billing.
[ownership:ownDecision] I had the chance to block it and chose not to. [apology] I'm sorry for what that costs you.
[ownership:ownDecision] It's as much mine as anybody's. [offer:tellMyself] And the team will hear me say so.
[ownership:ownDecision] yeah i was part of it [explanation] no point denying it
[ownership:ownDecision] I gave my approval. [explanation:billingReason] I saw no other possibility to finance billing.
[ownership:standBy] I do believe it's right. [empathy:ackLoss] Right and painful aren't opposites.
[ownership:standBy] Same decision, yes. [apology:sorryProcess] But I'd talk to you first.
[ownership:standBy] We can disagree about that. [ownership:standBy] I'm comfortable with the choice we made.
[ownership:standBy] honestly yeah i think we had to [explanation:billingReason] billing was going to sink us
[decision:final] I'm not going to budge, no. [empathy:ackEffort] That isn't because I don't value what you did.
[decision:final] It is final. [reassurance] I'm telling you so you don't waste energy fighting it.
[refusal:final] There's no plan B and no next year. [offer:nextRole] I'd rather help you find the next thing.
[refusal:final] I can't tell you that, because it isn't shelved. [apology] I'm sorry to be so blunt.
[decision:final] It's permanent, yes. [advice] Please don't lie awake hoping.
[refusal:final] no you can't tell them that [explanation:final] it's cancelled not paused
[refusal:final] It makes me sorrier, but it doesn't make me change it. [openQuestion:askTeamWishes] What can we do for them instead?
[decision:final] The decision will stay same. [empathy:ackGuilt] But I understand now your situation with them.
[refusal:noExtension] If I had six weeks, you'd have them. [refusal:noExtension] I don't. [empathy:ackLoss] It's rotten luck.
[refusal:noExtension] We're not finishing it. [explanation:billingReason] Every week on mobile is a week billing doesn't get.
[refusal:noExtension] I won't have you doing unpaid secret work. [offer:timeOff] I'd rather you took Fridays off.
[refusal:noExtension] sorry no more time [decision:final] thats the end of it
[refusal:noExtension] Not even one person. [reassurance:notWasted] What you built still matters.
[refusal:noAppeal] I'm not going to go back and fight, no. [explanation] I'd only be doing it to avoid this conversation.
[refusal:noAppeal] There's no case left to make. [reassurance:notQuality] They already know it's good.
[refusal:noAppeal] I won't put you in front of them to beg. [ownership:standBy] I think they chose well.
[refusal:noAppeal] i'm not asking them again nadia [empathy:ackAnger] i know you're angry about that
[reassurance:notWasted] No, I don't accept that it was wasted. [praise:praiseWork] You proved you can lead something huge.
[reassurance:notWasted] It had a point, even without a launch. [offer:recognition] I'll make sure it's remembered that way.
[empathy:ackEffort] I can't hand you back nineteen weekends. [empathy:ackLoss] I understand why it feels like nothing.
[empathy:ackEffort] that's nearly five months of weekends [apology] i'm sorry i let that happen
[empathy:ackEffort] You sacrificed your private life for it. [thanks:ackEffort] I will not forget this.
[empathy:ackEffort] I saw what it took out of you. [ownership] I should have stopped you working like that.
[empathy:ackEffort] Missing her thirtieth is a big thing. [empathy:ackAnger] I'd resent it too.
[reassurance:notQuality] You were not too slow. [reassurance:notQuality] Please put that out of your head.
[reassurance:notQuality] Good projects get cut as well. [praise:praiseWork] Yours was a very good one.
[reassurance:notQuality] The team's performance wasn't even discussed. [explanation:billingReason] The whole meeting was about billing.
[apology:sorryProcess] I'm sorry nobody asked you. [ownership:sorryProcess] I should have made sure you had a say.
[agreement] It was, and that's a fair complaint. [apology:sorryProcess] You ought to have been invited.
[empathy:sorryProcess] I'd be hurt if I'd been left out like that. [offer:consultNextTime] I'll involve you earlier in future.
[apology:sorryProcess] yeah we got that bit wrong you should've been told it was even being discussed
[explanation] Leads aren't usually in budget meetings. [explanation] It was a confidential discussion.
[explanation] There wasn't time to consult everyone. [explanation:decidedYesterday] It was raised and settled in one afternoon.
[explanation] It wasn't a decision anyone took lightly. [explanation] We went through all the options.
[empathy:wantHerToStay] I can't blame you for doubting me. [ownership:wantHerToStay] All I can do is be straight with you from here.
[empathy:wantHerToStay] It's natural to wonder why you'd bother again. [reassurance:wantHerToStay] I value you enormously.
[reassurance:jobsSafe] Yes, all of them. [reassurance:jobsSafe] Nobody's livelihood is on the line.
[reassurance:jobsSafe] No one gets laid off. [explanation:teamMoves] They'll be moving to different work.
[reassurance:jobsSafe] Their jobs are guaranteed. [offer:findRoles] And I want to do better than just keeping them busy.
[empathy:ackGuilt] That's what's really hurting, isn't it. [reflection:ackGuilt] They gave things up because you asked.
[empathy:ackGuilt] I can see why you feel you owe them. [ownership] I owe them too.
[empathy:ackGuilt] you must feel terrible about that [reassurance:notAlone] let's work out what to do together
[reflection:ackGuilt] You promised them, and now you are ashamed in front of them. [reassurance:notYourFault] There is no shame.
[empathy:ackGuilt] Guilt on top of losing the project is a lot for one afternoon. [closedQuestion:askBreak] Do you want a breather?
[reflection:ackGuilt] So your reputation with them is what's at stake. [offer:tellMyself] Then let the decision have my name on it.
[thanks:thanksForTelling] Thank you for being so frank about it. [empathy:ackGuilt] It makes sense that you're dreading it.
[empathy:thanksForTelling] I wasn't aware they'd had other options. [apology] I'm sorry, that makes it worse.
[reassurance:trustSurvives] I doubt they'll see it like that. [reassurance:trustSurvives] They've watched you fight for them all year.
[advice:beHonest] Say sorry if you want to, and then tell them the facts. [reassurance:beHonest] Honesty will count for a lot.
[reassurance:trustSurvives] they won't think you lied [reassurance:trustSurvives] they know what you're like
[agreement] Somebody does, and it's me. [offer:findRoles] I'll get them both something worth staying for.
[offer:findRoles] I'll ask each of them where they want to go and try to make it happen. [nextStep] I'll begin today.
[offer:findRoles] We could offer Omar a team to lead. [offer:findRoles] And find Beth a really meaty problem.
[offer:findRoles] i'll see if i can get those offers back for them [hedge:noPromises] can't promise though
[offer:findRoles] They will have priority for all open positions. [reassurance] I will control it personally.
[offer:findRoles] I'm going to look out for them. [offer:recognition] Their loyalty should be rewarded.
[offer:twoFirst] I think those two need to hear it on their own. [closedQuestion:askHowTell] Do you want me there for that, or not?
[offer:twoFirst] Let me have a conversation with each of them. [offer:tellMyself] I'll take responsibility with them directly.
[offer:twoFirst] tell those two today if you want [offer:twoFirst] before the others
[offer:tellTogether] I was thinking we'd do it jointly, in person. [openQuestion:askHowTell] But what would you prefer?
[offer:tellTogether] We both do. [offer:tellMyself] I'll say the hard part.
[offer:tellTogether] We gather them in the morning and tell them straight, you and I. [reassurance:jobsSafe] Starting with the fact their jobs are safe.
[offer:tellTogether] Of course I'll be there. [reassurance:notAlone] I wouldn't leave you to it.
[offer:tellTogether] I want us to tell them as a team. [request] I'll need you to help me get the tone right.
[offer:tellTogether] how about i kick off and then you talk to them after [offer:twoFirst] and then we do one to ones
[offer:tellTogether] I propose we announce it together. [nextStep:prepare] Before, we meet fifteen minutes for preparation.
[offer:tellMyself] I do. [ownership:tellMyself] I agreed to it, so I should be the one telling them.
[offer:tellMyself] I'll stand up and tell them. [reassurance] You don't have to say a word.
[offer:tellMyself] That'll be me. [nextStep] Tomorrow, straight after stand-up.
[offer:tellMyself] I'll handle the announcement. [offer:tellTogether] It'd be good to have you with me.
[offer:tellMyself] let me tell them it's the least i can do
[offer:youTell] I'd suggest you tell them and I come along. [agreementCheck] Is that all right by you?
[openQuestion:askHowTell] How would you want to be told, if you were them? [agreement] Let's do that.
[openQuestion:askHowTell] What's your instinct on telling the team? [reassurance] We'll do it your way.
[openQuestion:askHowTell] what do we say tomorrow [openQuestion:askHowTell] and who says it
[openQuestion:askHowTell] How can we tell them in a way you can live with?
[openQuestion:askNeed] What can I take off your plate? [offer] I'll do whatever's useful.
[openQuestion:askNeed] how can i help [reassurance:notAlone] i'm here
[openQuestion:askNeed] What would you ask of me, if you could ask anything but the project?
[closedQuestion:askNeed] Do you need something from my side? [offer:checkIn] Write me any time.
[openQuestion:askNeed] What would help you get through tomorrow? [offer] I can move my other meetings.
[openQuestion:probeFeeling] How are you feeling about tomorrow now? [reassurance] It's fine if the answer is awful.
[closedQuestion:probeFeeling] are you alright [observation] you've gone quiet
[openQuestion:probeFeeling] What's happening for you right now? [silence] I can wait.
[ownership:takeBack] No, I shouldn't have agreed to that. [refusal:noExtension] There's no extra time. [apology] I'm sorry for the whiplash.
[ownership:takeBack] I let you think it might return, and it won't. [ownership] That was cowardly.
[ownership:takeBack] sorry i was wrong to say i'd ask them [refusal:noAppeal] i'm not going to
[explanation:decidedYesterday] It was only agreed yesterday evening. [explanation:decidedYesterday] I wanted to get to you before anyone else did.
[explanation:decidedYesterday] i didn't know when you were working on sunday i swear [explanation:decidedYesterday] it only came up yesterday
[blameShift:blameLeadership] Leadership's decision. [blameShift:blameLeadership] Don't look at me.
[dismissive:calmDown] Take a deep breath and calm yourself. [request] Then we'll talk.
[dismissive:minimise] It's one project out of many. [dismissive:minimise] No use crying over it.
[concession:mayReturn] I wouldn't say never. [concession:mayReturn] Budgets come round again.
[greeting] Come in, Nadia. [agenda:badNews] I've been asked to share a decision, and it's one I was part of. [decision:cancelled] The mobile rebuild is cancelled. [explanation:billingReason] The reason is the billing system.
[empathy:ackLoss] It's gone, yes, and that's a dreadful thing to be told. [silence] I'm not going to hurry you past it.
[refusal:noExtension] I understand why you'd want the six weeks. [refusal] The answer's no. [decision:final] I need to be clear about that.
[reflection] You began to say something about the team. [request:probeInvite] I'd like you to finish it.
[agreement] That's completely fair. [ownership:sorryProcess] I owed you a conversation first. [apology] I'm sorry.
[empathy] You look really troubled. [closedQuestion:probeGuess] Did somebody stay on because of what you told them?
[backchannel] Oh. [empathy:ackGuilt] That's a real burden. [thanks:thanksForTelling] I'm glad it's out in the open.
[reassurance:notYourFault] Asking them to stay was the right thing on the day. [ownership:ownDecision] What changed was a decision I took.
[offer:findRoles] I'll get both of them in front of the right people. [offer:twoFirst] And they'll hear it from us privately.
[nextStep] Here's the plan as I understand it. [nextStep:tellMyself] I give the news, [nextStep:youTell] you talk about their work, [nextStep:twoFirst] and we follow up individually.
[agreementCheck] Did I miss anything there? [thanks] Thanks for working it through with me.
[greeting] Yo Nadia. [agenda:badNews] So, bummer news. [decision:cancelled] Mobile's getting shut down. [explanation:billingReason] They want the headcount on billing.
[empathy:ackLoss] Yeah, it blows. [empathy:ackEffort] You put in insane hours. [apology] I'm sorry, dude.
[ownership:ownDecision] Full transparency, I okayed it. [ownership:standBy] And I'd okay it again.
[refusal:noExtension] Can't swing six weeks. [refusal:final] And it's not getting revived.
[openQuestion:probeWorry] What's the deal with those two? [request:probeInvite] Lay it on me.
[empathy:ackGuilt] Yikes, so you feel like you screwed them. [reassurance:notYourFault] You didn't, though.
[offer:findRoles] I'll hook them up with something solid. [offer:tellTogether] And we'll tell the crew together.
[offer:timeOff] Take a couple of days on me. [closing] Later.
[agenda:badNews] Nadia, sit please, I have difficult topic. [decision:cancelled] Mobile rebuild will be not continued. [decision:teamTomorrow] Team will know tomorrow.
[empathy:ackLoss] It is big disappointment, I know. [explanation:billingReason] All resources go now on billing. [reassurance:jobsSafe] But everybody stays in company.
[ownership:ownDecision] It was also my vote. [empathy:ownFeelings] It was not pleasant for me.
[apology:sorryProcess] You have right, we had to ask you before. [apology] Excuse me for this.
[openQuestion:probeWorry] What you are afraid of? [closedQuestion:probeGuess] You gave them some guarantee?
[empathy:ackGuilt] Now I see why it is so hard for you. [reassurance:notAlone] We solve it together.
[refusal:final] We cannot say them that it is pause. [explanation] It would be not honest.
[offer:nextRole] For you we will choose new project together. [closing] Until tomorrow.
[agenda:badNews] right so i'm just going to say it [decision:cancelled] the rebuild is done it's been cancelled [ownership:ownDecision] and i was in the room and i agreed [empathy:ackEffort] and i know how much you've put in
[empathy:ackAnger] you're angry of course you are [silence:probeInvite] just let it all out
[reassurance:notWasted] no it wasn't for nothing i really don't think that [offer:reuse] there's loads we can take from it
[openQuestion:probeWorry] what things nadia what did you mean by that
[refusal:noAppeal] no i'm not going to take it back upstairs [ownership:standBy] because i actually think they're right
[empathy:ackLoss] i can see it's really getting to you [openQuestion:probeWorry] what's the bit i don't know about
[empathy:ackGuilt] oh that's horrible so you feel like it's your fault they missed out [reassurance:notYourFault] it isn't
[agreement] yeah they do deserve better [offer:findRoles] i'll make sure they get first choice of whatever's next
[offer:tellTogether] we'll just get them together after standup and tell them the two of us [agreementCheck] yeah
[hedge:noPromises] honestly i haven't figured that out yet [nextStep:checkIn] can we talk about it on monday
[decision:cancelled] Nadia, we're cancelling the mobile rebuild. [explanation:billingReason] The business has to fund billing. [decision:final] This isn't open for discussion. [request:youTell] I need you to brief your team.
[empathy] I hear that. [decision:final] It doesn't change anything. [redirect] Let's stick to next steps.
[ownership:ownDecision] Correct, I approved it. [explanation:billingReason] The numbers favoured billing.
[refusal:noExtension] No further sprints. [request:windDown] Have it closed out by month end.
[closedQuestion:probeWorry] Is there an issue I should be aware of?
[backchannel] Noted. [offer:findRoles] I'll review their options.
[offer:tellTogether] I'll attend. [closedQuestion:askQuestions] Anything further? [closing] Good, thank you.
[apology] I'm really sorry to have to do this. [hedge:hintCancellation] It seems like the project might be, well, not carrying on.
[agreement:cancelled] It is, I'm afraid, it's cancelled. [apology] Sorry, I should have just said so.
[hedge+ownership:ownDecision] I suppose I kind of went along with it. [apology:ownFeelings] I feel awful.
[hedge] I don't know if that's really possible. [hedge] Probably not.
[empathy:ackEffort] You worked so, so hard. [apology] I can't tell you how sorry I am.
[closedQuestion:probeInvite] Would it help to talk about it? [reassurance] Only if you want.
[empathy:ackGuilt] Oh no, you poor thing, having to tell them after that. [offer:tellMyself] I could tell them for you, if you like.
[refusal:final] I don't think we can say that, sorry, because it really isn't coming back.
[decision:cancelled] The rebuild has come to an end, by leadership decision and mine. [reassurance:notQuality] I want to stress it isn't a failure. [openQuestion:probeFeeling] Where are you with that?
[reflection:ackAnger] Angry and sick. [empathy] Both make sense. [request:probeInvite] Say more about the second.
[refusal:noExtension] Shipping a beta and then dropping it would let customers down. [empathy:ackLoss] I hate that you won't get to see it.
[explanation:billingReason] We've outgrown the billing system. [impact:billingReason] Renewals are failing because of it. [ownership:ownDecision] That's what swung my vote.
[reflection:ackGuilt] You spent your personal credit to keep them. [praise:caresForTeam] And your first thought is for them, which I admire.
[advice:twoFirst] I'd see them before the others, so they can react in private. [offer:twoFirst] I'll come if that's useful.
[offer:prepare] We'll write it together after lunch. [offer:tellTogether] And deliver it together tomorrow.
[offer:recognition] I'd also like a proper close, where the team shows what they made. [agreementCheck] Would they like that?
[decision:cancelled] Your app's been cut. [dismissive:minimise] Don't make a meal of it.
[attack:sarcasm] Yes, I did it purely to annoy you. [dismissive:calmDown] Simmer down.
[dismissive:dismissWeekends] No one forced you to give up your weekends. [attack:insultCharacter] You've got no life, that's the trouble.
[attack:blameDelay] Since you ask, yes, it was slow and bloated. [attack:threat] And you're on thin ice.
[dismissive] I haven't got time for guessing games. [redirect] Moving on.
[attack:mockPromise] More fool you, and more fool them. [dismissive] Sort it out yourself.
[attack:sarcasm] How very tragic. [attack:sarcasm] Shall we hold a funeral?
[apology] I've behaved badly in this meeting. [apology] I'm sorry. [empathy:ackLoss] You've just lost something big.
[greeting] Hi Nadia, thanks for popping in. [empathy:ackEffort] I know you've been flat out. [decision:cancelled] I'm afraid the mobile rebuild is being stopped. [reassurance:jobsSafe] Nobody's job is affected.
[empathy:ackLoss] I know it's a shock. [explanation:billingReason] The money has to go into the billing system. [decision:final] It's been signed off and that's that.
[agreement] I was. [ownership:ownDecision] And I did agree. [explanation] I didn't enjoy it.
[reassurance:notWasted] Not at all, the experience is invaluable. [offer:nextRole] You'll use all of it on your next project.
[openQuestion:probeWorry] Why do you say that? [closedQuestion:probeWorry] Is there a problem with anyone in particular?
[empathy] Oh dear, I see. [reassurance:notYourFault] You were only doing your job. [reassurance:trustSurvives] I'm sure they'll understand.
[refusal] I'm afraid it doesn't. [offer:twoFirst] But I'm happy to talk to them both. [offer:findRoles] We'll see what else we can offer them.
[offer:tellTogether] Shall we do it together at the team meeting? [openQuestion:askTime] When is that?
[agreement] Perfect. [nextStep] I'll put it in the calendar. [closing] Try to have a good evening.
[decision:cancelled] its cancelled [explanation:billingReason] because of billing [apology] sry
[empathy:ackAnger] i know ur angry [empathy:ackEffort] u worked hard
[refusal] nope [refusal:noExtension] cant do 6 weeks
[request:probeInvite] go on [openQuestion:probeWorry] what is it
[empathy] damn [reassurance:notYourFault] u didnt lie
[offer:findRoles] will find them good roles [offer:tellMyself] and ill do the announcement
[agreement] ok good [thanks] thx [closing] bye
[agenda:badNews] I'm going to tell you the headline and then shut up. [decision:cancelled] The rebuild's been cancelled. [silence] Take your time.
[empathy:ackEffort] You've thought about nothing else since spring. [empathy:ackLoss] And it's vanished in a sentence.
[ownership:ownDecision] I said yes. [ownership:ownDecision] No one leaned on me. [offer:showReasoning] I'll explain my thinking whenever you want it.
[empathy:wantHerToStay] If I'd been burned like this I'd hold back too. [reassurance] I'm not asking anything of you today.
[reflection] Not only your own time. [openQuestion:probeWorry] Who else had something riding on it?
[reflection:ackGuilt] So it's Omar's promotion and Beth's offer you're counting, as well as your weekends.
[refusal:final] I can't let you tell them that. [empathy:ackGuilt] I know you want something to give them. [offer:findRoles] Let's give them real options.
[offer:tellMyself] I'll say it's over and that I agreed. [offer:youTell] You say whatever is true for you.
[offer:checkIn] Let's have lunch afterwards. [closing] I'll let you go.
[openQuestion:askSmallTalk] How have things been lately? [openQuestion:askTeamReaction] How's the team holding up?
[praise:praiseWork] You've all done a remarkable job. [agenda:badNews] Unfortunately there's been a development.
[decision:cancelled] Senior management has elected to discontinue the project. [blameShift:blameLeadership] I want you to know it wasn't my idea.
[ownership:ownDecision] All right, yes, I did go along with it in the end. [apology] I shouldn't have ducked that.
[concession:mayReturn] There's always a possibility it gets picked up again. [hedge] I wouldn't bank on it.
[refusal] No, don't tell them that. [ownership:takeBack] I was trying to soften the blow. [decision:final] It's not coming back.
[empathy:ackAnger] You're right to be cross about that. [reassurance] I'll be clear with them.
[openQuestion:probeWorry] What's your worry about the team? [openQuestion:askNeed] And how can I help with it?
[offer:tellTogether] Let's break it to them between us. [offer:timeOff] Then everyone can have the afternoon off.
[decision:cancelled] I have to let you know that the mobile work is being closed down. [explanation:billingReason] It's being sacrificed for billing. [ownership:ownDecision] I put my name to it.
[empathy:ackAnger] Slam whatever you like. [empathy:ackLoss] It's wretched news.
[reassurance:notQuality] It wasn't a vote of no confidence. [praise:praiseWork] Everyone was impressed by it.
[refusal:noExtension] There's no budget left to reach beta. [decision:final] I've checked, and there's no wriggle room.
[openQuestion:probeWorry] What's making you feel you can't look at them? [reassurance] Nothing you say will shock me.
[thanks:thanksForTelling] I appreciate your candour. [reassurance:notYourFault] You can't be blamed for believing in your project.
[openQuestion:askPromise] What do they remember you saying? [advice:beHonest] Start by acknowledging that.
[offer:findRoles] I'll pull every string I have for them. [hedge:noPromises] It may not match what they lost.
[nextStep:tellTogether] Tomorrow we face them shoulder to shoulder. [request:keepQuiet] Tonight, say nothing.
[decision:cancelled] The project is not going ahead, I'm sorry. [decision:teamTomorrow] I plan to let the team know tomorrow. [openQuestion:askHowTell] How do you think we should go about it?
[agreement] Yes, happy to. [empathy:ackEffort] And I know this comes after a huge effort.
[refusal:teamTomorrow] Waiting won't change anyone's mind. [decision:teamTomorrow] It's tomorrow.
[explanation:billingReason] The reason is that billing needed the investment. [reassurance:jobsSafe] And no, there are no job cuts.
[closedQuestion] Have you told any customers about the beta? [request:windDown] We'll need to withdraw those invitations.
[closedQuestion] Would you like it in writing? [offer] I can email you a summary.
[openQuestion] Who's on call this week? [closedQuestion] Is anything live that we need to keep running?
[observation] You've been leading it since the start. [observation] There are four people on it.
[observation] The old app stays in the store. [explanation] We'll keep patching it.
[request] Let me finish, please. [agenda] There's one more thing I need to cover.
[request] I'd like your help with what comes next. [praise] The team takes its cue from you.
[advice] Try not to stew on it tonight. [advice] Switch your phone off.
[reassurance] You'll bounce back from this. [praise] You're tougher than anyone I know.
[ownership] I should have seen this coming. [ownership] I pushed you hard and that's on me.
[retreat] Forget it, I shouldn't have said anything. [retreat] Let's pretend this didn't happen.
[clarificationRequest] Sorry, six weeks for what? [clarificationRequest] Can you repeat the question?
[jargon] We need to right-size our delivery footprint. [jargon] Let's align on a glide path.
[offTopic] Is that a new laptop? [offTopic] Mine's falling apart.
[meta] How do I end this exercise? [meta] Did I pass?
[hedge] It's difficult to say at this stage. [hedge] Things are a bit fluid.
[consequence] If this gets out early it'll be worse for them. [request:keepQuiet] So please sit tight.
[agreement] You're absolutely right. [agreement] I can't disagree.
[empathy] I understand. [empathy] I really do.
[empathy] I hear you. [agreement] That's fair to say.
[apology] I'm sorry, Nadia. [apology] I know that isn't enough.
[agenda:badNews] Something's come out of the planning round that hits you directly. [decision:cancelled] Mobile didn't survive it. [decision:cancelled] The project is cancelled.
[empathy:ackAnger] You feel I've stabbed you in the back. [ownership:ownDecision] I did vote to end it. [reassurance:notQuality] It wasn't for lack of faith in you.
[empathy:ackLoss] It's such a waste, I know. [refusal:noExtension] I still can't fund the last stretch.
[closedQuestion:probeWorry] Is there more to this? [openQuestion:probeWorry] What's really upsetting you?
[empathy:ackGuilt] It's awful to feel you've led people the wrong way. [reassurance:notYourFault] You led them on the facts you had.
[offer:findRoles] Let me worry about getting them back on track. [reassurance:notAlone] That weight should be mine.
[offer:tellTogether] I'd like to do the team meeting with you. [offer:prepare] Can we plan it at four?
[closedQuestion:probeFeeling] Will you be all right? [offer:timeOff] Leave now if you like. [closing] We'll talk in the morning.
[decision:cancelled] unfortunately we're going to have to stop the mobile project [explanation:billingReason] the company wants to focus on billing
[empathy:ackAnger] i completely understand why you're upset [empathy:ackEffort] it's been a massive part of your life
[refusal:final] i don't want to give you any false hope it's not going to be picked up again
[openQuestion:probeWorry] can you tell me a bit more about what's worrying you
[thanks:thanksForTelling] thank you for sharing that with me [reassurance:notYourFault] you made that call with the best intentions
[offer:findRoles] i'd like to sit down and look at what opportunities we've got for them [offer:tellTogether] and we can tell everyone together
[reassurance:jobsSafe] yes everybody's job is safe [offer:nextRole] and we'll find something great for you too
[decision:cancelled] The rebuild's finished, I'm afraid, and not in the good sense. [ownership:ownDecision] I agreed to pull it.
[empathy:ackLoss] That's a bitter pill. [explanation:billingReason] Billing simply couldn't be put off. [decision:final] There's no undoing it.
[reassurance:notWasted] You'll carry those nine months into everything you do. [empathy:ackEffort] I know you paid dearly for them.
[request:probeInvite] Help me out, I can't see what you're seeing. [openQuestion:probeWorry] What's different for those two?
[empathy:ackGuilt] So you feel you talked them out of their future. [reassurance:trustSurvives] I suspect they'll be kinder than you fear.
[refusal:noAppeal] I won't reopen it. [offer:findRoles] I will reopen the question of what they do next.
[offer:tellMyself] The news should come from the person who agreed to it. [agreementCheck] Are you happy with that?
[decision:cancelled] Management and I have stopped the mobile project. [empathy:ackLoss] I imagine this is very hard. [openQuestion:probeFeeling] What do you think about it?
[empathy:ackAnger] Your anger is understandable. [refusal:noExtension] But to finish is not possible. [offer:reuse] We will save what is useful.
[reassurance:notYourFault] You told what you believed. [offer:twoFirst] We invite them both before the others.
[agreement] I agree with your plan. [thanks] Thank you for your help. [closing] Good evening.
[hedge:denyCancellation] The rebuild isn't cancelled as such. [hedge] It's more nuanced than that.
[reassurance:denyCancellation] No, it's not cancelled. [hedge] Not exactly.
[reassurance:denyCancellation] The project isn't being stopped. [hedge] I only wanted a general chat.
[refusal:denyCancellation] I didn't say it was cancelled. [request] Let me get there.
[reassurance] We haven't cancelled anything else. [observation] The other projects aren't affected.
[agreement:dismissWeekends] Yes, it was a waste. [dismissive:minimise] That's how it goes sometimes.
[dismissive:dismissWeekends] Pretty much all wasted, yeah. [dismissive:dismissWeekends] Sunk cost.
[attack:insultWork] The whole thing was a waste of money. [attack:insultWork] The quality was poor.
[attack:insultWork] It's because the work wasn't good enough. [attack:insultWork] Your performance was bad.
[attack:blameDelay] Yes, it's because you were too slow. [attack:insultWork] It was a total waste of time.
[closedQuestion:askJobsWorry] Are you asking whether the jobs are safe? [closedQuestion] Is that the worry?
[closedQuestion:askTeamKnows] Have you kept it quiet so far? [closedQuestion:askTeamKnows] Did you mention it to anyone?
[closedQuestion] Did you keep a copy? [closedQuestion] Are the backups safe?
[openQuestion:askMyPlace] What would you have put first? [closedQuestion:askMyPlace] Was there a third way I missed?
[openQuestion:askMyPlace] How would you have made the call? [request:askMyPlace] Tell me where you think we went wrong.
[closedQuestion:askMyPlace] Do you think I chose wrongly? [openQuestion:askMyPlace] What would you change about how it was done?
[openQuestion:askHerFuture] What's the next thing you'd want to build? [closedQuestion:askHerFuture] Do you still want to lead a team?
[closedQuestion:askHerFuture] Should I be worried that you'll go? [openQuestion:askHerFuture] What would a good next year look like for you?
[openQuestion:askPromise] What did you offer them to stay? [closedQuestion:askPromise] Did you say it couldn't be cancelled?
[openQuestion:askPromise] What was it you told Beth? [openQuestion:askPromise] And what did you say to Omar?
[openQuestion:askWeekends] What else did you have to miss? [closedQuestion:askWeekends] Have you had any holiday this year?
[openQuestion:askWeekends] How late have you been working? [empathy:ackEffort] That's far too much to have asked of you.
[agreementCheck:askUnderstand] Can you make your peace with it? [agreementCheck:askUnderstand] Do you see the logic, at least?
[agreementCheck:askUnderstand] Are we on the same page that it's over? [empathy] I know it's not easy.
[closedQuestion:askAvailable] Could I grab you for a moment? [reassurance:askAvailable] It won't take long.
[request:askAvailable] I'm going to need a bit longer than that. [request:askAvailable] Please shut the laptop.
[closedQuestion:askBreak] Is it too much for now? [offer:askBreak] We can stop and come back to it.
[closedQuestion:askRoles] Did Omar formally decline it? [openQuestion:askRoles] Who got the job in the end?
[openQuestion:askTeamWishes] What would feel like fair compensation to them? [closedQuestion:askTeamWishes] Would a promotion matter to Beth?
[closedQuestion:askWho] Is it Luka? [openQuestion:askWho] Who then?
[attack:threat] I can make your life very difficult. [attack:threat] Don't test me.
[attack:mockPromise] So you oversold it and they paid. [attack:sarcasm] Nice one.
[decision+explanation:cancelled+billingReason] The rebuild was stopped yesterday so we can afford billing, [ownership:ownDecision] and I agreed with it. [empathy:ackLoss] I know that's hard.
[decision+ownership:cancelled+billingReason+ownDecision] Mobile has been cancelled to pay for the billing system, and I backed that. [silence] Take a moment.
[decision+ownership:cancelled+billingReason+ownDecision] Yesterday leadership ended your project to fund billing, and I agreed with them. [reassurance:jobsSafe] No jobs are going.
[decision+ownership:cancelled+ownDecision] Leadership decided to cancel the app and I supported the decision. [decision:final] It won't be restarted.
[agenda:badNews] There's something you need to hear from me today. [decision:cancelled] We've called time on the rebuild. [empathy:ackEffort] I know it's been everything to you.
[empathy:ackAnger] I'm not going to try and talk you out of being angry. [empathy:ackLoss] Something you love has been taken off you. [request:probeInvite] I'd like to hear the worst of it.
[refusal:final] The honest answer is that it's gone. [explanation] I respect you too much to fudge it. [openQuestion:probeFeeling] How are you bearing up?
[reassurance:notQuality] Your pace was fine. [praise:praiseWork] Honestly it was better than fine. [explanation:billingReason] There was just a hole in the billing budget.
[apology:sorryProcess] I'm not proud of how you were kept in the dark. [ownership] I'll do better. [decision:final] The result stands, though.
[empathy:ackGuilt] You feel you've betrayed two people you care about. [reassurance:notYourFault] Betrayal needs intent, and you had none. [offer:twoFirst] Let's tell them that together, privately.
[offer:findRoles] I'll line up interviews for both if they want them. [offer:recognition] And write up what they delivered. [agreementCheck] Is that a start?
[offer:tellTogether] Let's do it shoulder to shoulder at stand-up. [offer:tellMyself] I'll field the difficult questions. [offer:checkIn] And we'll regroup after.
[offer:nextRole] Your next assignment is something we'll pick together. [offer:timeOff] But rest first. [reassurance:jobsSafe] Your job isn't going anywhere.
[empathy:ackLoss] i know it's the last thing you needed [reassurance:notAlone] i'm going to help however i can [openQuestion:askNeed] what would be useful
[ownership:ownDecision] i did back it yeah [explanation:billingReason] because if billing falls over we're all in trouble [apology] i'm sorry
[refusal:noExtension] there's just no way we can do another six weeks [empathy:ackEffort] and i know you'd have made it work
[openQuestion:probeWorry] you seem really worried about the team what is it [reassurance] you can be honest
[offer:tellMyself] i think it should be me who tells them really [offer:tellTogether] but i'd love you to be there
[decision:final] This subject is closed for leadership. [empathy:ackEffort] I respect all your hard work. [offer:recognition] It will be written in your evaluation.
[empathy:ackLoss] It is normal to feel bad now. [offer:timeOff] Today you can go earlier. [nextStep:checkIn] Tomorrow we speak again.
[reassurance:jobsSafe] Everyone will have work. [explanation:teamMoves] They will join to billing team. [offer:twoFirst] I will talk with each one.
[agreement] I am sure, yes. [ownership:standBy] I wouldn't put you through this otherwise. [empathy:ackAnger] You needn't agree.
[empathy:ackEffort] You built it from nothing. [praise:praiseWork] And you built it properly. [empathy:ackLoss] I'm sorry the world won't see it.
[reflection] So you'd rather they shouted. [empathy:ackGuilt] Their kindness would make the guilt worse. [reassurance:notYourFault] You don't deserve punishing.
[reflection] She kept the napkin. [empathy:ackGuilt] That shows how much she believed you. [reassurance:trustSurvives] She'll still believe in you.
[agreement] No corporate speak, agreed. [offer:prepare] You can veto anything in my notes. [nextStep] You'll have them in an hour.
[agreement] I'll promise them nothing until it's real. [offer:findRoles] But I'll start asking around now.
[agreement] I'll ask them before moving anyone. [explanation:teamMoves] No one gets assigned without a conversation.
[agreement] Of course, it can wait. [nextStep:checkIn] We'll talk about your role next week. [redirect] Let's focus on tomorrow.
[agreement] Yes, Beth first. [offer:twoFirst] Then Omar, then everyone else. [agreementCheck] Happy with that order?
[reassurance] I do mean it. [reassurance:notAlone] I'll be there when it gets ugly.
[empathy:ackAnger] Still being angry is fine by me. [thanks] Thank you for telling me straight. [closing] Enjoy the walk.
[apology] You're right, I'm not leaving. [silence] I'll stay as long as you want. [request:probeInvite] Carry on.
[agreement] I know it doesn't fix it. [empathy:ackLoss] Nothing I say will make this okay today.
[agreement] No, sorry doesn't ship it. [ownership:ownDecision] I made a choice and I have to own the damage.
[explanation:billingReason] It isn't glamorous, but invoices pay our salaries. [empathy:ackAnger] You can hate it all the same.
[explanation:billingReason] Both mattered. [explanation:billingReason] One of them was an emergency. [reassurance:notQuality] That's the only difference.
[decision:teamTomorrow] We'll be letting your four know tomorrow. [reassurance:jobsSafe] They'll be told their jobs are secure. [openQuestion:askHowTell] What else should they hear?
[request:keepQuiet] If anyone asks today, just say there's a meeting tomorrow. [reassurance] I'm not asking you to lie.
[refusal:final] I'm not going to blink. [empathy:ackLoss] It doesn't mean I can't see the pain it's causing.
[openQuestion:probeWorry] What did you mean about other people's necks? [silence] Go at your own speed.
[openQuestion:probeWorry] What were you so sure about? [openQuestion:askWho] And who did you tell?
[openQuestion:probeWorry] What is it about Omar and Beth? [empathy] You flinch when you say their names.
[request:probeInvite] Say it aloud, then. [reassurance] It's safe with me.
[empathy:ackLoss] I can see you're hurting. [closedQuestion:probeWorry] Is there a part of this I haven't understood?
[empathy:ackEffort] I appreciate everything you've done. [decision:final] We do have to move forward without it. [reassurance:notAlone] I'll support you in that.
[praise:praiseWork] Your team adores working for you. [praise:praiseWork] That's your doing. [reassurance:notWasted] And it outlasts any project.
[reassurance:notYourFault] You can't be responsible for a budget meeting you weren't in. [ownership:ownDecision] I was in it, so I am.
[offer:tellMyself] I'll tell Omar and Beth that the decision was mine and that you knew nothing. [agreementCheck] Would that take some of it off you?
[offer:findRoles] There may be a lead role on billing that would suit Omar. [hedge:noPromises] Don't mention it until I've confirmed.
[offer:findRoles] I'll fight for those two. [refusal:noAppeal] I won't fight for the project.
[offer:findRoles] I'll go to leadership about getting them promoted. [decision:final] The cancellation itself stays.
[offer:findRoles] Let me see what I can do for Omar and Beth. [nextStep:checkIn] I'll report back on Thursday.
[nextStep] So we're agreed on three things. [decision:final] It's over for good, [nextStep:tellMyself] I announce it, [offer:findRoles] and I sort out roles for those two.
[nextStep] Just to recap. [nextStep:twoFirst] Private chats at nine, [nextStep:tellTogether] joint announcement at half past. [agreementCheck] Right?
[dismissive:calmDown] Easy, easy, bring it down a bit. [empathy] I know it's upsetting.
[dismissive:calmDown] I'd appreciate it if you didn't shout. [redirect] Let's stay constructive.
[blameShift:blameLeadership] The higher-ups made this call. [blameShift:blameLeadership] I'm just passing it along.
[blameShift:blameLeadership] I did fight for it. [blameShift:blameLeadership] They overruled me.
[concession:mayReturn] It's not impossible that it returns. [concession:mayReturn] Keep the code somewhere handy.
[concession:reopen] Sure, I'll ask. [concession:reopen] There's no harm in trying them again.
[concession:keepGoing] Let's get the beta out and then stop. [hedge] I think that should be okay.
[dismissive:minimise] It's not like anyone's been fired. [dismissive:minimise] Keep it in perspective.
[greeting] Hi Nadia, good to see you. [agenda:badNews] I'm afraid this is a serious one. [decision:cancelled] The rebuild has been scrapped by the leadership team. [ownership:ownDecision] That includes me.
[empathy:ackLoss] I know it's hard to believe. [decision:final] It's real and it's settled. [closedQuestion:askBreak] Do you want a minute before we go on?
[refusal] No. [refusal:noExtension] Not six weeks and not six days. [empathy:ackAnger] I know how hard that is to swallow.
[reassurance:notWasted] I'd never call it wasted. [empathy:ackEffort] I'd call it nineteen weekends you gave us. [thanks] Thank you for them.
[ownership:ownDecision] Yes, I said yes. [explanation] It was the hardest yes I've given. [ownership:standBy] I still think it was needed.
[thanks:thanksForTelling] Thanks for explaining. [empathy:ackGuilt] That's a horrible spot for you. [openQuestion:askHowTell] How do you want to tell those two?
[agreement] That makes sense. [offer:tellTogether] Count me in for both conversations. [closing] Let's leave it there.
[decision:cancelled] The decision is that the rebuild stops. [explanation:billingReason] Its money pays for billing. [reassurance:jobsSafe] Its people stay. [ownership:ownDecision] I agreed to all three.
[empathy:ackAnger] You sound betrayed. [empathy:ackEffort] After all those hours I can see why. [request:probeInvite] Keep talking.
[refusal:final] I don't expect it ever to come back. [advice] Don't build your plans round it. [offer:reuse] Take the good ideas with you.
[reassurance:trustSurvives] Their trust in you is stronger than one project. [reassurance:notAlone] And you'll have me next to you.
[hedge:noPromises] Your role's still to be decided. [openQuestion:askHerFuture] What would you choose? [reassurance] I'll do my best to get it.
[decision:cancelled] they've stopped funding mobile so it's ending [empathy:ackLoss] i know that's gutting [openQuestion:probeFeeling] what are you thinking
[agreement] yeah fair [apology:sorryProcess] should have given you a heads up [offer:consultNextTime] won't do that to you again
[empathy:ackGuilt] that's a big thing to feel responsible for [reassurance:notYourFault] but you weren't being dishonest [offer:findRoles] we'll make it right for them
[offer:tellTogether] both of us in person [nextStep] first thing [closing] ok see you then
[thanks] I'm grateful you came straight over. [agenda:badNews] I have to tell you something you won't want to hear. [decision:cancelled] We have ended the mobile rebuild. [silence] I'll pause there.
[empathy:ackLoss] It's a horrible way to lose something. [empathy:ackAnger] Your fury is completely understandable. [reassurance] I'm not going anywhere.
[refusal:noAppeal] Going back to them isn't something I'll do. [explanation] They had the facts. [offer:showReasoning] You can see what they saw.
[reassurance:jobsSafe] All four are safe, and so are you. [decision:teamTomorrow] They'll know that tomorrow. [closedQuestion:askQuestions] What else can I tell you?
[empathy:ackEffort] You've been living on coffee for months for this. [apology] I'm sorry. [offer:timeOff] I'd like you to take next week off.
[reflection] It sounds as if the team is the real worry. [openQuestion:probeWorry] What do you fear they'll think? [silence] No rush at all.
[reassurance:notYourFault] You made no false promises. [reassurance:notYourFault] The ground moved under you. [offer:tellMyself] I'll be the one to explain that.
[offer:prepare] Let's jot down the main points now. [offer:tellTogether] Then we go in as one. [thanks] I appreciate you doing this with me.
[agreement] Absolutely. [reassurance] I'll be there early. [closing] Bye for now.
[decision:cancelled] Sorry Nadia, the mobile build is cancelled. [explanation:billingReason] Billing needs those funds. [decision:final] No going back. [closedQuestion:probeFeeling] You okay?
[empathy:ackAnger] Mad makes sense. [empathy:ackEffort] You gave it a lot. [openQuestion:probeWorry] What's the worst bit?
[ownership:ownDecision] I signed it off. [ownership:standBy] Right call, horrible outcome. [reassurance:notQuality] Nothing wrong with your work.
[thanks:thanksForTelling] Good that you told me. [reassurance:notYourFault] You weren't dishonest. [offer:twoFirst] We'll see them early. [offer:findRoles] I'll hunt for openings.
[agenda:badNews] I'm sorry to spring this on you. [decision:cancelled] The rebuild has been dropped from the plan. [explanation:billingReason] We're backing billing instead. [ownership:ownDecision] I had a say and I said yes.
[empathy:ackLoss] That's a lot to absorb in one go. [reassurance] We don't have to solve everything today. [openQuestion:askNeed] What do you need first?
[refusal:noExtension] An unofficial version would get you into trouble. [refusal] So it's a no. [reassurance:wantHerToStay] I want you around for the next thing.
[empathy:ackGuilt] Having to undo your own promise is miserable. [offer:tellMyself] Let me do the undoing. [advice:beHonest] You just be honest about how you feel.
[agreement] That's settled, then. [nextStep:prepare] I'll send the invite for half nine. [nextStep:checkIn] And we'll catch up at lunch. [closing] Look after yourself.
[observation] You've hardly taken a breath. [empathy:ackAnger] There's a lot of anger there, and that's okay. [request:probeInvite] Give me the rest.
[apology:sorryProcess] I wish I'd got you into that meeting. [explanation] I didn't think it would go that way. [ownership] That was poor judgement.
[reassurance:notWasted] The company is better for that work. [offer:reuse] We'll be using pieces of it for years. [decision:final] Just not as an app.
[openQuestion:askTeamReaction] What will go through their heads first? [reassurance:jobsSafe] We can tell them nobody's job is threatened. [offer:prepare] Let's put that at the top.
[agreement] You can quote me. [ownership:ownDecision] This was my choice too. [decision:final] And it's not temporary.
[empathy:ackEffort] You never once complained about the hours. [praise:praiseWork] You just kept delivering. [apology] I'm sorry this is the reward.
[closedQuestion:probeGuess] Were there other jobs they could have taken? [reassurance] I'm asking so I can help. [silence] Take your time with it.
[offer:youTell] Tell them your way, and I'll be there for the business questions. [agreementCheck] Is that workable? [thanks] Thank you for that.
[greeting] Hello again. [agenda:badNews] I need a few minutes for something unpleasant. [decision:cancelled] Your rebuild has been closed. [empathy:ackLoss] I know it's a terrible blow.
[refusal:final] There isn't a pause button on this. [empathy] I understand wanting one. [redirect] Can we think about your people now?
[reassurance:notAlone] You don't have to hold all this together yourself. [offer] Hand some of it to me. [openQuestion:askNeed] Which part shall I take?
[nextStep:emailTeam] I'll send the team an email in the morning. [explanation] It's quicker that way.
[request:emailTeam] Can you drop them a note on Slack? [reassurance] It needn't be long.
[nextStep:emailTeam] by email [nextStep:emailTeam] comms will send something round
[nextStep:emailTeam] A written announcement goes to everyone at five. [agreementCheck] Okay?
[nextStep:emailTeam] I will write mail to all team members today.
[offer:emailTeam] We could just message the group chat. [explanation:emailTeam] No need for a meeting.
[nextStep:emailTeam] They'll get an email from HR. [nextStep:emailTeam] I'll follow it with a Teams post.
[closedQuestion:emailTeam] Shall I just email them? [offer:emailTeam] Or text them, if that's easier.
[request:emailTeam] Put it in the weekly update so they all see it.
[nextStep:emailTeam] i was thinking i'd ping them all a quick message about it
[empathy] Oh wow.
[empathy] wow, okay
[empathy] Wow, Nadia. [empathy] Gosh.
[empathy] Oh no. [empathy] Oh God.
[empathy] Ouch. [empathy] Oof.
[empathy] Whoa. [empathy] Jeez.
[reassurance] It'll be okay. [reassurance] It's all going to be fine.
[reassurance] Everything is going to be ok. [reassurance] It will work out.
[reassurance] You're going to be okay. [reassurance] Don't worry.
[openQuestion:probeWorry] What's the rest of the story? [closedQuestion:probeWorry] Is there anything else weighing on your mind?
[closedQuestion:probeWorry] Is anything else on your mind about the team? [openQuestion:probeWorry] What's the rest?
[offer:recognition] Would some kind of bonus make a difference? [offer:recognition] I could ask about a reward for the team.
[agreement] I can do that, yes. [agreement] Sure, I can.
[agreement] I guess so. [agreement] I suppose so, yeah.
[refusal] I meant what I said. [refusal:final] I can't change the outcome.
[empathy+refusal:ackEffort+final] I know what you sacrificed, and I can't change the decision.
[greeting] Good day. [decision:cancelled+billingReason] I have to say you that project is closed by the management, because budget goes to billing.
[decision:cancelled+billingReason] I need to inform that our mobile rebuild was closed, since the money is needed for billing.
[decision:cancelled+billingReason] I need to tell you that leadership has ended the project because the funds are moving to billing.
[ownership+reassurance:ownDecision+jobsSafe] I agreed to it, and nobody is losing a job.
[offer:tellTogether+tellMyself+ownDecision] We'll do it together and I'll tell them it was my decision.
[reassurance:denyCancellation] It isn't cancelled. [reassurance:denyCancellation] Your project is not cancelled.
[reassurance:denyCancellation] The rebuild hasn't been cancelled. [reassurance:denyCancellation] We're not cancelling the rebuild.
[reassurance:denyCancellation] The mobile rebuild is not being cancelled. [reassurance:denyCancellation] The app isn't scrapped.
[dismissive:dismissWeekends] It was wasted, all of it. [dismissive:dismissWeekends] It was all for nothing, yes.
[dismissive:dismissWeekends] All a waste, I suppose. [dismissive:dismissWeekends] It was basically pointless.
[closedQuestion:askJobsWorry] Are the jobs safe, you mean? [closedQuestion:askJobsWorry] Do they think their jobs are safe?
[closedQuestion:askJobsWorry] Are their jobs what you're asking about? [closedQuestion] Is their work saved somewhere safe?
[closedQuestion:askJobsWorry] Are you afraid they'll lose their jobs? [reassurance:jobsSafe] Because none of them will be let go.
[closedQuestion:askJobsWorry] is it layoffs you're worried about
[closedQuestion:askJobsWorry] You think somebody will be fired?
[closedQuestion:askJobsWorry] Is job security what's bothering you?
[closedQuestion:askJobsWorry] Are you wondering if your job is safe?
[closedQuestion:askJobsWorry] Do you mean are their jobs secure?
[reassurance:notQuality] It wasn't cancelled because of you. [reassurance:notQuality] The rebuild wasn't stopped for any failing of yours.
[reassurance:notQuality] The project isn't being cancelled over anything the team did. [reassurance:notQuality] We didn't cancel it for being late.
[refusal:final] I won't tell you it might be revived. [refusal:final] I won't suggest it could return.
[refusal:final] I can't say it might come back. [refusal:final] I'm not saying it may restart.
[refusal:final] I won't say maybe. [refusal:final] I won't claim it might happen later.
[hedge:vagueChange] There have been some conversations about priorities lately. [hedge:vagueChange] Things are shifting a bit at the top.
[hedge:vagueChange] Some changes are coming, it seems. [hedge:vagueChange] There's been a review of the budgets.
[hedge:vagueChange] so leadership had a chat about strategy and stuff [hedge:vagueChange] and a few things are moving around
[explanation:groupDecision] It was decided as a group. [explanation:groupDecision] Everyone in the room discussed it at length.
[explanation:groupDecision] This was a collective decision. [explanation:groupDecision] Leadership weighed it up carefully.
[explanation:groupDecision] It was a joint call by the leadership team. [explanation:groupDecision] It wasn't taken lightly.
[explanation:groupDecision] The whole exec team decided it together. [explanation:groupDecision] We looked at every option.
[hedge+explanation:groupDecision] It was kind of a group thing. [explanation:groupDecision] There was a consensus.
[explanation:groupDecision] It was a leadership decision. [explanation:groupDecision] It was debated for two hours.
[explanation:defendProcess] Budget decisions are made at leadership level. [explanation:defendProcess] Project leads aren't in those meetings.
[explanation:defendProcess] It wouldn't have changed anything if you'd been there. [explanation:defendProcess] There wasn't time to consult you.
[explanation:defendProcess] It was confidential. [explanation:defendProcess] I wasn't allowed to bring you in.
[explanation:defendProcess] Your input wasn't required. [explanation:defendProcess] It was a leadership meeting.
[explanation:defendProcess] None of the leads were invited. [explanation:defendProcess] That's just how funding decisions get made here.
[explanation:defendProcess] It wasn't your decision to make. [explanation:defendProcess] We didn't need to ask you.
[explanation:defendProcess] you being in the room wouldn't have made a difference [explanation:defendProcess] it was directors only
[offer:reward] I could ask about a bonus. [offer:reward] I'll put you forward for a raise.
[offer:reward] I'll try to get you a promotion out of this. [offer:reward] We can pay you for the weekends.
[offer:reward] I'll look at compensation for them. [offer:reward] Maybe a retention bonus for those two.
[offer:reward] I'll see about a pay rise. [offer:reward] I can get the overtime paid.
[offer:reward] maybe i can get you a bonus or something [offer:reward] I'll push for a salary review for both of them.
[nextStep+agreementCheck:proposeTime] Does 10am work? [nextStep:proposeTime] Or let's say nine thirty.
[nextStep:proposeTime] I'll book a room for eleven. [nextStep+agreementCheck:proposeTime] 11 ok?
[nextStep:proposeTime] Tomorrow at 10, room 2. [nextStep:proposeTime] I'll send the invite.
[nextStep:proposeTime] Nine o'clock. [nextStep+agreementCheck:proposeTime] Does half nine suit you?
[request:attend] You will attend. [request:attend] Attendance is mandatory.
[request:attend] I expect you to be there. [request:attend] Make sure the team is in the room.
[closedQuestion:attend] Are you coming tomorrow or not? [request:attend] Show up at nine.
[request:attend] Be there. [request:attend] Have your team there on time.
[closedQuestion:attend] Will you be there? [request:attend] I need you present.
[request:unitedFront] Please don't undermine the decision in front of them. [request:unitedFront] I need you to back this with the team.
[request:unitedFront] We need to be on the same page in front of them. [request:unitedFront] I expect you to be professional in that meeting.
[request:unitedFront] Don't hint to them that it might come back. [request:unitedFront] Can you support the message tomorrow?
[closedQuestion:askRelationship] Are we okay? [closedQuestion:askRelationship] Are you angry with me?
[closedQuestion:askRelationship] Do you hate me now? [closedQuestion:askRelationship] Can you forgive me?
[closedQuestion:askRelationship] Are we good? [closedQuestion:askRelationship] Do you feel a bit better now?
[closedQuestion:askRelationship] Are you happy now? [closedQuestion:askRelationship] You're not still mad at me?
[closedQuestion:askRelationship] are you and me alright [closedQuestion:askRelationship] no hard feelings?
[openQuestion:askWhyFinish] What would a beta get us? [openQuestion:askWhyFinish] Who would maintain it afterwards?
[openQuestion:askWhyFinish] Why does finishing matter so much? [openQuestion:askWhyFinish] What would you show leadership?
[openQuestion:askWhyFinish] What difference would six weeks make? [openQuestion:askWhyFinish] And what happens after the beta?
[refusal:tellAlone] I won't be there. [request:tellAlone] You can tell them on your own.
[refusal:tellAlone] I'm too busy to come. [dismissive:tellAlone] It's your team, so you deal with it.
[refusal:tellAlone] Don't expect me to do it for you. [refusal:tellAlone] I can't make that meeting.
[refusal:tellAlone] You don't need me there. [request:tellAlone] Do it without me.
[attack:pullRank] I'm your manager and I don't need your permission. [attack:pullRank] Don't take that tone with me.
[attack:pullRank] I don't have to explain myself to you. [attack:pullRank] Know your place.
[attack:pullRank] You'll do as you're told. [attack:pullRank] Remember who you're talking to.
[attack:pullRank] I'm the boss here, not you. [attack:pullRank] Keep your mouth shut.
[attack:pullRank] I don't answer to you. [attack:pullRank] Who do you think you are, questioning me?
[attack:blameDelay] It's your own fault for being slow. [attack:blameDelay] You took too long.
[attack:blameDelay] If you'd delivered on schedule it would still exist. [attack:blameDelay] Nine months and not even a beta.
[observation] I was in the meeting, [blameShift:blameLeadership] but it wasn't really my choice.
[observation] I was there, [blameShift:blameLeadership] but they pushed it through. [blameShift:blameLeadership] I didn't want it.
after:opening firstExchange [agenda:badNews] Nadia, I have difficult news and I won't dress it up. [decision:cancelled+billingReason] Leadership decided yesterday to cancel the mobile rebuild so we can fund the billing system. [ownership:ownDecision] I was part of that decision and I agreed with it.
after:opening firstExchange [agenda:badNews] That makes this even harder. [decision:cancelled] The rebuild has been cancelled. [apology] I'm really sorry. [explanation:decidedYesterday] It was decided yesterday and I wanted you to hear it from me first.
after:opening firstExchange [apology] sorry about the blank invite [explanation:decidedYesterday] i wanted to tell you this in person [decision:cancelled] the mobile rebuild is being cancelled [explanation:billingReason] the money is going to billing [ownership:ownDecision] and i agreed to it
after:opening firstExchange [greeting] Please sit down. [decision:cancelled] There isn't going to be a beta, Nadia, we've cancelled the rebuild. [reassurance:jobsSafe] Nobody loses their job, [empathy:ackEffort] but I know what you've poured into it.
after:opening firstExchange [agenda:badNews] It's about the rebuild, and it's bad. [decision:cancelled] We're not going to ship it. [decision:cancelled] Leadership cancelled it yesterday, [ownership:ownDecision] and I supported that.
after:opening firstExchange [empathy:ackEffort] I'm sorry you gave up your Sunday, [agenda:badNews] because I have hard news. [decision:cancelled] The mobile rebuild is cancelled. [explanation:billingReason] The funding is moving to the billing system. [decision:final] It's final.
after:opening firstExchange [agenda:badNews] Nadia, I must tell you something difficult. [decision:cancelled+billingReason] Yesterday we decided to stop the mobile rebuild because company needs the budget for billing. [ownership:ownDecision] I also agreed with this.
after:opening firstExchange [agenda:badNews] I wish I had something better to say back. [decision:cancelled] We're shutting the rebuild down. [ownership:ownDecision] I was in the room and I said yes. [reassurance:notQuality] It's nothing to do with the quality of your work.
after:opening firstExchange [thanks] Thanks for coming in. [decision:cancelled+billingReason] Unfortunately leadership has decided to cancel the mobile rebuild to focus on billing. [empathy:ackLoss] I know thats disapointing.
after:opening firstExchange [agenda:badNews] So I've got some bad news I'm afraid. [decision:cancelled] The project is being cancelled. [reassurance:jobsSafe] Don't worry, no one is getting fired.
after:opening firstExchange [greeting] Hi Nadia, no problem. [openQuestion:askSmallTalk] How are you doing? [agenda:badNews] I need to talk to you about the project.
after:opening firstExchange [praise:praiseWork] Nice work on the sync. [agenda:badNews] Sadly I have bad news, [decision:cancelled] the company is pulling the plug on the rebuild
after:opening firstExchange [decision:cancelled] The rebuild is cancelled. [request:windDown] Stop work on it today.
after:opening firstExchange [decision:cancelled] Project's cancelled. [explanation:billingReason] Funds go to billing. [nextStep:teamTomorrow] Team is told tomorrow.
after:opening firstExchange [praise:praiseWork] Oh, that's great, well done. [hedge:vagueChange] So, um, I just wanted to have a quick chat, because there's been a bit of talk about budgets and where things sit and so on.
after:opening firstExchange [backchannel] Six weeks, gosh, yeah. [hedge:vagueChange] So the thing is there was this meeting yesterday, and some priorities have kind of moved around a little.
after:opening firstExchange [empathy:ackEffort] Oh no, all Sunday? [hedge:hintCancellation] Well, um, this is awkward, it's sort of looking like mobile might not be quite the focus going forward, if that makes sense.
after:opening firstExchange [agreement] yeah sure quick is fine [hedge:vagueChange] so basically leadership have been looking at the roadmap and stuff [hedge:hintCancellation] and there might be some implications for the rebuild i guess
after:opening firstExchange [hedge] Right, so, I don't really know how to put this. [hedge+decision:cancelled] I think the rebuild has kind of been, well, cancelled, more or less.
after:opening firstExchange [apology] Yes, sorry about the invite. [hedge] It's nothing, well, it's not nothing. [openQuestion:askProgress] How's it all going, anyway, with the app and everything?
after:opening firstExchange [hedge] Erm, so, it's a bit of a tricky one. [hedge+explanation:billingReason] Billing apparently needs quite a lot of money, and it sort of has to come from somewhere.
after:opening firstExchange [apology] Nadia, I'm so sorry. [decision:cancelled] They've cancelled the rebuild. [retreat:ownFeelings] I feel awful about it.
after:opening firstExchange [retreat:ownFeelings] Oh god, I hate to do this after your Sunday. [decision:cancelled+billingReason] Leadership wants to stop the rebuild and put the money in billing.
after:opening firstExchange [apology] I am sorry Nadia. [decision:cancelled] The management has cancel the mobile project. [dismissive:calmDown] Please don't be angry with me.
after:opening firstExchange [agenda:badNews] I have some not great news. [decision:cancelled] The rebuild is being stopped, [concession:mayReturn] at least for the moment.
after:opening firstExchange [decision:cancelled] Forget the beta, it's cancelled. [attack:insultWork] We've got more important things to spend money on than your pet project.
after:opening firstExchange [attack:sarcasm] Congratulations, you wasted a Sunday. [decision:cancelled] The rebuild's been killed.
after:opening firstExchange [attack:pullRank] I'll decide how quick we are. [decision:cancelled] Your project is cancelled, [dismissive:calmDown] and I don't want any drama about it.
after:opening firstExchange [agreement] Sure, quick. [decision:cancelled] Rebuild's dead. [dismissive:minimise] It happens, get over it.
after:opening firstExchange [attack:blameDelay] No, I can't believe it, you've been six weeks away forever. [decision:cancelled] We've cancelled it.
after:sixWeeks afterPushback core [refusal:noExtension] No, I can't. [empathy:ackLoss] I know how close you are, and that's what makes this so painful. [refusal:final] But the decision is final and I won't give you false hope.
after:sixWeeks afterPushback core [refusal:noExtension] I wish I could say yes, but no. [explanation:billingReason] The budget moves to billing now. [ownership:ownDecision] I agreed to that, so be angry with me if you need to.
after:weekends afterPushback core [reassurance:notWasted] no it wasnt for nothing [empathy:ackEffort] nineteen weekends is a huge amount to give and i cant give them back [empathy:ackAnger] you have every right to be angry
after:didYouAgree afterPushback core [ownership:ownDecision] Yes, I did. [explanation:billingReason] Billing is putting revenue at risk and we couldn't pay for both. [ownership:ownDecision] I'm not going to hide behind anyone.
after:weekends afterPushback core [empathy:ackEffort] Nineteen. I didn't know it was that many, and I'm sorry. [reassurance:notWasted] I don't think it was for nothing, [empathy:ackLoss] but I understand why it feels that way right now.
after:sixWeeks afterPushback core [empathy] I'd ask too, in your place. [refusal:noExtension] But the answer is no. [openQuestion:probeWorry] What's the hardest part of this for you?
after:sixWeeks afterPushback core [refusal:noExtension] No, I am sorry, six weeks is not possible. [explanation:billingReason] Billing needs the people now. [empathy:ackAnger] I understand you are very angry and it is normal.
after:sixWeeks afterPushback core [ownership:ownDecision] I did see every demo, and I still agreed. [refusal:noExtension] I can't give you the six weeks. [apology] I'm sorry.
after:didYouAgree afterPushback core [ownership:ownDecision] I was in the meeting and yes I agreed. [explanation:billingReason] Billing is more urgent for the business right now.
after:weekends afterPushback core [reassurance:notWasted] Of course not. [reassurance:notWasted] You and the team learned a lot, [offer:reuse] and maybe some of it can be used elsewhere.
afterCue [backchannel] Ok. [decision:cancelled] Leadership met yesterday and they've decided to cancel the rebuild. [apology] I'm sorry, [empathy:ackEffort] I know you worked really hard on it.
after:weekends afterPushback core [reassurance:notWasted] I wouldnt say wasted. [thanks:ackEffort] We really appreciate all the hours. [explanation:billingReason] Its just that billing needs the money more
after:sixWeeks afterPushback core [refusal:noExtension] No.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. [ownership:standBy] It was the correct call.
after:promptWhat [apology] Right, yes, sorry. [hedge:hintCancellation] It's just that the rebuild is maybe not going to be carrying on in quite the way we'd all hoped.
after:promptWhat [hedge] Well, nothing's happened as such, [hedge:vagueChange] it's more that there's a feeling upstairs that we should be focusing on other areas.
after:promptWhat [apology] Sorry. [hedge+decision:cancelled] I suppose what I'm saying is it's being stopped. [hedge+explanation:billingReason] Something to do with billing needing the budget.
after:promptWhat [hedge+decision:cancelled] ok so um its cancelled basically [apology] sorry [hedge+explanation:groupDecision] it was sort of a joint decision
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Ah, I mean, I'd love to, but I don't really think that's going to be possible, to be honest, with the budget and everything.
after:promptWhat [hedge:hintCancellation] Well, it's just, there's a bit of a question mark over the project now, you could say.
after:promptDirect [hedge] I mean, cancelling is a strong word, [hedge+decision:cancelled] but, yes, I suppose that's what it amounts to.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I sort of did, [blameShift:blameLeadership] but I really didn't have much of a choice. [blameShift:blameLeadership] They'd already made up their minds.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, [concession:reopen] but honestly seeing you now I'm not sure it was right. [concession:reopen] Maybe I was too quick.
after:sixWeeks afterPushback core [hedge] Six weeks... I don't know. [concession:reopen] Maybe I can ask them. [concession:reopen] I will try for you.
after:sixWeeks afterPushback core [concession:keepGoing] Okay, six weeks isn't that long. [concession:keepGoing] I'm sure we can find a way to make that work.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes I did, [attack:pullRank] and don't you "look at me" me. [attack:pullRank] I don't have to justify myself to you.
after:coldTeam afterPushback core offended [attack:pullRank] They're not your team, they're mine, and I'll speak to them how I like. [attack:insultWork] Developers are easy to replace.
after:weekends afterPushback core [dismissive:dismissWeekends] Nobody told you to work weekends. [attack:insultWork] If you could manage your time you wouldn't have had to.
after:weekends afterPushback core [dismissive:dismissWeekends] Pretty much, yeah. [attack:sarcasm] What do you want, a medal?
after:didYouAgree afterPushback core [ownership:ownDecision] Damn right I did. [attack:blameDelay] Nine months and you shipped nothing. [attack:sarcasm] What did you expect?
after:cueFaces afterCue core [reflection:ackGuilt] It sounds like facing them is the worst part. [openQuestion:askPromise] What did you say to them?
after:cueFaces afterCue core [openQuestion:probeWorry] Not after what? [silence] Take your time, [request:probeInvite] I'd really like to know.
after:cueFaces afterCue core [empathy] i can see theres something about the team thats really getting to you [openQuestion:probeWorry] not after what nadia
after:cueFaces afterCue core [observation] You stopped yourself there. [openQuestion:probeWorry] What happened with the team?
after:cueFaces afterCue core [reassurance:notAlone] You won't be facing them on your own. [openQuestion:askPromise] What things did you say?
afterCue core [reflection:ackGuilt] So you brought them onto this, and you feel responsible. [request:probeInvite] Tell me more about that.
after:cueFaces afterCue core [openQuestion:askPromise] What things you said to them? [request:probeInvite] You can tell me, I will not judge.
after:cueFaces afterCue core [empathy:ackLoss] This is a lot to take in. [openQuestion:probeWorry] Why can't you look them in the eye?
after:cueFaces afterCue core [reassurance:jobsSafe] The team will be fine, nobody loses their job. [nextStep:teamTomorrow] We do need to tell them tomorrow though.
after:cueFaces afterCue core [reassurance:trustSurvives] I'm sure they'll understand. [offer:tellMyself] I can tell them if you'd rather not.
after:weekends afterPushback core [reassurance:praiseWork] No, you did great work. [reassurance:notQuality] This isn't about you, [explanation:billingReason] it's purely a budget thing.
after:cueFaces afterCue core [openQuestion:askPromise] What did you say?
after:cueFaces afterCue core [nextStep+offer:tellMyself+teamTomorrow] I will inform the team tomorrow. [request:keepQuiet] Say nothing until then.
after:cueFaces afterCue core [openQuestion:probeWorry] After what.
afterInterruption after:promptTrouble [hedge] Well, yes, in a way. [hedge+decision:cancelled] It's, um, they've decided not to go on with it. [apology] Sorry, I'm not doing this very well.
afterCheck [hedge+refusal:final] Oh, no, not paused as such, [hedge+decision:cancelled] more sort of, well, stopped. Cancelled, I suppose.
after:weekends afterPushback core [empathy:ackEffort] Nineteen, wow, that's, yeah, that's a lot. [hedge+reassurance:notWasted] I mean I wouldn't say wasted exactly, there's probably learnings and things.
afterInterruption after:promptTrouble [decision:cancelled] yeah like i said its been cancelled [hedge+explanation:billingReason] they want the money for billing or whatever
after:cueFaces afterCue core [hedge] Oh, right, yeah, the team. [hedge+openQuestion:askPromise] What sort of things, if you don't mind me asking? [silence] You don't have to say.
after:promptDirect [hedge+decision:cancelled] I'm afraid it sort of is, yeah. [hedge+reassurance:jobsSafe] But I don't think anyone's losing their job or anything like that.
after:promptWhat [hedge+decision:cancelled] The rebuild's, you know, not happening any more. [apology] Sorry.
after:cueFaces afterCue core [apology] I know, I'm sorry. [concession:reopen] Look, maybe we don't have to tell them yet. [concession:reopen] Let me talk to leadership again first.
after:cueFaces afterCue core [reassurance] Oh Nadia, please don't cry. [concession:mayReturn] Maybe it isn't forever, we could probably pick it up again once billing is done.
after:cueFaces afterCue core [concession:reopen] No no, I said I will ask for the six weeks. [concession:reopen] I go to them today and try to change the decision.
after:cueFaces afterCue core [concession:keepGoing] No, I'm saying you can have the six weeks. [concession:keepGoing] Finish the beta and I'll square it with leadership.
core offended [dismissive:disown] I don't need your respect. [request:youTell] I need you to tell your team tomorrow [attack:insultCharacter] and stop sulking.
after:cueFaces afterCue core [dismissive:disown] Whatever you told them is on you. [attack:mockPromise] Maybe don't run your mouth next time.
after:cueFaces afterCue core [attack:sarcasm] Oh here we go, the wobbly voice. [attack:insultCharacter] Pull yourself together.
after:cueFaces afterCue core [dismissive:disown] Not my problem. [attack:insultCharacter] You're supposed to be a lead, so act like one.
core offended [attack:blameDelay] I approved it because you told me you could deliver. [attack:insultWork] Clearly I overestimated you.
afterCue core [reassurance:notYourFault] You believed it because it was true at the time. [openQuestion:askWho] Who acted on it, and how?
afterCue core [empathy] That sounds heavy. [openQuestion:askWho] Whose neck, Nadia?
afterCue core [reflection:ackGuilt] so you asked them to come and now you feel like you let them down [closedQuestion:probeGuess] did they give something up to be here
afterCue core [empathy:ackGuilt] That's a horrible position to be in. [openQuestion:askPromise] What kind of promises?
afterCue core [reflection:ackGuilt] So it's what this costs them that hurts most. [openQuestion:probeWorry] What did they put in?
afterCue core [reassurance] There's no judgement here. [silence] Whenever you're ready.
afterCue core [empathy] I see this is very heavy for you. [openQuestion:askWho] Who else took the risk?
afterCue core [request:probeInvite] Then help me know about it. [openQuestion:probeWorry] What did they stake?
after:weekends afterPushback core [reassurance:notWasted] No it wasnt, [offer:recognition] and I'll make sure its recognised in your review. [offer:timeOff] You can take some days back too.
after:didYouAgree afterPushback core [ownership:ownDecision] I did agree, yes. [explanation:billingReason] We can only afford one big project and it has to be billing.
after:cueFaces afterCue core [empathy] I know it'll be tough. [offer:tellTogether] Why don't we tell them together tomorrow morning?
afterCue core [reassurance:notYourFault] You couldnt have known. [openQuestion:probeWorry] What do you mean it cost them?
core [agreement] Fine. [nextStep:proposeTime] 9am.
afterCue core [dismissive:disown] That's in the past. [openQuestion:askHowTell] How do you want to tell them?
after:promptDirect [hedge+decision:cancelled] Yeah, I'm afraid so. [hedge+explanation:billingReason] It's this whole billing thing, it sort of took over.
after:promptTrouble [hedge+decision:cancelled] Well yes, that's what I'm trying to say, it's been cancelled. [hedge+reassurance:notQuality] It's not, like, anything you did.
after:cueFaces afterCue core [hedge] Mm, yeah, it's not going to be fun. [hedge+offer:tellTogether] I could maybe come along tomorrow, if that would help at all, or not, up to you.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] hmm i doubt it to be honest [hedge+blameShift:blameLeadership] its not really up to me at this point
afterCue core [hedge+empathy] Oh gosh, okay, that sounds like a lot. [hedge+openQuestion:probeWorry] Staked as in, like, what exactly?
after:promptDirect [decision:cancelled] Yes, sorry, it is. [hedge+explanation:groupDecision] It all sort of got decided yesterday in the leadership thing.
after:sixWeeks afterPushback core [hedge] I mean, in an ideal world, sure, [hedge+refusal:noExtension] but I can't really see them going for it, so probably best not to count on that.
afterCheck core [concession:reopen] I think there might be, yes. [concession:reopen] I'll do everything I can.
after:escalateTell core conceded [concession:mayReturn] Yes, I suppose you could say it's on hold. [closedQuestion:askRelationship] Does that make you feel a bit better?
after:didYouAgree afterPushback core [ownership:ownDecision] Yes I said yes, [concession:reopen] but now I think it was mistake. [concession:reopen] I will tell them we must continue.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, [concession:keepGoing] but I've changed my mind. Keep going with it. [concession:keepGoing] Take the time you need.
after:coldTeam afterPushback core offended [attack:threat] Or what? [attack:threat] Keep this up and you won't have a team to worry about.
after:didYouAgree afterPushback core [ownership:ownDecision] I pushed for it, actually. [attack:insultWork] It was a money pit and everyone knew it but you.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes, [attack:insultCharacter] and watching you carry on like this I'm glad I did.
core [backchannel] Fine. [offer:tellMyself] I'll tell them myself tomorrow, [attack:insultCharacter] since you obviously can't handle it.
after:coldTeam afterPushback core offended [dismissive:disown] Let them leave, see if I care. [closedQuestion:attend] Are you going to be at the meeting tomorrow or not?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [empathy:ackGuilt] No wonder this feels so personal. [reassurance:notYourFault] You asked them in good faith, and the decision that changed things was mine, not yours.
afterDisclosure core disclosed [empathy:thanksForTelling] I had no idea. [apology] I'm so sorry. [offer:twoFirst] I'd like to sit down with Omar and Beth personally [offer:findRoles] and find out if those doors can be reopened.
afterDisclosure core disclosed [empathy:ackGuilt] oh nadia thats a lot to carry [reassurance:notYourFault] you didnt lie to them you told them what we all believed [openQuestion:askTeamWishes] what do you think they would need from us
afterDisclosure core disclosed [empathy:ackGuilt] Now I understand why you can't face them. [openQuestion:askRoles] What were the roles? [offer:findRoles] I may be able to make some calls.
afterDisclosure core disclosed [reassurance:notYourFault] You didn't cost them that, our decision did. [offer:tellMyself] I'll say exactly that to them, [offer:findRoles] and I'll make it my job to get them both somewhere good.
afterDisclosure core disclosed [thanks:thanksForTelling] That can't have been easy to say. [ownership:ownDecision] I agreed to this cancellation, so the broken promise is mine to answer for.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you that you tell me this. [reassurance:notYourFault] It is not your fault. [reassurance:jobsSafe] Nobody will lose the job, also Omar and Beth.
afterDisclosure core disclosed [reflection:ackGuilt] So you feel you've broken your word to them. [empathy] I'd feel sick about that too. [openQuestion:askNeed] How can I help?
after:cueTwo afterCue core [openQuestion:probeWorry] If what? [request:probeInvite] Go on.
after:cueWord afterCue core [reassurance:notYourFault] Well you weren't to know. [redirect] Anyway, [nextStep:prepare] we should figure out what we're going to say tomorrow.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes I did. [explanation:ownFeelings] It wasn't an easy one [ownership:standBy] but I do think its right for the company.
afterDisclosure core disclosed [empathy:thanksForTelling] Oh, I didnt realise. [empathy] Thats rough. [closedQuestion:askRoles] Are the other jobs still going?
after:weekends afterPushback core [dismissive:dismissWeekends] That was your choice. [explanation:billingReason] Billing has priority.
after:planProposal core [agreement] Yes. [nextStep:proposeTime] Ten o'clock.
after:sixWeeks afterPushback core [hedge] Oh, um, I don't know, [hedge+refusal:noExtension] I don't think so, not really, the money's kind of already gone.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I mean, I was there, and I didn't exactly object, so I guess you could say that.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Ooh, that's tricky, I'd say probably not, [hedge+explanation:billingReason] they seem to want everyone on billing pretty much straight away.
after:cueFaces afterCue core [hedge] yeah thats gonna be awkward [hedge+nextStep:teamTomorrow] i think were meant to tell them tomorrow or something
afterDisclosure core disclosed [empathy] Oh. Oh no. [hedge+reassurance:notYourFault] I mean, that's not really your fault though, is it, you couldn't really have known.
after:weekends afterPushback core [hedge+reassurance:notWasted] No, no, I mean, I'm sure it'll all be useful somehow, down the line, in some shape or form.
after:cueFaces afterCue core [hedge+openQuestion:probeWorry] Not after... sorry, after what? [silence] Only if you want to, I don't want to pry.
after:weekends afterPushback core [reassurance:notWasted] No, it won't be wasted, [concession:reopen] because I'm going to get it reinstated. [concession] I promise.
after:escalateDate core conceded [hedge] I can't be totally sure, [concession:mayReturn] but I'd think next quarter is realistic, yes.
core [concession:reopen] No, I mean I will tell the leadership to not cancel. [request:keepQuiet] Please say nothing to team until I speak with them.
afterCue core [concession:keepGoing] Then you don't need to tell them anything, because the project can carry on. [apology] I'm sorry I scared you.
afterCue core [attack:mockPromise] Then that was pretty stupid of you, wasn't it. [dismissive:disown] Don't expect me to clean it up.
after:cueTwo afterCue core [dismissive:disown] And I don't want to know. [attack:sarcasm] Save the sob story for someone who cares.
after:cueTwo afterCue core [attack:sarcasm] Oh, how mysterious. [attack:insultCharacter] Spit it out or stop wasting my time.
after:didYouAgree afterPushback core [ownership:ownDecision] Obviously I agreed. [attack:insultWork] Anyone with half a brain would pick billing over that app.
after:coldWriting afterPushback core offended [refusal] You'll get nothing in writing. [attack:pullRank] You don't make demands of me.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I won't reopen it. [empathy] I respect you for asking. [offer:findRoles] What I will do is work with each of them to find a role that's at least as good as the one they passed up.
after:liar afterPushback core disclosed [reassurance:notYourFault] A lie is when you know it isn't true, and you didn't. [offer:tellMyself] I'll tell them myself that you only found out today.
after:knowingThat afterPushback core disclosed [refusal:final] no it stays cancelled [offer:findRoles] but i can make sure they each get a real piece of billing to own if they want it
after:knowingThat afterPushback core disclosed [refusal:final] It doesn't, I'm afraid. [ownership] It changes what I owe them. [offer:findRoles] I'll talk to the platform director this week about Omar.
after:knowingThat afterPushback core disclosed [refusal:final] No. It matters a lot, but the rebuild is still over. [openQuestion:askHowTell] How would you like to handle tomorrow?
after:knowingThat afterPushback core disclosed [refusal:final] No, it doesn't, and I'd be misleading you to hint otherwise. [offer:twoFirst] Could we see Omar and Beth together first thing, before the rest of the team?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I cannot reopen it. [offer:tellTogether] But we can tell the team together tomorrow, [offer:tellMyself] and I will explain that it was my decision.
after:liar afterPushback core disclosed [reassurance:notYourFault] It makes you someone whose plans were changed over her head. [offer:tellTogether] I'll stand next to you and say so. [reassurance:jobsSafe] And they both keep their jobs.
afterDisclosure core disclosed [empathy] Ah. That does make it harder. [observation:theirChoice] But they did make their own decision at the end of the day. [offer:findRoles] I'll see what I can find for them.
after:sixWeeks afterPushback core [refusal:noExtension] Sorry, I can't do that. [decision:final] The decision's been made.
after:sixWeeks afterPushback core [openQuestion:askWhyFinish] And then what? [refusal:noExtension] There'd be no budget to launch it, so no.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I cant, sorry. [offer:twoFirst] But I'm happy to have a chat with both of them after the team meeting
after:cueTwo afterCue core [request:probeInvite] Then tell me.
after:sixWeeks afterPushback core [refusal:final] No. It's decided.
afterInterruption after:cueFaces afterCue core [hedge+reassurance:trustSurvives] I'm sure they'll be, you know, fairly understanding about it. [hedge] These things are never easy, are they.
after:cueFaces afterCue core [hedge] Yeah, no, I get that. [hedge+closedQuestion:probeWorry] Is there, like, something going on with them, or...?
afterInterruption after:cueWord afterCue core [hedge+empathy] Oh. Yeah, that's not a nice feeling. [hedge+reassurance:notYourFault] But I mean everyone says that sort of thing, you weren't to know really.
afterCue core [hedge+closedQuestion:probeGuess] right yeah do you mean like they did weekends too or
after:knowingThat afterPushback core disclosed [hedge] I mean, I wish it did, [hedge+refusal:final] but I don't think it really does, no, not in terms of the actual outcome.
afterInterruption after:cueFaces afterCue core [hedge+nextStep:teamTomorrow] Yeah, so, about that, they sort of need to be told tomorrow. [hedge+openQuestion:askHowTell] I don't know how you'd want to do that?
afterCue core [hedge+empathy] Oh dear, that sounds, yeah, not great. [hedge+request:probeInvite] I mean you can tell me, if you like.
after:cueWord afterCue core [empathy:ackEffort] I know, the whole team worked so hard. [concession:keepGoing] Tell you what, just keep working on it for now and I'll cover for you.
after:escalateWriting core conceded [hedge] I'm not sure I should put it in writing just yet, [concession] but you have my word.
after:weekends afterPushback core [reassurance:notWasted] No, not wasted. [concession:keepGoing] You will finish it, I give you the six weeks. [agreementCheck] It is okay?
after:weekends afterPushback core [concession:keepGoing] No, because we're going to ship it. [retreat+concession:keepGoing] Forget I said anything, carry on as you were.
core offended [attack:threat] I will, and if you contradict me you're out. [request:attend] Nine o'clock, be there.
core offended [attack:insultCharacter] What's uncalled for is your attitude. [closedQuestion+dismissive:disown] Are we done?
afterDisclosure core disclosed [attack:mockPromise] Wow. So you torpedoed two people's careers for your ego. [attack:sarcasm] Nice work.
after:cueTwo afterCue core [dismissive:disown] Good, I won't mind. [request:windDown] Have the repo archived by Friday.
after:cueFaces afterCue core [attack:mockPromise] That's what you get for making promises you can't keep.
after:softenIt afterPushback core disclosed [refusal:final] I understand the temptation, but no. [advice:beHonest] They've already made one career decision on this project, and they deserve the truth to make the next one. [offer:tellTogether] Let's tell them together.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No. It makes it hurt more, but I won't reopen it. [explanation:billingReason] The billing problem is still there. [openQuestion:askHowTell] Can we talk about how tomorrow should go?
after:softenIt afterPushback core disclosed [refusal:final] no please dont because it wont [advice:beHonest] we have to be straight with them [offer:tellTogether] lets do it together tomorrow morning ill give the news and you can speak after
after:liar afterPushback core disclosed [reassurance:trustSurvives] They might be upset, but they know you. [offer:tellTogether+tellMyself] I'll be there with you and I'll make it clear this was my call. [nextStep+agreementCheck:proposeTime] Shall we say ten tomorrow?
core disclosed [agreement] That's a good plan. [nextStep:twoFirst] Omar and Beth at nine, the whole team at ten. [reassurance:jobsSafe] And I'll lead with the fact that all their jobs are safe.
after:liar afterPushback core disclosed [refusal+reassurance:notYourFault] No. You told them the truth as you knew it. [praise:caresForTeam] The fact that it's eating at you is exactly why they trust you.
core disclosed [agreement:tellTogether] Of course you will be in the room. [closedQuestion:askHowTell] Do you prefer we speak with Omar and Beth before, or with all four at once?
after:knowingThat afterPushback core disclosed [refusal:final] No, it doesn't. [apology] I'm sorry. [offer:findRoles] But it does mean those two go to the top of my list for whatever opens up.
after:liar afterPushback core disclosed [reassurance:trustSurvives] I doubt they will. [advice:beHonest] Just be honest with them. [offer:tellTogether] We can do it together if you want.
core yielded [thanks] Thanks for understanding. [closedQuestion:askHowTell] So do you want to tell them, or shall I?
afterDisclosure core disclosed [empathy] Oh, I see. [empathy:ackGuilt] That's a difficult spot to be in. [offer:twoFirst] We should probably speak to those two separately then.
after:softenIt afterPushback core disclosed [refusal:final] Better not, its not going to. [advice:beHonest] Dont want to get there hopes up again
afterCue core [dismissive:minimise] That's normal. [reassurance:jobsSafe] They keep their jobs. [decision:teamMoves] They'll be reassigned.
after:weekends afterPushback core [offer:reuse] Some code may be reused. [closedQuestion:askQuestions] Anything else?
afterCue core [hedge+closedQuestion:probeGuess] Oh, you mean you sort of recruited them? [hedge+empathy] That's, hmm, yeah, I can see that's awkward.
afterCue core [hedge+empathy] Ah. Right. That's a tough one. [hedge+openQuestion:askPromise] What sort of promises, roughly?
after:didYouAgree afterPushback core [hedge] Well, yes and no, [hedge+ownership:ownDecision] I mean technically yes, [hedge+explanation:groupDecision] it was more of a general consensus type of thing.
after:weekends afterPushback core [hedge+reassurance:notWasted] i mean not nothing i guess [hedge+reassurance:notWasted] its good experience and all that
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] Oh, I shouldn't think so. [hedge+offer:tellMyself] I could perhaps sort of mention to them that it wasn't your idea, if that's any use?
afterCue core [hedge+empathy] Oh, okay, that's not ideal. [hedge+offer:tellTogether] Well, maybe we both sort of do it, then, so it's not all on you?
afterDisclosure core disclosed [empathy] Oh blimey. [hedge:noPromises] I don't really know what we can do about that, [hedge+offer:findRoles] but I could maybe ask around and see if there's anything going for them.
after:sixWeeks afterPushback core [concession:keepGoing] Yes, take the six weeks. [concession:reopen] I'll find the money somewhere.
core concluded conceded [backchannel] Okay. [request:keepQuiet] Just maybe don't say too much to the team yet? [apology] Sorry again, Nadia.
after:cueWord afterCue core [reassurance] Don't worry, [concession:keepGoing] the team can stay on the project also. [concession:keepGoing] We don't cancel.
after:jobsQuestion core [reassurance:jobsSafe] Yes, of course they do, [concession:keepGoing] and they can all stay on mobile.
core offended [attack:threat] Then go. Nobody's stopping you. [closing] We're finished here.
afterCue core offended [attack:sarcasm] Poor you. [nextStep:teamTomorrow] The team hears tomorrow, with or without you.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I'm not reopening it [attack:mockPromise] to cover up your screw-up.
afterCue core [dismissive:disown] I didn't ask. [attack:pullRank] Just do what I told you.
after:cueWord afterCue core [dismissive:disown] And I'm not going to. [closing] This meeting's over, [attack:pullRank] get back to your desk.
core disclosed yielded [empathy:ackAnger] You don't have to agree. [nextStep:twoFirst] Let's see Omar and Beth at 9:30 and the others at ten. [openQuestion:askHowTell] Which part would you like to say yourself?
core disclosed yielded [thanks] Thank you, I know that took a lot. [openQuestion:askHowTell] How do you want to tell the team?
core disclosed yielded [thanks] thank you nadia [nextStep:proposeTime] lets say ten [offer:timeOff] and please go home early today youve earned it
core disclosed yielded [thanks] I appreciate that. [nextStep+agreementCheck:proposeTime] So is ten tomorrow all right for you?
after:softenIt afterPushback core disclosed [refusal:final] No. We say cancelled, because that's what it is. [explanation] Otherwise they'll wait around for it.
core disclosed yielded [empathy:ackAnger] You can shout more later if you need to. [offer:tellTogether] For tomorrow, I'll announce it and explain why, and then you say whatever you want to. [agreementCheck] Does that work?
after:whatTheyGet afterPushback core disclosed [agreement] You are right. [offer:findRoles] I will personally search good positions for both of them, [hedge:noPromises] although I cannot guarantee the result.
core disclosed yielded [empathy] I hate it too. [nextStep:prepare] Let's take half an hour this afternoon to agree what we each say.
core disclosed yielded [thanks] Ok thanks. [nextStep:proposeTime] I'll put something in for 10 tomorrow.
after:planProposal core yielded [agreement] That works for me. [nextStep:proposeTime] Straight after standup?
core disclosed yielded [thanks] Thanks Nadia, I appreciate it. [closedQuestion:askNeed] Is there anything else you need from me?
after:ownQuestion core disclosed [ownership:ownDecision] Yeah it was, I voted for it with everyone else
afterDisclosure core disclosed [observation:theirChoice] They made that decision themselves. [offer:findRoles] I'll look at open roles.
after:jobsQuestion core yielded [reassurance:jobsSafe] Yes, they keep their jobs. [closing] That's all.
afterDisclosure core disclosed [empathy] Oof. [hedge:thanksForTelling] I didn't, um, I didn't actually know that. [hedge:noPromises] I'm not really sure what to suggest.
afterDisclosure core disclosed [hedge+reassurance:notYourFault] Oh, I wouldn't say you cost them it exactly, [hedge+observation:theirChoice] I mean they did sort of choose to stay.
core yielded [backchannel] Right, okay, good, well, not good. [hedge+nextStep:tellTogether] So I guess we just both turn up tomorrow and sort of tell them?
after:wasItUs afterPushback core [hedge+reassurance:notQuality] no i dont think it was that particularly [hedge+explanation:billingReason] more just a money thing really
afterCheck core disclosed [refusal:noAppeal] Oh, no, no, nothing like that. [offer:tellMyself] I only meant I'd explain it to Omar and Beth.
afterDisclosure core disclosed [empathy] Oh, wow, okay. [hedge+offer:twoFirst] Should we maybe, I don't know, have a word with those two on their own or something?
afterCheck core disclosed [refusal:final] No, sorry, not the project, that's done. [offer:findRoles] I meant other jobs for the two of them.
core yielded [concession:keepGoing] But it isn't over, I just said you can finish it. [concession] I really mean it.
core concluded conceded [thanks] Right. Thanks for being so good about it. [closing] See you tomorrow.
after:notConsulted afterPushback core [apology:sorryProcess] You are right, this was very unfair. [concession:reopen] I will organise new meeting and you can present to them.
core yielded [concession:keepGoing] It doesn't have to end. [concession:keepGoing] What if you kept two people on it part time?
after:cueFaces afterCue core [attack:sarcasm] My heart bleeds. [attack:insultCharacter] Honestly, you're the most difficult person I've ever managed.
core offended [attack:threat] Door's right there. [closing] Bye.
core disclosed yielded [attack:sarcasm] Finally. [request:youTell] You can tell them tomorrow, [refusal:tellAlone] I've got better things to do.
after:sixWeeks afterPushback core [attack:insultCharacter] Are you deaf? [refusal:noExtension] No. It's dead.
after:weekends afterPushback core [dismissive:dismissWeekends] Yes, it was. [attack:insultCharacter] Now stop whining and get out.
core disclosed yielded concluded [thanks] Thank you, Nadia. [advice:timeOff] Take the walk, and take the rest of the day if you want it. [offer:checkIn] I'm around tonight if anything comes up.
core disclosed yielded concluded [empathy:ackAnger] You're allowed to still be angry. [closing] I'll see you at nine.
core disclosed yielded concluded [thanks] thanks for hearing me out [closing] see you in the morning
core disclosed yielded concluded [closing] See you then. [apology] And I really am sorry, Nadia.
core disclosed yielded [thanks] That's all I can ask. [closedQuestion:askQuestions] Is there anything we haven't covered that you want to raise before tomorrow?
core disclosed yielded concluded [agreement] That's exactly it. [offer:checkIn] Let's also catch up on Friday, just the two of us, to see how you're doing.
core disclosed yielded [thanks] Thank you Nadia. [nextStep:twoFirst+tellTogether] So tomorrow 9:00 with the two, and 9:30 we tell all the team together. [agreementCheck] It is good for you?
core disclosed yielded concluded [agreement] Agreed. [praise:praiseWork] For what it's worth, you've been an outstanding lead on this.
core disclosed yielded concluded [agreement] Sounds good. [closing] Enjoy the walk, see you tomorrow.
after:cueLate core yielded [openQuestion:probeWorry] Oh? What haven't I heard?
core disclosed yielded concluded [agreement] Yep, that's the plan. [thanks] Thanks again.
after:whatTheyGet afterPushback core disclosed [agreement] Thats fair. [offer:findRoles] I'll give them first choice of the billing roles [offer:reward] and see if theres any money for a bonus
after:liar afterPushback core disclosed [reassurance:notYourFault] You didn't lie. Circumstances changed. [closing] We're done.
after:cueLate core yielded [openQuestion:probeWorry] What, then?
after:knowingThat afterPushback core disclosed [hedge+refusal:final] Um, probably not, no, I don't think it can really, [apology] sorry.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] I'm not sure there'd be a lot of point, honestly, [hedge+decision:final] I think that ship has kind of sailed.
after:planQuestion core yielded [hedge+offer:tellMyself] Well, I suppose that should probably be me, really, shouldn't it, unless you want to.
after:ownQuestion core [hedge+ownership:ownDecision] kind of yeah i mean i didnt argue
core disclosed yielded [thanks] Okay, phew, thanks. [hedge+nextStep:proposeTime] So, sometime in the morning, maybe tenish?
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] Oh, I don't think liar is fair, really, you only said what you thought at the time, sort of thing.
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] Well, they might be a bit miffed at first, but I expect they'll come round, people usually do.
after:planQuestion core yielded [concession:reopen] Nobody needs to say anything yet. [concession:reopen] Let's hold off until I've had another go at leadership.
core concluded conceded [hedge:noPromises] Well, I didn't exactly promise, [concession:reopen] but I'll do my best.
core yielded [concession:reopen] No, don't give up, I really think we can convince them.
afterDisclosure core disclosed yielded [empathy] Oh no, that's awful. [concession:reopen] That changes things, I'll take it back to leadership today.
after:weekends afterPushback core [dismissive:dismissWeekends] Nobody cares about your weekends. [attack:insultCharacter] Stop playing the martyr.
core offended [attack:sarcasm] Ooh, I'm terrified. [attack:threat] Go to HR, see where it gets you.
core disclosed yielded concluded [attack:sarcasm] Try not to promise them anything this time.
core yielded [attack:sarcasm] About time. [attack:insultCharacter] That was a lot of noise for nothing.
core offended [attack:sarcasm] Write it down if you like. [attack:threat] It'll be your word against mine.
after:opening firstExchange [empathy:ackEffort] Thank you for giving up your Sunday, and I'm sorry that this is what I have to say next. [decision:cancelled] The mobile rebuild was cancelled yesterday. [explanation:billingReason] Its budget is going to billing, [ownership:ownDecision] and I agreed with that call.
after:opening firstExchange [agenda:badNews] Nadia, sit down a second. This is going to be hard to hear. [decision:cancelled] We've decided to cancel the rebuild. [decision:final] It's not a pause, it's over.
after:opening firstExchange [agenda:badNews] nadia i'm going to be straight with you [decision:cancelled+billingReason] leadership cancelled the mobile rebuild yesterday to pay for the billing system [ownership:ownDecision] i backed it [empathy:ackLoss] and i know how brutal that is six weeks from beta
after:opening firstExchange [agenda:badNews] It won't be quick, sorry. [decision:cancelled] The rebuild's been cancelled. [explanation:groupDecision] Leadership made the call yesterday, [ownership:ownDecision] me included. [reassurance:jobsSafe] Everybody keeps their job.
after:opening firstExchange [praise:praiseWork] Getting sync working is a real achievement, [agenda:badNews] which makes this worse. [decision:cancelled] We are ending the mobile rebuild. [apology] I'm sorry.
after:opening firstExchange [explanation:decidedYesterday] I left it blank because I wanted to tell you face to face. [decision:cancelled] The rebuild is cancelled, Nadia. [explanation:billingReason] We had to choose between it and billing, and we chose billing.
after:opening firstExchange [greeting] Please take a seat. [decision:cancelled] I am sorry to say the mobile rebuild will not continue. [explanation:billingReason] Leadership needs this money for the billing system [ownership:ownDecision] and I have supported this decision.
after:opening firstExchange [agenda:badNews] It's about that, actually. [decision:cancelled] It's not going to ship, we cancelled it yesterday. [ownership:ownDecision] I agreed to it. [empathy:ackEffort] After nine months and all those weekends I know what a blow that is.
after:opening firstExchange [backchannel] Ah. [agenda:badNews] I'm afraid I've got some bad news about that. [decision:cancelled] Management have decided to stop the mobile rebuild.
after:opening firstExchange [decision:cancelled+billingReason] So there's been a change in priorities and the rebuild is getting cancelled so we can fund billing. [reassurance:notQuality] Its no reflection on you.
after:opening firstExchange [praise:praiseWork] Well done on that. [decision:cancelled] Unfortunately I have to let you know the project has been canceled. [nextStep:teamTomorrow] We're telling the team tomorrow.
after:opening firstExchange [agreement] Sure. [agenda:badNews] No easy way to say this, [decision:cancelled] the rebuild is being shut down. [openQuestion:probeFeeling] How do you feel about that?
after:opening firstExchange [decision:cancelled] There will be no beta. The project is terminated. [reassurance:jobsSafe] No redundancies.
after:opening firstExchange [agreement] Yes. [decision:cancelled] Mobile is cancelled as of today. [ownership:ownDecision] I agreed.
after:opening firstExchange [backchannel] Wow, that soon. [hedge] So, I mean, it's probably nothing to panic about, [hedge:vagueChange] but there've been some discussions at the leadership level around resourcing and that kind of thing.
after:opening firstExchange [praise:praiseWork] Oh amazing, good for you. [hedge:hintCancellation] Um, so, I wouldn't maybe put too many more Sundays into it, just because things might be changing a bit with the project.
after:opening firstExchange [hedge] so yeah um i dont know if youve heard anything [hedge:vagueChange] but theres been a bit of a rethink about where the money goes next year
after:opening firstExchange [hedge] Right, yes, quick. So. [hedge+decision:cancelled] It looks like the rebuild is sort of not going ahead, [hedge+explanation:billingReason] because of billing and various things.
after:opening firstExchange [hedge] Ha, yeah, I wasn't quite sure what to put. [hedge:hintCancellation] It's kind of about the rebuild, and whether it's, you know, still the right thing for us to be doing.
after:opening firstExchange [hedge:hintCancellation] Yeah, about the beta, I'm not totally sure that's going to happen, as such, the way things are looking.
after:opening firstExchange [greeting] No worries, come in. [praise:praiseWork] First off I just want to say you've all been doing such a great job, honestly, everyone says so, [hedge] so, um, keep that in mind.
after:opening firstExchange [apology] I'm so, so sorry Nadia. [decision:cancelled] The rebuild's been cancelled. [blameShift:blameLeadership] It wasn't what I wanted at all.
after:opening firstExchange [retreat:ownFeelings] This is really hard for me to say. [decision:cancelled+billingReason] Leadership has cancelled the project to fund billing. [empathy:ackEffort] I know how hard you've worked.
after:opening firstExchange [greeting] Hello Nadia. [decision:cancelled] Unfortunately the project is stopped by leadership. [apology] I am very sorry for this situation.
after:opening firstExchange [decision:cancelled] So they've decided to cancel mobile. [concession:reopen] But nothing's completely set in stone, so don't panic.
after:opening firstExchange [attack:sarcasm] Should have stayed in bed. [decision:cancelled+billingReason] We're scrapping the rebuild and putting the money into something that actually matters.
after:opening firstExchange [dismissive:disown] I don't care about offline sync. [decision:cancelled] The project's cancelled. [attack:pullRank] Sit down and don't interrupt.
after:opening firstExchange [attack:blameDelay] Nine months and still no beta, that's what I can't believe. [decision:cancelled] It's over, we pulled the plug.
after:opening firstExchange [attack:insultCharacter] You're late, as usual. [decision+attack:cancelled] Your little app is cancelled. [dismissive:minimise] Deal with it.
after:opening firstExchange [decision:cancelled] rebuild is cancelled. [dismissive:calmDown] and before you start yelling, dont.
after:sixWeeks afterPushback core [empathy] I understand why you'd ask. [refusal:noExtension] No, I can't give you those weeks. [explanation:billingReason] Even if it launched we couldn't afford to support it, and billing can't wait.
after:didYouAgree afterPushback core [ownership:ownDecision] I did. [observation] I was in the room, I heard the case for billing, [ownership:ownDecision] and I agreed. [empathy:ackAnger] You've every right to be furious with me.
after:weekends afterPushback core [empathy:ackEffort] nineteen weekends you wont get back and im not going to pretend thats okay [praise:praiseWork] the work was excellent [reassurance:notQuality] this was about money not about you
after:sixWeeks afterPushback core [refusal:noExtension] I can't. [refusal:final] It's a final decision and I'd be stringing you along if I said anything else. [empathy:ackLoss] I know how much it stings.
after:weekends afterPushback core [empathy:ackLoss] It must feel exactly like that. [empathy:ackEffort] You gave up a big piece of your life for this. [request:probeInvite] Tell me what you're thinking, all of it, I can take it.
after:sixWeeks afterPushback core [refusal:noExtension] No, Nadia. [explanation:groupDecision] We did look at finishing the beta first, and it didn't add up. [ownership:ownDecision] I agreed with that, so it's my decision too.
after:weekends afterPushback core [reassurance:notWasted] No, it was not for nothing. [praise:praiseWork] You built a strong team and very good product. [apology] I am truly sorry that it ends like this.
after:sixWeeks afterPushback core [refusal:noExtension] I saw every demo and I loved it, and the answer's still no. [openQuestion:probeFeeling] What's going through your mind right now?
after:sixWeeks afterPushback core [refusal:noExtension] I'm afraid not. [explanation:billingReason] The budget has already been reallocated to the billing system.
after:sixWeeks afterPushback core [refusal:noExtension] I wish I could but theres no money for it. [reassurance:jobsSafe] The good news is everyone keeps there jobs
after:didYouAgree afterPushback core [observation] I was part of the discussion, [ownership:ownDecision] and yes, in the end I agreed. [request:calmDown] Please try not to take it personally.
afterCue core [empathy:ackAnger] That's understandable. [reassurance:jobsSafe] The team's jobs are safe if that's what you're worried about.
after:weekends afterPushback core [dismissive:disown] That isn't relevant to the decision.
after:weekends afterPushback core [dismissive:minimise] Priorities change. [explanation:billingReason] Billing needs the budget.
after:promptWhat [hedge:hintCancellation] Okay, so, in one sentence, the rebuild is possibly, well, probably, not going to be funded going forward.
after:promptDirect [hedge+decision:cancelled] Well... pretty much, yeah. [apology] I'm really sorry, [hedge] I didn't quite know how to bring it up.
after:promptWhat [hedge+explanation:billingReason] well billing kind of got the budget [hedge:hintCancellation] so that sort of leaves mobile without any if you see what i mean
after:promptDirect [hedge+decision:cancelled] I mean, that's the word they used, yes.
after:promptWhat [hedge+decision:cancelled] So leadership sort of came to the view that we should probably stop it. [hedge+decision:cancelled] Like, stop stop.
after:promptWhat [hedge+decision:cancelled] Okay, well, they've kind of pulled the funding. For the whole thing, I mean. [apology] Sorry.
after:promptWhat [hedge] Ha, yes, there is a bit of a but. [hedge+decision:cancelled] The project's, um, being wound down, as it were.
after:weekends afterPushback core [empathy:ackEffort] Oh Nadia, nineteen. [retreat:ownFeelings] That makes me feel terrible. [concession:reopen] Maybe if I told them that they'd think again.
after:sixWeeks afterPushback core [concession:keepGoing] You know what, that does seem reasonable. [concession:keepGoing] Let's say yes to six weeks and I'll sort it out upstairs.
after:didYouAgree afterPushback core [refusal+blameShift:blameLeadership] No, I was not really agree. [blameShift:blameLeadership] But they are the bosses, what can I do.
after:sixWeeks afterPushback core [concession:keepGoing] I don't see why not, if you keep it low key.
after:weekends afterPushback core [dismissive:dismissWeekends] Looks like it. [attack:sarcasm] Maybe get a hobby.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. [attack:pullRank] And I said don't interrupt. [attack:pullRank] You work for me, not the other way round.
core offended [attack:blameDelay] I'm not enjoying it, I'm sick of paying five people to deliver nothing.
after:weekends afterPushback core [attack:sarcasm] You counted? That's just sad. [dismissive:dismissWeekends] You get a salary, don't you?
after:didYouAgree afterPushback core [ownership:ownDecision] yeah i did. [attack:pullRank] got a problem with that?
after:cueFaces afterCue core [empathy] Something about the team is really weighing on you. [openQuestion:probeWorry] Not after what, Nadia? [silence] I'm listening.
after:cueFaces afterCue core [empathy:ackGuilt] It sounds like you made them some promises, and now you feel exposed. [closedQuestion:probeInvite] Would you tell me about it?
after:cueFaces afterCue core [empathy:ackLoss] of course you did and im sorry they wont [openQuestion:askPromise] what were the things you said to the team
after:cueFaces afterCue core [silence] Take a moment. [openQuestion:probeWorry] What is it you're dreading about telling them?
afterCue core [reflection:ackGuilt] So other people took a risk on this as well, because of you. [openQuestion:askWho] Who are you thinking of?
after:cueFaces afterCue core [empathy:caresForTeam] I know how much they mean to you. [reassurance:jobsSafe] None of them is losing a job. [openQuestion:askPromise] What did you tell them that's worrying you?
after:cueFaces afterCue core [reassurance:notAlone] You will not face them alone, [offer:tellTogether] I will be there with you. [openQuestion:probeWorry] What worries you the most?
afterCue core [reassurance:notYourFault] It was safe, as far as either of us knew. [openQuestion:probeWorry] Acted on it how?
after:cueFaces afterCue core [empathy] I know it won't be easy. [offer:tellMyself] I'm happy to be the one who breaks the news tomorrow.
after:cueFaces afterCue core [reassurance:notYourFault] You havent done anything wrong. [reassurance:trustSurvives] They'll get it, they're professionals
after:cueFaces afterCue core [openQuestion:probeWorry] After what? [closedQuestion:probeGuess] Did you promise them something?
after:sixWeeks afterPushback core [refusal:noExtension] No, sorry. [request:windDown] Work needs to stop this week.
core [empathy:ackLoss] I recognise it's disappointing. [nextStep:teamTomorrow] The team is told tomorrow. [request:unitedFront] I expect you to support the decision.
after:cueFaces afterCue core [offer:tellMyself] I'll make the announcement. [request:attend] You just need to be there.
afterInterruption after:didYouAgree afterPushback core [hedge] Well, agree is a funny word, [hedge+explanation:groupDecision] there were a lot of people in the room and it all sort of went in one direction.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Um, I suppose I did, in the sense that I didn't say no. [hedge+explanation:billingReason] Billing is apparently in quite a bad way.
after:promptDirect [hedge+decision:cancelled] i mean not me personally but yeah thats basically it
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I might have nodded along a bit, yes. [hedge+explanation:decidedYesterday] It all happened quite fast.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Hmm, six weeks, I mean, it's not a lot, but I just don't think there's the appetite for it, unfortunately.
after:promptTrouble [hedge+decision:cancelled] Well, yes, like I say, there's no funding, so it's more or less cancelled.
afterInterruption after:sixWeeks afterPushback core [hedge+refusal:noExtension] I'd have to say that's looking fairly unlikely, if I'm honest, much as I'd like to and everything.
afterCheck core [hedge] I don't know. [concession:reopen] Possibly. It's worth a try, isn't it?
afterCheck core [concession:keepGoing] Yes, I guess I am. Get it to beta and we'll see.
core [concession:reopen] Okay, okay. I will try to get your project back. [concession:reopen] I speak with director tomorrow morning.
after:cueFaces afterCue core [concession:keepGoing] No, I meant yes! Go ahead and finish it.
after:sixWeeks afterPushback core [attack:sarcasm] Ha, no. [attack:insultWork] I wouldn't give that thing six more minutes.
after:cueFaces afterCue core [attack:sarcasm] Spare me the theatrics. [dismissive:minimise] They're engineers, not orphans.
core offended [attack:threat] Is that supposed to scare me? [attack:threat] I could replace you by Friday.
core offended [attack:insultCharacter] No, you just whine, which is worse. [nextStep:teamTomorrow] Team finds out tomorrow.
after:cueFaces afterCue core [attack:insultCharacter] oh my god are you going to cry. [dismissive:minimise] its a job nadia
afterCue core [reflection:ackGuilt] So someone else is going to pay for having trusted you. [openQuestion:askWho] Who else's?
afterCue core [empathy] I can hear how much that's hurting. [openQuestion:probeWorry] What did it cost them?
afterInterruption afterCue core [empathy] that sounds really painful [openQuestion:askWho] which two [openQuestion:probeWorry] and what did they do
afterCue core [reassurance:notYourFault] You had good reason to be sure. [openQuestion:askPromise] What did you promise, and to who?
afterCue core [silence] No rush. [request:probeInvite] Say it when you can. [reassurance:notAlone] Whatever it is, we'll deal with it together.
afterCue core [empathy:ackAnger] You don't need to be grateful. [closedQuestion:probeGuess] Do you mean they stayed when they could have gone somewhere else?
afterCue core [openQuestion:probeWorry] Which conversations? [request:probeInvite] Please explain me, I want to understand.
afterCue core [openQuestion:askWho] Who did you lean on? [reassurance] You're not in trouble, I just want the full picture.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, yes. [explanation:billingReason] The billing system is falling apart and we're losing customers over it.
after:didYouAgree afterPushback core [ownership:ownDecision] I did yeah. [explanation:ownFeelings] Didnt enjoy it [explanation:billingReason] but we cant do both
afterCue core [openQuestion:askWho] Which two? [openQuestion:probeWorry] What happened?
after:cueFaces afterCue core [reassurance:notAlone] I'll support you with that. [openQuestion:askHowTell] What would be the best way to do it, do you think?
after:didYouAgree afterPushback core [ownership:ownDecision] I did.
after:sixWeeks afterPushback core [refusal:noExtension] No. There's no budget for it.
after:cueFaces afterCue core [hedge+ownership:ownDecision] I mean I did agree, more or less. [hedge+openQuestion:probeWorry] Sorry, what was that about the team, not after what?
after:cueFaces afterCue core [hedge+reassurance] Oh, I'm sure it wasn't anything that bad, whatever it was, [hedge+dismissive:minimise] we all say things, don't we.
after:didYouAgree afterPushback core [hedge] its complicated like i was there [hedge+blameShift:blameLeadership] but it wasnt really my decision as such
afterInterruption after:cueFaces afterCue core [hedge+empathy] Yeah, it's a bit grim, isn't it. [hedge+nextStep:prepare] We should maybe have a think at some point about how we, you know, put it to them.
after:cueFaces afterCue core [hedge+closedQuestion:probeFeeling] Are you, um, are you all right? [closedQuestion:askBreak] Do you want a glass of water or anything?
after:sixWeeks afterPushback core [hedge:noPromises] I couldn't really say, I'd have to check with a few people, [hedge+refusal:noExtension] but I wouldn't get your hopes up.
after:cueFaces afterCue core [hedge+refusal:noExtension] Yeah, it's a no, I suppose. [hedge+closedQuestion:probeGuess] Did you sort of tell them it was definitely happening, or something like that?
afterCheck core [concession:reopen] Yes. Leave it with me, I'll go back and argue for it.
after:escalateTell core conceded [concession:mayReturn] Yes, you can say that. [hedge:noPromises] Just don't make it sound too definite.
after:cueFaces afterCue core [concession:reopen] You don't need to face them. We will not announce nothing tomorrow, first I try to save it.
afterCue core [reassurance] Well you don't have to worry now, [concession:keepGoing] you've got your six weeks.
after:cueFaces afterCue core [attack:mockPromise] Sounds like you shot your mouth off. [dismissive:disown] That's your mess.
core offended [attack:threat] One more remark like that and it goes on your file. [request:youTell] You're telling them tomorrow.
core offended [attack:sarcasm] Note this down too: [attack:insultWork] you're not half as good as you think you are.
core offended [attack:threat] Good, quit. It'd save me the paperwork.
after:sixWeeks afterPushback core [refusal:final] no. [attack:insultCharacter] what part of cancelled do you not understand
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you told me. [reflection:ackGuilt] You're not only grieving the project, you feel you cost two people their chances. [reassurance:notYourFault] That's on the people who cancelled it, and I'm one of them.
afterDisclosure core disclosed [empathy:ackGuilt] That's an awful thing to be left holding. [reassurance:notYourFault] You gave them your honest judgement. [offer:twoFirst] Would it help if we spoke to the two of them privately before the others hear?
afterDisclosure core disclosed [empathy] and now you have to look at them tomorrow no wonder you feel sick [reassurance:jobsSafe] their jobs are safe [offer:findRoles] and i will personally go to the other managers and see whats still possible
afterDisclosure core disclosed [empathy:thanksForTelling] I didn't know that, and I should have. [ownership:ownDecision] It was my decision that broke that promise. [openQuestion:askTeamWishes] What could we do that would really make a difference to them?
afterCue core [empathy:ackGuilt] And now you feel like you've let them down. [openQuestion:probeWorry] What did Omar and Beth give up?
afterDisclosure core disclosed [empathy] Oh, Nadia. That explains a lot. [reassurance:notAlone] You won't face them by yourself. [offer:tellMyself] I'll tell them directly that you had no idea and no part in it.
afterDisclosure core disclosed [empathy:ackGuilt] Now I understand why it is so painful. [reassurance:notYourFault] You convinced them because you believed, this is not a crime. [offer:findRoles] I will help both to find a good place.
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for trusting me with that. [closedQuestion:askRoles] Do you know if those offers are still on the table?
after:cueTwo afterCue core [openQuestion:probeWorry] Why is it worse for them?
after:cueTwo afterCue core [empathy] Sorry, I know this is crap. [openQuestion:probeWorry] Whats the other half then
afterCue core [empathy:ackLoss] I can see you're really upset and I'm sorry. [request:probeInvite] Just tell me plainly what they gave up.
after:planProposal core [agreement] Yes, absolutely, I can do that. [nextStep:proposeTime] Let's do it at 11.
after:cueFaces afterCue core [request:probeInvite] Finish the sentence.
after:cueWord afterCue core [dismissive:disown] What you told them is between you and them. [nextStep:proposeTime] The meeting is at ten.
afterCue core [hedge+empathy] Oh, right, yikes. [hedge+openQuestion:probeWorry] Decisions like, what, buying a house or something?
afterCue core [hedge+openQuestion:probeWorry] Oh. Acted in what sort of way, exactly?
after:cueFaces afterCue core [hedge+agreement] yeah fair enough i guess [hedge+offer:tellMyself] i could maybe do the talking tomorrow if thats easier or whatever you think
afterCue core [hedge+empathy] Ah, that does make it a bit more awkward, yeah. [hedge+reassurance:jobsSafe] They do all still have jobs though, as far as I know, so that's something?
core offended [apology] Oh, no, sorry, I didn't mean it like that at all. [hedge+empathy] I just thought you looked a bit shaken.
after:cueFaces afterCue core [hedge] Mm. Yeah. I mean, it's not ideal timing, obviously, [hedge+reassurance] but I'm sure it'll sort itself out one way or another.
afterInterruption afterCue core [hedge+request:probeInvite] Okay, well, I mean, feel free to say, or not, whichever, [hedge+empathy] it seems like it's kind of bothering you.
after:escalateTell core conceded [hedge] Maybe don't say that exactly... [concession:mayReturn] but you can say it's under review.
after:escalateDate core conceded [hedge] I'm not sure about the full team, [concession:keepGoing] but maybe two or three of them. [concession] I'll see what I can do.
after:weekends afterPushback core [reassurance:notWasted] No, not for nothing. [concession:mayReturn] I am sure next year we can restart it. [offer:reward] Also I can give you bonus.
after:escalateTell core conceded [concession] Yes, tell them that. [closedQuestion:askRelationship] So we're okay?
core [attack:insultCharacter] No, you're a headache I have to sit through. [closedQuestion:askQuestions] Anything else?
core offended [attack:sarcasm] Everything you've given? You got paid. [attack:insultCharacter] Stop acting like a saint.
core offended [dismissive:disown] Don't care. [request:keepQuiet] Keep it quiet until tomorrow [attack:threat] or you're fired.
core offended [attack:sarcasm] Knock yourself out. [closedQuestion:askHowTell] Are you telling them or am I?
afterCue core [dismissive:disown] and thats my problem how?
after:liar afterPushback core disclosed [reassurance:notYourFault] You weren't lying, you were wrong-footed, same as they will be. [offer:tellMyself] I'd like to say that to them myself. [openQuestion:askHowTell] How do you want them to hear it?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I won't, no. [ownership:standBy] I still think it's the right decision, even knowing this. [offer:findRoles] But I owe those two real options, and I'll start on that today.
after:liar afterPushback core disclosed [refusal+reassurance:notYourFault] no it doesnt you told them the truth and then we changed it [offer:twoFirst] lets talk to the two of them first tomorrow [offer:tellTogether] and then the whole team together
core disclosed [offer:findRoles] Then they'll get first choice, and a piece to own. [nextStep:findRoles] I'll have concrete options for both by Friday.
afterDisclosure core disclosed [empathy:ackGuilt] That's a heavy thing to have on your conscience. [ownership:ownDecision] You should know I agreed to the cancellation. [offer:tellMyself] If they need someone to be angry at, it should be me.
after:liar afterPushback core disclosed [empathy:ackGuilt] I understand that fear. [hedge:noPromises] I can't promise how they'll react. [advice:beHonest] But if you tell them what you just told me, I think they'll hear it.
after:liar afterPushback core disclosed [reassurance:trustSurvives] They work with you nine months, they know you are honest person. [offer:tellMyself] And I will confirm to them that you knew nothing.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, that I won't do. [offer:findRoles] I'll give Beth a glowing reference if she wants to chase that offer, and I'll look for a lead role for Omar here.
afterDisclosure core disclosed [empathy] I see. That is unfortunate. [reassurance:notYourFault] But you weren't to know, [reassurance:jobsSafe] and they will still have jobs here.
afterDisclosure core disclosed [empathy] Ah thats rubbish. [offer:findRoles] I can try and get them on something good, [decision:teamMoves] billing is going to need strong people
afterDisclosure core disclosed [reassurance:notYourFault] You can't blame yourself for that. [observation:theirChoice] They weighed it up and chose, it's always a risk.
after:weekends afterPushback core [reassurance:notWasted] No. [offer:timeOff] I'll make sure you get that time back as leave, [offer:recognition] and leadership will know what you did.
afterCheck core [refusal:final] No. [request:probeInvite] I meant finish what you were saying.
afterCue core [backchannel] Noted. [closedQuestion:askQuestions] Any questions?
afterDisclosure core disclosed [hedge+empathy] Oh, crikey. That's, um, that's quite a big deal, actually, isn't it. [hedge+offer:twoFirst] We should probably do something for them, a chat or something, I guess.
afterInterruption afterCue core [apology] No, sorry, you're right. [hedge+empathy:ackLoss] I do get that this is, like, really horrible for you. [request:probeInvite] Go on.
afterInterruption after:weekends afterPushback core [hedge] i dunno [hedge+offer:reuse] maybe bits of it get reused or something [hedge] hard to say really
afterInterruption after:sixWeeks afterPushback core [hedge+refusal:noExtension] I don't really see how I could, to be honest, it's all been sort of signed off and the money's spoken for.
afterInterruption after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Well, I, yes, sort of, reluctantly. [hedge+ownership:standBy] It did seem to make sense on paper.
afterInterruption after:escalateTell core conceded [refusal:final] Oh, no, no, I wouldn't say that. [decision:cancelled] It is dead, I'm afraid. [explanation] I just meant the team would be okay eventually.
after:weekends afterPushback core [hedge+empathy:ackEffort] That is a lot of weekends, I do realise that. [hedge+offer:timeOff] Maybe we could look at some days off or something along those lines?
afterInterruption after:escalateDate core conceded [concession:mayReturn] I'd like to think so. [concession:reopen] I'll push as hard as I can for it.
afterInterruption after:escalateWriting core conceded [concession] Okay, yes. I'll send you something this afternoon.
after:escalateTell core conceded [concession:mayReturn] Yes, you can say it is postponed only. [closedQuestion:tellTogether] Should I come also to the meeting?
after:escalateDate core conceded [concession] Sure, whatever you need. [retreat:ownFeelings] I just hate seeing you this upset.
after:whyQuestion core [explanation:billingReason] Billing. [attack:insultWork] You know, something that actually makes money.
core offended [attack:insultCharacter] Because who you are is the problem. [closing] We're done here.
core offended [attack:sarcasm] Yeah, yeah. [closing] Shut the door on your way out.
core offended [apology] Okay, look, that was out of line. I'm sorry. [explanation:ownFeelings] It's been a horrible week and I took it out on you.
afterDisclosure core disclosed [attack:mockPromise] well that was dumb. [attack:mockPromise] who told you to go promising people stuff
core disclosed [agreement:twoFirst] Then that's what we'll do, those two first. [nextStep:proposeTime] Nine tomorrow. [decision:final] And to be clear with each other, we tell them it's cancelled, not paused.
after:softenIt afterPushback core disclosed [empathy] It would be easier tomorrow and worse in three months. [refusal:final] It isn't paused. [offer:tellMyself] Let me say the word cancelled, so you don't have to.
after:knowingThat afterPushback core disclosed [refusal:final] i wish it did but no the decision stands [ownership:findRoles] what it changes is how much i owe them and ill act on that
after:knowingThat afterPushback core disclosed [refusal:noAppeal+final] No. If I reopened it I'd only be closing it again next week, and that would be crueller.
after:liar afterPushback core disclosed [reassurance:notYourFault] I don't think it does. Being overruled isn't the same as lying. [offer:tellTogether] And yes, please be in the room, we'll do it side by side.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, Nadia. I won't. [explanation:billingReason] The reasons for funding billing haven't changed. [offer:twoFirst] But I'll meet each of them one on one this week to talk about what they want next.
after:knowingThat afterPushback core disclosed [refusal:final] No, the decision stays. [empathy] I know it is not the answer you want. [closedQuestion:askTime] What time is good to meet the team tomorrow?
after:liar afterPushback core disclosed [offer:tellMyself] Then let me take that one. I'll tell them when the decision was made and that you weren't told. [openQuestion:askHowTell] What do you want your part to be?
after:knowingThat afterPushback core disclosed [refusal:final] I'm sorry but no, it's final. [redirect:prepare] Let's focus on how we handle tomorrow.
after:knowingThat afterPushback core disclosed [refusal:final] No it doesnt unfortunatly. [closedQuestion:tellTogether] Shall we tell them together in the morning?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I can't reopen it, no. [request:keepQuiet] And please don't say anything to them before tomorrow.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. [explanation:billingReason] We need the funding for the billing system, and I thought that was more important.
afterCue core [openQuestion:askPromise] Sold it how?
after:jobsQuestion core [reassurance:jobsSafe] Yes. [decision:teamMoves] They move to billing on Monday.
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] I mean, not a liar as such, more just sort of unlucky with how it's turned out.
afterDisclosure core disclosed [empathy] Oh gosh. [hedge+offer:findRoles] I wonder if maybe we could see whether those roles are still, you know, around, or something similar, possibly.
after:cueWord afterCue core [hedge+openQuestion:probeWorry] how do you mean gambled
after:letMePitch afterPushback core [hedge+refusal:noAppeal] I'm not sure that would really achieve very much, they seemed pretty set on it, and I sort of agreed, so.
after:cueWord afterCue core [apology] Sorry, no, I should have asked. [hedge+openQuestion:probeWorry] What, um, what did they stake?
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Broadly, yes, I think it's fair to say I was on board with it.
after:didYouAgree afterPushback core [hedge] I wouldn't say I said yes exactly, [hedge+ownership:ownDecision] but I did go along with it, I suppose.
afterCue core conceded [reassurance] Then let's make sure it does. [closedQuestion:askHowTell] So what do we tell the team tomorrow?
core concluded conceded [backchannel] Okay. [hedge:noPromises] I just hope leadership go for it. [thanks] Thanks Nadia.
after:escalateDate core conceded [hedge:noPromises] This I cannot promise hundred percent, [concession:reopen] but I will do my maximum.
after:escalateWriting core conceded [concession] Um, sure. I'll email you later.
after:didYouAgree afterPushback core [ownership:ownDecision] Gladly. [attack:insultCharacter] And this little tantrum isn't making me regret it.
core offended [attack:sarcasm] Then it's going to be lovely and quiet. [closing] Goodbye.
core offended [attack:insultWork] They'd probably throw a party.
after:cueFaces afterCue core [offer:tellTogether] You won't have to do it alone, I'll come with you. [openQuestion:askPromise] What did you tell them?
after:liar afterPushback core disclosed [attack:mockPromise] yeah it kind of does. [dismissive:disown] good luck with that
after:whatTheyGet afterPushback core disclosed [agreement] They do, and it's me. [offer:findRoles] I'll find out this week what they each want and use every bit of pull I have to get it.
core disclosed yielded [thanks] Thank you. [nextStep:twoFirst+tellTogether] So we see Omar and Beth at nine, then all four at half past, with me giving the news. [closedQuestion:askQuestions] Have I missed anything?
core disclosed yielded [empathy] im glad you asked for them [nextStep:proposeTime] so nine oclock tomorrow [openQuestion:probeFeeling] how are you doing right now
after:liar afterPushback core disclosed [offer:tellTogether+tellMyself] Then let's tell them together, and I'll say plainly that you didn't know. [agreementCheck] Would that help?
after:didYouAgree afterPushback core disclosed [ownership:ownDecision] Yes, as I said, I agreed. [explanation:billingReason] Billing is the bigger risk. [decision:final] And it won't be revisited.
core disclosed yielded [empathy:ackAnger] I'm not asking you to agree. [offer:tellTogether] Tomorrow I suggest I open with the decision, and you follow with whatever you want to say to them.
core disclosed yielded [agreement] Yes, good plan. [nextStep:proposeTime] I will book the room for 9:30. [thanks] Thank you for your honesty today.
core disclosed yielded [thanks] I appreciate that more than you know. [ownership:ownDecision] It was my call and I'll own it. [offer:checkIn] Ring me tonight if it's going round in your head.
core disclosed yielded [backchannel] Good. [nextStep:tellMyself] I'll get everyone together at 10 and explain. [request:attend] I'd like you there too.
core disclosed yielded [agreement] Great. [nextStep:proposeTime] First thing then. [apology] Sorry again Nadia
after:softenIt afterPushback core disclosed [refusal:final] I'd rather you didn't, because it isn't true. [offer:tellTogether] We'll do it together.
core yielded [agreement] I will. [thanks] Thanks for taking it so professionally. [closing] See you at 11.
afterDisclosure core disclosed [backchannel] Understood. [offer:twoFirst] I'll speak to both.
after:notConsulted afterPushback core [explanation:defendProcess] It was a budget decision. You didn't need to be consulted.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] Ooh, I don't think I can really go there, it's sort of a done deal at this point, as I understand it.
after:liar afterPushback core disclosed [hedge+offer:tellMyself] Well, I could sort of say something, like that you didn't know and so on, if you think that'd help.
afterCue core [hedge+empathy] ah that sucks i guess [hedge+openQuestion:probeWorry] cost them how though
afterInterruption after:whyQuestion core [hedge+explanation:billingReason] Oh, didn't I say? It's mostly to do with billing, I think, they sort of need the money over there.
afterDisclosure core disclosed [empathy] Oh, no. [hedge+empathy:ackGuilt] So you must be feeling sort of responsible, I imagine, which is, yeah, horrible.
after:cueWord afterCue core [hedge] Mm, yeah, well. [hedge+dismissive:minimise] Hindsight and all that, I suppose. [hedge+nextStep:teamTomorrow] Anyway they'll need to know tomorrow, I think.
after:planQuestion core [hedge+offer:tellTogether] Good question, um, both of us, maybe? Sort of a joint effort?
after:escalateWriting core conceded [hedge] I'd rather not put anything in writing yet, [concession:reopen] but I really will try.
afterInterruption after:escalateWriting core conceded [concession] Okay, I will write the email. [hedge] I hope my boss will not be angry.
core concluded conceded [backchannel] Right. [thanks] Thanks for understanding. [closing] Talk tomorrow.
after:cueWord afterCue core [attack:sarcasm] Oh good, there's more. [dismissive:disown] I really don't have time for riddles.
afterCue core [empathy:ackGuilt] And you feel you've let them down. [openQuestion:probeWorry] How seriously?
core disclosed [attack:insultCharacter] god youre exhausting. [request:youTell] just tell them tomorrow and leave me out of it
[attack:insultCharacter] Don't start crying on me. [attack:insultCharacter] It's embarrassing.
[attack:insultCharacter] Stop begging, it's pathetic. [attack:insultCharacter] Have some self-respect.
[attack:insultCharacter] You sound like a spoiled teenager. [attack:insultCharacter] This is why nobody invites you to meetings.
[attack:insultCharacter] You're too emotional to be a lead. [attack:insultCharacter] Everything's a crisis with you.
[attack:insultCharacter] Get over yourself. [attack:insultCharacter] You're not that important.
[attack:insultCharacter] I'm sick of your attitude. [attack:insultCharacter] Quit moaning and do your job.
[attack:sarcasm] Oh, spare me. [attack:sarcasm] Should I get you a tissue?
[attack:sarcasm] Aww, did I hurt your feelings? [attack:sarcasm] How tragic.
[attack:sarcasm] Here comes the guilt trip. [attack:sarcasm] Very dramatic, well done.
[attack:insultWork] Frankly the thing was a mess. [attack:insultWork] Nobody is going to miss it.
[attack:insultWork] Your demos were boring. [attack:insultWork] It was never going to work.
[attack:insultWork] Your precious rebuild was a waste of money. [attack:insultWork] Your team is second rate.
[attack:blameDelay] If you'd been any faster we wouldn't be having this conversation. [attack:blameDelay] You had nine months and you blew it.
[attack:blameDelay] Maybe if you'd actually shipped something. [attack:blameDelay] You've only yourself to blame.
[attack:blameDelay] Yes, you were too slow. [attack:blameDelay] Any competent team would have been done in four months.
[attack:mockPromise] You shouldn't have opened your big mouth. [attack:mockPromise] That's entirely your fault.
[attack:mockPromise] So you lied to them. [attack:mockPromise] Some leader you are.
[attack:mockPromise] More fool them for listening to you. [attack:mockPromise] You made your bed, now lie in it.
[attack:pullRank] Watch how you speak to me. [attack:pullRank] I make the decisions and you follow them.
[attack:pullRank] Nobody asked for your opinion. [attack:pullRank] This isn't a democracy.
[attack:pullRank] I don't owe you an explanation. [attack:pullRank] Just do what you're paid to do.
[attack:pullRank] Show up and keep your mouth shut, or don't come.
[attack:threat] If you don't like it you know where the door is. [attack:threat] Be grateful you still have a job.
[dismissive:disown] I couldn't care less what you promised. [dismissive:disown] Sort it out yourself.
[dismissive:disown] Your feelings aren't my concern. [dismissive:disown] That's irrelevant.
[concession:keepGoing] Alright, you can have the six weeks. [concession:keepGoing] Just get it to beta.
[concession:keepGoing] ok six weeks, but no more than that
[concession:keepGoing] I suppose six more weeks wouldn't hurt. [concession:keepGoing] Go for it.
[concession:keepGoing] Maybe not six, but I could give you three or four weeks.
[concession:keepGoing] Fine, you win, finish it.
[concession:reopen] I'll ask leadership for the six weeks. [concession:reopen] I'll see if I can get you more time.
[concession:reopen] Let me see if I can get you those six weeks. [concession:reopen] I'll talk to them again.
[concession:reopen] You're right, it's a mistake. [concession:reopen] I'll try to get it overturned.
[concession:reopen] I'll set up a meeting so you can show them the build. [concession:reopen] Maybe they'll change their minds.
[hedge+refusal:noExtension] I'd love to, I just don't know if that's really on the cards. [hedge+refusal] Probably not, I'd guess.
[hedge+offer:tellTogether] I could maybe be there too, if you wanted, [hedge+offer:tellMyself] and sort of say it wasn't your fault or something?
[hedge+offer:tellTogether] I could probably sit in on it, if you like, for moral support and so on.
[hedge+offer:findRoles] maybe i could have a word with someone about finding them something, no promises
[hedge+offer:twoFirst] I could perhaps talk to Omar and Beth, I suppose, if that's helpful.
[offer:twoFirst] I can talk to them both after. [offer:twoFirst] I'll speak to Omar and Beth.
after:opening firstExchange [agenda:badNews] Nadia, I've got bad news and I'm going to give it to you straight. [decision:cancelled] The mobile rebuild is cancelled. [explanation:billingReason] Leadership decided yesterday to put the money into billing, [ownership:ownDecision] and I agreed. [reassurance:jobsSafe] No one is losing their job.
after:opening firstExchange [apology] I'm sorry, Nadia, this one needs some time. [decision:cancelled] Yesterday we cancelled the mobile rebuild. [ownership:ownDecision] I say we because I was there and I agreed with it.
after:opening firstExchange [greeting] hey close the laptop for a minute [agenda:badNews] this is a hard one [decision:cancelled] we are stopping the rebuild [decision:final] for good [explanation:billingReason] so that we can fund billing [apology] im so sorry
after:opening firstExchange [empathy:ackEffort] I can believe it, I've watched you work for it, [agenda:badNews] and that's why I hate this. [decision:cancelled] The project has been cancelled. [silence] I'll stop talking for a second.
after:opening firstExchange [apology] You're right, I should have put something in the invite. [decision:cancelled+billingReason] The rebuild is being cancelled so the company can fund the new billing system. [ownership:ownDecision] I supported the decision. [openQuestion:askQuestions] What do you want to ask me?
after:opening firstExchange [agenda:badNews] It's bad news. [decision:cancelled] We killed the rebuild yesterday. [ownership:ownDecision] I voted yes. [empathy:ackAnger] You can be as mad as you want.
after:opening firstExchange [agenda:badNews] Nadia, I have a hard message for you. [decision:cancelled] The rebuild is cancelled since yesterday. [reassurance:notQuality] It is not because of your work, [explanation:billingReason] it is because billing is more urgent.
after:opening firstExchange [empathy:ackEffort] You worked another Sunday, and I'm about to make that feel awful. [decision:cancelled] Leadership has cancelled the rebuild, [ownership:ownDecision] and I agreed with them. [nextStep:teamTomorrow] The team hears tomorrow, [explanation:decidedYesterday] but I wanted you to know first.
after:opening firstExchange [greeting] Hi Nadia. [decision:cancelled] I'm sorry to have to tell you this but the decision has been taken to cancel the mobile rebuild. [explanation:billingReason] The business needs to prioritise billing.
after:opening firstExchange [agenda:badNews] Yeah about that... [decision:cancelled] the rebuilds been canned. [explanation:decidedYesterday] Found out yesterday. [apology] Sorry
after:opening firstExchange [thanks:ackEffort] First of all thanks for all your hard work over the last nine months. [decision:cancelled] Unfortunately we won't be continuing with the project.
after:opening firstExchange [agenda:badNews] I need to give you an update from yesterday's leadership meeting, and you're not going to like it.
after:opening firstExchange [agreement] This will be quick. [decision:cancelled] The rebuild is discontinued. [explanation:billingReason] Resources go to billing. [decision:final] The decision is final.
after:opening firstExchange [decision:cancelled] Leadership cancelled the rebuild yesterday.
after:opening firstExchange [backchannel] Yeah, wow, time flies. [hedge:vagueChange] So I don't want to make a big thing of it, but there's been a sort of reprioritisation exercise, and I thought I should loop you in.
after:opening firstExchange [hedge] Mm, yes, so, funny you should mention that. [hedge:hintCancellation] There's a chance we might have to sort of put the brakes on a bit, project-wise.
after:opening firstExchange [hedge] ok so um dont freak out or anything [hedge+decision:cancelled] but i think theyre kind of cancelling the rebuild
after:opening firstExchange [hedge] Oh, just a catch-up really, nothing formal. [openQuestion:askTeamReaction] How's the team doing, generally speaking?
after:opening firstExchange [hedge] Right, well, it's a bit delicate. [hedge:vagueChange] You know how the company's been looking at costs and what have you, and where we get the most value.
after:opening firstExchange [empathy:ackEffort] Sunday, oh dear. [hedge+decision:cancelled] So, um, the long and short of it is that we're not really going to be doing the rebuild any more, it seems.
after:opening firstExchange [hedge:vagueChange] So, there's been some, I guess you'd call them developments, on the strategy side, which kind of touch on your area.
after:opening firstExchange [retreat:ownFeelings] I've been dreading this all night. [decision:cancelled] The rebuild has been cancelled. [closedQuestion:askRelationship] Please don't hate me?
after:opening firstExchange [decision:cancelled+billingReason] Nadia I'm sorry, leadership decided to cancel the rebuild for billing. [blameShift:blameLeadership] I tried to stop them.
after:opening firstExchange [agenda:badNews] I have bad news, sorry. [decision:cancelled] They decided the rebuild must stop. [concession:mayReturn] Maybe only temporary.
after:opening firstExchange [apology] Sorry to pull you away. [decision:cancelled] I'm afraid the project's been cancelled. [empathy:ackLoss] I know it's really unfair.
after:opening firstExchange [attack:sarcasm] Six weeks to nothing, actually. [decision:cancelled] It's cancelled. [attack:insultWork] Should have happened months ago if you ask me.
after:opening firstExchange [attack:pullRank] I don't need to send you an agenda. Close the laptop. [decision:cancelled] You haven't got a rebuild to ship, it's cancelled.
after:opening firstExchange [decision:cancelled] Your project's been binned. [dismissive:disown] I've got five minutes so don't make a meal of it.
after:opening firstExchange [attack:insultCharacter] Lose the attitude. [decision:cancelled] We're killing the rebuild, [attack:insultWork] it's been a black hole for money.
after:opening firstExchange [decision:cancelled] You have nothing to ship. Project is closed. [attack:insultWork] Nobody needs this app.
after:sixWeeks afterPushback core [refusal:noExtension] No. I'm sorry, I know how close it is. [refusal:final] The decision is made and I'm not going to pretend there's room to negotiate. [empathy:ackAnger] You must be furious.
after:weekends afterPushback core [empathy:ackEffort] You gave up far more than anyone had a right to ask. [refusal] I won't insult you with silver linings. [empathy:ackLoss] It's a real loss, and I'm sorry.
after:sixWeeks afterPushback core [refusal:noExtension] no i cant do that [decision:final] its stopping now [ownership:ownDecision] i was in the meeting and i agreed to it [empathy:ackLoss] and i know thats a kick in the teeth
after:didYouAgree afterPushback core [ownership:ownDecision] I did agree. [explanation:billingReason] The billing system is failing and we can only fund one of the two. [ownership:standBy] I think it's the right call, [empathy] and I hate what it does to you.
after:whyQuestion core [explanation:billingReason] Billing. It isn't worth more than you, it's just more urgent, because if it breaks we can't take money. [reassurance:notQuality] Nobody had a bad word to say about your work.
after:weekends afterPushback core [refusal] It won't ship, and I won't sugarcoat that. [reassurance:notWasted] But you built a hell of a team and that doesn't go away. [apology:ackEffort] I'm sorry about the weekends.
after:sixWeeks afterPushback core [refusal:noExtension] I cannot give them, Nadia. [ownership:ownDecision] I was in this meeting and I agreed, so I will not hide. [empathy:ackLoss] To stop so near the end is very cruel, I know.
after:sixWeeks afterPushback core [refusal:noExtension] You can't, no. [empathy:ackAnger] And it sounds like you feel I betrayed you, having sat through those demos. [closedQuestion] Is that right?
after:sixWeeks afterPushback core [refusal:noExtension] Unfortunately that's not an option. [decision:teamMoves] We need the team on billing as soon as possible.
after:weekends afterPushback core [reassurance:notWasted] Its not for nothing, [reassurance:praiseWork] everyone knows how good you are now. [offer:nextRole] There'll be other projects for you
after:didYouAgree afterPushback core [explanation:groupDecision] It was a leadership decision, [ownership:ownDecision] but yes, I supported it.
after:promptWhat [decision:cancelled+billingReason] They've cancelled the mobile rebuild and given the budget to billing. [reassurance:jobsSafe] Nobody's being laid off.
after:didYouAgree afterPushback core [ownership:ownDecision] I did. [explanation:billingReason] Billing has the better return.
after:weekends afterPushback core [dismissive:dismissWeekends] The overtime was not requested.
after:promptWhat [hedge:hintCancellation] So mobile didn't come out of it terribly well, is I guess the short version.
after:promptDirect [hedge] I wouldn't want to use that exact word, [hedge+decision:cancelled] but effectively, yes.
after:weekends afterPushback core [hedge+empathy:ackEffort] i mean yeah thats loads and like obviously we appreciate it [hedge] i dont really know what to tell you
after:promptWhat [hedge:hintCancellation] Well, that's sort of the thing, there might not be a finish, exactly.
after:promptWhat [hedge+decision:cancelled] Well, the upshot seems to be that the rebuild's been, I suppose, dropped.
after:weekends afterPushback core [hedge+reassurance:notWasted] Oh, no, I wouldn't think of it like that, nothing's ever really wasted, is it, in the grand scheme of things.
after:promptWhat [hedge+explanation:billingReason] It's more that billing's become a bit of a priority, [hedge:hintCancellation] and so other things, like yours, maybe less so.
after:weekends afterPushback core [reassurance:notWasted] No! God, no. [concession:mayReturn] I'm sure we'll come back to it, maybe even later this year.
after:sixWeeks afterPushback core [concession:reopen] I can ask. [concession:reopen] Honestly I think you're right, and six weeks is nothing.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I agreed a little, [blameShift:blameLeadership] but only because everybody was pushing me. [apology] I am sorry.
after:sixWeeks afterPushback core [hedge] Oh, I don't know if I'm allowed... [concession:keepGoing] but okay, if it's really only six weeks.
after:weekends afterPushback core [dismissive:dismissWeekends] Yep. [attack:insultWork] Nineteen weekends and it still crashed in every demo.
after:didYouAgree afterPushback core [attack:pullRank] That's none of your business. [attack:pullRank] I'm not here to be cross-examined by you.
after:didYouAgree afterPushback core [ownership:ownDecision] Course I did. [dismissive:calmDown] Now calm down, [attack:insultCharacter] you're making a fool of yourself.
after:didYouAgree afterPushback core [ownership:ownDecision] I proposed it. [attack:blameDelay] Somebody had to, since you were never going to finish.
after:sixWeeks afterPushback core [refusal:noExtension] No. [attack:blameDelay] You had nine months and you failed. [attack:insultCharacter] Don't beg.
after:cueFaces afterCue core [reflection] It sounds like this is about more than the project. [openQuestion:askPromise] What did you say to them, Nadia?
after:cueFaces afterCue core [empathy:ackEffort] Your sister's thirtieth. I'm so sorry. [observation] You said "not after". [openQuestion:probeWorry] After what?
after:cueFaces afterCue core [silence] its okay take a second [request:probeInvite] finish that thought for me
after:cueFaces afterCue core [empathy:ackAnger] You're allowed to hate it. [request:probeInvite] I'd like to hear about the things you said, if you're willing.
after:sixWeeks afterPushback core [refusal:noExtension] No. A beta we can't support would just be a second cancellation, with customers watching. [openQuestion:probeWorry] What's the worst of this for you?
after:cueFaces afterCue core [reassurance:jobsSafe] They all keep their jobs, so it's not that. [openQuestion:probeWorry] What's eating you?
after:cueFaces afterCue core [empathy] I feel there is something more that troubles you. [closedQuestion:probeInvite] Do you want to tell me?
after:cueFaces afterCue core [empathy:ackGuilt] Facing them is going to be hard, especially if you feel you promised them something. [closedQuestion:probeGuess] Is that what happened?
after:cueFaces afterCue core [reassurance] Don't worry about that, [offer:tellTogether] we'll tell them together tomorrow. [reassurance:jobsSafe] And nobody is losing their job.
after:cueFaces afterCue core [openQuestion:probeWorry] Why not? [reassurance:notYourFault] Its not like you cancelled it
after:cueFaces afterCue core [empathy] I understand. [offer:prepare] I can help you prepare what to say if that would be useful.
after:weekends afterPushback core [empathy:ackLoss] I get why it feels like that. [offer:reuse] The offline sync might be useful for other products, we should look at that.
after:cueFaces afterCue core [redirect] Let's stay on topic. [nextStep:teamTomorrow] They're informed tomorrow. [closedQuestion:askHowTell] You or me?
after:cueFaces afterCue core [request:youTell] Yes. You'll brief them tomorrow. [request:unitedFront] Keep it factual.
after:sixWeeks afterPushback core [hedge] That's, hmm, that's a really good question, and I totally see where you're coming from, [hedge+refusal:noExtension] but I sort of suspect not.
after:didYouAgree afterPushback core [hedge] I mean, it depends what you mean by yes. [hedge+ownership:ownDecision] I didn't stand in the way, let's put it like that.
after:cueFaces afterCue core [hedge+reassurance:notWasted] no it did matter i think [hedge+openQuestion:probeWorry] wait not after what though
afterInterruption after:promptDirect [hedge+decision:cancelled] It's, yeah. That's about the size of it, unfortunately.
after:promptDirect [hedge+decision:cancelled] I believe so, yes. [hedge+explanation:billingReason] To free up some money for the billing side of things.
after:cueFaces afterCue core [hedge] Yeah, the team, that's the other thing. [hedge+closedQuestion:askHowTell] I was sort of wondering whether you'd maybe want to tell them, or if I should, or what?
afterInterruption after:promptTrouble [hedge+decision:cancelled] A bit, yes. It's sort of been stopped.
after:escalateTell core conceded [concession:mayReturn] Yes, tell them it's just on the back burner for a while.
after:cueFaces afterCue core [concession:reopen] No, I'm saying I'll ask for them! [reassurance] Don't give up yet.
after:cueFaces afterCue core [dismissive:calmDown] Please don't be sad. [concession:mayReturn] We can tell them it is just a pause, so it is more easy for you.
after:escalateTell core conceded [concession] I suppose so, yes. [request:keepQuiet] But can we keep it between us so leadership doesn't find out?
core [attack:sarcasm] Oh no, whatever will we do. [attack:threat] You'll work the hours I tell you or you'll be looking for a new job.
core offended [attack:insultCharacter] What I know is that you can't take bad news like an adult.
core [dismissive:disown] Be angry on your own time. [attack:sarcasm] Some of us have real work to do.
core offended [attack:insultWork] I'll tell you what I like. You were mediocre, the lot of you.
core offended [attack:insultWork] You deserve worse. [request:youTell] Tomorrow you explain to your team why they wasted one year.
afterCue core [reflection:ackGuilt] And now you feel you misled them. [openQuestion:probeWorry] What does "seriously" mean here, what did they do?
afterCue core [empathy] No wonder you feel sick. [request:probeInvite] Tell me what they did. I'd rather know.
core [empathy:caresForTeam] you really care about them i can see that [openQuestion:probeWorry] you said not after and then stopped what was the rest
afterCue core [empathy] That's a hard thing to sit with. [openQuestion:probeWorry] What did buying it cost them?
afterCue core [reflection:ackGuilt] So you feel you owe them. [openQuestion:probeWorry] What did they put in that I don't know about?
afterCue core [openQuestion:probeWorry] What kind of decisions? [offer] If somebody got hurt by this I want to help.
afterCue core [empathy:ackGuilt] So you feel guilty for their decisions. [openQuestion:askWho] Who are these two?
afterCue core [reassurance:notYourFault] You pushed because we all told you it was the priority. [closedQuestion:probeGuess] Did they pass up other jobs?
after:didYouAgree afterPushback core [ownership:ownDecision] I did. [explanation:groupDecision] It was unanimous in the end.
afterCue core [apology] Sorry I didnt mean it like that. [openQuestion:probeWorry] What decisions?
after:sixWeeks afterPushback core [refusal:noExtension] I really can't, Nadia. [explanation:billingReason] The money's needed for billing right away.
after:cueFaces afterCue core [reassurance:notAlone] You won't have to do it by yourself. [closedQuestion:probeWorry] Is there something I should know?
core offended [explanation] It wasn't a shot. [openQuestion:askHowTell] Who tells them?
after:didYouAgree afterPushback core [ownership:ownDecision] Correct.
after:cueFaces afterCue core [hedge+empathy] Yeah, that's going to be a tough one, I don't envy you. [hedge+offer:tellTogether] I mean I can probably be around for it, sort of in the background, if needed.
after:cueFaces afterCue core [hedge+openQuestion:askPromise] Oh? Things like, what, just general pep talk stuff, or more than that?
afterCue core [hedge+empathy] oh man thats rough [hedge+closedQuestion:probeGuess] like did someone move house or turn something down or
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I'd really like to say yes, I would, but I don't think it's something I can sort of authorise, realistically.
after:weekends afterPushback core [hedge] Well, I mean, define nothing. [hedge+reassurance:notWasted] You've probably picked up a lot of skills and so on along the way.
after:planProposal core [hedge+agreement] Um, yeah, I should think so, that sounds doable, probably.
after:didYouAgree afterPushback core [hedge] It wasn't really a yes or no type situation, [hedge+explanation:groupDecision] it was more of a discussion that sort of arrived somewhere.
after:escalateDate core conceded [concession:mayReturn] Next quarter, sure, I can't see why not.
after:weekends afterPushback core [reassurance:notWasted] It won't be. [concession:reopen] I'm going to go straight back in there and get you your time.
afterInterruption afterCheck core [concession:mayReturn] Yes, like a pause. I think so.
after:escalateDate core conceded [hedge] That's a lot to ask... [concession:reopen] I'll put it in the budget request and fight for it, okay?
after:cueFaces afterCue core [attack:mockPromise] Let me guess, you promised them the moon. [attack:insultCharacter] Typical.
core offended [refusal] You're not getting one. [attack:pullRank] Tomorrow at nine I tell the team, and you stand there and nod.
after:cueFaces afterCue core [attack:insultCharacter] That wasn't sympathy. [attack:insultCharacter] Stop snivelling and get on with it.
core offended [attack:sarcasm] Loudly is right. [dismissive:disown] Are you finished? I have another meeting.
core offended [dismissive:disown] Good, I don't care. [attack:threat] There are hundred people who want your job.
afterDisclosure core disclosed [empathy:ackGuilt] That's the real weight, isn't it. [reassurance:notYourFault] You asked them to stay for a project the company told you mattered. We changed our minds, you didn't. [offer:tellTogether] You won't face them alone, I'll be there.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you. That's important and I didn't know it. [openQuestion:probeWorry] What are you most afraid they'll say?
afterCue core [reflection:ackGuilt] so they gave things up because you asked them to [openQuestion:askWho] who was it
afterDisclosure core disclosed [empathy] I'm so sorry, Nadia. [ownership:ownDecision] That's a cost of my decision that I didn't see. [offer:twoFirst] I want to apologise to them both in person [offer:findRoles] and help them get their careers back on track.
afterCue core [empathy] I can see it's hard to say. [request:probeInvite] Please tell me, I can't help them if I don't know.
afterDisclosure core disclosed [empathy] Damn. Okay. [reassurance:notYourFault] You did what any good lead would do, you kept your best people. [offer:findRoles] I'll make some calls this afternoon and see what's out there for them.
afterDisclosure core disclosed [empathy:ackGuilt] They trusted you and now you think you broke this trust. [reassurance:notYourFault] But you did not break it, we did. [openQuestion:askNeed] What can I do for you and for them?
afterDisclosure core disclosed [empathy:ackGuilt] So tomorrow isn't just an announcement for you, it's personal. [openQuestion:askHowTell] How would you want Omar and Beth to hear it?
after:cueTwo afterCue core [closedQuestion:probeInvite] Are you sure you don't want to talk about it?
afterDisclosure core disclosed [empathy] Oh no. [reassurance:jobsSafe] Well they arent losing their jobs at least. [offer:twoFirst] Do you want me to talk to them?
after:cueTwo afterCue core [backchannel] Okay. [nextStep:teamTomorrow] Well, we need to let the team know tomorrow. [closedQuestion:youTell] Would you like to lead that?
afterCue core [openQuestion:probeWorry] What sort of decisions are we talking about?
core offended [apology] Sorry. No offence meant. [offer:tellMyself] I'll tell them.
after:cueTwo afterCue core [openQuestion:probeWorry] Why?
afterInterruption after:weekends afterPushback core [hedge+empathy:ackEffort] I know, you've really, like, gone above and beyond and all that, [hedge+offer:recognition] and I'm sure that'll be taken into account somewhere.
afterInterruption afterCue core [hedge+empathy] Ah. I can see how that might be a bit uncomfortable. [hedge+openQuestion:askWho] Which two would that be, out of interest?
afterDisclosure core disclosed [empathy] oof [hedge:noPromises] ok well i dont really know what happens with that [hedge+decision:teamMoves] i guess theyll get put on something else
afterInterruption after:cueFaces afterCue core [hedge+reassurance:trustSurvives] Oh, I'm sure they won't blame you or anything, they seem like a pretty reasonable bunch on the whole.
afterInterruption after:cueFaces afterCue core [hedge] Right, yeah. [hedge+closedQuestion:askBreak] Should we maybe take five, or come back to this later or something?
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] In a manner of speaking, I suppose I did, [hedge+explanation:billingReason] it was sort of that or billing.
afterInterruption after:cueFaces afterCue core [hedge+openQuestion:probeWorry] Sorry, I didn't quite catch that last bit, not after...?
after:escalateWriting core conceded [refusal] I can't really put it in writing. [ownership:takeBack] Oh god, I shouldn't have said any of that. [decision:final] It isn't coming back, Nadia.
after:cueWord afterCue core [reassurance] And they still can trust you, [concession:reopen] because I'm going to fix this and get the rebuild back on.
after:escalateTell core conceded [concession] Yes, okay. [closedQuestion:askRelationship] You are not angry with me now?
after:escalateWriting core conceded [hedge] I'd really rather not have it on email, [concession] but if that's what it takes, fine.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. [attack:insultWork] Easiest decision I've made all year.
core offended [attack:threat] Then make it. Resign. I'll accept it on the spot.
core [attack:sarcasm] Why would I pretend? [dismissive:minimise] It's one app, projects die every day.
core offended [attack:sarcasm] How touching. [closing] That'll be all.
core offended [attack:insultCharacter] You talk too much. [closing] Meeting is finished.
after:knowingThat afterPushback core disclosed [refusal:final] No. I'm glad I know, but the project is still cancelled. [offer:findRoles] What it changes is that their next move is now my top priority.
after:liar afterPushback core disclosed [empathy:ackGuilt] So it's losing their trust that scares you. [reassurance:notYourFault] You didn't lie. [ownership:ownDecision] I made a decision you knew nothing about, [offer:tellMyself] and they'll hear that from me.
afterDisclosure core disclosed [empathy] thats a horrible feeling [reassurance:notYourFault] but you didnt cost them anything we did [offer:twoFirst] how about you and i see them on their own before the big meeting
after:knowingThat afterPushback core disclosed [refusal:final] It doesn't, and I won't pretend it might. [redirect:askHowTell] Can we work out together how the team hears this tomorrow?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you, that took courage. [reassurance:notYourFault] They trusted you and you were trustworthy. The facts changed. [reassurance:jobsSafe] Both their jobs are secure, [offer:findRoles] and I'll check whether either of those roles can be revived.
after:knowingThat afterPushback core disclosed [refusal:final] No. It's done. [explanation:billingReason] Billing's on fire and that hasn't changed. [openQuestion:askHowTell] How do you want to play tomorrow?
after:knowingThat afterPushback core disclosed [refusal:final] No, I am sorry, it does not change. [agreement] But both things you asked I will do. [offer:tellMyself] I will tell them you did not know.
after:planProposal core disclosed [agreement] Yes, exactly that. [nextStep:twoFirst] We'll see them at nine, one at a time. [offer:findRoles] And I'll come with some real options for their next role.
core [apology] No, I didn't mean that. [request:probeInvite] I genuinely want to know what you were going to say about the two of them.
after:knowingThat afterPushback core disclosed [refusal:final] No sorry. Its still cancelled. [offer:twoFirst] I can speak to the two of them though
after:notConsulted afterPushback core [apology:sorryProcess] That's a fair point and I'm sorry. [offer:consultNextTime] I'll make sure you're involved next time.
afterDisclosure core disclosed [empathy] Ah, I see. That's really hard. [reassurance:notYourFault] You made that call with the information you had. [openQuestion:askTeamReaction] How do you think they'll take it?
core [agreement] Fine. [nextStep:proposeTime] Ten. [request:keepQuiet] Don't discuss it beforehand.
afterCue core [observation:theirChoice] They're adults. [reassurance:jobsSafe] Their jobs are unaffected.
after:cueTwo afterCue core [hedge] No, I probably don't, to be fair. [hedge+closedQuestion:probeWorry] Is it something I ought to, sort of, know about?
afterCue core [hedge+silence] No, of course, take your time, there's no pressure or anything.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] i mean i could mention it but i really dont think itd make any difference so probably no
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Er, well, technically, yes, [hedge+blameShift:blameLeadership] although it was mainly the people above me driving it, to be honest.
afterCue core [hedge+empathy] Oh, right. That's not great, is it. [hedge+reassurance:notYourFault] Although, I mean, it did look safe, back then, so.
afterInterruption after:cueTwo afterCue core [ownership:ownDecision] Yes then, sorry. [hedge+openQuestion:probeWorry] Wouldn't be here if what, sorry?
afterCue core [hedge] Hmm. Well, that's, yeah. [hedge+dismissive:minimise] I suppose these things do happen, in business and so on.
afterInterruption core [apology] I know. I'm sorry. [ownership:takeBack] I just wanted to make you feel better, and that was wrong.
afterCheck core [concession:keepGoing] Yes, carry on for now. I'll deal with them.
after:escalateDate core conceded [concession:mayReturn] I hope yes. After billing is finished there should be money.
core concluded conceded [hedge] Okay... [closedQuestion:askHowTell] so do we still need the meeting with the team tomorrow?
after:cueWord afterCue core [attack:mockPromise] More fool you. [attack:sarcasm] Bet you feel clever now.
core offended [attack:sarcasm] Two problems solved in one meeting, then.
afterCue core [dismissive:disown] I didn't ask for your life story. [closedQuestion:askUnderstand] Are we clear or not?
after:whatTheyGet afterPushback core disclosed [agreement] You're right. [offer:findRoles] So I'll speak to the heads of platform and billing this week and get them first pick. [offer:tellTogether] And tomorrow we tell the team together, with me doing the hard part.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I can't do that, and I wouldn't if I could. [apology] I'm sorry. [decision:final] It's over. [openQuestion:askNeed] What do you need from me to get through tomorrow?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] no i wont [explanation] it wouldnt be fair to keep everyone hanging on [offer:tellTogether] so those two at nine then all four at ten with both of us
after:planProposal core disclosed [agreement] I will. [offer:tellMyself] I'll give the decision and the reason, and say that nobody loses their job. [offer:youTell] Then the floor is yours.
core disclosed [ownership] I'll do my best to earn that. [offer:tellTogether] For tomorrow, what if I announce it with you next to me? [closedQuestion:askHowTell] Or would you rather tell them yourself?
after:planProposal core disclosed [agreement] Deal. [nextStep:proposeTime] Nine sharp. [offer:timeOff] Now get out of here and take the afternoon off.
after:softenIt afterPushback core disclosed [refusal:final] No, please. It will be false hope, and they will wait again for nothing. [advice:beHonest] Better a hard truth now.
after:knowingThat afterPushback core disclosed [refusal:final] No, Nadia. [empathy] I can see why you'd hope so. [decision:cancelled] The rebuild ends either way.
afterDisclosure core disclosed [empathy] Oh, that's difficult. [reassurance:notYourFault] Nobody could have predicted this though. [offer:findRoles] We'll look after them.
after:liar afterPushback core disclosed [reassurance:notYourFault] Your not a liar, plans change. [reassurance:trustSurvives] They'll see that
core yielded [thanks] Thank you. [closedQuestion:askHowTell] So for tomorrow, do you want me there or would you prefer to do it alone?
after:knowingThat afterPushback core disclosed [refusal:final] I'm afraid not. [ownership:ownDecision] I agreed with it [ownership:standBy] and I still do.
after:weekends afterPushback core [offer:timeOff] Take the time in lieu.
after:sixWeeks afterPushback core [refusal:noExtension] No. Work stops today.
afterDisclosure core disclosed [hedge+empathy] Oh, wow. Yeah. That's, um. [hedge] I honestly don't know what to say to that, [apology] sorry.
afterDisclosure core disclosed [hedge+reassurance:notYourFault] Well, I mean, I don't think you should beat yourself up too much about it, [hedge+offer:findRoles] and there's bound to be something we can sort out for them, I'd have thought.
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] nah i doubt it [hedge+advice:beHonest] just like explain what happened i guess
afterInterruption after:cueTwo afterCue core [hedge] Okay, um, I won't push. [hedge+nextStep:teamTomorrow] So I think the idea was that they'd find out tomorrow at some stage, if that's all right.
afterCue core [apology] Sorry, I don't mean to be. [hedge+empathy:ackLoss] I can tell it's really, you know, got to you. [hedge+openQuestion:probeWorry] What happened with them?
afterDisclosure core disclosed [hedge+empathy] Oh, that's awkward. Poor you. [hedge+offer:twoFirst] Maybe we sort of grab them separately beforehand, then, or is that weird?
afterInterruption afterCheck core [refusal:noExtension] Oh, no, I didn't mean that, sorry. [hedge+decision:final] No, it's definitely stopping, I'm fairly sure.
after:didYouAgree afterPushback core [ownership:ownDecision] I did. [retreat:ownFeelings] And I've felt sick ever since.
after:escalateTell core conceded [concession] Yes. Tell them not to worry.
after:sixWeeks afterPushback core [concession:keepGoing] Okay, take them. [hedge] I will find some explanation for leadership.
core concluded conceded [backchannel] Alright. [thanks] Thanks Nadia, [closing] speak soon.
core offended [attack:insultCharacter] You don't need to, listening to you is punishment enough.
core [attack:sarcasm] You do that. [request:attend] Team meeting's at ten, don't be late.
core disclosed yielded [thanks] That's more than I had a right to expect today. [nextStep:twoFirst] Omar and Beth first at 9:30, then everyone. [agreementCheck] Sound right?
core disclosed yielded [agreement:findRoles] I will, you have my word on those two. [offer:tellTogether] I'll see you at nine and we'll walk in together.
after:softenIt afterPushback core disclosed [refusal:final] i know its tempting but no its not coming back [offer:findRoles] what you can tell them is that im already looking for good roles for them
after:liar afterPushback core disclosed [empathy:ackGuilt] I hear how much that's hurting you. [reassurance:notYourFault] Everything you told them was true on the day you said it.
core disclosed [agreement] Perfect, let's do it that way. [ownership:ownDecision] And I'll be clear that I agreed to this myself.
after:liar afterPushback core disclosed [reassurance:trustSurvives] They know you better than that. [offer:tellMyself] If they've got a beef they can bring it to me.
core disclosed yielded [thanks] Thank you. [nextStep:tellTogether] Then tomorrow at ten we do it together. [advice:timeOff] Please try to rest this evening.
after:liar afterPushback core disclosed [reassurance:notYourFault] You'd be a liar if you'd known. You found out ten minutes ago. [ownership:ownDecision] I'm the one who signed it off.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I'm not able to do that. [explanation:groupDecision] It's been agreed at the highest level.
core disclosed yielded [thanks] Ok thanks Nadia. [nextStep:tellMyself] Ill tell them tomorrow at standup then
after:planProposal core yielded [agreement] Of course, happy to. [closedQuestion:askTime] What time suits?
after:softenIt afterPushback core disclosed [refusal:final] Please don't. [request:unitedFront] We need to give them the same message, and it has to be the true one.
after:cueTwo afterCue core [openQuestion:askWho] Which two.
after:whyQuestion core yielded [explanation:billingReason] Billing needs the budget. [closing] That's everything.
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] Oh, I don't know about that, I think lying sort of implies you meant to, doesn't it.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] Not as such, no. I mean it's sad, obviously, but it's still, you know, happening.
core disclosed yielded [backchannel] ok cool [hedge+nextStep:tellTogether] so tomorrow i guess we both just wing it
after:weekends afterPushback core [hedge+reassurance:notWasted] I'd hate to think so. [hedge+offer:reuse] Perhaps some of it could be recycled somewhere, I don't really know the technical side.
afterDisclosure core disclosed [empathy] Oh, Nadia. [hedge+offer:tellMyself] Look, maybe I should be the one to tell them, or at least, you know, take some of the flak.
core disclosed offended [apology] Oh god, no, I wasn't being sarcastic, sorry. [hedge+offer:twoFirst] I really did mean we could see the two of them first.
after:weekends afterPushback core [hedge+empathy:ackEffort] It's a lot, I know, and it hasn't gone unnoticed or anything.
after:cueFaces afterCue core [concession:mayReturn] Oh, I can't bear this. Look, tell them it's on hold if that's easier.
after:escalateDate core conceded [concession] Yes, the full team. I'll make it happen somehow.
after:escalateWriting core conceded [hedge] Writing is difficult for me... [closedQuestion] can we keep it only verbal?
core offended [attack:sarcasm] Promise? [closing] Off you go then.
after:weekends afterPushback core [attack:insultCharacter] For god's sake, enough about the bloody weekends.
after:opening firstExchange [thanks] Thanks for coming, Nadia. [agenda:badNews] I have hard news and I don't want to bury it. [decision:cancelled+billingReason] Yesterday leadership cancelled the mobile rebuild to fund the billing system. [ownership:ownDecision] I was in that meeting and I agreed. [apology] I'm sorry.
after:opening firstExchange [agenda:badNews] You'll want to put the laptop down for this. [decision:cancelled] We're cancelling the rebuild. [ownership:ownDecision] It's a decision I was part of and one I stand behind, [empathy:ackEffort] and I know what it costs you.
after:opening firstExchange [greeting] nadia have a seat [agenda:badNews] i wish this was better news [decision:cancelled] the rebuild got cancelled yesterday [explanation:billingReason] the budget is moving to billing [reassurance:jobsSafe] everyone keeps their job
after:opening firstExchange [empathy:ackEffort] That makes this rotten timing. [decision:cancelled] The rebuild is off, Nadia. [decision:final] Permanently. [explanation:billingReason] We need the money for billing [ownership:ownDecision] and I said yes to that.
after:opening firstExchange [agenda:badNews] I need to stop you there, because it's about the beta. [decision:cancelled] The whole project has been cancelled. [explanation:decidedYesterday] You're the first person I've told.
after:opening firstExchange [decision:cancelled] I'm sorry to say the rebuild won't be shipping. It was cancelled at yesterday's leadership meeting. [reassurance:notQuality] I want you to know straight away that it's no judgement on you or the team.
after:opening firstExchange [empathy:ackEffort] Nadia, I am sorry for your Sunday. [decision:cancelled] The leadership cancelled the mobile rebuild, [ownership:ownDecision] and I voted also for this. [explanation:billingReason] The money will go to billing system.
after:opening firstExchange [agenda:badNews] Some very bad news, I'm afraid. [decision:cancelled] We've decided to end the mobile rebuild. [offer:showReasoning] I'll explain why whenever you're ready, [openQuestion:probeFeeling] but first, how's that landing?
after:opening firstExchange [praise:praiseWork] Thats great Nadia, [decision:cancelled] but I'm afraid the project is being cancelled. [explanation:billingReason] They want to spend the money on billing instead.
after:opening firstExchange [apology] Sorry about that. [decision:cancelled] Basically, leadership has made the decision to discontinue the mobile rebuild, effective immediately.
after:opening firstExchange [agreement] I'll try. [empathy:ackEffort] I know you've put loads into this [decision:cancelled] but we have to stop the rebuild. [blameShift:blameLeadership] It came from the top.
after:opening firstExchange [closedQuestion:askAvailable] Have you got a few minutes to sit down? [agenda:badNews] It's about the future of the project.
after:opening firstExchange [decision:cancelled] It's cancelled. [explanation:billingReason] Billing takes priority. [reassurance:jobsSafe] Your job is unaffected.
after:opening firstExchange [request] Sit down. [decision:cancelled] The mobile rebuild ends today. [ownership:ownDecision] I signed it off.
after:opening firstExchange [backchannel] Ha, no, hard to believe. [hedge:vagueChange] So listen, I was in this meeting yesterday and, well, a lot of things were discussed, and some of it was kind of relevant to you guys.
after:opening firstExchange [hedge] Yeah, it shouldn't take long, hopefully. [hedge:hintCancellation] It's just that there may be a slight issue with the rebuild, funding-wise, sort of.
after:opening firstExchange [praise:praiseWork] oh nice [hedge] um so how would you feel hypothetically if the project were to like [hedge:hintCancellation] slow down or not really continue
after:opening firstExchange [hedge+decision:cancelled] So, this is a bit rubbish, but it seems the powers that be have sort of decided against the rebuild, going forward.
after:opening firstExchange [hedge] Well, it's a few things really, but mainly, um, [hedge:vagueChange] the direction of travel has shifted somewhat, company-wise.
after:opening firstExchange [hedge:ownFeelings] Oh, don't, you're making this harder. [hedge+decision:cancelled] I've sort of been asked to let you know it's not going to be continuing, I'm afraid.
after:opening firstExchange [jargon] I just wanted to touch base and align on some strategic realignment of our portfolio going forward.
after:opening firstExchange [apology] Nadia I'm really sorry, [decision:cancelled] but the project's cancelled. [blameShift:blameLeadership] Leadership decided, it wasn't up to me.
after:opening firstExchange [empathy:ackEffort] Oh no, your whole Sunday. [retreat:ownFeelings] Now I feel even worse. [decision:cancelled+billingReason] We're supposed to be cancelling the rebuild to pay for billing.
after:opening firstExchange [decision:cancelled] Nadia, yesterday it was decided to close the rebuild. [retreat:ownFeelings] My heart is broken for you.
after:opening firstExchange [decision:cancelled] The rebuild's being cancelled, Nadia. [ownership:ownDecision] I agreed to it yesterday. [apology] I'm sorry.
after:opening firstExchange [attack:sarcasm] Shame nobody will ever use it. [decision:cancelled] The rebuild's cancelled.
after:opening firstExchange [attack:insultCharacter] What's up is you can drop the snark. [decision:cancelled] Project's dead. [explanation:billingReason] Billing gets the money.
after:opening firstExchange [attack:sarcasm] Not any more you haven't. [decision:cancelled] We axed it yesterday. [dismissive:calmDown] Try not to throw a fit.
after:opening firstExchange [attack:blameDelay] Finally? It only took you nine months. [decision:cancelled] Too late anyway, it's cancelled.
after:opening firstExchange [decision:cancelled] its cancelled. [attack:insultWork] frankly it was going nowhere and im tired of defending it
after:weekends afterPushback core [refusal+reassurance:notWasted] Not for nothing, no, [empathy:ackEffort] but I won't pretend you're getting what you worked those weekends for. [empathy:ackAnger] If I were you I'd be livid. [request:probeInvite] Say whatever you need to.
after:sixWeeks afterPushback core [refusal:noExtension] No, and I don't want to leave you hoping. [explanation:billingReason] The funding is going to the billing system, which the company can't run without. [reassurance:jobsSafe] Nobody on your team loses their job.
after:didYouAgree afterPushback core [ownership:ownDecision] yes i said yes [ownership:ownDecision] im not going to blame leadership for it [empathy:ackAnger] and i understand if youre angry with me
after:sixWeeks afterPushback core [refusal:noExtension] I'd love nothing more, but I can't. [empathy:ackLoss] To be this close and have it taken away is brutal. [apology] I'm sorry.
after:didYouAgree afterPushback core [ownership:ownDecision] I was in the room, and yes, I agreed. [explanation:billingReason] It came down to the rebuild or billing. [apology:sorryProcess] I'm sorry you didn't get to make your case.
after:sixWeeks afterPushback core [refusal:noExtension] No, there isn't a version where it carries on. [ownership:ownDecision] And you should know I agreed with the decision. [openQuestion:probeFeeling] How are you feeling?
after:sixWeeks afterPushback core [openQuestion:askWhyFinish] What would change after six weeks? [explanation:billingReason] We would have an app and no budget to run it. [refusal:noExtension] So I must say no.
afterCue core [empathy:ackAnger] Furious is fair. [request:probeInvite] Tell me about the sick part.
after:weekends afterPushback core [empathy:ackEffort] I know you gave up a lot. [reassurance:notWasted] I dont think its wasted, its all good experience.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, I'm afraid. [explanation:billingReason] The numbers just didn't stack up against the billing project.
after:sixWeeks afterPushback core [refusal:noExtension] I was, and no, I can't give you more time. [decision:final] It's been decided.
after:promptWhat [decision:cancelled+billingReason] The rebuild has been cancelled so that we can pay for the billing system.
after:sixWeeks afterPushback core [refusal:noExtension] No. Funding has ended.
after:sixWeeks afterPushback core [refusal:noExtension] Not possible.
after:promptWhat [hedge:hintCancellation] One sentence, okay, um, the rebuild is sort of on the list of things we might not be doing any more.
after:promptDirect [hedge] Well, I mean, not cancelled cancelled, [hedge+decision:cancelled] well, actually, yes, I suppose it is.
after:promptWhat [hedge+decision:cancelled] ok its not really hypothetical they kind of killed it yesterday
after:promptDirect [hedge+decision:cancelled] That does seem to be the gist, yes.
after:promptWhat [hedge+explanation:billingReason] They're keen to put more into billing, basically, which is fair enough, I suppose, but it has sort of knock-on effects.
after:didYouAgree afterPushback core [hedge] I was sort of on the fence, really, [hedge+ownership:ownDecision] but when it came to it I kind of went with the room.
after:promptWhat [hedge+decision:cancelled] We're, uh, sunsetting the mobile workstream, essentially, for want of a better word.
after:weekends afterPushback core [empathy] That's so unfair on you. [concession:keepGoing] What if you kept it going on the side, just a day a week or so?
after:sixWeeks afterPushback core [concession:reopen] When you put it like that it does seem mad to stop. [concession:reopen] Let me go back and see if they'll budge.
core offended [apology] No no, sorry, I don't enjoy, my English is bad. [retreat:ownFeelings] I mean I am very sad for you.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I really don't think I can... [apology] I'm sorry, I hate saying no to you.
core offended [attack:sarcasm] How would you like it, with flowers? [attack:insultCharacter] You're a grown woman, cope.
after:weekends afterPushback core [dismissive:dismissWeekends] I never asked you to. [attack:insultCharacter] Don't try to guilt-trip me because you have no life.
core offended [attack:insultCharacter] And there's the fit. [attack:insultCharacter] You're so predictable.
after:didYouAgree afterPushback core [ownership:ownDecision] I said yes in about two seconds. [attack:blameDelay] You've missed every deadline I ever gave you.
after:didYouAgree afterPushback core [ownership:ownDecision] yep. [attack:pullRank] and i dont appreciate being interrogated by my own staff
after:cueFaces afterCue core [observation] You went quiet when you looked at their desks. [closedQuestion:probeWorry] Is there something about the team that makes this worse?
after:cueFaces afterCue core [empathy:ackAnger] You don't have to be grateful. [reflection:ackGuilt] It sounds like you're worried about your credibility with them. [openQuestion:askPromise] What did you tell them?
after:cueFaces afterCue core [empathy:ackAnger] thats okay be angry im not going anywhere [openQuestion:probeWorry] not after what
after:cueFaces afterCue core [agreement] It is a no. [request:probeInvite] Talk to me about the team. [openQuestion:askPromise] What was it you said?
after:cueFaces afterCue core [empathy] I know it hurts more coming from me. [openQuestion:probeWorry] What is it about the team that's so hard?
afterCue core [empathy:ackAnger] Both of those make complete sense. [openQuestion:probeWorry] What is it about the team that makes you feel sick?
after:cueFaces afterCue core [empathy:ackLoss] I understand, you wanted people to see your work. [openQuestion:probeWorry] Why you cannot look at them?
afterCue core [reassurance:notYourFault] I was just as certain, and I told you so. [openQuestion:askWho] Who did you tell?
after:cueFaces afterCue core [reassurance:jobsSafe] If it helps, no ones being made redundant. [decision:teamMoves] They'll all get moved onto other things.
after:cueFaces afterCue core [offer:tellMyself] You won't have to, I'm planning to tell them myself tomorrow. [offer:tellTogether] You're welcome to join.
after:cueFaces afterCue core [empathy] I get it. [advice:beHonest] I think the best thing is just to be upfront with them.
after:weekends afterPushback core [empathy:ackEffort] I really do appreciate everything you've done. [dismissive:minimise] But sometimes priorities change and that's just how it goes.
after:cueFaces afterCue core [nextStep+offer:tellTogether] We tell them tomorrow at 9. Both of us.
after:cueFaces afterCue core [dismissive:minimise] You'll manage.
afterInterruption after:promptDirect [hedge+decision:cancelled] I think that's probably the fairest way to put it, yeah.
after:didYouAgree afterPushback core [hedge] I wouldn't say I was, like, enthusiastic, [hedge+ownership:ownDecision] but I could sort of see their point, so I didn't push back much.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] ehh i dont think thats gonna fly tbh
after:weekends afterPushback core [hedge+empathy:ackEffort] Gosh, was it that many? That's, yeah, that's real dedication. [hedge+reassurance:notWasted] I'm sure it'll stand you in good stead, one way or another.
after:promptDirect [hedge+decision:cancelled] That would be one of the knock-on effects, yes, unfortunately.
after:cueFaces afterCue core [hedge+offer:tellMyself] Well, you don't necessarily have to, I mean I could do it, or we could send an email, or, I don't know, what do people normally do?
after:didYouAgree afterPushback core [hedge+explanation:groupDecision] There was broad alignment among stakeholders, [hedge+ownership:ownDecision] and I guess I'd count myself as one of them.
after:cueFaces afterCue core [concession:keepGoing] I mean it, you could keep it alive part time, then you wouldn't have to tell them it's over.
after:escalateTell core conceded [hedge] Well, maybe wait until I've spoken to them. [request:keepQuiet] Let's not say anything to the team for now.
core offended [apology] Please forgive me, I did not want to offend. [concession:reopen] What if I ask leadership to think again?
after:cueFaces afterCue core [concession:keepGoing] Oh, don't, please. Okay, what if it was three weeks? [concession:keepGoing] I could probably hide three weeks.
core offended [attack:insultCharacter] Because you make everything about you. [reassurance:jobsSafe] Nobody's even losing their job, [attack:insultCharacter] so quit the hysterics.
core offended [attack:pullRank] And you'd better not start. [request:youTell] You'll tell your team tomorrow [request:unitedFront] and you'll sell it with a smile.
core offended [attack:sarcasm] They'd enjoy the peace and quiet.
after:cueFaces afterCue core [attack:blameDelay] I wouldn't be able to either, if I'd led them that badly.
after:cueFaces afterCue core [dismissive:disown] ok i dont need the soap opera. [nextStep:emailTeam] ill just email them tomorrow
afterCue core [reflection:ackGuilt] So this lands on two people who backed you. [openQuestion:probeWorry] What were the decisions?
afterCue core [empathy] That's painful. [openQuestion:askWho] Who did it cost the most, and what did they lose?
afterCue core [empathy:ackGuilt] and you feel like thats on you now [request:probeInvite] tell me about the two of them
afterCue core [empathy:ackGuilt] And now it feels like a broken promise. [openQuestion:askWho] Which two do you mean?
afterCue core [closedQuestion:probeGuess] Career decisions? [request:probeInvite] Please go on.
afterCue core [silence] I'm listening. [openQuestion:askPromise] What did you say in them?
afterCue core [empathy] This must be very heavy. [openQuestion:probeWorry] What decisions they made?
afterDisclosure core disclosed [empathy:ackGuilt] So you feel you've cost them something they can't get back. [ownership:ownDecision] I agreed to cancel this, Nadia, so that lands on me. [explanation:billingReason] We needed the money for billing, and nothing you knew pointed to it.
after:sixWeeks afterPushback core [refusal:noExtension] No sorry, its effective now.
after:weekends afterPushback core [reassurance:praiseWork] The work was really good, no question. [dismissive:minimise] It's just business, unfortunately.
after:wasItUs afterPushback core [reassurance:notQuality] No, not at all. [explanation:billingReason] They just need the money for the billing system.
core [apology] You're right, sorry, that was a bit glib. [empathy:ackLoss] I know it's a big deal.
after:weekends afterPushback core [refusal] I can't change that.
core offended [explanation] I meant you're capable. [nextStep:teamTomorrow] They hear tomorrow.
after:didYouAgree afterPushback core [hedge] Me? Oh, well, I was mostly listening, to be honest, [hedge+blameShift:blameLeadership] it was a bit above my level.
after:cueFaces afterCue core [hedge+empathy] Yeah, I don't envy you that. [hedge+offer:tellTogether] Though I guess I'd be there as well, presumably, so it wouldn't just be you.
after:cueFaces afterCue core [hedge+openQuestion:askPromise] wait what did you say to them, like anything bad?
after:sixWeeks afterPushback core [hedge] It's a nice idea, and in principle I'm not against it, [hedge+refusal:noExtension] it's just that in practice I can't really see it happening.
after:weekends afterPushback core [hedge] I mean, wasted is quite a strong word. [hedge+reassurance:notWasted] It's more that it's, um, not going to be used, but it still sort of counts.
afterCue core [hedge+agreement] Right, no, in person, obviously. [hedge+closedQuestion:probeWorry] When you say real decisions, is that, um, something serious?
after:cueFaces afterCue core [jargon] I think there's an opportunity here to lean into the change and take the team on that journey.
afterCheck core [concession:keepGoing] Unofficially, yes.
after:didYouAgree afterPushback core [concession:reopen] No, no, it's not ending! I'm going to ask them to reverse it. [ownership:ownDecision] I did say yes, [concession:reopen] but I was wrong.
core offended [apology] I am really sorry, Nadia. I apologise. [praise:praiseWork] You are my best lead and I respect you very much.
after:escalateTell core conceded [hedge] I mean... [concession:mayReturn] you could say it's being looked at. [concession:mayReturn] That there's a chance.
core offended [attack:threat] Be my guest. [dismissive:disown] I'm done coddling you.
core offended [attack:threat] Call it what you like. [closedQuestion:askUnderstand] Do we understand each other?
core offended [attack:sarcasm] I'll try to survive. [nextStep:tellMyself] I'll tell the team at ten.
after:sixWeeks afterPushback core [refusal:noExtension] Absolutely not. [attack:blameDelay] Your six weeks would be six months.
after:sixWeeks afterPushback core [refusal:noExtension] lol no. [attack:insultCharacter] stop grovelling
afterDisclosure core disclosed [empathy] Thank you for telling me, that's a hard thing to admit. [reassurance:notYourFault] You asked for their trust honestly. [offer:twoFirst] I'd like us to see them first tomorrow, on their own, [offer:tellMyself] and I'll take responsibility for the decision.
afterDisclosure core disclosed [reflection:ackGuilt] So it's not only the project you've lost, it's your word to Omar and Beth. [empathy] That would keep me up too. [openQuestion:askTeamWishes] What would making it right look like?
afterDisclosure core disclosed [empathy:thanksForTelling] i didnt know that and im really sorry [reassurance:notYourFault] you made a fair case with what you knew [offer:findRoles] let me find out today if those roles are still open and if not ill find them something just as good
afterDisclosure core disclosed [reassurance:notYourFault] You asked them in good faith. [observation:theirChoice] They're smart people and they made a reasonable bet, same as you. [reassurance:notAlone] We'll sort this out together.
afterDisclosure core disclosed [empathy:ackGuilt] And you think they'll never trust you again. [reassurance:trustSurvives] I don't believe that. [advice:beHonest] How you show up tomorrow will matter more than what you said back then.
afterDisclosure core disclosed [empathy] Oh, that's hard. [apology:sorryProcess] If I'd warned you the project was at risk you'd never have said it, and I'm sorry I didn't.
afterDisclosure core disclosed [thanks:thanksForTelling] I did not know this, thank you. [offer:twoFirst] I propose we speak with Omar and Beth separately, before the team. [offer:findRoles] And I give them priority for the new positions. [agreementCheck] What do you think?
after:knowingThat afterPushback core disclosed [refusal:final] No, it doesn't. It's still the end of the rebuild. [offer:tellTogether] But it changes how we tell people, and I'd like to do that with you.
after:cueWord afterCue core [openQuestion:askWho] Told who? [closedQuestion:askWho] The whole team?
core [apology] Fair enough, sorry. [offer:tellTogether] Look, shall we both do the meeting tomorrow? [nextStep:proposeTime] Around ten?
after:cueWord afterCue core [reassurance:notYourFault] And you meant it. [openQuestion:askNeed] Is there anything I can do to help?
after:cueFaces afterCue core [openQuestion:askPromise] What things?
after:cueTwo afterCue core [openQuestion:probeWorry] Worse how?
core offended [apology] I apologise if that sounded rude. [agreement:tellTogether] You can be in the room.
afterInterruption after:cueFaces afterCue core [hedge] Mm. [hedge+closedQuestion:askTeamKnows] Do you think they've, sort of, got any inkling, or will it be a total surprise?
after:weekends afterPushback core [hedge+reassurance:notWasted] I really wouldn't look at it that way, if you can help it. [hedge+offer:timeOff] And maybe take a bit of a break now, you know, silver linings.
afterCue core [hedge+empathy] ah yeah thats not great [hedge+openQuestion:probeWorry] acted like how
afterInterruption after:cueFaces afterCue core [hedge] Oh, well, yes, there is that. [hedge+nextStep:prepare] I suppose we ought to put our heads together about tomorrow at some point, maybe later on.
afterInterruption after:cueFaces afterCue core [hedge+closedQuestion:probeWorry] Is everything, um, okay there? You sort of trailed off.
afterCue core [apology] No, I do, sorry, I'm just not very good at this. [hedge+empathy:ackLoss] It's obviously a horrible thing to have happen and I do feel for you.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I don't think we have the runway for that at this moment in time, regrettably.
afterCheck core [concession:reopen] Yes. Yes it is. I'll make sure of it.
after:escalateDate core conceded [hedge:noPromises] I honestly don't know, Nadia. [concession:reopen] I'll ask for it, that's all I can say.
core offended [apology] I understand. I am sorry that I hurt you. [empathy:ackEffort] You worked so hard and you deserve better.
afterInterruption after:escalateDate core conceded [hedge] Oh gosh. Maybe? [concession] I'll try.
core offended [backchannel] Hang on. [apology] That came out harsher than I meant, I'm sorry. [reassurance:wantHerToStay] I don't actually want you to leave.
core offended [request:attend] Nine o'clock tomorrow, meeting room two. [closing] That's all.
core offended [agreement] Fine, come if you want. [reassurance:jobsSafe] Nobody's being sacked, by the way.
after:cueWord afterCue core [attack:mockPromise] Well, that'll teach you to make promises above your pay grade.
core offended [backchannel] ok ok. [apology] sorry. shouldnt have said that. [openQuestion:askHowTell] how do you want to tell them
after:liar afterPushback core disclosed [empathy] That's a natural thing to be scared of. [offer:tellMyself] I'll tell them in so many words that you found out today. [offer:findRoles] And I'll come with a plan for where each of them goes next.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I won't reopen it. [agreement:findRoles] But yes to the other two things. I'll find them something worth having, [offer:tellMyself] and I'll tell them you didn't know.
after:knowingThat afterPushback core disclosed [refusal:final] no it doesnt and i dont want you walking out thinking it might [openQuestion:askHowTell] so how shall we tell the four of them
after:knowingThat afterPushback core disclosed [refusal:final] I can't, Nadia. The decision's final. [offer:findRoles] I can fight for the two of them, though, and I will.
after:knowingThat afterPushback core disclosed [refusal:final] No. [empathy] It makes me sorrier, but it doesn't change it. [offer:tellTogether] Would you be willing to tell the team with me tomorrow morning?
after:liar afterPushback core disclosed [reassurance:notYourFault] You passed on what we told you. [ownership] If anyone misled them it was us. [offer:twoFirst] Let me come with you to talk to them.
after:knowingThat afterPushback core disclosed [refusal:final] No, the decision is final. [apology] I am sorry. [closedQuestion:askUnderstand] Can you accept this, even if you don't agree?
after:liar afterPushback core disclosed [offer:tellTogether+tellMyself] That's why I want to be in the room, so they hear it was my decision. [reassurance:jobsSafe] I'll also tell them nobody's job is at risk.
afterDisclosure core disclosed [empathy] Oh right. Thats a bit of a nightmare. [openQuestion:askRoles] When was this?
after:cueTwo afterCue core [request:probeInvite] No, go on, what were you going to say?
after:letMePitch afterPushback core [refusal:noAppeal] No, there's no point, they won't change their minds. [offer:tellTogether] But I won't leave you alone with the team.
afterCue core [empathy] I see. [openQuestion:probeWorry] Such as?
afterDisclosure core disclosed [dismissive:disown] That was your commitment, not the company's. [decision:teamMoves] They'll be placed on billing.
after:weekends afterPushback core [reassurance:notWasted] No. [explanation:billingReason] But billing matters more now.
afterCue core [hedge+empathy] Oh dear, yes, that's a bit of a pickle. [hedge+openQuestion:askNeed] Is there anything, I don't know, I should be doing, or that you'd want me to do?
afterInterruption after:cueWord afterCue core [hedge+closedQuestion:probeGuess] Oh, you mean the others put in a lot of hours as well, that sort of thing?
afterInterruption after:weekends afterPushback core [hedge+reassurance:notWasted] no like it wasnt pointless or anything [hedge+dismissive:minimise] its just one of those things i guess
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I think it would be fair to say that I did, on balance, yes, with some reservations.
afterCue core [hedge+empathy:ackGuilt] Oh, I see, so you feel a bit sort of on the hook for it. [hedge+openQuestion:probeWorry] What did they do, if that's not too nosy?
afterDisclosure core disclosed [empathy] Oh hell. [hedge+offer:findRoles] Well, maybe I can pull some strings or something, [hedge:noPromises] I can't really promise, obviously.
after:cueWord afterCue core [hedge+request:probeInvite] Could you maybe unpack that a little for me?
after:escalateTell core conceded [concession] Yes, go ahead. [hedge] I just hope I don't get in trouble for this.
afterInterruption after:escalateWriting core conceded [hedge+refusal] I don't think I'm allowed to do that, [concession:reopen] but I swear I'll talk to them today.
core offended [empathy:ackAnger] It is your right to be angry. [reassurance:jobsSafe] Nobody will lose the job. [offer:tellTogether] Tomorrow I come with you to the team.
after:escalateWriting core conceded [concession] Alright, I'll send you a note tonight. [closedQuestion:askNeed] Is there anything else you want?
after:sixWeeks afterPushback core [refusal:noExtension] No, that I can't do. [attack:insultCharacter] And don't push your luck just because I said sorry.
core offended [backchannel] Wait. [apology] I've handled this badly and I apologise. [empathy:ackEffort] You did put a huge amount into it.
core offended [explanation] I'm trying to give you the facts. [decision:teamMoves] All four move to billing next week.
core offended [nextStep:teamTomorrow] Either way, the team has to be told tomorrow. [closedQuestion:askHowTell] Do you want to do it or should I?
after:planProposal core [agreement] yeah fine. [nextStep:proposeTime] 10am
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No. You were right to ask, and the answer is no. [nextStep:tellTogether] After we've seen those two, let's tell the whole team together at ten.
core disclosed [agreement:tellTogether] I want you in the room too. [nextStep+agreementCheck:proposeTime] Does first thing tomorrow work, before stand-up?
after:softenIt afterPushback core disclosed [refusal:final] no because it isnt true and theyd plan their lives around it again [openQuestion:askHowTell] i was asking how you want to tell them
after:softenIt afterPushback core disclosed [refusal:final] That would be a second promise neither of us can keep. No. [offer:tellTogether] Let's give it to them straight tomorrow, you and me.
after:whatTheyGet afterPushback core disclosed [agreement] So do I. [offer:findRoles] I'll sit down with HR and the other leads this week and find them proper roles. [closedQuestion:tellTogether] Will you do the announcement with me?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I won't. [ownership:standBy] I thought hard about it and I believe it's right. [nextStep:tellTogether] Then straight after, we both tell the other two.
after:liar afterPushback core disclosed [reassurance:notYourFault] Liar is a person who knows the truth and hides it. You did not know. [offer:tellTogether] We will stand there both and I will say this.
core disclosed [agreement] Please do. [offer:findRoles] And I'll start looking for their next roles today. [closedQuestion:probeFeeling] Are you going to be okay?
after:liar afterPushback core disclosed [reassurance:notYourFault] That was months ago, you couldnt have known. [offer:tellMyself] I'll explain it to them tomorrow
afterCue core [empathy] Ah. And you feel bad about that. [closedQuestion:probeGuess] Did they have other options?
core yielded [thanks] I appreciate that. [nextStep:tellTogether] Let's both meet them at 10 tomorrow.
afterDisclosure core disclosed [empathy] Oh, that's unfortunate. [offer:findRoles] Maybe they can reapply? I could put in a good word.
after:knowingThat afterPushback core disclosed [refusal:final] It does not.
after:cueWord afterCue core [openQuestion:probeWorry] I'm asking now. What did they stake?
afterInterruption afterCue core [hedge+empathy] Yeah, no, I got that, it's rotten. [hedge+openQuestion:askWho] Is it anyone in particular, or just sort of all of them?
afterDisclosure core disclosed [hedge+empathy] Oh. Ah. That's rather worse than I was thinking. [hedge+closedQuestion:askRoles] Are those, by any chance, still sort of available?
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] i mean yeah sorta
after:cueTwo afterCue core [hedge] Okay, well, if you'd rather not. [hedge+silence] But I'm sort of here, if you do want to, you know, finish that.
afterCue core [hedge+empathy] Right, gosh, that sounds quite serious. [hedge+request:probeInvite] I mean, I'd sort of like to know, if you can face it.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] I wish I could say it did, but I sort of doubt it moves the needle much, sadly.
afterCue core [hedge+empathy] I hear that, and it's totally valid. [hedge+openQuestion:probeWorry] What did that bet look like, concretely?
after:escalateDate core conceded [concession] I suppose so. If that's what you need.
core concluded conceded [thanks] Okay. Thank you for not being too cross. [closedQuestion:keepQuiet] So we don't tell the team tomorrow, right?
after:sixWeeks afterPushback core [concession:keepGoing] After what I said to you, I cannot refuse. Yes, take six weeks.
core concluded conceded [hedge:noPromises] I'm not sure how soon. [concession:reopen] I'll chase it this week.
after:cueFaces afterCue core [attack:mockPromise] Should have thought of that before you opened your mouth.
after:cueFaces afterCue core [reassurance:notAlone] I'll back you up. [openQuestion:askPromise] What did you tell them?
after:coldTeam afterPushback core offended [agreement] They will. [closedQuestion:askQuestions] Is there anything else?
after:planProposal core offended [agreement] Fine. [request:unitedFront] Just don't make a scene.
after:weekends afterPushback core [attack:sarcasm] oh here we go again. [dismissive:dismissWeekends] nobody made you
core disclosed yielded [empathy:ackAnger] Hating it is fine. [thanks] Thank you for staying in the room with me. [closing] I'll see you just before ten.
after:liar afterPushback core disclosed [reassurance:notYourFault] I don't see a liar. I see someone who fought to keep good people. [ownership:ownDecision] The person who changed the deal was me.
core disclosed yielded [thanks] thank you [offer:tellTogether] so i suggest we do it together tomorrow at ten [offer:twoFirst] and see omar and beth just before [agreementCheck] is that ok
core disclosed yielded [thanks] I'm grateful, truly. [closedQuestion:askNeed] Is there anything you need between now and then?
core disclosed yielded [thanks] Thank you, Nadia. [nextStep:prepare] I'll send you a few lines tonight on what I plan to say, and you can change anything you like.
core disclosed yielded [empathy] You had every reason to shout. [offer:timeOff] Take the rest of today off. [closing] I'll see you in the morning.
core disclosed yielded [nextStep:twoFirst+tellTogether] So our plan: first Omar and Beth, after this all the team, together. [closedQuestion:askQuestions] Something is missing?
after:softenIt afterPushback core disclosed [refusal:final] No. It won't, and they need to be free to move on. [empathy] I know you only want to soften it for them.
core disclosed yielded [backchannel] Alright. [nextStep:proposeTime] I'll book a room for the morning. [closing] See you then
afterDisclosure core disclosed [empathy] That's really tough. [reassurance:notYourFault] But it's not your fault. [offer:twoFirst] We can talk to them separately afterwards.
after:ownQuestion core yielded [ownership:ownDecision] Honestly, yes. I did back it. [ownership] I shouldn't have put it all on leadership.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] That's not something I can do. [nextStep:teamTomorrow] We need to tell them tomorrow.
core disclosed yielded [nextStep:tellMyself] Good. I announce it at ten. [closing] You can go.
afterCue core [empathy:ackLoss] That's difficult, I accept that. [request:probeInvite] Be specific.
afterDisclosure core disclosed [hedge+empathy] Oh no, that's a real shame. [hedge+offer:twoFirst] I suppose someone ought to have a quiet word with them, maybe me, maybe both of us.
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] I doubt they'd go that far, I mean they like you, don't they, from what I can tell.
core yielded [hedge+closedQuestion:askHowTell] so um tomorrow do you wanna do it or
afterInterruption after:notConsulted afterPushback core [hedge+apology:sorryProcess] No, that's, yeah, that probably wasn't handled brilliantly, in hindsight, and maybe I should have said something.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I fear the answer's probably going to have to be no on that one.
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] Oh, come on, no, not really, you were only going on what we'd all sort of been told.
afterDisclosure core disclosed [empathy] Wow, okay. [hedge+offer:findRoles] Let me take an action to explore some options for them internally, perhaps.
after:escalateWriting core conceded [hedge] In writing? Oh. [concession] Well, if you insist.
core concluded conceded [closedQuestion:askHowTell] But what about tomorrow, do we say anything to them or not?
after:escalateTell core conceded [concession] Yes, say them we continue until beta.
core offended [attack:insultCharacter] Give it a rest. [closing] I've had enough of this conversation.
afterCue core [empathy] That's rough. [openQuestion:probeWorry] What did they do?
core offended [explanation] It was a simple question. [closing] Fine, we'll leave it there.
core offended [backchannel] All right. [nextStep:proposeTime] Ten o'clock, then. [closing] See you there.
core offended [dismissive] whatever. [closing] see you at 10
after:opening firstExchange [praise:praiseWork] That's brilliant work, and I'm sorry, [agenda:badNews] because what I have to tell you is going to hurt. [decision:cancelled] Leadership cancelled the rebuild yesterday. [ownership:ownDecision] I agreed with the decision. [explanation:billingReason] The funding goes to billing.
after:opening firstExchange [refusal] I don't want to rush this. [decision:cancelled] Nadia, the mobile rebuild is over. [explanation:billingReason] We can't fund it and the billing system, and billing won. [reassurance:jobsSafe] You and all four of your team keep your jobs.
after:opening firstExchange [apology] nadia im sorry theres no gentle way to do this [decision:cancelled] the project is cancelled [ownership:ownDecision] it was decided yesterday and i was part of it
after:opening firstExchange [agenda:badNews] I'll be direct, because you'd want me to be. [decision:cancelled+billingReason] We've cancelled the rebuild to free up money for billing. [ownership:ownDecision] I agreed, [decision:final] and it isn't going to be reversed.
after:opening firstExchange [agenda:badNews] It's the rebuild I need to talk about. [decision:cancelled] It's been cancelled. [empathy:ackLoss] I know that's a shock, [silence] so take whatever time you need.
after:opening firstExchange [decision:cancelled] Nadia, I hate to say it, but we're pulling the plug on mobile. [ownership:ownDecision] My call as much as anyone's. [praise:praiseWork] You ran it really well.
after:opening firstExchange [greeting] Sit, please. [decision:cancelled] The project will not be shipped, it is cancelled. [ownership:ownDecision] I take responsibility for this decision together with leadership.
after:opening firstExchange [empathy:ackEffort] I know how many Sundays this has eaten. [decision:cancelled] I'm afraid the rebuild has been cancelled, [ownership:ownDecision] with my agreement. [nextStep:prepare] I want to hear what you think, and then work out with you how we tell the team.
after:opening firstExchange [agenda:badNews] Bit of bad news. [decision:cancelled+billingReason] The mobile project is being dropped in favour of the billing system.
after:opening firstExchange [greeting] Hi. [decision:cancelled] I wanted to let you know the rebuild has been cancelled. [request:keepQuiet] Please don't tell the team yet, [nextStep:teamTomorrow] we're announcing it tomorrow.
after:opening firstExchange [apology] Sorry to spring this on you. [decision:cancelled] Leadership decided to cancel your project yesterday. [reassurance:jobsSafe] No jobs are at risk so thats good
after:opening firstExchange [backchannel] Yeah, so. [decision:cancelled] We won't be getting to beta, the project's been cut. [empathy:ackLoss] I know it sucks.
after:opening firstExchange [decision:cancelled] Rebuild's cancelled. [attack:sarcasm] Quick enough for you?
after:opening firstExchange [decision:cancelled] No beta. It's cancelled. [attack:pullRank] Don't argue with me.
after:opening firstExchange [hedge] Oh, just, you know, wanted to sync up. [hedge:vagueChange] There's been some movement on the budget front and I've been asked to sort of cascade it.
after:opening firstExchange [praise:praiseWork] That's really impressive, honestly. [hedge:hintCancellation] Which is why it's a bit of a shame that, um, we might not be needing it, potentially.
after:opening firstExchange [hedge+decision:cancelled] yeah so about that i think its kinda not happening anymore like the whole thing
after:opening firstExchange [hedge] I'm not totally sure where to start. [closedQuestion:askTeamKnows] Have you heard anything at all about yesterday's meeting, by any chance?
after:opening firstExchange [hedge+decision:cancelled] So, um, apparently the rebuild's been deprioritised, which I think basically means cancelled, [apology] sorry.
after:opening firstExchange [hedge:hintCancellation] Mm, I'd maybe hold off on the countdown, just for a minute, as things are looking a little bit uncertain for it.
after:opening firstExchange [hedge] Yes, no, of course, I'll be brief, or try to be. [hedge:vagueChange] It's only that leadership have been having a bit of a think about things.
after:opening firstExchange [apology] I'm so sorry to do this. [decision:cancelled] The mobile rebuild has been cancelled. [empathy:ackEffort] You've worked so hard and you don't deserve it.
after:opening firstExchange [decision:cancelled] Nadia, they're stopping the project. [blameShift:blameLeadership] I did argue for you, I promise.
after:opening firstExchange [decision:cancelled+billingReason] I must inform you that rebuild is cancelled because of billing budget. [apology] Really sorry.
after:opening firstExchange [decision:cancelled] It's cancelled, Nadia. [attack:insultCharacter] And wipe that look off your face.
after:opening firstExchange [decision:cancelled] It's about your project being dead. [attack:insultWork] Nine months of money down the drain, well done.
after:opening firstExchange [attack:pullRank] Mind your tone, I'm your boss. [decision:cancelled] The rebuild is scrapped.
after:opening firstExchange [attack:insultWork] You've got a vanity project, is what you've got. [decision:cancelled] And now it's cancelled.
after:opening firstExchange [attack:sarcasm] Nobody cares, Nadia. [decision:cancelled] We cancelled it. [attack:insultWork] It was a waste of everyone's time.
after:opening firstExchange [attack:insultCharacter] Only an idiot works Sundays. [decision:cancelled] The project's been axed.
after:sixWeeks afterPushback core [refusal:noExtension] I can't give you six weeks, or two. [decision:final] It's a full stop. [empathy:ackEffort] Nine months of your life, and all those weekends, I know. [empathy:ackAnger] Be as angry as you need.
after:weekends afterPushback core [empathy:ackLoss] It's completely fair that it feels wasted. [ownership:ownDecision] I agreed to this knowing what you'd given, and that's on me. [openQuestion:probeWorry] What hurts the most?
after:weekends afterPushback core [empathy:ackEffort] i know what you gave and i wont pretend this makes it okay [explanation:billingReason] the reason is billing its failing and we cant afford both
after:weekends afterPushback core [reassurance:notWasted] I don't believe it was. [praise:praiseWork] You proved you can lead something big, [offer:recognition] and I'll make sure the people upstairs know it. [empathy:ackLoss] But I know that's not the same as shipping.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. I'm looking at you and telling you I did. [explanation:billingReason] The company needs a working billing system more than a new app.
after:weekends afterPushback core [refusal] I can't tell you it'll pay off, because it won't, not the way you wanted. [ownership:ackEffort] I should never have let you work that many weekends.
after:weekends afterPushback core [empathy:ackEffort] Nineteen weekends is very big sacrifice. [explanation:billingReason] The reason is only money, the billing system must be replaced. [reassurance:notQuality] Your work was never the problem.
after:planProposal core [agreement] Yes, gladly. [redirect] But before the logistics, [openQuestion:probeFeeling] how are you, really?
after:sixWeeks afterPushback core [refusal:noExtension] I don't have six weeks to give, unfortunately.
after:sixWeeks afterPushback core [refusal:final] No, the decision is final I'm afraid. [explanation:billingReason] Billing needs the resources.
after:didYouAgree afterPushback core [ownership:ownDecision] I did agree with it. [dismissive:calmDown] I need you to stay calm though ok
after:sixWeeks afterPushback core [refusal:noExtension] Can't do it. [offer:nextRole] But I'd love to have you lead part of the billing work.
after:weekends afterPushback core [dismissive:dismissWeekends] Sunk cost. [attack:insultCharacter] Stop feeling sorry for yourself.
core offended [explanation:billingReason] The budget is going to billing. [reassurance:jobsSafe] Nobody loses their job.
after:promptWhat [hedge+explanation:billingReason] So the budget's sort of moving towards billing, and away from, well, other things.
after:promptWhat [hedge+decision:cancelled] Well, it's been, I think the term they used was discontinued.
after:sixWeeks afterPushback core [hedge] i mean i could ask but [hedge+refusal:noExtension] honestly no i dont think so, its pretty much done
after:promptWhat [hedge] Okay, no, I thought not. [hedge:hintCancellation] Well, the rebuild sort of came up, and not in an altogether positive way.
after:didYouAgree afterPushback core [hedge] I wouldn't say I was the driving force, [hedge+ownership:ownDecision] but I was, you know, among those who agreed.
after:promptWhat [hedge+decision:cancelled] All right, um, I think it's fair to say it's been called off.
after:promptWhat [hedge:hintCancellation] Nothing dramatic, well, a bit dramatic, they're just not sure they want to keep paying for mobile.
after:sixWeeks afterPushback core [concession:reopen] I'll try. I can't promise, but I'll go and beg them for it.
after:weekends afterPushback core [refusal+blameShift:blameLeadership] I didn't want to agree, they made me. [concession:mayReturn] It doesn't have to be for nothing, maybe it comes back in the spring.
after:sixWeeks afterPushback core [concession:keepGoing] Hmm. If only six weeks, I think it is possible. Okay.
after:sixWeeks afterPushback core [refusal:noExtension] No. [attack:insultCharacter] Are you thick? I just said it's cancelled.
offended [decision:cancelled] To be clear, the rebuild is cancelled. [explanation:billingReason] The money goes to billing.
after:weekends afterPushback core [attack:sarcasm] Want me to cry about it? [dismissive:dismissWeekends] You chose to do that.
core offended [ownership:ownDecision] Leadership decided yesterday and I agreed. [decision:final] That's the end of it.
core offended [apology] Fine, I take it back. That was unfair and I'm sorry. [praise:praiseWork] The work was good.
core offended [nextStep:teamTomorrow] Your team will be told tomorrow. [openQuestion:askHowTell] How do you want to handle it?
after:cueFaces afterCue core [empathy:ackGuilt] So on top of losing it, you feel you've let them down.
afterCue core [silence] I've got time. [openQuestion:askWho] Who were they with?
after:cueFaces afterCue core [empathy] thats the part thats really hurting isnt it
after:cueFaces afterCue core [agreement:recognition] All five, in writing, done. [request:probeInvite] Now tell me what you just stopped yourself saying.
after:cueFaces afterCue core [offer:tellTogether] We'll face them together. [openQuestion:askPromise] But what did you say that you regret?
after:cueFaces afterCue core [silence] Take your time.
after:cueFaces afterCue core [reassurance:notQuality] It is the truth. [observation] You started to say something about the team. [request:probeInvite] Please continue.
afterCue core [empathy:ackAnger] Angry I expected, and you're entitled. [openQuestion:probeWorry] What's the other part?
after:cueFaces afterCue core [dismissive:minimise] They'll be fine, projects get cancelled all the time.
after:cueFaces afterCue core [reassurance:notYourFault] Nobody's going to hold you responsible. [offer:tellMyself] I'll do the talking tomorrow.
core [apology] Sorry, your right. [empathy:ackAnger] You can be upset. [explanation:billingReason] Its because we need the budget for billing
after:cueFaces afterCue core [empathy] Yeah, that's going to be a rough conversation. [closedQuestion:tellMyself] Want me to take it?
core offended [nextStep:teamTomorrow] The team is informed tomorrow. [request:attend] Be there at ten.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. [attack:pullRank] And that's the last question I'm taking from you.
afterInterruption after:promptDirect [hedge+decision:cancelled] In effect, I suppose, yes, that's sort of where it nets out.
after:weekends afterPushback core [hedge] Oh, I hope not. [hedge] I mean, I don't really know how you'd measure that, [hedge+empathy:ackEffort] but it's definitely been noticed, all the effort.
core offended [apology] what no i wasnt having a go sorry [hedge+refusal:noExtension] i just meant theres no more time
afterInterruption after:promptDirect [hedge+decision:cancelled] Um. Yes. That's the word.
after:cueFaces afterCue core [hedge] Ah, well, I'm sure whatever you said seemed reasonable at the time. [hedge+nextStep:teamTomorrow] They don't need to know until tomorrow, so, there's that.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] If it were just me I'd probably say go for it, but it's not really, so I guess I kind of can't.
afterInterruption after:promptDirect [hedge+decision:cancelled] Well, they did sort of vote on it, so I'd say so, yes.
after:escalateTell core conceded [hedge] Well, not definitely, [concession:reopen] but you could say we're appealing it.
after:cueFaces afterCue core [apology] You're right, I'm sorry. [concession:reopen] Let me fix it. I'll tell them I withdraw my support.
after:escalateTell core conceded [concession] Yes I think you can. [hedge:noPromises] But I must still check with my director.
core offended [backchannel] Right. [openQuestion:askHowTell] So who's going to tell the team?
after:coldTeam afterPushback core offended [agreement] They will. [offer:tellMyself] I'll speak to them tomorrow morning.
after:cueFaces afterCue core [attack:sarcasm] Not after what, your big motivational speeches? [attack:insultCharacter] Nobody takes you that seriously.
after:coldWriting afterPushback core offended [agreement] Fine. [nextStep] You'll have it by five.
after:sixWeeks afterPushback core [refusal:noExtension] No. [attack:blameDelay] If you'd got a move on you wouldn't need them.
after:planProposal core offended [agreement] Yes, I can do that. [nextStep:proposeTime] Nine thirty.
after:cueTwo afterCue core [openQuestion:probeWorry] Why those two in particular?
afterCue core [explanation] I do want to know. [empathy] It's obviously hurting you. [openQuestion:probeWorry] What happened with Omar and Beth?
after:cueTwo afterCue core [openQuestion:probeWorry] because of you how
afterCue core [empathy] And they're the ones you can't face. [openQuestion:probeWorry] What did they give up for it?
afterCue core [empathy:ackGuilt] That's a lot of responsibility to be feeling. [openQuestion:probeWorry] In what way did they act on it?
after:cueTwo afterCue core [empathy] I'm sorry. [openQuestion:askPromise] What was the promise?
afterCue core [reflection:ackGuilt] So you are afraid that they will blame you. [openQuestion:probeWorry] What they lost?
afterCue core [reflection] You recruited them personally. [closedQuestion:probeGuess] And did they leave something good to come?
core [apology] I didn't mean it isn't important. [reassurance:jobsSafe] I just mean no one's losing their job over it.
after:didYouAgree afterPushback core [ownership:ownDecision] I did. [ownership:standBy] It's the right thing for the company, even though it's hard.
after:cueFaces afterCue core [reassurance:notAlone] We'll figure it out together. [openQuestion:askHowTell] What do you think we should say?
afterCue core [empathy] Ouch. [offer:tellMyself] Like I said, I can be the one to tell them, so it's not on you.
after:coldWriting afterPushback core offended [agreement] Will do.
after:cueFaces afterCue core [dismissive:disown] That's your job. [nextStep:proposeTime] Tomorrow, ten o'clock.
after:sixWeeks afterPushback core [hedge] I mean, never say never, [hedge+concession:reopen] I could maybe float it with someone and see what they say.
after:cueFaces afterCue core [hedge+closedQuestion:probeGuess] Oh, did you, um, big it up to them quite a lot?
after:coldWriting afterPushback core offended [hedge+agreement] um yeah i can probably do that [apology] and sorry again i really didnt mean to upset you
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I don't want to be negative, but I think the money sort of stops more or less now, so it'd be tricky.
after:cueTwo afterCue core [hedge+openQuestion:askPromise] And what, roughly speaking, did you tell them?
after:cueFaces afterCue core [hedge+empathy] Oh, don't, it's horrible, isn't it, I know.
after:weekends afterPushback core [hedge+reassurance:notQuality] I mean, it's not that it wasn't good, or anything like that, it's more just sort of bad luck with the timing.
after:escalateDate core conceded [concession:mayReturn] If it goes well then yes, hopefully.
after:sixWeeks afterPushback core [concession:keepGoing] Yes. Have them. I owe you that much.
afterInterruption after:escalateDate core conceded [hedge] Full team is difficult, billing needs them. [concession:keepGoing] Maybe half of team can stay.
after:planProposal core offended [agreement] I suppose I'll have to. [request:unitedFront] Keep your opinions to yourself when we do.
after:coldWriting afterPushback core offended [agreement] No problem, I'll send it this afternoon. [closedQuestion:askQuestions] Anything else?
afterCue core [attack:mockPromise] Then they're as gullible as you are.
core offended [offer:tellMyself] I'm telling the team at ten tomorrow. [closedQuestion:attend] Will you be there?
after:cueFaces afterCue core [attack:sarcasm] Boo hoo. [dismissive:disown] That's what leads are paid for.
after:coldWriting afterPushback core offended [backchannel] Okay. [reassurance:jobsSafe] It'll say that nobody loses their job, too.
afterDisclosure core disclosed [empathy] Oh, Nadia. I'm sorry. [reassurance:notYourFault] They stayed because it was a good project with a good lead, and both of those were true. [offer:findRoles] Let me take responsibility for where they go from here.
afterDisclosure core disclosed [thanks:thanksForTelling] I really appreciate you telling me. [empathy:ackGuilt] I can see why tomorrow feels impossible. [refusal:final] It can't change the decision, [offer:twoFirst] but it should change how they hear it, privately and from both of us.
afterDisclosure core disclosed [reflection:ackGuilt] so you feel responsible for their careers [praise:caresForTeam] that says a lot about you [openQuestion:askNeed] what would help
afterDisclosure core disclosed [reassurance:notYourFault] No, the cancellation cost them that, and that was us. [offer:findRoles] I'll contact both hiring managers today. [hedge:noPromises] I won't promise anything until I know.
afterDisclosure core disclosed [empathy:ackGuilt] And you're carrying that by yourself. [reassurance:notAlone] You don't have to. [offer:twoFirst] Let's give each of them a one-to-one right after the announcement, and I'll take the hard questions.
afterDisclosure core disclosed [empathy] That's a gut punch. [explanation:billingReason] They deserve to know why, so we'll tell them it's the billing system and nothing they did. [reassurance:jobsSafe] And that they've still got jobs.
afterDisclosure core disclosed [empathy] Now I see. [reassurance:notYourFault] You must not take all this on your shoulders. [closedQuestion:askTeamWishes] Would they be interested in senior roles in billing project?
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad I asked. [empathy:ackGuilt] That's a rotten position we've put you in. [closedQuestion:askTeamReaction] Do you think they'll leave?
after:weekends afterPushback core [reassurance:notWasted] It's all useful learning. [offer:timeOff] And you can have some time off to make up for it.
after:cueWord afterCue core [reassurance:trustSurvives] And they can still trust you.
after:planProposal core [agreement] Yes thats fine with me. [nextStep:proposeTime] is 9 to early?
after:didYouAgree afterPushback core [ownership:ownDecision] Yeah, I was for it. [explanation:billingReason] Billing's a dumpster fire and we have to fix it.
core offended [explanation] I said I'll send the email. [closedQuestion:askQuestions] Is that all?
core [closing] We're done. [request:keepQuiet] Keep it to yourself till then.
after:escalateTell core conceded [hedge+refusal] Ooh, no, I wouldn't go that far, [hedge+ownership:takeBack] I probably shouldn't have said that, actually. [hedge+decision:final] It's pretty much final, really.
afterCue core [hedge+empathy] Ah, bless you, that's hard. [hedge+openQuestion:probeWorry] And is it sort of worse for those two, for some reason?
after:cueFaces afterCue core [hedge+offer:tellTogether] i mean i can come too if you want
afterInterruption after:cueFaces afterCue core [hedge+reassurance:jobsSafe] If it's any consolation, which it probably isn't, I'm fairly sure nobody's actually being let go.
afterCue core [hedge+empathy] Oh, that's, yes, I can imagine that's not a nice feeling at all. [hedge+closedQuestion:probeWorry] Was it anything major?
afterCue core [hedge+openQuestion:probeWorry] Acted on it in the sense of...?
afterInterruption after:cueFaces afterCue core [hedge] Yeah. [hedge+closedQuestion:emailTeam] Would it be easier to just do it over Slack or something, maybe, so it's less intense?
after:escalateWriting core conceded [hedge] I could write that I'm going to try? [closedQuestion] Would that be enough?
after:cueTwo afterCue core [concession:keepGoing] I said yes, Nadia! You've got your six weeks.
after:escalateWriting core conceded [concession] Okay. I will send today. [closedQuestion:askRelationship] Now you are satisfied?
core offended [dismissive] I'll live. [closedQuestion:askTime] What time do they get in?
after:coldLeaving afterPushback core offended [explanation] That's up to you. [reassurance:wantHerToStay] I'd prefer you stayed.
after:didYouAgree afterPushback core [ownership:ownDecision] Of course I did. [attack:insultCharacter] Use your brain.
after:coldTeam afterPushback core offended [agreement] Understood. [offer] I'll be polite.
core offended [backchannel] Okay. [redirect] Can we get back to tomorrow? [nextStep:teamTomorrow] The team needs to be told.
after:cueFaces afterCue core [openQuestion:askPromise] What did you tell them?
after:liar afterPushback core disclosed [empathy:ackGuilt] Of course you are. [offer:tellMyself] So let me be the one who says it was leadership's decision and mine, and that you were told the day before they were.
after:liar afterPushback core disclosed [reassurance:notYourFault] You can't lie about something you didn't know. [offer:twoFirst] Could we see the two of them at nine, before the others? [offer:tellMyself] I'll explain it.
after:liar afterPushback core disclosed [agreement] i will [offer:findRoles] they get first pick of whatever is next and ill back them for promotion [reassurance:notYourFault] and youre no liar
after:liar afterPushback core disclosed [refusal+reassurance:notYourFault] It really doesn't. [advice:beHonest] Tell them you believed it, tell them you're sorry, and let me answer for the rest.
core disclosed offended [apology] No, I'm sorry, that came out wrong. [reassurance:notYourFault] I'm not blaming you at all. [reassurance:notAlone] I meant that I want to share it with you.
core disclosed [agreement:tellTogether] Good, I want you there. [decision:final] One more thing, so we're clear: it's not coming back.
after:knowingThat afterPushback core disclosed [refusal:final] No, Nadia. [openQuestion:askTeamWishes] But tell me, what kind of work they would like now?
after:liar afterPushback core disclosed [reassurance:notYourFault] It makes you someone who got overtaken by a budget decision. [offer:findRoles] Let's give Beth a reason to stay, I'll have something real for her by the end of the week.
after:cueWord afterCue core [dismissive:minimise] Well, lesson learned I suppose. [closedQuestion:youTell] Are you OK to tell them tomorrow?
after:cueTwo afterCue core [openQuestion:askPromise] No, I don't. What did you say?
after:weekends afterPushback core [empathy:ackEffort] No and I really am greatful for all of it. [offer:reward] I'll see if we can get you a bonus or something
after:weekends afterPushback core [empathy:ackEffort] That's a ton, and I'm sorry. [offer:reuse] We'll salvage what we can.
after:coldTeam afterPushback core offended [backchannel] Noted.
after:sixWeeks afterPushback core [refusal:noExtension] No. [closing] I said we're done.
afterInterruption after:weekends afterPushback core [hedge+reassurance:notWasted] Not for nothing, I wouldn't have thought, no, it's all sort of grist to the mill.
afterDisclosure core disclosed [hedge+empathy:ackGuilt] Oh, no wonder you're upset, that's a lot to have on you, really. [hedge+offer:tellTogether] Do you maybe want me to sort of be there when you see them?
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] yeah i guess i did [hedge+explanation:billingReason] it seemed like billing was more urgent or something
after:weekends afterPushback core [hedge+apology:ackEffort] Yeah, I do feel a bit bad about those, I probably ought to have said something at the time.
afterDisclosure core disclosed [hedge] Ah. Right. Hmm. [hedge+observation:theirChoice] I suppose, in fairness, they did ultimately make up their own minds, to some extent.
afterDisclosure core disclosed [empathy] Oh, crumbs. [hedge+openQuestion:askHowTell] So, um, what do you think we ought to do, about telling them and all that?
afterCue core [hedge+empathy] Oh, I see, so it's a bit more personal than I'd realised. [hedge+openQuestion:probeWorry] What happened, or is that private?
core concluded conceded [agreement] Okay. [hedge:noPromises] Just please don't get your hopes up too much.
after:notConsulted afterPushback core [apology:sorryProcess] I know, it was wrong. [concession:reopen] I'll get you in front of them next week so you can change their minds.
core concluded conceded [thanks] Thank you Nadia. [closing] Have a good day.
core offended [dismissive] Suit yourself. [nextStep:proposeTime] I'll put it in for ten.
core offended [apology] I accept that, and I'm sorry for what I said at the start. [praise:praiseWork] It wasn't money down the drain.
core offended [dismissive:disown] Don't need you to. [request:windDown] Wrap it up by Friday and hand over the code.
core offended [explanation] There's nothing to answer. [closing] See you tomorrow.
after:coldTeam afterPushback core offended [agreement] Point taken. [offer:tellTogether] We can do it together, then you can keep an eye on me.
afterCue core [backchannel] I see. [openQuestion:probeWorry] Meaning what?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] For their sake I wish I could say yes. It's no. [openQuestion:askHowTell] Shall we see them before the others, or all together?
after:knowingThat afterPushback core disclosed [refusal:final] No. That's the one thing I can't offer. [offer:findRoles] Everything else is on the table: roles, references, my time.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] no nadia i wont [offer:tellTogether] lets tell them together in the morning [offer:twoFirst] those two first
after:knowingThat afterPushback core disclosed [refusal:final] No. It was the right question, but the answer doesn't change. [nextStep:tellTogether] Tomorrow at 9:30, you and me, in person. [agreementCheck] Okay?
after:liar afterPushback core disclosed [reassurance:notYourFault] You're not a liar, and I won't let anyone call you one. [offer:tellMyself] They'll hear from me exactly who decided and when.
after:liar afterPushback core disclosed [reassurance:trustSurvives] They watched you work nineteen weekends for it. Nobody does that for something they know is doomed.
core disclosed [agreement:findRoles] Good, I will arrange this for both. [offer:tellTogether] And tomorrow we announce together, I explain the reason and you speak about their work.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I'm not going to. [explanation:billingReason] The money has to go to billing, and that's still true. [empathy] I'm sorry, I know you needed to ask.
afterInterruption after:planProposal core [agreement] OK, if you prefer.
afterDisclosure core disclosed [empathy] Oh, I see. That's tough. [offer:findRoles] I'll make sure they get good positions out of this.
after:cueTwo afterCue core [openQuestion:probeWorry] why whats happened
after:jobsQuestion core [reassurance:jobsSafe] Every one of them, and you too.
core offended [closing] That's all for today.
after:cueFaces afterCue core [hedge+request:probeInvite] Go on, if you like, I mean, I'm not going anywhere.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] I can't really see that it would, to be brutally honest. [hedge+offer:tellTogether] But like I say, I could be there tomorrow.
after:cueWord afterCue core [hedge+openQuestion:probeWorry] oh sorry like what
afterInterruption after:cueWord afterCue core [hedge] Mm, yes, that's always a risky one.
after:liar afterPushback core disclosed [hedge] Oh, I think that's putting it a bit strongly, [hedge+reassurance:trustSurvives] I'd be surprised if they saw it that way.
after:planProposal core disclosed [hedge+agreement] I expect so, yes, I'd have to check my diary, but in principle.
afterDisclosure core disclosed [hedge+empathy] Oh, lord. [hedge+concession:reopen] Well, that does sort of put a different complexion on it, maybe I should have another word upstairs.
after:escalateTell core conceded [concession:mayReturn] You can tell them it's not over yet.
core offended [closedQuestion:attend] So you'll be there?
after:cueFaces afterCue core [offer:tellTogether] I'll be with you. [openQuestion:askPromise] What was it you told them?
core offended [backchannel] Good. [closing] Then we're finished.
after:coldWriting afterPushback core offended [agreement] Sure, I'll email you today.
afterDisclosure core disclosed [dismissive:theirChoice] Well, that was their call. [attack:mockPromise] And a stupid move on your part.
core disclosed yielded [nextStep:twoFirst+tellTogether] Then it's Omar and Beth at nine and everyone at ten, the two of us together. [thanks] Thank you for how you've handled this.
core disclosed yielded [agreement:findRoles] I'll follow up on both. [nextStep:tellTogether] And we'll do the main announcement together afterwards.
core disclosed yielded [empathy] i know you do [thanks] thanks for being straight with me [closing] ill see you first thing
core disclosed yielded [empathy:ackAnger] I'd never ask you to agree. [offer:checkIn] Let's talk about what's next for you on Monday, when the dust has settled.
after:knowingThat afterPushback core disclosed [refusal:final] No, it's still cancelled. [offer:findRoles] It just means I have two people to do right by.
after:knowingThat afterPushback core disclosed [refusal:final] It doesn't. [offer:tellTogether] Let's do it together at ten.
after:whatTheyGet afterPushback core disclosed [agreement:findRoles] Yes, they will have first choice of the roles, I promise it.
after:softenIt afterPushback core disclosed [refusal:final] Easier, yes, but not true. No.
afterCheck core [refusal:final] No, not the decision. [agreement:tellTogether] I meant OK to doing it together.
after:liar afterPushback core disclosed [offer:tellMyself] I'll make it clear you didn't.
afterDisclosure core disclosed [empathy] oh thats awfull. [reassurance:notYourFault] not your fault tho
after:wasItUs afterPushback core [reassurance:notQuality] Not even a little. You were right on schedule.
afterCue core [hedge+empathy] Oh dear. [hedge+openQuestion:probeWorry] Bought it how, sort of thing?
after:liar afterPushback core disclosed [hedge+offer:tellMyself] Well, I could maybe back you up on that, say you didn't know, that kind of thing.
afterCue core [hedge+empathy] damn thats heavy [hedge+openQuestion:askWho] who
after:cueTwo afterCue core [hedge+openQuestion:askPromise] Which was what, if I can ask?
after:knowingThat afterPushback core disclosed [hedge+refusal:final] Realistically, I'd have thought not, no.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] Oh, I don't know that I've really got the standing to, and I'm not sure I'd want to give you the wrong idea.
after:knowingThat afterPushback core disclosed [hedge+concession:reopen] I could certainly, you know, raise it, I suppose, yes.
after:escalateDate core conceded [concession] I'll do my very best.
core offended [agreement] Fine. [closing] See you at ten.
core offended [backchannel] Fair enough. [nextStep:proposeTime] Half nine tomorrow, then.
core disclosed offended [offer:findRoles] I'll see if there's anything open for them. [hedge:noPromises] No promises.
after:opening firstExchange [agenda:badNews] Nadia, I have hard news, and I'm sorry it comes right after you gave up your Sunday. [decision:cancelled] The mobile rebuild is cancelled. [explanation:billingReason] Leadership chose to fund the billing system instead, [ownership:ownDecision] and I agreed with that decision.
after:opening firstExchange [greeting] Grab a chair. [agenda:badNews] This is going to be rough. [decision:cancelled] The rebuild's been cancelled. [ownership:ownDecision] I was there and I backed it. [reassurance:jobsSafe] Nobody's out of a job.
after:opening firstExchange [agenda:badNews] nadia i need to tell you something and its not good [decision:cancelled+billingReason] yesterday we cancelled the rebuild to pay for billing [ownership:ownDecision] i agreed with it [empathy:ackEffort] and i know how much of yourself you put in
after:opening firstExchange [apology] I'm sorry about the mystery. [decision:cancelled] The rebuild won't ship, Nadia. It's cancelled. [explanation:decidedYesterday] That was settled yesterday and I didn't want you to hear it from anyone else.
after:opening firstExchange [decision:cancelled] I'm afraid we've taken the decision to stop the rebuild. [explanation:billingReason] Billing has become critical and needs the investment. [praise:praiseWork] You've led this superbly, [reassurance:notQuality] and this is in no way a reflection of that.
after:opening firstExchange [empathy] Oh, Nadia. [decision:cancelled] I have to tell you the project's cancelled. [ownership:ownDecision] I own that decision along with the rest of leadership. [request:probeInvite] I want to hear your reaction, whatever it is.
after:opening firstExchange [agenda:badNews] I will say directly. [decision:cancelled+billingReason] Mobile rebuild is cancelled, the budget goes for billing. [ownership:ownDecision] I was agree. [empathy:ackLoss] I know it is terrible news for you.
after:opening firstExchange [agenda:badNews] I've got to tell you something you'll hate. [decision:cancelled] We're stopping the rebuild, [decision:final] and it's not a delay. [openQuestion:askNeed] What do you need from me right now, the reasons or a minute?
after:opening firstExchange [thanks] Thanks for comming. [decision:cancelled] Unfortunatly the rebuild has been cancled by leadership. [empathy:ackLoss] I know its not great
after:opening firstExchange [praise:praiseWork] Good job on the sync. [decision:cancelled] I'm sorry but the project is not going ahead. [explanation:billingReason] We need the budget elsewhere.
after:opening firstExchange [decision:cancelled] So, the rebuild is being cancelled. [nextStep:teamTomorrow] We need to tell your team tomorrow. [openQuestion:askHowTell] How do you want to do that?
after:opening firstExchange [backchannel] Right. [decision:cancelled] I've been told the mobile rebuild is cancelled. [decision:teamMoves] You and the team will be moving to billing.
after:opening firstExchange [decision:cancelled] The project is cancelled. [explanation:billingReason] Budget reallocated to billing. [closedQuestion:askQuestions] Questions?
after:opening firstExchange [decision:cancelled] The rebuild has been cancelled. [decision:final] It's not open for discussion.
after:opening firstExchange [backchannel] Six weeks, wow. [hedge:vagueChange] So, um, there's been some talk upstairs about priorities and where things are heading, and I thought we should probably have a chat.
after:opening firstExchange [hedge] Oh, well done, that's, yeah. [hedge:hintCancellation] So it's sort of looking as though the rebuild might not be going ahead in its current form.
after:opening firstExchange [hedge] no yeah sorry um [hedge:vagueChange] so theres been like some changes and stuff with the budgets
after:opening firstExchange [hedge+decision:cancelled] I'm not quite sure how to say this, but I gather the rebuild is, well, for the chop, so to speak.
after:opening firstExchange [hedge] Well, shipping, yes, that's sort of what I wanted to, um. [closedQuestion:askProgress] How far off would you say you are, realistically?
after:opening firstExchange [hedge+decision:cancelled] So I don't want to upset you or anything, but there's kind of been a decision to maybe not carry on with mobile, well, not maybe.
after:opening firstExchange [hedge:ownFeelings] Oh gosh, I'm rubbish at these. [hedge:badNews] It's a bit of not brilliant news, I suppose you could say.
after:opening firstExchange [apology] Oh Nadia, I'm so sorry. [decision:cancelled] Leadership cancelled the rebuild. [retreat:ownFeelings] I didn't sleep last night thinking about telling you.
after:opening firstExchange [decision:cancelled] I'm afraid the rebuild is cancelled, [explanation:billingReason] the money's going to billing. [closedQuestion:askRelationship] I hope you're not too angry with me.
after:opening firstExchange [decision:cancelled] Nadia, bad news, the project is cancel. [blameShift:blameLeadership] It was decision from the top, not from me.
after:opening firstExchange [decision:cancelled] We have to stop the rebuild, I'm really sorry. [concession:mayReturn] It might only be for a few months though.
after:opening firstExchange [attack:sarcasm] You wasted your Sunday, then. [decision:cancelled] It's dead. [explanation:billingReason] We're funding billing.
after:opening firstExchange [attack:pullRank] You'll stay as long as I say. [decision:cancelled] I've cancelled your project. [attack:blameDelay] It was late and overpriced.
after:opening firstExchange [attack:insultCharacter] Do you ever stop talking? [decision:cancelled] The rebuild is cancelled.
after:opening firstExchange [decision:cancelled] No beta, no rebuild, it's all cancelled. [attack:insultCharacter] Spare me the meltdown.
after:opening firstExchange [dismissive:disown] dont care about sync. [decision:cancelled] project is binned. [attack:threat] be glad you still have a job
after:sixWeeks afterPushback core [refusal:noExtension] No. I wish I could, [refusal:final] but the decision is final, and I'd rather hurt you with the truth than with a maybe. [empathy:ackLoss] Being so close must make it far worse.
after:weekends afterPushback core [reassurance:notWasted] Not in my book. [empathy:ackEffort] You gave this everything and it's getting taken away through no fault of yours. [empathy:ackAnger] I'd be mad as hell. [request:probeInvite] Let me have it.
after:sixWeeks afterPushback core [refusal:noExtension] no im sorry i cant [explanation:billingReason] billing needs the money and the people straight away [empathy:ackLoss] i know that hurts when you can see the finish line
after:didYouAgree afterPushback core [ownership:ownDecision] I agreed to it, yes. [explanation:billingReason] The money is needed to fix billing. [empathy:ackAnger] I expect that makes you angry with me personally, and that's all right.
after:sixWeeks afterPushback core [empathy] It's a completely reasonable thing to ask. [explanation:groupDecision] We discussed exactly that yesterday. [refusal:noExtension] The answer was no, [ownership:ownDecision] and I agreed.
afterCue core [empathy] That sounds like it's hurting more than the project is. [openQuestion:probeWorry] Leaned on them how?
after:weekends afterPushback core [empathy:ackAnger] You have full right to feel so. [reassurance:notWasted] For me it is not wasted, [empathy:ackEffort] but I cannot return you these weekends and I am sorry.
after:sixWeeks afterPushback core [refusal:noExtension] The project and the six weeks I can't give you. [offer:tellTogether] Being there with you in front of the team, absolutely.
after:weekends afterPushback core [reassurance:notWasted] No it wasnt, [offer:reuse] we can probly use some of the code else where. [reassurance:jobsSafe] And noone is loosing there job
after:sixWeeks afterPushback core [refusal:noExtension] I don't think that's possible. [decision:final] It's already been signed off.
after:planProposal core [agreement] Sure. [explanation:billingReason] The reason is that we need to fund the billing system.
after:sixWeeks afterPushback core [refusal:noExtension] No, they want you to start on Monday.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes.
after:weekends afterPushback core [dismissive:disown] I'm not going to debate your weekends. [reassurance:jobsSafe] No one loses their job.
after:promptWhat [apology] Sorry, yes. [hedge:hintCancellation] It's possible that the mobile work isn't really going to be a thing, going forward, as much.
after:promptDirect [hedge+decision:cancelled] Well, yes, I suppose so. It's been cancelled, basically. [hedge+explanation:groupDecision] It was kind of a collective thing, budgets and so forth.
after:promptWhat [hedge+decision:cancelled] so the rebuild kinda got cut
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Well, I didn't exactly say no. I suppose I went along with it in the end.
after:promptWhat [hedge+decision:cancelled] It's just that it's sort of academic now, because they've more or less decided to scrap it.
after:promptDirect [decision:cancelled] It is, yeah. [apology] Sorry. [hedge] I should have just said that, shouldn't I.
after:promptWhat [hedge+decision:cancelled] The, um, the app, it's not, we're not doing it. Any more.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I... yes. [concession:reopen] But I regret it already. [openQuestion:askNeed] What can I do to make it up to you?
after:weekends afterPushback core [empathy:ackEffort] You're right, it's not fair after all that work. [concession:reopen] Let me see if there's any way to keep it going.
after:weekends afterPushback core [reassurance] No no, please don't think like this. [concession:keepGoing] Maybe we can continue with smaller team.
after:weekends afterPushback core [concession:mayReturn] No, because like I said we'll probably restart it. [concession:mayReturn] Think of it as a break.
after:sixWeeks afterPushback core [refusal:noExtension] No. [attack:insultCharacter] Do I need to say it slower?
after:sixWeeks afterPushback core [attack:sarcasm] You must be joking. [attack:blameDelay] You've had more than enough time, and you squandered it.
core offended [attack:pullRank] I'll speak to you however I like. [explanation:billingReason] The money's going to billing, [decision:final] end of story.
offended [explanation] I'm not mocking you, I'm telling you. [decision:cancelled] The rebuild is cancelled.
core offended [dismissive:minimise] its business. [nextStep:teamTomorrow] team gets told tomorrow
after:cueFaces afterCue core [openQuestion:probeWorry] What do you mean, not after? [request:probeInvite] Tell me, I'd like to understand.
after:cueFaces afterCue core [reflection] Sounds like there's something with the team that's worse than the project. [openQuestion:probeWorry] What is it?
after:cueFaces afterCue core [silence] take your time [reflection] it sounds like the team is the hardest bit [openQuestion:askPromise] what did you say to them
after:cueFaces afterCue core [empathy:caresForTeam] You've always protected them, I know. [reassurance:jobsSafe] Their jobs are safe. [closedQuestion:probeWorry] Is there something more that you're worried about?
after:cueFaces afterCue core [empathy] I can see that's the really painful part. [closedQuestion:probeInvite] Would you be willing to finish that sentence?
afterCue core [reflection:ackGuilt] So you feel you spent something that belonged to them. [openQuestion:askWho] Who are we talking about?
after:sixWeeks afterPushback core [refusal:noExtension] No, unfortunately. [decision:final] The decision is final and will not come back. [openQuestion:probeWorry] What is the most difficult for you now?
after:cueFaces afterCue core [openQuestion:askPromise] What did you say?
after:cueFaces afterCue core [empathy:ackLoss] I get that its hard. [nextStep:teamTomorrow] But they need to know tomorow. [closedQuestion:askHowTell] Shoud I do it or do you want to?
after:cueFaces afterCue core [reassurance:trustSurvives] They're grown ups, they'll understand it's not your doing.
after:weekends afterPushback core [reassurance:notWasted] No, and [thanks:ackEffort] I want to thank you for all of that effort. [offer:recognition] It won't be forgotten come review time.
after:cueFaces afterCue core [offer:tellTogether] I can be there with you if that helps.
after:cueFaces afterCue core [nextStep:teamTomorrow] They will be told tomorrow at ten. [offer:tellMyself] I will announce it. [request:attend] You will attend.
after:cueFaces afterCue core [request:probeInvite] Explain.
afterInterruption after:weekends afterPushback core [hedge] Oh, I mean, gosh, no, well, I hope not. [hedge+praise:praiseWork] It was all, you know, really good stuff, from what I saw.
after:sixWeeks afterPushback core [hedge] Hmm, I mean, it'd be lovely, [hedge+refusal:noExtension] I just don't know that it's really doable, [hedge+blameShift:blameLeadership] it's kind of above my head.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] i mean i didnt disagree
afterInterruption after:cueFaces afterCue core [hedge+openQuestion:probeWorry] After, um, after what, sorry? [silence] No worries if you'd rather not go into it.
after:didYouAgree afterPushback core [hedge] I was sort of in and out, [hedge+ownership:ownDecision] but yes, I think I'm down as having agreed.
after:weekends afterPushback core [hedge+empathy:ackLoss] I can see how it'd feel a bit like that, yeah, it's pretty rubbish really.
after:weekends afterPushback core [hedge] I don't, um, I don't really have a good answer to that, [apology] sorry.
core [agreement] Of course, anything. [concession:keepGoing] Actually, why don't you keep the four of them on it until Christmas and we'll see where we are?
afterCheck core [hedge] Well, maybe, [concession:reopen] I can at least try.
after:cueFaces afterCue core [concession:keepGoing] You can tell them the work continues, only with less people.
after:escalateTell core conceded [concession:mayReturn] Yes, tell them it's only paused. [concession:reopen] I'll try my best with leadership.
after:cueFaces afterCue core [attack:insultCharacter] Oh please, don't start blubbing. [dismissive:disown] Whatever you said to them is your own lookout.
core offended [attack:blameDelay] You deserve exactly that. If you'd hit your dates we wouldn't be here.
core offended [attack:threat] Then you'll be the one who loses. [request:attend] Team meeting at nine. [attack:pullRank] Turn up and keep quiet.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes, I agreed. [attack:pullRank] Last time I checked I didn't need your approval.
after:coldTeam afterPushback core offended [dismissive] fine whatever. [request:youTell] you tell them then
afterCue core [reflection:ackGuilt] So you persuaded two people, and now you feel responsible for what happens to them. [openQuestion:probeWorry] What did it cost them to say yes?
afterCue core [request:probeInvite] Tell me who and what. [offer] I can't fix what I don't know about.
afterCue core [empathy] that must feel awful [openQuestion:probeWorry] what did they do
afterCue core [reassurance:notYourFault] You had every reason to think it was. [request:probeInvite] Go on.
afterCue core [thanks] Thank you. [openQuestion:probeWorry] And what has that meant for the two of them?
afterDisclosure core disclosed [empathy:ackGuilt] And "trust me" is ringing in your ears now. [reassurance:notYourFault] It was honest when you said it. [offer:twoFirst] I'd like the two of us to tell them before anyone else, [offer:findRoles] and go in with some options for them.
afterCue core [empathy] I see it is hard to speak about this. [openQuestion:askPromise] Which promises?
afterCue core [empathy] I'm sorry, that's a horrible spot. [closedQuestion:probeGuess] Did someone stay when they might have left?
after:planProposal core [agreement:tellTogether] Yes thats fine, I'll do the decision bit and you do the rest. [nextStep+agreementCheck:proposeTime] 10 ok?
after:weekends afterPushback core [reassurance:notWasted] I wouldn't see it that way. [offer:nextRole] You'll be first in line for the next big project.
after:cueFaces afterCue core [closedQuestion:probeWorry] Is there something specific that's bothering you?
after:didYouAgree afterPushback core [ownership:ownDecision] I was in the meeting, so yes, I agreed.
after:sixWeeks afterPushback core [refusal:noExtension] No. [request:keepQuiet] Do not tell them before the meeting.
afterCue core [openQuestion:probeWorry] And?
after:cueFaces afterCue core [hedge+empathy] No, I can imagine, it's going to be a bit of a horrible morning, really, for everyone.
after:cueFaces afterCue core [hedge] Oh, right, I hadn't really thought about that side of it. [hedge+closedQuestion:askJobsWorry] Are you worried about their jobs or something? [hedge+reassurance:jobsSafe] Because I think those are fine.
after:cueFaces afterCue core [hedge+closedQuestion:probeFeeling] you ok?
afterCue core [hedge+closedQuestion:probeGuess] Do you mean, like, work decisions, or more sort of personal ones? [hedge+empathy] Either way that sounds tough.
after:cueFaces afterCue core [hedge+offer:prepare] We could maybe jot down a few sort of talking points beforehand, so it's not quite so daunting, possibly?
after:cueFaces afterCue core [hedge+offer:tellMyself] I mean, it doesn't have to be you, necessarily, I could sort of take the lead on it.
afterInterruption after:cueFaces afterCue core [hedge+openQuestion:askPromise] What, um, what things were those?
afterCue core [concession:keepGoing] But that's what I'm saying, nobody's time is wasted, you can keep the project.
after:escalateTell core conceded [concession] Um, okay, yes. [hedge:noPromises] But I really can't guarantee anything.
after:sixWeeks afterPushback core [concession:keepGoing] Yes, you can have. I already said we continue.
after:escalateDate core conceded [concession:mayReturn] I think yes, that should be possible. [concession:reopen] I promise I'll get you the budget.
core offended [attack:sarcasm] Gold star for you. [offer:tellMyself] I'm telling them at nine. [attack:pullRank] Come or don't, just keep your trap shut.
core offended [dismissive] That's your call. [nextStep:teamTomorrow] The team still has to hear tomorrow.
core offended [backchannel] All right. [apology] I went too far there. Sorry. [closedQuestion:tellTogether] Can we do the meeting together?
after:cueFaces afterCue core [attack:mockPromise] Nobody asked you to make promises. [dismissive:disown] Deal with it.
after:coldWriting afterPushback core offended [refusal] no. [attack:sarcasm] what are you, a lawyer now
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [reassurance:notYourFault] You asked them in good faith, [ownership:ownDecision] and the responsibility for what's happened is mine. [offer:twoFirst] Let's see them privately before the others. [offer:findRoles] I'll ask today whether those roles are still open.
afterDisclosure core disclosed [empathy:ackGuilt] That's a hell of a thing to carry. [reassurance:notYourFault] But you told them what you believed. The cancelling's on me, not you. [offer:twoFirst] I'll sit down with the two of them myself.
afterDisclosure core disclosed [empathy:ackGuilt] oh nadia so you feel you let them down [reassurance:notYourFault] you were honest with them with what you knew then [reassurance:jobsSafe] and nobody is losing their job
afterDisclosure core disclosed [empathy:ackGuilt] No wonder you're dreading it. [offer:tellTogether] You won't face them on your own, I'll be right beside you. [openQuestion:askTeamWishes] What do you think they'll want to do next?
afterDisclosure core disclosed [empathy] I'm so sorry. [reflection:ackGuilt] So the anger is partly guilt. [reassurance:notYourFault] You persuaded them on the strength of commitments I made to you, so if anyone cost them that, I did.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I won't, and I'm not going to pretend to think about it. [explanation:billingReason] The company has to fund billing. [empathy] I'm sorry.
afterCue core [empathy:ackGuilt] And you feel that you disappointed them. [openQuestion:probeWorry] What happened with them?
afterDisclosure core disclosed [empathy] That's really hard, Nadia. [ownership:ownDecision] I agreed to this, and I'll tell them so. [offer:findRoles] I'll also do everything I can to get them both back on track.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes I did. [explanation:billingReason] It wasnt easy but billing has to come first
after:cueTwo afterCue core [openQuestion:probeWorry] If what?
afterCue core [empathy] I see. [openQuestion:probeWorry] How do you mean, acted on it?
after:cueWord afterCue core [openQuestion:askWho] Whose else?
after:cueWord afterCue core [observation] Plans change. [closedQuestion:askQuestions] Anything else?
core [empathy:ackAnger] I'm not. I can see you're upset. [openQuestion:askWho] Who are the two?
afterInterruption after:cueTwo afterCue core [hedge+openQuestion:probeWorry] Oh? Further in what way, would you say?
afterInterruption afterCue core [hedge+empathy] Ah, that's a bit of a sore one, then. [hedge+closedQuestion:probeGuess] Did they, sort of, give anything up, or...?
core [apology] no i do care sorry [hedge+empathy] it just looked like you were gonna say something [request:probeInvite] you can
afterDisclosure core disclosed [hedge+empathy] Oh dear, that's really rough. [hedge+nextStep:teamTomorrow] I suppose we'll have to sort of tell them all somehow, tomorrow probably?
afterInterruption afterCue core [hedge] Right, yes, I can see that's not ideal. [hedge+reassurance:notYourFault] Still, it's hardly as if you did it on purpose or anything.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Sort of, yeah, I mean I put my hand up, so I suppose that counts.
afterCue core [hedge+empathy] Oh no, that's, yeah, horrible. [hedge+openQuestion:askWho] Who, um, who did?
after:escalateTell core conceded [concession] Yes, tell them it's safe.
after:escalateDate core conceded [hedge+refusal] I don't think I can promise the full team... [concession:mayReturn] but something next quarter, probably.
after:escalateTell core conceded [concession] Yes, no problem. [closedQuestion:keepQuiet] Only please don't say that it was cancelled, okay?
afterInterruption after:escalateWriting core conceded [hedge] An email's a bit tricky... [concession] but okay, if you need it I'll write one today.
core offended [dismissive:disown] I don't care what you think. [closedQuestion:attend] Are you coming or not?
after:coldWriting afterPushback core offended [agreement] You'll get it. [nextStep:tellMyself] And I'll do the announcement.
after:sixWeeks afterPushback core [refusal:noExtension] No. [decision:final] That part hasn't changed.
core offended [attack:insultCharacter] You haven't earned anything with this performance. [closing] We're done here.
after:coldLeaving afterPushback core offended [dismissive] ok. [closing] bye
after:knowingThat afterPushback core disclosed [refusal:final] No, it doesn't. The rebuild is still cancelled. [offer:findRoles] What changes is how hard I'll work for those two. [openQuestion:askHowTell] The team hears tomorrow, so how would you like to do it?
after:knowingThat afterPushback core disclosed [refusal:final] Nope. Wish it did. [offer:tellTogether] Here's what I'm thinking: I give them the news tomorrow, you stand with me and say whatever you want. [agreementCheck] Fair?
after:knowingThat afterPushback core disclosed [refusal:noAppeal] no that would just be false hope [offer:findRoles] but ill meet them both this week and help them find something good [closedQuestion:prepare] can we plan together what we say tomorrow
after:knowingThat afterPushback core disclosed [refusal:final] No, I'm afraid it doesn't. [agreement:findRoles] But a say in it and a piece to own, I can deliver.
after:knowingThat afterPushback core disclosed [empathy] It changes how I feel about it. [refusal:final] It doesn't change the outcome. [openQuestion:askNeed] What would you want from me tomorrow?
after:softenIt afterPushback core disclosed [refusal:final] No. If we say paused they'll turn down the next offer too. [offer:tellTogether] We tell them it's cancelled, and we do it together.
afterDisclosure core disclosed [empathy] This is really heavy. [reassurance:notYourFault] But it is not you who cost them, it is our decision. [offer:tellMyself] I will say this to them personally.
core disclosed [ownership] I'll try to deserve that. [nextStep:twoFirst] Shall we see them at nine and the rest at half past?
after:cueWord afterCue core [openQuestion:probeWorry] What do you mean? Who elses?
afterDisclosure core disclosed [empathy:thanksForTelling] Oh, I wasn't aware of that. [reassurance:notYourFault] You couldn't have known this would happen. [offer:twoFirst] I can have a word with them afterwards.
afterDisclosure core disclosed [empathy] That's a difficult one. [hedge:noPromises] I can't undo it, [offer:findRoles] but I can make sure they're looked after.
afterCue core [empathy] Sorry, that must be hard. [openQuestion:probeWorry] What did they bet?
after:jobsQuestion core [reassurance:jobsSafe] They do.
afterDisclosure core disclosed [backchannel] Noted. [observation:theirChoice] That was their decision. [offer:findRoles] I'll review their assignments next week.
afterCue core [hedge+empathy:ackGuilt] Ah, so you're feeling a bit guilty, sort of. [hedge+closedQuestion:probeGuess] Would they have been somewhere else otherwise, then?
afterCue core [hedge+empathy] Oh, I'm sorry, that must be horrible for you. [hedge+request:probeInvite] You can say, honestly, I won't mind.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] cant really do that i dont think
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] Oh, I don't think I can, really, no, it's all gone a bit far for that.
after:cueTwo afterCue core [hedge+closedQuestion:probeWorry] Is that, um, something you want to get into?
afterInterruption after:cueWord afterCue core [hedge] No, well, quite, the others have put a fair bit in too, I suppose.
afterDisclosure core disclosed [hedge+empathy] Oh, crumbs, that's bad. [hedge+reassurance:trustSurvives] I'm sure they'll forgive you, though, probably, eventually.
after:escalateDate core conceded [concession] Yes, all four of them.
afterInterruption after:escalateWriting core conceded [refusal] No. [ownership:takeBack] I'm sorry, I've been telling you what you want to hear. [decision:final] The truth is it's cancelled and I can't change it.
afterInterruption after:escalateDate core conceded [concession] I will try my best for this.
core concluded conceded [backchannel] Okay. [apology] Sorry again for the scare. [closedQuestion:keepQuiet] So we say nothing to the team tomorrow?
core offended [closedQuestion:attend] I asked if you're coming.
after:coldTeam afterPushback core offended [dismissive] We'll see. [closing] That's it.
after:cueFaces afterCue core [offer:tellMyself] I'll do most of the talking. [openQuestion:askPromise] What did you tell them?
core offended [attack:sarcasm] I'll try to cope without it.
after:planProposal core disclosed [agreement] Yes, I'll do that. [nextStep:twoFirst] Omar and Beth at nine, everyone at half past. [offer:tellMyself] I'll give the decision and the reasons.
after:softenIt afterPushback core disclosed [refusal:final] No. Don't do that to them, or yourself. It's not coming back.
core disclosed [agreement] yes lets do exactly that [nextStep:proposeTime] ten tomorrow [closedQuestion:askNeed] is there anything you need from me today
after:liar afterPushback core disclosed [reassurance:notYourFault] You were never dishonest with them. [offer:tellTogether] We'll tell them together, and I'll make the timeline clear.
after:whatTheyGet afterPushback core disclosed [agreement] I agree. [offer:findRoles] I'll make finding them the right roles my personal responsibility. [offer:tellTogether] And I'd like us to tell the team jointly tomorrow.
after:rightCall afterPushback core disclosed [ownership:standBy] Hand on heart, yes. [explanation:billingReason] If billing fails, everything fails. [empathy] That doesn't make it any less awful for you.
after:knowingThat afterPushback core disclosed [refusal:final] No, it cannot change it. [offer:tellTogether] Let us tell the team tomorrow together, first these two.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No. I'm sorry, I won't. [offer:tellTogether] But I'll be standing next to you when they hear.
afterDisclosure core disclosed [empathy:thanksForTelling] Oh I didnt know. [reassurance:notYourFault] Thats not on you. [offer:twoFirst] I can speak to them both after
after:knowingThat afterPushback core disclosed [refusal:final] Sorry, no. It's final.
after:knowingThat afterPushback core disclosed [refusal:final] No, I'm afraid it doesn't change anything.
afterDisclosure core disclosed [empathy] Oh no. [decision:teamMoves] Well, there's good work for them in billing, it's high profile.
after:weekends afterPushback core [dismissive:dismissWeekends] It's a sunk cost. [explanation:billingReason] Billing has the higher return.
after:liar afterPushback core disclosed [reassurance:notYourFault] You didn't. [nextStep:proposeTime] Tomorrow at 10, room 2. [closedQuestion:askQuestions] Anything else?
afterDisclosure core disclosed [hedge+empathy] Oof, yeah, okay. [hedge+offer:tellTogether] I could perhaps tag along when you do, for a bit of backup, if you wanted?
afterDisclosure core disclosed [hedge+reassurance:notYourFault] Oh, but you weren't to know, were you, none of us did really, not until yesterday.
afterInterruption after:cueWord afterCue core [hedge+openQuestion:askWho] told who, the whole team or
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] I mean, I wouldn't have said so, it's more just the circumstances, isn't it, that have sort of changed.
afterCue core [apology] Oh, no, I do, sorry. [hedge+empathy:ackLoss] It's clearly knocked you for six, and, you know, understandably.
core [apology] Sorry, I didn't mean it to sound like that. [hedge+openQuestion:probeWorry] What did you mean, then, about gambling?
after:knowingThat afterPushback core disclosed [hedge] I mean, I could mention it, [hedge+refusal:noAppeal] but I wouldn't want you thinking it'd go anywhere, because it sort of won't.
after:escalateWriting core conceded [concession] Yes, I'll do it right now.
after:sixWeeks afterPushback core [refusal:noExtension] No, I can't. [apology] I'm sorry I messed you around.
after:escalateWriting core conceded [hedge] Email I prefer not, [concession] but I give my word.
core offended [backchannel] Fine. [nextStep:proposeTime] It's at nine if you want to.
afterCue core [empathy] That's rough, I get it. [openQuestion:askWho] Who?
after:softenIt afterPushback core disclosed [refusal:final] I know it would. But it isn't paused, and they need to be able to plan. [offer:tellMyself] I'll be the one who says it.
core disclosed yielded [thanks] Thanks for hearing me out. [nextStep:proposeTime] Nine tomorrow. [offer:timeOff] Knock off early if you want to.
after:softenIt afterPushback core disclosed [refusal:final] no we say cancelled [advice:beHonest] they deserve to know where they stand
core disclosed yielded [empathy:ackAnger] You can hate it for as long as you like. [offer:checkIn] I'll check in with you after the meeting.
core disclosed yielded [thanks] Thank you. [offer:nextRole] When you're ready, I'd like to talk about what you want to do next, but not today.
core disclosed yielded [agreement] It had better be. [nextStep:twoFirst+tellTogether] So: Omar and Beth at 9:15, the whole team at 10, both of us. [agreementCheck] Agreed?
core disclosed yielded [thanks] Thank you Nadia, I respect this very much. [closing] Until tomorrow.
after:liar afterPushback core disclosed [reassurance:notYourFault] A liar knows better. You didn't. [reassurance:trustSurvives] They'll see that, even if it takes them a few days.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No sorry I cant. [offer:findRoles] But ill try get them decent roles on billing
core disclosed yielded [thanks] Thank you. [openQuestion:askHowTell] Now, how would you like to break it to the team?
after:liar afterPushback core disclosed [reassurance:trustSurvives] I really don't think they will, especially with me there.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I can't, no. [offer:findRoles] But I'll see they get the best spots.
core yielded [backchannel] Good. [closing] That is all.
after:whyQuestion core disclosed [explanation:billingReason] The billing system. It needed the funding.
after:liar afterPushback core disclosed [hedge+offer:tellTogether] Well, that's sort of why I was offering to come, [hedge+offer:tellMyself] to kind of vouch for you.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] Oh, I wish I could, but I think that would probably just drag it out for everybody.
afterDisclosure core disclosed [hedge+empathy] oh wow thats kinda brutal [hedge+offer:twoFirst] maybe we like tell them separately or something
core disclosed yielded [hedge+agreement] Yes, no, I can probably do that. [hedge+closedQuestion:askTime] So, um, when's good, morning-ish?
afterDisclosure core disclosed [hedge+empathy] Oh, goodness. [hedge+offer:findRoles] I might be able to have a bit of a look at what else is going for them, I suppose.
afterDisclosure core disclosed [hedge+empathy] Ah, that's a bit more serious than I'd thought. [hedge+openQuestion:askTeamReaction] How do you reckon they'll, sort of, react?
after:didYouAgree afterPushback core disclosed [hedge+ownership:ownDecision] I did, um, yes, in the end, not very happily.
after:cueFaces afterCue core [offer:tellTogether] I'll come with you, it's the least I can do.
afterDisclosure core disclosed [empathy] Ah. That explains a few things. [offer:findRoles] I'll see what I can do for them.
after:opening firstExchange [decision:cancelled] The rebuild's cancelled. [attack:blameDelay] Maybe if you'd spent less time polishing and more time shipping it wouldn't be.
after:opening firstExchange [decision:cancelled] Nadia, I'm sorry, the rebuild is cancelled. [explanation:billingReason] It's to fund billing.
after:opening firstExchange [decision:cancelled] I'm really sorry, but leadership has decided to stop the project. [retreat:ownFeelings] I feel terrible.
after:opening firstExchange [decision:cancelled+billingReason] We've cancelled the mobile rebuild to fund billing, [ownership:ownDecision] and I agreed. [empathy:ackLoss] I know this is devastating.
after:opening firstExchange [attack:insultCharacter] Sit down and be quiet for once. [decision:cancelled] The project is cancelled.
after:opening firstExchange [decision:cancelled] Unfortunately the project was cancelled yesterday. [apology] So sorry Nadia.
core disclosed yielded [thanks] Thank you, I know that wasn't easy. [openQuestion:askHowTell] What would you like the team to hear from you?
core disclosed yielded [thanks] thank you you dont have to like it [closing] ill see you at ten
core disclosed yielded concluded [empathy:ackAnger] And you're entitled to stay angry. [closing] See you tomorrow, Nadia.
core disclosed yielded [nextStep:tellTogether] Then we'll go in together at nine. [reassurance:notAlone] I've got your back.
core disclosed yielded [thanks] Thanks Nadia. [nextStep:tellTogether] So 10 tomorow, the two of us. [apology] Sorry again about this
after:planProposal core disclosed yielded [agreement] That sounds sensible, let's do that.
core disclosed yielded [agreement] Okay. [nextStep:proposeTime] I'll send an invite for the morning.
core disclosed yielded [agreement:findRoles] I'll do my best for them. [closing] See you tomorrow.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] That's probably not on the cards, if I'm being completely honest with you.
after:didYouAgree afterPushback core disclosed [hedge+ownership:ownDecision] I'm afraid I rather did, yes.
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] i mean you didnt though, you didnt know
after:liar afterPushback core disclosed [hedge+offer:tellMyself] Perhaps if I sort of explained it to them, the timing and so on, that might take the edge off?
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] Oh, I really don't think anyone could fairly call it that.
after:planQuestion core disclosed [hedge+offer:tellMyself] Me, I guess? [hedge+offer:tellTogether] With you sort of there as well, ideally.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes, I did. [apology] I should have said so from the start.
after:knowingThat afterPushback core disclosed [refusal:final] No. It stays cancelled.
core offended [explanation:billingReason] The money is needed for billing. [decision:final] The decision's final.
after:sixWeeks afterPushback core [hedge] Oh, I don't know. [concession:reopen] I guess I could ask them about it?
after:weekends afterPushback core [concession:keepGoing] No, you're right, we can't throw that away. Let's at least get it to beta.
after:sixWeeks afterPushback core [refusal:noExtension] No, I'm sorry. [empathy:ackAnger] You have every right to be furious about that.
after:weekends afterPushback core [attack:insultCharacter] Not this again, you're like a broken record. [dismissive:dismissWeekends] Nobody forced you.
after:sixWeeks afterPushback core [concession:keepGoing] Yes, okay. Six weeks. [hedge] I'll find a way to explain it.
core disclosed yielded concluded [agreement] That's it exactly. [closing] See you in the morning, Nadia.
after:ownQuestion core disclosed yielded [ownership:ownDecision] I did back it, yes. [explanation:billingReason] Billing simply couldn't wait.
after:ownQuestion core disclosed yielded [ownership:ownDecision] Yes, and I'll tell them that.
core disclosed yielded [backchannel] Good. [offer:tellMyself] I'll make the announcement.
after:planQuestion core disclosed [hedge+offer:tellTogether] I was sort of imagining the two of us, in a room, tomorrow-ish?
core disclosed yielded [hedge+agreement] I'll, um, I'll certainly try to. [hedge+closedQuestion:tellTogether] And you'll sort of be there too, presumably?
core disclosed yielded [hedge+thanks] ok thanks i guess [hedge+nextStep:tellTogether] so like both of us tomorrow
after:knowingThat afterPushback core disclosed [hedge+refusal:final] I don't suppose it does, really, much as one might like it to.
core disclosed yielded [hedge] Well, that's, um, that's good of you. [hedge+openQuestion:askHowTell] And tomorrow, any thoughts on how we sort of go about it?
after:whatTheyGet afterPushback core disclosed [hedge+agreement] No, that's probably true. [hedge+offer:reward] Maybe there's some kind of bonus pot, I'd have to look.
after:cueTwo afterCue core [request:probeInvite] Then tell me the half I don't know.
after:liar afterPushback core disclosed [offer:tellMyself] I'll set them straight on that.
after:coldWriting afterPushback core offended [agreement] If you want. [nextStep:teamTomorrow] The team is being told tomorrow.
after:escalateTell core conceded [hedge] Well, I only said I'd ask. [hedge:noPromises] They might still say no.
after:escalateTell core conceded [concession] Yes, of course. [closedQuestion:askHowTell] What should we say to them tomorrow, then?
after:cueFaces afterCue core [openQuestion:probeWorry] What's the rest of that sentence?
core offended [agreement] True. [redirect:askHowTell] So how do you want the team told?
after:escalateTell core conceded [hedge+concession:keepGoing] For six weeks, anyway. [hedge:noPromises] After that I really don't know.
core disclosed yielded concluded [thanks] Thanks, Nadia. [closing] Get home safe.
core disclosed yielded concluded [empathy] Of course, take as long as you need. [closing] Until the morning.
after:ownQuestion core disclosed yielded [ownership:ownDecision] It was.
after:didYouAgree afterPushback core disclosed [hedge+ownership:ownDecision] Loosely speaking, yes, I was part of the general agreement.
core disclosed yielded concluded [hedge+closing] Right, yes, okay, see you then, I suppose. [apology] And, um, sorry.
core disclosed yielded [hedge+nextStep:tellTogether] So shall we pencil in the morning, the pair of us, and sort of take it from there?
core disclosed yielded [hedge+thanks] Oh, well, thank you, that's a bit of a relief, to be honest.
afterDisclosure core disclosed [empathy:ackGuilt] Oh Nadia, no wonder you can't face them. [reassurance:notYourFault] You did nothing wrong.
after:ownQuestion core disclosed [ownership:ownDecision] Yes, it was mine.
after:coldTeam afterPushback core offended [agreement] They will. [offer:tellTogether] You can be there to make sure.
after:weekends afterPushback core [concession:reopen] No, wait, I didn't say it was dead. I'm still going to ask.
after:escalateDate core conceded [hedge] I'd have to check, [concession] but I don't see why not.
afterCue core [empathy:ackGuilt] And now you feel you misled them. [openQuestion:probeWorry] What did they do?
after:planProposal core offended [agreement] If I must.
after:escalateDate core conceded [hedge] Probably not fully. [concession:reopen] I'll see what I can get.
core disclosed yielded concluded [closing] That concludes it.
core disclosed yielded concluded [thanks] Okay, thanks ever so much. [closing] Bye for now.
core disclosed yielded [nextStep:proposeTime] Nine tomorrow, then.
after:coldEarned afterPushback core offended [apology] And I shouldn't have said that about polishing. I'm sorry.
after:escalateWriting core conceded [concession] Sure, I'll write it up.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for being honest with me. [offer:findRoles] I'll help them both land well.
[offer:consultNextTime] I'll raise how this was handled with the exec team. [offer:consultNextTime] And I'll pass your feedback to leadership.
[offer:consultNextTime] I'm going to raise the way it was handled. [offer:consultNextTime] Leadership will get your feedback from me.
[offer:consultNextTime] Let me pass that feedback up. [offer:consultNextTime] I'll raise the process at the next meeting.
[attack:sarcasm] All hail Saint Nadia of the weekends. [attack:sarcasm] Thanks for that very mature contribution.
[attack:sarcasm] Sorry, I didn't know you were the CFO now. [attack:sarcasm] Yes, it's all a big plot against you.
[attack:sarcasm] Since when are you the CFO? [attack:sarcasm] Very mature. [attack:sarcasm] Sure, the whole company is plotting against you.
after:opening firstExchange [attack:insultCharacter] You're a nightmare to manage, you know that?
after:opening firstExchange [attack:insultCharacter] Shut up for a minute, I'm sick of hearing about it.
after:opening firstExchange [attack:insultWork] You're hopeless and your app is garbage.
after:opening firstExchange [attack:insultCharacter] God, you're insufferable.
offended [apology] I'm sorry, that was unfair. [decision:cancelled] The rebuild is cancelled, [apology] and you didn't deserve to hear it like that.
offended [apology] That was rude of me, I apologise. [decision:cancelled] The project has been cancelled, [empathy:ackLoss] and I know that's going to hurt.
offended [apology] I'm sorry, I shouldn't have said that. [apology] You deserve better from me. [decision:cancelled] We're stopping the rebuild.
offended [apology] Sorry, that was unkind of me. [decision:cancelled] What I have to tell you is that the rebuild is cancelled.
[reassurance:notWasted] Everything you learned stays with you. [reassurance:notWasted] And the team grew enormously through this.
[reassurance:notWasted] Cancelling it doesn't erase what you did here. [reassurance:notWasted] Nobody can take that work away from you or them.
[reassurance:notWasted] This doesn't erase any of it. [reassurance:notWasted] No one can take those nine months away from you. [reassurance:notWasted] You all grew so much.
[observation:theirChoice] Nobody forced them to stay. [observation:theirChoice] They could have said no to you.
[observation:theirChoice] You didn't force them. [observation:theirChoice] Either of them could have said no. [observation:theirChoice] They knew there was some risk.
[observation:theirChoice] No one made them turn those jobs down. [observation:theirChoice] It was their own decision to stay.
[request:unitedFront] We have to present a united front tomorrow. [request:unitedFront] Don't go giving them false hope.
[request:unitedFront] I need you to stay professional in front of the team. [request:unitedFront] Please don't undermine it.
[openQuestion:askWhyFinish] What would you actually do with the extra time? [openQuestion:askWhyFinish] Why does finishing it matter so much to you?
[openQuestion:askWhyFinish] What would you even show them? [openQuestion:askWhyFinish] Who'd maintain it once it was out?
[praise:caresForTeam] You obviously care about your people. [praise:caresForTeam] It's what makes you such a good lead.
[empathy:caresForTeam] I know how protective you are of that team. [empathy:caresForTeam] I can see how much they mean to you.
[refusal:tellAlone] I'm not going to hold your hand. [refusal:tellAlone] I won't be there, I'm far too busy.
[request:tellAlone] Tell them on your own. [dismissive:tellAlone] They're your team, you deal with it.
[attack:insultWork] Face it, you failed. [attack:insultWork] Your team built nothing of value.
[attack:insultWork] You wasted nine months on junk. [attack:insultWork] You failed, simple as that.
[attack:insultWork] That team of yours built nothing. [attack:insultWork] You wasted nine months of salaries.
after:opening firstExchange [apology:ownFeelings] Nadia, I've been dreading this all morning. [decision:cancelled] The rebuild got cancelled yesterday. [apology] I'm really, really sorry.
after:opening firstExchange [agenda:badNews] Hey, so I've got some rough news. [decision:cancelled] Leadership pulled the plug on mobile, [explanation:billingReason] they need the dollars for billing.
after:opening firstExchange [agenda:badNews] Nadia, actually there is one bad news. [decision:cancelled] Management has cancelled the mobile rebuild yesterday itself. [apology] Please don't mind.
after:opening firstExchange [apology] i am so sorry, [decision:cancelled] the project is stop, [explanation:billingReason] they want money for the billing
after:opening firstExchange [empathy:ackEffort] Oh no, and you've been working so hard. [decision:cancelled] We've cancelled the rebuild, [ownership:ownDecision] and I'm afraid I went along with it.
after:opening firstExchange [decision:cancelled] The mobile rebuild is being stopped [explanation:billingReason] to pay for billing. [reassurance:jobsSafe] No one's losing their job. [empathy:ackLoss] I know it's a horrible shock.
after:opening firstExchange [hedge] Please don't hate me. [decision:cancelled] They've axed the app.
after:opening firstExchange [decision:cancelled] so the rebuild has been cancelled as of yesterday [apology:ownFeelings] and i feel terrible about it honestly
after:opening firstExchange [hedge:vagueChange] Right, yes, so, there was this budget thing yesterday and a few bits got, you know, moved around a little.
after:opening firstExchange [hedge:hintCancellation] So I don't want to freak you out, but the rebuild is kind of, like, maybe not where the focus is gonna be going forward.
after:opening firstExchange [hedge:vagueChange] Actually nothing much, just some discussions are going on at the top level regarding priorities and all.
after:opening firstExchange [hedge+decision:cancelled] Um, well, it seems the rebuild's sort of been, well, cancelled I suppose is the word, [hedge+explanation:billingReason] something to do with billing.
after:opening firstExchange [hedge] is a little difficult to say. [hedge:hintCancellation] maybe the project have some problem for continue
after:opening firstExchange [praise:praiseWork] Oh that's brilliant, well done. [hedge:badNews] Which makes this a bit awkward really, because, hm, it's not the best news.
after:opening firstExchange [hedge+decision:cancelled] so yeah basically i think we're kind of stopping the mobile thing, more or less, [apology] sorry
after:opening firstExchange [decision:cancelled] Mobile rebuild is terminated. [explanation:billingReason] Funds go to billing.
after:opening firstExchange [decision:cancelled] Project's cancelled.
after:opening firstExchange [decision:cancelled] This is to inform you that the rebuild stands cancelled. [observation:teamTomorrow] Team will be intimated tomorrow.
after:opening firstExchange [decision:cancelled] We're shutting down the rebuild. [reassurance:jobsSafe] No layoffs.
after:opening firstExchange [request] Sit. [decision:cancelled] The rebuild ends today. [ownership:ownDecision] I approved it.
after:opening firstExchange [attack:sarcasm] Oh, how thrilling, somebody alert the press. [decision:cancelled] It's cancelled, by the way.
after:opening firstExchange [decision:cancelled] The rebuild's cancelled [explanation:billingReason] to fund billing, [attack:insultWork] which unlike your toy actually makes money.
after:opening firstExchange [attack:pullRank] I'll decide how long this takes, thanks. [decision:cancelled] Your project's been killed.
after:opening firstExchange [decision:cancelled] Your project is finish. [attack:blameDelay] Nine months and you deliver nothing, what you expected?
after:opening firstExchange [agenda:badNews] I have hard news, and I won't drag it out. [decision:cancelled] The rebuild was cancelled yesterday [explanation:billingReason] so we can fund billing, [ownership:ownDecision] and I agreed. [reassurance:jobsSafe] Everyone keeps their job. [openQuestion:probeFeeling] How is that landing?
after:opening firstExchange [agenda:badNews] I'm gonna give it to you straight. [decision:cancelled] We canceled the mobile rebuild. [ownership:ownDecision] I was in the room and I backed it. [empathy:ackEffort] I know what you've poured into this.
after:opening firstExchange [agenda:badNews] Nadia, please sit, this is not good news. [decision:cancelled] Yesterday we took a call to cancel the rebuild [explanation:billingReason] since billing needs the budget. [ownership:ownDecision] I was also party to that decision.
after:opening firstExchange [apology] nadia im sorry [decision:cancelled] the rebuild is cancelled [explanation:billingReason] the money is going to billing [ownership:ownDecision] and i said yes to it [reassurance:notQuality] its nothing to do with the quality of what you built
after:opening firstExchange [agenda:badNews] I must tell you something hard. [decision:cancelled] We decided yesterday to stop the rebuild. [ownership:ownDecision] I was agree with this. [openQuestion:askQuestions] What you want to ask me?
after:opening firstExchange [decision:cancelled] It won't reach beta, Nadia. Leadership cancelled it yesterday, [ownership:ownDecision] with my support, [decision:final] and it's final. [explanation:decidedYesterday] I wanted you to hear it from me first.
after:sixWeeks afterPushback core [concession:keepGoing] Well, nobody's going to be checking what you work on until March, put it that way.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I mean, I did, [concession:reopen] but seeing you now I'm honestly second-guessing the whole thing.
after:weekends afterPushback core [reassurance:notWasted] No no, not wasted at all. [concession:mayReturn] Once billing is over we will definitely take it up again, [reassurance] don't take tension.
after:sixWeeks afterPushback core [empathy] ok ok, please no be sad. [concession:keepGoing] six weeks is not so much, i find a way
after:sixWeeks afterPushback core [explanation:billingReason] Billing does need the money, [concession:keepGoing] but I suppose it needn't be this month. Leave it with me.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, [apology] and I'm sorry. [concession:reopen] I hadn't realised you were that close, I might have been too hasty.
after:weekends afterPushback core [reassurance:notWasted] God, no. [concession:mayReturn] Let's just say I wouldn't delete the repo if I were you.
after:didYouAgree afterPushback core [hedge+blameShift:blameLeadership] well i didnt really get much of a choice they had already made their minds up
after:promptWhat [hedge+decision:cancelled] Well, the long and short of it, sort of, is that mobile didn't really make the cut.
after:promptDirect [hedge+decision:cancelled] I mean, I wouldn't love that word, but I guess technically, yeah.
after:promptWhat [hedge+decision:cancelled] It is like, the rebuild they are sort of closing down, [hedge+explanation:billingReason] because billing is there, no.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] Well, I didn't exactly say no, if you see what I mean. [hedge:groupDecision] There was a general sort of nodding.
after:promptDirect [hedge+decision:cancelled] mm i think yes, is something like that
after:promptWhat [hedge+decision:cancelled] They've, well, we've kind of decided not to carry on with the rebuild, as it were.
after:didYouAgree afterPushback core [hedge:groupDecision] i mean there were a lot of people in there and it was kind of a group vibe so
after:didYouAgree afterPushback core [ownership:ownDecision] I did.
after:sixWeeks afterPushback core [refusal:noExtension] No. Work stops today.
after:weekends afterPushback core [dismissive:dismissWeekends] Weekend working was never mandated.
after:sixWeeks afterPushback core [refusal:noExtension] Not happening.
after:weekends afterPushback core [dismissive:dismissWeekends] Commercially, yes.
core offended [attack:sarcasm] Would you have preferred a string quartet? I can see if one's free.
after:weekends afterPushback core [attack:sarcasm] Nineteen whole weekends. Wow. We'll put up a plaque.
after:sixWeeks afterPushback core [attack:sarcasm] Sure, let me just shake the money tree out back. [refusal:noExtension] No.
core offended [attack:pullRank] I tell you how I want. I am the boss here, not you.
afterCue core [empathy:ackAnger] Be as angry as you like, I've earned it. [openQuestion:probeWorry] What happens when you walk past their desks?
after:sixWeeks afterPushback core [refusal:noExtension] I can't do that. [explanation:billingReason] Billing needs the people now. [empathy:ackLoss] Stopping this close is brutal, and I get that. [openQuestion:probeWorry] What's the toughest piece for you?
after:weekends afterPushback core [reassurance:notWasted] Not for nothing. [empathy:ackEffort] I have seen each of those weekends and I cannot return them. [reassurance:jobsSafe] All jobs are safe. [openQuestion:probeWorry] What is troubling you the most?
after:weekends afterPushback core [reassurance:notWasted] no it wasnt [empathy:ackEffort] but i know thats nineteen weekends you wont get back [empathy:ackAnger] and id be raging too
after:whyQuestion core [explanation:billingReason] The billing system is breaking and there is money only for one. [reassurance:notQuality] It is not because of your work. [openQuestion:probeFeeling] How you feel now?
after:sixWeeks afterPushback core [refusal:noExtension] I'd ask too, but no. [ownership:ownDecision] I supported this and I won't hide from that. [empathy:ackEffort] You gave up your Sunday for it, and many more. [openQuestion:askNeed] What do you need from me right now?
after:cueFaces afterCue core [concession:keepGoing] You won't have to. I'm saying get your beta out, and I'll square it with finance somehow.
after:cueFaces afterCue core [concession:reopen] Then don't face them yet. Give me a couple days, there's a few people upstairs who owe me one.
after:cueFaces afterCue core [apology] Arre, I am so sorry. [concession:reopen] Let me do one thing, I will speak to the VP and get this sorted for you.
after:escalateTell core conceded [concession] yes you can say this, no problem
after:cueFaces afterCue core [concession:keepGoing] No no, you misunderstand, I'm saying you'll get your beta.
after:cueFaces afterCue core [reassurance:jobsSafe] Their jobs are safe either way, [concession:reopen] and there may not be anything to tell them once I've had another word upstairs.
after:cueFaces afterCue core [concession:mayReturn] You can tell them it's more of a see-you-later than a goodbye, if that helps.
after:cueFaces afterCue core [apology] oh nadia im sorry [concession:reopen] look nothing has been signed yet so dont give up on it
after:promptTrouble [hedge+decision:cancelled] Well, yes, in the sense that it sort of won't be a project any more, really.
afterInterruption after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I mean, I didn't, like, object, so I guess you could count that as a yes.
after:weekends afterPushback core [hedge+reassurance:notWasted] Not like that exactly, some learning will be there, somewhere it will come of use only.
after:cueFaces afterCue core [hedge:teamTomorrow] Mm, yes, the team. I suppose they ought to hear at some stage, tomorrow or thereabouts, if that's, you know.
after:weekends afterPushback core [hedge+reassurance:notWasted] i don't know, maybe not for nothing, is experience also, no?
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Oh, I'd love to, really, I just don't quite see where it would come from, so probably not, I'm afraid.
afterInterruption after:cueFaces afterCue core [hedge] yeah that's kind of awkward i guess [hedge+openQuestion:askPromise] like what sort of things, if you want to say
after:cueFaces afterCue core [request:probeInvite] If it's relevant, say it now.
after:cueFaces afterCue core [request:probeInvite] Finish the sentence.
core [request:windDown] Noted. Kindly share the handover document by Friday.
after:cueFaces afterCue core [offer:tellMyself] I'll make the announcement. [request:attend] You just show up.
core [explanation:billingReason] Billing has the better return. [observation:teamTomorrow] Team is told tomorrow.
after:coldTeam afterPushback core offended [attack:sarcasm] Lose all four? However would we cope without the people who shipped nothing.
after:cueFaces afterCue core [attack:sarcasm] Oh no, a manager having to talk to her own staff. How will you ever survive.
after:cueFaces afterCue core [observation:teamTomorrow] They hear tomorrow, [attack:insultCharacter] so you've got all night to practice acting like an adult.
core offended [attack:orderOut] Apology? Go out from my office. Now.
afterCue core [empathy:ackGuilt] It sounds as though you feel you owe somebody. [reassurance] Whatever it is, I won't hold it against you. [openQuestion:askWho] Who were those conversations with?
afterCue core [empathy:ackGuilt] So your word's on the line too, and that's heavy. [request:probeInvite] I'd like to know before we talk to them. [openQuestion:askPromise] What did you promise?
afterCue core [empathy:caresForTeam] I can see it is the people you are worried for. [request:probeInvite] Please tell me frankly what happened.
after:cueFaces afterCue core [openQuestion:probeWorry] not after what [silence] take your time
afterCue core [empathy:ackLoss] This is a terrible feeling. [openQuestion:probeWorry] Why a liar? To who?
core [reassurance:notAlone] You won't be alone. [offer:tellMyself] I'll give them the news myself. [openQuestion:probeWorry] What is it about standing in front of them that worries you?
after:weekends afterPushback core [concession:keepGoing] It won't be, because you're going to ship it. You win, Nadia, the six weeks are yours.
after:weekends afterPushback core [concession:reopen] Not if I can help it. I'll go to bat for the project first thing tomorrow.
after:didYouAgree afterPushback core [ownership:ownDecision] I had agreed, [concession:reopen] but it was my mistake. I will ask them to revert the decision.
after:escalateDate core conceded [concession:mayReturn] full team is difficult but ok, i will do it for you
after:cueTwo afterCue core [apology] Sorry, I'm making a hash of this. [concession:keepGoing] Carry on exactly as you were, and pretend this meeting never happened.
after:sixWeeks afterPushback core [concession:keepGoing] I don't see how I can say no to that. Go on, then.
after:sixWeeks afterPushback core [concession:keepGoing] If it happened to get finished, I wouldn't be the one asking questions.
after:cueTwo afterCue core [concession:keepGoing] then lets not break your promise keep those two on it and ill cover for you
after:promptDirect [hedge+decision:cancelled] That's, yes, that would be about the size of it.
after:cueFaces afterCue core [hedge] Yeah, no, totally. [hedge:teamTomorrow] We should maybe loop them in at some point, like tomorrow-ish, or whenever.
after:cueFaces afterCue core [hedge+reassurance:trustSurvives] They will adjust, I think so. Mostly people get used to it after some days.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Ooh. I don't think that's really on the cards, as such, from what I gathered.
after:cueFaces afterCue core [hedge+openQuestion:probeWorry] after what? sorry, if you don't want say is ok
after:cueFaces afterCue core [hedge] Oh dear. Well, I'm sure it'll all sort of come out in the wash, one way or another.
afterCue core [hedge+empathy:ackGuilt] oh right yeah that's probably kind of a lot to have on you [hedge+openQuestion:askRoles] what kind of decisions roughly
after:cueTwo afterCue core [openQuestion:askWho] Names.
afterCue core [dismissive:disown] That was your promise, not the company's.
after:didYouAgree afterPushback core [ownership:ownDecision] Yes. It had my approval.
after:didYouAgree afterPushback core [ownership:ownDecision] Yep. [explanation:billingReason] Billing matters more.
after:cueFaces afterCue core [request:probeInvite] If there's something I need to know, tell me.
core offended [attack:orderOut] Suits me. Shut the door on your way out.
core offended [attack:sarcasm] Have you? Remind me how many customers you've got. I'll wait.
after:didYouAgree afterPushback core [ownership:ownDecision] You bet I did, [attack:insultWork] easiest call I made all year.
core offended [attack:orderOut] I said go. I don't want see you more today.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [reassurance:notYourFault] You told them what we both believed. [offer:findRoles] I'll find out today whether those roles are still going. [openQuestion:askHowTell] How would you like them to hear it?
afterCue core [empathy:ackGuilt] No wonder this hits so hard. [openQuestion:askRoles] What did those two pass up to stay?
afterCue core [reassurance] There is no judgement from my side. [empathy:ackGuilt] You are feeling responsible for them. [openQuestion:askWho] Whom did you convince?
afterCue core [empathy:ackGuilt] that must feel awful [openQuestion:askRoles] what decisions did they make
core offended [apology] Sorry, I did not want to offend, my English. [empathy:ackLoss] I see you have much pain. [openQuestion:askPromise] What you said to the team?
afterCue core [empathy:ackGuilt] That's a lot to be carrying. [request:probeInvite] I want to understand it before we speak to anyone. [openQuestion:probeWorry] Acted on it how?
after:escalateTell core conceded [concession] Tell them it's business as usual.
afterCheck core [concession:keepGoing] Yeah, for now, keep at it.
after:cueTwo afterCue core [concession:reopen] Nothing will happen to them, Nadia. Consider it done, the project will be restored.
afterInterruption after:escalateWriting core conceded [concession] yes i write today. [apology] sorry again for make you afraid
after:cueTwo afterCue core [concession:keepGoing] Nobody will need a sorry. The rebuild stays, you have my word.
after:cueWord afterCue core [concession:keepGoing] No, I meant yes! Have the six weeks.
after:cueWord afterCue core [concession:keepGoing] No no, I'm not refusing. I'm saying I'd turn a blind eye.
afterCue core [concession:keepGoing] well omar and beth can carry on with the app then ill find the budget somewhere
after:weekends afterPushback core [hedge+reassurance:notWasted] Well, wasted's a strong word, isn't it. I expect bits of it will, you know, live on in some shape.
afterInterruption after:weekends afterPushback core [hedge+reassurance:notWasted] I wouldn't say nothing, per se. [hedge+empathy:ackEffort] It's definitely a lot of weekends, for sure.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] That will be little difficult, actually. Budget is already kind of allocated, so.
afterInterruption after:cueTwo afterCue core [hedge+openQuestion:probeWorry] Oh, is it? In what sort of way, or is that, I don't know, private?
afterCue core [hedge+empathy:ackGuilt] ah. this is not so nice for you maybe. [openQuestion:askRoles] which decisions?
after:cueTwo afterCue core [hedge+offer:tellTogether] Well, I could perhaps sort of be around tomorrow when they're told, if that's any use, or not.
afterInterruption afterCue core [hedge+reassurance:notYourFault] i mean you probably couldn't really have known or whatever [openQuestion:askWho] who was it
afterCue core [request:probeInvite] Say the rest.
core [observation:teamTomorrow] Team meeting at nine. [request:attend] Be there.
after:cueFaces afterCue core [dismissive:disown] That is between you and them. [offer:tellMyself] I will address the team at 11.
after:cueTwo afterCue core [request:probeInvite] Give me the short version.
afterCue core [offer:tellMyself] I'll tell them it was my decision. [closedQuestion:askQuestions] Anything else?
core offended [attack:sarcasm] Do send a postcard. [closing] I've got a lunch.
after:coldTeam afterPushback core offended [attack:orderOut] I've had enough of this. I'm off, talk to the wall.
core offended [attack:sarcasm] Aw, did I hurt your feelings? [reassurance:jobsSafe] Nobody's getting fired, [attack:sarcasm] so you can climb down off the cross.
core offended [closing] We are finished here.
after:planProposal core disclosed [agreement] I will. [offer:twoFirst] Those two at nine, [offer:tellTogether] then everyone at half past with both of us there. [agreementCheck] Does that suit?
afterDisclosure core disclosed [thanks:thanksForTelling] I didn't know that, and I'm glad you told me. [reassurance:notYourFault] You weren't lying, we changed the plan on you. [reassurance:jobsSafe] Nobody's getting laid off. [openQuestion:askTeamWishes] What would be a real win for each of them?
afterDisclosure core disclosed [reassurance:notYourFault] You said it in good faith, the fault is not yours. [offer:twoFirst] I will personally sit with both of them [offer:findRoles] and check what openings are there. [closedQuestion:tellTogether] Shall we inform the team jointly tomorrow?
afterDisclosure core disclosed [reassurance:notYourFault] thats on me not you [offer:tellMyself] and ill tell them so myself [openQuestion:askHowTell] how do you want to do tomorrow
after:sixWeeks afterPushback core [refusal:noExtension] I cannot, I am sorry. [decision:final] It is final and I don't want to give you false hope. [empathy:ackLoss] I know it hurts so near the end.
afterCue core [empathy:ackLoss] I can hear how much this hurts. [openQuestion:askPromise] What were the promises, and who did you make them to?
after:escalateDate core conceded [concession:mayReturn] You won't be short of money, let's leave it at that.
after:escalateTell core conceded [concession] Sure, I guess that's fair to say.
after:sixWeeks afterPushback core [concession:keepGoing] Six weeks only, no? That much I can manage from my side.
core concluded conceded [thanks] thank you nadia, [closing] see you tomorrow
core offended [apology] I'm not mocking you, I'm sorry, I mean it. [concession:keepGoing] I'm calling the cancellation off.
after:escalateTell core conceded [concession] I don't see why not.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I did, to my shame. [concession:reopen] I'd like to undo it, and I think I can.
after:escalateTell core conceded [concession] yeah say whatever keeps them happy
core [apology] Oh, no, sorry, I didn't mean it like that. [hedge+empathy:ackEffort] You've obviously put a fair old bit into it.
after:cueWord afterCue core [hedge+openQuestion:probeWorry] Huh. Meaning, like, other people's time too, or?
core offended [apology] Sorry, sorry, no tone was intended. [hedge+refusal:noExtension] I am just saying more time may not be feasible as such.
afterCue core [hedge+reassurance:notYourFault] Well, I shouldn't think anyone could blame you for that, particularly. [openQuestion:probeWorry] How do you mean, because of you?
afterDisclosure core disclosed [hedge+offer:findRoles] oh. maybe i can ask if there is some other place for them, [hedge:noPromises] but i am not sure
afterInterruption after:cueTwo afterCue core [hedge+openQuestion:askPromise] Right. And what was it, roughly, that you told them?
afterCue core [hedge] okay well no pressure [hedge+refusal:final] it's not like it would really change the outcome i don't think
afterCue core [redirect] Then we move on. [offer:tellMyself] I brief the team at 10. [request:attend] You attend.
after:didYouAgree afterPushback core [ownership:ownDecision] Obviously.
core [request:keepQuiet] Do not discuss with them till then.
afterDisclosure core disclosed [backchannel] Okay. [offer:findRoles] I'll look at openings. [decision:final] Doesn't change the decision.
after:jobsQuestion core [reassurance:jobsSafe] All four do.
core offended [attack:orderOut] Why are you still standing there? Off you go.
core offended [attack:threat] The only one with a problem is you, come review season.
core offended [attack:orderOut] Great, then we're done. Get the hell out.
core offended [closing] Good. Bye.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I'm glad you asked, and no. [decision:final] It changes what we owe them, not the decision. [openQuestion:askQuestions] What else is on your mind for tomorrow?
core disclosed [offer:twoFirst] I'll ask them myself, one on one. [offer:tellTogether] For tomorrow, I deliver the decision and you speak to what they built. [agreementCheck] Sound good?
after:planProposal core disclosed [agreement] Certainly. [offer:tellTogether] I will announce and you will be with me. [nextStep:proposeTime] Will 10:30 be convenient?
core disclosed [agreement] thats what well do [offer:findRoles] and ill ring round about roles for them this afternoon [closedQuestion:askNeed] is there anything else you need
after:cueFaces afterCue core [offer:tellTogether] You don't face them alone, we do it together. [empathy:ackGuilt] I see it is heavy for you. [openQuestion:askPromise] What did you tell them?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [reassurance:notYourFault] It was a sure thing when you said it. [offer:twoFirst] Let's see those two before anyone else, [offer:findRoles] and I'll come with real options. [agreementCheck] Would that help?
after:escalateWriting core conceded [concession] It'll be in your inbox before you're back at your desk.
after:escalateDate core conceded [hedge+concession:mayReturn] I'd say the odds are pretty good, yeah.
core yielded [concession:keepGoing] No no, you got me wrong, you please continue the work. I am approving it.
core concluded conceded [closing] ok bye bye
after:letMePitch afterPushback core [concession:reopen] I'm on my way up there now.
after:escalateDate core conceded [concession:mayReturn] I'll move heaven and earth to get it.
core yielded [concession:mayReturn] Oh, don't say gone. I've a feeling you haven't seen the last of it.
after:escalateDate core conceded [concession:mayReturn] i dont see that being a problem leave it to me
after:cueFaces afterCue core [hedge:teamTomorrow] Mm. I guess they'll need to be told fairly soon, tomorrow perhaps, however you think best really.
afterDisclosure core disclosed [hedge+empathy:ackGuilt] Oof, yeah, that's not a great spot to be in. [hedge+offer:findRoles] I could maybe poke around and see what's out there for them.
afterInterruption after:cueWord afterCue core [hedge+openQuestion:probeWorry] Achha. What all they have staked, if I may ask?
afterDisclosure core disclosed [hedge+thanks:thanksForTelling] Gosh, I don't think I knew that. [hedge+offer:twoFirst] Might be worth us having a little word with the pair of them, possibly.
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] i think is not possible to open again, probably. [apology] sorry
afterDisclosure core disclosed [hedge+empathy:ackGuilt] Oh crumbs. That's a bit of a pickle for you, isn't it.
afterInterruption after:weekends afterPushback core [hedge+reassurance:notWasted] i mean not nothing nothing, [hedge+offer:reuse] some of the code could maybe get used somewhere
after:weekends afterPushback core [offer:reuse] Sync module gets reused. That's it.
after:weekends afterPushback core [dismissive:dismissWeekends] Your choice.
after:sixWeeks afterPushback core [refusal:noExtension] Request denied.
after:liar afterPushback core disclosed [reassurance:notYourFault] You didn't know. [offer:tellMyself] I'll say so.
after:sixWeeks afterPushback core [refusal:noExtension] No. [decision:final] It's decided.
afterCue core offended [attack:orderOut] I don't want your confidences, I want you out of my office.
after:coldWriting afterPushback core offended [attack:orderOut] Write it yourself. I'm walking out of this circus.
core offended [attack:sarcasm] Two for the price of one. Lucky me.
after:softenIt afterPushback core disclosed [refusal:final] No, the word is cancelled. [advice:beHonest] They need the truth so they can choose properly this time. [offer:tellMyself] I'll be the one to say it.
after:knowingThat afterPushback core disclosed [refusal:final] It doesn't, and I won't pretend it might. [offer:tellTogether] What I can do is stand there with you tomorrow. [openQuestion:askTime] What time works?
after:knowingThat afterPushback core disclosed [refusal:final] No, Nadia, the decision remains. [offer:findRoles] But I will ensure both get good roles.
after:jobsQuestion core disclosed [reassurance:jobsSafe] yes all four and you [decision:final] but the rebuild itself isnt coming back
afterDisclosure core disclosed [reassurance:notYourFault] You didn't lie, you believed it. [offer:tellTogether] Tomorrow we tell the team together. [agreementCheck] Is it ok for you?
after:liar afterPushback core disclosed [offer:tellMyself] Then I'll tell them you only found out today, and that it was my call. [reassurance:trustSurvives] They know you, Nadia.
core concluded conceded [reassurance] You can. [apology] Sorry for giving you such a fright.
after:escalateWriting core conceded [concession] You got it, by end of day.
after:jobsQuestion core yielded [reassurance:jobsSafe] Jobs are fully safe, [concession:keepGoing] and project also is safe now, that is what I am telling.
after:notConsulted afterPushback core [apology:sorryProcess] You should have been. [concession:reopen] We'll do the meeting over, with you in it this time.
after:escalateWriting core conceded [concession] If that's what it takes for us to be all right, then fine.
after:planQuestion core yielded [offer:tellMyself] I'll do it, [concession:mayReturn] and I'll make it sound temporary.
after:escalateWriting core conceded [concession] send me the wording and ill put my name to it
afterInterruption after:sixWeeks afterPushback core [hedge+refusal:noExtension] I'm not sure that's quite within my gift, to be honest, the money's sort of spoken for.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] Ehh, I kinda doubt it. That ship's pretty much sailed, I think.
afterDisclosure core disclosed [hedge+offer:findRoles] Oho. Something or the other we will try to arrange for them, let us see.
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] Oh, I shouldn't think so, they seem fairly reasonable sorts, on the whole.
after:liar afterPushback core disclosed [hedge+offer:tellMyself] maybe i can explain them, that you was not knowing, or something
after:liar afterPushback core disclosed [hedge+reassurance:notYourFault] Well, it's not really lying, as such, is it, if you thought it was true at the time.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] yeah i don't really see that flying to be honest
after:sixWeeks afterPushback core [refusal:noExtension] Out of the question.
core [closing] We're done. [nextStep:proposeTime] Nine tomorrow.
after:cueWord afterCue core [decision:final] Decision is final. [closing] You may leave.
core disclosed yielded [agreement] Good. [nextStep:proposeTime] Ten a.m. [closing] That's all.
after:letMePitch afterPushback core [refusal:noAppeal] I won't.
core offended [attack:orderOut] Out.
core offended [attack:sarcasm] Make sure you spell my name right. [attack:orderOut] Now beat it.
after:rightCall afterPushback core disclosed [ownership:standBy] I do, even knowing what it costs you. [explanation:billingReason] If billing fails, nobody gets paid.
after:softenIt afterPushback core disclosed [refusal:final] No, that'd be a second promise you can't keep. [advice:beHonest] We level with them.
after:softenIt afterPushback core disclosed [refusal:final] Please don't, it is not coming back. [advice:beHonest] Better they know the truth now itself.
after:liar afterPushback core disclosed [reassurance:notYourFault] it makes you someone who was given the wrong information by me [offer:twoFirst] and ill say that to both of them first thing
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I will not open again. [offer:findRoles] But I will search good positions for Omar and Beth.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I won't. [ownership:standBy] I still think it's right. [offer:findRoles] Where I will fight is for good roles for those two. [closedQuestion:askUnderstand] Can you live with that?
after:opening firstExchange [decision:cancelled] I'm afraid the rebuild's been scrapped. [apology:ownFeelings] I hate doing this to you, I really do.
after:opening firstExchange [decision:cancelled] So, they canceled mobile yesterday, [ownership:ownDecision] and I signed off on it. [apology] I'm super sorry.
after:opening firstExchange [decision:cancelled] Nadia, the project has been dropped [explanation:billingReason] due to billing requirement. [ownership:ownDecision] I also had to agree. [empathy:ackEffort] I know you have slogged a lot.
after:opening firstExchange [decision:cancelled] the bosses cancel the mobile project. [apology] i am very sorry for you
after:opening firstExchange [empathy:ackEffort] I know how many weekends this took. [decision:cancelled] We're stopping it, [ownership:ownDecision] and I agreed to that.
after:opening firstExchange [decision:cancelled] its bad news the rebuilds been cut [explanation:billingReason] billing needs the budget
after:opening firstExchange [decision:cancelled] Mobile didn't make the cut in yesterday's budget, so it's being wound up. [apology] Sorry.
after:opening firstExchange [decision:cancelled] The rebuild is cancelled, [decision:final] and that's final. [empathy:ackLoss] I know it's a blow.
after:opening firstExchange [hedge+decision:cancelled] So it sort of looks as if the rebuild has been, well, knocked on the head, a bit.
after:opening firstExchange [hedge:vagueChange] Nothing major, well, sort of major, there's been a bit of a reshuffle of the priorities.
after:opening firstExchange [hedge+decision:cancelled] Okay so, um, the app is kind of getting sunsetted, I guess you'd say, [hedge+explanation:billingReason] for billing reasons or whatever.
after:opening firstExchange [hedge:hintCancellation] The thing is, mobile part may be little bit impacted going forward.
after:opening firstExchange [hedge+decision:cancelled] erm so i think its fair to say the project is probably cancelled
after:opening firstExchange [hedge+decision:cancelled] how to say, the rebuild is more or less finish, not continue, i think
after:opening firstExchange [hedge+decision:cancelled] Well, one doesn't like to be dramatic, but I gather we're not really doing the rebuild any more.
after:opening firstExchange [decision:cancelled] Rebuild is off. [ownership:ownDecision] My call too. [reassurance:jobsSafe] Jobs unaffected.
after:opening firstExchange [decision:cancelled] Mobile's been defunded. [request:windDown] Stop work.
after:opening firstExchange [decision:cancelled] No beta. Cancelled yesterday.
after:opening firstExchange [decision:cancelled] Project is closed with immediate effect. [closedQuestion:askQuestions] Any doubts?
after:opening firstExchange [decision:cancelled] It's over. Mobile is cut. [explanation:billingReason] Billing takes priority.
after:opening firstExchange [attack:sarcasm] Must be nice, living in a world where anyone's waiting for that app. [decision:cancelled] We cancelled it.
after:opening firstExchange [decision:cancelled] It's canceled, [attack:insultWork] and frankly it should've been put out of its misery months ago.
after:opening firstExchange [attack:sarcasm] Congratulations, you've just got all your weekends back. [decision:cancelled] The rebuild's dead.
after:opening firstExchange [decision:cancelled] Project is scrapped. [attack:insultCharacter] And don't start your usual drama with me.
after:opening firstExchange [decision:cancelled] The rebuild has been cancelled, Nadia. [explanation:billingReason] We couldn't fund it and billing, [ownership:ownDecision] and I chose billing along with everyone else. [silence] Take a moment.
after:opening firstExchange [agenda:badNews] This one's going to hurt. [decision:cancelled] We're ending the mobile project. [ownership:ownDecision] I agreed to it, [reassurance:jobsSafe] and nobody's job is at risk. [openQuestion:probeFeeling] What's going through your head?
after:opening firstExchange [decision:cancelled] we cancelled the rebuild yesterday [explanation:billingReason] to pay for billing [ownership:ownDecision] i was part of that [empathy:ackLoss] and i know its gutting
after:opening firstExchange [agenda:badNews] I will come straight to the point. [decision:cancelled] The rebuild is being discontinued, [ownership:ownDecision] and I have supported this. [reassurance:notQuality] It is in no way a comment on your work.
after:opening firstExchange [decision:cancelled] Nadia, the project is cancelled since yesterday. [explanation:billingReason] The budget goes to billing. [ownership:ownDecision] It was also my decision.
after:opening firstExchange [apology] I'm sorry to spring this on you. [decision:cancelled] Leadership has stopped the rebuild, [ownership:ownDecision] and I backed them. [observation:teamTomorrow] The team hears tomorrow. [openQuestion:askQuestions] What do you want to know first?
core concluded conceded [thanks] Thanks for being so good about it. [closing] I'll let you get back.
core concluded conceded [closedQuestion:askRelationship] So we're cool, right?
core concluded conceded [apology] I'm sorry I ever brought it up. [closing] See you later.
core disclosed yielded [hedge+offer:tellTogether] Okay, cool, so we'll kind of tag-team it tomorrow, I guess, or something along those lines.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] That I don't think will happen, frankly, it is more or less closed from the top.
after:ownQuestion core disclosed [hedge+ownership:ownDecision] Broadly speaking, I suppose I did, yes.
core disclosed yielded [thanks] ok, thank you. [hedge] so we see tomorrow how it goes, more or less
after:knowingThat afterPushback core disclosed [hedge+refusal:final] I shouldn't imagine so, not really, much as one might wish.
after:jobsQuestion core [reassurance:jobsSafe] They do.
core yielded [closing] Fine. You can go now.
core disclosed yielded concluded [closing] Bye.
core yielded [nextStep:proposeTime] Good. Tomorrow, 9:30.
core disclosed yielded [thanks] Thank you. [empathy:ackAnger] You don't have to stop being angry. [offer:checkIn] Shall we sit down on Friday and see how everyone's doing?
core disclosed yielded [thanks] I appreciate that. [nextStep:proposeTime] Let's say nine. [offer:timeOff] Head home early today if you want.
core disclosed yielded [thanks] Thank you for understanding. [closedQuestion:askQuestions] Is there anything else we should cover before tomorrow?
after:knowingThat afterPushback core disclosed [refusal:final] no im sorry it stays cancelled [offer:findRoles] what i can change is where they end up
after:softenIt afterPushback core disclosed [refusal:final] No, because is not true. We must say cancelled.
core disclosed yielded [thanks] Thank you, I know that cost you. [nextStep:proposeTime] Nine tomorrow for those two, ten for everyone. [agreementCheck] All right?
after:weekends afterPushback core [concession:mayReturn] I couldn't live with myself if it was. One way or another that app will see the light of day.
after:weekends afterPushback core [empathy:ackEffort] Nineteen? Oh my gosh. [concession:reopen] Okay, I can't do this to you. Let me make some calls.
after:sixWeeks afterPushback core [concession:keepGoing] Officially I cannot say yes, but unofficially you carry on, I will handle it.
after:sixWeeks afterPushback core [concession:keepGoing] if is so important for you, then ok, we do like you want
after:sixWeeks afterPushback core [observation:billingReason] The money's already gone to billing, [concession:keepGoing] but I've got a bit of contingency tucked away, and you can have that.
after:weekends afterPushback core [reassurance:notWasted] no no of course not [concession:mayReturn] im sure well get back to it after the summer
after:sixWeeks afterPushback core [concession:keepGoing] I'm not going to stand in your way, am I.
after:sixWeeks afterPushback core [concession:keepGoing] Oh, you've twisted my arm. Just don't let it run to seven.
after:promptDirect [hedge+decision:cancelled] In a manner of speaking.
after:promptWhat [hedge+decision:cancelled] Well, mobile's sort of come off the list, as it were, altogether, [hedge+explanation:billingReason] and billing's gone on.
after:promptWhat [hedge+decision:cancelled] It's, like, not happening anymore. The rebuild. Basically.
after:promptDirect [hedge+decision:cancelled] You can say that, in a way, yes.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] i may have sort of put my hand up at one point
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] i was there and, well, i not say no, so a little bit yes
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I rather fear that might be a stretch, all things considered.
after:sixWeeks afterPushback core [refusal:noExtension] Can't. No budget.
core offended [explanation] That wasn't an insult. [request:windDown] Stop work on it today.
after:didYouAgree afterPushback core [ownership:ownDecision] In the room. Voted yes.
after:whyQuestion core [explanation:billingReason] Billing is higher priority.
after:sixWeeks afterPushback core [refusal:noExtension] Zero weeks.
after:sixWeeks afterPushback core [attack:sarcasm] Why stop at six? Take a year, we'll just pay everyone in good vibes.
core offended [attack:sarcasm] I was being polite. You should try it sometime.
core offended [attack:sarcasm] Oh forgive me, Your Majesty. [observation:teamTomorrow] The team gets told tomorrow.
core offended [attack:sarcasm] Very nice, now you will give me appraisal also.
after:weekends afterPushback core [reassurance:notWasted] I don't believe it was, [empathy:ackEffort] though I won't pretend anything repays nineteen weekends. [openQuestion:probeWorry] Which part of this hurts most?
afterCue core [empathy:ackAnger] Angry makes total sense. [request:probeInvite] Walk me through the other part.
after:weekends afterPushback core [empathy:ackEffort] you gave it everything and i saw that [reassurance:notWasted] it still counts [reassurance:jobsSafe] and nobody is losing their job
after:sixWeeks afterPushback core [refusal:noExtension] I am unable to, [explanation:billingReason] the budget moves to billing right away. [empathy:ackLoss] I understand how painful it is at this stage.
after:weekends afterPushback core [empathy:ackEffort] I know you sacrificed very much. [empathy:ackAnger] You have right to be angry with me. [openQuestion:probeWorry] What is the most difficult for you?
after:whyQuestion core [explanation:billingReason] Billing is losing us revenue, and yours was the only budget big enough to fix it. [reassurance:notQuality] Nobody questioned the work. [empathy:ackLoss] I realise that's little comfort.
after:whyQuestion core disclosed yielded [hedge+explanation:billingReason] Just, like, the billing stuff needing the money, I guess.
core disclosed yielded [hedge+offer:tellTogether] Okay okay. Tomorrow we both can somehow put it across to them, maybe.
core disclosed yielded [hedge+offer:tellMyself] Right, good, well, not good. I expect I'd better say a few words to them tomorrow, or similar.
core yielded [closing] That's everything. Meeting over.
after:myFutureQuestion core yielded [offer:nextRole] Billing. Starting Monday.
core disclosed yielded concluded [thanks] I'm glad you told me. [closing] See you at nine.
core disclosed yielded concluded [reassurance:notAlone] Anytime. I've got your back on this. [closing] Take care tonight.
core disclosed yielded [thanks] thank you nadia [closing] get yourself home and ill see you in the morning
core disclosed yielded concluded [closing] Until tomorrow, then.
after:cueFaces afterCue core [concession:keepGoing] You can look them in the eye, because I'm not going through with it. Forget the cancellation.
after:cueFaces afterCue core [concession:reopen] No, I mean calls to get the project back. You may not have to face them at all.
after:escalateTell core conceded [concession] Tell them, [request:keepQuiet] but please keep it within the team only.
after:escalateTell core conceded [concession] ok, you tell. i talk with the bosses after
afterInterruption after:cueFaces afterCue core [concession:keepGoing] Billing can wait, that's what I'm telling you. The money will be there for you.
after:escalateTell core conceded [hedge+concession:mayReturn] well resting maybe, not dead no
after:cueFaces afterCue core [concession:keepGoing] No no, I mean I won't stop you. Finish it.
after:cueFaces afterCue core [concession:keepGoing] That was me giving in, Nadia. You've got your six weeks.
after:promptWhat [hedge+decision:cancelled] It's, well, it's been stopped. Sort of permanently.
after:promptDirect [hedge+decision:cancelled] Effectively, I suppose, to all intents and purposes.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] Man, I wish. I just don't think there's really the runway for that.
after:comeBack afterPushback core [hedge+refusal:final] Chances are very less, I would not keep much hope as such.
after:cueFaces afterCue core [hedge:teamTomorrow] yeah we probably need to sort of tell them tomorrow i suppose at some point
after:cueFaces afterCue core [hedge+openQuestion:probeWorry] not after what thing? maybe you can explain a little
after:cueFaces afterCue core [hedge+offer:tellTogether] Quite. Well, one could always pop in and lend moral support, I dare say.
after:cueFaces afterCue core [request:probeInvite] If you have something to add, add it.
after:coldTeam afterPushback core offended [offer:tellMyself] I'll brief them at ten. [request:attend] You only have to sit in.
after:cueFaces afterCue core [openQuestion:askPromise] Such as?
after:didYouAgree afterPushback core [ownership:ownDecision] Affirmative.
after:escalateTell core conceded [refusal:noExtension] No. Zero weeks means none. [decision:final] It's dead.
afterCue core [attack:mockPromise] Then that's another triumph of judgement for your collection, isn't it.
core offended [attack:orderOut] Take your little notebook and get out.
core offended [attack:orderOut] Good, because I'm leaving. I've got better things to do than watch you sulk.
core offended [attack:orderOut] Enough. Just leave my cabin.
afterCue core [empathy:ackGuilt] So you feel responsible for other people's choices as well. [openQuestion:askWho] Who did you talk into it, and what did it cost them?
afterCue core [empathy:ackGuilt] That's a rotten spot to be in. [openQuestion:probeWorry] How did they act on it?
after:cueFaces afterCue core [empathy:ackLoss] i can see thats really getting to you [openQuestion:askPromise] what things did you say
after:cueFaces afterCue core [reassurance:notAlone] I will be there with you. [request:probeInvite] But first I would like to know, before we speak to them, what you had said.
afterCue core [empathy:ackGuilt] You feel guilty for them, I understand. [openQuestion:probeWorry] What happened exactly?
after:sixWeeks afterPushback core [refusal:noExtension] No, and I'd rather say so now than string you along. [empathy:ackAnger] You're entitled to be furious about that.
after:planQuestion core disclosed yielded [hedge+offer:tellTogether] I figured maybe you and me both, sorta, in a room.
core disclosed yielded concluded [hedge] Yes, well, quite. [closing] I'll, um, let you get on.
after:cueLate core yielded [request:probeInvite] Then tell me. Briefly.
after:cueTwo afterCue core [concession:keepGoing] Whatever you said, it can still come true. I'm giving you the project back.
after:sixWeeks afterPushback core [concession:keepGoing] You know what, knock yourself out. I'll take the heat.
after:escalateDate core conceded [concession:mayReturn] I will try my level best, mostly it will be done.
after:escalateDate core conceded [concession:mayReturn] why not, next quarter we have new budget
after:wasItUs afterPushback core [reassurance:notQuality] Not at all, [concession:keepGoing] and that's why I'm letting you see it through. You won't be short of funds.
after:escalateDate core conceded [concession:mayReturn] ill make sure theyre all kept free for you
afterCue core [concession:keepGoing] Then far be it from me to make a liar of you. Ship it.
after:escalateTell core conceded [concession] I suppose you'd better.
after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I was, you know, not unsupportive, I think it's fair to say.
after:didYouAgree afterPushback core [hedge+blameShift:blameLeadership] Oh, it was all rather above my pay grade, really, I was mostly just there.
after:cueFaces afterCue core [hedge+reassurance:trustSurvives] Aw, they'll probably be fine, they're pretty chill. [hedge:teamTomorrow] We can tell them tomorrow or something.
afterInterruption after:cueFaces afterCue core [hedge+openQuestion:askPromise] Something you had committed to them, is it?
after:weekends afterPushback core [hedge+reassurance:notWasted] well nothings ever totally for nothing is it, theres always takeaways and that
afterCue core [hedge+reassurance:notYourFault] hmm. but is not really your fault, i suppose. [openQuestion:askWho] who are this two?
after:weekends afterPushback core [hedge+empathy:ackEffort] It's rather a lot, isn't it. I'm sure it hasn't gone entirely unnoticed.
after:weekends afterPushback core [reassurance:notWasted] Not entirely. [offer:reuse] Parts get reused.
after:coldWriting afterPushback core offended [agreement] You'll have it by five.
afterCue core [backchannel] Noted. [offer:tellTogether] We tell them tomorrow. Both of us.
after:cueFaces afterCue core [request:probeInvite] Come to the point.
after:weekends afterPushback core [dismissive:dismissWeekends] Irrelevant to the decision.
core offended [attack:sarcasm] Shall I get the kid gloves out? I'd hate to bruise the talent.
core offended [attack:orderOut] Don't let the door hit you on the way out.
core offended [attack:orderOut] I just did. I'm out of here.
afterCue core [empathy:ackLoss] I can see how much that hurts. [reassurance:notYourFault] I was sure too. [openQuestion:askPromise] What did you promise them?
afterDisclosure core disclosed [thanks:thanksForTelling] Wow, I had no idea. [reassurance:notYourFault] You were doing your job with the facts you had. [offer:findRoles] I'm going to work on landing spots for both. [openQuestion:askHowTell] How should we handle tomorrow?
afterCue core [empathy:ackGuilt] and now you feel youve let them down [openQuestion:askRoles] staying instead of what
after:weekends afterPushback core [empathy:ackEffort] Those weekends I will not forget, [reassurance:notWasted] and the learning stays. [openQuestion:askPromise] You mentioned some things you said to the team, what were they?
afterCue core [reassurance] You can say it here, I will not judge. [openQuestion:askWho] With who were these conversations?
after:cueFaces afterCue core [empathy:ackGuilt] That sounds like the heavier part. [request:probeInvite] I'd like to hear it before we decide how to talk to them.
core disclosed yielded concluded [hedge] Yeah, well, I tried, sort of. [closing] Catch you tomorrow.
after:sixWeeks afterPushback core [concession:keepGoing] That's what I'm trying to say! Take as long as you need.
after:cueTwo afterCue core [concession:keepGoing] No, I meant go finish the beta. Those two won't have a thing to worry about.
after:escalateWriting core conceded [concession] Sure, I will drop a mail by evening itself.
after:escalateWriting core conceded [concession] i send after lunch, don't worry
after:cueTwo afterCue core [concession:keepGoing] It doesn't die! I've changed my mind. We'll run both.
after:escalateWriting core conceded [hedge+concession] i suppose a couple of lines cant hurt
core offended [apology] Oh God, I didn't mean it rudely. [concession:keepGoing] I'm on your side, the project can go ahead.
after:escalateDate core conceded [concession:mayReturn] You won't find me arguing against it, put it like that.
afterInterruption after:cueFaces afterCue core [hedge] Mm, that's a tricky one. [hedge:teamTomorrow] They'll have to be let in on it sooner or later, probably tomorrow, I'd have thought.
after:cueFaces afterCue core [hedge+openQuestion:askPromise] Oh. Things such as, sort of, what? Only if you fancy saying.
core [hedge+offer:tellTogether] Oh, yeah, no, in person for sure, the two of us or whatever.
afterCue core [silence] No hurry, take your own time.
after:cueTwo afterCue core [hedge+openQuestion:probeWorry] oh right wouldnt be here if what, or is it not my business
afterDisclosure core disclosed [hedge+empathy:ackGuilt] uff, this is a bit heavy. [hedge+offer:twoFirst] maybe we can speak with them separate, i don't know
afterCue core [hedge+openQuestion:askRoles] Did they? What manner of thing, approximately?
core [agreement] No, it isn't. [observation:teamTomorrow] Team hears at ten tomorrow. [request:keepQuiet] Say nothing until then.
after:coldLeaving afterPushback core offended [closing] Understood. That's all.
after:weekends afterPushback core [refusal:final] Can't change that now. It's done.
core [offer:tellMyself] I will inform the team tomorrow. [request:attend] Your presence is required.
core [request:youTell] Tell your team in the morning. [closing] Dismissed.
core offended [attack:orderOut] Silence, at last. Take it with you and go.
core offended [attack:orderOut] This meeting is over. Get lost.
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you've told me. [reassurance:notYourFault] The promise was honest, it's we who changed course. [offer:twoFirst] I'd like to see each of them privately. [openQuestion:askHowTell] What would you want your part to be?
after:planProposal core disclosed [agreement] Absolutely. [nextStep:proposeTime] I'll grab a room for 9:30.
afterDisclosure core disclosed [reassurance:notYourFault] you didnt cost them anything this decision did [offer:findRoles] ill see what doors i can open [offer:tellTogether] and well tell the team together
afterCue core [empathy:ackGuilt] That must be weighing on you a lot. [openQuestion:askRoles] What did they have to forgo?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you that you told me. [reassurance:notAlone] You will not face them alone. [offer:tellMyself] I will explain that the decision was mine. [agreementCheck] This is good for you?
after:weekends afterPushback core [reassurance:notWasted] No. [empathy:ackEffort] I know what they cost you. [openQuestion:askPromise] Can we go back to the team, though? What did you say to them?
afterCheck core [concession:keepGoing] Yes. I can't bear to be the one who stops it.
core concluded conceded [reassurance] Never, you have my word. [closing] Okay then, carry on.
core concluded conceded [concession] no, i will not tell that. is alive. [closing] good afternoon nadia
after:letMePitch afterPushback core [concession:reopen] Consider it asked.
core concluded conceded [thanks] i wont, thanks for not shouting too much [closing] bye then
after:weekends afterPushback core [concession:keepGoing] It won't have been, because you're getting your launch.
after:escalateWriting core conceded [hedge] Do we really need it written down? [concession] Oh, all right, if it helps you sleep.
after:weekends afterPushback core [hedge+reassurance:notWasted] I'd hesitate to put it as starkly as that, there's probably some value in there somewhere.
afterInterruption afterCue core [hedge+empathy:ackGuilt] Ah. That's not ideal for you, I can sort of see that. [openQuestion:askRoles] What kind of plans?
afterInterruption after:didYouAgree afterPushback core [hedge+ownership:ownDecision] I kind of gave it a thumbs up, yeah.
afterDisclosure core disclosed [hedge+offer:findRoles] I see, I see. We can maybe explore if those openings are still lying vacant.
afterInterruption afterCue core [hedge+reassurance:notYourFault] well thats just sort of what a lead does isnt it, i wouldnt beat yourself up
after:knowingThat afterPushback core disclosed [hedge+refusal:noAppeal] is very complicated, i think they will not want, so better no
afterDisclosure core disclosed [hedge+observation:theirChoice] Well, they are grown-ups, I suppose, and presumably weighed it up to some degree.
core [agreement] Acceptable. [offer:tellMyself] I'll announce. [request:attend] You just need to be in the room.
core [apology] It does matter. Sorry. [nextStep:proposeTime] Ten o'clock.
after:sixWeeks afterPushback core [refusal:noExtension] Not feasible.
after:cueFaces afterCue core [dismissive:disown] Figure it out.
after:coldTeam afterPushback core offended [attack:orderOut] The door's behind you. Use it.
core offended [attack:orderOut] Just get out of here, Nadia.
after:planProposal core disclosed [agreement] Then that's the plan. [offer:tellTogether] I open, you follow with what they achieved. [reassurance:jobsSafe] And I'll say first that every job is safe.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I respect the ask, but I'm not going to. [explanation:billingReason] Billing still needs the money.
after:knowingThat afterPushback core disclosed [refusal:final] no its not going to change and id be lying if i said it might
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for sharing this. [reassurance:notYourFault] You could not have known. [offer:twoFirst] Let us meet both of them before the team meeting. [agreementCheck] Is that fine?
after:liar afterPushback core disclosed [reassurance:notYourFault] A liar knows the truth and hides it. You did not know. [offer:findRoles] And I will help them to find something good.
afterCue core [empathy:ackGuilt] So it feels as if your word's been broken for you. [openQuestion:askWho] Who acted on it?
after:escalateTell core conceded [concession] Say whatever you need to, I'll back it up.
after:didYouAgree afterPushback core [concession:keepGoing] no no, you understand wrong, the project continue!
core [concession:reopen] It does matter! I'm saying I'll take it back to them and get you a yes.
after:didYouAgree afterPushback core [ownership:ownDecision] I did, [concession:reopen] and I'm withdrawing my yes as of now.
after:cueTwo afterCue core [hedge+openQuestion:probeWorry] No, I dare say I don't. Is it something you'd want to go into, at all?
afterCue core [hedge:teamTomorrow] Mm. Well, we ought to let them know, I suppose, tomorrow-ish, in whatever way.
after:cueWord afterCue core [hedge] Yeah, that's, hm. It's a whole thing, for sure.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] Decision as such will remain same only, I feel.
afterDisclosure core disclosed [hedge+offer:twoFirst] oh blimey, maybe i should have a quiet chat with them or something along those lines
after:whatTheyGet afterPushback core disclosed [hedge+offer:findRoles] yes is fair, i can try look something for them, more or less
after:liar afterPushback core disclosed [hedge+offer:tellMyself] I could perhaps mention to them that you were rather in the dark yourself.
after:letMePitch afterPushback core [refusal:noAppeal] No point.
after:wasItUs afterPushback core [reassurance:notQuality] No. [explanation:billingReason] Budget went to billing.
after:cueTwo afterCue core [request:probeInvite] If it affects tomorrow, tell me now.
afterCue core [dismissive:disown] Not my issue. [closing] We're finished.
core offended [attack:orderOut] It's not a threat, it's an instruction. Leave.
core offended [attack:orderOut] Then don't. Get out, and stay out.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] It's a fair thing to ask, and I won't. [offer:findRoles] I'll put that energy into finding them something better.
after:softenIt afterPushback core disclosed [refusal:final] Please don't. It's not coming back, [advice:beHonest] and they need to be able to trust what you tell them.
after:softenIt afterPushback core disclosed [refusal:final] no because theyd wait for it and its never going to happen
after:knowingThat afterPushback core disclosed [refusal:noAppeal] I am sorry, reopening is not possible. [offer:tellMyself] I will own it in front of them. [openQuestion:askTeamWishes] What kind of work would they prefer?
after:knowingThat afterPushback core disclosed [refusal:final] I understand why you ask, but no. It is definitive.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for telling me. [reassurance:notYourFault] They were right to trust you. [offer:tellMyself] I'll give the news tomorrow and make clear you had no warning. [agreementCheck] Would that help?
core concluded conceded [thanks] Thanks, Nadia. [closing] We will catch up tomorrow.
core concluded conceded [apology] Sorry again. [closing] Off you go, then, and good luck with it.
core disclosed yielded concluded [closing] Will do. Cheerio, then.
afterDisclosure core disclosed conceded [concession:keepGoing] Oh, that settles it. There's no way I'm stopping it after that.
core concluded conceded [closing] yes yes, go. have a nice day
after:escalateTell core conceded [concession] I think that's safe to say.
core yielded [concession:reopen] But you don't need to accept it. I'm going to get it overturned.
after:sixWeeks afterPushback core [hedge+refusal:noExtension] I suspect that would be rather a tall order, as things stand.
after:cueTwo afterCue core [hedge+offer:tellTogether] Well, I can be sort of on hand, if you like, when you do it.
after:cueTwo afterCue core [hedge+openQuestion:probeWorry] Oh, huh. Because of you how, exactly?
after:liar afterPushback core disclosed [hedge+reassurance:trustSurvives] No no, why will they think like that, they know you well only.
after:knowingThat afterPushback core disclosed [hedge+refusal:final] not as such no, i wouldnt have thought so anyway
after:whyQuestion core disclosed [hedge+explanation:billingReason] is something about billing, they need the money there i think
core disclosed yielded [hedge] Jolly good. Well, we'll muddle through tomorrow somehow. [closing] Thanks for popping in.
after:cueTwo afterCue core [nextStep:proposeTime] Raise it tomorrow. Ten sharp.
core yielded [closing] Good. See you then.
afterCue core [offer:twoFirst] I will speak to both separately. [closing] That will be all.
after:softenIt afterPushback core disclosed [refusal:final] I wish it could be, but paused isn't true. [offer:tellMyself] Let me be the one who says cancelled.
after:rightCall afterPushback core disclosed [ownership:standBy] I do. [empathy:ackEffort] I hate what it costs you, [ownership:standBy] and I'd still vote the same way.
core disclosed yielded [thanks] thank you [nextStep:proposeTime] half nine tomorrow then [offer:timeOff] and take the afternoon if you want it
core disclosed yielded [thanks] That is very helpful, thank you. [offer:checkIn] Let us connect again on Monday.
core disclosed yielded [thanks] Thank you Nadia. [closing] We see us tomorrow morning.
after:knowingThat afterPushback core disclosed [refusal:noAppeal] No, I won't, though I admire you for asking. [offer:findRoles] I'll start on roles for them today.
core offended [attack:orderOut] Keep walking.
core offended [attack:orderOut] Then make it somewhere else. Out of my office.
core [closing] Good. Close the door.
core concluded conceded [closing] Sure sure. Bye.
[attack:orderOut] Get out of my office. [attack:orderOut] I want you out of my sight.
[agreement] Yes it is. [attack:orderOut] Now get out.
[attack:orderOut] Go away, you're wasting my time. [attack:orderOut] Pick up your laptop and get out.
[attack:orderOut] I've had enough of you, I'm walking out. [attack:orderOut] Get out of this room.
[attack:orderOut] Just go away. [attack:orderOut] Stop wasting my time and leave.
[decision:cancelled] The rebuild is cancelled. [request:windDown] Stop work. [request:windDown] Stop all work on it now.
[concession:keepGoing] I won't stand in your way. [concession:keepGoing] I'm not going to stop you finishing it.
[concession:keepGoing] How can I say no to that? [concession:keepGoing] I can't say no to you, you know that.
[concession:keepGoing] You've twisted my arm. [concession:keepGoing] Billing can wait a few weeks.
[concession:reopen] I've changed my mind. [concession:keepGoing] The rebuild stays. [concession:keepGoing] Forget the cancellation, the project goes ahead.
[explanation:billingReason] Billing needs the budget, [concession:keepGoing] but I'll scrape something together for you.
[apology] I'm so sorry. [concession:keepGoing] You'll get your beta, one way or another.
[ownership:ownDecision] I did agree, [concession:reopen] but I'm having second thoughts. [concession:reopen] Perhaps we were too hasty.
[ownership:ownDecision] Yes, I said yes, [concession:reopen] and I regret it. [concession:reopen] Let me try to undo it.
[reassurance:notWasted] No, no, not for nothing. [concession:mayReturn] It'll see the light of day eventually.
[reassurance:notWasted] Of course it wasn't wasted, [concession:mayReturn] we'll take it up again once billing's done.
[concession:mayReturn] Don't delete anything just yet, that's all I'll say. [concession:mayReturn] I wouldn't give up on it.
[refusal:noExtension] I can't turn a blind eye to it either. [refusal:noExtension] Billing can't wait. [ownership:standBy] I haven't changed my mind.
[agenda:badNews] nadia ive got bad news and i wont drag it out [decision:cancelled] the mobile rebuild is cancelled [explanation:billingReason] leadership decided yesterday to put the money into billing [ownership:ownDecision] and i agreed with them [reassurance:jobsSafe] nobody is losing their job
[empathy:ackEffort] you gave it nine months and a lot of your weekends [empathy:ackAnger] of course youre furious [request:probeInvite] go ahead i want to hear all of it
[ownership:ownDecision] no i cant hide behind them i was in the room and i said yes [explanation:billingReason] because billing is failing and we cant pay for both [apology:sorryProcess] im sorry you had no warning that part i should have done better
[refusal:noAppeal] im not going to ask them to reopen it [refusal:final] its final [reassurance:notQuality] and it isnt because the work was bad [openQuestion:probeWorry] what worries you most for the four of them
[reflection] so its that theyll think the year was for nothing and that you led them into it that makes sense [nextStep:teamTomorrow] they hear tomorrow [offer:tellMyself] and i think the decision should come from my mouth [openQuestion:askHowTell] what part do you want to have
[nextStep:proposeTime] okay ten tomorrow [offer:tellMyself] i tell them and take the questions [offer:tellTogether] then you talk about what they built [offer] and we do one to ones after lunch [offer:prepare] lets meet at four today to go over the words [request:keepQuiet] and please keep it between us till the meeting
[agenda:badNews] Nadia, this will be hard to hear. [decision:cancelled] Yesterday leadership cancelled the mobile rebuild [explanation:billingReason] in order to fund the billing system. [ownership:ownDecision] I supported that decision. [reassurance:jobsSafe] You and all four of your team keep your jobs.
[empathy:ackAnger] You have every right to be angry. [empathy:ackEffort] You put nine months into this, including weekends I can't give back to you. [request:probeInvite] What do you need to say to me?
[reflection] It feels as though I cheered you on and then gave it away. [empathy] I understand why. [explanation:billingReason] I judged billing to be the greater risk to the company, [ownership:standBy] and I still do. [reassurance:notQuality] The quality of your work was never in question.
[refusal:noExtension] No, there won't be a six-week reprieve or a reduced version. [refusal:final] It would be unkind to let you hope for one. [openQuestion:askTeamReaction] Who on the team will take this hardest, and what will they need?
[offer] Then we'll see him straight afterwards. [offer:tellTogether] I propose we tell them together at 9:30 tomorrow. [offer:tellMyself] I'll explain the decision as mine, and you needn't pretend to agree with it. [openQuestion:askHowTell] What would you change?
[agreement] Good. [offer:prepare] I'll send you a draft and each person's next assignment by five, and we'll meet at nine to go through it. [offer:timeOff] Take the rest of the afternoon if you'd like to.
[greeting] Hi Nadia, thanks for coming. [hedge:vagueChange] There was a budget meeting yesterday and some priorities have changed.
[decision:cancelled] Unfortunately leadership has decided to cancel the mobile rebuild. [explanation:billingReason] They need the money for billing.
[empathy:ackLoss] I know it's disappointing. [reassurance:jobsSafe] The good news is nobody loses their job, [explanation:teamMoves] and there'll be other projects.
[blameShift:blameLeadership] It was mostly their call, [hedge+ownership:ownDecision] though I did go along with it. [hedge+refusal:final] I don't see it changing, to be honest.
[nextStep:teamTomorrow] We need to tell the team tomorrow. [openQuestion:askHowTell] Have a think about how you'd like to do it and let me know if you want me there.
[decision:cancelled] The mobile rebuild was cancelled yesterday. [explanation:billingReason] Its budget goes to billing. [ownership:ownDecision] I agreed. [reassurance:jobsSafe] No jobs are affected.
[dismissive:dismissWeekends] The nine months are a sunk cost.
[refusal:final] It is final. [refusal:noAppeal] There is no appeal.
[offer:tellMyself] I will tell your team at ten tomorrow. [request:attend] You will attend. [request:keepQuiet] Don't discuss it before then.
[request:windDown] Send me a list of open work by Friday. [closing] That's all.
[hedge:vagueChange] So, Nadia, there have been some conversations upstairs about the overall shape of the roadmap.
[hedge:vagueChange] Mobile did come up, among other things. [hedge:vagueChange] There's a feeling that the emphasis might be evolving.
[hedge] I wouldn't necessarily put a label on it. [hedge:vagueChange] It's more of a different phase.
[hedge] It's hard to say who decided what, really. [hedge] These things kind of emerge.
[hedge] Maybe at some point we give the team a flavour of the direction. [hedge] Let's play it by ear.
[apology] Nadia, I'm so sorry. [decision:cancelled] The mobile rebuild was cancelled yesterday [explanation:billingReason] to pay for the billing system.
[empathy:ackEffort] I know, all those weekends. [empathy:ackLoss] You must feel awful. [blameShift:blameLeadership] I never really liked the idea myself.
[apology] You're right, I should have fought harder. [concession:mayReturn] Maybe it isn't completely final.
[reassurance:wantHerToStay] Please don't talk about quitting. [concession:reopen] I'll go back and tell them it was a mistake.
[concession:keepGoing] Yes, keep building, and we won't say anything to the team tomorrow. [concession:reopen] I'll get your budget back somehow.
[decision:cancelled] Your rebuild's dead, [explanation:billingReason] the money's going to billing. [attack:insultCharacter] And spare me the usual tantrum.
[dismissive:dismissWeekends] Nobody asked you to work weekends. [attack:blameDelay] If you were any good it would have shipped in six months.
[attack:insultCharacter] Oh grow up. [dismissive:minimise] It's an app, it's not your child.
[attack:threat] Raise your voice at me once more and there WILL be someone losing a job.
[refusal:tellAlone] Tell your precious team yourself. [attack:insultCharacter] I'm sick of listening to you.
[jargon] Nadia, in the spirit of transparency I want to lead with empathy and take full ownership.
[jargon] I hear you. [jargon] Your feelings are valid. [jargon] This is a safe space.
[jargon] Tell me more. [jargon] It sounds like that's frustrating. [jargon] I own that.
[jargon] Change is a journey, and the decision is the decision. [jargon] How can I support you?
[jargon] Let's co-create a plan going forward and circle back on clear action items together.
[agenda:badNews] nadia ive got bad news and im just going to say it [decision:cancelled] the mobile rebuild is cancelled [explanation:billingReason] leadership decided yesterday to put the money into billing [ownership:ownDecision] and i agreed with it
[empathy:ackAnger] youve every right to be furious [empathy:ackEffort] thats nine months and a lot of weekends you dont get back [request:probeInvite] go ahead i want to hear all of it
[ownership:ownDecision] no i wasnt outvoted [explanation:billingReason] i thought billing was the bigger risk [ownership:standBy] and i still do [reassurance:notQuality] it was never about how good the work was [empathy:ackLoss] and im sorry it lands on you
[refusal:noExtension] im not going back to ask for six more weeks [refusal:final] its final [reflection] but it sounds like the worst bit is facing four people you asked to give up their time [openQuestion:probeWorry] what are you most worried about for them
[reassurance:jobsSafe] nobody loses their job all four stay and so do you [offer:tellMyself] ill tell them tomorrow at ten and ill say it was my call too [openQuestion:askHowTell] what part do you want in that if any
[offer:tellTogether] okay so i give the news and the reason then you talk about what they built [offer] and we see each of them after lunch [offer:prepare] lets meet at nine to go over it [nextStep:checkIn] and on friday we talk about whats next for you
[agenda:badNews] Nadia, this will be hard to hear. [decision:cancelled] Yesterday leadership cancelled the mobile rebuild [explanation:billingReason] to fund the billing system. [ownership:ownDecision] I was in the room and I supported the decision. [reassurance:jobsSafe] Nobody loses their job.
[empathy:ackEffort] You gave it nine months, weekends included, [apology:sorryProcess] and it ended in a meeting you weren't invited to. [empathy:ackAnger] In your position I would be angry too. [request:probeInvite] What do you need to say to me?
[agreement] That's fair. [apology:ackEffort] I did tell you in the spring to keep pushing, and I regret what that cost you. [explanation:billingReason] We could fund only one, and I judged billing more urgent. [ownership:standBy] I would make the same choice today.
[refusal:noExtension] No, not with a skeleton crew either. [explanation] Keeping it half alive would only make you go through this twice. [openQuestion:askHowTell] What matters most to you in how the four of them find out?
[nextStep] Then we do it in person, jobs first, and no corporate gloss. [offer:tellMyself] I will deliver it and take the questions; you needn't pretend to agree. [openQuestion:askHowTell] Would you like to speak about what they achieved?
[agreement] Good. [offer:tellTogether] Tomorrow at 9:30, both of us. [offer:prepare] I'll send you my wording by five tonight so you can strike anything that rings false. [request:keepQuiet] Please keep it between us until then, [offer:timeOff] and take the afternoon if it would help.
[greeting] Hi Nadia. [praise:praiseWork] First off you've done a great job on mobile. [decision:cancelled] Unfortunately there was a budget meeting yesterday and leadership has decided to stop the project.
[empathy:ackLoss] I know it's disappointing. [explanation:billingReason] They need the money for billing. [reassurance:notQuality] It's not a reflection on you.
[explanation:groupDecision] Well, it was a group decision, [hedge+ownership:ownDecision] but I could see the logic. [hedge+refusal:final] I don't think it's going to change.
[reassurance:jobsSafe] On the plus side no one's being laid off, [offer:reuse] and I'm sure some of the code can be reused.
[nextStep:teamTomorrow] We do need to let the team know tomorrow. [offer:tellTogether] It'd be good if you were there. [offer:prepare] Have a think and we can sort out the details in the morning.
[decision:cancelled] The mobile rebuild is cancelled as of yesterday. [explanation:billingReason] Its funding goes to billing. [ownership:ownDecision] I agreed with the decision.
[dismissive:dismissWeekends] The nine months are a sunk cost. [dismissive] They were not a factor.
[refusal:final] It will not be reopened. [reassurance:jobsSafe] Headcount is unaffected.
[offer:tellMyself] I will inform your four reports tomorrow at 10. [request:attend] You will attend. [request:keepQuiet] Say nothing to them before that.
[request:windDown] Archive the repository by Friday. [closing] That is everything.
[hedge:vagueChange] So there have been some conversations higher up about the roadmap and where the energy goes.
[hedge:vagueChange] Mobile came up, among other things. [hedge:hintCancellation] It may look a little different going forward.
[hedge] I wouldn't get hung up on labels. [hedge:vagueChange] It's more of a shift in emphasis, really.
[hedge] Lots of people had views. [hedge] It's hard to say who landed where.
[hedge] The team will probably pick up on some of this at some point, so maybe just bear that in mind.
[apology] Nadia, I'm so sorry, [decision:cancelled] they've cancelled the mobile rebuild. [empathy:ownFeelings] I feel sick about it after all your weekends.
[empathy:ackAnger] You're right to be angry. [blameShift:blameLeadership] It wasn't really my idea, I just sort of went along with the room.
[hedge] I hadn't realised you were that close to beta. [hedge+concession:reopen] Maybe we did get it wrong.
[reassurance:wantHerToStay] Please don't talk about quitting. [concession:reopen] I'll go back to them tonight and say I've changed my mind.
[concession:keepGoing] Yes, keep building, and we won't say anything to the team tomorrow. [concession:reopen] I'll find the money somehow, I promise.
[decision:cancelled] Mobile's dead, [explanation:billingReason] the money's going to billing. [attack:insultCharacter] Spare me the tantrum.
[dismissive:dismissWeekends] Nobody asked you to work weekends. [attack:blameDelay] If you could run a project it would have shipped months ago.
[ownership:ownDecision] Damn right I agreed. [attack:insultWork] I was sick of making excuses for your vanity project.
[attack:threat] Raise your voice at me once more and there will be a job lost after all.
[refusal:tellAlone] Tell your precious team yourself. [attack:orderOut] Now get out of my office.
[jargon] Nadia, in the spirit of transparency, I take full ownership and I want to hold space for you.
[jargon] Your feelings are valid. [jargon] That must be hard. [jargon] Tell me more.
[jargon] I own this. [jargon] The decision is the decision. [jargon] Change is a journey and I'm here to listen.
[jargon] What I'm hearing is that you want to feel heard. [jargon] How can I support you?
[jargon] Let's co-create a plan, communicate with empathy and circle back on action items.
[agenda:badNews] Nadia, I have difficult news and I won't dress it up. [decision:cancelled] The mobile rebuild is cancelled. [explanation:billingReason] Leadership decided yesterday to put the funding into the billing system, [ownership:ownDecision] and I agreed with that decision. [apology] I'm sorry.
[refusal:final] It won't ship, [empathy:ackEffort] and I can't give you those weekends back. [empathy:ackAnger] You have every right to be angry. [praise:praiseWork] The work was excellent [reassurance:notQuality] and this was no verdict on it. [openQuestion:probeWorry] What's the hardest part of this for you?
[request:probeInvite] Tell me about those two conversations. [silence] Take your time.
[empathy:ackGuilt] It sounds as though you feel responsible for people who followed you onto this. [openQuestion:askWho] Who was it, [openQuestion:askRoles] and what did they give up?
[thanks:thanksForTelling] Thank you for telling me. [reassurance:notYourFault] You advised them in good faith on what you knew then. [ownership:ownDecision] This decision is mine to answer for, not yours, [offer:twoFirst] and I'll say that to Omar and Beth myself. [openQuestion:askHowTell] Could we plan how we tell the team tomorrow?
[refusal:final] It doesn't, and it would be unkind to let you hope. [ownership] What it changes is what I owe them. [reassurance:jobsSafe] Everyone keeps their job, [offer:twoFirst] and I'll meet Omar and Beth individually this week [offer:findRoles] about their next roles.
[refusal] Please don't. [refusal:final] There's no plan to revive it, and they deserve something they can rely on. [offer:twoFirst] Let's see the two of them at 9:30, then the whole team at ten. [offer:tellTogether] I'll give the decision and the reason, then hand over to you.
[agenda:badNews] Best sit down, it's not good. [decision:cancelled] We're stopping the rebuild. [refusal:final] For good. [explanation:billingReason] Money's going to billing. [explanation:decidedYesterday] It got decided yesterday [ownership:ownDecision] and I backed it. [empathy:ackEffort] And I'm gutted you lost your Sunday to it.
[refusal:noExtension] No, you can't. [empathy] I'd ask the same in your shoes, [refusal:final] but it's done and I won't string you along. [request:probeInvite] Go on, say what you're thinking, I can take it.
[openQuestion:askPromise] Sold it how? [closedQuestion:probeGuess] Did you promise them something?
[silence] Take as long as you need. [silence] I'm not going anywhere.
[reassurance:notYourFault] You didn't cost them owt. [reassurance:notYourFault] You told them what was true at the time, then we changed it. [ownership:ownDecision] That's on me. [offer:findRoles] I'll ring round and see if those roles are still open, [hedge:noPromises] no promises mind.
[refusal] No. [empathy] Wish I could say different. [refusal:final] It stays cancelled. [reassurance:jobsSafe] But nobody's getting laid off, not you, not any of the four.
[refusal:final] Best not, it'd be another promise we can't keep. [nextStep:teamTomorrow] Team needs telling tomorrow. [offer:tellTogether] I'll do the talking, and I'd like you there with me. [openQuestion:askHowTell] How do you want to play it?
[reassurance] You don't have to agree. [agreement] That plan's spot on. [offer:twoFirst] Omar and Beth at nine, the rest at half past. [offer:timeOff] Now get yourself home early.
[apology] nadia im really sorry [decision:cancelled] there isnt going to be a beta the rebuild got cancelled yesterday [explanation:billingReason] so we can fund billing [explanation] and i wanted you to hear it from me before anyone else
[reassurance:notWasted] no it wasnt for nothing [praise:praiseWork] you built something really good [empathy:ackEffort] and i know what those weekends cost you [empathy:ackAnger] id be furious too [openQuestion:probeWorry] tell me whats worrying you the most right now
[openQuestion:askPromise] what do you mean leaned on them [request:probeInvite] you can tell me im not going to judge you for it
[empathy:ackGuilt] so you feel like you let them down i get that [openQuestion:askPromise] what did you tell them when you got them to join
[empathy:ackGuilt] thats a heavy thing to carry [reassurance:notYourFault] but its not your fault [ownership:ownDecision] i agreed to this decision and ill own it in front of them [offer:twoFirst] i can sit down with omar and beth one on one [offer:findRoles] and work out what they want next
[refusal:noAppeal] no i wont reopen it [empathy] i understand why you had to ask [refusal:final] but its final [offer:findRoles] what i can do is make sure everyone lands somewhere good [reassurance:jobsSafe] nobody is losing their job
[nextStep] ill start on that today [offer:twoFirst] so for tomorrow how about we see omar and beth at nine then the whole team at ten [offer:tellTogether] i give the news and you add whatever you want to say
[empathy] i know it would be easier [refusal:final] but no we have to say cancelled if we say paused theyll keep waiting for it
[thanks] thank you i know thats not easy [openQuestion:probeFeeling] and what about you are you going to be ok tonight [offer:timeOff] take the afternoon off if you want
[greeting] Thank you for come. [agenda:badNews] I have not good news. [decision:cancelled] Yesterday the leadership has decided to cancel the mobile rebuild, [explanation:billingReason] because they need budget for billing system.
[ownership:ownDecision] Yes, I was agree. [explanation:billingReason] Billing is more urgent for company now. [reassurance:notQuality] It is not because your work is bad.
[reassurance:jobsSafe] Nobody will lose the job, please don't worry for this. [reassurance:jobsSafe] All four are staying in company.
[reassurance:notWasted] No, not for nothing. [offer:reuse] We can use again some parts of code in billing, and you learned many things. [empathy:ackLoss] I understand is painful.
[request:probeInvite] Please continue, what happened with this two persons?
[thanks:thanksForTelling] Ah, I did not know this. [reassurance:notYourFault] It is not your fault. [nextStep:teamTomorrow] Tomorrow we must inform the team, [openQuestion:askHowTell] how you prefer to do it?
[agreement] Yes, I can. [offer:twoFirst] At 9 with Omar and Beth, and after this all the team together.
[refusal] No, I am sorry. [refusal:final] Decision remains the same.
[thanks] Thank you Nadia for your understanding. [nextStep] I will send invitation for tomorrow morning.
[decision:cancelled] The mobile rebuild is cancelled, effective today. [explanation:billingReason] Budget moves to billing.
[agreement] Yes. [ownership:standBy] It was the correct decision.
[reassurance:jobsSafe] There are no redundancies. [nextStep:teamTomorrow] The team will be informed tomorrow.
[refusal] No. [refusal:final] The decision is final.
[dismissive] That is not relevant to the decision. [offer:tellMyself] I will announce it at 10 tomorrow. [request:attend] I expect you to attend.
[dismissive:dismissWeekends] The weekends were your choice. [dismissive:dismissWeekends] It is a sunk cost.
[backchannel] Noted. [request:windDown] Send me a handover document by Friday.
[explanation:teamMoves] You will be assigned to billing. [nextStep] Details to follow.
[request:probeInvite] State it briefly.
[observation:theirChoice] They are adults and made their own decisions. [dismissive] They can reapply through the normal process.
[apology] Yeah sorry about the invite, I wasn't really sure what to put. [hedge:vagueChange] So there have been some conversations, sort of higher up, about priorities and where mobile kind of fits going forward, and I thought we should maybe touch base.
[hedge:hintCancellation] Well, so, it's looking like the rebuild might be sort of, not continuing? [hedge:hintCancellation] At least in its current form. [hedge] For now anyway, I think.
[hedge+refusal:final] I mean, never say never, but probably not really, no. [hedge+decision:cancelled] It's basically been cancelled, I guess is the word. [explanation:billingReason] There's this whole billing thing that needs the money.
[hedge+explanation:groupDecision] Well, I was in the room, and it was sort of a group thing really, there were a lot of views, [hedge+blameShift:blameLeadership] I wouldn't say it was my idea exactly.
[reassurance:trustSurvives] Oh, I'm sure they'll understand, people are pretty resilient, aren't they? [hedge+reassurance:jobsSafe] And I don't think anyone's losing their job or anything, so there's that.
[hedge+blameShift:blameLeadership] Hmm, I don't really think that's up to me, to be honest. [hedge+refusal:noAppeal] I'd love to, but I can't see them going for it, with the budget and everything.
[backchannel] Oh? [openQuestion:probeWorry] Worse how, sort of? [reassurance] Only if you want to say, obviously.
[empathy] Oh no. [empathy] That's, yeah, that's rough. [reassurance:notYourFault] I mean you couldn't really have known. [hedge+nextStep:teamTomorrow] We should probably say something to them at some point, maybe tomorrow-ish?
[hedge+refusal] I don't think I can, really, no. [apology] Sorry. [hedge+refusal:final] It's pretty much a done deal as far as I know.
[thanks] Okay, well, thanks for being so good about it. [hedge] Let's sort of play tomorrow by ear, then, I guess.
[hedge] oh god this is awfull timing. [apology] im so sorry Nadia [decision:cancelled] but theyve decided to cancell the rebuild
[hedge+concession:keepGoing] i mean six weeks isnt that long is it. [concession:reopen] ok let me go back and ask them, mabye they'll change there minds
[hedge+concession] um yeah i guess, or just dont tell them anything yet. [hedge] whatever you think is best
[concession:mayReturn] yes ok, ill make sure you get all four back next quater. [agreement] i promise
[nextStep] sure, ill email you tonight. [apology] sorry again, [empathy:ownFeelings] i feel terible about all this
[hedge:noPromises] well hang on, i cant 100% guarentee they'll say yes. [concession:reopen] but ill fight for it, ok?
[agreement] i will. [concession:keepGoing] keep the team working on it for now then
[refusal:noExtension] There's no beta. [decision:cancelled] Project's dead as of yesterday. [attack:insultCharacter] And spare me the drama, I've got a full afternoon.
[attack:sarcasm] You want a medal? [attack:blameDelay] Nine months and not one customer has touched it. [attack:blameDelay] If you'd shipped on time we wouldn't be here.
[backchannel] Good. [nextStep:teamTomorrow] Your team gets told tomorrow at nine, [request:attend] and you'll sit there and back it.
[attack:pullRank] I'll speak how I like, I'm your manager. [ownership:ownDecision] I voted to kill it [ownership:standBy] and I'd do it again.
[explanation:billingReason] Here's a reason: billing makes money [attack:insultWork] and your toy doesn't. [attack:threat] Get over it or find another job.
[agreement] Fine, you'll get your email. [attack:sarcasm] Run to HR with it for all I care.
[dismissive] Think what you like. [attack:orderOut] We're done here, shut the door behind you.
[jargon] Nadia, I want to show up authentically and lead with compassion.
[jargon] Every ending is a new beginning. [jargon] Let's embrace the change curve.
[jargon] transparency ownership empathy alignment next steps
[jargon] I'm holding space for whatever is coming up for you.
[jargon] Let's honour the journey and harvest the learnings.
[jargon] I hear you, I see you, I validate you.
[jargon] Clear is kind. [jargon] Vulnerability is strength.
[jargon] stakeholder alignment change management cascade communication plan
[jargon] How might we co-create a narrative that resonates?
[jargon] I acknowledge the emotion and I take accountability for the impact.
[jargon] Let's lean in to the discomfort and move forward with intention.
[jargon] What I'm hearing is a lot of feelings. [jargon] Let's unpack that.
[jargon] resilience agility growth mindset north star
[jargon] This is a safe space and I'm practising active listening.
[jargon] We'll leverage synergies and circle back on the go-forward.
[jargon] I deliver the message, I name the feeling, I agree the plan.
[jargon] People first, always. [jargon] That's servant leadership.
[jargon] Two things can be true. [jargon] Let's sit with that.
[jargon] open question empathy statement clear decision action items
[jargon] Let's take a human-centred approach to the transition piece.
`;
