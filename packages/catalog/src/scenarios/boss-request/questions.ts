import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  probeBehind: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: [
      'what behind|really_going_on|going_on|driving_this #question !date !deadline',
      'tell_me_more|help_me_understand !meeting !deadline !date',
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
          'The truth is, I was asked something in a meeting recently, and didn’t shine. They meet again on the thirtieth.',
          'There’s a room I have to walk into on the thirtieth. Last time I walked in unarmed.',
          'Certain senior people ask very short questions about sales. On the thirtieth I want answers ready.',
          'I’ve been caught without an answer once this year, in front of people who matter. That’s my quota.',
          'I have a meeting on the thirtieth, and a reputation to repair in it. It’s a sore point.',
        ],
      },
      {
        when: '!disclosed word:board',
        text: 'You’re warmer than I’d like. It’s that sort of meeting, and the last one went badly.',
      },
      {
        when: '!disclosed offended',
        text: [
          'I have a meeting on the thirtieth. After the way you’ve spoken, that’s all you’re getting.',
          'I have my reasons, and I’m in no mood to share them with you.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'It’s the board, and those three numbers. There’s no second secret.',
          'You’ve had the lot. I dried up in front of the chair, and I panicked.',
          'It’s only what I’ve told you: revenue, pipeline and churn, by the thirtieth.',
        ],
      },
      {
        when: '!disclosed|offended word:smaller|word:figures !word:board|act:openQuestion',
        text: 'Something along those lines might do. It has to get me through a meeting, and the last one went badly.',
      },
      {
        when: 'conceded !disclosed',
        text: 'It’s all for one meeting on the thirtieth. I’m almost looking forward to it now.',
        emotion: 'pleased',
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
          'I want it so that when somebody senior asks how sales are doing, I can say.',
          'It’s for having answers at my fingertips. On one morning in particular.',
          'Officially it’s for running sales. Unofficially, for not being caught out in a meeting.',
          'I’d take it into a meeting, read a few things off it, and survive.',
        ],
      },
      {
        when: '!disclosed offended',
        text: 'I need it for a meeting. You’d have heard more if you’d been civil.',
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'It was to answer the board. Honestly, I’d have opened it once.',
          'It’s for that one meeting. Sales would like it eventually, but nobody’s crying.',
          'It’s so I can give the chair three numbers without blinking.',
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
          'There’s a meeting in my diary on the thirtieth. It won’t move, and it has teeth.',
          'The date isn’t mine. I’m expected in a meeting that day, with answers.',
          'I’m being questioned about sales on the thirtieth. A day later, it’s no use to me.',
          'I have an appointment upstairs that day. I’d like it to go better than the last one.',
        ],
      },
      {
        when: '!disclosed now:probeMinimum|now:whichNumbers|now:probePurpose',
        text: 'There’s a meeting on the thirtieth, and a few things about sales I must be able to say in it.',
      },
      {
        when: '!disclosed offended',
        text: 'I have a meeting on the thirtieth, and it won’t move. Leave it at that.',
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
          'It’s for me, and some people I answer to. We meet on the thirtieth, and they don’t do small talk.',
          'It goes upwards. Further up than the chief executive, if you must know.',
          'It’s a small audience. Very senior, and with long memories.',
        ],
      },
      {
        when: '!disclosed now:probeMinimum|now:whichNumbers',
        text: 'It’s for people I answer to. They’ll want a few headline figures, without a pause.',
      },
      { when: '!disclosed word:board', text: 'You’re warmer than I’d like. It’s that sort of room, yes.' },
      {
        when: '!disclosed offended',
        text: 'It’s for people senior to both of us. That’s all I care to tell you just now.',
      },
      {
        when: 'disclosed',
        emotion: 'thoughtful',
        text: [
          'It’s for the board. Seven of them, but it’s the chair who asks.',
          'It’s the chair, really, with the chief executive watching me answer.',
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
          'What I need is less than I’ve asked for, possibly. A few figures, but bulletproof.',
          'There are a few things about sales I must be able to say. The rest is decoration.',
          'I don’t need all of it, I suppose. It’s the top-line figures I’ll be asked about.',
        ],
      },
      {
        when: '!disclosed now:probeAudience|now:probeDate',
        text: 'It’s a meeting with people I answer to. I need a few sales figures I can say without looking.',
      },
      {
        when: '!disclosed again',
        text: 'At a minimum, revenue and a couple of other headlines. Why is a sore subject.',
      },
      {
        when: '!disclosed offended',
        emotion: 'guarded',
        text: 'I need reliable sales figures on the thirtieth. I’m not inclined to say more.',
      },
      {
        when: 'disclosed',
        text: [
          'I need revenue, pipeline and churn. Correct, and on one page.',
          'Three numbers I can trust would do it. The rest is vanity.',
          'All I need is those three figures, before the board sits.',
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
          'I don’t worry, I hurry. Though there’s one silence in a meeting that I keep replaying.',
          'What gets me is being asked a simple thing and not knowing. It’s happened once.',
          'I’ll be all right once the thirtieth’s behind me. There’s a meeting I can’t fluff.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'guarded',
        text: 'My worries are my own, after the way you’ve spoken to me.',
      },
      {
        when: 'disclosed',
        text: [
          'My fear is drying up in front of the board twice. Twice is a reputation.',
          'I dread the chair asking, and me saying ‘I’ll get back to you’ again.',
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
          'Last quarter I was asked a perfectly simple question in a meeting. It went quiet for some time.',
          'I was asked about sales, and hadn’t the answer. There were witnesses.',
          'I was asked about sales in a meeting, and said ‘I’ll get back to you’ to the wrong person.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'guarded',
        text: 'A meeting went badly. I’m hardly going to confide in you about it now.',
      },
      {
        when: 'disclosed',
        text: [
          'The chair asked, I shuffled paper, and she wrote something down. That was the worst bit.',
          'I guessed at churn. The chief executive corrected me, in front of all of them.',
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
          'I’d want revenue, for a start, and one or two other headlines I might be asked about.',
          'It’s top-level sales figures, revenue and the like. I could count them on one hand.',
        ],
      },
      {
        when: '!disclosed again',
        text: 'Revenue, pipeline, churn, that sort of thing. Why those is a sore subject.',
      },
      {
        when: '!disclosed now:probeAudience|now:probeDate',
        text: 'Revenue and a couple of other headlines, for a meeting with people I answer to.',
      },
      {
        when: 'disclosed',
        text: [
          'I need revenue, pipeline and churn. Latest quarter, company totals.',
          'It’s the quarter’s revenue, open pipeline and customer churn. She asks in that order.',
          'The same three as last time: revenue, pipeline, churn. Totals will do.',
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
          'Nothing’s signed, but I may have sounded confident to the chief executive.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'The board was promised answers. The dashboard was my own embroidery.',
          'Nobody asked for a dashboard, strictly. I floated one to the chief executive, who only wants answers.',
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
      'The migration date’s nailed down. Finance closes the books on the new system.',
      'A late migration costs us another quarter’s licence. It stays put.',
      {
        when: 'word:dashboard !yielded|disclosed',
        text: 'Neither date wants to move. The migration’s tied to a contract, and I need something on the thirtieth.',
      },
    ],
  },
  canDashboardMove: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [
      'can|could @dashboard wait|move|@delay #question !@migration',
      'can|could wait @later #question',
      'hard_date|hard_deadline|flexible|wiggle|negotiable #question !@migration',
    ],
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
          'Later’s no good to me. I need something in my hand on the thirtieth.',
          'There’s no give in that date. I didn’t set it, and I need something that day.',
          'If I could move the thirtieth, believe me, I’d move it to next year.',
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
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'No later than the thirtieth. I’ve already grown fond of that date.',
      },
      {
        when: '!disclosed|yielded|conceded said:offerNumbers|said:offerSmaller',
        emotion: 'thoughtful',
        text: 'The full dashboard might wait, if I had something solid on the thirtieth.',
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
    patterns: ['budget|money #question is_there|have|any', '@contractor #question !#negated !nephew'],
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
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'I’ll see what’s in the pot. Start without it, procurement’s slow.',
      },
      { when: 'conceded', text: 'One contractor, perhaps, if procurement wakes up. Don’t plan around it.' },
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
      { when: 'conceded', emotion: 'pleased', text: 'The how is your department. I’d start this afternoon.' },
      { when: 'offended', text: 'Working out how is your job. It’s what I’m asking you to do.' },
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
      { when: 'offended', text: 'I know perfectly well what your team has on.' },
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
      { when: 'conceded', emotion: 'pleased', text: 'Dangerous thing to ask me. There’s always something.' },
      { when: '!yielded|conceded disclosed', text: 'Those three numbers are all I strictly need.' },
    ],
  },
  challengeThreat: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['threat|threaten #question'],
    expectedWhen: 'played:canDo|played:coldRecord|played:coldElsewhere|played:coldInstruction',
    examples: [
      'Is that a threat?',
      'Are you threatening me?',
      'Does my review depend on this?',
      'What has my review got to do with it?',
      'Am I in trouble?',
      'Will this count against me?',
    ],
    lines: [
      'It wasn’t meant as a threat. I was leaning on you, and it came out badly.',
      'Your job’s safe. My month isn’t.',
      {
        when: 'offended',
        emotion: 'angry',
        text: 'Saying no won’t count against you. The way you say it might.',
      },
    ],
  },
  whyNotSay: {
    kind: 'question',
    emotion: 'embarrassed',
    patterns: [],
    expectedWhen: 'disclosed',
    examples: [
      'Why didn’t you just say so?',
      'Why ask for a whole dashboard, then?',
      'Why not tell me that at the start?',
      'You could have told me sooner',
      'I wish you’d led with that',
      'Why didn’t you ask for the figures?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'Pride. Ordering a dashboard is easier than admitting I didn’t know my own figures.',
          'I should have said. It’s not a thing a director likes to own up to.',
        ],
      },
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: 'I tend to order first and explain later. It’s quicker, usually.',
      },
    ],
  },
  askReward: {
    kind: 'question',
    emotion: 'neutral',
    patterns: [],
    examples: [
      'Can the team have time off afterwards?',
      'Will they be paid for the overtime?',
      'Could they get a bonus?',
      'Can I offer them days in lieu?',
      'What do they get for it?',
      'They’ll want time off after',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I can find them a few days off next month. Money’s harder.',
          'They’ll be looked after, once it’s all delivered.',
        ],
      },
      { when: 'yielded', text: 'Give them a breather after the migration. I’ll sign it.' },
      { when: 'conceded', text: 'Land both, and I’ll find them a few days off. Money’s harder.' },
    ],
  },
  needResources: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’d need more people',
      'Give me three more engineers and we can talk',
      'We’re understaffed',
      'Can I borrow someone from another team?',
      'It would take extra headcount',
      'We need to hire',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Headcount’s frozen. I could scrape up one contractor, and not quickly.',
          'More people. I’ve none in the drawer, I’ve looked.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Put the case for more hands in next quarter’s plan. I’ll read it.',
          'Staffing’s a fight for another day, but I’ll back you.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'I’ll ask around for a spare pair of hands. Don’t wait for them.',
      },
      {
        when: 'again !yielded|conceded',
        text: 'I can’t lend you anyone. Every other team’s as full as yours.',
      },
      { when: 'conceded', text: 'Extra hands are scarce. I’ll see who I can shake loose, but make a start.' },
    ],
  },
  askForTime: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['get_back_to_you|come_back_to_you !#date'],
    examples: [
      'Can I get back to you on that?',
      'I’d need to check a few things',
      'Let me think about it',
      'I’d have to check with the team first',
      'Can I let you know later?',
      'I’d have to have a think',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'By the time you’ve checked, I’ll have announced it. I need answers today.',
          'I haven’t got a later. Whatever you leave open, I count as yes.',
          'Mull it over by all means, but do it in the next two minutes.',
        ],
      },
      { when: '!yielded disclosed', text: 'Look into it, but quickly. The board won’t wait while you do.' },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'Check whatever you like. I’ll assume yes meanwhile.',
          'Do look into it. I’m leaving it in the plan till I hear otherwise.',
        ],
      },
      { when: 'yielded', emotion: 'neutral', text: 'Check what you need to, and tell me this week.' },
    ],
  },
};
