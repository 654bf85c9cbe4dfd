import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const acknowledgements: Record<string, IntentScript> = {
  respect: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
        when: 'now:respect !core',
        text: [
          'That’s pleasant to hear. One does wait for the other shoe.',
          'Compliments first. I know that technique.',
        ],
      },
      {
        when: 'now:respect core !disclosed',
        text: [
          'Good of you to say. I’d begun to wonder whether it had been noticed.',
          'I’ll take the compliment. They’ve been scarce lately.',
          'It’s pleasant to be thought well of.',
        ],
      },
      {
        when: 'now:respect holds afterPushback !yielded',
        text: 'Highly thought of, and checked all the same. I see.',
      },
      {
        when: 'now:respect disclosed',
        text: [
          'I believe you mean that. It would have been nice to hear from upstairs.',
          'Thank you. I’d rather lost track of whether I counted here.',
        ],
      },
      {
        when: 'now:respect everOffended core acknowledged !yielded',
        text: 'You’ve had a curious way of showing it today.',
      },
      {
        when: 'now:respect conceded',
        text: [
          'Kind of you. It’s nice to have one’s experience recognised.',
          'I’m glad you think so. It’s why I need so little supervising.',
        ],
      },
      { when: 'now:respect after:askStanding core yielded', text: 'Thank you. I found I needed to hear it.' },
      {
        when: 'now:respect yielded !everOffended',
        text: 'That’s kind. You’re not making a bad fist of this yourself.',
      },
      {
        when: 'now:respect yielded',
        text: ['Thank you. That counts for something.', 'I’m glad to know it. I shan’t fish for more.'],
      },
      { when: 'after:askStanding now:respect !yielded', text: 'I’m glad of that. One likes to be sure.' },
    ],
  },
  mentorThanks: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
        when: 'now:mentorThanks !core',
        text: [
          'I did teach you. It’s nice that somebody remembers.',
          'You were a promising pupil, on the whole.',
        ],
      },
      {
        when: 'now:mentorThanks core',
        text: [
          'I did teach you. You appear to have been listening, which is inconvenient.',
          'You were one of my better pupils. I hadn’t planned on its coming back at me.',
          'So some of my teaching stuck. I did wonder at the time.',
        ],
      },
      { when: 'now:mentorThanks conceded', text: 'I did teach you, and you’ve always known when to defer.' },
      {
        when: 'now:mentorThanks yielded',
        text: ['I seem to have taught you rather well.', 'Then I did one thing properly, training you.'],
      },
    ],
  },
  notAbility: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
          'I’m glad it’s no reflection on me. It has rather felt like one.',
          'Nothing personal. I’ll take you at your word.',
        ],
        when: 'now:notAbility',
      },
      { when: 'now:notAbility !core', text: 'Reassurance first. Now I am uneasy.' },
      { when: 'now:notAbility yielded', text: 'I know it’s no slight on me. It helps to hear it.' },
    ],
  },
  awkwardReversal: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
          'It is peculiar, this way round. You’re the first person to say so aloud.',
          'It is awkward. It hasn’t been my favourite two months.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'It has been odd, watching you do it. That isn’t your fault.',
          'Strange for us both, I expect. It helps to have it said.',
        ],
      },
      { when: '!core !disclosed', text: 'It is an odd arrangement, you and I. We’ll survive it.' },
    ],
  },
  deservedAnswer: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed|afterCue !offended',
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
          'It was shabby. It’s a relief to hear somebody else think so.',
          'I could have borne the no. It was the silence I minded.',
        ],
      },
      {
        when: 'disclosed afterPushback holds',
        text: 'So they were wrong, and I’m still to be reviewed. Both can be true, I suppose.',
      },
      {
        when: '!disclosed',
        text: [
          'I do think I was owed a word. A decision went against me, and nobody said why.',
          'I thought so too. Two months, and upstairs has yet to agree.',
        ],
        asks: 'decisionCue',
      },
      {
        when: 'disclosed now:getFeedback !afterPushback',
        text: 'It was shabby. If you can prise a reason out of Richard, I’d be obliged.',
      },
    ],
  },
  feelsOverlooked: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
          'I minded far more than I expected to.',
          'It has been wretched, frankly. It helps that you can see it.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          'I wouldn’t say you were wrong. Something was decided about me, and never explained.',
          'That’s nearer the mark than I’d like. And it didn’t begin with the proposals.',
        ],
        asks: 'decisionCue',
      },
      {
        when: 'disclosed now:getFeedback',
        text: 'It did sting. A straight answer from Richard would help, if you can get one.',
      },
    ],
  },
  jobSafe: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
        when: 'now:jobSafe',
      },
      { when: 'now:jobSafe after:onFile', text: 'A clean file for now, then. I mean to keep it so.' },
    ],
  },
  confidential: {
    kind: 'acknowledgement',
    expectedWhen: '!offended',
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
    lines: [
      {
        text: 'I’d be grateful. This office can hear a biscuit snap through two walls.',
        when: 'now:confidential',
      },
      { when: 'now:confidential conceded', text: 'Our little arrangement, then. I can be discreet.' },
    ],
  },
  topic: {
    kind: 'remark',
    expectedWhen: '!core',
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
        when: 'word:review|word:proposal|word:rule !core',
        text: [
          'Proposals and their paperwork. A subject I know tolerably well.',
          'Ah, proposals and reviews. I thought it might be.',
        ],
        next: 'whatAbout',
      },
      {
        when: 'word:review|word:proposal|word:rule !core again',
        text: [
          'I have the subject. I’m still missing the complaint.',
          'Something to do with proposals. We’ve established that much.',
        ],
      },
      {
        when: 'word:review|word:proposal|word:rule core',
        text: 'The proposals. I hadn’t imagined we’d finished with them.',
      },
    ],
  },
  unaware: {
    kind: 'remark',
    expectedWhen: 'disclosed|afterCue',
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
          'I didn’t suppose they’d told you. It isn’t you I blame.',
          'I believe you. They’ve been even-handed in telling nobody anything.',
        ],
      },
      { when: '!disclosed', text: 'There’s a fair amount you weren’t told, I imagine.', asks: 'decisionCue' },
      {
        when: 'disclosed now:getFeedback',
        text: 'It isn’t you I blame. And if you can get an answer out of Richard, I’ll take it.',
      },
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
          'It is a nuisance when one’s pressed. Thank you for not pretending otherwise.',
        ],
        when: 'now:queueSlow',
      },
      { when: 'now:queueSlow !core', text: 'I am busy, as it happens. But I’m here.' },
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
          'You admit it, at least. That’s more than most managers manage.',
          'Well, nobody finds that chair comfortable at first.',
        ],
        when: 'now:admitNew',
      },
      {
        when: 'now:admitNew conceded',
        text: 'You’ll find your feet. Knowing when to leave well alone is half of it.',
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
      'they were caught because you checked',
      'I’ve sent out errors myself',
      'my first one was full of errors',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Yours did need a reader, as I recall. I can see where you’re leading me.',
          'Your slips never reached a client, because somebody looked. I see the moral.',
        ],
        when: 'now:ownMistakes',
      },
    ],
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
    lines: [
      {
        text: 'Well, we’re talking now. I grant you I’ve been a little frosty.',
        when: 'now:overdueTalk',
      },
    ],
  },
  willListen: {
    kind: 'acknowledgement',
    expectedWhen: 'afterCue',
    patterns: ['you_can_tell_me|i_am_listening|try_me|i_can_take_it'],
    examples: [
      'try me',
      'you can tell me',
      'I’m listening',
      'I can take it',
      'I do want to hear it',
      'I’d rather know, even if it’s awkward',
      'I really do care',
      'you can be honest with me',
      'you haven’t said too much',
      'don’t spare my feelings',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'afterCue !disclosed',
        text: [
          'I almost believe you. It concerns a decision upstairs, about two months ago.',
          'You may regret that. It has to do with how your chair was filled.',
        ],
        asks: 'decisionCue',
      },
      {
        when: '!afterCue !disclosed',
        text: 'A willing ear. That’s a novelty in this building, these two months.',
        asks: 'decisionCue',
      },
      {
        when: 'disclosed',
        text: [
          'You have listened. It’s more than I’d bargained for.',
          'I know where to find you. I may even knock.',
        ],
      },
    ],
  },
  apologiseTone: {
    kind: 'acknowledgement',
    expectedWhen: 'everOffended',
    patterns: [
      'that_was rude|uncalled|unfair|harsh @regret',
      'i_was|that_was out_of_order|out_of_line !mention',
      'i_went_too_far|lost_my_temper',
    ],
    examples: [
      'that was rude of me',
      'that was uncalled for',
      'I shouldn’t have spoken to you like that',
      'I lost my temper',
      'I didn’t mean to be rude',
      'that was out of line',
      'sorry if it came out harshly',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'everOffended',
        text: [
          'I’ll accept that. Let us try to keep it civil.',
          'It was not your finest moment. We’ll go on.',
        ],
      },
      { when: '!everOffended', text: 'I’ve had worse said to me. No harm done.' },
    ],
  },
  goodCandidate: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed !offended',
    patterns: ['you_would_have_been good|great|brilliant'],
    examples: [
      'you’d have been good at it',
      'it should have been you',
      'they should have picked you',
      'you’d make a fine manager',
      'I’d have worked for you happily',
      'you were a strong candidate',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'now:goodCandidate disclosed',
        text: [
          'I thought I’d be good at it, too. But it’s the reason I want, not your chair.',
          'That’s generous, from the winner. I’d still like to hear what they thought.',
        ],
      },
      {
        when: 'now:goodCandidate !disclosed',
        text: 'Not everybody upstairs shares that opinion of me.',
        asks: 'decisionCue',
      },
    ],
  },
  cannotUndo: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    patterns: ['#speaker ~undo|reverse !#question'],
    examples: [
      'I can’t undo their decision',
      'I can’t promise what they’ll say',
      'I can’t change what happened',
      'you may not like the answer',
      'I can’t speak for the panel',
      'I won’t apologise for getting the job',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'disclosed',
        text: [
          'I don’t expect it undone, or sugared. I only want to know why.',
          'I’m not asking for miracles. A reason would do.',
        ],
      },
      { when: '!disclosed', text: 'I hadn’t expected miracles of you.' },
    ],
  },
  feelGuilty: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    patterns: ['i_feel awful|terrible|guilty|bad'],
    examples: [
      'I feel awful now',
      'I feel guilty for getting it',
      'I feel terrible about this',
      'I’m sorry it was me who got it',
      'now I feel bad',
      'I don’t know what to say',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'disclosed',
        text: [
          'Don’t take it on yourself. You applied for a job and got it; the silence was theirs.',
          'There’s no need to look stricken. My quarrel is with upstairs.',
        ],
      },
      { when: '!disclosed', text: 'There’s no need to agonise. I’m not made of china.' },
    ],
  },
  reminisce: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: ['first_week|first_day remember !#negated'],
    examples: [
      'I remember that too',
      'I ended up in the stationery cupboard',
      'I found the room this time',
      'that feels like a long time ago',
      'I still get lost sometimes',
      'those were the days',
    ],
    emotion: 'neutral',
    lines: [
      {
        when: 'now:reminisce !core',
        text: ['You’ve come on since then. Somewhat.', 'It seems like last week to me.'],
      },
      { when: 'now:reminisce core', text: 'Simpler days, for both of us.' },
    ],
  },
  beBrief: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: ['#commitment be|keep brief|quick|short !@review'],
    examples: [
      'I’ll be brief',
      'this won’t take long',
      'I’ll keep it short',
      'I only need ten minutes',
      'you’ll make your client',
      'I’ll get straight to it',
    ],
    emotion: 'neutral',
    lines: [
      { text: ['Brevity. I always did recommend it.', 'Good. I like a short meeting.'], when: 'now:beBrief' },
    ],
  },
  hospitality: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: ['have_a_seat|take_a_seat'],
    examples: [
      'have a seat',
      'would you like a coffee',
      'can I get you some tea',
      'come in and sit down',
      'make yourself comfortable',
      'do you want some water',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'I’m quite comfortable, thank you, and I need nothing.',
          'Hospitality, too. It must be serious.',
        ],
        when: 'now:hospitality',
      },
    ],
  },
  talkLater: {
    kind: 'remark',
    expectedWhen: 'afterCue|afterDisclosure',
    patterns: ['come_back_to_that|another_time !#question'],
    examples: [
      'we can talk about that another time',
      'let’s come back to that',
      'we can discuss that in your one-to-one',
      'I’m happy to talk about that separately',
      'let’s park that for now',
      'I do want to hear about that later',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'Another time, then. It has kept for two months.',
          'Later, by all means. I’m well practised at waiting.',
        ],
      },
    ],
  },
  noReflection: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed !offended',
    patterns: ['sure not because|reflection !#question'],
    examples: [
      'I’m sure it wasn’t because you weren’t good enough',
      'it doesn’t mean they don’t rate you',
      'don’t assume the worst',
      'I doubt it’s any of the reasons you imagine',
      'it says nothing about your worth',
      'it was probably very close',
      'please don’t blame yourself',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'disclosed',
        text: [
          'Perhaps. But in the absence of a reason one does assume the worst.',
          'Kind of you. I’d still rather hear that from Richard.',
        ],
      },
      { when: '!disclosed', text: 'Perhaps not. One does wonder.' },
    ],
  },
};
