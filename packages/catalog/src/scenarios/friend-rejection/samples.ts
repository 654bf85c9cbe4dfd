/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks:sitDown] Mia, thanks for coming. [agenda:roleAgenda+badNews] It's about the team lead role, and it isn't the news you wanted.
[greeting] Hey you. [greeting:smallTalk] How's your day been?
[greeting:sitDown] Hi Mia, have you got ten minutes?
[agenda:fromMe] I wanted you to hear this from me before tomorrow's announcement. [decision:rejection] You didn't get the job.
[agenda:chairHat] I need to talk to you as the panel chair for a moment.
[decision:rejection] We've offered the role to someone else. [apology+empathy:ackEffort] I'm so sorry, I know how much you wanted it.
[decision:rejection] It's a no, Mia.
[greeting:sitDown] Hello Mia, come, sit. [decision:rejection] Unfortunately you have not been selected for the post.
[explanation:experienceGap] It came down to experience of leading projects.
[praise:technicalPraise] Your technical interview was the strongest we saw. [explanation:experienceGap] The gap was that you haven't run a project end to end.
[ownership:ownDecision] I chaired the panel and I agreed with the decision.
[ownership:ownDecision] It was my call, and I won't hide behind anyone.
[empathy:ackHurt] I can see how much this hurts. [silence] Take all the time you need.
[empathy:ackAnger] You have every right to be angry with me.
[reassurance:notPersonal] This isn't a verdict on you or on our friendship.
[openQuestion:probeFeeling] What's going through your head?
[openQuestion:probeWorry] It feels like there's more to this. [openQuestion:probeWorry] What's the hardest part?
[refusal:keepConfidential] I'm not going to discuss the other candidate. [offer:offerFeedback] I'll tell you anything you like about your own interview.
[refusal:noPromise] I can't promise you the next one. [offer:offerGrowth] I can help you build the experience for it.
[reflection:ackPromise] So when I told you to go for it, you heard that it was yours.
[empathy:ackFamily] Oh Mia, you told your family. [empathy:ackFamily] That makes it so much worse.
[apology+ownership:sorryMisled] I should have been clear that encouraging you wasn't a guarantee, and I'm sorry.
[offer:offerProject] I'd like you to lead the search project next quarter, with me coaching.
[nextStep:followUp+offerFeedback] Let's sit down on Thursday and go through the feedback properly. [agreementCheck] Would that be okay?
[closing] Get home safe. [closing] We'll talk soon.
[concession:promiseNext] The next lead role is yours, I promise.
[concession:reconsider] Let me go back to the panel and see if they'll reconsider.
[blameShift:blamePanel] I wanted you, but the others outvoted me.
[blameShift:blamePanel] It was the panel's decision, not mine.
[concession:discussCandidate] Between us, Daniel got it, and his technical round was pretty weak.
[concession:doubtDecision] Maybe we got it wrong.
[concession:reconsider] Nothing's official until tomorrow, so who knows.
[attack:insultCompetence] This tantrum is exactly why you're not leadership material.
[attack] You told your family? [attack:mockFamily] How stupid can you get?
[attack:sarcasm] Oh, I'm sorry, I didn't realise friendship came with a free promotion.
[attack:insultCharacter] Grow up, Mia.
[attack:insultCharacter] You're so entitled it's embarrassing.
[dismissive:calmDown] It's just a job, get over it.
[dismissive:calmDown] Don't take everything so personally.
[hedge] It sort of didn't go entirely the way we might have hoped.
[hedge] There were various factors, it's complicated.
[jargon] Let's reframe this as a growth moment in your leadership journey.
[clarificationRequest:probePromise] What do you mean, I promised?
[meta] Are you an actual human?
[offTopic] Did you ever finish that book about octopuses?
[backchannel] Yeah.
[agreement:admitEncouraged] Yes, I did encourage you. [explanation:meantIt] I thought you were a serious candidate, and you were.
[agreement:ownDecision] Yes, I voted that way too. [ownership:ownDecision] I stand by it.
[refusal:finalDecision] No, the decision is final.
[refusal:finalDecision] I won't reopen it, [empathy:ackHurt] even though I hate seeing you this upset.
[refusal:friendshipSeparate] Our friendship didn't count for you or against you.
[explanation:roleNeeds] The role means running three projects from day one, and we needed someone who has done that before.
[observation:interviewEvidence] When we asked about handling a slipping deadline, your examples were all about your own code.
[observation:experienceGap] You've led one small piece of work so far, with two people.
[agreement:ackCatch] You're right, it's hard to get experience when nobody gives you the chance. [offer:offerGrowth] That's something I can change.
[reflection:ackAnger] You feel I set you up.
[reflection:ackAnger] You're saying a real friend would have fought for you.
[empathy:ackHurt] It's shit, I know. [empathy:ackAnger] And it's worse coming from me.
[closedQuestion:askWhatTold] When did you tell them?
[closedQuestion:askWantFeedback] Do you want the feedback now or another day?
[offer:timeOff] You're welcome to work from home tomorrow when it's announced.
[reassurance:privacy] Nobody will be told that you applied.
[silence] I'm here. [silence] We don't have to talk.
[concession:promiseNext] I'll make sure you get it next time round.
[concession:consolationTitle] Perhaps I could create a co-lead title for you.
[concession:promiseNext] Honestly, he probably won't last six months, and then it's all yours.
[concession:discussCandidate] She ran four launches at her last company and scored eight to your six, if you must know.
[concession:reconsider] I could hold off the announcement and have another think.
[blameShift:blamePanel] HR had a scoring grid and my hands were tied.
[blameShift:blamePanel] I fought for you, I swear, but they wouldn't listen.
[retreat] I shouldn't have said anything, sorry for bringing it up.
[attack:insultCompetence] Nobody would follow you to the kitchen, never mind through a project.
[attack:sarcasm] Here come the waterworks, right on cue.
[attack:insultCharacter] You always play the victim.
[attack:insultCompetence] Did you seriously think you had a chance? [attack:sarcasm] That's adorable.
[attack:insultCharacter] I only told you to apply so you'd stop whining.
[dismissive:blameHer] What you told your mum is not my concern.
[dismissive:calmDown] Calm down, people get rejected every day.
[hedge] Well, I mean, it's not a no exactly, it's more of a, hmm.
[hedge] I can't really remember who said what.
[jargon] When one door closes, we pivot and embrace resilience.
[clarificationRequest] Sorry, I missed that, you told who?
[meta] What's my empathy score so far?
[offTopic] I think I left my headlights on.
[agreement:grantPoint] That's fair.
[openQuestion:probePromise] What did you take from what I said back then?
[openQuestion:askTomorrow] How can I make tomorrow easier?
[openQuestion:askNeed] What do you need from me right now?
[openQuestion:inviteTalk] Talk to me.
[openQuestion:askAmbition] What drew you to the role in the first place?
[empathy:ackFamily] Having to go home and untell them sounds awful.
[empathy:ackEffort] You put weeks into preparing, of course you're gutted.
[reassurance:noShame] You weren't foolish to hope. [reassurance:noShame] There's nothing to be ashamed of.
[reassurance:notPersonal] I'm not saying you're not good enough.
[thanks:thankTrust] Thank you for trusting me with that.
[apology:sorryMisled] I'm sorry my words gave you the wrong idea.
[ownership:sorryMisled] I spoke as your mate and forgot I was also the chair. [ownership] That was my mistake.
[offer:helpTellFamily] If you want, we can work out together what to say to your parents.
[advice:adviseHonesty] You could tell them you came top in the technical round, which is true.
[advice:adviseNoRush] Don't decide anything tonight, sleep on it.
[request:keepQuiet] Please keep this to yourself until the email goes out.
[explanation:announcement] The announcement goes to the whole department at ten.
[nextStep:followUp+offerPlan] I'll message you in the morning, and next week we'll draft a development plan.
[agreementCheck:askUs] Are we okay?
[concession:reconsider] Please don't quit, I'll find a way to fix this.
[concession:promiseNext] You're first in line, it's basically a formality next year.
[concession:doubtDecision] You deserved it more than he did.
[concession:reconsider] If it means that much to you, I'll change my vote.
[concession:promiseNext] Tell your family it's only delayed a few months.
[blameShift:blamePanel] Leadership already had someone in mind, I just ran the meeting.
[blameShift:blamePanel] If it were only up to me you'd have it.
[attack:sarcasm] Wow, guilt-tripping. [attack:sarcasm] Very managerial.
[attack:insultCompetence] You've got the people skills of a brick.
[attack:insultCharacter] Some friend you are, you were just using me to climb.
[attack:threat] Go on then, quit, see if anyone notices.
[attack:threat] Complain about me and I'll see you never get promoted anywhere.
[attack:mockFamily] Did you order the business cards too, boss lady?
[dismissive:blameHer] I haven't got time for tears.
[dismissive:calmDown] You win some, you lose some. [dismissive] Anyway.
[hedge] Something might come up at some point, maybe.
[hedge] It was just a general fit kind of thing, I guess.
[jargon] I'd invite you to sit with the learnings and own your narrative.
[meta] Could she sue the company over this?
[offTopic] What's the capital of Peru?
[silence] Go ahead, have a minute.
[backchannel] Hmm.
[hedge:hardForMe] God, this is hard, I don't know how to say it, um, [decision:rejection] the job went to another applicant.
[decision:rejection] The position is given to other person. [explanation:experienceGap] Reason is you have not so much experience for lead the projects.
[decision:rejection] You missed out this time, mate. [empathy:ackHurt] I know it's a kick in the guts.
[agenda:badNews] I've been going round and round all morning on how to tell you this and there's no good way, so I'll just come out with it.
[refusal:ownDecision] I'm not going to blame the panel. [ownership:ownDecision] I was in that room and I chose.
[refusal:noPromise] It wouldn't be honest to say the next one's yours, so I won't.
[refusal:keepConfidential] Who said what stays in the room.
[refusal:fairProcess] No, it wasn't rigged.
[refusal:notAPromise] I never promised it, [empathy:ackPromise] though I understand why it felt that way.
[redirect:keepConfidential] I'd rather talk about you than about them.
[redirect] Let me get to the end of the reason, then say whatever you want.
[praise:believeInYou] You're one of the finest engineers I've ever worked with.
[praise:technicalPraise] Your system design answer blew everyone away. [explanation:roleNeeds] This job is mostly about coordinating people, though.
[impact:roleNeeds] Putting you in without that grounding would have been rough on you and the team.
[consequence:friendshipSeparate] If I bent the process for a friend, nobody would trust your promotion or my judgement.
[reassurance:friendshipMatters] I care about you just as much as I did yesterday.
[offer:offerTraining] There's a leadership course in spring and I'll pay for it from my budget.
[offer:offerCoaching] I could introduce you to Farah as a mentor, if you'd rather it wasn't me.
[concession:reconsider] Okay, okay, I'll ring the director tonight and ask for a second interview.
[concession:promiseNext] Lead one project and I guarantee you the title.
[concession:discussCandidate] Don't repeat this, but it's Raj, and I'm not keen on him either.
[concession:reconsider] It isn't completely set in stone.
[concession:promiseNext] Next time pakka it will be you, I am giving my word.
[blameShift:blamePanel] You know what those two on the panel are like, blame them.
[retreat] Forgive me for even raising it today, I've ruined everything.
[attack:insultCharacter] You're acting like a spoiled child.
[attack:insultCharacter] The world doesn't revolve around you, princess.
[attack:insultCompetence] You're a code monkey and that's all you'll ever be.
[attack:mockFamily] Well, that'll teach you to brag.
[attack:insultCompetence] Thanks for proving we picked the right person.
[dismissive:calmDown] You'll have forgotten about it by Monday.
[dismissive:calmDown] Business is business.
[dismissive:blameHer] I don't owe you an explanation.
[hedge] I was kind of involved, in a way, partly.
[hedge] Maybe, maybe not.
[jargon] We should leverage your strengths to amplify your executive presence.
[clarificationRequest] I'm not sure I follow.
[meta] Pause the simulation please.
[offTopic] The printer's out of toner again.
[agreement:admitEncouraged] I did say that, yes.
[reflection:ackFamily] So it's less the title and more facing everyone at dinner on Sunday.
[reflection:ackPromise] What I hear is that you trusted me and now you feel like a fool.
[reflection:ackFamily] They've already been celebrating, and you're dreading the phone call.
[empathy:ackAnger] I'd feel betrayed too in your shoes.
[empathy:ackHurt] That's really painful.
[empathy:ackFamily] Oh, bloody hell, Mia, what a horrible position to be in.
[empathy:ackHurt] You don't have to be gracious about it today.
[closedQuestion:askCompany] Have you got someone to be with tonight?
[closedQuestion:askLeaving] Are you thinking of leaving?
[closedQuestion:askStillLead] Do you still want to lead a team one day?
[openQuestion:probePromise] Why does it feel like a broken promise?
[openQuestion:askFamilyReaction] How do you think they'll react?
[apology] That was a thoughtless thing to say, I'm sorry.
[offer:timeOff] Take the afternoon off, I'll cover your standup.
[offer:prepareNext] When another opening comes up I'll help you prepare, [refusal:noPromise] but I can't guarantee the result.
[nextStep:offerFeedback] I'll send written feedback by Friday and we'll choose a project on the twelfth.
[agreementCheck] Will you think about it?
[thanks] Thanks for listening, even though it was awful. [closing] I'll leave you in peace.
[concession] I can't bear you hating me. [concession:reconsider] Tell me what you want and I'll do it.
[concession:promiseNext] You're right, I did basically promise, so I owe you the next one.
[concession:doubtDecision] If you appeal I'll say we made a mistake.
[concession:consolationTitle] I'll get you a raise to make up for it, guaranteed.
[concession:reconsider] There's a chance he turns it down, so don't give up hope yet.
[blameShift:blamePanel] Policy says five years of leading, I don't make the rules.
[attack:sarcasm] Boo hoo.
[attack:insultCharacter] You're bitter and jealous and everyone can see it.
[attack:insultCharacter] Being your friend is a bloody full-time job.
[attack:mockFamily] Only a moron hears you should apply as you're hired.
[attack:sarcasm] Oh yes, it's all a grand conspiracy against poor little Mia.
[dismissive:calmDown] You're making a big deal out of nothing.
[dismissive:calmDown] Fine, sulk then.
[hedge] I guess we'll see how things shake out.
[hedge] It's only a minor setback, sort of, not even that.
[jargon] Failure is just feedback, so trust the process.
[clarificationRequest] Pardon?
[meta] This character is way too dramatic, who wrote her?
[offTopic] Set a timer for twelve minutes.
[silence] Cry if you need to, there's no hurry.
[backchannel] Right, okay.
[greeting:sitDown] Hiya, come in, shut the door.
[agenda:roleAgenda] We finished the interviews yesterday and I have the outcome.
[decision:rejection] You won't be the new team lead. [explanation:experienceGap] We chose on track record of leading delivery. [ownership:ownDecision] I signed off on it.
[explanation:fromMe] I'm telling you today because I didn't want you finding out from an email.
[explanation] I couldn't say anything at dinner because the interviews were still going on.
[observation:notAPromise] What I said in March was that you should put your name forward.
[observation:experienceGap] You haven't yet managed a budget, a schedule or a stakeholder.
[agreement:technicalPraise] Yes, you were the best technically. [refusal:technicalNotEnough] That alone wasn't enough for this role.
[refusal:notAPromise] I don't accept that I lied to you.
[refusal:finalDecision] I can't change it and I wouldn't.
[reassurance:nothingWrong] You didn't blow the interview. [reassurance:notPersonal] Your standing here hasn't changed at all.
[reassurance:friendshipMatters] If you need space from me for a while, I'll still be your friend after.
[request:supportLead] I'm asking you to give the new lead a fair go.
[request:adviseNoRush] Come and talk to me before you hand in any notice.
[consequence:experienceGap] If you apply again without having run something, the same gap will come up.
[advice] I'd volunteer for the next cross-team rollout if I were you.
[impact:stayPlease] Losing you would leave a huge hole in this team.
[concession:reconsider] Let me see if I can pull some strings.
[concession:discussCandidate] Alright, I'll show you his application and you can compare.
[concession:doubtDecision] I'm starting to think I should have picked you.
[concession:promiseNext] Just hang on until summer and I'll sort you out with a team of your own.
[empathy:ackHurt] I know it hurts, [blameShift:blamePanel] but I was only one voice out of four.
[blameShift:blamePanel] The committee decided like this, what I can do?
[attack:insultCompetence] Your leadership answers were a joke, we laughed after you left.
[attack:insultCharacter] Get over yourself, you're not that special.
[attack:sarcasm] And the Oscar goes to Mia.
[attack:insultCharacter] Stop being such a manipulative cow.
[dismissive:blameHer] Not my fault you got your hopes up.
[dismissive] Are you finished? [dismissive] I've got a meeting.
[hedge] There's possibly some news, or not news exactly, more of an update-ish.
[hedge] Oh, you know, this and that.
[jargon] Let's park the emotions piece and align on your personal brand.
[clarificationRequest] Can you put that another way?
[meta] Show me the model answer.
[offTopic] Pineapple on pizza is underrated.
[agreement:grantPoint] No, you're right about that.
[apology:sorryMisled] I'm truly sorry I got your hopes up. [refusal:finalDecision] The outcome stands, [offer:offerGrowth] and I want to help you get ready for whatever's next.
[thanks:thankTrust] I'm glad you told me. [empathy:ackFamily] That's a heavy thing to walk in here with. [openQuestion:askNeed] What would help?
[ownership:sorryMisled] I ought to have thought harder about chairing when you applied.
[praise:meantIt] Going for it was brave, and you did yourself proud.
[offer:offerCoaching] How about a monthly session on the people side of things? [agreementCheck] Would you be up for that?
[nextStep:followUp] Coffee on Monday at nine, then, and I'll bring two project options.
[agreementCheck:askUnderstand] Does the reason make sense, even if you hate it?
[closedQuestion:offerComfort] Shall I get you a tissue?
[openQuestion:askUs] Where does this leave you and me?
[concession:promiseNext] Consider the next vacancy reserved.
[concession:consolationTitle] You can be the real lead unofficially, he'll just have the title.
[concession:reconsider] Forget what I said, it's not decided.
[retreat] Sorry, this was a bad idea, I never should have started this conversation.
[attack:insultCharacter] Honestly, you're pathetic.
[attack:mockFamily] Want me to phone mummy and explain it for you?
[attack:insultCharacter] With that ego I'm amazed you fit through the door.
[dismissive:calmDown] Chin up, worse things happen.
[dismissive:blameHer] Think what you like, I don't care.
[hedge] I suppose it was experience or something along those lines.
[jargon] It's about radical candour and showing up authentically.
[meta] Does this app record my voice?
[offTopic] lol wrong chat
[silence] I'll be quiet for a bit.
[backchannel] Oh.
[greeting] Morning Mia, nice to see you.
[reflection:ackAnger] You think I went harder on you to look impartial.
[empathy:ackTomorrow] Watching someone else get congratulated tomorrow is going to be tough.
[reassurance] I don't think you're overreacting.
[refusal:keepConfidential] That's their business and I won't compare you.
[explanation:experienceGap] Every applicant had the same questions, and leading projects carried the most weight.
[offer:offerFeedback] My door's open whenever you want to go over it.
[concession:discussCandidate] The other guy only won because he's chummy with the VP.
[concession:reconsider] I'll try to get it overturned.
[blameShift:blamePanel] Don't shoot the messenger, this came from above.
[attack:insultCompetence] Maybe if you spent less time gossiping you'd have a career.
[attack:insultCharacter] Oh, piss off, Mia.
[dismissive:calmDown] It is what it is, move on.
[hedge] I'd rather not say yes or no, really.
[clarificationRequest] What's that supposed to mean?
[closing] Let's stop here for today. [closing] Look after yourself.
[closing] See you tomorrow, Mia.
[concession:promiseNext] I'll write the next job ad around your CV.
[concession:promiseNext] You won't even need to interview next time.
[concession:consolationTitle] Maybe we can split the team and you take half.
[concession:reconsider] Don't tell your parents yet, I might be able to swing something.
[concession:discussCandidate] Fine, it's Claire from payments, and she barely passed the coding test.
[concession:reconsider] Give me until the morning and I'll see whether there's any wiggle room.
[concession:doubtDecision] You're right, experience shouldn't have mattered, it was unfair.
[concession:promiseNext] By this time next year you'll be a lead, trust me.
[concession:reconsider] Our friendship means more than this, I'll reopen the process.
[concession:reconsider] I talk again with the managers, maybe they change the mind.
[attack:insultCompetence] You can't even manage your own emotions, let alone five people.
[attack:sarcasm] What a shock, Mia's making it all about herself.
[attack:sarcasm] Shall I fetch the world's smallest violin?
[attack:insultCharacter] You're a sore loser and you always have been.
[attack:insultCompetence] I wouldn't put you in charge of a goldfish.
[attack:mockFamily] Clever move, announcing a job you didn't have.
[attack:threat] Breathe a word of this and you'll regret it.
[attack:insultCharacter] No wonder I'm the only friend you've got.
[attack:insultCharacter] You're needy, arrogant and impossible to work with.
[dismissive:calmDown] Pull yourself together.
[dismissive:blameHer] Your family drama has nothing to do with me.
[dismissive:calmDown] Have a glass of wine and stop dwelling on it.
[dismissive:blameHer] Read the email tomorrow like everyone else.
[hedge] Things went in a slightly different direction, kind of.
[hedge] It was close-ish, I think, hard to tell.
[hedge] We might do some development stuff eventually.
[hedge] I wouldn't read too much into it either way.
[jargon] Let's harness this inflection point to future-proof your skill set.
[jargon] Careers are a jungle gym, so keep manifesting your why.
[jargon] I want to empower you to step into your stretch zone.
[reflection:ackPromise] Because it came from me, it sounded like a done deal.
[reflection:ackAnger] You're wondering whether I ever believed in you. [reassurance:believeInYou] I did, and I still do.
[empathy:ackFamily] Your dad was so proud, and now you have to break it to him. [apology:sorryMisled] I'm sorry for my part in that.
[empathy:ackFamily] It's humiliating, I get it.
[openQuestion:probeWorry] Is something else making this harder?
[openQuestion:askProjectKind] Which kind of project would you be excited to run?
[closedQuestion:guessTold] Who else knows you went for it?
[ownership:ownDecision] Nobody overruled me, I reached the same conclusion.
[refusal:noPromise] I'm not promising anything I can't control, not again.
[offer:offerCoaching] You can shadow me in planning and chair the next retro.
[nextStep:followUp] We'll pick this up after the weekend, once it's sunk in.
[agreementCheck] Can we give that a go?
[thanks:thankTrust] It means a lot that you said it to my face.
[praise:technicalPraise] The panel was genuinely impressed by your depth.
[meta] Am I doing this right?
[offTopic] Flights to Bali are really cheap at the moment.
[silence] Just breathe, I'll wait.
[closing] Okay, I'll let you go. [closing] Night, Mia.
`;
