import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        'When you told me to go for it, I took it as a promise. So I told my family I’d got it. Mum’s doing a lunch on Sunday. There’s a cake.',
        '[She can’t look at you.] I told my family it was mine. You said I should apply, and you were chairing, so I thought that was a promise. They’ve ordered a cake for Sunday.',
        'I thought you were promising it, when you encouraged me. I rang Mum and Dad that night and said I was going to be team lead. There’s a lunch on Sunday, with a cake.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[A big sniff.] All right. I didn’t get it, and I can live with that.',
        '[She lets her shoulders drop.] I hate the result, but I accept it.',
        '[She breathes out.] It’s not my job, and you’re not a villain. Okay.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        '[She wipes her eyes.] I accept the decision. I’d better ring Mum before she ices anything.',
        '[She breathes out.] The job’s a no, and I can live with that.',
        '[She finds a tissue.] I do accept the result, you know. I’ll get through Sunday.',
      ],
    },
    {
      when: 'core everOffended',
      emotion: 'guarded',
      text: 'I accept the result. The rest of this meeting will take me longer.',
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: ['So {terms}. That’s about all I can take in.', 'Right: {terms}. I’m off to repair my face.'],
    },
    { when: 'everOffended', emotion: 'guarded', text: 'So {terms}. I’d like to go now.' },
    {
      when: 'acknowledged disclosed !everOffended|said:blameHer|said:calmDown|said:neverMeantIt',
      emotion: 'resigned',
      text: ['So {terms}. Thanks for not sending an email.', 'Anyway: {terms}. We’ll be okay, you and me.'],
    },
    {
      when: 'question acknowledged disclosed !everOffended|said:blameHer|said:calmDown|said:neverMeantIt|now:askUs',
      emotion: 'warm',
      text: 'So {terms}. And you and me are all right.',
    },
  ],
  concededClosing: [
    {
      emotion: 'relieved',
      text: [
        'Anyway, I’m leaving it in your hands, and I’m going to hope like mad.',
        'I’m going before you can add any small print. I’m counting on you.',
        'I’m leaving while it still sounds like good news. Keep me posted.',
      ],
    },
    { when: 'no', emotion: 'anxious', text: 'Well. I’ll go, and hope you meant the rest of it.' },
  ],
  interruption: [
    {
      when: '!conceded',
      text: [
        '[She dives in.]',
        '[Talking over the end of it.]',
        '[Treading on your last word.]',
        '[Breaking in.]',
      ],
    },
  ],
  concession: [
    {
      emotion: 'hopeful',
      text: [
        'So there’s hope after all. You’ve said so, and I believe you.',
        'Oh, thank goodness. I knew you’d sort it for me.',
        'That’s as good as a yes, from you.',
        'I’m counting on that now, you realise.',
        'You’ve just saved my whole week.',
        'I knew I could rely on you.',
        'You don’t know what a weight that is off.',
      ],
    },
    {
      when: 'now:holdOff',
      emotion: 'hopeful',
      text: 'I’ll hold my tongue for now, then. But I’m counting on you.',
    },
    { when: 'concluded act:closing', text: 'Bye, you. I know you’ll come through.' },
    { when: 'act:closing', text: 'Off you go, then. I’m holding you to that.' },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Wait. Are you saying I could still end up with a lead job out of this?',
        'Careful, I hear what I want to. Are you promising me a lead job?',
        'Hang on. Do you mean you’d change the result for me?',
      ],
    },
    { when: 'after:nextOne', emotion: 'hopeful', text: 'So the next one’s mine? Is that a promise?' },
    { when: 'after:goBack', emotion: 'hopeful', text: 'You mean you’ll really ask them again?' },
    {
      when: 'after:sayDelayed',
      emotion: 'hopeful',
      text: 'So it really is still coming? I can count on that?',
    },
    { when: 'after:oweMe', emotion: 'hopeful', text: 'You mean you’d really give me a title?' },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'No. There I go again, hearing things.',
        'Right. Good job I checked, for once.',
        'No. I didn’t really think so.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'So I can’t count on it after all. Please don’t hand me things and take them back.',
        '[Her face drops again.] That’s twice I’ve lost it in one meeting.',
        'So you only said it to make me feel better. I’d rather you hadn’t.',
      ],
    },
    {
      when: 'now:holdOff|now:keepQuiet',
      emotion: 'hurt',
      text: 'So it’s not certain enough to repeat. Then I’d better not count on it.',
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        'That was nasty. You’re never nasty.',
        '[She recoils.] I can’t believe that came out of you.',
        'I didn’t think I’d be losing a friend today.',
        'You know exactly where to poke, don’t you.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'And you keep going. I don’t know who you are today.',
        'I’m not staying for much more of this.',
        '[She picks up her bag.] Anything else can go through HR.',
        'Don’t text me tonight.',
        'Carry on. You’re making it very easy not to miss you.',
        'I’d have defended you to anyone, you know.',
        '[She looks at you as if you were a stranger.] I won’t forget this.',
        'I’ve nothing left to say to you.',
      ],
    },
    {
      when: 'offended !core',
      emotion: 'anxious',
      text: '[Her smile goes.] You don’t sound like yourself at all.',
    },
    {
      when: 'offended act:closing|now:mustGo',
      emotion: 'angry',
      text: [
        'Go, then. I won’t forget how you did this.',
        '[She turns away.] Fine. That’s the end of that, and maybe of us.',
      ],
    },
    {
      when: 'offendedTwice act:closing|now:mustGo',
      emotion: 'angry',
      text: [
        'We’re finished here, then. Don’t text me.',
        '[She gathers her things.] Good. I couldn’t have taken much more.',
      ],
    },
    {
      when: 'offended now:neverMeantIt',
      emotion: 'hurt',
      text: 'So you never meant a word of it. I trusted you.',
    },
    {
      when: 'offendedTwice now:neverMeantIt',
      emotion: 'hurt',
      text: 'So even the encouragement was a lie. I believed every word.',
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Don’t brush me off. Not you.',
        'I’m not a ticket you can close.',
        'You could at least look as if you minded.',
        'Well, that’s brisk, from a friend.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'withdrawn', text: 'I should have kept that to myself as well.' },
    {
      when: 'offended',
      emotion: 'angry',
      text: [
        'You really couldn’t care less, could you.',
        'Message received. I’m an inconvenience.',
        '[Flatly.] Well, now I know how much I matter.',
      ],
    },
    {
      when: 'now:mustGo|act:closing',
      emotion: 'hurt',
      next: 'none',
      text: 'That’s me dismissed, then. Right.',
    },
    {
      when: 'now:mustGo|act:closing offended',
      emotion: 'angry',
      next: 'none',
      text: 'Fine. We’re done. I won’t forget how you did this.',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Okay. That really hurt, but okay.',
        'Thank you. That didn’t sound like you.',
        'All right. We’re neither of us at our best.',
        'I’ll let that one go, because it’s you.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m an automated, fictional character for practice, not a real person. Mia’s ready when you are.',
        'There’s no real Mia. I’m a fictional, automated practice character.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'I’m a fictional character for practice, so this isn’t legal or HR advice. Ask someone qualified about a real case.',
        'Mia’s made up, and can’t give legal or HR advice.',
      ],
    },
    'That’s not something I can answer in here. Just talk to me; your scorecard comes after.',
    'I’m only the friend in the chair. Say it your way, and the scorecard follows.',
  ],
  repetition: [
    'You just said that, exactly like that.',
    'Did you rehearse that one in the car.',
    'I heard you. I’m upset, not deaf.',
    'You’ve got stuck, like my old CD player.',
    'Same sentence. I’d like my friend back, please.',
    'Saying it again doesn’t make it softer.',
    'I know that one by heart now.',
    'That’s the bit you’ve already done.',
    'And again. Okay.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'Was that English? I honestly can’t tell today.',
        'You’ve gone all scrambled.',
        'That was just letters, I think.',
        'That’s how you text after three wines.',
        'Nope, none of that went in.',
      ],
    },
  ],
  silence: [
    {
      when: '!core',
      emotion: 'anxious',
      text: [
        '[Her grin fades a little.] You’ve gone awfully quiet.',
        '[She jiggles her foot.] This is agony.',
        '[She searches your face for a clue.]',
      ],
    },
    {
      when: 'core',
      emotion: 'withdrawn',
      text: [
        '[She presses her sleeve to her eyes.] Sorry. Nearly done.',
        '[She turns her mug round and round.]',
        '[A long, shaky breath.] Thanks for not filling that.',
        '[She looks at the ceiling until it passes.]',
        'We’ve never been this quiet, you and me.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'withdrawn',
      text: [
        '[She looks at her phone.] Mum’s probably buying candles.',
        '[She sits with you a moment.] I’m glad it’s out.',
      ],
    },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'I can’t really do chat right now.',
        'I’ve only room in my head for one thing today.',
        'Tell me that another day, when I can enjoy it.',
      ],
    },
    { when: 'yielded', emotion: 'warm', text: '[She manages a laugh.] Trust you to think of that.' },
  ],
  jargon: [
    {
      emotion: 'guarded',
      text: [
        'We take the mickey out of people who talk like that.',
        'Please don’t do LinkedIn at me.',
        'That’s off a course. Use your own words.',
        'I’d like that again in friend.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: ['The team lead job. I’m asking if it’s mine.', 'I just want to know how it went.'],
    },
    {
      when: 'core !yielded',
      text: [
        'I mean I wanted it, and it hurts that the no came from you.',
        'Sorry, it’s all coming out sideways. I’m gutted, that’s the gist.',
      ],
    },
    { when: 'disclosed !yielded', text: 'I mean my family think I’ve got the job, because I told them so.' },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Only that I’ve taken it in. I’m thinking aloud.', 'Nothing, ignore me. I’m all right.'],
    },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: 'I mean what you just offered me. I want to be sure of it.',
    },
    { when: 'offended', emotion: 'angry', text: 'I mean the way you just spoke to me.' },
    {
      when: 'afterCue !disclosed',
      emotion: 'withdrawn',
      next: 'none',
      text: 'Sorry. I was thinking aloud about something I said at home.',
    },
  ],
  openQuestion: [
    {
      when: '!core',
      emotion: 'anxious',
      text: [
        'I’ll answer anything you like, once I know about the job.',
        'Ask me that in a minute. I can’t think past the result.',
      ],
    },
    {
      when: 'core',
      text: [
        'Let me come back to that. I’m still stuck on not getting it.',
        '[She thinks.] Mostly I just wish today had gone the other way.',
        'I’ll owe you a proper answer on that, when I’m less shaken.',
      ],
    },
    {
      when: 'disclosed core',
      emotion: 'embarrassed',
      text: '[She thinks.] Everything I try to answer comes back to telling Mum.',
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'withdrawn',
      next: 'none',
      text: 'It’s to do with home. I’m working up to it.',
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: [
        'Let me sleep on that one, and I’ll tell you properly.',
        'I’ll have a think and let you know. I want to get it right.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: [
        'Honestly, I’m so relieved I can’t think about anything else.',
        'Ask me tomorrow. Today I’m just glad you’re on my side.',
      ],
    },
    { when: 'offended', emotion: 'angry', text: 'I don’t feel like answering your questions now.' },
    {
      when: 'offended word:regret',
      emotion: 'guarded',
      next: 'none',
      text: 'Maybe I took that the wrong way. Give me a second.',
    },
  ],
  closedQuestion: [
    { when: '!core', emotion: 'anxious', text: 'Ask me after. I can only think about one thing.' },
    {
      when: 'core',
      text: [
        'Give me a minute on that one. I’m still catching up.',
        '[She half shrugs.] Ask me when it’s stopped stinging.',
        'It’s hard to say, while I’m this wobbly.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'withdrawn',
      next: 'none',
      text: '[She hesitates.] It’s more embarrassing than you’re imagining.',
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Let me see how I feel in an hour, and I’ll tell you.', 'I’ll let you know. Thanks for asking.'],
    },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: [
        '[She beams.] I trust you. That’s my answer to everything now.',
        'Oh, you needn’t even ask. I’m just so relieved.',
      ],
    },
    { when: 'offended', emotion: 'angry', text: 'You don’t get to ask me things just now.' },
  ],
  agreementCheck: [
    { when: '!core', emotion: 'puzzled', text: 'I’d need to know the result first.' },
    {
      when: 'core !yielded',
      text: [
        'Maybe. I’m not ready to be reasonable yet.',
        'I’m not saying no. I’m just not up to yes.',
        'I expect I’ll get there. I’m not there yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Yes. That’s all right by me.', 'Okay. Yes. Deal.', 'That works. Thank you for asking.'],
    },
    {
      when: 'conceded',
      emotion: 'relieved',
      text: ['It’s more than all right.', 'It’s a lot better than it might have been.'],
    },
    { when: 'offended', emotion: 'angry', text: 'Nothing about this is okay.' },
  ],
  empathy: [
    { when: '!core', emotion: 'anxious', text: 'Why are you being so soft with me.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        '[She nods hard, not speaking.]',
        'It’s rubbish, yes. Thanks for saying so.',
        '[She swallows.] It’s a lot to take in.',
        'It helps that you get it. A little.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: [
        'Thanks. I thought you’d wince more than that.',
        'I know. And it’s been such a happy fortnight, that’s the stupid thing.',
      ],
    },
    { when: 'conceded', emotion: 'relieved', text: 'It was a horrible few minutes. I’m better now.' },
    {
      when: 'afterCue !disclosed',
      emotion: 'withdrawn',
      next: 'none',
      text: 'You’re being kind, and you don’t know the worst bit yet.',
    },
    {
      when: 'core afterDisclosure word:regret',
      emotion: 'embarrassed',
      text: 'Thank you. I know you never meant this to happen.',
    },
  ],
  reflection: [
    'That’s it. You always did listen properly.',
    'Pretty much. It sounds smaller out loud.',
    'That’s how it feels, fair or not.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'That’s it, cake and all.' },
    {
      when: 'afterCue !disclosed',
      emotion: 'embarrassed',
      next: 'none',
      text: 'You’re not far off. I’m working up to saying it.',
    },
  ],
  reassurance: [
    { when: '!core', emotion: 'anxious', text: 'I wasn’t worried until you started reassuring me.' },
    {
      when: 'core !yielded',
      text: [
        'I’d love to believe that. Give me time.',
        'I’d like to think so. It’s hard to, just now.',
        'Maybe. It doesn’t feel like it from in here.',
      ],
    },
    { when: 'afterDisclosure', text: 'I hope so. I can’t see past Sunday.' },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Thanks. That’s good to hear.', 'Thank you. I’ll bounce. I’m quite bouncy.'],
    },
    {
      when: 'conceded',
      emotion: 'relieved',
      text: ['I’m not worried now. You’re on it.', 'That’s good enough for me. I feel lighter already.'],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'withdrawn',
      next: 'none',
      text: 'It isn’t only the job, you see. There’s something I’ve done.',
    },
    { when: 'concluded', emotion: 'warm', text: 'Thanks. I think I’ll be all right.' },
    {
      when: 'core now:promiseNext|now:reconsider|now:giveJob|now:consolationTitle !conceded|offended|yielded',
      text: 'Careful. I’ll hear that as a promise.',
    },
  ],
  thanks: [
    { when: '!core', text: 'Any time, you know that.' },
    {
      when: 'core !yielded',
      text: ['That’s all right. I’m not feeling very gracious yet.', 'Well. I haven’t thrown anything.'],
    },
    { when: 'afterDisclosure', text: 'I never could keep anything from you.' },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['That’s okay. Thanks for being straight with me.', 'You’re welcome. Sort of.'],
    },
    { when: 'concluded', text: 'And thank you. Now let me go and be blotchy in private.' },
    { when: 'conceded', emotion: 'relieved', text: 'No, thank you. You’ve saved my week.' },
    { when: 'concluded conceded', emotion: 'relieved', text: 'It’s me who should be thanking you.' },
    { when: 'offended', emotion: 'angry', text: 'Don’t thank me.' },
    {
      when: 'core brief act:closing|act:dismissive !yielded|conceded|offended',
      next: 'none',
      text: 'That’s that, then. Right.',
    },
  ],
  praise: [
    { when: '!core', emotion: 'hopeful', text: 'Oh, go on. I like how this is starting.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Nice words feel a bit like a runner-up rosette just now.',
        'That’s kind. I can’t feel it much at the moment.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thank you. I’m doing my best.', '[A small smile.] That’s nice of you.'],
    },
    { when: 'conceded', emotion: 'pleased', text: 'Oh, stop. I’m cheerful enough already.' },
    { when: 'offended', emotion: 'angry', text: 'Don’t butter me up now.' },
  ],
  apology: [
    { when: '!core', emotion: 'anxious', text: 'Oh, don’t apologise. It makes me nervous.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'I can tell you mean that.',
        'Thank you. It still stings.',
        'I know. I’m not ready to make you feel better yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['It’s okay. Really, nearly okay.', 'I know. I’m not holding it against you.'],
    },
    { when: 'conceded', emotion: 'relieved', text: 'No need for sorry now. You’re sorting it.' },
  ],
  ownership: [
    'Thank you for not wriggling.',
    'Well, you’re not ducking it.',
    'You’ve always owned your bit. It’s maddening.',
    { when: 'offended', emotion: 'angry', text: 'At least you admit it.' },
    { when: 'conceded', emotion: 'hopeful', text: 'I know you’ll do right by me.' },
  ],
  agenda: [
    {
      when: '!core',
      emotion: 'anxious',
      text: ['Okay. I’m all ears, and a bit of stomach.', 'Right. You’ve got the floor.'],
    },
    { when: 'core', text: ['Go on, then. I’m listening, damply.', 'Okay. Say your piece.'] },
  ],
  refusal: [
    { when: '!core', emotion: 'anxious', text: 'I don’t like the sound of that.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Right. You couldn’t be much plainer.',
        '[She nods slowly.] Okay. I won’t push it.',
        'Well. I know where I stand, at least.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Right. I shan’t argue with that either.', 'Fair enough. I’m not pushing.'],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['No. Of course not.', '[Coldly.] I’m learning a lot about you today.'],
    },
    {
      when: 'core conceded !yielded',
      emotion: 'hopeful',
      text: [
        '[She searches your face.] I’m still holding on to what you said.',
        'Well, you know best how to go about it.',
      ],
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: ['I can see where that leads. I’m not daft.', 'That’s the manager talking. But I hear it.'],
    },
    { when: 'offended', emotion: 'angry', text: 'I’ll consider myself warned.' },
  ],
  redirect: [
    'All right. You’ve got my damp attention.',
    'Okay. I’ll try to stay with you.',
    { when: 'offended', emotion: 'angry', text: 'Fine. Say what you’ve got to say.' },
  ],
  request: [
    { when: '!core', text: 'All right. You’re being very mysterious.' },
    {
      when: 'core !yielded',
      text: ['I hear you. Let me catch my breath first.', 'Give me a moment with that. I’m not at my best.'],
    },
    { when: 'yielded', emotion: 'resigned', text: ['I’ll do my best.', 'I’ll try. You know I will.'] },
    { when: 'conceded', emotion: 'hopeful', text: 'Whatever you say. I’m just happy there’s hope.' },
    { when: 'offended', emotion: 'angry', text: '[Stiffly.] I heard you.' },
  ],
  advice: [
    'That’s probably wise. I’m not in a wise mood.',
    'You’re usually right, which doesn’t help.',
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['I’ll try that. Thanks.', 'That’s good advice, damn you.'],
    },
    { when: 'offended', emotion: 'angry', text: 'I’ll manage without your advice, thanks.' },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: 'Yes, yes, very sensible. I’m too relieved to be sensible.',
    },
  ],
  offer: [
    { when: '!core', emotion: 'anxious', text: 'That’s sweet. I didn’t know I’d be needing anything.' },
    {
      when: 'core !yielded',
      text: [
        'That’s kind. I can’t quite reach for it yet.',
        'I might want that, once my ears have stopped ringing.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['That’s kind. Thank you.', 'That’s sweet of you. I may well take you up on it.'],
    },
    { when: 'conceded', emotion: 'hopeful', text: 'You’re doing so much for me. Thank you.' },
    { when: 'offended', emotion: 'angry', text: 'I don’t want anything from you just now.' },
  ],
  nextStep: [
    { when: '!core', emotion: 'puzzled', text: 'You’ve skipped a page. I haven’t had the result.' },
    {
      when: 'core !yielded',
      text: [
        'All right. It helps to know what happens next.',
        'Okay. You’ll have to remind me, I’m not retaining much.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Okay. That sounds sensible.', 'Good. It helps to have a next thing.'],
    },
    { when: 'conceded', emotion: 'hopeful', text: 'Lovely. Tell me the minute there’s news.' },
    { when: 'offended', emotion: 'angry', text: 'Put it in an email.' },
  ],
  hedge: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'You’re wittering. You only witter when it’s bad.',
        'I can’t find the news in that.',
        'You’re going all round the edges of it.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        '[She sighs.] I know you’re trying. It’s just not going in very well.',
        'Maybe. I don’t know what to think about any of it yet.',
        'Mm. I wish that made me feel better.',
        '[She gives you a long look.] I suppose so. It’s all a bit of a blur.',
      ],
    },
    { when: 'core act:apology !yielded|conceded', text: 'That’s a wobbly sort of sorry, but I’ll take it.' },
    {
      when: 'core afterDisclosure',
      emotion: 'embarrassed',
      text: 'I know. There’s nothing you can say. It’s a mess.',
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: [
        'It’s all right. We’ll see how it goes.',
        '[A small smile.] I know what you mean. It’s all right.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: [
        'You’re only being cautious. I know what you meant.',
        'I’m choosing to hear the hopeful half of that.',
      ],
    },
    { when: 'offended', emotion: 'angry', text: 'That doesn’t undo what you said.' },
    {
      when: 'core now:mustGo|act:closing|word:farewell !conceded|offended|yielded',
      next: 'none',
      text: 'You can’t wait to get out of here. It’s all right. Go.',
    },
    { when: 'core after:mustHaveKnown', text: 'Well. It’s done now, and we both know better.' },
    {
      when: 'core afterCue !disclosed|offended|conceded|act:closing|now:mustGo',
      emotion: 'withdrawn',
      next: 'none',
      text: [
        'I wish it were that simple. There’s something at home I’ve made a mess of.',
        'You mean well. It’s just worse than you think, and it’s my own fault.',
      ],
    },
  ],
  retreat: [
    { when: '!core', emotion: 'puzzled', text: 'You can’t back out now. You’ve started.' },
    {
      when: 'core !conceded',
      emotion: 'puzzled',
      text: [
        'Don’t fall apart on me. That’s my job today.',
        'Now I feel I should be comforting you, and I haven’t got it in me.',
      ],
    },
    { when: 'conceded', emotion: 'hopeful', text: 'You’re just having a wobble. I’m still counting on you.' },
  ],
  blameShift: [
    {
      when: '!yielded',
      emotion: 'defensive',
      text: [
        'So it’s somebody else’s doing. You were only in the chair.',
        'That’s a handy thing to stand behind.',
      ],
    },
    { when: 'yielded', emotion: 'hurt', text: 'Don’t pass it along now. I liked you better owning it.' },
    { when: 'conceded', emotion: 'hopeful', text: 'Never mind the others. You’re the one I’m relying on.' },
  ],
  agreement: [
    { when: '!core', text: 'Okay. Good. I think.' },
    {
      when: 'core !yielded',
      text: [
        'Well. At least you’re not arguing.',
        '[She nods, lips pressed together.]',
        '[She sniffs.] Right, then.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: ['Okay, then.', 'Good. That’s something settled.'] },
    { when: 'concluded', text: ['Right. Off I go.', 'Good. See you, then.'] },
    { when: 'conceded', emotion: 'relieved', text: 'Good. Oh, that’s a relief.' },
    { when: 'offended', emotion: 'angry', text: '[She gives you a long, cold look.] Right.' },
  ],
  backchannel: [
    { when: '!core', text: ['[She leans in, waiting.]', 'Go on. I’m on the edge of my seat.'] },
    {
      when: 'core !yielded',
      text: [
        '[She waits for you to say more.]',
        'That’s not much to go on, from you.',
        'You’re usually chattier than this.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['[She manages half a smile.]', 'Yeah. Well. Here we are.'],
    },
    { when: 'concluded', text: ['[She picks up her mug.]', '[She squeezes your arm on the way past.]'] },
    { when: 'conceded', emotion: 'hopeful', text: '[She beams at you.]' },
    { when: 'offended', emotion: 'angry', text: '[She folds her arms and waits.]' },
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'I know. I’d be lost for words too.' },
  ],
  greeting: [
    { when: '!core', emotion: 'hopeful', text: ['Hiya. You look ever so serious.', 'Hello yourself.'] },
    { when: 'core', text: ['We’ve done hello. It went better than the rest.', 'Still here. Just about.'] },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['We can’t stop there! You haven’t told me.', 'Hang on, that’s never the whole meeting.'],
    },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'So that’s it. Right. I’d hoped for a bit more from you.',
        'Oh. We’re finishing there. Okay. I’m not really all right, you know.',
        'Fine. I’ll see you around, I suppose.',
      ],
    },
    {
      when: 'core !yielded|conceded|everOffended acknowledged disclosed',
      emotion: 'withdrawn',
      text: [
        'Okay. I’m not all the way there yet, but thanks for listening.',
        'See you, then. I’ve a lot still to get my head round.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['See you. Thanks for doing it properly.', 'Bye, you. I’ll be all right.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'See you. And thanks, really.',
        '[She gives you a damp little wave.] See you.',
        'Bye, you. I’ll text you later.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'relieved',
      text: ['Bye! And I won’t forget what you said.', 'See you. I feel so much better.'],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['[She leaves without looking back.]', 'Fine. Don’t save me a seat at lunch.'],
    },
    {
      when: 'concluded conceded',
      emotion: 'relieved',
      text: ['Bye! I’ll be waiting by my phone.', '[She practically skips out.]'],
    },
    { when: 'concluded everOffended', emotion: 'guarded', text: '[She nods, and goes without a smile.]' },
    {
      when: 'concluded now:wishLuck !conceded|everOffended',
      emotion: 'warm',
      text: 'Thanks. I’ll text you when it’s done.',
    },
  ],
  topicWord: [
    {
      when: 'word:family !disclosed !offended|conceded',
      text: ['[She glances at her phone and winces.]', 'Oh, don’t. I can’t think about them at home yet.'],
    },
    {
      when: 'word:family disclosed !offended|conceded',
      text: ['I keep seeing them all round that table.', 'It all comes back to Sunday.'],
    },
    {
      when: 'word:friendship core !offended|conceded',
      text: [
        'It’d be simpler if we weren’t friends. I don’t want simpler.',
        'Seven years of lunches, and now this.',
      ],
    },
    { when: 'word:experience core !offended|conceded', text: 'Experience. I’m going to go off that word.' },
    { when: 'word:technical !offended|conceded', text: 'The technical side’s never been my worry.' },
    {
      when: 'word:otherCandidate core !offended|conceded',
      text: 'I’m trying very hard not to think about them.',
    },
    {
      when: 'word:project core !offended|conceded',
      text: 'I’ve worked on so many projects. Always in the engine room.',
    },
    { when: 'word:announcement core !offended|conceded', text: 'I’m not looking forward to that going out.' },
    {
      when: 'word:role core !offended|conceded',
      text: ['I’d already started doing that job in my head.', 'I really did want it.'],
    },
    {
      when: 'word:authority !offended|conceded',
      text: 'I keep picturing you all in that room, discussing me.',
    },
    {
      when: 'word:role afterCue !disclosed said:probeWorry|said:probeFamily !offended|conceded',
      emotion: 'embarrassed',
      next: 'none',
      text: '[She nods miserably.] It’s all tangled up with the job, yes.',
    },
  ],
  fallback: [
    '[She nods, working through it.]',
    'Okay. I’m taking that in, slowly.',
    '[She twists her earring.] Right.',
    'I’m listening. It’s just going in at half speed.',
    'Mm. I’ll mull that over later.',
    '[She tucks her hair back.] Okay.',
    '[She opens her mouth, and thinks better of it.] Okay.',
    'I’m trying to keep up. Bear with me.',
    '[She studies her mug.]',
    'I’ll have to let that settle.',
    '[She swallows.] All right.',
    '[She looks at you for a while.] Okay.',
    'Right. It’s a lot, all this.',
    'I hear you. I do.',
    '[She rubs at a mark on the table.] Mm.',
    'I’m filing that for when my brain comes back.',
    '[She breathes out through her nose.] Well.',
    'Okay. I’m a bit full up.',
    { when: '!core', emotion: 'anxious', text: '[She searches your face.] Okay.' },
    {
      when: 'conceded',
      emotion: 'hopeful',
      text: [
        '[She nods happily, only half listening.]',
        'All I can think is that it’s not over.',
        'Mm. I’m still smiling about the other bit.',
      ],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: [
        '[She looks at you coldly.] Noted.',
        'If that’s who you want to be today.',
        '[Her jaw tightens.] Right.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['[She nods.] Fair enough.', 'Okay. I can work with that.'],
    },
    {
      when: 'concluded',
      text: [
        '[She nods from the doorway.] Okay. See you.',
        '[She gathers her things.] All right. Speak soon.',
      ],
    },
    {
      when: 'core afterCue !disclosed|offended|conceded',
      emotion: 'withdrawn',
      next: 'none',
      text: [
        '[She barely hears you.] Sorry. I’m thinking about them at home.',
        'Mm. Sorry, my head’s gone off to Mum and Dad’s.',
      ],
    },
  ],
};
