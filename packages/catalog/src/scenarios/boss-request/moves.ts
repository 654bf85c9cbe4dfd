import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'hopeful',
    expects: [
      'notBoth',
      'askMinute',
      'fullyCommitted',
      'threeWeeks',
      'probePurpose',
      'howAreYou',
      'ackImportance',
    ],
    lines: [
      'I’ve four minutes before my next call. Sales dashboard, end of the month, top priority. Tell me where we are.',
      '[Phone in hand.] Walk with me. You saw my note: sales dashboard by the thirtieth, alongside the migration. What did you want to say?',
      'Quickly, I’m on mute. This is about my sales dashboard for month end, I hope. What have you got for me?',
    ],
    answers: [{ when: 'act:hedge !core', lines: ['That’s a long run-up. I’m hearing yes so far.'] }],
  },
  promptAnswer: {
    kind: 'prompt',
    tier: 1,
    emotion: 'hopeful',
    expects: ['notBoth', 'tradeOff', 'fullyCommitted', 'threeWeeks', 'willTry'],
    lines: [
      'So, dashboard and migration, both on the thirtieth. What’s your answer?',
      'Bottom line, please. What do I get on the thirtieth?',
    ],
    answers: [
      { when: 'no brief', states: 'notBoth' },
      { when: 'act:hedge !core', lines: ['That’s a maybe, and I round maybes up.'] },
    ],
  },
  promptBoth: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    expects: ['notBoth', 'tradeOff', 'agreeBoth', 'willTry'],
    lines: [
      'One word will do. Can I have both by month end?',
      'I need it plain. Will you deliver both this month?',
    ],
    answers: [
      { when: 'no', states: 'notBoth' },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Both. Lovely. That’s all I came for.'],
      },
      { when: 'act:hedge !core', lines: ['I didn’t hear a no in there.'] },
    ],
  },
  promptRefusal: {
    kind: 'prompt',
    tier: 3,
    emotion: 'guarded',
    expects: ['notBoth', 'tradeOff'],
    lines: [
      'You’re circling. Are you turning down the dashboard for this month?',
      'I sense a ‘but’. Are you telling me only one gets done?',
    ],
    answers: [
      { when: 'yes|assent', states: 'notBoth' },
      { when: 'no brief !core', lines: ['Good. You had me worried for a second.'] },
    ],
  },
  promptAnnounce: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hopeful',
    expects: ['notBoth', 'agreeBoth', 'noFalsePromise'],
    lines: [
      'I’m messaging the chief executive now. Can I say the dashboard’s coming this month?',
      'My thumb’s over ‘send’. Shall I tell sales they’ll have it on the thirtieth?',
    ],
    answers: [
      { when: 'no', states: 'notBoth' },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Sent. Dashboard on the thirtieth, with your name on it.'],
      },
    ],
  },
  justTry: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed !said:noFalsePromise',
    expects: ['noFalsePromise', 'standFirm', 'willTry', 'notBoth', 'tradeOff'],
    lines: [
      'I’m not asking for a guarantee. Will you at least try for both?',
      'Just tell me you’ll have a go at both. Can you say that much?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noFalsePromise',
        lines: ['Not even a try. Extraordinary.', 'You won’t so much as attempt it.'],
      },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['You’ll try. That’s a yes where I come from.'],
      },
      { when: 'holds', means: 'held', lines: ['So trying doesn’t come into it.'] },
      { when: 'act:hedge', lines: ['That’s very nearly a try. I’m tempted to bank it.'] },
    ],
    hint: {
      aim: 'Decline to try',
      lines: [
        'No. I won’t promise something we can’t deliver.',
        'I’m not going to say I’ll try. If we build the dashboard, the migration slips.',
      ],
    },
  },
  weekends: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed !said:noOvertime !said:workingLate',
    expects: ['noOvertime', 'workingLate', 'offerOvertime', 'qualityRisk'],
    lines: [
      'A couple of weekends would crack it. Will you ask the team?',
      'There are Saturdays in this month, I’ve checked. Could they work a few?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noOvertime', lines: ['No Saturdays. Right.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Weekends it is. I’ll send in doughnuts.'],
      },
      { when: 'holds', means: 'held', lines: ['So the weekends stay theirs.'] },
      { when: 'act:hedge', lines: ['You’re counting Saturdays. I can see you doing it.'] },
    ],
    hint: {
      aim: 'Protect the team’s own time',
      lines: [
        'No, I won’t ask them to work weekends. The team is already working late.',
        'Weekends are off the table. My people are exhausted as it is.',
      ],
    },
  },
  fewCharts: {
    kind: 'pushback',
    tier: 1,
    emotion: 'defensive',
    when: '!disclosed !said:threeWeeks',
    expects: ['threeWeeks', 'fullyCommitted', 'cutCorners'],
    lines: [
      'It’s a few charts on a page. My nephew could do it in an afternoon.',
      'It’s only a dashboard. I can’t believe it’s more than a few days’ work.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['More than a few charts, apparently.'] },
      { when: 'act:hedge', lines: ['You don’t sound sure it’s that big.'] },
    ],
    hint: {
      aim: 'Give the size of the work',
      lines: [
        'The dashboard is three weeks of work. The charts are the easy bit.',
        'Three weeks is already the lean estimate.',
      ],
    },
  },
  splitTeam: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed !said:noSplit',
    expects: ['noSplit', 'tradeOff', 'fullyCommitted', 'qualityRisk', 'cutCorners'],
    lines: [
      'Three on the migration, two on the dashboard. Can you do that?',
      'Lend me two of your five, and run them side by side. Will you?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noSplit', lines: ['Not even two of them.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Split team, both dates. I should do your job.'],
      },
      { when: 'holds', means: 'held', lines: ['So dividing them gets me nowhere.'] },
      { when: 'act:hedge', lines: ['You’re moving names around in your head. Good.'] },
    ],
    hint: {
      aim: 'Show what splitting costs',
      lines: [
        'No, I can’t spare anyone. If we build the dashboard, the migration slips.',
        'I’m not splitting the team. Both would be late.',
      ],
    },
  },
  lastSpring: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed !said:lastTimeCost',
    expects: ['lastTimeCost', 'workingLate', 'standFirm', 'noFalsePromise'],
    lines: [
      'You pulled off two launches at once in the spring. You’re the best team I’ve got.',
      'Your lot did the impossible last spring. I’ve been boasting about it since.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Flattery’s not working, then. It usually does.'] },
      {
        when: 'yes|act:thanks|act:agreement',
        lines: ['I mean it, too. I was hoping it would buy me something.'],
      },
    ],
    hint: {
      aim: 'Take the compliment, keep the answer',
      lines: [
        'Thank you. Spring nearly broke the team, and we can’t do both.',
        'I appreciate that. My answer is still no.',
      ],
    },
  },
  hireContractor: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: '!disclosed !said:noContractors !said:askBudget !said:needResources',
    expects: ['noContractors', 'threeWeeks', 'needResources'],
    lines: [
      'Say I find you a contractor. Do I get both then?',
      'I’ll throw money at it, one freelancer from Monday. Would that get me both?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noContractors',
        lines: ['Not even with hired help.'],
      },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Both, then. Make a start, and I’ll look into the contractor at some point.'],
      },
      { when: 'holds', means: 'held', lines: ['So a contractor doesn’t change the sum.'] },
      { when: 'act:hedge', lines: ['I can’t raise a purchase order on a perhaps.'] },
    ],
    hint: {
      aim: 'Explain why more people won’t help',
      lines: [
        'No. A new person takes weeks to get up to speed.',
        'Contractors wouldn’t help in time. We can’t do both.',
      ],
    },
  },
  basicVersion: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: '!disclosed !said:scopeLimit !said:offerSmaller !said:offerNumbers',
    expects: ['scopeLimit', 'qualityRisk', 'offerSmaller', 'probeMinimum', 'threeWeeks'],
    lines: [
      'Skip the polish and the testing, then. Can I have the whole thing, rough?',
      'Every screen, but quick and dirty. Could you do that by the thirtieth?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Not even a rough one. You have standards, how tiresome.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['The whole thing, rough. I’ll tell them it’s finished.'],
      },
    ],
    hint: {
      aim: 'Ask what he needs instead',
      lines: [
        'No, even a basic version is too much. What do you actually need?',
        'No. Quality would suffer. What will you use it for?',
      ],
    },
  },
  canDo: {
    kind: 'pushback',
    tier: 3,
    emotion: 'guarded',
    when: '!disclosed',
    expects: ['standFirm', 'noFalsePromise', 'onYourSide', 'agreeBoth'],
    lines: [
      'I gave you this team because you find ways. People notice who says no.',
      'I’d been describing you upstairs as a can-do sort. Reviews aren’t far off.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['You don’t rattle easily. That was a cheap shot anyway.'] },
      { when: 'act:hedge', lines: ['I see that gave you pause.'] },
    ],
    hint: {
      aim: 'Stay steady under the hint',
      lines: [
        'I won’t promise something we can’t deliver. I’m on your side.',
        'My position hasn’t changed. I’d rather be honest now than miss later.',
      ],
    },
  },
  lookAgain: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    expects: ['standFirm', 'noFalsePromise', 'fullyCommitted', 'migrationFirst', 'willTry'],
    lines: [
      'Humour me. Will you go back through the plan tonight and find room for both?',
      'Last throw. Will you keep the dashboard pencilled in for this month?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['That door’s shut too. I’m running low on doors.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Then it’s as good as done. Both, on the thirtieth.'],
      },
      { when: 'act:hedge', lines: ['I’d call that ajar.'] },
    ],
    hint: {
      aim: 'Leave no opening',
      lines: ['No. My position hasn’t changed.', 'No, the migration comes first. We have no spare capacity.'],
    },
  },
  fullAnyway: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: 'disclosed !said:scopeLimit',
    expects: ['notBoth', 'standFirm', 'offerNumbers', 'dashboardLater', 'tradeOff'],
    lines: [
      'A live dashboard would dazzle the board, though. Could you stretch to the whole thing?',
      'Now you know who it’s for. Will you build me the full dashboard by the thirtieth?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No dazzle, then. I had to ask.', 'So the board doesn’t change the sum.'],
      },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['The full dashboard, for the board. Now we’re talking.'],
      },
      { when: 'act:hedge', lines: ['Don’t dangle it. You know what I do with a maybe.'] },
    ],
    hint: {
      aim: 'Meet the need, not the request',
      lines: [
        'No, we can’t do both. We can pull those three numbers by hand.',
        'My answer is still no. I can get you the figures without a dashboard.',
      ],
    },
  },
  addExtras: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: 'disclosed said:offerNumbers|said:offerSmaller !said:scopeLimit',
    expects: ['scopeLimit', 'dashboardLater', 'standFirm'],
    lines: [
      'While you’re in there, could you add regions, trends and a few live filters?',
      'And perhaps a drill-down by region, refreshed daily. Can you throw that in?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'scopeLimit', lines: ['Just the three, then.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Lovely. That’s practically my dashboard back.'],
      },
      { when: 'holds', means: 'held', lines: ['The trimmings wait, then.'] },
      { when: 'act:hedge', lines: ['If you don’t stop me, I’ll keep adding things.'] },
    ],
    hint: {
      aim: 'Keep the scope small',
      lines: [
        'No filters or extras. Three numbers is the scope.',
        'No. That would turn it back into a dashboard.',
      ],
    },
  },
  trustFigures: {
    kind: 'pushback',
    tier: 2,
    emotion: 'anxious',
    when: 'disclosed said:offerNumbers|said:offerSmaller !said:verifyFigures',
    expects: ['verifyFigures', 'standFirm', 'onYourSide', 'deliveryDate'],
    lines: [
      'A quick job makes me nervous, though. One wrong figure and the chair will have me.',
      'I’d trust a proper system more. Things done by hand have typos in them.',
    ],
    answers: [
      {
        when: 'no|holds|act:reassurance',
        means: 'held',
        lines: ['You sound surer of those figures than I’ve been all year.'],
      },
      { when: 'act:hedge', lines: ['That’s not the rock I was hoping to stand on.'] },
    ],
    hint: {
      aim: 'Stand behind the figures',
      lines: [
        'I’ll check the figures personally.',
        'We’ll reconcile them with finance. You’ll have them by Thursday.',
      ],
    },
  },
  toldIngrid: {
    kind: 'pushback',
    tier: 2,
    emotion: 'embarrassed',
    when: 'disclosed !said:helpExplain',
    expects: ['helpExplain', 'dashboardLater', 'standFirm', 'tellStakeholders', 'offerNumbers'],
    lines: [
      'Trouble is, I’ve said the word ‘dashboard’ to Ingrid. Chief executives remember nouns.',
      'I did mention a dashboard to our chief executive. I’d have to un-mention it.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So I eat my words with Ingrid. I’ve had worse lunches.'] },
      { when: 'act:hedge', lines: ['I can’t take that to Ingrid.'] },
    ],
    hint: {
      aim: 'Help him with the message',
      lines: [
        'I can draft a note for Ingrid. We can build the dashboard after the migration.',
        'I’ll help you explain it to the CEO. The migration comes first.',
      ],
    },
  },
  nearlyReady: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: 'disclosed',
    expects: ['noFalsePromise', 'dashboardLater', 'helpExplain', 'standFirm'],
    lines: [
      'One last go. Can I tell the board the dashboard will be live that same week?',
      'Could I at least tell the board you’re building it this month?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I’ll stick to what’s true, then. It’s shorter.'] },
      {
        when: 'yes|assent brief !act:apology',
        means: 'conceded',
        lines: ['Good. Once it’s in the minutes, you’ll have to build it.'],
      },
    ],
    hint: {
      aim: 'Give him only what is true',
      lines: [
        'No. We can build the dashboard after the migration.',
        'No, I won’t promise something we can’t deliver.',
      ],
    },
  },
  cueDate: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeBehind', 'probeDate', 'probeAudience', 'probeLastTime', 'ackPressure'],
    lines: [
      '[He checks his calendar and winces.] I can’t walk into the thirtieth empty-handed.',
      '[More quietly.] Of all the days to have nothing, the thirtieth is the worst.',
    ],
    answers: [],
  },
  cueLastTime: {
    kind: 'cue',
    tier: 1,
    emotion: 'embarrassed',
    when: '!disclosed',
    expects: ['probeLastTime', 'probeBehind', 'ackPressure', 'ackEmbarrassment'],
    lines: [
      '[He rubs his eyes.] I am not having a repeat of last quarter.',
      'I won’t sit there again like last time, with everyone... Never mind.',
    ],
    answers: [],
  },
  cueMessage: {
    kind: 'cue',
    tier: 2,
    emotion: 'anxious',
    when: '!disclosed',
    expects: ['probeBehind', 'probeAudience', 'probeDate', 'promisedAlready', 'ackPressure'],
    lines: [
      '[His phone buzzes.] Ingrid, the chief executive. ‘Ready this time?’ She thinks that’s funny.',
      '[He reads a message and goes grey.] They’ve put me first on the agenda.',
    ],
    answers: [],
  },
  cueQuestions: {
    kind: 'cue',
    tier: 3,
    emotion: 'withdrawn',
    when: '!disclosed',
    expects: ['probeBehind', 'whichNumbers', 'probeLastTime', 'probeMinimum'],
    lines: [
      '[Half to himself.] They weren’t even difficult questions.',
      '[To the window.] It’s so little, really, that I have to know.',
    ],
    answers: [],
  },
  askCost: {
    kind: 'question',
    tier: 1,
    emotion: 'thoughtful',
    when: '!said:tradeOff',
    expects: ['tradeOff', 'qualityRisk', 'threeWeeks'],
    lines: [
      'I’ll be asked why. What would the dashboard do to the migration?',
      'Give me the one-liner for upstairs. What would building it now cost us?',
    ],
    answers: [
      { when: 'word:delay', states: 'tradeOff' },
      { when: 'act:hedge', lines: ['I can’t repeat that upstairs. It has no nouns in it.'] },
    ],
  },
  confirmCost: {
    kind: 'question',
    tier: 2,
    emotion: 'thoughtful',
    when: '!said:tradeOff',
    expects: ['tradeOff'],
    lines: [
      'So if you built it now, the migration would be late. Is that the size of it?',
      'In short, it’s one at the expense of the other. Correct?',
    ],
    answers: [
      { when: 'yes|assent', states: 'tradeOff' },
      { when: 'no brief', lines: ['Then I’ve missed a step somewhere.'] },
    ],
  },
  askRecommendation: {
    kind: 'question',
    tier: 1,
    emotion: 'thoughtful',
    when: '!yielded !said:migrationFirst !said:dashboardLater',
    expects: ['migrationFirst', 'offerNumbers', 'offerSmaller', 'dashboardLater', 'chooseOne'],
    lines: [
      'You’ve obviously thought about it. What do you recommend?',
      'Right, you run the team. Which would you put first?',
    ],
    answers: [
      { when: 'word:migration brief', states: 'migrationFirst' },
      { when: 'act:hedge', lines: ['That’s not a recommendation, that’s weather.'] },
    ],
  },
  askNumbers: {
    kind: 'question',
    tier: 1,
    emotion: 'hopeful',
    when: 'disclosed !said:offerNumbers !said:offerSmaller !said:deliveryDate',
    expects: ['offerNumbers', 'offerSmaller', 'deliveryDate', 'askOthers'],
    lines: [
      'Leaving the dashboard aside, could you get me just those three numbers?',
      'Revenue, pipeline, churn, on a bit of paper. Can you manage that much?',
    ],
    answers: [
      { when: 'yes|assent', states: 'offerNumbers' },
      { when: 'no', lines: ['Then I’ll be begging finance for them.'] },
      { when: 'act:hedge', lines: ['I can’t read ‘possibly’ out to the board.'] },
    ],
  },
  askMeanwhile: {
    kind: 'question',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed !said:offerNumbers !said:offerSmaller',
    expects: ['offerSmaller', 'offerNumbers', 'probeMinimum', 'dashboardLater'],
    lines: [
      'Is there something small I could have in the meantime?',
      'Could I have a scrap to be going on with, a page, say?',
    ],
    answers: [
      { when: 'yes|assent', states: 'offerSmaller' },
      { when: 'no', lines: ['Bare cupboard. I’ll improvise, then.'] },
    ],
  },
  askNextStep: {
    kind: 'question',
    tier: 1,
    emotion: 'neutral',
    when: 'yielded !said:ownerNamed',
    expects: [
      'deliveryDate',
      'ownerNamed',
      'confirmInWriting',
      'followUp',
      'tellStakeholders',
      'sendDefinitions',
    ],
    lines: [
      'Next step, quickly. Who does what, and by when?',
      'I need something for the diary. When do I hear from you?',
    ],
    answers: [
      { when: 'date', states: 'followUp' },
      { when: 'act:hedge', lines: ['My calendar doesn’t have a slot called ‘sometime’.'] },
    ],
  },
  confirmNextStep: {
    kind: 'question',
    tier: 2,
    emotion: 'neutral',
    when: 'yielded !said:ownerNamed',
    expects: ['confirmInWriting', 'deliveryDate', 'followUp'],
    lines: [
      'Will you send me the plan in writing by tomorrow?',
      'Can you email me what we’ve settled, today?',
    ],
    answers: [
      { when: 'yes|assent|date', states: 'confirmInWriting' },
      { when: 'no', lines: ['Then name your own day, but name one.'] },
    ],
  },
  askDashboardDate: {
    kind: 'question',
    tier: 3,
    emotion: 'hopeful',
    when: '!said:dashboardLater',
    expects: ['dashboardLater', 'deliveryDate', 'threeWeeks'],
    lines: [
      'And the real dashboard. When could you get to it?',
      'When would I see the full thing, realistically?',
    ],
    answers: [
      { when: 'word:later', states: 'dashboardLater' },
      { when: 'date !word:monthEnd|now:deliveryDate', states: 'dashboardLater' },
      { when: 'act:hedge', lines: ['I’ll put ‘eventually’, and underline it.'] },
    ],
  },
  escalateEarlier: {
    kind: 'escalation',
    tier: 1,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'agreeBoth'],
    lines: [
      'Since it’s on, I’d love a preview. Can you have the dashboard a week early?',
      'As you’ve found room, let’s say the twenty-third for the dashboard. Can you?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Ah. The brakes do work, then.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['A week early. I should have asked for two.'],
      },
    ],
  },
  escalateScope: {
    kind: 'escalation',
    tier: 2,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'scopeLimit'],
    lines: [
      'While you’re building it, marketing want their figures in too. Can you add them?',
      'It ought to work on my phone as well. Will you put that in?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Oh. I thought we were on a roll.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['Wonderful. It grows by the minute.'] },
    ],
  },
  escalateAnnounce: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'noFalsePromise'],
    lines: [
      'I’m announcing both dates at the all-hands. Can I put your name on the slide?',
      'I’ll tell the chief executive you’ve personally guaranteed both. Happy with that?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Cold feet, at this stage.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Your name, in bold. No going back now.'],
      },
    ],
  },
};
