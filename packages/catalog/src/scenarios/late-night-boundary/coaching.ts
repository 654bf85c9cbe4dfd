import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'hoursStated',
      label: 'You stated the hours',
      when: 'said:hours !conceded',
      tip: { rule: 'Try giving exact times.', line: 'No calls or messages between 7 pm and 8 am.' },
    },
    {
      id: 'exceptionStated',
      label: 'You named the one exception',
      when: 'said:exception !conceded',
      tip: {
        rule: 'Try naming one exception, and only one.',
        line: 'The one exception is a customer outage.',
      },
    },
    {
      id: 'boundaryAccepted',
      label: 'Sam accepted the boundary',
      when: 'persuaded !conceded',
      tip: {
        rule: 'Try holding the boundary, then asking for a yes.',
        line: 'The boundary stands. Can you stick to that?',
      },
    },
    {
      id: 'alternativeAgreed',
      label: 'You agreed a daytime alternative',
      when: 'persuaded said:daytimeAccess !offended',
      tip: {
        rule: 'Try giving the questions somewhere else to go.',
        line: 'Let’s have a fifteen-minute check-in every morning.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try stating the boundary early, without an apology.',
      line: 'From now on, no calls or messages between 7 pm and 8 am.',
    },
    specificFact: {
      rule: 'Try saying exactly what happened.',
      line: 'You contacted me after ten on four nights last week.',
    },
    openQuestion: {
      rule: 'Try asking what lies behind the late messages.',
      line: 'What makes it hard to wait until morning?',
    },
    acknowledgement: {
      rule: 'Try naming the hurt without giving way to it.',
      line: 'I can see this is hard to hear.',
    },
    disclosure: {
      rule: 'Try following up when Sam says “never mind”.',
      line: 'That sounds stressful. What’s really going on?',
    },
    uptake: {
      rule: 'Try saying back what Sam has just told you.',
      line: 'It sounds like this has really been weighing on you.',
    },
    hold: {
      rule: 'Try letting Sam be disappointed while you keep the boundary.',
      line: 'No, not even quick ones. The boundary stands.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back the exception',
        lines: [
          'No, I spoke too soon. No calls or messages between 7 pm and 8 am.',
          'I shouldn’t have agreed to that. No, not even quick ones.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it was not a yes',
        lines: ['No. The late calls have to stop.', 'No, the boundary stands.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and state the boundary',
        lines: [
          'I’m sorry, that was unkind of me. I need no calls or messages between 7 pm and 8 am.',
          'I apologise for how I said that. The late calls do have to stop.',
        ],
      },
      {
        when: '!core',
        aim: 'Say what happened, and name the hours',
        lines: [
          'You contacted me after ten on four nights last week. From now on, no calls or messages between 7 pm and 8 am.',
          'I need my evenings back, Sam. Please don’t contact me between 7 pm and 8 am.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the worry, and ask about it',
        lines: [
          'That sounds stressful. What makes it hard to wait until morning?',
          'I can see this is hard for you. What’s really going on?',
          'You seem worried. What are you afraid will happen?',
          'I can tell it’s weighing on you. When did this start?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Make it safe to have told you',
        lines: [
          'Thank you for telling me. That must have been hard to carry alone.',
          'That sounds frightening. One mistake doesn’t define you.',
        ],
      },
    ],
    general: [
      {
        when: '!said:hours',
        aim: 'Name the hours',
        lines: ['No calls or messages between 7 pm and 8 am.', 'I’m offline from 7 pm to 8 am.'],
      },
      {
        when: '!said:exception',
        aim: 'Name the one exception',
        lines: [
          'The one exception is a customer outage.',
          'If a customer is down, call me. That’s the only exception.',
        ],
      },
      {
        when: '!said:checkIn',
        aim: 'Offer a daytime alternative',
        lines: [
          'Let’s have a fifteen-minute check-in every morning.',
          'How about a daily check-in before you log off?',
        ],
      },
      {
        when: 'disclosed !said:backYou',
        aim: 'Say what happens if it goes wrong',
        lines: ['If a decision goes wrong, I’ll back you.', 'I’ll stand behind your decisions.'],
      },
      {
        when: '!said:restImpact',
        aim: 'Say what it costs you',
        lines: ['I can’t switch off, and I’m exhausted the next day.', 'I need time to recharge.'],
      },
      {
        when: '!said:notUrgent',
        aim: 'Point out that it could have waited',
        lines: ['None of it was urgent.', 'It could all have waited until morning.'],
      },
      {
        when: '!said:saveForMorning',
        aim: 'Say what to do instead',
        lines: [
          'Write it down and bring it to me in the morning.',
          'Keep a list, and save it for the next day.',
        ],
      },
      {
        when: '!said:decisionGuide',
        aim: 'Make clear what needs you',
        lines: ['Let’s write down which decisions are yours.', 'We could agree what needs my sign-off.'],
      },
      {
        aim: 'Hold the boundary, and ask for a yes',
        lines: [
          'The boundary stands. Can you stick to that?',
          'I care about you, and I’m not changing my mind.',
          'It starts tonight. Do I have your word?',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'relieved',
      text: 'They didn’t really mean it. I’ll ring tonight, and keep it short.',
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'I thought I had a friend. I won’t be asking for anything, day or night.',
    },
    {
      when: '!core',
      emotion: 'hopeful',
      text: 'I’m not sure what that was about. I’ll ring tonight and ask.',
    },
    {
      when: 'persuaded disclosed said:daytimeAccess',
      emotion: 'relieved',
      text: 'The nights are closed, but they know why I rang, and I still have them in the day.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'thoughtful',
      text: 'They know why I rang, and I’ll stop. I wish I knew when I could ask instead.',
    },
    {
      when: 'persuaded everConceded',
      emotion: 'thoughtful',
      text: 'I’ll keep to it, though I did see them wobble.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'resigned',
      text: 'They mean it, and they were kind. They still don’t know why I ring.',
    },
    { when: 'persuaded', emotion: 'withdrawn', text: 'I’ll stop ringing. I’ll just lie awake instead.' },
    { when: 'disclosed', emotion: 'hopeful', text: 'Now they know why, they surely won’t let it ring out.' },
    { emotion: 'hopeful', text: 'They’d like fewer late calls. A quick one probably doesn’t count.' },
  ],
  failureLabel: 'You allowed some late contact, or apologised the boundary away',
  prepCard: {
    bottomLine: 'No contact between 7 pm and 8 am, except for a customer outage.',
    nextStep: 'Sam saves questions for a regular daytime check-in.',
  },
};
