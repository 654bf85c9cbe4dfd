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
      text: '[Jamie goes scarlet.] The thing about training is, I never had any. I missed the product course when I started, and I’ve been too embarrassed to ask. I’ve been guessing ever since.',
    },
    {
      when: 'now:probeSupport',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] What I really need is the product training. I never did it. I was off ill, nobody noticed, and I’ve been too embarrassed to ask. I’ve been guessing ever since.',
    },
    {
      when: 'now:probeFeeling',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] I feel like a fraud, honestly. I missed the product training when I started. I was off ill, then too embarrassed to ask, and I’ve been guessing ever since.',
    },
    {
      when: 'now:probeTicketTypes|now:probeProcess',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] Anything technical, billing especially, I hunt through old tickets and guess. The truth is, I missed the product training. I was off ill, and I’ve been too embarrassed to ask.',
    },
    {
      when: 'now:probeAsking',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] I missed the product training, and I was too embarrassed to let on. I was off ill, nobody noticed, and ever since I’ve guessed rather than ask anyone.',
    },
    {
      when: 'core now:guessTraining',
      emotion: 'embarrassed',
      text: '[Jamie goes scarlet.] I never had the product training. I was off ill that week, nobody noticed, and I’ve been too embarrassed to ask. I’ve been guessing from old tickets for six months.',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[Jamie puts the pen down.] No more looking for bright sides. I’m behind, and I want to fix it.',
        '[A big breath.] I’ll stop wriggling. This has to change, and I want it to.',
        'I came in thinking I was top of the class, and I’m behind. I do get it now.',
      ],
    },
    {
      when: 'said:setTarget',
      emotion: 'resigned',
      text: [
        '[Jamie nods slowly.] I know I’ve got catching up to do, and I’ll take on that target.',
        '[A big breath.] No more wriggling. I’m behind, and I’m saying yes to the target.',
      ],
    },
    {
      when: 'now:askTakeaway said:setTarget',
      emotion: 'resigned',
      text: 'And I’m saying yes to the target. No more wriggling.',
    },
    { when: 'offended', emotion: 'withdrawn', text: '[Flatly.] I accept that I’m behind. I’ll work on it.' },
  ],
  readBack: [
    {
      emotion: 'hopeful',
      text: [
        'So, from my notes: {terms}. Not the chat I expected, but there we are.',
        'Just so it sticks: {terms}. Right. Sleeves up.',
        '[Jamie reads from the notebook.] So {terms}. At least I know now.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: 'So {terms}. I wish it had been said more kindly, but I’ve got it.',
    },
    {
      when: 'acknowledged !everOffended',
      emotion: 'hopeful',
      text: [
        'So, going by my notes: {terms}. Not the chat I expected, but thank you.',
        '[Jamie runs a finger down the page.] So {terms}. I’m glad you told me.',
        'Saying it back so it sticks: {terms}. Thanks for being straight with me.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Well, I’m going to hang on to the nice bits. On the whole, I think that went rather well!',
        '[Jamie shuts the notebook happily.] All in all, I’m calling that a good review.',
      ],
    },
    {
      when: 'now:ticketGap|now:lowVolume|now:slightlyLow|now:belowStandard|now:standard|now:reopens|now:serious|now:setTarget|now:mustImprove|now:ticketCount|act:refusal|no',
      emotion: 'hopeful',
      text: 'Still, you didn’t seem too worried earlier, so I’m going to try not to be.',
    },
  ],
  interruption: [
    '[Straight on top of your last word.]',
    '[Almost before you’ve stopped talking.]',
    '[Tumbling in at the first gap.]',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Oh, good. What I’m hearing is that I’m doing all right!',
        'Lovely! Then I won’t fret.',
        '[Jamie brightens.] That’s more like the chat I was expecting.',
        'Yay. I’m putting a smiley next to that.',
        'I’m taking that as good news!',
        'Aw, thank you. That’s cheered me right up.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'pleased',
      text: [
        'Aw, thank you. I’m so glad we had this chat.',
        'You’re lovely. I’m going back to my desk happy.',
      ],
    },
    {
      when: 'concluded act:closing|word:farewell',
      emotion: 'pleased',
      text: 'Thank you! Bye for now, and thanks for being so nice.',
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
    {
      when: 'after:promptBelow yes|word:affirmation',
      emotion: 'puzzled',
      text: 'That’s a very small yes. So am I mostly doing fine?',
    },
    {
      when: 'after:confirmAnswer',
      emotion: 'hopeful',
      text: 'Oh, I hardly dare believe it. So I really needn’t worry?',
    },
    {
      when: 'afterCheck',
      emotion: 'hopeful',
      text: 'Sorry, it seems too good to be true. That’s really a yes?',
    },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'Right. Sorry. I can find good news in anything.',
        'Okay. That was me hearing what I wanted to.',
        'Ah. Not off the hook, then.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'Oh. I’d got it into my head that it was all fine.',
        '[Jamie’s face falls.] Ah. I cheered up too soon, then.',
        'Oh. So it’s not all as rosy as I’d decided.',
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
        'Please stop talking to me like that.',
        '[Jamie stares at the notebook, chin wobbling.] That’s a horrible thing to hear.',
        'I can’t take anything in while you’re being like this.',
        'If it’s going to be like this, I want someone else in the room.',
        '[Very quietly.] I used to look forward to coming in.',
        '[Jamie wipes an eye with a yellow sleeve.] You’ve made your point.',
      ],
    },
    {
      when: 'offendedTwice act:closing !word:ticket|word:standardCount|question',
      emotion: 'withdrawn',
      text: '[Jamie gathers the notebook, eyes brimming.] Fine. I’m going.',
    },
    {
      when: 'act:closing !offendedTwice',
      emotion: 'hurt',
      text: '[Jamie stands, red in the face.] I’ll go. You didn’t have to end it like that.',
    },
    {
      when: 'offendedTwice act:closing',
      emotion: 'withdrawn',
      text: '[Jamie pushes the chair in.] I heard. I’ll be at my desk.',
    },
    {
      when: 'offendedTwice word:standardCount|word:targetNumber !act:closing',
      emotion: 'withdrawn',
      text: 'I’ve heard the numbers. You didn’t have to be cruel with them.',
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Oh. Okay. I do want to be good at this, that’s all.',
        '[Jamie shrinks a little.] Right. Okay.',
        'That was a bit chilly.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['[Jamie looks at the table.] Fine.', 'I can tell you don’t want to hear it.'],
    },
    {
      when: 'afterDisclosure',
      emotion: 'withdrawn',
      text: 'That was my biggest secret, and it just sort of bounced off.',
    },
    {
      when: 'offended act:closing|word:farewell',
      emotion: 'withdrawn',
      next: 'none',
      text: '[Jamie stands up without a word and takes the notebook.]',
    },
    {
      when: 'act:closing !offended',
      emotion: 'hurt',
      next: 'none',
      text: 'Oh. Right. I’ll leave you to it, then.',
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
        'I’ve lost the thread a bit there.',
        'I’m not sure how that fits in, sorry.',
        'That’s a bit of a swerve, even by my standards.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'I don’t know what I’m meant to say to that.' },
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
    {
      when: '!core',
      text: [
        'Ooh, well, from where I sit it’s all been going swimmingly.',
        'Honestly, I’ve just been enjoying myself and assuming that meant it was going well.',
      ],
    },
    {
      when: 'core !disclosed',
      next: 'none',
      text: [
        'All I can tell you is I’m busy all day, and the technical ones swallow most of it.',
        'Honestly, I thought I was doing well, so I’m still rearranging everything in my head.',
        'The honest answer is that I find a lot of it harder than I let on.',
      ],
    },
    {
      when: 'core disclosed',
      text: [
        'For me it all comes back to not knowing the product.',
        'Honestly, learning the product properly is the thing that would change most.',
        'I think the answer’s to stop guessing and start asking.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'I think if I know what I’m aiming at and who to ask, I’ll be all right.',
        'Mostly I just want to get started, and hear early if I’m slipping.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Oh, I’m easy, honestly. I’m just glad it’s nothing serious.',
        'Whatever you think, really. I’m happy as I am.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        'I’ve been doing my best. That’s the only answer I’ve got.',
        'Whatever I say to that is going to be wrong.',
        'I thought I was doing the job properly.',
      ],
    },
    { when: 'conceded word:permission', emotion: 'pleased', text: 'Yay, thank you! You’re a star.' },
    {
      when: 'core disclosed afterDisclosure !offended',
      text: 'It’s the technical side I’m lost on, billing especially. Learning that properly would change everything.',
    },
  ],
  closedQuestion: [
    {
      when: '!core',
      text: [
        'Ooh, now you’re asking. As far as I can tell, it’s all been fine.',
        'I’d have said everything was ticking along nicely.',
      ],
    },
    {
      when: 'core !disclosed',
      text: [
        'I’m a bit shaken, to be honest. Ten minutes ago I thought I was flying.',
        'I want to give you the honest answer, not the cheery one. It’s been harder than I let on.',
      ],
    },
    {
      when: 'core disclosed',
      text: [
        'Honestly, it mostly depends on me learning the product.',
        'I’ll go with what you think there. You know the worst now.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'I’ll be guided by you on that. I just want to get this right.',
        'If you think it’ll get me there, I’m open to it.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Oh, whatever you think’s best. I’m easy!', 'I’ll leave that one to you. I’m just relieved.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['I don’t think you really want an answer to that.', 'I’m doing my best. That’s all I can say.'],
    },
    { when: 'core disclosed word:training !offended', text: 'If it gets me that training, I’m all for it.' },
    { when: 'core act:offer !offended|conceded', text: 'I’d be glad of anything like that, honestly.' },
    {
      when: 'core word:targetNumber !offended|conceded|yielded',
      text: 'That number feels a long way off from where I’m sitting.',
    },
    { when: 'core date !offended|conceded', text: 'My diary’s wide open, so the timing’s no trouble.' },
    { when: 'conceded word:permission', emotion: 'pleased', text: 'Oh, brilliant, thank you!' },
    {
      when: 'core act:hedge !offended|conceded|yielded',
      text: 'Maybe so. It’s just a lot to get my head round.',
    },
    {
      when: 'core after:nobodySaid !offended|conceded',
      text: 'It’s just such a lot to hear all at once, after all that quiet.',
    },
    {
      when: 'core afterCheck !no|holds',
      text: 'I’m going to take that the cheerful way, if you don’t stop me.',
    },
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
    {
      when: 'core !yielded said:setTarget',
      text: [
        'It’s fair, I think. I’m just frightened of not managing it.',
        'I want to say yes. I’m nearly there.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['[Jamie gives a stiff little nod.] If you say so.', 'If that’s what you’ve decided.'],
    },
    { when: 'conceded', emotion: 'pleased', text: ['Sounds good to me!', 'Fine by me!'] },
    { when: 'concluded yielded', emotion: 'hopeful', text: 'Yes, all agreed. I’m ready.' },
  ],
  empathy: [
    { when: '!core', emotion: 'puzzled', text: 'That’s sweet, but I’m fine! I think I’m fine.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'Thanks. Careful, I cry at adverts.',
        'Thank you for being kind about it.',
        '[A wobbly smile.] That helps a bit.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'It’s been rotten, honestly. Thanks for being kind about it.',
    },
    { when: 'conceded', emotion: 'pleased', text: 'Aw, you’re sweet. I’m fine now, honestly.' },
    { when: 'yielded', text: 'Thanks. It’s been a lot, but I’m all right.' },
    { when: 'offended', emotion: 'guarded', text: 'I can’t tell if you’re being kind or not.' },
  ],
  reflection: [
    'That’s pretty much it.',
    'That’s it in a nutshell, really.',
    'That’s how it feels from my desk, anyway.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'That’s the truth of it. I’m not proud of it.' },
    { when: 'offended', emotion: 'withdrawn', text: 'You make it sound awful.' },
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
      text: '[Jamie breathes out.] I thought it’d be so much worse than this.',
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Oh, good. Then I shan’t lose any sleep.', 'Lovely. That’s me reassured.'],
    },
    { when: 'yielded', text: 'Thank you. That makes it easier to get stuck in.' },
    { when: 'core after:skipReview', text: 'Okay. If it’s a friendly sort of checking, I can cope.' },
    { when: 'offended', emotion: 'guarded', text: 'That doesn’t feel very comforting, after the rest.' },
    {
      when: 'core after:whatIfMiss !conceded|offended',
      text: 'Okay. I’ll try not to fret about missing it before I’ve started.',
    },
    {
      when: 'core afterCue !disclosed|offended|conceded|yielded',
      next: 'none',
      text: 'Thanks. It’s just that I don’t know the product like I’m supposed to.',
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
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['No, thank you! I’ve really enjoyed this.', 'Aw, any time!'],
    },
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie nods without smiling.]' },
    { when: 'concluded yielded', emotion: 'warm', text: 'Thank you, too. I’ll show you what I can do.' },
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
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Aw, stop! You’ll make me blush.', 'That’s going straight in the notebook.'],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'That’s hard to believe, after what you said.' },
  ],
  apology: [
    { when: '!core', emotion: 'puzzled', text: 'No need to be sorry! Unless there is.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'It’s okay. Well, it’s not, but it’s okay.',
        'I know you’re not enjoying this either.',
        'Thanks for saying that.',
      ],
    },
    { when: 'afterDisclosure', text: 'Oh, don’t be. I’m the one who kept it quiet.' },
    { when: 'conceded', emotion: 'pleased', text: 'Oh, don’t be sorry! It all turned out fine.' },
    { when: 'yielded', text: 'It’s all right. I’d rather know.' },
  ],
  ownership: [
    'That’s big of you to say.',
    'Thanks for not dodging that.',
    'I appreciate you putting your hand up.',
    { when: '!core', text: 'Aw, don’t be hard on yourself.' },
    { when: 'conceded', emotion: 'pleased', text: 'Oh, don’t blame yourself! No harm done.' },
  ],
  agenda: [
    { when: '!core', emotion: 'hopeful', text: ['Go for it. I’m all ears!', 'Righto. Pen’s ready.'] },
    { when: 'core', text: ['Okay. I’m with you.', 'All right. I’ll keep up as best I can.'] },
    { when: 'offended', emotion: 'withdrawn', text: 'I’m listening.' },
  ],
  refusal: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['Oh. That’s not what I was expecting to hear.', 'Oh. Right. I may have got ahead of myself.'],
    },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Oh. I may have got the wrong end of that, then.',
        'Okay. You’re being straight with me, at least.',
        '[Jamie nods slowly.] So that’s how it stands.',
      ],
    },
    {
      when: 'core !yielded afterPushback !offended !after:nobodySaid|after:thorough|after:hardTickets|after:teamWillNotice|after:whatIfMiss',
      emotion: 'hurt',
      text: [
        'That’s a no, then. Okay.',
        'Right. No wiggle room.',
        'Okay. I did sort of know you’d say that.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['Right. You’ve made that plain.', '[In a small voice.] Okay, then.'],
    },
    { when: 'conceded', emotion: 'puzzled', text: 'Oh. Okay, maybe not that, then.' },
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
        '[Jamie swallows.] So a lot hangs on this.',
        'I can see it’s not going to just blow over.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'I understand what you’re telling me.' },
    { when: 'word:jobLoss', emotion: 'anxious', text: '[Jamie goes pale.] So my job’s at stake here.' },
  ],
  redirect: [
    'Sorry, I do wander. I’m listening.',
    'Okay. Zipping it and listening.',
    'Right, yes. Back to the work.',
    { when: 'offended', emotion: 'withdrawn', text: 'Fine. The work.' },
  ],
  request: [
    { when: '!core', text: ['Ooh, okay. I’m listening.', 'Righto. You’ve got my full attention.'] },
    {
      when: 'core !yielded',
      text: [
        'I hear what you’re asking. I’m still a bit dizzy from all this.',
        'Okay, I’ve heard that. My head’s still catching up.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: [
        'Okay. That’s on my list.',
        'I’ve made a note of that.',
        'Right. I’m writing that in with the rest.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        '[Jamie grips the notebook.] I’m listening, even if I can’t look at you.',
        '[Jamie takes that without a word.]',
      ],
    },
    { when: 'conceded', emotion: 'pleased', text: ['I’ll bear it in mind!', 'Okey-doke, noted.'] },
    {
      when: 'core word:targetNumber !offended|conceded|yielded',
      text: 'That’s a fair jump from where I am. I’m writing it down, though.',
    },
    {
      when: 'core afterCue !disclosed !word:targetNumber !offended|conceded|yielded',
      emotion: 'embarrassed',
      next: 'none',
      text: 'I hear you. It’s just that I know less about the product than I’ve let on.',
    },
    {
      when: 'core word:reason !disclosed !offended|conceded|yielded',
      next: 'none',
      text: 'I spend a lot of time looking things up. That’s most of it.',
    },
  ],
  advice: [
    'That’s worth thinking about. I’ll jot it down.',
    'Okay. I’ll keep that in mind.',
    'That’s going on the list of things to try.',
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie nods at the carpet.] If you think so.' },
  ],
  offer: [
    { when: '!core', text: 'Ooh, that’s kind of you.' },
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'That’s really kind of you.',
        'Thank you. It helps to know you’re thinking about how.',
        'I appreciate that, honestly.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie nods stiffly.] All right, then.' },
    { when: 'conceded', emotion: 'pleased', text: 'Aw, that’s nice of you. No rush, though!' },
    {
      when: 'core word:training !offended',
      emotion: 'hopeful',
      text: 'If there’s any training going, I’d jump at it.',
    },
    {
      when: 'core word:materials !offended',
      emotion: 'hopeful',
      text: 'Anything I can learn from would be welcome, thank you.',
    },
    {
      when: 'core word:assistance|word:buddy !offended|conceded',
      emotion: 'hopeful',
      text: 'I’d be glad of the help, honestly.',
    },
    {
      when: 'core afterDisclosure !word:training',
      emotion: 'relieved',
      text: 'Oh, thank you. I was so sure you’d be cross, and you’re helping instead.',
    },
    {
      when: 'core after:stillSenior|after:courseThenSenior !no|holds|offended',
      text: 'That’s kind. I’ll try not to get my hopes too high about senior.',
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
      text: [
        'Got it. That’s in the notebook.',
        'Good. I like knowing what’s next.',
        'Okay. I’ve noted that down with the rest.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie notes it down, not looking up.]' },
    { when: 'conceded', emotion: 'pleased', text: 'Lovely, whenever suits!' },
    { when: 'core date !offended|conceded !yielded', text: 'Okay, that’s going in my diary.' },
    { when: 'yielded date !offended', text: 'Good, I’ve put that in the diary.' },
  ],
  hedge: [
    {
      when: '!core !now:badNews',
      emotion: 'pleased',
      text: [
        'You’re working up to something, I can tell. I’m hoping it’s little.',
        'I think there’s a ‘but’ in there somewhere. It sounds like a small one.',
        'You’re being ever so careful, so it can’t all be glowing.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'hopeful',
      text: [
        'You’re being ever so careful with me. I think I follow.',
        'Maybe so. I’m trying hard not to hear only the hopeful bits.',
        'I think I see what you’re getting at.',
      ],
    },
    {
      when: 'core afterCue !yielded !disclosed !act:offer|word:assistance|word:training',
      emotion: 'embarrassed',
      text: '[A lopsided smile.] Okay. I just find it all a bit embarrassing.',
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['That sounds all right to me, on the whole!', 'I’ll take the cheerful reading of that.'],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'Maybe. I’m still a bit stung, to be honest.' },
    {
      when: 'yielded',
      emotion: 'puzzled',
      text: [
        'That’s kind of you. I’m still going to take it seriously.',
        'Okay. However it pans out, I mean to get my numbers up.',
      ],
    },
    {
      when: 'core afterDisclosure',
      emotion: 'relieved',
      text: 'You’re taking it better than I thought you would. Thank you.',
    },
    {
      when: 'core word:targetNumber !offended|yielded',
      text: 'I think there was a number in there. It sounded like quite a big one.',
    },
    {
      when: '!core word:standardCount',
      text: 'Hang on, there was a thirty-five in there. That’s a lot more than I do.',
    },
    {
      when: '!core word:ticket|word:reopen !word:standardCount',
      text: 'So there’s something about my tickets, by the sound of it.',
    },
    {
      when: 'core disclosed word:training !offended',
      text: 'If there’s any way of doing that training, I’d love to.',
    },
    {
      when: 'afterCheck word:affirmation !word:negation',
      emotion: 'pleased',
      text: 'That’s close enough to a yes for me.',
    },
    {
      when: 'core after:stillSenior|after:courseThenSenior !conceded|offended|yielded',
      text: 'That’s not really a yes to senior. I’ll try not to hope too hard.',
    },
    {
      when: 'core after:nobodySaid !conceded|offended|yielded',
      text: 'I suppose so. I’d still have liked to hear it sooner.',
    },
    {
      when: 'core afterCue question !yielded|disclosed|offended|conceded !act:offer|act:request|act:nextStep|word:assistance|word:targetNumber',
      next: 'none',
      text: '[Jamie goes pink.] Sort of. It’s just so embarrassing to say out loud.',
    },
    {
      when: 'core after:everyoneLikesMe !conceded|offended|yielded',
      text: 'So it might count a bit, but I shouldn’t bank on it.',
    },
  ],
  retreat: [
    {
      emotion: 'hopeful',
      text: [
        'You sound like you wish you hadn’t brought it up.',
        'It’s all right. You look more uncomfortable than I am.',
        'You look like you want to take it back. I wouldn’t mind.',
      ],
    },
    { when: 'yielded', text: 'Don’t back off now. I needed to hear it.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Aw, it’s forgotten already!', 'Don’t give it another thought. I won’t!'],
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
        '[Jamie nods.] Right. Okay.',
        'Okay. Thanks for being straight about it.',
        'Right. I’m keeping up, just about.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hopeful',
      text: ['Good. Big tick next to that.', 'Okay. We’re on the same page.'],
    },
    {
      when: 'concluded yielded',
      text: ['Good. I’ll get cracking, then.', 'Then that’s settled. Thank you.'],
    },
    { when: 'conceded', emotion: 'pleased', text: ['Brill, that’s that, then!', 'Fab!'] },
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie nods once.]' },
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
    { when: 'offended', emotion: 'withdrawn', text: '[Jamie waits, arms folded.]' },
    { when: 'conceded', emotion: 'pleased', text: '[Jamie smiles happily.]' },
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
        'Okay. It hasn’t really sunk in yet, but I’ve heard you.',
        'Right. I’ve got a lot to think about, then.',
        'All right. Not the chat I thought we’d be having.',
      ],
    },
    {
      when: 'core !yielded said:setTarget',
      emotion: 'anxious',
      text: 'Okay. I know my numbers have to come up. I’m nervous, but I’ll have a go.',
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['At least I know where I stand. See you out there.', 'Okay. Off I go, then.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Bye, then. I’ll get started.',
        '[Jamie waves the notebook from the door.]',
        'See you. I’ve got a queue to get to.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Thanks for the lovely chat!', 'See you! I’m walking on air.'],
    },
    {
      when: 'conceded concluded',
      emotion: 'pleased',
      text: ['Byee! Thanks for being so nice about everything!', 'See you out there! [Jamie bounces off.]'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['[Jamie picks up the notebook without a smile.] Right.', 'Okay. I’ll be at my desk.'],
    },
    {
      when: 'core after:whatIfMiss !conceded|offended|yielded',
      text: 'All right. I’ll try not to lie awake over it, and I’ll work on my numbers.',
    },
    {
      when: 'core everOffended !conceded',
      emotion: 'guarded',
      text: '[Jamie gets up quietly.] Okay. I’ll get back to my desk.',
    },
  ],
  topicWord: [
    {
      when: 'word:promotion !core !offended',
      text: 'I have been thinking about that senior role rather a lot.',
    },
    { when: 'word:promotion core !offended|conceded', text: 'I did get ahead of myself about senior.' },
    {
      when: 'word:training !disclosed',
      emotion: 'embarrassed',
      text: '[Jamie becomes very interested in the pen lid.] Training. Mm.',
    },
    {
      when: 'word:training disclosed',
      text: ['That training really is the missing piece.', 'It all comes back to that one missed week.'],
    },
    {
      when: 'word:product core !disclosed !conceded',
      text: 'The product’s the part I find hardest, to be honest.',
    },
    { when: 'word:reopen core', text: 'I do hate it when one pops back up.' },
    { when: 'word:customer core !conceded', text: 'I do want the customers to get what they need.' },
    {
      when: 'word:bar|word:targetNumber core !conceded',
      text: 'I’m going to be seeing that number in my sleep.',
    },
    { when: 'word:ticket !core', text: 'Something about my tickets. I thought those were going fine.' },
    { when: 'word:ticket core !conceded', text: 'It comes down to the tickets, I can see that.' },
    {
      when: 'after:stillSenior|after:courseThenSenior afterPushback no|holds|brief|word:bar|word:targetNumber|word:ticket|word:reopen !yes|assent|word:affirmation|act:concession|conceded',
      text: 'That doesn’t sound much like a yes to senior.',
    },
    {
      when: 'after:everyoneLikesMe afterPushback no|holds|brief|word:bar|word:targetNumber|word:ticket|word:reopen !yes|assent|word:affirmation|act:concession|conceded',
      text: 'I can tell being liked isn’t going to cover it.',
    },
    {
      when: 'after:smallTweak afterPushback no|holds|brief|word:bar|word:targetNumber|word:ticket|word:reopen !yes|assent|word:affirmation|act:concession|conceded',
      text: 'That doesn’t sound very little.',
    },
    {
      when: 'after:nobodySaid afterPushback !yes|assent|word:affirmation|act:concession|conceded',
      text: 'I just wish I’d heard it months ago.',
    },
    {
      when: 'after:letMeOff|after:stillNew|after:brushOff|after:openDeadline|after:tryHarder|after:catchUpAlone|after:skipReview|after:calledFine afterPushback no|holds|brief|word:bar|word:targetNumber|word:ticket|word:reopen !yes|assent|word:affirmation|act:concession|conceded',
      text: [
        'I can tell I’m not getting out of it that easily.',
        'That’s not the let-off I was fishing for.',
      ],
    },
    {
      when: 'after:thorough|after:hardTickets afterPushback !yes|assent|word:affirmation|act:concession|conceded',
      text: 'Maybe that’s just the story I tell myself.',
    },
    { when: 'after:whatIfMiss afterPushback', text: 'Right. At least I know where that would leave me.' },
    { when: 'after:teamWillNotice afterPushback', text: 'I suppose I’ll survive a bit of embarrassment.' },
    { when: 'afterDisclosure core disclosed', text: 'Well, it’s out now. I’m sorry I sat on it so long.' },
    {
      when: 'after:everyoneLikesMe|after:smallTweak|after:stillSenior|after:courseThenSenior|after:letMeOff|after:stillNew|after:brushOff|after:openDeadline|after:tryHarder|after:catchUpAlone|after:skipReview|after:calledFine afterPushback !no|holds|brief|word:bar|word:targetNumber|word:ticket|word:reopen|conceded|offended|played:confirmAnswer',
      emotion: 'hopeful',
      asks: 'confirmAnswer',
      text: [
        'I know I hear what I want to, so I’d better check. Is that a yes?',
        'Ooh, I daren’t get this wrong. Are you saying yes?',
      ],
    },
  ],
  fallback: [
    '[Jamie nods, thinking it over.]',
    'Okay. I’m taking that in.',
    '[Jamie writes a few words down.]',
    'Right. I’m following.',
    'Mm. Let me sit with that a second.',
    'I’m with you, I think.',
    '[Jamie tucks a bit of hair back.] Okay.',
    'Right. Okay.',
    'Oh. I see.',
    '[Jamie taps the pen on the notebook.]',
    'I am listening, promise.',
    'That’s going in the notebook.',
    'Hm. All right.',
    '[A thoughtful frown.] Okay.',
    'I hear what you’re saying.',
    'Okay. Lots to mull.',
    {
      when: 'core !disclosed',
      text: [
        'I hear you. It’s just so different from how I thought I was doing.',
        'Okay. I’m trying to take it in properly.',
      ],
    },
    { when: 'core disclosed', text: 'Okay. It’s easier to hear things now I’m not hiding anything.' },
    { when: 'yielded', text: ['Okay. I’ve taken that on board.', 'Right. I’m with you on this.'] },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['[Jamie stares at the table.] Right.', 'I heard.', '[Jamie says nothing for a moment.] Okay.'],
    },
    { when: 'conceded', emotion: 'pleased', text: ['Okey-doke!', '[Jamie nods cheerfully.] Right you are.'] },
    {
      when: 'core afterCue !disclosed',
      emotion: 'embarrassed',
      text: '[Jamie fiddles with the pen.] It’s not something I usually admit.',
    },
    { when: 'afterCheck !no|holds|offended', text: 'That’s not a no, so I’m feeling hopeful.' },
  ],
};
