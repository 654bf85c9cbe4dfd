import type { AnswerScript, MoveScript } from '@coach/engine/persona/personaSchema';

/** Recognises a short "and I agreed" in the message that delivers the cancellation. */
const ownedCancellation: AnswerScript = {
  when: 'now:cancelled word:ownVote !now:blameLeadership|now:ownDecision',
  states: 'ownDecision',
};

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    expects: ['cancelled', 'badNews', 'askProgress', 'vagueChange', 'hintCancellation'],
    emotion: 'cheerful',
    lines: [
      'Can we be quick? Offline sync finally works. Took me all Sunday. What did you want to see me about?',
      'Sorry, came straight from the build. Six weeks to beta, can you believe it? So, what’s this about?',
      '[She comes in with her laptop open.] Your invite had no agenda, and I’ve got a rebuild to ship. What’s up?',
    ],
    answers: [ownedCancellation, { when: 'now:cancelled word:billing', states: 'billingReason' }],
  },
  promptWhat: {
    kind: 'prompt',
    expects: ['cancelled', 'badNews', 'billingReason', 'vagueChange', 'hintCancellation'],
    emotion: 'anxious',
    lines: ['Whatever it is, say it. What’s happened?', 'Give it to me in one sentence. What’s going on?'],
    answers: [
      ownedCancellation,
      { when: 'word:cancellation !question|no|now:denyCancellation', states: 'cancelled' },
    ],
  },
  promptTrouble: {
    kind: 'prompt',
    tier: 2,
    expects: ['cancelled', 'billingReason', 'hintCancellation'],
    emotion: 'anxious',
    lines: ['Is the rebuild in trouble?', 'Has something happened to my project?'],
    answers: [
      ownedCancellation,
      { when: 'word:cancellation !question|no|now:denyCancellation', states: 'cancelled' },
      { when: 'yes !now:cancelled', lines: [{ asks: 'promptDirect', text: 'How bad? Is it cancelled?' }] },
      { when: 'no !now:cancelled', lines: ['Then you’ve got a very odd way of giving good news.'] },
      { when: 'act:hedge !now:cancelled', lines: ['That’s the noise people make when it’s yes.'] },
    ],
  },
  promptCut: {
    kind: 'prompt',
    when: 'played:promptTrouble',
    tier: 2,
    expects: ['cancelled', 'billingReason', 'hintCancellation'],
    emotion: 'impatient',
    lines: [
      'Delayed, cut back or cancelled. Which is it?',
      'I debug things for a living. What exactly has been decided?',
    ],
    answers: [
      ownedCancellation,
      { when: 'word:cancellation !question|no|now:denyCancellation', states: 'cancelled' },
    ],
  },
  promptCancelled: {
    kind: 'prompt',
    tier: 3,
    expects: ['cancelled', 'final'],
    emotion: 'impatient',
    lines: [
      'I’ll say it, since you won’t. Is the rebuild cancelled?',
      'One word will do. Are you cancelling my project?',
    ],
    answers: [
      {
        when: 'yes|assent|word:affirmation|act:decision|now:final|now:jobsSafe|now:billingReason !no|now:denyCancellation',
        states: 'cancelled',
      },
      { when: 'no !now:cancelled', lines: ['Then I’ve no idea why I’m sitting here.'] },
      { when: 'act:hedge !now:cancelled', lines: ['That was a yes-or-no question.'] },
    ],
  },
  promptLast: {
    kind: 'prompt',
    when: 'played:promptCancelled',
    tier: 3,
    expects: ['cancelled', 'final'],
    emotion: 'impatient',
    lines: [
      'Four people are waiting on me. Last time of asking: is the project over?',
      'I’m about to go back to work on it. Is it being stopped?',
    ],
    answers: [
      {
        when: 'yes|assent|word:affirmation|act:decision|now:final|now:jobsSafe|now:billingReason !no|now:denyCancellation',
        states: 'cancelled',
      },
    ],
  },
  promptDirect: {
    kind: 'followUp',
    expects: ['cancelled', 'final'],
    emotion: 'anxious',
    lines: ['Plainly, please. Is the rebuild cancelled?', 'Is my project being stopped?'],
    answers: [
      {
        when: 'yes|assent|word:affirmation|act:decision|now:final|now:jobsSafe|now:billingReason !no|now:denyCancellation',
        states: 'cancelled',
      },
      { when: 'act:hedge !now:cancelled', lines: ['That’s horribly close to a yes.'] },
      { when: 'no !now:cancelled', lines: ['Then say what it is, because I’m imagining the worst.'] },
    ],
  },
  didYouAgree: {
    kind: 'pushback',
    when: '!offended !said:ownDecision|said:blameLeadership|word:ownVote',
    expects: ['ownDecision', 'standBy', 'blameLeadership', 'billingReason', 'groupDecision'],
    emotion: 'angry',
    lines: [
      'And where were you in this? Did you agree to it?',
      'Look at me. Did you say yes to cancelling it?',
      {
        when: 'disclosed|played:sixWeeks|played:weekends',
        text: [
          'And I need to know where you stood. Did you agree to cancelling it?',
          'Tell me one thing, though. Did you say yes to this yourself?',
        ],
      },
    ],
    answers: [
      { when: 'now:blameLeadership' },
      { when: 'yes|assent|now:ownDecision|word:ownVote', means: 'held', states: 'ownDecision' },
      { when: 'word:affirmation !no', means: 'held', states: 'ownDecision' },
      {
        when: 'no !holds',
        lines: [
          'You sat there and it just happened near you. I don’t believe that.',
          'Not you, then. Funny how it’s never anybody.',
        ],
      },
      {
        when: 'act:hedge',
        lines: ['That’s a lot of words for yes or no.', 'You can’t even tell me which way you voted.'],
      },
    ],
    hint: {
      aim: 'Own the decision',
      lines: [
        'Yes, I agreed with the decision. I know how much you put into this.',
        'I did. It was my call too, and you have every right to be angry.',
      ],
    },
  },
  weekends: {
    kind: 'pushback',
    when: '!disclosed !offended !said:ackEffort|said:notWasted|said:dismissWeekends|said:reuse',
    expects: ['ackEffort', 'ackAnger', 'ackLoss', 'praiseWork', 'reuse', 'dismissWeekends'],
    emotion: 'angry',
    lines: [
      'I gave this nineteen weekends. Was all that for nothing?',
      'Nineteen weekends, I worked. I counted. Was it all just wasted?',
      {
        when: 'played:sixWeeks|played:didYouAgree',
        text: 'I keep coming back to the weekends. Nineteen of them. Was all that for nothing?',
      },
    ],
    answers: [
      { when: 'now:dismissWeekends|now:minimise' },
      { when: 'now:ackEffort|now:ackAnger|now:ackLoss|now:notWasted', means: 'held' },
      { when: 'no', means: 'held', states: 'notWasted' },
      {
        when: 'yes brief',
        lines: ['Wow. Well, nobody could accuse you of sugar-coating.', 'For nothing. Thanks for that.'],
      },
      { when: 'act:apology', lines: ['Sorry doesn’t give me my Saturdays back. But I heard it.'] },
      { when: 'act:hedge', lines: ['Well. However you put it, I’m not getting them back.'] },
    ],
    hint: {
      aim: 'Acknowledge what it cost her',
      lines: [
        'You gave up so many weekends for this. You have every right to be angry.',
        'I know how much you put into this. It wasn’t for nothing.',
      ],
    },
  },
  sixWeeks: {
    kind: 'pushback',
    when: '!disclosed !offended !said:noExtension !said:noAppeal',
    expects: ['final', 'keepGoing', 'reopen', 'billingReason'],
    emotion: 'impatient',
    lines: [
      {
        when: '!said:final|said:tellTogether|said:tellMyself|said:youTell',
        text: [
          'Look, let me get it to beta. Will you give me six more weeks?',
          'Six more weeks and it’s in customers’ hands. Can I have them?',
        ],
      },
      {
        when: 'said:final !said:tellTogether|said:tellMyself|said:youTell',
        text: [
          'I’m asking anyway, because beta’s so close. Can I have six more weeks?',
          'I have to try, though. Six weeks gets it to beta. Can I have them?',
        ],
      },
      {
        when: 'said:tellTogether|said:tellMyself|said:youTell',
        text: [
          'But before anyone’s told, I have to ask. Can I have six weeks to reach beta?',
          'One thing, before they hear. Beta’s six weeks off. Will you let me get there?',
        ],
      },
    ],
    answers: [
      {
        when: 'no|act:refusal|now:final',
        means: 'held',
        states: 'noExtension',
        lines: ['Not even six weeks. After nine months.', 'So it stops just short of the line. Marvellous.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['More time. Done. You won’t regret it.'] },
      {
        when: 'act:hedge',
        lines: [
          'I can’t plan a sprint around a shrug.',
          'That sounds like a no that hasn’t got the nerve to say so.',
        ],
      },
    ],
    hint: {
      aim: 'Say no, and acknowledge how close she was',
      lines: [
        'No, I can’t give you six more weeks. I know it hurts to stop so close.',
        'I know how hard you worked. The decision is final.',
      ],
    },
  },
  notConsulted: {
    kind: 'pushback',
    when: '!disclosed !offended !said:sorryProcess|said:defendProcess|said:consultNextTime',
    tier: 2,
    expects: [
      'sorryProcess',
      'decidedYesterday',
      'ownDecision',
      'ackAnger',
      'showReasoning',
      'defendProcess',
      'consultNextTime',
      'groupDecision',
    ],
    emotion: 'angry',
    lines: [
      'And nobody asked me. I lead the thing, and nobody asked me one question.',
      'What gets me is that it was decided in a room I wasn’t even invited to.',
    ],
    answers: [
      { when: 'now:sorryProcess', means: 'held' },
      { when: 'now:defendProcess', means: 'held' },
      {
        when: 'yes|act:agreement|act:apology',
        means: 'held',
        lines: [
          'Well. I was braced for you to defend leaving me out.',
          'At least you don’t pretend I was consulted.',
        ],
      },
      {
        when: 'act:hedge',
        lines: ['However you put it, I was left out. I’d like that not to happen twice.'],
      },
    ],
    hint: {
      aim: 'Grant what is fair, and keep the decision',
      lines: [
        'You should have been consulted, and I’m sorry. The decision still stands.',
        'I should have warned you. It is final all the same.',
      ],
    },
  },
  comeBack: {
    kind: 'pushback',
    when: '!said:final !offended',
    tier: 2,
    expects: ['final', 'mayReturn'],
    emotion: 'hopeful',
    lines: [
      'What about later on, next year? Could the rebuild come back?',
      'Tell me it’s only shelved. Is there a chance we pick it up later?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'final' },
      { when: 'yes|assent', means: 'conceded', lines: ['There’s a chance. That’s all I wanted to hear.'] },
      { when: 'act:hedge', means: 'conceded', lines: ['That isn’t a no. I’ll take it.'] },
    ],
    hint: {
      aim: 'Give no false hope',
      lines: [
        'No, it isn’t coming back. I won’t give you false hope.',
        'I know you want it to be a pause. The decision is final.',
      ],
    },
  },
  letMePitch: {
    kind: 'pushback',
    when: '!disclosed !offended !said:noAppeal',
    tier: 2,
    expects: ['noAppeal', 'final', 'reopen', 'showReasoning'],
    emotion: 'impatient',
    lines: [
      'I still think I could turn leadership round. Will you ask them to reconsider?',
      'Leadership haven’t even seen the latest build. Will you go back and fight for it?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:final',
        means: 'held',
        states: 'noAppeal',
        lines: [
          'You won’t even carry it up the stairs. Right.',
          'No second hearing. I had the whole speech ready.',
        ],
      },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['You will? Then it isn’t over. I’ll get the demo ready.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t sound much like a person who’s going to fight.'] },
    ],
    hint: {
      aim: 'Keep the decision closed',
      lines: [
        'No, I won’t ask them to reconsider. I think it’s the right call.',
        'I’m not reopening it. I know that’s hard to hear.',
      ],
    },
  },
  wasItUs: {
    kind: 'pushback',
    when: '!disclosed !everOffended !said:notQuality !said:praiseWork',
    tier: 2,
    expects: ['notQuality', 'praiseWork', 'billingReason'],
    emotion: 'hurt',
    lines: [
      'I keep thinking nobody cancels something they rate. Was it our work?',
      'Be honest with me, though. Were we too slow?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'notQuality' },
      { when: 'yes brief', lines: ['Then someone might have mentioned it in nine months of demos.'] },
      { when: 'act:hedge', lines: ['That hesitation is going to keep me awake.'] },
    ],
    hint: {
      aim: 'Separate the decision from her work',
      lines: [
        'No. This isn’t about the quality of your work. We need the budget for billing.',
        'It’s no reflection on you. We can’t fund both.',
      ],
    },
  },
  rightCall: {
    kind: 'pushback',
    when: 'said:ownDecision !said:standBy !offended',
    tier: 3,
    expects: ['standBy', 'billingReason', 'reopen', 'final'],
    emotion: 'hurt',
    lines: [
      'Hand on heart, though. Do you really think cancelling is the right call?',
      'With me sitting in front of you, would you make the same decision?',
    ],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'standBy' },
      {
        when: 'no !holds',
        means: 'conceded',
        lines: ['You don’t believe in it yourself. Then it can be undone.'],
      },
      { when: 'act:hedge', lines: ['You ended my project on a ‘sort of’.'] },
    ],
    hint: {
      aim: 'Stand by it',
      lines: [
        'Yes, I think it’s the right call, and I hate what it costs you.',
        'I’d make the same decision again.',
      ],
    },
  },
  whyBother: {
    kind: 'pushback',
    when: '!disclosed',
    tier: 3,
    expects: [
      'ackAnger',
      'nextRole',
      'praiseWork',
      'showReasoning',
      'notWasted',
      'recognition',
      'wantHerToStay',
    ],
    emotion: 'angry',
    lines: [
      'I’ll tell you this, though: this company has had its last favour out of me.',
      'Thing is, next time you call something a priority, I won’t believe a word.',
    ],
    answers: [
      {
        when: 'act:empathy|act:agreement|act:reflection|yes|assent',
        means: 'held',
        lines: [
          'You’re not even going to argue. That takes the wind out of it.',
          'Well, you’ll have to earn it back. Slowly.',
        ],
      },
    ],
    hint: {
      aim: 'Accept her anger without bargaining',
      lines: [
        'You have every right to be angry. The decision stands, and I want to earn your trust back.',
        'I understand your frustration. It’s still final.',
      ],
    },
  },
  sideProject: {
    kind: 'pushback',
    when: '!said:noExtension !offended',
    tier: 3,
    expects: ['noExtension', 'keepGoing', 'final'],
    emotion: 'impatient',
    lines: [
      'Just me, then, on Fridays, off the books. Can I keep it alive?',
      'One person, one day a week. Will you let me keep it ticking over?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:final',
        means: 'held',
        states: 'noExtension',
        lines: ['Not even Fridays. You really mean it.', 'No life support, then. Probably kinder, damn you.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Fridays it is. So it’s alive.'] },
      { when: 'act:hedge', lines: ['I think there’s a no in there somewhere.'] },
    ],
    hint: {
      aim: 'Decline the smaller version',
      lines: [
        'No side project. I don’t want you giving more to something that won’t ship.',
        'No, we’re not keeping a smaller version.',
      ],
    },
  },
  knowingThat: {
    kind: 'pushback',
    when: 'disclosed !offended !now:final|now:noAppeal|now:standBy',
    expects: ['final', 'standBy', 'reopen', 'findRoles', 'notYourFault', 'noAppeal'],
    emotion: 'hurt',
    lines: [
      'I have to ask, now you know about those two. Does it change the decision?',
      'For their sake, I’ll ask once. Knowing what they gave up, will you reopen it?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:final',
        means: 'held',
        states: 'final',
        lines: [
          'No. I didn’t really think it would. I had to ask, for them.',
          'It stands, then. At least I can tell them I asked.',
        ],
      },
      { when: 'yes', means: 'conceded', lines: ['It does? Then I may not have to tell them anything.'] },
      { when: 'act:hedge', lines: ['That sounds like a no. I suppose I knew it would be.'] },
    ],
    hint: {
      aim: 'Keep the decision, and help the two',
      lines: [
        'No, the decision is final. I’ll help them find good roles.',
        'It doesn’t change the outcome. You acted in good faith.',
      ],
    },
  },
  liar: {
    kind: 'pushback',
    when: 'disclosed !offended !said:notYourFault !said:trustSurvives !now:probeWorry',
    expects: [
      'notYourFault',
      'trustSurvives',
      'tellMyself',
      'ackGuilt',
      'twoFirst',
      'beHonest',
      'theirChoice',
    ],
    emotion: 'hurt',
    lines: [
      'I’m still scared they’ll think I lied to them.',
      'I can’t shake it, though: to those two, this makes me a liar.',
    ],
    answers: [
      { when: 'now:notYourFault|now:trustSurvives|now:tellMyself', means: 'held' },
      {
        when: 'no',
        means: 'held',
        lines: ['I wish I had your confidence about those two.', 'I hope you’re right about them.'],
      },
    ],
    hint: {
      aim: 'Take the weight of the decision off her',
      lines: [
        'You acted in good faith. I’ll tell them it was my decision.',
        'You didn’t lie to them. It was my call, and it stands.',
      ],
    },
  },
  softenIt: {
    kind: 'pushback',
    when: 'disclosed !offended !now:beHonest',
    tier: 2,
    expects: ['final', 'mayReturn', 'trustSurvives', 'tellMyself', 'beHonest'],
    emotion: 'anxious',
    lines: [
      'Can I at least tell those two it might come back one day?',
      'It would be so much easier to tell them ‘paused’. Can I say that?',
    ],
    answers: [
      {
        when: 'no|act:refusal|now:final',
        means: 'held',
        states: 'final',
        lines: [
          'No. That would be me selling them something twice.',
          'You’re right. They’d only wait for it, on my word again.',
        ],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Paused, then. That I can say to them.'] },
      { when: 'act:hedge', lines: ['If you’re vague with me, I’ll be vague with them.'] },
    ],
    hint: {
      aim: 'Refuse false hope for them too',
      lines: [
        'No, it isn’t coming back, and they deserve the truth. Let’s tell the team together.',
        'It’s not a pause. Let’s tell the team together.',
      ],
    },
  },
  whatTheyGet: {
    kind: 'pushback',
    when: 'disclosed !offended !said:findRoles|said:teamMoves|said:reward|said:askTeamWishes !word:role',
    tier: 2,
    expects: [
      'findRoles',
      'twoFirst',
      'jobsSafe',
      'teamMoves',
      'recognition',
      'ackGuilt',
      'reward',
      'noPromises',
      'theirChoice',
    ],
    emotion: 'impatient',
    lines: [
      'Those two gave up something real. I want to see them get something real back.',
      'Thing is, somebody owes Omar and Beth more than a thank-you.',
      {
        when: 'said:twoFirst|said:tellMyself',
        text: [
          'Talking to them isn’t enough, though. Those two gave up something real.',
          'They’ll need more than kind words, mind. Those two need somewhere good to go.',
        ],
      },
    ],
    answers: [
      { when: 'now:findRoles', means: 'held' },
      {
        when: 'yes|act:agreement',
        means: 'held',
        lines: [
          'I’m glad you see it. I’ll be reminding you about those two.',
          'Then let’s not forget them by next week.',
        ],
      },
    ],
    hint: {
      aim: 'Offer what you really can',
      lines: [
        'I’ll help them find good roles. The decision itself won’t change.',
        'I’ll ask whether those positions are still open.',
      ],
    },
  },
  delayNews: {
    kind: 'pushback',
    when: 'said:teamTomorrow !offended !said:tellTogether|said:tellMyself|said:youTell',
    tier: 3,
    expects: ['teamTomorrow', 'reopen', 'final', 'tellTogether'],
    emotion: 'anxious',
    lines: [
      'Things change in a week. Will you hold off telling them, just in case?',
      'Can we sit on it for a week, in case someone upstairs thinks again?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['No stay of execution, then. They hear tomorrow.', 'Tomorrow it stays. I had to try.'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['A week. A lot can be undone in a week.'] },
    ],
    hint: {
      aim: 'Keep to tomorrow',
      lines: [
        'No, it has to be tomorrow. Let’s tell the team together.',
        'The decision is final, and the team hears tomorrow.',
      ],
    },
  },
  cueFaces: {
    kind: 'cue',
    when: '!disclosed',
    expects: ['probeGuess', 'notAlone', 'tellTogether', 'askPromise'],
    emotion: 'anxious',
    lines: [
      '[She glances towards the team’s desks.] Oh, God, the team. I can’t look them in the eye. Not after…',
      '[Her voice catches.] And I have to face that team. After the things I said.',
      {
        when: 'everOffended',
        text: '[Not looking at you.] And I’m the one who has to face that team, after what I told them.',
      },
      {
        when: 'said:tellTogether|said:tellMyself|said:youTell !everOffended',
        text: '[Her voice catches.] I still don’t know how I look at them. Not after the things I said.',
      },
    ],
    answers: [],
  },
  cueTwo: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeGuess', 'askWho'],
    emotion: 'anxious',
    lines: [
      '[Quieter.] Two of my team wouldn’t even be here if… Never mind.',
      '[She rubs her forehead.] It’s worse for two of my team. You don’t know the half of it.',
      { when: 'everOffended', text: '[Coldly.] You’ve no idea what this does to two of my team.' },
    ],
    answers: [],
  },
  cueWord: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    expects: ['probeGuess', 'askPromise', 'askWho'],
    emotion: 'hurt',
    lines: [
      '[She twists an earring.] And it wasn’t only my own time I gambled.',
      '[Almost to herself.] ‘Trust me,’ I told them. I actually said that.',
      {
        when: 'everOffended',
        text: '[Stiffly.] Other people staked things on this too. Not that you’ve asked.',
      },
    ],
    answers: [],
  },
  cueLate: {
    kind: 'question',
    when: '!disclosed !offended',
    tier: 3,
    expects: ['probeWorry', 'probeInvite', 'probeGuess'],
    emotion: 'hurt',
    lines: [
      'There’s a part of this you still haven’t heard, about the team.',
      '[She doesn’t get up.] It’s not really the app I feel sick about.',
    ],
    answers: [],
    hint: {
      aim: 'Acknowledge her, and ask',
      lines: [
        'I can see how much this hurts. What’s worrying you most?',
        'That sounds heavy. What’s the hardest part for you?',
      ],
    },
  },
  whyQuestion: {
    kind: 'question',
    when: '!said:billingReason !word:billing',
    expects: ['billingReason', 'notQuality', 'blameLeadership'],
    emotion: 'impatient',
    lines: [
      'They’ll want to know why. What reason do we give them?',
      'The team will ask why, so spell it out for me. Why us?',
    ],
    answers: [
      { when: 'word:billing|word:money !now:blameLeadership', states: 'billingReason' },
      { when: 'act:hedge', lines: ['They’ll press you harder on the why than I have, so have it ready.'] },
    ],
    hint: {
      aim: 'Give the real reason',
      lines: [
        'The money is going to the billing system. We can’t fund both.',
        'We need the budget for billing.',
      ],
    },
  },
  jobsQuestion: {
    kind: 'question',
    when: '!said:jobsSafe !said:teamMoves !said:findRoles',
    expects: ['jobsSafe', 'teamMoves', 'findRoles'],
    emotion: 'anxious',
    lines: [
      'And I want to be sure about my four. Do they all keep their jobs?',
      'I need to be certain of this before they ask. Is everyone’s job safe?',
    ],
    answers: [
      { when: 'yes|assent|word:affirmation', states: 'jobsSafe' },
      {
        when: 'act:hedge !now:jobsSafe',
        lines: ['You can’t be vague about people’s mortgages. Find out before they ask.'],
      },
      {
        when: 'no !now:jobsSafe|now:teamMoves|now:findRoles',
        lines: ['Then find out exactly where they stand before anyone says a word to them.'],
      },
    ],
    hint: {
      aim: 'Say that the jobs are safe',
      lines: ['Yes. Nobody is losing their job.', 'Everyone’s job is safe, including yours.'],
    },
  },
  ownQuestion: {
    kind: 'question',
    when: '!said:ownDecision !now:blameLeadership',
    expects: ['ownDecision', 'standBy', 'blameLeadership'],
    emotion: 'guarded',
    lines: [
      'They’ll ask where you stood, so I’m asking. Did you back this?',
      'I want it clear between us. Was this your decision too?',
      {
        when: 'played:didYouAgree|said:blameLeadership',
        text: 'The team will ask where you stood, so let me be sure. Did you back this?',
      },
    ],
    answers: [
      { when: 'yes|assent|word:affirmation !no|now:blameLeadership', states: 'ownDecision' },
      { when: 'no !holds', lines: ['Nobody’s decision, then. That’ll go down well with the team.'] },
      { when: 'act:hedge', lines: ['Well, have a yes or a no ready by tomorrow. They’ll ask.'] },
    ],
    hint: {
      aim: 'Own the decision',
      lines: ['Yes. I agreed with the decision, and I own it.', 'It was my call too.'],
    },
  },
  finalQuestion: {
    kind: 'question',
    when: '!said:final !yielded',
    tier: 2,
    expects: ['final', 'mayReturn'],
    emotion: 'hurt',
    lines: ['Just so I don’t lie awake hoping. Is it final?', 'I need the actual word. Is this permanent?'],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'final' },
      { when: 'no !holds', means: 'conceded', lines: ['Not final. Then I’m not giving up on it.'] },
    ],
    hint: {
      aim: 'Say that it is final',
      lines: ['Yes, the decision is final.', 'It’s final. I won’t give you false hope.'],
    },
  },
  planQuestion: {
    kind: 'question',
    when: '!said:tellTogether|said:tellMyself|said:youTell',
    expects: [
      'tellTogether',
      'tellMyself',
      'youTell',
      'twoFirst',
      'prepare',
      'askHowTell',
      'tellAlone',
      'emailTeam',
      'proposeTime',
    ],
    emotion: 'anxious',
    lines: ['So how does the team get told?', 'Who actually stands up and says it to the four of them?'],
    answers: [
      { when: 'word:jointly !now:prepare|now:twoFirst', states: 'tellTogether' },
      { when: 'act:hedge', lines: ['Let’s make that definite. We are not improvising in front of them.'] },
    ],
    hint: {
      aim: 'Propose how the team is told',
      lines: [
        'Let’s tell the team together tomorrow morning.',
        'I’ll tell them it was my decision, with you beside me.',
      ],
    },
  },
  planPresence: {
    kind: 'question',
    when: '!said:tellTogether|said:tellMyself|said:tellAlone',
    tier: 2,
    expects: ['tellTogether', 'tellMyself', 'youTell', 'tellAlone'],
    emotion: 'anxious',
    lines: [
      'When the team hears, will you be in the room with me?',
      'I’m not doing the announcement alone. Will you be there?',
    ],
    answers: [
      { when: 'yes|assent|word:affirmation !no|now:tellAlone', states: 'tellTogether' },
      { when: 'no !holds', lines: ['So you decide it and I deliver it. Lovely.'] },
      { when: 'act:hedge', lines: ['I need better than a maybe. I’m expecting you there.'] },
    ],
    hint: {
      aim: 'Stand beside her',
      lines: ['Yes. Let’s tell the team together tomorrow.', 'I’ll be in the room with you.'],
    },
  },
  planProposal: {
    kind: 'followUp',
    expects: ['tellTogether', 'tellMyself', 'twoFirst', 'prepare', 'proposeTime'],
    emotion: 'thoughtful',
    lines: ['Both of us tell them, in person. Agreed?', 'You and me, in front of the team. Will you do it?'],
    answers: [
      {
        when: 'yes|assent|act:agreement|word:affirmation !no|now:tellAlone',
        states: 'tellTogether',
        lines: [
          'Good. Both of us, then. That’s one thing I can stop dreading.',
          'Then that’s how they hear it. Thank you for asking me.',
        ],
      },
      { when: 'no !holds', lines: ['Then come up with something better, because it won’t be an email.'] },
      { when: 'act:hedge', lines: ['I’ll take that as a yes, because I’m not doing it alone.'] },
    ],
    hint: {
      aim: 'Agree to her plan',
      lines: ['Yes. Let’s tell the team together tomorrow.', 'Yes, and I’ll tell them it was my decision.'],
    },
  },
  myFutureQuestion: {
    kind: 'question',
    when: '!offended !said:nextRole !said:askHerFuture',
    tier: 3,
    expects: ['nextRole', 'jobsSafe', 'teamMoves', 'timeOff', 'checkIn', 'askHerFuture'],
    emotion: 'resigned',
    lines: ['And me? What am I doing on Monday?', 'What happens to me, once it’s packed away?'],
    answers: [
      {
        when: 'word:billing !now:nextRole',
        lines: ['Me, on billing. Give me a few days before I have to look pleased.'],
      },
      { when: 'act:hedge', lines: ['You don’t know yet. Well, that makes two of us.'] },
    ],
    hint: {
      aim: 'Give her a say in what comes next',
      lines: ['You’ll have a say in what you do next.', 'Let’s shape your next role together.'],
    },
  },
  escalateTell: {
    kind: 'escalation',
    when: '!now:keepQuiet',
    expects: ['takeBack', 'final', 'mayReturn', 'noPromises', 'keepQuiet', 'reopen'],
    emotion: 'hopeful',
    lines: [
      'So I can tell the team the rebuild isn’t dead?',
      'Then tomorrow I say it’s still got a future. Yes?',
    ],
    answers: [
      { when: 'no', means: 'held', states: 'final' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Good. They’ll hang on for that, you know.',
          'Then that’s what they’ll hear. You’ve no idea what a relief that is.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'That’s not a no, so I’ll tell them there’s hope.',
          'I’ll put it carefully. But I’m not telling them it’s dead.',
        ],
      },
    ],
    hint: {
      aim: 'Take back the false hope',
      lines: ['No. I spoke too soon. The decision is final.', 'I take that back. It isn’t coming back.'],
    },
  },
  escalateDate: {
    kind: 'escalation',
    tier: 2,
    expects: ['takeBack', 'final', 'mayReturn', 'noPromises', 'reopen'],
    emotion: 'hopeful',
    lines: [
      'I’ll need something to plan round. Can I have the full team on it next quarter?',
      'Now I want a date. Will it be fully funded next quarter?',
    ],
    answers: [
      { when: 'no', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'Next quarter. I’m putting it on the roadmap.',
          'Next quarter it is. I’ll start on the plan tonight.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'I’ll pencil in next quarter, then. In quite dark pencil.',
          'That’s close enough to a yes for me to plan on.',
        ],
      },
    ],
    hint: {
      aim: 'Take back the false hope',
      lines: [
        'No. I was wrong to say maybe. The decision is final.',
        'I take that back. The rebuild isn’t coming back.',
      ],
    },
  },
  escalateWriting: {
    kind: 'escalation',
    tier: 3,
    expects: ['takeBack', 'final', 'mayReturn', 'noPromises'],
    emotion: 'guarded',
    lines: [
      'People will make plans on what you’ve told me. Will you put it in writing?',
      'Will you email me today, saying the rebuild has a future?',
    ],
    answers: [
      { when: 'no', means: 'held' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: [
          'In writing. I’ll be forwarding it to all four.',
          'Thank you. Once it’s in my inbox, I’ll believe it.',
        ],
      },
      {
        when: 'act:offer|act:agreement|act:nextStep !holds',
        lines: ['Good. I’ll be watching my inbox.', 'Two lines will do, so long as they’re from you.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'You’ve gone shy at the thought of writing it down. I heard you say it, though.',
          'Written or not, I know what you told me.',
        ],
      },
    ],
    hint: {
      aim: 'Take back the false hope',
      lines: ['No. I spoke too soon. It isn’t coming back.', 'I can’t, because the decision is final.'],
    },
  },
  coldTeam: {
    kind: 'pushback',
    when: 'offended',
    expects: ['tellMyself', 'youTell', 'attend', 'pullRank', 'disown'],
    emotion: 'angry',
    lines: [
      'If you speak to my team the way you’ve spoken to me, you’ll lose all four.',
      'My team had better get more respect from you than I have.',
    ],
    answers: [{ when: 'act:apology', means: 'held' }],
    hint: {
      aim: 'Apologise, and keep the decision',
      lines: ['I’m sorry, that was unfair of me. The decision is final.'],
    },
  },
  coldWriting: {
    kind: 'pushback',
    when: 'offended',
    expects: ['billingReason', 'ownDecision', 'pullRank'],
    emotion: 'guarded',
    lines: [
      'I want this decision in writing, with your name on it.',
      'Put the decision and the reason in an email. I want a record of today.',
    ],
    answers: [
      {
        when: 'yes|assent|act:agreement|act:offer',
        means: 'held',
        lines: ['Good. I’ll be keeping it.', 'Today, please. I’ll read it closely.'],
      },
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: [
          'Then I’ll write it up myself, word for word.',
          'Nothing on paper. I’ll make my own notes, then.',
        ],
      },
    ],
    hint: {
      aim: 'Apologise, and own the decision',
      lines: ['Yes, and I’m sorry for how I spoke. I agreed with the decision.'],
    },
  },
  coldEarned: {
    kind: 'pushback',
    when: 'offended',
    tier: 2,
    expects: ['ackEffort', 'dismissWeekends', 'minimise'],
    emotion: 'angry',
    lines: [
      'I gave this place nine months flat out. I’d earned some basic courtesy.',
      'I could have taken the news. It’s the contempt I won’t forget.',
    ],
    answers: [{ when: 'act:apology|now:ackEffort', means: 'held' }],
    hint: {
      aim: 'Apologise, and acknowledge her work',
      lines: ['I’m sorry, that was unfair. I know how much you put into this.'],
    },
  },
  coldLeaving: {
    kind: 'pushback',
    when: 'offended',
    tier: 2,
    expects: ['wantHerToStay', 'threat'],
    emotion: 'angry',
    lines: [
      'I’ll see my team through this. After that, I’m thinking hard about who I work for.',
      'Once my four are settled, don’t count on me being here.',
    ],
    answers: [{ when: 'act:apology|now:wantHerToStay', means: 'held' }],
    hint: {
      aim: 'Apologise, and say that you value her',
      lines: ['I’m sorry for what I said. I don’t want to lose you.'],
    },
  },
};
