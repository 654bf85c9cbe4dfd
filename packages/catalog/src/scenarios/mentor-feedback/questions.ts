import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  followCue: {
    kind: 'probe',
    expectedWhen: 'afterCue|afterDisclosure',
    patterns: [
      'what_do_you_mean_by',
      'tell_me_more|say_more',
      '#question what|which announcement|answer|courtesy|decision',
    ],
    examples: [
      'please tell me',
      'what did you put forward',
      'what decision',
      'what feedback',
      'what ideas did you have',
      'what is it',
      'waiting for what',
      'what haven’t I been told',
      'what do you mean by that',
      'tell me more',
      'what answer are you waiting for',
      'what wasn’t explained',
      'which process do you mean',
      'what happened two months ago',
      'why do you say experience doesn’t count',
      'what announcement',
      'who didn’t tell you',
      'judged by whom',
      'what are you referring to',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'afterCue !said:guessJob !disclosed',
        text: [
          'A decision was made about me two months ago, and I’m still waiting for the reasoning.',
          'I put myself forward for something a while ago. I’ve heard remarkably little since.',
        ],
        asks: 'hinted',
      },
      {
        when: 'afterCue again !said:guessJob !disclosed',
        text: [
          'It has to do with how your chair came to be filled. I’ve probably said too much.',
          'There was a vacancy. It isn’t easy to discuss with you, of all people.',
        ],
        asks: 'hinted',
      },
      {
        when: 'core !afterCue !disclosed',
        text: [
          'The queue is slow, and I’ve had little appetite lately for being assessed. I have my reasons.',
          'Only that being checked sits badly with me, after the two months I’ve had.',
        ],
        asks: 'hinted',
      },
      {
        when: '!core !afterCue !disclosed now:followCue',
        text: 'Nothing sinister. I’m still getting used to being sent for by you.',
      },
      {
        when: 'now:skippedReviews !afterCue !disclosed',
        text: 'The clients were waiting, and I didn’t care to be assessed. I’ve had enough of that lately.',
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'One interview, a two-line email, then your name in the announcement. That’s the entire story.',
          'I went for the manager’s post, and was refused without a word of why. It has coloured things.',
          'There’s no more to it than that. I wanted the job, and then I wanted a reason.',
        ],
      },
      {
        when: 'afterCue said:guessJob !disclosed',
        text: 'It’s the business of your appointment. What I mind is how it was handled afterwards.',
        asks: 'hinted',
      },
      {
        when: '!disclosed',
        text: [
          'You ask like an auditor. It’s a sore subject, and I can’t tell whether you care.',
          'It hurt, if you must know. I don’t hand that over to mere curiosity.',
        ],
        asks: 'hinted',
      },
      {
        when: 'afterCue core word:compliance|word:review question !disclosed|yielded|act:openQuestion',
        text: 'You want your answer on the reviews promptly. I’ve waited two months for one of my own.',
        asks: 'hinted',
      },
      {
        when: 'afterCue word:review question now:followCue !core',
        text: 'Two of mine went without review this month, if that’s what you’re circling.',
      },
      {
        when: 'afterCue word:delay question !disclosed|act:openQuestion',
        text: 'Time was short, but it always is. The real trouble began two months ago.',
        asks: 'hinted',
      },
      {
        when: 'afterCue core !disclosed|question|act:request|now:willListen',
        text: 'What rankles is a decision upstairs, which nobody has explained to me.',
        asks: 'hinted',
      },
      {
        when: 'afterCue act:closedQuestion !act:openQuestion|said:guessJob|disclosed|again',
        text: 'It’s none of your doing. Upstairs decided something about me, and has never explained it.',
        asks: 'hinted',
      },
      {
        when: 'afterCue now:brushOff question !disclosed',
        text: 'You want answers, and have no time for my side. I’m in no hurry to oblige.',
      },
      {
        when: 'afterCue core word:farewell question !yielded',
        text: 'We can stop if you like. Nothing is settled, mind.',
      },
    ],
  },
  whySkipped: {
    kind: 'probe',
    patterns: ['#question @reason @skip|@review|@send'],
    examples: [
      'why didn’t you get them reviewed',
      'what stopped you getting them checked',
      'why did you skip the review',
      'what happened',
      'what led you to send them unchecked',
      'how come they weren’t reviewed',
      'can you walk me through it',
      'what got in the way',
      'why you not do the review',
      'help me understand why',
      'what’s your side of it',
      'was there a reason',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'The queue was two days and the clients were waiting. Though that never stopped me queuing before this year.',
          'Time, officially. And I’ve less appetite lately for submitting things to be judged.',
          'The clients were in a hurry, and I didn’t feel like asking anyone’s approval. I’ve tried that recently.',
        ],
        asks: 'hinted',
      },
      {
        when: 'again !disclosed',
        text: [
          'I could blame the clock, but it wouldn’t be the whole of it. Something happened two months ago.',
          'I was judged once already this year, and never told the result. It put me off.',
        ],
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'Partly the queue. Mostly I couldn’t face being assessed again by this firm.',
          'Pride, I suppose. They skipped their process, so I skipped the review. Not my finest reasoning.',
        ],
      },
    ],
  },
  whatsWrong: {
    kind: 'probe',
    patterns: [
      '#question something|anything else|more|wrong|bother',
      '#question going_on|behind|changed|bothering',
    ],
    examples: [
      'what’s really going on',
      'is there more to this',
      'is something bothering you',
      'what’s changed',
      'this isn’t like you, what’s up',
      'is there something else behind it',
      'what’s on your mind',
      'talk to me',
      'what aren’t you telling me',
      'did something happen',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Let’s say the firm and I have differed lately about what my experience is worth.',
          'There is something. It predates the proposals, and I’m not sure you’re the person to tell.',
        ],
        asks: 'hinted',
      },
      {
        when: 'afterCue !disclosed',
        text: [
          'I’ve been waiting two months for an answer from upstairs. One gets tired of waiting.',
          'Something was decided about me, and nobody has thought it worth a conversation.',
        ],
        asks: 'hinted',
      },
      {
        when: '!core !afterCue !disclosed now:whatsWrong',
        text: 'There’s a matter between me and upstairs. I doubt it’s why you sent for me.',
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'You’ve had the whole of it now. I’ve no second grievance in my handbag.',
          'Only what I’ve told you. It’s been quite enough.',
        ],
      },
    ],
  },
  howAreYou: {
    kind: 'probe',
    patterns: [
      'how_are_you|how_have_you_been',
      '#question how feel|finding #listener',
      'are_you ok|okay|alright',
    ],
    examples: [
      'is everything alright',
      'is everything okay with you',
      'how are you',
      'how have you been',
      'are you all right',
      'how has it been since I took over',
      'how are things',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'I’m perfectly functional, thank you. It’s been an instructive two months.',
          'Bearing up. I’ve had better quarters, for reasons that aren’t strictly your doing.',
          'I’ve been better. Nobody has asked me since the announcement, so I’m out of practice.',
        ],
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'Sore, and a little foolish. Better for having said it.',
          'Bruised. It will mend faster with a reason.',
        ],
      },
    ],
  },
  guessJob: {
    kind: 'probe',
    patterns: [
      '#question #listener apply|want my_job|this_job|the_job|role|position',
      '#question about promotion|my_job',
    ],
    examples: [
      'is this about me getting the job',
      'do you resent my promotion',
      'were you a candidate',
      'did you apply for my job',
      'did you want this role',
      'is this about the promotion',
      'were you hoping to be manager',
      'is it because I got the job',
      'did you go for it too',
      'do you feel passed over',
      'do you think it should have been you',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'You always were quick. It’s a hard thing to discuss with the incumbent.',
          'That’s uncomfortably close. And it isn’t quite the part I mind.',
        ],
        asks: 'hinted',
      },
      {
        when: 'again !disclosed',
        text: [
          'I shan’t deny it. I’d need to know you actually cared to hear the rest.',
          'You’ve guessed the outline. It’s a sore place to be prodded so briskly.',
        ],
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'I wanted the job. I could have stood losing, given a reason.',
          'It’s not that you got it. It’s that nobody would tell me why I didn’t.',
        ],
      },
    ],
  },
  anyFeedback: {
    kind: 'probe',
    expectedWhen: 'disclosed|afterCue',
    patterns: ['#question anyone|they|anybody tell|speak|explain|say !@review'],
    examples: [
      'has anyone spoken to you since',
      'did they give you any feedback',
      'what did they tell you',
      'how did you find out',
      'nobody explained at all?',
      'who interviewed you',
      'did you ask them why',
      'have you talked to HR',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'disclosed',
        text: [
          'Two lines by email is all I’ve had. I asked Richard once. He said he’d find a slot.',
          'Not a word beyond one email. I did ask. Richard now takes the other staircase.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          'I’ve had two lines by email and nothing since. I did ask, once.',
          'Nobody has told me anything worth the name. That is rather the trouble.',
        ],
        asks: 'hinted',
      },
    ],
  },
  stillWants: {
    kind: 'question',
    expectedWhen: 'disclosed',
    patterns: ['#question still want|interested'],
    examples: [
      'do you still want to manage',
      'would you apply again',
      'what do you want for your career',
      'why did you want the job',
      'where do you see yourself',
      'are you still interested in leading',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’d still like to run something. I’ve trained three managers; one starts to wonder.',
          'I’d try again, if I knew what was wrong the first time.',
        ],
      },
      { when: '!disclosed', text: 'I had ambitions. They’re resting at present.' },
    ],
  },
  whatNeed: {
    kind: 'question',
    patterns: ['what #listener need|want from_me #question', '#question what|how can_i|would help|support'],
    examples: [
      'what do you need from me',
      'how can I help',
      'what can I do',
      'what would help',
      'how can I support you',
      'is there anything I can do',
      'what would you like to happen',
      'what do you want to happen now',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Reviews back the same day, from someone who can count. And a little candour from this firm.',
          'A quicker queue would be a start.',
        ],
      },
      {
        when: 'disclosed !said:getFeedback',
        text: [
          'A reason, from whoever decided. And reviews that come back the same day.',
          'Ten honest minutes with Richard, and a review queue that moves.',
        ],
      },
      {
        when: 'disclosed said:getFeedback',
        text: [
          'That answer from Richard will do a good deal. Beyond it, a review queue that moves.',
          'Only what you’ve offered, and no fuss in front of the team.',
        ],
      },
      {
        when: 'said:fastReview now:whatNeed !disclosed|said:getFeedback',
        text: 'Keep the reviews as quick as you say, and spare me any fuss in front of the team.',
      },
      {
        when: 'said:fastReview said:getFeedback disclosed',
        text: 'Do what you’ve said you’ll do. I ask nothing further.',
      },
      {
        when: 'now:everyProposal word:review !said:fastReview',
        text: 'As for reviews: back the same day, from somebody who can count.',
      },
    ],
  },
  inMyPlace: {
    kind: 'question',
    patterns: ['what would #listener do|say|tell #question'],
    examples: [
      'what would you do in my place',
      'what would you have told me',
      'if I had done this what would you say',
      'would you have let me skip it',
      'how would you handle it',
      'what did you teach me about reviews',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'In your chair? I’d have had you in the same afternoon, and been less polite.',
          'I’d have said nobody skips review. That’s a low blow, and well aimed.',
        ],
        when: 'now:inMyPlace',
      },
    ],
  },
  herView: {
    kind: 'question',
    patterns: ['how_do_you_see|what_do_you_think|your_view|your_take|your_thoughts'],
    examples: [
      'how do you see it',
      'what do you think',
      'what’s your take',
      'what are your thoughts',
      'how does that sound',
      'what’s your view of the process',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I’ll have a view when I’ve heard the charge.' },
      {
        when: 'core !yielded',
        text: [
          'I think it’s a sound rule, slowly run, and galling to be on this end of.',
          'My view is that one bad month is getting a great deal of attention.',
          'I don’t dispute the principle. I dislike being the one it’s applied to.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I think it’s fair. I don’t have to enjoy it.',
          'I can live with it, which from me is enthusiasm.',
        ],
      },
      { when: 'conceded', text: 'I think it’s turned out very satisfactorily.' },
      {
        when: 'now:fastReview|now:chooseReviewer|now:redesign|now:mutualReview !yielded',
        text: 'On the whole, I think it’s the best thing you’ve said so far.',
      },
      {
        when: 'now:skippedReviews core !yielded|disclosed',
        text: 'As I see it, the clients were waiting and the queue was two days long.',
      },
    ],
  },
  herPlan: {
    kind: 'question',
    patterns: ['#question what #listener suggest|propose|plan|differently'],
    examples: [
      'what will you do differently',
      'what do you suggest',
      'how do we stop it happening again',
      'what’s your plan',
      'how can we fix this',
      'how would you improve the process',
      'where do we go from here',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!yielded',
        text: [
          'Left to me, a one-page checklist and a same-day queue. Then we might talk.',
          'I’d start with the queue. Get it down to a day and I’d have no excuse.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Draft a day earlier, hand it to Raj, send it when he’s signed. Hardly engineering.',
          'Pemberton goes to a reviewer first, and so does everything after it.',
        ],
      },
    ],
  },
  knowsRule: {
    kind: 'question',
    expectedWhen: 'core',
    patterns: ['#question know|aware @rule|@compulsory'],
    examples: [
      'did you know review is required',
      'you know the rule, don’t you',
      'are you aware of the policy',
      'do you know why we have reviews',
      'who wrote the process',
      'did you forget',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'I drafted that rule, nine years ago. I know what it says and why.',
          'I know the rule perfectly well. I chose not to follow it.',
        ],
        when: 'now:knowsRule',
      },
    ],
  },
  didAnyoneCheck: {
    kind: 'question',
    patterns: ['#question did|was|were @review|@skip !@reason !what'],
    examples: [
      'did anyone check them',
      'were they reviewed',
      'did you skip the review',
      'is it true you sent them unchecked',
      'did you ask anyone to look',
      'did you check it yourself',
      'who saw them before they went',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'I read Ashworth and Calder twice myself. Nobody else saw them.',
          'No one reviewed them but me. I shan’t pretend otherwise.',
        ],
      },
      { when: 'now:skippedReviews', text: 'Nobody read them but me.' },
    ],
  },
  aboutError: {
    kind: 'question',
    patterns: ['#question @error|wrong @price|notice|how|know|aware'],
    examples: [
      'how did the error happen',
      'did you know the price was wrong',
      'what was the mistake',
      'when did you notice',
      'do you know what it cost',
      'which client was it',
      'would a reviewer have caught it',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'I used last year’s day rate on Calder. Four thousand. A reader would probably have seen it.',
          'An old rate, carried over into the Calder table. Four thousand, and I saw it only after they’d signed.',
        ],
      },
      { when: 'now:cost', text: 'I’d copied from an old proposal, and saw it only after they had signed.' },
    ],
  },
  otherTimes: {
    kind: 'question',
    expectedWhen: 'core !conceded',
    patterns: ['#question any_other|other_times|how_many|happened_before'],
    examples: [
      'were there any others',
      'has this happened before',
      'how many have you skipped',
      'was it only those two',
      'are there more I should know about',
      'is this a habit',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'Two unreviewed, both this month. Before that, never. You may check the log.',
          'Nobody else read Ashworth or Calder. Those are the only two; I’d tell you.',
        ],
        when: 'now:otherTimes',
      },
    ],
  },
  nextProposal: {
    kind: 'question',
    patterns: ['#question when|what next @proposal'],
    examples: [
      'when’s your next proposal due',
      'what have you got going out',
      'anything in the pipeline',
      'what are you working on',
      'when is the next one',
      'how’s your workload',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Pemberton is next, due out next week. Middling size, and nothing I can’t manage.',
          'There’s Pemberton, next week. The draft is nearly done.',
        ],
        when: 'now:nextProposal',
      },
      {
        when: 'now:nextProposal yielded',
        text: 'Pemberton, next week. It will be with a reviewer two days beforehand.',
      },
    ],
  },
  whichReviewer: {
    kind: 'question',
    patterns: ['who @review #question !#past'],
    examples: [
      'who would you like as reviewer',
      'who do you trust to check them',
      'is there someone you’d prefer',
      'who should read yours',
      'whose opinion do you rate',
      'would Raj do',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Raj, if it must be anyone. He reads the figures before the adjectives.',
          'Raj, from pricing. He’s the only one who would dare correct me.',
        ],
      },
      { when: 'yielded', text: 'Raj. He’s thorough, and he isn’t frightened of me.' },
    ],
  },
  queueLength: {
    kind: 'question',
    patterns: ['how_long #question', '#question queue|@review slow|time'],
    examples: [
      'how long does review take',
      'is the queue too slow',
      'was it a time problem',
      'were you under pressure',
      'what’s wrong with the process',
      'was nobody available',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'Twenty minutes to read, two days to wait. Both clients wanted theirs that evening.',
          'The reading is quick. It’s the two days in the queue that I can’t sell to a client.',
        ],
      },
    ],
  },
  mightLeave: {
    kind: 'question',
    patterns: ['#question #listener quit|resign|leaving'],
    examples: [
      'are you thinking of leaving',
      'do you want to resign',
      'will you stay',
      'are you looking elsewhere',
      'you’re not going to quit, are you',
      'do you still want to work here',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'I’ve thought about going, as one thinks about Portugal. I’ve no plans.',
          'I’m not going anywhere. I should simply like to feel wanted where I am.',
        ],
        when: 'now:mightLeave',
      },
    ],
  },
  knowsTopic: {
    kind: 'question',
    expectedWhen: '!core',
    patterns: ['#question know why|what here|about|asked', '#question have|got minute|moment'],
    examples: [
      'do you know why I asked you in',
      'can you guess what this is about',
      'have you got a minute',
      'is now a good time',
      'can I give you some feedback',
      'can we talk',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        text: [
          'I have the time, and I have a suspicion. I’d like to hear it from you.',
          'I can spare a few minutes, and I could guess. But it’s your meeting.',
        ],
      },
      { when: 'core', text: 'You have my attention, and I know what it’s for.' },
    ],
  },
  aboutMe: {
    kind: 'probe',
    patterns: ['#question problem|upset|angry|cross with_me'],
    examples: [
      'how do you feel about me being your manager',
      'is it hard reporting to me',
      'do you have a problem with me',
      'have I done something to upset you',
      'are we okay',
      'is it something I said',
      'is that aimed at me',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'I’ve no quarrel with you personally. My quarrel is a floor higher.',
          'It’s odd having you in that chair, but you’re not the one who owes me a conversation.',
        ],
        asks: 'hinted',
      },
      {
        when: 'disclosed',
        text: [
          'It’s not you I’m cross with. You and I will manage.',
          'I don’t hold it against you. You only applied, as I did.',
        ],
      },
      {
        when: 'everOffended now:aboutMe',
        text: 'I had no quarrel with you until today. My older one is with upstairs.',
      },
    ],
  },
  easeReview: {
    kind: 'question',
    patterns: ['#question what|anything make easier|workable|painful|nuisance'],
    examples: [
      'what would make it easier',
      'what would make the process work for you',
      'what would make the review less of a nuisance',
      'how can we make reviews workable',
      'is there anything that would make the checks less painful',
      'what do you need to make the reviews work',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'Back the same day, from a reader who knows pricing. It’s the two-day queue I can’t abide.',
          'A shorter checklist, and somebody senior to read it promptly.',
        ],
      },
      {
        when: 'said:fastReview',
        text: 'Speed is most of it. After that, a reader who knows pricing. Raj, say.',
      },
      {
        when: 'said:fastReview said:chooseReviewer',
        text: 'A quick answer and a decent reader cover it. I’d only add a shorter checklist.',
      },
    ],
  },
  whoRichard: {
    kind: 'question',
    patterns: ['who_is_richard|which_richard'],
    examples: [
      'who is Richard',
      'which Richard',
      'what has Richard got to do with it',
      'who made the decision',
      'who was on the panel',
      'do you mean the director',
    ],
    emotion: 'neutral',
    lines: [
      { text: 'Richard, our director. He and I go back fifteen years.', when: 'now:whoRichard' },
      {
        when: 'now:whoRichard disclosed',
        text: 'Richard, our director. He chaired the panel, and he has the reasons.',
      },
    ],
  },
  seesPoint: {
    kind: 'question',
    patterns: ['#question #listener see|understand|accept why|problem|matter|concern !tell'],
    examples: [
      'do you see why it matters',
      'can you understand my position',
      'do you accept that it was a mistake',
      'don’t you think the review is useful',
      'can you see the problem',
      'do you agree it shouldn’t have happened',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I might, if you told me what it was.' },
      {
        when: 'core !yielded',
        text: [
          'I see the point perfectly well. It’s being on the end of it that I dislike.',
          'I can see how it looks from your chair. I’m not proud of Calder.',
        ],
      },
      { when: 'yielded', text: 'I do see it. I saw it before I came in, if I’m honest.' },
    ],
  },
  anythingElse: {
    kind: 'question',
    expectedWhen: 'yielded|conceded',
    patterns: ['any_questions'],
    examples: [
      'anything else you want to raise',
      'any questions',
      'is there anything you’d like to add',
      'have I missed anything',
      'anything more before you go',
      'is that everything',
    ],
    emotion: 'neutral',
    lines: [
      { when: '!yielded', text: 'Nothing I care to add at present.' },
      {
        when: 'yielded disclosed',
        text: [
          'Nothing further. I’ve said more today than I have in two months.',
          'That’s the lot. I feel lighter, annoyingly.',
        ],
      },
      { when: 'yielded !disclosed', text: 'Nothing for today. The rest will keep.' },
      { when: 'conceded', text: 'Not a thing. I have all I came for.' },
    ],
  },
  clientReaction: {
    kind: 'question',
    patterns: ['#question @client complain|react|notice|upset'],
    examples: [
      'did the client complain',
      'how did Calder take it',
      'can we get the money back',
      'have you spoken to the client',
      'could we correct the price',
      'does the client know',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'Calder had signed, so the price stands. They’re delighted, naturally.',
          'I rang them myself. They’re holding us to the figure, as I would.',
        ],
        when: 'now:clientReaction',
      },
    ],
  },
  smallTalk: {
    kind: 'question',
    expectedWhen: '!core',
    patterns: ['#question how weekend|holiday|garden|family'],
    examples: [
      'how was your weekend',
      'how’s the garden',
      'did you have a good holiday',
      'how’s the family',
      'been up to anything nice',
      'how was your journey in',
    ],
    emotion: 'neutral',
    lines: [
      {
        text: [
          'All much as usual, thank you. Kind of you to warm me up.',
          'Nothing to report, I’m glad to say.',
        ],
        when: 'now:smallTalk',
      },
    ],
  },
};
