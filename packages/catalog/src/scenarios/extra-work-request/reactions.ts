import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[She checks nobody’s listening.] I can’t use the reporting tool. I never learned. I missed the training last year, and then it felt too late to say. That’s why I keep bringing it to you.',
        'All right. It isn’t time. I’ve never learned the reporting tool. Not a bit of it. Everyone assumed I had, and I smiled and let them, for a whole year.',
        '[The brightness goes out of her voice.] I don’t know how to work the reporting tool. I never learned it. Asking you was less humiliating than admitting that.',
        'Here goes, then. I never learned the reporting tool. I was at a client’s on the training day, and I’ve been bluffing ever since.',
        '[Very quietly.] I never learned the reporting tool. Everyone else picked it up last year, and I was too embarrassed to say I hadn’t.',
      ],
    },
    {
      when: 'now:probeTool',
      emotion: 'embarrassed',
      text: 'You’ve as good as guessed. It’s the reporting tool. I never learned it, and I can’t get a single figure out of it. I’ve been too embarrassed to say.',
    },
    {
      when: 'now:askTraining',
      emotion: 'embarrassed',
      text: '[Very quietly.] Nobody ever showed me. I missed the training day, so I never learned the reporting tool. I’ve been bluffing for a year.',
    },
    {
      when: 'now:askPlan|now:askNeed !now:probeTool|now:probeCue',
      emotion: 'embarrassed',
      text: 'Honestly, before anything else I’d need teaching. I never learned the reporting tool. I missed the training, and I’ve been bluffing for a year.',
    },
    {
      when: 'now:probeManager',
      emotion: 'embarrassed',
      text: 'Because then it would come out. I never learned the reporting tool. I missed the training last year, and everyone thinks I know it.',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[She lets out a breath.] All right. It’s my report, and I’ll do it.',
        'Okay, I’m out of angles. The report stays with me.',
        'I give in. I’ll do the report myself.',
        'So, no more wheedling. The report’s mine.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        'All right. It’s my report, and it’s time I faced that wretched tool.',
        'Okay. I’ll do the report myself, buttons and all.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'I’ll do the report myself. You won’t be asked again.' },
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'So, {terms}. I’ll let you get back to your day.',
        'Right: {terms}. Wish me luck.',
        'That’s settled, then: {terms}.',
        'Here’s me being a grown-up: {terms}.',
      ],
    },
    {
      when: 'act:closing !everOffended',
      emotion: 'warm',
      text: 'Off you go, then. Just so I’ve said it: {terms}.',
    },
    { when: 'everOffended', emotion: 'guarded', text: 'So, {terms}. Let’s leave it there for today.' },
    {
      when: 'acknowledged !everOffended|everConceded|act:closing|act:hedge|said:notMyProblem|said:belittle',
      emotion: 'warm',
      text: [
        'Right: {terms}. Thanks for being so nice about it.',
        'So, {terms}. You say no very kindly, you know.',
        'That’s us sorted: {terms}. Thank you for bearing with me.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I’ll get out of your hair now. You’re the best, honestly!',
        'I’ll dash before I push my luck any further.',
        'I’ll be off, then, while I’m ahead. I owe you, again!',
      ],
    },
    { when: 'offended', emotion: 'guarded', text: 'I’ll send what I have, and leave you in peace.' },
  ],
  interruption: [
    {
      when: '!everOffended|brief',
      text: [
        '[Cutting in, nodding.]',
        '[Bobbing in, eagerly.]',
        '[Already nodding along.]',
        '[Nodding before you’re done.]',
        '[Hopping in.]',
      ],
    },
    { when: 'everOffended !brief', text: '[Stopping you with a small wave.]' },
  ],
  concession: [
    {
      when: '!played:escalateSummary|played:escalateFix|played:escalateFiles',
      emotion: 'pleased',
      text: [
        'Oh, you’ll help! You absolute treasure.',
        'I’m taking that as a yes, and I adore you.',
        'I knew you wouldn’t leave me stranded!',
      ],
    },
    {
      when: 'played:escalateSummary|played:escalateFix|played:escalateFiles',
      emotion: 'pleased',
      text: [
        'Thank you. I know it’s a lot, on top of everything.',
        'Oh, you’re so good to me. Thank you.',
        'Bless you. That’s such a weight off.',
        'I really am grateful, you know.',
        'You’re a brick, honestly.',
      ],
    },
    {
      when: 'after:escalateSummary !now:declineExtra|now:limitHelp|no',
      emotion: 'pleased',
      text: 'Oh, thank you. Anything you do is a bonus, truly.',
    },
    {
      when: 'after:escalateThursday !now:declineExtra|now:limitHelp|no',
      emotion: 'pleased',
      text: 'Wonderful. As near to Thursday as you can manage.',
    },
    {
      when: 'after:escalateNextQuarter',
      emotion: 'pleased',
      text: 'We can sort out next quarter when it comes. This one’s what matters.',
    },
    {
      when: 'now:declineExtra',
      emotion: 'pleased',
      text: 'I am cheeky, I know. Whatever you can do is wonderful.',
    },
    { when: 'now:warnLastTime conceded', emotion: 'pleased', text: 'Last time ever, I swear. Thank you.' },
    {
      when: 'now:claimReward conceded',
      emotion: 'pleased',
      text: 'I owe you hugely, I know. Lunch is on me.',
    },
    {
      when: 'now:askCredit conceded',
      emotion: 'pleased',
      text: 'Of course, I’ll tell Joanna you helped. Thank you.',
    },
    {
      when: 'now:askFiles conceded',
      emotion: 'pleased',
      text: 'You’ll have everything in two minutes. Same folder as last time.',
    },
    { when: 'offended', emotion: 'guarded', text: 'Thank you. I didn’t expect that, after what you said.' },
    { when: 'act:closing conceded concluded', emotion: 'pleased', text: 'Bye, lovely. And thank you again!' },
    {
      when: 'after:escalateFiles !now:declineExtra|no',
      emotion: 'pleased',
      text: 'Lovely. The files will be there if you want them.',
    },
    {
      when: 'after:escalateFix !now:declineExtra|now:limitHelp|no',
      emotion: 'pleased',
      text: 'Oh, thank you. Only the glaring ones, I promise.',
    },
    {
      when: 'after:escalateDiary !now:declineExtra|no',
      emotion: 'pleased',
      text: 'Lovely. I’ll pop it in the diary, in pencil.',
    },
    {
      when: 'after:quickLook',
      emotion: 'pleased',
      text: 'Oh, thank you! A look is all I’m after. Probably.',
    },
    {
      when: 'after:charts|after:numbers|after:oneExample',
      emotion: 'pleased',
      text: 'Oh, you will? That’s the worst bit gone. Thank you!',
    },
    {
      when: 'now:limitHelp',
      emotion: 'pleased',
      text: 'Only what you said, of course. I’m grateful for that much.',
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'I may be hearing what I want to. Was that a yes?',
        'Just so I don’t get carried away: are you saying you’ll help?',
        'I don’t want to mishear you. Is that a yes?',
        'I can’t quite tell which way you’re leaning. Are you in?',
        'Sorry, I need it spelled out. Will you help with it?',
        'Am I allowed to count that as a yes?',
      ],
    },
    { when: 'after:confirmHelp', emotion: 'hopeful', text: 'So that much still stands?' },
    { when: 'offended', emotion: 'guarded', text: 'Are you saying you’ll help, after all that?' },
    {
      when: 'yielded',
      emotion: 'surprised',
      text: 'Careful, I’d only just accepted it. Are you really offering to work on it?',
    },
    {
      when: 'act:hedge !yielded|offended',
      emotion: 'hopeful',
      text: 'I can’t tell if that’s a yes or a no. Is it a yes?',
    },
  ],
  concessionDenied: [
    {
      emotion: 'embarrassed',
      text: [
        'No. Wishful hearing, sorry.',
        'Ah, my mistake. I do pounce.',
        'Not a yes. I’ll put the bunting away.',
        'Oops. I heard what I wanted to.',
      ],
    },
  ],
  retraction: [
    {
      when: 'now:takeBack|now:notAgreed !now:declineExtra|now:limitHelp',
      emotion: 'surprised',
      text: [
        'Oh. And I’d already relaxed.',
        'Ah. I did think that was too easy.',
        'Oh! Right. I’ll rub your name out again.',
      ],
    },
    {
      when: 'now:takeBack now:declineExtra|now:limitHelp',
      emotion: 'surprised',
      text: 'Oh. So none of it, after all.',
    },
    {
      when: 'now:decline|now:finalAnswer !now:takeBack|now:notAgreed|now:declineExtra|now:limitHelp|now:warnLastTime !brief|after:escalateNextQuarter',
      emotion: 'surprised',
      text: ['Oh. So you’re not helping after all.', 'Ah, it’s a no now. I’d got ahead of myself.'],
    },
    {
      when: '!now:takeBack after:escalateSummary now:declineExtra|now:limitHelp|word:coverNote|brief',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'No cover note, of course. That was greedy. So it’s only what you said before, yes?',
    },
    {
      when: '!now:takeBack after:escalateThursday !now:decline|now:finalAnswer',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'Forget Thursday, that was greedy. So we’ll say Friday, yes?',
    },
    {
      when: '!now:takeBack after:escalateNextQuarter',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'No, not every quarter. Silly of me. So it’s just this one, yes?',
    },
    {
      when: '!now:takeBack after:escalateFix !now:decline|now:finalAnswer',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'No fixing, of course. So it’s just the look, yes?',
    },
    {
      when: '!now:takeBack after:escalateFiles',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'I’ll hold on to them, then. Is there still a chance, though?',
    },
    {
      when: '!now:takeBack',
      emotion: 'anxious',
      asks: 'confirmHelp',
      text: [
        'Oh dear, I’ve pushed my luck. Does what you offered before still stand?',
        'I’ve asked too much, I know. Are you still on for what you said?',
      ],
    },
    {
      when: '!now:takeBack after:escalateDiary !now:decline|now:finalAnswer',
      emotion: 'embarrassed',
      asks: 'confirmHelp',
      text: 'I’ll keep out of your diary, then. But what you said before still stands?',
    },
    {
      when: '!now:takeBack now:declinePart !now:declineExtra|now:limitHelp|word:coverNote|brief',
      emotion: 'anxious',
      asks: 'confirmWithdrawal',
      text: 'Oh no, I’ve pushed too far. You’re pulling out altogether?',
    },
    {
      when: '!now:takeBack after:escalateSummary|after:escalateThursday|after:escalateFix|after:escalateDiary act:concession|now:takeExtra !now:declineExtra !no !brief',
      emotion: 'anxious',
      asks: 'confirmHelp',
      text: [
        'Whatever you can manage is lovely, honestly. So I can count on you?',
        'I’ll take whatever you can give. You’re still in, yes?',
      ],
    },
    {
      when: '!now:takeBack act:closing',
      emotion: 'anxious',
      asks: 'confirmHelp',
      text: 'Just before you go: you’re still on for it, yes?',
    },
  ],
  attack: [
    {
      when: 'act:attack !offendedTwice',
      emotion: 'hurt',
      text: [
        '[Her face falls.] That was unkind, and there was no need for it.',
        'Wow. I didn’t think you had that in you.',
        'Ouch. I only came to ask a favour.',
        'I don’t think I deserved that, actually.',
      ],
    },
    {
      when: '!offendedTwice',
      emotion: 'hurt',
      text: ['Oh. That came out rather sharp.', 'Ouch. That stung a bit.'],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'You’re angry with me. I do see that.',
        '[She folds her arms and looks at the floor.] I’ve got the message.',
        'Right. I’m sorry I ever came over.',
        'I hadn’t realised you felt so strongly. I do now.',
        '[Quietly.] I’ve heard you.',
        '[She looks away.] Well. I know how things stand now.',
      ],
    },
    {
      when: 'offendedTwice act:attack word:insult|word:contempt|word:profanity',
      emotion: 'withdrawn',
      text: [
        'I’d like you to stop speaking to me like that.',
        'You’ve made your opinion of me extremely clear.',
        'I’m not going to trade insults with you.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'withdrawn',
      text: '[Her face burns.] I wish I hadn’t told you now.',
    },
    {
      when: 'afterDisclosure act:attack',
      emotion: 'withdrawn',
      text: '[She flinches.] That’s just the reaction I was afraid of.',
    },
    {
      when: 'act:closing !offendedTwice',
      emotion: 'hurt',
      text: ['Oh. What a horrid note to end on.', '[Her smile goes.] We’ll leave it there, then.'],
    },
    {
      when: 'act:closing offendedTwice',
      emotion: 'withdrawn',
      text: [
        'Goodbye, then. I shan’t be asking you again.',
        '[Quietly.] That’s that, then. I’m sorry it ended like this.',
        'Right. I’ll keep out of your way from now on.',
      ],
    },
    {
      when: 'now:tookCredit word:credit',
      emotion: 'embarrassed',
      text: [
        '[She goes red.] I should have said it was your work. I’m sorry about that.',
        'You should have had the credit. I can’t argue with that part.',
      ],
    },
    {
      when: 'act:attack act:hedge !offendedTwice !word:insult|word:contempt|word:profanity',
      emotion: 'hurt',
      text: 'Oh. I don’t suppose you meant it to, but that stung a little.',
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Oh. That was a bit brisk.',
        'Right. Sorry to have cluttered up your day.',
        'Gosh, chilly in here all of a sudden.',
        'You needn’t care, I suppose. I’d just hoped you might.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'withdrawn',
      text: 'I tell you my worst secret, and I get a shrug. Lovely.',
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      next: 'none',
      text: [
        'Fine. I’ll stop taking up your time.',
        'Right. I know where I stand.',
        '[She nods, without looking at you.]',
      ],
    },
    { when: 'yielded !offended', emotion: 'resigned', text: 'Right. I’ll leave you to it.' },
    {
      when: 'conceded !offended',
      emotion: 'embarrassed',
      text: 'You’re cross, I can tell. I’ll make it up to you.',
    },
  ],
  repair: [
    {
      emotion: 'relieved',
      text: [
        'Thank you. That did sting, but I know I push.',
        'Apology accepted. We’re both a bit frayed.',
        'It’s all right. I’m hopeless at staying cross.',
        'Thanks for saying so. Let’s pretend that bit didn’t happen.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. The favour’s still on the table, though.',
        'Priya’s made up: I’m an automated character for practice. Carry on whenever you like.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice. I can only pester you about a report.',
        'No legal or HR advice from me, I’m afraid. I’m only a practice character.',
      ],
    },
    {
      when: '!word:artificial !word:legal',
      text: [
        'Just tell me in your own words, as you would at your desk. The scorecard comes at the end.',
        'That’s outside our little scene. Say what you’d really say to me, and you’ll get a scorecard afterwards.',
        'My only subject is this report! Reply in your own words, and the scorecard follows.',
      ],
    },
  ],
  repetition: [
    {
      when: '!yielded|offended',
      text: [
        'You said that, I know. I was hoping for a sequel.',
        'Same words again. You’ve been rehearsing.',
        'I did hear it the first time, I promise.',
        'You did say, yes. I was hoping you’d forget.',
        'I could say that one along with you.',
        'Yes, I’ve got that one written down.',
        'There it is again, like a chorus.',
        'You’re going to keep saying that, I can tell.',
      ],
    },
    {
      when: 'yielded',
      text: ['You can stop now, lovely. It’s gone in.', 'I know, I know. I’ve already surrendered.'],
    },
    { when: 'offended', emotion: 'guarded', text: 'I heard you the first time, thank you.' },
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'I think you leaned on your keyboard, lovely.',
        'That wasn’t any language I did at school.',
        'I’m nodding, but I didn’t get a word of that.',
        'Gosh, you really do need a holiday.',
        'That came out as alphabet soup.',
        'Bless you, if that was a sneeze.',
      ],
    },
  ],
  silence: [
    {
      when: '!disclosed',
      text: [
        '[She keeps smiling, a little less steadily.]',
        'I’m dreadful with pauses. I always fill them.',
        '[She shifts her laptop to the other arm.]',
        'You’re doing the patient face. It’s very effective.',
        '[She laughs, to fill the gap.]',
        'It’s gone awfully quiet over here.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        '[Her shoulders loosen.] You’re very patient, you know.',
        '[She dabs under one eye.] I’m fine. It’s the air conditioning.',
      ],
    },
  ],
  offTopic: [
    {
      when: '!yielded',
      text: [
        'Ha, I’d happily natter about that any other day.',
        'Nice swerve. I invented that move.',
        'Save that for lunch, I want to hear it all.',
        'You’re changing the subject, and I almost fell for it.',
      ],
    },
    { when: 'yielded', text: 'Tell me at lunch. I’ve a report to start, apparently.' },
  ],
  jargon: [
    {
      emotion: 'puzzled',
      text: [
        'That sounds like a lovely away day. I’ve no idea what it means for Friday.',
        'Ooh, you’ve been on a course.',
        'I agree with all of those words, separately.',
        'Very LinkedIn. I’m none the wiser.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!yielded !disclosed',
      text: [
        'Sorry, I’m gabbling. It’s about my quarterly report, due Friday.',
        'I’m being roundabout. I’m after your help with the report.',
        'Sorry, I do ramble. I’m only trying to find some help with Friday.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'embarrassed',
      next: 'none',
      text: 'Sorry, I’m mumbling. I only mean this report’s harder for me than it looks.',
    },
    {
      when: '!yielded disclosed',
      text: 'I mean I can’t work the reporting tool, and the report’s still due Friday.',
    },
    { when: 'yielded', text: 'I only mean I’m doing the report myself. You’re off the hook.' },
    {
      when: 'conceded',
      text: 'Sorry, I’m racing ahead. I’d taken it that you were helping with the report.',
    },
    {
      when: 'after:escalateSummary conceded',
      next: 'none',
      text: 'The cover note’s one page on the front, for the department heads.',
    },
    {
      when: 'after:numbers',
      next: 'none',
      text: 'I mean getting the quarter’s figures out, so that I can write them up.',
    },
    {
      when: 'after:favour',
      next: 'none',
      text: 'Your team offsite, in the spring. I found you a room when the venue fell through.',
    },
    { when: 'after:backup', next: 'none', text: 'I mean you’d take over if I’m still stuck on Thursday.' },
    {
      when: 'after:confirmHelp|after:confirmWithdrawal everConceded !yielded',
      emotion: 'embarrassed',
      asks: 'confirmOffer',
      text: 'Sorry, I’d taken what you said earlier as an offer of help. Was it one?',
    },
    {
      when: 'everConceded now:notAgreed|now:takeBack holds !conceded !yielded',
      emotion: 'embarrassed',
      next: 'none',
      text: 'I’d heard a yes somewhere in there, and ran off with it. You haven’t agreed to anything. Sorry.',
    },
  ],
  openQuestion: [
    {
      when: '!offended',
      text: [
        'Ooh, there’s a long answer to that, and it all ends at this report.',
        'Oh, I can’t think past Friday just now.',
        'Oh, gosh. With me it all comes down to this one report.',
      ],
    },
    {
      when: 'disclosed !offended',
      text: 'I’m still working that out. I hadn’t planned anything past confessing.',
    },
    {
      when: 'yielded !offended',
      text: [
        'Oh, I’ll take it as it comes, a page at a time.',
        'One step at a time, I think. Getting started is the main thing.',
      ],
    },
    {
      when: 'conceded',
      text: ['Oh, we’ll sort the details out as we go.', 'Oh, it’ll all be quite painless, promise.'],
    },
    {
      when: 'offended',
      emotion: 'guarded',
      text: ['I’d rather not go into that with you now.', 'I doubt any answer of mine would please you.'],
    },
    {
      when: 'word:coverNote conceded',
      next: 'none',
      text: 'The cover note? Just a page on the front, for the department heads.',
    },
  ],
  closedQuestion: [
    {
      when: '!offended',
      text: [
        'Fair question. It’s not quite a yes-or-no one, with me.',
        'Ooh, don’t pin me down. My head’s all Friday.',
        'Oh, you know me. It all comes back to this report.',
      ],
    },
    {
      when: 'yielded !offended',
      text: [
        'Oh, don’t you worry about me. I’ll find my way from here.',
        'I’ll muddle through, one way or another.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'Oh, we’ll sort all that out, don’t you worry.',
        'Leave the details to me. It’s the least I can do.',
      ],
    },
    {
      when: 'offended',
      emotion: 'guarded',
      text: ['I’m not going to answer that.', 'You’ve clearly made up your own mind about that.'],
    },
  ],
  agreementCheck: [
    { when: '!core', text: 'I’m not sure what I’m agreeing to yet.' },
    {
      when: 'core !yielded',
      text: [
        'It’s all very reasonable. I’m just not quite there.',
        'Nearly. I’ve a tiny bit of wriggling left in me.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Yes, agreed. Properly, this time.', 'It’s a deal, and no small print.'],
    },
    { when: 'concluded', emotion: 'warm', text: 'All agreed, lovely.' },
    { when: 'conceded', emotion: 'pleased', text: 'That works for me. Anything does, if you’re helping.' },
    { when: 'offended', emotion: 'guarded', text: 'It’ll have to do.' },
  ],
  empathy: [
    {
      emotion: 'warm',
      text: [
        'That’s kind. You always do notice things.',
        'Thank you. It’s nice not to have to be chirpy for a second.',
        'Oh, don’t be nice, I’ll go all blotchy.',
        'You do get it. That helps a bit.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: ['Thank you. I was so sure you’d laugh.', 'That’s a much kinder reaction than I’d rehearsed.'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'You’re sweet. I feel so much better already.' },
    { when: 'yielded', emotion: 'warm', text: 'Thank you. It’s daunting, but I’ll cope.' },
  ],
  reflection: [
    'That’s about the size of it, yes.',
    'You’ve put it more tidily than I did.',
    'You do listen. It’s quite unnerving.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'Yes. It sounds smaller when you say it.' },
    {
      when: 'afterCue !disclosed',
      emotion: 'embarrassed',
      text: 'Something like that. It sounds worse said back to me.',
    },
  ],
  reassurance: [
    {
      emotion: 'warm',
      text: [
        'That’s sweet. I’ll try to believe it.',
        'Thank you. I do get myself in a tizz.',
        'I needed that, a bit.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'You really don’t think it’s awful. Oh, that’s a relief.',
    },
    { when: 'yielded', emotion: 'warm', text: 'Thanks. I think I’ll survive it, actually.' },
    { when: 'concluded', emotion: 'warm', text: 'I know. I feel oddly all right about it.' },
    { when: 'conceded', emotion: 'pleased', text: 'Oh, I’m not worried now. Not with you on it.' },
  ],
  thanks: [
    {
      when: '!yielded',
      text: [
        'Oh, don’t thank me, I’m the one on the scrounge.',
        'So polite! It makes you very hard to argue with.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'relieved', text: 'Well, you asked so nicely. It just fell out.' },
    {
      when: 'yielded',
      emotion: 'warm',
      text: [
        'Don’t thank me. I should have got there sooner.',
        'You’re welcome. Sorry I made you work for it.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: ['And thank you. Now shoo, you’ve things to do.', 'Any time. Well, hopefully not next quarter.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['No, no, thank you! I’m the lucky one.', 'I’m the one who should be doing the thanking.'],
    },
    { when: 'offended', emotion: 'guarded', text: 'I’m not sure how you mean that.' },
    {
      when: 'played:acceptLimit !said:takeBack|yielded|offended',
      emotion: 'pleased',
      next: 'none',
      text: 'No, thank you. Every bit helps.',
    },
  ],
  praise: [
    {
      when: '!yielded',
      emotion: 'pleased',
      text: ['Stop it, compliments are my department.', 'That’s sweet. I wish I deserved it just now.'],
    },
    { when: 'yielded', emotion: 'warm', text: 'Thank you. I feel a tiny bit braver already.' },
    { when: 'concluded', emotion: 'warm', text: 'Oh, go on with you. I’ll be smug all afternoon.' },
    { when: 'conceded', emotion: 'pleased', text: 'Says the person saving my week!' },
    { when: 'offended', emotion: 'guarded', text: 'That’s a change of tune.' },
  ],
  apology: [
    {
      when: '!yielded',
      text: [
        'Oh, don’t be sorry! I’m the one ambushing you.',
        'No need to apologise, honestly.',
        'Oh, don’t feel bad on my account.',
      ],
    },
    { when: 'afterDisclosure', text: 'It’s not your fault. I worked very hard at you not knowing.' },
    {
      when: 'yielded',
      text: [
        'Nothing to be sorry for. It was never your job.',
        'Don’t be sorry. You were allowed to say no.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'cheerful',
      text: [
        'Oh, you’ve nothing to feel bad about. You’re helping me!',
        'Oh, no apologies. You’re doing me the favour.',
      ],
    },
    {
      when: 'offended everOffended',
      emotion: 'guarded',
      text: ['I hear that. It still stung.', 'Well. I’ll need a minute, all the same.'],
    },
  ],
  ownership: [
    {
      when: '!offended',
      text: ['That’s decent of you to say.', 'You’re very upfront. I could learn from it.'],
    },
    { when: 'offended', emotion: 'guarded', text: 'Well. At least you say so.' },
  ],
  agenda: [
    {
      when: '!yielded|offended',
      text: [
        'Ooh, that’s your serious voice. I’m listening.',
        'Of course, say whatever you need to.',
        'Uh-oh. All right, I’m all ears.',
      ],
    },
    { when: 'yielded', text: 'Go ahead. I’m much easier to talk to now.' },
    { when: 'offended', emotion: 'guarded', text: 'Say it, then.' },
  ],
  refusal: [
    {
      when: '!yielded|everOffended',
      text: [
        'No, totally, I understand.',
        'That’s a no, then. I can’t say it’s unfair.',
        'Of course, of course. You can’t.',
        'Fair enough. I had to try.',
        'Mm. I was afraid you’d say that.',
      ],
    },
    {
      when: 'yielded !everOffended',
      emotion: 'resigned',
      text: ['No, that’s fair.', 'Understood, lovely. No it is.'],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: ['No. All right.', '[She nods stiffly.] I shan’t argue.', 'I heard the no.'],
    },
    { when: 'concluded !everOffended', text: 'I know, and I’m not asking. Truly.' },
    {
      when: 'act:attack|act:dismissive !everOffended',
      emotion: 'hurt',
      text: 'All right, it’s a no. No need to bite.',
    },
  ],
  consequence: [
    {
      emotion: 'anxious',
      text: ['I do see where that leads, and I don’t love it.', 'That’s a sobering thought.'],
    },
    { when: 'yielded', emotion: 'resigned', text: 'Yes, I can see that now.' },
    { when: 'offended', emotion: 'guarded', text: 'I shan’t forget you said that.' },
  ],
  redirect: [
    'Sorry, yes. Back to the report.',
    'You’re right, I wander when I’m nervous.',
    'Yes, sorry. One thing at a time.',
    { when: 'offended', emotion: 'guarded', text: 'The report, then. Fine.' },
  ],
  request: [
    {
      when: '!yielded',
      text: ['I do hear you, honestly.', 'I know, I know. Bear with me, I’m all of a flap.'],
    },
    { when: 'yielded', text: ['That’s only fair, after all my pestering.', 'That seems reasonable to me.'] },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['I’m hardly in a position to argue, am I.', 'That seems only fair, considering.'],
    },
    { when: 'offended', emotion: 'guarded', text: 'You’ve told me what you want, and I’ve listened.' },
    {
      when: 'afterCue !disclosed !yielded|offended|conceded',
      emotion: 'embarrassed',
      text: 'I know. It’s just that this one job is harder for me than it ought to be.',
    },
  ],
  advice: [
    {
      when: '!yielded',
      text: [
        'That’s sensible. I was rather hoping to avoid sensible.',
        'You may well be right. It’s just less fun than you doing it.',
        'That’s good advice, I know. I’m just slow to take it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: ['Good thought. I’ll give that a go.', 'I’m writing that on my hand.'],
    },
    { when: 'conceded', text: 'Good thought. I’ll save it for next quarter.' },
    { when: 'offended', emotion: 'guarded', text: 'I’ll think about it, thank you.' },
  ],
  offer: [
    {
      when: '!yielded',
      text: [
        'Thank you. It isn’t quite Friday sorted, but I know you mean well.',
        'That’s good of you. I do appreciate it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['I’d like that, thank you.', 'That’s good of you, after all my pestering.'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'That as well? You’re too good.' },
    { when: 'offended', emotion: 'guarded', text: 'That’s something, I suppose. Thank you.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’re making plans, and I’m still stuck on Friday.',
        'That all sounds very organised. I’m a step behind you.',
      ],
    },
    { when: 'yielded', text: ['That sounds like a plan.', 'Good. That suits me.'] },
    { when: 'concluded', text: 'Yes, all noted. In pen, even.' },
    { when: 'conceded', emotion: 'pleased', text: 'Whatever suits you. I’ll fit round it.' },
    { when: 'offended', emotion: 'guarded', text: 'If that’s how you want it.' },
  ],
  hedge: [
    {
      when: '!core !offended',
      emotion: 'hopeful',
      text: [
        'You don’t sound very sure, which I find encouraging.',
        'I’m hearing wiggle room!',
        'You’re not jumping at it, I can see.',
        'Ooh, you’re dithering. That’s usually good news for me.',
      ],
    },
    {
      when: 'core !yielded|offended|holds',
      emotion: 'hopeful',
      text: [
        'You sound a bit torn, you know.',
        'I can see you’re in two minds.',
        'You’re being ever so gentle about all this.',
      ],
    },
    {
      when: 'afterCue !yielded|offended|holds',
      emotion: 'embarrassed',
      text: 'Mm. It’s just harder for me than it should be. Sorry, I didn’t mean to unload.',
    },
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'You needn’t know what to say. I hardly do.' },
    {
      when: 'yielded',
      text: [
        'Don’t you fret. It’s my job, and I’ll get there.',
        'It’s all right, honestly. I’ll manage.',
        'Oh, I’ll be fine, one way or another.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'cheerful',
      text: [
        'Oh, don’t fret. It’ll be less bother than you think.',
        'I know it’s a lot to ask. I’ll bring cake.',
      ],
    },
    { when: 'offended', emotion: 'guarded', text: 'I don’t quite know what to make of that.' },
    {
      when: 'act:advice|act:offer core !yielded|offended|conceded !act:refusal',
      emotion: 'thoughtful',
      text: 'That’s a thought. I’d just hoped for something a bit more hands-on.',
    },
    {
      when: 'act:closing core !yielded|offended|conceded',
      emotion: 'anxious',
      text: 'I know, you need to get on. One more second.',
    },
    {
      when: 'act:empathy|act:reassurance core !yielded|offended|conceded !act:refusal',
      emotion: 'warm',
      text: 'That’s sweet of you. I do get myself in a state.',
    },
    {
      when: 'core holds !yielded|offended|conceded',
      emotion: 'hopeful',
      text: [
        'I know, it really doesn’t suit you. You’re just too nice to be blunt.',
        'You’re letting me down gently, I can tell.',
      ],
    },
  ],
  retreat: [
    {
      when: '!yielded',
      emotion: 'pleased',
      text: [
        'Oh, don’t feel bad! There’s such an easy way to feel better.',
        'No harm done. You’re too nice, that’s your trouble.',
      ],
    },
    { when: 'yielded', text: 'No, don’t take it back. You were right.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'Oh, don’t give it a thought. You’re helping, that’s all I’ll remember.',
    },
  ],
  blameShift: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'So it’s not that you don’t want to! That’s promising.',
        'Oh, if it’s only them, I can talk them round.',
      ],
    },
    { when: 'yielded', text: 'You don’t need an excuse. I’ve taken the no.' },
  ],
  agreement: [
    {
      when: '!yielded|offended',
      text: ['Well, I’m glad we see that the same way.', 'Mm. So here we are.', 'Right. Good. I think.'],
    },
    {
      when: 'afterCue !yielded|offended',
      emotion: 'embarrassed',
      text: 'Mm. Anyway, that’s my own silly problem.',
    },
    { when: 'yielded', text: ['Good. That’s us on the same page.', 'Righto. I’m glad we’ve got there.'] },
    {
      when: 'concluded !conceded|offended',
      text: ['Lovely. All done and dusted, then.', 'Grand. I’m off to make a start.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Lovely. You’ve made my week.', 'Wonderful. Thank you again.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      next: 'none',
      text: ['Right. Well, then.', 'So that’s where we are.'],
    },
    {
      when: 'played:acceptLimit !said:takeBack|yielded|offended',
      emotion: 'pleased',
      next: 'none',
      text: 'Lovely. That’s all I’ll ask of you.',
    },
  ],
  backchannel: [
    {
      when: '!yielded|offended',
      text: [
        'You’re giving nothing away.',
        'I can’t read that face at all.',
        'That was a very noncommittal little noise.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: 'So now you know. You’re taking it very calmly.',
    },
    { when: 'yielded', text: '[She gives a small, brave nod.]' },
    {
      when: 'concluded !conceded|offended',
      text: ['Right. Kettle first, then the report.', '[She gathers up her laptop and grins.]'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'I feel lighter already, knowing you’re on it.' },
    {
      when: 'offended',
      emotion: 'withdrawn',
      next: 'none',
      text: ['[She grips her laptop and waits.]', '[She looks away.] Mm.'],
    },
  ],
  greeting: [
    {
      when: '!core',
      emotion: 'cheerful',
      text: [
        'Hello, you! Sorry, I pounced before you’d even sat down.',
        'Hi, hi! I should have started with that.',
      ],
    },
    { when: 'core', text: ['Hello again, lovely!', 'Hi! Yes, still me.'] },
  ],
  closing: [
    {
      when: '!core',
      text: [
        'Wait, don’t go! You haven’t said whether you’ll take the report.',
        'Before you dash, I do need a yes or a no on Friday.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Oh, hang on, one more second. I haven’t quite given up on you.',
        'Don’t run off! I’ve still got a report and no plan.',
        'I know you need to get on. I’m just still a bit stuck.',
        'If you leave now, I’ll only pop back after lunch.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Off you go. I’ve a report to write.', 'Bye, lovely. And no sulking, I promise.'],
    },
    {
      when: 'concluded !conceded|offended',
      emotion: 'warm',
      text: [
        'Bye! Knock them flat next week.',
        'See you later. I’ll be the one with the spreadsheet face.',
        'Cheerio. And thank you, really.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Bye, you star! I’ll send the files over.', 'See you! And thanks again for helping with it.'],
    },
    {
      when: 'conceded concluded',
      emotion: 'pleased',
      text: ['Bye! Check your inbox.', 'Off you go, and thank you again!'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['Yes. I think we’d better leave it there.', 'Bye, then. I’ll keep out of your way.'],
    },
    { when: 'offended yielded', emotion: 'withdrawn', text: 'Goodbye, then. I’ve a report to do.' },
    {
      when: 'played:acceptLimit act:closing !said:takeBack|yielded|offended',
      emotion: 'pleased',
      text: 'Bye, then. And thank you for what you’re doing.',
    },
  ],
  topicWord: [
    { when: 'word:report !yielded|offended|conceded', text: 'That report. I see it when I close my eyes.' },
    {
      when: 'word:report yielded !offended',
      text: 'Me and that report are going to get very well acquainted.',
    },
    { when: 'word:launch !offended', text: 'I do want your launch to go well, truly.' },
    {
      when: 'word:part !offended|yielded|conceded',
      text: 'Every piece of that thing is fiddlier than it looks.',
    },
    { when: 'word:tool !disclosed|offended', text: '[She winces.] That system and I have a history.' },
    { when: 'word:tool disclosed !offended', text: 'That tool. Even the logo makes me nervous.' },
    {
      when: 'word:manager !offended',
      text: 'Managers do complicate things. Mine notices everything, eventually.',
    },
    { when: 'word:overload !offended', text: 'It’s a rotten week for both of us, I know.' },
    { when: 'word:learning disclosed !offended', text: 'I’ve a year of learning to catch up on.' },
    { when: 'word:history !offended', text: 'It has been quite a year for me and favours.' },
    { when: 'word:personalTime !offended', text: 'Work does leak into everything, I know.' },
    { when: 'word:relationship !offended', text: 'You and me matter more than a report.' },
    { when: 'word:exchange !offended', text: 'On favours, you’re miles ahead of me.' },
  ],
  fallback: [
    'Mm, I see what you’re saying.',
    '[She nods slowly.] Okay.',
    'Right, yes. I follow you.',
    'I’m taking that in, honestly.',
    '[She tilts her head, thinking.] Mm.',
    'I do hear you, truly.',
    'Well. All right.',
    '[She tucks her hair behind her ear.] Mm-hm.',
    'Fair, fair. I think.',
    'Mm. I can see why you’d say so.',
    '[She hugs her laptop.] Right.',
    'Okay. I’m with you so far.',
    'I know, I know.',
    'Yes, I see that, I think.',
    '[She sighs a little.] Okay.',
    {
      when: 'yielded !offended',
      text: [
        'Mm. I’ll be all right, you know.',
        '[She nods.] That’s fair enough.',
        'Well, onwards, I suppose.',
      ],
    },
    {
      when: 'conceded !offended',
      emotion: 'pleased',
      text: [
        'It’ll all work out, you’ll see.',
        'I do appreciate it, truly.',
        'I’ll make it up to you, somehow.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        '[Her face stays blank.] I see.',
        '[She swallows.] Well, now I know.',
        'I don’t know what you want me to say to that.',
        '[She nods once.]',
      ],
    },
  ],
};
