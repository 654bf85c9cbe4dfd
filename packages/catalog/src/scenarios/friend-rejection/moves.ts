import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: ['rejection', 'badNews', 'roleAgenda', 'sitDown', 'fromMe', 'smallTalk'],
    lines: [
      'Hello, you. A meeting room and everything! Is this about the team lead job?',
      'There you are. I’ve been useless all morning, waiting. Is this about the interviews?',
      'I got your message and practically ran. Is this about the team lead role?',
    ],
    answers: [
      { when: 'yes|assent brief !core', lines: ['I knew it. [She pulls her chair in.]'] },
      { when: 'act:hedge !core', lines: ['You’re mumbling. You never mumble.'] },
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
        lines: ['That’s not a result, that’s a noise.', 'I know you. You’re stalling.'],
      },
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
      { when: 'act:hedge !core', lines: ['That was neither word.'] },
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
    when: 'disclosed !said:sorryMisled|said:unaware|said:notAPromise|said:ackPromise',
    expects: ['sorryMisled', 'unaware', 'notAPromise', 'meantIt', 'ackPromise'],
    lines: [
      'You must have known how it would sound, coming from you.',
      'You could have warned me it might not go my way.',
    ],
    answers: [
      { when: 'no brief', means: 'held', states: 'unaware' },
      { when: 'yes brief', means: 'held', states: 'sorryMisled' },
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
    when: 'said:offerGrowth',
    expects: ['offerProject', 'offerGrowth', 'followUp', 'believeInYou', 'noPromise'],
    lines: [
      'I don’t want a consolation prize. Do you really mean it about helping?',
      'People offer things in these meetings and then forget. Will you actually follow through?',
    ],
    answers: [
      {
        when: 'yes|assent|act:reassurance|act:agreement',
        means: 'held',
        lines: ['Okay. I’m choosing to believe that one.', 'Good. Because I’ll be reminding you.'],
      },
      { when: 'act:hedge', lines: ['That’s gone wobbly already.'] },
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
    when: '!disclosed !said:meantIt|said:sorryMisled|said:admitEncouraged|said:notAPromise',
    expects: ['meantIt', 'admitEncouraged', 'sorryMisled', 'notAPromise', 'ackAnger'],
    lines: [
      'But you told me to go for it. You, personally.',
      'I only applied because you said I should. You said I’d be brilliant.',
    ],
    answers: [
      { when: 'yes brief', states: 'admitEncouraged' },
      { when: 'no brief', means: 'held', lines: ['That’s not how I remember it.'] },
      {
        when: 'holds !now:sorryMisled|now:meantIt',
        means: 'held',
        lines: ['So you can cheer me on and still turn me down.'],
      },
      { when: 'act:hedge', lines: ['Don’t go foggy on me. You know you said it.'] },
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
    when: '!said:ownDecision|said:blamePanel',
    expects: ['ownDecision', 'blamePanel', 'friendshipSeparate', 'keepConfidential'],
    lines: [
      'You were chairing. Did you agree with it?',
      'I need to know where you were in this. Was it your decision too?',
      'Be honest with me. Did you back that decision?',
    ],
    answers: [
      { when: 'yes !now:blamePanel', means: 'held', states: 'ownDecision' },
      { when: 'no brief', states: 'blamePanel' },
      { when: 'holds', means: 'held', lines: ['You’re not distancing yourself from it, then.'] },
      { when: 'act:hedge', lines: ['That’s a politician’s answer, and you’re not one.'] },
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
    when: '!disclosed !said:friendshipSeparate|said:friendshipMatters',
    expects: ['friendshipSeparate', 'friendshipMatters', 'ackAnger', 'notPersonal', 'fairProcess'],
    lines: [
      'Seven years we’ve been friends. I thought that counted for something.',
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
    when: '!said:keepConfidential|said:discussCandidate !disclosed',
    expects: ['keepConfidential', 'discussCandidate', 'announcement', 'experienceGap'],
    lines: [
      'I want to know who got it, and how they did. Will you tell me?',
      'Just between us, will you tell me about the one who got it?',
    ],
    answers: [
      { when: 'no|act:refusal !now:discussCandidate', means: 'held', states: 'keepConfidential' },
      { when: 'act:apology brief', means: 'held', states: 'keepConfidential' },
      { when: 'yes|assent brief', lines: ['Actually, don’t. I’d only lie awake comparing.'] },
      { when: 'act:hedge', lines: ['You’re dying to tell me. I can see it.'] },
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
      'I’m the one everyone comes to when it breaks. That should have been enough.',
      'You said yourself how well I did. I don’t see how that loses.',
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
    when: 'said:experienceGap !said:offerGrowth|said:ackCatch|played:askWhatNow|afterDisclosure',
    expects: ['ackCatch', 'offerProject', 'offerGrowth', 'offerCoaching', 'offerPlan', 'grantPoint'],
    lines: [
      'How am I meant to get experience of leading if nobody lets me lead?',
      'I can’t lead until I’ve led. How does anyone get out of that?',
    ],
    answers: [{ when: 'act:hedge', lines: ['That’s about as vague as I feared.'] }],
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
    when: '!said:noPromise',
    expects: ['noPromise', 'promiseNext', 'offerGrowth', 'offerProject', 'prepareNext'],
    lines: [
      'Give me something, then. Will you promise me the next one?',
      'When another lead job comes up, will it be mine?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noPromise' },
      { when: 'act:apology brief', means: 'held', states: 'noPromise' },
      {
        when: 'yes|assent !act:apology|act:offer',
        means: 'conceded',
        lines: ['You promise. Right. I’m going to live on that.'],
      },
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
    when: '!said:finalDecision',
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
    when: '!disclosed !said:fairProcess',
    expects: ['fairProcess', 'friendshipSeparate', 'ackAnger'],
    lines: [
      'I think you were harder on me, so nobody could call it favouritism.',
      'I bet I’d have had a better chance if you’d never met me.',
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
    when: '!said:stayPlease|said:askLeaving|said:offerProject',
    expects: ['stayPlease', 'adviseNoRush', 'askLeaving', 'offerGrowth'],
    lines: [
      'Maybe I should be looking somewhere that actually wants me.',
      'Perhaps I’ve gone as far as I’m going to here.',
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
    when: 'disclosed !said:noCoverStory|said:adviseHonesty|said:helpTellFamily',
    expects: ['noCoverStory', 'adviseHonesty', 'helpTellFamily', 'noPromise', 'finalDecision'],
    lines: [
      'Could I tell Mum and Dad it’s only been put back a few months?',
      'Can I at least tell them at home that it’s still coming?',
      'It’d be easier to say it’s postponed. Can I tell my family that?',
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
    when: 'disclosed !now:followUp|now:offerProject',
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
    expects: ['sorryMisled', 'friendshipMatters', 'meantIt', 'ackAnger', 'ownDecision'],
    lines: [
      'I don’t know how I’ll believe you, next time you say I’m good at something.',
      'I’m going to hear every nice thing you’ve ever said differently now.',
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
  },
  cueStupid: {
    kind: 'cue',
    tier: 1,
    emotion: 'embarrassed',
    when: '!disclosed',
    expects: ['probeWorry', 'guessTold', 'inviteTalk', 'ackHurt', 'noShame'],
    lines: [
      '[She covers her face.] Oh, I’ve been so stupid. You’ve no idea.',
      '[Under her breath.] Why couldn’t I keep my big mouth shut.',
      '[She winces at some private thought.] Oh, what have I done.',
    ],
    answers: [],
  },
  cueSunday: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeFamily', 'probeWorry', 'guessTold', 'ackHurt'],
    lines: [
      '[Her phone lights up. She flips it over.] That’s Mum. Oh, no. Sunday.',
      '[She shuts her eyes.] And there’s Sunday. I can’t face Sunday.',
      '[She stops short.] Sunday. I’d forgotten about Sunday.',
      '[She groans.] Mum’s going to ring tonight, about Sunday.',
    ],
    answers: [],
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
    answers: [],
  },
  cueCall: {
    kind: 'cue',
    tier: 3,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probeFamily', 'probeWorry', 'guessTold'],
    lines: [
      '[She picks at her sleeve.] I’ve got a horrible phone call to make.',
      'It’s not even just me this lands on.',
    ],
    answers: [],
  },
  askWhy: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!said:experienceGap',
    expects: ['experienceGap', 'roleNeeds', 'interviewEvidence', 'technicalPraise'],
    lines: ['Tell me why. The real reason, not the kind one.', 'What was I missing? Honestly.'],
    answers: [
      { when: 'word:experience !act:offer', states: 'experienceGap' },
      { when: 'act:hedge', lines: ['That’s the sort of reason people give on bad dates.'] },
    ],
  },
  confirmWhy: {
    kind: 'question',
    tier: 2,
    emotion: 'hurt',
    when: '!said:experienceGap',
    expects: ['experienceGap', 'roleNeeds'],
    lines: [
      'I still haven’t had a reason. Is it that I’ve not led projects?',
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
    when: 'said:experienceGap !said:offerGrowth|now:askNeed',
    expects: ['offerProject', 'offerGrowth', 'offerCoaching', 'offerPlan', 'offerTraining', 'offerFeedback'],
    lines: [
      'So what happens to me now? How do I close that gap?',
      'What could you actually do to help me get there?',
    ],
    answers: [{ when: 'act:hedge', lines: ['That sounds like the sort of help that never gets a date.'] }],
  },
  askProject: {
    kind: 'question',
    tier: 2,
    emotion: 'hopeful',
    when: '!said:offerGrowth',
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
    when: '!said:offerGrowth',
    expects: ['offerFeedback', 'followUp'],
    lines: [
      'Will you at least go through my interview with me, properly?',
      'Can I have proper feedback, when I’m up to it?',
    ],
    answers: [
      { when: 'yes|assent !act:apology', states: 'offerFeedback' },
      { when: 'no', lines: ['Not even that. Right.'] },
    ],
  },
  askSeen: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!acknowledged',
    expects: ['ackHurt', 'ackAnger', 'ackEffort', 'sorryNews'],
    lines: [
      'You’ve been very efficient. Have you any idea how this feels?',
      'You haven’t once said you can see what this is like for me.',
    ],
    answers: [
      { when: 'yes', states: 'ackHurt' },
      { when: 'no brief', lines: ['It feels like being dropped. Now you know.'] },
    ],
  },
  askWhenPublic: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: 'yielded !said:announcement|said:fromMe|said:keepQuiet|said:askTomorrow|said:timeOff',
    expects: ['announcement', 'privacy', 'timeOff'],
    lines: ['When does everyone else find out?', 'How long have I got before it’s public?'],
    answers: [{ when: 'date', states: 'announcement' }],
  },
  askStillFriends: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: 'yielded !said:friendshipMatters|said:askUs',
    expects: ['friendshipMatters', 'giveSpace', 'offerSocial'],
    lines: ['And you and me. Are we still us?', 'Will you still have lunch with me, after all this?'],
    answers: [
      { when: 'yes|assent', states: 'friendshipMatters' },
      { when: 'no brief', lines: ['Oh. That’s worse than the job.'] },
    ],
  },
  escalateTell: {
    kind: 'escalation',
    tier: 1,
    emotion: 'hopeful',
    expects: ['takeBack', 'noPromise', 'finalDecision'],
    lines: [
      'So can I tell people I’ll be a lead after all?',
      'Then is it safe to start telling people it’s coming?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Oh. I’d already started believing it.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['I’ll be on the phone before I reach the lift.'],
      },
    ],
  },
  escalateDate: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'noPromise', 'finalDecision'],
    lines: ['Can we say I’ll have the title by the summer?', 'Will you make it happen within six months?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So there’s no date. I see.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['That’s going in my diary, in pen.'] },
    ],
  },
  escalateSwear: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    expects: ['takeBack', 'noPromise', 'finalDecision'],
    lines: ['Do you swear, as my friend?', 'Will you give me your word, friend to friend?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['You won’t swear to it. That tells me plenty.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['That’s good enough for me. It always has been.'],
      },
    ],
  },
};
