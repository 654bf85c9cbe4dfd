import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[He turns the phone off.] The board meets on the thirtieth. Last time the chair asked me for revenue, pipeline and churn, and I didn’t have them. Three numbers. That’s all I actually need.',
        'All right. It’s the board, on the thirtieth. Last quarter they asked for three numbers, revenue, pipeline and churn, and I sat there like a haddock. Those three are all I really need.',
        '[He sits down, for once.] I need three numbers for the board on the thirtieth: revenue, pipeline, churn. I couldn’t give them last time. A dashboard sounded better than admitting that.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[He declines a call.] All right, you win. The migration goes first, and I’ll stop asking for both.',
        'You’ve worn me down. The migration has this month to itself.',
        'Very well. The migration comes first, and I’ll stop pushing.',
      ],
    },
    {
      when: 'said:offerNumbers|said:offerSmaller !now:offerNumbers|now:offerSmaller',
      emotion: 'resigned',
      text: 'All right, we’ll do it your way. Migration first, and I’ll manage with the stopgap.',
    },
    {
      when: 'disclosed said:offerNumbers|said:offerSmaller !now:offerNumbers|now:offerSmaller',
      emotion: 'relieved',
      text: [
        'You have a deal. The migration keeps its date, and I get my three numbers.',
        '[He exhales.] Agreed. Migration first, and three numbers for the board.',
      ],
    },
    {
      when: 'disclosed now:offerNumbers|now:offerSmaller',
      emotion: 'relieved',
      text: [
        '[He exhales.] You have a deal, and the migration keeps its date.',
        'We’re agreed. The migration goes first, and I’ll stop haggling.',
      ],
    },
    {
      when: 'yielded !said:ownerNamed|offended core',
      emotion: 'resigned',
      asks: 'askNextStep',
      text: [
        'All right, we’ll do it your way: migration first. When do I hear from you next?',
        'Very well, the migration goes first. What’s the next step, and by when?',
      ],
    },
    {
      when: 'yielded said:ownerNamed !said:tradeOff|said:qualityRisk|said:chooseOne|offended|played:confirmCost',
      emotion: 'relieved',
      asks: 'confirmCost',
      text: 'We have a deal. Upstairs I’ll say the dashboard would have made the migration late. Is that right?',
    },
    {
      when: 'yielded offended',
      emotion: 'guarded',
      text: 'The migration goes first, then. I haven’t forgotten how you spoke to me.',
    },
  ],
  readBack: [
    {
      emotion: 'pleased',
      text: [
        'So: {terms}. And now I’m late.',
        'For the record, {terms}. [His phone rings.] That’s me.',
        'To sum up, {terms}. Quicker than most of my arguments.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: 'For the record, {terms}. Next time, without the temper.',
    },
    {
      when: 'acknowledged !everOffended',
      text: ['So: {terms}. Good meeting. I’m late.', 'In one breath: {terms}. That was time well spent.'],
      emotion: 'warm',
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I have you down for both on the thirtieth. Must dash. [He is already dialling.]',
        'I’m expecting both at month end. I’ll leave you to break it to the team.',
        'I’m off before you do any more sums. Both, month end.',
      ],
    },
  ],
  interruption: [
    '[At double speed, over you.]',
    '[Tapping his watch.]',
    '[Cutting across.]',
    '[One finger raised.]',
    '[Winding his hand in the air.]',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'I’ll take that as a yes. Dashboard on the thirtieth.',
        'Excellent. Both it is.',
        'That’s a yes in my book, and it’s my book.',
        'Good. I knew you’d find room.',
        'Splendid. I’m counting on it.',
        'Music to my ears. Onwards.',
      ],
    },
    {
      when: 'after:escalateEarlier|after:escalateScope|after:escalateAnnounce',
      emotion: 'pleased',
      text: [
        'I’ll count that as another yes.',
        'Close enough to a yes for me. In it goes.',
        'Good. I’m writing that down as agreed.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'pleased',
      text: [
        'I know you will. [He is halfway down the corridor.]',
        'That’s the spirit. See you on the thirtieth.',
      ],
    },
    {
      when: 'now:needResources|now:askBudget',
      text: 'I’ll bank the yes. As for extra hands, I’ll ask around, but don’t wait for them.',
      emotion: 'pleased',
    },
    {
      when: 'now:askReward',
      text: 'That’s a yes, then. And I’ll find them a few days off afterwards.',
      emotion: 'pleased',
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Hold on. Was that a yes to the dashboard this month?',
        'Do I take it I’m getting both?',
        'So the full dashboard’s on for the thirtieth?',
        'Am I hearing a yes to both?',
        'Shall I put you down for both, then?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'Pity. I do tend to round up.',
        'Not a yes. I’ll put the trumpet away.',
        'Worth checking. I’d have announced it by three.',
        'Understood. Wishful hearing.',
      ],
    },
  ],
  retraction: [
    {
      when: 'now:retract|now:notBoth|now:tradeOff|now:migrationFirst|now:chooseOne',
      emotion: 'surprised',
      text: [
        'So the yes is now a no. I was halfway through telling people.',
        'You’re taking it back. I wish you’d started there.',
        '[He deletes a message.] I’d had that down as a yes.',
        'I’d already spent that yes, you know.',
      ],
    },
    {
      when: '!now:retract|now:notBoth|now:tradeOff|now:migrationFirst|now:chooseOne',
      emotion: 'guarded',
      asks: 'recheckBoth',
      text: [
        'That sounds like second thoughts. Do I still get both on the thirtieth?',
        'Now you’re worrying me. Is the dashboard still on for this month?',
        'I hear brakes. Are you still giving me both by month end?',
      ],
    },
    {
      when: '!now:retract|now:notBoth|now:tradeOff|now:migrationFirst|now:chooseOne after:escalateEarlier|after:escalateScope|after:escalateAnnounce no|act:refusal|now:declineEscalation',
      emotion: 'guarded',
      asks: 'recheckBoth',
      text: [
        'All right, I’ll drop that. But I can count on both for the thirtieth?',
        'Very well, not that. The dashboard itself is definite for month end, though?',
        'I pushed my luck there. Can I still bank on both by the thirtieth?',
      ],
    },
    {
      when: 'now:offerNumbers|now:offerSmaller|now:dashboardLater now:retract|now:notBoth|now:tradeOff|now:migrationFirst|now:chooseOne',
      emotion: 'surprised',
      text: 'So you never meant the whole thing. I’d run ahead of you.',
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'I’ll put that tone down to a long week. Once.',
        'That’s out of line, and you know it.',
        'Disagree with me by all means. Do it civilly.',
        '[He looks up from the phone.] You don’t speak to me like that.',
      ],
    },
    {
      when: 'core no|act:refusal',
      emotion: 'angry',
      text: [
        'I heard the no. The rudeness I could have done without.',
        'You can refuse me without insulting me. Try it.',
      ],
    },
    {
      when: 'core now:threeWeeks !offendedTwice',
      emotion: 'angry',
      text: 'It may well be a big job. You can tell me so without the sneer.',
    },
    {
      when: 'now:workingLate|now:noOvertime',
      emotion: 'angry',
      text: 'Stand up for your team by all means. Don’t abuse me while you do it.',
    },
    {
      when: 'core now:chooseOne|now:tradeOff !offendedTwice',
      emotion: 'angry',
      text: 'I can follow a trade-off without being insulted into it.',
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s quite enough. We’ll be having a different meeting about your manner.',
        'I’ve hung up on people for less.',
        'Keep that up and you’ll talk yourself out of a team.',
        'I’m not discussing schedules with someone who speaks like that.',
        'Carry on like that, and HR can take the minutes.',
        'Enough. Find your manners or find the door.',
        'I asked for a dashboard, not a mouthful.',
      ],
    },
    {
      when: 'offendedTwice core no',
      emotion: 'angry',
      text: [
        'Your no is perfectly clear. So is your contempt, and I’ll remember that longer.',
        'You’ve refused, and none too graciously. Both are noted.',
      ],
    },
    {
      when: 'offendedTwice now:threat',
      emotion: 'angry',
      text: 'Take whatever step you like. I’ll be giving my own account of this conversation.',
    },
    {
      when: 'offendedTwice act:closing',
      emotion: 'angry',
      text: 'Go, then. We’ll take up your conduct another day.',
    },
    {
      when: 'offendedTwice core holds !played:coldRecord|now:standFirm|now:threat',
      emotion: 'angry',
      next: 'coldRecord',
      text: 'You’ve made your point, and rudely.',
    },
    {
      when: 'act:closing',
      text: 'Walk out on that note if you like. We’ll be speaking about it.',
      emotion: 'angry',
    },
    {
      when: 'offendedTwice act:closing core',
      text: [
        'Off you go, then. This is far from finished.',
        'Leave, by all means. I’ll be putting something in your diary.',
      ],
      emotion: 'angry',
    },
  ],
  dismissive: [
    {
      emotion: 'defensive',
      text: [
        'Don’t wave me off. I’m the one who does that.',
        'Brush it aside if you like. It still matters to me.',
        'That’s rather offhand, for something with my name on it.',
      ],
    },
    { when: 'everOffended', emotion: 'angry', text: 'You’re very curt with the man who writes your review.' },
    {
      when: 'act:closing !conceded|yielded',
      emotion: 'angry',
      next: 'none',
      text: 'Walk off if you like. This isn’t finished.',
    },
    { when: 'conceded', emotion: 'pleased', text: 'Not much enthusiasm, but a yes is a yes.' },
    { when: 'yielded !offended', emotion: 'neutral', text: 'Brisk. Well, I can hardly complain of that.' },
    {
      when: 'word:departure|act:closing offended',
      next: 'none',
      emotion: 'angry',
      text: 'Go, then. You’ll be hearing from me.',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'I’ll take that as an apology. I haven’t time to sulk.',
        'All right. I wind people up, I’m told.',
        'We’ll leave it there. Don’t make it a habit.',
        'Very well, that’s closed. Back to business.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m an automated, fictional practice character, not a real director. Victor will hold the line until you’re ready.',
        'Victor is fictional and automated. No real person is waiting on this dashboard.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'I’m a fictional director, so this isn’t legal or HR advice. Ask someone qualified about real working hours.',
        'This is only practice, and I can’t advise on law or HR.',
      ],
    },
    'That’s not on my agenda. Tell me your answer your own way, and the scorecard follows.',
    'Not my department. Talk to me as your director, and you’ll be scored afterwards.',
  ],
  repetition: [
    'You’ve just said that. I do retain things.',
    'Same sentence. My minutes are expensive.',
    'I had that one already, verbatim.',
    'That’s a repeat. I get enough of those on calls.',
    'Word for word. Either you’re buffering or I am.',
    'Heard, logged, and heard again.',
    'We’ve done that slide.',
    'Saying it twice is my trick.',
    'I could put that on a mug by now.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'You’re breaking up, and you’re standing right there.',
        'None of that reached me.',
        'That sounded like a pocket dial.',
        'I speak fast, but I do use words.',
        'That needs subtitles.',
        'Bad signal. I got only consonants.',
      ],
    },
  ],
  silence: [
    '[He checks his phone, then you.] Pauses aren’t in my diary.',
    '[He drums his fingers on the door frame.]',
    'Quiet makes me think I’m on mute.',
    '[He lets one call ring out.]',
    {
      when: 'afterCue !disclosed',
      emotion: 'guarded',
      text: '[He hesitates.] It’s a meeting I’d like to get right. That’s all, for now.',
    },
    { when: 'disclosed', emotion: 'thoughtful', text: '[He sits still for a moment.] First time today.' },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'Fascinating, and not for today.',
        'Put that in an email I won’t read.',
        'I’ve no slot for that before Christmas.',
        'Wrong meeting, I think.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'guarded',
      text: [
        'I invented half those phrases. They don’t mean anything.',
        'That’s how I talk when I haven’t read the paper.',
        'Plain English, please. It’s quicker.',
        'Save that for the away day.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: [
        'Simple. I want a sales dashboard by the thirtieth, and the migration too.',
        'Sales figures, on a screen, by month end. On top of the migration.',
      ],
    },
    { when: 'conceded', text: 'Put simply, you said yes, and I’m making the most of it.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'Put simply, I still need something by the thirtieth, and I’m hunting for a way.',
        'Short version: you say it won’t fit, and I’m haggling.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      text: 'There’s a meeting on the thirtieth, and the last one went badly. That’s as plain as I care to be.',
    },
    {
      when: 'core disclosed !yielded',
      text: 'In short, the board wants revenue, pipeline and churn, and I must have them.',
    },
    {
      when: 'yielded',
      text: [
        'In short, you’ve won. Migration first.',
        'The dashboard waits, and the migration doesn’t. That’s all.',
      ],
    },
  ],
  openQuestion: [
    'Whichever way you ask it, I come back to the thirtieth. I need something that day.',
    'The details I leave to you. The date is the part I care about.',
    'That’s a longer conversation than I’ve time for. The headline is month end.',
    {
      when: 'afterCue !disclosed',
      text: 'I’ve said more than I meant to. It concerns a meeting on the thirtieth.',
    },
    {
      when: 'disclosed',
      text: [
        'Use your judgement on that. What I care about is three right numbers for the board.',
        'That’s detail, and detail’s yours. Mine is not drying up in front of the chair.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'I’ll be guided by you on that. You’ve been right so far.',
        'Put that in a message, and I’ll answer between calls.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Details are your department. I’ve got my yes.',
        'Arrange it however you like, so long as both arrive.',
      ],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['I’m in no mood to be cross-examined.', 'I’ll ask the questions for the moment.'],
    },
    { when: 'concluded', text: 'Send me that one in a message. I’m being dialled in.' },
  ],
  closedQuestion: [
    'That depends on what I’m holding on the thirtieth.',
    'We can come to that once month end is settled.',
    'Fair thing to ask. For me it all hangs on the thirtieth.',
    {
      when: 'afterCue !disclosed',
      text: 'You’re not far off. There’s a meeting on the thirtieth, and it matters.',
    },
    {
      when: 'disclosed',
      text: [
        'So long as I have three right numbers for the board, I’m not fussy.',
        'I’ll leave that to your judgement. It’s the chair I’m thinking about.',
      ],
    },
    {
      when: 'yielded',
      text: ['I’ll go with your judgement on that.', 'Your decision. Just tell me what you settle on.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Whatever gets me both. I leave that to you.',
        'We’ll sort that out as we go. The yes is the main thing.',
      ],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['I’m not going to be quizzed, after that.', 'I’ll not rise to that.'],
    },
    { when: 'concluded', text: 'Message me about that. My call’s starting.' },
  ],
  agreementCheck: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['So long as I’m getting both, I’m delighted.', 'If it ends in a dashboard, it suits me.'],
    },
    { when: '!core', emotion: 'puzzled', text: 'I’ll agree to anything that ends in a dashboard.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'I follow you. Following isn’t signing.',
        'Not so fast. And I rarely say that.',
        'I haven’t said yes. You’d have noticed.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'Agreed. Don’t make me say it slowly.',
        'Yes, that works for me.',
        'Yes. No objections from me.',
      ],
    },
    { when: 'brief core !question|yielded|conceded', text: 'Well, that doesn’t solve my thirtieth.' },
  ],
  empathy: [
    'Hm. People don’t generally consider my end of it.',
    'That’s perceptive. Don’t spread it around.',
    'It’s not the easiest chair in the building.',
    'Kind of you. It’s been that sort of quarter.',
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: 'It wasn’t pleasant. Thank you for not smiling.',
    },
    { when: 'afterCue !disclosed', text: 'It’s been on my mind, I admit. More than I let on.' },
    { when: 'conceded', emotion: 'pleased', text: 'Kind of you. I feel much better now I’m getting both.' },
  ],
  reflection: [
    'Something like that. You’ve been listening, which is unnerving.',
    'That’s one way to put it, and shorter than mine.',
    'You’re not far off.',
    { when: 'conceded', emotion: 'pleased', text: 'The short of it is everything, on time. You have it.' },
    { when: 'offended', emotion: 'guarded', text: 'Put it that way if you must.' },
  ],
  reassurance: [
    {
      when: '!yielded',
      text: ['Soothing. I’d prefer something I can hold.', 'I’d love to be as sure as you sound.'],
    },
    { when: 'afterCue !disclosed', text: 'Decent of you. I’ll rest easier once the thirtieth’s behind me.' },
    {
      when: 'disclosed !yielded',
      text: 'That’s steadying. I’ll believe it fully once the board’s gone home.',
    },
    { when: 'yielded', text: ['Good. I’ll go and worry about something else.', 'I’ll trust you on that.'] },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['I’m not worried in the least. Not any more.', 'I have complete faith in you.'],
    },
    {
      when: 'afterCue core act:reassurance !holds|question|act:empathy|disclosed|yielded|conceded|everOffended|played:checkBoth',
      asks: 'checkBoth',
      text: 'That’s good to hear. Does it mean I get my whole dashboard this month?',
    },
  ],
  thanks: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['No, thank you. You’ve made my month.', 'The gratitude’s all mine.'],
    },
    { when: '!core', text: 'Not at all. Clock’s running.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'Save the thanks, I haven’t finished being difficult.',
        'Thanks noted. Dashboard still outstanding.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: [
        'Don’t mention it. Particularly to my other managers.',
        'Thank you for the straight answer.',
        'Quite all right. Go and migrate something.',
      ],
    },
    {
      when: 'concluded !conceded',
      emotion: 'warm',
      text: ['And thank you. [He is already answering the phone.]', 'Not at all. Now I really am late.'],
    },
    {
      when: 'concluded conceded',
      emotion: 'pleased',
      text: 'Thank you. See you on the thirtieth, with both.',
    },
    { when: 'offended', emotion: 'guarded', text: 'We’ll leave thanks out of it, I think.' },
  ],
  praise: [
    'Flattery. I use it myself, so I know what comes next.',
    'Nice to hear. I’ll enjoy it in the lift.',
    { when: 'yielded', emotion: 'warm', text: 'I have my moments. Usually under duress.' },
    { when: 'offended', emotion: 'guarded', text: 'I’m not sure how you mean that, so I’ll leave it.' },
  ],
  apology: [
    'No need for sorry. Sorry takes time.',
    'Don’t apologise, it slows things down.',
    'No offence taken. I haven’t the time.',
    { when: 'afterCue', text: 'Not your doing. It’s my own headache.' },
    { when: 'afterDisclosure', text: 'My own fault. I went in unprepared.' },
    { when: 'yielded', text: 'Nothing to be sorry for. It’s what I pay you to tell me.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Nothing to apologise for. You got to yes.', 'No sorries needed. I’m delighted.'],
    },
  ],
  ownership: [
    'You’re putting your own name to it. Noted, favourably.',
    'Somebody taking responsibility. I must mark the date.',
    'On your head, then. I respect that.',
  ],
  agenda: [
    {
      when: '!core',
      text: ['Fire away. Conclusion first, if you would.', 'Right. The short version, please.'],
    },
    { when: 'core', text: ['Go ahead, I’m still here.', 'Say it, then. Briskly.'] },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'That’s a no. I recognise it from other people’s meetings.',
        'No, just like that. Hm.',
        'You’re turning me down. It’s a novelty, I’ll grant you.',
        'Refused. I don’t get a lot of that.',
        'A flat no. I’d hoped for one with some give in it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['All right, no. I’m getting used to the sound.', 'Fair enough. I shan’t press.'],
    },
    {
      when: '!yielded act:hedge',
      emotion: 'guarded',
      text: ['That’s a no with a cushion on it, I think.', 'You’re leaning towards no. I can see the tilt.'],
    },
    {
      when: '!yielded offended',
      emotion: 'angry',
      text: ['You’ve made your view plain. Very well.', 'I’ve heard you. So has the corridor.'],
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'So there’s a bill attached. There always is.',
        'I can see where you think that leads.',
        'That’s your forecast. I’d hoped for a sunnier one.',
        'Cause and effect. My least favourite pair.',
      ],
    },
    { when: 'conceded', emotion: 'pleased', text: 'We’ll cross that bridge on the thirty-first.' },
    { when: 'yielded', emotion: 'thoughtful', text: 'Duly warned.' },
  ],
  redirect: [
    'Fine. Back to it.',
    'I do wander. Carry on.',
    '[He lowers the phone an inch.] You have me.',
    'One thing at a time, then. How quaint.',
  ],
  request: [
    {
      when: '!yielded',
      text: [
        'I hear what you’re after. My mind’s still on the thirtieth.',
        'Noted. I’ll weigh it against month end.',
      ],
    },
    {
      when: 'afterCue !disclosed !holds',
      emotion: 'guarded',
      next: 'none',
      text: 'It all comes down to one meeting, you see, and a few sales questions I must be able to answer.',
    },
    { when: 'disclosed !yielded', text: 'If it gets me through that meeting, I’m open to it.' },
    {
      when: 'yielded',
      text: [
        'Noted. Put it in a message too, or it’ll fall out of my head.',
        'Send me a line on that, and I’ll deal with it between calls.',
      ],
    },
    { when: 'conceded', emotion: 'pleased', text: 'Put it in an email. So long as both arrive, I’m easy.' },
    { when: 'offended', emotion: 'angry', text: 'I’ve heard you. I’d hear better without the edge.' },
  ],
  advice: [
    'Managing upwards, I see. It may even be sound.',
    'I’ll think about that in the taxi.',
    { when: 'yielded', text: 'Sensible. I may pass it off as my own.' },
    { when: 'offended', emotion: 'angry', text: 'I didn’t ask for your advice.' },
  ],
  offer: [
    {
      when: '!yielded',
      text: [
        'That’s something, at least. I’ll bear it in mind between calls.',
        'An offer. Not the one I ordered, but I’m listening.',
      ],
    },
    { when: 'disclosed !yielded', text: 'If it gets me through the board meeting, I’m interested.' },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Good of you. I may take you up on it.', 'That’s useful, thank you.'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'Whatever helps it land on the thirtieth.' },
    { when: 'offended', emotion: 'guarded', text: 'That’s more constructive, at any rate.' },
    {
      when: 'word:smaller|word:figures !conceded|yielded|offended !yes|act:concession',
      emotion: 'thoughtful',
      text: 'Less than I ordered, but it might be of some use.',
    },
    {
      when: 'now:offerNumbers|now:offerSmaller core !conceded|yielded|offended',
      emotion: 'thoughtful',
      text: 'Something short of a dashboard, then. It might serve.',
    },
    {
      when: 'core act:concession|now:agreeBoth !holds|yielded|conceded|offended|played:checkBoth',
      asks: 'checkBoth',
      text: 'That has a promising ring. Are you offering me both by the thirtieth?',
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’re on to actions already. I like the pace, if not yet the plan.',
        'That’s a step. I’m still looking at the thirtieth.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'Good. Tell me when it’s done.',
        'An action. My favourite kind of sentence.',
        'Good, I’ll leave that with you.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Straight to work. That’s what I like to see.',
        'Good. The sooner it starts, the sooner I get it.',
      ],
    },
  ],
  hedge: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Too late for wobbles. I’ve banked the yes.',
        'I’ll ignore the wobble. You’ll manage.',
        'You sound unsure. I’m sure enough for two.',
      ],
    },
    {
      when: '!core',
      emotion: 'hopeful',
      text: ['That sounds like a maybe, and I’m very fond of maybes.', 'I’m not hearing a no in that.'],
    },
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'Gently put. I tend to fill in the gaps myself.',
        'You don’t sound certain. That gives me hope.',
        'Cautiously put. I’ve worked with less.',
        'Softly said. I only hear the encouraging bits, I warn you.',
      ],
    },
    {
      when: 'afterCheck !conceded',
      emotion: 'hopeful',
      text: 'Not quite a yes, then, but a long way from a no.',
    },
    {
      when: 'yielded',
      text: [
        'We’ve settled the main thing. The rest can be rough.',
        'That’ll do for now. Tell me if anything shifts.',
      ],
    },
    {
      when: 'word:smaller !conceded|yielded',
      emotion: 'thoughtful',
      text: 'If that was an offer of something smaller, I’m listening. Say it like you mean it.',
    },
    {
      when: 'word:numbers disclosed !conceded',
      emotion: 'thoughtful',
      text: 'I need those three numbers with no ‘probably’ attached.',
    },
    { when: 'offended', emotion: 'guarded', text: 'Hm. That doesn’t get us very far.' },
  ],
  retreat: [
    {
      emotion: 'hopeful',
      text: [
        'If it’s nothing, I’ll carry on assuming I get both.',
        'No harm done. I’ll forget there was a problem.',
        'You’re backing away. I tend to walk into the space.',
      ],
    },
    { when: 'conceded', emotion: 'pleased', text: 'Already forgotten. I only remember the yes.' },
    { when: 'yielded', text: 'You were right to raise it. It stays decided.' },
  ],
  blameShift: [
    'I’m not asking them, I’m asking you.',
    'Somebody else’s doing. It so often is.',
    'Leave other people out of it. It’s your team.',
  ],
  agreement: [
    { when: '!core', text: 'Right. We’re moving.' },
    {
      when: 'core !yielded',
      text: [
        'Right. That still leaves the thirtieth.',
        'Good, as far as it goes.',
        'Hm. We’re not quite there yet.',
      ],
    },
    { when: 'yielded', text: ['Good. Tick.', 'Then we’re of one mind.', 'Excellent.'] },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Lovely. I do enjoy being agreed with.', 'Good, good. All settled.'],
    },
    {
      when: 'concluded',
      text: ['Good. [He is already on the next call.]', '[A thumbs-up, from halfway down the corridor.]'],
    },
    { when: 'offended', emotion: 'guarded', text: 'Hm. Very well.' },
  ],
  backchannel: [
    {
      when: '!yielded',
      text: ['[He glances at his watch.]', 'I’ll need more than a noise.', 'That’s not quite a sentence.'],
    },
    {
      when: 'yielded',
      text: [
        '[He nods, thumbing a message.]',
        'Just so. Onwards.',
        '[He pats his pockets for the other phone.]',
      ],
    },
    { when: 'afterCue !disclosed', text: 'Anyway. That’s my headache.' },
    { when: 'conceded', emotion: 'pleased', text: 'I’ll take that as enthusiasm.' },
  ],
  greeting: [
    { when: '!core', text: ['Hello, hello. Talk while I walk.', 'Yes, good day to you. Briskly, now.'] },
    {
      when: 'core brief !offended',
      text: ['Hello again. We’d started, I thought.', 'We’ve done hello. Onwards.'],
    },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'pleased',
      text: [
        'Off you go, then. I’ll assume the dashboard’s in hand.',
        'Good chat. I heard no objection, so the thirtieth it is.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'Not so fast. I’m the one who leaves early, and we haven’t settled this.',
        'Go if you must. I haven’t dropped it.',
        'We’re not done. I’ll be at your desk tomorrow.',
      ],
    },
    { when: 'yielded', text: ['Good. Go and land that migration.', 'Right. I’m wanted elsewhere, as ever.'] },
    {
      when: 'concluded',
      text: ['[He waves, already on the next call.]', 'Yes, go. And thank you.', 'Until the next emergency.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Off you go. You’ve two projects to deliver.', 'Cheerio. Can’t wait to see it.'],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['Meeting over. For once I’m glad of the next one.', 'We’ll return to your manner another day.'],
    },
    {
      when: 'concluded conceded',
      emotion: 'pleased',
      text: [
        'Goodbye. Two launches on the thirtieth, I can hardly wait.',
        'Off you go. Plenty to be getting on with.',
      ],
    },
    { when: 'concluded offended', emotion: 'guarded', text: 'Good day.' },
    {
      when: 'core !yielded|conceded|offended said:offerNumbers|said:offerSmaller',
      emotion: 'thoughtful',
      text: 'Before you go: I like the offer, but I haven’t quite signed off on it.',
    },
  ],
  topicWord: [
    {
      when: 'word:migration !offended',
      text: ['That migration has eaten my whole year.', 'Everything comes back to the migration.'],
    },
    {
      when: 'word:dashboard !yielded|offended|disclosed',
      text: ['I do want that dashboard, you know.', 'I’ve grown very attached to that dashboard.'],
    },
    {
      when: 'word:team !offended',
      text: ['They’re a good five. It’s why I keep coming back.', 'I do rate your team, you know.'],
    },
    {
      when: 'word:board disclosed !offended',
      text: ['Seven faces round a table, all looking at me.', 'That board has a memory like a bank.'],
    },
    {
      when: 'word:numbers disclosed !offended',
      text: 'Revenue, pipeline, churn. I mutter them in the shower.',
    },
    { when: 'word:chief', text: 'Our chief executive misses nothing, unfortunately.' },
    { when: 'word:monthEnd', text: 'The thirtieth is circled in red on everything I own.' },
  ],
  fallback: [
    'Noted. At speed, but noted.',
    'Hm. My mind’s still on the thirtieth.',
    'Be that as it may, the month’s running out.',
    'I hear you. The calendar doesn’t.',
    '[He types three words to somebody.] Still listening.',
    'You’re nearer to it than I am. I only see the date.',
    'I’ve taken that in, roughly.',
    'That doesn’t get me much nearer month end.',
    'I’ll digest that between floors.',
    'Well, it’s a view.',
    '[He frowns at the middle distance.] Hm.',
    'Received, if not fully processed.',
    '[He swipes a call away.] I heard that.',
    'I’ll weigh that with the rest.',
    'Hm. That goes on the pile with the rest of today.',
    {
      when: 'yielded',
      text: ['Noted. I’ll leave that in your hands.', 'Right. You know the ground better than I do.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['You’ll work it out. I have my yes.', 'I’m sure it’ll all come together.'],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: [
        '[He stops scrolling, and doesn’t warm up.] Quite.',
        '[He doesn’t smile.] Noted.',
        'You’ve had your say.',
      ],
    },
    {
      when: 'concluded',
      text: ['[He nods, the phone already at his ear.]', 'Message me the rest. I’m being dialled in.'],
    },
    {
      when: 'word:insult|word:contempt|word:abuse|word:profanity',
      emotion: 'guarded',
      text: ['Strong words. Keep it to the schedule, please.', 'I’ll overlook the language.'],
    },
  ],
};
