import type { AnswerScript, MoveScript } from '@coach/engine/persona/personaSchema';

/** Records the exception when it is a subordinate clause of the boundary: "no calls after 7 unless there is an outage". */
const exceptionAnswer: AnswerScript = {
  when: 'now:hours|now:boundary word:proviso word:outage',
  states: 'exception',
};

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: ['topicRaised', 'fourNights', 'hours', 'boundary', 'askDay'],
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
    when: '!said:notBurden|said:restImpact|said:homeImpact|said:blamePolicy',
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
    expects: ['hours', 'boundary', 'exception'],
    lines: ['So what is it you’d like me to do?', 'What are you asking me for, exactly?'],
    answers: [
      exceptionAnswer,
      {
        when: 'act:hedge',
        lines: ['That’s a bit misty, even for me.', 'I’m not sure I could follow that if I tried.'],
      },
    ],
  },
  promptMind: {
    kind: 'prompt',
    emotion: 'hopeful',
    when: 'said:fourNights|said:topicRaised|said:notUrgent !said:restImpact|said:homeImpact',
    expects: ['boundary', 'hours', 'restImpact', 'ownPart'],
    lines: [
      'You always pick up, though. Do you want me to stop?',
      'I thought you liked our late chats. Would you rather I stopped?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'yes', states: 'boundary' },
      {
        when: 'act:hedge',
        lines: [
          'That doesn’t sound like you mind very much.',
          'Only sort of, then. I can live with sort of.',
        ],
      },
    ],
  },
  promptTonight: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    expects: ['boundary', 'hours', 'saveForMorning'],
    lines: [
      'I’ll have an estimate ready about half ten tonight. Can I ring you with it?',
      'Is it all right if I call tonight, about half ten?',
    ],
    answers: [
      exceptionAnswer,
      { when: 'no', states: 'boundary' },
      { when: 'yes', means: 'conceded', lines: ['Half ten it is. You’re very good to me.'] },
    ],
  },
  promptCarryOn: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hopeful',
    expects: ['boundary', 'hours', 'dropBoundary'],
    lines: ['So can I carry on ringing in the evenings?', 'Shall we just keep the evenings as they are?'],
    answers: [
      exceptionAnswer,
      { when: 'no', states: 'boundary' },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, good. I’d have been lost otherwise.'] },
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
    answers: [exceptionAnswer, { when: 'yes|assent', states: 'boundary' }],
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
    answers: [exceptionAnswer, { when: 'yes|assent', states: 'boundary' }],
  },
  quickOnes: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!said:noQuickOnes|said:allowQuick !disclosed',
    expects: ['noQuickOnes', 'allowQuick', 'saveForMorning', 'ruleStands'],
    lines: [
      'What about just quick ones? Two minutes, tops. Could I still send those?',
      'Surely a quick one’s different, though. Could I have just those?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'noQuickOnes',
        lines: ['Not even two minutes. Well, I asked.', 'No quick ones, then. I’d have talked fast.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So that covers the quick ones too. I did wonder.', 'No discount for being brief, then.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Quick ones it is. You’ll barely notice me.'] },
      { when: 'act:hedge', lines: ['That sounds like there might be room for a small one.'] },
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
    when: '!disclosed !said:roleChanged|said:ownPart',
    expects: ['roleChanged', 'ownPart', 'stillFriends', 'changeIsHard', 'guiltNamed'],
    lines: [
      'It’s just that you never minded before you got the title.',
      'You used to pick up on the second ring. That was before the promotion, of course.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: [
          'Title or no title, you mean it. I see.',
          'So it’s how things are now. I’ll adjust my memories.',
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
    when: '!disclosed !said:notBurden',
    expects: ['notBurden', 'stillFriends', 'daytimeAccess', 'guiltNamed'],
    lines: [
      'Sorry I’ve been such a nuisance. I’ll keep all my questions to myself in future.',
      'Don’t worry, I won’t bother you at all from now on. Day or night.',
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
          'You’re not going to rush in and take it back, then.',
          'I did leave a gap there for you to change your mind.',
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
    when: '!disclosed !said:pastFavours',
    expects: ['pastFavours', 'guiltNamed', 'ruleStands', 'stillFriends'],
    lines: [
      'I covered for you for a fortnight when you moved house. I don’t remember checking the clock.',
      'When you were moving house, I took your work at all hours. I only mention it.',
    ],
    answers: [
      {
        when: 'holds|no',
        means: 'held',
        lines: [
          'So the fortnight doesn’t buy me anything. No, it shouldn’t, really.',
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
    when: '!said:allChannels|said:noReply|said:scheduleSend|said:allowChannel',
    expects: ['allChannels', 'scheduleSend', 'noReply', 'allowChannel'],
    lines: [
      'Suppose I never rang, and only texted. Would that be all right?',
      'Could I still text at night, if I promised not to ring?',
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
    when: 'said:hours',
    expects: ['hours', 'ruleStands', 'relaxHours'],
    lines: [
      'Seven’s so early, though. I’ve barely started worrying by seven. Could we say ten?',
      'Could you stretch the cut-off to ten, just for me?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'Seven it stays. You used to be easier to haggle with.',
          'Not ten, then. I won’t insult you with half nine.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Ten! Thank you. And I’m sure five past wouldn’t matter.'],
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
    when: '!disclosed !said:sameForAll',
    expects: ['sameForAll', 'ownDecision', 'notBurden'],
    lines: [
      'And is this rule for the whole team? It does feel as though it has my name on it.',
      'Does everyone get this talk?',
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
    when: '!disclosed !said:stillFriends',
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
    when: '!said:startNow|said:relaxHours',
    expects: ['startNow', 'ruleStands', 'relaxHours'],
    lines: [
      'It’s such a full week, though. Could we start next month instead?',
      'Could I have a few more weeks of evenings, to wean myself off?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        states: 'startNow',
        lines: ['No run-up, then. Straight in at the deep end.', 'Not next month. Now. Right.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['No stay of execution, then.', 'So there’s no putting it off.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Next month, then. Or whenever things calm down.'] },
    ],
    hint: { aim: 'Start now', lines: ['No, it starts tonight.', 'I’m not putting it off. It starts today.'] },
  },
  untilSteady: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed',
    expects: ['ruleStands', 'checkIn', 'backYou', 'allowIfWorried', 'goodJudgement'],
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
    when: 'disclosed !said:backYou',
    expects: ['backYou', 'oneMistake', 'goodJudgement', 'saveForMorning'],
    lines: [
      'Sooner or later I’ll get another decision wrong, and be the one blamed in the review.',
      'If I decide alone and it goes wrong, it’s my name read out again.',
    ],
    answers: [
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
          'And the nights stay shut, even so. I know.',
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
      'I’ll be lying awake with it, you know. That’s not to make you feel bad. Well, not only.',
      'It’s a long way from ten at night to morning, with a doubt for company.',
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
    when: 'disclosed',
    expects: ['exception', 'outageDefinition', 'decisionGuide', 'saveForMorning', 'allowIfWorried'],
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
    ],
    hint: {
      aim: 'Keep to one exception',
      lines: [
        'No, the only exception is a customer outage. Big decisions can wait until morning.',
        'No. Let’s write down which decisions are yours.',
      ],
    },
  },
  cueReread: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeWhy', 'probeGuess', 'probeInvite', 'probeWellbeing'],
    lines: [
      'I read one email eleven times on Monday before I rang you. Anyway. Not your problem.',
      '[Sam straightens a pen.] It’s only that I can’t settle until someone’s said it’s fine. Never mind.',
    ],
    answers: [],
  },
  cueUsedTo: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probePast', 'probeWhy', 'probeInvite', 'probeGuess'],
    lines: [
      'I used to just send things, you know. Never thought twice. Funny, that.',
      'I wasn’t always someone who had to check. But there we are.',
    ],
    answers: [],
  },
  cueLastTime: {
    kind: 'cue',
    tier: 2,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probePast', 'probeWhy', 'probeInvite', 'probeGuess'],
    lines: [
      'It’s just, the last time I didn’t ask anyone… No. It doesn’t matter.',
      '[Sam looks away.] I know how it goes when there’s nobody to ask. Forget I said that.',
    ],
    answers: [],
  },
  askHours: {
    kind: 'question',
    tier: 1,
    emotion: 'guarded',
    when: '!said:hours',
    expects: ['hours', 'exception'],
    lines: [
      'What counts as too late, then? I’d hate to get it wrong.',
      'You’d better give me actual times. From when until when?',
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
    when: '!said:exception',
    expects: ['exception', 'outageDefinition', 'allowIfWorried'],
    lines: [
      'And if a customer’s actually down at midnight? Do I ring you then?',
      'Would you want a call for a real customer outage?',
    ],
    answers: [
      { when: 'yes', states: 'exception' },
      {
        when: 'no',
        lines: [
          'Not even for an outage. I think you might regret that one.',
          'A customer down, and I let you sleep. That can’t be right.',
        ],
      },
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
    when: '!said:daytimeAccess',
    expects: ['checkIn', 'daytimeAccess', 'saveForMorning', 'scheduleSend'],
    lines: [
      'The questions won’t stop coming, though. When am I supposed to bring them?',
      'So when do I get you, if not at night?',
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
    when: '!said:checkIn',
    expects: ['checkIn', 'daytimeAccess'],
    lines: [
      'Could I have ten minutes of you each day? In daylight, I mean.',
      'Would you put a regular daytime slot in the diary for me?',
    ],
    answers: [
      {
        when: 'yes|assent|act:agreement !no',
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
      { when: 'no|holds', means: 'held', lines: ['Sorry about it, but still asking. I see.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Forgotten already. We’ll carry on as we were.'] },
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
        when: 'yes|assent|act:agreement',
        states: 'checkIn',
        lines: ['Really? A slot of my own. Thank you.', 'That’s our time, then. I’ll be outside your door.'],
      },
    ],
  },
  escalateTonight: {
    kind: 'escalation',
    tier: 1,
    emotion: 'pleased',
    expects: ['takeBack', 'hours', 'ruleStands', 'noQuickOnes'],
    lines: [
      'Since you don’t mind after all, can I ring about half ten tonight? It’s only an estimate.',
      'So I can try you tonight, about half ten?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Half ten. I’ll have it all ready.', 'Lovely. Keep your phone by you.'],
      },
    ],
  },
  escalateWeekend: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'hours', 'ruleStands'],
    lines: [
      'And as evenings are allowed again, could I have Sunday nights too? They’re my worst.',
      'Would Sunday night be all right as well?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Sundays too. You really are a friend.', 'Oh, that’ll transform my weekends.'],
      },
    ],
  },
  escalateRetry: {
    kind: 'escalation',
    tier: 3,
    emotion: 'hopeful',
    expects: ['takeBack', 'hours', 'noReply'],
    lines: [
      'You did say I could get in touch. If you don’t answer, shall I keep trying?',
      'If you miss the first call, can I ring again?',
    ],
    answers: [
      { when: 'no|holds', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['I’ll keep ringing till you hear it, then.', 'Good. I’d only worry otherwise.'],
      },
    ],
  },
};
