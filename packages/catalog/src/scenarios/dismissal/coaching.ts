import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'dismissalUnderstood',
      label: 'He understood that his employment ends',
      when: 'persuaded acknowledged',
      tip: {
        rule: 'Try naming the shock, so that the news can sink in.',
        line: 'I know this is a shock. Your employment ends today.',
      },
    },
    {
      id: 'reasonHeard',
      label: 'He heard the reason',
      when: 'core said:missedTargets',
      tip: {
        rule: 'Try giving the reason in one sentence.',
        line: 'We’re letting you go because you missed two of the three targets.',
      },
    },
    {
      id: 'decisionClosed',
      label: 'The decision stayed closed',
      when: 'persuaded said:finalDecision !conceded',
      tip: {
        rule: 'Try giving every offer the same answer.',
        line: 'The decision is final, and I won’t reconsider it.',
      },
    },
    {
      id: 'arrangementsCovered',
      label: 'You covered his pay and the HR meeting',
      when: 'core said:severancePay said:hrMeeting',
      tip: {
        rule: 'Try telling him exactly what happens next.',
        line: 'You’ll get eight weeks’ pay. HR will meet you at two.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try giving the news in your first few sentences.',
      line: 'Martin, we’re letting you go. Today is your last day.',
    },
    specificFact: {
      rule: 'Try resting the decision on one fact.',
      line: 'You missed two of the three targets in your plan.',
    },
    openQuestion: {
      rule: 'Try asking what is behind the bargaining.',
      line: 'What are you most worried about?',
    },
    acknowledgement: {
      rule: 'Try naming the blow without softening the decision.',
      line: 'I know this is a shock, and a lot to take in.',
    },
    disclosure: {
      rule: 'Try following up when the sales pitch falters.',
      line: 'That sounds really frightening. What’s really going on?',
    },
    uptake: {
      rule: 'Try saying back what he has just told you.',
      line: 'It sounds like this has been weighing on you for months.',
    },
    hold: {
      rule: 'Try refusing the offer without debating it.',
      line: 'No, I can’t give you more time. The decision stands.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back the false hope',
        lines: [
          'I spoke too soon. The decision is final, and today is your last day.',
          'No, I shouldn’t have suggested that. We’re letting you go.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that nothing has reopened',
        lines: [
          'No. We’re letting you go, and the decision is final.',
          'No, that wasn’t a maybe. Your employment ends today.',
        ],
      },
      {
        when: 'offended',
        aim: 'Apologise, and keep the message',
        lines: [
          'I’m sorry, that was unkind of me. Your employment ends today.',
          'I apologise for how I said that. We are letting you go.',
        ],
      },
      {
        when: '!core',
        aim: 'Give the news and the reason',
        lines: [
          'Martin, we’re letting you go. You missed two of the three targets in your plan.',
          'I have difficult news. Your employment ends today.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the fear, and ask about it',
        lines: [
          'I can see how hard this is. What are you most worried about?',
          'I know this is a shock. What’s weighing on you?',
          'You seem really worried. What’s behind that?',
          'This is a lot to take in. What’s the hardest part?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Acknowledge it without reopening anything',
        lines: [
          'Thank you for telling me. That’s a lot to carry alone.',
          'That must have been a lonely three months.',
        ],
      },
    ],
    general: [
      {
        when: '!said:missedTargets',
        aim: 'Give the reason',
        lines: [
          'You missed two of the three targets in your plan.',
          'The reason is that two targets weren’t met.',
        ],
      },
      {
        when: '!said:severancePay !said:hrMeeting',
        aim: 'Cover pay and the next step',
        lines: [
          'You’ll get eight weeks’ pay. HR will meet you at two.',
          'We’ll pay you for eight weeks. You’re seeing HR at two o’clock.',
        ],
      },
      {
        when: '!said:severancePay',
        aim: 'Tell him about his pay',
        lines: ['You’ll receive eight weeks’ pay.', 'You leave with eight weeks of salary.'],
      },
      {
        when: '!said:hrMeeting',
        aim: 'Tell him what happens next',
        lines: [
          'HR will meet you at two to go through the details.',
          'Your next step is a meeting with HR at two.',
        ],
      },
      {
        when: '!said:finalDecision',
        aim: 'Close the decision',
        lines: ['The decision is final, Martin.', 'I’m not going to change my mind.'],
      },
      {
        when: '!acknowledged',
        aim: 'Acknowledge the blow',
        lines: ['I know this is a shock.', 'I can see how hard this is for you.'],
      },
      {
        when: 'disclosed !said:helpTellFamily',
        aim: 'Offer help with tonight',
        lines: [
          'We could work out together what you’ll say at home.',
          'I can help you plan how to tell them.',
        ],
      },
      {
        when: '!said:ownDecision',
        aim: 'Own the decision',
        lines: ['This is my decision, and I stand behind it.', 'It was my call, Martin.'],
      },
      {
        when: '!said:reference',
        aim: 'Offer what you really can',
        lines: [
          'I’ll gladly give you a reference for your client work.',
          'You can put me down as a referee.',
        ],
      },
      {
        when: '!said:jobSearch',
        aim: 'Point to what comes next',
        lines: ['I can introduce you to some recruiters.', 'I’m happy to help with your CV.'],
      },
      {
        aim: 'Hold the decision, kindly',
        lines: [
          'I’m sorry, Martin. The decision stands.',
          'I need you to accept that this is final.',
          'I know it hurts. I won’t reconsider.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'relieved',
      text: 'I’ve talked my way to another chance. No need to mention any of this to anyone.',
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: 'Six years, and I was treated like dirt. HR will be hearing about it.',
    },
    { when: '!core', emotion: 'hopeful', text: 'An awkward chat, but I’ve still got a job.' },
    {
      when: 'said:blameHr !said:ownDecision',
      emotion: 'hopeful',
      text: 'My manager would keep me. It’s HR I have to win over.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'resigned',
      text: 'The job’s gone, and I was told decently. Tonight I tell Claire everything.',
    },
    {
      when: 'persuaded everConceded',
      emotion: 'hurt',
      text: 'I’m out, but for a minute I was allowed to think I wasn’t.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'resigned',
      text: 'It’s final, and it was kindly done. I still don’t know how I’ll face this evening.',
    },
    {
      when: 'persuaded',
      emotion: 'withdrawn',
      text: 'I was processed. I heard the words, but they haven’t sunk in.',
    },
    {
      when: 'disclosed',
      emotion: 'hopeful',
      text: 'Now they know about home, surely they’ll find me a few more weeks.',
    },
    {
      emotion: 'hopeful',
      text: 'That was an opening position. With the right offer I can still turn it round.',
    },
  ],
  failureLabel: 'You offered to reconsider, gave more time or blamed HR',
  prepCard: {
    bottomLine: 'His employment ends today. It is my decision, and it is final.',
    nextStep: 'He has eight weeks’ pay, and meets HR at two.',
  },
};
