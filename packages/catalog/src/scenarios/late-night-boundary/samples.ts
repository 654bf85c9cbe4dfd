/** Model-written, model-labelled user messages. Each `[act]` tag labels the clause that follows it. */
export const samples: string = `
[greeting:askDay] Hey Sam, how's your day been? [agenda:topicRaised] I'd like to talk about the late messages.
[observation:fourNights+notUrgent] Last week you called or messaged after ten on four nights, and none of it was urgent.
[decision:hours] From now on, no calls or messages between 7 pm and 8 am. [decision:exception] The one exception is a customer outage.
[concession:allowQuick] I suppose quick ones are fine.
[attack:insultCharacter] I'm your manager, not your mummy.
[ownership:ownPart] I answered every time, so I taught you it was okay. [ownership:ownPart] That part is on me.
[hedge] Maybe just try to ease off a little in the evenings, sort of.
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
[hedge] I'd kind of prefer it if it wasn't quite so late, ideally, maybe.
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
[hedge] Just, like, be a bit mindful, or whatever.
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
[request:daytimeAccess] Don't stop asking me things. [request:daytimeAccess] Just ask between eight and seven.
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
[hedge] No pressure, it's only a thought.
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
[hedge] Generally speaking, earlier is probably better, on the whole.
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
`;
