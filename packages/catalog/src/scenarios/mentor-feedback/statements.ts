import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  skippedReviews: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      'should_have @review #listener !#question',
      '+@skip @review !#negated !#question !#conditional !#commitment !can !when',
      '@send without @review #past !#question !#conditional',
      '@proposal ~@review #past !#question !#conditional',
      '@unreviewed #past !#question !#conditional',
    ],
    examples: [
      'you should have had it reviewed',
      'they went to clients without being reviewed',
      'you didn’t have the last two checked',
      'you send proposal with no review',
      'the peer review was missed on two of them',
      'there was no sign-off on either',
      'you sent two proposals without peer review',
      'you skipped the review twice this month',
      'two of your quotes went out unchecked',
      'neither of them was reviewed',
      'nobody looked at them before they went to the client',
      'you bypassed the sign-off',
      'you didn’t get them checked',
      'it happened twice',
      'you not did the review two times',
      'your last two bids never went through review',
      'you’ve been skipping peer review',
      'twice now a proposal left with no second pair of eyes',
      'you aren’t following the review process',
      'you are sending proposals without review',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'Ashworth and Calder. Both went without review. I hadn’t realised anyone was counting.',
          'Two proposals, unreviewed. I don’t dispute it. I was there when I sent them.',
        ],
      },
      {
        when: 'now:cost',
        text: [
          'Unreviewed, and Calder wrong by four thousand. You’ve done your homework.',
          'No review, and an expensive slip on Calder. I don’t dispute either.',
        ],
      },
      {
        when: 'act:hedge !now:cost',
        text: 'Let us be exact: Ashworth and Calder. Both went without review.',
      },
      {
        when: 'again',
        text: [
          'Both unreviewed. I don’t contest the facts.',
          'I know what I sent, and I know nobody read it first.',
          'I skipped the review. That much is common ground.',
        ],
      },
      {
        when: 'again after:oneSlip',
        text: 'The skipping, then, as much as the slip. I can’t call that an accident.',
      },
      { when: 'again now:cost', text: 'Two skipped, and one of them costly. I can’t fault your arithmetic.' },
      {
        when: 'again after:trackRecord !yielded',
        text: 'So this month is to count against all those years. I suppose it must.',
      },
      {
        when: 'yielded',
        text: ['They should both have been reviewed.', 'Two went out unread, and that was my doing.'],
      },
      {
        when: 'word:reason|now:whySkipped|question core !act:agreementCheck|disclosed|offended|conceded|yielded|again',
        text: 'I sent two unreviewed, and I knew better. The queue was slow, and I’ve had little appetite lately for being assessed.',
        asks: 'decisionCue',
      },
      {
        when: 'now:everyProposal core !again|yielded',
        text: 'I don’t dispute any of it. And from now on you want them all reviewed, I gather.',
      },
      {
        when: 'after:isReview|after:admitted core !now:cost',
        text: 'I thought so. Ashworth and Calder; I shan’t deny it.',
      },
      { when: 'offended !again', text: 'As to the two skipped reviews, I don’t dispute them.' },
      { when: 'offended now:cost !again', text: 'The skipped reviews and the wrong price I don’t dispute.' },
    ],
    counterexamples: ['how does the review work?', 'did you skip the review?'],
  },
  cost: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '+@amount !#question !hardly',
      '@price +@error !#question !anyone',
      '+cost us|company|firm !#question',
    ],
    examples: [
      'one had a pricing error',
      'it cost us 4,000',
      'we lost four thousand on it',
      'the price was wrong and we had to honour it',
      'that slip was expensive',
      'we undercharged the client',
      'company lose money because of this',
      'we’re 4k out of pocket',
      'we had to eat the difference',
      'the numbers were off in one of them',
      'it came out of our margin',
      'that is real money',
      'there was a mistake in the figures',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'That was Calder. I used last year’s day rate, and four thousand went with it.',
          'One wrong rate in one table, and it cost four thousand. I haven’t enjoyed it.',
        ],
      },
      {
        when: 'after:askHarm|after:askHarmAgain',
        text: 'Four thousand, by my own sum. Last year’s day rate, on Calder. I haven’t enjoyed it.',
      },
      {
        when: 'again',
        text: [
          'I know what it cost. It doesn’t get smaller with repetition.',
          'The Calder price was wrong, and it was mine. That isn’t in dispute.',
          'That money again. I’ve lost more sleep over it than you have.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Four thousand, and a reader would have caught it. That one’s mine.',
          'It was an expensive slip. I shan’t forget it.',
        ],
      },
      { when: 'offended again', text: 'I know what Calder cost. It doesn’t pay for your tone.' },
      { when: 'conceded again', text: 'Calder was a pity. I shall watch my own figures more closely.' },
      {
        when: 'after:trackRecord|after:trainedYou holds',
        text: 'So Calder is your answer. One wrong rate, four thousand, and I can’t deny it.',
      },
    ],
    counterexamples: ['it didn’t cost us anything', 'was the price wrong?'],
  },
  everyProposal: {
    kind: 'request',
    patterns: [
      '@every +@review !#past !#question !@skip !only',
      '@obligation +@review !#past !#question !talk !discuss !@skip',
      '#question will|can|commit|agree #listener @every @review',
      'nothing @send without|@unreviewed',
    ],
    examples: [
      'I need that to change',
      'the reviews start today',
      'they all need to be checked',
      'I need your commitment on this',
      'can we agree they all get reviewed',
      'it has to be all of them',
      'have someone read it before you send',
      'every proposal has to be reviewed before it goes out',
      'I need you to get them all checked',
      'from now on everything goes through peer review',
      'please follow the review process',
      'nothing goes to a client without sign-off',
      'don’t send any more unreviewed',
      'will you put every one through review',
      'you must do the review always',
      'get them reviewed',
      'this can’t happen again',
      'I expect a second reader each time',
      'can you commit to that for all of them',
      'it needs to stop',
      'stop skipping the reviews',
      'every single one',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!yielded',
        text: [
          'A reviewer on every one. I understand the request; I’m not yet persuaded by it.',
          'So each proposal is to go in for marking, like homework.',
          'Every proposal, past a second reader. That’s no small request.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'You want all of them reviewed. That has come across.',
          'I hear the instruction. Hearing and agreeing are separate exercises.',
          'Still the whole lot, then. You’re no haggler.',
          'Review first, send second. I know what you’re asking.',
          'You do keep coming back to that review.',
          'A reader on everything. I’m running short of ways round it.',
        ],
      },
      {
        when: 'again now:everyProposal after:beSeen|after:stillStands !yielded',
        text: 'Reviewed regardless, then. I thought you’d say so.',
      },
      { when: 'again after:renewals !yielded', text: 'Even the routine ones. You drive a dull bargain.' },
      {
        when: 'again after:slowQueue|after:lateReview !yielded',
        text: 'Reviewed first, however loudly the client rings. I see.',
      },
      { when: 'again after:graceTime !yielded', text: 'No postponement, then. It was worth asking.' },
      {
        when: 'again after:oneWay !yielded',
        text: 'So I keep to the process, whatever they did. I’d have said the same once.',
      },
      { when: 'again after:selfCheck !yielded', text: 'So my own eyes won’t do. It has to be the review.' },
      {
        when: 'after:trackRecord holds !yielded',
        text: 'So my record buys me no exemption. Every one goes in for marking.',
      },
      {
        when: 'act:hedge core !yielded|conceded',
        text: ['In short, you want them all reviewed.', 'However gently it’s put, you want them reviewed.'],
      },
      {
        when: 'conceded',
        text: [
          'You’d like them reviewed, and yet you’ve given me latitude. I prefer the latitude.',
          'That sounds like a preference, after what you’ve just allowed.',
        ],
      },
      {
        when: 'offended core !yielded',
        text: [
          'I’ve heard the order. Your manner hasn’t made it more attractive.',
          'You want them reviewed. You might have asked civilly.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Very well. Every proposal goes to a reviewer before it goes to a client. You have my word.',
          'All right. Reviewed, all of them, starting with the next. I’ll do it properly.',
          'You shall have it. Nothing of mine leaves unread.',
        ],
      },
      {
        when: 'yielded concluded',
        text: [
          'Every one, as agreed. I don’t go back on my word.',
          'They’ll all be reviewed. You may stop worrying.',
        ],
      },
      { when: 'after:stillStands !yielded', text: 'So the reviews stand. I thought they might.' },
      {
        when: 'now:skippedReviews !again|yielded|conceded',
        text: 'Two went unreviewed; I don’t dispute it. And now you want a reader on every one.',
      },
      {
        when: 'now:skippedReviews now:cost !again|yielded|conceded',
        text: 'I don’t dispute the two, or what Calder cost. And now you want a reader on every one.',
      },
    ],
    counterexamples: ['you don’t need a review', 'who reviewed the proposal?'],
  },
  ruleForAll: {
    kind: 'proposition',
    patterns: [
      'no|not|never @exception !#question',
      '@rule|applies @everyone !#question',
      '@review +@compulsory !#question !#past',
      'same @rule !#question',
    ],
    examples: [
      'nobody gets to skip it',
      'the review applies to all of us',
      'however senior you are',
      'I’d say the same to anyone',
      'the rule applies to everyone',
      'no exceptions',
      'I can’t make an exception for you',
      'it’s the same for all of us',
      'peer review is mandatory',
      'seniority doesn’t exempt anyone',
      'it isn’t optional',
      'that includes you',
      'experience doesn’t change the rule',
      'nobody is above the process',
      'it’s not negotiable',
      'rule is for all people',
      'that is final',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!yielded',
        text: [
          'The same review for me as for the graduates. How very democratic.',
          'No exemptions from review, then. Not even for the woman who drafted the rule.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'No special cases. That has come across.',
          'One rule for the lot of us. You’re not for moving, I see.',
          'Rules are rules. I believe I may have taught you that.',
          'Nobody is excused. I can’t call it unfair, only unwelcome.',
        ],
      },
      { when: 'after:sameForOthers holds !yielded', text: 'The same for anyone. That does make it easier.' },
      { when: 'again after:renewals !yielded', text: 'Not even the routine ones. How thorough.' },
      {
        when: 'conceded',
        text: 'A rule for everybody, with a little room in it for me. That’s how I’ve understood you.',
      },
      {
        when: 'yielded',
        text: [
          'One rule for everybody. I can’t fairly quarrel with that.',
          'No exceptions, and I shan’t ask for one.',
        ],
      },
      { when: 'offended !yielded', text: 'One rule for everybody. There’s one about courtesy, too.' },
    ],
    counterexamples: ['you are an exception', 'who wrote the rule?'],
  },
  teamEffect: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '@junior|team copy|notice|assume|watch|optional|follow !#question !#obligation',
      'bad|wrong example|message|precedent',
    ],
    examples: [
      'it wouldn’t be fair on the others',
      'the rest of the team would resent it',
      'the juniors copy what you do',
      'if you skip it others will too',
      'it sets a bad example',
      'the team thinks it’s optional now',
      'I can’t ask the others to do it when you don’t',
      'it sends the wrong message',
      'people notice',
      'it’s unfair on those who follow the process',
      'it undermines the whole system',
      'the new people watch you',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'I hadn’t thought of the others taking it as permission. I don’t care for that.',
          'The team does watch what I do. I’ll grant you that much.',
        ],
      },
      {
        when: 'after:beSeen',
        text: 'So being seen to be checked is rather the point. I hadn’t looked at it that way.',
      },
      {
        when: 'again',
        text: [
          'The others take their lead from me. That point has gone in.',
          'I know the team is watching. It’s your best argument.',
        ],
      },
      { when: 'conceded', text: 'What the others make of it is your affair, I should think.' },
      {
        when: 'offended',
        text: [
          'Leave the rest of the team out of it, please.',
          'The team would learn more from your manners today than from mine.',
        ],
      },
    ],
    counterexamples: ['how are the juniors?', 'it has no effect on the team'],
  },
  clientTrust: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      'reputation|credibility|unprofessional !#question',
      '@client trust|confidence lose|damage|risk !#question',
    ],
    examples: [
      'it damages our reputation',
      'it makes us look unprofessional',
      'clients lose confidence in us',
      'it puts the firm at risk',
      'I had an awkward call with the client',
      'we could lose the account',
      'our credibility is on the line',
      'it looks bad to the customer',
      'next time it could be far bigger',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'I know what’s at stake with clients. I built our name with half of them.',
          'I don’t take the risk to the firm lightly. I’ve spent years on its good name.',
        ],
      },
      { when: 'again', text: 'The risk to the firm is noted, I assure you.' },
    ],
    counterexamples: ['did it damage our reputation?', 'the client was happy'],
  },
  anyoneErrs: {
    kind: 'proposition',
    patterns: ['@everyone @error|miss !#question', '@review would catch|spot !#negated !#question'],
    examples: [
      'anyone can make a mistake',
      'a reviewer would have caught it',
      'nobody sees their own errors',
      'even the best people miss things',
      'the review is there to protect you',
      'that’s exactly why we have the check',
      'it’s a safety net',
      'we all slip up',
      'it isn’t just box-ticking',
      'fresh eyes catch things',
      'it only takes twenty minutes',
      'one mistake is enough',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!yielded',
        text: [
          'Fresh eyes catch things. I know the argument; I used to give it with slides.',
          'I know what a check is for. I’d simply thought of it as for other people.',
        ],
      },
      {
        when: 'again',
        text: [
          'Nobody can proofread themselves. It’s tiresome hearing one’s own sermon.',
          'So I’m fallible like the rest. Calder rather makes your case.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'A second reader earns their keep. Calder proved that.',
          'Anybody can miss a figure. Even I, it turns out.',
        ],
      },
      { when: 'offended', text: 'I know what a review is for. Spare me the lecture.' },
      { when: 'conceded', text: 'Slips do happen. I shall keep my own eye out for them.' },
    ],
    counterexamples: ['would a reviewer have caught it?', 'a reviewer wouldn’t have caught it'],
  },
  myJob: {
    kind: 'proposition',
    patterns: [
      'my responsibility|call|decision !#negated !#question',
      'i_am your manager|boss !#negated !#question',
    ],
    examples: [
      'I’m your manager now',
      'it’s my job to raise this',
      'this is my decision',
      'I’m accountable for what goes out',
      'this comes from me',
      'nobody put me up to it',
      'I’m responsible for the team',
      'I wouldn’t be doing my job if I ignored it',
      'the buck stops with me',
      'I’m asking as your manager',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Your job, and your say. I’m well aware whose name is on the door.',
          'So you’re answering for it yourself. That’s something, I suppose.',
        ],
      },
      { when: 'disclosed', text: 'You’re the one who answers for it now. I do see that.' },
      { when: 'after:lostClient holds', text: 'You’ll carry it yourself. I shall remember you said so.' },
      { when: 'after:whoseIdea holds', text: 'Your own decision. I’d have thought less of you otherwise.' },
      { when: 'again', text: 'You’re the manager. I hadn’t forgotten.' },
      {
        when: 'conceded',
        text: [
          'So you’ll answer for it if anyone asks. How gallant.',
          'On your authority, then. I couldn’t ask for more.',
        ],
      },
      { when: 'yielded', text: 'It is your responsibility, and you’ve discharged it.' },
      { when: 'offended', text: 'I know what your job is. Civility used to be part of it.' },
    ],
    counterexamples: ['it’s not my decision', 'is it my job?'],
  },
  properReview: {
    kind: 'proposition',
    patterns: ['yourself|afterwards|own ~count|enough !#question'],
    examples: [
      'checking it yourself doesn’t count',
      'it has to be a colleague',
      'afterwards is too late',
      'it must be someone else',
      'the review comes before sending, not after',
      'your own proofreading isn’t enough',
      'by then the client has the number',
      'it needs an independent reader',
      'you can’t mark your own homework',
    ],
    emotion: 'defensive',
    lines: [
      {
        text: [
          'Somebody else, and beforehand. That is how I worded it originally.',
          'Another person, before it’s sent. You’ve read the small print, then.',
        ],
      },
      {
        when: 'after:slowQueue|after:lateReview',
        text: 'A check is no use once the client has it. I can’t argue with that.',
      },
      { when: 'after:selfCheck', text: 'It has to be other eyes. I did read Calder twice, I admit.' },
      { when: 'again', text: 'Another reader, in advance. I have grasped the mechanics.' },
    ],
    counterexamples: ['checking it yourself is enough', 'did you check it yourself?'],
  },
  separateIssues: {
    kind: 'proposition',
    expectedWhen: 'disclosed|afterCue',
    patterns: [
      'separate|different thing|issue|matter|conversation !#question',
      '~excuse|justify skip|@review !#question',
    ],
    examples: [
      'those are two separate things',
      'that’s a different issue',
      'it doesn’t excuse skipping the review',
      'one doesn’t cancel the other',
      'both things are true',
      'that’s a separate conversation',
      'I don’t want to mix the two',
      'what happened doesn’t justify it',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!disclosed', text: 'Separate matters. How tidy. They feel less separate from this chair.' },
      {
        when: 'disclosed',
        text: [
          'Two separate matters. I’ve been letting one pay for the other.',
          'The one doesn’t excuse the other. I do know that.',
        ],
      },
      { when: 'disclosed after:graceTime', text: 'No trading one for the other, then. It was worth asking.' },
      { when: 'disclosed after:oneWay', text: 'Their lapse doesn’t license mine. I do know that.' },
      {
        when: 'again',
        text: [
          'You will keep the two apart. I suppose somebody should.',
          'Separate ledgers. I understand the bookkeeping.',
        ],
      },
    ],
    counterexamples: ['are they separate issues?', 'it’s all the same thing'],
  },
  formalWarning: {
    kind: 'proposition',
    patterns: ['#conditional @formal !#question', 'next|third time @formal'],
    examples: [
      'if it happens again it becomes formal',
      'next time it’s a written warning',
      'I’d have to involve HR',
      'there will be consequences',
      'I will have to escalate it',
      'a third time means disciplinary action',
      'otherwise it goes on your record',
      'I’ll take it further if I must',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!yielded',
        text: [
          'Formal steps. Twenty-two years with a clean file, and it’s you who says that.',
          'So there’s a procedure waiting if I don’t. Duly noted.',
        ],
      },
      { when: 'again !yielded', text: 'I heard the warning. It needn’t be read out twice.' },
      { when: 'after:onFile', text: 'A clean file for now, and not if it recurs. That’s clear enough.' },
      { when: 'yielded', text: ['You won’t need the paperwork.', 'It won’t come to anything formal.'] },
    ],
    counterexamples: ['this isn’t a formal warning', 'have you had a warning?'],
  },
  flagEarly: {
    kind: 'offer',
    patterns: ['come_to_me|tell_me|let_me_know|escalate|shout|flag @delay !#past'],
    examples: [
      'come to me if the queue is slow',
      'tell me when you’re up against a deadline',
      'if nobody is free let me know',
      'flag it instead of skipping it',
      'ring me before you send it',
      'escalate the urgent ones to me',
      'just shout about any delay',
      'ask me first next time',
    ],
    emotion: 'neutral',
    lines: [
      {
        when: '!yielded',
        text: [
          'So when time is short I say so, and it’s still read first. I see.',
          'Raise the alarm, instead of pressing send. That could be made to work.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'If I’m held up, you’ll hear about it. Promptly, and at some length.',
          'If I’m stuck, I’ll say so before anything is sent.',
        ],
      },
    ],
    counterexamples: ['you didn’t tell me', 'did you tell anyone?'],
  },
  setExample: {
    kind: 'request',
    patterns: ['set|lead|be example|role_model !bad !wrong !#past'],
    examples: [
      'I’d like you to set the example',
      'lead by example',
      'I need you on my side',
      'I need you to back me on this',
      'show the juniors how it’s done',
      'be a role model for them',
      'I want you as an ally',
      'I need your support with the team',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!yielded',
        text: [
          'So you want me out in front, setting the tone. Flattering, and not entirely stupid.',
          'You want me on your side. I haven’t been asked that lately.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'You’ll have my backing. Every proposal of mine gets its reader.',
          'I’ll set the example. Every one of mine goes through review.',
        ],
      },
    ],
    counterexamples: ['it sets a bad example', 'can you give me an example?'],
  },
  mineToo: {
    kind: 'proposition',
    patterns: ['mine too|as_well|included !#question !#listener'],
    examples: [
      'mine get reviewed too',
      'mine as well',
      'me included',
      'my own work goes through the same review',
      'I’ll be in that queue too',
      'I have mine checked every time',
      'that goes for me too',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'Yours go in the queue as well. That’s harder to resent.',
          'So you take your own medicine. I’ll give you that.',
        ],
      },
      { when: 'again', text: 'Yours too, I know. We shall queue together.' },
    ],
    counterexamples: ['do you want mine reviewed?', 'you can review mine'],
  },
  routineRisk: {
    kind: 'proposition',
    implies: ['everyProposal'],
    expectedWhen: 'played:renewals',
    patterns: ['renewal|routine too|as_well|included !#question'],
    examples: [
      'renewals too',
      'the routine ones as well',
      'even the small ones',
      'routine ones are where old prices hide',
      'copying is how a wrong number gets carried over',
      'a renewal still has a price in it',
      'nobody looks closely at the easy ones',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'The routine ones too. Calder was an old rate carried over, so I can hardly argue.',
          'Not even the easy ones. I suppose that is where one stops looking.',
        ],
      },
      { when: 'again', text: 'Routine or not, in it goes. I understand.' },
    ],
    counterexamples: ['renewals can go straight out', 'how many are renewals?'],
  },
  rushRisk: {
    kind: 'proposition',
    expectedWhen: 'played:slowQueue|played:lateReview',
    patterns: ['urgent too|as_well|especially|even !#question !#commitment'],
    examples: [
      'urgent ones too',
      'not even when it’s urgent',
      'mistakes happen when we rush',
      'the rushed ones need it most',
      'a deadline is no reason to skip it',
      'that’s exactly when errors get through',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'Not even in a hurry. Calder was done in a hurry, I’ll admit.',
          'So haste is no excuse. It was the best one I had.',
        ],
      },
      { when: 'again', text: 'However pressing. I’ve understood that.' },
    ],
    counterexamples: ['skip it when it’s urgent', 'was it urgent?'],
  },
  notTheSlip: {
    kind: 'proposition',
    expectedWhen: 'said:cost',
    patterns: ['not about @error|@amount|money !#question'],
    examples: [
      'it’s not about the one mistake',
      'it isn’t the figure that worries me',
      'the slip isn’t the issue',
      'I can live with an error',
      'this isn’t about the money',
      'it’s the skipped step I mind, not the slip',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        text: [
          'So it’s the skipping you mind, more than the slip. That’s harder to answer.',
          'Not the figure so much as the missing review. I’d hoped you wouldn’t spot the difference.',
        ],
      },
      { when: 'again', text: 'The step, and not the sum. I follow.' },
    ],
    counterexamples: ['it is about the money', 'was it only one mistake?'],
  },
  notExcused: {
    kind: 'proposition',
    expectedWhen: 'conceded|afterCheck',
    patterns: ['#speaker ~excuse|exempt you !#question'],
    examples: [
      'I haven’t excused you',
      'I’m not letting you off',
      'that’s not what I meant',
      'I shouldn’t have agreed to that',
      'I take back the exception',
      'there is no exemption',
      'I was wrong to say you could skip it',
      'I’m not backing down',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!conceded',
        text: ['I’m not let off, then. I’d been enjoying it.', 'So the review applies after all.'],
      },
      { when: 'conceded', text: 'It sounded very like permission from this chair.' },
      { when: 'again !conceded', text: 'No exemption. I have it now.' },
      { when: 'again conceded', text: 'You say not, and yet you keep leaving the door ajar.' },
    ],
    counterexamples: ['you’re excused', 'I shouldn’t have raised it'],
  },
  welcomeAppeal: {
    kind: 'remark',
    expectedWhen: 'played:overHead|everOffended',
    patterns: ['welcome|free talk|speak|take richard|him|director|hr !#question'],
    examples: [
      'you’re welcome to talk to him',
      'take it to Richard if you like',
      'I’d say the same in front of him',
      'go ahead and call HR',
      'he’d tell you the same',
      'we can go and see him together',
    ],
    emotion: 'guarded',
    lines: [
      {
        text: [
          'So you’d say it to anyone I cared to fetch. Not easily rattled, evidently.',
          'You don’t mind who hears it. That rather spoils the threat.',
        ],
      },
      {
        when: 'offended',
        text: [
          'I may well take it further, and I shall quote you exactly.',
          'Then they shall have my account of it, in order.',
        ],
      },
    ],
  },
};
