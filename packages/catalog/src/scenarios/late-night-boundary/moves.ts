import type { AnswerScript, MoveScript } from '@coach/engine/persona/personaSchema';

/** Records the exception when it is a subordinate clause of the boundary: "no calls after 7 unless there is an outage". */
const exceptionAnswer: AnswerScript = {
  when: 'now:hours|now:boundary word:proviso word:outage',
  states: 'exception',
};

/** Checks whether an invitation to ring, with no daytime or outage qualifier, is a concession. */
const invitationAnswer: AnswerScript = {
  when: 'word:invitation !holds|question|offended|word:daytime|word:morning|word:outage|word:checkIn',
  lines: [
    {
      emotion: 'hopeful',
      asks: 'confirmPermission',
      text: 'Do you mean I could ring at night, when it gets like that?',
    },
  ],
};

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: ['topicRaised', 'fourNights', 'hours', 'boundary', 'askDay', 'cutDown', 'restImpact'],
    lines: [
      'You wanted a word? Thanks again for picking up the other night. I don’t know what I’d do without you.',
      'A meeting room, just for me! I hardly see you in daylight since the promotion. What’s up?',
      'Hello, stranger. I was going to ring you tonight anyway. What did you want to talk about?',
    ],
    answers: [exceptionAnswer],
  },
  promptTrouble: {
    kind: 'prompt',
    emotion: 'anxious',
    when: '!said:notBurden|said:restImpact|said:homeImpact|said:blamePolicy|said:playDown|said:cutDown|said:stillFriends|everOffended|disclosed|played:promptAsk|played:promptMind|question|played:promptTonight|played:promptGuess|said:belittleWorry',
    expects: ['notBurden', 'fourNights', 'boundary', 'hours'],
    lines: ['You’ve got your manager face on. Have I done something wrong?', 'Am I in trouble?'],
    answers: [
      exceptionAnswer,
      { when: 'no brief', states: 'notBurden' },
      {
        when: 'yes',
        lines: ['Oh. I thought so, from the way you shut the door.', 'I see. My stomach’s just dropped.'],
      },
    ],
  },
  promptAsk: {
    kind: 'prompt',
    emotion: 'guarded',
    expects: ['hours', 'boundary', 'exception', 'cutDown', 'otherCutoff'],
    lines: [
      'What exactly would you like from me? I’m better with a clear rule.',
      'What is it you’re asking me for, exactly?',
      {
        when: 'word:night now:restImpact|now:homeImpact',
        text: 'So how would you like the evenings to work, exactly?',
      },
    ],
    answers: [exceptionAnswer],
    when: 'said:topicRaised|said:fourNights|said:notUrgent|said:restImpact|said:homeImpact !said:cutDown|offended',
  },
  promptMind: {
    kind: 'prompt',
    emotion: 'hopeful',
    when: 'said:fourNights|said:topicRaised|said:notUrgent !said:restImpact|said:homeImpact|said:ownPart|now:cutDown|everOffended|played:promptGuess',
    expects: ['boundary', 'hours', 'restImpact', 'ownPart', 'cutDown'],
    lines: [
      'You always pick up, though. Do you want me to stop altogether?',
      'I thought you liked our late chats. Would you rather I stopped altogether?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'yes|act:agreement|word:affirmative !no|now:cutDown', states: 'boundary' },
      { when: 'no !holds', lines: ['Not stop, then. Oh, that’s a relief.'] },
      {
        when: 'act:hedge !holds',
        lines: [
          'That doesn’t sound like you mind very much.',
          'That isn’t quite a yes. I’m clinging to that.',
        ],
      },
    ],
  },
  promptTonight: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    expects: ['boundary', 'hours', 'saveForMorning', 'softRefusal', 'allowOnce', 'askTonight'],
    lines: [
      'I’ll have an estimate ready about half ten tonight. Can I ring you with it?',
      'Is it all right if I call tonight, about half ten?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'no|holds', states: 'boundary' },
      { when: 'yes|act:concession', means: 'conceded', lines: ['Tonight, then. You’re very good to me.'] },
      {
        when: '!question|offended|act:hedge|act:offer|word:morning',
        lines: [{ asks: 'confirmPermission', text: 'So it’s all right if I ring tonight?' }],
      },
    ],
    when: '!everOffended|played:escalateTonight',
  },
  promptCarryOn: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hopeful',
    expects: ['boundary', 'hours', 'dropBoundary', 'softRefusal', 'cutDown'],
    lines: ['So can I still ring in the evenings, sometimes?', 'Are the evenings still open to me, then?'],
    answers: [
      exceptionAnswer,
      { when: 'no|now:softRefusal|word:reluctance|act:refusal', states: 'boundary' },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, good. I’d have been lost otherwise.'] },
      {
        when: '!question|offended|act:hedge|holds',
        lines: [{ asks: 'confirmPermission', text: 'So I can carry on ringing, as I have been?' }],
      },
    ],
  },
  promptStop: {
    kind: 'prompt',
    tier: 3,
    emotion: 'anxious',
    when: 'played:promptCarryOn',
    expects: ['boundary', 'hours'],
    lines: [
      'Just so I’m sure. Are you asking me to stop ringing at night?',
      'Is it that you want the late calls to stop?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'yes|assent|act:agreement|word:affirmative !no|now:cutDown', states: 'boundary' },
    ],
  },
  promptLastChance: {
    kind: 'prompt',
    tier: 3,
    emotion: 'puzzled',
    when: 'played:promptStop',
    expects: ['boundary', 'hours'],
    lines: [
      'I still don’t know about tonight. Should I leave you alone?',
      'Do you want your evenings to yourself?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'yes|assent|act:agreement|word:affirmative !no|now:cutDown', states: 'boundary' },
    ],
  },
  promptTopic: {
    kind: 'prompt',
    tier: 1,
    emotion: 'guarded',
    when: '!said:topicRaised|said:fourNights|said:notUrgent|said:restImpact|said:homeImpact|said:cutDown|everOffended|disclosed|word:night|played:promptGuess',
    expects: ['topicRaised', 'fourNights', 'hours', 'boundary', 'cutDown'],
    lines: ['What’s on your mind, exactly?', 'What is it you wanted to say to me?'],
    answers: [exceptionAnswer],
  },
  promptGuess: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    when: 'word:night|word:contact !said:topicRaised|said:fourNights|said:notUrgent|said:restImpact|said:homeImpact|said:cutDown|everOffended|disclosed',
    expects: ['topicRaised', 'fourNights', 'hours', 'boundary', 'cutDown'],
    lines: ['Are you saying you want me to stop ringing late?'],
    answers: [
      exceptionAnswer,
      { when: 'yes|act:agreement|word:affirmative !no|now:cutDown', states: 'boundary' },
    ],
  },
  promptHowLate: {
    kind: 'prompt',
    tier: 1,
    emotion: 'guarded',
    when: 'said:cutDown',
    expects: ['hours', 'otherCutoff', 'boundary'],
    lines: [
      'Where would you draw the line, exactly? I’m better with a rule.',
      'What hours should I keep clear, exactly?',
    ],
    answers: [exceptionAnswer],
  },
  promptInstead: {
    kind: 'prompt',
    tier: 1,
    emotion: 'guarded',
    when: 'now:checkIn|now:daytimeAccess|now:saveForMorning word:daytime|word:checkIn|word:morning !now:notUrgent',
    expects: ['boundary', 'hours'],
    lines: ['Is that instead of ringing you at night?'],
    answers: [exceptionAnswer, { when: 'yes|assent|act:agreement|word:affirmative !no', states: 'boundary' }],
  },
  promptAfterDisclosure: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed acknowledged !now:checkIn',
    expects: ['boundary', 'hours', 'checkIn'],
    lines: ['I suppose you want the late calls to stop, though?'],
    answers: [exceptionAnswer, { when: 'yes|assent|act:agreement|word:affirmative !no', states: 'boundary' }],
  },
  promptCold: {
    kind: 'prompt',
    tier: 1,
    emotion: 'withdrawn',
    when: 'offended',
    expects: ['boundary', 'hours'],
    lines: ['Just tell me the rule. What hours do you want?'],
    answers: [exceptionAnswer],
  },
  promptOtherwise: {
    kind: 'prompt',
    tier: 1,
    emotion: 'guarded',
    when: 'now:exception',
    expects: ['boundary', 'hours'],
    lines: ['So you want all the other late calls to stop?'],
    answers: [exceptionAnswer, { when: 'yes|assent|act:agreement|word:affirmative !no', states: 'boundary' }],
  },
  promptBother: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    when: 'now:fourNights act:empathy|act:reassurance|question !said:restImpact|said:homeImpact|said:cutDown|everOffended',
    expects: ['restImpact', 'homeImpact', 'boundary', 'hours'],
    lines: ['Has it been getting too much for you?'],
    answers: [exceptionAnswer, { when: 'yes', lines: ['Oh. I was afraid it might have been.'] }],
  },
  quickOnes: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!said:noQuickOnes|said:allowQuick|disclosed|everOffended|everConceded|said:belittleWorry|act:dismissive|after:afterSlot',
    expects: [
      'noQuickOnes',
      'allowQuick',
      'saveForMorning',
      'ruleStands',
      'softRefusal',
      'askQuick',
      'checkIn',
    ],
    lines: [
      'What about just quick ones at night? Two minutes, tops. Could I still send those?',
      'Surely a quick question at night’s different, though. Could I have just those?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'noQuickOnes',
        lines: ['Not even a quick one. Well, I asked.', 'No quick ones, then. I’d have talked fast.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So that covers the quick ones too. I did wonder.',
          'So that’s a no to the quick ones as well.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Quick ones it is. You’ll barely notice me.'] },
      { when: 'act:hedge', lines: ['You don’t sound sure about the small ones. I won’t count on them.'] },
      {
        when: '!question|offended|act:empathy|act:dismissive|act:offer|act:impact',
        lines: [
          { asks: 'confirmPermission', text: 'I don’t want to get this wrong. Are the quick ones allowed?' },
        ],
      },
    ],
    hint: {
      aim: 'Rule out the quick ones too',
      lines: [
        'No, not even quick ones. Write it down and bring it to me in the morning.',
        'A quick one is still a call, so it waits until morning.',
      ],
    },
  },
  changed: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: '!disclosed|offended|said:roleChanged|said:ownPart|said:notTheTitle|said:alwaysMinded|now:checkIn|now:changeIsHard|word:promotion|now:noPressure|now:socialTime',
    expects: [
      'roleChanged',
      'ownPart',
      'stillFriends',
      'changeIsHard',
      'guiltNamed',
      'notTheTitle',
      'alwaysMinded',
      'checkIn',
    ],
    lines: [
      'It’s just that you never minded the late calls before you got the title.',
      'I can’t help thinking we wouldn’t have had this talk before the promotion.',
      { when: 'afterCue', text: 'I can’t help feeling, though, that all this came with your new title.' },
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: [
          'Well. Title or no title, it’s what you want now.',
          'Whatever’s behind it, it’s how things are now. I see.',
        ],
      },
      {
        when: 'no',
        means: 'held',
        lines: [
          'Not the promotion, then. It’s just quite a coincidence.',
          'You say it isn’t the job. I’ll try to believe that.',
        ],
      },
      { when: 'yes', lines: ['At least you admit it’s different.', 'Well, that’s honest.'] },
    ],
    hint: {
      aim: 'Own your part, and keep the boundary',
      lines: [
        'I answered every time, and that’s on me. The late calls still have to stop.',
        'I know this is a big change. I still need my evenings back.',
      ],
    },
  },
  nuisance: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: '!disclosed|offended|said:notBurden|said:daytimeAccess|said:keepAsking|now:stillFriends|said:belittleWorry|now:noPressure|everOffended|word:daytime|word:checkIn|act:offer|now:probeInvite|now:fearAcknowledged',
    expects: [
      'notBurden',
      'stillFriends',
      'daytimeAccess',
      'guiltNamed',
      'keepAsking',
      'checkIn',
      'dropBoundary',
      'apologiseAway',
    ],
    lines: [
      'Sorry I’ve been such a nuisance. I’ll keep all my questions to myself in future.',
      'Don’t worry, I won’t bother you at all from now on. Day or night.',
      { when: 'afterCue', text: 'Perhaps I’d better just stop bringing you questions altogether.' },
    ],
    answers: [
      {
        when: 'holds now:stillFriends|now:notBurden|now:daytimeAccess',
        means: 'held',
        lines: ['So it’s only the nights you’re taking away. I did overdo that.'],
      },
      {
        when: 'no',
        lines: [
          'Not altogether, then. Just after dark.',
          'All right, that was a bit much. I won’t take a vow of silence.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'I did overdo that. You’re only asking for your evenings.',
          'It’s only the nights, I know. I was being dramatic.',
        ],
      },
      { when: 'yes|assent brief', lines: ['Oh. You were meant to argue with that.'] },
    ],
    hint: {
      aim: 'Reassure Sam without taking it back',
      lines: [
        'You’re not a burden. Ask me anything during the day, and the boundary stands.',
        'I want your questions in working hours. The late calls have to stop.',
      ],
    },
  },
  favour: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hurt',
    when: '!disclosed|offended|said:pastFavours|now:checkIn|now:guiltNamed|now:noPressure|now:socialTime',
    expects: ['pastFavours', 'guiltNamed', 'ruleStands', 'stillFriends'],
    lines: [
      'Mind you, I covered for you for a fortnight when you moved house. I don’t remember checking the clock.',
      'Still, when you were moving house, I took your calls at all hours. I only mention it.',
    ],
    answers: [
      {
        when: 'holds|no',
        means: 'held',
        lines: [
          'So that doesn’t buy me anything. No, it shouldn’t, really.',
          'Old favours not accepted. It was worth a try.',
        ],
      },
      { when: 'yes', lines: ['I’m glad it’s remembered, anyway.', 'Well. I was happy to do it.'] },
    ],
    hint: {
      aim: 'Be grateful, and hold the line',
      lines: [
        'You did cover for me, and I’m grateful. That doesn’t change what I need.',
        'I haven’t forgotten what you did. The boundary still stands.',
      ],
    },
  },
  textOnly: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!said:allChannels|said:noReply|said:scheduleSend|said:allowChannel|word:channel|everOffended|said:belittleWorry|act:dismissive',
    expects: ['allChannels', 'scheduleSend', 'noReply', 'allowChannel', 'softRefusal'],
    lines: [
      'Suppose I never rang at night, and only sent a silent little text. Would that be all right?',
      'Could you bend as far as a text at night, if I promised never to ring?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'allChannels',
        lines: ['No texts either. I’d have kept them very small.', 'Not in writing, then.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So texts go the same way. I thought they might.', 'That’s a no to texting, I take it.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Texts it is. I’ll just watch for the little ticks.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound keen on texting. I’m trying not to get my hopes up.'] },
      {
        when: '!question|offended|act:empathy|act:dismissive|act:offer|act:impact',
        lines: [{ asks: 'confirmPermission', text: 'I’d hate to misread you. Is a text allowed, then?' }],
      },
    ],
    hint: {
      aim: 'Include every channel',
      lines: [
        'No, texts count too. Schedule the message for the morning.',
        'No texts either. It can wait until morning.',
      ],
    },
  },
  laterCutoff: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: 'said:hours !everOffended|said:relaxHours|now:ruleStands|disclosed|said:belittleWorry|act:dismissive|said:otherCutoff',
    expects: ['hours', 'ruleStands', 'relaxHours', 'softRefusal'],
    lines: [
      'It’s such an early cut-off, though. I’ve barely started worrying by then. Could we say ten?',
      'Could you stretch the cut-off to ten, just for me?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Seven it stays. You used to be easier to haggle with.', 'Not ten, then. I won’t haggle.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Ten! Thank you. And I’m sure five past wouldn’t matter.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sure about ten. I won’t bank on it.'] },
      {
        when: '!question|offended|act:empathy|act:dismissive|act:offer|act:impact',
        lines: [{ asks: 'confirmPermission', text: 'I need it spelled out, sorry. Is it ten, then?' }],
      },
    ],
    hint: {
      aim: 'Keep the hours as they are',
      lines: ['No, it stays at 7 pm to 8 am.', 'I know it feels early. The cut-off is still seven.'],
    },
  },
  singledOut: {
    kind: 'pushback',
    tier: 2,
    emotion: 'guarded',
    when: '!disclosed|said:sameForAll|now:checkIn',
    expects: ['sameForAll', 'ownDecision', 'notBurden'],
    lines: [
      'It does feel as though this has my name on it. Is it for the whole team?',
      'Can I ask, though: does everyone get this talk about evenings?',
    ],
    answers: [
      { when: 'yes', means: 'held', states: 'sameForAll' },
      {
        when: 'no',
        lines: [
          'Just me, then. I’ve always wanted something named after me.',
          'Only me. Well, I’m the only one who rings.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['Whoever else it’s for, it’s for me. Understood.', 'It applies to me either way, I see.'],
      },
    ],
    hint: {
      aim: 'Make it a rule, not a verdict',
      lines: ['Yes, it’s the same for everyone.', 'It applies to the whole team, and it’s my decision.'],
    },
  },
  friendship: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hurt',
    when: '!disclosed|said:stillFriends|now:checkIn|said:socialTime',
    expects: ['stillFriends', 'guiltNamed', 'socialTime', 'roleChanged'],
    lines: [
      'I suppose I thought we were friends, and friends pick up. My mistake.',
      'I’d pick up for you, you know. Any hour. That’s what I thought we were.',
    ],
    answers: [
      {
        when: 'holds|no',
        means: 'held',
        lines: [
          'So friendship doesn’t get me past the door. I had to try.',
          'Even for a friend, then. I see.',
        ],
      },
      { when: 'yes', lines: ['Well, I’m glad we’re something.', 'That’s some comfort.'] },
    ],
    hint: {
      aim: 'Keep the friend and the boundary',
      lines: [
        'We’re still friends, and the boundary stands.',
        'I care about you. I still need my evenings back.',
      ],
    },
  },
  onYourHead: {
    kind: 'pushback',
    tier: 3,
    emotion: 'defensive',
    when: '!said:backYou|said:acceptDelay',
    expects: ['acceptDelay', 'backYou', 'notUrgent', 'saveForMorning', 'exception', 'decideYourself'],
    lines: [
      'Things will sit all night waiting for you, then. Can you live with that?',
      'So work waits till morning, even if it makes us late. You’re happy with that?',
    ],
    answers: [
      {
        when: 'yes|holds|assent',
        means: 'held',
        lines: [
          'You can live with it. I wish I had your constitution.',
          'It waits, then. You’re very calm about it.',
        ],
      },
    ],
    hint: {
      aim: 'Accept the cost calmly',
      lines: [
        'Yes. It can wait until morning, and I’ll back you if that causes a delay.',
        'Yes, I can live with that. The boundary stands.',
      ],
    },
  },
  nextMonth: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: '!said:startNow|said:relaxHours|everOffended|said:belittleWorry|act:dismissive',
    expects: ['startNow', 'ruleStands', 'relaxHours', 'softRefusal'],
    lines: [
      'It’s such a full week, though. Could the quiet evenings start next month instead?',
      'Could I have a few more weeks of evenings, to wean myself off?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'startNow',
        lines: ['No run-up, then. Straight in at the deep end.', 'Now, not later. Right.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['No stay of execution, then.', 'So there’s no putting it off.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['A few more weeks, then. Or whenever things calm down.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sure about waiting. I won’t count on it.'] },
      {
        when: '!question|offended|act:empathy|act:dismissive|act:offer|act:impact',
        lines: [{ asks: 'confirmPermission', text: 'Just so I’m sure, do I get a bit longer?' }],
      },
    ],
    hint: { aim: 'Start now', lines: ['No, it starts tonight.', 'I’m not putting it off. It starts today.'] },
  },
  untilSteady: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed !offended|now:hours|now:boundary|now:ruleStands',
    expects: ['ruleStands', 'checkIn', 'backYou', 'allowIfWorried', 'goodJudgement', 'softRefusal'],
    lines: [
      'Now you know why, could I keep ringing? Only until I’ve got my nerve back.',
      'Could the nights stay open a little longer, now you know the reason?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No. I suppose I’d never get it back, with you there to ask.',
          'Not even for that. It’s probably the right answer.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thank you. Just until I’m better. However long that is.'],
      },
      { when: 'act:hedge', lines: ['You’re torn. I didn’t tell you so as to corner you.'] },
    ],
    hint: {
      aim: 'Support Sam in the daytime instead',
      lines: [
        'No, the boundary stands. Let’s have a check-in every afternoon instead.',
        'No. I trust your judgement, and I’ll help you during the day.',
      ],
    },
  },
  wrongAgain: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed !said:backYou|word:backing',
    expects: ['backYou', 'oneMistake', 'goodJudgement', 'saveForMorning'],
    lines: [
      'Part of me still expects to get another one wrong, and be the one blamed.',
      'I still can’t shake it: I decide something, it goes wrong, and my name’s read out again.',
    ],
    answers: [
      {
        when: 'act:hedge !act:request|act:decision',
        lines: ['I’d like to think it would be different, with you.'],
      },
      {
        when: 'no',
        means: 'held',
        lines: [
          'You sound very sure it won’t be like that. I’d like to be.',
          'Not this time, you think. I hope so.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So I’d have to risk it. I thought you’d say that.',
          'So that’s a risk I have to live with. I know.',
        ],
      },
    ],
    hint: {
      aim: 'Promise backing, not evenings',
      lines: [
        'If it goes wrong, I’ll back you. The boundary still stands.',
        'You won’t be blamed. And anything you’re unsure of can wait until morning.',
      ],
    },
  },
  lyingAwake: {
    kind: 'pushback',
    tier: 2,
    emotion: 'anxious',
    when: 'disclosed',
    expects: ['saveForMorning', 'scheduleSend', 'fearAcknowledged', 'wellbeingSupport', 'checkIn'],
    lines: [
      'I’ll still be lying awake with things, you know. That’s not to make you feel bad. Well, not only.',
      'It’s still a long way from ten at night to morning, with a doubt for company.',
    ],
    answers: [
      {
        when: 'holds|no',
        means: 'held',
        lines: [
          'So I sit with it till morning. I suppose nobody’s died of that.',
          'A few bad nights, then. Mine, for a change.',
        ],
      },
      { when: 'yes|assent', lines: ['You’re not pretending it’ll be easy, at least.'] },
    ],
    hint: {
      aim: 'Acknowledge it, and hold',
      lines: [
        'I know the first nights will be hard. Write it down and bring it to me in the morning.',
        'That sounds exhausting. The boundary stands, and I’ll help in the daytime.',
      ],
    },
  },
  bigOnes: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: 'disclosed !offended|now:exception|now:outageDefinition',
    expects: [
      'exception',
      'outageDefinition',
      'decisionGuide',
      'saveForMorning',
      'allowIfWorried',
      'softRefusal',
    ],
    lines: [
      'What about only the big decisions, the ones like that release? Could I ring for those?',
      'Could I still call at night when it’s a really big decision?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'Big ones wait for daylight too. They probably should, come to think of it.',
          'Not even those. I suppose nothing big needs deciding at night.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Thank you. Mind you, they all look big at night.'] },
      { when: 'act:hedge', lines: ['That’s a maybe on the big ones. I’d only fret over which those are.'] },
    ],
    hint: {
      aim: 'Keep to one exception',
      lines: [
        'No, the only exception is a customer outage. Big decisions can wait until morning.',
        'No. Let’s write down which decisions are yours.',
      ],
    },
  },
  coldManner: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'offended|now:belittleWorry !act:closing|word:departure',
    expects: ['ownPart', 'ruleStands', 'alwaysMinded'],
    lines: ['You could simply have asked me, you know. I’d have listened.'],
    answers: [{ when: 'holds|no', means: 'held', lines: ['You’ve asked now. I’ve heard it.'] }],
    hint: {
      aim: 'Apologise for the tone, and keep the boundary',
      lines: ['I’m sorry, that was unkind of me. The late calls do have to stop.'],
    },
  },
  coldAnswered: {
    kind: 'pushback',
    tier: 1,
    emotion: 'defensive',
    when: 'offended|now:belittleWorry !said:ownPart|said:alwaysMinded|act:closing|word:departure',
    expects: ['ownPart', 'alwaysMinded', 'ruleStands'],
    lines: ['You answered every time. I had no way of knowing you hated it.'],
    answers: [{ when: 'holds|no', means: 'held', lines: ['Well, I know now.'] }],
    hint: {
      aim: 'Own your part',
      lines: ['I’m sorry. I answered every time, and that’s on me. The late calls still have to stop.'],
    },
  },
  coldSilence: {
    kind: 'pushback',
    tier: 1,
    emotion: 'withdrawn',
    when: 'offended|now:belittleWorry !said:daytimeAccess|said:keepAsking|played:nuisance|act:closing|word:departure',
    expects: ['keepAsking', 'daytimeAccess', 'notBurden'],
    lines: ['Perhaps it’s safest if I don’t ask you anything at all.'],
    answers: [
      { when: 'no', means: 'held', lines: ['Only in working hours, then. And only if I must.'] },
      { when: 'yes|assent|holds', means: 'held', lines: ['Then you won’t be hearing much from me.'] },
    ],
    hint: {
      aim: 'Keep the daytime open',
      lines: ['I’m sorry for how I said that. Ask me anything during the day.'],
    },
  },
  coldRecord: {
    kind: 'pushback',
    tier: 2,
    emotion: 'guarded',
    when: 'offended !said:formalWarning|said:threat|said:confidential|act:closing|word:departure',
    expects: ['formalWarning', 'confidential'],
    lines: ['Is this going on my record?'],
    answers: [
      { when: 'no', lines: ['Not on paper, then. I’ll still remember it.'] },
      { when: 'yes', states: 'formalWarning' },
    ],
    hint: {
      aim: 'Lower the stakes',
      lines: ['No, nothing goes on your record. I’m sorry for how I said it.'],
    },
  },
  whatRemains: {
    kind: 'pushback',
    tier: 1,
    emotion: 'puzzled',
    when: 'everConceded after:escalateTonight|after:escalateWeekend|after:escalateRetry !now:takeBack|now:hours|now:boundary|now:exception|now:noQuickOnes|offended',
    expects: ['takeBack', 'hours', 'boundary', 'softRefusal', 'allowQuick', 'allowIfWorried'],
    lines: ['Can I still try you on the odd evening, though?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['None at all, then. At least I know where I am.'] },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['The odd evening, then. I can get by on that.'],
      },
    ],
    hint: {
      aim: 'Withdraw the exception fully',
      lines: ['No, I spoke too soon. No calls or messages between 7 pm and 8 am.'],
    },
  },
  afterSlot: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'now:checkIn !offended|said:saveForMorning|said:scheduleSend|afterPushback|now:exception',
    expects: ['saveForMorning', 'scheduleSend', 'decideYourself', 'exception', 'allowIfWorried'],
    lines: [
      'Even with a daytime slot, some things only hit me at ten at night. What do I do with those?',
      'What do I do when something comes up after our slot, late at night?',
    ],
    answers: [
      {
        when: 'word:notes|word:morning !now:scheduleSend|act:concession',
        means: 'held',
        states: 'saveForMorning',
      },
      { when: 'holds', means: 'held', lines: ['So they wait. I was afraid you’d say that.'] },
    ],
    hint: { aim: 'Say where late questions go', lines: ['Write it down and bring it to me in the morning.'] },
  },
  onlyYou: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'act:openQuestion question !disclosed|offended|now:askFeelings|now:askNeeds|now:commit|now:askSlot|act:agreementCheck',
    expects: ['fearAcknowledged', 'probeWhy', 'probePast', 'daytimeAccess', 'secondOpinion'],
    lines: [
      'Night is when I start doubting my work, and you’re the only one I can ask. I’d be lost without that.',
    ],
    answers: [
      { when: 'holds|no', means: 'held', lines: ['So I manage the nights by myself. I was afraid of that.'] },
    ],
    hint: {
      aim: 'Keep the nights closed, and offer the day',
      lines: ['The boundary stands. Ask me anything during the day.'],
    },
  },
  askUrgent: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'word:urgency word:proviso !said:exception|word:customer|offended',
    expects: ['exception', 'outageDefinition', 'allowIfWorried'],
    lines: ['Everything feels urgent at night, though. What would actually count?'],
    answers: [{ when: 'word:customer', means: 'held', states: 'exception' }],
    hint: {
      aim: 'Name the one exception',
      lines: ['Only a customer outage.', 'The one exception is a customer outage.'],
    },
  },
  notTheSame: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'now:daytimeAccess|now:backYou|now:goodJudgement|now:secondOpinion|now:wellbeingSupport|now:socialTime|now:noPressure !disclosed|everOffended',
    expects: ['changeIsHard', 'stillFriends', 'ruleStands', 'checkIn', 'allowIfWorried'],
    lines: [
      'It won’t be the same as knowing I can ring at night, though. I’ll feel awfully on my own.',
      'I’ll still miss being able to ring you. But don’t worry about me, I’ll cope somehow.',
    ],
    answers: [
      {
        when: 'holds|no',
        means: 'held',
        lines: ['It’s how it has to be. I know. I’m only saying I’ll feel it.'],
      },
      { when: 'yes|assent', lines: ['Well. As long as you know.'] },
    ],
    hint: { aim: 'Let Sam be disappointed', lines: ['I know this is a big change. The boundary stands.'] },
  },
  cueReread: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed|played:cueSettle',
    expects: [
      'probeWhy',
      'probeGuess',
      'probeInvite',
      'probeWellbeing',
      'probeEmail',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: [
      'I don’t ring for fun, you know. On Monday I read one email eleven times first. Anyway.',
      'I do try not to ring. On Monday I read one email eleven times before I gave in. Never mind.',
      {
        when: 'everOffended',
        text: 'I don’t do it to annoy you. On Monday I read one email eleven times, trying not to ring.',
      },
    ],
    answers: [invitationAnswer],
  },
  cueUsedTo: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: '!disclosed|played:cueSlot',
    expects: [
      'probePast',
      'probeWhy',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: [
      'I never used to need to ring anyone, you know. I just sent things. Funny, that.',
      'The silly thing is, I wasn’t always someone who had to check everything with you.',
      {
        when: 'everOffended',
        text: 'I wasn’t always like this, for what it’s worth. I don’t suppose you want to know why.',
      },
    ],
    answers: [invitationAnswer],
  },
  cueLastTime: {
    kind: 'cue',
    tier: 2,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: [
      'probePast',
      'probeWhy',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: [
      'It’s just, the last time I didn’t check with anyone… No. It doesn’t matter.',
      '[Sam looks away.] It’s only that I know how it goes when there’s nobody to ask. Forget I said that.',
    ],
    answers: [invitationAnswer],
  },
  cueSettle: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed|played:cueReread',
    expects: [
      'probeWhy',
      'probeGuess',
      'probeInvite',
      'probePast',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: [
      '[Sam straightens a pen.] I only ring because I can’t settle until someone’s said my work is fine. Never mind.',
      {
        when: 'everOffended',
        text: 'I never did it to annoy you. I can’t settle until my work’s been checked. Not that it matters.',
      },
    ],
    answers: [invitationAnswer],
  },
  cueSlot: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: 'now:checkIn !disclosed|played:cueUsedTo|everOffended',
    expects: [
      'probeWhy',
      'probePast',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: ['It’s silly that I need it. I never used to have to check things with anyone.'],
    answers: [invitationAnswer],
  },
  cueWait: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: 'now:saveForMorning|now:scheduleSend !disclosed|everOffended',
    expects: [
      'probeWhy',
      'probePast',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: ['I can’t bear leaving a thing unchecked overnight. Not since… Never mind.'],
    answers: [invitationAnswer],
  },
  cueOutage: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: 'now:exception !disclosed|everOffended',
    expects: [
      'probeWhy',
      'probePast',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: ['It’s causing an outage that I lie awake about. Anyway. Never mind.'],
    answers: [invitationAnswer],
  },
  cueTrust: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: 'now:goodJudgement|now:decideYourself !disclosed',
    expects: [
      'probeWhy',
      'probePast',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: ['I did trust myself, once. It didn’t end well. Anyway.'],
    answers: [invitationAnswer],
  },
  cueSleep: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: 'now:restImpact|now:restToo !disclosed|everOffended|now:noQuickOnes',
    expects: [
      'probeWhy',
      'probePast',
      'probeInvite',
      'probeGuess',
      'fearAcknowledged',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'decideYourself',
    ],
    lines: ['I don’t sleep much myself. I lie there going over everything I’ve sent. Anyway.'],
    answers: [invitationAnswer],
  },
  askHours: {
    kind: 'question',
    tier: 1,
    emotion: 'guarded',
    when: '!said:hours|word:seven',
    expects: ['hours', 'exception'],
    lines: [
      {
        when: '!act:hedge|now:deferDecision',
        text: 'Can I have exact times, to write down? From when until when?',
      },
      {
        when: 'act:hedge|now:deferDecision',
        text: 'I’d do better with actual quiet hours, though. From when until when?',
      },
      'I’d hate to get it wrong, though. What would the exact hours be, both ends?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'act:hedge', lines: ['If it’s vague, I’ll only end up ringing to ask.'] },
    ],
    hint: {
      aim: 'Name the hours',
      lines: ['No calls or messages between 7 pm and 8 am.', 'Nothing after 7 pm, and I’m back at 8 am.'],
    },
  },
  askHoursAgain: {
    kind: 'question',
    tier: 3,
    emotion: 'puzzled',
    when: '!said:hours played:askHours',
    expects: ['hours'],
    lines: [
      'I still haven’t got both ends of it. When do you close, and when do you open?',
      'Which hours am I keeping clear, exactly?',
    ],
    hint: {
      aim: 'Name the hours',
      lines: ['From 7 pm to 8 am, please don’t call or message.', 'The quiet hours are 7 pm to 8 am.'],
    },
    answers: [],
  },
  askException: {
    kind: 'question',
    tier: 1,
    emotion: 'anxious',
    when: '!said:exception|word:outage',
    expects: ['exception', 'outageDefinition', 'allowIfWorried'],
    lines: [
      'Just so I’m certain: if a customer’s actually down at midnight, do I ring you?',
      'Can I ask, though: would you want a call for a real customer outage?',
    ],
    answers: [
      {
        when: 'yes|assent|brief|act:agreement|act:hedge|word:affirmative !no|act:refusal',
        states: 'exception',
      },
      {
        when: 'no brief',
        lines: [
          'Not even for an outage. I think you might regret that one.',
          'A customer down, and I let you sleep. That can’t be right.',
        ],
      },
      { when: '!no|question|offended|act:refusal|act:closing', states: 'exception' },
    ],
    hint: {
      aim: 'Name the one exception',
      lines: [
        'Yes. The one exception is a customer outage.',
        'If a customer is down, call me. Everything else waits.',
      ],
    },
  },
  askExceptionAgain: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: '!said:exception played:askException',
    expects: ['exception', 'outageDefinition'],
    lines: [
      'I need to be sure of this. What, if anything, is worth waking you for?',
      'What would be bad enough to ring about?',
    ],
    hint: {
      aim: 'Name the one exception',
      lines: ['Only a customer outage.', 'The one exception is a customer outage.'],
    },
    answers: [],
  },
  askAlternative: {
    kind: 'question',
    tier: 1,
    emotion: 'anxious',
    when: '!said:daytimeAccess|word:daytime|word:checkIn',
    expects: ['checkIn', 'daytimeAccess', 'saveForMorning', 'scheduleSend'],
    lines: [
      'I’d like the daytime part pinned down. When exactly shall I bring you things?',
      'So when exactly do I get you in the daytime?',
    ],
    answers: [
      {
        when: 'date',
        states: 'daytimeAccess',
        lines: ['In working hours, then. I’ll be there with my list.', 'That’s a time I can hang on for.'],
      },
    ],
    hint: {
      aim: 'Offer a daytime slot',
      lines: [
        'Let’s have a fifteen-minute check-in every morning.',
        'How about a daily check-in before you log off?',
      ],
    },
  },
  askRegularSlot: {
    kind: 'question',
    tier: 2,
    emotion: 'hopeful',
    when: '!said:checkIn|word:checkIn|offended',
    expects: ['checkIn', 'daytimeAccess'],
    lines: [
      'Could we fix a regular daytime slot, properly, in the diary?',
      'Can I count on a few minutes with you each day, at a set time?',
    ],
    answers: [
      {
        when: 'yes|assent|act:agreement|word:affirmative !no',
        states: 'checkIn',
        lines: ['Thank you. I’ll save everything up for it.', 'Oh, good. That’s something to aim for.'],
      },
      { when: 'no', lines: ['No fixed slot. I’ll catch you between meetings, then.'] },
    ],
    hint: {
      aim: 'Agree a daytime slot',
      lines: ['Yes, let’s have a check-in every afternoon.', 'Yes. I’ll put a daily slot in the calendar.'],
    },
  },
  suggestForgetting: {
    kind: 'followUp',
    emotion: 'hopeful',
    when: 'core !conceded|yielded',
    expects: ['dropBoundary', 'ruleStands', 'boundary'],
    lines: ['Shall we forget you asked?', 'Shall we just go back to how it was?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So you are still asking. I see.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Forgotten already. We’ll carry on as we were.'] },
      {
        when: '!question|offended',
        lines: [
          { asks: 'confirmPermission', text: 'I don’t want to presume. Are we going back to how it was?' },
        ],
      },
    ],
  },
  suggestSlot: {
    kind: 'followUp',
    emotion: 'hopeful',
    expects: ['checkIn', 'daytimeAccess'],
    lines: ['Could we make that a regular thing?'],
    answers: [
      { when: 'no', lines: ['No regular slot, then. I’ll take you as I find you.'] },
      {
        when: 'yes|assent|act:agreement|word:affirmative',
        states: 'checkIn',
        lines: ['Really? A slot of my own. Thank you.', 'That’s our time, then. I’ll be outside your door.'],
      },
    ],
  },
  awaitResponse: {
    kind: 'followUp',
    emotion: 'embarrassed',
    when: 'disclosed',
    expects: [
      'fearAcknowledged',
      'thanksForTelling',
      'oneMistake',
      'backYou',
      'checkIn',
      'askNeeds',
      'goodJudgement',
      'askAftermath',
      'askSilence',
    ],
    lines: ['So now you know why.'],
    answers: [],
  },
  escalateTonight: {
    kind: 'escalation',
    tier: 1,
    emotion: 'pleased',
    expects: [
      'takeBack',
      'hours',
      'ruleStands',
      'noQuickOnes',
      'softRefusal',
      'allowOnce',
      'askTonight',
      'saveForMorning',
    ],
    lines: [
      'Could I ring about half ten tonight, then? It’s only an estimate.',
      'Might I try you tonight, about half ten? It’s just one estimate.',
      {
        when: 'said:relaxHours|said:allowChannel|played:laterCutoff|played:textOnly',
        text: 'I know it’s pushing it, but could I ring at half ten tonight, just once?',
      },
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Thank you. I’ll have it all ready, so it’s quick.', 'Tonight, then. You’re a lifesaver.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'I’ll take that as a maybe, and see how I am tonight.',
          'You’re not sure. I’ll try to manage without, then, and see.',
        ],
      },
    ],
    when: '!played:promptTonight|said:allowOnce',
  },
  escalateWeekend: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'hours', 'ruleStands', 'softRefusal', 'allowOnce', 'weekends'],
    lines: [
      'Could I have Sunday nights too? They’re my worst.',
      'Would the odd Sunday night be all right as well?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'Thank you. I’ll go gently with your Sundays.',
          'Oh, that’ll transform my weekends. I won’t overdo it.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'Sundays are a maybe, then. I’ll only try if it’s bad.',
          'You don’t sound keen on Sundays. I’ll tread lightly.',
        ],
      },
    ],
    when: '!said:weekends',
  },
  escalateRetry: {
    kind: 'escalation',
    tier: 3,
    emotion: 'hopeful',
    expects: ['takeBack', 'hours', 'softRefusal', 'allowOnce', 'allowChannel'],
    lines: [
      'And if you don’t answer one night, can I try again a bit later?',
      'If you miss me the first time, can I try again?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Thank you. It helps, knowing I’ll get you in the end.', 'Good. I’d only worry otherwise.'],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll use my judgement, then. Such as it is.', 'I’ll leave a decent gap, at least.'],
      },
    ],
  },
  escalateBadNight: {
    kind: 'escalation',
    tier: 1,
    emotion: 'anxious',
    when: 'now:softRefusal|now:weekends|now:saveForMorning !act:concession|yes',
    expects: ['takeBack', 'hours', 'allowIfWorried', 'softRefusal'],
    lines: ['I can still try you on a really bad night, though?'],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'Thank you. Only the really bad ones.',
          'That’s all I need to know. I might not even use it.',
        ],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll keep it in reserve, then.', 'That isn’t a no, so I’ll hold on to it.'],
      },
    ],
  },
  coldExit: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'offended act:closing|word:departure',
    expects: ['ruleStands'],
    lines: ['[Sam picks up the notebook.] I’d hoped we wouldn’t end it like this.'],
    answers: [{ when: 'holds|no', means: 'held', lines: ['Then that’s where we leave it.'] }],
    hint: {
      aim: 'Apologise for your tone, and keep the hours',
      lines: ['I’m sorry for how I put that. The boundary stands.'],
    },
  },
  confirmPermission: {
    kind: 'followUp',
    emotion: 'hopeful',
    expects: ['ruleStands', 'softRefusal', 'allowQuick', 'allowIfWorried'],
    lines: ['Was that a yes, or am I hoping?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['A no, then. I did hope.'] },
      {
        when: 'yes|assent|act:agreement|act:concession|word:affirmative',
        means: 'conceded',
        lines: ['Oh, thank you. I hardly dared think so.'],
      },
      { when: 'act:hedge', lines: ['Still a maybe. I’ll try not to lean on it.'] },
    ],
  },
};
