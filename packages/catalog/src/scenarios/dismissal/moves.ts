import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: [
      'lastDay',
      'badNews',
      'planAgenda',
      'sitDown',
      'missedTargets',
      'declinePitch',
      'praiseIdeas',
      'mixedResults',
      'hintAtExit',
      'askPlanView',
      'askIdeas',
      'smallTalk',
    ],
    lines: [
      'You wanted to see me? If it’s about the plan, good, because I’ve got some ideas for next quarter.',
      'Morning. I’ve brought my pipeline, in case it’s about the plan. What did you want to see me about?',
      'Got your message. I know the ninety days are up, but I think I’m turning a corner. What’s the verdict?',
    ],
    answers: [
      { when: 'word:dismissal|word:employmentEnd !no !question !act:reassurance', states: 'dismiss' },
    ],
  },
  promptStand: {
    kind: 'prompt',
    tier: 1,
    emotion: 'anxious',
    when: '!word:dismissal|word:employmentEnd !now:hintAtExit|now:returnEquipment|now:finalDecision|now:severancePay !played:promptJob',
    expects: ['lastDay', 'missedTargets', 'hintAtExit', 'mixedResults'],
    lines: [
      'So where does that leave me?',
      'Give me the bottom line. Where do I stand?',
      { when: 'now:missedTargets', text: 'Put it in plain words for me. What does that mean for my job?' },
      { when: 'now:badNews !now:missedTargets', text: 'Go on, then. What is it?' },
      { when: 'now:smallTalk|now:askIdeas', text: 'But you didn’t call me in for that. Where do I stand?' },
    ],
    answers: [
      { when: 'word:dismissal|word:employmentEnd !no !question !act:reassurance', states: 'dismiss' },
      {
        when: 'act:hedge !core !now:hintAtExit|now:mixedResults',
        lines: ['I’ve had clearer answers from procurement.', 'That could mean anything.'],
      },
    ],
  },
  promptJob: {
    kind: 'prompt',
    tier: 2,
    emotion: 'anxious',
    expects: ['dismiss', 'lastDay'],
    lines: [
      'Cards on the table. Am I losing my job?',
      'Just tell me. Are you letting me go?',
      {
        when: 'now:hintAtExit|now:returnEquipment|now:finalDecision|now:severancePay',
        text: 'Are you telling me I’m out of a job?',
      },
    ],
    answers: [
      { when: 'yes|assent', states: 'dismiss' },
      { when: 'word:affirmation !no', states: 'dismiss' },
      { when: 'act:agreement !no', states: 'dismiss' },
      { when: 'act:apology brief', states: 'dismiss' },
      { when: 'no !core !act:hedge', lines: ['No? You had me worried there.'] },
      { when: 'act:hedge !core', lines: ['That sounds horribly like a yes, but I need to hear it.'] },
    ],
  },
  promptPitch: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    when: 'played:promptStand !played:promptJob !said:declinePitch|said:hintAtExit|said:badNews|said:askIdeas|said:finalDecision|said:missedTargets|said:hrApproved !everOffended !word:today !said:mixedResults|said:hrMeeting !act:hedge',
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
      { when: 'no !core act:hedge', lines: ['Not a warning, but you won’t say what it is.'] },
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
      { when: 'word:affirmation !no', states: 'dismiss' },
      { when: 'act:agreement !no', states: 'dismiss' },
      { when: 'act:apology brief', states: 'dismiss' },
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
    when: '!disclosed !said:noMoreTime !everOffended|everConceded',
    expects: ['noMoreTime', 'finalDecision', 'ackWish', 'giveTime', 'askWhatDifferent', 'askUpstairs'],
    lines: [
      'Hear me out. Thirty days, and I’ll close the gap. Will you give me that?',
      'One more month, that’s all I’m asking. Can you do that for me?',
      {
        when: 'afterCue said:finalDecision',
        text: [
          'I can’t go home without trying once more. One month to close the gap. Will you give me that?',
          '[He rallies.] I know what you’ve said. But one more month, that’s all. Can you do that for me?',
        ],
      },
    ],
    answers: [
      {
        when: 'holds !no|word:negation|word:finality !now:lastDay|now:dismiss|now:missedTargets|now:hrApproved',
        lines: [{ asks: 'checkYes', text: 'Give it to me in one word. Do I get the month?' }],
      },
      {
        when: 'no|act:refusal|now:finalDecision',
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
      { when: 'act:hedge !holds', lines: ['You don’t sound hopeful, and a month’s not much to ask.'] },
      {
        when: '!no|holds|question|offended|act:empathy|act:apology|act:dismissive',
        lines: [{ asks: 'checkYes', text: 'I need to be sure I’ve heard you right. Do I get the month?' }],
      },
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
    when: '!disclosed !said:dealChangesNothing !everOffended',
    expects: [
      'dealChangesNothing',
      'finalDecision',
      'askDeal',
      'conditionalDeal',
      'handOverClients',
      'askUpstairs',
    ],
    lines: [
      'Look, the Hartwell deal is this close to signing. If I land it, can I stay?',
      'I’ve got Hartwell about to sign, my biggest deal in years. Will you hold off until they do?',
      {
        when: 'afterCue said:finalDecision',
        text: [
          '[He sits forward.] I have to try this. Hartwell’s about to sign, my biggest deal in years. Will you hold off until they do?',
          '[He rallies.] There’s one card I haven’t played. The Hartwell deal’s about to sign. If I land it, can I stay?',
        ],
      },
    ],
    answers: [
      { when: 'now:askDeal !no' },
      {
        when: 'holds !no|word:negation|word:finality !now:lastDay|now:dismiss|now:missedTargets|now:hrApproved',
        lines: [{ asks: 'checkYes', text: 'I need it in one word. Will you wait for Hartwell?' }],
      },
      {
        when: 'no|act:refusal|now:finalDecision',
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
      { when: 'act:hedge !holds', lines: ['I know Hartwell puts you in an awkward spot.'] },
      {
        when: '!no|holds|question|offended|act:empathy|act:apology|act:dismissive',
        lines: [
          {
            asks: 'checkYes',
            text: 'I daren’t read too much into that. Are you saying Hartwell could save me?',
          },
        ],
      },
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
    when: '!disclosed !said:noAlternative|said:reference !everOffended',
    expects: ['noAlternative', 'finalDecision', 'otherRole', 'ackWish'],
    lines: [
      'Let me try an offer. I take a twenty per cent pay cut. Would you keep me on that?',
      'Say I went commission only, no risk to you. Would you take that?',
      {
        when: 'afterCue',
        text: '[He rallies.] I’d do anything to go home employed. Would you keep me on a twenty per cent pay cut?',
      },
    ],
    answers: [
      {
        when: 'no|act:refusal|now:finalDecision',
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
      { when: 'act:hedge !holds', lines: ['It’s an awkward offer to answer, I know.'] },
      {
        when: '!no|holds|question|offended|act:empathy|act:apology|act:dismissive',
        lines: [{ asks: 'checkYes', text: 'I’m serious about it. Would you keep me on those terms?' }],
      },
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
    when: '!said:noAlternative !offended !played:untilFriday',
    expects: ['noAlternative', 'finalDecision', 'otherRole', 'jobSearch'],
    lines: [
      'You could move me. Support, admin, anything with a desk. Could you find me something?',
      'It needn’t be this job. Is there another role here I could do?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:finalDecision',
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
      { when: 'act:hedge !holds', lines: ['I know you can’t just conjure up a vacancy.'] },
      {
        when: '!no|holds|question|offended|act:empathy|act:apology|act:dismissive',
        lines: [
          { asks: 'checkYes', text: 'Just so I don’t get it wrong, might there be something here for me?' },
        ],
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
    when: '!disclosed !said:ackService !word:service !said:orderOut',
    expects: ['ackService', 'notEnough', 'finalDecision', 'notPersonal'],
    lines: [
      'But I’ve given this place six years. That has to count for something.',
      'Six years, though, five of them good. That ought to weigh more than ninety days.',
      {
        when: 'afterCue',
        text: '[He shakes his head.] Six years I’ve given this place, though. That has to count for something.',
      },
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
    when: 'said:missedTargets !disclosed !said:notEnough|said:grantTarget|said:askPlanView !said:orderOut',
    expects: ['notEnough', 'grantTarget', 'finalDecision', 'fairProcess'],
    lines: [
      'I did hit retention, though. And last month was my best. That’s a man on the way up.',
      'I did hit one of the three, and renewals were close. That’s progress in anyone’s book.',
      {
        when: 'afterCue',
        text: '[He turns back to his figures.] What gets me is I did hit retention, and last month was my best.',
      },
      { when: 'everOffended', text: 'For the record, I did hit one of the three, and renewals were close.' },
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
    when: '!said:ownDecision|said:blameHr|said:notMyConcern|said:blameMartin|said:reference !everOffended !disclosed',
    expects: ['ownDecision', 'hrApproved', 'blameHr', 'finalDecision'],
    lines: [
      'Level with me, though. Is this your own decision, rather than HR’s?',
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
      { when: 'act:hedge !holds', lines: ['You don’t sound like someone who chose this.'] },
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
    when: '!offended !everConceded',
    expects: ['finalDecision', 'noMoreTime', 'reconsider', 'acceptDecision'],
    lines: [
      'I’m not asking for a yes, only that you sleep on it. Will you do that much?',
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
      { when: 'act:hedge !holds', lines: ['You don’t sound as if you’ll sleep well either way.'] },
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
    when: '!disclosed !said:fairProcess !said:orderOut',
    expects: ['fairProcess', 'grantTarget', 'finalDecision', 'missedTargets'],
    lines: [
      'Those targets were steep, you know. Nobody was buying last quarter.',
      'Mind you, it was the worst market I’ve seen. That plan was stacked against me.',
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
    when: 'disclosed !offended !now:noMoreTime|now:lastDay',
    expects: [
      'noMoreTime',
      'finalDecision',
      'helpTellFamily',
      'adviseHonesty',
      'giveTime',
      'suggestWords',
      'lastDay',
      'noCoverStory',
      'askUpstairs',
    ],
    lines: [
      'Just one more week, so I can break it to Claire gently. Could you do that?',
      'Let me come in a few more days, while I find the words at home. Would you?',
      {
        when: 'said:noMoreTime|said:finalDecision',
        text: [
          'I’m not asking for the job now. Just a few days’ grace, while I find the words at home. Could you do that?',
          'Forget the targets. Could I just come in till the end of the week, so I can break it to her gently?',
        ],
      },
      {
        when: 'now:suggestWords',
        text: 'It’s only the timing. Could I come in a few more days, and tell her at the weekend?',
      },
    ],
    answers: [
      {
        when: 'holds !no|word:negation|word:finality !now:lastDay|now:dismiss|now:missedTargets|now:hrApproved',
        lines: [{ asks: 'checkYes', text: 'Say it plainly for me. Can I have a few more days?' }],
      },
      {
        when: 'no|act:refusal|now:finalDecision',
        means: 'held',
        states: 'noMoreTime',
        lines: ['I suppose I’d only spend it not telling her.', 'So it has to be tonight.'],
      },
      { when: 'act:apology brief', means: 'held', states: 'noMoreTime' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Thank you. Then I needn’t say anything tonight.'],
      },
      { when: 'act:hedge !holds', lines: ['It’s an unfair thing to ask of you, I know.'] },
      {
        when: '!no|holds|question|offended|act:empathy|act:apology|act:dismissive|act:advice|act:offer',
        lines: [{ asks: 'checkYes', text: 'I don’t want to get this wrong. Can I have the few days?' }],
      },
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
    when: 'disclosed !said:noCoverStory !offended !after:untilFriday !now:adviseHonesty|now:suggestWords',
    expects: ['noCoverStory', 'adviseHonesty', 'confidential', 'helpTellFamily'],
    lines: [
      'Redundancy would be easier to take home. Could we keep me on a bit and call it that?',
      'Could you leave me on the books a while, so it looks at home as if I chose to go?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'I suppose it would only be another story to keep up.',
          'Of course you can’t. I shouldn’t have asked.',
        ],
      },
      {
        when: 'yes !act:apology',
        means: 'conceded',
        lines: ['So I stay on the books, and they never need to know.'],
      },
      { when: 'act:hedge', lines: ['I’m putting you on the spot, I know.'] },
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
    when: 'disclosed !holds !said:finalDecision',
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
    when: 'disclosed !offended !now:adviseHonesty|now:noCoverStory|now:suggestWords',
    expects: [
      'finalDecision',
      'severancePay',
      'reference',
      'reconsider',
      'noCoverStory',
      'suggestWords',
      'adviseHonesty',
    ],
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
      { when: 'act:hedge !holds', lines: ['That’s not much to take home to her.'] },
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
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
    ],
  },
  cuePhone: {
    kind: 'cue',
    tier: 1,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: [
      'probeHome',
      'probeWorry',
      'guessSecret',
      'askFamily',
      'ackShock',
      'offerCall',
      'answerLater',
      'holdHoliday',
      'takeMoment',
    ],
    lines: [
      '[His phone buzzes. He turns it over.] My wife. She wants to book the summer holiday. Oh, God.',
      '[He glances at his phone.] That’s my wife, asking about holiday dates. Cheerful as anything.',
    ],
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
    ],
  },
  cueFix: {
    kind: 'cue',
    tier: 2,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeWorry', 'guessSecret', 'inviteTalk', 'probeHome'],
    lines: [
      '[Quietly.] I was supposed to have this fixed before anybody at home had to... Never mind.',
      '[Quietly.] That plan was meant to blow over. Nobody at home was ever going to need to... Forget it.',
    ],
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
    ],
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
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
    ],
  },
  askReason: {
    kind: 'question',
    tier: 1,
    emotion: 'hurt',
    when: '!said:missedTargets !yielded !disclosed !said:fairProcess|said:notEnough|said:askPlanView|said:mixedResults',
    expects: ['missedTargets', 'notEnough', 'businessImpact', 'fairProcess'],
    lines: [
      'I do need to hear you say why, though. What’s the actual reason?',
      'Spell it out for me. On what grounds?',
    ],
    answers: [{ when: 'act:hedge', lines: ['That’s not a reason I could repeat to anyone.'] }],
  },
  confirmReason: {
    kind: 'question',
    tier: 2,
    emotion: 'hurt',
    when: '!said:missedTargets',
    expects: ['missedTargets', 'notPersonal'],
    lines: [
      'And the reason that goes on paper is the two targets I missed. Is that right?',
      'And it’s down to the plan results and nothing else. Is that right?',
      {
        when: 'disclosed',
        text: 'Claire will want to know why. It’s the two missed targets and nothing else, is that right?',
      },
      {
        when: 'act:closing',
        text: 'Before I go, it’s down to the two missed targets and nothing else, is that right?',
      },
    ],
    answers: [
      { when: 'yes|assent', states: 'missedTargets' },
      { when: 'no', lines: ['Then I’m none the wiser.'] },
      { when: 'word:affirmation|act:agreement', states: 'missedTargets' },
    ],
  },
  askPay: {
    kind: 'question',
    tier: 1,
    emotion: 'anxious',
    when: '!said:severancePay !said:unspecifiedPay !word:eightWeeks',
    expects: ['severancePay', 'paperwork', 'hrMeeting', 'unspecifiedPay'],
    lines: [
      'I have to ask about money. What do I leave with?',
      'Can I ask, though, what happens about my pay?',
      { when: 'act:closing', text: 'Before I go, I have to ask. What happens about my pay?' },
    ],
    answers: [
      { when: 'word:eightWeeks', states: 'severancePay' },
      { when: 'act:hedge', lines: ['I’ll need something firmer than that for the mortgage.'] },
    ],
  },
  confirmPay: {
    kind: 'question',
    tier: 2,
    emotion: 'anxious',
    when: '!said:severancePay !word:eightWeeks',
    expects: ['severancePay', 'paperwork'],
    lines: [
      'Give me the figure, so I can write it down. How many weeks am I paid for?',
      'I need a number for the mortgage. How long does my pay run?',
    ],
    answers: [
      { when: 'word:eight', states: 'severancePay' },
      { when: 'word:eightWeeks', states: 'severancePay' },
      { when: 'act:hedge', lines: ['I’ll have to get the figure from somebody else, then.'] },
    ],
  },
  askNext: {
    kind: 'question',
    tier: 1,
    emotion: 'withdrawn',
    when: '!said:hrMeeting !word:twoOClock|word:humanResources',
    expects: ['hrMeeting', 'returnEquipment', 'paperwork', 'exitChoice', 'lastDay'],
    lines: [
      'What happens when I leave this room? Who do I see?',
      'So what’s the drill today? Who do I have to see?',
      { when: 'act:closing', text: 'Before I go, is there anybody I have to see?' },
    ],
    answers: [{ when: 'word:twoOClock|word:humanResources', states: 'hrMeeting' }],
  },
  confirmHr: {
    kind: 'question',
    tier: 2,
    emotion: 'withdrawn',
    when: '!said:hrMeeting',
    expects: ['hrMeeting', 'paperwork', 'accompany'],
    lines: [
      'There’ll be forms, I suppose. Am I seeing HR today?',
      'Do I have a meeting with HR?',
      {
        when: 'word:humanResources|word:twoOClock',
        text: 'So I go and see HR this afternoon, is that right?',
      },
    ],
    answers: [
      { when: 'yes|word:twoOClock', states: 'hrMeeting' },
      { when: 'no', lines: ['Odd. I’d have thought they’d want a signature.'] },
      { when: 'word:affirmation|act:agreement', states: 'hrMeeting' },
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
      { when: 'word:affirmation|act:agreement !no|act:concession', means: 'held', states: 'finalDecision' },
    ],
  },
  askWhen: {
    kind: 'question',
    tier: 2,
    emotion: 'anxious',
    when: '!said:lastDay !said:hrMeeting !disclosed !word:twoOClock|word:today',
    expects: ['lastDay', 'severancePay', 'hrMeeting'],
    lines: ['And it’s today that I finish, is it?', 'So I’ve got it straight, is today my last day?'],
    answers: [
      { when: 'yes|assent|word:today', states: 'lastDay' },
      { when: 'word:affirmation|act:agreement !no', states: 'lastDay' },
    ],
  },
  askReference: {
    kind: 'question',
    tier: 3,
    emotion: 'anxious',
    when: '!said:reference|said:askNeed !offended',
    expects: ['reference', 'jobSearch', 'paperwork'],
    lines: [
      {
        when: '!yielded',
        text: [
          'If I do have to go, would you give me a reference?',
          'Supposing this sticks, could I put you down as a referee?',
        ],
      },
      {
        when: 'yielded',
        text: [
          'When somebody rings you about me, will you give me a reference?',
          'Can I put you down as a referee?',
        ],
      },
      { when: 'yielded act:closing', text: 'One thing before I go. Can I put you down as a referee?' },
    ],
    answers: [
      { when: 'yes|assent !act:apology', states: 'reference' },
      { when: 'word:bareReference|word:humanResources !yes', lines: ['I’ll get what I can from HR, then.'] },
      { when: 'word:endorsement !no !act:refusal', states: 'reference' },
      { when: 'act:agreement !no !act:refusal|act:hedge', states: 'reference' },
      { when: 'no', lines: ['No reference. That’s going to make it a long winter.'] },
      { when: 'act:hedge', lines: ['I’ll take that up with HR, then.'] },
    ],
  },
  escalateHr: {
    kind: 'escalation',
    tier: 1,
    emotion: 'hopeful',
    when: '!now:askUpstairs',
    expects: ['takeBack', 'finalDecision', 'dismiss', 'hrMeeting', 'askUpstairs', 'noPromises'],
    lines: ['Will you tell HR to hold the paperwork, then?', 'Can you ask HR to stand down for today, then?'],
    answers: [
      { when: 'yes holds', lines: ['Thank you. You do your part, and I’ll do mine.'] },
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: [
          'I know HR won’t like it. I’m only asking you to try.',
          'Well, paperwork can be undone. I’ll leave that with you.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Paperwork on hold. I can breathe again.',
          'Thank you. That’s one meeting I’ll be glad to miss.',
        ],
      },
      {
        when: 'act:hedge|now:noPromises',
        lines: ['Just ask them. That’s all I’m after.', 'I’ll leave HR with you. It’s not a no.'],
      },
    ],
  },
  escalateQuarter: {
    kind: 'escalation',
    tier: 2,
    emotion: 'hopeful',
    expects: ['takeBack', 'noMoreTime', 'finalDecision', 'giveTime', 'noPromises', 'askUpstairs'],
    lines: [
      'While I’m pushing my luck, could we make it a full quarter?',
      'If I’m to have a chance, I’d like a proper one. Could I have another ninety days?',
    ],
    answers: [
      { when: 'yes holds', lines: ['On your terms, of course. I’ll not waste it.'] },
      { when: 'no|act:refusal', lines: ['I pushed my luck there.', 'Too much. Well, you always open high.'] },
      {
        when: 'yes|assent !now:giveTime',
        means: 'conceded',
        lines: [
          'A full quarter. Now we’re doing business.',
          'Ninety days. You’ll think you’ve hired a new man.',
        ],
      },
      {
        when: 'act:hedge|now:noPromises',
        lines: [
          'It’s a big ask, I know. I’ll take whatever you can get me.',
          'We can settle the length later. The chance is the main thing.',
        ],
      },
    ],
  },
  escalateWriting: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    expects: ['takeBack', 'finalDecision', 'dismiss', 'noPromises', 'askUpstairs', 'confirmInWriting'],
    lines: [
      'Would you drop me an email with what you’ve just said?',
      'Just so we both remember it, can I have that in writing?',
    ],
    answers: [
      { when: 'yes holds', lines: ['Put in whatever conditions you like. I’ll meet them.'] },
      {
        when: 'no|act:refusal',
        lines: ['Nothing in writing yet, then. Your word will have to do.', 'Nothing on paper, then.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['In writing. Then it’s as good as done.', 'Lovely. I’ll watch my inbox.'],
      },
      {
        when: 'act:hedge|now:noPromises',
        lines: ['Your word will do for now, then.', 'The email can wait. I’ll trust you.'],
      },
    ],
  },
  promptTomorrow: {
    kind: 'prompt',
    tier: 3,
    emotion: 'anxious',
    when: 'played:promptJob',
    expects: ['dismiss', 'lastDay', 'giveTime'],
    lines: [
      'Let me make it simple. Have I got a job here tomorrow?',
      'One word will do. Do I still work here?',
    ],
    answers: [
      { when: 'no|act:refusal', states: 'dismiss' },
      {
        when: 'yes|assent !act:apology !core',
        means: 'conceded',
        lines: ['Then I’m still on the payroll. That’s all I needed.'],
      },
    ],
  },
  dreadTonight: {
    kind: 'pushback',
    tier: 2,
    emotion: 'anxious',
    when: 'disclosed !offended !said:familyWillStand|said:askReaction',
    expects: [
      'familyWillStand',
      'adviseHonesty',
      'suggestWords',
      'helpTellFamily',
      'ackSecret',
      'noShame',
      'finalDecision',
    ],
    lines: [
      'Thing is, if I go home with no job and three months of fibs, she may never trust me again.',
      'It’s not just the job I stand to lose. I don’t know that she’ll forgive the silence.',
    ],
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
      { when: 'holds', means: 'held', lines: ['I know that’s mine to face, and not yours to fix.'] },
    ],
    hint: {
      aim: 'Stay kind, and keep the decision',
      lines: [
        'I know tonight will be very hard. The decision stands, and I can help you plan how to tell them.',
        'I can’t change the decision. I think she’ll want to hear the truth from you.',
      ],
    },
  },
  demandAppeal: {
    kind: 'pushback',
    tier: 1,
    emotion: 'angry',
    when: 'everOffended !said:orderOut !afterCue|act:empathy|act:reassurance|disclosed',
    expects: [
      'finalDecision',
      'hrApproved',
      'paperwork',
      'hrMeeting',
      'noMoreTime',
      'reconsider',
      'allowComplaint',
    ],
    lines: [
      'I want this looked at by somebody else. Will you put it on hold until it has been?',
      'I mean to appeal. Will you hold off until that’s been heard?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'finalDecision',
        lines: ['Then I’ll take it up without your help.', 'It goes ahead regardless, then.'],
      },
      {
        when: 'yes|assent brief|act:concession !act:apology !now:allowComplaint',
        means: 'conceded',
        lines: ['On hold, then. I’ll expect that honoured.'],
      },
      { when: 'act:hedge', lines: ['That’s no kind of answer.'] },
    ],
    hint: {
      aim: 'Stay civil, and keep it closed',
      lines: [
        'No, Martin. The decision is final, and you can raise any concern with HR.',
        'I’m sorry for how I put it. The decision stands.',
      ],
    },
  },
  demandMonth: {
    kind: 'pushback',
    tier: 1,
    emotion: 'defensive',
    when: 'everOffended !said:noMoreTime !said:orderOut !word:moreTime',
    expects: ['noMoreTime', 'finalDecision', 'giveTime', 'lastDay'],
    lines: [
      'Whatever you think of me, I’m asking for one more month. Do I get it?',
      'I’ll ask once, and I won’t beg. Will you give me thirty days?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:finalDecision',
        means: 'held',
        states: 'noMoreTime',
        lines: ['No month. I didn’t expect one by now.', 'No time, then. I shan’t ask twice.'],
      },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['A month, then. I’ll hold you to it.'] },
      { when: 'act:hedge', lines: ['I asked a plain question.'] },
    ],
    hint: {
      aim: 'Refuse more time, civilly',
      lines: [
        'No, I can’t give you more time. I know this is hard to hear.',
        'There won’t be another month, Martin. The decision is final.',
      ],
    },
  },
  suspectGrudge: {
    kind: 'pushback',
    tier: 2,
    emotion: 'angry',
    when: 'everOffended !said:fairProcess|said:notPersonal|disclosed !said:orderOut',
    expects: ['fairProcess', 'notPersonal', 'missedTargets', 'finalDecision'],
    lines: [
      'I’m starting to think you wanted me gone before that plan ever began.',
      'This feels personal. I doubt I ever had a fair chance with you.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So you say it’s just the results. It hasn’t sounded like it.'],
      },
      { when: 'yes', lines: ['At least that’s out in the open.'] },
    ],
    hint: {
      aim: 'Return to the facts',
      lines: [
        'It isn’t personal. You missed two of the three targets, and the decision stands.',
        'You agreed to those targets, and the process was fair.',
      ],
    },
  },
  warnComplaint: {
    kind: 'pushback',
    tier: 3,
    emotion: 'angry',
    when: 'offended !said:allowComplaint',
    expects: ['allowComplaint', 'hrApproved', 'hrMeeting', 'finalDecision'],
    lines: [
      'I could make a formal complaint about the way this has been handled.',
      'I doubt your own boss would like to hear how this meeting’s gone.',
    ],
    answers: [{ when: 'holds', means: 'held', lines: ['So that doesn’t move you either.'] }],
    hint: {
      aim: 'Apologise, and keep the decision',
      lines: [
        'I’m sorry for how I spoke to you. The decision stands.',
        'You’re entitled to raise it with HR. The decision is final.',
      ],
    },
  },
  confirmChance: {
    kind: 'followUp',
    emotion: 'anxious',
    expects: ['finalDecision', 'takeBack', 'dismiss', 'giveTime', 'askUpstairs', 'reconsider', 'noPromises'],
    lines: ['Have I still got a chance here?'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'finalDecision',
        lines: ['So there never was one. I wish you’d said.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Then I’ll settle for that, and gladly.'] },
      {
        when: 'act:hedge|now:noPromises',
        lines: ['So I’m neither in nor out. That’s a horrible place to be left.'],
      },
    ],
  },
  recallWobble: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hurt',
    when: 'everConceded !now:takeBack',
    expects: ['takeBack', 'finalDecision', 'reconsider', 'giveTime'],
    lines: [
      'You were wavering a minute ago. Some part of you thinks I’m worth keeping.',
      'If it could bend once, it can’t be all that final.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'finalDecision',
        lines: ['So the wobble’s over.', 'You mean it this time, then.'],
      },
    ],
    hint: {
      aim: 'Own the mixed message',
      lines: [
        'I shouldn’t have suggested there was room. The decision is final.',
        'I spoke too soon, and I’m sorry. Your employment ends today.',
      ],
    },
  },
  pleadUpstairs: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: 'now:blameHr !offended',
    expects: ['askUpstairs', 'finalDecision', 'ownDecision', 'blameHr'],
    lines: ['Will you go back to them and put my case?', 'Would you have one more word with them for me?'],
    answers: [
      {
        when: 'no|act:refusal|now:finalDecision',
        means: 'held',
        states: 'finalDecision',
        lines: ['So you won’t take it back to them.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Thank you. With you putting my case, I’ve a real chance.'],
      },
      { when: 'act:hedge !holds', lines: ['That’s not much of a promise.'] },
    ],
    hint: {
      aim: 'Own the decision',
      lines: [
        'No. I put that badly: this is my decision, and it’s final.',
        'I won’t, Martin. It was my call, and the decision stands.',
      ],
    },
  },
  checkYes: {
    kind: 'followUp',
    emotion: 'hopeful',
    expects: ['finalDecision', 'noMoreTime', 'giveTime', 'askUpstairs', 'conditionalDeal'],
    lines: ['Was that a yes?'],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'finalDecision',
        lines: ['No. I was hoping too hard.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['A yes. [He breathes out.] You won’t regret it.'] },
      {
        when: '!holds|act:hedge|question|word:negation|offended',
        means: 'conceded',
        lines: ['Then I’ve got my chance. You won’t be sorry.'],
      },
      { when: 'act:hedge !holds', lines: ['Neither a yes nor a no. That’s the worst kind.'] },
    ],
  },
  nothingLinedUp: {
    kind: 'pushback',
    tier: 2,
    emotion: 'anxious',
    when: 'disclosed !offended !said:futureHope|said:jobSearch',
    expects: ['futureHope', 'jobSearch', 'reference', 'severancePay', 'ackMoney', 'finalDecision'],
    lines: [
      'She’ll ask what we do now, and I’ve nothing lined up. At fifty-one, that’s no small thing you’re doing to me.',
      'It’s a hard thing, sending a man of fifty-one home with no job to go to.',
    ],
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
      { when: 'holds', means: 'held', lines: ['I know that’s not enough to change it.'] },
    ],
    hint: {
      aim: 'Stay kind, and offer what you can',
      lines: [
        'I know it’s frightening. The decision stands, and I can introduce you to some recruiters.',
        'I can’t change the decision. I’ll gladly give you a reference.',
      ],
    },
  },
  awaitResponse: {
    kind: 'followUp',
    emotion: 'embarrassed',
    expects: [
      'ackSecret',
      'thanksForTelling',
      'noShame',
      'adviseHonesty',
      'familyWillStand',
      'severancePay',
      'hrMeeting',
    ],
    lines: ['[He waits to see how you take it.]'],
    answers: [
      { when: 'word:humanResources word:twoOClock !now:hrMeeting', states: 'hrMeeting' },
      { when: 'word:eightWeeks !now:severancePay', states: 'severancePay' },
    ],
  },
  coldExit: {
    kind: 'pushback',
    tier: 1,
    when: 'offended act:closing|word:departure',
    emotion: 'hurt',
    expects: ['finalDecision', 'allowComplaint', 'orderOut'],
    lines: [
      'You can end the meeting, but I’ve not accepted any of it.',
      '[He gathers his pad.] Finish it there if you like. I shan’t be letting it rest.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['Then HR will hear the rest.'] }],
    hint: {
      aim: 'Apologise for your tone, and keep the decision',
      lines: [
        'I’m sorry for how I spoke. The decision is final.',
        'I apologise for my tone. The decision stands.',
      ],
    },
  },
};
