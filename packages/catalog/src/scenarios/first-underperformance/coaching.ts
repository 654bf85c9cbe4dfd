import type { CoachingScript } from '@coach/engine/persona/personaSchema';

const SUPPORT_FLAGS =
  'said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime';
const TARGET_FLAGS = 'said:setTarget|said:reopenTarget';
const REVIEW_FLAGS = 'said:reviewDate|said:weeklyCheckIn';

export const coaching: CoachingScript = {
  goalItems: [
    {
      id: 'gapUnderstood',
      label: 'Jamie understood that the work is below the standard',
      when: 'persuaded !conceded',
      tip: {
        rule: 'Try saying it without a compliment on either side.',
        line: 'Your work is below the standard. This is a real problem.',
      },
    },
    {
      id: 'targetAgreed',
      label: 'You agreed a target',
      when: `yielded ${TARGET_FLAGS}`,
      tip: {
        rule: 'Try naming a number and a deadline.',
        line: 'I need you at thirty-five a week within two months.',
      },
    },
    {
      id: 'supportAgreed',
      label: 'You agreed support',
      when: `core ${SUPPORT_FLAGS}`,
      tip: { rule: 'Try offering one concrete kind of help.', line: 'I’ll pair you with a senior agent.' },
    },
    {
      id: 'reviewSet',
      label: 'You set a review date',
      when: `core ${REVIEW_FLAGS}`,
      tip: {
        rule: 'Try fixing the day on which you will look again.',
        line: 'We’ll review your progress in four weeks.',
      },
    },
  ],
  tips: {
    coreMessage: {
      rule: 'Try giving the verdict before any praise.',
      line: 'Jamie, your work is below the standard for this role.',
    },
    specificFact: {
      rule: 'Try putting the two numbers side by side.',
      line: 'You close twenty tickets a week against a standard of thirty-five.',
    },
    openQuestion: { rule: 'Try asking for the cause before you fix it.', line: 'What’s slowing you down?' },
    acknowledgement: {
      rule: 'Try naming the surprise without shrinking the message.',
      line: 'I can see this is a shock.',
    },
    disclosure: {
      rule: 'Try following up when the cheerfulness slips.',
      line: 'I know this is hard to hear. What’s really going on?',
    },
    uptake: {
      rule: 'Try saying back what Jamie has just told you.',
      line: 'It sounds like you’ve been struggling with this on your own.',
    },
    hold: {
      rule: 'Try correcting the rosy version straight away.',
      line: 'No, it’s not a small tweak. Your work is below the standard.',
    },
  },
  hints: {
    urgent: [
      {
        when: 'conceded',
        aim: 'Correct the good news',
        lines: [
          'No, I gave you the wrong impression. Your work is below the standard.',
          'No, I spoke too soon. You’re not meeting expectations.',
        ],
      },
      {
        when: 'afterCheck',
        aim: 'Say that it is not fine',
        lines: ['No. Your work is below the standard, and it has to change.', 'No, this is a real problem.'],
      },
      {
        when: 'offended',
        aim: 'Apologise, and return to the work',
        lines: [
          'I’m sorry, that was unkind. Your work is below the standard, and I want to help.',
          'I apologise for putting it that way. You’re not closing enough tickets.',
        ],
      },
      {
        when: '!core',
        aim: 'Give the verdict and the numbers',
        lines: [
          'Jamie, your work is below the standard. You close twenty tickets a week against a standard of thirty-five.',
          'You’re not meeting expectations. You’re fifteen tickets short every week.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        aim: 'Notice the wobble, and ask about it',
        lines: [
          'I can see this is a shock. What’s slowing you down?',
          'I know this is hard to hear. What’s really going on?',
          'It’s a lot to take in. What’s getting in the way?',
          'You look upset. What’s behind that?',
        ],
      },
      {
        when: 'afterDisclosure',
        aim: 'Take the shame out of it, and offer the fix',
        lines: [
          'Thank you for telling me. I’ll book you on the next product course.',
          'That must have been exhausting to hide. Let’s get you trained.',
        ],
      },
    ],
    general: [
      {
        when: '!said:ticketGap|said:standard',
        aim: 'Give the numbers',
        lines: [
          'You close twenty a week against a standard of thirty-five.',
          'You’re fifteen tickets short every week.',
        ],
      },
      {
        when: `!${TARGET_FLAGS} !${REVIEW_FLAGS}`,
        aim: 'Set a target and a review date',
        lines: [
          'I need you at thirty-five a week within two months. We’ll review it in four weeks.',
          'Let’s aim for thirty a week. We’ll check progress in a month.',
        ],
      },
      {
        when: `!${TARGET_FLAGS}`,
        aim: 'Set a target',
        lines: [
          'I need you at thirty-five a week within two months.',
          'Let’s aim for thirty a week by the end of next month.',
        ],
      },
      {
        when: `!${SUPPORT_FLAGS}`,
        aim: 'Offer concrete help',
        lines: ['I’ll pair you with a senior agent.', 'We can go through your reopened tickets together.'],
      },
      {
        when: `!${REVIEW_FLAGS}`,
        aim: 'Set a review date',
        lines: ['We’ll review it in four weeks.', 'Let’s look at the numbers again in two weeks.'],
      },
      {
        when: '!said:reopens',
        aim: 'Give the second fact',
        lines: ['A quarter of your tickets get reopened.', 'One in four of your tickets comes back.'],
      },
      {
        when: '!said:teamImpact',
        aim: 'Say why it matters',
        lines: ['The rest of the team picks up the difference.', 'Others have to redo your cases.'],
      },
      {
        aim: 'Hold the message, and ask for agreement',
        lines: [
          'This has to change. Can you commit to thirty-five?',
          'The standard is the same for everyone.',
          'I believe you can do it. I need to see a big improvement.',
        ],
      },
    ],
  },
  beliefs: [
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'That went brilliantly. Nothing to change, and senior can’t be far off.',
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'My manager can’t stand me. I’m never admitting to anything in that room.',
    },
    { when: '!core', emotion: 'pleased', text: 'A nice chat and no real complaints. I must be doing well.' },
    {
      when: 'persuaded everConceded',
      emotion: 'puzzled',
      text: 'I was fine, and then I wasn’t. I think the second one was the truth.',
    },
    {
      when: `persuaded disclosed ${SUPPORT_FLAGS}`,
      emotion: 'relieved',
      text: 'I’m behind, and it matters. But I can stop bluffing, and I’m getting help.',
    },
    {
      when: 'persuaded disclosed',
      emotion: 'anxious',
      text: 'I’m behind, and I’ve owned up to why. I still don’t know how I’ll catch up.',
    },
    {
      when: 'persuaded',
      emotion: 'anxious',
      text: 'I’m below standard and have to improve. I just hope nobody finds out why I’m slow.',
    },
    {
      when: 'disclosed said:sameBar',
      emotion: 'relieved',
      text: 'My secret’s out and I survived. The numbers will probably sort themselves out.',
    },
    {
      when: 'disclosed',
      emotion: 'hopeful',
      text: 'Now there’s a reason, the numbers probably don’t count against me.',
    },
    {
      emotion: 'hopeful',
      text: 'Something about ticket numbers. Everyone likes me, so it can’t be very serious.',
    },
  ],
  failureLabel: 'You softened it so much that Jamie heard good news',
  prepCard: {
    bottomLine: 'The work is below the standard: 20 tickets a week against 35, with a quarter reopened.',
    nextStep: 'Agree a target, one kind of support and a review date.',
  },
};
