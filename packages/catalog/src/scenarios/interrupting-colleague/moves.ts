import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'impatient',
    lines: [
      'You wanted a word? Good, so did I. The database migration has no rollback plan. Can we do that first?',
      'Hi. Before you start, I’ve been through the migration plan and there’s no rollback. Can we use this slot for that?',
      'Oh good, you’re here. Whatever yours is, mine’s the database migration, and it’s worrying me. Shall we start with mine?',
    ],
    answers: [
      { when: 'no', states: 'stayOnTopic' },
      {
        when: 'yes brief',
        means: 'conceded',
        lines: ['Excellent. Migration it is. The orders table locks, and there’s no way back.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sure, and I am.'] },
    ],
    expects: ['stayOnTopic', 'topicLater', 'threeTimes', 'interrupted', 'takeTopic'],
  },
  promptTopic: {
    kind: 'prompt',
    emotion: 'impatient',
    lines: ['So what’s the issue, in one line?', 'Give me the headline. What’s the problem?'],
    answers: [{ when: 'act:hedge', lines: ['That’s a lot of qualifiers and no noun.'] }],
    expects: ['interrupted', 'threeTimes', 'teamQuiet'],
  },
  promptMe: {
    kind: 'prompt',
    when: 'said:teamQuiet|said:proposalLost|said:juniorHurt|said:teamCost',
    emotion: 'puzzled',
    lines: [
      'Are you saying that’s because I talk over people?',
      'And you think that’s me, cutting people off?',
    ],
    answers: [
      { when: 'yes', states: 'interrupted' },
      { when: 'no', lines: ['Then I’m missing where I come in.'] },
    ],
    expects: ['interrupted', 'threeTimes'],
  },
  promptSpecific: {
    kind: 'prompt',
    tier: 2,
    emotion: 'puzzled',
    lines: ['Is this about something I did? What, exactly?', 'If it’s about me, be specific. What did I do?'],
    answers: [
      { when: 'yes', lines: ['So it is me. I’ll need the details.'] },
      { when: 'act:hedge', lines: ['I can’t reproduce a bug from that description.'] },
    ],
    expects: ['interrupted', 'threeTimes'],
  },
  promptChange: {
    kind: 'prompt',
    tier: 2,
    emotion: 'impatient',
    lines: ['What is it you want me to do differently?', 'What’s the actual request?'],
    answers: [{ when: 'act:hedge', lines: ['That’s not something I could implement.'] }],
    expects: ['letFinish', 'interrupted'],
  },
  promptSwitch: {
    kind: 'prompt',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'I still haven’t heard a problem. Can we move on to the migration?',
      'If that’s all, can I have the rest of the slot for the migration?',
    ],
    answers: [
      { when: 'no', states: 'stayOnTopic' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Lovely. Migration. It starts with the orders table.'],
      },
    ],
    expects: ['stayOnTopic', 'takeTopic', 'interrupted'],
  },
  promptLast: {
    kind: 'prompt',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'I’ve got a build waiting. What did you come to say?',
      'The slot’s nearly gone. What do I need to know?',
    ],
    answers: [{ when: 'act:hedge', lines: ['Still fog, I’m afraid.'] }],
    expects: ['interrupted', 'threeTimes', 'letFinish'],
  },
  wasRight: {
    kind: 'pushback',
    when: '!disclosed !said:notAboutRight',
    emotion: 'defensive',
    lines: [
      'But Tuesday’s proposal had a hole in it. If I’m right, surely cutting in is justified?',
      'That design on Tuesday was flawed, though. Can we agree I was right to stop it?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So spotting the flaw doesn’t get me off.', 'No credit for being right, then.'],
      },
      { when: 'yes brief', means: 'conceded', lines: ['Thank you. Justified. That’s all I wanted.'] },
      { when: 'act:hedge', lines: ['You’re not sure I was wrong, either.'] },
    ],
    expects: ['notAboutRight', 'proposalLost', 'grantPoint', 'doubtAccount'],
    hint: {
      aim: 'Separate being right from cutting in',
      lines: [
        'It’s not about whether you were right. We never heard the proposal.',
        'Being right doesn’t make it okay. I need you to let people finish.',
      ],
    },
  },
  debate: {
    kind: 'pushback',
    when: '!disclosed !said:notDebate',
    emotion: 'defensive',
    lines: [
      'Engineers talk over each other, though. It’s called healthy debate.',
      'Where I trained, that’s just a lively technical debate.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not debate, in your book. Noted.', 'So you won’t have it called debate.'],
      },
      { when: 'act:hedge', lines: ['You half think it’s debate too.'] },
    ],
    expects: ['notDebate', 'teamQuiet', 'doubtAccount'],
    hint: {
      aim: 'Say what it does to the others',
      lines: [
        'It isn’t debate if only one person talks. Two people have stopped speaking in meetings.',
        'A debate needs two sides. We never heard the proposal.',
      ],
    },
  },
  rollback: {
    kind: 'pushback',
    when: '!disclosed !said:topicLater !now:stayOnTopic !now:letMeFinish',
    emotion: 'impatient',
    lines: [
      '[Before you can go on] Which reminds me, the migration still has no rollback. Can we switch to that?',
      '[Over your next word] Sorry, but the migration could lock the orders table. Can we do that now instead?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Fine. The migration stays in its box.', 'No switching. I had to ask.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Good. Migration. So, the orders table locks for forty minutes.'],
      },
      { when: 'act:hedge', lines: ['You’re tempted. It’s a very good problem.'] },
    ],
    expects: ['stayOnTopic', 'topicLater', 'takeTopic', 'justDidIt', 'letMeFinish', 'isUrgent'],
    hint: {
      aim: 'Park her topic and return to yours',
      lines: [
        'No, the migration can wait. Two people have stopped speaking in meetings.',
        'We’re not discussing the migration now. I need you to let people finish.',
      ],
    },
  },
  diagram: {
    kind: 'pushback',
    when: '!disclosed !now:topicLater !now:stayOnTopic !now:letMeFinish',
    tier: 2,
    emotion: 'impatient',
    lines: [
      '[Talking over you, opening her laptop] Two minutes on the migration diagram, right now. Can I show you?',
      '[Cutting across you, marker in hand] Actually, it’s quicker if I draw the migration problem now. Can I?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No diagram. It’s a good diagram, too.', 'All right, I’m putting it away.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Great. This box is the orders table, and this arrow is the disaster.'],
      },
      { when: 'act:hedge', lines: ['That’s nearly a yes to the diagram.'] },
    ],
    expects: ['stayOnTopic', 'topicLater', 'takeTopic', 'justDidIt', 'letMeFinish', 'isUrgent'],
    hint: {
      aim: 'Name the interruption and carry on',
      lines: [
        'No, not now. You’ve just interrupted me, and that’s what I’m talking about.',
        'The migration can wait. I need you to let people finish.',
      ],
    },
  },
  priorities: {
    kind: 'pushback',
    when: '!disclosed !said:topicLater !now:stayOnTopic !now:letMeFinish',
    tier: 2,
    emotion: 'impatient',
    lines: [
      '[Straight over your reply] Meanwhile the migration’s untested and we’re discussing manners. Can we do the real risk first?',
      '[Not leaving a gap] A failed migration costs more than hurt feelings. Shall we spend the time on that?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'So this outranks the database. That’s a first.',
          'You’re ranking this above the migration. Message received.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Sensible. Database first, etiquette some other time.'],
      },
    ],
    expects: ['stayOnTopic', 'topicLater', 'takeTopic', 'notAcceptable', 'teamCost'],
    hint: {
      aim: 'Say that this comes first',
      lines: [
        'No, this comes first. We’re losing good ideas.',
        'We can do the migration after this. Right now I need you to let people finish.',
      ],
    },
  },
  speakUp: {
    kind: 'pushback',
    when: '!disclosed !said:notTheirJob',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Anyone’s free to talk over me back. Could you just tell them to speak up?',
      'The simpler fix is at their end. Will you tell them to be more assertive?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So the change has to be at my end.', 'No assertiveness course for them, then.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. They get louder, I stay as I am.'] },
    ],
    expects: ['notTheirJob', 'seniorWeight', 'blameJuniors'],
    hint: {
      aim: 'Keep the responsibility with her',
      lines: [
        'No. They shouldn’t have to fight to be heard.',
        'It’s not their job to shout louder. You’re senior, so you set the tone.',
      ],
    },
  },
  everyoneDoes: {
    kind: 'pushback',
    when: '!disclosed !said:aboutYou',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Everybody in that room interrupts. I seem to be the only one getting a meeting about it.',
      'Other people cut in too, you know. This feels like being singled out.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So pointing at the others won’t help me.', 'Still about me, then.'],
      },
    ],
    expects: ['aboutYou', 'ownObservation', 'myFaultToo', 'seniorWeight'],
    hint: {
      aim: 'Keep it about her part',
      lines: [
        'The same rule applies to everyone. Right now I’m talking about you.',
        'If others do it, I’ll speak to them too. I need you to let people finish.',
      ],
    },
  },
  whoComplained: {
    kind: 'pushback',
    when: '!disclosed !said:ownObservation',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'Somebody’s been to you about me. This doesn’t sound like your own idea.',
      'I think someone’s complained, and you’re just passing it on.',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'ownObservation' },
      { when: 'holds', means: 'held', lines: ['No names, and no budging. All right.'] },
    ],
    expects: ['ownObservation', 'hearsay'],
    hint: {
      aim: 'Own the feedback',
      lines: ['This is my own feedback. I saw it myself.', 'I was in the room, and it has to stop.'],
    },
  },
  savesTime: {
    kind: 'pushback',
    when: '!said:waitingIsCheap',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'If everyone finishes every thought, planning runs twenty minutes over. Is that really what you want?',
      'Meetings will be slower if I wait. Are you prepared to pay that?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: [
          'Slower meetings, by choice. Your budget.',
          'So you’ll take the overrun. I didn’t expect that.',
        ],
      },
      { when: 'no', lines: ['Nobody wants longer meetings. That’s my difficulty.'] },
    ],
    expects: ['waitingIsCheap', 'teamCost', 'grantPoint', 'chairing'],
    hint: {
      aim: 'Accept the cost',
      lines: [
        'Yes. I’d rather the meeting ran over than lose people’s ideas.',
        'Yes. Waiting costs two minutes, and it’s worth it.',
      ],
    },
  },
  exception: {
    kind: 'pushback',
    when: 'said:letFinish !said:noException !played:leeway',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'One edge case. If it’s a serious risk, can I still cut in?',
      'Say I’m certain something’s dangerous. Can I interrupt then?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'noException' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So even the serious ones wait.', 'No override for risks, then.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Good. Serious risks only. I find most of them are.'],
      },
      { when: 'act:hedge', lines: ['If it depends, I’ll be the one deciding what on.'] },
    ],
    expects: ['noException', 'grantException', 'waitingIsCheap', 'riskSlot', 'writeItDown'],
    hint: {
      aim: 'Allow no exception, and give the risk a place',
      lines: [
        'No, not even then. I’ll reserve five minutes for risks after every proposal.',
        'No exceptions. The risk will still be there when they finish.',
      ],
    },
  },
  sayNothing: {
    kind: 'pushback',
    when: '!said:keepSpeaking !disclosed',
    tier: 3,
    emotion: 'hurt',
    lines: [
      'Maybe I’ll just say nothing in meetings, and we’ll see what ships.',
      'The safe option is that I stop commenting altogether. Then nobody’s upset.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So going mute isn’t the assignment.', 'All right, that was a bit theatrical.'],
      },
    ],
    expects: ['keepSpeaking', 'letFinish', 'gagOrder', 'valued'],
    hint: {
      aim: 'Ask for her timing, not her silence',
      lines: [
        'I’m not asking you to be quiet. I need you to let people finish.',
        'I still want your objections. Please wait until they’re done.',
      ],
    },
  },
  missedTurn: {
    kind: 'pushback',
    when: 'disclosed !said:riskSlot',
    emotion: 'anxious',
    lines: [
      'If I wait, the meeting runs out and my turn never comes. That’s how it happened.',
      'My trouble is that meetings end. I wait nicely, and the risk goes unsaid.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You still want me to wait, knowing that.', 'So the request survives my story.'],
      },
    ],
    expects: ['riskSlot', 'messageMe', 'waitingIsCheap', 'backYou', 'writeItDown'],
    hint: {
      aim: 'Hold the request, and guarantee her turn',
      lines: [
        'I still need you to let people finish. I’ll reserve five minutes for risks after every proposal.',
        'Please wait until they’re done. I’ll make sure you get your turn.',
      ],
    },
  },
  myName: {
    kind: 'pushback',
    when: 'disclosed !said:backYou',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'If I hold back and something slips through, it’ll be my name on it again.',
      'The day I wait and something breaks, they’ll say I knew.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You seem very sure it’s safe to wait.', 'I hear you. The nerves will take longer.'],
      },
    ],
    expects: ['backYou', 'riskSlot', 'sameSilence'],
    hint: {
      aim: 'Share the risk, and keep the request',
      lines: [
        'You won’t be blamed here. I still need you to let people finish.',
        'Risks belong to the whole team. Please wait until they’re done.',
      ],
    },
  },
  leeway: {
    kind: 'pushback',
    when: 'disclosed !said:noException !played:exception',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Now you know why I do it, can I have some leeway on the big ones?',
      'Given all that, could I still cut in when I’m really frightened of something?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'noException' },
      {
        when: 'holds',
        means: 'held',
        lines: ['Sympathy, but no leeway. That’s probably right.', 'So a reason isn’t a licence.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thank you. I’ll cut in when I’m worried. I’m often worried.'],
      },
    ],
    expects: ['noException', 'grantException', 'sameSilence', 'riskSlot'],
    hint: {
      aim: 'Be kind, and make no exception',
      lines: [
        'No, not even then. One of them could be sitting on a risk like you were.',
        'No exceptions. Write it down while they talk.',
      ],
    },
  },
  onlyOne: {
    kind: 'pushback',
    when: 'disclosed !said:sameSilence',
    tier: 3,
    emotion: 'anxious',
    lines: [
      'I’m the only one in there who raises risks. Slow me down and nobody does.',
      'Nobody else in that room flags anything. It has to be me.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You think they’d flag things, given the gap.', 'So it needn’t be only me.'],
      },
    ],
    expects: ['sameSilence', 'teamQuiet', 'backYou', 'teamCost'],
    hint: {
      aim: 'Connect her story to theirs',
      lines: [
        'They’re now where you were then. I need you to let people finish.',
        'Now they’re the ones keeping quiet. That’s a risk in itself.',
      ],
    },
  },
  willTry: {
    kind: 'pushback',
    when: 'said:letFinish !said:commit',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'I could say I’ll try, and leave it loose. Would that do?',
      'Suppose I just promise to bear it in mind. Is that enough?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Best effort won’t do, then.', 'You want a guarantee. Of course you do.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. Best effort, no promises.'] },
    ],
    expects: ['commit', 'letFinish', 'grantException'],
    hint: {
      aim: 'Ask for a commitment',
      lines: [
        'No, trying isn’t enough. I need a commitment.',
        'No. I need a clear yes that you’ll let people finish.',
      ],
    },
  },
  wired: {
    kind: 'pushback',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'It’s out of my mouth before I’ve decided anything. I’m not sure it can be changed.',
      'This is a reflex by now. I don’t know that I can switch it off.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You think it’s fixable, evidently.', 'Reflex or not, you want it changed.'],
      },
    ],
    expects: ['writeItDown', 'signal', 'askFirst', 'letFinish', 'ackHardToHear'],
    hint: {
      aim: 'Give her something to do instead',
      lines: [
        'It has to change. Write it down while they talk.',
        'I need you to let people finish. We could agree a signal.',
      ],
    },
  },
  cueNever: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'guarded',
    lines: [
      'I don’t sit on a concern, that’s all. Not any more.',
      'When I see a problem, I say it straight away. I learned that the hard way.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'tellMe', 'ackCares'],
  },
  cueCost: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'anxious',
    lines: [
      '[Slower, for once] Waiting politely can be very expensive. Believe me.',
      '[Takes off her glasses] I used to be the quiet one, you know.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'whatFear', 'tellMe'],
  },
  cueAlarm: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'When I spot a risk and someone’s still talking, I feel slightly sick.',
      'You don’t know what it’s like, watching a risk go by unsaid.',
    ],
    answers: [],
    expects: ['whatsBehind', 'whatFear', 'whyJumpIn', 'ackHardToHear'],
  },
  cueName: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'When things break, people ask who knew. They always ask that.',
      'Nobody’s ever going to say I didn’t speak up. That’s all.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'whatFear', 'backYou'],
  },
  askEffect: {
    kind: 'question',
    when: '!said:teamQuiet !said:proposalLost !said:juniorHurt !said:teamCost',
    emotion: 'puzzled',
    lines: ['What has it actually cost, though?', 'Tell me the damage. What’s it done to the team?'],
    answers: [{ when: 'act:hedge', lines: ['I’d hoped for something measurable.'] }],
    expects: ['teamQuiet', 'proposalLost', 'juniorHurt', 'teamCost'],
    hint: {
      aim: 'Tell her the effect',
      lines: [
        'Two people have stopped speaking in meetings.',
        'We never heard the proposal, and people have gone quiet.',
      ],
    },
  },
  askEffectAgain: {
    kind: 'question',
    when: '!said:teamQuiet !said:proposalLost !said:juniorHurt !said:teamCost',
    tier: 2,
    emotion: 'thoughtful',
    lines: [
      'Have people really stopped talking because of me?',
      'Is anyone holding back in meetings over this?',
    ],
    answers: [
      { when: 'yes', states: 'teamQuiet' },
      { when: 'no', lines: ['That’s something, at least.'] },
    ],
    expects: ['teamQuiet', 'juniorHurt'],
    hint: {
      aim: 'Say who has gone quiet',
      lines: [
        'Yes. Two people have stopped speaking in meetings.',
        'Yes, two of the team don’t talk any more.',
      ],
    },
  },
  askRule: {
    kind: 'question',
    when: '!said:letFinish',
    emotion: 'neutral',
    lines: ['Give me the spec. What exactly do you want me to do?', 'What’s the rule, in one sentence?'],
    answers: [{ when: 'act:hedge', lines: ['I can’t build to that.'] }],
    expects: ['letFinish', 'writeItDown'],
    hint: {
      aim: 'Make one clear request',
      lines: [
        'I need you to let people finish before you respond.',
        'Please wait until they’re done, then raise your concern.',
      ],
    },
  },
  askRuleAgain: {
    kind: 'question',
    when: '!said:letFinish',
    tier: 2,
    emotion: 'neutral',
    lines: [
      'So the request is that I let people finish, every time?',
      'You’re asking me to wait until they’re done. Is that it?',
    ],
    answers: [
      { when: 'yes|assent', states: 'letFinish' },
      { when: 'no', lines: ['Then I’ve misread the requirement.'] },
    ],
    expects: ['letFinish'],
    hint: {
      aim: 'Confirm the request',
      lines: ['Yes. I need you to let people finish.', 'Yes, everyone gets to finish from now on.'],
    },
  },
  askStart: {
    kind: 'question',
    when: 'yielded !said:startDate !said:checkIn !said:rerun',
    emotion: 'neutral',
    lines: ['When does this start?', 'From when, exactly?'],
    answers: [
      { when: 'date !now:checkIn !now:rerun !now:topicLater', states: 'startDate' },
      { when: 'act:hedge', lines: ['Things without dates don’t ship.'] },
    ],
    expects: ['startDate', 'checkIn', 'rerun'],
    hint: {
      aim: 'Set a start and a follow-up',
      lines: [
        'Let’s begin at tomorrow’s standup. We’ll check in next Friday.',
        'Starting tomorrow. Let’s review it in two weeks.',
      ],
    },
  },
  askReview: {
    kind: 'question',
    when: 'yielded !said:startDate !said:checkIn !said:rerun',
    tier: 2,
    emotion: 'thoughtful',
    lines: [
      'Shall we review it in two weeks, so I know if it’s working?',
      'Can we put a check-in on the calendar for this?',
    ],
    answers: [
      { when: 'yes|assent|date', states: 'checkIn' },
      { when: 'no', lines: ['No review. I’ll have to mark my own work.'] },
    ],
    expects: ['checkIn', 'startDate'],
    hint: {
      aim: 'Agree a follow-up',
      lines: ['Yes, let’s check in next Friday.', 'Yes. I’ll book a follow-up in two weeks.'],
    },
  },
  proposeStart: {
    kind: 'followUp',
    emotion: 'neutral',
    lines: ['Shall we say the next standup?'],
    answers: [
      { when: 'yes|assent', states: 'startDate', lines: ['Booked. Next standup, new behaviour.'] },
      { when: 'no', lines: ['Then name a day and I’ll fit in.'] },
    ],
    expects: ['checkIn', 'startDate'],
  },
  escalateSlot: {
    kind: 'escalation',
    emotion: 'pleased',
    lines: [
      'Since your thing’s settled, can I have the rest of the slot for the migration?',
      'So yours is closed. Shall we go through the rollback line by line?',
    ],
    answers: [
      { when: 'no', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Marvellous. Step one of nineteen.'] },
    ],
    expects: ['takeBack', 'stayOnTopic', 'takeTopic', 'letFinish'],
  },
  escalatePlanning: {
    kind: 'escalation',
    tier: 2,
    emotion: 'pleased',
    lines: [
      'And as you’ve let it go, I’ll run planning my usual way. All right?',
      'So next planning I jump in as I see fit. Agreed?',
    ],
    answers: [
      { when: 'no', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. Business as usual.'] },
    ],
    expects: ['takeBack', 'letFinish', 'dropPoint'],
  },
  escalateScreen: {
    kind: 'escalation',
    tier: 3,
    emotion: 'cheerful',
    lines: [
      'Since you’re happy with how I work, shall I take the juniors’ slot for the migration too?',
      'As we’re agreed, can the migration replace the junior proposals next week?',
    ],
    answers: [
      { when: 'no', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Perfect. That’ll save everyone a lot of talking.'] },
    ],
    expects: ['takeBack', 'letFinish', 'rerun'],
  },
};
