import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[Sam’s glasses come off.] Last year I approved a release by myself. It broke a customer’s invoicing, and my name was read out in the review. I’ve been afraid to decide anything alone since.',
        'I made one call on my own last year. A release. It broke a customer’s invoicing, and I was named in the review. Now I can’t decide alone. So I ring you.',
        '[A long pause.] I’m frightened of deciding by myself. The last time I did, a release took out a customer’s invoicing, and everyone was told whose call it was. That was last year. It hasn’t worn off.',
        'That release last year, the one that broke a customer’s invoicing? My call. Nobody else’s, as the review made clear. Ever since, I daren’t decide a thing until someone says it’s fine.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        'All right. No more sad eyes. Your evenings are yours, and I’ll keep out of them.',
        '[Sam breathes out.] You’re right to ask. I’ll stop the late calls, and the messages.',
        'Fine. And I mean actually fine, this time. I’ll leave your nights alone.',
        'I’ve sulked enough, haven’t I. No more late calls from me.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        'It scares me, but I’ll leave your evenings alone. Ringing wasn’t curing it anyway.',
        'I’ll stop the late calls. I can’t borrow your nerve for ever.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'relieved',
      text: [
        'So, {terms}. I can do that.',
        'Let me check, one last time: {terms}. There.',
        'From tonight, {terms}. Enjoy the quiet. I mean that nicely.',
        'I’ve got it: {terms}. Thank you for saying it to my face.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I’m so glad we talked. I thought I was losing you. Speak tonight!',
        'Well, that wasn’t so bad. I’ll ring you later, then.',
        'Thank you for understanding. Keep your phone charged.',
      ],
    },
  ],
  interruption: [
    '[Cutting in] Sorry, can I just.',
    '[Softly, over you] No, I know, I know.',
    '[Before you finish] Sorry. It’s only that.',
    '[Cutting in] You needn’t go on.',
    '[With a small sigh] Hang on.',
  ],
  concession: [
    {
      emotion: 'relieved',
      text: [
        'Oh, thank you. I knew you wouldn’t really shut me out.',
        'So the door’s still open a crack. That’s all I wanted.',
        'There you are. That’s the person I used to sit next to.',
        'You’re very good to me. I’ll try not to overdo it.',
        'That’s such a relief. I’ll sleep tonight. After we’ve spoken.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'So I can still get hold of you at night, sometimes?',
        'Does that mean the evenings aren’t completely out?',
        'Is that a yes to the odd late one?',
        'Wait, are you saying I can still ring?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'No. I heard what I wanted to hear.',
        'Ah. Wishful listening. Sorry.',
        'I thought it was too good to be true.',
        'Not a yes, then. I’ll put it back.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'Oh. So the evenings are shut after all. I’d only just unclenched.',
        'You’re taking it back. Well, I did rather wring it out of you.',
        'So it’s a no again. At least I know which one you mean.',
        'Back to the rule, then. It was a lovely minute.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[Sam looks at the floor.] I didn’t think you had that in you.',
        'That was unkind. You could have made your point without it.',
        'Well. Now I know what you were thinking, all those times you picked up.',
        'I’d never have spoken to you like that. Never.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'I think I’d like to go back to my desk now.',
        '[Sam says nothing, and closes the notebook.]',
        'You can put the rest in an email.',
        'Please stop. I heard the first one.',
        'I don’t recognise you at all.',
        'I’d like someone else in the room if this carries on.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'withdrawn',
      text: [
        'No, of course. Why would it matter to you.',
        'Right. I’ll take that away and deal with it quietly.',
        'Sorry to have taken up the room.',
        'That’s me put back in my box.',
      ],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Thank you. It did hurt. I’d rather carry on than leave it there.',
        'All right. You’re tired, and I suppose I know why.',
        'Apology accepted. I’ll probably replay it a bit, but accepted.',
        'That’s more like you. Let’s try again.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: 'I’m a fictional, automated practice character. No real Sam is waiting by the phone.',
    },
    {
      when: 'word:artificial',
      text: 'Not a real person, no. Sam is an automated, fictional character for you to practise on.',
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice about working hours.',
        'I’m only a practice character. For legal or HR advice, you’d need a real adviser.',
      ],
    },
    'The scorecard comes at the end. For now it’s just me, so say it your own way.',
    'That’s outside this little room. Tell me in your own words, and the scorecard follows.',
    'I can only be Sam, I’m afraid. Say what you came to say; marks come afterwards.',
  ],
  repetition: [
    'You said that, nearly word for word. I was listening.',
    'I heard it the first time. I hear everything, it’s a curse.',
    'The same again. You must have rehearsed it.',
    'That’s twice now. It doesn’t get cosier.',
    'You’re starting to sound like your voicemail.',
    'Yes. I could recite it back by now.',
    'I’ve got that one written down already.',
    'Repeating things is usually my department.',
    {
      when: 'yielded',
      text: [
        'I’ve said yes, you know. You can stand down.',
        'It’s agreed. You needn’t keep checking. That’s my habit.',
      ],
    },
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'Sorry, that came out as noise.',
        'That looks like something I’d send at midnight.',
        'I didn’t get a word of that.',
        'You really do need some sleep.',
        'I’ve gone over that twice and I’m none the wiser.',
        'I think your words fell over.',
      ],
    },
  ],
  silence: [
    '[Sam picks at a cuff.] I’m not good with quiet.',
    '[Sam turns the phone face down, then face up again.]',
    'You’re very patient. It’s making me nervous.',
    '[A small sigh.] I’m still here.',
    'I’m thinking. It looks a lot like sulking, I know.',
    '[Sam polishes a lens that was already clean.]',
    {
      when: 'afterDisclosure',
      next: 'none',
      text: 'Thank you for not rushing in. I’ve never said it aloud before.',
    },
    { when: 'yielded', text: 'It’s all right. This is a comfortable sort of quiet.' },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'I’d love to chat about that. It isn’t why you booked a room, though.',
        'That’s the sort of thing we used to talk about. Another time, maybe.',
        'I can’t really think about that just now.',
        'Bit of a swerve. My mind’s still on us.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'puzzled',
      text: [
        'Did they teach you that on the managers’ course? You used to just say things.',
        'I know all those words, and I’ve no idea what you want.',
        'That sounds like a poster. It’s only me, you know.',
        'You never talked like that at the next desk.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: [
        'I only mean I rely on you, and I can’t tell where this is going.',
        'I’m just asking what you wanted me for.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'I only mean it’s hard, not being able to reach you.',
        'I suppose I’m asking whether there’s any give in it.',
        'I put it badly. I don’t like the thought of nights with nobody to ask.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      next: 'none',
      text: [
        'Only that I don’t find things as easy to sign off as I did.',
        'I mean I check things a lot. There’s a bit of history to it.',
      ],
    },
    {
      when: 'afterDisclosure',
      next: 'none',
      text: 'I mean I got one big decision wrong, and now I daren’t make any alone.',
    },
    { when: 'yielded', text: 'I mean yes. I’ll leave your evenings alone.' },
  ],
  openQuestion: [
    'I don’t know, honestly. I’ll think of the answer at about eleven tonight.',
    'That’s a bigger question than I came in ready for.',
    'I’d have to think. I don’t like answering things off the cuff.',
    'I’m not sure what to tell you. I’d only want to check it afterwards.',
    { when: 'disclosed', text: 'I haven’t worked that out. I’ve only just managed to say the first part.' },
    { when: 'yielded', text: 'I don’t know yet. I’ll put it on the list for the morning.' },
  ],
  closedQuestion: [
    'I couldn’t swear to it either way.',
    'I’d want to check before I answered. You know me.',
    'Hard to say, with you looking at me like that.',
    'I honestly couldn’t tell you.',
  ],
  agreementCheck: [
    { when: '!core', text: 'I’m not sure what I’d be agreeing to yet.' },
    {
      when: 'core !yielded',
      text: [
        'I follow it. I’m just not quite at yes.',
        'I understand, if that’s what you’re asking. It’s the doing it.',
        'Nearly. Let me be sad about it a moment longer.',
      ],
    },
    { when: 'yielded', text: ['Yes. Agreed, and no sighing.', 'It’s a deal. I’ll keep to it.'] },
    { when: 'concluded !conceded', text: 'Yes, all agreed. Go and have an evening.' },
    { when: 'core conceded !yielded', text: 'Now there’s some give in it, gladly.' },
  ],
  empathy: [
    'It is a bit hard, yes. Thank you for noticing.',
    'Don’t be nice, I’ll only get worse.',
    'That’s kind. I didn’t think it showed.',
    'It helps that you can see it, a little.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: [
        'It was horrible. Nobody’s ever just said so.',
        'Thank you. I’d braced for you to look disappointed.',
      ],
    },
    { when: 'yielded', text: 'It’ll be hard for a bit. I’ll manage.' },
  ],
  reflection: [
    'That’s it, tidier than I’d have put it.',
    'More or less. It sounds plainer when you say it.',
    'You always did hear the bit I mumbled.',
    'Something like that. I’d have taken longer to say it.',
    { when: 'afterDisclosure', text: 'Yes. One decision, and I’ve been asking permission ever since.' },
  ],
  reassurance: [
    'I’d like to believe that. Give me a minute.',
    'That helps. A bit more than I want to admit.',
    'You always did know how to talk me down.',
    { when: 'afterDisclosure', emotion: 'relieved', text: 'I was so sure you’d think less of me.' },
    {
      when: 'yielded',
      text: ['I know. I think it’ll be all right, too.', 'Thank you. I’ll hang on to that tonight.'],
    },
    { when: 'concluded !conceded', text: 'I’ll be fine. And if I’m not, I’ll tell you in the morning.' },
  ],
  thanks: [
    'Oh, that’s all right. Anything for you.',
    'No need to thank me.',
    { when: 'firstExchange', text: 'Of course. I’ve always got time for you.' },
    { when: 'afterDisclosure', text: 'I nearly didn’t say. I’m glad it was you.' },
    {
      when: 'yielded',
      text: ['That’s all right. Sorry about all the sighing.', 'Thank you for not just muting me.'],
    },
    { when: 'concluded said:hours !conceded', text: 'Any time. Well, any time before seven.' },
    { when: 'conceded', text: 'I’m the one who should be thanking you.' },
  ],
  praise: [
    {
      emotion: 'embarrassed',
      text: [
        'That’s nice of you. I’m waiting for the but.',
        'You’ll make me blush. I never know where to put compliments.',
      ],
    },
    { when: 'disclosed', text: 'I don’t feel it, lately. It’s good to hear, though.' },
    { when: 'yielded', text: 'Thank you. I’ll try to remember that at ten tonight.' },
    { when: 'concluded !conceded', text: 'I’ll take that home with me instead of the laptop.' },
  ],
  apology: [
    'It’s all right. I know you don’t enjoy this.',
    'You needn’t be sorry. Though it’s nice that you are.',
    'Thank you. I don’t hold it against you.',
    { when: 'afterDisclosure', text: 'You weren’t to know. I worked very hard at you not knowing.' },
    { when: 'yielded', text: 'No need. I owe you a few of those myself.' },
  ],
  ownership: [
    'It’s decent of you to put your own name to it.',
    'You needn’t have taken any of it on yourself. I noticed you did.',
    'Thank you for owning that. I’d assumed it was all me.',
    'That’s big of you. I mean it, mostly.',
  ],
  agenda: [
    {
      when: '!core',
      emotion: 'anxious',
      text: [
        'Oh. That sounds serious.',
        'Right. I’ll sit down properly, then.',
        'That’s how people start when it’s bad.',
      ],
    },
    { when: 'core', text: ['All right. I’m listening.', 'Go on, then. I’m braced.'] },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'hurt',
      text: [
        'No. Right. You’ve got very good at that word.',
        'That’s a no, then. It’s fine. I’m fine.',
        'I thought you might say that. I’d hoped you wouldn’t.',
        'Well, I can’t say you were unclear.',
      ],
    },
    { when: '!core', text: 'No? All right. I’ve misread something, then.' },
    { when: 'yielded', text: ['I know. I’ve stopped asking.', 'No, quite right. I wasn’t going to push.'] },
  ],
  consequence: [
    {
      when: '!yielded',
      text: [
        'So that’s what happens if I do. You’ve thought it all through.',
        'I see. There’s a procedure for me now.',
        'Well, I can’t say I wasn’t warned.',
      ],
    },
    { when: 'yielded', text: 'That’s fair. I don’t plan on finding out.' },
  ],
  redirect: [
    'Sorry. I did wander off with it.',
    'All right, back to your point.',
    'Yes, sorry. You were saying.',
    'I know, that’s not what we’re here for.',
  ],
  request: [
    { when: '!core', text: 'I’d do most things for you. I’m just not sure what this one is.' },
    {
      when: 'core !yielded',
      text: [
        'I can hear what you’re asking. It’s more than it sounds, for me.',
        'You make it sound very doable.',
        'I could try, I suppose. I’m not promising yet.',
      ],
    },
    { when: 'yielded', text: ['I will. You can hold me to it.', 'For you, yes. Wobbling, but yes.'] },
    { when: 'concluded', text: 'I’ll add it to the list. Consider it done.' },
  ],
  advice: [
    'That’s probably sensible. Most things are, in the daytime.',
    'I could try that. I’d want to know I was doing it right.',
    'It might help. I’ll write it down.',
    { when: 'yielded', text: 'I’ll give that a go tonight.' },
  ],
  offer: [
    'That’s kind. I’d hate to be more work for you, though.',
    'You’d do that? I wasn’t expecting to be offered anything.',
    'I wouldn’t say no to that.',
    { when: 'yielded', text: 'Yes, please. I’ll take all the daytime help going.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’ve got it all planned out. I’m still catching up.',
        'That’s very organised. I feel a bit like an action item.',
      ],
    },
    {
      when: 'yielded',
      text: ['That sounds like a plan. I like a plan.', 'Good. That’s going in the notebook, underlined.'],
    },
    { when: 'concluded', text: 'Lovely. It’s all in the notebook.' },
  ],
  hedge: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'You don’t sound very sure. We could always leave it.',
        'That’s quite a soft sort of maybe.',
        'So it’s not a hard and fast thing, by the sound of it.',
        'I can’t tell if that’s a rule or a mood.',
      ],
    },
    {
      when: '!core',
      text: [
        'You’re circling something. It’s making me nervous.',
        'That’s a bit vague. It can’t be anything very serious, then.',
      ],
    },
    { when: 'yielded', text: 'Don’t go woolly on me now. I’d only take advantage.' },
  ],
  retreat: [
    {
      emotion: 'hopeful',
      text: [
        'Don’t feel bad. We can forget the whole thing, if you like.',
        'You do look miserable about it. That tells me something.',
        'It’s all right. I knew this wasn’t really you.',
      ],
    },
    { when: 'yielded', text: 'Don’t apologise now. I’ve only just come round.' },
  ],
  blameShift: [
    {
      emotion: 'hopeful',
      text: [
        'So it isn’t really you asking. That’s a relief.',
        'Ah, someone’s had a word. I won’t tell them if you don’t.',
        'I thought it didn’t sound like you.',
        'So left to yourself, you’d still pick up.',
      ],
    },
  ],
  agreement: [
    'Well, I’m glad we agree on that much.',
    'Thank you. I don’t get to be right very often.',
    'That’s something, anyway.',
    {
      when: 'yielded',
      text: ['Good. I shan’t even ring to confirm it.', 'We’re agreed. How grown-up of us.'],
    },
    { when: 'concluded', text: 'Good. I’ll let you get on.' },
  ],
  backchannel: [
    'Mm. You’ve gone all quiet and managerial.',
    'That’s not a lot to go on.',
    'I can’t tell what that noise means.',
    {
      when: 'afterDisclosure',
      next: 'none',
      text: 'So now you know. You could say something, if you liked.',
    },
    { when: 'yielded', text: ['So that’s that.', 'Yes. Well. There we are.'] },
    { when: 'concluded', text: 'Right. Back to my desk, then.' },
  ],
  greeting: [
    'Hello. It’s nice to get you in person.',
    'Hi. This is all very formal, for us.',
    'Hello, you. I’ve brought my notebook, just in case.',
    { when: 'core', text: 'Hello again. We’re a bit past that, aren’t we.' },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'Is that it? You booked a room for that? I’ll ring you tonight, then.',
        'Oh. I thought there was something you wanted to say.',
        'Already? You never told me what this was about.',
        'Well, all right. I’ll catch you this evening instead.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'You’re going? I haven’t actually said I can do it.',
        'So you drop that on me and leave. We haven’t agreed anything.',
        'Oh. I’d hoped we might finish this first.',
        'Don’t go yet. I’m not at yes, and you know what I’m like by ten.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['See you in the morning. Not a moment before.', 'Have a good evening. A whole one.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Bye, then. You won’t hear from me tonight.',
        'See you in daylight.',
        'Off you go. I’ll be fine.',
        'Night, in advance. Since I shan’t be saying it later.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Bye for now. Speak tonight!', 'See you. Well, hear you, about half ten.'],
    },
    { when: 'conceded concluded', emotion: 'pleased', text: 'Bye! I’ll try to ring before eleven.' },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['Yes. I think that’s enough for one day.', 'I’ll see myself out.'],
    },
  ],
  topicWord: [
    {
      when: 'word:night',
      text: [
        'Evenings are just when it all catches up with me.',
        'Everything looks different after dark, that’s the trouble.',
      ],
    },
    {
      when: 'word:contact',
      text: [
        'I never think of it as contacting my manager. It’s just ringing you.',
        'The phone’s in my hand before I’ve noticed, half the time.',
      ],
    },
    {
      when: 'word:outage',
      text: [
        'Outages I can cope with, oddly. Everyone turns up for those.',
        'At least with a real emergency you know it’s one.',
      ],
    },
    {
      when: 'word:decision',
      text: [
        'Decisions. Everyone else seems to just make them.',
        'It always comes back to deciding things, doesn’t it.',
      ],
    },
    {
      when: 'word:friendship',
      text: ['I do think about how we used to be.', 'The friend part is what I’d hate to lose.'],
    },
    {
      when: 'word:rest',
      text: ['Sleep. I remember being good at that.', 'We could both do with more rest, I expect.'],
    },
    {
      when: 'word:family',
      text: ['I forget other people’s homes have people in them.', 'Home’s a different matter, I know.'],
    },
    {
      when: 'word:role',
      text: ['I’m still getting used to you being the boss.', 'The job does change things, doesn’t it.'],
    },
    {
      when: 'word:daytime',
      text: ['Days go so fast, and then everyone’s gone.', 'I’m a different person in office hours.'],
    },
    {
      when: 'word:checkIn',
      text: ['I do like having something in the diary.', 'Your calendar’s a frightening sight these days.'],
    },
    {
      when: 'word:rule',
      text: ['Rules, between us. It still sounds odd.', 'I’ve never been on this side of a boundary before.'],
    },
  ],
  fallback: [
    'Mm. I’m turning that over.',
    'I see. Or I’m trying to.',
    'Right. I’ll be thinking about that later, I expect.',
    'Well. You’ve given me plenty to chew on.',
    'I don’t quite know what to say to that.',
    '[Sam nods slowly.] I’m taking it in.',
    'If you say so. You usually know.',
    'That may well be true.',
    'I hadn’t looked at it that way.',
    '[Sam writes something down.] Go on.',
    'I’m listening. This is just my face.',
    'I suppose that’s one way of seeing it.',
    'You may have a point. I’m not ready to enjoy it.',
    'Hm. I wasn’t expecting that.',
    'I’ll have to sit with that one.',
    'It’s a lot, for a weekday.',
    'I’m not arguing. I’m only quiet.',
    '[Sam adjusts the glasses.] Noted.',
    'Fair enough, I think.',
    'I’ll take your word for it. I generally do.',
  ],
};
