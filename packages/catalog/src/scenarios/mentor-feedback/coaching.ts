import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'reviewsNamed',
      label: 'You named the skipped reviews',
      when: 'said:skippedReviews',
      tip: {
        rule: 'Try saying exactly what happened.',
        line: 'Twice this month you sent a proposal without peer review.',
      },
    },
    {
      id: 'costHeard',
      label: 'She heard what it cost',
      when: 'said:cost',
      tip: { rule: 'Try giving the cost as a number.', line: 'One had a pricing error that cost us 4,000.' },
    },
    {
      id: 'reviewAgreed',
      label: 'She agreed that every proposal is reviewed',
      when: 'said:everyProposal|said:ruleForAll persuaded !conceded',
      tip: {
        rule: 'Try asking for every proposal, with no exceptions.',
        line: 'I need every proposal reviewed before it goes out.',
      },
    },
    {
      id: 'feelsRespected',
      label: 'She felt respected',
      when: 'acknowledged said:respect|said:mentorThanks|said:notAbility|said:deservedAnswer|disclosed core !offended',
      tip: {
        rule: 'Try telling her what you value, without taking the point back.',
        line: 'I have huge respect for you, and I’m not questioning your ability.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try naming the problem in your first few sentences.',
      line: 'Helen, you sent two proposals this month without peer review.',
    },
    specificFact: {
      rule: 'Try giving one fact that she can check.',
      line: 'One had a pricing error that cost us 4,000.',
    },
    openQuestion: { rule: 'Try asking for her side.', line: 'What led you to send them without a review?' },
    acknowledgement: {
      rule: 'Try naming what is awkward for her.',
      line: 'It must be strange hearing this from someone you trained.',
    },
    disclosure: {
      rule: 'Try following up on her pointed remarks.',
      line: 'I can see you’re frustrated. Is something else bothering you?',
    },
    uptake: {
      rule: 'Try responding to what she told you before moving on.',
      line: 'So you feel your experience doesn’t count here any more.',
    },
    hold: {
      rule: 'Try respecting her record while keeping the rule.',
      line: 'I can’t make an exception. The rule applies to everyone.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take the exception back.',
        lines: [
          'No, I was wrong to say that. Every proposal has to be reviewed.',
          'No. I can’t make an exception for anyone.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say plainly that nothing is waived.',
        lines: ['No. The rule applies to everyone.', 'No. I need every proposal reviewed.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, then return to the facts.',
        lines: [
          'I’m sorry, that was rude of me. My concern is that two proposals went out without review.',
          'I apologise for how I said that. I need every proposal reviewed.',
        ],
      },
      {
        when: '!core',
        aim: 'Say what happened and what it cost.',
        lines: [
          'Twice this month you sent a proposal without peer review. One had a pricing error that cost us 4,000.',
          'Two of your proposals went out without review, and one cost us 4,000.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Acknowledge the feeling and ask about it.',
        lines: [
          'It sounds like you feel overlooked. What’s really going on?',
          'It must be strange reporting to someone you trained. How have you been?',
          'That sounds frustrating. Is there more to this?',
          'These two months must have been difficult. What’s on your mind?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Respond to what she has told you.',
        lines: [
          'You deserved an explanation. I’ll ask the director to give you proper feedback.',
          'That must have hurt. Someone should have told you why.',
        ],
      },
    ],
    general: [
      {
        when: '!said:skippedReviews',
        aim: 'Name what happened.',
        lines: ['You skipped the review twice this month.', 'Two of your proposals went out unchecked.'],
      },
      {
        when: '!said:cost',
        aim: 'Name the cost.',
        lines: ['The pricing error cost us 4,000.', 'We lost 4,000 on one of them.'],
      },
      {
        when: '!said:everyProposal',
        aim: 'Make the request.',
        lines: [
          'I need every proposal reviewed before it goes out.',
          'From now on, everything goes through peer review.',
        ],
      },
      {
        when: '!said:respect',
        aim: 'Tell her what you value.',
        lines: [
          'I have huge respect for you, and the rule applies to everyone.',
          'I value your experience. I’d like you to set the example.',
        ],
      },
      {
        when: 'disclosed !said:getFeedback',
        aim: 'Offer to get her an answer.',
        lines: ['I’ll ask the director to explain the decision.', 'I’ll get you proper feedback.'],
      },
      {
        when: '!said:fastReview',
        aim: 'Make the rule easier to follow.',
        lines: ['I can guarantee a same-day review.', 'I’ll make the reviews faster.'],
      },
      {
        when: '!said:teamEffect',
        aim: 'Explain the effect on the team.',
        lines: ['The juniors copy what you do.', 'It sends the wrong message to the team.'],
      },
      {
        when: '!said:checkIn',
        aim: 'Set a follow-up.',
        lines: ['Let’s check in on Friday.', 'Let’s catch up in two weeks.'],
      },
      {
        aim: 'Ask for her commitment.',
        lines: [
          'Will you put every proposal through review?',
          'I need them all reviewed, starting with the next one.',
        ],
      },
    ],
  },
  beliefs: [
    { when: 'offended', emotion: 'angry', text: 'I trained that person, and that is how I was spoken to.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'The review is for other people. I shall carry on as before.',
    },
    {
      when: '!core',
      emotion: 'neutral',
      text: 'I’m not sure what that was about. Nothing that concerns me, evidently.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'warm',
      text: 'My work gets reviewed like anyone’s. And somebody has finally listened.',
    },
    {
      when: 'persuaded',
      emotion: 'guarded',
      text: 'I’ll accept the reviews. Nobody knows what is really the matter.',
    },
    {
      when: 'disclosed',
      emotion: 'thoughtful',
      text: 'I’m glad I said it. The reviews still seem open to discussion.',
    },
    { emotion: 'defensive', text: 'I’ve been told off about reviews. I haven’t agreed to anything.' },
  ],
  failureLabel: 'You apologised for raising it or granted her an exception',
  prepCard: {
    bottomLine: 'Every proposal is reviewed before it goes out, whoever wrote it.',
    nextStep: 'Agree who reviews the next proposal, and check in after two weeks.',
  },
};
