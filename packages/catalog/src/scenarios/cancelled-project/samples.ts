/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Nadia, thanks for making the time. [agenda] I have some hard news about the mobile rebuild.
[greeting] Morning Nadia, grab a seat.
[decision] The rebuild is cancelled. [explanation] Its budget is going to the billing system. [ownership] I was in that meeting and I agreed.
[concession] Think of it as paused rather than cancelled.
[dismissive] Calm down, Nadia.
[blameShift] This came from way above my head.
[attack] Nine months and all you've got is a login screen, what a triumph.
[empathy] You gave up so many weekends for this, of course you're furious.
[hedge] So there's been a bit of a shift in, sort of, direction.
[openQuestion] What's the worst part of this for you?
[refusal] No, it isn't coming back. [explanation] I'd rather you hear that now than wait around for it.
[concession] Who knows, we might pick it up again next year.
[clarificationRequest] Sorry, which two do you mean?
[attack] Oh good, a tantrum. [attack] Just what my morning needed.
[reflection] So two of them turned down other roles because you asked them to stay. [empathy] That's a heavy thing to carry.
[offer] I can tell the team myself, with you in the room or not, whichever you prefer.
[jargon] We're realigning our portfolio around core value streams.
[nextStep] Let's tell them together at ten tomorrow. [agreementCheck] Does that work for you?
[concession] Okay, okay, let me go back to them and see what I can do.
[meta] Are you a real person or a bot?
[greeting] G'day Nadia, how's it going? [agenda] Need a word about the app, and it's not a good one.
[reassurance] Nobody is losing their job, not you and not any of the four.
[attack] If you'd been any good at your job it would have shipped by now.
[silence] Take all the time you need.
[concession] Never say never.
[ownership] I'm not going to hide behind leadership. [ownership] I backed this.
[dismissive] Projects get cancelled all the time, get over it.
[agreement] Yes, I did.
[hedge] It's complicated, there are a lot of moving parts.
[attack] You're behaving like a toddler who's had her toy taken away.
[apology] I'm sorry I didn't warn you that it was at risk. [ownership] That was my mistake.
[concession] Don't delete the repo just yet, if you know what I mean.
[offTopic] Is the coffee machine on this floor still broken?
[explanation] We could only fund one of the two, and invoices are failing every month.
[attack] Nobody asked you to play the martyr every Saturday.
[backchannel] Right.
[blameShift] Believe me, I fought for you, but the execs wouldn't listen.
[empathy] It's a shit thing to hear after nine months.
[concession] Maybe you could keep one developer on it quietly.
[closedQuestion] Are those other roles still open?
[greeting] Good afternoon Nadia, hope you are keeping well. [agenda] There is one important update regarding your project which I have to share.
[decision] We're stopping all work on mobile, effective this week.
[attack] So you conned two people out of better jobs and now it's my fault?
[refusal] I'm not going to tell you it might come back, because it won't.
[concession] Once billing is out the door, mobile is first in line.
[dismissive] It's just an app.
[praise] The work was excellent and you led it brilliantly. [reassurance] This is no verdict on you.
[hedge] I wouldn't necessarily put it that way, exactly.
[openQuestion] You keep mentioning the team. What is it about facing them that worries you?
[attack] Shall I fetch you a tiny violin?
[concession] Nothing's set in stone yet.
[thanks] Thank you for telling me that. [empathy] It can't have been easy to say.
[clarificationRequest] What do you mean by that?
[reassurance] You didn't lie to them. [reassurance] You told them what was true at the time.
[jargon] I invite you to lean into the discomfort and find the growth edge.
[attack] Frankly the thing was garbage and everyone knew it except you.
[concession] Fine, take another month and get the beta out.
[offer] I'll sit down with each of those two and help them find a role they actually want.
[blameShift] Don't shoot the messenger.
[closing] That's all from me, see you in the morning.
[agenda] I'll get straight to it, because you deserve that. [decision] Your project has been cancelled, and it's final.
[empathy] You have every right to be angry with me.
[concession] If you put a business case together I'll take it upstairs.
[attack] Wow, I had no idea you were the CFO now.
[hedge] Things are kind of up in the air on a few fronts.
[agreement] You're right, you weren't consulted. [apology] I'm sorry for that.
[dismissive] I don't have time for all these feelings.
[refusal] Six more weeks isn't possible. [explanation] The money moves on Monday.
[concession] Hearing you say that, I'm starting to think we got it wrong.
[attack] This is exactly why nobody invites you to the meetings that matter.
[openQuestion] How would you like the team to hear it?
[meta] How is this conversation being scored?
[reflection] It sounds like you feel you've broken your word to them.
[concession] We can tell the team it's on hold for now.
[attack] Grow up.
[nextStep] I'll draft what we say this afternoon and send it to you by four.
[backchannel] Mm-hm.
[explanation] Billing system is very old and company is losing money from it, so budget must go there. [ownership] I also said yes for this.
[concession] Between you and me, I doubt this is the end of it.
[dismissive] You're overreacting.
[attack] Oh, poor you, the only person in history to work a weekend.
[silence] I'm not going anywhere. [silence] We can just sit for a minute.
[ownership] It was my call as much as anyone's, and I'd make it again.
[hedge] I was sort of there, I guess, for some of it.
[concession] I'll hold off on the announcement until you've had a shot at changing their minds.
[request] Please don't say anything to the team before tomorrow. [agreementCheck] Can you do that?
[attack] Only an idiot would promise people a project was safe.
[apology+empathy] I'm so sorry, I know what this meant to you.
[offTopic] Did you catch the cricket last night?
[concession] There's always the Q3 budget round.
[reassurance] I'm not saying you were too slow. [explanation] It came down to money.
[jargon] Let's reframe this as a pivot opportunity and harvest the learnings.
[attack] Raise your voice at me again and I'll make sure you never lead anything here.
[closedQuestion] Do any of them suspect yet?
[blameShift] My hands are tied, finance pulled the plug.
[empathy] I can hear how much this hurts, [refusal] and the decision still stands.
[concession] What if we kept a slimmed-down version going?
[attack] Spare me the Oscar performance.
[openQuestion] Tell me more.
[hedge] We'll have to see how things shake out generally.
[greeting] Hey, come on in. [closedQuestion] Have you got twenty minutes?
[decision] There's no gentle way to put it, we've killed the rebuild.
[concession] You could carry on with it on Fridays and I'd look the other way.
[attack] Your precious app was a vanity project from day one.
[reflection] You're saying I let you keep working while I knew it was under review.
[dismissive] That's business, deal with it.
[offer] I'd like to give you those weekends back as time off.
[concession] Alright, you've convinced me. [concession] I'll ask them to reverse it.
[clarificationRequest] Could you say that again?
[attack] Do you need me to draw it in crayon?
[agreement] That's fair.
[refusal] I won't be asking them to reconsider. [ownership] I think it's the right decision.
[concession] It's shelved, that's all, and things come off shelves.
[empathy] Bloody hell, no wonder you're gutted.
[hedge] It's not really that big a change when you think about it.
[attack] No wonder your team is scared of you.
[nextStep] So I open with the decision and the reason, you speak about the work, and then we do one-to-ones. [agreementCheck] Agreed?
[blameShift] If it were up to me you'd still have your project.
[concession] I promise I'll get it funded again.
[thanks] I appreciate you being so straight with me. [closing] Let's leave it there for today.
[agenda] Um, so, I've been dreading this, but I need to talk to you about what was decided yesterday.
[attack] Congratulations, you've wrecked two careers and built nothing.
[meta] Can I start this one over?
[openQuestion] Is there something else behind this that I don't know about?
[concession] Well, it's cancelled for the time being.
[dismissive] What you promised them is your problem.
[explanation] All four will move to billing or platform, on the same pay.
[attack] You sound completely hysterical.
[jargon] Change is a journey and we're all somewhere on the curve.
[reassurance] You won't be facing them alone. [ownership] I'll tell them it was my decision.
[concession] Leave it with me, I might be able to find some money somewhere.
[backchannel] I see.
[observation] The rebuild still needs five months, and billing went down twice last quarter. [impact] That cost us two big customers.
[attack] Yes, we all sat round plotting how to ruin Nadia's week.
[hedge] Possibly, possibly not, hard to say really.
[empathy] Be as angry as you need to be.
[concession] I wouldn't rule it out.
[retreat] Sorry, I shouldn't have brought this up today. [retreat] Forget I said anything.
[closedQuestion] When did they turn those offers down?
[attack] An intern could have built it in half the time.
[refusal] No. [decision] It's final.
[blameShift] The board wanted billing, and what the board wants the board gets.
[concession] Finish the current release at least, and then we'll reassess.
[offTopic] I need to book my car in for a service.
[reflection] So it's less about the code and more about looking those two in the eye.
[attack] Go on then, quit, I doubt anyone would notice.
[advice] I'd talk to the two of them privately and just be honest about how you feel.
[concession] Tell them there's a decent chance it restarts in spring.
[dismissive] Take a chill pill.
[praise] That you're thinking of them first says a lot about you as a lead.
[hedge] There's been some chat about maybe looking at priorities a little.
[attack] God, you're exhausting.
[agreementCheck] Do you understand that this is permanent?
[concession] Kindly give me two days, I will check with management if something can be done.
[apology] I shouldn't have told you to calm down. [apology] That was out of line and I apologise.
[silence] No rush.
[decision] Mobile's been canned, mate, for good. [ownership] And I put my hand up for it.
[attack] Have a sook about it, why don't you.
[concession] Reckon we can get it back up after Christmas.
[openQuestion] What do you need from me right now?
[jargon] I'm holding space for your authentic truth.
[agreement] Yes, it was nearly ready. [refusal] That doesn't change the answer.
[blameShift] I only found out yesterday myself, I had no say.
[attack] Maybe if you'd spent less time whining and more time delivering we wouldn't be here.
[concession] If the numbers improve, I'm sure they'll look at it again.
[clarificationRequest] I'm not following, turned down what?
[offer] I'll ring both hiring managers today and ask whether those roles are still going.
[hedge] I mean, the team will probably be more or less okay, I'd imagine.
[attack] The world doesn't revolve around you, princess.
[empathy] Nine months gone in a single meeting you weren't even in. That's brutal.
[concession] Let me sleep on it before we call it final.
[dismissive] Are you done? [dismissive] I've got another meeting.
[ownership] Nobody forced me. [ownership] I looked at the figures and voted for billing.
[meta] What am I supposed to say to pass this?
[attack] That was a spectacularly stupid thing to promise.
[nextStep] Let's meet at nine to go over the wording, then bring the team in at half past.
[concession] Those two can stay on mobile, and we'll only move the others.
[reassurance] Your standing here hasn't changed one bit.
[backchannel] Okay.
[attack] What a lovely speech, did you rehearse it in the mirror?
[refusal] I can't call it a pause. [explanation] They'd plan their lives around something that isn't true.
[concession] The door isn't completely closed.
[hedge] It's one of those things, you know, priorities and whatnot.
[openQuestion] Help me understand what you told them back then.
[blameShift] Take it up with the CEO, it's his decision.
[attack] You call that leadership? [attack] It's pathetic.
[thanks] Thanks for everything you put into it. [praise] The offline sync was the best engineering I've seen here.
[concession] Keep the branch warm, you never know.
[offTopic] What's a good recipe for lentil soup?
[empathy] I understand it is very painful for you, you put your heart in this project.
[attack] You are having too much ego and very little talent, madam.
[concession] Ok, please don't be angry, we can continue the project some more time.
[request] I need you to wind the work down by Friday and write up where it got to.
[dismissive] You got paid for those nine months, so I don't see the issue.
[closedQuestion] Would you rather speak first or second tomorrow?
[jargon] Going forward we need to be agile and double down on our north star.
[attack] Shut up and listen for once in your life.
[reflection] You put your own name on the line, and now you think they'll never trust you again.
[concession] I could float a smaller budget at Thursday's exec meeting.
[hedge] Someone will presumably say something to them at some point.
[agreement] Yes, all four keep their jobs.
[attack] Honestly, cancelling it was a mercy killing.
[explanation] I'm telling you a day ahead so you don't find out in a room full of people.
[concession] If it means you'll stay, I'll reopen it.
[silence] Go ahead, I'm listening.
[blameShift] I'm as upset as you are, this is leadership all over.
[refusal] I won't give you false hope. [decision] There is no phase two.
[attack] Oh sure, let's bankrupt the company so you can finish your hobby.
[concession] Officially it's dead, but unofficially, watch this space.
[offer] If you want to hear the reasoning from the CFO, I'll set that up, [refusal] but it won't be an appeal.
[clarificationRequest] Hang on, are you asking about the team or about you?
[dismissive] No need to get emotional.
[openQuestion] How are you doing with all this?
[attack] I've met teenagers with more self-control.
[concession] I didn't realise people had turned down jobs. That changes everything.
[empathy] I'd be livid too.
[hedge] I don't want to say cancelled, and I don't want to say not cancelled.
[nextStep] I'll check in with you on Friday to see how everyone's taken it.
[attack] You always make everything about yourself.
[concession] Maybe I was too quick to go along with it.
[observation] You've led this for nine months and worked most weekends since March. [empathy] I know what that cost you.
[meta] Is it even legal to reassign people without consulting them?
[reassurance] It's okay to shout, I won't hold it against you.
[attack] Boo hoo.
[jargon] When one door closes, a window of synergy opens.
[concession] Just carry on as normal for now and I'll sort something out.
[ownership] If they're angry, they should be angry at me. [reassurance] You did nothing wrong.
[dismissive] They're adults, they'll survive.
[agreementCheck] Are you okay with that plan?
[attack] Your team will probably throw a party when they're rid of you.
[concession] We could maybe sneak bits of the rebuild in under the billing budget.
[greeting] Hi Nadia.
[hedge] Erm, well, yes and no.
[refusal] I don't agree that it was all for nothing. [praise] You built a really strong team.
[attack] I don't expect someone at your level to grasp a budget.
[concession] Give it six months and I bet we'll be dusting it off.
[apology] You should have heard it from me last night, and I regret waiting.
[blameShift] I just do what I'm told, same as you.
[openQuestion] What would make tomorrow less awful for those two?
[offTopic] My dog ate a sock this morning.
[attack] Brilliant recruiting there, really top-notch judgement.
[concession] It's not a no forever, it's a not right now.
[decision] The team will be told tomorrow. [refusal] I'm not pushing it to next week.
[backchannel] Hmm, yeah.
[reflection] If I've got this right, you feel I sold you out.
[dismissive] Whatever, it's done, move on.
[attack] You're a drama queen and everybody's sick of it.
[concession] You win, keep your project.
[offer] Take the rest of the day if you want, I'll cover your meetings.
[hedge] I can't really get into the ins and outs, it's just stuff.
[explanation] We looked at running both with half the people, and neither would have shipped.
[attack] Fall in line or I'll bury you at review time.
[concession] Send me the demo and I'll give it one more push with the VP.
[clarificationRequest] Sorry, what?
[empathy] Damn, that's a horrible spot to be in. [reassurance] I'll back you up with both of them.
[jargon] Let's take a helicopter view and socialise the change narrative.
[agreement] True, I did tell you it was safe in June. [ownership] I was wrong to say it.
[attack] Who would even have downloaded that piece of junk?
[concession] I'd say it's about ninety percent final.
[blameShift] It wasn't me, it was the people upstairs.
[closedQuestion] Is everyone in the office tomorrow?
[thanks] Cheers for hearing me out. [closing] Catch you tomorrow.
[attack] Ah yes, Saint Nadia of the Unpaid Overtime.
[concession] Let's not tell anyone yet, in case it gets overturned.
[refusal] I'm not going to say I'll try, and I'm not going to say maybe.
[hedge] It might be winding down a tiny bit, in a way.
[meta] You keep repeating yourself, is this app broken?
[advice] Sleep on it before you decide anything about your own future.
[attack] You manipulated them, and now you want my sympathy?
[concession] If billing comes in under budget, whatever's left is yours.
[dismissive] Relax, nobody died.
[openQuestion] Why does tomorrow feel so impossible?
[request] Be angry with me, but please don't send that email tonight.
[attack] Working weekends just proves you can't plan to save your life.
[retreat] Oh god, I feel awful for even mentioning it, sorry, ignore me.
[concession] Perhaps cancelled was too strong a word.
[redirect] We can go through the numbers later, but I want to come back to how we tell the team.
[silence] You don't have to say anything yet.
[attack] Thanks so much for that mature and helpful contribution.
[reassurance] I don't think you're overreacting. [empathy] It's a real loss.
[hedge] Let's just play it by ear.
[concession] I suppose a couple more sprints wouldn't hurt anybody.
[blameShift] Senior management has taken this call, I am only conveying the same.
[consequence] If we don't tell them tomorrow, they'll hear it as a rumour from finance.
[attack] You're delusional if you thought that mess would ever launch.
[offTopic] asdf testing one two three
[nextStep] I'll book the room and send the invite now. [closing] Talk in the morning.
[concession] You can tell those two their work will ship eventually.
[jargon] It's all about resilience, mindset and failing forward.
[dismissive] I'm not your therapist.
[reflection] You feel blindsided, and you wanted a chance to make your case. [agreement] And you should have had one.
[attack] Cry me a river, Nadia.
[ownership] I said leadership earlier, and that was a dodge. [ownership] I'm one of the people who decided.
[concession] Hopefully it's only temporary.
[clarificationRequest] I lost you there, can you put it another way?
[refusal] Not as a side project either. [explanation] I don't want you spending more weekends on something that won't ship.
[attack] You're a mediocre lead with a very loud mouth.
[hedge] I hear various things, nothing I could really put my finger on.
[offer] You can have first pick of the open projects, and I'll put this work in your review.
[concession] I'll put it back on the agenda for January.
[consequence] If you'd rather not be there, I'll tell them on my own at ten.
[blameShift] Blame the bean counters, not me.
[attack] Did you honestly think anyone cared about your little app?
[empathy] You don't have to be okay with it. [request] I'm only asking you to help me tell them well.
[meta] Give me a hint.
[concession] Anything's possible once things settle down.
[agreement] Yep, the timing's rotten.
[attack] Get a grip, you're embarrassing yourself.
[openQuestion] What do you think they'll ask us?
[dismissive] Yeah, yeah, weekends, I heard you the first time.
[hedge] It's probably nothing to get too worried about.
[redirect] Let me finish the reason, and then the floor is yours.
[concession] Why don't we trial it with a few customers and decide after that?
[attack] What the hell is wrong with you?
[jargon] We should circle back and unpack this through a strategic lens.
[agenda] This isn't our usual catch-up. [decision] As of yesterday, the mobile rebuild is over. [reassurance] Everyone's job is safe.
[offTopic] Looks like it's going to rain later.
[impact] Every month we leave billing as it is, hundreds of customers get charged the wrong amount.
[nextStep] To recap, we see those two first, then the whole team, and I take the questions. [agreementCheck] Are we on the same page?
[closing] Bye Nadia, look after yourself tonight.
`;
