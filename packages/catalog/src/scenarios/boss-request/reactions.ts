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
        '[He declines a call.] All right. The migration goes first, and the dashboard waits.',
        'Fine. You’ve worn me down. Migration this month, dashboard after.',
        'Very well. One project, and it’s the migration. I’ll stop pushing.',
      ],
    },
    {
      when: 'disclosed said:offerNumbers|said:offerSmaller',
      emotion: 'relieved',
      text: [
        'Done, then. The migration keeps its date, I get my three numbers, and the dashboard waits.',
        '[He exhales.] Settled. Migration first, three numbers for the board, no dashboard this month.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'pleased',
      text: [
        'So: {terms}. Good meeting. I’m late.',
        'For the record, {terms}. [His phone rings.] That’s me.',
        'Right: {terms}. Quicker than most of my arguments.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Both on the thirtieth, then. Must dash. [He is already dialling.]',
        'Marvellous. I’ll leave you to break it to the team.',
        'I’m off before you do any more sums. Both, month end.',
      ],
    },
  ],
  interruption: [
    '[At double speed, over you.]',
    '[Tapping his watch.]',
    '[Cutting across.] Shorter, please.',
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
        'Splendid. Consider it announced.',
        'Music to my ears. Onwards.',
      ],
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
      emotion: 'surprised',
      text: [
        'So the yes is now a no. I was halfway through telling people.',
        'You’re taking it back. I wish you’d started there.',
        '[He deletes a message.] Not both after all, then.',
        'Off again. I prefer my bad news first time round.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'I’ll put that down to a long week. Once.',
        'That’s out of line, and you know it.',
        'Disagree with me by all means. Do it civilly.',
        '[He looks up from the phone.] I beg your pardon.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s twice. We’ll be having a different meeting about this.',
        'I’ve hung up on people for less.',
        'You’re talking yourself out of a team.',
        'I’m not discussing schedules with someone who speaks like that.',
        'Carry on, and HR can take the minutes.',
        'Enough. Find your manners or find the door.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'defensive',
      text: [
        'Don’t wave me off. I’m the one who does that.',
        'I’d like a little more interest, please.',
        'That’s rather offhand, for something with my name on it.',
        'You might pretend to care. Others manage.',
      ],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Accepted. I haven’t time to sulk.',
        'All right. I wind people up, I’m told.',
        'Forgotten. Don’t make it a habit.',
        'Thank you. Back to business.',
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
    { when: 'conceded', text: 'I mean you said yes, and I’m making the most of it.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'I mean I still need something by the thirtieth, and I’m hunting for a way.',
        'Short version: you’ve said no, and I’m haggling.',
      ],
    },
    {
      when: 'core disclosed !yielded',
      text: 'I mean the board wants revenue, pipeline and churn, and I must have them.',
    },
    {
      when: 'yielded',
      text: [
        'I mean you’ve won. Migration first.',
        'Only that the dashboard waits, and I’d like to know what’s next.',
      ],
    },
  ],
  openQuestion: [
    'I haven’t that detail in my head. I deal in headlines.',
    'Good question. I’d have to ring somebody.',
    'That’s further into the weeds than I go.',
    'I’ve not stopped long enough to work that out.',
  ],
  closedQuestion: [
    'Couldn’t tell you offhand.',
    'Possibly. I’d need to look, and I won’t have time.',
    'I’d be bluffing if I answered that.',
    'Not something I’ve checked.',
  ],
  agreementCheck: [
    { when: 'conceded', emotion: 'pleased', text: 'I’m getting both. I’ll agree to anything.' },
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
      text: ['Agreed. Don’t make me say it slowly.', 'Yes, that works for me.', 'We have a deal.'],
    },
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
  ],
  reflection: [
    'That’s the gist, yes.',
    'You’ve been listening. It’s unnerving.',
    'Near enough, and shorter than I put it.',
  ],
  reassurance: [
    {
      when: '!yielded',
      text: ['Soothing. I’d prefer something I can hold.', 'I’d love to be as sure as you sound.'],
    },
    { when: 'yielded', text: ['Good. I’ll go and worry about something else.', 'I’ll trust you on that.'] },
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
  ],
  praise: [
    'Flattery. I use it myself, so I know what comes next.',
    'Nice to hear. I’ll enjoy it in the lift.',
    { when: 'yielded', emotion: 'warm', text: 'I have my moments. Usually under duress.' },
  ],
  apology: [
    'No need for sorry. Sorry takes time.',
    'Don’t apologise, it slows things down.',
    'I’m not after regrets, just results.',
    { when: 'afterDisclosure', text: 'My own fault. I went in unprepared.' },
    { when: 'yielded', text: 'Nothing to be sorry for. It’s what I pay you to tell me.' },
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
        'Refused. And so early in the day.',
        'A flat no. I’d hoped for one with some give in it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['All right, no. I’m getting used to the sound.', 'Fair enough. I shan’t press.'],
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'So there’s a bill attached. There always is.',
        'I can see where that leads, thank you.',
        'That’s a gloomy forecast, and I can’t fault it.',
        'Cause and effect. My least favourite pair.',
      ],
    },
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
        'I came with a request, and I seem to be getting one.',
        'I’ll consider it, somewhere between calls.',
      ],
    },
    { when: 'yielded', text: ['All right. Remind me, or it’ll fall out of my head.', 'I can manage that.'] },
  ],
  advice: [
    'Managing upwards, I see. It may even be sound.',
    'I’ll think about that in the taxi.',
    { when: 'yielded', text: 'Sensible. I may pass it off as my own.' },
  ],
  offer: [
    {
      when: '!yielded',
      text: [
        'That’s something, at least. I like it better than a bare no.',
        'An offer. Not the one I ordered, but I’m listening.',
      ],
    },
    { when: 'yielded', emotion: 'warm', text: ['I’ll take that, with thanks.', 'Useful. Yes, please.'] },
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
        'Good. Make it so, and tell me when it’s done.',
        'An action. My favourite kind of sentence.',
        'Fine by me. Off it goes.',
      ],
    },
  ],
  hedge: [
    { when: 'conceded', emotion: 'pleased', text: 'Too late for wobbles. I’ve banked the yes.' },
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'That sounds like a maybe, and I’m very fond of maybes.',
        'I’m not hearing a no in that.',
        'Vague is fine. I fill in the gaps myself.',
        'You’re wavering. I can smell it.',
      ],
    },
    { when: 'yielded', text: 'Don’t go soft now, or I’ll ask for the dashboard again.' },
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
    { when: 'yielded', text: 'Don’t wilt now. You were right to raise it.' },
  ],
  blameShift: [
    'I’m not asking them, I’m asking you.',
    'Somebody else’s doing. It so often is.',
    'Leave other people out of it. It’s your team.',
  ],
  agreement: [
    { when: '!core', text: 'Good. We’re moving.' },
    {
      when: 'core !yielded',
      text: [
        'Something we agree on. I’ll treasure it.',
        'Right. That’s one point settled.',
        'Good, as far as it goes.',
      ],
    },
    { when: 'yielded', text: ['Good. Tick.', 'Then we’re of one mind.', 'Excellent. Next.'] },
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
  ],
  greeting: [
    { when: '!core', text: ['Hello, hello. Talk while I walk.', 'Yes, good day to you. Briskly, now.'] },
    { when: 'core', text: ['Hello again. We’d started, I thought.', 'We’ve done hello. Keep up.'] },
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
  ],
  topicWord: [
    {
      when: 'word:migration',
      text: ['That migration has eaten my whole year.', 'Everything comes back to the migration.'],
    },
    {
      when: 'word:dashboard !yielded',
      text: [
        'I can see that dashboard when I close my eyes. It’s blue.',
        'I’ve grown very attached to that dashboard.',
      ],
    },
    {
      when: 'word:team',
      text: ['They’re a good five. It’s why I keep coming back.', 'I do rate your team, you know.'],
    },
    {
      when: 'word:board disclosed',
      text: ['Seven faces round a table, all looking at me.', 'That board has a memory like a bank.'],
    },
    { when: 'word:numbers disclosed', text: 'Revenue, pipeline, churn. I mutter them in the shower.' },
    { when: 'word:chief', text: 'Ingrid misses nothing, unfortunately.' },
    { when: 'word:monthEnd', text: 'The thirtieth is circled in red on everything I own.' },
  ],
  fallback: [
    '[He half nods, one eye on the phone.]',
    'Noted. At speed, but noted.',
    'Hm. I’ll let that one through.',
    'That may well be so.',
    'I’ll file that under ‘pending’.',
    '[He types three words to somebody.] Still listening.',
    'If you say so. You’re nearer to it than I am.',
    'Right. I’ve taken that on board, roughly.',
    'I shan’t argue that one.',
    '[He shifts the phone to his other hand.]',
    'Possibly. My mind’s on the calendar.',
    'I’ll digest that between floors.',
    'Well, it’s a view.',
    '[He frowns at the middle distance.] Mm.',
    'Received, if not fully processed.',
    'You may be right. It happens to people.',
    '[He swipes a call away.] Yes.',
    'I’ll give that the thought it deserves, later.',
  ],
};
