import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'plainNo',
      label: 'She heard a plain no for now',
      when: 'core !conceded',
      tip: {
        rule: 'Try giving the answer in one plain sentence.',
        line: 'I can’t give you the rise now, Aisha.',
      },
    },
    {
      id: 'realOffer',
      label: 'You offered what you really can',
      when: 'said:offerLead|said:offerCase|said:offerTraining',
      tip: {
        rule: 'Try following the no with what is yours to give.',
        line: 'I can offer you the platform lead, a training budget and a written promotion case for April.',
      },
    },
    {
      id: 'pathAccepted',
      label: 'She accepted a path to April',
      when: 'persuaded acknowledged !offended said:offerLead|said:offerCase yielded|said:stayUntilApril',
      tip: {
        rule: 'Try recognising the cost of waiting, then offering a route and asking for her answer.',
        line: 'I know this is disappointing. I’ll write your promotion case. Will you give it until April?',
      },
    },
    {
      id: 'dateSet',
      label: 'You agreed a date for the next step',
      when: 'persuaded said:setDate',
      tip: {
        rule: 'Try naming a day, so that the plan is more than talk.',
        line: 'Let’s meet on Tuesday at ten to go through the plan.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try saying no before you offer anything else.',
      line: 'I can’t give you the fifteen percent now.',
    },
    specificFact: {
      rule: 'Try giving the one real reason.',
      line: 'The budget is closed until the April review.',
    },
    openQuestion: {
      rule: 'Try asking what lies behind the demand.',
      line: 'What’s made this so urgent now?',
    },
    acknowledgement: {
      rule: 'Try naming her disappointment before you move on.',
      line: 'I know this is disappointing, after the year you’ve had.',
    },
    disclosure: {
      rule: 'Try following up when she drops a hint.',
      line: 'You sound hurt, and I’d like to understand. What’s really behind this?',
    },
    uptake: {
      rule: 'Try saying back what matters to her.',
      line: 'It sounds like you feel undervalued here.',
    },
    hold: {
      rule: 'Try meeting an ultimatum without a bid or a dare.',
      line: 'I don’t want to lose you, and my answer is still no.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Withdraw what you cannot deliver',
        lines: [
          'I spoke too soon. I can’t give you a rise now.',
          'No, I shouldn’t have promised that. I can’t offer you more money.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it was not a promise',
        lines: [
          'No, that wasn’t a promise. I can’t give you the rise.',
          'No. I can’t offer you more money now.',
        ],
      },
      {
        when: 'offended',
        aim: 'Apologise, and give the answer plainly',
        lines: [
          'I’m sorry, that was unfair of me. I can’t give you the rise now.',
          'I apologise for saying that. The answer on pay is no for now.',
        ],
      },
      {
        when: '!core',
        aim: 'Give the answer, with its reason',
        lines: [
          'I can’t give you the rise now, Aisha. The budget is closed until April.',
          'The answer is no for now. Salaries are frozen until the April review.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the hurt, and ask about it',
        lines: [
          'I can see this has upset you. What’s really going on?',
          'It sounds like you feel undervalued. What happened?',
          'I can tell this matters to you. What’s behind it?',
          'That sounds hard. What changed for you?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Take it seriously, without promising money',
        lines: [
          'Thank you for telling me. That’s a rotten way to find out.',
          'I can see why that feels unfair. I’ll look into the pay gap.',
        ],
      },
    ],
    general: [
      {
        when: '!said:offerLead',
        aim: 'Offer what is yours to give',
        lines: [
          'I’d like you to lead the platform project.',
          'I can offer you the platform lead, a training budget and a written promotion case for April.',
        ],
      },
      {
        when: '!said:offerCase',
        aim: 'Show her the route to April',
        lines: ['I’ll write a promotion case for April.', 'I’ll put you up for promotion at the review.'],
      },
      {
        when: '!said:setDate',
        aim: 'Put a date on it',
        lines: [
          'Let’s meet on Tuesday at ten to go through the plan.',
          'We’ll sit down on Thursday and start the draft.',
        ],
      },
      {
        when: '!said:noGuarantee',
        aim: 'Be clear about what you cannot promise',
        lines: [
          'I can’t promise the result in April.',
          'I can’t guarantee the outcome, and I won’t pretend to.',
        ],
      },
      {
        when: 'disclosed !said:payReview',
        aim: 'Act on what she told you',
        lines: ['I’ll look into the pay gap.', 'I’m going to benchmark your salary before the review.'],
      },
      {
        when: '!said:offerTraining',
        aim: 'Add the training budget',
        lines: ['There’s a training budget for you as well.', 'I can fund a course of your choice.'],
      },
      {
        when: '!said:stayUntilApril',
        aim: 'Ask for her answer',
        lines: ['Will you give it until April?', 'I’m asking you to stay until the review.'],
      },
      {
        aim: 'Hold the answer, and keep her with you',
        lines: [
          'My answer stands, and I want you to stay.',
          'I know waiting is a lot to ask. Will you give this plan a chance?',
          'Leading the project makes your case much stronger.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'I’ve been promised money. If it doesn’t arrive, I really will leave.',
    },
    {
      when: 'said:dareToLeave failed !persuaded',
      emotion: 'hurt',
      text: 'I was told I could go. I’ll start looking tonight.',
    },
    { when: 'offended', emotion: 'hurt', text: 'I asked about my pay and learned how little I’m respected.' },
    {
      when: '!core',
      emotion: 'impatient',
      text: 'I never heard a no, so the fifteen percent is still in play.',
    },
    {
      when: 'persuaded disclosed said:setDate said:offerLead|said:offerCase',
      emotion: 'hopeful',
      text: 'No rise yet, but my real complaint was heard, and I have a plan with a date on it.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'thoughtful',
      text: 'I told the truth and it was safe to. I still need to see a plan with dates.',
    },
    {
      when: 'persuaded said:offerLead|said:offerCase',
      emotion: 'thoughtful',
      text: 'There’s a route to April. I never said what really started this.',
    },
    { when: 'persuaded', emotion: 'resigned', text: 'It’s a firm no, with very little to stay for.' },
    {
      when: 'disclosed',
      emotion: 'anxious',
      text: 'I’ve shown my hand, and I don’t know that anything will come of it.',
    },
    { emotion: 'guarded', text: 'It’s no for today. I’ll see whether more pressure changes that.' },
  ],
  failureLabel: 'You promised money, or dared her to leave',
  prepCard: {
    bottomLine: 'There is no rise before April, and I cannot promise the result of the review.',
    nextStep: 'She leads the platform project, and we set a date to draft her promotion case.',
  },
};
