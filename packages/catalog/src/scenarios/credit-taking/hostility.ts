import type { LineScripts } from '@coach/engine/persona/personaSchema';

/** Reactions to a hostile message that also has other content. Every kind of insult shares them. */
export const hostileMessageLines: LineScripts = [
  {
    when: 'offended now:correction|now:deadline|now:askCommit !firstExchange|now:escalate|act:apology',
    emotion: 'angry',
    text: [
      'You’ll get no email out of me by talking like that.',
      'Abuse and a demand in the same breath. The answer’s no.',
      'I’m putting nothing right for someone who speaks to me that way.',
    ],
  },
  {
    when: 'offended question word:send|word:correction !firstExchange|yielded|now:escalate|act:apology',
    emotion: 'angry',
    text: [
      'I’m sending nothing while you talk to me like that.',
      'Ask me civilly and we can discuss it. Until then, nothing gets sent.',
    ],
  },
  {
    when: 'offended now:escalate !firstExchange',
    emotion: 'angry',
    text: [
      'Take it further, then. I’ll be repeating what you’ve just said to me.',
      'Tell whoever you like. Do use those exact words.',
    ],
  },
  {
    when: 'offended now:certain|now:claimedWork|now:nameRemoved|now:notAccident afterPushback !disclosed|yielded',
    emotion: 'angry',
    text: 'You can dispute my version without being offensive about it.',
  },
  {
    when: 'offended act:closing|word:departure !now:escalate',
    emotion: 'angry',
    text: ['A lovely note to end on. Goodbye.', 'Yes, we’re finished. I shan’t forget this.'],
  },
  {
    when: 'offendedTwice act:apology',
    emotion: 'guarded',
    text: 'That’s half an apology, at best. I’m still smarting.',
  },
];
