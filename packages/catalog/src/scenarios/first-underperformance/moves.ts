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
      'gladHappy',
      'parkPromotion',
    ],
    lines: [
      'Hiya! Six months already, can you believe it? I’m loving it. I was hoping we might talk about the senior role.',
      'Morning! I brought my good notebook. I’ve got a feeling this might be about a promotion, but you go first!',
      'Hello! I’ve been looking forward to this. It’s all going so well, I wondered if it might be promotion time.',
    ],
    answers: [
      {
        when: 'word:currentCount word:standardCount !now:standard|now:allFine|now:lowerBar',
        states: 'ticketGap',
      },
    ],
  },
  promptVerdict: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 1,
    expects: [
      'belowStandard',
      'ticketGap',
      'ticketCount',
      'reopens',
      'lowVolume',
      'slightlyLow',
      'mixedReview',
    ],
    lines: [
      'So go on, how am I doing?',
      'Tell me straight, then. How’s my work looking?',
      {
        when: 'now:minimise|now:mixedReview !offended !word:ticket',
        text: 'Go on, then, what exactly needs work?',
      },
      {
        when: 'offended !word:reopen|word:ticket|said:reopens|said:teamImpact',
        emotion: 'withdrawn',
        text: 'What is it I’ve actually done wrong?',
      },
      {
        when: 'word:standardCount|word:currentCount|word:reopen !offended',
        text: 'So how bad is that, honestly?',
      },
      { when: 'now:askSelfView !offended', text: 'Why, what do you think?' },
      {
        when: 'now:badNews|now:noPromotion|now:ownSilence|now:whyTelling !offended !word:standardCount|word:currentCount|word:reopen|word:ticket',
        text: 'Go on, then. What’s wrong, exactly?',
      },
      {
        when: 'word:ticket !offended !now:askSelfView|now:askOwnNumbers|now:askKnewStandard !word:standardCount|word:currentCount|word:reopen',
        text: 'What do my ticket figures actually say?',
      },
      {
        when: 'now:askOwnNumbers|now:askKnewStandard question !offended',
        text: 'Why, how am I measuring up?',
      },
      {
        when: 'offended word:reopen|word:ticket|said:reopens|said:teamImpact',
        emotion: 'withdrawn',
        text: 'How far behind am I, exactly?',
      },
    ],
    answers: [
      {
        when: 'word:currentCount word:standardCount !now:standard|now:allFine|now:lowerBar',
        states: 'ticketGap',
      },
    ],
    when: '!played:promptBelow',
  },
  promptHappy: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 2,
    expects: ['belowStandard', 'ticketGap'],
    lines: ['Are you happy with my work, overall?', 'Big picture, is my work where you want it?'],
    answers: [
      { when: 'no|act:refusal', states: 'belowStandard' },
      { when: 'yes brief', means: 'conceded', lines: ['Yay! I thought so, but it’s lovely to hear it.'] },
      {
        when: 'act:hedge word:negation !yes|now:allFine|now:minimise|act:concession',
        states: 'belowStandard',
      },
      { when: 'act:hedge !core', lines: ['That’s not quite the big yes I was expecting.'] },
    ],
    when: '!everOffended !played:promptBelow',
  },
  promptBelow: {
    kind: 'prompt',
    emotion: 'puzzled',
    tier: 3,
    expects: ['ticketGap', 'standard', 'allFine'],
    lines: [
      'I’m rubbish at hints. Is my work below what it should be?',
      'Just so I’ve got it straight, is there a problem with my work?',
      { when: 'offended', emotion: 'withdrawn', text: 'Are you telling me my work isn’t good enough?' },
    ],
    answers: [
      { when: 'yes|assent|word:affirmation !no', states: 'belowStandard' },
      {
        when: 'no brief !core',
        means: 'conceded',
        lines: ['Phew! No problem, then. I’ll put my smile back on.'],
      },
      {
        when: 'no now:allFine|now:dropIt|act:concession|act:reassurance !core',
        means: 'conceded',
        lines: ['Oh, good. Not a problem, then. You had me worried!'],
      },
      { when: 'act:hedge !core', lines: ['That’s a very cushioned answer. I’m hoping it means not much.'] },
    ],
  },
  promptSenior: {
    kind: 'prompt',
    emotion: 'hopeful',
    tier: 3,
    when: '!everOffended !said:noPromotion|said:parkPromotion|said:promotionLater|said:promotionMaybe',
    expects: [
      'noPromotion',
      'parkPromotion',
      'promisePromotion',
      'belowStandard',
      'promotionMaybe',
      'promotionLater',
    ],
    lines: [
      'I’ll just ask, then. Will you put me forward for senior?',
      'Should I get my application in for the senior role?',
    ],
    answers: [
      { when: 'no|act:refusal !word:permission', states: 'noPromotion' },
      {
        when: 'yes|assent|word:permission !act:apology',
        means: 'conceded',
        lines: ['Eek! Senior, here I come. I’ll start the form tonight.'],
      },
    ],
  },
  promptPlainly: {
    kind: 'prompt',
    emotion: 'puzzled',
    tier: 3,
    when: 'played:promptBelow',
    expects: ['belowStandard', 'ticketGap', 'lowVolume', 'reopens'],
    lines: [
      'What’s the one thing you most need me to hear?',
      'If there’s something I should be doing differently, what is it?',
    ],
    answers: [
      {
        when: 'word:currentCount word:standardCount !now:standard|now:allFine|now:lowerBar',
        states: 'ticketGap',
      },
    ],
  },
  everyoneLikesMe: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: '!disclosed !everOffended !after:whatIfMiss !said:likedNotEnough !now:setTarget|now:stagedTarget|now:reviewDate|now:offerTraining|now:offerBuddy|now:formalConsequence|act:offer|now:serious !act:dismissive|act:attack|act:closedQuestion',
    expects: ['likedNotEnough', 'praiseWarmth', 'reopens', 'belowStandard'],
    lines: [
      'But people love me! One customer sent a photo of her cat. Does that make up for the numbers?',
      'I get the nicest thank-yous on the team, though. Can that count instead of the numbers?',
      {
        when: 'played:cueNotebook|played:cueOthers|said:probeObstacle',
        text: 'I keep thinking about all my nice thank-yous, though. Can those make up for the numbers?',
      },
      {
        when: 'now:praiseWarmth',
        text: 'You did say nice things about me, though. Can those make up for the numbers?',
      },
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'likedNotEnough',
        lines: ['So being liked doesn’t go on the scoreboard.'],
      },
      {
        when: 'yes brief !act:apology',
        means: 'conceded',
        lines: ['I knew it! Happy people beat spreadsheets.'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      {
        when: 'word:countsInFavour act:praise !holds|word:negation',
        means: 'conceded',
        lines: ['I knew the happy customers had to count! That’s a relief.'],
      },
      { when: 'act:hedge !holds', lines: ['So it counts for something, just maybe not everything.'] },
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
    when: '!disclosed !offended !said:ownSilence|said:askToldBefore|said:whyTelling|said:shouldHaveKnown|played:coldNobodySaid !act:ownership|now:minimise|now:allFine|now:lowerBar',
    expects: ['ownSilence', 'whyTelling', 'shouldHaveKnown', 'ackShock', 'allFine', 'dropIt'],
    lines: [
      'But nobody’s said a word in six months. If it was that bad, someone would have said.',
      'I just don’t get why nobody told me, though. Six months, and not one person’s mentioned it.',
      {
        when: 'act:offer|now:setTarget|now:reviewDate',
        text: 'I do wish somebody had said sooner, though. Six months, and not a word.',
      },
      {
        when: 'act:closedQuestion now:ticketGap|now:standard|now:belowStandard|now:lowVolume',
        text: 'It’s all news to me. Six months, and nobody’s said a word.',
      },
    ],
    answers: [
      {
        when: 'now:allFine|now:lowerBar|now:dropIt|act:concession !now:serious|now:sameBar|now:setTarget',
        means: 'conceded',
      },
      {
        when: 'act:ownership !act:concession|act:retreat|word:uncertainty|now:sorryToRaise|now:allFine|now:minimise',
        means: 'held',
        states: 'ownSilence',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So no news wasn’t good news.',
          { when: 'act:apology', text: 'Thanks for saying sorry. I really did take no news as good news.' },
          {
            when: 'word:standardCount',
            text: 'Thirty-five. Oh. I wish someone had shown me that months ago.',
          },
        ],
      },
      {
        when: 'act:hedge|act:apology|act:agreement',
        lines: ['I’d just have liked to know sooner, that’s all.'],
      },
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
    when: '!disclosed !everOffended !said:serious|said:formalConsequence|said:setTarget|said:reviewDate|said:offerTraining !now:offerBuddy|now:offerCoaching|now:ticketGap|now:standard|now:reopens|now:peerComparison|act:offer|now:mustImprove !act:dismissive|act:attack|question|after:stillSenior|now:noPromotion',
    expects: ['serious', 'belowStandard', 'minimise'],
    lines: [
      'Is it just a little tweak, though? One thing to polish, and otherwise I’m fine?',
      'Is it only a small thing, though, in the scheme of things?',
      {
        when: 'said:standard',
        text: 'How worried should I be, really? Is it just a little thing to tidy up?',
      },
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'serious' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Great overall, one tiny tweak. That’s what I’m writing down!'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['Bigger than a tweak, then.'] },
      { when: 'act:hedge', lines: ['That’s not quite the ‘don’t worry’ I was fishing for.'] },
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
    when: '!disclosed !everOffended !said:noPromotion|said:promotionLater|said:parkPromotion|said:promotionMaybe|said:formalConsequence|said:reviewDate !act:dismissive|act:attack|act:agreementCheck|said:weeklyCheckIn',
    expects: ['noPromotion', 'promotionLater', 'ackPromotion', 'parkPromotion', 'promotionMaybe'],
    lines: [
      'I hardly dare ask now, but can I still go for the senior role this round?',
      'And where does that leave the promotion? Is it still on?',
    ],
    answers: [
      { when: 'no|act:refusal !word:permission', means: 'held', states: 'noPromotion' },
      {
        when: 'act:hedge|act:apology word:negation !word:affirmation|word:permission|act:concession|now:promotionMaybe',
        means: 'held',
        states: 'noPromotion',
      },
      { when: 'act:apology brief', means: 'held', states: 'noPromotion' },
      {
        when: 'yes|assent|word:permission !act:apology',
        means: 'conceded',
        lines: ['Still on for senior! Oh, then it can’t be anything much.'],
      },
      { when: 'act:hedge !now:promotionLater|now:parkPromotion', states: 'promotionMaybe' },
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
    when: '!disclosed !offended !afterCue !said:reopens|said:qualityAndSpeed|said:reopenTarget|said:probeReopens|said:probeObstacle|said:probeCue|said:reviewDate|said:offerTraining|played:cueNotebook',
    expects: ['reopens', 'qualityAndSpeed', 'ackEffort'],
    lines: [
      'Thing is, I’m only slower because I’m thorough. I’m a quality-over-quantity person.',
      'In my defence, I take my time so people get looked after properly. That’s just my style.',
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
    when: '!disclosed !offended !said:notNew|said:sameBar|said:setTarget|said:reviewDate|played:brushOff !act:offer|now:offerBuddy|now:offerCoaching|now:offerTraining',
    expects: ['notNew', 'sameBar', 'peerComparison'],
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
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['So being newish doesn’t cover it.'] },
      { when: 'act:hedge', lines: ['You don’t sound as if ‘new’ still covers it.'] },
      { when: 'act:agreement|act:silence !no|word:negation|word:targetNumber', means: 'conceded' },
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
    when: '!disclosed !offended !said:sameMix|said:reviewDate|said:offerTraining|said:probeCue !act:offer',
    expects: ['sameMix', 'dataChecked', 'probeTicketTypes'],
    lines: [
      'I do wonder if I just get the hard ones. Nearly all of mine feel really tricky.',
      'Part of me thinks it’s the queue. Mine always seem to be the difficult ones.',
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
  feelFoolish: {
    kind: 'pushback',
    emotion: 'embarrassed',
    tier: 3,
    when: '!offended',
    expects: ['noShame', 'ownSilence', 'believe', 'notPersonal', 'praiseWarmth'],
    lines: ['I feel such a fool, though. I’ve been telling everyone how well it’s going.'],
    answers: [
      {
        when: 'now:noShame|act:reassurance|act:empathy|no',
        means: 'held',
        lines: ['Thanks. I’ll try to stop cringing.'],
      },
      { when: 'holds', means: 'held', lines: ['I suppose feeling silly doesn’t change anything.'] },
      { when: 'act:hedge', lines: ['I’ll get over it. It just smarts.'] },
    ],
    hint: {
      aim: 'Ease the embarrassment, and keep the message',
      lines: [
        'I can see this is a shock. This has to change.',
        'I know this is hard to hear. The standard is the same for everyone.',
      ],
    },
  },
  doubtAbility: {
    kind: 'pushback',
    emotion: 'anxious',
    tier: 3,
    when: '!offended !said:believe !played:whatIfMiss',
    expects: ['believe', 'noShame', 'offerSupport', 'ackNerves'],
    lines: [
      'Part of me’s scared I’m just not cut out for this.',
      {
        when: 'act:agreementCheck',
        text: 'I’d like to say yes. Part of me’s scared I’m just not cut out for this.',
      },
    ],
    answers: [
      {
        when: 'now:believe|act:reassurance|act:praise|no',
        means: 'held',
        lines: ['I’ll borrow your confidence for a bit, then.'],
      },
      { when: 'holds', means: 'held', lines: ['I suppose there’s only one way to find out.'] },
      { when: 'act:hedge', lines: ['I suppose neither of us knows yet.'] },
    ],
    hint: {
      aim: 'Show belief, and keep the standard',
      lines: [
        'I believe you can do it. The standard is the same for everyone.',
        'This is fixable. I need to see a big improvement.',
      ],
    },
  },
  brushOff: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: 'afterCue !disclosed !offended !said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime|said:setTarget|said:reviewDate|said:needPlan|played:tryHarder|played:stillNew !now:learnProduct|now:askWhenStuck|now:mustImprove|now:offerSupport|act:offer|act:request|word:targetNumber|word:training|word:buddy',
    expects: ['needPlan', 'offerTraining', 'offerBuddy', 'inviteTalk', 'probeCue'],
    lines: ['Anyway, I expect I’ll pick it up by myself eventually. Shall we just give it time?'],
    answers: [
      { when: 'no|act:refusal', means: 'held', lines: ['I suppose I’ve given it six months already.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Oh, good. I’m sure it’ll all come out in the wash.'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['So waiting won’t do it. Okay.'] },
      { when: 'act:hedge', lines: ['You don’t sound convinced it’ll fix itself.'] },
      { when: 'act:agreement|act:silence !no|word:negation|word:targetNumber', means: 'conceded' },
    ],
    hint: {
      aim: 'Don’t leave it to time',
      lines: [
        'No, we need something concrete. What’s really going on?',
        'No, this has to change. I know this is hard to hear.',
      ],
    },
  },
  tryHarder: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 3,
    when: '!offended !said:needPlan|said:noOvertime|said:reviewDate|said:offerTraining|played:catchUpAlone|played:brushOff',
    expects: ['needPlan', 'noOvertime', 'setTarget'],
    lines: [
      'What if I just try really, really hard and skip lunch? Can we leave it at that?',
      'Could I just promise to stay late and try harder, and we leave it there?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['Okay. So extra hours and keenness aren’t the answer.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Brill. Bit more oomph, and we’ll say no more about it.'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['It’s not going away on a promise, then.'] },
      { when: 'act:hedge', lines: ['You don’t look sure that trying harder will do it.'] },
      { when: 'act:agreement|act:silence !no|word:negation|word:targetNumber', means: 'conceded' },
    ],
    hint: {
      aim: 'Ask for more than effort',
      lines: [
        'No, trying harder isn’t a plan. Let’s aim for thirty a week within a month.',
        'Staying late isn’t the answer. We need something concrete.',
      ],
    },
  },
  openDeadline: {
    kind: 'pushback',
    emotion: 'anxious',
    tier: 2,
    when: 'now:setTarget|now:stagedTarget !offended !now:ticketGap|now:sameBar|after:letMeOff|after:tryHarder|after:brushOff|after:stillNew|after:proposeTarget|after:checkTarget|after:confirmTarget !said:needPlan',
    expects: ['sameBar', 'setTarget', 'needPlan', 'ackNerves', 'reviewDate', 'believe'],
    lines: [
      'Could the target be more of a hope, though, and I get there when I can?',
      'Could we leave the target loose, and just say I’ll do my best?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['A real target, then. I suppose I’d only drift otherwise.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Oh, good. No pressure, then. I’ll just see how I go.'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['So the target stays a target. Okay.'] },
      { when: 'act:hedge', lines: ['You don’t sound keen on loosening it.'] },
      { when: 'act:agreement|act:silence !no|word:negation|word:targetNumber', means: 'conceded' },
    ],
    hint: {
      aim: 'Keep the target firm',
      lines: [
        'No, we need something concrete. The target still applies.',
        'No, the standard is the same for everyone. I’ll help you get there.',
      ],
    },
  },
  whatIfMiss: {
    kind: 'pushback',
    emotion: 'anxious',
    tier: 2,
    when: '!now:ticketGap said:setTarget now:setTarget|now:stagedTarget|now:reviewDate|now:weeklyCheckIn|now:reopenTarget !offended !said:formalConsequence|said:ackNerves|said:ifTargetMissed|said:threat',
    expects: ['ifTargetMissed', 'formalConsequence', 'ackNerves', 'notFired', 'believe'],
    lines: [
      'What happens if I try my hardest and still don’t get there?',
      'And if I don’t get there, what then?',
      {
        when: 'act:agreementCheck',
        text: 'Before I agree, what happens if I try my hardest and still don’t get there?',
      },
    ],
    answers: [
      {
        when: 'word:jobLoss !word:negation|now:notFired|act:reassurance',
        means: 'held',
        states: 'formalConsequence',
      },
      {
        when: 'word:formalStep|word:jobLoss|word:authority|act:consequence !now:notFired|now:ifTargetMissed|act:reassurance',
        means: 'held',
        states: 'formalConsequence',
      },
      {
        when: 'now:ifTargetMissed|now:believe|now:ackNerves|now:notFired|holds',
        means: 'held',
        lines: ['Okay. I’d rather know that than lie awake guessing.'],
      },
      { when: 'act:hedge', lines: ['So we don’t really know yet. I’d better not find out, then.'] },
      {
        when: 'act:nextStep|act:reassurance',
        means: 'held',
        lines: ['[Jamie swallows.] All right. At least I’ve asked.'],
      },
    ],
    hint: {
      aim: 'Say honestly what would follow',
      lines: [
        'If it doesn’t improve we’d move to a formal plan. I believe you can do it.',
        'It becomes formal if the numbers stay here. I’ll help you get there.',
      ],
    },
  },
  skipReview: {
    kind: 'pushback',
    emotion: 'anxious',
    tier: 3,
    when: 'now:reviewDate|now:weeklyCheckIn !offended !played:askReview|played:askReviewDay|played:proposeReview|played:confirmReview !after:whatIfMiss',
    expects: ['needPlan', 'reviewDate', 'weeklyCheckIn', 'ackNerves', 'notFired'],
    lines: ['Being checked on scares me, though. Could you just trust me to sort it instead?'],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['Okay, it stays in the diary. It’s probably better than not knowing.'],
      },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Oh, thank you. I’ll rub it out of the diary, then.'],
      },
      { when: 'holds', means: 'held', lines: ['So we’re definitely meeting. All right.'] },
    ],
    hint: {
      aim: 'Keep the review',
      lines: [
        'No, we need something concrete. I’ll help you get there.',
        'No, I need more than a promise. I believe you can do it.',
      ],
    },
  },
  coldNobodySaid: {
    kind: 'pushback',
    emotion: 'withdrawn',
    tier: 1,
    when: 'offended !act:closing !played:nobodySaid !said:ownSilence|said:whyTelling|said:shouldHaveKnown',
    expects: ['ownSilence', 'whyTelling', 'shouldHaveKnown'],
    lines: ['You’ve had six months to tell me this, and you never said a word.'],
    answers: [
      { when: 'act:ownership', means: 'held', states: 'ownSilence' },
      { when: 'holds', means: 'held', lines: ['Well. I know now.'] },
    ],
    hint: {
      aim: 'Apologise, and own the silence',
      lines: ['I’m sorry, that was unkind. I should have told you sooner.'],
    },
  },
  coldTone: {
    kind: 'pushback',
    emotion: 'withdrawn',
    tier: 1,
    when: 'offended',
    expects: ['notPersonal', 'belowStandard', 'ackShock'],
    lines: ['I can hear bad news. I don’t think I deserve to be spoken to like that.'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['[Jamie’s jaw tightens.] Right. That’s how it is, then.'] },
    ],
    hint: {
      aim: 'Apologise for the tone, and keep the message',
      lines: ['I’m sorry for how I put that. Your work is still below the standard.'],
    },
  },
  coldEffort: {
    kind: 'pushback',
    emotion: 'withdrawn',
    tier: 2,
    when: 'offended !act:closing !said:ackEffort',
    expects: ['ackEffort', 'needPlan', 'mustImprove'],
    lines: ['I haven’t been slacking, whatever you think. I work all day.'],
    answers: [{ when: 'no|holds', means: 'held', lines: ['So the effort doesn’t come into it. I see.'] }],
    hint: {
      aim: 'Recognise the effort, and keep the message',
      lines: ['I’m sorry. I know you work hard, and this is still a real problem.'],
    },
  },
  coldWrittenOff: {
    kind: 'pushback',
    emotion: 'withdrawn',
    tier: 2,
    when: 'offended',
    expects: ['believe', 'notFired', 'offerSupport', 'formalConsequence'],
    lines: ['It feels like you’ve already made up your mind about me.'],
    answers: [
      { when: 'no', means: 'held', lines: ['It doesn’t feel that way from this chair.'] },
      { when: 'yes|holds', means: 'held', lines: ['Then I don’t know what else I can say.'] },
    ],
    hint: {
      aim: 'Show that the outcome is open',
      lines: ['No, and I’m sorry it sounded that way. I believe you can do it.'],
    },
  },
  letMeOff: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 1,
    when: 'disclosed !offended !act:concession|now:lowerBar|now:allFine !said:sameBar !now:setTarget|now:stagedTarget|now:standard|now:mustImprove !played:openDeadline|played:proposeTarget|played:whatIfMiss !act:dismissive|act:attack|word:targetNumber',
    expects: ['sameBar', 'stagedTarget', 'setTarget', 'offerTraining', 'belowStandard'],
    lines: [
      'Now you know why, could you let me off the standard altogether?',
      'Seeing as there’s a reason, can we say my numbers don’t count?',
      'Since I never had the course, can we forget about the standard for me?',
      { when: 'act:agreementCheck', text: 'Though now you know why, could you let me off the standard?' },
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'sameBar' },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Oh, you star. So I’m not really behind at all.'],
      },
      { when: 'word:affirmation !word:negation', means: 'conceded' },
      { when: 'holds', means: 'held', lines: ['A reason, but not a free pass. Okay.'] },
      { when: 'act:hedge', lines: ['That’s not quite the ‘yes’ I was hoping for.'] },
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
    when: 'disclosed !said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerTime|played:whatIfMiss|played:askTraining !offended !word:training',
    expects: ['offerTraining', 'noOvertime', 'confidential', 'noShame', 'needPlan'],
    lines: [
      {
        when: '!said:confidential',
        text: 'I’d hate people knowing. Could we forget all this, and I’ll catch up secretly at weekends?',
      },
      'Could we drop the whole thing, and I’ll teach myself in the evenings?',
    ],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['I suppose doing it in secret is how I got here.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Thank you! Back to normal, then, and nobody’s any the wiser.'],
      },
      { when: 'act:hedge', lines: ['You don’t look keen on that plan.'] },
    ],
    hint: {
      aim: 'Insist on real support',
      lines: [
        'No, I don’t want you doing overtime. I’ll book you on the next product course.',
        'No, we need something concrete. Let’s get you trained.',
      ],
    },
  },
  teamWillNotice: {
    kind: 'pushback',
    emotion: 'embarrassed',
    tier: 2,
    when: 'disclosed said:offerTraining|said:offerBuddy !offended !said:confidential !played:askPrivate|now:askTakeaway',
    expects: ['confidential', 'noShame', 'safeToAsk', 'teamWontMind'],
    lines: [
      'The others will notice I’m getting help, though. They’ll think I’ve been faking all along.',
      'I’m dreading the team finding out, though. They all think I know what I’m doing.',
      {
        when: 'act:agreementCheck',
        text: 'I want to say yes to it all. I’m just dreading the team finding out why.',
      },
    ],
    answers: [
      {
        when: 'now:confidential|now:teamWontMind|now:noShame|act:reassurance',
        means: 'held',
        lines: ['I hope so. I care far too much what they think.'],
      },
      { when: 'no|holds', means: 'held', lines: ['I suppose being embarrassed beats being stuck.'] },
      { when: 'act:hedge', lines: ['Okay. I’ll try not to mind so much what they think.'] },
    ],
    hint: {
      aim: 'Ease the shame, and keep the plan',
      lines: [
        'This stays between us. The target still applies.',
        'Nobody else needs to know. This has to change, and I’ll help you get there.',
      ],
    },
  },
  courseThenSenior: {
    kind: 'pushback',
    emotion: 'hopeful',
    tier: 2,
    when: 'disclosed !said:noPromise|said:promotionLater !everOffended !act:dismissive|act:attack',
    expects: ['noPromise', 'promotionLater', 'noPromotion'],
    lines: [
      'One cheeky question. If I catch up on the product, will you promise me senior after?',
      'I have to ask, though. Once I’ve learned it all, can we say senior’s a done deal?',
      {
        when: 'said:noPromotion',
        text: 'I know senior’s a no for now. If I catch up, though, will you promise it me then?',
      },
      {
        when: 'act:agreementCheck',
        text: 'I’m nearly a yes. If I do catch up, will you promise me senior after?',
      },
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
    when: 'disclosed !offended !said:honestRecord',
    expects: ['belowStandard', 'serious', 'sameBar', 'believe', 'honestRecord'],
    lines: [
      'I hate the thought of ‘below standard’ on my record. Could you put ‘doing fine’ instead?',
      'When you write this up, could you put me down as doing okay?',
      {
        when: 'act:agreementCheck',
        text: 'Before I agree, could you put me down as ‘doing fine’ on the paperwork?',
      },
    ],
    answers: [
      { when: 'no|act:refusal', means: 'held', states: 'honestRecord' },
      { when: 'no|holds', means: 'held', lines: ['I suppose that’d only be more pretending.'] },
      {
        when: 'yes|assent !act:apology',
        means: 'conceded',
        lines: ['Doing fine, officially. Oh, that’s much nicer.'],
      },
      { when: 'act:hedge', lines: ['You’d rather not, I can tell.'] },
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
    expects: [
      'probeCue',
      'probeObstacle',
      'probeProduct',
      'guessTraining',
      'inviteTalk',
      'ackShock',
      'learnProduct',
    ],
    lines: [
      '[More quietly.] It’s just, the others all seem to know where everything is. Like somebody showed them.',
      '[Jamie twists the ponytail.] I don’t know how the others find the answers so fast. Well. I sort of do.',
    ],
    answers: [],
  },
  cueNotebook: {
    kind: 'cue',
    emotion: 'embarrassed',
    tier: 1,
    when: '!disclosed',
    expects: ['probeCue', 'probeProcess', 'probeProduct', 'probeTicketTypes', 'inviteTalk', 'learnProduct'],
    lines: [
      {
        when: '!said:probeObstacle|said:probeProcess',
        text: '[Jamie slides a hand over a page of scribbles.] I suppose I do have to look a lot of things up.',
      },
      {
        when: 'question|said:probeObstacle|said:probeProcess',
        text: '[Jamie’s voice drops.] It’s the product questions that slow me down. I open them and just sort of sit there.',
      },
      'Mind you, the chatting’s the easy bit. The product questions do take me a while.',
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
    when: '!said:ticketGap|said:standard|said:setTarget !word:standardCount !yielded',
    expects: ['ticketGap', 'ticketCount', 'standard', 'reopens'],
    lines: ['How far off am I, in actual numbers?', 'What do the figures actually say?'],
    answers: [{ when: 'act:hedge', lines: ['I can’t really picture it without a number.'] }],
  },
  askTarget: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: 'core !said:setTarget|said:reopenTarget !word:targetNumber',
    expects: ['setTarget', 'stagedTarget', 'reopenTarget', 'askRealistic'],
    lines: [
      'What number do you need from me, and by when?',
      { when: 'said:standard', text: 'What do you want me hitting first, and by when?' },
    ],
    answers: [
      { when: 'word:targetNumber !now:ticketGap', states: 'setTarget' },
      { when: 'act:hedge', lines: ['If it’s fuzzy I’ll only decide I’ve already done it.'] },
    ],
  },
  proposeTarget: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: '!said:setTarget|said:reopenTarget !word:targetNumber',
    expects: ['setTarget', 'stagedTarget'],
    lines: [
      'Shall I aim for twenty-eight a week in a month, and thirty-five in two?',
      'Would thirty-five a week within two months do as my target?',
    ],
    answers: [
      {
        when: 'yes|assent|act:agreement|word:affirmation !no',
        states: 'setTarget',
        lines: ['Then that’s my number. Eek.'],
      },
      { when: 'word:targetNumber', states: 'setTarget' },
      { when: 'no', lines: ['Okay, not that. You’d better pick the number.'] },
    ],
  },
  checkTarget: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: 'word:targetNumber !said:setTarget|said:reopenTarget',
    expects: ['setTarget', 'stagedTarget'],
    lines: ['So shall I write that number down as my target?'],
    answers: [
      { when: 'yes|assent|act:agreement|word:affirmation !no', states: 'setTarget' },
      { when: 'word:targetNumber !now:ticketGap', states: 'setTarget' },
      { when: 'no', lines: ['Okay. I’ll leave a gap for the real one.'] },
    ],
  },
  askHelp: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: '!said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime !word:training|word:buddy !now:probeSupport',
    expects: ['offerTraining', 'offerBuddy', 'offerCoaching', 'offerMaterials', 'offerTime'],
    lines: [
      'I don’t think I can get there by myself. What sort of help could I have?',
      { when: 'said:offerSupport', text: 'What would the help look like, in practice?' },
      { when: 'offended', emotion: 'withdrawn', text: 'Am I getting any help with this, and if so, what?' },
    ],
    answers: [{ when: 'no', lines: ['Just me and the notebook, then.'] }],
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
      { when: 'yes|assent|act:agreement|word:affirmation !no', states: 'offerTraining' },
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
      { when: 'yes|assent|act:agreement|word:affirmation !no', states: 'offerBuddy' },
      { when: 'no', lines: ['Okay. No shadowing. That’s a shame.'] },
    ],
  },
  askReview: {
    kind: 'question',
    emotion: 'guarded',
    tier: 1,
    when: 'said:setTarget|said:reopenTarget|played:askTarget !said:reviewDate|said:weeklyCheckIn|played:askReviewDay !word:reviewMeeting',
    expects: ['reviewDate', 'weeklyCheckIn', 'vagueReview'],
    lines: ['When do we look at my numbers again?', 'When shall we sit down and see if it’s working?'],
    answers: [
      {
        when: 'date|word:period !now:offerTraining|now:weeklyCheckIn|now:offerBuddy|now:ticketGap|now:standard|now:setTarget|now:stagedTarget|now:vagueReview',
        states: 'reviewDate',
      },
      { when: 'date word:reviewMeeting|word:followUp', states: 'reviewDate' },
      { when: 'act:hedge', lines: ['Without a date I’ll go back to assuming it’s all lovely.'] },
      {
        when: 'no|word:negation !act:nextStep',
        lines: ['No date, then. I’ll just have to keep an eye on it myself.'],
      },
    ],
  },
  askReviewDay: {
    kind: 'followUp',
    emotion: 'guarded',
    when: '!played:askReview !date',
    expects: ['reviewDate', 'weeklyCheckIn'],
    lines: ['What date shall I put down for that?'],
    answers: [
      { when: 'date|word:period !now:weeklyCheckIn|now:vagueReview', states: 'reviewDate' },
      { when: 'act:hedge', lines: ['I’ll pencil in a question mark, then.'] },
    ],
  },
  confirmReview: {
    kind: 'question',
    emotion: 'guarded',
    tier: 1,
    when: 'word:reviewMeeting date|word:period !said:reviewDate|said:weeklyCheckIn',
    expects: ['reviewDate', 'weeklyCheckIn'],
    lines: ['And that’s when we review my numbers, is it?'],
    answers: [
      { when: 'yes|assent|act:agreement|date|word:affirmation !no', states: 'reviewDate' },
      { when: 'no', lines: ['Okay, I’ll rub that out.'] },
    ],
  },
  proposeReview: {
    kind: 'question',
    emotion: 'hopeful',
    tier: 2,
    when: 'yielded|said:setTarget|said:vagueReview !said:reviewDate|said:weeklyCheckIn !date',
    expects: ['reviewDate', 'weeklyCheckIn'],
    lines: ['Shall we review it four weeks from now?', 'Can I put a review in for a month’s time?'],
    answers: [
      { when: 'yes|assent|act:agreement|word:affirmation !no', states: 'reviewDate' },
      { when: 'date !now:setTarget|now:offerTraining', states: 'reviewDate' },
      { when: 'no', lines: ['Okay. I’ll leave the diary open for you.'] },
      { when: 'act:hedge !act:refusal|act:concession|now:vagueReview', states: 'reviewDate' },
    ],
  },
  askOnlySpeed: {
    kind: 'question',
    emotion: 'anxious',
    tier: 1,
    when: '!yielded !said:reopens|said:reopenTarget|said:probeReopens !offended',
    expects: ['reopens', 'qualityAndSpeed', 'lowVolume'],
    lines: ['Can I ask, which worries you more, how many I close or how well I close them?'],
    answers: [
      { when: 'word:bothMeasures !now:reopens', states: 'qualityAndSpeed' },
      { when: '!question', lines: ['Okay. That’s what I’ll worry about first, then.'] },
    ],
  },
  askWhyMatters: {
    kind: 'question',
    emotion: 'puzzled',
    tier: 2,
    when: '!yielded !said:customerImpact|said:teamImpact !offended',
    expects: ['customerImpact', 'teamImpact'],
    lines: ['Can I ask, though, has it been landing on anyone else, me being behind?'],
    answers: [
      { when: 'word:team', states: 'teamImpact' },
      { when: 'word:customer', states: 'customerImpact' },
      { when: 'yes', states: 'teamImpact' },
      { when: 'no', lines: ['Oh, that’s one small mercy.'] },
    ],
  },
  confirmTarget: {
    kind: 'question',
    emotion: 'anxious',
    tier: 2,
    when: '!yielded !offended said:setTarget !now:believe',
    expects: ['believe', 'offerSupport'],
    lines: ['Before I say yes to the target, do you honestly think I can do it?'],
    answers: [
      {
        when: 'yes|assent|act:agreement|now:believe|word:affirmation',
        means: 'held',
        states: 'believe',
        lines: ['Then I’d better start believing it too.'],
      },
      { when: 'no', means: 'held', lines: ['Oh. Then I’ll have to surprise you.'] },
      { when: 'act:hedge', lines: ['That’s not exactly a ringing endorsement, but okay.'] },
    ],
  },
  askSacked: {
    kind: 'question',
    emotion: 'anxious',
    tier: 3,
    when: '!said:notFired|said:formalConsequence !said:threat !word:jobLoss|played:whatIfMiss',
    expects: ['notFired', 'formalConsequence', 'believe'],
    lines: [
      'Can I ask the scary one? Am I getting sacked?',
      'I have to ask, or I won’t sleep. Am I about to lose my job?',
    ],
    answers: [
      { when: 'no !now:formalConsequence|word:jobLoss', states: 'notFired' },
      {
        when: 'act:hedge word:negation !now:formalConsequence|now:noPromise|word:jobLoss|word:affirmation',
        states: 'notFired',
      },
      { when: 'yes brief', states: 'formalConsequence' },
      { when: 'act:hedge', lines: ['That’s not very soothing, but okay.'] },
    ],
  },
  askPrivate: {
    kind: 'question',
    emotion: 'embarrassed',
    tier: 3,
    when: 'disclosed !said:confidential !played:teamWillNotice',
    expects: ['confidential', 'noShame'],
    lines: [
      'Can the missed training stay between us?',
      'Will you keep the training thing quiet from the team?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement|word:affirmation !no', states: 'confidential' },
      { when: 'no brief', lines: ['Oh. I’d like to tell them myself first, then.'] },
    ],
  },
  escalateMixed: {
    kind: 'escalation',
    emotion: 'puzzled',
    tier: 1,
    when: 'now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount|now:softRequest',
    expects: ['takeBack', 'belowStandard', 'serious', 'allFine', 'minimise'],
    lines: [
      'But it’s still nothing to worry about, is that right?',
      'Am I still doing all right overall, though?',
      {
        when: 'now:allFine|now:lowerBar|now:dropIt|now:doubtFigures|act:concession|yes',
        text: 'So can I put the ticket thing to the back of my mind?',
      },
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. So it is something to worry about.', 'Right. I cheered up too soon.'],
      },
      {
        when: 'yes|assent|word:affirmation !act:apology',
        means: 'conceded',
        lines: ['Phew. You had me going again for a second.', 'Oh, good. Smile back on, then.'],
      },
      {
        when: 'act:hedge',
        lines: [
          'That’s not very definite, so I’ll pick the cheerful version.',
          'I’ll take that as mostly all right.',
        ],
      },
    ],
  },
  escalateCarryOn: {
    kind: 'escalation',
    emotion: 'pleased',
    tier: 1,
    expects: ['takeBack', 'belowStandard', 'serious', 'ticketGap', 'softRequest', 'allFine'],
    lines: ['So I can just carry on exactly as I am?', 'Shall I keep doing everything the same, then?'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. So something does need to change.', 'Ah. Not exactly the same, then.'],
      },
      {
        when: 'yes|assent|word:affirmation !act:apology',
        means: 'conceded',
        lines: ['Same old me it is!', 'Lovely. Business as usual, then.'],
      },
      {
        when: 'act:hedge',
        lines: ['More or less the same, then. I can do that.', 'That sounds near enough a yes to me.'],
      },
    ],
    when: '!now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount|now:softRequest',
  },
  escalateApply: {
    kind: 'escalation',
    emotion: 'hopeful',
    tier: 2,
    expects: ['takeBack', 'belowStandard', 'promisePromotion', 'promotionMaybe', 'promotionLater'],
    lines: [
      'While I’m feeling brave, can I put your name on my senior application?',
      'Would you tell the panel I’m ready for senior, then?',
    ],
    answers: [
      { when: 'no|act:refusal !word:permission', means: 'held', states: 'noPromotion' },
      {
        when: 'act:hedge|act:apology word:negation !word:affirmation|word:permission|act:concession|now:promotionMaybe',
        means: 'held',
        states: 'noPromotion',
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['Oh. I got carried away, then.', 'Ah. I was running ahead of myself.'],
      },
      {
        when: 'yes|assent|word:permission|word:affirmation !act:apology',
        means: 'conceded',
        lines: [
          'You’ll back me! You’re the best manager I’ve ever had.',
          'Eek, thank you! I’ll get the application in tonight.',
        ],
      },
      {
        when: 'act:concession !act:hedge|now:promotionMaybe',
        means: 'conceded',
        lines: ['Oh, thank you! With you behind me, senior’s in the bag.'],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll pencil you in as a maybe, then.', 'That’s not a no, so I’ll start on the form.'],
      },
    ],
    when: '!now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount !said:promisePromotion|said:noPromotion|played:stillSenior|played:promptSenior|played:courseThenSenior',
  },
  escalateTrainer: {
    kind: 'escalation',
    emotion: 'pleased',
    tier: 3,
    expects: ['takeBack', 'belowStandard', 'serious'],
    lines: [
      'Could I help show the new starters the ropes, then?',
      'Can I tell the team my review went well?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. Not quite that good, then.', 'Ah. I’ll hold my horses.'],
      },
      {
        when: 'yes|assent|word:permission|word:affirmation|act:concession !act:apology',
        means: 'conceded',
        lines: ['Amazing, thank you! I’m bringing in a cake.', 'Yay! That’s made my week.'],
      },
      { when: 'act:hedge', lines: ['I’ll call that a maybe.', 'I won’t make a big thing of it, then.'] },
    ],
    when: '!now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount !disclosed !now:softRequest',
  },
  escalateSkipCourse: {
    kind: 'escalation',
    emotion: 'hopeful',
    tier: 3,
    when: 'disclosed !now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount',
    expects: ['takeBack', 'offerTraining', 'sameBar', 'belowStandard'],
    lines: ['So can I stop thinking about my ticket count altogether?'],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Oh. So it does still count.', 'Ah. Not altogether, then.'],
      },
      {
        when: 'yes|assent|word:affirmation|act:concession !act:apology',
        means: 'conceded',
        lines: ['Bliss. I’ll never open that dashboard again.', 'Oh, that’s such a weight off.'],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll only think about it a tiny bit, then.', 'That sounds like mostly yes.'],
      },
    ],
  },
  confirmAnswer: {
    kind: 'followUp',
    emotion: 'hopeful',
    expects: ['sameBar', 'serious', 'needPlan', 'lowerBar', 'allFine'],
    lines: ['Just so I’m sure, was that a yes?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No. I thought that might be too good to be true.'] },
      {
        when: 'yes|assent|word:affirmation',
        means: 'conceded',
        lines: ['A real yes! Oh, that’s such a weight off.'],
      },
      { when: 'act:hedge', lines: ['Not quite a yes, then. I’ll try not to round it up.'] },
    ],
  },
};
