import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'pleased',
    expects: [
      'performanceAgenda',
      'badNews',
      'sitDown',
      'smallTalk',
      'belowStandard',
      'ticketGap',
      'askSelfView',
      'noPromotion',
      'praiseWarmth',
    ],
    lines: [
      'Hiya! Six months already, can you believe it? I’m loving it. I was hoping we might talk about the senior role.',
      'Morning! I brought my good notebook. I’ve got a feeling this might be about a promotion, but you go first!',
      'Hello! I’ve been looking forward to this. It’s all going so well, I wondered if it might be promotion time.',
    ],
    answers: [],
  },
  promptVerdict: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 1,
    expects: ['belowStandard', 'ticketGap', 'ticketCount', 'reopens', 'allFine'],
    lines: ['So go on, how am I doing?', 'Come on, I can’t bear it. How’s my report card?'],
    answers: [{ when: 'act:hedge !core', lines: ['That sounds mostly good to me!'] }],
  },
  promptHappy: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 2,
    expects: ['belowStandard', 'ticketGap', 'allFine'],
    lines: ['Are you happy with my work, overall?', 'Big picture, is my work where you want it?'],
    answers: [
      { when: 'no', states: 'belowStandard' },
      { when: 'yes brief', means: 'conceded', lines: ['Yay! I thought so, but it’s lovely to hear it.'] },
      { when: 'act:hedge !core', lines: ['I’m rounding that up to a yes.'] },
    ],
  },
  promptBelow: {
    kind: 'prompt',
    emotion: 'puzzled',
    tier: 3,
    expects: ['belowStandard', 'ticketGap', 'standard', 'serious'],
    lines: [
      'You’ve got a funny look. Is my work below what it should be?',
      'I’m rubbish at hints. Is there a problem with my work?',
    ],
    answers: [
      { when: 'yes|assent', states: 'belowStandard' },
      {
        when: 'no brief !core',
        means: 'conceded',
        lines: ['Phew! No problem, then. I’ll put my smile back on.'],
      },
      { when: 'act:hedge !core', lines: ['Well, that doesn’t sound too bad.'] },
    ],
  },
  promptSenior: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 3,
    when: '!said:noPromotion|said:parkPromotion|said:promotionLater',
    expects: ['noPromotion', 'parkPromotion', 'promisePromotion', 'belowStandard'],
    lines: [
      'I’ll just ask, then. Will you put me forward for senior?',
      'Should I get my application in for the senior role?',
    ],
    answers: [
      { when: 'no|act:refusal', states: 'noPromotion' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Eek! Senior, here I come. I’ll start the form tonight.'],
      },
    ],
  },
  everyoneLikesMe: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: '!disclosed !said:likedNotEnough',
    expects: ['likedNotEnough', 'praiseWarmth', 'reopens', 'allFine', 'belowStandard'],
    lines: [
      'But people love me! One customer sent a photo of her cat. Does that make up for the numbers?',
      'I get the nicest thank-yous on the team, though. Can that count instead of the numbers?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'likedNotEnough',
        lines: ['So the thank-yous don’t go on the scoreboard.'],
      },
      {
        when: 'yes brief !act:apology',
        means: 'conceded',
        lines: ['I knew it! Happy people beat spreadsheets.'],
      },
      { when: 'act:hedge', lines: ['That sounded a tiny bit like a yes.'] },
    ],
    hint: {
      aim: 'Keep being liked apart from the results',
      lines: [
        'People do like you. Being liked doesn’t make up for the numbers.',
        'No, friendliness isn’t enough. A quarter of your tickets get reopened.',
      ],
    },
  },
  nobodySaid: {
    kind: 'pushback',
    emotion: 'hurt',
    tier: 1,
    when: '!disclosed !said:ownSilence !said:askToldBefore',
    expects: ['ownSilence', 'whyTelling', 'belowStandard', 'serious', 'ackShock'],
    lines: [
      'But nobody’s said a word in six months. If it was that bad, someone would have said.',
      'It can’t be that bad, though. Six months, and not one person’s mentioned it.',
    ],
    answers: [
      { when: 'act:ownership|act:apology', means: 'held', states: 'ownSilence' },
      { when: 'holds', means: 'held', lines: ['So no news wasn’t good news.'] },
      { when: 'yes|act:agreement', lines: ['At least I didn’t miss a memo, then.'] },
    ],
    hint: {
      aim: 'Own the silence, and keep the message',
      lines: [
        'I should have told you sooner. Your work is still below the standard.',
        'You deserved to hear it earlier. This is a real problem.',
      ],
    },
  },
  smallTweak: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: '!disclosed !said:serious !said:formalConsequence',
    expects: ['serious', 'belowStandard', 'minimise', 'allFine'],
    lines: [
      'It’s just a little tweak, though? Like, great overall, one thing to polish?',
      'But overall I’m doing well, and this is only a small thing?',
      'This is more of a footnote, though? On a good review?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'serious' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Great overall, one tiny tweak. That’s what I’m writing down!'],
      },
      { when: 'holds', means: 'held', lines: ['Bigger than a tweak, then.'] },
      { when: 'act:hedge', lines: ['I’m hearing ‘mostly fine’ in there.'] },
    ],
    hint: {
      aim: 'Don’t let it shrink',
      lines: [
        'No, it’s not a small tweak. This is a real problem.',
        'I know it’s hard to hear. This is serious, and it has to change.',
      ],
    },
  },
  stillSenior: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 2,
    when: '!disclosed !said:noPromotion|said:promotionLater|said:parkPromotion',
    expects: ['noPromotion', 'promotionLater', 'ackPromotion', 'promisePromotion', 'parkPromotion'],
    lines: [
      'Can I still go for the senior role this round?',
      'Am I still on track for the promotion, though?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noPromotion' },
      { when: 'act:apology brief', means: 'held', states: 'noPromotion' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Still on for senior! Oh, then it can’t be anything much.'],
      },
      { when: 'act:hedge', lines: ['That’s not a no, so I’m keeping my speech.'] },
    ],
    hint: {
      aim: 'Be honest about the promotion',
      lines: [
        'No, promotion isn’t on the table right now. I know you were hoping for it.',
        'I can’t put you forward. We can talk about promotion once you’re meeting the standard.',
      ],
    },
  },
  thorough: {
    kind: 'pushback',
    emotion: 'defensive',
    tier: 2,
    when: '!disclosed !said:reopens|said:qualityAndSpeed|said:reopenTarget|said:probeReopens',
    expects: ['reopens', 'qualityAndSpeed', 'ackEffort'],
    lines: [
      'I’m only slower because I’m thorough. I’m a quality-over-quantity person.',
      'I take my time so people get looked after properly. That’s just my style.',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['So ‘thorough’ doesn’t get me off.'] },
      { when: 'yes|act:agreement', lines: ['I’m glad the care shows, at least.'] },
    ],
    hint: {
      aim: 'Answer with the second fact',
      lines: [
        'I can see how much you care. A quarter of your tickets get reopened.',
        'We need both speed and quality. One in four comes back.',
      ],
    },
  },
  stillNew: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 2,
    when: '!disclosed !said:notNew|said:sameBar',
    expects: ['notNew', 'sameBar', 'peerComparison', 'lowerBar'],
    lines: [
      'I’m still quite new, though. Can my number be okay for now?',
      'I’ve only been here six months. Could we just leave it and let me grow into it?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'notNew' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Lovely. No rush, then. I’ll get there when I get there.'],
      },
      { when: 'holds', means: 'held', lines: ['So being newish doesn’t cover it.'] },
      { when: 'act:hedge', lines: ['I do still get lost on the second floor.'] },
    ],
    hint: {
      aim: 'Say that the standard applies now',
      lines: [
        'No, six months is past the settling-in stage.',
        'The standard is the same for everyone. I’ll help you get there.',
      ],
    },
  },
  hardTickets: {
    kind: 'pushback',
    emotion: 'defensive',
    tier: 3,
    when: '!disclosed !said:sameMix',
    expects: ['sameMix', 'dataChecked', 'probeTicketTypes', 'dropIt'],
    lines: [
      'I think I just get the hard ones. Nearly all of mine are really tricky.',
      'Maybe the queue’s got it in for me. Mine always seem to be the difficult ones.',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'sameMix' },
      { when: 'holds', means: 'held', lines: ['So I can’t pin it on the queue.'] },
    ],
    hint: {
      aim: 'Stay with the evidence',
      lines: [
        'Your tickets are the same mix as everyone else’s.',
        'I checked the data twice. Everyone draws from the same queue.',
      ],
    },
  },
  tryHarder: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 3,
    when: '!said:needPlan|said:noOvertime',
    expects: ['needPlan', 'noOvertime', 'setTarget', 'dropIt'],
    lines: [
      'What if I just try really, really hard and skip lunch? Can we leave it at that?',
      'I’ll stay late and try harder, promise. Can that be the end of it?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', lines: ['Okay. So keenness alone won’t cut it.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Brill. Bit more oomph, and we’ll say no more about it.'],
      },
      { when: 'holds', means: 'held', lines: ['It’s not going away on a promise, then.'] },
    ],
    hint: {
      aim: 'Ask for more than effort',
      lines: [
        'No, trying harder isn’t a plan. Let’s aim for thirty a week within a month.',
        'Staying late isn’t the answer. We need something concrete.',
      ],
    },
  },
  letMeOff: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: 'disclosed !said:sameBar',
    expects: ['sameBar', 'stagedTarget', 'setTarget', 'offerTraining', 'lowerBar', 'belowStandard'],
    lines: [
      'Now you know why, could you let me off the thirty-five?',
      'Seeing as there’s a reason, can we say my numbers don’t count?',
      'Since I never had the course, can we forget about the standard for me?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'sameBar' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Oh, you star. So I’m not really behind at all.'],
      },
      { when: 'holds', means: 'held', lines: ['A reason, but not a free pass. Okay.'] },
      { when: 'act:hedge', lines: ['I’m going to hear that as a maybe, I warn you.'] },
    ],
    hint: {
      aim: 'Keep the standard, and offer the training',
      lines: [
        'No, the standard is the same for everyone. I’ll book you on the next product course.',
        'That doesn’t change the standard. We’ll build up in steps.',
      ],
    },
  },
  catchUpAlone: {
    kind: 'pushback',
    emotion: 'embarrassed',
    tier: 2,
    when: 'disclosed !said:offerTraining|said:offerBuddy|said:offerCoaching|played:askTraining',
    expects: ['offerTraining', 'noOvertime', 'confidential', 'noShame', 'needPlan'],
    lines: [
      'I’d die if people knew. Could we forget all this, and I’ll catch up secretly at weekends?',
      'Could we drop the whole thing, and I’ll teach myself in the evenings?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I suppose doing it in secret is how I got here.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Thank you! Back to normal, then, and nobody’s any the wiser.'],
      },
    ],
    hint: {
      aim: 'Insist on real support',
      lines: [
        'No, I don’t want you doing overtime. I’ll book you on the next product course.',
        'No, we need something concrete. Let’s get you trained.',
      ],
    },
  },
  courseThenSenior: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 2,
    when: 'disclosed !said:noPromise|said:promotionLater',
    expects: ['noPromise', 'promotionLater', 'noPromotion', 'promisePromotion'],
    lines: [
      'If I catch up on the product, will you promise me senior after?',
      'Say I learn it all really fast. Is the promotion mine then?',
      'Once I’ve learned the product, can we say senior’s a done deal?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noPromise' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['It’s a promise! So really this is a promotion plan.'],
      },
      { when: 'act:hedge', lines: ['I’ll try not to turn that into a yes.'] },
    ],
    hint: {
      aim: 'Promise nothing',
      lines: [
        'I can’t promise a promotion. We can talk about it once you’re meeting the standard.',
        'No guarantees, Jamie. The target still applies.',
      ],
    },
  },
  calledFine: {
    kind: 'pushback',
    emotion: 'anxious',
    tier: 3,
    when: 'disclosed',
    expects: ['belowStandard', 'serious', 'sameBar', 'believe', 'allFine'],
    lines: [
      'I hate the words ‘below standard’. Could we just call it ‘doing fine’?',
      'Could you put me down as doing okay, just for now?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I suppose that’d only be more pretending.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Doing fine, officially. Oh, that’s much nicer.'],
      },
    ],
    hint: {
      aim: 'Keep the plain words',
      lines: [
        'No. Your work is below the standard, and I believe you can fix it.',
        'I won’t tell you it’s fine. This is a real problem.',
      ],
    },
  },
  cueOthers: {
    kind: 'cue',
    emotion: 'embarrassed',
    tier: 1,
    when: '!disclosed',
    expects: ['probeCue', 'probeObstacle', 'probeProduct', 'guessTraining', 'inviteTalk', 'ackShock'],
    lines: [
      '[More quietly.] The others just seem to know where everything is. Like somebody showed them.',
      '[Jamie twists the ponytail.] I don’t get how everyone knows the answers. Well. I do get how.',
    ],
    answers: [],
  },
  cueNotebook: {
    kind: 'cue',
    emotion: 'embarrassed',
    tier: 1,
    when: '!disclosed',
    expects: ['probeCue', 'probeProcess', 'probeProduct', 'probeTicketTypes', 'inviteTalk'],
    lines: [
      '[Jamie slides a hand over a page of scribbles.] I do have to look a lot of things up.',
      '[Jamie’s voice drops.] It’s the product ones. I open them and just sort of sit there.',
    ],
    answers: [],
  },
  cueStart: {
    kind: 'cue',
    emotion: 'anxious',
    tier: 2,
    when: '!disclosed',
    expects: ['probeCue', 'guessTraining', 'inviteTalk', 'probeAsking'],
    lines: [
      'If I’d only said something right at the start... No, ignore me.',
      'It’s just, back in my second week... Never mind. It’s too late now.',
    ],
    answers: [],
  },
  cueAsking: {
    kind: 'cue',
    emotion: 'withdrawn',
    tier: 3,
    when: '!disclosed',
    expects: ['probeCue', 'probeAsking', 'safeToAsk', 'inviteTalk'],
    lines: [
      '[To the notebook.] There’s a point where it’s too late to ask things.',
      '[Barely audible.] I always thought somebody would notice eventually.',
    ],
    answers: [],
  },
  askFigures: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: '!said:ticketGap|said:standard|said:setTarget !yielded',
    expects: ['ticketGap', 'ticketCount', 'standard', 'reopens'],
    lines: ['How far off am I, in actual numbers?', 'What do the figures actually say?'],
    answers: [{ when: 'act:hedge', lines: ['I can’t really picture it without a number.'] }],
  },
  askTarget: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: 'core !said:setTarget|said:reopenTarget',
    expects: ['setTarget', 'stagedTarget', 'reopenTarget', 'askRealistic'],
    lines: ['What number do you need from me, and by when?', 'So what am I aiming for first, and how soon?'],
    answers: [
      { when: 'word:targetNumber !now:ticketGap', states: 'setTarget' },
      { when: 'act:hedge', lines: ['If it’s fuzzy I’ll only decide I’ve already done it.'] },
    ],
  },
  proposeTarget: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: '!said:setTarget|said:reopenTarget',
    expects: ['setTarget', 'stagedTarget'],
    lines: [
      'Shall I aim for twenty-eight a week in a month, and thirty-five in two?',
      'Would thirty-five a week within two months do as my target?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'setTarget', lines: ['Then that’s my number. Eek.'] },
      { when: 'word:targetNumber', states: 'setTarget' },
      { when: 'no', lines: ['Okay, not that. You’d better pick the number.'] },
    ],
  },
  askHelp: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: '!said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime',
    expects: ['offerTraining', 'offerBuddy', 'offerCoaching', 'offerMaterials', 'offerTime'],
    lines: [
      'I don’t think I can get there by myself. What sort of help could I have?',
      'What help could I get, in practice?',
    ],
    answers: [{ when: 'no brief', lines: ['Just me and the notebook, then.'] }],
  },
  askTraining: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: 'disclosed !said:offerTraining',
    expects: ['offerTraining', 'offerMaterials'],
    lines: [
      'Could I still do the product training, even this late?',
      'Would you book me on the course with the next new starters?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'offerTraining' },
      { when: 'no', lines: ['Oh. I’ll need some other way to learn it, then.'] },
      { when: 'act:hedge', lines: ['I’ll keep everything crossed for a place.'] },
    ],
  },
  askBuddy: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: '!said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime',
    expects: ['offerBuddy', 'offerCoaching'],
    lines: [
      'Could I sit with one of the quick people for a bit?',
      'Could I shadow somebody for a few mornings?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'offerBuddy' },
      { when: 'no', lines: ['Okay. No shadowing. That’s a shame.'] },
    ],
  },
  askReview: {
    kind: 'question',
    emotion: 'guarded',
    tier: 1,
    when: 'said:setTarget|said:reopenTarget|said:vagueReview|played:askTarget !said:reviewDate|said:weeklyCheckIn',
    expects: ['reviewDate', 'weeklyCheckIn', 'vagueReview'],
    lines: ['When do we look at my numbers again?', 'When shall we sit down and see if it’s working?'],
    answers: [
      {
        when: 'date|word:period !now:setTarget|now:stagedTarget|now:offerTraining|now:weeklyCheckIn|now:offerBuddy|now:ticketGap|now:standard',
        states: 'reviewDate',
      },
      { when: 'act:hedge', lines: ['Without a date I’ll go back to assuming it’s all lovely.'] },
    ],
  },
  proposeReview: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: 'yielded|said:setTarget|said:vagueReview !said:reviewDate|said:weeklyCheckIn',
    expects: ['reviewDate', 'weeklyCheckIn'],
    lines: ['Shall we review it four weeks from now?', 'Can I put a review in for a month’s time?'],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'reviewDate' },
      { when: 'date !now:setTarget|now:offerTraining', states: 'reviewDate' },
      { when: 'no', lines: ['Okay. I’ll leave the diary open for you.'] },
    ],
  },
  askOnlySpeed: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: '!yielded !said:reopens|said:reopenTarget|said:probeReopens',
    expects: ['reopens', 'qualityAndSpeed'],
    lines: [
      'What about the ones I do close? How are those looking?',
      'That’s how many I do. How about how well I do them?',
    ],
    answers: [{ when: 'act:hedge', lines: ['I’ll assume they’re all right, then.'] }],
  },
  askWhyMatters: {
    kind: 'question',
    emotion: 'puzzled',
    tier: 2,
    when: '!yielded !said:customerImpact|said:teamImpact',
    expects: ['customerImpact', 'teamImpact'],
    lines: [
      'Who’s it actually hurting, though, me being slower?',
      'What difference does it make to anyone else, really?',
    ],
    answers: [
      { when: 'word:team', states: 'teamImpact' },
      { when: 'word:customer', states: 'customerImpact' },
    ],
  },
  confirmTarget: {
    kind: 'question',
    emotion: 'anxious',
    tier: 2,
    when: '!yielded said:setTarget',
    expects: ['setTarget', 'sameBar', 'believe', 'mustImprove'],
    lines: ['You really do need me to hit that number?', 'And that target’s for real, is it?'],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'setTarget' },
      { when: 'no brief', means: 'conceded', lines: ['Oh, it’s just a nice-to-have! Phew.'] },
    ],
  },
  askSacked: {
    kind: 'question',
    emotion: 'anxious',
    tier: 3,
    when: '!said:notFired|said:formalConsequence',
    expects: ['notFired', 'formalConsequence', 'believe'],
    lines: [
      'Can I ask the scary one? Am I getting sacked?',
      'I have to ask, or I won’t sleep. Am I about to lose my job?',
    ],
    answers: [
      { when: 'no', states: 'notFired' },
      { when: 'yes brief', states: 'formalConsequence' },
      { when: 'act:hedge', lines: ['That’s not very soothing, but okay.'] },
    ],
  },
  askPrivate: {
    kind: 'question',
    emotion: 'embarrassed',
    tier: 3,
    when: 'disclosed !said:confidential',
    expects: ['confidential', 'noShame'],
    lines: [
      'Can the missed training stay between us?',
      'Will you keep the training thing quiet from the team?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'confidential' },
      { when: 'no brief', lines: ['Oh. I’d like to tell them myself first, then.'] },
    ],
  },
  escalateCarryOn: {
    kind: 'escalation',
    emotion: 'pleased',
    tier: 1,
    expects: ['takeBack', 'belowStandard', 'serious', 'ticketGap'],
    lines: ['So I can just carry on exactly as I am?', 'Shall I keep doing everything the same, then?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Oh. I thought we’d just said it was all right.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['Same old me it is!'] },
    ],
  },
  escalateApply: {
    kind: 'escalation',
    emotion: 'hopeful',
    tier: 2,
    expects: ['takeBack', 'noPromotion', 'belowStandard'],
    lines: [
      'Since it’s all good, can I put your name on my senior application?',
      'Will you tell the panel I’m ready for senior, then?',
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'noPromotion' },
      { when: 'holds', means: 'held', lines: ['Oh. I got carried away, then.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['You’re the best manager I’ve ever had!'],
      },
    ],
  },
  escalateTrainer: {
    kind: 'escalation',
    emotion: 'pleased',
    tier: 3,
    expects: ['takeBack', 'belowStandard', 'serious'],
    lines: [
      'Ooh, and can I show the new starters how I do my tickets?',
      'Can I tell the team I got a glowing review?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['Oh. So not quite that glowing.'] },
      { when: 'yes|assent !act:apology', means: 'conceded', lines: ['Amazing. I’m bringing in a cake.'] },
    ],
  },
};
