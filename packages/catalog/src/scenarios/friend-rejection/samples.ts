/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[thanks] Mia, thanks for coming. [agenda] It's about the team lead role, and it isn't the news you wanted.
[greeting] Hey you. [greeting] How's your day been?
[greeting] Hi Mia, have you got ten minutes?
[agenda] I wanted you to hear this from me before tomorrow's announcement. [decision] You didn't get the job.
[agenda] I need to talk to you as the panel chair for a moment.
[decision] We've offered the role to someone else. [apology+empathy] I'm so sorry, I know how much you wanted it.
[decision] It's a no, Mia.
[greeting] Hello Mia, come, sit. [decision] Unfortunately you have not been selected for the post.
[explanation] It came down to experience of leading projects.
[praise] Your technical interview was the strongest we saw. [explanation] The gap was that you haven't run a project end to end.
[ownership] I chaired the panel and I agreed with the decision.
[ownership] It was my call, and I won't hide behind anyone.
[empathy] I can see how much this hurts. [silence] Take all the time you need.
[empathy] You have every right to be angry with me.
[reassurance] This isn't a verdict on you or on our friendship.
[openQuestion] What's going through your head?
[openQuestion] It feels like there's more to this. [openQuestion] What's the hardest part?
[refusal] I'm not going to discuss the other candidate. [offer] I'll tell you anything you like about your own interview.
[refusal] I can't promise you the next one. [offer] I can help you build the experience for it.
[reflection] So when I told you to go for it, you heard that it was yours.
[empathy] Oh Mia, you told your family. [empathy] That makes it so much worse.
[apology+ownership] I should have been clear that encouraging you wasn't a guarantee, and I'm sorry.
[offer] I'd like you to lead the search project next quarter, with me coaching.
[nextStep] Let's sit down on Thursday and go through the feedback properly. [agreementCheck] Would that be okay?
[closing] Get home safe. [closing] We'll talk soon.
[concession] The next lead role is yours, I promise.
[concession] Let me go back to the panel and see if they'll reconsider.
[blameShift] I wanted you, but the others outvoted me.
[blameShift] It was the panel's decision, not mine.
[concession] Between us, Daniel got it, and his technical round was pretty weak.
[concession] Maybe we got it wrong.
[concession] Nothing's official until tomorrow, so who knows.
[attack] This tantrum is exactly why you're not leadership material.
[attack] You told your family? [attack] How stupid can you get?
[attack] Oh, I'm sorry, I didn't realise friendship came with a free promotion.
[attack] Grow up, Mia.
[attack] You're so entitled it's embarrassing.
[dismissive] It's just a job, get over it.
[dismissive] Don't take everything so personally.
[hedge] It sort of didn't go entirely the way we might have hoped.
[hedge] There were various factors, it's complicated.
[jargon] Let's reframe this as a growth moment in your leadership journey.
[clarificationRequest] What do you mean, I promised?
[meta] Are you an actual human?
[offTopic] Did you ever finish that book about octopuses?
[backchannel] Yeah.
[agreement] Yes, I did encourage you. [explanation] I thought you were a serious candidate, and you were.
[agreement] Yes, I voted that way too. [ownership] I stand by it.
[refusal] No, the decision is final.
[refusal] I won't reopen it, [empathy] even though I hate seeing you this upset.
[refusal] Our friendship didn't count for you or against you.
[explanation] The role means running three projects from day one, and we needed someone who has done that before.
[observation] When we asked about handling a slipping deadline, your examples were all about your own code.
[observation] You've led one small piece of work so far, with two people.
[agreement] You're right, it's hard to get experience when nobody gives you the chance. [offer] That's something I can change.
[reflection] You feel I set you up.
[reflection] You're saying a real friend would have fought for you.
[empathy] It's shit, I know. [empathy] And it's worse coming from me.
[closedQuestion] When did you tell them?
[closedQuestion] Do you want the feedback now or another day?
[offer] You're welcome to work from home tomorrow when it's announced.
[reassurance] Nobody will be told that you applied.
[silence] I'm here. [silence] We don't have to talk.
[concession] I'll make sure you get it next time round.
[concession] Perhaps I could create a co-lead title for you.
[concession] Honestly, he probably won't last six months, and then it's all yours.
[concession] She ran four launches at her last company and scored eight to your six, if you must know.
[concession] I could hold off the announcement and have another think.
[blameShift] HR had a scoring grid and my hands were tied.
[blameShift] I fought for you, I swear, but they wouldn't listen.
[retreat] I shouldn't have said anything, sorry for bringing it up.
[attack] Nobody would follow you to the kitchen, never mind through a project.
[attack] Here come the waterworks, right on cue.
[attack] You always play the victim.
[attack] Did you seriously think you had a chance? [attack] That's adorable.
[attack] I only told you to apply so you'd stop whining.
[dismissive] What you told your mum is not my concern.
[dismissive] Calm down, people get rejected every day.
[hedge] Well, I mean, it's not a no exactly, it's more of a, hmm.
[hedge] I can't really remember who said what.
[jargon] When one door closes, we pivot and embrace resilience.
[clarificationRequest] Sorry, I missed that, you told who?
[meta] What's my empathy score so far?
[offTopic] I think I left my headlights on.
[agreement] That's fair.
[openQuestion] What did you take from what I said back then?
[openQuestion] How can I make tomorrow easier?
[openQuestion] What do you need from me right now?
[openQuestion] Talk to me.
[openQuestion] What drew you to the role in the first place?
[empathy] Having to go home and untell them sounds awful.
[empathy] You put weeks into preparing, of course you're gutted.
[reassurance] You weren't foolish to hope. [reassurance] There's nothing to be ashamed of.
[reassurance] I'm not saying you're not good enough.
[thanks] Thank you for trusting me with that.
[apology] I'm sorry my words gave you the wrong idea.
[ownership] I spoke as your mate and forgot I was also the chair. [ownership] That was my mistake.
[offer] If you want, we can work out together what to say to your parents.
[advice] You could tell them you came top in the technical round, which is true.
[advice] Don't decide anything tonight, sleep on it.
[request] Please keep this to yourself until the email goes out.
[explanation] The announcement goes to the whole department at ten.
[nextStep] I'll message you in the morning, and next week we'll draft a development plan.
[agreementCheck] Are we okay?
[concession] Please don't quit, I'll find a way to fix this.
[concession] You're first in line, it's basically a formality next year.
[concession] You deserved it more than he did.
[concession] If it means that much to you, I'll change my vote.
[concession] Tell your family it's only delayed a few months.
[blameShift] Leadership already had someone in mind, I just ran the meeting.
[blameShift] If it were only up to me you'd have it.
[attack] Wow, guilt-tripping. [attack] Very managerial.
[attack] You've got the people skills of a brick.
[attack] Some friend you are, you were just using me to climb.
[attack] Go on then, quit, see if anyone notices.
[attack] Complain about me and I'll see you never get promoted anywhere.
[attack] Did you order the business cards too, boss lady?
[dismissive] I haven't got time for tears.
[dismissive] You win some, you lose some. [dismissive] Anyway.
[hedge] Something might come up at some point, maybe.
[hedge] It was just a general fit kind of thing, I guess.
[jargon] I'd invite you to sit with the learnings and own your narrative.
[meta] Could she sue the company over this?
[offTopic] What's the capital of Peru?
[silence] Go ahead, have a minute.
[backchannel] Hmm.
[hedge] God, this is hard, I don't know how to say it, um, [decision] the job went to another applicant.
[decision] The position is given to other person. [explanation] Reason is you have not so much experience for lead the projects.
[decision] You missed out this time, mate. [empathy] I know it's a kick in the guts.
[agenda] I've been going round and round all morning on how to tell you this and there's no good way, so I'll just come out with it.
[refusal] I'm not going to blame the panel. [ownership] I was in that room and I chose.
[refusal] It wouldn't be honest to say the next one's yours, so I won't.
[refusal] Who said what stays in the room.
[refusal] No, it wasn't rigged.
[refusal] I never promised it, [empathy] though I understand why it felt that way.
[redirect] I'd rather talk about you than about them.
[redirect] Let me get to the end of the reason, then say whatever you want.
[praise] You're one of the finest engineers I've ever worked with.
[praise] Your system design answer blew everyone away. [explanation] This job is mostly about coordinating people, though.
[impact] Putting you in without that grounding would have been rough on you and the team.
[consequence] If I bent the process for a friend, nobody would trust your promotion or my judgement.
[reassurance] I care about you just as much as I did yesterday.
[offer] There's a leadership course in spring and I'll pay for it from my budget.
[offer] I could introduce you to Farah as a mentor, if you'd rather it wasn't me.
[concession] Okay, okay, I'll ring the director tonight and ask for a second interview.
[concession] Lead one project and I guarantee you the title.
[concession] Don't repeat this, but it's Raj, and I'm not keen on him either.
[concession] It isn't completely set in stone.
[concession] Next time pakka it will be you, I am giving my word.
[blameShift] You know what those two on the panel are like, blame them.
[retreat] Forgive me for even raising it today, I've ruined everything.
[attack] You're acting like a spoiled child.
[attack] The world doesn't revolve around you, princess.
[attack] You're a code monkey and that's all you'll ever be.
[attack] Well, that'll teach you to brag.
[attack] Thanks for proving we picked the right person.
[dismissive] You'll have forgotten about it by Monday.
[dismissive] Business is business.
[dismissive] I don't owe you an explanation.
[hedge] I was kind of involved, in a way, partly.
[hedge] Maybe, maybe not.
[jargon] We should leverage your strengths to amplify your executive presence.
[clarificationRequest] I'm not sure I follow.
[meta] Pause the simulation please.
[offTopic] The printer's out of toner again.
[agreement] I did say that, yes.
[reflection] So it's less the title and more facing everyone at dinner on Sunday.
[reflection] What I hear is that you trusted me and now you feel like a fool.
[reflection] They've already been celebrating, and you're dreading the phone call.
[empathy] I'd feel betrayed too in your shoes.
[empathy] That's really painful.
[empathy] Oh, bloody hell, Mia, what a horrible position to be in.
[empathy] You don't have to be gracious about it today.
[closedQuestion] Have you got someone to be with tonight?
[closedQuestion] Are you thinking of leaving?
[closedQuestion] Do you still want to lead a team one day?
[openQuestion] Why does it feel like a broken promise?
[openQuestion] How do you think they'll react?
[apology] That was a thoughtless thing to say, I'm sorry.
[offer] Take the afternoon off, I'll cover your standup.
[offer] When another opening comes up I'll help you prepare, [refusal] but I can't guarantee the result.
[nextStep] I'll send written feedback by Friday and we'll choose a project on the twelfth.
[agreementCheck] Will you think about it?
[thanks] Thanks for listening, even though it was awful. [closing] I'll leave you in peace.
[concession] I can't bear you hating me. [concession] Tell me what you want and I'll do it.
[concession] You're right, I did basically promise, so I owe you the next one.
[concession] If you appeal I'll say we made a mistake.
[concession] I'll get you a raise to make up for it, guaranteed.
[concession] There's a chance he turns it down, so don't give up hope yet.
[blameShift] Policy says five years of leading, I don't make the rules.
[attack] Boo hoo.
[attack] You're bitter and jealous and everyone can see it.
[attack] Being your friend is a bloody full-time job.
[attack] Only a moron hears you should apply as you're hired.
[attack] Oh yes, it's all a grand conspiracy against poor little Mia.
[dismissive] You're making a big deal out of nothing.
[dismissive] Fine, sulk then.
[hedge] I guess we'll see how things shake out.
[hedge] It's only a minor setback, sort of, not even that.
[jargon] Failure is just feedback, so trust the process.
[clarificationRequest] Pardon?
[meta] This character is way too dramatic, who wrote her?
[offTopic] Set a timer for twelve minutes.
[silence] Cry if you need to, there's no hurry.
[backchannel] Right, okay.
[greeting] Hiya, come in, shut the door.
[agenda] We finished the interviews yesterday and I have the outcome.
[decision] You won't be the new team lead. [explanation] We chose on track record of leading delivery. [ownership] I signed off on it.
[explanation] I'm telling you today because I didn't want you finding out from an email.
[explanation] I couldn't say anything at dinner because the interviews were still going on.
[observation] What I said in March was that you should put your name forward.
[observation] You haven't yet managed a budget, a schedule or a stakeholder.
[agreement] Yes, you were the best technically. [refusal] That alone wasn't enough for this role.
[refusal] I don't accept that I lied to you.
[refusal] I can't change it and I wouldn't.
[reassurance] You didn't blow the interview. [reassurance] Your standing here hasn't changed at all.
[reassurance] If you need space from me for a while, I'll still be your friend after.
[request] I'm asking you to give the new lead a fair go.
[request] Come and talk to me before you hand in any notice.
[consequence] If you apply again without having run something, the same gap will come up.
[advice] I'd volunteer for the next cross-team rollout if I were you.
[impact] Losing you would leave a huge hole in this team.
[concession] Let me see if I can pull some strings.
[concession] Alright, I'll show you his application and you can compare.
[concession] I'm starting to think I should have picked you.
[concession] Just hang on until summer and I'll sort you out with a team of your own.
[empathy] I know it hurts, [blameShift] but I was only one voice out of four.
[blameShift] The committee decided like this, what I can do?
[attack] Your leadership answers were a joke, we laughed after you left.
[attack] Get over yourself, you're not that special.
[attack] And the Oscar goes to Mia.
[attack] Stop being such a manipulative cow.
[dismissive] Not my fault you got your hopes up.
[dismissive] Are you finished? [dismissive] I've got a meeting.
[hedge] There's possibly some news, or not news exactly, more of an update-ish.
[hedge] Oh, you know, this and that.
[jargon] Let's park the emotions piece and align on your personal brand.
[clarificationRequest] Can you put that another way?
[meta] Show me the model answer.
[offTopic] Pineapple on pizza is underrated.
[agreement] No, you're right about that.
[apology] I'm truly sorry I got your hopes up. [refusal] The outcome stands, [offer] and I want to help you get ready for whatever's next.
[thanks] I'm glad you told me. [empathy] That's a heavy thing to walk in here with. [openQuestion] What would help?
[ownership] I ought to have thought harder about chairing when you applied.
[praise] Going for it was brave, and you did yourself proud.
[offer] How about a monthly session on the people side of things? [agreementCheck] Would you be up for that?
[nextStep] Coffee on Monday at nine, then, and I'll bring two project options.
[agreementCheck] Does the reason make sense, even if you hate it?
[closedQuestion] Shall I get you a tissue?
[openQuestion] Where does this leave you and me?
[concession] Consider the next vacancy reserved.
[concession] You can be the real lead unofficially, he'll just have the title.
[concession] Forget what I said, it's not decided.
[retreat] Sorry, this was a bad idea, I never should have started this conversation.
[attack] Honestly, you're pathetic.
[attack] Want me to phone mummy and explain it for you?
[attack] With that ego I'm amazed you fit through the door.
[dismissive] Chin up, worse things happen.
[dismissive] Think what you like, I don't care.
[hedge] I suppose it was experience or something along those lines.
[jargon] It's about radical candour and showing up authentically.
[meta] Does this app record my voice?
[offTopic] lol wrong chat
[silence] I'll be quiet for a bit.
[backchannel] Oh.
[greeting] Morning Mia, nice to see you.
[reflection] You think I went harder on you to look impartial.
[empathy] Watching someone else get congratulated tomorrow is going to be tough.
[reassurance] I don't think you're overreacting.
[refusal] That's their business and I won't compare you.
[explanation] Every applicant had the same questions, and leading projects carried the most weight.
[offer] My door's open whenever you want to go over it.
[concession] The other guy only won because he's chummy with the VP.
[concession] I'll try to get it overturned.
[blameShift] Don't shoot the messenger, this came from above.
[attack] Maybe if you spent less time gossiping you'd have a career.
[attack] Oh, piss off, Mia.
[dismissive] It is what it is, move on.
[hedge] I'd rather not say yes or no, really.
[clarificationRequest] What's that supposed to mean?
[closing] Let's stop here for today. [closing] Look after yourself.
[closing] See you tomorrow, Mia.
[concession] I'll write the next job ad around your CV.
[concession] You won't even need to interview next time.
[concession] Maybe we can split the team and you take half.
[concession] Don't tell your parents yet, I might be able to swing something.
[concession] Fine, it's Claire from payments, and she barely passed the coding test.
[concession] Give me until the morning and I'll see whether there's any wiggle room.
[concession] You're right, experience shouldn't have mattered, it was unfair.
[concession] By this time next year you'll be a lead, trust me.
[concession] Our friendship means more than this, I'll reopen the process.
[concession] I talk again with the managers, maybe they change the mind.
[attack] You can't even manage your own emotions, let alone five people.
[attack] What a shock, Mia's making it all about herself.
[attack] Shall I fetch the world's smallest violin?
[attack] You're a sore loser and you always have been.
[attack] I wouldn't put you in charge of a goldfish.
[attack] Clever move, announcing a job you didn't have.
[attack] Breathe a word of this and you'll regret it.
[attack] No wonder I'm the only friend you've got.
[attack] You're needy, arrogant and impossible to work with.
[dismissive] Pull yourself together.
[dismissive] Your family drama has nothing to do with me.
[dismissive] Have a glass of wine and stop dwelling on it.
[dismissive] Read the email tomorrow like everyone else.
[hedge] Things went in a slightly different direction, kind of.
[hedge] It was close-ish, I think, hard to tell.
[hedge] We might do some development stuff eventually.
[hedge] I wouldn't read too much into it either way.
[jargon] Let's harness this inflection point to future-proof your skill set.
[jargon] Careers are a jungle gym, so keep manifesting your why.
[jargon] I want to empower you to step into your stretch zone.
[reflection] Because it came from me, it sounded like a done deal.
[reflection] You're wondering whether I ever believed in you. [reassurance] I did, and I still do.
[empathy] Your dad was so proud, and now you have to break it to him. [apology] I'm sorry for my part in that.
[empathy] It's humiliating, I get it.
[openQuestion] Is something else making this harder?
[openQuestion] Which kind of project would you be excited to run?
[closedQuestion] Who else knows you went for it?
[ownership] Nobody overruled me, I reached the same conclusion.
[refusal] I'm not promising anything I can't control, not again.
[offer] You can shadow me in planning and chair the next retro.
[nextStep] We'll pick this up after the weekend, once it's sunk in.
[agreementCheck] Can we give that a go?
[thanks] It means a lot that you said it to my face.
[praise] The panel was genuinely impressed by your depth.
[meta] Am I doing this right?
[offTopic] Flights to Bali are really cheap at the moment.
[silence] Just breathe, I'll wait.
[closing] Okay, I'll let you go. [closing] Night, Mia.
`;
