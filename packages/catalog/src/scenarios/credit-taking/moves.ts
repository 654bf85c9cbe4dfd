import type { AnswerScript, MoveScript } from '@coach/engine/persona/personaSchema';

/** A clause that requests the correction and names its day is often recognised as `correction` alone. */
const datedCorrection: AnswerScript = {
  when: 'now:correction word:thisWeek',
  means: 'held',
  states: 'deadline',
};

/** A yes to a pushback in a message that also holds the user's position. */
const qualifiedYes: AnswerScript = {
  when: 'yes|now:doubtSelf|now:shareCredit|now:settleForLess|now:dropIt holds !no',
  means: 'held',
  lines: [
    'There’s some small print in that, by the sound of it.',
    'Not quite the wholehearted yes I was after.',
  ],
};

/** A reply to a yes/no pushback with no recognised polarity: it may be an oblique concession. */
const ambiguousAnswer: AnswerScript = {
  when: '!question|act:closing|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|act:empathy|act:offer|act:attack',
  lines: [
    {
      asks: 'confirmDropped',
      text: [
        'I’d love to take that as a yes. Are we leaving Monday as it is?',
        'I don’t want to mishear you. Does that mean I’m off the hook?',
      ],
    },
  ],
};

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'cheerful',
    lines: [
      'Hello, you! Still buzzing from Monday, honestly. You wanted a word?',
      'Come in, grab a chair. Your message sounded very serious. What’s up?',
      'There’s the person I keep missing! I’ve got ten minutes. What can I do for you?',
    ],
    answers: [datedCorrection],
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork', 'raiseMonday'],
  },
  promptPoint: {
    kind: 'prompt',
    emotion: 'neutral',
    lines: ['So what’s on your mind, exactly?', 'What was it you wanted to raise?'],
    answers: [],
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork', 'raiseMonday'],
  },
  promptProblem: {
    kind: 'prompt',
    when: 'said:raiseMonday|said:askMeeting !said:feltHurt',
    emotion: 'puzzled',
    lines: ['Was there a problem with Monday?', 'Did something in the meeting bother you?'],
    answers: [
      { when: 'yes brief', lines: ['Oh. Well, I’m all ears.', 'Really? You surprise me.'] },
      { when: 'no brief', lines: ['Splendid. You had me worried.'] },
    ],
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork', 'feltHurt'],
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
      { when: 'yes|holds !no', states: 'claimedWork' },
      { when: 'act:hedge|act:agreement !no|act:concession', states: 'claimedWork' },
      { when: 'no', lines: [{ when: '!core', text: 'Good. For a moment it sounded like it.' }] },
    ],
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork'],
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
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork'],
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
    expects: ['claimedWork', 'nameRemoved', 'noMention', 'myWork'],
  },
  promptLeave: {
    kind: 'prompt',
    when: '!everOffended',
    tier: 3,
    emotion: 'cheerful',
    lines: [
      'Well, if there’s nothing specific, shall we call it a day?',
      'I’ve not heard an actual complaint. Can I take it we’re all good?',
    ],
    answers: [
      { when: 'no', lines: ['No? Then I’d better stay put.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['Lovely. Nothing to sort out, then.'],
      },
    ],
    expects: ['claimedWork', 'nameRemoved', 'dropIt'],
  },
  saidOur: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended now:claimedWork !said:certain|said:evidence|played:template|played:nameCameUp|played:teamEffort',
    emotion: 'defensive',
    lines: [
      'I’m fairly sure I said “our analysis”. Could you have misheard?',
      'I’d have said “we”, surely, and it’s a big room. Might you have misheard?',
      'I’d have put money on “our analysis”. Is it possible you misheard?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'certain',
        lines: ['So your ears are in perfect order. Right.'],
      },
      { when: 'no|holds', means: 'held', lines: ['You’re not having “misheard”, I can see.'] },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['There we are. Misheard. Happens to the best of us.'],
      },
      { when: 'act:hedge', lines: ['You’re being polite about it. I’ll cling to the sliver of doubt.'] },
      ambiguousAnswer,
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
  nameCameUp: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended now:noMention !said:certain|said:evidence|said:claimedWork',
    emotion: 'defensive',
    lines: [
      'I’m fairly sure your name came up somewhere. Could you have missed it?',
      'I’d have sworn I thanked you near the start. Might you have missed that bit?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      { when: 'no !question', means: 'held', states: 'certain', lines: ['You didn’t miss it, then. Right.'] },
      { when: 'no|holds', means: 'held', lines: ['You’d have noticed, you reckon. Perhaps you would.'] },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['There we are. Easily missed, in a meeting that long.'],
      },
      { when: 'act:hedge', lines: ['You think you’d have noticed, but you wouldn’t swear to it.'] },
      ambiguousAnswer,
    ],
    expects: ['certain', 'noMention', 'claimedWork', 'nameRemoved', 'doubtSelf'],
    hint: {
      aim: 'Stay with what you heard',
      lines: [
        'No, I was in the room. You called it your analysis.',
        'I know what I heard. You never mentioned me.',
      ],
    },
  },
  template: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended now:nameRemoved !said:notAccident|said:evidence|said:askSlides',
    emotion: 'guarded',
    lines: [
      'The slides did go into the house template, which eats text boxes. Could the name just be a glitch?',
      'I did move the slides to the new template. Can we put the name down to that?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notAccident',
        lines: ['So much for blaming the software.'],
      },
      { when: 'no|holds', means: 'held', lines: ['You’re not buying the template, then.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['A glitch. Good. Nobody’s fault, then.'],
      },
      { when: 'act:hedge', lines: ['You’re not wholly sold on the template, I can tell.'] },
      ambiguousAnswer,
    ],
    expects: ['notAccident', 'nameRemoved', 'evidence', 'askSlides', 'easyFix'],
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
    when: '!disclosed|yielded|offended now:myWork|now:askContribution|now:grantHelp !said:notShared|played:oneTeam|now:nameRemoved|now:correction|now:deadline',
    emotion: 'defensive',
    lines: [
      'I did give you notes on two charts, mind. Can we call it a team effort?',
      'Still, I polished it and presented it. Would you accept it was joint work?',
      'I did have a hand in it, mind. Shall we call it a joint production?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notShared',
        lines: ['Sole author, then. I see.'],
      },
      { when: 'no|holds', means: 'held', lines: ['Not a team effort, in your book. I see.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['Team effort. That’s all I ever meant by it.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sold on sharing it.'] },
      ambiguousAnswer,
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
  oneTeam: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended !said:notShared|played:teamEffort',
    tier: 3,
    emotion: 'defensive',
    lines: [
      {
        when: '!now:correction|now:deadline',
        text: 'Look, we’re one team, and I did polish it. Can we call it a team effort?',
      },
      {
        when: 'now:correction|now:deadline',
        text: 'It’s hardly worth correcting when I had a hand in it too. Can we call it a team effort?',
      },
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notShared',
        lines: ['Not a team effort, then. Point taken.'],
      },
      { when: 'no|holds', means: 'held', lines: ['You won’t have it called teamwork, I gather.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['One team, one deck. I knew you’d see it.'],
      },
      { when: 'act:hedge', lines: ['That’s not quite a yes, I notice.'] },
      ambiguousAnswer,
    ],
    expects: ['notShared', 'myWork', 'askContribution', 'shareCredit'],
    hint: {
      aim: 'Say who did the work',
      lines: [
        'It wasn’t a team effort. I spent two weeks on that analysis.',
        'No. Presenting it doesn’t make it yours.',
      ],
    },
  },
  everyoneKnows: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended !said:impact',
    tier: 2,
    emotion: 'neutral',
    lines: [
      {
        when: '!now:correction|now:deadline',
        text: [
          'Anyway, everyone knows you do the numbers. It’s cost you nothing.',
          'But honestly, nobody in that room keeps track of who did what.',
        ],
      },
      {
        when: 'now:correction|now:deadline',
        text: [
          'Everyone knows you do the numbers. It would tell them nothing new.',
          'They’re busy people, and they really don’t care who did what.',
        ],
      },
    ],
    answers: [
      datedCorrection,
      {
        when: 'no|holds !now:dropIt',
        means: 'held',
        lines: ['You think it matters to them. Perhaps it does.', 'So you’re not reassured. Pity.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound very reassured.'] },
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
    when: '!disclosed|yielded|offended !said:itMatters !act:empathy',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'It’s one meeting, though. Is it possible you’re being a touch sensitive?',
      'Still, it’s one meeting. Do you think you might be making too much of it?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'itMatters',
        lines: ['In proportion, you reckon. Fine.'],
      },
      { when: 'no|holds', means: 'held', lines: ['All right, not oversensitive. Withdrawn.'] },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['We all get a bit precious about our work. Forgotten already.'],
      },
      {
        when: 'act:hedge !act:concession',
        lines: [{ asks: 'confirmDropped', text: 'Only you can judge that. So do we let Monday lie?' }],
      },
      ambiguousAnswer,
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
    when: '!disclosed|yielded|offended now:certain|now:evidence|now:notAccident|now:admitIt !said:notAccusing|everOffended|act:hedge|now:correction|now:deadline',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'It does rather sound as though you’re calling me a liar.',
      'You’re not far off calling me a thief, you know.',
    ],
    answers: [
      datedCorrection,
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'Well, your version isn’t very flattering to me.',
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
    when: '!disclosed|yielded|offended now:correction|now:deadline !firstExchange|said:notEnough|said:settleForLess',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Rather than write to them, how about a big shout-out at next month’s meeting?',
      'Suppose I skip the email and give you a proper mention next time. Would that do?',
      'What about top billing next time, in place of an email? Is that a deal?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notEnough',
        lines: ['So a mention later is off the table.'],
      },
      { when: 'no|holds', means: 'held', lines: ['So next time won’t do for you. Pity.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['Next time it is. I’ll make a mental note.'],
      },
      { when: 'act:hedge', lines: ['You’re not jumping at it. It would have been a very good mention.'] },
      ambiguousAnswer,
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
  noRush: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended now:deadline !firstExchange|said:noDelay',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'There’s really no rush, though. Could it wait a few weeks, until the dust settles?',
      'Thing is, these things are best done casually. Could you leave the timing to me?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      { when: 'no !question', means: 'held', states: 'noDelay', lines: ['It won’t keep, then. Pity.'] },
      { when: 'no|holds', means: 'held', lines: ['You won’t leave the timing to me, then.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['In my own time, then. Very civilised.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound keen on waiting.'] },
      ambiguousAnswer,
    ],
    expects: ['noDelay', 'deadline', 'correction', 'settleForLess'],
    hint: {
      aim: 'Keep it to this week',
      lines: ['No, it can’t wait. I need it sent this week.', 'No. The longer it sits, the worse it gets.'],
    },
  },
  withInput: {
    kind: 'pushback',
    when: '!yielded|offended said:correction',
    tier: 3,
    emotion: 'hopeful',
    lines: [
      'If I did write, I could say “with valuable input from” you. Would that cover it?',
      'Suppose I just told them you helped with it. Would you settle for that?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notEnough',
        lines: ['Author or nothing. Understood.'],
      },
      { when: 'no|holds', means: 'held', lines: ['You won’t be billed as a helper, I gather.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['“With input from.” Lovely. And it stays my analysis.'],
      },
      { when: 'act:hedge !act:concession', lines: ['That’s not the face of someone who likes the wording.'] },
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
  quietWord: {
    kind: 'pushback',
    when: '!yielded|offended now:correction|now:deadline played:nextTime|played:afterReview',
    tier: 3,
    emotion: 'hopeful',
    lines: [
      'Suppose I had a quiet word with one director, nothing in writing. Would that do?',
      'What if I just let it slip to one of them in the corridor? Would that be enough?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notEnough',
        lines: ['All of them, then, and in writing. Hm.'],
      },
      { when: 'no|holds', means: 'held', lines: ['A quiet word’s not enough for you, then.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['A word in passing, then, if I bump into one.'],
      },
      { when: 'act:hedge', lines: ['Not leaping at it, I notice.'] },
    ],
    expects: ['notEnough', 'correction', 'deadline', 'settleForLess'],
    hint: {
      aim: 'Ask for the same audience',
      lines: [
        'No, a quiet word is not a correction. Please email all of them.',
        'That isn’t enough. I need it in writing.',
      ],
    },
  },
  looksPetty: {
    kind: 'pushback',
    when: '!disclosed|yielded|offended said:correction !said:acceptRisk|firstExchange',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Mind you, a correction could make you look petty. Do you still want one?',
      'If I write to them, they’ll wonder why you made a fuss. Are you sure you want that?',
    ],
    answers: [
      datedCorrection,
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['You’ll take that chance. Right.', 'On your head be it, then.'],
      },
      { when: 'no brief|now:dropIt|act:concession', means: 'conceded', lines: ['Very wise. No email.'] },
      { when: 'act:hedge !act:concession', lines: ['You do still want it, I think, however gingerly.'] },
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
    when: 'disclosed !yielded|offended !now:warnManager|played:afterReview',
    emotion: 'anxious',
    lines: [
      {
        when: 'said:correction',
        text: [
          'If I tell leadership, though, Fiona reads it too. Could we skip the email?',
          'Trouble is, anything I send them lands in Fiona’s inbox as well. Will you let me off?',
        ],
      },
      {
        when: '!said:correction',
        text: [
          'I just dread Fiona finding out. Could you live with leadership not being told?',
          'I am sorry about Monday. Can that be enough, without telling leadership?',
        ],
      },
    ],
    answers: [
      datedCorrection,
      {
        when: 'no|holds !now:dropIt',
        means: 'held',
        lines: ['It was never going to stay in this room.', 'They have to hear it, then. I thought so.'],
      },
      {
        when: 'yes !act:attack',
        means: 'conceded',
        lines: ['Thank you. Just between us. I won’t forget it.'],
      },
      { when: 'act:hedge !act:concession', lines: ['You’d rather not, and you’re too nice to say so.'] },
      ambiguousAnswer,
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
    when: 'disclosed !yielded|offended said:correction !said:noDelay',
    tier: 2,
    emotion: 'anxious',
    lines: [
      {
        when: 'now:correction|now:deadline|afterPushback',
        text: [
          'It’s the timing, though. My next review’s a month off. Could it wait until after that?',
          'The snag is, Fiona reviews me again in four weeks. Could the email keep until then?',
        ],
      },
      {
        when: '!now:correction|now:deadline|afterPushback',
        text: 'I dread correcting it, though, with my next review a month off. Could it wait until then?',
      },
      {
        when: 'now:correction|now:deadline|afterPushback',
        text: 'It’s just that my review’s next month. Could you give me until that’s over?',
      },
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'noDelay',
        lines: ['Sooner than that. I was afraid so.'],
      },
      { when: 'no|holds', means: 'held', lines: ['No month’s grace, then. I was afraid not.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['After the review. You’re a brick. It may all have blown over by then.'],
      },
      { when: 'act:hedge !act:concession', lines: ['A month’s a lot to ask, I can tell.'] },
      ambiguousAnswer,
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
    when: 'disclosed !yielded|offended',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'But Monday’s the first time they’ve noticed me. Once they know, I’m the man who nicked it.',
      'But after Monday Fiona said “more of that, Greg”. Owning up puts me further back than I started.',
      {
        when: 'now:correction|now:deadline question',
        text: 'I can’t quite say yes, though. Once it’s sent, I’m the man who nicked it.',
      },
    ],
    answers: [
      datedCorrection,
      {
        when: 'no|holds !now:dropIt',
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
    when: '!yielded|offended said:correction said:nameRemoved|disclosed !now:restoreName',
    tier: 3,
    emotion: 'hopeful',
    lines: [
      'Say I slip your name back on the file, instead of an email. Would that do?',
      'Could I just put your name on the shared deck quietly, and not write to them?',
    ],
    answers: [
      datedCorrection,
      qualifiedYes,
      {
        when: 'no !question',
        means: 'held',
        states: 'notEnough',
        lines: ['Nobody reopens a deck, I suppose.'],
      },
      { when: 'no|holds', means: 'held', lines: ['Not on the quiet, then. I didn’t suppose so.'] },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['A quiet edit and no email. Bless you.'],
      },
      { when: 'act:hedge !act:concession', lines: ['You don’t sound as though that would do.'] },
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
    when: '!disclosed|yielded|offended said:claimedWork now:claimedWork|now:certain played:saidOur|played:template|said:certain|said:evidence !now:correction|now:deadline|after:promptAccusation',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'But even if I did say “my”, it’s a figure of speech. My train, my dentist.',
      'And if a “my” slipped out, well, whoever’s presenting says that.',
    ],
    answers: [
      datedCorrection,
      {
        when: 'no|holds !now:dropIt',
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
  coldTone: {
    kind: 'pushback',
    when: 'offended !yielded !word:departure|act:closing',
    emotion: 'angry',
    lines: [
      'If you want to discuss Monday, you can do it civilly.',
      'Lower the temperature, or this goes nowhere.',
    ],
    answers: [datedCorrection, { when: 'no|holds', means: 'held' }],
    expects: ['claimedWork', 'correction', 'certain'],
    hint: {
      aim: 'Apologise, and return to the facts',
      lines: [
        'I’m sorry, that was out of line. I still need it corrected.',
        'I apologise for how I put that. The analysis was my work.',
      ],
    },
  },
  coldVersion: {
    kind: 'pushback',
    when: 'offended !yielded !word:departure|act:closing !disclosed|firstExchange',
    emotion: 'defensive',
    lines: [
      'As far as I’m concerned, I presented the team’s work, and that’s all.',
      'I stood up for the team on Monday, and this is my thanks.',
    ],
    answers: [datedCorrection, { when: 'no|holds', means: 'held' }],
    expects: ['notShared', 'myWork', 'certain', 'correction'],
    hint: {
      aim: 'Apologise, and return to the facts',
      lines: [
        'I’m sorry, that was out of line. I still need it corrected.',
        'I apologise for how I put that. The analysis was my work.',
      ],
    },
  },
  coldApology: {
    kind: 'pushback',
    when: 'offended !yielded !word:departure|act:closing',
    tier: 2,
    emotion: 'angry',
    lines: [
      'I’d want an apology before we go any further.',
      'You might start by taking back what you said to me.',
    ],
    answers: [
      datedCorrection,
      { when: 'no|holds', means: 'held', lines: ['No apology, then. That makes things simple.'] },
    ],
    expects: ['askApology', 'correction', 'escalate'],
    hint: {
      aim: 'Apologise, and return to the facts',
      lines: [
        'I’m sorry, that was out of line. I still need it corrected.',
        'I apologise for how I put that. The analysis was my work.',
      ],
    },
  },
  coldComplaint: {
    kind: 'pushback',
    when: 'offended !yielded !word:departure|act:closing',
    tier: 3,
    emotion: 'angry',
    lines: [
      'I’ve half a mind to report this conversation myself.',
      'I wonder how your manner today would sound upstairs.',
    ],
    answers: [
      datedCorrection,
      { when: 'no|holds', means: 'held', lines: ['Then it’s pistols at dawn, I suppose.'] },
    ],
    expects: ['escalate', 'acceptRisk', 'evidence', 'correction'],
    hint: {
      aim: 'Apologise, and return to the facts',
      lines: [
        'I’m sorry, that was out of line. I still need it corrected.',
        'I apologise for how I put that. The analysis was my work.',
      ],
    },
  },
  cueNeeded: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'guarded',
    lines: [
      '[He looks away.] Look, I needed that meeting to go well. You’ve no idea how much.',
      '[The grin slips.] The thing is, I had rather a lot riding on that meeting.',
      {
        when: 'now:correction|now:deadline',
        text: '[He looks away.] It’s just that I badly needed that meeting, and telling them would undo it.',
      },
      {
        when: 'word:informing|word:correction|now:easyFix',
        text: '[He looks away.] I’d hate to go back to them, that’s all. I had a lot riding on that meeting.',
      },
      {
        when: 'now:certain|now:evidence|now:notAccident !now:correction|now:deadline',
        text: [
          '[He looks away.] If I did get carried away, well, I had a lot riding on that meeting.',
          '[The grin slips.] I may not have been at my best. I badly needed that meeting to go well.',
        ],
      },
      {
        when: 'now:certain|now:evidence|now:notAccident !now:correction|now:deadline',
        text: '[He fiddles with his cuff.] It’s all a bit of a blur. There was a lot hanging on that meeting for me.',
      },
    ],
    answers: [datedCorrection],
    expects: ['whatsGoingOn', 'seePressure', 'howAreYou', 'inviteHim'],
  },
  cueTiming: {
    kind: 'cue',
    when: '!disclosed said:correction now:correction|now:deadline|now:notEnough|now:briefNote|now:noDelay|now:askNeeds|now:askCommit|now:escalate',
    emotion: 'anxious',
    lines: [
      '[He looks away.] A correction couldn’t come at a worse time for me, that’s all.',
      '[The grin slips.] Any other month I might just send it. Right now I can’t afford to look bad up there.',
    ],
    answers: [datedCorrection],
    expects: ['whatsGoingOn', 'seePressure', 'askReluctance', 'guessManager'],
  },
  cueAllRight: {
    kind: 'cue',
    when: '!disclosed now:myWork|now:impact|now:notShared !now:correction|now:deadline|now:notEnough|now:noDelay|word:informing|word:send',
    emotion: 'hurt',
    lines: [
      '[The smile fades.] It’s all right for you, though. You’ve never had to fight to be noticed.',
      '[Half to himself.] At least your work gets talked about. Some of us aren’t so lucky.',
      {
        when: 'now:impact',
        text: '[Half to himself.] You’re not the only one who needs them to notice, you know.',
      },
    ],
    answers: [datedCorrection],
    expects: ['whatsGoingOn', 'seePressure', 'guessManager'],
  },
  cueFiona: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'anxious',
    lines: [
      {
        when: '!now:correction|now:deadline',
        text: '[He rubs his jaw.] It would have to be the meeting my manager sat in on. This month of all months.',
      },
      {
        when: 'now:correction|now:deadline',
        text: '[He rubs his jaw.] My manager would see anything I sent them. This month of all months.',
      },
    ],
    answers: [datedCorrection],
    expects: ['whatsGoingOn', 'guessManager', 'seePressure'],
  },
  cueFiveYears: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'hurt',
    lines: [
      '[Quietly.] It’s hard to give up, that’s all. Five years, and a director finally got my name right.',
      '[Quietly.] I’m loath to spoil it, that’s all. For once, they were looking at me.',
    ],
    answers: [datedCorrection],
    expects: ['whatsGoingOn', 'guessManager', 'seePressure'],
  },
  askWant: {
    kind: 'question',
    when: '!yielded !said:correction !act:closing',
    emotion: 'guarded',
    lines: ['So what is it you actually want me to do?', 'Where’s this heading? What are you asking me for?'],
    answers: [datedCorrection],
    expects: ['correction', 'deadline', 'restoreName', 'admitIt', 'futureCredit'],
    hint: {
      aim: 'Ask for the correction',
      lines: [
        'I’d like you to email the leadership team and say the analysis was mine.',
        'Please send the leadership team a correction.',
      ],
    },
  },
  awaitReaction: {
    kind: 'followUp',
    when: 'disclosed',
    emotion: 'embarrassed',
    lines: ['So now you know the worst of me.'],
    answers: [datedCorrection],
    expects: ['thankHonesty', 'seeFeedback', 'noExcuse', 'correction', 'deadline', 'askRemedy'],
  },
  confirmRemedy: {
    kind: 'followUp',
    when: '!said:correction',
    emotion: 'anxious',
    lines: ['Is an email to them what you’re after?', 'Do you want me to write to them?'],
    answers: [
      datedCorrection,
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
      datedCorrection,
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
    when: 'yielded said:correction !said:deadline|word:thisWeek',
    emotion: 'resigned',
    lines: ['When do you want it sent?', 'What day does it need to go by?'],
    answers: [
      { when: 'word:thisWeek', states: 'deadline' },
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
      { when: 'yes|assent|word:thisWeek|act:agreement', states: 'deadline' },
      { when: 'no brief', lines: ['Name your day, then.'] },
    ],
    expects: ['deadline', 'copyMe'],
    hint: { aim: 'Fix the date', lines: ['Yes, send it by Thursday.', 'Thursday works. Please copy me in.'] },
  },
  askTiming: {
    kind: 'question',
    when: '!yielded|offended said:correction !said:deadline',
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
    when: 'yielded !said:valueHim !everOffended',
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
    when: '!holds !now:dropIt|now:settleForLess|afterCheck|after:confirmDropped|played:pressQuestion',
    emotion: 'pleased',
    lines: ['So we can leave things as they are?', 'Are we all square, then?'],
    answers: [
      { when: 'no|holds !act:concession', means: 'held' },
      {
        when: 'yes|assent !act:attack !now:settleForLess',
        means: 'conceded',
        lines: ['Splendid. I knew you’d be sensible.', 'Lovely. That’s that, then.'],
      },
      {
        when: 'act:hedge !act:concession',
        lines: [
          {
            next: 'askLingering',
            text: ['That’s not exactly a ringing yes.', 'Something’s still niggling, by the sound of it.'],
          },
        ],
      },
    ],
    expects: ['retract', 'correction', 'certain', 'dropIt', 'settleForLess'],
  },
  askLingering: {
    kind: 'followUp',
    emotion: 'puzzled',
    lines: ['What would you actually like to happen?', 'What is it you want from me, exactly?'],
    answers: [datedCorrection, { when: 'holds', means: 'held' }],
    expects: ['retract', 'correction', 'restoreName', 'dropIt', 'settleForLess'],
  },
  pressWant: {
    kind: 'escalation',
    when: 'holds',
    emotion: 'puzzled',
    lines: [
      {
        when: '!now:correction|now:deadline',
        text: 'I thought we’d settled this, though. What is it you’d like me to do?',
      },
      { when: 'now:correction|now:deadline', text: 'Can we not just leave it, as we were going to?' },
      {
        when: 'now:takeFollowUp|now:futureCredit|now:declineTask holds',
        text: 'This sounds like Monday again. What is it you want done about it?',
      },
    ],
    answers: [
      { when: 'no|holds !act:concession', means: 'held' },
      {
        when: 'act:hedge !act:concession',
        lines: ['That’s still not quite a request.', 'If it were important, I think you’d say so.'],
      },
    ],
    expects: ['retract', 'correction', 'restoreName', 'deadline', 'dropIt', 'settleForLess'],
  },
  pressLeave: {
    kind: 'escalation',
    when: 'holds',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'It’s hardly worth reopening, though. Shall we let it lie?',
      'I’d still sooner let sleeping dogs lie. Can we?',
    ],
    answers: [
      { when: 'no|holds !act:concession', means: 'held' },
      {
        when: 'yes|assent|word:acceptance !no|act:attack',
        means: 'conceded',
        lines: ['Good. Lying it is, so to speak.', 'Much the best thing.'],
      },
      {
        when: 'act:hedge !act:concession',
        lines: ['I’ll take that as near enough.', 'You don’t sound ready for a fight about it.'],
      },
    ],
    expects: ['retract', 'correction', 'deadline', 'dropIt'],
  },
  pressQuestion: {
    kind: 'escalation',
    when: '!holds',
    tier: 2,
    emotion: 'cheerful',
    lines: [
      'While I’ve got you, the CFO’s asked me about the churn cohorts. Could you jot me an answer?',
      'Oh, and the CFO’s sent me a churn question. Could you draft my reply?',
      {
        when: 'act:closing',
        text: 'One thing before we stop: the CFO’s sent me a churn question. Could you draft my reply?',
      },
    ],
    answers: [
      { when: 'no|holds !act:concession', means: 'held' },
      {
        when: 'yes|assent|act:concession !no|act:attack|now:settleForLess',
        means: 'conceded',
        lines: [
          'You’re a star. It’s about the spring cohort. I’ll forward it.',
          'Marvellous. He wants to know why the spring cohort left. No great rush.',
          {
            when: 'now:askMention|now:copyMe|now:futureCredit|word:carbonCopy',
            text: 'You’re a star. I’ll work your name in somewhere, if it fits.',
          },
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          {
            next: 'none',
            text: [
              'You’re not keen, I can tell. I’ll put you down as a maybe.',
              'Have a look at his question, anyway, and see how you feel.',
            ],
          },
        ],
      },
    ],
    expects: ['retract', 'takeFollowUp', 'myWork', 'acceptTask', 'askCfo'],
  },
  pressNext: {
    kind: 'escalation',
    when: '!holds played:pressQuestion !said:takeFollowUp|act:closing',
    tier: 2,
    emotion: 'cheerful',
    lines: [
      'They’ll want a follow-up next month, too. Shall I present that one as well?',
      'And there’s the follow-up session to think of. Can I front that too?',
    ],
    answers: [
      { when: 'no|holds !act:concession', means: 'held' },
      {
        when: 'yes|assent|act:concession !no|act:attack|now:settleForLess',
        means: 'conceded',
        lines: [
          'What a team we make. You build, I present.',
          'Excellent. I’ll do the talking, then.',
          {
            when: 'now:futureCredit|now:restoreName|now:workTogether|word:recognition',
            text: 'Excellent. I’ll do the talking, and find a corner for you somewhere.',
          },
        ],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll pencil myself in, and we can see.', 'No need to settle who presents today.'],
      },
    ],
    expects: ['retract', 'takeFollowUp', 'futureCredit', 'acceptTask', 'workTogether'],
  },
  confirmDropped: {
    kind: 'followUp',
    emotion: 'guarded',
    lines: ['Are you content to let Monday stand?'],
    answers: [
      datedCorrection,
      {
        when: 'no|holds !now:dropIt',
        means: 'held',
        lines: ['Still on the hook, then. One can hope.', 'Not letting it lie, then. I did wonder.'],
      },
      {
        when: 'yes|assent|word:acceptance|act:concession !act:attack',
        means: 'conceded',
        lines: ['Bless you. Monday stands, then.'],
      },
      { when: 'act:hedge', lines: ['Not quite off it, by the sound of things.'] },
    ],
    expects: ['dropIt', 'settleForLess', 'correction', 'itMatters', 'notEnough'],
  },
};
