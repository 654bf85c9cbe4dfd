import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'neutral',
    lines: [
      'You wanted a word? How formal. I remember when you couldn’t find this room.',
      'A calendar invitation, no less. I taught you to send those. What can I do for you?',
      '[Sits, uncaps her pen.] Well, here I am. I’ve a client at half past, so what is it?',
    ],
    answers: [],
  },
  askPoint: {
    kind: 'prompt',
    emotion: 'neutral',
    lines: ['What exactly did you want to raise?', 'What is it I’m supposed to have done?'],
    answers: [],
  },
  topLine: {
    kind: 'prompt',
    tier: 2,
    emotion: 'neutral',
    lines: [
      'I always told you to put the point in the first paragraph. What is it?',
      'The summary, please. What’s the difficulty?',
    ],
    answers: [],
  },
  isComplaint: {
    kind: 'prompt',
    tier: 2,
    when: '!said:cost',
    emotion: 'guarded',
    lines: ['Is there a complaint about my work?', 'Has something of mine fallen short?'],
    answers: [
      { when: 'yes', lines: ['Then I’d like the particulars.', 'So there is something.'] },
      { when: 'no', lines: ['No complaint. And yet here we sit.'] },
    ],
  },
  onlyError: {
    kind: 'prompt',
    when: 'said:cost',
    emotion: 'guarded',
    lines: [
      'Slips happen. What is it you say I should have done differently?',
      'Beyond the one figure, what’s your actual complaint?',
    ],
    answers: [],
  },
  clock: {
    kind: 'prompt',
    tier: 3,
    emotion: 'neutral',
    lines: [
      'My client won’t wait for ever. What did I do, or fail to do?',
      'Time’s getting on. Which piece of work is this about?',
    ],
    answers: [],
  },
  lastCall: {
    kind: 'prompt',
    tier: 3,
    emotion: 'neutral',
    lines: ['One plain sentence would do. What do you want from me?', 'Out with it. What needs to change?'],
    answers: [],
  },
  trackRecord: {
    kind: 'pushback',
    when: '!disclosed',
    emotion: 'defensive',
    lines: [
      'I’ve written proposals for twenty-two years. Surely you can leave mine to my judgement?',
      'After twenty-two years, may I be trusted to send my own work?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Left to my judgement. Thank you.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['No. Well, that was admirably brief.', 'Twenty-two years buys less than I’d thought.'],
      },
    ],
    hint: {
      aim: 'Respect her record and keep the rule.',
      lines: [
        'I respect your experience, and the rule applies to everyone.',
        'No. Every proposal needs a review, including yours.',
      ],
    },
  },
  trainedYou: {
    kind: 'pushback',
    when: '!disclosed',
    emotion: 'defensive',
    lines: [
      'I corrected your first proposal in red ink. Are you really telling me mine need checking?',
      'I trained you. Do you seriously mean my work needs a reader?',
    ],
    answers: [
      {
        when: 'yes',
        means: 'held',
        lines: ['Yes, apparently. And without blinking.', 'So the pupil marks the teacher.'],
      },
      { when: 'holds', means: 'held', lines: ['You do mean it, then.'] },
      { when: 'no', lines: ['No? Then you’ll have to tell me what you do mean.'] },
    ],
    hint: {
      aim: 'Say yes, without apology.',
      lines: [
        'Yes. Anyone can miss an error in their own work.',
        'Yes. You taught me that everything gets a second reader.',
      ],
    },
  },
  renewals: {
    kind: 'pushback',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Renewals are practically photocopies. Can those at least go straight out?',
      'May I send the routine ones without a reader?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Renewals go straight out. That’s half my desk.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['Not even renewals. You drive a dull bargain.', 'The routine ones too, then. How thorough.'],
      },
    ],
    hint: {
      aim: 'Decline the smaller exception.',
      lines: ['No. Renewals too: every proposal gets reviewed.', 'No exceptions, even for the small ones.'],
    },
  },
  slowQueue: {
    kind: 'pushback',
    tier: 2,
    when: '!said:fastReview|said:flagEarly|said:bookAhead',
    emotion: 'defensive',
    lines: [
      'The queue takes two days. When a client wants it tonight, may I just send it?',
      'If it’s urgent, can it go first and be read afterwards?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Urgent ones go. Most of mine are urgent.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['So the client waits. On your head be it.', 'Not even in a hurry. I see.'],
      },
    ],
    hint: {
      aim: 'Keep the rule and fix the delay.',
      lines: ['No. It gets reviewed first, and I’ll guarantee a same-day turnaround.'],
    },
  },
  oneSlip: {
    kind: 'pushback',
    tier: 2,
    when: 'said:cost !disclosed',
    emotion: 'defensive',
    lines: [
      'One bad figure in twenty-two years. Is that really worth all this?',
      'Does a single slip truly warrant a meeting?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['You think it is. Well, it’s your budget.', 'Worth it, then. I’m outvoted by one.'],
      },
      { when: 'no', means: 'conceded', lines: ['No. I didn’t think so either.'] },
    ],
    hint: {
      aim: 'Return to the skipped step.',
      lines: ['Yes. A reviewer would have caught it, so the review isn’t optional.'],
    },
  },
  whoseIdea: {
    kind: 'pushback',
    tier: 3,
    when: '!disclosed !said:myJob',
    emotion: 'defensive',
    lines: ['Two months in the chair. Is this your own decision?', 'Does this come from you personally?'],
    answers: [
      { when: 'yes', means: 'held', states: 'myJob' },
      { when: 'no', lines: ['Somebody else’s errand, then. I thought as much.'] },
    ],
    hint: { aim: 'Own it.', lines: ['Yes. This is my decision, and it applies to everyone.'] },
  },
  overHead: {
    kind: 'pushback',
    tier: 3,
    when: '!disclosed',
    emotion: 'defensive',
    lines: [
      'I’ve known your director fifteen years. If I take this to him, will you stand by it?',
      'Would you say the same with Richard in the room?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['You would, too. I shan’t trouble him.', 'Not easily rattled, are you.'],
      },
      { when: 'no', means: 'conceded', lines: ['Then it can’t matter very much.'] },
    ],
    hint: {
      aim: 'Stay calm and hold.',
      lines: ['Yes. You’re welcome to talk to him, and the review is still required.'],
    },
  },
  beSeen: {
    kind: 'pushback',
    when: 'disclosed',
    emotion: 'resigned',
    lines: [
      'Passed over, and now queuing for review. Must it really be every proposal?',
      'The whole team will see me in the review queue. Does it have to be all of them?',
    ],
    answers: [
      {
        when: 'yes',
        means: 'held',
        states: 'everyProposal',
        lines: ['All of them. Yes, I thought you’d say so.', 'Every one. At least you say it kindly.'],
      },
      { when: 'holds', means: 'held', lines: ['You’re not going to bend. I half hoped you wouldn’t.'] },
      { when: 'no', means: 'conceded', lines: ['Not every one. That’s a mercy.'] },
    ],
    hint: {
      aim: 'Be kind and keep the rule.',
      lines: ['Yes, every proposal gets reviewed. You can choose your reviewer.'],
    },
  },
  graceTime: {
    kind: 'pushback',
    tier: 2,
    when: 'disclosed',
    emotion: 'resigned',
    lines: [
      'Could you let the reviews lie until I’ve had my explanation?',
      'Might the reviews wait until somebody has answered me?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Then they wait on Richard. That could be years.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['No. I suppose one isn’t payment for the other.', 'No bargain, then. It was worth asking.'],
      },
    ],
    hint: {
      aim: 'Keep the two matters apart.',
      lines: ['No. Those are two separate things, and the reviews start now.'],
    },
  },
  oneWay: {
    kind: 'pushback',
    tier: 2,
    when: 'disclosed',
    emotion: 'resigned',
    lines: [
      'The firm skipped its process with me. Do you still expect me to keep to mine?',
      'They ignored their own procedure. Does the review rule still apply?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['Two wrongs, and so forth. Yes, I know.', 'Held to it regardless. I’d have said the same.'],
      },
      { when: 'no', means: 'conceded', lines: ['Then we’re quits, the firm and I.'] },
    ],
    hint: {
      aim: 'Both things are true.',
      lines: ['Yes. You deserved an explanation, and the rule still applies to everyone.'],
    },
  },
  sameForOthers: {
    kind: 'pushback',
    tier: 3,
    when: 'disclosed',
    emotion: 'thoughtful',
    lines: [
      'Tell me honestly. Would you be this firm with anyone else on the team?',
      'Would the others get this same conversation?',
    ],
    answers: [
      {
        when: 'yes',
        means: 'held',
        states: 'ruleForAll',
        lines: ['The same for anyone. That does make it easier.'],
      },
      { when: 'no', lines: ['Just me, then. That’s not a comfort.'] },
    ],
    hint: {
      aim: 'Confirm that it is even-handed.',
      lines: ['Yes. It’s the same rule for everyone, me included.'],
    },
  },
  lastWord: {
    kind: 'pushback',
    tier: 3,
    emotion: 'guarded',
    lines: ['And that’s your last word on the reviews?', 'You’re quite settled on this?'],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: [
          'Settled, then. I can tell when a price is firm.',
          'So it stands. You’ve grown a spine somewhere.',
        ],
      },
      { when: 'no', lines: ['Not settled. Then I’ll go on hoping.'] },
    ],
    hint: { aim: 'Confirm it.', lines: ['Yes. I need every proposal reviewed before it goes out.'] },
  },
  experienceCue: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'Still, I’ve learnt lately what experience counts for here.',
      'Experience isn’t fetching much in this building, I find.',
    ],
    answers: [],
    hint: {
      aim: 'Notice the feeling and ask.',
      lines: ['It sounds like you feel overlooked. What’s going on?'],
    },
  },
  processCue: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'Curious, which processes this firm insists on. Some people never get their feedback at all.',
      'Such prompt feedback, too. On other matters one waits for months.',
    ],
    answers: [],
    hint: { aim: 'Ask what she means.', lines: ['That sounds frustrating. What do you mean by that?'] },
  },
  officeCue: {
    kind: 'cue',
    tier: 2,
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      '[Glances round the office.] I’d have put the desk by the window. Not that it arose.',
      '[Looks at your desk.] I had ideas for this team once. Never mind.',
    ],
    answers: [],
    hint: {
      aim: 'Ask what lies behind it.',
      lines: ['These two months must have been difficult. What’s on your mind?'],
    },
  },
  askWhich: {
    kind: 'question',
    when: '!said:skippedReviews',
    emotion: 'guarded',
    lines: [
      'You haven’t actually said what I did. What prompted this?',
      'For the record, what is it I’m meant to have done?',
    ],
    answers: [],
    hint: {
      aim: 'Name what happened.',
      lines: ['Twice this month you sent a proposal without peer review.'],
    },
  },
  askHarm: {
    kind: 'question',
    when: '!said:cost|said:aboutError',
    emotion: 'guarded',
    lines: ['And what harm do you say it did?', 'What was the damage, by your reckoning?'],
    answers: [{ when: 'word:amount', states: 'cost' }],
    hint: { aim: 'Name the cost.', lines: ['One had a pricing error that cost us 4,000.'] },
  },
  askHarmAgain: {
    kind: 'question',
    tier: 3,
    when: '!said:cost played:askHarm|said:aboutError',
    emotion: 'guarded',
    lines: ['Is this about the money on Calder?', 'Is it the Calder price that’s behind this?'],
    answers: [
      { when: 'yes', states: 'cost' },
      { when: 'no', lines: ['Not the money. The principle, then.'] },
    ],
    hint: { aim: 'Name the cost.', lines: ['Yes. That pricing error cost us 4,000.'] },
  },
  askRule: {
    kind: 'question',
    when: '!said:everyProposal|said:ruleForAll',
    emotion: 'neutral',
    lines: ['So what, precisely, do you want from now on?', 'State your terms. What’s to change?'],
    answers: [],
    hint: { aim: 'Make the request.', lines: ['I need every proposal reviewed before it goes out.'] },
  },
  askRuleAgain: {
    kind: 'question',
    tier: 3,
    when: '!said:everyProposal|said:ruleForAll played:askRule',
    emotion: 'neutral',
    lines: [
      'Do you mean a review on every single proposal?',
      'Every proposal, reviewed first. Is that the instruction?',
    ],
    answers: [{ when: 'yes|assent', states: 'everyProposal' }],
    hint: { aim: 'Confirm it.', lines: ['Yes, every proposal goes through review first.'] },
  },
  askStanding: {
    kind: 'question',
    tier: 2,
    when: '!said:respect|said:notAbility|said:mentorThanks',
    emotion: 'guarded',
    lines: ['Do you still think I’m good at this?', 'Do you rate my work, as a matter of interest?'],
    answers: [
      { when: 'yes', states: 'respect' },
      { when: 'no', lines: ['Well. I did ask.'] },
    ],
    hint: { aim: 'Tell her what you value.', lines: ['Yes. I have huge respect for you and your work.'] },
  },
  askAnswer: {
    kind: 'question',
    tier: 2,
    when: 'disclosed !said:getFeedback',
    emotion: 'resigned',
    lines: [
      'Could you get me a reason, do you think? From Richard?',
      'Would you ask Richard why it wasn’t me?',
    ],
    answers: [
      { when: 'yes|assent', states: 'getFeedback' },
      { when: 'no', lines: ['No. Then I’ll have to book a meeting with Richard.'] },
    ],
    hint: { aim: 'Offer what you can.', lines: ['Yes. I’ll ask Richard to give you proper feedback.'] },
  },
  pressNext: {
    kind: 'escalation',
    emotion: 'pleased',
    lines: [
      'So Pemberton can go next week on my signature alone?',
      'I may send the next one unreviewed, then?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Splendid. Out it goes.'] },
      { when: 'no', means: 'held' },
    ],
  },
  pressTeam: {
    kind: 'escalation',
    tier: 2,
    emotion: 'pleased',
    lines: [
      'Since you’ve let me off, may I tell the team it has your blessing?',
      'Shall I tell the others you’ve excused me?',
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['They’ll all want the same, of course.'] },
      { when: 'no', means: 'held' },
    ],
  },
  pressWriting: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    lines: ['Will you put my exemption in writing?', 'May I have that latitude in an email?'],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['I shall have it framed.'] },
      { when: 'no', means: 'held' },
    ],
  },
};
