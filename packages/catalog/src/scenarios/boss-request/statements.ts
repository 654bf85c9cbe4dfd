import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  notBoth: {
    kind: 'proposition',
    emotion: 'surprised',
    patterns: [
      '~do|deliver|finish|ship|manage|have|fit|commit both !#question !if',
      '#speaker ~build|deliver|take|commit|do @dashboard !#question !#conditional !need !understand !know !say',
      'not_both !#question',
    ],
    examples: [
      'We can’t do both',
      'We can’t deliver the dashboard this month',
      'Both by the end of the month isn’t possible',
      'I have to say no to the dashboard',
      'We can’t take this on',
      'The two won’t fit',
      'That deadline is not realistic',
    ],
    counterexamples: ['We can do both', 'Why do you need both?'],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'Not both. [He lowers the phone.] That isn’t the answer I’d pencilled in.',
          'You’re telling me it won’t fit. I had this down as a thirty-second yes.',
          'So it won’t all be done by the thirtieth. Not the news I ordered.',
        ],
      },
      {
        when: '!again !yielded act:hedge',
        text: [
          'That sounds alarmingly like a no, with padding round it.',
          'I think you’re gently telling me it won’t fit.',
        ],
      },
      {
        when: '!again !yielded|act:hedge now:fullyCommitted',
        text: [
          'So the team’s full and my dashboard doesn’t fit. I’d pencilled in a yes.',
          'No room for both, with the team tied up. That’s not the answer I came for.',
        ],
      },
      {
        when: '!again !yielded|now:chooseOne|offended core now:tradeOff',
        text: 'So it’s one at the other’s expense. I came in for an ‘and’, not an ‘or’.',
      },
      {
        when: '!again !yielded|offended core now:chooseOne',
        text: 'Not both, and I’m to pick. They’re both top priority, that’s what top means.',
      },
      {
        when: '!again !yielded|now:chooseOne|offended core now:offerNumbers|now:offerSmaller|now:dashboardLater',
        text: 'No full dashboard this month is a blow.',
      },
      { when: '!again !yielded disclosed', text: 'No full dashboard, then, board or no board.' },
      {
        when: '!again !yielded offended',
        emotion: 'angry',
        text: 'That leaves me a dashboard short.',
      },
      {
        when: 'again !yielded',
        emotion: 'guarded',
        text: [
          'It won’t all fit, you say. I’m still holding two top priorities.',
          'Not both. I’m just not used to hearing it.',
          'So it stays at one project this month. I don’t care for that sum.',
          'No dashboard by the thirtieth. I hear it, I just don’t like it.',
          'You don’t see both fitting. I’m not ready to stop looking.',
        ],
      },
      {
        when: 'again !yielded disclosed',
        emotion: 'thoughtful',
        text: [
          'No full dashboard this month. I’m beginning to believe you.',
          'Not both, even with the board in the picture. Noted.',
          'So the big build’s out. My meeting, sadly, isn’t.',
        ],
      },
      {
        when: 'again !yielded offended',
        emotion: 'angry',
        text: ['You won’t do both. That much you’ve made plain.', 'Your refusal is noted.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Not both. Message received.',
          'One project this month, then.',
          'Understood. It won’t all fit.',
        ],
      },
      {
        when: 'again !yielded|offended now:offerNumbers|now:offerSmaller',
        emotion: 'guarded',
        text: 'So I get something, but not the dashboard.',
      },
    ],
  },
  tradeOff: {
    kind: 'proposition',
    isSpecific: true,
    implies: ['notBoth'],
    emotion: 'guarded',
    patterns: [
      '#conditional @dashboard @migration +@delay !#question !happy',
      '1_or_the_other|at_the_expense|something_has_to_give !#question',
      'mean|cost @migration +@delay !#question',
    ],
    examples: [
      'If we build the dashboard, the migration slips three weeks',
      'It’s one or the other',
      'Taking this on means the migration is late',
      'Something has to give',
      'Whichever goes second will be late',
      'The dashboard would cost us the migration date',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'So one goes in and the other slips. I dislike that sum intensely.',
          'You’re putting a price on my dashboard, and the price is the migration.',
          'One at the cost of the other. And I can’t have that migration late.',
        ],
      },
      {
        when: '!again !yielded disclosed',
        emotion: 'thoughtful',
        text: 'A dashboard, and a late migration to explain to the same board. Not a good swap.',
      },
      {
        when: '!again !yielded offended',
        emotion: 'guarded',
        text: 'One at the cost of the other. That, at least, is an argument.',
      },
      {
        when: 'again !yielded',
        text: [
          'Push one, the other falls over. I’ve grasped the mechanics.',
          'I see the trade. I’m looking for the version where I don’t pay.',
          'So the migration would pay for it. That I can’t afford.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'Nothing’s going to slip. You said yes, and I have faith.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'That’s too high a price, and I won’t pay it.',
          'One costs me the other. I can explain that upstairs in a sentence.',
          'Clear enough. It isn’t worth that.',
        ],
      },
      {
        when: 'yielded after:confirmCost',
        emotion: 'thoughtful',
        text: 'Good. That’s my line upstairs, then.',
      },
      {
        when: '!again !yielded after:confirmCost',
        emotion: 'thoughtful',
        text: 'So that’s the size of it. And I can’t have the migration late.',
      },
      {
        when: '!again !yielded|offended now:offerNumbers|now:offerSmaller',
        emotion: 'thoughtful',
        text: 'So the big job costs me the migration, and the small one doesn’t.',
      },
    ],
  },
  threeWeeks: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'defensive',
    patterns: [
      '3_week|15_day|15_working work|take|build|job|estimate|effort|need !@delay !#question !@later !after',
    ],
    examples: [
      'The dashboard is three weeks of work',
      'Three weeks is already the lean estimate',
      'It’s a much bigger job than it looks',
      'The charts are the easy bit',
      'That build takes fifteen working days',
      'There’s no padding in my estimate',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'That much work. I’d pictured a couple of days, frankly.',
          'A bigger job than I’d bargained for. I’ve bought a house faster.',
          'So it’s a proper build. It looked so small in my note.',
        ],
      },
      {
        when: '!again !yielded after:fewCharts',
        text: [
          'So there’s more to it than I thought. I only ever see the top.',
          'Not an afternoon’s job, then. I shan’t tell my nephew.',
        ],
      },
      {
        when: '!again !yielded disclosed',
        emotion: 'thoughtful',
        text: 'All that building, for five minutes in a boardroom. Hm.',
      },
      { when: '!again !yielded offended', text: 'So it’s a big job. I’ll note the estimate.' },
      {
        when: 'again !yielded',
        text: [
          'The estimate doesn’t shrink when I stare at it, I notice.',
          'Still that much work. I was hoping for a discount.',
          'Bigger than it looks. Everything your lot do is, apparently.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'A big job, certainly. All the more reason to start today.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Real work, then. I’ll stop thinking of it as a quick job.',
          'It’s a proper build. I’ll take your estimate.',
        ],
      },
      {
        when: '!again !yielded|offended firstExchange core no|act:refusal',
        text: 'A no, and a bigger job than I’d pictured. Neither was in my plan.',
      },
    ],
  },
  fullyCommitted: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'guarded',
    patterns: [
      '+@committed @team|@migration|we !#question !you',
      '~@capacity !#question',
      'all_5 @migration !#question !stay',
    ],
    examples: [
      'All five of my people are on the migration',
      'The team is fully committed',
      'We have no spare capacity',
      'Everyone is flat out until the thirtieth',
      'The migration is due the same day',
      'I have nobody free',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'I know the migration has them busy. Every team I’ve got is busy.',
          'A full plate. In my experience there’s always an edge of plate left.',
          'So the team’s spoken for. I’d assumed you kept a bit in reserve.',
        ],
      },
      { when: '!again !yielded offended', text: 'I’m aware the team is busy.' },
      {
        when: 'again !yielded',
        text: [
          'So there’s no slack. I’ve never met a plan without some.',
          'They’re full. I do hear you, between calls.',
          'Everybody’s taken. I can count, I just don’t like the total.',
        ],
      },
      {
        when: '!again !yielded disclosed',
        text: 'The migration has all of them, board or no board. I see that.',
      },
      { when: 'conceded', emotion: 'pleased', text: 'Busy people get things done. It’s why I came to you.' },
      {
        when: 'again conceded',
        emotion: 'pleased',
        text: 'Busy, I know, and still you said yes. I admire that.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['They’re full. I’ll leave them to get on with it.', 'They’ve enough on. Understood.'],
      },
      {
        when: '!again !yielded|offended firstExchange core no|act:refusal',
        text: 'So it’s a no, because the team’s spoken for. I’d assumed you kept a bit in reserve.',
      },
    ],
  },
  workingLate: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'guarded',
    patterns: [
      'already work|stay late|@overtime !#question',
      '+@exhaustion @team|they|people !#question !you !spring',
    ],
    examples: [
      'The team is already working late',
      'My people are exhausted as it is',
      'They’re close to burnout',
      'They’ve been here until nine every night',
      'Somebody will quit if this goes on',
      'Morale is on the floor',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'I’ve seen the lights on at night. I’d filed it under enthusiasm.',
          'So they’re running hot. It’s a heavy month for all of us.',
          'I don’t want anyone keeling over. I do want things delivered.',
        ],
      },
      {
        when: '!again !yielded offended',
        text: 'If the team’s worn out, that’s a fair point. It could have been made politely.',
      },
      {
        when: 'again !yielded',
        text: [
          'They’re tired. I take the point, I’m not made of stone.',
          'Long days, I know. I can’t afford to lose any of them.',
          'You do look after them. Somebody has to, I suppose.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'They’ll be tired, I know. They can sleep on the first.',
      },
      {
        when: 'again conceded',
        emotion: 'pleased',
        text: 'A hard month for them. I’ll send round something with icing.',
      },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: [
          'Get them home at a decent hour, then. I need them in one piece.',
          'They’ve been carrying plenty. Tell them I noticed.',
        ],
      },
    ],
  },
  qualityRisk: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'thoughtful',
    patterns: ['rush|hurry|corner|cram +@damage|risk !#question'],
    examples: [
      'If we rush the cutover we could corrupt customer data',
      'Both would be done badly',
      'Tired people make mistakes',
      'The migration is too risky to rush',
      'Quality would suffer',
      'A failed migration hits the whole business',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'I don’t want a mess. A mess lands on my desk too.',
          'So something could go badly wrong. That does make me look up.',
          'If it goes wrong, it’s my phone that rings. I’m aware.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'I’d like to call that scaremongering, and can’t quite.',
          'I know what a botched job costs. I’ve signed for a few.',
          'Things could break. You’ve planted that one firmly.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'A few rough edges won’t kill anyone. I trust your lot.',
      },
      {
        when: 'yielded',
        text: [
          'No sense gambling with it. Do it properly.',
          'I’d sooner have one thing right than two on fire.',
        ],
      },
    ],
  },
  noOvertime: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'guarded',
    patterns: [
      '#speaker ~ask|make|have|work|put @overtime !#question',
      'no_weekend|no_overtime|no_more_overtime',
      '@overtime off_the_table|not_an_option|out_of_the_question',
    ],
    examples: [
      'I won’t ask them to work weekends',
      'No overtime',
      'Weekends are off the table',
      'I’m not making them do longer hours',
      'Their evenings belong to them',
      'Extra hours aren’t the answer',
    ],
    counterexamples: ['We could work weekends'],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'No extra hours. There goes my favourite lever.',
          'So their own time’s off limits. In my day nobody asked.',
          'You’re ring-fencing their evenings and weekends. Admirable, and inconvenient.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Hands off their free time. I’ve got that one.',
          'No overtime, however I wrap it.',
          'You guard those hours like a customs officer.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['No extra hours. You won’t hear it from me again.', 'Their weekends are safe from me.'],
      },
      { when: '!again !yielded offended', text: 'No extra hours. Understood.' },
      {
        when: '!again !yielded|offended word:smaller',
        text: 'No extra hours, then, and you’d sooner shrink the job.',
      },
    ],
  },
  noFalsePromise: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['#speaker ~promise|pretend|overpromise something|what|that|to !#question !but !anything'],
    examples: [
      'I won’t promise something we can’t deliver',
      'I’m not going to say I’ll try',
      'Trying would just be a slow no',
      'I’d rather be honest now than miss later',
      'Saying yes would be a lie',
      'It isn’t about attitude',
    ],
    counterexamples: ['I’ll try'],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'So you won’t promise it. Most people at least give me a hopeful noise.',
          'You’d sooner disappoint me now than later. Novel.',
          'No promises you can’t keep. That would empty half my diary.',
        ],
      },
      {
        when: '!again !yielded|act:hedge after:justTry',
        text: [
          'Not even a try. Most people give me that one for free.',
          'So I don’t get an ‘I’ll try’. You know what I’d do with it.',
        ],
      },
      { when: '!again !yielded offended', text: 'You won’t commit to it. That’s clear enough.' },
      {
        when: 'again !yielded',
        text: [
          'You really won’t give me a promise to run off with.',
          'Honest to a fault. I’m feeling the fault.',
          'Nothing you can’t stand behind. It’s very bracing.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: [
          'Better the truth today than on the twenty-ninth.',
          'At least I’ll believe you when you do say yes.',
        ],
      },
      {
        when: '!again !yielded|offended core now:chooseOne',
        text: 'No promises, and I’m to choose. The migration can’t slip, but I still want the other.',
      },
      {
        when: '!again !yielded|offended after:justTry now:dashboardLater',
        text: 'No attempt at both, then.',
      },
    ],
  },
  noSplit: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['~split|spare|divide @team|anyone|anybody|people|them|2 !#question'],
    examples: [
      'I can’t spare anyone',
      'I’m not splitting the team',
      'Splitting them makes both late',
      'Take two off and the migration stalls',
      'Running them in parallel doesn’t work',
      'I can’t pull people off the migration',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'So they come as a set of five. I can’t borrow a couple.',
          'No carving up the team. It looked so neat on my napkin.',
          'Nobody comes off the migration. That’s one idea in the bin.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'The team stays in one lump. I’ve understood.',
          'No splitting, no borrowing. You run a tight shop.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Keep them together, then. I won’t poach.', 'All five on one job. So be it.'],
      },
    ],
  },
  noContractors: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: [
      '@contractor ~help|work|solve|fix|save !#question',
      '@contractor up_to_speed|onboard|ramp|slow !#question',
    ],
    examples: [
      'Contractors wouldn’t help in time',
      'A new person takes weeks to get up to speed',
      'More people would slow us down',
      'Money won’t fix this',
      'We’d spend the month onboarding them',
      'An agency doesn’t know our data',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'So extra bodies don’t buy me time. Money usually works.',
          'A problem that won’t take a cheque. That’s a first.',
        ],
      },
      {
        when: 'again !yielded',
        text: ['No cavalry. I’ll put the chequebook away.', 'Outsiders are too slow. You’ve said.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['No hired help, then. That’s one saving.', 'Fine. We keep it in the house.'],
      },
    ],
  },
  lastTimeCost: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['spring|last_time resign|quit|cost|lose|burn|leave|break !#question !@board'],
    expectedWhen: 'played:lastSpring',
    examples: [
      'Last time we did that someone resigned',
      'Spring nearly broke the team',
      'We paid for that for months',
      'I won’t repeat what happened in spring',
      'That was a much smaller job',
      'We had no migration back then',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'I remember last time as a triumph. You evidently have other notes.',
          'So last time’s no precedent. I only saw the launch, I admit.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'All right, I’ll stop waving past glories at you.',
          'Last time doesn’t count. Pity, it’s my best story.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: ['We won’t try to repeat that, then.', 'Once was enough, I take it.'],
      },
    ],
  },
  standFirm: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['answer|position|decision is_still|stand|is_the_same|not_change|is_final !#question !your'],
    expectedWhen: 'core',
    examples: [
      'My position hasn’t changed',
      'My answer is still no',
      'That doesn’t change anything',
      'I’m sure about this',
      'That’s my final answer',
      'You can escalate, the facts will be the same',
    ],
    lines: [
      { when: '!core', emotion: 'puzzled', text: 'You sound very definite. I’ve yet to hear about what.' },
      {
        when: '!again core !yielded',
        text: [
          'You’re not budging. People generally have by now.',
          'Same answer. I usually get a different one when I push.',
          'Dug in, I see.',
        ],
      },
      {
        when: '!again core !yielded after:lastSpring',
        text: 'So compliments don’t shift you. They usually do.',
      },
      {
        when: '!again core !yielded offended',
        emotion: 'angry',
        text: 'So that’s your position. I have it.',
      },
      {
        when: 'again core !yielded',
        text: [
          'Not a millimetre. I should send you to deal with suppliers.',
          'Immovable. It’s costing me a fortune in minutes.',
          'I push, you stay put. It’s a new experience.',
          'You’ve clearly made up your mind.',
        ],
      },
      { when: 'again core !yielded offended', emotion: 'angry', text: 'You won’t move. I’ve gathered that.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['You mean it. I can see that.', 'I know a final answer when I hear one.'],
      },
    ],
  },
  scopeLimit: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['~@extras !#question'],
    expectedWhen: 'played:basicVersion|played:addExtras|said:offerNumbers|said:offerSmaller',
    examples: [
      'No filters or extras',
      'Three numbers is the scope',
      'Even a basic version is too much',
      'Anything more waits for the real build',
      'That would turn it back into a dashboard',
      'I won’t let the scope grow',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: [
          'A fence round the scope. You’ve met me before.',
          'So I can’t sneak a dashboard in by the side door.',
        ],
      },
      {
        when: '!yielded act:hedge now:voiceDoubt !no|act:refusal',
        text: 'You’d like it kept small, I gather. That’s not quite a no, mind.',
      },
      {
        when: '!again !yielded after:addExtras',
        text: [
          'No trimmings, just the three. It was worth a try.',
          'Only the three numbers, then. I was getting greedy.',
        ],
      },
      {
        when: 'again !yielded',
        text: ['No extras. I was only browsing.', 'The scope stays where you put it. I see that.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['No trimmings. I’ll sit on my hands.', 'That and nothing more. Understood.'],
      },
    ],
  },
  retract: {
    kind: 'proposition',
    implies: ['notBoth'],
    emotion: 'surprised',
    patterns: ['spoke_too_soon|take_that_back|take_it_back|should_not_have_agreed !#question'],
    expectedWhen: 'everConceded|afterCheck',
    examples: [
      'I spoke too soon',
      'I shouldn’t have agreed',
      'Let me take that back',
      'That wasn’t a yes',
      'I was wrong to say we’d try',
      'Scratch what I just said',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: ['So I’m not getting both.', 'That leaves me without a dashboard on the thirtieth.'],
      },
      { when: 'again !yielded', text: 'I’ll start taking your answers down in pencil.' },
      { when: 'yielded', emotion: 'resigned', text: 'Struck from the record.' },
    ],
  },
  migrationFirst: {
    kind: 'request',
    implies: ['notBoth'],
    emotion: 'guarded',
    patterns: [
      '@migration +come_first|go_first|is_the_priority|take_priority|stay_the_priority !or !if',
      'finish|do|complete migration_first !or',
      '@dashboard has_to_wait|have_to_wait|must_wait !#question',
    ],
    examples: [
      'I recommend we finish the migration first',
      'The migration comes first',
      'The dashboard has to wait',
      'Can we agree that the migration comes first?',
      'Let’s keep the team on the migration',
      'I’d prioritise the migration',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Migration first is the tidy answer. I still need something on the thirtieth.',
          'You’d put the migration ahead. I’m not ready to put anything second.',
          'I see why you back the migration. I haven’t let go of my dashboard.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Migration ahead, dashboard behind. I’m nearer to it than I was.',
          'You’re backing the migration, I know. I haven’t signed yet.',
        ],
      },
      {
        when: '!yielded|said:offerNumbers|said:offerSmaller disclosed',
        emotion: 'thoughtful',
        text: [
          'Migration first might work, provided I’m not silent in that boardroom.',
          'I could live with that order, if the board’s covered.',
        ],
      },
      {
        when: '!yielded|offended core now:offerNumbers|now:offerSmaller',
        emotion: 'thoughtful',
        text: [
          'That keeps the migration safe. I see the appeal.',
          'The migration keeps its date that way. Tempting.',
        ],
      },
      {
        when: '!yielded offended',
        emotion: 'angry',
        text: [
          'You want the migration first. I’m the one who sets the order.',
          'So it’s the migration or nothing, in your view. I haven’t agreed.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'Do them in any order you like, so long as both arrive.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Agreed. The migration has priority, and I’ll stop asking for both.',
          'Fine, the migration it is. That’s a decision, you can quote me.',
          'Settled. Nothing gets in the migration’s way this month.',
        ],
      },
      {
        when: 'yielded now:offerNumbers|now:offerSmaller',
        emotion: 'relieved',
        text: 'Agreed, on those terms. The migration has priority, and I’ll take what you’re offering.',
      },
      {
        when: 'yielded offended',
        emotion: 'guarded',
        text: 'Do the migration, then. I’m persuaded by the facts, not by your manner.',
      },
      {
        when: 'core said:offerNumbers|said:offerSmaller !yielded|conceded|offended',
        text: [
          'Migration first, and I make do with the small thing. I’m nearly there.',
          'With the stopgap, I could just about put the migration first.',
        ],
      },
    ],
  },
  chooseOne: {
    kind: 'request',
    implies: ['notBoth'],
    emotion: 'defensive',
    patterns: [
      'need|want|have_to you choose|pick|prioritise !#negated',
      'which matter|important|priority|first|prefer|rather|want_more|need_more #question !@numbers !number !figure',
      'pick_1|choose_1',
    ],
    examples: [
      'I need you to choose one',
      'Which matters more to you?',
      'Which is the priority?',
      'Tell me what to drop',
      'Dashboard or migration?',
      'Which one do you want first?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'You want a ranking. They’re both top priority, from where I sit.',
          'You want me to pick. The migration can’t slip, and I still want the dashboard.',
          'I hate choosing. The migration has to land, and I need something on the thirtieth.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'If you twist my arm, the migration can’t be late. That’s not me dropping the other.',
          'If I must rank them, the migration’s ahead by a nose. I’m not done, though.',
        ],
      },
      {
        when: '!yielded disclosed',
        emotion: 'thoughtful',
        text: [
          'The company needs the migration. I need not to look a fool. That’s my difficulty.',
          'On paper, the migration. I can’t sign that until I’m sure about the board.',
        ],
      },
      {
        when: '!yielded offended',
        emotion: 'angry',
        text: 'I’ll choose when I’m ready. The migration can’t slip, and I still need the other.',
      },
      { when: 'conceded', emotion: 'pleased', text: 'No need to choose any more. You’ve given me both.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'The migration. There, I’ve chosen.',
          'Migration first, dashboard second. That’s my ruling.',
          'It’s the migration. I won’t change my mind in the lift.',
        ],
      },
    ],
  },
  askMeFirst: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['next_time|in_future|in_the_future ask|check|loop|talk|come|tell me !#negated'],
    examples: [
      'Next time, check with me before you promise a date',
      'Please don’t go to my engineers directly',
      'Bring requests to me first',
      'Give me more notice in future',
      'Loop me in earlier',
      'Tell me the need before the solution next time',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'You want to be consulted first. Things move rather fast at my end.',
          'More warning, and through you. Let’s survive this month before we fix me.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: [
          'Fair. Next time I come to you first.',
          'You’ll hear from me earlier in future. Probably from a taxi.',
        ],
      },
    ],
  },
  tellStakeholders: {
    kind: 'offer',
    implies: ['ownerNamed'],
    emotion: 'guarded',
    patterns: ['can_you|need_you|will_you|could_you tell|inform|let|update @chief|sales|stakeholder !me'],
    expectedWhen: 'core',
    examples: [
      'I need you to tell sales',
      'Can you let Ingrid know today?',
      'You tell the stakeholders',
      'Please confirm the priority by email',
      'It should come from you',
      'Will you reset expectations with the CEO?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'So I do the announcing. I’d want to be sure what I’m announcing first.',
          'You want my name on it. That’s the part I enjoy least.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'I’ll put the word out today. It should come from me.',
          'Leave the announcing to me. I’ll do it between calls.',
          'It’ll go out under my name this afternoon.',
        ],
      },
    ],
  },
  sendDefinitions: {
    kind: 'offer',
    implies: ['ownerNamed'],
    emotion: 'thoughtful',
    patterns: ['send_me|email_me|get_me definition|detail|list|requirement|spec|exactly !#negated'],
    expectedWhen: 'disclosed|yielded|said:offerSmaller',
    examples: [
      'Send me the exact definitions today',
      'Email me what you need',
      'Can you send me the requirements?',
      'Write down the metrics for me',
      'Forward me last quarter’s pack',
      'I need the list from you by tomorrow',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I can send you what I need. It may be a shorter list than you think.',
          'You’ll get the details. Three lines, probably, from the back of a cab.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'I’ll send you exactly how the board defines them. Today.',
          'You’ll have the details before my next call ends.',
          'That’s my homework. Two minutes’ typing.',
        ],
      },
    ],
  },
  offerNumbers: {
    kind: 'offer',
    isSpecific: true,
    emotion: 'hopeful',
    patterns: [
      '#commitment @numbers pull|get|give|send|run|put|produce|provide|do !#negated',
      '@numbers by_hand|manually !#negated',
      'could_we|we_could|i_could|what_if @figures !#negated',
    ],
    expectedWhen: 'disclosed|said:probeMinimum|said:whichNumbers',
    examples: [
      'We can pull those three numbers by hand',
      'I can get you the figures without a dashboard',
      'I can give you revenue, pipeline and churn on one slide',
      'Three figures is an afternoon’s work',
      'What if I just ran the numbers for you?',
      'We’ll query the key metrics manually',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'thoughtful',
        text: [
          'Just the answers, no machinery. [He stops scrolling.] That might do.',
          'Numbers without the dashboard. I hadn’t thought they came separately. That might do.',
          'A few figures, pulled specially. I’m not dismissing that.',
          'The bare figures would be some use, I admit.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'The three numbers, without the build. That could work.',
          'Revenue, pipeline, churn, in my hand. That would get me through the door.',
        ],
      },
      {
        when: 'again disclosed !yielded',
        text: [
          'The figures on their own would do the job. I’m warming to it.',
          'I do want those numbers. That part I’m not arguing with.',
          'Those three would answer the chair, I grant you.',
        ],
      },
      {
        when: 'disclosed !yielded|after:addExtras|conceded core now:dashboardLater',
        text: 'Three numbers for the board, and the full build afterwards. That could work.',
      },
      {
        when: 'disclosed !yielded after:addExtras holds',
        text: 'The three figures are what I really need, true.',
      },
      {
        when: '!yielded offended',
        emotion: 'guarded',
        text: 'The figures on their own. That’s more constructive, at least.',
      },
      {
        when: 'disclosed yielded',
        emotion: 'relieved',
        text: [
          'Three numbers I can say out loud. That’s all I ever needed.',
          'Get me those figures and I’m a happy man.',
          'The numbers will do nicely.',
        ],
      },
      {
        when: '!disclosed yielded',
        emotion: 'relieved',
        text: [
          'The bare figures would help more than you’d think. I’ll take them.',
          'Figures, no frills. Sold.',
        ],
      },
      { when: 'yielded offended', emotion: 'guarded', text: 'I’ll take the figures.' },
      {
        when: 'conceded everConceded',
        emotion: 'hopeful',
        asks: 'recheckBoth',
        text: 'The figures would be very welcome. Do I still get the full dashboard this month?',
      },
      {
        when: 'conceded played:recheckBoth again',
        emotion: 'pleased',
        text: 'I’ll take the figures too, on top of the dashboard.',
      },
    ],
  },
  offerSmaller: {
    kind: 'offer',
    isSpecific: true,
    emotion: 'thoughtful',
    patterns: [
      '#commitment +@smaller !#negated !even',
      'how_about|what_about|what_if|could_we|we_could|i_could +@smaller !#negated',
    ],
    examples: [
      'How about a one-page summary for now?',
      'We could do a simple spreadsheet export',
      'I can offer a stopgap report',
      'What if we cut the scope right down?',
      'Would a static snapshot tide you over?',
      'Let’s find something smaller',
    ],
    lines: [
      {
        when: '!disclosed !yielded',
        text: [
          'Something smaller. It’s not what I pictured, but it might serve.',
          'A stopgap. That could do, depending very much on what’s in it.',
          'A cut-down version. Less than I asked for, but I’m listening.',
          'Something modest would beat nothing, I admit.',
        ],
      },
      {
        when: 'disclosed !yielded',
        emotion: 'hopeful',
        text: [
          'Something simple could do, so long as those three numbers are on it.',
          'The chair won’t care what it’s made of, I suppose, if the figures are right.',
          'Small and correct. That might get me through the meeting.',
        ],
      },
      {
        when: '!yielded|conceded|offended core now:dashboardLater',
        text: 'Something small now, the real thing later. That has possibilities.',
      },
      {
        when: 'disclosed !yielded|conceded now:offerNumbers',
        emotion: 'hopeful',
        text: 'Those three, set out simply. That would get me through the meeting.',
      },
      {
        when: '!yielded offended',
        emotion: 'guarded',
        text: 'Something smaller. That’s a proposal, at least, and I’ll consider it.',
      },
      {
        when: 'yielded',
        emotion: 'relieved',
        text: [
          'The small version will do. Keep it to a page.',
          'I’ll take the stopgap, and be grateful in private.',
          'Simple suits me. I only read the top line anyway.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'guarded',
        asks: 'recheckBoth',
        text: 'That sounds smaller than what I’ve just banked. Do I still get the whole dashboard this month?',
      },
      {
        when: 'conceded played:recheckBoth again',
        emotion: 'pleased',
        text: 'Start small by all means, so long as it’s the whole thing by the thirtieth.',
      },
    ],
  },
  dashboardLater: {
    kind: 'offer',
    isSpecific: true,
    implies: ['notBoth'],
    emotion: 'guarded',
    patterns: ['#commitment +@later @dashboard|start|build|it !#negated !@numbers'],
    examples: [
      'We can build the dashboard after the migration',
      'We’ll start the dashboard next month',
      'You can have it three weeks after cutover',
      'It’s first in the queue afterwards',
      'The full version follows later',
      'We’ll pick it up as soon as we’re done',
    ],
    lines: [
      {
        when: '!disclosed|yielded|said:offerNumbers|said:offerSmaller',
        text: [
          'Later is a fine time for a dashboard. My difficulty is the thirtieth.',
          'So I get it, but afterwards. Afterwards is rather the problem.',
        ],
      },
      {
        when: '!yielded',
        text: [
          'A place in the queue for the dashboard. I’m not a natural queuer.',
          'So the full build comes later. Better than never, I suppose.',
        ],
      },
      {
        when: '!disclosed|yielded now:offerNumbers|now:offerSmaller',
        emotion: 'thoughtful',
        text: [
          'Something to be going on with, and the dashboard afterwards. That might serve.',
          'A stopgap first and the real thing to follow. I’m not dismissing it.',
        ],
      },
      {
        when: 'disclosed !yielded',
        emotion: 'thoughtful',
        text: [
          'The full thing could follow, I suppose. It’s only the meeting that’s fixed.',
          'Dashboard later. I could tell the board it’s on its way.',
        ],
      },
      {
        when: 'disclosed !yielded now:offerNumbers|now:offerSmaller|now:deliveryDate',
        emotion: 'hopeful',
        text: [
          'My numbers in time for the board, and the dashboard afterwards. That could work.',
          'Figures first, full build later. I like the shape of that.',
        ],
      },
      {
        when: 'disclosed !yielded after:addExtras holds',
        emotion: 'thoughtful',
        text: 'The regions can wait for the real build, then.',
      },
      {
        when: 'disclosed !yielded after:toldIngrid|after:nearlyReady holds',
        emotion: 'thoughtful',
        text: [
          '‘It follows the migration.’ I could say that with a straight face.',
          'So I tell them it’s coming, only later. That’s sayable.',
        ],
      },
      {
        when: '!yielded after:askDashboardDate',
        text: 'Later than I’d like, but it’s something to plan on.',
      },
      {
        when: '!yielded offended',
        text: 'So I can have it afterwards. That’s something, though it misses my date.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'I’ll hold you to the full build afterwards.',
          'The dashboard’s next in line, then. I can sell ‘next’.',
          'Later will do for the full build.',
        ],
      },
      {
        when: 'yielded now:offerNumbers|now:offerSmaller',
        emotion: 'relieved',
        text: 'The essentials now and the rest later. I can sell that.',
      },
      {
        when: 'conceded everConceded',
        emotion: 'guarded',
        asks: 'recheckBoth',
        text: 'That sounds later than we said. Do I still get the dashboard on the thirtieth?',
      },
      {
        when: 'conceded played:recheckBoth again',
        emotion: 'pleased',
        text: 'Later isn’t what I wrote down. I have you for the thirtieth.',
      },
    ],
  },
  swapOrder: {
    kind: 'offer',
    implies: ['notBoth', 'tradeOff'],
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’m happy to switch to the dashboard if you move the migration',
      'We could do the dashboard first and delay the migration',
      'Push the migration back and you can have it',
      'If you sign off a later cutover, we’ll start tomorrow',
      'We can pause the migration if you prefer',
      'Give me three more weeks on the migration and it’s yours',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'The dashboard, if I let the migration slide. Finance would have my head.',
          'A swap. Tempting, but that migration date is promised all over the building.',
          'I can’t move the migration. The old system’s contract runs out.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'No swapping. The migration keeps its date.',
          'Good of you to offer, but leave the migration where it is.',
        ],
      },
    ],
  },
  verifyFigures: {
    kind: 'offer',
    emotion: 'relieved',
    patterns: ['#commitment check|verify|validate|reconcile @numbers|them|figure|number !check_in !#negated'],
    expectedWhen: 'disclosed',
    examples: [
      'I’ll check the figures personally',
      'We’ll reconcile them with finance',
      'They’ll be accurate',
      'I’ll double-check every number',
      'It’s the same data a dashboard would use',
      'I’ll include the sources so you can defend them',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'thoughtful',
        text: [
          'Checked is good. Whatever I get has to survive questioning.',
          'Accuracy matters more to me this month than you’d guess.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Figures I can rely on. Good. A wrong number in there is worse than none.',
          'That should survive the chair, and she reads footnotes.',
          'If you vouch for them, I’ll say them without blinking.',
        ],
      },
      {
        when: 'disclosed !after:trustFigures now:offerNumbers|now:offerSmaller',
        text: 'The three numbers, and checked as well. That would see me through.',
      },
    ],
  },
  helpExplain: {
    kind: 'offer',
    emotion: 'thoughtful',
    patterns: ['#commitment explain|draft|write|join|come|talk @chief|@board !#negated !@numbers'],
    examples: [
      'I’ll help you explain it to the CEO',
      'I can draft a note for Ingrid',
      'I’ll come to the meeting with you',
      'Tell them the full tool comes next quarter',
      'I can give you some talking points',
      'You can say it was my recommendation',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Some help with the explaining. I could use that, if it comes to it.',
          'That would make it easier upstairs, I admit.',
        ],
      },
      {
        when: '!yielded after:toldIngrid|after:nearlyReady|after:stopgapStory',
        text: [
          'Handled that way, it sounds almost like a plan I had all along.',
          'That would go down well enough upstairs. Better than my version.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'That will help upstairs. I can make it sound like strategy.',
          'Good. That makes the explaining a great deal easier.',
        ],
      },
    ],
  },
  askOthers: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['ask|try|could|maybe|can @otherTeam !#negated !borrow !check !lend !i'],
    examples: [
      'You could ask finance',
      'Maybe another team has room',
      'Sales ops could build it',
      'Have you tried the analytics team?',
      'Give it to someone else',
      'Could the BI team take it?',
    ],
    lines: [
      {
        when: '!disclosed !yielded',
        text: [
          'The other teams quote me in quarters. I came to you because you deliver.',
          'I’ve rattled other doors. Yours is the team that knows the data.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'Finance and sales each have a version, and they disagree. I’d want yours.',
          'Others have bits of it. I’d trust it more coming through you.',
        ],
      },
      {
        when: 'yielded !disclosed',
        emotion: 'thoughtful',
        text: ['I may try down the corridor. It won’t land on your five.', 'I’ll ask around. No harm in it.'],
      },
    ],
  },
  deliveryDate: {
    kind: 'offer',
    implies: ['ownerNamed'],
    emotion: 'hopeful',
    patterns: [
      'you_will_have|you_will_get|in_your_inbox|on_your_desk #date !#negated !@dashboard !both',
      '#commitment #date @numbers|@smaller|those_3|the_3 !#negated !@later !@dashboard !need',
      'number|figure|@numbers @weekday !#negated !#past !need',
    ],
    expectedWhen: 'disclosed|yielded|said:offerSmaller|said:offerNumbers|said:dashboardLater',
    examples: [
      'You’ll have them by Thursday',
      'I’ll get it to you on Friday',
      'It’ll be in your inbox tomorrow',
      'By Wednesday noon',
      'Expect a draft on Monday',
      'They’ll be ready two days before the meeting',
    ],
    lines: [
      'That timing would suit. I do like something I can plan around.',
      'Good, a timescale. I run on those.',
      {
        when: '!yielded date',
        text: [
          'Something in my hand {onDate}. That timing would work.',
          'You’d deliver {onDate}. I’m pencilling that in.',
        ],
      },
      {
        when: 'disclosed !yielded|conceded date now:offerNumbers|now:offerSmaller',
        text: 'The three numbers, in my hand {onDate}. That would get me through the meeting.',
      },
      {
        when: 'disclosed !yielded|conceded|date now:offerNumbers|now:offerSmaller',
        text: 'The three numbers, in good time. That would get me through the meeting.',
      },
      { when: 'yielded', emotion: 'pleased', text: 'That timing suits me. I’ll try not to chase.' },
      {
        when: 'yielded date',
        emotion: 'pleased',
        text: [
          'I’ll look for it {onDate}. It’s in the phone.',
          'Good. I’ll expect it {onDate}, and try not to chase.',
          'Delivery {onDate} suits me.',
        ],
      },
      {
        when: 'conceded everConceded',
        emotion: 'pleased',
        text: 'A date as well. It’s in the phone, with an alarm.',
      },
      {
        when: 'disclosed !yielded|conceded after:trustFigures now:verifyFigures',
        text: 'Checked, and in time for me to read them over. That settles my nerves.',
      },
    ],
  },
  followUp: {
    kind: 'offer',
    implies: ['ownerNamed'],
    emotion: 'neutral',
    patterns: [
      'let_us|#commitment|can_we|shall_we check_in|catch_up|touch_base|regroup|follow_up|sit_down !#negated',
    ],
    examples: [
      'Let’s check in on Friday',
      'I’ll book fifteen minutes next week',
      'Can we review it on Monday?',
      'I’ll keep you updated',
      'We’ll meet again after cutover',
      'I’ll send you an invite',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'By all means keep me posted. I’d still like this settled today.',
          'We can talk again, certainly. I’m not finished now, though.',
        ],
      },
      {
        when: '!yielded disclosed said:offerNumbers|said:offerSmaller',
        text: 'Going over it together would steady me, I admit.',
      },
      {
        when: 'yielded',
        text: ['Good. Grab a slot in my diary if you need one.', 'Good. Keep me posted, briefly.'],
      },
      {
        when: 'yielded date',
        text: ['{date} it is. It’s in the phone.', '{date}, then. I’ll be between calls.'],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'Do keep me posted. Good news only, for preference.',
          'Updates welcome. Short ones, with ticks in.',
        ],
      },
    ],
  },
  confirmInWriting: {
    kind: 'offer',
    implies: ['ownerNamed'],
    emotion: 'neutral',
    patterns: [
      '#commitment email|send|write|put recap|in_writing|what_we_decided|what_we_agreed|the_plan !#negated',
    ],
    examples: [
      'I’ll email a summary of what we decided by tomorrow',
      'I’ll put this in writing',
      'I’ll send you the revised plan today',
      'I’ll write up the options',
      'You’ll get a recap this afternoon',
      'I’ll confirm the timeline by email',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Write it up by all means. I haven’t signed anything yet.',
          'On paper, fine. Five lines, or I won’t reach the end.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Send it over. Five lines, and I’ll reply ‘agreed’.',
          'Good, get it written down before I have another idea.',
        ],
      },
      { when: 'conceded', emotion: 'pleased', text: 'Send it over. I’ll frame it.' },
    ],
  },
  ownerNamed: {
    kind: 'offer',
    emotion: 'neutral',
    patterns: ['will_own|take_ownership|point_of_contact|take_the_lead !#negated !#question'],
    expectedWhen: 'disclosed|yielded|said:offerSmaller',
    examples: [
      'Lena will own it',
      'I’ll own that',
      'I’m your point of contact',
      'I’ll take that action',
      'Sam is responsible for it',
      'Put my name against it',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'A name against it. I like having someone to ring.',
          'So it has an owner. That’s more than most things round here.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'pleased',
        text: [
          'Good. One name, so I know whom to pester.',
          'That’s an owner. I’ll stay out of the way.',
          'Fine. It’s in safe hands.',
        ],
      },
      {
        when: 'disclosed now:offerNumbers|now:offerSmaller !yielded|conceded',
        text: 'The three numbers, with a name against them. That could work.',
      },
    ],
  },
  briefTeam: {
    kind: 'remark',
    emotion: 'neutral',
    patterns: [],
    expectedWhen: 'yielded',
    examples: [
      'I’ll let the team know',
      'I’ll brief my people at standup',
      'The team will be relieved',
      'I’ll tell them the plan',
      'They’ll be glad to hear it',
      'I’ll pass that on to the guys',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Before you tell the troops anything, let’s be sure what it is.',
          'Your team can have the news when there is some.',
        ],
      },
      {
        when: 'yielded',
        text: ['Do tell them. Make me sound decisive.', 'Good. Give them my regards, and no new work.'],
      },
      { when: 'conceded', emotion: 'pleased', text: 'Tell them I said they’re marvellous.' },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: ['Go and rally them. Say it was your idea.', 'They’ll rise to it. They always do.'],
      },
    ],
  },
  ackPressure: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: [
      'you +pressure|stressed|stress|worried|stressful|weigh !#question !me !@team',
      'sound|must_be stressful|tough|hard|rough !#question',
      'lot_riding !#question',
    ],
    examples: [
      'I can tell you’re under a lot of pressure',
      'That sounds stressful',
      'You seem worried about that date',
      'It sounds like there’s a lot riding on this for you',
      'It sounds like this is weighing on you',
      'You’ve got a lot on your plate',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          '[He puts the phone face down.] It’s been a loud few weeks, I’ll admit.',
          'Pressure comes with the parking space. This month there’s extra.',
          'It is weighing on me, rather. People don’t usually notice.',
          'There’s some heat on me. I don’t advertise it.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'It’s had me awake at four, that meeting.',
          'It has been sitting on my chest, rather. Less so now it’s said.',
          'I’ve been passing the pressure downhill. You may have noticed.',
        ],
      },
    ],
  },
  ackImportance: {
    kind: 'acknowledgement',
    emotion: 'neutral',
    patterns: [
      '@understanding|agree +important|matter|urgent|valuable|priority !#question !which !@migration',
    ],
    examples: [
      'I understand the dashboard is important',
      'I can see why you want it',
      'It’s a good idea',
      'I know this matters to you',
      'I get that it’s urgent',
      'You’re saying both are top priority',
    ],
    lines: [
      {
        when: '!disclosed !yielded',
        text: [
          'It does matter. I’m glad that much has landed.',
          'Good, you see the importance. I’m braced for the rest.',
          'It’s not a whim, this one. I do have whims, but this isn’t one.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: [
          'It matters, yes. Thank you for not rolling your eyes.',
          'I’m glad you take it seriously.',
          'Good. I’d hate you to think I invent these things.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'It does matter, which is why I’m so glad you’re doing it.',
      },
    ],
  },
  ackDisappointment: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: ['not what|answer you want|hope|expect hear|hope|answer !#question'],
    expectedWhen: 'core',
    examples: [
      'I know that’s not what you wanted to hear',
      'I can see you’re frustrated',
      'Sorry to disappoint you',
      'I realise this is annoying',
      'I know it puts you in an awkward spot',
      'It’s not the answer you hoped for',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'It’s not my favourite news of the day, and there’s competition.',
          'I am rather put out. It’ll pass by teatime.',
          'Frustrating is the polite word for it.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I’ll get over it by the next call.', 'I’ve had worse news, and later.'],
      },
      { when: 'conceded', emotion: 'pleased', text: 'Nothing to be put out about. I’m getting both.' },
    ],
  },
  ackEmbarrassment: {
    kind: 'acknowledgement',
    emotion: 'embarrassed',
    patterns: [
      'must_have|sound|that_is embarrassing|humiliating|awful|horrible|mortifying|uncomfortable !#question',
    ],
    expectedWhen: 'disclosed',
    examples: [
      'That must have been embarrassing',
      'Nobody likes being caught out like that',
      'No wonder you don’t want a repeat',
      'That could happen to anyone',
      'I’m sorry that happened to you',
      'I’d have hated that too',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: [
          'I don’t enjoy being caught short. Let’s leave it at that.',
          'Nobody likes looking unprepared. Me less than most.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Longest ten seconds of my career. Somebody actually coughed.',
          'It stung. I’m meant to be the one with answers.',
          'Decent of you. I don’t intend to go through it twice.',
        ],
      },
    ],
  },
  reflectNeed: {
    kind: 'acknowledgement',
    emotion: 'thoughtful',
    patterns: [
      'so|really|just|only you need 3_number|3_figure !#commitment',
      'you ~need @dashboard !#question',
    ],
    expectedWhen: 'disclosed',
    examples: [
      'So what you really need is three numbers',
      'You don’t need a whole dashboard for that',
      'So this is about the board meeting',
      'The real deadline is the meeting',
      'That’s a much smaller problem',
      'So it’s just revenue, pipeline and churn',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: [
          'You’re warmer than I’d like. It’s more about having answers than having screens.',
          'Something along those lines. I may have ordered more than I need.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'That’s it. Three numbers, and no pause before I say them.',
          'Put like that, it’s rather less than a dashboard.',
          'Revenue, pipeline, churn. The rest was armour.',
        ],
      },
    ],
  },
  thanksForTelling: {
    kind: 'acknowledgement',
    emotion: 'embarrassed',
    patterns: ['@gratitude telling|sharing|levelling|context|honesty|being_honest|being_open|being_straight'],
    expectedWhen: 'disclosed',
    examples: [
      'Thanks for telling me',
      'I appreciate you being open',
      'That’s really helpful to know',
      'Thank you for the context',
      'I’m glad you told me',
      'Now I understand',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: [
          'I’ve told you less than you think. But you’re welcome.',
          'That was the short version. I only do short versions.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Yes, well. It doesn’t leave this room.',
          'I might have led with it, I suppose.',
          'It’s not a story I tell at parties.',
        ],
      },
    ],
  },
  onYourSide: {
    kind: 'acknowledgement',
    emotion: 'neutral',
    patterns: ['on_your_side|same_side|your_back|want_to_help|want_you_to_succeed !#negated'],
    examples: [
      'I’m on your side',
      'I want to help',
      'I’m not trying to block you',
      'We’ll solve this together',
      'I want you to succeed',
      'You won’t walk in empty-handed',
    ],
    lines: [
      {
        when: '!disclosed !yielded',
        text: [
          'I’m glad we’re on the same side. I’d like the side to produce something.',
          'Willing is good. I’ve never doubted willing.',
          'I know you’re not being awkward for sport.',
        ],
      },
      {
        when: 'disclosed|yielded',
        emotion: 'warm',
        text: [
          'I believe you. It’s oddly restful.',
          'Good to have somebody in my corner.',
          'That’s appreciated, more than I’ll show.',
        ],
      },
      { when: 'conceded', emotion: 'pleased', text: 'I know you want to help. You’ve just proved it.' },
    ],
  },
  askMinute: {
    kind: 'remark',
    emotion: 'neutral',
    patterns: ['want|need|like talk|discuss|chat about|@dashboard #speaker !#negated !@later'],
    expectedWhen: '!core',
    examples: [
      'I want to talk about the dashboard',
      'Have you got five minutes?',
      'It’s about your request',
      'Can we discuss this month’s workload?',
      'Give me two minutes',
      'I have a concern about the timeline',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'You have until this phone rings. Headline first.',
          'I can do two minutes. Three if it’s good news.',
          'Go. I’m listening faster than I look.',
        ],
      },
      { when: 'core', text: ['All right. They can hold a minute longer.', 'You have the floor. Briefly.'] },
    ],
  },
  alwaysUrgent: {
    kind: 'remark',
    emotion: 'defensive',
    patterns: ['everything urgent|top_priority|priority !#question !drop'],
    examples: [
      'Everything can’t be top priority',
      'This is the third urgent request this month',
      'You signed off the migration date yourself',
      'Priorities keep changing',
      'Last week the migration was number one',
      'This came with no notice',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I do hand out a lot of top priorities. They’re handed to me the same way.',
          'Things land on me without warning, and I pass them on. That’s the job.',
          'I do spring things on you. It doesn’t make this one less urgent.',
        ],
      },
      { when: 'offended', emotion: 'angry', text: 'How I set priorities is my affair. This one stands.' },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: [
          'I do cry ‘urgent’ rather a lot. I’m told it’s wearing.',
          'Fair hit. I’ll try to ration them.',
        ],
      },
    ],
  },
  migrationStatus: {
    kind: 'remark',
    emotion: 'neutral',
    patterns: ['@migration +on_track|on_schedule|going_well|percent !#question !if !keep !stay'],
    examples: [
      'The migration is on track',
      'We’re about seventy percent through',
      'The migration will land on time',
      'Cutover testing starts next week',
      'It’s going well so far',
      'We’re in the final stretch',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I do want that migration landing on time.',
          'I’m counting on that migration. So is half the building.',
        ],
      },
      {
        when: 'yielded',
        text: ['Good. Land it, and I’ll take some of the credit.', 'Keep it on course. Shout if it wobbles.'],
      },
    ],
  },
  ownMistake: {
    kind: 'remark',
    emotion: 'thoughtful',
    patterns: ['i_should_have flag|raise|tell|show|say|come sooner|earlier|before'],
    examples: [
      'I should have flagged this sooner',
      'I’ve said yes too easily in the past',
      'That’s on me for not showing you our workload',
      'I ought to have raised it last week',
      'My fault for not being clearer',
      'I didn’t keep you informed',
    ],
    lines: [
      'Earlier would have been nice. Then again, I’m hard to catch.',
      'Handsome of you. I don’t always stop to be told things.',
      'We’ll share that one. I didn’t ask.',
    ],
  },
  yourCall: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['your_call|your_decision|up_to_you !#negated !#question !both'],
    examples: [
      'It’s your call',
      'That’s your decision to make',
      'It’s up to you',
      'I’ll go with whichever you pick',
      'You set the priorities',
      'I respect that you decide the order',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'It is my call. I was hoping not to have to make it.',
          'My decision, yes. How kind of everyone to keep reminding me.',
        ],
      },
      { when: 'yielded', text: ['And I’ve made it. Migration first.', 'My call, and it’s called.'] },
      { when: 'conceded', emotion: 'pleased', text: 'If it’s up to me, it’s everything. That was easy.' },
    ],
  },
  voiceDoubt: {
    kind: 'remark',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'It’s going to be a bit tight',
      'That might be a stretch',
      'It’s a big ask',
      'That would be really difficult',
      'It might be tricky, timing-wise',
      'It’s a little ambitious',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Difficult I can live with. Difficult still arrives.',
          'You have doubts. Doubts aren’t the same as can’t.',
          'So it’s a squeeze. Everything good round here was a squeeze.',
          'I hear ‘not easy’. I never supposed it was.',
          'A stretch, then. Your lot stretch very well.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'It’ll be tight, of course. You’ll surprise yourself.',
          'Hard, I know. I’ve every confidence.',
          'Nerves are natural. I’m leaving it in the plan.',
        ],
      },
      { when: 'yielded', emotion: 'neutral', text: 'If it gets tight, tell me early.' },
    ],
  },
  declineEscalation: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    expectedWhen: 'conceded',
    examples: [
      'Let’s stick to the thirtieth',
      'A week early is too much',
      'Can we keep to the original scope?',
      'I’d rather you left my name off',
      'Maybe don’t announce it yet',
      'The phone version would have to wait',
    ],
    lines: [
      {
        when: 'conceded',
        text: [
          'Very well, I won’t push that one. Both on the thirtieth will do.',
          'All right, we’ll park that. I still have my dashboard.',
          'As you like. The main order stands.',
        ],
      },
      { when: 'conceded after:escalateEarlier', text: 'The thirtieth, then. One has to ask.' },
      { when: 'conceded after:escalateAnnounce', text: 'I’ll go easy on the fanfare, then.' },
      { when: '!conceded', text: 'All right, I’ll leave that one alone.' },
    ],
  },
  dataDependency: {
    kind: 'proposition',
    emotion: 'thoughtful',
    patterns: [],
    examples: [
      'The dashboard depends on the migrated data',
      'We’d have to build it twice',
      'The sales data is part of what we’re moving',
      'It would be built on the old system',
      'It needs the new database anyway',
      'We’d only rebuild it after cutover',
    ],
    lines: [
      {
        when: '!again !yielded',
        text: 'So the dashboard sits on top of the migration. Nobody drew me that picture.',
      },
      { when: 'again !yielded', text: 'It needs the migrated data underneath. Annoyingly logical.' },
      { when: 'yielded', emotion: 'resigned', text: 'No sense building it on data that’s about to move.' },
    ],
  },
  suggestNephew: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['nephew hire|ask|get|let|send|welcome|job'],
    expectedWhen: 'played:fewCharts',
    examples: [
      'Then ask your nephew',
      'Does your nephew want a job?',
      'Your nephew is welcome to try',
      'Hire your nephew',
      'He sounds very clever',
      'Send me his CV',
    ],
    lines: [
      {
        when: 'played:fewCharts',
        text: [
          'My nephew is fourteen and has exams. I may have oversold him.',
          'Leave the boy out of it. I’m sorry I brought him up.',
        ],
      },
      { when: '!played:fewCharts', text: 'I’d sooner it came from your team.' },
      {
        when: 'played:fewCharts everOffended',
        text: 'Leave my family out of it, and mind your tone.',
        emotion: 'angry',
      },
    ],
  },
  askAttention: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['phone put|down|away !#question !work !version'],
    examples: [
      'Could you put the phone down?',
      'Are you listening?',
      'Please hear me out',
      'Let me finish',
      'Could you sit down for a second?',
      'Can we stop walking for a minute?',
    ],
    lines: [
      '[He lowers the phone.] All right. You have my attention.',
      '[He stands still.] I’m listening, properly.',
      { when: 'offended', emotion: 'angry', text: '[He pockets the phone.] I’m listening. Make it civil.' },
    ],
  },
  selfDoubt: {
    kind: 'remark',
    emotion: 'neutral',
    patterns: [],
    examples: [
      'I don’t want to let you down',
      'I’m new to this role',
      'It isn’t easy for me to say no to you',
      'I don’t want to be difficult',
      'I hate saying no',
      'I don’t want to sound negative',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Don’t fret about how it looks. I only care what arrives on the thirtieth.',
          'I don’t bite. I just need to know where I stand.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'You’re doing splendidly. You said yes, which is most of management.',
      },
      { when: 'yielded', emotion: 'warm', text: 'You were right to say it. Don’t make a hobby of it.' },
    ],
  },
};
