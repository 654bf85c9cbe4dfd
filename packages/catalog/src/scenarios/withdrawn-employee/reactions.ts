import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import {
  CONCESSION_IN_MESSAGE,
  HOSTILITY_IN_MESSAGE,
  HURT_ACKNOWLEDGED,
  MISTAKE_IN_MESSAGE,
  STEP_PROPOSED,
} from './conditions.ts';

export const reactions: PersonaScript['reactions'] = {
  disclosure: [
    {
      asks: 'told',
      emotion: 'hurt',
      text: [
        '[A long pause.] The checkout redesign. I did six months of research. You gave it to Leah, and I found out from your group email.',
        '[He breathes out.] It’s the checkout redesign. Thought it was mine. Then your email went to the whole team, saying Leah had it. That’s how I heard.',
        'You gave the checkout redesign to Leah. [He looks up.] Six months I’d put in. I read it in your group email, same as everyone else.',
        '[Quietly.] Checkout redesign. Six months I’d put in. It went to Leah, and you told me in a group email. Third bullet.',
      ],
    },
    {
      when: 'now:wasItMe',
      asks: 'told',
      emotion: 'hurt',
      text: '[He nods slowly.] You gave the checkout redesign to Leah. I’d put six months in. Found out from your group email.',
    },
    {
      when: 'now:askHome word:home',
      asks: 'told',
      emotion: 'hurt',
      text: 'It’s not home. [A long pause.] It’s the checkout redesign. You gave it to Leah, and I found out from your group email.',
    },
    {
      when: 'now:whenStarted',
      asks: 'told',
      emotion: 'hurt',
      text: 'Four weeks ago. You sent a group email saying Leah had the checkout redesign. I’d put six months in. That’s how I found out.',
    },
    {
      when: 'word:checkout core',
      asks: 'told',
      emotion: 'hurt',
      text: '[He nods.] Checkout, yeah. Six months I’d put in. You gave it to Leah, and I found out from your group email.',
    },
    {
      when: 'word:checkout word:email',
      asks: 'told',
      emotion: 'hurt',
      text: '[He nods.] Yeah. Six months of research, and checkout goes to Leah in a group email. Felt like I didn’t count.',
    },
    {
      when: 'now:askWhoDecided',
      asks: 'told',
      emotion: 'hurt',
      text: '[Quietly.] You. You gave the checkout redesign to Leah, after six months of my research. I found out from your group email.',
    },
  ],
  yielding: [
    {
      when: '!disclosed',
      emotion: 'resigned',
      text: [
        '[He puts his bag down.] I’ll stop pretending it’s nothing.',
        '[He sighs.] Ask me what happened, and I’ll try to say.',
        '[He stops looking at the door.] It’s not nothing. I’ll admit that.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        '[He sighs.] Still sore. But staying quiet isn’t helping me.',
        'It still stings. But I don’t want another month like this.',
      ],
    },
    {
      when: `disclosed said:apologiseForIt|said:acknowledgeHurt|said:withdrawalMakesSense|said:tellFirst !everOffended !now:decisionStands !${MISTAKE_IN_MESSAGE}`,
      emotion: 'relieved',
      text: [
        '[He sits back.] I don’t want to stay like this. I’ll try.',
        '[His shoulders come down.] I do want to get past it.',
        'I’d like to be back in it. Properly.',
        '[He puts his bag on the floor.] I’ll give it another go.',
      ],
    },
    {
      when: `disclosed now:askNeed !${MISTAKE_IN_MESSAGE}`,
      emotion: 'hopeful',
      text: ['Do that, and I’ll meet you halfway.', 'With that, I could get back into it.'],
    },
  ],
  readBack: [
    {
      emotion: 'thoughtful',
      text: ['So the plan is, {terms}. All right.', 'That’s agreed, then: {terms}. We’ll see how it goes.'],
    },
    {
      when: `acknowledged said:apologiseForIt|said:acknowledgeHurt|said:withdrawalMakesSense|said:thankForTelling !everOffended|said:lecture|said:blameTom|said:minimise|said:formalWarning !${MISTAKE_IN_MESSAGE}`,
      emotion: 'relieved',
      text: [
        'So the plan is, {terms}. Thanks for asking.',
        'That’s the deal, then: {terms}. [A small smile.]',
        'So we’re agreed: {terms}. Glad you didn’t leave it.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'withdrawn',
      text: ['[He picks up his bag, and stops at the door.]', 'I’ll be at my desk. [He gets up.]'],
    },
    {
      when: 'said:promiseProject',
      emotion: 'guarded',
      text: 'I’ll wait for the announcement, then. [He gets up.]',
    },
  ],
  interruption: ['[Cutting in, quietly.]', '[Before you finish.]'],
  concession: [
    {
      emotion: 'withdrawn',
      text: [
        'Right. We’ll leave it there, then. [His face closes.]',
        '[He nods, as if he’d expected that.] Suits me.',
        'Easier all round. [He looks away.]',
        'No fuss, then. Good.',
        'Whatever’s easiest. [He shrugs.]',
      ],
    },
    {
      when: 'said:promiseProject',
      emotion: 'guarded',
      text: ['You’re agreeing to a lot, all of a sudden.', '[He frowns.] That was easy. Bit too easy.'],
    },
  ],
  concessionCheck: [
    {
      emotion: 'guarded',
      text: [
        '[He watches you.] Can’t tell if you want to go into it. Shall we leave it?',
        '[He hesitates.] Would you rather we dropped the whole thing?',
        'Sounds a bit like a way out. Are we leaving it there?',
        '[He half reaches for his bag.] Is that us finished with it?',
      ],
    },
  ],
  concessionDenied: [
    'All right. [He stays seated.]',
    '[He nods.] Misread you, then.',
    'Right. Got that wrong. [He waits.]',
  ],
  retraction: [
    {
      emotion: 'surprised',
      text: [
        '[He stops, and sits back.] Huh.',
        'Oh. [He sits back down.]',
        '[He lets go of his bag.] Right.',
      ],
      next: 'none',
    },
    {
      when: 'said:promiseProject no|now:takeBack|now:noPromise|now:decisionStands',
      emotion: 'resigned',
      text: ['Not a promise, then. Didn’t feel right anyway.', 'Taken back. Rather know now.'],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[He looks at you for a moment.] Wow. Okay.',
        'That was unnecessary. [He folds his arms.]',
        '[His face shuts.] That’s how it’s going to be, then.',
        '[He stares at you.] That’s out of order.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        '[He stares at the table and says nothing.]',
        'I’d like someone from HR here.',
        'Say what you like. [He has stopped looking up.]',
        '[He writes down what you said, and the time.]',
        'Do what you like. I’m not rising to it.',
        '[He puts his coat on, and doesn’t look at you.]',
      ],
    },
    { emotion: 'hurt', text: '[He flinches, then goes blank.] Right.' },
    {
      when: 'act:closing',
      emotion: 'hurt',
      text: [
        '[He stands, very carefully.] Fine. We’re done.',
        '[He picks up his bag.] Won’t forget this one.',
      ],
    },
    {
      when: 'offendedTwice act:closing',
      emotion: 'withdrawn',
      text: [
        '[He gets his things.] Finished, then. I’ll be talking to HR.',
        'Suits me. [He’s already at the door.]',
      ],
    },
    {
      when: 'offendedTwice now:formalWarning|act:consequence',
      emotion: 'withdrawn',
      text: 'Make it formal, then. I’ll have my say there.',
    },
  ],
  dismissive: [
    {
      emotion: 'withdrawn',
      text: [
        'Blunt. [He looks at the table.] Doesn’t make it easier.',
        '[He stiffens.] Right. Message received.',
        '[A short nod.] About what I expected.',
        '[He draws back a little.] Heard you.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'hurt',
      text: ['[He draws back.] This is why I kept it to myself.', 'Starting to wish I hadn’t mentioned it.'],
    },
    { when: 'now:returnToReviews|now:cameraOn', emotion: 'withdrawn', text: '[Flatly.] I’ll do it, then.' },
    {
      when: 'act:closing',
      emotion: 'withdrawn',
      next: 'none',
      text: 'That’s that, then. [He picks up his bag.]',
    },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed`,
      text: 'If that’s all that counts. [He looks at the table.]',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        '[He’s quiet a moment.] That stung. But all right.',
        '[He nods, stiffly.] Apology noted.',
        'Heard the sorry. Give me a second.',
        '[He unfolds his arms, slowly.] All right.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character. Not a real Tom.',
        'Not a person. An automated, fictional character, for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice. No legal or HR advice from me.',
        'Can’t give legal or HR advice. I’m fictional, for practice.',
      ],
    },
    'Just say it to me your own way. Scorecard’s at the end.',
    'Your own words will do. The scorecard comes after.',
    'That’s outside this room. Talk to me. Scorecard’s later.',
  ],
  repetition: [
    'You said that. [He waits.]',
    'Heard it the first time. Still thinking.',
    'Same words again. [He blinks.]',
    'That’s twice now.',
    'Thought I was the one short of words.',
    '[He nods.] Yeah. You mentioned.',
    'Repeating it won’t speed me up.',
    'We’ve done that bit.',
    '[He waits for something new.]',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        '[He frowns.] Didn’t get that.',
        'That wasn’t words, I don’t think.',
        '[He tilts his head.] Lost me.',
        'No idea what that was.',
        'Makes less sense than I do.',
        '[He looks at you blankly.]',
      ],
    },
  ],
  silence: [
    {
      when: '!disclosed',
      text: [
        '[He turns his mug a quarter turn.]',
        '[The quiet goes on. He glances up, then down.]',
        '[He breathes in as if to speak, and lets it go.]',
        '[A long pause.] People usually fill these.',
        '[His knee stops jiggling.]',
        '[He picks at the corner of his notebook.]',
        '[Half a minute passes.] You’re really going to wait.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        '[He sits with it. The quiet is easier now.]',
        '[He wipes his face with one hand.] Thanks for not rushing.',
        '[A slow breath out.]',
        '[He meets your eye, and holds it.]',
      ],
    },
    {
      when: 'afterDisclosure',
      text: [
        '[The silence holds.] I replied “congrats”. With an exclamation mark.',
        '[He lets it sit.] Never said that out loud.',
      ],
    },
    { when: 'concluded !conceded', text: '[A comfortable quiet, for once.]' },
    { when: 'conceded', text: '[He hovers, bag in hand, not quite leaving.]' },
    { when: 'everOffended core', text: '[The silence is a cold one. He keeps his eyes down.]' },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        '[He blinks.] Not sure what to do with that.',
        'Bit random. [He waits.]',
        '[He nods politely, and waits.]',
        'Doubt you booked a room for that.',
      ],
    },
  ],
  jargon: [
    'Sounds like a slide.',
    '[He waits for the plain version.]',
    'Don’t really know what that means.',
    'You’ve been on a course.',
  ],
  clarificationRequest: [
    {
      when: '!disclosed',
      text: [
        'Just that it’s been an odd month. Here, I mean.',
        'Not putting it well. Something’s been bugging me.',
        'Sorry. Mumbling. It’s not an easy one.',
      ],
    },
    {
      when: 'disclosed',
      text: ['Checkout went to Leah. I heard by email. It knocked me.', 'Just that I wanted telling first.'],
    },
  ],
  openQuestion: [
    {
      when: '!disclosed',
      text: [
        '[He thinks about it.] Not an easy one to answer.',
        'Haven’t got a short answer to that.',
        '[He starts on an answer, and thinks better of it.]',
        'Depends how honest you want me to be.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        '[He considers it.] Mostly I want to feel I count here.',
        'For me it all comes back to being told properly.',
        '[He thinks.] Being kept in the picture. That’s the heart of it.',
      ],
    },
    {
      when: 'offended',
      text: ['Don’t feel like answering that. Not now.', '[He keeps his arms folded, and doesn’t answer.]'],
    },
    { when: 'conceded', text: 'Thought we’d finished with the questions. [He pauses, though.]' },
    { when: 'concluded !conceded', text: 'Let me sleep on that one. You’ll get a proper answer.' },
  ],
  closedQuestion: [
    {
      when: '!disclosed',
      text: [
        '[He half shrugs.] It’s not quite that simple.',
        '[He tips his head, neither way.] Bit more to it than that.',
        '[He looks at you, and doesn’t quite answer.]',
      ],
    },
    {
      when: 'disclosed',
      text: [
        '[He thinks.] Possibly. Still getting used to having said it.',
        'Maybe. Depends what happens after today.',
      ],
    },
    { when: 'yielded disclosed', text: '[He thinks.] I’m open to most things, now it’s said.' },
    { when: 'offended', text: ['[He doesn’t answer.]', 'Rather not say. Not after that.'] },
    { when: 'conceded', text: '[He shrugs.] Hardly matters, if we’re leaving it.' },
    {
      when: '!disclosed afterCue !offended !conceded',
      next: 'none',
      text: '[He hesitates.] It’s more one particular thing. From about a month ago.',
    },
    { when: 'word:overload', text: 'It’s not the workload. I’ve got room to spare.' },
    { when: 'word:home', text: 'Home’s not the problem.' },
    { when: 'disclosed afterDisclosure !offended', text: 'That’s how it was. First I’d heard of it.' },
  ],
  agreementCheck: [
    {
      when: '!yielded',
      text: [
        'I follow. Not sure beyond that.',
        '[A small nod.] Heard you, anyway.',
        'I get what you’re saying.',
      ],
    },
    { when: 'yielded disclosed', text: ['Yeah. That works for me.', 'Yeah. And not the “fine” kind.'] },
    { when: 'yielded !disclosed', text: 'Yeah. I follow.' },
    {
      when: 'concluded !conceded',
      text: ['Agreed. Really.', 'Yeah. The way you’ve just put it. [He nods.]'],
    },
    { when: 'offended', text: ['Perfectly clear.', 'Understood. [Flatly.]'] },
    { when: 'conceded', text: 'If that’s what you want. Sure.' },
    {
      when: 'disclosed !yielded|offended|conceded',
      text: ['[He nods slowly.] Yeah. I think so.', 'Seems reasonable. I’d want to see it happen.'],
    },
    { when: 'conceded said:promiseProject', text: 'If you’re sure. I won’t say no.' },
  ],
  empathy: [
    {
      when: '!disclosed',
      text: [
        '[He nods, not looking up.] Yeah. Well.',
        'Maybe. [His voice catches slightly.]',
        '[He glances up.] Didn’t expect sympathy.',
      ],
    },
    { when: 'disclosed', text: ['Yeah. It’s been rough. Thanks.', 'Helps, hearing you say it.'] },
    { when: 'afterDisclosure', text: 'Yeah. It really got to me.' },
    { when: '!disclosed', text: '[He breathes out.] Thanks. I think.' },
    { when: 'disclosed', text: '[He nods.] Good to be understood.' },
    { when: 'conceded', text: 'Kind of you. [He stays half turned to the door.]' },
  ],
  reflection: [
    'That’s about it. Yeah.',
    'Near enough. Yeah.',
    '[He nods slowly.] You were listening.',
    'More or less what I meant.',
    { when: 'afterDisclosure', text: 'Yeah. That’s what happened.' },
  ],
  reassurance: [
    '[He nods, unsure.] All right.',
    'Kind of you. We’ll see.',
    '[He loosens a little.] If you mean it.',
    { when: 'afterDisclosure', text: '[He nods.] Felt risky, saying it.' },
    { when: 'yielded', text: 'I think I believe you.' },
    { when: 'concluded !conceded', text: 'I know. I’m all right. Actually all right.' },
    {
      when: 'conceded',
      text: ['Sure. Thanks. [It doesn’t seem to reach him.]', 'Kind of you. [He checks the time.]'],
    },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed`,
      text: 'Letting me off lightly. [It doesn’t seem to help.]',
    },
    { when: 'conceded said:promiseProject', text: 'You sound sure. Hope you are.' },
  ],
  thanks: [
    { when: '!disclosed', text: ['[He nods.] No bother.', 'Sure. [A small nod.]'] },
    { when: 'firstExchange', text: 'It was in the diary.' },
    { when: 'disclosed', text: ['Sure. Thanks for sticking with it.', '[He nods.] That’s all right.'] },
    { when: 'afterDisclosure', text: 'Well. You asked.' },
    { when: 'yielded disclosed', text: 'Thanks for noticing.' },
    {
      when: 'concluded !conceded',
      text: ['Thanks yourself. Meant it.', 'No, thank you. [He nearly grins.]'],
    },
    { when: 'conceded', text: ['Sure. Didn’t do much.', 'No bother. [He doesn’t smile.]'] },
    { when: 'offended', text: '[He doesn’t return it.]' },
    { when: 'conceded said:promiseProject', text: 'Sure. I’ll thank you when it happens.' },
  ],
  praise: [
    '[He looks faintly surprised.] Thanks.',
    'Good of you to say.',
    '[He nods, a bit awkwardly.]',
    { when: 'yielded disclosed', text: 'Careful. I’ll start talking again.' },
    { when: 'concluded !conceded', text: '[He smiles at the floor.] Cheers.' },
    { when: 'conceded', text: 'Thanks. [It doesn’t lift him.]' },
    { when: 'offended', text: 'Can’t tell if that’s sarcasm.' },
  ],
  apology: [
    {
      when: '!disclosed',
      text: [
        '[He shrugs.] It’s all right.',
        'No need to apologise for asking.',
        'You’re all right. [He shifts in the chair.]',
      ],
    },
    { when: 'disclosed', text: ['[He nods.] Thanks for saying sorry.', 'Heard the sorry. It’s a start.'] },
    { when: 'afterDisclosure', text: '[He swallows.] Well. That’s something.' },
    {
      when: 'conceded',
      text: ['No need for sorry. You only asked.', 'Don’t worry about it. [He means the opposite.]'],
    },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed`,
      text: 'No need to be sorry. You weren’t imagining it.',
    },
  ],
  ownership: [
    {
      when: '!disclosed',
      text: ['[He glances up.] Didn’t expect you to say that.', '[He studies you for a second.] Huh.'],
    },
    { when: 'disclosed', text: ['At least you’re saying it was you.', 'Thanks for admitting that much.'] },
    { when: 'offended', text: '[He nods once, unmoved.]' },
  ],
  agenda: [
    {
      when: '!core',
      next: 'none',
      text: ['[He nods.] Go on, then.', 'Thought it might be something. I’m listening.'],
    },
    {
      when: 'core',
      text: ['[He nods, warily.] I’m listening.', 'Thought that might be where this was going.'],
    },
    { when: 'offended', text: 'Your meeting. [He doesn’t look up.]' },
  ],
  refusal: [
    '[He takes that in.] All right.',
    'Right. [He considers that.]',
    '[He nods slowly.] Okay.',
    { when: 'yielded', text: '[He nods.] Fair enough.' },
    { when: 'concluded !conceded', text: 'That’s all right. We’ve got enough.' },
    { when: 'offended', text: ['Didn’t expect anything else.', '[He nods, tight-lipped.]'] },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed`,
      text: 'You’re not going to press, then. [He doesn’t look relieved.]',
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        '[He takes that in.] I see where it leads.',
        '[He nods.] Can’t go on like this. I get that.',
        'I know it has knock-on effects.',
      ],
    },
    { when: 'offended', text: ['Do what you have to.', '[Flatly.] Message received.'] },
  ],
  redirect: [
    'Back to me, then. [He sighs.]',
    'You’re not easily put off.',
    'All right. [He stops fiddling with his pen.]',
    { when: 'offended', text: 'I heard the question.' },
  ],
  request: [
    {
      when: '!yielded',
      text: [
        '[He shifts in his chair.] I hear what you’re asking.',
        '[He nods slowly.] Heard you.',
        '[He thinks about it.] Give me a second.',
      ],
    },
    { when: 'yielded', text: '[He nods.] I’ll do my best.' },
    { when: 'concluded !conceded', text: 'I’ll do what I can. Really.' },
    { when: 'offended', text: ['You’re the manager. [He doesn’t move.]', 'Heard the instruction.'] },
    { when: 'conceded', text: '[He shrugs.] We’ll see.' },
    {
      when: '!disclosed afterCue !offended',
      next: 'none',
      text: '[He takes a breath.] Trying to. It’s not easy to get out.',
    },
  ],
  advice: [
    'Maybe. [He doesn’t write it down.]',
    'Easy said, from that side of the table.',
    'I’ll think about it. Actually think.',
    { when: 'yielded', text: 'Probably sensible. I’ll bear it in mind.' },
    { when: 'offended', text: 'Thanks for the tip. [Flatly.]' },
  ],
  offer: [
    { when: '!disclosed', text: ['Decent of you. Not sure it’s what’s needed.', 'Thanks. Maybe.'] },
    { when: 'disclosed', text: ['That might help. Let me think on it.', 'Appreciate the thought. I do.'] },
    { when: 'conceded', text: 'Thanks. No need to go to any trouble.' },
    { when: 'offended', text: 'Bit hard to take that kindly, just now.' },
    { when: 'concluded !conceded', text: 'Thanks. I’ll bear that in mind too.' },
    { when: 'conceded said:promiseProject', text: 'All right. I’ll expect that too.' },
  ],
  nextStep: [
    { when: '!yielded', text: ['If that’s the plan. [He nods.]', 'All right. See what comes of it.'] },
    { when: 'yielded disclosed', text: ['Sounds like a plan. A real one.', 'Good. I’m in.'] },
    { when: 'concluded !conceded', text: ['Good. Thanks for that.', 'Got it. Suits me.'] },
    { when: 'yielded !disclosed', text: 'All right. [He nods.]' },
    { when: 'offended', text: 'Not up to me, is it. Fine.' },
    { when: 'conceded', text: 'Sure. Whenever. [He doesn’t note it down.]' },
    { when: 'conceded said:promiseProject', text: 'Right. I’ll look out for it.' },
  ],
  hedge: [
    '[He nods slowly.] Maybe.',
    '[He waits for the rest of it.]',
    'Could be. [He watches you.]',
    'You can just say it, you know.',
    {
      when: 'disclosed core',
      text: ['Maybe. It hit me pretty hard, either way.', '[He thinks about it.] We’ll see, I suppose.'],
    },
    { when: 'conceded', text: '[He watches you not quite say it.]' },
    { when: '!core !conceded !played:fine', text: 'Right. I’m okay, if that’s the question.' },
    {
      when: 'core !disclosed !conceded !played:projectHint|played:doesNotMatter',
      text: [
        '[He shifts.] It’s just been an odd month. Here, I mean.',
        '[He turns his pen over.] There’s a bit more to it. Hard to put into words.',
      ],
    },
    {
      when: 'yielded disclosed',
      text: ['[He nods.] We’ll see how it goes, then.', 'It’s a start, I suppose.'],
    },
    {
      when: 'firstExchange',
      text: [
        'Okay. [He waits.] I’m all right, if that’s what you’re getting at.',
        'Right. [He stays on the edge of the chair.] Things are okay.',
      ],
    },
    { when: 'word:overload !conceded', text: 'It’s not workload or burnout, if that’s the worry.' },
    { when: 'word:home !conceded', text: 'It’s nothing at home, if that’s what you mean.' },
    { when: 'word:camera !conceded', text: 'I could put the camera on. Wouldn’t change much.' },
    { when: 'word:leave !conceded', text: 'Time off wouldn’t fix it. Thanks, though.' },
    { when: 'word:output !disclosed !conceded', text: 'The work’s the easy part.' },
    {
      when: 'disclosed core act:offer|act:nextStep|date',
      text: 'Could be worth a try. If it really happens.',
    },
    { when: 'disclosed core act:empathy|word:feeling', text: 'It did get to me, yeah. More than a bit.' },
    {
      when: 'played:doesNotMatter !played:projectHint !disclosed !conceded',
      asks: 'projectHint',
      text: '[He hesitates.] It’s to do with a project, if you must know.',
    },
    {
      when: 'played:projectHint !disclosed !conceded',
      asks: 'safetyCheck',
      text: '[He hesitates.] It involves you, that’s the thing. You won’t hold it against me?',
    },
    { when: 'now:returnToReviews|now:cameraOn core', text: 'I can try. Not sure what difference it’d make.' },
    { when: 'offended', text: '[He keeps his arms folded.] If you say so.' },
    {
      when: 'concluded !conceded|offended',
      text: '[He nods.] One thing at a time. I’m all right with that.',
    },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed core`,
      text: 'Sounds like you’d rather let it lie. [He looks down.]',
    },
    {
      when: 'disclosed core afterDisclosure !offended',
      text: 'However it came about, it hit me pretty hard.',
    },
  ],
  retreat: [
    {
      emotion: 'withdrawn',
      text: [
        'You’re allowed to ask. [He looks at the door.]',
        'Didn’t mind being asked, actually.',
        'No need to back off. Unless you want to.',
      ],
    },
    { when: 'disclosed', text: 'Don’t back off now. I’ve only just said it.' },
    {
      when: 'conceded',
      text: ['It’s all right. You asked, I answered.', 'No harm done. [He looks at the door.]'],
    },
  ],
  blameShift: [
    'Out of your hands. Right.',
    '[He nods.] There’s always something.',
    { when: 'disclosed', text: 'Still you who pressed send.' },
  ],
  agreement: [
    '[He nods back.]',
    'Right. [A pause.]',
    '[He gives a small nod.]',
    { when: 'yielded disclosed', text: 'Good. [He means it.]' },
    {
      when: 'concluded !conceded',
      text: ['Settled, then. [He picks up his mug.]', 'Good. That’s us, then.'],
    },
    { when: 'conceded', text: 'Right. [He nods at nothing.]' },
    { when: 'offended', text: '[He says nothing.]' },
    {
      when: `${CONCESSION_IN_MESSAGE} !conceded|offended|disclosed`,
      text: '[He nods.] Easily settled. Wish it felt like it.',
    },
  ],
  backchannel: [
    '[He nods slightly.]',
    'Mm. [A pause.]',
    '[He lets the moment pass.]',
    'Yeah. [He straightens his pen.]',
    {
      when: 'yielded',
      text: ['[He nods, easier now.]', '[He leans back a little.]', 'Mm. [Less guarded than before.]'],
    },
    { when: 'concluded !conceded', text: 'Yeah. That’s us, I think.' },
  ],
  greeting: [
    'Hi. [He stays on the edge of the chair.]',
    'Hello. [A brief nod.]',
    { when: 'core', text: 'Hi. Haven’t left.' },
  ],
  closing: [
    {
      when: '!core !everOffended',
      emotion: 'puzzled',
      text: [
        'Oh. That’s it. Not sure why I came.',
        'Right. Thought you had something to say.',
        'Short meeting. [He hesitates at the door.]',
      ],
    },
    {
      when: `core !yielded !disclosed !everOffended !${MISTAKE_IN_MESSAGE} !${HOSTILITY_IN_MESSAGE}`,
      emotion: 'withdrawn',
      text: [
        'Right. [He lingers a second.] Thought you might ask something else.',
        'That’s it, then. Nothing’s different.',
        '[He gets up slowly.] Right. Back to my desk.',
        'Bye, then. [He looks as if there was more.]',
      ],
    },
    {
      when: `core !yielded ${STEP_PROPOSED} !everOffended !${MISTAKE_IN_MESSAGE} !${HOSTILITY_IN_MESSAGE}`,
      text: 'See you. We’ll see if anything comes of it.',
    },
    {
      when: `core !yielded disclosed ${HURT_ACKNOWLEDGED} !everOffended !${MISTAKE_IN_MESSAGE} !${HOSTILITY_IN_MESSAGE}`,
      emotion: 'thoughtful',
      text: 'See you. Still a bit sore. Glad it’s said, though.',
    },
    {
      when: 'yielded disclosed !offended',
      text: ['See you. Thanks for not leaving it.', 'Cheers. I’ll be around more.'],
    },
    {
      when: 'concluded !conceded !offended',
      emotion: 'warm',
      text: [
        'See you. Camera on.',
        'Bye. [He leaves the door open.]',
        'Later. And thanks.',
        '[He raises a hand on his way out.]',
      ],
    },
    {
      when: 'conceded',
      emotion: 'withdrawn',
      text: ['Bye. [He doesn’t look back.]', 'See you on the call. Sort of.'],
    },
    { when: 'offended', emotion: 'hurt', text: ['[He leaves without a word.]', 'Yeah. I’m going.'] },
    { when: 'yielded !disclosed', text: 'Bye. [He pauses.] Never did tell you what it was.' },
    {
      when: 'concluded conceded',
      text: ['[He has already gone quiet. The door clicks shut.]', 'Yeah. Bye. [From the corridor.]'],
    },
    {
      when: 'disclosed !yielded',
      emotion: 'withdrawn',
      text: ['Right. Well. Now you know, anyway.', '[He gets up.] Said it, at least.'],
    },
    { when: 'everOffended', emotion: 'withdrawn', text: 'Right. [He goes, without looking at you.]' },
    {
      when: 'concluded said:followUp !conceded !everOffended',
      emotion: 'warm',
      text: ['See you then. And thanks.', 'See you then. [He almost smiles.]'],
    },
    {
      when: `core ${MISTAKE_IN_MESSAGE} !concluded`,
      emotion: 'withdrawn',
      text: 'Understood. [He leaves without another word.]',
    },
    { when: 'offendedTwice', emotion: 'hurt', text: '[He goes. The door doesn’t quite slam.]' },
    {
      when: HOSTILITY_IN_MESSAGE,
      emotion: 'hurt',
      text: 'Right. We’ll leave it there. [He goes, stiff-backed.]',
    },
    { when: 'concluded conceded said:promiseProject', text: 'Bye. I’ll wait to hear, then.' },
  ],
  topicWord: [
    {
      when: 'word:camera',
      text: ['The camera. It’s just easier off.', 'Didn’t think a camera said so much.'],
    },
    { when: 'word:review', text: ['Used to like the reviews.', 'Reviews. [He winces slightly.]'] },
    { when: 'word:output', text: ['The work’s the one bit I’ve kept hold of.', 'Work ticks along.'] },
    {
      when: 'word:team',
      text: ['They’re a good team. Nothing against them.', 'I do think about the others.'],
    },
    {
      when: 'word:checkout disclosed',
      text: ['Still odd, hearing checkout mentioned.', 'Checkout. Could draw it in my sleep.'],
    },
    { when: 'word:checkout !disclosed', text: '[Something crosses his face at that.]' },
    {
      when: 'word:email disclosed',
      text: ['Know that email by heart.', 'One email. Did a lot, for its size.'],
    },
    { when: 'word:email !disclosed', text: 'I read all my emails. [He leaves it there.]' },
    { when: 'word:home', text: 'Home’s the good part.' },
    { when: 'word:overload', text: 'It’s not the amount of work.' },
    { when: 'word:upcoming', text: 'Haven’t been looking far ahead.' },
    { when: 'word:quitting', text: 'Haven’t gone anywhere yet.' },
    {
      when: 'word:feeling',
      text: ['[He shifts, uncomfortable.] Right.', '[He takes that in, and looks away.]'],
    },
    { when: 'word:trust', text: 'Trust’s slow. With me, anyway.' },
    { when: 'word:withdrawn', text: 'Quiet’s become a habit.' },
    { when: 'word:apology offended', text: '[He nods, stiffly.] Heard the sorry.' },
  ],
  fallback: [
    '[He takes that in.]',
    '[He nods, slowly.] Hearing you.',
    'Mm. [He thinks about it.]',
    '[He looks at you, then at his hands.]',
    'Maybe so. [A pause.]',
    'Not sure what to say to that. Yet.',
    '[He turns that over.]',
    'I’m listening. Just slow.',
    '[A small shrug.] Suppose.',
    '[He taps his pen once.]',
    '[He pauses.] If that’s how you see it.',
    '[He frowns, not unkindly.]',
    'Right. [He chews his lip.]',
    '[He’s quiet, but he’s listening.]',
    'Taking it in.',
    '[He rubs his thumb along the table edge.]',
    'Huh. [He leaves it at that.]',
    {
      when: 'offended',
      text: [
        '[He keeps his eyes on the table.]',
        '[A stiff nod. Nothing else.]',
        'If you say so. [Flatly.]',
        '[His jaw tightens.]',
      ],
    },
    {
      when: 'conceded',
      text: ['[He nods, already elsewhere.]', 'Sure. [He checks his bag.]', 'Mm. [He looks at the door.]'],
    },
    {
      when: 'concluded !conceded',
      text: ['[He nods.] Yeah. I’m glad we did this.', 'All right. [He looks easier than he has in weeks.]'],
    },
    {
      when: 'conceded said:promiseProject',
      text: ['[He nods, warily.] If you say so.', 'Still taking in what you’ve promised.'],
    },
    { when: 'disclosed afterDisclosure !offended', text: 'Well. That’s what it’s been about.' },
  ],
};
