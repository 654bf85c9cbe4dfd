import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const offers: Record<string, IntentScript> = {
  fastReview: {
    kind: 'offer',
    patterns: ['#commitment @speed !#negated', '@speed turnaround'],
    examples: [
      'what if I make sure they come back within a few hours',
      'I’ll cut the waiting time',
      'I can guarantee a same-day review',
      'we’ll make the reviews faster',
      'I’ll sort out the queue',
      'I’ll get yours turned round in an hour',
      'we can set up a fast track',
      'I’ll make sure somebody is always available',
      'urgent ones get priority',
      'what if reviews took two hours',
      'let’s have a rota so you never wait',
      'I can speed it up',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'A review that doesn’t take two days. That would remove my best excuse.',
          'If it really came back promptly, I’d have less to complain about.',
        ],
      },
      {
        when: 'again',
        text: [
          'A prompt turnaround would help. I’ll believe it when I’ve timed it.',
          'Quicker reviews. I have made a note of the promise.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'A quick turnaround, then. I shall be timing it.',
          'Keep them moving and you’ll hear no complaint from me.',
        ],
      },
      { when: 'conceded', text: 'A quicker queue will be nice for those who use it.' },
      { when: 'offended', text: 'A quicker queue would be welcome. So would an apology.' },
    ],
  },
  chooseReviewer: {
    kind: 'offer',
    patterns: ['choose|pick @review|who !#past'],
    examples: [
      'you can choose your reviewer',
      'pick whoever you trust',
      'it could be someone senior',
      'Raj could review yours',
      'it doesn’t have to be a junior',
      'you decide who reads them',
      'I’ll pair you with an experienced colleague',
      'name your own reader',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'If I have a say, Raj. He can at least add up.',
          'A reader I respect would help. Raj, for preference.',
        ],
      },
      { when: 'word:raj', text: 'Raj would do. He reads the figures before anything else.' },
      { when: 'again', text: 'Raj would be my choice. He’ll give an honest opinion.' },
      {
        when: 'yielded',
        text: [
          'Then I’ll have Raj. He won’t spare me, which is the point.',
          'I’ll choose Raj, from pricing. I shall warn him myself.',
        ],
      },
      { when: 'now:whichReviewer question', text: 'A say in the reader would help.' },
    ],
  },
  mutualReview: {
    kind: 'offer',
    patterns: ['#commitment review myself|personally|mine !#negated', 'review each_other|mine'],
    examples: [
      'I’ll review them myself',
      'you can review mine too',
      'we could check each other’s',
      'send them to me and I’ll read them',
      'I can be your reviewer',
      'I’m happy to look over them',
      'let’s swap proposals',
      'I will check it for you personally',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'You and I, and a red pen between us. There’s a symmetry to that, I suppose.',
          'So it would be you and me. Well, I know you were properly taught.',
        ],
      },
      { when: 'yielded', text: 'You and me and the red ink, then. At least I know who taught you.' },
    ],
  },
  redesign: {
    kind: 'offer',
    patterns: ['redesign|improve|rewrite|streamline|redo|fix @rule|checklist !#past !what !how'],
    examples: [
      'help me redesign the checklist',
      'I’d like you to improve the process',
      'you could lead the review process',
      'let’s make it lighter together',
      'I want your input on how reviews work',
      'would you train the reviewers',
      'we can streamline it',
      'I’m open to your ideas on the process',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'The checklist has grown to three pages. I could get it back to one.',
          'I do have views on the process. It’s some time since anyone wanted them.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’d enjoy putting that process in order. You’ll have a page from me.',
          'Leave the process with me. It could do with a firm hand.',
        ],
      },
    ],
  },
  getFeedback: {
    kind: 'offer',
    expectedWhen: 'disclosed|afterCue',
    patterns: [
      '#commitment @application|feedback ask|get|chase|find|arrange !#negated',
      '#commitment find_out !#negated',
      '#commitment speak|talk|ask richard|director|panel|hr',
    ],
    examples: [
      'I’ll find out why',
      'I’ll get you proper feedback on your application',
      'I’ll ask the director to explain the decision',
      'let me speak to the panel',
      'I can set up a meeting with Richard',
      'I’ll push for an answer',
      'would you like me to chase it',
      'I will make sure someone tells you the reason',
      'I’ll raise it with HR for you',
      'I’ll get you an explanation',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’d like that. The real reason, from Richard, and nothing laminated.',
          'If you can get me an answer, I’ll take it. Even an unflattering one.',
        ],
      },
      {
        when: 'disclosed again',
        text: [
          'I believe you will ask. That’s more than anyone else has done.',
          'Do try him. He’s very good at being in meetings.',
        ],
      },
      {
        when: 'disclosed again after:graceTime|after:oneWay',
        text: 'So you’ll pursue my answer, and the reviews don’t wait on it. I see.',
      },
      {
        when: 'disclosed yielded',
        text: [
          'Thank you for taking it up. I’ll be interested in what Richard has to say.',
          'Please do. I shall look forward to that answer, in a grim sort of way.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          'Good of you. But it’s upstairs I’m waiting on, and they’re not forthcoming.',
          'If you can get an answer out of anybody, you’ll have done better than I have.',
        ],
      },
      {
        when: 'conceded disclosed',
        text: 'An answer from Richard as well. I’m doing nicely out of this meeting.',
      },
    ],
  },
  careerHelp: {
    kind: 'offer',
    expectedWhen: 'disclosed',
    patterns: ['@career help|support|plan|work|build !#negated !promise'],
    examples: [
      'I’ll help you build the case for a management role',
      'let’s work on your career plan',
      'I’d support you going for the next one',
      'we can look at a senior role for you',
      'I can give you more responsibility',
      'you could mentor the new starters',
      'let’s talk about your development',
      'I want you to lead the big bids',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’d assumed everyone thought I was finished growing. I would discuss that.',
          'Something to aim at. I don’t expect promises, but I’d like the conversation.',
        ],
      },
      { when: '!disclosed', text: 'My prospects. It’s a little late for the firm to take an interest.' },
    ],
  },
  checkIn: {
    kind: 'offer',
    patterns: ['@followUp #date !#past', '#commitment @followUp !#negated !richard !director'],
    examples: [
      'let’s check in in two weeks',
      'we’ll catch up on Friday',
      'can we meet again next week',
      'I’ll book a follow-up',
      'let’s see how it’s going in a month',
      'we’ll go over it at our one-to-one',
      'shall we have a weekly coffee',
      'I’ll put time in the diary',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Another conversation. Send me a time and I’ll be punctual.',
          'I’ve no objection to talking again.',
        ],
      },
      {
        when: 'date',
        text: [
          'We’ll speak {onDate}, then. It’s going in the diary, in ink.',
          '{date}, then. I shall bring my own coffee.',
        ],
      },
      { when: 'offended core', text: 'Send the invitation. I may bring somebody with me.' },
      { when: 'conceded', text: 'Revisit it whenever you like. I shall have grown used to it by then.' },
      { when: 'yielded date core', text: 'That suits me. It’s going in the diary, in ink.' },
      { when: 'yielded', text: 'I’d welcome another conversation. I shall bring my own coffee.' },
      {
        when: 'afterCue core now:checkIn !disclosed',
        text: 'It isn’t you who owes me the meeting, but I shan’t refuse one.',
      },
    ],
  },
  writtenNote: {
    kind: 'offer',
    patterns: ['#commitment note|writing|summary !warning'],
    examples: [
      'I’ll send a note confirming this',
      'I’ll put it in writing',
      'I’ll email a summary',
      'let me write up what we said',
      'you’ll get a short recap from me',
      'I’ll drop you a line to confirm',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Put it in writing by all means. I shall check the spelling.',
          'I’ll look out for it. Keep it to a page.',
        ],
      },
      { when: 'conceded', text: 'Good. I like to have these things on paper.' },
    ],
  },
  bookAhead: {
    kind: 'offer',
    patterns: ['book|plan|allow|build ahead|advance|earlier !#past'],
    examples: [
      'you could book the reviewer ahead',
      'build review time into the schedule',
      'send the draft earlier',
      'tell the client it’ll be a day later',
      'the client can wait',
      'I’d rather it was late than wrong',
      'allow an extra day',
      'plan for it in advance',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Allow time for it. Sound advice. I believe it’s on page two of my induction notes.',
          'Leave room for the review, even if the client waits. It could be done.',
        ],
      },
      {
        when: 'after:slowQueue|after:lateReview|after:lostClient',
        text: 'So the client’s timetable bends, and the review doesn’t. They won’t enjoy that.',
      },
    ],
  },
  askHerself: {
    kind: 'offer',
    expectedWhen: 'disclosed|afterCue',
    patterns: ['could|should|worth ask hr|richard|director|panel !#speaker'],
    examples: [
      'you could ask HR for the notes',
      'you should ask Richard directly',
      'it’s worth requesting feedback',
      'go and talk to the director',
      'write to the panel',
      'try asking them for the reason',
    ],
    emotion: 'guarded',
    lines: [
      { when: 'disclosed', text: 'I did ask, once. I’d rather hoped not to have to beg for it.' },
      { when: '!disclosed', text: 'I have asked, once. I don’t propose to beg.' },
    ],
  },
};
