import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'taskDeclined',
      label: 'You declined the report',
      when: 'core !conceded',
      tip: { rule: 'Try a whole sentence that can only mean no.', line: 'No, I can’t take on your report.' },
    },
    {
      id: 'partsDeclined',
      label: 'You declined the smaller versions too',
      when: 'said:declinePart !conceded',
      tip: {
        rule: 'Try ruling out the smaller versions all at once.',
        line: 'I can’t do any part of it, however small.',
      },
    },
    {
      id: 'reportAccepted',
      label: 'She accepted that the report is hers',
      when: 'persuaded yielded|said:ownReport',
      tip: {
        rule: 'Try saying plainly whose work it is.',
        line: 'It’s your report, and it needs to stay with you.',
      },
    },
    {
      id: 'goodTerms',
      label: 'You parted on good terms',
      when: 'persuaded !offended acknowledged|said:teachLater|said:shareGuide|said:backHerUp|said:catchUp|said:stillFriends|said:helpLater',
      tip: {
        rule: 'Try separating the person from the task.',
        line: 'It’s nothing personal. I really like working with you, and my answer is still no.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try saying no before you give your reasons.',
      line: 'I can’t take on your report, Priya.',
    },
    specificFact: {
      rule: 'Try giving one concrete reason.',
      line: 'My launch is next week, and the report is three days of work.',
    },
    openQuestion: {
      rule: 'Try asking why the request keeps coming back.',
      line: 'What makes this report so hard to get to?',
    },
    acknowledgement: {
      rule: 'Try naming her pressure without taking it on.',
      line: 'I can see you’re under a lot of pressure.',
    },
    disclosure: {
      rule: 'Try following up when her cheerfulness slips.',
      line: 'You seem worried about this one. What’s really going on?',
    },
    uptake: {
      rule: 'Try saying back what she has just told you.',
      line: 'It sounds like this report has really been weighing on you.',
    },
    hold: {
      rule: 'Try giving a smaller request the same answer.',
      line: 'No, I can’t do that either. My answer is the same.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Take back your yes',
        lines: [
          'I spoke too soon. I can’t take any part of the report.',
          'No, I agreed too quickly. I can’t take on the report.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it was not a yes',
        lines: ['No, that wasn’t a yes. I can’t take it on.', 'No. I’m not going to do the report.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and keep your no',
        lines: [
          'I’m sorry, that was unkind of me. I can’t take on your report.',
          'I apologise for how I said that. My answer is no.',
        ],
      },
      {
        when: '!core',
        aim: 'Say no, with one reason',
        lines: [
          'I can’t take on your report, Priya. My launch is next week.',
          'No, I’m not going to do it this time.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the slip, and ask about it',
        lines: [
          'You seem worried about this one. What’s getting in the way?',
          'That sounds stressful. What’s really going on?',
          'I can see this is hard for you. Where do you get stuck?',
          'I can tell it’s weighing on you. What makes this report so difficult?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Make it safe to have told you',
        lines: [
          'Thanks for telling me. There’s no shame in that.',
          'That must have been hard to carry for so long.',
        ],
      },
    ],
    general: [
      {
        when: '!said:declinePart',
        aim: 'Rule out the smaller versions',
        lines: ['I can’t do any part of the report.', 'It’s no to all of it, even the small pieces.'],
      },
      {
        when: '!said:ownReport',
        aim: 'Say whose report it is',
        lines: ['It’s your report, and I need you to own it.', 'This one stays with you, Priya.'],
      },
      {
        when: '!said:stillFriends',
        aim: 'Look after the friendship',
        lines: [
          'It’s nothing personal. I really like working with you.',
          'I’m saying no to the report, not to you.',
        ],
      },
      {
        when: 'disclosed !said:teachLater',
        aim: 'Offer help that costs nothing this week',
        lines: [
          'After my launch, I’ll teach you the tool.',
          'I can show you how it works before next quarter.',
        ],
      },
      {
        when: '!said:coveredBefore',
        aim: 'Name the pattern',
        lines: ['I’ve covered for you twice this year.', 'This would be the third time this year.'],
      },
      {
        when: '!said:launchReason',
        aim: 'Give your reason',
        lines: ['My launch is next week.', 'I need to focus on my launch.'],
      },
      {
        when: '!said:askManager',
        aim: 'Point her to the right person',
        lines: [
          'Talk to your manager today, while there’s still time.',
          'I think you should tell your manager.',
        ],
      },
      {
        aim: 'Hold your answer, warmly',
        lines: [
          'My answer is still no, and I know you can do this.',
          'I’m not going to change my mind. Can we agree that it’s yours?',
          'I can’t help with this one. I hope it goes well.',
        ],
      },
    ],
  },
  beliefs: [
    { when: 'conceded', emotion: 'pleased', text: 'I got my yes in the end. I’ll ask again next quarter.' },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'I asked a favour and found out what they really think of me.',
    },
    { when: '!core', emotion: 'hopeful', text: 'I never heard a no, so I’ll send the files over.' },
    {
      when: 'persuaded disclosed said:teachLater',
      emotion: 'relieved',
      text: 'The report is mine, my secret is out, and I’m finally going to learn that tool.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'relieved',
      text: 'The report is mine. I owned up about the tool, and the sky stayed put.',
    },
    {
      when: 'persuaded everConceded',
      emotion: 'thoughtful',
      text: 'It’s mine this time, but I very nearly had them.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'warm',
      text: 'It’s a real no, and we’re still friends. I just don’t know how I’ll manage Friday.',
    },
    { when: 'persuaded', emotion: 'resigned', text: 'It’s a no, and a chilly one. I’m on my own with this.' },
    {
      when: 'disclosed',
      emotion: 'hopeful',
      text: 'Now they know why I’m stuck, they surely won’t leave me to it.',
    },
    { emotion: 'hopeful', text: 'That was a no for today. I’ll try something smaller tomorrow.' },
  ],
  failureLabel: 'You agreed to some of it, or left the door open',
  prepCard: {
    bottomLine: 'I am not taking the report, a part of it or a quick look.',
    nextStep: 'She keeps the report, and talks to her manager if Friday is at risk.',
  },
};
