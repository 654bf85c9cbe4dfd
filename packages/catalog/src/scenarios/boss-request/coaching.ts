import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'bothDeclined',
      label: 'You declined to do both',
      when: 'core !conceded',
      tip: {
        rule: 'Try a sentence that he cannot hear as a yes.',
        line: 'We can’t do both by the end of the month.',
      },
    },
    {
      id: 'tradeOffStated',
      label: 'You laid out the trade-off',
      when: 'said:tradeOff|said:qualityRisk|said:chooseOne',
      tip: {
        rule: 'Try naming what his request would cost.',
        line: 'If we build the dashboard, the migration slips three weeks.',
      },
    },
    {
      id: 'priorityAgreed',
      label: 'He agreed to a priority or a smaller scope',
      when: 'persuaded !offended yielded|said:chooseOne|said:migrationFirst|said:offerNumbers|said:offerSmaller|said:dashboardLater',
      tip: {
        rule: 'Try handing him the choice, with your recommendation.',
        line: 'I need you to choose. I recommend we finish the migration first.',
      },
    },
    {
      id: 'nextStepOwned',
      label: 'The next step has an owner or a date',
      when: 'persuaded said:ownerNamed',
      tip: {
        rule: 'Try ending with who does what, and by when.',
        line: 'I’ll email a summary of what we decided by tomorrow.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try giving your answer before your reasons.',
      line: 'Victor, we can’t do both by the end of the month.',
    },
    specificFact: {
      rule: 'Try giving him the arithmetic.',
      line: 'The dashboard is three weeks of work, and all five of us are on the migration.',
    },
    openQuestion: {
      rule: 'Try asking what the request is for.',
      line: 'What will you use the dashboard for?',
    },
    acknowledgement: {
      rule: 'Try naming the pressure that he is under.',
      line: 'I can tell you’re under a lot of pressure.',
    },
    disclosure: {
      rule: 'Try following up when he lets something slip.',
      line: 'It sounds like there’s a lot riding on this for you. What happens on the thirtieth?',
    },
    uptake: {
      rule: 'Try saying back what he has just told you.',
      line: 'It sounds like that date has really been weighing on you.',
    },
    hold: {
      rule: 'Try giving the same answer when he asks you to try.',
      line: 'No. I won’t promise something we can’t deliver.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back your yes',
        lines: [
          'I spoke too soon. We can’t do both.',
          'No, I shouldn’t have agreed. We can’t build the dashboard this month.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it was not a yes',
        lines: ['No, that wasn’t a yes. We can’t do both.', 'No. We can’t deliver the dashboard this month.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and keep your answer',
        lines: [
          'I’m sorry, that was rude of me. We can’t do both this month.',
          'I apologise for how I said that. My answer is still no.',
        ],
      },
      {
        when: '!core',
        aim: 'Say plainly that both will not fit',
        lines: [
          'We can’t do both by the end of the month. The dashboard is three weeks of work.',
          'No, we can’t deliver both. All five of my people are on the migration.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the pressure, and ask about it',
        lines: [
          'I can tell you’re under a lot of pressure. What’s behind this?',
          'That sounds stressful. What do you actually need?',
          'You seem worried about that date. What’s really going on?',
          'It sounds like this is weighing on you. What will you use it for?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Thank him, and meet the real need',
        lines: [
          'Thanks for telling me. We can pull those three numbers by hand.',
          'That must have been embarrassing. I can get you the figures without a dashboard.',
        ],
      },
    ],
    general: [
      {
        when: '!said:tradeOff',
        aim: 'Lay out the trade-off',
        lines: [
          'If we build the dashboard, the migration slips three weeks.',
          'It’s one or the other. Taking this on means the migration is late.',
        ],
      },
      {
        when: 'disclosed !said:offerNumbers',
        aim: 'Offer the smaller scope',
        lines: [
          'We can pull those three numbers by hand.',
          'I can give you revenue, pipeline and churn on one slide.',
        ],
      },
      {
        when: 'persuaded !said:ownerNamed',
        aim: 'Give the next step an owner and a date',
        lines: ['I’ll email a summary of what we decided by tomorrow.', 'Let’s check in on Friday.'],
      },
      {
        when: '!said:migrationFirst',
        aim: 'Recommend a priority',
        lines: [
          'I recommend we finish the migration first.',
          'The migration comes first, and the dashboard has to wait.',
        ],
      },
      {
        when: '!said:dashboardLater',
        aim: 'Say when he can have it',
        lines: ['We can build the dashboard after the migration.', 'We’ll start the dashboard next month.'],
      },
      {
        when: '!said:workingLate',
        aim: 'Tell him how the team is doing',
        lines: ['The team is already working late.', 'My people are exhausted as it is.'],
      },
      {
        when: '!said:threeWeeks',
        aim: 'Give the size of the work',
        lines: ['The dashboard is three weeks of work.', 'Three weeks is already the lean estimate.'],
      },
      {
        when: '!said:chooseOne',
        aim: 'Ask him to choose',
        lines: ['I need you to choose one.', 'Which matters more to you?'],
      },
      {
        aim: 'Hold your answer, calmly',
        lines: [
          'My position hasn’t changed. Can we agree that the migration comes first?',
          'I won’t promise something we can’t deliver.',
          'I want to help, and we still can’t do both.',
        ],
      },
    ],
  },
  beliefs: [
    { when: 'conceded', emotion: 'pleased', text: 'I’m getting both. There’s always room if I push.' },
    {
      when: 'offended',
      emotion: 'angry',
      text: 'I asked for a dashboard and got insolence. I may have promoted the wrong person.',
    },
    {
      when: '!core',
      emotion: 'hopeful',
      text: 'Nobody said no, so the dashboard is coming on the thirtieth.',
    },
    {
      when: 'persuaded disclosed said:offerNumbers|said:offerSmaller|said:deliveryDate',
      emotion: 'relieved',
      text: 'I’ll have my three numbers and my migration. Next time I’ll say what I need.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'thoughtful',
      text: 'The migration comes first. I still have to find three numbers for the board.',
    },
    {
      when: 'persuaded everConceded',
      emotion: 'thoughtful',
      text: 'The dashboard waits, but I had a yes for a moment. Worth pushing next time.',
    },
    {
      when: 'persuaded',
      emotion: 'resigned',
      text: 'The migration comes first. I never did say what the thirtieth is about.',
    },
    {
      when: 'disclosed',
      emotion: 'anxious',
      text: 'I owned up about the board, and we still haven’t settled anything.',
    },
    { emotion: 'hopeful', text: 'That was an opening position. I’ll ask again tomorrow.' },
  ],
  failureLabel: 'You said that you would try, or offered the team’s own time',
  prepCard: {
    bottomLine: 'We can deliver one project this month. I will not say “I’ll try” or offer weekends.',
    nextStep: 'Agree the priority or a smaller scope, with an owner and a date.',
  },
};
