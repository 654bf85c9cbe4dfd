import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    expects: ['lateReports', 'threeOfFour', 'askHowGoing', 'clientComplained', 'noWarning'],
    emotion: 'neutral',
    lines: [
      'Sorry, sorry, I got caught on the stairs, and then the room had moved. You wanted a word.',
      'Hi. I’d have been here on the dot, but somebody stopped me by the lift. What did you want to go over?',
      'Two minutes late, I know. Long story, not my doing. What’s on your mind?',
    ],
    answers: [],
  },
  promptTopic: {
    kind: 'prompt',
    expects: ['lateReports', 'threeOfFour', 'clientComplained'],
    emotion: 'neutral',
    lines: [
      'Is there a problem with how the report’s been going out?',
      'Is it the timing of the client report that’s bothering you?',
    ],
    answers: [
      { when: 'yes', states: 'lateReports' },
      { when: 'no', lines: ['Oh. Then I’ve prepared for the wrong meeting.'] },
    ],
  },
  promptSpecific: {
    kind: 'prompt',
    expects: ['lateReports', 'threeOfFour', 'clientComplained', 'noWarning'],
    emotion: 'puzzled',
    lines: ['Give me the headline. What have you seen?', 'So what’s the finding, specifically?'],
    answers: [],
  },
  promptContent: {
    kind: 'prompt',
    tier: 2,
    expects: ['lateReports', 'threeOfFour', 'goodWork'],
    emotion: 'hopeful',
    lines: [
      'The numbers have all been right, I know that much. So what’s the concern?',
      'Nobody’s found an error in my work, as far as I know. What’s the issue?',
    ],
    answers: [],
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
      { when: 'yes', lines: ['Then I’d better stay and hear what it is.'] },
      { when: 'no', lines: ['Oh, good. A clean bill of health.'] },
    ],
  },
  threeReasons: {
    kind: 'pushback',
    when: '!disclosed !said:pattern',
    expects: ['pattern', 'ackObstacles', 'debateExcuse', 'excuseHim', 'noWarning', 'ownIt'],
    emotion: 'defensive',
    lines: [
      'To be fair, the data feed, Finance and my laptop each let me down once. Can we call that bad luck?',
      'One week the feed was slow, then Finance changed a figure, then my laptop updated. Would you accept it’s just bad luck?',
      {
        when: 'said:probeCause|said:askObstacles|said:ackObstacles',
        text: [
          'It was a different technical hitch each time, after all. Can we call that bad luck?',
          'Three unrelated glitches in one month, though. Would you put that down to bad luck?',
        ],
      },
    ],
    answers: [
      {
        when: 'no',
        means: 'held',
        lines: [
          'Not luck, then. It felt like luck at the time.',
          'No. I suppose it’s a lot of luck for one month.',
        ],
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So the reasons don’t get me off.', 'I can see the bad-luck theory isn’t landing.'],
      },
      { when: 'yes', means: 'conceded', lines: ['Thank you. Three outliers, and nothing to fix.'] },
      { when: 'act:hedge', lines: ['I’ll count that as not ruling it out.'] },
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
    when: '!disclosed !said:stillLate !said:impact !said:clientComplained',
    expects: ['stillLate', 'clientComplained', 'impact', 'deadlineStands', 'acceptTrying'],
    emotion: 'defensive',
    lines: [
      'For scale, we’re mostly talking about a few hours. Does that really matter to anyone?',
      'It’s generally only been a few hours over. Is that really so serious?',
    ],
    answers: [
      { when: 'yes', means: 'held', states: 'stillLate' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So the hours do count.', 'All right, it matters more than I’d assumed.'],
      },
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
    when: '!disclosed !said:bothMatter',
    expects: ['bothMatter', 'sendPartial', 'acceptTrying', 'deadlineStands', 'goodWork'],
    emotion: 'defensive',
    lines: [
      'I could hit noon by skipping the checks, of course. I’d assumed you’d prefer it right to on time.',
      'For the record, there’s not been one error in it. Accuracy takes as long as it takes.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So accuracy doesn’t buy me any time.', 'I thought the quality argument would go further.'],
      },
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
    when: '!disclosed !now:deadlineStands',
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
      { when: 'act:hedge', lines: ['That sounds like it’s at least under review.'] },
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
    when: '!disclosed',
    tier: 2,
    expects: ['ownIt', 'warnEarly', 'noWarning', 'pattern', 'chaseData', 'sendPartial'],
    emotion: 'defensive',
    lines: [
      'I’m last in the chain, remember. I can’t be responsible for what reaches me late.',
      'The thing is, I depend on other teams’ data. The timing is mostly down to them.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'So being last in the chain is no defence.',
          'You’re keeping this on my end of the chain, I notice.',
        ],
      },
      { when: 'assent|yes', lines: ['It’s a real constraint, anyway, even if it isn’t the whole picture.'] },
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
    when: '!disclosed !said:sameStandard',
    tier: 3,
    expects: ['sameStandard', 'pattern', 'clientComplained', 'belittle'],
    emotion: 'defensive',
    lines: [
      'I’m hardly the only person here who’s missed a deadline. It does feel a bit selective.',
      'Other people’s work slips too, and I don’t see them in this room.',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['All right, we’re staying on me.', 'So comparisons won’t help me.'],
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
    when: '!said:reportIsYours',
    tier: 3,
    expects: ['reportIsYours', 'takeWork', 'prioritise'],
    emotion: 'hopeful',
    lines: [
      'If someone else wrote the summary page, I’d save an hour. Could you take that bit?',
      'On tight weeks I could send you the raw tables. Would you finish it off?',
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
      { when: 'act:hedge', lines: ['I’ll pencil you in, very faintly.'] },
    ],
    hint: {
      aim: 'Leave the work with him',
      lines: ['No, I won’t do it for you. The report is yours.', 'No. The report stays with you, all of it.'],
    },
  },
  bestEffort: {
    kind: 'pushback',
    when: '!said:noCaveats said:commitNoon|said:deadlineStands',
    tier: 2,
    expects: ['noCaveats', 'acceptTrying', 'commitNoon', 'warnEarly'],
    emotion: 'hopeful',
    lines: [
      'Suppose I promise to try my very best, barring surprises. Would that do?',
      'I can offer you noon most weeks, as long as nothing comes up. Is that good enough?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'noCaveats' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So best efforts won’t cover it.', 'You want it without the small print.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Great. Best efforts it is, surprises permitting.'] },
      { when: 'act:hedge', lines: ['That’s about as firm as my offer was.'] },
    ],
    hint: {
      aim: 'Ask for a commitment',
      lines: [
        'No, trying isn’t enough. I need a firm commitment.',
        'No. I need it by Thursday noon every week, and a warning if it’s at risk.',
      ],
    },
  },
  falseAlarm: {
    kind: 'pushback',
    when: 'said:warnEarly !now:warnEarly',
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
    ],
    hint: {
      aim: 'Ask for the warning anyway',
      lines: ['Yes. I’d rather have a false alarm than silence.', 'Yes, tell me as soon as it’s at risk.'],
    },
  },
  longHours: {
    kind: 'pushback',
    when: '!disclosed',
    tier: 3,
    expects: ['goodWork', 'ackPressure', 'probeOtherWork', 'notInTrouble', 'commitNoon'],
    emotion: 'hurt',
    lines: [
      'I’m here until eight most nights, you know. I don’t see how I could work any harder.',
      'It’s not as if I’m idle. I do longer hours than anyone on the team.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: ['So it isn’t the hours you’re measuring.', 'Effort’s not the metric, then.'],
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
    when: 'disclosed !said:reportFirst',
    expects: ['reportFirst', 'routeRequests', 'allowSales', 'salesUnfair', 'declineSales'],
    emotion: 'guarded',
    lines: [
      'In fairness, the sales jobs do win business. If there’s a big deal on, can the report wait?',
      'Some of those pitches are worth a fortune. Could the really urgent ones still go first?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'reportFirst' },
      {
        when: 'holds',
        means: 'held',
        lines: ['So not even for a big deal.', 'No queue-jumping, however shiny the pitch.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, good. They’re nearly all urgent, mind you.'] },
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
    when: 'disclosed !said:noShame',
    expects: ['noShame', 'talkToSales', 'routeRequests', 'ackHardToRefuse', 'reportFirst'],
    emotion: 'anxious',
    lines: [
      'I’m the helpful one, though. If that stops, sales will think I’ve turned difficult.',
      'I keep picturing Brett’s face. He’s going to think I’ve gone off him.',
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
          'So they’ll have to be a bit disappointed.',
          'Better them put out than the client, I suppose.',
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
    when: 'disclosed !said:routeRequests !said:declineSales',
    tier: 2,
    expects: ['declineSales', 'routeRequests', 'reportFirst', 'allowSales'],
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
    when: 'disclosed',
    tier: 2,
    expects: ['deadlineStands', 'reportFirst', 'talkToSales', 'moveDeadline', 'routeRequests'],
    emotion: 'anxious',
    lines: [
      'One snag. I’ve already promised Brett in sales two things this week. Could the report be late one last time?',
      'I did already say yes to sales for this Wednesday. Can I have until Friday, just this once?',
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
    when: 'disclosed',
    tier: 3,
    expects: ['routeRequests', 'practiseNo', 'goodWork', 'warnEarly', 'checkIn'],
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
          'You’re expecting it of me regardless, then.',
          'You’ve more confidence in me than the data supports.',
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
    when: '!disclosed',
    expects: ['probeOtherWork', 'probeCause', 'guessSales', 'ackPressure', 'probeInvite'],
    emotion: 'guarded',
    lines: [
      'It’d be fine if I ever got a Wednesday to myself. Anyway.',
      'I’d normally have slack, only Wednesdays fill up with other bits and pieces. Never mind.',
    ],
    answers: [],
  },
  cuePhone: {
    kind: 'cue',
    when: '!disclosed',
    expects: ['probeOtherWork', 'guessSales', 'probeCause', 'ackPressure'],
    emotion: 'anxious',
    lines: [
      '[His phone buzzes. He winces and turns it over.] Sorry. Someone after a quick one. It’s nothing.',
      '[He glances at a message.] Sorry. That’s just somebody I said I’d get back to. Another one.',
    ],
    answers: [],
  },
  cueList: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeOtherWork', 'probeInvite', 'guessSales', 'ackPressure'],
    emotion: 'withdrawn',
    lines: [
      'If you only went by my official task list, you’d think I had loads of time.',
      'Funny thing is, some people here think I’m incredibly fast. Forget I said that.',
    ],
    answers: [],
  },
  cueTired: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeOtherWork', 'probeWellbeing', 'ackPressure', 'probeInvite'],
    emotion: 'withdrawn',
    lines: [
      '[He rubs his eyes.] It’s hard keeping everybody happy, that’s all.',
      '[More quietly.] Some days I don’t get to my own work until five.',
    ],
    answers: [],
  },
  askExpectation: {
    kind: 'question',
    when: '!said:commitNoon !said:deadlineStands',
    expects: ['commitNoon', 'deadlineStands', 'moveDeadline', 'acceptTrying'],
    emotion: 'neutral',
    lines: [
      'So I’ve got the specification right: is it Thursday at noon, every single week?',
      'Are you asking for twelve o’clock on Thursday, without fail?',
    ],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'commitNoon' },
      { when: 'word:noon', means: 'held', states: 'commitNoon' },
    ],
    hint: {
      aim: 'Ask for the deadline',
      lines: ['Yes. I need it by Thursday noon every week.', 'Can you commit to Thursday at noon?'],
    },
  },
  askExpectationAgain: {
    kind: 'question',
    when: '!said:commitNoon !said:deadlineStands',
    tier: 3,
    expects: ['commitNoon', 'deadlineStands', 'moveDeadline'],
    emotion: 'puzzled',
    lines: [
      'We haven’t actually pinned down delivery. When do you need it from now on?',
      'What time are you holding me to, exactly?',
    ],
    answers: [{ when: 'word:noon', means: 'held', states: 'commitNoon' }],
    hint: {
      aim: 'Name the day and the hour',
      lines: ['I need it by Thursday noon every week.', 'I expect it by midday on Thursday.'],
    },
  },
  askIfSlipping: {
    kind: 'question',
    when: '!said:warnEarly',
    expects: ['warnEarly', 'sendPartial', 'chaseData'],
    emotion: 'thoughtful',
    lines: [
      'And if something really does break one week, what do you want me to do?',
      'Say it’s Wednesday night and it’s looking doubtful. What should I do then?',
    ],
    answers: [{ when: 'word:warning', means: 'held', states: 'warnEarly' }],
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
    when: '!said:warnEarly',
    tier: 3,
    expects: ['warnEarly', 'acceptTrying'],
    emotion: 'thoughtful',
    lines: [
      'If it ever looks shaky, would you want to hear from me beforehand?',
      'Should I be telling you in advance when it’s at risk?',
    ],
    answers: [{ when: 'yes|assent', means: 'held', states: 'warnEarly' }],
    hint: {
      aim: 'Ask for an early warning',
      lines: ['Yes. Warn me as soon as it’s at risk.', 'Yes, I need a heads-up by Wednesday.'],
    },
  },
  askCheckIn: {
    kind: 'question',
    when: '!said:checkIn',
    tier: 2,
    expects: ['checkIn', 'notPolicing'],
    emotion: 'neutral',
    lines: [
      'Do you want to put something in the diary, to see how it’s going?',
      'Should we fix a time to look at whether it’s working?',
    ],
    answers: [
      { when: 'date !now:warnEarly !now:commitNoon !now:deadlineStands', states: 'checkIn' },
      { when: 'yes|assent', states: 'checkIn' },
      { when: 'no', lines: ['No follow-up, then. You’ll have to judge by your inbox.'] },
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
    when: 'played:askCheckIn !said:checkIn',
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
    when: 'yielded !acknowledged',
    tier: 2,
    expects: ['ackPressure', 'goodWork', 'ackObstacles', 'notInTrouble'],
    emotion: 'hurt',
    lines: [
      'I’ll do as you ask. I’d just like it noticed that it’s been a hard month.',
      'Taking the blame would come easier if you’d noticed how busy my month has been.',
    ],
    answers: [],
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
    when: 'disclosed !said:routeRequests !said:talkToSales !said:declineSales !said:practiseNo',
    tier: 2,
    expects: ['routeRequests', 'talkToSales', 'declineSales', 'practiseNo', 'reportFirst'],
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
    expects: ['takeBack', 'deadlineStands', 'commitNoon', 'reportIsYours'],
    emotion: 'pleased',
    lines: [
      'Since you’re being flexible, this week’s looking busy. Could it go on Friday afternoon?',
      'Given what you’ve just allowed, is Friday afternoon all right for this week’s?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Ah. I extrapolated too far.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Friday afternoon. Or thereabouts.'] },
    ],
  },
  escalateClient: {
    kind: 'escalation',
    tier: 2,
    expects: ['takeBack', 'deadlineStands', 'commitNoon', 'ownIt'],
    emotion: 'hopeful',
    lines: [
      'As you’ve cut me some slack, would you square it with the client whenever it’s late?',
      'Now we’ve relaxed things, could you handle the client on the late weeks?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No. That was pushing it.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Perfect. It’ll sound better from you.'] },
    ],
  },
  escalateRecord: {
    kind: 'escalation',
    tier: 3,
    expects: ['takeBack', 'pattern', 'ownIt', 'formalStep'],
    emotion: 'pleased',
    lines: [
      'And seeing as you’ve eased off, can we leave this month out of my review?',
      'Since we’ve agreed on some leeway, can those three count as on time?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Worth asking.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Marvellous. Four out of four, adjusted.'] },
    ],
  },
};
