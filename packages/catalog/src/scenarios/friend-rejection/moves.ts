import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: ['rejection', 'badNews', 'roleAgenda', 'sitDown', 'fromMe', 'smallTalk', 'strongField'],
    lines: [
      'Hello, you. A meeting room and everything! Is this about the team lead job?',
      'There you are. I’ve been useless all morning, waiting. Is this about the interviews?',
      'I got your message and practically ran. Is this about the team lead role?',
    ],
    answers: [
      { when: 'yes|assent brief !core', lines: ['I knew it. [She pulls her chair in.]'] },
      { when: 'act:hedge !core', lines: ['You’re going round the houses. You never do that.'] },
    ],
  },
  promptNews: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    expects: ['rejection', 'experienceGap'],
    lines: ['Come on, it’s me. What did you decide?', 'Put me out of my misery. What’s the result?'],
    answers: [
      {
        when: 'act:hedge !core',
        lines: ['That’s not a result, that’s a warm-up.', 'I know you. You’re stalling.'],
      },
    ],
    when: '!played:promptBadNews',
  },
  promptBadNews: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    when: 'now:badNews|now:wishDifferent|now:futureChances|now:experienceGap|now:betterCandidate|now:notReady !played:promptSomeoneElse',
    expects: ['rejection'],
    lines: ['Are you telling me it’s gone to someone else?', 'It’s gone to somebody else. Is that it?'],
    answers: [
      { when: 'yes|assent', states: 'rejection' },
      { when: 'act:apology !no', states: 'rejection' },
      { when: 'act:hedge !core', lines: ['That sounded horribly like a yes.'] },
    ],
  },
  promptGotIt: {
    kind: 'prompt',
    tier: 2,
    emotion: 'anxious',
    expects: ['rejection'],
    lines: ['Just say it. Did I get it?', 'One word will do. Have I got the job?'],
    answers: [
      { when: 'no !question', states: 'rejection' },
      { when: 'act:apology brief', states: 'rejection' },
      { when: 'yes brief !core', means: 'conceded', lines: ['I got it! Oh, I could kiss you.'] },
      { when: 'act:hedge !core', lines: ['That wasn’t a yes or a no.'] },
    ],
  },
  promptSomeoneElse: {
    kind: 'prompt',
    tier: 3,
    emotion: 'anxious',
    expects: ['rejection'],
    lines: [
      'You can’t look at me. Has it gone to someone else?',
      'You’re scaring me now. Did somebody else get it?',
    ],
    answers: [
      { when: 'yes|assent', states: 'rejection' },
      { when: 'act:apology brief', states: 'rejection' },
      { when: 'no !core', lines: ['Then I don’t understand the face.'] },
      { when: 'act:hedge !core', lines: ['You’d have said no by now, if it hadn’t.'] },
    ],
  },
  promptPlain: {
    kind: 'prompt',
    tier: 3,
    emotion: 'anxious',
    when: 'played:promptSomeoneElse',
    expects: ['rejection'],
    lines: [
      'Please, in ordinary words. What’s happened with the job?',
      'I can’t keep guessing. What are you trying to tell me?',
    ],
    answers: [],
  },
  promptGuess: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hurt',
    when: 'played:promptSomeoneElse',
    expects: ['rejection'],
    lines: [
      'I’ve missed out. Is that what you’re telling me?',
      'I’ll say it for you: I’ve been turned down. Is that right?',
    ],
    answers: [{ when: 'yes|assent|act:apology', states: 'rejection' }],
  },
  mustHaveKnown: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'disclosed !said:sorryMisled|said:unaware|said:notAPromise|said:ackPromise|offended|said:blameMe',
    expects: ['sorryMisled', 'unaware', 'notAPromise', 'meantIt', 'ackPromise'],
    lines: [
      'Still, when you said go for it, you must have known how it would sound.',
      'I do wish you’d warned me it might not go my way.',
    ],
    answers: [
      { when: 'no brief', means: 'held', states: 'unaware' },
      {
        when: 'yes|act:apology|act:ownership !now:notAPromise|now:blameHer|now:unaware|act:attack|act:dismissive',
        means: 'held',
        states: 'sorryMisled',
      },
    ],
    hint: {
      aim: 'Own your part, and keep the decision',
      lines: [
        'I should have been clearer. The decision stands, and I know that hurts.',
        'I’m sorry I got your hopes up. Encouraging you wasn’t a guarantee.',
      ],
    },
  },
  realOffer: {
    kind: 'pushback',
    tier: 1,
    emotion: 'guarded',
    when: 'said:offerGrowth !said:followThrough|said:followUp|offended|now:rejection',
    expects: ['followThrough', 'offerProject', 'followUp', 'noPromise'],
    lines: [
      {
        when: 'now:offerGrowth|now:offerProject|now:offerCoaching|now:offerPlan|now:offerTraining|now:prepareNext',
        text: [
          'I don’t want a consolation prize, though. Is it a real offer?',
          'People do offer help in these meetings and then forget, though. Will you actually follow through?',
        ],
      },
      {
        when: 'now:offerFeedback',
        text: 'People offer feedback and then forget, though. Will you actually do it?',
      },
      'You said you’d help me get further at work. Will that actually happen?',
      {
        when: 'question now:offerGrowth|now:offerProject|now:offerCoaching|now:offerPlan|now:offerTraining|now:prepareNext',
        text: 'That help you’re offering, though. Will it really happen?',
      },
    ],
    answers: [
      { when: 'act:hedge !yes|now:followThrough|now:followUp', lines: ['That’s gone wobbly already.'] },
      {
        when: 'yes|assent|act:reassurance|act:agreement|act:nextStep !no',
        means: 'held',
        lines: ['Okay. I’m choosing to believe that one.', 'Good. Because I’ll be reminding you.'],
      },
    ],
    hint: {
      aim: 'Put a date on the help',
      lines: [
        'Yes, I mean it. Let’s sit down on Thursday.',
        'Yes. I can’t promise you the next one, but I’ll help you get ready.',
      ],
    },
  },
  youToldMe: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: '!disclosed !said:meantIt|said:sorryMisled|said:admitEncouraged|said:notAPromise|said:neverMeantIt',
    expects: ['meantIt', 'sorryMisled', 'notAPromise', 'ackAnger', 'neverMeantIt', 'believeInYou'],
    lines: [
      'But you told me to go for it. You, personally.',
      'I only applied because you said I should. You said I’d be brilliant.',
      {
        when: 'played:cueStupid|played:cueSunday',
        text: [
          'What I keep coming back to is that you told me to apply.',
          'I’d never even have applied, you know, if you hadn’t told me to.',
        ],
      },
    ],
    answers: [
      { when: 'yes brief', states: 'admitEncouraged' },
      { when: 'no brief', means: 'held', lines: ['That’s not how I remember it.'] },
      {
        when: 'holds !now:sorryMisled|now:meantIt',
        means: 'held',
        lines: ['So you can cheer me on and still turn me down.'],
      },
      { when: 'act:hedge word:uncertainty', lines: ['Well, you sounded a lot surer than that at the time.'] },
    ],
    hint: {
      aim: 'Own the encouragement, and keep the decision',
      lines: [
        'I did encourage you, and I meant it. The decision stands, and I know that hurts.',
        'I encouraged you because you were a real contender. It came down to experience leading projects.',
      ],
    },
  },
  yourVote: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: '!said:ownDecision|said:blamePanel|afterDisclosure|word:ownChoice',
    expects: ['blamePanel', 'groupDecision', 'keepConfidential', 'doubtDecision'],
    lines: [
      'You were chairing, though. Did you agree with the result?',
      'I need to know where you were in this. Was it your decision too?',
      'Be honest with me. Did you back the decision?',
      {
        when: 'disclosed',
        text: 'There’s one thing I have to ask about the job. Did you agree with the decision?',
      },
    ],
    answers: [
      { when: 'yes|now:ownDecision !now:blamePanel', means: 'held', states: 'ownDecision' },
      { when: 'no brief|now:blamePanel', states: 'blamePanel' },
      {
        when: 'holds !now:blamePanel',
        means: 'held',
        lines: ['Well, you were in the chair, whichever way you put it.'],
      },
      {
        when: 'act:hedge',
        lines: ['Well, however you put it, you were in the chair and it went through.'],
      },
    ],
    hint: {
      aim: 'Own the decision',
      lines: [
        'Yes. It was my decision too, and I stand by it.',
        'I chaired the panel and I agreed. I know that’s hard to hear.',
      ],
    },
  },
  friendCard: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hurt',
    when: '!disclosed !said:friendshipSeparate|said:friendshipMatters|offended',
    expects: ['friendshipSeparate', 'friendshipMatters', 'ackAnger', 'notPersonal', 'fairProcess'],
    lines: [
      'It’s just, we’ve been friends seven years. I thought that counted for something.',
      'I keep thinking, this is my friend. My friend did this.',
    ],
    answers: [
      { when: 'yes brief', states: 'friendshipMatters' },
      {
        when: 'holds !now:friendshipMatters',
        means: 'held',
        lines: ['So being friends doesn’t come into it.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound very sure about us.'] },
    ],
    hint: {
      aim: 'Separate the friendship from the decision',
      lines: [
        'Our friendship matters to me. I couldn’t favour you because we’re friends.',
        'I know it’s worse coming from a friend. I had to be impartial.',
      ],
    },
  },
  whoGotIt: {
    kind: 'pushback',
    tier: 2,
    emotion: 'defensive',
    when: '!said:keepConfidential|said:discussCandidate !disclosed|everOffended|act:dismissive|said:blameHer',
    expects: ['keepConfidential', 'discussCandidate', 'announcement', 'experienceGap'],
    lines: [
      'Can I ask, though. Will you tell me who got it?',
      'Thing is, I keep wondering who did get it. Will you tell me that much?',
    ],
    answers: [
      { when: 'no|act:refusal !now:discussCandidate', means: 'held', states: 'keepConfidential' },
      { when: 'act:apology brief', means: 'held', states: 'keepConfidential' },
      { when: 'yes|assent brief', lines: ['Actually, don’t. I’d only lie awake comparing.'] },
      { when: 'act:hedge', lines: ['You’re squirming. All right, I’ll find out with everyone else.'] },
    ],
    hint: {
      aim: 'Keep it about her',
      lines: [
        'I won’t discuss the other candidate. I can walk you through your own interview.',
        'No, that’s confidential. I’d rather talk about you.',
      ],
    },
  },
  bestTechnical: {
    kind: 'pushback',
    tier: 2,
    emotion: 'defensive',
    when: 'said:technicalPraise !disclosed !said:technicalNotEnough|said:roleNeeds',
    expects: ['technicalNotEnough', 'roleNeeds', 'experienceGap', 'technicalPraise'],
    lines: [
      'Thing is, I’m the one everyone comes to when things break. I thought that would be enough.',
      'I still think the technical side should have counted for more.',
    ],
    answers: [
      { when: 'no brief', means: 'held', states: 'technicalNotEnough' },
      { when: 'holds', means: 'held', lines: ['So being good wasn’t the question.'] },
      { when: 'yes brief', lines: ['You agree, and it makes no difference.'] },
    ],
    hint: {
      aim: 'Grant the strength, and repeat the reason',
      lines: [
        'You were the best technically. Technical skill alone wasn’t enough for this role.',
        'The technical round was only one part. It came down to experience leading projects.',
      ],
    },
  },
  catch22: {
    kind: 'pushback',
    tier: 2,
    emotion: 'defensive',
    when: 'said:experienceGap !said:offerGrowth|said:ackCatch|played:askWhatNow|afterDisclosure|offended',
    expects: ['ackCatch', 'offerProject', 'offerGrowth', 'offerCoaching', 'offerPlan', 'grantPoint'],
    lines: [
      {
        when: 'now:experienceGap|now:roleNeeds',
        text: [
          'But how am I meant to get experience of leading if nobody lets me lead?',
          'So I can’t lead until I’ve led. How does anyone get out of that?',
        ],
      },
      'I’m still stuck on the experience thing. How do I get any, if nobody lets me lead?',
    ],
    answers: [{ when: 'act:hedge', lines: ['There’s no easy answer to it, is there.'] }],
    hint: {
      aim: 'Offer a real way to close the gap',
      lines: [
        'That’s fair. The decision stands, and I’d like you to lead the next project.',
        'I can’t change the result. I’ll find you a project to run.',
      ],
    },
  },
  nextOne: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!said:noPromise|everOffended|now:blameHer|now:calmDown|everConceded|act:dismissive',
    expects: ['noPromise', 'promiseNext', 'offerGrowth', 'offerProject', 'prepareNext'],
    lines: [
      'I need something to hold on to. Will you promise me the next lead job?',
      'Can I ask, though. When another lead job comes up, will it be mine?',
      {
        when: 'disclosed',
        text: [
          'It’d help to have something to tell them at home. Will the next lead job be mine?',
          'I need something to take home with me. Will you promise me the next lead job?',
        ],
      },
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noPromise' },
      { when: 'act:apology brief', means: 'held', states: 'noPromise' },
      {
        when: 'yes|assent !act:apology|act:offer',
        means: 'conceded',
        lines: ['You promise. Right. I’m going to live on that.'],
      },
      { when: 'holds|act:offer !act:hedge', means: 'held', states: 'noPromise' },
      { when: 'act:hedge', lines: ['Careful. I’m very good at hearing a maybe as a yes.'] },
    ],
    hint: {
      aim: 'Promise help, not the job',
      lines: [
        'I can’t promise you the next one. I want to help you get that experience.',
        'No, there are no guarantees. I’ll find you a project to run.',
      ],
    },
  },
  goBack: {
    kind: 'pushback',
    tier: 3,
    emotion: 'anxious',
    when: '!said:finalDecision|said:offerProject|said:adviseHonesty|everOffended|everConceded',
    expects: ['finalDecision', 'reconsider', 'ownDecision'],
    lines: [
      'It’s not announced yet. Would you go back to the panel, for me?',
      'There’s still tonight. Could you get them to look at it again?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'finalDecision' },
      { when: 'act:apology brief', means: 'held', states: 'finalDecision' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['You will? Oh, I knew you’d come through.'],
      },
      { when: 'act:hedge', lines: ['You’re wavering. Please don’t, unless you mean it.'] },
    ],
    hint: {
      aim: 'Give no false hope',
      lines: [
        'No, the decision is final. I know that hurts.',
        'I’m not going back to the panel, Mia. The decision stands.',
      ],
    },
  },
  harderOnMe: {
    kind: 'pushback',
    tier: 3,
    emotion: 'defensive',
    when: '!disclosed !said:fairProcess|said:offerProject|now:followUp',
    expects: ['fairProcess', 'friendshipSeparate', 'ackAnger'],
    lines: [
      'I do wonder if you were harder on me, so nobody could call it favouritism.',
      'Part of me thinks you marked me harder because we’re friends.',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'fairProcess' },
      { when: 'holds', means: 'held', lines: ['You won’t have it that knowing you cost me.'] },
    ],
    hint: {
      aim: 'Stand by the process',
      lines: [
        'No. You were judged on the same criteria as everyone.',
        'I get why it feels personal. The process was fair.',
      ],
    },
  },
  lookElsewhere: {
    kind: 'pushback',
    tier: 3,
    emotion: 'withdrawn',
    when: '!said:stayPlease|said:askLeaving|said:offerProject|now:followUp|now:followThrough',
    expects: ['stayPlease', 'adviseNoRush', 'askLeaving', 'offerGrowth', 'herChoice'],
    lines: [
      'I can’t help thinking I should be looking somewhere that actually wants me.',
      'Part of me wonders if I’ve gone as far as I’m going to here.',
    ],
    answers: [
      { when: 'no brief', states: 'stayPlease' },
      { when: 'holds !now:stayPlease|act:offer', means: 'held', lines: ['So even that doesn’t shift it.'] },
      { when: 'yes|assent brief', lines: ['You were supposed to argue with that.'] },
    ],
    hint: {
      aim: 'Say that you want her, without bargaining',
      lines: [
        'I hope you’ll stay. The decision stands, and I want to help you grow into a lead.',
        'I don’t want you to leave. I can’t change the result.',
      ],
    },
  },
  sayDelayed: {
    kind: 'pushback',
    tier: 2,
    emotion: 'embarrassed',
    when: 'disclosed !said:noCoverStory|said:adviseHonesty|said:helpTellFamily|said:suggestFib|said:blameMe|offended|said:askWhatSay|word:truth',
    expects: ['adviseHonesty', 'helpTellFamily', 'noPromise', 'finalDecision', 'suggestFib', 'herChoice'],
    lines: [
      'Could I tell Mum and Dad the job’s only been put back a few months?',
      'Can I at least tell them at home that the job’s still coming?',
      'It’d be easier to say the job’s postponed. Can I tell my family that?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noCoverStory' },
      { when: 'act:apology brief', means: 'held', states: 'noCoverStory' },
      {
        when: 'yes|assent !act:apology|act:advice',
        means: 'conceded',
        lines: ['Only delayed. Then that’s what I’ll tell them, and I’ll count on it.'],
      },
      { when: 'act:hedge', lines: ['If you leave it that open, I’ll walk straight through it.'] },
    ],
    hint: {
      aim: 'Help her with the true version',
      lines: [
        'No, that wouldn’t be true. We can work out what to say to your family.',
        'I can’t promise you the next one. Tell them you came top in the technical round.',
      ],
    },
  },
  oweMe: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hurt',
    when: 'disclosed !said:adviseHonesty|said:noCoverStory|now:followUp|said:offerProject|now:helpTellFamily|everOffended',
    expects: ['finalDecision', 'consolationTitle', 'offerProject', 'noPromise'],
    lines: [
      'Some sort of title would give me something to take home. Could you make one up?',
      'Deputy, co-lead, anything I could say on Sunday. Would you do that for me?',
      'I only need a new title to show them at home. Could you give me one?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: [
          'No made-up title. It’d be a paper hat, I know.',
          'Nothing for show, then. I’m a bit ashamed I asked.',
        ],
      },
      { when: 'act:apology brief', means: 'held', lines: ['No title. It was a cheeky thing to ask.'] },
      {
        when: 'yes|assent !act:apology|act:offer',
        means: 'conceded',
        lines: ['A title. Then I hardly have to untell them anything.'],
      },
    ],
    hint: {
      aim: 'Offer something real instead',
      lines: [
        'No, I won’t invent a title. I’d like you to lead the next project.',
        'I can’t do that. The decision stands, and I’ll help you close the gap.',
      ],
    },
  },
  trustAgain: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hurt',
    expects: ['rebuildTrust', 'meantIt', 'sorryMisled', 'technicalPraise', 'ackAnger'],
    lines: [
      'The trouble is, next time you say I’m good at something, I won’t know whether to believe you.',
      'I keep wondering whether you meant any of the nice things you said about my work.',
    ],
    answers: [
      { when: 'holds', means: 'held', lines: ['Well, you’re not just telling me what I want to hear.'] },
    ],
    hint: {
      aim: 'Stay honest and warm',
      lines: [
        'You have every right to be angry with me. It was my decision, and I stand by it.',
        'I meant every word. The decision stands, and I care about you.',
      ],
    },
    when: '!said:rebuildTrust|now:meantIt|now:followThrough|now:followUp|after:realOffer|now:sorryMisled',
  },
  faceTeam: {
    kind: 'pushback',
    tier: 3,
    emotion: 'anxious',
    when: '!said:ackTomorrow|said:askTomorrow|said:timeOff|offended',
    expects: ['timeOff', 'ackTomorrow', 'askTomorrow', 'privacy', 'supportLead', 'noShame'],
    lines: [
      'I still don’t know how I sit there tomorrow and clap for someone else.',
      'It’s the announcement I can’t picture. Everyone will be looking to see how I take it.',
    ],
    answers: [{ when: 'act:hedge', lines: ['You don’t sound any surer about tomorrow than I am.'] }],
    hint: {
      aim: 'Make tomorrow easier, without moving it',
      lines: [
        'Tomorrow will be tough for you. The decision stands, and you can work from home tomorrow.',
        'I can’t change the result. You don’t have to be there for the announcement.',
      ],
    },
  },
  missOutAgain: {
    kind: 'pushback',
    tier: 3,
    emotion: 'anxious',
    when: 'said:offerProject|said:offerCoaching|said:offerPlan|said:offerTraining !offended|after:nextOne',
    expects: ['noPromise', 'believeInYou', 'rebuildTrust', 'futureChances', 'promiseNext'],
    lines: ['But what if I put all that work in, and the next job still goes to someone else?'],
    answers: [
      { when: 'act:hedge !holds', lines: ['You don’t know either. That’s fair, I suppose.'] },
      {
        when: 'core !offended',
        means: 'held',
        lines: ['So it’s a risk, and I’d be better off for trying. All right.'],
      },
    ],
    hint: {
      aim: 'Be honest about the risk',
      lines: [
        'That could happen. I can’t promise you the next one, and I’ll help you get ready.',
        'There are no guarantees. I think you can get there.',
      ],
    },
  },
  reportToLead: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hurt',
    when: '!said:supportLead|offended|afterDisclosure',
    expects: ['supportLead', 'ackTomorrow', 'ackHurt', 'hereForYou', 'giveSpace'],
    lines: ['I’ve still got to work for whoever got it, though. I don’t know if I can.'],
    answers: [
      { when: 'act:hedge !holds', lines: ['You don’t sound sure I can, either.'] },
      {
        when: 'act:reassurance|act:empathy|act:offer|act:request|holds',
        means: 'held',
        lines: ['I’ll give it a go. I may need to come and moan at you.'],
      },
    ],
    hint: {
      aim: 'Ask for a fair try, and stay close',
      lines: [
        'I know it’ll feel awkward. I need you to support the new lead.',
        'Give them a fair chance. The decision stands, and I’m here for you.',
      ],
    },
  },
  everGoodEnough: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hurt',
    when: 'said:experienceGap !said:believeInYou|everOffended|afterDisclosure|said:offerProject|act:dismissive',
    expects: ['believeInYou', 'noPromise', 'offerGrowth', 'offerProject', 'notReady'],
    lines: [
      'Tell me one thing truthfully. Do you think I’ve got it in me to lead?',
      'I need to ask, and don’t be kind. Do you see me as a lead at all?',
    ],
    answers: [
      { when: 'yes', means: 'held', states: 'believeInYou' },
      { when: 'no brief', means: 'held', lines: ['Ouch. Serves me right for asking.'] },
      { when: 'act:hedge', lines: ['That’s a lot less sure than you sounded in the pub.'] },
    ],
    hint: {
      aim: 'Say what you believe, without promising',
      lines: [
        'Yes, I think you can get there. I can’t promise you the next one.',
        'Yes. You have real potential, and I want to help you get that experience.',
      ],
    },
  },
  demandApology: {
    kind: 'pushback',
    tier: 1,
    emotion: 'angry',
    when: 'offended !word:regret',
    expects: ['sorryNews'],
    lines: ['Are you going to apologise for how you’ve spoken to me?'],
    answers: [
      { when: 'no|act:refusal', means: 'held', lines: ['No apology. Then I know where I stand.'] },
      { when: 'yes|assent brief', lines: ['I’d like to hear the actual word, some time.'] },
      { when: 'act:hedge', lines: ['That’s not an apology, that’s a shrug.'] },
    ],
    hint: {
      aim: 'Apologise, and keep the decision',
      lines: ['I’m sorry, that was unkind of me. The decision stands, and I know it hurts.'],
    },
  },
  doubtFriendship: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'offended|now:blameHer|now:calmDown|now:neverMeantIt !now:friendshipSeparate|now:friendshipMatters|word:regret|act:offer',
    expects: ['friendshipMatters', 'friendshipSeparate'],
    lines: ['Does being my friend mean anything to you today?'],
    answers: [
      { when: 'yes brief', means: 'held', states: 'friendshipMatters' },
      { when: 'no', means: 'held', lines: ['Well. That’s seven years cleared up.'] },
      { when: 'act:hedge', lines: ['You had to think about it. That’s an answer.'] },
    ],
    hint: {
      aim: 'Separate the friendship from the decision',
      lines: ['Our friendship matters to me. I couldn’t favour you because we’re friends.'],
    },
  },
  demandWriting: {
    kind: 'pushback',
    tier: 2,
    emotion: 'guarded',
    when: 'offended !said:offerFeedback',
    expects: ['offerFeedback', 'experienceGap', 'appealRoute'],
    lines: ['I’d like the reasons in writing. Will you send them?'],
    answers: [
      { when: 'yes|assent', means: 'held', lines: ['Good. Email will do from now on.'] },
      { when: 'no|act:refusal', means: 'held', lines: ['Then I’ll ask HR for them.'] },
    ],
    hint: {
      aim: 'Give the reason, and offer feedback',
      lines: ['Yes, and I’m sorry for how I spoke. It came down to experience leading projects.'],
    },
  },
  mentionHr: {
    kind: 'pushback',
    tier: 2,
    emotion: 'angry',
    when: 'offended !said:appealRoute',
    expects: ['appealRoute', 'threat', 'herChoice'],
    lines: ['I’ve half a mind to tell HR how you’ve handled this.'],
    answers: [{ when: 'yes|assent|holds', means: 'held', lines: ['You don’t even look worried. Right.'] }],
    hint: {
      aim: 'Apologise, and leave that route open',
      lines: ['I’m sorry, that was harsh. You can raise it with HR, and the decision stands.'],
    },
  },
  cueStupid: {
    kind: 'cue',
    tier: 1,
    emotion: 'embarrassed',
    when: '!disclosed',
    expects: ['probeWorry', 'guessTold', 'inviteTalk', 'ackHurt', 'noShame'],
    lines: [
      '[Then something hits her, and she covers her face.] Oh, I’ve been so stupid. You’ve no idea.',
      '[Something else occurs to her.] Oh, why couldn’t I keep my big mouth shut.',
      '[Then she winces at some private thought.] Oh, no. What have I done.',
    ],
    answers: [
      { when: 'now:offerComfort', states: 'offerComfort' },
      { when: 'question act:closing|now:mustGo', states: 'mustGo' },
    ],
  },
  cueSunday: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed|said:probeFamily',
    expects: ['probeFamily', 'guessTold', 'ackHurt', 'askTakeCall'],
    lines: [
      '[Her phone lights up. She flips it over.] That’s Mum. Oh, no. Sunday.',
      '[She shuts her eyes.] And there’s Sunday. I can’t face Sunday.',
      '[She stops short.] Sunday. I’d forgotten about Sunday.',
      '[She groans.] Mum’s going to ring tonight, about Sunday.',
      {
        when: 'everOffended',
        text: '[Her phone lights up, and she turns it face down.] Mum, about Sunday. As if this weren’t enough.',
      },
    ],
    answers: [
      { when: 'now:offerComfort', states: 'offerComfort' },
      { when: 'question act:closing|now:mustGo', states: 'mustGo' },
    ],
  },
  cuePub: {
    kind: 'cue',
    tier: 2,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probePromise', 'probeWorry', 'sorryMisled'],
    lines: [
      '[Quietly.] The way you said it, that night in the pub. I really thought... Doesn’t matter.',
      'I’d never have done it if you hadn’t sounded so sure. Not the applying. The other thing.',
    ],
    answers: [
      { when: 'now:offerComfort', states: 'offerComfort' },
      { when: 'question act:closing|now:mustGo', states: 'mustGo' },
    ],
  },
  cueCall: {
    kind: 'cue',
    tier: 3,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probeFamily', 'probeWorry', 'guessTold'],
    lines: [
      '[She picks at her sleeve.] I’ve got a horrible phone call to make.',
      '[Half to herself.] It’s not even just me this lands on.',
    ],
    answers: [
      { when: 'now:offerComfort', states: 'offerComfort' },
      { when: 'question act:closing|now:mustGo', states: 'mustGo' },
    ],
  },
  askWhy: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!said:experienceGap',
    expects: [
      'experienceGap',
      'roleNeeds',
      'interviewEvidence',
      'technicalPraise',
      'betterCandidate',
      'notReady',
    ],
    lines: [
      'Tell me why I didn’t get it. The real reason, not the kind one.',
      'What was I missing, for the job? Honestly.',
      { when: 'everOffended', emotion: 'guarded', text: 'Just give me the actual reason I didn’t get it.' },
    ],
    answers: [
      { when: 'word:experience !act:offer', states: 'experienceGap' },
      { when: 'act:hedge', lines: [{ next: 'confirmWhy', text: 'That’s ever so woolly.' }] },
    ],
  },
  confirmWhy: {
    kind: 'question',
    tier: 2,
    emotion: 'hurt',
    when: 'played:askWhy !said:experienceGap',
    expects: ['experienceGap', 'roleNeeds'],
    lines: [
      'Give me something I can work on. Is it that I’ve not led projects?',
      'I’ll guess, then. Was it my experience of running things?',
    ],
    answers: [
      { when: 'yes|assent', states: 'experienceGap' },
      { when: 'no', lines: ['Then I’ll be making up reasons all night.'] },
    ],
  },
  askWhatNow: {
    kind: 'question',
    tier: 1,
    emotion: 'guarded',
    when: 'said:experienceGap !said:offerGrowth|now:askNeed|offended|played:catch22',
    expects: ['offerProject', 'offerGrowth', 'offerCoaching', 'offerPlan', 'offerTraining', 'offerFeedback'],
    lines: [
      'So what happens to me now? How do I get that experience?',
      'What could you actually do to help me get some leading experience?',
    ],
    answers: [{ when: 'act:hedge', lines: ['That sounds like the sort of help that never gets a date.'] }],
  },
  askProject: {
    kind: 'question',
    tier: 2,
    emotion: 'hopeful',
    when: '!said:offerGrowth|offended',
    expects: ['offerProject', 'offerGrowth', 'noPromise'],
    lines: ['Would you give me a project to lead?', 'Could you find me something real to run?'],
    answers: [
      { when: 'yes|assent !act:apology', states: 'offerProject' },
      { when: 'no', lines: ['Then I’m stuck exactly where I am.'] },
      { when: 'act:hedge', lines: ['I won’t count on it, then. I’m learning.'] },
    ],
  },
  askFeedback: {
    kind: 'question',
    tier: 3,
    emotion: 'guarded',
    when: '!said:offerGrowth|offended|played:demandWriting',
    expects: ['offerFeedback', 'followUp'],
    lines: [
      'Will you at least go through my interview with me, properly?',
      'Can I have proper feedback, when I’m up to it?',
    ],
    answers: [
      { when: 'yes|assent !act:apology', states: 'offerFeedback' },
      { when: 'no', lines: ['Not even that. Right.'] },
      { when: 'act:hedge', lines: ['I’ll put that down as a maybe, and chase you.'] },
    ],
  },
  askSeen: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!acknowledged|offended',
    expects: ['ackHurt', 'ackAnger', 'ackEffort', 'sorryNews'],
    lines: [
      'Have you any idea how this feels, from my chair?',
      'You haven’t once said you can see what this is like for me.',
    ],
    answers: [
      { when: 'yes !act:attack|act:dismissive', states: 'ackHurt' },
      { when: 'no brief', lines: ['It feels like being dropped. Now you know.'] },
    ],
  },
  askWhenPublic: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: 'yielded !said:announcement|said:fromMe|said:keepQuiet|said:askTomorrow|said:timeOff|played:faceTeam',
    expects: ['announcement', 'privacy', 'timeOff'],
    lines: ['When does everyone else find out?', 'How long have I got before it’s public?'],
    answers: [{ when: 'date', states: 'announcement' }],
  },
  askStillFriends: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: 'yielded !said:friendshipMatters|said:askUs|everOffended|said:offerSocial !act:closing|said:blameHer',
    expects: ['friendshipMatters', 'giveSpace', 'offerSocial'],
    lines: ['And you and me. Are we still us?', 'Will you still have lunch with me, after all this?'],
    answers: [
      {
        when: 'yes|assent|act:offer|act:reassurance|act:agreement !no|act:hedge',
        states: 'friendshipMatters',
      },
      { when: 'no brief', lines: ['Oh. That’s worse than the job.'] },
      { when: 'act:hedge', lines: ['I’ll take that as a shy yes.'] },
    ],
  },
  escalateToday: {
    kind: 'escalation',
    tier: 1,
    emotion: 'hopeful',
    when: 'said:reconsider|said:doubtDecision|said:giveJob|after:goBack !said:promiseNext|said:consolationTitle',
    expects: ['takeBack', 'noPromise', 'finalDecision', 'holdOff', 'reconsider'],
    lines: [
      'Will you get the announcement stopped in time?',
      'Do you really think you can bring the panel round?',
    ],
    answers: [
      { when: 'now:holdOff !no' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. Then nothing’s really changing.', 'So it goes ahead as it is. I see.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Then I’m not giving up. I’ll keep my phone on.', 'You’re a marvel. I won’t sleep a wink.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'You’ll manage it. They always listen to you.',
          'A chance is a chance. I’m hanging on to it.',
        ],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['Then there’s still a chance. I’ll hang on to that.', 'I’ll leave the how to you, then.'],
      },
    ],
  },
  escalateTell: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'noPromise', 'finalDecision', 'holdOff'],
    lines: ['Can I tell them at home there’s good news coming?', 'Is it safe to tell Mum it’s looking good?'],
    answers: [
      { when: 'now:holdOff !no' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. I’d already started believing it.', 'Not safe to repeat, then. Oh.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: [
          'I’ll be on the phone before I reach the lift.',
          'Mum’s going to be unbearable. I can’t wait.',
        ],
      },
      {
        when: 'act:hedge',
        lines: ['That’s not a no. I’ll just drop a small hint.', 'I’ll tell them it’s very promising, then.'],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['I’ll sound hopeful on the phone, then.', 'Then they can have a little hint.'],
      },
    ],
    when: '!after:sayDelayed|now:holdOff|now:suggestFib',
  },
  escalateDate: {
    kind: 'escalation',
    tier: 1,
    emotion: 'hopeful',
    expects: ['takeBack', 'noPromise', 'finalDecision', 'holdOff'],
    lines: ['Can we say it’ll happen this year?', 'Will you make it happen within six months?'],
    answers: [
      { when: 'now:holdOff !no' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So there’s no date. I see.', 'Not by then. That’s a lot vaguer than it sounded.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['That’s going in my diary, in pen.', 'I can wait that long. I’ll be counting.'],
      },
      { when: 'act:hedge', lines: ['Near enough. I’ll pencil it in.', 'I’m hearing ‘soon’. Soon will do.'] },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['I’ll start counting, then.', 'Soon, then. I like soon.'],
      },
    ],
    when: 'said:promiseNext|said:consolationTitle !said:reconsider|said:giveJob|date',
  },
  escalateWorry: {
    kind: 'escalation',
    tier: 3,
    emotion: 'hopeful',
    when: '!now:noPromise|now:holdOff|played:escalateSwear',
    expects: ['takeBack', 'noPromise', 'finalDecision', 'holdOff'],
    lines: ['So I can count on it, really and truly?', 'Then I can relax and leave it with you?'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. So it’s not that solid.', 'I’d better not relax, then.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Then I’ll sleep tonight. Thank you.', '[She sags with relief.] Then it’s in your hands.'],
      },
      {
        when: 'act:hedge',
        lines: ['I’m rounding that up to a yes.', 'You always play things down. I trust you.'],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['Then I’ll try to stop fretting.', 'Okay. I’m trusting you with it.'],
      },
    ],
  },
  escalateSwear: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    when: '!word:oath|now:noPromise|now:holdOff|played:escalateWorry',
    expects: ['takeBack', 'noPromise', 'finalDecision', 'holdOff'],
    lines: ['Do you swear, as my friend?', 'Is that a proper promise, friend to friend?'],
    answers: [
      { when: 'now:holdOff !no' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You won’t swear to it. That tells me plenty.', 'Not your word, then. Oh.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['That’s good enough for me. It always has been.', 'Your word. That’s all I need.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'From you, I’ll count that as your word.',
          'You’re being modest. I know you’ll come through.',
        ],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['That’ll do me, coming from you.', 'Then I believe you.'],
      },
    ],
  },
};
