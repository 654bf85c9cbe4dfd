import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  probeBehind: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: [
      'what behind|really_going_on|going_on|driving_this #question !date !deadline',
      'tell_me_more !meeting',
    ],
    examples: [
      'What’s behind this?',
      'What’s really going on?',
      'Is there something I don’t know?',
      'What do you mean by that?',
      'Where is this coming from?',
      'What were you about to say?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Let’s say I was asked something recently, and didn’t shine.',
          'There’s a room I have to walk into on the thirtieth. I’d like to walk in armed.',
          'It’s less about sales than I’ve made out. It’s more about me.',
          'Certain people ask very short questions. I want short answers ready.',
          'I’ve been caught without an answer once this year. That’s my quota.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'It’s the board, and those three numbers. There’s no second secret.',
          'You’ve had the lot. I dried up in front of the chair, and I panicked.',
          'Only what I’ve told you: revenue, pipeline and churn, by the thirtieth.',
        ],
      },
    ],
  },
  probePurpose: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: [
      'what use|purpose|trying_to|achieve|solve #question !smallest !now !today',
      'why you need|want @dashboard|it #question !by !@monthEnd',
    ],
    examples: [
      'What will you use the dashboard for?',
      'What will you use it for?',
      'What problem does it solve?',
      'Why do you need it?',
      'What’s the goal?',
      'What decision depends on it?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Visibility. So that when somebody asks how sales are doing, I can say.',
          'For having answers at my fingertips. On one morning in particular.',
          'Officially, for running sales. Unofficially, for not being caught out.',
          'I’d look at it, read a few things off it, and survive.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'To answer the board. Honestly, I’d have opened it once.',
          'It’s for that one meeting. Sales would like it eventually, but nobody’s crying.',
          'So I can give the chair three numbers without blinking.',
        ],
      },
    ],
  },
  probeDate: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: [
      'why|what @monthEnd|deadline|rush|urgent|hurry|urgency|that_date #question !@migration !what_if !need_to_see !minimum',
      'why so_fast|so_soon|so_quickly',
    ],
    examples: [
      'Why the end of the month?',
      'What’s driving the deadline?',
      'Why the rush?',
      'What happens on the thirtieth?',
      'What happens if it’s late?',
      'Why is it so urgent?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'There’s something in my diary on the thirtieth. It won’t move, and it has teeth.',
          'The date isn’t mine. I’m expected somewhere that day, with answers.',
          'A day after the thirtieth, it’s no use to me. Not for what I have in mind.',
          'I have an appointment I’d like to go better than the last one.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'The board sits on the thirtieth. That’s the whole deadline.',
          'It’s the board date. After that, the dashboard can take its time.',
        ],
      },
    ],
  },
  probeAudience: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: ['who for|ask|see|use|audience|want|need|look|push #question !own !build'],
    examples: [
      'Who is it for?',
      'Who’s asking for it?',
      'Who’s the audience?',
      'Is this coming from the CEO?',
      'Is it for a meeting?',
      'Who will be in the room?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Me, chiefly. And some people I answer to, who don’t do small talk.',
          'It goes upwards. Further up than the chief executive, if you must know.',
          'A small audience. Senior, and with long memories.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'The board. Seven of them, but it’s the chair who asks.',
          'The chair, really, with Ingrid watching me answer.',
        ],
      },
    ],
  },
  probeMinimum: {
    kind: 'probe',
    emotion: 'thoughtful',
    patterns: [
      'what actually|really|minimum|least|smallest|essential need|minimum|smallest|essential #question !why',
    ],
    examples: [
      'What do you actually need?',
      'What’s the minimum that would work?',
      'Which parts are essential?',
      'Do you need the whole thing?',
      'What would be good enough?',
      'What must you have by the thirtieth?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Less than I’ve asked for, possibly. But that little has to be bulletproof.',
          'There are a few things I must be able to say. The rest is decoration.',
          'Nobody’s asked me that. Not all of it, I suppose. The top line matters.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Revenue, pipeline and churn. Correct, and on one page.',
          'Three numbers I can trust. Everything else can wait.',
          'Just those three figures, before the board sits.',
        ],
      },
    ],
  },
  probeWorry: {
    kind: 'probe',
    emotion: 'anxious',
    patterns: [
      'what worry|afraid|concern|fear|scare|at_stake #question',
      'are_you okay|ok|all_right|alright #question !with !if',
    ],
    examples: [
      'What worries you most?',
      'Are you okay?',
      'What’s at stake for you?',
      'What are you afraid will happen?',
      'What’s keeping you up at night?',
      'Is something bothering you?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I don’t worry, I hurry. Though there’s one silence I keep replaying.',
          'Being asked a simple thing and not knowing. That’s what gets me.',
          'I’m fine. I’d be finer if the thirtieth were behind me.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Drying up in front of the board twice. Once is a bad day, twice is a reputation.',
          'That the chair asks again, and I say ‘I’ll get back to you’ again.',
        ],
      },
    ],
  },
  probeLastTime: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['what happen|went_wrong last_time|last_quarter|last_meeting|last_one #question'],
    examples: [
      'What happened last time?',
      'Tell me more about that meeting',
      'What went wrong last quarter?',
      'What did they ask you?',
      'Did you get caught out?',
      'How did they react?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I was asked a perfectly simple question. It went quiet for some time.',
          'It wasn’t my finest quarter of an hour. There were witnesses.',
          'I said ‘I’ll get back to you’ to someone one doesn’t say that to.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'The chair asked, I shuffled paper, and she wrote something down. That was the worst bit.',
          'I guessed at churn. Ingrid corrected me, in front of all of them.',
        ],
      },
    ],
  },
  whichNumbers: {
    kind: 'probe',
    emotion: 'thoughtful',
    patterns: [
      'which|what number|figure|metric|kpi|which_3 #question !what_if !what_about !format !when !where',
    ],
    examples: [
      'Which numbers do you need?',
      'Which three?',
      'What metrics matter most?',
      'What should it show?',
      'What period should they cover?',
      'What questions do you expect them to ask?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'The headline things. There are only a few I’d actually be asked about.',
          'Sales, top level. I could count the ones that matter on one hand.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Revenue, pipeline and churn. Latest quarter, company totals.',
          'Quarter’s revenue, open pipeline, customer churn. She asks in that order.',
          'The same three: revenue, pipeline, churn. Totals will do.',
        ],
      },
    ],
  },
  promisedAlready: {
    kind: 'question',
    emotion: 'embarrassed',
    patterns: [
      'you already promise|commit|tell #question',
      'what @chief ask|say|expect|tell|promise #question',
    ],
    examples: [
      'Have you already promised it?',
      'What did you tell the CEO?',
      'Did you commit to a date?',
      'What exactly did Ingrid ask for?',
      'Does anyone expect a dashboard?',
      'Whose idea was the dashboard?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I told Ingrid, our chief executive, I’d be on top of sales. The dashboard was my flourish.',
          'Nothing’s signed. I may have sounded confident in a corridor.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'The board was promised answers. The dashboard was my own embroidery.',
          'Nobody asked for a dashboard, strictly. I mentioned one to Ingrid.',
        ],
      },
    ],
  },
  whatFormat: {
    kind: 'question',
    emotion: 'thoughtful',
    patterns: [
      'need|have_to be live|interactive|real_time|automated #question',
      'what|which format #question',
    ],
    examples: [
      'Does it have to be live data?',
      'What format do you want?',
      'Slide or spreadsheet?',
      'Does it need to be interactive?',
      'How should I present it?',
      'Do you need charts?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I’d pictured dials and moving charts. Mainly it has to be right.',
          'I’m not fussy about the wrapping. I need to read it at a glance.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'One slide, large type. Nothing has to move.',
          'A single page I can hold. The chair distrusts screens anyway.',
        ],
      },
    ],
  },
  whenDue: {
    kind: 'question',
    emotion: 'neutral',
    patterns: ['when need|due|meet|meeting|deadline|want #question !we_meet'],
    examples: [
      'When do you need it?',
      'When is the meeting?',
      'What’s the exact deadline?',
      'What day is the pack due?',
      'How soon do you want them?',
      'By when?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'The thirtieth, nine sharp. A couple of days before, if I’m to sleep.',
          'End of the month. The twenty-eighth would be civilised.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'The board sits on the thirtieth. Papers go out on the twenty-eighth.',
          'By the twenty-eighth, for the board pack. Sooner, and I can rehearse.',
        ],
      },
    ],
  },
  canMigrationMove: {
    kind: 'question',
    emotion: 'defensive',
    patterns: ['can|could @migration move|@delay|wait|flexible #question !@dashboard'],
    examples: [
      'Can the migration date move?',
      'Could we delay the migration?',
      'Are you okay with the migration slipping?',
      'Is the migration deadline fixed?',
      'Is the migration still a priority?',
      'Do you want me to pause the migration?',
    ],
    lines: [
      'The migration can’t move. The old system’s contract ends with the month.',
      'That date’s nailed down. Finance closes the books on the new system.',
      'A late migration costs us another quarter’s licence. It stays put.',
    ],
  },
  canDashboardMove: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['can|could @dashboard wait|move|@delay #question !@migration'],
    examples: [
      'Can the dashboard wait?',
      'Is the deadline flexible?',
      'Could we push the dashboard to next month?',
      'Is there any wiggle room on the date?',
      'Can I have more time?',
      'Does it have to be this month?',
    ],
    lines: [
      {
        when: '!disclosed !yielded',
        text: [
          'The thirtieth is the thirtieth. I need something in my hand that day.',
          'There’s no give in that date. I didn’t set it.',
          'If I could move the day, believe me, I’d move it to next year.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'The dashboard could slide. The three numbers can’t.',
          'The board won’t move. The fancy version, I suppose, could.',
        ],
      },
      {
        when: 'yielded !disclosed',
        emotion: 'resigned',
        text: [
          'The dashboard can wait. I’ll get through the thirtieth somehow.',
          'It moves. I’ve swallowed that.',
        ],
      },
    ],
  },
  currentSource: {
    kind: 'question',
    emotion: 'neutral',
    patterns: [
      'how|where|what currently|today|at_the_moment|right_now|existing get|use|track|report|data #question',
    ],
    examples: [
      'How do you get the numbers today?',
      'Is there an existing report?',
      'Where does the data live?',
      'What is sales using now?',
      'Doesn’t finance have this already?',
      'Isn’t it in the CRM?',
    ],
    lines: [
      'It’s scattered over the sales system and four spreadsheets, none of which agree.',
      'I ring somebody, they ring somebody, and I get two different answers.',
      'The data’s all there. Nobody’s ever added it up the same way twice.',
    ],
  },
  askBudget: {
    kind: 'question',
    emotion: 'neutral',
    patterns: ['budget|money #question is_there|have|any'],
    examples: [
      'Is there budget for outside help?',
      'Could we hire a contractor?',
      'Can we outsource it?',
      'Do you have money for this?',
      'Could we buy a tool?',
      'What about a freelancer?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I could find a little money. Procurement would take three weeks to spend it.',
          'There’s budget for one contractor, at a pinch. Your lot would have to train them.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Cost it for next month and I’ll look. Nothing gets bought by the thirtieth.',
          'There’s a little in the pot, for after the migration.',
        ],
      },
    ],
  },
  whatWouldYouDo: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['what you suggest|propose|recommend|would_you_do #question', 'how expect|supposed #question'],
    examples: [
      'What do you suggest?',
      'How do you expect us to do both?',
      'What would you do in my position?',
      'Where should the time come from?',
      'Who is supposed to build it?',
      'How would that work?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’d shuffle things and hope. That’s been my method for twenty years.',
          'I do the what. I was rather relying on you for the how.',
          'I hadn’t got as far as how. I assumed there’d be a gap somewhere.',
        ],
      },
      {
        when: 'disclosed|yielded',
        emotion: 'thoughtful',
        text: [
          'Protect the migration, and find me the cheapest way to have some answers.',
          'In your shoes, I’d land the migration and give me something small.',
        ],
      },
    ],
  },
  askAwareness: {
    kind: 'question',
    emotion: 'defensive',
    patterns: [
      'do_you_know|are_you_aware|do_you_realise|did_you_know @migration|@team|how_long|how_much #question',
    ],
    examples: [
      'Do you know what the team is working on?',
      'Are you aware the migration is due the same day?',
      'How long do you think it takes?',
      'Have you seen our plan?',
      'Do you remember the migration?',
      'Did you know they’re working late?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I know there’s the migration, and that it’s a squeeze. I don’t follow it by the hour.',
          'I have the broad picture. From my height everything looks like a few days’ work.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'thoughtful',
        text: ['I know more than I did ten minutes ago.', 'I hadn’t looked closely. I have now.'],
      },
    ],
  },
  howAreYou: {
    kind: 'question',
    emotion: 'neutral',
    patterns: ['how_are_you|how_is_it_going|how_are_things|how_is_your_day !feel !get !plan'],
    expectedWhen: '!core',
    examples: [
      'How are you?',
      'How’s your day going?',
      'How was the trip?',
      'Busy morning?',
      'How are things?',
      'Did you have a good weekend?',
    ],
    lines: [
      'Busy. Six calls down, nine to go. Kind of you to ask.',
      'Running late since about March, thank you.',
      'Upright and caffeinated.',
    ],
  },
  anythingElse: {
    kind: 'question',
    emotion: 'neutral',
    patterns: ['anything_else need|want|cover|from_me #question'],
    expectedWhen: 'yielded',
    examples: [
      'Anything else you need?',
      'Is there anything else?',
      'Have I missed anything?',
      'Any other questions?',
      'Does that cover everything?',
      'What else can I do for you?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Only the thirtieth. It’s a short list, but it’s heavy.',
          'Just the one thing, and we’re standing in it.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Nothing else. Don’t tempt me, I’ll think of something.',
          'That’s the lot, for today at least.',
        ],
      },
    ],
  },
};
