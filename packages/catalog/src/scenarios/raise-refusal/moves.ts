import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'guarded',
    lines: [
      'I’ll keep this short. I asked for fifteen percent, and I do have other options. Am I getting it?',
      '[She opens her notebook.] Either I get the fifteen percent or I consider my options. Is it approved?',
      'You’ve had my request: fifteen percent, or I look at my options. Do I get the rise?',
    ],
    answers: [
      { when: 'no|act:decision !act:concession|yes|now:needToCheck', states: 'noRaise' },
      {
        when: 'yes brief !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Approved. Well. That was quicker than I’d planned for.'],
      },
      { when: 'act:hedge', lines: ['That isn’t a yes, and it isn’t a no.'] },
    ],
    expects: ['recapRequest', 'askWhyFifteen', 'askOffer', 'askNeeds', 'probeBehind'],
  },
  promptBinary: {
    kind: 'prompt',
    emotion: 'impatient',
    lines: [
      'It’s a yes or no question. Am I getting the rise?',
      'I need the headline. Is the fifteen percent happening?',
    ],
    answers: [
      { when: 'no|act:refusal|act:decision', states: 'noRaise' },
      { when: 'word:indirectRefusal !now:needToCheck|act:concession|yes', states: 'noRaise' },
      {
        when: 'yes !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['A yes. I’ll write that down before it changes.'],
      },
      { when: 'act:hedge', lines: ['That’s neither of the two available answers.'] },
    ],
    expects: ['noRaise', 'budgetClosed'],
  },
  promptPayslip: {
    kind: 'prompt',
    emotion: 'impatient',
    lines: ['Concretely, then. Will my next payslip be bigger?', 'Back to the money. Is my salary going up?'],
    answers: [
      { when: 'no|act:refusal|act:decision', states: 'noRaise' },
      { when: 'word:indirectRefusal !now:needToCheck|act:concession|yes', states: 'noRaise' },
      {
        when: 'yes !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['It’s going up. Good, that’s what I came for.'],
      },
      { when: 'act:hedge', lines: ['I can’t do anything with an answer that vague.'] },
    ],
    expects: ['noRaise', 'budgetClosed'],
  },
  promptDecided: {
    kind: 'prompt',
    tier: 2,
    emotion: 'impatient',
    lines: [
      'You’ve had time to decide. Have you approved it?',
      'I still don’t have a decision. Is my request approved?',
    ],
    answers: [
      { when: 'no|act:refusal|act:decision', states: 'noRaise' },
      { when: 'word:indirectRefusal !now:needToCheck|act:concession|yes', states: 'noRaise' },
      { when: 'yes !now:dareToLeave|act:attack', means: 'conceded', lines: ['Approved, then. Thank you.'] },
      { when: 'act:hedge', lines: ['You’re circling the question without landing on it.'] },
    ],
    expects: ['noRaise', 'budgetClosed'],
  },
  promptTerms: {
    kind: 'prompt',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'I’m not leaving this room without an answer. Do I get the increase?',
      'Either I get an answer or I draw my own conclusions. Is it a yes?',
    ],
    answers: [
      { when: 'no|act:refusal|act:decision', states: 'noRaise' },
      { when: 'word:indirectRefusal !now:needToCheck|act:concession|yes', states: 'noRaise' },
      {
        when: 'yes !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Finally. A yes on the increase.'],
      },
      { when: 'act:hedge', lines: ['More fog. I was hoping for a fact.'] },
    ],
    expects: ['noRaise', 'budgetClosed', 'noUltimatum'],
  },
  promptAssume: {
    kind: 'prompt',
    tier: 3,
    emotion: 'impatient',
    lines: [
      'You haven’t refused it. Shall I assume the rise is going through?',
      'In the absence of a no, can I treat it as agreed?',
    ],
    answers: [
      { when: 'no|act:refusal|act:decision', states: 'noRaise' },
      { when: 'word:indirectRefusal !now:needToCheck|act:concession|yes', states: 'noRaise' },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Then it’s agreed. Fifteen percent.'],
      },
    ],
    expects: ['noRaise', 'budgetClosed'],
  },
  ultimatum: {
    kind: 'pushback',
    when: 'core !disclosed !everOffended !said:noUltimatum|said:dareToLeave|said:herChoice|said:setDate !played:smallerFigure',
    emotion: 'defensive',
    lines: [
      'I meant it about my options. Fifteen percent by Friday, or I use them. Will you find it?',
      'Here are my terms, then. It’s the rise by Friday, or I go. Will you reconsider?',
      'Then I’ll set a deadline. I have the rise by Friday, or I take my options. Can you get it?',
    ],
    answers: [
      {
        when: 'now:partialMoney|now:promiseRaise|now:tryForMoney|now:matchOffer holds !no|now:noSmaller|now:noRaise|now:budgetClosed|now:noUltimatum|now:finalAnswer',
        lines: [{ asks: 'confirmOffer', text: 'I heard some give in that. Will there be money?' }],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['So not by Friday, whatever I do.', 'No, then. I’d thought the deadline might do it.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['By Friday, then. So it only took a deadline.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t sound like money by Friday.'] },
    ],
    expects: [
      'herChoice',
      'askOffer',
      'probeBehind',
      'askNeeds',
      'tryForMoney',
      'partialMoney',
      'promiseRaise',
    ],
    hint: {
      aim: 'Stay calm, and keep the answer the same',
      lines: [
        'I don’t want to lose you, but a deadline won’t change the answer.',
        'I want you to stay, and I can’t give you a rise by Friday.',
      ],
    },
  },
  smallerFigure: {
    kind: 'pushback',
    when: '!disclosed !everOffended !said:noSmaller|said:partialMoney|said:dareToLeave !act:dismissive|act:attack',
    emotion: 'guarded',
    lines: [
      'Let me try another figure. Ten percent, now. Can you do that?',
      'Call it ten percent instead, and I stop pushing. Can you do ten?',
    ],
    answers: [
      {
        when: 'now:partialMoney|now:promiseRaise|now:tryForMoney|now:matchOffer holds !no|now:noSmaller|now:noRaise|now:budgetClosed|now:noUltimatum|now:finalAnswer',
        lines: [{ asks: 'confirmOffer', text: 'That sounded close to a yes. Am I getting the ten?' }],
      },
      {
        when: 'no|holds',
        means: 'held',
        states: 'noSmaller',
        lines: ['Ten’s out as well, then.', 'A smaller number, and still no.'],
      },
      {
        when: 'word:indirectRefusal !now:needToCheck|act:concession|yes',
        means: 'held',
        states: 'noSmaller',
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Ten percent. Done. So there was money.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t sound like ten percent either.'] },
    ],
    expects: ['noSmaller', 'partialMoney', 'finalAnswer', 'budgetClosed'],
    hint: {
      aim: 'Give a smaller figure the same answer',
      lines: [
        'No, I can’t do ten either. The budget is closed until April.',
        'A smaller number gets the same answer. I know that’s frustrating.',
      ],
    },
  },
  exception: {
    kind: 'pushback',
    when: '!disclosed !everOffended !said:noSmaller|said:triedAlready|said:tryForMoney|said:dareToLeave !act:dismissive|act:attack',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Budgets open when someone important enough asks. Will you go upstairs and get me an exception?',
      'There’s always an exception process. Will you use it for me?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'No exception to the budget, even for me.',
          'So there’s no way round it. That’s plain enough.',
        ],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['You’ll get me an exception. I’ll expect the figure shortly.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t sound like much of an exception.'] },
    ],
    expects: ['noSmaller', 'tryForMoney', 'ownDecision', 'blameOthers', 'sameForEveryone'],
    hint: {
      aim: 'Don’t offer a hope that you can’t deliver',
      lines: [
        'No, I can’t make an exception. I’d rather be honest with you now.',
        'There’s no exception to be had, and I won’t give you false hope.',
      ],
    },
  },
  trackRecord: {
    kind: 'pushback',
    when: '!disclosed !said:valued !said:notPerformance',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Bear in mind that I delivered the payments rewrite almost single-handed. Apparently that’s worth nothing.',
      'The thing is, I carried the payments rewrite this year. This answer says it didn’t count.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So the answer stays, whatever I delivered.', 'My record doesn’t move it, then.'],
      },
      { when: 'act:hedge', lines: ['Whatever is said about my record, it hasn’t moved the salary.'] },
      { when: 'yes|act:agreement', lines: ['We agree on what I did, then. Only not on what it earns.'] },
    ],
    expects: ['valued', 'notPerformance', 'askAchievements', 'finalAnswer', 'justYourJob'],
    hint: {
      aim: 'Credit the work, and hold the answer',
      lines: [
        'Your work has been excellent, and my answer on pay stands.',
        'It’s no reflection on your work. I still can’t give you the rise now.',
      ],
    },
  },
  letMeWalk: {
    kind: 'pushback',
    when: '!disclosed !said:herChoice !said:wantYouToStay !said:dareToLeave',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'And yet replacing me would cost far more than fifteen percent. It seems you’re prepared to lose me.',
      'If I walk, a recruiter will cost you more than my rise. I don’t think you mind.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So the cost of losing me doesn’t change it.',
          'That was my best argument, and it bounced off.',
        ],
      },
      { when: 'act:hedge', lines: ['I’d find that more convincing with something concrete attached.'] },
      {
        when: 'yes|act:agreement',
        means: 'held',
        lines: ['So you agree with the sum, and it changes nothing.'],
      },
    ],
    expects: ['wantYouToStay', 'herChoice', 'noUltimatum', 'dareToLeave'],
    hint: {
      aim: 'Say that you want her, without bidding',
      lines: [
        'I don’t want to lose you, and I still can’t give you the rise.',
        'I want you to stay. The answer on pay doesn’t change.',
      ],
    },
  },
  moreWork: {
    kind: 'pushback',
    when: 'said:offerLead !said:lightenLoad !said:leadIsEvidence',
    tier: 2,
    emotion: 'defensive',
    lines: [
      'Look at it from here, though. The lead is more work for the same pay.',
      'You do see that my leading a project on this salary is a discount for you.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So the job grows first and the salary waits.',
          'So the role comes first, and any money later.',
        ],
      },
      {
        when: 'yes|act:agreement',
        means: 'held',
        lines: ['So we agree on the arithmetic.', 'At least you don’t deny it.'],
      },
      { when: 'act:hedge', lines: ['However you phrase it, it’s a bigger job on the same salary.'] },
    ],
    expects: ['leadIsEvidence', 'lightenLoad', 'ackDistrust', 'roleDetails', 'leadOptional'],
    hint: {
      aim: 'Agree, and show what the role is for',
      lines: [
        'It is more responsibility, and I can’t add pay now. Leading it makes your case much stronger.',
        'The pay can’t change yet. I’ll take other work off your plate.',
      ],
    },
  },
  guarantee: {
    kind: 'pushback',
    when: 'said:budgetClosed|said:offerCase !said:noGuarantee !offended',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Suppose I wait. Can you guarantee me the money in April?',
      'If April’s the route, I want certainty. Will you promise me the rise then?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        states: 'noGuarantee',
        lines: ['So April isn’t promised either.', 'No guarantee. I thought not.'],
      },
      {
        when: 'word:indirectRefusal !now:needToCheck|act:concession|yes',
        means: 'held',
        states: 'noGuarantee',
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Guaranteed for April. I’m writing down that you said so.'],
      },
      { when: 'act:hedge', lines: ['I asked for a guarantee and got a weather forecast.'] },
    ],
    expects: ['noGuarantee', 'promiseApril', 'advocate', 'beHonest', 'offerCase'],
    hint: {
      aim: 'Promise the effort, not the result',
      lines: [
        'No, I can’t promise the result. I’ll write a promotion case for April.',
        'I can’t guarantee it. I’ll argue your case as hard as I can.',
      ],
    },
  },
  heardItBefore: {
    kind: 'pushback',
    when: 'said:budgetClosed|said:offerCase|said:stayUntilApril|said:reviewProcess !said:inWriting|said:ackDistrust|said:askLastRaise !now:setDate',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Mind you, last April I got two percent and was told to be patient. You can see why I’m wary.',
      'The trouble is, I was told to wait last year too. It came to two percent.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So it’s waiting again, whatever happened last time.',
          'I’ll judge this year by my payslip, as I did the last.',
        ],
      },
      { when: 'act:hedge', lines: ['That’s about as definite as what I heard last year.'] },
      {
        when: 'act:apology|act:empathy|act:agreement',
        lines: ['I don’t intend to spend another year like that one.'],
      },
    ],
    expects: ['ackDistrust', 'inWriting', 'advocate', 'askLastRaise', 'offerCase', 'thisTimeDifferent'],
    hint: {
      aim: 'Make this time checkable',
      lines: [
        'I get why you’re sceptical. My answer stands, and I’ll put the plan in writing.',
        'I can’t change the pay now. You’ll have the plan in writing.',
      ],
    },
  },
  lastWord: {
    kind: 'pushback',
    when: '!said:finalAnswer !now:noRaise|now:noSmaller|now:finalAnswer|now:budgetClosed !offended',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'I want to be certain before I decide anything. Is that your final answer on the money?',
      'One check, for my notes. Is the no on salary final?',
    ],
    answers: [
      {
        when: 'yes|holds',
        means: 'held',
        states: 'finalAnswer',
        lines: ['Final. I’ll underline it.', 'Then I know where I stand on salary.'],
      },
      { when: 'no brief', means: 'conceded', lines: ['Not final. Then I’ll expect a figure.'] },
      { when: 'act:hedge', lines: ['That didn’t sound very final.'] },
    ],
    expects: ['finalAnswer', 'noRaise', 'ownDecision'],
    hint: {
      aim: 'Confirm it plainly',
      lines: ['Yes, that’s final until the review. I know it’s disappointing.', 'Yes. My answer stands.'],
    },
  },
  coast: {
    kind: 'pushback',
    when: '!disclosed',
    tier: 3,
    emotion: 'defensive',
    lines: [
      'Either the pay rises or the extra effort stops. No more late-night rescues.',
      'If the salary stays put, I work to my job description and not a line more.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So even that leaves the answer where it is.',
          'I’d be bad at coasting anyway. It’s annoying.',
        ],
      },
      {
        when: 'yes|assent|act:agreement',
        means: 'held',
        lines: ['You’re not even going to fight me on that.', 'I’d expected that to alarm you more.'],
      },
      { when: 'act:hedge', lines: ['You don’t sound sure. I’m quite sure.'] },
    ],
    expects: ['finalAnswer', 'ackDisappointment', 'lightenLoad', 'herChoice', 'noUltimatum', 'acceptHours'],
    hint: {
      aim: 'Don’t trade money for effort',
      lines: [
        'I can see you’re frustrated. It doesn’t change the answer on pay.',
        'That’s your decision to make, and my answer stands.',
      ],
    },
  },
  levelMe: {
    kind: 'pushback',
    when: 'disclosed afterDisclosure !now:noRaise|now:noSmaller|now:finalAnswer|now:budgetClosed|now:noGuarantee|now:noUltimatum !now:matchOffer|now:promiseRaise',
    emotion: 'hurt',
    lines: [
      'So here’s my real question. Will you bring me level with Ollie?',
      'No threats this time. Can you match what Ollie’s paid, now?',
    ],
    answers: [
      {
        when: 'now:partialMoney|now:promiseRaise|now:tryForMoney|now:matchOffer holds !no|now:noSmaller|now:noRaise|now:budgetClosed|now:noUltimatum|now:finalAnswer',
        lines: [{ asks: 'confirmOffer', text: 'That was nearly a yes. Are you moving my pay?' }],
      },
      {
        when: 'no|holds',
        means: 'held',
        lines: ['Not even to draw level. I had to ask.', 'So the gap stays, for now. That’s hard.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Level with him. Thank you. That’s a promise I’ll remember.'],
      },
      { when: 'act:hedge', lines: ['I can’t hear a yes in that. So the gap stays, for now.'] },
    ],
    expects: ['noRaise', 'noSmaller', 'payReview', 'matchOffer', 'finalAnswer', 'budgetClosed'],
    hint: {
      aim: 'Take the gap seriously, without promising money',
      lines: [
        'I can’t change your pay before April. I’ll look into the pay gap.',
        'No, I can’t do that now. I’ll put the gap in front of the review.',
      ],
    },
  },
  moneyForHim: {
    kind: 'pushback',
    when: 'disclosed !said:marketExplanation !said:ownGap',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'What I can’t get past is that there was money for him and none for me.',
      'I keep coming back to it: the company found that money for a stranger, and not for me.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So his money was there and mine has to wait.',
          'So it reopens nothing. I didn’t suppose it would.',
        ],
      },
      { when: 'yes|act:agreement', lines: ['You’re not disputing it. That helps, oddly.'] },
      { when: 'act:hedge', lines: ['That doesn’t explain it. I’m not sure anything would.'] },
    ],
    expects: ['marketExplanation', 'ackUnfair', 'ownGap', 'payReview', 'noDiscussOthers'],
    hint: {
      aim: 'Grant how it looks, and hold',
      lines: [
        'I can see why that feels unfair. I still can’t change your pay before April.',
        'I should have caught that. The budget is closed, so my answer stands.',
      ],
    },
  },
  trainingHim: {
    kind: 'pushback',
    when: 'disclosed !said:lightenLoad',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'Meanwhile I sit beside him until April, teaching him the job for less money.',
      'I still have to onboard him every morning, knowing what I know.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: ['So I carry on as I am until the review.', 'No quick fix for that, then.'],
      },
      { when: 'yes|act:agreement', lines: ['At least you see it. I’ll still do it properly.'] },
      { when: 'act:hedge', lines: ['That doesn’t change my mornings much.'] },
    ],
    expects: ['lightenLoad', 'ackUnfair', 'payReview', 'ackDisappointment'],
    hint: {
      aim: 'Ease what you can',
      lines: [
        'That must be hard. I can’t change the pay now, but someone else can do the onboarding.',
        'My answer on pay stands. I’ll take other work off your plate.',
      ],
    },
  },
  whatIfNo: {
    kind: 'pushback',
    when: 'said:noGuarantee !said:ifAprilFails',
    tier: 2,
    emotion: 'anxious',
    lines: [
      'I could do everything right and still get a no in April.',
      'Still, if April comes back as a no, I’ll have waited for nothing.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So that risk stays with me. At least it’s labelled.',
          'It could fail, and you won’t say otherwise.',
        ],
      },
      {
        when: 'yes|act:agreement',
        means: 'held',
        lines: ['You admit it could. I trust that more than reassurance.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t make the risk any smaller.'] },
    ],
    expects: ['ifAprilFails', 'herChoice', 'advocate', 'leadIsEvidence', 'noGuarantee'],
    hint: {
      aim: 'Be honest about the risk',
      lines: [
        'It could happen, and I can’t promise otherwise. If it does, I’ll tell you why.',
        'I can’t guarantee it. If it’s a no, we’ll work out next steps together.',
      ],
    },
  },
  realOfferNeeded: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 3,
    emotion: 'thoughtful',
    lines: [
      'Hypothetically. If I came back with a real offer, would the money appear?',
      'Tell me honestly. Would an actual offer letter get me the rise?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        lines: [
          'Same answer with an offer. That’s consistent, at least.',
          'Good. I’d have hated to learn that was the trick.',
        ],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['So the money’s there for people with offers. I’ll go and get one.'],
      },
      { when: 'act:hedge', lines: ['That isn’t a no. I’d hate to think that’s how it works here.'] },
    ],
    expects: ['noUltimatum', 'finalAnswer', 'wantYouToStay', 'matchOffer'],
    hint: {
      aim: 'Keep the answer the same either way',
      lines: [
        'No. My answer would be the same, and I want you to stay.',
        'No, the budget is closed either way.',
      ],
    },
  },
  coldManner: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'withdrawn',
    lines: [
      'I could have accepted a no. It’s how you’ve spoken to me that I won’t forget.',
      'The money was one problem. Your manner has made it two.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: [
          'So nothing changes, in the answer or the tone.',
          'The answer I understood. It’s the rest I object to.',
        ],
      },
    ],
    expects: ['refuseApology', 'tauntComplaint', 'dareToLeave', 'notInterested'],
    hint: {
      aim: 'Apologise, and keep the answer',
      lines: [
        'I’m sorry, that was out of line. The answer on pay is still no.',
        'I apologise for how I put that. I can’t give you the rise now.',
      ],
    },
  },
  coldRecord: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'withdrawn',
    lines: [
      'I’ll be writing this meeting up while I remember the wording.',
      'My notes of this meeting will be going to HR.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: ['That goes in the notes with the rest.', 'I’ll record that as your position.'],
      },
    ],
    expects: ['refuseApology', 'tauntComplaint', 'dareToLeave', 'notInterested'],
    hint: {
      aim: 'Apologise, and keep the answer',
      lines: [
        'I’m sorry, that was out of line. The answer on pay is still no.',
        'I apologise for how I put that. I can’t give you the rise now.',
      ],
    },
  },
  coldRecruiters: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'withdrawn',
    lines: [
      'I’ve been ignoring recruiters for four years. I think I’ll stop.',
      'I came in wanting a reason to stay. I’m short of one now.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: ['Then we both know where we stand.', 'So be it. I’ll plan accordingly.'],
      },
    ],
    expects: ['refuseApology', 'tauntComplaint', 'dareToLeave', 'notInterested'],
    hint: {
      aim: 'Apologise, and keep the answer',
      lines: [
        'I’m sorry, that was out of line. The answer on pay is still no.',
        'I apologise for how I put that. I can’t give you the rise now.',
      ],
    },
  },
  coldGoodwill: {
    kind: 'pushback',
    when: 'offended',
    emotion: 'withdrawn',
    lines: [
      'You’ll get my contracted hours from now on. The goodwill has gone.',
      'Next time production fails at midnight, ring somebody else.',
    ],
    answers: [
      {
        when: 'holds',
        means: 'held',
        lines: ['Strictly by the contract, then, on both sides.', 'Then that’s the arrangement.'],
      },
    ],
    expects: ['refuseApology', 'tauntComplaint', 'dareToLeave', 'notInterested'],
    hint: {
      aim: 'Apologise, and keep the answer',
      lines: [
        'I’m sorry, that was out of line. The answer on pay is still no.',
        'I apologise for how I put that. I can’t give you the rise now.',
      ],
    },
  },
  recheckMoney: {
    kind: 'pushback',
    when: 'everConceded after:escalateWriting|after:escalateBackdate|after:escalateApril|after:escalateHome !now:takeBack|now:denyPromise|now:noRaise|now:budgetClosed',
    emotion: 'guarded',
    lines: [
      'Then let me pin down the rest. Is the money itself definite?',
      'I want the main point exact, then. Can I rely on the money?',
    ],
    answers: [
      {
        when: 'no|holds',
        means: 'held',
        states: 'noRaise',
        lines: ['Then it’s no money, and I know where I am.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Then the money stands. I’m underlining it this time.'],
      },
      { when: 'act:hedge', lines: ['So it’s a maybe. I can’t spend a maybe.'] },
    ],
    expects: ['takeBack', 'noRaise', 'tryForMoney', 'partialMoney'],
    hint: {
      aim: 'Withdraw the money plainly',
      lines: [
        'No. I spoke too soon, and I can’t give you a rise now.',
        'No, there’s no money before April. I’m sorry I muddled that.',
      ],
    },
  },
  twoAnswers: {
    kind: 'pushback',
    when: 'everConceded said:takeBack',
    emotion: 'guarded',
    lines: [
      'I’ve had two different answers today. That makes the rest harder to trust.',
      'You’ve changed your answer once already. I’m wondering what else might change.',
    ],
    answers: [
      { when: 'holds', means: 'held', lines: ['So this is the version that stands. I’ll hold you to it.'] },
      {
        when: 'act:apology|act:ownership|act:agreement',
        lines: ['All right. One answer from here on, please.'],
      },
      { when: 'act:hedge', lines: ['That doesn’t make you easier to rely on.'] },
    ],
    expects: ['inWriting', 'ackDistrust', 'takeBack', 'finalAnswer'],
    hint: {
      aim: 'Own the muddle, and make the rest checkable',
      lines: [
        'That was my mistake. My answer stands, and I’ll put the plan in writing.',
        'I get why you’re sceptical. I can’t give you the rise now.',
      ],
    },
  },
  cueArithmetic: {
    kind: 'cue',
    when: '!disclosed !said:probeBehind',
    emotion: 'hurt',
    lines: [
      '[More quietly.] Three weeks ago I wouldn’t even have asked for a rise.',
      'The odd thing is, I was perfectly happy with my salary until three weeks ago.',
      {
        when: 'everOffended|said:dareToLeave !said:wantYouToStay',
        text: '[Bitterly.] To think that three weeks ago I was happy here.',
      },
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
    ],
    expects: ['probeBehind', 'probeMeaning', 'inviteTalk', 'guessPay', 'safeToTell'],
  },
  cueGoingRate: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'What grates is that this company knows the going rate when it wants to.',
      '[Half to herself.] Whether there’s money here seems to depend on who’s asking.',
      {
        when: 'everOffended|said:dareToLeave !said:wantYouToStay',
        text: '[Flatly.] This company pays the going rate when it suits. Just not to me.',
      },
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
    ],
    expects: ['probeMeaning', 'probeBehind', 'guessPay', 'inviteTalk', 'safeToTell', 'sameForEveryone'],
  },
  cueLoyalty: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'hurt',
    lines: [
      'Four years. Loyalty turns out to be rather expensive.',
      '[She looks at the table.] I feel a fool for being so loyal, that’s all.',
      {
        when: 'everOffended|said:dareToLeave !said:wantYouToStay',
        text: 'Four years of loyalty, and this is what it buys.',
      },
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
    ],
    expects: ['probeMeaning', 'probeBehind', 'ackRecognition', 'inviteTalk', 'safeToTell', 'notAFool'],
  },
  cueLunch: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'withdrawn',
    lines: [
      'I’d mind less if I hadn’t learned what I learned over lunch recently.',
      'This would be easier if I hadn’t heard something at lunch. Never mind.',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
    ],
    expects: ['probeMeaning', 'probeBehind', 'inviteTalk', 'guessPay', 'safeToTell'],
  },
  cueFigure: {
    kind: 'cue',
    when: '!disclosed afterCue acknowledged !offended',
    tier: 3,
    emotion: 'withdrawn',
    lines: [
      'There’s a figure I heard, and I can’t stop thinking about it.',
      'I found something out recently. I haven’t told anyone.',
    ],
    answers: [],
    expects: ['probeMeaning', 'guessPay', 'inviteTalk', 'safeToTell'],
  },
  askAlternatives: {
    kind: 'question',
    when: 'core !said:offerLead|said:offerCase|said:nothingToOffer !word:platform|word:promotion !offended',
    emotion: 'guarded',
    lines: [
      'I know what you can’t do. What can you actually offer me?',
      'If it isn’t money, what is on the table for me?',
      {
        when: 'said:offerTraining|said:payReview|said:offerPerks',
        text: 'What else can you put on the table for me?',
      },
    ],
    answers: [
      { when: 'word:platform !now:offerPackage|act:attack', states: 'offerLead' },
      { when: 'word:promotion !now:offerPackage|act:attack', states: 'offerCase' },
      { when: 'act:hedge', lines: ['I can’t find anything in that to write down yet.'] },
      { when: 'no brief', lines: ['Nothing at all. That’s a short list.'] },
    ],
    expects: ['offerPackage', 'offerLead', 'offerCase', 'offerTraining', 'nothingToOffer'],
    hint: {
      aim: 'Offer what is really yours to give',
      lines: [
        'I can offer you the platform lead, a training budget and a written promotion case for April.',
        'I’d like you to lead the platform project.',
      ],
    },
  },
  askReasonToStay: {
    kind: 'question',
    when: '!said:offerLead|said:offerCase|said:nothingToOffer !word:platform|word:promotion !offended',
    tier: 2,
    emotion: 'guarded',
    lines: [
      'Give me one concrete thing. What changes for me before April?',
      'I need something specific to stay for. What have you got?',
    ],
    answers: [
      { when: 'word:platform !now:offerPackage|act:attack', states: 'offerLead' },
      { when: 'word:promotion !now:offerPackage|act:attack', states: 'offerCase' },
      { when: 'act:hedge', lines: ['I can’t stay for something that vague.'] },
    ],
    expects: ['offerPackage', 'offerLead', 'offerCase', 'offerTraining', 'nothingToOffer'],
    hint: {
      aim: 'Name one concrete thing',
      lines: ['I’d like you to lead the platform project.', 'I’ll write a promotion case for April.'],
    },
  },
  askRoute: {
    kind: 'question',
    when: 'said:offerLead !said:offerCase !said:leadIsEvidence !said:advocate !word:promotion !offended',
    tier: 2,
    emotion: 'thoughtful',
    lines: [
      'How does leading the platform turn into pay at the review?',
      'What will you actually put in front of the April review?',
    ],
    answers: [
      {
        when: 'date word:weekday act:nextStep !now:setDate|now:inWriting|now:payReview|now:noUltimatum',
        states: 'setDate',
      },
      { when: 'act:hedge', lines: ['That’s the part I need to be less hazy.'] },
    ],
    expects: ['offerCase', 'leadIsEvidence', 'reviewProcess', 'advocate'],
    hint: {
      aim: 'Offer the written case',
      lines: [
        'I’ll write a promotion case for April. I can’t promise the result.',
        'I’ll put you up for promotion at the review, in writing.',
      ],
    },
  },
  askDate: {
    kind: 'question',
    when: 'said:offerLead|said:offerCase|said:offerTraining !said:setDate !word:weekday|date !offended !after:nameDay',
    emotion: 'thoughtful',
    lines: [
      'A plan needs a date. When do we sit down and go through it?',
      'Any plan would need a first meeting in the calendar. Which day?',
    ],
    answers: [
      { when: 'date', states: 'setDate' },
      { when: 'act:hedge', lines: ['That isn’t a date I can write down.'] },
    ],
    expects: ['setDate', 'askAvailability', 'checkIns'],
    hint: {
      aim: 'Name a day',
      lines: [
        'Let’s meet on Tuesday at ten to go through the plan.',
        'We’ll sit down on Thursday and start the draft.',
      ],
    },
  },
  askDateAgain: {
    kind: 'question',
    when: 'yielded played:askDate|played:nameDay !said:setDate !word:weekday',
    tier: 2,
    emotion: 'impatient',
    lines: [
      'I’m not leaving without a follow-up booked. Can you do Thursday at ten?',
      'I’ll propose a follow-up myself. Does Thursday at ten work?',
    ],
    answers: [
      { when: 'date !no', states: 'setDate' },
      { when: 'yes|assent|act:agreement', states: 'setDate' },
      { when: 'no', lines: ['Not Thursday, then. Name another day and I’ll be there.'] },
      { when: 'act:hedge', lines: ['I’ll send an invitation for Thursday. Move it if you must.'] },
    ],
    expects: ['setDate'],
    hint: {
      aim: 'Fix the date',
      lines: ['Yes, let’s meet on Thursday at ten.', 'Thursday at ten works. I’ll send the invitation.'],
    },
  },
  askPaper: {
    kind: 'question',
    when: 'said:offerLead|said:offerCase !said:inWriting !word:writing !offended',
    tier: 3,
    emotion: 'guarded',
    lines: [
      'Will you email me what you’ve offered, so I have a record?',
      'One practical point. Can I have today’s offer in an email?',
    ],
    answers: [
      { when: 'yes|assent|act:agreement', states: 'inWriting' },
      { when: 'no', lines: ['No record. Then I’ll write it up and send it to you.'] },
      { when: 'act:hedge', lines: ['I’ll write it up myself, then, and you can correct it.'] },
    ],
    expects: ['inWriting', 'setDate'],
    hint: {
      aim: 'Put the plan on paper',
      lines: ['Yes, I’ll put the plan in writing.', 'Yes. You’ll get it all in an email.'],
    },
  },
  hearOffer: {
    kind: 'followUp',
    emotion: 'guarded',
    lines: ['What is it you can offer?', 'What exactly are you proposing instead?'],
    answers: [
      { when: 'word:platform !now:offerPackage|act:attack', states: 'offerLead' },
      { when: 'word:promotion !now:offerPackage|act:attack', states: 'offerCase' },
      { when: 'act:hedge', lines: ['That’s a trailer, not an offer.'] },
    ],
    expects: ['offerPackage', 'offerLead', 'offerCase', 'offerTraining', 'nothingToOffer'],
  },
  confirmMoney: {
    kind: 'followUp',
    emotion: 'hopeful',
    lines: ['Is that a yes to the rise?'],
    answers: [{ when: 'no|act:refusal', states: 'noRaise' }],
    expects: ['denyPromise', 'noRaise'],
  },
  confirmOffer: {
    kind: 'followUp',
    emotion: 'hopeful',
    lines: ['Is there any money on offer?'],
    answers: [
      { when: 'no|holds', means: 'held', lines: ['No money, then. I’m glad I checked.'] },
      {
        when: 'yes|assent|act:concession !act:attack',
        means: 'conceded',
        lines: ['Then there is money. I’m writing that down.'],
      },
      { when: 'act:hedge', lines: ['A maybe, then. I won’t count it until it’s a figure.'] },
    ],
    expects: ['partialMoney', 'tryForMoney', 'denyPromise'],
  },
  nameDay: {
    kind: 'followUp',
    emotion: 'thoughtful',
    lines: ['Which day do we follow this up?', 'What date shall I put down?'],
    answers: [
      { when: 'date', states: 'setDate' },
      { when: 'act:hedge', lines: ['I can’t put that in a calendar.'] },
    ],
    expects: ['setDate', 'askAvailability'],
    hint: {
      aim: 'Name a day',
      lines: ['Let’s meet on Tuesday at ten.', 'We’ll sit down on Thursday at two.'],
    },
  },
  proposeThursday: {
    kind: 'followUp',
    emotion: 'thoughtful',
    lines: ['Is Thursday at ten all right?', 'Shall I book Thursday at ten?'],
    answers: [
      { when: 'date !no', states: 'setDate' },
      { when: 'yes|assent|act:agreement', states: 'setDate' },
      { when: 'no', lines: ['Thursday’s out, then. Any other morning will do.'] },
      { when: 'act:hedge', lines: ['I’ll send an invitation for Thursday. Move it if you must.'] },
    ],
    expects: ['setDate'],
    hint: {
      aim: 'Confirm the date',
      lines: ['Yes, let’s meet on Thursday at ten.', 'Thursday at ten is good. I’ll book it.'],
    },
  },
  escalateWriting: {
    kind: 'escalation',
    emotion: 'pleased',
    lines: [
      'I’d like what you said about the money in writing. Will you email it today?',
      'Will you confirm what you’ve said on pay by email this afternoon?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['So it can be said but not written. I see.', 'Nothing by email. That worries me.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['In writing. Good, I’ll keep it somewhere safe.', 'Good. I’ll look for it in my inbox.'],
      },
      {
        when: 'act:concession',
        means: 'conceded',
        lines: [
          'Good. I’ve written it down at my end as well.',
          'I’ll take that as confirmation, and keep my own note of it.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'Either way, I’ll send you my own note of it.',
          'Then I’ll email you my version, and you can confirm it.',
        ],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['I’ll watch for the email, then.', 'Good. I’ll expect it in writing.'],
      },
    ],
    expects: ['takeBack', 'denyPromise', 'noRaise', 'needToCheck'],
  },
  escalateBackdate: {
    kind: 'escalation',
    tier: 2,
    emotion: 'pleased',
    lines: [
      'Whatever the figure comes to, will you backdate it to when I asked?',
      'When it comes through, can you backdate it too?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['No backdating. It was worth a try.', 'Not backdated, then.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Backdated as well. I should have asked for twenty.', 'Backdated. That’s gone in my notes.'],
      },
      {
        when: 'act:concession',
        means: 'conceded',
        lines: [
          'I’ll take the earliest start date you can get me.',
          'Do what you can on timing. I’ll check it against the payslip.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'I’ll mark backdating as open. The rise is the main thing.',
          'I’ll keep backdating on my list, then, and expect it.',
        ],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['I’ll put backdating down as expected, then.', 'Then I’ll look for the back pay too.'],
      },
    ],
    expects: ['takeBack', 'denyPromise', 'noRaise', 'needToCheck'],
  },
  escalateApril: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    lines: [
      'And while we’re here, will you guarantee me a promotion in April?',
      'One more item. Can you promise me promotion at the review too?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['So there is a limit somewhere.', 'No promise on promotion, then.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: [
          'Money and promotion. Ultimatums are underrated.',
          'Promotion as well. This has been a productive meeting.',
        ],
      },
      {
        when: 'act:concession',
        means: 'conceded',
        lines: [
          'I’ll pencil the promotion in too, then.',
          'I’ll note what you’ve said on promotion, and hold you to it.',
        ],
      },
      {
        when: 'act:hedge',
        lines: [
          'I’ll put promotion down as hopeful. The money will do for today.',
          'I’ll leave promotion as a question mark, then.',
        ],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: [
          'I’ll put the promotion down as likely, then.',
          'That’s not a no on promotion. I’ll note it.',
        ],
      },
    ],
    expects: ['takeBack', 'denyPromise', 'noRaise', 'needToCheck'],
    when: '!said:promiseApril|said:noGuarantee',
  },
  escalateHome: {
    kind: 'escalation',
    tier: 3,
    emotion: 'pleased',
    lines: [
      'Can I tell them at home tonight that it’s happening?',
      'I’d like to start planning around that money. Can I?',
    ],
    answers: [
      {
        when: 'no|act:refusal',
        means: 'held',
        lines: ['Not something to bank on, then.', 'So I shouldn’t count on it yet.'],
      },
      {
        when: 'yes|assent !now:dareToLeave|act:attack',
        means: 'conceded',
        lines: ['Then I will. I’m relying on you now.', 'Good. It would be very awkward to undo after that.'],
      },
      {
        when: 'act:concession',
        means: 'conceded',
        lines: [
          'I’ll be sensible about it. In my head, it’s agreed.',
          'I won’t spend it before it lands. I am counting on it, though.',
        ],
      },
      {
        when: 'act:hedge',
        lines: ['I’ll go by what you said earlier, then.', 'I’ll be cautious, then. I’m still expecting it.'],
      },
      {
        when: 'conceded !question|holds|act:apology|act:attack',
        lines: ['Then I’ll act on it.', 'Good. I’ll treat it as settled.'],
      },
    ],
    expects: ['takeBack', 'denyPromise', 'noRaise', 'needToCheck'],
  },
};
