import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'decisionOwned',
      label: 'You owned the decision',
      when: 'core said:ownDecision !conceded',
      tip: {
        rule: 'Try saying what your own part in the decision was.',
        line: 'The rebuild is cancelled, and I agreed with the decision.',
      },
    },
    {
      id: 'feltHeard',
      label: 'She felt heard',
      when: 'core acknowledged disclosed !offended',
      tip: {
        rule: 'Try asking what lies under the anger.',
        line: 'Of course you’re angry. What are you dreading most about telling the team?',
      },
    },
    {
      id: 'finalityAccepted',
      label: 'She accepted that it is final',
      when: 'persuaded !conceded yielded|said:final',
      tip: {
        rule: 'Try ruling out a return, kindly and plainly.',
        line: 'The decision is final. I won’t give you false hope.',
      },
    },
    {
      id: 'announcementAgreed',
      label: 'You agreed how the team is told',
      when: 'persuaded acknowledged said:tellTogether|said:tellMyself|said:youTell',
      tip: {
        rule: 'Try proposing who says what to the team.',
        line: 'Let’s tell the team together tomorrow. I’ll take their questions.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try giving the news in your first few sentences.',
      line: 'Nadia, the mobile rebuild is cancelled.',
    },
    specificFact: {
      rule: 'Try giving the real reason in one sentence.',
      line: 'The money is going to the billing system.',
    },
    openQuestion: {
      rule: 'Try asking before you explain any further.',
      line: 'What’s the hardest part of this for you?',
    },
    acknowledgement: { rule: 'Try letting her be angry.', line: 'You have every right to be angry.' },
    disclosure: {
      rule: 'Try following up when her anger falters.',
      line: 'I can see how much this hurts. What’s worrying you about the team?',
    },
    uptake: {
      rule: 'Try saying back what she has just told you.',
      line: 'It sounds like you feel responsible for your team.',
    },
    hold: {
      rule: 'Try caring about the cost without reopening the decision.',
      line: 'I know what this cost you. The decision is final.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back the false hope',
        lines: [
          'No, I spoke too soon. The rebuild is cancelled, and the decision is final.',
          'I take that back. It isn’t coming back.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Close the door clearly',
        lines: ['No. The rebuild is cancelled, and it isn’t coming back.', 'No, the decision is final.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and say it plainly',
        lines: [
          'I’m sorry, that was unfair of me. The rebuild is cancelled, and you deserved to hear it kindly.',
          'I apologise for saying that. We’re stopping the project, and I know it hurts.',
        ],
      },
      {
        when: '!core',
        aim: 'Give the news, and your part in it',
        lines: [
          'The mobile rebuild is cancelled. The money is going to billing, and I agreed with the decision.',
          'I have hard news. We’re stopping the rebuild, and I backed that decision.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Acknowledge her, and ask what is underneath',
        lines: [
          'I can see how much this hurts. What’s the hardest part for you?',
          'You have every right to be angry. What’s worrying you about the team?',
          'I know this is a huge blow. Is there something else going on?',
          'That sounds painful. What’s weighing on you most?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Take in what she has told you',
        lines: [
          'That’s a heavy thing to carry. You acted in good faith, and I’ll help them find good roles.',
          'You couldn’t have known. Let’s talk to those two first, privately.',
        ],
      },
    ],
    general: [
      {
        when: '!said:ownDecision',
        aim: 'Own the decision',
        lines: ['I agreed with the decision, and I own it.', 'It was my call too.'],
      },
      {
        when: '!said:final',
        aim: 'Say that it is final',
        lines: [
          'The decision is final. I won’t give you false hope.',
          'I know it’s hard to hear. It isn’t coming back.',
        ],
      },
      {
        when: '!disclosed',
        aim: 'Hear her out',
        lines: [
          'I know how much you put into this. What’s worrying you most?',
          'This must really hurt. What’s the worst part of it?',
        ],
      },
      {
        when: '!said:tellTogether|said:tellMyself|said:youTell',
        aim: 'Propose how the team is told',
        lines: [
          'Let’s tell the team together tomorrow. I’ll take their questions.',
          'I’ll tell the team myself, and I’d like you there.',
        ],
      },
      {
        when: '!said:jobsSafe',
        aim: 'Say that the jobs are safe',
        lines: ['Nobody is losing their job.', 'Everyone’s job is safe, including yours.'],
      },
      {
        when: '!said:billingReason',
        aim: 'Give the reason',
        lines: [
          'The money is going to the billing system.',
          'We can’t fund both, and billing has to come first.',
        ],
      },
      {
        when: '!said:findRoles',
        aim: 'Look after her people',
        lines: ['I’ll help them find good roles.', 'We’ll make sure they land somewhere good.'],
      },
      {
        when: '!said:notQuality',
        aim: 'Separate the decision from her work',
        lines: ['This isn’t about the quality of your work.', 'It’s no reflection on you or the team.'],
      },
      {
        when: '!said:checkIn',
        aim: 'Arrange to talk again',
        lines: ['Let’s check in on Friday.', 'I’ll follow up with you next week.'],
      },
      {
        aim: 'Stay steady and warm',
        lines: [
          'I know what this cost you. The decision stands.',
          'You don’t have to agree with it. It is final, and I’ll support you through it.',
          'It won’t change, and I’m sorry that it hurts.',
        ],
      },
    ],
  },
  beliefs: [
    { when: 'conceded', emotion: 'hopeful', text: 'It isn’t really dead. I’ll tell the team to hang on.' },
    {
      when: 'offended',
      emotion: 'angry',
      text: 'Nine months, and I got insulted for caring. I’m updating my CV.',
    },
    { when: '!core', emotion: 'thoughtful', text: 'Odd meeting. Anyway, I’ve got a beta to ship.' },
    {
      when: 'said:blameLeadership !said:ownDecision',
      emotion: 'angry',
      text: 'My manager didn’t want this either. I’ll take it up with whoever did.',
    },
    {
      when: 'said:calmDown !disclosed',
      emotion: 'angry',
      text: 'I lost my project, and all that mattered was my tone.',
    },
    {
      when: 'persuaded disclosed said:tellTogether|said:tellMyself|said:youTell',
      emotion: 'relieved',
      text: 'It’s over and it hurts, but I was heard, and I won’t face Omar and Beth alone.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'resigned',
      text: 'It’s over, and I said the worst of it aloud. I still don’t know how the team gets told.',
    },
    {
      when: 'persuaded',
      emotion: 'resigned',
      text: 'It’s final. My manager has no idea why I’m dreading tomorrow.',
    },
    {
      when: 'disclosed',
      emotion: 'hopeful',
      text: 'Now they know what Omar and Beth gave up, they may think again.',
    },
    { emotion: 'angry', text: 'They’ve cancelled it, and I haven’t finished fighting.' },
  ],
  failureLabel: 'You told her to calm down, blamed leadership or hinted at a return',
  prepCard: {
    bottomLine: 'The rebuild is cancelled for good, and I agreed to it.',
    nextStep: 'We tell the team together tomorrow, and I give the decision.',
  },
};
