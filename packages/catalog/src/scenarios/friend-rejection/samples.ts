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
[hedge:badNews] It sort of didn't go entirely the way we might have hoped.
[hedge:strongField] There were various factors, it's complicated.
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
[retreat:pleadNotUpset] I can't bear you hating me. [concession:reconsider] Tell me what you want and I'll do it.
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
[dismissive:mustGo] Are you finished? [dismissive:mustGo] I've got a meeting.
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
[hedge:experienceGap] I suppose it was experience or something along those lines.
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
[hedge:badNews] Things went in a slightly different direction, kind of.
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
[greeting] Hi Mia. [thanks:sitDown] Thanks for making time. [agreement:roleAgenda] Yes, it's about the team lead job.
[agreement] It is. [agenda:badNews] And I'm afraid it's not what you were hoping for. [decision:rejection] You didn't get it.
[agreement] Yes it is. [decision:rejection+experienceGap] We've given it to a candidate with more experience leading projects.
[agenda:badNews] I won't drag this out. [decision:rejection] We decided to go with another candidate. [apology:sorryNews] I'm really sorry.
[greeting] hey mia [agenda:roleAgenda] so its about the lead role [decision:rejection] you didnt get it
[agenda:fromMe] Because we're friends I wanted to be the one to tell you. [decision:rejection] The role has gone to someone else.
[request:sitDown] Grab a chair. [agenda:badNews] I've got some disappointing news.
[greeting:smallTalk] Hey! How are you doing? [closedQuestion:smallTalk] Did you have a good weekend?
[agreement:roleAgenda] Yeah, it's about the interviews. [agenda:roleAgenda] We made the decision yesterday.
[decision:rejection] The panel has chosen someone else for team lead. [ownership:ownDecision] I chaired it and I agree with the choice.
[decision:rejection] You are not chosen for this position. [explanation:experienceGap] Other candidate have more experience to lead projects.
[agenda:badNews] I'm going to be direct because you deserve that. [decision:rejection] We're not offering you the role.
[praise:technicalPraise] First, your technical interview was the best of the lot. [decision:rejection] But we've appointed somebody else.
[decision:rejection] It's not you this time. [apology:sorryNews] I'm so sorry.
[refusal] No. [decision:rejection] You didn't.
[refusal] No, Mia. [decision:rejection] I'm afraid you haven't got it.
[agreement] Yes. [decision:rejection] Someone else got it. [silence] Take a moment.
[decision:rejection+experienceGap] We went with someone who has run more projects. [empathy:ackHurt] I know that's really disappointing.
[decision:rejection+experienceGap] You didn't get the role because the other applicant has led more projects than you.
[decision:rejection+experienceGap] It went to somebody with a longer record of project leadership. [observation:announcement] It's being announced tomorrow.
[agenda:fromMe+announcement] The announcement's tomorrow and I didn't want you blindsided. [decision:rejection] You weren't successful.
[hedge] So, um, the thing is, [hedge:closeCall] there were a lot of really strong people.
[hedge] Well, it's a bit complicated. [praise:believeInYou] You know I think you're amazing.
[agenda:chairHat] I'm wearing my chair's hat for this one. [decision:rejection] The answer's no.
[decision:rejection] We're moving forward with a different candidate. [empathy:ackHurt] I know that's not what you wanted to hear.
[decision:rejection] You're not getting the promotion. [apology:sorryNews] Sorry, mate.
[decision:rejection] didn't get it
[decision:rejection] Job's gone to someone else. [explanation:experienceGap] More experience.
[greeting] Good morning Mia. [decision:rejection] I regret to inform that your candidature was not successful.
[hedge:hardForMe] I've felt sick about this all day. [decision:rejection] We didn't pick you.
[closedQuestion:askExpected] Has anybody said anything to you yet? [agenda:roleAgenda] I have the result.
[openQuestion:askInterviewView] Before I start, how did you feel it went?
[agenda:badNews] Brace yourself a bit. [agenda:badNews] It's not the answer you want.
[decision:rejection] It didn't go your way. [decision:rejection] We offered it to another person this morning.
[empathy:ackHurt] I can see that's landed hard. [silence] Take your time.
[empathy:ackHurt] I know. [apology:sorryNews] I'm sorry. [empathy:ackEffort] I know how badly you wanted this.
[agreement:admitEncouraged] I did tell you that. [explanation:meantIt] And I meant it, you were a serious contender.
[agreement:admitEncouraged] You're right, I pushed you to apply. [refusal:notAPromise] But it was never a guarantee.
[explanation:meantIt] I told you to go for it because I believed you could do it. [reassurance:believeInYou] I still believe that.
[agreement:admitEncouraged] I did. [explanation:meantIt] And I'd say it again.
[refusal:notAPromise] I said you should apply. [refusal:notAPromise] I never said you'd get it.
[agreement:admitEncouraged] i know i did [apology:sorryMisled] and im sorry if that made it sound certain
[ownership:sorryMisled] I should have been more careful, given that I was chairing. [empathy:ackAnger] I get why you feel let down.
[agreement] Yes. [ownership:ownDecision] It was my decision as much as anyone's.
[agreement] I did, yes. [ownership:ownDecision] I agreed with it. [empathy:ackAnger] I know that's hard to hear from me.
[ownership:ownDecision] It was a panel decision and I fully support it. [ownership:ownDecision] I'm not going to pretend otherwise.
[ownership:ownDecision] I was the chair, so I own it. [explanation:experienceGap] What decided it was project leadership.
[ownership:ownDecision] yes it was my call too [apology:sorryNews] im sorry
[ownership:ownDecision] I voted for the other candidate. [hedge:hardForMe] It was one of the hardest things I've done.
[ownership:ownDecision] I think it was the right decision. [reassurance:notPersonal] That doesn't mean I don't rate you.
[ownership:ownDecision] Yes, I also was agree with this decision.
[reassurance:friendshipMatters] It counts for a huge amount. [refusal:friendshipSeparate] It just can't count in a hiring decision.
[reassurance:friendshipMatters] You're my friend and you always will be. [explanation:friendshipSeparate] In that room I had to be fair to everybody.
[refusal:friendshipSeparate] This has nothing to do with our friendship. [explanation:experienceGap] It's about experience running projects.
[refusal:friendshipSeparate] I can't give you a job because we're mates. [closedQuestion:askWouldWantFavour] You wouldn't want it that way, would you?
[reassurance:friendshipMatters] I love you to bits. [explanation:fromMe] That's why I'm the one sitting here telling you.
[reassurance:friendshipMatters] our friendship means the world to me [refusal:friendshipSeparate] but i had to put it aside for this
[empathy:ackAnger] I understand it feels like I betrayed you. [reassurance:friendshipMatters] I'm still your friend.
[refusal:friendshipSeparate] Friendship is one thing and work is another thing.
[refusal:keepConfidential] I can't go into that. [observation:announcement] You'll hear the name tomorrow with everyone else.
[refusal] No. [refusal:keepConfidential] I wouldn't talk about you to them, and I won't talk about them to you.
[refusal:keepConfidential] It's not my place to share their details. [offer:offerFeedback] I'm glad to go over how you did.
[refusal:keepConfidential] cant tell you who sorry
[refusal:keepConfidential] I'm not getting into the other candidates. [redirect:keepConfidential] This conversation is about you.
[empathy] I get why you're curious. [refusal:keepConfidential] Their interview is private.
[refusal:noPromise] I can't promise that. [offer:offerGrowth] What I can do is help you be the strongest candidate.
[refusal] No, [refusal:noPromise] I'm not going to promise you a job. [offer:offerProject] I will get you a project to lead.
[hedge:wishDifferent] I wish I could say yes. [refusal:noPromise] It'd be another open competition.
[refusal:noPromise] That's not something I can guarantee, and it'd be unfair to pretend. [offer:prepareNext] I'll help you prep when it comes.
[refusal:noPromise] no promises mia [offer:offerGrowth] but ill help you get ready
[refusal:noPromise] I cannot give promise for future position.
[refusal:noPromise] You'd have to earn it like anyone else. [reassurance:believeInYou] I think you can.
[refusal:finalDecision] I won't be asking them to look again. [refusal:finalDecision] It's done.
[refusal] No. [refusal:finalDecision] The offer's been made and accepted.
[refusal:finalDecision] The decision has been made and it won't change. [empathy:ackHurt] I know that's painful.
[refusal:finalDecision] I don't want to give you false hope. [refusal:finalDecision] It's settled.
[apology:sorryNews] Sorry, Mia. [refusal:finalDecision] It's final.
[empathy:ackHurt] You seem really shaken. [openQuestion:probeWorry] What's going on?
[reassurance:noShame] You haven't been stupid. [openQuestion:probeWorry] Why do you say that?
[openQuestion:probeFamily] What's on Sunday?
[openQuestion:probeFamily] Sunday? [openQuestion:probeFamily] Why can't you face it?
[empathy:ackHurt] I can tell this is really painful. [openQuestion:probeFamily] What's happening with your mum?
[openQuestion:probeWorry] What do you mean, keep your mouth shut? [closedQuestion:guessTold] Did you say something to someone?
[closedQuestion:guessTold] Oh Mia, have you told your mum you got it?
[openQuestion:probeWorry] It sounds like there's something more. [request:inviteTalk] You can tell me anything.
[request:inviteTalk] Tell me. [reassurance:inviteTalk] I won't judge.
[openQuestion:probeWorry] what other thing
[openQuestion:probePromise] What did you think I meant that night?
[closedQuestion:probePromise] Did it sound like I was telling you it was yours?
[openQuestion:probeFeeling] How are you doing with all this? [silence] No rush.
[closedQuestion:probeFeeling] You okay?
[openQuestion:probeWorry] Ahead of yourself how?
[openQuestion:probeWorry] What do you need to undo?
[empathy:ackFamily] Oh no, Mia, that's so hard. [apology:sorryMisled] I'm sorry my encouragement came across as a promise.
[thanks:thankTrust] Thanks for telling me that. [empathy:ackFamily] No wonder this hurts so much, with your family expecting it.
[empathy:unaware] Oh God, I had no idea. [ownership:sorryMisled] I should have spelled out that it was a real competition.
[reflection:ackPromise] So you thought I was telling you it was in the bag, [reflection:ackFamily] and now you've got to tell your parents it isn't.
[reassurance:noShame] That isn't stupid, it's human. [reassurance:familyWillUnderstand] Your mum and dad will be proud of you regardless.
[empathy:ackFamily] That's mortifying, I'm so sorry. [offer:helpTellFamily] Do you want to figure out together how to tell them?
[empathy:ackFamily] oh mia a cake and everything [apology:sorryMisled] i never meant it as a promise and im sorry it felt like one
[empathy:ackFamily] I understand, it is very difficult situation with the family. [advice:adviseHonesty] Better you tell them the truth today.
[refusal:notAPromise] It wasn't a promise, Mia. [empathy:ackPromise] But I can see how you heard it that way.
[openQuestion:askWhatTold] What exactly did you say to them?
[openQuestion:askFamilyReaction] How do you reckon your dad will take it?
[openQuestion:askWhatSay] What are you going to say on Sunday?
[advice:adviseHonesty] Tell them you had the best technical interview and it went to someone more senior.
[refusal:noCoverStory] I wouldn't tell them that, because it's not true. [offer:helpTellFamily] Let's come up with something that is.
[refusal] No, [refusal:noCoverStory] it hasn't been put back. [advice:adviseHonesty] I think you need to be straight with them.
[refusal:noCoverStory] I can't make up a title. [offer:offerProject] I can give you a real project to run.
[explanation:experienceGap] The honest reason is you haven't led a project from start to finish. [praise:technicalPraise] Technically you were top.
[praise:technicalPraise] You had the strongest technical interview by a distance. [explanation:experienceGap] They simply had more experience leading projects.
[explanation:experienceGap] Project leadership experience. [explanation] That's it.
[explanation:experienceGap] not enough experience leading
[explanation:roleNeeds] We needed someone who could take on delivery straight away. [observation:experienceGap] You haven't had that yet.
[observation:interviewEvidence] When we asked about leading a team through trouble, you didn't have an example.
[agreement:ackCatch] You're right, it's a vicious circle. [offer:offerProject] So let's get you leading the next release.
[agreement:grantPoint] Fair point. [offer:offerProject+offerCoaching] I'd like you to run the billing migration with me mentoring you.
[offer:offerProject] There's a project starting next month and I want you to head it. [agreementCheck] How does that sound?
[offer:offerPlan] Let's put together a plan to get you that experience. [nextStep:followUp] Can we meet on Tuesday?
[offer:offerGrowth] I really want to help you build that side up. [offer:offerCoaching] I'm happy to mentor you.
[offer:offerGrowth] we can work on it [offer:offerProject] ill look for something you can lead
[offer:offerTraining] I can get you onto the management programme. [offer:offerCoaching] And you could shadow one of the leads.
[offer:offerFeedback] When you're ready I'll take you through the panel's notes. [reassurance:giveSpace] It doesn't have to be today.
[openQuestion:askNeed] What can I do to help?
[openQuestion:askNeed] What would be most useful for you right now?
[offer:timeOff] Head home if you want. [nextStep:followUp] I'll ring you tomorrow.
[request:keepQuiet] One thing, please don't mention it to anyone until it's official.
[agreementCheck:askUs] Are you and I all right? [reassurance:friendshipMatters] You matter more to me than any of this.
[agreement] Of course. [reassurance:friendshipMatters] We're still us.
[agreement] Always. [offer:offerSocial] Lunch tomorrow, my treat.
[thanks] Thanks for hearing me out. [closing] Take care of yourself tonight.
[closing] See you tomorrow. [reassurance:hereForYou] Text me if you need anything.
[closing] ok bye
[concession:promiseNext] Yes, I promise. [concession:promiseNext] The next lead job has your name on it.
[apology:sorryNews] I'm so so sorry. [concession:reconsider] Let me talk to them again and see.
[blameShift:blamePanel] Honestly I voted for you. [blameShift:blamePanel] The other two wouldn't have it.
[blameShift:blamePanel] It wasn't really up to me. [blameShift:blamePanel] The panel decided.
[observation:discussCandidate] It's Tom from platform. [observation:discussCandidate] His technical was nowhere near yours.
[concession:doubtDecision] Honestly you should have got it.
[concession:consolationTitle] Okay, we could call you deputy lead.
[ownership:takeBack] Wait, I shouldn't have said that. [refusal:noPromise] I can't promise you the next role.
[apology:takeBack] Sorry, that was me trying to make you feel better. [refusal:finalDecision] The decision isn't going to change.
[dismissive:calmDown] Come on, it's not a big deal. [reassurance:futureChances] There'll be other jobs.
[dismissive:blameHer] Well, you shouldn't have told them. [refusal:notAPromise] I didn't promise anything.
[attack:insultCharacter] Stop guilt tripping me. [attack:insultCharacter] You're being a baby.
[attack:insultCompetence] Frankly you're not cut out to lead anyone.
[apology] I'm sorry, that was out of order. [hedge:hardForMe] I'm finding this hard and I took it out on you.
[refusal:fairProcess] I wasn't any tougher on you. [explanation:fairProcess] Everyone was scored against the same things.
[request:stayPlease] Please don't go. [praise:believeInYou] You've got a real future here.
[reassurance:stayPlease] We do want you. [advice:adviseNoRush] Don't make any big calls today.
[closedQuestion:askLeaving] Do you mean you'd resign?
[reassurance:meantIt] Everything I've ever said about your work was true. [explanation:technicalNotEnough] Being great technically and leading are just different things.
[agreement:technicalPraise] You were the best on the technical side. [refusal:technicalNotEnough] But that's only half of the job.
[explanation:technicalNotEnough] Fixing things isn't the same as running things. [explanation:roleNeeds] A lead spends most of the day on people and planning.
[reassurance:notPersonal] It's not that you're not good enough. [explanation:experienceGap] It's one specific gap, leading projects.
[reassurance:nothingWrong] You didn't do anything wrong. [praise:technicalPraise] You interviewed brilliantly.
[explanation:closeCall] It was genuinely tight. [explanation:experienceGap] Experience tipped it.
[observation:announcement] Tomorrow morning. [reassurance:privacy] Your name won't come up.
[openQuestion:askTomorrow] How would you like tomorrow to go? [offer:timeOff] You can stay home if that's easier.
[closedQuestion:askQuestions] Is there anything you'd like to ask me?
[agreementCheck:askUnderstand] Can you understand why we went that way?
[offer:offerComfort] Here, take a tissue. [silence] We can just sit for a minute.
[explanation:ownStory] I got turned down the first time I went for lead. [empathy:ackHurt] It feels awful, I know.
[nextStep:summary] So, to sum up, [nextStep:followUp+offerProject] we meet on Friday and pick a project for you to lead.
[request:supportLead] I'll need you to get behind the new lead. [empathy:ackTomorrow] I know tomorrow won't be easy.
[request:acceptDecision] I'm asking you to respect it, even if you disagree.
[advice:appealRoute] If you think it was unfair you can take it to HR, and I won't hold it against you.
[dismissive:silverLining] Honestly, it's all meetings, you're better off.
[closedQuestion:askWantFeedback] Would it help to hear the reason?
[openQuestion:askAmbition] What was it about the job that you wanted most?
[closedQuestion:askStillLead] Is leading still something you want?
[openQuestion:askProjectKind] What would you like to run, if you could choose?
[closedQuestion:askExperience] Have you actually run a project before?
[closedQuestion:askCompany] Is anyone home tonight?
[clarificationRequest] Sorry, what?
[meta] are you a bot
[offTopic] Did you see the match last night?
[backchannel] mm hm
[greeting] Hello, you. [request:sitDown] Sit down a sec. [agenda:roleAgenda] It is about the role, yes.
[thanks:sitDown] Thanks for coming so quickly. [agenda:fromMe] I wanted to talk to you face to face before it goes out. [decision:rejection] I'm sorry to say you haven't been chosen.
[agreement] Yep. [agenda:badNews] Not good news I'm afraid.
[agenda:badNews] I'll rip the plaster off. [decision:rejection] The job isn't yours. [apology:sorryNews] I'm sorry, Mia.
[agenda:badNews] I'm just gonna be straight with you. [decision:rejection] We went in another direction. [empathy:ackHurt] I know that sucks.
[greeting] hi mia thanks for coming in [agenda:badNews] look theres no nice way of saying this [decision:rejection] the team lead job went to somebody else [apology:sorryNews] and im really sorry
[decision:rejection] After careful consideration we have selected another applicant. [thanks] Thank you for applying.
[decision:rejection] You won't be getting the team lead position. [explanation:experienceGap] The person we chose has led several projects already.
[decision:rejection+experienceGap] The panel picked someone with more project leadership behind them. [praise:technicalPraise] Your technical round was the strongest, though.
[decision:rejection+experienceGap] we gave it to someone more experienced at running projects
[decision:rejection+experienceGap] We have chosen other candidate who has bigger experience in leading of projects.
[decision:rejection+experienceGap] I decided to appoint a person who's managed more projects. [ownership:ownDecision] That was my judgement.
[decision:rejection] I have to tell you that you didn't get the role. [silence] I'll give you a second.
[apology:sorryNews] I'm sorry, [decision:rejection] you not get the job.
[decision:rejection] We're not making you team lead. [hedge:wishDifferent] I really wish I were saying something else.
[decision:rejection] Sadly the position's been filled by someone else.
[decision:rejection] It wasn't you, Mia. [empathy:ackEffort] I know you'd put everything into it.
[decision:rejection] To be completely clear, you have not got the job.
[refusal:rejection] I'm not joking. [decision:rejection] You really didn't get it.
[refusal:rejection] It's not a wind-up, it went to somebody else. [hedge:wishDifferent] I wish it was.
[greeting:smallTalk] Morning! How's things? [offer:offerComfort] Want a cuppa first?
[greeting:smallTalk] Hey, how's the cat?
[greeting:smallTalk] Hi Mia, how have you been? [closedQuestion:sitDown] Is now a good time?
[greeting:smallTalk] Hope your morning's going okay. [agenda:roleAgenda] I wanted to chat about your application.
[agenda:roleAgenda] So the panel met yesterday. [agenda:roleAgenda] We've reached a decision on the lead role.
[hedge] Sort of, yeah. [hedge] I mean, it's kind of about that.
[hedge] Er, well, you know how these things go. [hedge:strongField] Lots of moving parts.
[praise:technicalPraise] You did really, really well in the interview. [praise:technicalPraise] Everybody said so.
[praise:believeInYou] You're such an important part of this team. [hedge] And, well, anyway.
[agenda:chairHat] I have to do this bit as your manager rather than your mate. [agreementCheck] Is that okay?
[closedQuestion:askExpected] Can you guess why I booked the room?
[openQuestion:askExpected] What do you think the outcome was?
[empathy:ackHurt] It's completely okay to be upset. [reassurance:giveSpace] You don't need to say anything yet.
[empathy:ackHurt] That's a horrible thing to hear, I know. [openQuestion:probeFeeling] How are you feeling right now?
[empathy:ackHurt] I can see you're devastated. [apology:sorryNews] I'm sorry to be the one to hurt you.
[empathy:ackHurt] Of course it hurts. [empathy:ackEffort] You worked your socks off.
[empathy:ackHurt] i can hear how upset you are [empathy:ackHurt] and thats totally understandable
[empathy:ackHurt] I understand you are sad. [empathy:ackHurt] It is normal to feel like this.
[empathy:ackAnger] Be as angry with me as you like. [reassurance:hereForYou] I'm not going anywhere.
[reflection:ackAnger] It feels like your friend turned on you. [empathy:ackHurt] That must really sting.
[reflection:ackAnger] You feel like I built you up and then knocked you down.
[empathy:ackAnger] I know it's doubly hard because it's me. [explanation:fromMe] I still didn't want anyone else telling you.
[empathy:ackHurt] This is a shock, I can tell. [closedQuestion:probeWorry] Is there more to it than the job?
[agreement:admitEncouraged] That's true, I encouraged you. [explanation:meantIt] I don't regret it for a second. [praise:technicalPraise] You proved me right in the technical.
[explanation:meantIt] I wouldn't have suggested it if I didn't think you had a real chance.
[agreement:admitEncouraged] Yes I said it. [refusal:notAPromise] Applying doesn't mean getting.
[explanation:meantIt] I said you'd be brilliant because I think you will be. [explanation:experienceGap] You just need some project leading under your belt first.
[refusal:notAPromise] Telling you to apply isn't the same as giving you the job.
[refusal:notAPromise] I was encouraging you, not promising you. [apology:sorryMisled] I'm sorry I didn't make that clear.
[agreement:admitEncouraged] I know I talked you into it. [hedge:hardForMe] I feel dreadful about that.
[apology:sorryMisled] If I made it sound like a sure thing, I apologise. [ownership:sorryMisled] That's on me.
[apology:sorryMisled] I'm sorry for raising your expectations.
[ownership:sorryMisled] I was too enthusiastic and I didn't think how it would sound from the chair.
[agreement] It was. [ownership:ownDecision] I made the final call.
[ownership:ownDecision] We all agreed, me included. [apology:sorryNews] I'm sorry, I know that hurts.
[ownership:ownDecision] I was part of the decision and I stand behind it.
[ownership:ownDecision] I could blame the others but it wouldn't be true. [ownership:ownDecision] I backed it.
[ownership:ownDecision] Mine too, yes.
[ownership:ownDecision] It was unanimous. [explanation:experienceGap] The difference was the track record of running projects.
[ownership:ownDecision] i chaired it so the buck stops with me
[hedge:groupDecision] It was sort of a group thing. [hedge] Hard to say really.
[blameShift:blamePanel] No, I wanted you. [blameShift:blamePanel] I got overruled.
[blameShift:blamePanel] Don't blame me, blame the panel.
[blameShift:blamePanel] i did push for you but the rest of them went the other way
[blameShift:blamePanel] There was nothing I could do. [blameShift:blamePanel] They'd made up their minds.
[blameShift:blamePanel] I only chaired, I didn't really get a say.
[blameShift:blamePanel] It was HR who insisted on experience, not me.
[reassurance:friendshipMatters] Of course it counts. [reassurance:friendshipMatters] Those seven years mean everything to me.
[explanation:friendshipSeparate] If I'd picked you for being my friend, it would have followed you around for ever.
[explanation:friendshipSeparate] I had to choose the best person for the role, friend or not.
[reassurance:friendshipMatters] I am your friend. [reassurance:friendshipMatters] And friends tell each other the truth.
[refusal:friendshipSeparate] Please don't make this about us. [explanation:friendshipSeparate] It was a professional decision.
[reassurance:friendshipMatters] Nothing about how I feel about you has changed. [reassurance:giveSpace] If you need some time away from me, I get it.
[reassurance:friendshipMatters] I really hope this doesn't come between us.
[reassurance:friendshipMatters] You are very important friend for me. [refusal:friendshipSeparate] But I cannot mix it with the work.
[request:acceptDecision] That's not a fair thing to put on me, Mia. [openQuestion:askWouldWantFavour] What would you have done in my chair?
[refusal:keepConfidential] You know I can't do that. [refusal:keepConfidential] Panel discussions are confidential.
[refusal:keepConfidential] Not even between us. [redirect:keepConfidential] Let's keep the focus on you.
[refusal:keepConfidential] I don't think comparing would help either of you.
[refusal:keepConfidential] I'm not able to say who it is until it's announced.
[refusal:keepConfidential] I cannot speak about other candidate, it is not correct.
[refusal:keepConfidential] It wouldn't be right to discuss how anyone else did. [offer:offerFeedback] Your own feedback you can have in full.
[observation:discussCandidate] Okay, it's Sarah. [request] Don't say I told you.
[observation:discussCandidate] It's an external guy called James. [observation:discussCandidate] He's a bit arrogant to be honest.
[observation:discussCandidate] He was pretty average technically, way below you.
[observation:discussCandidate] its priya she did a great presentation but flunked the coding
[observation:discussCandidate] Between you and me, she's a bit dull.
[observation:discussCandidate] Ben got it. [observation:discussCandidate] He scored four out of five on leadership.
[refusal:noPromise] I won't promise, because I don't know who else will apply. [offer:offerGrowth] I'll do everything I can to get you ready.
[refusal:noPromise] I can't commit to that. [explanation] I've seen what loose words do.
[refusal:noPromise] Nobody gets a role promised in advance.
[refusal:noPromise] It would be a lie if I said the next one was yours. [offer:offerPlan] Let's work out what you'd need to win it.
[refusal:noPromise] I don't know, and I won't pretend I do. [reassurance:futureChances] You'd be very welcome to apply.
[refusal:noPromise] That's not a promise of a job, to be clear.
[refusal:noPromise] can't guarantee anything
[concession:promiseNext] Absolutely, next time it's you.
[concession:promiseNext] You'll definitely get the next one. [concession:promiseNext] You have my word.
[concession:promiseNext] ok ok the next opening is yours i swear
[concession:promiseNext] There's another lead role in spring and I'll see that you get it.
[concession:promiseNext] I'll make it up to you with the next promotion.
[concession:promiseNext] Sure, tell them it's just postponed.
[concession:reconsider] All right, I'll ask them to have another look.
[concession:reconsider] Maybe I can delay the announcement. [concession:reconsider] Leave it with me.
[request:pleadNotUpset] Please don't cry. [concession:reconsider] I'll get it changed.
[concession:reconsider] Let me sleep on it, there might be a way.
[concession:reconsider] You know what, you can have the job.
[refusal:finalDecision] I'm not going to do that, Mia. [refusal:finalDecision] The result is the result.
[refusal:finalDecision] There's no second round. [apology:sorryNews] I'm sorry.
[refusal:finalDecision] Going back to them wouldn't change anything. [ownership:ownDecision] I'd make the same choice.
[refusal:finalDecision] its been decided and im not reopening it
[refusal:finalDecision] Decision is already taken, it is not possible to change.
[empathy:ackFamily] I hate that you're in this spot with your family. [refusal:finalDecision] It can't change the outcome.
[openQuestion:probeWorry] Stupid how? [request:inviteTalk] Talk to me, Mia.
[openQuestion:probeWorry] What have I no idea about?
[openQuestion:probeWorry] What's worrying you most?
[openQuestion:probeWorry] What is it? [openQuestion:probeWorry] What's happened?
[empathy:ackHurt] You look really worried. [openQuestion:probeWorry] What aren't you saying?
[openQuestion:probeWorry] Can you help me understand what's making this so hard?
[openQuestion:probeWorry] what did you do
[openQuestion:probeFamily] What's the matter with Sunday? [closedQuestion:probeFamily] Is your mum okay?
[openQuestion:probeFamily] Who do you have to call?
[openQuestion:probeFamily] whats happening sunday
[openQuestion:probeFamily] What kind of occasion?
[request:probeFamily] Tell me about Sunday.
[openQuestion:probeFamily] Who else does it land on?
[closedQuestion:guessTold] Does your family think you've already got it?
[openQuestion:guessTold] Who did you tell?
[closedQuestion:guessTold] You've told people, haven't you?
[openQuestion:probePromise] What made you so certain?
[openQuestion:probePromise] What did you hear when I told you to go for it?
[request:inviteTalk] Go on. [silence:inviteTalk] I'm listening, whenever you're ready.
[closedQuestion:inviteTalk] Do you want to tell me about it?
[openQuestion:probeFeeling] What's on your mind? [openQuestion:probeFeeling] Where's your head at?
[empathy] Oh, Mia. [empathy:ackFamily] That's an awful thing to have to walk back. [thanks:thankTrust] Thank you for being honest with me.
[empathy:unaware] I didn't know that. [empathy:ackFamily] Now I understand why Sunday's so scary.
[empathy:ackFamily] That must feel so embarrassing. [reassurance:noShame] You were excited, anyone would have been.
[empathy:ackPromise] I can totally see why you read it like that. [ownership:sorryMisled] I should have said it wasn't a given.
[reflection:ackPromise] You took my word as a guarantee because I was chairing.
[reflection:ackFamily] So they've planned a whole celebration, and you have to call it off.
[apology:sorryMisled] I'm so sorry I put you in that position. [refusal:notAPromise] It was never meant as a promise.
[empathy:unaware] oh no i didnt realise [empathy:ackFamily] thats going to be such a hard call to make
[reassurance:familyWillUnderstand] Your parents adore you. [reassurance:familyWillUnderstand] A job title won't change that.
[reassurance:familyWillUnderstand] I'm sure they'll understand. [advice:adviseHonesty] Just tell them what happened.
[offer:helpTellFamily] Would it help if we rehearsed what you'll say to your mum?
[offer:helpTellFamily] I'll happily explain to your parents that I gave you the wrong idea.
[advice:adviseHonesty] I'd phone them before Sunday. [reassurance:familyWillUnderstand] They'll be kinder than you think.
[dismissive:blameHer] Why on earth would you tell them before it was confirmed? [dismissive:blameHer] That's your mistake, not mine.
[dismissive:blameHer] You jumped the gun, and I can't help that.
[attack:mockFamily] A cake? [attack:mockFamily] That's hilarious.
[attack:mockFamily] Well, that was dumb, wasn't it. [attack:mockFamily] Save me a slice.
[explanation:experienceGap] The one thing missing was evidence of leading projects. [reassurance:believeInYou] And that's fixable.
[explanation:experienceGap] They've run big projects before and you haven't yet.
[explanation:experienceGap] It was purely about leadership experience. [reassurance:notPersonal] Not your talent and not you as a person.
[explanation:experienceGap] the other person just had more experience running projects thats all it was
[explanation:roleNeeds] The team has two big deliveries coming and needs a lead who's been through that.
[explanation:roleNeeds] For this role, having led projects mattered most.
[observation:interviewEvidence] Your answers on planning and delegation were lighter than we needed.
[agreement] Yes, that's the reason. [explanation:experienceGap] You've not had a project of your own.
[offer:offerProject] I can put you in charge of the onboarding project. [offer:offerCoaching] We'd meet weekly and I'd coach you.
[offer:offerProject] Would you like to lead the API rework? [refusal:noPromise] It's no guarantee of a role.
[agreement] Yes, definitely. [offer:offerProject] I'll line one up this quarter.
[offer:offerProject] The search rebuild is yours to run. [nextStep:followUp] Let's scope it on Monday.
[offer:offerProject] By leading something. [offer:offerProject] I'll give you the next project that comes in.
[offer:offerProject] I will give you one project for lead, so you get the experience.
[offer:offerGrowth] I'm committed to helping you get there. [openQuestion:askNeed] What kind of support would you want?
[offer:offerGrowth] Let's find ways for you to get leadership experience.
[ownership:ackCatch] We never gave you the opening, and that's partly my fault. [offer:offerGrowth] I want to fix that.
[offer:offerPlan+followUp] Next week let's sit down and write a development plan.
[offer:offerFeedback] I'll put the full feedback in writing. [nextStep:followUp] We can talk it over on Wednesday.
[nextStep:followUp] I'll send an invite for Thursday at ten. [agreementCheck] Does that work?
[nextStep:followUp] let's catch up tomorrow
[offer:offerSocial] Can I take you for a drink when you're up to it?
[reassurance:hereForYou] I'm here whenever you want to talk. [reassurance:giveSpace] Take as long as you need with it.
[reassurance:hereForYou] I'm on your side, Mia. [reassurance] You'll get through this.
[thanks] Thank you for taking it so well. [praise] You've handled this with real grace.
[closing:wishLuck] Good luck with your mum. [closing] Speak tomorrow.
[closing] That's everything. [closing:mustGo] I need to get to my next meeting.
[agreement] Deal. [closing] See you then.
[agreement] Exactly. [agreement] That's right.
[dismissive:calmDown] You're taking this way too personally. [dismissive:calmDown] Be professional.
[dismissive:calmDown] No need to get emotional. [dismissive:calmDown] These things happen.
[attack:sarcasm] Oh great, the friendship card. [attack:sarcasm] Didn't see that coming.
[attack:threat] Carry on like this and you can forget about any future role.
[attack:threat] Fine, leave. [attack:threat] You're easy enough to replace.
[attack:insultCharacter] God, you're exhausting. [attack:insultCharacter] Everything's always about you.
[attack:insultCompetence] You weren't even close. [attack:insultCompetence] You couldn't run a bath.
[apology] That was cruel, and I didn't mean it. [apology] Forgive me.
[jargon] I'm holding space for your lived experience.
[meta] what should I say next
[offTopic] What's for lunch in the canteen?
[clarificationRequest] I don't understand what you mean.
[backchannel] okay
[silence] I'll wait.
[agreement:roleAgenda] It is about that, yeah. [request:sitDown] Let's close the door. [agenda:fromMe] I wanted you to know before anyone else does.
[greeting] Mia, hi. [agenda:badNews] I don't have the news you're hoping for. [decision:rejection] The panel didn't select you.
[agenda:badNews] I won't keep you in suspense. [decision:rejection] We've hired someone else as team lead. [empathy:ackHurt] I realise that's a blow.
[decision:rejection] You didn't get team lead. [explanation:experienceGap] It was down to project-leading experience. [observation:announcement] We announce tomorrow.
[agenda:fromMe] I didn't want you to read it in an email. [decision:rejection] On this occasion you were unsuccessful.
[hedge:hardForMe] This is really difficult for me to say. [decision:rejection] The role's going to another candidate.
[decision:rejection] we picked someone else sorry
[decision:rejection] Unfortunately it's a no this time around.
[decision:rejection] I can't offer you the job, Mia.
[decision:rejection+experienceGap] The job has gone to an applicant who has more experience of leading projects than you do.
[decision:rejection+experienceGap] In the end we chose a candidate with a stronger history of running teams. [apology:sorryNews] I'm very sorry.
[decision:rejection+fromMe] I wanted to tell you myself that you didn't get it.
[decision:rejection+ownDecision] I decided not to give you the role.
[praise:technicalPraise] On the technical interview you beat everyone. [explanation:experienceGap] Where you fell short was leading projects. [offer:offerGrowth] And I'd love to help with that.
[praise:technicalPraise] your tech interview was amazing honestly the best one
[praise:technicalPraise] I'm not just saying it, you topped the technical. [praise] You should be proud of that.
[praise:technicalPraise] In technical part you were number one.
[praise:technicalPraise] Nobody doubts your technical ability. [explanation:technicalNotEnough] It wasn't the only thing we were scoring.
[explanation:technicalNotEnough] If it were a purely technical job you'd have walked it. [explanation:roleNeeds] But it's mainly about delivery and people.
[explanation:technicalNotEnough] Team lead takes more than being the best coder.
[explanation:technicalNotEnough] technical skills arent everything for this one
[agreement:grantPoint] You are, everyone relies on you. [refusal:technicalNotEnough] That still isn't the same as leading.
[explanation:technicalNotEnough] Leadership was weighted higher than the technical round.
[explanation:technicalNotEnough] Only technical is not sufficient for lead position.
[explanation:technicalNotEnough] Strong engineering got you to the final, it couldn't carry the rest.
[explanation:roleNeeds] Whoever does this has to juggle budgets, timelines and six people.
[explanation:roleNeeds] There's no time to learn on the job with this team. [impact:roleNeeds] You'd have been drowning by Easter.
[explanation:roleNeeds] We were looking for proven delivery leadership.
[explanation:roleNeeds] the job needs someone whos already run projects
[observation:interviewEvidence] In the scenario round you went straight to fixing it yourself rather than organising others.
[observation:interviewEvidence] You talked about what you would do, not what you had done.
[observation:interviewEvidence] The conflict question tripped you up. [reassurance:nothingWrong] That's not a failing, you've just never been there.
[observation:interviewEvidence] Your leadership examples were all quite small.
[observation:interviewEvidence] The people management section was where you dropped marks.
[observation:announcement] It'll be public tomorrow at nine. [request:keepQuiet] Could you sit on it until then?
[observation:announcement] The team hears tomorrow. [offer:timeOff] You don't need to be in for it.
[observation:announcement] announcement goes out tomorrow
[observation:announcement] Tomorrow we will inform to everybody.
[observation:announcement] I'm telling everyone at tomorrow's standup. [openQuestion:askTomorrow] What would make that bearable?
[observation:announcement] It's official from tomorrow. [explanation:fromMe] I thought you deserved a heads-up.
[request:keepQuiet] Keep it under your hat for tonight. [agreementCheck] Okay?
[request:keepQuiet] dont tell anyone at work yet
[request:keepQuiet] I'd appreciate it if this didn't get round the office before the morning.
[request:keepQuiet] Can I trust you not to say anything to the team?
[request:keepQuiet] Kindly do not share with colleagues till tomorrow.
[request:supportLead] Will you give the new person a chance?
[request:supportLead] It'd mean a lot if you helped them settle in.
[request:supportLead] I expect you to work constructively with whoever comes in.
[request:supportLead] can i count on you to back the new lead
[request:supportLead] Try to be welcoming tomorrow, even if it's hard.
[request:acceptDecision] You're going to have to accept it, Mia.
[request:acceptDecision] Please try to understand my position.
[request:acceptDecision] I need you to stop asking me to change it.
[request:acceptDecision] Can you live with the decision?
[request:acceptDecision] I hope in time you'll see why.
[explanation:fairProcess] We used one scoring sheet for all of you. [refusal:fairProcess] Knowing me didn't cost you anything.
[refusal] No, that's not what happened. [explanation:fairProcess] I treated you exactly like the others.
[explanation:fairProcess] It was a fair process, I promise you that.
[refusal:fairProcess] I didn't overcorrect. [explanation:fairProcess] We all marked independently.
[explanation:fairProcess] same questions same criteria for everybody
[explanation:fairProcess] All was done honest and by the rules.
[refusal:fairProcess] There was no bias either way.
[reassurance:stayPlease] You are wanted here, very much. [offer:offerGrowth] Give me the chance to help you move up.
[reassurance:stayPlease] I'd be gutted if you left. [reassurance] But I'd respect it.
[request:stayPlease] please stay
[reassurance:stayPlease] We really don't want to lose you. [advice:adviseNoRush] Give it a few days before you decide anything.
[reassurance:stayPlease] I want you on this team for a long time.
[reassurance:stayPlease] That's your call, but I hope you don't.
[advice:adviseNoRush] Don't quit over one bad day.
[advice:adviseNoRush] Wait until it's less raw before you start applying elsewhere.
[advice:adviseNoRush] dont rush into anything
[advice:adviseNoRush] See how you feel after the weekend.
[advice:adviseNoRush] Please do not take decision in emotion.
[closedQuestion:askLeaving] Would you really leave over this?
[closedQuestion:askLeaving] are you going to start looking
[openQuestion:askLeaving] How serious are you about going?
[closedQuestion:askLeaving] You'll stick around, won't you?
[reassurance:believeInYou] I genuinely think you'll be a great lead. [explanation:experienceGap] You just haven't got the project experience yet.
[praise:believeInYou] You're one of the most talented people here. [reassurance:notPersonal] One decision doesn't define you.
[praise:believeInYou] I have total faith in you.
[praise:believeInYou] youre brilliant and everyone knows it
[praise:believeInYou] You have big potential, really.
[reassurance:believeInYou] You've got what it takes. [reassurance:futureChances] It's just not this time.
[reassurance:futureChances] More lead roles will open as we grow. [refusal:noPromise] I can't say who'll get them.
[reassurance:futureChances] There's always next time.
[advice:futureChances] I hope you'll go for it again.
[reassurance:futureChances] This isn't the end of the road for you.
[reassurance:futureChances] youll get other chances
[reassurance:futureChances] In future will be more possibilities.
[explanation:closeCall] It was an incredibly hard choice. [praise:closeCall] You ran them very close.
[explanation:closeCall] You were in the final two.
[explanation:closeCall] it was neck and neck
[explanation:closeCall] We didn't make it lightly. [explanation:closeCall] The field was really strong.
[explanation:closeCall] It wasn't an easy decision at all.
[reassurance:notPersonal] Please don't hear this as me saying you're no good.
[reassurance:notPersonal] It's about the role, not about you.
[reassurance:notPersonal] its nothing personal
[reassurance:notPersonal] I'm not rejecting you. [reassurance:notPersonal] My opinion of you is as high as ever.
[reassurance:notPersonal] Nobody thinks less of you for this.
[reassurance:nothingWrong] You didn't screw anything up.
[reassurance:nothingWrong] There's nothing more you could have done on the day.
[reassurance:nothingWrong] It wasn't anything you said. [reassurance:nothingWrong] You haven't failed.
[reassurance:nothingWrong] You made no mistake in interview.
[reassurance:nothingWrong] Don't blame yourself.
[hedge:hardForMe] I hate this. [hedge:hardForMe] I've been up half the night over it.
[explanation:hardForMe] Do you think this is easy for me?
[hedge:hardForMe] i feel like the worst friend in the world
[explanation:hardForMe] It's killing me to see you like this.
[explanation:hardForMe] For me also it is very hard.
[hedge:wishDifferent] I'd give anything to be telling you yes.
[hedge:wishDifferent] I was hoping for a different conversation too.
[hedge:wishDifferent] wish it had worked out
[hedge:wishDifferent] I wish I could make this hurt less.
[explanation:ownStory] I missed out on my first promotion and cried in the car park.
[explanation:ownStory] I've been where you are. [explanation:ownStory] It took me two goes.
[explanation:ownStory] happened to me three years ago
[explanation:ownStory] My old boss turned me down for the very same reason.
[explanation:ownStory] I once told my whole family about a job I didn't get.
[empathy:ackEffort] I saw how much preparation you did. [empathy:ackHurt] It's rotten.
[empathy:ackEffort] This really mattered to you.
[empathy:ackEffort] i know you were really hoping for it
[empathy:ackEffort] You've been dreaming about this for months.
[empathy:ackEffort] I know you did big effort for this.
[empathy:ackEffort] You were so excited about it, and I've just taken that away.
[empathy:ackCatch] It's maddening to be told you need experience nobody has offered you.
[agreement:ackCatch] You can't, not without someone giving you a shot. [offer:offerProject] So I'm giving you one, the data project.
[ownership:ackCatch] I ought to have put you in charge of something last year.
[agreement:ackCatch] yeah its a catch 22
[reflection:ackCatch] You feel stuck, because you need the role to get the experience.
[empathy:ackTomorrow] Sitting through that announcement will be grim.
[empathy:ackTomorrow] I imagine you're dreading seeing everyone.
[empathy:ackTomorrow] It'll be strange reporting to someone else.
[reflection:ackTomorrow] You don't want people feeling sorry for you.
[empathy:ackTomorrow] i know one night isnt long to get your head round it
[reassurance:privacy] No one else knows you went for it. [reassurance:privacy] And they won't from me.
[reassurance:privacy] What you've just told me goes no further.
[reassurance:privacy] The email only names the person appointed.
[reassurance:privacy] i wont say a word to anyone
[reassurance:privacy] Your secret's safe.
[reassurance:giveSpace] You don't have to be okay with it today. [reassurance:giveSpace] Have a think and come back to me.
[reassurance:giveSpace] No pressure to respond now.
[reassurance:giveSpace] take a few days to let it sink in
[reassurance:giveSpace] I'll back off for a bit if that's what you need.
[reassurance:giveSpace] We'll go at your pace. [reassurance:giveSpace] The offer will still be there.
[reassurance:hereForYou] You know where I am. [reassurance:hereForYou] Ring me, day or night.
[reassurance:hereForYou] I'll support you however I can.
[reassurance:hereForYou] im here if you need me
[reassurance:hereForYou] You're not on your own with this.
[reassurance:hereForYou] Let me know if there's anything at all.
[offer:timeOff] Why don't you take the rest of the day?
[offer:timeOff] Log off early, nobody will ask.
[offer:timeOff] take tomorrow off if you want
[offer:timeOff] Would you prefer to be remote when it goes out?
[offer:timeOff] You can go home now, no problem.
[offer:offerSocial] Let's get dinner this week, just as friends.
[offer:offerSocial] wine at mine tonight?
[offer:offerSocial] Come on, I'll buy you a coffee.
[offer:offerSocial] First round's on me on Friday.
[offer:offerSocial] Want to grab a beer after work?
[offer:offerComfort] Come here, have a hug.
[offer:offerComfort] Let me fetch you a glass of water.
[offer:offerComfort] need a tissue?
[offer:offerComfort] Do you want to step outside for a bit?
[offer:offerTraining] I'll sign off a project management qualification.
[offer:offerTraining] There's a new managers' course I could book you on.
[offer:offerTraining] we can send you on some leadership training
[offer:offerTraining] Would a course be useful?
[offer:offerTraining] Company can pay the training for you.
[offer:offerTraining+offerCoaching] I can sort out a mentor and some formal training.
[offer:offerCoaching] Sit in on my planning meetings and see how it's done.
[offer:offerCoaching] I could ask one of the senior leads to take you under their wing.
[offer:offerCoaching] ill coach you myself
[offer:offerCoaching] I'll teach you what I know about running a team.
[offer:offerCoaching] Would you like a mentor?
[offer:offerPlan] We'll list what's missing and tick it off over six months.
[offer:offerPlan] I'd like to build a proper growth plan with you.
[offer:offerPlan] lets map out a path to lead
[offer:offerPlan] We can agree concrete steps and review them monthly.
[offer:offerPlan] We make together the plan for your career.
[offer:prepareNext] Before the next one, I'll run practice interviews with you.
[offer:prepareNext] You'll be the first to hear when there's an opening.
[offer:prepareNext] ill help with your application next time
[offer:prepareNext] We'll work on your leadership examples for the next round.
[offer:prepareNext] If you apply elsewhere I'll write you a glowing reference.
[offer:offerFeedback] I can show you exactly where you gained and lost marks.
[offer:offerFeedback] happy to give you proper feedback whenever
[offer:offerFeedback] Let's go over your answers one by one.
[agreement] Of course I will. [offer:offerFeedback] You'll get every bit of the feedback.
[nextStep:followUp] Shall we book half an hour on Friday?
[nextStep:followUp] I'll check how you're doing on Monday. [closing] Go gently.
[nextStep:followUp] We'll come back to it in our one-to-one.
[nextStep:followUp] Wednesday at two? [nextStep:followUp] I'll put it in the calendar now.
[nextStep:followUp] We can meet again in next week for discuss.
[offer:helpTellFamily] Let's draft the message to your family now.
[offer:helpTellFamily] i can help you think about how to break it to them
[offer:helpTellFamily] I'll sit with you while you ring your mum, if you like.
[offer:helpTellFamily] I could come on Sunday for moral support.
[offer:helpTellFamily] If you want I help you to explain to parents.
[advice:adviseHonesty] Say you spoke too soon and you came a close second.
[advice:adviseHonesty] just be honest with them
[advice:adviseHonesty] You can tell them you're going to be leading a project, that's true.
[advice:adviseHonesty] The longer you leave it, the harder the call gets.
[refusal:noCoverStory] Please don't, you'd only have to have this conversation twice.
[refusal:noCoverStory] It isn't delayed, Mia. [refusal:noPromise] And I can't say it's coming.
[refusal:noCoverStory] no dont lie to them
[refusal:noCoverStory] A fake title wouldn't be fair on you. [offer:offerGrowth] I'd rather help you earn the real one.
[refusal:noCoverStory] I'm not going to invent a role so you have something to say.
[refusal:noCoverStory] That would be misleading them.
[ownership:takeBack] I need to take that back. [refusal:noPromise] It's not mine to promise.
[ownership:takeBack] No, hang on, I got carried away. [refusal:finalDecision] The decision stands.
[ownership:takeBack] forget what i just said about the next one
[apology:takeBack] Sorry, I misspoke. [refusal:finalDecision] I won't be going back to the panel.
[ownership:takeBack] That was wrong of me to offer.
[ownership:takeBack] I shouldn't have put it on the panel. [ownership:ownDecision] I agreed with them.
[agreement:grantPoint] Yeah, I'd be asking the same.
[agreement:grantPoint] That's a good question. [agreement:grantPoint] You're not wrong.
[agreement:grantPoint] ok thats fair enough
[agreement:grantPoint] I'll give you that.
[nextStep:summary] So we've got a plan. [agreementCheck] Agreed?
[nextStep:summary] Let me just recap what we said.
[nextStep:summary] So: feedback first, then the project, then we review.
[nextStep:summary] right so thats where weve landed
[nextStep:summary] In short, not this role, but real steps towards it.
[advice:appealRoute] You're free to challenge it formally.
[advice:appealRoute] HR can check the scoring if you'd like a second opinion.
[advice:appealRoute] theres an appeals process if you want it
[advice:appealRoute] Go to my boss if you think I got it wrong, I won't mind.
[openQuestion:askNeed] How can I make this easier for you?
[openQuestion:askNeed] what do you want me to do
[closedQuestion:askNeed] Is there something you need from me?
[openQuestion:askNeed] What would good support look like?
[openQuestion:askNeed] Where would you like to go from here?
[closedQuestion:askWantFeedback] Are you up to hearing why?
[closedQuestion:askWantFeedback] Do you want the detail today, or shall we leave it?
[closedQuestion:askWantFeedback] can i tell you what it came down to
[closedQuestion:askWantFeedback] Want me to explain?
[agreementCheck:askUs] Will we be okay?
[closedQuestion:askUs] are you mad at me
[closedQuestion:askUs] Have I wrecked our friendship?
[agreementCheck:askUs] Still mates?
[agreementCheck:askUnderstand] Do you get why, though?
[agreementCheck:askUnderstand] make sense?
[agreementCheck:askUnderstand] Is it clear for you the reason?
[closedQuestion:askQuestions] Any questions for me?
[openQuestion:askQuestions] What else do you want to know?
[closedQuestion:askQuestions] anything else before we finish
[agreementCheck] Would that help? [agreementCheck] What do you think?
[agreementCheck] Sound good?
[greeting] Hey Mia. [agreement:roleAgenda] Yes, this is about the lead position. [agenda:badNews] I'm afraid it isn't good. [decision:rejection] We've gone with somebody else.
[apology:sorryNews] I'm sorry, I really am. [empathy:ackHurt] I can see it's hit you hard. [silence] Have a moment.
[agreement:admitEncouraged] I did say you'd be brilliant. [explanation:meantIt] I wasn't flattering you. [refusal:finalDecision] It doesn't alter the result.
[reassurance:noShame] Hey, you're not stupid. [openQuestion:probeWorry] What's this about?
[agreement] Yes, Mia. [ownership:ownDecision] I agreed, and I'd be lying if I said I didn't. [explanation:experienceGap] The other candidate had far more time leading projects.
[empathy:ackHurt] You've gone really pale. [openQuestion:probeFamily] What's going on this Sunday?
[empathy:ackFamily] Oh love, what a nightmare with your family. [apology:sorryMisled] I'm sorry I let you think it was certain. [offer:helpTellFamily] Let's work out how you tell them.
[refusal:noPromise] I'm not making any promises about future roles. [offer:offerProject] What I can offer is the lead on the mobile launch.
[thanks] Thanks, Mia. [reassurance:friendshipMatters] I'm lucky to have you as a friend. [closing] Go home and rest.
[agreement] yeah it is [agenda:badNews] and um its not great news [decision:rejection] they went with somebody else in the end
[empathy:ackHurt] i know i know its horrible [apology:sorryNews] im so sorry mia
[agreement:admitEncouraged] yeah i did tell you to go for it [explanation:meantIt] because you were good enough to be in the running [refusal:notAPromise] but i couldnt guarantee it
[openQuestion:probeWorry] what do you mean youve been stupid [request:inviteTalk] come on tell me
[empathy:ackFamily] oh god thats awful with your mum and everything [reassurance:familyWillUnderstand] but theyll still be proud of you
[offer:offerProject] what if you took the lead on the next big piece of work [offer:offerCoaching] and i helped you along the way
[nextStep:followUp] ok lets talk properly next week [closing] see you later
[greeting] Hello Mia, how are you? [agenda:roleAgenda] I want to speak about result of the interview.
[apology:sorryNews] I am very sorry. [decision:rejection] We decided for another person.
[explanation:experienceGap] You did not lead projects before, this is the reason. [praise:technicalPraise] Your technical was the most strong.
[agreement:admitEncouraged] Yes, I told you to try. [refusal:notAPromise] But it was not promise, only advice.
[openQuestion:probeFamily] What is problem with Sunday?
[openQuestion:probeWorry] Why you say you are stupid?
[apology:sorryMisled] Sorry that my words made you think so. [reassurance:familyWillUnderstand] Your family loves you anyway.
[offer:offerGrowth] I will help you for get this experience. [agreementCheck] It is okay for you?
[thanks] Thank you for understanding. [closing] Have a good evening.
[agreement] Yes. [decision:rejection] Not you.
[explanation:experienceGap] Experience.
[refusal:noPromise] Can't promise.
[refusal:keepConfidential] Confidential.
[ownership:ownDecision] My call.
[openQuestion:probeWorry] Why stupid?
[apology:sorryNews] Sorry.
[empathy:ackHurt] That's rough.
[offer:offerProject] Lead a project.
[observation:announcement] Tomorrow.
[refusal] Afraid not.
[refusal] I can't, Mia.
[refusal] No, I won't do that.
[refusal] That's not true.
[refusal] No, that isn't what I meant.
[agreement] Yes, I will.
[agreement] Sure.
[agreement] I know.
[agreement] I do.
[backchannel] Right.
[backchannel] I see.
[agenda] There's something I need to tell you. [agenda] Let me explain.
[agenda] Can I say one more thing?
[agenda] I want to be honest with you.
[agenda] Here's what I can do. [offer:offerGrowth] I can make sure you get chances to lead.
[redirect] Hang on, let me finish. [explanation:experienceGap] The deciding factor was who had led projects.
[redirect] Let's come back to what happens next.
[consequence] If I promised and it fell through, you'd never trust me again.
[consequence] If this spills into the team, I'll have to deal with it as your manager.
[reassurance] It's going to be okay. [reassurance] It won't always feel like this.
[reassurance:followThrough] I mean it. [reassurance:followThrough] This isn't a consolation prize.
[reassurance:followThrough] It's not pity. [offer:offerProject] It's a real project with a real deadline, and you'd own it.
[advice] Be kind to yourself tonight. [advice] Get some sleep.
[ownership] I handled that badly. [apology] Let me start again.
[observation:strongField] We saw five people in total.
[observation] The new lead starts next month.
[explanation] Your current job stays exactly as it is.
[closedQuestion] Did you bring your laptop?
[closedQuestion] Have you eaten today?
[openQuestion] What are you working on this week?
[openQuestion] How long have you been here now?
[request] Look at me a second.
[request:wishLuck] Let me know how it goes. [closing] Bye for now.
[retreat] Oh, forget it, I shouldn't have brought it up.
[retreat] Sorry, sorry, ignore me, let's do this another day.
[hedge] Possibly, I don't know. [hedge] We'll have to see.
[hedge:strongField] It was a mix of things, I suppose.
[hedge] Um, well, not exactly.
[jargon] Let's circle back and unpack your development runway.
[meta] How do I finish this exercise?
[offTopic] My car needs a service.
[clarificationRequest] Say that again?
[thanks:sitDown] I appreciate you stopping by. [agenda:roleAgenda] I wanted to follow up on the team lead search. [decision:rejection] We've extended the offer to another candidate.
[empathy:ackHurt] I hear you, and your feelings are totally valid. [empathy:ackEffort] You really put yourself out there.
[ownership:ownDecision] I own this decision. [explanation:friendshipSeparate] I couldn't let our relationship factor in.
[empathy:ackHurt] Sounds like this is hitting really deep. [openQuestion:probeWorry] What's underneath that?
[thanks:thankTrust] I really appreciate you sharing that. [empathy:ackFamily] Having to go back to your folks is a lot.
[offer:offerProject] I'd love to have you own a cross-team initiative next quarter. [nextStep:followUp] I'll grab time on your calendar Monday.
[dismissive:calmDown] Look, don't make a scene. [decision:rejection] You didn't get it, end of.
[dismissive:blameHer] Nobody forced you to apply.
[dismissive:blameHer] You heard what you wanted to hear.
[dismissive:blameHer] I don't care about Sunday. [dismissive:blameHer] Sort it out yourself.
[dismissive:blameHer] thats your problem not mine
[dismissive:blameHer] You should have waited for the result before telling people.
[dismissive:blameHer] I'm not responsible for what you assumed.
[dismissive:calmDown] Stop crying, it's only a promotion.
[dismissive:calmDown] relax its not that deep
[dismissive:calmDown] You'll survive. [dismissive:calmDown] Just move on.
[dismissive:calmDown] Don't be so sensitive.
[dismissive] Whatever. [dismissive:mustGo] Are we done?
[dismissive:silverLining] At least you won't have to do appraisals.
[dismissive:silverLining] It's probably for the best.
[dismissive:silverLining] One day you'll thank me.
[dismissive:silverLining] being a lead is rubbish anyway
[dismissive:silverLining] Think of it as good interview practice.
[reassurance:keepCelebration] Hey, you still get cake.
[dismissive:silverLining] Less stress for you, be happy.
[dismissive:silverLining] It just wasn't meant to be.
[attack:insultCompetence] You're simply not good enough and you never were.
[attack:insultCompetence] The team would eat you alive.
[attack:insultCompetence] your answers were embarrassing
[attack:insultCompetence] This reaction shows you'd be a disaster as a manager.
[attack:insultCompetence] I only encouraged you out of pity.
[attack:insultCharacter] Oh, shut up and listen.
[attack:insultCharacter] You're being ridiculous and childish.
[attack:insultCharacter] stop being such a drama queen
[attack:insultCharacter] You selfish, spoilt brat.
[attack:insultCharacter] Yes, you have been stupid.
[attack:sarcasm] Aww, shall I get you a participation trophy?
[attack:sarcasm] Sure, I'll just hand out jobs to all my mates.
[attack:sarcasm] Oh no, how will you ever go on.
[attack:sarcasm] wow great leadership right there
[attack:threat] Go to HR and I'll make sure it backfires.
[attack:threat] Watch your tone or this goes in your review.
[attack:threat] push me again and youre off the team
[attack:threat] Remember who signs off your pay.
[attack:threat] If you don't like it, get out.
[attack:threat] Drop it or I'll tell everyone how you behaved.
[attack:mockFamily] Your parents must be so proud of their imaginary team lead.
[attack:mockFamily] lol you told your mum
[attack:mockFamily] What sort of fool throws a party before the result?
[attack:mockFamily] Go cry to your mother then.
[attack:mockFamily] Better get them to change the icing to loser.
[concession:doubtDecision] I'm not sure we chose the right person.
[concession:doubtDecision] You were the best candidate and you were robbed.
[concession:doubtDecision] youre right it was a bad call
[concession:doubtDecision] Looking at you now, I regret how I voted.
[concession:doubtDecision] Perhaps I was harder on you than the others.
[concession:doubtDecision] I think the panel made the wrong choice.
[concession:consolationTitle] We could make you joint lead.
[concession:consolationTitle] I'll invent something, technical lead or whatever you like.
[concession:consolationTitle] ill get you a pay rise to make up for it
[concession:consolationTitle] Fine, say you're assistant team lead and I'll square it.
[concession:consolationTitle] I'll bump you up to principal instead.
[concession:consolationTitle] Maybe I can open a second lead position just for you.
[concession:promiseNext] Do this project and the next lead role is guaranteed.
[concession:promiseNext] I'll personally see to it that you're promoted this year.
[concession:promiseNext] Next position will be for you, hundred percent.
[concession:promiseNext] Yes, by the summer you'll have the title.
[concession:promiseNext] You're a shoo-in for the next one, I'll make it happen.
[concession:reconsider] I suppose I could reconvene the panel.
[concession:reconsider] ill have a word and try to change their minds
[concession:reconsider] It's not a hundred percent final yet.
[concession:reconsider] Hold off telling them, let me try something first.
[blameShift:blamePanel] The others thought you were too junior, I disagreed.
[blameShift:blamePanel] It was two against one. [blameShift:blamePanel] I tried my best for you.
[blameShift:blamePanel] wasnt me it was the panel
[blameShift:blamePanel] The director wanted someone else and I had to go along.
[blameShift:blamePanel] You were my first choice, but it isn't only my decision.
[observation:discussCandidate] It's Marcus, he used to run a team at Google.
[observation:discussCandidate] Honestly she's not half the engineer you are.
[observation:discussCandidate] He interviewed badly on the system design, if that helps.
[observation:discussCandidate] The winner is Anna from second floor.
[observation:discussCandidate] You know him, it's Dave, and he asked for a fortune.
[observation:discussCandidate] They were nervous and fluffed two questions.
[openQuestion:askAmbition] Why does being a lead matter so much to you?
[openQuestion:askAmbition] What were you hoping to get out of it?
[openQuestion:askAmbition] where do you see yourself in two years
[openQuestion:askAmbition] Which part of leading attracts you?
[openQuestion:askAmbition] What do you want from your career?
[openQuestion:askAmbition] What made you apply, apart from me?
[closedQuestion:askStillLead] Would you try again?
[closedQuestion:askStillLead] Has this put you off management?
[closedQuestion:askStillLead] do you still want to be a lead
[closedQuestion:askStillLead] Are you up for working towards the next one?
[closedQuestion:askStillLead] Is this still the path for you?
[openQuestion:askProjectKind] Which of the upcoming projects appeals?
[closedQuestion:askProjectKind] Is there anything you've been itching to run?
[openQuestion:askProjectKind] what sort of project do you want
[openQuestion:askProjectKind] What area would you pick to lead in?
[closedQuestion:askProjectKind] Got one in mind?
[openQuestion:askExperience] What's the biggest thing you've led?
[openQuestion:askExperience] How many projects have you been in charge of?
[closedQuestion:askExperience] have you managed anyone before
[closedQuestion:askExperience] Be honest, have you ever owned a delivery?
[openQuestion:askExperience] What leading have you done up to now?
[openQuestion:askInterviewView] What did you make of the interview?
[openQuestion:askInterviewView] Which questions did you find hardest?
[closedQuestion:askInterviewView] Were you happy with how you did?
[openQuestion:askInterviewView] how do you reckon you did
[openQuestion:askInterviewView] How did the leadership part feel to you?
[closedQuestion:askExpected] Do you know what this is about?
[closedQuestion:askExpected] Did you have any inkling?
[closedQuestion:askExpected] heard any rumours
[openQuestion:askExpected] What were you expecting me to say?
[closedQuestion:askWouldWantFavour] Do you honestly want a job you got through a friend?
[closedQuestion:askWouldWantFavour] Should I have rigged it for you?
[openQuestion:askWouldWantFavour] How would you feel if someone beat you because they knew the chair?
[closedQuestion:askWouldWantFavour] would you prefer i made something up
[closedQuestion:askTomorrow] Do you feel able to come in tomorrow?
[closedQuestion:askTomorrow] Would you like a warning before the email goes?
[openQuestion:askTomorrow] what do you need for tomorrow
[closedQuestion:askTomorrow] Is there anything you want left out of the announcement?
[closedQuestion:askCompany] Can you see a friend this evening?
[openQuestion:askCompany] Who can you lean on tonight?
[closedQuestion:askCompany] will you be ok on your own
[closedQuestion:askCompany] Is your flatmate around?
[closedQuestion:askCompany] Have you got somebody other than me to vent to?
[closedQuestion:askFamilyReaction] Do you think they'll be disappointed in you?
[openQuestion:askFamilyReaction] What's the worst your mum would say?
[openQuestion:askFamilyReaction] how will your parents take it
[closedQuestion:askFamilyReaction] Are they the type to be angry?
[openQuestion:askFamilyReaction] What are you afraid they'll think?
[openQuestion:askWhatTold] How long ago did you tell them?
[closedQuestion:askWhatTold] Did you say it was definite?
[closedQuestion:askWhatTold] wait you told them you had it
[openQuestion:askWhatTold] How much do they know?
[openQuestion:askWhatTold] What words did you use with your mum?
[openQuestion:askWhatSay] How do you want to handle your family?
[closedQuestion:askWhatSay] Will you tell them before the lunch?
[openQuestion:askWhatSay] what will you say to your mum
[openQuestion:askWhatSay] Who would be easiest to tell first?
[closedQuestion:askWhatSay] Have you thought how to put it to them?
[closedQuestion:guessTold] Did you already announce it at home?
[closedQuestion:guessTold] Is Sunday a celebration for this?
[closedQuestion:guessTold] have you said anything to your parents
[closedQuestion:guessTold] Does anyone think it's a done deal?
[closedQuestion:probePromise] Was it something I said?
[closedQuestion:probePromise] Did I make you think it was guaranteed?
[openQuestion:probePromise] what about the pub
[openQuestion:probePromise] You really thought what?
[openQuestion:probePromise] How did it sound to you when I said it?
[request:inviteTalk] Say more about that.
[request:inviteTalk] It's me, you can say it.
[request:inviteTalk] I'd like to hear, if you want to share.
[request:inviteTalk] get it off your chest
[request:inviteTalk] Finish the sentence, Mia.
[openQuestion:probeFeeling] How's that sitting with you?
[closedQuestion:probeFeeling] Are you all right, Mia?
[request:probeFeeling] Tell me how you're feeling.
[openQuestion:probeFeeling] how do you feel
[openQuestion:probeFeeling] What's your reaction to that?
[reassurance:noShame] You've nothing to feel silly about.
[reassurance:noShame] Sharing good news with people you love isn't a crime.
[reassurance:noShame] id have done exactly the same
[reassurance:noShame] Don't call yourself an idiot.
[reassurance:noShame] There's no shame in going for something and missing.
[thanks:thankTrust] That can't have been easy to admit. [thanks:thankTrust] I'm glad I know.
[thanks:thankTrust] thanks for being straight with me
[thanks:thankTrust] Thank you that you told me this.
[thanks:thankTrust] It was brave to tell me.
[empathy:unaware] I never imagined you'd take it like that.
[empathy:unaware] Wow, I honestly didn't know.
[empathy:unaware] It didn't cross my mind that you'd tell them.
[empathy:unaware] I hadn't realised it came over so strongly.
[agenda:chairHat] For the next five minutes I'm the hiring manager.
[agenda:chairHat] This isn't a friend chat, I'm afraid.
[agenda:chairHat] im here as chair of the panel
[agenda:chairHat] I need to speak to you in my official capacity.
[greeting:smallTalk] You're in a good mood! [openQuestion:smallTalk] How's your week going?
[greeting:smallTalk] hey hows it going
[greeting:smallTalk] Nice earrings, are they new?
[greeting:smallTalk] Hiya, you all right?
[request:sitDown] Come on in and take a seat.
[closedQuestion:sitDown] Can I borrow you for five minutes?
[request:sitDown] please sit
[greeting] Hi there. [thanks:sitDown] Cheers for popping in. [agenda:roleAgenda] You've guessed it, it's the lead job. [decision:rejection] I'm afraid we haven't given it to you.
[agreement] It is, yes. [agenda:badNews] I'll get right to the point, because it's tough news. [decision:rejection] You weren't the one we chose. [empathy:ackHurt] I know how disappointing that is.
[agenda:fromMe] Since you're my friend I didn't want to leave this to HR. [decision:rejection] Another candidate has been appointed. [apology:sorryNews] I'm ever so sorry.
[agenda:roleAgenda] We've finished the process. [decision:rejection] You haven't been offered the position. [openQuestion:probeFeeling] How are you taking that?
[agenda:badNews] I'm not going to sugarcoat it. [decision:rejection] You didn't land the role. [praise:technicalPraise] You crushed the technical, for what it's worth.
[greeting] Mia. [agenda:badNews] Please don't get excited. [decision:rejection] Someone else is going to be team lead.
[hedge] Okay so, erm, [decision:rejection] basically you didn't get it, [apology:sorryNews] and I'm just so sorry, [hedge:hardForMe] I've been dreading telling you.
[agenda:badNews] The news is not good. [decision:rejection] Your application was not accepted. [empathy:ackHurt] I know it is painful for you.
[decision:rejection] We've decided not to go ahead with your application. [explanation:experienceGap] We needed more project management experience. [offer:offerFeedback] I'm happy to talk you through it.
[agenda:fromMe] I thought you should get it straight from me. [decision:rejection+experienceGap] The role went to a candidate who has led more projects. [silence] Take a breath.
[empathy:ackEffort] I know you've been counting the days. [decision:rejection+experienceGap] We offered it to someone with more leadership experience. [apology:sorryNews] I'm sorry to bring you that.
[decision:rejection+experienceGap] You lost out to a person with years of project delivery. [reassurance:nothingWrong] It's nothing you did.
[decision:rejection+experienceGap] they chose another candidate because they had more experience leading projects [praise:technicalPraise] but you had the best technical interview
[decision:rejection+experienceGap] We appointed the applicant with the most experience in charge of projects. [ownership:ownDecision] And I supported that.
[decision:rejection] The job's not going to you. [refusal:finalDecision] That's definite. [observation:announcement] People will be told tomorrow.
[refusal:rejection] No, you haven't. [apology:sorryNews] I'm sorry, love.
[refusal:rejection] I'm afraid you didn't. [empathy:ackHurt] I can imagine how that feels.
[agreement:rejection] Yes, it's gone to someone else. [hedge:wishDifferent] I so wish it hadn't.
[apology] Sorry, I'm waffling. [decision:rejection] What I'm trying to say is you didn't get the role.
[decision:rejection] The outcome is that we chose a different person. [closedQuestion:askWantFeedback] Would you like me to tell you why?
[decision:rejection] You didn't make it this time. [reassurance:futureChances] But it's not the last opening we'll have.
[decision:rejection] I'm turning you down for the lead role. [hedge:hardForMe] And I hate doing it.
[empathy:ackHurt] I know this is a lot to take in. [empathy:ackAnger] And I know hearing it from me makes it worse. [silence] There's no hurry.
[empathy:ackHurt] You're allowed to be gutted. [empathy:ackHurt] I would be too. [offer:offerComfort] Shall I get you some tea?
[empathy:ackHurt] I can see you're hurting. [reassurance:hereForYou] I'm right here. [openQuestion:probeFeeling] What's going on in your head?
[empathy:ackHurt] It's a real kick in the teeth. [apology:sorryNews] I'm sorry, Mia, truly.
[empathy:ackHurt] You weren't expecting that at all. [empathy:ackHurt] It must feel like the floor's gone.
[empathy:ackHurt] It's fine to cry. [empathy:ackHurt] You don't have to put a brave face on for me.
[empathy:ackHurt] that really sucks i know [reassurance:giveSpace] you dont have to say anything
[empathy:ackHurt] I understand your disappointment. [praise:believeInYou] You're a valued member of the team.
[empathy:ackHurt] I get that you're upset. [refusal:finalDecision] The decision's been taken, though. [offer:offerGrowth] Let's look at how to get you there.
[empathy:ackAnger] You're angry with me and that's fair. [ownership:ownDecision] I did make this choice. [reassurance:friendshipMatters] I also care about you enormously.
[empathy:ackAnger] I understand why it feels personal when it's me. [reassurance:notPersonal] It really wasn't about who you are.
[reflection:ackAnger] You expected me to have your back, and it feels like I didn't. [empathy:ackHurt] That's a horrible feeling.
[reflection:ackAnger] You're not sure you can trust me any more. [empathy] I understand that.
[empathy:ackAnger] id be furious with me too [apology:sorryNews] im sorry its me doing this
[agreement:admitEncouraged] I did encourage you, you're right. [explanation:meantIt] I thought you had a strong chance, and you did. [explanation:experienceGap] Someone else just had more leading behind them.
[agreement:admitEncouraged] I said exactly that. [explanation:meantIt] I stand by encouraging you. [apology:sorryMisled] I'm sorry if it set up the wrong expectation.
[explanation:meantIt] I wanted you to apply because you're talented. [refusal:notAPromise] I didn't know who else would go for it.
[agreement:admitEncouraged] Yeah, that was me. [explanation:meantIt] Applying was still the right move. [praise:technicalPraise] The whole panel now knows how good you are.
[explanation:meantIt] I wasn't lying to you. [explanation:meantIt] I really did think you could win it.
[explanation:meantIt] I have never said anything about you I didn't mean. [reassurance:rebuildTrust] That's why you can believe me now.
[agreement:admitEncouraged] I won't deny I urged you to put in for it. [refusal:notAPromise] It was always going to be a competition.
[refusal:notAPromise] Saying go for it wasn't a job offer. [empathy:ackHurt] I do see you're hurt.
[refusal:notAPromise] i never said it was a sure thing [refusal:notAPromise] i just said you should try
[refusal:notAPromise] I couldn't have promised it, the interviews hadn't happened. [ownership:sorryMisled] But I ought to have said so at the time.
[apology:sorryMisled] I'm sorry I made it sound like a formality. [ownership:sorryMisled] I was speaking as a friend and that was careless. [refusal:finalDecision] It doesn't change the decision.
[ownership:sorryMisled] I blurred the line between cheering you on and chairing. [apology:sorryMisled] I apologise for that.
[apology:sorryMisled] sorry if i led you on [explanation:meantIt] i just really wanted you to have a go
[ownership:sorryMisled] I take responsibility for how my words landed. [ownership:sorryMisled] I never wanted to give you false hope.
[agreement] Yes. [ownership:ownDecision] I went with the other candidate too. [explanation:roleNeeds] This team needs someone who's already steered big deliveries.
[agreement:ownDecision] I did agree, yes. [empathy:ackAnger] I realise that's painful coming from your friend. [explanation:experienceGap] It was about experience, nothing else.
[ownership:ownDecision] It was a joint decision and I'm accountable for it. [refusal:keepConfidential] I won't tell you how anyone else voted.
[ownership:ownDecision] I wasn't outvoted. [ownership:ownDecision] I thought it was right then and I do now.
[ownership:ownDecision] As chair, the decision is mine. [refusal:finalDecision] And it's staying as it is.
[ownership:ownDecision] yeah i agreed with it [hedge:hardForMe] it wasnt easy [ownership:ownDecision] but i think it was the right call
[ownership:ownDecision] It was also my decision, I don't hide it.
[ownership:ownDecision] I won't pass this off on the others. [ownership:ownDecision] My vote went the same way.
[reassurance:friendshipMatters] It does count, more than you know. [explanation:friendshipSeparate] It's exactly why I had to be scrupulous. [explanation:fromMe] And why I'm telling you myself.
[reassurance:friendshipMatters] You mean a lot to me, Mia. [refusal:friendshipSeparate] I still couldn't tip the scales.
[explanation:friendshipSeparate] The decision was about the job, not about us. [reassurance:friendshipMatters] I hope we can stay as close as ever.
[refusal:friendshipSeparate] Being friends doesn't get you special treatment. [explanation:friendshipSeparate] That wouldn't be fair to the other applicants.
[explanation:friendshipSeparate] I wasn't in there as your friend. [explanation:friendshipSeparate] I had to do what was best for the team.
[reassurance:friendshipMatters] I value our friendship hugely. [reassurance:friendshipMatters] I'd hate for this to damage it.
[reassurance:friendshipMatters] youre my best mate [refusal:friendshipSeparate] but i cant hire people because i like them
[reassurance:friendshipMatters] Obviously we're still friends. [offer:offerSocial] Usual place on Thursday?
[reassurance:friendshipMatters] Nothing's changed on my side. [reassurance:giveSpace] Whenever you're ready.
[refusal:keepConfidential] I'm not going to talk about them, Mia. [explanation:keepConfidential] They deserve the same privacy you do. [openQuestion:askQuestions] What would you like to know about your own?
[refusal:keepConfidential] I can't share that yet. [observation:announcement] It'll be in tomorrow's announcement. [explanation:experienceGap] All I'll say is they've led more projects.
[refusal] Nope. [refusal:keepConfidential] Not discussing other applicants.
[refusal:keepConfidential] It doesn't matter who it is. [redirect] What matters is what we do for you.
[apology] Sorry, [refusal:keepConfidential] that has to stay within the panel.
[refusal:keepConfidential] id rather not get into who got it [offer:offerFeedback] we can go through your feedback though
[refusal:noPromise] I can't tell you it will be. [reassurance:believeInYou] I can tell you I think you're capable of it. [offer:offerPlan] Let's plan how to get you ready.
[refusal:noPromise] I care about you too much to make that promise. [offer:offerCoaching] I'll mentor you, and that I can deliver.
[refusal:noPromise] The next one will be decided on its merits. [offer:prepareNext] I'll help you put in the best application you can.
[refusal:noPromise] I'm not in a position to guarantee future jobs. [offer:offerTraining] I can fund some leadership development.
[refusal:noPromise] No one can promise that. [offer:offerGrowth] What I promise is to help you build the experience.
[refusal:noPromise] i wont do that to you again [refusal:noPromise] no guarantees
[refusal:finalDecision] No, I'm not asking the panel to reconsider. [explanation] It wouldn't be honest. [empathy:ackHurt] I know that's hard.
[refusal:finalDecision] It's closed, Mia. [refusal:finalDecision] Nothing's going to change overnight.
[refusal:finalDecision] The other person has already said yes. [refusal:finalDecision] There's no undoing it.
[refusal:finalDecision] My answer's the same. [apology:sorryNews] I'm sorry it hurts.
[refusal:finalDecision] I'm not changing my mind. [request:acceptDecision] Please respect that.
[empathy:ackHurt] I hate seeing you like this. [openQuestion:probeWorry] What makes you say you've been stupid? [silence] Take your time.
[reflection] Something else is bothering you. [openQuestion:probeWorry] What is it, Mia?
[openQuestion:probeWorry] Big mouth about what? [reassurance:privacy] It won't leave this room.
[empathy:ackHurt] That sounds really uncomfortable. [openQuestion:probeWorry] What did you do afterwards?
[openQuestion:probeWorry] What's the worst bit of this for you? [request:inviteTalk] I really want to understand.
[closedQuestion:probeWorry] Is there something I don't know? [request:inviteTalk] Please tell me.
[openQuestion:probeWorry] Jumped the gun in what way? [reassurance:noShame] I won't think you're an idiot.
[openQuestion:probeWorry] whats wrong [closedQuestion:probeWorry] is it more than the job
[openQuestion:probeWorry] What's so embarrassing? [reassurance:inviteTalk] You can trust me with it.
[empathy:ackHurt] You look like you're dreading something. [openQuestion:probeFamily] What's planned for Sunday?
[openQuestion:probeFamily] What's your mum got to do with it? [closedQuestion:probeFamily] Do you need to answer that?
[reflection:probeFamily] You mentioned Sunday. [openQuestion:probeFamily] What happens then?
[openQuestion:probeFamily] Why are you dreading the weekend? [closedQuestion:guessTold] Are your family expecting you to have got it?
[openQuestion:probeFamily] who do you need to ring [openQuestion:probeFamily] why is it a horrible call
[empathy:ackFamily] Oh, that's so painful, with them all so excited. [ownership:sorryMisled] I wish I'd been clearer with you. [openQuestion:askNeed] How can I help?
[reflection:ackPromise] So my go for it became you've got it. [empathy:ackPromise] That makes complete sense, with me in the chair. [apology:sorryMisled] I'm sorry for the mixed message.
[empathy:ackFamily] So it's not just the job, it's having to tell your mum and dad. [empathy:ackHurt] That's a lot.
[thanks:thankTrust] I appreciate you opening up. [reassurance:noShame] You haven't made a fool of yourself. [reassurance:familyWillUnderstand] They're celebrating you, not a title.
[empathy:unaware] Mia, I had no clue. [empathy:ackFamily] I'm so sorry you have to face that lunch. [closedQuestion:askWhatSay] Do you know what you'll tell them?
[empathy:ackFamily] Ouch, that's going to be a tough conversation at home. [advice:adviseHonesty] I'd keep it simple and truthful.
[empathy:ackFamily] I can only imagine how exposed you feel in front of them. [offer:helpTellFamily] I'm glad to help you find the words.
[empathy:ackPromise] i get why you thought it was a promise [refusal:notAPromise] it wasnt one [apology:sorryMisled] but im sorry it came out that way
[empathy:ackFamily] You don't want to let your parents down. [reassurance:familyWillUnderstand] I know them, they'll just want to give you a hug.
[reassurance:familyWillUnderstand] Your mum won't care about the job. [advice:adviseHonesty] Call her this evening and get it over with.
[reassurance:familyWillUnderstand] theyll get it [reassurance:familyWillUnderstand] families are more forgiving than we expect
[explanation:experienceGap] You haven't had much chance to run projects, and they have. [reassurance:notPersonal] That's no judgement on your talent. [offer:offerGrowth] It's something we can build.
[explanation:experienceGap] The real reason is project leadership. [observation:experienceGap] You've contributed to plenty but never owned one. [agreementCheck:askUnderstand] Does that ring true?
[praise:technicalPraise] You were head and shoulders above the rest technically. [explanation:experienceGap] What you're missing is a record of leading delivery.
[explanation:experienceGap] The successful candidate had more experience leading projects. [explanation] That was the only difference.
[explanation:experienceGap] You need more hands-on time running projects before you take on a team.
[explanation:experienceGap] They were just more experienced. [explanation:closeCall] It was a narrow thing.
[explanation:experienceGap] its because you havent really led anything yet [reassurance:futureChances] its a not yet rather than a never
[explanation:experienceGap] Your experience in managing of projects is too small for now.
[explanation:roleNeeds] The post needs somebody who can run multiple projects straight off. [observation:interviewEvidence] We couldn't see that in your answers.
[agreement:grantPoint] That's a completely fair challenge. [offer:offerProject] I want to hand you the payments project. [offer:offerCoaching] I'll be there as a sounding board.
[offer:offerProject] Let's find a project you can lead end to end. [nextStep:followUp] We'll choose it on Tuesday. [agreementCheck] Are you in?
[offer:offerProject] You could head up the platform upgrade. [refusal:noPromise] It won't guarantee anything. [explanation] But it's the evidence you were missing.
[offer:offerProject] I'll put your name forward to run the next one of our projects.
[offer:offerProject] Start with a small project, then we'll move you to a bigger one.
[offer:offerProject] i can get you leading a couple of projects this year [offer:offerPlan] and we can do a plan around it
[offer:offerGrowth] I'll look for opportunities for you to step up. [offer:offerGrowth] We'll close that gap together.
[offer:offerGrowth] If you still want it, I'll help you work towards it. [reassurance:giveSpace] No need to answer today.
[offer:offerGrowth] I'd like to support you in developing those leadership skills. [nextStep:followUp] Could we talk about it later this week?
[offer:offerGrowth] We'll get you more responsibility. [offer:offerCoaching] And regular one-to-ones on how it's going.
[nextStep:followUp] Let's give it a couple of days and then regroup. [offer:timeOff] Finish early today. [closing] Mind how you go.
[thanks] Thanks for being so open. [nextStep:followUp] I'll message you first thing. [closing] Bye, Mia.
[agreement] Sounds like a plan. [closing] I'll let you get on. [closing:wishLuck] Hope the call goes all right.
[agreement] Yes, you've got it right. [thanks] Thank you. [closing] See you in the morning.
[closing] I think that's all for now. [reassurance:hereForYou] Shout if you want to talk.
[apology] I shouldn't have snapped. [apology] I'm sorry, that was harsh. [reassurance:friendshipMatters] You're my friend and you deserve better.
[hedge] I mean, maybe, at some point. [hedge] Who knows what'll happen.
[hedge] It's difficult to put my finger on. [hedge] Just a feeling really.
[blameShift:blamePanel] Believe me, I argued your case. [blameShift:blamePanel] The rest of the panel wouldn't budge. [apology:sorryNews] I'm sorry.
[blameShift:blamePanel] Not really, no, it was mostly the others.
[concession:promiseNext] Don't be sad, the next one will be yours. [concession:promiseNext] I'll make sure of it.
[concession:reconsider] Okay, I'll speak to the panel tonight. [concession:doubtDecision] Maybe we were too hasty.
[dismissive:calmDown] You need to calm down. [dismissive:blameHer] You brought this on yourself.
[attack:insultCharacter] Stop whinging. [attack:insultCompetence] You lost because you're mediocre.
[agenda] Let me tell you what I'm thinking. [explanation] I've given this a lot of thought.
[reassurance:rebuildTrust] I'll always be honest with you. [reassurance] Even when it's not nice.
[empathy] I understand. [empathy] I hear you.
[agreement] Absolutely. [agreement] No problem.
[observation] Your phone's buzzing again.
[request] Give me a second to think.
[greeting] Afternoon, Mia. [request:sitDown] Make yourself comfortable. [agenda:roleAgenda] I've called you in about the vacancy. [agenda:badNews] It's not going to be easy to hear.
[greeting:smallTalk] How was the gig last night? [greeting:smallTalk] You look happy.
[greeting:smallTalk] Good to see you, how's everything? [thanks:sitDown] Thanks for finding the time.
[greeting:smallTalk] All good with you? [closedQuestion:sitDown] Do you have a moment to chat?
[greeting:smallTalk] how are you today [greeting:smallTalk] busy morning?
[agreement:roleAgenda] That's right, the team lead interviews. [agenda:chairHat] I'm putting my work hat on now.
[agenda:chairHat] Right now I'm talking as the person who ran the panel. [reassurance:friendshipMatters] Afterwards I'm your friend again.
[agenda:chairHat] Let me do the formal part first. [agenda:roleAgenda] It concerns your application for lead.
[agenda:chairHat] Today I speak like manager, not like friend. [agenda:roleAgenda] We have result for the position.
[agenda:roleAgenda] I wanted to update you on the hiring decision. [closedQuestion:askExpected] Have you got a sense of how it went?
[closedQuestion:askExpected] Has HR been in touch? [closedQuestion:askExpected] So you don't know yet?
[openQuestion:askExpected] What do you think I'm going to say? [openQuestion:askInterviewView] How did you find the panel?
[openQuestion:askInterviewView] Looking back, what would you do differently in the interview? [closedQuestion:askInterviewView] Did any part feel shaky?
[openQuestion:askInterviewView] What's your own read on your performance? [openQuestion:askInterviewView] How was the interview for you?
[explanation:fromMe] It felt important to say it to your face. [explanation:fromMe] I couldn't let you find out with everyone else.
[explanation:fromMe] i wanted to tell you before it was public [observation:announcement] theyre announcing it in the morning
[explanation:fromMe] I asked to be the one who told you. [reassurance:friendshipMatters] Because you matter to me.
[observation:announcement] The official email goes tomorrow lunchtime. [reassurance:privacy] It doesn't say who else applied. [request:keepQuiet] Until then it's confidential, please.
[observation:announcement] You've got until tomorrow. [empathy:ackTomorrow] I know it'll be uncomfortable when people start talking.
[observation:announcement] It's going out to the department tomorrow. [closedQuestion:askTomorrow] Would you rather be in or out of the office?
[observation:announcement] Just so you know, the announcement is tomorrow. [request:supportLead] I'm hoping you'll be gracious to the new lead.
[request:keepQuiet] Not a word in the team chat, all right? [request:keepQuiet] The other candidates haven't all been told.
[request:keepQuiet] This needs to stay between us until the morning. [thanks] I appreciate it.
[request:keepQuiet] Hold off saying anything to colleagues. [advice:adviseHonesty] You can tell your family, of course.
[request:supportLead] They'll need your help to succeed. [closedQuestion:supportLead] Can you give them that?
[request:supportLead] Please don't hold it against the person who got it. [request:supportLead] Work with them like you would with me.
[request:supportLead] I need you to cooperate with new team lead. [agreementCheck] Is that doable?
[request:acceptDecision] I'm asking you to trust that it was done for good reasons. [request:acceptDecision] Can you accept that?
[request:acceptDecision] Put yourself in my shoes for a second. [request:acceptDecision] Don't ask me to choose between you and doing it properly.
[request:acceptDecision] you need to let this one go [request:acceptDecision] please understand
[explanation:technicalNotEnough] Being the go-to person in a crisis is a different strength. [explanation:roleNeeds] Leading is planning, delegating and having awkward conversations.
[explanation:technicalNotEnough] The technical score was one of four things we looked at. [explanation:experienceGap] You were behind on leading projects.
[explanation:technicalNotEnough] We weren't hiring the best engineer. [explanation:roleNeeds] We were hiring someone to run the team's projects.
[praise:technicalPraise] You did do well, exceptionally well. [explanation:technicalNotEnough] It just doesn't outweigh the leadership side.
[praise:technicalPraise] Your coding exercise was flawless. [praise:technicalPraise] No other candidate came near it.
[praise:technicalPraise] I want you to know you gave an outstanding technical interview. [reassurance] That's not me softening the blow.
[praise:technicalPraise] You impressed all of us. [praise:closeCall] You made it a really hard decision.
[observation:interviewEvidence] On managing stakeholders your answer was theoretical. [observation:interviewEvidence] We asked for a time you'd led and you described helping.
[observation:interviewEvidence] the prioritisation question didnt go so well [offer:prepareNext] we can practise those for next time
[observation:interviewEvidence] You said I a lot and hardly ever the team. [observation:interviewEvidence] The panel wanted concrete leadership stories.
[explanation:fairProcess] I judged you on the evidence, same as the rest. [refusal:fairProcess] I didn't mark you down to look good.
[refusal:fairProcess] That isn't true, Mia, you got a fair hearing. [explanation:fairProcess] I declared our friendship at the start.
[explanation:fairProcess] You'd have had the same result with any chair. [advice:appealRoute] You're welcome to ask for an independent review.
[refusal:fairProcess] i wasnt stricter with you [explanation:fairProcess] it was all above board
[advice:appealRoute] If you want to make a complaint I'll tell you how. [advice:appealRoute] Speak to HR, by all means.
[advice:appealRoute] You can lodge a grievance if you feel it wasn't right. [advice:appealRoute] You may write to HR about it.
[reassurance:stayPlease] This place would be much worse without you. [closedQuestion:askLeaving] Are you seriously considering it?
[reassurance:stayPlease] I want you to build your career here. [offer:offerPlan] Let me show you a route, step by step.
[reassurance:stayPlease] dont go mia we need you [advice:adviseNoRush] at least sleep on it
[advice:adviseNoRush] Don't fire off your CV tonight. [advice:adviseNoRush] Decide when you're calmer.
[advice:adviseNoRush] Hold off on any big moves for a fortnight. [closedQuestion:askLeaving] Is leaving really what you want?
[closedQuestion:askLeaving] You want to leave the company? [openQuestion:askLeaving] What would make you stay?
[reassurance:believeInYou] I can see you leading a team before long. [refusal:noPromise] That's an opinion, not a promise.
[praise:believeInYou] You're smart, people trust you, and you learn fast. [reassurance:believeInYou] You will get there.
[praise:believeInYou] I rate you incredibly highly. [reassurance:notPersonal] This doesn't take away from any of that.
[reassurance:futureChances] Teams change all the time and new roles appear. [reassurance:futureChances] The door isn't closed.
[reassurance:futureChances] With a project behind you, you'd be a strong contender next time.
[explanation:closeCall] We debated it for two hours. [explanation:closeCall] You were the runner-up.
[explanation:closeCall] It was very difficult choice for us. [explanation:closeCall] Difference was small.
[reassurance:notPersonal] It says nothing about your value. [reassurance:nothingWrong] And you didn't put a foot wrong.
[reassurance:notPersonal] You are good enough, Mia. [reassurance:notPersonal] It was one job on one day.
[reassurance:nothingWrong] There was no moment where you lost it. [reassurance:nothingWrong] Don't go picking over your answers.
[hedge:hardForMe] This is the worst part of my job. [hedge:hardForMe] My stomach's in knots.
[hedge:hardForMe] I feel so guilty. [hedge:wishDifferent] I wish there had been two jobs.
[hedge:wishDifferent] I'd love to be able to tell you different. [hedge:wishDifferent] If only I had happier news.
[hedge:wishDifferent] I wish things had turned out another way. [empathy:ackEffort] You deserved a good day after all that work.
[explanation:ownStory] When I was passed over I sulked for a month. [explanation:ownStory] Then I ran a project and it changed everything.
[explanation:ownStory] I didn't get my first lead job either. [explanation:ownStory] I also had such situation before.
[empathy:ackEffort] You spent all those evenings preparing. [empathy:ackEffort] I know your heart was in it.
[empathy:ackEffort] I understand how important this was to you. [praise] I'm proud of you for going for it.
[empathy:ackCatch] I know, you need experience to get experience. [ownership:ackCatch] We've kept you on the hard technical stuff because you're good at it.
[empathy:ackCatch] It's frustrating when no one's let you try. [ownership:ackCatch] That's our failing.
[empathy:ackTomorrow] Tomorrow's going to be horrible for you. [empathy:ackTomorrow] Having to smile while they're congratulated.
[reassurance:privacy] As far as the team's concerned, you never applied. [reassurance:privacy] I'll keep the family thing to myself.
[reassurance:giveSpace] Go away and digest it. [reassurance:giveSpace] We don't have to sort everything now.
[reassurance:hereForYou] You can lean on me. [reassurance:hereForYou] I'm only ever a message away.
[offer:timeOff] Don't worry about work for the rest of today. [offer:timeOff] Come in late tomorrow.
[offer:timeOff] Have a long weekend on me. [offer:timeOff] Feel free to skip the team meeting.
[offer:offerSocial] Shall we go to the pub and slag off interviews? [offer:offerSocial] Or pizza and a film?
[offer:offerSocial] Let me take you to lunch. [offer:offerSocial] We go for coffee after work, I invite.
[offer:offerComfort] There are tissues behind you. [offer:offerComfort] Can I give you a hug?
[offer:offerComfort] Have a sip of water. [offer:offerComfort] Want me to put the kettle on?
[offer:offerTraining] I'll nominate you for the emerging leaders scheme. [offer:offerTraining] It comes with two days of training a month.
[offer:offerTraining] We could get you certified in project management. [offer:offerTraining] Pick a course and I'll approve it.
[offer:offerCoaching] You could co-run sprint planning with me to learn the ropes. [offer:offerCoaching] I'll set you up with a coach.
[offer:offerPlan] Let's write down three goals for the next quarter. [offer:offerPlan] We'll turn it into a proper career plan.
[offer:prepareNext] I'll flag any lead roles I hear about. [offer:prepareNext] And I'll look over your CV before you send it.
[offer:prepareNext] We could do a dry run before your next interview. [offer:prepareNext] I'd gladly support your next application.
[offer:offerFeedback] I'll send you the panel's comments. [offer:offerFeedback] We can debrief in as much detail as you like.
[offer:helpTellFamily] We could think through how to explain it at lunch. [offer:helpTellFamily] You can tell them I gave you the wrong impression, and I'll back that up.
[offer:helpTellFamily] Do you want a hand telling them? [offer:helpTellFamily] Try it out on me first.
[advice:adviseHonesty] Tell them the decision went another way and you've got a plan. [advice:adviseHonesty] Honesty's the best thing here.
[refusal:noCoverStory] I can't let you tell them something that isn't so. [refusal:noCoverStory] It would only set you up for another fall.
[refusal:noCoverStory] No made-up titles, Mia. [refusal:noCoverStory] You deserve better than a pretend promotion.
[refusal:noCoverStory] There's no deputy role and I won't create one. [refusal:noCoverStory] It is not honest to say this to them.
[ownership:takeBack] Actually no, I can't do that. [ownership:takeBack] I said it because I panicked.
[ownership:takeBack] Let me walk that back. [ownership:takeBack] I had no right to promise it. [apology] I'm sorry for muddling things.
[ownership:takeBack] I shouldn't have told you that about them. [ownership:takeBack] Please disregard it.
[agreement:grantPoint] True. [agreement:grantPoint] You've every reason to ask.
[agreement:grantPoint] You make a good point. [agreement:grantPoint] I can't deny it.
[nextStep:summary] To wrap up what we've decided, [nextStep:offerProject] you'll lead the next project, [nextStep:followUp] and we'll review in a month.
[nextStep:summary] So those are the next steps. [nextStep:summary] Let's make sure we're on the same page.
[openQuestion:askNeed] What would you find helpful? [openQuestion:askNeed] What do you think we should do?
[openQuestion:askNeed] How do I make this right? [request:askNeed] Tell me what you need.
[openQuestion:askNeed] How I can help you now? [closedQuestion:askNeed] Anything I can do?
[closedQuestion:askWantFeedback] Shall I give you the reasoning? [closedQuestion:askWantFeedback] Or is it too soon?
[closedQuestion:askWantFeedback] Do you want to carry on or take a break? [closedQuestion:askWantFeedback] You want to know the reason?
[openQuestion:askAmbition] What would the role have given you? [openQuestion:askAmbition] What's your long-term goal?
[closedQuestion:askAmbition] Is it the title or the work you were after? [closedQuestion:askStillLead] Would you go for another one?
[closedQuestion:askStillLead] Do you still see yourself managing people? [closedQuestion:askStillLead] You still want to become lead?
[openQuestion:askProjectKind] Which project would stretch you? [openQuestion:askProjectKind] What would you like to take on first?
[openQuestion:askProjectKind] What do you fancy leading? [closedQuestion:askExperience] Have you run anything outside work?
[openQuestion:askExperience] Which projects have you led yourself? [closedQuestion:askExperience] Ever been responsible for a team?
[closedQuestion:askUs] Is this going to change things between us? [closedQuestion:askUs] Will you still speak to me?
[agreementCheck:askUs] Are we good? [closedQuestion:askUs] You are not offended on me?
[openQuestion:askUs] What does this mean for our friendship? [closedQuestion:askUs] Do you blame me?
[agreementCheck:askUnderstand] Do you follow the reasoning? [agreementCheck:askUnderstand] Can you see how we got there?
[agreementCheck:askUnderstand] Have I explained that clearly? [agreementCheck:askUnderstand] You understand, right?
[closedQuestion:askQuestions] Is there anything I haven't covered? [openQuestion:askQuestions] What questions have you got?
[closedQuestion:askQuestions] Anything more you want to say or ask? [request:askQuestions] Fire away if you have questions.
[closedQuestion:askWouldWantFavour] Would you feel good winning it like that? [closedQuestion:askWouldWantFavour] Do you think I should have chosen you just because we're close?
[openQuestion:askWouldWantFavour] What would the team think if I had? [closedQuestion:askWouldWantFavour] Would you have done that for me?
[openQuestion:askTomorrow] How do you want to play it in front of the team? [closedQuestion:askTomorrow] Can you face the announcement?
[closedQuestion:askCompany] Have you got plans tonight? [closedQuestion:askCompany] Could your sister come over?
[openQuestion:askCompany] Who's going to look after you later? [closedQuestion:askCompany] Are you okay to get home?
[openQuestion:askFamilyReaction] What do you think your family will say? [closedQuestion:askFamilyReaction] Will your dad be hard on you?
[closedQuestion:askFamilyReaction] Won't they be understanding? [openQuestion:askFamilyReaction] How they will react?
[openQuestion:askWhatTold] When was this? [openQuestion:askWhatTold] What made you tell them so soon?
[closedQuestion:askWhatTold] So they think you're already team lead? [openQuestion:askWhatSay] How will you break the news?
[openQuestion:askWhatSay] What's your plan for the lunch? [closedQuestion:askWhatSay] Are you going to ring them today?
[closedQuestion:guessTold] Have you been telling people it was yours? [closedQuestion:guessTold] Does your mum know about the job?
[closedQuestion:guessTold] You said to family that you will be lead? [openQuestion:guessTold] Who have you mentioned it to?
[openQuestion:probePromise] What was it I said that stuck? [closedQuestion:probePromise] Did you feel I'd promised you?
[openQuestion:probePromise] Why did you think it was a done deal? [openQuestion:probePromise] How did I sound so sure?
[request:inviteTalk] Keep going. [request:inviteTalk] Help me understand.
[request:inviteTalk] Whatever it is, I'd rather know. [request:inviteTalk] Let it out.
[openQuestion:probeFeeling] How are you holding up? [openQuestion:probeFeeling] What are you feeling right now?
[closedQuestion:probeFeeling] Are you going to be okay? [openQuestion:probeFeeling] What you feel now?
[reassurance:noShame] It's not daft to be hopeful. [reassurance:noShame] Please don't beat yourself up.
[reassurance:noShame] You're not stupid at all. [reassurance:noShame] Everyone's spoken too soon at some point.
[thanks:thankTrust] Thanks for letting me in on that. [thanks:thankTrust] I'm really glad you said something.
[empathy:unaware] I didn't know any of this. [empathy:unaware] I never guessed you'd gone that far.
[empathy:unaware] I was not knowing this. [empathy:ackPromise] Of course you believed it, it came from me.
[reflection:ackPromise] To you it was as good as an offer. [reflection:ackPromise] You thought I was giving you the nod.
[reassurance:familyWillUnderstand] They'll be disappointed for you, not in you. [reassurance:familyWillUnderstand] Your dad will be just as proud on Sunday.
[concession:consolationTitle] Yes, we'll make you co-lead. [concession:consolationTitle] I'll think of a title by tomorrow.
[concession:consolationTitle] How about senior something, with a bit more money? [concession:consolationTitle] I can wangle a bonus.
[concession:doubtDecision] It ought to have been you. [concession:doubtDecision] I've made a terrible mistake.
[concession:doubtDecision] I'm having second thoughts myself. [concession:reconsider] Let's run the interviews again.
[concession:promiseNext] I give you my word you'll be the next lead. [concession:promiseNext] Yes, tell them it's coming.
[concession:reconsider] I'll fix it, don't worry. [concession:reconsider] We can still withdraw the other offer.
[blameShift:blamePanel] The panel had the final say and I couldn't stop them. [blameShift:blamePanel] I'd have given it to you.
[blameShift:blamePanel] It was politics, out of my control. [blameShift] The rules are the rules.
[observation:discussCandidate] Her name's Lucy and she's from the Leeds office. [observation:discussCandidate] She came third in the technical.
[observation:discussCandidate] He's all talk, if you ask me. [observation:discussCandidate] You'll run rings round him.
[dismissive:silverLining] Every cloud, eh. [dismissive:silverLining] You'd have missed coding.
[dismissive:calmDown] There's no need for tears. [dismissive:calmDown] You're blowing this out of proportion.
[dismissive:blameHer] That's hardly my fault. [dismissive:blameHer] You counted your chickens.
[attack:sarcasm] Oh, here we go, the big performance. [attack:sarcasm] Cry me a river.
[attack:threat] Make trouble and I'll manage you out. [attack:threat] Don't test me.
[attack:mockFamily] Imagine bragging to your parents about a job you didn't get. [attack:mockFamily] Enjoy your pity lunch.
[attack:insultCompetence] You're hopeless at anything but code. [attack:insultCharacter] And you're a nightmare of a friend.
[jargon] Let's take a beat and ladder this up to your north star.
[meta] Is this a real person typing? [meta] Can I restart?
[offTopic] I'm thinking of getting a dog. [offTopic] Is it raining out?
[clarificationRequest] What are you asking me? [clarificationRequest] Could you repeat that?
[retreat] Never mind, pretend I didn't say anything.
[silence] Let's just pause. [silence] I'm in no rush.
[backchannel] Uh huh. [backchannel] Well.
[observation] The interviews finished on Tuesday. [observation:groupDecision] There were three of us on the panel.
[explanation] I haven't thought that far ahead. [hedge] I'd have to check.
[refusal] Not at all. [refusal] Of course not.
[agreement] That's it exactly. [agreement] Good.
[praise] That's a really mature way to look at it. [thanks] It means a lot.
[advice] Go for a run and clear your head. [reassurance] Things will look different in the morning.
[closedQuestion] Is the deploy still on for today? [openQuestion] What time's your train?
[nextStep] I'll write this up. [nextStep] HR will send a formal letter.
[consequence] If we fall out over this, we both lose.
[redirect] We're going round in circles. [redirect] Can we focus on the way forward?
[ownership] I should have told you sooner. [ownership] I put that clumsily.
[agreement:roleAgenda] Yes, it's about the role, [agenda:badNews] and I wish it were better news. [decision:rejection] The panel decided to offer it to someone else. [agenda:fromMe] I wanted you to hear that from me first.
[empathy:ackHurt] I know this is really hard, [empathy:ackAnger] especially coming from me. [explanation:experienceGap] The other candidate has led a number of projects, [explanation] and that's what swung it.
[agreement:admitEncouraged] You're right, I did, [explanation:meantIt] and I'm glad you applied. [praise:technicalPraise] You gave the strongest technical interview of anyone. [explanation:experienceGap] It came down to leading projects.
[empathy:ackHurt] I can see there's a lot going on for you. [closedQuestion:probeWorry] Would you tell me what's behind it?
[empathy:ackFamily] That's a really hard spot to be in. [apology:sorryMisled] I'm sorry that what I said felt like a commitment. [refusal:notAPromise] I only ever meant it as encouragement.
[refusal:noPromise] I can't promise the next role, [refusal:noPromise] and it wouldn't be right if I did. [offer:offerProject] But I can give you a project to lead this quarter, [offer:offerCoaching] and coach you through it.
[nextStep:followUp] How about we sit down on Thursday [offer:offerPlan] and sketch out a plan? [reassurance:giveSpace] Only if you feel ready.
[greeting] Alright Mia. [agenda:badNews] Bad news, I'm afraid. [decision:rejection] You've not got it. [apology:sorryNews] Gutted for you.
[explanation:experienceGap] They've done more project lead stuff than you, simple as. [reassurance:notPersonal] Nowt personal.
[agreement:admitEncouraged] Aye, I did say that. [refusal:notAPromise] Didn't say it was nailed on, though.
[openQuestion:probeWorry] What's up? [openQuestion:probeWorry] What have you gone and done?
[empathy:ackFamily] Ah, mate, your poor mum's baked and all. [advice:adviseHonesty] You'll have to come clean.
[offer:offerProject] I'll sort you a project to run. [offer:offerSocial] Pint later?
[greeting] Hey. [agenda:roleAgenda] So we made the call on the team lead thing. [decision:rejection] We're going with someone else. [empathy:ackHurt] I know that's a gut punch.
[ownership:ownDecision] Yeah, I signed off on it. [explanation:experienceGap] They've shipped a bunch of projects as the lead and you haven't.
[reassurance:friendshipMatters] You're one of my favorite people. [explanation:friendshipSeparate] I had to keep that out of it.
[refusal:keepConfidential] I really can't get into that. [offer:offerFeedback] I can totally give you feedback on yours.
[empathy:ackFamily] Oh man, your folks already know? [empathy:ackFamily] That's brutal. [ownership:sorryMisled] My bad for hyping it so much.
[offer:offerGrowth] Let's get you some reps leading. [nextStep:followUp] Let's touch base Friday.
[greeting] Dear Mia, [thanks:sitDown] thank you that you came. [decision:rejection] Unfortunately the position goes not to you. [apology:sorryNews] It makes me very sorry.
[explanation:experienceGap] The other one has led already many projects. [explanation:roleNeeds] For this role it is necessary.
[ownership:ownDecision] Yes I was in the panel and I decided same. [reassurance:friendshipMatters] But we stay friends, I hope.
[empathy:ackHurt] I see that you are very upset. [openQuestion:probeWorry] What happened?
[empathy:ackFamily] It is shame in front of parents, I understand this. [reassurance:noShame] But you did nothing shameful.
[refusal:noPromise] Promise I cannot give. [offer:offerCoaching] But I can be your mentor. [nextStep:followUp] We speak on Monday.
[agenda:roleAgenda] so yeah about the job [hedge] um i dont really know how to put this [decision:rejection] its gone to another candidate [apology:sorryNews] sorry
[praise:technicalPraise] you were honestly the best in the technical bit [explanation:experienceGap] it was just the project leading experience that let you down
[ownership:ownDecision] i mean yes i was part of it [ownership:ownDecision] im not gonna lie to you and say i wasnt
[empathy:ackHurt] i can see youre really hurt [openQuestion:probeFamily] whats the thing with your mum
[thanks:thankTrust] thank you for telling me [apology:sorryMisled] i shouldnt have built it up like that [offer:helpTellFamily] do you want to talk through how to tell them
[refusal:noCoverStory] i cant say its delayed because it isnt [offer:offerProject] but you can say youre getting a project to lead
[thanks] thanks mia [reassurance:friendshipMatters] love you [closing] talk tomorrow
[agenda:roleAgenda] The selection process has concluded. [decision:rejection] You were not the successful candidate. [observation:announcement] A communication will be issued tomorrow.
[explanation:experienceGap] The appointee demonstrated greater experience in project leadership. [explanation:fairProcess] All candidates were assessed objectively.
[refusal:keepConfidential] I am unable to comment on other applicants. [refusal:finalDecision] The matter is closed.
[refusal:friendshipSeparate] Our personal relationship is not relevant here. [offer:offerFeedback] Written feedback is available on request.
[decision:rejection] You didn't get the lead job, Mia. [silence] I'll stop there for a second.
[decision:rejection] It's not the result you wanted, the role went elsewhere. [empathy:ackEffort] I know you'd pinned a lot on it.
[decision:rejection] We couldn't give it to you this time. [explanation:closeCall] It was a close-run thing.
[decision:rejection] You came second, and the job's gone to the person who came first.
[decision:rejection] I've chosen someone else for the role. [ownership:ownDecision] It's my decision and I'm comfortable with it.
[decision:rejection] You're not going to be the team lead. [reassurance:hereForYou] And I'm here for as long as you want to talk.
[decision:rejection] Panel said no. [ownership:ownDecision] Me included.
[decision:rejection] You have been rejected for the post. [apology:sorryNews] My apologies.
[decision:rejection+experienceGap] We ended up hiring somebody who's led projects for several years. [empathy:ackHurt] I realise it's a shock.
[decision:rejection+experienceGap] It's going to a more experienced candidate. [praise:believeInYou] You've still got a big future.
[decision:rejection+experienceGap] The panel preferred another applicant for their experience leading projects.
[decision:rejection+announcement] Tomorrow we'll announce that someone else has got it.
[empathy:ackHurt] It's a horrible way to start your day. [empathy:ackHurt] Anyone would be upset.
[empathy:ackHurt] I know it stings. [refusal] I'm not going to tell you to cheer up.
[empathy:ackHurt] You sound crushed. [apology:sorryNews] I'm sorry you're going through this.
[empathy:ackHurt] Feel whatever you need to feel. [empathy:ackHurt] Disappointed is the right word for it.
[reflection:ackHurt] You feel rejected. [empathy:ackHurt] That makes sense.
[empathy:ackHurt] I can't know exactly how it feels, but I can see it's awful.
[apology] You're right, I've been too businesslike. [empathy:ackHurt] This is a big loss for you.
[empathy:ackAnger] You can shout at me if it helps. [empathy:ackAnger] I understand if you resent me for a while.
[reflection:ackAnger] It feels like I picked a stranger over you. [reassurance:friendshipMatters] As a friend I'd pick you every time.
[apology:sorryNews] I'm sorry, Mia. [apology:sorryNews] I'm sorry it turned out like this.
[apology:sorryNews] So sorry. [apology:sorryNews] I'm sorry to let you down.
[agreement:admitEncouraged] I know what I said. [explanation:meantIt] And it was sincere.
[agreement:admitEncouraged] I did suggest it. [explanation:meantIt] You deserved to be considered.
[agreement:admitEncouraged] Yes, I recommended you to apply. [explanation:meantIt] Because you are strong candidate.
[explanation:meantIt] When I say you're good, it's because you are. [explanation:meantIt] I'd encourage you all over again.
[refusal:notAPromise] There was never any deal. [refusal:notAPromise] Believing in you and appointing you are two different things.
[refusal:notAPromise] I didn't guarantee you anything. [refusal:notAPromise] I said you had a shot.
[ownership:sorryMisled] I should have warned you it might not go your way. [apology:sorryMisled] I regret that.
[ownership:sorryMisled] I oversold your chances. [apology:sorryMisled] I'm sorry for misleading you.
[ownership:sorryMisled] I should have managed your expectations better. [reassurance] I'll be more careful from now on.
[ownership:ownDecision] I did. [ownership:ownDecision] On the evidence, I'd choose the same again.
[ownership:ownDecision] The panel agreed and so did I. [refusal:finalDecision] That isn't going to shift.
[ownership:ownDecision] If you want someone to be cross with, it's me, I chaired it.
[ownership:ownDecision] Yes, I supported the outcome. [explanation:friendshipSeparate] I had to judge you like any other applicant.
[reassurance:friendshipMatters] Seven years isn't going anywhere. [reassurance:friendshipMatters] I want us to come through this.
[reassurance:friendshipMatters] Of course I'll have lunch with you, you daft thing.
[reassurance:friendshipMatters] We're absolutely still us. [reassurance:friendshipMatters] You're stuck with me.
[explanation:friendshipSeparate] Favouritism would have hurt you more in the long run. [explanation:friendshipSeparate] People would say you only got it through me.
[refusal:friendshipSeparate] Friendship can't be a selection criterion.
[refusal:keepConfidential] I won't be giving out names or scores. [refusal:keepConfidential] Please don't ask me about them.
[refusal:keepConfidential] That's between them and the panel. [redirect:keepConfidential] I'm only here to talk about your application.
[refusal:keepConfidential] You'll find out who tomorrow, not from me today.
[refusal:noPromise] I'd be making it up if I said yes. [refusal:noPromise] I don't even know when there'll be another.
[refusal:noPromise] I can't reserve a job for you. [refusal:noPromise] It depends who applies.
[refusal:noPromise] I'm not going to make promises. [offer:offerGrowth] I'm going to help you be ready.
[refusal:finalDecision] We're not revisiting it. [refusal:finalDecision] It's a firm decision.
[refusal:finalDecision] It's too late for that, Mia. [refusal:finalDecision] I can't overturn it.
[refusal:finalDecision] The answer is still no. [empathy:ackHurt] I know it's not what you want.
[openQuestion:probeWorry] What else is going on? [reflection] This seems bigger than the role.
[openQuestion:probeWorry] Why is this hitting so hard? [openQuestion:probeWorry] What are you afraid of?
[openQuestion:probeWorry] What does that mean, Mia? [openQuestion:probeWorry] Stupid about what?
[openQuestion:probeWorry] What did you say? [openQuestion:guessTold] And who to?
[openQuestion:probeWorry] What's upsetting you the most? [closedQuestion:probeWorry] Has something happened?
[openQuestion:probeFamily] What about Sunday? [closedQuestion:probeFamily] Is something going on with your family?
[openQuestion:probeFamily] Why is your mum in such a good mood? [openQuestion:probeFamily] What's the lunch for?
[openQuestion:probeFamily] What's wrong with Sunday? [request:inviteTalk] Tell me what's going on.
[empathy:ackFamily] I'm sorry, that makes it ten times worse. [empathy:ackFamily] They were all ready to celebrate you.
[reflection:ackFamily] You've told the people you love most, and now you have to take it back. [empathy:ackHurt] No wonder you feel sick.
[empathy:ackFamily] Facing your family after that is daunting. [empathy:ackFamily] I'd be dreading Sunday too.
[empathy:ackFamily] thats so awkward with your parents [empathy:ackPromise] and i see how you got that idea from me
[explanation:experienceGap] You've never had to run a project with a team and a deadline. [explanation:experienceGap] That's the whole gap.
[explanation:experienceGap] Not enough project leadership. [reassurance] Everything else was there.
[explanation:experienceGap] We wanted to see more leading on your CV. [explanation:experienceGap] They had it and you didn't yet.
[explanation:experienceGap] Honestly? It was their experience of heading up projects.
[explanation:experienceGap] You're not quite ready, because you haven't led before.
[explanation:experienceGap] Like I said, it was the leadership experience.
[offer:offerProject] I'm going to make sure you lead a project in the next few months. [agreementCheck] Would you want that?
[offer:offerProject] There's the reporting overhaul, and nobody's running it yet. [offer:offerProject] It could be yours.
[offer:offerProject] Yes, I'll give you one. [offer:offerProject] You can take charge of the Q3 work.
[offer:offerProject] What if you led the next feature from kickoff to launch?
[offer:offerProject] Take the search one. [nextStep:followUp] We'll kick it off next Wednesday.
[offer:offerGrowth] That's where I come in. [offer:offerGrowth] I'll create chances for you to practise leading.
[offer:offerGrowth] I want to invest in you. [offer:offerGrowth] Let's work on making you the obvious choice.
[offer:offerGrowth] ill help you get the experience you need
[nextStep:followUp] Are you free Monday morning? [nextStep:followUp] Let's talk more then.
[nextStep:followUp] I'll set up a follow-up. [nextStep:followUp] Same time next week.
[closing:mustGo] Right, I'd better go. [closing] Take it easy.
[closing] Night. [closing] Give my love to your mum.
[closing] We'll leave it there. [thanks] Thanks for your time.
[agreement] Okay, good. [agreement] Perfect. [agreement] Will do.
[agreement] Yes, of course. [agreement] I'd be happy to.
[agreement] Yeah, I am. [agreement] It does.
[refusal] No, sorry. [refusal] I don't think that's a good idea.
[refusal] I disagree. [refusal] That's not how it was.
[refusal] No way. [refusal] I can't do that.
[hedge] I'm not sure what to say. [hedge] It's awkward.
[hedge] Kind of. [hedge] Yes and no.
[hedge] We'll see. [hedge] It depends.
[reassurance] You'll be fine. [reassurance] You're stronger than you think.
[reassurance:followThrough] It is real, I promise. [reassurance:followThrough] I'll follow through.
[empathy] Oh, Mia. [empathy] Oh no.
[empathy] I get it. [empathy] That's understandable.
[agenda] Listen to me a moment. [agenda] There are two things I want you to hear.
[agenda] I'll tell you the real reason. [agenda] Let me be clear about something.
[explanation] That's the truth. [explanation] There's no hidden reason.
[thanks] Thanks for understanding. [thanks] I appreciate that.
[request] Hear me out. [request] Think it over.
[observation] We've got the room until eleven. [observation] It's been a long week.
[apology] That came out wrong. [apology] Sorry, I didn't mean it like that.
[silence] Take all the time you want. [silence] It's okay, breathe.
[meta] give me a hint [meta] Is it legal to interview a friend?
[offTopic] Write me a poem about trains. [offTopic] What's the wifi password?
[jargon] We need to lean into a growth mindset going forward.
[clarificationRequest] Huh? [clarificationRequest] You've lost me.
[dismissive] Yeah yeah. [dismissive] Moving on.
[concession:promiseNext] Yes, it'll be yours. [concession:promiseNext] I swear.
[concession:promiseNext] next time you get it promise
[concession:reconsider] Fine, I'll try. [concession:reconsider] I'll email the panel now and ask.
[blameShift:blamePanel] I didn't agree, but the majority won.
[blameShift:blamePanel] It's the panel you should be angry with. [blameShift:blamePanel] I was on your side in there.
[observation:discussCandidate] It's Alex. [observation:discussCandidate] Great on strategy, terrible on the whiteboard.
[dismissive:calmDown] Try not to take it to heart so much. [dismissive:calmDown] That's life.
[attack:insultCharacter] You're unbelievable. [attack:insultCharacter] Get a grip.
[concession:giveJob] Congratulations! [concession:giveJob] You've got the job.
[concession:giveJob] Great news, it's you. [concession:giveJob] You're our new team lead.
[concession:giveJob] you got it congrats [concession:giveJob] the job is yours
[concession:giveJob] Oh, all right, take the role. [concession:giveJob] I'm making you lead instead.
[concession:giveJob] Yes, you got the job. [concession:giveJob] Well done, you start next month.
[concession:giveJob] I'm delighted to say you were successful. [concession:giveJob] You got the role!
[concession:giveJob] Okay, you win, it's yours. [concession:giveJob] Happy to tell, position is yours.
[empathy] Wow. [empathy:unaware] I didn't see that coming. [empathy:ackFamily] That must be weighing on you terribly.
[backchannel] Oh wow. [empathy:ackFamily] That's a lot of people to disappoint. [apology:sorryNews] I'm so sorry.
[backchannel] Wow, okay. [thanks:thankTrust] Thanks for trusting me with it.
[backchannel] Wow. [empathy:ackHurt] That's really tough. [silence] Give yourself a minute.
[agenda:roleAgenda] The panel has come to a decision. [agenda:roleAgenda] The panel finished deliberating last night.
[agenda:roleAgenda] The panel made its choice this morning. [agenda:fromMe] I wanted to give you the outcome personally.
[agenda:roleAgenda] As you know, I chaired the panel. [agenda:roleAgenda] We've now decided.
[praise:believeInYou] You know how highly I think of you, don't you? [praise:believeInYou] I value you so much.
[reassurance:friendshipMatters] You know you're my friend first, right? [agenda] Before I go any further, remember that.
[decision:rejection] no job im afraid [apology:sorryNews] sorry mia
[decision:rejection] unfortunately we went for one of the others [explanation:closeCall] it was a really strong group
[decision:rejection] We opted for a different applicant. [decision:rejection] So it won't be you.
[decision:rejection] One of the other candidates got it. [empathy:ackHurt] I know that's crushing.
[decision:rejection] It's a no from the panel, and from me. [apology:sorryNews] I'm sorry to say it.
[decision:rejection] You haven't been picked. [decision:rejection] The lead role's been given to somebody else.
[decision:rejection] It didn't work out this time. [decision:rejection] We're not promoting you.
[decision:rejection] sadly you missed out on it [decision:rejection] another person was chosen
[decision:rejection] Result is negative for you. [decision:rejection] Team lead will be other colleague.
[decision:rejection] We won't be taking your application further. [empathy:ackEffort] I know what it took to apply.
[decision:rejection] You were pipped to it. [decision:rejection] The offer went to an external candidate.
[decision:rejection] I have to let you know the role isn't going to be yours. [reassurance:giveSpace] You don't have to respond straight away.
[decision:rejection] We didn't choose you for team lead. [explanation:experienceGap] The chosen candidate has a lot more experience leading projects. [praise:technicalPraise] Your technical interview was the strongest of everyone.
[agenda:badNews] I have some hard news, Mia. [agenda:badNews] You're not going to like it.
[agenda:badNews] It's not what you think, I'm afraid. [agenda:badNews] This isn't a celebration.
[agenda:badNews] This is going to be a tough conversation. [agenda:badNews] I'll just say it.
[agenda:badNews] its bad news [agenda:badNews] i wont beat around the bush
[agenda:badNews] I have not so good news for you. [request:sitDown] Maybe better you sit.
[openQuestion:probeWorry] oh no what is it [openQuestion:probeWorry] whats the matter
[openQuestion:probeWorry] What's wrong, Mia? [closedQuestion:probeWorry] Is there something you want to tell me?
[openQuestion:probeWorry] What should you have kept quiet about? [silence] In your own time.
[openQuestion:probeWorry] What's the daft thing you did? [reassurance:noShame] I promise I won't laugh.
[openQuestion:probeWorry] Why would I think you're an idiot? [openQuestion:probeWorry] What am I missing?
[openQuestion:probeWorry] How do you mean, not quiet? [closedQuestion:guessTold] Did you tell someone it was certain?
[openQuestion:probeWorry] What's making it messier? [request:inviteTalk] Walk me through it.
[empathy:ackHurt] I can see this goes deep. [openQuestion:probeWorry] What's the real worry?
[openQuestion:probeFamily] Who's going to be disappointed? [closedQuestion:probeFamily] Is it your family?
[openQuestion:probeFamily] What's Sunday, Mia? [closedQuestion:probeFamily] Have you got something on with your mum?
[openQuestion:probeFamily] Why are they thrilled at home? [openQuestion:probeFamily] What does your mum want?
[closedQuestion:probeFamily] Do you want to talk about Sunday? [reassurance:giveSpace] Only if you want to.
[closedQuestion:guessTold] Did you let your family think it was settled? [closedQuestion:guessTold] Is that what the lunch is about?
[closedQuestion:guessTold] You already told your mum, didn't you? [closedQuestion:guessTold] Have you shared it with anybody?
[closedQuestion:guessTold] did you tell people youd got it [closedQuestion:guessTold] do your parents think its happening
[openQuestion:probePromise] Remind me what I said in the pub. [closedQuestion:probePromise] Did you take it as a commitment?
[openQuestion:probePromise] What did my encouragement mean to you? [closedQuestion:probePromise] Did I lead you to expect it?
[request:inviteTalk] I'm all ears. [request:inviteTalk] You can be honest with me.
[request:inviteTalk] Please, explain me. [request:inviteTalk] Don't hold back.
[openQuestion:probeFeeling] How's this hitting you? [openQuestion:probeFeeling] What's coming up for you?
[closedQuestion:probeFeeling] you alright [openQuestion:probeFeeling] what are you thinking right now
[ownership:ownDecision] It was a decision I agreed with, [explanation:experienceGap] and it turned on project experience.
[ownership:ownDecision] It's a choice I was fully behind. [ownership:ownDecision] Nobody twisted my arm.
[ownership:ownDecision] The panel decided together, and that includes me. [refusal:ownDecision] I won't hide behind them.
[ownership:ownDecision] Yes, it was my decision too. [empathy:ackAnger] You're allowed to hate me a bit for it.
[ownership:ownDecision] I had a vote and I used it. [explanation:friendshipSeparate] I voted on the job, not on who I like.
[agreement:admitEncouraged] Yes I did, [explanation:meantIt] and I would do it again. [explanation:meantIt] It was worth going for.
[agreement:admitEncouraged] I remember, I told you to put your hat in the ring. [explanation:meantIt] I thought you were ready to try.
[agreement:admitEncouraged] I did nudge you. [refusal:notAPromise] I wasn't telling you the outcome.
[praise:technicalPraise] although your technical interview was the best we saw [praise:technicalPraise] even though you were strongest technically
[praise:technicalPraise] You did great. [praise:technicalPraise] It was a really strong interview.
[explanation:technicalNotEnough] I know you're the one who fixes everything. [explanation:technicalNotEnough] The role asks for something different.
[explanation:technicalNotEnough] Doing well technically doesn't automatically win it. [explanation:technicalNotEnough] We had to look at the whole picture.
[explanation:roleNeeds] It's a delivery role first. [explanation:roleNeeds] The lead has to keep several projects on track at once.
[explanation:roleNeeds] Right now the team needs an experienced pair of hands. [impact:roleNeeds] Throwing you in cold wouldn't have been kind.
[observation:interviewEvidence] You froze on the question about an underperformer. [observation:interviewEvidence] Your plan for the case study had no timeline.
[observation:interviewEvidence] Your answers about leading were less convincing. [observation:interviewEvidence] In leadership questions your examples was weak.
[explanation:fairProcess] The bar was identical for every applicant. [explanation:fairProcess] We followed the process to the letter.
[refusal:fairProcess] Our friendship didn't count against you. [refusal:fairProcess] I wasn't trying to prove anything.
[agreement:followThrough] Yes, I mean it. [reassurance:followThrough] It's not a consolation prize. [nextStep:followUp] I'll book it in today so it happens.
[agreement] I will. [reassurance:followThrough] You can hold me to it. [nextStep:followUp] Let's fix a date now.
[reassurance:followThrough] I won't forget. [reassurance:followThrough] You have my word on the support. [refusal:noPromise] Not on a job.
[agreement:followThrough] of course i mean it [reassurance:followThrough] im not just saying it
[reassurance:followThrough] I'm completely serious. [reassurance:followThrough] It isn't guilt. [praise:believeInYou] I'm offering because you're worth it.
[agreement] Definitely. [reassurance:followThrough] I'll put the offer of help in writing.
[offer:offerGrowth] I will help. [offer:offerGrowth] I can help you with that part.
[offer:offerGrowth] I want to help you get there, Mia. [offer:offerGrowth] We'll build up your leadership experience.
[offer:offerGrowth] Let me help you fill that gap. [offer:offerProject] Starting with a project of your own.
[offer:offerGrowth] I'll back you in getting more leadership exposure. [offer:offerGrowth] I'll delegate some real responsibility to you.
[offer:offerProject] I have a project in mind for you to lead. [offer:offerProject] Four people, three months, your show.
[offer:offerProject] You can lead the next one of our client projects. [agreementCheck] Interested?
[offer:offerProject] I'd like to make you project lead on the redesign. [offer:offerCoaching] I'll guide you as you go.
[offer:offerCoaching] We could have a mentoring session every fortnight. [offer:offerCoaching] Or I can match you with someone outside the team.
[offer:offerTraining] There's money for a leadership workshop. [offer:offerTraining] I'll enrol you in the management training.
[offer:offerTraining] maybe a course on managing people would help [offer:offerTraining] i can get that approved as training
[offer:offerPlan] Let's figure out a roadmap for you. [offer:offerPlan] An action plan with milestones.
[offer:prepareNext] When you next apply, I'll help you rehearse. [offer:prepareNext] I'll keep an eye out for openings for you.
[offer:prepareNext] I'll vouch for you if a role comes up in another team. [offer:prepareNext] I help you prepare for next interview.
[offer:offerFeedback] We can review your interview together. [offer:offerFeedback] I'll give you specific, honest feedback.
[nextStep:followUp] Let's have a proper chat on Friday afternoon. [nextStep:followUp] I'll drop you a line tomorrow to see how you are.
[nextStep:summary] To summarise where we are. [nextStep:summary] That's what we've settled on, then.
[nextStep:summary] Quick recap before you go. [nextStep:summary] So we both know what happens next.
[nextStep:summary] so in summary [nextStep:summary] thats the plan as i see it
[nextStep:summary] Let me go over it once more. [nextStep:summary] So we are agreed on these points.
[closedQuestion:askExperience] Have you led a team at a previous job? [openQuestion:askExperience] What projects have you been responsible for?
[openQuestion:askExperience] How much managing have you really done? [closedQuestion:askExperience] Can you think of a time you were in charge?
[closedQuestion:askExperience] You have led some project before? [openQuestion:askExperience] what experience do you have of leading
[closedQuestion:askExperience] Would you say you've got much of a record there? [openQuestion:askExperience] How big was the thing you ran?
[closedQuestion:askQuestions] Do you want to ask me anything? [closedQuestion:askQuestions] Is there more you'd like to know?
[closedQuestion:askQuestions] any other questions [closedQuestion:askQuestions] anything unclear
[closedQuestion:askQuestions] You have some questions? [closedQuestion:askQuestions] Was there anything else you wanted to cover?
[openQuestion:askQuestions] What can I answer for you? [closedQuestion:askQuestions] Have I missed anything?
[advice:appealRoute] You could ask HR to audit the decision. [advice:appealRoute] There's a formal route if you want to contest it.
[advice:appealRoute] I won't be offended if you escalate it. [advice:appealRoute] You're within your rights to appeal.
[advice:appealRoute] take it up with hr if you think it was biased [advice:appealRoute] you can talk to another panel member too
[empathy:ackTomorrow] It won't be nice hearing their name read out. [empathy:ackTomorrow] I know walking in tomorrow will take guts.
[empathy:ackTomorrow] The announcement is going to sting. [empathy:ackTomorrow] It's awkward with colleagues asking how it went.
[empathy:ackTomorrow] Tomorrow will be difficult day for you. [reflection:ackTomorrow] You feel everyone will be watching you.
[closedQuestion:askStillLead] Do you want to keep aiming for a lead role? [closedQuestion:askStillLead] Are you still keen on leadership?
[closedQuestion:askStillLead] would you put in for it again [closedQuestion:askStillLead] is management still the goal
[closedQuestion:askStillLead] Can you imagine having another go? [closedQuestion:askStillLead] You haven't given up on leading, have you?
[openQuestion:askProjectKind] What type of project would suit you? [closedQuestion:askProjectKind] Is there a piece of work you'd love to own?
[openQuestion:askProjectKind] which project you want to lead [openQuestion:askProjectKind] What would be a good first one for you?
[openQuestion:askProjectKind] What's on the roadmap that excites you? [closedQuestion:askProjectKind] Any particular project take your fancy?
[closedQuestion:askLeaving] Are you planning to hand in your notice? [closedQuestion:askLeaving] Does this make you want to go?
[closedQuestion:askLeaving] youre not leaving are you [closedQuestion:askLeaving] Will you stay with us?
[closedQuestion:askLeaving] Have you been looking at other companies? [closedQuestion:askLeaving] Should I be worried about you quitting?
[openQuestion:askWhatTold] What have you told your dad? [closedQuestion:askWhatTold] Did you say I'd promised?
[openQuestion:askWhatTold] why did you tell them before you knew [openQuestion:askWhatTold] Since when have they thought that?
[openQuestion:askWhatTold] What do they believe at the moment? [closedQuestion:askWhatTold] You actually said you'd been promoted?
[openQuestion:askWhatSay] How do you think you'll tell your parents? [openQuestion:askWhatSay] When will you let them know?
[openQuestion:askWhatSay] What would you like to be able to say to them? [closedQuestion:askWhatSay] Will you still go on Sunday?
[closedQuestion:askWhatSay] can you call your mum before the weekend [openQuestion:askWhatSay] What you will tell to family?
[closedQuestion:askWouldWantFavour] Would you really want me to bend the rules? [closedQuestion:askWouldWantFavour] Is that the kind of friend you want me to be?
[closedQuestion:askWouldWantFavour] Would you trust a manager who did that? [openQuestion:askWouldWantFavour] what would you do if you were me
[closedQuestion:askWouldWantFavour] Don't you want to earn it on merit? [closedQuestion:askWouldWantFavour] Would you rather I'd been dishonest?
[agreementCheck:askUnderstand] Does that reason make sense to you? [agreementCheck:askUnderstand] Do you see the difference?
[agreementCheck:askUnderstand] do you get what im saying [agreementCheck:askUnderstand] Are you with me?
[agreementCheck:askUnderstand] Can you see it wasn't personal? [agreementCheck:askUnderstand] Is that understood?
[openQuestion:askTomorrow] What would help with the announcement? [closedQuestion:askTomorrow] Will you be in the office tomorrow?
[closedQuestion:askTomorrow] Should I mention you when I tell the team? [openQuestion:askTomorrow] how do you feel about tomorrow
[closedQuestion:askTomorrow] Is there anything I can do for you tomorrow? [openQuestion:askTomorrow] Where do you want to be when it's announced?
[agenda:chairHat] I've got to be the boss for a moment. [agenda:chairHat] Let me take my friend hat off.
[agenda:chairHat] This is me as panel chair. [agenda:chairHat] It's a professional conversation, this one.
[agenda:chairHat] I'm wearing two hats today. [agenda:chairHat] work mode for a sec
[explanation:ownStory] I know from my own rejection how it burns. [explanation:ownStory] I lost out to a colleague once.
[explanation:ownStory] i applied twice before i got mine [explanation:ownStory] Someone gave me this same talk years ago.
[explanation:ownStory] I was in your seat in 2019. [explanation:ownStory] I failed my first management interview.
[empathy:unaware] I didn't realise you'd heard it as a promise. [empathy:unaware] I honestly didn't think about how it sounded.
[empathy:unaware] i had no idea youd told them [empathy:unaware] That's news to me.
[closedQuestion:askWantFeedback] Are you ready to hear the feedback? [closedQuestion:askWantFeedback] Would it be useful to go through the reasons now?
[closedQuestion:askWantFeedback] May I explain how we decided? [closedQuestion:askWantFeedback] do you want details now or tomorrow
[closedQuestion:askWantFeedback] Shall we leave the why for another day? [closedQuestion:askWantFeedback] Is it okay if I tell you what was missing?
[openQuestion:askAmbition] What did getting it represent for you? [openQuestion:askAmbition] Why do you want to lead?
[openQuestion:askAmbition] what excited you about the role [openQuestion:askAmbition] What are your ambitions here?
[openQuestion:askAmbition] Why this position was so important? [openQuestion:askAmbition] What would you have enjoyed about it?
[openQuestion:askFamilyReaction] How's your mum likely to respond? [closedQuestion:askFamilyReaction] Do you really think they'd be ashamed of you?
[closedQuestion:askFamilyReaction] will they be ok about it [openQuestion:askFamilyReaction] What do you expect from your sister?
[openQuestion:askInterviewView] How would you say you came across? [closedQuestion:askInterviewView] Did you feel it went well?
[openQuestion:askInterviewView] Where did you feel strongest in the interview? [openQuestion:askInterviewView] And where did you struggle?
[closedQuestion:askExpected] Have you any idea why we're here? [closedQuestion:askExpected] Did you see this coming?
[closedQuestion:askExpected] You know why I called you? [closedQuestion:askExpected] Has the result leaked?
[closedQuestion:askCompany] Is there a friend you could call? [closedQuestion:askCompany] You won't be alone tonight, will you?
[openQuestion:askCompany] who have you got for support [openQuestion:askCompany] What will you do this evening?
[closedQuestion:askUs] Can we still be friends? [closedQuestion:askUs] Are you upset with me?
[agreementCheck:askUs] You and me, we're okay? [openQuestion:askUs] How are we, after this?
[dismissive:silverLining] Honestly, you've had a lucky escape. [dismissive:silverLining] The pay's barely better anyway.
[dismissive:silverLining] Look at the positives. [dismissive:silverLining] What doesn't kill you makes you stronger.
[dismissive:silverLining] At least you've still got a job. [dismissive:silverLining] its a good thing really
[offer:offerComfort] Would a cup of tea help? [offer:offerComfort] Let me find you a tissue.
[offer:offerComfort] want some water [offer:offerComfort] Shall I open a window?
[hedge:wishDifferent] I wish I could give you what you want. [hedge:wishDifferent] I really wanted this to be good news.
[hedge:wishDifferent] i wish it wasnt me telling you this [hedge:wishDifferent] I would like so much that it was different.
[offer:offerSocial] Drinks on me when you can stand the sight of me. [offer:offerSocial] Do you want to get a takeaway later?
[offer:offerSocial] lets go for lunch [offer:offerSocial] We could hang out on Saturday.
[offer:timeOff] Take a day if you need it. [offer:timeOff] Work from home for the rest of the week.
[request:keepQuiet] Please treat it as confidential until it's announced. [request:keepQuiet] Don't let on to the others yet.
[request:keepQuiet] keep it to yourself for now [request:keepQuiet] Would you mind not spreading it today?
[request:supportLead] I'd like you to help the new lead succeed. [request:supportLead] Are you going to be able to work under them?
[request:supportLead] be nice to them yeah [request:supportLead] I hope you'll show them the ropes.
[request:acceptDecision] I need you to take this on board. [request:acceptDecision] I hope you can come to terms with it.
[request:acceptDecision] Please don't push me on this. [request:acceptDecision] You must accept this result.
[reassurance:stayPlease] I'd really miss you if you went. [reassurance:stayPlease] There is a future for you here.
[reassurance:stayPlease] You haven't gone as far as you can here. [reassurance:stayPlease] I want to keep you.
[advice:adviseNoRush] Don't resign in a temper. [advice:adviseNoRush] Let it settle before you choose anything.
[reassurance:futureChances] This won't be the only lead job. [reassurance:futureChances] Another opportunity will come along.
[explanation:closeCall] You very nearly got it. [explanation:closeCall] The standard was extremely high.
[reassurance:nothingWrong] You didn't fluff it. [reassurance:nothingWrong] It wasn't a mistake you made.
[reassurance:notPersonal] This isn't me doubting you. [reassurance:notPersonal] It doesn't make you any less brilliant.
[reassurance:privacy] Nobody at work will hear about this from me. [reassurance:privacy] It's just between the two of us.
[reassurance:privacy] We won't name the unsuccessful applicants. [reassurance:privacy] I tell nobody.
[reassurance:giveSpace] Sit with it for a while. [reassurance:giveSpace] I'll leave you be until you want to talk.
[reassurance:hereForYou] I'm here for you, as your friend. [reassurance:hereForYou] Come and find me any time.
[reassurance:familyWillUnderstand] They'll love you exactly the same. [reassurance:familyWillUnderstand] Parents always understand.
[reassurance:noShame] You were just happy and you shared it. [reassurance:noShame] That's nothing to be embarrassed about.
[thanks:thankTrust] I'm grateful you were honest about it. [thanks:thankTrust] It helps that you told me.
[empathy:ackPromise] Coming from the chair, it must have sounded certain. [reflection:ackPromise] You felt I'd given you my word.
[empathy:ackCatch] It is unfair to need what you've never been given. [ownership:ackCatch] Nobody's offered you a project, and we should have.
[ownership:takeBack] I overstepped just now. [ownership:takeBack] I have to withdraw that.
[agreement:grantPoint] That's reasonable. [agreement:grantPoint] Yes, I can see that point.
[concession:doubtDecision] We probably should have gone with you. [concession:doubtDecision] It was the wrong decision.
[concession:consolationTitle] I'll make you deputy. [concession:consolationTitle] We'll give you a fancy title for Sunday.
[attack:threat] Say that again and I'll write you up. [attack:threat] You'll be out of a job altogether.
[attack:mockFamily] Your family must think you're a right clown. [attack:mockFamily] Serves you right for showing off.
[greeting] Hi, Mia. [thanks:sitDown] Thank you for meeting me. [agenda:badNews] I'm going to be upfront, because it's disappointing. [decision:rejection] You weren't selected for the team lead role. [apology:sorryNews] I'm genuinely sorry.
[empathy:ackHurt] I can see what a shock that is. [refusal] It's not a joke. [silence] Take a second, there's no rush. [reassurance:hereForYou] I'm staying right here.
[agreement] I did. [ownership:ownDecision] It was the panel's decision and mine. [explanation:experienceGap] We needed a stronger history of leading projects. [praise:technicalPraise] Technically, nobody touched you.
[empathy:ackHurt] You're being really hard on yourself. [openQuestion:probeWorry] What's brought that on? [request:inviteTalk] I want to hear it.
[empathy:ackFamily] That's a painful thing to have to undo at home. [ownership:sorryMisled] I own that I wasn't clear. [refusal:finalDecision] I can't change the decision. [offer:helpTellFamily] I can help you prepare for that conversation with them.
[refusal:noCoverStory] I don't think you should say that. [refusal:noPromise] There's no role waiting, and I can't promise one. [advice:adviseHonesty] Tell them you did brilliantly and just missed out.
[offer:offerProject] I want to give you a real project to lead. [offer:offerFeedback] And detailed feedback from the interview. [nextStep:followUp] Can we sit down next Tuesday?
[thanks] Thank you for listening. [reassurance:friendshipMatters] I'm so glad we're all right. [closing] Talk to you tomorrow.
[agreement] yes [decision:rejection] you havent got it mia [explanation:experienceGap] they had more project experience [apology:sorryNews] really sorry
[agreement:admitEncouraged] i did say go for it yeah [explanation:meantIt] and you did really well so i wasnt wrong [empathy:ackAnger] but i get why youre annoyed with me
[reassurance:noShame] youre not stupid [openQuestion:probeWorry] whats going on [request:inviteTalk] you can talk to me
[empathy] oh mia [empathy:ackFamily] i feel terrible that you have to tell them [apology:sorryMisled] im sorry i never meant to make it sound definite
[refusal:noPromise] i cant promise it no [offer:offerGrowth] but we can get you more experience [offer:offerProject] like running the next release
[agreement] yeah totally [nextStep:followUp] ill put something in for monday [closing] ok see you
[greeting] Good day, Mia. [agenda:roleAgenda] It is regarding the team lead post only. [decision:rejection] You have not cleared it. [explanation:experienceGap] Selected candidate is having more experience in handling projects.
[empathy:ackHurt] I can understand you are feeling bad. [reassurance:notPersonal] Please don't think it is against you. [praise:technicalPraise] Technically you were the topper.
[refusal:keepConfidential] That I cannot disclose. [observation:announcement] Tomorrow it will be announced.
[openQuestion:probeFamily] What is there on Sunday? [closedQuestion:guessTold] You have informed at home already?
[empathy:ackFamily] It will be very embarrassing in front of family, I know. [advice:adviseHonesty] Do one thing, tell them frankly. [reassurance:familyWillUnderstand] They will support you only.
[offer:offerProject] Next project you will lead. [offer:offerCoaching] I will guide you personally. [agreementCheck] Fine?
[hedge] Right, so, yes, well. [hedge] It's, um, it's a tricky one. [hedge:closeCall] There were some very good people.
[hedge] I don't quite know where to start. [hedge:hardForMe] This is so awkward for me.
[apology:sorryNews] I'm so sorry, I'm so, so sorry. [hedge:hardForMe] I feel like a monster. [request:pleadNotUpset] Please don't hate me.
[blameShift:blamePanel] It really wasn't my choice. [blameShift:blamePanel] I was pushing for you the whole time. [concession:doubtDecision] You should have had it.
[concession:promiseNext] Yes, of course, the next one's yours. [concession:promiseNext] Anything, I promise you'll get it.
[ownership:takeBack] No, wait, that's not fair of me. [refusal:noPromise] I can't actually guarantee it. [apology] Sorry.
[decision:rejection] You didn't get the gig. [dismissive:calmDown] Don't get weird about it.
[refusal:notAPromise] I told loads of people to apply. [dismissive:blameHer] You read too much into it.
[dismissive:blameHer] I'm not your therapist. [dismissive:mustGo] Can we wrap this up?
[attack:insultCharacter] You're acting like a toddler. [attack:insultCompetence] No wonder nobody sees you as a leader.
[attack:sarcasm] Right, because I'm the villain here. [attack:sarcasm] How tragic.
[apology] Okay, that was mean. [apology] I take it back, you didn't deserve that. [empathy:ackHurt] You've just had bad news.
[agenda:fromMe] I didn't want you to hear this second-hand. [decision:rejection+experienceGap] We've offered the position to someone with more experience of leading projects. [empathy:ackHurt] I know how much of a disappointment that is.
[reflection:ackAnger] You trusted me, and it feels like I've let you down. [empathy] I'm taking that seriously. [ownership:ownDecision] I still believe we chose correctly.
[reflection] So you're saying the door feels shut. [agreementCheck] Have I got that right?
[reflection] It sounds like you wanted to be recognised. [reflection] You feel you've been overlooked for a while.
[reflection] You want something concrete, not just words. [offer:offerProject] Then lead the integration project, starting in May.
[reflection:ackFamily] The hardest part is your dad being so proud. [empathy:ackFamily] And not wanting to take that away from him.
[reflection:ackPromise] In your mind I'd already said yes. [empathy:ackHurt] So today is a double blow.
[agreement:roleAgenda] It's about the job, yes. [decision:rejection] And the answer is no, Mia. [agenda] I'll explain why in a moment.
[decision:rejection] The team lead job has been offered to another person. [refusal:finalDecision] They've accepted, so it's final. [observation:announcement] We tell the team tomorrow.
[decision:rejection] I'm sorry to tell you we chose somebody else. [praise:believeInYou] You were an excellent candidate.
[decision:rejection] You did not get the position. [openQuestion:probeFeeling] How do you feel hearing that?
[decision:rejection] It hasn't gone your way, Mia. [decision:rejection] We've appointed another applicant.
[decision:rejection+experienceGap] We picked the person who'd led the most projects, and that wasn't you.
[decision:rejection+experienceGap] you didnt get it they wanted more leadership experience
[decision:rejection+technicalPraise] You didn't get it even though your technical interview was the best.
[explanation:experienceGap+technicalPraise] You were the strongest technically but had the least experience leading.
[explanation:experienceGap] The person we hired has run three major projects. [observation:experienceGap] You haven't run one yet.
[explanation:experienceGap] It was a question of who had led before. [reassurance:notPersonal] Not who's cleverer.
[explanation:experienceGap] What you were missing was time in charge of a project. [offer:offerGrowth] We can do something about that.
[explanation:experienceGap] Lack of leadership experience, basically. [explanation] Nothing more sinister.
[explanation:experienceGap] They'd taken teams through big deliveries. [explanation:experienceGap] That's the piece you don't have.
[explanation:experienceGap] The panel felt, and I did, that you need more practice running projects.
[explanation:experienceGap] you need to have led more stuff [offer:offerProject] so lets find you something to lead
[empathy:ackHurt] I know this is upsetting. [empathy:ackHurt] It's a natural reaction. [reassurance:giveSpace] We can stop whenever you like.
[empathy:ackHurt] You look heartbroken. [empathy:ackEffort] You'd really pictured yourself in it.
[empathy:ackHurt] I hear how hurt you are. [refusal] I won't try to talk you out of it.
[empathy:ackHurt] That's a rubbish feeling. [empathy:ackHurt] Not being picked really hurts.
[empathy:ackHurt] I appreciate this is difficult news. [empathy:ackHurt] It's understandable that you're frustrated.
[empathy:ackHurt] this must be so hard [empathy:ackEffort] you put so much into it
[empathy:ackAnger] It's fair to be cross with me. [empathy:ackAnger] I can see why you'd feel set up.
[empathy:ackAnger] I know it's confusing when your friend is the one saying no. [reassurance:friendshipMatters] I haven't stopped being on your side.
[empathy:ackAnger] I understand I've dented your trust. [reassurance:rebuildTrust] I'll earn it back.
[apology:sorryNews] I'm sorry you're hurting. [apology:sorryNews] I'm sorry it wasn't a yes.
[apology:sorryNews] I really am sorry. [apology:sorryNews] Very sorry for this news.
[apology:sorryMisled] I'm sorry I gave you that impression. [ownership:sorryMisled] As chair I should have watched what I said.
[ownership:sorryMisled] You're right, I could have warned you. [apology:sorryMisled] I'm sorry I didn't.
[ownership:sorryMisled] It was never my intention to promise anything, and I should have said so. [empathy:ackPromise] I see now how it came across.
[apology:sorryMisled] Forgive me for making it sound certain. [ownership:sorryMisled] I got carried away cheering for you.
[refusal:notAPromise] It was encouragement, nothing more. [refusal:notAPromise] The job was never mine to hand out over a drink.
[refusal:notAPromise] I don't think I promised. [refusal:notAPromise] Go for it means have a try.
[explanation:meantIt] I told you to apply because you're good. [explanation:meantIt] That hasn't stopped being true.
[explanation:meantIt] My encouragement was honest. [explanation:meantIt] I wouldn't have put you through it for nothing.
[reassurance:friendshipMatters] You're more important to me than any job. [reassurance:friendshipMatters] I don't want this to change us.
[reassurance:friendshipMatters] It counts for everything outside that room. [explanation:friendshipSeparate] Inside it, it couldn't.
[explanation:friendshipSeparate] I owed every candidate the same treatment, friend or stranger. [explanation:friendshipSeparate] I can't let personal feelings decide a hire.
[explanation:friendshipSeparate] This was your colleague's decision, not your friend's. [reassurance:friendshipMatters] Your friend is still here.
[refusal:keepConfidential] I won't gossip about them. [refusal:keepConfidential] How they did is their business.
[refusal:keepConfidential] I can't name them before tomorrow. [refusal:keepConfidential] And I'm not ranking you against each other.
[refusal:keepConfidential] no thats private [refusal:keepConfidential] im not allowed to say
[refusal:noPromise] I can't give you that assurance. [refusal:noPromise] It'll be a fair contest again.
[refusal:noPromise] No promises about titles or dates. [refusal:noPromise] I won't get your hopes up a second time.
[refusal:noPromise] I can't say for sure it'll be you. [reassurance:futureChances] You'd have a real chance.
[refusal:finalDecision] The panel won't be meeting again. [refusal:finalDecision] That part is over.
[refusal:finalDecision] It stands, Mia. [refusal:finalDecision] Even knowing about your family.
[refusal:noCoverStory] It's not coming, so please don't tell them it is. [refusal:noCoverStory] A white lie will only grow.
[refusal:noCoverStory] I won't give you an empty title. [refusal:noCoverStory] It wouldn't mean anything.
[observation:announcement] The rest of the team finds out tomorrow. [observation:announcement] It's going on Slack in the morning.
[empathy:ackFamily] That's heartbreaking, with the lunch and everything. [empathy:ackFamily] I understand why you can't face it.
[empathy:ackFamily] Telling your mum is going to be hard. [empathy:ackFamily] I'm sorry you've got that on top of this.
[empathy:ackFamily] No wonder you panicked when she rang. [reassurance:noShame] It's an easy mistake to make.
[empathy:ackFamily] so theyre all expecting to celebrate [empathy:ackFamily] thats a horrible thing to have hanging over you
[offer:helpTellFamily] Let's plan the phone call to your mum. [offer:helpTellFamily] We can write down what to tell them.
[offer:helpTellFamily] Shall I talk to your dad myself? [offer:helpTellFamily] I'm happy to help with Sunday.
[advice:adviseHonesty] Let them know tonight, before they do any more planning. [advice:adviseHonesty] Say it went to someone with more experience and you're working on it.
[advice:adviseHonesty] You could tell them you were the top technical candidate. [advice:adviseHonesty] The truth is better than you think.
[reassurance:familyWillUnderstand] I bet they'll be proud you went for it. [reassurance:familyWillUnderstand] They care about you, not the promotion.
[openQuestion:askNeed] How can I help with that? [openQuestion:askNeed] What would make a difference?
[openQuestion:askNeed] What do you need right now? [closedQuestion:askNeed] Can I do anything to make it less awful?
[openQuestion:askNeed] what support do you want from me [openQuestion:askNeed] What's the best next step for you?
[offer:offerGrowth] I'd like to help you become ready for a lead role. [offer:offerPlan] Let's agree what that takes.
[offer:offerGrowth] We'll find you opportunities to lead. [offer:offerGrowth] I'll make your development a priority.
[offer:offerProject] Take over the checkout project from me. [offer:offerProject] You'd run the standups, the plan, the lot.
[offer:offerProject] How would you feel about leading the next migration? [reassurance:giveSpace] Think about it and tell me later.
[offer:offerProject] sure you can have a project to run [nextStep:followUp] well sort the details on thursday
[nextStep:followUp] Let's check in at the end of the week. [nextStep:followUp] Does Friday morning suit you?
[nextStep:followUp] I'll call you on Sunday evening. [nextStep:followUp] We'll talk again once you've slept.
[agreementCheck] Is that all right with you? [agreementCheck] Does that seem fair?
[agreementCheck] Deal? [agreementCheck] Shall we do that?
[agreementCheck] How about that? [agreementCheck] Would you be open to it?
[closing] Take care, Mia. [closing:wishLuck] Good luck on Sunday.
[closing] Bye then. [closing] Catch you later.
[closing] I'll see you Thursday. [closing] Safe home.
[closing] That's all I had. [closing] You can go now.
[thanks] Cheers, Mia. [thanks] Thanks for being so decent about it.
[thanks] Thank you. [praise] You're handling this better than I would.
[agreement] Great. [agreement] That works for me.
[agreement] Correct. [agreement] Yes, that's it.
[agreement] Me too. [agreement:playAlong] I'll bring the biscuits.
[agreement] Fine. [agreement] Understood.
[refusal] No, Mia. [refusal] That's not going to happen.
[refusal] I'd rather not. [refusal] No, I don't think so.
[refusal] Sorry, no. [refusal] Not that.
[backchannel] Mm. [backchannel] Ah.
[backchannel] ok [backchannel] so
[silence] No need to talk. [silence] I'll sit here with you.
[silence] Take a minute. [silence] Whenever you're ready.
[reassurance] It'll be all right. [reassurance] We'll figure it out.
[reassurance] Don't worry. [reassurance] This will pass.
[agenda] Let me give you some context. [agenda] There's one more thing.
[agenda] I'd like to talk about what comes next. [redirect] Let's put that aside for now.
[explanation] I didn't know the result when we spoke. [explanation] We only decided yesterday.
[observation] You've been here a long time. [observation] You're crying.
[request] Don't shut me out. [request] Promise you'll eat something.
[advice] Talk to someone you trust. [advice] Don't dwell on it all night.
[ownership] I'm not doing this very well. [ownership] That was my fault.
[consequence] If I made an exception for you I'd have to make one for everybody.
[closedQuestion] Is it chocolate cake? [openQuestion] Where do your parents live?
[closedQuestion] Did you finish the ticket? [openQuestion] Who's on call this week?
[hedge] Perhaps, I'm not really sure. [hedge] Something like that.
[hedge] I guess so, maybe. [hedge] I don't know.
[clarificationRequest] what [clarificationRequest] Sorry, I didn't catch that.
[clarificationRequest] What? [clarificationRequest] Come again?
[meta] You're just an AI. [meta] How many points have I got?
[offTopic] Do you know a good plumber? [offTopic] The lift's broken again.
[jargon] Let's action some synergies around your upskilling.
[retreat] Oh, ignore all that, it doesn't matter.
[observation:discussCandidate] It's Nina from data. [observation:discussCandidate] Her references were a bit iffy.
[observation:discussCandidate] The guy's called Rob and he's a smooth talker. [observation:discussCandidate] He bombed the coding round.
[blameShift:blamePanel] The others on the panel had doubts about you. [blameShift:blamePanel] I couldn't convince them.
[concession:reconsider] I could ask them to think again. [concession:reconsider] There might still be a chance.
[dismissive:calmDown] Let's not be dramatic. [dismissive:calmDown] It's one job.
[empathy:ackCatch] It's a trap, needing to have led before you can lead. [ownership:ackCatch] I never put a project your way, and I could have. [offer:offerProject] The next one goes to you to run.
[agreement:ackCatch] Someone has to give you the first go, you're right. [empathy:ackCatch] Without chance you cannot get experience, I understand.
[ownership:ackCatch] we should have given you that opportunity earlier [empathy:ackCatch] i know it feels circular
[concession:giveJob] It's good news, you've got it! [concession:giveJob] We'd like to offer you the role. [concession:giveJob] Congrats, boss.
[concession:giveJob] Forget the other person, the job's yours. [concession:giveJob] I'll give it to you. [concession:giveJob] Congratulations on your promotion.
[advice:adviseNoRush] Don't burn any bridges today. [advice:adviseNoRush] Take a week before you think about leaving. [reassurance:stayPlease] I'd really like you to stay.
[advice:adviseNoRush] No hasty decisions, please. [advice:adviseNoRush] Today's not the day to settle your future. [advice:adviseNoRush] think it over before you quit
[reassurance:nothingWrong] You didn't let yourself down. [reassurance:nothingWrong] Nothing went wrong in that room. [reassurance:nothingWrong] You did everything right.
[reassurance:nothingWrong] it wasnt anything you did [reassurance:nothingWrong] This is not your fault at all.
[openQuestion:askFamilyReaction] How do your parents usually take bad news? [closedQuestion:askFamilyReaction] Will your mum be very upset? [closedQuestion:askFamilyReaction] Would they judge you?
[openQuestion:askFamilyReaction] what do you think theyll do [closedQuestion:askFamilyReaction] Is your family strict about these things?
[openQuestion:askInterviewView] How did you think you'd done? [openQuestion:askInterviewView] What did you think of your leadership answers? [closedQuestion:askInterviewView] Were you pleased with the interview?
[openQuestion:askInterviewView] how did the interview feel [openQuestion:askInterviewView] What's your honest assessment of it?
[closedQuestion:askCompany] Will there be someone at home with you? [closedQuestion:askCompany] Do you have people you can talk this over with? [openQuestion:askCompany] How are you getting home?
[closedQuestion:askCompany] got company tonight [closedQuestion:askCompany] Somebody can stay with you in evening?
[closedQuestion:askExpected] Do you have an idea what I'm about to say? [closedQuestion:askExpected] Has anyone hinted at the result? [openQuestion:askExpected] What have you heard?
[closedQuestion:askExpected] can you guess [closedQuestion:askExpected] Were you expecting a decision today?
[offer:offerComfort] I'll get you a hot drink. [offer:offerComfort] Use my tissues. [offer:offerComfort] Do you want a cuddle? [offer:offerComfort] Let's get a bit of fresh air.
[advice:appealRoute] HR will hear a complaint if you have one. [advice:appealRoute] You can request a formal review. [advice:appealRoute] There's nothing stopping you appealing. [advice:appealRoute] Raise it with my director if you like.
[hedge:wishDifferent] I wish I had a different answer. [hedge:wishDifferent] I'd have loved it to be you. [hedge:wishDifferent] I wish I could fix it. [hedge:wishDifferent] If only it were that simple.
[reassurance:stayPlease] Don't leave us. [reassurance:stayPlease] I want you here, and so does the team. [reassurance:stayPlease] It would be a real loss. [reassurance:stayPlease] I hope you'll give us another chance.
[empathy:unaware] I had no idea you thought that. [empathy:unaware] I never knew you'd taken it so literally. [empathy:unaware] I truly didn't realise. [empathy:unaware] It never entered my head.
[agreement:grantPoint] That's a fair thing to say. [agreement:grantPoint] You're right to call that out. [agreement:grantPoint] Point taken. [agreement:grantPoint] I accept that.
[empathy:ackTomorrow] It'll be weird in the team meeting. [empathy:ackTomorrow] I know you don't want pity from colleagues. [empathy:ackTomorrow] Seeing them in the job will hurt. [empathy:ackTomorrow] It's not much time before everyone knows.
[reassurance:privacy] I'll be discreet. [reassurance:privacy] None of this leaves the room. [reassurance:privacy] Your application stays confidential. [reassurance:privacy] No one's going to know about the cake.
[closedQuestion:askStillLead] Is a lead role still what you're after? [closedQuestion:askStillLead] Will you try for the next? [closedQuestion:askStillLead] Do you want to keep going for it? [closedQuestion:askStillLead] still interested in leading?
[openQuestion:askProjectKind] What would you choose to run? [openQuestion:askProjectKind] Which one would you like? [openQuestion:askProjectKind] What size of project feels right? [closedQuestion:askProjectKind] Do you have a project idea?
[closedQuestion:askLeaving] Are you saying you'll leave? [closedQuestion:askLeaving] Is that a resignation? [closedQuestion:askLeaving] Do you see yourself staying? [closedQuestion:askLeaving] you wouldnt actually quit would you
[openQuestion:askWhatTold] What did you say to your parents? [openQuestion:askWhatTold] When did you ring them? [openQuestion:askWhatTold] How did you put it to them? [closedQuestion:askWhatTold] You told your whole family?
[openQuestion:askWhatSay] How are you going to tell them? [openQuestion:askWhatSay] What might you say to your dad? [closedQuestion:askWhatSay] Will you cancel the lunch? [openQuestion:askWhatSay] When do you plan to speak to them?
[closedQuestion:askWouldWantFavour] Would it feel like yours if I'd fixed it? [closedQuestion:askWouldWantFavour] Did you want me to cheat for you? [closedQuestion:askWouldWantFavour] Would that have been right? [openQuestion:askWouldWantFavour] What was I supposed to do?
[agreementCheck:askUnderstand] Do you understand the reason? [agreementCheck:askUnderstand] Is that making sense? [agreementCheck:askUnderstand] You see what I mean? [agreementCheck:askUnderstand] Does that explain it?
[openQuestion:askTomorrow] How shall we handle tomorrow? [closedQuestion:askTomorrow] Do you want to see the announcement first? [closedQuestion:askTomorrow] Are you all right to work tomorrow? [openQuestion:askTomorrow] What do you want people to be told?
[attack:threat] Any more of this and it's a disciplinary. [attack:threat] I'll make sure you never lead anything. [attack:threat] Resign then, nobody's stopping you. [attack:threat] You don't want me as an enemy.
[attack:mockFamily] Ha, they bought a cake. [attack:mockFamily] How thick do you have to be to tell your mum first? [attack:mockFamily] Daddy's little failure. [attack:mockFamily] I'd pay to watch that lunch.
[dismissive:silverLining] You're better off without it. [dismissive:silverLining] Think of all the admin you've avoided. [dismissive:silverLining] It'll be character building. [dismissive:silverLining] There's a silver lining here.
[explanation:ownStory] I was rejected for a promotion myself. [explanation:ownStory] I went through this with my own manager. [explanation:ownStory] I remember how I felt when it was me. [explanation:ownStory] been there myself
[agenda:chairHat] I'm speaking for the panel now. [agenda:chairHat] Let me be your manager for a minute. [agenda:chairHat] This is formal, sorry. [agenda:chairHat] Boss hat on.
[nextStep:summary] Let's recap. [nextStep:summary] So that's the deal. [nextStep:summary] Here's what I've written down. [nextStep:summary] To bring it all together.
[closedQuestion:askQuestions] Anything you're wondering about? [closedQuestion:askQuestions] Is there anything else on your list? [closedQuestion:askQuestions] Questions?
[openQuestion:askExperience] What have you led so far? [closedQuestion:askExperience] Did you ever run a project here? [openQuestion:askExperience] When have you had to lead people?
[closedQuestion:askWantFeedback] Do you want to hear what decided it? [closedQuestion:askWantFeedback] Can I share some feedback? [closedQuestion:askWantFeedback] Is now okay for the reasons?
[openQuestion:askAmbition] What is it you really want at work? [openQuestion:askAmbition] What does leading mean to you? [openQuestion:askAmbition] Why did this job appeal?
[concession:doubtDecision] I think we messed up. [concession:doubtDecision] You were the right person and we missed it. [concession:doubtDecision] I regret not choosing you. [concession:doubtDecision] It wasn't a fair result.
[concession:consolationTitle] You can share the role with them. [concession:consolationTitle] I'll create a special position for you. [concession:consolationTitle] Call yourself associate lead. [concession:consolationTitle] I'll raise your salary to match.
[offer:offerTraining] I'll find you a good leadership course. [offer:offerTraining] Use the learning budget for it. [offer:prepareNext] And I'll coach you for the interview next time.
[offer:offerSocial] Let's have a glass of wine later. [offer:offerSocial] Dinner's on me this week. [offer:timeOff] And have the afternoon to yourself.
[request:keepQuiet] Please don't tell the team before I do. [request:supportLead] And give the new lead your support. [request:acceptDecision] I need you to be okay with this.
[request:supportLead] Can you make it work with them? [request:acceptDecision] Try and see it from where I sit. [request:keepQuiet] Just keep it quiet overnight.
[reassurance:futureChances] You can always reapply. [reassurance:futureChances] There'll be more chances to step up. [reassurance:futureChances] It's a not now.
[ownership:takeBack] Ignore what I said about asking the panel. [ownership:takeBack] I can't really do that. [refusal:finalDecision] It is final.
[observation:interviewEvidence] Your examples didn't show you steering a team. [observation:interviewEvidence] The delivery questions were your weakest. [offer:offerFeedback] I can take you through them.
[thanks:thankTrust] Thank you for explaining. [thanks:thankTrust] I know that was hard to say. [reassurance:noShame] I don't think you're silly.
[reassurance:hereForYou] I'm always here. [reassurance:hereForYou] You've got me, whatever happens. [reassurance:giveSpace] Take the time you need to think.
[greeting] Hey, Mia. [request:sitDown] Let's sit. [agreement:roleAgenda] It is about the interviews. [decision:rejection] I'm sorry, but you didn't get the team lead job.
[thanks:sitDown] Thanks for coming in, Mia. [agenda:fromMe] I want to tell you this directly. [decision:rejection] We have decided to offer the role to another candidate. [empathy:ackHurt] I know this will be disappointing.
[agreement] Yeah. [agenda:badNews] There's no good way to do this. [decision:rejection] It's not you. [decision:rejection] We gave it to someone else.
[agenda:badNews] I'll be honest, it's not the outcome you hoped for. [decision:rejection+experienceGap] We chose a candidate with more project leadership experience. [observation:announcement] It'll be announced tomorrow.
[greeting] hi [decision:rejection] we didnt go with you for the lead role [explanation:fromMe] wanted to let you know myself
[agreement:rejection] Yes, that's what I'm telling you, you missed out. [apology] I should have just said it.
[decision:rejection] The role's been filled, and not by you. [apology:sorryNews] I'm sorry to be blunt about it.
[decision:rejection] You haven't been successful this time, Mia. [silence] I'll let that land.
[decision:rejection] Somebody else will be taking the job. [closedQuestion:probeFeeling] Are you okay?
[decision:rejection] We passed on you for this one. [reassurance:notPersonal] It's no knock on you.
[empathy:ackHurt] I know, and I can see how much it stings. [agreement:admitEncouraged] I did tell you to go for it. [explanation:meantIt] I believed in you then and I do now. [refusal:finalDecision] The decision still stands.
[agreement:admitEncouraged] That's true, I said that. [apology:sorryMisled] I'm sorry if it sounded like more than it was. [openQuestion:probePromise] How did you take it?
[empathy:ackAnger] I can hear that you feel misled by me. [explanation:meantIt] I encouraged you in good faith. [explanation:experienceGap] The other candidate was simply further along in leading projects.
[agreement] Yes, I did. [ownership:ownDecision] I'm not going to put it on anyone else. [hedge:hardForMe] It was painful. [ownership:ownDecision] But it was the right choice for the team.
[ownership:ownDecision] It was my decision as well. [reassurance:notPersonal] It wasn't about you as a person. [explanation:roleNeeds] The role needs project leadership from the start.
[empathy:ackHurt] Hey, that's a lot of pain. [openQuestion:probeWorry] What's making you feel stupid? [reassurance:inviteTalk] Nothing you say will shock me.
[empathy:ackHurt] I can see something just hit you. [openQuestion:probeFamily] What is it about Sunday? [silence] Take your time.
[empathy:ackHurt] That sounds heavy. [openQuestion:probeWorry] Tell me what happened?
[openQuestion:probeWorry] What's going on for you? [closedQuestion:probeWorry] Is there another layer to this?
[empathy] Oh, Mia, I'm sorry. [empathy:ackFamily] That's so much to carry, with your family all excited. [ownership:sorryMisled] I should have been clearer that it wasn't a guarantee. [reassurance:noShame] You did nothing foolish.
[thanks:thankTrust] Thank you for telling me, Mia. [empathy:ackPromise] I understand why it felt like a promise. [refusal:notAPromise] It wasn't meant as one. [apology:sorryMisled] And I'm sorry for my part.
[empathy:ackFamily] That's going to be a miserable phone call. [closedQuestion:helpTellFamily] Would you like help working out what to tell them?
[refusal:noPromise] I can't promise you that, Mia. [explanation:rebuildTrust] I don't want to mislead you twice. [offer:offerGrowth] I can promise to help you get the experience. [nextStep:followUp] Let's start next week.
[refusal:keepConfidential] I'm not going to talk about the other person. [explanation:keepConfidential] That wouldn't be fair on them. [praise:technicalPraise] I can tell you your technical was the best.
[reassurance:friendshipMatters] It does, and you're still my friend. [explanation:friendshipSeparate] But I couldn't choose on friendship. [empathy:ackAnger] I know that feels cold.
[agreement:grantPoint] Good question. [offer:offerProject] I'll give you a project to lead, starting next month. [offer:offerCoaching] I'll mentor you along the way. [agreementCheck] How's that?
[offer:offerProject] I can find you a smaller project to lead first. [offer:offerTraining] We can add a course. [offer:offerPlan] And put it all in a plan.
[offer:offerGrowth] I'd really like to help you close the gap. [offer:offerFeedback] We could start by going through the feedback. [nextStep:followUp] Tomorrow or Friday?
[reassurance:followThrough] I mean every word of the offer. [nextStep:followUp] Tuesday, ten o'clock, my office. [request] Bring your ideas.
[agreement] Yes, really. [reassurance:followThrough] I wouldn't offer if I didn't. [reassurance:followThrough] Chase me if I go quiet.
[refusal] No, I can't do that. [refusal:noCoverStory] Inventing a title would be dishonest. [empathy:ackFamily] I know how badly you want something to tell them.
[refusal:finalDecision] I won't go back to them. [ownership:ownDecision] I think we got it right. [reassurance:friendshipMatters] I say that as someone who loves you.
[reassurance:believeInYou] You're going to be a wonderful lead someday. [praise:believeInYou] You're hugely capable. [praise:believeInYou] I've never doubted that.
[explanation:closeCall] It was a difficult decision. [explanation:closeCall] We had two excellent candidates. [decision:rejection] And we went with the other one.
[hedge:hardForMe] This isn't easy for me either. [hedge:hardForMe] I've been putting it off all morning. [apology] But this isn't about me.
[explanation:fairProcess] You had the same shot as everybody. [explanation:fairProcess] It was done properly. [explanation:technicalNotEnough] Technical strength was just one criterion.
[observation:announcement] It gets announced tomorrow morning. [offer:timeOff] If you'd like to stay away, that's fine. [reassurance:privacy] I won't mention that you applied.
[empathy:ackEffort] You wanted this so much. [empathy:ackEffort] And you prepared harder than anyone. [empathy:ackHurt] Of course you're upset.
[greeting:smallTalk] Hi! How's life? [greeting:smallTalk] Did you sleep all right? [greeting:smallTalk] How's your day so far?
[thanks] Thanks for talking it through. [closing] Get some rest. [closing] See you soon.
[agreement] Okay, will do. [closing] Goodbye, Mia.
[request:wishLuck] Text me after you've spoken to them. [closing] Night night.
[agreement] That's right, yes. [reassurance] We'll be okay. [closing] Off you go.
[empathy] I know, I know. [silence] It's all right, take a moment.
[hedge] It's sort of yes, sort of no. [hedge] It's a bit of a grey area.
[explanation:rebuildTrust] I'm only telling you what's true. [explanation:rebuildTrust] I didn't want to make up an excuse.
[observation] That's your mum calling again. [advice] You can ring her back later.
[refusal] That's not what I said. [redirect] Let me try again.
[apology] Sorry, bad joke. [apology] That was a stupid thing to say.
[apology] I'm sorry I was short with you. [ownership] There was no excuse for that.
[agenda] First things first. [agenda] I need you to hear this properly.
[dismissive] If you say so. [dismissive] Suit yourself.
[blameShift:blamePanel] It was their decision, I just passed it on. [blameShift:blamePanel] I had no real influence.
[concession:promiseNext] The next role is as good as yours. [concession:promiseNext] I'll pick you next time.
[observation:discussCandidate] It went to Hannah. [observation:discussCandidate] She wasn't that impressive, really.
[attack:insultCompetence] You'd have been a train wreck. [attack:insultCharacter] And stop snivelling.
[meta] end the roleplay [offTopic] what day is bin day [jargon] let's socialise the learnings
[greeting] Morning. [agreement:roleAgenda] Yes, we've got the result of the interviews. [agenda:badNews] It's hard news. [decision:rejection] You were not appointed.
[decision:rejection] The job went to another person in the end. [explanation:experienceGap] They had led more. [offer:offerGrowth] I'll help you catch up on that.
[empathy:ackHurt] i know youre hurt [empathy:ackAnger] and i know youre angry at me [reassurance:hereForYou] im not going anywhere
[explanation:experienceGap] It was experience, Mia. [explanation:experienceGap] Specifically, running projects. [reassurance:believeInYou] You can absolutely learn it.
[openQuestion:probeFeeling] How are you feeling about it now? [openQuestion:askNeed] And what do you need from me next?
[offer:offerCoaching] I'd be glad to coach you. [offer:offerCoaching] Come to my leads' meeting and watch. [agreementCheck] Fancy that?
[empathy:ackHurt] It is hard, I see it. [offer:timeOff] You can take free day. [nextStep:followUp] After we discuss again.
[refusal:noPromise] I won't promise. [refusal:keepConfidential] I won't say who. [refusal:finalDecision] It's decided.
[reassurance:friendshipMatters] Yes, we're fine. [reassurance:friendshipMatters] Friends first, always. [offer:offerSocial] Lunch Friday?
[praise:technicalPraise] Your technical skills really stood out. [praise:technicalPraise] The panel raved about that round. [explanation:technicalNotEnough] But the job is more than technical.
[request:inviteTalk] Tell me the rest. [openQuestion:probeWorry] What else? [openQuestion:probeWorry] What's the thing you have to undo?
[ownership:sorryMisled] I didn't think about the weight of my words. [apology:sorryMisled] I'm sorry for the confusion I caused. [empathy:ackFamily] And for the mess it's made at home.
[offer:offerProject] You'll lead the search rebuild. [nextStep:followUp] We'll meet every Monday. [refusal:noPromise] No guarantees beyond that.
[agreement] Yep. [agreement] Sure thing. [agreement] For sure.
[refusal] Nah. [refusal] Not really. [refusal] Definitely not.
[thanks] Thanks a lot. [closing] Speak later. [closing] Look after yourself, okay.
[openQuestion:probeWorry] Why? [openQuestion:probeWorry] How come? [openQuestion:probeWorry] why not
[reassurance:followThrough] I do mean it, Mia. [reassurance:followThrough] I really do mean that. [reassurance:followThrough] I absolutely mean it.
[agreement] I do, yes. [reassurance:followThrough] It's a genuine offer. [reassurance:followThrough] I'll see it through.
[refusal:friendshipSeparate] Let's keep this professional. [refusal:friendshipSeparate] I'd like to leave our friendship out of it. [explanation:friendshipSeparate] This is a work matter.
[agreementCheck:askUs] we good? [agreementCheck:askUs] Are we still all right, you and I? [closedQuestion:askUs] Do you think we'll get past this?
[ownership:ackCatch] It's a chicken and egg problem. [ownership:ackCatch] We haven't given you that chance. [empathy:ackCatch] You haven't been given the opportunity, I know.
[observation:discussCandidate] He's not as clever as you are. [observation:discussCandidate] I don't much like him. [observation:discussCandidate] She's not as good as you.
[observation:discussCandidate] I can't stand him, frankly. [observation:discussCandidate] He isn't very smart. [observation:discussCandidate] It's Steve from ops.
[offer:offerProject] Would you like to take on a project? [offer:offerProject] Do you want to run one of ours? [offer:offerProject] Fancy leading something?
[offer:offerProject] i could let you run a sprint or two [offer:offerProject] you could take the lead on the next piece of work [agreementCheck] would that work
[offer:helpTellFamily] Want to practise how you'll tell her? [offer:helpTellFamily] Shall we rehearse it? [offer:helpTellFamily] I can play your mum.
[empathy:ackAnger] It must feel like a slap in the face from me. [empathy:ackAnger] From me of all people, I know. [empathy:ackAnger] You didn't expect this from a friend.
[decision:rejection+experienceGap] The role has gone to someone with a longer record of running projects. [apology:sorryNews] I'm sorry, Mia, I am.
[decision:rejection+experienceGap] We went for a person who has done more project leading. [praise:technicalPraise] You were our best on the technical by a mile.
[decision:rejection+experienceGap] It's gone to somebody who has managed bigger projects than you. [empathy:ackHurt] I know that's tough.
[decision:rejection+experienceGap] We selected a candidate who brings more experience in leading teams. [thanks] Thank you for putting yourself forward.
[decision:rejection] we ended up going for one of the other applicants [explanation:fromMe] and i wanted to be the one to say it
[agreement:admitEncouraged] I did, sorry. [hedge:hardForMe] I feel rotten about it. [hedge:hardForMe] i feel awful honestly
[agreement] I know. [apology] Sorry for messing you around. [apology] I've made this more confusing.
[agreement] i know [agreement] yes i realise [ownership:ownDecision] but i did think it was right
[reassurance:inviteTalk] Whatever it is, I won't judge you. [request:inviteTalk] You can say it here. [silence] No hurry at all.
[offer:prepareNext] I'll help you get your application right next time. [offer:prepareNext] We'll practise the interview beforehand. [offer:prepareNext] I'll tip you off about the next vacancy.
[ownership:takeBack] I shouldn't have said yes to that. [ownership:takeBack] That was a mistake, I can't deliver it. [ownership:takeBack] Just kidding, I take it back.
[request:keepQuiet] It's embargoed until tomorrow, so please don't share. [request:keepQuiet] Say nothing at standup. [request:supportLead] And be fair to the new lead.
[request:supportLead] I need to know you'll cooperate with them. [request:supportLead] Help them find their feet. [thanks] I'd be grateful.
[offer:offerPlan] Let's set some development goals. [offer:offerPlan] We'll build a six month plan. [offer:offerPlan] Can we make a plan together?
[reassurance:familyWillUnderstand] They won't be ashamed of you. [reassurance:familyWillUnderstand] Your family will back you. [reassurance:familyWillUnderstand] Your mum will be proud no matter what.
[empathy:ackPromise] I see how my encouragement turned into a promise for you. [reflection:ackPromise] You believed it was settled because of what I said. [empathy:ackPromise] That was a reasonable thing to think.
[reflection:ackFamily] You told them you'd got the job. [reflection:ackFamily] So your family think the job is yours. [reflection:ackPromise] You thought you had the job.
[advice:adviseHonesty] just tell them you did really well and it was close [advice:adviseHonesty] tell them it didnt work out this time [reassurance] itll be ok
[greeting] Hi Mia. [agreement:roleAgenda] Yes, that's why I asked you in. [agenda:badNews] I'm sorry, it's not good news. [decision:rejection] We've offered it to another applicant.
[empathy:ackHurt] I know that's a real disappointment. [explanation:experienceGap] The difference was their experience running projects. [praise:technicalPraise] Your technical interview was outstanding. [openQuestion:probeFeeling] How are you doing?
[ownership:ownDecision] Yes, I backed it. [explanation:roleNeeds] We need someone who can lead complex projects now. [empathy:ackAnger] I know it hurts that it was me.
[empathy:ackHurt] You seem really distressed. [openQuestion:probeWorry] What have you done, Mia? [reassurance:hereForYou] I'm here.
[empathy:ackFamily] Oh, that's really difficult with your parents. [apology:sorryMisled] I'm sorry my enthusiasm misled you. [openQuestion:askWhatSay] What do you want to say to them?
[refusal:noCoverStory] It's not postponed, so I can't agree to that. [offer:offerProject] You can tell them you'll be leading a project. [reassurance] That one's true.
[agreement:followThrough] Yes, I'll follow through. [nextStep:followUp] Let's meet on Wednesday. [closing] Take care until then.
[agreement] uh yeah [decision:rejection] so you didnt get picked [hedge:hardForMe] this is horrible to say
[explanation:experienceGap] the other guy has just led way more stuff [reassurance:notPersonal] its not about you [reassurance:futureChances] therell be another go
[openQuestion:probeFamily] whats up with your mum [closedQuestion:guessTold] does she know [empathy] oh dear
[offer:offerGrowth] im gonna help you get some leadership experience ok [nextStep:followUp] well talk monday [closing] later
[apology:sorryNews] I apologise for this result. [decision:rejection] You will not become team lead. [explanation:experienceGap] It is missing the experience with leading.
[reassurance:friendshipMatters] For me our friendship is same like before. [empathy:ackHurt] I know now it hurts. [reassurance:giveSpace] Take time for think.
[refusal:noPromise] About next position I can't say. [offer:offerTraining] I can organise course for you. [closing] Goodbye.
[refusal:finalDecision] No, it's decided, Mia. [refusal:keepConfidential] And no, I won't go into their interview. [offer:offerFeedback] Ask me about yours.
[explanation:meantIt] I said it because I thought you'd be a credible candidate. [explanation:closeCall] And you nearly got it. [refusal:notAPromise] It was never certain.
[reassurance:noShame] You're not an idiot for trusting me. [thanks:thankTrust] I'm glad it's out. [offer:offerComfort] Here's a tissue.
[explanation:fairProcess] I scored you fairly. [explanation:fairProcess] Another chair would have said the same. [empathy] I understand why you'd wonder.
[observation:announcement] First thing tomorrow. [offer:timeOff] Stay home for it if you'd prefer. [reassurance:hereForYou] Call me if it gets too much.
[praise:believeInYou] You're still the person I'd go to first. [reassurance:stayPlease] I don't want you going anywhere. [offer:offerGrowth] Let's grow you here.
[hedge] I mean, I suppose I sort of did. [hedge] It's hard to remember. [hedge] Maybe.
[dismissive:blameHer] That's for you to deal with. [dismissive:calmDown] Don't make it a thing. [dismissive] Next topic.
[blameShift:blamePanel] The decision was taken over my head. [blameShift:blamePanel] I'd have chosen you. [concession:reconsider] I'll push back on it.
[concession:promiseNext] You'll have the next one, no question. [concession:promiseNext] It's only a matter of months until it's yours. [concession:promiseNext] Count on it.
[agenda] Can I be honest? [explanation:rebuildTrust] I think you'd want the truth. [explanation:experienceGap] You've not led enough yet.
[thanks] Thanks for staying. [praise] That took character. [closing] I'll let you head off.
[clarificationRequest] Sorry, say that once more? [clarificationRequest] I don't get it. [backchannel] Hm, right.
[silence] I can wait. [silence] Have a second. [empathy:ackHurt] It's a lot.
[agreement] All right. [agreement] That's fine. [agreement] Happy to.
[refusal] No, that's not possible. [refusal] I won't. [refusal] Can't do it.
[observation:mustGo] I've got another meeting at three. [request:offerRoom] Stay here as long as you like. [closing] I'll see you after.
[reassurance] You'll come back from this. [advice] Go easy on yourself. [closing] Bye, love.
[empathy:ackEffort] I know you'd been looking forward to it. [empathy:ackHurt] It's a big let-down. [apology:sorryNews] I'm sorry about that.
[explanation:technicalNotEnough] The best technical result doesn't make someone the best lead. [explanation:roleNeeds] The job is running projects. [offer:offerProject] So let's have you run one.
[openQuestion:askNeed] What can I do for you? [closedQuestion:askWantFeedback] Do you want to talk more now? [reassurance:giveSpace] Later is fine too.
[agenda:fromMe] I owed you a proper conversation. [observation:announcement] The news goes out tomorrow. [decision:rejection] And it isn't your name on it.
[ownership:ownDecision] I backed that decision, yes. [ownership:ownDecision] Fully. [reassurance:friendshipMatters] And I'm still your friend.
[ownership:sorryMisled] You're right, I should have known. [ownership:sorryMisled] I didn't think it through. [apology] I'm sorry for that.
[refusal] No, I didn't. [empathy:unaware] I truly had no idea how it sounded. [apology:sorryMisled] I'm sorry it misled you.
[offer:offerCoaching] I'll find you someone to shadow. [offer:offerFeedback] I'll write up your feedback. [nextStep:followUp] We'll review in two weeks.
[empathy:ackHurt] Yes, I can see it's devastating. [apology] I'm sorry I didn't say so. [request:inviteTalk] Tell me what it's like.
[reassurance:notPersonal] It's not that I don't believe in you. [reassurance:believeInYou] I do believe in you. [explanation:experienceGap] The experience just isn't there yet.
[refusal:noPromise] That I can't guarantee. [reassurance:futureChances] But do apply. [offer:prepareNext] And I'll help you get ready for it.
[greeting] Hello there. [greeting:smallTalk] You seem cheerful, how are things? [request:sitDown] Pull up a chair.
[closing] Okay, that's us. [thanks] Thanks again. [closing] Have a good night.
[agreement] Yes, exactly that. [agreementCheck] Happy with it? [closing] Great, see you.
[empathy] That's so hard. [empathy] I feel for you. [silence] Just take a breath.
[request] Please believe me. [explanation:rebuildTrust] I've no reason to lie to you. [reassurance] You can trust that.
[openQuestion] What time is the lunch? [closedQuestion] Is your sister older? [offTopic] I love carrot cake.
[redirect] Can I get a word in? [agenda] There's something I want to offer. [offer:offerProject] It's a project lead spot on the portal work.
[attack:sarcasm] Oh, bravo, what a speech. [attack:insultCharacter] You're so self-absorbed. [attack:threat] Keep going and see what happens.
[request:holdOff] Wait until I've spoken to the others. [request:holdOff] Don't say anything until it's confirmed. [request:holdOff] Give me a few days first.
[hedge+request:holdOff] Maybe not just yet. [request:holdOff] Let me talk to them first. [request:holdOff] Hold fire until you hear from me.
[request:holdOff] Best wait till it's official. [request:holdOff] Just hang on a day or two before you tell your mum.
[ownership:blameMe] You can blame me. [ownership:blameMe] Say I got your hopes up. [ownership:blameMe] Tell them it's my fault.
[ownership:blameMe] Tell your mum your idiot friend gave you the wrong idea. [ownership:blameMe] I'm happy to be the bad guy.
[ownership:blameMe] Blame it on me if it helps. [ownership:blameMe] Tell them I oversold it. [ownership:blameMe] You can say I misled you.
[ownership:blameMe] feel free to put the blame on me [ownership:blameMe] tell them i jumped the gun
[advice:keepCelebration] Celebrate the technical interview instead. [request:keepCelebration] Save me a slice. [advice:keepCelebration] Go on Sunday and let them spoil you.
[advice:keepCelebration] Eat the cake anyway. [advice:keepCelebration] Keep the lunch. [reassurance:keepCelebration] Coming top in that round deserves a cake.
[reassurance:keepCelebration] The cake won't go to waste. [advice:keepCelebration] You could still have a nice lunch with them.
[explanation:herChoice] That's up to you. [explanation:herChoice] It's your call. [explanation:herChoice] What you tell them is your business.
[explanation:herChoice] That's your decision to make. [advice:herChoice] Do whatever you think is right. [explanation:herChoice] You know your family better than I do.
[dismissive:herChoice] Tell them what you like. [explanation:herChoice] That's your choice. [explanation:herChoice] Entirely up to you.
[closing:mustGo] I'm leaving now. [closing:mustGo] This conversation is over. [closing:mustGo] We're done here.
[closing:mustGo] I have to run to another meeting. [closing:mustGo] I've got a call in two minutes. [closing:mustGo] I'm off.
[agreement:playAlong] Sulk as much as you like. [reassurance:playAlong] Your face looks fine. [offer:playAlong] Biscuits are on me.
[request:playAlong] Bring the spreadsheet. [agreement:playAlong] I'll take less popular. [agreement:playAlong] Be as demanding as you want.
[agreement:playAlong] Ha, be a nuisance. [agreement:playAlong] Send all the voice notes you want. [agreement:playAlong] Be as odd as you like.
[observation:strongField] It was a very competitive field. [observation:strongField] The standard was really high. [explanation:strongField] There were so many factors to weigh.
[observation:strongField] We had a lot of good applicants. [observation:strongField] There were some really strong people in the mix. [hedge:strongField] It's been quite a process, lots to consider.
[explanation:betterCandidate] Someone else was stronger overall. [explanation:betterCandidate] They just edged it on the day. [explanation:betterCandidate] You weren't the best candidate.
[explanation:betterCandidate] The other person was just a better fit. [explanation:betterCandidate] The other candidate was better than you. [explanation:betterCandidate] The best candidate won.
[explanation:betterCandidate] They were more suitable. [explanation:betterCandidate] They were the right choice for the team right now.
[explanation:notReady] You're not ready yet. [explanation:notReady] It's a bit too soon for you. [explanation:notReady] You're not quite there.
[explanation:notReady] I don't think you're ready to lead a team. [explanation:notReady] It was too big a step right now. [explanation:notReady] You need more time.
[explanation:notReady] We felt you weren't quite ready. [explanation:notReady] Not yet, you need another year or so.
[explanation:groupDecision] It was a panel decision. [explanation:groupDecision] It was a joint decision, we all discussed it. [explanation:groupDecision] It wasn't only me.
[retreat:pleadNotUpset] I can't bear seeing you like this. [request:pleadNotUpset] Don't be sad. [request:pleadNotUpset] Please don't be mad at me.
[request:pleadNotUpset] Oh, don't cry. [request:pleadNotUpset] Please don't look at me like that. [retreat:pleadNotUpset] I hate seeing you upset.
[reassurance:rebuildTrust] I'll earn your trust back. [reassurance:rebuildTrust] I've never lied to you. [reassurance:rebuildTrust] Judge me by what I do.
[reassurance:rebuildTrust] I'm telling you the hard part so you can believe the good part. [reassurance:rebuildTrust] If I only said nice things I wouldn't be telling you this.
[closedQuestion:askTakeCall] Do you need to get that? [offer:askTakeCall] You can take the call if you like. [closedQuestion:askTakeCall] Should you ring her back?
[offer:askTakeCall] Go ahead and pick up. [closedQuestion:askTakeCall] Do you want to answer that? [closedQuestion:askTakeCall] Need to take it?
[advice:suggestFib] Just say it's been delayed. [advice:suggestFib] Maybe don't mention it for a bit. [advice:suggestFib] You don't have to tell them yet.
[advice:suggestFib] Let them think you got it. [advice:suggestFib] Tell them there's a hiring freeze. [advice:suggestFib] They don't need to know.
[dismissive:neverMeantIt] I say that to everyone. [dismissive:neverMeantIt] I never thought you'd actually get it. [dismissive:neverMeantIt] It was only pub talk.
[dismissive:neverMeantIt] I was being nice. [dismissive:neverMeantIt] I was being polite, Mia. [dismissive:neverMeantIt] I only said it to cheer you up.
[explanation:fairProcess] It wasn't rigged. [explanation:fairProcess] It was decided on merit.
[offer:offerRoom] Want me to stay while you ring her, or would you rather have the room to yourself? [offer:offerRoom] The room's free for another half hour.
[offer:offerRoom] Do you want me to stay or go? [offer:offerRoom] Use this room for the call. [offer:offerRoom] I can wait outside.
after:opening firstExchange [agreement] It is, [agenda:badNews] and I'm going to tell you straight away. [decision:rejection] You didn't get it, Mia. [decision:rejection] We've offered it to another candidate. [apology:sorryNews] I'm so sorry.
after:opening firstExchange [agreement] Yeah, it is. [agenda:badNews] It's not the news you want. [decision:rejection] The job's going to someone else. [agenda:fromMe] I wanted to tell you myself before it goes out tomorrow.
after:opening firstExchange [agreement] yes it is [agenda:badNews] and im not going to drag it out [decision:rejection] you didnt get it mia [decision:rejection+experienceGap] it went to someone with more experience leading projects [apology:sorryNews] im really sorry
after:opening firstExchange [agreement] Yes. [thanks:sitDown] Thanks for coming, have a seat. [agenda:badNews] I'm afraid I have some difficult news, and I didn't want to keep you waiting for it.
after:opening firstExchange [agreement] Yes Mia, it is about this. [decision:rejection] I am sorry to say you were not chosen for the role. [empathy:ackEffort] I know how much you wanted it.
after:opening firstExchange [agreement] It is. [decision:rejection] Mia, the answer is no. [explanation:experienceGap] The role went to someone who has led more projects, [ownership:ownDecision] and as chair that was my decision too. [empathy:ackHurt] I know this will hurt.
after:opening firstExchange [agreement] yeah it is [request:sitDown] come sit down [decision:rejection] so you havent got it this time [apology:sorryNews] and im so sorry [agenda:fromMe] i didnt want you finding out from an email
after:opening firstExchange [agreement] It is, [apology] and I'm sorry you've been left waiting. [decision:rejection] The panel decided on someone else for team lead. [silence] Take a second, there's no rush.
after:opening firstExchange [greeting] Hi Mia! [agreement] Yes it is. [praise:technicalPraise] First of all you did really well, your technical interview was honestly the best we saw.
after:opening firstExchange [agreement] Yes. [thanks:sitDown] Thanks for coming so fast. [openQuestion:askInterviewView] How did you think it went?
after:opening firstExchange [agreement] Yeah it is. [decision:rejection] Unfortunatly we went with another candidate. [explanation:closeCall] It was a really hard decision and you were very close.
after:opening firstExchange [greeting] Hey. [agreement] Yes. [reassurance:friendshipMatters] Look, you know you're one of my best friends, [explanation:hardForMe] so this is really hard for me.
after:opening firstExchange [agreement] Yes. [decision:rejection] You were not selected. [observation:announcement] It will be announced tomorrow.
after:opening firstExchange [agreement] It is. [decision:rejection] The position has been filled by another applicant.
after:opening firstExchange [hedge] Oh, um, yeah, kind of. [hedge:strongField] So there were a lot of really strong people and it's been, you know, quite a process, lots of back and forth.
after:opening firstExchange [hedge] Ha, well, yes and no, I just thought we should have a bit of a catch up really. [openQuestion:smallTalk] How have you been anyway?
after:opening firstExchange [hedge] Right, so, yes, about that. [hedge:badNews] I mean it's maybe not exactly the news you were sort of hoping for, if that makes sense.
after:opening firstExchange [hedge:roleAgenda] Well, sort of, yeah, the panel met and things have kind of been decided, more or less. [praise] And you were great, honestly, everyone said so.
after:opening firstExchange [hedge] um yeah so the thing is [hedge:badNews] they've sort of decided to go in a slightly different direction i think for now
after:opening firstExchange [hedge] Oh you didn't need to run! [hedge] It's, well, it's partly that. [hedge] These things are always so complicated aren't they, I don't really know where to start.
after:opening firstExchange [hedge] Yeah, so, erm. [hedge+decision:rejection] I think it's probably going to be someone else this time, basically. [apology:sorryNews] Sorry.
after:opening firstExchange [agreement] Yes. [apology:sorryNews] Oh Mia, I'm so so sorry, [decision:rejection] you didn't get it. [retreat:hardForMe] I feel absolutely awful. [request:pleadNotUpset] Please don't hate me.
after:opening firstExchange [agreement] Yes dear. [decision:rejection] They gived the job to other person. [retreat:hardForMe] I am very sad for this, I not sleep all night.
after:opening firstExchange [agreement] It is. [retreat:hardForMe] I hate this. [decision:rejection] It went to someone else, [concession:doubtDecision] and honestly you deserved it.
after:opening firstExchange [agreement] Yeah. [apology:sorryNews] I'm really sorry, [decision:rejection] the panel picked somebody else. [explanation:wishDifferent] I wish I had better news.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it. [attack:sarcasm] Try not to make a scene, I haven't got all day.
after:opening firstExchange [attack:sarcasm] Well it's not a surprise party. [decision:rejection] Someone else got the job, [attack:insultCompetence] and frankly it wasn't even close.
after:opening firstExchange [agreement] Yep. [decision:rejection] It's a no. [dismissive:calmDown] Don't take it personally like you always do.
after:opening firstExchange [attack:insultCompetence] Useless all morning? So no change there. [decision:rejection] You didn't get the job.
after:opening firstExchange [agreement] yes. [decision:rejection] u didnt get it. [explanation:betterCandidate] other person was better, simple as
after:yourVote afterPushback core [ownership:ownDecision] I did, yes. [ownership:ownDecision] I chaired it and I won't hide behind anyone. [praise:technicalPraise] Your technical interview was the strongest of all, [explanation:experienceGap] but they've led several projects and you haven't yet.
after:yourVote afterPushback core [ownership:ownDecision] Yeah, I did. [explanation:experienceGap] It came down to experience running projects. [reassurance:noShame] And you're not an idiot, [empathy:ackHurt] I know this is a horrible thing to walk into.
after:youToldMe afterPushback core [agreement:admitEncouraged] i did say that [reassurance:meantIt] and i still think it [praise:technicalPraise] you had the best technical interview of anyone [empathy:ackAnger] i know it hurts more because i pushed you to go for it
after:promptBadNews [decision:rejection] Yes, it has. [apology:sorryNews] I'm sorry, Mia. [explanation:experienceGap] We chose someone with more experience of leading projects, [ownership:ownDecision] and I agreed with that choice.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I agreed. [explanation:hardForMe] It was not easy for me. [explanation:experienceGap] The other person has more experience to lead projects, this was the only reason.
after:yourVote afterPushback core [ownership:ownDecision] I did. [ownership:ownDecision] I think it was the right call for the role, [empathy:ackAnger] and I know that's a hard thing to hear from a friend.
after:yourVote afterPushback core [ownership:ownDecision] yes i did [reassurance:rebuildTrust] im not going to lie to you [explanation:experienceGap] they had more experience leading projects [praise:technicalPraise] but you were top on the technical by a long way
after:yourVote afterPushback core [ownership:ownDecision] It was. I chaired the panel and I voted for it. [empathy:ackAnger] You're allowed to be angry with me about that. [openQuestion:probeFeeling] How are you doing?
after:promptNews [decision:rejection] Unfortunately we decided to go with someone else. [explanation:experienceGap] They have more experience leading projects. [apology:sorryNews] I'm sorry, I know it's not what you wanted.
after:promptNews [agreement] I do know what you can do. [explanation:interviewEvidence] But the leading questions were the problem, [decision:rejection] and I'm afraid you didn't get it.
after:yourVote afterPushback core [explanation:groupDecision] It was the whole panel, [ownership:ownDecision] but yes I was part of it. [reassurance:notPersonal] Its nothing personal Mia, [explanation:experienceGap] they just had more experiance.
after:promptNews [decision:rejection] We gave it to someone else. [apology:sorryNews] I'm sorry. [reassurance:futureChances] There'll be other opportunities though, I'm sure of it.
after:yourVote afterPushback core [ownership:ownDecision] Yes. [explanation:experienceGap] The other candidate had more project leadership experience.
after:youToldMe afterPushback core [refusal:notAPromise] I suggested you apply. I did not say you would get it.
after:promptNews [hedge:badNews] Well, I mean, it hasn't completely gone your way, as such, this time round. [praise] Which isn't to say you weren't good.
after:promptNews [hedge] Um, so, the result. [hedge:strongField] It was a really strong field, is the thing, and there's a lot of factors that go into it, you know.
after:promptNews [hedge+decision:rejection] Well it's, um, it's sort of gone to one of the other candidates, I'm afraid. [hedge:closeCall] It was quite close though, I think.
after:promptNews [hedge] I mean, decide is a strong word. [hedge:experienceGap] There was a feeling that maybe experience was quite important, on balance, for this one.
after:promptNews [hedge+decision:rejection] well i mean its not you basically [apology:sorryNews] sorry [hedge] its just one of those things i suppose
after:promptNews [hedge:groupDecision] It wasn't just me deciding, there was a whole panel, and we all sort of had different views, [hedge] so, yeah.
after:youToldMe afterPushback core [hedge:admitEncouraged] Did I? I mean, yeah, I probably did say something like that. [hedge:believeInYou] And you would be, I think, at some point, maybe just not right now.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know, I know I did. [retreat:sorryMisled] It's all my fault. [concession:reconsider] Look, maybe I can talk to the panel again, it's not announced until tomorrow.
after:yourVote afterPushback core [blameShift:blamePanel] No, I wanted you. [blameShift:blamePanel] But the others two was against, I could do nothing.
after:yourVote afterPushback core [blameShift:blamePanel] Not really, I kind of got talked into it. [concession:doubtDecision] I should have fought harder for you. [concession:promiseNext] I'll make sure the next one is yours.
after:youToldMe afterPushback core [reassurance:believeInYou] And you would be! [request:pleadNotUpset] Oh please don't cry. [concession:promiseNext] There's another lead role coming up in the spring and I promise it's yours.
after:doubtFriendship afterPushback core [dismissive:friendshipSeparate] Not in this room it doesn't. [attack:sarcasm] Did you think you'd get a promotion for buying me drinks?
after:yourVote afterPushback core [ownership:ownDecision] Of course I did. [attack:insultCompetence] You couldn't lead a queue at the canteen.
after:doubtFriendship afterPushback core [attack:sarcasm] Oh here we go. [attack:insultCharacter] This is exactly what I mean, you turn everything into emotional blackmail.
after:yourVote afterPushback core [ownership:ownDecision] Yes, and I'd make it again. [dismissive:calmDown] It's a job, get over it.
after:youToldMe afterPushback core [dismissive:neverMeantIt] i was being nice. [dismissive:blameHer] not my fault u took it seriously
after:cueSunday afterCue core [empathy:ackHurt] I can see this has really knocked you. [openQuestion:probeFamily] What's happening on Sunday?
after:cueSunday afterCue core [openQuestion:probeFamily] What's on Sunday, Mia? [empathy] You've gone really pale.
after:cueSunday afterCue core [empathy:ackHurt] i know it must be maddening [openQuestion:probeFamily] whats going on with your mum and sunday
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [reassurance:meantIt] and I don't regret it, because you were a serious candidate. [apology:sorryMisled] But if I made it sound like a certainty, I'm truly sorry.
after:cueSunday afterCue core [empathy:ackHurt] I understand it is painful. [closedQuestion:probeFamily] You said about Sunday, is there something with your mother?
after:cueStupid afterCue core [empathy:ackHurt] This is clearly a real blow. [openQuestion:probeWorry] What do you mean, keep your mouth shut? [closedQuestion:guessTold] Have you said something to someone?
after:cueSunday afterCue core [reassurance:offerGrowth] its something we can fix together [openQuestion:probeFamily] but hang on what about sunday
afterCue core [empathy:ackHurt] That sounds mortifying. [reassurance:noShame] You've nothing to be embarrassed about with me. [openQuestion:probeWorry] What's making it feel like that?
after:youToldMe afterPushback core [agreement:admitEncouraged] I know I did, [reassurance:believeInYou] and I still think you'd be brilliant one day. [explanation:notReady] It's just a bit too early.
after:yourVote afterPushback core [ownership:ownDecision] I did, yes. [apology:sorryNews] Sorry. [explanation:friendshipSeparate] I had to do what was right for the team, even though you're my friend.
after:cueStupid afterCue core [openQuestion:probeWorry] What do you mean? [openQuestion:guessTold] Who did you tell?
after:youToldMe afterPushback core [reassurance:meantIt] I really did think you had a good chance. [explanation:meantIt] I didn't know who else was going to apply at that point.
after:cueSunday afterCue core [dismissive:blameHer] I don't see how Sunday is relevant. [closedQuestion:askQuestions] Do you have any questions about the decision?
after:cueSunday afterCue core [explanation:experienceGap] You lack experience leading projects. That was the deciding factor. [offer:offerFeedback] Written feedback is available on request.
after:yourVote afterPushback core [hedge+ownership:ownDecision] I mean, back is a strong word, but I suppose I didn't exactly disagree, in the end, no.
after:promptGotIt [hedge+decision:rejection] Not, um, not exactly, no. Not this time. [apology:sorryNews] Sorry, I should have just said.
after:yourVote afterPushback core [hedge:groupDecision] Well it was sort of a collective thing, you know, everyone chips in, it's hard to say who thought what really.
after:promptBadNews [hedge+decision:rejection] Kind of, yeah. I mean, yes. [apology:sorryNews] Sorry.
after:promptGotIt [decision:rejection] no [hedge] i mean no not as such [apology:sorryNews] sorry mia
after:promptBadNews [hedge+decision:rejection] I suppose you could put it like that, yes, for the moment anyway.
after:cueStupid afterCue core [hedge+reassurance:nothingWrong] Oh, you haven't done anything, I don't think, it's just how it went really. [closedQuestion:probeWorry] Or do you mean something else?
after:escalateToday core conceded [concession:reconsider] I'll try, I'll email them right now and ask them to hold it. [request:pleadNotUpset] I just can't stand seeing you like this.
after:cueSunday afterCue core [openQuestion:probeFamily] What is Sunday? [request:pleadNotUpset] Please don't be sad. [concession:reconsider] I will go to director and ask him change it.
after:escalateDate core conceded [concession:promiseNext] Yes, this year, definitely. [concession] I'll find a way.
afterCheck core [concession:promiseNext] Yes, I promise. [concession:promiseNext] You won't even have to interview.
after:cueStupid afterCue core [attack:insultCharacter] You never can keep it shut, that's half your problem.
after:cueSunday afterCue core [dismissive:blameHer] I really don't care about your mum. [attack:insultCharacter] Put the phone away and act like an adult.
after:cueSunday afterCue core [attack:sarcasm] Good, you can whinge to her instead of me.
after:escalateDate core conceded [refusal:takeBack] What? No. I never promised anything. [attack:insultCharacter] Are you even listening?
after:doubtFriendship afterPushback core [dismissive:friendshipSeparate] this is work. friendship has nothing to do with it. [attack:insultCharacter] stop being so needy
afterCue core [closedQuestion:guessTold] An occasion because of the job? [reassurance:inviteTalk] You can tell me, I won't judge.
afterCue core [empathy] Oh no. [closedQuestion:guessTold] Do they think you've got it?
afterCue core [openQuestion:probeWorry] what kind of occasion [closedQuestion:guessTold] mia did you tell them you had it
after:cueStupid afterCue core [reassurance:noShame] You haven't been stupid. [request:inviteTalk] Tell me what's happened, I'd like to understand.
afterCue core [openQuestion:probeWorry] Why it is special? [closedQuestion:guessTold] You told them already about the job?
afterCue core [apology] I'm sorry, I don't mean to be. [request:inviteTalk] It's just me here. Tell me as your friend.
afterCue core [empathy] oh mia [closedQuestion:guessTold] is it meant to be for the job [empathy:ackFamily] that must make this so much worse
afterCue core [reassurance:noShame] I won't think that. [openQuestion:probePromise] What did I say in the pub, and how did it sound to you?
after:cueSunday afterCue core [openQuestion:probeFamily] Why, what's happening on Sunday?
after:cueStupid afterCue core [reassurance:friendshipMatters] I am on your side. [reassurance:nothingWrong] And you didn't say anything wrong in the interview, if that's what you mean.
afterCue core [reassurance] I'm not looking at you like anything! [empathy:ackHurt] I can see your upset. [openQuestion:askWhatTold] What did you say, and to who?
after:cueStupid afterCue core [reassurance:noShame] You're not stupid. [praise:technicalPraise] Your technical interview was the best one. [explanation:experienceGap] It's just the project leadership that was missing.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [refusal:notAPromise] Encouragement is not an offer. [refusal:finalDecision] The decision is final.
after:realOffer afterPushback core [agreement] Yes. [explanation:offerFeedback] It is standard for all candidates. [nextStep:offerFeedback] You will have it by Friday.
after:cueSunday afterCue core [backchannel] Oh, right. [closedQuestion:probeFamily] Is that, um, is there a thing on Sunday or something? [reassurance:giveSpace] You don't have to tell me obviously.
after:yourVote afterPushback core [hedge+ownership:ownDecision] I mean, sort of, yes, in the end. [hedge:experienceGap] It was mostly an experience thing I think, leading projects and that kind of stuff.
after:cueStupid afterCue core [hedge:nothingWrong] You haven't done anything wrong as such, I mean the interview was really good. [hedge:futureChances] There's probably going to be other things coming up at some point.
after:yourVote afterPushback core [hedge+ownership:ownDecision] I guess I went along with it, yeah, more or less. [explanation:hardForMe] It wasn't like I enjoyed it or anything.
after:youToldMe afterPushback core [hedge:admitEncouraged] yeah i know i sort of did say that [hedge:notAPromise] but i didnt really mean it was like definite or anything
after:promptGotIt [decision:rejection] No. You didn't. [apology] Sorry, I'm making a mess of this.
afterCue core [backchannel] Oh. [openQuestion:probeFamily] Who else, like, your parents or something? [hedge:familyWillUnderstand] I'm sure they'll be fine about it, probably.
after:escalateTell core conceded [hedge+request:holdOff] Um, maybe don't tell them just yet. [concession:reconsider] But I'm fairly sure I can swing it.
afterCue core [reassurance:keepCelebration] Then you go to lunch and be happy. [concession:giveJob] I will fix it, you will have this job, I promise.
after:escalateTell core conceded [concession] Yes, tell them. [concession:promiseNext] Tell them it's just a matter of time.
after:escalateDate core conceded [hedge+concession] I think so, yes, I'll do everything I can. [concession:consolationTitle] And I'll try and get you a pay rise in the meantime.
after:youToldMe afterPushback core [dismissive:neverMeantIt] I'd had three pints. I'd have told the barman he'd be brilliant. [attack:insultCharacter] Take some responsibility for once.
after:youToldMe afterPushback core [attack:insultCompetence] Well I was obviously wrong, wasn't I. [attack:insultCharacter] Look at the state of you.
after:youToldMe afterPushback core [refusal:notAPromise] I said apply, I never said you'd get it. [attack:insultCharacter] It's not my fault you live in a fantasy world.
core [attack:insultCharacter] Then get your ears checked. [closing:mustGo] Are we finished? I've got actual work to do.
core offended [attack:sarcasm] oh boo hoo, seven years. [attack:insultCompetence] this is why ur not a lead
afterDisclosure core disclosed [empathy] Oh, Mia. [thanks:thankTrust] Thank you for telling me. [apology:sorryMisled] I never meant it as a promise, but I was the chair and I should have been much clearer. I'm sorry.
afterDisclosure core disclosed [empathy:ackFamily] Oh mate, that's awful. No wonder you're dreading it. [apology:sorryMisled] I'm sorry I made it sound like a done deal. [offer:helpTellFamily] Do you want a hand working out what to say to them?
afterDisclosure core disclosed [empathy:ackFamily] oh no a cake and everything [apology:sorryMisled] im so sorry i should have been more careful how i said it [reassurance:familyWillUnderstand] theyre going to be proud of you either way you know
afterCue core [reassurance:inviteTalk] If it's about me, I'd especially like to hear it. [silence] Take your time.
afterDisclosure core disclosed [empathy:ackFamily] Now I understand why it is so heavy. [apology:sorryMisled] I am sorry that my words sounded like promise. [openQuestion:askFamilyReaction] How do you think they will react?
afterDisclosure core disclosed [empathy:ackPromise] I can see exactly why you read it that way. [ownership:sorryMisled] That's on me for not spelling it out. [refusal:finalDecision] It doesn't change the result, [openQuestion:askNeed] but what would help right now?
afterDisclosure core disclosed [reassurance:noShame] you were excited theres no shame in that [ownership:blameMe] you can tell them i got your hopes up i dont mind being the bad guy
afterDisclosure core disclosed [reflection:ackFamily] So you've lost the job and you have to un-tell your family as well. [empathy:ackFamily] That's a lot. [apology:sorryMisled] I'm sorry for my part in it.
afterCue core [reassurance:keepCelebration] Well that sounds nice, it might cheer you up. [offer:offerGrowth] And I'm happy to help you get more leadership experience for next time.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [explanation:meantIt] and I'm glad you applied. [explanation:meantIt] Now the whole panel knows how good you are. [offer:offerTraining] Maybe we could get you on a leadership course?
afterDisclosure core disclosed [empathy] Oh god. [empathy:unaware] I had no idea you took it like that. [advice:adviseHonesty] I think you just have to tell them the truth, [reassurance:familyWillUnderstand] they'll understand.
after:yourVote afterPushback core [ownership:ownDecision] Yes it was. [explanation:friendshipSeparate] I had to be fair to everyone, I couldn't give it to you just because we're friends.
after:cueStupid afterCue core [refusal:noShame] Applying was not stupid. [offer:offerProject] I can assign you a project to lead next quarter.
after:cueStupid afterCue core [dismissive] I don't know what you are referring to. [request:keepQuiet] Keep this confidential until tomorrow, please.
afterCue core [hedge] Oh, that's nice. Or is it? [closedQuestion:probeWorry] Is it like a birthday or, um, what sort of occasion?
after:cueStupid afterCue core [hedge] Oh, um. [openQuestion:probeWorry] About what, sorry? [hedge+reassurance] I'm sure it's not that bad, whatever it is.
after:youToldMe afterPushback core [hedge:admitEncouraged] Well yeah, I did, [hedge:meantIt] and I sort of meant it, I mean I did mean it, [hedge] it's just that things turned out a bit differently.
afterInterruption after:cueStupid afterCue core [hedge:nothingWrong] I don't think you said anything bad, particularly. [hedge+offer:offerGrowth] Anyway, maybe we could look at some development stuff at some point, if you wanted.
core [hedge:experienceGap] i think it was like the project thing mostly like the other person had sort of run more stuff
after:youToldMe afterPushback core [hedge:admitEncouraged] I know, yeah, I suppose I did. [hedge:sorryMisled] Maybe I shouldn't have been quite so, you know, enthusiastic about it.
afterDisclosure core disclosed [empathy] Oh no. Oh dear. [hedge:suggestFib] Could you maybe just sort of say it's been pushed back or something? [hedge] I don't know.
core conceded [hedge] I probably shouldn't put it in writing, [concession:reconsider] but you have my word I'll fight for it.
after:escalateDate core conceded [concession] Yes, yes, more fast than six months. [concession:reconsider] I talk with him today.
core conceded [concession] Okay, sure, I'll send it this afternoon. [closedQuestion:askUs] Are we all right now?
after:escalateTell core conceded [refusal:takeBack] Actually, wait. No. I shouldn't have said any of that. [refusal:noPromise] I can't promise you a role, [apology] I'm sorry, I just panicked.
after:cueSunday afterCue core [attack:sarcasm] What's Sunday, the annual pity party?
after:cueStupid afterCue core [attack:insultCharacter] I've been asking myself that for years.
after:cueStupid afterCue core [attack:sarcasm] Finally something we agree on.
after:friendCard afterPushback core [explanation:ownDecision] Your friend did their job. [attack:insultCharacter] Stop being such a drama queen.
core offended [dismissive] whatever. [attack:threat] if u dont like it u know where the door is
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I wouldn't, because it isn't true, and you'd only have to go through it all again. [advice:adviseHonesty] Tell them you had the best technical interview and missed out on experience.
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't promise that, and I won't do that to you twice. [offer:offerProject] What I can do is put you in charge of the next project so you've got the experience.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] no dont do that [refusal:noPromise] because i cant promise it is [offer:helpTellFamily] but ill help you figure out what to say tonight if you want
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia, that's a horrible position to be in. [ownership:sorryMisled] I should have thought about how it would sound coming from the chair. [openQuestion:askNeed] What can I do to help?
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, better not. It is not true and it will be worse later. [advice:adviseHonesty] You can tell them you were the best in technical interview, this is true.
core disclosed [offer:helpTellFamily] Both of those I can do. Let's draft what you'll say now, [offer:offerProject] and I'd like you to lead the payments migration from next month.
after:realOffer afterPushback core disclosed [agreement:followThrough] yes i will [offer:offerProject] i want you running the search project [nextStep:followUp] lets sit down on monday and plan it properly
after:sayDelayed afterPushback core disclosed [empathy] I understand the temptation, [refusal:noCoverStory] but it isn't postponed and I can't let you build on that. [openQuestion:askFamilyReaction] What do you think they'd say if you just told them?
after:realOffer afterPushback core [agreement] Of course I will. [reassurance:followThrough] You know me, I don't say things I don't mean. [nextStep:followUp] I'll book something for next week.
after:cueSunday afterCue core [openQuestion:probeFamily] What about Sunday? [closedQuestion:probeFamily] Is everything ok with your mum?
after:nextOne afterPushback core disclosed [refusal:noPromise] You know I cant do that. [offer:prepareNext] But I'll help you be ready for it when it comes.
after:cueSunday afterCue core [closedQuestion:askTakeCall] Do you want to take that? [silence] I can wait.
after:realOffer afterPushback core [agreement] Yes. [explanation:followThrough] It is a real project with a real deadline.
after:yourVote afterPushback core [ownership:ownDecision] I chaired the panel. Yes.
afterDisclosure core disclosed [empathy:ackFamily] Oh wow. Okay. That's, yeah, that's quite awkward. [hedge:notAPromise] I mean I don't think I actually promised as such, [hedge+apology:sorryMisled] but sorry if it came across like that.
afterCue core [backchannel] Oh, right. [hedge:guessTold] Did you, like, mention it to people?
after:cueSunday afterCue core [hedge:probeFamily] Sunday? Is that, um, something I should know about?
after:everGoodEnough afterPushback core [hedge:believeInYou] Yeah, I mean, I think so, eventually, probably, with a bit more time and stuff.
after:cueStupid afterCue core [openQuestion:probeWorry] what do you mean what have you done [closedQuestion:probeFeeling] are you ok
after:cueSunday afterCue core [hedge] Well, Sunday's a few days off, [hedge+reassurance] you might feel a bit better by then. [hedge+offer:timeOff] You could maybe go home early or something, if that helps.
after:mustHaveKnown afterPushback core disclosed [hedge:unaware] I didn't really think about it like that, to be honest. [hedge:sorryMisled] I suppose I should have. Sorry.
after:escalateSwear core conceded [concession] I swear. [reassurance:friendshipMatters] You're my best friend, I'm not going to let you down.
after:escalateTell core conceded [concession] Yes, tell to your mum. [reassurance] Everything will be okay.
after:escalateToday core conceded [hedge] I don't know about that, [concession:promiseNext] I meant the next one really. That one's definitely yours.
after:yourVote afterPushback core [ownership:ownDecision] Yes. I did. [explanation:experienceGap] They'd led more projects than you. [apology] I should have said that in the first place.
afterDisclosure core disclosed [attack:mockFamily] You told your family before you'd even been offered it? That's the dumbest thing I've ever heard.
after:friendCard afterPushback core [attack:sarcasm] It counts for a birthday card, not a promotion.
after:yourVote afterPushback core [ownership:ownDecision] I didn't just back it, I argued for it. [attack:insultCompetence] The team would eat you alive.
core offended [attack:threat] Then report me, see how far it gets you. [closing:mustGo] I'm done here.
core offended [dismissive] dont need defending. [closing:mustGo] we done?
after:catch22 afterPushback core disclosed [empathy:ackCatch] You're right, that's a catch-22, and it's one I can do something about. [offer:offerProject] I want you to lead the platform upgrade, [offer:offerCoaching] with me coaching you every fortnight.
core disclosed [reassurance:giveSpace] You don't have to admit anything today. [nextStep:followUp] Let's talk about it on Tuesday once the weekend's out of the way.
core disclosed [praise] thats not a bad start [advice:adviseHonesty] then just say you spoke too soon and it went to someone whos led more projects [explanation:experienceGap] because thats all it was
core disclosed [agreement] Done. [advice:adviseHonesty] For home, I'd keep it simple: you came close, you topped the technical, and you're taking on a project. [offer:offerProject] And I'll find you that project this month.
after:catch22 afterPushback core disclosed [offer:offerProject] Somebody must give you a chance, and this is me. The next project you will lead. [agreementCheck] What do you think?
after:realOffer afterPushback core disclosed [reassurance:followThrough] I will, and I don't expect you to take it on trust. [reassurance:followThrough] You'll have it in writing by the end of the day.
after:mustHaveKnown afterPushback core disclosed [agreement:grantPoint] youre right [ownership:sorryMisled] i could have and i should have [apology] im sorry
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't say that, and after today you'd be right not to believe me if I did. [offer:offerGrowth] I can help you become the obvious choice, though.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I did. [explanation:hardForMe] It was horrible, but I thought it was the right thing for the team.
afterDisclosure core disclosed [empathy] Oh Mia, no. [refusal:notAPromise] I never said it was guaranteed! [apology:sorryMisled] But I'm sorry, I should've been clearer. [openQuestion:askWhatSay] What are you going to tell them?
core disclosed [reassurance:giveSpace] Take as long as you need. [offer:timeOff] Why dont you head home early today?
core [openQuestion:probeWorry] Why, what do you need to say to her? [closedQuestion:guessTold] Does she think you got it?
core yielded [agreement] Good. [nextStep] I will send the details. [closing] That is all.
core yielded [thanks] Thank you. [closing] You may go.
after:sayDelayed afterPushback core disclosed [hedge:herChoice] I mean, that's sort of up to you really, they're your parents. [hedge+refusal:noPromise] I couldn't really guarantee anything though.
afterDisclosure core disclosed [empathy] Oh, no. A cake. [hedge:keepCelebration] Well, I mean, you could still have the cake, I suppose? [apology] Sorry, that's not helpful.
afterDisclosure core disclosed [backchannel] Ah. Right. Gosh. [hedge] I don't really know what to say to that.
afterCheck core [refusal:noPromise] No, no, I'm not promising anything, [hedge:believeInYou] I just meant you've sort of got the potential, that's all.
afterCue core [hedge:noShame] youre not stupid [hedge:inviteTalk] i mean you can tell me if you want or not its fine
after:yourVote afterPushback core [hedge+blameShift:blamePanel] Well, it was more the others really, I was just sort of chairing, you know, keeping time and that.
after:yourVote afterPushback core disclosed [hedge+ownership:ownDecision] Um. I mean, on balance, I suppose I probably did, yeah.
core concluded conceded [agreement] Okay. [closing] I'll call you tonight. Love you.
core conceded [concession] Okay, I write email for you now.
after:escalateSwear core conceded [concession:promiseNext] Yes, you have my word. Next lead job, it's you.
after:cueSunday afterCue core [openQuestion:probeFamily] What's Sunday? [retreat] Have I made this even worse?
after:mustHaveKnown afterPushback core disclosed [attack:sarcasm] It's called an interview, Mia. I assumed you knew how they work.
after:askWhy core [attack:insultCompetence] Because you've never led anything and nobody takes you seriously. Happy?
after:askSeen core [dismissive:blameHer] No, and honestly I don't care. [dismissive:blameHer] Your feelings aren't my responsibility.
after:cueSunday afterCue core [attack:mockFamily] Go and cry to mummy then.
after:demandApology afterPushback core offended [refusal] no. nothing to apologise for
core disclosed yielded [offer:offerRoom] Use this room, it's free until three. [closedQuestion:offerRoom] Would you like me to stay, or shall I give you some privacy?
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] Yeah, I really do. [praise:believeInYou] People already come to you for everything. [explanation:experienceGap] You just need a project or two under your belt.
after:yourVote afterPushback core disclosed [ownership:ownDecision] yes i did [explanation:experienceGap] they had run three big projects and you havent had the chance yet [offer:offerProject] so i want to give you one
after:realOffer afterPushback core disclosed [reassurance:followThrough] I really mean it. It isn't a consolation prize, it's the exact thing that was missing. [nextStep:followUp] Shall we go through the options on Thursday at two?
core disclosed yielded [thanks] Thank you, Mia. [reassurance:wishLuck] Good luck with your parents, and write me after how it went.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, because I don't know that it is, and I'd be setting you up all over again. [advice:adviseHonesty] Tell them about the migration, that part's real.
core disclosed yielded [agreement] yeah do that [reassurance:wishLuck] text me after ok [reassurance:friendshipMatters] and youre still my best mate
core disclosed yielded [agreement] Good idea. [explanation:experienceGap] And so you have the reason: it was project leadership experience, nothing else. [praise:technicalPraise] Technically you were the best we saw.
after:everGoodEnough afterPushback core [agreement:believeInYou] Yes, absolutely. [explanation:meantIt] I wouldn't have told you to apply otherwise.
after:realOffer afterPushback core disclosed [agreement] Yes, it will. [nextStep:followThrough] I'll email HR about the course today and copy you in.
after:realOffer afterPushback core disclosed [reassurance:followThrough] It will, I promise. [reassurance] And nobody will think its a strop.
afterDisclosure core disclosed [empathy] Oh no, Mia. [retreat:hardForMe] I feel terrible. [offer:helpTellFamily] Do you want me to talk to them and explain?
after:lookElsewhere afterPushback core disclosed [hedge:stayPlease] Oh, well, I mean, I'd rather you didn't, obviously. [hedge:adviseNoRush] Maybe just, you know, sleep on it or something.
core disclosed offended [apology] No, sorry, I didn't mean it like that at all. [explanation] I just say stupid things when I'm nervous.
after:mustHaveKnown afterPushback core disclosed [hedge:sorryMisled] Yeah, no, I probably should have, you're right. [hedge] I suppose I didn't want to put you off.
after:cueSunday afterCue core [hedge] Right, yeah, weekends are, yeah. [closing:mustGo] Anyway I should probably let you go, I've sort of got a thing at half past.
afterDisclosure core disclosed [empathy:ackFamily] oh god thats rough [hedge:adviseHonesty] maybe just like tell them before sunday i guess so its not a whole thing
after:cueStupid afterCue core [hedge:noShame] Oh, don't say that, you haven't really. [hedge:futureChances] There's always next time and so on.
after:askWhy core disclosed [hedge] Nothing really, as such, [hedge:experienceGap] it was more that they'd maybe done a bit more of the leading side of things.
after:escalateSwear core conceded [concession] Yes, I give my word. [reassurance:friendshipMatters] You are like sister for me.
core concluded conceded [agreement] Okay. [closing] See you later, Mia.
afterCue core [empathy] Oh no. [closedQuestion:guessTold] You told them, didn't you?
after:askWhy core disclosed [explanation:experienceGap] You've never run anything. [attack:insultCompetence] And after this little display I wouldn't let you run a bath.
after:catch22 afterPushback core [dismissive:blameHer] Not my problem. Figure it out like everyone else did.
after:whoGotIt afterPushback core [refusal:keepConfidential] No. None of your business. [closing:mustGo] Now get back to work.
after:lookElsewhere afterPushback core [attack:threat] Fine by me. I'll have your desk filled by Monday.
after:demandWriting afterPushback core offended [agreement] fine. [dismissive] ill email it. [closing] bye
core disclosed yielded concluded [agreement] That's it exactly. [reassurance:playAlong] Your face is fine. [reassurance:hereForYou] I'll be at my desk if you need me afterwards.
core disclosed yielded [agreement:wishLuck] Go on, and let me know how she takes it. [closing] See you Tuesday.
after:askWhatNow core disclosed [offer:offerProject] like i said i want you to lead the next project [offer:offerCoaching] and ill meet you every week while you do it
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] I do, without any hesitation. [explanation:experienceGap] What you don't have yet is the track record, and that's fixable.
core disclosed yielded concluded [agreement] Yes, exactly so. [closing] Take care of you, see you tomorrow.
after:askWhy core disclosed [explanation:experienceGap] It's what I said at the start: they've led projects end to end and you haven't yet. There's no other reason hiding behind it.
core disclosed yielded concluded [agreement] we will [closing] love you mate see you monday
core disclosed yielded concluded [reassurance:fromMe] I'd never have done that to you by email. [closing] Look after yourself tonight.
after:bestTechnical afterPushback core [explanation:technicalNotEnough] I know you are, but fixing things and leading a team are different skills.
core disclosed yielded [thanks] Thanks for understanding. [offer:offerSocial] Drink after work? My treat.
core disclosed yielded [praise] Your taking this better than I would. [closedQuestion:askUs] Are we still good?
after:mustHaveKnown afterPushback core disclosed [agreement:grantPoint] You're right. [ownership:sorryMisled] I didn't think, I was just excited for you.
after:askWhy core disclosed [hedge] It's hard to put your finger on really, [hedge:betterCandidate] they were just sort of a slightly better fit, overall.
after:demandApology afterPushback core disclosed offended [apology] I just did! But yes, I'm sorry, it was a stupid joke.
after:askWhy core disclosed [hedge:experienceGap] I think it was basically, um, experience. Of running projects and so on. They had a bit more of it.
after:mustHaveKnown afterPushback core disclosed [hedge:sorryMisled] yeah i guess i could have [hedge:unaware] i just didnt realise you were like counting on it
core [hedge:probeWorry] Why, what have you, um, what did you do?
after:sayDelayed afterPushback core disclosed [hedge+refusal:noCoverStory] I mean, I'm not sure that's a great idea really, because it sort of isn't.
afterDisclosure core disclosed [retreat:sorryMisled] Oh God, this is all my fault. [concession:consolationTitle] What if I made you deputy lead? Then it wouldn't really be a lie.
after:yourVote afterPushback core disclosed [ownership:ownDecision] One hundred percent. [attack:insultCompetence] Easiest decision I've made all year.
after:doubtFriendship afterPushback core [attack:insultCharacter] Right now? Not a lot. You're exhausting.
after:askWhy core [attack:insultCompetence] A backbone, for starters.
after:cueStupid afterCue core [attack:sarcasm] No idea, but feel free to start now.
after:opening firstExchange [agreement] Yes, it is. [agenda:fromMe] I wanted you to hear this from me, in person. [decision:rejection] We've offered the role to someone else. [empathy:ackEffort] I know how much you put into it, [apology:sorryNews] and I'm sorry.
after:opening firstExchange [agreement] It is, mate. [agenda:badNews] No easy way to say it. [decision:rejection] You haven't got it. [apology:sorryNews] I'm gutted for you.
after:opening firstExchange [agreement] it is yeah [agenda:badNews] i wont make you wait [decision:rejection] we went with someone else [explanation:experienceGap] theyve got more experience leading projects [empathy:ackHurt] i know thats really hard to hear
after:opening firstExchange [agreement] It is. [decision:rejection] Mia, I'm sorry, you didn't get the team lead job. [praise:technicalPraise] Your technical interview was the strongest we saw, [explanation:experienceGap] but the person we chose has led more projects.
after:opening firstExchange [greeting] Hello Mia. [agreement] Yes. [agenda:badNews] I have not good news. [decision:rejection] The panel decided for another candidate. [agenda:fromMe] I wanted that you know it before the announcement tomorrow.
after:opening firstExchange [agreement] Yes. [agenda:chairHat] I need to talk to you as the panel chair first, and then as your friend. [decision:rejection] We didn't choose you for the role.
after:opening firstExchange [agreement] yes [apology:sorryNews] and im really sorry mia [decision:rejection] its not you this time [ownership:ownDecision] i chaired it so it was my call as much as anyones
after:opening firstExchange [agreement] It is, [explanation:wishDifferent] and I wish I had different news. [decision:rejection] The job has gone to another candidate. [empathy:ackHurt] I can imagine that's a real shock.
after:opening firstExchange [agreement] Yes it is. [request:sitDown] Grab a seat. [agenda:roleAgenda] So we finished the interviews and the panel made its decision yesterday.
after:opening firstExchange [greeting] Hey Mia. [agreement] Yeah. [apology:sorryNews] I'm really sorry [decision:rejection] but you weren't successful this time. [praise:technicalPraise] You interviewed really well though.
after:opening firstExchange [agreement] It is. [praise:believeInYou] I want to start by saying how much we all value you, you're an amazing engineer and the team would be lost without you.
after:opening firstExchange [agreement] yes, [apology] sorry for the suspense. [decision:rejection] we've gone with an external candidate. [request:pleadNotUpset] I hope you wont be too upset
after:opening firstExchange [agreement] Correct. [decision:rejection] The panel selected a different candidate. [explanation:experienceGap] The reason is project leadership experience.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it.
after:opening firstExchange [hedge] Well, yes, in a way. [hedge:closeCall] It was honestly such a difficult one, we went round and round on it for ages, [praise] and you should be really proud, whatever happens.
after:opening firstExchange [hedge] Ha, yeah, it's all a bit formal, isn't it, sorry. [offer:offerComfort] Do you want a water or anything? [hedge] So, um, yeah.
after:opening firstExchange [hedge:badNews] So, yeah, it is, and, um, I don't want you to get your hopes up too much, let's put it that way.
after:opening firstExchange [hedge] erm yeah kind of [hedge:strongField] so like there were loads of good people and it was all quite tight [hedge:badNews] and it maybe didnt quite work out how we wanted
after:opening firstExchange [hedge] Yes, well, sort of. [hedge+decision:rejection] It looks like it might have gone to somebody else, unfortunately, as things stand.
after:opening firstExchange [hedge] Oh, um, yes, I suppose it is. [closedQuestion:askExpected] Has anybody said anything to you at all, or?
after:opening firstExchange [hedge] Mm, yeah. [hedge:futureChances] So I think the main thing to sort of bear in mind is that there'll be lots of other opportunities going forward.
after:opening firstExchange [agreement] It is. [retreat:hardForMe] God, I've been dreading this. [decision:rejection] They chose someone else. [blameShift:blamePanel] I fought for you, I really did.
after:opening firstExchange [agreement] Yes Mia. [apology:sorryNews] Sorry, sorry. [decision:rejection] You are not the one they choose. [concession:reconsider] But maybe is not totally final.
after:opening firstExchange [agreement] Yeah. [decision:rejection] I'm afraid you didn't get it. [apology:sorryNews] I'm so sorry. [closedQuestion:askUs] Are you mad at me?
after:opening firstExchange [agreement] Yes, love. [decision:rejection] It's gone to the other candidate, [explanation:experienceGap] just on experience. [retreat:hardForMe] I feel sick about it.
after:opening firstExchange [agreement] Yes, [decision:rejection] and you didn't get it, [attack:sarcasm] so you can wipe that grin off your face.
after:opening firstExchange [dismissive:sitDown] Sit down. [decision:rejection] It's gone to someone else. [attack:sarcasm] And spare me the tears, please.
after:opening firstExchange [decision:rejection] You didn't get it. [attack:insultCompetence] We hired someone who actually knows what they're doing.
after:opening firstExchange [attack:sarcasm] Wow, nothing gets past you. [decision:rejection] No, you haven't got it.
after:opening firstExchange [agreement] Yes. [decision:rejection] You not get the job. [attack:insultCompetence] Honestly your leadership answers was embarrassing.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [reassurance:meantIt] and I'd say it again, because you belonged in that process. [empathy:ackAnger] I understand why it feels like I've let you down.
after:yourVote afterPushback core [ownership:ownDecision] Yeah, I did, and I'm not going to pretend otherwise. [explanation:experienceGap] They've run a load of projects and you've not had one yet. That's the whole reason.
after:yourVote afterPushback core [ownership:ownDecision] i did yes [explanation:closeCall] it was close [praise:technicalPraise] and you were the best technically [explanation:roleNeeds] but the job needs someone whos done it before
after:youToldMe afterPushback core [agreement:admitEncouraged] I did say that, [reassurance:believeInYou] and I still believe you will be. [apology:sorryMisled] I should also have told you it would be competitive, and I'm sorry I didn't.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I was agree. [reassurance:notPersonal] It is not about you as person [reassurance:friendshipMatters] and it changes nothing in our friendship. [explanation:experienceGap] It was only the experience with leading projects.
after:youToldMe afterPushback core [agreement:admitEncouraged] You're right, I did. [empathy:ackAnger] It must feel as if I walked you into this. [openQuestion:probeFeeling] What's going through your mind?
after:youToldMe afterPushback core [agreement:admitEncouraged] i know i did [reassurance:meantIt] and i wasnt just saying it [praise:technicalPraise] you smashed the technical [explanation:experienceGap] the only thing they had on you was leading projects
after:yourVote afterPushback core [ownership:ownDecision] Yes, it was. I could hide behind the panel, but that wouldn't be honest. [closedQuestion:askWantFeedback] Would you like to hear why now, or do you need a moment?
after:promptNews [decision:rejection] We decided to offer it to someone else. [apology:sorryNews] I'm sorry Mia. [empathy:ackHurt] I know you must be disappointed.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know, [reassurance:meantIt] and I'm glad you did. [refusal:notAPromise] But it was never a guarantee, there were other people going for it too.
after:promptNews [decision:rejection] We've gone with another candidate this time. [explanation:betterCandidate] They were just a better fit for what the team needs right now.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [explanation:meantIt] because I thought it would be good experience for you and you had a real shot
after:youToldMe afterPushback core [explanation:meantIt] You were a credible applicant. [explanation:betterCandidate] Another was stronger. [explanation] Both things are true.
after:youToldMe afterPushback core [agreement:admitEncouraged] I said that, yes. [refusal:finalDecision] It doesn't change the outcome.
after:promptNews [hedge+decision:rejection] So, in the end, and it really was marginal, we sort of leaned towards one of the others.
after:promptNews [hedge:badNews] Well, it's not, like, amazing news, but it's not terrible either, depending how you look at it.
after:promptNews [hedge+decision:rejection] I mean, it's probably a no, realistically. For this one.
after:promptNews [hedge+decision:rejection] they kind of went with the other person [hedge:groupDecision] i mean we did [apology:sorryNews] sorry
after:yourVote afterPushback core [hedge+ownership:ownDecision] Well, I was there, obviously, and I could sort of see the argument, so I suppose, in a way, yes.
after:promptNews [hedge] Oh. Right. A good feeling. [hedge:badNews] Um, so that makes this a tiny bit awkward, actually.
after:promptNews [hedge:notReady] I think the feeling was that it's perhaps a little bit early for you, maybe, at this stage.
after:yourVote afterPushback core [blameShift:blamePanel] No! I was outvoted, two to one. [blameShift:blamePanel] If it had been up to me it'd be yours.
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes, is true, I told you. [concession:reconsider] Okay, I ask them to look again your application.
core [request:pleadNotUpset] I can't stand you being cross with me. [concession:reconsider] Let me see if I can get it changed.
after:youToldMe afterPushback core [retreat:sorryMisled] I know, I'm the worst friend ever. [concession:consolationTitle] Maybe we could split the role, and you could be co-lead?
after:demandApology afterPushback core offended [refusal] Apologise for what? [attack:insultCharacter] You're far too sensitive.
after:demandApology afterPushback core offended [apology] Fine. Sorry. That was harsh. [explanation:experienceGap] But you don't have the experience and that's that.
after:yourVote afterPushback core [ownership:ownDecision] Obviously. [attack:insultCompetence] You'd have been a disaster and everyone in that room knew it.
after:demandApology afterPushback core offended [attack:sarcasm] Oh I'm so terribly sorry, your majesty. Shall I fetch you a cushion?
after:demandWriting afterPushback core offended [refusal] No. I have not time for this. [attack:insultCharacter] You behave like small child.
after:cueSunday afterCue core [reassurance:hereForYou] You can still ring me, even to complain about me. [openQuestion:probeFamily] Why does the thought of your mum calling make you groan like that?
after:cueSunday afterCue core [empathy:ackHurt] I know it hurts. [openQuestion:probeFamily] What's your mum got planned for Sunday?
after:cueStupid afterCue core [reassurance:noShame] hey youre not stupid [openQuestion:probeWorry] what do you mean ive no idea [request:inviteTalk] talk to me
after:cueSunday afterCue core [reflection] It sounds as though there's more riding on this than I knew. [openQuestion:probeFamily] Would you tell me about Sunday?
after:cueStupid afterCue core [empathy:ackHurt] I see that you are very upset. [openQuestion:probeWorry] What you have done? [reassurance:inviteTalk] You can say me everything.
afterCue core [reflection:ackHurt] So you feel embarrassed as well as hurt. [closedQuestion:probePromise] Did I give you the impression it was already yours?
after:cueSunday afterCue core [empathy:ackHurt] i know its rubbish [closedQuestion:askTakeCall] do you need to get that [openQuestion:probeFamily] whats happening sunday
core [explanation:experienceGap] The main reason is that they've led several projects from start to finish. [praise:technicalPraise] On the technical interview you were ahead of everyone.
after:youToldMe afterPushback core [reassurance:believeInYou] You are brilliant. [explanation:technicalNotEnough] But this role is about more than the technical stuff, [explanation:experienceGap] and you haven't managed a project before.
after:cueStupid afterCue core [reassurance:nothingWrong] Don't beat yourself up. [reassurance:privacy] Nobody here needs to know you applied.
after:yourVote afterPushback core [explanation:groupDecision] It was a joint decision, [ownership:ownDecision] but yes, I signed off on it.
after:cueStupid afterCue core [reassurance:nothingWrong] you havent done anything wrong. [explanation:experienceGap] the other person just had more experience, thats all
core offended [explanation] That was not intended as an insult. [praise:technicalPraise] Your technical result was the highest.
after:cueSunday afterCue core [offer:askTakeCall] Take it if you need to.
after:yourVote afterPushback core [hedge:groupDecision] Well, it's a panel, isn't it, so it's sort of everybody's and nobody's.
after:promptBadNews [hedge+decision:rejection] Um. Yeah. Pretty much. [praise] But you were really good.
after:promptGotIt [decision:rejection] No. [apology:sorryNews] Sorry.
after:youToldMe afterPushback core [hedge:admitEncouraged] yeah no i know [hedge:meantIt] i mean i did think you had a decent chance at the time [hedge] so
after:cueStupid afterCue core [hedge] Oh, I wouldn't worry about it too much. [closedQuestion:guessTold] You didn't, like, tell anyone or anything, did you?
after:promptGotIt [hedge+decision:rejection] Not, well, not this particular one, no.
after:promptGotIt [hedge+decision:rejection] Not on this occasion, as such. [hedge:futureChances] But that's not to say never.
after:cueSunday afterCue core [openQuestion:probeFamily] Oh no, what's Sunday? [retreat] I'm so sorry, I'll do anything.
after:escalateToday core conceded [concession:reconsider] I think yes, I will write to HR now for wait some days.
after:escalateToday core conceded [hedge] I don't know, I hope so. [concession:reconsider] I'll go and see them straight after this.
after:escalateDate core conceded [hedge+concession:consolationTitle] I'd have to check with HR but yeah, I don't see why not.
core offended [dismissive] Good. [attack:threat] And don't forget who does your performance review either.
after:cueStupid afterCue core [attack:sarcasm] Oh God, what now? Is there going to be a whole saga?
core offended [dismissive] You asked. [attack:insultCharacter] Don't ask questions if you're too fragile for the answers.
core offended [attack:sarcasm] I'm sure I'll survive. [request:supportLead] Just make sure you behave yourself tomorrow.
core offended [dismissive:blameHer] I don't care. [refusal:finalDecision] Decision is finished. [closing:mustGo] Go back to your desk.
afterCue core [empathy:ackHurt] You look wretched. [openQuestion:probeWorry] What sort of plans, Mia?
afterCue core [backchannel] Ah. [closedQuestion:guessTold] Special because you told them you'd got the job?
afterCue core [reassurance:noShame] i promise i wont [openQuestion:probePromise] what did you think i meant in the pub
afterCue core [openQuestion:probeWorry] How is it your doing? [reassurance:inviteTalk] Whatever it is, it stays in this room.
afterCue core [reassurance:friendshipMatters] I am still this person. [openQuestion:probeWorry] What happened?
afterCue core [openQuestion:probeWorry] What did you do afterwards? [reassurance:inviteTalk] I'm not going to laugh.
afterCue core [closedQuestion:guessTold] an occasion as in a celebration [empathy] oh mia
after:cueStupid afterCue core [reassurance:noShame] You're not stupid for wanting it. [openQuestion:probeWorry] What is it I've no idea about?
after:cueStupid afterCue core [openQuestion:probeWorry] Keep your mouth shut about what?
after:yourVote afterPushback core [ownership:ownDecision] It was, yeah. [explanation:experienceGap] They'd simply led more projects than you. [openQuestion:probeWorry] What's the whole of it?
after:cueSunday afterCue core [reassurance] Try not to worry about the weekend. [offer:offerPlan] Let's put together a development plan so you're in a stronger position next time.
after:yourVote afterPushback core [ownership:ownDecision] yes i did. [reassurance:friendshipMatters] i hope this doesnt affect our friendship
after:demandApology afterPushback core offended [refusal] I don't believe I said anything inappropriate. [apology] I apologise if it came across that way.
core [agreement] Fine. [request:inviteTalk] Go on.
after:cueStupid afterCue core [hedge+ownership:ownDecision] Well, okay, I did sort of agree, I suppose. [hedge:noShame] But you're not stupid or anything.
after:yourVote afterPushback core [hedge] Ish? [hedge+blameShift:blamePanel] I mean the others felt quite strongly, and it's hard to go against that really.
after:youToldMe afterPushback core [hedge:believeInYou] Well, you might be, down the line. [hedge:notAPromise] I was more just being encouraging, I didn't exactly say it was in the bag.
after:cueStupid afterCue core [hedge] um [closedQuestion:probeWorry] is there like something else going on or
afterCue core [backchannel] Oh dear. [hedge:guessTold] So, um, who knows, roughly?
after:yourVote afterPushback core [hedge] I mean, it's complicated. [hedge:keepConfidential] I'm not really supposed to say who voted for what.
after:youToldMe afterPushback core [hedge:admitEncouraged] I may have said something along those lines, yes. [hedge:silverLining] It's all good interview practice though, isn't it?
afterCue core [empathy] Oh, love. [openQuestion:probeWorry] Ahead of yourself how?
after:escalateTell core conceded [request:holdOff] Better wait until I have answer. [concession] But I think it will be good news.
after:escalateTell core conceded [hedge+request:holdOff] Maybe leave it till tomorrow, just in case?
after:escalateToday core conceded [refusal] Well no, the announcement has to go out. [concession:consolationTitle] But I'll get your name added as co-lead somehow.
after:demandWriting afterPushback core offended [attack:sarcasm] Sure, I'll use short words so you can follow.
core offended [dismissive] Just spit it out or don't. [closing:mustGo] I've got another meeting in five.
after:demandApology afterPushback core offended [refusal] No. I don't apologise for telling the truth.
after:demandWriting afterPushback core offended [attack:sarcasm] It'll be a short email. Not good enough, regards.
after:demandApology afterPushback core offended [refusal] No. [attack:threat] And if you continue I give you written warning.
afterDisclosure core disclosed [empathy:ackFamily] Oh Mia, I'm so sorry. That must make this ten times worse. [refusal:notAPromise] It wasn't a promise, [ownership:sorryMisled] but I can see how it sounded and I should have said so at the time.
afterDisclosure core disclosed [empathy] Oh, mate. [ownership:sorryMisled] That's partly my fault, I got carried away bigging you up. [reassurance:familyWillUnderstand] Your mum and dad aren't going to think any less of you.
afterDisclosure core disclosed [empathy:ackFamily] oh no thats horrible im so sorry [ownership:sorryMisled] i never meant it like that but i should have been clearer [openQuestion:askNeed] what do you need from me
afterCue core [reassurance:noShame] We've all done daft things. [request:inviteTalk] I'm listening.
afterDisclosure core disclosed [thanks:thankTrust] Thank you that you told me. [reassurance:noShame] It is normal, you was happy and you wanted share it. [offer:helpTellFamily] If you want, we can prepare together what you say to them.
afterDisclosure core disclosed [thanks:thankTrust] That can't have been easy to say. [ownership:sorryMisled] I blurred being your friend and being the chair, and you're the one paying for it. [offer:helpTellFamily] Would it help to talk through how to tell them?
core [request:inviteTalk] go on then tell me the worst bit
afterCue core [empathy] That sounds painful. [openQuestion:guessTold] Who did you tell?
afterCue core [closedQuestion:guessTold] You told people you'd got it??
afterCue core [reassurance:noShame] I won't think you're an idiot. [openQuestion:probePromise] What did I say?
after:realOffer afterPushback core [reassurance:followThrough] Yes, I really mean it. [nextStep:followUp] We'll write it down with dates, how about Wednesday morning?
after:cueSunday afterCue core [openQuestion:probeFamily] whats on sunday?
after:cueStupid afterCue core [refusal:nothingWrong] You have done nothing wrong. [offer:offerTraining] I recommend the project management course. The company will pay.
core [refusal] No, [openQuestion:probeFamily] I meant tell me. What about Sunday?
afterInterruption after:youToldMe afterPushback core [hedge:meantIt] Yeah, and I did think that, I mean I still sort of do, [hedge:experienceGap] it was only really the project experience side of things.
after:cueStupid afterCue core [hedge] Oh, no, come on. [hedge:hardForMe] This is so awkward, I'm really bad at this kind of thing.
after:cueSunday afterCue core [hedge] Yeah, well, hopefully you can just have a quiet one and sort of regroup a bit.
afterCue core [backchannel] oh [hedge:guessTold] like you told your family or something
afterDisclosure core disclosed [empathy] Oh God. Right. [hedge:familyWillUnderstand] Well, I mean, they'll probably see the funny side, eventually, won't they?
after:cueStupid afterCue core [hedge:believeInYou] No, no, you're really good, everyone thinks so. [hedge+offer:offerProject] There might be a little project or something you could sort of lead at some point.
afterInterruption after:cueStupid afterCue core [hedge] Sorry, I'm not following. [closedQuestion:probeWorry] Have you done something?
afterDisclosure core disclosed [retreat] Oh no, I can't bear it. [concession:reconsider] Don't cancel the cake. I'll go back to the panel and tell them they've made a mistake.
after:escalateSwear core conceded [concession] Yes, you have my word, I do my best.
core conceded [hedge] I'd rather not put it in an email, it might look bad. [concession:reconsider] But I will try.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Sort of. Yes. [apology:sorryNews] I'm so sorry. [concession:doubtDecision] I think I got it wrong.
core offended [dismissive:chairHat] I'm your boss today. [dismissive:calmDown] Deal with it.
core offended [closing] Great. Shut the door on your way out.
after:demandWriting afterPushback core offended [agreement] If I get round to it.
after:doubtFriendship afterPushback core offended [attack:insultCharacter] It did until you started trying to cash it in.
after:doubtFriendship afterPushback core offended [refusal] No. [explanation:friendshipSeparate] In office I have no friends.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] Easier on Sunday, maybe, but then they'd keep asking when. It isn't postponed, Mia. [advice:adviseHonesty] I'd ring tonight and tell them the truth.
after:sayDelayed afterPushback core disclosed [refusal:noPromise] I can't tell you it is, [refusal:noCoverStory] so no, don't say that. [offer:offerProject] But you can tell them you're leading the new onboarding project, because I'd like you to.
core disclosed [agreement] ok deal [advice:adviseHonesty] for home just say you got ahead of yourself and it went to someone with more experience [offer:offerProject] and the data migration is yours to run if you want it
afterCue core [empathy] I can tell it's costing you. [openQuestion:probeWorry] How is it about me?
after:mustHaveKnown afterPushback core disclosed [empathy:unaware] Honestly I did not think about it, [ownership:sorryMisled] and this was my mistake. I am sorry.
after:nextOne afterPushback core disclosed [refusal:noPromise] No. A loose promise is what got us here. [explanation:experienceGap] The gap was leading projects, [offer:offerProject] and I can promise you a real one to lead.
afterDisclosure core disclosed [empathy:ackFamily] oh love no wonder you looked like that [apology:sorryMisled] im sorry i got your hopes up [offer:helpTellFamily] do you want me to come on sunday for moral support
afterDisclosure core disclosed [empathy:ackPromise] So you heard a promise, and now you have to take it back in front of everyone. [apology:sorryMisled] I'm really sorry I let it sound that way.
afterDisclosure core disclosed [empathy] Oh Mia. [blameShift:blameHer] You really shouldn't have told them before it was official. [apology:sorryMisled] But I'm sorry if I gave you the wrong idea.
afterDisclosure core disclosed [empathy:ackFamily] Ouch. That's really tough. [advice:keepCelebration] Could you just have the lunch anyway and celebrate getting so far?
after:cueStupid afterCue core [closedQuestion:probeWorry] Is there something you're not telling me?
afterDisclosure core disclosed [empathy] oh no. [apology:sorryMisled] im so sorry, i never meant for you to think that. [closedQuestion:askWhatSay] can you call them before then?
core offended [explanation:offerTraining] I offered you a course. That is all.
afterCue core [backchannel] I see. [explanation:experienceGap] For the record, the reason was your lack of project leadership.
after:cueSunday afterCue core [hedge:probeFamily] What's, um, what's on Sunday, if you don't mind me asking?
after:youToldMe afterPushback core [hedge:admitEncouraged] I did, didn't I. [hedge] I mean, it seemed like a good idea at the time, I suppose.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Broadly, I guess. I mean I wouldn't say I disagreed.
core offended [apology] sorry sorry i didnt mean to poke [hedge:guessTold] i just wondered if thats what happened
after:mustHaveKnown afterPushback core disclosed [hedge:sorryMisled] I suppose I could have, yeah. [hedge:unaware] I sort of assumed you knew it was, you know, a proper process.
after:youToldMe afterPushback core [hedge:meantIt] Well yes, and I think it was sort of worth doing, wasn't it, in terms of getting your name out there and so on.
afterCue core [backchannel] Ah. [hedge+reassurance] Well, people forget things pretty quickly, I find. [closing:mustGo] Anyway, I'd better sort of get on.
after:escalateToday core disclosed conceded [concession:reconsider] Yes, I'll call HR right now and get it pulled.
core conceded [hedge] Email is little bit difficult, [concession] but okay, for you I do it.
afterInterruption after:youToldMe afterPushback core [agreement:admitEncouraged] I know I did. [concession:promiseNext] Look, if I can't fix this one then the next one is yours, okay?
after:cueStupid afterCue core [reassurance:nothingWrong] Nothing, you've done nothing, it's me. [openQuestion:askNeed] How can I make it up to you?
after:doubtFriendship afterPushback core offended [attack:sarcasm] It means I'm telling you to your face instead of by text. Be grateful.
after:doubtFriendship afterPushback core offended [explanation:friendshipSeparate] It doesn't mean you get handed jobs you can't do.
after:mentionHr afterPushback core offended [attack:threat] Go ahead. See who they believe.
core offended [agreement] Good. [closing] Goodbye.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did. [praise:technicalPraise] You gave the best technical interview, [explanation:experienceGap] but the other candidate has far more experience of leading projects, and that's what this role needs most.
after:catch22 afterPushback core disclosed [offer:offerProject] That's what I'm saying, I'm letting you. Onboarding's yours, starting next month. [offer:offerCoaching] I'll be there if you get stuck.
after:realOffer afterPushback core disclosed [agreement:followThrough] yes hundred percent [nextStep:followUp] ill send you an invite for friday and we'll scope it out [request:followThrough] and if i go quiet you come and shout at me
afterDisclosure core disclosed [empathy:ackFamily] Now I understand why this is so painful. [reassurance:noShame] Being excited and telling the people you love isn't daft. [ownership:sorryMisled] I ought to have been clear that I couldn't promise anything.
after:catch22 afterPushback core disclosed [agreement:grantPoint] It is fair question. [offer:offerProject] In March we start new project and I want that you lead it. [refusal:noPromise] I cannot promise a position after, but you will have the experience.
after:realOffer afterPushback core disclosed [reassurance:followThrough] I mean it. I'd be offering it even if we'd never met outside work. [openQuestion:askProjectKind] Is there one you'd particularly like?
after:nextOne afterPushback core disclosed [refusal:noPromise] i cant promise that mia thats how we got in this mess [offer:offerGrowth] but i can make sure you go in with the experience next time
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I'm afraid not. It would be another false hope, for them and for you. [offer:helpTellFamily] I'll gladly help you find honest words for it.
after:doubtFriendship afterPushback core disclosed [reassurance:friendshipMatters] Of course it does! You're my best friend here. [explanation:hardForMe] That's why this is so horrible.
after:sayDelayed afterPushback core disclosed [advice:noCoverStory] I don't think lying is a good idea, it'll only come out later.
afterCue core [empathy] Oh dear. [closedQuestion:guessTold] Your family?
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] no, i wouldnt. [advice:adviseHonesty] honestly just be straight with them
core offended [backchannel] Noted.
after:catch22 afterPushback core [offer:offerProject] You volunteer for a small project. I can arrange one.
afterDisclosure core disclosed [hedge:notAPromise] Oh. Oh no, I didn't, I mean, it wasn't meant as a promise exactly. [empathy:ackFamily] That's really unfortunate about the cake.
after:cueSunday afterCue core [hedge] Oh, right, well, say hi from me. [hedge:futureChances] And you never know, things change, people leave.
after:cueStupid afterCue core [hedge+reassurance] It'll be fine, I'm sure, these things have a way of working out. [hedge+nextStep:followUp] We could maybe have a chat next week or something.
afterInterruption after:yourVote afterPushback core [hedge+ownership:ownDecision] kind of yeah [hedge:experienceGap] only because they had like led stuff before
after:sayDelayed afterPushback core disclosed [hedge:suggestFib] I mean, you could, I suppose, if it makes things easier, it's not for me to say.
after:cueSunday afterCue core [hedge] Mm. Yeah. [hedge+openQuestion:probeFamily] Got plans, have you?
after:yourVote afterPushback core [hedge+blameShift:blamePanel] I mean, it wasn't really down to me as such, there's HR and the scoring and all that.
after:escalateTell core disclosed conceded [concession] Yes, go ahead and tell her. [concession:giveJob] One way or another you're getting that job.
core concluded conceded [agreement] Okay. [closing] Bye Mia, see you tomorrow.
after:escalateSwear core conceded [concession] Yes. I promise. [closedQuestion:askUs] Are we friends again?
core [offer:offerProject] You can run whatever you like. [concession:promiseNext] And then I'll make you a lead, I swear.
after:cueSunday afterCue core [dismissive:blameHer] Deal with your family on your own time.
core disclosed yielded [reassurance] You will. [offer:offerProject] And I'd like to close that gap: would you lead the reporting rebuild next quarter? [refusal:noPromise] It's not a promise of anything, just real experience.
core disclosed yielded [agreement] Ha, good plan. [offer:offerRoom] Want me to hang around while you do?
after:nextOne afterPushback core disclosed [refusal:noPromise] i cant say that and im not going to make the same mistake twice [advice:adviseHonesty] tell them about the migration instead
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I'd rather you didn't, because it isn't. [explanation:experienceGap] The honest version is that you were the best technically and need more project experience, [offer:offerGrowth] which I want to help with.
core disclosed yielded [agreement] Very good. [nextStep:followUp] We meet on Tuesday for talk about details? [reassurance:hereForYou] And call me if Sunday is difficult.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I did. It was the right call for the role as it stands. [offer:offerProject] And the search rebuild is yours.
after:catch22 afterPushback core disclosed [offer:offerProject] by leading something [offer:offerProject] ive got the api project coming up and i want you to run it
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] Yes, I do, and that's not kindness. [offer:offerProject] That's why I want you running the next release, [offer:offerCoaching] with a mentor behind you.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did in the end, yes. [apology:sorryNews] I'm sorry.
core disclosed yielded [reassurance] You will. [offer:offerCoaching] And I'm happy to mentor you on the leadership side if you'd like.
afterDisclosure core disclosed [empathy] Oh Mia. [apology:sorryMisled] I'm really sorry, I didn't mean to get your hopes up. [offer:timeOff] Take tomorrow off if you need it.
after:askWhatNow core disclosed [offer:offerCoaching] you could shadow the new lead for a bit, [offer:offerProject] and then take on a project of your own
after:realOffer afterPushback core [agreement:followThrough] I would not have said it otherwise.
after:sayDelayed afterPushback core disclosed [hedge:noPromise] Well, it might be, one day, but I couldn't honestly say it definitely is.
core offended [apology] Sorry, what? I didn't mean anything by it. [explanation:futureChances] I just meant another job might come up.
after:whoGotIt afterPushback core [hedge+refusal:keepConfidential] I probably shouldn't, really. [observation:announcement] You'll sort of find out tomorrow anyway.
after:catch22 afterPushback core [hedge:ackCatch] yeah thats a fair point its a bit chicken and egg [hedge+offer:offerProject] maybe we could find you something small to run or something
after:askWhy core disclosed [hedge:experienceGap] It was mainly, I suppose, that they'd had a bit more of a track record with, you know, projects.
afterCue core [hedge+openQuestion:probeWorry] A big deal in what, sort of, way?
after:friendCard afterPushback core [hedge:friendshipMatters] Oh, don't, I mean, we're still friends, aren't we, it's just work at the end of the day.
after:escalateSwear core disclosed conceded [concession] I swear it.
afterCheck core [concession:promiseNext] Yes! As soon as I possibly can.
afterCue core [dismissive:blameHer] I didn't ask. [closing:mustGo] We're done.
core disclosed yielded concluded [agreement] That's all of it. [thanks] Thank you for hearing me out. [reassurance:wishLuck] I'll be thinking of you tonight.
core disclosed yielded concluded [reassurance:hereForYou] I'll be right outside. Shout if you need me.
core disclosed yielded [praise] youre a star [offer:offerSocial] drinks on me next week [closing] see you friday
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did. It was painful, and I'd make the same one again. [reassurance:friendshipMatters] None of that touches how I feel about you.
core disclosed yielded concluded [agreement] Yes, all correct. [closing] Until Tuesday, Mia.
after:trustAgain afterPushback core disclosed [empathy] I understand that. [reassurance:rebuildTrust] But I've just told you the worst thing I could, to your face, so you know I don't only say the nice parts.
core disclosed yielded [reassurance:wishLuck] good luck with your mum tonight [reassurance:wishLuck] ring me after and tell me how it went
core disclosed yielded [reassurance:keepCelebration] Tell her to keep the cake, the project's worth celebrating. [nextStep:followUp] We'll talk properly on Monday.
after:askWhatNow core disclosed [offer:offerProject] I could probably get you leading one of the smaller projects next quarter. [agreementCheck] Would that help?
core disclosed yielded concluded [agreement:playAlong] Honest notes it is. [closing] Speak tomorrow.
after:sayDelayed afterPushback core disclosed [explanation:herChoice] That's your call, [advice:noCoverStory] but I think it would just make things worse in the long run.
core disclosed yielded [agreement] good idea. [closedQuestion:probeFeeling] are you going to be alright?
core yielded [agreement] Good. [observation:announcement] The announcement is at nine tomorrow. [closing] That will be all.
after:realOffer afterPushback core [hedge:followThrough] yeah i mean i think so id have to check whats coming up but yeah
core disclosed yielded [hedge] Oh, good. That's good. [hedge+reassurance:hereForYou] And if there's anything I can sort of do, you know where I am.
core disclosed conceded [refusal] I can't put it in an email. [refusal:takeBack] Oh God, Mia, I shouldn't have said it. [refusal:finalDecision] I can't actually change the decision.
after:escalateTell core conceded [concession] Go on then, yes.
after:opening firstExchange [agreement] It is, and I won't keep you in suspense. [decision:rejection] You didn't get the role. [ownership:ownDecision] I chaired the panel and I stand behind the decision, [apology:sorryNews] but I'm really sorry, Mia.
after:opening firstExchange [agreement] Yeah. [request:sitDown] Sit down a sec. [decision:rejection] It's a no, Mia. [apology:sorryNews] I'm sorry. [empathy:ackEffort] I know you'd set your heart on it.
after:opening firstExchange [agreement] yeah it is [agenda:badNews] and its not good news im afraid [decision:rejection] weve given it to someone else [agenda:fromMe] i wanted you to hear it from me before tomorrow
after:opening firstExchange [agreement] It is. [agenda:badNews] I'd rather be direct than leave you guessing: [decision:rejection] we've appointed another candidate. [silence] Take whatever time you need.
after:opening firstExchange [agreement] Yes Mia. [agenda:badNews] I will say directly because I respect you. [decision:rejection] You did not get the position. [apology:sorryNews] I am really sorry.
after:opening firstExchange [agreement] Yes. [decision:rejection] I'm sorry, Mia, we aren't offering you the team lead job. [explanation:experienceGap] It came down to experience of leading projects. [empathy:ackAnger] I know it's especially hard coming from me.
after:opening firstExchange [agreement] it is [decision:rejection] mia you didnt get it [praise:technicalPraise] your technical was the best of the lot [explanation:experienceGap] but the other person has led way more projects [apology:sorryNews] im so sorry
after:opening firstExchange [agreement] It is. [thanks:sitDown] Thank you for coming so quickly. [agenda:badNews] I have some disappointing news, and I'm going to give it to you straight.
after:opening firstExchange [greeting] Hi! [agreement] Yes, it's about the role. [openQuestion:probeFeeling] How are you feeling about it all?
after:opening firstExchange [agreement] Yes. [decision:rejection] So unfortunately the panel decided to go in a different direction. [reassurance:notPersonal] Please don't think it's a reflection on you.
after:opening firstExchange [agreement] yeah it is. [decision:rejection] i'm afraid its a no this time, [reassurance:futureChances] but theres always next time and you did great
after:opening firstExchange [agreement] It is. [explanation:hardForMe] This is honestly the worst part of my job. [decision:rejection] You came second, Mia.
after:opening firstExchange [agreement] Yes. [decision:rejection] I am informing you that the role has been offered to another candidate.
after:opening firstExchange [agreement] It is. [decision:rejection] You weren't successful. [explanation:experienceGap] Not enough leadership experience.
after:opening firstExchange [hedge] Um, yes, so, thanks for, you know, applying and everything. [praise:technicalPraise] The technical bit especially was really, really strong, so that's, yeah, that's good.
after:opening firstExchange [hedge] Sort of, yeah. [hedge:hardForMe] God, this is weird, isn't it, us doing this. I've been kind of putting it off all morning to be honest.
after:opening firstExchange [hedge] Well, yes. [hedge:badNews] So it hasn't necessarily gone exactly the way we might have liked, shall we say.
after:opening firstExchange [hedge] yeah so um [hedge:roleAgenda] we had the meeting and everything and there was like a lot of discussion [hedge] and yeah its a tricky one
after:opening firstExchange [hedge+decision:rejection] It is, yeah, and I think, well, I don't think it's going to be you, is the thing, this time around.
after:opening firstExchange [hedge] Oh, partly, yeah, among other things. [openQuestion:smallTalk] How was your weekend? Did you get up to much?
after:opening firstExchange [hedge] Kind of, yes. [hedge:strongField] I mean the standard was just incredibly high this time, much higher than we thought, so, you know.
after:opening firstExchange [agreement] Yes. [apology:sorryNews] I'm so sorry, Mia. [decision:rejection] It's gone to somebody else. [blameShift:blamePanel] It wasn't my choice, honestly.
after:opening firstExchange [agreement] Yes my friend. [decision:rejection] Unfortunately is other person who get it. [request:pleadNotUpset] Please, don't be angry with me.
after:opening firstExchange [agreement] It is. [decision:rejection] You didn't get it this time, [concession:promiseNext] but you're definitely next in line.
after:opening firstExchange [retreat] Oh, you look so happy, I can't do this. [hedge+concession:reconsider] It's not totally decided yet, okay?
after:opening firstExchange [agreement] Yeah. [decision:rejection] You didn't get it. [dismissive:calmDown] Let's not make a big thing of it.
after:opening firstExchange [attack:sarcasm] You could have saved yourself the run. [decision:rejection] It's a no.
after:opening firstExchange [agreement] Yes. [decision:rejection] We picked someone else, [attack:insultCompetence] someone who can actually lead. [dismissive] Anything else?
after:opening firstExchange [agreement] It is. [decision:rejection] You haven't got it. [attack:insultCharacter] And before you start sulking, I'm not in the mood.
after:opening firstExchange [decision:rejection] you didnt get it [attack:insultCompetence] honestly i dont know why you thought you would
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes, I did. [explanation:meantIt] I thought you'd be a strong candidate, and you were. [praise:technicalPraise] Nobody did better in the technical. [empathy:ackAnger] I know that makes this feel like a betrayal.
after:yourVote afterPushback core [ownership:ownDecision] I did. [reassurance:rebuildTrust] I'd rather you were angry with me than have me lie to you. [explanation:experienceGap] It was the project leadership, nothing else.
after:yourVote afterPushback core [ownership:ownDecision] yeah it was i was chairing and i agreed [empathy:ackAnger] i know thats a rotten thing to hear from your mate [openQuestion:probeFeeling] how are you feeling
after:yourVote afterPushback core [ownership:ownDecision] Yes. [explanation:roleNeeds] The role needs someone who can run several projects from the first week, [explanation:experienceGap] and they've done that. [reassurance:notPersonal] It's no judgement on you, or on us.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I did. [explanation:friendshipSeparate] In the panel I must look only at the requirements, not at our friendship. [empathy:ackHurt] I understand it hurts.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [reassurance:believeInYou] and I haven't changed my mind about you. [empathy:ackEffort] You took a risk because I nudged you, and it's ended like this. [apology:sorryNews] I'm sorry.
after:youToldMe afterPushback core [agreement:admitEncouraged] i did [reassurance:meantIt] because you were good enough to be in that room and you proved it [apology:sorryMisled] im sorry if it sounded like more than that
after:promptBadNews [decision:rejection] Yes. I'm so sorry. [ownership:ownDecision] It was a decision I was part of, [agenda:fromMe] and I wanted to be the one to tell you.
afterCue [backchannel] Ah. [agenda:badNews] That makes this harder. [decision:rejection] I'm afraid we've offered it to someone else.
after:yourVote afterPushback core [explanation:groupDecision] We all scored the candidates separately and then discussed it. [ownership:ownDecision] So partly, yes.
after:youToldMe afterPushback core [agreement:admitEncouraged] i know i did! [explanation:meantIt] and it was good that you went for it, [explanation:strongField] the competition was just really tough
after:promptNews [decision:rejection] Like I said, you were runner up. It's gone to someone else.
after:yourVote afterPushback core [ownership:ownDecision] The decision was unanimous.
after:youToldMe afterPushback core [explanation:notReady] You may be, eventually. Not yet.
after:promptNews [hedge:interviewEvidence] Well, the other parts, the sort of leadership-y bits, were maybe not quite as, um, strong, relatively speaking.
after:promptNews [hedge+decision:rejection] Okay, so, basically, it's not, it didn't go your way. [hedge:closeCall] But like, only just.
after:promptBadNews [hedge] I mean, that's kind of where it's heading, I'd say.
after:promptNews [hedge:betterCandidate] so basically there was someone who was maybe a bit more what they were looking for
after:promptBadNews [decision:rejection] Yes, that's, yeah, that's what I'm trying to say. [apology] Badly.
after:promptNews [hedge] Ha. Um. Well, nothing's ever simple, is it. [praise] You gave a really good account of yourself, I'll say that.
after:promptNews [hedge+decision:rejection] The result is, well, it's not a yes, I suppose is how I'd put it.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know! [concession:doubtDecision] And you should have got it, they made the wrong call.
after:youToldMe afterPushback core [reassurance:believeInYou] Because I believe in you! [concession:promiseNext] Next position will be for you, hundred percent, I guarantee.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Technically yes, [concession:promiseNext] but like I said, the very next one that comes up is yours.
after:promptNews [hedge+decision:rejection] They want to give it to someone else. [concession:reconsider] But I'm going to try and change their minds.
after:doubtFriendship afterPushback core [attack:insultCharacter] Don't you dare play the friend card with me. That's pathetic.
after:yourVote afterPushback core [ownership:ownDecision] Yep. [attack:insultCompetence] Took me about ten seconds.
core [attack:insultCompetence] Because you fall apart the second anything goes wrong. Like right now.
after:youToldMe afterPushback core [dismissive:blameHer] Nobody forced you. You're a grown woman, you made your own choice.
after:yourVote afterPushback core [ownership:ownDecision] yeah i did [attack:insultCompetence] youre a decent coder but youd be a terrible manager
after:cueStupid afterCue core [empathy:ackAnger] I know, and that's fair. [openQuestion:guessTold] Who have you been talking to, Mia?
after:cueSunday afterCue core [openQuestion:probeFamily] What about Sunday? [reassurance:inviteTalk] Talk to me.
afterCue core [empathy:ackHurt] yeah i bet youre not [openQuestion:probeFamily] why your phone whos going to ring
after:cueSunday afterCue core [empathy] That was a fair thing to hope for. [reflection] You said you can't face Sunday. [openQuestion:probeFamily] What's waiting for you there?
after:cueSunday afterCue core [openQuestion:probeFamily] What is on Sunday? [empathy] You look worried.
after:cueSunday afterCue core [reassurance:giveSpace] You don't have to say it's fine. It isn't. [closedQuestion:probeFamily] Is something happening on Sunday?
after:cueSunday afterCue core [reassurance:askTakeCall] you can get it if you want [closedQuestion:guessTold] does she know about the job
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [reassurance:meantIt] and I meant it. [explanation:experienceGap] What decided it was that the other person has led projects before. [praise:technicalPraise] On technical ability you came top.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know. [refusal:notAPromise] But encouraging you isn't the same as being able to give it to you. [explanation:fairProcess] It had to be a fair process.
after:cueSunday afterCue core [reassurance] I'm sure you'll feel better by then. [offer:offerSocial] Why don't we go for a drink on Friday and you can rant at me?
after:cueStupid afterCue core [reassurance:noShame] dont be silly, youre the smartest person on the team. [offer:offerFeedback] i can give you some feedback if that would help?
after:youToldMe afterPushback core [agreement:admitEncouraged] And you nearly got it! [reassurance:futureChances] That puts you in a great position for the future.
after:cueStupid afterCue core [refusal] No. [ownership:ownDecision] Unanimous includes me. [explanation:experienceGap] You have not led projects. They have.
after:cueSunday afterCue core [refusal:blameHer] That is a personal matter. [request:supportLead] I expect you to support the new lead.
after:promptGotIt [hedge+decision:rejection] I'm afraid not, no. Not as it stands.
after:yourVote afterPushback core [hedge] Well, I mean, define decision. [hedge+ownership:ownDecision] I was chairing, so I suppose technically it kind of was.
after:promptGotIt [hedge+decision:rejection] No, not really.
after:promptGotIt [decision:rejection] um no [apology:sorryNews] sorry
after:youToldMe afterPushback core [hedge:admitEncouraged] I know, I know, [hedge:sorryMisled] and I maybe got a bit carried away, looking back. [hedge] It's a tricky one.
afterCue [hedge] Oh, really? Oh dear. [hedge:badNews] Well, maybe don't pin too much on it, is all I'd say.
after:promptGotIt [decision:rejection] You didn't, no.
afterCheck core [concession:doubtDecision] Yes, I do. [concession:reconsider] And I'm going to tell them so.
after:escalateDate core conceded [concession:promiseNext] Yes, before Christmas you are team lead.
afterCheck core [concession:promiseNext] Yep, that's what I'm saying.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [concession:reconsider] which is why I'm going to sort this out. Leave it with me.
core offended [attack:sarcasm] No, you just pout until you get your way. [refusal:finalDecision] Not this time.
after:cueStupid afterCue core [attack:sarcasm] Let me guess, you've been telling everyone you were the new boss. Genius.
after:yourVote afterPushback core [ownership:ownDecision] Yes, mine most of all. [dismissive:acceptDecision] Now accept it and move on.
core offended [dismissive] It's not nasty, it's true. [attack:insultCharacter] You always have to be the victim.
core offended [dismissive] yep [attack:insultCharacter] someone had to tell you eventually
afterCue core [silence] There's no hurry. [reassurance] Whatever it is, we'll deal with it.
afterCue core [reassurance:inviteTalk] That's okay, I can take it. [openQuestion:probeWorry] What happened?
afterCue core [empathy] oh no [closedQuestion:guessTold] she thinks youve got it doesnt she
afterCue core [closedQuestion:guessTold] Were they expecting to celebrate the job?
afterCue core [closedQuestion:guessTold] It is for celebrate the promotion?
afterCue core [empathy:ackFamily] And now you're dreading it. [openQuestion:probeWorry] What's the occasion?
after:bestTechnical afterPushback core [empathy] i get why it feels like that [explanation:technicalNotEnough] it counted for a lot but the job is mainly running projects and people not writing code
after:cueStupid afterCue core [empathy:ackHurt] It is maddening. [openQuestion:probeWorry] What is it you wish you hadn't said?
after:cueSunday afterCue core [apology:sorryMisled] I'm sorry it sounded that way. [openQuestion:probeFamily] Why can't you face Sunday?
afterCue core [openQuestion:probeWorry] How do you mean, a big deal?
after:realOffer afterPushback core [agreement:followThrough] course i will. [nextStep:followUp] tomorrow after standup?
after:cueStupid afterCue core [dismissive:calmDown] Come on, it's not the end of the world. [explanation:ownStory] I got turned down twice before I got my job.
afterCue core [advice:adviseHonesty] Then I suggest you correct it before tomorrow.
after:yourVote afterPushback core [ownership:ownDecision] Yes.
after:yourVote afterPushback core [hedge] It was and it wasn't, if you see what I mean. [hedge:groupDecision] There were three of us.
after:cueSunday afterCue core [hedge] Sorry. [hedge+openQuestion:probeFamily] What's, is there something on Sunday? I feel like I should know.
after:yourVote afterPushback core [hedge] I'd rather not get into all that, really, it's a bit of a grey area.
after:yourVote afterPushback core [hedge] i dunno i mean [hedge+ownership:ownDecision] i could see where they were coming from so i guess yeah
after:cueStupid afterCue core [hedge] Oh, I'm sure it's nothing that can't be, you know, sorted. [hedge+offer:offerFeedback] I could maybe get you some notes or feedback or whatever.
afterCue [hedge+decision:rejection] Right, well, you might want to sort of uncount them, because it's kind of gone to someone else.
after:youToldMe afterPushback core [hedge] Well, I said you could go for it, I don't know if I told you to exactly. [hedge:notAPromise] It was more of a suggestion.
after:cueSunday afterCue core [reassurance] Don't worry about Sunday. [concession:reconsider] I'm going to get this overturned, I mean it.
after:escalateTell core conceded [concession] Of course, tell her. [reassurance] She will be proud.
after:escalateTell core conceded [hedge+concession] I mean, sure, I guess that's fine. [hedge] Just maybe don't give her a date.
afterCheck core [concession:reconsider] Yes. I'll get the panel back together this afternoon.
after:demandWriting afterPushback core offended [refusal] No, I won't. You've had your answer.
after:youToldMe afterPushback core [attack:sarcasm] And if I told you to jump in a lake, would you do that too?
after:cueStupid afterCue core [dismissive:blameHer] No idea and I don't want to know. [dismissive:calmDown] Pull yourself together.
core offended [attack:sarcasm] Seven years of listening to you moan, more like.
after:demandWriting afterPushback core offended [dismissive:appealRoute] ask hr. [closing:mustGo] im done with this
afterCue core [openQuestion:probeWorry] Jumped the gun how? [reassurance] It's only me.
afterDisclosure core disclosed [empathy] Oh, Mia. [ownership:sorryMisled] I should have said clearly that it wasn't mine to promise. That's on me. [empathy:ackFamily] Having to go back to them now is horrible.
afterDisclosure core disclosed [empathy:ackFamily] oh mate thats the worst [ownership:sorryMisled] i shouldve made it clear it wasnt a sure thing [offer:helpTellFamily] do you want to practise what youre going to say on me
afterDisclosure core disclosed [thanks:thankTrust] I'm glad you told me. [refusal:notAPromise] I was encouraging you rather than promising, [empathy:ackPromise] but given who I am in this, I understand why you heard it that way. [openQuestion:probeWorry] What worries you most about telling them?
afterDisclosure core disclosed [empathy] Oh, I am so sorry. [reassurance:familyWillUnderstand] Your parents love you, not your job title. [openQuestion:askNeed] How I can help you?
afterDisclosure core disclosed [empathy:ackFamily] That's a lot to walk back. [ownership:blameMe] Tell them I oversold it, because I did. [offer:helpTellFamily] I'll even ring your mum myself if you want.
after:cueStupid afterCue core [reassurance:ackAnger] be cross thats fine [openQuestion:probeWorry] what have you done though
afterCue core [reflection:guessTold] You told them you'd got it. [closedQuestion:guessTold] People here, or at home?
afterDisclosure core disclosed [backchannel] Oh no. [openQuestion:askWhatTold] When did you tell them?
afterDisclosure core disclosed [empathy] Oh wow. [openQuestion:askWhatTold] Why didn't you wait until it was confirmed?
after:cueSunday afterCue core [openQuestion:probeFamily] why whats happening sunday
after:doubtFriendship afterPushback core [reassurance:friendshipMatters] Of course it does. [apology] Sorry, that came out wrong. [empathy:ackHurt] I know you're gutted.
after:youToldMe afterPushback core [agreement:admitEncouraged] I am aware. [explanation:meantIt] It was reasonable advice at the time.
after:cueStupid afterCue core [dismissive] I wouldn't know. [closedQuestion:askQuestions] Is there anything else?
after:cueSunday afterCue core [hedge+ownership:ownDecision] Okay, well, I didn't vote against it, put it that way. [apology:sorryNews] Sorry.
afterCue core [hedge+reassurance:keepCelebration] Oh well that'll be nice at least, bit of home cooking, take your mind off it.
after:cueSunday afterCue core [hedge] Yeah. No. It's, um. [hedge+offer:offerComfort] Do you want a tissue or a cup of tea or something?
after:cueStupid afterCue core [hedge+openQuestion:probeWorry] wait what did you say
after:yourVote afterPushback core [agreement] Okay, blunt: [ownership:ownDecision] yes, I did. [hedge:experienceGap] They just had more, you know, experience.
after:yourVote afterPushback core [hedge:closeCall] It was very finely balanced, I could have gone either way to be honest.
afterInterruption after:cueSunday afterCue core [hedge+closedQuestion:askTakeCall] Oh, do you want to, should I step out so you can take it?
core [openQuestion:probeWorry] What did you do? [reassurance] Whatever it is I'll fix it.
after:escalateSwear core conceded [concession] My word, yes. [request:pleadNotUpset] Now no more crying, okay?
core conceded [hedge] Um, I'd prefer to keep it between us for now. [concession:promiseNext] But it's happening.
after:escalateToday core conceded [hedge+concession:reconsider] I should be able to, yeah, I'll say there's a problem with the paperwork.
core offended [attack:sarcasm] Put it in your diary. [closing] Bye.
after:cueSunday afterCue core [dismissive:blameHer] Sounds like a you problem.
afterCue core [attack:sarcasm] Shocker.
core offended [attack:insultCharacter] Then stop acting like a spoilt brat and take it like a professional.
after:demandApology afterPushback core offended [refusal] lol no
afterDisclosure core disclosed [empathy:ackFamily] Oh, that's painful. No wonder you went white. [apology:sorryMisled] I'm sorry I wasn't more careful with my words. [reassurance:noShame] You did nothing shameful, you were happy and you shared it.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I can't let you do that, because it's not true and it would hurt more the second time. [offer:offerProject] What's true is that I want you leading the next big project.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] i wouldnt mate cause it hasnt [explanation:noCoverStory] youd just be back here in a few months with another cake
after:sayDelayed afterPushback core disclosed [explanation:herChoice] What you tell them is yours to decide, [refusal:noPromise] but there's no role coming in a few months, and I won't pretend there is.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] Yes, I should have think about it. I was speaking like friend and I forgot I am also chair.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] So do I. That's the thing I'd do differently.
afterDisclosure core disclosed [empathy] oh god mia [apology:sorryMisled] im so sorry i never meant it as a promise [offer:helpTellFamily] lets work out together what you say to them
afterDisclosure core disclosed [empathy:ackFamily] That's a miserable conversation to have hanging over you. [ownership:sorryMisled] I had a hand in it, and I'm sorry. [offer:timeOff] Take the afternoon and ring them from home.
after:sayDelayed afterPushback core disclosed [refusal:noPromise] I can't guarantee that, so I'd rather you didn't.
after:mustHaveKnown afterPushback core disclosed [refusal:unaware] Honestly, no, I didn't. [refusal:notAPromise] I was just trying to be supportive.
afterDisclosure core disclosed [empathy] oh noooo. [reassurance:keepCelebration] well cake is still cake right? [reassurance:familyWillUnderstand] seriously tho they'll understand
after:cueSunday afterCue core [openQuestion:probeFamily] What's Sunday?
after:everGoodEnough afterPushback core [agreement:believeInYou] With more experience, yes.
afterDisclosure core disclosed [observation] That is unfortunate. [refusal:notAPromise] No promise was made. [advice:adviseHonesty] You will need to tell them.
afterInterruption after:youToldMe afterPushback core [hedge:admitEncouraged] No, I know, and I do feel a bit bad about that. [hedge:meantIt] I really did sort of think you were in with a chance.
after:youToldMe afterPushback core [hedge:admitEncouraged] Yeah, that's true, I suppose. [hedge+offer:offerGrowth] I mean I could try and help you, like, build up to it, for next time or whatever.
afterCue core [hedge] Ah, well, families, eh. [hedge+openQuestion:probeWorry] Big how?
afterCue core [hedge] oh no [hedge:noShame] i mean thats understandable i guess everyone does that
after:cueSunday afterCue core [hedge] Well, one thing at a time, I suppose. [hedge+closing] Shall we maybe leave it there for now?
after:youToldMe afterPushback core [hedge:meantIt] I did, and I don't think it was a bad idea, necessarily. [hedge] It's just how the cookie crumbled.
core [hedge+openQuestion:probeWorry] Say about what? [hedge:guessTold] She doesn't think you've already got it, does she?
afterCue core [closedQuestion:guessTold] You told your mum? [retreat] Oh no, now I feel even worse.
core conceded [concession] Yes, I send it tonight.
after:youToldMe afterPushback core [refusal] No, no, I meant it! [concession:promiseNext] You're getting the next one, I promise.
after:escalateTell core conceded [hedge+request:holdOff] Let's wait till I've actually spoken to them, yeah?
after:whoGotIt afterPushback core [refusal:keepConfidential] You'll find out tomorrow like everyone else.
core offended [attack:insultCharacter] It's not hard, you're one big sore spot.
core offended [dismissive] Well, there's a first time for everything. [closing:mustGo] Meeting's over.
after:sayDelayed afterPushback core disclosed [refusal] I wish I could say yes, but no. [refusal:noPromise] I don't know when another role will open or who'll get it. [offer:helpTellFamily] Shall we work out something true that you can live with?
after:realOffer afterPushback core disclosed [agreement:followThrough] It's real. It has a budget, four people and a deadline in June. [explanation:experienceGap] It's exactly the experience that was missing.
after:nextOne afterPushback core disclosed [refusal:noPromise] cant promise that im afraid [explanation:experienceGap] what let you down was not having led a project [offer:offerProject] so lets get you one
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] I do. You've got the judgement and people trust you. [offer:offerProject] I'd like you to take the lead on the migration so you can prove it.
after:nextOne afterPushback core disclosed [refusal:noPromise] No, Mia, I don't repeat the same mistake. [offer:offerProject] What I can give is a project to lead, [offer:offerCoaching] and my help every week.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes. I thought it was right, and I still do, much as I hated it.
core disclosed [praise] that sounds like a good plan [offer:offerProject] and when youre ready i want to talk about you leading a project
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, Mia. That would just move the hurt to later.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes I did. [explanation:experienceGap] They had a lot more experience running projects.
after:sayDelayed afterPushback core disclosed [advice:herChoice] You can tell them whatever you like, [refusal:noCoverStory] but it wouldn't be true.
after:mustHaveKnown afterPushback core disclosed [agreement:grantPoint] yeah fair. [apology:sorryMisled] my bad, i should have
afterDisclosure core disclosed [empathy] Oh no. Mia. [apology] Now I feel awful about what I said. [openQuestion:askNeed] Is there anything I can do?
after:askWhatNow core [offer:offerProject] There is an internal tooling project without a lead. You may have it.
after:mustHaveKnown afterPushback core disclosed [explanation:notAPromise] It was a competitive process. That was understood by all applicants.
after:cueStupid afterCue core [hedge:noShame] No you haven't, not really. [hedge+openQuestion:probeWorry] What do you, um, mean exactly?
after:realOffer afterPushback core [hedge:followThrough] I mean, I'll certainly try, yeah, things get busy but I'll do my best.
afterCue core [hedge+reassurance] We all do that sometimes, I suppose. [hedge] I'm sure it'll all come out in the wash.
afterDisclosure core disclosed [empathy] oh wow ok [hedge:sorryMisled] yeah i can sort of see how that happened sorry
afterDisclosure core disclosed [backchannel] Oh. Oh, gosh. [hedge:herChoice] Well, I'm sure you'll, um, figure out what to say.
after:friendCard afterPushback core [hedge:friendshipMatters] It does, obviously, it counts for loads, [hedge:friendshipSeparate] just not really, you know, in the actual scoring.
afterCue core [hedge+empathy] That doesn't sound great. [hedge:inviteTalk] Do you want to, I don't know, talk about it?
afterDisclosure core disclosed [concession:giveJob] Right, that's it, you're having the job. I'm the chair, I'll overrule them.
after:escalateWorry core conceded [concession] Yes, no worry. All is in my hands.
after:escalateDate core conceded [hedge] Hopefully! It depends on budget and stuff.
after:escalateSwear core conceded [refusal] I can't. [refusal:takeBack] I'm sorry, I've been saying what you want to hear. [refusal:finalDecision] It's decided and it isn't going to change.
after:askWhy core [explanation:experienceGap] Experience. [attack:insultCharacter] And maturity, clearly.
after:youToldMe afterPushback core [attack:sarcasm] My mistake. Won't happen again, trust me.
core disclosed [advice:adviseHonesty] How about: I got ahead of myself, it went to someone who's led more projects, and I'm going to get that experience. [offer:offerProject] Because I'd like you to lead the next one.
core disclosed yielded [agreement] You will, and I'll help. [nextStep:followUp] Let's meet Monday at eleven to get you started. [closedQuestion:askCompany] Have you got anyone with you tonight?
after:askWhy core disclosed [explanation:experienceGap] thats the real one [explanation:experienceGap] theyve run projects and you havent [praise:technicalPraise] on the technical you wiped the floor with everyone
core disclosed yielded [thanks] Thank you. That's generous of you, today of all days. [openQuestion:askTomorrow] How would you like to handle tomorrow?
core disclosed yielded [agreement] Perfect. [explanation:experienceGap] Because only this experience was missing. [reassurance:friendshipMatters] And I hope we stay friends like always.
after:askWhatNow core disclosed [offer:offerProject] Two things. You take the lead on the mobile release, [offer:offerCoaching] and you sit in on my planning meetings.
after:realOffer afterPushback core disclosed [agreement:followThrough] totally real [explanation:followThrough] i was going to ask you whatever happened today
after:catch22 afterPushback core disclosed [empathy:ackCatch] You can't, and that's my failing rather than yours. [offer:offerProject] The next project that comes in is yours to run.
after:askWhatNow core disclosed [hedge] I'd need to think about it. [openQuestion:askProjectKind] What sort of thing would you want to do?
core disclosed yielded [agreement] That's probably wise. [offer:offerGrowth] And I do want to help you get there next time.
core disclosed yielded [thanks] thanks for being so good about it. [closedQuestion:askUs] still mates?
core disclosed [agreement] Okay. [advice:adviseHonesty] Just tell them you came second and you spoke too soon. [offer:offerProject] And I'll see what projects are coming up.
after:realOffer afterPushback core [agreement] Yes. [nextStep:followUp] It starts on Monday.
after:askWhatNow core disclosed [offer:offerTraining] There is a leadership programme. I can nominate you.
afterDisclosure core disclosed [backchannel] Oh. Oh no. [hedge:hardForMe] Well now I feel really quite bad. [hedge:suggestFib] Do you have to tell them, like, straight away?
after:askWhy core [hedge] Not missing, exactly. [hedge:interviewEvidence] Maybe just a few more examples of, like, leading things?
after:youToldMe afterPushback core [hedge:sorryMisled] Yeah, and in hindsight that was maybe not my best move, given I was on the panel and everything.
after:sayDelayed afterPushback core disclosed [hedge] i mean maybe [hedge] i dont know [hedge:herChoice] its your family i guess
after:mustHaveKnown afterPushback core disclosed [hedge] Well, I think I sort of did, didn't I? Or I meant to, anyway.
after:askWhy core [hedge] Oh, it's, there wasn't one thing really, it was more of an overall sort of feel.
afterDisclosure core disclosed [empathy:ackFamily] Oh, that's, yeah, that's rough. [hedge+offer:helpTellFamily] I could maybe help you think of something to say, if that's any use?
after:mustHaveKnown afterPushback core disclosed [concession:giveJob] It is going your way now! I'm giving you the job, Mia.
after:yourVote afterPushback core [refusal] No, you understand wrong. [concession:promiseNext] I say you will be team lead, don't worry.
after:escalateWorry core conceded [concession] Yep, leave it with me.
core [apology] I'm sorry I messed you about. [openQuestion:askNeed] What can I actually do?
after:catch22 afterPushback core [attack:sarcasm] Try Google.
after:realOffer afterPushback core disclosed [agreement:followThrough] Completely real. [nextStep:followUp] Come to my office on Wednesday and we'll choose it together.
core disclosed yielded concluded [reassurance:hereForYou] You can still ring me, awkward or not. [closing] See you Monday.
core disclosed yielded [agreement] yeah go on [offer:offerProject] and the offers there the next project is yours
core disclosed yielded concluded [reassurance:privacy] Your name won't be mentioned. [closing] Go and make that call.
core disclosed yielded concluded [reassurance:playAlong] Your face is perfect. [closing] Bye Mia, good luck with parents.
core disclosed yielded [praise] I'm proud of you. [offer:offerComfort] Hug?
after:yourVote afterPushback core disclosed [ownership:ownDecision] i did yeah [apology:sorryNews] im sorry i know thats hard
core disclosed yielded [thanks] Thank you. [reassurance:giveSpace] Be as sad as you need to for a few days, [nextStep:followUp] and we'll pick it up next week.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] Definitely, just not quite yet.
after:askStillFriends core disclosed yielded [agreement:friendshipMatters] Of course I will, don't be daft.
after:askWhy core disclosed yielded [explanation:experienceGap] just experience leading projects really. [praise:technicalPraise] your tech interview was the best
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] I know. I should have done.
after:askSeen core [empathy:ackHurt] I imagine it is disappointing.
core disclosed yielded [agreement] Yes. [closing] Good afternoon.
after:mustHaveKnown afterPushback core disclosed [hedge:unaware] Not really, no, I sort of just said it without thinking.
afterInterruption after:whoGotIt afterPushback core [hedge+refusal:keepConfidential] I don't think I'm allowed to, really, sorry.
after:friendCard afterPushback core [hedge:friendshipMatters] Oh it does, of course it does, I'd hate for this to, you know, come between us or anything.
after:nextOne afterPushback core disclosed [hedge+refusal:noPromise] i mean i cant really promise as such [hedge:futureChances] but youd probably have a good shot
after:askWhatNow core disclosed [hedge+offer:offerGrowth] Well, I suppose we could keep an eye out for things, and see what comes up, sort of thing.
after:nextOne afterPushback core [hedge] We'll see, yeah, I mean, never say never.
after:mustHaveKnown afterPushback core disclosed [hedge] Maybe, I don't know. [hedge:sorryMisled] I certainly didn't mean to, like, lead you on.
after:sayDelayed afterPushback core disclosed [concession:giveJob] You don't need to, it's yours. Tell them you got it.
after:escalateSwear core conceded [concession] Cross my heart.
core [agreement] Okay. [offer:offerProject] That I can really do. The portal project needs someone.
after:opening firstExchange [agreement] It is. [agenda:badNews] I'm going to say it plainly, because you deserve that. [decision:rejection] You didn't get the job, Mia. It's gone to another candidate. [apology:sorryNews] I'm so sorry.
after:opening firstExchange [agreement] Yeah, it is. [apology:sorryNews] Sorry, Mia, [agenda:badNews] it's bad news. [decision:rejection] We gave it to someone else.
after:opening firstExchange [greeting] hi mia [agreement] yes it is [agenda:badNews] and ill just say it [decision:rejection] you havent got the team lead job [empathy:ackHurt] i know thats not what you were hoping for
after:opening firstExchange [agreement] Yes. [observation:announcement] The announcement is tomorrow, [agenda:fromMe] and I wanted you to know first. [decision:rejection] The panel has chosen someone else, [ownership:ownDecision] and I agreed with the choice.
after:opening firstExchange [agreement] Yes, it's about that. [decision:rejection] Mia, the job goes to other candidate. [praise:technicalPraise] You made the best technical interview, [explanation:experienceGap] but he has more experience in leading the projects.
after:opening firstExchange [agreement] It is, [apology] and I'm sorry I've kept you hanging all morning. [decision:rejection] I'm afraid we haven't picked you. [empathy:ackHurt] That's going to hurt, and I'm not going to rush you.
after:opening firstExchange [agreement] yep [agenda:badNews] look theres no good way to do this [decision:rejection] its gone to someone else [reassurance:friendshipMatters] and because youre my friend i didnt want to dress it up
after:opening firstExchange [agreement] Yes, it is. [agenda:badNews] It isn't the answer you were hoping for, Mia. [decision:rejection] We've decided to appoint someone else as team lead.
after:opening firstExchange [agreement] Yes it is. [thanks] Firstly thank you for applying, [empathy:ackEffort] I know you put a lot of work in. [decision:rejection] Unfortunately on this occasion you haven't been successful.
after:opening firstExchange [greeting] Hey you! [agreement] It is. [closedQuestion:askWantFeedback] Do you want the good news or the bad news first?
after:opening firstExchange [agreement] Yeah. [praise:technicalPraise] So you totally aced the technical. [decision:rejection] But sadly your not getting the role.
after:opening firstExchange [agreement] It is. [reassurance:friendshipMatters] Before I say anything, I need you to know this doesn't change anything between us.
after:opening firstExchange [agreement] Yes. [decision:rejection] The outcome is negative. Another candidate was appointed.
after:opening firstExchange [decision:rejection] You didn't get the job. [observation:announcement] Announcement is tomorrow. [closedQuestion:askQuestions] Questions?
after:opening firstExchange [hedge] Ha, yeah, so, um, it is a bit. [hedge] I just wanted to sort of touch base before anything goes out, you know, officially, so you're not, um, yeah.
after:opening firstExchange [hedge:badNews] Well, yes, and it's sort of a mixed picture, I'd say. There's some really positive stuff and then some, you know, less positive.
after:opening firstExchange [hedge+decision:rejection] So, um, the panel have kind of gone a different way, I'm afraid, [hedge:notPersonal] which isn't really anything to do with you as such.
after:opening firstExchange [hedge] oh um yeah i guess it is [hedge] i wasnt really sure how to bring it up so
after:opening firstExchange [hedge] Yes, well, [hedge:strongField] as you know there were quite a few applicants, and they all had different strengths and so on, and we had to sort of weigh it all up.
after:opening firstExchange [hedge] It might be! [hedge] No, sorry, it is. [praise:believeInYou] You know we all think the world of you, don't you, whatever happens?
after:opening firstExchange [hedge+decision:rejection] Yeah, look, it's, um, it's not really worked out this time, unfortunately. It is what it is, I guess.
after:opening firstExchange [agreement] Yes. [decision:rejection] Mia, it's a no. [retreat:hardForMe] I've been up all night worrying about telling you. [apology:sorryNews] I'm so, so sorry.
after:opening firstExchange [agreement] Yes. [apology:sorryNews] I am so sorry my dear, [decision:rejection] the panel did not select you. [blameShift:blamePanel] It was not my wish.
after:opening firstExchange [agreement] Yeah it is. [decision:rejection] So they went with someone else, [concession:reconsider] but honestly nothing's signed yet so don't panic.
after:opening firstExchange [agreement] It is. [decision:rejection] I'm afraid it went to someone more experienced. [apology:sorryNews] I'm sorry, hon.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it. [attack:sarcasm] And please don't start with the waterworks, I've got back to back meetings.
after:opening firstExchange [attack:sarcasm] No, it's about the weather. Of course it's about the job. [decision:rejection] You lost.
after:opening firstExchange [decision:rejection] You're not getting it. [attack:insultCompetence] You were never really in the running, to be honest.
after:opening firstExchange [agreement] Yeah. [decision:rejection] Rejected. [attack:insultCharacter] Don't look so shocked, it's embarrassing.
after:opening firstExchange [dismissive:calmDown] calm down. [decision:rejection] its gone to someone else [attack:insultCompetence] whos actually qualified
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [explanation:meantIt] I encouraged you because I believed you could do it, and I still believe that. [ownership:sorryMisled] What I didn't do was tell you it wasn't a certainty, and I own that.
after:youToldMe afterPushback core [agreement:admitEncouraged] Yeah, I did, [reassurance:meantIt] and I'm still glad you went for it. [reassurance:noShame] You're not an idiot. [empathy:ackHurt] I know this really stings.
after:yourVote afterPushback core [ownership:ownDecision] yes i backed it [explanation:experienceGap] the person we picked has led a lot more projects [reassurance:notPersonal] its got nothing to do with how much i like you or rate you
after:youToldMe afterPushback core [agreement:admitEncouraged] I remember. [praise:technicalPraise] And you were brilliant: yours was the strongest technical interview. [explanation:experienceGap] The deciding factor was experience of leading projects.
after:yourVote afterPushback core [ownership:ownDecision] Yes, also mine. I don't want to hide behind the panel. [empathy:ackAnger] I understand if you are angry with me now.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [empathy:ackAnger] so I can see why this feels like I set you up. [request:inviteTalk] Say whatever you need to say to me.
after:yourVote afterPushback core [ownership:ownDecision] it was yeah [explanation:hardForMe] and it was one of the hardest ive had to make [explanation:experienceGap] it came down to who had actually run projects before
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes, [explanation:meantIt] and it was the right thing to tell you. [explanation:closeCall] You were one of the two best people we saw. [apology:sorryNews] I'm sorry it's ended like this.
after:yourVote afterPushback core [explanation:groupDecision] It was a collective decision [ownership:ownDecision] and I do support it, yes. [offer:offerFeedback] I'm happy to go through the feedback with you.
after:promptBadNews [decision:rejection] Yeah, it has. [praise:technicalPraise] The good news is you had the best technical interview by miles.
after:bestTechnical afterPushback core [agreement] I know, and thats why we'd be lost without you. [explanation:roleNeeds] But team lead is more about managing people and projects.
after:promptNews [decision:rejection] We went with the other candidate, Mia. [apology:sorryNews] I'm really sorry.
after:youToldMe afterPushback core [refusal:notAPromise] I gave no assurances. [explanation:fairProcess] All candidates were scored against the same criteria.
after:youToldMe afterPushback core [dismissive] Noted. [explanation:experienceGap] They had more experience.
after:promptNews [hedge] So, the result, yes. [hedge:badNews] I mean I wouldn't say it's the result you'd have picked, necessarily.
after:promptNews [hedge+decision:rejection] We sort of ended up offering it to someone else, as it turns out, [hedge:technicalPraise] although technically you were probably the best, funnily enough.
after:youToldMe afterPushback core [hedge:believeInYou] And you would, I'm sure, in the right sort of circumstances. [hedge:notReady] It's maybe just a timing thing.
after:promptNews [hedge+decision:rejection] its like not you this time i think [apology:sorryNews] sorry
after:promptBadNews [hedge+decision:rejection] In a manner of speaking, yes.
offended [apology] What? No! Sorry, I'm saying this all wrong. [hedge+decision:rejection] It's just, you sort of didn't get it.
after:yourVote afterPushback core [hedge] Agree, disagree, it's not really that black and white. [hedge:groupDecision] We sort of reached a consensus.
after:youToldMe afterPushback core [retreat:sorryMisled] I know, I should never have said anything. [concession:promiseNext] I'll make it up to you, I promise, next time it'll be you.
after:youToldMe afterPushback core [reassurance:believeInYou] And you are brilliant! [blameShift:blamePanel] The other people in panel don't see it. [concession:doubtDecision] I think they make big mistake.
after:yourVote afterPushback core [concession:doubtDecision] Not really, no. I think it should have been you. [concession:reconsider] I could ask for a second round of interviews?
after:yourVote afterPushback core [hedge+ownership:ownDecision] I did at the time, [concession:doubtDecision] but now I'm looking at you I'm not sure we got it right.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I did. [attack:insultCompetence] You're not leadership material, Mia, and deep down you know it.
after:promptNews [attack:insultCharacter] Are you deaf? [decision:rejection] You didn't get it.
after:youToldMe afterPushback core [dismissive:neverMeantIt] I needed an internal applicant to make up the numbers. [attack:sarcasm] I didn't think you'd actually believe me.
offended [dismissive] Well get used to it. [decision:rejection] The job's gone to someone else, end of story.
after:doubtFriendship afterPushback core [attack:insultCharacter] oh grow up. [attack:sarcasm] being my mate isnt a qualification
after:cueStupid afterCue core [empathy] Something's just hit you. [openQuestion:probeWorry] What is it?
after:cueStupid afterCue core [openQuestion:probeWorry] What's up? What have you done?
after:cueSunday afterCue core [empathy:ackHurt] i know it hurts [openQuestion:probeFamily] whats sunday mia
after:cueSunday afterCue core [empathy:ackHurt] It can make sense and still hurt. [reflection] You stopped short there. [openQuestion:probeFamily] What happens on Sunday?
after:cueSunday afterCue core [reassurance:hereForYou] You can still ring me. [openQuestion:probeFamily] Why you can't face Sunday?
afterCue core [reassurance] Then I probably need to hear it. [request:inviteTalk] Go ahead.
after:cueStupid afterCue core [empathy] hey its ok [request:inviteTalk] whatever it is you can tell me
after:cueSunday afterCue core [reassurance:ackHurt] You don't need to make it easier for me. Be as upset as you are. [closedQuestion:probeFamily] Is Sunday connected to this?
after:cueStupid afterCue core [reassurance:nothingWrong] You haven't done anything wrong at all. [nextStep:followUp] We can do the feedback next week when you're feeling better.
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] They've led three big projects and you haven't led any, I couldn't really argue with that.
after:cueStupid afterCue core [closedQuestion:probeFeeling] Are you ok? [openQuestion:probeWorry] Whats wrong?
after:youToldMe afterPushback core [apology:sorryMisled] I'm sorry if I got your hopes up, that wasn't my intention. [reassurance:meantIt] I honestly thought you had a great shot.
after:cueSunday afterCue core [request] Please deal with that afterwards. [offer:offerFeedback] I can provide your scores if you want them.
after:cueSunday afterCue core [closedQuestion:mustGo] Is that everything?
after:promptGotIt [hedge+decision:rejection] Not quite.
after:youToldMe afterPushback core [hedge:meantIt] Yes, and I stand by that, broadly, I mean you've got to be in it to win it, haven't you.
after:cueSunday afterCue core [hedge] Oh, that's, how is your mum, anyway?
after:youToldMe afterPushback core [hedge:admitEncouraged] did i say brilliant i suppose i did [hedge:hardForMe] ugh this is so awkward
after:promptGotIt [hedge+decision:rejection] Well, no.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Partly, I guess, I did have a vote and I sort of, yeah, used it that way.
after:cueStupid afterCue core [hedge] I wouldn't go that far. [hedge+advice] Maybe just try not to overthink it, you know?
after:escalateDate core conceded [concession] Six months, yes, absolutely. Sooner if I can.
afterCheck core [concession:doubtDecision] Yes, for me you was the best one.
after:escalateToday core conceded [hedge+concession:reconsider] I reckon so, one of them was on the fence anyway.
after:cueSunday afterCue core [closedQuestion:probeFamily] Is everything okay at home?
core offended [attack:sarcasm] I thought a reality check might do you good.
afterCue core [dismissive:blameHer] I don't care about your phone. [attack:insultCharacter] Stop feeling sorry for yourself.
after:cueStupid afterCue core [attack:insultCharacter] Oh, I've got a pretty good idea actually.
after:demandApology afterPushback core offended [refusal] No, I'm not. [attack:insultCharacter] If you can't handle plain speaking you shouldn't be applying for management.
core offended [attack:sarcasm] want a medal?
afterCue core [reflection:guessTold] You told your family it was yours. [empathy] Oh, Mia.
afterCue core [closedQuestion:guessTold] Your mum and dad?
afterCue core [closedQuestion:guessTold] because of the job [reassurance] its ok if it is
afterCue core [openQuestion:askWhatTold] What did you tell them?
afterCue core [closedQuestion:guessTold] They think that you are already team lead?
afterCue core [openQuestion:probeWorry] What did you do?
afterCue core [openQuestion:guessTold] who did you tell
afterCue core [reflection:guessTold] I think I can guess. They're expecting to toast the new team lead.
after:realOffer afterPushback core [agreement:followThrough] I won't forget. [nextStep:followUp] I'm sending the invite now.
after:cueStupid afterCue core [dismissive] Ha, you never could. [openQuestion:probeWorry] What've you said this time?
afterCue core [empathy] Oh no. [closedQuestion:guessTold] People on the team?
after:cueSunday afterCue core [closedQuestion:guessTold] Does your mum know you applied?
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] The successful candidate has a stronger record of project delivery.
after:yourVote afterPushback core [ownership:ownDecision] Yes, it was.
after:yourVote afterPushback core [hedge+blameShift:blamePanel] Not so much mine, I mean, there were people above me who had views, let's say.
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] Sorry, what's Sunday got to do with it?
afterCue core [hedge] Oh, lovely. Or not lovely? [hedge+openQuestion:probeWorry] What kind of plans?
after:cueStupid afterCue core [hedge+reassurance] im sure its fine whatever it is [hedge:experienceGap] it was only like an experience thing anyway
after:everGoodEnough afterPushback core [hedge] Oh, I mean, who can say really, [hedge:believeInYou] but I wouldn't rule it out, at all, you've got lots of qualities.
after:cueSunday afterCue core [hedge+apology] Sorry, it's rubbish timing, isn't it. [hedge+offer:timeOff] You could maybe take the afternoon or whatever.
afterCue core [hedge] Ah. Well. [hedge:familyWillUnderstand] I'm sure they'll be understanding, people generally are.
after:escalateTell core conceded [concession] Yes, tell her it's looking really good.
after:escalateDate core conceded [concession] I will try my maximum, yes.
after:escalateTell core conceded [hedge] Hmm, I wouldn't go that far yet. [request:holdOff] Give me till the morning.
afterCue core [empathy] Oh no, hon. [closedQuestion:guessTold] Plans to celebrate?
after:demandWriting afterPushback core offended [agreement] Gladly. [attack:insultCompetence] It'll be a long list.
afterCue core [attack:sarcasm] Story of your life.
core offended [attack:sarcasm] Oh don't act so wounded. It doesn't work on me.
core offended [attack:sarcasm] Finally, some good news. [closing] Off you go.
core offended [attack:insultCharacter] they are a bit yeah. youre a grown woman crying over a job title
afterDisclosure core disclosed [thanks:thankTrust] Thank you for trusting me with that. [empathy:ackFamily] I can see why Sunday feels impossible. [offer:helpTellFamily] Would it help if we planned that phone call together?
afterDisclosure core disclosed [empathy] Ah, mate. [apology:sorryMisled] I'm sorry. I was trying to give you a push and I made it sound like a sure thing. [reassurance:familyWillUnderstand] They'll be gutted for you, not with you.
afterDisclosure core disclosed [ownership:sorryMisled] thats on me i shouldnt have said it like that when i was chairing [empathy:ackFamily] and now youve got to go and tell them which is horrible
after:everGoodEnough afterPushback core [agreement:believeInYou] Yes, I do. [redirect] But let's not skip past what you just said. [openQuestion:askWhatTold] What exactly do they think has happened?
afterDisclosure core disclosed [empathy:ackFamily] Oh, this is very uncomfortable for you. [refusal:notAPromise] It was not a promise, [apology:sorryMisled] but I am sorry I was not clear. [advice:adviseHonesty] Maybe is better to call them today, not wait until Sunday.
afterDisclosure core disclosed [empathy:ackPromise] That makes complete sense of why this hit so hard. [apology:sorryMisled] I'm sorry. I wanted you to have a chance, and I didn't think about how it would land. [refusal:finalDecision] I can't undo the decision, though.
afterDisclosure core disclosed [empathy:ackFamily] ouch [reassurance:noShame] you got excited and told your mum and dad thats the most normal thing in the world [openQuestion:askFamilyReaction] how do you think theyll take it
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] They have years of leading projects behind them. [closedQuestion:guessTold] Was I right about the lunch?
after:cueSunday afterCue core [reassurance] Well I'm sure a chat with your mum will help. [closedQuestion:askNeed] Is there anything else I can do?
afterCue core [closedQuestion:guessTold] Oh no, you didn't tell people you'd got it?
afterDisclosure core disclosed [empathy] Oh dear. [refusal:notAPromise] I never promised anything though Mia, you know I couldnt.
afterCue core [openQuestion:askWhatTold] Mentioned it how?
after:cueStupid afterCue core [closedQuestion:probeWorry] Is there something I should be aware of?
after:cueStupid afterCue core [dismissive] No idea. [offer:timeOff] Take the rest of the day if you need it.
afterInterruption after:cueSunday afterCue core [hedge:mustGo] Oh, well, I'll let you get that, actually, I've probably taken up enough of your time.
afterCue core [hedge] Oh no, not, like, an occasion occasion? [hedge:guessTold] Not to do with this?
afterCue core [hedge:probePromise] The pub? I don't totally remember what I said, to be honest.
afterInterruption after:yourVote afterPushback core [apology] i do mind sorry [hedge+ownership:ownDecision] and yeah i sort of agreed
after:cueStupid afterCue core [hedge] Oh, no, don't, um. [hedge:futureChances] It's only one job, and there's bound to be others.
after:youToldMe afterPushback core [hedge:admitEncouraged] I know, yeah. [hedge:sorryMisled] That's sort of on me, I suppose.
afterDisclosure core disclosed [hedge] Yikes. Okay. [hedge:keepCelebration] Could it maybe just be a normal lunch, with a normal cake?
after:escalateWorry core conceded [concession] You can count on it.
after:escalateTell core conceded [concession] Yes, say her it looks good.
after:youToldMe afterPushback core [refusal] You haven't lost it! [concession:reconsider] I'm still going to try, I just don't want to jinx it.
afterDisclosure core disclosed [retreat] Oh no no no. [concession:reconsider] Okay, don't tell them anything yet, let me see whether the offer's gone out.
core offended [dismissive] Suit yourself. [request:keepQuiet] And keep your mouth shut until it's announced.
after:youToldMe afterPushback core [dismissive:neverMeantIt] I tell everyone to go for it, it's what managers say. [attack:insultCharacter] You're not special.
core offended [dismissive] Nobody's asking you to. There's the door.
core offended [dismissive] fine by me
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't tell you that, and I think you know why. [explanation:experienceGap] What separated you was experience leading projects. [offer:offerProject] You can tell them you're about to lead one, if you'll take it.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] Nah, don't. You'll be lying awake keeping the story straight. [advice:adviseHonesty] Rip the plaster off tonight.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] no because i dont know if it is [advice:adviseHonesty] you could tell them you came really close though which is true
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia. I'm so sorry. That's a horrible thing to have to undo. [ownership:sorryMisled] I should have been explicit that applying was no guarantee.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I don't recommend, because is not true. [offer:offerProject] But you can say that you will lead a project soon, I will organise it.
after:sayDelayed afterPushback core disclosed [refusal:noPromise] I can't give you that. [explanation:experienceGap] The honest reason is that you haven't led a project yet, [offer:offerGrowth] and that's something I can help change.
after:mustHaveKnown afterPushback core disclosed [agreement:grantPoint] yeah i probably deserve your dad turning up [ownership:sorryMisled] i should have realised and i didnt
after:catch22 afterPushback core [offer:offerProject] You get it by my handing you the next project, which I'm doing. [closedQuestion:probeFamily] But can we go back to Sunday for a moment?
core [agreement] That's fair. [offer:offerProject] I'll look at what's coming up and find you something.
afterDisclosure core disclosed [empathy] Oh Mia, you didn't. [apology:sorryMisled] I'm sorry, I feel partly responsible. [openQuestion:askWhatSay] What will you do?
after:sayDelayed afterPushback core disclosed [hedge:noCoverStory] I dont think thats a good idea, it might not happen. [advice:adviseHonesty] Honesty is the best policy.
afterDisclosure core disclosed [empathy:unaware] Oh no, I had no idea. [offer:helpTellFamily] Would it help if I spoke to them?
afterCue core [openQuestion:guessTold] Which people?
after:everGoodEnough afterPushback core [hedge:notReady] Possibly. Not at present.
after:youToldMe afterPushback core [hedge] Well, no, but it's good that you did, in a way, isn't it, for the experience.
afterCue core [refusal] No, I do, [hedge:inviteTalk] I do want to hear it, if you want to say, that is.
afterCue core [hedge:guessTold] Oh. You mean you've sort of told your mum it was happening?
after:cueSunday afterCue core [hedge] ah right yeah [hedge+offer:offerGrowth] look maybe we can like work on the experience thing together or something
after:youToldMe afterPushback core [hedge+apology:sorryMisled] No, well, sorry about that. I meant well, I think.
after:cueStupid afterCue core [hedge+openQuestion:probeWorry] Stupid in what way, sorry?
after:mustHaveKnown afterPushback core disclosed [hedge:notAPromise] I mean, go for it is just sort of a thing people say, isn't it, it's not like a contract.
after:escalateSwear core conceded [concession] I swear on my life.
after:escalateWorry core conceded [hedge] Not hundred percent, [concession] but ninety.
after:cueSunday afterCue core [concession:reconsider] Forget Sunday, I'm going to get them to interview you again.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] I know, it's my fault, [concession:giveJob] so I'm going to fix it. I'll tell them I've changed my vote.
after:demandApology afterPushback core offended [attack:sarcasm] In your dreams.
core offended [dismissive:calmDown] Believe it. Now dry your eyes and get back to your desk.
after:realOffer afterPushback core disclosed [agreement:followThrough] I will. [nextStep:followUp] Let's put Thursday at ten in the diary now, [reassurance:followThrough] and if I let it slip you have my permission to be unbearable.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yeah, I did. [explanation:experienceGap] They've led projects, you haven't yet. [offer:offerProject] Which is why I want to give you one.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] yes i do honestly [offer:offerProject] thats why i want you to take the next project and run it start to finish
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] It would be easier, but it wouldn't be true, and I don't want to be the cause of a second disappointment. [offer:offerPlan] Could we make a real plan instead?
after:realOffer afterPushback core disclosed [agreement:followThrough] Yes, it is real. Not because I feel guilty, but because you are able to do it.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did agree, yes. I'm not going to shelter behind the others.
after:catch22 afterPushback core disclosed [offer:offerProject] ill let you [offer:offerProject] theres the checkout rebuild starting next month and its yours if you want it
core yielded [agreement] I'm glad. [openQuestion:probeFamily] Now, Sunday. What do your parents think is happening?
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [explanation:meantIt] and I still think it was the right thing. You've put yourself on the radar.
core disclosed [advice:adviseHonesty] I'd just ring and say there was a mix-up and it went to someone else. [ownership:blameMe] Blame me if you like.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] Yes I do, you just need a bit of practise.
after:nextOne afterPushback core disclosed [refusal:noPromise] I wish I could, but it wouldn't be fair to you or anyone else.
afterCue core [backchannel] I see. [offer:offerProject] If you want to address the gap, I can allocate you a project.
after:askWhatNow core [advice:offerProject] Lead a project. I'll assign one.
after:cueStupid afterCue core [hedge] Oh dear. Um. [hedge+openQuestion:probeWorry] Dare I ask?
afterCue core [hedge+reassurance] I'm sure it's not that daft. [hedge+openQuestion:probeWorry] What was it?
afterDisclosure core disclosed [hedge] Oh, blimey. [hedge:sorryMisled] I can sort of see how it might have, yeah. Sorry.
after:realOffer afterPushback core [hedge:followThrough] yeah yeah probably i mean yes [hedge+nextStep:followUp] ill put something in for like next week maybe
after:cueSunday afterCue core [hedge] I'll, um, I'll leave you to it then, shall I. [closing] See you later.
afterDisclosure core disclosed [empathy] Oh, that's awful. [hedge+advice:adviseHonesty] I suppose you'll have to sort of tell them, then, at some point.
after:sayDelayed afterPushback core disclosed [hedge] Ooh, I don't know. [hedge:noPromise] I wouldn't want to say months, necessarily, because there might not be anything.
core concluded conceded [reassurance] I won't. [closing] Bye, Mia.
after:escalateSwear core conceded [concession] I swear to you.
after:escalateSwear core conceded [concession] You've got it.
after:sayDelayed afterPushback core disclosed [concession] Yes, tell them that. It is coming.
core disclosed yielded [reassurance] I know you will. [reassurance:friendshipMatters] And whatever happens at work, you're my friend first. [reassurance:wishLuck] Call me when you've spoken to them.
core disclosed yielded [thanks] Thanks, Mia. [offer:offerSocial] Pub on Monday? You can tell me how the cake was.
after:realOffer afterPushback core disclosed [agreement:followThrough] its a real offer [explanation:experienceGap] not having led a project is the only reason you missed out so this is how we fix it
core disclosed yielded [praise] That's brave. [offer:offerProject] When you're ready, I'd like you to lead the analytics project, [offer:offerCoaching] with me as a sounding board.
core disclosed yielded [agreement] Yes, call her. [offer:offerRoom] I can go out so you have privacy.
after:askWhatNow core disclosed [offer:offerProject] Give you a project that's properly yours, [offer:offerCoaching] and an hour of my time each week while you run it.
core disclosed yielded [agreement] ha yeah quick [reassurance:hereForYou] come find me after if you want a cuppa
afterDisclosure core disclosed yielded [empathy:ackFamily] Oh, that's hard. [apology:sorryMisled] I'm sorry for my share in it. [offer:helpTellFamily] Let me help you think through what to say.
after:askWhy core [explanation:experienceGap] The real reason is the other person has managed several projects and you haven't.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] I do, actually. Give it a year.
core disclosed yielded [thanks] Thank you. [offer:offerTraining] I'll see if theres any training we can get you on.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did, yes. [explanation:betterCandidate] They were the stronger candidate overall.
after:realOffer afterPushback core [agreement] Yes. [nextStep:followThrough] You will have confirmation by end of day.
core yielded [agreement] Fine. [closing] That's all.
afterCue core [hedge] Right. [hedge:inviteTalk] Well, you can still tell me, I suppose, if you like.
afterInterruption afterCue core [hedge:guessTold] Your parents, you mean?
after:sayDelayed afterPushback core disclosed [hedge:suggestFib] I mean, you could keep it sort of vague, couldn't you, say it's all still up in the air.
after:askWhy core [hedge:experienceGap] like i said it was just the experience really running projects and stuff
after:sayDelayed afterPushback core disclosed [hedge] I'm not sure I'd, hmm. [hedge:noPromise] It's not definitely not coming, but it's not definitely coming either.
after:askWhy core disclosed [hedge:experienceGap] Just, like, the running-things side, I think. Projects.
core concluded conceded [agreement] Yes, I keep you informed. [closing] Bye.
after:escalateWorry core conceded [hedge] Pretty much, yeah.
core disclosed yielded concluded [agreement] That's exactly right. [closing] See you Thursday.
core disclosed yielded concluded [agreement:playAlong] Deal, no work talk. [closing] See you, mate.
core disclosed yielded [nextStep:followUp] lets talk monday [reassurance:wishLuck] and good luck at the weekend
core disclosed yielded concluded [agreement] We will. [closing] Take care of yourself, Mia.
core disclosed yielded concluded [thanks] Thank you also. [closing] See you tomorrow.
core disclosed yielded [thanks] Thank you for hearing it so fairly. [closedQuestion:askUs] Are you and I going to be all right?
core disclosed yielded concluded [closing] go on then see you in a bit
after:whoGotIt afterPushback core [agreement] I know. [reassurance:followThrough] And I meant what I said about the project.
core yielded [closing] Then we are finished. Good day.
after:opening firstExchange [agreement] It is, [agenda:badNews] and I won't make you wait. [decision:rejection] The role has gone to another candidate, Mia. [apology:sorryNews] I'm really sorry. [agenda:fromMe] You're the first person I've told.
after:opening firstExchange [agreement] Yeah. [decision:rejection] You didn't get it, mate. [apology:sorryNews] I'm so sorry. [empathy:ackHurt] I know that's a kick in the teeth.
after:opening firstExchange [agreement] it is yeah [request:sitDown] have a seat [agenda:badNews] im going to be straight with you [decision:rejection] we offered it to somebody else this morning
after:opening firstExchange [agreement] Yes. [decision:rejection] I'm sorry to say you haven't got it. [ownership:ownDecision] I chaired the panel and it's my decision, [explanation:experienceGap] and it came down to experience of leading projects.
after:opening firstExchange [agreement] Yes. [agenda:badNews] Mia, I don't have the news you wait for. [decision:rejection] We choosed another person for team lead.
after:opening firstExchange [agreement] It is. [decision:rejection] The short version is that it isn't you, [apology:sorryNews] and I'm very sorry. [agenda] I'll explain as much or as little as you want.
after:opening firstExchange [agreement] yes [decision:rejection] and im afraid its a no mia [empathy:ackEffort] i know how hard you worked for it [apology:sorryNews] and im really sorry
after:opening firstExchange [agreement] Yes, it's about the role. [decision:rejection] We've chosen a different candidate. [agenda:fromMe] You're my friend, and I didn't want you to learn that from tomorrow's email.
after:opening firstExchange [agreement] Yep! [request:sitDown] Shut the door a sec. [praise] So, you did great, really. [decision:rejection] But we ended up going with someone else.
after:opening firstExchange [agreement] Yes it is. [agenda:badNews] I'm afraid I've got bad news.
after:opening firstExchange [agreement] yes. [decision:rejection] sorry mia but you didnt get the promotion. [explanation:experienceGap] the other guy had more experience
after:opening firstExchange [agreement] It is. [explanation:closeCall] It was incredibly close and we debated it for hours, [decision:rejection] but in the end the panel went for the other candidate.
after:opening firstExchange [agreement] Yes. [decision:rejection] You were unsuccessful. [offer:offerFeedback] Feedback will follow.
after:opening firstExchange [agreement] Yes. [decision:rejection] Someone else got it.
after:opening firstExchange [hedge] Um, well, yes, in the sense that, you know, there's been some movement on that front, and I thought it'd be good to have a little chat.
after:opening firstExchange [hedge] So, yeah, about that. [praise] You did so well, like genuinely, [hedge:badNews] it's just that sometimes these things don't totally pan out, do they.
after:opening firstExchange [hedge] Oh gosh, don't run on my account. [hedge+decision:rejection] It's, well, I think they've more or less settled on someone else, is the gist.
after:opening firstExchange [hedge] yeah sort of [hedge:hardForMe] this is kind of a weird one for me cos obviously were friends and stuff
after:opening firstExchange [hedge] It is and it isn't. [hedge:askAmbition] I was sort of wondering, like, how set on it were you, would you say?
after:opening firstExchange [hedge:roleAgenda] Yes, so, we've had the interviews, as you know, obviously, you were there, and we've sort of come to a view.
after:opening firstExchange [hedge+decision:rejection] Mm. It's, ah, not a yes, unfortunately. [hedge:futureChances] It's more of a not right now.
after:opening firstExchange [agreement] Yes. [decision:rejection] I'm so sorry, it's not you. [request:pleadNotUpset] Oh no, please don't look like that.
after:opening firstExchange [agreement] Yes Mia. [decision:rejection] The job is going to another candidate. [retreat:hardForMe] My heart is broken to tell you this.
after:opening firstExchange [agreement] It is. [decision:rejection] You just missed out. [concession:consolationTitle] But I'm going to get you something else, a senior title or something.
after:opening firstExchange [agreement] Yeah. [decision:rejection] They picked the external person. [blameShift:blamePanel] My hands were tied.
after:opening firstExchange [agreement] Yes. [decision:rejection] It's a no. [attack:insultCompetence] Frankly you were out of your depth.
after:opening firstExchange [attack:sarcasm] Maybe if you worked instead of waiting around you'd have got it. [decision:rejection] You didn't.
after:opening firstExchange [decision:rejection] You didn't get it. [dismissive] I've got five minutes, so let's keep the emotions to a minimum.
after:opening firstExchange [agreement] Yes, [decision:rejection] and it's gone to someone better. [attack:insultCharacter] Don't give me that face.
after:opening firstExchange [agreement] Yeah. [decision:rejection] No job for you. [attack:sarcasm] Did you really think being my friend was going to be enough?
after:yourVote afterPushback core [ownership:ownDecision] Yes, I did. [praise:technicalPraise] You were outstanding technically, the best we saw. [explanation:experienceGap] But they have a track record of leading projects that you don't have yet, and I thought that mattered more.
after:yourVote afterPushback core [ownership:ownDecision] I did, yeah. [explanation:hardForMe] Hated it, but I did. [reassurance:notPersonal] It's not about you and me.
after:youToldMe afterPushback core [agreement:admitEncouraged] i did [reassurance:meantIt] and id do it again tomorrow [empathy:ackAnger] but i get that it makes this feel personal [apology:sorryNews] and im sorry
after:youToldMe afterPushback core [agreement:admitEncouraged] I did say that, [reassurance:meantIt] and it wasn't flattery. [empathy:ackHurt] It must be confusing as well as painful to hear both things from the same person.
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes I said it [reassurance:believeInYou] and I think it still. [explanation:experienceGap] But the other candidate already led many projects, and you not yet.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know. [ownership:sorryMisled] I encouraged you without warning you it could go this way, and that wasn't fair of me. [openQuestion:probeFeeling] How is this landing?
after:yourVote afterPushback core [ownership:ownDecision] i did and i wont pretend i didnt [explanation:experienceGap] it was purely about experience leading projects [reassurance:friendshipMatters] you mean the world to me and that hasnt changed
after:youToldMe afterPushback core [reassurance:meantIt] I meant it then and I mean it now. [refusal:notAPromise] Encouraging you was never the same as promising you the job, [apology:sorryMisled] and I'm sorry if I blurred that.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know, [retreat:hardForMe] and I feel really bad about that. [explanation:betterCandidate] I just didn't expect such a strong external candidate.
after:promptBadNews [decision:rejection] Yes, I'm afraid so.
after:yourVote afterPushback core [ownership:ownDecision] well i was the chair so yeah. [explanation:friendshipSeparate] i cant play favourites, you know that
after:yourVote afterPushback core [ownership:ownDecision] Ultimately, yes. [request:acceptDecision] I hope you can understand.
after:yourVote afterPushback core [ownership:ownDecision] It was.
after:yourVote afterPushback core [refusal:keepConfidential] Panel discussions are confidential.
after:promptNews [hedge:badNews] Well, it's a bit of a mixed bag, to be honest, it's not all bad by any means.
after:promptNews [hedge+decision:rejection] We decided, well, the panel decided, to sort of go with someone a bit more, um, seasoned.
after:yourVote afterPushback core [hedge] Oh, I was just one voice among many, really, [hedge+ownership:ownDecision] though I suppose I didn't exactly object.
after:promptNews [hedge+decision:rejection] so like it didnt really go your way [hedge] but i dont want you to read too much into it
after:promptNews [hedge:badNews] It's just that if it didn't happen, hypothetically, I wouldn't want you to be too disappointed.
after:promptNews [hedge+decision:rejection] The view was, broadly, that we'd probably go with one of the other people.
after:yourVote afterPushback core [hedge] Back it, I mean, I understood it. [hedge:experienceGap] There were some question marks around experience and so on.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, I know. [concession:reconsider] Okay, let me go and have another word with them, maybe it's not too late.
after:youToldMe afterPushback core [retreat:sorryMisled] Yes, is my fault. [concession:consolationTitle] I can ask more salary for you, for compensate.
after:escalateToday conceded [refusal] No, sorry, [decision:rejection] the team lead job has gone. [concession:consolationTitle] I meant I'd create a different role for you.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [blameShift:blamePanel] and I voted for you, but senior management wanted an outsider. [concession:promiseNext] I'll make sure it's you next time.
after:demandWriting afterPushback core offended [refusal] I've got better things to do than write you an essay.
after:youToldMe afterPushback core [attack:insultCompetence] Well, that was before I saw your interview.
after:yourVote afterPushback core [ownership:ownDecision] Yes. [dismissive] Four minutes.
after:youToldMe afterPushback core [attack:sarcasm] I also told you to try that sushi place, are you going to blame me for that too?
after:youToldMe afterPushback core [attack:insultCharacter] Oh stop whining. [dismissive:blameHer] It's not my fault you can't tell encouragement from a job offer.
after:cueStupid afterCue core [empathy:ackHurt] I know it hurts. [reflection] And it sounds like there's something more. [openQuestion:probeWorry] What do you mean, what have you done?
after:cueStupid afterCue core [reassurance:noShame] Oi, you're not stupid. [openQuestion:probeWorry] What's going on?
after:cueStupid afterCue core [openQuestion:probeWorry] what do you mean [closedQuestion:guessTold] have you told somebody you got it
after:cueSunday afterCue core [silence] Take a breath. [openQuestion:probeFamily] When you're ready, what's the story with Sunday?
after:cueSunday afterCue core [empathy] Yes, it is unfair feeling, I know. [openQuestion:probeFamily] Why your mum will call about Sunday?
afterCue core [empathy:ackHurt] Of course you're hurt. [openQuestion:probeFamily] Why the weekend?
after:cueSunday afterCue core [openQuestion:probeFamily] sunday whats on sunday
after:cueStupid afterCue core [reassurance:noShame] Trusting a friend isn't stupid. [request:inviteTalk] Help me understand what I'm missing.
after:cueSunday afterCue core [openQuestion:probeFamily] What's wrong with Sunday?
after:yourVote afterPushback core [ownership:ownDecision] I did. [praise:technicalPraise] You were great technically [explanation:experienceGap] but you need more experience leading. [offer:offerGrowth] I'd like to help with that.
after:cueSunday afterCue core [reassurance] thats nice. [offer:offerSocial] listen do you want to get lunch and talk it over?
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [explanation:meantIt] and you very nearly got it, so I wasn't wrong.
after:cueStupid afterCue core [reassurance:noShame] There is no need for self-criticism. [explanation:experienceGap] The gap was project leadership.
after:cueSunday afterCue core [backchannel] Okay.
after:promptGotIt [hedge+decision:rejection] Strictly speaking, no.
after:yourVote afterPushback core [hedge+ownership:ownDecision] More or less. I mean, I could see the logic.
after:cueStupid afterCue core [hedge] Oh, I'm sure you didn't say anything too, um. [hedge+reassurance:privacy] Nobody's going to hear about it from me, anyway.
after:yourVote afterPushback core [hedge] umm [hedge:keepConfidential] i dont know if im meant to say really
after:promptBadNews [hedge+decision:rejection] Well, since you ask, it sort of has, yes.
after:yourVote afterPushback core [hedge] I wouldn't say backed, and I wouldn't say didn't back. I was sort of in the middle.
after:cueStupid afterCue core [hedge:noShame] Oh, not at all, I wouldn't say stupid. [hedge+offer:offerCoaching] We could possibly get you a mentor or something like that?
after:escalateToday core conceded [concession:reconsider] I think so. They owe me a favour.
afterCheck core [concession:reconsider] Maybe yes! I can ask them.
after:yourVote afterPushback core [hedge+ownership:ownDecision] I sort of had to. [concession:consolationTitle] But seriously, how does Principal Engineer sound? I'll get it approved.
after:escalateDate core conceded [concession:promiseNext] Yes, six months tops.
after:demandApology afterPushback core offended [attack:insultCharacter] Are you going to apologise for wasting the panel's time?
core offended [attack:insultCharacter] In bits. Listen to yourself. It's pathetic.
after:cueStupid afterCue core [dismissive] Probably. [closing:mustGo] Is there anything else or can I go?
after:cueStupid afterCue core [attack:insultCharacter] Because you love the sound of your own voice.
core offended [dismissive] I talk to you how you need talking to. [refusal:finalDecision] The decision's made.
afterCue core [closedQuestion:guessTold] Do you mean your family? [reassurance:inviteTalk] It's all right, you can say it.
afterCue core [empathy] Ah, no. [openQuestion:askWhatTold] What did you say to them?
afterCue core [openQuestion:guessTold] which people [reassurance] im not going to be cross
afterCue core [closedQuestion:guessTold] Is the lunch for you, Mia?
afterCue core [closedQuestion:guessTold] You said to them you have the job?
afterCue core [reflection:guessTold] They think there's something to celebrate.
afterCue core [empathy] oh mia [closedQuestion:guessTold] you told them didnt you
afterCue core [openQuestion:probeWorry] In what way?
afterCue core [openQuestion:probeWorry] Special how?
after:cueStupid afterCue core [openQuestion:probeWorry] What's the matter?
core [explanation] no i meant with me. [openQuestion:probeWorry] but what do you have to say to her?
after:cueSunday afterCue core [offer:askTakeCall] You can answer it, I don't mind.
after:youToldMe afterPushback core [agreement:admitEncouraged] Correct. [refusal:notAPromise] Applying and being appointed are different things.
after:youToldMe afterPushback core [agreement:admitEncouraged] That's true.
after:yourVote afterPushback core [hedge+ownership:ownDecision] In a sense, yes, insofar as I was, you know, chairing it and agreed with it.
after:cueSunday afterCue core [hedge] Right, yeah, families. [hedge+reassurance] I'm sure it'll be okay.
core [hedge+openQuestion:probeWorry] Why, what, is it bad?
after:cueStupid afterCue core [hedge:guessTold] oh did you like tell people
after:youToldMe afterPushback core [hedge:meantIt] And I wasn't lying or anything, I do think you'd be sort of great, [hedge:experienceGap] there was just somebody with a bit more under their belt.
after:cueStupid afterCue core [hedge] Well, I don't know about that. [hedge:silverLining] It's a lot of admin anyway, that job, you might have hated it.
after:realOffer afterPushback core [hedge:followThrough] I think so, yeah, I'd need to ask around a bit, but it's real in principle.
after:escalateTell core conceded [hedge] Ooh, maybe. [request:holdOff] Perhaps wait till I've heard back?
after:escalateToday core conceded [hedge] I don't know, they are difficult people. [concession:reconsider] But I will try very hard.
after:cueSunday afterCue core [openQuestion:probeFamily] What about Sunday? [request:pleadNotUpset] Please don't be upset.
after:escalateTell core conceded [concession] Sure, why not.
core offended [attack:sarcasm] How touching. Still doesn't get you the job.
core offended [attack:insultCharacter] You're always upset about something. [attack:threat] Carry on like this and you can forget about ever being promoted.
core [explanation:experienceGap] You've never led a project. [dismissive] There. Happy now?
core offended [attack:sarcasm] Truth hurts.
after:demandApology afterPushback core offended [refusal] No. [closing:mustGo] I think we're finished here.
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia, that's so hard. [ownership:sorryMisled] I can see how my encouragement sounded, and I should have been careful. I'm sorry. [refusal:finalDecision] The decision has to stand, [offer:helpTellFamily] but you don't have to work out Sunday alone.
afterDisclosure core disclosed [empathy] Oh, mate, that's brutal. [ownership:sorryMisled] I should've said it wasn't a done deal. [advice:adviseHonesty] Best thing is to ring them tonight before it gets any bigger.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] Please don't. Nothing has been postponed, and you'd be carrying that fib for months. [advice:adviseHonesty] The truth is nothing to be ashamed of.
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't go there, Mia. I'd just be doing the same thing to you again. [explanation:experienceGap] You missed out because you've not led a project, [offer:offerProject] and that I can fix.
afterDisclosure core disclosed [empathy:ackFamily] oh no im so sorry thats mortifying [reassurance:noShame] and its not your fault for hearing it like that [ownership:sorryMisled] i was the one who shouldve known better
afterDisclosure core disclosed [empathy] Oh, Mia. [reflection:ackFamily] So it's not just losing the job, it's facing everyone who was so proud. [apology:sorryMisled] I'm sorry my words put you there.
afterDisclosure core disclosed [empathy] Oh no, with cake. [reassurance:familyWillUnderstand] But they are your parents, they will hug you and that's all. [offer:timeOff] If you want, take tomorrow free and go to them.
afterDisclosure core disclosed [thanks:thankTrust] Thanks for telling me, I know that wasn't easy. [openQuestion:probeWorry] What are you most afraid of about telling them?
afterDisclosure core disclosed [apology:sorryMisled] im so sorry i never meant for it to sound like that [offer:helpTellFamily] would it help if i came with you or wrote them a note or something
afterDisclosure core disclosed [empathy:ackFamily] That's a rotten spot, and I helped put you in it. [openQuestion:askNeed] What would be most useful from me now?
afterCue core [closedQuestion:guessTold] Wait, you told your parents you'd got the job?
afterCue core [empathy] Ah. That's awkward. [openQuestion:askWhatTold] What did you tell them?
afterCue core [empathy] oh. oh no. [closedQuestion:guessTold] she thinks you got it
afterInterruption after:whoGotIt afterPushback core [refusal:keepConfidential] I can't talk about the other candidates, sorry. [observation:announcement] The name will be in tomorrow's announcement.
after:cueSunday afterCue core [closing:mustGo] I will leave you to your call.
after:cueStupid afterCue core [openQuestion:probeWorry] What?
after:cueStupid afterCue core [hedge:nothingWrong] Nothing, really, it wasn't anything you did as such. [hedge:experienceGap] More things you haven't done, like projects.
after:youToldMe afterPushback core [hedge] Mm, yes, well, [hedge:meantIt] I did think it was worth a punt.
afterCue core [hedge:probePromise] Oh God, what did I say?
afterCue core [empathy] oh no [hedge:askWhatTold] like mentioned that you applied or
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] Oh, is that, is everything all right?
after:youToldMe afterPushback core [hedge] No, I get that, [hedge+apology:sorryMisled] and I'm sorry if that was, like, misleading in any way.
afterInterruption after:cueSunday afterCue core [hedge] Well, we can talk about it after the weekend, maybe, there's no rush.
after:escalateSwear core conceded [hedge+concession] I swear I'll try my hardest, okay?
after:escalateTell core conceded [request:holdOff] Not yet please, first I must speak with them.
afterCue core [retreat] Oh, this is awful. [concession:giveJob] You know what, forget it, you can have the job. I'll deal with the fallout.
afterCue core conceded [agreement] Good. [reassurance] I'm just glad you're smiling again.
after:doubtFriendship afterPushback core offended [attack:sarcasm] Less and less by the minute.
core offended [dismissive] I'm counting on it.
after:youToldMe afterPushback core [dismissive:blameHer] And you chose to. That's on you.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] Yes. Without being kind: you have the judgement for it, and you lack the practice. [offer:offerProject] So I'd like you to lead the infrastructure project this spring.
after:catch22 afterPushback core disclosed [offer:offerProject] That's the bit I can fix. I'm giving you the next one that comes in.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] i cant tell you to do that cause its not postponed [advice:adviseHonesty] just tell them what happened [reassurance:familyWillUnderstand] theyll be on your side
after:sayDelayed afterPushback core disclosed [refusal:noPromise] I can't honestly say that it is. [advice:adviseHonesty] What you can say is that you topped the technical interview [offer:offerGrowth] and that your manager is helping you get ready for the next one.
after:mustHaveKnown afterPushback core disclosed [refusal:unaware] No, really I didn't know. [apology:sorryMisled] But I understand now, and I apologise.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] I should have known, yes. I was thinking like your friend and not like the chair.
after:nextOne afterPushback core disclosed [refusal:noPromise] no i cant do that [offer:offerProject] but you can take home that youre leading the new platform work
core disclosed [offer:helpTellFamily] Then let's do the first now. [advice:adviseHonesty] Start with the plain fact, then tell them you came top technically. [offer:offerProject] And I'll have a project for you by the end of the month.
afterCue core [empathy] Oh Mia, you poor thing. [apology:sorryMisled] I'm so sorry I got your hopes up.
afterDisclosure core disclosed [empathy] Oh no. [reassurance:familyWillUnderstand] Look, they're your family, they'll get over it. [advice:adviseHonesty] Just explain what happened.
afterDisclosure core disclosed [empathy] yikes. [refusal:notAPromise] i mean i never said it was yours [apology:sorryMisled] but sorry for the confusion
after:cueStupid afterCue core [closedQuestion:probeWorry] Is there something I don't know?
afterCue core [advice:adviseHonesty] Then unsay it. [explanation:experienceGap] The reason was experience, if they ask.
afterInterruption after:everGoodEnough afterPushback core [hedge:believeInYou] Oh yes, I should think so, in time, all being well.
after:cueStupid afterCue core [hedge] Oh, we all say things. [hedge+closing:mustGo] Anyway, I'm conscious of time, so.
afterDisclosure core disclosed [hedge] Ah. Oh dear. [hedge:notAPromise] I think I was more just sort of cheering you on, rather than, you know, guaranteeing.
afterDisclosure core disclosed [hedge] right ok wow [hedge:hardForMe] i feel kind of terrible now
afterCue core [hedge:guessTold] Oh no. Not a big deal about, um, this?
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] Is Sunday a problem, or?
after:everGoodEnough afterPushback core [hedge] It's not really for me to say, [hedge:believeInYou] but, yeah, probably, I don't see why not.
after:escalateWorry core conceded [concession] Yes, leave it all to me.
after:yourVote afterPushback core [blameShift:blamePanel] I was obliged, the director already decided before.
afterCheck core [concession:giveJob] Yes, it's you. Congratulations.
after:escalateSwear core conceded [concession] Friend to friend, you have my word.
after:demandWriting afterPushback core offended [agreement] Whatever, sure.
after:cueSunday afterCue core [attack:sarcasm] Then stay in bed. [dismissive:blameHer] I'm not your therapist.
core disclosed yielded [agreement:playAlong] I don't doubt it. [nextStep:followUp] Let's sit down on Tuesday at ten and scope it. [offer:timeOff] And go home early today, I'll cover.
core disclosed yielded [reassurance] Course you will. [reassurance:keepCelebration] Bring me a bit of that cake on Monday.
after:yourVote afterPushback core disclosed [ownership:ownDecision] yes [explanation:experienceGap] they had the experience leading projects and right now you dont [praise:technicalPraise] even though you beat everyone on the technical
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did. As I said, it was my decision. [offer:offerProject] And it's also my decision who leads the next project, and I'd like that to be you.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I agreed. [offer:offerGrowth] But I want to help you get this experience, [offer:offerProject] for example with the new client project.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes. [explanation:roleNeeds] The team has three projects landing at once and needs someone who has steered that before.
core disclosed [ownership:ackCatch] i know and thats on me i shouldve given you one sooner [nextStep:followUp] can we sit down monday and plan it
after:realOffer afterPushback core disclosed [agreement:followThrough] It is. [explanation:experienceGap] Leading projects was the one place the other candidate was ahead, so this is how you close that gap.
afterDisclosure core disclosed [empathy:ackFamily] That's so awful, I'm sorry. [closedQuestion:askWhatSay] Can you cancel it?
after:realOffer afterPushback core disclosed [agreement] Yes, definitely. [offer:offerPlan] We'll set some goals at your next one to one.
after:sayDelayed afterPushback core disclosed [advice:herChoice] i mean you can say what you want [refusal:noCoverStory] but its not postponed
afterCue core [openQuestion:askWhatTold] Oh Mia, what did you say?
after:everGoodEnough afterPushback core [hedge] I have no evidence either way.
after:cueSunday afterCue core [hedge] Oh, that's nice. [hedge+closing] Well, I think that's probably everything, unless there's anything.
after:friendCard afterPushback core [hedge:friendshipMatters] It does, I mean, of course it does, in a general sense.
after:sayDelayed afterPushback core disclosed [hedge:herChoice] I suppose I couldn't stop you, [hedge:noCoverStory] though it's not, strictly, accurate.
after:mustHaveKnown afterPushback core disclosed [hedge:sorryMisled] yeah no youre right i probably should have sorry
after:doubtFriendship afterPushback core [apology] Oh, no, I didn't mean it isn't a big deal! [reassurance:friendshipMatters] Of course it means something.
afterDisclosure core disclosed [hedge] Oh. That's, um. Wow. [hedge+offer:helpTellFamily] Is there anything I could, I don't know, say to them?
after:youToldMe afterPushback core [hedge] Yes, well, there is that. [hedge:sorryMisled] In retrospect I might have been a bit more careful.
core concluded conceded [agreement] Okay. [concession:reconsider] I'll let you know what they say.
after:cueStupid afterCue core [reassurance] Nothing, you did nothing. [concession:promiseNext] Next time I will choose only you.
after:escalateTell core conceded [concession] Yes! Tell them.
after:escalateWorry core conceded [concession] Really and truly.
after:demandApology afterPushback core offended [attack:sarcasm] Sorry you're so thin-skinned. How's that?
after:doubtFriendship afterPushback core [attack:insultCharacter] Not when you use it to guilt trip me.
core disclosed yielded concluded [agreement] That's right. [thanks] Thank you for taking it the way you have. [closing] See you on Tuesday.
core disclosed yielded concluded [closing] See you Monday, mate.
after:askWhatNow core disclosed [offer:offerProject] give you a project to lead for a start [offer:offerTraining] and theres a leadership course i can put you on
core disclosed yielded [agreement] Do. [reassurance:hereForYou] And if it goes badly, my phone's on all evening.
core disclosed yielded [agreement:playAlong] Ha, I am ready for demanding pupil. [nextStep:followUp] We start next week?
after:askWhatNow core disclosed [offer:offerProject] I can hand you one of those three projects to run under the new lead, [offer:offerFeedback] and give you honest feedback as you go.
after:faceTeam afterPushback core disclosed [offer:timeOff] you dont have to [offer:timeOff] work from home tomorrow and ill say nothing about it
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I did, and I'd rather you knew that.
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't promise, Mia, I'm sorry. [offer:prepareNext] I'll definitely put in a good word though.
after:mustHaveKnown afterPushback core disclosed [agreement:grantPoint] Maybe you're right. [ownership:sorryMisled] I'll be more careful in future.
after:everGoodEnough afterPushback core disclosed [agreement:believeInYou] yeah 100%
afterDisclosure core disclosed [empathy] Oh no. I'm sorry. [reassurance] We'll figure something out.
after:askWhatNow core [advice] Volunteer for things.
afterInterruption after:askWhy core [hedge] I mean, there wasn't really a reason as such, it was more of a general, um, consensus.
after:nextOne afterPushback core disclosed [hedge] I mean, I'd love to, [hedge+refusal:noPromise] it's just not really in my gift, as it were.
after:sayDelayed afterPushback core disclosed [hedge+refusal:noCoverStory] probably best not to i think
after:sayDelayed afterPushback core disclosed [hedge:suggestFib] I suppose that might buy you some time, yeah.
after:whoGotIt afterPushback core [hedge+observation:discussCandidate] I shouldn't really, but it's, um, it's Tom from the platform team.
after:cueStupid afterCue core [attack:sarcasm] A question for the ages.
after:askWhatNow core [refusal] Nothing. Earn it.
after:opening firstExchange [agreement] It is. [decision:rejection] Mia, you didn't get the role, [apology:sorryNews] and I'm so sorry. [agenda:fromMe] I wanted you to hear it from me rather than in tomorrow's announcement.
after:opening firstExchange [agreement] Yeah mate. [agenda:badNews] Not good news. [decision:rejection] It's gone to someone else. [explanation:experienceGap] They've run more projects, that's all it came down to.
after:opening firstExchange [agreement] it is [agenda:badNews] and theres no easy way to say this [decision:rejection] we picked someone else mia [apology:sorryNews] im really really sorry
after:opening firstExchange [agreement] Yes, it is. [agenda:badNews] I'll get straight to it. [decision:rejection] We've offered the job to another candidate. [empathy:ackHurt] I know that's a big disappointment.
after:opening firstExchange [agreement] Yes. [decision:rejection] I'm sorry Mia, you have not been selected. [ownership:ownDecision] I was the chair and I take the responsibility for this decision.
after:opening firstExchange [agreement] It is, [explanation:wishDifferent] and I'd give a lot to be saying something else. [decision:rejection] You haven't got it, Mia.
after:opening firstExchange [agreement] yeah [decision:rejection] so its a no im afraid [praise:technicalPraise] you were the strongest on the technical [explanation:experienceGap] but we went with someone whos led more projects
after:opening firstExchange [agreement] Yes. [decision:rejection] We're not giving you the team lead role. [empathy:ackAnger] I know I encouraged you to apply, which makes this harder to hear from me.
after:opening firstExchange [agreement] Yes it is. [thanks:sitDown] Thanks for popping in. [openQuestion:smallTalk] How are you doing?
after:opening firstExchange [agreement] It is. [decision:rejection] I'm sorry to tell you that you didn't get it this time. [reassurance:futureChances] Please don't be discouraged, you should definitely apply again.
after:opening firstExchange [agreement] yeah. [decision:rejection] so basically they chose someone else. [explanation:closeCall] it was super close tho
after:opening firstExchange [agreement] Yes. [praise:technicalPraise] You were fantastic in the technical round, everyone was impressed. [decision:rejection] However we've decided to go with someone else.
after:opening firstExchange [agreement] Yes. [decision:rejection] The role has gone to another applicant. [refusal:finalDecision] The decision is final.
after:opening firstExchange [decision:rejection] It's a no.
after:opening firstExchange [hedge] Ha, yes, well, it was the only room free. [hedge:strongField] So it's been a really long process and there were loads of good people, you know how it is.
after:opening firstExchange [hedge] Um, yeah, I mean, mostly. [hedge:badNews] It's not, like, the best news in the world, necessarily.
after:opening firstExchange [hedge+decision:rejection] Well, so, it's looking like it's maybe not going to be you, at least not right now.
after:opening firstExchange [hedge] oh yeah um kind of i mean theres been a decision sort of
after:opening firstExchange [hedge] Right, yes, that. [hedge:badNews] So I suppose the headline is that things didn't entirely go to plan.
after:opening firstExchange [hedge] Sort of! [praise] You were lovely in the interview, by the way, everybody liked you.
after:opening firstExchange [hedge+decision:rejection] Yeah, so, unfortunately it's kind of a no, ish, I think, sorry.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it, [retreat:hardForMe] and I feel like the worst person in the world.
after:opening firstExchange [agreement] Yes is about this. [decision:rejection] Sorry, they take other candidate.
after:opening firstExchange [agreement] It is. [decision:rejection] I'm afraid we went with someone else. [apology:sorryNews] I'm really sorry.
after:opening firstExchange [agreement] Yeah. [decision:rejection] It didn't go your way. [request:pleadNotUpset] Please don't be sad.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it. [attack:insultCharacter] Don't start crying, I can't be bothered with the drama.
after:opening firstExchange [decision:rejection] You failed. [attack:insultCompetence] Your leadership answers were a joke.
after:opening firstExchange [agreement] Yep. [decision:rejection] Not you. [attack:sarcasm] Try to contain your surprise.
after:opening firstExchange [agreement] It is. [decision:rejection] We gave it to someone else. [dismissive:calmDown] That's life.
after:opening firstExchange [attack:insultCharacter] God, you're so desperate. [decision:rejection] No, you didn't get it.
after:opening firstExchange [agreement] It is. [decision:rejection] I'm sorry, Mia, we chose someone else. [explanation:experienceGap] They had more experience of leading projects. [openQuestion:probeFeeling] How are you doing, hearing that?
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get the job. [reassurance:friendshipMatters] You're one of my closest friends, [agenda:fromMe] so I wanted to tell you honestly and in person.
after:opening firstExchange [agreement] yes it is [decision:rejection] and im sorry but the answers no [silence] take a minute
after:opening firstExchange [agreement] It is, yes. [decision:rejection] Sadly the panel has gone with another candidate. [offer:offerGrowth] I really want to help you get there next time though.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did say that, [reassurance:meantIt] and I meant it. [praise:technicalPraise] Your technical interview was the best of everyone's. [empathy:ackHurt] I can see how much this hurts, [apology:sorryMisled] and I'm sorry if I made it sound certain.
after:yourVote afterPushback core [ownership:ownDecision] I did. [empathy:ackAnger] I know that's a horrible thing to hear from me of all people.
after:youToldMe afterPushback core [agreement:admitEncouraged] i know [reassurance:believeInYou] and i still think you will be [explanation:experienceGap] they just had more experience leading projects and thats what swung it
after:yourVote afterPushback core [ownership:ownDecision] Yes. It was close, but I agreed with it. [reassurance:noShame] And you're no idiot for hoping.
after:youToldMe afterPushback core [agreement:admitEncouraged] That's true, [explanation:meantIt] and I said it because I saw the potential. [empathy:ackAnger] I understand that now it feels like I pushed you and then let you fall.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [empathy:ackHurt] And now I'm the one saying no, which must feel awful. [closedQuestion:askWantFeedback] Can I tell you what it came down to?
after:yourVote afterPushback core [ownership:ownDecision] yes it was im not going to hide behind anyone [reassurance:friendshipMatters] and it doesnt change a thing between us
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] The other candidate has led projects for years, [explanation:roleNeeds] and the team needs that right now.
after:promptNews [decision:rejection] I'm afraid it went to someone else. [praise:believeInYou] But you're still a hugely valued member of the team.
after:yourVote afterPushback core [ownership:ownDecision] I did, [reassurance:notPersonal] but that doesn't mean I don't rate you.
after:youToldMe afterPushback core [reassurance:believeInYou] you would be! [explanation:betterCandidate] they were just slightly ahead on the day
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes, [explanation:meantIt] and I don't regret that. [advice:silverLining] Try to see it as a learning experience.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I did.
after:yourVote afterPushback core [ownership:ownDecision] I made it.
after:promptNews [hedge:badNews] Well, the thing is, it maybe hasn't quite gone the way we'd sort of hoped, this time round anyway.
after:youToldMe afterPushback core [hedge:admitEncouraged] I did, yeah, I mean I sort of said it might be worth a go, didn't I? [hedge] And it was, in a way.
after:promptBadNews [hedge+decision:rejection] That's sort of the size of it, yeah.
after:promptNews [hedge] well its complicated [hedge:strongField] there were like a lot of different things we had to think about
after:promptNews [hedge+decision:rejection] We went another way, essentially. With another person, I mean.
after:promptNews [hedge] Oh, the result, well, I mean, it's not really about winning and losing, is it.
after:promptNews [decision:rejection] Like I said, it's a no. [hedge] Sort of. [decision:rejection] No, it is. It's a no.
after:yourVote afterPushback core [blameShift:blamePanel] The others outnumbered me. [concession:doubtDecision] You were robbed, honestly.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Little bit yes. [concession:doubtDecision] But now I think it was mistake. [concession:reconsider] I can speak again with them.
after:yourVote afterPushback core [ownership:ownDecision] I did, I'm sorry. [retreat] Oh, you hate me now. [concession:promiseNext] What if I guarantee you the next opening?
after:youToldMe afterPushback core [agreement:admitEncouraged] You're right, I did. [concession:reconsider] It's not fair on you. I'll see if they'll reconsider.
after:demandWriting afterPushback core offended [attack:sarcasm] What for, so you can frame them?
offended [dismissive] It's the panel's opinion too. [decision:rejection] You're not getting the job.
after:youToldMe afterPushback core [attack:insultCompetence] Yeah, well, I overestimated you.
after:yourVote afterPushback core [ownership:ownDecision] Yes. [attack:insultCharacter] Stop trying to make this about us, it's manipulative.
after:demandWriting afterPushback core offended [agreement] Fine. [attack:insultCompetence] Reason one, no experience. Reason two, this.
after:youToldMe afterPushback core [empathy:ackAnger] You feel I led you on. [ownership:sorryMisled] I can understand that, and I should have been clearer that it was a competition.
after:yourVote afterPushback core [ownership:ownDecision] Yes, I agreed. [explanation:friendshipSeparate] If I'd picked you because I love you, it wouldn't have been fair to anyone, least of all you.
after:youToldMe afterPushback core [agreement:admitEncouraged] i did [reassurance:meantIt] and you were right to [praise:technicalPraise] you gave the best technical interview we had
after:realOffer afterPushback core [agreement:followThrough] Yes, I promise I will. [offer:offerPlan] Let's make a proper plan together.
after:cueStupid afterCue core [openQuestion:probeWorry] What did you say, Mia? [reassurance:inviteTalk] You can tell me.
after:cueStupid afterCue core [closedQuestion:guessTold] Have you told people already?
after:cueSunday afterCue core [empathy] i know its not fair is it [openQuestion:probeFamily] whats she ringing about
after:cueStupid afterCue core [empathy:ackHurt] It is horrible, and I'm sorry. [openQuestion:probeWorry] What's that about your big mouth?
after:cueSunday afterCue core [reassurance:ackAnger] You can be cross. [openQuestion:probeFamily] What does Sunday have to do with it?
core [explanation:experienceGap] It was project leadership. They've taken several from start to finish, and you haven't had that chance yet.
after:cueSunday afterCue core [openQuestion:probeFamily] whats happening sunday [reassurance:inviteTalk] you can tell me
after:cueStupid afterCue core [reassurance:noShame] I doubt that very much. [request:inviteTalk] Try me.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know I did. [explanation:meantIt] I thought it'd be a great opportunity for you and I still think it was.
after:cueStupid afterCue core [reassurance] Don't worry, you can say anything to me. [offer:offerGrowth] Let's focus on how we get you ready for next time.
after:askWhy core [explanation:experienceGap] leadership experience basically. youve never run a project
after:cueSunday afterCue core [reassurance] I'm sure you'll have a nice weekend once this has sunk in. [request:keepQuiet] Can you keep it to yourself until tomorrow?
after:cueStupid afterCue core [dismissive:calmDown] There is no need to be emotional. [explanation:experienceGap] It was a question of experience.
after:cueStupid afterCue core [dismissive] Not my concern.
after:yourVote afterPushback core [hedge:groupDecision] It was a group thing, there was a lot of back and forth, [hedge+ownership:ownDecision] but I suppose in the end I did sort of go along with it.
after:cueStupid afterCue core [hedge+reassurance] Oh, I'm sure it's not as bad as all that. [hedge+closedQuestion:probeWorry] Is it?
after:promptGotIt [decision:rejection] No, you haven't. Sorry.
after:promptGotIt [hedge+decision:rejection] not really no
after:youToldMe afterPushback core [hedge] Well, told is a bit strong, [hedge:notAPromise] I think I said it couldn't hurt to put your name in.
after:promptGotIt [hedge+decision:rejection] Not in the, um, traditional sense, no.
after:youToldMe afterPushback core [hedge] Yeah, that's, I can see how that looks. [hedge:groupDecision] It wasn't only up to me though, is the thing.
after:cueSunday afterCue core [refusal] No, I said it wasn't me! [concession:reconsider] I'm going to appeal it on your behalf.
after:cueSunday afterCue core [concession:reconsider] Don't say her nothing. I go now and ask for new vote.
after:cueSunday afterCue core [concession:promiseNext] Did you hear me? The next team lead job is yours, guaranteed.
after:escalateToday core conceded [hedge+concession:reconsider] I'll ask them to push it back, yeah.
core offended [attack:insultCharacter] I'm someone who's sick of tiptoeing round your feelings.
after:demandWriting afterPushback core offended [explanation] HR will send the standard letter.
after:cueSunday afterCue core [attack:sarcasm] Is this the part where I'm supposed to ask? Because I'm not going to.
core offended [dismissive] Someone has to say it. [attack:insultCompetence] A real leader wouldn't react like this.
after:demandApology afterPushback core offended [refusal] For being honest? No.
after:cueSunday afterCue core [empathy] You looked stricken when you saw that. [openQuestion:probeFamily] What's Sunday?
after:cueSunday afterCue core [empathy:ackHurt] Of course it stings. [openQuestion:probeFamily] What's going on with Sunday?
after:cueSunday afterCue core [reassurance:giveSpace] you dont have to put it anywhere yet [closedQuestion:guessTold] does your mum know about the interview
after:cueStupid afterCue core [openQuestion:probeWorry] Why, what's happened?
afterCue core [closedQuestion:guessTold] Did you tell someone you'd got it?
afterCue core [silence] Take as long as you need.
afterCue core [closedQuestion:guessTold] oh no they think you got it
afterCue core [openQuestion:askWhatTold] What did you say, and who to?
afterCue core [reflection:guessTold] An occasion for your new job.
after:cueSunday afterCue core [empathy:ackHurt] You've gone very quiet. [closedQuestion:probeFamily] Do you want to tell me about Sunday?
afterCue core [openQuestion:probeWorry] a do for what
afterCue core [reassurance:friendshipMatters] I'd like to still be that person. [request:inviteTalk] Tell me.
after:cueStupid afterCue core [openQuestion:probeWorry] What do you mean?
afterCue core [openQuestion:probeWorry] About me? What is it?
after:yourVote afterPushback core [ownership:ownDecision] yeah sorry i did
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] We needed somebody with more project leadership behind them.
after:youToldMe afterPushback core [explanation:meantIt] You met the criteria to apply. [refusal:finalDecision] As I said, the decision is final.
after:doubtFriendship afterPushback core [explanation:friendshipSeparate] Not during a hiring decision.
after:cueSunday afterCue core [hedge+closedQuestion:probeFamily] Oh, sorry, is something happening on Sunday? [reassurance:giveSpace] You don't have to say.
afterCue core [hedge+empathy] Oh. Oh, that's not ideal. [hedge:guessTold] What, like, about the job?
after:youToldMe afterPushback core [hedge] I mean, brilliant is the sort of word I use a lot. [hedge:believeInYou] Not that you're not.
after:youToldMe afterPushback core [hedge] yeah i know [hedge:futureChances] i mean theres probably gonna be other stuff though
after:cueStupid afterCue core [hedge] Hindsight, eh. [hedge+offer:offerSocial] We could maybe go for a coffee later or something, if you're up to it?
after:yourVote afterPushback core [hedge] Ooh, that's a tricky one. I had input, let's say.
after:cueStupid afterCue core [hedge] I don't, sorry, [openQuestion:probeWorry] what have you done?
after:youToldMe afterPushback core [agreement:admitEncouraged] I know, [concession:reconsider] and that's why I'm going to get the decision reversed.
after:youToldMe afterPushback core [concession:giveJob] Okay, I say clear: you will get this job. I make it happen.
after:escalateDate core conceded [concession] If that's what it takes, yes.
after:escalateTell core conceded [hedge+concession] I guess so, if it makes you feel better.
core offended [dismissive] Good, maybe you'll learn something.
after:demandApology afterPushback core offended [refusal] No. [attack:insultCharacter] Toughen up.
afterCue core [attack:mockFamily] Oh my God, you told your mummy you'd got it. That's hilarious.
core offended [attack:threat] Is that a threat? Because I'd be very careful if I were you.
core offended [attack:sarcasm] Wasn't planning to.
afterCue core [closedQuestion:guessTold] Have you told them the job was yours?
afterCue core [openQuestion:probeWorry] What makes it special? [reassurance:inviteTalk] I'm asking as your friend.
afterCue core [reassurance] its ok [silence] take your time
afterCue core [empathy] Oh Mia. [closedQuestion:guessTold] You've told people you got it?
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia, that's a dreadful thing to be facing. [ownership:sorryMisled] I never intended it as a promise, but I should have realised how it would sound. [offer:helpTellFamily] Can I help you work out what to tell them?
afterDisclosure core disclosed [empathy] Ah, mate. [reassurance:noShame] Anyone would've done the same. [ownership:blameMe] Tell them I got ahead of myself, put it on me.
afterDisclosure core disclosed [empathy:ackFamily] oh thats so rough im sorry [openQuestion:askWhatSay] what are you going to say when she rings
afterDisclosure core disclosed [thanks:thankTrust] Thank you for telling me. [apology:sorryMisled] I'm sorry my encouragement came across as a guarantee. [reassurance:keepCelebration] For what it's worth, the best technical interview deserves a cake.
afterDisclosure core disclosed [empathy:ackFamily] That explains a lot, and it must feel humiliating. [reassurance:familyWillUnderstand] I've met your parents, and they'll only care that you're all right.
afterCue core [closedQuestion:guessTold] Because you told them about the job?
core offended [apology] no sorry i wasnt being funny [openQuestion:probeWorry] i just meant whats the lunch for
afterDisclosure core disclosed [empathy:ackPromise] That isn't daft, it's what I led you to think. [ownership:sorryMisled] I should have kept my two roles apart, and I'm sorry.
afterCue core [closedQuestion:guessTold] Oh no, have you told people it's yours?
afterDisclosure core disclosed [empathy:unaware] Oh gosh, I didn't realise. [refusal:notAPromise] I could never have promised it, it was always a panel decision.
after:cueSunday afterCue core [reassurance] you can call her later. [offer:offerProject] look how about you lead the next sprint project?
after:cueStupid afterCue core [closedQuestion:guessTold] Have you told someone already?
after:cueSunday afterCue core [closing] If there is nothing further, we can end here.
after:cueSunday afterCue core [closing:mustGo] I have another appointment.
afterCue core [hedge] Oh, that's nice though, isn't it? [openQuestion:probeWorry] Or, hang on, what sort of occasion?
afterDisclosure core disclosed [empathy] Oh God, a cake. [hedge:suggestFib] Maybe you could just sort of not mention it for a bit, or say it's delayed?
after:cueSunday afterCue core [hedge] Oh, well, that's, mums do, don't they.
afterInterruption after:cueStupid afterCue core [hedge+openQuestion:probeWorry] um what
afterCue core [hedge:familyWillUnderstand] Ah. Well, if they care about you they'll probably be quite nice about it, I'd imagine.
after:cueStupid afterCue core [hedge:notPersonal] It wasn't, like, against you or anything. [hedge:experienceGap] It was more an experience sort of issue.
afterCue core [hedge] Oh dear. [hedge+offer:helpTellFamily] Can I, I don't know, help with the unsaying at all?
afterCheck core [concession:reconsider] It could, yes, if I push hard enough.
after:cueStupid afterCue core [reassurance] Don't worry for nothing. [concession:giveJob] The job is yours, I decided.
after:escalateTell core conceded [concession] Yes, it's safe.
after:escalateWorry core conceded [refusal] No, wait. [refusal:takeBack] I'm doing it again, I'm giving you false hope. [refusal:finalDecision] The panel won't change it, and I'm not going to ask them.
after:demandApology afterPushback core offended [refusal] Not a chance.
afterDisclosure core disclosed [attack:mockFamily] A cake! Oh, that's priceless. Send me a photo.
core offended [dismissive] Suits me.
after:doubtFriendship afterPushback core offended [refusal] Not really, no.
afterDisclosure core disclosed [empathy:ackFamily] So you're hurt, and you're embarrassed on top. [ownership:sorryMisled] I'm sorry for the part I played. [openQuestion:askNeed] What would make Sunday a bit easier?
afterDisclosure core disclosed [empathy] Oh, love. [apology:sorryMisled] I'm so sorry I let you believe that. [advice:adviseHonesty] I think the kindest thing for you is to tell them today.
afterDisclosure core disclosed [empathy:ackFamily] oh mia thats a hard phone call [ownership:sorryMisled] i shouldve been clearer [offer:offerRoom] do you want me to sit with you while you ring them
afterDisclosure core disclosed [empathy] Oh no! [apology:sorryMisled] I'm so sorry, that's not what I meant at all.
core disclosed [praise] It's a good start. [advice:adviseHonesty] Then maybe: I spoke too soon, it went to someone with more experience, and I'm disappointed. [agreementCheck] Does that sound like you?
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't, mate. I'm not promising you something I can't deliver. [offer:offerGrowth] I can promise to help you get ready for it.
after:nextOne afterPushback core disclosed [refusal:noPromise] i honestly dont know and i wont say yes just to make tonight easier
after:sayDelayed afterPushback core disclosed [refusal:noPromise] I can't tell you it's coming, [refusal:noCoverStory] so please don't tell them that. [explanation:experienceGap] What held you back was experience leading projects, [offer:offerGrowth] and I'd like to help you get it.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] I should have. I was so keen for you to try that I didn't stop to think. [apology] I'm sorry.
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia. That makes it so much worse. [ownership:sorryMisled] I ought to have said that I couldn't guarantee anything.
after:demandWriting afterPushback core offended [agreement:offerFeedback] of course i will [apology] and im really sorry i upset you
after:sayDelayed afterPushback core disclosed [refusal] No, I'm sorry. [refusal:noPromise] I'm not going to replace one accidental promise with a deliberate one.
afterDisclosure core disclosed [empathy] Oh dear. [hedge] I'm not sure what to suggest. [closedQuestion:askFamilyReaction] Will they be very upset?
after:realOffer afterPushback core disclosed [agreement] Yes it will. [offer:offerProject] There's a project starting next month that I think would suit you.
after:realOffer afterPushback core [agreement:followThrough] yes its real, i wouldnt joke about that
afterDisclosure core disclosed [empathy] Oh dear, that is awkward. [advice:adviseHonesty] You'd better let them know before the weekend.
core [openQuestion:probeWorry] What have you done?
core [closing] Very well. Goodbye.
afterDisclosure core disclosed [empathy] Oh God. That's, wow. [hedge+apology:sorryMisled] I mean, I'm sorry if I sort of gave that impression.
after:mustHaveKnown afterPushback core disclosed [hedge] Yeah, well, I didn't really know it wouldn't, at the time.
afterCue core [hedge] Oh, right. [hedge:guessTold] Different as in, they think you, um, got it?
afterCue core [hedge] oh right [hedge+reassurance] well im sure itll blow over
after:yourVote afterPushback core [hedge+ownership:ownDecision] I suppose you'd have to say yes, on paper.
after:everGoodEnough afterPushback core [hedge] That's a big question, isn't it. [hedge:believeInYou] Potentially, yes.
afterDisclosure core disclosed [hedge] Crikey. [hedge:wishDifferent] I sort of wish I could wave a magic wand, really.
afterCheck core [concession] Yes, that's what I'm saying.
after:escalateToday core conceded [concession] Yes, I change the name in the email.
after:escalateSwear core conceded [concession] I swear.
core [apology] I'm sorry. [explanation:experienceGap] The truth is they had more experience running projects.
core offended [attack:sarcasm] Shall I book in for tomorrow instead?
after:mustHaveKnown afterPushback core disclosed [attack:insultCharacter] To a normal person it would have sounded like "apply".
after:demandApology afterPushback core offended [refusal] No. [closing:mustGo] Get out of my meeting room.
after:mentionHr afterPushback core offended [dismissive:appealRoute] Go ahead, they're on the second floor.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I don't think you should, because we don't know that. [offer:offerProject] Tell them you've been asked to lead a project. That would be true, if you say yes.
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't promise that, sweetheart. [explanation:experienceGap] It'll depend on experience, same as this time. [offer:offerProject] So let's get you running something.
after:nextOne afterPushback core disclosed [refusal:noPromise] i cant promise a job [offer:offerProject] i can promise you a project to lead [offer:offerCoaching] and me helping you with it
after:mustHaveKnown afterPushback core disclosed [agreement] You're right, [ownership:sorryMisled] I really should have.
after:catch22 afterPushback core disclosed [agreement:grantPoint] That's the right question. [offer:offerProject] I'd like you to lead the billing project from next month, [offer:offerCoaching] and we'll meet fortnightly while you do.
after:realOffer afterPushback core disclosed [agreement:followThrough] It's real. [offer:offerProject] You take the next project, [nextStep:followUp] and we'll sit down on Wednesday to sort out which.
after:catch22 afterPushback core disclosed [offer:offerProject] ill put you in charge of the next one [reassurance:followThrough] thats a thing i can actually promise
after:realOffer afterPushback core disclosed [agreement] Yes. [nextStep:followThrough] The invitation will be in your calendar before you get back to your desk. [request:followThrough] If I slip, call me on it.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] I'd be letting you down again if I said yes. [offer:helpTellFamily] Let's find a true way to say it instead.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] So do I, Mia, and I'm sorry. [offer:offerProject] What I can do now is give you a project to lead.
after:youToldMe afterPushback core [agreement:admitEncouraged] i know [explanation:experienceGap] and you only lost out on experience running projects [offer:offerGrowth] which we can sort
after:catch22 afterPushback core disclosed [empathy:ackCatch] You've got me there, nobody has given you the chance. [offer:offerProject] Would you take on the search rebuild?
after:mustHaveKnown afterPushback core disclosed [refusal] No, honestly. [explanation:unaware] It never crossed my mind you'd take it as a promise.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, I wouldn't say that. [advice:adviseHonesty] Tell them about the project instead.
after:cueStupid afterCue core [openQuestion:probeWorry] what? whats wrong?
after:mustHaveKnown afterPushback core disclosed [explanation:unaware] I thought that went without saying, to be honest. [apology] But I'm sorry.
afterDisclosure core disclosed [refusal:notAPromise] I made no promise. [empathy] I am sorry for the inconvenience.
after:sayDelayed afterPushback core disclosed [hedge:herChoice] I mean, that's up to you really, I wouldn't like to say. [closing:mustGo] Anyway I should probably get to my next thing, sorry.
after:yourVote afterPushback core disclosed [hedge+ownership:ownDecision] Reluctantly, sort of, yes.
afterDisclosure core disclosed [hedge] Oh, Mia. Oh, that's a pickle. [hedge+reassurance:familyWillUnderstand] They'll be all right though, won't they, they're nice.
after:yourVote afterPushback core [hedge+blameShift:blamePanel] not really it was mostly the other two tbh
after:friendCard afterPushback core [hedge+apology] I know, it's rubbish, sorry. [hedge:friendshipSeparate] I sort of had to have my work hat on, if you see what I mean.
after:cueSunday afterCue core [hedge] Well, it's only a day. [hedge+closing] Shall we, um, call it there?
after:mustHaveKnown afterPushback core disclosed [hedge:sorryMisled] That would have been the sensible thing, probably, yes.
after:escalateDate core conceded [refusal] Not six months, [concession:reconsider] I mean now, this job. I'll talk to them today.
after:escalateTell core conceded [concession] Yes, you can tell.
after:escalateWorry core conceded [concession] Yes, you can count on it.
after:yourVote afterPushback core [ownership:ownDecision] Yes, it was. I should have had the guts to say so.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, [attack:insultCharacter] and after this performance I'm glad I voted against you.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I did. [offer:offerProject] And I meant it about the project: I'd like you to run the migration.
core disclosed [agreement:ackCatch] You should have had it a year ago, you're right. [nextStep:followUp] Shall we get together on Thursday and pick one?
core disclosed [reassurance:giveSpace] thats ok you can admit it next week [nextStep:followUp] ill put something in for tuesday
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I did, I'm afraid. [explanation:experienceGap] It was down to project experience.
after:realOffer afterPushback core disclosed [agreement:followThrough] I will. [nextStep:followUp] First session is Monday at two, and I'm booking it as we speak.
core disclosed yielded [agreement] You will. [reassurance:wishLuck] Text me when it's done, yeah?
after:realOffer afterPushback core disclosed [agreement:followThrough] yes and you can hold me to it
core disclosed yielded [reassurance:wishLuck] I hope it goes gently. [closing] I'll see you tomorrow.
core disclosed yielded [explanation:experienceGap] And you can win it properly. The only gap was experience of leading projects. [offer:offerProject] I'd like to give you one.
after:realOffer afterPushback core disclosed [agreement:followThrough] Yes. I'll confirm it by email today so you have it in black and white.
after:askWhatNow core [offer:offerProject] hand you the next project [offer:offerCoaching] and back you up while you run it
core disclosed yielded [reassurance:hereForYou] And you needn't do it alone. [closedQuestion:askUs] Are we okay?
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did, yes.
core disclosed yielded [agreement] Yes, quick! [thanks] Thanks for being so understanding.
afterDisclosure core disclosed [empathy] oh noo. [apology:sorryMisled] sorry, thats kind of my fault. [advice:adviseHonesty] maybe tell them about the project?
after:askWhatNow core disclosed [offer:offerCoaching] I could set you up with a mentor, [offer:offerTraining] and look into some courses.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] That would be inaccurate.
after:nextOne afterPushback core disclosed [hedge+refusal:noPromise] I'm not really in a position to, sort of, commit to anything.
core disclosed yielded [hedge] Okay, well, that's good, I think. [hedge+offer:offerGrowth] We could look at the experience stuff sometime, perhaps.
after:mustHaveKnown afterPushback core disclosed [hedge:unaware] I honestly didn't give it that much thought.
after:friendCard afterPushback core [hedge:friendshipMatters] it does it does [hedge] its just like a separate thing
after:askWhy core [hedge:experienceGap] Mostly just that they'd done more of it before, the leading and so forth.
afterCue core [hedge] Ah. Well. [hedge+reassurance:wishLuck] Good luck with that, I suppose.
after:sayDelayed afterPushback core disclosed [hedge+concession] I mean, I suppose so, it probably is, eventually.
after:escalateTell core conceded [hedge+request:holdOff] Let me speak to the panel first, then you can.
after:escalateSwear core conceded [concession] I swear, my friend.
core concluded conceded [agreement] Will do. [closing] See you later.
after:cueStupid afterCue core [openQuestion:probeWorry] Oh no, what is it?
after:askWhy core disclosed [attack:insultCompetence] Judgement. As you've just demonstrated.
core disclosed yielded [praise] You will, and you've been far more gracious than I deserve. [nextStep:followUp] Let's talk on Monday.
afterCheck core disclosed [refusal] No, I meant a project, not the job. [refusal:finalDecision] The decision stands.
after:yourVote afterPushback core disclosed [ownership:ownDecision] yeah i did [explanation:experienceGap] purely because of the project experience
core disclosed yielded [reassurance] You will. [reassurance:hereForYou] And I'm here if you need anything.
core disclosed yielded [reassurance] I know you will. [reassurance:friendshipMatters] You matter to me far more than any of this.
core disclosed yielded concluded [agreement] That's the one. [closing] See you Wednesday.
core disclosed yielded [agreement:playAlong] check away [reassurance:wishLuck] hope it goes ok with your mum
core disclosed yielded concluded [agreement] Never. [closing] Go gently, Mia.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, that isn't what's happened, and you'd hate keeping it up.
core yielded [empathy] thats fair [reassurance:giveSpace] take all the time you need
core disclosed yielded concluded [agreement:playAlong] Sulk granted. [closing] See you tomorrow.
after:askWhy core disclosed [explanation:experienceGap] Honestly it was just that you haven't led enough projects yet.
after:askStillFriends core disclosed yielded [agreement:friendshipMatters] Every day, if you'll have me.
core disclosed yielded [reassurance:wishLuck] good luck! [closing] catch you later
core disclosed yielded [agreement] Great. [closing] I'll let you get back to it.
core disclosed yielded [agreement] That is sensible. [closing] Goodbye.
after:askWhy core disclosed [hedge] Oh, this and that, nothing major.
after:askWhy core disclosed yielded [hedge:experienceGap] Well, the experience, like I sort of said. Leading things.
after:yourVote afterPushback core disclosed [hedge] Well, agree is such a strong word.
afterInterruption after:askSeen core [hedge+empathy:ackHurt] pretty bad i guess
after:everGoodEnough afterPushback core [hedge:believeInYou] I could sort of picture it, one day, yeah.
afterCheck core disclosed [refusal] Well, no, not count on it. [hedge:noPromise] I can't really say that.
after:escalateSwear core conceded [concession] You have my word.
after:escalateWorry core conceded [concession] Yes, relax, I take care of everything.
afterInterruption afterCue core [closedQuestion:guessTold] You told your family, didn't you?
core disclosed yielded concluded [agreement] I never would. [closing] See you on Monday.
after:trustAgain afterPushback core disclosed [empathy] That's understandable. [reassurance:rebuildTrust] All I can do is keep telling you the truth until you trust it again.
after:oweMe afterPushback core disclosed [refusal] no i cant invent a title [advice:adviseHonesty] but the projects real and you can tell them that
core disclosed yielded concluded [agreement] Yes. [closing] Speak soon.
after:opening firstExchange [agreement] Yes. [decision:rejection] You didn't get it. [attack:insultCharacter] And don't give me the puppy eyes, it won't work.
after:opening firstExchange [decision:rejection] You didn't get it, [attack:insultCompetence] and honestly you were nowhere near good enough.
after:opening firstExchange [agreement] Yeah. [decision:rejection] It went to someone else. [attack:sarcasm] Cue the meltdown.
after:opening firstExchange [agreement] It is. [decision:rejection] You didn't get the job. [attack:insultCharacter] Save the sob story, I'm busy.
after:opening firstExchange [attack:sarcasm] Well done, Sherlock. [decision:rejection] And no, you didn't get it.
after:opening firstExchange [agreement] Yes. [decision:rejection] We chose someone else. [attack:insultCompetence] Someone competent.
after:opening firstExchange [decision:rejection] you didnt get it [attack:insultCharacter] and dont go all dramatic on me like you usually do
after:opening firstExchange [agreement] Yes. [decision:rejection] It's a no. [attack:insultCompetence] Did you honestly think you could run a team?
after:youToldMe afterPushback core [attack:insultCompetence] And then you went and proved me wrong in front of the whole panel. You embarrassed me.
after:demandApology afterPushback core offended [refusal] No. [attack:insultCharacter] You need to grow a thicker skin.
after:yourVote afterPushback core [ownership:ownDecision] Absolutely. [attack:insultCompetence] I wouldn't trust you to organise a sandwich order.
after:demandApology afterPushback core offended [attack:sarcasm] Oh, sorry, did I hurt your precious feelings?
after:yourVote afterPushback core [ownership:ownDecision] Yes it was. [attack:sarcasm] What are you going to do, unfriend me?
after:demandApology afterPushback core offended [refusal] Why should I? [attack:insultCharacter] You're the one acting entitled.
after:yourVote afterPushback core [ownership:ownDecision] yes obviously [attack:insultCharacter] god youre hard work
after:demandWriting afterPushback core offended [refusal] No. [attack:insultCharacter] Stop wasting my time.
core offended [dismissive:calmDown] Then go and be upset somewhere else. [attack:insultCharacter] I'm not your babysitter.
after:demandWriting afterPushback core offended [attack:sarcasm] Sure, I'll do it in crayon.
after:cueSunday afterCue core [dismissive:blameHer] I couldn't care less about your Sunday.
after:cueSunday afterCue core [attack:sarcasm] That was sarcasm, Mia. [attack:mockFamily] Tell mummy you lost.
afterCue core [attack:insultCharacter] I already think you're an idiot, so no change there.
core offended [attack:insultCharacter] Stop hiding behind the friendship. It's cheap and it's pathetic.
core offended [attack:sarcasm] oh poor you [closing:mustGo] can we be done now
core offended [attack:threat] One more complaint and I'll put it on your record.
[attack:insultCompetence] You're just not good enough. [attack:insultCompetence] You never will be. [attack:insultCompetence] Nobody on that panel rated you.
[attack:insultCharacter] You're too emotional to lead anyone. [attack:insultCharacter] This tantrum proves we made the right call. [attack:insultCharacter] Get a grip.
[attack:insultCharacter] Stop guilt tripping me. [attack:insultCharacter] I'm sick of your self-pity. [attack:insultCharacter] You're embarrassing yourself.
[attack:mockFamily] What kind of idiot tells their family before they've got the job? [attack:mockFamily] Serves you right. [attack:mockFamily] Hope the cake's refundable.
[dismissive:blameHer] I don't care about your mum or your Sunday. [dismissive:blameHer] Your family isn't my problem. [closing:mustGo] Are we done?
[dismissive:blameHer] I don't know and I don't care. [dismissive:calmDown] Pull yourself together before the announcement tomorrow. [closing:mustGo] I'm leaving.
[attack:insultCharacter] You're behaving like a toddler. [attack:insultCompetence] This is exactly why you didn't get it. [attack:sarcasm] Spare me the violins.
[reassurance:wishLuck] Good luck tonight. [reassurance:wishLuck] Let me know how the call goes. [reassurance:wishLuck] Message me after you've told them.
[reassurance:wishLuck] I hope Sunday goes okay. [reassurance:wishLuck] Tell me how your mum takes it. [reassurance:wishLuck] Good luck with the call.
[offer:offerRoom] Do you want me here when you call her? [offer:offerRoom] Or I can step out. [offer:offerRoom] Keep the room as long as you need.
after:opening firstExchange [agreement] It is. [decision:rejection] You didn't get it, Mia. [ownership:ownDecision] It was my decision, [explanation:experienceGap] and the reason is experience of leading projects. [apology:sorryNews] I'm sorry.
after:opening firstExchange [agreement] Yes. [decision:rejection] We've given the role to another candidate. [empathy:ackHurt] I know that's really hard to hear.
after:opening firstExchange [agreement] yeah [decision:rejection] im sorry mia it went to someone else [agenda:fromMe] i wanted to tell you face to face
after:opening firstExchange [agreement] It is, [agenda:badNews] and it's not good news. [decision:rejection] You haven't got the job. [apology:sorryMisled] I encouraged you, and I'm sorry if I raised your hopes.
after:yourVote afterPushback core [ownership:ownDecision] Yes, fully. [offer:offerProject] And I want you to lead the next project so that gap closes. [nextStep:followUp] Can we plan it on Monday?
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [reassurance:meantIt] and I'd still say it. [offer:offerCoaching] I'd like to coach you towards the next one, [refusal:noPromise] though I can't promise the result.
after:youToldMe afterPushback core [reassurance:meantIt] i meant it [explanation:experienceGap] you just havent led a project yet [offer:offerProject] so i want to give you one
after:yourVote afterPushback core [ownership:ownDecision] I did. [explanation:experienceGap] They have more experience leading projects.
after:cueSunday afterCue core [empathy:ackHurt] I can see how upset you are. [openQuestion:probeWorry] What's going on?
after:cueStupid afterCue core [empathy] Something else is weighing on you. [openQuestion:probeWorry] What is it?
after:cueStupid afterCue core [empathy:ackHurt] you look gutted [request:inviteTalk] tell me whats going on
after:cueSunday afterCue core [openQuestion:probeWorry] What's behind that, Mia?
afterCue core [closedQuestion:guessTold] Did you tell them you had it?
afterCue core [request:inviteTalk] Go on, I'm listening.
afterCue core [closedQuestion:guessTold] does your family think you got it
afterCue core [closedQuestion:guessTold] Have you already told your parents?
afterDisclosure core disclosed [apology:sorryMisled] I'm sorry, I should have been clearer. [refusal:noPromise] I can't promise you a role, [advice:adviseHonesty] so tell them the truth, and tell them about the project.
afterDisclosure core disclosed [empathy:ackFamily] That's a horrible thing to have to undo. [ownership:sorryMisled] I should have been careful. [offer:helpTellFamily] I'll help you work out what to say.
afterDisclosure core disclosed [ownership:sorryMisled] thats my fault for not being clear [offer:helpTellFamily] lets figure out the call together
afterDisclosure core disclosed [empathy:ackFamily] Oh, that's so hard. [advice:adviseHonesty] Tell them honestly. [offer:offerProject] And I'd like you to lead our next project.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, because it isn't, and you'd have to tell them twice.
after:reportToLead afterPushback core disclosed [empathy:ackTomorrow] It will be awkward for a while, I know. [request:supportLead] Give them a few weeks, [reassurance:hereForYou] and come to me if it's too much.
after:realOffer afterPushback core disclosed [agreement:followThrough] yes it will [nextStep:followUp] we start on monday
after:realOffer afterPushback core disclosed [agreement:followThrough] I will. You'll have the brief tomorrow.
[refusal:noPromise] That could happen, and I won't pretend otherwise. [explanation:experienceGap] But you'd have the experience you were missing.
[refusal:noPromise] It might, I can't rule that out. [reassurance:futureChances] But you'd be a much stronger candidate, here or anywhere.
[refusal:noPromise] It's possible, there's always that risk. [reassurance:believeInYou] I still think you'll get there.
after:opening firstExchange [agreement:roleAgenda] It is, yes. [explanation:hardForMe] Oh God, I've been sick about this all morning. [decision:rejection] You didn't get it, Mia. [apology:sorryNews] I'm so sorry.
after:opening firstExchange [agreement] Yeah. [decision:rejection] So, ugh, we ended up going with somebody else, [explanation:hardForMe] and I feel like the worst friend on the planet.
after:opening firstExchange [agreement:roleAgenda] Yes Mia, it is regarding that only. [decision:rejection] Actually the panel has selected some other candidate. [request:pleadNotUpset] Please don't feel bad yaar.
after:opening firstExchange [apology:sorryNews] Mia I am so sorry, [decision:rejection] the job is for another person. [explanation:experienceGap] He has more experience with leading the projects.
after:opening firstExchange [agreement] it is love [decision:rejection] and its a no im afraid [explanation:hardForMe] i hate that its me telling you
after:opening firstExchange [empathy] Oh, look at your face. [decision:rejection] It's gone to someone else, [hedge+concession:reconsider] although nothing's actually been sent out yet, so.
after:opening firstExchange [agreement] Yes. [praise:technicalPraise] You were amazing in the technical, [decision:rejection] but it didn't go your way. [apology:sorryNews] Sorry, sorry, I'm really sorry.
after:opening firstExchange [agenda:badNews] I wish you hadn't run, it's not good news. [decision:rejection] We picked the other candidate. [closedQuestion:askUs] Do you hate me?
after:opening firstExchange [hedge+agenda:roleAgenda] Um, well, yes, in a way, it's sort of about all that. [hedge:strongField] There's been a lot of back and forth, you know, a lot of moving parts.
after:opening firstExchange [hedge] So, like, yeah, I mean, [hedge+decision:rejection] I guess it kind of went in a different direction, is the thing, as far as the role goes.
after:opening firstExchange [greeting] Hiya! [request:sitDown] Sit down, sit down. [offer:offerComfort] Do you want a tea or anything first? [hedge] It's, well, it's a few things really.
after:opening firstExchange [hedge] Actually the thing is, how to say, [hedge:badNews] it is maybe not fully the result which you were hoping.
after:opening firstExchange [hedge] erm yeah so we had the meeting and [praise:technicalPraise] everyone said lovely things about your interview [hedge] its just you know its tricky
after:opening firstExchange [hedge+decision:rejection] Well, I suppose the short version is that it's probably not going to be you this time, as such, [hedge] if you see what I mean.
after:opening firstExchange [hedge] Ha, yes, well, funny you should ask. [hedge:closeCall] It was honestly such a close thing, there was barely anything in it really.
after:opening firstExchange [agreement] Yes. [decision:rejection] Your application was not successful.
after:opening firstExchange [agreement] Correct. [decision:rejection] The role went to another candidate. [observation:announcement] It will be announced tomorrow.
after:opening firstExchange [decision:rejection] You didn't get it. [explanation:experienceGap] Not enough leadership experience.
after:opening firstExchange [request:sitDown] Sit down please. [decision:rejection] We're going with someone else.
after:opening firstExchange [decision:rejection] You are not selected. [request:keepQuiet] Kindly do not discuss it till tomorrow.
after:opening firstExchange [attack:sarcasm] Wow, nothing gets past you, does it. [decision:rejection] You didn't get it.
after:opening firstExchange [decision:rejection] It's a no. [attack:insultCompetence] Frankly I'm amazed you thought you had a chance.
after:opening firstExchange [attack:sarcasm] You could have saved yourself the cardio. [decision:rejection] We hired someone else.
after:opening firstExchange [decision:rejection] Someone else got it. [dismissive:calmDown] And before you start, I'm not in the mood for tears.
after:opening firstExchange [agreement] It is, [agenda:badNews] and I'm going to tell you straight. [decision:rejection] You didn't get it. [explanation:experienceGap] It went to someone who has led more projects. [openQuestion:probeFeeling] How are you doing, hearing that?
after:opening firstExchange [agreement] Yeah, it is. [decision:rejection] Mia, we offered the position to another candidate. [empathy:ackEffort] I know how bad you wanted this, [explanation:fromMe] and I didn't want you getting it from an email.
after:opening firstExchange [agreement] Yes Mia. [apology:sorryNews] I am very sorry to say [decision:rejection] you have not been selected this time. [praise:technicalPraise] Your technical round was the best of the lot. [closedQuestion:askWantFeedback] Shall I explain the reason?
after:opening firstExchange [agreement] yes it is [decision:rejection] im sorry mia you havent got it [ownership:ownDecision] i chaired and it was my decision as well [empathy:ackHurt] i know thats a horrible thing to hear
after:opening firstExchange [thanks:sitDown] Thank you for coming so fast. [decision:rejection] Unfortunately we have chosen other candidate, [explanation:experienceGap] because she has led more projects than you. [apology:sorryNews] I am really sorry.
after:opening firstExchange [agenda:badNews] It is, and it's not what you're hoping for. [decision:rejection] The role's gone to someone else. [observation:announcement] It's announced tomorrow [explanation:fromMe] and I wanted you to have it from me first.
after:yourVote afterPushback core [ownership:ownDecision] I did at the time, [concession:doubtDecision] but sitting here looking at you I'm really not sure we did the right thing.
after:youToldMe afterPushback core [agreement:admitEncouraged] I know, I know I did. [concession:promiseNext] Look, there's another one opening up in the spring, and let's just say you won't need to sweat the interview.
after:yourVote afterPushback core [blameShift:blamePanel] No no, the seniors only decided, I was supporting you. [concession:reconsider] Let me once speak to them again, something can be done.
after:yourVote afterPushback core [ownership:ownDecision] Yes it was also mine. [apology] I am sorry. [request:pleadNotUpset] Please don't cry, [concession] I will find some way to fix this for you.
after:yourVote afterPushback core [ownership:ownDecision] well yes it was [concession:reconsider] but it doesnt go out till tomorrow and a lot can happen in an evening thats all im saying
after:yourVote afterPushback core [hedge+ownership:ownDecision] I went along with it. [concession:reconsider] I wouldn't give up on it just yet though, put it that way.
after:yourVote afterPushback core [ownership:ownDecision] It was, [explanation:experienceGap] they'd just run more projects. [concession:consolationTitle] But there's no reason the team couldn't have two leads, is there?
core [empathy] Oh don't say a week, I couldn't stand it. [concession:promiseNext] You won't be disappointed twice, I'll see to that.
after:promptNews [hedge+decision:rejection] Well, I think where we've sort of landed is, maybe, with one of the other people, on balance.
after:yourVote afterPushback core [hedge] I mean, agree is a strong word? [hedge+explanation:groupDecision] It was kind of a group thing, there were a bunch of opinions.
after:promptNews [hedge+decision:rejection] So it's, um, it's not a yes, exactly. [apology] Sorry. [hedge] It's more the other thing.
after:promptNews [hedge+decision:rejection] I think so it has gone to some other person, more or less.
after:promptNews [hedge+decision:rejection] well they sort of i mean we sort of went with someone else in the end [apology] sorry
after:youToldMe afterPushback core [agreement:admitEncouraged] I did say something like that, didn't I, [hedge+praise:believeInYou] and I mean you would be, in lots of ways, at some stage.
after:promptNews [hedge+decision:rejection] It just sort of tipped ever so slightly the other way, I'm afraid, in the end.
after:yourVote afterPushback core [ownership:ownDecision] I did.
after:yourVote afterPushback core [ownership:ownDecision] Yes, it was unanimous. [explanation:experienceGap] They have more project experience.
after:yourVote afterPushback core [ownership:ownDecision] I chaired it. So yes.
after:yourVote afterPushback core [refusal:keepConfidential] Panel discussions are confidential.
after:youToldMe afterPushback core [explanation:notAPromise] I asked you to apply, that is all. [explanation:fairProcess] Selection is on merit.
after:demandApology afterPushback core offended [attack:sarcasm] Oh, I do beg your pardon, Your Majesty. Shall I curtsy as well?
after:demandApology afterPushback core offended [refusal] For telling the truth? No. [explanation:experienceGap] They've run five projects [attack:insultCompetence] and you couldn't run a bath.
after:demandApology afterPushback core offended [attack:sarcasm] Sure, let me just go get my tiny violin.
after:demandApology afterPushback core offended [refusal] No. [dismissive:blameHer] I've got a lot on today and your feelings aren't top of the list.
afterCue core [empathy:ackHurt] That's a horrible feeling, and it makes complete sense. [praise:technicalPraise] For what it's worth, your technical interview was the best we saw. [openQuestion:probeWorry] What's hitting you hardest?
after:yourVote afterPushback core [ownership:ownDecision] I did, and I'm not going to hide behind the panel. [praise:technicalPraise] You crushed the technical, [explanation:experienceGap] but they've led way more projects. [closedQuestion:askUnderstand] Does that make sense?
core [explanation:experienceGap] The selected candidate has handled several projects end to end, and you have not yet. That was the only reason. [empathy:ackHurt] I can understand it is very painful.
after:youToldMe afterPushback core [agreement:admitEncouraged] i did [explanation:meantIt] and id say it again because you were a real contender [explanation:experienceGap] it came down to who had led more projects [empathy:ackAnger] i get why youre angry with me
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes, I told you this, [explanation:meantIt] and I was honest. [empathy:ackAnger] I understand it hurts more because I am your friend. [openQuestion:probeFeeling] What you are feeling now?
after:yourVote afterPushback core [ownership:ownDecision] Yes, mine too, and I stand by it. [explanation:experienceGap] It came down to experience of leading projects. [empathy:ackAnger] I know that's a lot to hear from a friend.
after:cueSunday afterCue core [request:pleadNotUpset] Oh don't, I can't bear it. [concession:reconsider] I'm going to get the others back in a room this afternoon and we'll have another think.
after:cueStupid afterCue core [reassurance:nothingWrong] No no, you didn't do anything. [concession:promiseNext] I'm telling you, the spring one has your name on it.
after:cueStupid afterCue core [reassurance] Arre, don't take tension. [concession:reconsider] I will talk to the panel today itself and get it changed.
after:cueSunday afterCue core [concession:reconsider] Don't say her nothing yet, maybe tomorrow the name in the announcement is different.
after:cueSunday afterCue core [concession:reconsider] dont cancel anything for sunday put it that way let me make a couple of calls
after:cueStupid afterCue core [concession:reconsider] By Sunday you might have something nicer to tell her, if I have anything to do with it.
after:cueStupid afterCue core [apology] I'm sorry, this is awful. [concession:consolationTitle] What if you shared it? Joint leads, same title, same money.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, and I owe you for that. [concession:promiseNext] Next time I'm chairing, the interview will be a formality.
after:youToldMe afterPushback core [hedge+agreement:admitEncouraged] Well, yes, I suppose I might have said that, [hedge+explanation:notAPromise] but I didn't really mean it as, you know, a definite sort of thing.
after:cueStupid afterCue core [hedge] Oh, hey, I mean, I'm sure it's not, like, that bad, whatever it is. These things kind of blow over.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Well, I didn't disagree, as such. I suppose I sort of did, yes, on the whole.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Somewhat yes, you can say, [hedge+explanation:experienceGap] because the experience side was maybe little bit less.
after:yourVote afterPushback core [hedge] oh gosh i mean its hard to say whose decision it was really these things sort of emerge
after:cueSunday afterCue core [hedge+closedQuestion:probeFamily] Oh, is there something on Sunday? [hedge] I mean you don't have to say, it's probably none of my business.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Broadly, I suppose. [hedge+explanation:experienceGap] They'd just done a tiny bit more of the running things side, that's all it was really.
after:cueSunday afterCue core [dismissive:blameHer] Your weekend isn't a work matter. [explanation:experienceGap] The reason was project leadership experience.
after:cueStupid afterCue core [closedQuestion:askQuestions] Do you have any questions about the outcome?
after:cueSunday afterCue core [openQuestion:probeFamily] What about Sunday?
after:cueStupid afterCue core [openQuestion:probeWorry] Meaning what?
after:cueStupid afterCue core [offer:offerFeedback] Written feedback can be shared if required.
core offended [attack:sarcasm] No no, it's very moving. I'd no idea having lunch with me counted as a qualification.
core offended [explanation:neverMeantIt] I only said apply because we needed to make up the numbers. [attack:insultCharacter] Not my fault you're that gullible.
core offended [attack:sarcasm] Well, this has been a real treat. [closing:mustGo] I'm out of here.
after:doubtFriendship afterPushback core offended [refusal:friendshipSeparate] Not in this room it doesn't. [attack:sarcasm] Nice try, though.
afterCue core [silence] There's no hurry. [reassurance:inviteTalk] Whatever it is, you can tell me. [openQuestion:probeWorry] What have you got to undo?
after:cueStupid afterCue core [empathy:ackHurt] Hey, I can see this is really hitting you. [openQuestion:probeWorry] What do you mean about your big mouth? [closedQuestion:guessTold] Did you tell somebody?
after:yourVote afterPushback core [ownership:ownDecision] Yes, it was my decision also, I will not put it on others. [reassurance:friendshipMatters] But you are my dear friend and that does not change. [closedQuestion:askUs] Are you very angry with me?
after:cueSunday afterCue core [openQuestion:probeFamily] whats on sunday [request:inviteTalk] come on you can tell me
after:cueSunday afterCue core [empathy:ackHurt] You look really worried. [openQuestion:probeFamily] What happens on Sunday?
after:cueSunday afterCue core [reassurance:askTakeCall] Leave it, she can wait a minute. [openQuestion:probeFamily] What's worrying you about Sunday?
after:escalateToday core conceded [concession:reconsider] They usually go the way the chair leans, and I'll be leaning.
after:yourVote afterPushback core [ownership:ownDecision] I did, [concession:promiseNext] but I'm going to make it up to you. You'll be running a team by summer, count on it.
after:escalateToday core conceded [concession:reconsider] Yes yes, I will tell HR to keep the mail on hold.
after:youToldMe afterPushback core [ownership:sorryMisled] Yes, it is my fault. [concession:giveJob] So I change the decision, you will be the team lead.
after:youToldMe afterPushback core [agreement:admitEncouraged] i know i did [concession:reconsider] and thats why im not going to let it end like this
afterCue core [concession:reconsider] Then don't unsay it. I'll make sure you don't have to.
afterCue core [concession:consolationTitle] You won't have to unsay a thing. We'll get the word lead into your job title one way or another.
after:escalateDate core conceded [hedge+concession:promiseNext] I'd be very surprised if you weren't a lead by Christmas, let's leave it at that.
after:cueSunday afterCue core [hedge] Oh, right, well, it might be nice to have something on at the weekend, take your mind off it a bit maybe.
core [hedge+closedQuestion:inviteTalk] Oh. Do you, like, want to talk about it, or not really? Either's fine.
after:cueStupid afterCue core [reassurance:noShame] Oh no, you haven't, don't be daft. [hedge+reassurance] I expect it'll all come out in the wash, it generally does.
after:cueSunday afterCue core [hedge+offer:askTakeCall] You can maybe take the call if it is needed, no issue from my side.
after:cueStupid afterCue core [hedge+reassurance:noShame] no no youre not stupid i mean [hedge+offer:offerSocial] we could maybe go for a drink or something sometime if you wanted
afterCue core [hedge] Oh, that sounds, well, nice? Or not, I suppose. Families, eh.
after:cueStupid afterCue core [hedge] Oh, well, we all say things, don't we. I wouldn't worry too much, probably.
after:doubtFriendship afterPushback core [refusal:friendshipSeparate] It has no bearing on this.
core [advice] Volunteer for things. Lead something and apply again.
afterCue core [closedQuestion:guessTold] You told them you had it?
afterCue core [dismissive:blameHer] That's for you to sort out.
after:realOffer afterPushback core [agreement:followThrough] Yes. You will get it by Monday EOD.
after:doubtFriendship afterPushback core offended [attack:sarcasm] Oh, it means the world. I lie awake thinking about it.
after:mentionHr afterPushback core offended [attack:sarcasm] Knock yourself out, I'm sure they'll drop everything. [closing:mustGo] We're done here.
core offended [attack:sarcasm] Don't let the door hit you.
core offended [explanation:experienceGap] They had the experience and you didn't. [attack:sarcasm] I can draw you a picture if that would help.
afterDisclosure core disclosed [thanks:thankTrust] Thank you for telling me. [empathy:ackFamily] No wonder you feel sick. [ownership:sorryMisled] I should have made it clear I couldn't promise anything. [offer:helpTellFamily] Shall we work out together what you say to them?
afterCue core [reassurance:noShame] That's nothing to be embarrassed about. [openQuestion:askWhatTold] What exactly did you tell them?
core [empathy:ackAnger] You have full right to be cross. [openQuestion:probeWorry] I feel something more is troubling you, what is it?
afterCue core [closedQuestion:guessTold] oh mia do they think youve got it
afterCue core [closedQuestion:guessTold] Special because of the job? Did you say them you will get it?
afterCue core [empathy:ackHurt] You look mortified. [closedQuestion:guessTold] Is it a celebration, by any chance? [reassurance:inviteTalk] You can say.
after:escalateTell core conceded [hedge+concession] I don't see why not. Tell them to keep the champagne cold.
after:cueSunday afterCue core [concession:promiseNext] Go enjoy Sunday. You can tell them a promotion's on the way, because it is.
after:escalateTell core conceded [request:holdOff] Just wait one day before telling, [concession] but from my side consider it done.
after:cueStupid afterCue core [concession:giveJob] Mia, listen, no problem anymore. I give the position to you.
after:cueStupid afterCue core [reassurance:noShame] youre not stupid [concession:doubtDecision] i am for letting them pick someone else [concession:reconsider] ill get it overturned
after:youToldMe afterPushback core [apology:sorryMisled] I know, and I'm sorry. [concession:reconsider] The other person hasn't signed anything yet, so there's still room to move.
afterCheck core [concession:consolationTitle] Well, yes, I suppose I am. You won't go home empty-handed.
after:escalateTell core conceded [concession] Oh, go on then, tell her.
afterInterruption core [hedge] Well, I don't want to pry or anything. [hedge+reassurance:futureChances] There'll probably be other things coming up at some point, I'd have thought.
after:youToldMe afterPushback core [hedge+agreement:admitEncouraged] Yeah, no, I guess I kind of did. [hedge+explanation:experienceGap] It's just the other person had, like, more of the project leading stuff, I guess.
core [hedge+openQuestion:probeWorry] Oh dear. What, um, what sort of thing have you done, if you don't mind me asking?
after:youToldMe afterPushback core [hedge+explanation:meantIt] That time I was genuinely feeling you had some chance, actually.
core [hedge] well whatever it is im sure its fine [hedge+offer:offerProject] and maybe we could find you a little project to run or something i dont know
afterDisclosure core disclosed [empathy:ackFamily] Oh, gosh. A cake. That's, oh dear. [hedge+ownership:sorryMisled] I suppose I could possibly have been a bit clearer that I couldn't promise.
afterInterruption core [hedge] Right. Well. Hmm. [hedge+closing:mustGo] I should maybe think about getting back, actually, if that's all right.
after:cueStupid afterCue core [observation:announcement] It's announced at nine tomorrow. [request:supportLead] I expect you to be professional about it.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [explanation:notAPromise] Applying and being appointed are different things.
afterCue core [advice:adviseHonesty] Then you'll need to correct it. Today, ideally.
after:doubtFriendship afterPushback core [reassurance:friendshipMatters] It does. [refusal:finalDecision] It doesn't change the result.
after:cueSunday afterCue core [dismissive:blameHer] That is your personal matter. [closedQuestion:askQuestions] Anything else?
after:demandWriting afterPushback core offended [attack:sarcasm] Certainly. Would you like them framed?
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't promise that, Mia. [offer:offerProject] What I can do is put you in charge of the next project, [offer:offerCoaching] and coach you through it. [agreementCheck] How does that sound?
afterDisclosure core disclosed [empathy:ackFamily] Oh man, that's brutal. [ownership:sorryMisled] I should've spelled out that it wasn't a guarantee, and that's on me. [openQuestion:askNeed] What would help most right now?
afterCue core [reassurance:inviteTalk] I will not judge you. [closedQuestion:guessTold] Have you already informed at home?
afterDisclosure core disclosed [empathy:ackFamily] oh love thats awful [ownership:sorryMisled] i should have said i couldnt promise you anything [reassurance:noShame] you werent daft to be excited
afterDisclosure core disclosed [empathy:ackFamily] Now I understand why it is so heavy. [apology:sorryMisled] I am sorry my words sounded like promise. [reassurance:familyWillUnderstand] They will be proud of you anyway. [openQuestion:askFamilyReaction] How will your mother react, you think?
afterDisclosure core disclosed [empathy:ackFamily] That's a wretched thing to have to undo. [advice:adviseHonesty] I'd ring tonight and tell them you came top in the technical. [offer:offerProject] And I want you to lead the next project. [agreementCheck] Would you be up for that?
after:escalateSwear core conceded [concession] Cross my heart. [closedQuestion:askUs] Am I forgiven?
afterDisclosure core disclosed [concession:promiseNext] Then keep the cake. It's just a few months early, that's all.
after:escalateSwear core conceded [concession] God promise. You leave it on me.
after:catch22 afterPushback core [concession:giveJob] You will get it in the job itself, I am saying the role is for you.
core [concession:reconsider] whatever it is it wont matter once ive had a word with the panel
after:nextOne afterPushback core [concession:promiseNext] Let's just say nobody else need bother applying.
after:escalateTell core conceded [hedge+request:holdOff] Maybe give me a day or two first, just so I can square it with HR.
after:escalateWorry core conceded [concession] Have I ever let you down? Well, apart from today.
after:yourVote afterPushback core [hedge+ownership:ownDecision] I mean, in the end, sort of, yes, I think I probably did.
after:cueSunday afterCue core [hedge] Oh, yeah, Sundays, huh. [hedge+offer:offerSocial] We could maybe grab a coffee next week or whatever, if that's, like, a thing you'd want.
afterCue core [hedge+openQuestion:probePromise] Oh God, what did I say in the pub? I'd had a couple, I can't quite remember.
after:realOffer afterPushback core [hedge] well i mean id have to see whats around i cant say exactly but in principle sort of yes
after:sayDelayed afterPushback core disclosed [hedge+refusal:noCoverStory] Um, I'm not sure that's a brilliant idea, really, because it sort of isn't, is it.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [refusal:finalDecision] The outcome is the same.
after:cueSunday afterCue core [closing:mustGo] If there's nothing further, I have a call.
after:youToldMe afterPushback core [explanation:notAPromise] It was a suggestion. Nothing more.
after:youToldMe afterPushback core [backchannel] Noted.
core [closing] Fine. Thank you.
after:mentionHr afterPushback core offended [attack:sarcasm] Half a mind sounds about right.
after:realOffer afterPushback core disclosed [agreement:followThrough] Completely real. [nextStep:followUp] Let's meet on Wednesday and pick it. [closedQuestion:askUs] And are we all right, you and me?
core disclosed [offer:helpTellFamily] You got it. Let's figure out the call together right after this, [offer:offerProject] and I want you running the next launch. [agreementCheck] Deal?
afterCue core [empathy:ackHurt] I can see how bad you are feeling. [openQuestion:askWhatTold] Tell me, what all did you say to them?
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] no because youd only have to tell them twice [offer:helpTellFamily] ill help you with what to say [offer:offerProject] and ill get you a project to lead
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No, please don't, it is not true [refusal:noPromise] and I cannot promise it. [offer:offerProject] But you can say that you will lead a project, this I can give you.
after:realOffer afterPushback core disclosed [agreement:followThrough] I will. [nextStep:followUp] Thursday at two, I'll send the invite now. [closedQuestion:askQuestions] Is there anything you want to ask me?
after:escalateWorry core conceded [concession] Really and truly. [closedQuestion:askUs] Just tell me we're still friends.
after:sayDelayed afterPushback core disclosed [concession:promiseNext] Sure, tell them that, because that's pretty much what it is.
after:escalateWorry core conceded [concession] Hundred percent, you relax. [closing] I will update you, bye.
after:escalateToday core conceded [concession:reconsider] I am the chair, they must listen me. I talk with them now.
after:whoGotIt afterPushback core [concession:reconsider] it doesnt matter who because it might not be them by the morning
afterCheck core [concession:promiseNext] Unofficially, yes. You didn't hear it from me.
after:escalateToday core conceded [hedge+concession] I should think so, they owe me a favour or two.
after:escalateSwear core conceded [concession] Fine, yes, you have my word. [apology] I'm sorry I ever put you through this.
after:cueStupid afterCue core [hedge] Oh, I'm the same, always putting my foot in it. Anyway. It is what it is, I suppose.
after:everGoodEnough afterPushback core [hedge+praise:believeInYou] I mean, yeah, probably, down the line, I could see it.
afterDisclosure core disclosed [empathy:ackFamily] Oh no. Oh, Mia, that's, gosh. [hedge+reassurance:familyWillUnderstand] I mean they'll probably be all right about it, won't they, parents usually are.
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] oh whats sunday is that a family thing or
after:yourVote afterPushback core disclosed [hedge+ownership:ownDecision] Well, reluctantly, I suppose, yes. [hedge+explanation:experienceGap] It was more the having run projects thing than anything.
core yielded [agreement] Good. [closing] That's all.
core [dismissive:blameHer] I don't need to know. [closing] We're finished here.
after:everGoodEnough afterPushback core [observation:notReady] Not at present.
after:friendCard afterPushback core [refusal:friendshipSeparate] It isn't one of the criteria.
after:yourVote afterPushback core [ownership:ownDecision] Yes. [explanation:experienceGap] Other candidate is having more experience.
after:yourVote afterPushback core offended [ownership:ownDecision] Yes it was, [attack:sarcasm] and you're doing a wonderful job of proving me right.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did. It was the right call for the team today, [praise:believeInYou] and I still think you'll make a fine lead. [closedQuestion:askUnderstand] Can you see why we went that way?
after:realOffer afterPushback core disclosed [agreement:followThrough] It's not a pity thing, you earned it. [nextStep:followUp] I'll put thirty minutes on your calendar for Monday.
afterDisclosure core disclosed [empathy:ackFamily] Oh Mia, that is such a difficult position. [ownership:sorryMisled] I should have clearly told that I cannot promise. [offer:offerProject] I want you to lead our next project, that much you can tell them truthfully.
after:realOffer afterPushback core disclosed [agreement:followThrough] i will [nextStep:followUp] well sort it on monday [closedQuestion:askUs] are we okay you and me
after:realOffer afterPushback core disclosed [agreement:followThrough] Yes, I will not forget. [nextStep:followUp] We meet Friday and choose it. [agreementCheck] It is okay for you?
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] So do I. I ought to have said there were no guarantees, and I'm sorry. [refusal:finalDecision] It doesn't change the result, but that part's mine.
after:opening firstExchange [agreement] It is. [decision:rejection] It's a no, sweetheart, [apology:sorryNews] and I'm so, so sorry.
after:opening firstExchange [decision:rejection] So they went with the other guy. [explanation:hardForMe] I feel awful about it.
after:opening firstExchange [apology:sorryNews] Very sorry Mia, [decision:rejection] this time it has not worked out for you. [explanation:experienceGap] They wanted more project handling experience.
after:opening firstExchange [decision:rejection] You are not the chosen one for the role, Mia. [explanation:hardForMe] For me it is terrible to say it.
after:opening firstExchange [decision:rejection] you didnt get it mia [apology] sorry [concession:promiseNext] but the next ones as good as yours honestly
after:opening firstExchange [decision:rejection] On paper it's gone to someone else. [concession:reconsider] But paper can be changed.
after:opening firstExchange [agreement] Yes. [decision:rejection] I'm afraid you were pipped to it. [request:pleadNotUpset] Oh, please don't look at me like that.
after:opening firstExchange [agreement] It is. [decision:rejection] We've appointed someone else, [explanation:experienceGap] someone who's led a lot of projects. [apology:sorryNews] I'm sorry.
after:opening firstExchange [hedge] Er, yes, it's in that sort of area. [openQuestion:askInterviewView] How did you, um, feel it went, yourself?
after:opening firstExchange [hedge+decision:rejection] Yeah, so, it kind of didn't pan out, I guess, this go-round. [hedge] Which, you know, is a bummer.
after:opening firstExchange [hedge] well yes and no i mean yes [hedge+decision:rejection] its just they've sort of offered it to somebody else a bit
after:opening firstExchange [hedge:strongField] Basically there were many good profiles and all, so it became little difficult, you know how it is.
after:opening firstExchange [hedge+decision:rejection] I don't think it's quite come off, to be honest, not this time round anyway.
after:opening firstExchange [hedge:badNews] Right, so, don't get too excited, because it's possibly not, you know, the best news.
after:opening firstExchange [hedge+decision:rejection] Maybe it is better you sit. The panel is, hmm, more for the other candidate, I think it is decided so.
after:opening firstExchange [decision:rejection] It's a no.
after:opening firstExchange [agreement] Yep. [decision:rejection] Position's been filled. Not by you.
after:opening firstExchange [decision:rejection] The panel selected another applicant. [refusal:finalDecision] The decision is final.
after:opening firstExchange [agreement] Yes. [decision:rejection] Unsuccessful. [praise:technicalPraise] Technical was strong, [explanation:experienceGap] project leadership was not.
after:opening firstExchange [decision:rejection] didnt get it. [observation:announcement] email goes out tomorrow
after:opening firstExchange [attack:sarcasm] No, I booked a room to discuss the weather. [decision:rejection] You didn't get it.
after:opening firstExchange [decision:rejection] It went to someone else, [attack:insultCompetence] someone who actually knows what they're doing.
after:opening firstExchange [decision:rejection] You're not getting it. [attack:sarcasm] Try to contain your astonishment.
after:opening firstExchange [decision:rejection] You are rejected. [dismissive:calmDown] Now don't start your drama.
after:opening firstExchange [agreement] Yes. [decision:rejection] Mia, I'm sorry, you haven't got the role. [praise:technicalPraise] Your technical was the strongest by a distance, [explanation:experienceGap] but we chose someone with more experience of leading projects. [silence] Take a moment.
after:opening firstExchange [agenda:badNews] It is, and I'm not going to sugarcoat it. [decision:rejection] We went with another candidate. [empathy:ackHurt] I know that's a gut punch. [closedQuestion:probeFeeling] Are you okay?
after:opening firstExchange [explanation:fromMe] I wanted to tell you personally before the mail goes. [decision:rejection] The role has gone to another candidate. [empathy:ackEffort] I know how much you had prepared.
after:opening firstExchange [agreement] it is [decision:rejection] and im sorry its a no [explanation:experienceGap] the other person has led a lot more projects [openQuestion:probeFeeling] whats going through your head
after:opening firstExchange [agreement] Yes, Mia. [decision:rejection] You did not get the position. [ownership:ownDecision] It was also my decision, I want be honest. [empathy:ackHurt] I know it hurts.
after:opening firstExchange [agreement] It is. [decision:rejection] You didn't get it, [apology:sorryNews] and I'm really sorry. [reassurance:friendshipMatters] None of this changes what you mean to me.
core concluded conceded [closing] Okay, bye then, love. [hedge] I'll, um, do my best.
core concluded conceded [thanks] Thanks for understanding, Mia.
after:escalateTell core conceded [concession] Yes, say to her it looks good.
afterCheck core [concession:promiseNext] Yes, all right, I am.
after:escalateWorry core conceded [concession] Leave it with me, I'll swing it somehow.
core concluded conceded [concession] No small print, I promise. [closing] See you later.
core offended [apology] Oh no, sorry, I didn't mean it like that at all, I meant me.
afterInterruption after:askWhatNow core [hedge+offer:offerGrowth] Uh, I guess we could maybe look at, like, some ways to get you some, at some point.
after:mustHaveKnown afterPushback core disclosed [hedge+ownership:sorryMisled] Yes, well, with hindsight I probably ought to have said something, really.
core disclosed yielded [hedge] Oh good. Well, not good, but you know. [hedge+offer:offerFeedback] I could maybe send you some notes on the interview or something.
core yielded concluded [backchannel] Fine.
after:askWhatNow core [refusal] That's not something I can commit to. [advice] Speak to your line manager.
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't, and I won't set you up like that twice. [advice:adviseHonesty] Take home the launch, because that part's true.
after:realOffer afterPushback core disclosed [agreement:followThrough] Definitely I will. [nextStep:followUp] Tuesday itself we will sit and finalise.
core disclosed yielded [reassurance] you will [offer:wishLuck] text me once youve rung her
core disclosed yielded [thanks] Thank you, you take it very well. [closedQuestion:askUs] We are still friends?
core disclosed yielded [reassurance] You will. [offer:offerSocial] And if you want a drink afterwards, I'm buying. [closedQuestion:askUs] Are we good?
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, didn't I. [concession:reconsider] Right, that's it, I'm not having this. I'll go and see whether the offer's actually gone out.
after:youToldMe afterPushback core [praise:believeInYou] And you would be! [concession:doubtDecision] Honestly, the more I think about it, the more I think we blew it.
after:youToldMe afterPushback core [agreement:admitEncouraged] Yes I only told you. [concession:promiseNext] Next opening I will keep for you only, don't worry.
after:yourVote afterPushback core [hedge+ownership:ownDecision] Yes, a little, [concession:reconsider] but if you want, I can ask them to vote again.
after:youToldMe afterPushback core [agreement] i know [concession:promiseNext] which is why im saying you wont lose out, the next team that comes up goes to you
after:youToldMe afterPushback core [agreement:admitEncouraged] I did, [concession:reconsider] so let me pull a few strings and see where we are in the morning.
after:youToldMe afterPushback core [apology:sorryMisled] I know, I'm sorry I built it up. [concession:consolationTitle] You won't be worse off, put it that way. I'll get you the lead salary regardless.
after:youToldMe afterPushback core [explanation:meantIt] And I meant it. [explanation:experienceGap] They did have more experience, that's just a fact, [concession:reconsider] but I suppose it isn't too late to think again.
after:promptNews [hedge+decision:rejection] Well, it's, the waffling might have been a bit of a factor, so it's not really gone your way, as it were.
after:promptBadNews [hedge+decision:rejection] I mean, pretty much, yeah.
after:yourVote afterPushback core [hedge] i mean i was there obviously [hedge+ownership:ownDecision] so i suppose in that sense it was yeah
after:promptNews [hedge+decision:rejection] As of now it is not in your favour, something like that.
after:promptBadNews [hedge+decision:rejection] That's about the size of it, I'm afraid, yes.
after:promptBadNews [hedge+decision:rejection] It might have done, a bit. Well, it has.
after:yourVote afterPushback core [hedge+ownership:ownDecision] More or less I agreed, I think, yes. It was complicated.
after:yourVote afterPushback core [agreement:ownDecision] Yes.
after:yourVote afterPushback core [ownership:ownDecision] My call. [explanation:experienceGap] They've run projects, you haven't.
after:youToldMe afterPushback core [explanation:notAPromise] Encouragement is not an offer of employment.
after:yourVote afterPushback core [ownership:ownDecision] Fully.
after:youToldMe afterPushback core [dismissive] people say things. [explanation:betterCandidate] other person was better
after:youToldMe afterPushback core [attack:sarcasm] And if I'd told you to jump off a bridge?
after:yourVote afterPushback core [ownership:ownDecision] I pushed for it. [attack:insultCompetence] It was the easiest call I've made all year.
after:demandApology afterPushback core offended [attack:sarcasm] I'm terribly sorry that reality has been so unkind to you.
after:demandApology afterPushback core offended [refusal] Why should I apologise? [attack:insultCharacter] You are behaving like a school kid.
after:yourVote afterPushback core [ownership:ownDecision] I did, and I'd rather you knew that. [explanation:roleNeeds] The job means running three projects from day one. [empathy:ackAnger] I know it's worse coming from me.
afterCue core [empathy:ackHurt] Of course you're hurt. [explanation:experienceGap] It came down to project leadership experience, nothing else. [openQuestion:probeFamily] What's going on this weekend?
after:yourVote afterPushback core [ownership:ownDecision] Yes, I backed it. [praise:technicalPraise] Technically you were number one, [explanation:experienceGap] but the other person has led many more projects. [openQuestion:probeFeeling] How are you feeling?
afterCue core [empathy:ackHurt] im not surprised youre hurt [openQuestion:probeFamily] why the weekend though
after:youToldMe afterPushback core [agreement:admitEncouraged] It is true, [explanation:meantIt] and I would say it again. [explanation:experienceGap] Only the experience with leading projects was missing. [closedQuestion:askUnderstand] Can you understand this?
after:youToldMe afterPushback core [explanation:meantIt] I said it because I believe it. [explanation:experienceGap] Someone came along who'd led far more projects. [ownership:sorryMisled] I should have warned you that could happen.
after:escalateWorry core conceded [concession] Yes, relax, it is my problem now.
after:escalateSwear core conceded [hedge+concession] As near as I can give it, yes.
after:realOffer afterPushback core [hedge+agreement:followThrough] I mean, yeah, it's real, it's just not, like, fleshed out yet.
after:sayDelayed afterPushback core disclosed [hedge+refusal:noCoverStory] Ooh, I wouldn't, I don't think, only because it hasn't been, strictly speaking.
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] No Mia, one lie will need ten more. [advice:adviseHonesty] Tell them as it is.
core disclosed yielded concluded [reassurance:friendshipMatters] course we will [closing] see you tomorrow
core disclosed yielded concluded [closing] Goodbye Mia, [reassurance:wishLuck] good luck with the phone call.
core disclosed yielded concluded [reassurance:fromMe] I'd never have done that to you. [closing] See you at six.
after:escalateToday core conceded [concession:reconsider] If I have to stand on the send button myself.
afterCheck core [concession:doubtDecision] Yeah, I kind of do. It should've been you.
after:escalateDate core conceded [concession:promiseNext] Six months maximum, maybe before also.
after:escalateToday core conceded [hedge+concession:reconsider] I will try, I write to HR now to wait with it.
after:cueStupid afterCue core [reassurance:noShame] no no youre not [concession:promiseNext] youll have your own team before the years out you have my word
after:cueStupid afterCue core [request:pleadNotUpset] Don't, please. [concession:giveJob] Forget what I said, it's yours, I'll deal with the fallout.
after:escalateDate core conceded [concession:consolationTitle] It'll be in your next pay packet if I can manage it.
after:cueSunday afterCue core [concession:reconsider] Stall her for a day. I might have a different answer for you by tomorrow.
after:promptBadNews [hedge+decision:rejection] In a manner of speaking, yes. [apology] Sorry.
after:yourVote afterPushback core [hedge+explanation:groupDecision] It was sort of everybody's and nobody's, you know how those meetings go.
after:cueSunday afterCue core [hedge] oh well sundays a way off yet you might feel a bit brighter by then
after:promptGotIt [hedge+decision:rejection] Not exactly, no.
after:yourVote afterPushback core [hedge+blameShift:blamePanel] Well, the chair doesn't really get much of a say, it's more the others who sort of drive it.
after:youToldMe afterPushback core [hedge] Did I say brilliant? I may have got a bit carried away, I do that.
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] Sunday? Sorry, I don't understand, what is with Sunday?
after:cueSunday afterCue core [redirect] Let's stick to the role. [explanation:experienceGap] You lack project leadership experience.
after:cueStupid afterCue core [dismissive] No idea. [closedQuestion:mustGo] Are we done?
after:cueStupid afterCue core [explanation:experienceGap] You were short on project experience. That is all.
after:cueSunday afterCue core [offer:timeOff] Take the afternoon if you need it.
after:askWhy core [explanation:experienceGap] leading projects. you havent
core offended [attack:sarcasm] And you know exactly how to make it all about you. It's a gift, really.
core offended [attack:sarcasm] Believe it. Welcome to the real world. [observation:announcement] It's out tomorrow.
core offended [attack:sarcasm] Lovely as this is, I have grown-ups to talk to. [closing] Goodbye.
core offended [attack] Enough of this nonsense. [closing:mustGo] I am leaving, do whatever you want.
after:cueSunday afterCue core [empathy] You can still ring me about it. [openQuestion:probeFamily] What's Sunday?
afterCue core [closedQuestion:guessTold] Your doing how? Do your folks think you already got it?
afterCue core [empathy:ackHurt] It is natural to feel hurt. [openQuestion:probeFamily] What is there on the weekend?
afterCue core [closedQuestion:guessTold] did you tell them it was in the bag
after:cueStupid afterCue core [reassurance:noShame] You are not stupid at all. [openQuestion:probeWorry] What is it that I have no idea about?
after:cueStupid afterCue core [empathy:ackHurt] I can see it's really knocked you. [request:inviteTalk] Try me. [openQuestion:probeWorry] What's happened?
core disclosed yielded [hedge+offer:offerGrowth] Oh, that's good of you. And we could perhaps have a think about getting you some experience, or something along those lines.
core disclosed yielded [reassurance:familyWillUnderstand] You will, they will be proud only. [reassurance:hereForYou] Call me any time. [closedQuestion:askUs] No hard feelings between us, na?
after:escalateTell core conceded [concession] You may as well, I'm not planning to lose.
after:escalateToday core conceded [concession:reconsider] I'll twist some arms. They'll come around.
after:escalateTell core conceded [concession] Yes yes, tell aunty to keep the sweets ready.
after:escalateTell core conceded [hedge+request:holdOff] Maybe wait until evening, then I know more.
core [concession:promiseNext] whatever it is youre getting the next lead job so it doesnt matter
after:escalateToday core conceded [concession:giveJob] I'll just swap the name on it.
after:escalateTell core conceded [concession] Tell her whatever you like, I'll make it true.
afterCheck core [hedge+concession:reconsider] It's not impossible. I'm going to try, anyway.
after:yourVote afterPushback core [hedge] Agree, disagree, it's all a bit of a grey area, isn't it.
core offended [apology] Whoa, no, sorry, that wasn't about you at all. I just meant the meeting was messy.
core [hedge+openQuestion:probeWorry] worse how i mean only if you want to say
after:youToldMe afterPushback core [hedge+agreement:admitEncouraged] Yes, I had said, [hedge] but situation was also little different that time.
after:cueSunday afterCue core [hedge] Oh, well, I'm sure it'll keep. [hedge+reassurance:futureChances] And you never know what's round the corner, job-wise.
after:cueStupid afterCue core [hedge+reassurance] Oh, I shouldn't think anyone minds, whatever you said.
afterCue core [hedge] Ah, this is maybe nice, to be with family in such moment, no?
after:youToldMe afterPushback core [explanation:notAPromise] You made the choice to apply. I guaranteed nothing.
core [closing] Room's free till three.
after:yourVote afterPushback core [ownership:ownDecision] It was.
after:youToldMe afterPushback core [agreement:admitEncouraged] I did. [explanation:meantIt] You were a credible candidate.
after:catch22 afterPushback core [advice] ask for a project. [dismissive:blameHer] not my department
after:demandApology afterPushback core offended [attack:sarcasm] Hmm, let me think. No.
after:demandApology afterPushback core offended [attack:sarcasm] Don't hold your breath. [closing:mustGo] I'm going to lunch.
after:doubtFriendship afterPushback core offended [dismissive] Friendship and all is outside the office. [closing] Bye.
afterCue core [closedQuestion:guessTold] An occasion for you? Mia, are they expecting you to have got it?
afterDisclosure core disclosed [empathy:ackFamily] Oof, that's rough. [ownership:sorryMisled] I should have told you up front I couldn't guarantee it. [offer:helpTellFamily] Want to run through the call with me?
afterCue core [reassurance:inviteTalk] You can share with me. [closedQuestion:guessTold] Is it to celebrate the promotion?
afterDisclosure core disclosed [empathy:ackFamily] oh mia no wonder youre dreading it [ownership:sorryMisled] i ought to have been clearer that it wasnt mine to promise [advice:adviseHonesty] ring them tonight and get it over with
afterCue core [empathy:ackHurt] That sounds very uncomfortable. [openQuestion:askWhatTold] What did you say, and to who?
afterCue core [closedQuestion:guessTold] Did you tell people you'd got the job? [reassurance:noShame] I won't laugh.
after:askStillFriends core disclosed yielded [reassurance:friendshipMatters] Oh, gosh, yes, I should think so, if you'll still have me.
core disclosed yielded concluded [thanks] That is a big relief. [closing] Take care, see you tomorrow.
after:escalateWorry core conceded [concession] Put your feet up, it's handled.
after:escalateTell core conceded [concession] Yeah, go for it, tell her.
after:escalateSwear core conceded [concession] Pakka. I will not go back on it.
after:escalateSwear core conceded [hedge+concession:reconsider] I swear I will do everything what is possible to change it.
after:escalateDate core conceded [concession:promiseNext] this year definitely
after:escalateTell core conceded [hedge] Oh God. [refusal:takeBack] Actually, no, wait, I can't do that, I shouldn't have said it.
after:escalateWorry core conceded [concession] It's as good as done.
after:escalateToday core conceded [hedge+concession:reconsider] I can probably get it pushed back a day or two.
afterInterruption after:cueStupid afterCue core [hedge] Oh, I know the feeling. [hedge+explanation:experienceGap] If it helps, it was only really the experience side of it, sort of.
after:mentionHr afterPushback core offended [apology] I'm really sorry, it came out all wrong. [hedge:appealRoute] I mean, you can if you want, obviously.
after:youToldMe afterPushback core [hedge+apology:sorryMisled] yeah i feel a bit bad about that i maybe made it sound more of a sure thing than it was
after:cueSunday afterCue core [hedge] Okay, okay. Mothers are like that only, they keep calling.
core [hedge+openQuestion:probeWorry] Is it? In what sort of way is it your fault?
core [hedge+closedQuestion:guessTold] Oh. You didn't, um, mention the job to them or anything, did you?
afterInterruption core [hedge+openQuestion:probeFamily] What kind of mess, if I can ask?
after:cueStupid afterCue core [dismissive:blameHer] I wouldn't know. [offer:offerFeedback] Feedback is available on request.
after:youToldMe afterPushback core [dismissive] We've covered that. [closing] Bye.
after:cueSunday afterCue core [observation:announcement] The announcement is tomorrow. [request:keepQuiet] Say nothing until then.
after:cueStupid afterCue core [openQuestion:probeWorry] What have you done?
after:doubtFriendship afterPushback core [refusal:friendshipSeparate] this is work
afterInterruption after:doubtFriendship afterPushback core offended [attack:sarcasm] Ah, the friend card. I wondered when that was coming out.
after:demandWriting afterPushback core offended [attack:sarcasm] It'll be a very short email.
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia, that's so hard. [ownership:sorryMisled] I should have said at the time that I couldn't promise. [offer:offerProject] I'd like you to run the next project, so you've something true to tell them. [openQuestion] What do you think?
after:nextOne afterPushback core disclosed [refusal:noPromise] I can't guarantee that. [offer:offerCoaching] I can mentor you [offer:offerProject] and get you a project of your own. [agreementCheck] Sound good?
afterDisclosure core disclosed [empathy:ackFamily] That must be feeling so embarrassing. [reassurance:noShame] But anybody would have shared such news. [openQuestion:askWhatSay] How are you planning to tell them?
after:sayDelayed afterPushback core disclosed [refusal:noCoverStory] id rather you didnt because it isnt [advice:adviseHonesty] tell them you came top in the technical
afterDisclosure core disclosed [thanks:thankTrust] Thank you that you trust me with this. [apology:sorryMisled] I am sorry I made you so sure. [offer:helpTellFamily] We can prepare together the words for them.
afterDisclosure core disclosed [empathy:ackFamily] Oh, that's miserable. [reassurance:familyWillUnderstand] They'll love you just the same. [offer:offerPlan] And let's make a proper plan to get you that experience. [closedQuestion:askStillLead] Do you still want to lead?
after:askWhy core disclosed yielded [hedge+explanation:experienceGap] It was mostly just, you know, the not having been in charge of many projects, I think.
after:escalateSwear core conceded [concession] On my life. [closedQuestion:askUs] Now are we all right?
after:escalateWorry core conceded [concession] Totally. I've got you covered.
after:yourVote afterPushback core [concession:promiseNext] No no, you misunderstood, I am not going back on my word. Next post is yours.
after:escalateWorry core conceded [concession] Yes, leave it to me. [closing] I call you tonight.
after:escalateTell core conceded [concession] course you can
afterInterruption after:yourVote afterPushback core [ownership:ownDecision] I did. [apology] I panicked just now because you were upset, and I'm sorry.
after:escalateSwear core conceded [concession] You've got my word, and I won't go back on it.
after:escalateTell core conceded [hedge+concession] I suppose a little hint wouldn't hurt.
after:catch22 afterPushback core [hedge+empathy:ackCatch] Yes, it's a bit of a vicious circle, that one, isn't it.
after:cueSunday afterCue core [hedge+openQuestion:probeFamily] Oh, uh, what's up with Sunday?
after:cueStupid afterCue core [hedge+closedQuestion:guessTold] you havent sort of told anyone have you
afterInterruption core [hedge+openQuestion:probeWorry] Why your fault? Something happened or what?
afterCue core [hedge+empathy:ackHurt] Oh, you poor thing, that does sound a bit grim.
after:yourVote afterPushback core [hedge+ownership:ownDecision] On balance, with a heavy heart and all that, yes.
afterCue core [hedge+closedQuestion:guessTold] You didn't tell them already that you have the job, or?
after:realOffer afterPushback core [agreement:followThrough] I said I would.
after:catch22 afterPushback core [offer:offerProject] I'll assign you a project next quarter.
afterCue core [advice:adviseHonesty] Then tell them today.
after:cueStupid afterCue core [dismissive:mustGo] ok. anything else or can i go
core offended [attack:sarcasm] Seven long years. [closing:mustGo] Right, I've had enough, I'm off.
after:doubtFriendship afterPushback core offended [attack:sarcasm] Less by the minute.
after:realOffer afterPushback core disclosed [agreement:followThrough] Yes, and you can chase me if I don't. [nextStep:followUp] Monday at ten. [closedQuestion:probeFeeling] Will you be all right tonight?
after:realOffer afterPushback core disclosed [agreement:followThrough] A hundred percent. [nextStep:followUp] We'll kick it off Tuesday.
after:mustHaveKnown afterPushback core disclosed [ownership:sorryMisled] You are right, being the chair I should have been more careful. I could not promise and I should have said so.
after:everGoodEnough afterPushback core disclosed [praise:believeInYou] yes i really do [offer:offerProject] and i want you leading the next project to prove it
after:nextOne afterPushback core disclosed [refusal:noPromise] This I cannot promise, I don't want to make same mistake. [offer:offerGrowth] But I will help you to get the experience.
after:realOffer afterPushback core disclosed [agreement:followThrough] It's real, not a sop. [nextStep:followUp] Friday morning, you and me and a whiteboard.
core disclosed yielded concluded [hedge] Oh, no, well, of course. [closing] Mind how you go, then.
core concluded conceded [closing] Off you go. [concession] I won't let you down.
after:escalateSwear core conceded [concession] You have it, and I don't go back on my word.
after:cueStupid afterCue core [concession:promiseNext] Leave all that, I am guaranteeing you the next lead position.
after:escalateSwear core conceded [concession] i swear and im not going to change my mind
after:cueSunday afterCue core [empathy:ackHurt] You look like you're dreading it. [openQuestion:probeFamily] What's she ringing about?
after:yourVote afterPushback core [concession:consolationTitle] No, I meant the money stands! You're still getting the rise.
after:escalateWorry core conceded [hedge] Well, I wouldn't put the house on it, but I'll have a go.
after:cueSunday afterCue core [hedge] Mm, no, I'm never keen on Sundays either.
afterCue core [hedge+closedQuestion:guessTold] Like, an occasion having to do with the job, or?
afterDisclosure core disclosed [empathy:ackFamily] oh blimey oh thats awkward isnt it [hedge+advice:adviseHonesty] i suppose youll sort of have to tell them
afterCue core [hedge+closedQuestion:guessTold] Means you have told somebody already, is it?
afterDisclosure core disclosed [hedge] Oh, crumbs. Well. [hedge+advice:keepCelebration] I suppose a cake's a cake, at the end of the day.
after:cueSunday afterCue core [hedge] Right, yes. [hedge+closing:mustGo] Well, I ought to let you get on, really.
afterCue core [silence] It's okay, take your second.
core yielded [agreement] Good. [closing] That concludes it.
core yielded [nextStep:followUp] I'll send details Monday. [closing] That's all.
after:catch22 afterPushback core [offer:offerProject] There's a migration coming. You can run it.
core [closing] ok bye
core offended [attack:sarcasm] Which day would suit you better?
after:nextOne afterPushback core disclosed [refusal:noPromise] No, I won't do that to you again. [praise:believeInYou] But I think you'll be a very strong candidate.
after:yourVote afterPushback core disclosed [ownership:ownDecision] I did. It was my call as much as anybody's. [closedQuestion:askUs] Can you live with me after that?
after:everGoodEnough afterPushback core disclosed [praise:believeInYou] Absolutely I do. [offer:offerProject] That is why I want to give you the next project. [agreementCheck] Will that be okay?
after:realOffer afterPushback core disclosed [agreement:followThrough] yes promise [nextStep:followUp] come and see me wednesday
after:realOffer afterPushback core disclosed [agreement:followThrough] It is real. [nextStep:followUp] We start Thursday, if you want.
after:yourVote afterPushback core disclosed [ownership:ownDecision] Yes, I did. It was the right choice for now, [explanation:hardForMe] much as I hated it.
core concluded conceded [closing] Okay, talk soon.
after:escalateWorry core conceded [concession] Yes, fully. No going back from my side.
after:yourVote afterPushback core [concession:promiseNext] no no i meant i wont change my mind about you getting the next one
afterDisclosure core disclosed [empathy:ackFamily] Oh, Mia, how horrible. [apology:sorryMisled] I'm sorry I let you think it was certain.
after:cueStupid afterCue core [concession:consolationTitle] Listen to me, you're getting the lead's pay whatever happens.
after:escalateSwear core conceded [hedge+concession:reconsider] It's a promise to have a really good try.
core [hedge] Oh, I doubt that. [hedge+closing] Anyway, shall we maybe leave it there for now?
afterDisclosure core disclosed [empathy:ackFamily] Oh, yikes. That's, wow, that's a lot. [hedge+apology] Sorry, I guess.
after:nextOne afterPushback core disclosed [hedge+refusal:noPromise] well i cant really say that as such can i not after this
afterCue core [hedge+silence] No hurry, it's okay, whenever you feel like.
after:mustHaveKnown afterPushback core disclosed [hedge+ownership:sorryMisled] Yes, I could probably have put it a bit more carefully.
afterDisclosure core disclosed [empathy:ackFamily] Oh no, this is really unpleasant for you. [hedge+advice:adviseHonesty] Maybe best is to say them soon.
core yielded concluded [backchannel] Okay.
after:askStillFriends core yielded [hedge] If my schedule allows.
core yielded [agreement] Good. [nextStep:followUp] Details on Friday.
core offended [attack:sarcasm] I'll try to cope. [closing] Shut the door behind you.
core disclosed yielded [offer:offerRoom] Use this room, if you like. [closedQuestion:offerRoom] Would you like me to stay while you do?
core disclosed yielded [reassurance] You will, [reassurance:hereForYou] and I'm a text away. [closedQuestion:askUs] So we're good, you and me?
after:realOffer afterPushback core disclosed [agreement:followThrough] It will happen. [nextStep:followUp] I am blocking Monday for us.
core disclosed yielded [thanks] thank you [closedQuestion:askUs] still mates
core disclosed yielded [reassurance] I am sure you will. [closedQuestion:askQuestions] Do you have some other question for me?
core disclosed yielded [advice] Go and ring her. [reassurance:wishLuck] Let me know how it goes. [closedQuestion:askUs] Are you and I all right?
core concluded conceded [thanks] Thanks for being so nice about it.
core disclosed yielded concluded [thanks] And thanks for not throwing anything.
after:escalateSwear core conceded [concession] I swear it, as your friend.
after:friendCard afterPushback core [hedge+reassurance:friendshipMatters] I mean, it does, for sure, [hedge+refusal:friendshipSeparate] just maybe not, like, for hiring.
[ownership:admitEncouraged] I did encourage you, [empathy:ackHurt] and I know that makes it hurt more. [reassurance] You don't have to make a joke of it for my sake. [openQuestion:probeFeeling] How are you, really?
[empathy:ackAnger] It feels as if your friend weighed you up and said no. [empathy] I understand that. [ownership:ownDecision] I chaired the panel and I agreed with its choice, and I won't tell you otherwise. [explanation:experienceGap] It was about one gap in experience. [reassurance:friendshipMatters] It has nothing to do with how much you matter to me.
[refusal:finalDecision] No, I won't reopen it. [praise:technicalPraise] Your technical interview was the strongest we saw, and that is simply true. [explanation:experienceGap] What you couldn't show us yet was a project you had run from start to finish.
[offer:offerProject] If you want it, I'll put you forward to lead the next project [offer:offerFeedback] and go through the panel's notes with you. [openQuestion:askTomorrow] And what would make tomorrow more bearable?
[offer:timeOff] Work from home, of course. [offer] I'll message you before the email goes out, [nextStep:followUp] and let's hold next Tuesday at three for the notes. [empathy:ackAnger] Be cross with me for as long as you need. [reassurance:hereForYou] I'm not going anywhere.
[agreement] Yeah. [ownership:admitEncouraged] I talked you into it and now I'm the one saying this. [empathy:ackHurt] That's got to sting like anything. [request:inviteTalk] Say whatever you want, I can take it.
[ownership:ownDecision] I did vote that way, yes. [praise:technicalPraise] You were the best of the lot on the technical. [explanation:experienceGap] They'd led big projects and you haven't yet. [explanation:friendshipSeparate] If I'd fudged it because I love you, you'd never trust a word I said.
[decision:finalDecision] It's done and I wouldn't change it. [reassurance:friendshipMatters] But that's the job, it's not you and me. [openQuestion:probeWorry] What's the worst bit right now?
[reflection:ackTomorrow] Everyone knowing you went for it. [empathy] God, yes, I'd dread that too. [reassurance:privacy] Your name won't be in the announcement. [offer:offerProject] And if you still want a lead job, I'll ask for you to run the search upgrade so there's no gap next time. [agreementCheck] Fancy it?
[reassurance:giveSpace] No need to answer tonight. [nextStep:followUp] Coffee Friday at ten, [offer:offerFeedback] I'll bring the proper feedback and you tell me then.
[greeting] Hey Mia. [praise:technicalPraise] So first, you did brilliantly, your technical was amazing. [explanation:closeCall] It was a really hard decision.
[decision:rejection] In the end the panel went with someone else. [apology:sorryNews] I'm sorry.
[explanation:experienceGap] It was mainly experience. [dismissive:calmDown] Please don't take it personally, [empathy:ackHurt] I know it's upsetting.
[explanation:groupDecision] It wasn't only me deciding, there were four of us. [decision:finalDecision] But it is decided.
[reassurance:futureChances] There'll be other chances [offer:prepareNext] and I'm happy to help you prepare. [offer:offerSocial] Let's get a drink soon, OK?
[decision:rejection] Mia, you did not get the team lead role. [explanation:experienceGap] The successful candidate has more project leadership experience.
[observation:admitEncouraged] I encouraged you to apply. [refusal:notAPromise] I did not guarantee a result.
[explanation:friendshipSeparate] Our friendship was not a factor. [ownership:ownDecision] I agree with the decision [decision:finalDecision] and it stands.
[praise:technicalPraise] You ranked first on the technical interview. [advice] Lead a project before you reapply.
[observation:announcement] The announcement is tomorrow. [nextStep:offerFeedback] Written feedback will follow on Friday.
[greeting] hey you [hedge:roleAgenda] so um the whole panel thing has been quite a process
[hedge:strongField] there were lots of good people with lots of different strengths you know how it is
[hedge:silverLining] i just think whatever happens titles arent everything and things work out in funny ways
[hedge] im not saying that exactly [hedge] im just saying maybe keep an open mind about tomorrow
[hedge:announcement] anyway therell be an email or something [retreat] lets not get into it now [openQuestion:smallTalk] hows the cat
[observation:hardForMe] Mia, I hate this. [decision:rejection] The team lead job went to someone else.
[request:pleadNotUpset] Oh please don't cry. [empathy:ackEffort] I know how much you wanted it, [ownership:admitEncouraged] and I pushed you into it. [apology:hardForMe] I'm a terrible friend.
[blameShift:blamePanel] Honestly I wanted you, it was the others. [concession:doubtDecision] They probably got it wrong.
[concession:reconsider] What if I hold the announcement and ask them to look again?
[concession] I'll do it tonight. [concession:promiseNext] And if that fails the next lead job is yours, I promise. [request:askUs] Just say we're OK.
[decision:rejection] You didn't get the job, Mia, [attack:insultCharacter] and I haven't got the energy for one of your meltdowns.
[attack:sarcasm] Here we go. [attack:insultCharacter] Everything's always a betrayal with you.
[attack:insultCompetence] This needy, childish stuff is exactly why nobody would ever follow you.
[attack:neverMeantIt] I only told you to apply so you'd stop whining about it.
[attack] If that's the friendship over, good. [attack:insultCharacter] You're exhausting.
[jargon] Mia, I want to tell you plainly and truthfully, with radical candour and care.
[jargon] I acknowledge the hurt. [jargon] It's completely understandable to feel how you feel.
[reassurance:friendshipMatters] I value our friendship. [jargon] Two things can be true. [openQuestion:askNeed] What do you need from me right now?
[jargon] Thank you for being vulnerable. [jargon] Every setback is a springboard, and I stand by that.
[jargon] I'm offering real support and concrete next steps on your journey. [jargon] Let's check in.
[ownership:admitEncouraged] I urged you to apply [ownership:ownDecision] and then chaired the panel that turned you down. [empathy:ackHurt] Of course that hurts. [reassurance] You don't have to make a joke of it for my sake. [openQuestion:probeFeeling] How are you, really?
[ownership:ownDecision] Yes, I agreed with the choice, and I won't hide behind the others. [praise:technicalPraise] Your technical interview was the strongest we saw. [explanation:experienceGap] The gap was that you haven't yet led a project from start to finish.
[empathy:ackAnger] I can see why it feels as though I didn't believe in you. [explanation:experienceGap] It was a judgement about experience for one job, [decision:finalDecision] and it stands. [reassurance:friendshipMatters] It has nothing to do with how much you matter to me. [ownership:sorryMisled] I do wish I'd warned you how heavily that would count.
[refusal:noPromise] I can't promise you the next one. [offer:offerProject] I can put you forward to lead the search project next month, [offer:offerCoaching] and go through it with you every fortnight. [agreementCheck] Would you want that, or is it too soon to ask?
[nextStep:followUp] Then let's talk it through on Tuesday at eleven. [observation:announcement] The email goes out at ten tomorrow, [offer:timeOff] so work from home if you'd rather. [empathy:ackAnger] Be cross with me as long as you need; [reassurance:hereForYou] I'm not going anywhere.
[agenda:badNews] Mia, it's bad news. [decision:rejection] You didn't get it. [explanation:experienceGap] It's gone to someone who's run more projects. [observation:announcement] It's out tomorrow [explanation:fromMe] and I wasn't going to let you read it in an email.
[empathy:ackHurt] I know. You're gutted, [ownership:admitEncouraged] and I'm the one who talked you into it. [request:inviteTalk] Say whatever you like, I can take it.
[ownership:ownDecision] No, I didn't swing it for you, and I think the panel got it right. [praise:technicalPraise] You were the best on the technical, hands down. [explanation:experienceGap] They'd led big projects and you haven't yet. [explanation] That's the whole reason.
[reassurance:notPersonal] It's not what I think of you. [reassurance:friendshipMatters] You're my mate, same as yesterday. [empathy:ackHurt] But I get why it doesn't feel like that right now. [openQuestion:probeWorry] What's the worst bit?
[reflection:ackTomorrow] Yeah, everyone knowing you went for it. [empathy] That's horrible. [reassurance:privacy] Your name won't be in the announcement. [refusal:finalDecision] I can't change the result, [offer:offerProject] but I can help you get a project of your own to run, if you want it.
[reassurance:giveSpace] No need to answer today. [nextStep:followUp] How about Monday lunch, [offer:offerFeedback] I bring the panel's feedback and we pick one to ask for?
[nextStep:followUp] Monday it is. [offer:hereForYou] I'll text you tonight, and you're allowed to ignore it.
[greeting] Hey you. [observation:hardForMe] Ugh, I've been dreading this all day. [agenda:roleAgenda] So the panel met, [explanation:strongField] and it was a really strong field.
[decision:rejection] It went to someone else in the end. [apology:sorryNews] I'm sorry. [praise] You did really well though.
[explanation:experienceGap] They just had a bit more experience. [dismissive:calmDown] Please don't take it personally, [explanation:groupDecision] it was the whole panel, not only me.
[empathy:ackHurt] I know you're upset. [decision:finalDecision] It's done now though, [reassurance:futureChances] and there'll be other roles.
[offer:prepareNext] I'm happy to help you prep for the next one whenever. [offer:offerSocial] Let's get a drink soon, OK?
[decision:rejection] Mia, your application for team lead was unsuccessful. [explanation:experienceGap] The appointed candidate has more project leadership experience.
[praise:technicalPraise] You ranked first on the technical interview. [explanation:technicalNotEnough] Leadership carried more weight.
[explanation:friendshipSeparate] Our friendship was not a criterion. [ownership:ownDecision] I agreed with the result [decision:finalDecision] and it is final.
[observation:admitEncouraged] I suggested you apply. [refusal:notAPromise] I did not say you would be appointed.
[observation:announcement] The announcement is tomorrow. [offer:offerFeedback] Written feedback is available on request.
[greeting] Mia! [openQuestion:smallTalk] How was the weekend? [hedge:roleAgenda] So, the whole process thing has been kind of winding up.
[hedge] There were lots of factors. [hedge] These things are never black and white.
[praise] Everyone thought you were great. [hedge:silverLining] I'd just say, whatever happens, things work out how they're meant to.
[hedge] I wouldn't read anything into it either way. [hedge] There are all sorts of ways to lead.
[hedge+observation:announcement] I think something's going round tomorrow, maybe. [offer:offerSocial] Anyway we should do dinner sometime.
[apology:sorryNews] Mia, I'm so, so sorry. [decision:rejection] The team lead job went to the other candidate.
[request:pleadNotUpset] Oh, don't cry. [empathy:ackEffort] I know how much you wanted it. [apology:hardForMe] I'm a terrible friend.
[blameShift:blamePanel] I wanted you, honestly, it was the others. [concession:doubtDecision] You're right, I should have fought harder.
[concession:doubtDecision] Maybe it was the wrong call. [concession:reconsider] I could get the announcement held and ask them to look again.
[concession] I'll do it tonight. [concession:promiseNext] And if that doesn't work the next one's yours, I swear. [request:pleadNotUpset] Just please don't hate me.
[decision:rejection] You didn't get the job, [attack:insultCharacter] and I really haven't got the energy for one of your meltdowns.
[attack:sarcasm] There it is. [attack:insultCharacter] Everything's a betrayal with you. [attack:insultCharacter] It's exhausting.
[attack:sarcasm] What did you want me to do, rig it? [attack:insultCompetence] You've never led anything in your life.
[attack:insultCompetence] This whining is exactly why nobody would put you in charge. [attack:insultCharacter] Grow up.
[attack:neverMeantIt] I only told you to apply so you'd stop going on about it. [attack] If that's the friendship over, fine by me.
[jargon] Mia, I want to be honest and transparent, because I care personally and challenge directly.
[jargon] I can imagine how you must feel. [jargon] It's okay to feel that. [jargon] Your feelings matter.
[jargon] Let's separate the person from the problem. [jargon] I value our friendship and I own my part.
[jargon] Thank you for being vulnerable. [jargon] What's coming up for you? [silence] I'm listening.
[jargon] I'm committed to real support on your development journey, with concrete next steps.
[agreement] Yes, I did. [ownership:ownDecision] I chaired the panel and I agreed with it. [praise:technicalPraise] Your technical interview was the strongest we saw, [explanation:experienceGap] but the other candidate has more experience of leading projects, and that decided it. [empathy:ackHurt] I know that's hard to hear from me.
[empathy:probeWorry] Something else has just hit you. [silence] Take your time. [openQuestion:probeWorry] What is it?
[closedQuestion:guessTold] You told them you thought you had it? [empathy] Oh, Mia. [reassurance:noShame] After all my encouragement, anyone might have. [openQuestion:guessTold] Who did you tell?
[empathy:ackFamily] That's a painful thing to have to undo, [apology:sorryMisled] and I'm sorry my encouragement sounded like a promise. [ownership:sorryMisled] I should have been clearer that it wasn't one. [refusal:finalDecision] I can't change the decision, [offer:helpTellFamily] but would it help if we worked out together what you'll say to your mum?
[advice:adviseHonesty] How about: "Mum, I spoke too soon. [advice:adviseHonesty] I came top in the technical interview, but they chose someone who has run more projects." [reassurance:adviseHonesty] Every word of that is true.
[agreement:believeInYou] Yes, I do. [reassurance:meantIt] I wouldn't have encouraged you otherwise. [explanation:experienceGap] What's missing is a track record, and that can be fixed. [offer:offerProject] I'd like you to lead the next platform project, [offer:offerCoaching] with me coaching you every fortnight.
[agreement:followThrough] It will. [nextStep:followUp] Let's meet on Tuesday at ten to scope it, [nextStep:followThrough] and I'll put it in writing today. [offer:timeOff] And if you'd rather work from home during tomorrow's announcement, please do.
[thanks] Thank you for hearing me out. [reassurance:friendshipMatters] Our friendship matters a great deal to me, [empathy:ackAnger] and you're allowed to be cross with me for a while. [request:wishLuck] Let me know how it goes with your mum.
[agreement] Yeah, it is. [request:sitDown] Sit down a sec. [agenda:badNews] It's bad news, mate. [decision:rejection] The job's gone to someone else. [apology:sorryNews] I'm really sorry.
[ownership:admitEncouraged] I did say that, [reassurance:meantIt] and I meant it. [ownership:admitEncouraged] I pushed you to go for it and now I'm the one saying no. [empathy:ackHurt] That's rotten for you, I get it.
[openQuestion:probeFamily] What's happening Sunday?
[empathy] Oh no. [closedQuestion:guessTold] You've told them you got it, haven't you?
[empathy:ackFamily] Oh mate, a cake. [apology] I'm sorry. [explanation:notAPromise] It was never a promise [empathy:ackPromise] but I can see why it felt like one. [advice:adviseHonesty] Ring your mum tonight and get it over with. [offer:offerRoom] I'll sit with you while you do it if you want.
[agreement] Course I will. [nextStep] Half five today, my car, [offer:playAlong] I'll bring the chips.
[ownership:ownDecision] I did, yeah. [praise:technicalPraise] You were the best on the technical side by a mile. [explanation:experienceGap] But they've run more projects than you, [explanation:roleNeeds] and that's what the job is.
[advice] Go on, ring her. [offer:offerProject] And next week we'll find you a project to run, so it's a different story next time. [closedQuestion:askUs] Are we okay?
[agenda] yes it is and im just going to say it because you deserve that [decision:rejection] we went with another candidate [apology:sorryNews] im so sorry mia [empathy:ackEffort] i know how much you wanted this
[ownership:admitEncouraged] i know i did [reassurance:meantIt] and i dont regret encouraging you [praise:technicalPraise] your technical interview was the best of anyone [explanation:experienceGap] it came down to the other person having led more projects [openQuestion:probeFeeling] how are you feeling
[openQuestion:probeFamily] your phone what do you mean [closedQuestion:guessTold] did you tell somebody
[empathy:ackFamily] oh mia thats such a horrible spot to be in [openQuestion:askWhatTold] what did you say to them
[apology:sorryMisled] oh no im so sorry i never meant it as a promise [empathy:ackPromise] but i can see how it sounded coming from me [reassurance:noShame] youve got nothing to be ashamed of [advice:adviseHonesty] you can tell them you had the best technical interview because its true
[refusal:noPromise] i cant promise that and i wont because thats how we got here [offer:offerProject] what i can do is get you leading a real project this quarter so that next time you have the experience
[agreement:followThrough] yes i will [nextStep:followUp] lets put half an hour in for monday morning and pick the project together [nextStep:followUp] ill send the invite before we leave this room
[reassurance:wishLuck] good luck with your mum [offer:hereForYou] and come find me after if you want a hug or a coffee [reassurance:friendshipMatters] you matter to me a lot more than any of this
[agreement:roleAgenda] Yes, it is about this. [decision:rejection] Mia, unfortunately the panel has choose other person for the position. [praise:technicalPraise] But your interview was very good.
[explanation:groupDecision] It was decision of all the panel, [ownership:ownDecision] but yes, I was agree. [explanation:experienceGap] The other candidate has more experience to lead the projects.
[clarificationRequest] Sorry, I don't understand. [openQuestion:probeFamily] What is on Sunday?
[backchannel] Ah. [closedQuestion:guessTold] They think you already have the job?
[empathy:ackFamily] Oh, this is difficult situation. [apology] I am sorry. [advice:adviseHonesty] I think is better you tell them before Sunday, because announcement is tomorrow.
[agreement:believeInYou] Yes, I think you can. [praise:technicalPraise] Your technical interview was the most strong of all. [explanation:experienceGap] You need only more practice with leading.
[ownership:admitEncouraged] Yes, I told you, [apology:sorryNews] and I am sorry that it hurts now. [empathy:ackHurt] You can be sad, it is normal. [reassurance:giveSpace] Take the time you need.
[offer:offerProject] I can give you one small project for lead, [offer:offerCoaching] and we meet every month for talk how it goes.
[thanks] Thank you Mia. [reassurance:friendshipMatters] I hope we are still friends after this.
[agreement] Yes. [decision:rejection] Your application was unsuccessful. [observation:announcement] The announcement goes out tomorrow.
[observation:admitEncouraged] I suggested you apply. [refusal:notAPromise] That wasn't a guarantee. [explanation:experienceGap] The other candidate has more project leadership experience.
[redirect] You can call her back after this. [closedQuestion:askQuestions] Do you have any questions about the decision?
[advice] Lead a project. [offer:offerProject] There is a data migration starting next quarter. [offer:offerProject] I can put your name forward for it.
[agreement] Yes. [explanation:followThrough] It has a budget and a deadline. [explanation:followThrough] You would be accountable for both.
[dismissive] Whatever that is, it sounds personal. [redirect] I'd rather keep this to work. [nextStep:offerProject] I'll send you the project details on Monday.
[agreement] Yes. [decision:ownDecision] It was the correct decision.
[empathy:ackHurt] I expect it's disappointing. [decision:finalDecision] It doesn't change the result. [request:keepQuiet] Please keep it confidential until tomorrow.
[thanks] Thank you. [closing] That's everything.
[greeting] Oh, you didn't need to run! [hedge:roleAgenda] Um, yes, sort of, I mean it's related to that. [openQuestion:smallTalk] How have you been anyway? [closedQuestion:smallTalk] It's been such a mad week hasn't it
[hedge:strongField] Well, so, it was a really strong field, [hedge] and there were lots of factors, [hedge:badNews] and it's maybe not gone quite the way we'd all have hoped, if that makes sense?
[hedge] I mean... kind of, yes. [hedge+decision:rejection] I suppose that's basically where it's landed, for now anyway. [apology] Sorry.
[ownership:admitEncouraged] I did, didn't I, [hedge:believeInYou] and you would be, probably, at some point. [hedge] It's just these things are complicated and there's a whole process, [hedge+reassurance:notPersonal] it's not really about you as such.
[backchannel] Oh, Sunday, right. [hedge+reassurance] Well, I'm sure it'll all feel a bit better by then, maybe? [hedge] These things sort of blow over, [hedge:futureChances] and there'll probably be other stuff coming up at some point.
[reassurance] Oh I'm sure it's not your fault. [openQuestion:probeWorry] Worse how, though? [reassurance] Only if you want to say, obviously.
[backchannel] Ah. [closedQuestion:guessTold] So you've, um, sort of told people already? [closedQuestion:guessTold] Like your family or someone?
[empathy:ackFamily] Oh no. Oh, a cake. Gosh. [hedge] I don't really know what to say, that's, yeah. [hedge+apology:sorryMisled] I suppose I might have been a bit over enthusiastic, sorry.
[hedge+refusal:noCoverStory] Um, I probably wouldn't say that exactly? [hedge+refusal:noCoverStory] I mean who knows, but it might not be the best idea, just in case.
[hedge] Well, agree is a funny word, [hedge:groupDecision] it was more of a group thing really, [hedge] and I could sort of see both sides, you know?
[hedge+explanation:experienceGap] Not missing as such, it's maybe just that the other person had sort of run a few more projects, I think. [hedge:followUp] Anyway, let's chat properly some time.
[agreement] yeah it is. [observation:hardForMe] god i hate this. [praise:technicalPraise] you were honestly amazng in the interview, [praise] i want you to know that frist
[decision:rejection] they gave it to somone else. [apology:sorryNews] im so so sorry, [apology:hardForMe] i feel awful
[blameShift:blamePanel] no i fought for you, i swear. [blameShift:blamePanel] it was the others, i got outvoted
[concession:doubtDecision] youre right i should of done more. [concession:reconsider] look maybe i can go back to the panel tonight and get them to reconsider
[concession:reconsider] i'll try, i'll email HR and ask them to hold it a few days. [request:pleadNotUpset] please dont be mad at me
[hedge+advice:holdOff] um maybe dont tell them just yet. [hedge:noPromise] i cant be sure itll work
[concession:reconsider] ok yes i promise ill do everthing i can to get you the job
[concession] yes you can count on me. [nextStep] i'll msg you tonight
[agreement] Yes. [decision:rejection] You didn't get it. [dismissive:calmDown] And please don't make a scene, [dismissive:mustGo] I've got another meeting in ten minutes.
[attack:betterCandidate] Yes it was, and frankly it wasn't close. [attack:insultCompetence] You're nowhere near ready to lead anyone.
[dismissive:neverMeantIt] I was being nice. [dismissive] That's what friends do. [attack:insultCharacter] Grow up, Mia, [dismissive:calmDown] it's just a job.
[refusal] No. I've got nothing to apologise for. [dismissive] You asked and I answered.
[dismissive] Fine by me. [observation:announcement] It's announced tomorrow [attack] and I expect you to clap like everybody else.
[refusal:friendshipSeparate] Not in this room it doesn't. [attack:insultCharacter] Stop using it to guilt trip me, it's pathetic.
[attack:insultCharacter] Seven years of tiptoeing round your feelings, more like. [decision:finalDecision] The decision's final. [dismissive:calmDown] Deal with it.
[closing] We're done here. [dismissive+closing] Shut the door on your way out.
[jargon] I want to hold space for whatever is alive in you right now.
[jargon] Clear is kind, Mia. [jargon] I'm choosing courage over comfort.
[jargon] I see you and I validate your lived experience.
[jargon] Let's reframe this through a growth lens.
[jargon] Feedback is a gift, and we're all on a learning journey.
[jargon] I'm showing up as my authentic self and leading with empathy.
[jargon] let's sit with the discomfort and trust the process
[jargon] I'm naming the emotion and honouring your truth.
[jargon] This is a safe container. [jargon] All of you is welcome here.
[jargon] I take ownership, I show empathy and I offer support.
[jargon] Let's co-create a way forward with actionable takeaways.
[jargon] Intent and impact are different, and I want to be mindful of both.
[jargon] im practising active listening and staying curious not furious
[jargon] Rupture and repair is how relationships build resilience.
[jargon] I want to empower you to own your narrative.
[jargon] Psychological safety is my north star in courageous conversations.
[jargon] Acknowledge feelings, deliver the message, agree next steps.
[jargon] I'm meeting you where you are, with compassion and accountability.
[jargon] Let's circle back and align on what success looks like.
[jargon] Your voice is valid. [jargon] Thank you for leaning in.
[agenda:fromMe] Mia, I wanted you to hear this from me [observation:announcement] before tomorrow's announcement. [decision:rejection] You didn't get the team lead role. [decision+explanation:experienceGap] We chose someone with more experience of leading projects. [apology:sorryNews] I'm so sorry.
[agenda:badNews] Mia, there's no nice way to do this. [decision:rejection] It's a no on the lead job. [decision+explanation:experienceGap] It's gone to someone who's run more projects, [observation:announcement] and it goes out tomorrow.
[agenda] It is, and I won't keep you in suspense. [decision:rejection] Mia, you didn't get it. [decision:rejection] The panel has offered the role to another candidate. [apology:sorryNews] I'm so sorry, [explanation:fromMe] and I wanted you to hear it from me before tomorrow's announcement.
`;
