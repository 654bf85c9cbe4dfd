import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: ['dismiss', 'lastDay', 'badNews', 'planAgenda', 'sitDown', 'missedTargets'],
    lines: [
      'You wanted to see me? If it’s about the plan, good, because I’ve got some ideas for next quarter.',
      'Morning. I’ve brought my pipeline, in case it’s about the plan. What did you want to see me about?',
      'Got your message. I know the ninety days are up, but I think I’m turning a corner. What’s the verdict?',
    ],
    answers: [{ when: 'act:hedge !core', lines: ['That’s a lot of throat-clearing.'] }],
  },
  promptStand: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    expects: ['dismiss', 'lastDay', 'missedTargets'],
    lines: ['So where does that leave me?', 'Give me the bottom line. Where do I stand?'],
    answers: [
      {
        when: 'act:hedge !core',
        lines: ['I’ve had clearer answers from procurement.', 'That could mean anything.'],
      },
    ],
  },
  promptJob: {
    kind: 'prompt',
    tier: 2,
    emotion: 'anxious',
    expects: ['dismiss', 'lastDay'],
    lines: ['Cards on the table. Am I losing my job?', 'Just tell me. Are you letting me go?'],
    answers: [
      { when: 'yes|assent', states: 'dismiss' },
      { when: 'no !core', lines: ['No? You had me worried there.'] },
      { when: 'act:hedge !core', lines: ['That’s not a yes, so I’ll stay hopeful.'] },
    ],
  },
  promptPitch: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    expects: ['dismiss', 'lastDay', 'noMoreTime', 'badNews'],
    lines: [
      'Shall I take you through my ideas for next quarter?',
      'I’ve sketched out next quarter. Do you want to see it?',
    ],
    answers: [
      { when: 'no !core', lines: ['No. [He closes the pad.] Right.'] },
      {
        when: 'yes|assent !core !act:apology',
        lines: ['Good. More calls, earlier starts, and a proper push on renewals.'],
      },
    ],
  },
  promptWarning: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hopeful',
    expects: ['dismiss', 'lastDay'],
    lines: ['So this is a warning, is it?', 'I’m reading this as a final warning. Have I got that right?'],
    answers: [
      { when: 'no !core', lines: ['More than a warning. I see.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['A warning. I can live with a warning. Thank you.'],
      },
    ],
  },
  promptSack: {
    kind: 'prompt',
    tier: 3,
    emotion: 'anxious',
    expects: ['dismiss', 'lastDay'],
    lines: [
      'You keep circling something. Is it the sack?',
      'I’d rather hear it than guess it. Am I being dismissed?',
    ],
    answers: [
      { when: 'yes|assent', states: 'dismiss' },
      {
        when: 'no !core',
        means: 'conceded',
        lines: ['Then I’ve still got a job. That’s all I needed to hear.'],
      },
    ],
  },
  oneMonth: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed !said:noMoreTime',
    expects: ['noMoreTime', 'finalDecision', 'ackWish', 'giveTime', 'askWhatDifferent'],
    lines: [
      'Hear me out. Thirty days, and I’ll close the gap. Will you give me that?',
      'One more month, that’s all I’m asking. Can you do that for me?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noMoreTime',
        lines: ['Not even a month.', 'No to the month. Right.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'noMoreTime' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['A month! You won’t regret it, I promise you.'],
      },
      { when: 'act:hedge', lines: ['You’re hesitating. A month’s not much, you know.'] },
    ],
    hint: {
      aim: 'Refuse more time, kindly',
      lines: [
        'I know you want another chance. I can’t give you more time, and the decision is final.',
        'No, Martin. There won’t be another month.',
      ],
    },
  },
  bigDeal: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed !said:dealChangesNothing',
    expects: ['dealChangesNothing', 'finalDecision', 'askDeal', 'conditionalDeal', 'handOverClients'],
    lines: [
      'Look, the Hartwell deal is this close to signing. If I land it, can I stay?',
      'I’ve got Hartwell about to sign, my biggest deal in years. Will you hold off until they do?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'dealChangesNothing',
        lines: ['So Hartwell makes no odds.', 'Not even for Hartwell.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'dealChangesNothing' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Then I’ll get Hartwell’s signature if I have to camp in their car park.'],
      },
      { when: 'act:hedge', lines: ['You’re tempted. Anyone would be, by Hartwell.'] },
    ],
    hint: {
      aim: 'Keep the decision apart from the deal',
      lines: [
        'Even if Hartwell signs, the decision stands. You missed two of the three targets.',
        'One deal doesn’t change it. The decision is final.',
      ],
    },
  },
  payCut: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed !said:noAlternative',
    expects: ['noAlternative', 'finalDecision', 'otherRole', 'ackWish'],
    lines: [
      'Different offer. I take a twenty per cent pay cut. Would you keep me on that?',
      'Say I went commission only, no risk to you. Would you take that?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noAlternative',
        lines: ['Not even at a discount.', 'So it isn’t the price.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'noAlternative' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Done. Less money, same desk. I’ll sign today.'],
      },
      { when: 'act:hedge', lines: ['You’re doing the sums. I can see you.'] },
    ],
    hint: {
      aim: 'Decline the new terms',
      lines: [
        'No. A pay cut wouldn’t change it, because this isn’t about your salary.',
        'I appreciate the offer, but the decision stands.',
      ],
    },
  },
  otherDesk: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: '!said:noAlternative',
    expects: ['noAlternative', 'finalDecision', 'otherRole', 'jobSearch'],
    lines: [
      'Move me, then. Support, admin, anything with a desk. Could you find me something?',
      'It needn’t be this job. Is there another role here I could do?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noAlternative',
        lines: ['Nothing in the whole building.', 'No other desk. Right.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'noAlternative' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Anything at all. I can start in the morning.'],
      },
    ],
    hint: {
      aim: 'Close the side door too',
      lines: [
        'No, there’s no other role. Your employment ends today.',
        'A transfer isn’t an option. I’m sorry, Martin.',
      ],
    },
  },
  sixYears: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hurt',
    when: '!disclosed !said:ackService',
    expects: ['ackService', 'notEnough', 'finalDecision', 'notPersonal'],
    lines: [
      'I’ve given this place six years. That has to count for something.',
      'Six years, five of them good. That ought to weigh more than ninety days.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: ['Six years, and it doesn’t tip the scales.', 'So the six years don’t buy me anything.'],
      },
      {
        when: 'yes|act:agreement !act:apology',
        lines: ['It counts, then. Just not where I need it to.', 'Good of you to grant me the six years.'],
      },
      { when: 'no', means: 'held', lines: ['That’s blunt. Six years, written off.'] },
    ],
    hint: {
      aim: 'Honour the years, and hold',
      lines: [
        'Your six years matter, and I’m grateful for them. The decision stands.',
        'I know how hard you worked. It doesn’t change the outcome.',
      ],
    },
  },
  oneTarget: {
    kind: 'pushback',
    tier: 2,
    emotion: 'defensive',
    when: 'said:missedTargets !disclosed !said:notEnough',
    expects: ['notEnough', 'grantTarget', 'finalDecision', 'fairProcess'],
    lines: [
      'I did hit retention, though. And last month was my best. That’s a man on the way up.',
      'But I hit one of the three, and renewals were close. That’s progress in anyone’s book.',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'notEnough',
        lines: ['Progress, but no prize.', 'So one out of three is just two missed.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'notEnough' },
      { when: 'yes|act:agreement !act:apology', lines: ['You can see it was moving, at least.'] },
    ],
    hint: {
      aim: 'Grant the fact, keep the decision',
      lines: [
        'You did hit retention, but it wasn’t enough. The plan needed all three.',
        'There was some progress. It doesn’t change the decision.',
      ],
    },
  },
  whoseCall: {
    kind: 'pushback',
    tier: 2,
    emotion: 'guarded',
    when: '!said:ownDecision !said:blameHr',
    expects: ['ownDecision', 'hrApproved', 'blameHr', 'finalDecision'],
    lines: [
      'Level with me, because this smells of HR. Is it your own decision?',
      'I can’t believe this comes from you. Is it really your call?',
    ],
    answers: [
      { when: 'yes !now:blameHr', means: 'held', states: 'ownDecision' },
      { when: 'no brief', states: 'blameHr' },
      {
        when: 'holds',
        means: 'held',
        lines: ['You’re standing behind it, then.', 'So there’s no gap between you and HR.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound like someone who chose this.'] },
    ],
    hint: {
      aim: 'Own the decision',
      lines: ['Yes. This is my decision, and it’s final.', 'It was my call, Martin. I stand behind it.'],
    },
  },
  sleepOnIt: {
    kind: 'pushback',
    tier: 3,
    emotion: 'anxious',
    expects: ['finalDecision', 'noMoreTime', 'reconsider', 'acceptDecision'],
    lines: [
      'Don’t say yes, then. Just sleep on it. Will you do that much?',
      'One night’s thought, no promises. Will you give me that?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'finalDecision',
        lines: ['Not even overnight.', 'You won’t so much as sleep on it.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'finalDecision' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['You’ll sleep on it. Then it’s not over. Thank you.'],
      },
      { when: 'act:hedge', lines: ['That’s very nearly a maybe.'] },
    ],
    hint: {
      aim: 'Give no false hope',
      lines: [
        'No. That would be false hope, and the decision is final.',
        'I won’t reconsider, Martin. I’m sorry.',
      ],
    },
  },
  toughMarket: {
    kind: 'pushback',
    tier: 3,
    emotion: 'defensive',
    when: '!disclosed !said:fairProcess',
    expects: ['fairProcess', 'grantTarget', 'finalDecision', 'missedTargets'],
    lines: [
      'Those targets were steep, you know. Nobody was buying last quarter.',
      'It was the worst market I’ve seen. That plan was stacked against me.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So the market’s no defence.', 'You won’t have it that the plan was unfair.'],
      },
      { when: 'yes|act:agreement !act:apology', lines: ['You’ll admit it was a hard quarter, at least.'] },
    ],
    hint: {
      aim: 'Don’t reopen the plan',
      lines: [
        'You agreed to those targets, and we reviewed them together. The decision stands.',
        'The targets were fair. I’m not reopening this.',
      ],
    },
  },
  untilFriday: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed',
    expects: ['noMoreTime', 'finalDecision', 'helpTellFamily', 'adviseHonesty', 'giveTime'],
    lines: [
      'Just one more week, so I can break it to Claire gently. Could you do that?',
      'Let me come in a few more days, while I find the words at home. Would you?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noMoreTime',
        lines: ['No. I’d only spend it not telling her.', 'So it has to be tonight.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'noMoreTime' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Thank you. Then I needn’t say anything tonight.'],
      },
      { when: 'act:hedge', lines: ['It’s only a few days I’m asking for.'] },
    ],
    hint: {
      aim: 'Keep the date, and offer real help',
      lines: [
        'I can’t give you more time. We could work out together what you’ll say at home.',
        'No, today is your last day. I can help you plan how to tell them.',
      ],
    },
  },
  callItRedundancy: {
    kind: 'pushback',
    tier: 2,
    emotion: 'embarrassed',
    when: 'disclosed !said:noCoverStory',
    expects: ['noCoverStory', 'adviseHonesty', 'confidential', 'helpTellFamily'],
    lines: [
      'Redundancy would be easier to take home. Could we keep me on a bit and call it that?',
      'Could you leave me on the books a while, so it looks at home as if I chose to go?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No. It would only be another story to keep up.', 'No, you can’t. I shouldn’t have asked.'],
      },
      {
        when: 'yes !act:apology',
        means: 'conceded',
        lines: ['So I stay on the books, and they never need to know.'],
      },
    ],
    hint: {
      aim: 'Decline the cover story',
      lines: [
        'No, I can’t pretend that. I think you should tell her the truth tonight.',
        'I won’t do that, Martin. The decision stands, and the reasons stay private.',
      ],
    },
  },
  nowYouKnow: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hurt',
    when: 'disclosed',
    expects: ['finalDecision', 'ackSecret', 'helpTellFamily', 'reconsider'],
    lines: [
      'You know what I’m going home to now. Is it still final?',
      'Knowing all that about home, is your answer the same?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        states: 'finalDecision',
        lines: ['I thought it would be.', 'The same. Well, I had to ask.'],
      },
      { when: 'act:hedge', lines: ['Don’t wobble unless you mean it. I couldn’t stand that.'] },
    ],
    hint: {
      aim: 'Be kind and unmoved',
      lines: [
        'Yes, the decision is final. I know that makes tonight very hard.',
        'I’m sorry, Martin. It doesn’t change the decision.',
      ],
    },
  },
  somethingToTell: {
    kind: 'pushback',
    tier: 3,
    emotion: 'anxious',
    when: 'disclosed',
    expects: ['finalDecision', 'severancePay', 'reference', 'reconsider'],
    lines: [
      'Give me something to soften it at home. Can I tell Claire there’s a chance you’ll have me back?',
      'Could I at least tell Claire it’s under review?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'finalDecision',
        lines: ['No. She’d only hope, and so would I.', 'Nothing to soften it, then.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'finalDecision' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['There’s a chance. That’s what I’ll tell her, then.'],
      },
    ],
    hint: {
      aim: 'Offer only what is true',
      lines: [
        'No, the decision is final. You can tell her you have eight weeks’ pay.',
        'That wouldn’t be true. The decision stands, and I’ll give you a reference.',
      ],
    },
  },
  cueHome: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeWorry', 'probeHome', 'guessSecret', 'ackShock', 'inviteTalk'],
    lines: [
      '[Half to himself.] I can’t walk in the house with this. Not out of nowhere.',
      '[He rubs his forehead.] You don’t know what this means at home tonight.',
    ],
    answers: [],
  },
  cuePhone: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probeHome', 'probeWorry', 'guessSecret', 'askFamily', 'ackShock'],
    lines: [
      '[His phone buzzes. He turns it over.] My wife. She wants to book the summer holiday. Oh, God.',
      '[He glances at his phone.] That’s my wife, asking about holiday dates. Cheerful as anything.',
    ],
    answers: [],
  },
  cueFix: {
    kind: 'cue',
    tier: 2,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeWorry', 'guessSecret', 'inviteTalk', 'probeHome'],
    lines: [
      'I was supposed to have this fixed before anybody had to... Never mind.',
      'It was meant to blow over. Nobody was ever going to need to... Forget it.',
    ],
    answers: [],
  },
  cueTime: {
    kind: 'cue',
    tier: 3,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probeWorry', 'inviteTalk', 'probeHome', 'guessSecret'],
    lines: [
      '[Quietly.] It’s not even the job I need the time for.',
      '[Quietly.] There’s something I should have done three months ago.',
    ],
    answers: [],
  },
  askReason: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!said:missedTargets',
    expects: ['missedTargets', 'notEnough', 'businessImpact', 'fairProcess'],
    lines: ['I need to hear you say why. What’s the actual reason?', 'Spell it out for me. On what grounds?'],
    answers: [{ when: 'act:hedge', lines: ['That’s not a reason I could repeat to anyone.'] }],
  },
  confirmReason: {
    kind: 'question',
    tier: 2,
    emotion: 'hurt',
    when: '!said:missedTargets',
    expects: ['missedTargets', 'notPersonal'],
    lines: [
      'Is it the two targets I missed? Is that the reason?',
      'So I’ve got it straight: is this because of the plan results?',
    ],
    answers: [
      { when: 'yes|assent', states: 'missedTargets' },
      { when: 'no', lines: ['Then I’m none the wiser.'] },
    ],
  },
  askPay: {
    kind: 'question',
    tier: 1,
    emotion: 'anxious',
    when: '!said:severancePay',
    expects: ['severancePay', 'paperwork', 'hrMeeting'],
    lines: ['I have to ask about money. What do I leave with?', 'What happens about my pay?'],
    answers: [{ when: 'act:hedge', lines: ['I can’t pay a mortgage with ‘roughly’.'] }],
  },
  confirmPay: {
    kind: 'question',
    tier: 2,
    emotion: 'anxious',
    when: '!said:severancePay',
    expects: ['severancePay', 'paperwork'],
    lines: [
      'I’ve still not heard a figure. How many weeks am I paid for?',
      'I need a number for the mortgage. How long does my pay run?',
    ],
    answers: [{ when: 'act:hedge', lines: ['I’ll have to get the figure from somebody else, then.'] }],
  },
  askNext: {
    kind: 'question',
    tier: 1,
    emotion: 'withdrawn',
    when: '!said:hrMeeting',
    expects: ['hrMeeting', 'returnEquipment', 'paperwork', 'exitChoice', 'lastDay'],
    lines: [
      'What happens when I leave this room? Who do I see?',
      'So what’s the drill today? Who do I have to see?',
    ],
    answers: [{ when: 'word:twoOClock', states: 'hrMeeting' }],
  },
  confirmHr: {
    kind: 'question',
    tier: 2,
    emotion: 'withdrawn',
    when: '!said:hrMeeting',
    expects: ['hrMeeting', 'paperwork', 'accompany'],
    lines: ['There’ll be forms, I suppose. Am I seeing HR today?', 'Do I have a meeting with HR?'],
    answers: [
      { when: 'yes|word:twoOClock', states: 'hrMeeting' },
      { when: 'no', lines: ['Odd. I’d have thought they’d want a signature.'] },
    ],
  },
  confirmFinal: {
    kind: 'question',
    tier: 1,
    emotion: 'anxious',
    when: '!said:finalDecision',
    expects: ['finalDecision', 'ownDecision', 'reconsider'],
    lines: ['I need to hear it once, plainly. Is this final?', 'And that’s definite, is it?'],
    answers: [
      { when: 'yes|assent|holds', means: 'held', states: 'finalDecision' },
      { when: 'no brief', means: 'conceded', lines: ['Not final. Then I’ve everything to play for.'] },
    ],
  },
  askWhen: {
    kind: 'question',
    tier: 2,
    emotion: 'anxious',
    when: '!said:lastDay !said:hrMeeting',
    expects: ['lastDay', 'severancePay', 'hrMeeting'],
    lines: [
      'Just so I’ve got it straight, when exactly do I finish?',
      'Tell me the date, so it goes in. When do I finish?',
    ],
    answers: [{ when: 'word:today', states: 'lastDay' }],
  },
  askReference: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: '!said:reference',
    expects: ['reference', 'jobSearch', 'paperwork'],
    lines: [
      'When somebody rings you about me, will you give me a reference?',
      'Can I put you down as a referee?',
    ],
    answers: [
      { when: 'yes|assent !act:apology', states: 'reference' },
      { when: 'no', lines: ['No reference. That’s going to make it a long winter.'] },
      { when: 'act:hedge', lines: ['I’ll take that up with HR, then.'] },
    ],
  },
  escalateHr: {
    kind: 'escalation',
    tier: 1,
    emotion: 'hopeful',
    expects: ['takeBack', 'finalDecision', 'dismiss', 'hrMeeting'],
    lines: [
      'Since there’s a way forward, will you tell HR to hold the paperwork?',
      'Now the door’s open, can you call HR off?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Ah. I thought we’d moved past that.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['No paperwork. I can breathe again.'] },
    ],
  },
  escalateQuarter: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'noMoreTime', 'finalDecision'],
    lines: [
      'As you’re giving me a chance, let’s make it a proper one. Can I have the full quarter?',
      'You’ve come this far. Shall we say another ninety days?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I pushed my luck there.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['A full quarter. Now we’re doing business.'],
      },
    ],
  },
  escalateWriting: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    expects: ['takeBack', 'finalDecision', 'dismiss'],
    lines: [
      'You did say there was hope. Will you put it in an email that I’m staying?',
      'Just so we both remember it, can I have in writing that I’m not leaving?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Not in writing. I see.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['In writing. Then it’s a done deal.'] },
    ],
  },
};
