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
[hedge] So there's been a bit of a shift in, sort of, direction.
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
[attack:insultWork] If you'd been any good at your job it would have shipped by now.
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
[dismissive:minimise] I don't have time for all these feelings.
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
[greeting] Hey, come on in. [closedQuestion] Have you got twenty minutes?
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
[dismissive:minimise] What you promised them is your problem.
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
[praise:trustSurvives] That you're thinking of them first says a lot about you as a lead.
[hedge] There's been some chat about maybe looking at priorities a little.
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
[dismissive:minimise] Are you done? [dismissive:minimise] I've got another meeting.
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
[dismissive:minimise] You got paid for those nine months, so I don't see the issue.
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
[dismissive:minimise] They're adults, they'll survive.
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
[hedge] It might be winding down a tiny bit, in a way.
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
[dismissive:minimise] I'm not your therapist.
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
[dismissive:minimise] Yeah, yeah, weekends, I heard you the first time.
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
`;
