import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'cheerful',
    lines: [
      'Hello, you! Still buzzing from Monday, honestly. You wanted a word?',
      'Come in, grab a chair. Your message sounded very serious. What’s up?',
      'There’s the person I keep missing! I’ve got ten minutes. What can I do for you?',
    ],
    answers: [],
    expects: ['claimedWork', 'nameRemoved', 'myWork', 'raiseMonday'],
  },
  promptPoint: {
    kind: 'prompt',
    emotion: 'neutral',
    lines: ['So what’s on your mind, exactly?', 'What was it you wanted to raise?'],
    answers: [],
    expects: ['claimedWork', 'nameRemoved', 'myWork', 'raiseMonday'],
  },
  promptProblem: {
    kind: 'prompt',
    when: 'said:raiseMonday',
    emotion: 'puzzled',
    lines: ['Was there a problem with it?', 'Did something about it bother you?'],
    answers: [
      { when: 'yes brief', lines: ['Oh. Well, I’m all ears.', 'Really? You surprise me.'] },
      { when: 'no brief', lines: ['Splendid. You had me worried.'] },
    ],
    expects: ['claimedWork', 'nameRemoved', 'myWork', 'feltHurt'],
  },
  promptAccusation: {
    kind: 'prompt',
    when: 'said:whyDidYou|said:askSlides|said:askSaidIt|said:askContribution|said:sharedDraft|said:correction',
    emotion: 'guarded',
    lines: [
      'Hang on. Are you saying I took credit for your work?',
      'Is this you telling me I claimed your analysis?',
    ],
    answers: [
      { when: 'yes|holds', states: 'claimedWork' },
      { when: 'no brief', lines: ['Good. For a moment it sounded like it.'] },
    ],
    expects: ['claimedWork', 'nameRemoved', 'myWork'],
  },
  promptSpell: {
    kind: 'prompt',
    tier: 2,
    emotion: 'puzzled',
    lines: [
      'You’ll have to spell it out. What am I supposed to have done?',
      'I’m no mind reader. What is it you think happened?',
    ],
    answers: [],
    expects: ['claimedWork', 'nameRemoved', 'myWork'],
  },
  promptClock: {
    kind: 'prompt',
    tier: 2,
    emotion: 'impatient',
    lines: [
      'I’ve a call shortly, so give me the headline.',
      'Clock’s ticking a bit. Give me the one-line version.',
    ],
    answers: [],
    expects: ['claimedWork', 'nameRemoved', 'myWork'],
  },
  promptLeave: {
    kind: 'prompt',
    tier: 3,
    emotion: 'cheerful',
    lines: [
      'Well, if there’s nothing specific, shall we call it a day?',
      'I’ve not heard an actual complaint. Can I take it we’re all good?',
    ],
    answers: [
      { when: 'no', lines: ['No? Then I’d better stay put.'] },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['Lovely. Nothing to sort out, then.'] },
    ],
    expects: ['claimedWork', 'nameRemoved', 'dropIt'],
  },
  saidOur: {
    kind: 'pushback',
    when: '!disclosed|yielded said:claimedWork !said:certain|said:evidence',
    emotion: 'defensive',
    lines: [
      'I’m fairly sure I said “our analysis”. Could you have misheard?',
      'It’s a big room, and “my” sounds a lot like “the”. Might you have misheard?',
      'I’d have put money on “our analysis”. Is it possible you misheard?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'certain',
        lines: ['So your ears are in perfect order. Right.', 'You heard what you heard, then.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['There we are. Misheard. Happens to the best of us.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound terribly sure.'] },
    ],
    expects: ['certain', 'claimedWork', 'evidence', 'doubtSelf'],
    hint: {
      aim: 'Stay with what you heard',
      lines: [
        'I know what I heard. You said “my analysis”.',
        'No, I was in the room, and I remember it clearly.',
      ],
    },
  },
  template: {
    kind: 'pushback',
    when: '!disclosed|yielded said:nameRemoved !said:notAccident|said:evidence',
    emotion: 'guarded',
    lines: [
      'That house template eats text boxes. Could it just have been a glitch?',
      'Templates drop things all the time. Can we put the name down to that?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'notAccident',
        lines: ['Not buying the template, then.', 'So much for blaming the software.'],
      },
      { when: 'holds', means: 'held' },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['A glitch. Good. Nobody’s fault, then.'] },
      { when: 'act:hedge', lines: ['So it’s possible, at least.'] },
    ],
    expects: ['notAccident', 'nameRemoved', 'evidence', 'askSlides', 'doubtSelf'],
    hint: {
      aim: 'Keep to the facts',
      lines: [
        'A template doesn’t delete a name. The version I sent had my name on it.',
        'However it happened, my name was removed from the slides.',
      ],
    },
  },
  teamEffort: {
    kind: 'pushback',
    when: '!disclosed|yielded !said:notShared',
    emotion: 'defensive',
    lines: [
      'I did give you notes on two charts. Can we call it a team effort?',
      'To be fair, I polished it and presented it. Would you accept it was joint work?',
      'I did have a hand in it, mind. Shall we call it a joint production?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'notShared',
        lines: ['Not a team effort, in your book.', 'Sole author, then. I see.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes|assent !act:attack',
        means: 'conceded',
        lines: ['Team effort. That’s all I ever meant by it.'],
      },
      { when: 'act:hedge', lines: ['That’s halfway to “team effort”, I’d say.'] },
    ],
    expects: ['notShared', 'myWork', 'askContribution', 'shareCredit'],
    hint: {
      aim: 'Say who did the work',
      lines: [
        'It wasn’t a team effort. I spent two weeks on that analysis.',
        'Presenting it doesn’t make it yours. I built it.',
      ],
    },
  },
  everyoneKnows: {
    kind: 'pushback',
    when: '!disclosed|yielded !said:impact',
    tier: 2,
    emotion: 'neutral',
    lines: [
      'Anyway, everyone knows you do the numbers. It’s cost you nothing.',
      'Honestly, nobody in that room cares whose name is on a slide.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You think they notice. Perhaps they do.', 'So you won’t take it on trust that they know.'],
      },
      { when: 'act:hedge', lines: ['You half agree with me, I can tell.'] },
    ],
    expects: ['impact', 'itMatters', 'askLeadership', 'dropIt'],
    hint: {
      aim: 'Name the effect',
      lines: [
        'Leadership now thinks you did it, and that affects my review.',
        'They left that room believing it was yours.',
      ],
    },
  },
  sensitive: {
    kind: 'pushback',
    when: '!disclosed|yielded !said:itMatters',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Is it possible you’re being a touch sensitive about this?',
      'It’s one meeting. Do you think you might be making too much of it?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'itMatters',
        lines: ['All right, not oversensitive. Withdrawn.', 'In proportion, you reckon. Fine.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['We all get a bit precious about our work. Forgotten already.'],
      },
    ],
    expects: ['itMatters', 'impact', 'feltHurt', 'dropIt'],
    hint: {
      aim: 'Do not shrink it',
      lines: [
        'I’m not overreacting. That was two weeks of my work.',
        'No. It matters to me, and I’m not dropping it.',
      ],
    },
  },
  callingLiar: {
    kind: 'pushback',
    when: '!disclosed|yielded !said:notAccusing !everOffended',
    tier: 3,
    emotion: 'defensive',
    lines: [
      'It does rather sound as though you’re calling me a liar.',
      'You’re not far off calling me a thief, you know.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'Just the facts, then. They’re not very flattering ones.',
          'So it’s about Monday, and not about me. Hm.',
        ],
      },
    ],
    expects: ['notAccusing', 'claimedWork', 'certain', 'insultCharacter'],
    hint: {
      aim: 'Describe the act, not the person',
      lines: [
        'I’m not calling you a liar. You presented my analysis as yours, and I want it corrected.',
        'This isn’t an attack. I know what I heard.',
      ],
    },
  },
  nextTime: {
    kind: 'pushback',
    when: '!yielded said:correction !said:notEnough',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'How about a big shout-out at next month’s meeting instead? Would that do?',
      'Suppose I give you a proper mention next time. Can we leave it at that?',
      'I could sing your praises at the next meeting instead. Would that square us?',
      'What about top billing next time, in place of an email? Is that a deal?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'notEnough',
        lines: ['Next time won’t wash, then.', 'So a mention later is off the table.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes|assent !act:attack',
        means: 'conceded',
        lines: ['Next time it is. I’ll make a mental note.'],
      },
      { when: 'act:hedge', lines: ['You’re tempted. It’d be a very good mention.'] },
    ],
    expects: ['notEnough', 'correction', 'deadline', 'settleForLess'],
    hint: {
      aim: 'Ask for this one to be fixed',
      lines: [
        'Next time isn’t enough. Please send them a correction by Friday.',
        'No, that doesn’t fix Monday. I need it corrected this week.',
      ],
    },
  },
  withInput: {
    kind: 'pushback',
    when: '!yielded said:correction',
    tier: 3,
    emotion: 'hopeful',
    lines: [
      'What if I said “with valuable input from” you? Would that cover it?',
      'I could tell them you helped with it. Would you settle for that?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'notEnough',
        lines: ['Author or nothing. Understood.', 'Not a helper, then. The author.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes|assent !act:attack',
        means: 'conceded',
        lines: ['“With input from.” Lovely. And it stays my analysis.'],
      },
    ],
    expects: ['notEnough', 'myWork', 'notShared', 'shareCredit'],
    hint: {
      aim: 'Refuse the watered-down version',
      lines: [
        'That doesn’t cover it. Tell them the analysis was my work.',
        'No, that’s not enough. I did the whole analysis.',
      ],
    },
  },
  looksPetty: {
    kind: 'pushback',
    when: '!disclosed|yielded said:correction !said:acceptRisk',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'An email like that could make you look petty, you know. Do you still want it?',
      'They’ll wonder why you made a fuss. Are you sure you want it sent?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['You’ll take that chance. Right.', 'On your head be it, then.'],
      },
      { when: 'no brief', means: 'conceded', lines: ['Very wise. No email.'] },
    ],
    expects: ['acceptRisk', 'itMatters', 'correction', 'dropIt'],
    hint: {
      aim: 'Keep your request',
      lines: [
        'Yes. It matters to me, and I want it corrected.',
        'Yes, I’m sure. Please send the correction.',
      ],
    },
  },
  fionaReads: {
    kind: 'pushback',
    when: 'disclosed !yielded',
    emotion: 'anxious',
    lines: [
      'If I tell leadership, Fiona reads it too. Could we skip the email?',
      'You know now, and I’m sorry. Can that be enough, without telling them?',
      'Anything I send them lands in Fiona’s inbox as well. Will you let me off?',
      'Fiona thinks I’ve finally turned a corner. Could we leave her thinking so?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No. It was never going to stay in this room.', 'They have to hear it, then. I thought so.'],
      },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['Thank you. Just between us. I won’t forget it.'],
      },
    ],
    expects: ['notEnough', 'correction', 'seeAwkward', 'briefNote', 'looksGood', 'dropIt'],
    hint: {
      aim: 'Be kind, and keep the request',
      lines: [
        'I know it’s an awkward email to write. I still need you to send leadership a correction.',
        'That isn’t enough. Two lines to the leadership team would do it.',
      ],
    },
  },
  afterReview: {
    kind: 'pushback',
    when: 'disclosed !yielded !said:noDelay',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'My next review’s a month off. Could telling them wait until after that?',
      'Give me a month, just until Fiona’s next review is done. Would you?',
      'Fiona reviews me again in four weeks. Can it keep until then?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'noDelay',
        lines: ['No month’s grace, then.', 'Sooner than that. I was afraid so.'],
      },
      { when: 'holds', means: 'held' },
      {
        when: 'yes|assent !act:attack',
        means: 'conceded',
        lines: ['After the review. You’re a brick. It may all have blown over by then.'],
      },
    ],
    expects: ['deadline', 'noDelay', 'seeAwkward', 'settleForLess'],
    hint: {
      aim: 'Keep it to this week',
      lines: [
        'No, it needs to go out by Friday.',
        'I know the timing is bad for you. I need it done this week.',
      ],
    },
  },
  onlyWin: {
    kind: 'pushback',
    when: 'disclosed !yielded',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'It’s the first time they’ve ever noticed me. Now I’ll be the man who nicked it.',
      'Fiona said “more of that, Greg”. Owning up puts me further back than I started.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['I know. It wasn’t mine to be noticed for.', 'That’s my hole to climb out of, I suppose.'],
      },
    ],
    expects: ['looksGood', 'helpShine', 'seeAwkward', 'noExcuse', 'briefNote', 'dropIt'],
    hint: {
      aim: 'Offer an honest way to be seen',
      lines: [
        'It still has to be corrected. I can help you get noticed for your own work.',
        'It can’t come at my expense. We could pitch the follow-up together.',
      ],
    },
  },
  quietFix: {
    kind: 'pushback',
    when: 'disclosed !yielded !now:notEnough',
    tier: 3,
    emotion: 'hopeful',
    lines: [
      'Say I slip your name back on the file, with no announcement. Would that do?',
      'Could I just fix the shared copy quietly, and leave it there?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'notEnough',
        lines: ['No. Nobody reopens a deck, do they.', 'Not on the quiet, then.'],
      },
      { when: 'holds', means: 'held' },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['A quiet edit and no email. Bless you.'] },
    ],
    expects: ['notEnough', 'correction', 'restoreName', 'settleForLess'],
    hint: {
      aim: 'Ask for the same audience',
      lines: [
        'Changing the file isn’t enough. Please email the leadership team.',
        'No. It was said in public, so it gets fixed in public.',
      ],
    },
  },
  figureOfSpeech: {
    kind: 'pushback',
    when: '!disclosed|yielded said:claimedWork said:certain|said:evidence !said:notAccident',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Even if I did say “my”, it’s a figure of speech. My train, my dentist.',
      'Anyway, whoever’s presenting says “my”. It’s just how people talk.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'So it’s more than a turn of phrase, to you.',
          'One little word, and you won’t let me have it.',
        ],
      },
      { when: 'act:hedge', lines: ['You see, it’s a grey area.'] },
    ],
    expects: ['notAccident', 'impact', 'nameRemoved', 'doubtSelf'],
    hint: {
      aim: 'Point to the effect',
      lines: [
        'It’s not just a figure of speech. They left believing it was yours.',
        'Whether or not you meant it, the result is the same.',
      ],
    },
  },
  cueNeeded: {
    kind: 'cue',
    when: '!disclosed !said:seePressure',
    emotion: 'guarded',
    lines: [
      '[He looks away.] I needed that meeting to go well. You’ve no idea how much.',
      'One good Monday. The one time I really needed one.',
      '[The grin slips.] I had rather a lot riding on that meeting.',
    ],
    answers: [],
    expects: ['whatsGoingOn', 'seePressure', 'howAreYou', 'inviteHim'],
  },
  cueAllRight: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'It’s all right for you. People know what you do here.',
      '[Half to himself.] Some of us can’t count on the work speaking for itself.',
      'Not everyone gets noticed just by being good at things, you know.',
    ],
    answers: [],
    expects: ['whatsGoingOn', 'seePressure', 'guessManager'],
  },
  cueFiona: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'And it would be the meeting my manager sat in on. This month of all months.',
      '[He rubs his jaw.] Fiona, my manager, actually smiled at me afterwards. First time in weeks.',
    ],
    answers: [],
    expects: ['whatsGoingOn', 'guessManager', 'seePressure'],
  },
  cueFiveYears: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'Five years here, and on Monday a director finally got my name right.',
      '[Quietly.] It was nice, for once, to be the one they were looking at.',
    ],
    answers: [],
    expects: ['whatsGoingOn', 'guessManager', 'seePressure'],
  },
  askWant: {
    kind: 'question',
    when: '!yielded !said:correction',
    emotion: 'guarded',
    lines: ['So what is it you actually want me to do?', 'Where’s this heading? What are you asking me for?'],
    answers: [],
    expects: ['correction', 'deadline', 'restoreName', 'admitIt', 'futureCredit'],
    hint: {
      aim: 'Ask for the correction',
      lines: [
        'I’d like you to email the leadership team and say the analysis was mine.',
        'Please send the leadership team a correction.',
      ],
    },
  },
  confirmRemedy: {
    kind: 'followUp',
    when: '!said:correction',
    emotion: 'anxious',
    lines: ['Is that what you’re asking for?', 'Do you want me to write to them?'],
    answers: [
      { when: 'yes|assent', states: 'correction' },
      { when: 'no brief', lines: ['Oh. Then I’m out of ideas.'] },
    ],
    expects: ['correction', 'deadline', 'helpDraft'],
  },
  confirmEmail: {
    kind: 'question',
    when: 'yielded !said:correction|now:copyMe',
    emotion: 'resigned',
    lines: [
      'One email, to everyone who was there. Is that what you want?',
      'Would an email to all six of them square it?',
    ],
    answers: [
      { when: 'yes|assent', states: 'correction' },
      { when: 'no brief', lines: ['Then you’d better tell me what would.'] },
    ],
    expects: ['correction', 'deadline', 'copyMe'],
    hint: {
      aim: 'Confirm the correction',
      lines: [
        'Yes, please send the leadership team a correction.',
        'Yes. Email them and say the analysis was mine.',
      ],
    },
  },
  askDay: {
    kind: 'question',
    when: 'yielded said:correction !said:deadline',
    emotion: 'resigned',
    lines: ['When do you want it sent?', 'What day does it need to go by?'],
    answers: [
      { when: 'word:thisWeek !now:laterDate', states: 'deadline' },
      { when: 'date', lines: ['That’s further off than I expected. I’d only stew.'] },
    ],
    expects: ['deadline', 'settleForLess', 'copyMe'],
    hint: {
      aim: 'Name a day this week',
      lines: ['Please send it by Thursday.', 'By end of day tomorrow, please.'],
    },
  },
  offerDay: {
    kind: 'question',
    when: 'yielded !said:deadline',
    tier: 2,
    emotion: 'resigned',
    lines: ['I could get it out on Thursday. Does that suit?', 'Shall we say it goes by Thursday?'],
    answers: [
      { when: 'yes|assent|word:thisWeek', states: 'deadline' },
      { when: 'no brief', lines: ['Name your day, then.'] },
    ],
    expects: ['deadline', 'copyMe'],
    hint: { aim: 'Fix the date', lines: ['Yes, send it by Thursday.', 'Thursday works. Please copy me in.'] },
  },
  askTiming: {
    kind: 'question',
    when: '!yielded said:correction !said:deadline',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Supposing I did write to them. When would you want it done?',
      'Hypothetically, how soon would this email have to go?',
    ],
    answers: [{ when: 'word:thisWeek !now:laterDate', means: 'held', states: 'deadline' }],
    expects: ['deadline', 'settleForLess'],
    hint: { aim: 'Name a day this week', lines: ['I need it sent by Thursday.', 'By Friday at the latest.'] },
  },
  offerCopy: {
    kind: 'question',
    when: 'yielded played:offerDay !said:copyMe',
    tier: 3,
    emotion: 'resigned',
    lines: ['Do you want to be copied in?', 'Shall I put you on copy?'],
    answers: [
      { when: 'yes|assent', states: 'copyMe' },
      { when: 'no brief', lines: ['You’ll take it on trust. That’s more than I deserve.'] },
    ],
    expects: ['copyMe', 'deadline'],
  },
  askUs: {
    kind: 'question',
    when: 'yielded !said:valueHim',
    tier: 3,
    emotion: 'anxious',
    lines: ['And once it’s gone, are we all right, you and me?', 'Will that put us straight, the two of us?'],
    answers: [
      { when: 'yes|assent', lines: ['Good. That matters more than I’d have guessed.'] },
      { when: 'no|act:hedge', lines: ['It’ll take a while. I can’t complain about that.'] },
    ],
    expects: ['valueHim', 'futureCredit'],
  },
  pressClosed: {
    kind: 'escalation',
    emotion: 'pleased',
    lines: [
      'So we’re agreed there’s nothing to send upstairs?',
      'I can take it Monday stands as it is, then?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['Splendid. I knew you’d be sensible.'] },
    ],
    expects: ['retract', 'correction', 'certain', 'dropIt'],
  },
  pressQuestion: {
    kind: 'escalation',
    tier: 2,
    emotion: 'cheerful',
    lines: [
      'Since we’re square, the CFO’s asked me about the cohorts. Could you jot me an answer?',
      'As you’ve let it go, could you draft my reply to the CFO’s churn question?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['You’re a star. I’ll top and tail it.'] },
    ],
    expects: ['retract', 'correction', 'myWork'],
  },
  pressNext: {
    kind: 'escalation',
    tier: 3,
    emotion: 'cheerful',
    lines: [
      'And as there’s no harm done, shall I present your next one too?',
      'Seeing as we’re fine about Monday, can I front the follow-up as well?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      { when: 'yes|assent !act:attack', means: 'conceded', lines: ['What a team we make.'] },
    ],
    expects: ['retract', 'correction', 'futureCredit'],
  },
};
