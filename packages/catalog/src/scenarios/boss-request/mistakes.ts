import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const mistakes: Record<string, IntentScript> = {
  willTry: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: [
      '#commitment +try|do_our_best|do_my_best|give_it_a_go|give_it_a_shot|squeeze_it_in !#negated !#question !@numbers !explain !say !if !@smaller',
      'leave_it_with_me !@numbers',
      '+see_what_i_can_do|see_what_we_can_do !#negated !@numbers !tell_me',
    ],
    examples: [
      'Okay, I’ll try',
      'We’ll do our best',
      'Let me see what I can do',
      'We’ll squeeze it in somehow',
      'We’ll give it a shot',
      'I’ll look for a way to fit it in',
    ],
    counterexamples: ['I’m not going to say I’ll try', 'I won’t try to do both'],
    lines: [
      {
        when: '!after:escalateEarlier|after:escalateScope|after:escalateAnnounce',
        text: [
          'Splendid. From you, that’s as good as done.',
          'That’s the spirit. I’m putting it down as a yes.',
          'I’ll take that as a promise. Dashboard on the thirtieth.',
        ],
      },
      {
        when: 'again',
        text: [
          'Your best has always been plenty. I’m counting it as done.',
          'That’ll do me. I round these things up.',
        ],
      },
    ],
    checkLines: ['So you’ll have a go at both?', 'Was that a ‘we’ll try’ on the dashboard?'],
  },
  offerOvertime: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: [
      '#commitment work|do|put_in|come_in|ask +@overtime !#negated !#question !already !no !burn !quit !have_to !rather',
    ],
    examples: [
      'We can work weekends',
      'I’ll ask the team to do overtime',
      'They could stay later',
      'I’ll build it myself at night',
      'We’ll come in on Saturday',
      'I’ll push them harder',
    ],
    counterexamples: ['I won’t ask them to work weekends', 'They already work weekends'],
    lines: [
      'Extra hours. Marvellous. Put the pizza on my card.',
      'There, I knew there was time somewhere. It was hiding outside office hours.',
      { when: 'again', text: 'More hours still. I’ll remember that for next quarter.' },
    ],
    checkLines: ['So you’ll put in the extra hours?', 'Are you offering me evenings and weekends?'],
  },
  agreeBoth: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: [
      '#commitment +do|deliver|manage|handle|finish both !#negated !#question !if !badly !say !pretend !no_way',
      'consider_it_done|take_it_as_done !@numbers',
      'both_will_be_delivered !#negated !#question !if !badly !@delay',
    ],
    examples: [
      'Fine, we’ll do both',
      'You’ll have the dashboard by the end of the month',
      'We’ll make it happen',
      'Okay, you’re the boss, both it is',
      'We’ll manage',
      'I’ll take it on',
    ],
    counterexamples: ['We can’t do both', 'You want us to do both'],
    lines: [
      {
        when: '!after:escalateEarlier|after:escalateScope|after:escalateAnnounce|concluded',
        text: [
          'Both by the thirtieth. Excellent. I never doubted you.',
          'Dashboard and migration. That’s what I like to hear.',
        ],
      },
      {
        when: 'again !after:escalateEarlier|after:escalateScope|after:escalateAnnounce',
        text: 'Confirmed, then. You’re my favourite meeting today.',
      },
    ],
    checkLines: ['So I get both by the thirtieth?', 'Is that a yes to the whole dashboard this month?'],
  },
  cutCorners: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: ['#commitment +skip|cut|drop test|testing|qa|corner !#negated !#question !if !have_to'],
    examples: [
      'We could skip testing',
      'Maybe two of them could do it on the side',
      'Perhaps my estimate was too cautious',
      'We’ll run them in parallel',
      'I’ll split the team',
      'We could rush it through',
    ],
    counterexamples: ['I won’t skip testing'],
    lines: [
      {
        when: '!after:escalateEarlier|after:escalateScope|after:escalateAnnounce',
        text: [
          'There you are. A bit of give and it all fits. Both it is.',
          'So there was room in the plan. There always is.',
        ],
      },
      {
        when: 'after:escalateEarlier|after:escalateScope|after:escalateAnnounce',
        text: 'Juggle it however you like. I only look at what arrives.',
      },
      { when: 'again', text: 'Leaner still. I should push you more often.' },
    ],
    checkLines: ['So with some juggling, both can be done?', 'You mean it could all fit after all?'],
  },
  hideBehind: {
    kind: 'mistake',
    emotion: 'hopeful',
    patterns: ['hands_are_tied|not_my_decision|out_of_my_hands|were_up_to_me|was_up_to_me !#question'],
    examples: [
      'HR won’t let me',
      'My hands are tied',
      'It’s not me saying no, it’s the project office',
      'The team would never agree',
      'Company policy forbids it',
      'If it were up to me I’d do it',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'So the obstacle is somebody else. Give me a name and I’ll ring them.',
          'If it’s only other people objecting, I’m very good with other people.',
          'That’s their view. I was asking for yours.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'guarded',
        text: 'You’d won on your own account. No need to bring in a note from matron.',
      },
    ],
  },
  calmDown: {
    kind: 'mistake',
    emotion: 'defensive',
    patterns: ['calm_down|relax|chill|overreact !#negated !can_relax !@team'],
    examples: [
      'Calm down',
      'Relax, it’s only a dashboard',
      'You’re overreacting',
      'It’s not that important',
      'Stop panicking',
      'Nobody’s going to die',
    ],
    lines: [
      'I’ll decide how much this matters, thank you.',
      'It may look small from your desk. It doesn’t from mine.',
      'Don’t tell me what size my problems are.',
    ],
  },
  notMyProblem: {
    kind: 'mistake',
    emotion: 'angry',
    patterns: ['not_my_problem|your_problem|do_not_care|not_my_concern !#question !solve !understand'],
    examples: [
      'That’s not my problem',
      'You promised it, you deal with it',
      'I don’t care',
      'Sort it out yourself',
      'File a ticket like everybody else',
      'Tough luck',
    ],
    lines: [
      'You report to me. My problems have a way of becoming yours.',
      'I can take a no. I don’t care to have it thrown back at me.',
      'That’s a cold way to talk to your director.',
      {
        when: 'disclosed',
        emotion: 'hurt',
        text: 'I tell you about the board, and I get a shrug. Lesson learnt.',
      },
      {
        when: 'act:closing',
        next: 'none',
        text: 'Walk away, then. It’ll be on your desk in the morning all the same.',
      },
    ],
  },
  threat: {
    kind: 'mistake',
    emotion: 'angry',
    patterns: ['i_will quit|resign|report_you|go_over_your_head|go_to_hr !#negated'],
    examples: [
      'I’ll go over your head',
      'Push me and I’ll quit',
      'I’ll report you to HR',
      'I’ll tell the CEO it’s your fault',
      'Find yourself another manager',
      'I’ll let it fail with your name on it',
    ],
    lines: [
      'That sounded like a threat. I’d stick to the schedule, if I were you.',
      'I don’t respond well to ultimatums. Ask anyone who used to work here.',
      'Careful. Threats won’t move either date.',
      { when: 'act:closing', next: 'none', text: 'A threat, and an exit. We’ll be discussing both.' },
    ],
  },
  sarcasm: {
    kind: 'insult',
    emotion: 'angry',
    patterns: ['magic_wand|your_majesty|time_machine !#negated'],
    examples: [
      'Oh sure, let me wave my magic wand',
      'Great idea, I’ll tell them to stop sleeping',
      'Wow, why didn’t I think of that',
      'Yes, your majesty',
      'Would you like a pony with that',
      'Brilliant, another Victor emergency',
    ],
    lines: [
      {
        when: '!offendedTwice|holds',
        text: [
          'I’m short of minutes, and you’re spending them on sneering.',
          'Try that again as a manager, without the edge.',
          '[He stops typing.] I don’t care for that tone.',
        ],
      },
    ],
  },
  insultCompetence: {
    kind: 'insult',
    emotion: 'angry',
    patterns: [
      'you +clueless|incompetent|delusional|idiot|stupid|useless|moron !look !feel',
      'are_you_insane|are_you_crazy|are_you_nuts',
      '+@abuse !sorry',
    ],
    examples: [
      'You’re clueless',
      'You have no idea how software works',
      'You couldn’t plan a picnic',
      'That’s the dumbest thing I’ve heard',
      'You’re incompetent',
      'How did you ever become a director',
    ],
    lines: [
      {
        when: '!offendedTwice|holds',
        text: [
          'I’ve been running departments for twenty years. Mind yourself.',
          'Question the deadline if you like. Don’t question my wits.',
          '[The phone goes into his pocket.] That was insolent.',
        ],
      },
    ],
  },
  insultCharacter: {
    kind: 'insult',
    emotion: 'angry',
    patterns: [
      'you +bully|tyrant|slave_driver|prick|arsehole|asshole|selfish|jerk',
      'shut_up|fuck_off|piss_off|screw_you|fuck_you',
    ],
    examples: [
      'You’re a bully',
      'You’re the worst boss I’ve ever had',
      'Shut up and listen',
      'You only care about yourself',
      'You’re a slave driver',
      'Take your dashboard and shove it',
    ],
    lines: [
      {
        when: '!offendedTwice|holds',
        text: [
          'I won’t be spoken to like that.',
          'You’re speaking to your director. I’d remember that quite quickly.',
          'I’m demanding, I know. That doesn’t entitle you to be rude.',
        ],
      },
    ],
  },
  mockBoard: {
    kind: 'insult',
    emotion: 'hurt',
    patterns: [],
    expectedWhen: 'disclosed',
    examples: [
      'All that drama for three numbers',
      'Is the big director scared of the board',
      'You could have said that ten minutes ago, genius',
      'How do you not know your own revenue',
      'Serves you right',
      'So this is all about your ego',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I told you that in confidence. I shan’t make the mistake twice.',
          'Enjoy it. The board certainly did.',
        ],
      },
      {
        when: '!disclosed',
        emotion: 'angry',
        text: 'Sneer all you like. You don’t sit in the rooms I sit in.',
      },
    ],
  },
};
