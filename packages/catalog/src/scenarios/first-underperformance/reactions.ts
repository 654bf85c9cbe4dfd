import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[Jamie goes scarlet.] Okay. I never did the product training. I was off ill, nobody noticed, and I’ve been too embarrassed to ask. I’ve been guessing from old tickets for six months.',
        '[All in one breath.] The thing is, I missed the product training. I was poorly that week, and then it felt too late and too embarrassing to ask. I don’t really know how half of it works.',
        '[The smile finally goes.] I have to tell you something. I missed the product training when I started. I was too embarrassed to say, so I look everything up, and when I can’t find it I guess.',
      ],
    },
    {
      when: 'said:offerTraining',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] That training wouldn’t be a refresher. I missed the product course when I started, and I’ve been too embarrassed to ask. I’ve been guessing ever since.',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[Jamie puts the pen down.] No more bright sides. My work’s below standard, and I want to fix it.',
        '[A big breath.] I’ll stop wriggling. I’m not doing well enough, and that has to change.',
        'I came in thinking I was top of the class, and I’m behind. I do get it now.',
      ],
    },
    {
      when: 'said:setTarget !now:setTarget',
      emotion: 'resigned',
      text: [
        '[Jamie nods slowly.] I’m below standard. I believe you now, and I’ll take on that target.',
        '[A big breath.] No more wriggling. I’m behind, and I’m saying yes to the target.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'hopeful',
      text: [
        'So, from my notes: {terms}. Not the chat I expected, but thank you.',
        'Let me check I’ve got it: {terms}. Right. Sleeves up.',
        '[Jamie reads from the notebook.] So {terms}. I’m glad you told me.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Well, this has been lovely. I’m off to ring my nan and tell her I’m smashing it!',
        '[Jamie bounces up.] Best review ever. Back to my tickets, nice and steady!',
      ],
    },
  ],
  interruption: ['[Bubbling over you.]', '[Hopping in.] Sorry, sorry.', '[Before you reach the end.]'],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Oh, phew. So I’m doing all right after all!',
        'Lovely! Then there’s nothing to fret about.',
        '[Jamie brightens.] That’s more like the chat I was expecting.',
        'Yay. I’m putting a smiley next to that.',
        'Brill! It just keeps getting nicer.',
        'Aw, thank you. I feel ten feet tall.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Ooh. Does that mean I’m doing fine, really?',
        'So I can stop worrying about it?',
        'Wait, are you saying I can carry on as I am?',
        'So it’s all okay after all?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'Right. Sorry. I can find good news in anything.',
        'Okay. That was me running off with it.',
        'Thought not. Worth a try.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'Oh. But you just let me think it was all fine.',
        '[Jamie’s face falls.] I’d already cheered up. Now I’ve got to un-cheer.',
        'So the good news is off. That’s a bit of a rollercoaster.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[Jamie recoils.] That was really unkind.',
        'I don’t think I deserved that.',
        'Oh. Nobody’s ever spoken to me like that at work.',
        'That hurt. I expect it was meant to.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'I’d like to stop now, please.',
        '[Jamie stares at the notebook, chin wobbling.]',
        'I can’t take anything in while you’re being like this.',
        'I think I want someone else in the room.',
        'I used to look forward to coming in.',
        '[Jamie wipes an eye with a yellow sleeve.]',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Oh. Okay. It matters quite a lot to me, that’s all.',
        '[Jamie shrinks a little.] Sorry for going on.',
        'That was a bit chilly.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'withdrawn',
      text: 'That was my biggest secret, and it just sort of bounced off.',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Thank you. It did hurt, but I’m no good at grudges.',
        'Okay. Apology accepted. Gently from here, please.',
        '[A small sniff.] All right. Fresh page.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'Jamie’s a fictional, automated practice character, so there’s no real person here. Carry on whenever you like.',
        'I’m not a real person, just an automated, fictional Jamie to practise on.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'I’m a fictional support agent, so I can’t give legal or HR advice. Someone qualified can.',
        'This is only made-up practice, and nothing I say is legal or HR advice.',
      ],
    },
    'That one’s outside our little meeting. Talk to me your own way, and the scorecard comes after.',
    'I can’t see any of that from in here. Your scorecard turns up when we finish.',
  ],
  repetition: [
    'You said that one already, exactly like that.',
    'Ooh, déjà vu.',
    'I’ve got that written down from last time.',
    'Same again. I did hear, promise.',
    'That’s like one of our canned replies.',
    'I could do that one as karaoke now.',
    'We seem to be stuck on a loop.',
    'It’s in the notebook twice now.',
    'Still heard it.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'Sorry, that sounded like a cat on a keyboard.',
        'I didn’t catch a single word of that.',
        'Nope, that one’s gone right past me.',
        'That came out all scrambled.',
        'If that was a ticket, I’d be asking for more details.',
      ],
    },
  ],
  silence: [
    {
      when: '!core',
      text: [
        '[Jamie waits, beaming.]',
        'Ooh, a dramatic pause. Like on the baking programmes.',
        '[Jamie jiggles a foot.] The suspense!',
      ],
    },
    {
      when: 'core',
      emotion: 'withdrawn',
      text: [
        '[Jamie colours in the corner of a page.]',
        '[A long breath.] Sorry. I’m not used to being the quiet one.',
        '[Jamie nods, blinking a lot.]',
        'Thanks. It’s going in, slowly.',
      ],
    },
    {
      when: 'core disclosed',
      emotion: 'relieved',
      text: '[Jamie’s shoulders come down an inch.] It’s nice, not bluffing.',
    },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'Ooh, normally I’d natter about that for an hour.',
        'Save that one for the kitchen, I want to hear it.',
        'That’s a bit of a swerve, even by my standards.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'puzzled',
      text: [
        'That sounds lovely. I’ve no idea what it means.',
        'I’m nodding, but I couldn’t tell you what at.',
        'I think I’ve seen that on a mug.',
        'I can’t tell if that’s a well done or a telling-off.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: [
        'I just mean I’d love to know how I’m doing. And about senior, if it’s going.',
        'Only that I’m hoping it’s good news!',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Sorry, I’m burbling. I’m hoping it’s not as bad as it sounds.',
        'I mean I thought I was doing well, and I’m struggling to swap that round.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'embarrassed',
      text: 'Just that I find the product harder than I let on.',
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: 'The product course for new starters. I never went, and I never told anyone.',
    },
    { when: 'yielded', text: 'I just want to be sure what happens from here.' },
  ],
  openQuestion: [
    'Ooh. I don’t know, actually. I’ve never thought about it.',
    'I haven’t got a good answer to that one yet.',
    'I’d have to have a proper think about that.',
    'My mind’s gone completely blank, sorry.',
  ],
  closedQuestion: [
    'I’m honestly not sure.',
    'Maybe. I wouldn’t like to swear to it.',
    'I don’t know, and I’d better not guess.',
    'Hard to say, off the top of my head.',
  ],
  agreementCheck: [
    { when: '!core', text: 'I think so! I’m not totally sure what to, mind.' },
    {
      when: 'core !yielded',
      text: [
        'I follow. I’m just not quite ready for it to be true.',
        'It makes sense in my head. The rest of me’s lagging.',
        'Sort of. I’m getting there.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: ['Yes. I’m in.', 'That’s fair, yes.', 'It’s a yes from me, and not just a polite one.'],
    },
  ],
  empathy: [
    { when: '!core', emotion: 'puzzled', text: 'That’s sweet, but I’m fine! I think I’m fine.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'Thanks. Careful, I cry at adverts.',
        'It’s not the nicest feeling. Thank you for seeing that.',
        '[A wobbly smile.] That helps a bit.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'It’s been rotten, honestly. Thanks for being kind about it.',
    },
  ],
  reflection: [
    'That’s pretty much it.',
    'You’ve put it better than I did.',
    'That’s how it feels from my desk, anyway.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'That’s my deep dark secret, yep.' },
  ],
  reassurance: [
    { when: '!core', text: 'Oh, I wasn’t worried! Not till you said that.' },
    {
      when: 'core',
      text: [
        'Thanks. I’ll try and let that in.',
        'Okay. That takes the edge off a bit.',
        'I needed that, thank you.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'Really. Oh. I thought it’d be so much worse than this.',
    },
  ],
  thanks: [
    { when: '!core', text: ['Any time!', 'You’re very welcome!'] },
    {
      when: 'core !yielded',
      text: ['That’s okay. I’m doing my best here.', '[A small nod.] You’re welcome, I think.'],
    },
    { when: 'afterDisclosure', text: 'It was going to burst out sooner or later.' },
    { when: 'yielded', emotion: 'warm', text: ['Thank you, too. Truly.', 'Thanks for not giving up on me.'] },
  ],
  praise: [
    {
      when: '!core',
      emotion: 'pleased',
      text: [
        'Aw, thank you! I had a feeling it was going well.',
        '[Jamie glows.] Keep going, I’m writing these down.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'hopeful',
      text: ['That’s nice to hear. I’ll take any crumbs going.', 'Thank you. So it’s not all bad.'],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: [
        'Thanks. That means more now I know you’ll tell me the bad bits too.',
        'Aw. I’ll save that for a rough day.',
      ],
    },
  ],
  apology: [
    { when: '!core', emotion: 'puzzled', text: 'No need to be sorry! Unless there is.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'It’s okay. Well, it’s not, but it’s okay.',
        'I know you’re not enjoying this either.',
        'Thanks. I’m sorry too.',
      ],
    },
    { when: 'afterDisclosure', text: 'Oh, don’t be. I’m the one who kept it quiet.' },
  ],
  ownership: [
    'That’s big of you to say.',
    'Thanks for not dodging that.',
    'I appreciate you putting your hand up.',
  ],
  agenda: [
    { when: '!core', emotion: 'hopeful', text: ['Go for it. I’m all ears!', 'Righto. Pen’s ready.'] },
    { when: 'core', text: ['Okay. I’m with you.', 'All right. I’ll keep up as best I can.'] },
  ],
  refusal: [
    { when: '!core', emotion: 'puzzled', text: 'Oh! That’s a no. I wasn’t expecting one of those.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'That’s a no, then. Okay.',
        'Oof. You didn’t even have to think.',
        'Right. No wiggle room.',
        'Okay. I did sort of know you’d say that.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Fair enough. I won’t push.', 'Okay. I can live with that.'],
    },
  ],
  consequence: [
    {
      emotion: 'anxious',
      text: [
        'So it really does matter what happens next.',
        '[Jamie gulps.] Okay. That’s clear.',
        'I don’t want it to come to that.',
      ],
    },
  ],
  redirect: [
    'Sorry. I go off like a puppy in a park.',
    'Okay. Zipping it and listening.',
    'Right, yes. Back to the work.',
  ],
  request: [
    { when: '!core', text: 'Course! Happy to.' },
    {
      when: 'core !yielded',
      text: [
        'I’ll have a go. I’m still a bit dizzy from all this.',
        'I want to say ‘no problem’. Let me catch up first.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: ['Will do. It’s on the list.', 'Okay, yes. I can manage that.', 'Leave that one with me.'],
    },
  ],
  advice: [
    'That’s worth a go. I’ll jot it down.',
    'I hadn’t thought of it like that.',
    'Okay. I’ll try it and see.',
  ],
  offer: [
    { when: '!core', text: 'Ooh, that’s kind. I never say no to things.' },
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'That’s really kind. I think I’d like that.',
        'Thank you. I’ll take all the help that’s going.',
        'That might make a real difference.',
      ],
    },
  ],
  nextStep: [
    { when: '!core', emotion: 'puzzled', text: 'Okay! I’m not sure what it’s in aid of, but okay.' },
    {
      when: 'core !yielded',
      text: [
        'Okay. It’s all getting very real, very fast.',
        'I’m writing it down. My handwriting’s gone wobbly.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: ['Got it. That’s in the notebook.', 'Good. I like knowing what’s next.', 'That works for me.'],
    },
  ],
  hedge: [
    {
      when: '!core',
      emotion: 'pleased',
      text: [
        'That doesn’t sound like anything much!',
        'I’m going to take that as mostly good.',
        'Bit mysterious, but I’m hearing nothing bad.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'hopeful',
      text: [
        'You don’t sound so sure now. Maybe it’s not that bad.',
        'That’s fuzzy enough for me to get my hopes up.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'puzzled',
      text: 'That’s a bit foggy for me. I’ll only make it into good news.',
    },
  ],
  retreat: [
    {
      emotion: 'hopeful',
      text: [
        'Aw, don’t feel bad. We can pretend it never came up.',
        'It’s all right! We can talk about something nicer.',
        'You look like you want to take it back. I wouldn’t mind.',
      ],
    },
  ],
  blameShift: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'Oh, so it’s more of a them thing than a you thing.',
        'If it’s only somebody’s spreadsheet, I feel better already.',
      ],
    },
    { when: 'yielded', text: 'I’d rather it came from you, to be honest.' },
  ],
  agreement: [
    { when: '!core', text: ['Lovely!', 'Brill.'] },
    {
      when: 'core !yielded',
      text: [
        'Okay. At least I’ve got that bit right.',
        '[Jamie nods.] Right. Okay.',
        'Thanks for being straight about it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: ['Good. Big tick next to that.', 'Okay. We’re on the same page.'],
    },
    { when: 'concluded', text: 'Fab. Well, fab-ish.' },
  ],
  backchannel: [
    { when: '!core', text: ['[Jamie nods along eagerly.]', '[Jamie leans in for the rest.]'] },
    {
      when: 'core !yielded',
      text: [
        '[Jamie tries a small smile.]',
        'I can’t tell what that face means.',
        '[Jamie waits, pen hovering.]',
      ],
    },
    { when: 'yielded', text: ['[Jamie nods and underlines something.]', '[Jamie smooths the page flat.]'] },
  ],
  greeting: [
    { when: '!core', emotion: 'pleased', text: ['Hiya! Lovely to see you.', 'Hello, hello!'] },
    { when: 'core', text: 'Hello again. Slightly less bouncy this time.' },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'pleased',
      text: [
        'Oh, is that everything? Lovely! I’ll take that as all good.',
        'Short and sweet! No news is good news.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'anxious',
      text: [
        'Oh, we’re stopping. I’m still not sure how worried I’m meant to be.',
        'Okay. I’ll probably have talked myself out of it by lunch.',
        'Already. Right. It hasn’t really sunk in.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thanks for being honest with me. See you out there.', 'Okay. Off I go, then.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Bye! And thanks. I mean it.',
        '[Jamie waves the notebook from the door.]',
        'See you. I’ve got a queue to get to.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Byee! Thanks for the lovely chat!', 'See you! I’m walking on air.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['[Jamie leaves without saying goodbye, for the first time ever.]', 'Okay. I’ll be at my desk.'],
    },
  ],
  topicWord: [
    { when: 'word:promotion !core', text: 'Ooh, you said the P word. Well, near enough.' },
    { when: 'word:promotion core', text: 'I’ve been daydreaming about that senior role for weeks.' },
    {
      when: 'word:training !disclosed',
      emotion: 'embarrassed',
      text: '[Jamie becomes very interested in the pen lid.]',
    },
    {
      when: 'word:training disclosed',
      text: [
        'Three days of course, and I’ve been dodging it for six months.',
        'It all comes back to that one week.',
      ],
    },
    { when: 'word:product !disclosed', text: 'There’s an awful lot of it, that product.' },
    { when: 'word:reopen', text: 'My heart sinks when one pops back up.' },
    {
      when: 'word:customer',
      text: ['I do get fond of the customers.', 'The customers are why I like it here.'],
    },
    { when: 'word:team', text: 'They’re such a nice lot, the team.' },
    { when: 'word:bar core', text: 'I’m going to be seeing that number in my sleep.' },
    {
      when: 'word:ticket',
      text: ['I do give every ticket my all.', 'That queue never stops, does it. Ping, ping, ping.'],
    },
  ],
  fallback: [
    '[Jamie nods, thinking it over.]',
    'Okay. I’m taking that in.',
    '[Jamie writes a few words down.]',
    'Right. I hadn’t looked at it that way.',
    'Mm. Let me sit with that a second.',
    'I’m with you, I think.',
    '[Jamie tucks a bit of hair back.] Okay.',
    'Fair enough, I suppose.',
    'I’ll mull that one over with a biscuit.',
    'Oh. Right you are.',
    '[Jamie taps the pen on the notebook.]',
    'I’m listening. This is my listening face.',
    'That’s going in the notebook.',
    'Hm. You might be right.',
    '[A thoughtful frown.] Okay.',
    'I hear what you’re saying.',
    'Okay. Lots to mull.',
  ],
};
