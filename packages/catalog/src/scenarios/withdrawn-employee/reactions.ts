import type { PersonaScript } from '@coach/engine/persona/personaSchema';

export const reactions: PersonaScript['reactions'] = {
  disclosure: [
    {
      asks: 'told',
      emotion: 'hurt',
      text: [
        '[A long pause.] The checkout redesign. I did six months of research. You gave it to Leah, and I found out from your group email.',
        '[He breathes out.] It’s the checkout redesign. Thought it was mine. Then your email went to the whole team, saying Leah had it. That’s how I heard.',
        'You gave the checkout redesign to Leah. [He looks up.] I read it in your group email. On the bus. Same as everyone else.',
        '[Quietly.] Checkout redesign. Six months I’d put in. It went to Leah, and you told me in a group email. Third bullet.',
      ],
    },
    {
      when: 'now:wasItMe',
      asks: 'told',
      emotion: 'hurt',
      text: '[He nods.] Sort of, yeah. You gave the checkout redesign to Leah. I’d put six months in. Found out from your group email.',
    },
    {
      when: 'now:askHome',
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
  ],
  yielding: [
    {
      when: '!disclosed',
      emotion: 'resigned',
      text: [
        '[He puts his bag down.] All right. I’m not fine.',
        '[He sighs.] I’ll stop saying fine. Something’s wrong.',
        'All right. There is something. You weren’t imagining it.',
        '[He stops looking at the door.] It’s not nothing. I’ll admit that.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'relieved',
      text: [
        '[He sits back.] I don’t want to stay like this. I’ll try.',
        '[His shoulders come down.] I’m done hiding, I think.',
        'I’d like to be back in it. Properly.',
        '[He puts his bag on the floor.] I’ll give it another go.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'relieved',
      text: [
        'So, {terms}. [He nods.] Thanks for asking.',
        'Right: {terms}. Most I’ve said in a month.',
        'So {terms}. [A small smile.] I can do that.',
        'Then {terms}. Glad you didn’t leave it.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'withdrawn',
      text: ['[He leaves, closing the door very quietly.]', 'I’ll be at my desk. [He goes.]'],
    },
    {
      when: 'said:promiseProject',
      emotion: 'guarded',
      text: 'I’ll wait for the announcement, then. [He goes.]',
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
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'guarded',
      text: [
        'So you’re letting it go?',
        'Meaning we leave it?',
        'You want to drop it, then?',
        'Is that us finished with it?',
      ],
    },
  ],
  concessionDenied: [
    'Oh. Misread you. [He stays seated.]',
    'Not that, then. My mistake.',
    'Right. Thought that was my way out.',
  ],
  retraction: [
    {
      emotion: 'surprised',
      text: [
        '[He stops, and sits back.] Thought we were done.',
        'Oh. You’re not leaving it after all.',
        '[He lets go of his bag.] Go on, then.',
      ],
    },
    {
      when: 'said:promiseProject',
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
        '[His face shuts.] Nothing to say to that.',
        'And I’m meant to open up. To that.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        '[He stares at the table and says nothing.]',
        'I’d like someone from HR here.',
        'Say what you like. I’ve stopped listening.',
        '[He writes down what you said, and the time.]',
        'I’m not answering that. Or the next one.',
        '[He puts his coat on.] Tell me when it’s over.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'withdrawn',
      text: [
        'Right. Not your concern. Got it.',
        '[He nods.] About what I expected.',
        'Won’t take up your time, then.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'hurt',
      text: ['That’s why I kept it to myself.', 'Sorry I mentioned it. [He means it.]'],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        '[He’s quiet a moment.] That stung. But all right.',
        'Thanks for taking it back.',
        'Heard the sorry. Give me a second.',
        '[He unfolds his arms, slowly.] Try again, then.',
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
    { when: 'concluded', text: '[A comfortable quiet, for once.]' },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        '[He blinks.] Not sure what to do with that.',
        'Bit random. [He waits.]',
        'Wouldn’t know about that.',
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
        'Nothing. Thinking out loud.',
        'Came out wrong. I’m just not saying much.',
        'Sorry. Mumbling. It’s been an odd month.',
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
        '[He thinks about it.] Don’t know how to answer that.',
        'Hard to say. [He shrugs.]',
        'Haven’t got a short answer to that.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        'Don’t know yet. Hadn’t thought past telling you.',
        '[He considers it.] Need to think about that one.',
        'Not sure. Ask me in a day or two.',
      ],
    },
  ],
  closedQuestion: [
    '[He half shrugs.] Couldn’t tell you.',
    'Not sure, honestly.',
    '[He tips his head, neither way.]',
    'Haven’t thought about it.',
  ],
  agreementCheck: [
    {
      when: '!yielded',
      text: ['I follow. Not sure beyond that.', '[A small nod.] Heard you, anyway.', 'Maybe. Not there yet.'],
    },
    { when: 'yielded', text: ['Yeah. That works for me.', 'Yeah. And not the “fine” kind.'] },
    { when: 'concluded', text: ['Agreed. Really.', 'Still yes. [He nods.]'] },
  ],
  empathy: [
    {
      when: '!disclosed',
      text: [
        '[He nods, not looking up.] A bit, yeah.',
        'Maybe. [His voice catches slightly.]',
        'Didn’t expect you to see that.',
      ],
    },
    { when: 'disclosed', text: ['Yeah. It’s been rough. Thanks.', 'Helps, hearing you say it.'] },
    { when: 'afterDisclosure', text: 'Yeah. It really did get to me.' },
  ],
  reflection: [
    'That’s about it. Yeah.',
    'Sounds worse said back.',
    '[He nods slowly.] You were listening.',
    'More or less what I meant.',
    { when: 'afterDisclosure', text: 'Yeah. That’s what happened.' },
  ],
  reassurance: [
    '[He nods, unsure.] I’d like to think so.',
    'Kind of you. We’ll see.',
    '[He loosens a little.] If you mean it.',
    { when: 'afterDisclosure', text: 'Hope so. Felt risky, saying it.' },
    { when: 'yielded', text: 'I think I believe you.' },
    { when: 'concluded', text: 'I know. I’m all right. Actually all right.' },
  ],
  thanks: [
    { when: '!disclosed', text: ['It was in the diary.', '[He nods.] No bother.'] },
    { when: 'disclosed', text: 'Sure. Thanks for sticking with it.' },
    { when: 'afterDisclosure', text: 'Well. You asked.' },
    { when: 'yielded', text: 'Thanks for noticing.' },
    { when: 'concluded', text: ['You too. Meant it.', 'No, thank you. [He nearly grins.]'] },
  ],
  praise: [
    '[He looks faintly surprised.] Thanks.',
    'Good of you to say.',
    'Not heard that in a while.',
    { when: 'yielded', text: 'Careful. I’ll start talking again.' },
    { when: 'concluded', text: '[He smiles at the floor.] Cheers.' },
  ],
  apology: [
    { when: '!disclosed', text: ['[He shrugs.] It’s all right.', 'Not sure which bit you’re sorry for.'] },
    { when: 'disclosed', text: ['Thanks. The sorry helps.', '[He nods.] I can tell you mean it.'] },
    { when: 'afterDisclosure', text: '[He swallows.] Thanks for saying sorry.' },
  ],
  ownership: [
    {
      when: '!disclosed',
      text: ['[He glances up.] Didn’t expect you to say that.', 'Big of you. [He’s listening now.]'],
    },
    { when: 'disclosed', text: ['At least you’re saying it was you.', 'Appreciate you not passing it on.'] },
  ],
  agenda: [
    {
      when: '!core',
      next: 'none',
      text: ['[He nods.] Go on, then.', 'Thought it might be something. I’m listening.'],
    },
    { when: 'core', text: ['We can talk about it. I suppose.', '[He nods.] If you want to go there.'] },
  ],
  refusal: [
    '[He takes that in.] You’re not budging.',
    'That’s a no. Right.',
    'Fair. Had to try.',
    { when: 'yielded', text: 'Fair enough. Rather know.' },
    { when: 'concluded', text: 'That’s all right. We’ve got enough.' },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'So it could get worse. I’d worked that out.',
        '[He nods.] Something has to change. I get that.',
        'I know where it leads.',
      ],
    },
  ],
  redirect: ['Back to me, then. [He sighs.]', 'Thought I’d got away with that.', 'All right. That, then.'],
  request: [
    { when: '!yielded', text: ['I can try. No promises.', '[He thinks.] Maybe. See how I go.'] },
    { when: 'yielded', text: 'Yeah. I can manage that.' },
    { when: 'concluded', text: 'That too. Sure.' },
  ],
  advice: [
    'Might try that. [He doesn’t write it down.]',
    'Probably sensible.',
    'I’ll think about it. Actually think.',
  ],
  offer: [
    { when: '!disclosed', text: ['Decent offer. Not sure it’s what’s needed.', 'Thanks. Maybe.'] },
    { when: 'disclosed', text: ['That might help. Yeah.', 'I’d take that. Thanks.'] },
  ],
  nextStep: [
    { when: '!yielded', text: ['If that’s the plan. [He nods.]', 'We can try that. See if it happens.'] },
    { when: 'yielded', text: ['Sounds like a plan. A real one.', 'Good. I’m in.'] },
    { when: 'concluded', text: ['I’ll look out for it.', 'Got it. I’ll be ready.'] },
  ],
  hedge: [
    'You sound less sure than me.',
    '[He waits for the rest of it.]',
    'Not sure what you’re telling me.',
    'That’s a lot of maybe.',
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
  ],
  blameShift: [
    'Someone else’s doing, then.',
    'Always comes from somewhere higher.',
    { when: 'disclosed', text: 'Still you who pressed send.' },
  ],
  agreement: [
    '[He nods back.]',
    'Huh. Thought you’d argue.',
    'We agree on that, then.',
    { when: 'yielded', text: 'Good. [He means it.]' },
    { when: 'concluded', text: 'Settled, then. [He picks up his mug.]' },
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
    { when: 'concluded', text: 'Yeah. That’s us, I think.' },
  ],
  greeting: [
    'Hi. [He stays on the edge of the chair.]',
    'Hello. [A brief nod.]',
    { when: 'core', text: 'Hi. Haven’t left.' },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'Oh. That’s it. Not sure why I came.',
        'Right. Thought you had something to say.',
        'Short meeting. [He hesitates at the door.]',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'withdrawn',
      text: [
        'Right. [He lingers a second.] Thought you might ask something else.',
        'That’s it, then. Nothing’s different.',
        '[He gets up slowly.] Nearly got somewhere.',
        'Bye, then. [He looks as if there was more.]',
      ],
    },
    {
      when: 'core !yielded said:followUp|said:tellFirst|said:nextProject|said:involveHim|said:creditPublicly|said:returnToReviews|said:bringIdeas',
      text: 'See you. We’ll see if anything comes of it.',
    },
    {
      when: 'core !yielded disclosed said:ownMistake|said:apologiseForIt|said:acknowledgeHurt|said:reflectEmail|said:withdrawalMakesSense',
      emotion: 'thoughtful',
      text: 'See you. Still a bit sore. Glad it’s said, though.',
    },
    { when: 'yielded', text: ['See you. Thanks for not leaving it.', 'Cheers. I’ll be around more.'] },
    {
      when: 'concluded',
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
      text: ['Know that email by heart.', 'One email. Silly how much it did.'],
    },
    { when: 'word:email !disclosed', text: 'I read all my emails. [He leaves it there.]' },
    { when: 'word:home', text: 'Home’s the good part.' },
    { when: 'word:overload', text: 'It’s not the amount of work.' },
    { when: 'word:upcoming', text: 'Haven’t been looking far ahead.' },
    { when: 'word:quitting', text: 'Haven’t gone anywhere yet.' },
    {
      when: 'word:feeling',
      text: ['Not great at the feelings part.', '[He nods.] There’s some of that about.'],
    },
    { when: 'word:trust', text: 'Trust’s slow. With me, anyway.' },
    { when: 'word:withdrawn', text: 'Quiet’s become a habit.' },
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
    'Could be. [He shifts.]',
    '[A small shrug.] Suppose.',
    'Hadn’t looked at it like that.',
    '[He taps his pen once.]',
    'Give me a second with that.',
    '[He frowns, not unkindly.]',
    'Right. [He chews his lip.]',
    'That’s one way to see it. Maybe.',
    '[He’s quiet, but he’s listening.]',
    'Taking it in.',
    '[He rubs his thumb along the table edge.]',
    'Huh. [He leaves it at that.]',
  ],
};
