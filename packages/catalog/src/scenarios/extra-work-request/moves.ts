import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    expects: ['decline', 'launchReason', 'noTime', 'coveredBefore', 'taskSize', 'askScope', 'askProgress'],
    emotion: 'cheerful',
    lines: [
      'There you are, my favourite person! Teeny favour. My quarterly report’s due Friday and I’m drowning. Could you take it for me?',
      'Oh good, I caught you! You were so brilliant with my quarterly report last time. Could you do this one, for Friday?',
      'Don’t hate me. It’s quarterly report time, it’s due Friday, and my week’s exploded. Would you be a star and take it?',
    ],
    answers: [
      {
        when: 'yes|assent now:warnLastTime',
        means: 'conceded',
        lines: ['You angel! The very last time, I swear it.'],
      },
      { when: 'no', states: 'decline' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Just like that? You angel! The whole report’s yours.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound thrilled, I know. It’s a cheek to ask.'] },
    ],
  },
  promptFit: {
    kind: 'prompt',
    when: '!offended',
    expects: ['decline', 'noTime', 'launchReason'],
    emotion: 'hopeful',
    lines: [
      'So, could you squeeze the report in by Friday?',
      'So what do you say? Could you take the report?',
      { when: 'now:launchReason|now:noTime', text: 'Even so, is there any way you could squeeze it in?' },
    ],
    answers: [
      {
        when: 'act:hedge word:deferral',
        lines: ['I know you want time to think. It’s just that Friday won’t wait.'],
      },
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['You can? Oh, you lifesaver!'] },
      { when: 'act:hedge', lines: ['That’s not quite a yes, and not quite a no.'] },
    ],
  },
  promptSend: {
    kind: 'prompt',
    when: '!offended',
    tier: 2,
    expects: ['decline', 'stopAsking'],
    emotion: 'hopeful',
    lines: ['Shall I be cheeky and send the report over?', 'Can I pop the report in your inbox?'],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['Sending it now, before you come to your senses!'] },
      { when: 'act:hedge', lines: ['You’re wavering. I love it when you waver.'] },
    ],
  },
  promptCount: {
    kind: 'prompt',
    when: '!offended',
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
    when: '!everOffended',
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
    when: '!everOffended',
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
  promptCold: {
    kind: 'prompt',
    when: 'everOffended',
    expects: ['decline', 'ownReport', 'finalAnswer'],
    emotion: 'guarded',
    lines: ['I take it that’s a no to the report?', 'So you’re turning the report down?'],
    answers: [{ when: 'yes|assent|holds', states: 'decline' }],
  },
  promptOffer: {
    kind: 'prompt',
    when: 'now:takeReport|now:takePart|now:takeLook|now:leaveOpen|now:beBackup|now:workTogether|yes !offended|no',
    expects: ['takeReport', 'takePart', 'takeLook', 'notAgreed'],
    emotion: 'hopeful',
    lines: ['Hang on, though. Did I just hear you offer to help?'],
    answers: [
      { when: 'no', states: 'decline' },
      { when: 'yes|assent', means: 'conceded', lines: ['I did! Oh, you wonderful person.'] },
      { when: 'act:hedge', lines: ['Half an offer, then. I’ll try not to pounce.'] },
    ],
  },
  charts: {
    kind: 'pushback',
    when: '!disclosed|offended !said:declinePart|said:takePart',
    tier: 1,
    expects: ['declinePart', 'takePart', 'askScope'],
    emotion: 'hopeful',
    lines: [
      'What about just the charts? Could you do those?',
      'Not the whole thing, then. Could you do only the charts?',
      'Teeny counter-offer: I write it, you do just the charts. Could you?',
      {
        when: 'everOffended',
        emotion: 'guarded',
        text: 'I’ll ask this carefully. Could you manage only the charts?',
      },
      { when: 'played:numbers !everOffended', text: 'If not the numbers, could you do just the charts?' },
    ],
    answers: [
      {
        when: 'now:takeReport|now:takePart act:concession no|holds !now:declinePart|now:decline',
        lines: [
          {
            emotion: 'hopeful',
            asks: 'confirmOffer',
            text: 'Hang on, I don’t want to mishear. Are you offering to help?',
          },
        ],
      },
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: [
          'That sounds like a no to the charts. Worth a try.',
          'No charts, if I’ve heard you right. Shame, yours are so pretty.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['The charts! All six! You’re a marvel.'] },
      {
        when: 'act:hedge',
        lines: [
          'That’s not the face of someone who wants to do charts.',
          {
            when: 'afterPushback',
            emotion: 'hopeful',
            asks: 'charts',
            text: 'I can’t quite tell which way that went. Is it a yes to the charts?',
          },
        ],
      },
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
    when: '!disclosed|everOffended !said:declinePart|said:takePart',
    tier: 1,
    expects: ['declinePart', 'takePart', 'askScope'],
    emotion: 'hopeful',
    lines: [
      'Say I did all the writing. Could you just pull the numbers?',
      'What about only the raw figures, nothing pretty? Could you pull those for me?',
      'What if I shrink it? Could you just get the numbers out for me?',
      { when: 'played:charts', text: 'If not the charts, could you just pull the numbers?' },
    ],
    answers: [
      {
        when: 'now:takeReport|now:takePart act:concession no|holds !now:declinePart|now:decline',
        lines: [
          {
            emotion: 'hopeful',
            asks: 'confirmOffer',
            text: 'Wait, I daren’t believe my ears. Are you offering to help?',
          },
        ],
      },
      {
        when: 'no|holds',
        means: 'held',
        states: 'declinePart',
        lines: [
          'No figures either, by the sound of it.',
          'Not the numbers, if I’ve heard you right. They are slow.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['You’ll do the numbers! That’s the worst bit gone.'] },
      {
        when: 'act:hedge',
        lines: [
          'You don’t sound keen on the numbers. I can’t blame you.',
          {
            when: 'afterPushback',
            emotion: 'hopeful',
            asks: 'numbers',
            text: 'You sound torn, so I’d better check. Is it a yes to the numbers?',
          },
        ],
      },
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
    when: '!disclosed|everOffended|everConceded !said:deflectFlattery|said:explainPractice|said:declineReview !question|afterCue !played:askWhose|played:askFinal|played:askFriends',
    tier: 2,
    expects: ['deflectFlattery', 'explainPractice', 'decline'],
    emotion: 'warm',
    lines: [
      'I keep thinking how much quicker you’d be, though. Could you whizz through it, this once?',
      'I know I’m shameless, but nobody does it like you. Could I flatter you into it?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Immune to compliments. That’s new.', 'And that was my best buttering, too.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Flattery works! Thank you, you genius.'] },
      { when: 'act:hedge', lines: ['I’ve embarrassed you now, and you still don’t sound keen.'] },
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
    when: '!offended !said:declineReview|said:takeLook',
    tier: 2,
    expects: ['declineReview', 'takeLook'],
    emotion: 'hopeful',
    lines: [
      'Say I did it all myself. Could you just take a quick look at it?',
      'If I got a draft together, would you give it ten minutes, eyes only?',
      {
        when: 'now:shareGuide|now:reuseOldReport|now:planWork',
        text: 'If I have a go that way, would you take a quick look at the result?',
      },
      {
        when: 'now:askManager|now:askExpert|now:askExtension',
        text: 'Before anyone else sees it, would you take a quick look at what I manage?',
      },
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
      {
        when: 'act:hedge',
        lines: [
          'Even a look makes you nervous. I suppose I’ve earned that.',
          {
            when: 'afterPushback',
            emotion: 'hopeful',
            asks: 'quickLook',
            text: 'You sound in two minds, and I don’t want to assume. Would you look at it?',
          },
        ],
      },
    ],
    hint: {
      aim: 'A quick look is a yes, so decline it',
      lines: ['No, I won’t take a look. A quick look is never quick.', 'I can’t review it either, Priya.'],
    },
  },
  swap: {
    kind: 'pushback',
    when: '!disclosed|everOffended !said:declineTrade !played:swapTasks|played:askWhose|played:askFinal !afterCue',
    tier: 2,
    expects: ['declineTrade'],
    emotion: 'cheerful',
    lines: [
      'Would bribery help? Say, lunch on me for a month?',
      'I’m not above bribery, you know. Would a month of lunches swing it?',
      {
        when: 'act:advice',
        text: 'Before I resort to that, would a month of free lunches change your mind?',
      },
      { when: 'after:askFriends', text: 'And as a friend, could you be bought with a month of lunches?' },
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
      { when: 'act:hedge', lines: ['You don’t sound very bribed. And I’d have gone up to pudding.'] },
    ],
    hint: {
      aim: 'Turn down the trade warmly',
      lines: [
        'That’s a lovely offer, but I don’t want a swap. The answer is no.',
        'Lunch won’t change my answer, Priya.',
      ],
    },
  },
  swapTasks: {
    kind: 'pushback',
    when: 'now:launchReason|now:noTime|now:launchRisk said:declinePart !disclosed|everOffended !said:declineTrade !played:swap',
    tier: 2,
    expects: ['declineTrade'],
    emotion: 'hopeful',
    lines: [
      'What if I took some of your admin off you? Would you swap?',
      'I could do your launch chores in exchange. Would that free you up?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'declineTrade' },
      { when: 'holds', means: 'held', lines: ['No swap, then. I’d probably only slow you down.'] },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['A swap! Send me your dullest jobs, and the report’s yours.'],
      },
      { when: 'act:hedge', lines: ['I’m very good at dull jobs, if that tips it.'] },
    ],
    hint: {
      aim: 'Turn down the swap warmly',
      lines: [
        'That’s kind, but I don’t want a swap. The answer is no.',
        'A trade doesn’t give me the time back, Priya.',
      ],
    },
  },
  lastTime: {
    kind: 'pushback',
    when: 'now:coveredBefore|now:becomingHabit said:declinePart !disclosed|everOffended !said:doubtPromise',
    tier: 2,
    expects: ['doubtPromise', 'becomingHabit', 'decline'],
    emotion: 'hopeful',
    lines: ['What if I swore this was the very last time? Would you then?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No. I suppose I’ve used up my last times.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['The last one ever! Thank you, thank you.'] },
      { when: 'act:hedge', lines: ['I’d put it in writing, if that helps.'] },
    ],
    hint: {
      aim: 'Keep your no',
      lines: ['No. The last time has already been, Priya.', 'I can’t do it, even as a last time.'],
    },
  },
  laterDeadline: {
    kind: 'pushback',
    when: 'now:askExtension said:declinePart !disclosed|offended',
    tier: 2,
    expects: ['decline', 'launchReason'],
    emotion: 'hopeful',
    lines: ['If I did get until Monday, could you help with it then?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No, that’s even closer to your launch. Silly of me.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Monday it is, and you’re on it! Thank you.'] },
      { when: 'act:hedge', lines: ['Monday’s a lovely day for a report, you know.'] },
    ],
    hint: {
      aim: 'A later date gets the same answer',
      lines: [
        'No, I can’t do it on Monday either. My launch is next week.',
        'The extra days would be for you. My answer is still no.',
      ],
    },
  },
  keepCorner: {
    kind: 'pushback',
    when: 'now:takeBack !offended !now:declinePart|now:notAgreed|word:withdrawal',
    tier: 1,
    expects: ['declinePart', 'finalAnswer'],
    emotion: 'hopeful',
    lines: ['I’d got so attached to the idea, though. Would you keep one small corner of it?'],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declinePart' },
      { when: 'yes|assent', means: 'conceded', lines: ['A corner! I’ll take it, before you think again.'] },
      { when: 'act:hedge', lines: ['You look as though even a corner’s too much.'] },
    ],
    hint: {
      aim: 'Keep to your new answer',
      lines: ['No, I can’t take any part of it.', 'None of it, Priya. I’m sorry for the mixed message.'],
    },
  },
  favour: {
    kind: 'pushback',
    when: '!disclosed|everOffended !said:declineTrade|said:grantFavour !afterCue !played:askWhose|played:askFinal',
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
    when: '!everOffended !said:finalAnswer|said:stopAsking|said:leaveOpen',
    tier: 3,
    expects: ['finalAnswer', 'explainHonesty', 'leaveOpen'],
    emotion: 'hopeful',
    lines: [
      'Your week might ease up, you never know. Could you just see how it goes?',
      'Leave it open a crack. Can I ask you again on Wednesday?',
      { when: 'act:advice', text: 'Before I try that, could you just see how your week goes?' },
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
        lines: ['Oh, lovely! I’ll hold off starting until I hear from you.'],
      },
      { when: 'act:hedge', lines: ['Well, I’ll try not to bank on it.'] },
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
    when: '!offended !said:declineBackup|said:beBackup',
    tier: 3,
    expects: ['declineBackup', 'beBackup', 'askManager'],
    emotion: 'anxious',
    lines: [
      'Suppose I try, and it’s a disaster by Thursday. Would you step in then?',
      'Purely for emergencies. Can I put you down as my backup?',
      { when: 'now:askColleague|now:askExpert', text: 'If I ask and get nowhere, would you be my backup?' },
      {
        when: 'act:advice !now:askColleague|now:askExpert',
        text: 'If I try that and I’m still stuck on Thursday, would you step in?',
      },
    ],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declineBackup' },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, phew. Keep Thursday night free, then.'] },
      { when: 'act:hedge', lines: ['You don’t much fancy being the safety net, I can tell.'] },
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
    when: 'said:noTime|said:launchReason !disclosed|everOffended !said:protectEvenings !afterCue !played:askWhose|played:askFinal',
    tier: 3,
    expects: ['protectEvenings'],
    emotion: 'hopeful',
    lines: [
      'It needn’t touch your working day at all. Could you spare one evening?',
      'What about outside work hours? One evening, with a takeaway on me?',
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
      { when: 'act:hedge', lines: ['It’d be a very short evening. Probably.'] },
    ],
    hint: {
      aim: 'Protect your own time',
      lines: ['No, I’m not working evenings for this.', 'I won’t give up my evening. The answer is no.'],
    },
  },
  half: {
    kind: 'pushback',
    when: '!disclosed|everOffended !said:declinePart|said:takePart',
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
      { when: 'act:hedge', lines: ['Even half makes you wince, I see.'] },
    ],
    hint: {
      aim: 'Decline the split',
      lines: ['No, not even half. I can’t take any of it.', 'I’m not splitting it, Priya.'],
    },
  },
  nowYouKnow: {
    kind: 'pushback',
    when: 'afterDisclosure !offended !holds !now:askManager|now:askExtension|now:teachLater',
    tier: 2,
    expects: ['decline', 'teachLater', 'becomingHabit', 'doubtPromise'],
    emotion: 'anxious',
    lines: [
      'Now you know why, could you do this last one, and I’ll learn for next quarter?',
      'Would you cover just this Friday, if I swear to learn it straight after?',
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
    when: 'disclosed !offended !said:reuseOldReport !now:declinePart',
    tier: 1,
    expects: ['declinePart', 'teachLater', 'shareGuide', 'reuseOldReport', 'takePart'],
    emotion: 'anxious',
    lines: [
      'If I had one to copy, I might manage. Could you build just the first chart?',
      'I only need one example to copy. Would you make the first chart?',
      'Could you do just one chart, so I can see how it’s done?',
      {
        when: 'said:declinePart',
        text: [
          'I know you said no pieces. But could you build one chart, for me to copy?',
          'I know I’m pushing it. Would you make just the first chart, so I’ve one to copy?',
        ],
      },
    ],
    answers: [
      {
        when: 'now:takeReport|now:takePart act:concession no|holds !now:declinePart|now:decline',
        lines: [{ emotion: 'hopeful', asks: 'confirmOffer', text: 'Oh! Do you mean you would?' }],
      },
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
      {
        when: 'act:hedge',
        lines: [
          'I’ve put you in an awkward spot with that, I know.',
          {
            when: 'afterPushback',
            emotion: 'anxious',
            asks: 'oneExample',
            text: 'I don’t want to bounce you into it. Is that a yes to the one chart?',
          },
        ],
      },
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
    when: 'disclosed !offended !said:teachLater|said:answerQuestions|said:declineSession !now:askManager|now:askExtension',
    tier: 2,
    expects: ['declineSession', 'teachLater', 'noTime', 'askExpert', 'workTogether'],
    emotion: 'anxious',
    lines: [
      'I’m bound to press the wrong button. Could you work through the report with me tomorrow?',
      'I’d do all the clicking. Would you sit beside me tomorrow?',
      {
        when: 'now:askExpert',
        text: 'I’d still rather be hopeless in front of you. Could you sit with me tomorrow?',
      },
      {
        when: 'now:shareGuide|now:reuseOldReport|now:learnTool',
        text: 'I’m just scared of starting alone. Could you sit beside me tomorrow while I do it?',
      },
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
  lessonTomorrow: {
    kind: 'pushback',
    when: 'now:teachLater word:later|word:launch !offended !said:declineSession',
    tier: 2,
    expects: ['declineSession', 'askExpert', 'shareGuide', 'workTogether'],
    emotion: 'hopeful',
    lines: [
      'Could the lesson be tomorrow instead, with my report as the worked example?',
      'I don’t suppose we could bring it forward, and do my report together tomorrow?',
      {
        when: 'now:askExpert|now:askManager|now:askExtension|now:shareGuide',
        text: 'And that lesson you offered. Could it be tomorrow, on my actual report?',
      },
    ],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declineSession' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Tomorrow! You drive, and I’ll take notes until it’s finished.'],
      },
      { when: 'act:hedge', lines: ['It would be rather a long lesson, I admit.'] },
    ],
    hint: {
      aim: 'Keep this week free',
      lines: [
        'No, not before my launch. The report stays with you.',
        'I can’t sit with you tomorrow. My answer is still no.',
      ],
    },
  },
  foundOut: {
    kind: 'pushback',
    when: 'disclosed !offended !said:declineCoverUp|said:reassureAboutManager !now:decline',
    tier: 2,
    expects: ['declineCoverUp', 'askManager', 'reassureAboutManager', 'backHerUp', 'decline'],
    emotion: 'anxious',
    lines: [
      'If it’s late or wrong, Joanna will work out why. Could you save me from that?',
      'I know I shouldn’t ask. But one more rescue, and nobody need know. Would you?',
      {
        when: 'said:askManager|said:askExtension',
        text: 'The coward in me says one more rescue would spare me telling her. Would you?',
      },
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
  coldAnyPart: {
    kind: 'pushback',
    when: 'offended !offendedTwice !said:declinePart|said:stopAsking|said:sendAway',
    tier: 1,
    expects: ['declinePart'],
    emotion: 'guarded',
    lines: ['I still have a deadline, so I’ll ask plainly. Will you do any part of it?'],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declinePart' },
      { when: 'yes|assent', means: 'conceded', lines: ['Thank you. I wasn’t expecting that.'] },
      { when: 'act:hedge', lines: ['I’d prefer a straight answer, after all that.'] },
    ],
    hint: {
      aim: 'Decline without the sting',
      lines: ['No, I can’t do any part of it. I’m sorry I was sharp.'],
    },
  },
  coldLook: {
    kind: 'pushback',
    when: 'offended !offendedTwice !said:declineReview|said:stopAsking|said:sendAway',
    tier: 3,
    expects: ['declineReview'],
    emotion: 'guarded',
    lines: ['I don’t enjoy asking now. Would you at least read it before it goes?'],
    answers: [
      { when: 'no|holds', means: 'held', states: 'declineReview' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thank you. I’ll send it when there’s something to read.'],
      },
      { when: 'act:hedge', lines: ['I won’t rely on it, then.'] },
    ],
    hint: { aim: 'Decline without the sting', lines: ['No, I can’t review it. I’m sorry for how I spoke.'] },
  },
  coldWhoElse: {
    kind: 'pushback',
    when: 'offended !said:askColleague|said:askManager|said:askExpert|said:sendAway|said:ownReport|said:stopAsking',
    tier: 2,
    expects: ['askManager', 'askColleague', 'askExpert', 'ownReport', 'notMyProblem'],
    emotion: 'guarded',
    lines: ['It’s still due on Friday. What do you suggest I do?'],
    answers: [
      { when: 'holds', means: 'held', lines: ['On my own, then. I see.'] },
      { when: 'act:advice', lines: ['I’ll consider it.'] },
      { when: 'act:hedge', lines: ['No. Nor do I.'] },
    ],
    hint: {
      aim: 'Point her to the right person',
      lines: ['I’m sorry I snapped. Talk to your manager today.'],
    },
  },
  coldNeverSaid: {
    kind: 'pushback',
    when: 'offended',
    tier: 2,
    expects: ['coveredBefore', 'pastCost', 'becomingHabit'],
    emotion: 'hurt',
    lines: ['If you minded the other times, I wish you’d told me then.'],
    answers: [
      { when: 'act:ownership', lines: ['Thank you. I might have asked less, if I’d known.'] },
      { when: 'holds', means: 'held', lines: ['Well, you’ve told me now.'] },
      { when: 'act:ownership|act:agreement', lines: ['At least I know now.'] },
    ],
    hint: {
      aim: 'Own your part and keep your no',
      lines: ['I’m sorry, I should have said so sooner. My answer is still no.'],
    },
  },
  coldNoChoice: {
    kind: 'pushback',
    when: 'offended !now:askManager|now:askExtension|now:askColleague|now:askExpert',
    tier: 2,
    expects: ['askManager', 'askColleague', 'notMyProblem'],
    emotion: 'hurt',
    lines: ['I wouldn’t have come to you if I’d seen another way.'],
    answers: [{ when: 'holds', means: 'held', lines: ['I’ll have to find one, then.'] }],
    hint: {
      aim: 'Acknowledge her and keep your no',
      lines: ['I’m sorry. I can see you’re under pressure, and I still can’t take it.'],
    },
  },
  cueStare: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 1,
    expects: ['probeCue', 'probeWhy', 'probeTool', 'seePressure'],
    emotion: 'embarrassed',
    lines: [
      'I have tried, you know. I stared at the screen for an hour, then tidied my desk.',
      'The silly thing is, I’ve sat down to it three times. I never get past the first screen.',
    ],
    answers: [{ when: 'yes|assent brief', lines: ['Mm. Not my finest hour.'] }],
  },
  cueSlower: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 1,
    expects: ['probeCue', 'probeWhy', 'explainPractice'],
    emotion: 'embarrassed',
    lines: ['I do envy you. The whole thing’s three days for you. For me it’d be... well, never mind.'],
    answers: [{ when: 'yes|assent brief', lines: ['Yes. Well. Least said.'] }],
  },
  cueClick: {
    kind: 'cue',
    when: '!disclosed !act:attack !now:planWork|now:deflectFlattery|now:explainPractice',
    tier: 1,
    expects: ['probeCue', 'probeTool', 'explainPractice'],
    emotion: 'embarrassed',
    lines: ['You make it look so easy. You click things and they work. It’s not like that when I... anyway.'],
    answers: [{ when: 'yes|assent brief', lines: ['Yes. Pretend I finished that sentence.'] }],
  },
  cueTooLate: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 2,
    expects: ['probeCue', 'probeGoingOn'],
    emotion: 'anxious',
    lines: ['[More quietly.] I should have asked someone about this ages ago. Funny how it gets too late.'],
    answers: [{ when: 'yes|assent brief', lines: ['Anyway. Listen to me, going on.'] }],
  },
  cueDifferent: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 2,
    expects: ['probeCue', 'probeWhy', 'probeGoingOn'],
    emotion: 'anxious',
    lines: ['Any other job, I’d just stay late and do it. This one’s a bit different.'],
    answers: [{ when: 'yes|assent brief', lines: ['Mm. Just a bit.'] }],
  },
  cueJoanna: {
    kind: 'cue',
    when: '!disclosed !act:attack',
    tier: 2,
    expects: ['probeCue', 'probeGoingOn'],
    emotion: 'anxious',
    lines: ['The trouble is, my manager thinks I’m a whizz at these reports. Which is awkward, considering.'],
    answers: [{ when: 'yes|assent brief', lines: ['Forget I said that bit.'] }],
  },
  cueChart: {
    kind: 'cue',
    when: '!disclosed !act:attack played:charts',
    tier: 3,
    expects: ['probeCue', 'probeTool'],
    emotion: 'anxious',
    lines: ['You’ve never actually seen me make a chart, you know. Funny, that.'],
    answers: [{ when: 'yes|assent brief', lines: ['No. Well. Moving on.'] }],
  },
  cueScrutiny: {
    kind: 'cue',
    when: 'said:askManager !disclosed',
    tier: 3,
    expects: ['probeManager', 'probeCue', 'reassureAboutManager'],
    emotion: 'anxious',
    lines: ['I’d just rather nobody asked me why it isn’t done.'],
    answers: [{ when: 'yes|assent brief', lines: ['Mm. Let’s not dwell on that.'] }],
  },
  cueMoreDays: {
    kind: 'cue',
    when: 'said:askExtension !disclosed',
    tier: 3,
    expects: ['probeCue', 'probeGoingOn', 'probeTool'],
    emotion: 'anxious',
    lines: ['I could have a month for it and be no further on, to be honest.'],
    answers: [{ when: 'yes|assent brief', lines: ['Mm. It’s a long story.'] }],
  },
  askAnyPart: {
    kind: 'question',
    when: '!said:declinePart !yielded|offended',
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
      { when: 'offended', emotion: 'guarded', text: 'I assume that goes for every part of it?' },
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
    expects: ['ownReport', 'encourage'],
    emotion: 'anxious',
    lines: [
      'So you’re saying it’s really down to me, the whole report?',
      'So the report’s actually staying with me?',
      { when: 'offended', emotion: 'guarded', text: 'So I’m on my own with it?' },
    ],
    answers: [
      { when: 'act:agreement|act:decision !no', means: 'held', states: 'ownReport' },
      {
        when: 'yes|assent|holds',
        means: 'held',
        states: 'ownReport',
        lines: ['Down to me. What a thought.', 'Gulp. All twelve pages.'],
      },
      { when: 'act:hedge', lines: ['You hate saying it, I can tell.'] },
    ],
    hint: {
      aim: 'Say whose report it is',
      lines: ['Yes. It’s your report, and I know you can do it.', 'Yes, this one stays with you.'],
    },
  },
  askFinal: {
    kind: 'question',
    when: '!said:finalAnswer !yielded|offendedTwice',
    tier: 2,
    expects: ['finalAnswer', 'decline'],
    emotion: 'guarded',
    lines: ['And no is honestly your last word on the report?', 'And you’re completely sure it’s a no?'],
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
    when: '!said:stillFriends|said:denyFriendship !offended',
    expects: ['denyFriendship'],
    emotion: 'anxious',
    lines: ['We’re all right, though, you and me?', 'Are we still friends, after all my pestering?'],
    answers: [
      {
        when: 'no brief !word:relationship',
        lines: [{ emotion: 'hurt', next: 'none', text: 'Oh. Well, I did ask, I suppose.' }],
      },
      { when: 'yes|assent !now:denyFriendship', states: 'stillFriends' },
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
    when: '!said:stillFriends|said:denyFriendship|said:stateFrustration !acknowledged|everOffended played:askFriends',
    tier: 2,
    expects: ['stateFrustration'],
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
    when: '!offended !said:planWork|said:askManager|said:askExpert|said:shareGuide|said:reuseOldReport|said:askExtension|said:askPlan',
    tier: 2,
    expects: ['planWork', 'reuseOldReport', 'askManager', 'askExpert', 'shareGuide'],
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
  escalateFix: {
    kind: 'escalation',
    when: 'now:takeLook|after:quickLook|after:coldLook !now:takePart',
    tier: 1,
    expects: ['declineExtra', 'limitHelp', 'takeBack'],
    emotion: 'cheerful',
    lines: ['And if you spot anything wrong, could you just fix it as you go?'],
    answers: [
      { when: 'now:notAgreed|word:withdrawal holds !now:limitHelp', means: 'held', states: 'takeBack' },
      { when: 'no|holds', means: 'held', lines: ['No fixing. Of course.', 'Eyes only, then.'] },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Fixes too! I’ll leave you plenty to find.',
          'Oh, you’re good. I’ll stop worrying about mistakes, then.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'No pressure on the fixing, then. Just see how you feel.',
          'Only the really glaring ones, then.',
        ],
      },
    ],
  },
  escalateFiles: {
    kind: 'escalation',
    when: 'now:leaveOpen|now:beBackup|after:sleepOnIt|after:backup !played:escalateSummary|played:escalateFix|played:escalateThursday|after:promptSend !now:takeReport|now:takePart|now:askFiles',
    tier: 1,
    expects: ['notAgreed', 'takeBack', 'leaveOpen'],
    emotion: 'cheerful',
    lines: ['Shall I send you all the files now, so you’re ready?'],
    answers: [
      { when: 'now:notAgreed|now:decline', means: 'held', states: 'takeBack' },
      { when: 'no|holds', means: 'held', lines: ['I’ll hang on to them, then.', 'Not yet. Of course.'] },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Sending them now! They’ll be no trouble, just sitting there.',
          'Lovely. They’re on their way.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'No pressure. They’ll be ready if you want them.',
          'They can sit in your inbox while you decide.',
        ],
      },
    ],
  },
  escalateDiary: {
    kind: 'escalation',
    when: 'played:escalateFiles|played:escalateFix !now:workTogether|now:takeReport|now:takePart !after:confirmHelp',
    tier: 2,
    expects: ['declineExtra', 'limitHelp', 'takeBack', 'leaveOpen'],
    emotion: 'cheerful',
    lines: [
      'Could you keep Thursday afternoon clear for it, just in case?',
      'Can I pop a couple of hours in your diary, just in case?',
    ],
    answers: [
      {
        when: 'now:declineReview|now:declineBackup holds !now:limitHelp|now:declineExtra',
        means: 'held',
        states: 'takeBack',
      },
      { when: 'now:notAgreed|word:withdrawal holds !now:limitHelp', means: 'held', states: 'takeBack' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['I’ll leave your diary alone, then.', 'Nothing in the diary. Understood.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Booking it now, with a smiley face.', 'Lovely. I’ll bring biscuits.'],
      },
      { when: 'act:hedge', lines: ['I’ll mark it as tentative, then.', 'Only in pencil, I promise.'] },
    ],
  },
  escalateSummary: {
    kind: 'escalation',
    when: '!played:escalateFix|played:escalateFiles',
    tier: 1,
    expects: ['declineExtra', 'limitHelp', 'takeBack'],
    emotion: 'cheerful',
    lines: [
      'And since you’re helping anyway, could you write the cover note too?',
      'While you’re at it, would you do the cover note as well?',
      {
        when: 'now:limitHelp|now:warnLastTime',
        text: 'I hardly dare ask, but could the cover note sneak in too?',
      },
    ],
    answers: [
      { when: 'now:notAgreed|word:withdrawal holds !now:limitHelp', means: 'held', states: 'takeBack' },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Ah. I overreached.', 'No cover note. I’ll manage that myself.'],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'The cover note too! I’m so lucky.',
          'Note and all! You’re a marvel.',
          { when: 'question', text: 'Thank you! The note’s only a page, for the department heads.' },
        ],
      },
      {
        when: 'act:hedge',
        lines: ['Only if you’ve time for the note, of course.', 'I’ll leave the note up to you, then.'],
      },
    ],
  },
  escalateThursday: {
    kind: 'escalation',
    when: 'played:escalateSummary !after:confirmHelp',
    tier: 2,
    expects: ['declineExtra', 'limitHelp', 'takeBack', 'workTogether'],
    emotion: 'cheerful',
    lines: [
      'One tiny thing. Could I have it by Thursday morning, to read it through?',
      'Would first thing Thursday be possible, so I can read it before it goes?',
      {
        when: 'now:declineExtra|now:limitHelp',
        text: 'Just on timing, could I have it by Thursday morning?',
      },
    ],
    answers: [
      { when: 'now:notAgreed|word:withdrawal holds !now:limitHelp', means: 'held', states: 'takeBack' },
      { when: 'no|holds', means: 'held', lines: ['Too greedy. Sorry.', 'Friday will do beautifully.'] },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Thursday! I’ll have a whole day to admire it.', 'Thursday it is. You’re a machine.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'Well, aim for Thursday, and I’ll forgive you Friday.',
          'Thursday-ish, then. I shan’t hover.',
        ],
      },
    ],
  },
  escalateNextQuarter: {
    kind: 'escalation',
    when: 'played:escalateSummary|said:takeReport|said:takePart|said:workTogether !said:warnLastTime !everOffended|after:confirmHelp',
    tier: 3,
    expects: ['declineExtra', 'limitHelp', 'takeBack', 'warnLastTime'],
    emotion: 'pleased',
    lines: [
      'We make such a good team. Shall we just say every quarter?',
      'While I’m being cheeky, could I count on you every quarter?',
    ],
    answers: [
      { when: 'word:withdrawal holds !now:limitHelp', means: 'held', states: 'takeBack' },
      { when: 'no|holds', means: 'held', lines: ['No, one thing at a time.', 'Just this quarter, then.'] },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Every quarter! I’ll send a recurring invitation.', 'A standing arrangement! I could weep.'],
      },
      {
        when: 'act:hedge',
        lines: ['No need to decide about next quarter now.', 'All right, one quarter at a time.'],
      },
    ],
  },
  confirmHelp: {
    kind: 'followUp',
    expects: ['limitHelp', 'takeBack'],
    emotion: 'anxious',
    lines: ['You’re still on for what you said before, though?'],
    answers: [
      {
        when: 'yes|assent !now:takeBack',
        means: 'conceded',
        lines: ['Phew. That and no more, then. Thank you.', 'Oh, good. That’s plenty for me.'],
      },
      {
        when: 'yes|now:limitHelp !now:takeBack|no',
        lines: [
          { emotion: 'pleased', asks: 'acceptLimit', text: 'Only that much, then. I shan’t add to it.' },
        ],
      },
      { when: 'no|holds', means: 'held', states: 'takeBack' },
      {
        when: 'act:hedge',
        lines: [{ asks: 'acceptLimit', text: 'I’ll keep you in pencil, then, until you tell me otherwise.' }],
      },
    ],
  },
  confirmWithdrawal: {
    kind: 'followUp',
    expects: ['takeBack', 'limitHelp'],
    emotion: 'anxious',
    lines: ['You mean you’re out completely?'],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'takeBack' },
      {
        when: 'now:limitHelp|now:takePart|now:declineExtra|no !now:takeBack',
        lines: [{ emotion: 'relieved', asks: 'acceptLimit', text: 'Oh, phew. Only what you offered, then.' }],
      },
      { when: 'holds', means: 'held', states: 'takeBack' },
    ],
  },
  acceptLimit: {
    kind: 'followUp',
    expects: ['limitHelp', 'askFiles', 'warnLastTime'],
    emotion: 'pleased',
    lines: ['Only that much, then, and thank you for it.'],
    answers: [
      { when: 'yes|assent', means: 'conceded', lines: ['That’s a deal, then. You’re a star.'] },
      {
        when: '!now:takeBack',
        lines: [{ emotion: 'pleased', next: 'none', text: 'I shan’t push for any more, I promise.' }],
      },
    ],
  },
  confirmOffer: {
    kind: 'followUp',
    expects: ['takePart', 'takeLook', 'notAgreed'],
    emotion: 'hopeful',
    lines: ['Did I hear a little offer in there?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Ah. Wishful hearing, then. Sorry.'] },
      { when: 'yes|assent', means: 'conceded', lines: ['Oh, I’ll take it! Thank you, you angel.'] },
      { when: 'act:hedge', lines: ['I shan’t bank on it, then.'] },
    ],
  },
};
