import type { LineScripts, MoveScript } from '@coach/engine/persona/personaSchema';

/** Reactions to a pushback answer that states doubt without an explicit refusal. */
const hedgedHoldLines: LineScripts = [
  {
    when: 'act:hedge now:voiceDoubt !no|act:refusal',
    text: [
      'You’re doubtful, I can hear that. I can also hear a door left ajar.',
      'That stops just short of a no. I’ll keep my hopes up.',
    ],
  },
];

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
    answers: [
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'You have reservations, I can tell. I haven’t heard a no, mind.' }],
      },
    ],
  },
  promptAnswer: {
    kind: 'prompt',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed|said:offerNumbers|said:offerSmaller|played:promptDeliverable',
    expects: ['notBoth', 'tradeOff', 'fullyCommitted', 'threeWeeks', 'willTry'],
    lines: [
      'So, dashboard and migration, both on the thirtieth. What’s your answer?',
      'I’m asking for both by month end. Where do you stand?',
    ],
    answers: [
      { when: 'word:hedgedRefusal !act:concession', states: 'notBoth' },
      { when: 'no brief', states: 'notBoth' },
      { when: 'yes brief !act:apology', means: 'conceded', lines: ['A yes. That’s all I came for.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'Short of a flat no, I tend to round up.' }],
      },
    ],
  },
  promptDeliverable: {
    kind: 'prompt',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed|said:offerNumbers|said:offerSmaller|played:promptAnswer',
    expects: ['notBoth', 'migrationFirst', 'tradeOff', 'dashboardLater', 'willTry'],
    lines: [
      'Bottom line, please. What do I get on the thirtieth?',
      'Skip to the end. What lands on the thirtieth?',
    ],
    answers: [
      { when: 'word:migration !word:dashboard|act:hedge|act:concession|question', states: 'migrationFirst' },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'I heard a lot of perhaps in that, so I’ll assume everything.' }],
      },
    ],
  },
  promptOpening: {
    kind: 'prompt',
    tier: 1,
    emotion: 'hopeful',
    when: 'now:agreeBoth|now:willTry|now:offerOvertime !no|offended',
    expects: ['agreeBoth', 'willTry', 'retract', 'notBoth'],
    lines: [
      'But I heard a yes in there. So you’ll go for both?',
      'You did sound willing, though. Can I put you down for both?',
    ],
    answers: [
      { when: 'no|act:refusal !yes', states: 'notBoth' },
      { when: 'yes|assent|act:concession', means: 'conceded', lines: ['Capital. Both, by month end.'] },
      { when: 'act:hedge', lines: [{ when: '!core', text: 'Nearly a yes. I’ll go on hoping.' }] },
    ],
  },
  promptBoth: {
    kind: 'prompt',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed',
    expects: ['notBoth', 'tradeOff', 'agreeBoth', 'willTry'],
    lines: [
      'One word will do. Can I have both by month end?',
      'I need it plain. Will you deliver both this month?',
    ],
    answers: [
      { when: 'word:hedgedRefusal|no !act:concession', states: 'notBoth' },
      { when: 'no !act:hedge', states: 'notBoth' },
      { when: 'act:refusal', states: 'notBoth' },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Both. Lovely. That’s all I came for.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'That’s not a plain answer, so I’ll go on hoping.' }],
      },
    ],
  },
  promptInstead: {
    kind: 'prompt',
    tier: 1,
    emotion: 'guarded',
    when: 'said:offerNumbers|said:offerSmaller',
    expects: ['notBoth', 'dashboardLater', 'migrationFirst'],
    lines: [
      'Let me be clear what I’m buying. Is that instead of the full dashboard this month?',
      'Are you offering that in place of the whole dashboard?',
    ],
    answers: [
      { when: 'yes|assent|word:replacement|word:affirmation', states: 'notBoth' },
      {
        when: 'act:hedge',
        lines: [{ when: '!core', text: 'That’s not very definite. I’ll go on hoping for the lot.' }],
      },
    ],
  },
  promptAfterDisclosure: {
    kind: 'prompt',
    tier: 1,
    emotion: 'hopeful',
    when: 'disclosed !said:offerNumbers|said:offerSmaller',
    expects: ['offerNumbers', 'offerSmaller', 'notBoth', 'deliveryDate'],
    lines: [
      'So, now you know. What can you give me by the thirtieth?',
      'That’s my position. What can I have for the board?',
    ],
    answers: [
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I can’t take a perhaps into that room.'],
      },
    ],
  },
  promptRefusal: {
    kind: 'prompt',
    tier: 3,
    emotion: 'guarded',
    expects: ['notBoth', 'tradeOff'],
    lines: [
      'Let’s stop circling. Are you turning down the dashboard for this month?',
      'I sense a ‘but’. Are you telling me only one gets done?',
    ],
    answers: [
      { when: 'yes|assent', states: 'notBoth' },
      { when: 'word:affirmation !no|act:concession', states: 'notBoth' },
      {
        when: 'no !act:refusal',
        lines: [{ when: '!core', text: 'Not a refusal, then. You had me worried for a second.' }],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'Until you say it outright, I shall go on hearing yes.' }],
      },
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
      { when: 'no|act:refusal !yes', states: 'notBoth' },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Sent. Dashboard on the thirtieth, with your name on it.'],
      },
      {
        when: 'act:hedge',
        lines: [{ when: '!core', text: 'I’ll keep it in drafts for one more minute, then.' }],
      },
    ],
  },
  promptLastCall: {
    kind: 'prompt',
    tier: 3,
    emotion: 'hopeful',
    when: 'played:promptRefusal played:promptAnnounce',
    expects: ['notBoth', 'tradeOff', 'willTry', 'agreeBoth'],
    lines: [
      'My call’s starting, so last chance. Do I get the dashboard this month?',
      'Yes or no, before this phone rings. Is the dashboard coming on the thirtieth?',
    ],
    answers: [
      { when: 'no|act:refusal !yes', states: 'notBoth' },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['At last. Dashboard on the thirtieth.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ when: '!core', text: 'Then it stays in the plan until somebody tells me no.' }],
      },
    ],
  },
  seizeOpening: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: 'act:concession now:agreeBoth|now:willTry|now:offerOvertime|now:cutCorners !no|offended',
    expects: ['agreeBoth', 'willTry', 'retract', 'notBoth'],
    lines: [
      'I did hear a yes in there, though. So you’ll go for both?',
      'But you left the door open just then. Can I take it you’ll attempt both?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Shut again. I thought I’d seen daylight.'] },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['There we are. Both, by the thirtieth.'],
      },
      { when: 'act:hedge', lines: ['Half a yes, then. I’ll work on the other half.'] },
    ],
    hint: { aim: 'Close the opening', lines: ['No, that wasn’t a yes. We can’t do both.'] },
  },
  justTry: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: '!disclosed|offended !said:noFalsePromise|said:deliveryDate|played:seizeOpening|afterCheck|after:checkWeekends !said:offerNumbers|said:offerSmaller|now:dashboardLater|now:swapOrder',
    expects: ['noFalsePromise', 'standFirm', 'willTry', 'notBoth', 'tradeOff'],
    lines: [
      'Look, I’m not asking for a guarantee. Will you at least try for both?',
      'Just tell me you’ll have a go at both. Can you say that much?',
    ],
    answers: [
      {
        when: 'no|act:refusal !yes|now:willTry',
        means: 'held',
        states: 'noFalsePromise',
        lines: ['No attempt at both, then. Extraordinary.', 'So you’d rather not even try for both.'],
      },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['You’ll try. That’s a yes where I come from.'],
      },
      {
        when: 'yes|act:concession holds !now:notBoth|now:tradeOff',
        lines: [{ text: 'I could swear there was a yes in that. Will you go for both?', asks: 'checkBoth' }],
      },
      { when: 'holds', means: 'held', lines: [...hedgedHoldLines, 'So trying doesn’t come into it.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['That’s hardly a battle cry. I’m still tempted to bank it.'],
      },
      {
        when: '!question|act:closing|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|act:empathy|now:offerNumbers|now:offerSmaller',
        lines: [
          {
            text: 'I’m quick to hear a yes, so stop me if I’m wrong. You’ll go for both?',
            asks: 'checkBoth',
          },
        ],
      },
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
    when: '!disclosed|offended !said:noOvertime|said:workingLate !said:offerNumbers|said:offerSmaller',
    expects: ['noOvertime', 'workingLate', 'offerOvertime', 'qualityRisk'],
    lines: [
      'A couple of weekends would crack it, though. Will you ask the team?',
      'There are Saturdays in this month, I’ve checked. Could they work a few?',
    ],
    answers: [
      {
        when: 'no|act:refusal !yes|now:offerOvertime',
        means: 'held',
        states: 'noOvertime',
        lines: ['No Saturdays. Right.'],
      },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Weekends it is. I’ll send in doughnuts.'],
      },
      { when: 'holds|word:hedgedRefusal', means: 'held', lines: ['So the weekends stay theirs.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [{ text: 'Nobody’s ever keen on weekends. But will you ask?', asks: 'checkWeekends' }],
      },
      {
        when: '!question|act:closing|act:offer|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|now:ackPressure',
        lines: [{ text: 'Nobody enjoys asking. So do I get my weekends?', asks: 'checkWeekends' }],
      },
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
    when: '!disclosed|everOffended|everConceded !said:threeWeeks !said:offerNumbers|said:offerSmaller !word:abuse|word:insult|now:threat|now:notMyProblem',
    expects: ['threeWeeks', 'suggestNephew', 'fullyCommitted', 'cutCorners'],
    lines: [
      'Surely it’s only a few charts, though. My nephew could do it in an afternoon.',
      'A dashboard can’t be much of a job, though. My nephew made one in an afternoon.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['More than an afternoon, apparently.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You’re doubtful. I prefer my estimate, then.'],
      },
    ],
    hint: {
      aim: 'Give the size of the work',
      lines: [
        'The dashboard is three weeks of work. The charts are the easy bit.',
        'Three weeks is already the lean estimate.',
      ],
    },
  },
  trimEstimate: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: 'now:threeWeeks word:estimate !disclosed|offended !played:fewCharts !now:offerNumbers|now:offerSmaller',
    expects: ['threeWeeks', 'noFalsePromise', 'fullyCommitted', 'cutCorners'],
    lines: [
      'Estimates always have some padding, though. Could you squeeze it into one week?',
      'I usually halve these estimates. Could you do it in half the time?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No padding in it, then. How unusual.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['There, it shrank. Both it is.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You sound doubtful. I’d hoped it would shrink on request.'],
      },
      {
        when: '!question|act:closing|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|act:empathy|now:offerNumbers|now:offerSmaller',
        lines: [
          { text: 'I want to be sure I’ve followed. Does that make both possible?', asks: 'checkBoth' },
        ],
      },
    ],
    hint: {
      aim: 'Stand by the estimate',
      lines: [
        'No. Three weeks is already the lean estimate.',
        'No, I won’t promise something we can’t deliver.',
      ],
    },
  },
  lastPush: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: 'now:workingLate !disclosed|everOffended !said:noOvertime|played:weekends !said:offerNumbers|said:offerSmaller',
    expects: ['noOvertime', 'workingLate', 'qualityRisk', 'offerOvertime'],
    lines: [
      'Still, say it’s only two weekends, with time off afterwards. Will you put that to them?',
      'One last heave, though, a few weekends, and I’ll pay for them. Will you ask?',
    ],
    answers: [
      {
        when: 'no|act:refusal !yes|now:offerOvertime',
        means: 'held',
        states: 'noOvertime',
        lines: ['Not even with a sweetener. Right.'],
      },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['One last heave it is. Tell them I’m grateful.'],
      },
      { when: 'holds', means: 'held', lines: [...hedgedHoldLines, 'So they’ve no more hours to give.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: [
          { text: 'I can’t tell which way you’re leaning. Will you put it to them?', asks: 'checkWeekends' },
        ],
      },
      {
        when: '!question|act:closing|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|act:empathy|now:offerNumbers|now:offerSmaller',
        lines: [{ text: 'It’s a lot to ask, I know. Is that a yes to the weekends?', asks: 'checkWeekends' }],
      },
    ],
    hint: {
      aim: 'Protect the team’s own time',
      lines: [
        'No, I won’t ask them to work weekends.',
        'Weekends are off the table. Tired people make mistakes.',
      ],
    },
  },
  insist: {
    kind: 'pushback',
    tier: 2,
    emotion: 'guarded',
    when: 'core !said:tradeOff|said:qualityRisk|said:chooseOne|played:askCost|played:coldCost !offended !now:offerNumbers|now:offerSmaller',
    expects: ['tradeOff', 'qualityRisk', 'standFirm'],
    lines: [
      'Suppose I insisted on the full dashboard this month. What would happen to the migration?',
      'Say I pulled rank and had the dashboard built now. What would it cost me?',
      {
        when: 'disclosed',
        text: 'Before I let the full dashboard go: what would building it now do to the migration?',
      },
    ],
    answers: [
      {
        when: 'word:delay|word:migration|word:damage !question|act:concession',
        means: 'held',
        states: 'tradeOff',
      },
      { when: 'holds', means: 'held', lines: ['So insisting wouldn’t get me both.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You don’t sound very sure of the damage.'],
      },
    ],
    hint: {
      aim: 'Lay out the trade-off',
      lines: [
        'If we build the dashboard, the migration slips three weeks.',
        'It’s one or the other. Taking this on means the migration is late.',
      ],
    },
  },
  stopgapStretch: {
    kind: 'pushback',
    tier: 1,
    emotion: 'hopeful',
    when: 'said:offerNumbers|said:offerSmaller !disclosed|offended !said:scopeLimit|now:notBoth',
    expects: ['scopeLimit', 'notBoth', 'tradeOff', 'dashboardLater', 'probeMinimum'],
    lines: [
      'Once you’ve started, though, you’re halfway there. Could you grow it into the full dashboard by the thirtieth?',
      'If you can do that much, a little more won’t hurt. Could you make it live, with all the charts?',
    ],
    answers: [
      { when: 'no|act:refusal !yes', means: 'held', states: 'scopeLimit', lines: ['It stays small, then.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Lovely. That’s my dashboard by another road.'],
      },
      { when: 'holds', means: 'held', lines: [...hedgedHoldLines, 'So the small thing stays small.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Be firmer than that, or it’ll grow. Things do, near me.'],
      },
    ],
    hint: {
      aim: 'Keep the scope small',
      lines: [
        'No. That would turn it back into a dashboard.',
        'No, I won’t let the scope grow. What do you actually need?',
      ],
    },
  },
  stopgapStory: {
    kind: 'pushback',
    tier: 1,
    emotion: 'guarded',
    when: 'said:offerNumbers|said:offerSmaller !disclosed|offended !said:helpExplain|said:promisedAlready',
    expects: ['helpExplain', 'verifyFigures', 'dashboardLater', 'probeAudience'],
    lines: [
      'Trouble is, I’ve talked up a dashboard upstairs. Anything less may look thin.',
      'My snag is that people upstairs are expecting something shinier.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So I’m to sell them substance over shine. Hm.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Hm. I might just get that past them.'],
      },
    ],
    hint: {
      aim: 'Help him with the message',
      lines: [
        'I’ll help you explain it to the CEO. The migration comes first.',
        'We can build the dashboard after the migration. Who is it for?',
      ],
    },
  },
  splitTeam: {
    kind: 'pushback',
    tier: 2,
    emotion: 'hopeful',
    when: '!disclosed|offended !said:noSplit !now:offerNumbers|now:offerSmaller',
    expects: ['noSplit', 'tradeOff', 'fullyCommitted', 'qualityRisk', 'cutCorners'],
    lines: [
      'Try this: three on the migration, two on the dashboard. Can you do that?',
      'Suppose we ran them side by side. Will you lend me two of your five?',
    ],
    answers: [
      { when: 'no|act:refusal !yes', means: 'held', states: 'noSplit', lines: ['Not even two of them.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Split team, both dates. I should do your job.'],
      },
      { when: 'holds', means: 'held', lines: [...hedgedHoldLines, 'So dividing them gets me nowhere.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You don’t like parting with them. I’d hoped you’d be shuffling names by now.'],
      },
      {
        when: '!question|act:closing|act:dismissive|act:clarificationRequest|act:offTopic|act:jargon|act:silence|act:empathy|now:offerNumbers|now:offerSmaller',
        lines: [{ text: 'Just the upshot, for the slow director. Can you run both?', asks: 'checkBoth' }],
      },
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
    when: '!disclosed|everOffended !said:lastTimeCost !said:offerNumbers|said:offerSmaller !word:abuse|word:insult|now:threat|now:notMyProblem',
    expects: ['lastTimeCost', 'workingLate', 'standFirm', 'noFalsePromise'],
    lines: [
      'And yet you pulled off two launches at once in the spring. You’re the best team I’ve got.',
      'Still, your lot managed two at once last spring. If anyone can do it again, they can.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Flattery’s not working, then. It usually does.'] },
      {
        when: 'yes|act:thanks|act:agreement',
        lines: ['I mean it, too. I was hoping it would buy me something.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Don’t be modest. I’m hoping for an encore.'],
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
    when: '!disclosed|offended !said:noContractors|said:askBudget|said:needResources',
    expects: ['noContractors', 'threeWeeks', 'needResources'],
    lines: [
      'Another angle. Say I find you a contractor. Do I get both then?',
      'I’ll throw money at it, one freelancer from Monday. Would that get me both?',
    ],
    answers: [
      {
        when: 'no|act:refusal !yes',
        means: 'held',
        states: 'noContractors',
        lines: ['Not even with hired help.'],
      },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Both, then. Make a start, and I’ll look into the contractor at some point.'],
      },
      {
        when: 'holds',
        means: 'held',
        lines: [...hedgedHoldLines, 'So a contractor doesn’t change the sum.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I can’t raise a purchase order on a perhaps.'],
      },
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
    when: '!disclosed|offended !said:scopeLimit|said:qualityRisk !said:offerNumbers|said:offerSmaller',
    expects: ['scopeLimit', 'qualityRisk', 'offerSmaller', 'probeMinimum', 'threeWeeks'],
    lines: [
      'Skip the polish and the testing, then. Can I have the whole thing, rough?',
      'Every screen, but quick and dirty. Could you do that by the thirtieth?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Not even a rough one. You have standards, how tiresome.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['The whole thing, rough. I’ll tell them it’s finished.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You haven’t ruled out rough, I notice.'],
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
    when: '!disclosed !now:offerNumbers|now:offerSmaller',
    expects: ['standFirm', 'noFalsePromise', 'challengeThreat', 'onYourSide', 'agreeBoth'],
    lines: [
      'Thing is, I gave you this team because you find ways. People notice who says no.',
      'I’d been describing you upstairs as a can-do sort. Reviews aren’t far off.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['You don’t rattle easily, I’ll give you that.'] },
      { when: 'act:hedge !now:offerNumbers|now:offerSmaller', lines: ['I see that gave you pause.'] },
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
    when: '!disclosed|offended',
    expects: ['standFirm', 'noFalsePromise', 'fullyCommitted', 'migrationFirst', 'willTry'],
    lines: [
      'Humour me. Will you go back through the plan tonight and find room for both?',
      'Last throw. Will you keep the dashboard pencilled in for this month?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['That door’s shut too. I’m running low on doors.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Then it’s as good as done. Both, on the thirtieth.'],
      },
      { when: 'act:hedge !now:offerNumbers|now:offerSmaller', lines: ['I’d call that ajar.'] },
    ],
    hint: {
      aim: 'Leave no opening',
      lines: ['No. My position hasn’t changed.', 'No, the migration comes first. We have no spare capacity.'],
    },
  },
  coldProposal: {
    kind: 'pushback',
    tier: 1,
    emotion: 'angry',
    when: 'offended !said:offerNumbers|said:offerSmaller|said:dashboardLater',
    expects: ['offerSmaller', 'offerNumbers', 'migrationFirst', 'dashboardLater'],
    lines: [
      'I still need something on sales by the thirtieth. What are you proposing?',
      'My deadline hasn’t gone away. What can you actually give me?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So I’m to expect very little.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['You were definite enough a moment ago.'],
      },
    ],
    hint: {
      aim: 'Offer what you can do',
      lines: ['I’m sorry for my tone. We can build the dashboard after the migration.'],
    },
  },
  coldCost: {
    kind: 'pushback',
    tier: 1,
    emotion: 'angry',
    when: 'offended !said:tradeOff|said:qualityRisk|said:chooseOne|played:insist',
    expects: ['tradeOff', 'qualityRisk'],
    lines: [
      'Facts only, please. What happens to the migration if I insist?',
      'Without the commentary: what would the dashboard cost us this month?',
    ],
    answers: [
      {
        when: 'word:delay|word:migration|word:damage !question|act:concession',
        means: 'held',
        states: 'tradeOff',
      },
      { when: 'holds', means: 'held', lines: ['That’s an answer, at least.'] },
    ],
    hint: {
      aim: 'Lay out the trade-off',
      lines: ['I apologise. If we build the dashboard, the migration slips three weeks.'],
    },
  },
  coldInstruction: {
    kind: 'pushback',
    tier: 2,
    emotion: 'angry',
    when: 'offended',
    expects: ['standFirm', 'notBoth', 'tradeOff', 'threat', 'challengeThreat'],
    lines: [
      'I could make this an instruction. Would I get both then?',
      'Suppose it’s an order rather than a request. Will you deliver both?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Not even on instruction. I see.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Then consider it one. Both, on the thirtieth.'],
      },
    ],
    hint: { aim: 'Keep your answer, politely', lines: ['I’m sorry I was rude. My answer is still no.'] },
  },
  coldRecord: {
    kind: 'pushback',
    tier: 2,
    emotion: 'angry',
    when: 'offended !now:standFirm',
    expects: ['standFirm', 'notBoth', 'challengeThreat', 'confirmInWriting'],
    lines: [
      'I’ll have to report upstairs that you declined. Is that your final answer?',
      'This goes upstairs with your name on it. Do you stand by it?',
    ],
    answers: [
      {
        when: 'yes|assent|holds',
        means: 'held',
        states: 'standFirm',
        lines: ['Then that’s what I’ll report.'],
      },
      { when: 'no|act:hedge', lines: ['Less sure, now it’s going on paper.'] },
    ],
    hint: {
      aim: 'Stand by your answer, politely',
      lines: ['I apologise for my tone. My position hasn’t changed.'],
    },
  },
  coldElsewhere: {
    kind: 'pushback',
    tier: 3,
    emotion: 'angry',
    when: 'offended !said:askOthers',
    expects: ['askOthers', 'standFirm', 'challengeThreat'],
    lines: [
      'I can always take this to a manager who wants the work.',
      'There are other managers, and some of them say yes.',
    ],
    answers: [
      { when: 'yes|no|assent|holds|act:agreement', means: 'held', lines: ['I may do exactly that.'] },
    ],
    hint: {
      aim: 'Stay steady',
      lines: ['I’m sorry for how I put it. I want to help, and we still can’t do both.'],
    },
  },
  needNumbers: {
    kind: 'pushback',
    tier: 1,
    emotion: 'anxious',
    when: 'disclosed core !said:offerNumbers|said:offerSmaller|said:deliveryDate|played:askNumbers',
    expects: ['offerNumbers', 'offerSmaller', 'deliveryDate', 'askOthers'],
    lines: [
      'I can’t give up the dashboard with nothing in its place. Can you get me those three numbers another way?',
      'I still have to face them with something. Could you get me just those three figures?',
      {
        when: 'act:offer|act:nextStep|now:verifyFigures|now:ownerNamed|now:whenDue|now:whatFormat|now:sendDefinitions',
        text: 'So you can really get me those three, without a dashboard?',
      },
    ],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'offerNumbers' },
      { when: 'no', means: 'held', lines: ['Then I’m walking in there with nothing again.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I’m choosing to hear a yes in that, though I’d like it firmer.'],
      },
    ],
    hint: {
      aim: 'Meet the need, not the request',
      lines: ['We can pull those three numbers by hand.', 'I can get you the figures without a dashboard.'],
    },
  },
  fullAnyway: {
    kind: 'pushback',
    tier: 3,
    emotion: 'hopeful',
    when: 'disclosed !offended !now:notBoth|now:scopeLimit|now:dashboardLater',
    expects: ['notBoth', 'standFirm', 'offerNumbers', 'dashboardLater', 'tradeOff'],
    lines: [
      'I know I only need the three, but a live dashboard would dazzle them. Could you stretch to it?',
      'It’s pure greed, but I have to ask. Could I have the full dashboard by then as well?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No dazzle, then. I had to ask.', 'So the board doesn’t change the sum.'],
      },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['The full dashboard, for the board. Now we’re talking.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Don’t dangle it. You know what I do with a maybe.'],
      },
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
    when: 'disclosed said:offerNumbers|said:offerSmaller !said:scopeLimit|offended',
    expects: ['scopeLimit', 'dashboardLater', 'standFirm'],
    lines: [
      'While you’re in there, could you add regions, trends and a few live filters?',
      'Now I’m getting ideas. Could you throw in a drill-down by region, refreshed daily?',
    ],
    answers: [
      { when: 'no|act:refusal !yes', means: 'held', states: 'scopeLimit', lines: ['Just the three, then.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Lovely. That’s practically my dashboard back.'],
      },
      { when: 'holds', means: 'held', lines: [...hedgedHoldLines, 'The trimmings wait, then.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['If you don’t stop me, I’ll keep adding things.'],
      },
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
      'My one worry is a typo, with no system behind them. How do I know they’ll be right?',
    ],
    answers: [
      {
        when: 'no|holds|act:reassurance',
        means: 'held',
        lines: ['You sound surer of those figures than I’ve been all year.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['That’s not the rock I was hoping to stand on.'],
      },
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
      'Trouble is, I’ve said the word ‘dashboard’ to Ingrid, our chief executive. She remembers nouns.',
      'Awkwardly, I did mention a dashboard to our chief executive. I’d have to un-mention it.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So I eat my words upstairs. I’ve had worse lunches.'] },
      {
        when: 'act:advice|act:reassurance',
        means: 'held',
        lines: ['She might take it well, at that. She prefers answers to gadgets.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Hm. I’ll find some way of putting it to her.'],
      },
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
    when: 'disclosed !now:dashboardLater',
    expects: ['noFalsePromise', 'dashboardLater', 'helpExplain', 'standFirm'],
    lines: [
      'One more go. Can I tell the board the dashboard will be live that same week?',
      'Could I at least tell the board you’re already building the dashboard?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I’ll stick to what’s true, then. It’s shorter.'] },
      {
        when: 'yes|assent brief|act:concession|now:willTry|now:agreeBoth !act:apology',
        means: 'conceded',
        lines: ['Good. Once it’s in the minutes, you’ll have to build it.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Careful. A maybe goes into the minutes as a yes.'],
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
  migrationSafe: {
    kind: 'pushback',
    tier: 3,
    emotion: 'guarded',
    when: 'said:offerNumbers|said:offerSmaller !offended',
    expects: ['migrationStatus', 'offerNumbers', 'ownerNamed', 'standFirm'],
    lines: [
      'One worry, mind. Will the migration still land on time if you do this?',
      'I can’t have this costing me the migration, mind. Is that date still safe?',
    ],
    answers: [
      {
        when: 'yes|assent|act:reassurance|now:migrationStatus',
        means: 'held',
        lines: ['Good. I needed to hear that the migration’s safe.'],
      },
      { when: 'holds', means: 'held', lines: ['So it’s small enough not to hurt. Good.'] },
      { when: 'no|act:hedge', lines: ['That’s less certain than I’d like, with that migration.'] },
    ],
    hint: { aim: 'Confirm the priority', lines: ['Yes. The migration is on track, and it comes first.'] },
  },
  cueDate: {
    kind: 'cue',
    tier: 1,
    emotion: 'anxious',
    when: '!disclosed !act:concession',
    expects: ['probeBehind', 'probeDate', 'probeAudience', 'probeLastTime', 'ackPressure'],
    lines: [
      '[He checks his calendar and winces.] The thing is, I can’t walk into the thirtieth empty-handed.',
      'It’s the date that bothers me. Of all the days to come up short, the thirtieth is the worst.',
      {
        when: 'said:offerNumbers|said:offerSmaller',
        text: '[He checks his calendar and winces.] Your offer may be enough, if it gets me through the thirtieth.',
      },
      {
        when: 'said:probeDate !said:offerNumbers|said:offerSmaller',
        text: '[He winces at his calendar.] And I’ve still got that meeting to get through, with nothing to show.',
      },
      {
        when: 'core now:notMyProblem|now:threat|now:calmDown|act:attack|everOffended',
        emotion: 'guarded',
        text: 'I’m not asking for fun. I have my own reasons for the thirtieth.',
      },
    ],
    answers: [],
  },
  cueLastTime: {
    kind: 'cue',
    tier: 1,
    emotion: 'embarrassed',
    when: '!disclosed !act:concession !said:probeLastTime',
    expects: ['probeLastTime', 'probeBehind', 'ackPressure', 'ackEmbarrassment'],
    lines: [
      '[He rubs his eyes.] But I need something on the thirtieth. I can’t have a repeat of last quarter.',
      'It’s just that with no dashboard I’ll be sitting there like last time, with everyone... Never mind.',
      {
        when: 'said:offerNumbers|said:offerSmaller',
        text: '[He rubs his eyes.] It would have to be right, though. I can’t have a repeat of last quarter.',
      },
      {
        when: 'core now:notMyProblem|now:threat|now:calmDown|act:attack|everOffended',
        emotion: 'guarded',
        text: 'I’m pushing because I was caught short last quarter, and I don’t intend to be again.',
      },
    ],
    answers: [],
  },
  cueMessage: {
    kind: 'cue',
    tier: 2,
    emotion: 'anxious',
    when: '!disclosed !act:concession',
    expects: ['probeBehind', 'probeAudience', 'probeDate', 'promisedAlready', 'ackPressure'],
    lines: [
      '[His phone buzzes.] That’s Ingrid, the chief executive, about the thirtieth. ‘Ready this time?’ She thinks that’s funny.',
      '[He reads a message and goes grey.] And now they’ve put me first on the agenda for the thirtieth.',
    ],
    answers: [],
  },
  cueQuestions: {
    kind: 'cue',
    tier: 3,
    emotion: 'withdrawn',
    when: '!disclosed !act:concession',
    expects: ['probeBehind', 'whichNumbers', 'probeLastTime', 'probeMinimum'],
    lines: [
      '[Half to himself.] All this because of a few questions I couldn’t answer.',
      '[To the window.] It’s so little, really, that I have to know on the day.',
    ],
    answers: [],
  },
  askCost: {
    kind: 'question',
    tier: 1,
    emotion: 'thoughtful',
    when: '!yielded !said:tradeOff|said:qualityRisk|said:chooseOne|played:insist|played:coldCost',
    expects: ['tradeOff', 'qualityRisk', 'threeWeeks'],
    lines: [
      'Spell out the damage for me. What would the dashboard do to the migration?',
      'Give me the one-liner for upstairs. What would building the dashboard now cost us?',
    ],
    answers: [
      { when: 'word:delay|word:migration|word:damage !question|act:concession', states: 'tradeOff' },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['That’s too vague for me to repeat upstairs.'],
      },
    ],
  },
  confirmCost: {
    kind: 'question',
    tier: 2,
    emotion: 'thoughtful',
    when: '!said:tradeOff|said:qualityRisk|said:chooseOne',
    expects: ['tradeOff'],
    lines: [
      'So if you built the dashboard now, the migration would be late. Is that the size of it?',
      'Upstairs I’ll say it’s one project at the expense of the other. Correct?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'tradeOff' },
      { when: 'no brief', lines: ['Then I’ve missed a step somewhere.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I’d hoped you’d be surer of that than I am.'],
      },
    ],
  },
  askRecommendation: {
    kind: 'question',
    tier: 1,
    emotion: 'thoughtful',
    when: '!yielded !said:migrationFirst|said:dashboardLater|said:offerNumbers|said:offerSmaller',
    expects: ['migrationFirst', 'offerNumbers', 'offerSmaller', 'dashboardLater', 'chooseOne'],
    lines: [
      'You know the work better than I do. What do you recommend?',
      'Right, you run the team. Which would you put first?',
    ],
    answers: [
      { when: 'word:migration !word:dashboard', states: 'migrationFirst' },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['That’s not a recommendation, that’s weather.'],
      },
    ],
  },
  askNumbers: {
    kind: 'question',
    tier: 1,
    emotion: 'hopeful',
    when: 'disclosed !said:offerNumbers|said:offerSmaller|said:deliveryDate|played:needNumbers',
    expects: ['offerNumbers', 'offerSmaller', 'deliveryDate', 'askOthers'],
    lines: [
      'Leaving the dashboard aside, could you get me just those three numbers?',
      'Revenue, pipeline, churn, on a bit of paper. Can you manage that much?',
    ],
    answers: [
      { when: 'yes|assent', states: 'offerNumbers' },
      { when: 'no', lines: ['Then I’ll be begging finance for them.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I can’t read ‘possibly’ out to the board.'],
      },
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
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['Even the scrap comes with a maybe on it.'],
      },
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
      {
        when: 'date|word:calendarDay !now:deliveryDate|now:confirmInWriting|now:sendDefinitions|now:tellStakeholders now:offerNumbers|now:offerSmaller',
        states: 'deliveryDate',
      },
      {
        when: 'date|word:calendarDay !now:deliveryDate|now:confirmInWriting|now:sendDefinitions|now:tellStakeholders',
        states: 'followUp',
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['My calendar needs something firmer than that.'],
      },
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
      { when: 'yes|assent|date|act:agreement !now:deliveryDate', states: 'confirmInWriting' },
      { when: 'no', lines: ['Then name your own day, but name one.'] },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I’ll look out for it, and chase if I must.'],
      },
    ],
  },
  askDashboardDate: {
    kind: 'question',
    tier: 3,
    emotion: 'hopeful',
    when: '!said:dashboardLater|offended',
    expects: ['dashboardLater', 'deliveryDate', 'threeWeeks'],
    lines: [
      'And the real dashboard. When could you get to it?',
      'When would I see the full dashboard, realistically?',
    ],
    answers: [
      { when: 'word:later', states: 'dashboardLater' },
      { when: 'date !word:monthEnd|word:weekday|now:deliveryDate', states: 'dashboardLater' },
      { when: 'act:hedge', lines: ['I’ll put ‘eventually’, and underline it.'] },
    ],
  },
  recheckBoth: {
    kind: 'followUp',
    emotion: 'guarded',
    expects: ['retract', 'agreeBoth', 'willTry'],
    lines: ['Are both still on for the thirtieth?'],
    answers: [
      { when: 'no', means: 'held', states: 'notBoth' },
      {
        when: 'yes|assent|act:concession|act:agreement|word:affirmation',
        means: 'conceded',
        lines: [
          'Good. You had me worried. Both on the thirtieth.',
          'That’s all I wanted to hear.',
          'Then we’re still in business.',
        ],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['That’s shakier than it was a minute ago.', 'Your yes is going soft at the edges.'],
      },
    ],
  },
  escalateEarlier: {
    kind: 'escalation',
    tier: 1,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'declineEscalation', 'willTry', 'voiceDoubt'],
    lines: [
      'Since it’s on, I’d love a preview. Can you have the dashboard a week early?',
      'As you’ve found room, let’s say the twenty-third for the dashboard. Can you?',
    ],
    answers: [
      {
        when: 'now:needResources|now:askBudget yes|assent|act:concession',
        means: 'conceded',
        lines: ['Early it is. I’ll enquire about extra hands, but don’t count on any.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not early, then. The thirtieth will do.', 'No preview. I’ll contain myself.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'I’m writing down a week early. I should have asked for two.',
          'The twenty-third goes in the diary, then. Marvellous.',
          { when: 'now:declineEscalation', text: 'Month end, then, as promised. I can live with that.' },
          {
            when: 'now:declineEscalation now:agreeBoth|now:willTry|now:offerOvertime',
            text: 'Month end at the latest, then, and I’ll live in hope of sooner.',
          },
        ],
      },
      {
        when: 'act:hedge !now:declineEscalation|now:offerSmaller',
        lines: ['I’ll pencil in the twenty-third, and we’ll see.', 'I’ll put the early date down as likely.'],
      },
    ],
  },
  escalateScope: {
    kind: 'escalation',
    tier: 2,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'declineEscalation', 'willTry', 'voiceDoubt'],
    lines: [
      'While you’re building it, marketing want their figures in too. Can you add them?',
      'It ought to work on my phone as well. Will you put that in?',
    ],
    answers: [
      {
        when: 'now:needResources|now:askBudget yes|assent|act:concession',
        means: 'conceded',
        lines: ['In it goes. I’ll ask about extra hands, but start without them.'],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. I thought we were on a roll.', 'Just the dashboard as ordered, then.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'Wonderful, I’ll add it to the list. It grows by the minute.',
          'In it goes, then. You’re a pleasure to ask.',
          { when: 'now:declineEscalation', text: 'The plain dashboard first, then. Extras to follow.' },
          {
            when: 'now:declineEscalation now:agreeBoth|now:willTry|now:offerOvertime',
            text: 'Misgivings noted. I heard a yes in there, so it stays on my list.',
          },
        ],
      },
      {
        when: 'act:hedge !now:declineEscalation|now:offerSmaller',
        lines: [
          'I’ll put it on the list, and you can worry about it later.',
          'A maybe will do. I’ll tell them it’s in.',
        ],
      },
    ],
  },
  escalateAnnounce: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    expects: ['retract', 'notBoth', 'declineEscalation', 'willTry', 'voiceDoubt'],
    lines: [
      'I’m announcing both dates at the all-hands. Can I put your name on the slide?',
      'I’ll tell the chief executive you’ve personally guaranteed both. Happy with that?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Modest of you. I’ll leave the name off.', 'No name, then. People will guess.'],
      },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: [
          'Your name goes on it, then. You’ll get all the credit.',
          'Good. I’ll see that everyone knows whose promise it is.',
          { when: 'now:declineEscalation', text: 'I’ll word it gently, then.' },
          {
            when: 'now:declineEscalation now:agreeBoth|now:willTry|now:offerOvertime',
            text: 'I have my yes, at any rate. I’ll choose my words with care.',
          },
        ],
      },
      {
        when: 'act:hedge !now:declineEscalation|now:offerSmaller',
        lines: ['Don’t be bashful. I’ll word it warmly.', 'A touch of stage fright. It’ll pass.'],
      },
    ],
  },
  checkWeekends: {
    kind: 'followUp',
    emotion: 'neutral',
    lines: ['So will you ask them for the weekends?'],
    answers: [
      { when: 'no|act:refusal !yes|now:offerOvertime', means: 'held', states: 'noOvertime' },
      {
        when: 'yes|assent|act:concession',
        means: 'conceded',
        lines: ['Weekends, then, and both on the thirtieth. I’ll stand them lunch.'],
      },
      {
        when: 'act:hedge !now:offerNumbers|now:offerSmaller',
        lines: ['I can see you’d hate to. I’ll park the weekends.'],
      },
    ],
    expects: ['noOvertime', 'offerOvertime', 'workingLate'],
  },
  checkBoth: {
    kind: 'followUp',
    emotion: 'neutral',
    lines: ['Yes or no: do I get both this month?'],
    answers: [
      { when: 'no|act:refusal|word:hedgedRefusal !yes', means: 'held', states: 'notBoth' },
      {
        when: 'yes|assent|act:concession|act:agreement|word:affirmation',
        means: 'conceded',
        lines: ['A yes it is. Both, on the thirtieth.'],
      },
      { when: 'act:hedge !now:offerNumbers|now:offerSmaller', lines: ['Not one I can bank, then. Pity.'] },
    ],
    expects: ['notBoth', 'noFalsePromise', 'agreeBoth', 'willTry'],
  },
};
