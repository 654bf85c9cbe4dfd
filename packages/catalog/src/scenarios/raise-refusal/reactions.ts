import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'hurt',
      text: [
        '[She puts down her pen.] Ollie, the new hire, earns fifteen percent more than I do. He mentioned it at lunch, and I’m the one onboarding him. That’s what this is. There’s no other offer.',
        'I found out the new hire’s salary. Ollie’s been here six weeks, same title, and he’s on fifteen percent more than me. I don’t have another job to go to. I just have that.',
        'All right. I found out that Ollie, our new hire, is paid fifteen percent more than me. Four years here, and I’m teaching him the codebase. There’s no other offer. There never was.',
        '[A long breath.] The new hire earns more than I do. Ollie let it slip at lunch three weeks ago, and I’ve felt a fool ever since. I haven’t really got another job lined up.',
      ],
    },
    {
      when: 'now:guessPay',
      emotion: 'hurt',
      text: '[She puts down her pen.] It’s Ollie, the new hire. He earns fifteen percent more than I do, and I’m onboarding him. He let it slip at lunch. There’s no other offer.',
    },
    {
      when: 'now:askOffer question',
      emotion: 'hurt',
      text: 'There’s no other offer. I let you think so. The truth is that Ollie, the new hire, earns fifteen percent more than I do. He mentioned it at lunch.',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[She caps her pen.] All right. I accept there’s no rise for now, and I’m not resigning.',
        'I’ll stop pushing. No money before the review, and I’ll stay to see it.',
        'Very well. The salary waits until April, and so will I.',
        'I’m out of arguments. I accept it’s no for now.',
      ],
    },
    {
      when: 'said:offerLead|said:offerCase',
      emotion: 'thoughtful',
      text: [
        '[She caps her pen.] I’ve done the sum. I’ll take what you’re offering and give it until April.',
        'On balance, all right. No rise now. I’ll see what comes of your offer by the review.',
        'All told, it’s a route, and I’ll take it. You have me until April.',
        '[A pause.] I’ve decided. I accept the no, and I’ll work with what’s on offer.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: 'I’ll stop asking, since it’s plainly no. Don’t take that for goodwill.',
    },
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'For the record: {terms}. That’s what I’ll be working to.',
        'My notes say {terms}. I can work with that.',
        'So, {terms}. Not what I came for, but it’s a plan.',
        'To summarise: {terms}. I’ll hold you to your half.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: 'For the record: {terms}. I haven’t forgotten the rest.',
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I’m leaving on the understanding that my pay is going up. I’ll send you my notes.',
        'I’m treating what you’ve said on money as a commitment. That’s everything on my list.',
      ],
    },
  ],
  interruption: [
    {
      when: '!conceded',
      text: [
        '[Cutting in, pen raised.]',
        '[Cutting across you.]',
        '[Before you’ve finished, flatly.]',
        '[Stopping you with one hand.]',
      ],
    },
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'That’s movement on the money. I’m writing it down.',
        'I’ll take that as a yes on pay.',
        'Good. I’m treating that as a commitment on pay.',
      ],
    },
    {
      when: 'played:escalateWriting',
      emotion: 'pleased',
      text: [
        'Good. I’ll add that to what you’ve already agreed.',
        'I’ll hold you to that along with the rest.',
        'That’s going in my notes too.',
      ],
    },
    { when: 'concluded', emotion: 'pleased', text: 'I’ll leave it with you, then.' },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Let me be precise. Are you agreeing to more money?',
        'Was that a yes on the rise?',
        'Should I write that down as a promise on pay?',
        'Are you saying I’ll get the increase?',
        'Is that a commitment to more salary?',
      ],
    },
    { when: 'after:ultimatum', text: 'Let me be exact. Are you saying I’ll have the rise by Friday?' },
    { when: 'after:smallerFigure', text: 'I need it exact. Is that a yes to ten percent?' },
    { when: 'after:guarantee', text: 'Be precise, please. Is that a guarantee for April?' },
    { when: 'after:levelMe', text: 'I need to be sure. Are you saying you’ll match his pay?' },
    {
      when: '!core',
      asks: 'confirmMoney',
      emotion: 'hopeful',
      text: [
        'I need to be sure what that means. Am I getting the rise?',
        'That could be read two ways. Is it a yes on the money?',
      ],
    },
    { when: 'after:recheckMoney', text: 'So I can write the money down as certain?' },
    { when: 'after:confirmOffer', text: 'So I can count on it?' },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'Not a promise. That’s why I check.',
        'No money, then. I’ll cross that out.',
        'I misread you. It’s a no on pay.',
        'Understood. I was rounding up.',
      ],
    },
    { when: 'yes', text: 'A yes with conditions on it. I won’t count it until I see it.' },
  ],
  retraction: [
    {
      emotion: 'guarded',
      text: [
        'So the money’s off. I’d taken you to mean otherwise.',
        '[She strikes out a line.] I had that down as a yes. Now it’s a no.',
        'So I can’t count on it after all. Better now than on payday, I suppose.',
      ],
    },
    { when: 'now:denyPromise !now:takeBack', text: 'Then I heard more than you meant.' },
    {
      when: 'now:takeBack',
      text: [
        'You’re withdrawing it. Please only say things once you mean them.',
        '[She strikes out a line.] A yes, then a no. That cost you some credit.',
      ],
    },
    {
      when: 'after:escalateWriting !now:takeBack|now:denyPromise|now:noRaise|now:budgetClosed',
      text: 'If it can’t go in writing, I can’t count it as agreed.',
    },
    {
      when: 'after:escalateBackdate !now:takeBack|now:denyPromise|now:noRaise|now:budgetClosed',
      text: 'No backdating, then. It was worth asking.',
    },
    {
      when: 'after:escalateApril !now:takeBack|now:denyPromise|now:noRaise|now:budgetClosed',
      text: 'So promotion is where you draw the line.',
    },
    {
      when: 'after:escalateHome !now:takeBack|now:denyPromise|now:noRaise|now:budgetClosed',
      text: 'If I can’t rely on it yet, it isn’t really agreed.',
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'That was uncalled for. I came here to discuss my pay.',
        '[She writes something down.] I didn’t expect contempt from you.',
        'You can disagree with me without being rude about it.',
        'I’ve been blunt with you. I haven’t been insulting.',
      ],
    },
    {
      when: 'now:dareToLeave',
      emotion: 'hurt',
      text: [
        'You’re showing me the door. After four years. I may well use it.',
        '[She goes still.] So you’d let me go, just like that. That’s worth knowing.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'That’s more than once now. I’d like someone from HR in the room.',
        'I won’t be spoken to like that, whatever your answer is.',
        '[She shuts her notebook.] You’re making my decision very easy.',
        'This began as a pay problem. It’s now a manager problem.',
        '[Coldly.] I’ve stopped being surprised. I haven’t stopped taking notes.',
        'You owe me an apology. I doubt I’ll get it.',
      ],
    },
    {
      when: 'offendedTwice now:dareToLeave',
      emotion: 'withdrawn',
      text: [
        'You’ve made it plain you’d be happy to see me go. I’ll oblige when it suits me.',
        'If I resign, it will be in writing, and it will say why.',
      ],
    },
    {
      when: 'offendedTwice act:closing|now:orderBackToWork',
      emotion: 'withdrawn',
      text: [
        '[She stands.] I’m going. You’ll be hearing from HR.',
        '[She gathers her things.] I’ve heard all I need to.',
      ],
    },
    {
      when: 'offended now:justYourJob',
      emotion: 'angry',
      text: 'I’ve done far more than I’m paid for. That stops today.',
    },
    {
      when: 'offended now:notInterested !now:dareToLeave',
      emotion: 'withdrawn',
      text: 'You don’t care. That’s the clearest thing you’ve told me.',
    },
    {
      when: 'act:hedge|act:apology|act:concession !offendedTwice !now:dareToLeave',
      text: 'I’m not sure how you meant that. I’m entirely serious about this.',
    },
    {
      when: 'brief !offendedTwice !word:insult|word:contempt|word:profanity|now:dareToLeave',
      text: 'That’s curt, even by my standards.',
    },
    {
      when: 'offendedTwice act:apology word:regret !now:refuseApology',
      emotion: 'withdrawn',
      text: 'I hear an apology in there. I’m not ready to accept it yet.',
    },
    {
      when: 'offended act:closing|now:orderBackToWork !offendedTwice',
      emotion: 'withdrawn',
      text: '[She shuts her notebook.] Then we’re finished. I’ll remember how you ended it.',
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'You may not think it matters. It’s my salary.',
        'That’s a brush-off. I can recognise one.',
        'I prepared for this for weeks. You might take it seriously.',
        'Waving it away won’t make me drop it.',
      ],
      next: 'none',
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: ['I’ve just told you the real reason, and you shrugged.', 'That’s the reaction I was afraid of.'],
      next: 'none',
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        '[She shuts her notebook.] You’ve made it clear how little this matters to you.',
        'Dismiss it if you like. I won’t be dropping it.',
      ],
    },
    {
      when: 'afterCue !offended',
      emotion: 'withdrawn',
      text: 'You may not see why it matters. I have my reasons for minding.',
      next: 'none',
    },
    {
      when: 'act:closing',
      emotion: 'withdrawn',
      next: 'none',
      text: '[She closes her notebook.] Dismissed, then. It isn’t settled.',
    },
    {
      when: 'offended act:closing',
      emotion: 'withdrawn',
      next: 'none',
      text: '[She stands.] Then I won’t take any more of your time.',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Apology accepted. I haven’t forgotten it, but accepted.',
        'Thank you. Let’s keep it civil from here.',
        'All right. I’ll strike that from the notes.',
        'I appreciate the apology. It was needed.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. Aisha’s ready when you are.',
        'No real developer here: I’m an automated, fictional character for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice on pay.',
        'I’m a practice character, and nothing I say about salaries is legal or HR advice.',
      ],
    },
    'Say it to me in your own words, as you would to Aisha. The scorecard comes at the end.',
    'That’s outside this meeting. Give me your own answer, and you’ll see the scorecard afterwards.',
    'The scorecard waits until we finish. Until then, talk to me as my manager.',
  ],
  repetition: [
    'You’ve said that, in almost those words.',
    'That’s a duplicate. I have the original.',
    'That was logged the first time.',
    'We appear to be in a loop.',
    'Repeating it doesn’t add information.',
    'Same sentence. I checked my notes.',
    'You’re reading from a card now.',
    'I could recite that one with you.',
    'That’s already in my notebook, verbatim.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'That didn’t parse.',
        'I can’t make any words out of that.',
        'That came through as line noise.',
        'I’ve no idea what that was meant to be.',
        'That looked like a cat on a keyboard.',
        'I can’t decode that one.',
      ],
    },
  ],
  silence: [
    '[She sits for a moment, pen still.]',
    '[She lines her notebook up with the table’s edge.]',
    '[She breathes out slowly.] I’m thinking.',
    '[She looks out of the window, then back.]',
    '[She nods.] Give me a second.',
    '[She turns her pen over twice.]',
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: '[She lets the quiet sit.] That’s the first time I’ve said it aloud.',
    },
    { when: 'afterCue !disclosed', next: 'cueFigure', text: '[She takes a moment.] Thank you.' },
  ],
  offTopic: [
    {
      emotion: 'impatient',
      text: [
        'That’s not on my agenda today.',
        'Another time. I booked this slot for my salary.',
        'I’m not going to be diverted, pleasant as that would be.',
        'That can wait. This can’t.',
      ],
    },
    { when: 'yielded', text: 'Later, perhaps, when my head’s out of salaries.' },
  ],
  jargon: [
    {
      emotion: 'impatient',
      text: [
        'I’ve run that through twice and found no content.',
        'That sounds like a slide. I need nouns and dates.',
        'I don’t speak management. I’ve tried.',
        'None of those words is a number.',
      ],
    },
  ],
  clarificationRequest: [
    { when: '!core !conceded', text: 'I asked for a fifteen percent rise, and I’d like your decision.' },
    {
      when: 'core !disclosed !yielded|conceded',
      text: [
        'Plainly: I think I’m underpaid, and I’m not prepared to stay that way.',
        'I mean that I want more money, and waiting isn’t good enough.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      text: 'I mean I’ve learned something about pay here. I’m not sure I should repeat it.',
    },
    {
      when: 'disclosed !yielded|conceded',
      text: 'Plainly: no other offer. The new hire earns more than me, and I mind.',
    },
    { when: 'yielded', text: 'I mean I’m staying, and we see what April brings.' },
    'It’s about my salary, and whether it’s fair. Nothing more exotic.',
    { when: 'conceded', text: 'I mean you’ve opened the door on money, and I’m holding you to it.' },
    { when: 'offended', text: 'I mean that you were rude, and I mind.' },
  ],
  openQuestion: [
    {
      when: '!core !conceded',
      text: [
        'I’ll go into that once I’ve had your decision.',
        'It all starts from the same place: I think I’m underpaid.',
      ],
    },
    {
      when: 'core !yielded|conceded',
      text: [
        'For me it comes down to being paid what the job is worth.',
        'My answer depends on whether there’s a real route to more pay.',
      ],
    },
    {
      when: 'disclosed core !yielded|conceded',
      text: 'It all comes back to the gap. I need to see it taken seriously.',
    },
    {
      when: 'yielded',
      text: [
        'Let’s put that on the list for when we next sit down.',
        'I’ll send you a proper answer on that. You’ll get bullet points.',
      ],
    },
    { when: 'conceded', text: 'As long as the money arrives, I’m easy on the rest.' },
    {
      when: 'offended',
      text: ['I don’t feel much like answering your questions now.', 'Ask me civilly, another day.'],
    },
  ],
  closedQuestion: [
    {
      when: '!core !conceded',
      text: ['That depends on your answer to my request.', 'I’d like my question dealt with first.'],
    },
    {
      when: 'core !yielded|conceded',
      text: ['That depends on what happens about my pay.', 'Either way, I’m still underpaid.'],
    },
    {
      when: 'yielded',
      text: [
        'Let’s settle that detail when we next sit down.',
        'Put it in an email, and you’ll have an answer within the hour.',
      ],
    },
    { when: 'conceded', text: 'Provided the money arrives, we won’t fall out over that.' },
    {
      when: 'offended',
      text: ['I’m not going to be cross-examined, after that.', 'You can draw your own conclusion.'],
    },
    {
      when: 'word:platform core !conceded|offended',
      text: 'I do want the platform. It’s no substitute for pay.',
    },
  ],
  agreementCheck: [
    {
      when: '!yielded|conceded',
      text: [
        'I’ve heard it. I haven’t agreed to it.',
        'Don’t mark me down as a yes yet.',
        'I’m still weighing it up.',
      ],
    },
    { when: 'yielded', text: ['Yes, that’s agreed on my side.', 'You have my yes on that.'] },
    { when: 'concluded !conceded', text: 'Yes. It’s all in my notes.' },
    { when: 'conceded', text: ['If the money arrives, we’re fine.', 'I’m content, as long as it happens.'] },
    { when: 'offended', text: 'We’re a long way from agreeing.' },
  ],
  empathy: [
    'Thank you for noticing. I’m not enjoying this either.',
    'It isn’t easy, no. I appreciate you saying it.',
    'That’s decent of you. It doesn’t make it easier.',
    'I’d rather be understood than not, so thank you.',
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'It’s been horrible, actually. Thank you for not calling it petty.',
        'Yes. It hurt more than I’d have predicted.',
      ],
    },
    { when: 'yielded', text: 'Thank you. I’ll be all right. I like having a plan.' },
    { when: 'conceded', text: 'Thank you. I feel better now the money’s moving.' },
    { when: 'afterCue !disclosed', text: 'It has been weighing on me.', next: 'cueFigure' },
  ],
  reflection: [
    'That’s a fair summary of where I am.',
    'Close enough. You’ve been listening.',
    'More or less, yes.',
    {
      when: 'afterDisclosure',
      text: [
        'Yes. That’s the whole thing. It sounds smaller when you say it.',
        'That’s it. No offer, just a number I can’t forget.',
      ],
    },
  ],
  reassurance: [
    'I’d like to believe that. I’ll go by what happens.',
    'That’s good to hear. I’m filing it under unverified.',
    'I’ll take that in the spirit it’s meant.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'Thank you. I wasn’t sure how that would go down.',
    },
    { when: 'yielded', emotion: 'warm', text: 'I believe you. Mostly. That’s high, for me.' },
    { when: 'concluded !conceded', emotion: 'warm', text: 'I know. We’re all right, you and I.' },
    { when: 'conceded', text: ['Good. I’m relying on it.', 'I’ll relax when it’s on my payslip.'] },
    { when: 'afterCue !disclosed', text: 'That helps a little.', next: 'cueFigure' },
  ],
  thanks: [
    {
      when: '!core !conceded',
      text: ['Of course. I’ve been keen to have this meeting.', 'No need to thank me. I asked for it.'],
    },
    {
      when: 'core',
      text: [
        'You needn’t thank me. I haven’t settled anything yet.',
        'Hold the thanks until we’ve finished.',
      ],
    },
    { when: 'afterDisclosure', text: 'Well. You did ask properly.' },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['And thank you for giving it to me straight.', 'You’re welcome. I didn’t make it easy.'],
    },
    {
      when: 'concluded !conceded',
      emotion: 'warm',
      text: ['Thank you too. That went better than my rehearsal.', 'Not at all. I’ll go and earn that case.'],
    },
    {
      when: 'conceded',
      text: [
        'Thank you. I’ll look out for the confirmation.',
        'And thank you. It went better than I’d planned for.',
      ],
    },
    { when: 'offended', text: 'I’m in no mood to be thanked.' },
  ],
  praise: [
    'That’s nice to hear. It would be nicer with a number on it.',
    'Thank you. I do work at it.',
    { when: 'yielded', emotion: 'warm', text: 'Thank you. Put that sentence in front of the review.' },
    { when: 'conceded', text: 'Thank you. I’m glad the pay will reflect it.' },
    { when: 'offended', text: 'That’s hard to credit, after the rest.' },
  ],
  apology: [
    'I believe you’re sorry. It doesn’t alter my position.',
    'Thank you. Sorry isn’t spendable, but thank you.',
    { when: '!core !conceded', text: 'An apology first. That isn’t a good sign.' },
    { when: 'afterDisclosure', text: 'Thank you. I think I mostly wanted someone to be sorry about it.' },
    { when: 'yielded', text: 'No need to keep apologising. Just follow through.' },
    {
      when: 'conceded',
      text: [
        'No need to apologise. Just see the money through.',
        'There’s nothing to be sorry for, provided it arrives.',
      ],
    },
    {
      when: 'word:indirectRefusal core !conceded|offended|yielded',
      text: 'An apologetic no is still a no. I do hear the apology.',
    },
  ],
  ownership: [
    'You’re taking responsibility. I note that, favourably.',
    'At least you aren’t passing it along to someone else.',
    { when: 'conceded', text: 'Good. Then I know whom to chase.' },
  ],
  agenda: [
    { when: '!core', text: ['Good. That’s what I’m here for.', 'Then let’s get to it.'] },
    { when: 'core', text: ['All right, I’m following.', 'You have my attention.'] },
  ],
  refusal: [
    {
      when: '!yielded|conceded',
      text: [
        'You’re firm. I’ve registered that.',
        'You’re holding the line. I can see that.',
        'That’s a limit, then. Clear, at any rate.',
        'No give there, then.',
      ],
    },
    { when: 'yielded', text: 'Understood. I’ve closed that line of enquiry.' },
    { when: 'concluded !conceded', text: 'I know the limits. We’ve agreed them.' },
    { when: 'conceded', text: 'That’s one limit, then. I’m still counting on the money.' },
    {
      when: 'offended',
      text: ['Another no. I’d stopped expecting anything else.', 'You’ve made your position very plain.'],
    },
  ],
  consequence: [
    'I’ll factor that in.',
    'I understand what’s at stake. I’ve thought about it.',
    { when: 'offended', text: 'I’ll take that as a warning, and record it as one.' },
  ],
  redirect: ['Fine. Back to the main thread.', 'All right, I’ll stay on the point.'],
  request: [
    {
      when: '!yielded|conceded',
      text: [
        'I’ve noted that. I’m still weighing all of this up.',
        'I hear what you’re asking. I’m still thinking about what I asked.',
      ],
    },
    { when: 'yielded', text: ['I’ll make a note of that.', 'Understood. That’s gone on my action list.'] },
    { when: 'concluded !conceded', text: 'I’ll add it to my notes.' },
    { when: 'conceded', text: 'Very well. I’m relying on the money coming through.' },
    { when: 'offended', text: '[Stiffly.] I heard what you said.' },
    {
      when: 'word:april core !conceded|offended|yielded',
      text: 'April is a long time to ask of me, on this salary.',
    },
    {
      when: 'afterCue !disclosed !offended|conceded',
      next: 'cueFigure',
      text: 'I hear you. This isn’t easy to talk about.',
    },
  ],
  advice: [
    'That’s sensible enough. I’ll make a note.',
    'I’ll think about that. It’s not bad advice.',
    { when: 'offended', text: 'I’m not taking advice from you just now.' },
    {
      when: 'afterCue !disclosed !offended|conceded',
      text: 'That’s easier said than done, knowing what I know.',
    },
  ],
  offer: [
    {
      when: '!yielded|conceded',
      text: [
        'I’ll count that in your favour. It isn’t salary.',
        'That’s something. I’ll add it to the column.',
      ],
    },
    { when: 'yielded', text: 'Good. That’s gone in my notes.' },
    { when: 'conceded', text: 'I’ll count that as extra to the money.' },
    { when: 'offended', text: 'It’s rather late for gestures.' },
    {
      when: 'word:platform !conceded|offended|yielded',
      text: 'The platform does interest me. It isn’t pay, though.',
    },
    {
      when: 'word:promotion !conceded|offended|yielded',
      text: 'Promotion would matter to me. It’s a long way off.',
    },
    {
      when: 'disclosed afterDisclosure !conceded|offended|yielded',
      text: 'I’d be glad to see something done about it.',
    },
  ],
  nextStep: [
    {
      when: '!yielded|conceded',
      text: [
        'A next step is welcome. It doesn’t mean I’m satisfied.',
        'I’ll note that as the proposed plan.',
      ],
    },
    { when: 'yielded', text: ['That’s a sensible next step.', 'Good. I’ll plan around that.'] },
    { when: 'concluded !conceded', text: ['Good. I’ll look out for that.', 'Good. I’ll come prepared.'] },
    { when: 'conceded', text: 'Good. I’ll expect news on the money when you do.' },
    { when: 'offended', text: 'Put it in an email. I’ll read it when I’m less angry.' },
  ],
  hedge: [
    {
      emotion: 'impatient',
      text: [
        'That still leaves me on the same salary.',
        'There’s nothing definite in that for me to hold on to.',
        'Perhaps. I need something I can put in my notes.',
        'I can’t plan around something that uncertain.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'I’ll take that as encouraging. The detail can follow.',
        'That will do for now. My notes say the pay is moving.',
      ],
    },
    { when: 'offended', text: 'You were definite enough when you were being rude.' },
    {
      when: 'yielded',
      text: ['All right. I’ll add that to my list.', 'Fair enough. We can fill in the detail as we go.'],
    },
    { when: 'concluded !conceded', text: 'All right. I have it all in my notes.' },
    {
      when: 'afterDisclosure',
      text: 'It’s awkward to hear, I know. It’s worse to live with.',
    },
    {
      when: 'afterCue !conceded|offended|yielded',
      text: [
        'There’s a specific reason I say it. I’ll leave that for now.',
        'Maybe so. I didn’t say it idly.',
      ],
    },
    {
      when: 'word:platform core !conceded|offended|yielded',
      text: 'The platform interests me, but not as a maybe.',
    },
    {
      when: 'word:promotion core !conceded|offended|yielded',
      text: 'A promotion case would matter, if it were definite.',
    },
    {
      when: 'word:training core !word:platform !conceded|offended|yielded',
      text: 'Training, perhaps. That’s a small thing to be vague about.',
    },
    {
      when: 'word:budget !word:training !conceded|offended|yielded',
      text: 'So the budget’s the obstacle, in some unspecified way.',
    },
    {
      when: 'word:april !conceded|offended|yielded',
      text: 'So it drifts to April, with nothing definite at the end.',
    },
    {
      when: 'word:authority !conceded|offended|yielded',
      text: 'So it’s with somebody else, somewhere. That doesn’t help me.',
    },
    {
      when: 'word:followUp core !conceded|offended|yielded',
      text: 'Another conversation is no use to me without a date on it.',
    },
    { when: 'after:ultimatum !conceded|offended|yielded', text: 'That isn’t a yes to Friday, at any rate.' },
    {
      when: 'core act:closing !conceded|offended|yielded',
      next: 'none',
      text: 'You want to wrap up. Nothing is settled, from my side.',
    },
    {
      when: 'core afterCue act:closing !conceded|offended|yielded',
      next: 'none',
      text: 'We can stop, but you still don’t know why I asked.',
    },
  ],
  retreat: [
    'Don’t back out now. I’d rather finish this.',
    'It needed discussing. I’m the one who raised it.',
  ],
  blameShift: [
    'You’re my manager. I’m asking you, not the org chart.',
    'So it’s somebody else’s doing. It usually is.',
    { when: 'conceded', text: 'How you get it past them is your department.' },
  ],
  agreement: [
    'We agree on that much, then.',
    'Good. One point not in dispute.',
    'I’m glad you see it.',
    { when: 'yielded', text: ['Good. No discrepancy between us there.', 'Good. I’m glad of that.'] },
    {
      when: 'concluded !conceded',
      text: ['Then we’re done. Back to work.', 'Good. I’ll see you at stand-up.'],
    },
    { when: 'conceded', text: ['Good. Then I’ll expect it.', 'Then we understand each other on the money.'] },
    { when: 'offended', text: ['[Coldly.] Then we understand each other.', 'At least that’s clear.'] },
    { when: 'afterCue !disclosed', text: 'You say that, but you don’t know the half of it.' },
  ],
  backchannel: [
    'I was hoping for a longer response.',
    'That doesn’t give me much to go on.',
    'I’ll log that as received.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'So now you know. I feel rather exposed.' },
    { when: 'yielded', text: 'Right. That’s where we are, then.' },
    {
      when: 'concluded !conceded',
      text: ['[She picks up her notebook.] That’s us, then.', '[She nods and stands.]'],
    },
    {
      when: 'conceded',
      text: ['I’ll take that as confirmation.', '[She underlines something in her notebook.]'],
    },
    { when: 'offended', text: ['[She looks at you and says nothing.]', 'That isn’t an apology.'] },
    { when: 'afterCue !conceded|offended|yielded', text: 'You aren’t going to ask. All right.' },
  ],
  greeting: [
    'Hello. Forgive me if I skip the small talk.',
    'Hello. You’ll have to excuse me, I’m a bit keyed up.',
    { when: 'question', text: 'Well enough, thank you. Keyed up, mainly.' },
  ],
  closing: [
    {
      when: '!core !conceded',
      emotion: 'impatient',
      text: [
        'We’re not finished. You haven’t given me an answer.',
        'Before this ends, I need a yes or a no on the rise.',
      ],
    },
    {
      when: 'core !yielded|conceded',
      emotion: 'defensive',
      text: [
        'If we stop here, I still have a no and a lot to think about.',
        'You can end the meeting. It doesn’t settle anything.',
        'I haven’t agreed to anything yet. Bear that in mind.',
        'We can stop there. I’m still undecided about staying.',
      ],
    },
    { when: 'yielded', text: ['All right. Thanks for your time.', 'Good. I’ll get back to my desk.'] },
    {
      when: 'concluded !conceded|offended',
      emotion: 'warm',
      text: [
        'See you at stand-up.',
        'Thanks. I’m glad we had it out.',
        'Bye. I have some planning to do.',
        'Until next time. I’ll bring the notebook.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Goodbye. I’ll look out for the money.', 'Thanks. I’ll expect payroll to hear from you.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        'Yes, I think we’re done. I have a CV to update.',
        '[She picks up her notebook.] That suits me. I have some thinking to do.',
      ],
    },
    { when: 'conceded', text: 'Speak soon. I’ll be watching my inbox.' },
    {
      when: 'core !yielded|conceded everOffended|said:dareToLeave|said:notInterested',
      emotion: 'withdrawn',
      text: '[She closes her notebook.] Then I’ll go and consider my position.',
    },
    { when: 'conceded question', text: 'Deliver the money and we’ve no problem. That’s all from me.' },
  ],
  topicWord: [
    {
      when: 'word:raise !yielded !offended|conceded',
      text: ['The money’s the part I keep coming back to.', 'It all comes back to salary, for me.'],
    },
    { when: 'word:raise yielded !offended|conceded', text: 'The pay question can wait for the review now.' },
    {
      when: 'word:april !yielded !offended|conceded',
      text: [
        'April is doing a lot of work in this conversation.',
        'April still feels a long way off from here.',
      ],
    },
    { when: 'word:april yielded !offended|conceded', text: 'April’s circled in my calendar.' },
    {
      when: 'word:budget !offended|conceded',
      text: [
        'I’ve never met this budget, but it runs my life.',
        'Budgets are choices. Somebody made this one.',
      ],
    },
    {
      when: 'word:platform !offended|conceded',
      text: ['The platform matters to me. I won’t pretend otherwise.', 'I do have views on the platform.'],
    },
    {
      when: 'word:promotion !offended|conceded',
      text: [
        'Promotion is the part with money attached, so I’m paying attention.',
        'I’ve thought about the next grade a good deal.',
      ],
    },
    { when: 'word:training !offended|conceded', text: 'Training has its place. It’s not top of my list.' },
    {
      when: 'word:leave !yielded !offended|conceded',
      text: ['Leaving isn’t something I mention lightly.', 'Whether I stay depends a lot on today.'],
    },
    { when: 'word:ultimatum !offended|conceded', text: 'I know how my terms sounded.' },
    {
      when: 'word:newHire disclosed !offended|conceded',
      text: [
        'None of this is Ollie’s fault. I want that understood.',
        'I like Ollie. That makes it more awkward.',
      ],
    },
    {
      when: 'word:gap disclosed !offended|conceded',
      text: 'The gap’s there every morning, whatever we call it.',
    },
    {
      when: 'word:achievement !offended|conceded',
      text: 'My record’s all written down, if anyone wants it.',
    },
    {
      when: 'word:team !offended|conceded',
      text: 'I’ve no quarrel with the team. They’re why I like it here.',
    },
    { when: 'word:fairness !offended|conceded', text: 'Fair is all I’m after.' },
    { when: 'word:trust !offended|conceded', text: 'Trust comes from follow-through, in my experience.' },
  ],
  fallback: [
    '[She makes a note.] I’ve taken that in.',
    'I’ll think about where that leaves me.',
    'I’m not sure yet what that changes.',
    'I’ll put that with the rest.',
    '[She considers it.] We’ll see.',
    'I hear what you’re saying, for what it’s worth.',
    'I’m listening, and reserving judgement.',
    '[She taps her pen once.] I see.',
    'I’ll weigh that with everything else.',
    'I’ll give that some thought later.',
    'That’s gone in the notebook.',
    'I follow you, as far as that goes.',
    '[She studies you for a moment.] Hm.',
    'I won’t argue that point just now.',
    'I’ll take that as read.',
    'That may be so.',
    '[A small nod.] I’ve registered it.',
    'I’ll want to come back to that.',
    '[She writes a line.] Go on.',
    '[She turns a page.] Let’s keep going.',
    {
      when: 'conceded',
      text: [
        'I’m going by what you said about the money.',
        'As long as the pay moves, that’s fine by me.',
        'Noted. The money is the part I’ll be checking.',
      ],
    },
    {
      when: 'offended',
      text: [
        '[Without looking up.] Received.',
        'That doesn’t undo how you spoke to me.',
        'I’ve nothing to add to that. Not politely.',
      ],
    },
    {
      when: '!core !conceded',
      text: ['That isn’t an answer to my request.', 'I’m still waiting for the decision.'],
    },
    {
      when: 'core !yielded|conceded',
      text: [
        'Be that as it may, I’m on the same salary I walked in with.',
        'I hear that. It doesn’t change what I’m paid.',
      ],
    },
    { when: 'afterDisclosure', text: 'Well. Now you know what this is really about.' },
    {
      when: 'yielded',
      text: ['All right. I’ve made a note of that.', 'Fair enough. I’ll judge it by what happens next.'],
    },
    {
      when: 'concluded !conceded',
      text: ['Noted. I think we’ve covered it.', 'All right. We both know what happens next.'],
    },
  ],
};
