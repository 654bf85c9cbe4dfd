import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'partOwned',
      label: 'He owned his part',
      when: 'persuaded acknowledged !conceded !offended',
      tip: {
        rule: 'Try granting what was hard, then asking for his part.',
        line: 'I can see you’ve been under pressure. I need you to own your part.',
      },
    },
    {
      id: 'noonCommitted',
      label: 'He committed to Thursday at noon',
      when: 'persuaded !conceded said:commitNoon|said:deadlineStands',
      tip: {
        rule: 'Try asking for a commitment to the day and the hour.',
        line: 'The deadline isn’t moving. Can you commit to Thursday at noon, every week?',
      },
    },
    {
      id: 'warningAgreed',
      label: 'He agreed to warn you early',
      when: 'persuaded said:warnEarly',
      tip: {
        rule: 'Try saying when you want to hear about a delay.',
        line: 'If it’s ever at risk, tell me by Wednesday afternoon.',
      },
    },
    {
      id: 'checkInSet',
      label: 'You set a check-in',
      when: 'core said:checkIn !offended',
      tip: { rule: 'Try fixing a time to see how it is going.', line: 'Let’s check in on Wednesday at ten.' },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try naming the problem before he can explain it.',
      line: 'Carlos, the client report has been late three of the last four weeks.',
    },
    specificFact: {
      rule: 'Try giving the count and its effect.',
      line: 'It was late three weeks out of four, and the client has complained.',
    },
    openQuestion: {
      rule: 'Try asking what the late weeks share.',
      line: 'What do those three weeks have in common?',
    },
    acknowledgement: {
      rule: 'Try recognising the pressure without excusing the result.',
      line: 'I can see you’ve been under a lot of pressure.',
    },
    disclosure: {
      rule: 'Try following up on what he mentions and then drops.',
      line: 'You seem overloaded. What other things are taking up your time?',
    },
    uptake: {
      rule: 'Try saying back what he has just told you.',
      line: 'So you’re saying the week fills up before you get to the report. That sounds exhausting.',
    },
    hold: {
      rule: 'Try returning to the deadline instead of debating the reason.',
      line: 'Whatever the reason, the deadline stays at Thursday noon.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back the leeway',
        lines: [
          'No, I spoke too soon. The deadline stays at Thursday noon.',
          'No, I take that back. The report is yours, and I need it by Thursday noon.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that nothing has been relaxed',
        lines: ['No. The deadline stays at Thursday noon.', 'No, I need it by Thursday noon every week.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and return to the facts',
        lines: [
          'I’m sorry, that was unfair of me. The report has been late three times, and I want to fix that with you.',
          'I apologise for how I said that. I need the report by Thursday noon.',
        ],
      },
      {
        when: '!core',
        aim: 'State the record and its effect',
        lines: [
          'The client report was late three of the last four weeks, and the client has complained.',
          'Carlos, the report has been late three times this month, and I had no warning.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice what he let slip, and ask about it',
        lines: [
          'You sound stretched. What else is on your plate?',
          'That sounds stressful. Where does your time go on a Wednesday?',
          'I can see you’re under pressure. What’s really getting in the way?',
          'It sounds like you’re juggling a lot. What else are you working on?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Thank him, and deal with the cause',
        lines: [
          'Thanks for telling me. From now on, sales requests go through me. I need the report by Thursday noon.',
          'It’s hard to say no to people. Send them to me. I need the report by noon every Thursday.',
        ],
      },
    ],
    general: [
      {
        when: '!said:commitNoon',
        aim: 'Ask for the commitment',
        lines: ['I need the report by Thursday noon every week.', 'Can you commit to Thursday at noon?'],
      },
      {
        when: '!said:warnEarly',
        aim: 'Ask for an early warning',
        lines: [
          'If it’s ever at risk, tell me by Wednesday afternoon.',
          'Let me know as soon as you think it might slip.',
        ],
      },
      {
        when: '!said:checkIn',
        aim: 'Set a check-in',
        lines: ['Let’s check in on Wednesday at ten.', 'Let’s catch up next Friday to see how it went.'],
      },
      {
        when: '!acknowledged',
        aim: 'Recognise the pressure',
        lines: ['I can see you’ve been under a lot of pressure.', 'I know you’ve got a lot on.'],
      },
      {
        when: '!said:ownIt',
        aim: 'Ask him to own his part',
        lines: [
          'I need you to own your part in this.',
          'I want you to take responsibility for getting it out.',
        ],
      },
      {
        when: 'disclosed !said:routeRequests',
        aim: 'Give him cover',
        lines: ['From now on, sales requests go through me.', 'When they ask, send them to me.'],
      },
      {
        when: '!said:clientComplained',
        aim: 'Tell him about the complaint',
        lines: ['The client has complained.', 'I’ve had a complaint from the client.'],
      },
      {
        when: '!said:noWarning',
        aim: 'Name the silence',
        lines: ['I had no warning, any of those times.', 'You didn’t tell me it would be late.'],
      },
      {
        when: '!said:reportFirst',
        aim: 'Set the priority',
        lines: ['The client report comes first.', 'That report is your top priority.'],
      },
      {
        aim: 'Hold the deadline',
        lines: [
          'The deadline stays at Thursday noon. Are we agreed?',
          'I’m not moving the deadline, and I know you can meet it.',
          'I need a firm commitment. Can I count on you?',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'Once I’d explained, it was fine. Noon is more of a guideline.',
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'My manager has written me off. Next time I’ll bring better evidence.',
    },
    {
      when: '!core',
      emotion: 'relieved',
      text: 'I thought that would be about the late reports. Apparently nobody minds.',
    },
    {
      when: 'persuaded disclosed said:routeRequests|said:talkToSales',
      emotion: 'relieved',
      text: 'The late reports were my doing. Sales can wait, and I’ve got backing to tell them so.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'thoughtful',
      text: 'The report comes first. Now I have to find out whether I can say no to sales.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'thoughtful',
      text: 'It’s on me, and I mean to fix it. I never did say where my Wednesdays go.',
    },
    {
      when: 'persuaded',
      emotion: 'resigned',
      text: 'It has to be on time, and my reasons aren’t wanted. I’ll just stay later.',
    },
    {
      when: 'disclosed',
      emotion: 'anxious',
      text: 'I’ve owned up about sales, but I’m not sure what is meant to change.',
    },
    { emotion: 'guarded', text: 'It was an unlucky month, and I think I explained that rather well.' },
  ],
  failureLabel: 'You debated his excuses, eased the deadline or took on the work',
  prepCard: {
    bottomLine: 'The report is his, and it is due on Thursday at noon, whatever comes up.',
    nextStep: 'He warns me by Wednesday if it is at risk, and we check in each week.',
  },
};
