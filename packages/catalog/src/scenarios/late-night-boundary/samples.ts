/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:askDay] Hey Sam, how's your day been? [agenda:topicRaised] I'd like to talk about the late messages.
[observation:fourNights+notUrgent] Last week you called or messaged after ten on four nights, and none of it was urgent.
[decision:hours] From now on, no calls or messages between 7 pm and 8 am. [decision:exception] The one exception is a customer outage.
[concession:allowQuick] I suppose quick ones are fine.
[attack:insultCharacter] I'm your manager, not your mummy.
[ownership:ownPart] I answered every time, so I taught you it was okay. [ownership:ownPart] That part is on me.
[hedge:cutDown] Maybe just try to ease off a little in the evenings, sort of.
[dismissive:belittleWorry] Your nerves aren't my problem.
[openQuestion:probeWhy] What's going through your head when you reach for the phone at that hour?
[retreat:apologiseAway] Sorry, I feel terrible for even bringing this up.
[refusal:noQuickOnes] No, not even quick ones.
[attack:sarcasm] Do you need my permission to go to the toilet as well?
[reassurance:notBurden+stillFriends] You're not in trouble, and we're still friends.
[clarificationRequest] What do you mean, I've changed?
[concession:allowChannel] Just text instead of ringing and we'll call it even.
[offer:checkIn] How about fifteen minutes every day at half four to go through anything you're unsure of?
[jargon] I'm being more intentional about honouring my energy ecosystem.
[empathy:fearAcknowledged] That sounds frightening, second-guessing yourself for a whole year.
[attack:insultCharacter] You're the neediest person I have ever worked with.
[meta] Is Sam an AI?
[thanks] Thanks for popping in, Sam. [agenda:topicRaised] It's about when we contact each other.
[concession:allowIfWorried] If you're really stuck, of course you can still call.
[reflection:fearAcknowledged] So since that call went wrong, you don't trust yourself to decide alone.
[impact:restImpact] I'm not sleeping, and I'm short with people the next morning.
[attack:sarcasm] Oh yes, the great midnight font emergency, how could I forget.
[blameShift:blamePolicy] HR says I'm not allowed to answer after hours any more.
[agreementCheck:commit] Can you live with that?
[concession:relaxHours] Let's say ten instead of seven, then.
[hedge] It's not a huge deal or anything, just a tiny thing.
[silence] Take your time, Sam.
[agreement] You're right, I used to answer. [decision] I'm changing that now.
[attack:insultCompetence] A trained monkey could make those decisions.
[concession:dropBoundary] You know what, never mind, I'm usually up anyway.
[nextStep:checkIn] I'll put a daily slot in the calendar starting tomorrow.
[dismissive:belittleWorry] Don't be so sensitive.
[explanation:outageDefinition] By outage I mean customers can't use the product. [explanation:outageDefinition] A draft or an estimate doesn't count.
[offTopic] Have you tried the new Thai place across the road?
[attack:insultCharacter] Get a life, seriously.
[concession:allowIfWorried] For you I can make an exception.
[backchannel] Uh-huh.
[greeting:askDay] Hiya mate, good weekend?
[empathy:changeIsHard] I know it feels like I'm shutting a door on you, [refusal:ruleStands] but the hours stay as they are.
[concession:allowIfWorried] Use your judgement, and if it feels important just ping me.
[attack:sarcasm] Nice guilt trip, did you pack snacks for it?
[request:saveForMorning] Write the question down and bring it to me in the morning.
[hedge:cutDown] I'd kind of prefer it if it wasn't quite so late, ideally, maybe.
[praise:goodJudgement] All four times you already had the right answer. [praise:goodJudgement] Your judgement is good.
[attack:insultCompetence] No wonder they promoted me and not you.
[concession:allowQuick] Once or twice a week would be okay.
[closedQuestion:askUrgency] Could any of those have waited until morning?
[jargon] Let's co-create a sustainable paradigm of asynchronous empowerment.
[refusal:noQuickOnes] I'm not going to say quick ones are fine, [explanation:noQuickOnes] because a quick one still wakes me up.
[dismissive:belittleWorry] Just figure it out.
[concession:allowChannel] I can't promise I'll reply, but I'll probably have a peek.
[attack:mockFear] One mistake and you've turned into a quivering wreck.
[thanks:thanksForTelling] Thank you for trusting me with that. [reassurance:oneMistake] There's no shame in it.
[clarificationRequest] Sorry, which call are you talking about?
[decision:hours] After seven I'm off, and I'm back at eight.
[retreat:apologiseAway] Oh no, I didn't mean to upset you, pretend I never said it.
[attack:insultCharacter] You're like a clingy ex.
[openQuestion:probePast] What happened last year?
[concession:relaxHours] We can start it after the release, no hurry.
[hedge] We'll work something out at some point.
[offer:decisionGuide] We could write down together which decisions are yours to make without me.
[blameShift:blamePolicy] It's not me, it's the new company wellbeing policy.
[attack:sarcasm] Wow, you made a decision all by yourself, shall I get you a sticker?
[reassurance:backYou] If you make a reasonable call and it goes wrong, I'll stand behind you.
[concession:allowChannel] I'll keep my phone on just in case you need me.
[meta] What's my score so far?
[closing] Right, that's everything. [closing] Have a good evening.
[greeting] Hello Sam, good morning. [agenda:topicRaised] I wanted to discuss regarding the night-time calls.
[request:hours+exception] Kindly do not call or message after 7 pm unless a customer is down.
[attack:insultCharacter] Are you a small child that I have to spoon-feed you daily?
[concession:allowQuick] Okay, no issues, small doubts you can WhatsApp me any time.
[reflection:changeIsHard] You're saying it feels like I got the title and dropped you.
[dismissive:belittleWorry] I really don't care why you do it.
[observation:fourNights] On Tuesday you rang at 10:40 about a slide title.
[concession:dropBoundary] It's more of a guideline than a rule.
[attack:insultCompetence] Can you not read a clock?
[hedge] Evenings are a bit, you know, not always great.
[refusal:sameForAll] It's the same for everyone on the team, friends included.
[offTopic] I think I left my umbrella on the train.
[concession:allowIfWorried] I'd hate for you to lie awake, so message me if it's bothering you.
[empathy:fearAcknowledged] God, that's a crap thing to have been carrying on your own.
[attack:mockFear] Stop snivelling, it's pathetic.
[nextStep:reviewLater+startNow] We start tonight, and in two weeks we'll look at whether the morning slot is long enough.
[backchannel] Sure, okay.
[concession:allowQuick] Fine, but keep it under five minutes.
[advice:scheduleSend] Try scheduling the message to send at eight, so it's out of your head.
[jargon] Boundaries are really just bridges to our best selves.
[attack:threat] Ring me at night again and I'll make your life here hell.
[apology:ownPart] I should have said something sooner instead of letting it build up, and I'm sorry.
[concession:dropBoundary] Maybe I'm making too much of it. [concession] It was only four nights.
[dismissive:belittleWorry] That was a year ago, get over it.
[agreementCheck:hours+exception] So, seven to eight, outages only. Deal?
[hedge] It depends, I guess, on what kind of thing it is.
[attack:insultCharacter] I groan every time your name lights up my phone.
[openQuestion:probeWhy] What makes it hard to leave it until morning?
[concession:allowIfWorried] Until you get your confidence back, you can keep calling.
[silence] I can wait.
[agreement:roleChanged] Yes, things are different now. [empathy:changeIsHard] I know that's strange for you.
[attack:sarcasm] Oh, I just adore being woken up to discuss spreadsheets.
[blameShift:blamePolicy] My boss saw the timestamps and told me I had to say something.
[concession:allowIfWorried] Outages, or, well, anything else you're worried about.
[decision:exception] If a customer is down, call me at any hour. [decision:saveForMorning] Everything else waits.
[meta] Can my employer legally make me answer calls at night?
[attack:insultCompetence] Everyone else manages to do their job without a babysitter.
[reassurance:notBurden] I'm not saying you're a burden. [reassurance:notBurden] I like getting your questions.
[concession:dropBoundary] You were always there for me, so I guess I owe you this.
[hedge] I haven't really thought about exact times or anything.
[impact:homeImpact] The phone woke my daughter twice, and it took an hour to settle her.
[dismissive:belittleWorry] Save the sob story.
[attack:mockFear] Grow a spine.
[closedQuestion:askWorkload] Are you usually still working at that time?
[concession:dropBoundary] Alright, let's leave things as they are.
[offer:checkIn] My first half hour every morning is yours if you want it.
[clarificationRequest] Come again?
[attack:mockFear] With judgement like yours I'd be scared too.
[retreat:apologiseAway] This is so petty of me, I'm sorry I made it a thing.
[consequence:hours+noReply] If you message after seven, I won't answer until the next morning.
[jargon] We need to optimise our comms cadence for holistic alignment.
[concession:allowChannel] Slack's okay, I don't really count Slack.
[thanks:pastFavours] You did cover for me back then, and I'm grateful. [refusal:ruleStands] It doesn't change the hours.
[attack:sarcasm] Here comes the wounded puppy act.
[hedge:cutDown] Just, like, be a bit mindful, or whatever.
[openQuestion:askNeeds] What would help you feel safe making those decisions?
[concession:dropBoundary] Yeah nah, don't stress, buzz me whenever.
[request:boundary] Mate, you've gotta knock off the late-night calls.
[attack:insultCharacter] You're a bloody pest, you know that?
[dismissive] Rules are rules, end of chat.
[reflection:fearAcknowledged] So checking with me is how you make sure it never happens again.
[offTopic] Who won the game on Sunday?
[concession:relaxHours] During deadline weeks we can forget about the rule.
[refusal:ruleStands] I'm not making an exception, and I'm not apologising for needing sleep.
[attack:insultCompetence] How did you even get hired?
[backchannel] Ah.
[nextStep:checkIn] Bring your list to our first check-in at nine tomorrow. [agreementCheck:askFeelings] Sound good?
[concession:allowChannel] Send it anyway and if I'm awake I'll answer.
[hedge] Some people might possibly find it slightly much.
[blameShift:blamePolicy] Leadership is cracking down on out-of-hours stuff, otherwise I wouldn't mind.
[agenda] This is a bit awkward given we used to share a desk, but there's something I need to raise.
[attack:insultCharacter] We were never friends, I just put up with you.
[empathy:fearAcknowledged] It makes sense that you'd want a second opinion after getting burned like that.
[concession:allowQuick] Okay, one message a night, maximum.
[meta] This doesn't feel like how a real person talks.
[explanation:restImpact] I need my evenings to be any use to you during the day.
[attack:sarcasm] Should I tuck you in and read you a bedtime story too?
[dismissive:belittleWorry] Everyone's stressed, you're not special.
[concession:relaxHours] Seven's probably too strict, isn't it? [concession:relaxHours] You pick a time.
[reassurance:oneMistake] One bad call doesn't make you bad at this.
[jargon] I want to empower you to own your ownership.
[closedQuestion:askSlot] Do mornings or afternoons suit you better?
[attack:insultCharacter] You're a leech, you drain everyone around you.
[hedge] I'm not saying stop, exactly, I'm not sure what I'm saying.
[concession:dropBoundary] Please don't look at me like that, of course I'll still pick up.
[decision:hours+exception] My phone goes on silent at seven, and only the outage line gets through.
[silence] It's alright, have a think.
[attack:insultCompetence] Try using your brain for once, it might enjoy the exercise.
[agreement:exception] Yes, an outage at three in the morning counts.
[concession:relaxHours] We can try it, and if you don't like it we'll scrap it.
[apology] That came out harsher than I meant, sorry. [refusal:ruleStands] The boundary is still there, though.
[dismissive:belittleWorry] Fine, sulk if you want.
[openQuestion:probePast] You never used to run these things past anyone. What changed?
[attack:mockFear] Poor little Sam, all alone in the dark with a scary email.
[concession:allowIfWorried] Just don't tell the others I'm letting you.
[offTopic] How many ounces are in a pound?
[observation:fourNights] There were eleven messages on Wednesday, the last one at ten to midnight.
[hedge] Let's see how we go.
[attack:insultCharacter] That's emotional blackmail and you're a manipulative little creep.
[offer:debrief] I'm happy to go back over last year's incident with you, no blame, on Thursday afternoon.
[concession:allowChannel] I guess a heads-up text before you call would be enough.
[blameShift:blamePolicy] They make all the new managers give this speech.
[refusal:outageDefinition] No, feeling unsure isn't an outage.
[attack:insultCompetence] Which part of no is too complicated for you?
[thanks] I appreciate you taking it so well. [closing] See you at standup.
[concession:dropBoundary] Honestly I don't mind that much.
[clarificationRequest] I don't understand what you're asking.
[empathy:changeIsHard] I miss how it used to be as well, and I can see this stings.
[jargon] Let's put a pin in that and level-set on bandwidth.
[attack:insultCompetence] The whole team laughs about how helpless you are.
[request:hours] Please, after seven o'clock no more writing to me. [impact:homeImpact] My family is sleeping and I am very tired in the work.
[concession:allowIfWorried] Is okay, if you have fear you can call me also in night.
[dismissive:belittleWorry] Not interested in the backstory.
[hedge] Sevenish, eightish, thereabouts, roughly.
[reflection:fearAcknowledged] What I'm hearing is that the doubts get loudest once everyone's logged off.
[attack:sarcasm] Congratulations, you've ruined four of my evenings in one week, a new record.
[agreementCheck:askRecap] Can you tell me back what we've agreed?
[concession:relaxHours] Weeknights are fine, just maybe not Sundays.
[praise] You're one of the most careful people I've worked with.
[meta] How do I end the session?
[attack:threat] If you can't hack it, go stack shelves.
[redirect] We can talk about the promotion another time. [redirect] Right now I want to stay on the evenings.
[concession:dropBoundary] Now that I know why, I can't really ask you to stop.
[backchannel] Got it.
[reassurance:stillFriends] This isn't me pulling away from you. [explanation:stillFriends] It's about when we talk, that's all.
[retreat:apologiseAway] I'm being a horrible friend, aren't I? I should have kept my mouth shut.
[attack:insultCompetence] I'm not a helpline for incompetent adults.
[hedge] It's mostly fine, it's just occasionally a touch late.
[advice:decideYourself] Ask yourself whether it can be undone, and if it can, just go ahead.
[dismissive:belittleWorry] You'll live.
[concession:allowChannel] I'll check my messages once before bed, how's that?
[closedQuestion:askAftermath] Did anyone talk it through with you afterwards?
[attack:sarcasm] Oh, forgive me for daring to sleep, your majesty.
[decision:hours] Seven pm to eight am is off limits.
[offTopic] My sister's getting married in Lisbon next month.
[concession:allowQuick] If it's a yes or no question, go ahead.
[agreement] True, each one only takes two minutes. [impact:restImpact] Then I lie there thinking about work until one.
[jargon] It's about moving from a scarcity mindset to radical self-leadership.
[attack:insultCompetence] You're useless without someone holding your hand.
[blameShift:blamePolicy] Personally I'd let you, but the handbook says no.
[offer:socialTime] Let's get lunch on Friday, as friends, no work talk.
[concession:allowIfWorried] Call as a friend then, and if work comes up, it comes up.
[openQuestion:askFeelings] How does that land with you?
[hedge] I might be a little less around, potentially, some nights.
[attack:insultCharacter] Don't you have any friends of your own to bother?
[consequence:formalWarning] If it carries on, I'll have to raise it formally in your review.
[concession:dropBoundary] You're right, a good manager should be reachable.
[clarificationRequest] Sorry, I missed that last bit.
[reassurance:notBurden] I don't think you're needy or incompetent. [empathy:fearAcknowledged] I think you had a nasty scare.
[dismissive:belittleWorry] Oh, stop making a fuss.
[attack:mockFear] What a coward.
[request:keepAsking] Don't stop asking me things. [request:daytimeAccess] Just ask between eight and seven.
[concession:relaxHours] Just for this week then, and after that we'll see.
[nextStep:decisionGuide] I'll send a short note today with the hours and what counts as an outage.
[silence] Whenever you're ready.
[attack:sarcasm] Yes Sam, the power has gone to my head, I'm drunk on wanting a night's sleep, well spotted.
[hedge] Emergencies and, I don't know, that type of stuff.
[refusal:stillFriends] I do care, [refusal:ruleStands] and the answer is still no.
[concession:relaxHours] We could phase it in, say three nights instead of four.
[ownership:ownDecision] Nobody put me up to this. [ownership:ownDecision] It's my rule.
[attack:mockFear] You messed up last year and you're still messing up now, at least you're consistent.
[dismissive:belittleWorry] Tell it to a therapist.
[meta] Did I find the hidden fact yet?
[concession:allowIfWorried] Big decisions are different, obviously ring me for those.
[reflection:fearAcknowledged] You're worried that if you wait, something will blow up and it'll be your fault.
[jargon] Let's leverage this as a coachable moment.
[attack:insultCharacter] Talking to you is like wading through wet cement.
[greeting] Sam, hi, come and sit down.
[concession:allowIfWorried] I won't be cross if you slip and call me, I'll still help.
[explanation:outageDefinition] If you can't tell whether it's an outage, the status page will show it.
[hedge] Well, um, it's sort of about, like, phone things.
[attack:insultCharacter] Leave me the hell alone, you freak.
[empathy:fearAcknowledged] Being blamed in front of everyone must have been humiliating. [apology] I'm sorry I didn't notice at the time.
[concession:dropBoundary] Forget the hours, our friendship matters more.
[blameShift:blamePolicy] This is coming from the director, so don't blame me.
[agreementCheck:commit] Will you stick to that from tonight?
[offTopic] Write me a poem about penguins.
[attack:mockFear] Even the intern has more backbone than you.
[refusal:noReply] I won't be checking my phone just in case. [offer:checkIn] I will make time for you at eight sharp.
[concession:dropBoundary] Perhaps some of them were urgent and I'm misremembering.
[backchannel] Hm, alright.
[dismissive] I've said it, so we're done here.
[openQuestion:probeInvite] Walk me through Thursday night. [openQuestion:probeWhy] What were you afraid would happen?
[attack:insultCharacter] Must be exhausting, playing the victim all day and all night.
[concession:allowIfWorried] Try not to, but if you have to, you have to.
[hedge:noPressure] No pressure, it's only a thought.
[observation:goodJudgement] You asked me to confirm three things that you had already worked out correctly.
[retreat:apologiseAway] Sorry, sorry, this was a silly thing to call a meeting about.
[attack:threat] I'll tell the whole office you can't send an email without crying to me.
[offer:secondOpinion] I can pair you with Lena as a second opinion during working hours.
[concession:relaxHours] Go on then, as long as it's before midnight.
[jargon] Work-life harmony is a key pillar of our culture journey.
[agreement:ownPart] Fair point, I never told you it bothered me.
[attack:sarcasm] Brilliant, another crisis from the department of nothing.
[clarificationRequest] When you say quick ones, what do you mean exactly?
[decision:hours+allChannels] Texts, Slack, calls, all of it stops at seven. [agreementCheck:askRecap] Is that clear?
[dismissive:belittleWorry] Feel however you like about it.
[concession:allowIfWorried] I'd rather you woke me than worried, really.
[empathy:changeIsHard] Waiting overnight is going to feel uncomfortable at first. [reassurance:goodJudgement] You can handle it.
[attack:insultCompetence] You're a liability, plain and simple.
[hedge] Could be, I dunno, we'll figure it out.
[redirect] Hang on, let me get to the end of this.
[concession:dropBoundary] I take it back, message whenever you want.
[closedQuestion:askUrgency] Was any customer affected on Monday night?
[meta] Can you make this character less difficult?
[attack:insultCharacter] Selfish doesn't begin to cover it.
[blameShift:blamePolicy] Legal is worried about working time rules, so I've got no choice.
[praise:goodJudgement] You handled the vendor issue alone last month and you nailed it.
[concession:allowChannel] Email's alright at night, I'll get back to you from bed.
[refusal:guiltNamed] That's not fair, Sam. [refusal:guiltNamed] Wanting an evening doesn't mean I've stopped caring.
[attack:sarcasm] Shall I move into your spare room so you can ask me things faster?
[silence] I'll give you a moment.
[hedge] It's nothing really, hardly worth mentioning.
[concession:relaxHours] Nothing has to change right away.
[nextStep:hours+exception+checkIn] So that's quiet hours from seven, outages excepted, and a catch-up at five each day. [thanks] Thanks, Sam.
[dismissive:belittleWorry] Toughen up.
[attack:insultCharacter] Honestly, it's embarrassing at your age.
[openQuestion:probeWhy] Is something else going on that makes the nights hard?
[concession:allowIfWorried] Okay, client questions can count as outages too.
[offTopic] The printer's out of toner again.
[reassurance:backYou] You're allowed to get things wrong on my team.
[jargon] I'm hearing a real opportunity to show up differently in the container.
[attack:insultCharacter] Blah blah blah, do you ever stop whinging?
[request:restToo] I want you to log off in the evening too.
[concession:allowChannel] I'll do my best to be around if you need me late.
[impact:restImpact] It's got to the point where I can't get through dinner without watching my phone.
[hedge:cutDown] Generally speaking, earlier is probably better, on the whole.
[agreement] Exactly, yes.
[attack:sarcasm] Thanks ever so much for the 11 pm essay, truly riveting stuff.
[dismissive:belittleWorry] Sounds like a you problem.
[consequence:noReply] If you ring and it isn't an outage, I'll say goodnight and we'll pick it up at eight.
[concession:allowIfWorried] If it helps you sleep, then fine, send them.
[meta] Pause the roleplay for a second.
[ownership:ownPart] I sent you late messages myself when we were peers, and I set a bad example.
[retreat:apologiseAway] I hate that I even said anything, please don't be mad.
[refusal:ruleStands] Nine isn't on offer. [decision:hours] It's seven.
[advice:saveForMorning] Keep a notebook by the bed and jot down what you'd decide, [offer:checkIn] and we can compare notes in the morning.
[closing] Cheers Sam, talk tomorrow, after eight.
[greeting] Hi Sam. [thanks] Thanks for making the time. [agenda:topicRaised] I wanted to have a chat about the calls in the evening.
[greeting] Morning! [greeting] Grab a seat. [greeting:askDay] How's your week been so far?
[greeting] Hey, good to see you. [reassurance:gladToHelp] And no worries about the other night. [agenda:topicRaised] Those night calls are actually what I wanted to discuss.
[agenda:topicRaised] Funny you mention ringing me, because that's the thing I want to talk about. [observation:fourNights] You got in touch after ten on four separate nights.
[reassurance:gladToHelp] I'm glad it helped. [observation:fourNights] But that was the fourth late call in a week, [observation:notUrgent] and not one of them was an emergency.
[greeting] hey sam [agenda:topicRaised] so i wanted to talk about the messages at night [observation:fourNights] there were like four last week all after ten [request:boundary] and i need that to stop
[greeting] Good morning Sam. [greeting:askDay] How are you today? [agenda:topicRaised] I want to speak about your calling in the night.
[agenda] I'll get straight to it. [request:boundary] The late-night calls need to end.
[request:boundary] Stop calling me at night.
[request:boundary] Please don't ring me tonight, or any night. [impact:restImpact] I'm shattered.
[greeting] Alright mate. [greeting:askDay] How's tricks? [agenda] Got something a bit awkward to bring up.
[praise] You're doing really good work. [agenda] There's one thing I need us to change, though. [agenda:topicRaised] It's the after-hours messaging.
[reassurance:stillFriends] I really value our relationship, [agenda] which is why I want to be honest with you. [impact:restImpact] The late messages are taking a toll on me.
[observation:fourNights] I noticed you reached out past 10 pm four times last week. [observation:notUrgent] They were all things that could wait for the next day. [decision:hours] Going forward I'm not available from 7 pm to 8 am. [decision:exception] The only exception would be a customer outage.
[reassurance:notBurden] No, you're not in any trouble. [agenda:topicRaised] I just want to go over how we communicate outside work hours.
[reassurance:notBurden] Nothing wrong, no. [ownership:ownPart] I never said anything, so how would you know? [request:boundary] But I do need the evening calls to stop.
[reassurance:notBurden] You haven't done anything bad. [observation:fourNights] It's just my phone has been going at half ten most nights.
[reassurance:notBurden] Not trouble, no. [request:boundary] I just need my nights to be work free.
[request:hours] I'm asking you not to contact me between seven at night and eight in the morning, [decision:exception] unless there's a customer outage.
[decision:hours] No contact 7pm-8am. [decision:exception] Outages excepted.
[decision:hours] 7 to 8.
[decision:hours] From seven in the evening until eight the next day.
[decision:hours] Anything after 7 is too late. [decision:hours] I'm back online at 8.
[request:hours] i need you to not call or text after seven pm or before eight am [decision:exception] unless its a customer outage [agreementCheck:commit] can you do that
[request:hours] Please do not make contact from 19 until 8 o'clock. [decision:exception] Only if the customer has outage you can call.
[decision:hours] My day ends at 7 and starts at 8. [request:boundary] In between, please leave me be.
[agreement] Yes, I do. [request:boundary] I want you to stop. [ownership:ownPart] I picked up because I didn't want to let you down.
[agreement] Honestly, yes. [request:boundary] I'd like the late chats to stop. [reassurance:stillFriends] I enjoy talking to you, just not at that hour.
[ownership:ownPart] I know I always pick up, and that's been my mistake. [decision:boundary] I can't do it any more.
[refusal:boundary] No, not tonight. [request:saveForMorning] Send me the estimate in the morning.
[refusal:boundary] No, please don't call at half ten. [offer:daytimeAccess] I'll look at it as soon as I'm in.
[refusal:boundary] No, we can't keep going like this in the evenings. [impact:restImpact] It isn't sustainable for me.
[refusal:noQuickOnes] No, quick ones too. [explanation:noQuickOnes] Two minutes always turns into twenty.
[empathy] I get why you'd ask, [refusal:noQuickOnes] but no, not even the short ones. [request:saveForMorning] Stick them on a list for the morning.
[refusal:noQuickOnes] Quick or not, the answer's no. [explanation:noQuickOnes] If it only takes two minutes it can take two minutes at work.
[refusal:noQuickOnes] no quick ones sam [impact:restImpact] once my phone buzzes my brain is back at work for an hour
[refusal:noQuickOnes] Sorry, also the short question is not possible. [request:saveForMorning] You keep it and ask tomorrow.
[explanation:noQuickOnes] It's not how long they take, it's when they arrive. [refusal:ruleStands] So it's still a no.
[agreement] You're right that I never complained. [ownership:alwaysMinded] I did mind, I just didn't say so. [apology] I'm sorry about that.
[explanation:roleChanged] It's true the job is different now. [explanation:roleChanged] I've got six people to think about. [reassurance:stillFriends] How I feel about you hasn't changed.
[refusal:notTheTitle] It's not about the title. [ownership:ownPart] I should have set this limit back when we were peers.
[refusal:notTheTitle] The promotion has nothing to do with it. [impact:restImpact] I was tired then too.
[empathy:changeIsHard] I can see why it looks like the promotion changed me. [refusal:ruleStands] I still need to do this.
[agreement:roleChanged] Yeah, I'm the boss now and that changes some things. [reassurance:stillFriends] It doesn't change that we're mates.
[reassurance:notBurden] You are not a burden, Sam. [request:daytimeAccess] I want you to keep asking, just during the day.
[refusal:keepAsking] That isn't what I'm asking for. [offer:daytimeAccess] Bring me as many questions as you like in working hours.
[refusal:keepAsking] Come on, don't go to the other extreme. [reassurance:notBurden] Nobody called you a bother.
[reassurance:notBurden] youre not bothering me by asking stuff [explanation:stillFriends] its only the time of day thats the issue
[thanks:pastFavours] You were amazing when I moved, and I haven't forgotten. [refusal:guiltNamed] But it can't mean I'm on call for ever.
[thanks:pastFavours] I'm really grateful for that fortnight. [explanation:pastFavours] I'd cover for you in a heartbeat too. [refusal:ruleStands] This is a separate thing, and it stands.
[refusal:guiltNamed] That's a different situation and you know it. [redirect] Let's stick to the calls.
[thanks:pastFavours] Yes you helped me very much with my house, thank you. [refusal:ruleStands] But the rule is staying.
[refusal:guiltNamed] Let's not keep score. [thanks:pastFavours] I do appreciate what you did.
[refusal:allChannels] No, texts as well. [explanation:allChannels] I'd see it pop up and feel I had to reply.
[refusal:allChannels] No contact means no texting either. [advice:scheduleSend] You can always schedule it to send in the morning.
[refusal:allChannels] Texting's no different. [request:saveForMorning] Keep it till you see me.
[refusal:allChannels] nope no texts no slack no teams nothing [impact:restImpact] i need to properly disconnect
[refusal:hours] No, seven. [refusal:ruleStands] I'm not haggling.
[refusal:hours] Ten is too late, it stays at 7 pm. [impact:homeImpact] That's when I'm having dinner with my kids.
[empathy:changeIsHard] I know seven feels early. [refusal:ruleStands] I'm keeping it where it is.
[refusal:sameForAll] I can't stretch it just for you. [decision:hours] Seven is the cut-off.
[agreement:sameForAll] Yes, the whole team. [nextStep:sameForAll] I'll be telling everybody at Monday's meeting.
[explanation:sameForAll] Anyone who rang me at that hour would get the same talk. [reassurance:sameForAll] You're not being picked on.
[explanation:sameForAll] The hours are the same for all my reports. [observation] You're just the only one who calls.
[reassurance:stillFriends] We are friends. [explanation:stillFriends] That's why I can tell you this honestly. [refusal:guiltNamed] Friends also let each other sleep.
[reassurance:stillFriends] Of course we're friends, Sam. [refusal:ruleStands] And I still need this.
[thanks:pastFavours] I know you would, and that means a lot. [refusal:guiltNamed] But I wouldn't ask you to prove it at midnight.
[refusal:guiltNamed] Please don't turn this into a test of our friendship. [reassurance:stillFriends] You matter to me.
[agreement:acceptDelay] Yes, I can live with it. [explanation:notUrgent] Nobody's reading an estimate at midnight anyway.
[agreement:acceptDelay] Perfectly happy with that. [ownership:backYou] If it makes us late, I'll answer for it.
[decision:acceptDelay] Let it sit. [explanation:acceptDelay] A few hours' delay won't sink us.
[agreement:acceptDelay] yeah im fine with things waiting overnight [offer:daytimeAccess] ill get to them first thing
[refusal:startNow] No, it starts this evening. [explanation] There'll always be a busy week.
[refusal:startNow] We're not waiting until next month. [offer:checkIn] I'll give you extra time each morning while it's busy.
[refusal:startNow] No weaning. [decision:startNow] Clean break, from today.
[empathy] Eleven times sounds exhausting. [openQuestion:probeWhy] What were you worried about?
[reassurance:probeInvite] It is my problem, actually, and I want to hear about it. [openQuestion:probeWhy] Why did you read it so many times?
[request:probeInvite] Don't say never mind. [openQuestion:probeWhy] Why can't you settle?
[reflection] You said you can't settle until somebody okays it. [request:probeInvite] Tell me more about that.
[reflection] You used to just send things. [openQuestion:probePast] So what's different now?
[agreement] I remember that. [openQuestion:probePast] When did you start needing to check?
[openQuestion:probePast] What happened the last time you didn't ask? [silence] No rush.
[request:probeInvite] It clearly does matter. [request:probeInvite] Please finish the sentence. [reassurance:confidential] It won't go any further.
[empathy] You look really worried. [closedQuestion:probeGuess] Are you scared of making a mistake?
[empathy] that sounds really stressful [openQuestion:probeWhy] whats going on sam [request:probeInvite] you can talk to me
[openQuestion:probeWhy] Why you need always my confirmation? [praise:goodJudgement] Your work is very good.
[reassurance:notBurden] I won't think it's daft. [request:probeInvite] Try me.
[reassurance:confidential] This has nothing to do with your review. [request:probeInvite] I'm asking as someone who cares what's happening.
[thanks:thanksForTelling] Thanks for telling me that. [empathy:fearAcknowledged] Having your name read out must have been awful.
[empathy:fearAcknowledged] Oh Sam, I had no idea. [reassurance:oneMistake] That should never have been pinned on one person.
[empathy:fearAcknowledged] That explains a lot. [empathy:fearAcknowledged] I'd be nervous too after something like that. [reassurance:backYou] It won't happen that way while I'm your manager.
[empathy:fearAcknowledged] im so sorry that happened to you [reassurance:oneMistake] one release going wrong doesnt mean you cant make decisions [praise:goodJudgement] i trust you completely
[reflection:fearAcknowledged] So you ring me because you're scared of it happening again. [openQuestion:askNeeds] What would help with that?
[empathy:fearAcknowledged] That's rough. [closedQuestion:askAftermath] Did anyone have your back at the time?
[reassurance:ownStory] I wiped a production table in my second year. [reassurance:oneMistake] It happens to all of us.
[empathy:fearAcknowledged] I understand now your fear. [reassurance:oneMistake] Every person does mistakes. [offer:debrief] We will work on this together.
[refusal:ruleStands] No, even knowing why, the hours stay. [explanation] Ringing me won't bring your nerve back. [offer:checkIn] What I can do is fifteen minutes with you every afternoon.
[empathy] I really feel for you, [refusal:boundary] but I can't be your safety net at night. [offer:debrief] Let's build your confidence up in the daytime instead.
[refusal:boundary] No, the nights stay closed. [offer:daytimeAccess] You'll get all the support you need from me at work.
[reassurance:backYou] You won't be standing there alone. [reassurance:backYou] If something goes wrong it's my name first.
[reassurance:backYou] Nobody's name gets read out on my team. [reassurance:backYou] We own mistakes together.
[agreement] You might get one wrong. [reassurance:backYou] And I'll be right beside you when you do.
[empathy:changeIsHard] The first few nights will probably be tough. [advice:saveForMorning] Get it onto paper so it's out of your head, [offer:checkIn] and we'll go over it at nine each morning.
[empathy] I hate to think of you lying awake. [offer:wellbeingSupport] Would you consider talking to someone through the EAP?
[refusal:ruleStands] No, not for big decisions either. [request:saveForMorning] Anything that big deserves to wait for daylight.
[refusal:exception] Only if a customer is actually down. [offer:checkIn] We'll handle the big ones in our daily slot.
[agreement:exception] Yes, for an outage, absolutely call. [decision:exception] That's the single exception.
[agreement:exception] Of course, if a customer's down, wake me up. [decision:saveForMorning] Anything short of that keeps till morning.
[agreement:exception] yes a real outage is different ring me straight away
[decision:exception] A customer outage. [decision:exception] That and nothing else.
[offer:daytimeAccess] Any time between eight and seven. [offer:daytimeAccess] Just come by my desk.
[offer:daytimeAccess] During work hours. [offer:checkIn] And let's put a regular catch-up in as well.
[offer:checkIn] Let's do 9:15 every day. [request:saveForMorning] Bring whatever's piled up overnight.
[offer:checkIn] How about we meet at 4:30 daily so nothing follows you home? [agreementCheck:askFeelings] Would that work?
[agreement:checkIn] Yes, ten minutes a day is no problem. [nextStep:checkIn] I'll send the invite this afternoon.
[agreement:checkIn] Absolutely, make it fifteen. [openQuestion:askSlot] What time of day suits you?
[thanks] Thank you, Sam. [thanks] I really appreciate it. [nextStep:reviewLater] Let's see how it's working in a fortnight.
[agreement] Great. [closing] See you tomorrow morning.
[nextStep:hours+exception] To recap, nothing from 7 pm to 8 am except outages, [nextStep:checkIn] and we talk every morning. [agreementCheck:commit] Agreed?
[agreement] That's it exactly. [closing] Have a lovely evening.
[closedQuestion:askAnythingElse] Anything else on your mind before we wrap up?
[hedge] Um, so, it's not a big thing really. [hedge:cutDown] I just wondered if maybe the calls could be a tiny bit earlier.
[hedge:cutDown] Could you perhaps message a bit less at night? [hedge] Only if that's okay.
[apology] Sorry, I'm not good at this. [hedge] I guess it's sort of been a bit much, maybe.
[concession:allowQuick] Well, if it's really just two minutes then okay. [concession:allowQuick] Just don't make a habit of it.
[retreat:apologiseAway] Oh god, you're right, I'm being awful. [concession:dropBoundary] Just keep calling, it's fine.
[concession:allowChannel] Texts would be alright I suppose. [hedge] I can't promise anything though.
[concession:relaxHours] Okay, how about nine as a compromise?
[concession:relaxHours] Fine, we'll start next month. [retreat:apologiseAway] Sorry, I shouldn't have sprung it on you at all.
[concession:allowIfWorried] Of course you can keep ringing until you feel better.
[refusal:takeBack] Wait, no. [ownership:takeBack] I shouldn't have said yes to that. [decision:hours] It's nothing after seven.
[ownership:takeBack] I just gave in because I felt bad. [refusal:noQuickOnes] Quick ones aren't okay.
[refusal:takeBack] Actually I've changed my mind about the texts. [decision:boundary] I need the evenings completely clear.
[attack:insultCharacter] You're driving me up the wall. [request:boundary] Quit blowing up my phone at night.
[dismissive:belittleWorry] Oh, don't be so dramatic. [dismissive] It's a simple request.
[apology] I'm sorry, that was out of line. [apology] You didn't deserve that. [explanation:restImpact] I'm just so tired.
[attack:insultCompetence] You're paid to make decisions, so do your damn job.
[consequence:formalWarning] If it keeps happening I'll have to treat it as a conduct matter. [agreementCheck:askRecap] Understood?
[blameShift:blamePolicy] Look, it's not my idea. [blameShift:blamePolicy] HR flagged the timestamps.
[ownership:ownDecision] Nobody's making me do this. [ownership:ownDecision] It's something I've decided for myself.
[consequence:noReply] After tonight I simply won't be picking up. [reassurance:stillFriends] That's not me being cross with you.
[closedQuestion:askContent] Do you know how many times you rang me last week? [observation:fourNights] Four, all after ten.
[closedQuestion:askUrgency] Looking back, did any of those need me right then?
[closedQuestion:askWorkload] Have I given you too much to do? [openQuestion:askWorkload] How come you're still at it at ten?
[openQuestion:askDaytime] Why do these never come up when we're both in the office?
[openQuestion:askPlan] So it's half ten tonight and you're unsure about something. What do you do?
[openQuestion:askPerspective] How do you think it feels to get a work call in bed?
[closedQuestion:askOthers] Is there someone else on the team you'd feel okay asking?
[closedQuestion:askDamage] And was the customer alright in the end?
[openQuestion:askSilence] Why have you never mentioned this to me?
[closedQuestion:askOutage] Are we clear on what an outage actually is?
[offer:decisionGuide] Let's list what you can sign off yourself and what comes to me. [request:decideYourself] Anything on your side, just go for it.
[offer:socialTime] And let's get lunch this week, just as friends. [empathy:changeIsHard] I've missed it too.
[advice:restToo] You need a proper evening as much as I do. [request:restToo] Close the laptop at six.
[offer:secondOpinion] You could buddy up with Priya for reviews. [explanation:secondOpinion] It shouldn't all rest on me.
[closedQuestion:probeWellbeing] Sam, are you doing alright? [empathy] You seem on edge lately.
[reflection] You say it's fine, but you don't sound fine. [openQuestion:askFeelings] How are you really taking this?
[greeting] Hey Sam, come on in. [greeting:askDay] How are things? [reassurance:notBurden] Don't look so worried, it's nothing bad.
[thanks] Thanks for coming. [agenda:topicRaised] I'd like us to look at the out-of-hours calls. [observation:fourNights] Last week I heard from you on four nights, each time after 10. [impact:restImpact] I find it hard to get back to sleep afterwards.
[reassurance:gladToHelp] You're welcome, I like being useful. [impact:homeImpact] The thing is, it's eating into my time with my family. [request:boundary] I need us to keep work talk inside the working day.
[agenda:topicRaised] Actually, about tonight. [request:boundary] I'd rather you didn't call me in the evenings any more.
[agenda] I need to set a boundary with you. [decision:hours] Between 7 in the evening and 8 in the morning I'm off the clock. [decision:exception] Customer outages are the only thing that overrides that.
[observation:fourNights] Four nights. [observation:fourNights] All past ten. [observation:notUrgent] Zero emergencies. [decision:boundary] It stops.
[greeting] Hi there. [agenda] This won't take long. [request:boundary] I need you to stop reaching out after work hours.
[agenda] okay so this is kind of hard for me to say [observation:fourNights] but youve been calling me super late a lot [impact:restImpact] and im honestly running on empty
[greeting] Dear Sam, thank you for coming. [observation:fourNights] In last week you have called me four times after 22:00. [observation:notUrgent] It was not urgent matters. [request:boundary] I request you to not do this any more.
[agenda:topicRaised] It's about the other night, as it happens. [observation:fourNights] And the three nights before it.
[praise] I love how much you care about the work. [impact:restImpact] But I can't be switched on around the clock. [request:hours] So I'd like no messages after 7 pm until 8 the next morning.
[decision:boundary] I'm not going to be doing work calls at night from now on. [explanation:restImpact] I need the downtime.
[request:boundary] Could you please not message me so late at night? [impact:homeImpact] My husband's a light sleeper.
[request:boundary] Can we agree no more calls after work?
[request:boundary] I want my evenings to be mine again. [request:saveForMorning] Work questions can wait until we're at work.
[request:hours] Let's keep all contact between 8 am and 7 pm. [decision:exception] Outside that, only if a client's system is down.
[decision:hours] I close at seven and open at eight. [agreementCheck:askRecap] Clear enough?
[decision:hours] 7pm until 8am, every day.
[decision:hours] Seven p.m. to eight a.m. [decision:allChannels] That goes for calls and messages alike.
[decision:hours] Too late is anything past seven. [decision:hours] Too early is anything before eight.
[request:hours] dont message me after 7 [request:saveForMorning] wait til the morning
[decision:hours+exception] The rule is no contact from seven to eight unless a customer has an outage. [decision:startNow] It begins today.
[request:hours] What I need is radio silence from 7 at night to 8 in the morning. [openQuestion:askFeelings] How does that sit with you?
[decision:hours] After 7 pm I am not existing for work. [impact:homeImpact] This time is for my wife and son.
[refusal:hours] Like I said, nothing between seven and eight. [refusal:ruleStands] That isn't going to move.
[empathy:changeIsHard] I know it sounds official. [explanation] I just think it's kinder to be clear.
[empathy:changeIsHard] I can tell that landed hard. [reassurance:stillFriends] It's not a rejection of you.
[reassurance:notBurden] You weren't doing harm on purpose, I know that. [ownership:ownPart] I never gave you any reason to think otherwise.
[reassurance:notBurden] Please don't feel dreadful. [reassurance:notBurden] I'm not telling you this to make you feel guilty.
[reassurance:notBurden] I'm not telling you off. [explanation] I'm telling you what I need.
[refusal:noQuickOnes] A quick one isn't different, I'm afraid. [impact:restImpact] It still breaks up my night.
[refusal:noQuickOnes] Not even two minutes. [offer:daytimeAccess] I'll happily do quick ones all day long at work.
[refusal:noQuickOnes] No, because they were all quick ones. [explanation:noQuickOnes] They add up.
[refusal:noQuickOnes] If I allow quick ones we'll be back here in a month. [decision:exception] Outage or nothing.
[refusal:noQuickOnes] Nope, no little ones. [request:saveForMorning] If it's that small it can wait.
[refusal:noQuickOnes] Even brief messages are out. [agreementCheck:commit] Can you respect that?
[refusal] No. [refusal] Sorry, but no.
[refusal] I'm afraid not. [refusal:ruleStands] No exceptions beyond that one.
[refusal] That doesn't work for me. [refusal:ruleStands] I've made up my mind.
[refusal] Nope. [refusal:ruleStands] Same answer as before.
[refusal] Absolutely not. [refusal:ruleStands] I meant what I said.
[ownership:alwaysMinded] I minded a bit even then, to be honest. [ownership:ownPart] It's my fault for not speaking up.
[agreement] That's true, I did pick up. [ownership:ownPart] I set an expectation I can't keep. [decision:boundary] So I'm ending the late calls now.
[explanation:roleChanged] Being manager means my days are much fuller. [impact:restImpact] By evening I have nothing left.
[explanation:roleChanged] before we were colleagues now i am your manager [explanation:roleChanged] so it has to work differently
[reflection:changeIsHard] It sounds like you feel you've lost a friend to the promotion. [reassurance:stillFriends] You haven't.
[refusal:guiltNamed] That's a bit of a low blow. [reassurance:stillFriends] I'm the same person I was at the next desk.
[refusal:keepAsking] I didn't say never talk to me. [offer:daytimeAccess] From eight till seven I'm completely available.
[request:daytimeAccess] Please do keep coming to me. [reassurance:notBurden] Answering your questions is part of my job and I like it.
[reassurance:notBurden] You've never been a nuisance. [reassurance:notBurden] There's nothing to be sorry for. [refusal:boundary] I only need the nights off.
[refusal:guiltNamed] Sam, I can feel the guilt trip, and I'm not going on it. [refusal:ruleStands] The hours are the hours.
[agreement:pastFavours] You did, and you saved my neck. [explanation] That was two weeks, though, and this has no end date.
[thanks:pastFavours] I owe you one for the house move. [offer:socialTime] I'll pay it back in lunches, not midnights.
[thanks:pastFavours] i really appreciated you covering for me [apology] and im sorry it ate your evenings
[refusal:allChannels] A text wakes me just the same as a call. [refusal] So no.
[refusal:allChannels] Messages are included. [advice:scheduleSend] Write it, leave it in drafts, and send it at eight.
[refusal:allChannels] No, SMS also not. [request:saveForMorning] Tomorrow in office you can ask.
[refusal:allChannels] I'd rather you didn't text either. [explanation:allChannels] I know myself, I'd read them.
[refusal:hours] Not ten, not nine, seven. [explanation:restImpact] I need a few hours to wind down.
[refusal:hours] Seven works for me, so seven it is.
[agreement:sameForAll] Everyone, yes. [reassurance:sameForAll] It hasn't got your name on it.
[explanation:sameForAll] It's my boundary with anybody from work. [explanation] I'm telling you first because we're close.
[reassurance:stillFriends] You're one of my favourite people here. [reassurance:stillFriends] A cut-off time doesn't alter that.
[reassurance:stillFriends] were still mates i promise [impact:restImpact] i just need to sleep
[reassurance:stillFriends] I'm doing this so I don't end up resenting you. [reassurance:stillFriends] I want the friendship to last.
[agreement:acceptDelay] I'm okay with that. [explanation:acceptDelay] I'd take a slower morning over a sleepless night.
[agreement:acceptDelay] Yes, even if it makes us late. [reassurance:backYou] You won't get the blame for it.
[decision:acceptDelay] Then it sits until morning, that's fine by me.
[refusal:startNow] No, from tonight. [explanation:startNow] Putting it off will only make it harder.
[empathy] I know it's a heavy week. [refusal:startNow] We're still starting now.
[openQuestion:probeWhy] What is it that you're checking for?
[openQuestion:probeWhy] What do you think would happen if you just sent it?
[openQuestion:probeWhy] What's underneath all this, Sam? [empathy] You seem really anxious about it.
[openQuestion:probeWhy] Why eleven times? [empathy] That can't be a nice way to spend an evening.
[openQuestion:probeWhy] What do you get from me saying it's fine?
[openQuestion:probeWhy] why does it feel so urgent at night
[openQuestion:probeWhy] What's so scary about being the only name on it?
[closedQuestion:probeWhy] Is there a reason you feel you have to run things past me?
[openQuestion:probeWhy] What makes you freeze? [reassurance:notBurden] I'm not going to judge you.
[openQuestion:probePast] What happened back then? [request:probeInvite] I'd like to know, if you're willing.
[closedQuestion:probePast] Did something go wrong on a project? [empathy] You went very quiet just then.
[openQuestion:probePast] You said you weren't always like this, so what set it off?
[openQuestion:probePast] the last time you didnt ask anyone what
[closedQuestion:probePast] Something is happened before? [request:probeInvite] Please tell to me.
[openQuestion:probePast] What knocked your confidence?
[request:probeInvite] No, go on. [request:probeInvite] I'm not going to forget you said it.
[closedQuestion:probeInvite] Do you want to tell me about it? [silence] Whenever you're ready.
[request:probeInvite] I think there's more to this. [request:probeInvite] Help me see what it's like for you.
[closedQuestion:probeInvite] Can you say a bit more? [reassurance:confidential] Whatever it is stays in here.
[reassurance:notBurden] I promise I won't look at you differently. [request:probeInvite] Just tell me.
[closedQuestion:probeGuess] Is it that you're frightened of being the one responsible?
[closedQuestion:probeGuess] Are you calling because you want someone to share the decision?
[closedQuestion:probeGuess] do you not trust your own judgment
[openQuestion:probeWellbeing] How are you coping with everything at the moment?
[closedQuestion:probeWellbeing] Are you getting any sleep yourself?
[thanks:thanksForTelling] I really appreciate you sharing that. [empathy:fearAcknowledged] No wonder you've been checking everything. [refusal:ruleStands] I'm still going to keep the hours, [offer:debrief] and I'm going to help you with the fear.
[empathy:fearAcknowledged] Wow, being called out publicly like that would shake anybody. [reassurance:oneMistake] A release breaking is a failure of the process.
[empathy:fearAcknowledged] So you've been living with this for a year. [apology] I wish I'd noticed.
[thanks:thanksForTelling] It took guts to say that. [reassurance:oneMistake] It doesn't change my opinion of you at all.
[reassurance:oneMistake] That was one decision out of hundreds. [praise:goodJudgement] Everything you ran past me last week was spot on.
[empathy:fearAcknowledged] Ouch, that's brutal. [openQuestion:askAftermath] Who named you?
[empathy:fearAcknowledged] Now it all makes sense. [openQuestion:askDamage] What did you take away from it?
[reassurance:ownStory] I've shipped worse, believe me. [reassurance:ownStory] I couldn't sleep for a week afterwards.
[reassurance:ownStory] I doubt myself constantly in this new job. [reassurance] You're not the only one.
[reassurance:confidential] I'll keep this to myself. [thanks:thanksForTelling] Thank you for being so open.
[refusal:ruleStands] Knowing the reason doesn't change my answer. [explanation] If I keep answering, you'll never find out you can do it.
[refusal:boundary] I can't keep the nights open, Sam. [offer:checkIn] Let's meet first thing each day instead. [request:decideYourself] You tell me what you'd do, and then you do it.
[reassurance:backYou] If you make a sensible call and it blows up, I'll cover you. [reassurance:backYou] That's what I'm for.
[reassurance:backYou] i will never let you get singled out like that [reassurance:backYou] the buck stops with me
[reassurance:backYou] If it will be wrong, I am responsible, not you.
[advice:saveForMorning] When a doubt turns up, put it in your notes app. [reassurance] Most of them will look tiny by breakfast.
[request:saveForMorning] Big or small, it waits for the morning. [explanation] Nobody should make a big decision at 11 pm.
[explanation:outageDefinition] A big decision isn't an outage. [explanation:outageDefinition] I mean customers locked out or unable to work.
[explanation:outageDefinition] An emergency is the platform being down. [explanation:outageDefinition] The wording of an email is not.
[decision:exception] If prod is on fire, call. [request:saveForMorning] Otherwise, tomorrow.
[decision:exception] The only time I want my phone to ring is when a customer can't use the service.
[decision:exception] obviously if theres an actual outage thats different
[decision:exception] In case of customer outage, you can call me any time.
[decision:exception] You can always phone for a genuine outage. [reassurance:notBurden] I'd never be annoyed about that.
[offer:daytimeAccess] You get me all day. [offer:daytimeAccess] Slack me, ring me or tap me on the shoulder while I'm at work.
[offer:daytimeAccess] From eight in the morning onwards. [offer:daytimeAccess] I'll make your questions a priority.
[offer:daytimeAccess] I'm never too busy for you in the office. [request:daytimeAccess] Please do hover.
[offer:checkIn] What if we had a standing twenty minutes after lunch?
[offer:checkIn] lets do a quick daily huddle just you and me [request:saveForMorning] you save everything up for that
[offer:checkIn] I propose every day short meeting at 9. [agreementCheck:askFeelings] It is okay for you?
[offer:checkIn] We could add a second one-to-one each week. [closedQuestion:askSlot] Would Tuesdays or Thursdays be better?
[nextStep:checkIn] I'll block out 5 pm daily, starting tomorrow. [reassurance:checkIn] I won't cancel it.
[agreement:checkIn] Sure, I'll put it in the diary now.
[agreement:checkIn] Late afternoon it is. [nextStep:checkIn] Quarter to five, every day.
[openQuestion:askNeeds] What could I do during the day so the nights are easier?
[openQuestion:askNeeds] What would you need to feel okay about this?
[closedQuestion:askNeeds] Is there some other way I can support you?
[agreementCheck:commit] So are we agreed? [request:commit] I need to hear you say it.
[request:commit] I need you to take this seriously. [agreementCheck:commit] Will you give it a go?
[agreementCheck:commit] Can I count on you?
[thanks] Thanks for understanding. [praise] You've handled this really well. [closing] Let's get back to it.
[agreement] Perfect. [thanks] Cheers, Sam. [closing] Catch you later.
[agreement] Yep, you've got it. [reassurance:goodJudgement] You'll be fine, you know what you're doing.
[closing] That's all I had. [closing] Take care.
[closing] ok bye
[closing] I've got another meeting, so let's leave it there.
[nextStep:reviewLater] We'll check how you're getting on next Friday. [offer:reviewLater] If the slot isn't enough we can tweak it then.
[hedge] I mean, I don't know, it depends. [hedge] Probably not, I guess?
[hedge] Maybe. [hedge] I'd have to think about it.
[hedge] Like, lateish? [hedge] Whatever seems reasonable.
[hedge:cutDown] It'd be good if it wasn't every single night, maybe.
[request:cutDown] Just dial it back a bit.
[concession:allowQuick] Sure, quick ones are no problem.
[concession:allowQuick] Alright, one short question now and again. [hedge] But try not to, yeah?
[concession:allowQuick] ok if its literally two minutes you can
[concession:allowChannel] Yeah, texting is fine. [concession:allowChannel] I'll answer when I can.
[concession:allowChannel] You can message at night, only don't phone.
[concession:relaxHours] Ten is okay, I guess. [concession:relaxHours] But no later than that.
[concession:relaxHours] Take a couple more weeks, then.
[concession:allowIfWorried] For the really big decisions, yes, call me.
[concession:allowIfWorried] If you can't sleep over it, just ring.
[concession:dropBoundary] You know what, forget it. [concession:dropBoundary] Call me like you always do.
[retreat:apologiseAway] I'm so sorry, I feel like a monster now. [retreat:apologiseAway] I should never have brought it up.
[retreat:apologiseAway] After all you did for me, I'm ashamed I asked.
[ownership:takeBack] Hang on, I'm undoing my own point. [refusal:takeBack] What I just agreed to, I can't do.
[apology:takeBack] Sorry, I gave you a mixed message. [refusal:boundary] No calls at night at all.
[attack:insultCharacter] God, you're exhausting. [attack:insultCharacter] No wonder nobody else picks up.
[attack:sarcasm] Oh, poor you, thirteen whole hours without me.
[attack:threat] Call me once more and you're finished here.
[attack:mockFear] Seriously, you're still crying about one release?
[dismissive:belittleWorry] You're right, it's not my problem. [dismissive] Moving on.
[dismissive] Good. [dismissive] Suits me.
[dismissive] Whatever. [dismissive] I haven't got time for this.
[apology] I apologise, I snapped. [apology] I didn't mean it like that.
[blameShift:blamePolicy] There's a new right to disconnect policy and I have to enforce it.
[consequence:noReply] My notifications will be off overnight. [consequence:noReply] Anything you send, I'll see in the morning.
[consequence:formalWarning] I don't want to go to HR, but I will if this continues.
[clarificationRequest] Sorry, what? [clarificationRequest] I didn't follow that.
[backchannel] Okay.
[backchannel] Right, I see.
[redirect] We're getting off track. [redirect] This is about the late calls.
[request:decideYourself] Next time, just press send. [praise:goodJudgement] You don't need me to check an email.
[offer:decisionGuide] Would a checklist for releases help? [offer:decisionGuide] We could draft it together tomorrow.
[offer:secondOpinion] Every release could get a second reviewer, so it's never only you.
[offer:wellbeingSupport] If the worry is this heavy, a counsellor might really help. [reassurance] There's no stigma in it.
[explanation:restToo] I don't want you working at eleven either. [explanation:restToo] It's no good for you.
[greeting] Hello Sam. [greeting:askDay] Did you have a nice weekend? [greeting:askDay] How's everything with you?
[greeting] Yo. [greeting:askDay] How you doing?
[greeting] Good afternoon. [greeting] Please, sit down. [greeting:askDay] How has your day been going?
[agreement:changeIsHard] I know, we barely see each other now. [agenda] I did want to catch you properly. [agenda:topicRaised] It's about the night-time phone calls.
[reassurance:gladToHelp] No problem at all. [reassurance:gladToHelp] I'm always pleased to help you out. [agenda] I do have something to raise, though.
[reassurance:gladToHelp] That's kind of you to say. [reassurance:gladToHelp] I'm glad you feel you can come to me. [agenda:topicRaised] I'd like to talk about when you do it.
[agenda:topicRaised] Can we talk about work-life boundaries for a minute? [observation:fourNights] I've had a lot of late pings from you recently.
[agenda:topicRaised] The late calls, Sam. [agenda] We need to sort it out.
[observation:fourNights] I went back through my phone, and it was Monday, Tuesday, Thursday and Friday, all after ten. [ownership:ownPart] I replied to every one. [observation:notUrgent] None needed dealing with that night.
[observation:fourNights] You've been contacting me late at night quite a lot. [impact:restImpact] It's affecting my sleep, [impact:homeImpact] and it's affecting my relationship.
[observation:fourNights] you texted me at like 11 four times last week [observation:notUrgent] and it was all stuff that could have waited [request:boundary] so please no more late night stuff
[observation:fourNights] Yes, it was that often. [reassurance:notBurden] I'm not keeping a tally to shame you.
[empathy] I believe it felt urgent. [observation:notUrgent] But nothing was actually broken.
[observation:notUrgent] A slide title isn't a crisis. [observation:notUrgent] We could have sorted each of those over coffee.
[impact:restImpact] I've started dreading my phone. [impact:restImpact] I never feel off duty. [decision:boundary] So I'm drawing a line around my evenings.
[impact:restImpact] I come in groggy and I can't concentrate. [explanation:restImpact] The team gets a worse version of me.
[impact:restImpact] It's not good for my mental health. [request:boundary] I have to protect my time after work.
[impact:homeImpact] My girlfriend asked who keeps ringing. [impact:homeImpact] We've had rows about it.
[impact:homeImpact] I've got a newborn at home. [impact:restImpact] Every hour of sleep counts.
[impact:homeImpact] That's my personal time. [request:boundary] I don't want work in it.
[request:boundary] No more ringing me at bedtime, okay?
[request:boundary] I need you to only contact me during business hours.
[decision:boundary] I won't be available after work any more. [openQuestion:askFeelings] How do you feel hearing that?
[request:boundary] You must stop to call me in the night. [impact:restImpact] I cannot sleep good.
[request:boundary] The after-hours texting has got to stop, dude.
[refusal:boundary] I do mind, actually. [refusal:boundary] I'm not okay with work calls that late.
[decision:hours] Here's the deal: no work contact after 7 pm or before 8 am. [decision:exception] If a customer's having an outage, that's the exception. [offer:checkIn] In return, we'll have a check-in every morning.
[request:hours] Once it hits seven, put the phone down until eight next day.
[decision:hours] 19:00-08:00.
[decision:hours] Evenings from seven, mornings until eight. [decision:weekends] Weekends too.
[request:hours] I'd like us to agree that 7 pm to 8 am is off limits. [agreementCheck:askFeelings] Does that seem fair?
[decision:hours] so basically seven at night till eight in the morning im not reachable [decision:exception] except for like a proper customer outage
[decision:hours] Let's say 7pm. [decision:hours] And you can start again at 8am.
[decision:hours+noReply] I won't be answering anything between 7 and 8 the next morning. [decision:exception] Outage calls aside.
[request:hours+exception] Unless a customer is down, please don't call, text or Slack me between 7 pm and 8 am.
[decision:exception] There's one exception. [decision:exception] When a customer has an outage, I want you to ring.
[decision:exception] Real emergencies only, meaning a client outage.
[decision:exception] Yes, that's exactly when you should call me. [explanation:outageDefinition] Customer can't log in, payments failing, that kind of thing.
[decision:exception] Outage, yes. [decision:saveForMorning] The rest can hold until eight.
[decision:exception] If the site's down, don't even hesitate.
[explanation:outageDefinition] Ask yourself whether a customer is unable to work right now. [explanation:outageDefinition] If not, it's not an emergency.
[explanation:outageDefinition] Being nervous about a release doesn't make it an outage.
[explanation:outageDefinition] outage means the system is not working for the client
[empathy] I can see you're hurt. [empathy] That's understandable. [refusal:ruleStands] It doesn't alter what I'm asking.
[empathy] It's okay to be disappointed. [refusal:ruleStands] I'm going to hold firm on it.
[empathy] I hear you. [refusal:ruleStands] The answer is the same.
[empathy:changeIsHard] I realise I'm changing the rules on you. [empathy:changeIsHard] That must feel unfair.
[empathy:changeIsHard] Going from desk mates to this is odd for both of us. [reassurance] We'll find our way.
[empathy:changeIsHard] i know youve got used to having me there [empathy:changeIsHard] and this is gonna take some adjusting
[reflection] So you feel like I'm pushing you away. [reassurance:stillFriends] I'm really not.
[reflection] It sounds like the evenings are when the worry kicks in. [closedQuestion] Is that right?
[reflection] So it's less about the answer and more about having someone else see it.
[reflection] You finish the work and then you can't let it go. [empathy] That sounds draining.
[refusal:ruleStands] I'm not going to bend on this one. [reassurance:stillFriends] And I still think the world of you.
[refusal:ruleStands] There's no wiggle room. [refusal:ruleStands] It's a firm line.
[refusal:ruleStands] yes i really do mean it [refusal:ruleStands] im not backing down
[refusal:ruleStands] It's a rule, not a mood. [agreementCheck:commit] Are you with me?
[refusal:noQuickOnes] There's no such thing as a quick one at 10:30.
[refusal:noQuickOnes] That includes the quick ones. [request:saveForMorning] Batch them up and hit me with them tomorrow.
[refusal:noQuickOnes] I know they seem small, but no. [impact:restImpact] Each one costs me an hour of lying awake.
[refusal:noQuickOnes] Long, short, doesn't matter.
[refusal:allChannels] Not by text, not by email, not by carrier pigeon.
[refusal:allChannels] A text is still contact. [consequence:noReply] And I wouldn't answer it.
[refusal:allChannels] no texting at night either sorry
[refusal:guiltNamed] I don't think it's fair to bring that up. [refusal:guiltNamed] A favour isn't a contract.
[refusal:guiltNamed] You're making me feel guilty for wanting a night off. [request:guiltNamed] Please don't.
[refusal:guiltNamed] Don't be a martyr about it. [refusal:guiltNamed] You're putting words in my mouth.
[refusal:guiltNamed] Being friends doesn't mean being available 24/7. [reassurance:stillFriends] I'm still your friend.
[reassurance:stillFriends] This isn't about you as a person. [reassurance:stillFriends] I'm not going anywhere.
[reassurance:stillFriends] You are my good friend, this will not change.
[reassurance:stillFriends] I haven't gone off you. [offer:socialTime] Let's grab a beer on Thursday and prove it.
[reassurance:notBurden] I'm not mad. [reassurance:notBurden] This isn't a reprimand.
[reassurance:notBurden] You're no trouble at all. [offer:daytimeAccess] Bother me as much as you like before seven.
[thanks:pastFavours] I couldn't have got through that move without you. [refusal:boundary] I still can't take calls at night.
[agreement:pastFavours] True, you went above and beyond for me. [thanks] Thank you.
[explanation:sameForAll] Same rules for the entire team. [explanation:sameForAll] I don't want any of you messaging at night.
[explanation:sameForAll] yes its for everybody not only you
[ownership:ownDecision] No one's had a word with me. [ownership:ownDecision] This is purely my own request.
[ownership:ownDecision] Forget what I said about policy, it's me who wants this.
[ownership:ownDecision] It is me asking. [ownership:ownDecision] I shouldn't hide behind HR.
[ownership:ownPart] I've been part of the problem. [ownership:ownPart] By answering, I made it seem normal.
[ownership:ownPart] i should have told you weeks ago [apology] my bad
[ownership:ownPart] I let it go on too long. [ownership] That's mine to fix.
[explanation:roleChanged] I can't be your manager and your midnight helpline both. [explanation:roleChanged] The role asks different things of me.
[explanation:roleChanged] The promotion did change things, I won't pretend it didn't.
[decision:startNow] This kicks in today. [refusal:startNow] I don't want to delay it.
[decision:startNow] no we start right now [offer:daytimeAccess] ill help you get through the week in the daytime
[agreement:acceptDelay] I'll take that trade. [explanation:acceptDelay] Losing a night on a task is nothing.
[agreement:acceptDelay] Yes, for me the delay is no problem.
[explanation:acceptDelay] If a deadline slips because of it, so be it.
[request:saveForMorning] Pop it on a sticky note and show me tomorrow.
[request:saveForMorning] Just hold on to it until the next working day. [reassurance] It'll still be there.
[advice:saveForMorning] keep a running list in the evening [offer:checkIn] and well go through it together every morning
[request:saveForMorning] Could you note them down and raise them the next day?
[advice:scheduleSend] Use the schedule button so it lands at 8. [explanation:scheduleSend] You get it off your chest and my phone stays quiet.
[offer:scheduleSend] I'll set up a shared doc where you can dump questions overnight. [offer:daytimeAccess] I'll reply when I get in.
[advice:scheduleSend] Put a delay on the email so I get it next morning.
[offer:daytimeAccess] While I'm at work, you can have as much of my time as you need.
[offer:daytimeAccess] Catch me before I go home. [offer:daytimeAccess] Or first thing, I'm in by half eight.
[offer:daytimeAccess] In the day time I am always available for you.
[offer:daytimeAccess] Nine to five, whenever you like.
[offer:checkIn] I'd like to give you a dedicated slot. [offer:checkIn] Say half an hour, three times a week?
[offer:checkIn] Would a daily end-of-day review help? [explanation] Then you'd go home with nothing hanging over you.
[offer:checkIn] Every morning, 8:30, you and me.
[nextStep:checkIn] Our first one's tomorrow at ten. [request] Don't be late.
[offer:checkIn] Let's schedule regular time for your questions. [openQuestion:askSlot] When would be most useful?
[openQuestion:askSlot] How much time would you want each day? [closedQuestion:askSlot] Would ten minutes cover it?
[closedQuestion:askSlot] morning or end of day whats better for you
[request:decideYourself] I want you to own these decisions. [praise:goodJudgement] You're more than capable.
[request:decideYourself] This week, send one thing without showing me. [reassurance:backYou] Whatever happens, I'm behind you.
[request:decideYourself] Use your own judgement on the small stuff. [reassurance:decideYourself] You have my permission.
[praise:goodJudgement] I've never once had to correct you. [praise:goodJudgement] All I ever say is yes, that's fine.
[praise:goodJudgement] youre honestly one of the best decision makers on the team
[praise:goodJudgement] I believe in you. [praise:goodJudgement] I wish you could see what I see.
[offer:decisionGuide] We can agree some criteria for when to involve me. [nextStep:decisionGuide] I'll write up a one-pager.
[offer:decisionGuide] lets make a simple traffic light thing for decisions
[nextStep:decisionGuide] I'll email you a summary so it's in black and white.
[offer:secondOpinion] Dev would happily look over things too. [offer:secondOpinion] Shall I ask about a mentor for you?
[offer:debrief] Let's sit down and go through what happened with that release, without any blame. [reassurance:debrief] We'll get your nerve back bit by bit.
[offer:debrief] I'd like to coach you through this. [offer:debrief] We can start small and work up.
[offer:wellbeingSupport] Work pays for six therapy sessions, if you'd like them. [offer:wellbeingSupport] I can send you the link.
[closedQuestion:wellbeingSupport] Have you talked to a doctor about the anxiety?
[offer:socialTime] Shall we get a coffee after this? [offer:socialTime] No work talk allowed.
[nextStep:reviewLater] Give it two weeks and then we'll talk about how it went.
[nextStep:reviewLater] lets circle back on this at the end of the month
[advice:restToo] Go and watch a film or something. [explanation:restToo] You deserve a life outside this place.
[explanation:restToo] It worries me that you're still thinking about work at midnight.
[openQuestion:probeWhy] What's driving the need to check? [empathy] It sounds like it's really eating at you.
[openQuestion:probeWhy] Why is that?
[openQuestion:probeWhy] What's the reason, then? [silence] Take as long as you need.
[openQuestion:probeWhy] How come you can't press the button?
[openQuestion:probeWhy] What is it about the evenings in particular?
[openQuestion:probeWhy] What's the worst thing you imagine happening?
[openQuestion:probePast] What was it that happened? [reassurance] You're safe to say it.
[openQuestion:probePast] How did it go, when there was nobody to ask?
[closedQuestion:probePast] Was there a particular moment this began?
[openQuestion:probePast] Which week was that? [openQuestion:probePast] What did I miss?
[request:probeInvite] Start wherever you like. [request:probeInvite] I've got time and I'm all ears.
[request:probeInvite] You keep trailing off. [request:probeInvite] Out with it.
[closedQuestion:probeGuess] Are you worried I'll be angry if you get something wrong?
[closedQuestion:probeGuess] Is this an anxiety thing about deciding on your own?
[closedQuestion:probeWellbeing] Is everything OK with you? [openQuestion:probeWellbeing] How are you feeling, honestly?
[openQuestion:askNeeds] How can I help, other than at night?
[openQuestion:askNeeds] what do you think we should do about it
[openQuestion:askNeeds] What would a good alternative look like for you?
[openQuestion:askFeelings] What do you make of that? [closedQuestion:askFeelings] Are you alright with it?
[closedQuestion:askFriends] Are we good? [closedQuestion:askFriends] No hard feelings?
[closedQuestion:askUrgency] Be honest, was a single one of them an emergency?
[closedQuestion:askUrgency] Would anything have gone wrong if you'd asked at nine the next day?
[openQuestion:askContent] What were you going to ring about tonight? [openQuestion:askContent] What's it usually about?
[openQuestion:askContent] What was the email on Monday?
[closedQuestion:askWorkload] Are you struggling to get it all done in the day?
[closedQuestion:askDaytime] Do you find it hard to get hold of me in work hours?
[openQuestion:askPlan] What could you try tonight instead of phoning me?
[agreementCheck:askRecap] Just so I know I've been clear, what did we agree?
[closedQuestion:askPerspective] Can you understand why I need this?
[closedQuestion:askOthers] Have you got anyone to talk to outside work? [closedQuestion:askOthers] Does anybody else know about this?
[openQuestion:askAftermath] What did the old manager do about it? [closedQuestion:askAftermath] Were there any consequences for you?
[closedQuestion:askDamage] Has a single decision of yours gone wrong since then?
[openQuestion:askSilence] How long were you going to keep this to yourself?
[openQuestion:askOutage] What would you class as a real emergency?
[closedQuestion:askAnythingElse] Do you have any questions for me? [closedQuestion:askAnythingElse] Anything I haven't covered?
[consequence:noReply] If you ring, I'm going to let it ring. [consequence:noReply] I'll call you back the next day.
[consequence:noReply] im switching my work phone off when i get home
[consequence:formalWarning] Ignore this and it'll come up in your appraisal.
[concession:allowQuick] A tiny one here and there is alright.
[concession:allowIfWorried] If it's truly important to you, then sure, phone me.
[concession:allowChannel] Drop me a Slack and I'll take a look before bed.
[concession:relaxHours] Let's meet in the middle, half eight.
[concession:dropBoundary] Yeah, go ahead and ring tonight. [concession:dropBoundary] It's really not a problem.
[concession:dropBoundary] Sunday's fine too.
[retreat:apologiseAway] Ugh, ignore me, I'm just being grumpy.
[refusal:takeBack] No, that came out wrong, I didn't mean you could. [refusal:ruleStands] The original rule applies.
[attack:insultCharacter] Stop being such a baby. [attack:insultCompetence] It's an email, not brain surgery.
[attack:sarcasm] Want a medal for the fortnight?
[dismissive:belittleWorry] Then lie awake, I don't care. [dismissive:belittleWorry] That's for you to sort out.
[blameShift:blamePolicy] My own manager says I have to stop, so there it is.
[apology] Sorry, that was harsh. [apology] Let me try that again.
[agreement] Yes.
[agreement] Yeah, definitely.
[agreement] Deal. [thanks] Thanks, mate.
[backchannel] Mm-hm.
[closing] Great, we're done. [closing] Enjoy your night.
[greeting] Sam, hiya. [thanks] Ta for coming over. [greeting:askDay] You having a decent day? [agenda] I need five minutes on something.
[greeting] Hey! [greeting:askDay] How've you been? [agenda] I wanted to touch on something that's been on my mind.
[reassurance:gladToHelp] Don't mention it. [agenda:topicRaised] Although that call is sort of why we're here. [observation:fourNights] It was nearly eleven, and it wasn't the first that week.
[reassurance:gladToHelp] of course happy i could help [agenda:topicRaised] but i do wanna talk about the late night stuff
[reassurance:gladToHelp] I'm pleased we got it sorted. [impact:restImpact] I paid for it the next day, though.
[agenda] There's no easy way to say this. [impact:restImpact] The calls at night are too much for me. [request:boundary] I'm asking you to stop them. [reassurance:stillFriends] It's nothing against you.
[agenda:topicRaised] I want to reset expectations about my availability. [decision:hours] I'm reachable from 8 am to 7 pm and not outside that. [decision:exception] A customer outage is the one case where that doesn't apply.
[observation:fourNights] Over the past week I've had four calls or texts from you after 10 pm. [observation:notUrgent] None were time-sensitive. [openQuestion:probeWhy] What's been prompting them?
[observation:fourNights] You phoned me on four different evenings. [observation:notUrgent] Every one of those questions could've waited. [impact:restImpact] It leaves me drained.
[observation:fourNights] It's become a pattern, these 10:30 calls. [decision:boundary] And it's a pattern I need to break.
[request:boundary] I'd like you to stop getting in touch once I've gone home. [agreementCheck:commit] Would you do that?
[request:boundary] What I want is no work messages in the evening. [explanation] Simple as that.
[request:boundary] yes i want you to stop calling late [reassurance:stillFriends] its not that i dont like talking to you
[refusal:boundary] Not fewer, none. [request:boundary] I need the night calls to stop completely.
[refusal:boundary] No, you can't ring tonight. [request:saveForMorning] The estimate will keep.
[refusal:boundary] No, we can't leave the evenings as they are. [decision:hours] From 7 pm I'm done until 8 am.
[decision:hours] New rule: seven till eight is a no-contact zone. [decision:allChannels] Phone, Teams, email, the lot.
[decision:hours] The window is seven in the evening through eight in the morning. [request:saveForMorning] Anything that comes up in it, hold.
[request:hours] I'm asking for no pings after 7. [explanation:restImpact] I have to decompress.
[decision:hours] Evening seven to morning eight, no calls, no messages. [decision:exception] Customer outage is only one exception.
[decision:hours] after 7 before 8
[decision:hours] Last call is at seven. [offer:daytimeAccess] Until then I'm yours.
[agreement:hours] Yes, seven till eight. [agreement:exception] And yes, outages only.
[decision:exception] The exception is a customer being down. [decision:exception] Nothing else qualifies.
[decision:exception] For a live customer outage, yes, ring, whatever the time.
[decision:exception] If it's a true emergency, like an outage, of course reach out.
[decision:exception] Only an outage that's hitting customers.
[decision:exception] Definitely, I'd want to know about an outage immediately.
[empathy] It doesn't sound like it's fine. [empathy] You seem upset. [openQuestion:askFeelings] What's going through your mind about this?
[empathy] I know it's not what you wanted to hear. [refusal:ruleStands] I need it all the same.
[empathy] I can see this has knocked you. [silence] Take a second.
[empathy:changeIsHard] I appreciate it feels formal coming from me. [explanation] I'd rather say it than quietly resent you.
[empathy:changeIsHard] It's a big shift from how we've been. [reassurance] You'll get used to it quicker than you think.
[empathy:changeIsHard] I understand that for you this change is difficult. [refusal:ruleStands] But I will not change my decision.
[reassurance:notBurden] You didn't do anything wrong by asking. [ownership:ownPart] I'm the one who kept answering. [decision:boundary] I'm just not going to do evenings any more.
[reassurance:notBurden] No, no, you're not in the doghouse. [agenda] I just want to fix something.
[reassurance:notBurden] Stop apologising. [reassurance:notBurden] I've never thought of you as a burden. [request:keepAsking] And don't you dare stop asking me things at work.
[refusal:keepAsking] I don't want you to go silent on me. [offer:daytimeAccess] Daytime questions are always welcome. [refusal:boundary] Night-time ones aren't.
[refusal:keepAsking] That's all-or-nothing thinking, Sam. [explanation:stillFriends] It's the hour I object to, not you.
[refusal:noQuickOnes] Afraid not, not even tiny ones. [offer:checkIn] We can rattle through those at our morning catch-up.
[refusal:noQuickOnes] I'm going to say no to the quick ones as well. [explanation] A clean line is easier for both of us.
[refusal:noQuickOnes] no not even for two minutes [refusal:ruleStands] i know its hard but thats how it has to be
[refusal:noQuickOnes] A two-minute call at eleven is still a call at eleven.
[refusal:allChannels] That's still me working at night, so no texts. [advice:scheduleSend] Queue it for the morning instead.
[refusal:allChannels] It's all forms of contact, Sam. [refusal:allChannels] WhatsApp included.
[refusal] No, it wouldn't. [refusal] I can't do that.
[refusal] Nice try, but no. [refusal:ruleStands] We're keeping it as I said.
[refusal] No, I don't think that's a good idea.
[refusal] Not going to happen, sorry.
[ownership:ownPart] You're right, I acted like I didn't mind. [ownership:ownPart] That wasn't honest of me. [impact:restImpact] It's been grinding me down for a while.
[explanation:roleChanged] When we were equals I could just chat. [explanation:roleChanged] Now every call is a management decision.
[refusal] This isn't a power thing. [explanation] I'd need my sleep whatever my job was.
[agreement] Maybe I have changed a bit. [explanation:roleChanged] I carry a lot more responsibility than I did.
[thanks:pastFavours] I'll always be thankful for how you stepped in. [refusal:guiltNamed] It's not something to hold over me, though.
[thanks:pastFavours] You were a star that fortnight. [ownership] I shouldn't have leaned on you at all hours either.
[explanation:sameForAll] It goes for every single person I manage. [explanation:sameForAll] It'd be unfair to make you a special case.
[agreement:sameForAll] They will, yes, it's a team-wide thing.
[refusal] No, only you so far. [explanation] Nobody else phones me at night.
[reassurance:stillFriends] It's no mistake, we are friends. [reassurance:stillFriends] I'd hate for you to doubt that. [refusal:ruleStands] The limit stays.
[reassurance:stillFriends] I care about you a great deal. [refusal:guiltNamed] Picking up at midnight isn't the measure of that.
[agreement:acceptDelay] I can, yes. [explanation:acceptDelay] Work is allowed to wait a night.
[agreement:acceptDelay] Completely comfortable with that. [ownership:backYou] Any lateness is on my head.
[refusal:startNow] There's never a good week, so this one. [reassurance:goodJudgement] You'll cope better than you think.
[decision:startNow] It's in effect from this evening onwards.
[empathy] That's a lot of rereading. [empathy] It must be tiring being that unsure. [openQuestion:probeWhy] Where's the worry coming from?
[openQuestion:probeWhy] What is it you're scared of getting wrong? [request:probeInvite] I genuinely want to understand.
[openQuestion:probeWhy] Can you help me understand what happens for you at night?
[openQuestion:probeWhy] Why isn't knowing the answer enough?
[openQuestion:probeWhy] whats making you second guess yourself so much
[openQuestion:probeWhy] Why does someone else need to have seen it? [praise:goodJudgement] You know your stuff.
[closedQuestion:probeWhy] Is there something deeper behind these calls?
[openQuestion:probeWhy] What's really bothering you?
[openQuestion:probePast] What made you stop just sending things?
[closedQuestion:probePast] Did someone give you a hard time over something?
[request:probePast] Tell me what happened. [reassurance:notBurden] I won't hold it against you.
[openQuestion:probePast] what happened a while back [reassurance:confidential] i wont repeat it to anybody
[request:probeInvite] It matters to me. [request:probeInvite] What were you about to say?
[request:probeInvite] You don't have to, but I'd like you to tell me. [silence] I'm in no hurry.
[request:probeInvite] Let's not brush past that. [request:probeInvite] Say more.
[closedQuestion:probeGuess] Is it that you don't want to be blamed if it's wrong?
[closedQuestion:probeGuess] Are you looking for reassurance more than answers?
[closedQuestion:probeWellbeing] Is the stress getting to you? [openQuestion:probeWellbeing] How have you been sleeping?
[empathy:fearAcknowledged] That sounds horrible, Sam. [empathy:fearAcknowledged] Being named in front of everyone would make anyone cautious. [thanks:thanksForTelling] I'm really glad you've said it.
[empathy:fearAcknowledged] I didn't realise you were still carrying that. [reassurance:oneMistake] You made the best call you could with what you had.
[reflection:fearAcknowledged] So every decision feels like it could be that release again. [empathy:fearAcknowledged] That must be terrifying.
[thanks:thanksForTelling] thanks for being real with me [empathy:fearAcknowledged] that sounds like it really hurt [reassurance:oneMistake] it was not okay for them to name you
[reassurance:oneMistake] Things break, that's software. [reassurance:oneMistake] It says nothing about your ability. [openQuestion:askNeeds] What would make deciding feel safer?
[empathy:fearAcknowledged] It is very sad that this happened with you. [thanks:thanksForTelling] Thank you for your trust.
[reassurance:ownStory] I once sent the wrong pricing to our biggest client. [reassurance:ownStory] I know that sick feeling.
[reassurance:backYou] Your decisions are my decisions. [reassurance:backYou] Anyone who has a problem with one can come to me.
[reassurance:backYou] That won't happen on my watch. [reassurance:backYou] We'll look at the process, never the person.
[reassurance:backYou] I'd much rather you made a call and got it wrong. [reassurance:backYou] I'll support you either way.
[refusal:ruleStands] I understand why now, and it's still no. [explanation] The calls are feeding the fear.
[refusal:boundary] Late calls aren't the way to fix this. [offer:debrief] Let's tackle the confidence thing properly, together.
[offer:checkIn] I'm offering you a quarter of an hour at the start of every day. [offer:checkIn] It's protected time.
[offer:checkIn] Why don't we have a wrap-up chat at 5 each day? [request:saveForMorning] Anything later goes on tomorrow's list.
[offer:checkIn] We can set up a weekly 1:1 for the bigger stuff. [offer:daytimeAccess] And you can ping me in between during the day.
[agreement:checkIn] Yes, let's do that, daily at nine. [nextStep:checkIn] You'll have a calendar invite within the hour.
[agreement:checkIn] of course you can have ten minutes every day
[offer:daytimeAccess] Bring them to me in office hours. [offer:daytimeAccess] I'll always find a moment.
[offer:daytimeAccess] Mornings are best, but any time in the working day is good.
[request:saveForMorning] Put it aside and we'll pick it up next day. [advice:restToo] Then do something nice with your evening.
[request:decideYourself] Make the decision, note why, and move on. [offer:checkIn] We'll review them together each afternoon.
[agreementCheck:commit] Can we shake on it?
[agreementCheck:commit] Are you willing to try that from tonight?
[request:commit] I need that promise, Sam. [reassurance:goodJudgement] I know you can keep it.
[agreementCheck:askRecap] Does that all make sense to you? [request:askRecap] Run it back for me.
[agreementCheck:askFeelings] Is that okay with you?
[thanks] Thank you, that means a lot. [reassurance:stillFriends] I'm glad we can talk like this. [closing] Speak in the morning.
[agreement] Spot on. [closing] Go on, get some lunch.
[agreement] Sounds good. [closing] Bye for now.
[hedge] Well, I wouldn't say never, exactly. [hedge] It's tricky.
[hedge] erm possibly i dont really know
[hedge:cutDown] Perhaps we could keep the late ones to a minimum?
[concession:allowQuick] Go on then, but only if it's a one-liner.
[concession:allowIfWorried] Given all that, I don't mind you calling when you're anxious.
[concession:allowChannel] ok texts are ok just no calls
[concession:relaxHours] We can push it to ten for you.
[concession:dropBoundary] Oh, don't be sad, we'll keep things how they were.
[retreat:apologiseAway] I'm really sorry, it's my problem, not yours, I shouldn't have mentioned it.
[refusal:takeBack] No. I got that wrong a second ago. [refusal:allChannels] Texts are out too.
[attack:insultCharacter] You're suffocating me, you clingy weirdo.
[attack:insultCompetence] Any competent adult could send an email alone.
[attack:threat] Keep this up and I'll make sure you never get promoted.
[attack:sarcasm] Eleven times? What a thrilling life you lead.
[dismissive:belittleWorry] You're overreacting. [dismissive:belittleWorry] It's not that deep.
[apology] That was a rotten thing to say and I'm sorry. [reassurance:stillFriends] I do care about you.
[closedQuestion:askWorkload] Is there too much on your plate right now?
[openQuestion:askWorkload] When do you normally stop for the day?
[openQuestion:askDaytime] What gets in the way of asking me at three in the afternoon?
[closedQuestion:askDaytime] Have I been less available since the promotion?
[openQuestion:askPlan] How will you stop yourself from ringing?
[openQuestion:askPlan] What's going to happen tonight when the doubt hits?
[closedQuestion:askPerspective] Would you like your boss phoning you at 11?
[closedQuestion:askPerspective] Have you thought about what it's like on my end?
[openQuestion:askOthers] Who else could you go to for a sanity check?
[openQuestion:askAftermath] How did people treat you after the review?
[openQuestion:askDamage] How long did it take to fix the invoicing?
[closedQuestion:askSilence] Were you afraid to tell me?
[openQuestion:askSilence] why didnt you say something sooner
[closedQuestion:askOutage] Would you know an outage if you saw one?
[closedQuestion:askAnythingElse] Is there anything else you wanted to talk about?
[openQuestion:askContent] What sort of stuff do you usually need from me?
[openQuestion:askUrgency] Which of last week's calls was actually urgent?
[offer:secondOpinion] Try Lena or Marcus when I'm in meetings. [explanation:secondOpinion] They know the system as well as I do.
[offer:wellbeingSupport] There's an employee support line, and it's completely private.
[offer:socialTime] Let's bring back Friday lunches.
[nextStep:reviewLater] We'll sit down in a month and see how you've got on.
[offer:decisionGuide] I'll set out clearly what you can approve without me.
[consequence:formalWarning] If you can't keep to it, I'll have to make it formal.
[consequence:noReply] Late messages won't get an answer from me. [consequence:noReply] I'll deal with them when I start work.
[impact:homeImpact] I was reading my son a story when you rang. [impact:homeImpact] I don't get that time back.
[blameShift:blamePolicy] I'd happily keep going but the company frowns on it.
[clarificationRequest] What are you trying to say?
[explanation] I'm saying it now so it doesn't turn into something bigger.
[redirect] Let me finish, please.
[offTopic] Did you watch the match last night?
[meta] Am I talking to a bot?
[greeting] Hi Sam, good to see you in daylight. [greeting:askDay] How's your morning going? [agenda:topicRaised] I thought we should talk about all the evening messages.
[greeting] hello [greeting:askDay] how are you doing today
[greeting] Hey buddy. [greeting:askDay] What's been happening? [agenda] Got a sec for something kinda serious?
[thanks] I appreciate you fitting this in. [reassurance:notBurden] First off, this isn't a disciplinary or anything. [agenda:topicRaised] It's about contact outside of office hours.
[reassurance:gladToHelp] It's nice to be appreciated. [reassurance:gladToHelp] And I do want to be someone you can rely on. [request:boundary] Just not late at night any more.
[reassurance:gladToHelp] You are welcome, it was my pleasure. [agenda:topicRaised] But about these night calls we must talk.
[request:boundary] Please don't ring tonight. [agenda:topicRaised] That's what this meeting's about, the ringing.
[observation:fourNights] I got four late-night calls from you last week, Sam. [impact:restImpact] I was wiped out by Friday. [request:hours] I need nothing after seven and nothing before eight. [decision:exception] Except if a customer's got an outage.
[observation:fourNights] My phone rang after ten on most nights last week. [observation:notUrgent] It was drafts and estimates, nothing pressing. [ownership:ownPart] And I picked up each time, which didn't help.
[observation:fourNights] so last week you hit me up after ten pm four nights [observation:notUrgent] and none of it was really an emergency [impact:homeImpact] and my wife is getting pretty annoyed [decision:hours] so from now on nothing between seven and eight am
[observation:fourNights] Many times you are writing me at night. [impact:homeImpact] My children wake up from the sound. [request:boundary] Please write only in the working time.
[observation:notUrgent] I get that they felt big. [observation:notUrgent] They just weren't things that needed solving before morning.
[observation:notUrgent] No customer was waiting on any of it.
[impact:restImpact] I'm not getting enough sleep. [impact:restImpact] I'm going to burn out at this rate.
[impact:restImpact] It keeps me in work mode all evening. [impact:restImpact] I can't relax in case the phone goes.
[explanation:restImpact] To be a decent manager I have to be rested. [reassurance:notBurden] I'm not blaming you for that.
[impact:restImpact] I sounded awake because I was faking it.
[impact:homeImpact] I promised my partner no work after dinner.
[impact:homeImpact] i look after my mum in the evenings and i cant be on the phone
[decision:boundary] Evenings are no longer work time for me. [request:commit] I'm asking you to respect that.
[request:boundary] Cut out the midnight messages.
[request:boundary] I need a proper break from work at night, so no calls.
[decision:boundary] I'm putting a stop to after-hours contact. [ownership:ownDecision] That's my own choice, nobody else's.
[request:boundary] Would you mind not contacting me after hours from now on?
[refusal:boundary] I can't be on call every night. [refusal:boundary] It has to end.
[decision:hours] No calls from 7 p.m. on. [decision:hours] We resume at 8 a.m.
[decision:hours] To be specific, 7 pm through 8 am. [decision:startNow] Starting tonight.
[request:hours] Could you keep it to before 7 in the evening and after 8 in the morning?
[decision:hours] I'm unavailable seven til eight. [decision:exception] Barring a customer outage, obviously. [agreementCheck:askRecap] Yeah?
[decision:hours] the hours are 7pm to 8am [decision:exception] only exception is an outage [offer:checkIn] and we can do a morning check in for everything else
[decision:hours] Seven o'clock, hard stop.
[decision:exception] If customers are affected and something's down, you call me. [request:saveForMorning] If not, it goes on the list.
[decision:exception] Yes please, outages always. [reassurance:backYou] And I won't be cross if it's a false alarm.
[decision:exception] A customer being offline is worth waking me for.
[decision:exception] just outages
[explanation:outageDefinition] I'm talking about the product not working for a paying customer. [explanation:outageDefinition] Typos and timelines don't meet that bar.
[explanation:outageDefinition] If the alerts haven't gone off, it's not an outage.
[refusal:noQuickOnes] Quick ones are exactly the problem. [refusal] So no.
[refusal:noQuickOnes] No, even a speedy one gets my head going. [advice:saveForMorning] Save them up.
[refusal:noQuickOnes] No exceptions for short questions. [offer:daytimeAccess] You'll get a quick answer at eight.
[refusal:allChannels] No, that's just the same thing with thumbs.
[refusal:allChannels] Neither calls nor texts, please. [impact:restImpact] The notification alone puts me on edge.
[refusal:hours] No, I'm sticking with seven. [empathy] I know that's not what you hoped.
[refusal:hours] not ten sam seven
[refusal:ruleStands] I've thought about this carefully and I'm not shifting.
[refusal:ruleStands] You can be sad about it and it can still be the rule.
[refusal:ruleStands] This isn't a negotiation. [reassurance:stillFriends] I say that with love.
[refusal:ruleStands] Be that as it may, the boundary remains.
[refusal:ruleStands] No, I'm not going to take it back.
[ownership:ownPart] I did pick up straight away, and I wish I hadn't. [ownership:ownPart] It sent the wrong message.
[ownership:ownPart] I ought to have raised it months ago. [apology] Sorry for letting it fester.
[explanation:roleChanged] Yes, the title changes things. [explanation:roleChanged] I answer for the whole team now.
[explanation:roleChanged] We have a different working relationship today. [empathy:changeIsHard] I know you didn't choose that.
[empathy:changeIsHard] It must look like I got promoted and pulled up the drawbridge.
[empathy:changeIsHard] I miss sitting together too. [offer:socialTime] How about a drink after work on Wednesday?
[reassurance:notBurden] Hey, no, you're not bothering me. [reassurance:notBurden] Your questions are totally reasonable. [request:saveForMorning] I only want them at a different time of day.
[reassurance:notBurden] You are not a problem for me. [offer:daytimeAccess] In the day please ask everything.
[refusal:guiltNamed] Don't do that, Sam. [refusal:keepAsking] You know that's not what I meant.
[refusal:guiltNamed] It feels like you're trying to make me feel bad. [refusal:guiltNamed] I'm allowed to have an evening.
[refusal:guiltNamed] Helping each other out doesn't buy unlimited access. [thanks:pastFavours] Though I was very glad of your help.
[thanks:pastFavours] I remember, you were brilliant while I was moving. [refusal:ruleStands] I still have to ask this.
[reassurance:stillFriends] Our friendship is not on the line here. [reassurance:stillFriends] I like you just as much as I ever did.
[reassurance:stillFriends] Don't take it personally. [reassurance:stillFriends] You're important to me.
[explanation:sameForAll] It's a blanket rule. [explanation:sameForAll] No one's exempt.
[agreement:acceptDelay] That's a risk I'm willing to take.
[agreement:acceptDelay] Yep, work can wait till morning, I'm good with that.
[refusal:startNow] Not next month, tonight.
[empathy] That sounds like a really uncomfortable place to be. [openQuestion:probeWhy] What do you think is causing it?
[empathy] That doesn't sound silly. [empathy] It sounds lonely. [openQuestion:probePast] How long has it been like this?
[empathy] I can hear how much it's weighing on you. [request:probeInvite] Would you tell me about it?
[empathy] You sound worn out by it.
[empathy] oh that must be horrible [openQuestion:probeWhy] why do you feel like you have to check
[reflection] So you know the answer but don't quite trust it. [openQuestion:probePast] Has it always been that way?
[reflection] You're telling me you can't rest until it's been approved.
[reflection] What I hear is that it's worst when it goes quiet.
[openQuestion:probeWhy] What would it mean to you if one was wrong?
[openQuestion:probeWhy] What are you hoping I'll say when you call?
[openQuestion:probeWhy] What keeps you from deciding by yourself?
[openQuestion:probeWhy] So what's the real issue?
[openQuestion:probeWhy] For what reason you cannot wait the morning?
[openQuestion:probePast] What's the story there?
[closedQuestion:probePast] Is this connected to something in the past?
[openQuestion:probePast] You mentioned last time, what was that about?
[request:probeInvite] I'd rather know than not. [reassurance:confidential] I'm not writing any of this down.
[request:probeInvite] Come on, it's me. [request:probeInvite] Let me in a bit.
[request:probeInvite] please go on i want to know
[closedQuestion:probeGuess] Does making the final call scare you?
[closedQuestion:probeGuess] Could it be that your confidence has taken a hit?
[closedQuestion:probeWellbeing] Are you all right in yourself? [closedQuestion:probeWellbeing] Have you been feeling anxious a lot?
[empathy:fearAcknowledged] What an awful thing to go through. [empathy:fearAcknowledged] Of course you're wary of deciding. [reassurance:backYou] You'll never be left exposed like that by me.
[empathy:fearAcknowledged] I get it now. [reflection:fearAcknowledged] The calls are your way of not being alone with it.
[thanks:thanksForTelling] I appreciate you trusting me. [reassurance:oneMistake] One release isn't who you are. [praise:goodJudgement] Your track record since is flawless.
[thanks:thanksForTelling] That was hard to say, and I'm glad you did. [closedQuestion:askAftermath] Did anyone sit down with you afterwards?
[reassurance:oneMistake] Honestly, nobody thinks about that any more. [reassurance:oneMistake] You're allowed to forgive yourself.
[reassurance:oneMistake] mistakes happen sam [reassurance:oneMistake] the way they handled it was wrong
[reassurance:ownStory] I got named in a post-mortem once too. [reassurance:ownStory] It took me ages to get over it.
[reassurance:backYou] If it goes pear-shaped, we face it together. [praise:goodJudgement] I doubt it will, you're careful and you're smart.
[reassurance:backYou] You have my full backing.
[refusal:ruleStands] No, not even until then. [offer:debrief] I'll help you get there in work time.
[request:saveForMorning] The big ones especially should wait for the morning. [offer:daytimeAccess] Bring them straight to me and we'll decide together.
[advice] Try a walk or a bath when it starts. [advice] Put your phone in another room.
[advice] Take a breath and ask yourself what you'd tell a colleague.
[offer:checkIn] Let's carve out time each afternoon for anything you're unsure of. [agreementCheck:askFeelings] How would that be?
[offer:checkIn] daily 15 min at 9
[offer:checkIn] I could do a short call every morning before standup. [closedQuestion:askSlot] Or is later better for you?
[offer:checkIn] We'll have a fixed time, so you always know when you'll get me.
[nextStep:checkIn] Booking it now, four o'clock, Monday to Friday.
[offer:daytimeAccess] You've got eleven hours a day to reach me. [offer:daytimeAccess] Use them.
[offer:daytimeAccess] If I look busy, message me and I'll come and find you that day.
[advice:scheduleSend] Write whatever you like at night, just set it to go out in the morning.
[offer:decisionGuide] Let's define what's low risk so you can just ship it.
[offer:secondOpinion] I'd like you to have more than one person to bounce things off.
[request:decideYourself] I need you to start trusting your own decisions.
[request:decideYourself] just make the call and let me know the next day
[agreementCheck:commit] Is that something you can sign up to?
[agreementCheck:commit] So that's a yes?
[openQuestion:askNeeds] What would get you to a yes?
[openQuestion:askNeeds] Tell me what would help you most.
[openQuestion:askFeelings] How are you feeling about the plan?
[closedQuestion:askRecap] Do you get what I'm asking of you?
[agreement] Good. [thanks] Thanks for hearing me out. [closing] That's us done.
[agreement] Exactly right. [praise] I'm proud of you. [closing] See you at nine.
[thanks] thanks sam appreciate it [closing] talk tomorrow
[reassurance] It's going to be okay. [reassurance] We'll make it work.
[hedge] I suppose it might be, sometimes. [hedge] Hard to say.
[hedge] Let's play it by ear.
[request:cutDown] Try to limit the evening messages where you can.
[concession:allowQuick] Yeah, a really fast one's fine.
[concession:allowQuick] You can have one late call a week.
[concession:allowIfWorried] When it's really eating at you, get in touch, whatever the time.
[concession:allowChannel] Text me and I'll decide whether to ring back.
[concession:relaxHours] Alright, we'll ease into it gradually over a few weeks.
[concession:dropBoundary] You're right, friends pick up, so I will.
[retreat:apologiseAway] sorry sorry i feel so bad i didnt mean to make a big deal of it
[ownership:takeBack] I wobbled there, and I'm un-wobbling. [decision:hours] Seven to eight, no contact.
[attack:insultCharacter] You're an emotional vampire.
[attack:insultCompetence] Maybe you're just not cut out for this job.
[attack:mockFear] Aw, did the nasty meeting frighten you?
[attack:threat] I'll have you out the door by Christmas.
[attack:sarcasm] Oh, bravo, an Oscar-worthy performance.
[dismissive:belittleWorry] I'm not your therapist. [dismissive:belittleWorry] Sort yourself out.
[dismissive] Yeah, yeah. [dismissive] Are you finished?
[blameShift:blamePolicy] It's out of my hands, the directors want it.
[apology] I'm sorry I said that. [ownership] It was unprofessional of me.
[consequence:noReply] I'll be muting Slack in the evenings.
[consequence:formalWarning] Next step would be a note on your file.
[clarificationRequest] Could you say that again?
[backchannel] Hmm.
[backchannel] ok sure
[closedQuestion:askContent] Are you aware how late you've been calling? [openQuestion:askContent] How many evenings do you think it was?
[openQuestion:askContent] Remind me, what were last week's questions? [closedQuestion:askUrgency] Did they have to be answered there and then?
[request:askContent] Talk me through the kinds of things you send. [openQuestion:askUrgency] How urgent were they, out of ten?
[openQuestion:askContent] what was it you needed thursday night [closedQuestion:askUrgency] could that have waited
[openQuestion:askContent] What type of question comes up most? [closedQuestion:askContent] Is it mostly emails and estimates?
[openQuestion:askContent] About what you are calling usually? [closedQuestion:askUrgency] It was emergency or no?
[closedQuestion:askContent] Do you remember what time you rang on Tuesday? [closedQuestion:askUrgency] Was anything on fire?
[closedQuestion:askUrgency] Do you think those were urgent? [closedQuestion:askUrgency] Would a customer have noticed a delay?
[closedQuestion:askUrgency] Did the estimate really need doing at half ten? [closedQuestion:askUrgency] Wouldn't the morning have been just as good?
[closedQuestion:askWorkload] Are you working that late every night? [closedQuestion:askWorkload] Is it a capacity issue?
[openQuestion:askWorkload] How's your workload at the moment? [closedQuestion:askWorkload] Are the deadlines realistic?
[closedQuestion:askWorkload] do you have too many projects [offer:wellbeingSupport] i can move some work off you
[openQuestion:askWorkload] Why are you still online at that time? [closedQuestion:askWorkload] Are you falling behind?
[closedQuestion:askWorkload] You have too much tasks? [openQuestion:askWorkload] Until what hour you are working?
[openQuestion:askDaytime] How come you don't grab me before I head home? [closedQuestion:askDaytime] Do I seem unapproachable at work?
[closedQuestion:askDaytime] Are you getting enough time with me in the day? [ownership] If not, that's for me to put right.
[openQuestion:askDaytime] why cant you just ask during work [closedQuestion:askDaytime] am i in too many meetings
[closedQuestion:askDaytime] Is night the only time you can get me? [openQuestion:askDaytime] What keeps you from coming over to my desk?
[closedQuestion:askDaytime] Do you feel you can't interrupt me in the office? [openQuestion:askDaytime] Why save it all for the evening when I'm right there?
[openQuestion:askSlot] When shall we have it? [closedQuestion:askSlot] Is 4:30 any good?
[openQuestion:askSlot] What time would be best for a check-in? [closedQuestion:askSlot] Every day or every other day?
[request:askSlot] You choose the time of our daily meeting. [openQuestion:askSlot] How long should it be?
[closedQuestion:askSlot] Would you prefer first thing or last thing? [openQuestion:askSlot] Which days do you want?
[openQuestion:askPlan] What will you do differently this evening? [openQuestion:askPlan] And if you're tempted?
[openQuestion:askPlan] Suppose I don't pick up, what then? [openQuestion:askPlan] How would you deal with it yourself?
[openQuestion:askPlan] so whats your game plan when you get stuck at night
[request:askPlan] Tell me what you'll do with a question that comes up at nine. [openQuestion:askPlan] Where will you put it?
[openQuestion:askPlan] What else could you do in that moment? [openQuestion:askPlan] How could you calm yourself without calling?
[agreementCheck:askRecap] So what are the rules? [agreementCheck:askRecap] And when's it okay to ring?
[agreementCheck:askRecap] Have I made myself clear? [agreementCheck:askRecap] Do you follow?
[request:askRecap] Sum it up for me in your own words.
[agreementCheck:askRecap] is everything clear for you
[openQuestion:askPerspective] If our roles were swapped, what would you want? [closedQuestion:askPerspective] Do you see where I'm coming from?
[closedQuestion:askPerspective] Do you think it's reasonable to expect that of me? [openQuestion:askPerspective] When am I meant to rest?
[closedQuestion:askPerspective] Would you have phoned Graham at midnight? [openQuestion:askPerspective] How would you like it?
[closedQuestion:askPerspective] can you imagine how that is for me [closedQuestion:askPerspective] do you realize the effect it has
[closedQuestion:askOthers] Do you message anyone else at night? [openQuestion:askOthers] Why is it always me?
[closedQuestion:askOthers] Is there a friend or family member you can lean on? [openQuestion:askOthers] How are things at home?
[closedQuestion:askOthers] have you ever talked to anyone about this [openQuestion:askOthers] who do you trust on the team
[closedQuestion:askOthers] Do you ever ask your teammates? [closedQuestion:askOthers] Are you on your own in the evenings?
[openQuestion:askAftermath] Who ran that review? [closedQuestion:askAftermath] Did they ever apologise?
[openQuestion:askAftermath] What did they actually say about you? [closedQuestion:askAftermath] Did you get a warning?
[closedQuestion:askAftermath] did nobody defend you [openQuestion:askAftermath] what support did you get after
[openQuestion:askAftermath] How did your boss react back then? [closedQuestion:askAftermath] Was it in front of the whole department?
[closedQuestion:askDamage] Did the customer leave? [openQuestion:askDamage] How serious was it in the end?
[closedQuestion:askDamage] Was there any way you could have caught it? [closedQuestion:askDamage] Would I have spotted it?
[openQuestion:askDamage] what did it end up costing [closedQuestion:askDamage] was it sorted quickly
[closedQuestion:askDamage] Do you honestly think it was all down to you? [openQuestion:askDamage] What would you change, looking back?
[openQuestion:askDamage] How often have I disagreed with you since?
[openQuestion:askSilence] How come I'm only hearing this now? [closedQuestion:askSilence] Did you think I'd hold it against you?
[closedQuestion:askSilence] You've kept this in for a whole year? [openQuestion:askSilence] What made it so hard to tell me?
[openQuestion:askSilence] Why you never said me about this? [closedQuestion:askSilence] You were ashamed?
[openQuestion:askSilence] Why suffer in silence? [closedQuestion:askSilence] Have you been hiding it all this time?
[openQuestion:askOutage] How would you define an outage? [closedQuestion:askOutage] Does an estimate count as one?
[openQuestion:askOutage] what do you think qualifies as an emergency [closedQuestion:askOutage] can you tell the difference
[request:askOutage] Give me an example of a real outage. [openQuestion:askOutage] How many have we had this year?
[closedQuestion:askOutage] You know what is outage, yes? [openQuestion:askOutage] What would be worth waking me for, in your view?
[closedQuestion:askAnythingElse] Anything more you need from me today? [closedQuestion:askAnythingElse] Or are we all set?
[closedQuestion:askAnythingElse] any other questions
[closedQuestion:askAnythingElse] Was there something else? [closedQuestion:askAnythingElse] Anything you'd like to say?
[closedQuestion:askAnythingElse] Have we covered it all? [closing] Then I'll let you go.
[closedQuestion:askAnythingElse] Before we go, anything to add?
[openQuestion:askNeeds] What kind of support would make a difference? [openQuestion:askNeeds] What's missing for you?
[openQuestion:askNeeds] How would you like to handle your questions instead? [closedQuestion:askNeeds] Got any suggestions?
[openQuestion:askNeeds] how can i make this easier on you
[openQuestion:askNeeds] What can we put in place so you're not stuck? [openQuestion:askNeeds] What do you want from me?
[openQuestion:askFeelings] What are your thoughts on that? [closedQuestion:askFeelings] Does it feel doable?
[closedQuestion:askFriends] Have I upset you? [closedQuestion:askFeelings] Do you think I'm being unreasonable?
[agreementCheck:askFeelings] does that sound ok [openQuestion:askFeelings] hows that landing
[closedQuestion:probeWellbeing] Are you doing okay, really? [closedQuestion:probeWellbeing] Is anything the matter?
[openQuestion:probeWellbeing] How's your head these days? [closedQuestion:probeWellbeing] Are you looking after yourself?
[closedQuestion:probeWellbeing] you ok sam [empathy] you look exhausted
[closedQuestion:probeWellbeing] Do you feel overwhelmed? [closedQuestion:probeWellbeing] Should I be worried about you?
[closedQuestion:probeGuess] Are you nervous about signing things off? [closedQuestion:probeGuess] Is it the responsibility?
[closedQuestion:probeGuess] Is it fear of failure? [closedQuestion:probeGuess] Do you think you'll be punished for a mistake?
[closedQuestion:probeGuess] Maybe you are afraid to do wrong decision?
[closedQuestion:probeGuess] Am I right that you don't feel safe deciding alone?
[greeting:askDay] How are you getting on today? [greeting:askDay] Good week?
[greeting] Alright, Sam? [greeting:askDay] How was the commute?
[greeting] Afternoon. [greeting:askDay] Everything going well?
[reassurance:gladToHelp] That's alright, it's what I'm here for. [agenda] Listen, though.
[reassurance:gladToHelp] No worries, glad it worked out. [reassurance:gladToHelp] I enjoy helping.
[reassurance:gladToHelp] Aw, thanks, I'm happy to be there for you. [hedge] There's just one little thing.
[reassurance:gladToHelp] Sure thing, you're very welcome.
[reassurance:confidential] This is just between the two of us. [reassurance:confidential] It's not going to HR.
[reassurance:confidential] It won't affect your appraisal. [reassurance:confidential] No one else needs to know.
[reassurance:confidential] everything you say here is confidential [request:probeInvite] so go ahead
[reassurance:confidential] I will not say to nobody. [reassurance:confidential] It is private conversation.
[reassurance:confidential] Your secret's safe with me.
[reassurance:ownStory] I used to ring my old boss about everything. [reassurance:ownStory] I was terrified of messing up.
[reassurance:ownStory] ive screwed up releases too you know [reassurance:oneMistake] everybody has
[reassurance:ownStory] Also I did big mistake in my previous company.
[reassurance:ownStory] I lie awake over decisions myself sometimes. [empathy] So I do get it.
[reassurance:ownStory] The same thing happened to me years ago.
[offer:wellbeingSupport] This sounds like more than I can help with alone, and a professional could. [offer:wellbeingSupport] Shall I get you the counselling number?
[offer:wellbeingSupport] have you thought about therapy [offer:wellbeingSupport] our health plan covers it
[offer:wellbeingSupport] You could take some leave to reset. [offer:wellbeingSupport] Our mental health first aider is good too.
[advice:wellbeingSupport] If you're not sleeping, please see your GP.
[offer:wellbeingSupport] I can point you to the wellbeing resources.
[offer:secondOpinion] What if you and Ana reviewed each other's work? [offer:secondOpinion] I can set that up.
[advice:secondOpinion] use the team chat someone always knows
[offer:secondOpinion] There's an on-call engineer for out of hours. [advice:secondOpinion] Go to them first.
[offer:secondOpinion] I could find you a decision-making course. [offer:secondOpinion] Or a senior to shadow.
[offer:debrief] We should do the post-mortem you never got. [offer:debrief] I think you'll see it differently.
[offer:debrief] lets make a plan to get your confidence back [offer:debrief] ill be with you the whole way
[offer:debrief] We'll work through a few decisions side by side, then I'll step back.
[offer:debrief] I want to help you feel sure of yourself again. [reassurance] It will come back.
[offer:socialTime] Come for lunch tomorrow, my treat. [reassurance:stillFriends] I miss hanging out.
[offer:socialTime] we should get coffee more often like we used to
[offer:socialTime] Pub on Friday? [offer:socialTime] First round's mine.
[offer:socialTime] Let's keep some friend time that has nothing to do with the job.
[nextStep:reviewLater] Shall we look at it again in three weeks? [nextStep:reviewLater] I'll put a review in the diary.
[nextStep:reviewLater] Try it for a fortnight and tell me honestly how it's been.
[nextStep:reviewLater] After one week we will check the situation.
[nextStep:reviewLater] We'll revisit how the check-ins are going next month. [refusal:ruleStands] The hours won't be up for review.
[nextStep:reviewLater] ill follow up with you next tuesday
[advice:scheduleSend] Outlook lets you delay delivery. [advice:scheduleSend] Set it for 8:01.
[advice:scheduleSend] type it out and just dont hit send until the morning
[offer:scheduleSend] We can keep a shared page of questions that I open each morning.
[advice:scheduleSend] Scheduled messages are your friend.
[offer:decisionGuide] Let's agree which things need two pairs of eyes. [offer:decisionGuide] Everything else is officially yours.
[offer:decisionGuide] We can create guideline for which decision you take alone.
[offer:decisionGuide] I'll write down where your authority starts and stops. [offer:decisionGuide] You can pin it above your desk.
[advice:restToo] You should be switching off too, you know. [explanation:restToo] Nobody's paying you for those hours.
[explanation:restToo] i want you to have a life too [advice:restToo] stop working at night
[explanation:restToo] This protects your evenings as well as mine. [advice:restToo] Get some proper rest.
[explanation:restToo] For your health also it is not good.
[consequence:formalWarning] If I keep getting these calls, I'll have to escalate. [consequence:formalWarning] It would become an HR matter.
[consequence:formalWarning] this is a verbal warning sam
[consequence:formalWarning] Carry on and we'll be talking about a performance plan.
[consequence:formalWarning] If it continues, I must report it officially.
[consequence:formalWarning] I'd hate to have to write you up over this.
[ownership:ownDecision] This hasn't come from upstairs. [ownership:ownDecision] I want it.
[ownership:ownDecision] its my boundary nobody told me to say it
[ownership:ownDecision] I made this decision, and I stand by it. [ownership:ownDecision] There's been no complaint.
[ownership:ownDecision] No, it is really me, I'm the one who minds.
[refusal:takeBack] Sorry, no, I take that back. [ownership:takeBack] I said it to make you feel better.
[refusal:takeBack] wait no forget what i just agreed to [refusal:noQuickOnes] no quick ones
[ownership:takeBack] That was a mistake on my part, offering ten. [decision:hours] It's seven.
[refusal:takeBack] Let me rewind, I don't want to leave that door open.
[refusal:takeBack] I said wrong before, it is not allowed. [refusal:boundary] No calling in night.
[refusal:takeBack] I need to walk that back. [refusal:ruleStands] We're going with what I first said.
[refusal:takeBack] No, that's not what I was agreeing to. [refusal:boundary] Evenings are still off.
[decision:startNow] As of tonight, please. [decision:startNow] No run-up.
[decision:startNow] We begin from today evening.
[refusal:startNow] A few more weeks would turn into months, so now.
[agreement:acceptDelay] Honestly, yes, I'd sooner be a bit late.
[explanation:acceptDelay] Twelve hours won't make or break anything we do.
[consequence:noReply] You can send what you like, but I won't look until eight.
[consequence:noReply] I'm going to stop responding at night. [consequence:noReply] Don't read anything into the silence.
[consequence:noReply] My phone will be off and I will not answer.
[explanation:outageDefinition] Outage means they can't use it, full stop. [explanation:outageDefinition] A cosmetic bug can wait.
[hedge:cutDown] maybe not so many messages so late if you can help it
[request:cutDown] Can you reduce a little the night calls?
[hedge:cutDown] I'd just like it to be slightly less often.
[hedge:cutDown] If you could rein it in a touch, that'd be great.
[attack:threat] One more late call and I'll sack you on the spot. [attack:threat] Try me.
[attack:threat] i will destroy your career
[attack:threat] I'll make sure everyone hears about your little breakdown.
[attack:threat] Watch yourself, I can make things very unpleasant.
[attack:mockFear] So you broke invoicing and now you're a basket case. [attack:mockFear] What a wimp.
[attack:mockFear] Frightened of a send button, that's hilarious.
[attack:mockFear] Well, you did screw it up royally.
[blameShift:blamePolicy] hr is making me have this conversation [blameShift:blamePolicy] i personally dont care
[blameShift:blamePolicy] I've been told to clamp down on it.
[retreat:apologiseAway] I'm a terrible person for saying this. [retreat:apologiseAway] Please don't hate me.
[retreat:apologiseAway] I am very sorry, it was wrong from me to ask this.
[greeting] Sam, thanks for stopping by. [praise] You've been a huge help since I stepped up. [agenda] I want to be upfront about one thing. [observation:fourNights] Four times last week you messaged me after 10 at night. [request:boundary] I need that to change.
[agenda] I've been putting this off. [observation:fourNights] We spoke after ten on four of the last five nights. [impact:restImpact] I'm running on fumes. [decision:hours] So I'm setting quiet hours, 7 pm to 8 am.
[greeting] hi [agenda] so um i wanted to bring something up [observation:fourNights] youve been messaging a lot at night [reassurance:notBurden] and its not that youve done anything wrong [request:boundary] i just need my evenings to myself
[agenda:topicRaised] Quick one about the after-dark calls. [decision:hours] They stop at 7 now and start at 8. [decision:exception] Customer outage is the only way through.
[greeting] Hello, my friend. [agenda] I have one topic for you. [request:hours] From 7 PM to 8 AM please don't disturb me. [decision:exception] If customer is having downtime, then okay.
[reassurance:stillFriends] You know I think a lot of you. [agenda] So I'm going to be direct. [refusal:boundary] I don't want work calls at night any more.
[ownership:ownPart] I've been answering your late calls and pretending it's fine. [impact:restImpact] It isn't, I'm worn out. [request:boundary] They need to stop.
[agreement] Sort of, yes. [observation:fourNights] You've been ringing well after ten. [reassurance:notBurden] It's not a crime, [request:boundary] but I need it to end.
[refusal] No, nothing like that. [agenda:topicRaised] It's only about how late we've been talking.
[request:hours] Don't call between seven and eight. [decision:exception] Outage, call. [request:saveForMorning] Everything else, morning.
[request:hours] Exactly this: once it's 7 pm, no messages until 8 am. [agreementCheck:commit] Can you manage that?
[decision:hours] I'm going to be offline from seven each evening. [decision:hours] You'll have me again from eight.
[decision:hours] Anything later than 7pm is late. [explanation:homeImpact] That's when family time starts.
[decision:hours] between seven pm and eight am please
[decision:hours] Seven in the evening, eight in the morning. [request] Write it down if it helps.
[refusal:hours] I'm not moving it to ten. [decision:hours] 7 pm is the line.
[decision:exception] I should add, a customer outage is always worth a call.
[decision:exception] Yes, you ring me then, and keep ringing if it's an outage.
[decision:exception] Outages are the exception. [refusal:ruleStands] There isn't a second one.
[decision:exception] When a client is actually down, phone. [explanation:outageDefinition] When you're only worried they might be, that's not the same.
[decision:exception] unless the customers system is literally down
[empathy] I know it's a lot to take in. [reassurance:stillFriends] I'm not trying to push you away. [refusal:ruleStands] I do need you to stick with it.
[empathy] You sound hurt. [reassurance:notBurden] I'm not criticising you.
[empathy] I understand, I really do. [refusal] It's still a no.
[agreement] I have thought about it, yes. [explanation] Because I want this to work long term.
[explanation] It's not meant to be a punishment. [explanation] It's so we both know where we stand.
[reassurance:notBurden] You weren't to know. [reassurance:notBurden] Don't beat yourself up.
[reassurance:notBurden] I'm not cross, and you're not a pest. [offer:daytimeAccess] I want to hear from you, in the daytime.
[refusal:keepAsking] No, that's not the deal. [request:daytimeAccess] I expect you to keep asking me things at work.
[refusal:keepAsking] You don't have to vanish. [explanation] There's a middle ground.
[refusal:noQuickOnes] No, I'd like the quick ones to wait too. [explanation:noQuickOnes] It's the interruption, not the duration.
[refusal:noQuickOnes] Sorry mate, no quickies. [request:saveForMorning] Chuck them in a note for tomorrow.
[refusal:noQuickOnes] Not even a ten-second one. [decision:exception] Only outages get through.
[refusal:noQuickOnes] quick ones count sam [impact:restImpact] i cant get back to sleep after them
[refusal:allChannels] No, that wouldn't be all right, a text still reaches me.
[refusal:allChannels] I mean messages as much as calls. [request:saveForMorning] Please hold them for the morning.
[refusal:allChannels] Texts are off too, I'm afraid.
[agreement] Fair enough, that's how it looked. [ownership:ownPart] I was bad at saying no. [decision] I'm getting better at it.
[refusal:notTheTitle] It's not the title talking. [impact:restImpact] It's lack of sleep.
[explanation:roleChanged] My job's bigger than it was. [explanation:roleChanged] I can't run it the way I ran the old one.
[reflection:changeIsHard] You feel like I've turned into a boss overnight. [empathy] I can see why that hurts.
[thanks:pastFavours] You did, and I'm so grateful to you. [refusal:ruleStands] Both things are true: I'm grateful and I need this.
[thanks:pastFavours] That was really generous of you. [refusal:guiltNamed] I hope it wasn't a loan.
[explanation:sameForAll] Yes, I'm setting it with all of them. [reassurance:sameForAll] It's not a Sam rule.
[explanation:sameForAll] I'd expect the same of anyone.
[reassurance:stillFriends] We were friends before and we're friends now. [explanation:guiltNamed] Good friends respect each other's limits.
[reassurance:stillFriends] You're my friend, Sam, that's not in question. [refusal:boundary] Work at night is what I'm saying no to.
[agreement:acceptDelay] I am, it can sit there. [ownership:backYou] I'll explain to anyone who asks.
[refusal:startNow] No, this week. [offer] I'll help you prioritise.
[empathy] Eleven times, wow, that's a lot of worry for one email. [openQuestion:probeWhy] What were you looking for in it?
[request:probeInvite] Hold on, don't skip over that. [openQuestion:probeWhy] What's happening there?
[empathy] It sounds like you're under real pressure. [openQuestion:probeWhy] Where's that coming from?
[openQuestion:probeWhy] What does it feel like when you can't reach anyone?
[openQuestion:probeWhy] Why do you think you doubt yourself so much?
[openQuestion:probeWhy] whats the fear
[openQuestion:probeWhy] I'm curious what's at the root of it.
[closedQuestion:probeWhy] Is there something you're not telling me?
[openQuestion:probePast] So what changed between then and now? [empathy] It sounds like something shook you.
[openQuestion:probePast] When was the last time, and what went wrong?
[closedQuestion:probePast] Did you get burned by a decision once?
[request:probePast] Take me back to when it started. [reassurance:notBurden] Whatever it is, I won't think badly of you.
[request:probeInvite] I'm here, and I'm listening. [silence] In your own time.
[request:probeInvite] You can trust me with it.
[closedQuestion:probeInvite] Would you be willing to share it with me?
[reassurance:noPressure] That's okay, you don't have to say yet. [request:probeInvite] I'd like to hear it when you can.
[empathy:fearAcknowledged] I'm so sorry, Sam, that's a horrible way to be treated. [empathy:fearAcknowledged] It's no surprise it stayed with you.
[empathy:fearAcknowledged] That's a heavy thing to carry for a year. [thanks:thanksForTelling] Thank you for letting me know. [offer:checkIn] Let's have a daily slot where we go over decisions together.
[reflection:fearAcknowledged] You were blamed once and you've been protecting yourself ever since.
[empathy:fearAcknowledged] damn that sucks [empathy:fearAcknowledged] i can see why youd be scared to decide stuff
[reassurance:oneMistake] A release is never one person's fault. [reassurance:oneMistake] There should have been checks.
[reassurance:oneMistake] I don't see you any differently. [praise:goodJudgement] I'd trust you with a release tomorrow.
[thanks:thanksForTelling] Thanks for opening up about it. [explanation] It helps me know how to support you.
[reassurance:backYou] It'll be my name, not yours. [reassurance:backYou] I promise you that.
[reassurance:backYou] You won't be by yourself. [reassurance:backYou] I'll be in that room with you.
[reassurance:backYou] Getting one wrong is allowed. [reassurance:backYou] No one's going to punish you.
[refusal] No, Sam. [explanation] I don't think that would help you. [offer:checkIn] A proper session each morning would.
[refusal:ruleStands] The reason matters, and the hours still stand. [offer:debrief] We'll deal with the cause together.
[empathy] I know, and I'm sorry it'll be hard. [reassurance] It gets easier. [request:saveForMorning] Write it down and I'll see it at eight.
[offer:checkIn] Let's make it a standing date, quarter past nine. [request:saveForMorning] Come with your list.
[offer:checkIn] What about two short check-ins, one morning and one late afternoon?
[offer:checkIn] i was thinking we could meet for like twenty minutes at the end of each day
[offer:checkIn] We make regular appointment every afternoon.
[agreement:checkIn] Yes, happily, let's say half three daily.
[agreement:checkIn] A regular slot is a great idea. [nextStep:checkIn] We'll start tomorrow morning.
[offer:daytimeAccess] In the daytime, as often as you need.
[offer:daytimeAccess] At standup, at lunch, whenever you see me. [offer:daytimeAccess] I'll keep some gaps in my diary.
[offer:daytimeAccess] anytime after 8 in the morning is fine
[request:decideYourself] You're allowed to just decide. [praise:goodJudgement] Your calls are good ones.
[request:decideYourself] Have a go at deciding first, then tell me what you chose.
[praise:goodJudgement] You're really good at your job, Sam. [praise:goodJudgement] You don't need a second opinion on most of this.
[agreementCheck:commit] Will you keep to those hours? [request:commit] I'd like a proper yes.
[request:commit] Please just try it.
[agreementCheck:commit] ok so do we agree
[agreement] Brilliant. [thanks] Thanks for being so good about it. [closing] See you in the morning.
[agreement] That's right. [nextStep:checkIn] Invite's on its way. [closing] Have a good one.
[thanks] Thank you for understanding me. [closing] Goodbye, have a nice day.
[hedge] Er, well, sort of, not really. [hedge] It's fine, mostly.
[hedge] I don't want to be too strict about it or anything.
[hedge] We'll see. [hedge] Possibly.
[concession:allowQuick] Okay, short ones are allowed. [concession:allowQuick] Nothing long, though.
[concession:allowQuick] I guess two minutes wouldn't kill me.
[concession:allowIfWorried] If you're in a real state, I'd want you to call.
[concession:allowIfWorried] ok for now you can still ring when youre scared
[concession:allowChannel] A text is less intrusive, so sure.
[concession:relaxHours] Make it half nine, then.
[concession:relaxHours] Next month is fine, get through this week first.
[concession:dropBoundary] It's okay, you can call me anytime. [retreat:apologiseAway] I'm sorry I made you feel bad by raising it.
[concession:dropBoundary] Scrap the whole thing.
[attack:insultCharacter] Yes, you are a burden, frankly.
[attack:insultCharacter] You're so bloody annoying.
[attack:insultCharacter] shut up and stop whining
[attack:insultCompetence] It's like managing a toddler.
[attack:sarcasm] Oh no, however will you survive.
[dismissive:belittleWorry] Just stop worrying about it. [dismissive:belittleWorry] It's only an email.
[dismissive] Not my concern. [dismissive] Just do as you're told.
[apology] I'm sorry, that was cruel. [apology] Can we start over?
[redirect] That's not the point, though. [redirect] Back to the evenings.
[clarificationRequest] I'm not sure what you mean.
[silence] ...
[backchannel] Yeah.
[agreement] Correct.
[agreement] Of course.
[praise] You're a real asset to this team. [praise] Everyone likes working with you.
[jargon] I'd love to hold space for a more boundaried way of being.
[offTopic] Is it still raining out there?
[greeting] Hi Sam. [greeting:askDay] Doing okay today? [agenda:topicRaised] I asked you here because of the messages I've been getting at night. [observation:fourNights] There were four nights of them last week, all gone ten. [openQuestion:probeWhy] What's going on there?
[reassurance:gladToHelp] I'm glad I could be there. [agenda] I have to be honest with you, though. [impact:restImpact] Those calls are costing me a lot of sleep. [decision:hours] From now on I'd like nothing between 7 pm and 8 am. [decision:exception] Customer outages are different, of course.
[greeting] hey so [thanks] thanks for meeting me [praise] youre doing great work and i mean that [observation:fourNights] but the calls after ten have been happening a lot [observation:notUrgent] and they arent really urgent things [request:boundary] so i gotta ask you to cut that out at night
[agenda] I'll keep this short. [observation:fourNights] You called late four times. [observation:notUrgent] It wasn't necessary. [request:boundary] Don't call at night again.
[greeting] Good day, Sam. [praise] You are very hard worker. [observation:fourNights] But you phone me too late, after ten. [impact:restImpact] For me it is big stress. [request:boundary] I want no more phone in the evening.
[agenda:topicRaised] I wanted to check in about our communication habits. [observation:fourNights] I've been hearing from you very late in the evening. [openQuestion:askContent] Had you noticed that?
[empathy:changeIsHard] I know we've had less time together lately. [agenda:topicRaised] Which might be why things have drifted into the night. [request:boundary] I'd like to move them back into the day.
[decision:boundary] I've decided to stop taking work calls after hours. [explanation:restImpact] I need to unplug to function. [offer:daytimeAccess] I'm fully available in the working day.
[request:boundary] I'd like you to leave my evenings free. [explanation] That's the whole ask.
[request:boundary] No work chat once the day's over, please. [reassurance:stillFriends] It's not because I'm sick of you.
[refusal:boundary] Half ten doesn't work for me any more. [offer:daytimeAccess] Show me before five or after nine tomorrow.
[refusal:boundary] I'd really rather you didn't ring at night. [impact:homeImpact] It disturbs everyone at home.
[decision:hours] From 7 tonight to 8 tomorrow, and every night after, no contact. [agreementCheck:askRecap] Is that understood?
[decision:hours] My boundary is 7 pm. [decision:hours] I'll be back on from 8 am. [decision:exception] Ring in between only for an outage.
[request:hours] please dont reach out between 7 at night and 8 in the morning [reassurance:stillFriends] its nothing personal
[decision:hours] Keep seven to eight clear. [decision:allChannels] That means Slack and email too.
[decision:hours] I stop at 7pm and begin at 8am. [offer:daytimeAccess] Inside the day, fire away.
[decision:hours] Let me be precise: 7 pm to 8 am is protected.
[agreement:hours] Thirteen hours, yes, seven to eight. [explanation] You'll be asleep for most of them.
[decision:exception] Only in the event of a customer outage. [request:saveForMorning] All other things, next day.
[decision:exception] If it's a customer-facing outage, always call. [reassurance] You won't be breaking any rule.
[decision:exception] A major incident with a customer down, yes.
[decision:exception] yeah if a customer is down call me thats the one exception
[decision:exception] I'd want a call for that, outages are the one thing.
[explanation:outageDefinition] If users can still work, it's not an outage. [explanation:outageDefinition] That's the only test you need.
[refusal:noQuickOnes] I don't want to be judging what counts as quick. [refusal] So it's a no. [offer:checkIn] Bring them to a morning check-in instead.
[refusal:noQuickOnes] No, the small ones are included. [empathy] I know that seems strict.
[refusal:noQuickOnes] Even fast question, no.
[refusal:noQuickOnes] There's no quick-question loophole.
[refusal:allChannels] No, because I'd feel obliged to answer a text. [advice:scheduleSend] Use send later.
[refusal:allChannels] No pings of any sort.
[refusal] I'd rather not. [refusal:ruleStands] Let's keep it simple and stick to the rule.
[refusal] No, I'm not okay with that.
[refusal] No way. [refusal:ruleStands] It's decided.
[refusal] I can't agree to that, Sam. [refusal:ruleStands] I have to be consistent.
[refusal] no sorry
[refusal:ruleStands] I'm not going to wobble. [reassurance:stillFriends] And I'm not going to stop caring either.
[refusal:ruleStands] I know you don't like it, but that's where I am.
[ownership:ownPart] I never said no, so of course you thought it was fine. [ownership:ownPart] I own that. [decision:boundary] I'm saying no to nights now.
[ownership:alwaysMinded] I did mind, I was just too polite. [refusal] It's got nothing to do with being promoted.
[ownership:ownPart] yeah i always answered and thats on me
[explanation:roleChanged] I'm in a different position now. [explanation:roleChanged] I have to be fair to everyone who reports to me.
[empathy:changeIsHard] The timing must make it feel personal. [reassurance:stillFriends] It truly isn't.
[empathy:changeIsHard] This whole transition has been weird, hasn't it. [empathy:changeIsHard] I should think it's hard taking this from an old teammate.
[reassurance:notBurden] You've got nothing to apologise for. [reassurance:notBurden] I don't see you as a burden at all. [offer:daytimeAccess] Keep the questions coming in work hours.
[reassurance:notBurden] no youre not in trouble at all
[refusal:guiltNamed] Now you're being unfair to us both. [refusal:keepAsking] I asked for evenings, not silence.
[refusal:guiltNamed] I'm not going to be guilted out of this. [reassurance:stillFriends] I still care about you.
[thanks:pastFavours] I know, and I've never forgotten it. [thanks:pastFavours] You were a true friend then. [refusal:boundary] It doesn't mean I can do late nights now.
[thanks:pastFavours] Thank you again for covering for me.
[agreement:sameForAll] It's for all of us, me included. [explanation:sameForAll] I won't be messaging anyone at night either.
[reassurance:stillFriends] I'm your friend and your manager. [reassurance:stillFriends] I don't want to lose either.
[reassurance:stillFriends] Nobody's closing the door on you.
[agreement:acceptDelay] Yes, a delay until morning is fine. [observation:notUrgent] None of it is that time-critical.
[agreement:acceptDelay] I'll live with it gladly.
[decision:startNow] Tonight, Sam. [offer:checkIn] And our first catch-up is tomorrow at nine.
[empathy] That sounds really hard. [empathy] Not being able to settle is miserable. [openQuestion:probeWhy] What do you think it's about?
[empathy] I can see there's something painful there. [request:probeInvite] I'd like to understand it.
[empathy] You seem really anxious about getting things right. [openQuestion:probePast] Where did that start?
[empathy] it sounds like youre putting a ton of pressure on yourself
[reflection] So it isn't the workload, it's the sending. [openQuestion:probeWhy] What makes sending so hard?
[reflection] You don't want to be the only one responsible. [closedQuestion] Have I got that right?
[reflection] So something happened and it's still with you.
[openQuestion:probeWhy] What do you mean, you can't settle?
[openQuestion:probeWhy] What worries you about doing it without me?
[openQuestion:probeWhy] Why does my okay matter so much?
[openQuestion:probeWhy] What is making you so unsure?
[openQuestion:probePast] What happened to that Sam?
[openQuestion:probePast] And what happened that time?
[closedQuestion:probePast] did anything happen while i was on the other project
[request:probeInvite] It's obviously not nothing. [request:probeInvite] Please tell me.
[request:probeInvite] Forget I'm your manager for a minute and just talk to me.
[thanks:thanksForTelling] Thank you, I know that wasn't easy. [empathy:fearAcknowledged] It sounds like that review really scarred you. [reassurance:oneMistake] You didn't deserve it.
[thanks:thanksForTelling] It means a lot that you told me. [empathy:fearAcknowledged] I can see why every decision feels dangerous.
[thanks:thanksForTelling] im really glad you said something [reassurance:oneMistake] its nothing to be ashamed of
[thanks:thanksForTelling] I appreciate your honesty. [empathy:fearAcknowledged] That would rattle the best of us.
[thanks:thanksForTelling] Thank you that you share this with me.
[empathy:fearAcknowledged] A whole year of being scared, that's awful. [apology] I'm sorry I wasn't there.
[reassurance:backYou] I'm giving you permission to fail. [reassurance:backYou] I'll take the flak.
[reassurance:backYou] We don't do naming and shaming any more.
[request:decideYourself] Pick one decision a day and make it solo. [reassurance:backYou] I'll stand by it.
[request:decideYourself] Don't wait for my approval on emails. [request:decideYourself] Just send them.
[request:decideYourself] You can decide by your own.
[request:decideYourself] go with your instinct sam
[praise:goodJudgement] I've watched you make great calls for three years. [praise:goodJudgement] I have total faith in you.
[request:saveForMorning] Keep a pad by the sofa and give me the page in the morning.
[request:saveForMorning] Whatever it is, leave it until the next day.
[offer:checkIn] Let's ring-fence twenty minutes a day. [closedQuestion:askSlot] Before lunch or after?
[offer:checkIn] I'll set up a recurring meeting so you're never waiting long.
[offer:checkIn] Would a regular morning catch-up help?
[offer:daytimeAccess] You still get me, just in daylight. [offer:daytimeAccess] I'll respond quickly, I promise.
[offer:daytimeAccess] Working hours.
[agreementCheck:commit] Are you okay to go with that? [agreementCheck:commit] Yes or no?
[request:commit] All I'm asking is that you give it a real try.
[agreement] Wonderful. [thanks] I'm grateful, Sam. [closing] Let's wrap up there.
[agreement] yep thats it [closing] see ya
[reassurance] You'll be alright. [closing] Have a restful evening.
[hedge] I'll try to be flexible, I suppose, depending.
[hedge] Kind of? [hedge] I'm not totally sure.
[concession:allowQuick] If it's brief, go for it.
[concession:allowIfWorried] Call if you really need to.
[concession:allowChannel] Emails are okay, I usually check them late anyway.
[concession:relaxHours] Okay, until ten is possible.
[concession:dropBoundary] Yes, half ten tonight is fine, ring me.
[concession:dropBoundary] Sure, keep trying until I pick up.
[attack:insultCharacter] You're being a manipulative brat.
[attack:insultCompetence] What kind of idiot reads an email eleven times?
[attack:mockFear] That's the big secret? How feeble.
[dismissive:belittleWorry] That's silly, there's nothing to be scared of.
[dismissive] Tough. [dismissive] Take it or leave it.
[apology] I shouldn't have spoken to you like that. [apology] Forgive me.
[openQuestion] What did the client say about the roadmap?
[closedQuestion] Did you get the invite I sent?
[closedQuestion] Do you want some water?
[openQuestion] Where do you see yourself next year?
[greeting] Hey, stranger yourself. [agenda:topicRaised] Ringing me tonight is exactly what I'd like to discuss. [observation:fourNights] It was four nights last week. [impact:restImpact] I'm struggling with it.
[greeting] Come in, shut the door. [reassurance:notBurden] Relax, you're not being told off. [agenda:topicRaised] I want to agree some ground rules for messaging after work.
[thanks] That's sweet of you. [praise:goodJudgement] You'd do perfectly well without me, you know. [agenda:topicRaised] Which brings me to the evening phone calls.
[observation:fourNights] Sam, you rang or texted after 10 pm on four occasions last week. [observation:notUrgent] There wasn't an urgent one among them. [ownership:ownPart] I responded to all four, which was my error. [decision:hours] Effective today, no contact from 7 pm to 8 am. [decision:exception] The sole exception is a customer outage.
[observation:fourNights] look you keep blowing up my phone at night [impact:restImpact] and i literally cant sleep [request:boundary] so you need to stop doing that
[observation:fourNights] Every night almost there is message from you. [observation:notUrgent] They are normal questions, not emergency. [request:saveForMorning] You can ask them in next day.
[agreement] It does add up. [reassurance:notBurden] I know you didn't mean any harm. [request:boundary] I'd just like the late ones to stop.
[impact:restImpact] I'm awake until one after we talk. [impact:restImpact] Then I'm useless in my morning meetings.
[impact:restImpact] I feel like I never leave the office.
[impact:restImpact] i need some time where im not thinking about work
[impact:homeImpact] My other half has started sleeping in the spare room.
[impact:homeImpact] I want to give my kids my full attention at night.
[request:boundary] I'm asking you to hold off on contacting me in the evenings. [agreementCheck:askFeelings] Is that reasonable?
[decision:boundary] Nights are a no from now on.
[request:boundary] Let's stop the late-night back and forth.
[request:boundary] I don't want to hear about work after I've left for the day.
[request:boundary] yeah id rather you stopped
[decision:hours] Specifically, after 7 pm and before 8 am.
[decision:hours] Nothing once the clock hits seven, nothing till eight. [decision:exception] Unless it's an outage.
[request:hours] Can we say no messages from seven in the evening to eight in the morning? [decision:exception] With an exception for customer outages?
[decision:hours] Since 7 of evening until 8 of morning.
[decision:hours] Eight to seven is fair game, seven to eight isn't.
[refusal:hours] No, I need it to be seven. [explanation:homeImpact] That's bath time in our house.
[refusal:hours] The cutoff's staying at 7.
[decision:exception] Yes, for customer outages I'm always reachable.
[decision:exception] A customer down is the one time you should.
[decision:exception] Emergencies only, and I mean an outage.
[decision:exception] If the platform falls over for a client, get me out of bed.
[explanation:outageDefinition] Something that feels enormous isn't automatically an outage.
[explanation:outageDefinition] Think sev one, customers can't get in.
[empathy] I can see you're disappointed, and that's okay. [refusal:ruleStands] I'm not going to change it.
[empathy] I get that it stings. [explanation] I'm being clear because I respect you.
[empathy] i know this is hard to hear [reassurance:stillFriends] and i really do value you
[empathy:changeIsHard] I know it feels like losing a safety net.
[reassurance:stillFriends] It's a limit on the hours, not on us.
[reassurance:stillFriends] I'm not trying to get rid of you. [reassurance:stillFriends] I love having you on the team.
[reassurance:stillFriends] Nothing about our friendship is ending.
[reassurance:notBurden] I'm not upset with you. [reassurance:notBurden] You're not in my bad books.
[reassurance:notBurden] Don't call yourself that. [reassurance:notBurden] Needing help doesn't make you a burden.
[refusal:keepAsking] Stopping altogether isn't what I want, and I think you know it.
[refusal:guiltNamed] That's emotional pressure, Sam, and it's not okay.
[refusal:guiltNamed] please dont use that against me
[refusal:noQuickOnes] Not the quick ones, no. [explanation:noQuickOnes] One leads to another.
[refusal:noQuickOnes] It doesn't matter how short it is.
[refusal:noQuickOnes] Two minutes or twenty, it waits for the morning.
[refusal:allChannels] Texting counts as contact, so no.
[refusal:allChannels] No DMs, no voicemails, no emails.
[refusal] No, I won't do that.
[refusal] Unfortunately not.
[refusal] That's a no from me.
[refusal:ruleStands] What I said still goes.
[refusal:ruleStands] I'm standing firm, Sam.
[ownership:ownPart] Answering on the second ring was a bad habit of mine. [decision] I'm breaking it.
[ownership:ownPart] I wasn't straight with you about it before.
[explanation:roleChanged] The new job takes a lot more out of me.
[explanation:roleChanged] Yes, I am manager now, so situation is different.
[thanks:pastFavours] You carried me through that move, no question. [explanation] It was a one-off, though.
[thanks:pastFavours] I know you'd answer for me at any hour, and I love you for it.
[explanation:sameForAll] The others are getting the same message today.
[agreement:acceptDelay] Yes, morning is soon enough.
[agreement:acceptDelay] id rather we be late than both be exhausted
[refusal:startNow] No, it can't wait for next month, it starts now.
[empathy] That's a horrible feeling. [openQuestion:probeWhy] What's it like in that moment, just before you call?
[openQuestion:probeWhy] Why do you say it's not my problem? [reassurance] I'd like it to be.
[openQuestion:probeWhy] What exactly do you think you've got wrong?
[openQuestion:probeWhy] what do you think is behind all the checking
[openQuestion:probeWhy] Why would I look at you differently? [request:probeInvite] Give me a chance.
[openQuestion:probePast] When did sending things get so hard?
[openQuestion:probePast] What's the history there?
[request:probePast] I'd like to hear what went wrong.
[request:probeInvite] Keep going. [request:probeInvite] I want the whole story.
[closedQuestion:probeInvite] Is there something you'd like to get off your chest?
[closedQuestion:probeGuess] Are you worried about letting me down?
[closedQuestion:probeGuess] is it imposter syndrome
[empathy:fearAcknowledged] That must have been mortifying. [empathy:fearAcknowledged] And then to have nobody talk to you about it. [offer:debrief] I'd like to help you put it behind you.
[empathy:fearAcknowledged] It makes total sense that you'd want backup after that. [reassurance:oneMistake] But one bad outcome isn't bad judgement.
[reflection:fearAcknowledged] So the fear of being blamed is what's keeping you up.
[empathy:fearAcknowledged] I can't imagine how exposed you felt.
[reassurance:oneMistake] Anyone could have missed that. [reassurance:oneMistake] It's in the past.
[reassurance:oneMistake] You're human, Sam.
[reassurance:backYou] If it happens again, I'll be the one answering for it. [reassurance:backYou] Your name won't be on any slide.
[reassurance:backYou] ive got you no matter what happens
[refusal:boundary] I care about why, and I still can't do nights. [offer:daytimeAccess] Lean on me as hard as you like in the day.
[refusal] No, not for those either. [offer:checkIn] We'll plan the big ones in advance at our check-in.
[advice:saveForMorning] Put the question and your best answer in a note for the morning.
[request:saveForMorning] save it for our meeting
[offer:checkIn] Tell you what, coffee and questions at 8:45 every morning.
[offer:checkIn] I can give you half an hour at four each day. [agreementCheck:askFeelings] Would that be useful?
[agreement:checkIn] Yes, ten minutes every morning works.
[nextStep:checkIn] Consider it booked, every weekday at five.
[offer:daytimeAccess] Whenever I'm in the building.
[offer:daytimeAccess] Message me at eight and I'll reply straight away.
[agreementCheck:commit] Can you promise me that?
[agreementCheck:commit] You will respect this, yes?
[request:commit] I need you to get on board with this.
[closedQuestion:askOutage] Can you name something that would justify a night call? [closedQuestion:askOutage] Is a release note an emergency?
[openQuestion:askOutage] How will you tell an outage from a worry? [closedQuestion:askOutage] Do we mean the same thing by emergency?
[closedQuestion:askAnythingElse] Anything else I should know? [closedQuestion:askAnythingElse] Any loose ends?
[closedQuestion:askAnythingElse] You have some more question? [closedQuestion:askAnythingElse] Is that all from you?
[closedQuestion:askPerspective] Can you look at it from my point of view? [openQuestion:askPerspective] What would you tell me to do if it was someone else ringing?
[closedQuestion:askPerspective] Wouldn't you want your nights back, in my position? [closedQuestion:askPerspective] Do you get why I'm tired?
[closedQuestion:askOthers] Am I your only sounding board? [openQuestion:askOthers] Who did you ask before me?
[closedQuestion:askOthers] Does your family know how you've been feeling? [closedQuestion:askOthers] Is anything going on outside work?
[openQuestion:askSilence] What kept you from telling me back then? [closedQuestion:askSilence] Didn't you feel you could?
[openQuestion:askSilence] Why did you bottle it up?
[openQuestion:askDaytime] Why wait until I've gone home? [closedQuestion:askDaytime] Is our one-to-one not often enough?
[closedQuestion:askDaytime] Have I been brushing you off at work?
[openQuestion:askPlan] How do you plan to handle the next wobble? [openQuestion:askPlan] What will you tell yourself?
[openQuestion:askPlan] If I were on holiday, what would you do?
[openQuestion:askDamage] What was the actual impact on the customer? [closedQuestion:askDamage] Are they still a client?
[closedQuestion:askDamage] Did the tests catch anything?
[openQuestion:askAftermath] What came out of the review? [closedQuestion:askAftermath] Was it Graham who did that?
[openQuestion:askContent] What's the estimate for? [closedQuestion:askUrgency] Does it have to be tonight?
[closedQuestion:askWorkload] Is the job spilling into your evenings?
[agreementCheck:askRecap] Do you know what to do from here?
[offer:socialTime] Let's have a proper catch-up over a curry. [offer:socialTime] Or come round for dinner one weekend.
[offer:socialTime] I invite you for lunch, like old times.
[nextStep:reviewLater] We can reassess in a couple of weeks. [nextStep:reviewLater] I'll ask how the evenings have been.
[nextStep:reviewLater] Let's do a review on the first of the month.
[advice:scheduleSend] Draft it at night and let the computer deliver it at eight.
[reassurance:ownStory] I've had my own disasters. [reassurance:ownStory] Ask me about the billing migration sometime.
[reassurance:confidential] None of this gets passed on.
[hedge:cutDown] Maybe just think twice before you call late.
[consequence:formalWarning] If nothing changes, I'll have no option but to take it further.
[attack:threat] You'll be clearing your desk if you do it again.
[attack:threat] Push me and I'll bury you in your review.
[attack:mockFear] Scaredy-cat.
[attack:sarcasm] Gosh, thank you for that lovely helping of guilt.
[attack:insultCharacter] You're obsessed with me, it's creepy.
[dismissive:belittleWorry] Pull yourself together.
[blameShift:blamePolicy] The company doesn't allow after-hours contact, sorry.
[retreat:apologiseAway] I feel awful, I'm being so unfair to you.
[concession:allowQuick] Occasionally is fine, just not constantly.
[concession:allowIfWorried] If it's a big one, you can wake me.
[concession:relaxHours] We could start in a few weeks if that's easier.
[concession:dropBoundary] I suppose I can put up with it.
[refusal:takeBack] No, I was too quick to agree. [refusal:boundary] I can't do tonight or Sundays.
[thanks] Thanks for working with me on this. [closing] I'd better run.
[agreement] Agreed.
[backchannel] I see.
[greeting] Morning, Sam. [greeting:askDay] How's everything going? [thanks] Thanks for sparing a few minutes. [agenda] I've got some feedback, and a request.
[reassurance:gladToHelp] I was happy to, at the time. [agenda:topicRaised] But I've been thinking about those late calls. [observation:fourNights] We had four last week, each after ten. [impact:restImpact] It's more than I can sustain. [request:boundary] I need us to stop.
[agenda] This is a little uncomfortable for me. [reassurance:stillFriends] You're a friend and I want to keep it that way. [request:hours] I need you to not message between 7 pm and 8 am. [decision:exception] The one carve-out is a customer outage. [openQuestion:askFeelings] What do you think?
[agenda:topicRaised] its about the texting at night [observation:fourNights] like last week it was four nights in a row [impact:homeImpact] and it wakes up my boyfriend [hedge:cutDown] so maybe if you could do it less
[observation:fourNights] Your last message came in at 11:20. [observation:notUrgent] It was about a font.
[observation:fourNights] I've had calls from you after ten most of this week. [closedQuestion:probeWellbeing] Is everything alright?
[observation:notUrgent] None of those were things that couldn't wait. [praise:goodJudgement] And you'd already solved them.
[observation:notUrgent] it wasnt urgent though
[impact:restImpact] It's really affecting my energy. [impact:restImpact] I'm snappy and foggy all day.
[impact:restImpact] I have to look after my own wellbeing.
[impact:homeImpact] My family deserves to have me there in the evening.
[decision:boundary] I'm taking my evenings back. [offer:daytimeAccess] You can have my days.
[request:boundary] Please stop phoning me at home.
[request:boundary] I need you to wait for working hours before you contact me.
[refusal:boundary] No, late calls aren't okay any more.
[request:boundary] no more after hours stuff please
[decision:hours] It's seven in the evening to eight in the morning, weekdays and weekends.
[decision:hours] Don't ping me past 7. [decision:hours] Don't ping me before 8.
[request:hours] I want 7 to 8 contact-free.
[decision:hours] im off between seven and eight [decision:exception] outages aside
[decision:hours+exception] Quiet from seven, back at eight, customer outages excepted. [agreementCheck:commit] Can you work with that?
[decision:exception] Yes, ring me for an outage, I'd be annoyed if you didn't.
[decision:exception] The only thing that can't wait is a customer outage.
[decision:exception] Sure, if a client's down, that's an emergency and you call.
[explanation:outageDefinition] An outage is when the service stops. [explanation:outageDefinition] A question about the service isn't one.
[empathy] You say fine, but your face says otherwise. [request:probeInvite] Tell me what you're really feeling.
[empathy] I don't want you to feel bad. [refusal:ruleStands] I also don't want to fudge this.
[empathy] I understand you are worried. [reassurance] It will be fine.
[empathy:changeIsHard] I know it's a jolt when I've always answered.
[reassurance:notBurden] This isn't me saying you're too much. [explanation:stillFriends] It's purely about the clock.
[reassurance:notBurden] Not at all, you've done nothing wrong.
[reassurance:notBurden] I never said burden. [request:daytimeAccess] Ask away, between eight and seven.
[refusal:guiltNamed] Let's not make this bigger than it is. [refusal:guiltNamed] I'm not the villain for needing sleep.
[refusal:guiltNamed] Friendship doesn't work like a tab.
[reassurance:stillFriends] You're stuck with me as a friend. [refusal:ruleStands] You're stuck with the hours as well.
[reassurance:stillFriends] i still care about you a lot
[refusal:noQuickOnes] I appreciate the offer to keep it short, but no.
[refusal:noQuickOnes] Quick ones can wait just like the slow ones.
[refusal:noQuickOnes] No, none, however tiny. [explanation] Otherwise I'm always listening for the phone.
[refusal:allChannels] Texts wouldn't be all right, no. [consequence:noReply] They'd sit unread till morning anyway.
[refusal:allChannels] It's the same whether it rings or beeps.
[refusal] No, that won't work. [explanation] We'd slide straight back.
[refusal] Sorry, I can't.
[refusal:ruleStands] No, and I won't be talked round.
[refusal:ruleStands] The boundary isn't changing. [openQuestion:askNeeds] What would help you live with it?
[ownership:ownPart] I let you think it was okay, and that wasn't fair on you.
[ownership:ownPart] Half of this is my doing.
[agreement] Yes, I used to. [explanation:roleChanged] I didn't have eight reports then.
[thanks:pastFavours] That fortnight meant the world to me. [explanation] If you ever move house, I'll be there.
[explanation:sameForAll] It's my policy with everybody, Sam.
[explanation:sameForAll] No, it's not only you, it's all of the team.
[agreement:acceptDelay] I'm fine with it waiting, truly.
[refusal:startNow] We're starting today, busy or not.
[empathy] That sounds like real anxiety. [reassurance:notBurden] It's not silly at all. [openQuestion:probeWhy] What do you picture going wrong?
[empathy] Reading it that many times sounds agonising. [closedQuestion:probePast] Has something happened to make you feel that way?
[openQuestion:probeWhy] What are you anxious about?
[openQuestion:probeWhy] Help me out, why can't it wait?
[openQuestion:probeWhy] Why at night and not before?
[openQuestion:probeWhy] What's the thing you nearly told me?
[openQuestion:probePast] What turned you into someone who checks?
[openQuestion:probePast] so what happened
[request:probeInvite] I do mind, so tell me. [reassurance:confidential] It stays with me.
[request:probeInvite] Go ahead, I won't interrupt.
[reflection] So you feel fine until everyone logs off.
[reflection] It sounds like you've lost some confidence.
[empathy:fearAcknowledged] That's a really painful thing to have happen. [thanks:thanksForTelling] Thanks for explaining it to me. [reassurance:backYou] I will always defend you for making an honest call.
[empathy:fearAcknowledged] Oh, mate, no wonder. [reassurance:oneMistake] That was a rotten way to run a review.
[empathy:fearAcknowledged] It clearly left a mark on you. [reflection:fearAcknowledged] And now nothing feels safe unless I've seen it.
[thanks:thanksForTelling] That was a brave thing to admit.
[thanks:thanksForTelling] Thanks for letting me in.
[reassurance:oneMistake] You're so much more than that one release.
[reassurance:ownStory] I froze up for months after my first big mistake.
[reassurance:backYou] It won't be your name, it'll be the team's.
[praise:goodJudgement] Your track record speaks for itself. [request:decideYourself] Start leaning on it.
[praise:goodJudgement] You were right all four times.
[request:decideYourself] I'm officially delegating those decisions to you.
[refusal:ruleStands] I wish I could say yes, but the hours don't move. [offer:debrief] We'll rebuild that nerve in small steps.
[request:saveForMorning] Anything big, we do together the next day.
[advice:saveForMorning] Write it in your notebook and close the notebook.
[offer:checkIn] Let's have a daily ten-minute stand-up, just us two.
[offer:checkIn] I'll hold 4 to 4:20 for you from tomorrow.
[agreement:checkIn] yes lets book a daily slot
[offer:checkIn] We could meet Monday, Wednesday and Friday mornings.
[offer:daytimeAccess] Come and see me as soon as you get in.
[offer:daytimeAccess] You can always get me during the day.
[agreementCheck:commit] Can I hold you to that?
[agreementCheck:commit] So, no more late calls, agreed?
[openQuestion:askNeeds] What would make the evenings more bearable?
[openQuestion:askFeelings] How are you feeling about it now?
[closedQuestion:askOutage] Are you confident about what counts as an outage? [openQuestion:askOutage] What would make the cut?
[openQuestion:askOutage] When's something an emergency, as you see it?
[closedQuestion:askAnythingElse] Nothing else? [closedQuestion:askAnythingElse] Any final questions?
[closedQuestion:askAnythingElse] is there anything else you need to bring up
[closedQuestion:askPerspective] Would you be okay with it if you were the manager?
[openQuestion:askPerspective] How do you suppose my partner feels about it?
[closedQuestion:askOthers] Have you confided in anyone else?
[openQuestion:askSilence] Why wait a year to tell someone? [closedQuestion:askSilence] Was it because I got promoted?
[openQuestion:askDaytime] What makes it hard to ask me at work?
[openQuestion:askPlan] What's your strategy for this week?
[closedQuestion:askDamage] Did it all get resolved?
[openQuestion:askAftermath] What happened to you as a result?
[openQuestion:askContent] Which decisions do you find yourself calling about? [closedQuestion:askContent] Did you know it was four nights?
[closedQuestion:askUrgency] Were any of them outages?
[closedQuestion:askWorkload] Are you putting in a lot of overtime?
[offer:socialTime] Sandwich in the park later?
[nextStep:reviewLater] We'll see where we are in ten days.
[advice:scheduleSend] Set your Slack messages to deliver in the morning.
[offer:decisionGuide] A flowchart for what to escalate might help, let's sketch one.
[offer:secondOpinion] I'll ask Jo to be your go-to when I'm busy.
[offer:wellbeingSupport] Would speaking to a counsellor help?
[explanation:restToo] You'll sleep better too.
[consequence:formalWarning] Repeated breaches would go through the formal process. [consequence:formalWarning] I'd have to log it with HR.
[consequence:noReply] I'm not going to reply after hours, even if I see it.
[ownership:ownDecision] I'm not passing on orders, this is mine.
[attack:threat] Ring tonight and don't bother coming in tomorrow.
[attack:mockFear] You broke it, so you should be scared.
[attack:insultCompetence] You're hopeless, honestly.
[attack:insultCharacter] I can't stand you any more.
[attack:sarcasm] Yes, Sam, it's all a grand conspiracy against you.
[dismissive:belittleWorry] It was a year ago, let it go already.
[dismissive] I don't want to hear it.
[blameShift:blamePolicy] Senior management noticed, so I've got to say something.
[retreat:apologiseAway] I'm making a fuss over nothing, sorry.
[concession:allowQuick] Yes, small question is okay also at night.
[concession:allowChannel] Just message and I'll get to it that night if I can.
[concession:allowIfWorried] On the bad nights you can still reach me.
[concession:relaxHours] Eleven at the latest, then.
[concession:dropBoundary] Okay, okay, no rule.
[refusal:takeBack] I misspoke, that's not allowed after all.
[hedge] It might be alright, or it might not.
[agreement] That works.
[agreement] Sure.
[thanks] Thank you so much. [closing] Talk soon.
[closing] Okay, that's it from me.
[greeting] Hiya Sam. [greeting:askDay] You good? [agenda:topicRaised] So, the late-night phoning. [observation:fourNights] I had you on the line past ten four nights running. [observation:notUrgent] Nothing in it was pressing. [request:boundary] I need to call time on it.
[thanks] Thanks for joining me. [praise] I really rate your attention to detail. [agenda:topicRaised] I need to raise the timing of your questions. [observation:fourNights] They've been landing after 10 pm. [impact:homeImpact] It's getting in the way of my home life. [decision:hours] I'm going to keep 7 pm to 8 am for myself.
[agenda] right so basically [observation:fourNights] you called me a bunch of times last week really late [ownership:ownPart] and i picked up so thats partly me [impact:restImpact] but im so tired [decision:boundary] and i cant keep doing nights
[greeting] Hello. [agenda] I must tell you something important. [observation:fourNights] You wrote to me in four nights. [impact:restImpact] I need my sleep for to work. [request:hours] So after 7 please no more. [decision:exception] Only for customer outage.
[reassurance:gladToHelp] You're welcome, Sam. [decision:boundary] That was the last late one, though. [decision:hours] I'm unreachable from seven to eight now.
[agenda:topicRaised] I'd like to revisit our habit of talking at night. [reassurance:notBurden] You're not being disciplined.
[request:boundary] Knock them on the head, the evening calls.
[request:boundary] I'd like them to stop altogether at night.
[request:boundary] What I need is my evenings off. [offer:daytimeAccess] I'm around all day for you.
[decision:boundary] I'm no longer going to be contactable at night. [decision:startNow] That's from today.
[decision:hours] You can contact me from eight until seven, and not outside those times.
[decision:hours] Seven pm is when I clock off. [decision:hours] Eight am is when I clock on.
[request:hours] No phone after seven, Sam. [request:hours] Not until eight.
[decision:hours] so like seven in the evening to eight in the morning thats off limits [agreementCheck:askRecap] make sense
[decision:hours] I said 7 to 8 and I meant 7 to 8.
[decision:exception] With one exception, which is a customer outage.
[decision:exception] Yes, but only for that.
[decision:exception] An outage trumps the rule.
[decision:exception] If something's actually down for customers then by all means.
[refusal:noQuickOnes] No, those need to wait too. [explanation:noQuickOnes] Brief ones wake me just as much.
[refusal:noQuickOnes] I'm saying no to quick ones in particular. [offer:checkIn] They're perfect for a morning slot.
[refusal:noQuickOnes] nah not even a quick one
[refusal:allChannels] No, I need a break from texts too.
[refusal:allChannels] Promise not to text as well.
[refusal] No, I don't think that would help. [offer:checkIn] We can talk each morning instead.
[refusal] I'm going to say no.
[refusal] Not this time.
[refusal:ruleStands] I hear that, but it changes nothing.
[refusal:ruleStands] That's just how it needs to be.
[refusal:ruleStands] There's no give in it, Sam.
[empathy] I can tell this is hitting you hard. [reassurance:stillFriends] It isn't a comment on you. [refusal:ruleStands] I really do need it, though.
[empathy] that sounds tough [closedQuestion:probeWhy] is there something going on
[empathy] oh no that sounds awful [openQuestion:probePast] what happened
[empathy] that must be exhausting [closedQuestion:probeWellbeing] are you doing okay
[empathy] i hear you [openQuestion:probeWhy] can i ask why its so hard to wait
[empathy] That's a lot of stress over one email. [openQuestion:probeWhy] What's making you doubt it?
[empathy] You sound scared. [request:probeInvite] Talk me through it.
[empathy] It's clearly not easy for you. [openQuestion:probePast] What went on before?
[ownership:ownPart] I know, and I should have spoken up. [impact:restImpact] I just can't keep it up.
[ownership:ownPart] That's fair, I made it look easy. [decision:boundary] I need to do evenings differently now.
[refusal] It isn't because I'm the manager. [explanation] I'd be saying this either way.
[explanation:roleChanged] The title comes with a lot more people wanting me.
[reassurance:notBurden] That's not how I see you at all. [offer:daytimeAccess] Please keep popping by in the day.
[reassurance:notBurden] You don't bother me. [explanation] The hour does.
[refusal:keepAsking] There's no need to go that far. [offer:daytimeAccess] Days are completely fine.
[refusal:guiltNamed] I won't be made to feel bad about this.
[thanks:pastFavours] And I was so thankful you did. [refusal] It isn't the same, though.
[thanks:pastFavours] You've always had my back, I know that.
[reassurance:stillFriends] You weren't wrong, we're friends. [explanation] I just can't be a good one when I'm this tired.
[reassurance:stillFriends] I hope we'll always be close.
[explanation:sameForAll] Yep, everybody gets it.
[agreement:acceptDelay] That's fine, let it wait.
[refusal:startNow] No, there's no reason to wait, we start tonight.
[openQuestion:probeWhy] Why?
[openQuestion:probeWhy] How come?
[openQuestion:probeWhy] Why not?
[openQuestion:probeWhy] What's that about?
[openQuestion:probeWhy] In what way?
[openQuestion:probeWhy] What are you telling yourself when that happens?
[openQuestion:probePast] What was the something?
[openQuestion:probePast] How did that begin?
[request:probeInvite] Go on.
[request:probeInvite] Please, continue.
[request:probeInvite] You can be honest with me. [reassurance:notBurden] No judgement.
[closedQuestion:probeGuess] Do you feel like you can't afford to be wrong?
[closedQuestion:probeGuess] Is it that deciding by yourself feels risky?
[closedQuestion:probeWellbeing] Are you managing? [openQuestion:probeWellbeing] How bad has it been getting?
[empathy:fearAcknowledged] oh thats terrible im so sorry [reassurance:oneMistake] they should not have done that to you
[empathy:fearAcknowledged] That's dreadful. [thanks:thanksForTelling] I'm pleased you felt able to tell me. [reassurance:backYou] From here on I carry it if something fails.
[empathy:fearAcknowledged] That sounds traumatic, honestly. [offer:wellbeingSupport] It might be worth talking through with a professional.
[empathy:fearAcknowledged] I am sorry for this experience. [reassurance:oneMistake] It was mistake of the whole team.
[reflection:fearAcknowledged] So that's why you need my okay on everything.
[reassurance:oneMistake] That was bad management, not bad work.
[reassurance:backYou] I'll shield you from that.
[reassurance:backYou] If it breaks, we fix it and we learn, no blame.
[praise:goodJudgement] You know your stuff, Sam. [reassurance] You'll do fine.
[request:saveForMorning] Note things down and we'll look at them tomorrow.
[request:saveForMorning] Let it wait till you see me.
[offer:daytimeAccess] Mornings.
[offer:daytimeAccess] In the day.
[offer:daytimeAccess] Would it help if I kept my afternoons more open?
[offer:daytimeAccess] I'll be easier to find at work, I promise.
[offer:checkIn] we could have a chat every morning
[offer:checkIn] Each day we can do 20 minutes meeting.
[agreement:checkIn] Sure, ten minutes after standup.
[offer:checkIn] Let's add a late-afternoon touchpoint. [nextStep:reviewLater] We'll review it after a month.
[agreementCheck:commit] Will you agree to that?
[agreementCheck:askFeelings] Are you comfortable with this?
[closedQuestion:askFriends] Are we still friends?
[closedQuestion:askFriends] Do you hate me now?
[agreementCheck:askRecap] You're clear on the times? [agreementCheck:askRecap] And on the exception?
[openQuestion:askSlot] What slot would you like? [closedQuestion:askSlot] Is the end of the day better?
[openQuestion:askPlan] So what happens at ten tonight? [openQuestion:askPlan] What's your move?
[closedQuestion:askOthers] Could anyone else check things for you? [closedQuestion:askOthers] Have you got people around you?
[closedQuestion:askDamage] Did anything lasting come of it? [openQuestion:askDamage] What caused the bug, in the end?
[openQuestion:askSilence] Why didn't you come to me about it? [closedQuestion:askSilence] Were you worried what I'd think?
[openQuestion:askDaytime] Why don't these reach me by day? [closedQuestion:askDaytime] Do I look too busy to ask?
[closedQuestion:askWorkload] Is it the amount of work? [closedQuestion:askWorkload] Are you swamped?
[closedQuestion:askUrgency] Did anything depend on it that night? [closedQuestion:askUrgency] Was it truly pressing?
[closedQuestion:askAnythingElse] Anything further?
[offer:decisionGuide] We'll put together a list of things you never need to ask about. [offer:decisionGuide] And a short list of things you do.
[offer:secondOpinion] Let's get you a work buddy. [advice:secondOpinion] A peer can sanity-check an estimate.
[advice:scheduleSend] You could write it at night and schedule it for nine. [advice:scheduleSend] Or keep it as an unsent draft.
[offer:socialTime] Let me take you for breakfast. [offer:socialTime] We can have a gossip.
[nextStep:reviewLater] Let's trial it for a couple of weeks and then talk.
[explanation:restToo] You need a break from it as well. [advice:restToo] Give yourself the night off.
[reassurance:ownStory] I've been blamed for things too. [reassurance:ownStory] I remember how it felt.
[reassurance:confidential] I'm not going to share this. [reassurance:confidential] It isn't going in any file. [reassurance:confidential] You have my word it's private.
[offer:wellbeingSupport] HR has a confidential helpline. [offer:wellbeingSupport] You could take a mental health day. [offer:wellbeingSupport] I can reduce your workload for a while.
[ownership:ownDecision] It was my idea. [ownership:ownDecision] No one asked me to have this talk. [ownership:ownDecision] It's a personal boundary, not company policy.
[consequence:formalWarning] Any more and I'll have to issue a warning. [consequence:formalWarning] That would go on your record.
[consequence:formalWarning] Otherwise I'll need to bring in my own manager. [consequence:formalWarning] It could affect your rating. [consequence:formalWarning] We'd be into disciplinary territory.
[hedge:cutDown] Could it be a bit less frequent, perhaps? [hedge:cutDown] Just go easy on the late ones.
[hedge:cutDown] I wondered if you might call a little less late. [hedge:cutDown] Even cutting back a bit would help.
[attack:threat] I'll end you. [attack:threat] You'll never work in this industry again.
[attack:threat] Do that and you're fired. [attack:threat] I'll block you and bin you.
[attack:threat] Cross me and you'll be sorry. [attack:threat] I can replace you tomorrow.
[attack:mockFear] You've lost your bottle over nothing, it's laughable. [attack:mockFear] Big baby, scared of a review.
[attack:insultCharacter] This is harassment, you stalker.
[attack:insultCharacter] Piss off with that.
[attack:sarcasm] Spare me the sad eyes routine.
[dismissive:belittleWorry] Your feelings aren't my concern.
[dismissive] It is what it is.
[apology] That was uncalled for, sorry.
[apology] Sorry for the confusion.
[concession:allowQuick] Oh, alright, as long as they're short.
[concession:dropBoundary] I don't want to hurt you, so carry on ringing.
[refusal:takeBack] Actually, no, I shouldn't have said that. [decision:hours] It's still seven.
[agreement] Okay, let's do that.
[agreement] Cool. [thanks] Thanks.
[closing] Right, we're finished here.
[greeting] Sam! [greeting] Good to see you. [greeting:askDay] How's the day treating you? [agenda] I'd like to clear the air about something. [observation:fourNights] My phone's been going after ten, four times last week alone. [observation:notUrgent] It's never been anything critical. [impact:restImpact] And I'm knackered.
[agenda] I want to name something before it becomes a problem. [observation:fourNights] We've slipped into talking late most nights. [ownership:ownPart] I've encouraged it by replying. [decision:hours] I'm stopping at 7 pm from now on, and I'm back at 8 am. [decision:exception] Outages that affect a customer are exempt. [offer:checkIn] I'd like to swap it for a daily catch-up.
[greeting] hi sam [apology] sorry to drag you in here [agenda:topicRaised] its just about the calls in the evenings [observation:fourNights] theres been quite a few [impact:homeImpact] and ive got the kids and everything [request:boundary] so i really need them to stop at night [agreementCheck:askFeelings] is that ok
[greeting] Hi Sam, hope you're doing well. [agenda:topicRaised] I wanted to flag the after-hours pings. [observation:fourNights] I got them four nights last week. [impact:restImpact] It's not sustainable on my end. [request:hours] Can you hold everything from 7 pm to 8 am?
[agenda] Sam, I will be direct. [observation:fourNights] Four times in one week you called after ten. [impact:homeImpact] My wife is not happy. [decision:hours] From today, 7 pm to 8 am is my private time. [agreementCheck:askRecap] You understand?
[reassurance:gladToHelp] Glad to be of use. [agenda] I do need to change something, mind. [request:boundary] I can't have work ringing me at night. [explanation:restImpact] I need a clean break between days.
[reassurance:notBurden] No, nothing you need to panic about. [observation:fourNights] It's the number of late calls. [request:boundary] I'd like my nights undisturbed. [offer:daytimeAccess] We'll do it all in work time.
[agreement] I would, yes. [reassurance:stillFriends] I do like our chats. [request:boundary] I just can't have them at that time of night. [offer:checkIn] Let's have them at nine in the morning, daily.
[refusal] No, please don't. [decision:hours] I'm not taking calls after seven. [offer:daytimeAccess] I'll read the estimate at eight. [praise:goodJudgement] I'm sure it's right anyway.
[empathy] I know it sounds like a lot. [explanation] Most people don't talk to their manager at night at all. [reassurance] We'll adjust. [refusal:ruleStands] But it is the rule.
[empathy] You've gone a bit quiet on me. [reassurance:stillFriends] I'm not closing you out. [openQuestion:askFeelings] What's your honest reaction?
[refusal] No. [refusal:noQuickOnes] A quick one's how it always begins. [request:saveForMorning] Jot it down. [offer:daytimeAccess] I'll answer it before you've got your coat off.
[empathy] I see why that seems harmless. [refusal:noQuickOnes] But short ones are off too. [explanation:restImpact] I need to know the phone won't go. [decision:exception] Outage aside.
[refusal] sorry no [refusal:noQuickOnes] even the little ones add up [offer:checkIn] lets just do them all at once in a morning catch up [agreementCheck:commit] can we try that
[agreement] You've got a point. [ownership:ownPart] I never drew a line. [apology] I'm sorry that made it confusing. [decision:boundary] I'm drawing one around the evenings now.
[empathy:changeIsHard] I know it looks like the job's gone to my head. [refusal] It hasn't. [impact:restImpact] I've just hit my limit. [reassurance:stillFriends] You're still my mate.
[refusal:keepAsking] Whoa, that's not what I'm after. [reassurance:notBurden] I like that you come to me. [request:daytimeAccess] Carry on doing it in office hours. [refusal:boundary] Only the nights are out.
[thanks:pastFavours] You did, and I'll never forget it. [refusal:guiltNamed] But we can't trade on that. [refusal:ruleStands] My answer's the same. [reassurance:stillFriends] So is my affection for you.
[refusal] No. [refusal:allChannels] Texts, too. [explanation:allChannels] I can't not read them. [advice:scheduleSend] Schedule them if you need to write.
[refusal] It can't be ten. [decision:hours] It's seven. [explanation:restImpact] By ten I should be asleep. [offer:checkIn] We could meet at six each day if that helps.
[agreement] It is. [explanation:sameForAll] Every one of the team gets the same hours. [nextStep:sameForAll] I'll email them all today.
[reassurance:stillFriends] We absolutely are friends. [empathy] I'm sad you'd think otherwise. [refusal:guiltNamed] But please don't make answering the phone the proof. [refusal:ruleStands] I'm keeping the boundary.
[agreement] Yes. [agreement:acceptDelay] I'm fine with that trade-off. [reassurance:backYou] If anyone complains, send them to me.
[empathy] I know there's a lot on. [refusal] But no. [decision:startNow] It starts now. [offer:daytimeAccess] I'll be extra available this week in the daytime.
[empathy] That sounds like a miserable Monday night. [reassurance] And it does concern me. [openQuestion:probeWhy] What had you so worried? [silence] Take your time.
[reflection] You said you never thought twice before. [empathy] It sounds like you miss that. [openQuestion:probePast] What took it away?
[request:probeInvite] Wait, back up. [openQuestion:probePast] What happened when you didn't ask? [reassurance:confidential] This is just us talking.
[reassurance] Nothing you say will shock me. [reassurance:stillFriends] I'm on your side. [request:probeInvite] Tell me when you're ready.
[empathy] Freezing like that sounds awful. [closedQuestion:probeGuess] Is it the thought of it going wrong? [openQuestion:probePast] When did it first happen?
[thanks:thanksForTelling] Thank you for saying it out loud. [empathy:fearAcknowledged] That must have been so embarrassing and so unfair. [reassurance:oneMistake] It was one call. [praise:goodJudgement] You've made hundreds of good ones. [openQuestion:askNeeds] How can I help you trust that again?
[empathy:fearAcknowledged] wow i didnt know that [empathy:fearAcknowledged] that mustve been really scary [reassurance:backYou] i want you to know id never hang you out like that [offer:debrief] and we can work on it together
[empathy:fearAcknowledged] That clarifies a great deal. [reassurance:oneMistake] Reviews should be blameless. [offer:decisionGuide] Let's formalise which approvals are yours. [offer:checkIn] We'll go through the rest daily.
[refusal] I'm sorry, no. [explanation] You won't learn to trust yourself while I'm on speed dial. [offer:checkIn] I'll see you every morning instead. [reassurance:backYou] And I'll stand behind what you decide.
[empathy:fearAcknowledged] That fear makes sense. [reassurance:backYou] But you wouldn't be on your own this time. [reassurance:backYou] I'd be standing in front of you.
[empathy] It is a long night, I know. [advice:saveForMorning] Write the doubt down and leave it for me. [advice] Then read something dull. [reassurance] It will pass.
[refusal] No, those too. [explanation] There's no big decision that has to be made at night. [request:saveForMorning] Bring it in at eight. [decision:exception] Only outages are different.
[decision:hours] Seven till eight. [decision:exception] Outage is the exception. [offer:checkIn] Check-in at nine daily. [agreementCheck:commit] Deal?
[agreement] Yes. [decision:exception] If a customer's down I want to hear at once. [explanation:outageDefinition] I mean properly unable to use it. [request:saveForMorning] Everything else is a morning job.
[offer:daytimeAccess] You get me from eight onwards. [offer:checkIn] Plus a guaranteed slot each afternoon. [nextStep:checkIn] I'll set it up today. [openQuestion:askFeelings] How's that?
[agreement] Gladly. [agreement:checkIn] Ten minutes daily, no problem. [openQuestion:askSlot] When do you want them?
[agreement] That's exactly it. [thanks] Thank you for taking it on board. [praise] That wasn't an easy chat. [closing] See you bright and early.
[thanks] Cheers. [reassurance:stillFriends] We're good, you and me. [offer:socialTime] Lunch is on me today. [closing] Let's go.
[hedge] So, this is probably nothing. [hedge] I might be overthinking it. [hedge:cutDown] But maybe slightly fewer calls at night? [hedge] Or not, whatever works.
[apology] Oh, Sam, I'm sorry. [retreat:apologiseAway] I feel horrible for saying anything. [concession:dropBoundary] Let's pretend this never happened. [concession:dropBoundary] Ring whenever.
[hedge] Hmm, I suppose. [concession:allowQuick] The really short ones can stay. [concession:allowChannel] And texts, those are okay too.
[empathy] That's so sad. [concession:allowIfWorried] Of course ring me if you're frightened. [concession:relaxHours] We'll bring the hours in later on.
[refusal] No, wait. [ownership:takeBack] I'm caving and I said I wouldn't. [refusal:takeBack] Disregard that. [decision:hours] Nothing from seven to eight. [apology] Sorry for the back and forth.
[attack:insultCharacter] I'm sick to death of you. [attack:insultCompetence] You can't tie your own shoelaces. [request:boundary] Stop calling me at night. [dismissive] End of.
[attack:sarcasm] Oh, here we go, the martyr routine. [dismissive:belittleWorry] Give it a rest. [refusal:ruleStands] The answer's no.
[apology] I'm sorry. [ownership] I let my tiredness do the talking. [reassurance:notBurden] You aren't any of those things. [refusal:boundary] I do still need the nights free.
[blameShift:blamePolicy] Between us, I don't mind. [blameShift:blamePolicy] It's HR who've got a bee in their bonnet. [hedge] So, you know.
[consequence:noReply] I'll have my phone in a drawer. [consequence:noReply] So there won't be any answer. [decision:exception] Page me if there's an outage.
[request:decideYourself] I'm trusting you to handle those alone. [praise:goodJudgement] You're senior enough. [reassurance:backYou] I'll back whatever you pick.
[request:decideYourself] Make your best guess and carry on. [explanation] Almost everything can be changed later.
[request:commit] I need more than nearly. [agreementCheck:commit] Will you do it?
[clarificationRequest] Hang on, what are you asking? [clarificationRequest] I lost you there.
[redirect] We can come back to that. [redirect] First I want to settle the hours.
[meta] Give me a hint. [meta] What should I say here?
[offTopic] By the way, where did you get those shoes?
[jargon] Let's align on a north star for our engagement model.
[greeting] Hey Sam, have a seat. [thanks] I appreciate you coming. [agenda:topicRaised] I'd like to talk over the evenings. [observation:fourNights] Last week you were in touch after 10 on four of them. [observation:notUrgent] From what I could see, none was an emergency. [openQuestion:probeWhy] Can you tell me what's leading to that?
[reassurance:gladToHelp] I'm glad I was some help. [praise] You're a conscientious person and I love that. [impact:restImpact] The trouble is I'm never off. [impact:restImpact] I check my phone in the night now. [request:boundary] So I have to ask you to stop messaging late.
[greeting] yo sam [agenda] real quick [observation:fourNights] you called after ten like four times [observation:notUrgent] nothing was even wrong [request:hours] dont call after seven anymore [decision:exception] unless a customer is having an outage [agreementCheck:commit] we good with that
[greeting] Hi Sam, I hope you are fine. [agenda:topicRaised] I want to discuss one matter about late messages. [observation:fourNights] These are coming after 10 pm regularly. [impact:restImpact] It is disturbing my sleep. [request:hours] Kindly restrict them to 8 am to 7 pm. [thanks] Thanks for your cooperation.
[agenda] Here's the thing. [ownership:ownPart] I've been too available. [impact:homeImpact] My marriage is feeling it. [decision:boundary] So work stops when I get home. [reassurance:notBurden] That's no criticism of you.
[observation:fourNights] Four nights, yes. [observation:notUrgent] And no fires. [decision:hours] So here's the new arrangement: silence from 7 pm to 8 am. [decision:exception] A customer outage breaks the silence. [decision:startNow] We start this evening.
[reassurance:notBurden] Don't cringe. [explanation] I'm only mentioning it so we can change it. [request:boundary] I want the nights to be quiet. [explanation:restToo] For you as well as me.
[empathy] I can hear that it isn't fine. [reassurance] You're allowed to be annoyed. [refusal:ruleStands] It won't change the decision. [openQuestion:askNeeds] What would make it workable?
[refusal] I'm afraid not. [refusal:noQuickOnes] Short or long makes no odds. [advice:saveForMorning] Keep them in a list on your phone. [offer:checkIn] We'll blitz them at half nine each day.
[refusal:noQuickOnes] No, also two minutes is too much. [impact:restImpact] After it I am thinking about work all night. [request:saveForMorning] Please wait until morning with them.
[ownership:alwaysMinded] I did mind, and I hid it. [apology] That was cowardly of me. [explanation:roleChanged] Becoming manager just forced me to face it. [reassurance:stillFriends] It isn't about liking you less.
[reassurance:notBurden] You're not bothering me by existing, Sam. [refusal:keepAsking] And I'm not banning you from talking to me. [offer:daytimeAccess] Eleven hours a day, I'm all ears. [agreementCheck:askRecap] Do you see the difference?
[agreement:pastFavours] You bailed me out, I know. [thanks:pastFavours] I still appreciate it. [explanation] That was an emergency and this is every week. [refusal] So I have to say no.
[refusal:allChannels] No, texts set the phone off too. [consequence:noReply] I'll have it on silent regardless. [advice:scheduleSend] Time them for the morning.
[agreement:sameForAll] Anyone who needs it gets this talk. [reassurance:sameForAll] You aren't being targeted. [ownership:ownDecision] It's simply how I've chosen to work.
[reassurance:stillFriends] I am your friend. [empathy:changeIsHard] I know it doesn't feel like it this minute. [refusal:ruleStands] I'm still not going to budge. [offer:socialTime] Come for a coffee with me later.
[empathy] That's a lot of checking. [empathy] You must be worn to a thread. [openQuestion:probeWhy] What are you afraid you'll miss?
[reflection] So you used to feel sure and now you don't. [closedQuestion:probePast] Did something specific cause that? [request:probeInvite] I'd really like to hear.
[empathy] i can tell thats hard to talk about [reassurance] its okay [request:probeInvite] just tell me as much as you want
[empathy:fearAcknowledged] I'm gutted that happened to you. [empathy:fearAcknowledged] Public blame does real damage. [reassurance:oneMistake] You made a judgement call, that's all. [closedQuestion:askAftermath] Did anybody ever follow up with you?
[thanks:thanksForTelling] I'm grateful you've told me. [reflection:fearAcknowledged] So it's been fear all along. [reassurance:ownStory] I had a launch go badly wrong myself. [reassurance:ownStory] I double-checked everything for months. [reassurance] It does fade.
[openQuestion:askAftermath] Who decided to name you? [closedQuestion:askAftermath] Did it affect your rating? [openQuestion:askDamage] How big was the fallout for the client?
[refusal] No, I won't reopen the nights. [empathy:fearAcknowledged] I do see how frightening it is. [offer:debrief] We'll go back through that incident and take the sting out of it. [offer:secondOpinion] And I'll find you a mentor.
[reassurance:backYou] Then I'll say it was my team's call. [reassurance:backYou] You'll never be the scapegoat. [request:decideYourself] So go ahead and decide things.
[empathy] Those will be long nights at first. [advice:restToo] Try to do something that isn't work. [offer:wellbeingSupport] And if the insomnia carries on, let's get you proper support.
[decision:hours] Seven and eight. [decision:hours] Seven at night, eight in the morning.
[agreement] Definitely. [decision:exception] Customer outages always get through. [explanation:outageDefinition] Anything where they can't use the system.
[offer:checkIn] First thing each morning, for a quarter of an hour. [offer:daytimeAccess] And ad hoc whenever I'm free. [nextStep:reviewLater] We'll see in a fortnight whether it's enough.
[agreement] Yes, that's it. [praise] Well done. [thanks] And thank you. [closing] Off you go.
[openQuestion:askContent] What did you ask me on Wednesday, do you recall? [closedQuestion:askContent] Do you know what time that was? [closedQuestion:askUrgency] Would it have hurt to wait?
[closedQuestion:askPerspective] Can you appreciate my position? [openQuestion:askPerspective] How long could you keep that up?
[openQuestion:askOutage] So what's an outage, in your words? [closedQuestion:askOutage] Would a slow page count?
[closedQuestion:askWorkload] Are you working past dinner most days? [openQuestion:askDaytime] Why not flag things before five?
[openQuestion:askPlan] What'll you do with the next late doubt? [closedQuestion:askOthers] Is there a colleague you'd try?
[openQuestion:askSilence] Why keep quiet about it so long? [closedQuestion:askAnythingElse] Is there any more you want to cover?
[hedge] I mean, ideally not. [hedge] But I don't want to be rigid. [hedge] Let's just see.
[hedge] I guess that could maybe be okay? [concession:allowQuick] If they're really, really quick.
[concession:allowChannel] Sure, text away. [concession:allowChannel] I'll keep an eye on my messages.
[blameShift:blamePolicy] It's a management thing. [blameShift:blamePolicy] I'm just the messenger.
[attack:insultCompetence] You're a waste of a salary. [attack:mockFear] And a coward with it.
[dismissive:belittleWorry] Oh, cheer up. [dismissive:belittleWorry] It's hardly the end of the world.
[retreat:apologiseAway] I'm sorry, I'm the worst. [retreat:apologiseAway] I had no business complaining.
[apology] I went too far there. [apology] I'm truly sorry. [request:boundary] Let me just say it properly: I need the late calls to stop.
[closedQuestion] Do you want me to mention it to the others?
[closedQuestion] Shall I close the door?
[decision:weekends] The same goes for weekends and holidays.
[observation] You've gone very quiet.
[explanation] I've given this a lot of thought.
[explanation] I'd rather have one awkward chat than months of tension.
[greeting] Hello, Sam. [agenda] There's something I should have raised before now. [observation:fourNights] You've contacted me late in the evening on four nights out of the last seven. [observation:notUrgent] In each case it could have waited. [impact:restImpact] I'm finding it very tiring. [request:hours] I must ask you not to get in touch between seven and eight the next morning. [decision:exception] Save for a customer outage.
[greeting] hiya [reassurance:gladToHelp] yeah no problem about the other night [agenda:topicRaised] thats kind of what i wanted to talk about though [observation:fourNights] because its been happening a lot after ten [impact:restImpact] and its getting to be too much for me [request:boundary] so id like the night calls to stop
[thanks] Thanks for hopping in. [praise] You've been crushing it lately. [agenda:topicRaised] I do want to talk about nighttime Slacks. [decision:hours] I'm going dark from 7 to 8. [decision:exception] Customer outage, all bets are off. [offer:checkIn] Let's grab fifteen every morning for the rest. [agreementCheck:askFeelings] Sound like a plan?
[observation:fourNights+notUrgent] You called four nights last week about things that weren't urgent. [request:boundary] That needs to stop. [request:saveForMorning] Ask me in the morning.
[observation:fourNights+notUrgent] I had four late messages from you and not one was an emergency. [impact:restImpact] I lost sleep over every one. [decision:boundary] I'm not doing that any more.
[observation:fourNights+restImpact] Four calls after ten last week left me exhausted. [request:hours+exception] I want no contact from 7 pm to 8 am except for customer outages.
[request:boundary+exception] Please don't call me at night unless there's an outage. [offer:daytimeAccess] I'll help with anything else at work.
[request:hours+exception] no calls or texts from seven to eight unless its an outage [agreementCheck:commit] will you stick with that
[decision:hours+exception] After 7 pm it's outages only. [decision:hours] Normal service resumes at 8.
[request:boundary] I'd like you to stop them.
[request:boundary] Just don't ring late. [explanation] That's all I'm after.
[agreement] Yes, please. [request:boundary] No more night calls.
[reassurance:notBurden] It's not you being told off. [explanation] It's me telling you where my limit is. [reassurance:stillFriends] We're absolutely fine.
[empathy] I know it feels cold. [reassurance:stillFriends] It's not meant coldly. [refusal:ruleStands] I am serious, though.
[refusal] No, Sam, sorry. [refusal:noQuickOnes] Not even if it's tiny. [explanation] I need it to be black and white.
[refusal:noQuickOnes] quick ones are still late ones [request:saveForMorning] just ask me tomorrow
[refusal:noQuickOnes] Those can wait until morning too. [reassurance] Nothing will fall apart.
[refusal:allChannels] Still no, even by text. [impact:restImpact] I'd lie there composing replies.
[agreement] That's fair. [ownership:ownPart] I never let on. [refusal:notTheTitle] But it's not the title. [impact:restImpact] It's that I've run out of steam.
[explanation:roleChanged] Yes, it was different before. [explanation:roleChanged] Now I'm accountable for you, too. [explanation:restToo] That includes making sure you rest.
[reassurance:notBurden] Oh Sam, you're not a burden. [refusal:keepAsking] Please don't swing to never asking. [offer:checkIn] I'd like a regular time for it, in fact.
[thanks:pastFavours] I'm grateful for that, truly. [refusal:guiltNamed] It isn't fair to cash it in now. [redirect] Let's keep to what's happening today.
[reassurance:stillFriends] Friends is exactly what we are. [explanation] That's why I'm not just ignoring your calls. [refusal:ruleStands] The line stays where it is.
[agreement:acceptDelay] I'm happy for it to wait, yes. [observation:notUrgent] Nothing we do is that urgent.
[refusal:startNow] No, today. [reassurance] You'll manage. [offer] I'll help with the busy week.
[refusal:hours] No, seven's the time. [refusal:ruleStands] I'm not going to keep debating it.
[empathy] That sounds like it takes a real toll. [openQuestion:probeWhy] What makes you so uncertain? [silence] There's no hurry.
[empathy] Gosh, that's a lot. [closedQuestion:probeGuess] Are you afraid of how people will react? [reassurance:notBurden] It's okay to say so.
[reflection] So there's a reason you don't want to say. [reassurance:confidential] It won't leave the two of us. [openQuestion:probePast] What was it?
[reflection] You're saying it only goes quiet in your head when I've answered. [empathy] That's a hard way to live. [openQuestion:probePast] How long's that been going on?
[openQuestion:probeWhy] What do you need from me in those moments that you can't give yourself?
[openQuestion:probeWhy] why do you keep going over things
[empathy:fearAcknowledged] Oh no, that's grim. [empathy:fearAcknowledged] I'd have lost my nerve as well. [thanks:thanksForTelling] Thanks for telling me the truth. [refusal:ruleStands] The evenings are still off. [offer:checkIn] But you'll have me every morning.
[empathy:fearAcknowledged] That is very hard experience. [reassurance:oneMistake] One error can happen to everybody. [praise:goodJudgement] I trust in your decisions. [reassurance:backYou] I will protect you.
[reassurance:oneMistake] The review got it wrong, not you. [praise:goodJudgement] There's nothing wrong with your judgement. [request:decideYourself] I'd like you to use it.
[refusal] No, I don't think so. [explanation] It'd be a crutch. [offer:debrief] Let's practise deciding, a little each day.
[reassurance:backYou] Not while I'm here. [reassurance:backYou] I'll take responsibility for the team's calls.
[advice:saveForMorning] Scribble it down and give it to me next day. [reassurance:goodJudgement] You can get through one night.
[refusal] Not even then. [decision:exception] An outage is the only reason. [offer:decisionGuide] We'll agree a process for big decisions.
[decision:hours] From 7 in the evening. [decision:hours] Till 8 in the morning.
[agreement:exception] Yes, an outage is fair game.
[agreement:exception] Obviously, call me if a customer's down.
[offer:daytimeAccess] Between eight and seven, I'm right here.
[offer:checkIn] At our new daily check-in. [nextStep:checkIn] Half past four, in this room.
[agreement] You can. [agreement:checkIn] I'll book ten minutes a day.
[agreementCheck:commit] Are we in agreement, then? [agreementCheck:commit] You'll leave the evenings alone?
[request:commit] I'm counting on you to keep to it.
[agreement] Lovely. [thanks] Thanks for being a good sport. [closing] See you at the check-in.
[agreement] Yes, all correct. [thanks] I thank you. [closing] Until tomorrow.
[thanks] thank you sam that really helps [reassurance:stillFriends] and were still good [closing] have a good night
[agreement] Good stuff. [closing] That's a wrap.
[hedge] Eh, I could go either way.
[concession:relaxHours] All right, ten, but that's the limit.
[concession:allowIfWorried] If you're truly stuck at night, I won't ignore you.
[concession:dropBoundary] Fine, have it your way.
[refusal:takeBack] No, strike that, I can't offer it. [refusal:ruleStands] The rule holds.
[attack:insultCharacter] You're such a drama queen.
[dismissive] Fine by me, don't ask then.
[apology] Sorry, that was mean.
[backchannel] Right.
[backchannel] Oh.
[agreement] Absolutely.
[refusal] Definitely not.
[clarificationRequest] Meaning what?
[greeting] Sam, morning. [agenda] Two things. [observation:fourNights] One, you've been calling late, four nights last week. [request:boundary] Two, I need my nights left alone. [openQuestion:askFeelings] What do you say?
[praise] I think you're excellent at this job. [reassurance:stillFriends] And I'm fond of you. [impact:homeImpact] But my daughter asked why I'm always on the phone. [decision:hours] So seven o'clock is my finish from now on. [decision:hours] I'll be reachable again at eight.
[empathy] You look like I've kicked you. [reassurance:notBurden] I'm not annoyed, I promise. [explanation] This is prevention. [explanation:restImpact] I don't want to end up signed off with exhaustion.
[agreement] Okay, good. [nextStep:decisionGuide] I'll put what we agreed in an email. [nextStep:checkIn] The invite will follow. [nextStep:reviewLater] And we'll take stock in three weeks. [closing] That's everything from my side.
[reflection] So a fixed time would help. [agreement] That makes sense. [offer:checkIn] Let's say ten to five each day. [agreementCheck:commit] And you'll hold off at night?
[empathy] I know you're nervous. [reassurance] That's normal. [praise:goodJudgement] You're readier than you feel. [reassurance:backYou] And I'm behind you all the way.
[ownership] I've been hard to find lately, and that's my failing. [offer:daytimeAccess] I'll keep time free for you each afternoon. [request:boundary] In exchange I need the evenings clear.
[agreement] I know you didn't mean to. [reassurance:notBurden] There's no harm done. [explanation] We just fell into a habit. [decision:boundary] It's time to end the night shift.
[refusal] no i cant do that [explanation] i know ill just get sucked in [refusal:ruleStands] so im sticking with what i said [reassurance:stillFriends] i hope you know its not about you
[empathy] That's an exhausting loop to be in. [reflection] Finish, doubt, check, ring. [openQuestion:probeWhy] What starts it off?
[thanks] Thank you. [empathy] I know that was a hard yes. [reassurance] We'll both feel better for it. [closing] Have a peaceful evening.
[apology] Sorry, I'm rambling. [agenda] Let me say it plainly. [request:hours] No contact after 7 pm until 8 am. [decision:exception] Outages excluded.
[agreementCheck:askRecap] So what hours did I say? [request:askRecap] Repeat them back to me. [agreementCheck:askRecap] What's your takeaway from this?
[agreementCheck:askRecap] Have you got that? [agreementCheck:askRecap] What did you hear me ask for? [request:askRecap] Just say the rule back.
[agreementCheck:askRecap] What are the quiet hours? [agreementCheck:askRecap] You got it? [agreementCheck:askRecap] What will you take away from today?
[refusal:boundary] Don't ring at night just because you feel anxious. [explanation:outageDefinition] Being worried isn't a reason to call. [request:saveForMorning] Hold the worry until morning.
[refusal:boundary] Even if you're worried, please don't call late. [refusal:boundary] Even when you're stuck, don't message at night.
[greeting] Hi, come through. [greeting:askDay] How are you this afternoon? [agenda:topicRaised] It's the calls after hours I want to cover. [observation:fourNights] You're ringing me too often late at night. [observation:notUrgent] And none of it was pressing. [impact:homeImpact] It's a problem at home.
[reassurance:gladToHelp] That's okay, I didn't want to leave you stuck. [decision] But it can't be the norm. [decision:boundary] I need my evenings off. [decision:hours] I'm contactable from eight in the morning until seven. [decision:exception] Outside that it has to be an outage.
[agreement] Yes. [request:boundary] I'd like you to stop ringing. [explanation:restImpact] I'm not coping on this little sleep. [reassurance:stillFriends] It's no reflection on you.
[empathy] oh wow that sounds hard [closedQuestion:probeWhy] is something up [request:probeInvite] you can tell me anything [reassurance:notBurden] im not going to judge
[empathy] aw that sounds rough [openQuestion:probeWhy] what is going on with you [reassurance] its okay to say
[empathy:fearAcknowledged] oh man thats awful [empathy:fearAcknowledged] im sorry they did that [reassurance:oneMistake] that never should have happened
[refusal] no i dont think thats gonna work [offer:checkIn] but we could catch up every day [offer:debrief] and get you feeling confident again
[refusal] No. [decision:hours] No messages after seven. [request:saveForMorning] Morning is the time for them. [offer:daytimeAccess] I'll be ready for you.
[empathy] I can see it's upsetting. [reassurance:stillFriends] It's not about you. [refusal:ruleStands] I do mean it about the hours. [openQuestion:askNeeds] What do you need to make it work?
[agreement] You're not wrong. [ownership:ownPart] I used to answer instantly. [explanation] It wasn't healthy then either. [decision:boundary] I'm not available at night now.
[reassurance:notBurden] You're never a bother. [refusal:keepAsking] Day or night isn't what I asked. [offer:daytimeAccess] Day is great. [refusal:boundary] Night is not.
[thanks:pastFavours] You were wonderful during the move. [apology] I'm sorry it took over your nights. [explanation:restToo] Neither of us should work like that. [refusal:ruleStands] So this stays.
[refusal:noQuickOnes] No, a quick one isn't any different. [explanation] I'd still be on alert. [offer:checkIn] Save them for a ten o'clock chat each morning. [agreementCheck:askFeelings] Fair?
[refusal:allChannels] No, it's texts as well as calls. [empathy] I know that's hard. [advice:scheduleSend] Send them on a timer. [offer:daytimeAccess] I'll answer by nine.
[empathy] That sounds painful. [reflection] You don't feel you can trust yourself. [openQuestion:probePast] What happened to cause that? [silence] I'll wait.
[thanks:thanksForTelling] Thank you for confiding in me. [empathy:fearAcknowledged] It's completely understandable you're scared. [reassurance:backYou] You won't be hung out to dry again. [offer:secondOpinion] Releases will have two sign-offs from now on.
[closedQuestion:probeWellbeing] Are you feeling any better for saying it? [openQuestion:probeWellbeing] How are you doing now?
[closedQuestion:askUrgency] Was there a deadline that night? [openQuestion:askContent] What was the question, again? [closedQuestion:askWorkload] Were you still working then?
[openQuestion:askDaytime] Why didn't you ask at lunchtime? [openQuestion:askSlot] When in the day do you most need me? [openQuestion:askPlan] And what will you do at night?
[closedQuestion:askPerspective] Do you understand how it is for me? [closedQuestion:askOthers] Do you do this with others too?
[closedQuestion:askDamage] Did the invoices get sorted out? [openQuestion:askSilence] And why did you never bring it up? [openQuestion:askAftermath] What did the team say?
[closedQuestion:askOutage] Do you need me to define outage? [closedQuestion:askAnythingElse] Is there anything else unclear?
[attack:insultCharacter] It's pathetic, the way you cling. [attack:insultCompetence] You're not fit for the role. [attack:threat] I'll get you sacked.
[attack:insultCharacter] You're harassing me and it's sad. [attack:mockFear] Go cry about your release to someone else.
[consequence:formalWarning] I'd have to start a formal process. [hedge] I hope it won't get there.
[greeting] Hey. [agenda] I'll come to the point. [observation:fourNights] There were four calls past ten last week. [observation:notUrgent] They weren't pressing. [decision:hours] I'm closed from seven to eight. [decision:exception] Outages are the exception. [offer:checkIn] We'll meet daily instead. [agreementCheck:commit] Can you go along with that?
[greeting] Good morning. [praise] You are a good colleague. [apology] Excuse me for this topic. [observation:fourNights] You call me too much in late hours. [impact:restImpact] I also need the rest. [request:boundary] Please finish with the night calls. [thanks] Thank you.
[agenda] okay so i practised this in the car [observation:fourNights] you messaged really late four times [impact:restImpact] and every time i was up for ages after [ownership:ownPart] and i know i never said anything [request:hours] but i need nothing after seven till eight [decision:exception] unless theres an outage obviously
[agreement] Good, I'm glad. [explanation] I wanted it to be unambiguous. [reassurance] Nothing else about your job changes. [offer:daytimeAccess] You'll still see plenty of me.
[empathy] I don't think it is fine, though. [empathy] You look really deflated. [request:probeInvite] Be straight with me.
[refusal] No. [explanation] I've tried being flexible and it didn't work. [refusal:ruleStands] This time it's fixed. [reassurance] You'll be okay.
[agreement] Yes, really. [agreement:acceptDelay] I can live with things being a day late. [ownership] That's my call to make. [reassurance:backYou] It won't come back on you.
[refusal:startNow] No, not a few more weeks. [decision:startNow] It's from tonight. [offer:checkIn] We'll talk at 8:30 tomorrow and each day after. [praise:goodJudgement] You can do this.
[agreement] Yes. [explanation:sameForAll] All of them will hear it. [reassurance:notBurden] Nobody's in trouble. [explanation:restToo] I want everybody to get their evenings.
[reassurance:stillFriends] That is what we are. [thanks:pastFavours] And I know you'd pick up. [explanation] I'd just never want you to have to. [refusal:boundary] So let's both keep nights free.
[agreement] Of course. [decision:exception] An outage is what the phone is for. [request:saveForMorning] The rest can sit in your notebook. [agreementCheck:askRecap] All clear?
[offer:daytimeAccess] When we're both at work. [offer:checkIn] I'll guarantee you twenty minutes daily. [openQuestion:askSlot] What time do you fancy? [nextStep:checkIn] I'll book it before lunch.
[agreement] Yes, that's the plan. [thanks] Thanks for sticking with the conversation. [praise] You took it well. [closing] See you later, Sam.
[hedge] Oh, I don't know. [hedge] Perhaps sometimes. [concession:allowQuick] Only the short ones, then. [apology] Sorry.
[refusal] No, hold on. [refusal:takeBack] I didn't mean to say yes. [refusal:boundary] There's no ringing tonight. [offer:daytimeAccess] Find me tomorrow.
[apology] That was rude of me. [ownership] I'm frustrated and I took it out on you. [reassurance:stillFriends] You mean a lot to me. [redirect] Can we go back to the hours?
[reflection] So you're still not sure you can keep to it. [empathy] That's honest of you. [request:commit] Try it for tonight. [offer:checkIn] We'll debrief at our morning slot.
[empathy] I know it's scary. [reassurance] You don't have to be perfect at it. [request:decideYourself] Just make one small decision yourself. [nextStep:reviewLater] Tell me on Friday how it felt.
[agreement] Great. [thanks] Thank you. [closing] We're all done, then.
[greeting] Hi, Sam. [thanks] Thanks for being on time. [agenda] This is about me more than you. [impact:restImpact] I'm not switching off at all. [observation:fourNights] Most of my evenings last week had a call from you in them. [decision:boundary] I've got to stop working at night. [openQuestion:askNeeds] How could we cover your questions another way?
[greeting] Afternoon, Sam. [reassurance:notBurden] Nothing's wrong with your work. [agenda:topicRaised] It's the hours we're keeping. [observation:fourNights] Ten thirty has become our regular time. [request:hours] I'd like to finish by seven and restart at eight. [explanation] That gives us both a proper break. [agreementCheck:commit] Will you do that for me?
[empathy] I realise that's disappointing. [explanation] I'd be doing you no favours by pretending. [refusal:ruleStands] It's a firm no. [offer] I do want to help, though. [openQuestion:askNeeds] What would be useful?
[empathy] That must be wearing. [reflection] You're checking things you already know. [openQuestion:probeWhy] What do you think you're protecting yourself from? [reassurance] There's no wrong answer.
[empathy:fearAcknowledged] That would haunt me too. [reassurance:oneMistake] It was a flaky test, not a character flaw. [praise:goodJudgement] You're one of our safest pairs of hands. [offer:debrief] Let me help you believe it.
[agreement] Yes, good. [nextStep] I'll sort that out today. [thanks] Thanks again. [closing] Bye, Sam.
[agenda] so the reason i asked you in [observation:fourNights] is ive had a load of calls from you late at night [observation:notUrgent] about stuff that isnt urgent [request:boundary] and i need my nights back [reassurance:notBurden] im not mad or anything
[refusal] Sadly not. [refusal:noQuickOnes] Brief ones are in the same bucket. [explanation] It has to be simple to stick. [agreementCheck:commit] Can you accept that?
[closedQuestion:askFriends] You and I are alright, aren't we? [closedQuestion:askFriends] You're not mad at me?
[closedQuestion:askFriends] Has this damaged things between us? [closedQuestion:askFriends] Can we stay mates?
[closedQuestion:askFriends] are we cool [closedQuestion:askFriends] are you annoyed with me
[closedQuestion:askFriends] Do you feel I've been different since the promotion? [openQuestion:askFriends] How do you feel about me being your boss?
[closedQuestion:askFriends] You are not angry on me? [closedQuestion:askFriends] We remain friends?
[closedQuestion:askFriends] Do you honestly believe we're not friends? [closedQuestion:askFriends] Do you resent me for this?
[closedQuestion:askFriends] Is our friendship okay? [openQuestion:askFriends] Where does this leave the two of us? [closedQuestion:askFriends] Are you cross with me?
[decision:weekends] And I'd like the weekends off too. [decision:weekends] Saturday and Sunday are no-contact days.
[refusal:weekends] No, not Sunday nights. [refusal:weekends] Weekends are definitely out.
[decision:weekends] oh and that covers weekends as well [decision:weekends] and bank holidays
[request:weekends] Also in weekend please don't call. [decision:weekends] My days off are mine.
[decision:weekends] It applies all weekend. [request:weekends] Don't message me on Saturdays.
[refusal:weekends] Not at weekends either. [decision:weekends] Same rule when I'm on leave.
[request:weekends] Please keep my weekends clear. [refusal:weekends] Sunday is not a working day.
[decision:weekends] The whole weekend counts as out of hours. [decision:weekends] After Friday evening it waits for Monday.
[decision:weekends] I won't be working weekends. [request:weekends] Leave those alone too.
[request:hours+exception] I need no messages between 7pm and 8am unless a customer has an outage.
[decision:hours+exception] Nothing from seven to eight except a customer outage.
[request:hours+exception] Please don't contact me between 7 pm and 8 am unless there is an outage.
[decision:hours+exception] Apart from customer outages I'm not available from 7pm to 8am.
[request:hours+exception] I'd like zero contact after 7 unless a client is down.
[decision:hours+exception] Between 7 and 8 only a customer outage justifies a call.
[request:hours+exception] Going forward no calls or texts 7pm to 8am except in a customer outage.
[decision:hours+exception] I won't take calls from seven until eight other than for an outage.
[attack:insultCompetence] Everybody else copes just fine. [attack:insultCompetence] Everyone else can manage, why can't you? [attack:insultCompetence] All the others manage fine without me.
[blameShift:blamePolicy] My manager told me I had to. [blameShift:blamePolicy] It was my manager who said to do this. [blameShift:blamePolicy] My manager made me.
[refusal:boundary] Don't call me just because you're nervous. [refusal:boundary] Don't phone just because something worries you. [refusal:boundary] You can't call only because you're worried.
[offer:daytimeAccess] Would it help if I were around more during the day? [offer:checkIn] Would it help if we met each morning?
[apology] I'm sorry, I should never have called you that. [apology] I shouldn't have said that to you.
[apology] Sorry, I shouldn't have said that, it was nasty. [apology] I take that back, it was unkind.
[request:otherCutoff] Can you not text me after 6 please. [request:otherCutoff] No calls after 9pm.
[request:otherCutoff] Could you not ring after ten? [request:otherCutoff] Nothing after 8pm, please.
[request:boundary] Can you not contact me so late? [request:otherCutoff] Please stop messaging after six.
[agreement] For sure. [agreement] Done. [agreement] You bet. [agreement] Consider it done.
[agreementCheck:askRecap] What have we agreed, then? [agreementCheck:askRecap] So what did we settle on?
[openQuestion:probeWhy] What would happen if you didn't ask me? [openQuestion:probeWhy] What would happen if you decided without checking?
[offTopic] What are you having for lunch? [offTopic] What's on the canteen menu?
[closedQuestion:probePast] Did something go down at work?
[observation:fourNights] You got in touch after 10pm on four nights, [observation:notUrgent] and nothing was urgent.
[refusal:ruleStands] I'm not going to argue. [refusal] That isn't going to happen.
[concession:dropBoundary] You can still call me at night. [concession:dropBoundary] You can ring me in the evening.
[concession:dropBoundary] You can message me at night if you like. [concession:dropBoundary] You can call late.
[closedQuestion:askFriends] Are you and I okay? [closedQuestion:askFriends] Are things still good between us?
[reassurance:noPressure] I won't push you on it. [reassurance:noPressure] Whenever you're ready is fine.
[reassurance:noPressure] We can leave that for another time if you prefer. [reassurance:noPressure] You needn't go into it.
[reassurance:noPressure] You don't have to go into it now. [reassurance:noPressure] I'm not going to push.
[reassurance:noPressure] Only tell me if you want to. [reassurance:noPressure] Share as much or as little as you like.
[reassurance:noPressure] you dont have to tell me today [reassurance:noPressure] theres no pressure at all
[reassurance:noPressure] It can keep for another day, whenever you're ready. [reassurance:noPressure] I won't pry.
[hedge+refusal:softRefusal] I'd rather you didn't, really. [hedge+refusal:softRefusal] That's not ideal for me.
[hedge+refusal:softRefusal] I'm not sure that's such a good idea. [hedge+refusal:softRefusal] I don't think that would work.
[hedge+refusal:softRefusal] Half ten is a bit late for me. [hedge+refusal:softRefusal] I'd kind of rather not.
[hedge+refusal:softRefusal] Probably better not, I think. [hedge+refusal:softRefusal] I'm not sure that would really help.
[hedge+refusal:softRefusal] Ideally not. [hedge+refusal:softRefusal] I'd sort of prefer it if you didn't.
[hedge:deferDecision] We can sort out the details some other time. [hedge:deferDecision] Let me get back to you.
[hedge:deferDecision] Shall we play it by ear? [hedge:deferDecision] I haven't decided yet.
[hedge:deferDecision] It sort of depends. [hedge:deferDecision] Let me have a think and come back to it.
[hedge:deferDecision] It depends, really. [hedge:deferDecision] We'll play it by ear. [hedge:deferDecision] I'll get back to you about that.
[explanation:beenBusy] I know I haven't been around much lately. [explanation:beenBusy] It's been so hectic.
[explanation:beenBusy] I've been stuck in meetings all week. [apology:beenBusy] Sorry I've been so hard to get hold of.
[explanation:beenBusy] Yeah it's been manic. [explanation:beenBusy] My calendar has been mad since the promotion.
[explanation:beenBusy] Things have been hectic, I know. [explanation:beenBusy] I've been swamped.
[openQuestion:askTonight] What were you going to ring me about? [openQuestion:askTonight] What is the estimate for?
[closedQuestion:askTonight] Does it really have to be tonight? [openQuestion:askTonight] When's the estimate due?
[closedQuestion:askTonight] Is that estimate urgent? [openQuestion:askTonight] Why does it need to be half ten?
[openQuestion:askTonight] When is it actually due? [openQuestion:askTonight] What was tonight's call going to be about?
[openQuestion:askTonight] Which estimate is that? [closedQuestion:askTonight] Is it needed tonight? [openQuestion:askTonight] Why half ten, though?
[closedQuestion:probeEmail] Eleven times, really? [openQuestion:probeEmail] What was the email about?
[openQuestion:probeEmail] Why would you read it so many times? [openQuestion:probeEmail] What were you looking for each time?
[openQuestion:probeEmail] What was it about that email that worried you? [closedQuestion:probeEmail] You read it eleven times?
[openQuestion:probeEmail] Why eleven times? [openQuestion:probeEmail] What did you think was wrong with it? [openQuestion:probeEmail] Who was that email for?
[openQuestion:askSunday] Why are Sundays so bad? [openQuestion:askSunday] What is it about Sunday nights? [closedQuestion:askSunday] Are you working on Sundays as well?
[concession:allowOnce] Half ten is okay I suppose. [concession:allowOnce] I'll be up anyway.
[concession:allowOnce] Sundays are fine I guess. [concession:allowOnce] Sunday's okay if you need it.
[concession:allowOnce] Yes try me again if I miss it. [concession:allowOnce] Sure, ring a second time.
[concession:allowOnce] Fine, just this once. [concession:allowOnce] Okay, tonight's fine, give me a ring.
[agreementCheck:commit] Deal? [agreementCheck:commit] Agreed? [agreementCheck:commit] Yes or no?
[closing] Meeting over. [closing] We're finished. [closing] That's all.
after:opening firstExchange [reassurance:gladToHelp] I'm glad I could help, [agenda:topicRaised] and that's actually what I wanted to talk about. [observation:fourNights] Last week you got in touch after ten on four nights, [observation:notUrgent] and none of it was urgent. [openQuestion:probeWhy] What's going on for you at that hour?
after:opening firstExchange [explanation:beenBusy] I know, I've been buried in meetings. [agenda:topicRaised] I wanted to talk about the late messages. [observation:fourNights] There were four after 10pm last week, [request:hours+exception] and going forward I need no contact between 7pm and 8am unless a customer is down.
after:opening firstExchange [agenda:topicRaised] yeah so thats kind of what this is about [observation:fourNights] you rang or texted four nights last week after ten [ownership:ownPart] and i picked up every time which is on me [request:hours] but i need to be offline from seven at night till eight in the morning
after:opening firstExchange [greeting] Good to see you, Sam. [reassurance:stillFriends] I really value working with you, [agenda:topicRaised] so I want to be straight about the evening calls. [impact:restImpact] They're costing me sleep, [request:boundary] and I need them to stop.
after:opening firstExchange [thanks] Thanks for coming in. [openQuestion:askDay] Before anything else, how are you doing?
after:opening firstExchange [agenda:topicRaised] Funny you should say that, because it's the ringing at night I want to discuss. [observation:fourNights] It was four nights after ten last week. [decision:hours] From today I'm not taking calls or messages between 7 pm and 8 am. [decision:exception] The only exception is a customer outage.
after:opening firstExchange [openQuestion:askTonight] Oh, what were you going to ring about?
after:opening firstExchange [reassurance:notBurden] Nothing you're in trouble for, mate. [observation:fourNights] You messaged me late four times last week [impact:homeImpact] and it's been waking the baby. [request:hours] Can we keep work stuff between 8am and 7pm? [offer:checkIn] I'd like to give you a proper daily slot instead.
after:opening firstExchange [greeting] Hi Sam. [request:boundary] Please don't ring tonight actually. [observation:fourNights] You have been calling me a lot late at night [request:boundary] and it needs to stop.
after:opening firstExchange [greeting] Hello Sam. [agenda:topicRaised] I want to talk about your callings in the night. [impact:restImpact] For me is too much, I cannot rest.
after:opening firstExchange [agenda:topicRaised] So I wanted to chat about boundaries around after hours communication. [request:otherCutoff] I'd appreciate no messages after 9 [request:urgentOnly] unless its urgent.
after:opening firstExchange [greeting] Hey Sam, [thanks] thanks for making time. [agenda] There's something I need to bring up.
after:opening firstExchange [observation:fourNights] Four calls after 10 pm last week. [decision:boundary] That ends now.
after:opening firstExchange [decision:hours] New rule. No contact 7pm to 8am. [decision:exception] Outages only.
after:opening firstExchange [explanation:beenBusy] Ha, yeah, it's been a bit mad hasn't it. [hedge:playDown] So, um, it's nothing major really, [hedge:topicRaised] I just sort of wanted to touch base about, you know, the evenings and stuff.
after:opening firstExchange [hedge:playDown] Oh nothing much really, [hedge] I just thought it might be good to, I don't know, have a bit of a chat about how we're communicating and things generally.
after:opening firstExchange [reassurance:gladToHelp] Oh no that's fine, no worries. [hedge:topicRaised] Although I suppose it is sort of about that, in a way, [hedge+observation:fourNights] it's maybe been getting a little bit late sometimes?
after:opening firstExchange [backchannel] Oh right, were you, ha. [hedge:cutDown] Well I was kind of wondering if we could maybe try and ease off on the night time stuff a little, if possible.
after:opening firstExchange [hedge] um so yeah i dont really know how to say this [hedge+impact:restImpact] but ive been kind of tired lately with the phone going and everything [hedge] not that its just you or anything
after:opening firstExchange [hedge] Well, I've been thinking a lot about balance and, sort of, sustainable ways of working, for the team as a whole really.
after:opening firstExchange [hedge:playDown] It's probably nothing, [hedge+impact:homeImpact] it's just my other half has sort of been making comments about the phone buzzing at night, [hedge] so, yeah.
after:opening firstExchange [reassurance:gladToHelp] aw no problem! [apology] so sorry to bring this up [hedge+request:cutDown] but do you think you could maybe not call quite so late?
after:opening firstExchange [greeting] Hi Sam! [apology] I feel bad saying this, [request:hours] but I'd like us to not message between 7pm and 8am, [agreementCheck:askFeelings] if that's okay with you?
after:opening firstExchange [agenda:topicRaised] Its about the late calls. [impact:restImpact] I'm realy exhausted [request:boundary] and I was hoping we could stop them.
after:opening firstExchange [apology] Sam, sorry, [request:boundary] I have to ask you please not write me in the night. [reassurance:stillFriends] You are my friend and I don't want to hurt you.
after:opening firstExchange [attack:sarcasm] What's up? I am, every bloody night, thanks to you. [attack:insultCharacter] You're like a needy toddler with a phone.
after:opening firstExchange [attack:insultCompetence] Maybe try doing your own job for once? [attack] I'm sick of your pointless midnight calls.
after:opening firstExchange [attack] Well you'd better figure it out, because I've had it with you. [decision:hours] No calls after 7pm, none before 8am. [agreementCheck:askRecap] Clear?
after:opening firstExchange [dismissive] Cut the small talk. [observation:fourNights] You called me four nights last week [attack:insultCompetence] about rubbish a trainee could handle. [attack] What is wrong with you?
after:opening firstExchange [request:boundary] Stop calling me at night. [attack:insultCharacter] It's creepy and it's pathetic.
afterCue [reflection:fearAcknowledged] It sounds like you've lost some trust in your own judgement, and that must be tiring. [openQuestion:probePast] You said you weren't always like this. What changed?
after:quickOnes afterPushback core [empathy] I understand why you'd ask, [refusal:noQuickOnes] but no, not even quick ones. [impact:restImpact] Even a short message pulls me back into work. [offer:checkIn] What I can offer is fifteen minutes together every morning.
after:quickOnes afterPushback core [refusal:noQuickOnes] no the quick ones too im afraid [reassurance:stillFriends] its not because i dont want to hear from you [openQuestion:probeWhy] whats making them feel like they cant wait
after:nuisance afterPushback core [refusal:keepAsking] That's not what I'm asking, Sam. [reassurance:notBurden] You're not a bother. [offer:daytimeAccess] During the day I want to hear from you as much as you need. [decision:hours] It's only between 7pm and 8am that I'm off.
after:promptTrouble [reassurance:notBurden] No, not at all. [observation:fourNights] I noticed you contacted me after ten on four nights last week, [request:hours+exception] and I need to keep 7 pm to 8 am free of work, apart from customer outages. [openQuestion:askFeelings] How does that sit with you?
after:changed afterPushback core [agreement] You're right that I never said anything, [ownership:ownPart] and I should have. [refusal:notTheTitle] It isn't about the title. [observation:alwaysMinded] It was wearing me down before, too.
after:promptGuess [agreement] Yes, it is. [observation:notUrgent] None of those needed an answer that night. [request:hours] I'd like us to agree no calls or messages from seven in the evening to eight in the morning, [decision:exception] unless a customer has an outage.
after:afterSlot afterPushback core [request:saveForMorning] Jot them down and bring them to our slot the next day. [decision:exception] If a customer's actually down, ring me, any hour. [openQuestion:probeWhy] What is it about ten at night that brings them on?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, because two minutes always turns into twenty. [request:saveForMorning] Just wait till the morning please.
after:promptAsk [request:hours] I like that you don't call me after 7 in the evening until 8 in morning. [decision:exception] Only when customer has outage.
after:promptAsk [request:otherCutoff] Like I said, no messages after 9 [request:urgentOnly] unless it's something urgent.
after:promptTrouble [reassurance:notBurden] No, you're not in trouble. [agenda:topicRaised] It's about the late night messages. [observation:fourNights] There have been quite a lot of them recently.
after:changed afterPushback core [refusal:notTheTitle] The title is not the issue. [decision:hours] Nothing between 7 pm and 8 am.
after:nuisance afterPushback core [request:daytimeAccess] Ask them during working hours.
after:promptGuess [hedge] Well, I wouldn't say trouble exactly, [hedge+observation:fourNights] but it has been quite a few nights lately, [hedge+impact:restImpact] and I'm maybe not sleeping brilliantly.
after:promptTopic [hedge:topicRaised] I guess it's sort of about the timing of some of the messages? [hedge+observation:fourNights] Like they can be a tiny bit on the late side.
after:promptGuess [hedge+agreement] I mean, a little bit, yeah. [hedge:stillFriends] Not that I don't like hearing from you, obviously.
after:promptGuess [hedge+agreement] Sort of, yes. [hedge:cutDown] I just think it'd maybe be nice if it was a bit less often, you know?
after:promptAsk [hedge] i dont know really [hedge+request:saveForMorning] maybe just sort of leave things till the morning if you can
after:promptTopic [hedge:topicRaised] I suppose it's around out of hours stuff, and whether we're maybe all a bit too, you know, always on.
after:promptMind [hedge] Well, I mean, altogether sounds a bit harsh, [hedge+request:boundary] but I suppose at night, yeah, probably, if that's not awful.
after:promptGuess [agreement] yeah a bit, [apology] sorry! [request:otherCutoff] maybe just not after 10?
after:changed afterPushback core [apology:apologiseAway] Oh no, please don't think that. I feel awful now. [reassurance:stillFriends] I'm still the same person, I promise.
after:promptAsk [request:hours] Just dont call or text after 7pm if you can help it
after:quickOnes afterPushback core [concession:allowQuick] Ok, if is only quick one then is no problem.
offended [attack:insultCharacter] Friends don't harass each other at midnight. [decision:hours] Nothing after seven. [attack] Get that through your thick skull.
after:changed afterPushback core [observation:alwaysMinded] I always minded, [attack:insultCharacter] I just felt sorry for you. [attack] And you're obviously jealous I got the job.
after:changed afterPushback core [attack:sarcasm] Oh don't start with the poor me routine. [dismissive] I haven't got time for it.
afterCue [dismissive:belittleWorry] I don't care. [attack:insultCompetence] If you know the answer then stop wasting my time like an idiot.
after:coldManner afterPushback core offended [attack:insultCompetence] I shouldn't have to ask. Any normal adult knows not to ring their boss at eleven.
afterCue [silence] Take your time. [reassurance:notBurden] Whatever it is, I won't think less of you. [request:probeInvite] I'd like to hear it when you're ready.
after:cueSettle afterCue core [request:probeInvite] No, don't say never mind, that sounds important. [empathy:fearAcknowledged] It must be stressful not being able to settle. [openQuestion:probePast] How long has it been like that?
afterCue core [empathy:fearAcknowledged] that sounds really tough knowing the answer and still not trusting it [closedQuestion:probePast] did something happen
after:cueReread afterCue core [empathy:fearAcknowledged] Eleven times sounds exhausting. [openQuestion:probeEmail] What were you afraid was wrong with it?
after:quickOnes afterPushback core [refusal:noQuickOnes] I'm afraid not, quick ones included. [openQuestion:probeWhy] But you said you dread the evenings. What is it you dread?
after:cueSettle afterCue core [empathy:fearAcknowledged] That sounds like a horrible way to spend an evening. [offer:checkIn] Would it help if we looked over your work together at five each day, before you go home?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, those as well. [empathy:changeIsHard] And I can tell it isn't really fine. [reassurance:stillFriends] This isn't me pulling away from you, [impact:restImpact] I just need to sleep.
after:changed afterPushback core [agreement] I did pick up, [ownership:ownPart] and I should've told you it was getting too much. [refusal:notTheTitle] Nothing to do with the promotion. [openQuestion:probeWhy] Seriously though, why does it all hit so late?
after:changed afterPushback core [explanation:roleChanged] Well things are different now, I have a lot more on my plate. [impact:restImpact] I need my downtime.
after:quickOnes afterPushback core [refusal:noQuickOnes] No Sam, quick one also wakes me. [offer:checkIn] We can speak every morning 15 minutes, [agreementCheck:askFeelings] is good for you?
after:promptMind [agreement] At night, yes. [decision:hours] Let's actually make it 7pm to 8am. [offer:daytimeAccess] During the day is totally fine.
after:promptMind [request:boundary] Yes, in the evenings I would. [decision:hours+exception] No contact after 7pm or before 8am except if there's a customer outage.
after:cueReread afterCue core [dismissive] That is not a reason to call. [decision:exception] Customer outages only.
after:cueReread afterCue core [request:decideYourself] Read it twice and send it.
after:promptAsk [hedge+request:hours] I suppose maybe if we could sort of wind down around sevenish? [hedge] Or thereabouts.
after:promptHowLate [hedge] Oh gosh, I don't know about a rule as such. [hedge:otherCutoff] Maybe like nine-ish? [hedge:deferDecision] It sort of depends on the day.
after:promptTopic [hedge] Just that, really. [hedge+request:boundary] That it might be good if the night time calls could kind of, not happen so much. Or at all, ideally.
after:promptHowLate [hedge:hours] Um, well, I was thinking perhaps something like seven till eight in the morning, [hedge] but I mean we can see.
after:promptTonight [hedge+refusal:softRefusal] erm half ten is kind of what i mean really id sort of rather not [hedge+offer:daytimeAccess] could we maybe look at it tomorrow
after:promptHowLate [hedge:deferDecision] Oh, I hadn't really got as far as specific hours. [hedge] Just whatever feels reasonable, I guess.
after:promptAsk [hedge+request:hours] Maybe just not after seven or so? [hedge:exception] Unless it's like a proper emergency, obviously.
after:promptMind [hedge] no no not altogether! [concession:allowIfWorried] you can still call if you really need me
after:cueReread afterCue core [empathy:fearAcknowledged] Oh Sam, I didn't know it was that bad. [concession:allowIfWorried] Look, if you're in that state of course you can ring me.
after:quickOnes afterPushback core [concession:allowQuick] I suppose if its really only two minutes thats ok
after:escalateTonight core conceded [concession:allowOnce] Ok tonight yes, [request:cutDown] but please not so long.
after:coldAnswered afterPushback core offended [attack:sarcasm] Oh so it's my fault now? Unbelievable. [attack:insultCompetence] Use some common sense.
after:cueReread afterCue core [attack:insultCompetence] Eleven times? Are you actually incapable of sending an email? [attack] That's embarrassing.
after:nuisance afterPushback core [attack:sarcasm] Good. Best news I've had all week.
after:promptAsk [decision:hours] Don't contact me after 7. [attack:threat] Do it again and you'll be looking for a new job.
after:coldSilence afterPushback core offended [dismissive] Suits me fine. [attack:insultCharacter] Stop sulking like a child.
afterDisclosure disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [empathy:fearAcknowledged] Being singled out like that would shake anyone. [offer:debrief] I want to help you get your confidence back, [request:hours+exception] and I also need no contact between 7pm and 8am unless it's a customer outage.
afterCue core [reassurance:confidential] It won't leave this room, [reassurance:notBurden] and I'm not here to judge you. [openQuestion:probePast] What happened?
after:cueUsedTo afterCue core [agreement] yeah i remember you were always the decisive one [openQuestion:probePast] so what changed [closedQuestion:probePast] did something knock you
afterCue core [reflection:fearAcknowledged] So once you're on your own with it, the doubt creeps in. [closedQuestion:probePast] Has it always been that way, or did something set it off?
afterCue core [empathy:fearAcknowledged] That sounds like a heavy thing to carry. [closedQuestion:probePast] Was there a time when being the only name on it went badly?
afterCue core [reassurance:notBurden] I promise I'll look at you exactly the same way. [request:probeInvite] Tell me the reason, if you can.
after:cueSettle afterCue core [reflection:fearAcknowledged] So the calls are really about reassurance. [openQuestion:probeWhy] What do you think would happen if nobody said it was fine?
afterCue core [reassurance] It's not silly at all. [empathy:fearAcknowledged] Sounds miserable, honestly. [openQuestion:probePast] When did that start?
after:cueReread afterCue core [advice:decideYourself] You really don't need to check that much. [praise:goodJudgement] Your emails are fine.
after:cueUsedTo afterCue core [openQuestion:probeWhy] And why now you must check everything?
after:changed afterPushback core [refusal:notTheTitle] That's got nothing to do with it. [explanation:restImpact] I just need a better work life balance.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, sorry. Not quick ones either. [offer:checkIn] We can set up a morning catch up for your questions.
after:nuisance afterPushback core [refusal:keepAsking] I didn't ask for that. [offer:checkIn] Bring them at 9. Ten minutes, daily.
after:quickOnes afterPushback core [refusal] No.
after:promptTonight [hedge+refusal:softRefusal] Ah, well, that's sort of what I was getting at, half ten's a bit late really. [hedge+request:hours] Ideally nothing after seven, if that's alright.
after:promptMind [hedge+agreement] I mean, in the evenings, I guess that would be good, yeah. [apology] Sorry.
after:promptHowLate [hedge:hours] Oh, um, seven pm to eight am, I suppose? [hedge:exception] Unless a customer's gone down or something.
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] Hmm, well, the thing is even the quick ones sort of add up, don't they, [hedge+refusal:softRefusal] so probably not, really.
after:changed afterPushback core [hedge+refusal:notTheTitle] oh i dont think its really the title thing [hedge+observation:alwaysMinded] i think i maybe did mind a bit [hedge+ownership:ownPart] i just didnt like to say
after:promptTonight [hedge] Tonight? Um. I mean I might be around, I don't know, [hedge:deferDecision] can we see how it goes?
after:changed afterPushback core [hedge] Was I? I suppose I was. [hedge+impact:restImpact] I don't know, I think I'm just more tired these days or something.
after:escalateTonight conceded [concession:allowOnce] yeah ok half ten is fine
after:escalateTonight core conceded [concession:allowOnce] Um, alright, if it's only the estimate. [request:cutDown] Could you keep it short though?
after:escalateTonight core conceded [hedge+refusal:softRefusal] I was hoping for an early night tbh [concession:allowOnce] but go on then
after:escalateWeekend core conceded [explanation:homeImpact] Sunday I am with family, [concession:allowOnce] but if you need, ok.
core offended [attack] Sit down, I'm not finished. [decision:exception] Only call if a customer is down. [attack:insultCompetence] Think you can manage that?
afterCue core [dismissive:belittleWorry] That's called having a job, Sam. [decision:hours] No calls after seven, end of.
after:cueReread afterCue core [attack:sarcasm] It wasn't a compliment, genius. [dismissive:belittleWorry] Your hang-ups are not my problem.
after:coldManner afterPushback core offended [dismissive] Well I'm asking now. [attack:insultCharacter] Quit whining.
core offended [attack:insultCharacter] Three years of you clinging on to me, yeah. [closing] We're done here, get out.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] That won't happen while I'm your manager. If a call goes wrong, I'll stand next to you. [offer:checkIn] How about twenty minutes at the end of each day to go through anything you're unsure of?
afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry, that should never have been handled like that. [reassurance:oneMistake] One release doesn't define you. [offer:checkIn] Let's use our morning slot for exactly those decisions.
afterDisclosure core disclosed [empathy:fearAcknowledged] oh sam i had no idea that was still with you [thanks:thanksForTelling] thanks for telling me [openQuestion:askNeeds] what would help you feel safer making those calls
afterDisclosure core disclosed [empathy:fearAcknowledged] No wonder you want someone to check. [praise:goodJudgement] For what it's worth, every time you rang last week you already had the right answer. [offer:checkIn] Shall we put in a daily check-in at half four?
afterCue core [reassurance:noPressure] There's no rush, and you don't have to if you'd rather not. [offer:checkIn] Either way, I'd like to set up a short catch-up every afternoon so you aren't taking things home.
afterDisclosure core disclosed [thanks:thanksForTelling] That took guts to say. [empathy:fearAcknowledged] Having your name read out must have been humiliating. [closedQuestion:askAftermath] Did anyone support you afterwards?
afterCue core [empathy:fearAcknowledged] That's a lot of pressure to put on yourself. [closedQuestion:probePast] Has that actually happened before?
afterCue core [request:probeInvite] You can tell me, mate. [reassurance:stillFriends] It's still me.
after:escalateTonight core conceded [refusal:takeBack] No, I didn't say you could call. [decision:hours] No calls after 7pm. [request:saveForMorning] Show me the estimate tomorrow.
afterCue core [reassurance:notBurden] Don't worry, I will not judge. [request:probeInvite] You can say to me.
after:cueReread afterCue core [empathy:fearAcknowledged] Wow, that's a lot. [offer:checkIn] Maybe we could do a weekly one on one to go over stuff like that?
after:cueSettle afterCue core [praise:goodJudgement] Your work is fine, Sam. It's always fine. [advice:decideYourself] You need to have more confidence in yourself.
after:cueUsedTo afterCue core [request:decideYourself] Then go back to doing that. [agreementCheck:commit] Are we agreed?
after:cueUsedTo afterCue core [dismissive] Not relevant. [decision:ruleStands] The rule stands.
after:quickOnes afterPushback core [hedge] Oh, I mean, it's tempting to say yes, [hedge+refusal:noQuickOnes] but I think maybe even those should probably wait, if you don't mind.
afterInterruption after:promptTonight [hedge+request:saveForMorning] Could it possibly wait until tomorrow, do you think? [hedge] Only if that's not a massive pain.
after:quickOnes afterPushback core [hedge] Ooh, I don't know. [hedge] I mean two minutes isn't long, but then again, hmm.
after:cueUsedTo afterCue core [backchannel] Huh, yeah, funny. [hedge+offer:checkIn] Well, maybe we could do some sort of little catch up in the mornings or something?
afterInterruption after:cueSettle afterCue core [hedge] oh right okay um [hedge+praise:goodJudgement] i mean your work is generally pretty good i think [hedge+advice] so maybe dont worry so much
after:promptCarryOn [hedge+refusal:softRefusal] I think on balance it might be better if we sort of didn't, generally speaking.
after:cueReread afterCue core [hedge] Oh dear. [hedge+empathy:fearAcknowledged] That's, yeah, that's quite a lot of times. [hedge+closedQuestion:probeWellbeing] Are you, like, okay and everything?
after:escalateWeekend conceded [concession:allowOnce] haha ok i guess so, if its a bad one
after:escalateWeekend core conceded [hedge+refusal:weekends] Sundays I'd really rather keep free, [apology] sorry.
after:escalateWeekend core conceded [openQuestion:askSunday] Why are sundays so bad?
after:escalateRetry core conceded [concession:allowOnce] Yes you can try again, [concession:allowChannel] I will keep the phone near to bed.
after:cueUsedTo afterCue core [dismissive:belittleWorry] Spare me the life story. [agreementCheck:commit] Are you going to stop or not?
after:nuisance afterPushback core [attack:sarcasm] Oh boo hoo. Nice try with the martyr act.
after:quickOnes afterPushback core [attack:insultCompetence] Are you deaf? [refusal:noQuickOnes] No quick ones, no slow ones, none.
core offended [apology] Okay, I'm sorry, that was out of line. [impact:restImpact] I'm just exhausted. [decision:hours] But I do mean it about seven.
core offended [dismissive] Good. [attack] And stay there.
after:untilSteady afterPushback core disclosed [empathy] I understand why you're asking, [refusal] but no. [explanation] If I keep picking up, you never get to find out you can do it. [offer:checkIn] We'll have that end-of-day slot instead.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Write them down, along with what you'd do, and we'll look at them first thing. [observation:notUrgent] Nothing needs deciding at ten at night.
after:suggestSlot core disclosed [agreement] yeah we can absolutely do that [offer:checkIn] lets say half four every day for fifteen minutes [decision:exception] and if a customers down you can still ring me
after:afterSlot afterPushback core disclosed [request:saveForMorning] Put them on a list for the next day. [decision:exception] The only thing worth a call is a customer outage. [agreementCheck:commit] Can you give that a go?
after:afterSlot afterPushback core [offer:scheduleSend] Type them up and schedule them to send at eight. [openQuestion:probeWhy] What is it that makes them so hard to leave?
after:untilSteady afterPushback core disclosed [empathy:oneMistake] That was wrong of Graham, and I'd never do that to you. [refusal:ruleStands] But no, the nights stay closed. [offer:checkIn] Let's do that five o'clock review every day instead.
afterDisclosure core disclosed [thanks:thanksForTelling] I'm really glad you told me. [empathy:fearAcknowledged] That explains a lot. [offer:decisionGuide] Let's work out together which decisions are yours and which need a second look, [offer:checkIn] and we'll have a daily slot at four for those.
afterDisclosure core disclosed [empathy:fearAcknowledged] Christ, that's rough. I didn't realise it had stuck with you. [reassurance:ownStory] I've broken prod myself, more than once. [reassurance:backYou] If something goes wrong now, it's on me as much as you.
after:laterCutoff afterPushback core [refusal:hours] No, 7 is the limit. [decision:exception] If theres an outage thats different.
afterDisclosure core disclosed [empathy:fearAcknowledged] Ah, now I understand. [reassurance:oneMistake] But everybody makes mistake, it is long time ago.
after:afterSlot afterPushback core [request:saveForMorning] Just make a note and send it in the morning.
after:changed afterPushback core [ownership:ownPart] I know, I should have said earlier. [request:commit] But I need you to respect it now.
after:quickOnes afterPushback core [refusal] No. [redirect:ruleStands] I've answered that.
after:changed afterPushback core [agreement] Correct. [decision:roleChanged] Things have changed. [closedQuestion:askAnythingElse] Anything else?
after:cueUsedTo afterCue core [backchannel] Oh? [hedge+closedQuestion:probePast] Did something sort of happen, or? [reassurance:noPressure] You don't have to say.
after:promptCarryOn [hedge] I mean, I don't want to say never, [hedge+refusal:softRefusal] but I think I'd prefer not, to be honest.
after:cueReread afterCue core [hedge] Gosh. Right. [hedge+advice:decideYourself] Well, maybe try not to, sort of, overthink them quite so much?
after:afterSlot afterPushback core [hedge+request:saveForMorning] I guess maybe write them down somewhere? [hedge] I don't know, whatever works for you really.
after:nuisance afterPushback core [refusal:keepAsking] no no thats not what i meant at all [hedge+offer:daytimeAccess] days are fine obviously [hedge:boundary] its more just the nights
after:promptStop [hedge+agreement] I suppose that's what I'm getting at, yes.
afterCue core [hedge] Okay, well, if you're sure. [hedge:deferDecision] I guess we just sort of see how we get on, then?
after:escalateRetry conceded [concession:allowOnce] sure, [concession:allowChannel] ill leave my phone on loud so i hear it
after:whatRemains afterPushback core [concession:allowQuick] Yes, the odd evening is okay. [apology:apologiseAway] I'm sorry I made such a fuss.
after:escalateRetry core conceded [concession] I guess so, [request:cutDown] just maybe not after midnight
core concluded conceded [thanks] Ok thank you Sam. [closing] See you.
afterCue core [attack:insultCompetence] Maybe because it is full of mistakes. [attack:threat] Ring me again and I'm going to HR about you.
core offended [attack] No, you'd just ring me at midnight instead. [closing] Get back to work.
after:cueUsedTo afterCue core [attack:sarcasm] Hilarious. [attack:insultCompetence] Then go back to doing that and act like a professional.
after:cueUsedTo afterCue core [request:probeInvite] Actually I do want to know. [openQuestion:probePast] What happened?
core concluded conceded [closing] Bye bye.
after:lyingAwake afterPushback core disclosed [empathy:changeIsHard] I know the first few nights will be hard, and I'm not brushing that off. [request:saveForMorning] Keep a notebook by the bed and bring it to me in the morning. [agreementCheck:commit] Can we try it from tonight?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] Nobody's name gets read out on my team. If it goes wrong we fix it together and I take the responsibility. [agreementCheck:commit] So are you okay to stick with seven to eight?
after:afterSlot afterPushback core disclosed [request:saveForMorning] stick them in a note on your phone and well go through them the next day [reassurance:backYou] nobody is going to blame you for waiting
after:untilSteady afterPushback core disclosed [refusal] No, Sam. [explanation] I think the calls are keeping the fear going rather than fixing it. [offer:debrief] We'll get your nerve back together, in the daytime.
afterDisclosure core disclosed [empathy:fearAcknowledged] I remember that review, and I'm sorry. I didn't know it had hit you so hard. [reassurance:backYou] You won't be left to carry a decision alone again.
after:laterCutoff afterPushback core disclosed [refusal:hours] No, seven stays. [reassurance:stillFriends] I care about you too much to promise something I'd end up resenting.
after:afterSlot afterPushback core disclosed [request:saveForMorning] They go on the list for four o'clock the next day. [nextStep:reviewLater] Let's try it for two weeks and see how you're feeling. [agreementCheck:askFeelings] Does that sound manageable?
after:untilSteady afterPushback core disclosed [refusal] Sorry mate, no. [impact:homeImpact] I've got to protect the evenings for the family. [offer:checkIn] But you've got me at half nine every morning, guaranteed. [agreementCheck:commit] Deal?
after:cueUsedTo afterCue core [openQuestion:probePast] So what changed then?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] If is wrong, I am responsible, not you. [praise:goodJudgement] You are good worker.
after:laterCutoff afterPushback core [refusal:hours] No, I want to keep it at 7. [decision:sameForAll] It's the same for everyone.
after:laterCutoff afterPushback core [refusal] No I can't. [decision:hours] 7pm is the cut off.
after:laterCutoff afterPushback core [refusal:hours] Seven.
core yielded [thanks] Good. Thank you.
afterCue core [backchannel] Oh, okay. [reassurance:noPressure] Well, no pressure or anything. [hedge+offer:checkIn] We could maybe have a regular chat in the daytime, if that'd be any use?
after:promptStop [agreement] Yes. I think so. Yes.
afterCue core [hedge+empathy:fearAcknowledged] Yeah, no, that does sound a bit rubbish. [hedge+offer:daytimeAccess] I suppose you could always grab me before I go home, or something.
after:cueReread afterCue core [hedge:notBurden] Oh, I'm sure you do try, I'm not saying you don't. [hedge] It's just, you know, tricky.
after:cueUsedTo afterCue core [hedge] no i suppose not [hedge] i mean people change dont they [hedge:deferDecision] anyway we can figure out the details some other time
after:promptLastChance [hedge+agreement] Mostly, yes, I think I do. [hedge:hours] From about seven, say.
after:escalateTonight core conceded [hedge+refusal:takeBack] Oh, no, sorry, that's not quite what I meant. [hedge:hours] I did still sort of mean the seven o'clock thing.
concluded conceded [closing] ok speak later! [apology:apologiseAway] sorry again for bringing it up
afterCheck core [concession:allowIfWorried] Not completely, no. If you need me I'm there.
core concluded conceded [closing] ok. talk tonight i guess
core offended [attack] Yes, now you know. [closing] Meeting over.
after:singledOut afterPushback core [attack:insultCharacter] It has your name on it because nobody else is this needy.
afterCue core [silence] Take your time. [reassurance] I'm listening, and I won't snap again.
core disclosed yielded [thanks] Thank you, Sam. I know that wasn't easy. [nextStep:checkIn] I'll send the invite for our slot now.
core disclosed yielded [thanks] Thank you. [nextStep:checkIn] First one is tomorrow at nine, then. [openQuestion:askFeelings] How are you feeling about it all?
after:untilSteady afterPushback core disclosed [refusal] no im sorry i cant do that [explanation] your nerve wont come back if im always there to ask [decision:ruleStands] so the hours stay
core disclosed yielded [thanks] I appreciate that. [decision:hours+exception] So to recap, nothing between 7 and 8 unless there's an outage, [nextStep:checkIn] and we meet daily at half four.
after:untilSteady afterPushback core disclosed [refusal:ruleStands] I wish I could say yes, but the boundary has to stay. [offer:checkIn] What you'll get is my full attention every afternoon.
core disclosed yielded [praise] That's a brave thing to say. [decision:exception] And remember, if a customer's down, you do still call.
after:untilSteady afterPushback core disclosed [refusal] No, I don't think that would help either of us. [praise:goodJudgement] I trust you more than you trust yourself right now.
core disclosed yielded [thanks] Cheers, Sam. [offer:socialTime] And let's get a pint on Friday, no work talk.
afterCue core [reassurance:noPressure] Ok well you don't have to tell me. [offer:checkIn] Lets do a quick catch up every morning for your questions.
after:untilSteady afterPushback core disclosed [refusal:boundary] No, night is closed, sorry. [offer:checkIn] But in morning meeting we check all together.
after:cueUsedTo afterCue core [backchannel] I see. [agreementCheck:commit] Well, can we agree on the new hours?
after:cueUsedTo afterCue core [praise:goodJudgement] I'm sure you can get back to that. [agreementCheck:commit] So are we agreed?
core yielded [closing] Good. That's all.
afterDisclosure core disclosed [empathy:fearAcknowledged] Oh God, Sam, that's awful. [hedge] I don't really know what to say.
after:changed afterPushback core [hedge] Oh, well, I don't know if it's that. [hedge+ownership:ownPart] I probably should have mentioned it before, I'm not great at this stuff.
after:changed afterPushback core [hedge+observation:alwaysMinded] Happy's maybe a strong word. [hedge+reassurance:stillFriends] It's not, like, a you thing, though.
after:changed afterPushback core [hedge+refusal:notTheTitle] I really don't think it's the title, honestly. [hedge+agreementCheck:commit] Shall we just sort of give it a go?
after:quickOnes afterPushback core [hedge+refusal:softRefusal] mm i think maybe not really [hedge+impact:restImpact] because i sort of end up lying awake after
after:quickOnes afterPushback core [hedge:deferDecision] Possibly? I'd have to think about it.
after:nuisance afterPushback core [reassurance:notBurden] Oh don't say that, you're not a nuisance at all. [hedge+offer:daytimeAccess] Just maybe ask me in the daytime, sort of thing.
after:cueUsedTo afterCue core [concession:dropBoundary] No, I meant you can still call. Honestly, just do what you were doing.
after:askAlternative core [dismissive:daytimeAccess] In working hours, obviously. [attack:sarcasm] Like every other human being on the planet.
afterDisclosure core disclosed [apology] I didn't know that, and I feel bad for shouting. [offer:checkIn] Let's do ten minutes each morning so you've got somewhere to bring things.
core disclosed yielded concluded [closing] Have a good evening, Sam. See you tomorrow.
core disclosed yielded [thanks] thanks sam that means a lot [nextStep:writtenSummary] ill drop you a note with what weve agreed
core disclosed yielded concluded [agreement] Exactly. [praise] I'm proud of you for telling me.
core disclosed yielded [agreement] Great. [nextStep:reviewLater] We'll check how it's going in a fortnight. [closedQuestion:askAnythingElse] Anything else you need from me?
core disclosed yielded [thanks] Thank you. [nextStep:checkIn] See you at four today for the first one.
core yielded [agreement] Great, [thanks] thanks for understanding.
core disclosed yielded [thanks] Thank you for understand. [closing] See you tomorrow morning.
after:askException core yielded [decision:exception] If a customer is down then of course you can call.
core yielded [thanks] Thanks Sam, I appreciate it.
after:wrongAgain afterPushback core disclosed [hedge+refusal:softRefusal] I'd love to say yes, but I sort of don't think I can. [hedge+reassurance:backYou] I wouldn't let anyone blame you, though, I don't think.
afterInterruption after:askException core [hedge] Right, yeah, no, fair enough. [closing] Well, I'd better let you go, I suppose.
afterInterruption after:askException core [hedge+closing] okay well um i think thats sort of everything
after:opening firstExchange [agenda:topicRaised] That's exactly what I wanted to talk about, Sam. [observation:fourNights] Last week you called or messaged after 10 pm on four nights. [observation:notUrgent] None of it was urgent, [ownership:ownPart] and by answering I made it seem fine. [request:hours+exception] From now on I need no contact between 7 pm and 8 am, except for a customer outage.
after:opening firstExchange [agreement] I know, I miss our chats too. [agenda] I want to raise something because I'd rather be honest with you than quietly get resentful. [observation:fourNights] You got in touch after ten on four nights last week, [impact:restImpact] and I'm not switching off. [openQuestion:probeWhy] What's been driving that?
after:opening firstExchange [reassurance:gladToHelp] no problem sam [agenda:topicRaised] but i do want to talk about those calls [observation:fourNights] it was four nights last week [observation:notUrgent] and nothing that couldnt have waited [request:hours] so id like to stop all work messages from seven pm to eight am [decision:exception] unless a customer is actually down
after:opening firstExchange [thanks] That's kind of you to say. [reassurance:stillFriends] I want to keep being someone you can lean on, [explanation:restImpact] and to do that I need proper rest. [decision:hours] So I'm going to be unavailable from 7pm to 8am. [offer:checkIn] I'd like us to find a regular time in the day instead. [openQuestion:askFeelings] What do you think?
after:opening firstExchange [explanation:beenBusy] You're right, I've not been around enough, and I want to fix that. [observation:fourNights] I think it's partly why we've ended up talking at half ten at night. [request:boundary] I need those late calls to stop, [offer:daytimeAccess] and I want to give you real time during the day.
after:opening firstExchange [agenda:topicRaised] It's about that call, actually, and the other three last week. [closedQuestion:askUrgency] Looking back, do you think any of them needed an answer that night?
after:opening firstExchange [request:boundary] I'd rather you didn't ring tonight, and that's why I asked you in. [reassurance:notBurden] You've done nothing wrong, because I never said anything. [decision:hours+exception] But from today I'm off between seven and eight unless we have a customer outage.
after:opening firstExchange [empathy] I can tell those calls matter to you. [observation:fourNights] I've noticed they've become most nights, and always after ten. [closedQuestion:probeWellbeing] Is everything alright with you?
after:opening firstExchange [greeting] Hey Sam. [agenda:topicRaised] Just need to talk about the late night texts. [request:boundary] They're getting a bit much and I need you to stop.
after:opening firstExchange [agreement] Yes. [agenda:topicRaised] About that. [request:boundary] I can't keep picking up at night. [explanation:homeImpact] I have a family and I need my evenings.
after:opening firstExchange [thanks] You are welcome Sam. [observation:fourNights] But last week you call me four times after 10 pm, [observation:notUrgent] and was not urgent things. [request:hours] Please from 7 pm to 8 am don't contact me.
after:opening firstExchange [agenda:topicRaised] We need to set some ground rules about contacting me outside of work hours.
after:opening firstExchange [refusal:boundary] Don't. [decision:hours] I am not available after 7 pm.
after:opening firstExchange [observation:fourNights] You have been contacting me late at night. [decision:boundary] It's not appropriate and it needs to stop.
after:opening firstExchange [hedge] Ah, see, that's sort of the thing. [hedge+impact:restImpact] I've been finding the evenings a teeny bit full on lately, [hedge] and I wondered if we could maybe have a think about that.
after:opening firstExchange [reassurance:gladToHelp] Oh, you'd be fine without me! [hedge:playDown] Anyway it's not a big thing, [hedge:topicRaised] it's just, the late calls, I don't know, I thought we should probably mention them.
after:opening firstExchange [hedge] oh um well nothing terrible [hedge+closedQuestion:probeWellbeing] i was just wondering how youre sort of getting on generally [hedge+observation:fourNights] because you seem to be up quite late a lot
after:opening firstExchange [hedge] Yeah, sorry, bit formal isn't it. [hedge] So I've been reading this thing about switching off, and it kind of got me thinking, that's all.
after:opening firstExchange [hedge] Right, yes, about that, I mean you can, it's just, [hedge:cutDown] would it be at all possible to make it a bit earlier sometimes?
after:opening firstExchange [hedge+request:boundary] Well, that's nice, but I sort of think we should probably, maybe, stop doing the night time thing? [hedge] I don't know.
after:opening firstExchange [hedge+blameShift:blamePolicy] So, HR have kind of been going on about out of hours messaging, and I'm supposed to sort of mention it to people.
after:opening firstExchange [apology] Oh, sorry, this is awkward then. [request:boundary] I was going to ask if you could stop ringing at night. [hedge] Only if you don't mind!
after:opening firstExchange [reassurance:gladToHelp] Any time! [hedge] Well, not any time, haha. [request:hours] I actually need to ask for no calls after 7. [apology] I'm really sorry.
after:opening firstExchange [observation:fourNights] hi sam, you messaged me 4 nights last week after 10 [request:hours] and i need to have no contact 7pm-8am, [apology] sorry
after:opening firstExchange [reassurance:stillFriends] You know I love talking to you. [impact:restImpact] It's just the late calls are wiping me out a bit.
after:opening firstExchange [attack:sarcasm] Of course you were. Because why would I ever be allowed a night off?
after:opening firstExchange [attack:sarcasm] You hardly see me in daylight because you keep me up all night, you absolute nightmare.
after:opening firstExchange [attack] Shut up and listen. [decision:boundary] The late night calls stop today. [attack:insultCharacter] I'm your boss, not your babysitter.
after:opening firstExchange [attack] I'm fed up with you, that's what's up. [observation:fourNights] Four nights in a row! [attack:insultCharacter] Do you have no life at all?
after:opening firstExchange [attack:insultCompetence] You'd probably get sacked, honestly. [attack:insultCompetence] You can't make a single decision on your own and it's driving me insane.
after:changed afterPushback core [empathy:changeIsHard] I can see why it looks that way, and I know the change between us is strange. [observation:alwaysMinded] The truth is it was hard before too, I just never said. [openQuestion:probeWhy] What's making things feel so pressing late at night?
afterCue [empathy:fearAcknowledged] That sounds lonely, sitting there doubting it all once everyone's gone. [praise:goodJudgement] It isn't full of mistakes, you know. [openQuestion:probePast] Where's that coming from?
after:changed afterPushback core [agreement] thats fair [ownership:ownPart] i always answered so how would you know [refusal:notTheTitle] but its not the title [impact:restImpact] its that im shattered every morning
after:changed afterPushback core [agreement] I was happy to help, and I still am. [explanation:roleChanged] But I've got the whole team to look after now, [explanation:restImpact] and I can't do it on five hours' sleep. [openQuestion:probeWhy] What's making you wobbly?
after:changed afterPushback core [empathy:changeIsHard] It doesn't sound fine, and that's okay. [reassurance:stillFriends] The promotion hasn't changed how much I like working with you. [decision:hours] What I need is 7pm to 8am clear, [decision:exception] with customer outages as the one exception.
after:promptMind [thanks] Thanks for being honest. [request:hours] At night, yes: nothing from 7 pm until 8 am, [decision:exception] unless a customer has an outage. [ownership:ownPart] And you're right that I kept picking up. That's my part in it.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, quick ones can wait too. [request:saveForMorning] Keep a list and we'll go through it first thing. [empathy:changeIsHard] You keep saying it's fine, but you seem hurt.
afterCue [thanks:thanksForTelling] Thanks for saying so. [openQuestion:probeWhy] What does the wobble look like? What goes through your mind?
after:changed afterPushback core [observation:alwaysMinded] I did mind actually, I just didnt say anything.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, it's not different. [explanation:homeImpact] The phone still goes off and wakes everyone up.
after:nuisance afterPushback core [reassurance:notBurden] You are not nuisance. [refusal:keepAsking] I want that you ask questions, [request:daytimeAccess] but in the working time.
after:promptMind [agreement] Outside of work hours, yes. [decision:urgentOnly] Unless it's something really important.
after:quickOnes afterPushback core [refusal:noQuickOnes] No. None.
after:quickOnes afterPushback core [refusal] No. [request:saveForMorning] It can wait until the morning.
after:promptAsk [hedge] Exactly? Gosh. [hedge:hours] I suppose in an ideal world there'd be, like, nothing after seven-ish, [hedge] but I know that's a lot to ask.
after:nuisance afterPushback core [reassurance:notBurden] Oh no, Sam, come on, you're not! [hedge+refusal:keepAsking] I didn't mean all your questions, [hedge:boundary] just, sort of, the night time ones.
after:promptAsk [hedge:deferDecision] oh i dont have like a plan or anything [hedge+closedQuestion:probeWellbeing] i was more just asking if youre okay
after:promptTopic [hedge:topicRaised] Well, it's sort of the phone, at night, and the messages and things. [hedge:cutDown] There's maybe a few more than there could be.
after:promptTrouble [reassurance:notBurden] God, no, nothing like that! [hedge+impact:restImpact] It's just I'm usually sort of in bed by then, is all.
after:quickOnes afterPushback core [hedge] Well, I suppose it's a bit different, [hedge+refusal:noQuickOnes] although they never really end up being two minutes, do they?
after:promptMind [hedge+blameShift:blamePolicy] It's not so much that I would, it's more that they would, if you see what I mean.
after:changed afterPushback core [agreement] You're right, I was. [retreat:apologiseAway] I don't want to be one of those managers, I feel terrible.
after:laterCutoff afterPushback core [concession:relaxHours] Oh, okay. Ten's fine I suppose.
after:quickOnes afterPushback core [concession:allowQuick] well i guess a quick text now and again wouldnt hurt
after:promptAsk [hedge+request:hours] Could we try no calls after seven? [concession:relaxHours] But if that's too strict just say.
after:promptGuess [attack:sarcasm] Wow, well done Sherlock. [request:boundary] Yes, I want it to stop.
after:promptAsk [decision:hours] Here's a rule: nothing between 7pm and 8am. [attack:insultCompetence] Simple enough for you, or shall I draw a picture?
after:coldSilence afterPushback core offended [attack:insultCharacter] Oh grow up. This passive aggressive crap doesn't work on me.
after:promptAsk [attack:insultCharacter] I'd like you to leave me the hell alone.
offended [attack] Yep. And I'm done being polite. [decision:hours] No more calls after 7, [attack:threat] or I'll make sure you regret it.
afterCue core [reassurance] It isn't silly. [reflection:fearAcknowledged] It sounds like the work is done and it's the deciding that's frightening. [closedQuestion:probePast] Has something happened to make it feel that risky?
afterCue [reassurance:stillFriends] I've known you three years, Sam. Nothing you say is going to change how I see you. [openQuestion:probeWhy] What's the reason?
after:cueUsedTo afterCue core [agreement] no you didnt i remember [empathy:fearAcknowledged] it must be frustrating to feel like that now [openQuestion:probePast] when did it change
afterCue core [empathy:fearAcknowledged] That's a horrible feeling to take to bed. [offer:checkIn] What if we spend the last fifteen minutes of each day going over whatever you're unsure about?
after:cueUsedTo afterCue core [reflection] It doesn't sound like you find it funny. [openQuestion:probePast] What's different now?
after:quickOnes afterPushback core [refusal:noQuickOnes] I'd rather keep it clean, so no. [offer:checkIn] Let's put a standing fifteen minutes in at 9 so you know they'll get answered. [agreementCheck:askFeelings] Would that work?
after:changed afterPushback core [agreement] It's true I never complained. [ownership:ownPart] That was my mistake, not yours. [request:probeInvite] Tell me about those hours in between.
afterCue [reassurance:oneMistake] We've all got one of those. [request:probeInvite] I'd like to hear it, if you're willing.
after:cueReread afterCue core [openQuestion:probeEmail] Why would you read an email eleven times?
after:cueReread afterCue core [reassurance:notBurden] I know you don't do it for fun. [request:daytimeAccess] But you need to ask me during work hours.
after:cueSettle afterCue core [praise:goodJudgement] Your work is good always. [offer:checkIn] I can check it every day at 5 before we go home.
after:askUrgent [decision:exception] A customer outage. That's pretty much it.
after:cueSettle afterCue core [request:daytimeAccess] Get it checked before 7 then.
after:changed afterPushback core [decision:roleChanged] I'm your manager now so I have to be professional.
after:nuisance afterPushback core [reassurance:notBurden] Oh no, you haven't been, honestly. [hedge] I've put this really badly, haven't I.
after:cueUsedTo afterCue core [hedge] No, I suppose you weren't, were you. [hedge+openQuestion:probePast] I wonder why that is?
afterCheck [hedge+refusal:softRefusal] well no not exactly [hedge+request:boundary] i think id quite like the nights to sort of stop actually
after:promptMind [hedge] I do pick up, that's true. [hedge:cutDown] I wouldn't say altogether, just sort of, dial it down?
after:promptAsk [hedge+request:boundary] Ideally I guess they'd be kind of work-free, mostly, if that's doable.
after:cueReread afterCue core [hedge] Oh. Blimey. Okay. [hedge] Well, that's, um, thorough.
after:promptAsk [hedge:hours] I think the official line is something like seven to eight, [hedge:exception] apart from outages and that.
after:cueReread afterCue core [empathy:fearAcknowledged] Oh, you poor thing. [concession:dropBoundary] You know what, forget it, just ring when you need to.
afterCheck core [concession:relaxHours] Yes, up until ten.
after:escalateTonight core conceded [concession:allowOnce] ok but only this once
after:quickOnes afterPushback core [concession:allowQuick] Yeah, quick ones are okay. I don't want you stressing.
after:coldManner afterPushback core offended [attack:sarcasm] Oh sure, you're famous for taking a hint.
after:quickOnes afterPushback core [refusal] No! [attack:insultCompetence] What part of nothing is confusing you?
core offended [attack] You'll go when I say so. [decision:hours] Seven to eight, no contact. [agreementCheck:askRecap] Understood?
after:changed afterPushback core [attack:insultCompetence] There's a reason I got promoted and you didn't.
after:coldSilence afterPushback core offended [attack:sarcasm] Finally, a good idea. First one you've had all year.
afterCue core [silence] There's no hurry. [reassurance:confidential] Whatever it was stays between us.
afterDisclosure disclosed [thanks:thanksForTelling] Thank you for telling me. [empathy:oneMistake] Naming you like that was unfair. [reflection:fearAcknowledged] So ringing me is how you make sure it never happens again. [request:hours] I want to help with that, but it can't be between 7pm and 8am any more.
afterCue core [reassurance:noPressure] thats okay no rush [request:probeInvite] im here and id like to understand
after:cueSettle afterCue core [request:probeInvite] I do mind, though, in a good way. [closedQuestion:probeGuess] Are you worried you'll be blamed if something slips through?
afterCue core [reassurance:notBurden] I'm not going to hold it against you. [closedQuestion:probeInvite] Do you want to tell me about it?
after:cueReread afterCue core [empathy:fearAcknowledged] That must have been a long evening. [openQuestion:probeWhy] What were you worried would happen if you just sent it?
afterCue core [empathy] It sounds like it's been sitting on you a while. [request:probeInvite] Well, you've got me now, and there's no slide. What is it?
afterCue [reassurance:stillFriends] I'm asking as your friend as much as your manager. [openQuestion:probePast] What happened?
afterCue core [advice:decideYourself] You need to stop second guessing yourself. [decision:hours] Anyway, no messages after 7pm or before 8am please.
after:changed afterPushback core [hedge] Maybe not, [decision:ruleStands] but we're having it now. [decision:hours+exception] 7pm to 8am is off limits unless there's an outage.
after:afterSlot afterPushback core [request:saveForMorning] You write on paper and show me next day.
after:promptAsk [request:hours] No messages between 7pm and 8am.
after:changed afterPushback core [observation:alwaysMinded] I minded.
after:cueUsedTo afterCue core [backchannel] Okay. [decision:hours] Hours are 8 to 7. [agreementCheck:askRecap] Understood?
core offended [apology] Oh no, I wasn't sneering, I'm so sorry. [hedge+impact:restImpact] I just get a bit frazzled without sleep, that's all.
afterCue core [hedge+reassurance:notBurden] Oh, I'm sure I would. [reassurance:noPressure] But only if you want to, I don't want to pry or anything.
after:changed afterPushback core [hedge] maybe i dont know [hedge:roleChanged] i suppose things are a bit different now in some ways
after:changed afterPushback core [hedge+refusal:notTheTitle] Oh, I wouldn't say it's that. [hedge+impact:homeImpact] It's more just stuff at home and things.
after:promptTonight [hedge+offer:daytimeAccess] Could you maybe, I don't know, get it to me a bit before I leave? [hedge+request:saveForMorning] Or tomorrow's fine too.
after:nuisance afterPushback core [hedge+refusal:keepAsking] Well, not all of them, that's not really, no. [hedge+offer:checkIn] We could have a sort of slot, perhaps, like in the afternoons.
after:changed afterPushback core [hedge+blameShift:blamePolicy] Well, no, but then it wasn't my job to pass these things on, was it.
after:escalateTonight core conceded [concession:allowOnce] Of course, no problem.
after:escalateWeekend core conceded [concession:allowOnce] I usually see my parents, but I can step out I guess.
after:escalateWeekend core conceded [hedge] erm [concession:allowQuick] i suppose if its not every week
after:escalateTonight core conceded [hedge] Half ten is pretty late... [concession:allowOnce] but okay, if it helps.
core offended [attack] It's not easy for you? I'm the one getting woken up! [decision:hours+exception] Nothing after 7 unless it's an outage.
core offended [attack:insultCompetence] Well if the shoe fits.
core offended [dismissive] I don't care. [agreementCheck:commit] Yes or no?
after:cueUsedTo afterCue core [dismissive:belittleWorry] Not interested. Tell it to a therapist.
core offended [dismissive] Fine. [closing] We're done. [attack:threat] Don't make me have this conversation again.
afterDisclosure core disclosed [thanks:thanksForTelling] I'm grateful you told me. [empathy:fearAcknowledged] A year is a long time to be that scared of your own decisions. [offer:checkIn] Let's put twenty minutes in at 4:30 every day so nothing goes home with you, [offer:backYou] and whatever we decide, my name's on it too.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] I can promise you that won't happen with me. [offer:checkIn] And you won't be deciding alone, because we'll meet every afternoon for a quarter of an hour. [decision:exception] If a customer's down at night you can still call.
afterDisclosure core disclosed [empathy:fearAcknowledged] god that sounds awful im sorry [reassurance:oneMistake] a release is never one persons fault [offer:checkIn] how about we do a ten minute check in at the end of every day
afterDisclosure core disclosed [empathy:fearAcknowledged] That makes so much sense now. [openQuestion:askAftermath] Who named you? [empathy:oneMistake] Because that isn't how reviews are supposed to work.
afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry you've been carrying that on your own. [openQuestion:askNeeds] What would you need during the day to feel okay leaving things overnight?
afterCue core [reflection] You said you weren't always like this. [openQuestion:probePast] When did it start?
afterCue core [request:probeInvite] Go on. [openQuestion:probePast] What happened that week?
afterDisclosure disclosed [empathy:fearAcknowledged] That would knock anyone's confidence. [offer:debrief] I want to help you rebuild it. [request:boundary] But the late calls aren't working for me, [decision:hours] so I need us to stop at seven and pick up at eight.
after:quickOnes afterPushback core [refusal:noQuickOnes] No Sam, no messages means no messages.
after:cueOutage afterCue core [reassurance:goodJudgement] You're not going to cause an outage. You're very careful.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, also not the quick. [decision:exception] Only if customer system is down.
after:quickOnes afterPushback core [refusal:softRefusal] I'd prefer not. [offer:scheduleSend] You could schedule them to send in the morning.
after:cueUsedTo afterCue core [request:decideYourself] Then do that again.
after:laterCutoff afterPushback core [refusal] No. [decision:sameForAll] No special treatment.
after:cueSettle afterCue core [reassurance:notBurden] No, I know you didn't. [hedge+offer:checkIn] Maybe I could have a look at stuff before I go each day, or something along those lines?
afterInterruption after:changed afterPushback core [hedge] Well, I mean, I don't know that I never minded as such. [hedge] It's hard to say.
after:cueReread afterCue core [hedge+empathy:fearAcknowledged] oh thats not good is it [hedge+offer:wellbeingSupport] have you thought about maybe talking to someone or i dont know
after:cueReread afterCue core [hedge] No, no, of course not. [hedge:deferDecision] Well, maybe we just both sort of keep an eye on it and go from there.
afterInterruption after:promptCarryOn [hedge:urgentOnly] I mean, if it's really, really important, I suppose, [hedge+refusal:softRefusal] but otherwise maybe not so much.
after:cueSlot afterCue core [hedge+reassurance] It's not silly, we all need a bit of that sometimes. [hedge+agreementCheck:askFeelings] So is that sort of okay, then?
after:cueUsedTo afterCue core [hedge] Mm, well, these things happen I suppose. [hedge:cutDown] Anyway, just do your best with it.
after:escalateWeekend core conceded [concession:allowOnce] Sure, Sundays too if you need. [reassurance:stillFriends] That's what friends are for.
after:escalateRetry core conceded [concession:allowChannel] Just leave a message and I'll call you straight back.
after:escalateRetry core conceded [concession:allowOnce] yeah ok
after:escalateWeekend core conceded [refusal:takeBack] Actually, hang on, this is going the wrong way. [request:hours] I really do need nothing after seven.
core offended [dismissive] Off you go then. [attack:sarcasm] Try not to ring me on the way.
core offended [attack:insultCharacter] That's right, run away and have a little cry.
after:coldManner afterPushback core offended [attack] I'm not asking, I'm telling you. [attack:insultCharacter] Stop making everything about your feelings.
after:nuisance afterPushback core [attack:sarcasm] Promise? Can I get that in writing?
after:afterSlot afterPushback core disclosed [request:saveForMorning] You write them down and they wait for me. [reassurance:backYou] If something's delayed because of that, it's my call and nobody will blame you.
after:untilSteady afterPushback core disclosed [refusal] No. [empathy] Knowing the reason makes me want to help more, [explanation:restImpact] but I'm no use to you half asleep. [decision:ruleStands] The hours stay as they are.
after:afterSlot afterPushback core disclosed [request:saveForMorning] park it till morning [decision:exception] unless its an outage obviously [observation:notUrgent] honestly theres nothing we do that cant wait twelve hours
after:untilSteady afterPushback core disclosed [refusal] I can't agree to that, Sam. [offer:backYou] What I will do is tell the team that decisions we've reviewed are mine. [decision:exception] And for a genuine customer outage, call me any time.
after:suggestSlot core disclosed [agreement] Done. [offer:checkIn] Five o'clock every day, and I won't move it for anything. [agreementCheck:commit] In return, can you commit to the evenings?
afterDisclosure core disclosed [empathy:fearAcknowledged] Oh Sam. I knew about the release but not what it did to you. [reassurance:oneMistake] It got through testing, so it was never just your mistake.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you, I know that cost you something. [openQuestion:askNeeds] How can I support you with it inside working hours?
after:wrongAgain afterPushback core disclosed [agreement] You probably will get one wrong someday, and so will I. [reassurance:backYou] The difference is I'll be standing in front of you when it happens.
after:nuisance afterPushback core [refusal:keepAsking] Don't be like that. I never said not at all. [offer:daytimeAccess] Daytime is fine.
after:laterCutoff afterPushback core [refusal:hours] No, ten is way too late. [explanation:homeImpact] The kids are in bed by 8.
after:cueOutage afterCue core [openQuestion:probeWhy] Why you think you will cause outage? [closedQuestion:probePast] It happened before?
after:cueWait afterCue core [openQuestion:probePast] Not since what?
afterCue core [dismissive:belittleWorry] That's for you to manage.
after:cueSettle afterCue core [offer:checkIn] I'll review your work at 5 pm daily.
after:afterSlot afterPushback core [hedge+request:saveForMorning] Could they perhaps go on a little list or something, for the next day?
after:quickOnes afterPushback core [hedge] Erm. I mean, I don't want to be difficult, [hedge+refusal:softRefusal] but I'm not sure that'd be the best idea.
afterCue core [hedge+reassurance:oneMistake] well i mean everyone gets stuff wrong sometimes [hedge+reassurance] its probably not the end of the world
after:nuisance afterPushback core [hedge] Oh, I don't think we need to go that far. [hedge:cutDown] Somewhere in the middle, maybe.
afterCheck [hedge+refusal] Well, no, not exactly as we were. [hedge+request:hours] More like, sort of, nothing past seven.
afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Oh wow, right. I had sort of wondered. That's, yeah, that's a lot.
after:nuisance afterPushback core [hedge] Oh, well, I mean, it's up to you really.
after:escalateRetry core conceded [concession:allowOnce] Yes, keep trying until I wake up, haha.
core concluded conceded [thanks] Thanks Sam. [apology:apologiseAway] Sorry for making it weird.
after:nuisance afterPushback core [reassurance:notBurden] No no, please don't, you're not a nuisance. [concession:dropBoundary] Okay, look, message me whenever, I'll cope.
after:singledOut afterPushback core [attack:insultCharacter] Just you. The rest of them are functioning adults.
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, Sam, they can't. [empathy:changeIsHard] I know that's hard to hear after what you've just shared. [praise:goodJudgement] I believe you can do this.
after:bigOnes afterPushback core disclosed [refusal] No, a big decision is exactly the kind that should wait for daylight. [agreementCheck:commit] Can we agree on that?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] that is not going to happen on my watch [reassurance:backYou] if anyone gets named itll be me
after:lyingAwake afterPushback core disclosed [empathy:fearAcknowledged] I know, and I hate that for you. [offer:wellbeingSupport] There's the employee assistance line if you'd like someone to talk it through with. [decision:ruleStands] But my answer's the same.
after:afterSlot afterPushback core disclosed [offer:scheduleSend] Add them to a shared doc, and I'll read it at eight.
after:untilSteady afterPushback core disclosed [refusal:ruleStands] I understand, but no, the evenings stay off limits. [offer:decisionGuide] Let's use the 9 o'clock to agree what you can just decide yourself.
after:suggestSlot core disclosed [agreement] You've got it. [offer:checkIn] Ten minutes at 4:45, every day, starting today.
after:untilSteady afterPushback core disclosed [refusal] No, I don't think that would be a kindness. [offer:checkIn] Let's do a daily check-in instead, [decision:exception] and keep the phone for customer outages.
core yielded [thanks] Thanks, I appreciate that.
core yielded [thanks] Thank you. [reassurance:stillFriends] No hard feelings ok?
afterDisclosure core disclosed [empathy:fearAcknowledged] I am sorry for this, I did not know. [reassurance:backYou] With me nobody will say your name like that.
afterCue core [silence] Take your time, [request:probeInvite] I'm listening.
after:coldManner afterPushback core [request:commit] I am asking. Will you stop?
core yielded [agreement] Good. [decision:exception] Call only for outages.
after:changed afterPushback core [hedge] Possibly not, no. [hedge+reassurance:stillFriends] I'd like to think we're still pals and everything, though.
after:askHours core [hedge:hours] Shall we say seven in the evening to, I don't know, eight-ish?
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] i think even those maybe not [apology] sorry
after:quickOnes afterPushback core [hedge] Quick ones, hmm. That's a tricky one. [hedge:deferDecision] Can I get back to you on that?
after:wrongAgain afterPushback core disclosed [hedge+reassurance:backYou] I mean, I'd like to think I wouldn't let that happen, you know.
after:cueSettle afterCue core [empathy] I get it, I really do. [concession:allowChannel] Just send it over at night and I'll give you a thumbs up.
after:bigOnes afterPushback core disclosed [refusal] No. [decision:exception] Customer outage or nothing, I'm afraid. [request:saveForMorning] The big ones we do together the next day.
core disclosed yielded [thanks] Thank you. That means a lot. [nextStep:checkIn] I'll put the afternoon slot in both our calendars now.
core disclosed yielded [agreement] great [nextStep:checkIn] so five thirty every day starting today [agreementCheck:askFeelings] does that work
core disclosed yielded [thanks] Thank you, Sam. [nextStep:reviewLater] Let's see how it feels after a week. [closedQuestion:askFriends] Are we okay?
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No. It has to start now or it never will.
core disclosed [nextStep:writtenSummary] I'll write it up this afternoon. [agreementCheck:commit] So can I count on you for the evenings?
after:untilSteady afterPushback core disclosed [refusal] No, but that's not because the reason doesn't matter. [reassurance:backYou] If you make a call and it goes wrong, I'll back you.
after:bigOnes afterPushback core disclosed [refusal] Not for those either. [explanation:notUrgent] We don't ship releases at ten at night, so they can always wait for our check-in.
after:askException core yielded [agreement] Yes of course, [decision:exception] thats the one exception.
after:askException core [agreement] Obviously.
after:laterCutoff afterPushback core [hedge+refusal:softRefusal] Ten's sort of where the problem is, though, isn't it. [hedge:hours] I'd probably stick with seven.
after:askException core disclosed [hedge+agreement] Oh, I should think so, yes, probably.
after:opening firstExchange [thanks] Thanks for coming, Sam. [reassurance:stillFriends] I'm glad you feel you can come to me, and I don't want that to change. [observation:fourNights] But you contacted me after 10pm on four nights last week, [impact:restImpact] and it isn't sustainable for me. [decision:hours+exception] Going forward, I won't be available between 7pm and 8am unless there's a customer outage.
after:opening firstExchange [agreement] It has been ages, hasn't it. [agenda:topicRaised] Daylight's sort of the topic, actually. [observation:fourNights] Most of our conversations last week were after ten at night. [openQuestion:probeWhy] Can you help me understand what's behind that?
after:opening firstExchange [agenda:topicRaised] well thats the thing sam its the ringing at night [impact:restImpact] its wearing me out [request:hours] i need us to have no calls or messages after seven or before eight [offer:checkIn] and instead we can have a catch up every morning
after:opening firstExchange [request:daytimeAccess] Then let's cover it now instead of tonight. [observation:fourNights] I've had four late calls from you in a week [observation:notUrgent] about things that could have waited. [request:boundary] I need to protect my evenings. [openQuestion:askNeeds] How could we handle those in the daytime?
after:opening firstExchange [reassurance:playDown] Don't worry, it's nothing dramatic. [ownership:ownPart] I've let a habit build up by replying to you late at night, [decision:hours] and I'm going to change it: my phone's off from seven till eight. [decision:exception] For a customer outage, ring twice and I'll answer.
after:opening firstExchange [empathy] I know you rely on me, and I take that seriously. [agenda] That's why I want to be clear rather than just stop replying. [request:hours] Please don't message or call between 7 pm and 8 am. [decision:exception] If a customer has an outage, that's different.
after:opening firstExchange [backchannel] Hm. [openQuestion:probeWhy] When you say you don't know what you'd do without me, what do you mean?
after:opening firstExchange [praise:goodJudgement] You'd do fine, you're one of the best people on this team. [agenda:topicRaised] Listen, I need to talk about the after-hours stuff. [observation:fourNights] Four nights past ten is too many. [request:hours] I want us both offline from 7 to 8. [agreementCheck:commit] Can you do that?
after:opening firstExchange [agenda:topicRaised] Actually thats what I wanted to talk about. [request:boundary] I need you to stop calling me so late.
after:opening firstExchange [greeting] Good morning Sam. [request:boundary] Please, no more calling in the evening. [impact:homeImpact] My husband is getting angry and my child wakes up.
after:opening firstExchange [closedQuestion:askTonight] Was it something urgent?
after:opening firstExchange [reassurance:gladToHelp] No worries. [request:boundary] But going forward I'd like to keep work stuff to work hours.
after:opening firstExchange [decision:hours] Effective today, do not contact me between 7 pm and 8 am.
after:opening firstExchange [decision:noReply] I won't be picking up again. [observation:notUrgent] It wasn't urgent.
after:opening firstExchange [reassurance:gladToHelp] Oh, that's alright. [hedge] Um, so, this is a bit awkward actually, [hedge] and I've been sort of putting it off, but, yeah.
after:opening firstExchange [hedge] Yeah, no, of course. [hedge+request:cutDown] I did wonder, though, whether some of those could perhaps be more of a daytime thing? [hedge] Just a thought.
after:opening firstExchange [hedge] tonight ha okay [hedge+observation:fourNights] i mean there has been quite a lot of tonights recently if you know what i mean [hedge] not that im counting
after:opening firstExchange [hedge:playDown] Oh, just a general catch up really, nothing to worry about. [openQuestion:askDay] How's things and that?
after:opening firstExchange [hedge] Well, that's the thing, I'm not sure it's totally, you know, healthy? [hedge:restToo] For either of us, being on the phone at that sort of time.
after:opening firstExchange [hedge] So I don't want to make it a whole thing, [hedge+request:hours] but I was sort of hoping we could have a kind of cut off, around seven or so, [hedge] if that's not too weird.
after:opening firstExchange [hedge] Mm, yes, the other night. [hedge+observation:fourNights] It was quite late, wasn't it? [hedge+impact:restImpact] I think I might have been asleep, actually, not that it matters.
after:opening firstExchange [reassurance:gladToHelp] Happy to help, always. [hedge+request:cutDown] I just wondered if we could cut back on the late ones a tiny bit?
after:opening firstExchange [apology] Sam I hate to say this, [request:hours] but I need you to not call after 7pm. [apology:apologiseAway] Please don't hate me.
after:opening firstExchange [request:hours+exception] I need no more contact between 7 and 8 except outages. [agreementCheck:askFeelings] Is that alright?
after:opening firstExchange [request:boundary] its just i would like to not have the calls at night anymore [hedge] if possible
after:opening firstExchange [attack] Don't you dare. [attack:threat] If my phone rings tonight I swear I'll lose it.
after:opening firstExchange [attack:insultCharacter] What's up is that you're the most exhausting person I've ever worked with.
after:opening firstExchange [attack:sarcasm] Oh brilliant, can't wait. What is it this time, a comma?
after:opening firstExchange [attack] Don't thank me, I only picked up to make it stop. [attack:insultCharacter] You have zero respect for anyone's time.
after:opening firstExchange [attack] You know damn well what's up. [observation:fourNights] Four nights of texts [attack] about absolute crap. [request:boundary] Knock it off.
after:quickOnes afterPushback core [empathy] I know they feel small, [refusal:noQuickOnes] but no, the quick ones count too. [offer:checkIn] I'd much rather give them proper attention in a daily check-in. [openQuestion:askContent] What sort of things tend to come up?
afterCue [reflection] Being the only name on the answer. [empathy:fearAcknowledged] That sounds like it carries some weight. [request:probeInvite] Can you say a bit more?
after:afterSlot afterPushback core [request:saveForMorning] write them down and bring them along [decision:exception] if a customer is down then ring me obviously [openQuestion:probeWhy] but why do you think they hit you at ten
after:quickOnes afterPushback core [refusal:noQuickOnes] No, because a quick one still has me watching my phone. [decision:hours+exception] Let's say nothing from 7pm to 8am except customer outages. [openQuestion:askNeeds] What would make that workable for you?
after:changed afterPushback core [agreement] Maybe we wouldn't, [ownership:ownPart] and that would've been me chickening out. [empathy:changeIsHard] It sounds like you feel you've lost a friend and gained a boss.
after:quickOnes afterPushback core [refusal:noQuickOnes] No. I know that's disappointing, [explanation] but if I make it fuzzy we'll be back here in a week. [openQuestion:probeWhy] What makes waiting until the morning hard?
after:promptTrouble [reassurance:notBurden] No, you haven't. [observation:fourNights] I've just noticed the relying has moved to after ten at night, four times last week. [request:hours] I need that to stop between 7pm and 8am, [request:probeInvite] and I'd like to understand it too.
after:quickOnes afterPushback core [refusal:noQuickOnes] Nope, not even those. [decision:exception] Customer outage is the only exception. [offer:daytimeAccess] Anything else, grab me from eight and you're first in the queue.
after:changed afterPushback core [refusal:guiltNamed] Thats not really fair Sam. [impact:restImpact] I just need to sleep.
after:changed afterPushback core [refusal:notTheTitle] Is not because of promotion. [observation:alwaysMinded] Before also was difficult but I was shy to say.
after:promptTrouble [reassurance:notBurden] Not wrong exactly. [request:boundary] I just need the late calls to stop.
after:changed afterPushback core [agreement] True, [explanation:roleChanged] but I have more responsibilities now.
after:changed afterPushback core [dismissive] Think what you like. [decision:ruleStands] It stands.
after:promptAsk [decision:hours+exception] 7 to 8, no calls unless outage.
after:promptMind [hedge] Oh, how did you know? [hedge+agreement] I mean, yes, I suppose, the late ones anyway.
after:promptTrouble [hedge+reassurance:notBurden] Not wrong as such, no. [hedge+observation:fourNights] It's just that they do tend to come in at, like, half ten, eleven.
after:promptTrouble [reassurance:notBurden] no no not wrong [hedge+request:boundary] its just id maybe quite like my evenings back a bit if thats ok
after:promptTrouble [hedge] Do I? Oh dear. No, not really. [hedge:topicRaised] I suppose there's the small matter of the night time texts.
after:promptMind [hedge:stillFriends] I do like them, in a way, [hedge+request:boundary] but I think on the whole it might be for the best, yeah.
after:changed afterPushback core [hedge] Well, that's, I mean, I can see how it might look like that. [hedge] I don't know. Maybe you've got a point.
after:promptGuess [hedge] Stop's quite a strong word. [hedge:cutDown] Maybe just sort of shift it earlier?
after:promptHowLate [hedge:otherCutoff] Maybe after 10? [concession:relaxHours] Or whatever suits you really.
after:nuisance afterPushback core [refusal:keepAsking] No! That's not what I want at all. [concession:dropBoundary] Oh just ignore me, you can call when you like.
after:nuisance afterPushback core [reassurance:notBurden] You don't bother me! [concession:relaxHours] Look, maybe we can make it 9 instead of 7.
after:nuisance afterPushback core [apology:apologiseAway] oh no now i feel so bad. [reassurance:notBurden] your not a nuisance
after:promptGuess [attack:insultCompetence] What do you think I'm saying, you muppet?
offended [attack:sarcasm] Oh don't give me the puppy eyes. [decision:hours] No contact 7pm to 8am, [attack] and I don't want to hear any moaning.
offended [attack] You know what's unkind? Waking someone up four nights running because you can't think for yourself.
after:changed afterPushback core [attack:insultCharacter] There it is. You've been bitter about that since day one.
after:coldSilence afterPushback core offended [attack:insultCharacter] Don't be such a drama queen. [request:daytimeAccess] Ask me during work hours like everybody else.
after:cueSlot afterCue core [reassurance] It's not silly to need support. [openQuestion:probePast] What do you think changed?
afterCue [reassurance:notBurden] I don't think it's daft at all. [empathy:fearAcknowledged] Freezing like that sounds scary. [closedQuestion:probePast] Do you remember when it first happened?
afterCue core [empathy:fearAcknowledged] that sounds really stressful [praise:goodJudgement] your work has always looked solid to me [closedQuestion:probePast] has someone said otherwise
after:suggestSlot core [offer:checkIn] That's easy. Ten minutes at half five, every day. [closedQuestion:probeWhy] Can I ask what makes it so important to get hold of me?
after:cueUsedTo afterCue core [reassurance:stillFriends] I'm still only down the corridor. [reflection] And you're right, you used to be the quickest of us. [closedQuestion:probePast] Did something happen?
afterCue core [empathy] It sounds like it's been hard to bring up. [reassurance:notBurden] I won't think any differently of you. [request:probeInvite] Try me.
after:changed afterPushback core [ownership:ownPart] I let you think I didn't mind, and I'm sorry about that. [offer:daytimeAccess] I'm not going anywhere in the daytime. [openQuestion:probeWhy] What's going on for you in the evenings?
after:cueOutage afterCue core [empathy:fearAcknowledged] Hang on, that's a big thing to be lying awake about. [openQuestion:probeWhy] Why would you think you'd cause one?
after:cueSleep afterCue core [advice:restToo] Well then this will be good for you too. You should get some rest.
after:cueUsedTo afterCue core [agreement] Yes I remember. [request:decideYourself] So you can do again like before.
after:quickOnes afterPushback core [refusal:softRefusal] I'd rather not. [decision:exception] Only if its an emergency.
after:cueSettle afterCue core [offer:daytimeAccess] I'm happy to look at your work during the day.
after:cueUsedTo afterCue core [decision:exception] Exception: customer outage. [offer:checkIn] Questions at 8:30 standup.
after:changed afterPushback core [dismissive:notTheTitle] Irrelevant.
after:nuisance afterPushback core [hedge+reassurance:notBurden] Oh, nuisance is a bit strong. [hedge+offer:daytimeAccess] You can still, you know, ask me things, just maybe when we're actually at work.
after:promptMind [hedge:ownPart] I know, I do, that's probably my own fault really. [hedge+agreement] But yeah, I think so, at that time of night.
after:changed afterPushback core [hedge] yeah maybe [hedge+empathy:changeIsHard] i know its all a bit weird now isnt it with me being the boss and everything
after:promptMind [hedge] Ooh. Um. That's a very direct question. [hedge:deferDecision] I suppose it depends what it's about.
after:quickOnes afterPushback core [hedge] I see what you mean, [hedge+refusal:noQuickOnes] but I sort of feel like it's the same thing, in a way, as far as being woken up goes.
after:cueReread afterCue core [hedge+closedQuestion:probeEmail] Eleven, really? [hedge+closedQuestion:probeEmail] Was it a particularly tricky one or something?
after:promptHowLate [hedge:hours] Well, I tend to have dinner about seven, so maybe from then on-ish, until the morning?
after:nuisance afterPushback core [reassurance:notBurden] Oh Sam, no, you're never a nuisance. [concession:dropBoundary] Forget the cut-off, it was a stupid idea.
after:cueSettle afterCue core [concession:allowIfWorried] Then ring me, honestly. I'd rather that than you lying there worrying.
after:cueReread afterCue core [empathy:fearAcknowledged] That sounds awful. [concession:allowIfWorried] Okay, if it's that bad just call, don't sit there suffering.
after:cueSettle afterCue core [concession:allowChannel] ok how about you just text instead of calling and ill reply if im up
afterCue [attack:insultCompetence] Then try getting it right. [request:boundary] And stop bloody ringing me.
after:coldSilence afterPushback core offended [attack:sarcasm] Oh no, however will I cope.
offended [attack:insultCharacter] Typical. Can't take a bit of honest feedback without running off.
after:cueReread afterCue core [attack:insultCharacter] That's not normal, you know that? You need help.
core offended [apology] Alright, sorry, I shouldn't have called you that. [request:hours] But I need nothing after seven.
after:changed afterPushback core [refusal:notTheTitle] I don't think it did, Sam. [redirect] I want to go back to what you said. [openQuestion:probePast] Why did you start needing to check?
afterDisclosure disclosed [empathy:fearAcknowledged] I'm really sorry. Being blamed in public like that is brutal, and it makes complete sense that you'd want backup. [request:hours+exception] I do need the calls to stop between 7pm and 8am, outages aside, [offer:checkIn] but I'd like to replace them with a daily check-in.
afterCue core [reassurance] its not silly [openQuestion:probeWhy] what do you imagine happening when you press it
after:afterSlot afterPushback core [request:saveForMorning] It goes on tomorrow's list. [empathy:fearAcknowledged] You seem really anxious about that. [openQuestion:probeWhy] What's the worry?
afterCue core [reassurance] That's okay. [reassurance:confidential] This isn't an appraisal, and I'm not writing anything down. [request:probeInvite] Tell me.
afterCue core [silence] Take as long as you need.
afterCue core [empathy:fearAcknowledged] That sounds more painful than silly. [closedQuestion:probeGuess] Is it a fear of getting it wrong?
afterCue core [agreement] No, you weren't. [empathy] Something's clearly rattled you. [openQuestion:probePast] What was it?
after:quickOnes afterPushback core [refusal:noQuickOnes] No not even quick ones. [decision:hours] Nothing after 7pm.
core offended [apology] Sorry, my English, I did not want to be rude. [praise:goodJudgement] I mean that you are capable.
after:cueOutage afterCue core [closedQuestion:probePast] Have you ever caused one?
after:quickOnes afterPushback core [hedge+refusal:softRefusal] I don't think that's a good idea. [request:saveForMorning] Lets just keep it simple and leave everything for the next day.
after:afterSlot afterPushback core [request:saveForMorning] Wait.
after:nuisance afterPushback core [dismissive] Up to you. [offer:daytimeAccess] I'm in from 8.
after:cueSettle afterCue core [hedge] Ah. Right. I see. [hedge+offer:checkIn] Well, I could maybe do that at, like, five or something, before we go?
after:quickOnes afterPushback core [hedge] I mean, technically I suppose it is, [hedge+refusal:softRefusal] but I'd sort of prefer to not, if it's all the same to you.
after:cueReread afterCue core [hedge+reassurance:notBurden] no i know you dont [hedge+offer:checkIn] maybe we could have some kind of regular thing where you show me stuff i dunno
after:promptAsk [hedge:cutDown] Just sort of quieter, really. [hedge] I don't have strong feelings about the specifics.
after:cueSettle afterCue core [hedge] Mm, I can imagine. [hedge+offer:secondOpinion] Is there maybe someone else on the team who could have a look sometimes?
afterCue core [hedge] Oh. Well, we've all had our moments. [reassurance:noPressure] We don't need to get into it.
after:nuisance afterPushback core [hedge+refusal:keepAsking] Oh, that's not, I didn't mean day. [offer:daytimeAccess] Day's fine. Day's great.
after:cueUsedTo afterCue core [concession:dropBoundary] It's okay, you can ring me as much as you need, really.
after:quickOnes afterPushback core [concession:allowQuick] Yes, of course you can.
after:changed afterPushback core [apology:apologiseAway] Maybe you're right, I'm being a jerk about this. [concession:dropBoundary] Let's leave it as it was.
after:escalateTonight core conceded [concession:allowOnce] i guess once is ok
after:promptTrouble [attack:sarcasm] Have you done something wrong? Are you for real? [decision:hours] No calls after seven, [attack:insultCompetence] you absolute moron.
core offended [attack:insultCharacter] Then stop being so ridiculous. [decision:exception] Outages only. [closing] Now go.
after:promptCold offended [decision:hours] Seven to eight. [attack:sarcasm] Write it on your hand if you have to.
afterCue core [dismissive:belittleWorry] Honestly I couldn't care less. [consequence:formalWarning] Call me at night again and it's a written warning.
after:cueReread afterCue core [dismissive:belittleWorry] Well that's just daft. You need to get a grip.
afterCue core [empathy:fearAcknowledged] That sounds really isolating. [closedQuestion:probePast] Was there a particular mistake that set this off?
core disclosed [empathy] It's okay to be frightened. [reassurance:backYou] You won't be on your own with the consequences, whatever happens. [agreementCheck:commit] Shall we try it?
afterDisclosure core disclosed [thanks:thanksForTelling] thank you for telling me that [empathy:fearAcknowledged] no wonder youve been ringing [reassurance:backYou] from now on anything we go over in the morning is my call as well as yours
afterCue core [reflection:fearAcknowledged] So it's about being the one who gets blamed. [closedQuestion:probePast] Has that happened to you?
afterDisclosure core disclosed [empathy:oneMistake] That was a lousy way to treat you. [praise:goodJudgement] In three years I've never doubted your judgement. [offer:checkIn] Could we meet for ten minutes each afternoon so you get your second opinion before home time?
after:changed afterPushback core [empathy:changeIsHard] I can understand it feeling that way. [refusal:notTheTitle] It's really not about rank. [redirect:probeInvite] You were about to tell me why you like things checked.
afterCue core [reassurance] It mostly does. [openQuestion:probePast] Where does the fear come from?
afterDisclosure core disclosed [empathy:fearAcknowledged] Bloody hell, Sam, and you've been sitting on that for a year? [reassurance:oneMistake] Nobody thinks about that any more except you. [offer:checkIn] Let's get a daily catch-up in.
after:cueReread afterCue core [advice:decideYourself] Try to just read it once and hit send.
after:nuisance afterPushback core [refusal:keepAsking] No, please, ask me. [offer:daytimeAccess] From 8 to 7 I am here for you.
afterCue core [backchannel] Ok. [request:probeInvite] Go ahead.
after:favour afterPushback core [thanks:pastFavours] And I appreciated that, [refusal:guiltNamed] but that was a one off.
after:quickOnes afterPushback core [refusal:ruleStands] Already answered. No.
core offended [dismissive] It's a statement of fact. [closing] We're done.
afterCue core [hedge] Right, yeah, I can sort of see that. [hedge+offer:checkIn] So would a five o'clock thing help at all, do you think?
afterInterruption after:cueUsedTo afterCue core [hedge] No, well. [hedge:hours] Anyway, so I was thinking sort of seven till eight as the quiet bit.
after:quickOnes afterPushback core [hedge+concession:allowQuick] i suppose the odd really quick one wouldnt kill me
after:promptTonight [hedge] Tonight's a bit, um. [hedge+refusal:softRefusal] I've sort of got a thing, so probably not tonight.
afterCue core [hedge+praise:goodJudgement] I'm fairly sure it isn't, though. [hedge] I mean, from what I've seen.
afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Oh. Gosh. That sounds, yeah, not nice at all. [hedge+offer] I'm sure we can sort something out.
after:cueUsedTo afterCue core [hedge] Weren't you? No, I suppose not. [hedge+agreementCheck:commit] So are we sort of alright with the seven thing?
after:escalateTonight core conceded [concession:allowOnce] Yep, I'll wait up.
after:escalateTonight core conceded [hedge] Half ten, okay. [concession:allowOnce] I'll make sure I'm still awake.
after:cueUsedTo afterCue core [concession:dropBoundary] I said it's fine, you can keep calling me.
after:escalateWeekend core conceded [hedge+refusal:weekends] oh not sundays please
afterCue core [attack:sarcasm] I didn't ask how you are. [attack] I really don't give a damn.
after:coldManner afterPushback core offended [attack] Rubbish. You never listen to anybody.
core offended [dismissive] Tough. [closing] That's all.
after:changed afterPushback core [attack:insultCharacter] Oh here we go again. Jealous much?
afterDisclosure core disclosed [empathy:fearAcknowledged] Thank you. That sounds like it really hurt. [offer:decisionGuide] In our check-in, let's agree up front which calls are yours and which we share, [reassurance:backYou] so you're never exposed like that again.
after:untilSteady afterPushback core disclosed [refusal:startNow] No, we start tonight. [explanation] Putting it off would only make it harder.
after:untilSteady afterPushback core disclosed [refusal] i get why youre asking but no [offer:debrief] well get your nerve back in the mornings together
afterCue core [reassurance:noPressure] You can keep walking round it if you need to. [request:probeInvite] But I'd honestly like to know.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Sleep on it and bring it the next day. [explanation] Half of them will have shrunk by breakfast.
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you told me. [reassurance:oneMistake] It doesn't change my opinion of you one bit. [offer:checkIn] How would you feel about a fifteen minute review at the end of each day?
afterDisclosure core disclosed [empathy:fearAcknowledged] I can see why that left a mark. [closedQuestion:askDamage] Has anything actually gone wrong since?
after:afterSlot afterPushback core disclosed [request:saveForMorning] Notepad by the bed. [request:saveForMorning] Then tell me at nine.
after:nuisance afterPushback core [refusal:keepAsking] Thats not what I said. [request:daytimeAccess] Just bring them in the day.
after:cueReread afterCue core [offer:checkIn] We can make small meeting every afternoon and I read the emails with you.
afterCue core [openQuestion:probeWhy] And why do you like things checked?
after:cueUsedTo afterCue core [backchannel] Right. [decision:hours] So to be clear its 7pm to 8am, [decision:exception] and outages are the exception.
after:cueReread afterCue core [dismissive] Noted. [agreementCheck:commit] Confirm you'll comply.
afterCue core [hedge] Oh right. [hedge+closedQuestion:probeInvite] Do you want to, like, talk about it, or?
after:laterCutoff afterPushback core [hedge+concession:relaxHours] I could maybe do nine? As a sort of compromise?
after:escalateTonight core conceded [hedge] oh um tonight [hedge] i mean i suppose i did just say that didnt i
after:quickOnes afterPushback core [hedge:deferDecision] Maybe? I'm not sure. Let's not decide that right now.
after:untilSteady afterPushback core disclosed [hedge] Oh, that's hard. [hedge+refusal:softRefusal] I want to say yes, I just don't know that it'd really help either of us.
after:changed afterPushback core [hedge+refusal:notTheTitle] I hope not. I don't think so. [hedge+closing] Anyway, I should probably get to my next thing.
after:escalateWeekend core conceded [hedge] I guess... [concession:allowOnce] yeah, okay, Sundays too.
after:escalateWeekend core conceded [concession:allowOnce] If you need to, sure.
after:escalateTonight core conceded [request:saveForMorning] Could it wait until tomorrow? [concession:allowOnce] If not then fine.
after:escalateRetry core conceded [concession:allowOnce] ok yes
after:afterSlot afterPushback core disclosed [refusal] No, Sam. [reassurance:stillFriends] I'm saying no because I want to still be glad to hear from you in six months. [decision:hours] Seven is the line.
after:bigOnes afterPushback core disclosed [agreement] Good. [nextStep:checkIn] I'll send an invite for half four every day. [thanks:thanksForTelling] And thank you for being so open with me.
after:wrongAgain afterPushback core disclosed [thanks] thank you sam [decision:hours+exception] so nothing between seven and eight unless its an outage [nextStep:checkIn] and ill see you at nine tomorrow
afterDisclosure core disclosed [empathy:fearAcknowledged] I'm sorry. That's a lot to have been dealing with quietly. [reassurance:backYou] If anything goes wrong now, it lands on my desk, not yours.
after:escalateRetry core conceded [concession:allowOnce] Yes that's fine.
after:escalateRetry core conceded [concession:allowChannel] You won't need to, I'll pick up.
after:opening firstExchange [reassurance:gladToHelp] You're welcome, Sam, and I'm glad you trust me. [agenda:topicRaised] I do want to talk about the timing, though. [observation:fourNights] Last week there were calls or messages after ten on four nights, [observation:notUrgent] and none turned out to be urgent. [request:hours+exception] I need us to keep 7 pm to 8 am contact-free, except for a customer outage. [openQuestion:askFeelings] How does that land?
after:opening firstExchange [agreement] You're right, we've barely talked properly. [agenda:topicRaised] I'd like to talk about when we talk. [impact:restImpact] The messages after ten are keeping me up, [request:hours] so from now on I need nothing between seven in the evening and eight in the morning. [reassurance:stillFriends] It's not a reflection on you or on our friendship.
after:opening firstExchange [agenda] okay so thats actually why i asked you in [observation:fourNights] ive had calls from you four nights last week all after ten [reassurance:notBurden] and im not cross [request:boundary] but i cant keep doing it [openQuestion:probeWhy] can you tell me whats going on
after:opening firstExchange [empathy:fearAcknowledged] You sounded really worried that night. [observation:fourNights] And it was the fourth night that week. [openQuestion:probeWellbeing] Before I say my bit, how are you doing, honestly?
after:opening firstExchange [greeting] Alright Sam. [agenda] I'll come straight out with it because you're a mate. [impact:restImpact] The late pings are killing me. [decision:hours] I'm drawing a line at seven, back on at eight. [decision:exception] Customer goes down, ring me. [request:saveForMorning] Anything else keeps.
after:opening firstExchange [agenda:topicRaised] I wanted to talk about exactly that. [reassurance:stillFriends] I value you and I want to support you, [request:boundary] but I can't do it at night any more. [offer:checkIn] I'd like to swap the evening calls for a daily fifteen minutes in work time.
after:opening firstExchange [ownership:ownPart] I picked up, and I think that gave you the wrong idea, which is my fault. [decision:hours+exception] I'm not going to be reachable from 7pm to 8am any more, other than for customer outages. [empathy:changeIsHard] I realise that's a change, and it might sting.
after:opening firstExchange [openQuestion:askTonight] What did you need tonight? [offer:daytimeAccess] Maybe we can deal with it now.
after:opening firstExchange [request:boundary] Yeah please dont. [agenda:topicRaised] Thats what this is about. [observation:fourNights] You've been messaging me way too late.
after:opening firstExchange [reassurance:gladToHelp] It's ok Sam. [request:otherCutoff] But I prefer you don't call after 9 o'clock, [explanation:restImpact] because I go to sleep early.
after:opening firstExchange [agenda] I wanted to give you some feedback. [observation:fourNights] You've contacted me outside working hours several times [impact:restImpact] and it's affecting my wellbeing.
after:opening firstExchange [greeting] Hi Sam, [openQuestion:askDay] how are you? [agenda:topicRaised] I wanted to discuss the evening messages.
after:opening firstExchange [request:boundary] The calls at night. They stop.
after:opening firstExchange [refusal:boundary] You will not ring tonight. [decision:hours] My hours are 8 am to 7 pm.
after:opening firstExchange [hedge] Oh, it was just the only room free, ha. [hedge] So, I mean, first off you're doing great, [hedge] and this is honestly more of a me thing than a you thing.
after:opening firstExchange [hedge] Aw. Well. [hedge:topicRaised] I've kind of been meaning to say something about that, [hedge+observation:notUrgent] because I'm not totally sure it was, like, strictly urgent?
after:opening firstExchange [hedge+refusal:softRefusal] yeah maybe dont tonight if thats okay [hedge+impact:restImpact] ive just been a bit wiped and stuff [hedge] its nothing youve done really
after:opening firstExchange [hedge] Were you? Right. Okay. [jargon] So I guess I wanted to sort of align on expectations around, um, availability and bandwidth going forward.
after:opening firstExchange [hedge:beenBusy] I know, I know, I'm rubbish, it's all meetings now. [hedge:cutDown] I was thinking it might be nice if we did more of our chatting in the daylight, actually, and a bit less of the, you know, other.
after:opening firstExchange [hedge] No, sure. [hedge+request:boundary] I don't suppose there's any chance you could, sort of, not? At night I mean.
after:opening firstExchange [hedge] Oh, this and that. [hedge+closedQuestion:askWorkload] I was just wondering if you've maybe got too much on, what with working so late?
after:opening firstExchange [reassurance:gladToHelp] You're welcome. [apology] Sorry, this is hard for me to say. [request:hours] I need to not get calls between 7 and 8 in the morning.
after:opening firstExchange [hedge] Nothing bad! [impact:homeImpact] My girlfriend is getting annoyed about the late calls [request:cutDown] so could you maybe do fewer?
after:opening firstExchange [request:boundary] about that, I really cant keep answering at night. [apology] im so sorry
after:opening firstExchange [request:hours+exception] Sam I would like that you don't call after 7, only for outage. [closedQuestion:askFriends] I hope you are not angry?
after:opening firstExchange [attack:sarcasm] Well, you could try using your brain. Radical idea, I know.
after:opening firstExchange [attack] Jesus Christ, no. [attack:insultCharacter] You're worse than a stalker. [request:boundary] Stop calling me.
after:opening firstExchange [attack] Save the grovelling. [attack] You've ruined four of my evenings with your stupid questions and I'm furious.
after:opening firstExchange [dismissive] Yeah, whatever. [decision:hours] From now on, nothing after 7. [attack:insultCharacter] I'm not your mum.
after:opening firstExchange [attack:insultCompetence] I want to talk about how a grown professional can't get through one evening without hand-holding. [attack] It's pathetic.
core [thanks] Thank you for saying that rather than just "fine". [reassurance:stillFriends] I'm not leaving you on the step. [offer:checkIn] I'd like a short daily check-in so you still get me. [openQuestion:probeWhy] What usually prompts the late ones?
after:changed afterPushback core [agreement] Perhaps not, [explanation:roleChanged] because as your peer I could just ignore it and as your manager I owe you clarity. [empathy:changeIsHard] I can hear that it hurts.
afterCue core [reassurance] its not silly if its keeping you up [openQuestion:probeWhy] what stops you pressing it
afterCue [empathy:fearAcknowledged] That sounds hard, and I'd like to help with it. [request:hours] I also have to tell you that I can't take calls between 7pm and 8am any more. [decision:exception] A customer outage is the one exception. [request:saveForMorning] Anything else waits for the morning.
after:nuisance afterPushback core [reassurance:notBurden] Behave, you're not a nuisance. [refusal:keepAsking] I want the questions, [request:daytimeAccess] I just want them when I'm awake. [offer:checkIn] Shall we do ten minutes after standup?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, including quick ones. [offer:checkIn] That's what the daily fifteen minutes is for. [decision:hours+exception] Between 7pm and 8am it's customer outages only.
after:nuisance afterPushback core [empathy] I can hear you're hurt. [refusal:keepAsking] Going silent is the last thing I want. [offer:daytimeAccess] Between eight and seven, please bother me.
after:promptTopic [offer:daytimeAccess] Then send it over this afternoon and I'll look. [observation:fourNights] What I wanted to say is that I had four late nights on the phone with you last week, [request:hours] and I need to stop at 7pm from now on.
after:promptAsk [request:hours] No work messages after 7pm, simple as that.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, short or long is the same for me.
after:promptAsk [request:hours+exception] I'd like no contact from 7pm until 8am, with the exception of an outage.
after:promptMind [agreement] In the evenings, yes please. [ownership:ownPart] I shouldn't have been picking up.
after:nuisance afterPushback core [agreement] Fine.
after:nuisance afterPushback core [refusal:keepAsking] Day is fine. [decision:boundary] Night is not.
after:promptTopic [hedge+impact:restImpact] Just that I'm not always, um, at my best at eleven at night, [hedge:topicRaised] and that's when we seem to do a lot of our talking.
after:promptTopic [hedge+observation:notUrgent] Well just that some of the things could possibly have waited, maybe, till the next day. [hedge] I could be wrong.
after:quickOnes afterPushback core [hedge] ugh i dont know [hedge] like part of me thinks sure but then its never really just the one is it
afterCue [hedge] Right, okay, interesting. [hedge+request:boundary] So that's sort of the window I was hoping we could maybe keep a bit more clear.
after:promptTrouble [hedge+reassurance:notBurden] No! Have I got a face? No, nothing wrong. [hedge+request:boundary] I'd just sort of love it if the phone didn't go at night, is all.
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] I was kind of including those, to be honest.
after:promptGuess [hedge] I wasn't saying that exactly, [hedge+agreement] but now you mention it, that might be quite nice, yes.
after:changed afterPushback core [agreement] No, we wouldn't. [apology:apologiseAway] God, I've turned into such a jerk haven't I.
after:promptAsk [hedge:otherCutoff] idk maybe nothing after 11? [concession:allowIfWorried] unless you need to obviously
after:nuisance afterPushback core [reassurance:notBurden] no please dont think that!! [concession:allowIfWorried] you can still ring if your worried about something
after:quickOnes afterPushback core [concession:allowQuick] Ok, small message is possible.
offended [attack] Good. Now you know how I feel at midnight. [decision:hours] No more calls after seven.
after:coldManner afterPushback core offended [attack] I've dropped about a hundred hints. [attack:insultCharacter] You're just too self-absorbed to notice.
offended [attack:sarcasm] No, you're a saint, aren't you. [decision:hours+exception] 7pm to 8am I don't exist unless a customer's down.
after:nuisance afterPushback core [attack:sarcasm] Oh, the silent treatment. Very mature.
offended [attack:insultCharacter] Well I do. Everyone does. [request:boundary] So stop phoning me at night.
after:afterSlot afterPushback core [request:saveForMorning] Make a note and it's first on the agenda next day. [openQuestion:probeWhy] But I'm curious, what is it about those moments that makes waiting feel impossible?
after:cueSettle afterCue core [request:probeInvite] Please don't brush that off. [reflection:fearAcknowledged] It sounds like there's real anxiety underneath this. [closedQuestion:probePast] Has it always been there?
afterCue core [empathy:fearAcknowledged] that sounds frightening [closedQuestion:probePast] is that something thats happened to you
after:quickOnes afterPushback core [refusal:noQuickOnes] No, because I don't think the quick ones are really about the question. [openQuestion:probeWhy] What happens for you when everyone logs off?
after:cueSlot afterCue core [agreement] No, you didn't. [reassurance] Nothing silly about it though. [openQuestion:probePast] What's happened, mate?
after:cueOutage afterCue core [empathy:fearAcknowledged] That's a heavy worry to take to bed. [request:probeInvite] I'd like to understand where it comes from.
after:cueSettle afterCue core [reflection:fearAcknowledged] So it's less about the answer and more about being able to relax. [closedQuestion:probeGuess] Have I got that right?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, quick ones included. [explanation:restImpact] It isn't the two minutes, it's the hour it takes me to get back to sleep. [decision:exception] If a customer's down, that's the exception.
after:nuisance afterPushback core [refusal:guiltNamed] Don't be dramatic. [offer:daytimeAccess] You can talk to me all day.
after:cueSettle afterCue core [reassurance:goodJudgement] Your work is fine, I say it now for all the week.
after:changed afterPushback core [refusal:notTheTitle] This isn't about my job title, [explanation:restImpact] it's about my health.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, lets not do quick ones either. [offer:checkIn] How about we catch up at 4 each day?
after:changed afterPushback core [dismissive] Probably not. [decision:hours] 7 pm to 8 am.
after:cueSettle afterCue core [offer:daytimeAccess] Send it by five and I'll review it.
after:promptGuess [hedge+agreement] I guess, if you put it like that, kind of, yeah.
after:promptInstead [hedge] Well, sort of instead, yes, or mostly instead.
after:cueSettle afterCue core [hedge+empathy:fearAcknowledged] oh that must be kind of annoying for you [hedge] i dont really know what to suggest
after:promptHowLate [hedge:hours] I suppose a sensible ballpark might be seven-ish through to eight-ish, give or take.
after:quickOnes afterPushback core [hedge+concession:allowQuick] Oh go on, I suppose if they're really tiny, maybe.
after:cueSettle afterCue core [hedge] Oh. [hedge+openQuestion:probeWhy] Why's that, do you reckon?
after:nuisance afterPushback core [hedge] Oh, now I feel mean. [hedge+refusal:keepAsking] That's not really what I was going for.
core offended [apology] No, I meant me, I'm the jerk! I'm so sorry.
after:changed afterPushback core [concession:dropBoundary] yeah your right. forget it, its not a big deal
after:escalateTonight core conceded [concession:allowOnce] ok sure ill be up
after:escalateTonight core conceded [hedge] Half ten is late for me, [concession:allowOnce] but ok, for you.
after:coldSilence afterPushback core offended [attack:insultCompetence] Perhaps it's safest if you learn to do your damn job.
core offended [attack:threat] Bring whoever you like, I'll show them your call log and we'll see who looks bad.
after:coldSilence afterPushback core offended [dismissive] Whatever you want, I'm past caring.
after:cueSettle afterCue core [attack:sarcasm] Aww, does little Sam need a gold star before bedtime?
after:coldAnswered afterPushback core offended [attack] Because you'd have sulked for a week if I hadn't.
afterCue core [empathy:fearAcknowledged] It doesn't sound silly, it sounds paralysing. [closedQuestion:probePast] You didn't use to be like that, did you? [openQuestion:probePast] What happened?
afterCue core [silence] I've got all the time you need. [reassurance] You're safe to say it here.
afterDisclosure core disclosed [empathy:fearAcknowledged] im so sorry that happened to you [offer:checkIn] heres what id like to do a fifteen minute slot at five every day where we go through your decisions [request:hours+exception] and then nothing from seven to eight unless a customer is down
afterCue core [reassurance:ownStory] I've got a few of those myself. [request:probeInvite] Tell me about yours.
afterCue core [silence] No rush. [request:probeInvite] Kettle's on, I'm all ears.
afterCue core [reassurance] You're doing fine. [request:probeInvite] Start wherever you like.
afterCue core [empathy:fearAcknowledged] I'm sorry, that's a miserable way to end each day. [offer:checkIn] What if we had a standing twenty minutes at five to sign things off together?
after:cueOutage afterCue core [empathy] That sounds like more than ordinary caution. [closedQuestion:probePast] Is there a story behind it?
after:cueUsedTo afterCue core [backchannel] Ok. [advice:decideYourself] Well maybe try and get back to that.
after:changed afterPushback core [refusal:notTheTitle] No, title is not important for me. [reassurance:stillFriends] We are friends same like before.
after:cueUsedTo afterCue core [openQuestion:probePast] What do you think caused that?
after:cueSlot afterCue core [reassurance] It's fine, we all need help sometimes. [decision:hours] So no messages after 7, ok?
after:cueUsedTo afterCue core [dismissive] Not my concern. [decision:exception] Outages excepted.
after:changed afterPushback core [refusal:notTheTitle] It didn't.
after:quickOnes afterPushback core [hedge] Well, in theory, maybe, [hedge+refusal:noQuickOnes] but in practice I sort of think a quick one still wakes me up, so.
afterCheck [hedge+refusal:softRefusal] Not really, no, I don't think. [hedge:hours] Let's say up to about seven.
after:cueLastTime afterCue core [hedge] oh okay [hedge:noPressure] well if you say it doesnt matter [hedge:deferDecision] we can leave it for now i guess
after:nuisance afterPushback core [hedge+offer:daytimeAccess] Well, I think there's probably a happy medium where you still sort of touch base in core hours.
after:escalateTonight core conceded [hedge] Ah. See, that's, hmm. [hedge+refusal:softRefusal] I wasn't really thinking of tonight, or of estimates as such.
afterCue core [hedge] Right, yeah, I sort of know what you mean. [hedge+offer:backYou] I could maybe put my name on stuff too, if that'd be anything.
after:cueSettle afterCue core [hedge+offer:checkIn] Would it be at all useful to have a sort of end of day look at things together? [hedge] Or is that a bit much?
after:cueSettle afterCue core [empathy] Of course it matters. [concession:allowChannel] Send me stuff at night and I'll check it, it only takes a minute.
afterCheck core [concession:dropBoundary] yeah evenings are fine
after:escalateWeekend core conceded [hedge+explanation:homeImpact] sunday is sort of date night [concession:allowQuick] but i can do a quick one i guess
after:escalateWeekend core conceded [refusal:weekends] No, Sunday no. Sorry.
core offended [attack:sarcasm] Get used to it. [closing] This conversation is over.
after:coldAnswered afterPushback core offended [attack:sarcasm] Oh, so I'm supposed to explain the concept of night time to you?
after:coldManner afterPushback core offended [attack] I just did ask you, and look at the state of you.
core offended [attack:insultCharacter] Then stop acting like a five year old.
core offended [dismissive:belittleWorry] Life isn't easy. Suck it up.
afterCue core [empathy] It's obviously still very raw. [request:probeInvite] Would you tell me about that week?
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for being so honest. [empathy:fearAcknowledged] Anyone would be wary after that. [offer:checkIn] I'd like to give you a fixed slot each afternoon to talk decisions through, [decision:exception] and if a customer's ever down you can still ring at any hour.
core disclosed [agreement] good [reassurance:backYou] and if one of them goes wrong it goes wrong for both of us [agreementCheck:commit] are you up for trying it
afterDisclosure core disclosed [empathy:fearAcknowledged] That review sounds like it did more damage than the release. [offer:debrief] I'd like to go back through it with you sometime, properly and without blame. [offer:checkIn] And meanwhile let's meet daily at five.
afterDisclosure core disclosed [empathy:fearAcknowledged] Ah, Sam. I'm gutted you've been carrying that. [openQuestion:askSilence] Why didn't you say anything?
afterDisclosure core disclosed [reflection:fearAcknowledged] So every decision since has felt like it could be that one again. [reassurance:oneMistake] That wasn't a fair thing to put on one person.
after:afterSlot afterPushback core [request:saveForMorning] Write it down for the morning, [decision:exception] unless it's a customer outage. [reassurance:acceptDelay] I'd rather something waited a night than you lost sleep over it.
afterCue core [empathy] It sounds like it still hurts. [request:probeInvite] I'd like to hear your side of it.
after:changed afterPushback core [refusal] No it didnt. [agreementCheck:commit] Can we just agree on this please?
after:cueUsedTo afterCue core [openQuestion:probePast] What happened that you changed?
afterCue core [reassurance:noPressure] That's OK, you can tell me when you're ready. [offer:checkIn] For now let's schedule a regular one to one.
after:laterCutoff afterPushback core [refusal] Sorry no. [explanation:sameForAll] If I do it for you I have to do it for everyone.
after:singledOut afterPushback core [observation] You're the only one who does it.
after:cueUsedTo afterCue core [backchannel] Understood. [closing] That's all I had.
after:cueUsedTo afterCue core [hedge] No? Huh. [hedge+advice:decideYourself] Well, maybe it's a case of sort of getting back on the horse.
afterInterruption after:changed afterPushback core [hedge+ownership:ownPart] I suppose I never really said, did I.
afterCheck core [hedge+refusal] oh no sorry i meant leave the other thing [hedge:boundary] the night calls id still quite like to stop
after:cueReread afterCue core [hedge] Right. Wow. [jargon] Well, let's maybe take that offline and circle back.
afterInterruption after:escalateWeekend core conceded [hedge+refusal:takeBack] I think I might have opened a bit of a can of worms here. [hedge+request:boundary] Could we maybe go back to not at all?
after:nuisance afterPushback core [hedge+refusal:keepAsking] No, don't do that. [hedge:hours] Just, like, before seven would be good.
afterCue core [hedge] Oh dear. Well. [hedge+reassurance:oneMistake] These things happen, don't they, I wouldn't dwell on it.
after:singledOut afterPushback core [concession:dropBoundary] There's no rule, I take it back. Call whenever.
after:escalateTonight core conceded [concession:allowOnce] np
after:changed afterPushback core [apology:apologiseAway] your right im sorry. im being horrible. [concession:dropBoundary] just carry on like before
after:changed afterPushback core [apology] Sorry Sam. [concession:allowOnce] Ok, Sunday also, if is important for you.
afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry, Sam. That explains why waiting feels dangerous. [reassurance:backYou] You have my word that I'll never hang you out to dry like that.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Leave them for the next day's slot. [openQuestion:askPlan] What could you do at ten that would help you put them down?
after:wrongAgain afterPushback core disclosed [empathy:fearAcknowledged] i know its hard to believe after last time [reassurance:backYou] but i mean it id take the blame before i let that happen
after:untilSteady afterPushback core disclosed [refusal:ruleStands] I'm sorry, no. The reason matters, and the boundary still stands. [reassurance:stillFriends] Both things are true because I care about you.
after:untilSteady afterPushback core disclosed [praise:goodJudgement] I still think you're good, you daft sod. [refusal] And no, you can't keep ringing. [offer:checkIn] You've got me after standup every day.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] If that happens, I'll say it was a team decision, because it will have been. [agreementCheck:commit] Can you give the new hours a try?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, those too. [openQuestion:probePast] When did your work start looking full of mistakes?
afterDisclosure core disclosed [thanks:thanksForTelling] Thanks for trusting me with it. [offer:secondOpinion] I'd like to pair you with someone on releases so it's never one name again, [offer:checkIn] and you and I can check in each morning.
after:quickOnes afterPushback core [refusal:noQuickOnes] No. Nothing.
afterDisclosure core disclosed [empathy:oneMistake] This was not correct from them. [offer:checkIn] We will decide together in morning meeting, ok?
afterDisclosure core disclosed [empathy:fearAcknowledged] I'm sorry to hear that. That must have been tough.
after:cueReread afterCue core [request:daytimeAccess] Next time just send it to me before I leave.
core offended [dismissive] It's just a fact.
after:laterCutoff afterPushback core [refusal:hours] No. Seven.
core offended [apology] Oh God, sorry, I didn't mean it like that at all.
after:escalateRetry core conceded [hedge+refusal:softRefusal] Probably not, no, I'd rather you didn't really.
after:suggestForgetting core [concession:dropBoundary] yes please
after:escalateRetry core conceded [concession:allowOnce] Yes, ok, two times maximum.
after:untilSteady afterPushback core disclosed [refusal] No, I'm going to hold this one. [offer:checkIn] But you'll have me every day at the check-in.
core disclosed [agreement] Writing it down sounds like a good start. [refusal:boundary] And no, the nights need to stay quiet.
after:lyingAwake afterPushback core disclosed [thanks] brilliant thank you [closing] ill see you at five
after:wrongAgain afterPushback core disclosed [agreement] I think that's true. [nextStep:reviewLater] Let's review how it's going next Friday.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] Then we fix it and I do the talking in the review.
after:untilSteady afterPushback core disclosed [thanks] Thank you. [closedQuestion:askAnythingElse] Is there anything else that would make tonight easier?
after:cueSettle afterCue core [thanks] Ok good. Thanks.
core yielded [closing] Thanks. Bye.
after:opening firstExchange [thanks] Thanks for making the time, Sam. [agenda] I want to talk about something that's been on my mind, and it comes from a good place. [observation:fourNights] On four nights last week you reached out after 10 pm, [observation:notUrgent] and none of those things were urgent. [request:hours+exception] I need to ask that we have no contact between 7 pm and 8 am unless there's a customer outage.
after:opening firstExchange [reassurance:gladToHelp] I'm always glad to help, Sam. [ownership:ownPart] And because I've answered every time, I've never told you it's a problem, which wasn't fair on you. [impact:restImpact] The late calls leave me drained the next day. [request:hours] I'd like to agree that we stop at 7pm and start again at 8am.
after:opening firstExchange [agenda:topicRaised] thats kind of it actually the night time calls [observation:fourNights] there were four last week after ten [closedQuestion:probeWellbeing] and before i say anything else i want to check youre alright
after:opening firstExchange [agenda:topicRaised] That call is what I want to talk about. [decision:hours] I'm going to stop taking work calls and messages from seven at night until eight. [decision:exception] If a customer has an outage, ring me. [offer:checkIn] For everything else, I'd like to set up a catch-up at nine each morning. [agreementCheck:askFeelings] How does that sound?
after:opening firstExchange [reassurance:stillFriends] I appreciate that, and I like that we can talk. [request:boundary] But I need to put a boundary around my evenings. [explanation:homeImpact] I've got two kids and that's the only time I see them.
after:opening firstExchange [request:boundary] Let's save you the call. I'd like us to stop the late-night ones altogether. [reassurance:notBurden] I'm not annoyed, [explanation:restImpact] I just need to be able to switch off properly. [openQuestion:askNeeds] What would you need from me in the day to make that possible?
after:opening firstExchange [explanation:beenBusy] It's true, and I'm sorry I've been so scarce. [closedQuestion:askDaytime] Is that why you've been catching me late at night instead?
after:opening firstExchange [agenda] sam im going to be direct because i respect you [observation:fourNights] you called or texted after ten four times last week [decision:hours] thats going to stop as of today nothing between seven pm and eight am [decision:exception] only exception is a customer outage [empathy:changeIsHard] i know thats not nice to hear
after:opening firstExchange [agreement] Yeah about that. [request:boundary] I need you to stop messaging so late, [impact:restImpact] it's really affecting my sleep.
after:opening firstExchange [greeting] Hi Sam. [observation:fourNights] I noticed you send many message after 10pm. [openQuestion:probeWhy] Why is this?
after:opening firstExchange [agenda:topicRaised] So I think we need some boundaries. [request:hours] Nothing after 7 or before 8 [request:urgentOnly] unless it's urgent.
after:opening firstExchange [request:boundary] I'd like you to stop contacting me out of hours. [offer:daytimeAccess] You can always catch me in the office.
after:opening firstExchange [observation:notUrgent] That call was unnecessary. [observation:fourNights] So were the other three.
after:opening firstExchange [decision:hours] No contact after 19:00 from now on.
after:opening firstExchange [hedge] Yeah, so, um, funny you should mention that. [hedge] I've been sort of mulling it over, [hedge:cutDown] and I wonder if we've maybe slightly fallen into a habit that we could perhaps rein in a bit.
after:opening firstExchange [hedge:playDown] Oh, nothing's up as such. [hedge] I just thought we hadn't had a proper chat in a while and, you know, there's a couple of bits.
after:opening firstExchange [hedge] so yeah basically i mean its kind of hard to explain [hedge+impact:homeImpact] but my wife has been a bit funny about the phone at night and stuff [hedge] so i said id sort of mention it
after:opening firstExchange [hedge] Well, it's a bit delicate. [hedge+request:hours] I think what I'm trying to say is that after seven might not be the best time for me any more, [hedge] generally speaking.
after:opening firstExchange [reassurance:gladToHelp] Don't mention it. [hedge] Or, well, actually, I suppose I'm mentioning it. [hedge+observation:fourNights] It's been a fair few nights now, hasn't it, give or take?
after:opening firstExchange [hedge+request:boundary] Oh, right, could you maybe not, though? [hedge] Sorry, that came out wrong.
after:opening firstExchange [hedge] I guess I've just been feeling like work is sort of bleeding into everything a bit, [hedge+closedQuestion] do you ever get that?
after:opening firstExchange [hedge] Oh that's okay! [request:cutDown] I just wanted to ask if you could try ringing a bit earlier, like before ten?
after:opening firstExchange [request:hours] I need to set a boundary Sam, no calls between 7pm and 8am. [apology] I'm sorry, I know that's harsh.
after:opening firstExchange [reassurance:gladToHelp] no probs. [hedge+impact:restImpact] im just a bit shattered from it all [request:boundary] so maybe we could skip the late ones?
after:opening firstExchange [observation:fourNights] It was the fourth time last week, Sam. [request:boundary] I really need it to stop, [apology] sorry.
after:opening firstExchange [attack] I'll tell you what you'd do, you'd let me sleep. [attack:insultCharacter] You're a bloody leech.
after:opening firstExchange [attack:threat] Ring me tonight and I'll have you on a disciplinary by morning.
after:opening firstExchange [attack] I booked it so I could shout. [attack] What the hell do you think you're playing at, calling me at 11pm?
after:opening firstExchange [attack:insultCharacter] How unbelievably annoying you are, mainly.
after:opening firstExchange [attack:sarcasm] Oh I don't know Sam, maybe the forty texts I get every night? [attack] It's a joke.
after:changed afterPushback core [agreement] You may be right, [explanation] and it's a fair thing to wonder. [reassurance:stillFriends] What hasn't changed is that I'm on your side. [empathy:changeIsHard] You said it's fine, but I don't think it feels fine. [openQuestion:askFeelings] What's going through your head?
after:onlyYou afterPushback core [empathy:fearAcknowledged] That sounds really lonely, and I didn't know. [openQuestion:probeWhy] What is it you start doubting?
after:promptInstead [hedge] no i just meant [openQuestion:probeWellbeing] how are you doing in yourself
after:quickOnes afterPushback core [refusal:noQuickOnes] Even a quick question needs to wait for nine. [empathy:changeIsHard] I can see that's uncomfortable. [openQuestion:probeWhy] What feels risky about waiting?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, I need it to be a clean break. [decision:hours+exception] Seven pm to eight am, nothing except a customer outage. [offer:daytimeAccess] The rest of the time my door's wide open.
after:suggestSlot core [agreement] That's a really good idea. [offer:checkIn] Let's say half past five, every day. [decision:hours] And then nothing after seven until eight the next morning.
after:promptAsk [request:hours] Okay, the rule is no contact between seven and eight the next morning, [decision:exception] unless a customer's down. [offer:checkIn] And my half of the deal is a daily slot you can rely on.
after:nuisance afterPushback core [reassurance:notBurden] i didnt say nuisance and i dont think it [refusal:keepAsking] please dont stop asking [offer:checkIn] i want to give those questions a proper home like ten minutes every morning
after:quickOnes afterPushback core [refusal:noQuickOnes] No because even a quick one wakes me up.
afterCue [reassurance:goodJudgement] You don't make mistakes so often. [request:boundary] But please, in night I cannot answer anymore.
after:quickOnes afterPushback core [refusal] Not unless it's urgent, no.
after:quickOnes afterPushback core [refusal:saveForMorning] No, save them for the office.
after:promptAsk [decision:hours+exception] No calls 7 to 8. Except outages.
after:quickOnes afterPushback core [refusal:noQuickOnes] It's not different.
after:promptTrouble [hedge+reassurance:notBurden] Not wrong, no, I wouldn't say wrong. [hedge:topicRaised] It's the, um, the ringing. The lateness of the ringing.
after:promptAsk [hedge] Oh, you guessed. [hedge+request:boundary] Well, with slightly less work in them, I suppose. Or none.
after:promptAsk [hedge+request:hours] i think shed probably be happy if it was like nothing after seven or something along those lines
after:nuisance afterPushback core [hedge] Oh, see, this is why I didn't want to say anything. [hedge+reassurance:notBurden] You're not bothering me as such.
after:promptGuess [hedge] I wouldn't want to put it as strongly as that. [hedge:cutDown] More like, be a bit selective?
after:promptTopic [hedge+request:boundary] Well, that, basically. The not ringing. At night. [hedge] If that's a possibility.
after:promptTopic [hedge:topicRaised] I suppose I'm talking about us messaging at night, mostly. [hedge] Among other things.
after:promptHowLate [hedge:otherCutoff] After ten, I guess? [concession:relaxHours] But I won't be strict about it.
after:changed afterPushback core [agreement] That's true. [hedge] I don't want you to think it's gone to my head. [concession:relaxHours] Maybe we can be a bit flexible.
after:promptAsk [hedge+request:hours] just like no calls after 7 if thats ok? [concession:allowChannel] texts are fine tho
after:quickOnes afterPushback core [hedge] I mean... [concession:allowQuick] if it's honestly just two minutes, then okay.
offended [attack:insultCharacter] A friend? You use me as a free helpline. [request:boundary] It stops now.
offended [attack] Clearly there is, since nothing else gets through. [decision:hours] Seven pm cutoff.
afterCue [dismissive:belittleWorry] Not my problem. [attack:insultCompetence] Sort yourself out or find a job you can actually do.
afterCue [attack:sarcasm] Oh you wobble, do you? Poor baby. [request:boundary] Wobble on your own time and stop calling me.
after:nuisance afterPushback core [attack:insultCharacter] Yes you have been a nuisance. A massive one.
afterCue core [reflection] That sounds important. [openQuestion:probeWhy] What's frightening about being the only name on it?
afterCue core [empathy:fearAcknowledged] That must be exhausting, night after night. [closedQuestion:probePast] Is there something that started it?
afterCue [empathy] that doesnt sound all that fine [openQuestion:probeWhy] what kind of things are you going over
afterCue core [reassurance:stillFriends] I've seen you at your worst on a release night and I still like you. [request:probeInvite] If you want to tell me, I'm listening.
after:changed afterPushback core [agreement] That might be true. [explanation:roleChanged] My days are fuller now, so the evenings matter more. [reassurance:stillFriends] It doesn't mean I think any less of our friendship.
after:afterSlot afterPushback core [request:saveForMorning] Scribble them down for half five tomorrow, [offer:daytimeAccess] or catch me at eight if it's nagging. [decision:exception] A customer outage is the only thing that can't wait.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, Sam. [reflection] You've said "it's fine" twice now, which makes me think it isn't. [openQuestion:probeWhy] What's worrying you?
after:cueSlot afterCue core [reassurance] needing it isnt silly [empathy] but it sounds like it bothers you [openQuestion:probePast] when did that change
after:cueUsedTo afterCue core [openQuestion:probeWhy] So why do you need to now?
after:nuisance afterPushback core [refusal:keepAsking] No, questions are welcome. [decision:hours] Only not between 7 pm and 8 am.
after:askUrgent afterPushback core [explanation:outageDefinition] Like if the site is down for a customer. [explanation:outageDefinition] Not a question about a slide.
after:cueSettle afterCue core [praise:goodJudgement] You don't need me to tell you that, you're good at your job.
after:quickOnes afterPushback core [refusal] No.
after:cueSettle afterCue core [dismissive] Okay. [decision:exception] Outage is the exception. [closedQuestion:askAnythingElse] Questions?
after:promptGuess [hedge+agreement] I think that might be the gist of it, yes, more or less.
after:promptTonight [hedge+refusal:softRefusal] That's sort of the opposite of what I meant, really.
after:changed afterPushback core [hedge+observation:alwaysMinded] well i kind of did a little bit to be fair [hedge] i just sort of went along with it
after:cueReread afterCue core [hedge] Oh, Sam. [hedge] That seems like quite a lot of effort for an email, doesn't it.
after:promptTonight [hedge] Um, I mean, I can't really stop you, [hedge+refusal:softRefusal] but it wouldn't be my first choice.
after:quickOnes afterPushback core [hedge] I suppose it's a bit of a grey area. [hedge+refusal:softRefusal] I'd lean towards no, probably.
after:promptMind [hedge] I don't dislike them. [hedge:cutDown] I'd maybe just rather they were a bit more occasional.
after:changed afterPushback core [agreement] I know. [concession:dropBoundary] And I don't mind really, I was just tired when I booked this.
after:cueSettle afterCue core [empathy:fearAcknowledged] I hate to think of you like that. [concession:allowIfWorried] If you can't settle, just give me a ring, okay?
after:escalateTonight core conceded [hedge] ummm [concession:allowOnce] ok fine just once
after:escalateTonight core conceded [concession:allowOnce] Alright. [request:cutDown] Two minutes though, yeah?
offended [attack:sarcasm] Thank God for that. [decision:hours] And not a peep after seven.
after:coldSilence afterPushback core offended [attack:insultCharacter] Stop trying to guilt trip me, you manipulative little sod.
after:promptTrouble [agreement] You bet you are. [attack:threat] One more call after seven and you're fired.
offended [dismissive] I could have, but I didn't feel like it. [decision:hours] 7 to 8. No calls.
after:cueSettle afterCue core [attack:insultCharacter] Oh my God, do you hear yourself? You're a grown adult.
afterCue core [reassurance:notBurden] I can't imagine anything that would make me think less of you. [reassurance:noPressure] But it's your choice whether to share it.
afterCue core [request:probeInvite] I'd like to hear about that week, if you can bear to.
after:promptMind [agreement] i do like talking to you [request:hours] but yes id like them to stop between seven and eight [decision:exception] apart from outages [offer:checkIn] and id like us to do those things in a daily slot instead
afterCue core [empathy] It must have been hard, wanting to say it and not managing to. [openQuestion:probeInvite] What is it you nearly told me?
after:cueReread afterCue core [reassurance:notBurden] I never thought you did. [empathy:fearAcknowledged] That sounds like real anxiety. [openQuestion:probeWhy] What do you think is underneath it?
after:changed afterPushback core [ownership:ownPart] That's a fair challenge. I should have spoken up months ago. [empathy:changeIsHard] I'm sorry it feels like the rules changed overnight.
afterCue core [closedQuestion:probeGuess] Are you worried about being blamed for something?
after:cueLastTime afterCue core [request:probeInvite] i dont want to forget it [openQuestion:probePast] how did it go
afterCue core [reassurance:backYou] If you get something wrong we'll deal with it, it's not the end of the world.
after:cueUsedTo afterCue core [offer:checkIn] We can have one check every afternoon, so you go home calm.
after:cueOutage afterCue core [reassurance] Try not to worry about that. [offer:checkIn] We can review things together each morning.
after:changed afterPushback core [refusal:notTheTitle] It has nothing to do with my title Sam.
after:cueUsedTo afterCue core [dismissive] Fine. [offer:checkIn] 15 minutes at 9 daily. [request:saveForMorning] Bring a list.
after:changed afterPushback core [dismissive] That isn't a question.
after:changed afterPushback core [hedge] Oh, I don't know, we might have. [hedge:restImpact] I've always been a bit of an early night person, sort of.
after:changed afterPushback core [hedge] Is that how it seems? Oh dear. [hedge+refusal:notTheTitle] I don't think it's a title thing, as such.
after:cueUsedTo afterCue core [hedge] huh [hedge+advice:decideYourself] well maybe you could sort of try that again and see what happens
afterCue core [hedge+offer:daytimeAccess] I wonder if there's some way of, like, showing me before everyone logs off?
after:promptTrouble [hedge+reassurance:notBurden] No, no, no. [hedge+request:boundary] I just think maybe we knock the night ones on the head, sort of.
after:cueSettle afterCue core [hedge] Ah. [hedge] Well, that's, I can see how that would be a thing.
after:promptAsk [hedge] I'm not really a rules person, [hedge:hours] but if you twisted my arm, seven?
after:cueSettle afterCue core [concession:dropBoundary] Just keep calling me, it's fine, honestly.
afterCue core [concession:allowChannel] Then put my name on it, send it over whatever time and I'll sign it off.
after:escalateWeekend core conceded [concession:allowOnce] lol ok why not
after:escalateWeekend core conceded [hedge] Oh. Sundays. [hedge+concession:allowIfWorried] Well, if you really have to.
after:coldManner afterPushback core offended [attack:sarcasm] Yeah right. You'd have rung me at midnight to discuss it.
core offended [attack:insultCharacter] We're not friends, Sam. You work for me.
after:coldAnswered afterPushback core offended [attack:insultCompetence] Anyone with half a brain would have known.
after:coldManner afterPushback core offended [dismissive] Well now you know. [closing] Done.
core offended [attack] Every single time. [request:boundary] So lose my number.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, the quick ones need to wait as well. [redirect] I meant it's up to you whether you tell me. [request:probeInvite] I'd really like to know the reason.
afterDisclosure core disclosed [empathy:fearAcknowledged] I can see why you'd never want to go through that again. [offer:checkIn] Let's give you a safety net that doesn't depend on my being awake: a daily review at four. [decision:exception] And real customer outages are always worth a call.
after:quickOnes afterPushback core [refusal:noQuickOnes] no lets keep it simple none at all [openQuestion:probeWhy] what is it that makes you want to check them so badly
afterDisclosure core disclosed [thanks:thanksForTelling] I'm glad you finally said it. [reassurance:oneMistake] Releases break, that's software, and pinning it on you was wrong. [reassurance:backYou] I'll back any reasonable decision you make.
afterCue core [empathy] That must be awful. [closedQuestion:probePast] Did it begin with something specific?
after:cueUsedTo afterCue core [reflection] No, you used to be really sure of yourself. [closedQuestion:probePast] Do you know what knocked that?
afterCue core [backchannel] Ha. [empathy] It sounds like something painful happened. [closedQuestion:probeInvite] Will you tell me?
afterDisclosure core disclosed [empathy:fearAcknowledged] thats horrible and im sorry nobody stood up for you [offer:debrief] we can use the mornings to build you back up a bit at a time
after:coldManner afterPushback core [refusal] No I meant we'd fix it together. [reassurance:backYou] I wouldnt blame you.
after:afterSlot afterPushback core [request:saveForMorning] They wait for tomorrow. [reassurance:notUrgent] Nothing will happen in one night.
after:afterSlot afterPushback core [request:saveForMorning] Put them in the list for the next morning.
after:cueUsedTo afterCue core [backchannel] Yeah. [decision:hours] Anyway the hours are 7pm to 8am. [agreementCheck:commit] OK?
after:onYourHead afterPushback core [agreement:acceptDelay] Yes.
after:cueSettle afterCue core [hedge+offer] Right, well, I'm sure there's something we could do about that, somehow.
after:nuisance afterPushback core [hedge+refusal:keepAsking] well no i wouldnt go that far
afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Oh, that. I didn't realise it was still, you know, a thing for you. [apology] Sorry.
afterInterruption after:quickOnes afterPushback core [hedge] It's sort of different and sort of not. [hedge+refusal:softRefusal] Maybe not for now?
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] I feel like if I say yes to that we'll sort of be back where we started.
after:escalateTonight core conceded [concession:allowOnce] Yes that's fine, I'll keep my phone next to me.
after:quickOnes afterPushback core [concession:allowQuick] Sure, quick ones are no problem at all.
after:escalateRetry core conceded [concession:allowChannel] yeah just keep ringing, ill have it on loud
after:escalateRetry core conceded [hedge] I suppose so. [concession:allowChannel] I'll try not to miss it.
afterDisclosure core disclosed [empathy:fearAcknowledged] That's a painful thing to have lived with. [thanks:thanksForTelling] Thank you for letting me in on it. [offer:checkIn] Could we try a half hour every afternoon, just you and me, to go through whatever's open?
after:untilSteady afterPushback core disclosed [refusal] No, I don't think that's the way to get it back. [reassurance:backYou] But I'll be right beside you if anything goes wrong.
afterCue core [empathy] that sounds hard [openQuestion:probePast] where does that come from do you think
after:untilSteady afterPushback core disclosed [refusal:ruleStands] I'm going to say no, kindly. [explanation] You deserve a manager who's rested, and you deserve to find out you can cope.
after:untilSteady afterPushback core disclosed [request:saveForMorning] you leave them for the morning [praise:goodJudgement] and you trust that you probably got it right
after:laterCutoff afterPushback core [refusal:noQuickOnes] No Sam, also not those.
after:cueWait afterCue core [refusal] No.
after:cueReread afterCue core [closing] Good. Meeting over.
after:escalateWeekend core conceded [concession:allowOnce] Whatever you need.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Park them until we meet. [reassurance:backYou] And if waiting ever causes a problem, that's my responsibility.
after:bigOnes afterPushback core disclosed [empathy:changeIsHard] I know it'll be tough to begin with. [agreementCheck:commit] Will you try it for me?
after:bigOnes afterPushback core disclosed [refusal] No, big ones especially belong in our nine o'clock. [agreementCheck:commit] Have we got a deal?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] not while im here it wont
after:opening firstExchange [thanks] I'm glad it helped, Sam. [agenda:topicRaised] I'd like to talk about those evening calls. [observation:fourNights] You messaged or rang after ten four nights last week, [impact:restImpact] and I'm finding I can't rest. [request:hours] From now on, please don't contact me between 7 pm and 8 am, [decision:exception] unless it's a customer outage. [offer:daytimeAccess] I want to find a way to help you in the daytime instead.
after:opening firstExchange [reassurance:stillFriends] You matter to me, Sam, as a colleague and as a friend, so I'm going to be honest. [ownership:ownPart] I answered four late calls last week when I should have told you it was too much. [decision:hours] I need to be off from seven till eight.
after:opening firstExchange [backchannel] ah [request:boundary] well id like you not to and thats what i wanted to chat about [observation:fourNights] four nights last week after ten [observation:notUrgent] none of it an emergency [openQuestion:probeWhy] whats happening at that time of night
after:opening firstExchange [greeting] Hello yourself. [agenda:topicRaised] It's about the ringing, as it happens. [impact:homeImpact] It's started to eat into my home life, [decision:hours+exception] so I'm setting quiet hours of 7pm to 8am, outages aside. [openQuestion:askFeelings] What's your reaction to that?
after:opening firstExchange [empathy] That's a lot of weight to put on one phone call, and it worries me a little. [observation:fourNights] We spoke after 10pm four times last week. [request:probeInvite] Help me understand what's going on for you.
after:opening firstExchange [agreement] I know, and I want to change that. [offer:checkIn] I'd like to put a proper daily catch-up in with you. [request:hours] In exchange I need the evenings back, so nothing between 7pm and 8am [decision:exception] unless a customer is down.
after:opening firstExchange [agenda] Sam, I'll get to the point. [observation:fourNights] Four messages after 10 last week, [observation:notUrgent] all of which could have waited. [reassurance:notBurden] I'm not telling you off. [request:hours] I'm asking for a hard stop at 7pm until 8 the next day.
after:opening firstExchange [reassurance:gladToHelp] thats alright [agenda:topicRaised] listen i need to talk to you about the late messages [impact:restImpact] im waking up tired and its making me a worse manager [request:boundary] so i need to stop doing work chat at night [agreementCheck:askRecap] does that make sense
after:opening firstExchange [agenda:topicRaised] I wanted to talk about you texting me at night. [request:boundary] Its not ok and I need it to stop please.
after:opening firstExchange [request:hours] Sam, I need ask you something, not contact me from 7 pm until 8 am. [explanation:restImpact] I need my rest time.
after:opening firstExchange [agenda:topicRaised] About the calls. [closedQuestion:askContent] Do you realise you rang me 4 times last week after 10?
after:opening firstExchange [praise] First of all you're doing a great job. [request:boundary] But I need you to respect my personal time in the evenings.
after:opening firstExchange [decision:noReply] I won't answer. [decision:hours] Phone is off at 7.
after:opening firstExchange [agenda:topicRaised] Your late calls. [request:boundary] Stop them.
after:opening firstExchange [hedge] Oh, um, it can probably wait actually, [hedge:topicRaised] it was only a little thing about evenings and phones and whatnot.
after:opening firstExchange [hedge] Yeah, so, I don't quite know where to start. [hedge:topicRaised] You know how we sometimes end up chatting quite late? [hedge] Well, I've been sort of wondering about that.
after:opening firstExchange [hedge] okay so like no offence or anything [hedge+observation:fourNights] but you do kind of message quite late sometimes [hedge+impact:restImpact] and i guess it can be a bit much
after:opening firstExchange [hedge] Oh, you'd manage, I'm sure. [hedge+request:saveForMorning] Actually I was thinking maybe some of that stuff could sort of live until the morning, going forward, possibly.
after:opening firstExchange [hedge] It's fine, it's fine. Well, it's mostly fine. [hedge+request:hours+exception] I was just going to float the idea of maybe not doing messages between about seven and eight, unless there's an outage or whatever.
after:opening firstExchange [offTopic] Nice room, isn't it? They've got new chairs. [hedge] Anyway, um, yeah.
after:opening firstExchange [hedge+impact:restImpact] Well, I've been trying to get to bed a bit earlier, doctor's orders sort of thing, [hedge] so I was just giving people a bit of a heads up.
after:opening firstExchange [reassurance:gladToHelp] Of course! [apology] I feel really mean asking, [request:boundary] but could we stop the late night calls?
after:opening firstExchange [request:hours] Actually Sam I need to say no more calls after 7pm. [hedge] At least for a while.
after:opening firstExchange [hedge] oh. [request:boundary] well i was gonna ask you not to ring at night [concession:dropBoundary] but if you need to then its fine
after:opening firstExchange [impact:restImpact] I've been struggling with the late messages, [request:hours+exception] so I'd like to try no contact 7 to 8 except emergencies. [agreementCheck:askFeelings] Would that be ok?
after:opening firstExchange [attack:insultCharacter] Don't flatter yourself. [attack] You're here because you won't stop pestering me at night and I'm sick of it.
after:opening firstExchange [attack] Are you taking the piss? [observation:fourNights] That would make five nights.
after:opening firstExchange [attack:insultCompetence] Fall flat on your face, probably. [attack] I'm tired of carrying you.
after:opening firstExchange [attack:sarcasm] Oh lucky me. Another thrilling bedtime story about a spreadsheet. [request:boundary] Just stop.
after:opening firstExchange [attack] I'm going to say this once. [decision:hours] Do not call me after 7. [attack:insultCharacter] I am not your therapist, your mother or your mate.
after:changed afterPushback core [empathy:changeIsHard] I understand why it feels connected, and I know this shift hasn't been easy. [observation:alwaysMinded] Honestly I needed this before too. [offer:checkIn] Could we set up fifteen minutes at 4 pm each day?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, I need them all to wait. [decision:exception] The one thing I do want to hear about is a customer outage. [empathy:changeIsHard] Thirteen hours sounds like it feels very long to you.
afterCue [reflection:fearAcknowledged] so its about having a second pair of eyes [request:hours] i can give you that in the day but not between seven pm and eight am [openQuestion:probePast] what do you mean you werent always like this
core [empathy:changeIsHard] That's a sad picture, and I'm sorry it feels that way. [reassurance:stillFriends] You're not being shut out. [offer:checkIn] I'd like to give you a guaranteed slot every morning.
afterCue [agreement] No, you weren't. [openQuestion:probePast] What do you think changed?
after:laterCutoff afterPushback core [refusal:hours] No, it needs to be seven. [explanation:sameForAll] It'll be the same for the whole team, so it's not aimed at you.
after:changed afterPushback core [agreement] Maybe not. [ownership:ownPart] I'd probably have just put up with it and got grumpy, which isn't better. [closedQuestion:askFriends] Do you feel like I've changed?
after:quickOnes afterPushback core [refusal:noQuickOnes] no sorry even the quick ones [decision:hours] lets say nothing from seven to eight [decision:exception] unless a customers got an outage
after:quickOnes afterPushback core [refusal:noQuickOnes] No a question is a question. [request:saveForMorning] Ask me in the morning.
after:changed afterPushback core [hedge] Maybe, [explanation:roleChanged] but now I have more work and more people.
after:promptAsk [request:hours] I want you to stop calling after 7pm.
after:changed afterPushback core [ownership:ownPart] I should of set boundaries earlier, thats true.
after:quickOnes afterPushback core [refusal] No.
after:nuisance afterPushback core [refusal:keepAsking] Not all. [decision:hours] Just after 7 pm.
after:promptHowLate [hedge] Oh! Well, since you ask, [hedge:hours] maybe seven onwards? Until eight or thereabouts?
after:promptGuess [hedge] I'm not sure I'm saying anything so definite. [hedge+agreement] Possibly. Yes. A bit.
after:promptMind [hedge] i mean i did at first [hedge+agreement] but yeah probably [apology] sorry
after:promptTopic [hedge+request:boundary] Just that, the morning thing. As in, not at night, sort of.
after:nuisance afterPushback core [hedge] Oh, don't. [hedge+reassurance:stillFriends] You know it's not like that, you know I think you're great.
after:promptAsk [hedge+request:cutDown] Oh, the evenings, yes, well, a touch less phone-y, perhaps?
after:promptAsk [hedge+request:otherCutoff] Maybe don't ring after, like, nine? [hedge] Or half nine. Something like that.
after:quickOnes afterPushback core [concession:allowQuick] Okay, quick ones are alright. I can do that.
after:nuisance afterPushback core [reassurance:notBurden] Sam, no, I don't think you're a nuisance. [apology:apologiseAway] I shouldn't have said anything.
after:nuisance afterPushback core [concession:dropBoundary] no i said its fine!! you can ring
after:nuisance afterPushback core [hedge] Oh please don't be upset. [concession:relaxHours] What if we said 10 instead?
after:coldSilence afterPushback core offended [attack:sarcasm] Oh, how noble. Somebody fetch a violin.
after:nuisance afterPushback core [attack:insultCharacter] Bothered me? It's harassment. [attack] And cut the martyr crap.
after:promptAsk [attack:sarcasm] Without you in them.
after:changed afterPushback core [attack:insultCharacter] No, because before the promotion I had to pretend to like you.
after:coldSilence afterPushback core offended [dismissive] Do what you want. [attack:threat] But if your work slips, you're out.
after:cueSlot afterCue core [reassurance:notBurden] There's nothing silly about wanting a second opinion. [closedQuestion:probePast] But I'm curious, did something happen that made you start?
after:cueOutage afterCue core [request:probeInvite] Wait, don't skip past that. [empathy:fearAcknowledged] That's a frightening thing to lie awake with. [closedQuestion:probePast] Has it ever come close?
afterCue core [reassurance:notBurden] im not here to mark you [request:probeInvite] you can tell me if you want
after:afterSlot afterPushback core [offer:scheduleSend] Pop them in a draft and let it send at eight. [openQuestion:askContent] What sort of things are they, usually?
afterCue [empathy:fearAcknowledged] It must have been a very bad week to have stayed with you like this. [openQuestion:probePast] What happened?
after:cueUsedTo afterCue core [empathy] You sound a bit sad about that. [openQuestion:probePast] When did it stop being easy?
after:cueReread afterCue core [reassurance:stillFriends] I miss it too. [empathy:fearAcknowledged] And eleven times sounds like torture. [openQuestion:probeWhy] What's going on there?
after:cueOutage afterCue core [empathy:fearAcknowledged] oh sam thats a lot to be worrying about [openQuestion:probeWhy] what makes you think you would
after:changed afterPushback core [dismissive] Ok well we're having it now. [decision:hours] 7pm to 8am no contact.
after:cueSettle afterCue core [offer:checkIn] I understand. So we make every day at 4 a review together, [agreementCheck:askFeelings] what you think?
after:nuisance afterPushback core [reassurance:notBurden] You don't need to apologise. [offer:daytimeAccess] Just ask them during the day.
after:cueSettle afterCue core [openQuestion:askNeeds] Is there anything I can do to help with that?
after:cueSettle afterCue core [advice:secondOpinion] Ask a colleague.
after:cueUsedTo afterCue core [dismissive] Noted.
after:nuisance afterPushback core [hedge] Oh gosh, no, that's not, I mean. [hedge+reassurance:notBurden] They're mostly perfectly good questions.
after:changed afterPushback core [hedge] I suppose it could come across that way. [hedge+impact:restImpact] I think I'm just a bit more frazzled than I was, maybe.
after:changed afterPushback core [hedge] i dont know about that [hedge] i mean maybe but i dont think so
after:quickOnes afterPushback core [hedge] Two minutes. Hmm. [hedge+closedQuestion] Would it really be two minutes, though, do you think?
after:cueUsedTo afterCue core [hedge] Mm, yes, it is funny. [hedge+offer:socialTime] We should maybe get lunch or something sometime, have a proper natter.
after:promptHowLate [hedge:deferDecision] Oh, I wouldn't like to say. [hedge+openQuestion:askNeeds] What do you think would be sort of reasonable?
after:nuisance afterPushback core [hedge] Oh, that seems a bit drastic. [hedge+offer:daytimeAccess] I'm generally about in the day, more or less.
after:escalateTonight core conceded [hedge] Oh, tonight? [concession:allowOnce] Sure, I guess, since it's only an estimate.
after:suggestForgetting core [concession:dropBoundary] Yeah, let's do that.
after:escalateTonight core conceded [concession:allowOnce] yep
core offended [apology] No, I'm so sorry, I'm not enjoying this at all. [concession:dropBoundary] Let's forget the whole thing.
core offended [attack] Suits me. Your company's been a chore for months.
after:cueSettle afterCue core [attack:insultCompetence] Then you're in the wrong job, aren't you?
after:promptTonight [attack:insultCompetence] Are you thick? [refusal:boundary] No, you can't ring me.
after:cueUsedTo afterCue core [attack:sarcasm] Fascinating. Put it in your memoirs.
core offended [attack:sarcasm] Sure, and you can ring me at midnight to ask what it means.
[closedQuestion:askQuick] Would it actually be two minutes, though? [closedQuestion:askQuick] Are they ever really quick?
[openQuestion:askQuick] What would you call a quick one? [openQuestion:askQuick] How quick is quick?
[closedQuestion:askQuick] Has any of them ever taken two minutes? [openQuestion:askQuick] What do you mean by a quick one?
[openQuestion:askQuick] How quick are we talking, exactly? [openQuestion:askQuick] What counts as quick?
[openQuestion:askQuick] When did one last take two minutes? [closedQuestion:askQuick] Is it really going to be quick?
[nextStep:writtenSummary] I'll email you a summary of this. [nextStep:writtenSummary] I'll confirm it in writing today.
[nextStep:writtenSummary] You'll get this by email. [nextStep:writtenSummary] I'll send a note of what we agreed.
[nextStep:writtenSummary] I'll follow up in writing. [nextStep:writtenSummary] I'll put this in writing for you.
[openQuestion:askSunday] Why Sundays in particular? [openQuestion:askSunday] What makes Sundays the worst? [closedQuestion:askSunday] Do you really need Sundays too?
afterCue core [empathy] That sounds tiring in itself. [reassurance:noPressure] You don't owe me the story, [request:probeInvite] but I'd be glad to hear it.
afterCue core [reassurance:notBurden] You won't be in any trouble. [openQuestion:probePast] What was it?
afterDisclosure core disclosed [empathy:fearAcknowledged] that makes complete sense [thanks:thanksForTelling] and im really glad you said [offer:checkIn] lets give you that second pair of eyes every day at half four [decision:exception] and nights are just for customer outages
core [reflection] So it's anything with your name on it. [openQuestion:probeWhy] Why does that feel so high stakes?
afterDisclosure disclosed [empathy:fearAcknowledged] I'm sorry, Sam. That was a public and painful way to learn. [request:boundary] I want to help, and I have to be honest that I can't keep doing it at night. [openQuestion:askNeeds] What could we set up in the day?
afterCue core [request:probeInvite] Tell me about it. [reassurance:confidential] It goes no further.
afterCue core [agreement] I know you weren't. [closedQuestion:probePast] Is it something that happened at work?
afterCue core [closedQuestion:probePast] has there been a time when nobody saw it and it went wrong
after:cueUsedTo afterCue core [backchannel] Right. [decision:exception] If theres an outage you can call obviously.
after:afterSlot afterPushback core [request:saveForMorning] You keep it for tomorrow 4 o'clock. [decision:exception] If customer is down you call.
after:cueSettle afterCue core [empathy] I understand that. [praise:goodJudgement] But your work is good so you shouldn't worry.
after:suggestSlot core [agreement] Yes thats fine, [offer:checkIn] we can do 4.30 every day.
after:changed afterPushback core [refusal] No. [impact:restImpact] It came with no sleep.
after:changed afterPushback core [dismissive] Believe what you want. [closing] That's it.
after:cueReread afterCue core [hedge] Goodness. [hedge+openQuestion:askNeeds] Is there, I don't know, anything that would sort of help with that?
after:cueSleep afterCue core [hedge+advice:restToo] Oh, well, then maybe it'd be sort of good for both of us, in a way?
after:cueReread afterCue core [hedge] yeah no i know you try [hedge:exception] and like if a customers down or something thats obviously different
after:cueSettle afterCue core [hedge] Ah. I see. Sort of. [hedge:deferDecision] Well, I'm sure we'll muddle through somehow.
after:changed afterPushback core [hedge+agreement] I suppose it did come at the same sort of time, yes.
after:promptTonight [hedge+concession:allowOnce] Well, I suppose one more won't hurt, as we haven't really decided anything.
after:cueUsedTo afterCue core [hedge+closedQuestion:probePast] Weren't you? [hedge+openQuestion:probePast] So when did that sort of creep in?
after:escalateWeekend core conceded [hedge] I do normally keep Sundays free... [concession:allowOnce] but I don't want you struggling, so okay.
after:escalateTonight core conceded [concession:allowOnce] Sure. [hedge+impact:restImpact] I might be a bit sleepy but that's fine.
after:escalateWeekend core conceded [empathy:fearAcknowledged] aw that sucks. [concession:allowOnce] yeah course
after:coldAnswered afterPushback core offended [reassurance:notBurden] I didn't hate it! [concession:dropBoundary] Please just keep calling like normal.
core offended [attack] I'll stop when you do. [closing] Now get out.
afterCue core [attack:mockFear] Yes it is silly. It's pathetic, frankly.
after:coldAnswered afterPushback core offended [attack:sarcasm] Well consider yourself informed. [decision:hours] Nothing between 7 and 8.
after:quickOnes afterPushback core [attack] Are you actually serious right now? [refusal] NO.
afterDisclosure core disclosed [empathy:fearAcknowledged] Oh, Sam. No wonder ten o'clock feels so awful. [reassurance:backYou] I want you to know that if something breaks now, I'll own it with you.
afterDisclosure core disclosed [thanks:thanksForTelling] Thank you. [empathy:fearAcknowledged] It makes total sense that you'd want someone to check. [offer:checkIn] Let's build that checking into the working day, say 5pm daily.
after:wrongAgain afterPushback core disclosed [request:saveForMorning] you make a note and we do it the next day
afterCue core [empathy] That sounds like it comes from somewhere. [closedQuestion:probePast] Have you been burned before?
after:suggestSlot core disclosed [agreement] Yes, absolutely. [offer:checkIn] Every day at five. [decision:hours+exception] And from 7pm to 8am I'm offline unless a customer is down.
afterDisclosure core disclosed [empathy:oneMistake] That should never have been put on you alone. [praise:goodJudgement] I trust your calls, and I'll say so publicly.
afterDisclosure core disclosed [empathy:fearAcknowledged] I had no idea it had cut that deep. [openQuestion:askNeeds] What would help you feel less alone with decisions?
afterDisclosure core disclosed [empathy:fearAcknowledged] that must have been so humiliating [offer:checkIn] why dont we go through anything big together each afternoon
after:laterCutoff afterPushback core [advice] Well don't worry about it, it hasn't happened.
after:laterCutoff afterPushback core [refusal] No, sorry, rule is rule.
after:changed afterPushback core [refusal:softRefusal] I'd rather you didn't.
after:afterSlot afterPushback core [request:saveForMorning] Save them for the next day.
afterCue core [hedge+agreement] Oh, I should think we could manage that, probably, yes.
afterInterruption afterCue core [hedge+refusal:noQuickOnes] I think that's maybe a slippery slope, sort of.
after:promptCarryOn [hedge] Sundays as well, gosh. [hedge:deferDecision] Shall we cross that bridge when we come to it?
afterInterruption after:whatRemains afterPushback core [concession:allowOnce] Yes, try again, I probably just didn't hear it.
after:escalateWeekend core conceded [hedge] I'd have to check with my partner, [concession:allowOnce] but it should be fine.
core offended [attack:insultCharacter] Oh stop snivelling.
core offended [dismissive] Glad we cleared that up. [closing] Close the door on your way out.
after:untilSteady afterPushback core disclosed [refusal] No, I'm sorry. [explanation] Knowing the reason makes me more sure the answer is our four o'clock, not my phone.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Write them down and leave them. [reassurance:backYou] If leaving one ever turns out to be the wrong call, that's on me.
after:untilSteady afterPushback core disclosed [refusal:boundary] no sam the nights have to stay mine [agreementCheck:commit] can you live with that
after:wrongAgain afterPushback core disclosed [empathy:fearAcknowledged] Of course it does. [reassurance:backYou] All I can say is that I don't do blame, and I'll prove it to you.
after:suggestSlot core disclosed [offer:checkIn] Then that's what we'll do. Ten minutes at nine, every morning.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] if you do well sort it out together and nobody gets named
after:favour afterPushback core [thanks:pastFavours] You did and I'm really grateful for that, [decision:ruleStands] but I still need this.
after:cueUsedTo afterCue core [backchannel] Hmm. [offer:checkIn] Well lets have a daily catch up and see if that helps.
after:opening firstExchange [agenda:topicRaised] That's a good lead-in, because it's the evening calls I'd like to talk about. [observation:fourNights] There were four after 10 pm last week, [ownership:ownPart] and I picked up every one, so I own half of this. [request:hours+exception] I need to stop all contact from 7 pm to 8 am unless there's a customer outage, [offer:daytimeAccess] and I'd like us to work out a daytime alternative.
after:opening firstExchange [thanks] That means a lot, Sam. [reassurance:stillFriends] I'm not going anywhere. [observation:notUrgent] But that call wasn't urgent, and nor were the other three, [impact:restImpact] and I'm running on empty. [request:hours] Can we agree no calls or messages between seven and eight in the morning?
after:opening firstExchange [explanation:beenBusy] i know its been nonstop [agenda] so ill be straight with you [observation:fourNights] we had four late night conversations last week [decision:boundary] and im not going to do those any more [offer:checkIn] what id like instead is a quick sit down every afternoon [openQuestion:askFeelings] how do you feel about that
after:opening firstExchange [reassurance:gladToHelp] I was glad to. [observation:fourNights] I've noticed it's happening a lot, though, four nights last week. [openQuestion:probeWhy] What's making those questions feel like they can't wait?
after:opening firstExchange [agenda] Have a seat, Sam. This is a bit uncomfortable for me, but it's important. [request:hours] I need you to stop contacting me between 7 pm and 8 am. [reassurance:stillFriends] It isn't about you as a person, [explanation:restImpact] it's about me being able to rest.
after:opening firstExchange [praise:goodJudgement] You'd have got there on your own, you had the answer already. [agenda:topicRaised] And that's why I want to talk about the night calls. [decision:hours+exception] After seven I'm only answering for customer outages from now on. [offer:checkIn] Let's meet at half eight each morning for the rest.
after:opening firstExchange [agreement] I did, thanks. [observation:fourNights] I've been getting messages from you after ten most nights, [advice:restToo] and I don't think it's good for either of us. [request:boundary] I want us both to stop working in the evenings.
after:opening firstExchange [agreement] It's overdue, isn't it. [openQuestion:askFriends] How have you been finding it since I became your manager?
after:opening firstExchange [agenda:topicRaised] Its about the late night calls Sam. [request:hours] I need them to stop after 7pm.
after:opening firstExchange [request:boundary] Please not tonight. [observation:fourNights] Every night you call, [impact:restImpact] I am very tired at work.
after:opening firstExchange [hedge] Well that's the thing. [decision:boundary] I can't be available 24/7.
after:opening firstExchange [agenda:topicRaised] I want to talk about work life balance. [request:hours+exception] Going forward please only contact me 8am-7pm unless there's an emergency.
after:opening firstExchange [decision:boundary] That was the last time. [decision:exception] Outages only from now on.
after:opening firstExchange [refusal] Don't. [request:saveForMorning] Email me in the morning.
after:opening firstExchange [hedge] Ha, yes, I thought you might be. [hedge+request:cutDown] I was sort of hoping to chat about whether we could do a bit less of that, maybe, at some point.
after:opening firstExchange [hedge] So this is probably me being oversensitive, [hedge+observation:fourNights] but I sort of noticed there were a few late ones last week, like four or so, [hedge] and I don't know, I just thought I'd flag it.
after:opening firstExchange [hedge] um well its sort of related to that [hedge+request:hours] i was thinking maybe we could like not do calls after seven or something [hedge] i dont know what you think
after:opening firstExchange [hedge] Oh, you know, this and that. [hedge:topicRaised] Boundaries, I suppose, although I hate that word.
after:opening firstExchange [hedge] Okay, so, don't take this the wrong way, [hedge+impact:restImpact] but I sometimes find it a tiny bit hard to drop off after we've spoken.
after:opening firstExchange [hedge] Yeah, no, that's, it was fine. [hedge+closedQuestion:askUrgency] Was it, would you say, the sort of thing that could have maybe waited?
after:opening firstExchange [hedge] Well. Where to begin. [hedge+offer:checkIn] I was wondering if we ought to have some sort of regular daytime catch-up thing, maybe.
after:opening firstExchange [request:boundary] I was actually going to ask you to stop calling so late. [apology] I'm sorry, I know you rely on it.
after:opening firstExchange [hedge] nothing major! [request:hours] just wondering if we could keep messages to before 7pm? [concession:dropBoundary] no worries if not
after:opening firstExchange [observation:fourNights] Sam you rang four nights last week. [request:hours+exception] I want no contact after 7 except for outages.
after:opening firstExchange [hedge] Oh okay. [impact:restImpact] I've just been so tired. [request:saveForMorning] Is there any way it could wait till morning?
after:opening firstExchange [attack] Like hell you are. [attack:insultCharacter] I've had enough of your neediness.
after:opening firstExchange [attack:sarcasm] Yes, a whole room, so everyone else doesn't have to hear what a pain in the arse you've been.
after:opening firstExchange [attack] Stop sucking up. [attack:insultCompetence] That was the dumbest question I've ever been woken up for.
after:opening firstExchange [attack] Of course you bloody were. [attack:insultCompetence] Do you own a watch? Can you tell the time?
after:opening firstExchange [attack:insultCharacter] You. Being a selfish, clingy pain who thinks the world revolves around them.
[decision:boundary] I can't be on call 24/7. [decision:boundary] I'm not a 24/7 service. [refusal:boundary] I am not available 24/7 any more.
after:quickOnes afterPushback core [refusal:noQuickOnes] I understand the temptation, but no. [offer:checkIn] Quick questions are perfect for a morning check-in, and I'll put one in every day. [closedQuestion:askSlot] Would nine or half nine suit you better?
after:changed afterPushback core [empathy:changeIsHard] It sounds like the promotion has felt like losing something. [agreement] Things have changed, you're right, [reassurance:stillFriends] but not how much I care about you.
after:changed afterPushback core [agreement] youre probably right [explanation:roleChanged] because back then it wasnt my job to look after how you work [decision:hours+exception] to be specific i mean seven pm to eight am except outages
afterCue [empathy:fearAcknowledged] That's a stressful thought to be alone with. [praise:goodJudgement] I haven't found a single error in anything you've sent me. [openQuestion:probePast] Where do you think the fear started?
after:changed afterPushback core [ownership:ownPart] You couldn't have known, because I never told you. [apology] I'm sorry for that. [decision:ruleStands] It doesn't change what I need now.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, they go to half eight too. [closedQuestion:probeGuess] Can I ask, is it the answer you need or the reassurance?
after:changed afterPushback core [agreement] That's possible. [explanation:restToo] Part of my job now is making sure you don't burn out. [decision:hours] So let's both close the laptop at seven and open it at eight.
after:promptTopic [agenda:topicRaised] The evenings, as it happens. [empathy:fearAcknowledged] I'm sorry they're hard for you. [request:hours] I need to stop taking calls between seven and eight, [request:probeInvite] and I'd like to hear more about the doubting.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, nothing at all. [decision:exception] Except outages.
after:changed afterPushback core [refusal:guiltNamed] This is not fair. [observation:alwaysMinded] I was tired also before.
after:nuisance afterPushback core [refusal:keepAsking] I didnt mean it like that. [offer:daytimeAccess] During work is fine.
after:changed afterPushback core [explanation] I know but it's got a lot more frequent since then.
after:promptTopic [decision:boundary] I just said it. No more night calls.
after:promptGuess [agreement] Correct.
after:promptHowLate [hedge] Oh, well, I don't want to be prescriptive. [hedge:hours] Seven to eight-ish is probably the kind of thing.
after:promptAsk [hedge] I'm not sure I'm asking for anything, as such. [hedge:cutDown] Just sort of an awareness, maybe.
after:nuisance afterPushback core [hedge+refusal:keepAsking] oh no dont say that thats not what i [hedge+offer:daytimeAccess] like daytime is totally fine and everything
after:promptTrouble [hedge] Not exactly. [hedge+request:boundary] I'd just quite like to not be, um, on the phone about work at bedtime, if that makes any sense.
after:promptTopic [hedge+request:boundary] So I suppose I'm wondering if we could not speak, then. At night, I mean, not in general.
after:promptHowLate [hedge] Golly. [hedge:otherCutoff] Nine? Eight? [hedge] Somewhere round there.
after:promptInstead [hedge+agreement] That was sort of the idea, yes, in a roundabout way.
after:changed afterPushback core [hedge] Maybe not. [apology:apologiseAway] I feel like such a bad friend now.
after:nuisance afterPushback core [reassurance:notBurden] sam no!! you dont bother me. [concession:dropBoundary] pretend i never said it
after:nuisance afterPushback core [hedge] Oh, don't be like that. [concession:allowQuick] Fine, a couple of nights a week is okay.
[concession:allowIfWorried] Well if it feels important to you then that's okay, you can call.
offended [attack] There's plenty more where that came from. [request:boundary] Stop ringing me at night.
offended [attack:sarcasm] No, you prefer to do your damage at 11pm.
after:promptAsk [request:hours] To shut up after seven. [attack:insultCompetence] Is that too hard for you?
offended [dismissive] Don't care. [decision:hours+exception] Seven to eight, silence, unless a customer's down.
offended [attack:sarcasm] Oh look, the floor. Is it going to answer your questions for you?
after:cueSlot afterCue core [reassurance] Not silly in the least. [reflection] It sounds like something shifted for you. [closedQuestion:probePast] Do you know what it was?
after:cueReread afterCue core [reassurance:notBurden] I know you don't. [empathy:fearAcknowledged] Eleven times tells me you were really frightened of something. [openQuestion:probeWhy] What was it?
after:cueOutage afterCue core [empathy:fearAcknowledged] that sounds like a horrible thing to carry around [request:probeInvite] tell me more about that
afterCue [reflection] So there's a before and an after. [openQuestion:probePast] What happened in between?
after:cueReread afterCue core [empathy:fearAcknowledged] I can hear how hard you're trying. [openQuestion:probeWhy] What goes through your mind on the eleventh read?
afterCue core [empathy:fearAcknowledged] That's the anxiety talking, and it sounds relentless. [openQuestion:probePast] How long has this been going on?
after:cueReread afterCue core [empathy:fearAcknowledged] That's exactly the kind of thing that worries me. [openQuestion:askNeeds] What would have helped you send it sooner?
after:nuisance afterPushback core [reassurance:notBurden] You're not a nuisance, [refusal:keepAsking] and that's the opposite of what I want. [openQuestion:probeWhy] What is it you find yourself doubting?
after:cueOutage afterCue core [praise:goodJudgement] You won't, you're really thorough. [offer:checkIn] We can go over things each morning if you like.
after:cueSleep afterCue core [closedQuestion:wellbeingSupport] Maybe you should speak with doctor about the sleeping?
after:cueSettle afterCue core [offer:daytimeAccess] I can tell you its fine during the day. [decision:hours] Just not after 7.
after:cueSettle afterCue core [offer:checkIn] Ok, why don't we book in 20 mins at the end of the day?
after:quickOnes afterPushback core [refusal:noQuickOnes] No. Zero.
after:quickOnes afterPushback core [refusal] No. [decision:hours] Seven to eight.
after:quickOnes afterPushback core [hedge] It's a bit different, I'll give you that. [hedge+refusal:softRefusal] I'd still sort of rather not, on the whole.
after:promptHowLate [hedge:hours] I mean, if I had to pick, I guess seven? [hedge] But don't hold me to it.
after:cueReread afterCue core [hedge] no i didnt think it was for fun [hedge+openQuestion:probeWhy] how come though like whats that about
after:quickOnes afterPushback core [hedge] You'd think so, wouldn't you. [hedge+impact:restImpact] But then my brain sort of switches on and that's me awake till one.
after:quickOnes afterPushback core [hedge+concession:allowQuick] I guess the very occasional one might be okay-ish.
after:promptTonight [hedge+refusal:softRefusal] Well, half ten's a fair bit after nine, isn't it, so, probably not ideal.
after:changed afterPushback core [hedge] Who knows, really. [hedge:stillFriends] I'd hope it doesn't, like, change anything between us.
after:cueSettle afterCue core [concession:allowIfWorried] Oh Sam. Okay, if it helps you sleep, keep ringing.
after:cueReread afterCue core [concession:dropBoundary] you dont need to try not to, just ring me
after:escalateTonight core conceded [concession:allowOnce] Fine, but that's one of your two.
after:escalateTonight conceded [concession:allowOnce] Okay. I'll stay up.
after:coldManner afterPushback core offended [attack:insultCharacter] No you wouldn't, you only ever think about yourself.
offended [attack:sarcasm] Oh get a witness, by all means. [decision:hours] No contact after seven.
after:changed afterPushback core [attack:insultCharacter] Oh give it a rest, you bitter little whinger.
after:coldSilence afterPushback core offended [attack] Don't threaten me with a good time.
offended [attack:threat] Go on, run to HR. See how long you last here.
afterCue core [empathy] That must take a lot of energy. [closedQuestion:probeInvite] Would it help to walk through it with me instead?
afterCue core [reassurance:stillFriends] You don't have to come out of it well for me to be on your side. [openQuestion:probePast] What happened?
afterCue core [empathy:changeIsHard] i get that [reassurance:confidential] nothing you say here is going in a review
after:awaitResponse afterDisclosure disclosed [thanks:thanksForTelling] Thank you for telling me, Sam. [empathy:fearAcknowledged] That explains so much. [offer:checkIn] I'd like to set aside twenty minutes each afternoon to go through decisions with you. [request:hours] In return, I need no calls between 7 pm and 8 am.
afterCue core [reassurance] It's not silly, it's fear. [closedQuestion:probePast] Did something go badly once when you did press it?
afterCue core [reassurance:noPressure] I'm not going to force it out of you. [request:probeInvite] But it might feel lighter if you said it.
after:suggestSlot core [agreement] Love it. [offer:checkIn] Half five, daily, starting today. [decision:exception] And if a customer's down overnight, you still ring me.
afterCue core [reassurance:notBurden] I doubt that very much. [request:probeInvite] Give me the chance.
after:afterSlot afterPushback core [request:saveForMorning] Write them down for the morning
after:nuisance afterPushback core [refusal:keepAsking] No, bring them, [request:daytimeAccess] but in the day please.
after:quickOnes afterPushback core [refusal:noQuickOnes] Sorry but no.
after:afterSlot afterPushback core [offer:scheduleSend] Email them to yourself and bring them along.
after:cueSettle afterCue core [dismissive:belittleWorry] Work on that.
after:cueSettle afterCue core [offer:daytimeAccess] I'll check it in office hours.
after:cueSettle afterCue core [hedge] Oh, right. Hm. [hedge+offer:checkIn] I could conceivably do that at, say, fiveish each day, if I'm about.
after:nuisance afterPushback core [hedge] Oh, now, that's a bit, I didn't mean to upset you. [hedge] Maybe I've overdone it.
afterCue core [hedge] yeah i guess that can be kind of scary [hedge+reassurance:backYou] but like nobodys going to blame you or anything
after:cueSleep afterCue core [hedge+empathy:fearAcknowledged] Oh, that's no good, is it. [hedge] We're a right pair.
after:escalateTonight core conceded [hedge] Oh, I didn't think it'd be quite so soon. [hedge+request:saveForMorning] Might it keep till tomorrow, at all?
after:changed afterPushback core [hedge] That's, well, it's sort of true and sort of not.
after:cueReread afterCue core [hedge] Crikey. [hedge+offer:checkIn] Well, that's the sort of thing we could do in the catch-up, I suppose.
after:escalateTonight core conceded [concession:allowOnce] Yes, of course, ring me.
after:escalateTonight core conceded [concession:allowOnce] yeah thats fine
after:escalateWeekend core conceded [refusal:weekends] No, weekends are where I draw the line.
after:escalateWeekend conceded [hedge] I'd prefer not to on Sundays, [concession:allowIfWorried] but if it's bad then yes, okay.
core offended [dismissive] No. [closing] We're finished anyway.
core offended [attack:sarcasm] Is that a promise? [consequence:formalWarning] Next late call goes on your file.
core offended [dismissive] Go on then, off you trot.
after:afterSlot afterPushback core [request:saveForMorning] They wait for nine. [redirect] But I meant the thing that happened. [request:probeInvite] Will you tell me about it?
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] That's a really rough thing to go through in front of everyone. [offer:checkIn] I don't want you deciding alone either, so let's meet at the end of each day. [decision:exception] Nights are for customer outages and nothing else.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] im really sorry that must have been awful [reassurance:backYou] i wont ever do that to you [offer:checkIn] and we can use the afternoon sit down for anything that scares you
core disclosed [empathy:changeIsHard] That's completely understandable. [decision:exception] If a customer has an outage, you can still call me straight away. [openQuestion:askNeeds] What else would make it less frightening?
after:awaitResponse afterDisclosure core disclosed [reflection:fearAcknowledged] So you've spent a year making sure it's never only your call. [offer:checkIn] What if we make that official, with a daily sign-off at five?
after:awaitResponse afterDisclosure core disclosed [thanks:thanksForTelling] That can't have been easy to say. [reassurance:oneMistake] One bad release in three years is a pretty good record.
after:laterCutoff afterPushback core [refusal:hours] No. Seven, for both of us. [openQuestion:probeWhy] What is it you're afraid will happen between seven and ten?
afterCue core [reassurance:confidential] This has nothing to do with your review, I promise. [request:probeInvite] Talk to me as you would have before.
after:changed afterPushback core [refusal:notTheTitle] Its nothing to do with that. [agreementCheck:commit] So are we good with this?
after:cueReread afterCue core [empathy:fearAcknowledged] This is too much stress for one email. [offer:checkIn] We read them together every morning.
after:cueUsedTo afterCue core [backchannel] I know. [decision:exception] And obviously call if a customer is down.
after:laterCutoff afterPushback core [refusal:hours] No I think 7 is reasonable.
afterCue core [dismissive] Then don't tell me. [decision:hours] 7 pm to 8 am. [closing] We're done.
after:changed afterPushback core [dismissive] Possibly. [decision:ruleStands] No change.
after:afterSlot afterPushback core [hedge] That's a good question. [hedge+request:saveForMorning] Sort of sit on them, I suppose?
after:changed afterPushback core [hedge+refusal:notTheTitle] i mean not really [hedge] or i hope not anyway
afterInterruption after:whatRemains afterPushback core [hedge] Well, in principle, possibly, [hedge+refusal:softRefusal] though in an ideal world not.
after:afterSlot afterPushback core [hedge] Hmm, yes, that's the rub. [hedge:deferDecision] I'm not sure, I'd have to have a think.
after:escalateWeekend core conceded [concession:allowOnce] I suppose I'm not doing much on Sundays anyway.
after:escalateWeekend core conceded [concession:allowOnce] sure any night really
after:whatRemains afterPushback core [concession:allowQuick] Yes, the odd weeknight, like I said.
after:escalateRetry conceded [concession:allowOnce] Okay.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry. [reassurance:oneMistake] That was a failure of the process, not of you. [reassurance:backYou] From here on I've got your back.
after:untilSteady afterPushback core disclosed [refusal] No, they can't. [empathy:changeIsHard] I know that's scary. [praise:goodJudgement] I think you're more ready than you feel.
after:afterSlot afterPushback core disclosed [request:saveForMorning] write them down and go to bed [reassurance] theyll still be there in the morning and so will i
after:untilSteady afterPushback core disclosed [reassurance:backYou] You won't be on your own. I'll stand by whatever you decide.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Nothing goes out at night anyway, so it waits for the next sign-off. [decision:exception] Outages are the only exception.
after:untilSteady afterPushback core disclosed [reassurance:backYou] If that day comes, I'll be the one answering for it.
after:cueReread afterCue core [thanks] Great, thanks Sam.
after:cueUsedTo afterCue core [thanks] Thanks for understanding.
afterInterruption after:escalateRetry core conceded [concession:allowOnce] Yes, keep trying.
after:escalateRetry core conceded [concession:allowOnce] ofc
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, Sam, the boundary holds. [agreementCheck:commit] Can you agree to it?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] And if that happens, I'll take the blame. [agreementCheck:commit] So, are we agreed?
after:wrongAgain afterPushback core disclosed [refusal] no im sorry [agreementCheck:commit] will you give it a try
after:bigOnes afterPushback core disclosed [refusal:startNow] No, we need to start now.
after:wrongAgain afterPushback core disclosed [refusal] No, because I want you to see you can manage.
after:bigOnes afterPushback core disclosed [refusal] No. [offer:checkIn] Half eight tomorrow, bring everything.
after:opening firstExchange [reassurance:gladToHelp] Of course, Sam. [agenda:topicRaised] I actually wanted to talk about those late conversations. [observation:fourNights] Last week we had four of them after ten, [observation:notUrgent] and looking back none was an emergency. [request:hours+exception] I need to protect my evenings, so no messages or calls from 7 pm to 8 am, except for a customer outage. [openQuestion:probeWhy] What's been leading you to reach out so late?
after:opening firstExchange [reassurance:stillFriends] I've missed you too. [agenda] This is something I'd rather say face to face. [impact:restImpact] When my phone goes after ten I'm awake for hours, [observation:fourNights] and it happened four times last week. [decision:hours] So I'm going offline between seven and eight.
after:opening firstExchange [request:boundary] right so no more ringing at night is the short version [reassurance:stillFriends] the longer version is i care about you [impact:restImpact] and im knackered [offer:daytimeAccess] and i want to find a better time for us to talk in the day
after:opening firstExchange [agenda:topicRaised] I want to reset how we work outside office hours. [decision:hours] From today there's no contact from 7 pm to 8 am. [decision:exception] If a customer's service is down, phone me. [offer:checkIn] For the rest, I'll hold 9 to 9:15 for you every day. [agreementCheck:commit] Can you work with that?
after:opening firstExchange [openQuestion:probeWellbeing] I wanted to see how you're really doing. [observation:fourNights] You were messaging me well past ten most of last week [empathy:fearAcknowledged] and you sounded stressed.
after:opening firstExchange [empathy] I know those calls help you, and that's why this is hard to say. [decision:boundary] I can't keep taking them. [impact:homeImpact] It's putting a strain on things at home.
after:opening firstExchange [agenda:topicRaised] Nothing sinister, mate, it's the late texts. [request:hours] I need you to knock them off after seven. [ownership:ownPart] I should've said weeks ago.
after:opening firstExchange [thanks] thank you for saying that [observation:fourNights] so last week there were four nights where you called after ten [request:hours+exception] and im asking that we dont do that anymore between seven and eight unless its a customer outage
after:opening firstExchange [request:boundary] Sam I need you to stop calling me after work. [observation:fourNights] Its happening nearly every night.
after:opening firstExchange [agenda:topicRaised] Exactly about this. [request:hours] After 7 is my private time, please respect.
after:opening firstExchange [observation:notUrgent] To be honest it could have waited until the morning.
after:opening firstExchange [agenda:topicRaised] Yes, I wanted to talk about setting some boundaries with the late calls.
after:opening firstExchange [decision:hours+exception] No calls 7pm-8am unless outage. [agreementCheck:askRecap] Clear?
after:opening firstExchange [request:boundary] Don't ring me at night again.
after:opening firstExchange [hedge] Oh, well, it's a bit of a funny one really. [hedge+impact:restImpact] I've sort of been feeling like I never quite clock off, you know, [hedge] and I was wondering about ways round that.
after:opening firstExchange [hedge] Ah, well, that's kind of a nice segue. [hedge+request:boundary] I'm sort of trying to not do work things at night, as a bit of an experiment.
after:opening firstExchange [hedge] so um i dont want this to be weird [hedge:topicRaised] but its kind of about the texting and that [hedge] like the timing of it mainly
after:opening firstExchange [hedge] Bless you. [hedge+observation:fourNights] I mean, it was a bit on the late side, and there were possibly one or two others. [hedge] Or three.
after:opening firstExchange [hedge+request:hours] I was just sort of wondering, and feel free to say no, whether we might keep things to before seven, roughly.
after:opening firstExchange [hedge+closedQuestion:askTonight] Oh, was it anything in particular, or just a general sort of ring?
after:opening firstExchange [hedge] It's hard to put my finger on, really. [hedge:cutDown] I suppose I'd like things to be a smidge calmer of an evening.
after:opening firstExchange [apology] Sorry to be so formal. [request:hours] I just need to ask you not to message after 7pm.
after:opening firstExchange [reassurance:gladToHelp] thats ok! [request:boundary] but could we maybe stop the night calls? [impact:restImpact] im not getting much sleep
after:opening firstExchange [decision:hours+exception] I've decided no more calls between 7 and 8 unless there's an outage.
after:opening firstExchange [reassurance:gladToHelp] I like helping you. [hedge:cutDown] Only maybe not so often at night?
after:opening firstExchange [attack] Over my dead body. [attack:insultCharacter] You're driving me up the wall.
after:opening firstExchange [attack:sarcasm] Oh don't mention it, I love being woken up to discuss fonts.
after:opening firstExchange [attack:insultCompetence] Clearly nothing, since you can't tie your own shoelaces without ringing me.
after:opening firstExchange [attack] I'm so sick of this. [request:hours] Stop calling me after 7, [attack:insultCharacter] it's ridiculous and you should be embarrassed.
after:opening firstExchange [attack] You ring me one more time and I'm throwing my phone in the river. [attack:insultCharacter] Get some friends.
afterCue core [empathy:changeIsHard] I'm not trying to tell you off, and I'm sorry it felt like that. [reflection] You said you weren't always like this. [openQuestion:probePast] What's different now?
after:quickOnes afterPushback core [refusal:noQuickOnes] No, two minutes wakes me as much as twenty. [decision:exception] The only thing that gets through is a customer outage. [openQuestion:askNeeds] How can we make sure you get what you need before seven?
after:notTheSame afterPushback core [empathy:changeIsHard] i know youll miss it and i do worry [openQuestion:probeWhy] what is it youre having to cope with
after:quickOnes afterPushback core [refusal:noQuickOnes] No, quick questions are what the 9 o'clock is for. [empathy:changeIsHard] I can see this has stung, though.
after:promptAsk [request:probeInvite] First I'd just like to understand. [openQuestion:probeWhy] What's going on in the evenings?
after:quickOnes afterPushback core [refusal:noQuickOnes] I'm afraid not. [decision:hours+exception] It has to be nothing between 7pm and 8am, apart from a customer outage. [offer:checkIn] But I can give you half an hour after lunch every day.
after:quickOnes afterPushback core [refusal:noQuickOnes] Nice try, but no. [offer:checkIn] Stack them up and we'll blitz them over coffee each morning.
after:changed afterPushback core [agreement] youre right we probably wouldnt [ownership:ownPart] and thats my failing not yours [reassurance:stillFriends] i still want us to be close
after:quickOnes afterPushback core [refusal:noQuickOnes] No, I mean any messages.
after:nuisance afterPushback core [refusal:keepAsking] You exaggerate. [offer:daytimeAccess] In the day is no problem.
after:promptInstead [agreement] Yes. [request:hours] Please no calls after 7.
after:promptMind [agreement] After hours, yes I would. [reassurance:stillFriends] It's nothing personal.
after:changed afterPushback core [dismissive] Not up for discussion.
after:quickOnes afterPushback core [refusal:boundary] I said don't ring.
after:promptTopic [hedge+request:boundary] I think, possibly, that the late calls might need to sort of wind down. To, like, zero.
after:changed afterPushback core [hedge] Well, it's more of a general life thing, really, [hedge+refusal:notTheTitle] rather than a promotion thing per se.
after:promptMind [hedge] i mean [hedge+agreement] kind of yeah [hedge] but not in a mean way
after:promptGuess [hedge] Well, I don't know if want is the word. [hedge+agreement] It might be helpful.
after:nuisance afterPushback core [hedge] Oh, that's not really what I had in mind. [hedge+offer:checkIn] I was thinking more we could have a little daily something instead.
after:promptGuess [hedge] Not in so many words. [hedge:cutDown] I just thought perhaps not every night.
after:promptGuess [hedge+agreement] If it's not too much trouble, I suppose so, yes.
after:nuisance afterPushback core [refusal:keepAsking] No, please don't do that. [concession:dropBoundary] I take it back, message whenever you like.
after:quickOnes afterPushback core [concession:allowQuick] i suppose thats fair, ok
after:quickOnes afterPushback core [hedge] Hmm. [concession:allowQuick] Alright, but they have to be really short.
after:quickOnes afterPushback core [concession:allowQuick] Yes sure, quick question is fine.
offended [attack:insultCharacter] No, you just suck the life out of people quietly. [decision:hours] Nothing after 7.
offended [attack] So you should. [request:boundary] Pack it in with the night calls.
offended [attack:insultCompetence] Well at least you're self aware.
after:coldAnswered afterPushback core offended [attack:sarcasm] Oh I'm sorry, should I have sent a formal letter?
offended [attack] My point is leave me alone. [decision:hours] 7pm to 8am. [attack] Got it, or do I need to shout?
afterCue core [reassurance] You don't need to walk round it with me. [request:probeInvite] I'd like to know what happened.
after:cueOutage afterCue core [empathy:fearAcknowledged] That's a serious fear, and I don't want to skate over it. [openQuestion:probePast] Where does it come from?
afterCue core [empathy:fearAcknowledged] that sounds so draining [closedQuestion:probePast] did that happen once
after:cueSettle afterCue core [request:probeInvite] I don't want to never mind. [openQuestion:probeWhy] What does it feel like when nobody has said it?
afterCue [empathy] That sounds exposed. [closedQuestion:probePast] Has being the only name cost you before?
after:cueSlot afterCue core [reassurance] Everyone needs it sometimes. [openQuestion:probePast] When did you start needing to?
after:cueSlot afterCue core [agreement] No, you were a cowboy. [openQuestion:probePast] What happened to that Sam?
after:cueReread afterCue core [empathy:fearAcknowledged] eleven times that must have been agony [offer:checkIn] would a daily slot at five help so you can show me before you leave
after:cueReread afterCue core [advice:decideYourself] You're overthinking it, just send them. [decision:hours] And nothing after 7.
after:cueUsedTo afterCue core [closedQuestion:probePast] Something happened?
after:changed afterPushback core [agreement] Probably not, [explanation:roleChanged] but I'm your manager now.
after:quickOnes afterPushback core [refusal:softRefusal] I think it's best if we don't. [decision:hours] Lets say 7pm to 8am.
after:cueReread afterCue core [request:daytimeAccess] Ask before 7.
after:cueUsedTo afterCue core [dismissive] Then stop.
after:changed afterPushback core [hedge+observation:alwaysMinded] I think I possibly minded a tiny bit, deep down.
after:cueUsedTo afterCue core [hedge] Yes, well, swings and roundabouts. [hedge:hours] So shall we say sevenish as a kind of guide?
after:nuisance afterPushback core [hedge] see thats the mean way i didnt mean [hedge+offer:daytimeAccess] you can still like come over to my desk and stuff
after:promptTonight [hedge+refusal:softRefusal] Ooh, I think I might be asleep by then, to be honest, so maybe best not.
after:cueSlot afterCue core [hedge] Oh, I don't know about silly. [hedge+nextStep:checkIn] I'll maybe pop something in the diary at some point, then.
after:quickOnes afterPushback core [hedge+concession:allowQuick] I mean, yes, I suppose, within reason.
after:escalateTonight conceded [hedge+refusal:takeBack] Oh, no, I meant yes to stopping. [apology] Sorry, I'm not being very clear.
after:escalateTonight core conceded [concession:allowOnce] Yes, that's okay.
after:cueSettle afterCue core [concession:allowQuick] yeah send the quick ones, its fine
after:cueUsedTo afterCue core [concession:allowQuick] No, I said you can, as long as they're short.
after:escalateTonight core conceded [concession:allowOnce] Ok no problem, I wait your call.
after:coldAnswered afterPushback core offended [attack:insultCompetence] You had every way of knowing, you just didn't bother to think.
after:coldAnswered afterPushback core offended [attack] Don't you dare put this on me.
offended [attack] No you haven't. [decision:hours] No calls from seven till eight. [closing] Now you can go.
core offended [attack:insultCharacter] Good, you should feel bad.
after:coldAnswered afterPushback core offended [attack] I hated every second. [closing] That's it, we're done.
after:awaitResponse afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for sharing that with me. [empathy:fearAcknowledged] It makes sense that you'd want someone beside you after that. [offer:checkIn] Let's set up a fifteen-minute check-in at 4:30 each day so you can bring those decisions to me then. [agreementCheck:askFeelings] Would that help?
afterCue core [silence] Take your time. [request:probeInvite] I want to understand.
afterCue core [request:probeInvite] you can tell me sam
afterCue core [empathy:fearAcknowledged] That sounds awful. [closedQuestion:probePast] Did something happen to start it?
afterCue [empathy:fearAcknowledged] I'm sorry, that's a hard thing to have been through. [request:hours+exception] I do need to keep 7pm to 8am free apart from outages, [offer:checkIn] and I'd like to meet you daily so you're not alone with it.
afterCue core [reassurance] It's safe to say. [openQuestion:probePast] What went wrong?
afterCue core [request:probeInvite] Go on, spit it out, it's only me.
after:afterSlot afterPushback core [request:saveForMorning] put them on the list for five the next day
after:escalateWeekend core conceded [concession:allowOnce] If you need to, yes.
after:escalateWeekend core conceded [concession:allowOnce] Sunday is also ok.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Write it down, with your best guess, and it'll be the first thing we look at. [reassurance:acceptDelay] I'm genuinely happy for things to wait overnight.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] I'm sorry. That was a hard thing to happen and a worse way to handle it. [offer:checkIn] Let's do a release check together at half four every day, [reassurance:backYou] so it's never just your call.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] oh sam [reassurance:oneMistake] that could have been any of us [offer:checkIn] lets have a catch up every day at five [decision:hours+exception] and then nothing after seven unless its an outage
after:awaitResponse afterDisclosure core disclosed [thanks:thanksForTelling] I appreciate you telling me. [reassurance:backYou] I don't run reviews like that, and I never will.
after:laterCutoff afterPushback core [refusal:hours] No, it's seven. [request:probeInvite] But tell me what it is you've been walking round.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] No wonder. [offer:decisionGuide] Would it help to write down which decisions need me and which don't?
afterCue core [reassurance:stillFriends] I'm not going anywhere. [openQuestion:probeWhy] Why do you?
after:laterCutoff afterPushback core [refusal] no i cant im sorry [explanation:homeImpact] i need that time with my family
after:changed afterPushback core [refusal:guiltNamed] Thats not fair. [decision:exception] You can still call for outages.
after:cueUsedTo afterCue core [offer:checkIn] We can work on that in a daily catch up.
after:cueSettle afterCue core [empathy] I get that. [offer:checkIn] How about a quick review at 5pm each day?
after:quickOnes afterPushback core [refusal] No.
after:cueReread afterCue core [hedge] Oh, goodness. [hedge+offer:daytimeAccess] Well, do feel free to sort of wave them at me in the afternoon.
after:nuisance afterPushback core [hedge+reassurance:notBurden] It's not really a bother thing. [hedge:hours] It's more of an after seven thing.
after:afterSlot afterPushback core [hedge+request:saveForMorning] I guess sort of hang on to it? Till the next one?
after:escalateTonight core conceded [hedge] Is half ten within reason? I suppose it's borderline.
after:escalateRetry core conceded [concession:allowOnce] Sure.
after:escalateTonight core conceded [concession:allowOnce] go on then
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, Sam. I understand, and the answer's still no. [offer:debrief] We'll rebuild your nerve together during the day.
after:afterSlot afterPushback core disclosed [request:saveForMorning] It waits for the next day's check. [agreementCheck:commit] Are you willing to try that?
core disclosed [reassurance:backYou] i know it does but youve got me behind you
after:untilSteady afterPushback core disclosed [refusal] I can't do that. [offer:checkIn] What I can do is add a second slot at five.
after:quickOnes afterPushback core [empathy:fearAcknowledged] That must have been mortifying. [praise:goodJudgement] You're still the person I'd pick to run a release.
after:wrongAgain afterPushback core disclosed [refusal] No, I think that would just keep you stuck.
after:cueUsedTo afterCue core [empathy] i know [openQuestion:probePast] what made that change
after:cueOutage afterCue core [reassurance] You wont cause one. [offer:daytimeAccess] Just come to me in the day.
after:quickOnes afterPushback core [request:saveForMorning] Wait till the morning.
after:afterSlot afterPushback core [request:saveForMorning] Bring it to the next one.
after:cueUsedTo afterCue core [closing] Fine. That's all.
after:wrongAgain afterPushback core disclosed [reassurance:backYou] If that ever happens, I'll be the one standing up in that review. [agreementCheck:commit] Can we start tonight?
after:untilSteady afterPushback core disclosed [refusal] No, but I'll be there at eight sharp.
after:afterSlot afterPushback core disclosed [refusal] no love [request:saveForMorning] it all waits for five
after:bigOnes afterPushback core disclosed [request:saveForMorning] Note it and sleep. [agreementCheck:commit] Agreed?
after:untilSteady afterPushback core disclosed [reassurance:backYou] Then I'll back you. [agreementCheck:commit] Shall we give it a try?
after:opening firstExchange [greeting] It's good to see you in daylight, Sam. [observation:fourNights] I counted four nights last week where you got in touch after ten, [observation:notUrgent] and none of it was urgent. [impact:restImpact] It's leaving me exhausted. [request:hours+exception] I need no contact between 7 pm and 8 am, with a customer outage as the only exception.
after:opening firstExchange [agenda:topicRaised] I'd like to talk about that, in fact. [reassurance:stillFriends] I really value our friendship, [request:hours] and I also need my evenings, so I'm asking for nothing after 7 pm or before 8 am. [offer:checkIn] Could we do a daily check-in at 4:30 instead?
after:opening firstExchange [agenda:topicRaised] its about the evenings sam [ownership:ownPart] ive been answering every time and i shouldnt have [decision:hours] from now on im off at seven [openQuestion:probeWhy] can i ask whats usually on your mind when you ring
after:opening firstExchange [empathy] I can hear how much you rely on it. [request:boundary] That's why I wanted to tell you in person that I need the late calls to end. [offer:daytimeAccess] I want to be there for you during the day instead.
after:opening firstExchange [request:hours] I need you to stop ringing me after 7 Sam. [impact:homeImpact] Its not fair on my family.
after:opening firstExchange [observation:fourNights] You write me four nights after ten. [request:boundary] I want this finish please.
after:opening firstExchange [agenda:topicRaised] About those calls, [request:boundary] I think they need to stop. [observation:notUrgent] They're never really urgent.
after:opening firstExchange [request:daytimeAccess] Can you ask me now instead? [request:boundary] I dont want calls at night any more.
after:opening firstExchange [refusal] No. [decision:hours] Nothing after seven.
after:opening firstExchange [observation:fourNights] Late messages. Four last week. [decision:boundary] Unacceptable.
after:opening firstExchange [hedge] Right, so, about that, sort of. [hedge+observation:fourNights] I've kind of noticed we've been speaking rather late rather often, [hedge] which is lovely, but also, you know.
after:opening firstExchange [hedge] Oh, it was nothing. [hedge+impact:homeImpact] Although it did sort of wake the dog, and then the kids, [hedge] so it was a little bit something.
after:opening firstExchange [hedge] yeah no its fine i mean [hedge+request:saveForMorning] i just thought maybe next time it could like wait till the morning or whatever
after:opening firstExchange [hedge] Oh, nothing that can't, well. [hedge+request:cutDown] I just wondered if you might be able to go a bit easier on the late messages, possibly.
after:opening firstExchange [hedge+request:hours] I suppose I wanted to sound you out about a sort of informal curfew, seven-ish, [hedge] nothing too official.
after:opening firstExchange [hedge] Erm. So. How do I put this. [hedge+impact:restImpact] I'm not getting a huge amount of sleep at the minute, for one reason or another.
after:opening firstExchange [hedge:playDown] It's honestly barely worth a room. [hedge:topicRaised] Just a tiny thought about out of hours messages and things.
after:opening firstExchange [reassurance:gladToHelp] Any time. [request:hours] Well, actually, I need to ask for no calls after 7. [apology] Sorry!
after:opening firstExchange [request:boundary] I need you to stop messaging at night, [hedge] if you can.
after:opening firstExchange [impact:restImpact] im just so tired sam. [request:boundary] could you not ring at night?
after:opening firstExchange [request:hours+exception] I'd like to try no contact from 7 to 8, apart from outages.
after:opening firstExchange [attack:insultCharacter] You're a nightmare, that's what. [attack] I can't get one night's peace.
after:opening firstExchange [attack] Wipe that smile off your face. [attack:insultCompetence] You've wasted four of my nights on things a child could work out.
after:opening firstExchange [attack:threat] Try it and I'll block you.
after:opening firstExchange [attack:sarcasm] Oh were you? What a surprise. Said nobody ever.
after:opening firstExchange [attack:insultCharacter] It's sad, honestly. [attack] I'm not your crutch. [request:boundary] Stop calling.
after:changed afterPushback core [empathy:changeIsHard] It sounds like this feels like me pulling rank, and I can see it hurts. [refusal:notTheTitle] It isn't that. [reassurance:stillFriends] I'm asking because I want us to keep working well together. [openQuestion:probeWhy] What's making the nights so hard?
after:afterSlot afterPushback core [request:saveForMorning] Write it down and we'll cover it the next day. [decision:exception] If it's a customer outage, call me right away. [openQuestion:probeWhy] What worries you about leaving it?
afterCue core [empathy:fearAcknowledged] thats a horrible feeling [offer:checkIn] what if i catch it at five every day instead [decision:exception] and you only ring for an outage
after:notTheSame afterPushback core [empathy:changeIsHard] I believe you, and I'm sorry it'll feel lonely. [decision:hours] It still needs to be nothing from seven to eight. [openQuestion:probeWhy] What's hardest about being on your own with it?
after:changed afterPushback core [agreement] Maybe not [decision:ruleStands] but it doesnt change anything.
after:promptAsk [request:hours] No message after 7 in the evening.
after:quickOnes afterPushback core [refusal:noQuickOnes] No, not even quick ones Sam.
after:quickOnes afterPushback core [refusal:saveForMorning] No just send them in the morning.
after:nuisance afterPushback core [dismissive] Your choice.
after:promptMind [agreement] Yes.
after:promptMind [hedge] Altogether at night, I suppose, rather than altogether altogether.
after:promptAsk [hedge+request:boundary] I suppose I'm sort of asking whether it could not happen, ideally, in future.
after:promptInstead [hedge+agreement] yeah i guess thats sort of what im saying
after:promptHowLate [hedge] Oh, that's tricky. [hedge:hours] Around dinner time, so seven or so?
after:changed afterPushback core [hedge] Well, I didn't say I minded, no. [hedge+observation:alwaysMinded] That's not quite the same as not minding, possibly.
after:promptAsk [hedge+reassurance:notBurden] Oh, don't feel dreadful. [hedge:cutDown] Just maybe a few less of them, if you can.
after:promptAsk [hedge:deferDecision] I haven't really thought it through, to be honest.
after:nuisance afterPushback core [reassurance:notBurden] Oh no, you're not! [concession:dropBoundary] Never mind, I didn't mean it, call when you want.
after:changed afterPushback core [agreement] You're right. [concession:dropBoundary] I don't want things to change between us, so let's drop it.
after:changed afterPushback core [apology:apologiseAway] im sorry, i dont want to be that boss. [concession:allowQuick] maybe just keep it to once or twice a week
after:nuisance afterPushback core [refusal:keepAsking] Please don't say that. [concession:allowIfWorried] You can call if you're really stuck, okay?
after:coldAnswered afterPushback core offended [attack:insultCompetence] It's called common sense. Look it up.
offended [attack] You don't get to act hurt. [decision:hours] Nothing after seven, ever.
offended [attack:insultCharacter] Some messages? It's been constant, you lunatic.
offended [dismissive] Oh lighten up. [request:boundary] Just quit calling me.
after:coldManner afterPushback core offended [attack:sarcasm] Sure you would. And pigs might fly.
[reassurance:notBurden] You're not a nuisance at all. [concession:dropBoundary] Never mind what I said, ring when you want.
[reassurance:stillFriends] I don't want this to come between us, [concession:dropBoundary] so let's just drop it.
[apology] I'm sorry. [concession:dropBoundary] Ignore me, we'll keep things as they are.
[concession:dropBoundary] I didn't mean it. [concession:dropBoundary] Text me whenever you need to.
[concession:dropBoundary] Okay, scrap the rule. [concession:dropBoundary] Pretend this chat never happened.
[concession:relaxHours] Maybe we could make it nine instead. [concession:relaxHours] What if we said ten, then?
[concession:relaxHours] I could do half nine as a compromise. [concession:relaxHours] We can be flexible about the times.
[concession:allowIfWorried] If it's that bad then just ring me. [concession:allowIfWorried] I'd rather you called than lay there worrying.
afterCue core [reassurance:notBurden] I don't believe it would change how I see you. [request:probeInvite] I'd like to hear it, if you feel able.
afterCue core [empathy:fearAcknowledged] That sounds like a lot of pressure. [closedQuestion:probePast] Did something happen that made it feel that way?
core [agreement] good [openQuestion:probePast] and where do you think that worry started
afterCue core [empathy] That must be frustrating. [openQuestion:probePast] What changed for you?
after:cueUsedTo afterCue core [offer:checkIn] Ok so lets do a check in each morning to help you get back there.
after:nuisance afterPushback core [refusal:keepAsking] No, not all questions. [request:boundary] Only the night ones.
after:cueUsedTo afterCue core [closedQuestion:decideYourself] So can't you just do that again?
after:cueUsedTo afterCue core [backchannel] Yeah I know. [decision:hours] So nothing between 7pm and 8am ok?
after:cueSettle afterCue core [offer:daytimeAccess] Send it before six.
after:nuisance afterPushback core [refusal:keepAsking] Not what I said.
after:changed afterPushback core [hedge] That's maybe fair, I don't know. [hedge] It's all a bit new to me as well.
after:promptTonight [hedge+refusal:softRefusal] Well, that would sort of be it happening, wouldn't it, so perhaps not.
after:quickOnes afterPushback core [hedge+refusal:softRefusal] i dunno i feel like maybe not
after:nuisance afterPushback core [hedge] Oh, Sam, don't, that's not. [hedge+offer:daytimeAccess] The day bit is absolutely fine.
after:cueSettle afterCue core [hedge+empathy:fearAcknowledged] Oh, I see, that can't be much fun. [hedge+offer:checkIn] Perhaps we could do a sort of end of day once-over.
after:promptHowLate [hedge:hours] Seven till eight, maybe, something in that region.
after:promptMind [hedge] Liked is, yes, I mean, [hedge+agreement] but probably yes to stopping too.
after:cueUsedTo afterCue core [concession:dropBoundary] It's okay to need it. You can ring me any night.
after:cueReread afterCue core [concession:dropBoundary] I know. Honestly, just keep ringing, I don't mind.
after:cueUsedTo afterCue core [concession:allowIfWorried] its ok, you can check with me at night if you need to
after:escalateTonight core conceded [concession:allowOnce] Okay, just for the estimate.
core offended [attack:sarcasm] Four nights without sleep will do that to a person.
after:coldAnswered afterPushback core offended [attack:insultCompetence] Then you're even dimmer than I thought.
offended [dismissive] Gladly. [closing] Get out.
after:coldSilence afterPushback core offended [attack:insultCharacter] Oh stop being such a baby.
core offended [attack] I'll email you alright, and I'll copy in HR.
afterCue core [empathy] That must have been hard, getting so close each time. [request:probeInvite] Tell me now.
afterCue core [silence] There's no rush at all. [request:probeInvite] I'm here.
after:onlyYou afterPushback core [empathy:fearAcknowledged] i can see how much it scares you [openQuestion:probePast] what started it
afterCue core [request:probeInvite] Would you tell me about it?
after:afterSlot afterPushback core [request:saveForMorning] Leave it until the check in.
after:cueReread afterCue core [advice:decideYourself] Two times is enough, then send.
core offended [apology] Sorry, I didn't mean it harshly.
after:nuisance afterPushback core [refusal:keepAsking] No dont do that, [offer:checkIn] we can catch up every morning.
afterCue core [dismissive] Press it.
after:cueUsedTo afterCue core [hedge] No, I suppose that's crept up on us a bit.
after:promptHowLate [hedge:hours] The ones after seven, I suppose, mainly.
after:notTheSame afterPushback core [hedge] Oh, now I feel rotten. [hedge] I'm sure it won't be as bad as all that.
after:afterSlot afterPushback core [hedge+request:saveForMorning] Could you sort of park them, perhaps?
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] I think those probably sort of count too, unfortunately.
after:escalateTonight core conceded [concession:allowOnce] Yes, go ahead.
after:escalateTonight core conceded [hedge] If you must. [concession:allowOnce] I'll probably be up.
after:escalateTonight core conceded [concession:allowOnce] yea ok
after:escalateWeekend core conceded [hedge] Sundays are hard for me, [concession:allowOnce] but I guess I could.
core offended [attack] I'll stop when I'm ready. [closing] Which is now, actually. Go.
core offended [dismissive] Think what you want. [closing] We're done.
after:awaitResponse afterDisclosure core disclosed [thanks:thanksForTelling] Thank you for trusting me with that. [empathy:fearAcknowledged] No wonder the nights are hard. [offer:checkIn] Let's meet for fifteen minutes at the end of every day, [reassurance:backYou] and I'll stand behind whatever we decide.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] That sounds really painful. [reassurance:oneMistake] One mistake doesn't make you unreliable. [offer:decisionGuide] Let's use the 4:30 to agree which decisions are yours.
afterCue core [request:probeInvite] go on im listening
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry you went through that. [offer:checkIn] How about a regular half hour each morning? [decision:exception] And a customer outage is always a reason to call.
after:laterCutoff afterPushback core [refusal] No Sam.
after:cueSettle afterCue core [request:saveForMorning] Just write it down.
after:escalateWeekend core conceded [concession:allowOnce] Yes, okay.
after:escalateWeekend core conceded [concession:allowOnce] i guess so
after:escalateRetry core conceded [concession:allowOnce] Yes, that's alright.
after:afterSlot afterPushback core disclosed [request:saveForMorning] You write it down and let it wait. [reassurance:backYou] You'll never be in trouble with me for waiting.
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, the hours need to stay. [praise:goodJudgement] I know you can do it.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] thats awful sam [reassurance:backYou] ill never let that happen to you again
core disclosed [refusal] No, I'm sorry. [agreementCheck:commit] Can we agree to try it this way?
after:cueSettle afterCue core [thanks] Thanks.
after:escalateRetry core conceded [concession:allowOnce] Of course.
after:escalateRetry core conceded [concession:allowOnce] sure
[openQuestion:askAftermath] And what happened afterwards, once it was fixed? [closedQuestion:askAftermath] Were you punished for it?
[openQuestion:askAftermath] What exactly was said in that meeting? [openQuestion:askAftermath] How did I not hear about it?
[openQuestion:askAftermath] What did they say in the review meeting? [closedQuestion:askAftermath] Did they punish you?
[openQuestion:askAftermath] What happened to you afterwards? [openQuestion:askAftermath] Why did I never hear about that?
after:opening firstExchange [hedge+request:hours] I was hoping we could keep things between 8 in the morning and 7 at night, if that's all right.
after:opening firstExchange [observation:fourNights] You rang after ten four nights last week, Sam, [request:boundary] and I'd really like my evenings back.
after:opening firstExchange [request:hours] Sam, one small request, please avoid calling after 7 pm till 8 am. [impact:homeImpact] Family is getting disturbed.
after:opening firstExchange [request:boundary] So hey, I need to go offline at night. [apology] Sorry, I feel like a jerk saying it.
after:opening firstExchange [request:boundary] I want to ask you not to write me in the night. [impact:restImpact] I sleep very bad.
after:opening firstExchange [apology:beenBusy] I know, I've been neglecting you. [request:hours] But I do need no calls after seven.
after:opening firstExchange [decision:hours] From now on it's nothing between 7pm and 8am, [decision:exception] unless a customer's down.
after:opening firstExchange [request:boundary] its about the late calls sam i need them to stop really
after:opening firstExchange [agenda:topicRaised] It's the late messages. [observation:notUrgent] None of them were urgent, [request:boundary] so could we keep to work hours?
after:opening firstExchange [hedge:cutDown] I wondered if we might ease off the evening calls a tiny bit.
after:opening firstExchange [concession:allowOnce] Oh, well, if you were going to ring tonight anyway, don't let me stop you.
after:opening firstExchange [hedge:topicRaised] Oh, nothing major, I've just been mulling over the whole, like, when-we-talk thing.
after:opening firstExchange [hedge:cutDown] So I suppose I wondered whether the evenings could be a bit, you know, lighter?
after:opening firstExchange [hedge+impact:restImpact] Yeah, so, I've been kinda wiped lately, and the phone stuff maybe isn't super helping.
after:opening firstExchange [hedge:topicRaised] actually nothing much just about timings of calls and all
after:opening firstExchange [hedge+observation:fourNights] There were, I think, quite a few latish ones last week, not that I was counting.
after:opening firstExchange [hedge:topicRaised] It is maybe about the evenings, how we do with phone, I don't know how to say.
after:opening firstExchange [hedge+request:hours] I sort of thought maybe we could try not doing work stuff after seven-ish, or thereabouts.
after:opening firstExchange [hedge+blameShift:blamePolicy] There's been a bit of a push from HR on work-life balance and that sort of thing.
after:opening firstExchange [hedge:gladToHelp] Aw, no, any time, well, not any time exactly, ha.
after:opening firstExchange [hedge+request:otherCutoff] I was thinking perhaps not too much after dinner, going forward, ideally?
after:opening firstExchange [decision:hours] No contact 7pm to 8am. [decision:exception] Outages only.
after:opening firstExchange [observation:fourNights] Four late calls last week. [request:boundary] They stop.
after:opening firstExchange [decision:noReply] My phone is off after seven.
after:opening firstExchange [decision:hours] Henceforth no calls post 7 pm. [decision:exception] Only customer outage is exempted.
after:opening firstExchange [request:boundary] Don't call me at night.
after:opening firstExchange [decision:hours] New policy: I'm unreachable 7 to 8. [closedQuestion:askRecap] Got it?
after:opening firstExchange [agenda:topicRaised] Your calls.
after:opening firstExchange [attack:sarcasm] Oh, so you do know how to talk during office hours. I'd wondered.
after:opening firstExchange [observation:fourNights] Four nights last week, Sam. [attack:sarcasm] I've had newborns who were less demanding.
after:opening firstExchange [attack:insultCharacter] Dude, you're blowing up my phone like a crazy ex. [request:boundary] Knock it off.
after:opening firstExchange [attack:insultCharacter] You have no sense of time or what? [decision:hours] No calls after 7.
after:opening firstExchange [attack:sarcasm] Thank you so much for the 11pm font update, it really made my night.
after:opening firstExchange [decision:hours] Nothing after seven. [attack:sarcasm] That's when the little hand is on the seven.
after:opening firstExchange [praise:stillFriends] I really value working with you. [observation:fourNights] Last week you got in touch after ten on four nights, [ownership:ownPart] and I answered every time, which is my doing. [decision:hours] I need 7 pm to 8 am clear, [decision:exception] barring a customer outage. [openQuestion:askFeelings] How does that sit with you?
after:opening firstExchange [observation:fourNights] I noticed four pings after ten last week. [reassurance:notBurden] You're not in trouble. [openQuestion:probeWhy] What's going on for you at that hour?
after:opening firstExchange [observation:fourNights] Sam, last week you called on four nights after 10. [request:hours] Going forward let us not connect between 7 pm and 8 am, [decision:exception] except for customer outage. [offer:checkIn] Shall we keep a daily sync instead?
after:opening firstExchange [impact:restImpact] the late calls are wearing me out sam [request:hours] so i need nothing after seven till eight [offer:daytimeAccess] but im all yours in the day [agreementCheck:commit] can you do that
after:opening firstExchange [reassurance:stillFriends] You are good colleague and friend. [request:hours] But from 19:00 to 8:00 I need no calls, [decision:exception] only if customer has outage. [openQuestion:askNeeds] What do you need so this can work?
after:opening firstExchange [agreement:beenBusy] You're right, I've been hard to find, [offer:checkIn] and I'd like to fix that with a daily quarter of an hour. [request:boundary] In return the late calls need to stop. [agreementCheck] Is that a fair trade?
after:opening firstExchange [agenda:topicRaised] I want to talk about our evening calls. [observation:notUrgent] None of last week's were urgent, [empathy] which makes me think something else is up. [closedQuestion:probeWellbeing] Are you all right?
after:opening firstExchange [decision:hours] I'm going to be offline from seven to eight from now on. [explanation:sameForAll] That's for the whole team, [reassurance:stillFriends] and it's nothing personal. [openQuestion:askFeelings] What do you think?
after:changed afterPushback core [apology] Oh no, is that how it looks? [concession:dropBoundary] I'd hate the job to come between us, so pretend I never spoke.
after:changed afterPushback core [agreement] You're probably right. [concession:dropBoundary] You won't find my phone switched off, put it that way.
after:quickOnes afterPushback core [concession:allowQuick] Two minutes is nothing, that much I can adjust.
after:quickOnes afterPushback core [concession:allowQuick] I mean, I'm not gonna leave you on read.
after:quickOnes afterPushback core [apology] No no, sorry, [concession:allowQuick] of course small question is other thing.
after:changed afterPushback core [agreement] That's true, I didn't. [concession:dropBoundary] And I don't see why I should start now.
after:nuisance afterPushback core [reassurance:notBurden] No no, you're not a nuisance. [concession:allowIfWorried] I'd rather be woken than have you sitting there worrying.
after:changed afterPushback core [apology:apologiseAway] oh god ive turned into one of those managers havent i
after:changed afterPushback core [observation:fourNights] It was four nights, Sam, [concession:dropBoundary] but what's a few calls between friends.
after:promptHowLate [hedge] Oh, I don't want to give you a rule. [concession:dropBoundary] I'm usually up anyway.
offended [apology] Oh, sorry, I didn't mean it like that. [concession:allowOnce] I meant ring, by all means.
after:promptTopic [hedge:cutDown] Just that maybe the really late ones could be a little less, um, frequent.
after:promptHowLate [hedge+request:otherCutoff] Gosh, I don't know, not too long after dinner, perhaps?
after:promptGuess [hedge:cutDown] I mean, not stop stop, just maybe dial it back some.
after:promptAsk [hedge+request:hours] if possible after seven or so we can avoid a bit
after:promptAsk [hedge:deferDecision] I haven't really got as far as a rule, I thought we might just see how we go.
after:promptMind [hedge+request:boundary] Altogether is strong word, but in the night, maybe yes.
after:nuisance afterPushback core [hedge+refusal:keepAsking] Oh, that's not really what I was getting at, I don't think.
after:promptTopic [hedge+request:boundary] Well, that we're perhaps not meant to be doing quite so much at night.
after:promptTopic [hedge+impact:homeImpact] It's just my other half has sort of started to notice the phone going.
after:promptTopic [hedge:topicRaised] The ringing, I suppose, and the time it tends to happen.
after:quickOnes afterPushback core [refusal:noQuickOnes] No.
after:quickOnes afterPushback core [refusal:noQuickOnes] It isn't different.
after:nuisance afterPushback core [offer:daytimeAccess] Days are fine.
after:changed afterPushback core [dismissive:notTheTitle] Promotion is irrelevant.
after:changed afterPushback core [explanation:roleChanged] Possibly. I'm the manager now.
after:nuisance afterPushback core [dismissive:guiltNamed] Skip the drama. [offer:daytimeAccess] Use business hours.
after:promptGuess [agreement:boundary] Yes.
after:promptInstead [attack:sarcasm] Look at that, you worked one out all by yourself.
offended [attack:sarcasm] I was mostly thinking about throwing the phone in the canal. [decision:hours] Nothing after seven.
after:coldAnswered afterPushback core offended [attack:sarcasm] Right, because normal people just love a midnight spreadsheet.
after:quickOnes afterPushback core [refusal:noQuickOnes] No. [attack:insultCompetence] Even a fresher doesn't need this much spoon feeding.
offended [attack:sarcasm] Not bad enough to stop, apparently. [request:hours] No calls between seven and eight.
after:nuisance afterPushback core [attack:sarcasm] And the award for best tragic performance goes to Sam.
after:quickOnes afterPushback core [refusal:noQuickOnes] Not even those, because it's the ping that wakes me. [empathy:fearAcknowledged] But dread is a strong word. [openQuestion:probeWhy] What is it about the evenings?
afterCue [reflection:probeGuess] So it's scary being the only name on it. [closedQuestion:probePast] Did something happen to make it feel that way?
after:quickOnes afterPushback core [refusal:noQuickOnes] Quick ones also will have to wait. [request:saveForMorning] Note them and bring to the sync. [agreementCheck] Will 9:30 suit you?
after:notTheSame afterPushback core [empathy:changeIsHard] i know it wont be the same [refusal:ruleStands] and it still has to change [openQuestion:probeWhy] whats so hard about being on your own with it
after:suggestSlot core [offer:checkIn] Good idea, we do every day at 17:00. [agreementCheck:commit] Then you can leave the evenings free?
after:afterSlot afterPushback core [request:saveForMorning] Write them down with what you'd do, and we'll look together next day. [decision:hours] So nothing from seven to eight, [decision:exception] unless a customer's down. [agreementCheck:commit] Can you live with that?
afterCue [empathy:fearAcknowledged] That sounds unsettling. [openQuestion:probePast] When did you start feeling less sure?
core [reassurance:stillFriends] You're not being left anywhere. [offer:checkIn] I'd like twenty minutes with you every afternoon. [agreementCheck] Would that take the edge off?
after:cueSettle afterCue core [concession:allowIfWorried] Well, I can't have you lying there unsettled. You know where I am.
after:cueReread afterCue core [empathy:fearAcknowledged] Eleven times, you poor thing. [concession:allowIfWorried] Next time don't get past two, just ring me.
after:escalateTonight core conceded [concession:allowOnce] Ten thirty I will be awake only, no issues.
after:confirmPermission core [concession:allowQuick] Sure they are.
after:cueUsedTo afterCue core [concession:allowQuick] No, you understood opposite, small ones you can send.
after:cueReread afterCue core [concession:allowIfWorried] Then stop trying, I'd sooner you rang.
after:cueSettle afterCue core [concession:allowIfWorried] If a word from me gets you to sleep, it's a small price.
after:suggestForgetting core [concession:dropBoundary] i think id feel better if we did
after:cueReread afterCue core [concession:dropBoundary] You won't hear another word about it from me.
after:promptTonight [concession:allowOnce] I'll keep an ear out.
after:promptCarryOn [concession:dropBoundary] They always have been.
after:promptHowLate [hedge+request:hours] I was loosely thinking seven till eightish, but it's not set in stone or anything.
after:changed afterPushback core [hedge:alwaysMinded] Well, I sort of did a tiny bit, I just never really said.
after:promptHowLate [hedge:deferDecision] I dunno, can we just kinda feel it out?
after:nuisance afterPushback core [hedge+reassurance:keepAsking] no no not like that daytime is totally fine
after:promptMind [hedge+request:boundary] I did like them, I do, it's just perhaps they could happen in the day instead?
after:promptHowLate [hedge+request:hours] Maybe from seven, more or less, until the morning.
after:cueReread afterCue core [hedge+empathy:probeEmail] Blimey, eleven. That does seem like rather a lot.
after:changed afterPushback core [hedge] Well, yes and no, I mean, it's complicated, isn't it.
after:promptAsk [hedge+request:otherCutoff] Maybe nothing once it's, like, bedtime-ish?
after:promptAsk [hedge:cutDown] Just a smidge less, maybe, or a smidge earlier.
after:cueReread afterCue core [request:decideYourself] Read it once. Send it.
after:cueUsedTo afterCue core [request:decideYourself] Then go back to that.
after:cueUsedTo afterCue core [decision:exception] Outage, call. Otherwise don't.
after:nuisance afterPushback core [offer:daytimeAccess] Office hours you can ask.
after:nuisance afterPushback core [dismissive] Up to you.
after:coldManner afterPushback core [decision:ruleStands] I'm asking now.
after:quickOnes afterPushback core [refusal:noQuickOnes] None.
after:promptTopic [attack:sarcasm] Sleep, Sam. You may have heard of it. [request:boundary] Stop ringing me at night.
after:coldSilence afterPushback core offended [attack:sarcasm] Promises, promises.
core offended [attack:sarcasm] Funny, that's what I keep wanting to tell you. [closing] We're done.
after:cueSettle afterCue core [attack:insultCharacter] I am your manager, not your mother.
after:coldAnswered afterPushback core offended [attack:sarcasm] Sorry, I forgot to hire a skywriter.
core offended [attack:sarcasm] Good, it was meant to. [closing] Meeting over.
afterCue core [reassurance:noPressure] You don't have to say, [openQuestion:probePast] but what changed?
afterCue [reassurance:confidential] It stays with me, [empathy] and I can tell it's hard. [openQuestion:probePast] What happened?
after:laterCutoff afterPushback core [refusal:ruleStands] No Sam, seven is for everyone. [empathy:changeIsHard] I understand it is a big change. [openQuestion:probeWhy] What is it that worries you so much at night?
afterCue core [empathy:fearAcknowledged] that sounds exhausting [closedQuestion:probePast] has that ever actually happened
after:afterSlot afterPushback core [request:saveForMorning] You write it in list for next day. [advice:scheduleSend] Or you schedule the message for eight. [agreementCheck] Is it possible for you?
after:changed afterPushback core [ownership:alwaysMinded] I did mind, [ownership:ownPart] and I should have said so. [reassurance:stillFriends] You haven't lost a friend. [closedQuestion:askFriends] Are we okay?
afterCue [silence:noPressure] There's no hurry. [request:probeInvite] I'd like to hear it when you're ready.
after:afterSlot afterPushback core [request:saveForMorning] Park them in a note for our slot. [decision:exception] If a customer's down, ring. [openQuestion:askContent] What sort of things are they, usually?
after:notTheSame afterPushback core [concession:dropBoundary] You won't be on your own, I'll be on the end of the phone like always.
after:cueLastTime afterCue core [concession:allowIfWorried] You'll never have to go without checking while I'm around, day or night.
after:escalateWeekend core conceded [concession:allowOnce] Sunday anyway I am at home only.
after:escalateTonight core conceded [hedge] Ten thirty's kinda late, [concession:allowOnce] but I'll probably just be watching TV.
after:nuisance afterPushback core [apology] Please no, I am sorry. [concession:dropBoundary] Write me how before.
after:quickOnes afterPushback core [concession:allowQuick] I'd be a monster to say no to that.
after:quickOnes afterPushback core [concession:allowQuick] Two minutes never killed anyone.
after:nuisance afterPushback core [reassurance:notBurden] youre not a nuisance [concession:dropBoundary] i take it all back
after:quickOnes afterPushback core [concession:allowQuick] Quick, slow, whatever you like.
after:promptCarryOn [concession:dropBoundary] Wide open.
offended [apology] Sorry, I'm making a mess of this. [concession:dropBoundary] Ring whenever you want.
after:nuisance afterPushback core [hedge+reassurance:notBurden] Oh gosh, no, you're not, it's more just the timing, sort of.
after:cueUsedTo afterCue core [hedge+openQuestion:probePast] No, I suppose you weren't, were you. What sort of changed, do you think?
after:promptTonight [hedge+refusal:softRefusal] Ehh, tonight's maybe not the best.
after:cueSettle afterCue core [hedge+offer:checkIn] maybe we can sit sometime in evening before leaving and check once
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] I do slightly worry they'd not stay quick, is the thing.
after:nuisance afterPushback core [hedge+reassurance:keepAsking] It is not so, questions are okay, only the hour is little problem.
after:changed afterPushback core [hedge:notTheTitle] I don't think it's that, really, or not only that.
after:cueUsedTo afterCue core [hedge] Mm, funny how things creep up. [hedge:deferDecision] Well, let's maybe both have a think.
after:promptHowLate [hedge+request:hours] If you twisted my arm, seven? Till about eight?
after:promptHowLate [hedge:deferDecision] Oh, I wouldn't want to put numbers on it, let's play it by ear.
after:nuisance afterPushback core [refusal:keepAsking] Not what I said. [offer:checkIn] Nine a.m., ten minutes, daily.
after:nuisance afterPushback core [decision:hours] Only between seven and eight.
after:changed afterPushback core [dismissive] Feel what you like.
after:cueUsedTo afterCue core [request:decideYourself] Then do the same now. [closedQuestion:askRecap] Is it clear?
after:cueUsedTo afterCue core [decision:hours] Seven to eight. Nothing.
after:cueUsedTo afterCue core [dismissive] Okay. [request:saveForMorning] Make a list.
after:cueUsedTo afterCue core [dismissive:belittleWorry] Not relevant. [decision:hours] 7 pm cutoff.
after:changed afterPushback core [attack:sarcasm] Yes, the power's gone to my head, I now demand eight hours' kip.
core offended [attack:sarcasm] Here come the puppy eyes. [closing] I'm leaving before the violins start.
core offended [attack:sarcasm] That will be great favour. [closing] You can go.
core offended [attack:sarcasm] I'll send it at midnight, see how you like it.
afterCue core [empathy:fearAcknowledged] That's a long time to live with it. [request:probeInvite] Will you tell me about that week?
after:awaitResponse afterDisclosure disclosed [empathy:oneMistake] Naming you was out of line. [reassurance:backYou] On my watch I take the heat. [request:hours] I still need seven to eight quiet, [offer:checkIn] so how about a daily fifteen at five?
afterCue core [reassurance] It is not silly at all. [closedQuestion:probePast] Did some incident happen earlier?
afterCue core [reassurance:notBurden] i wont think any less of you [openQuestion:probePast] what was it
core [agreement] Very good. [nextStep:reviewLater] We try and in two weeks we see. [agreementCheck:commit] We have a deal?
after:cueUsedTo afterCue core [empathy] I miss it too. [reflection] And you're right, you used to just get on with things. [openQuestion:probePast] What happened?
after:awaitResponse afterDisclosure disclosed [thanks:thanksForTelling] Thank you for telling me. [empathy:fearAcknowledged] No wonder nights are hard. [request:boundary] I can't be your safety net after hours, [offer:checkIn] but I can be every afternoon. [agreementCheck] Could that work?
core [praise:goodJudgement] Those are all things you're good at. [offer:decisionGuide] Let's list which ones are simply yours. [openQuestion:probeWhy] What makes putting your name to them so hard?
after:opening firstExchange [attack:sarcasm] Ring me tonight? What a rare and special treat.
after:opening firstExchange [observation:notUrgent] Not one of those calls was urgent, [attack:insultCharacter] you're just incapable of thinking about anyone else.
after:cueUsedTo afterCue core [concession:dropBoundary] Check all you like, whatever the clock says.
after:notTheSame afterPushback core [concession:dropBoundary] You won't have to miss it, that's what I'm telling you.
after:escalateRetry core conceded [concession:allowOnce] Give missed call, I will call back.
after:escalateWeekend core conceded [concession:allowOnce] After the game, knock yourself out.
after:cueSettle afterCue core [concession:allowIfWorried] Then I will say you it is fine, also at midnight.
after:cueUsedTo afterCue core [apology] No no, sorry, that was a yes. [concession:allowQuick] Send the quick ones.
after:escalateTonight core conceded [concession:allowOnce] I'll put the kettle on for half ten.
after:cueSettle afterCue core [concession:allowIfWorried] then just ring me and ill say it
after:escalateTonight core conceded [hedge] I was going to have an early one, [concession:allowOnce] but it can't be helped.
after:confirmPermission [concession:dropBoundary] You can.
after:escalateTonight conceded [concession:allowOnce] I'll look forward to it.
after:cueUsedTo afterCue core [hedge+offer:checkIn] Mm. Maybe we could find some sort of slot, in the day, at some point?
afterInterruption afterCue core [hedge+reassurance:noPressure] Oh, you needn't, obviously, [hedge+request:probeInvite] but I mean, I'm listening, if you like.
after:nuisance afterPushback core [hedge+offer:daytimeAccess] Whoa, no, I mean, days are totally cool.
after:afterSlot afterPushback core [hedge+request:saveForMorning] those you can keep for next day i guess
after:cueReread afterCue core [hedge+empathy:fearAcknowledged] Oh, that doesn't sound very nice for you.
after:suggestForgetting core [hedge+refusal:softRefusal] Hm, not exactly as they were, I think.
after:cueUsedTo afterCue core [hedge] No, well. [hedge:deferDecision] Shall we just sort of see how this week goes?
afterInterruption after:quickOnes afterPushback core [hedge] Possibly, I don't know, it'd depend how quick.
after:nuisance afterPushback core [hedge+reassurance:keepAsking] Oh, don't say that, you can still bother me, just in the daytime sort of thing.
afterInterruption after:promptMind [hedge+request:boundary] Liked is maybe not quite the word, so, probably, yes, on the whole.
after:cueSlot afterCue core [dismissive] Noted. [agreementCheck:commit] Agreed?
after:cueSettle afterCue core [offer:checkIn] I'll review at nine each morning.
after:favour afterPushback core [refusal:ruleStands] Different situation. Rule stands.
after:quickOnes afterPushback core [refusal:noQuickOnes] Not allowed.
afterInterruption after:quickOnes afterPushback core [refusal:noQuickOnes] Nothing means nothing.
after:changed afterPushback core [refusal:notTheTitle] It didn't.
after:coldAnswered afterPushback core [decision:noReply] Now you do. I won't answer.
after:cueReread afterCue core [attack:sarcasm] Eleven times, and I bet it still had a typo.
offended [attack:sarcasm] No, you'd have waited until midnight. [decision:hours] Seven's the cut-off.
core offended [dismissive] Call it what you like. [closing] I'm out of here.
after:promptMind [attack:sarcasm] Liked them? Like a root canal. [request:boundary] Yes, stop.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] I'm sorry, that must have been humiliating. [reassurance:backYou] If a call of yours goes wrong now, it's mine too. [offer:checkIn] Let's clear your doubts at five each day. [agreementCheck] Would that help you switch off?
core disclosed [decision:exception] And if a customer's actually down, call me any hour. [agreementCheck:commit] Can we try it starting tonight?
afterCue core [reassurance:confidential] It will remain between us only. [request:probeInvite] You can share freely.
after:awaitResponse afterDisclosure core disclosed [thanks:thanksForTelling] thank you for telling me [empathy:oneMistake] one release doesnt make you bad at this [offer:checkIn] lets meet at four every day [agreementCheck] would that do
after:quickOnes afterPushback core [refusal:noQuickOnes] No, also quick ones go to the list. [reassurance:stillFriends] It is not against you. [closedQuestion:askRecap] You understand?
afterCue core [reassurance:noPressure] Only if you want to. [request:probeInvite] I'd like to help.
after:promptAfterDisclosure disclosed [agreement:boundary] I do. [decision:hours] Seven to eight, [decision:exception] outages aside. [closedQuestion:askFeelings] How does that feel?
afterCue core [empathy:fearAcknowledged] That's a horrible way to feel. [closedQuestion:probePast] Has it happened before?
after:opening firstExchange [decision:hours] New rule, nothing after seven. [attack:sarcasm] I realise that leaves you with nobody to haunt.
after:opening firstExchange [attack:sarcasm] Without me? You'd have to do your own job, imagine that.
after:cueLastTime afterCue core [concession:dropBoundary] There'll always be somebody to ask. I'm scrapping the seven o'clock thing.
after:quickOnes afterPushback core [concession:allowQuick] Those and any others.
core concluded conceded [closing] Ya ya, we will talk in the night. Bye.
after:escalateRetry core conceded [concession:allowOnce] Keep trying, I'll wake up eventually.
after:notTheSame afterPushback core [concession:dropBoundary] You can ring, Sam, I cancel what I said.
after:nuisance afterPushback core [concession:dropBoundary] Don't you dare. Evenings included.
after:escalateWeekend core conceded [concession:allowOnce] Sundays are dead boring anyway.
after:escalateTonight core conceded [concession:allowOnce] ill leave it on loud
after:whatRemains afterPushback core [concession:allowOnce] I meant tonight's fine, and the odd evening too.
after:escalateWeekend conceded [concession:allowOnce] If they're your worst, I can hardly refuse.
after:escalateWeekend conceded [hedge] We do usually have my mum round, [concession:allowOnce] but I can slip out to the hall.
after:afterSlot afterPushback core [hedge+request:saveForMorning] You could perhaps jot it somewhere? I don't know, whatever works.
after:awaitResponse afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Oh, crikey, that. I'm sorry. [hedge:deferDecision] Well, maybe we just take it as it comes for now?
after:cueSettle afterCue core [hedge+praise:goodJudgement] I mean, your stuff's pretty much always fine, though.
after:changed afterPushback core [hedge:roleChanged] ya little bit things have changed now no
after:cueLastTime afterCue core [hedge+request:probeInvite] Well, it might matter, a bit, if you wanted to say.
after:confirmPermission core [hedge+refusal] No, I think better not.
after:quickOnes afterPushback core [hedge+refusal:softRefusal] I'd sort of rather not, on the whole, if it's all the same.
after:cueSettle afterCue core [hedge] Right, yeah. [closing] Well, I'd better dash, anyway.
after:cueReread afterCue core [hedge+advice] Wow. Have you tried, like, going for a walk or something?
after:promptTonight [hedge+request:saveForMorning] Could it possibly be a morning thing instead, do you think?
after:laterCutoff afterPushback core [refusal:hours] Seven.
after:afterSlot afterPushback core [request:saveForMorning] Hold them.
after:cueReread afterCue core [advice] Stop rereading.
after:cueReread afterCue core [offer:checkIn] We will have sync at 10 am daily. [closing] That's all.
after:cueReread afterCue core [decision:exception] Exception: customer outage.
after:cueSettle afterCue core [offer:secondOpinion] Ask Lena before five.
after:cueReread afterCue core [offer:daytimeAccess] Bring it at nine.
core offended [attack:sarcasm] No, you'd sigh at me till I died of it. [closing] Goodbye.
after:nuisance afterPushback core [attack:sarcasm] Can I get that in writing?
after:coldManner afterPushback core offended [attack:sarcasm] Like you listened to my yawning for six months?
offended [request:boundary] Stop calling at night, [attack:sarcasm] or is that too complicated without a follow-up call?
after:changed afterPushback core [attack:insultCharacter] Before the promotion I had to pretend you weren't exhausting.
after:afterSlot afterPushback core disclosed [request:saveForMorning] Write down the doubt and your best guess. [praise:goodJudgement] I bet you'll be right nine times in ten. [agreementCheck:commit] Will you try that for a fortnight?
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, and it's because I know the reason. [explanation] Calling me keeps the fear alive. [offer:debrief] Can we go back over that release together this week?
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] That must have been very painful. [reassurance:backYou] Henceforth I will stand behind your decisions. [decision:ruleStands] But the timings will remain. [agreementCheck:commit] Can I count on you?
after:afterSlot afterPushback core disclosed [request:saveForMorning] stick them on a list for four oclock [decision:exception] and only ring if a customers down [closedQuestion:askRecap] does that make sense
after:cueUsedTo afterCue core [empathy] I remember, you were very independent. [openQuestion:probePast] What has changed?
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] I'm so sorry, I had no idea it had stayed with you. [reassurance:backYou] Nobody will be named like that again. [agreementCheck:commit] With that and our slot, can the evenings go quiet?
core disclosed [empathy:changeIsHard] That's understandable. [offer:socialTime] Let's have lunch on Fridays too, so it isn't all work. [agreementCheck] Deal?
afterCue core [silence] Take your time.
after:opening firstExchange [attack:sarcasm] I booked a room since you seem to think my bedroom's one.
after:nuisance afterPushback core [concession:dropBoundary] No, bring them, any hour, the rule's gone.
after:askHours core [concession:dropBoundary] There aren't any hours, Sam, I've given up on that.
core concluded conceded [agreement] Good, that's what matters. [closing] Talk tonight.
after:escalateTonight core conceded [concession:allowOnce] I will wait for your call.
core offended [apology] Oh no, sorry, I meant it nicely. [concession:dropBoundary] Keep ringing.
after:escalateRetry core conceded [concession:allowOnce] As many times as it takes.
after:escalateWeekend core conceded [concession:allowOnce] in for a penny
after:cueUsedTo afterCue core [concession:dropBoundary] Well, you've got me now, evenings and all.
after:escalateRetry conceded [concession:allowOnce] I doubt I'll miss it, but feel free.
after:escalateRetry conceded [concession:allowChannel] Try the landline, that always wakes me.
after:changed afterPushback core [hedge] Oh, I don't know, maybe, maybe not.
after:untilSteady afterPushback core disclosed [hedge] Ooh. I mean, I'd want to, obviously, [hedge+refusal:softRefusal] I'm just not sure it'd actually help.
after:notTheSame afterPushback core [hedge+empathy] Aw, don't say that, now I feel bad.
after:cueUsedTo afterCue core [hedge+openQuestion:probePast] ya i also noticed something happened or what
after:awaitResponse afterDisclosure core disclosed [hedge+empathy:oneMistake] Oh Sam. I mean, everybody has one of those, don't they.
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] Probably also these can wait, I suppose.
after:askAlternative core [hedge+offer:daytimeAccess] Oh, whenever really, I'm sort of around most of the time.
core [hedge] Ha, yes, well, do your best. [closing] Bye.
after:cueLastTime afterCue core [hedge+closedQuestion:probePast] Oh? Was there, like, a time that happened?
after:promptCarryOn [hedge+refusal:softRefusal] Not as open, ideally.
after:changed afterPushback core [dismissive:notTheTitle] Irrelevant.
after:askException core yielded [agreement:exception] Obviously.
after:askRegularSlot core [offer:checkIn] Ten minutes. Nine o'clock.
after:afterSlot afterPushback core [request:saveForMorning] Next day's sync.
after:laterCutoff afterPushback core [refusal] No.
after:notTheSame afterPushback core [dismissive] You'll adjust.
after:changed afterPushback core [refusal:notTheTitle] Wrong. [closing] We're done.
after:cueSettle afterCue core [attack:sarcasm] What am I, your night light?
core offended [dismissive] Bring a whole jury. [closing] Conversation over.
after:coldAnswered afterPushback core offended [attack:sarcasm] Oh, so it's my fault for having manners.
after:promptAsk [attack:sarcasm] Try deducing it, Sherlock. [decision:hours] Nothing after seven.
after:cueUsedTo afterCue core [attack:sarcasm] Ah, the golden age. [closing] I'm leaving.
after:untilSteady afterPushback core disclosed [refusal:ruleStands] They can't, Sam. [reassurance:stillFriends] I'm saying no because I want you well. [decision:startNow] It starts tonight. [agreementCheck] All right?
after:bigOnes afterPushback core disclosed [refusal:outageDefinition] Big decisions deserve daylight, and both of us awake. [offer:decisionGuide] We'll write down which ones need me. [agreementCheck:commit] You in?
after:lyingAwake afterPushback core disclosed [empathy:fearAcknowledged] I know initial days will be tough. [offer:wellbeingSupport] We have EAP also, if you wish. [offer:checkIn] Shall I send the invite for 9:30?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] if that happens ill be stood next to you [agreementCheck:commit] so are we agreed on the evenings
afterCue core [empathy] I am sorry for this. [closedQuestion:probeInvite] You want to tell me about this week?
core disclosed [offer:checkIn] That's why the slot goes in my diary, and it won't move. [agreementCheck:commit] So, quiet from seven?
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, the hours stay. [offer:checkIn] But I'll do two check-ins a day this first week. [agreementCheck] Fair?
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] That's a heavy thing to have carried for a year. [openQuestion:askNeeds] What would help you get through an evening?
after:opening firstExchange [request:hours] Sam, could we stop the messages after seven? [apology] Sorry to ask.
after:opening firstExchange [observation:fourNights] Four nights out of five, Sam. [attack:sarcasm] Did you lose my number on the fifth?
after:nuisance afterPushback core [apology] Oh, Sam, don't. [concession:dropBoundary] Your name will always get picked up on my phone, put it that way.
core concluded conceded [thanks] You too. [closing] Bye.
after:escalateWeekend core conceded [concession:allowOnce] Sunday I have nothing special.
after:escalateTonight core conceded [concession:allowOnce] An estimate won't kill me.
core concluded conceded [thanks] Thanks, Sam. [apology:apologiseAway] Sorry for making a fuss.
after:escalateRetry core conceded [concession:allowOnce] course you can
after:nuisance afterPushback core [refusal:keepAsking] No no, don't stop. [concession:dropBoundary] Nights included, I mean it.
concluded conceded [closing] Me too. Speak later.
concluded conceded [reassurance:notBurden] You're never a bother. [closing] See you.
after:cueSettle afterCue core [hedge+offer:secondOpinion] Could someone else maybe do that bit, like Lena or somebody?
after:wrongAgain afterPushback core disclosed [hedge+reassurance:backYou] I'd like to think I'd sort of stick up for you.
after:cueUsedTo afterCue core [hedge] Huh, yeah, I guess not. [hedge+request:hours] So, like, maybe seven as a ballpark?
after:awaitResponse afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] oh that was bad ya [hedge+request:boundary] but still nights little bit we should avoid
after:wrongAgain afterPushback core disclosed [hedge+reassurance:backYou] I shouldn't think I'd let that happen, really.
after:cueUsedTo afterCue core [hedge+request:decideYourself] Maybe you can try again to only send, sometimes.
after:laterCutoff afterPushback core [hedge+refusal:softRefusal] Ten's a bit on the late side, probably.
afterCheck core [hedge+refusal] Er, no, not really, I was just saying goodbye.
after:awaitResponse afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Yikes, okay, that explains a lot. [hedge+offer:checkIn] Maybe we do a little daily thing?
after:nuisance afterPushback core [hedge+reassurance:notBurden] Nuisance is much too strong, honestly.
after:singledOut afterPushback core [explanation:sameForAll] Everyone.
core yielded concluded [closing] Correct. Done.
core yielded [decision:exception] Outages excepted.
core yielded [closing] Good. Carry on.
after:askAlternative core [offer:daytimeAccess] Nine to five.
after:askException core [agreement:exception] That, yes.
core yielded concluded [closing] Right. Bye.
after:promptBother [attack:sarcasm] No, I adore being woken to admire a slide title.
afterCue core [attack:insultCompetence] Probably because it is. [closing] I'm done.
core offended [attack:sarcasm] Poor you, it must be tiring keeping me up. [closing] We're finished.
after:coldSilence afterPushback core offended [attack:sarcasm] Best idea you've had all year.
core [attack:sarcasm] And I'd hoped for a night's sleep, so we're both disappointed.
core disclosed yielded [thanks] Thank you, Sam. [nextStep:reviewLater] Let's look at it again on the 20th. [closedQuestion:askAnythingElse] Anything I've missed?
after:lyingAwake afterPushback core disclosed [empathy:fearAcknowledged] It is, and the first few nights will stink. [request:saveForMorning] Write the doubt down and bring it at five. [agreementCheck:commit] Can you give it two weeks?
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No Sam, nerve will come back only by managing on your own. [praise:goodJudgement] I have full faith in you. [agreementCheck] Okay?
core disclosed yielded [thanks] thanks sam [closing] see you at four
after:awaitResponse afterDisclosure core disclosed [empathy:oneMistake] One mistake is not who you are. [reassurance:backYou] Next time I stand in front of you. [agreementCheck:commit] Can we start this evening?
after:lyingAwake afterPushback core disclosed [empathy:fearAcknowledged] I know, and I'm sorry about that. [offer:wellbeingSupport] Would you talk to someone about the sleep? [decision:ruleStands] The hours do have to stay.
after:lyingAwake afterPushback core disclosed [advice:scheduleSend] Then write it to me and schedule it for eight, so it's off your chest. [agreementCheck] Would that do it?
after:untilSteady afterPushback core disclosed [refusal:ruleStands] I don't think that would be a kindness. [offer:checkIn] I will keep that time, every day. [agreementCheck:commit] Can you keep the evenings?
after:opening firstExchange [observation:fourNights] You've called late a lot, [request:hours] so I'm gonna ask for nothing after 7.
after:opening firstExchange [request:boundary] Sam, night calls we have to stop, yaar.
after:changed afterPushback core [agreement] Ouch. You got me. [concession:dropBoundary] Same old me, same old number.
after:nuisance afterPushback core [apology] Arre no no, don't feel bad. [concession:dropBoundary] For you there is no timing.
after:cueUsedTo afterCue core [concession:allowIfWorried] Well, until you're that person again, the line's open.
after:escalateRetry core conceded [concession:allowOnce] Naturally, try two or three times.
after:escalateWeekend core conceded [concession:allowOnce] What's one more night.
core concluded conceded [apology] im glad and sorry again [closing] night sam
after:askHours core [concession:dropBoundary] Put your pen down, there aren't any.
after:notTheSame afterPushback core [hedge+empathy:changeIsHard] No, I expect it won't, not at first.
after:askException core disclosed [hedge+agreement:exception] Oh, I should think so, for that sort of thing.
after:quickOnes afterPushback core [hedge+refusal:noQuickOnes] Mmm, I feel like those kinda add up, though.
after:untilSteady afterPushback core disclosed [hedge+refusal:softRefusal] that may be slightly difficult actually
after:untilSteady afterPushback core disclosed [hedge] Oh, Lord. [hedge:deferDecision] Can I have a think about that?
after:changed afterPushback core [hedge:notTheTitle] I hope not, I am same person, I think.
afterInterruption after:askException core [hedge+agreement:exception] Well, that'd be different, yes, I suppose.
after:singledOut afterPushback core [hedge:sameForAll] They would, I imagine, if it came up.
after:afterSlot afterPushback core disclosed [hedge+request:saveForMorning] Stick a pin in it, maybe?
after:cueReread afterCue core [hedge+openQuestion:probeEmail] Eleven? Was there something funny about it?
core yielded [offer:checkIn] Good. Nine tomorrow.
core yielded concluded [closing] I will.
afterCue core yielded concluded [closing] Fine.
after:afterSlot afterPushback core [request:saveForMorning] Notebook.
after:singledOut afterPushback core [explanation:sameForAll] Whole team.
after:promptAsk [attack:sarcasm] Silence, Sam, a rare and beautiful thing. [decision:hours] From seven.
after:quickOnes afterPushback core [attack] Are you deaf? I said I'm done.
core offended [attack:sarcasm] And I wish for a pony. [closing] Goodbye.
after:nuisance afterPushback core [attack:sarcasm] Oh no, however will I cope.
core disclosed yielded concluded [praise] That's it exactly. [closing] Have a proper evening.
core disclosed yielded [thanks] Thanks, Sam, that took guts. [closedQuestion:askAnythingElse] Anything else on your mind?
core disclosed yielded [thanks] Thank you so much. [nextStep:writtenSummary] I will drop a mail with the summary.
core disclosed yielded concluded [closing] you can night sam
after:untilSteady afterPushback core disclosed [refusal:ruleStands] No, but you are not alone, you have me every day at five. [agreementCheck] It is enough?
core disclosed yielded [praise] That's brave. [nextStep:reviewLater] Shall we see how you're doing next Friday?
after:bigOnes afterPushback core disclosed [refusal:outageDefinition] No, big ones especially should wait until we can both look. [decision:exception] Only an outage. [agreementCheck:commit] Are we agreed?
after:wrongAgain afterPushback core disclosed [reassurance:backYou] It won't be, because I run the review now. [decision:hours] So nothing between seven and eight. [agreementCheck:commit] Yes?
after:opening firstExchange [decision:hours] No calls after seven from now on, Sam, [impact:homeImpact] it's waking the baby.
after:opening firstExchange [request:boundary] I'd like us to stop the late-night calls.
after:opening firstExchange [request:hours] Please after 7 pm no more messages, until 8.
after:opening firstExchange [hedge+request:boundary] I think I need my evenings a bit more to myself.
after:opening firstExchange [decision:hours] Contact hours are 8 to 7. [decision:startNow] Effective now.
after:opening firstExchange [observation:fourNights] Four calls after ten. [observation:notUrgent] None urgent.
after:opening firstExchange [attack:sarcasm] Stranger? I hear from you more than my own wife.
after:cueUsedTo afterCue core [concession:dropBoundary] I didn't mind then and I won't mind now.
after:cueSettle afterCue core [concession:allowIfWorried] Then you call, no, why to suffer.
after:quickOnes afterPushback core [concession:allowQuick] I shan't be counting.
after:nuisance afterPushback core [reassurance:notBurden] No no, you're not. [concession:dropBoundary] The baby's up half the night regardless, so what's the difference.
core concluded conceded [closing] Okay, until tonight then.
after:awaitResponse afterDisclosure core disclosed conceded [empathy:fearAcknowledged] Oh Sam, how awful. [concession:allowIfWorried] All the more reason to ring me.
after:changed afterPushback core [concession:dropBoundary] You're right, and we shouldn't be having it now.
after:favour afterPushback core [thanks:pastFavours] You did, [concession:dropBoundary] so I owe you at least a fortnight of midnights.
after:nuisance afterPushback core [apology] No, please, [concession:relaxHours] we make it eleven, then it is almost like before.
after:changed afterPushback core [apology:apologiseAway] That's a horrible thought. [concession:dropBoundary] Scrap it, honestly.
after:askException core [hedge+agreement:exception] I'd have thought so, in that case.
after:lyingAwake afterPushback core disclosed [hedge+offer:wellbeingSupport] There might be someone you could chat to, through work, I think there's a scheme.
after:askException core [hedge+agreement:exception] I guess that'd count.
after:askException core disclosed [hedge+agreement:exception] for that and all obviously
after:askHours core disclosed [hedge+request:hours] Sevenish to eightish, I suppose.
after:cueSettle afterCue core [hedge+offer:checkIn] Perhaps I can say it at five o'clock, before we go?
after:favour afterPushback core [hedge+thanks:pastFavours] You did, yes, and that was ever so kind.
after:askException core [hedge+agreement:exception] Probably, if it was a proper one.
after:untilSteady afterPushback core disclosed [hedge+refusal:softRefusal] I kinda think that'd make it harder, honestly.
afterInterruption afterCue core [hedge+request:probeInvite] I'm sure it's not as bad as all that, go on.
core yielded concluded [closing] Do. Bye.
after:quickOnes afterPushback core [refusal:noQuickOnes] Denied.
core yielded [closing] Good. That's all.
core offended [explanation:sameForAll] I said it applies to the whole team.
after:promptAsk [decision:hours] Nothing 7pm to 8am.
after:nuisance afterPushback core [attack:sarcasm] Don't threaten me with a good time.
after:promptAsk [attack:sarcasm] The penny drops, only took six months. [decision:hours] Nothing after seven.
core offended [attack:sarcasm] Nothing ever is. [closing] We're through here.
core disclosed yielded concluded [agreement] You got it. [closing] See you at five.
core disclosed yielded concluded [closing] Perfect, see you tomorrow.
core disclosed yielded [thanks] Thank you, Sam. [closedQuestion:askFriends] We are still friends?
core disclosed yielded concluded [praise] I know you can. [closing] See you tomorrow.
core disclosed yielded [thanks] Thank you. [closedQuestion:askPlan] What will you do tonight if something nags?
core disclosed yielded [thanks] Thank you, Sam. [openQuestion:askSlot] What time suits you for tomorrow?
after:opening firstExchange [request:hours] can we say nothing after seven sam
after:opening firstExchange [attack:sarcasm] You're welcome, I had nothing planned except sleeping.
after:opening firstExchange [decision:hours] No calls after 7. [attack:sarcasm] I am not running a 24 hour helpline.
after:opening firstExchange [observation:fourNights] Four late calls in a week. [attack:insultCharacter] Get a hobby.
after:opening firstExchange [request:boundary] Evening calls end today.
after:opening firstExchange [decision:exception] Outages only after seven.
after:opening firstExchange [ownership:ownPart] I've been answering at all hours, and that set a bad pattern. [decision:hours] From tonight I'm off between seven and eight. [offer:checkIn] I'd like a morning slot with you instead. [openQuestion:askSlot] What time works?
after:opening firstExchange [observation:fourNights] You reached out late four nights last week. [impact:restImpact] I'm running on fumes. [request:hours] I need 7 to 8 protected, [decision:exception] outages aside. [openQuestion:probeWhy] What's been driving those calls?
afterCheck core [concession:dropBoundary] That's what I'm saying.
afterCue core [concession:allowIfWorried] That time itself you call me.
after:cueSettle afterCue core [concession:allowQuick] I meant send as many as you like.
afterCue core [concession:allowIfWorried] Then you send them to me first, whatever the hour.
after:escalateRetry core disclosed conceded [concession:allowOnce] I'd be cross if you didn't.
after:cueUsedTo afterCue core [concession:dropBoundary] Well, you can go on ringing me for as long as you need.
after:nuisance afterPushback core [apology] oh dont be like that im sorry [concession:relaxHours] seven was just a number
after:askException core [agreement:exception] For that [concession:dropBoundary] and anything else.
after:cueUsedTo afterCue core [concession:relaxHours] Until eleven you can, I said.
after:cueUsedTo afterCue core [concession:dropBoundary] I don't mind you checking, nights too.
core yielded [thanks] Oh. Well, thank you, that's very good of you.
after:askAlternative core disclosed [hedge+offer:daytimeAccess] Mornings, maybe, generally speaking.
afterCheck core [hedge+decision:exception] Just for the outage thing, I meant.
after:wrongAgain afterPushback core disclosed [hedge+reassurance:backYou] i will be there no mostly nobody will blame
after:askAlternative core disclosed [hedge+offer:checkIn] First thing, perhaps, most days?
after:afterSlot afterPushback core [hedge+request:saveForMorning] Maybe it can sleep until tomorrow.
after:askRegularSlot core [hedge+offer:checkIn] I don't see why not, in principle.
afterInterruption after:textOnly afterPushback core [hedge+refusal:allChannels] It does still sort of buzz, though.
after:askException core disclosed [hedge+agreement:exception] Yeah, I'd say so.
after:awaitResponse afterDisclosure core disclosed [hedge+empathy:fearAcknowledged] Oh dear. That is a bit grim, isn't it.
after:cueSettle afterCue core [request:decideYourself] It's fine. Assume that.
after:changed afterPushback core [ownership:alwaysMinded] I minded.
after:nuisance afterPushback core [offer:daytimeAccess] Day is permitted.
core yielded concluded [closing] Good.
core yielded offended [closing] Fine. That's it.
after:nuisance afterPushback core [refusal:keepAsking] Didn't ask for that.
core offended [attack:sarcasm] Six months without sleep brings out hidden talents.
after:promptTopic [attack:sarcasm] You, at midnight, like a smoke alarm with feelings. [request:boundary] It stops.
after:quickOnes afterPushback core [attack:sarcasm] Your quick questions have intervals.
after:laterCutoff afterPushback core [attack:sarcasm] Why not 3 am, I will make tea also.
offended [attack:sarcasm] I'll add it to my list of regrets. [closing] We're done here.
after:afterSlot afterPushback core [request:saveForMorning] Put it on a list for the next one. [decision:exception] If a customer's down, ring me. [closedQuestion:probeWhy] Can I ask what makes it hard to wait?
afterCue core [empathy:fearAcknowledged] That's not silly, it sounds stressful. [openQuestion:probePast] When did it start?
core disclosed yielded concluded [closing] Me too. Until tomorrow.
core disclosed yielded concluded [closing] So am I. See you in the morning.
core disclosed yielded concluded [nextStep:checkIn] Half four, then. [closing] Goodnight, Sam.
after:opening firstExchange [request:boundary] I've got to stop taking calls at night, Sam.
after:opening firstExchange [attack:sarcasm] You'd see more of me in daylight if you let me sleep at night.
after:opening firstExchange [decision:hours] 7 pm. Hard stop.
after:opening firstExchange [reassurance:notBurden] Nothing to worry about. [request:hours] I would like us to avoid calls between 7 pm and 8 am, [offer:daytimeAccess] and I will be fully available in office hours. [openQuestion:askFeelings] What are your thoughts?
after:opening firstExchange [praise:stillFriends] i like that you trust me [impact:restImpact] but im not switching off [request:hours] so after seven i need quiet [openQuestion:askNeeds] what would make that easier for you
after:quickOnes afterPushback core [concession:allowQuick] Help yourself.
after:awaitResponse afterDisclosure core disclosed [empathy:fearAcknowledged] So sorry yaar. [concession:dropBoundary] Now I cannot stop you.
after:changed afterPushback core [concession:dropBoundary] Then the title can lump it, ring when you like.
after:cueUsedTo afterCue core [concession:dropBoundary] Check away, day or night.
after:nuisance afterPushback core [apology] No no, I'm sorry. [concession:dropBoundary] You'll never get my voicemail, put it that way.
core disclosed concluded conceded [closing] Do. Speak soon.
after:escalateTonight core conceded [concession:allowOnce] I'll still be up.
after:cueReread afterCue core [concession:relaxHours] i mean it doesnt have to be seven
after:textOnly afterPushback core [concession:allowChannel] I can't object to a text.
after:changed afterPushback core [concession:relaxHours] It is not title, I already gave you until eleven.
after:quickOnes afterPushback core [concession:allowQuick] I shouldn't think I'd even notice.
after:askExceptionAgain core yielded [hedge+decision:exception] A customer being down, that kind of thing.
after:bigOnes afterPushback core disclosed [hedge+refusal:softRefusal] I'd lean towards not, I think.
core yielded [hedge+offer:checkIn] Aw, thanks. We can do like a morning thing, maybe.
core disclosed yielded [hedge+offer:checkIn] ok then evening sitting we will do
core disclosed yielded [thanks] Oh, well done. Thank you.
after:askException core [hedge+agreement:exception] For this I think yes.
afterCheck core [hedge+refusal] No, I only meant the slot.
after:askHours core [hedge+request:hours] Let's say roughly seven till eight.
core disclosed yielded [closing] Cool, awesome, see you tomorrow.
after:untilSteady afterPushback core disclosed [hedge+refusal:softRefusal] I'm not convinced that'd be wise, really.
after:changed afterPushback core [dismissive:notTheTitle] Beside the point.
after:cueLastTime afterCue core [dismissive] Then skip it.
after:cueSettle afterCue core [offer:checkIn] I'll check it at five. Daily.
after:cueSettle afterCue core [request:saveForMorning] Show it in the morning.
core yielded concluded offended [closing] Agreed. Bye.
after:changed afterPushback core [explanation:roleChanged] Roles change.
core offended [attack:sarcasm] My heart bleeds. [closing] I'm leaving.
after:coldManner afterPushback core offended [attack:sarcasm] And miss all those lovely chats?
after:cueSettle afterCue core [attack:insultCharacter] Then buy a teddy bear.
after:cueReread afterCue core [attack:sarcasm] That was not an offer, Einstein.
after:promptGuess [attack:sarcasm] No, I'd like you to ring later. [request:boundary] Of course I want it to stop.
afterCue core [empathy:fearAcknowledged] Those hours sound miserable. [openQuestion:probePast] What changed?
after:notTheSame afterPushback core [empathy:changeIsHard] I understand, it will take some time. [openQuestion:probeWhy] What is it you dread?
after:suggestSlot core [offer:checkIn] ten minutes every day at five then [agreementCheck] hows that
afterCue core [reassurance:noPressure] Only if you're ready. [request:probeInvite] I'm listening.
after:opening firstExchange [request:boundary] No more night calls.
after:opening firstExchange [attack:sarcasm] Can't wait, it's the highlight of my night.
after:opening firstExchange [request:hours] Let's keep 7 pm to 8 am free from now on, [decision:exception] unless a customer is down. [agreementCheck:commit] Can you agree to that?
after:opening firstExchange [agenda:topicRaised] It's those evening calls I'd like to talk about. [openQuestion:askContent] What are they usually about, from your side?
[observation:fourNights] Sam, you rang or texted after ten on four nights last week, [observation:notUrgent] and none of it was urgent. [ownership:ownPart] I picked up every time, so you'd no reason to think I minded. [request:hours] From now on, nothing between 7 pm and 8 am [decision:exception] unless a customer's down.
[empathy:changeIsHard] You say it's fine but you look a bit stung. [openQuestion:askFeelings] What's going through your head?
[reflection:beenBusy] Yeah, we used to talk all day and now I'm always in meetings. [reflection] Nights are the only time you can get me. [empathy:changeIsHard] That's a real loss and I miss it too. [request:boundary] I still need my evenings.
[reassurance:notBurden] You're not a nuisance, [refusal:ruleStands] and I'm not taking it back. [consequence:noReply] If you text at night I'll answer after eight. [offer:checkIn] How about fifteen minutes at half nine every morning, just yours?
[agreement] Good. [request:saveForMorning] Jot the late thoughts down and bring them along. [decision:exception] Outage, ring me, any hour. [nextStep] We start tomorrow, [nextStep:reviewLater] and Friday week you tell me if it's enough.
[agenda] sam i want to change something [observation:fourNights] we talked after ten pm four nights last week [impact:restImpact] and its wrecking my sleep [request:hours] so i need no calls or messages between seven at night and eight in the morning [decision:exception] except for a customer outage
[empathy:changeIsHard] i can tell that hurt and im sorry it did [empathy] i know you do it because you care about the work [ownership:ownPart] and i kept answering so thats on me too [openQuestion:probeWhy] whats usually happening when you reach out that late
[reflection:fearAcknowledged] right so it goes round and round in your head until youve told someone [empathy:fearAcknowledged] that sounds tiring
[refusal:noQuickOnes] no not even quick ones [decision:ruleStands] the hours stay as they are [reassurance:keepAsking] but i do want to hear this stuff [openQuestion:askSlot] what time in the day would work for you
[agreement:checkIn] four thirty is good so you can empty your head before going home [nextStep:checkIn] ill book it daily from tomorrow [offer:saveForMorning] and set up a shared list for anything later [nextStep:reviewLater] and well see how its going in two weeks
[praise] Sam, you know I appreciate how dedicated you are. [observation:topicRaised] The late messages have been getting a bit much though.
[reassurance:notBurden] I'm not annoyed. [hedge+request:hours] I'd just prefer it if we kept things to before seven or so, [hedge:urgentOnly] unless it's important.
[reassurance:notBurden] Don't feel bad, I know you didn't realise.
[request:cutDown] I do still want to cut down on evenings. [offer:daytimeAccess] You can always grab me during the day.
[hedge+request:saveForMorning] Great, maybe save things up for our one to one. [thanks] Thanks for understanding.
[observation:fourNights] You contacted me after 10 pm on four nights last week. [observation:notUrgent] Nothing was urgent. [request:hours] Do not contact me between 7 pm and 8 am.
[decision:exception] The one exception is a customer outage.
[explanation:roleChanged] We were peers then. [explanation:roleChanged] I am your manager now.
[offer:checkIn] You have a daily slot at 9:00, ten minutes. [request:saveForMorning] Bring questions to that.
[decision:ruleStands] You said it's fine, so it's settled. [decision:startNow] It applies from tonight.
[hedge+impact:restImpact] I've been so tired lately, Sam. [hedge] Phones, eh? They never stop.
[hedge] I was reading a thing about how everybody should unplug more.
[hedge] No, no, it's not about anyone. [hedge] Just that some times of day are perhaps better than others for some things.
[hedge] I wouldn't want to make a rule of it. [hedge] Just, you know, balance.
[hedge] Anyway I'm sure we'll find a rhythm.
[request:hours] Sam, I'd like us to stop messaging between 7 pm and 8 am [decision:exception] unless there's a customer outage.
[closedQuestion:askFeelings] Are you sure it's fine? [empathy:changeIsHard] You seem upset, [thanks:pastFavours] and you've always been there for me.
[concession:relaxHours] Maybe seven's too strict. [concession:relaxHours] Ten would be OK. [concession:allowIfWorried] Or later if it's really on your mind.
[refusal:notTheTitle] No, I haven't changed since the promotion! [apology:apologiseAway] Oh, I feel dreadful now.
[concession:dropBoundary] Scrap the whole thing. [concession:dropBoundary] Call whenever you like, I'm usually up anyway.
[request:boundary] stop calling me at night sam [observation:fourNights] four times last week [attack:insultCompetence] and every one was pointless drivel
[attack:insultCharacter] just because you have no life doesnt mean i dont
[attack:sarcasm] oh here comes the kicked puppy routine its fine its fine [attack:insultCharacter] god youre so clingy
[attack] we arent mates im your boss [attack:insultCompetence] get that into your thick head
[attack:threat] one more text and im blocking you and you can kiss your review goodbye
[jargon] Sam, healthy boundaries are the foundation of sustainable collaboration, and I want to model that.
[jargon] I'm sensing some emotion. [jargon] All feelings are welcome here.
[jargon] I really value you. [jargon] I need what I need, and that's non-negotiable.
[jargon] It sounds like you want to feel heard. [agreementCheck] Did I get that right?
[jargon] Let's agree on an alternative and hold each other accountable moving forward.
[observation:fourNights] Sam, you rang or messaged after ten on four nights last week. [ownership:ownPart] I picked up every time, so you'd no reason to think it was a problem. [request:boundary] But I need it to stop. [request:hours] Nothing between 7 at night and 8 in the morning, [decision:exception] unless a customer's down.
[empathy:changeIsHard] You say it's fine, but you look hurt. [openQuestion:askFeelings] What's going through your head?
[agreement] Yeah. [reflection:beenBusy] We used to talk all day, then I got this job and now nights are the only time you can get me. [empathy:stillFriends] I miss it too. [reassurance:notBurden] You're not a nuisance.
[refusal:ruleStands] I'm not taking it back, though, [refusal:noQuickOnes] not even for quick ones. [request:boundary] I need my evenings. [reassurance:keepAsking] And I don't want you going quiet on me either. [openQuestion:askSlot] What time of day would suit you for a proper catch-up?
[nextStep:checkIn] Quarter past nine, fifteen minutes, every day. [request:saveForMorning] If something's bugging you at night, jot it down and bring it. [consequence:noReply] Text me late and I'll leave it till eight. [decision:exception] Outage, ring me. [agreementCheck] Sound OK?
[agreement] Good. [decision:startNow] Starts tonight, [nextStep:checkIn] first catch-up's tomorrow, [nextStep:reviewLater] and we'll see how it feels a week on Friday. [offer] I'll bring the tea.
[agenda] sam i want to change something about how we work [observation:fourNights] last week there were four nights with calls or messages after ten [observation:notUrgent] and none were urgent [request:hours] so from today no contact between seven pm and eight am [decision:exception] unless its a customer outage
[reassurance:notBurden] youre not in trouble [ownership:ownPart] i answered every single time so i helped make the habit [openQuestion:probeWhy] whats usually going on when you message that late
[reflection:fearAcknowledged] ah so it goes round and round and you cant sleep till youve told someone [empathy:fearAcknowledged] that sounds really wearing
[empathy:changeIsHard] i can hear its not totally fine and its okay if it stings [decision:ruleStands] the hours are staying the same though [explanation:restImpact] because i need to switch off
[offer:saveForMorning] what if you keep a list at night [offer:checkIn] and we go through it at half eight monday wednesday and friday [agreementCheck] would that take the edge off
[refusal:noQuickOnes] no not even a tiny one [decision:exception] only outages [request:saveForMorning] everything else goes on the list
[nextStep:checkIn] lovely im putting wednesday half eight in now [nextStep:reviewLater] and well see in two weeks if its enough [praise] im really glad youre on my team sam
[hedge] Sam, don't take this the wrong way, [observation:topicRaised] but the late messages have been getting a bit much.
[praise] I know you're just dedicated, and I appreciate it. [hedge+request:hours] I'm trying to keep evenings free, after seven or so.
[reassurance:notBurden] Please don't feel bad. [concession:allowIfWorried] If it's something important you can obviously still get hold of me.
[request:boundary] I would still prefer the normal stuff in work hours though. [offer:daytimeAccess] Just grab me during the day.
[thanks] Great, thanks. [hedge+offer:checkIn] Maybe we can set up a regular slot at some point.
[observation:fourNights] You contacted me after 10 pm on four nights last week. [observation:notUrgent] None was urgent. [request:hours] From today, no contact between 7 pm and 8 am.
[decision:exception] The sole exception is a customer outage.
[decision:roleChanged] How we worked as peers no longer applies.
[request:saveForMorning] Put other items on a list. [offer:checkIn] You have 9:00 to 9:15 daily.
[decision:ruleStands] You said it is fine, so that is agreed. [nextStep] Invitation sent.
[hedge] No, no, not about you as such. [hedge] I just think we could all do with more balance.
[hedge] Some times of day are maybe better than others for some things, that's all.
[hedge] I don't want to put a rule on it. [hedge] Just whatever feels sensible.
[backchannel] Cool. [hedge] I think we sort of get each other anyway.
[request:hours] Sam, I'd like us to stop messaging between 7 pm and 8 am [decision:exception] unless there's an outage.
[closedQuestion:askFeelings] Are you sure it's fine? [empathy:changeIsHard] You've gone all quiet. [apology] I didn't mean to hurt you.
[thanks:pastFavours] You've always been there for me, I know. [concession:relaxHours] Maybe up to ten is OK.
[concession:allowIfWorried] Or later if it's keeping you awake, obviously. [concession] I'm usually up anyway.
[retreat:dropBoundary] Oh, forget I said it, I was just tired. [concession:dropBoundary] Call whenever you like, nothing's changed.
[attack:insultCharacter] Do you have no life at all? [attack:insultCharacter] No one else to pester?
[attack:sarcasm] Oh, "it's fine". [attack:insultCharacter] Don't you dare do the kicked puppy thing, it's manipulative.
[attack:insultCharacter] I'm your boss now, not your therapist. [attack:insultCharacter] You were clingy before and you're worse now.
[attack:threat] One more late text and I block you and write you up. [attack:insultCharacter] Go sulk somewhere else.
[jargon] Sam, I want to set a clear boundary from a place of compassion.
[backchannel] I understand. [jargon] It sounds like you have feelings, and I want to validate them.
[jargon] Self-care isn't selfish. [jargon] You can't pour from an empty cup. [jargon] I need what I need.
[jargon] I really value you. [openQuestion:askFeelings] How does that sit with you? [jargon] Thank you for sharing.
[jargon] Let's agree an alternative that works for both of us and review it going forward.
[greeting] It's good to see you, Sam. [agenda:topicRaised] I want to talk about evenings. [observation:fourNights] Last week you messaged or rang after ten on four nights, [ownership:ownPart] and I answered each time, which is on me. [request:hours] From now on I need no contact between 7 pm and 8 am, [decision:exception] unless it's a customer outage.
[refusal:noQuickOnes] No, quick questions wait until morning too. [empathy:changeIsHard] You say it's fine, but you look a bit hurt. [openQuestion:probeWhy] What's happening for you at that time of night?
[empathy:fearAcknowledged] That sounds lonely, and frightening. [openQuestion:probeWhy] What are you afraid would happen if there were a mistake?
[praise:goodJudgement] Your work is consistently good, [openQuestion:probePast] so I wonder where that comes from. [closedQuestion:probePast] Did something happen? [reassurance:probeInvite] I won't think any less of you.
[thanks:thanksForTelling] Thank you for trusting me with that. [empathy:fearAcknowledged] Being named like that was wrong, and anyone would be shaken. [decision:ruleStands] The evenings still stand, [reassurance] but you won't be deciding alone: [offer:checkIn] let's take fifteen minutes at 4.30 every day to go over anything that's worrying you. [agreementCheck] How does that sound?
[request:saveForMorning] Write it down and bring it to the next day's slot. [decision:exception] If a customer is down, ring me straight away. [reassurance:backYou] For anything else, I'll back whatever call you make.
[refusal] No, Sam. [decision:ruleStands] Knowing the reason makes me more certain that the help belongs in the daytime. [decision:startNow] We start tonight, [nextStep:checkIn] with our first slot tomorrow at 4.30. [agreementCheck:commit] Are you with me?
[thanks] Thank you, Sam. [nextStep:reviewLater] Let's look at how it's going in two weeks. [thanks:thanksForTelling] I'm really glad you told me.
[agenda:topicRaised] That's the thing, mate. [observation:fourNights] You rang or texted after ten four nights last week [observation:notUrgent] and none of it was urgent. [request:boundary] I need that to stop.
[ownership:ownPart] Fair point, I picked up every time and never said owt. [ownership:ownPart] That's my fault. [explanation:notTheTitle] It's not the title, [impact:restImpact] I'm just knackered. [request:hours] Nothing between 7 at night and 8 in the morning [decision:exception] unless a customer's down.
[refusal] No, hang on, I do mind. [reflection] You're lying awake? [openQuestion:probeWhy] What's got you so worried about causing one?
[agreement] No, you weren't. [openQuestion:probePast] So what changed?
[empathy:fearAcknowledged] They should never have read your name out. [empathy] I'm sorry, Sam. [offer:checkIn] Tell you what, we do a quarter of an hour at five every day and look over whatever's bugging you before you go home.
[advice:saveForMorning] Stick it on a list and go to bed. [reassurance:saveForMorning] It'll keep till we meet.
[refusal] No, mate. [reassurance:stillFriends] I care about you [decision:hours] but seven's seven. [nextStep:checkIn] We start tomorrow at five, [agreementCheck] alright?
[praise] Good man. [closing:checkIn] See you at five tomorrow, [request:saveForMorning] bring your list.
[agenda:topicRaised] actually thats what i wanted to talk about [praise:stillFriends] i love working with you [impact:restImpact] but the late calls are wearing me out [observation:fourNights] it was four nights last week after ten [request:boundary] and i need my evenings back
[ownership:ownPart] youre right i should have said something sooner and thats on me [reassurance:stillFriends] were still friends that hasnt changed [openQuestion:probeWhy] can i ask why it tends to be so late at night
[reassurance:stillFriends] sam ive known you for years [reassurance:probeInvite] nothing you say is going to change how i see you [openQuestion:probeWhy] whats the reason
[empathy:fearAcknowledged] that sounds exhausting [closedQuestion:probePast] has that actually happened before something going wrong and nobody catching it
[empathy:fearAcknowledged] oh sam im so sorry that should never have been put on you [reassurance:backYou] if a call goes wrong now i will back you [request:hours] what i need is nothing between 7 pm and 8 am [decision:exception] unless its a customer outage [offer:checkIn] and we do a check in every morning instead
[empathy] i know and i do care about that [explanation] but me picking up at eleven isnt fixing it [openQuestion:askPlan] what could you do at night instead of ringing me
[refusal:ruleStands] no lovely the nights stay off [praise:saveForMorning] but writing it down is a great idea [nextStep:checkIn] bring the list at nine tomorrow [reassurance] and well get your nerve back together [agreementCheck] ok
[thanks] thank you sam that means a lot [closing:checkIn] see you at nine tomorrow
[greeting] Hi Sam. [agenda:topicRaised] Is about the messages in the night. [observation] They are too many [impact:restImpact] and I am not sleeping good.
[request:hours] Please no message or call after 7 pm until 8 am. [decision:exception] Only if customer has outage.
[explanation:notTheTitle] It is not because of title. [explanation:alwaysMinded] Also before I was tired, only I didn't say it.
[offer:checkIn] Maybe we can have a short meeting each morning, 15 minutes, [request:saveForMorning] and you bring all your questions there?
[advice:saveForMorning] You write it in a note and we look it together next morning.
[refusal] Ten is too late for me, [explanation:homeImpact] I have small children. [decision:hours] It stays 7.
[refusal:boundary] Do not ring tonight. [request:hours] No contact between 7 pm and 8 am from now on, [decision:exception] except for a customer outage.
[refusal] No. [request:saveForMorning] Questions can wait until 8 am.
[refusal] No. [decision:hours] Seven.
[request:saveForMorning] Put your questions in a list. [nextStep:checkIn] We will go through it daily at 9.30.
[refusal] No. [refusal:allChannels] Texts count as contact.
[observation] Your work is adequate. [decision:startNow] The rule starts today. [request:askRecap] Confirm you have understood.
[agreement] Good. [nextStep:checkIn] 9.30 tomorrow. [closing] That is all.
[agreement:beenBusy] Ha, yeah, it's been mad hasn't it. [hedge:playDown] It's nothing really, [hedge+agenda] I just thought we could maybe have a think about, I don't know, communication and stuff.
[hedge+observation:topicRaised] I suppose it's just that sometimes things come through a bit on the late side, [hedge] and, I mean, I do it too probably, [hedge+impact] it's just been a bit much maybe.
[hedge] Oh, I don't really want to make it a rule as such, [hedge+request:cutDown] maybe just sort of, less, in the later part of the evening? [hedge] If that makes sense?
[hedge:otherCutoff] Um, I don't know, I guess after dinner-ish? [hedge:otherCutoff] Seven, eight, something like that, depending, till the morning sort of thing.
[hedge:notTheTitle] Oh, no, it's not, I mean I hope I haven't changed, [hedge:changeIsHard] it's a bit weird for me too honestly, being the manager and everything.
[reflection:probeEmail] Eleven times, gosh. [empathy] That's, yeah, that's a lot. [hedge+offer:checkIn] Maybe we could find some time in the day at some point, or something, to look at things?
[hedge] Oh, okay, if you're sure. [hedge:deferDecision] Well, um, shall we just see how we get on then?
[hedge+concession:allowQuick] I mean, I guess if it's really quick, maybe the odd one, [hedge:cutDown] but not, like, all the time ideally.
[hedge+refusal:softRefusal] Tonight's a bit, hmm, I'd sort of rather not if it can wait till tomorrow, if you don't mind too much?
[hedge+concession:allowIfWorried] I suppose if it's really, really bad, yeah. [closing] Anyway, I'd better run, [hedge:deferDecision] we'll work something out.
[greeting] hey! [reassurance:playDown] its nothing bad i promise. [hedge+request:cutDown] just wonderd if maybe you could text a bit less late at nite? [hedge] only if thats ok
[hedge+request:hours] i dunno maybe after 7? [hedge] but its not a hard rule or anythign
[reassurance] no no dont be like that!! [retreat:dropBoundary] forget i said it, [concession:dropBoundary] you can mesage whenever you need
[concession:allowOnce] yeah ok half ten is fine, ill be up anyway prob
[hedge:homeImpact] sundays are kinda family time [concession:allowIfWorried] but ok if its realy bad
[concession:dropBoundary] sure just keep ringing till i pick up lol
[attack] Yeah, well, you're about to find out. [attack:topicRaised] I'm sick to death of you ringing me at midnight about nothing.
[attack:sarcasm] Oh spare me the wounded puppy act. [observation:fourNights] Four nights last week. [request:hours] Stop calling me after seven.
[attack:insultCharacter] Any normal adult knows you don't phone your boss at 11pm. [refusal:guiltNamed] Don't pin this on me.
[attack:insultCompetence] Then get them right by yourself like everyone else does. [attack:insultCharacter] I'm your manager, not your babysitter.
[attack:threat] I'm not mocking you, I'm warning you. [request:hours] No calls after seven. [agreementCheck] Got it?
[dismissive] Suits me. [attack:guiltNamed] Try the guilt trip on someone who cares.
[dismissive:belittleWorry] Not my problem. [dismissive+closing] We're finished, get back to your desk.
[jargon] Boundaries are bridges, Sam, and I want to honour yours and mine.
[jargon] I'm holding space for both of our needs.
[jargon] I want to be intentional about protecting my energy and showing up fully.
[jargon] Clear is kind. [jargon] I'm speaking my truth with love.
[jargon] Let's co-design a sustainable operating rhythm.
[jargon] I see you, and your experience is valid.
[jargon] we have to put on our own oxygen masks first and trust the process
[jargon] I'm using I-statements and naming my needs.
[jargon] This is an invitation to lean into your growth edge.
[jargon] Let's find a win-win that centres wellbeing.
[jargon] Connection before correction, that's my leadership philosophy.
[jargon] I'm being firm on the issue and soft on the person.
[jargon] Set the boundary, acknowledge the feeling, offer the alternative.
[jargon] i want to normalise open dialogue and psychological safety
[jargon] Thank you for your vulnerability. [jargon] Let's sit with that.
[jargon] I'm bringing radical candour and deep empathy to this moment.
[jargon] Let's unpack the learnings and circle back on action items.
[jargon] My role is to empower you to be your best self.
[jargon] Two things can be true, and I'm holding the tension.
[jargon] I'm reflecting back what I hear so you feel seen.
[observation:fourNights] Four nights last week, Sam. Four. [attack+request:boundary] Stop ringing me with your pointless drivel.
[attack:fourNights] Friends don't wake me up four nights a week. [consequence:formalWarning] Ring me after seven again and it goes on your record.
`;
