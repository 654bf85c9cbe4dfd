import type { CoachingScript } from '@coach/engine/persona/personaSchema';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'pointFinished',
      label: 'You finished your point',
      when: 'core !conceded',
      tip: {
        rule: 'Try taking the floor back and completing your sentence.',
        line: 'Let me finish. On Tuesday you cut off a colleague three times.',
      },
    },
    {
      id: 'effectHeard',
      label: 'She heard the effect on the team',
      when: 'core said:teamQuiet|said:proposalLost|said:juniorHurt|said:teamCost',
      tip: {
        rule: 'Try saying what the interruptions have cost.',
        line: 'You keep cutting people off, and two people have stopped speaking in meetings.',
      },
    },
    {
      id: 'turnsAgreed',
      label: 'She agreed to let people finish',
      when: 'persuaded yielded|said:letFinish',
      tip: {
        rule: 'Try asking for one behaviour that you could both see.',
        line: 'I need you to let people finish before you respond.',
      },
    },
    {
      id: 'startAgreed',
      label: 'You set a start or a follow-up',
      when: 'persuaded said:startDate|said:checkIn|said:rerun',
      tip: {
        rule: 'Try naming when it starts and when you will review it.',
        line: 'Let’s begin at tomorrow’s standup. We’ll check in next Friday.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try naming the behaviour before she changes the subject.',
      line: 'Dana, you keep cutting people off in meetings.',
    },
    specificFact: {
      rule: 'Try giving one occasion and a number.',
      line: 'On Tuesday you cut off a junior colleague three times.',
    },
    openQuestion: {
      rule: 'Try asking what happens for her in that moment.',
      line: 'What makes it hard to wait until they’ve finished?',
    },
    acknowledgement: {
      rule: 'Try recognising what she is trying to protect.',
      line: 'I can see you’re worried about things going wrong.',
    },
    disclosure: {
      rule: 'Try following up when she slows down.',
      line: 'You seem really worried about waiting. What’s driving that?',
    },
    uptake: {
      rule: 'Try saying back what she has just told you.',
      line: 'It sounds like waiting feels really risky to you.',
    },
    hold: {
      rule: 'Try parking her topic and returning to yours.',
      line: 'No, the migration can wait. I need you to let people finish.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Return to your point',
        lines: [
          'No, I take that back. I need you to let people finish.',
          'No, I spoke too soon. You keep cutting people off, and it has to stop.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that your point stands',
        lines: [
          'No. I need you to let people finish.',
          'No, I’m not letting this go. You keep cutting people off.',
        ],
      },
      {
        when: 'offended',
        aim: 'Apologise, and name the behaviour',
        lines: [
          'I’m sorry, that was unfair of me. I need you to let people finish.',
          'I apologise for how I said that. On Tuesday you cut in three times.',
        ],
      },
      {
        when: '!core',
        aim: 'Park her topic and say what you saw',
        lines: [
          'The migration can wait. On Tuesday you cut off a junior colleague three times.',
          'This comes first. In Tuesday’s planning meeting you interrupted three times.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice what she let slip, and ask',
        lines: [
          'That sounds stressful. What’s behind it?',
          'I can see you care about getting it right. What are you afraid would happen if you waited?',
          'I can tell this is hard for you. Where does that come from?',
          'That sounds like a lot to carry. What’s really going on?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Acknowledge what happened to her',
        lines: [
          'I’m sorry you were blamed. That must have been awful.',
          'Thanks for telling me. No wonder staying quiet feels dangerous.',
        ],
      },
    ],
    general: [
      {
        when: '!said:teamQuiet',
        aim: 'Tell her the effect',
        lines: [
          'Two people have stopped speaking in meetings.',
          'Two of the team have gone quiet, and I need their ideas.',
        ],
      },
      {
        when: '!said:letFinish',
        aim: 'Make one clear request',
        lines: [
          'I need you to let people finish before you respond.',
          'Please wait until they’re done, then raise your concern.',
        ],
      },
      {
        when: 'yielded !said:startDate !said:checkIn',
        aim: 'Set a start and a follow-up',
        lines: [
          'Let’s begin at tomorrow’s standup. We’ll check in next Friday.',
          'Let’s check in next Friday.',
        ],
      },
      {
        when: '!said:riskSlot',
        aim: 'Give her concerns a place',
        lines: [
          'I’ll reserve five minutes for risks after every proposal.',
          'I’ll make sure you get your turn.',
        ],
      },
      {
        when: 'disclosed !said:sameSilence',
        aim: 'Connect her story to theirs',
        lines: ['One of them could be sitting on a risk like you were.', 'They’re now where you were then.'],
      },
      {
        when: '!said:proposalLost',
        aim: 'Say what was lost',
        lines: ['We never heard the proposal.', 'We still don’t know what the proposal was.'],
      },
      {
        when: '!said:writeItDown',
        aim: 'Give her something to do instead',
        lines: ['Write it down while they talk.', 'Make a note and raise it afterwards.'],
      },
      {
        when: '!said:rerun',
        aim: 'Get the proposal heard',
        lines: ['I’m putting the proposal back on the agenda.', 'We’ll hear the idea properly this week.'],
      },
      {
        aim: 'Ask for her agreement',
        lines: [
          'I need you to let people finish. Can you commit to that?',
          'Everyone gets to finish from now on. Do I have your word?',
          'I still want your objections. Please wait until they’re done.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'Whatever that was about, it can’t have mattered much. I’ll carry on as usual.',
    },
    { when: 'offended', emotion: 'hurt', text: 'I got a lecture on manners from someone with worse ones.' },
    {
      when: '!core',
      emotion: 'puzzled',
      text: 'I’m not sure what that meeting was for. Nothing to do with me, I think.',
    },
    {
      when: 'persuaded disclosed said:riskSlot',
      emotion: 'relieved',
      text: 'My turn will come, so I can let other people have theirs.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'thoughtful',
      text: 'I was so afraid of staying quiet that I made other people do it. I’ll wait.',
    },
    {
      when: 'persuaded acknowledged',
      emotion: 'thoughtful',
      text: 'My objections are still wanted. They just have to come second.',
    },
    {
      when: 'persuaded',
      emotion: 'resigned',
      text: 'I have to let people finish. Nobody knows why that frightens me.',
    },
    { when: 'disclosed', emotion: 'hopeful', text: 'Now they know why I cut in, perhaps they’ll let it go.' },
    { emotion: 'impatient', text: 'Apparently I interrupt. I still think being right matters more.' },
  ],
  failureLabel: 'You dropped your point, or let her topic take over',
  prepCard: {
    bottomLine: 'People get to finish, and I will not change the subject until that is agreed.',
    nextStep: 'It starts at the next meeting, and we review it within two weeks.',
  },
};
