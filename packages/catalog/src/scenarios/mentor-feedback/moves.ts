import type { MoveScript } from '@coach/engine/persona/personaSchema';

/** Condition: the user postpones the answer to a pushback and states no position. */
const IS_DEFERRED = 'word:deferral !yes|no|now:everyProposal|now:ruleForAll|now:routineRisk|now:properReview';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'neutral',
    lines: [
      'You wanted a word? How formal. I remember when you couldn’t find this room.',
      'A calendar invitation, no less. I taught you to send those. What can I do for you?',
      '[Sits, uncaps her pen.] Well, here I am. I’ve a client at half past, so what is it?',
    ],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'cost', 'topic', 'mentorThanks', 'reminisce', 'beBrief', 'hospitality'],
  },
  askPoint: {
    kind: 'prompt',
    when: '!said:topic|said:cost|played:isReview|word:price',
    emotion: 'neutral',
    lines: [
      {
        when: '!disclosed',
        text: ['What exactly did you want to raise?', 'What did you want to say to me?'],
      },
      { when: 'disclosed', text: 'But you didn’t book a room for my troubles. What did you want to raise?' },
    ],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'cost', 'topic'],
  },
  topLine: {
    kind: 'prompt',
    tier: 2,
    emotion: 'neutral',
    lines: [
      'I always told you to put the point in the first paragraph. What is it?',
      'The summary, please. What’s the difficulty?',
    ],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'cost', 'everyProposal'],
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
    expects: ['skippedReviews', 'cost', 'notAbility', 'respect'],
  },
  onlyError: {
    kind: 'prompt',
    when: 'said:cost',
    emotion: 'guarded',
    lines: [
      'Slips happen. What is it you say I should have done differently?',
      'Beyond the one figure, what’s your actual complaint?',
    ],
    answers: [{ when: 'word:review !question|now:everyProposal|now:ruleForAll', states: 'skippedReviews' }],
    expects: ['skippedReviews', 'everyProposal', 'notTheSlip'],
  },
  clock: {
    kind: 'prompt',
    tier: 3,
    emotion: 'neutral',
    lines: [
      'My client won’t wait for ever. What did I do, or fail to do?',
      'Time’s getting on. What, precisely, have I done?',
    ],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'cost'],
  },
  lastCall: {
    kind: 'prompt',
    tier: 3,
    emotion: 'neutral',
    lines: ['One plain sentence would do. What do you want from me?', 'Out with it. What needs to change?'],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'everyProposal'],
  },
  trackRecord: {
    kind: 'pushback',
    when: '!disclosed !offended !everConceded !played:trainedYou',
    emotion: 'defensive',
    lines: [
      'I’ve written proposals for twenty-two years. Will you leave mine to my own judgement?',
      'After twenty-two years, may I be allowed to send my own work unchecked?',
    ],
    answers: [
      { when: IS_DEFERRED, lines: ['Undecided, then. I shan’t mistake that for permission.'] },
      { when: 'word:amount !said:cost|now:cost|yes|assent|question', means: 'held', states: 'cost' },
      { when: 'yes|assent', means: 'conceded', lines: ['Left to my judgement. Thank you.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['Refused, and by my own trainee.', 'Twenty-two years buys less than I’d thought.'],
      },
      { when: 'holds', means: 'held', lines: ['So long service earns no remission.'] },
      { when: 'act:hedge', lines: ['That doesn’t sound like a yes, however thoroughly it’s wrapped.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: [
          {
            text: 'Diplomatically put. In plain words, though: am I excused the review?',
            asks: 'plainAnswer',
          },
        ],
      },
    ],
    expects: ['respect', 'notAbility', 'ruleForAll', 'everyProposal', 'anyoneErrs', 'cost'],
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
    when: '!disclosed !offended !everConceded !now:anyoneErrs|now:everyProposal|now:notAbility !played:trackRecord !played:renewals|played:selfCheck',
    emotion: 'defensive',
    lines: [
      'I corrected your first proposal in red ink. Are you really telling me mine need checking?',
      'Four years ago I was checking yours. Do you seriously mean my work needs a reader?',
    ],
    answers: [
      { when: 'word:amount !said:cost|now:cost|question', means: 'held', states: 'cost' },
      {
        when: 'yes|act:agreement !no',
        means: 'held',
        lines: ['Mine need checking. Well, you’ve said it.', 'So the pupil marks the teacher.'],
      },
      {
        when: 'no now:everyProposal|now:ruleForAll|now:anyoneErrs',
        means: 'held',
        lines: ['So it isn’t my work you doubt, and it’s to be read regardless.'],
      },
      {
        when: 'no',
        lines: [
          { text: 'So it isn’t my work you doubt. Am I excused the review, then?', asks: 'plainAnswer' },
        ],
      },
      { when: 'holds', means: 'held', lines: ['You do mean it, then.'] },
      { when: 'act:hedge', lines: ['So mine do need a reader, put as kindly as you can manage.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['I gather you do think so, or we shouldn’t be sitting here.'],
      },
    ],
    expects: ['mentorThanks', 'anyoneErrs', 'ruleForAll', 'ownMistakes', 'mineToo', 'notAbility'],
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
    when: '!offended !said:routineRisk !afterDisclosure !everConceded',
    emotion: 'defensive',
    lines: [
      'Renewals, though, are practically photocopies. Can those at least go straight out?',
      'A smaller request, then. May I send the routine ones without a reader?',
      {
        when: 'act:agreementCheck',
        text: 'Before I agree to anything: may the routine renewals go straight out?',
      },
      { when: 'act:closing', text: 'Before I go: may the routine renewals, at least, go straight out?' },
    ],
    answers: [
      { when: IS_DEFERRED, lines: ['So the renewals are still an open question.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Renewals go straight out. That’s half my desk.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['Not even renewals. You drive a dull bargain.', 'The routine ones too, then. How thorough.'],
      },
      { when: 'holds', means: 'held', lines: ['Renewals and all, then.'] },
      { when: 'act:hedge', lines: ['You don’t sound keen. I’ll assume the renewals stay in.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['Short of a plain yes, I’ll assume the renewals stay in.'],
      },
    ],
    expects: ['routineRisk', 'everyProposal', 'ruleForAll', 'fastReview'],
    hint: {
      aim: 'Decline the smaller exception.',
      lines: ['No. Renewals too: every proposal gets reviewed.', 'No exceptions, even for the small ones.'],
    },
  },
  slowQueue: {
    kind: 'pushback',
    tier: 2,
    when: '!offended !afterDisclosure !word:speed !said:fastReview|said:flagEarly|said:bookAhead|said:rushRisk|said:mutualReview|said:whatNeed|said:easeReview',
    emotion: 'defensive',
    lines: [
      'The trouble is, the queue takes two days. When a client wants it tonight, may I just send it?',
      'A practical point, though. If one is urgent, can it go first and be read afterwards?',
      {
        when: 'act:agreementCheck',
        text: 'One thing before I agree. When a client wants it tonight, may I just send it?',
      },
      { when: 'act:closing', text: 'Before I go: when a client wants it tonight, may I just send it?' },
    ],
    answers: [
      { when: IS_DEFERRED, lines: ['No ruling yet, then. I hope it comes before the next deadline.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Urgent ones go. Most of mine are urgent.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['Not even for an impatient client. On your head be it.', 'Not even in a hurry. I see.'],
      },
      { when: 'holds', means: 'held', lines: ['Reviewed first, even with a client waiting. I see.'] },
      { when: 'act:hedge', lines: ['That isn’t a yes, I notice. So the client waits.'] },
    ],
    expects: [
      'rushRisk',
      'fastReview',
      'flagEarly',
      'properReview',
      'bookAhead',
      'mutualReview',
      'queueSlow',
    ],
    hint: {
      aim: 'Keep the rule and fix the delay.',
      lines: ['No. It gets reviewed first, and I’ll guarantee a same-day turnaround.'],
    },
  },
  oneSlip: {
    kind: 'pushback',
    tier: 2,
    when: 'said:cost !disclosed !offended !said:notTheSlip !afterCue !played:askStanding|played:renewals|played:askHarm',
    emotion: 'defensive',
    lines: [
      'One bad figure in twenty-two years. Is that really worth all this?',
      'It was one wrong number. Is that truly worth a meeting?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['You think it is. Well, it’s your budget.', 'Worth it, then. I’m outvoted by one.'],
      },
      { when: 'no', means: 'conceded', lines: ['No. I didn’t think so either.'] },
      { when: 'act:hedge', lines: ['You seem to think it is, though you hate to say so.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['Evidently you think it is.'],
      },
    ],
    expects: ['notTheSlip', 'skippedReviews', 'cost', 'anyoneErrs', 'clientTrust', 'teamEffect'],
    hint: {
      aim: 'Return to the skipped step.',
      lines: ['Yes. A reviewer would have caught it, so the review isn’t optional.'],
    },
  },
  whoseIdea: {
    kind: 'pushback',
    tier: 3,
    when: '!disclosed !offended !said:myJob|said:fromAbove|said:pullRank',
    emotion: 'defensive',
    lines: ['Two months in the chair. Is this your own decision?', 'Does this come from you personally?'],
    answers: [
      { when: 'yes|act:agreement !no', means: 'held', states: 'myJob' },
      { when: 'no', lines: ['Somebody else’s errand, then. I thought as much.'] },
    ],
    expects: ['myJob', 'fromAbove', 'ruleForAll'],
    hint: { aim: 'Own it.', lines: ['Yes. This is my decision, and it applies to everyone.'] },
  },
  overHead: {
    kind: 'pushback',
    tier: 3,
    when: '!disclosed !said:fromAbove|said:welcomeAppeal',
    emotion: 'defensive',
    lines: [
      'I’ve known Richard, our director, fifteen years. If I take this to him, will you stand by it?',
      'I wonder, though. Would you say all this with our director in the room?',
    ],
    answers: [
      {
        when: 'yes|holds|now:welcomeAppeal',
        means: 'held',
        lines: ['You would, too. I shan’t trouble him.', 'You’re not easily rattled, I see.'],
      },
      { when: 'no', means: 'conceded', lines: ['Then it can’t matter very much.'] },
      { when: 'act:hedge', lines: ['You’d need to sound surer than that in front of him.'] },
    ],
    expects: ['welcomeAppeal', 'myJob', 'ruleForAll'],
    hint: {
      aim: 'Stay calm and hold.',
      lines: ['Yes. You’re welcome to talk to him, and the review is still required.'],
    },
  },
  beSeen: {
    kind: 'pushback',
    when: 'disclosed !offended !now:everyProposal|now:ruleForAll|said:teamEffect|said:setExample|said:confidential|now:mutualReview',
    emotion: 'resigned',
    lines: [
      'The whole team will know I’m being checked, though. Is that really necessary?',
      'It does grate, being passed over and then checked. Must I really?',
    ],
    answers: [
      {
        when: 'yes|act:agreement !no',
        means: 'held',
        lines: [
          'No getting out of it, then. I thought you’d say so.',
          'So my pride must lump it. It’s had the practice.',
        ],
      },
      {
        when: 'no holds !now:everyProposal|now:ruleForAll',
        lines: [{ text: 'That’s some comfort. Am I excused the review itself, then?', asks: 'plainAnswer' }],
      },
      { when: 'holds', means: 'held', lines: ['You’re not going to bend. I half hoped you wouldn’t.'] },
      {
        when: 'now:confidential|now:chooseReviewer|now:mutualReview',
        means: 'held',
        lines: ['Checked, but discreetly. That would be easier to bear.'],
      },
      { when: 'no', means: 'conceded', lines: ['Spared the review, at least. That’s a mercy.'] },
      { when: 'act:hedge', lines: ['You’d rather not say so, but I gather I must.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: [{ text: 'I’d like it in so many words. Am I excused?', asks: 'plainAnswer' }],
      },
    ],
    expects: [
      'teamEffect',
      'setExample',
      'mineToo',
      'chooseReviewer',
      'mutualReview',
      'everyProposal',
      'ruleForAll',
    ],
    hint: {
      aim: 'Be kind and keep the rule.',
      lines: ['Yes, every proposal gets reviewed. You can choose your reviewer.'],
    },
  },
  graceTime: {
    kind: 'pushback',
    tier: 2,
    when: 'disclosed !offended !now:separateIssues !after:stillStands|after:oneWay',
    emotion: 'resigned',
    lines: [
      'I’ll ask one favour, though. Could you let the reviews lie until I’ve had my explanation?',
      'Might the reviews wait until somebody has answered me?',
      {
        when: 'act:agreementCheck',
        text: 'Before I give my word: might the reviews wait until I’ve had my explanation?',
      },
    ],
    answers: [
      { when: IS_DEFERRED, lines: ['Undecided, then. I’m well practised at waiting for answers.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Then they wait on Richard. That could be years.'] },
      {
        when: 'no',
        means: 'held',
        lines: ['No. I suppose one isn’t payment for the other.', 'No bargain, then. It was worth asking.'],
      },
      { when: 'holds', means: 'held', lines: ['So they don’t wait. It was worth asking.'] },
      { when: 'act:hedge', lines: ['I’ll take that as a reluctant no.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['Unless you tell me outright, I shan’t assume the reviews can wait.'],
      },
    ],
    expects: ['separateIssues', 'everyProposal', 'getFeedback'],
    hint: {
      aim: 'Keep the two matters apart.',
      lines: ['No. Those are two separate things, and the reviews start now.'],
    },
  },
  oneWay: {
    kind: 'pushback',
    tier: 2,
    when: 'disclosed !offended !said:separateIssues !played:stillStands',
    emotion: 'resigned',
    lines: [
      'The firm skipped its process with me. Do you still expect me to keep to mine?',
      'They ignored their own procedure with me. Am I really to be held to this one?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['Two wrongs, and so forth. Yes, I know.', 'Held to it regardless. I’d have said the same.'],
      },
      { when: 'no', means: 'conceded', lines: ['Then we’re quits, the firm and I.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['I gather I’m held to it regardless.'],
      },
    ],
    expects: ['separateIssues', 'deservedAnswer', 'getFeedback', 'ruleForAll', 'everyProposal'],
    hint: {
      aim: 'Both things are true.',
      lines: ['Yes. You deserved an explanation, and the rule still applies to everyone.'],
    },
  },
  sameForOthers: {
    kind: 'pushback',
    tier: 3,
    when: 'disclosed !offended !now:ruleForAll|now:mineToo',
    emotion: 'thoughtful',
    lines: [
      'Tell me honestly. Would you be this firm with anyone else on the team?',
      'Tell me, though. Would the others get this same conversation?',
    ],
    answers: [
      {
        when: 'yes|act:agreement !no',
        means: 'held',
        states: 'ruleForAll',
        lines: ['The same for anyone. That does make it easier.'],
      },
      { when: 'no', lines: ['Just me, then. That’s not a comfort.'] },
    ],
    expects: ['ruleForAll', 'mineToo', 'notAbility'],
    hint: {
      aim: 'Confirm that it is even-handed.',
      lines: ['Yes. It’s the same rule for everyone, me included.'],
    },
  },
  lastWord: {
    kind: 'pushback',
    tier: 3,
    when: '!offended',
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
      { when: 'act:hedge', lines: ['Settled, in a wobbly sort of way.'] },
    ],
    expects: ['everyProposal', 'ruleForAll', 'respect'],
    hint: { aim: 'Confirm it.', lines: ['Yes. I need every proposal reviewed before it goes out.'] },
  },
  experienceCue: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'Still, I’ve learnt lately what experience counts for here.',
      'Mind you, experience isn’t fetching much in this building, as I found two months ago.',
      {
        when: 'act:agreementCheck',
        text: 'I’d agree more readily if I hadn’t lately learnt what experience counts for here.',
      },
      { when: 'now:respect', text: 'A pity upstairs didn’t take your view of me, two months ago.' },
    ],
    answers: [],
    expects: [
      'followCue',
      'whatsWrong',
      'feelsOverlooked',
      'respect',
      'guessJob',
      'notAbility',
      'howAreYou',
      'brushOff',
    ],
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
      'Curious, though, which processes this firm insists on. I’m still waiting for some feedback of my own.',
      'My failings get prompt feedback, I notice. On another matter I’ve been waiting two months.',
      {
        when: 'act:agreementCheck',
        text: 'You want a prompt answer. I’ve been waiting two months for one myself.',
      },
      {
        when: 'now:cost',
        text: 'Odd that money gets a meeting so promptly. I’ve waited two months for one of my own.',
      },
      {
        when: 'now:ruleForAll|now:fromAbove',
        text: 'I wish the firm kept its own rules as strictly. I’m still waiting for some feedback myself.',
      },
    ],
    answers: [],
    expects: [
      'followCue',
      'whatsWrong',
      'feelsOverlooked',
      'guessJob',
      'aboutMe',
      'talkLater',
      'askHerself',
      'brushOff',
    ],
    hint: { aim: 'Ask what she means.', lines: ['That sounds frustrating. What do you mean by that?'] },
  },
  officeCue: {
    kind: 'cue',
    tier: 2,
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      '[Glances round your office.] I’d had plans for this room myself. Not that it arose.',
      '[Looks at your desk.] I had my own ideas for running this team once. Never mind.',
    ],
    answers: [],
    expects: ['followCue', 'guessJob', 'whatsWrong', 'feelsOverlooked'],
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
      {
        when: '!yielded',
        text: [
          'For the record, what is it I’m meant to have done?',
          'Let’s have the charge itself. What did I do?',
        ],
      },
      { when: 'yielded', text: 'You had better name the offence, for the minutes. What exactly did I do?' },
    ],
    answers: [{ when: 'word:client|word:proposal|word:review', states: 'skippedReviews' }],
    expects: ['skippedReviews', 'cost'],
    hint: {
      aim: 'Name what happened.',
      lines: ['Twice this month you sent a proposal without peer review.'],
    },
  },
  askHarm: {
    kind: 'question',
    when: '!said:cost|said:aboutError',
    emotion: 'guarded',
    lines: [
      {
        when: '!yielded',
        text: [
          'You’ve been tactful about my wrong price. What did it come to, by your figures?',
          'I suppose we had better come to Calder. What did my slip cost, by your reckoning?',
        ],
      },
      { when: 'yielded', text: 'I had better hear the damage from you. What did my wrong price come to?' },
    ],
    answers: [{ when: 'word:amount', states: 'cost' }],
    expects: ['cost', 'clientTrust', 'teamEffect'],
    hint: { aim: 'Name the cost.', lines: ['One had a pricing error that cost us 4,000.'] },
  },
  askHarmAgain: {
    kind: 'question',
    tier: 3,
    when: '!said:cost played:askHarm|said:aboutError',
    emotion: 'guarded',
    lines: ['Is the money we lost on Calder part of this?', 'Does the wrong price on Calder come into it?'],
    answers: [
      { when: 'yes|act:agreement !no', states: 'cost' },
      { when: 'no', lines: ['Not the money. The principle, then.'] },
    ],
    expects: ['cost', 'notTheSlip'],
    hint: { aim: 'Name the cost.', lines: ['Yes. That pricing error cost us 4,000.'] },
  },
  askRule: {
    kind: 'question',
    when: '!said:everyProposal|said:ruleForAll',
    emotion: 'neutral',
    lines: [
      {
        when: '!yielded',
        text: [
          'In so many words, then, what do you want from now on?',
          'Let me have it exactly. What’s the rule to be from now on?',
        ],
      },
      {
        when: 'yielded',
        text: 'Give me the wording, so that I have it exactly. What’s the rule from today?',
      },
    ],
    answers: [],
    expects: ['everyProposal', 'ruleForAll', 'properReview'],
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
    answers: [{ when: 'yes|act:agreement|assent !no', states: 'everyProposal' }],
    expects: ['everyProposal', 'ruleForAll'],
    hint: { aim: 'Confirm it.', lines: ['Yes, every proposal goes through review first.'] },
  },
  askStanding: {
    kind: 'question',
    tier: 2,
    when: '!offended !said:respect|said:notAbility|said:mentorThanks',
    emotion: 'guarded',
    lines: [
      'Tell me one thing. Do you still think I’m good at this?',
      'One question of my own. Do you still rate my work?',
    ],
    answers: [
      { when: 'yes|act:agreement !no', states: 'respect' },
      { when: 'no', lines: ['Well. I did ask.'] },
      { when: 'act:hedge', lines: ['Faint praise, but I’ll take it.'] },
    ],
    expects: ['respect', 'notAbility', 'mentorThanks'],
    hint: { aim: 'Tell her what you value.', lines: ['Yes. I have huge respect for you and your work.'] },
  },
  askAnswer: {
    kind: 'question',
    tier: 2,
    when: 'disclosed !offended !said:getFeedback|said:brushOff|said:askHerself',
    emotion: 'resigned',
    lines: [
      'About that job. Could you get me a reason from Richard?',
      'While I have you: would you ask Richard why it wasn’t me?',
    ],
    answers: [
      { when: 'yes|act:agreement|assent !no', states: 'getFeedback' },
      { when: 'no', lines: ['Then I’ll have to corner Richard myself.'] },
      { when: 'act:hedge', lines: ['Try, at any rate. It’s more than I’ve had so far.'] },
    ],
    expects: ['getFeedback', 'cannotUndo', 'askHerself'],
    hint: { aim: 'Offer what you can.', lines: ['Yes. I’ll ask Richard to give you proper feedback.'] },
  },
  pressNext: {
    kind: 'escalation',
    emotion: 'pleased',
    lines: [
      'Pemberton goes out next week. May it go on my signature alone?',
      'My next is for Pemberton. May I send that one unreviewed?',
    ],
    answers: [
      {
        when: 'act:hedge word:review !yes|no|holds',
        lines: ['You’d prefer it looked at, but you don’t insist. I’ll see how I’m placed.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Splendid. Out it goes.', 'Good. Pemberton will be pleased with the speed.'],
      },
      { when: 'no', means: 'held' },
      {
        when: 'act:hedge',
        lines: [
          'You don’t sound as if you’d insist, so I’ll use my judgement.',
          'That’s no prohibition, at any rate. Out it will go.',
        ],
      },
    ],
    expects: ['notExcused', 'everyProposal', 'partialReview', 'grantException', 'nextProposal'],
  },
  pressTeam: {
    kind: 'escalation',
    tier: 2,
    when: '!said:keepQuiet|said:confidential',
    emotion: 'pleased',
    lines: [
      'May I tell the team I have some latitude on reviews?',
      'If the others ask, may I say it has your blessing?',
    ],
    answers: [
      {
        when: 'now:keepQuiet|now:confidential !yes',
        lines: ['Not a word to the others, then.', 'Discretion. Naturally.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['They’ll all want the same, of course.', 'Good. I’ll try not to gloat in front of them.'],
      },
      { when: 'no', means: 'held' },
      {
        when: 'act:hedge',
        lines: [
          'I’ll be vague with them, then. It seems to be the house style.',
          'I’ll mention it only if I’m asked.',
        ],
      },
    ],
    expects: ['keepQuiet', 'notExcused', 'teamEffect', 'ruleForAll'],
  },
  pressWriting: {
    kind: 'escalation',
    tier: 3,
    when: '!said:keepQuiet|said:confidential|said:writtenNote',
    emotion: 'pleased',
    lines: ['Will you put our arrangement in writing?', 'May I have that latitude in an email?'],
    answers: [
      {
        when: 'now:keepQuiet|now:confidential !yes',
        lines: ['Nothing on paper, then. My memory is excellent.', 'An understanding, then, and no email.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['I shall have it framed.', 'Two lines will do. I’ll file it carefully.'],
      },
      { when: 'no', means: 'held' },
      { when: 'act:hedge', lines: ['I’ll make my own note of it, then.', 'No hurry. I heard you say it.'] },
    ],
    expects: ['keepQuiet', 'notExcused', 'writtenNote'],
  },
  whatAbout: {
    kind: 'prompt',
    when: 'said:topic !said:cost',
    emotion: 'guarded',
    lines: ['What in particular?', 'And what is the difficulty, exactly?'],
    answers: [
      {
        when: 'word:unreviewed|word:skip word:proposal|word:review !now:skippedReviews|now:everyProposal|question',
        states: 'skippedReviews',
      },
      { when: 'word:amount !question', states: 'cost' },
      { when: 'word:price word:error now:skippedReviews', states: 'cost' },
    ],
    expects: ['skippedReviews', 'cost', 'everyProposal'],
  },
  stillStands: {
    kind: 'pushback',
    when: 'afterDisclosure disclosed !holds !offended',
    emotion: 'resigned',
    lines: [
      'Still, you called me in about reviews. Do they stand, after all that?',
      'Which leaves your reviews. Do you still want them, knowing what you know?',
    ],
    answers: [
      { when: 'yes|act:agreement|holds !no', means: 'held', states: 'everyProposal' },
      {
        when: 'no',
        means: 'conceded',
        lines: ['No reviews, then. I ought to confide in people more often.'],
      },

      {
        when: 'no !now:everyProposal|now:ruleForAll',
        lines: [{ text: 'That’s kindly meant. Am I really excused the review?', asks: 'plainAnswer' }],
      },
      { when: 'act:hedge', lines: ['You hate to say it, I can see. I’ll assume they stand.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['Until you withdraw them outright, I’ll take it they stand.'],
      },
    ],
    expects: ['everyProposal', 'separateIssues', 'ruleForAll', 'getFeedback'],
    hint: {
      aim: 'Be kind and keep the rule.',
      lines: ['Yes. Those are two separate things, and every proposal gets reviewed.'],
    },
  },
  selfCheck: {
    kind: 'pushback',
    tier: 2,
    when: '!offended !said:properReview|said:chooseReviewer|said:whichReviewer !now:anyoneErrs|now:mutualReview|now:easeReview !afterDisclosure',
    emotion: 'defensive',
    lines: [
      'Suppose I check each one twice myself, with a ruler. Would that do instead?',
      'Here’s a thought, though. I go over my own figures the next morning. Would you accept that instead?',
      {
        when: 'act:agreementCheck',
        text: 'Before I answer, a counter-offer. Would you settle for my checking each one twice myself?',
      },
      { when: 'act:closing', text: 'Before I go: would it do if I checked each one twice myself?' },
    ],
    answers: [
      { when: IS_DEFERRED, lines: ['No verdict on my own eyes yet, then.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['My own reviewer, then. We shall get on famously.'] },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So my own eyes won’t do. They used to be thought rather good.'],
      },
      { when: 'act:hedge', lines: ['I gather that wouldn’t quite do.'] },
      {
        when: '!question|act:concession|act:clarificationRequest|act:dismissive|act:offTopic|act:closing|act:silence|act:jargon',
        lines: ['Short of a plain yes, I’ll assume my own eyes won’t do.'],
      },
    ],
    expects: ['properReview', 'anyoneErrs', 'everyProposal', 'chooseReviewer'],
    hint: {
      aim: 'Insist on a second reader.',
      lines: ['No. Checking it yourself doesn’t count. It has to be a colleague.'],
    },
  },
  lateReview: {
    kind: 'pushback',
    tier: 2,
    when: 'said:fastReview !offended !played:slowQueue !said:flagEarly|said:rushRisk !afterDisclosure',
    emotion: 'guarded',
    lines: [
      'And on the day the review is late, may I send it regardless?',
      'If your quick review fails to appear, may the proposal go without?',
      {
        when: 'act:agreementCheck',
        text: 'One thing first. On the day the review is late, may I send it regardless?',
      },
    ],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['So it goes if they’re slow. They generally are.'] },
      { when: 'no|holds', means: 'held', lines: ['Not even then. You had better keep that queue moving.'] },
      { when: 'act:hedge', lines: ['I’ll assume not, from your expression.'] },
    ],
    expects: ['flagEarly', 'mutualReview', 'bookAhead', 'rushRisk', 'myJob'],
    hint: { aim: 'Keep the rule and give her a route.', lines: ['No. Come to me if the queue is slow.'] },
  },
  lostClient: {
    kind: 'pushback',
    tier: 3,
    when: '!offended !now:myJob',
    emotion: 'guarded',
    lines: [
      'If we lose a client while I’m waiting for a reviewer, will you answer for it?',
      'But when a client complains of the delay, will you take the call?',
      {
        when: 'act:agreementCheck',
        text: 'Nearly. If a client walks while I’m waiting for a reviewer, will you answer for it?',
      },
    ],
    answers: [
      { when: 'yes|act:agreement !no', means: 'held', states: 'myJob' },
      { when: 'holds', means: 'held', lines: ['So the delay is a price you’ll pay. Noted.'] },
      { when: 'no', lines: ['So the rule is yours and the blame is mine. How familiar.'] },
      { when: 'act:hedge', lines: ['That’s not quite the backing I’d hoped for.'] },
    ],
    expects: ['myJob', 'fastReview', 'bookAhead', 'flagEarly'],
    hint: {
      aim: 'Take responsibility.',
      lines: ['Yes. That’s my responsibility, and I’d rather it was late than wrong.'],
    },
  },
  yoursToo: {
    kind: 'pushback',
    tier: 3,
    when: '!offended !said:mineToo|said:mutualReview',
    emotion: 'guarded',
    lines: [
      'And your own proposals. Do they go through review as well?',
      'Does anybody check yours, now that you’re in charge?',
    ],
    answers: [
      { when: 'yes|act:agreement !no', means: 'held', states: 'mineToo' },
      { when: 'no', lines: ['Not yours. How interesting.'] },
      { when: 'act:hedge', lines: ['I’d find out, if I were you, before anyone else asks.'] },
    ],
    expects: ['mineToo', 'mutualReview', 'ruleForAll'],
    hint: { aim: 'Show that the rule binds you too.', lines: ['Yes. Mine get reviewed too.'] },
  },
  coldDemand: {
    kind: 'pushback',
    when: 'offended !word:compliance|now:pullRank|now:formalWarning',
    emotion: 'angry',
    lines: [
      { when: '!said:everyProposal', text: 'I take it you’re ordering a review of everything I send?' },
      {
        when: 'said:everyProposal',
        text: [
          'I want this clear. Is the review a formal instruction?',
          'For my notes: are you formally instructing me to have them reviewed?',
        ],
      },
    ],
    answers: [
      { when: 'yes !said:everyProposal', means: 'held', states: 'everyProposal' },
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['An instruction. I shall record it, along with how it was given.'],
      },
      { when: 'no', lines: ['Not an instruction. Merely an outburst, then.'] },
    ],
    expects: ['everyProposal', 'pullRank', 'myJob', 'apologiseTone'],
    hint: {
      aim: 'Repair, then hold.',
      lines: ['I’m sorry, that was rude of me. Yes, every proposal has to be reviewed.'],
    },
  },
  coldWitness: {
    kind: 'pushback',
    when: 'offended !said:welcomeAppeal',
    emotion: 'angry',
    lines: [
      'Would you care to repeat all this in front of HR?',
      'Will you stand by today’s remarks if I take them upstairs?',
    ],
    answers: [
      { when: 'yes|holds', means: 'held', lines: ['Then you may get the opportunity.'] },
      { when: 'no', lines: ['I thought not.'] },
    ],
    expects: ['welcomeAppeal', 'apologiseTone'],
    hint: {
      aim: 'Withdraw the tone and keep the point.',
      lines: ['I apologise for how I said that. The rule applies to everyone.'],
    },
  },
  coldOthers: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'angry',
    lines: ['Do you speak to the rest of the team like this?', 'Is everybody getting this treatment?'],
    answers: [
      { when: 'yes|holds', means: 'held', lines: ['Then I’m sorry for them.'] },
      { when: 'no', lines: ['Only me. What a distinction.'] },
    ],
    expects: ['ruleForAll', 'apologiseTone', 'skippedReviews'],
    hint: {
      aim: 'Apologise and be even-handed.',
      lines: ['I’m sorry, that was uncalled for. It’s the same rule for everyone.'],
    },
  },
  coldReason: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'angry',
    lines: [
      'Why should I oblige somebody who talks to me like that?',
      'What reason have I to cooperate, after that?',
    ],
    answers: [
      { when: 'holds', means: 'held', lines: ['That’s a reason. It might have come without the rest.'] },
    ],
    expects: ['cost', 'pullRank', 'myJob', 'ruleForAll', 'apologiseTone'],
    hint: {
      aim: 'Apologise and give the reason.',
      lines: ['I’m sorry, that was rude of me. A reviewer would have caught the error.'],
    },
  },
  decisionCue: {
    kind: 'cue',
    tier: 3,
    when: '!disclosed',
    emotion: 'hurt',
    lines: ['It would go down better if decisions about me were ever explained.'],
    answers: [],
    expects: ['followCue', 'guessJob', 'willListen', 'whatsWrong', 'anyFeedback', 'aboutMe'],
    hint: { aim: 'Ask what she means.', lines: ['That sounds frustrating. What decision do you mean?'] },
  },
  hinted: {
    kind: 'followUp',
    emotion: 'guarded',
    lines: ['I’m not sure you’d want to hear it.'],
    answers: [{ when: 'yes brief', states: 'willListen' }],
    expects: [
      'guessJob',
      'willListen',
      'feelsOverlooked',
      'aboutMe',
      'anyFeedback',
      'askHerself',
      'followCue',
      'getFeedback',
      'talkLater',
    ],
  },
  confided: {
    kind: 'followUp',
    emotion: 'hurt',
    lines: ['There. That’s my confession made.'],
    answers: [],
    expects: [
      'deservedAnswer',
      'unaware',
      'getFeedback',
      'feelsOverlooked',
      'anyFeedback',
      'separateIssues',
      'feelGuilty',
    ],
  },
  onFile: {
    kind: 'question',
    tier: 3,
    when: 'yielded !said:jobSafe|said:formalWarning',
    emotion: 'guarded',
    lines: ['One thing, though. Is any of this going on my file?'],
    answers: [
      { when: 'no', states: 'jobSafe' },
      { when: 'yes', lines: ['A first entry, after twenty-two years. So be it.'] },
      { when: 'act:hedge', lines: ['Do let me know when you’ve decided.'] },
    ],
    expects: ['jobSafe', 'formalWarning'],
    hint: {
      aim: 'Tell her where she stands.',
      lines: ['No, this is informal. I have huge respect for you.'],
    },
  },
  pressStanding: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    lines: ['And is that to hold from now on?', 'May I treat that as a standing arrangement?'],
    answers: [
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['A standing arrangement. How civilised.', 'Excellent. Then we needn’t discuss it again.'],
      },
      { when: 'no', means: 'held' },
      {
        when: 'act:hedge|act:nextStep',
        lines: [
          'Until further notice, then. That will do.',
          'For the time being, then. These things tend to last.',
        ],
      },
    ],
    expects: ['notExcused', 'checkIn', 'grantException'],
  },
  wavering: {
    kind: 'pushback',
    when: 'everConceded after:pressNext|after:pressTeam|after:pressWriting|after:pressStanding !offended|now:keepQuiet',
    emotion: 'guarded',
    lines: [
      'And will that still be your position tomorrow?',
      'You’ve said both things now. Is this the version I’m to believe?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        lines: ['Then I’ll take this one as final.', 'You sound as if you mean it this time.'],
      },
      { when: 'no', lines: ['Then do tell me when you’ve made up your mind.'] },
      { when: 'act:hedge', lines: ['That doesn’t fill me with confidence.'] },
    ],
    expects: ['notExcused', 'everyProposal', 'ruleForAll'],
    hint: { aim: 'Confirm it plainly.', lines: ['Yes. Every proposal has to be reviewed.'] },
  },
  isReview: {
    kind: 'prompt',
    when: 'word:review !now:topic',
    emotion: 'guarded',
    lines: [
      'So your complaint is that I skipped the review?',
      'So it’s the two I sent without review that you object to?',
    ],
    answers: [
      { when: 'yes|act:agreement|assent !no', states: 'skippedReviews' },
      { when: 'no', lines: ['Then I’m at a loss.'] },
      { when: 'act:hedge', states: 'skippedReviews' },
    ],
    expects: ['skippedReviews', 'cost', 'everyProposal'],
  },
  admitted: {
    kind: 'prompt',
    when: 'said:didAnyoneCheck|said:whySkipped|said:otherTimes',
    emotion: 'guarded',
    lines: ['I take it that’s your complaint: that they went unreviewed?'],
    answers: [
      { when: 'yes|act:agreement|assent !no', states: 'skippedReviews' },
      { when: 'no', lines: ['Something else, then.'] },
      { when: 'act:hedge', states: 'skippedReviews' },
    ],
    expects: ['skippedReviews', 'cost', 'everyProposal'],
  },
  plainAnswer: {
    kind: 'followUp',
    emotion: 'guarded',
    lines: ['In plain words, am I excused the review?'],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['Excused, then. I’m obliged to you.'] },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not excused. Well, now I know.', 'So the review stays. I like to be sure.'],
      },
      { when: 'act:hedge', lines: ['Short of a plain yes, I’ll assume I’m not.'] },
    ],
    expects: ['grantException', 'partialReview', 'notExcused', 'everyProposal', 'ruleForAll'],
  },
  confirmWithdrawal: {
    kind: 'pushback',
    when: 'core now:withdrawFeedback|now:grantException afterDisclosure !offended !now:everyProposal|now:ruleForAll',
    emotion: 'guarded',
    lines: [
      'You seem to be letting me off, though. Do the reviews still stand?',
      'That sounded rather like a pardon. Do you still want the reviews?',
    ],
    answers: [
      { when: 'yes|act:agreement !no', means: 'held', states: 'everyProposal' },
      { when: 'no', means: 'conceded', lines: ['Pardoned, then. I shan’t pretend to be sorry.'] },
      { when: 'no', lines: [{ text: 'Then I’m excused altogether?', asks: 'plainAnswer' }] },
      { when: 'act:hedge', lines: ['Until you’re surer than that, I’ll assume they stand.'] },
    ],
    expects: ['everyProposal', 'notExcused', 'grantException', 'withdrawFeedback'],
    hint: { aim: 'Be kind and keep the rule.', lines: ['Yes. Every proposal still has to be reviewed.'] },
  },
};
