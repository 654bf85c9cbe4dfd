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
        '[A big sniff.] All right. I didn’t get it, and I’ll stop arguing with you.',
        '[She lets her shoulders drop.] Okay. I hate it, but I accept it.',
        'Okay. I’m done arguing. It’s not my job, and you’re not a villain.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        '[She wipes her eyes.] Okay. I accept it. I’d better ring Mum before she ices anything.',
        'All right. It’s a no, and it was never a promise. I can live with that.',
        '[She finds a tissue.] I accept it, you know. Sunday’s my problem now.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: [
        'So {terms}. Thanks for not sending an email.',
        'Right: {terms}. I’m off to repair my face.',
        'Let me check I’ve heard it properly: {terms}. Okay. We’ll be okay.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'relieved',
      text: [
        'I knew you’d look after me. I’m off to make a phone call.',
        'So I’ll be a lead after all. You had me going there.',
        'I’m leaving while it’s still good news. Love you.',
      ],
    },
  ],
  interruption: [
    '[It bursts out of her.]',
    '[She can’t hold it in.]',
    '[Shaking her head before you finish.]',
    '[Breaking in.]',
  ],
  concession: [
    {
      emotion: 'hopeful',
      text: [
        'So I’ll get there after all. You’ve said so, and I believe you.',
        'Oh, thank goodness. I knew you’d sort it for me.',
        'That’s as good as a yes, from you.',
        'I’m counting on that now, you realise.',
        'You’ve just saved my whole week.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Wait. Are you saying I could still get it?',
        'Is that a promise?',
        'Do you mean you’ll fix it for me?',
        'Should I be getting my hopes up?',
      ],
    },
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
        'So that wasn’t real either. Please stop handing me things and taking them back.',
        '[Her face drops again.] That’s twice I’ve lost it in one meeting.',
        'You only said it to stop me crying. I’d rather you hadn’t.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        'That was nasty. You’re never nasty.',
        '[She recoils.] I can’t believe that came out of you.',
        'I’ve lost the job. I didn’t think I’d lose you as well.',
        'You know exactly where to poke, don’t you.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s twice. I don’t know who you are today.',
        'I’m not staying for much more of this.',
        '[She picks up her bag.] Anything else can go through HR.',
        'Don’t text me tonight.',
        'Carry on. You’re making it very easy not to miss you.',
        'I’d have defended you to anyone, you know.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Don’t brush me off. Not you.',
        'I’m not a ticket you can close.',
        'You could at least look as if you minded.',
        'Well, that’s brisk, from someone who’s slept on my sofa.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'withdrawn', text: 'I should have kept that to myself as well.' },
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
        'Tell me at lunch. I can’t do chat right now.',
        'You always change the subject when you’re uncomfortable.',
        'That’s a swerve, even for you.',
        'I’ve only room in my head for one thing today.',
      ],
    },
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
  ],
  openQuestion: [
    'I don’t know. My brain’s gone to porridge.',
    'I’d normally have a speech for that. I’ve got nothing.',
    'Can I owe you an answer on that one.',
    'I can’t think that far just now.',
  ],
  closedQuestion: [
    'I really don’t know, right this second.',
    'Maybe. I wouldn’t trust anything I say today.',
    'I can’t tell. Ask me when I’ve had some toast.',
    'Possibly. I’m all over the shop.',
  ],
  agreementCheck: [
    { when: '!core', emotion: 'puzzled', text: 'I’d need to know what it is first.' },
    {
      when: 'core !yielded',
      text: [
        'Maybe. I’m not ready to be reasonable yet.',
        'I’m not saying no. I’m just not up to yes.',
        'It probably will be. It isn’t yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Yes. That’s all right by me.', 'Okay. Yes. Deal.', 'That works. Thank you for asking.'],
    },
  ],
  empathy: [
    { when: '!core', emotion: 'anxious', text: 'Why are you being so soft with me.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        '[She nods hard, not speaking.]',
        'It’s rubbish, yes. Thanks for saying so.',
        'That’s the first bit that’s sounded like you.',
        'It helps that you get it. A little.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: [
        'Thanks. I thought you’d wince more than that.',
        'It’s been such a happy fortnight, that’s the stupid thing.',
      ],
    },
  ],
  reflection: [
    'That’s it. You always did listen properly.',
    'Pretty much. It sounds smaller out loud.',
    'That’s how it feels, fair or not.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'That’s it, cake and all.' },
  ],
  reassurance: [
    { when: '!core', emotion: 'anxious', text: 'I wasn’t worried until you started reassuring me.' },
    {
      when: 'core !yielded',
      text: [
        'I’d love to believe that. Give me time.',
        'You’re trying to make it better. I can tell.',
        'Maybe. It doesn’t feel like it from in here.',
      ],
    },
    { when: 'afterDisclosure', text: 'I hope so. I can’t see past Sunday.' },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Thanks. I’ll probably agree by next week.', 'I know. I’ll bounce. I’m quite bouncy.'],
    },
  ],
  thanks: [
    { when: '!core', text: 'Any time, you know that.' },
    {
      when: 'core !yielded',
      text: ['Don’t thank me, I’m not being gracious yet.', 'Well. I haven’t thrown anything.'],
    },
    { when: 'afterDisclosure', text: 'I never could keep anything from you.' },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['That’s okay. Thanks for being straight with me.', 'You’re welcome. Sort of.'],
    },
    { when: 'concluded', text: 'You too. Now let me go and be blotchy in private.' },
  ],
  praise: [
    { when: '!core', emotion: 'hopeful', text: 'Oh, go on. I like how this is starting.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Compliments feel a bit like a runner-up rosette just now.',
        'That’s kind. It doesn’t go with the rest of the meeting.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thank you. I’ll get that out and look at it later.', 'You’re biased, but I’ll have it.'],
    },
  ],
  apology: [
    { when: '!core', emotion: 'anxious', text: 'Don’t say sorry. Sorry’s a terrible sign.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'I can tell you mean that.',
        'Thank you. It still stings.',
        'I know. I’m not ready to make you feel better yet.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: 'It’s okay. Really, nearly okay.' },
  ],
  ownership: [
    'Thank you for not wriggling.',
    'That’s big of you. I mean it.',
    'You’ve always owned your bit. It’s maddening.',
    'I’m glad you said that, and not me.',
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
    { when: '!core', emotion: 'anxious', text: 'I don’t like the sound of that no.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Another no. I’m getting the set.',
        'You’ve never said no to me this much.',
        'Right. That’s that door shut.',
        'Okay. Worth asking.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['No, I know. That’s fine.', 'Fair enough. I’m not pushing.'],
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'I can see where it would lead. I’m not daft.',
        'That’s the manager talking. But I hear it.',
        'I don’t want that either.',
      ],
    },
  ],
  redirect: [
    'Sorry. I’m spiralling, I know.',
    'Fine. Back to me, my least favourite subject.',
    'All right, I’ll let you finish.',
  ],
  request: [
    { when: '!core', text: 'Course. Whatever you need.' },
    {
      when: 'core !yielded',
      text: ['I’ll try. I’m not promising to do it nicely.', 'Let me catch my breath first.'],
    },
    { when: 'yielded', emotion: 'resigned', text: ['Yes, I can manage that.', 'All right. For you.'] },
  ],
  advice: [
    'That’s probably wise. I’m not in a wise mood.',
    'You’re usually right, which doesn’t help.',
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['I’ll try that. Thanks.', 'That’s good advice, damn you.'],
    },
  ],
  offer: [
    { when: '!core', emotion: 'anxious', text: 'That’s sweet. I didn’t know I’d be needing anything.' },
    {
      when: 'core !yielded',
      text: [
        'That’s kind. I can’t quite reach for it yet.',
        'I might want that, once this has stopped ringing.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['I’d like that. Thank you.', 'Yes, please. I’m not too proud.'],
    },
  ],
  nextStep: [
    { when: '!core', emotion: 'puzzled', text: 'You’ve skipped a page. I haven’t had the result.' },
    {
      when: 'core !yielded',
      text: [
        'You’re on to what’s next, and I’m still on what’s happened.',
        'Okay. You’ll have to remind me, I’m not retaining much.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Okay. Let’s do that.', 'Good. It helps to have a next thing.'],
    },
  ],
  hedge: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'You’re wittering. You only witter when it’s bad.',
        'I can’t find the news in that.',
        'That’s a lot of ums for one sentence.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Don’t go vague. Vague is how I get ideas.',
        'You’re cushioning it, and I can’t tell what’s underneath.',
        'I’d rather have it blunt than blurry.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: 'Don’t blur it now. I’d just got it in focus.' },
  ],
  retreat: [
    {
      emotion: 'puzzled',
      text: [
        'You can’t unsay it. It’s out now.',
        'Don’t fall apart on me. That’s my job today.',
        'Now I feel I should be comforting you, and I don’t want to.',
      ],
    },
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
  ],
  agreement: [
    { when: '!core', text: 'Okay. Good. I think.' },
    {
      when: 'core !yielded',
      text: [
        'Well. At least you’re not arguing.',
        '[She nods, lips pressed together.]',
        'Right. That’s what I thought.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: ['Okay, then.', 'Good. That’s something settled.'] },
    { when: 'concluded', text: 'Right. Off I go.' },
  ],
  backchannel: [
    { when: '!core', text: ['[She leans in, waiting.]', 'And the rest of the sentence.'] },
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
  ],
  greeting: [
    { when: '!core', emotion: 'hopeful', text: ['Hiya. You look ever so serious.', 'Hello yourself.'] },
    { when: 'core', text: ['We’ve done hello. It went better than the rest.', 'Still here. Just about.'] },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['You can’t go! You haven’t told me.', 'Hang on, that’s never the whole meeting.'],
    },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'That’s it? You drop that on me and go.',
        'Oh. We’re finished, are we. I’m not.',
        'Fine. I’ll see you around, I suppose.',
      ],
    },
    {
      when: 'core !yielded acknowledged said:offerGrowth|disclosed',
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
        'See you tomorrow. Bring biscuits.',
        '[She gives you a damp little wave.]',
        'Night. I’ll text you.',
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
      text: ['[She leaves without looking back.]', 'Don’t save me a seat at lunch.'],
    },
  ],
  topicWord: [
    {
      when: 'word:family !disclosed',
      text: ['[She glances at her phone and winces.]', 'Don’t mention family just now.'],
    },
    {
      when: 'word:family disclosed',
      text: ['I keep seeing them all round that table.', 'It all comes back to Sunday.'],
    },
    {
      when: 'word:friendship core',
      text: [
        'It’d be simpler if we weren’t friends. I don’t want simpler.',
        'Seven years of lunches, and now this.',
      ],
    },
    { when: 'word:experience core', text: 'Experience. I’m going to go off that word.' },
    { when: 'word:technical', text: 'The technical side’s never been my worry.' },
    { when: 'word:otherCandidate core', text: 'I’m trying very hard not to think about them.' },
    { when: 'word:project core', text: 'I’ve worked on so many projects. Always in the engine room.' },
    { when: 'word:announcement core', text: 'I’m not looking forward to that going out.' },
    {
      when: 'word:role core',
      text: ['I’d already started doing that job in my head.', 'I really did want it.'],
    },
    { when: 'word:authority', text: 'I keep picturing you all round that table, discussing me.' },
  ],
  fallback: [
    '[She nods, working through it.]',
    'Okay. I’m taking that in, slowly.',
    '[She twists her earring.] Right.',
    'I’m listening. It’s just going in at half speed.',
    'Mm. I’ll mull that over later.',
    '[She tucks her hair back.] Okay.',
    'I don’t know what to say to that, and that’s not like me.',
    'Maybe. I can’t judge anything today.',
    '[She studies her mug.]',
    'I’ll have to let that settle.',
    'If you say so. I usually believe you.',
    '[She looks at you for a while.] Okay.',
    'Right. It’s a lot, all this.',
    'I hear you. I do.',
    '[She rubs at a mark on the table.] Mm.',
    'I’m filing that for when my brain comes back.',
    '[She breathes out through her nose.] Well.',
    'That might be so. I’m a bit full up.',
  ],
};
