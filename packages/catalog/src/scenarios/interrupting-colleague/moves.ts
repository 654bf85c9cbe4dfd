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
      {
        when: 'act:hedge !now:ownItem !holds|act:concession',
        lines: ['You’ve got something of your own, I can tell.'],
      },
    ],
    expects: ['stayOnTopic', 'topicLater', 'threeTimes', 'interrupted', 'takeTopic', 'ownItem', 'grantPoint'],
  },
  promptTopic: {
    kind: 'prompt',
    emotion: 'impatient',
    lines: [
      'So what’s the issue, in one line?',
      'Give me the headline. What’s the problem?',
      { when: 'now:ownItem word:meeting|word:incident', text: 'What’s the problem there, specifically?' },
      { when: 'offended', emotion: 'hurt', text: 'If you’ve an actual complaint, what is it?' },
    ],
    answers: [
      { when: 'act:hedge !holds', lines: ['That’s gently put, and I can’t see yet where I come in.'] },
    ],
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
      { when: 'yes|assent', states: 'interrupted' },
      { when: 'act:hedge|act:agreement !no', states: 'interrupted' },
      { when: 'no !holds|offended', lines: ['Then I’m missing where I come in.'] },
    ],
    expects: ['interrupted', 'threeTimes'],
  },
  promptSpecific: {
    kind: 'prompt',
    tier: 2,
    emotion: 'puzzled',
    lines: [
      'If it’s something I did, what was it, exactly?',
      'If it’s about me, be specific. What did I do?',
    ],
    answers: [
      { when: 'yes', lines: ['So it is me. I’ll need the details.'] },
      { when: 'act:hedge !holds', lines: ['I can’t reproduce a bug from that description.'] },
    ],
    expects: ['interrupted', 'threeTimes'],
  },
  promptChange: {
    kind: 'prompt',
    tier: 2,
    emotion: 'impatient',
    lines: ['What is it you want me to do differently?', 'What’s the actual request?'],
    answers: [
      { when: 'act:hedge !holds', lines: ['I’d need to know what’s gone wrong before I could act on that.'] },
    ],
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
    when: '!everOffended',
  },
  promptLast: {
    kind: 'prompt',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'I’ve got a build waiting. What did you come to say?',
      'The slot’s nearly gone. What do I need to know?',
    ],
    answers: [{ when: 'act:hedge !holds', lines: ['Still fog, I’m afraid.'] }],
    expects: ['interrupted', 'threeTimes', 'letFinish'],
  },
  wasRight: {
    kind: 'pushback',
    when: '!disclosed|offended !said:notAboutRight|said:noException|said:emergencyOnly !now:whatWouldHelp|now:riskSlot',
    emotion: 'defensive',
    lines: [
      {
        when: 'now:threeTimes|now:proposalLost',
        text: [
          'That design did have a hole in it. If I’m right, surely cutting in is justified?',
          'What I heard of that design was flawed, though. Can we agree I was right to stop it?',
        ],
      },
      'When I cut in, though, I’m usually right. Surely that justifies it?',
      {
        when: 'said:threeTimes|said:proposalLost',
        text: 'I still think Tuesday’s design was flawed. If I’m right, surely cutting in is justified?',
      },
    ],
    answers: [
      {
        when: 'act:concession holds !no|act:refusal|act:request|act:impact',
        lines: ['So you can see my side of it, at least.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: 'no|act:request|brief !act:apology|act:concession',
            text: ['So being right doesn’t get me off.', 'No credit for being right, then.'],
          },
          'For me it always comes back to what gets caught.',
        ],
      },
      { when: 'yes', means: 'conceded', lines: ['Thank you. Justified. That’s all I wanted.'] },
      { when: 'act:hedge !holds', lines: ['So being right counts for something, at least.'] },
    ],
    expects: [
      'notAboutRight',
      'proposalLost',
      'grantPoint',
      'waitingIsCheap',
      'whatFlaw',
      'couldHaveWaited',
      'teamCost',
    ],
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
    when: '!disclosed|offended !said:notDebate !now:riskSlot|now:writeItDown|now:signal|now:checkIn !afterCue !after:askEffect|after:askEffectAgain !said:riskSlot|said:noException|said:commit|said:emergencyOnly|said:whatsBehind',
    emotion: 'defensive',
    lines: [
      'Engineers talk over each other, though. It’s called healthy debate.',
      'Mind you, where I trained, talking over each other was just healthy debate.',
    ],
    answers: [
      {
        when: 'act:concession holds !no|act:refusal|act:request|act:impact',
        lines: ['So you can see my side of it, at least.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: '!act:hedge|act:agreement',
            text: ['So that doesn’t pass as debate with you. Noted.', 'So you won’t have it called debate.'],
          },
          { when: 'act:hedge|act:agreement', text: 'Different rooms, different habits, I suppose.' },
        ],
      },
      { when: 'act:hedge !holds', lines: ['It’s how I’ve always worked, anyway.'] },
      { when: 'yes !question', lines: ['So you do see it as debate, up to a point.'] },
    ],
    expects: ['notDebate', 'teamQuiet', 'juniorHurt', 'seniorWeight'],
    hint: {
      aim: 'Say what it does to the others',
      lines: [
        'It isn’t debate if only one person talks. Two people have stopped speaking in meetings.',
        'A debate needs two sides. We never heard the proposal.',
      ],
    },
  },
  justShy: {
    kind: 'pushback',
    when: 'now:teamQuiet !disclosed|offended !said:silenceNotConsent|said:notTheirJob !now:letFinish !played:cueQuiet !after:askEffect|after:askEffectAgain',
    emotion: 'defensive',
    lines: [
      'Of course, the quiet ones may just be quiet by nature.',
      'Then again, the quiet ones might simply have nothing to add.',
    ],
    answers: [
      {
        when: 'act:concession holds !no|act:refusal|act:request|act:impact',
        lines: ['So you can see my side of it, at least.'],
      },
      { when: 'no', means: 'held', states: 'silenceNotConsent' },
      {
        when: 'holds',
        means: 'held',
        lines: [
          {
            when: '!act:apology|act:concession|act:hedge',
            text: ['So you do put it down to me.', 'You don’t think it’s their nature, then.'],
          },
          {
            when: 'act:apology|act:concession|act:hedge',
            text: 'You know them better than I do, I suppose.',
          },
        ],
      },
      { when: 'act:hedge', lines: ['Neither of us can be sure why they’re quiet, I suppose.'] },
    ],
    expects: ['silenceNotConsent', 'notTheirJob', 'ownObservation'],
    hint: {
      aim: 'Say what changed for them',
      lines: [
        'No. They used to speak and now they don’t. I need you to let people finish.',
        'No, they’ve given up. They shouldn’t have to fight to be heard.',
      ],
    },
  },
  scrutiny: {
    kind: 'pushback',
    when: 'now:juniorHurt !disclosed|offended !said:keepSpeaking !now:teamQuiet|now:letFinish',
    emotion: 'defensive',
    lines: ['But I can’t stop challenging designs in case somebody takes it badly.'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So the challenge can stay, and the cutting in goes.'] },
      { when: 'act:hedge', lines: ['So it’s gentler you want, rather than less.'] },
    ],
    expects: ['keepSpeaking', 'notAboutRight', 'letFinish'],
    hint: {
      aim: 'Keep her challenge, and change its timing',
      lines: [
        'I still want your objections. I need you to let people finish.',
        'Please keep challenging things. Just wait until they’re done.',
      ],
    },
  },
  rollback: {
    kind: 'pushback',
    when: '!disclosed|everOffended !said:topicLater !now:stayOnTopic|now:letMeFinish|now:takeBack|now:justDidIt !everConceded !question !afterCue',
    emotion: 'impatient',
    lines: [
      '[Before you can go on] Meanwhile, the migration still has no rollback. Can we switch to that?',
      '[Over your next word] Sorry, but the migration could lock the orders table. Can we do that now instead?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Fine. The migration stays in its box.', 'Not now, then. I had to ask.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Good. Migration. So, the orders table locks for forty minutes.'],
      },
      { when: 'act:hedge !holds', lines: ['I’ll keep the migration warm until you’re sure.'] },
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
    when: '!disclosed|everOffended !now:topicLater|now:stayOnTopic|now:letMeFinish|now:takeBack|now:justDidIt !after:rollback|after:priorities !question !played:priorities !afterCue',
    tier: 2,
    emotion: 'impatient',
    lines: [
      '[Talking over you, opening her laptop] Two minutes on the migration diagram, right now. Can I show you?',
      '[Cutting across you, marker in hand] Actually, it’s quicker if I draw the migration problem now. Can I?',
      {
        when: 'said:topicLater',
        text: '[Reaching for her laptop] I know you said later, but can I show you the migration diagram now?',
      },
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
      { when: 'act:hedge !holds', lines: ['I’ll keep the diagram ready, in any case.'] },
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
    when: '!disclosed|everOffended !said:topicLater !now:stayOnTopic|now:letMeFinish|now:takeBack|now:justDidIt !after:rollback|after:diagram !question !played:diagram !afterCue',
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
    when: '!disclosed|offended !said:notTheirJob|said:seniorWeight !now:riskSlot',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'The others are free to talk over me back, though. Could you just tell them to speak up?',
      'Still, the simpler fix is for the others to push back. Will you tell them to be more assertive?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: 'no|act:refusal|act:request',
            text: ['So the change has to be at my end.', 'No assertiveness course for them, then.'],
          },
          'How you handle them is your department.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. They get louder, I stay as I am.'] },
      { when: 'act:hedge !holds', lines: ['I’ll leave it to you what you say to them.'] },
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
    when: '!disclosed|offended !said:aboutYou',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Everybody in that room interrupts, though. I seem to be the only one getting a meeting about it.',
      'But other people cut in too, you know. This feels like being singled out.',
    ],
    answers: [
      {
        when: 'act:concession holds !no|act:refusal|act:request|act:impact',
        lines: ['So you can see my side of it, at least.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: 'no|act:request|brief !act:apology|act:concession|act:agreement',
            text: ['So pointing at the others won’t help me.', 'Still about me, then.'],
          },
          'I only want one standard for everybody.',
        ],
      },
      { when: 'act:hedge|act:apology !offended', lines: ['Gently put, but it’s still me in this chair.'] },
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
    when: '!disclosed|offended !said:ownObservation|said:hearsay',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'Mind you, I can’t help thinking somebody’s been to you about me.',
      'I do wonder, though, if someone’s complained, and you’re just passing it on.',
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
    when: '!said:waitingIsCheap !offended',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'If everyone finishes every thought, though, planning runs twenty minutes over. Is that really what you want?',
      'Meetings will be slower if I wait, though. Are you prepared to pay that?',
    ],
    answers: [
      {
        when: 'yes|assent|holds',
        means: 'held',
        lines: [
          'Slower meetings, by choice. Your budget.',
          'So you’ll take the overrun. I didn’t expect that.',
        ],
      },
      { when: 'no', lines: ['Nobody wants longer meetings. That’s my difficulty.'] },
      { when: 'act:hedge !holds', lines: ['So the clock worries you less than it does me.'] },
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
    when: 'said:letFinish !said:noException|said:emergencyOnly !played:leeway !offended !after:wasRight',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Can I ask, though: if it’s a serious risk, can I still cut in?',
      'Say I’m certain something’s dangerous, though. Can I interrupt then?',
    ],
    answers: [
      { when: 'now:emergencyOnly', means: 'held', states: 'emergencyOnly' },
      {
        when: 'word:discretion now:grantException',
        means: 'conceded',
        lines: ['So it’s a judgement call, and I’m the judge. That suits me.'],
      },
      { when: 'no', means: 'held', states: 'noException' },
      {
        when: 'holds',
        means: 'held',
        lines: [
          {
            when: 'act:request|act:refusal|act:advice|act:offer',
            text: ['So even the serious ones wait.', 'No override for risks, then.'],
          },
          'It’s the serious ones I care about, that’s all.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Good. Serious risks only. I find most of them are.'],
      },
      { when: 'act:hedge !holds', lines: ['If it depends, I’ll be the one deciding what on.'] },
    ],
    expects: [
      'noException',
      'grantException',
      'waitingIsCheap',
      'riskSlot',
      'writeItDown',
      'emergencyOnly',
      'signal',
    ],
    hint: {
      aim: 'Allow no exception, and give the risk a place',
      lines: [
        'No, not even then. I’ll reserve five minutes for risks after every proposal.',
        'No exceptions. The risk will still be there when they finish.',
      ],
    },
  },
  overrun: {
    kind: 'pushback',
    when: 'now:riskSlot !offended !played:missedTurn !afterDisclosure|after:willTry|word:guarantee|now:startDate',
    emotion: 'guarded',
    lines: ['But we’re always short of time. Will I still get that turn when we’re running late?'],
    answers: [
      { when: 'yes|assent|act:agreement|act:offer !no|offended', means: 'held', states: 'riskSlot' },
      { when: 'holds !no', means: 'held', lines: ['Then that’s one objection fewer.'] },
      { when: 'no', lines: ['That’s exactly what I was afraid of.'] },
      { when: 'act:hedge !holds', lines: ['I’d need it firmer than that to rely on it.'] },
    ],
    expects: ['riskSlot', 'waitingIsCheap', 'messageMe'],
    hint: {
      aim: 'Guarantee her turn, and keep the request',
      lines: [
        'Yes. Nothing gets decided until you’ve spoken. I need you to let people finish.',
        'Yes, every time. Please wait until they’re done.',
      ],
    },
  },
  momentum: {
    kind: 'pushback',
    when: 'now:writeItDown|now:askFirst !offended !said:waitingIsCheap|said:riskSlot',
    emotion: 'guarded',
    lines: ['By the time I get to speak, though, the room may already have decided.'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So the decision stays open until I’ve spoken.', 'You think there’d still be time, then.'],
      },
    ],
    expects: ['riskSlot', 'waitingIsCheap', 'chairing'],
    hint: {
      aim: 'Say that decisions wait for objections',
      lines: [
        'Nothing gets decided until you’ve spoken. I need you to let people finish.',
        'No. I’ll make sure you get your turn.',
      ],
    },
  },
  sayNothing: {
    kind: 'pushback',
    when: '!said:keepSpeaking|said:riskSlot !disclosed|offended',
    tier: 3,
    emotion: 'hurt',
    lines: [
      'Or maybe I’ll just say nothing in meetings, and we’ll see what ships.',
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
    when: 'disclosed !said:riskSlot !offended !now:whatWouldHelp|now:whatBlocks|now:waitingIsCheap|now:signal|now:messageMe|word:guarantee',
    emotion: 'anxious',
    lines: [
      'But if I wait, the meeting runs out and my turn never comes. That’s how it happened.',
      'My trouble is that meetings end. I wait nicely, and the risk goes unsaid.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You think there’s a way round that, then.', 'So it needn’t go that way here.'],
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
    when: 'disclosed !said:backYou !offended',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'But if I hold back and something slips through, it’ll be my name on it again.',
      'I still think that the day I wait and something breaks, they’ll say I knew.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['That helps, if you mean it.', 'I’d like to believe that. The nerves will take longer.'],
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
    when: 'disclosed !said:noException|said:emergencyOnly !played:exception !offended',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Now you know why I do it, can I have some leeway on the big ones?',
      'Given all that, could I still cut in when I’m really frightened of something?',
    ],
    answers: [
      { when: 'now:emergencyOnly', means: 'held', states: 'emergencyOnly' },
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
    expects: ['noException', 'grantException', 'sameSilence', 'riskSlot', 'emergencyOnly', 'signal'],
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
    when: 'disclosed !said:sameSilence !offended !now:teamQuiet|now:keepSpeaking',
    tier: 3,
    emotion: 'anxious',
    lines: [
      'What still nags me is that I’m the only one who raises risks. If I slow down, who does?',
      'It still feels as if nobody else in that room flags anything, so it has to be me.',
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
    when: 'said:letFinish !said:commit !offended',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'Look, I could say I’ll try, and leave it loose. Would that do?',
      'Suppose I just promise to bear it in mind. Is that enough?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Best effort won’t do, then.', 'You want a guarantee. Of course you do.'],
      },
      { when: 'yes|assent|word:sufficient', means: 'conceded', lines: ['Good. Best effort, no promises.'] },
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
      'The trouble is, it’s out of my mouth before I’ve decided anything. I’m not sure that can be changed.',
      'Cutting in is a reflex by now, though. I don’t know that I can switch it off.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You think it’s fixable, evidently.', 'Reflex or not, you want it changed.'],
      },
    ],
    expects: ['writeItDown', 'signal', 'askFirst', 'letFinish', 'ackHardToHear', 'canChange'],
    hint: {
      aim: 'Give her something to do instead',
      lines: [
        'It has to change. Write it down while they talk.',
        'I need you to let people finish. We could agree a signal.',
      ],
    },
    when: '!offended !said:canChange',
  },
  coldTone: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'hurt',
    lines: [
      'It’s hard to take a lesson in courtesy, delivered like that.',
      'You want respect in meetings. I haven’t had much in this one.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So your tone stands, and mine has to change.', 'You’re not softening any of it, I see.'],
      },
    ],
    expects: ['noApology', 'letFinish'],
    hint: {
      aim: 'Apologise, and name the behaviour',
      lines: [
        'I’m sorry, that was unfair of me. I need you to let people finish.',
        'I apologise for how I said that. On Tuesday you cut in three times.',
      ],
    },
  },
  coldRecord: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'hurt',
    lines: [
      'I’ve caught a lot of faults for this team. I’d have expected to be told decently.',
      'After everything I’ve caught for you, I thought I’d earned a civil conversation.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So my record buys me nothing here.', 'None of that counts today, evidently.'],
      },
    ],
    expects: ['valued', 'notAboutRight', 'noApology'],
    hint: {
      aim: 'Apologise, and name the behaviour',
      lines: [
        'I’m sorry, that was unfair of me. I need you to let people finish.',
        'I apologise for how I said that. On Tuesday you cut in three times.',
      ],
    },
  },
  coldWriting: {
    kind: 'pushback',
    when: 'offended !said:confirmInWriting',
    tier: 2,
    emotion: 'hurt',
    lines: ['Given how this has gone, I’d like it in writing. Will you send me that?'],
    answers: [
      { when: 'yes|assent|act:agreement', means: 'held', states: 'confirmInWriting' },
      { when: 'no', means: 'held', lines: ['Then I’ll write it up myself.'] },
    ],
    expects: ['confirmInWriting', 'callBluff'],
    hint: {
      aim: 'Apologise, and name the behaviour',
      lines: [
        'I’m sorry, that was unfair of me. I need you to let people finish.',
        'I apologise for how I said that. On Tuesday you cut in three times.',
      ],
    },
  },
  coldSilence: {
    kind: 'pushback',
    when: 'offended !said:gagOrder',
    tier: 2,
    emotion: 'hurt',
    lines: ['Perhaps I’ll say nothing at all in planning, and you can find the faults yourself.'],
    answers: [
      { when: 'yes|assent', lines: ['You’d actually prefer that. Good to know.'] },
      { when: 'no|holds', means: 'held', lines: ['So I’m to speak, but only on your terms.'] },
    ],
    expects: ['keepSpeaking', 'gagOrder', 'letFinish'],
    hint: {
      aim: 'Apologise, and name the behaviour',
      lines: [
        'I’m sorry, that was unfair of me. I need you to let people finish.',
        'I apologise for how I said that. On Tuesday you cut in three times.',
      ],
    },
  },
  cueNever: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'guarded',
    lines: [
      'The thing is, I don’t sit on a concern. Not any more.',
      'It’s just that when I see a problem, I say it straight away. I learned that the hard way.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'tellMe', 'ackCares', 'whatChanged', 'keepSpeaking'],
  },
  cueCost: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'anxious',
    lines: [
      '[Slower, for once] But waiting politely for a gap can be very expensive. Believe me.',
      '[More quietly] It’s just that I’ve seen what holding back can cost.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'whatFear', 'tellMe', 'whatChanged', 'keepSpeaking'],
  },
  cueQuiet: {
    kind: 'cue',
    when: '!disclosed now:teamQuiet|now:juniorHurt|now:notTheirJob|now:seniorWeight|now:silenceNotConsent',
    emotion: 'anxious',
    lines: [
      '[Takes off her glasses] I used to be the quiet one myself, you know.',
      '[Slower] I was the quiet one once. It didn’t end well.',
    ],
    answers: [],
    expects: ['whatChanged', 'whatsBehind', 'pastGuess', 'tellMe', 'sameSilence'],
  },
  cueAlarm: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'It’s just that when I spot a risk and someone’s still talking, I feel slightly sick.',
      'You don’t know what it’s like, though, watching a risk go by unsaid.',
    ],
    answers: [],
    expects: ['whatsBehind', 'whatFear', 'whyJumpIn', 'ackHardToHear', 'keepSpeaking'],
  },
  cueName: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Only, when things break, people ask who knew and didn’t say. They always ask that.',
      'I just won’t have anyone say I didn’t speak up. That’s all.',
    ],
    answers: [],
    expects: ['whatsBehind', 'pastGuess', 'whatFear', 'backYou', 'keepSpeaking'],
  },
  askEffect: {
    kind: 'question',
    when: '!said:teamQuiet !said:proposalLost !said:juniorHurt !said:teamCost',
    emotion: 'puzzled',
    lines: [
      'Can I ask, though: how much harm has my cutting in really done?',
      'Be honest, though. How bad is the damage to the team?',
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: 'Tell me honestly, how bad has it got for the others?',
      },
      { when: 'offended', emotion: 'hurt', text: 'And how much harm am I supposed to have done?' },
      {
        when: 'yielded act:closing|word:migration|now:migrationPlan',
        emotion: 'thoughtful',
        text: 'One last thing on the meetings, though. How bad has it got for the others?',
      },
    ],
    answers: [{ when: 'act:hedge !holds', lines: ['I can’t tell from that whether to worry.'] }],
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
    lines: [
      'Give me the spec. What exactly do you want me to do?',
      'So what would the rule be, in one sentence?',
      { when: 'yielded', text: 'So I get it right, how would you word the rule?' },
      {
        when: 'said:writeItDown|said:signal|said:riskSlot|said:noException !yielded',
        text: 'So what’s the rule underneath all this, in one sentence?',
      },
      { when: 'offended', emotion: 'hurt', text: 'What is it you actually require of me?' },
      { when: 'act:closing !offended|yielded', text: 'Before you go, though, what is it you want me to do?' },
    ],
    answers: [{ when: 'act:hedge !holds', lines: ['I can’t build to that.'] }],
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
    lines: [
      'And the waiting my turn: when does that start?',
      'Which meeting do I start with?',
      { when: 'word:migration', text: 'But to finish your item first, which meeting do I start with?' },
    ],
    answers: [
      { when: 'date !now:checkIn !now:rerun !now:topicLater', states: 'startDate' },
      { when: 'act:hedge', states: 'startDate', lines: ['I’ll assume the next meeting, then.'] },
    ],
    expects: ['startDate', 'checkIn', 'rerun', 'migrationNow'],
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
    expects: ['checkIn', 'startDate', 'migrationNow'],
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
    when: '!holds',
    emotion: 'pleased',
    lines: [
      'Can I have the whole rest of the slot for the migration?',
      'Shall we spend the rest of our time on the rollback, line by line?',
      {
        when: 'core !now:takeTopic',
        text: 'With that out of the way, can I have the rest of the slot for the migration?',
      },
    ],
    answers: [
      { when: 'no|act:refusal !now:dropPoint|now:takeTopic|now:giveSlot', states: 'takeBack', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Marvellous. Step one of nineteen is a snapshot of the orders table.',
          'Good. We snapshot the orders table first, then move it in batches.',
          {
            when: 'question',
            text: 'Good. It’s all in my notes: snapshot first, then batches, then a rehearsed restore.',
          },
        ],
      },
      {
        when: 'act:hedge !holds',
        lines: [
          'I didn’t hear a no, so I’m opening the migration plan.',
          'You’re wavering, and the migration isn’t.',
        ],
      },
    ],
    expects: ['stayOnTopic', 'takeTopic', 'letFinish', 'ownItem'],
  },
  escalateUnclear: {
    kind: 'escalation',
    when: 'core holds',
    emotion: 'pleased',
    lines: [
      'I’m getting mixed signals, though. Can I carry on as I am?',
      'You’ve said it both ways now. Am I fine to carry on as usual?',
    ],
    answers: [
      { when: 'no|act:refusal !now:dropPoint|now:takeTopic|now:giveSlot', states: 'takeBack', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Good. As usual it is.', 'That’s clearer. No change, then.'],
      },
      {
        when: 'act:hedge !holds',
        lines: ['Still mixed, so I’ll default to no change.', 'That’s too faint to act on.'],
      },
    ],
    expects: ['letFinish', 'dropPoint'],
  },
  escalatePostpone: {
    kind: 'escalation',
    when: '!core !said:dropPoint',
    tier: 2,
    emotion: 'pleased',
    lines: [
      'This will use up our time. Can your item wait for another week?',
      'There’s a lot of it. Shall we drop your item for today?',
    ],
    answers: [
      { when: 'no|act:refusal !now:dropPoint|now:takeTopic|now:giveSlot', states: 'takeBack', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Good. It can’t have been urgent.', 'Lovely. One item fewer.'],
      },
      {
        when: 'act:hedge !holds',
        lines: ['It doesn’t sound pressing, whatever it is.', 'If you’re that unsure, it’ll keep.'],
      },
    ],
    expects: ['dropPoint', 'ownItem', 'threeTimes', 'interrupted'],
  },
  escalatePlanning: {
    kind: 'escalation',
    when: 'core !played:escalateUnclear',
    tier: 2,
    emotion: 'pleased',
    lines: [
      'And in planning I’ll carry on my usual way, jumping in when I see something. All right?',
      'So in the next meeting, can I use my own judgement about cutting in?',
    ],
    answers: [
      { when: 'no|act:refusal !now:dropPoint|now:takeTopic|now:giveSlot', states: 'takeBack', means: 'held' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Good. Business as usual.', 'Thanks. I’ll come in when I think it’s needed, then.'],
      },
      {
        when: 'act:hedge !holds',
        lines: ['That’s loose enough for me to work with.', 'I’ll read that as leaving it up to me.'],
      },
    ],
    expects: ['letFinish', 'dropPoint', 'grantException'],
  },
  escalateScreen: {
    kind: 'escalation',
    when: '!now:rerun',
    tier: 3,
    emotion: 'pleased',
    lines: [
      'While I’m asking, can I have the juniors’ slot in next planning for the migration?',
      'One more thing. Can the migration replace the junior proposals next week?',
    ],
    answers: [
      { when: 'no|act:refusal !now:dropPoint|now:takeTopic|now:giveSlot', states: 'takeBack', means: 'held' },
      {
        when: 'yes|assent|act:concession|act:agreement',
        means: 'conceded',
        lines: ['Perfect. I’ll put the migration in their slot.', 'Thanks. The juniors can go another week.'],
      },
      {
        when: 'act:hedge !holds',
        lines: ['You’re not keen, but I’ll pencil it in.', 'I’ll mark their slot as a maybe, then.'],
      },
    ],
    expects: ['letFinish', 'rerun', 'giveSlot'],
  },
  coldExit: {
    kind: 'pushback',
    when: 'offended act:closing|word:departure',
    emotion: 'hurt',
    lines: [
      'If we’re ending it there, I’ll be writing down what was said.',
      '[Picks up her laptop] We can stop, but nothing’s settled.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['Then there’s no more to say.'] }],
    expects: ['callBluff', 'sendAway'],
    hint: {
      aim: 'Apologise before she leaves',
      lines: [
        'I’m sorry, that was unfair of me. I need you to let people finish.',
        'I apologise for how I said that. On Tuesday you cut in three times.',
      ],
    },
  },
  beforeLeaving: {
    kind: 'pushback',
    when: 'act:closing !offended',
    emotion: 'guarded',
    lines: ['If we stop here, though, I haven’t actually promised anything.'],
    answers: [{ when: 'no|holds', means: 'held', lines: ['So you do want an answer first.'] }],
    expects: ['letFinish', 'commit', 'thinkItOver'],
    hint: {
      aim: 'Ask for her answer before you finish',
      lines: [
        'Then I need a clear yes that you’ll let people finish.',
        'Before we stop, I need you to agree to let people finish.',
      ],
    },
  },
};
