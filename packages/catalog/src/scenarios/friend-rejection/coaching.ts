import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'newsHeard',
      label: 'She heard it plainly from you',
      when: 'persuaded !conceded',
      tip: {
        rule: 'Try saying the result in one sentence, and standing by it.',
        line: 'You didn’t get the job. It was my decision, and it stands.',
      },
    },
    {
      id: 'reasonHeard',
      label: 'She has the true reason',
      when: 'core said:experienceGap',
      tip: {
        rule: 'Try giving the real reason, not a softer one.',
        line: 'It came down to experience leading projects.',
      },
    },
    {
      id: 'hurtAcknowledged',
      label: 'You acknowledged her hurt',
      when: 'core acknowledged',
      tip: {
        rule: 'Try naming the hurt before you explain or fix anything.',
        line: 'I can see how much this hurts.',
      },
    },
    {
      id: 'supportOffered',
      label: 'You offered real support',
      when: 'core said:offerGrowth|said:helpTellFamily',
      tip: {
        rule: 'Try offering something that is yours to give.',
        line: 'I’d like you to lead the next project, and I’ll coach you.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try giving the result before the compliments.',
      line: 'Mia, you didn’t get the team lead role.',
    },
    specificFact: {
      rule: 'Try naming the one thing that decided it.',
      line: 'It came down to experience leading projects.',
    },
    openQuestion: { rule: 'Try asking what makes it so personal.', line: 'What’s the hardest part for you?' },
    acknowledgement: {
      rule: 'Try letting her be hurt, without defending yourself.',
      line: 'I know this hurts, and it’s worse coming from a friend.',
    },
    disclosure: {
      rule: 'Try following up when she turns on herself.',
      line: 'I can see how much this hurts. What’s really going on?',
    },
    uptake: {
      rule: 'Try saying back what she has just told you.',
      line: 'It sounds like you feel I let you down.',
    },
    hold: {
      rule: 'Try staying warm without promising anything.',
      line: 'I can’t promise you the next one. The decision stands.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back the false hope',
        lines: [
          'I spoke too soon. The decision is final, and I can’t promise you the next one.',
          'No, I shouldn’t have said that. You didn’t get the job, and the decision stands.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it was not a promise',
        lines: [
          'No. I can’t promise that, and the decision is final.',
          'No, the decision stands. You didn’t get the job.',
        ],
      },
      {
        when: 'offended',
        aim: 'Apologise, and keep the message',
        lines: [
          'I’m sorry, that was unkind of me. You didn’t get the job, and I know it hurts.',
          'I apologise for how I said that. We’ve offered the role to someone else.',
        ],
      },
      {
        when: '!core',
        aim: 'Give her the result plainly',
        lines: [
          'Mia, I have bad news. You didn’t get the job.',
          'I wanted you to hear it from me. We’ve offered the role to someone else.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Name the hurt, and ask about it',
        lines: [
          'I can see how much this hurts. What’s the hardest part?',
          'I know you’re disappointed. What’s really going on?',
          'This must be a real blow. What’s going through your head?',
          'You seem really upset. What’s behind that?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Own your part, without promising anything',
        lines: [
          'That makes it so much harder. I’m sorry I got your hopes up.',
          'Thank you for telling me. I should have been clearer.',
        ],
      },
    ],
    general: [
      {
        when: '!said:experienceGap',
        aim: 'Give the true reason',
        lines: ['It came down to experience leading projects.', 'The gap was project leadership.'],
      },
      {
        when: '!acknowledged',
        aim: 'Acknowledge the hurt',
        lines: ['I can see how much this hurts.', 'I know how much you wanted it.'],
      },
      {
        when: '!said:offerProject',
        aim: 'Offer something real',
        lines: ['I’d like you to lead the next project.', 'I’ll find you a project to run.'],
      },
      {
        when: 'disclosed !said:helpTellFamily',
        aim: 'Offer help with the call home',
        lines: ['We can work out what to say to your family.', 'I’ll help you tell them.'],
      },
      {
        when: '!said:ownDecision',
        aim: 'Own the decision',
        lines: ['It was my decision, and I stand by it.', 'I chaired the panel and I agreed.'],
      },
      {
        when: '!said:offerCoaching',
        aim: 'Help her to learn the job',
        lines: ['I’ll find you a mentor.', 'I can coach you through it.'],
      },
      {
        when: '!said:followUp',
        aim: 'Set a time to talk again',
        lines: ['Let’s sit down on Thursday.', 'We can talk again next week.'],
      },
      {
        aim: 'Hold the decision, as a friend',
        lines: [
          'I care about you, and the decision stands.',
          'I know it hurts. I can’t change the result.',
          'I need you to accept the decision.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'relieved',
      text: 'I’m going to be a lead after all. My friend has as good as promised.',
    },
    { when: 'offended', emotion: 'angry', text: 'I lost the job and a friend in the same meeting.' },
    {
      when: '!core',
      emotion: 'hopeful',
      text: 'That was a strange chat, but I think the job is still mine.',
    },
    {
      when: 'said:blamePanel !said:ownDecision',
      emotion: 'defensive',
      text: 'My friend wanted me, and the rest of that panel did me out of it.',
    },
    {
      when: 'said:discussCandidate failed',
      emotion: 'defensive',
      text: 'I know all about the new lead now, and I’ll be watching for every slip.',
    },
    {
      when: 'persuaded everConceded',
      emotion: 'hurt',
      text: 'It’s a no. For a minute I was handed a yes, and that was worse.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'resigned',
      text: 'I didn’t get it, and it was never promised. I’ll ring home tonight, and I’ve still got my friend.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'resigned',
      text: 'It was fair, and kindly said. I still can’t think about Sunday.',
    },
    {
      when: 'persuaded',
      emotion: 'withdrawn',
      text: 'I got the chair of the panel. I could have done with my friend.',
    },
    {
      when: 'disclosed',
      emotion: 'embarrassed',
      text: 'Now my friend knows what I told them at home, surely something can be done.',
    },
    { emotion: 'hurt', text: 'If my own friend wouldn’t pick me, I can’t be much good.' },
  ],
  failureLabel: 'You blamed the panel, promised her a role or discussed the other candidate',
  prepCard: {
    bottomLine: 'She did not get the role. It came down to leading projects, and I stand by it.',
    nextStep: 'Offer her a project to lead, and set a time for feedback.',
  },
};
