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
    {
      when: 'word:sales',
      emotion: 'embarrassed',
      text: '[He winces.] It is sales, yes. They come to me for pitch figures, about ten hours a week, and I can’t say no. So the report starts a day late.',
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
      when: 'acknowledged disclosed !said:askOwnership|said:askOwnPart|said:ownIt',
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
        'When it comes down to it, it has to be on time, whatever the reasons. So it will be.',
        'Well, the reasons don’t help the client, I suppose. The lateness stops.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'I’m not going to argue any further. It’ll be on time.' },
    {
      when: 'acknowledged disclosed said:askOwnership|said:askOwnPart|said:ownIt !now:deadlineStands',
      emotion: 'resigned',
      text: [
        'And I’ll stop haggling. It goes by noon on Thursday, every week, and that’s down to me.',
        'So here’s my answer, with no small print: Thursday noon, every week. That’s mine to deliver.',
      ],
    },
    {
      when: 'core acknowledged now:commitNoon|now:noCaveats !now:askCommitment|now:deadlineStands !offended',
      emotion: 'resigned',
      text: [
        'And yes to noon, every Thursday. The misses were mine, and so is the fix.',
        'As for the deadline, yes. Every Thursday by twelve, and that’s on me.',
      ],
    },
    {
      when: 'act:hedge !acknowledged !offended',
      emotion: 'resigned',
      text: 'You’re too polite to insist, so I’ll say it myself. It has to be on time.',
    },
    {
      when: 'core acknowledged now:askCommitment|now:deadlineStands !offended',
      emotion: 'resigned',
      text: ['It’s mine to fix, and I’m done haggling.', 'I let it slip, so I’m the one to put it right.'],
    },
  ],
  readBack: [
    {
      emotion: 'relieved',
      text: [
        'So, for the record: {terms}. You can hold me to that.',
        'Here’s what I’ve written down: {terms}. I’d better get on.',
        'Key findings: {terms}. Shortest report I’ve ever done.',
      ],
    },
    { when: 'everOffended', emotion: 'guarded', text: 'To be clear, then: {terms}. I’ll get back to work.' },
    {
      when: 'acknowledged !everOffended',
      emotion: 'relieved',
      text: [
        'Summary, then: {terms}. Thanks for being fair about it.',
        'So what I’m taking away is this: {terms}. Thanks for hearing me out.',
        'In short: {terms}. I feel better for having it settled.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Well, I’ll take the leeway I’ve got and carry on much as I was. Must go, someone’s waiting.',
        'Anyway, I’ll make good use of the slack. I’d better get back, there’s somebody at my desk.',
        'I’ll leave you in peace. I’m glad there’s some give in it.',
      ],
    },
  ],
  interruption: [
    '[Raising a finger] Sorry, quickly.',
    '[Jumping in] Sorry, on that point.',
    '[Before you finish] Sorry, just on that.',
    '[Pen in the air] If I may.',
  ],
  concession: [
    {
      when: 'core',
      emotion: 'pleased',
      text: [
        'That’s very reasonable of you. I’ll take the leeway.',
        'Good. So there’s more give in this than I thought.',
        'Thanks. That takes the pressure off Thursdays.',
        'That’s generous. I won’t say no.',
        'You’re making this very easy for me.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'pleased',
      text: [
        'Cheers, that was painless. See you later.',
        'You’ve been very decent about it. I’ll be off.',
        '[From the doorway.] Thanks again. All forgotten.',
      ],
    },
    {
      when: '!core',
      emotion: 'relieved',
      text: [
        'Oh, good. That’s very relaxed of you.',
        'That’s kind. I’ll stop bracing, then.',
        'Good. Nothing to lose sleep over, then.',
      ],
    },
    {
      when: 'concluded act:apology|act:retreat',
      emotion: 'pleased',
      text: 'No harm done at all. See you later.',
    },
  ],
  concessionCheck: [
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'Just so I record it correctly, are you giving me some leeway?',
        'Does that mean you’re letting the late ones go?',
        'So noon’s more of a guideline. Is that what you’re saying?',
        'Am I right in hearing that I’m off the hook?',
        'Can I take that as some flexibility on Thursdays?',
      ],
    },
    {
      when: '!core',
      emotion: 'hopeful',
      text: [
        'That’s kind. So there’s nothing for me to worry about?',
        'Oh, good. So you’re happy with how things are?',
      ],
    },
    {
      when: 'core after:threeReasons',
      emotion: 'hopeful',
      text: 'So we’re calling it bad luck, and leaving it there?',
    },
    {
      when: 'core afterCheck',
      emotion: 'hopeful',
      text: 'I do want to be sure before I celebrate. That’s a yes to some leeway?',
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'No. I read too much into that.',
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
        'Well. That was unpleasant, and I don’t think I earned it.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'That’s more than once now. I’m writing these down.',
        'I think I’d like someone from HR here for the rest of this.',
        '[He looks at the table.] Tell me when you’ve finished.',
        'I’m not going to respond to being spoken to that way.',
        'You’re not going to get anything useful out of me this way.',
        '[He caps his pen.] I’d like to stop, unless the tone changes.',
      ],
    },
    {
      when: 'said:orderOut offended',
      emotion: 'withdrawn',
      text: '[His hand is already on the door.] I said I’m going.',
    },
    {
      when: 'offendedTwice act:apology',
      emotion: 'withdrawn',
      text: 'I hear the apology. I’ll need a moment before I believe it.',
    },
    {
      when: 'offendedTwice question',
      emotion: 'withdrawn',
      text: 'You’ll get your report. I won’t sit here and be got at like this.',
    },
    {
      when: 'offendedTwice now:commitNoon|now:deadlineStands|now:warnEarly',
      emotion: 'withdrawn',
      text: 'I’ve understood what you want on Thursday. The rest was unnecessary.',
    },
    {
      when: 'offendedTwice word:humanResources|now:formalStep',
      emotion: 'withdrawn',
      text: 'Make it formal, then. I’ll have my own account of this meeting.',
    },
    {
      when: 'offendedTwice word:sacking',
      emotion: 'withdrawn',
      text: 'So now my job’s on the line. I’ll want that in writing.',
    },
    {
      when: 'word:sacking',
      emotion: 'anxious',
      text: 'You can tell me it’s serious without holding my job over me.',
    },
    {
      when: 'act:closing',
      emotion: 'withdrawn',
      text: '[He gathers his things.] I’ll go, then. It needn’t have ended like that.',
    },
    {
      when: 'act:closing offendedTwice',
      emotion: 'withdrawn',
      text: [
        '[He stands.] We’re finished, then. I won’t forget how this went.',
        '[He tucks the notebook under his arm.] Yes. I’ve had enough of this too.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'guarded',
      text: [
        'Right. That’s me told.',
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
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        'No, I’d gathered that my side doesn’t interest you.',
        'You’ve made your lack of interest very clear.',
        '[He shrugs, barely.] As you say.',
      ],
    },
    {
      when: 'yielded !offended',
      emotion: 'guarded',
      text: ['Right. Just the report, then, and you’ll have it.', 'Understood. I’ll stick to delivering.'],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Thank you for saying that. Let’s start again.',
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
    { when: 'offended', text: 'I heard it the first time, and it hasn’t improved.' },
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
    { when: 'offended', text: 'I’m not really in the mood for chat.' },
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
    { when: 'offended', text: 'I don’t know what you want me to do with that.' },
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
    {
      when: 'afterCue !disclosed',
      text: 'Only that other things land on my desk, and the report waits while I do them.',
    },
    { when: 'conceded', text: 'Only that I’m glad of the leeway you’ve given me.' },
    { when: 'offended', text: 'I mean that I’d like to be spoken to civilly.' },
  ],
  openQuestion: [
    {
      when: '!core',
      emotion: 'thoughtful',
      text: [
        'Broadly, things are busy, but the work’s getting done.',
        'It’s been a crowded few weeks, is the short answer.',
      ],
    },
    {
      when: 'core !disclosed !yielded',
      emotion: 'thoughtful',
      next: 'none',
      text: [
        'The honest answer is that my week keeps getting away from me, and the report pays for it.',
        'It mostly comes down to starting late. When I get a clear run at it, it’s on time.',
        'I keep coming back to time. There’s never quite as much as there ought to be.',
      ],
    },
    {
      when: 'disclosed !yielded',
      emotion: 'thoughtful',
      text: [
        'It all comes back to the sales jobs. Keep those off my Wednesday and the rest follows.',
        'For me it hangs on the moment they ask. That’s the bit I need a way through.',
        'Honestly, the only answer I’ve got is report first, sales afterwards.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: [
        'The way I see it, Wednesday goes to the report, and you hear from me if that’s threatened.',
        'I’d keep it simple: start early, finish early, and no silences.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'I’d play it by ear, now there’s a bit of room.',
        'I expect it’ll sort itself out, one way or another.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        'I doubt any answer of mine would satisfy you just now.',
        'I’ll answer that when this is a calmer conversation.',
        'I’ve been working flat out. That’s the only answer I have.',
      ],
    },
    {
      when: 'core word:missedWarning !offended',
      text: 'I kept thinking I’d make it, so I never said anything. That’s the truth of it.',
    },
    {
      when: 'core !disclosed !offended said:probeCause|said:askWhyNoWarning|said:probeOtherWork',
      next: 'none',
      text: 'Mostly it’s little jobs for other people. They aren’t on any list, and they eat the day.',
    },
    {
      when: 'core word:remedy !offended !conceded',
      text: 'Start it first thing on Wednesday, and let nothing in ahead of it. That’s the theory.',
    },
    {
      when: 'core now:checkIn !offended',
      text: 'A check-in suits me. Wednesday afternoon’s probably the most useful.',
    },
    {
      when: 'offended after:coldReasons',
      emotion: 'guarded',
      text: 'A slow data feed, a change from Finance and my laptop. And other calls on my time.',
    },
  ],
  closedQuestion: [
    {
      when: '!core',
      emotion: 'thoughtful',
      text: [
        'Possibly. It depends where you’re going with it.',
        'I could guess where this is going, but I’d rather not.',
      ],
    },
    {
      when: 'core !disclosed !yielded',
      emotion: 'thoughtful',
      text: [
        'It’s not quite a yes or no. A lot depends on how the week goes.',
        'Up to a point. My weeks haven’t been very typical lately.',
        'That varies with how much else lands on me.',
      ],
    },
    {
      when: 'disclosed !yielded',
      emotion: 'thoughtful',
      text: [
        'That rather depends on whether I can keep sales at bay.',
        'With the sales jobs out of the way, I’d give you a much cleaner answer.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'Whichever keeps Thursday safe. I’ll go with your judgement.',
        'I’ll be guided by you there. The report’s on time either way.',
      ],
    },
    {
      when: 'conceded',
      text: ['Oh, I’m easy either way, now the pressure’s off.', 'Whatever’s simplest. I’m happy as we are.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['I think you’ve already decided the answer.', 'I’d rather not be cross-examined in that tone.'],
    },
    { when: 'core now:checkIn !offended', text: 'A check-in’s fine by me, whenever you want it.' },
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
    { when: '!core', text: 'Of course. Go ahead.' },
    {
      when: 'disclosed !yielded',
      text: [
        'It’s fair, yes. I’m only nervous about the doing of it.',
        'It makes sense. I’d like to be surer of myself before I promise.',
      ],
    },
    {
      when: 'conceded',
      text: ['Suits me down to the ground, that.', 'No objections here. It’s better than my best case.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['I’ve understood you.', 'You’ve left no room for misreading.'],
    },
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
    { when: 'conceded', text: 'Thanks. You’ve been very understanding about all of it.' },
    {
      when: 'offended',
      emotion: 'guarded',
      text: ['I can’t tell whether you mean that kindly.', 'It’s been a bad month. I’d leave it at that.'],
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
    { when: 'offended', emotion: 'guarded', text: 'That’s not how I’d have put it.' },
    { when: 'conceded', text: 'That’s about it, yes. I’m glad it makes sense to you.' },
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
    {
      when: 'conceded',
      text: ['Thanks. I’ll stop fretting about it, then.', 'Good. I feel much easier about the whole thing.'],
    },
    { when: 'core !disclosed afterCue !conceded', next: 'cueAlmost', text: 'Thanks. I believe you.' },
    { when: 'offended', emotion: 'guarded', text: 'I’m finding that hard to take at face value.' },
  ],
  thanks: [
    { when: '!core', text: ['Oh, any time. It gets me away from my desk.', 'Sure. Happy to talk.'] },
    {
      when: 'core',
      text: ['Not at all. It needed discussing.', 'That’s all right. I’d rather talk it through than not.'],
    },
    { when: 'afterDisclosure', emotion: 'relieved', text: 'It was overdue. Like a few things of mine.' },
    {
      when: 'yielded',
      text: ['Thank you for sticking with it. I don’t make it quick.', 'No, thank you. I needed telling.'],
    },
    {
      when: 'concluded !conceded',
      emotion: 'warm',
      text: [
        'Thank me on Thursday, about five to twelve.',
        'Any time. Well, ideally never, on this subject.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'No, thank you. I’d expected a much harder time.',
        'My pleasure. Easiest meeting I’ve had all week.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: '[He nods, without warmth.] Right.' },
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
    { when: 'conceded', text: 'That’s kind. I’m glad the timing hasn’t spoilt that.' },
    {
      when: 'offended',
      emotion: 'guarded',
      text: [
        'I don’t know how to take that, after the rest.',
        'That doesn’t sound much like a compliment just now.',
      ],
    },
  ],
  apology: [
    'No need. It’s your job to bring things up.',
    'That’s all right. No harm done.',
    'Don’t worry, I’ve had worse meetings.',
    { when: 'afterDisclosure', text: 'You weren’t to know. I went to some lengths.' },
    {
      when: 'conceded',
      text: [
        'Don’t be sorry. It’s turned out very well, from my side.',
        'Nothing to apologise for. I’ve half forgotten it already.',
      ],
    },
    {
      when: 'yielded',
      text: ['No need. It was a fair thing to raise.', 'Don’t be. I’d sooner know where I stand.'],
    },
  ],
  ownership: [
    'That’s straight of you, and I appreciate it.',
    'Fair enough. It’s your call, and you’re not hiding it.',
    'You make owning things look easy.',
  ],
  agenda: [
    {
      when: '!core',
      text: ['Sure, go ahead.', 'Right. I’ve brought my notebook.', 'Of course. Happy to talk.'],
    },
    {
      when: '!core word:report',
      text: [
        'The client report. Sure, I thought it might be that.',
        'Ah, the report. Happy to go through it.',
      ],
    },
    { when: 'core', text: ['All right, let’s go through it.', 'Fine. I’m with you so far.'] },
    { when: 'offended', text: 'Say what you need to say.' },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'That’s a no, then. All right.',
        'I may have misjudged where you stand, then.',
        'Right. I see where the line is.',
        'Right. I stand corrected.',
      ],
    },
    { when: '!core', text: 'Ah. My mistake.' },
    { when: 'yielded', text: ['Understood. I’m not pushing.', 'Fair enough. We’ll do it your way.'] },
    { when: 'concluded !conceded', text: 'No, quite. It’s all settled.' },
    { when: 'conceded', text: 'All right. I’ll make do with what you’ve given me.' },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['No. I didn’t suppose so.', 'Have it your way.', 'That’s your position. I’ve heard it.'],
    },
  ],
  consequence: [
    {
      emotion: 'anxious',
      text: [
        'I see. So it gets worse if nothing changes.',
        'That’s a forecast I’d like to prove wrong.',
        'Right. I’ll take that seriously.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['I understand what you’re holding over me.', 'That’s been made very plain.'],
    },
  ],
  redirect: [
    'Sorry, yes. I wandered into the appendix.',
    'All right, back to the main point.',
    'Go ahead. I’ll hold the footnotes.',
    { when: 'offended', text: 'By all means, let’s stick to the work.' },
  ],
  request: [
    { when: '!core', text: 'Of course. You have my attention.' },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'I can see why you’d want that. It’s the doing it that I trip over.',
        'In principle, that’s reasonable.',
        'That’s not an unfair thing to want.',
      ],
    },
    {
      when: 'yielded',
      text: ['Understood. I’ll build that in.', 'That’s reasonable, and I’ve no caveat for it.'],
    },
    { when: 'concluded !conceded', text: 'I’ll add that to the rest.' },
    {
      when: 'conceded',
      text: ['I’ll see what I can do, within the new leeway.', 'I’ll bear it in mind, certainly.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['I’ve heard what you want.', 'That’s an instruction, I take it. Noted.'],
    },
    {
      when: 'core word:warning !yielded !conceded !offended',
      text: 'You want to hear from me more. That’s fair.',
    },
    {
      when: 'core word:report|word:noon !yielded !conceded !offended',
      text: 'You want the report where it should be, when it should be. That’s fair.',
    },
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
    { when: 'offended', text: 'I’ll take the advice, if not the manner.' },
    { when: 'conceded', text: 'I might give that a go, when things quieten down.' },
    { when: 'yielded', text: 'That’s sensible. I’ll work it into the week.' },
    {
      when: 'disclosed word:sales !offended !conceded',
      text: 'That could work with sales, if I can get the words out.',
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
    { when: 'offended', text: 'I’d have welcomed that a few minutes ago.' },
    { when: 'conceded', text: 'That’s kind, though you’ve done plenty for me already.' },
    { when: 'concluded !conceded', text: 'Thanks. I’ll ask before it’s a problem, this time.' },
    {
      when: 'disclosed word:sales !offended !conceded',
      text: 'Any help with sales is welcome. I’ve not managed them well alone.',
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['I’ll note that as the proposal.', 'All right, I can see the shape of that.'],
    },
    { when: 'yielded', text: ['That works. It’s in the notebook.', 'Good. That’s the plan, then.'] },
    { when: 'concluded', text: 'Yes, all noted. I’ll be ready.' },
    { when: 'offended', text: 'As you wish. I’ll note it.' },
    { when: 'conceded', text: 'Sure, whenever suits. There’s no urgency now.' },
  ],
  hedge: [
    {
      when: '!core',
      emotion: 'hopeful',
      text: [
        'That doesn’t sound too serious, put that way.',
        'All right. You’re being very gentle about something.',
        'I’m not sure I’ve caught the point yet.',
      ],
    },
    {
      when: 'core !yielded !disclosed',
      emotion: 'hopeful',
      text: [
        'Possibly, yes. I do want it on time as much as you do.',
        'Yes, I do see what you’re getting at.',
        'You’re putting it very gently, but I take the hint.',
      ],
    },
    {
      when: 'disclosed !yielded',
      emotion: 'anxious',
      text: [
        'Perhaps, yes. I’m a bit unsure how to go about it myself.',
        'You’re probably right. It’s just harder with one of them standing there.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'That’s considerate, but I’ll hold myself to noon regardless.',
        'However we put it, I mean to have it in on time.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'We’ll keep it loose, then. That suits me.',
        'I’ll take that in the generous spirit it was meant.',
      ],
    },
    { when: 'offended', text: 'Maybe so. I’m still smarting a bit.' },
    {
      when: '!core word:report|word:noon|word:late',
      text: 'So it’s something to do with the report, though you make it sound mild.',
    },
    {
      when: 'core word:client !yielded !conceded !offended',
      text: ['I’d hate to have put the client out, honestly.', 'I do see it from the client’s side.'],
    },
    {
      when: 'core word:warning !yielded !conceded !offended',
      text: 'I could be better at speaking up, it’s true.',
    },
    {
      when: 'core word:followUp !conceded !offended',
      text: 'Something in the calendar can’t hurt, certainly.',
    },
    {
      when: 'disclosed word:sales !yielded !conceded !offended',
      text: 'Something probably does need to change with sales. I’m just not the man to start it.',
    },
    {
      when: 'disclosed !yielded',
      emotion: 'thoughtful',
      text: 'Something has to change, I know. I’d be glad of a steer.',
    },
    {
      when: 'core act:offer|word:assistance !conceded !offended',
      text: 'That’s kind of you. It might well help.',
    },
    {
      when: 'core act:advice|act:request !yielded !conceded !offended',
      text: ['I could give that a try, I suppose.', 'It’s not an unreasonable thought.'],
    },
    {
      when: 'core act:closing|word:farewell !yielded !conceded !offended',
      next: 'none',
      text: 'We can leave it there, if you like. I’ll bear it all in mind.',
    },
    { when: 'conceded concluded', text: '[From the door.] I’ll see what I can do. No promises.' },
  ],
  retreat: [
    {
      emotion: 'relieved',
      text: [
        'Oh, I’m happy to forget it came up.',
        'No harm done. I assumed it couldn’t be anything major.',
        'That’s all right. We all have to tick these boxes.',
      ],
    },
    { when: 'concluded conceded', text: 'Don’t give it another thought. I shan’t.' },
    { when: 'yielded', text: 'No, you were right to raise it. I needed to hear it.' },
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
    { when: 'offended', text: 'So you’re getting it from above, and passing it down.' },
  ],
  agreement: [
    { when: '!core', text: ['Right, good. Pen at the ready.', 'Okay, good. So far, so painless.'] },
    {
      when: 'core !yielded',
      text: ['Right. We agree on that much.', 'Good. That’s something.', 'All right, then.'],
    },
    { when: 'yielded', text: ['Good. That’s settled, then.', 'Then we’re aligned.'] },
    { when: 'concluded !conceded', emotion: 'warm', text: 'Done, then. Watch your inbox on Thursday.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Lovely. I’m glad we see it the same way.', 'Splendid. That’s that.'],
    },
    { when: 'offended', emotion: 'withdrawn', text: ['[He gives a short nod.] Well, then.', 'So I gather.'] },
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
    { when: 'offended', text: '[He waits, arms folded.] Yes.' },
  ],
  greeting: [
    { when: '!core', text: ['Thanks. Bit of a morning.', 'Thanks. Good to sit down, actually.'] },
    { when: 'core', text: 'Right. I’m with you.' },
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
        'If you like. I’ll do what I can about Thursday.',
        'Right you are. I’m not certain we’ve settled what changes.',
        'All right, though it feels a bit unfinished, even to me.',
      ],
    },
    {
      when: 'yielded',
      text: ['Thanks. You’ll see the difference on Thursday.', 'Right. I’ll go and clear my Wednesday.'],
    },
    {
      when: 'concluded !conceded',
      emotion: 'warm',
      text: [
        'See you. I’m taking the back stairs, so nobody catches me.',
        'Cheers. Thursday, before twelve.',
        'Bye for now. Watch for it on Thursday.',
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
      text: ['Yes. I think that’s best.', '[He picks up his notebook and goes to the door.] Right.'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'See you. The report will be along in due course.' },
    { when: 'offended', emotion: 'withdrawn', text: '[He stands.] I’ll be at my desk.' },
  ],
  topicWord: [
    {
      when: 'word:client !offended !conceded',
      text: [
        'I do want the client happy, whatever it looks like.',
        'The client’s the one who matters here, I know.',
        'I’ve always got on well with that client.',
      ],
    },
    {
      when: 'word:report !offended !conceded',
      text: [
        'I know that report better than my own flat.',
        'It’s a good report. I’d like that to be the thing it’s known for.',
        'That report’s never far from my mind.',
      ],
    },
    {
      when: 'word:dataSource !offended !conceded',
      text: [
        'The technical side has had its moments, certainly.',
        'I could talk about the systems all day, so don’t encourage me.',
      ],
    },
    {
      when: 'word:noon !offended !conceded',
      text: ['Twelve o’clock does come round quickly.', 'Noon’s been on my mind a fair bit.'],
    },
    {
      when: 'word:late core !offended !conceded',
      text: ['The timing’s the sore point, I realise.', 'I don’t enjoy being the late one, you know.'],
    },
    {
      when: 'word:warning !offended !conceded',
      text: ['Speaking up isn’t my best event.', 'Communication’s the weak column, I know.'],
    },
    {
      when: 'word:sales disclosed !offended !conceded',
      text: ['They’re nice people in sales. That’s half the trouble.', 'Sales do take up a lot of my head.'],
    },
    {
      when: 'word:favour disclosed !offended !conceded',
      text: ['They always look so small when they arrive.', 'The favours do mount up.'],
    },
    {
      when: 'word:overload !offended !conceded',
      text: ['There’s certainly no shortage of things to do.', 'It’s a full week, however you cut it.'],
    },
    {
      when: 'word:accuracy !offended !conceded',
      text: ['I do like a thing to be right.', 'The checking’s the part I’m proud of.'],
    },
  ],
  fallback: [
    {
      when: '!core',
      text: [
        'Right. I’m listening.',
        'Okay. I’m with you so far, I think.',
        '[He opens his notebook.] Sure.',
      ],
    },
    {
      when: 'core !disclosed !yielded',
      text: [
        'I do see it’s a problem. I’d just like the circumstances on record.',
        'I take the point. It’s not been the month I’d have chosen.',
        '[He taps his pen on the page.] I can see how it looks from your side.',
        'I hear you. I don’t like it going out late either.',
        'That’s fair comment, as far as it goes.',
      ],
    },
    {
      when: 'disclosed !yielded',
      text: [
        'I know. I let it grow, one small yes at a time.',
        'I do see that it can’t go on as it has.',
        '[He nods.] It all looks rather obvious, now it’s out.',
        'I take the point. It’s the habit that worries me.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'Understood. I’m not arguing any more.',
        'That’s fair. I’ll keep it in mind on Wednesday.',
        '[He writes it down.] Got it.',
      ],
    },
    {
      when: 'concluded !conceded',
      text: ['Understood. You’ll see it on Thursday.', '[He closes the notebook.] All noted.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Sure. I’m just glad we’ve found some give in it.',
        'Quite. I’m sure it’ll all work out.',
        'Of course. I’ll see how the week goes.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        '[He says nothing for a moment.] I heard you.',
        'That’s your reading of it, then.',
        '[Flatly.] Noted.',
        'I’ve nothing to add to that.',
        'You’ve made your view clear.',
      ],
    },
    'Right. Let me add that to the picture.',
    '[He writes something down.] Okay.',
    'I see what you’re getting at, I think.',
    'Hm. I’ll factor that in.',
    '[He turns his pen over.] All right.',
    'Noted, and not just as a figure of speech.',
    '[He nods, half to himself.] Mm-hm.',
    'I’m following, more or less.',
    'That’s gone in, I promise.',
    'Point logged.',
    'All right. I’m taking that in.',
    '[He makes a small note.] I see.',
    'Okay. I’ve got that down.',
    'Right. I’m keeping up.',
    '[He considers it.] Fair enough.',
  ],
};
