import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[She checks nobody’s listening.] I can’t use the reporting tool. I never learned. I missed the training last year, and then it felt too late to say. That’s why I keep bringing it to you.',
        'All right. It isn’t time. I’ve never learned the reporting tool. Not a bit of it. Everyone assumed I had, and I smiled and let them, for a whole year.',
        '[The brightness goes out of her voice.] I don’t know how to work the reporting tool. I never learned it. Asking you was less humiliating than admitting that.',
        'Promise you won’t laugh. I never learned the reporting tool. I was at a client’s on the training day, and I’ve been bluffing ever since.',
      ],
    },
    {
      emotion: 'embarrassed',
      text: [
        'Oh, fine. The reporting tool. I’ve never learned it, and I can’t get a single figure out of it. There. Now you know why I keep turning up with cake.',
        '[Very quietly.] I never learned the reporting tool. Everyone else picked it up last year, and I was too embarrassed to say I hadn’t.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[She lets out a breath.] All right. It’s my report, and I’ll do it.',
        'Okay, I’m out of angles. The report stays with me.',
        'You win, and very nicely too. I’ll do the report myself.',
        'Right. No more wheedling. Friday’s report is mine.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        'All right. It’s my report, and it’s time I faced that wretched tool.',
        'Okay. I’ll do it myself, buttons and all. It was always mine.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'So, {terms}. I’ll let you get back to your day.',
        'Right: {terms}. Thanks for being straight with me.',
        'That’s settled, then: {terms}. Wish me luck!',
        'Here’s me being a grown-up: {terms}. And we’re still having lunch.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I’ll send everything over now. You’re the best, honestly!',
        'Must dash before you change your mind. Files on their way!',
        'It’ll all be in your inbox in five minutes. I owe you, again!',
      ],
    },
  ],
  interruption: [
    '[Cutting in, nodding.]',
    '[Jumping in brightly.]',
    '[Before you can finish.] Sorry, sorry.',
    '[Talking over you, all smiles.]',
    '[Cutting in.] Mm, mm.',
    '[Hopping in.] Sorry, just quickly.',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Oh, you’ll help! You absolute treasure.',
        'I’m taking that as a yes, and I adore you.',
        'I knew you wouldn’t leave me stranded!',
        'That’s a yes in my book. Thank you!',
        'Better and better. You’re spoiling me.',
        'Marvellous. I’ll add it to your pile.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Ooh. Was that a yes?',
        'Hold on, are you saying you’ll help with it?',
        'So I can put you down for it?',
        'Does that mean you’re in?',
        'Is that you agreeing to help?',
        'Am I allowed to count that as a yes?',
      ],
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
      emotion: 'surprised',
      text: [
        'Oh. So you’re not helping after all. And I’d already relaxed.',
        'Ah, it’s a no now. I did think that was too easy.',
        'You’re taking it back. Well, you’re allowed, I suppose.',
        'Oh! Right. I’ll rub your name out again.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[Her smile drops.] That was unkind. You could simply have said no.',
        'Wow. I didn’t think you had that in you.',
        'Ouch. I only came to ask a favour.',
        'I don’t think I deserved that, actually.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'That’s another one. I’m not smiling through any more of these.',
        'I’d like you to stop speaking to me like that.',
        '[She folds her arms and looks at the floor.] And you were always so nice.',
        'I’m sorry I ever came over.',
        'You’ve made your opinion of me extremely clear.',
        'I’ve nothing friendly left to say, so I’ll say nothing.',
      ],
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
      when: '!yielded',
      text: [
        'You said that, word for word. I was hoping for a sequel.',
        'Same words again. You’ve been rehearsing.',
        'I did hear it the first time, I promise.',
        'That’s a very well-worn sentence now.',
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
        'Let me try that with fewer frills.',
      ],
    },
    {
      when: '!yielded disclosed',
      text: 'I mean I can’t work the reporting tool, and the report’s still due Friday.',
    },
    { when: 'yielded', text: 'I only mean I’m doing the report myself. You’re off the hook.' },
  ],
  openQuestion: [
    'Ooh, I’d have to think. My head’s nothing but Friday at the moment.',
    'You’ve got me there. I only rehearsed the asking part.',
    'I honestly couldn’t tell you, not with this report rattling round my head.',
    'I wish I had a clever answer to that.',
    { when: 'disclosed', text: 'I don’t know yet. I hadn’t planned anything past confessing.' },
  ],
  closedQuestion: [
    'I couldn’t swear to it either way, honestly.',
    'Do you know, I’m not sure. I’d have to check.',
    'I’d only be guessing, and you’d see through it.',
    'Pass! I didn’t revise that one.',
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
    { when: 'concluded', emotion: 'warm', text: 'All agreed. You can stop checking, lovely.' },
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
  ],
  reflection: [
    'That’s about the size of it, yes.',
    'You’ve put it more tidily than I did.',
    'You do listen. It’s quite unnerving.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'Yes. It sounds smaller when you say it.' },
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
      text: ['No, thank you. Now shoo, you’ve things to do.', 'Any time. Well, hopefully not next quarter.'],
    },
  ],
  praise: [
    {
      when: '!yielded',
      emotion: 'pleased',
      text: ['Stop it, compliments are my department.', 'Aw. That’s going straight in my diary.'],
    },
    { when: 'yielded', emotion: 'warm', text: 'That’s lovely of you. I’ll try to live up to it.' },
    { when: 'concluded', emotion: 'warm', text: 'Oh, go on with you. I’ll be smug all afternoon.' },
  ],
  apology: [
    {
      when: '!yielded',
      text: [
        'Oh, don’t be sorry! I’m the one ambushing you.',
        'No need to apologise, honestly.',
        'You look so guilty. I’m trying not to take advantage.',
      ],
    },
    { when: 'afterDisclosure', text: 'It’s not your fault. I worked very hard at you not knowing.' },
    { when: 'yielded', text: 'Nothing to be sorry for. It was never your job.' },
    { when: 'conceded', emotion: 'cheerful', text: 'Sorry for what? You’re helping me!' },
  ],
  ownership: [
    'That’s decent of you, owning it like that.',
    'Well, you’re not hiding behind anyone. I’ll give you that.',
    'You’re very upfront. I could learn from it.',
  ],
  agenda: [
    {
      when: '!yielded',
      text: [
        'Ooh, that’s your serious voice. I’m listening.',
        'Of course, say whatever you need to.',
        'Uh-oh. All right, I’m all ears.',
      ],
    },
    { when: 'yielded', text: 'Go ahead. I’m much easier to talk to now.' },
  ],
  refusal: [
    {
      when: '!yielded',
      text: [
        'No, totally, I understand.',
        'That’s a no. Such a nicely delivered one, too.',
        'Of course, of course. You can’t.',
        'Fair enough. I’d be disappointed if you were a pushover.',
        'Turned down, and I still like you.',
        'Mm. I was afraid you’d say that.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['I know. I’ve stopped asking, honestly.', 'Understood, lovely. No it is.'],
    },
    { when: 'concluded', text: 'I wasn’t even going to ask! Well, not much.' },
  ],
  consequence: [
    {
      emotion: 'anxious',
      text: [
        'Oh. I hadn’t thought it through that far.',
        'Well, I certainly don’t want that.',
        'That’s a sobering little picture.',
      ],
    },
  ],
  redirect: [
    'Sorry, yes. Back to the report.',
    'You’re right, I wander when I’m nervous.',
    'Yes, sorry. One thing at a time.',
  ],
  request: [
    {
      when: '!yielded',
      text: [
        'I can try. I’m not promising I’ll be graceful about it.',
        'That’s a reasonable thing to ask. I just don’t love it.',
      ],
    },
    { when: 'yielded', text: 'Yes, I can do that. It’s the least I owe you.' },
    { when: 'concluded', text: 'Consider it on my list.' },
  ],
  advice: [
    {
      when: '!yielded',
      text: [
        'That’s sensible. I was rather hoping to avoid sensible.',
        'I could do that, I suppose. It’s less fun than you doing it.',
        'Good advice. I’ll put it with all my other good advice.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: ['Good thought. I’ll give that a go.', 'I’m writing that on my hand.'],
    },
  ],
  offer: [
    {
      when: '!yielded',
      text: [
        'That’s kind of you. It isn’t quite Friday sorted, but it’s kind.',
        'Ooh, yes please. All contributions gratefully received.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['I’d like that, thank you.', 'That’s generous, after all my pestering.'],
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’re making plans, and I’m still stuck on Friday.',
        'That all sounds very organised. I’m a step behind you.',
      ],
    },
    { when: 'yielded', text: ['Yes, let’s do it that way.', 'Good, {onDate}. It’s going in my diary.'] },
    { when: 'concluded', text: 'Yes, all noted. In pen, even.' },
  ],
  hedge: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'You don’t sound very sure, which I find encouraging.',
        'I’m hearing wiggle room!',
        'That’s not quite a no, you know.',
        'Ooh, you’re dithering. Take all the time you like.',
      ],
    },
    { when: 'yielded', text: 'Don’t go wobbly now, I’ve only just accepted it.' },
    { when: 'conceded', emotion: 'cheerful', text: 'Oh, don’t fret, you’ll fit it in. You always do.' },
  ],
  retreat: [
    {
      when: '!yielded',
      emotion: 'pleased',
      text: [
        'Oh, don’t feel bad! There’s such an easy way to feel better.',
        'Already forgotten. You’re too nice, that’s your trouble.',
      ],
    },
    { when: 'yielded', text: 'No, don’t take it back. You were right.' },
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
      when: '!yielded',
      text: [
        'See, we agree on so much.',
        'I love it when you agree with me.',
        'I’m glad it isn’t only me who thinks so.',
      ],
    },
    { when: 'yielded', text: ['Good. That’s us on the same page.', 'Look at us, agreeing.'] },
    { when: 'concluded', text: ['Lovely. That’s that, then.', 'Grand. I’m off to make a start.'] },
  ],
  backchannel: [
    {
      when: '!yielded',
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
    { when: 'yielded', text: 'Yep. That’s where we’ve landed.' },
    {
      when: 'concluded',
      text: ['Right. Kettle first, then the report.', '[She gathers up her laptop and grins.]'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'I feel lighter already, knowing you’re on it.' },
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
        'You’re going? I was just getting to my best offer.',
        'If you leave now, I’ll only pop back after lunch.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Off you go. I’ve a report to write.', 'Bye, lovely. No hard feelings.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Bye! Knock them flat next week.',
        'See you at lunch. I’ll be the one with the spreadsheet face.',
        'Cheerio. And thank you, really.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Bye, you star! I’ll send the files over.', 'See you! And thanks again for helping with it.'],
    },
    { when: 'conceded concluded', emotion: 'pleased', text: 'Bye! Check your inbox.' },
    {
      when: 'offended',
      emotion: 'hurt',
      text: [
        'Yes. I think we’d better leave it there, before you say anything else.',
        'Bye, then. I’ll keep out of your way.',
      ],
    },
  ],
  topicWord: [
    {
      when: 'word:report !yielded',
      text: [
        'That report. I see it when I close my eyes.',
        'Honestly, I’d swap that report for a trip to the dentist.',
      ],
    },
    { when: 'word:report yielded', text: 'Me and that report are going to get very well acquainted.' },
    {
      when: 'word:launch',
      text: ['Everyone’s talking about your launch, you know.', 'I do want your launch to go well, truly.'],
    },
    {
      when: 'word:part',
      text: [
        'It’s the figures and charts that eat the days.',
        'Every piece of that thing is fiddlier than it looks.',
      ],
    },
    { when: 'word:tool !disclosed', text: '[She winces.] Don’t talk to me about that system.' },
    {
      when: 'word:tool disclosed',
      text: [
        'That tool. Even the logo makes me nervous.',
        'Whoever designed that thing has never met a person.',
      ],
    },
    { when: 'word:manager', text: 'Managers do complicate things. Mine notices everything, eventually.' },
    {
      when: 'word:capacity',
      text: ['There’s never enough week, that’s the trouble.', 'Time, yes. I’d buy some if they sold it.'],
    },
    { when: 'word:overload', text: 'Everyone’s run off their feet this month.' },
    { when: 'word:learning !disclosed', text: 'There’s always something one ought to have learned by now.' },
    { when: 'word:learning disclosed', text: 'I’ve a year of learning to catch up on.' },
    { when: 'word:reward', text: 'Now you’ve got me thinking about food.' },
    { when: 'word:history', text: 'It has been quite a year for me and favours.' },
    { when: 'word:colleague', text: 'I’m choosy about who sees me flap.' },
    { when: 'word:personalTime', text: 'Work does leak into everything, if you let it.' },
    { when: 'word:relationship', text: 'You and me matter more than a report. Just about.' },
    { when: 'word:obstacle', text: 'Nothing about this one is simple, believe me.' },
    { when: 'word:exchange', text: 'On favours, you’re miles ahead of me.' },
  ],
  fallback: [
    'Mm, no, I see what you’re saying.',
    'Totally. Well, mostly.',
    'You may have a point there, annoyingly.',
    '[She nods, a lot.]',
    'I’ll have to chew on that one.',
    'Right, yes. I hadn’t looked at it that way.',
    'That’s given me pause, and I don’t pause much.',
    'Hm! You’re full of surprises today.',
    'I’m taking that in, honestly.',
    '[She tilts her head, thinking.]',
    'Well, I can’t argue, much as I’d like to.',
    'That’s one way of seeing it, certainly.',
    'Noted, in my nicest handwriting.',
    'I do hear you, you know.',
    'Gosh. All right.',
    'You always say things so calmly.',
    '[She tucks her hair behind her ear.] Mm-hm.',
    'I’ll give you that one.',
    'Fair, fair. I think.',
    'Okay. I’m filing that somewhere safe.',
  ],
};
