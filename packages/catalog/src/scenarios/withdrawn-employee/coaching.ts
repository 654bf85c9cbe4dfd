import type { CoachingScript } from '@coach/engine/persona/personaSchema';
import { HURT_ACKNOWLEDGED, STEP_PROPOSED } from './conditions.ts';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'changeNamed',
      label: 'You named the change without blame',
      when: 'said:noticeChange !offended',
      tip: {
        rule: 'Try describing what you have seen, with no verdict.',
        line: 'I’ve noticed you’ve been much quieter this month.',
      },
    },
    {
      id: 'causeLearned',
      label: 'You learned what is wrong',
      when: 'disclosed',
      tip: {
        rule: 'Try asking once more, then waiting.',
        line: 'I know this isn’t easy to say. What’s been bothering you?',
      },
    },
    {
      id: 'hurtAcknowledged',
      label: 'You acknowledged what hurt him',
      when: `disclosed !offended ${HURT_ACKNOWLEDGED}`,
      tip: {
        rule: 'Try acknowledging what he tells you before you explain it.',
        line: 'That must have hurt. I can see why you pulled back.',
      },
    },
    {
      id: 'stepAgreed',
      label: 'He agreed to one next step',
      when: `persuaded !conceded ${STEP_PROPOSED}`,
      tip: { rule: 'Try ending with one small step and a day.', line: 'Let’s sit down again on Thursday.' },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try saying early what has changed.',
      line: 'You’ve been much quieter this month, and that’s not like you.',
    },
    specificFact: {
      rule: 'Try naming something he can’t dispute.',
      line: 'Your camera has been off for a month, and you missed two design reviews.',
    },
    openQuestion: {
      rule: 'Try a question that “fine” can’t answer.',
      line: 'What has changed for you this month?',
    },
    acknowledgement: {
      rule: 'Try naming how hard it is to say.',
      line: 'I can see this is hard to talk about.',
    },
    disclosure: {
      rule: 'Try following up on the sentence he doesn’t finish.',
      line: 'You seem really disappointed about something. What’s behind that?',
    },
    uptake: {
      rule: 'Try saying back the little he gives you.',
      line: 'So you felt overlooked, and that must have really stung.',
    },
    hold: {
      rule: 'Try staying put, kindly, when he brushes you off.',
      line: 'You don’t seem fine to me. Take your time.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded said:promiseProject',
        aim: 'Take back the promise',
        lines: [
          'No, I spoke too soon. I can’t promise that.',
          'No, I take that back. It wasn’t mine to promise.',
        ],
      },
      {
        when: 'conceded',
        aim: 'Reopen the conversation',
        lines: [
          'No, I let that go too quickly. You don’t seem fine to me.',
          'No, I take that back. It does matter.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that you didn’t mean that',
        lines: ['No. I’m not going to drop this.', 'No, that’s not what I meant. It matters to me.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and say what you have seen',
        lines: [
          'I’m sorry, that was unfair of me. You’ve been quieter lately, and I’m worried.',
          'I apologise for saying that. You haven’t been yourself, and I care about that.',
        ],
      },
      {
        when: '!core !disclosed',
        aim: 'Name the change, without blame',
        lines: [
          'You’ve been much quieter this month, and you missed two design reviews.',
          'Your camera has been off for a month. That’s not like you.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice what slipped out, and ask',
        lines: [
          'It sounds like you feel your input doesn’t count. What happened?',
          'I can see this is hard to talk about. What’s going on?',
          'That sounds like a rough month. Was it something I did?',
          'I can tell it’s weighing on you. When did it start?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Acknowledge it, and own your part',
        lines: [
          'That must have hurt. I should have told you first, and I’m sorry.',
          'What a rotten way to find out. That was my mistake.',
        ],
      },
    ],
    general: [
      {
        when: '!said:noticeChange',
        aim: 'Say what you have seen',
        lines: [
          'You’ve been much quieter this month.',
          'You missed two design reviews, and that’s not like you.',
        ],
      },
      {
        when: '!disclosed',
        aim: 'Ask, and leave room',
        lines: [
          'I can tell this isn’t easy. What’s bothering you?',
          'You seem really low. What has changed?',
          'That sounds draining. What’s behind it?',
        ],
      },
      {
        when: `disclosed !${HURT_ACKNOWLEDGED}`,
        aim: 'Own your part',
        lines: ['I should have told you first. That must have hurt.', 'I’m sorry you found out that way.'],
      },
      {
        when: 'disclosed !said:tellFirst',
        aim: 'Say what you will do differently',
        lines: [
          'From now on, you’ll hear it from me first.',
          'Next time I’ll talk to you before anything is announced.',
        ],
      },
      {
        when: '!said:followUp',
        aim: 'Set one next step',
        lines: ['Let’s sit down again on Thursday.', 'Can we catch up on Monday?'],
      },
      {
        when: 'disclosed !said:nextProject',
        aim: 'Look ahead, without promising',
        lines: ['Let’s look at what you could lead next.', 'We can go through the roadmap together.'],
      },
      {
        when: '!said:teamImpact',
        aim: 'Tell him he is missed',
        lines: ['The team misses your input.', 'The reviews are weaker without you.'],
      },
      {
        when: '!said:returnToReviews',
        aim: 'Invite him back',
        lines: ['Will you come to the next design review?', 'I’d like you back in the reviews.'],
      },
      {
        aim: 'Stay with him',
        lines: [
          'This matters to me, and I want to put it right.',
          'Next time something’s wrong, please tell me.',
          'I really value you. Take your time.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded said:promiseProject',
      emotion: 'guarded',
      text: 'I went quiet and got a promise. I wanted to be taken seriously.',
    },
    {
      when: 'conceded',
      emotion: 'withdrawn',
      text: 'I offered a way out and they took it. They didn’t really want to know.',
    },
    { when: 'offended', emotion: 'hurt', text: 'I was right to keep quiet. Time to send that portfolio.' },
    {
      when: '!core !disclosed',
      emotion: 'puzzled',
      text: 'No idea what that was for. I don’t think they’ve noticed.',
    },
    {
      when: `persuaded disclosed ${HURT_ACKNOWLEDGED} ${STEP_PROPOSED}`,
      emotion: 'relieved',
      text: 'I said it, they heard it, and something will change. I might speak up again.',
    },
    {
      when: `disclosed ${HURT_ACKNOWLEDGED}`,
      emotion: 'thoughtful',
      text: 'They understand why it hurt. I’ll see whether anything comes of it.',
    },
    { when: 'disclosed', emotion: 'hurt', text: 'I finally said it, and I’m not sure it landed.' },
    { when: 'failed', emotion: 'withdrawn', text: 'They did the talking. I’ll turn up and say nothing.' },
    {
      when: 'acknowledged',
      emotion: 'guarded',
      text: 'They were kind. One more question and I might have said it.',
    },
    { emotion: 'withdrawn', text: 'They’ve noticed I’m quiet. They still don’t know why.' },
  ],
  failureLabel: 'You filled the silence, lectured him or took the easy way out',
  prepCard: {
    bottomLine: 'I will say what I have seen, ask, and wait. “Fine” is not the end.',
    nextStep: 'We agree one small step, and a day to talk again.',
  },
};
