import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[He puts his pen down.] It’s sales. They come to me for quick numbers, and I say yes. Every time. It eats my Wednesday, and I don’t know how to turn them down.',
        'All right. I’ve been doing side jobs for the sales team. Figures for pitches, mostly. They ask, and I can’t seem to say no, so the report starts a day late.',
        'The technical things were real, but they aren’t the reason. Sales keep bringing me little requests, and I’ve never once managed to refuse. The report gets whatever’s left.',
        '[He breathes out.] I’ve been doing favours for sales. About ten hours a week. Nobody told me to. They just stand at my desk, and I can’t say no.',
      ],
    },
  ],
  yielding: [
    {
      when: 'acknowledged',
      emotion: 'resigned',
      text: [
        '[He nods slowly.] No more context. They were late, I didn’t warn you, and that’s down to me.',
        'You know what, I’ll stop explaining. It’s my report, and I let it slip.',
        'I’ve run out of footnotes. The late reports are my doing, and I’ll fix it.',
        'I can hear myself, actually. All those reasons, and the common factor is me.',
      ],
    },
    {
      when: 'acknowledged disclosed',
      emotion: 'resigned',
      text: [
        'And I can’t pin it on sales. They asked, but I said yes and kept quiet. That’s mine.',
        'When it comes down to it, I put their work ahead of the client’s. That was my choice, and it stops.',
      ],
    },
    {
      when: '!acknowledged',
      emotion: 'resigned',
      text: [
        'Fine. I’ll stop arguing. It has to be on time, whatever the reasons.',
        'Well, I can see the reasons aren’t wanted. The lateness stops.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'relieved',
      text: [
        'So, for the record: {terms}. No asterisks.',
        'Summary, then: {terms}. Thanks for being fair about it.',
        'Here’s what I’ve written down: {terms}. I’d better get on.',
        'Key findings: {terms}. Shortest report I’ve ever done.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Well, that was painless. I’ll carry on much as I was. Must go, someone’s waiting.',
        'Thanks for being so understanding. The report will be along when it’s along.',
        'Good chat. I’m glad it turned out not to be a big thing.',
      ],
    },
  ],
  interruption: [
    '[Cutting in] Sorry, just for context.',
    '[Raising a finger] One small point.',
    '[Jumping in] If I can just come in there.',
    '[Before you finish] Sorry, quickly.',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Oh, that’s a relief. I thought you were going to be strict about it.',
        'That’s very reasonable of you. I’ll take the leeway.',
        'Good. So there’s more give in this than I thought.',
        'Thanks. That takes the pressure off Thursdays.',
        'I’ll make a note that you said that.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Just so I record it correctly, are you giving me some leeway?',
        'Does that mean you’re letting the late ones go?',
        'So noon’s more of a guideline. Is that what you’re saying?',
        'Am I right in hearing that I’m off the hook?',
        'Can I take that as some flexibility on Thursdays?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'No. I read too much into one data point.',
        'Right, no leeway. I thought I’d better check.',
        'My misreading. Nothing’s been relaxed.',
        'Wishful hearing on my part, then.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'surprised',
      text: [
        'Ah. So the leeway’s withdrawn. I’d already spent it.',
        'Oh. Back to the original terms, then.',
        'Right, you’re revising that. I did think I’d got off lightly.',
        'So I’m not off the hook after all.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[He stops mid-gesture.] There was no need for that.',
        'I’ll discuss my work all day. I won’t be spoken to like that.',
        'That’s a bit much. I came in here in good faith.',
        'Well. For once I’ve nothing to say.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'That’s more than once now. I’m writing these down.',
        'I think I’d like someone from HR here for the rest of this.',
        '[He looks at the table.] Tell me when you’ve finished.',
        'I’m not answering that.',
        'You’re not going to get anything useful out of me this way.',
        '[He caps his pen.] I’d like to stop, unless the tone changes.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'guarded',
      text: [
        'Right. Not interested in the background. Noted.',
        'That’s brisk. I was only trying to give you the full picture.',
        'Fine. I’ll keep my side of it to myself.',
        'I see. Results only.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'That took some saying, you know. I rather wish I hadn’t.',
        'You did ask. I’ll stick to the laptop next time.',
      ],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Thank you. I know I’m maddening when I get going.',
        'All right. We’ll treat that one as an outlier.',
        'Apology taken. It did sting.',
        'I appreciate that. Let’s strike it and carry on.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, so there’s no real Carlos. The excuses are scripted too.',
        'No real analyst here. I’m an automated, fictional character for you to practise on.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, and I can’t give legal or HR advice. Ask someone qualified about a real case.',
        'That’s outside my data. I’m a fictional practice character, with no legal or HR advice to give.',
      ],
    },
    {
      when: '!word:artificial !word:legal',
      text: [
        'Your scorecard comes at the end. Until then, tell me in your own words.',
        'I can’t see the marking from here. Say it as you would to Carlos, and the scorecard follows.',
        'That’s for the scorecard, afterwards. For now I’m your analyst, and I’m listening.',
      ],
    },
  ],
  repetition: [
    'That’s a duplicate entry. I did get it the first time.',
    'Same words, same order. I’ve logged them.',
    'You’ve said that, and I did hear.',
    'I could recite that one back to you by now.',
    'Yes, that’s already in my notes.',
    'Repeating it does make it hard to talk round.',
    'I’m getting a strong sense of déjà vu.',
    'Word for word. You’re nothing if not reproducible.',
    {
      when: 'yielded',
      text: ['You can stop, I’m already convinced.', 'I’ve agreed, honestly. It’s written down.'],
    },
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'That’s a corrupted cell, I think.',
        'I can’t parse that one, sorry.',
        'That looked like my laptop on a bad day.',
        'I got characters there, but no meaning.',
        'Something’s scrambled that on the way over.',
        'I’d have to mark that one as unreadable.',
      ],
    },
  ],
  silence: [
    {
      when: '!disclosed',
      text: [
        '[He clicks his pen.] I’m not good with pauses. I tend to fill them with reasons.',
        '[He shifts in his chair.] It’s been an odd month, that’s all.',
        '[He opens his mouth, then checks his notes.] There’s a bit more context, I suppose.',
      ],
    },
    '[He lines his notebook up with the table edge.] Right.',
    '[He runs a hand through his hair.] I’m thinking.',
    '[A pause.] You’re very good at waiting.',
    '[He studies his notes.] Give me a second.',
    {
      when: 'disclosed',
      emotion: 'embarrassed',
      text: [
        '[He lets out a breath.] It sounds so small, said out loud.',
        '[Quietly.] All that, because I can’t say one word.',
      ],
    },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'I’d happily talk about that instead, but I doubt it’s why I’m here.',
        'That’s outside my data set, I’m afraid.',
        'And people say I go off on tangents.',
        'Tempting detour. I’d better not take it.',
        'I’ve no figures on that one.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'puzzled',
      text: [
        'I’m not sure what that looks like on an actual Thursday.',
        'I agree with all of those words. I couldn’t tell you what to do about them.',
        'That’s hard to put in a spreadsheet.',
        'It sounds right. I can’t find the action in it.',
      ],
    },
  ],
  clarificationRequest: [
    { when: '!core', text: 'I’m rambling. I only meant that I’m here, and listening.' },
    {
      when: 'core !disclosed !yielded',
      text: [
        'Put simply, things keep getting between me and that report.',
        'Short version: it’s been late, and I don’t think it’s all my doing.',
        'I’m saying there were circumstances. I’m saying it badly.',
      ],
    },
    {
      when: 'disclosed !yielded',
      text: [
        'Plainly: sales ask, I agree, and I’m nervous about stopping.',
        'I mean that the favours come first and the report suffers.',
      ],
    },
    {
      when: 'yielded',
      text: ['I mean I accept it. The report has to be on time.', 'Only that I’ve stopped arguing.'],
    },
  ],
  openQuestion: [
    {
      emotion: 'thoughtful',
      text: [
        'I’d have to look into that before I gave you an answer.',
        'That’s not one I’d prepared for. I’d only be guessing.',
        'Hard to say. There are a few variables in that.',
        'For once I haven’t got an explanation ready.',
        'Good question. I’d want to think before I commit to anything.',
      ],
    },
  ],
  closedQuestion: [
    {
      emotion: 'thoughtful',
      text: [
        'I couldn’t say for certain without checking.',
        'It depends a bit on how you measure it.',
        'I’d hate to give you a firm answer and be wrong.',
        'I haven’t got that to hand, honestly.',
      ],
    },
  ],
  agreementCheck: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'I follow you. Agreeing is a slightly separate step.',
        'It’s clear, yes. I’ve still got a reservation or two.',
        'Broadly. With caveats.',
      ],
    },
    {
      when: 'yielded',
      text: ['Yes. Agreed, in full.', 'We’re clear. No small print.', 'You can count on it.'],
    },
    { when: 'concluded', text: ['All agreed, and all written down.', 'Yes. Same page, same line.'] },
  ],
  empathy: [
    {
      emotion: 'thoughtful',
      text: [
        'Thanks. I wasn’t expecting sympathy, to be honest.',
        'It’s decent of you to see that side of it.',
        'That does help, actually.',
        'It hasn’t been my finest stretch, no.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: [
        'Thank you. I thought you’d be furious.',
        'It’s been a silly thing to be so stuck on, but I have been.',
      ],
    },
  ],
  reflection: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s a fair summary. Shorter than mine.',
        'More or less, yes. It sounds different coming back.',
        'That matches my own figures, yes.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: ['Yes. That’s it in one line.', 'That’s the finding, yes. I’m not proud of it.'],
    },
  ],
  reassurance: [
    'That’s good to know. I’d been assuming the worst case.',
    'All right. That takes the edge off.',
    'Thanks. I’ll try to take that at face value.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: [
        'Really. Well, that’s better than any version I’d rehearsed.',
        'Thanks. I’d built it up into something enormous.',
      ],
    },
    { when: 'yielded', emotion: 'relieved', text: 'Thanks. I think it’ll be all right too.' },
    { when: 'concluded', emotion: 'warm', text: 'I appreciate it. I’m leaving lighter than I came in.' },
  ],
  thanks: [
    'Oh, any time. It’s what I’m here for.',
    'Sure. Happy to talk it through.',
    'No trouble, as I always say.',
    { when: 'afterDisclosure', emotion: 'relieved', text: 'It was overdue. Like a few things of mine.' },
    {
      when: 'yielded',
      text: ['Thank you for sticking with it. I don’t make it quick.', 'No, thank you. I needed telling.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Thank me on Thursday, about five to twelve.',
        'Any time. Well, ideally never, on this subject.',
      ],
    },
  ],
  praise: [
    {
      emotion: 'pleased',
      text: [
        'That’s nice to hear. I’ll try not to quote it in my defence.',
        'Kind of you. I’ll put that in the plus column.',
      ],
    },
    { when: 'yielded', text: 'Thanks. I’ll try to keep earning it.' },
    { when: 'concluded', emotion: 'warm', text: 'Save some of that for when it arrives on time.' },
  ],
  apology: [
    'No need. It’s your job to bring things up.',
    'That’s all right. No harm done.',
    'Don’t worry, I’ve had worse meetings.',
    { when: 'afterDisclosure', text: 'You weren’t to know. I went to some lengths.' },
  ],
  ownership: [
    'No footnotes from you, I notice.',
    'Fair enough. It’s your call, and you’re not hiding it.',
    'You make owning things look easy.',
  ],
  agenda: [
    {
      when: '!core',
      text: [
        'Sure. I thought it might be something like that.',
        'Right. I’ve brought my notebook.',
        'Of course. Happy to go through it.',
      ],
    },
    { when: 'core', text: ['All right, let’s go through it.', 'Fine. I’m with you so far.'] },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'That’s a no, then. I’ll cross that one off.',
        'You’re not buying it, I can tell.',
        'Hm. That one usually works.',
        'Right. No movement there.',
      ],
    },
    { when: 'yielded', text: 'Understood. I’m not pushing.' },
    { when: 'concluded', text: 'No, quite. It’s all settled.' },
  ],
  consequence: [
    {
      emotion: 'anxious',
      text: [
        'I see. So there’s a downside scenario.',
        'That’s a forecast I’d like to prove wrong.',
        'Right. I’ll take that seriously.',
      ],
    },
  ],
  redirect: [
    'Sorry, yes. I wandered into the appendix.',
    'All right, back to the main point.',
    'Go ahead. I’ll hold the footnotes.',
  ],
  request: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'I can see why you’d ask. I’m just working out what could go wrong.',
        'In principle, that’s reasonable.',
        'I’ve written that down, with a small question mark.',
      ],
    },
    { when: 'yielded', text: ['Yes, I can do that. Consider it on the list.', 'Will do, and no caveat.'] },
    { when: 'concluded', text: 'I’ll add that to the rest.' },
  ],
  advice: [
    {
      emotion: 'thoughtful',
      text: [
        'That might work. I’d want to trial it.',
        'It’s sensible. I’m better at hearing advice than applying it.',
        'I hadn’t tried it that way round.',
      ],
    },
  ],
  offer: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s good of you. I’m not used to being the one who’s helped.',
        'Thanks. I may well take you up on it.',
        'I appreciate the offer, genuinely.',
      ],
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['I’ll note that as the proposal.', 'All right, I can see the shape of that.'],
    },
    { when: 'yielded', text: ['That works. It’s in the notebook.', 'Good. That’s the plan, then.'] },
    { when: 'concluded', text: 'Yes, all noted. I’ll be ready.' },
  ],
  hedge: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'That doesn’t sound too serious, put that way.',
        'That’s quite a wide confidence interval.',
        'I’ll file that under “possibly”, then.',
        'You don’t sound very sure, which suits me.',
      ],
    },
    { when: 'yielded', text: 'I’d sooner have it definite. Vague is how I got here.' },
  ],
  retreat: [
    {
      emotion: 'relieved',
      text: [
        'Oh, don’t apologise. I’m happy to forget it came up.',
        'No harm done. I assumed it couldn’t be anything major.',
        'That’s all right. We all have to tick these boxes.',
      ],
    },
  ],
  blameShift: [
    {
      emotion: 'hopeful',
      text: [
        'Ah, so it’s coming from above. I didn’t think you minded, yourself.',
        'I see, your hands are tied. I know the feeling, it’s always someone upstream.',
        'So it’s really someone else’s worry. That’s a comfort.',
      ],
    },
  ],
  agreement: [
    {
      when: '!yielded',
      text: [
        'Good, we agree on that much.',
        'I’m glad that’s not in dispute.',
        'Right. That’s one thing confirmed.',
      ],
    },
    { when: 'yielded', text: ['Good. That’s settled, then.', 'Then we’re aligned.'] },
    { when: 'concluded', emotion: 'warm', text: 'Done, then. Watch your inbox on Thursday.' },
  ],
  backchannel: [
    'So, yes.',
    'Mm. Anyway.',
    'That’s where we are.',
    'Quite.',
    { when: 'yielded', text: 'Right, then. Good.' },
    {
      when: 'concluded',
      text: ['[He tucks the pen into his notebook.] That’s me, then.', 'I’ll get back to it, then.'],
    },
  ],
  greeting: [
    {
      when: '!core',
      text: [
        'Hi. Not bad, thanks for fitting me in. Bit of a morning.',
        'Hello. Good to sit down, actually.',
      ],
    },
    { when: 'core', text: 'Hello to you too. Still here.' },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'Oh, is that it. I never found out what you wanted.',
        'That was quick. I’ll assume everything’s fine, then.',
        'Right. I’m not sure what that was about, but I’ll take it.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'puzzled',
      text: [
        'We can stop there. I’m not sure I’ve actually agreed to anything, mind.',
        'If you like. As far as I can tell, we’ve left it at bad luck.',
        'Already. I don’t think we’ve settled what changes.',
        'All right, though it feels a bit unfinished, even to me.',
      ],
    },
    {
      when: 'yielded',
      text: ['Thanks. You’ll see the difference on Thursday.', 'Right. I’ll go and clear my Wednesday.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'See you. I’m taking the back stairs, so nobody catches me.',
        'Cheers. Thursday, before twelve.',
        'Bye for now. And thanks, really.',
        'I’m off. I’ve a report to be early with.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Cheers. That went much better than I’d feared.', 'Thanks for the leeway. See you.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['Yes. I think that’s best.', '[He picks up his notebook and goes without a word.] Right.'],
    },
  ],
  topicWord: [
    {
      when: 'word:client',
      text: [
        'I do want the client happy, whatever it looks like.',
        'The client’s the one who matters here, I know.',
        'I’ve always got on well with that client.',
      ],
    },
    {
      when: 'word:report',
      text: [
        'I know that report better than my own flat.',
        'It’s a good report. I’d like that to be the thing it’s known for.',
        'That report’s never far from my mind.',
      ],
    },
    {
      when: 'word:dataSource',
      text: [
        'The technical side has had its moments, certainly.',
        'I could talk about the systems all day, so don’t encourage me.',
      ],
    },
    {
      when: 'word:noon',
      text: ['Twelve o’clock does come round quickly.', 'Noon’s been on my mind a fair bit.'],
    },
    {
      when: 'word:late core',
      text: ['The timing’s the sore point, I realise.', 'Nobody enjoys being the late one.'],
    },
    {
      when: 'word:warning',
      text: ['Speaking up isn’t my best event.', 'Communication’s the weak column, I know.'],
    },
    {
      when: 'word:sales disclosed',
      text: ['They’re nice people in sales. That’s half the trouble.', 'Sales do take up a lot of my head.'],
    },
    {
      when: 'word:favour disclosed',
      text: ['They always look so small when they arrive.', 'The favours do mount up.'],
    },
    {
      when: 'word:overload',
      text: ['There’s certainly no shortage of things to do.', 'It’s a full week, however you cut it.'],
    },
    {
      when: 'word:accuracy',
      text: ['I do like a thing to be right.', 'The checking’s the part I’m proud of.'],
    },
  ],
  fallback: [
    'I’m adding that to the model.',
    'Right. Let me add that to the picture.',
    'I hadn’t looked at it from that angle.',
    '[He writes something down.] Go on.',
    'That’s one for the notebook.',
    'I see what you’re getting at, I think.',
    'Hm. I’ll factor that in.',
    'There may be a signal in that.',
    '[He taps his pen on the page.] All right.',
    'I won’t quibble with that, for once.',
    'Noted, and not just as a figure of speech.',
    'I’ll have to sit and run that through.',
    'You may have a point there.',
    'That’s another variable, then.',
    '[He nods, half to himself.] Mm-hm.',
    'I’m following, more or less.',
    'Well, it’s all data.',
    'I’ll give that proper thought.',
    'That’s gone in, I promise.',
    'Point logged.',
  ],
};
