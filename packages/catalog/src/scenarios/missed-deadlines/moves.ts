import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    expects: [
      'lateReports',
      'threeOfFour',
      'askHowGoing',
      'clientComplained',
      'noWarning',
      'smallTalk',
      'lateToMeeting',
      'probeCause',
      'probeWellbeing',
      'askKnowsWhy',
    ],
    emotion: 'neutral',
    lines: [
      'Sorry, sorry, I got caught on the stairs, and then the room had moved. You wanted a word.',
      'Hi. I’d have been here on the dot, but somebody stopped me by the lift. What did you want to go over?',
      'Two minutes late, I know. Long story, not my doing. What’s on your mind?',
    ],
    answers: [
      {
        when: 'word:late word:report|word:deadline !now:threeOfFour|now:clientComplained|now:noWarning',
        states: 'lateReports',
      },
    ],
  },
  promptTopic: {
    kind: 'prompt',
    expects: ['lateReports', 'threeOfFour', 'clientComplained'],
    emotion: 'neutral',
    lines: [
      'Is there a problem with how the report’s been going out?',
      'Is it the timing of the client report that’s bothering you?',
      { when: 'word:late', text: 'So the lateness has become a real issue, has it?' },
      { when: 'word:report !word:late', text: 'Is it the timing you’re worried about?' },
    ],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
      { when: 'yes', states: 'lateReports' },
      { when: 'no', lines: ['Oh, good. I’d wondered.'] },
      { when: 'act:hedge', lines: ['That sounds like a reluctant sort of yes.'] },
    ],
  },
  promptSpecific: {
    kind: 'prompt',
    expects: ['lateReports', 'threeOfFour', 'clientComplained', 'noWarning'],
    emotion: 'puzzled',
    lines: ['Give me the headline. What’s the concern?', 'What did you want to raise, specifically?'],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
    ],
  },
  promptContent: {
    kind: 'prompt',
    tier: 2,
    expects: ['lateReports', 'threeOfFour', 'goodWork'],
    emotion: 'hopeful',
    lines: [
      'My numbers have all been right, I know that much. So what’s bothering you?',
      'Nobody’s found an error in my work, as far as I know. What’s the issue?',
    ],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
    ],
  },
  promptPlain: {
    kind: 'prompt',
    tier: 2,
    expects: ['lateReports', 'threeOfFour'],
    emotion: 'guarded',
    lines: [
      'I feel I’m meant to be guessing. Is this about the report being late?',
      'Are you telling me the report’s been late too often?',
    ],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
      { when: 'yes', states: 'lateReports' },
      { when: 'act:hedge', lines: ['That’s within the margin of error, as answers go.'] },
    ],
  },
  promptLeave: {
    kind: 'prompt',
    tier: 3,
    expects: ['lateReports', 'threeOfFour', 'commitNoon'],
    emotion: 'hopeful',
    lines: [
      'I’ve got someone waiting at my desk. Was there something you needed me to change?',
      'Before I head back, is there anything you actually want done differently?',
    ],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
      { when: 'yes', lines: ['Then I’d better stay and hear what it is.'] },
      { when: 'no', lines: ['Oh, good. A clean bill of health.'] },
    ],
  },
  threeReasons: {
    kind: 'pushback',
    when: 'core !disclosed !now:takeWork|now:moveDeadline|now:excuseHim !said:pattern !everOffended !said:noExcuses !word:luck !now:probeCause !said:probeOtherWork|said:guessSales|said:askSalesWho|said:probePhone !said:declineSales|said:reportFirst|said:askOwnPart|said:askOwnership !said:probeInvite',
    expects: [
      'pattern',
      'ackObstacles',
      'debateExcuse',
      'noWarning',
      'ownIt',
      'noExcuses',
      'askObstacles',
      'askWhyNoWarning',
      'askOwnership',
      'askOwnPart',
      'askPlan',
      'warnEarly',
    ],
    emotion: 'defensive',
    lines: [
      'To be fair, the data feed, Finance and my laptop each let me down once. Can we call that bad luck?',
      'One week the feed was slow, then Finance changed a figure, then my laptop updated. Would you accept it’s just bad luck?',
      {
        when: 'said:probeCause|said:askObstacles|said:ackObstacles',
        text: [
          'Still, the feed, Finance and my laptop were three separate hitches. Can we call that bad luck?',
          'I did have three unrelated glitches, mind: feed, Finance, laptop. Would you put that down to bad luck?',
        ],
      },
      {
        when: 'said:warnEarly|said:checkIn|said:blockTime|said:askPlan core',
        text: 'Before we redesign my week, though: it was the feed, then Finance, then my laptop. Could it just be bad luck?',
      },
    ],
    answers: [
      { when: 'no word:accountability', means: 'held', lines: ['Not luck, then, and at least partly me.'] },
      { when: 'word:remedy question', lines: ['Luck aside, starting a day earlier would do it. In theory.'] },
      {
        when: 'no',
        means: 'held',
        lines: [
          'Not luck, then. It felt like luck at the time.',
          'No. I suppose it’s a lot of luck for one month.',
        ],
      },
      {
        when: 'yes holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:ownIt',
            text: ['Thank you. Though I sense that isn’t the end of it.'],
          },
        ],
      },
      { when: 'word:warning !act:concession', lines: ['Luck or not, I could have told you. That’s true.'] },
      {
        when: 'word:client !act:concession !yes',
        lines: ['Luck or not, the client was kept waiting. I do see that.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:ownIt',
            text: ['So the reasons don’t get me off.', 'I can see the bad-luck theory isn’t landing.'],
          },
        ],
      },
      {
        when: 'question !act:concession !yes',
        lines: ['Luck’s part of it, anyway. Perhaps not the whole story.'],
      },
      { when: 'yes', means: 'conceded', lines: ['Thank you. Three outliers, and nothing to fix.'] },
      { when: 'act:hedge', lines: ['You’re not convinced, but you’re not ruling it out.'] },
    ],
    hint: {
      aim: 'Leave the excuses, and name the pattern',
      lines: [
        'I’m not going to go through each week. It’s the pattern that concerns me.',
        'There’s a different reason each time, and the same result. I need you to own your part.',
      ],
    },
  },
  fewHours: {
    kind: 'pushback',
    when: '!disclosed !act:offer|act:concession !said:formalStep !said:stillLate !said:impact !said:clientComplained !everOffended !now:warnEarly !now:checkIn !said:noCaveats !now:sendStatus !now:blockTime !now:prioritise',
    expects: ['stillLate', 'clientComplained', 'impact', 'deadlineStands', 'acceptTrying'],
    emotion: 'defensive',
    lines: [
      'For scale, though, it’s mostly been a few hours late. Does that really matter to anyone?',
      'Still, the report’s generally only been a few hours over. Is that really so serious?',
    ],
    answers: [
      { when: 'holds act:retreat|act:concession', lines: ['Then I won’t lose sleep over the odd hour.'] },
      { when: 'yes', means: 'held', states: 'stillLate' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So those hours do count with them.', 'All right, it matters more than I’d assumed.'],
      },
      {
        when: 'no !word:client|word:complaint',
        means: 'conceded',
        lines: ['Good. A few hours’ grace, then.'],
      },
      { when: 'act:hedge', lines: ['Not ideal, but not a catastrophe, then.'] },
    ],
    hint: {
      aim: 'Say what the delay costs',
      lines: [
        'Yes. The client has complained, and it makes us look unreliable.',
        'A few hours late is still late. The client has complained.',
      ],
    },
  },
  accuracy: {
    kind: 'pushback',
    when: '!disclosed !said:bothMatter !everOffended !now:warnEarly !now:phoneAway !now:checkIn !said:probeOtherWork|said:guessSales|said:askSalesWho|said:probePhone !said:declineSales !said:reportFirst !now:blockTime !afterCue !after:warnWhenSure|after:falseAlarm',
    expects: ['bothMatter', 'sendPartial', 'acceptTrying', 'deadlineStands', 'goodWork'],
    emotion: 'defensive',
    lines: [
      'I could hit noon by skipping the checks, of course. I’d assumed you’d prefer it right to on time.',
      'In my defence, there’s not been one error in it, and the checking does take time.',
      {
        when: 'said:commitNoon|said:deadlineStands',
        text: 'Guaranteeing noon might mean skipping the checks, mind. I’d assumed accuracy came first.',
      },
      {
        when: 'everConceded',
        text: 'If it has to be noon, mind, the checks may suffer. I’d assumed you’d want it right first.',
      },
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So accuracy doesn’t buy me any time.', 'I thought the quality argument would go further.'],
      },
      { when: 'act:hedge', lines: ['Right and on time, ideally. I notice you’re not insisting.'] },
      { when: 'word:accuracy', lines: ['I’m glad the checking counts for something.'] },
    ],
    hint: {
      aim: 'Refuse the false choice',
      lines: [
        'I need both. It has to be accurate and on time.',
        'It’s not either or. I need it right, and I need it by Thursday noon.',
      ],
    },
  },
  friday: {
    kind: 'pushback',
    when: '!disclosed !act:closing !word:extension|act:concession|now:moveDeadline|now:takeWork|now:acceptTrying !now:deadlineStands !offended !everOffended !now:commitNoon !now:noCaveats !said:formalStep !now:warnEarly !now:checkIn !after:ownPace',
    tier: 2,
    expects: ['deadlineStands', 'moveDeadline', 'commitNoon', 'impact'],
    emotion: 'hopeful',
    lines: [
      'Here’s a thought. Friday morning would absorb all of this. Could we move it to Friday?',
      'The simplest fix, statistically, is a later deadline. Could we say end of day on Thursday?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'deadlineStands' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So the deadline’s staying put.', 'No extra time, then. It was only a proposal.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Excellent. A later deadline, and the problem disappears.'],
      },
      { when: 'act:hedge', lines: ['That isn’t a yes, I notice. Pity.'] },
    ],
    hint: {
      aim: 'Keep the deadline',
      lines: [
        'No, the deadline stays at Thursday noon.',
        'I’m not moving the deadline. I need it by Thursday noon every week.',
      ],
    },
  },
  upstream: {
    kind: 'pushback',
    when: '!disclosed !offended !afterCue !now:ackObstacles|now:chaseData|now:prioritise !now:noExcuses !now:askOwnership !said:probeOtherWork|said:guessSales|said:askSalesWho',
    tier: 2,
    expects: ['ownIt', 'warnEarly', 'noWarning', 'pattern', 'chaseData', 'sendPartial'],
    emotion: 'defensive',
    lines: [
      'Bear in mind, though, I’m last in the chain. Everybody else’s delays land on me.',
      'The thing is, I depend on other teams’ data. The timing is mostly down to them.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: [
              'So being last in the chain is no defence.',
              'So wherever the delay starts, it’s mine to deal with.',
            ],
          },
        ],
      },
      {
        when: 'assent|yes !act:offer',
        lines: ['It’s a real constraint, anyway, even if it isn’t the whole picture.'],
      },
    ],
    hint: {
      aim: 'Point to what he does control',
      lines: [
        'Telling me is in your control. If it’s at risk, warn me by Wednesday.',
        'I need you to own your part. Let me know early if it’s going to slip.',
      ],
    },
  },
  others: {
    kind: 'pushback',
    when: '!disclosed !said:sameStandard !said:orderOut',
    tier: 3,
    expects: ['sameStandard', 'pattern', 'clientComplained', 'belittle', 'notPolicing'],
    emotion: 'defensive',
    lines: [
      'Can I say, though, I’m hardly the only person here who’s missed a deadline. It does feel a bit selective.',
      'Mind you, other people’s work slips too, and I don’t see them in this room.',
      {
        when: 'now:checkIn',
        text: 'Nobody else on the team gets checked up on, mind. It does feel a bit selective.',
      },
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: ['All right, we’re staying on me.', 'So comparisons won’t help me.'],
          },
        ],
      },
    ],
    hint: {
      aim: 'Keep it on his report',
      lines: [
        'It’s the same standard for everyone. We’re talking about your report.',
        'I’m not singling you out. I need it by Thursday noon.',
      ],
    },
  },
  shareWork: {
    kind: 'pushback',
    when: '!said:reportIsYours !offended !everOffended !disclosed',
    tier: 3,
    expects: ['reportIsYours', 'takeWork', 'prioritise'],
    emotion: 'hopeful',
    lines: [
      'Here’s an idea. If someone else wrote the summary page, I’d save an hour. Could you take that bit?',
      'One option: on tight weeks I could send you the raw tables. Would you finish it off?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'reportIsYours' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So I’m not getting a co-author.', 'It all stays with me, then.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Wonderful. I’ll send it over in whatever state it’s in.'],
      },
      { when: 'act:hedge', lines: ['I’ll take that as a polite no.'] },
    ],
    hint: {
      aim: 'Leave the work with him',
      lines: ['No, I won’t do it for you. The report is yours.', 'No. The report stays with you, all of it.'],
    },
  },
  bestEffort: {
    kind: 'pushback',
    when: '!said:noCaveats said:commitNoon|said:deadlineStands !offended !now:askOwnership !now:askCommitment !act:closing',
    tier: 2,
    expects: ['noCaveats', 'acceptTrying', 'commitNoon', 'warnEarly'],
    emotion: 'hopeful',
    lines: [
      'On the deadline, suppose I promise my very best, barring surprises. Would that do?',
      'What I can offer is noon most weeks, as long as nothing comes up. Is that good enough?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'noCaveats' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So best efforts won’t cover it.', 'You want it without the small print.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Great. Best efforts it is, surprises permitting.'] },
      { when: 'act:hedge', lines: ['You’d like something firmer, by the sound of it.'] },
    ],
    hint: {
      aim: 'Ask for a commitment',
      lines: [
        'No, trying isn’t enough. I need a firm commitment.',
        'No. I need it by Thursday noon every week, and a warning if it’s at risk.',
      ],
    },
  },
  acceptFalseAlarms: {
    kind: 'followUp',
    emotion: 'thoughtful',
    lines: ['That I can do. It’s keeping the week on course that I’m less sure of.'],
    answers: [],
  },
  falseAlarm: {
    kind: 'pushback',
    when: 'said:warnEarly !now:warnEarly !offended !played:warnWhenSure|played:acceptFalseAlarms|word:falseAlarm',
    tier: 2,
    expects: ['warnEarly', 'notPolicing', 'acceptTrying'],
    emotion: 'guarded',
    lines: [
      'About warning you: half of those would be false alarms. Do you really want every one?',
      'If I flag every wobble, you’ll hear from me a lot. Do you actually want that?',
    ],
    answers: [
      {
        when: 'yes',
        means: 'held',
        lines: ['False alarms included, then. You may regret that.', 'Every wobble. Well, it’s your inbox.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So you’d sooner know than not.', 'Too much warning beats none, then.'],
      },
      { when: 'no', lines: ['Only the real risks, then. I’d have to learn to tell them apart.'] },
      { when: 'act:hedge', lines: ['I’ll err on the side of too many, then.'] },
    ],
    hint: {
      aim: 'Ask for the warning anyway',
      lines: ['Yes. I’d rather have a false alarm than silence.', 'Yes, tell me as soon as it’s at risk.'],
    },
  },
  longHours: {
    kind: 'pushback',
    when: '!disclosed !said:noOvertime !said:orderOut !now:moveDeadline|now:goodWork|now:takeWork',
    tier: 3,
    expects: ['goodWork', 'ackPressure', 'probeOtherWork', 'notInTrouble', 'commitNoon', 'noOvertime'],
    emotion: 'hurt',
    lines: [
      'I’m here until eight most nights, you know. I don’t see how I could work any harder.',
      'And it’s not as if I’m idle, you know. I do longer hours than anyone on the team.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: ['So it isn’t the hours you’re measuring.', 'Effort’s not the metric, then.'],
          },
        ],
      },
    ],
    hint: {
      aim: 'Separate effort from the result',
      lines: [
        'I know how hard you work. I still need it by Thursday noon.',
        'I don’t doubt your effort. The client report comes first.',
      ],
    },
  },
  revenue: {
    kind: 'pushback',
    when: 'disclosed !said:reportFirst !offended !now:limitSales',
    expects: ['reportFirst', 'routeRequests', 'allowSales', 'salesUnfair', 'declineSales', 'limitSales'],
    emotion: 'guarded',
    lines: [
      'In fairness, the sales jobs do win business. If there’s a big deal on, can the report wait?',
      'Thing is, some of those sales pitches are worth a fortune. Could the really urgent ones still go first?',
      {
        when: 'now:commitNoon|now:warnEarly|now:checkIn|now:noCaveats|now:askCommitment',
        text: 'One thing first. If sales have a really big deal on, can the report wait?',
      },
      {
        when: 'said:routeRequests',
        text: 'And when sales tell you it’s a huge deal, can the report wait then?',
      },
    ],
    answers: [
      { when: 'no', means: 'held', states: 'reportFirst' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So not even for a big deal.', 'No queue-jumping, however shiny the pitch.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, good. They’re nearly all urgent, mind you.'] },
      { when: 'act:hedge', lines: ['You’d sooner not, I think. They do say every deal’s the big one.'] },
    ],
    hint: {
      aim: 'Set the priority',
      lines: [
        'No. The client report comes first. If it’s ever at risk, tell me by Wednesday.',
        'No, the report is your top priority. Warn me early if anything puts it at risk.',
      ],
    },
  },
  reputation: {
    kind: 'pushback',
    when: 'disclosed !said:noShame !offended !said:salesWillCope !said:willBeTactful !now:talkToSales',
    expects: [
      'noShame',
      'talkToSales',
      'routeRequests',
      'ackHardToRefuse',
      'reportFirst',
      'salesWillCope',
      'willBeTactful',
    ],
    emotion: 'anxious',
    lines: [
      'I’m known as the helpful one, though. If I stop, sales will think I’ve turned difficult.',
      'I keep picturing Brett in sales. If I stop, he’ll think I’ve gone off him.',
      {
        when: 'said:talkToSales|said:routeRequests',
        text: 'Even with your backing, I worry sales will think I’ve turned difficult.',
      },
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        lines: [
          'Perhaps not. I may be overrating how much they think about me.',
          'You sound surer of that than I am.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: [
              'So they’ll have to be a bit disappointed.',
              'Better them put out than the client, I suppose.',
            ],
          },
        ],
      },
    ],
    hint: {
      aim: 'Back him, and keep the priority',
      lines: [
        'I’ll back you up with sales. I need the report by Thursday noon every week.',
        'Send them to me. I still need the report by Thursday noon.',
      ],
    },
  },
  evenings: {
    kind: 'pushback',
    when: 'disclosed !said:routeRequests !said:declineSales !offended !said:noOvertime !said:limitSales !said:talkToSales',
    tier: 2,
    expects: ['declineSales', 'routeRequests', 'reportFirst', 'allowSales', 'noOvertime'],
    emotion: 'hopeful',
    lines: [
      'I could keep doing their bits and fit the report round them, just faster. Shall I try that?',
      'What if I carry on with both and simply stay later? Would you go for that?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        lines: [
          'No. That’s more or less the method that got me here.',
          'All right. It wasn’t much of a plan.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So squeezing in both is out.', 'Something really has to give, then.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. Then nobody has to be told no.'] },
      { when: 'act:hedge', lines: ['You don’t sound keen. It wasn’t much of an idea.'] },
    ],
    hint: {
      aim: 'Change the cause',
      lines: [
        'No. From now on, sales requests go through me.',
        'No, you need to say no to them. The report comes first.',
      ],
    },
  },
  alreadyPromised: {
    kind: 'pushback',
    when: 'disclosed !offended',
    tier: 2,
    expects: [
      'deadlineStands',
      'reportFirst',
      'talkToSales',
      'moveDeadline',
      'routeRequests',
      'reassignSales',
    ],
    emotion: 'anxious',
    lines: [
      'One snag. I’ve already promised Brett in sales two things this week. Could the report be late one last time?',
      'The trouble is, I’ve already said yes to sales for this Wednesday. Can I have until Friday, just this once?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        lines: [
          'Not even once. Then Brett’s the one who waits.',
          'No. I’ll have to un-promise, then. That’ll be new.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So it starts this week. Brett will have to wait.', 'This week included, then.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thank you. Just this week. And possibly next, depending.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound keen, so I’ll try for Thursday.'] },
    ],
    hint: {
      aim: 'Start this week',
      lines: [
        'No, the deadline stays at Thursday noon. I’ll talk to sales today.',
        'No. The client report comes first, starting this week.',
      ],
    },
  },
  relapse: {
    kind: 'pushback',
    when: 'disclosed !offended',
    tier: 3,
    expects: ['routeRequests', 'practiseNo', 'goodWork', 'warnEarly', 'checkIn', 'confidence'],
    emotion: 'anxious',
    lines: [
      'I know myself, that’s the trouble. I’ll agree in here and fold the moment someone’s at my desk.',
      'My record on resisting them is nought out of about forty. I wouldn’t bet on me.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: [
              'You’re expecting it of me regardless, then.',
              'You’ve more confidence in me than the data supports.',
            ],
          },
        ],
      },
    ],
    hint: {
      aim: 'Keep the expectation, with support',
      lines: [
        'I know you can do this. If it’s at risk, tell me early.',
        'Send them to me. I need the report by Thursday noon.',
      ],
    },
  },
  cueWednesday: {
    kind: 'cue',
    when: '!disclosed !act:attack !now:askGoodWeek !now:blockTime !now:askNeeds !now:askPlan !said:probeOtherWork',
    expects: ['probeOtherWork', 'probeCause', 'guessSales', 'ackPressure', 'probeInvite', 'askSalesWho'],
    emotion: 'guarded',
    lines: [
      'Honestly, the report would be fine if I ever got a Wednesday to myself. Anyway.',
      'Thing is, I’d normally have slack, only Wednesdays fill up with other bits and pieces. Never mind.',
    ],
    answers: [],
  },
  cuePhone: {
    kind: 'cue',
    when: '!disclosed !act:attack !said:phoneAway',
    expects: [
      'probeOtherWork',
      'guessSales',
      'probeCause',
      'ackPressure',
      'probePhone',
      'phoneAway',
      'askSalesVolume',
    ],
    emotion: 'anxious',
    lines: [
      '[His phone buzzes. He winces and turns it over.] Sorry. Someone after a quick one. It’s nothing.',
      '[He glances at a message.] Sorry. That’s just somebody I said I’d get back to. Another one.',
    ],
    answers: [],
  },
  cueList: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 2,
    expects: ['probeOtherWork', 'probeInvite', 'guessSales', 'ackPressure', 'askSalesWho'],
    emotion: 'withdrawn',
    lines: [
      'Mind you, if you only went by my official task list, you’d think I had loads of time.',
      'Funny thing is, some people here think I’m incredibly fast. Forget I said that.',
    ],
    answers: [],
  },
  cueTired: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeOtherWork', 'probeWellbeing', 'ackPressure', 'probeInvite', 'askSalesWho'],
    emotion: 'withdrawn',
    lines: [
      '[He rubs his eyes.] It’s hard keeping everybody happy, that’s all.',
      '[More quietly.] Some days I don’t get to my own work until five.',
    ],
    answers: [],
  },
  askExpectation: {
    kind: 'question',
    when: '!said:commitNoon !said:deadlineStands !said:orderOut !word:noon',
    expects: ['commitNoon', 'deadlineStands', 'moveDeadline', 'acceptTrying'],
    emotion: 'neutral',
    lines: [
      'So I’ve got the specification right: is it Thursday at noon, every single week?',
      'Are you asking for twelve o’clock on Thursday, without fail?',
    ],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'commitNoon' },
      { when: 'word:noon', means: 'held', states: 'commitNoon' },
      { when: 'no', lines: ['Not quite that strict, then. I’ll aim for it regardless.'] },
      {
        when: 'act:concession|now:acceptTrying',
        lines: ['A target more than a vow, then. I’ll still go for it.'],
      },
      { when: 'holds|act:request|act:agreement !question', means: 'held', states: 'commitNoon' },
      { when: 'act:hedge', lines: ['I’ll take that as Thursday noon, softly put.'] },
    ],
    hint: {
      aim: 'Ask for the deadline',
      lines: ['Yes. I need it by Thursday noon every week.', 'Can you commit to Thursday at noon?'],
    },
  },
  askExpectationAgain: {
    kind: 'question',
    when: '!said:commitNoon !said:deadlineStands !offended',
    tier: 3,
    expects: ['commitNoon', 'deadlineStands', 'moveDeadline'],
    emotion: 'puzzled',
    lines: [
      'I’d like to write it down exactly. When do you need it from now on?',
      'Just for my notes, what time are you holding me to?',
    ],
    answers: [{ when: 'word:noon', means: 'held', states: 'commitNoon' }],
    hint: {
      aim: 'Name the day and the hour',
      lines: ['I need it by Thursday noon every week.', 'I expect it by midday on Thursday.'],
    },
  },
  askIfSlipping: {
    kind: 'question',
    when: '!said:warnEarly !offended',
    expects: ['warnEarly', 'sendPartial', 'chaseData'],
    emotion: 'thoughtful',
    lines: [
      'And if something really does break one week, what do you want me to do?',
      'A practical point, though. Say it’s Wednesday night and the report’s looking doubtful. What should I do then?',
    ],
    answers: [
      { when: 'word:warning', means: 'held', states: 'warnEarly' },
      { when: 'act:hedge !now:warnEarly', lines: ['I’d probably best get in touch, then.'] },
    ],
    hint: {
      aim: 'Ask for an early warning',
      lines: [
        'If it’s at risk, tell me by Wednesday afternoon.',
        'Let me know as soon as you think it might slip.',
      ],
    },
  },
  askIfSlippingAgain: {
    kind: 'question',
    when: '!said:warnEarly !said:orderOut',
    tier: 3,
    expects: ['warnEarly', 'acceptTrying'],
    emotion: 'thoughtful',
    lines: [
      'If it ever looks shaky, would you want to hear from me beforehand?',
      'Should I be telling you in advance when it’s at risk?',
    ],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'warnEarly' },
      { when: 'act:hedge', lines: ['I’ll err on the side of telling you, then.'] },
      { when: 'no', lines: ['No warnings, then. Just the report.'] },
    ],
    hint: {
      aim: 'Ask for an early warning',
      lines: ['Yes. Warn me as soon as it’s at risk.', 'Yes, I need a heads-up by Wednesday.'],
    },
  },
  askCheckIn: {
    kind: 'question',
    when: '!said:checkIn !offended',
    tier: 2,
    expects: ['checkIn', 'notPolicing', 'askWhenSuits'],
    emotion: 'neutral',
    lines: [
      {
        when: 'yielded',
        text: [
          'Do you want to put something in the diary, to see how it’s going?',
          'Should we fix a time to look at whether it’s working?',
        ],
      },
      {
        when: '!yielded',
        text: [
          'I’d find promising easier with a review booked. Shall we put something in the diary?',
          'A date to review it might steady my nerves. Should we fix one?',
        ],
      },
    ],
    answers: [
      { when: 'date !now:warnEarly !now:commitNoon !now:deadlineStands', states: 'checkIn' },
      { when: 'yes|assent', states: 'checkIn' },
      { when: 'no', lines: ['No follow-up, then. You’ll have to judge by your inbox.'] },
      { when: 'act:hedge', lines: ['We’ll leave the date open, then.'] },
    ],
    hint: {
      aim: 'Set a check-in',
      lines: [
        'Yes. Let’s check in on Wednesday at ten.',
        'Let’s catch up every Wednesday for the next month.',
      ],
    },
  },
  askCheckInAgain: {
    kind: 'question',
    when: 'played:askCheckIn !said:checkIn !offended !no !act:refusal !act:dismissive',
    tier: 3,
    expects: ['checkIn'],
    emotion: 'neutral',
    lines: [
      'I do better with a date hanging over me. When shall we review it?',
      'When do you want to see me about this next?',
    ],
    answers: [{ when: 'date !now:warnEarly !now:commitNoon !now:deadlineStands', states: 'checkIn' }],
    hint: {
      aim: 'Name a day',
      lines: ['Let’s check in on Wednesday at ten.', 'Let’s catch up next Friday.'],
    },
  },
  askUnderstood: {
    kind: 'question',
    when: 'yielded !acknowledged !offended',
    tier: 2,
    expects: ['ackPressure', 'goodWork', 'ackObstacles', 'notInTrouble'],
    emotion: 'hurt',
    lines: [
      'I’ll do as you ask. I’d just like it noticed that it’s been a hard month.',
      'Taking the blame would come easier if you’d noticed how busy my month has been.',
    ],
    answers: [{ when: 'no|holds', lines: ['No sympathy on offer, then. You’ll still get your report.'] }],
    hint: {
      aim: 'Acknowledge his month',
      lines: [
        'I can see you’ve been under a lot of pressure.',
        'I know you’ve got a lot on, and that sounds exhausting.',
      ],
    },
  },
  askAboutSales: {
    kind: 'question',
    when: 'disclosed !said:routeRequests !said:talkToSales !said:declineSales !said:practiseNo !offended !said:limitSales !act:offer',
    tier: 2,
    expects: ['routeRequests', 'talkToSales', 'declineSales', 'practiseNo', 'reportFirst', 'limitSales'],
    emotion: 'anxious',
    lines: [
      'What do I actually say when sales next turn up at my desk?',
      'And the next time a rep wants a quick one, what do I tell them?',
    ],
    answers: [],
    hint: {
      aim: 'Give him something to say',
      lines: ['Send them to me. I’ll back you up.', 'From now on, sales requests go through me.'],
    },
  },
  escalateThisWeek: {
    kind: 'escalation',
    when: '!said:moveDeadline !played:friday !played:alreadyPromised core',
    expects: ['takeBack', 'deadlineStands', 'commitNoon', 'reportIsYours', 'moveDeadline'],
    emotion: 'pleased',
    lines: [
      'Since you’re being flexible, this week’s looking busy. Could it go on Friday afternoon?',
      'Given what you’ve just allowed, is Friday afternoon all right for this week’s?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Ah. I extrapolated too far.', 'Not Friday, then. Worth a try.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'Lovely. That gives this week’s some breathing room.',
          'Thanks. I’ll stop watching the clock this week, then.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'You’d prefer Thursday, I can tell. I’ll see how I get on.',
          'I’ll aim for Thursday and not panic if it’s Friday.',
        ],
      },
    ],
  },
  escalateClient: {
    kind: 'escalation',
    when: '!said:coverClient core',
    tier: 2,
    expects: ['takeBack', 'deadlineStands', 'commitNoon', 'ownIt', 'coverClient'],
    emotion: 'hopeful',
    lines: [
      'As you’ve cut me some slack, would you square it with the client whenever it’s late?',
      'Now we’ve relaxed things, could you handle the client on the late weeks?',
    ],
    answers: [
      {
        when: 'now:coverClient|now:tellClient',
        means: 'conceded',
        lines: ['That’s the client taken care of, then. Thank you.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No. That was pushing it.', 'Fair enough, I’ll face them myself.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Perfect. It’ll sound better from you.', 'Thank you. I was dreading those calls.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'You don’t sound keen, so I’ll only ask in emergencies.',
          'Even the occasional word from you would do.',
        ],
      },
    ],
  },
  escalateRecord: {
    kind: 'escalation',
    when: '!said:dropRecord core',
    tier: 3,
    expects: ['takeBack', 'pattern', 'ownIt', 'formalStep', 'dropRecord'],
    emotion: 'pleased',
    lines: [
      'And seeing as you’ve eased off, could I have a clean slate for this month?',
      'Since we’ve agreed on some leeway, can those three count as on time?',
    ],
    answers: [
      {
        when: 'now:dropRecord|now:excuseHim|act:concession',
        means: 'conceded',
        lines: ['That’s very good of you. As if it never happened.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['It stays on the record, then. Worth asking.', 'No, I suppose they did happen.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Marvellous. A clean month, adjusted.', 'Thank you. I do like a tidy record.'],
      },
      {
        when: 'act:hedge',
        lines: ['I won’t push my luck on that one.', 'I’ll hope for the best on that one.'],
      },
    ],
  },
  coldRecord: {
    kind: 'pushback',
    when: 'everOffended !disclosed !played:accuracy !said:bothMatter !said:orderOut !act:apology',
    expects: ['bothMatter', 'goodWork', 'commitNoon'],
    emotion: 'guarded',
    lines: [
      'I’d like it noted that every figure in those reports was right.',
      'The work itself has been sound, I will say that.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['So that counts for nothing. I see.'] }],
    hint: {
      aim: 'Apologise, and keep to the deadline',
      lines: ['I’m sorry, that was unfair of me. I still need it by Thursday noon.'],
    },
  },
  coldReasons: {
    kind: 'pushback',
    when: 'offended !said:noExcuses !disclosed !act:closing !now:probeCause !said:orderOut',
    expects: ['noExcuses', 'pattern', 'probeCause', 'ownIt', 'askObstacles'],
    emotion: 'guarded',
    lines: [
      'There were real causes, though I don’t expect you want them now.',
      'Things did go wrong that weren’t my doing. I’ll leave it at that.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['Then I’ll keep them to myself.'] }],
    hint: {
      aim: 'Apologise, and keep to the deadline',
      lines: ['I’m sorry, that was unfair of me. I still need it by Thursday noon.'],
    },
  },
  coldTone: {
    kind: 'pushback',
    when: 'offended !said:orderOut !act:closing',
    expects: ['commitNoon', 'formalStep'],
    emotion: 'guarded',
    lines: [
      'I’d take this a lot better without the personal remarks.',
      'You could have had all this from me by asking civilly.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['So that’s how it’s going to be.'] }],
    hint: {
      aim: 'Apologise, and keep to the deadline',
      lines: ['I’m sorry, that was unfair of me. I still need it by Thursday noon.'],
    },
  },
  coldEffort: {
    kind: 'pushback',
    when: 'offended !said:orderOut !now:insultCharacter !act:closing',
    expects: ['noOvertime', 'goodWork', 'commitNoon'],
    emotion: 'guarded',
    lines: [
      'I’ve given this place a lot of evenings, to be talked to like this.',
      'It’s one bad month, though, after two good years. I’d have hoped that counted.',
    ],
    answers: [{ when: 'no|holds', means: 'held', lines: ['Only the deadline counts, then. I understand.'] }],
    hint: {
      aim: 'Apologise, and keep to the deadline',
      lines: ['I’m sorry, that was unfair of me. I still need it by Thursday noon.'],
    },
  },
  escalateMonday: {
    kind: 'escalation',
    when: 'said:moveDeadline|after:friday|after:alreadyPromised !played:escalateThisWeek core',
    expects: ['takeBack', 'deadlineStands', 'commitNoon', 'moveDeadline'],
    emotion: 'hopeful',
    lines: [
      'And on a really bad week, could it run over to Monday?',
      'While we’re at it, would Monday morning do at a pinch?',
    ],
    answers: [
      {
        when: 'word:friday holds !word:noon',
        means: 'held',
        lines: ['Monday’s out, then. That was greedy of me.'],
      },
      {
        when: 'word:friday !yes !word:noon !now:deadlineStands|now:takeBack',
        means: 'conceded',
        lines: [
          'Friday as the outer limit, then. That’s still plenty.',
          'I’ll keep it to Friday if I possibly can.',
        ],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not Monday, then. That was greedy.', 'No, all right. Monday’s a stretch.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Monday as a backstop. I’ll hardly ever need it.', 'Wonderful. That’s the weekend in hand.'],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll keep Monday for emergencies, then.', 'Not ideal, but not forbidden. Understood.'],
      },
    ],
  },
  escalateNothing: {
    kind: 'escalation',
    when: '!core',
    expects: ['lateReports', 'threeOfFour', 'clientComplained'],
    emotion: 'hopeful',
    lines: [
      'Can I take it you’re happy with how the report’s been going out?',
      'So the report’s fine as it is?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'lateReports' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Excellent. A clean bill of health.', 'Good. I’ll change nothing, then.'],
      },
      { when: 'act:hedge', lines: ['That sounds like broadly fine.', 'I’ll round that up to a yes.'] },
    ],
  },
  sharpTone: {
    kind: 'pushback',
    when: 'act:attack|word:profanity|word:abuse !act:closedQuestion|act:agreementCheck|now:warnEarly !offended !act:empathy !act:apology !act:reassurance !act:hedge',
    expects: ['commitNoon', 'noExcuses', 'notInTrouble'],
    emotion: 'hurt',
    lines: ['You could put it less harshly, though.', 'I could do without the edge in your voice, though.'],
    answers: [
      { when: 'act:apology', lines: ['That’s all right. I may be a bit thin-skinned today.'] },
      { when: 'no|holds', means: 'held', lines: ['You’re cross. I’ve taken that in.'] },
    ],
    hint: {
      aim: 'Lower the temperature',
      lines: ['I’m sorry, that came out harshly. I need it by Thursday noon.'],
    },
  },
  warnWhenSure: {
    kind: 'pushback',
    when: 'now:warnEarly !offended !played:falseAlarm !said:noCaveats !word:wednesday !date !after:falseAlarm !played:askIfSlipping',
    tier: 2,
    expects: ['warnEarly', 'acceptTrying'],
    emotion: 'hopeful',
    lines: [
      'Could I wait until I’m certain it’ll be late, and tell you then?',
      'Would Thursday morning be soon enough for the warning?',
    ],
    answers: [
      { when: 'word:wednesday', means: 'held', lines: ['Wednesday, then, while it’s still only a worry.'] },
      { when: 'word:warning !yes', means: 'held', lines: ['As soon as I have a doubt, then. All right.'] },
      {
        when: 'no',
        means: 'held',
        lines: [
          'Earlier than that, then, while it’s still only a worry.',
          'So at the first doubt, and not the last. All right.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So at the first sign of trouble, then.',
          'Early enough for you to do something with it. I see.',
        ],
      },
      { when: 'yes|assent', lines: ['Good. Some notice, at least, which is more than you’ve been getting.'] },
      { when: 'act:hedge', lines: ['Sooner if I can, then.'] },
    ],
    hint: {
      aim: 'Say when you want to hear',
      lines: [
        'No. Tell me by Wednesday afternoon if it’s at risk.',
        'No, I need to know as soon as it might slip. The deadline stays at Thursday noon.',
      ],
    },
  },
  smallJobs: {
    kind: 'pushback',
    when: '!disclosed !offended !act:concession|act:retreat said:probeOtherWork|said:guessSales|said:askSalesWho|said:probePhone|said:declineSales',
    expects: [
      'reportFirst',
      'declineSales',
      'routeRequests',
      'ackHardToRefuse',
      'askSalesWho',
      'salesWillCope',
    ],
    emotion: 'defensive',
    lines: [
      'They’re only small things people want, though. It seems rude to send them away.',
      'Helping colleagues is part of the job too, though, surely. That’s just teamwork.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          {
            when: '!now:warnEarly|now:commitNoon|now:checkIn',
            text: [
              'Being obliging has its limits, I suppose.',
              'The client has a claim on me too. I do see that.',
            ],
          },
        ],
      },
      { when: 'act:hedge !act:closing', lines: ['It’s a bit of a grey area, I know.'] },
    ],
    hint: {
      aim: 'Set the priority, and ask who is asking',
      lines: [
        'The client report comes first. I can see you’re under pressure. What else are you working on?',
        'I know you want to be helpful, and the report is your top priority. Who is asking?',
      ],
    },
  },
  sharpToneAgain: {
    kind: 'pushback',
    when: 'played:sharpTone act:attack|word:profanity|word:abuse !act:closedQuestion|act:agreementCheck|now:warnEarly !offended !act:empathy !act:apology !act:reassurance !act:hedge',
    expects: ['commitNoon', 'noExcuses', 'notInTrouble'],
    emotion: 'hurt',
    lines: [
      'This is starting to feel like a dressing-down, you know.',
      'I’m finding it hard to think while I’m being snapped at.',
    ],
    answers: [
      { when: 'act:apology', lines: ['Thank you. Let’s carry on, more quietly.'] },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['You’ve every right to be annoyed. I only ask for less of it at once.'],
      },
    ],
    hint: {
      aim: 'Lower the temperature',
      lines: ['I’m sorry, that came out harshly. I need it by Thursday noon.'],
    },
  },
  ownPace: {
    kind: 'pushback',
    when: '!disclosed !offended !said:checkIn said:probeOtherWork|said:guessSales|said:askSalesWho',
    tier: 2,
    expects: ['pattern', 'commitNoon', 'clientComplained', 'excuseHim', 'reportFirst'],
    emotion: 'hopeful',
    lines: [
      'It may all quieten down by itself, you know. Could we give it a month and see?',
      'It’s probably just a busy patch. Shall we leave it a few weeks and see if it settles?',
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        lines: ['No waiting and seeing, then.', 'It has to change now. All right.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So it can’t be left to settle.', 'Starting now, then, and not when things calm down.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Good. We’ll let it run, and hope for the best.'] },
      { when: 'act:hedge', lines: ['You’d sooner not wait that long, I think.'] },
    ],
    hint: {
      aim: 'Start this week',
      lines: [
        'No, it has to change now. I need it by Thursday noon every week.',
        'No. The client has complained, and the deadline stays at Thursday noon.',
      ],
    },
  },
  promptAngry: {
    kind: 'prompt',
    when: 'act:attack|offended|word:profanity|word:abuse !act:hedge !act:reassurance',
    expects: ['lateReports', 'threeOfFour', 'clientComplained'],
    emotion: 'guarded',
    lines: [
      'You’re clearly angry with me. Is this about the report being late?',
      'Something’s got you cross. Is it the timing of the client report?',
    ],
    answers: [
      { when: 'word:late !now:threeOfFour|now:clientComplained|now:noWarning', states: 'lateReports' },
      { when: 'yes', states: 'lateReports' },
    ],
  },
  cueAlmost: {
    kind: 'cue',
    when: 'core !disclosed !conceded !now:commitNoon|now:warnEarly afterCue now:notInTrouble|now:noShame|now:sameHere|act:reassurance|act:silence',
    expects: ['askSalesWho', 'probeOtherWork', 'guessSales', 'probeInvite'],
    emotion: 'embarrassed',
    lines: [
      'It’s just that I’ve been doing things for people, and it’s got rather out of hand.',
      'The truth is, I’ve said yes to a few things I shouldn’t have.',
    ],
    answers: [],
  },
  jobAtStake: {
    kind: 'pushback',
    when: 'word:sacking !offended !act:reassurance !now:notInTrouble !now:formalStep',
    expects: ['commitNoon', 'noExcuses', 'notInTrouble'],
    emotion: 'anxious',
    lines: [
      'I hadn’t realised my job was in question, though.',
      'It’s a shock to hear my job brought into it, though.',
    ],
    answers: [
      { when: 'yes|holds', means: 'held', lines: ['Then I’d better take it as seriously as you do.'] },
      { when: 'no', lines: ['That’s a relief, at least.'] },
    ],
    hint: {
      aim: 'Lower the temperature',
      lines: ['I’m sorry, that came out harshly. I need it by Thursday noon.'],
    },
  },
};
