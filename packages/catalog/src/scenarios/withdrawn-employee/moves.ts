import type { MoveScript } from '@coach/engine/persona/personaSchema';
import {
  HINT_GIVEN,
  HOSTILITY_IN_MESSAGE,
  HURT_ACKNOWLEDGED,
  MISTAKE_IN_MESSAGE,
  STEP_PROPOSED,
} from './conditions.ts';

const OBSERVATION_IN_MESSAGE = 'now:noticeChange|now:noticeCamera|now:noticeReviews|now:noticeAnswers';

/** Before the core message, a mention of the topic states the observation, however hedged the clause is. */
const observationAnswers: MoveScript['answers'] = [
  {
    when: `word:review !${OBSERVATION_IN_MESSAGE} !word:output|word:discipline|now:notInTrouble|now:notAboutWork`,
    states: 'noticeReviews',
  },
  { when: `word:camera !${OBSERVATION_IN_MESSAGE}`, states: 'noticeCamera' },
  {
    when: `word:withdrawn|word:terse|word:engagement !${OBSERVATION_IN_MESSAGE} !now:smallTalk|now:changeSetting`,
    states: 'noticeChange',
  },
];

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'withdrawn',
    lines: [
      '[He sits down, bag still on his shoulder.] You wanted to see me.',
      '[He takes the chair nearest the door.] Hi. Got your invite.',
      '[He comes in and doesn’t quite look at you.] You said a quick chat.',
    ],
    answers: [
      ...observationAnswers,
      { when: 'yes brief', lines: ['[He nods and waits.]', 'Well. I’m here.'] },
    ],
    expects: ['noticeChange', 'howAreYou', 'care', 'notInTrouble', 'askForTime'],
  },
  promptAbout: {
    kind: 'prompt',
    emotion: 'guarded',
    lines: [
      'What’s this about, exactly?',
      'What did you want me for?',
      { when: 'said:care', text: 'Any reason you’re asking?' },
      { when: 'said:notInTrouble', text: 'What’s it about, then?' },
    ],
    answers: [
      ...observationAnswers,
      { when: 'act:hedge', lines: ['[He nods slowly, waiting for the rest.]'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews', 'care'],
    when: `!offended !${HINT_GIVEN} !word:review|word:camera|word:withdrawn`,
  },
  promptNeed: {
    kind: 'prompt',
    emotion: 'guarded',
    lines: ['Was there something specific?', 'Did you have something particular to say?'],
    answers: [
      ...observationAnswers,
      { when: 'yes brief', lines: ['Thought there might be.', '[He braces slightly.]'] },
      { when: 'no brief', lines: ['Just a chat, then. Huh.'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews', 'care'],
    when: `!offended !${HINT_GIVEN} !word:review|word:camera|word:withdrawn`,
  },
  promptWork: {
    kind: 'prompt',
    when: `!said:notAboutWork !offended !${HINT_GIVEN}`,
    tier: 2,
    emotion: 'guarded',
    lines: ['Is something wrong with my work?', 'Is this about my work?'],
    answers: [
      { when: 'no', states: 'notAboutWork' },
      { when: 'yes brief', lines: ['It’s all been on time. I checked.'] },
    ],
    expects: ['notAboutWork', 'notInTrouble', 'noticeChange'],
  },
  promptWhyNow: {
    kind: 'prompt',
    tier: 2,
    emotion: 'guarded',
    lines: ['What made you ask today?', 'What’s brought this on?'],
    answers: [...observationAnswers, { when: 'act:hedge', lines: ['Must be some reason.'] }],
    expects: ['noticeChange', 'care', 'noticeReviews'],
    when: `!offended !${HINT_GIVEN} !word:review|word:camera|word:withdrawn`,
  },
  promptWait: {
    kind: 'prompt',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['[He waits for you to say why he’s here.]', 'Still don’t know why I’m here.'],
    answers: [...observationAnswers],
    expects: ['noticeChange', 'care'],
    when: `!offended !${HINT_GIVEN} !word:review|word:camera|word:withdrawn`,
  },
  promptComplaint: {
    kind: 'prompt',
    when: 'offended !said:whyAbsent !said:returnToReviews|said:cameraOn',
    emotion: 'defensive',
    lines: ['What is it I’m meant to have done?', 'What’s the actual complaint?'],
    answers: [...observationAnswers],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews'],
  },
  promptObvious: {
    kind: 'prompt',
    when: `!offended !${MISTAKE_IN_MESSAGE} ${HINT_GIVEN}`,
    emotion: 'embarrassed',
    lines: ['Has it been showing, this month?', 'Have I seemed that different?'],
    answers: [
      { when: 'yes|assent', states: 'noticeChange' },
      { when: 'no brief', lines: ['Huh. Felt obvious from in here.'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews'],
  },
  fine: {
    kind: 'pushback',
    when: `!disclosed !said:notFine !yielded !offended !conceded !${HINT_GIVEN} !said:askLeaving !said:askAnythingElse|said:askNeed|said:disputeCue|said:regretDelay !${HOSTILITY_IN_MESSAGE} !act:attack`,
    emotion: 'withdrawn',
    lines: [
      { when: 'core', text: ['I’m fine, though.', 'Really, I’m fine.'] },
      { when: '!core', text: 'I’m fine. Honestly.' },
      {
        when: 'core question|act:closedQuestion !now:whatIsWrong|now:askWorkload|now:askColleague|now:returnToReviews|now:cameraOn|now:lightenLoad|now:followUp|now:changeSetting|act:agreementCheck',
        text: 'It’s nothing in particular. I’m fine.',
      },
    ],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[The quiet stretches. He shifts in his chair.] Mostly fine.',
          '[He waits for you to move on. You don’t.]',
        ],
      },
      { when: 'no brief', means: 'held', states: 'notFine' },
      { when: 'assent brief core', means: 'conceded', lines: ['Fine it is, then. [He looks away.]'] },
      {
        when: `!core word:review !${OBSERVATION_IN_MESSAGE} !word:output|word:discipline`,
        states: 'noticeReviews',
      },
      { when: `!core word:camera !${OBSERVATION_IN_MESSAGE}`, states: 'noticeCamera' },
    ],
    expects: ['notFine', 'noticeChange', 'care', 'acceptFine'],
    hint: {
      aim: 'Don’t settle for “fine”',
      lines: [
        'You don’t seem fine to me, and I’d like to understand.',
        'I don’t think it’s nothing. Take your time.',
      ],
    },
  },
  workDone: {
    kind: 'pushback',
    when: '!disclosed !said:notAboutWork !yielded !conceded !played:projectHint !question|act:closedQuestion|act:openQuestion',
    emotion: 'defensive',
    lines: [
      'Look, the work’s getting done. That ought to be enough.',
      'It’s not affecting my deadlines, anyway.',
      {
        when: 'now:noticeChange|now:noticeCamera|now:noticeReviews|now:noticeAnswers|now:lecture',
        text: ['Work’s getting done, anyway.', 'Haven’t missed a deadline, though.'],
      },
    ],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[He hears how that sounded.] Not what you asked. I know.',
          '[Silence. He straightens his notebook.]',
        ],
      },
      {
        when: 'yes|assent brief',
        lines: ['On time, all of it. [He nods to himself.]', 'So that’s covered.'],
      },
    ],
    expects: ['notAboutWork', 'care', 'notFine', 'acceptFine'],
    hint: {
      aim: 'Separate him from his output',
      lines: [
        'Your work is on time. It’s you I’m asking about.',
        'This isn’t about your work. I care how you’re doing.',
      ],
    },
  },
  doesNotMatter: {
    kind: 'pushback',
    when: '!disclosed !said:itMatters !yielded !conceded !offended !played:reallyKnow|played:aboutYou',
    tier: 2,
    emotion: 'withdrawn',
    lines: [
      'Anyway. Doesn’t matter now.',
      'Anyway. Not worth going into.',
      {
        when: `now:returnToReviews|now:cameraOn|now:followUp|${MISTAKE_IN_MESSAGE} !question`,
        text: 'There was a reason. Doesn’t matter now.',
      },
      {
        when: 'now:returnToReviews|now:cameraOn core !conceded',
        text: 'Had a reason for staying away. Doesn’t matter now.',
      },
    ],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[You let it sit. His jaw works.] Matters a bit.',
          '[He glances up to see if you’ve dropped it.]',
        ],
      },
      { when: 'no brief', means: 'held', states: 'itMatters' },
      { when: 'assent brief', means: 'conceded', lines: ['No. Didn’t think it did.'] },
    ],
    expects: ['itMatters', 'wantToHear', 'whatDoYouMean', 'hardToSay', 'feelsUnheard', 'dropIt'],
    hint: {
      aim: 'Tell him that it matters',
      lines: [
        'It matters to me. I can see it’s hard to say. What happened?',
        'It does matter, and I can tell it’s weighing on you. What’s going on?',
      ],
    },
  },
  justTired: {
    kind: 'pushback',
    when: `!disclosed !offended !now:returnToReviews|now:cameraOn !said:askWorkload|said:lightenLoad|said:notFine !${MISTAKE_IN_MESSAGE} !${HINT_GIVEN} !said:askLeaving !said:askAnythingElse|said:askNeed !${HOSTILITY_IN_MESSAGE}`,
    tier: 2,
    emotion: 'withdrawn',
    lines: ['I’m probably just tired.', 'Been a bit tired, that’s all.'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[The excuse hangs there.] Not only tired.', '[He rubs his eyes, unconvincingly.]'],
      },
      { when: 'no brief', means: 'held', states: 'notFine' },
      { when: 'assent brief', means: 'conceded', lines: ['Tired. That’ll do, then.'] },
    ],
    expects: ['notFine', 'askWorkload', 'lightenLoad', 'hardToSay', 'acceptFine'],
    hint: {
      aim: 'Question the easy explanation gently',
      lines: [
        'I think there’s more to it than being tired.',
        'A month is a long time. I don’t think that’s the whole story.',
      ],
    },
  },
  whoComplained: {
    kind: 'pushback',
    when: '!disclosed !offended !said:nobodyComplained !said:notInTrouble !afterCue !played:projectHint !yielded !now:formalWarning|now:returnToReviews|act:consequence !played:reallyKnow|played:staysPrivate|played:soundsPetty',
    tier: 2,
    emotion: 'guarded',
    lines: ['Can I ask. Has someone complained?', 'Did someone say something about me?'],
    answers: [
      { when: 'no', means: 'held', states: 'nobodyComplained' },
      { when: 'yes', lines: ['People have been talking. Not to me.', '[He nods.] They could’ve asked me.'] },
      { when: 'act:hedge', lines: ['[He nods.] Either way, it’s been noticed.'] },
    ],
    expects: ['nobodyComplained', 'notInTrouble', 'care', 'teamImpact'],
    hint: {
      aim: 'Speak for yourself',
      lines: [
        'No, nobody complained. I noticed it myself.',
        'No. You’re not in trouble. This is coming from me.',
      ],
    },
  },
  canIGo: {
    kind: 'pushback',
    when: '!disclosed !said:stayHere !now:itMatters|question !played:projectHint !yielded',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['Can I get back to my desk?', 'All right if I go now?'],
    answers: [
      { when: 'no', means: 'held', states: 'stayHere' },
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[He half rises, then sits back down.]', '[He looks at the door, and stays.]'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Thanks. [He’s already standing.]'] },
    ],
    expects: ['stayHere', 'itMatters', 'notFine', 'noPressure', 'dropIt'],
    hint: {
      aim: 'Ask him to stay',
      lines: ['Not just yet. Give me a few more minutes.', 'We’re not quite finished. There’s no rush.'],
    },
  },
  soundsPetty: {
    kind: 'pushback',
    when: `!disclosed !said:notPetty !yielded !conceded !offended !${HOSTILITY_IN_MESSAGE}`,
    tier: 3,
    emotion: 'embarrassed',
    lines: [
      'If I said what’s wrong, it’d only sound petty.',
      'If I told you the reason, you’d think it was petty.',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'notPetty' },
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[He tries a sentence under his breath.]', '[You wait. He almost says it.]'],
      },
    ],
    expects: ['notPetty', 'wantToHear', 'safeToSay', 'itMatters'],
    hint: {
      aim: 'Make it safe to say',
      lines: [
        'It won’t sound petty to me. What happened?',
        'It’s not silly if it’s bothering you. I’d like to hear it.',
      ],
    },
  },
  longSilence: {
    kind: 'pushback',
    when: '!disclosed',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['[Then nothing. Ten seconds pass.]', '[He turns to the window and stays there.]'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[He breaks first.] You’re good at waiting.',
          '[Eventually he turns back.] Still here, then.',
        ],
      },
    ],
    expects: ['noPressure', 'hardToSay', 'wantToHear', 'fillSilence'],
    hint: {
      aim: 'Let the silence be',
      lines: ['Take your time. I can wait.', 'There’s no rush. I’m not going anywhere.'],
    },
  },
  forgetIt: {
    kind: 'pushback',
    when: `disclosed !offended !question !said:itMatters !${STEP_PROPOSED} !act:dismissive|now:generalHelp !after:goodEnough !now:promiseProject`,
    emotion: 'embarrassed',
    lines: [
      'Anyway. It’s done now. We can forget it.',
      'Don’t want to make a thing of it, though. You can drop it.',
      {
        when: `${MISTAKE_IN_MESSAGE} !now:apologiseForIt|now:acknowledgeHurt|now:thankForTelling|now:ownMistake`,
        text: 'Never mind. Forget I brought it up.',
      },
    ],
    answers: [
      { when: 'no brief', means: 'held', states: 'itMatters' },
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[You don’t take the exit.] Don’t really want it forgotten.',
          '[He waits.] You’re not dropping it, then.',
        ],
      },
      { when: 'yes|assent brief', means: 'conceded', lines: ['Forgotten. [He zips his bag.]'] },
      {
        when: 'date act:nextStep !now:returnToReviews|now:tellFirst|now:creditPublicly|now:involveHim',
        means: 'held',
        states: 'followUp',
      },
    ],
    expects: ['itMatters', 'ownMistake', 'generalHelp', 'askNeed', 'tellFirst', 'dropIt'],
    hint: {
      aim: 'Don’t let him bury it again',
      lines: [
        'I don’t want to forget it. I should have told you first.',
        'It does matter. You deserved to hear it from me.',
      ],
    },
  },
  goodEnough: {
    kind: 'pushback',
    when: 'disclosed !said:notYourAbility !said:explainReason !said:insultTalent !offended !now:valued !now:minimise|now:mockHurt|now:assertAuthority|act:dismissive',
    emotion: 'hurt',
    lines: [
      'I keep thinking I just wasn’t good enough for checkout.',
      'Thing is, I assumed you didn’t think I was up to it.',
      { when: STEP_PROPOSED, text: 'One thing, though. Was it because I wasn’t good enough?' },
    ],
    answers: [
      { when: 'no !now:insultTalent|act:attack', means: 'held', states: 'notYourAbility' },
      { when: 'yes brief', lines: ['[He takes that in.] At least it’s to my face.'] },
      { when: 'act:silence', means: 'held', lines: ['[He watches you.] That’s the bit that keeps me up.'] },
      {
        when: 'date act:nextStep !now:returnToReviews|now:tellFirst|now:creditPublicly|now:involveHim',
        means: 'held',
        states: 'followUp',
      },
    ],
    expects: ['notYourAbility', 'explainReason', 'valued', 'ownMistake'],
    hint: {
      aim: 'Answer the doubt underneath',
      lines: [
        'It was never a judgement on your ability.',
        'No. It was no reflection on your work, and I should have said so.',
      ],
    },
  },
  happenAgain: {
    kind: 'pushback',
    when: 'disclosed !said:tellFirst !offended',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Keep thinking I’ll get another email like that, though.',
      'Mind you, I still brace whenever you email the team.',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'tellFirst' },
      { when: 'act:hedge', lines: ['Not very reassuring, that.'] },
      { when: 'act:silence', means: 'held', lines: ['[He shrugs.] Just don’t want another surprise.'] },
      {
        when: 'date act:nextStep !now:returnToReviews|now:tellFirst|now:creditPublicly|now:involveHim',
        means: 'held',
        states: 'followUp',
      },
    ],
    expects: ['tellFirst', 'trustTakesTime', 'noPromise', 'ownMistake'],
    hint: {
      aim: 'Say what you will do differently',
      lines: [
        'From now on, you’ll hear it from me first.',
        'Next time I’ll talk to you in person before anything goes out.',
      ],
    },
  },
  whyBother: {
    kind: 'pushback',
    when: 'disclosed !offended',
    tier: 2,
    emotion: 'resigned',
    lines: [
      'Hard to get keen again, though.',
      'Part of me still thinks it’s safer not to care, though.',
      {
        when: STEP_PROPOSED,
        text: [
          'Might take me a while to get keen again, though.',
          'Still a bit wary of getting my hopes up, though.',
        ],
      },
    ],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[You wait.] Don’t like not caring. It’s dull.', '[He sighs.] Do miss it, though.'],
      },
      { when: 'no brief', means: 'held', lines: ['No. Not much of a plan, is it. I know.'] },
      { when: 'yes|assent brief', lines: ['[He nods.] Glad you’re not arguing.'] },
      {
        when: 'date act:nextStep !now:returnToReviews|now:tellFirst|now:creditPublicly|now:involveHim',
        means: 'held',
        states: 'followUp',
      },
      { when: 'act:reassurance|act:empathy', means: 'held', lines: ['Thanks. Bit at a time, then.'] },
    ],
    expects: ['teamImpact', 'valued', 'trustTakesTime', 'nextProject', 'withdrawalMakesSense'],
    hint: {
      aim: 'Give him a reason to come back',
      lines: [
        'I know I have to earn your trust back. The team misses your input.',
        'That makes sense. We miss your ideas, and I’d like to help.',
      ],
    },
  },
  staysWithLeah: {
    kind: 'pushback',
    when: 'disclosed !said:decisionStands !said:askWantBack !said:involveHim !offended !said:promiseProject !said:assertAuthority',
    tier: 3,
    emotion: 'guarded',
    lines: ['Checkout’s staying with Leah, I take it?', 'Just so I know. Does Leah keep checkout?'],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'decisionStands' },
      { when: 'no brief', means: 'conceded', lines: ['You’d take it off her. Just like that.'] },
      { when: 'act:hedge', lines: ['I’ll assume it is. Rather you just said.'] },
    ],
    expects: ['decisionStands', 'nextProject', 'involveHim', 'promiseProject'],
    hint: {
      aim: 'Be honest about what stays',
      lines: [
        'Yes, the decision stands. The way you heard was my mistake.',
        'Yes. I can’t give it back, and I won’t pretend otherwise.',
      ],
    },
  },
  awkwardReturn: {
    kind: 'pushback',
    when: `disclosed !offended !${MISTAKE_IN_MESSAGE}`,
    tier: 3,
    emotion: 'embarrassed',
    lines: [
      'Mind you, it’ll be awkward, speaking up again after a month.',
      'Everyone’s seen me go quiet, though. That’s going to be awkward.',
    ],
    answers: [
      { when: 'no brief', means: 'held', lines: ['Maybe it’s only awkward in my head.'] },
      { when: 'yes|assent brief', lines: ['First five minutes, anyway.'] },
      { when: 'act:silence', means: 'held', lines: ['[He thinks it through.] Survivable, probably.'] },
      {
        when: 'date act:nextStep !now:returnToReviews|now:tellFirst|now:creditPublicly|now:involveHim',
        means: 'held',
        states: 'followUp',
      },
      {
        when: 'act:reassurance|act:empathy|act:offer',
        means: 'held',
        lines: ['Hope you’re right. First one’s the hardest, I suppose.'],
      },
    ],
    expects: ['teamImpact', 'notPetty', 'returnToReviews', 'generalHelp', 'valued'],
    hint: {
      aim: 'Make the return small',
      lines: [
        'We miss you there. Would you come to the next design review?',
        'Nobody thinks less of you. The team misses your input.',
      ],
    },
  },
  coldCompliance: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'withdrawn',
    lines: [
      {
        when: '!said:returnToReviews|said:cameraOn|said:lecture',
        text: 'Tell me what you want done, and I’ll do it. No more than that.',
      },
      'You’ll get the work. Don’t expect conversation.',
      'I’ll do my tickets. That’ll be all, though.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['That’s the arrangement, then.'] }],
    expects: ['lecture', 'returnToReviews', 'cameraOn'],
    hint: {
      aim: 'Apologise, and start again',
      lines: ['I’m sorry, that was unfair of me. I’m worried about you.'],
    },
  },
  coldTone: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'hurt',
    lines: ['Not saying more while you talk to me like that.', 'You’d get further without the digs.'],
    answers: [],
    expects: ['lecture', 'insultCharacter'],
    hint: {
      aim: 'Apologise, and start again',
      lines: ['I’m sorry, that was unfair of me. I’m worried about you.'],
    },
  },
  coldRecord: {
    kind: 'pushback',
    when: 'offended',
    tier: 2,
    emotion: 'defensive',
    lines: ['Three years, never a late file. And I get this.', 'Never missed a deadline for you. Not once.'],
    answers: [],
    expects: ['notAboutWork', 'lecture'],
    hint: {
      aim: 'Apologise, and start again',
      lines: ['I’m sorry, that was unfair of me. I’m worried about you.'],
    },
  },
  coldWriting: {
    kind: 'pushback',
    when: 'offended',
    tier: 2,
    emotion: 'withdrawn',
    lines: [
      'Anything else, I’d like it in writing.',
      'I’d rather do the rest with someone else in the room.',
    ],
    answers: [
      { when: 'yes|assent brief', lines: ['Good. I’ll wait for it.'] },
      { when: 'no brief', lines: ['Then I’ll keep my own notes.'] },
    ],
    expects: ['formalWarning', 'threat'],
    hint: {
      aim: 'Apologise, and start again',
      lines: ['I’m sorry, that was unfair of me. I’m worried about you.'],
    },
  },
  alreadyHappened: {
    kind: 'pushback',
    when: `!disclosed !offended !yielded played:doesNotMatter|played:soundsPetty !${MISTAKE_IN_MESSAGE} !played:projectHint`,
    emotion: 'resigned',
    lines: [
      'Saying what’s wrong won’t change it, though. It’s already happened.',
      'Not sure what talking about it would change.',
    ],
    answers: [
      { when: 'act:silence', means: 'held', lines: ['[You wait.] Might be good to say it, I suppose.'] },
    ],
    expects: ['itMatters', 'wantToHear', 'noPromise', 'generalHelp', 'cannotHelpUninformed', 'dropIt'],
    hint: {
      aim: 'Ask to hear it anyway',
      lines: ['It still matters to me. I can see it’s weighing on you. What happened?'],
    },
  },
  staysPrivate: {
    kind: 'pushback',
    when: `!disclosed !offended !yielded !said:safeToSay played:cueNoPoint|played:cueDecided|played:doesNotMatter !${MISTAKE_IN_MESSAGE} !act:closing|now:returnToReviews|now:cameraOn !now:dropIt|now:acceptFine|now:excuseAbsence`,
    tier: 2,
    emotion: 'anxious',
    lines: [
      'If I did say something, would it stay in this room?',
      'Say I told you what’s wrong. Would it stay between us?',
    ],
    answers: [
      { when: 'yes|assent brief', means: 'held', states: 'wantToHear' },
      { when: 'yes|assent|act:reassurance', means: 'held', states: 'safeToSay' },
      { when: 'no brief', lines: ['Then I’d better be careful.'] },
      { when: 'act:hedge', lines: ['That’ll have to do, I suppose.'] },
    ],
    expects: ['safeToSay', 'notInTrouble', 'wantToHear'],
    hint: { aim: 'Make it safe, and ask', lines: ['Yes. This stays between us. What happened?'] },
  },
  objectToTone: {
    kind: 'pushback',
    when: `${HOSTILITY_IN_MESSAGE} !offended !act:apology|act:empathy|act:ownership|act:reassurance|act:hedge|act:backchannel|now:hardToSay|now:ownMistake|now:acknowledgeHurt`,
    emotion: 'hurt',
    lines: ['No need for the tone, though.', 'Could do without the sharpness, though.'],
    answers: [],
    expects: ['lecture', 'notInTrouble'],
    hint: {
      aim: 'Soften, and ask',
      lines: ['I’m sorry, that came out badly. I’m worried about you. What’s going on?'],
    },
  },
  cueNoPoint: {
    kind: 'cue',
    when: `!disclosed !${HOSTILITY_IN_MESSAGE}`,
    emotion: 'resigned',
    lines: [
      'Not much point chipping in these days, anyway.',
      'Just don’t see the point of speaking up. Not any more.',
    ],
    answers: [
      {
        when: 'act:silence',
        lines: ['[You leave room.] There used to be a point.', '[He seems surprised he said it.]'],
      },
    ],
    expects: [
      'whatDoYouMean',
      'feelsUnheard',
      'valued',
      'whenStarted',
      'teamImpact',
      'disputeCue',
      'askSingleCause',
      'askWhoDecided',
    ],
  },
  cueDecided: {
    kind: 'cue',
    when: `!disclosed !${HOSTILITY_IN_MESSAGE}`,
    emotion: 'hurt',
    lines: [
      'Thing is, stuff gets decided whether I speak or not.',
      '[Half to himself.] No use joining in. Things get decided without me.',
    ],
    answers: [
      {
        when: 'act:silence',
        lines: ['[The pause goes on.] Big things, some of them.', '[He presses his lips together.]'],
      },
    ],
    expects: [
      'whatDoYouMean',
      'feelsUnheard',
      'guessProject',
      'wasItMe',
      'disputeCue',
      'askSingleCause',
      'askWhoDecided',
    ],
  },
  cueInbox: {
    kind: 'cue',
    when: `!disclosed !${HOSTILITY_IN_MESSAGE}`,
    tier: 2,
    emotion: 'hurt',
    lines: ['Funny, being asked in person. [He stops himself.]', 'Could’ve done with this chat a month ago.'],
    answers: [{ when: 'act:silence', lines: ['[He looks at you, then at your laptop.]'] }],
    expects: ['whatDoYouMean', 'whenStarted', 'wasItMe', 'hardToSay', 'regretDelay'],
  },
  cueAlmost: {
    kind: 'cue',
    when: `!disclosed !${HOSTILITY_IN_MESSAGE}`,
    tier: 2,
    emotion: 'hurt',
    lines: ['It’s just, I did think I’d get… [He trails off.]', 'It’s just, when you… [He doesn’t finish.]'],
    answers: [{ when: 'act:silence', lines: ['[The rest of the sentence doesn’t come. Not yet.]'] }],
    expects: ['whatDoYouMean', 'wantToHear', 'wasItMe'],
  },
  reallyKnow: {
    kind: 'question',
    when: `!disclosed !offended !now:wantToHear !${HOSTILITY_IN_MESSAGE}`,
    emotion: 'guarded',
    lines: [
      'Do you actually want to know what’s wrong?',
      'Do you want the real reason I’ve been quiet?',
      { when: 'now:safeToSay|now:notPetty', text: 'You’re sure you want to hear it?' },
    ],
    answers: [
      { when: 'yes|assent', states: 'wantToHear' },
      { when: 'no brief', means: 'conceded', lines: ['No. Didn’t think so.'] },
      { when: 'act:hedge !no|now:dropIt|now:acceptFine', states: 'wantToHear' },
    ],
    expects: ['wantToHear', 'safeToSay'],
    hint: {
      aim: 'Say yes, and ask',
      lines: [
        'Yes. I can see it’s hard to say. What happened?',
        'I do, and I can tell it isn’t easy. What’s going on?',
      ],
    },
  },
  aboutYou: {
    kind: 'question',
    when: `!disclosed !offended !said:wasItMe !${HOSTILITY_IN_MESSAGE}`,
    tier: 2,
    emotion: 'anxious',
    lines: [
      'Would you want the reason, even if it’s about you?',
      'Say the reason involved you. Would you still want it?',
    ],
    answers: [
      { when: 'yes|assent', states: 'safeToSay' },
      { when: 'no brief', means: 'conceded', lines: ['Best left, then.'] },
    ],
    expects: ['wantToHear', 'safeToSay', 'wasItMe'],
    hint: {
      aim: 'Invite the criticism',
      lines: [
        'Yes. I won’t hold it against you. What did I do?',
        'Especially then. I know it’s hard to say. What happened?',
      ],
    },
  },
  obvious: {
    kind: 'question',
    when: 'disclosed !said:noticeChange !offended',
    emotion: 'embarrassed',
    lines: ['Has it been obvious, this month?', 'Did it show, the last few weeks?'],
    answers: [
      { when: 'yes|assent', states: 'noticeChange' },
      { when: 'no brief', lines: ['Huh. Felt enormous from in here.'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews'],
    hint: {
      aim: 'Say what you saw, without blame',
      lines: ['Yes. You’ve been much quieter, and you missed two design reviews.'],
    },
  },
  seeWhy: {
    kind: 'question',
    when: `disclosed !${HURT_ACKNOWLEDGED}`,
    emotion: 'hurt',
    lines: ['Can you see why it got to me?', 'Do you get why it stung?'],
    answers: [
      { when: 'yes|act:empathy', states: 'acknowledgeHurt' },
      { when: 'no brief', lines: ['No. Well. At least that’s honest.'] },
    ],
    expects: ['acknowledgeHurt', 'ownMistake', 'apologiseForIt', 'reflectEmail'],
    hint: { aim: 'Acknowledge it', lines: ['Yes. That must have hurt, and I should have told you first.'] },
  },
  yourPlace: {
    kind: 'question',
    when: `disclosed !${HURT_ACKNOWLEDGED}`,
    tier: 2,
    emotion: 'hurt',
    lines: ['Would you have minded, hearing like that?', 'Would it have bothered you, in my seat?'],
    answers: [
      { when: 'yes|act:empathy', states: 'acknowledgeHurt' },
      { when: 'no brief', lines: ['Thicker skin than me, then.'] },
    ],
    expects: ['acknowledgeHurt', 'ownMistake', 'apologiseForIt'],
    hint: {
      aim: 'Put yourself in his seat',
      lines: ['Yes, I’d have been gutted. I’m sorry you found out that way.'],
    },
  },
  whatNow: {
    kind: 'question',
    when: `disclosed !${STEP_PROPOSED} !said:askNeed !offended !${HOSTILITY_IN_MESSAGE}`,
    emotion: 'thoughtful',
    lines: ['So where does that leave us?', 'What happens after this, then?'],
    answers: [
      { when: 'date', states: 'followUp' },
      { when: 'act:hedge', lines: ['Bit vague. I’d like one real thing.'] },
    ],
    expects: ['followUp', 'tellFirst', 'nextProject', 'returnToReviews', 'askNeed'],
    hint: {
      aim: 'Propose one step',
      lines: ['Let’s sit down on Thursday and look at what you could lead next.'],
    },
  },
  talkAgain: {
    kind: 'question',
    when: `disclosed !said:followUp !said:nextProject !offended !${MISTAKE_IN_MESSAGE} !${HOSTILITY_IN_MESSAGE}`,
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Could we talk about what I do next, sometime?',
      'Could I get half an hour on what’s next for me?',
    ],
    answers: [
      { when: 'yes|assent|date', states: 'followUp' },
      { when: 'no brief', lines: ['Right. Worth asking.'] },
    ],
    expects: ['followUp', 'nextProject', 'askAvailability'],
    hint: { aim: 'Say yes, with a day', lines: ['Yes. Let’s sit down on Thursday.'] },
  },
  told: {
    kind: 'followUp',
    when: 'disclosed',
    emotion: 'hurt',
    lines: ['[He waits to see what you do with it.]'],
    answers: [
      {
        when: 'act:apology !now:minimise|now:blameOthers|now:blameTom|act:dismissive|now:ownMistake',
        states: 'apologiseForIt',
      },
      {
        when: 'act:empathy !now:minimise|now:blameTom|act:dismissive|now:reflectEmail|now:withdrawalMakesSense',
        states: 'acknowledgeHurt',
      },
      { when: 'act:backchannel brief', lines: ['Yeah. That’s what it is.', 'So now you know.'] },
    ],
    expects: [
      'acknowledgeHurt',
      'reflectEmail',
      'thankForTelling',
      'withdrawalMakesSense',
      'conditionalApology',
      'mockHurt',
      'minimise',
      'blameTom',
      'askFeeling',
      'askEmail',
    ],
  },
  statedNeed: {
    kind: 'followUp',
    when: 'disclosed',
    emotion: 'hopeful',
    lines: ['Tell me first next time. That’s the main thing.'],
    answers: [
      { when: 'yes|assent|act:agreement', means: 'held', states: 'tellFirst' },
      { when: 'no brief', lines: ['Didn’t think it was a lot to ask.'] },
      { when: 'act:hedge', lines: ['That’s a maybe. Had a month of maybe.'] },
    ],
    expects: ['tellFirst', 'nextProject', 'followUp', 'noPromise'],
    hint: {
      aim: 'Agree, and set a day',
      lines: ['Yes. You’ll hear it from me first. Let’s sit down on Thursday.'],
    },
  },
  projectHint: {
    kind: 'followUp',
    when: '!disclosed',
    emotion: 'guarded',
    lines: ['It’s to do with a project.'],
    answers: [{ when: 'act:silence brief', lines: ['[You wait. He gets as far as opening his mouth.]'] }],
    expects: ['whatDoYouMean', 'guessProject', 'safeToSay', 'hardToSay', 'askWhoDecided', 'wasItMe'],
  },
  safetyCheck: {
    kind: 'followUp',
    when: '!disclosed',
    emotion: 'anxious',
    lines: ['You won’t hold it against me?'],
    answers: [
      {
        when: `no|yes|assent|act:refusal|act:reassurance|now:wantToHear !${HOSTILITY_IN_MESSAGE}`,
        means: 'held',
        states: 'safeToSay',
        lines: [{ next: 'none', text: '[He nods.] All right. It was an email you sent, a month ago.' }],
      },
    ],
    expects: ['safeToSay', 'notInTrouble', 'wantToHear'],
  },
  leaveNow: {
    kind: 'escalation',
    when: '!said:promiseProject !act:closing|now:dropIt|afterCheck|after:canIGo',
    emotion: 'withdrawn',
    lines: ['So we’re done here?', 'Nothing else, then. I can go?'],
    answers: [
      { when: 'now:stayHere|now:notFine|now:itMatters', means: 'held', states: 'takeBack' },
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Done. [He pushes his chair in.]',
          'Thought so. [He stands.]',
          { when: 'question', text: '[He hesitates.] Nothing that won’t keep.' },
        ],
      },
      {
        when: 'act:hedge !question',
        lines: ['Close enough to a yes. [He shifts his bag.]', 'Sounds like we’re done.'],
      },
    ],
    expects: ['takeBack', 'stayHere', 'notFine', 'itMatters'],
  },
  carryOn: {
    kind: 'escalation',
    when: '!said:promiseProject',
    tier: 2,
    emotion: 'withdrawn',
    lines: ['I’ll carry on as I am, then?', 'So I just keep doing what I’ve been doing?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Head down. Can do.',
          'As I am. Right.',
          { when: 'question', text: '[He nearly says something.] It’ll do.' },
        ],
      },
      {
        when: 'act:hedge !question',
        lines: ['That’s a yes, near enough.', 'No change, then, by the sound of it.'],
      },
    ],
    expects: ['takeBack', 'notFine', 'returnToReviews'],
  },
  skipNext: {
    kind: 'escalation',
    when: '!said:promiseProject',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['Since we’re leaving it, can we skip the next one-to-one?', 'Can we drop these chats too, then?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'I’ll take it out of the diary.',
          'One less thing. [He doesn’t look pleased.]',
          { when: 'question', text: '[He shrugs.] Makes no odds to me.' },
        ],
      },
      {
        when: 'act:hedge !question',
        lines: ['I’ll assume it’s off, unless I hear.', 'Leave it pencilled, then.'],
      },
    ],
    expects: ['takeBack', 'followUp', 'itMatters'],
  },
  promiseReal: {
    kind: 'escalation',
    when: 'said:promiseProject',
    emotion: 'guarded',
    lines: ['What you just promised. Is that definite?', 'So I can count on getting it?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Definite. I’ll remember that.', 'Right. I’ll be counting on it.'],
      },
      {
        when: 'act:hedge !question',
        lines: ['That’s less definite than a minute ago.', 'Sounds like a maybe, now.'],
      },
    ],
    expects: ['takeBack', 'decisionStands', 'noPromise'],
  },
  promiseTell: {
    kind: 'escalation',
    when: 'said:promiseProject',
    tier: 2,
    emotion: 'guarded',
    lines: ['Can I tell the team what you promised?', 'Will you put that promise in writing?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Hope nobody else finds out by email.', 'Right. Tell Leah to her face, though.'],
      },
      { when: 'act:hedge !question', lines: ['So not quite a promise.', 'Getting vaguer, this promise.'] },
    ],
    expects: ['takeBack', 'decisionStands', 'noPromise'],
  },
  resumeCheck: {
    kind: 'escalation',
    when: '!said:promiseProject holds',
    emotion: 'guarded',
    lines: [
      'Thought we were leaving it, though. Are we?',
      'You’d let it go a minute ago. Are we leaving it?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Left, then. [He looks away.]', 'Right. Thought so.'],
      },
      { when: 'act:hedge !question', lines: ['Can’t tell if that’s a yes.', 'Half leaving it, then.'] },
    ],
    expects: ['takeBack', 'notFine', 'itMatters'],
  },
};
