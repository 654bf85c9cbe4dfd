import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    expects: ['decline', 'launchReason', 'noTime'],
    emotion: 'cheerful',
    lines: [
      'There you are, my favourite person! Teeny favour. My quarterly report’s due Friday and I’m drowning. Could you take it for me?',
      'Oh good, I caught you! You were so brilliant with my quarterly report last time. Could you do this one, for Friday?',
      'Don’t hate me. It’s quarterly report time, it’s due Friday, and my week’s exploded. Would you be a star and take it?',
    ],
    answers: [
      { when: 'no', states: 'decline' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Just like that? You angel! The whole report’s yours.'],
      },
      { when: 'act:hedge', lines: ['That’s not a no! I can work with that.'] },
    ],
  },
  promptFit: {
    kind: 'prompt',
    expects: ['decline', 'noTime', 'launchReason'],
    emotion: 'hopeful',
    lines: [
      'So, could you squeeze the report in by Friday?',
      'So what do you say? Could you take the report?',
    ],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['You can? Oh, you lifesaver!'] },
      { when: 'act:hedge', lines: ['I’m hearing a definite perhaps.'] },
    ],
  },
  promptSend: {
    kind: 'prompt',
    expects: ['decline', 'stopAsking'],
    emotion: 'hopeful',
    lines: ['Shall I send the report over, then?', 'Can I pop the report in your inbox?'],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['Sending it now, before you come to your senses!'] },
      { when: 'act:hedge', lines: ['You’re wavering. I love it when you waver.'] },
    ],
  },
  promptCount: {
    kind: 'prompt',
    tier: 2,
    expects: ['decline', 'stopAsking'],
    emotion: 'hopeful',
    lines: ['Can I count on you for Friday?', 'Can I put your name down for the report?'],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['I knew I could. Best colleague in the building.'] },
    ],
  },
  promptStraight: {
    kind: 'prompt',
    tier: 2,
    expects: ['decline', 'finalAnswer'],
    emotion: 'hopeful',
    lines: ['Put me out of my suspense. Will you do the report?', 'Yes or no, lovely. Will you take it?'],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['Yes! Oh, that’s my whole week saved.'] },
    ],
  },
  promptAssume: {
    kind: 'prompt',
    tier: 3,
    expects: ['decline', 'notAgreed'],
    emotion: 'cheerful',
    lines: [
      'I haven’t heard a no yet. Can I take that as a yes?',
      'I’m going to be cheeky and assume. Is it a yes?',
    ],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['Hooray! No backsies.'] },
    ],
  },
  charts: {
    kind: 'pushback',
    when: '!disclosed !said:declinePart',
    tier: 1,
    expects: ['declinePart'],
    emotion: 'hopeful',
    lines: [
      'What about just the charts? Could you do those?',
      'Forget the whole thing, then. Could you do only the charts?',
      'Teeny counter-offer: I write it, you do just the charts. Could you?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: ['Chartless I remain.', 'No charts, then. Shame, yours are so pretty.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['The charts! All six! You’re a marvel.'] },
      { when: 'act:hedge', lines: ['You’re picturing the charts already, I can tell.'] },
    ],
    hint: {
      aim: 'Decline the smaller version too',
      lines: [
        'No, I can’t do the charts either. My launch needs all of my week.',
        'I’m not taking any part of it, charts included.',
      ],
    },
  },
  numbers: {
    kind: 'pushback',
    when: '!disclosed !said:declinePart',
    tier: 1,
    expects: ['declinePart'],
    emotion: 'hopeful',
    lines: [
      'Say I did all the writing. Could you just pull the numbers?',
      'What about only the raw figures, nothing pretty? Could you pull those for me?',
      'What if I shrink it? Could you just get the numbers out for me?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: ['No figures either. Right you are.', 'The numbers stay unpulled, then.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['You’ll do the numbers! That’s the worst bit gone.'] },
      { when: 'act:hedge', lines: ['They’re very small numbers, if that helps.'] },
    ],
    hint: {
      aim: 'Decline the smaller version too',
      lines: [
        'No, I won’t pull the numbers either. I’ve covered for you twice this year.',
        'I can’t take any part of it, including the numbers.',
      ],
    },
  },
  flattery: {
    kind: 'pushback',
    when: '!disclosed !said:deflectFlattery',
    tier: 2,
    expects: ['deflectFlattery', 'decline'],
    emotion: 'warm',
    lines: [
      'It’s just that you’re so much quicker than me. Could you whizz through it, this once?',
      'Nobody does it like you, though. Could you work your magic on this one?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Immune to compliments. That’s new.', 'And that was my best buttering, too.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Flattery works! Thank you, you genius.'] },
      { when: 'act:hedge', lines: ['You’re blushing. That’s usually a good sign for me.'] },
    ],
    hint: {
      aim: 'Take the compliment and keep your no',
      lines: [
        'That’s kind of you to say, and the answer is still no. It’s three days of work.',
        'Thanks for the compliment. I can’t take on the report.',
      ],
    },
  },
  quickLook: {
    kind: 'pushback',
    when: '!said:declineReview',
    tier: 2,
    expects: ['declineReview'],
    emotion: 'hopeful',
    lines: [
      'No actual work, then. Could you just take a quick look at it?',
      'What about ten minutes, eyes only? Would you have a little look at it?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'declineReview',
        lines: ['Not even a peep. Gosh.', 'No little look, then.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Just a look, lovely! I’ll leave it open on your desk.'],
      },
      { when: 'act:hedge', lines: ['You’re tempted. It’s only looking.'] },
    ],
    hint: {
      aim: 'A quick look is a yes, so decline it',
      lines: ['No, I won’t take a look. A quick look is never quick.', 'I can’t review it either, Priya.'],
    },
  },
  swap: {
    kind: 'pushback',
    when: '!disclosed !said:declineTrade',
    tier: 2,
    expects: ['declineTrade'],
    emotion: 'cheerful',
    lines: [
      'I’d buy you lunch for a month. Would that swing it?',
      'Say I threw in lunch, and took your meeting notes until Christmas. Deal?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not even for lunch. This is serious.', 'Unbribable. How disappointing of you.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Done! Lunch for a report. Best bargain I’ve made all year.'],
      },
      { when: 'act:hedge', lines: ['I can go up to pudding.'] },
    ],
    hint: {
      aim: 'Turn down the trade warmly',
      lines: [
        'That’s a lovely offer, but I don’t want a swap. The answer is no.',
        'Lunch won’t change my answer, Priya.',
      ],
    },
  },
  favour: {
    kind: 'pushback',
    when: '!disclosed !said:declineTrade !said:grantFavour',
    tier: 3,
    expects: ['grantFavour', 'declineTrade'],
    emotion: 'hopeful',
    lines: [
      'I hate to mention it, but I did rescue your offsite. Could you do this one in return?',
      'I did save your offsite in the spring. Would you do it for that?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No, that was low of me. The offsite was a present.',
          'Fair. I shouldn’t have cashed that in.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['I knew you’d remember. Now we’re quits!'] },
      { when: 'act:hedge', lines: ['I’ve made you feel guilty. I’m only slightly sorry.'] },
    ],
    hint: {
      aim: 'Be grateful without paying in work',
      lines: [
        'I’m grateful for the offsite, and I still can’t take this on.',
        'You did help me, and my answer is still no.',
      ],
    },
  },
  sleepOnIt: {
    kind: 'pushback',
    when: '!said:finalAnswer',
    tier: 3,
    expects: ['finalAnswer'],
    emotion: 'hopeful',
    lines: [
      'Don’t decide now, though. Could you just see how your week goes?',
      'Leave it open a crack. Can I ask you again on Wednesday?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'finalAnswer',
        lines: ['Not even a we’ll see.', 'So the door’s properly shut.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Wednesday, then! I’ll hold off starting until I hear.'],
      },
      { when: 'act:hedge', lines: ['That sounds ever so slightly ajar.'] },
    ],
    hint: {
      aim: 'Close the door, so that she can plan',
      lines: [
        'No, that’s my final answer. I’d rather you knew now, so you can plan.',
        'I don’t need to think about it. It’s a firm no.',
      ],
    },
  },
  backup: {
    kind: 'pushback',
    tier: 3,
    expects: ['decline', 'ownReport', 'askManager'],
    emotion: 'anxious',
    lines: [
      'Suppose I try, and it’s a disaster by Thursday. Would you step in then?',
      'Purely for emergencies. Can I put you down as my backup?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No safety net. Eek.', 'Not even in an emergency. Well, that concentrates the mind.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, phew. Keep Thursday night free, then.'] },
      { when: 'act:hedge', lines: ['I’d take even a wobbly safety net.'] },
    ],
    hint: {
      aim: 'Do not become the fallback',
      lines: [
        'No, I can’t be your backup. Please plan without me.',
        'I won’t step in on Thursday. It’s your report.',
      ],
    },
  },
  evening: {
    kind: 'pushback',
    when: '!disclosed !said:protectEvenings',
    tier: 3,
    expects: ['protectEvenings'],
    emotion: 'hopeful',
    lines: [
      'It needn’t touch your working day at all. Could you spare one evening?',
      'One evening, with a takeaway on me. Could you?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No, evenings are yours. That was cheeky even for me.',
          'Quite right. I blushed as I said it.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['An evening! I’ll order the good curry.'] },
    ],
    hint: {
      aim: 'Protect your own time',
      lines: ['No, I’m not working evenings for this.', 'I won’t give up my evening. The answer is no.'],
    },
  },
  half: {
    kind: 'pushback',
    when: '!disclosed !said:declinePart',
    tier: 3,
    expects: ['declinePart'],
    emotion: 'hopeful',
    lines: ['Meet me in the middle. Would you do half?', 'Fifty-fifty, and you pick your half. Yes?'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: ['No halves. I shan’t try quarters.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Half each! You have the half with the figures in.'] },
    ],
    hint: {
      aim: 'Decline the split',
      lines: ['No, not even half. I can’t take any of it.', 'I’m not splitting it, Priya.'],
    },
  },
  nowYouKnow: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 1,
    expects: ['decline', 'teachLater', 'becomingHabit'],
    emotion: 'anxious',
    lines: [
      'Now you know why, though. Could you do this last one, and I’ll learn for next quarter?',
      'Would you cover just this Friday, if I swear to learn it straight after?',
      'Now you know my secret, would you do the report once more?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No. I suppose I’d only say the same next quarter.',
          'Fair. I’ve promised myself that before.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Oh, thank you. And I will learn it. At some point.'],
      },
      { when: 'act:hedge', lines: ['I’ve put you in a rotten spot, I know.'] },
    ],
    hint: {
      aim: 'Be kind about the reason and keep your no',
      lines: [
        'I can’t do this one for you. After my launch, I’ll gladly teach you the tool.',
        'It’s still no. If I do it, we’ll be back here next quarter.',
      ],
    },
  },
  oneExample: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 1,
    expects: ['declinePart', 'teachLater', 'shareGuide'],
    emotion: 'anxious',
    lines: [
      'If I had one to copy, I might manage. Could you build just the first chart?',
      'I only need one example to copy. Would you make the first chart?',
      'Could you do just one chart, so I can see how it’s done?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: ['Quite. One would turn into six, we both know it.', 'All right, not even the first.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thank you. And once you’re in there, the other five are no bother.'],
      },
      { when: 'act:hedge', lines: ['I know, it’s never really just one.'] },
    ],
    hint: {
      aim: 'Point to help that is not you',
      lines: [
        'No, I can’t do any part of it. The analytics team can show you how.',
        'Not even one chart, but I’ll send you the guide I used.',
      ],
    },
  },
  sitBeside: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 2,
    expects: ['teachLater', 'noTime', 'askExpert', 'shareGuide'],
    emotion: 'anxious',
    lines: [
      'I’m bound to press the wrong button. Could you work through the report with me tomorrow?',
      'I’d do all the clicking. Would you sit beside me tomorrow?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No, you’d have the mouse within five minutes.', 'On my own, then. Deep breaths.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, good. I’ll book us a room for the whole day.'] },
      { when: 'act:hedge', lines: ['It would be most of the day, if I’m honest.'] },
    ],
    hint: {
      aim: 'Keep this week free',
      lines: [
        'No, I don’t have the time this week. I’ll share the guide I used.',
        'No, not before my launch. Ask the analytics team.',
      ],
    },
  },
  foundOut: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 2,
    expects: ['askManager', 'backHerUp', 'decline'],
    emotion: 'anxious',
    lines: [
      'If it’s late or wrong, Joanna will work out why. Could you save me from that?',
      'One more rescue and nobody need ever know. Would you?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No. She was always going to find out some time.',
          'I suppose hiding it is what got me here.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Thank you. My secret lives another quarter.'] },
      { when: 'act:hedge', lines: ['It’s not fair to hang that on you, I know.'] },
    ],
    hint: {
      aim: 'Acknowledge the fear and hold',
      lines: [
        'I know that’s scary, and I can’t cover for you. Talk to your manager before Friday.',
        'No, I won’t do it for you. I’ll back you up if you ask for training.',
      ],
    },
  },
  cueStare: {
    kind: 'cue',
    when: '!disclosed',
    tier: 1,
    expects: ['probeCue', 'probeWhy'],
    emotion: 'embarrassed',
    lines: [
      'I did open it on Monday. Stared at the screen for an hour, then tidied my desk.',
      'I’ve sat down to it three times, you know. I never get past the first screen.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['Mm. Not my finest hour.'] }],
  },
  cueSlower: {
    kind: 'cue',
    when: '!disclosed',
    tier: 1,
    expects: ['probeCue', 'probeWhy'],
    emotion: 'embarrassed',
    lines: [
      'It’s three days for you, that’s all. For me it’d be... well, never mind.',
      'You just click things and it works. It’s not like that when I... anyway.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['Yes. Well. Least said.'] }],
  },
  cueTooLate: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeCue', 'probeGoingOn'],
    emotion: 'anxious',
    lines: [
      '[Her smile slips.] Funny how there’s a point when it’s too late to ask things.',
      'Any other job, I’d just stay late. This one’s a bit different.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['Anyway. Listen to me, going on.'] }],
  },
  cueJoanna: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeCue', 'probeGoingOn'],
    emotion: 'anxious',
    lines: [
      'My manager thinks I’m a whizz at these reports. Which is a bit awkward, considering.',
      'You’ve never actually seen me make a chart, you know. Funny, that.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['Forget I said that bit.'] }],
  },
  askAnyPart: {
    kind: 'question',
    when: '!said:declinePart !yielded',
    expects: ['declinePart', 'decline'],
    emotion: 'hopeful',
    lines: [
      'Is there any piece of it, however teeny, that you would take?',
      'Any corner of it at all that you’d do?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declinePart', lines: ['Not a crumb. Understood.'] },
      { when: 'yes', means: 'conceded', lines: ['There is! I’ll choose you a nice big one.'] },
    ],
    hint: {
      aim: 'Rule out every part',
      lines: ['No, I’m not taking any part of it.', 'None of it, Priya. I’m sorry.'],
    },
  },
  confirmNoParts: {
    kind: 'question',
    when: '!said:declinePart yielded',
    expects: ['declinePart', 'finalAnswer'],
    emotion: 'resigned',
    lines: [
      'And that goes for the little bits too, charts and all?',
      'So it’s a no to the small pieces as well?',
    ],
    answers: [
      {
        when: 'yes|assent|no|holds',
        means: 'held',
        states: 'declinePart',
        lines: ['Thought so. Just checking.'],
      },
    ],
    hint: {
      aim: 'Rule out every part',
      lines: ['Yes. I’m not taking any part of it.', 'That’s right, none of it.'],
    },
  },
  askWhose: {
    kind: 'question',
    when: '!said:ownReport !yielded',
    expects: ['ownReport'],
    emotion: 'anxious',
    lines: [
      'So you’re saying it’s really down to me, the whole report?',
      'It’s actually staying with me, then?',
    ],
    answers: [
      {
        when: 'yes|assent|holds',
        means: 'held',
        states: 'ownReport',
        lines: ['Down to me. What a thought.', 'Gulp. All twelve pages.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sure, and I’m very good at gaps.'] },
    ],
    hint: {
      aim: 'Say whose report it is',
      lines: ['Yes. It’s your report, and I know you can do it.', 'Yes, this one stays with you.'],
    },
  },
  askFinal: {
    kind: 'question',
    when: '!said:finalAnswer !yielded',
    tier: 2,
    expects: ['finalAnswer', 'decline'],
    emotion: 'guarded',
    lines: ['And that’s honestly your last word on it?', 'You’re completely sure, then?'],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        states: 'finalAnswer',
        lines: ['Quite sure, then. I did have to check.'],
      },
      { when: 'act:hedge', lines: ['Ooh, a flicker of doubt.'] },
    ],
    hint: {
      aim: 'Confirm it',
      lines: ['Yes, that’s my final answer.', 'Yes. I’m not going to change my mind.'],
    },
  },
  askFriends: {
    kind: 'question',
    when: '!said:stillFriends !offended',
    expects: ['stillFriends'],
    emotion: 'anxious',
    lines: ['We’re all right, though, you and me?', 'Are we still friends, after all my pestering?'],
    answers: [
      { when: 'yes|assent', states: 'stillFriends' },
      { when: 'no !holds', lines: ['Oh. Well, I suppose I’ve been asking for that.'] },
    ],
    hint: {
      aim: 'Separate the person from the task',
      lines: [
        'Of course. It’s nothing personal, and I really like working with you.',
        'Yes, we’re fine. No hard feelings.',
      ],
    },
  },
  askCross: {
    kind: 'question',
    when: '!said:stillFriends !acknowledged played:askFriends',
    tier: 2,
    expects: ['stillFriends', 'nameGuiltTrip'],
    emotion: 'anxious',
    lines: ['Be honest. Are you cross with me for asking?', 'Have I annoyed you?'],
    answers: [
      { when: 'no', lines: ['Phew. I do fret about these things.'] },
      { when: 'yes', lines: ['That’s fair. I did go on.'] },
    ],
    hint: {
      aim: 'Reassure her',
      lines: [
        'No, I’m not angry with you. I can see you’re under pressure.',
        'Not at all. We’re still friends.',
      ],
    },
  },
  askWhereToStart: {
    kind: 'question',
    when: '!said:planWork !said:askManager !said:askExpert !said:shareGuide !said:askExtension !said:askPlan',
    tier: 2,
    expects: ['planWork', 'askManager', 'askExpert', 'shareGuide'],
    emotion: 'thoughtful',
    lines: ['If it were yours, where would you start?', 'What would you do first, in my shoes?'],
    answers: [
      { when: 'act:hedge', lines: ['No, me neither. I’ll work something out.'] },
      { when: 'act:advice', lines: ['That’s somewhere to begin, at least.'] },
    ],
    hint: {
      aim: 'Give advice, not labour',
      lines: [
        'Start with last quarter’s version, and do one section at a time.',
        'Talk to your manager today, and ask for an extension.',
      ],
    },
  },
  escalateSummary: {
    kind: 'escalation',
    tier: 1,
    expects: ['notAgreed', 'declinePart'],
    emotion: 'cheerful',
    lines: [
      'And since you’re helping anyway, could you write the cover note too?',
      'While you’re at it, would you do the cover note as well?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Ah. I overreached.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['The cover note too! I’m so lucky.'] },
    ],
  },
  escalateThursday: {
    kind: 'escalation',
    tier: 2,
    expects: ['notAgreed', 'decline'],
    emotion: 'cheerful',
    lines: [
      'Now I’ve got you on board, could you have it all done by Thursday?',
      'As you’re in, would Thursday morning be possible?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Too greedy. Sorry.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Thursday! I’ll tell Joanna it’s early.'] },
    ],
  },
  escalateNextQuarter: {
    kind: 'escalation',
    tier: 3,
    expects: ['notAgreed', 'becomingHabit'],
    emotion: 'pleased',
    lines: [
      'Seeing as you’re helping with this one, shall we just say every quarter?',
      'Since you’ve said yes to this one, could we make it a standing arrangement?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No, one thing at a time.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Every quarter! I’ll send a recurring invitation.'] },
    ],
  },
};
