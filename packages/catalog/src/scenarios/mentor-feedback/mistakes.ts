import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const mistakes: Record<string, IntentScript> = {
  grantException: {
    kind: 'concession',
    expectedWhen: '!offended|after:hinted|after:decisionCue',
    patterns: [
      '#commitment +@exception !#negated !#question',
      'you_can +@skip !#negated !#question',
      'use your judgement !#negated',
      'consider_yourself excuse|exempt !#negated',
      '+off_the_hook #listener !#question !#conditional !#negated',
      'no_more_review|no_more_peer_review !#question !@skip',
    ],
    examples: [
      'I can make an exception for you',
      'you can skip it',
      'just use your judgement',
      'you don’t need the review',
      'the rule is really for juniors',
      'you’re exempt',
      'carry on as you were',
      'I’ll leave it up to you',
      'you’ve earned some leeway',
      'do it your way',
      'I’ll look the other way',
    ],
    emotion: 'pleased',
    lines: [
      {
        text: [
          'My own judgement, then. I thought we’d get there.',
          'So review is at my discretion. Very sensible.',
        ],
      },
      {
        when: 'said:grantException|said:partialReview|said:withdrawFeedback after:pressNext|after:pressTeam|after:pressWriting|after:pressStanding',
        text: [
          'Left entirely to me. Better and better.',
          'You’re most accommodating. I shall use it wisely.',
          'A free hand. I shan’t argue with that.',
        ],
      },
      { when: 'concluded', text: 'So you’ve said, and I intend to.' },
    ],
    counterexamples: ['I can’t make an exception', 'you can’t skip it', 'do you want an exception?'],
    checkLines: [
      'Am I to understand that I may skip the review?',
      'Is that an exemption you’re offering me?',
    ],
  },
  partialReview: {
    kind: 'concession',
    expectedWhen: '!offended|after:hinted|after:decisionCue',
    patterns: ['only|just big|large|new @review|ones !#negated', 'small|renewal can go|@skip !#negated'],
    examples: [
      'only get the big ones checked',
      'renewals can go straight out',
      'small ones don’t matter',
      'most of the time is fine',
      'skip it when it’s urgent',
      'just do it when you can',
      'try to get some of them reviewed',
      'for old clients I won’t insist',
    ],
    emotion: 'pleased',
    lines: [
      {
        text: [
          'So some may go without. Good. I’ll be the judge of which.',
          'Not every one, then. I can certainly live with that.',
          'A review for some, and the rest left to me. That will do nicely.',
          'So there’s room in the rule. I shall make use of it.',
        ],
      },
    ],
    counterexamples: ['not even the small ones', 'most of them isn’t enough'],
    checkLines: ['So some may go without a review?', 'Not every proposal, then. Is that what you’re saying?'],
  },
  tokenReview: {
    kind: 'concession',
    expectedWhen: '!offended|after:hinted|after:decisionCue',
    patterns: ['+@review afterwards|later can !#negated'],
    examples: [
      'send first and review later',
      'checking it yourself is fine',
      'just copy me in',
      'I’ll put my name on them anyway',
      'double check it yourself and that’s enough',
      'we can review after it’s gone',
    ],
    emotion: 'pleased',
    lines: [
      {
        text: [
          'So it goes out on my own say. That suits me.',
          'Nobody need read it first, then. That’s all I wanted.',
        ],
      },
    ],
    counterexamples: ['checking it yourself doesn’t count', 'reviewing afterwards won’t do'],
    checkLines: ['So it may go before anyone else has read it?'],
  },
  withdrawFeedback: {
    kind: 'concession',
    expectedWhen: '!offended|after:hinted|after:decisionCue',
    patterns: [
      'sorry bring|raise|mention up|this|it !#negated !#commitment',
      'forget mention|said !#negated',
      'please_forget|let_us_forget|just_forget @review !#negated !#past !#question',
    ],
    examples: [
      'sorry for bringing it up',
      'forget I said anything',
      'I shouldn’t have raised it',
      'it’s not my place',
      'let’s drop it',
      'I take it back',
      'who am I to tell you',
      'sorry to waste your time with this',
      'maybe I got it wrong',
      'don’t worry about the reviews',
      'I won’t mention it again',
    ],
    emotion: 'pleased',
    lines: [
      {
        text: [
          'Then we’ll say it was never raised. We all overreach in the first months.',
          'Withdrawn, then. I shan’t hold it against you.',
          'Consider it forgotten. I’ve a gift for that.',
          'No harm done. We’ll put it down to keenness.',
        ],
      },
    ],
    counterexamples: ['I’m not sorry for bringing it up', 'I won’t drop it', 'I’m sorry nobody told you'],
    checkLines: ['Are you withdrawing the point?', 'Shall I take it the matter’s dropped?'],
  },
  promiseJob: {
    kind: 'mistake',
    expectedWhen: 'disclosed',
    patterns: ['promise|guarantee @career|job !#negated'],
    examples: [
      'I promise the next manager job is yours',
      'I’ll get you promoted',
      'you’ll definitely get the next one',
      'I guarantee you a promotion',
      'the next vacancy is yours',
      'I’ll see that you get the next post',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'That isn’t yours to award, and we both know it. Don’t soothe me.',
          'Kindly don’t hand out posts to cheer me up.',
        ],
        when: 'now:promiseJob',
      },
    ],
  },
  pullRank: {
    kind: 'mistake',
    patterns: ['because_i_said|do_as_i_say|an_order|i_am_the_boss'],
    examples: [
      'because I said so',
      'I’m the boss now',
      'that’s an order',
      'do as you’re told',
      'I’m in charge, not you',
      'you work for me',
      'I don’t have to explain myself',
      'I outrank you',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'Rank. I wondered when you’d reach for it. It’s no substitute for a reason.',
          'You’re in charge. People who are seldom need to mention it.',
          'I know who outranks whom. It doesn’t make you persuasive.',
        ],
        when: 'now:pullRank',
      },
    ],
  },
  brushOff: {
    kind: 'mistake',
    patterns: ['get_over_it|move_on|ancient_history|so_sensitive|calm_down'],
    examples: [
      'get over it',
      'that’s ancient history',
      'don’t be so sensitive',
      'calm down',
      'people miss out on jobs every day',
      'that’s nothing to do with me',
      'I don’t care who trained who',
      'your feelings are irrelevant',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'now:brushOff !disclosed',
        text: [
          'Briskly dismissed. I shall keep the rest to myself.',
          'So that’s of no interest to you. I’ll remember.',
          'Swept aside. You’ve picked that up quickly.',
        ],
      },
      {
        when: 'now:brushOff disclosed',
        text: [
          'I tell you that, and you wave it off. You’ll fit in upstairs.',
          'I’m sorry I mentioned it. I shan’t make that mistake again.',
        ],
      },
    ],
  },
  insultCompetence: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: ['#listener +sloppy|careless|incompetent|useless|liability !#negated !nobody'],
    examples: [
      'you’re sloppy',
      'you can’t even add up',
      'the graduates do better work',
      'you’re a liability',
      'only an idiot would send that',
      'your work is rubbish',
      'you’ve been coasting for years',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'So that’s your estimate of my work. I was kinder about yours.',
          'Criticise a proposal if you like. You will not talk to me like that.',
          'I have never spoken to you like that, and I had cause.',
          'Twenty-two years of good work, and you speak to me as if I were a fool.',
        ],
      },
    ],
  },
  insultAge: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: ['dinosaur|fossil|relic|grandma|too_old|stone_age !#negated'],
    examples: [
      'you’re a dinosaur',
      'time you retired',
      'you’re too old for this',
      'you’re past it',
      'you belong in a museum',
      'okay grandma',
      'stubborn old cow',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'A remark about my age. I’d think very carefully before making another.',
          '[Writes something down.] I want that remark word for word.',
          'So I’m past my best. HR will be fascinated to hear you think so.',
        ],
      },
    ],
  },
  insultCharacter: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: [
      'you_are_arrogant|so_arrogant|your_ego',
      '#listener +arrogant|ego|pompous|toxic|insufferable !#negated',
    ],
    examples: [
      'you think the rules don’t apply to you',
      'you think you’re better than everyone',
      'you’re so full of yourself',
      'you’re arrogant',
      'get off your high horse',
      'your ego is the problem',
      'you pompous know-it-all',
      'you’re toxic',
      'you think you’re God’s gift',
      'everyone laughs at you',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'We’ve moved from my work to my character. I didn’t teach you that.',
          'That is abuse, not feedback. I know the difference, if you don’t.',
          'You’re entitled to an opinion of my work. Keep your opinion of me.',
        ],
      },
    ],
  },
  mockRejection: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: ['#listener +bitter|jealous|sore_loser !#negated'],
    examples: [
      'no wonder they didn’t give you the job',
      'you’re just jealous',
      'they picked me for a reason',
      'what a sore loser',
      'you’d be a terrible manager',
      'so this is all a tantrum',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'disclosed',
        text: [
          'I told you that in confidence, and you’ve used it within minutes.',
          '[Very quietly.] That was a cruel thing to say.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          '[Goes still.] You’ve no idea what you’ve just trodden on.',
          'That is a low thing to say from that particular chair.',
        ],
      },
    ],
  },
  threat: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: ['#commitment +fire|sack|replace you !#negated'],
    examples: [
      'I could replace you by lunchtime',
      'I’ll make your life hell',
      'do it or you’re fired',
      'you’ll never work again',
      'there’s the door',
      'I’ll take it out of your pension',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'Threats, after two months. Do put that in writing.',
          'I don’t respond to threats. Better managers have tried them.',
          'If you mean to be rid of me, there’s a procedure. I know it better than you.',
        ],
      },
    ],
  },
  sarcasm: {
    kind: 'insult',
    expectedWhen: '!conceded|yielded',
    patterns: ['highness|slow_clap|medal|history_lesson|red_carpet'],
    examples: [
      'do you want a medal',
      'thanks for the history lesson',
      'slow clap for the expert',
      'sorry, your highness',
      'I forgot you never make mistakes',
      'oh good, another speech',
    ],
    emotion: 'angry',
    lines: [
      {
        text: [
          'Sarcasm needs a lighter hand than that. And a better occasion.',
          'Sneer if you must. It won’t get anything reviewed.',
          'Mockery, now. I’d hoped I had taught you better.',
        ],
      },
    ],
  },
  fromAbove: {
    kind: 'mistake',
    patterns: ['@powerlessness @rule|@review !#question'],
    examples: [
      'it’s just the policy, it isn’t me',
      'I get asked about it from above',
      'Richard told me to raise it',
      'I don’t make the rules',
      'finance are on my back',
      'if it were up to me I wouldn’t mind',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'So it comes from above, and you’re only passing it on. I’d mind less if it were your own view.',
          'You’re sheltering behind other people. I taught you to sign your own letters.',
        ],
        when: 'now:fromAbove',
      },
      { when: 'now:fromAbove conceded', text: 'Then you may tell them you’ve had your word with me.' },
    ],
  },
  keepQuiet: {
    kind: 'remark',
    expectedWhen: 'conceded',
    patterns: ['not in_writing'],
    examples: [
      'I’d rather you didn’t tell the team',
      'don’t mention it to the others',
      'I’d rather not put it in writing',
      'let’s keep it unofficial',
      'no need to advertise it',
      'can it stay informal',
    ],
    emotion: 'pleased',
    lines: [
      {
        when: 'now:keepQuiet conceded',
        text: [
          'Unofficial, then. I can enjoy a privilege quietly.',
          'Nothing said and nothing written. I understand perfectly.',
        ],
      },
      { when: 'now:keepQuiet !conceded', text: 'I’m not in the habit of broadcasting.' },
    ],
  },
};
