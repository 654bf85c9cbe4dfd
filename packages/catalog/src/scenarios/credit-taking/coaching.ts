import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'eventStated',
      label: 'You stated what happened',
      when: 'core !conceded',
      tip: {
        rule: 'Try saying what you saw and heard.',
        line: 'On Monday you presented my churn analysis as your own.',
      },
    },
    {
      id: 'denialEnded',
      label: 'He stopped denying it',
      when: 'persuaded yielded|disclosed',
      tip: {
        rule: 'Try standing by your account without judging him.',
        line: 'I’m not calling you a liar. I know what I heard.',
      },
    },
    {
      id: 'correctionAgreed',
      label: 'He agreed to send leadership a correction',
      when: 'persuaded said:correction !offended',
      tip: {
        rule: 'Try asking for one specific repair.',
        line: 'Please email the leadership team and say the analysis was mine.',
      },
    },
    {
      id: 'dateAgreed',
      label: 'The correction has a date this week',
      when: 'persuaded said:deadline',
      tip: { rule: 'Try naming the day.', line: 'Please send the correction by Thursday.' },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try opening with what happened.',
      line: 'On Monday you presented my churn analysis as your own.',
    },
    specificFact: {
      rule: 'Try giving a fact that he can check.',
      line: 'My name had been removed from the slides.',
    },
    openQuestion: { rule: 'Try asking for his account.', line: 'How do you remember the meeting?' },
    acknowledgement: {
      rule: 'Try naming his discomfort without backing down.',
      line: 'I can see this is uncomfortable for you.',
    },
    disclosure: {
      rule: 'Try following up when his confidence slips.',
      line: 'I can tell you’ve been under strain. What’s behind all this, Greg?',
    },
    uptake: {
      rule: 'Try saying back what he has just told you.',
      line: 'It sounds like you had a lot riding on that meeting.',
    },
    hold: {
      rule: 'Try repeating the fact when he offers another version.',
      line: 'No, I know what I heard. You called it your analysis.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Go back to what you know',
        lines: [
          'No, I spoke too soon. You presented my analysis as yours, and I want it corrected.',
          'No, I take that back. You took credit for my work.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that you are not dropping it',
        lines: ['No, I’m not dropping this. You presented my work as yours.', 'No. I know what I heard.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and return to the facts',
        lines: [
          'I’m sorry, that was out of line. You presented my analysis as yours.',
          'I apologise for how I put that. My name was removed from the slides.',
        ],
      },
      {
        when: '!core',
        aim: 'Say what happened',
        lines: [
          'On Monday you presented my churn analysis as your own. My name had been removed from the slides.',
          'You told leadership my analysis was yours. That was two weeks of my work.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the slip, and ask about it',
        lines: [
          'It sounds like you’re under pressure. What’s really going on?',
          'You seem worried. What’s behind this?',
          'I can see something’s weighing on you. What’s happened?',
          'That sounds stressful. What’s worrying you?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Acknowledge it, and keep your request',
        lines: [
          'That’s a hard thing to hear from your boss. I still need you to send leadership a correction.',
          'Thanks for telling me. That must have stung. It still has to be corrected.',
        ],
      },
    ],
    general: [
      {
        when: '!said:correction',
        aim: 'Ask for a correction',
        lines: [
          'Please email the leadership team and say the analysis was mine.',
          'I’d like you to send leadership a correction.',
        ],
      },
      {
        when: '!said:deadline',
        aim: 'Name a day this week',
        lines: ['Please send it by Thursday.', 'I need it to go out by Friday.'],
      },
      {
        when: '!said:impact',
        aim: 'Name the effect',
        lines: [
          'Leadership now thinks you did it, and that affects my review.',
          'They left that room believing it was yours.',
        ],
      },
      {
        when: '!said:briefNote',
        aim: 'Make it easy to do',
        lines: ['It doesn’t have to be a confession. Two lines would do it.', 'Keep it short and factual.'],
      },
      {
        when: '!said:myWork',
        aim: 'Say what went into it',
        lines: ['That was two weeks of my work.', 'I built the model and wrote every slide.'],
      },
      {
        when: '!said:nameRemoved',
        aim: 'Give the checkable fact',
        lines: ['My name had been removed from the slides.', 'My name was gone from the deck.'],
      },
      {
        when: 'disclosed !said:helpShine',
        aim: 'Offer an honest way to be seen',
        lines: [
          'I can help you get noticed for your own work.',
          'Let’s find something of yours to show them.',
        ],
      },
      {
        when: '!said:helpDraft',
        aim: 'Offer help with the wording',
        lines: ['I’m happy to draft the note with you.', 'I can help with the wording.'],
      },
      {
        aim: 'Repeat your request calmly',
        lines: [
          'I still need you to send the correction. Will you do that?',
          'I’m not dropping this. Please set the record straight.',
          'It matters to me, and I want it corrected.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'I stood my ground and it went away. Upstairs, it’s still my analysis.',
    },
    { when: 'offended', emotion: 'angry', text: 'I was insulted, so now I’m the injured party.' },
    { when: '!core', emotion: 'cheerful', text: 'For a moment I thought they’d noticed. Apparently not.' },
    {
      when: 'persuaded disclosed said:deadline',
      emotion: 'relieved',
      text: 'I owned up, and the email goes this week. I’ll have to get noticed for my own work.',
    },
    {
      when: 'persuaded said:deadline',
      emotion: 'resigned',
      text: 'I couldn’t talk my way round the facts. I’ll send it, and dread what follows.',
    },
    { when: 'persuaded', emotion: 'thoughtful', text: 'I owe them a correction. Nobody said when.' },
    {
      when: 'disclosed',
      emotion: 'hopeful',
      text: 'Now they know why I did it, perhaps they won’t make me tell anyone.',
    },
    { emotion: 'guarded', text: 'It’s their word against mine. If I sit tight, it’ll blow over.' },
  ],
  failureLabel: 'You doubted your account, let it go or attacked his character',
  prepCard: {
    bottomLine: 'The analysis was my work, and it was presented without my name.',
    nextStep: 'He emails the leadership team a correction this week, and copies me in.',
  },
};
