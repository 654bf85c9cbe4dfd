import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  cancelled: {
    kind: 'proposition',
    patterns: [
      '@project +@cancellation !#question !#conditional !@pause !@commonplace !@team',
      'it_is_cancelled|it_has_been_cancelled|cancelling_it|cancelled_it|pulling_the_plug|shutting_it_down|are_stopping_it !#question !#negated !@pause',
      '@project ~continue|go_ahead|proceed|move_forward|go_forward !#question',
    ],
    examples: [
      'The mobile rebuild is cancelled',
      'We’re stopping the project',
      'Leadership cancelled the rebuild yesterday',
      'It’s been axed',
      'Your project is dead',
      'We won’t be continuing with mobile',
      'The app isn’t going ahead',
      'We decided yesterday to end the rebuild',
      'Project is cancel',
      'We’re shutting it down',
      'The rebuild has been discontinued',
      'It’s cancelled',
      'We pulled the plug on mobile',
      'The decision has been made to sunset the mobile initiative',
      'All work on the app stops',
      'The rebuild got scrapped',
      'We are not moving forward with it',
      'Management has decided to close your project',
      'The funding for the rebuild has been pulled',
      'I’m afraid the project is over',
    ],
    counterexamples: ['The rebuild isn’t cancelled', 'Did you cancel the meeting?'],
    emotion: 'angry',
    lines: [
      {
        when: '!again',
        text: [
          'Cancelled. Nine months of my life, and it’s cancelled.',
          'You’re scrapping it. This close to beta, and you’re scrapping it.',
          '[She shuts the laptop, hard.] Cancelled. The whole rebuild. You cannot be serious.',
          'The rebuild. Gone. I was fixing its bugs at midnight, for God’s sake.',
        ],
      },
      {
        when: '!again now:billingReason word:billing',
        text: [
          'Cancelled. Nine months of my life, traded for a billing system.',
          '[She shuts the laptop, hard.] You’re killing the rebuild to pay for invoices.',
        ],
      },
      {
        when: '!again now:ownDecision !now:blameLeadership',
        text: [
          'Cancelled, and you agreed to it. You, who saw every demo.',
          'Nine months, gone, with your blessing. At least you say it to my face.',
        ],
      },
      {
        when: '!again now:billingReason now:ownDecision word:billing !now:blameLeadership',
        text: [
          'Cancelled, for billing, and you agreed. Nine months of my life.',
          '[She shuts the laptop, hard.] My rebuild pays for billing, and you said yes to that.',
          'So billing gets the money, the rebuild dies, and you agreed. Nine months.',
        ],
      },
      {
        when: '!again now:jobsSafe !now:ownDecision',
        text: 'Cancelled. We keep our jobs and lose nine months of work.',
      },
      {
        when: '!again now:blameLeadership !now:ownDecision',
        text: 'Cancelled, and you’re pointing upstairs in the same breath. You were in that room.',
      },
      {
        when: 'again !yielded',
        text: [
          'Cancelled. It doesn’t hurt any less the second time.',
          'Yes, it’s stopping, that part went in.',
          'You’ve made the word cancelled extremely clear.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I know. The rebuild’s over. I’ve stopped arguing.',
          'It’s finished, yes. I can nearly say it myself now.',
        ],
      },
      {
        when: '!again act:hedge !now:ownDecision|now:blameLeadership|now:billingReason',
        text: [
          'Under all that padding, it’s cancelled. Nine months of my life.',
          'So it’s cancelled. Nine months, and you can barely say the word.',
        ],
      },
      {
        when: '!again offended',
        text: [
          'And the rebuild’s cancelled. Nine months, and that’s how you tell me.',
          'And nine months go in the bin, without one decent word.',
        ],
        next: 'none',
      },
      {
        when: 'again offended',
        text: [
          'It’s dead, yes. You’ve been very thorough about that.',
          'I know it’s cancelled. It’s your manner I can’t believe.',
        ],
      },
      {
        when: 'again everConceded !yielded !conceded',
        text: 'Cancelled, then, and this time I’ll believe it.',
      },
      { when: '!again now:calmDown', text: 'Cancelled, and I’m to take it nicely. Nine months of my life.' },
      { when: '!again now:minimise', text: 'Cancelled, with a shrug. That was nine months of my life.' },
      {
        when: '!again now:windDown',
        text: 'Cancelled, and tools down, just like that. Nine months of my life.',
      },
      {
        when: '!again now:mayReturn',
        next: 'comeBack',
        text: 'Nine months, stopped. And you don’t sound sure it’s for good.',
      },
      {
        when: '!again now:notQuality !now:ownDecision',
        text: 'Nothing wrong with the work, and it’s cancelled anyway. Nine months of my life.',
      },
      {
        when: '!again now:ackEffort !now:ownDecision|now:billingReason|now:blameLeadership !offended',
        text: 'You know what went into it, and it’s cancelled anyway. Nine months.',
      },
    ],
  },
  final: {
    kind: 'proposition',
    patterns: [
      'is_final|decision_stands|still_stands|is_permanent|for_good|decision_is_made !#question !#negated !@uncertainty !percent',
      '~@revival !#question !#conditional !rule !@uncertainty',
      '+out_of_the_question|ship_has_sailed !#question !#negated',
    ],
    examples: [
      'The decision is final',
      'It isn’t coming back',
      'It’s not a pause',
      'That won’t change',
      'The decision stands',
      'It’s over for good',
      'There’s no going back on it',
      'I won’t give you false hope',
      'It’s done',
      'This is permanent',
      'There is no plan to restart it',
      'It’s not up for debate',
      'That doesn’t change the outcome',
      'I’m not going to pretend it might return',
      'Decision is made already',
      'It will not be reversed',
      'Not next year, not ever',
      'The answer is still no',
    ],
    counterexamples: ['Is it final?', 'It might come back next year', 'Nothing is final yet'],
    emotion: 'angry',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'Final? Back up. Are you telling me the rebuild is cancelled?',
      },
      {
        when: 'core !again !yielded',
        text: [
          'Final. Not even a crack left in the door.',
          'So that’s it, for good. No wriggle room at all.',
          'No way back, then. God, that’s a hard thing to hear.',
        ],
      },
      { when: 'core !again !yielded everConceded', text: 'Final, then. No more maybes, please.' },
      {
        when: 'again !yielded',
        text: [
          'You really aren’t going to budge on it.',
          'Still final. I keep hoping you’ll blink.',
          'Done is done, yes. I hate how steady you are about it.',
          'It isn’t moving, then. I’ll give you consistent.',
        ],
      },
      {
        when: 'again disclosed !yielded',
        text: [
          'Final, even with Omar and Beth in the picture. I suppose I knew that.',
          'I didn’t tell you about those two to change it. Well. Maybe a bit.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Yes, that’s gone in now.',
          'No way back. I do believe you.',
          'It won’t change. I can see that now.',
        ],
      },
      {
        when: 'core !yielded after:sixWeeks',
        text: 'Not even six weeks. So it stops just short of the line.',
      },
      { when: 'again !yielded after:sixWeeks', text: 'Still no, then. Six weeks short, and it stops.' },
      {
        when: 'core !yielded after:comeBack',
        text: [
          'Not next year, not ever. At least I won’t sit waiting for it.',
          'So it isn’t coming back. God. Better to know, I suppose.',
        ],
      },
      { when: 'core after:knowingThat', text: 'It stands, then. I had to ask, for their sake.' },
      {
        when: 'again after:knowingThat disclosed',
        text: 'I didn’t really think it would move. I had to ask, for them.',
      },
      {
        when: 'yielded after:knowingThat',
        text: [
          'I thought not. At least I can tell them I asked.',
          'I had to ask. I owed those two that much.',
        ],
      },
      {
        when: 'again after:softenIt disclosed',
        text: 'No false hope for them, then. I’ve sold them enough already.',
      },
      {
        when: 'yielded after:softenIt',
        text: [
          'You’re right. They’d only wait for it, on my word again.',
          'No. That would be selling it to them a second time.',
        ],
      },
      {
        when: 'core !again !yielded !everConceded act:hedge',
        text: 'That’s a no with a cushion on it. It’s over for good, then.',
      },
      { when: 'core offended !again', text: 'Final. You’ve made that as unpleasant as you possibly could.' },
      {
        when: 'again offended',
        text: [
          'It’s final, I heard. You needn’t grind it in.',
          'Yes, it’s decided. That was never an excuse for the rest.',
        ],
      },
      {
        when: 'core !yielded after:sixWeeks now:ackAnger|now:ackLoss',
        text: [
          'Final, six weeks short. Yes, I’m furious, and it hurts.',
          'It stops six weeks out, for good. Yes, that hurts.',
        ],
      },
      {
        when: 'afterDisclosure disclosed !yielded',
        text: 'I know it doesn’t save the project. I just needed you to know about them.',
      },
      {
        when: 'disclosed now:twoFirst|now:findRoles !yielded !offended',
        text: 'It stays cancelled, I know. Looking after those two is what’s left, then.',
      },
    ],
  },
  billingReason: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '@billing @money|priority|urgent|critical|need|fail|risk !#question !#conditional !@revival !@team !sneak',
      '~afford|fund|do both !#question',
      '@billing +@cancellation !#question !#conditional !@revival',
    ],
    examples: [
      'The money is going to the billing system',
      'We need the budget for billing',
      'Billing has to come first',
      'We can’t fund both',
      'It was done to fund the billing system',
      'Billing is costing us customers',
      'The company needs billing more',
      'It came down to money',
      'Invoices keep failing and that has to be fixed',
      'Resources are being redirected to billing',
      'It’s a question of business priorities',
      'Billing is the bigger risk',
      'There was only budget for one',
      'Without billing we don’t get paid',
      'Funds are shifting to the billing platform',
      'It was a trade-off and billing won',
    ],
    counterexamples: ['What do you know about billing?', 'Once billing is done we might restart it'],
    emotion: 'angry',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'That money has to come from somewhere. Are you cancelling the rebuild?',
      },
      {
        when: 'core !again !yielded word:billing !conceded',
        text: [
          'Billing. Nine months of work, beaten by invoices.',
          'I know billing’s a mess. I didn’t know we’d be the ones paying for it.',
          'So billing gets the money. I can follow the sum and still hate it.',
        ],
      },
      {
        when: 'again !yielded !conceded',
        text: [
          'I understand the business case. Understanding isn’t my problem.',
          'Yes, the money’s needed elsewhere. This mattered too.',
          'I can’t fault the business case, which is maddening.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Billing needs the money. I can explain that much without choking.',
          'It had better be a magnificent billing system.',
        ],
      },
      {
        when: 'core !again !yielded !word:billing !conceded',
        text: [
          'So it came down to priorities, and we weren’t one.',
          'A business decision. I can follow the sum and still hate it.',
        ],
      },
      {
        when: 'core !again !yielded word:billing after:sixWeeks !conceded',
        text: 'So billing can’t even wait six weeks. That’s how close we were.',
      },
      {
        when: 'again !yielded after:sixWeeks !conceded',
        text: 'So it can’t even wait six weeks. That close, and we stop.',
      },
      {
        when: 'core offended !again !conceded',
        text: 'So that’s where the money goes. You could have said it civilly.',
      },
      { when: 'again offended !conceded', text: 'I’ve grasped the business case. It doesn’t excuse you.' },
      {
        when: 'core !again after:didYouAgree now:ownDecision word:billing !now:blameLeadership !conceded',
        text: [
          'So you picked billing over us. At least you say it to my face.',
          'You said yes, for billing. I can follow the sum and still hate it.',
        ],
      },
      { when: 'core conceded', text: 'Billing can have most of it. You’ve said there’s room for us too.' },
      { when: 'core !again after:wasItUs', text: 'So it wasn’t us, it was the money. That’s almost worse.' },
      {
        when: 'disclosed !again !yielded word:billing !conceded',
        text: 'All for billing. I follow the sum. I don’t know how I say it to those two.',
      },
      {
        when: 'core after:knowingThat holds !yielded',
        text: 'Billing still wins, then. I had to ask, for their sake.',
      },
      {
        when: 'again after:rightCall !no',
        text: 'So you’d choose billing again. That’s a straight answer, at least.',
      },
      {
        when: 'yielded after:rightCall !no',
        text: 'You really would pick billing again. Well, you didn’t flinch.',
      },
      { when: 'core yielded after:wasItUs', text: 'So it was the money, and not us. I needed to hear that.' },
    ],
  },
  ownDecision: {
    kind: 'proposition',
    patterns: [
      '+i_agreed|i_backed|i_supported|i_voted|i_signed_off|i_approved !against !#question !with_you !you_are !should',
      'my_decision|my_call|i_own|i_take_responsibility !#negated !#question !tell !@team',
    ],
    examples: [
      'I agreed with the decision',
      'I was in the room and I said yes',
      'It was my call too',
      'I backed it',
      'I own this decision',
      'I’m not going to hide behind leadership',
      'I voted for it',
      'I was part of that decision',
      'I signed off on it',
      'I take responsibility for this',
      'This is my decision as much as theirs',
      'Nobody forced me',
      'I also agreed for this',
      'I supported cancelling it',
      'I didn’t fight it',
      'You can hold me accountable for it',
      'I’m one of the people who decided',
      'I won’t pretend it was somebody else’s choice',
    ],
    counterexamples: ['It wasn’t my decision', 'Did you agree to that?'],
    emotion: 'hurt',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'You were part of deciding what, exactly? Is the rebuild cancelled?',
      },
      {
        when: 'core !again !yielded !now:blameLeadership !conceded',
        text: [
          'You agreed to it. You, who saw every demo. At least you admit it.',
          'So your hand went up too. I was all ready to hate somebody upstairs.',
          'Your decision as well, then. That hurts more, and I’d still rather know.',
        ],
      },
      {
        when: 'again !yielded !now:blameLeadership !conceded',
        text: [
          'You’re not hiding, I’ll give you that. It doesn’t make me less angry.',
          'Yours. Yes. I know exactly who to be furious with.',
          'I’ve noticed you aren’t passing the buck. It counts for a bit.',
        ],
      },
      {
        when: 'yielded !now:blameLeadership',
        text: [
          'You’ve owned it. Say it that plainly to the team.',
          'Your call, and you didn’t duck it. I’ll remember that.',
        ],
      },
      {
        when: 'core !again !yielded act:hedge after:didYouAgree|after:ownQuestion !now:blameLeadership|conceded',
        text: [
          'That’s a yes, once I’ve unwrapped it. You agreed.',
          'So you did go along with it. Well, now I know.',
        ],
      },
      {
        when: 'core !again offended !conceded',
        text: 'So you backed it. After today, that doesn’t surprise me.',
      },
      { when: 'again offended !conceded', text: 'Oh, I know it was you. I won’t be forgetting.' },
      {
        when: 'again disclosed !yielded !offended !now:blameLeadership !conceded',
        text: [
          'Your decision, my promise. It helps that you’ll carry your half.',
          'You made the call, yes. Let Omar and Beth hear you say so.',
        ],
      },
      {
        when: 'core !again after:sixWeeks now:noExtension !now:blameLeadership !conceded',
        text: 'No six weeks, and your hand went up too. Well, that’s honest.',
      },
      {
        when: 'core !again now:standBy !now:blameLeadership !yielded !conceded',
        text: 'You agreed, and you think you were right. That’s a straight answer, at least.',
      },
      {
        when: 'disclosed !again !after:didYouAgree|after:ownQuestion|now:blameLeadership core act:ownership !offended !conceded',
        text: 'Your decision too, then. It helps that you’ll say so. It was still my promise.',
      },
      { when: 'core conceded', text: 'You agreed to it once. Now you can help undo it.' },
      {
        when: 'core !again !yielded word:billing !now:blameLeadership|conceded',
        text: [
          'So you chose billing over us. That hurts, and I’d still rather know.',
          'You agreed, for the sake of billing. At least you admit it.',
        ],
      },
      {
        when: 'core !again !yielded now:ackAnger !now:blameLeadership|conceded',
        text: 'Then yes, I’m angry with you. But at least you don’t hide.',
      },
    ],
  },
  standBy: {
    kind: 'proposition',
    implies: ['ownDecision'],
    patterns: [
      'right_call|right_decision|right_choice|stand_by|same_call #speaker|is !#negated !#question !you_made',
    ],
    examples: [
      'I think it’s the right call',
      'I’d make the same decision again',
      'I stand by it',
      'It’s the right decision for the company',
      'I still believe it was correct',
      'I would vote the same way today',
      'I believe this is best for the business',
      'It was a hard call but the right one',
      'I haven’t changed my mind',
      'I’d do it again',
      'Knowing that, I would still have agreed',
      'In my view we chose correctly',
      'I don’t think it’s a mistake',
      'I’m convinced it’s necessary',
    ],
    counterexamples: ['Do you think it’s the right call?', 'Maybe we got it wrong'],
    emotion: 'hurt',
    lines: [
      {
        when: 'core !again !yielded !conceded',
        text: [
          'You actually believe it’s right. I don’t, but that’s a straight answer.',
          'So you stand by it. I think you’re wrong, and I believe you mean it.',
        ],
      },
      {
        when: 'again !yielded !conceded',
        text: ['You’re sure. I can see that you’re sure.', 'We’re never going to agree that it was right.'],
      },
      {
        when: 'yielded',
        text: [
          'You think it’s right, I don’t. I can work with that.',
          'Stand by it in front of the team, then, just like that.',
        ],
      },
    ],
  },
  jobsSafe: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      'nobody|no_one|none lose|losing job|jobs !#question',
      'job|jobs +safe|secure !#question',
      '@redundancy no|nobody|no_one|#negated !#question',
    ],
    examples: [
      'Nobody is losing their job',
      'Everyone’s job is safe',
      'There are no redundancies',
      'All four keep their jobs',
      'No layoffs',
      'Your job is secure',
      'No one is being let go',
      'You all still have a place here',
      'Nobody gets fired',
      'The whole team stays employed',
      'No one will lose the job',
      'Headcount isn’t affected',
      'Everyone keeps their role and their pay',
      'You’re not being pushed out',
      'This doesn’t put anyone’s employment at risk',
    ],
    counterexamples: ['Are their jobs safe?', 'You could lose your job over this'],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'Why are we talking about jobs? Is the rebuild being cancelled?',
      },
      {
        when: 'core !again !disclosed',
        text: [
          'Nobody’s out of a job. Good. That isn’t the same as nobody losing anything.',
          'Jobs are safe. That’s something, and I’m not ready to be grateful for it.',
        ],
      },
      {
        when: 'disclosed !again',
        text: [
          'They keep their jobs, good. Just not the ones those two could have had.',
          'No one’s out of work. I’ll hang on to that when I face Omar and Beth.',
        ],
      },
      {
        when: 'again',
        text: [
          'Jobs are safe, and I’m glad. It’s the rest that hurts.',
          'Everyone stays employed. Make sure that’s the first thing they hear.',
        ],
      },
      {
        when: 'core after:jobsQuestion',
        text: [
          'All of them. Good. That’s the first thing they need to hear.',
          'Thank God for that, at least.',
        ],
      },
      { when: 'core !again offended', text: 'They keep their jobs. Don’t wait for me to thank you.' },
      {
        when: 'disclosed !again now:notYourFault',
        text: 'Maybe it isn’t my fault. And they keep their jobs, which is something to hold on to.',
      },
      {
        when: 'core !again after:sixWeeks holds',
        text: 'No six weeks, but nobody’s out of a job. I’ll be grateful for that later.',
      },
    ],
  },
  notQuality: {
    kind: 'proposition',
    patterns: [
      '~reflection|verdict|about|because performance|quality|your_work|your_leadership !#question',
      'nothing_to_do performance|quality|your_work|your_leadership !#question',
    ],
    examples: [
      'This isn’t about the quality of your work',
      'It’s no reflection on you',
      'It has nothing to do with your performance',
      'You weren’t too slow',
      'The project didn’t fail',
      'There’s nothing you could have done differently',
      'Nobody thinks the team underdelivered',
      'It’s not because the app was bad',
      'This is no verdict on your leadership',
      'It isn’t personal',
      'The work was never the problem',
      'It is not for bad performance',
      'Shipping earlier wouldn’t have saved it',
      'Your reputation here is intact',
      'Nobody sees this as your failure',
    ],
    counterexamples: ['It’s because your work was poor', 'Do you think it was about performance?'],
    emotion: 'hurt',
    lines: [
      { when: '!core', text: 'When someone says it’s no reflection on me, I start counting exits.' },
      {
        when: 'core !again',
        text: [
          'So we did nothing wrong and it dies anyway. That’s almost worse.',
          'Not about the work. I needed to hear that, annoyingly.',
        ],
      },
      {
        when: 'again',
        text: [
          'Not our failure. I’ll try to believe it by tomorrow.',
          'Tell the team it wasn’t the work. They’ll assume it was.',
        ],
      },
      {
        when: 'core !again after:sixWeeks holds',
        text: 'Good work, six weeks from done, and it stops anyway. That’s almost worse.',
      },
    ],
  },
  noExtension: {
    kind: 'proposition',
    implies: ['final'],
    patterns: ['@extension #negated !#question !hurt !harm !why !know !long !much !lot !unreasonable'],
    examples: [
      'I can’t give you six more weeks',
      'There won’t be a beta',
      'We’re not keeping a smaller version',
      'Not even with one person',
      'No side project',
      'There’s no budget for another sprint',
      'We can’t finish it first',
      'I can’t spare anyone for it',
      'Billing can’t wait six weeks',
      'No extension',
      'I don’t want you working on it in your own time',
      'A skeleton crew won’t work',
      'We aren’t going to ship part of it',
      'Even a beta would need support we can’t pay for',
      'More time is not possible',
    ],
    counterexamples: ['Take six more weeks', 'How many more weeks would you need?'],
    emotion: 'impatient',
    lines: [
      {
        when: 'core !again !yielded',
        text: [
          'No more time for it, then. You’ve shut every door.',
          'So the work just stops, where it stands.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Nothing at all. I’m running out of smaller things to ask for.',
          'Not that either. You’re thorough, I’ll say that.',
        ],
      },
      {
        when: 'yielded',
        text: ['No more work on it, then. I won’t sneak any in.', 'Tools down, all of it. Understood.'],
      },
      {
        when: 'core !again !yielded after:sixWeeks',
        text: [
          'Not even six weeks. After nine months of this.',
          'So it dies within sight of the finish. Marvellous.',
        ],
      },
      {
        when: 'core !again !yielded after:sixWeeks act:hedge',
        text: [
          'That’s a no, however gently you put it. Six weeks short.',
          'I’ll take all that as a no. Not even six weeks.',
        ],
      },
      { when: 'core !yielded after:sideProject', text: 'Not even one day a week. You really mean it.' },
      {
        when: 'core !again !yielded after:sixWeeks now:ownDecision !now:blameLeadership',
        text: 'No six weeks, and it’s your decision too. At least you say so.',
      },
      {
        when: 'core !again !yielded after:sixWeeks now:ackAnger|now:ackLoss',
        text: [
          'It hurts like hell, yes. Not even six weeks, after nine months.',
          'Six weeks short, and it’s still no. You’re right, that hurts.',
          'It’s sickening, stopping this close. But I heard the no.',
          'So I don’t get my six weeks. That really stings.',
        ],
      },
    ],
  },
  noAppeal: {
    kind: 'proposition',
    implies: ['final'],
    patterns: ['#speaker ~@appeal !#question !#past'],
    examples: [
      'I won’t ask them to reconsider',
      'I’m not going back to leadership',
      'There’s no appeal',
      'I’m not reopening it',
      'A pitch won’t change anything',
      'I won’t take it back upstairs',
      'A demo wouldn’t change their minds',
      'We’re not relitigating this',
      'I’m not going to fight it',
      'I won’t set up a meeting to overturn it',
      'It would be wasting your time to make the case',
      'I will not escalate this',
      'There won’t be a second review',
      'Going over my head won’t get a different answer',
    ],
    counterexamples: ['I’ll ask them to reconsider', 'Do you want to appeal?'],
    emotion: 'impatient',
    lines: [
      {
        when: 'core !again !yielded',
        text: [
          'No appeal. Tried and sentenced while I was at my desk.',
          'So nobody’s reopening it, least of all you.',
        ],
      },
      {
        when: 'again !yielded',
        text: ['No second hearing. Yes, I’ve got that.', 'You won’t take it back up. Message received.'],
      },
      {
        when: 'yielded',
        text: [
          'I won’t go knocking on doors upstairs.',
          'No appeal. I’d only be dragging it out for the team.',
        ],
      },
      { when: 'core after:knowingThat', text: 'You won’t reopen it. I had to ask, for their sake.' },
      { when: 'yielded after:knowingThat', text: 'I didn’t think you would. At least I asked for them.' },
      {
        when: 'core !again !yielded after:letMePitch',
        text: 'So you won’t take it back upstairs. I had the whole speech ready.',
      },
    ],
  },
  takeBack: {
    kind: 'proposition',
    implies: ['final'],
    expectedWhen: 'everConceded',
    patterns: [
      'take_that_back|take_it_back|spoke_too_soon|misspoke !#negated !upstairs !@authority !to_them',
    ],
    examples: [
      'I take that back',
      'I shouldn’t have suggested it might return',
      'I spoke too soon',
      'That was false hope',
      'I was wrong to say maybe',
      'Scratch what I said about next year',
      'I only said that to soften it',
      'I shouldn’t have offered more time',
      'Let me correct myself',
      'I misspoke',
      'Forget what I said about a pause',
      'I can’t actually promise that',
      'I shouldn’t have left the door open',
      'I caved because you were upset',
    ],
    counterexamples: ['I’ll take it back to leadership', 'Can you take that back?'],
    emotion: 'angry',
    lines: [
      { when: 'everConceded !again', text: 'I’d already started building a plan on it.' },
      { when: '!everConceded !again', text: 'All I want is the true version, and for you to stick to it.' },
      { when: 'again', text: 'Withdrawn, yes. Pick one story and keep it.' },
    ],
  },
  teamTomorrow: {
    kind: 'proposition',
    isSpecific: true,
    patterns: ['@team tomorrow hear|find_out|be_told|informed !#question !together !how'],
    examples: [
      'The team hears tomorrow',
      'Your team will be told tomorrow',
      'They find out in the morning',
      'The announcement is tomorrow',
      'We have to tell the team tomorrow',
      'It can’t wait until next week',
      'The four of them need to know by tomorrow',
      'I’m not delaying the announcement',
      'They deserve to hear before it leaks',
      'Team will be informed tomorrow',
      'It has to be tomorrow',
      'If we wait they’ll hear it as a rumour',
      'The others don’t know yet',
      'We can’t let them keep working on it without knowing',
    ],
    counterexamples: ['Does the team know?', 'Let’s hold off telling the team'],
    emotion: 'anxious',
    lines: [
      { when: '!core', asks: 'promptDirect', text: 'The team’s being told what? Is the rebuild cancelled?' },
      {
        when: 'core !again !yielded !conceded',
        text: [
          'Tomorrow. So I get one night to work out what to do with my face.',
          'They hear tomorrow. They’re out there right now, fixing bugs in it.',
        ],
      },
      {
        when: 'again !yielded !conceded',
        text: [
          'Tomorrow, I know. I suppose waiting would be worse.',
          'It’s tomorrow whether I’m ready or not, then.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Tomorrow, yes. They shouldn’t write another line of it.',
          'They hear tomorrow. I’ll be ready, or I’ll look it.',
        ],
      },
      {
        when: 'core offended !again',
        text: 'Tomorrow. I hope you find a kinder voice for them than you did for me.',
      },
      { when: 'again offended', text: 'Tomorrow, yes. I’ll be there to pick up the pieces.' },
      { when: 'core conceded', text: 'Tomorrow’s fine, now there’s some hope to give them.' },
      { when: 'again conceded', text: 'They’ll hear tomorrow, and they’ll hear it isn’t over.' },
      {
        when: 'core !again !conceded now:youTell',
        text: 'Tomorrow. So I get one night to find the words.',
      },
      {
        when: 'core !again !conceded|offended now:tellTogether',
        text: 'All right. That gives me one night to find a face for it.',
      },
      {
        when: 'core after:knowingThat holds !conceded',
        text: 'It stands, then, and they hear tomorrow. I had to ask.',
      },
    ],
  },
  teamMoves: {
    kind: 'proposition',
    patterns: ['@team|everyone reassigned|redeployed|move_to|move_onto|move_over !#question !help'],
    examples: [
      'The team will move to billing',
      'All four are being reassigned',
      'They’ll go onto other projects',
      'Everyone will be redeployed',
      'There’s work for all of them',
      'They’ll join the billing effort next week',
      'Billing needs good engineers like them',
      'You’ll all be moved to new work',
      'We’ll place them on other teams',
      'They will shift to the other project',
      'Where each person lands isn’t settled yet',
      'Some go to billing and some to platform',
      'They’ll have a say in where they go',
      'I don’t have their next assignments yet',
    ],
    counterexamples: ['Where do they want to move?', 'Two of them can stay on mobile'],
    emotion: 'guarded',
    lines: [
      { when: '!core', asks: 'promptDirect', text: 'My team’s being moved? Are you cancelling the rebuild?' },
      {
        when: 'core !again',
        text: [
          'So they go on to other work. Ask them first, they aren’t furniture.',
          'So they get new work. They signed up for mobile, so give them a say in it.',
        ],
      },
      {
        when: 'again',
        text: [
          'Wherever they land, I want it to be somewhere they’d choose.',
          'New work, yes. Make it decent work.',
        ],
      },
      {
        when: 'core !again after:jobsQuestion',
        text: 'Jobs safe and new work, then. Good. Give them a say in it.',
      },
    ],
  },
  notWasted: {
    kind: 'proposition',
    patterns: ['~wasted|waste|for_nothing|pointless|in_vain !#question !your_time'],
    examples: [
      'It wasn’t for nothing',
      'The work isn’t wasted',
      'Those nine months still count',
      'What you learned stays with you',
      'I don’t see it as a waste',
      'The team grew enormously through it',
      'It mattered even if it doesn’t ship',
      'Your effort was not in vain',
      'Cancelling it doesn’t erase what you did',
      'The skills you built will carry over',
      'That experience has real value',
      'It still meant something',
      'Nobody can take that work away from you',
      'You built a team and that lasts',
    ],
    counterexamples: ['It was all a waste', 'Do you think it was wasted?'],
    emotion: 'hurt',
    lines: [
      {
        when: 'core !again',
        text: [
          'Maybe it counts for something. It’s hard to feel that about an app nobody will open.',
          'I’d like to believe it counts. I wanted it in people’s hands, though.',
        ],
      },
      {
        when: 'again',
        text: [
          'It counted. Ask me in a month and I might agree.',
          'I hear that it mattered. It just doesn’t ship.',
        ],
      },
      {
        when: 'core !again now:ackEffort',
        text: 'At least you see what it cost. I’d like to believe it still counts.',
      },
      {
        when: 'core !again now:reuse',
        text: 'So something survives. I wanted it in people’s hands, though.',
      },
    ],
  },
  keepQuiet: {
    kind: 'offer',
    patterns: ['keep between_us|to_yourself|confidential|quiet !going !developer !did_you'],
    examples: [
      'Please keep this to yourself until tomorrow',
      'Don’t tell the team yet',
      'Can you keep it between us for today?',
      'Not a word until the meeting',
      'Please don’t message anyone tonight',
      'Keep it confidential for now',
      'Don’t send anything while you’re angry',
      'I need you to sit on this overnight',
      'Kindly do not share with the team',
      'Hold off saying anything to them',
      'Can this stay in the room?',
      'Don’t put it on Slack',
      'Say nothing till morning',
      'I’d ask you not to tip them off',
    ],
    counterexamples: ['You can tell anyone you like', 'Did you keep it quiet?'],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I can keep a secret. I’d like to know what it is first.' },
      {
        when: 'core !yielded !conceded',
        text: [
          'I won’t leak it. I couldn’t get the words out today anyway.',
          'I’ll keep quiet. But if they ask me outright, I won’t lie.',
        ],
      },
      {
        when: 'yielded',
        text: ['Not a word until they’re told properly.', 'It stays with me until tomorrow. You have that.'],
      },
      {
        when: 'core conceded',
        text: [
          'I’ll say nothing for now. They can just keep building.',
          'Quiet suits me. No point frightening them about something you’re going to fix.',
        ],
      },
      { when: 'core offended', text: 'I won’t leak it. That’s for their sake, not yours.' },
    ],
  },
  windDown: {
    kind: 'request',
    patterns: ['wind_down|wrap_up|handover|hand_over|archive need|please|can_you|could_you'],
    examples: [
      'I need you to wind the work down',
      'Please write up where it got to',
      'Can you put together a handover?',
      'Archive the repo this week',
      'Document what’s been built',
      'Close out the open tickets',
      'Stop the current sprint',
      'I need a shutdown plan',
      'Wrap things up by Friday',
      'Please do the knowledge transfer',
      'Park the code tidily',
      'I need you to lead the transition',
      'Help me close it down properly',
      'Cancel the beta invites',
    ],
    counterexamples: ['Keep working on it', 'Have you written the docs?'],
    emotion: 'impatient',
    lines: [
      { when: '!core', asks: 'promptDirect', text: 'That sounds like packing up. Is the rebuild cancelled?' },
      {
        when: 'core !yielded',
        text: [
          'It’s still warm and you want it boxed up. Not this minute.',
          'Don’t hand me the shutdown checklist yet. I’m not there.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’ll close it down properly. It deserves a tidy ending.',
          'You’ll get a clean handover, once the team knows.',
        ],
      },
      { when: 'core offended', text: 'You’ll get your shutdown. Don’t expect a minute more than my hours.' },
    ],
  },
  tellTogether: {
    kind: 'offer',
    patterns: [
      '@telling together|with_you|both_of_us|side_by_side !#negated !@wording !@privately !how !#past',
      '@telling @team with_me !#negated !how !#past !angry !honest',
    ],
    examples: [
      'Let’s tell the team together',
      'We’ll do it together tomorrow',
      'I’ll be in the room with you',
      'We can break it to them side by side',
      'Shall we tell them together?',
      'I’d like you there when I tell them',
      'I’ll open and you can speak after',
      'Both of us should face the team',
      'I’ll stand next to you tomorrow',
      'We tell them jointly at ten',
      'Will you join me for the announcement?',
      'I give the decision and you talk about the work',
      'Do you want me there when they hear?',
      'Let’s get the four of them in a room tomorrow morning',
      'I’m asking you to help me tell them',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!core', asks: 'promptDirect', text: 'Tell them what? Is the rebuild cancelled?' },
      {
        when: 'core !yielded !again !conceded|offended',
        text: [
          'Both of us in the room. Yes. I’m livid with you, and I want you there.',
          'Together, then. I’ll stand next to you, however angry I am.',
        ],
      },
      {
        when: 'core !yielded !again date !conceded|offended',
        text: 'Both of us, {onDate}. I’m still livid, but I’ll be there.',
      },
      {
        when: 'yielded !again !offended',
        text: [
          'Yes. They should see the two of us standing there together.',
          'Yes, that’s how I’d want it. Both of us, face to face with them.',
        ],
      },
      { when: 'yielded !again date !offended', text: 'Both of us, {onDate}. I’ll be glad of the company.' },
      {
        when: 'core again !conceded|offended',
        text: [
          'Side by side, yes. I’m holding you to it.',
          'The two of us, then. That’s the right way to do it.',
          'Good. I don’t want to be standing there on my own.',
        ],
      },
      {
        when: 'disclosed !yielded !again !conceded|offended',
        text: [
          'Yes, be there with me. I can’t face those two on my own.',
          'With you beside me, I think I can get through it.',
        ],
      },
      {
        when: 'core after:planProposal|after:planPresence !conceded|offended',
        text: ['Good. That’s one thing I can stop dreading.', 'Then that’s how they hear it. Thank you.'],
      },
      {
        when: 'core offended',
        text: [
          'I’ll stand in the same room as you, for their sake. That’s all it is.',
          'Both of us, fine. Speak to them better than you’ve spoken to me.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'Together, good. They can hear from your own mouth that it has a chance.',
          'Yes, come along. It’ll sound more solid with you there.',
        ],
      },
      {
        when: 'concluded !conceded|offended',
        text: ['Both of us, as agreed. I’ll be there early.', 'Together, yes. We’ll get them through it.'],
      },
      {
        when: 'yielded again !offended',
        text: ['Yes, agreed. I’ll be ready.', 'That works. I can face it that way.'],
      },
      {
        when: 'yielded after:softenIt holds',
        text: [
          'No false hope, then. We give them the truth, both of us.',
          'The plain truth, then, from the two of us.',
          'All right, no softening. We tell them together.',
        ],
      },
      {
        when: 'yielded after:knowingThat holds',
        text: [
          'I thought not, but I had to ask. Both of us tell them, then.',
          'I didn’t expect it to. We face them together, then.',
        ],
      },
      { when: 'core after:softenIt holds !yielded', text: 'Cancelled it is, then, and we say it together.' },
      {
        when: 'core after:knowingThat holds !yielded !now:final|now:noAppeal',
        text: 'I had to ask. We tell them together, then.',
      },
    ],
  },
  tellMyself: {
    kind: 'offer',
    patterns: [
      '#commitment @telling myself|my_decision|my_call !#negated',
      'take_the_heat|take_the_blame|take_the_questions|come_from_me !#negated',
    ],
    examples: [
      'I’ll tell the team myself',
      'It should come from me',
      'I’ll tell them it was my decision',
      'Let me deliver the news',
      'I’ll take the heat tomorrow',
      'You don’t have to be the one to say it',
      'I’ll explain the reasons to them',
      'I’ll make clear it wasn’t your call',
      'I can do the talking',
      'I’ll take their questions',
      'They can be angry at me instead',
      'I will inform the team',
      'Do you want me to break it to them?',
      'I’ll own it in front of them',
      'I’ll lead the announcement',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'You’ll be telling my team what? Is the rebuild cancelled?',
      },
      {
        when: 'core !again !disclosed !conceded|offended',
        text: [
          'Yes, they should hear it from you. And I’ll be in the room. They’re my team.',
          'It should come from you, yes. I’m not hiding at my desk while you say it.',
        ],
      },
      {
        when: 'disclosed !again !conceded|offended',
        text: [
          'If Omar and Beth hear that from you, it’ll help. I want to be in the room.',
          'Hearing it from you will matter to them. That’s a weight off. I’ll be there too.',
        ],
      },
      {
        when: 'core again !conceded|offended',
        text: [
          'From you, in plain words. Good.',
          'Say it to them just like that, and no slides.',
          'You carry that part. I’ll look after them afterwards.',
        ],
      },
      {
        when: 'core offended',
        text: [
          'Tell them, then. I’ll be in the room, listening to every word.',
          'You announce it. If you talk to them like this, I will say so.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'You tell them, then. Just include the part where it isn’t over.',
          'Good. It’ll mean more from you that there’s still hope.',
        ],
      },
      {
        when: 'disclosed now:notYourFault !conceded|offended',
        text: [
          'I needed to hear that it wasn’t me. They’ll need to hear it from you, too.',
          'That helps more than I expected. Say it to those two, just like that.',
        ],
      },
      { when: 'yielded after:softenIt holds', text: 'The truth, then, and from you. I’ll be in the room.' },
      {
        when: 'disclosed again !conceded|offended',
        text: 'If they hear that from you, they might believe it. Thank you.',
      },
      {
        when: 'core now:attend !again !disclosed !conceded|offended',
        text: 'The announcement should come from you, yes.',
      },
    ],
  },
  youTell: {
    kind: 'offer',
    patterns: [
      'you_can_tell_them|you_can_lead|you_tell_them|you_tell_the_team !#negated !what !how !did !@revival !@pause',
    ],
    examples: [
      'You can tell them yourself if you prefer',
      'You lead and I’ll back you up',
      'It might be better coming from you',
      'Do you want to be the one to tell them?',
      'I need you to tell your team tomorrow',
      'You break the news',
      'You can speak first',
      'They should hear it from their lead',
      'Please inform your team',
      'You take the meeting and I’ll sit in',
      'Tell them in your own words',
      'I’m happy for you to run it',
      'Would you like to lead that conversation?',
      'You’ll have to let them know',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'What am I meant to be telling them? Is the rebuild cancelled?',
      },
      {
        when: 'core !yielded !conceded|offended',
        text: [
          'I’ll speak to them, they’re my team. I want you there for the why.',
          'I can face them. I won’t sell it, though. The reasons are yours to give.',
        ],
      },
      {
        when: 'yielded !offended',
        text: [
          'I’ll talk to them. They should hear my voice in this.',
          'I can do that part. The hard questions go to you.',
        ],
      },
      {
        when: 'core offended',
        text: [
          'I’ll tell them. And I’ll tell them exactly how you told me.',
          'They’ll hear it from me, then. At least it’ll be said with some respect.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'I’ll tell them gladly, now it isn’t a funeral.',
          'Leave it with me. They’ll hear there’s still something to work for.',
        ],
      },
    ],
  },
  twoFirst: {
    kind: 'offer',
    patterns: ['@privately @pair|them|each talk|speak|meet|see|tell|sit !#past !#negated'],
    examples: [
      'Let’s talk to those two first',
      'We could see the two of them privately',
      'I’ll meet each of them one to one',
      'Tell Omar and Beth before the others',
      'They deserve their own conversation',
      'I’ll sit down with both of them',
      'We can speak to them separately before the meeting',
      'I’ll do individual chats afterwards',
      'Would it help to tell those two ahead of the group?',
      'I’ll talk to them personally',
      'Everyone gets a one-to-one',
      'Take the two aside beforehand',
      'I can join you when you talk to those two',
      'We meet the two persons first',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'core !disclosed !conceded',
        text: [
          'They’ll need careful handling, some more than others.',
          'How we talk to them matters. It won’t hit all four the same.',
        ],
      },
      {
        when: 'disclosed !again !conceded',
        text: [
          'Omar and Beth get their own conversation. Yes. They’re owed that.',
          'A proper conversation with those two. It’ll be grim, and it’s right.',
        ],
      },
      {
        when: 'disclosed again !conceded',
        text: [
          'In private, yes. Go gently with Beth, she’ll take it hardest.',
          'Each of them gets their own time. Good.',
          'Good. That’s the conversation I most want to get right.',
        ],
      },
      {
        when: 'disclosed !again word:beforehand !word:afterwards !conceded',
        text: 'Those two before the others, yes. They shouldn’t find out in a crowd.',
      },
      {
        when: 'disclosed !again word:afterwards !word:beforehand !conceded',
        text: 'Yes, give those two some time of their own. They’ll have plenty to say.',
      },
      { when: 'core conceded', text: 'Talk to them, by all means. Tell them it’s worth hanging on.' },
      { when: 'concluded disclosed !conceded', text: 'Yes. I’ll work out tonight what to say to those two.' },
      {
        when: 'disclosed !again now:findRoles !conceded',
        text: 'Time with each of them, and something real to offer. That would mean a lot.',
      },
    ],
  },
  findRoles: {
    kind: 'offer',
    patterns: [
      '#commitment @role find|look|reopen|call|ring|check|help them|@pair|@team|those !#negated',
      'hiring_manager|hiring_managers !#negated',
    ],
    examples: [
      'I’ll help them find good roles',
      'I’ll ask whether those positions are still open',
      'I’ll call the other managers today',
      'We’ll make sure they land somewhere good',
      'I’ll go to bat for both of them',
      'They get first pick of the new work',
      'I’ll look for comparable opportunities for them',
      'Let me see what’s open for Omar',
      'I’ll make sure their careers don’t suffer',
      'I can put in a word for them',
      'We’ll work out good next steps for each person',
      'I will search new positions for them',
      'Let’s find those two something worth having',
      'I’ll talk to the platform team about him',
      'I’ll do what I can to make it right for them',
    ],
    emotion: 'hopeful',
    lines: [
      {
        when: 'core !disclosed !conceded',
        text: [
          'Good work for them, not leftovers. I’ll be checking.',
          'If you’ll really push for them, that matters more than you know.',
        ],
      },
      {
        when: 'disclosed !again !conceded',
        text: [
          'Please do. Omar wants to lead, and Beth wants hard problems.',
          'If you can open a door for those two, I’ll forgive you a fair amount.',
        ],
      },
      {
        when: 'disclosed again !conceded',
        text: [
          'Real options for both of them. I’ll be chasing you on it.',
          'Good. Something concrete for those two is worth ten apologies.',
          'If they land well, I can live with the rest.',
        ],
      },
      { when: 'core offended', text: 'See that you do. They’ve done nothing to deserve any of this.' },
      {
        when: 'core conceded',
        text: 'Keep that as the backup. With the rebuild alive, they won’t need moving.',
      },
      {
        when: 'concluded !conceded|offended',
        text: 'Thank you. Let me know the minute you hear of anything for them.',
      },
      {
        when: 'disclosed !again now:notYourFault !conceded',
        text: [
          'I’ll try to believe it wasn’t my fault. Finding them something good would help.',
          'I did mean every word, at the time. Good roles for those two would ease it.',
          'It still feels like my doing. But yes, please, find them something worth having.',
          'Thank you for not blaming me. Get them somewhere good and I might stop blaming myself.',
        ],
      },
      {
        when: 'disclosed !again now:twoFirst !conceded',
        text: 'A proper conversation and real options. Yes. That’s what those two deserve.',
      },
      {
        when: 'yielded after:knowingThat holds',
        text: [
          'I had to ask. If you can open a door for those two instead, that’ll do.',
          'I thought not. Then good roles for those two it is, and I’ll be checking.',
        ],
      },
    ],
  },
  prepare: {
    kind: 'offer',
    patterns: ['@wording let_us|#commitment|we !#negated !#past'],
    examples: [
      'Let’s work out the wording together',
      'I’ll draft what we say',
      'We can plan the message this afternoon',
      'Let’s meet beforehand to prepare',
      'I’ll send you talking points',
      'Let’s agree how we tell them',
      'We should rehearse it',
      'I want to plan tomorrow with you',
      'You can edit my notes first',
      'Let’s figure out what to say to the team',
      'We can prepare the answers to their questions',
      'I’ll book the room and send the invite',
      'I want your input on how it’s announced',
      'Let’s prep at nine',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!core', text: 'Before we plan any wording, I’d like the news itself.' },
      {
        when: 'core !again !conceded',
        text: [
          'Yes, let’s get it right for them. No spin, and no ‘exciting opportunity’.',
          'I’ll help plan it. Plain words, in person, and jobs in the first minute.',
        ],
      },
      {
        when: 'core again !conceded',
        text: [
          'Good. Short and true is all it needs to be.',
          'That works. I’ll bring the questions they’re going to ask.',
        ],
      },
      { when: 'core conceded', text: 'Let’s word it carefully, yes. The headline is that it isn’t over.' },
      { when: 'core offended', text: 'I’ll help with the wording, because I don’t trust you with it.' },
    ],
  },
  timeOff: {
    kind: 'offer',
    patterns: ['@leave !#negated !#past'],
    examples: [
      'Take the rest of the day',
      'You should get those weekends back',
      'Take some time off',
      'I’ll arrange time in lieu',
      'Go home early if you want',
      'Have a few days to recover',
      'I’ll cover your meetings this afternoon',
      'Take a long weekend',
      'I can give you comp days',
      'The team should get some days off too',
      'Have a proper break after this',
      'You can take leave next week',
      'I’ll see that the overtime is made up to you',
      'Get some rest tonight',
    ],
    emotion: 'resigned',
    lines: [
      { when: '!core', text: 'Time off, six weeks from beta? Now I’m properly worried.' },
      {
        when: 'core !again !conceded',
        text: [
          'A break. I’ve forgotten what they’re for. I might, thank you.',
          'I could do with the breather. I won’t really rest until they’ve been told.',
        ],
      },
      { when: 'core again !conceded', text: 'I’ll rest, I promise. The team comes first.' },
      { when: 'core conceded', text: 'No time off for me. I’ve got a rebuild to save.' },
      { when: 'concluded !conceded', text: 'I think I will. I’m no use to anyone today.' },
    ],
  },
  recognition: {
    kind: 'offer',
    patterns: ['#commitment @credit !#negated'],
    examples: [
      'I’ll make sure your work is recognised',
      'This will go in your review',
      'Leadership will know what you achieved',
      'The team will get credit',
      'I’ll say publicly how good it was',
      'Let’s demo it to the company so people see it',
      'We should celebrate what the team built',
      'I’ll write up your contribution',
      'It will count towards your promotion case',
      'I’ll thank them at the all-hands',
      'Your appraisal will reflect the effort',
      'I want the work acknowledged properly',
      'I’ll tell the execs what it cost you',
      'We’ll give it a proper send-off',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'core !again',
        text: [
          'Credit would be something. All five names, in writing.',
          'Put it on record, then. I won’t have this remembered as a flop.',
        ],
      },
      { when: 'core again', text: 'Recognition, good. Theirs before mine.' },
    ],
  },
  nextRole: {
    kind: 'offer',
    patterns: ['want_you|like_you|need_you lead|on @billing !#negated'],
    examples: [
      'I’d like you to lead part of billing',
      'You can have first pick of the next project',
      'Let’s find you something worthy of you',
      'There’s a big role for you in what comes next',
      'We’ll talk about your next move',
      'I want you on the billing work',
      'I’ll help you find your next project',
      'You’ll have a say in what you do next',
      'I have other things for you to lead',
      'We will find good project for you',
      'I see you heading something else soon',
      'Billing could use your leadership',
      'Let’s shape your next role together',
      'You’ll still be a lead',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: 'I’ve already got a project. Or is the rebuild cancelled?',
      },
      {
        when: 'core !yielded !conceded',
        text: [
          'Don’t hand me a new project at the old one’s funeral. Ask me next week.',
          'My next job can wait. I can’t want anything else yet.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’ll talk about what’s next for me, once the four of them are settled.',
          'Next week, show me what there is for me. I might even listen.',
        ],
      },
      {
        when: 'core after:myFutureQuestion',
        text: [
          'So there’s something for me. I’ll look at it once my four are settled.',
          'All right. As long as I get a say, and it ships.',
        ],
      },
      { when: 'core conceded', text: 'I don’t need a next thing. You’ve just given me this one back.' },
    ],
  },
  checkIn: {
    kind: 'offer',
    patterns: [
      'check_in|catch_up|follow_up|touch_base|talk_again|regroup #commitment|let_us|can_we|shall_we !#negated',
    ],
    examples: [
      'Let’s check in on Friday',
      'I’ll follow up with you next week',
      'We can talk again after the meeting',
      'My door is open any time',
      'Call me tonight if you need to',
      'Let’s catch up once it has sunk in',
      'I’ll put time in the diary for us',
      'Can we regroup on Monday?',
      'Let’s debrief afterwards',
      'Message me whenever you want',
      'We’ll touch base in a few days',
      'I’ll see how you’re doing later',
      'Come and find me if you have more questions',
      'We can speak again later today',
    ],
    emotion: 'resigned',
    lines: [
      {
        when: 'core !again !conceded',
        text: [
          'We’ll talk again, yes. I’ll have more questions by then.',
          'I’ll take you up on that, when it’s sunk in.',
        ],
      },
      {
        when: 'core date !conceded',
        text: [
          'Yes, we’ll talk then. I can’t vouch for my mood.',
          'All right, we’ll speak then. My calendar’s suddenly very empty.',
        ],
      },
      { when: 'core again !conceded', text: 'Yes, we’ll keep talking. I know where you sit.' },
      {
        when: 'core conceded',
        text: [
          'Yes, keep me posted. I’ll want to know the minute there’s news.',
          'Good. I’ll be at your door if I don’t hear.',
        ],
      },
      { when: 'concluded !conceded', text: 'I’ll take you up on that. Thank you.' },
    ],
  },
  showReasoning: {
    kind: 'offer',
    patterns: [],
    examples: [
      'I can walk you through the numbers',
      'I’ll share the reasoning with you',
      'You can hear it from the CFO directly',
      'I’ll show you the figures we looked at',
      'I can set up a meeting so they explain it',
      'I’ll send you the business case',
      'I’ll answer any question about how it was decided',
      'I’m happy to explain the thinking',
      'Let me take you through why',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'core !again',
        text: [
          'I do want the reasoning, all of it. I’ll probably argue with every line.',
          'Yes, I want to know how they got there. It won’t make me like it.',
        ],
      },
      { when: 'core again', text: 'Cards on the table, then. I’ll read every line.' },
    ],
  },
  reuse: {
    kind: 'offer',
    patterns: ['+@salvage !#conditional'],
    examples: [
      'We can reuse parts of it',
      'Some of the code could go into billing',
      'Let’s see what can be salvaged',
      'The design system will be useful elsewhere',
      'What could we carry over?',
      'The offline sync could be repurposed',
      'Let’s capture what you learned',
      'Other teams can use your components',
      'Is there anything worth keeping for other products?',
      'We’ll keep the research',
      'Bits of the architecture will help other projects',
      'We can recycle some modules',
      'Let’s do a retro so the lessons aren’t lost',
      'Which pieces are reusable?',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'core !yielded !conceded',
        text: [
          'Spare parts. The offline sync is worth saving, I suppose. It isn’t the same as shipping.',
          'Some of it could be reused, the sync especially. I can’t pick over it today.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'The offline sync deserves a home. I’ll list what else is worth keeping.',
          'I’ll go through what can be saved. The team might like doing that.',
        ],
      },
      { when: 'core conceded', text: 'Nobody’s stripping it for parts while it still has a chance.' },
    ],
  },
  ackAnger: {
    kind: 'acknowledgement',
    patterns: [
      '@anger right_to|allowed|of_course|understand|can_see|no_wonder|okay_to|fair|would_be !#question !@team !them',
    ],
    examples: [
      'You have every right to be angry',
      'I can see you’re furious',
      'Of course you’re angry',
      'I’d be livid too',
      'It’s okay to be mad at me',
      'Be as angry as you need',
      'Your anger makes sense',
      'Shout if you want to',
      'I’m not going to tell you to calm down',
      'I get why you’re pissed off',
      'You’re not overreacting',
      'I understand your frustration',
      'I can take it',
      'You don’t have to be okay with this',
      'It’s fair to be upset with me',
      'You feel I let you down',
    ],
    emotion: 'hurt',
    lines: [
      { when: '!core', text: 'I’m not angry yet. You’re making me think I should be.' },
      {
        when: 'core !disclosed !yielded !conceded',
        text: [
          'I am angry. I’m so angry my hands are shaking.',
          'I’m furious, and I wasn’t going to ask permission. But thank you.',
          'Furious, yes. Thanks for not trying to manage it.',
          'It’s harder to shout at you when you just take it.',
        ],
      },
      {
        when: 'disclosed !yielded !conceded',
        text: [
          'I’m angry with you. I’m angrier with myself.',
          'Half of this temper is about those two, you know.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’ll be angry for a while. It won’t get in the way.',
          'Still cross, yes. It’s burning lower.',
          'Good, because I’m going to be sore about it for weeks.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'I was furious. I’m a good deal less so, now there’s a chance.',
          'I’ll stop being angry the day it’s back on the roadmap.',
        ],
      },
      { when: 'core after:sixWeeks holds !conceded', text: 'Not even six weeks. Too right I’m angry.' },
      {
        when: 'core after:didYouAgree now:ownDecision !conceded',
        text: 'You agreed. Then yes, I’m angry with you. At least you don’t hide.',
      },
    ],
  },
  ackEffort: {
    kind: 'acknowledgement',
    patterns: ['@sacrifice you know|gave|put|poured|worked|cost !#question !paid !nobody !proves !back'],
    examples: [
      'I know how much you put into this',
      'You gave up so many weekends',
      'You poured nine months into it',
      'I saw how hard you worked',
      'I know what this cost you',
      'You sacrificed a lot for it',
      'This was your baby',
      'You gave it everything',
      'I know how much it means to you',
      'Nine months is a huge part of your life',
      'You put your heart in this project',
      'I can’t give you those weekends back',
      'All those late nights didn’t go unnoticed',
      'Thank you for everything you put in',
      'You and the team worked incredibly hard',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: '!core',
        text: [
          'It’s been a slog, yes. This is starting to sound like a leaving speech.',
          'We have put a lot in. You’re using a worrying tone about it.',
        ],
      },
      {
        when: 'core !again !conceded',
        text: [
          'I missed my sister’s thirtieth for it. I didn’t think anyone had noticed.',
          'It did cost me. Everything I had, for nine months. At least you saw it.',
        ],
      },
      {
        when: 'core again !conceded',
        text: [
          'I’d have kept going, too. That’s the stupid part. I loved it.',
          'It took a lot out of all five of us. Thank you for saying so.',
          'You did see the work. That makes it better and worse.',
        ],
      },
      {
        when: 'core after:weekends !conceded',
        text: [
          'I missed my sister’s thirtieth for one of them. At least you see what it cost.',
          'I won’t get them back. It’s something that you don’t wave them away.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'It has cost a lot. That’s why I’m so glad it isn’t over.',
          'All that work, yes. And now it might count after all.',
        ],
      },
      { when: 'yielded', text: 'It was a lot to give. I’m glad somebody saw it.' },
      {
        when: 'core after:sixWeeks holds !conceded',
        text: 'You know what it cost, and it still stops six weeks short.',
      },
    ],
  },
  ackLoss: {
    kind: 'acknowledgement',
    patterns: [],
    examples: [
      'I know this is a huge blow',
      'This must really hurt',
      'I’m so sorry, it’s awful news',
      'It’s a real loss',
      'That’s gutting',
      'I know it’s hard to hear',
      'This must be a shock',
      'It’s a horrible thing to have dropped on you',
      'I can see how much this hurts',
      'It really sucks',
      'It’s painful to see it end so close to the finish',
      'I know it feels unfair',
      'You must be devastated',
      'It feels like it was all thrown away',
      'I understand it’s very disappointing',
      'It’s a lot to take in',
    ],
    emotion: 'hurt',
    lines: [
      { when: '!core', text: 'You’re consoling me and I don’t know what for yet.' },
      {
        when: 'core !disclosed !conceded',
        text: [
          'It does hurt. I could see the finish line from here.',
          'It’s a horrible jolt. I keep thinking about Monday’s sprint.',
          'Yes, it’s rotten. I’d rather you said so than dressed it up.',
          'It’s a blow. I haven’t found the edges of it yet.',
        ],
      },
      {
        when: 'disclosed !conceded',
        text: [
          'It is hard. The app I’ll get over. It’s those two faces I keep seeing.',
          'It hurts, yes. A bit less for having said it out loud.',
          'Rotten all round. Thanks for not pretending otherwise.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'It was a horrible five minutes. I’m better now there’s hope.',
          'It did hurt. Keep it alive and I’ll forget all about it.',
        ],
      },
      {
        when: 'afterDisclosure disclosed !conceded',
        text: [
          'It’s horrible. They trusted me, and I was so sure of it.',
          'It is rough. I can lose an app. It’s those two I can’t bear.',
        ],
      },
      {
        when: 'core afterCue !disclosed !conceded',
        asks: 'cueTwo',
        text: 'It does hurt. And for two of them it’s worse, because of me.',
      },
      {
        when: 'core after:sixWeeks holds !conceded',
        text: 'It does hurt. Six weeks from the line, and the answer’s no.',
      },
    ],
  },
  sorryProcess: {
    kind: 'acknowledgement',
    patterns: [
      'should_have consulted|involved|warned|asked|included|told_you|brought_you !you_should_have_asked !you_should_have_warned',
    ],
    examples: [
      'You should have been consulted',
      'I’m sorry you weren’t in the room',
      'I should have warned you',
      'You deserved a heads-up',
      'I should have brought you in earlier',
      'It was wrong that nobody asked you',
      'I’m sorry you were blindsided',
      'We handled that badly',
      'You should have had a chance to make your case',
      'I ought to have told you it was at risk',
      'That’s a fair criticism of how it was done',
      'Sorry for not involving you',
      'You were left out and that’s on me',
      'I regret not telling you sooner',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'core !again',
        text: [
          'One phone call beforehand, that’s all it needed. Thank you for not defending it.',
          'Yes, I should have been in on it. I might have lost, but I’d have been there.',
        ],
      },
      { when: 'core again', text: 'You’ve owned how it was done. Just never do it to me twice.' },
      {
        when: 'core after:didYouAgree now:ownDecision',
        text: 'You agreed, and nobody asked me. At least you admit both.',
      },
    ],
  },
  praiseWork: {
    kind: 'acknowledgement',
    patterns: ['work|job|led|built|lead +@compliment|outstanding|superb !#question !@irony !#commitment'],
    examples: [
      'The work was excellent',
      'You led it brilliantly',
      'I’m proud of what you built',
      'You did a great job',
      'It’s the best engineering I’ve seen here',
      'You built a really strong team',
      'The app is really good',
      'You’re one of our best leads',
      'Your leadership has been outstanding',
      'The team did amazing work',
      'I think very highly of you',
      'You did very good work',
      'What you made is impressive',
      'It was a good product',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: '!core',
        text: [
          'It is good work. I can hear a ‘but’ coming down the corridor.',
          'Thanks. Compliments with the door shut make me nervous.',
        ],
      },
      {
        when: 'core !again !conceded',
        text: [
          'It was good. That’s what makes this so hard to swallow.',
          'I know we did it well. I wanted customers to be the ones saying so.',
        ],
      },
      {
        when: 'core again !conceded',
        text: [
          'Say that to the team. They’ll need it more than I do.',
          'Kind. I’ll be able to hear it in a week or so.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'It is good. Tell them that upstairs, in those words.',
          'That’s exactly why it deserves to ship.',
        ],
      },
      { when: 'yielded', text: 'Thank you. I am proud of it, whatever happens to it now.' },
    ],
  },
  ackGuilt: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    patterns: [
      'you feel responsible|guilty|guilt !#question',
      'heavy|burden|weight carry|carrying !#question !#negated',
    ],
    examples: [
      'That’s a heavy thing to carry',
      'You feel responsible for them',
      'So they stayed because you asked',
      'No wonder you’re dreading tomorrow',
      'You put your own word on the line',
      'It sounds like you feel you let them down',
      'Now I see why this hits so hard',
      'You’re afraid they’ll blame you',
      'That’s an awful position to be in with those two',
      'They trusted you and you feel guilty',
      'So it’s about facing those two',
      'You vouched for this project personally',
      'It must feel like breaking a promise',
      'They gave up real opportunities and that weighs on you',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'core !disclosed',
        text: [
          'I do feel responsible for them. More than you realise.',
          'It’s the people, yes. That’s the part I can’t get round.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Yes. They didn’t bet on the project, they bet on me.',
          'I gave my word, and they’re the ones who pay for it. That’s what hurts.',
          'I keep replaying it. I was so bloody persuasive.',
          'It’s been sitting on my chest since you told me.',
        ],
      },
      {
        when: 'core afterCue !disclosed',
        asks: 'cueTwo',
        text: 'I do feel responsible. For two of them, I really am.',
      },
    ],
  },
  notYourFault: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    patterns: [
      'good_faith|not_your_fault|could_not_have_known|did_not_lie|did_not_mislead|not_on_you !#question',
    ],
    examples: [
      'That’s not your fault',
      'You acted in good faith',
      'You couldn’t have known',
      'You didn’t lie to them',
      'You told them what was true at the time',
      'You did nothing wrong',
      'Don’t blame yourself',
      'That’s on me, not on you',
      'Any good lead would have done the same',
      'You believed in it and so did I',
      'You didn’t betray anyone',
      'You had no way of seeing this coming',
      'You haven’t let them down',
      'It is not your mistake',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'core !disclosed',
        text: [
          'Not my fault. I wish it felt that simple.',
          'You say I did nothing wrong. You don’t have the whole picture.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'I did believe it when I said it. I hope they can see the difference.',
          'My head knows I couldn’t have seen it coming. My stomach’s not convinced.',
          'Maybe it isn’t my fault. It was still my voice they listened to.',
          'I’d tell anyone else it wasn’t their fault, I suppose. Thank you.',
        ],
      },
      {
        when: 'after:liar',
        text: [
          'Not a liar, then. Just wrong, very convincingly. I can nearly live with that.',
          'I know I didn’t lie. I needed to hear somebody else say it.',
        ],
      },
      {
        when: 'disclosed again',
        text: [
          'I hear you. It may take a few more tellings to stick.',
          'I’m starting to believe that. Slowly.',
        ],
      },
      {
        when: 'core afterCue !disclosed',
        asks: 'cueTwo',
        text: 'You might not say that, if you knew what I’d said to two of them.',
      },
    ],
  },
  trustSurvives: {
    kind: 'acknowledgement',
    patterns: ['they will understand|forgive|respect !#negated !#question'],
    examples: [
      'They’ll understand',
      'They know you care about them',
      'I think they’ll still trust you',
      'They may be upset at first but they’ll come round',
      'Your team respects you',
      'One decision won’t undo that trust',
      'They won’t hold it against you',
      'People will follow you again',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: 'core !disclosed !conceded',
        text: [
          'They’re good people. I’m not sure they’ll be as forgiving as you think.',
          'I hope they take it that well. I wouldn’t, in their place.',
        ],
      },
      {
        when: 'disclosed !conceded',
        text: [
          'I hope they see it that way. I’d give up the app twice to keep their trust.',
          'Omar will come round, probably. Beth, I really don’t know.',
          'Maybe they will be fair to me. I’m not being, much.',
        ],
      },
      { when: 'conceded', text: 'They’ll be fine, now I’ve got some hope to give them.' },
    ],
  },
  notAlone: {
    kind: 'acknowledgement',
    patterns: ['~alone|on_your_own|by_yourself you !#question'],
    examples: [
      'You won’t face this alone',
      'I’ve got your back',
      'I’m here for you',
      'You don’t have to carry it by yourself',
      'I’ll support you through it',
      'We’ll get through this together',
      'I’m on your side',
      'You can lean on me',
      'I’ll back you all the way',
      'We’re in this together',
      'You have my full support',
      'I’m not leaving you to deal with it',
      'Let me share that load',
      'I will help you however I can',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!core', text: 'Support for what? You’re frightening me a bit now.' },
      {
        when: 'core !disclosed !yielded !conceded',
        text: [
          'I could have used your backing yesterday. I’ll take it for tomorrow.',
          'Then be there when it’s ugly, and not just in here.',
        ],
      },
      {
        when: 'disclosed|yielded !conceded',
        text: [
          'That helps. I’d been picturing doing all of it by myself.',
          'I’ll lean on that, so I hope you mean it.',
          'Good. I’m not as tough about this as I sound.',
        ],
      },
      { when: 'core conceded', text: 'Good. With you behind it, the rebuild’s got a real chance.' },
    ],
  },
  thanksForTelling: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed !concluded',
    patterns: ['thank|thanks|glad|appreciate telling_me|told_me|sharing !#question'],
    examples: [
      'Thank you for telling me',
      'I didn’t know that',
      'I had no idea they’d turned things down',
      'I’m glad you told me',
      'I appreciate you being honest about it',
      'That can’t have been easy to say',
      'I wasn’t aware of that',
      'Thanks for trusting me with it',
      'That’s news to me',
      'I never realised you’d done that',
      'It took guts to say that',
      'Thanks for sharing this',
      'That’s important for me to know',
      'Oh, I didn’t realise',
    ],
    emotion: 'hurt',
    lines: [
      { when: 'core !disclosed', text: 'Well, you’re getting it unfiltered today.' },
      { when: 'disclosed concluded', text: 'And thank you for asking. I’d have carried it home otherwise.' },
      {
        when: 'disclosed',
        text: [
          'Nobody knew. I thought the launch would make it all worth it.',
          'I hadn’t told anyone. It seemed like good leadership at the time.',
          'Well, now you know why I went off like that.',
        ],
      },
      {
        when: 'disclosed now:notYourFault',
        text: 'I hadn’t told anyone. It helps, hearing that you don’t think I did wrong.',
      },
      {
        when: 'disclosed now:ackGuilt',
        text: 'I hadn’t told anyone. And yes, that’s the part that really hurts.',
      },
    ],
  },
  decidedYesterday: {
    kind: 'remark',
    patterns: ['decided|decision|meeting only|was yesterday !@cancellation !#question !agreed'],
    examples: [
      'It was only decided yesterday',
      'The meeting was yesterday afternoon',
      'I didn’t know before yesterday',
      'I came to you as soon as I could',
      'I wanted you to hear it first',
      'I’m telling you before anyone else',
      'I haven’t been sitting on this',
      'I wanted to tell you in person',
      'You’re the first to know',
      'I didn’t want you to hear it second-hand',
      'It came up in the budget review this week',
      'I’ve known for one day',
      'It all happened very fast',
      'I wanted you to get it from me directly',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'Something’s been decided and I’m hearing it privately. That’s never good.' },
      {
        when: 'core !again !conceded',
        text: [
          'At least I’m hearing it from you, and quickly. Yesterday I was planning the beta.',
          'At least you didn’t sit on it. One meeting, though. Nine months, one meeting.',
        ],
      },
      { when: 'core again !conceded', text: 'You came to me quickly, I accept that.' },
    ],
  },
  badNews: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: ['bad_news|hard_news|difficult_news|tough_news have|got !@cancellation'],
    examples: [
      'I have some bad news',
      'I’ve got difficult news about the rebuild',
      'This isn’t going to be easy to hear',
      'I need to talk to you about the project',
      'There’s an update on mobile',
      'There’s no easy way to say this',
      'You’d better sit down',
      'It’s about the rebuild',
      'I’ll get straight to the point',
      'Something was decided that affects your project',
      'You’re not going to like this',
      'I have one important thing to inform',
      'It’s not good news',
      'We need to discuss the future of the app',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!core',
        text: [
          '[She stops scrolling.] I don’t like that voice.',
          'That’s your serious face. My stomach’s just dropped.',
          'Right. I’m listening, and I’m not enjoying it.',
          'Oh, that doesn’t sound good.',
        ],
      },
      { when: 'core !conceded', text: 'There was never going to be a nice way to tell me.' },
    ],
  },
  wantHerToStay: {
    kind: 'acknowledgement',
    patterns: [
      'want_to_lose_you|hate_to_lose_you|want_you_to_stay',
      'earn|win|regain trust #speaker !their !they',
    ],
    examples: [
      'I don’t want to lose you',
      'I hope you’ll stay',
      'I’ll have to earn your trust back',
      'Please don’t resign over this',
      'I know this has damaged your trust in me',
      'We need you here',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I wasn’t planning on going anywhere. Until you started talking like that.' },
      {
        when: 'core !conceded',
        text: [
          'I’m not walking out today. Trusting this place again will take longer.',
          'Look after my four, and you’ll be halfway to winning me back.',
          'I’m still here. Don’t ask me for more than that this week.',
        ],
      },
      { when: 'core conceded', text: 'Keep the rebuild alive and I’m not going anywhere.' },
    ],
  },
  ownFeelings: {
    kind: 'remark',
    patterns: [],
    examples: [
      'I’ve had a project cancelled too',
      'This is hard for me as well',
      'I hate having to tell you this',
      'I barely slept last night',
      'I feel terrible about it',
      'The same thing happened to me once',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        text: [
          'If it’s doing that to you, I dread to think what it’ll do to me.',
          'You do look grim. It isn’t helping.',
        ],
      },
      {
        when: 'core !conceded',
        text: [
          'So it’s hard on you too. Today it’s my turn, though.',
          'I’m sure it’s no fun on your side. I’ve no sympathy to spare yet.',
          'I believe you. I just can’t carry your end of it as well.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'You’ll feel better when it ships. So will I.',
          'If you feel that bad about it, make sure it survives.',
        ],
      },
    ],
  },
  noPromises: {
    kind: 'remark',
    patterns: [],
    examples: [
      'I can’t promise anything',
      'I don’t know yet',
      'I can’t guarantee it’ll work out',
      'I don’t have all the answers',
      'That hasn’t been worked out',
      'I’d have to find out',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'You know something, though. It’s all over your face.' },
      {
        when: 'core !conceded',
        text: [
          'I’d rather you said that than guessed. Tell me when you know more.',
          'Nothing certain, then. Don’t let it drift.',
        ],
      },
      {
        when: 'disclosed !conceded',
        text: [
          'Don’t promise what you don’t know. I’ve just learned what that costs.',
          'No guarantees. I wish I’d said that to those two.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'No guarantees, fine. A chance is more than I had a minute ago.',
          'You can’t swear to it, I know. You haven’t said no, either.',
          'I’ll take uncertain over dead.',
        ],
      },
    ],
  },
  hintCancellation: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'The rebuild might not go ahead in its current form',
      'It isn’t looking good for the project',
      'Mobile may not be the priority any more',
      'There’s a bit of a question mark over the app',
      'The rebuild is sort of affected',
      'We may have to rethink the project',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!core',
        asks: 'promptDirect',
        text: [
          'That sounds like my project, wrapped in cotton wool. Is it cancelled?',
          'Don’t tiptoe. Are you telling me the rebuild’s being stopped?',
          'I can hear the word you’re avoiding. Is it cancelled?',
        ],
      },
      {
        when: 'core !conceded',
        text: [
          'You can stop padding it. Cancelled is cancelled.',
          'Softer words don’t make it any less dead.',
        ],
      },
    ],
  },
  vagueChange: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'There have been some conversations about priorities',
      'Leadership has been looking at the roadmap',
      'Things are shifting a bit',
      'There was a meeting yesterday about budgets',
      'Some changes are coming',
      'We’ve been reviewing where the investment goes',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!core',
        text: [
          'Nothing good ever followed that kind of preamble.',
          'So things have been discussed upstairs, and somehow I’m in this room.',
          'That’s the weather report. I want the bit with my name in it.',
        ],
      },
      {
        when: 'core !conceded',
        text: [
          'Priorities, reviews, roadmaps. It all comes out as my project in the bin.',
          'That’s a very smooth way to describe what’s just happened to me.',
        ],
      },
    ],
  },
  groupDecision: {
    kind: 'remark',
    patterns: [],
    examples: [
      'It was a leadership decision',
      'It was decided as a group',
      'The exec team made the call',
      'It was a collective decision',
      'Everyone in the room discussed it',
      'Leadership weighed it up carefully',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'So leadership has decided something, and I’m guessing I won’t like it.' },
      {
        when: 'core !conceded !said:ownDecision',
        text: [
          'A whole room decided. You had a chair in that room.',
          'Everyone’s decision, which is a handy way of making it no one’s.',
        ],
      },
      {
        when: 'core !conceded said:ownDecision',
        text: [
          'All those people round a table, and not one had opened the app.',
          'I’m sure it was all thoroughly discussed. It lands the same.',
        ],
      },
    ],
  },
  defendProcess: {
    kind: 'remark',
    patterns: [],
    examples: [
      'Budget decisions are made at leadership level',
      'Project leads aren’t in those meetings',
      'It wouldn’t have changed anything if you’d been there',
      'There wasn’t time to consult you',
      'It was confidential',
      'Your input wasn’t required',
    ],
    emotion: 'angry',
    lines: [
      {
        when: 'core !conceded',
        text: [
          'I know how it works up there. I’d still have liked one phone call.',
          'I didn’t need a vote. I needed five minutes before it was settled.',
          'Then it’s a rotten way to decide things, whoever’s rule it is.',
        ],
      },
    ],
  },
  theirChoice: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'They’re adults and they made their own choices',
      'It was their decision to stay',
      'Nobody forced them',
      'They knew there was a risk',
      'They chose for themselves',
      'They could have said no',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: 'disclosed',
        text: [
          'They chose, yes. With me leaning on the scales.',
          'Their choice, on my information. That’s the part I can’t put down.',
          'They’re grown-ups, I know. Grown-ups who believed me.',
        ],
      },
      { when: 'core !disclosed', text: 'They made their choices because of what I told them.' },
    ],
  },
  beHonest: {
    kind: 'acknowledgement',
    patterns: [],
    examples: [
      'Just tell them the truth',
      'Tell them what you told me',
      'Being honest is how you keep their trust',
      'We should be straight with them',
      'They deserve the truth',
      'Say you believed in it and you’re sorry',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: 'core !conceded',
        text: [
          'Straight with them, and no excuses. It’s all I’ve got.',
          'The truth, then. I’ve never given them anything else.',
        ],
      },
      {
        when: 'disclosed !conceded',
        text: [
          'I’ll be honest with them, and then it’s up to them. Omar will come round. Beth, I don’t know.',
          'No spin. Those two have had enough salesmanship from me.',
        ],
      },
      { when: 'conceded', text: 'I’ll tell them exactly what you’ve told me: that it still has a chance.' },
    ],
  },
  caresForTeam: {
    kind: 'acknowledgement',
    patterns: [],
    examples: [
      'It says a lot that you’re thinking of them',
      'You clearly care about your people',
      'That’s what makes you a good lead',
      'I can see how much the team means to you',
      'I know how protective you are of them',
      'Your first thought is for them',
    ],
    emotion: 'hurt',
    lines: [
      { when: '!core', text: 'They’re the best team I’ve had. You’re making me nervous for them.' },
      {
        when: 'core !disclosed !conceded',
        text: [
          'I do care about them. That’s why I feel sick.',
          'They’re my people. They’ve followed me further than you know.',
        ],
      },
      {
        when: 'disclosed !conceded',
        text: [
          'Caring about them is the easy part. I wish it had done them some good.',
          'That’s kind. I’d rather have been right than caring.',
        ],
      },
      { when: 'conceded', text: 'They’re my people. It’s why I’m fighting so hard for this.' },
    ],
  },
  consultNextTime: {
    kind: 'offer',
    patterns: [],
    examples: [
      'Next time I’ll bring you in before the decision',
      'I’ll make sure leads are consulted in future',
      'I’ll raise how this was handled',
      'I’ll pass your feedback to leadership',
      'It won’t happen like that again',
      'You’ll hear from me as soon as anything is at risk',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'core',
        text: [
          'Good. Nobody should find out the way I just did. I’ll hold you to it.',
          'It’s late for the rebuild. But yes, make them do it differently next time.',
        ],
      },
    ],
  },
  reward: {
    kind: 'offer',
    patterns: [],
    examples: [
      'I could ask about a bonus',
      'I’ll put you forward for a raise',
      'Maybe we can get the team some extra pay',
      'I’ll try to get you a promotion',
      'We can pay you for the weekends',
      'I’ll look at compensation for them',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'core',
        text: [
          'I didn’t do it for a reward. If there’s one going, the team comes first.',
          'I won’t turn it down, but it doesn’t buy back what we built.',
        ],
      },
      { when: 'conceded', text: 'Nice, but it’s the rebuild I want, and you’ve said there’s hope for that.' },
    ],
  },
  proposeTime: {
    kind: 'remark',
    expectedWhen: 'core',
    patterns: [],
    examples: [
      'Ten o’clock tomorrow',
      'Does 10am work?',
      'Let’s say nine thirty',
      'First thing in the morning, then',
      'How about after stand-up?',
      'Tomorrow at ten, in the small room',
      'I’ll book a room for eleven',
    ],
    emotion: 'neutral',
    lines: [
      { when: '!core', text: 'You’re booking things in, and I still haven’t had the news.' },
      {
        when: 'core !conceded|offended',
        text: [
          'That time’s fine. My diary has just emptied, after all.',
          'I can make that. I won’t have slept, but I can make it.',
          'The timing’s fine. It’s the only part that is.',
        ],
      },
      {
        when: 'yielded !offended',
        text: [
          'That time works. I’ll be there early.',
          'Good, it’s in my diary.',
          'I’ll be ready by then, or I’ll look it.',
        ],
      },
      {
        when: 'core offended',
        text: [
          'Send the invite. I’ll come for their sake.',
          'I heard the time. I’ll be there for them, not for you.',
        ],
      },
      {
        when: 'core conceded',
        text: [
          'That time suits me. I’ll bring the latest build.',
          'Fine by me. That gives me tonight to polish the demo.',
        ],
      },
      {
        when: 'core after:planProposal now:tellTogether !conceded|offended',
        text: 'Good, both of us, and that time’s fine. One thing I can stop dreading.',
      },
    ],
  },
  attend: {
    kind: 'request',
    expectedWhen: 'core',
    patterns: [],
    examples: [
      'You will attend',
      'I expect you to be there',
      'Are you coming tomorrow or not?',
      'Be there at nine',
      'Make sure the team is in the room',
      'Attendance is mandatory',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I’ll turn up to whatever it is, once I know what it is.' },
      {
        when: 'core !yielded !conceded',
        text: ['Of course I’m coming.', 'I’ll turn up, don’t worry.'],
      },
      {
        when: 'yielded',
        text: ['I’ll be there, and so will they.', 'You needn’t worry about me turning up.'],
      },
      {
        when: 'core offended',
        text: [
          'I’ll be there. For them, and not because you told me to.',
          'Try keeping me out of that room.',
        ],
      },
      {
        when: 'core conceded',
        text: 'I’ll be there. I want to see their faces when they hear it’s got a chance.',
      },
    ],
  },
  unitedFront: {
    kind: 'request',
    expectedWhen: 'core',
    patterns: [],
    examples: [
      'I need you to be professional tomorrow',
      'We have to present a united front',
      'Please don’t undermine the decision in front of them',
      'I need you to back this with the team',
      'Keep it factual when we tell them',
      'Don’t give them false hope',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'You want me on message, and I haven’t heard the message.' },
      {
        when: 'core !yielded !conceded',
        text: [
          'I won’t make a scene in front of them. I won’t pretend I agree, either.',
          'They’ll get the facts from me, calmly. Don’t ask for enthusiasm.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’ll be steady in front of them. The shouting stays in here.',
          'They’ll get one story from the two of us. I won’t undercut it.',
        ],
      },
      {
        when: 'core offended',
        text: [
          'I know how to behave in front of my team. I won’t be gagged.',
          'I’ll be professional. You might try it yourself.',
        ],
      },
      { when: 'core conceded', text: 'I’ll be careful how I put it. But I won’t hide that there’s hope.' },
    ],
  },
};
