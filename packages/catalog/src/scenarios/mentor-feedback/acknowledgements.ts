import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const acknowledgements: Record<string, IntentScript> = {
  respect: {
    kind: 'acknowledgement',
    patterns: [
      'i_respect|i_value|i_admire !#question',
      '#speaker +respect|value|admire #listener !#question',
    ],
    examples: [
      'your experience counts for a lot with me',
      'I know you have lots of experience and I respect that',
      'you’re brilliant at this',
      'I rely on you',
      'I appreciate everything you bring',
      'I have huge respect for you',
      'you’re the best proposal writer we have',
      'I value your experience',
      'your record is superb',
      'the team looks up to you',
      'nobody knows the clients better',
      'your work is excellent',
      'I need your expertise',
      'you’re important to this team',
      'I don’t want to lose you',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'It’s pleasant to be valued. One does wait for the other shoe.',
          'Good of you to say. I’d begun to wonder whether it had been noticed.',
          'I’ll take the compliment. They’ve been scarce lately.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'I believe you mean that. It would have been nice to hear from upstairs.',
          'Thank you. I’d rather lost track of whether I counted here.',
        ],
      },
      { when: 'yielded', text: 'That’s kind. You’re not making a bad fist of this yourself.' },
    ],
  },
  mentorThanks: {
    kind: 'acknowledgement',
    patterns: ['#listener +train|teach|mentor me #past !#question !care'],
    examples: [
      'you always told me to get a second opinion',
      'you drilled that into me',
      'I remember the red ink',
      'you trained me and I’m grateful',
      'you taught me everything',
      'I learned this job from you',
      'I wouldn’t be here without you',
      'I owe you a lot',
      'you were a great mentor',
      'you taught me to get things checked',
      'yes you did train me',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'I did teach you. You appear to have been listening, which is inconvenient.',
          'You were one of my better pupils. I hadn’t planned on its coming back at me.',
          'So some of it stuck. I did wonder at the time.',
        ],
      },
    ],
  },
  notAbility: {
    kind: 'acknowledgement',
    patterns: [
      '#negated @ability !#question !#listener',
      'not about|question|doubt @ability',
      'not personal',
    ],
    examples: [
      'it’s not about trust',
      'I’m not trying to undermine you',
      'I’m not here to lecture you',
      'this is no reflection on your work',
      'I don’t mean any disrespect',
      'I’m not questioning your ability',
      'this isn’t about your competence',
      'I do trust you',
      'it’s not personal',
      'nobody thinks you’re careless',
      'I’m not saying you’re bad at your job',
      'it isn’t meant as an insult',
      'I’m not pulling rank',
      'I don’t doubt your judgement',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'Not a verdict on me, then. I’ll try to hear it that way.',
          'I’m glad my competence isn’t on the agenda. It has rather felt as though it were.',
          'Nothing personal. Very well, I’ll take you at your word.',
        ],
      },
    ],
  },
  awkwardReversal: {
    kind: 'acknowledgement',
    patterns: ['@hardship|awkward trainee|report|from_me|taught|trained !#question'],
    examples: [
      'I know it’s odd hearing this from me',
      'it must be strange reporting to someone you trained',
      'this is awkward for both of us',
      'the change can’t have been easy',
      'our roles have flipped and that’s weird',
      'it’s hard having me as your boss',
      'these two months must have been difficult',
      'it sounds like it’s been a rough couple of months',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'It is peculiar, yes. You’re the first person to say so aloud.',
          'It hasn’t been my favourite two months. I’ll admit that much.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'It has been odd, watching you do it. That isn’t your fault.',
          'Strange for us both, I expect. It helps to have it said.',
        ],
      },
    ],
  },
  deservedAnswer: {
    kind: 'acknowledgement',
    patterns: [
      '#listener deserve|owed !#question !#negated !i_owe',
      'someone|they|somebody should tell|explain|talk|speak|feedback',
    ],
    examples: [
      'somebody should have spoken to you',
      'they ought to have sat you down',
      'it’s poor that you got no feedback',
      'being left without a reason is unfair',
      'you deserved an explanation',
      'someone should have told you why',
      'that’s no way to treat you',
      'they handled that badly',
      'you were owed proper feedback',
      'I’m sorry nobody told you',
      'that’s not right after all your years',
      'you applied and never heard why',
      'it’s wrong that no one explained',
      'that shouldn’t have happened',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'disclosed',
        text: [
          'Ten minutes and a reason was all it needed. Thank you for seeing that.',
          'It was shabby, yes. It’s a relief to hear somebody else think so.',
          'I could have borne the no. It was the silence I minded.',
        ],
      },
      { when: '!disclosed', text: 'What I’m owed is a longer conversation than you’ve booked the room for.' },
    ],
  },
  feelsOverlooked: {
    kind: 'acknowledgement',
    patterns: ['@perception overlooked|undervalued|sidelined|passed_over|unappreciated|hurt|sting'],
    examples: [
      'you seem unhappy',
      'you sound hurt',
      'you seem frustrated lately',
      'you felt passed over',
      'that must have really stung',
      'it sounds like you feel overlooked',
      'you’ve every right to be angry',
      'I’d be gutted too',
      'no wonder you’re fed up',
      'you feel your experience doesn’t count',
      'that must have hurt',
      'it feels like an insult to you',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'disclosed',
        text: [
          'It stung. I’m too old to pretend otherwise, though I’ve had a good try.',
          'Yes. I minded far more than I expected to.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          'I wouldn’t put it so dramatically. I wouldn’t say you were wrong, either.',
          'That’s nearer the mark than I’d like.',
        ],
      },
    ],
  },
  jobSafe: {
    kind: 'acknowledgement',
    patterns: ['not @formal|trouble|punish !#question !#conditional', 'job safe'],
    examples: [
      'this isn’t a disciplinary',
      'you’re not in trouble',
      'your job is safe',
      'nothing goes on your file',
      'I’m not here to punish you',
      'this is informal',
      'I’m not blaming you',
      'nobody wants you out',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'No firing squad, then. I’m obliged to you.',
          'I’m glad to hear I’m not in the dock. The chair had that feel.',
        ],
      },
    ],
  },
  confidential: {
    kind: 'acknowledgement',
    patterns: ['between_us|confidential|this_room'],
    examples: [
      'this stays between us',
      'it won’t leave this room',
      'I’ll keep it confidential',
      'I won’t tell anyone',
      'nobody else will hear it from me',
      'that’s private',
    ],
    emotion: 'guarded',
    lines: [{ text: 'I’d be grateful. This office can hear a biscuit snap through two walls.' }],
  },
  topic: {
    kind: 'remark',
    patterns: ['talk|discuss|chat|word|about @proposal|@review !#past !#question !@skip !@every !without'],
    examples: [
      'I want to talk about peer review',
      'it’s about your proposals',
      'can we discuss the review process',
      'I need a word about a couple of quotes',
      'this concerns the client proposals',
      'I wanted to chat about your recent bids',
      'let’s talk about the reviews',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        text: [
          'Proposals and their paperwork. A subject I know tolerably well.',
          'Ah, the proposals. I thought it might be.',
        ],
      },
      { when: 'core', text: 'The proposals, yes. I hadn’t imagined we’d finished with them.' },
    ],
  },
  unaware: {
    kind: 'remark',
    patterns: ['#speaker no_idea|unaware', '#speaker ~know|realise apply|that #past', '#speaker not panel'],
    examples: [
      'I had no idea you applied',
      'I didn’t know that',
      'nobody told me you went for it',
      'I wasn’t on the panel',
      'I don’t know their reasons',
      'that’s news to me',
      'I had no part in the decision',
      'I never realised you wanted it',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'disclosed',
        text: [
          'No, I didn’t suppose they’d told you. It isn’t you I blame.',
          'I believe you. They’ve been even-handed in telling nobody anything.',
        ],
      },
      { when: '!disclosed', text: 'No. There’s a fair amount you weren’t told, I imagine.' },
    ],
  },
  queueSlow: {
    kind: 'remark',
    patterns: ['queue|@rule|@review +slow|pain|clunky !#question !#conditional'],
    examples: [
      'the queue is slow, I agree',
      'I know the process is a pain',
      'I get that you were under time pressure',
      'the client was pushing and nobody was free',
      'reviews do take too long',
      'I know you’re busy',
      'deadlines are tight, I understand',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Two days in a queue, with a client waiting. I’m glad somebody has noticed.',
          'It is slow. Thank you for not pretending otherwise.',
        ],
      },
    ],
  },
  admitNew: {
    kind: 'remark',
    patterns: ['#speaker new|2_months|still_learning !#question !#listener', '#listener more experience'],
    examples: [
      'I’ve only been doing this two months',
      'I’m new to this',
      'you have far more experience than me',
      'I’m still learning',
      'you’ve got twenty years on me',
      'I’m nervous saying this',
      'this isn’t easy for me',
      'you’ve been here much longer',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'You’re new to it, and you admit it. That’s more than most managers manage.',
          'Well, nobody finds that chair comfortable at first.',
        ],
      },
    ],
  },
  ownMistakes: {
    kind: 'remark',
    patterns: ['i_made|i_make|i_did_make @error'],
    examples: [
      'I made mistakes too',
      'you caught plenty of mine',
      'I got things wrong back then',
      'my work gets reviewed as well',
      'they were caught because you checked',
      'I’ve sent out errors myself',
    ],
    emotion: 'neutral',
    lines: [{ text: 'Yours did need a reader, as I recall. I can see where you’re leading me.' }],
  },
  overdueTalk: {
    kind: 'remark',
    patterns: ['#speaker should_have sit|talk|ask|speak|come|notice'],
    examples: [
      'I should have talked to you sooner',
      'I should have sat down with you in week one',
      'I ought to have asked how you were',
      'I’ve been avoiding this chat',
      'I left it too long',
      'I should have noticed',
    ],
    emotion: 'guarded',
    lines: [{ text: 'Sooner would have been better. I grant you I’ve been a little frosty.' }],
  },
};
